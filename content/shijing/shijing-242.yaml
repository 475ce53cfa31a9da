section: shijing-da-ya-wen-wang
title: {zh: 靈臺, en: The Spirit Tower}
aliases: [經始靈臺, 庶民子來, 不日成之, Ling Tai]
translationSource: corpus/shijing/shijing247.txt
introduction:
  zh: 寫文王築靈臺，遊靈囿、靈沼，在辟廱聽樂。《毛詩序》的傳統說法認為人民開始歸附，樂見他的德澤及於鳥獸。他說不必急，百姓反而像兒子一樣趕來；孟子引此詩告訴梁惠王，與民同樂的人才能真正享有快樂。
  en: King Wen builds a tower, walks in his park and listens to music. The Mao preface traditionally sees the people’s first allegiance to a ruler kind even to animals. He tells them not to hurry and they come running; Mencius used the poem to argue for sharing one’s pleasures.
anthology: 文王要築一座臺，剛量好地基，百姓就都來了。他一再說不用急，大家卻像給自己的父親幹活一樣，沒幾天就築成了。園子裡，母鹿見了他也不躲，安安靜靜地臥著，白鳥羽毛發亮，滿池的魚跳個不停。環水的學宮裡鐘鼓齊鳴，盲樂師們正在演奏。
corrections:
  - {segment: 023-74a.4, old: 鐘。, new: 鐘，, reason: Verse punctuation.}
  - {segment: 023-75a.2, old: 鐘。, new: 鐘，, reason: Verse punctuation.}
paragraphs:
  - first: 023-72a.2
    last: 023-72a.7
    opening: 經始靈臺
    lines:
      - {last: 023-72a.3, translation: 9-10}
      - {last: 023-72a.5, translation: 11-12}
      - {last: 023-72a.7, translation: 13-14}
    vernacular: 開始規劃靈臺，測量它，營建它。百姓都來修築，沒幾天就建成了。開始規劃時說不要著急，百姓卻像兒子一樣趕來。
  - first: 023-73a.2
    last: 023-74a.1
    opening: 王在靈囿
    lines:
      - {last: 023-73a.3, translation: 20-21}
      - {last: 023-73a.5, translation: 22-23}
      - {last: 023-74a.1, translation: 24-25}
    vernacular: 文王在靈囿，母鹿安然伏臥。母鹿肥美光潤，白鳥潔白光亮。文王在靈沼，啊，滿池的魚都在跳躍。
    readings:
      - {lemma: 於, pinyin: wū}
  - first: 023-74a.2
    last: 023-75a.1
    opening: 虡業維樅
    lines:
      - {last: 023-74a.3, translation: 30-31}
      - {last: 023-75a.1, translation: 32-33}
    vernacular: 鐘架的立柱和橫板上排著崇牙，掛著大鼓和大鐘。啊，鐘鼓多麼有節奏；啊，辟廱裡多麼快樂。
    readings:
      - {lemma: 賁, pinyin: fén, reason: {zh: 通「鼖」, en: 'For 鼖: a great drum'}}
      - {lemma: 於, context: 於論, pinyin: wū}
      - {lemma: 論, pinyin: lún}
      - {lemma: 於, context: 於樂, pinyin: wū}
      - {lemma: 樂, pinyin: lè}
    variants:
      - lemma: 賁
        kind: textual
        text: 鼖
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「鼖」，即大鼓；「賁」是借字。
          en: The Shiwen records 鼖, a great drum, for which 賁 is a loan.
  - first: 023-75a.2
    last: 023-75a.5
    opening: 於論鼓鐘
    lines:
      - {last: 023-75a.3, translation: 38-39}
      - {last: 023-75a.5, translation: 40-41}
    vernacular: 啊，鐘鼓多麼有節奏；啊，辟廱裡多麼快樂。鼉皮鼓逢逢地響，盲樂師們正在演奏。
    readings:
      - {lemma: 於, context: 於論, pinyin: wū}
      - {lemma: 論, pinyin: lún}
      - {lemma: 於, context: 於樂, pinyin: wū}
      - {lemma: 樂, pinyin: lè}
      - {lemma: 逢逢, pinyin: péng péng, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
    variants:
      - lemma: 公
        kind: textual
        text: 工
        witness: shi-kao
        note:
          zh: 《楚辭章句》引作「奏工」，「工」「公」相通，指樂師的職事。
          en: Wang Yi’s Chuci commentary quotes 工, interchangeable with 公, for the musicians’ task.
