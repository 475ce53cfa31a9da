section: zhouyi-shang-jing
title: {zh: 否, pinyin: pǐ, en: 'Pi: Obstruction'}
aliases: [否卦, 否極泰來, 其亡其亡, Pi]
hexagram: '000111'
translationSource: corpus/yijing/yijing012.txt
introduction:
  zh: 天在上，地在下，各安其位卻互不往來，這就是閉塞的「否」。卦辭、《彖傳》幾乎句句與泰卦相反。前三爻寫小人得勢，後三爻寫局面逐步扭轉；九五在好轉之際仍念著「其亡其亡」，成語「否極泰來」即取義於這兩卦。
  en: Heaven stays above and earth below, and nothing passes between them. Almost every phrase reverses one in Tai. The lower lines show petty men prospering, the upper ones the blockage giving way. Even as recovery begins, the great man keeps reminding himself that all could be lost.
anthology: 上面的話傳不下來，下面的苦傳不上去，國家雖在，卻像已經沒有了。這種時候，奉承的人得意，君子則收斂才德，寧可不要俸祿。然而閉塞也有盡頭。出來收拾局面的人，口中常念著「快要亡了，快要亡了」，正因這樣，國家反而像繫在叢生的桑樹上一般牢固。
corrections:
  - {segment: 012-2a.2, old: 否否之匪人。, new: 否之匪人，, reason: The hexagram name is the first word of the judgment and is not repeated in the received text.}
  - {segment: 012-2a.3, old: 不利君子貞。, new: 不利君子貞，, reason: Conventional punctuation.}
  - {segment: 012-3a.5, old: 大往小來。, new: 大往小來，, reason: Conventional punctuation.}
  - {segment: 012-3a.7, old: 上下不交而天下无邦也；, new: 上下不交而天下无邦也。, reason: Conventional punctuation.}
  - {segment: 012-5a.4, old: 以其彙。, new: 以其彙，, reason: Conventional punctuation.}
  - {segment: 012-5a.5, old: 貞吉亨。, new: 貞吉，亨。, reason: Conventional punctuation.}
  - {segment: 012-7a.3, old: 苞承，, new: 包承，, reason: 'Received reading, as in sbck-zhouyi.'}
  - {segment: 012-7a.5, old: 大人否。, new: 大人否，, reason: Conventional punctuation.}
  - {segment: 012-9a.3, old: 苞羞。, new: 包羞。, reason: 'Received reading, as in sbck-zhouyi.'}
  - {segment: 012-10a.3, old: 苞羞，, new: 包羞，, reason: 'Received reading, as in sbck-zhouyi.'}
  - {segment: 012-16a.6, old: 何可長也。, new: 何可長也？, reason: Conventional punctuation.}
translationCorrections:
  - {line: 10, old: manifestation) of), new: manifestation of), reason: Transcription error.}
  - {line: 22, old: 'success: - ''he', new: 'success:'' - he', reason: Transcription error.}
  - {line: 40, old: The good, new: '''The good', reason: Transcription error.}
paragraphs:
  - first: 012-2a.2
    last: 012-2a.4
    opening: 否之匪人不利
    translation: '4'
    vernacular: 閉塞的時候不合人道，不利於君子守正，大的離去，小的到來。
  - first: 012-3a.2
    last: 012-3a.12
    opening: 彖曰否之匪人
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：「閉塞的時候不合人道，不利於君子守正，大的離去，小的到來」，這就是說天地不交合而萬物不暢通，上下不交流而天下不成其為邦國。陰在內而陽在外，內裡柔弱而外表剛強，小人在朝內而君子在朝外，小人之道增長，君子之道消退。
  - first: 012-4a.2
    last: 012-4a.6
    opening: 象曰天地不交
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：天地不相交合，這就是否卦。君子因此收斂才德，躲避禍難，別人不能用俸祿使他顯榮。
    readings:
      - {lemma: 否, pinyin: pǐ}
      - {lemma: 難, pinyin: nàn}
    variants:
      - lemma: 辟
        kind: loan
        text: 避
        note:
          zh: 「辟難」就是避難，古書常用「辟」表示後來的「避」。
          en: '辟 stands for 避, “avoid,” as often in early texts: the gentleman keeps out of harm’s way.'
  - first: 012-5a.2
    last: 012-5a.5
    opening: 初六拔茅茹以
    translation: '13'
    vernacular: 初六：拔起茅草，根鬚相連，帶出了同類，守正就吉祥，亨通。
  - first: 012-6a.2
    last: 012-6a.4
    opening: 象曰拔茅貞吉
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：「拔起茅草，守正吉祥」，是因為心裡想著君主。
  - first: 012-7a.2
    last: 012-7a.6
    opening: 六二包承小人
    translation: '19'
    vernacular: 六二：包容順承，對小人是吉祥的；大人安於閉塞，才能亨通。
    readings:
      - {lemma: 否, pinyin: pǐ}
  - first: 012-8a.2
    last: 012-8a.4
    opening: 象曰大人否亨
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：「大人安於閉塞才能亨通」，是因為他不混雜在小人群中。
    readings:
      - {lemma: 否, pinyin: pǐ}
  - first: 012-9a.2
    last: 012-9a.3
    opening: 六三包羞
    translation: '25'
    vernacular: 六三：心中包藏著羞恥。
  - first: 012-10a.2
    last: 012-10a.4
    opening: 象曰包羞位不
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：「包藏著羞恥」，是因為位置不當。
  - first: 012-11a.2
    last: 012-11a.5
    opening: 九四有命无咎
    translation: '31'
    vernacular: 九四：奉有天命，沒有過錯，同類的人都依附他而得福。
  - first: 012-12a.2
    last: 012-12a.4
    opening: 象曰有命无咎
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：「奉有天命，沒有過錯」，是說志向得以實行。
  - first: 012-13a.2
    last: 012-13a.6
    opening: 九五休否大人
    translation: '37'
    vernacular: 九五：使閉塞停止，大人吉祥。時時想著「要滅亡了，要滅亡了」，國家就像繫在叢生的桑樹上那樣穩固。
  - first: 012-14a.2
    last: 012-14a.6
    opening: 象曰大人之吉
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：大人的吉祥，是因為位置正當。
  - first: 012-15a.2
    last: 012-15a.4
    opening: 上九傾否先否
    translation: '43'
    vernacular: 上九：傾覆閉塞的局面，先前閉塞，後來歡喜。
    readings:
      - {lemma: 否, context: 否後, pinyin: pǐ}
  - first: 012-16a.2
    last: 012-16a.6
    opening: 象曰否終則傾
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：閉塞到了終點就會傾覆，怎麼能長久呢？
    readings:
      - {lemma: 否, pinyin: pǐ}
      - {lemma: 長, pinyin: cháng}
