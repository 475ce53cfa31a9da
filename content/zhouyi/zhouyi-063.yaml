section: zhouyi-xia-jing
title: {zh: 既濟, en: 'Ji Ji: Already Across'}
aliases: [既濟卦, 思患豫防, 初吉終亂, 水火既濟, 高宗伐鬼方, Ji Ji]
hexagram: '101010'
translationSource: corpus/yijing/yijing063.txt
introduction:
  zh: 「既濟」是已經渡過了河，事情辦成了。六十四卦中只有此卦六爻全都當位，水在火上，也正好煮成食物。然而卦辭說「初吉終亂」，因為圓滿之後容易停步。爻辭處處是戒備，還提到殷高宗苦戰三年才征服鬼方的舊事。
  en: The river has been crossed. This is the only hexagram with every line in its proper place, and yet the judgment runs, “good fortune at first, disorder in the end,” because completion invites a halt. The lines are full of precautions and recall a Shang king’s exhausting three-year war.
anthology: 河已經渡過，水在火上燒得正好，一切都各就各位。就在這時，駕車的人拉住車輪，不讓它滾得太快；行船的人備好破布，整天留意哪裡滲水。東邊的人家殺牛大祭，反不如西邊的人家按時獻上一點薄禮。事情辦成的那一天，正該想想禍患會從哪裡來，不然，水又要漫過頭頂了。
corrections:
  - {segment: 063-2a.2, old: 既濟亨。, new: 既濟：亨, reason: Conventional punctuation.}
  - {segment: 063-2a.3, old: 小利貞。, new: 小，利貞。, reason: Conventional punctuation.}
  - {segment: 063-3a.6, old: 利貞。, new: 利貞，, reason: Conventional punctuation.}
  - {segment: 063-13a.4, old: 不如西鄰之禴祭實受其福。, new: 不如西鄰之禴祭，實受其福。, reason: Conventional punctuation.}
translationCorrections:
  - {line: 7, old: 'beginning: -', new: 'beginning:'' -', reason: Transcription error.}
  - {line: 25, old: 'K?o ?ung', new: Gao Zong, reason: Unencoded letter; the name is given in pinyin.}
paragraphs:
  - first: 063-2a.2
    last: 063-2a.4
    opening: 既濟亨小利貞
    translation: '4'
    vernacular: 既濟卦：連小事也亨通，利於守正。起初吉祥，最終混亂。
  - first: 063-3a.2
    last: 063-3a.13
    opening: 彖曰既濟亨小
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：既濟卦亨通，是連柔小的也亨通。「利於守正」，是因為陽剛陰柔都端正而位置得當。「起初吉祥」，是因為陰柔得居中位。到最後停止不前就會混亂，是因為那條路已經走到盡頭。
  - first: 063-4a.2
    last: 063-4a.5
    opening: 象曰水在火上
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：水在火的上面，這就是既濟卦。君子因此想到禍患而預先防備。
    famousLines:
      - {lemma: 君子以思患而豫防之, english: The gentleman thinks of trouble and guards against it beforehand.}
  - first: 063-5a.2
    last: 063-5a.5
    opening: 初九曳其輪濡
    translation: '13'
    vernacular: 初九：拖住車輪，沾濕了尾巴，沒有過錯。
  - first: 063-6a.2
    last: 063-6a.6
    opening: 象曰曳其輪義
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：「拖住車輪」，按道理沒有過錯。
  - first: 063-7a.2
    last: 063-7a.5
    opening: 六二婦喪其茀
    translation: '19'
    vernacular: 六二：婦人丟失了車上的蔽簾，不必尋找，七天後自會得到。
    readings:
      - {lemma: 喪, pinyin: sàng}
    variants:
      - lemma: 茀
        kind: textual
        text: 髢
        witness: jingdian-shiwen
        note:
          zh: 董遇本作「髢」，是假髮。今本的「茀」，馬融解作首飾，鄭玄解作車上的蔽簾。
          en: Dong Yu has 髢, a hairpiece. Ma Rong takes the received 茀 as a head ornament, Zheng Xuan as a carriage screen.
  - first: 063-8a.2
    last: 063-8a.4
    opening: 象曰七日得以
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：「七天後自會得到」，是因為守著中道。
  - first: 063-9a.2
    last: 063-9a.5
    opening: 九三高宗伐鬼
    translation: '25'
    vernacular: 九三：殷高宗討伐鬼方，三年才戰勝它，小人不可任用。
  - first: 063-10a.2
    last: 063-10a.4
    opening: 象曰三年克之
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：「三年才戰勝」，已經很疲憊了。
  - first: 063-11a.2
    last: 063-11a.4
    opening: 六四繻有衣袽
    translation: '31'
    vernacular: 六四：船會滲水，備有破衣敗絮來堵塞，整天戒備著。
    readings:
      - {lemma: 繻, pinyin: rú}
    variants:
      - lemma: 袽
        kind: textual
        text: 絮
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記《說文》和京房本作「絮」，指可以堵塞漏洞的舊絲綿。
          en: The Shiwen reports 絮 from the Shuowen and Jing Fang, old floss that can stop a leak.
  - first: 063-12a.2
    last: 063-12a.4
    opening: 象曰終日戒有
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：「整天戒備」，是因為有所疑懼。
  - first: 063-13a.2
    last: 063-13a.4
    opening: 九五東鄰殺牛
    translation: '37'
    vernacular: 九五：東鄰殺牛大祭，不如西鄰舉行微薄的禴祭，能實在地受到福澤。
    variants:
      - lemma: 實
        kind: textual
        text: 寔
        witness: liji-031
        note:
          zh: 《禮記》的《坊記》引作「寔受其福」，「寔」與「實」通用，用來說明祭祀重敬不重物。
          en: The Dikes chapter of the Rites quotes the line with the equivalent 寔, to show that reverence counts for more than lavish offerings.
  - first: 063-14a.2
    last: 063-14a.7
    opening: 象曰東鄰殺牛
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：「東鄰殺牛」，不如西鄰合乎時宜。「實在地受到福澤」，是說吉祥將大大地到來。
  - first: 063-15a.2
    last: 063-15a.4
    opening: 上六濡其首厲
    translation: '43'
    vernacular: 上六：水沾濕了頭，有危險。
  - first: 063-16a.2
    last: 063-16a.5
    opening: 象曰濡其首厲
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：「水沾濕了頭，有危險」，怎麼能長久呢？
