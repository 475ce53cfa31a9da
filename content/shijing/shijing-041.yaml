section: shijing-bei-feng
title: {zh: 北風, en: The North Wind}
aliases: [攜手同行, Bei Feng]
translationSource: corpus/shijing/shijing042.txt
introduction:
  zh: 在風雪中呼喚同伴一起逃走。《毛詩序》的傳統說法認為衛國政治暴虐，百姓相攜離去。風雪象徵危亂，末章的赤狐、黑烏被解作滿眼都是一樣的惡人；每章結尾催問還能再遲疑嗎，節奏十分急迫。
  en: In wind and snow, someone calls on friends to flee together. The Mao preface traditionally says the people of Wey were escaping a cruel government. Red foxes and black crows suggest that all in power are alike, and the refrain allows no more delay.
anthology: 北風颳得刺骨，大雪下得漫天遍野。這個國家已經待不下去了：紅的沒有一隻不是狐狸，黑的沒有一隻不是烏鴉，換了誰當權都一樣。有人敲開朋友的門，說：你要是真同我好，就拉著我的手，上同一輛車走吧。還猶豫什麼？再晚就來不及了。
corrections:
  - {segment: 003-109a.6, old: 邪？, new: 邪，, reason: Verse punctuation.}
  - {segment: 003-110a.6, old: 邪？, new: 邪，, reason: Verse punctuation.}
  - {segment: 003-111a.6, old: 邪？, new: 邪，, reason: Verse punctuation.}
paragraphs:
  - first: 003-109a.2
    last: 003-110a.1
    opening: 北風其涼
    lines:
      - {last: 003-109a.3, translation: 7-8}
      - {last: 003-109a.5, translation: 9-10}
      - {last: 003-110a.1, translation: 11-12}
    vernacular: 北風吹得多麼寒涼，大雪下得紛紛揚揚。愛護我、同我要好的人，手拉著手一起上路吧。還能慢吞吞地遲疑嗎？事情已經很緊急了！
    readings:
      - {lemma: 好, pinyin: hào}
      - {lemma: 行, pinyin: háng}
      - {lemma: 邪, pinyin: xú, reason: {zh: 通「徐」, en: 'For 徐: slow'}}
      - {lemma: 且, pinyin: jū}
    variants:
      - lemma: 邪
        kind: textual
        text: 徐
        witness: jingdian-shiwen
        note:
          zh: 《釋文》說《爾雅》作「徐」，可知「邪」是遲緩，不是邪惡。
          en: The Shiwen notes 徐 in the Erya, showing that the word means “slow,” not “wicked.”
  - first: 003-110a.2
    last: 003-111a.1
    opening: 北風其喈
    lines:
      - {last: 003-110a.3, translation: 16-17}
      - {last: 003-110a.5, translation: 18-19}
      - {last: 003-111a.1, translation: 20-21}
    vernacular: 北風吹得多麼急驟，大雪下得漫天飛舞。愛護我、同我要好的人，手拉著手一起投奔別處吧。還能慢吞吞地遲疑嗎？事情已經很緊急了！
    readings:
      - {lemma: 好, pinyin: hào}
      - {lemma: 邪, pinyin: xú, reason: {zh: 通「徐」, en: 'For 徐: slow'}}
      - {lemma: 且, pinyin: jū}
  - first: 003-111a.2
    last: 003-112a.1
    opening: 莫赤匪狐
    lines:
      - {last: 003-111a.3, translation: 25-26}
      - {last: 003-111a.5, translation: 27-28}
      - {last: 003-112a.1, translation: 29-30}
    vernacular: 沒有紅的不是狐狸，沒有黑的不是烏鴉。愛護我、同我要好的人，手拉著手同坐一輛車吧。還能慢吞吞地遲疑嗎？事情已經很緊急了！
    readings:
      - {lemma: 好, pinyin: hào}
      - {lemma: 邪, pinyin: xú, reason: {zh: 通「徐」, en: 'For 徐: slow'}}
      - {lemma: 且, pinyin: jū}
