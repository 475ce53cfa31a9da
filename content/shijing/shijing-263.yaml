section: shijing-da-ya-dang
title: {zh: 常武, en: Enduring Martial Power}
aliases: [如雷如霆, 如江如漢, Chang Wu]
author: {zh: 召穆公（舊說）, en: Duke Mu of Shao (traditional attribution)}
translationSource: corpus/shijing/shijing268.txt
introduction:
  zh: 記周宣王親征徐國。《毛詩序》的傳統說法認為召穆公讚美宣王有常德以立武事，並藉此告誡；篇名二字不見於詩中。第五章連用飛鳥、江漢、高山、流水形容軍勢，最為有名；徐國一歸服，王立刻下令回師。
  en: King Xuan leads his armies against Xu. The Mao preface traditionally credits Duke Mu of Shao and finds a warning within the praise; the title does not occur in the poem. The fifth stanza likens the army to birds, rivers and mountains. Once Xu submits, the king simply says, go home.
anthology: 宣王命皇父整頓六軍，又叮囑將士：沿著淮水前進，不要久留，別誤了百姓的農事。大軍走得不慌不忙，徐國卻已像聽見了雷聲。一到淮水邊，將士們猛得像怒吼的老虎；隊伍動起來像飛，停下來像山，連綿不斷像大江。徐國終於前來歸順。王沒有多說，只下了一道命令：回去吧。
corrections:
  - {segment: 025-99a.3, old: 士，, new: 士。, reason: Verse punctuation.}
  - {segment: 025-99a.4, old: 祖；, new: 祖，, reason: Verse punctuation.}
  - {segment: 025-100a.3, old: 父：, new: 父。, reason: Verse punctuation.}
  - {segment: 025-100a.8, old: 處？, new: 處，, reason: Verse punctuation.}
  - {segment: 025-101a.4, old: 作：, new: 作，, reason: Verse punctuation.}
  - {segment: 025-102a.2, old: 武。, new: 武，, reason: Verse punctuation.}
  - {segment: 025-103a.2, old: 嘽。, new: 嘽，, reason: Verse punctuation.}
  - {segment: 025-104a.2, old: 塞。, new: 塞，, reason: Verse punctuation.}
translationCorrections:
  - {line: 75, old: the kings said, new: the king said, reason: Transcription error.}
paragraphs:
  - first: 025-99a.2
    last: 025-100a.1
    opening: 赫赫明明
    lines:
      - {last: 025-99a.3, translation: 8-9}
      - {last: 025-99a.5, translation: 10-11}
      - {last: 025-99a.7, translation: 12-13}
      - {last: 025-100a.1, translation: 14-15}
    vernacular: 多麼顯赫，多麼英明，王任命卿士。在太祖廟裡命令南仲，又命令太師皇父：「整頓我的六軍，修好我的兵器。要警惕，要戒備，去施恩給這南方各國。」
  - first: 025-100a.2
    last: 025-101a.1
    opening: 王謂尹氏
    lines:
      - {last: 025-100a.3, translation: 20-21}
      - {last: 025-100a.5, translation: 22-23}
      - {last: 025-100a.7, translation: 24-25}
      - {last: 025-101a.1, translation: 26-27}
    vernacular: 王告訴尹氏，去命令程伯休父：「把隊伍左右排開，告誡我的軍隊。沿著那淮水的岸邊，巡視這徐國的土地。不要停留，不要久駐，讓各種農事照常進行。」
    readings:
      - {lemma: 父, pinyin: fǔ}
      - {lemma: 行, pinyin: háng}
  - first: 025-101a.2
    last: 025-102a.1
    opening: 赫赫業業
    lines:
      - {last: 025-101a.3, translation: 32-33}
      - {last: 025-101a.6, translation: 34-36}
      - {last: 025-102a.1, translation: 37-39}
    vernacular: 多麼顯赫，多麼雄壯，威嚴的天子。王從容安穩地進軍，不遲緩，不遊蕩，徐國接連騷動。這聲勢震驚了徐國，像雷鳴，像霹靂，徐國上下震驚。
    variants:
      - lemma: 繹
        kind: textual
        text: 驛
        witness: jingdian-shiwen
        note:
          zh: 鄭玄把「繹」讀作「驛」，說是驛傳的消息使徐國驚動；毛傳解作陳列。
          en: 'Zheng Xuan reads 驛: news by relay post alarms Xu. Mao glosses 繹 as “in array.”'
  - first: 025-102a.2
    last: 025-103a.1
    opening: 王奮厥武
    lines:
      - {last: 025-102a.3, translation: 44-45}
      - {last: 025-102a.5, translation: 46-47}
      - {last: 025-102a.7, translation: 48-49}
      - {last: 025-103a.1, translation: 50-51}
    vernacular: 王奮發他的威武，像打雷，像發怒。派出他猛虎般的將領，吼聲像咆哮的老虎。在淮水的高岸上布陣屯兵，就地捉住大批俘虜。截斷那淮水的岸邊，那是王師駐紮的地方。
    readings:
      - {lemma: 闞, pinyin: hǎn}
      - {lemma: 敦, pinyin: tún, reason: {zh: 通「屯」, en: 'For 屯: to station'}}
    variants:
      - lemma: 鋪
        kind: textual
        text: 敷
        witness: jingdian-shiwen
        note:
          zh: 《韓詩》作「敷」，解作大；毛詩的「鋪」是布陣。
          en: The Han text has 敷, glossed “greatly.” Mao’s 鋪 is to deploy troops.
      - lemma: 敦
        kind: textual
        text: 屯
        witness: jingdian-shiwen
        note:
          zh: 鄭玄認為「敦」當作「屯」，即駐紮；《韓詩》則解作逼迫。
          en: Zheng Xuan emends to 屯, “to encamp.” The Han school explains 敦 as “to press.”
  - first: 025-103a.2
    last: 025-104a.1
    opening: 王旅嘽嘽
    lines:
      - {last: 025-103a.4, translation: 56-58}
      - {last: 025-103a.6, translation: 59-60}
      - {last: 025-104a.1, translation: 61-63}
    vernacular: 王的軍隊聲勢浩大，迅疾像鳥兒高飛，浩蕩像長江漢水。穩固像山的根基，奔騰像河的水流。連綿不斷，整整齊齊，不可測度，不可戰勝，大舉征討徐國。
  - first: 025-104a.2
    last: 025-105a.1
    opening: 王猶允塞
    lines:
      - {last: 025-104a.3, translation: 68-69}
      - {last: 025-104a.5, translation: 70-71}
      - {last: 025-104a.7, translation: 72-73}
      - {last: 025-105a.1, translation: 74-75}
    vernacular: 王的謀略實在周密，徐國已經來歸順。徐國已經會同，這是天子的功勞。四方已經平定，徐國前來朝見。徐國不再違抗，王說：「回去吧。」
    readings:
      - {lemma: 還, pinyin: xuán, reason: {zh: 通「旋」, en: 'For 旋: to return'}}
    variants:
      - lemma: 猶
        kind: textual
        text: 猷
        witness: shi-kao
        note:
          zh: 《韓詩外傳》引作「王猷允塞」，「猷」即謀略，「猶」是它的通假字。
          en: The Hanshi waizhuan quotes 猷, “plan,” for which 猶 is a loan.
