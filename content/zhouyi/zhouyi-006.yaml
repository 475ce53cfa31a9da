section: zhouyi-shang-jing
title: {zh: 訟, en: 'Song: Dispute'}
aliases: [訟卦, 作事謀始, Song]
hexagram: '010111'
translationSource: corpus/yijing/yijing006.txt
introduction:
  zh: 天向上，水向下，彼此背道而行，這是爭訟的形象。此卦雖講打官司，卻處處主張適可而止：退讓的各爻多能平安，爭到底而獲賞的上九反而一再被剝奪。《象傳》更把問題推到源頭，認為做事之初就該謀劃周全。
  en: 'Heaven rises and water sinks, so the two pull apart. Though its subject is litigation, this hexagram favors stopping early: those who withdraw stay safe, while the man who wins a belt of honor loses it three times in a morning. The Image traces disputes to careless beginnings.'
anthology: 兩個人起了爭執。一個說清道理便罷手，挨了幾句閒話，倒也平安；一個自知爭不過，退回自己的小邑，三百戶人家都免受牽連。另有一個非贏不可，果然贏了，還得到一條顯赫的大帶，可是一個早上就被奪去三回。靠爭訟得來的榮耀沒有人敬重，最好的辦法是起頭就把事情商量明白。
corrections:
  - {segment: 006-2a.2, old: 訟有孚窒，, new: 訟：有孚，窒, reason: Conventional punctuation.}
  - {segment: 006-2a.5, old: 利見大人。, new: 利見大人，, reason: Conventional punctuation.}
  - {segment: 006-3a.8, old: 窒，惕，, new: 窒惕，, reason: Conventional punctuation.}
  - {segment: 006-7a.4, old: 歸而逋其邑，, new: 歸而逋，其邑, reason: Conventional punctuation.}
  - {segment: 006-7a.5, old: 人三百戶无眚。, new: 人三百戶，无眚。, reason: Conventional punctuation.}
  - {segment: 006-9a.6, old: 或從王事无成。, new: 或從王事，无成。, reason: Conventional punctuation.}
  - {segment: 006-11a.5, old: 渝。安貞吉。, new: 渝，安貞吉。, reason: Conventional punctuation.}
  - {segment: 006-12a.5, old: 安貞, new: 安貞，, reason: Conventional punctuation.}
  - {segment: 006-13a.3, old: 訟元吉。, new: 訟，元吉。, reason: Conventional punctuation.}
  - {segment: 006-15a.3, old: 或錫之鞶，, new: 或錫之鞶, reason: Conventional punctuation.}
translationCorrections:
  - {line: 7, old: trigram).'If, new: trigram). 'If, reason: Transcription error.}
  - {line: 28, old: will have good fortune, new: will have good fortune., reason: Missing period.}
  - {line: 37, old: S. The, new: The, reason: Transcription error.}
  - {line: 40, old: 'and ''with great fortune: -', new: 'and with great fortune:'' -', reason: Transcription error.}
  - {line: 46, old: still be is, new: still he is, reason: Transcription error.}
paragraphs:
  - first: 006-2a.2
    last: 006-2a.6
    opening: 訟有孚窒惕中
    translation: '4'
    vernacular: 訟卦：心有誠信卻受到阻塞，須要警惕，中途罷手就吉祥，爭到底就凶險。利於見到大人，不利於渡過大河。
    variants:
      - lemma: 窒
        kind: textual
        text: 咥
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記馬融本作「咥」，讀為「躓」，意為止；鄭玄解為覺悟後悔的樣子。
          en: The Shiwen reports Ma Rong’s 咥, read as “to be checked”; Zheng Xuan explains it as a look of dawning regret.
  - first: 006-3a.2
    last: 006-3a.16
    opening: 彖曰訟上剛下
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：訟，上面剛強，下面險陷，內心險而行為強，就成了爭訟。訟卦說「有誠信卻受阻，須要警惕，中途罷手吉祥」，是因為陽剛來到下卦而得居中位。「爭到底就凶險」，是說爭訟不可一直打到底。「利於見到大人」，是因為崇尚中正的裁斷。「不利於渡過大河」，是說那樣會落入深淵。
  - first: 006-4a.2
    last: 006-4a.5
    opening: 象曰天與水違
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：天與水背向而行，這就是訟卦。君子因此做事時在開頭就謀劃周全。
    famousLines:
      - {lemma: 君子以作事謀始, english: In every undertaking the gentleman plans the beginning.}
  - first: 006-5a.2
    last: 006-5a.5
    opening: 初六不永所事
    translation: '13'
    vernacular: 初六：不把爭執的事長久拖下去，稍微受些議論，最終吉祥。
  - first: 006-6a.2
    last: 006-6a.7
    opening: 象曰不永所事
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：「不把爭執拖下去」，是因為爭訟不可長久。雖然稍微受些議論，是非卻已經辨明。
    readings:
      - {lemma: 長, pinyin: cháng}
  - first: 006-7a.2
    last: 006-7a.5
    opening: 九二不克訟歸
    translation: '19'
    vernacular: 九二：官司打不贏，回去躲避起來，他那三百戶人家的小邑，因此沒有災禍。
  - first: 006-8a.2
    last: 006-8a.7
    opening: 象曰不克訟歸
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：「官司打不贏」，就回去逃避躲藏。身居下位而與上位者爭訟，禍患到來就像自己拾取的一樣。
    variants:
      - lemma: 掇
        kind: textual
        text: 惙
        witness: jingdian-shiwen
        note:
          zh: 鄭玄本作「惙」，意為憂愁；禍患不是「拾取」而來，而是來了使人憂慮。
          en: 'Zheng Xuan reads 惙, “anxious”: trouble comes and brings worry, rather than being picked up by one’s own hand.'
  - first: 006-9a.2
    last: 006-9a.6
    opening: 六三食舊德貞
    translation: '25'
    vernacular: 六三：享用祖先留下的德澤，守正而有危險，最終吉祥。有時去為君王辦事，不以成功自居。
  - first: 006-10a.2
    last: 006-10a.6
    opening: 象曰食舊德從
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：「享用祖先留下的德澤」，是說順從上位者就吉祥。
  - first: 006-11a.2
    last: 006-11a.5
    opening: 九四不克訟復
    translation: '31'
    vernacular: 九四：官司打不贏，回頭順從正理，改變心意，安於正道就吉祥。
  - first: 006-12a.2
    last: 006-12a.6
    opening: 象曰復即命渝
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：「回頭順從正理，改變心意，安於正道」，就不會有過失。
  - first: 006-13a.2
    last: 006-13a.3
    opening: 九五訟元吉
    translation: '37'
    vernacular: 九五：裁斷爭訟，大為吉祥。
  - first: 006-14a.2
    last: 006-14a.4
    opening: 象曰訟元吉以
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：「裁斷爭訟，大為吉祥」，是因為居中而端正。
  - first: 006-15a.2
    last: 006-15a.4
    opening: 上九或錫之鞶
    translation: '43'
    vernacular: 上九：或許得到賞賜的大帶，一個早上卻被剝奪三次。
    variants:
      - lemma: 褫
        kind: textual
        text: 拕
        witness: jingdian-shiwen
        note:
          zh: 鄭玄本作「拕」，即拖拽；「褫」則是解下、剝奪。
          en: Zheng Xuan has 拕, “drag,” where the received 褫 means to strip off.
  - first: 006-16a.2
    last: 006-16a.4
    opening: 象曰以訟受服
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：靠爭訟得到命服，也不值得敬重。
