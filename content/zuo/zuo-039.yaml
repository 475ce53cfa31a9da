section: zuo-zhuang
title: {zh: 星隕如雨, en: Stars Fall Like Rain}
subtitle: {zh: 莊公七年, en: 'Duke Zhuang, year 7 (687 BCE)'}
aliases: [恆星不見, Xing Yun Ru Yu]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 公元前六八七年的一個夜晚，常見的星星隱沒，半夜流星紛落。這條經文常被認為是世界上最早的流星雨記錄之一。值得留意的是「如雨」二字：一般理解為像下雨一樣，《左傳》卻解作和雨一同落下，把「如」讀成了「而」。
  en: One night in 687 BCE the familiar stars vanished and meteors poured down, in what is often counted among the world’s earliest records of a meteor shower. Notice the phrase “like rain.” Most readers take it as a comparison, but the Zuo Tradition explains that the stars fell together with rain.
anthology: 四月的一個夜裡，天空亮得反常，平日熟悉的星星一顆也看不見。到了半夜，流星忽然紛紛墜落，密得像雨點一樣。魯國的史官記下了這一夜的干支。同年秋天又發大水，快收的麥子和剛出的禾苗都被沖壞了，好在還來得及補種黍稷，這一年的主糧總算沒有落空。
paragraphs:
  - first: 003-66a.2
    last: 003-70a.3
    opening: 七年春夫
    kind: annals
    vernacular: 七年春季，夫人姜氏在防地與齊侯相會。夏季四月辛卯日，夜裡，常見的星星看不見了。半夜，星星墜落像下雨一樣。秋季，發大水。麥子沒有收成，禾苗也被淹沒。冬季，夫人姜氏在穀地與齊侯相會。
    english: In the seventh year, in spring, the consort Lady Jiang met the Marquis of Qi at Fang. In summer, in the fourth month, on the day xinmao, at night, the regular stars were not visible. At midnight, stars fell like rain. In autumn, there was a great flood. There was no wheat and there were no seedlings. In winter, the consort Lady Jiang met the Marquis of Qi at Gu.
    readings:
      - {lemma: 見, pinyin: xiàn}
    variants:
      - lemma: 夜
        context: 夜恆
        kind: textual
        text: 昔
        witness: guliang
        note:
          zh: 《穀梁》作「昔」，解為從日落到星出的那段時間，比泛說「夜」更早。
          en: The Guliang has 昔 and explains it as the time from sunset until the stars appear, earlier than “night” in general.
      - lemma: 隕
        kind: textual
        text: 霣
        witness: gongyang
        note:
          zh: 《公羊》作「霣」，從「雨」，也是墜落的意思。
          en: The Gongyang writes “fall” as 霣, with the rain element.
  - first: 003-72a.2
    last: 003-75a.1
    opening: 七年春文
    vernacular: 七年春季，文姜在防地與齊侯相會，這是齊侯的意思。夏季，常見的星星看不見，是因為夜空明亮。「星隕如雨」，是說星星和雨一起落下。秋季，麥子沒有收成，禾苗被淹，但沒有妨害黍稷的收成。
    english: In the seventh year, in spring, Wen Jiang met the Marquis of Qi at Fang, at his wish. In summer, the regular stars were not visible because the night was bright. “Stars fell like rain” means that they fell together with rain. In autumn, there was no wheat and there were no seedlings, but the main grain crops were not harmed.
    readings:
      - {lemma: 見, pinyin: xiàn}
