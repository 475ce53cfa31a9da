section: shijing-zhou-song
title: {zh: 噫嘻, en: 'Ah, King Cheng'}
aliases: [十千維耦, 播厥百穀, Yi Xi]
translationSource: corpus/shijing/shijing282.txt
introduction:
  zh: 春耕開始時，號令農官率領農夫播種。《毛詩序》的傳統說法認為是春夏向上帝祈穀的樂歌。「耦」是兩人並肩而耕；方圓三十里、上萬人同時下田的場面，常被用來討論西周的農業制度，「私」字究竟指什麼也頗有爭議。
  en: At the start of plowing, officers are told to lead the farmers out. The Mao preface traditionally calls it a prayer for grain. Its picture of ten thousand people working in pairs across thirty li is much cited in debates about Western Zhou agriculture.
anthology: 成王已經向神明禱告過了，現在輪到人來出力。他對農官們說：帶上這些農夫，把各樣種子都播下去。動作要快，把你們的田全翻開，三十里方圓，一塊也別落下。號令傳開，田野上兩個人一對，兩個人一對，一萬人同時踩下了耒耜，一直排到天邊。
corrections:
  - {segment: 027-7a.2, old: 嘻、成王。, new: 嘻成王，, reason: Verse punctuation.}
  - {segment: 027-7a.7, old: 里；, new: 里。, reason: Verse punctuation.}
paragraphs:
  - first: 027-7a.2
    last: 027-8a.1
    opening: 噫嘻成王
    lines:
      - {last: 027-7a.3, translation: 8-9}
      - {last: 027-7a.5, translation: 10-11}
      - {last: 027-7a.7, translation: 12-13}
      - {last: 027-8a.1, translation: 14-15}
    vernacular: 啊，成王，已經誠心地向神明禱告過了。率領這些農夫，去播種各種穀物。趕快開墾你們的私田，把方圓三十里都耕完。都來從事你們的耕作，一萬人兩兩並肩耕種。
    readings:
      - {lemma: 假, pinyin: gé, reason: {zh: 通「格」, en: 'For 格: to reach'}}
    variants:
      - lemma: 假
        kind: loan
        text: 格
        note:
          zh: 「假」通「格」，意為到達；「昭假」指誠意上達於神。
          en: '假 stands for 格, “to reach”: his devotion has reached the spirits.'
      - lemma: 率
        kind: textual
        text: 帥
        witness: shi-kao
        note:
          zh: 《詩攷》記韓詩作「帥時農夫」，同是率領的意思。
          en: The Shikao gives 帥 for the Han school, likewise “to lead” the farmers.
      - lemma: 駿
        kind: textual
        text: 浚
        witness: sbck-shijing
        note:
          zh: 此本所附《釋文》記別本作「浚」。毛傳解此字為大，鄭玄解為迅速。
          en: The Shiwen note in this edition records 浚 in another copy. Mao understands “greatly,” Zheng Xuan “quickly.”
