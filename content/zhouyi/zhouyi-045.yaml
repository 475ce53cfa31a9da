section: zhouyi-xia-jing
title: {zh: 萃, en: 'Cui: Gathering'}
aliases: [萃卦, 戒不虞, 王假有廟, Cui]
hexagram: '000110'
translationSource: corpus/yijing/yijing045.txt
introduction:
  zh: 水匯在地上成為湖澤，「萃」就是聚集。古人認為最能凝聚人心的是宗廟祭祀，所以卦辭寫君王入廟、獻上大牲。人多了也容易生變，《象傳》便講修整兵器以防意外。爻辭中有哭有笑有歎息，寫出了求聚而未得的種種心情。
  en: Water collects into a lake, and people collect around the ancestral temple, where the king offers a great sacrifice. Crowds also breed the unexpected, so the Image speaks of keeping weapons in repair. The lines are full of cries, laughter and sighs as people try to find their place in the group.
anthology: 君王走進宗廟，獻上肥大的犧牲，四方的人因為同一位祖先聚到了一起。人群裡，有人拿不定主意跟誰，急得哭喊，轉眼又握手笑了；有人被朋友引了進來，帶的祭品雖薄，心意卻真；有人擠不進去，站在外面抹眼淚。熱鬧之中，主事的人沒有忘記檢點兵器，因為水聚得多了，就要留心堤岸。
corrections:
  - {segment: 045-2a.2, old: 萃亨，, new: 萃：亨。, reason: Conventional punctuation.}
  - {segment: 045-2a.4, old: 利見大人。, new: 利見大人，, reason: Conventional punctuation.}
  - {segment: 045-2a.5, old: 亨，利貞，, new: 亨，利貞。, reason: Conventional punctuation.}
  - {segment: 045-2a.6, old: 用大牲吉。, new: 用大牲吉，, reason: Conventional punctuation.}
  - {segment: 045-3a.9, old: 致孝享也，, new: 致孝享也。, reason: Conventional punctuation.}
  - {segment: 045-3a.11, old: 聚以正也，, new: 聚以正也。, reason: Conventional punctuation.}
  - {segment: 045-3a.15, old: 所聚而天, new: 所聚，而天, reason: Conventional punctuation.}
  - {segment: 045-5a.5, old: 若號一握為笑，, new: 若號，一握為笑，, reason: Conventional punctuation.}
  - {segment: 045-11a.3, old: 大吉无咎。, new: 大吉，无咎。, reason: Conventional punctuation.}
  - {segment: 045-13a.6, old: 元，永貞悔亡。, new: 元永貞，悔亡。, reason: Conventional punctuation.}
translationCorrections:
  - {line: 7, old: 'The, use', new: The use, reason: Transcription error.}
paragraphs:
  - first: 045-2a.2
    last: 045-2a.7
    opening: 萃亨王假有廟
    translation: '4'
    vernacular: 萃卦：亨通。君王來到宗廟。利於見到大人，亨通，利於守正。用大牲口祭祀吉祥，利於有所前往。
    readings:
      - {lemma: 假, pinyin: gé}
  - first: 045-3a.2
    last: 045-3a.15
    opening: 彖曰萃聚也順
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：萃，是聚集的意思。柔順而又和悅，陽剛居中而有應和，所以能聚集。「君王來到宗廟」，是獻上表達孝心的祭品。「利於見到大人，亨通」，是按正道聚集。「用大牲口祭祀吉祥，利於有所前往」，是順應天命。觀察它們怎樣聚集，天地萬物的實情就可以看出來了。
    readings:
      - {lemma: 假, pinyin: gé}
    variants:
      - lemma: 聚
        context: 聚以
        kind: textual
        text: 取
        witness: jingdian-shiwen
        note:
          zh: 荀爽本作「取以正」，是以正道取得，而不是以正道聚集。
          en: 'Xun Shuang has 取: one takes, rather than gathers, by right means.'
  - first: 045-4a.2
    last: 045-4a.6
    opening: 象曰澤上於地
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：澤水匯聚在地面之上，這就是萃卦。君子因此修整兵器，防備意外。
    variants:
      - lemma: 除
        kind: textual
        text: 儲
        witness: jingdian-shiwen
        note:
          zh: 別本作「儲戎器」，是儲備兵器。今本的「除」，有人解作修治，也有人解作除去。
          en: Another copy has 儲, “stockpile.” The received 除 has been explained both as “repair” and as “do away with.”
  - first: 045-5a.2
    last: 045-5a.7
    opening: 初六有孚不終
    translation: '13'
    vernacular: 初六：有誠信卻不能堅持到底，於是心意紛亂，胡亂相聚；如果呼號求助，一握手之間就能轉為歡笑，不必憂慮，前往沒有過錯。
    readings:
      - {lemma: 號, pinyin: háo}
  - first: 045-6a.2
    last: 045-6a.4
    opening: 象曰乃亂乃萃
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：「心意紛亂，胡亂相聚」，是因為他的心志亂了。
  - first: 045-7a.2
    last: 045-7a.5
    opening: 六二引吉无咎
    translation: '19'
    vernacular: 六二：受人牽引而相聚，吉祥，沒有過錯；只要心誠，即使用微薄的禴祭也有利。
  - first: 045-8a.2
    last: 045-8a.4
    opening: 象曰引吉无咎
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：「受人牽引，吉祥而沒有過錯」，是因為守中的心沒有改變。
  - first: 045-9a.2
    last: 045-9a.6
    opening: 六三萃如嗟如
    translation: '25'
    vernacular: 六三：想相聚而不得，只是歎息，沒有什麼好處；前往沒有過錯，稍有憾惜。
  - first: 045-10a.2
    last: 045-10a.4
    opening: 象曰往无咎上
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：「前往沒有過錯」，是因為在上者謙遜肯接納。
  - first: 045-11a.2
    last: 045-11a.3
    opening: 九四大吉无咎
    translation: '31'
    vernacular: 九四：做到大為吉祥，才沒有過錯。
  - first: 045-12a.2
    last: 045-12a.4
    opening: 象曰大吉无咎
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：「大為吉祥才沒有過錯」，是因為位置不當。
  - first: 045-13a.2
    last: 045-13a.6
    opening: 九五萃有位无
    translation: '37'
    vernacular: 九五：聚集眾人而居於尊位，沒有過錯。若還有人不信服，就保持尊長之德，長久守正，悔恨便會消失。
  - first: 045-14a.2
    last: 045-14a.4
    opening: 象曰萃有位志
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：「聚集眾人而居於尊位」，是說心志還沒有光大。
  - first: 045-15a.2
    last: 045-15a.4
    opening: 上六齎咨涕洟
    translation: '43'
    vernacular: 上六：悲歎著，眼淚鼻涕一齊流，沒有過錯。
  - first: 045-16a.2
    last: 045-16a.4
    opening: 象曰齎咨涕洟
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：「悲歎流淚」，是因為不能安居在上位。
