section: zhouyi-xia-jing
title: {zh: 蹇, en: 'Jian: Hardship'}
aliases: [蹇卦, 反身修德, 王臣蹇蹇, 蹇蹇匪躬, Jian]
hexagram: '001010'
translationSource: corpus/yijing/yijing039.txt
introduction:
  zh: 「蹇」本指跛腳難行。山上又有水，前路險阻，《彖傳》稱許見險能止的智慧。四個爻都用「往蹇」和「來」對舉，說前進艱難而退回有益；只有六二和九五，一臣一君，身負責任，不能退避，只好迎難而上。
  en: The name means lameness, and water on a mountain makes the way harder still. The commentary calls it wisdom to stop at the sight of danger. Four lines contrast going on with coming back; only the minister in the second and the ruler in the fifth have no choice but to persevere.
anthology: 翻過一座山，前面又橫著一道水。多數行人看清了險勢，便折回來等候，趁這段時間反省自己，聯絡同伴。只有一位大臣仍舊一步一跛地往前走，難關一個接著一個，為的卻不是自己的事，因為君王正陷在最深的困境裡。君王守住節操不動搖，朋友們終於從各處趕來了。
corrections:
  - {segment: 039-2a.2, old: 蹇利西南，, new: 蹇：利西南，, reason: Conventional punctuation.}
  - {segment: 039-2a.4, old: 利見大人。, new: 利見大人，, reason: Conventional punctuation.}
  - {segment: 039-3a.10, old: 往得中也，, new: 往得中也。, reason: Conventional punctuation.}
  - {segment: 039-3a.12, old: 其道窮也，, new: 其道窮也。, reason: Conventional punctuation.}
  - {segment: 039-3a.14, old: 往有功也，, new: 往有功也。, reason: Conventional punctuation.}
  - {segment: 039-15a.3, old: 往蹇，, new: 往蹇, reason: Conventional punctuation.}
  - {segment: 039-16a.4, old: 志在內也，, new: 志在內也。, reason: Conventional punctuation.}
translationCorrections:
  - {line: 7, old: tri. gram, new: trigram, reason: Transcription error.}
paragraphs:
  - first: 039-2a.2
    last: 039-2a.5
    opening: 蹇利西南不利
    translation: '4'
    vernacular: 蹇卦：利於往西南，不利於往東北。利於見到大人，守正吉祥。
  - first: 039-3a.2
    last: 039-3a.18
    opening: 彖曰蹇難也險
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：蹇，是艱難的意思，危險就在前面。見到危險而能停下，真是明智啊！蹇卦「利於往西南」，是因為前往能得到中道。「不利於往東北」，是因為那條路走不通。「利於見到大人」，是說前往會有功效。位置得當，守正吉祥，可以憑此端正邦國。艱難在適當時候的功用真大啊！
    readings:
      - {lemma: 知, pinyin: zhì}
    variants:
      - lemma: 知
        kind: loan
        text: 智
        note:
          zh: 「知矣哉」的「知」讀作「智」，稱讚見險能止是明智。
          en: '知 is read as 智, “wise”: it praises the sense to stop before danger.'
  - first: 039-4a.2
    last: 039-4a.5
    opening: 象曰山上有水
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：山上有水，這就是蹇卦。君子因此反省自身，修養德行。
    famousLines:
      - {lemma: 君子以反身修德, english: The gentleman turns to examine himself and cultivates his virtue.}
  - first: 039-5a.2
    last: 039-5a.3
    opening: 初六往蹇來譽
    translation: '13'
    vernacular: 初六：前往就艱難，回來則受到稱譽。
  - first: 039-6a.2
    last: 039-6a.4
    opening: 象曰往蹇來譽
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：「前往艱難，回來受稱譽」，是說應當等待時機。
  - first: 039-7a.2
    last: 039-7a.4
    opening: 六二王臣蹇蹇
    translation: '19'
    vernacular: 六二：君王的臣子歷盡一重又一重的艱難，並不是為了自己的緣故。
  - first: 039-8a.2
    last: 039-8a.4
    opening: 象曰王臣蹇蹇
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：「君王的臣子歷盡艱難」，終究沒有過失。
  - first: 039-9a.2
    last: 039-9a.3
    opening: 九三往蹇來反
    translation: '25'
    vernacular: 九三：前往就艱難，於是返回原處。
  - first: 039-10a.2
    last: 039-10a.4
    opening: 象曰往蹇來反
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：「前往艱難，返回原處」，裡面的人都為此歡喜。
  - first: 039-11a.2
    last: 039-11a.3
    opening: 六四往蹇來連
    translation: '31'
    vernacular: 六四：前往就艱難，回來與人聯合。
  - first: 039-12a.2
    last: 039-12a.4
    opening: 象曰往蹇來連
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：「前往艱難，回來與人聯合」，是因為位置得當而心地誠實。
  - first: 039-13a.2
    last: 039-13a.4
    opening: 九五大蹇朋來
    translation: '37'
    vernacular: 九五：處境極其艱難，朋友都來相助。
  - first: 039-14a.2
    last: 039-14a.4
    opening: 象曰大蹇朋來
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：「極其艱難而朋友前來」，是因為他有中正的節操。
  - first: 039-15a.2
    last: 039-15a.5
    opening: 上六往蹇來碩
    translation: '43'
    vernacular: 上六：前往就艱難，回來則有大的成就，吉祥，利於見到大人。
  - first: 039-16a.2
    last: 039-16a.6
    opening: 象曰往蹇來碩
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：「前往艱難，回來有大成就」，是因為心志向著內部。「利於見到大人」，是要追隨尊貴的九五。
