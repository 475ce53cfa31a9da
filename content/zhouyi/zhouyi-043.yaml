section: zhouyi-xia-jing
title: {zh: 夬, en: 'Guai: Resolution'}
aliases: [夬卦, 揚于王庭, 其行次且, Guai]
hexagram: '111110'
translationSource: corpus/yijing/yijing043.txt
introduction:
  zh: 「夬」是決斷、決去。五個陽爻已逼到頂上，只剩一個陰爻高踞其上，像是盤踞君側的小人。勝勢雖然明顯，卦辭卻要求公開宣布其罪、保持戒懼，不輕易動武。各爻多寫急躁或猶豫的失誤，理想是《彖傳》所說的「決而和」。
  en: Five firm lines are about to expel one yielding line from the top, like a court ridding itself of a favorite. Though victory looks certain, the judgment calls for a public accusation, vigilance and no hasty resort to arms. The commentary’s ideal is to be decisive and yet keep harmony.
anthology: 朝中只剩下最後一個小人，眾人決意除去他。他們不搞暗算，而在王庭上公開說出他的罪狀，又提醒大家夜裡小心戒備。有人腳癢，沒有把握就往前衝；有人把怒氣全擺在臉上；有人坐立不安，想走又不敢走。真正成事的，是那些心意已決卻不失和氣的人。到頭來，小人再怎麼哭喊也沒有用了。
corrections:
  - {segment: 043-2a.2, old: 夬揚于王庭，, new: 夬：揚于王庭，, reason: Conventional punctuation.}
  - {segment: 043-2a.3, old: 孚號有厲，, new: 孚號有厲。, reason: Conventional punctuation.}
  - {segment: 043-2a.4, old: 告自邑。, new: 告自邑，, reason: Conventional punctuation.}
  - {segment: 043-3a.9, old: 柔乘五剛也，, new: 柔乘五剛也。, reason: Conventional punctuation.}
  - {segment: 043-3a.12, old: 告自邑不利即戎，, new: 告自邑，不利即戎，, reason: Conventional punctuation.}
  - {segment: 043-3a.13, old: 所尚乃窮也，, new: 所尚乃窮也。, reason: Conventional punctuation.}
  - {segment: 043-5a.4, old: 往不勝，, new: 往不勝, reason: Conventional punctuation.}
  - {segment: 043-9a.7, old: 若濡，, new: 若濡, reason: Conventional punctuation.}
  - {segment: 043-9a.8, old: 有慍无咎。, new: 有慍，无咎。, reason: Conventional punctuation.}
  - {segment: 043-11a.5, old: 牽羊悔亡。, new: 牽羊悔亡，, reason: Conventional punctuation.}
  - {segment: 043-12a.4, old: 位不當也，, new: 位不當也。, reason: Conventional punctuation.}
translationCorrections:
  - {line: 31, old: like. a, new: like a, reason: Transcription error.}
