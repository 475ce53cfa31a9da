section: zhouyi-shang-jing
title: {zh: 觀, en: 'Guan: Contemplation'}
aliases: [觀卦, 觀國之光, 神道設教, 觀光, Guan]
hexagram: '000011'
translationSource: corpus/yijing/yijing020.txt
introduction:
  zh: 「觀」既是觀看，也是做出榜樣給人看。卦辭取祭祀開始、洗手而尚未獻祭的一刻，那時最為莊敬。六爻的眼界由低到高，從孩童的看、門縫裡的看，到觀察一國的光輝和反省自身；今天的「觀光」一詞就出自六四。
  en: Guan is both looking and being looked to. Its scene is the solemn moment in a sacrifice after the washing of hands and before the offering. The view widens line by line, from a child’s glance and a peep through a door to a kingdom’s splendor, then turns inward.
anthology: 祭典剛剛開始，主祭的人洗淨雙手，祭品還沒有獻上，全場已經肅靜。他一句話也沒說，仰望他的人卻都起了敬意。同是觀看，孩子只看熱鬧，躲在門後的人只見一線，遠來的賓客看得出一國的氣象。至於君王，他想知道自己做得怎樣，就去看百姓過得怎樣。
corrections:
  - {segment: 020-2a.2, old: 觀盥而不薦。, new: 觀：盥而不薦，, reason: Conventional punctuation.}
  - {segment: 020-3a.5, old: 中正以觀天下，, new: 中正以觀天下。, reason: Conventional punctuation.}
  - {segment: 020-3a.6, old: 觀。, new: 觀，, reason: Conventional punctuation.}
  - {segment: 020-3a.9, old: 下觀而化也，, new: 下觀而化也。, reason: Conventional punctuation.}
  - {segment: 020-9a.3, old: 觀我生進退。, new: 觀我生，進退。, reason: Conventional punctuation.}
translationCorrections:
  - {line: 16, old: (divided); ind, new: '(divided),'' ind', reason: Transcription error.}
  - {line: 16, old: first six, new: first SIX, reason: Small capitals lost in transcription.}
  - {line: 28, old: course of his, new: course of) his, reason: Transcription error.}
  - {line: 34, old: 'kingdom:''(', new: 'kingdom:'' - (', reason: Missing dash.}
paragraphs:
  - first: 020-2a.2
    last: 020-2a.3
    opening: 觀盥而不薦有
    translation: '4'
    vernacular: 觀卦：祭祀時洗了手，還沒有進獻祭品，已經滿懷誠信，神情莊嚴。
  - first: 020-3a.2
    last: 020-3a.11
    opening: 彖曰大觀在上
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：宏大可觀的氣象顯現在上，柔順而謙遜，以中正之德示範於天下。觀卦說「洗了手還沒有獻祭，滿懷誠信，神情莊嚴」，是說在下的人看了就受到感化。觀察天的神妙規律，四季運行沒有差錯。聖人依照這神妙的規律設立教化，天下就信服了。
    readings:
      - {lemma: 觀, context: 以觀, pinyin: guàn}
  - first: 020-4a.2
    last: 020-4a.5
    opening: 象曰風行地上
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：風吹行在地上，這就是觀卦。先王因此巡視四方，觀察民情，設立教化。
  - first: 020-5a.2
    last: 020-5a.5
    opening: 初六童觀小人
    translation: '13'
    vernacular: 初六：像孩童那樣觀看，對小民不算過錯，對君子就有憾惜。
  - first: 020-6a.2
    last: 020-6a.5
    opening: 象曰初六童觀
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：「初六像孩童那樣觀看」，這是小民的見識。
  - first: 020-7a.2
    last: 020-7a.4
    opening: 六二闚觀利女
    translation: '19'
    vernacular: 六二：從門縫裡窺看，只利於女子守正。
    variants:
      - lemma: 闚
        kind: textual
        text: 窺
        witness: jingdian-shiwen
        note:
          zh: 別本作「窺」，同是偷看；今本從「門」，更顯出由門縫張望的意思。
          en: Another copy has 窺, “peep.” The received form is written with the door radical, suggesting a look through the gap.
  - first: 020-8a.2
    last: 020-8a.4
    opening: 象曰闚觀女貞
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：「從門縫窺看，是女子的守正」，對君子來說也就可羞了。
  - first: 020-9a.2
    last: 020-9a.3
    opening: 六三觀我生進
    translation: '25'
    vernacular: 六三：觀察自己的作為，決定進退。
  - first: 020-10a.2
    last: 020-10a.4
    opening: 象曰觀我生進
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：「觀察自己的作為來決定進退」，沒有偏離正道。
  - first: 020-11a.2
    last: 020-11a.4
    opening: 六四觀國之光
    translation: '31'
    vernacular: 六四：觀看國家的光輝，利於做君王的賓客。
  - first: 020-12a.2
    last: 020-12a.6
    opening: 象曰觀國之光
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：「觀看國家的光輝」，是說這個國家尊尚賓客。
  - first: 020-13a.2
    last: 020-13a.4
    opening: 九五觀我生君
    translation: '37'
    vernacular: 九五：觀察自己的作為，君子沒有過錯。
  - first: 020-14a.2
    last: 020-14a.4
    opening: 象曰觀我生觀
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：「觀察自己的作為」，就是去觀察民情。
  - first: 020-15a.2
    last: 020-15a.4
    opening: 上九觀其生君
    translation: '43'
    vernacular: 上九：人們觀察他的作為，是君子才沒有過錯。
  - first: 020-16a.2
    last: 020-16a.4
    opening: 象曰觀其生志
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：「人們觀察他的作為」，所以他的心志還不能安閒。
