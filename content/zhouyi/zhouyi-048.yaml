section: zhouyi-xia-jing
title: {zh: 井, en: 'Jing: The Well'}
aliases: [井卦, 井井有條, 改邑不改井, 井渫不食, Jing]
hexagram: '011010'
translationSource: corpus/yijing/yijing048.txt
introduction:
  zh: 城邑可以遷走，井卻留在原處，供人汲取而不枯不溢，象徵恆常的養人之德。六爻像一部修井記：從淤泥、滲漏，到淘淨、砌壁，終於湧出寒泉，敞開供人取用。九三井已淘清卻沒人喝，後人常用來比喻懷才不遇。
  en: A town can move, but its well stays, never emptied and never overfull. The lines tell the story of a restoration, from mud and leaks through dredging and lining to cold spring water open to all. The clean but unused well of the third line became an image of neglected talent.
anthology: 村頭有口老井，底下積滿了泥，連鳥都不來。有人把它淘乾淨了，卻還是沒有人來打水，過路的人看了都替它難過。後來井壁砌好，清涼的泉水湧出，人們來來往往，井口再也不用蓋上。只是打水要有始有終：瓶子眼看快到井口，若在這時碰破，先前的力氣就全白費了。
corrections:
  - {segment: 048-2a.2, old: 井改邑不改井，, new: 井：改邑不改井，, reason: Conventional punctuation.}
  - {segment: 048-2a.3, old: 无喪无得。, new: 无喪无得，, reason: Conventional punctuation.}
  - {segment: 048-3a.8, old: 往來井，, new: '', reason: Intruded text; absent from sbck-zhouyi.}
  - {segment: 048-3a.9, old: 井汔至，, new: 汔至，, reason: Intruded text; absent from sbck-zhouyi.}
  - {segment: 048-3a.11, old: 未有功也，, new: 未有功也。, reason: Conventional punctuation.}
  - {segment: 048-5a.3, old: 井泥不食。, new: 井泥不食，, reason: Conventional punctuation.}
  - {segment: 048-6a.4, old: 下也，, new: 下也。, reason: Conventional punctuation.}
  - {segment: 048-10a.6, old: 也，求, new: 也。求, reason: Conventional punctuation.}
  - {segment: 048-13a.3, old: 井洌寒泉，, new: 井洌，寒泉, reason: Conventional punctuation.}
translationCorrections:
  - {line: 10, old: and. stim, new: and stim, reason: Transcription error.}
paragraphs:
  - first: 048-2a.2
    last: 048-2a.8
    opening: 井改邑不改井
    translation: '4'
    vernacular: 井卦：城邑可以遷移，井卻不能遷移，井水不減少也不增多，來來往往的人都到井邊汲水。汲水快到井口了，井繩還沒有提出來，卻碰壞了水瓶，凶險。
    readings:
      - {lemma: 喪, pinyin: sàng}
    variants:
      - lemma: 羸
        kind: textual
        text: 累
        witness: jingdian-shiwen
        note:
          zh: 蜀才本作「累」，是瓶子被纏掛住，與通常解作碰壞的「羸」有別。
          en: 'Shucai has 累: the jug is caught or tangled, where the received word is usually taken as “broken.”'
  - first: 048-3a.2
    last: 048-3a.13
    opening: 彖曰巽乎水而
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：進入水中而把水提上來，這就是井。井供養人而沒有窮盡。「城邑可以遷移，井不能遷移」，是因為陽剛居中。「快到井口，井繩還沒有提出來」，是說還沒有成功。「碰壞了水瓶」，所以凶險。
  - first: 048-4a.2
    last: 048-4a.5
    opening: 象曰木上有水
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：木的上面有水，這就是井卦。君子因此慰勞百姓，勸勉他們互相幫助。
    readings:
      - {lemma: 勞, pinyin: lào}
      - {lemma: 相, pinyin: xiàng}
  - first: 048-5a.2
    last: 048-5a.4
    opening: 初六井泥不食
    translation: '13'
    vernacular: 初六：井底淤了泥，水不能喝，廢舊的井連禽鳥都不來。
  - first: 048-6a.2
    last: 048-6a.6
    opening: 象曰井泥不食
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：「井底淤泥，水不能喝」，是因為位置最低。「舊井連禽鳥都不來」，是被時人捨棄了。
    readings:
      - {lemma: 舍, pinyin: shě}
  - first: 048-7a.2
    last: 048-7a.4
    opening: 九二井谷射鮒
    translation: '19'
    vernacular: 九二：井水從孔穴流出，只灌注到小魚身上，水甕也破舊漏水。
  - first: 048-8a.2
    last: 048-8a.4
    opening: 象曰井谷射鮒
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：「井水只灌注到小魚身上」，是因為上面沒有接應的人。
  - first: 048-9a.2
    last: 048-9a.7
    opening: 九三井渫不食
    translation: '25'
    vernacular: 九三：井已經淘乾淨卻沒有人喝，使我心中難過。這水是可以汲用的，如果君王英明，大家都能受到它的福澤。
  - first: 048-10a.2
    last: 048-10a.9
    opening: 象曰井渫不食
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：「井淘乾淨卻沒有人喝」，過路的人都感到難過。盼望君王英明，是為了受到福澤。
  - first: 048-11a.2
    last: 048-11a.4
    opening: 六四井甃无咎
    translation: '31'
    vernacular: 六四：用磚砌好井壁，沒有過錯。
  - first: 048-12a.2
    last: 048-12a.4
    opening: 象曰井甃无咎
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：「砌好井壁，沒有過錯」，是在修治這口井。
  - first: 048-13a.2
    last: 048-13a.4
    opening: 九五井洌寒泉
    translation: '37'
    vernacular: 九五：井水清澈，寒涼的泉水可供飲用。
  - first: 048-14a.2
    last: 048-14a.6
    opening: 象曰寒泉之食
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：寒泉可供飲用，是因為居中而端正。
  - first: 048-15a.2
    last: 048-15a.4
    opening: 上六井收勿幕
    translation: '43'
    vernacular: 上六：井水汲上來以後，不要蓋住井口，心懷誠信，大為吉祥。
    variants:
      - lemma: 收
        kind: textual
        text: 甃
        witness: jingdian-shiwen
        note:
          zh: 荀爽本作「井甃」，指井壁。今本的「收」，馬融解作汲水，陸績解作井欄。
          en: Xun Shuang has 甃, the well’s lining. Ma Rong takes the received 收 as drawing water, Lu Ji as the curb.
      - lemma: 勿
        kind: textual
        text: 网
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記干寶本作「网」，即「罔」，同樣是不加覆蓋的意思。
          en: 'The Shiwen reports Gan Bao’s 网, that is 罔, another negative: the well is left uncovered.'
  - first: 048-16a.2
    last: 048-16a.6
    opening: 象曰元吉在上
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：居於最上而大為吉祥，是說井的功用大大完成了。
