section: zuo-zhao
title: {zh: 蔡墨論龍, en: Cai Mo on Dragons}
subtitle: {zh: 昭公二十九年, en: 'Duke Zhao, year 29 (513 BCE)'}
aliases: [豢龍氏, 劉累御龍, 五行之官, Cai Mo Lun Long]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 絳都郊外出現了龍，史官蔡墨說古時本有專門養龍的官，官職廢了，龍才不能活捉，並引《周易》的爻辭為證。他接著講述五行之官和社稷之神的來歷，保存了大量上古神話；所引爻辭不稱「初九」「九二」，也可見早期的讀法。
  en: When a dragon is sighted, a Jin scribe explains that there were once officials who raised them, and cites the dragon lines of the Zhouyi as proof that they were an everyday sight. His account of the five phase officers and the gods of soil and grain is a major source for early myth.
anthology: 有人看見了龍，魏獻子問蔡墨：龍從不被活捉，是因為最聰明嗎？蔡墨說：是人不聰明罷了。舜的時候有個董父會養龍，夏朝又有個劉累替孔甲養龍。後來死了一條，劉累偷偷做成肉醬獻上，孔甲吃了還想要，他就嚇跑了。每樣東西都要有專人用心照管，管水的官廢了，龍自然就不來了。
corrections:
  - {segment: 010-687a.9, old: 衹, new: 祇, reason: Standard form of 祇 (only).}
  - {segment: 010-692a.15, old: 甚, new: 其, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-693a.109, old: 暭, new: 皞, reason: The form used for this name in Zhao 17.}
  - {segment: 010-693a.88, old: ䷀, new: '', reason: Hexagram symbol; the name precedes it.}
  - {segment: 010-693a.89, old: ䷫, new: '', reason: Hexagram symbol; the name precedes it.}
  - {segment: 010-693a.92, old: ䷌, new: '', reason: Hexagram symbol; the name precedes it.}
  - {segment: 010-693a.94, old: ䷍, new: '', reason: Hexagram symbol; the name precedes it.}
  - {segment: 010-693a.96, old: （䷰）䷪, new: '', reason: Hexagram symbol; the name precedes it.}
  - {segment: 010-693a.98, old: ䷁, new: '', reason: Hexagram symbol; the name precedes it.}
  - {segment: 010-693a.101, old: ䷖, new: '', reason: Hexagram symbol; the name precedes it.}
  - {segment: 010-693a.45, old: 之, new: 之。, reason: Missing sentence break.}
retained:
  - {segment: 010-692a.1, text: 帷, reason: 帷 and 幃 are interchangeable.}
