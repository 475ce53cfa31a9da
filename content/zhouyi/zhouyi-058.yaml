section: zhouyi-xia-jing
title: {zh: 兌, en: 'Dui: Joy'}
aliases: [兌卦, 朋友講習, 麗澤, Dui]
hexagram: '110110'
translationSource: corpus/yijing/yijing058.txt
introduction:
  zh: 兌是澤，也是喜悅。每個單卦都是兩陽在內、一陰在外，表示內心剛正而待人柔和。兩澤相連，互相滋潤，《象傳》比作朋友一起討論學問，後世書院常以「麗澤」為名。爻辭則分辨和悅、誠悅與討好、引誘的不同。
  en: 'Dui is the lake and also joy: firm within, gentle without. Two lakes feeding each other become friends studying together, an image from which later academies took their names. The lines separate pleasure founded on harmony and trust from the kind that flatters and entices.'
anthology: 兩個湖連在一起，你的水流向我，我的水流向你，誰也不會乾涸。朋友聚在一處討論學問，快樂也是這樣來的。讓人高興的辦法卻不止一種：有人平和，有人誠懇，也有人專程跑來討好，或者悄悄把人往歪路上引。真正的喜悅要有正直作底子，百姓得到這樣的喜悅，連勞苦也會忘記。
corrections:
  - {segment: 058-2a.2, old: 兌亨。, new: 兌：亨，, reason: Conventional punctuation.}
  - {segment: 058-16a.3, old: 上六，, new: 上六, reason: Conventional punctuation.}
translationCorrections:
  - {line: 34, old: '(undivided): is', new: '(undivided),'' is', reason: Transcription error.}
paragraphs:
  - first: 058-2a.2
    last: 058-2a.3
    opening: 兌亨利貞
    translation: '4'
    vernacular: 兌卦：亨通，利於守正。
  - first: 058-3a.2
    last: 058-3a.14
    opening: 彖曰兌說也剛
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：兌，是喜悅的意思。陽剛在內而陰柔在外。喜悅而利於守正，所以能上順天意，下應人心。先使百姓喜悅再帶領他們，百姓就忘記勞苦。使百姓喜悅地去冒危難，百姓就忘記死亡。喜悅的作用真大，百姓都因此奮勉啊！
    readings:
      - {lemma: 難, pinyin: nàn}
  - first: 058-4a.2
    last: 058-4a.5
    opening: 象曰麗澤兌君
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：兩個澤相連，這就是兌卦。君子因此與朋友一起講論研習。
    variants:
      - lemma: 麗
        kind: textual
        text: 離
        witness: jingdian-shiwen
        note:
          zh: 鄭玄本作「離澤」，解作兩澤相並；「離」與「麗」古時通用。
          en: Zheng Xuan has 離, explained as “side by side.” The two characters were interchangeable in early writing.
    famousLines:
      - {lemma: 君子以朋友講習, english: The gentleman joins with friends to discuss and practice.}
  - first: 058-5a.2
    last: 058-5a.4
    opening: 初九和兌吉
    translation: '13'
    vernacular: 初九：平和而喜悅，吉祥。
  - first: 058-6a.2
    last: 058-6a.6
    opening: 象曰和兌之吉
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：平和喜悅的吉祥，是因為行為沒有可疑之處。
  - first: 058-7a.2
    last: 058-7a.4
    opening: 九二孚兌吉悔
    translation: '19'
    vernacular: 九二：誠信而喜悅，吉祥，悔恨消失。
  - first: 058-8a.2
    last: 058-8a.6
    opening: 象曰孚兌之吉
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：誠信喜悅的吉祥，是因為心志誠實。
  - first: 058-9a.2
    last: 058-9a.4
    opening: 六三來兌凶
    translation: '25'
    vernacular: 六三：前來討人喜悅，凶險。
  - first: 058-10a.2
    last: 058-10a.6
    opening: 象曰來兌之凶
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：前來討好的凶險，是因為位置不當。
  - first: 058-11a.2
    last: 058-11a.4
    opening: 九四商兌未寧
    translation: '31'
    vernacular: 九四：斟酌該喜悅什麼，心中不安寧；能隔開邪惡的毛病，就有喜事。
  - first: 058-12a.2
    last: 058-12a.6
    opening: 象曰九四之喜
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：九四的喜事，是說有福慶。
  - first: 058-13a.2
    last: 058-13a.4
    opening: 九五孚于剝有
    translation: '37'
    vernacular: 九五：信任剝蝕自己的小人，有危險。
  - first: 058-14a.2
    last: 058-14a.4
    opening: 象曰孚于剝位
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：「信任剝蝕自己的小人」，是因為他正當尊位，容易自恃。
  - first: 058-15a.2
    last: 058-15a.3
    opening: 上六引兌
    translation: '43'
    vernacular: 上六：引誘別人一同喜悅。
  - first: 058-16a.2
    last: 058-16a.5
    opening: 象曰上六引兌
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：「上六引誘別人喜悅」，這種喜悅並不光明。
