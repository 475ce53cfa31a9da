section: shijing-xiao-ya-lu-ming
title: {zh: 天保, en: Heaven Protects You}
aliases: [天保九如, 壽比南山, 日升月恆, Tian Bao]
translationSource: corpus/shijing/shijing167.txt
introduction:
  zh: 臣下向君王祝福的樂歌。《毛詩序》的傳統說法認為君能禮待臣下，臣下便把美名歸於君上，作為回報。前三章說上天賜福，後三章說祖先賜福；第三章與末章共用九個「如」字，後世因此以「九如」祝壽。
  en: Ministers bless their king. The Mao preface traditionally treats this as their answer to the feasting songs before it. Heaven’s gifts fill three stanzas and the ancestors’ three more; its nine comparisons, from hills and rivers to moon and pine, became a standard birthday wish.
anthology: 宴會將盡，群臣起身向君王祝頌：上天保佑您，要給您的福多得日子都不夠用；祖先享了四時的祭祀，也傳話賜您萬壽。百姓很樸實，天天有吃有喝，就都感念您的恩德。願您像漸漸圓滿的月亮，像剛剛升起的太陽，像南山那樣不崩不損，像松柏那樣新葉接著舊葉，永遠常青。
corrections:
  - {segment: 016-48a.3, old: 享，, new: 享。, reason: Verse punctuation.}
translationCorrections:
  - {line: 8, old: securtiy, new: security, reason: Misspelling.}
paragraphs:
  - first: 016-45a.2
    last: 016-46a.1
    opening: 天保定爾
    lines:
      - {last: 016-45a.3, translation: 7-8}
      - {last: 016-45a.5, translation: 9-10}
      - {last: 016-46a.1, translation: 11-12}
    vernacular: 上天保佑您，使您安定，而且十分穩固。使您確實富厚，哪一樣福不賜給您？使您多多受益，沒有一樣不豐盛。
    readings:
      - {lemma: 單, pinyin: dān}
      - {lemma: 除, pinyin: zhù}
  - first: 016-46a.2
    last: 016-47a.1
    opening: 天保定爾
    lines:
      - {last: 016-46a.3, translation: 16-17}
      - {last: 016-46a.5, translation: 18-19}
      - {last: 016-47a.1, translation: 20-21}
    vernacular: 上天保佑您，使您安定，使您享有福祿。一切沒有不合宜的，承受上天的種種恩賜。降給您久遠的福，只怕日子不夠用。
  - first: 016-47a.2
    last: 016-48a.1
    opening: 天保定爾
    lines:
      - {last: 016-47a.3, translation: 25-26}
      - {last: 016-47a.5, translation: 27-28}
      - {last: 016-48a.1, translation: 29-30}
    vernacular: 上天保佑您，使您安定，沒有一樣不興旺。像高山，像土山，像山岡，像丘陵。像江河正滾滾而來，沒有一樣不增長。
  - first: 016-48a.2
    last: 016-49a.1
    opening: 吉蠲為饎
    lines:
      - {last: 016-48a.3, translation: 34-35}
      - {last: 016-48a.5, translation: 36-37}
      - {last: 016-49a.1, translation: 38-39}
    vernacular: 選好吉日，齋戒潔淨，備辦酒食，用來孝敬祖先。夏祭、春祭、冬祭、秋祭，獻給先公先王。先君傳話說：「賜給你，萬年長壽，沒有止境。」
    readings:
      - {lemma: 饎, pinyin: chì}
    variants:
      - lemma: 吉
        kind: textual
        text: 絜
        witness: shi-kao
        note:
          zh: 《詩攷》據《周禮》疏等引作「絜蠲」，兩字都指潔淨；毛詩的「吉」多了擇吉的意思。
          en: The Shikao cites 絜, so that both words mean “purified.” Mao’s 吉 adds the choosing of a lucky day.
      - lemma: 禴
        kind: textual
        text: 礿
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「礿」，與「禴」是同一種夏祭的兩種寫法。
          en: The Shiwen records 礿, another way to write the name of the summer sacrifice.
  - first: 016-49a.2
    last: 016-50a.1
    opening: 神之弔矣
    lines:
      - {last: 016-49a.3, translation: 43-44}
      - {last: 016-49a.5, translation: 45-46}
      - {last: 016-50a.1, translation: 47-48}
    vernacular: 神靈降臨了，贈給您許多福。人民多麼質樸，每天只求吃飽喝足。所有的民眾和百官，普遍感化於您的德行。
    readings:
      - {lemma: 弔, pinyin: dì}
  - first: 016-50a.2
    last: 016-51a.1
    opening: 如月之恆
    lines:
      - {last: 016-50a.3, translation: 52-53}
      - {last: 016-50a.5, translation: 54-55}
      - {last: 016-51a.1, translation: 56-57}
    vernacular: 像上弦的月亮漸滿，像太陽剛剛升起。像南山一樣長壽，不虧損，不崩塌。像松柏一樣茂盛，沒有不接續著您的。
    readings:
      - {lemma: 恆, pinyin: gèng}
    famousLines:
      - {lemma: 如月之恆如日之升如南山之壽, english: 'Like the waxing moon, like the rising sun, enduring as the southern hills.'}