paragraphs:
  - first: 010-681a.2
    last: 010-685a.3
    opening: 二十有九
    kind: annals
    vernacular: 二十九年春季，昭公從乾侯回來，住在鄆邑。齊侯派高張來慰問昭公。昭公到晉國去，停留在乾侯。夏季四月庚子日，叔詣去世。秋季七月。冬季十月，鄆邑的百姓潰散。
    english: In the twenty-ninth year, in spring, the duke returned from Ganhou and resided at Yun. The Marquis of Qi sent Gao Zhang to console the duke. The duke went to Jin and stopped at Ganhou. In summer, in the fourth month, on the day gengzi, Shu Yi died. Autumn, the seventh month. In winter, in the tenth month, the people of Yun scattered.
    variants:
      - lemma: 詣
        kind: textual
        text: 倪
        witness: gongyang
        note:
          zh: 《公羊》《穀梁》經文都把叔詣的名字寫作「倪」。
          en: The Gongyang and the Guliang both write Shu Yi’s name as 倪.
      - lemma: 鄆
        context: 鄆潰
        kind: textual
        text: 運
        witness: gongyang
        note:
          zh: 《公羊》經文作「運潰」，民眾潰散的正是昭公流亡時寄居的鄆邑。
          en: The Gongyang’s Annals writes 運 for Yun, the exiled duke’s refuge, whose people now scattered.
  - first: 010-687a.2
    last: 010-688a.1
    opening: 二十九年
    vernacular: 二十九年春季，昭公從乾侯回來，住在鄆邑。齊侯派高張來慰問昭公，稱他為「主君」，那是對大夫的稱呼。子家子說：「齊國看不起國君了，國君只是在這裡自取其辱。」昭公就到乾侯去了。
    english: In the spring of the twenty-ninth year the duke returned from Ganhou and stayed at Yun. The Marquis of Qi sent Gao Zhang to console him, and he addressed him as “master,” like a grandee. Zijiazi said, “Qi looks down on you. You will only be humiliated here.” The duke went to Ganhou.
    readings:
      - {lemma: 祇, pinyin: zhǐ}
  - first: 010-688a.2
    last: 010-690a.1
    opening: 三月己卯
    vernacular: 三月己卯日，王都殺了召伯盈、尹氏固和原伯魯的兒子。尹固從楚國半路折回時，有個婦人在成周郊外遇見他，責備他說：「在國內就慫恿別人作亂，出走沒幾天又回來，這個人，難道還能活過三年嗎？」夏季五月庚寅日，王子趙車進入鄻地叛變，陰不佞打敗了他。
    english: 'In the third month, on the day jimao, the royal capital put to death Ying, Earl of Shao, Gu, lord of Yin, and the son of Lu, Earl of Yuan. When Yin Gu came back, a woman had met him in the outskirts of Zhou and reproached him: “At home he urges others to make trouble, and when he leaves he is back in a few days. Will this fellow last more than three years?” In summer, in the fifth month, on the day gengyin, Prince Zhaoju entered Lian and revolted. Yin Buning defeated him.'
    readings:
      - {lemma: 車, pinyin: jū, reason: {zh: 人名, en: A personal name}}
  - first: 010-690a.2
    last: 010-693a.1
    opening: 平子每歲
    vernacular: 季平子每年買馬，備齊隨從的衣服鞋子，送到乾侯去。昭公扣留了送馬的人，把馬賣掉，平子就不再送馬了。衛侯獻來自己駕車的馬，名叫啟服，牠掉進溝裡死了。昭公要給牠做棺材。子家子說：「隨從們都餓病了，請拿來給他們吃吧。」於是用帷幔把馬裹起來埋了。昭公賜給公衍一件羔皮袍，派他把龍紋的玉獻給齊侯，他把羔皮袍也一起獻上。齊侯很高興，把陽穀給了他。公衍、公為出生的時候，他們的母親一起搬到產房。公衍先出生。公為的母親說：「我們一起出來，請一起去報喜。」過了三天，公為出生。他的母親卻先去報告，公為就成了哥哥。昭公私下為得到陽穀而高興，又想起在魯國的往事，說：「是公為惹出了這場禍。況且後出生卻做了哥哥，欺騙得也太久了。」就廢了公為，立公衍為太子。
    english: Every year Pingzi bought horses, prepared clothes and shoes for the duke’s followers, and sent them to Ganhou. The duke seized the men who brought the horses and sold the animals, so no more were sent. The Marquis of Wey presented one of his own carriage horses, named Qifu, which fell in a ditch and died. The duke was going to make it a coffin. Zijiazi said, “Your followers are starving. Please let them eat it.” So it was wrapped in a curtain instead. The duke gave Gongyan a lambskin robe and sent him to present a dragon jade to the Marquis of Qi, and he presented the robe as well. The marquis was delighted and gave him Yanggu. When Gongyan and Gongwei were born, their mothers had gone into confinement together. Gongyan was born first. Gongwei’s mother said, “We came out together. Let us announce the births together.” Three days later Gongwei was born. His mother made her announcement first, and Gongwei became the elder. The duke was privately pleased about Yanggu, and thinking back on Lu, said, “It was Wuren, that is, Gongwei, who caused this disaster. Besides, he was born later and made the elder. The fraud has gone on long enough.” So he demoted him and made Gongyan heir.
    readings:
      - {lemma: 賈, pinyin: gǔ}
      - {lemma: 從, context: 具從, pinyin: zòng}
      - {lemma: 歸, context: 歸之, pinyin: kuì, reason: {zh: 通「饋」, en: 'For 饋: to send as a gift'}}
      - {lemma: 歸, context: 執歸, pinyin: kuì, reason: {zh: 通「饋」, en: 'For 饋: to send as a gift'}}
      - {lemma: 歸, context: 不歸, pinyin: kuì, reason: {zh: 通「饋」, en: 'For 饋: to send as a gift'}}
      - {lemma: 乘, pinyin: shèng}
      - {lemma: 為, context: 將為, pinyin: wèi}
      - {lemma: 從, context: 曰從, pinyin: zòng}
      - {lemma: 食, pinyin: sì}
  - first: 010-693a.2
    last: 010-693a.20
    opening: 秋龍見于
    vernacular: 秋季，有龍出現在絳都郊外。魏獻子問蔡墨說：「我聽說，動物中沒有比龍更聰明的，因為牠不能被活捉，所以說牠聰明，是真的嗎？」蔡墨回答說：「是人不聰明，不是龍聰明。古時候養龍，所以國家有豢龍氏，有御龍氏。」獻子說：「這兩家，我也聽說過，卻不知道他們的來歷，說的是什麼呢？」
    english: In autumn a dragon appeared in the outskirts of Jiang. Wei Xianzi asked Cai Mo, “I have heard that no creature is wiser than the dragon. It is called wise because it is never caught alive. Is that true?” He replied, “It is that men are not wise, not that dragons are. In antiquity they kept dragons, and so the state had a Dragon Rearer and a Dragon Driver.” Xianzi said, “I have heard of those two houses, but do not know their story. What was it?”
    readings:
      - {lemma: 見, pinyin: xiàn}
      - {lemma: 知, context: 知於, pinyin: zhì}
      - {lemma: 知, context: 知信, pinyin: zhì}
      - {lemma: 知, context: 知非, pinyin: zhì}
      - {lemma: 知, context: 知古, pinyin: zhì}
  - first: 010-693a.21
    last: 010-693a.54
    opening: 對曰昔有
    vernacular: 蔡墨回答說：「從前飂國的國君叔安，有個後代叫董父，非常喜歡龍，能瞭解龍的嗜好來餵養牠們，很多龍都到他那裡去，他就馴養龍，來服事帝舜，帝舜賜他姓董，氏叫豢龍，把他封在鬷川，鬷夷氏就是他的後代。所以帝舜氏世世代代有養龍的。到了夏朝的孔甲，順從天帝，天帝賜給他駕車的龍，黃河、漢水各兩條，各有一雌一雄。孔甲不會飼養，又沒有找到豢龍氏。陶唐氏衰落以後，後代有個劉累，向豢龍氏學習馴龍，來事奉孔甲，能夠餵養這些龍。夏王嘉獎他，賜氏叫御龍，用他代替豕韋的後代。一條雌龍死了，他偷偷做成肉醬給夏王吃。夏王吃了，不久又派人來要。他害怕，就遷到魯縣，范氏就是他的後代。」
    english: He replied, “Long ago Shu’an of Liu had a descendant called Dongfu, who loved dragons dearly. He could find out their tastes and give them food and drink, and many came to him. So he tamed and kept dragons in the service of Emperor Shun, who gave him the surname Dong and the lineage name Huanlong, Dragon Rearer, and enfeoffed him on the Zong River. The Zongyi are his descendants. Thus Shun’s house kept dragons for generations. Kongjia of Xia was obedient to the Lord on High, who gave him a team of dragons, two each from the Yellow River and the Han, a male and a female. Kongjia could not feed them and could not find a Dragon Rearer. After the house of Taotang declined, it had a descendant, Liu Lei, who learned dragon taming from the Dragon Rearers. He served Kongjia and was able to feed them. The Xia king commended him, gave him the lineage name Yulong, Dragon Driver, and put him in place of the descendants of Shiwei. One of the females died, and he secretly minced it and fed it to the king. The king enjoyed it and later sent for more. He was frightened and moved to the district of Lu. The Fans are his descendants.”
    readings:
      - {lemma: 父, pinyin: fǔ}
      - {lemma: 好, pinyin: hào}
      - {lemma: 耆, pinyin: shì}
      - {lemma: 飲, context: 以飲, pinyin: yìn}
      - {lemma: 食, context: 食之龍, pinyin: sì}
      - {lemma: 乘, pinyin: shèng}
      - {lemma: 食, context: 食而, pinyin: sì}
      - {lemma: 衰, pinyin: shuāi}
      - {lemma: 飲, context: 能飲, pinyin: yìn}
      - {lemma: 食, context: 食之夏, pinyin: sì}
      - {lemma: 食, context: 食夏, pinyin: sì}
  - first: 010-693a.55
    last: 010-693a.104
    opening: 獻子曰今
    vernacular: 獻子問：「現在為什麼沒有了？」蔡墨回答說：「每一種事物，都有管理它的官，官員研究管理的方法，早晚都想著它。一天失職，就有死罪。丟了官就沒有俸祿。官員長久地從事他的職業，他所管的東西才會來。如果廢棄了，那東西就潛伏起來，抑鬱而不能繁育。所以有掌管五行的官，這叫作五官，他們一起受賜姓氏，封為上公，死後被當作尊貴的神來祭祀。在社稷和五祀之中，受到尊崇供奉。木官之長叫句芒，火官之長叫祝融，金官之長叫蓐收，水官之長叫玄冥，土官之長叫后土。龍是水中的動物，水官廢棄了，所以龍不能被活捉。不然，《周易》裡就有：《乾》卦變為《姤》卦那一爻，說『潛伏的龍，不要施用』；變為《同人》那一爻，說『龍出現在田野』；變為《大有》那一爻，說『龍飛在天上』；變為《夬》那一爻，說『龍飛得過高，有悔恨』；全變為《坤》，說『出現一群龍，沒有為首的，吉利』；《坤》卦變為《剝》卦那一爻，說『龍在野外交戰』。如果不是早晚都見得到，誰能這樣描述牠們？」
    english: 'Xianzi asked, “Why are there none now?” He replied, “Every kind of thing has its officer, who studies its methods and thinks of it morning and evening. If he fails in his duty for one day, death overtakes him. If he loses his office, he does not eat. When an officer abides in his calling, his creatures come. If it is abandoned, they lie hidden, stifled, and do not breed. So there were officers of the five phases, called the five officers. They received surnames and lineage names, were enfeoffed as high dukes, and were worshiped as noble spirits. At the altars of soil and grain and the five sacrifices, it is they who are honored and served. The director of wood is Goumang, of fire Zhurong, of metal Rushou, of water Xuanming, and of earth Houtu. The dragon is a water creature. The water office has been abandoned, and so dragons are not caught alive. Otherwise, consider the Zhouyi. Where Qian changes to Gou, it says, ‘A submerged dragon: do not act.’ At Tongren, ‘A dragon appears in the field.’ At Dayou, ‘A flying dragon is in the sky.’ At Guai, ‘A dragon too high has regret.’ At Kun, ‘A flock of dragons appears without a head: good fortune.’ Where Kun changes to Bo, it says, ‘Dragons fight in the wilds.’ If they were not seen morning and evening, who could have described them?”'
    readings:
      - {lemma: 夫, pinyin: fú}
      - {lemma: 坻, pinyin: zhǐ}
      - {lemma: 見, context: 見誰, pinyin: xiàn}
    variants:
      - lemma: 蓐
        kind: textual
        text: 辱
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本把金神「蓐收」寫作「辱收」。
          en: The Shiwen records the metal god’s name spelled 辱收.
  - first: 010-693a.105
    last: 010-694a.1
    opening: 獻子曰社
    vernacular: 獻子問：「社稷和五祀，是哪一代的五官？」蔡墨回答說：「少皞氏有四個弟弟，叫重、該、脩、熙，能夠管理金、木和水。於是讓重做句芒，該做蓐收，脩和熙做玄冥，世世代代不失職，幫助窮桑氏成就功業，這是其中的三祀。顓頊氏有個兒子叫犂，做祝融；共工氏有個兒子叫句龍，做后土，這是其中的兩祀。后土就是社神；稷，是田官之長。烈山氏的兒子叫柱，做稷，夏朝以前祭祀他。周的始祖棄也做過稷，商朝以來祭祀他。」
    english: Xianzi asked, “Whose five officers are those of the altars and the five sacrifices?” He replied, “Shaohao had four younger brothers, Chong, Gai, Xiu and Xi, who were skilled with metal, wood and water. He made Chong Goumang, Gai Rushou, and Xiu and Xi Xuanming. For generations they did not fail in their duties, and they brought success to Qiongsang. These are three of the sacrifices. Zhuanxu had a son called Li, who was Zhurong. Gonggong had a son called Goulong, who was Houtu. These are the other two. Houtu is the god of soil. The god of grain was the director of fields. Lieshan had a son called Zhu, who was god of grain and was worshiped in Xia and before. Qi of Zhou was also god of grain, and has been worshiped since Shang.”
    readings:
      - {lemma: 重, context: 重曰, pinyin: chóng}
      - {lemma: 重, context: 重為, pinyin: chóng, reason: {zh: 人名, en: A personal name}}
    variants:
      - lemma: 烈
        kind: textual
        text: 厲
        witness: jingdian-shiwen
        note:
          zh: 《釋文》指出《禮記》作「厲山氏」，「烈」「厲」古音相近。
          en: The Shiwen notes that the Rites calls him Lishan, 厲山; the two words were close in sound.
