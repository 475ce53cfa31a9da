section: zhouyi-xia-jing
title: {zh: 未濟, en: 'Wei Ji: Not Yet Across'}
aliases: [未濟卦, 小狐汔濟, 火水未濟, Wei Ji]
hexagram: '010101'
translationSource: corpus/yijing/yijing064.txt
introduction:
  zh: 六十四卦不以「既濟」收場，卻以還沒渡過河的「未濟」作結，表示變化沒有盡頭。此卦六爻全不當位，但陰陽兩兩相應，所以仍有亨通的可能。小狐狸快到對岸卻濕了尾巴，是全卦的中心畫面，其中許多字句與前一卦相呼應。
  en: The sixty-four hexagrams end not with completion but with a crossing still unmade, for change has no last step. Every line is out of place, yet each has a partner, so success remains possible. The central picture is a young fox that wets its tail just short of the bank.
anthology: 一隻小狐狸翹著尾巴過河，眼看就要上岸，力氣一鬆，尾巴落進了水裡。事情沒有做完，也就還有可做的事：有人拉住車輪等候時機，有人振作起來遠征三年，終於得到封賞。慶功的酒可以喝，喝到連頭都浸濕，便又失了分寸。一部《周易》就停在這裡，前面仍然是一條河。
corrections:
  - {segment: 064-2a.2, old: 未濟亨。, new: 未濟：亨。, reason: Conventional punctuation.}
  - {segment: 064-8a.5, old: 中以行直也。, new: 中以行正也。, reason: 'Received reading, as in sbck-zhouyi.'}
  - {segment: 064-9a.4, old: 征凶。, new: 征凶，, reason: Conventional punctuation.}
  - {segment: 064-11a.6, old: 三年，, new: 三年, reason: Conventional punctuation.}
  - {segment: 064-13a.4, old: 无悔。, new: 无悔，, reason: Conventional punctuation.}
translationCorrections:
  - {line: 34, old: (By firm, new: '''By firm', reason: Transcription error.}
  - {line: 40, old: 'man: - ''the', new: 'man:'' - the', reason: Transcription error.}
paragraphs:
  - first: 064-2a.2
    last: 064-2a.5
    opening: 未濟亨小狐汔
    translation: '4'
    vernacular: 未濟卦：亨通。小狐狸快要渡過河，卻沾濕了尾巴，沒有什麼好處。
  - first: 064-3a.2
    last: 064-3a.12
    opening: 彖曰未濟亨柔
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：未濟卦亨通，是因為陰柔得居中位。「小狐狸快要渡過河」，是還沒有走出險境之中。「沾濕了尾巴，沒有好處」，是因為不能堅持到最後。各爻雖然位置不當，陽剛與陰柔卻彼此應和。
  - first: 064-4a.2
    last: 064-4a.5
    opening: 象曰火在水上
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：火在水的上面，這就是未濟卦。君子因此謹慎地分辨事物，使它們各得其所。
  - first: 064-5a.2
    last: 064-5a.4
    opening: 初六濡其尾吝
    translation: '13'
    vernacular: 初六：沾濕了尾巴，有憾惜。
  - first: 064-6a.2
    last: 064-6a.4
    opening: 象曰濡其尾亦
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：「沾濕了尾巴」，也是太不知道自己的限度了。
  - first: 064-7a.2
    last: 064-7a.4
    opening: 九二曳其輪貞
    translation: '19'
    vernacular: 九二：拖住車輪，守正吉祥。
  - first: 064-8a.2
    last: 064-8a.5
    opening: 象曰九二貞吉
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：「九二守正吉祥」，是因為居中而行正道。
  - first: 064-9a.2
    last: 064-9a.5
    opening: 六三未濟征凶
    translation: '25'
    vernacular: 六三：還沒有渡過，貿然前進有凶險，但利於渡過大河。
  - first: 064-10a.2
    last: 064-10a.4
    opening: 象曰未濟征凶
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：「還沒有渡過，前進有凶險」，是因為位置不當。
  - first: 064-11a.2
    last: 064-11a.7
    opening: 九四貞吉悔亡
    translation: '31'
    vernacular: 九四：守正吉祥，悔恨消失；振奮威武去討伐鬼方，三年後得到大國的封賞。
  - first: 064-12a.2
    last: 064-12a.4
    opening: 象曰貞吉悔亡
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：「守正吉祥，悔恨消失」，是說志向得以實行。
  - first: 064-13a.2
    last: 064-13a.7
    opening: 六五貞吉无悔
    translation: '37'
    vernacular: 六五：守正吉祥，沒有悔恨；君子的光輝，在於心懷誠信，吉祥。
  - first: 064-14a.2
    last: 064-14a.6
    opening: 象曰君子之光
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：「君子的光輝」，是說他的光彩帶來吉祥。
    variants:
      - lemma: 暉
        kind: textual
        text: 輝
        witness: jingdian-shiwen
        note:
          zh: 別本作「輝」，與「暉」同指光芒；從「日」的寫法正切合上卦離為日的卦象。
          en: Another copy has 輝, also “radiance.” The received form, written with the sun radical, suits the upper trigram Li.
  - first: 064-15a.2
    last: 064-15a.6
    opening: 上九有孚于飲
    translation: '43'
    vernacular: 上九：懷著信心安然飲酒，沒有過錯。若喝得連頭都沾濕，即使有誠信也失去了正道。
  - first: 064-16a.2
    last: 064-16a.4
    opening: 象曰飲酒濡首
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：喝酒喝到沾濕了頭，也是太不知道節制了。