paragraphs:
  - first: 043-2a.2
    last: 043-2a.6
    opening: 夬揚于王庭孚
    translation: '4'
    vernacular: 夬卦：在王庭上公開宣布，誠懇地呼籲大家有危險。先告誡自己城邑的人，不利於立即動武，利於有所前往。
    readings:
      - {lemma: 號, pinyin: háo}
  - first: 043-3a.2
    last: 043-3a.15
    opening: 彖曰夬決也剛
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：夬，是決斷的意思，是陽剛決去陰柔。剛健而又和悅，果決而又平和。「在王庭上公開宣布」，是因為一個陰爻凌駕在五個陽爻之上。「誠懇地呼籲有危險」，是說心存危懼，正道才能光大。「告誡自己的城邑，不利於動武」，是說崇尚武力就會走入困境。「利於有所前往」，是說陽剛再增長，事情才告完成。
    readings:
      - {lemma: 號, pinyin: háo}
  - first: 043-4a.2
    last: 043-4a.6
    opening: 象曰澤上於天
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：澤水升到了天上，這就是夬卦。君子因此把福祿施給下民，而忌諱積著恩德不施。
  - first: 043-5a.2
    last: 043-5a.5
    opening: 初九壯于前趾
    translation: '13'
    vernacular: 初九：強壯在前面的腳趾上，前往而不能取勝，就成了過錯。
  - first: 043-6a.2
    last: 043-6a.7
    opening: 象曰不勝而往
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：不能取勝卻要前往，這就是過錯。
  - first: 043-7a.2
    last: 043-7a.5
    opening: 九二惕號莫夜
    translation: '19'
    vernacular: 九二：警惕地呼喊，即使夜裡有兵來犯，也不必憂慮。
    readings:
      - {lemma: 號, pinyin: háo}
    variants:
      - lemma: 惕
        kind: textual
        text: 錫
        witness: jingdian-shiwen
        note:
          zh: 荀爽、翟玄本作「錫號」，解作賜予號令，而不是警惕呼喊。
          en: 'Xun Shuang and Zhai Xuan have 錫, “bestow”: orders are issued, rather than an alarm cried.'
  - first: 043-8a.2
    last: 043-8a.4
    opening: 象曰有戎勿恤
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：「有兵來犯也不必憂慮」，是因為合乎中道。
  - first: 043-9a.2
    last: 043-9a.8
    opening: 九三壯于頄有
    translation: '25'
    vernacular: 九三：強壯顯露在顴骨上，有凶險。君子決心已定，獨自前行遇上了雨，好像被沾濕了，惹人惱怒，卻沒有過錯。
  - first: 043-10a.2
    last: 043-10a.6
    opening: 象曰君子夬夬
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：「君子決心已定」，終究沒有過錯。
  - first: 043-11a.2
    last: 043-11a.6
    opening: 九四臀无膚其
    translation: '31'
    vernacular: 九四：臀部沒有了皮肉，走路遲疑難進。像羊那樣被牽著走，悔恨就會消失，可是他聽了這話並不相信。
    readings:
      - {lemma: 次且, pinyin: zī jū, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
    variants:
      - lemma: 次
        kind: textual
        text: 趑
        witness: jingdian-shiwen
        note:
          zh: 別本作「趑」，「次且」就是後來通行的「趑趄」，形容想走又不敢走。
          en: Another copy has 趑, as in the later standard spelling 趑趄, “to falter.”
  - first: 043-12a.2
    last: 043-12a.6
    opening: 象曰其行次且
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：「走路遲疑難進」，是因為位置不當。「聽了這話不相信」，是因為聽不明白道理。
    readings:
      - {lemma: 次且, pinyin: zī jū, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
  - first: 043-13a.2
    last: 043-13a.4
    opening: 九五莧陸夬夬
    translation: '37'
    vernacular: 九五：像拔除柔脆的莧陸草那樣果決，持守中道，就沒有過錯。
    variants:
      - lemma: 陸
        kind: textual
        text: 睦
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記蜀才本作「睦」，解為親近；馬融、鄭玄則以「莧陸」為草名商陸。
          en: The Shiwen reports Shu Cai’s 睦, “friendly”; Ma Rong and Zheng Xuan take 莧陸 as pokeweed.
  - first: 043-14a.2
    last: 043-14a.4
    opening: 象曰中行无咎
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：「持守中道，沒有過錯」，是說中道還不夠光大。
  - first: 043-15a.2
    last: 043-15a.4
    opening: 上六无號終有
    translation: '43'
    vernacular: 上六：不必號哭，終究會有凶險。
    readings:
      - {lemma: 號, pinyin: háo}
  - first: 043-16a.2
    last: 043-16a.6
    opening: 象曰无號之凶
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：號哭無用的凶險，是說他終究不能長久。
    readings:
      - {lemma: 號, pinyin: háo}
      - {lemma: 長, pinyin: cháng}
