section: zhouyi-xia-jing
title: {zh: 巽, en: 'Xun: The Gentle Wind'}
aliases: [巽卦, 申命行事, 先庚三日, Xun]
hexagram: '011011'
translationSource: corpus/yijing/yijing057.txt
introduction:
  zh: 巽是風，無孔不入，又有謙順的意思。兩陣風前後相隨，好比政令一再申明，深入人心。爻辭討論順從的限度：初六進退不決，需要武人的果斷；「巽在床下」兩次出現，九二因心誠而吉，上九因卑屈過度而凶。
  en: Wind enters everywhere by yielding, and one gust after another suggests orders repeated until they sink in. The lines test the limits of compliance. The hesitant need a soldier’s resolve, and the same act of crouching beneath a bed is sincere humility in the second line but servility in the sixth.
anthology: 風沒有形狀，卻能鑽進每一道縫隙，靠的是一陣接一陣地吹。頒布新令也要這樣，施行前三天反覆說明，施行後三天仔細查看，起初不順，最後總能通行。不過柔順也有限度。有人進一步又退一步，始終拿不定主意；有人一直退到床底下，連防身的斧頭都丟了，那就不是謙遜而是怯懦了。
corrections:
  - {segment: 057-2a.2, old: 巽小亨。, new: 巽：小亨，, reason: Conventional punctuation.}
  - {segment: 057-2a.3, old: 利有攸往。, new: 利有攸往，, reason: Conventional punctuation.}
  - {segment: 057-5a.3, old: 進退。, new: 進退，, reason: Conventional punctuation.}
  - {segment: 057-6a.4, old: 志疑也，, new: 志疑也。, reason: Conventional punctuation.}
  - {segment: 057-7a.4, old: 用史巫，, new: 用史巫, reason: Conventional punctuation.}
  - {segment: 057-7a.5, old: 紛若吉，, new: 紛若，吉，, reason: Conventional punctuation.}
  - {segment: 057-16a.5, old: 窮也，, new: 窮也。, reason: Conventional punctuation.}
translationCorrections:
  - {line: 19, old: of Sun, new: of Xun, reason: Pinyin of 巽.}
paragraphs:
  - first: 057-2a.2
    last: 057-2a.4
    opening: 巽小亨利有攸
    translation: '4'
    vernacular: 巽卦：小有亨通，利於有所前往，利於見到大人。
  - first: 057-3a.2
    last: 057-3a.9
    opening: 彖曰重巽以申
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：兩個巽相重，表示反覆申明命令。陽剛順於中正之道，志向得以實行。陰柔都順從陽剛，所以「小有亨通，利於有所前往，利於見到大人」。
  - first: 057-4a.2
    last: 057-4a.5
    opening: 象曰隨風巽君
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：風與風前後相隨，這就是巽卦。君子因此反覆申明命令，推行政事。
  - first: 057-5a.2
    last: 057-5a.4
    opening: 初六進退利武
    translation: '13'
    vernacular: 初六：或進或退，猶豫不決，利於像武人那樣堅定。
  - first: 057-6a.2
    last: 057-6a.6
    opening: 象曰進退志疑
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：「或進或退」，是心志疑惑。「利於像武人那樣堅定」，心志就整飭了。
  - first: 057-7a.2
    last: 057-7a.6
    opening: 九二巽在床下
    translation: '19'
    vernacular: 九二：謙卑地伏在床下，請許多祝史、巫師來傳達誠意，吉祥，沒有過錯。
    variants:
      - lemma: 床
        kind: graphic
        text: 牀
        note:
          zh: 「床」是「牀」的後起俗體，古本多作「牀」，指可坐可臥的矮榻。
          en: 床 is a later popular form of 牀, which older editions use. It is a low couch for sitting as well as sleeping.
  - first: 057-8a.2
    last: 057-8a.6
    opening: 象曰紛若之吉
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：請許多人傳達誠意而吉祥，是因為得居中位。
  - first: 057-9a.2
    last: 057-9a.4
    opening: 九三頻巽吝
    translation: '25'
    vernacular: 九三：屢次勉強地順從，有憾惜。
  - first: 057-10a.2
    last: 057-10a.6
    opening: 象曰頻巽之吝
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：勉強順從的憾惜，是因為志氣已經窮盡。
  - first: 057-11a.2
    last: 057-11a.4
    opening: 六四悔亡田獲
    translation: '31'
    vernacular: 六四：悔恨消失，打獵得到可供三種用途的獵物。
  - first: 057-12a.2
    last: 057-12a.4
    opening: 象曰田獲三品
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：「打獵得到三種獵物」，是說有功績。
  - first: 057-13a.2
    last: 057-13a.9
    opening: 九五貞吉悔亡
    translation: '37'
    vernacular: 九五：守正吉祥，悔恨消失，沒有什麼不利，開頭不順卻有好的結局。在庚日之前三天申明，在庚日之後三天考察，吉祥。
  - first: 057-14a.2
    last: 057-14a.6
    opening: 象曰九五之吉
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：九五的吉祥，是因為位置端正居中。
  - first: 057-15a.2
    last: 057-15a.5
    opening: 上九巽在床下
    translation: '43'
    vernacular: 上九：謙卑地伏在床下，丟失了錢財和斧頭，固守下去有凶險。
    readings:
      - {lemma: 喪, pinyin: sàng}
  - first: 057-16a.2
    last: 057-16a.9
    opening: 象曰巽在床下
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：「伏在床下」，是處在最上而走到了盡頭。「丟失了錢財和斧頭」，正是凶險的事。
    readings:
      - {lemma: 喪, pinyin: sàng}
