section: zuo-zhuang
title: {zh: 御孫諫丹楹刻桷, en: Yusun Objects to Red Pillars and Carved Rafters}
subtitle: {zh: 莊公二十四年, en: 'Duke Zhuang, year 24 (670 BCE)'}
aliases: [丹楹刻桷, 儉德之共, 郭公, Yu Sun Jian Dan Ying Ke Jue]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 為了迎娶齊國的哀姜，莊公把父親的廟漆柱雕椽，又讓同宗婦女用玉帛作見面禮。御孫兩次進言，一論儉與侈，一論男女之別。「儉，德之共也」後來被司馬光寫進家訓。經文末尾「郭公」二字沒有下文，是有名的闕文。
  en: To impress his bride from Qi, Duke Zhuang ornaments his father’s temple and has the women of the house greet her with men’s gifts. Yusun protests twice; his maxim on frugality was later quoted in Sima Guang’s advice to his son. The Annals’ last entry, just “the Duke of Guo,” is a famous fragment.
anthology: 莊公要娶齊國的哀姜，想讓新娘拜廟時看著氣派，去年剛把父親廟裡的柱子漆紅，今年又給椽子雕花。御孫勸他：節儉是一切美德共有的根基，奢侈是最大的惡；先君本來儉樸，您怎麼反把他推進大惡裡去？新娘到了，莊公又叫族中婦女捧著玉帛去見她。御孫說那是男子用的禮物，這樣連男女之別也亂了。
corrections:
  - {segment: 003-277a.7, old: 儉、, new: 儉，, reason: Enumeration comma used after a topic.}
  - {segment: 003-277a.9, old: 侈、, new: 侈，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 003-265a.2
    last: 003-275a.2
    opening: 二十有四
    kind: annals
    vernacular: 二十四年春季，周曆三月，雕刻桓公廟的方椽。安葬曹莊公。夏季，莊公到齊國迎親。秋季，莊公從齊國回來。八月丁丑日，夫人姜氏進入魯國都城。戊寅日，同宗大夫的妻子們拜見夫人，用玉帛作見面禮。發大水。冬季，戎人侵犯曹國。曹國的羈逃到陳國。赤回到曹國。郭公（下有缺文）。
    english: In the twenty-fourth year, in spring, in the king’s third month, the rafters of Duke Huan’s temple were carved. Duke Zhuang of Cao was buried. In summer, the duke went to Qi to fetch his bride. In autumn, he returned from Qi. In the eighth month, on the day dingchou, the consort Lady Jiang entered. On the day wuyin, the wives of the grandees of the lineage were presented to her, with gifts of jade and silk. There was a great flood. In winter, the Rong invaded Cao. Ji of Cao fled to Chen. Chi returned to Cao. The Duke of Guo [the rest is lost].
  - first: 003-277a.2
    last: 003-278a.1
    opening: 二十四年
    vernacular: 二十四年春季，雕刻桓公廟的方椽，這和漆紅柱子都是不合禮的。御孫勸諫說：「我聽說：『節儉，是各種美德所共有的；奢侈，是惡行中最大的。』先君有這樣的美德，您卻把他放進大惡之中，恐怕不可以吧？」
    english: 'In the twenty-fourth year, in spring, the rafters were carved. This and the painting were both contrary to ritual. Yusun remonstrated: “I have heard, ‘Frugality is what all virtues share; extravagance is the greatest of evils.’ Our former ruler had that shared virtue, and you are placing him in the midst of great evil. Surely that will not do?”'
    readings:
      - {lemma: 共, context: 共也, pinyin: gòng}
      - {lemma: 惡, context: 惡之, pinyin: è}
      - {lemma: 共, context: 共德, pinyin: gòng}
    variants:
      - lemma: 御
        kind: textual
        text: 禦
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「禦孫」，是這位魯國大夫名字的另一寫法。
          en: The Shiwen records 禦 as another writing of this Lu grandee’s name.
    famousLines:
      - {lemma: 儉德之共也侈惡之大也, english: Frugality is what all virtues share; extravagance is the greatest of evils.}
  - first: 003-278a.2
    last: 003-279a.1
    opening: 秋哀姜至
    vernacular: 秋季，哀姜來到，莊公讓同宗大夫的妻子們拜見她，用玉帛作見面禮，這是不合禮的。御孫說：「男子的見面禮，地位高的用玉帛，地位低的用禽鳥，用物品來表明等級。女子的見面禮，不過是榛子、栗子、棗子、乾肉，用來表示誠敬。現在男女用同樣的見面禮，這就沒有分別了。男女的分別，是國家的重大禮節；卻由夫人來擾亂它，恐怕不可以吧？」
    english: In autumn, Ai Jiang arrived. The duke had the wives of the lineage presented to her with gifts of jade and silk. This was contrary to ritual. Yusun said, “Men’s gifts of introduction are jade and silk for the great and birds for the lesser, to display their rank. Women’s gifts are no more than hazelnuts, chestnuts, dates and dried meat, to express their respect. Now men and women use the same gifts, and there is no distinction. The distinction between men and women is a great principle of the state. Surely it will not do to confound it on the consort’s account?”
  - first: 003-279a.2
    last: 003-280a.1
    opening: 晉士蒍又
    vernacular: 晉國的士蒍又和公子們謀劃，讓他們殺了游氏的兩個兒子。士蒍告訴晉侯說：「行了。不出兩年，您一定沒有憂患了。」
    english: Shi Wei of Jin plotted with the princes again and had them kill two sons of the You family. He told the Marquis of Jin, “That will do. Within two years you will have nothing to worry about.”
