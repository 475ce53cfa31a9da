section: shijing-qi-feng
title: {zh: 甫田, en: Too Large a Field}
aliases: [勞心忉忉, Fu Tian]
translationSource: corpus/shijing/shijing103.txt
introduction:
  zh: 別去耕太大的田，別去想太遠的人。《毛詩序》的傳統說法認為諷刺齊襄公不修德而妄求大功；今人多讀作懷人之詩。末章忽然寫一個孩子轉眼成年，舊說比喻循序漸進自能成功，也可以看作久別重逢的驚訝。
  en: Do not till too large a field or long for someone too far away. The Mao preface traditionally rebukes Duke Xiang of Qi for overreaching. The last stanza, in which a child is suddenly grown, may teach patience or simply record surprise after a long absence.
anthology: 田太大了種不過來，只會長滿野草；人太遠了想也沒用，只會把心想壞。她一再這樣勸自己，可是勸不住。記得分別的時候，他還是個清秀的孩子，頭上紮著兩個翹翹的小髻。好像也沒過多久，再見面時，他竟已經戴上了成年人的帽子。
corrections:
  - {segment: 008-41a.3, old: 卝, new: 丱, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
paragraphs:
  - first: 008-39a.2
    last: 008-39a.5
    opening: 無田甫田
    lines:
      - {last: 008-39a.3, translation: 6-7}
      - {last: 008-39a.5, translation: 8-9}
    vernacular: 不要耕種太大的田，只會讓狗尾草長得高高的。不要思念遠方的人，只會使心裡憂愁勞苦。
    readings:
      - {lemma: 田, context: 田甫, pinyin: diàn, reason: {zh: 通「佃」, en: 'For 佃: to till'}}
  - first: 008-40a.2
    last: 008-40a.5
    opening: 無田甫田
    lines:
      - {last: 008-40a.3, translation: 13-14}
      - {last: 008-40a.5, translation: 15-16}
    vernacular: 不要耕種太大的田，只會讓狗尾草長得密密的。不要思念遠方的人，只會使心裡悲傷痛苦。
    readings:
      - {lemma: 田, context: 田甫, pinyin: diàn, reason: {zh: 通「佃」, en: 'For 佃: to till'}}
  - first: 008-41a.2
    last: 008-42a.1
    opening: 婉兮孌兮
    lines:
      - {last: 008-41a.3, translation: 20-21}
      - {last: 008-42a.1, translation: 22-23}
    vernacular: 多麼年少，多麼俊秀啊，頭上紮著兩個角一樣的髮髻。沒過多久再見到他，忽然已經戴上成人的帽子了。
    variants:
      - lemma: 兮
        context: 兮突
        kind: textual
        text: 之
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「未幾見之」，句末是代詞「他」，不是語氣詞。
          en: The Kaowen’s old copy ends the phrase with 之, “see him,” in place of the particle 兮.
