section: shijing-xiao-ya-hong-yan
title: {zh: 鴻雁, en: The Wild Geese}
aliases: [哀鴻遍野, 劬勞于野, Hong Yan]
translationSource: corpus/shijing/shijing186.txt
introduction:
  zh: 以鴻雁的飛、落、鳴，寫流民的奔波、築牆與哀歌。《毛詩序》的傳統說法認為讚美宣王安集離散的百姓。「之子」或指安民的使臣，或指流民自己；末章說有人懂得我的辛苦，有人卻嫌我多話。後世稱災民為「哀鴻」即出於此。
  en: Geese fly, settle and cry, as displaced people wander, build walls and sing of their toil. The Mao preface traditionally praises King Xuan for resettling them. The wise hear suffering in the song and fools hear insolence; “crying geese” became a term for refugees.
anthology: 大雁成群地飛過，地上的人也成群地走著，在荒野裡受盡辛苦，其中最可憐的是無依無靠的鰥夫寡婦。大雁落在沼澤裡，人們也停下來夯土築牆，盼著總算能有個住處。夜裡雁聲哀切，有人跟著唱起自己的苦。明白人聽了說：他們真不容易。糊塗人卻說：這些人太放肆。
corrections:
  - {segment: 018-5a.5, old: 勞；, new: 勞。, reason: Verse punctuation.}
paragraphs:
  - first: 018-3a.1
    last: 018-4a.1
    opening: 鴻雁于飛
    lines:
      - {last: 018-3a.2, translation: 7-8}
      - {last: 018-3a.4, translation: 9-10}
      - {last: 018-4a.1, translation: 11-12}
    vernacular: 鴻雁在飛翔，翅膀肅肅地響。這些人遠行在外，在荒野裡辛苦勞累。恩惠該施及窮苦的人，可憐這些鰥夫寡婦。
  - first: 018-4a.2
    last: 018-5a.1
    opening: 鴻雁于飛
    lines:
      - {last: 018-4a.3, translation: 16-17}
      - {last: 018-4a.5, translation: 18-19}
      - {last: 018-5a.1, translation: 20-21}
    vernacular: 鴻雁在飛翔，落在沼澤之中。這些人去築牆，上百堵牆一齊築起。雖然辛苦勞累，終究有了安身的住處。
    variants:
      - lemma: 于中
        kind: textual
        text: 乎中
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「集乎中澤」，介詞不同，句意不變。
          en: The Kaowen’s old copy has the preposition 乎 for 于; the geese still settle in the marsh.
  - first: 018-5a.2
    last: 018-6a.1
    opening: 鴻雁于飛
    lines:
      - {last: 018-5a.3, translation: 25-26}
      - {last: 018-5a.5, translation: 27-28}
      - {last: 018-6a.1, translation: 29-30}
    vernacular: 鴻雁在飛翔，嗷嗷地哀鳴。只有這些明智的人，說我辛苦勞累。那些愚昧的人，卻說我驕縱放肆。
    variants:
      - lemma: 嗸嗸
        kind: graphic
        text: 嗷嗷
        note:
          zh: 「嗸」即「嗷」，只是口旁移到了下面；《釋文》也記有「嗷」的寫法。
          en: 嗸 is 嗷 with the mouth radical written underneath; the Shiwen records the commoner form too.
