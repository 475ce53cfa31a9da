section: zhouyi-shang-jing
title: {zh: 需, en: 'Xu: Waiting'}
aliases: [需卦, 不速之客, Xu]
hexagram: '111010'
translationSource: corpus/yijing/yijing005.txt
introduction:
  zh: 「需」就是等待。下卦乾剛健欲進，上卦坎是橫在前面的險水，有力量而不冒進，所以不會陷落。爻辭依郊野、沙灘、泥濘的次序一步步靠近水邊，危險也逐層加深；成語「不速之客」出自最後一爻。
  en: 'Xu means waiting: strong Qian below faces the dangerous water of Kan and does not rush in. The lines draw steadily nearer to the river, from open country to sand to mud. The last supplies the Chinese idiom for an uninvited guest.'
anthology: 雲已升到天上，雨還沒有落下，這時能做的只有等。一個要渡河的人，先在遠郊等，再到沙灘上等，走進泥濘時便惹來了強盜；離水越近，越要小心。懂得等待的人照常吃飯飲酒，養足精神。最後三位客人不請自來，他恭恭敬敬地接待，事情終於有了好的結局。
corrections:
  - {segment: 005-2a.2, old: 需有孚，, new: 需：有孚，, reason: Conventional punctuation.}
  - {segment: 005-2a.3, old: 光亨。, new: 光亨，, reason: Conventional punctuation.}
  - {segment: 005-2a.4, old: 貞吉。, new: 貞吉，, reason: Conventional punctuation.}
  - {segment: 005-3a.12, old: 位乎天位以正中也。, new: 位乎天位，以正中也。, reason: Conventional punctuation.}
  - {segment: 005-8a.4, old: 行在中也。, new: 衍在中也。, reason: 'Received reading, as in sbck-zhouyi.'}
  - {segment: 005-16a.4, old: 敬之終吉, new: 敬之終吉。, reason: Conventional punctuation.}
  - {segment: 005-16a.5, old: 也，雖不當位，, new: 雖不當位，, reason: Intruded text; absent from sbck-zhouyi.}
paragraphs:
  - first: 005-2a.2
    last: 005-2a.5
    opening: 需有孚光亨貞
    translation: '4'
    vernacular: 需卦：心懷誠信，光明亨通，守正吉祥，利於渡過大河。
  - first: 005-3a.2
    last: 005-3a.14
    opening: 彖曰需須也險
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：需，就是等待。危險就在前面，剛健而不陷進去，按道理就不會困窘了。需卦說「心懷誠信，光明亨通，守正吉祥」，是因為九五處在天位，端正而居中。「利於渡過大河」，是說前往會有功效。
  - first: 005-4a.2
    last: 005-4a.5
    opening: 象曰雲上於天
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：雲升到天上，這就是需卦。君子因此飲食安樂，從容等待。
    readings:
      - {lemma: 樂, pinyin: lè}
  - first: 005-5a.2
    last: 005-5a.5
    opening: 初九需于郊利
    translation: '13'
    vernacular: 初九：在郊野等待，利於保持恆心，沒有過錯。
  - first: 005-6a.2
    last: 005-6a.6
    opening: 象曰需于郊不
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：「在郊野等待」，是不冒著險難前進。「利於保持恆心，沒有過錯」，是沒有違背常理。
    readings:
      - {lemma: 難, pinyin: nàn}
  - first: 005-7a.2
    last: 005-7a.5
    opening: 九二需于沙小
    translation: '19'
    vernacular: 九二：在沙灘上等待，稍微受些議論，最終吉祥。
  - first: 005-8a.2
    last: 005-8a.10
    opening: 象曰需于沙衍
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：「在沙灘上等待」，是心懷寬舒而居於中位。雖然稍微受些議論，卻能以吉祥告終。
    variants:
      - lemma: 沙
        kind: textual
        text: 沚
        witness: jingdian-shiwen
        note:
          zh: 鄭玄本「沙」作「沚」，等待的地點成了水中的小洲。
          en: Zheng Xuan’s text is recorded with 沚, an islet, in place of the sandy shore.
  - first: 005-9a.2
    last: 005-9a.4
    opening: 九三需于泥致
    translation: '25'
    vernacular: 九三：在泥濘中等待，把強盜招來了。
  - first: 005-10a.2
    last: 005-10a.7
    opening: 象曰需于泥災
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：「在泥濘中等待」，是說災禍就在外面。強盜是自己招來的，只要恭敬謹慎就不會失敗。
    variants:
      - lemma: 寇
        kind: textual
        text: 戎
        witness: jingdian-shiwen
        note:
          zh: 鄭玄、王肅本「寇」作「戎」，招來的是兵戎，而不只是盜賊。
          en: 'Zheng Xuan and Wang Su read 戎: what he brings on himself is armed conflict, not simply robbers.'
  - first: 005-11a.2
    last: 005-11a.4
    opening: 六四需于血出
    translation: '31'
    vernacular: 六四：在血泊中等待，終於從洞穴裡脫身出來。
  - first: 005-12a.2
    last: 005-12a.4
    opening: 象曰需于血順
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：「在血泊中等待」，是要柔順地聽從時勢。
  - first: 005-13a.2
    last: 005-13a.4
    opening: 九五需于酒食
    translation: '37'
    vernacular: 九五：在酒食之間等待，守正吉祥。
  - first: 005-14a.2
    last: 005-14a.4
    opening: 象曰酒食貞吉
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：「有酒有食，守正吉祥」，是因為居中而端正。
  - first: 005-15a.2
    last: 005-15a.5
    opening: 上六入于穴有
    translation: '43'
    vernacular: 上六：進入洞穴，有三位不請自來的客人到了，恭敬地對待他們，最終吉祥。
  - first: 005-16a.2
    last: 005-16a.6
    opening: 象曰不速之客
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：「不請自來的客人到了，恭敬地對待他們，最終吉祥」。雖然所處的位置不妥當，卻沒有大的損失。
