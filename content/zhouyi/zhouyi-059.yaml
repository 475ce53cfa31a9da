section: zhouyi-xia-jing
title: {zh: 渙, en: 'Huan: Dispersion'}
aliases: [渙卦, 匪夷所思, 風行水上, 渙汗大號, Huan]
hexagram: '010011'
translationSource: corpus/yijing/yijing059.txt
introduction:
  zh: 風吹水面，波紋四散，「渙」是離散，也是化解。人心渙散時要靠宗廟重新凝聚，所以卦辭與萃卦同說「王假有廟」。爻辭裡的散多是好事：散去私心，解散朋黨，才有更大的聚合。成語「匪夷所思」出自六四。
  en: 'Wind over water scatters and dissolves. When people drift apart the king goes to the temple, as he does in Gathering. In the lines, dispersal is mostly good: self-interest and faction must break up before a larger unity can form. The fourth gives the Chinese idiom for the unimaginable.'
anthology: 風掠過水面，凝滯的東西都散開了。人心離散的時候，有人趕緊騎上壯馬去救援，有人奔向可以依靠的地方。一位大臣卻先解散了自己的小圈子，旁人都不明白，後來才看見，散開的人重新聚攏，竟像山丘一樣高。君王的號令隨即發出，如同出了一身透汗，積久的病就此消散。
corrections:
  - {segment: 059-2a.2, old: 渙亨。, new: 渙：亨。, reason: Conventional punctuation.}
  - {segment: 059-3a.8, old: 王乃在中也，, new: 王乃在中也。, reason: Conventional punctuation.}
translationCorrections:
  - {line: 16, old: ', divided),''is', new: ', (divided),'' is', reason: Transcription error.}
  - {line: 16, old: first six, new: first SIX, reason: Small capitals lost in transcription.}
paragraphs:
  - first: 059-2a.2
    last: 059-2a.5
    opening: 渙亨王假有廟
    translation: '4'
    vernacular: 渙卦：亨通。君王來到宗廟。利於渡過大河，利於守正。
    readings:
      - {lemma: 假, pinyin: gé}
  - first: 059-3a.2
    last: 059-3a.10
    opening: 彖曰渙亨剛來
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：渙卦亨通，是因為陽剛來到內卦而不困窮，陰柔在外卦得到正位而與在上者同心。「君王來到宗廟」，是說君王居於正中。「利於渡過大河」，是說乘著木船會有功效。
    readings:
      - {lemma: 假, pinyin: gé}
  - first: 059-4a.2
    last: 059-4a.6
    opening: 象曰風行水上
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：風吹行在水面上，這就是渙卦。先王因此祭祀上帝，建立宗廟。
  - first: 059-5a.2
    last: 059-5a.4
    opening: 初六用拯馬壯
    translation: '13'
    vernacular: 初六：用強壯的馬去拯救，吉祥。
    variants:
      - lemma: 拯
        kind: textual
        text: 抍
        witness: jingdian-shiwen
        note:
          zh: 《子夏易傳》作「抍」，解作取；今本的「拯」，各家解作舉起或救濟。
          en: The Zixia commentary has 抍, explained as “take.” Others gloss the received 拯 as “lift” or “rescue.”
  - first: 059-6a.2
    last: 059-6a.6
    opening: 象曰初六之吉
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：初六的吉祥，是因為柔順。
  - first: 059-7a.2
    last: 059-7a.4
    opening: 九二渙奔其机
    translation: '19'
    vernacular: 九二：渙散的時候奔向可以憑靠的几案，悔恨消失。
    variants:
      - lemma: 机
        kind: loan
        text: 几
        note:
          zh: 「机」通「几」，是供人憑靠的小桌，不是「機」的簡體。
          en: 机 stands for 几, a low armrest. It is not the simplified form of 機.
  - first: 059-8a.2
    last: 059-8a.4
    opening: 象曰渙奔其机
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：「渙散時奔向几案」，是實現了心願。
  - first: 059-9a.2
    last: 059-9a.4
    opening: 六三渙其躬无
    translation: '25'
    vernacular: 六三：散去自身的私念，沒有悔恨。
  - first: 059-10a.2
    last: 059-10a.4
    opening: 象曰渙其躬志
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：「散去自身的私念」，是因為志向在外。
  - first: 059-11a.2
    last: 059-11a.6
    opening: 六四渙其群元
    translation: '31'
    vernacular: 六四：解散自己的朋黨，大為吉祥。散開之後又聚成山丘一般，這不是平常人所能想到的。
  - first: 059-12a.2
    last: 059-12a.4
    opening: 象曰渙其群元
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：「解散朋黨，大為吉祥」，是因為光明正大。
  - first: 059-13a.2
    last: 059-13a.5
    opening: 九五渙汗其大
    translation: '37'
    vernacular: 九五：像發汗那樣發布重大的號令，渙散之時君王安居正位，沒有過錯。
  - first: 059-14a.2
    last: 059-14a.4
    opening: 象曰王居无咎
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：「君王安居，沒有過錯」，是因為位置端正。
  - first: 059-15a.2
    last: 059-15a.5
    opening: 上九渙其血去
    translation: '43'
    vernacular: 上九：消散流血的傷害，離開它遠遠地走出去，沒有過錯。
  - first: 059-16a.2
    last: 059-16a.4
    opening: 象曰渙其血遠
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：「消散流血的傷害」，是遠離了禍害。
