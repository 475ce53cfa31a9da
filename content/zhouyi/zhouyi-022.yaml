section: zhouyi-shang-jing
title: {zh: 賁, en: 'Bi: Adornment'}
aliases: [賁卦, 白賁, 人文化成, 觀乎人文, Bi]
hexagram: '101001'
translationSource: corpus/yijing/yijing022.txt
introduction:
  zh: 山下的火光映照草木，「賁」就是文飾。卦辭只說「小利」，可見文飾有用而有限。爻辭從修飾腳趾、鬍鬚寫起，越往上越樸素，最後歸於純白。《彖傳》對舉「天文」與「人文」，是「人文」「文化」等詞的重要源頭。
  en: Firelight on a mountainside stands for ornament, which the judgment grants only a small advantage. The lines begin with adorned feet and a groomed beard, grow plainer as they rise, and end in pure white. The commentary’s pairing of heavenly and human patterns lies behind the Chinese word for culture.
anthology: 日月星辰交錯，是天的文采；禮儀有節有度，是人的文采。一個人起初把鞋子收拾得整整齊齊，寧可步行，也不坐不該坐的車；後來修飾得光彩潤澤。再往後，他騎的是白馬，住的是山園，送人的不過薄薄一束帛。到了最後，他什麼顏色都不用了，一身素白，反而最合心意。
corrections:
  - {segment: 022-2a.2, old: 賁亨。, new: 賁：亨，, reason: Conventional punctuation.}
  - {segment: 022-3a.12, old: 天文也。, new: 天文也；, reason: Conventional punctuation.}
  - {segment: 022-3a.15, old: 觀乎天文以察時變，, new: 觀乎天文，以察時變；, reason: Conventional punctuation.}
  - {segment: 022-3a.16, old: 觀乎人文以化成天下。, new: 觀乎人文，以化成天下。, reason: Conventional punctuation.}
  - {segment: 022-11a.5, old: 匪寇，, new: 匪寇, reason: Conventional punctuation.}
  - {segment: 022-12a.4, old: 當位疑也，, new: 當位疑也。, reason: Conventional punctuation.}
  - {segment: 022-13a.5, old: 吝終吉。, new: 吝，終吉。, reason: Conventional punctuation.}
retained:
  - {segment: 022-3a.11, text: 剛柔交錯, reason: 'Absent from sbck-zhouyi, but the Wang Bi commentary implies it and modern editions supply it.'}
translationCorrections:
  - {line: 34, old: fourth six, new: fourth SIX, reason: Small capitals lost in transcription.}
  - {line: 40, old: (divided); aff, new: '(divided),'' aff', reason: Transcription error.}
  - {line: 40, old: fifth six, new: fifth SIX, reason: Small capitals lost in transcription.}
paragraphs:
  - first: 022-2a.2
    last: 022-2a.3
    opening: 賁亨小利有攸
    translation: '4'
    vernacular: 賁卦：亨通，有所前往可得小利。
  - first: 022-3a.2
    last: 022-3a.16
    opening: 彖曰賁亨柔來
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：賁卦亨通，是陰柔下來文飾陽剛，所以亨通。又分出陽剛上去文飾陰柔，所以有所前往可得小利。剛與柔相互交錯，是天的文采；文明而有所節止，是人的文采。觀察天的文采，可以察知時序的變化；觀察人的文采，可以教化而成就天下。
    famousLines:
      - {lemma: 觀乎人文以化成天下, english: By observing human patterns one transforms and completes the world.}
  - first: 022-4a.2
    last: 022-4a.6
    opening: 象曰山下有火
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：山下有火，這就是賁卦。君子因此修明各項政務，卻不敢靠文飾來斷案。
    variants:
      - lemma: 明
        kind: textual
        text: 命
        witness: jingdian-shiwen
        note:
          zh: 蜀才本作「命庶政」，是發布政令，而不是修明政務。
          en: 'Shucai has 命: the gentleman issues orders on public business rather than making it clear.'
  - first: 022-5a.2
    last: 022-5a.4
    opening: 初九賁其趾舍
    translation: '13'
    vernacular: 初九：修飾自己的腳，捨棄車子而步行。
    readings:
      - {lemma: 舍, pinyin: shě}
  - first: 022-6a.2
    last: 022-6a.4
    opening: 象曰舍車而徒
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：「捨棄車子而步行」，是因為按道義不該乘車。
    readings:
      - {lemma: 舍, pinyin: shě}
  - first: 022-7a.2
    last: 022-7a.3
    opening: 六二賁其須
    translation: '19'
    vernacular: 六二：修飾自己的鬍鬚。
  - first: 022-8a.2
    last: 022-8a.4
    opening: 象曰賁其須與
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：「修飾鬍鬚」，是說它隨著上面的九三一同興起。
  - first: 022-9a.2
    last: 022-9a.4
    opening: 九三賁如濡如
    translation: '25'
    vernacular: 九三：文飾得華美而潤澤，長久守正就吉祥。
  - first: 022-10a.2
    last: 022-10a.6
    opening: 象曰永貞之吉
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：長久守正的吉祥，是說始終沒有人能欺凌他。
  - first: 022-11a.2
    last: 022-11a.6
    opening: 六四賁如皤如
    translation: '31'
    vernacular: 六四：文飾得一片素白，白馬飛一般奔來，來的不是強盜，而是求婚的人。
    variants:
      - lemma: 皤
        kind: textual
        text: 燔
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記鄭玄、陸績本作「燔」，荀爽作「波」；「皤」通常解為白色。
          en: The Shiwen reports 燔 from Zheng Xuan and Lu Ji, and 波 from Xun Shuang; 皤 is usually understood as “white.”
  - first: 022-12a.2
    last: 022-12a.6
    opening: 象曰六四當位
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：六四所處的正是多疑的位置。「不是強盜，而是求婚」，終究沒有怨尤。
  - first: 022-13a.2
    last: 022-13a.5
    opening: 六五賁于丘園
    translation: '37'
    vernacular: 六五：裝點山丘園圃，只有微薄的一束帛，雖顯得吝嗇，最終吉祥。
    variants:
      - lemma: 戔戔
        kind: textual
        text: 殘殘
        witness: jingdian-shiwen
        note:
          zh: 《子夏易傳》作「殘殘」。舊注對「戔戔」有微少、堆積兩種相反的解釋。
          en: The Zixia commentary has 殘殘. Early commentators disagree over whether the silk is scanty or piled high.
  - first: 022-14a.2
    last: 022-14a.6
    opening: 象曰六五之吉
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：六五的吉祥，是說有喜事。
  - first: 022-15a.2
    last: 022-15a.4
    opening: 上九白賁无咎
    translation: '43'
    vernacular: 上九：用純白作為文飾，沒有過錯。
  - first: 022-16a.2
    last: 022-16a.4
    opening: 象曰白賁无咎
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：「用純白作文飾，沒有過錯」，是居於最上而實現了心志。
