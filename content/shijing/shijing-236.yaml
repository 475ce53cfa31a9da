section: shijing-da-ya-wen-wang
title: {zh: 大明, en: Great Brightness}
aliases: [天作之合, 小心翼翼, 文定, 牧野之戰, Da Ming]
translationSource: corpus/shijing/shijing241.txt
introduction:
  zh: 周人的開國史詩之一，從王季娶大任、文王娶大姒，寫到武王在牧野克商。《毛詩序》的傳統說法認為文王有明德，所以上天又命武王。大半篇幅寫兩次婚姻，決戰只用兩章；「天作之合」「小心翼翼」都出於此。
  en: One of Zhou’s founding epics runs through two royal marriages to the victory at Muye. The Mao preface traditionally says Heaven renewed its charge to King Wu because of King Wen’s virtue. Mothers receive more space than the battle, which ends in a single clear morning.
anthology: 大任從殷商那邊嫁到周，生下了小心謹慎的文王。上天又給文王配了莘國的女兒，他把船連成浮橋，親自到渭水去迎，後來生下武王。到了牧野那一天，商的軍隊密得像樹林，誓師的話只有一句：上帝看著你們，不要有二心。太公望像鷹一樣衝了出去，一個早晨，天下就清明了。
corrections:
  - {segment: 023-14a.3, old: 商，, new: 商。, reason: Verse punctuation.}
  - {segment: 023-15a.2, old: 王。, new: 王，, reason: Verse punctuation.}
  - {segment: 023-16a.5, old: 合：, new: 合。, reason: Verse punctuation.}
  - {segment: 023-18a.1, old: 光？, new: 光。, reason: Verse punctuation.}
  - {segment: 023-19a.5, old: 興：, new: 興。, reason: Verse punctuation.}
  - {segment: 023-20a.5, old: 父。, new: 父，, reason: Verse punctuation.}
translationCorrections:
  - {line: 19, old: And because his wife, new: And became his wife, reason: Transcription error.}
paragraphs:
  - first: 023-13a.2
    last: 023-13a.7
    opening: 明明在下
    lines:
      - {last: 023-13a.3, translation: 7-8}
      - {last: 023-13a.5, translation: 9-10}
      - {last: 023-13a.7, translation: 11-12}
    vernacular: 光明的德行在人間，顯赫的天命在天上。上天難以一味信賴，做王實在不容易。殷的嫡子本居天子之位，上天卻使他不能再擁有四方。
    readings:
      - {lemma: 適, pinyin: dí}
  - first: 023-14a.2
    last: 023-14a.9
    opening: 摯仲氏任
    lines:
      - {last: 023-14a.3, translation: 16-17}
      - {last: 023-14a.5, translation: 18-19}
      - {last: 023-14a.7, translation: 20-21}
      - {last: 023-14a.9, translation: 22-23}
    vernacular: 摯國任家的二女兒，從那殷商的地方，嫁到周國來，在周京做了新婦。她同王季一起，只做合乎德行的事。大任有了身孕，生下這位文王。
    readings:
      - {lemma: 任, context: 任自, pinyin: rén, reason: {zh: 姓氏, en: A surname}}
  - first: 023-15a.2
    last: 023-15a.7
    opening: 維此文王
    lines:
      - {last: 023-15a.3, translation: 27-28}
      - {last: 023-15a.5, translation: 29-30}
      - {last: 023-15a.7, translation: 31-32}
    vernacular: 就是這位文王，小心謹慎，恭恭敬敬。光明地事奉上帝，招來許多福。他的德行正直不邪，因此得到四方各國的歸附。
  - first: 023-16a.2
    last: 023-16a.9
    opening: 天監在下
    lines:
      - {last: 023-16a.3, translation: 36-37}
      - {last: 023-16a.5, translation: 38-39}
      - {last: 023-16a.7, translation: 40-41}
      - {last: 023-16a.9, translation: 42-43}
    vernacular: 上天監察著人間，天命已經落在周的身上。文王即位之初，上天給他配成婚姻。那女子在洽水的北面，在渭水的岸邊。文王要行婚禮，大國正有一位姑娘。
    readings:
      - {lemma: 洽, pinyin: hé, reason: {zh: 地名, en: A place name}}
  - first: 023-17a.2
    last: 023-18a.1
    opening: 大邦有子
    lines:
      - {last: 023-17a.3, translation: 47-48}
      - {last: 023-17a.5, translation: 49-50}
      - {last: 023-18a.1, translation: 51-52}
    vernacular: 大國有一位姑娘，好比天上的少女。用聘禮定下這吉祥的婚事，文王親自到渭水迎娶。把船連起來作橋梁，那光彩多麼顯耀。
    readings:
      - {lemma: 迎, pinyin: yìng}
      - {lemma: 不, pinyin: pī, reason: {zh: 通「丕」, en: 'For 丕: greatly'}}
    variants:
      - lemma: 俔
        kind: textual
        text: 磬
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記韓詩作「磬」，解為譬如，說她好比天帝的妹妹。
          en: 'The Shiwen gives 磬, glossed “like,” for the Han school: she is like Heaven’s younger sister.'
  - first: 023-18a.2
    last: 023-18a.9
    opening: 有命自天
    lines:
      - {last: 023-18a.4, translation: 56-58}
      - {last: 023-18a.7, translation: 59-61}
      - {last: 023-18a.9, translation: 62-63}
    vernacular: 有命令從天而降，命令這位文王，在周國，在京城。繼承大任的是莘國的女子，這位長女嫁了過來，得天厚愛，生下武王。上天保佑他，命令他，協同諸侯討伐大商。
  - first: 023-19a.2
    last: 023-20a.1
    opening: 殷商之旅
    lines:
      - {last: 023-19a.3, translation: 67-68}
      - {last: 023-19a.5, translation: 69-70}
      - {last: 023-20a.1, translation: 71-72}
    vernacular: 殷商的軍隊，聚集得像樹林一樣。武王在牧野誓師：「只有我們將要興起。上帝正看著你們，你們不要懷有二心。」
    readings:
      - {lemma: 會, pinyin: kuài, reason: {zh: 通「旝」, en: 'For 旝: a banner'}}
      - {lemma: 女, pinyin: rǔ}
    variants:
      - lemma: 會
        kind: textual
        text: 旝
        witness: shi-kao
        note:
          zh: 《說文》引作「其旝如林」，「旝」是軍旗，一說是發石的器械；毛詩的「會」是聚集。
          en: The Shuowen quotes 旝, a battle flag or, some say, a catapult. Mao’s 會 is simply “gathered.”
  - first: 023-20a.2
    last: 023-21a.1
    opening: 牧野洋洋
    lines:
      - {last: 023-20a.4, translation: 76-78}
      - {last: 023-20a.7, translation: 79-81}
      - {last: 023-21a.1, translation: 82-83}
    vernacular: 牧野多麼寬廣，檀木的戰車多麼鮮明，四匹紅身白腹的馬多麼強壯。太師尚父，就像雄鷹飛揚，輔佐那武王。縱兵進擊大商，會戰的那個早晨，天下就清明了。
    readings:
      - {lemma: 涼, pinyin: liàng, reason: {zh: 通「亮」, en: 'For 亮: to assist'}}
      - {lemma: 朝, pinyin: zhāo}
    variants:
      - lemma: 涼
        kind: textual
        text: 亮
        witness: jingdian-shiwen
        note:
          zh: 《韓詩》作「亮」，解作輔助；毛詩的「涼」是借字。
          en: The Han text has 亮, “to assist,” for which Mao’s 涼 is a loan.
