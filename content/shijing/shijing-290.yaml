section: shijing-zhou-song
title: {zh: 載芟, en: Clearing the Fields}
aliases: [振古如茲, 邦家之光, Zai Shan]
translationSource: corpus/shijing/shijing295.txt
introduction:
  zh: 這是《周頌》最長的一篇，從除草墾地一直寫到收穫、釀酒、祭祖。《毛詩序》的傳統說法是春天天子親耕籍田、向社稷祈求豐年的樂歌。留意「千耦其耘」的集體勞動場面，以及幼苗出土時一連串的疊字。
  en: The longest of the Zhou Hymns follows the farming year from clearing brush to brewing for the ancestors. The Mao preface traditionally assigns it to the spring plowing of the royal field and prayers at the altars of soil and grain. Notice the crowds of workers and the pause for their meal.
anthology: 春天，上千對農人下田除草翻土，家長帶著兒子，幫工也都來了。婦女送飯到田頭，大家吃得一片聲響。種子含著生機落進土裡，嫩芽接連冒出，禾苗越長越齊。到了秋天，糧食堆得數也數不清，釀成香噴噴的酒，先獻給祖先，再奉給老人。這樣的光景不只此地有，也不只今年有，自古就是如此。
paragraphs:
  - first: 028-19a.2
    last: 028-20a.1
    opening: 載芟載柞
    lines:
      - {last: 028-19a.3, translation: 14-15}
      - {last: 028-19a.5, translation: 16-17}
      - {last: 028-19a.8, translation: 18-20}
      - {last: 028-19a.11, translation: 21-23}
      - {last: 028-19a.13, translation: 24-25}
      - {last: 028-19a.15, translation: 26-27}
      - {last: 028-19a.17, translation: 28-29}
      - {last: 028-19a.19, translation: 30-31}
      - {last: 028-19a.22, translation: 32-34}
      - {last: 028-19a.25, translation: 35-37}
      - {last: 028-19a.27, translation: 38-39}
      - {last: 028-19a.29, translation: 40-41}
      - {last: 028-20a.1, translation: 42-44}
    vernacular: 割去野草，砍掉雜樹，耕過的土地鬆鬆散散。上千對農人一起除草，有的去低濕的田裡，有的去田間的小路。家長和長子來了，次子和眾子弟來了，強壯的幫手和雇工也來了。大家吃著送來的飯，一片聲響；丈夫憐愛自己的妻子，妻子依傍著自己的丈夫。犁頭十分鋒利，先從向陽的田地耕起。播下各種穀物，粒粒種子飽含生機。嫩芽接連不斷地破土，先長出的苗格外茁壯。禾苗整齊茂盛，鋤草鋤得細細密密。收割的人成群結隊，糧堆結結實實，多得成萬成億，數也數不清。釀成清酒和甜酒，進獻給歷代祖父祖母，用來備辦各種禮儀。酒食香氣濃郁，是國家的榮光。酒味像花椒般芬芳，使老人得到安養。不只此地才有這樣的豐收，不只今年才有這樣的景象，自古以來就是如此。
    readings:
      - {lemma: 柞, pinyin: zé, reason: {zh: 《釋文》音側伯反，指砍除樹木，不是樹名。, en: 'The Shiwen’s spelling gives zé, “to fell trees,” not the name of the oak.'}}
      - {lemma: 澤澤, pinyin: shì shì, reason: {zh: 通「釋」, en: 'For 釋: loosened'}}
    variants:
      - lemma: 驛驛
        kind: textual
        text: 繹繹
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記《爾雅》作「繹繹」，解作生長；「繹」有連續之義，正合幼苗接連出土。
          en: The Shiwen notes 繹繹, “sprouting,” in the Erya. Its sense of an unbroken series suits shoots coming up one after another.
      - lemma: 麃
        kind: textual
        text: 穮
        witness: jingdian-shiwen
        note:
          zh: 《說文》作「穮」，從禾，指在禾苗間鋤草；今本的「麃」是借字。
          en: The Shuowen has 穮, with the grain radical, “to hoe between the rows.” The received 麃 is a loan for it.
      - lemma: 椒
        kind: textual
        text: 俶
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記沈重作「俶」，認為「椒」是誤字，因為這裡說酒香，與花椒無關；陸德明仍以「椒」為正文。
          en: The Shiwen reports that Shen Zhong read 俶 and called 椒 an error, since the fragrance is of wine, not pepper. Lu Deming keeps 椒 as his text.
