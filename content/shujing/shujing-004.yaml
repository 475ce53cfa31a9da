section: shujing-yu
title: {zh: 皋陶謨, en: The Counsels of Gao Yao}
aliases: [九德, 兢兢業業, 知人則哲, Gao Yao Mo]
introduction:
  zh: 「謨」是謀議。掌刑法的皋陶在舜的朝廷上與禹討論治國，把要點歸結為「知人」與「安民」，並列出考察人才的九種德行。留意九德都由兩種相反相成的品質組成，篇末又把上天的視聽歸到人民身上。
  en: At Shun’s court the judge Gao Yao tells Yu that government comes down to knowing people and giving them peace. Each of his nine virtues balances one quality with another that keeps it from excess. Near the end he locates the hearing and sight of Heaven in the people themselves.
anthology: 皋陶說，治理天下不過兩件事：認清人，安定百姓。禹嘆道，這連帝堯都覺得難。皋陶便教他一個辦法：看人要看實際做過的事，寬厚的是否也莊重，柔和的是否也有主見，剛強的是否也講道義。這樣的德行有九種，具備得越多，能擔的責任越大。官位不可虛設，因為做官是替天辦事，而天的耳目就是百姓的耳目。
corrections:
  - {segment: 004-1a.3, old: 曰若稽古，皋陶曰：, new: 曰若稽古皋陶，曰：, reason: Punctuation follows the sentence structure.}
  - {segment: 004-1a.9, old: 「都！慎厥身, new: 「都！慎厥身，, reason: Punctuation follows the sentence structure.}
  - {segment: 004-1a.10, old: 修，思永。, new: 修思永。, reason: Punctuation follows the sentence structure.}
  - {segment: 004-1a.13, old: 邇可遠, new: 邇可遠，, reason: Punctuation follows the sentence structure.}
  - {segment: 004-1a.52, old: 夙夜浚明，有家。, new: 夙夜浚明有家。, reason: Punctuation follows the sentence structure.}
  - {segment: 004-1a.66, old: 天工，人其代之。, new: 天工人其代之。, reason: Punctuation follows the sentence structure.}
  - {segment: 004-1a.92, old: 「予未有知思，, new: 「予未有知，思曰, reason: 'Received reading, as in sbck-shujing.'}
  - {segment: 004-1a.9, old: 身，, new: 身修，, reason: jingdian-shiwen marks the clause boundary after 修.}
  - {segment: 004-1a.10, old: 修思, new: 思, reason: jingdian-shiwen marks the clause boundary after 修.}
