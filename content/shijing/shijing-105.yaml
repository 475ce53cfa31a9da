section: shijing-qi-feng
title: {zh: 載驅, en: Driving at Speed}
aliases: [魯道有蕩, Zai Qu]
translationSource: corpus/shijing/shijing106.txt
introduction:
  zh: 華麗的車馬在齊魯之間的大道上疾馳，車中的齊國女子神態自若。《毛詩序》的傳統說法認為諷刺齊襄公公然與文姜相會。四章都說道路平坦，又寫滿路行人，眾目睽睽而毫無顧忌，譏刺就在這對照之中。
  en: A fine carriage races along the open road between Lu and Qi, its passenger perfectly at ease. The Mao preface traditionally connects it with Duke Xiang’s meetings with his sister Wen Jiang. The poem merely notes how level the road is and how many people are watching.
anthology: 車輪聲老遠就傳來了。竹蓆的車簾，朱紅的皮篷，四匹一色的黑馬，誰都認得那是文姜的車，誰也都知道她趕去見的是什麼人。汶水滾滾地流，大路上行人成群，她卻天沒黑就動了身，一路上高高興興，東遊西逛，連簾子都懶得遮嚴一些。
paragraphs:
  - first: 008-57a.2
    last: 008-57a.5
    opening: 載驅薄薄
    lines:
      - {last: 008-57a.3, translation: 7-8}
      - {last: 008-57a.5, translation: 9-10}
    vernacular: 車馬奔馳，聲音急促，竹蓆做車簾，紅皮做車篷。魯國的道路平坦，齊國的女兒傍晚就出發。
  - first: 008-58a.2
    last: 008-58a.5
    opening: 四驪濟濟
    lines:
      - {last: 008-58a.3, translation: 14-15}
      - {last: 008-58a.5, translation: 16-17}
    vernacular: 四匹黑馬多麼整齊，垂下的韁繩多麼柔軟。魯國的道路平坦，齊國的女兒和樂自得。
  - first: 008-59a.2
    last: 008-59a.5
    opening: 汶水湯湯
    lines:
      - {last: 008-59a.3, translation: 21-22}
      - {last: 008-59a.5, translation: 23-24}
    vernacular: 汶水浩浩蕩蕩，路上的行人熙熙攘攘。魯國的道路平坦，齊國的女兒自在往來。
  - first: 008-60a.2
    last: 008-60a.5
    opening: 汶水滔滔
    lines:
      - {last: 008-60a.3, translation: 28-29}
      - {last: 008-60a.5, translation: 30-31}
    vernacular: 汶水滔滔奔流，路上的行人成群結隊。魯國的道路平坦，齊國的女兒任意遊逛。
    variants:
      - lemma: 敖
        kind: textual
        text: 遨
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「遊遨」，可知「敖」是遊逛，不是傲慢。
          en: The Kaowen’s old copy has 遨, showing that 敖 means roaming, not arrogance.
