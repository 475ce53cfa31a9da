section: zhouyi-shang-jing
title: {zh: 離, en: 'Li: Clinging Fire'}
aliases: [離卦, 突如其來, 離為火, 日月麗天, Li]
hexagram: '101101'
translationSource: corpus/yijing/yijing030.txt
introduction:
  zh: 離是火和太陽，卦名卻解作「麗」，即附著，因為火總要附在別的東西上才能發光。它與坎卦相對，同為上經的結尾。爻辭彷彿經歷一天：清晨腳步錯雜，正午一片金黃，傍晚日影西斜；九四的「突如其來」則像驟起驟滅的烈焰。
  en: Li is fire and sunlight, and it means clinging, since a flame must hold to something to shine. With its opposite, Kan, it closes the Upper Canon. The first lines suggest morning bustle, golden noon and sunset; the fourth flares up suddenly and is gone.
anthology: 日月依附著天，草木依附著土，火依附著柴，光明從來不是憑空而有的。清早，人們腳步紛雜地開始一天；正午，陽光溫和金黃；太陽偏西時，有人敲著瓦盆唱歌，有人為衰老而歎息。猛然竄起的火燒得最旺，也熄得最快。只有像太陽那樣今天落下、明天再升的光，才能照遍四方。
corrections:
  - {segment: 030-2a.2, old: 離利貞。, new: 離：利貞，, reason: Conventional punctuation.}
  - {segment: 030-2a.3, old: 亨。畜牝牛吉。, new: 亨，畜牝牛吉。, reason: Conventional punctuation.}
  - {segment: 030-4a.3, old: 明兩，, new: 明兩, reason: Conventional punctuation.}
  - {segment: 030-4a.4, old: 作離。, new: 作，離。, reason: Conventional punctuation.}
  - {segment: 030-5a.3, old: 履錯然敬之，, new: 履錯然，敬之，, reason: Conventional punctuation.}
  - {segment: 030-11a.3, old: 突如，, new: 突如, reason: Conventional punctuation.}
translationCorrections:
  - {line: 40, old: 'SIX, divided)', new: 'SIX, (divided)', reason: Transcription error.}
paragraphs:
  - first: 030-2a.2
    last: 030-2a.3
    opening: 離利貞亨畜牝
    translation: '4'
    vernacular: 離卦：利於守正，亨通，畜養母牛吉祥。
  - first: 030-3a.2
    last: 030-3a.14
    opening: 彖曰離麗也日
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：離，是附著的意思。日月附著在天上，百穀草木附著在土地上。雙重的光明附著於正道，就能教化而成就天下。陰柔附著在中正的位置，所以亨通，因此說「畜養母牛吉祥」。
    variants:
      - lemma: 土
        kind: textual
        text: 地
        witness: jingdian-shiwen
        note:
          zh: 王肅本作「麗乎地」，與上句的「天」直接相對。
          en: Wang Su has 地, “earth,” for “soil,” making an exact pair with heaven.
  - first: 030-4a.2
    last: 030-4a.5
    opening: 象曰明兩作離
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：光明兩度升起，這就是離卦。大人因此以連續不斷的光明照耀四方。
  - first: 030-5a.2
    last: 030-5a.4
    opening: 初九履錯然敬
    translation: '13'
    vernacular: 初九：腳步錯雜，能恭敬謹慎，就沒有過錯。
  - first: 030-6a.2
    last: 030-6a.6
    opening: 象曰履錯之敬
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：腳步錯雜而能恭敬，是為了避免過錯。
  - first: 030-7a.2
    last: 030-7a.4
    opening: 六二黃離元吉
    translation: '19'
    vernacular: 六二：附著於中正的黃色，大為吉祥。
  - first: 030-8a.2
    last: 030-8a.4
    opening: 象曰黃離元吉
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：「附著於黃色，大為吉祥」，是因為合乎中道。
  - first: 030-9a.2
    last: 030-9a.6
    opening: 九三日昃之離
    translation: '25'
    vernacular: 九三：太陽西斜，掛在天邊，這時不敲著瓦盆歌唱，就只有老邁的哀歎，凶險。
    variants:
      - lemma: 鼓
        kind: textual
        text: 擊
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記鄭玄本作「擊」，可見「鼓」在這裡是敲打的動作。
          en: The Shiwen reports Zheng Xuan’s 擊, “to strike,” showing that 鼓 here is a verb.
      - lemma: 凶
        kind: textual
        text: ''
        witness: jingdian-shiwen
        note:
          zh: 古文及鄭玄本沒有「凶」字，此爻便只寫暮年的歎息，不下斷語。
          en: The ancient-script text and Zheng Xuan lack “misfortune,” leaving the lament of old age without a verdict.
  - first: 030-10a.2
    last: 030-10a.4
    opening: 象曰日昃之離
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：「太陽西斜，掛在天邊」，怎麼能長久呢？
  - first: 030-11a.2
    last: 030-11a.7
    opening: 九四突如其來
    translation: '31'
    vernacular: 九四：突然間就來了，像烈火焚燒，隨即死滅，被人拋棄。
  - first: 030-12a.2
    last: 030-12a.4
    opening: 象曰突如其來
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：「突然間就來了」，是說沒有地方能容納他。
  - first: 030-13a.2
    last: 030-13a.5
    opening: 六五出涕沱若
    translation: '37'
    vernacular: 六五：淚水滂沱地流下，憂傷地歎息，吉祥。
  - first: 030-14a.2
    last: 030-14a.6
    opening: 象曰六五之吉
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：六五的吉祥，是因為附著在王公的位置上。
    variants:
      - lemma: 離
        kind: textual
        text: 麗
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記鄭玄本作「麗」，正合《彖傳》以「麗」釋「離」，即附著。
          en: The Shiwen reports Zheng Xuan’s 麗, “to cling,” the word with which the Judgment Commentary explains the hexagram’s name.
  - first: 030-15a.2
    last: 030-15a.6
    opening: 上九王用出征
    translation: '43'
    vernacular: 上九：君王任用他出征，有嘉美的戰功，斬了敵方的首領，俘獲的不是那些隨從的人，沒有過錯。
  - first: 030-16a.2
    last: 030-16a.4
    opening: 象曰王用出征
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：「君王任用他出征」，是為了安定邦國。
