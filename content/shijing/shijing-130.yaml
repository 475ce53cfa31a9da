section: shijing-qin-feng
title: {zh: 終南, en: Mount Zhongnan}
aliases: [顏如渥丹, Zhong Nan]
translationSource: corpus/shijing/shijing131.txt
introduction:
  zh: 一位身穿諸侯禮服的君主來到終南山下。《毛詩序》的傳統說法認為秦襄公取得周的舊地，大夫作詩既讚美又勸誡他。山有佳木，人有盛服，彼此相稱；「其君也哉」一句，像是讚歎，也像是在打量這位新主人。
  en: A ruler in full regalia arrives at the Zhongnan hills. The Mao preface traditionally says Duke Xiang of Qin, newly granted the old Zhou lands, is being both praised and admonished. “Is he not a ruler!” can sound like admiration or like the appraisal of new subjects.
anthology: 終南山上有楸樹，有梅樹，也有寬平的山坳，這一帶原是周人的故土。如今秦君來了，狐裘外罩著錦衣，臉色紅潤得像塗了丹砂，走起路來佩玉鏘鏘。當地的人望著他，低聲說：倒真像個國君的樣子。於是向他祝壽，也盼他到老都別忘了自己的責任。
corrections:
  - {segment: 011-29a.1, old: 不亡, new: 不忘, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
  - {segment: 011-28a.1, old: 哉。, new: 哉！, reason: Verse punctuation.}
paragraphs:
  - first: 011-27a.2
    last: 011-28a.1
    opening: 終南何有
    lines:
      - {last: 011-27a.3, translation: 7-8}
      - {last: 011-27a.5, translation: 9-10}
      - {last: 011-28a.1, translation: 11-12}
    vernacular: 終南山上有什麼？有山楸，有梅樹。君子來到這裡，穿著錦衣和狐裘。臉色紅潤得像塗了丹砂，真是一位國君啊！
    variants:
      - lemma: 丹
        kind: textual
        text: 沰
        witness: jingdian-shiwen
        note:
          zh: 《韓詩》作「沰」，即赭色；毛詩的「丹」是朱砂的紅色。
          en: The Han text has 沰, red ocher, where Mao has cinnabar.
  - first: 011-28a.2
    last: 011-29a.1
    opening: 終南何有
    lines:
      - {last: 011-28a.3, translation: 16-17}
      - {last: 011-28a.5, translation: 18-19}
      - {last: 011-29a.1, translation: 20-21}
    vernacular: 終南山上有什麼？有山角，有寬平的地方。君子來到這裡，穿著青黑花紋的上衣和彩繡的下裳。佩玉鏘鏘作響，願他長壽，永不被人忘記。
    variants:
      - lemma: 紀
        kind: textual
        text: 屺
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「屺」，指山；毛傳把「紀」解作山基。
          en: The Shiwen records 屺, a kind of hill. Mao explains 紀 as the mountain’s base.
