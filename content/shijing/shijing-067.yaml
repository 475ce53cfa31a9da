section: shijing-wang-feng
title: {zh: 君子陽陽, en: My Lord Is Merry}
aliases: [Jun Zi Yang Yang]
translationSource: corpus/shijing/shijing068.txt
introduction:
  zh: 一個人拿著樂器和舞具，招呼同伴一起歌舞。《毛詩序》的傳統說法認為君子遭逢亂世，相約做個樂官以求遠禍；後人也讀作夫妻或情人的歡樂。「由房」「由敖」的確切含義不明，舊說與房中之樂、舞位有關。
  en: A man with a reed organ and a dancer’s plume beckons the speaker to join him. The Mao preface traditionally sees gentlemen taking humble posts as musicians to stay safe in bad times; others see a happy couple. The phrases for where he beckons remain obscure.
anthology: 他今天高興極了，滿臉放光，左手拿著笙，右手一個勁地朝我招，要我跟他進去奏一曲。奏完還不盡興，又換了一把羽毛做的舞具，招手叫我下場同他跳舞。外面的世道怎麼樣，這一刻誰也不去想它，只覺得真是快活啊。
paragraphs:
  - first: 006-14a.2
    last: 006-15a.1
    opening: 君子陽陽
    lines:
      - {last: 006-14a.4, translation: 7-9}
      - {last: 006-15a.1, translation: '10'}
    vernacular: 君子喜氣洋洋，左手拿著笙簧，右手招我跟他去奏房中的樂曲。真是快樂啊！
    readings:
      - {lemma: 且, pinyin: jū}
  - first: 006-15a.2
    last: 006-16a.1
    opening: 君子陶陶
    lines:
      - {last: 006-15a.4, translation: 14-16}
      - {last: 006-16a.1, translation: '17'}
    vernacular: 君子和樂陶陶，左手拿著羽毛舞具，右手招我跟他到跳舞的地方。真是快樂啊！
    readings:
      - {lemma: 陶陶, pinyin: yáo yáo, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 且, pinyin: jū}
    variants:
      - lemma: 敖
        kind: textual
        text: 遨
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「遨」，即遊玩，與《釋文》的訓釋相合。
          en: The Kaowen’s old copy has 遨, “to roam at play,” agreeing with the Shiwen’s gloss.