paragraphs:
  - first: 004-1a.3
    last: 004-1a.16
    opening: 曰若稽古皋
    vernacular: 考察古代的皋陶，他說：「切實履行德行，謀劃就會高明，輔臣就會和諧。」禹說：「是啊！該怎麼做呢？」皋陶說：「啊！要謹慎地修養自身，思慮要長遠。使九族敦厚有序，眾多賢明的人就會勉力輔佐，由近可以及遠，道理就在這裡。」禹拜謝這番善言，說：「是啊！」
    english: Examining antiquity, we find that Gao Yao said, “If the ruler truly follows his virtue, his counsels will be wise and his helpers in harmony.” Yu said, “Yes! How is that done?” Gao Yao said, “Ah! Let him be careful in cultivating himself, and think far ahead. Let him treat his nine branches of kin generously and in due order, and all the enlightened will strive to support him. The way from the near to the far lies in this.” Yu bowed at the good words and said, “Yes!”
  - first: 004-1a.17
    last: 004-1a.31
    opening: 皋陶曰都在
    vernacular: 皋陶說：「啊！關鍵在於了解人，在於安定百姓。」禹說：「唉！都要做到這樣，連帝堯也覺得困難。了解人就是明智，能任人以官；安定百姓就是仁惠，百姓會懷念他。能明智又仁惠，何必擔憂驩兜？何必遷走有苗？何必害怕花言巧語、滿臉討好的大奸人？」
    english: Gao Yao said, “Ah! It lies in knowing men and in giving the people peace.” Yu said, “Alas! To do all this was hard even for the emperor. One who knows men is wise and can put them in the right offices. One who gives the people peace is kind, and they cherish him. If one can be wise and kind, why worry about Huandou? Why remove the Miao? Why fear great flatterers with clever words and pleasing faces?”
  - first: 004-1a.32
    last: 004-1a.50
    opening: 皋陶曰都亦
    vernacular: 皋陶說：「啊！人的行為有九種德。說一個人有德，就要說出：他做了這件事、那件事。」禹說：「是哪九種？」皋陶說：「寬厚而莊重，柔和而能自立，老實而恭謹，有治事之才而敬慎，馴順而果毅，正直而溫和，簡易而方正，剛健而篤實，強勇而合於道義。表彰能長久保持這些德行的人，就吉利了！
    english: Gao Yao said, “Ah! In conduct there are nine virtues. When we say that a man has virtue, we should say that he did this and did that.” Yu said, “What are they?” Gao Yao said, “To be generous yet firm, mild yet independent, honest yet courteous, capable yet reverent, compliant yet resolute, upright yet gentle, easygoing yet scrupulous, hard yet sincere, strong yet just. Give distinction to those who show these constantly, and there will be good fortune!
  - first: 004-1a.51
    last: 004-1a.66
    opening: 日宣三德夙
    vernacular: 每天表現出其中三種德行，早晚恭敬勤勉，就能保有卿大夫的家。每天莊重地敬守六種德行，輔助政事，就能保有諸侯的國。天子把這些人一併接納，普遍任用，使具備九德的人都來任事，才俊都在官位，百官互相效法，各種職事都合時宜，順應五行四時，各項功業就能成就。不要讓諸侯學會安逸貪欲，要小心戒懼，因為一兩天之內就有上萬件事在萌發。不要使各種官職虛設，那是上天的職事，由人來代行。
    english: 'One who daily shows three of these virtues, diligent and clear from morning to night, can hold a noble house. One who daily and reverently observes six, assisting in affairs, can hold a state. Gather them all and employ them widely, so that all nine virtues are in service and the ablest hold office. Officials will learn from one another, and all their work will be timely; following the five seasonal phases, every undertaking will be achieved. Do not set the lords an example of ease and desire. Be wary and careful, for in a day or two ten thousand things take their start. Let no office be idly filled: the work is Heaven’s, and people do it in Heaven’s stead.'
    variants:
      - lemma: 僚
        kind: textual
        text: 寮
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「寮」，是表示同官的較古寫法。
          en: The Shiwen records 寮, an older spelling of the word for fellow officials.
    famousLines:
      - {lemma: 兢兢業業一日二日萬幾, english: 'Be wary and careful, for in a day or two ten thousand things take their start.'}
  - first: 004-1a.67
    last: 004-1a.84
    opening: 天敘有典敕
    vernacular: 上天規定了人倫的常法，我們要整飭這五種常法，使它們都敦厚啊！上天規定了尊卑的禮節，我們要遵用這五等禮節，使它們經常實行啊！君臣要同敬同恭，和諧同心啊！上天任命有德的人，用五等服飾分別表彰啊！上天討伐有罪的人，用五種刑罰分別懲處啊！政事要努力啊！要努力啊！上天的聽和看，來自我們人民的聽和看；上天的獎賞和懲罰，來自我們人民的獎賞和懲罰。天意和民意上下相通，要謹慎啊，擁有國土的君主！」
    english: 'Heaven has ordered the relationships: let us keep our five relationships and make all five strong! Heaven has ranked the rituals: let us follow our five rituals and keep them in use! Share in reverence, join in respect, and be of one heart! Heaven appoints the virtuous: there are five robes for five distinctions! Heaven chastises the guilty: there are five punishments for five uses! In the business of government, strive! Strive! Heaven hears and sees as our people hear and see; Heaven honors and overawes as our people honor and overawe. Above and below are connected. Be reverent, you who hold lands!”'
    variants:
      - lemma: 有庸
        kind: textual
        text: 五庸
        witness: jingdian-shiwen
        note:
          zh: 馬融本作「五庸」，與上下文的「五惇」「五章」「五用」句式一致。
          en: Ma Rong’s text has “five uses,” matching the pattern of fives in the neighboring sentences.
      - lemma: 章
        kind: textual
        text: 彰
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「五彰」，偏重表彰；作「章」則也可以解作禮服上的紋章。
          en: The Kaowen’s old copy has 彰, “to display.” The received 章 can also mean the emblems on the robes.
      - lemma: 威
        kind: textual
        text: 畏
        witness: qijing-kaowen
        note:
          zh: 《考文》古本作「明畏」，與上半句用字相同；「畏」「威」古時通用。
          en: The Kaowen’s old copy has 畏, as in the first half of the sentence. The two characters were once interchangeable.
    famousLines:
      - {lemma: 天聰明自我民聰明, english: Heaven hears and sees as our people hear and see.}
  - first: 004-1a.85
    last: 004-1a.93
    opening: 皋陶曰朕言
    vernacular: 皋陶說：「我的話順乎道理，可以付諸實行。」禹說：「是啊！你的話實行起來可以見到功效。」皋陶說：「我並沒有什麼見識，只是想著不斷輔佐，助成治道罷了！」
    english: Gao Yao said, “My words accord with reason and can be put into practice.” Yu said, “Yes! Put into practice, your words will bear results.” Gao Yao said, “I have no knowledge of my own. I think only of helping and helping to complete the work!”
