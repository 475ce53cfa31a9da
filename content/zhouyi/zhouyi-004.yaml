section: zhouyi-shang-jing
title: {zh: 蒙, en: 'Meng: Youthful Ignorance'}
aliases: [蒙卦, 蒙以養正, 童蒙, 啟蒙, Meng]
hexagram: '010001'
translationSource: corpus/yijing/yijing004.txt
introduction:
  zh: 蒙卦上艮為山，下坎為水，像山腳剛湧出的泉水，還不知道流向哪裡。全卦討論教與學：學生要主動求問，老師對不同的人有啟發、包容、責打等不同辦法。後世稱兒童教育為「啟蒙」「蒙學」，即源於此。
  en: 'A spring at the foot of a mountain has not yet found its course. Meng is about teaching: the pupil must come asking, and different pupils call for discipline, patience or a sharp check. The Chinese terms for elementary education come from this hexagram.'
anthology: 山腳下冒出一股泉水，清澈，卻不知該往哪裡流，孩子的心也是這樣。老師並不追著孩子去教，而是等他帶著疑問前來。誠心來問，便認真回答；同一件事輕慢地問了又問，便不再作答。趁著天真未失，把正直的品性培養起來，古人認為這就是造就聖人的功夫。
corrections:
  - {segment: 004-2a.2, old: 蒙亨。, new: 蒙：亨。, reason: Conventional punctuation.}
  - {segment: 004-2a.4, old: 童蒙來求我。, new: 童蒙求我。, reason: 'The received text (sbck-zhouyi, siku-zhouyi) has no 來.'}
  - {segment: 004-3a.9, old: 以亨行，, new: 以亨行, reason: Conventional punctuation.}
  - {segment: 004-3a.12, old: 童蒙來求我，, new: 童蒙求我，, reason: 'The received text (sbck-zhouyi, siku-zhouyi) has no 來.'}
  - {segment: 004-7a.3, old: 苞蒙，, new: 包蒙，, reason: 'Received reading, as in sbck-zhouyi.'}
  - {segment: 004-7a.4, old: 吉。納婦吉。, new: 吉。納婦吉，, reason: Conventional punctuation.}
  - {segment: 004-9a.5, old: 不有躬。, new: 不有躬，, reason: Conventional punctuation.}
translationCorrections:
  - {line: 18, old: (even the, new: (even) the, reason: Transcription error.}
paragraphs:
  - first: 004-2a.2
    last: 004-2a.8
    opening: 蒙亨匪我求童
    translation: '3'
    vernacular: 蒙卦：亨通。不是我去求蒙昧的孩童，是蒙昧的孩童來求我。初次占問就告訴他，再三地問便是輕慢，輕慢就不再告訴他。利於守正。
  - first: 004-3a.2
    last: 004-3a.20
    opening: 彖曰蒙山下有
    kind: commentary
    translation: '6'
    vernacular: 《彖傳》說：蒙，是山下有險阻，遇險而停步，這就是蒙。蒙能亨通，是因為用通達的方法行事，適時而合乎中道。「不是我去求孩童，是孩童來求我」，是說雙方心志相應。「初次占問就告訴他」，是因為施教者剛健而居中。「再三地問便是輕慢，輕慢就不告訴他」，是因為那樣會褻瀆啟蒙這件事。在蒙昧的時候培養純正的品性，是造就聖人的功業。
    readings:
      - {lemma: 中, context: 時中, pinyin: zhòng}
    variants:
      - lemma: 求我
        kind: textual
        text: 來求我
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記一本作「童蒙來求我」，多一「來」字，更顯出學生主動登門。
          en: The Shiwen records a copy with 來, “comes to seek me,” which stresses that the pupil takes the first step.
    famousLines:
      - {lemma: 蒙以養正聖功也, english: To nurture what is right in the young is the work that makes a sage.}
  - first: 004-4a.2
    last: 004-4a.5
    opening: 象曰山下出泉
    kind: commentary
    translation: '9'
    vernacular: 《象傳》說：山下湧出泉水，這就是蒙卦。君子因此果斷地行動，培育自己的德性。
  - first: 004-5a.2
    last: 004-5a.6
    opening: 初六發蒙利用
    translation: '12'
    vernacular: 初六：啟發蒙昧，宜於用刑罰警戒人，好使他免去腳鐐手銬；一味這樣下去就會有憾惜。
    readings:
      - {lemma: 說, pinyin: tuō}
  - first: 004-6a.2
    last: 004-6a.4
    opening: 象曰利用刑人
    kind: commentary
    translation: '15'
    vernacular: 《象傳》說：「宜於用刑罰警戒人」，是為了端正法度。
  - first: 004-7a.2
    last: 004-7a.5
    opening: 九二包蒙吉納
    translation: '18'
    vernacular: 九二：包容蒙昧的人，吉祥。娶妻也吉祥，兒子能夠擔起家事。
    variants:
      - lemma: 包
        kind: textual
        text: 彪
        witness: jingdian-shiwen
        note:
          zh: 《釋文》引鄭玄說，此字當作「彪」，意為文飾；通行的解釋是包容。
          en: The Shiwen cites Zheng Xuan’s emendation to 彪, “to adorn”; the usual sense is “to bear with.”
  - first: 004-8a.2
    last: 004-8a.4
    opening: 象曰子克家剛
    kind: commentary
    translation: '21'
    vernacular: 《象傳》說：「兒子能夠擔起家事」，是因為陽剛與陰柔相互接應。
  - first: 004-9a.2
    last: 004-9a.6
    opening: 六三勿用取女
    translation: '24'
    vernacular: 六三：不要娶這個女子，她見到多金的男子就不能自持，娶她沒有什麼好處。
  - first: 004-10a.2
    last: 004-10a.4
    opening: 象曰勿用取女
    kind: commentary
    translation: '27'
    vernacular: 《象傳》說：「不要娶這個女子」，是因為她的行為不合正理。
  - first: 004-11a.2
    last: 004-11a.4
    opening: 六四困蒙吝
    translation: '30'
    vernacular: 六四：困在蒙昧之中，有憾惜。
  - first: 004-12a.2
    last: 004-12a.6
    opening: 象曰困蒙之吝
    kind: commentary
    translation: '33'
    vernacular: 《象傳》說：困於蒙昧的憾惜，是因為唯獨它遠離充實的陽爻。
  - first: 004-13a.2
    last: 004-13a.4
    opening: 六五童蒙吉
    translation: '36'
    vernacular: 六五：像孩童那樣蒙昧而純真，吉祥。
  - first: 004-14a.2
    last: 004-14a.5
    opening: 象曰童蒙之吉
    kind: commentary
    translation: '39'
    vernacular: 《象傳》說：孩童般蒙昧的吉祥，是因為柔順而又謙遜。
  - first: 004-15a.2
    last: 004-15a.5
    opening: 上九擊蒙不利
    translation: '42'
    vernacular: 上九：用責打來破除蒙昧，不宜像強盜那樣施暴，宜於替他抵禦強盜。
    variants:
      - lemma: 擊
        kind: textual
        text: 繫
        witness: jingdian-shiwen
        note:
          zh: 馬融、鄭玄本作「繫蒙」，是約束蒙童，而不是擊打。
          en: 'Ma Rong and Zheng Xuan read 繫: the ignorant youth is restrained rather than struck.'
  - first: 004-16a.2
    last: 004-16a.6
    opening: 象曰利用禦寇
    kind: commentary
    translation: '45'
    vernacular: 《象傳》說：「宜於抵禦強盜」，是因為這樣上下都能和順。
