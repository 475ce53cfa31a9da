section: zhouyi-shang-jing
title: {zh: 比, en: 'Bi: Holding Together'}
aliases: [比卦, 王用三驅, Bi]
hexagram: '000010'
translationSource: corpus/yijing/yijing008.txt
introduction:
  zh: 比是親近、輔助的意思。水貼著地面流淌，毫無間隙；卦中五個陰爻都歸附九五，與前一卦的興兵恰成對照。各爻分別討論親附要有誠意、要選對人、不能太遲，九五以圍獵時網開一面，比喻不強迫別人歸順。
  en: 'Water lies close upon the earth, and five yielding lines gather round one ruler. After the army comes alliance. The lines ask whom to join, in what spirit and how soon. In the fifth, a king leaves one side of the hunt open: allegiance is not to be forced.'
anthology: 君王出獵，只從三面驅趕野獸，把前面的路敞開。願意進來的留下，要逃走的就由牠逃走，城邑裡的百姓也不必互相告誡提防。他結交諸侯用的是同一個辦法：光明正大地表示親善，來者不拒，去者不追。誠意像瓦罐裡盛滿的水，樸素而充實，那些不得安寧的邦國便自己找上門來了。
corrections:
  - {segment: 008-2a.2, old: 比吉。, new: 比：吉。, reason: Conventional punctuation.}
  - {segment: 008-2a.3, old: 原筮元，, new: 原筮，元, reason: Conventional punctuation.}
  - {segment: 008-2a.4, old: 永貞无咎。, new: 永貞，无咎。, reason: Conventional punctuation.}
  - {segment: 008-3a.2, old: 《彖》曰：（, new: 《彖》曰：, reason: Conventional punctuation.}
  - {segment: 008-3a.5, old: 也），, new: 也。, reason: Conventional punctuation.}
  - {segment: 008-3a.8, old: 下順從也，, new: 下順從也。, reason: Conventional punctuation.}
  - {segment: 008-3a.9, old: 比，, new: '', reason: Intruded text; absent from sbck-zhouyi.}
  - {segment: 008-3a.10, old: 吉，, new: '', reason: Intruded text; absent from sbck-zhouyi.}
  - {segment: 008-3a.11, old: 原筮元，, new: 原筮，元, reason: Conventional punctuation.}
  - {segment: 008-3a.12, old: 永貞无咎，, new: 永貞，无咎，, reason: Conventional punctuation.}
  - {segment: 008-3a.15, old: 上下應也，, new: 上下應也。, reason: Conventional punctuation.}
  - {segment: 008-5a.6, old: 終來，, new: 終來, reason: Conventional punctuation.}
  - {segment: 008-5a.7, old: 有它吉。, new: 有它，吉。, reason: Conventional punctuation.}
  - {segment: 008-14a.6, old: 位正中也，, new: 位正中也。, reason: Conventional punctuation.}
  - {segment: 008-14a.9, old: 也，, new: 也。, reason: Conventional punctuation.}
translationCorrections:
  - {line: 7, old: 'no error: -', new: 'no error:'' -', reason: Transcription error.}
  - {line: 16, old: '),there', new: '), there', reason: Missing space.}
  - {line: 22, old: t is proper to himself, new: t is proper to himself., reason: Missing period.}
  - {line: 40, old: seen in his, new: seen in 'his, reason: Transcription error.}
paragraphs:
  - first: 008-2a.2
    last: 008-2a.6
    opening: 比吉原筮元永
    translation: '4'
    vernacular: 比卦：吉祥。再三審察占問，有尊長之德，能長久守正，就沒有過錯。不得安寧的邦國都來歸附，遲來的人有凶險。
  - first: 008-3a.2
    last: 008-3a.17
    opening: 彖曰比吉也比
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：比，是吉祥的。比，是輔助的意思，在下的人都順從在上的人。「再三審察占問，有尊長之德，長久守正，沒有過錯」，是因為九五剛健居中。「不得安寧的邦國都來歸附」，是上下彼此應和。「遲來的人有凶險」，是因為他已經無路可走。
  - first: 008-4a.2
    last: 008-4a.6
    opening: 象曰地上有水
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：地面上有水，這就是比卦。先王因此分封萬國，親近諸侯。
  - first: 008-5a.2
    last: 008-5a.7
    opening: 初六有孚比之
    translation: '13'
    vernacular: 初六：懷著誠信去親近人，沒有過錯。誠信像裝滿的瓦罐一樣充實，最終會有意外的好處到來，吉祥。
  - first: 008-6a.2
    last: 008-6a.5
    opening: 象曰比之初六
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：比卦的初六，有意想不到的吉祥。
  - first: 008-7a.2
    last: 008-7a.4
    opening: 六二比之自內
    translation: '19'
    vernacular: 六二：發自內心地親近人，守正吉祥。
  - first: 008-8a.2
    last: 008-8a.4
    opening: 象曰比之自內
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：「發自內心地親近人」，是沒有喪失自己的操守。
  - first: 008-9a.2
    last: 008-9a.3
    opening: 六三比之匪人
    translation: '25'
    vernacular: 六三：所親近的不是合適的人。
    variants:
      - lemma: 匪人
        kind: textual
        text: 匪人凶
        witness: jingdian-shiwen
        note:
          zh: 王肅本句末多一「凶」字，明說親近不當的人有凶險；今本沒有下斷語。
          en: Wang Su’s text adds 凶, “misfortune.” The received line names the wrong companion but passes no verdict.
  - first: 008-10a.2
    last: 008-10a.4
    opening: 象曰比之匪人
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：「所親近的不是合適的人」，不也很可悲嗎？
  - first: 008-11a.2
    last: 008-11a.4
    opening: 六四外比之貞
    translation: '31'
    vernacular: 六四：向外親近賢者，守正吉祥。
  - first: 008-12a.2
    last: 008-12a.5
    opening: 象曰外比於賢
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：向外親近賢者，是為了追隨在上的九五。
  - first: 008-13a.2
    last: 008-13a.7
    opening: 九五顯比王用
    translation: '37'
    vernacular: 九五：光明正大地與人親近。君王打獵只從三面驅趕，任憑前面的禽獸逃走，邑中的人也不加戒備，吉祥。
  - first: 008-14a.2
    last: 008-14a.11
    opening: 象曰顯比之吉
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：光明正大地親近而得吉祥，是因為位置端正居中。捨棄背離的，收取順從的，所以任憑前面的禽獸逃走。「邑中的人不加戒備」，是因為在上者用中道役使百姓。
    readings:
      - {lemma: 舍, pinyin: shě}
  - first: 008-15a.2
    last: 008-15a.4
    opening: 上六比之无首
    translation: '43'
    vernacular: 上六：與人親近卻沒有好的開頭，凶險。
  - first: 008-16a.2
    last: 008-16a.4
    opening: 象曰比之无首
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：「親近而沒有好的開頭」，也就不會有什麼結果。
