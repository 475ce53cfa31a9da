section: shijing-qi-feng
title: {zh: 猗嗟, en: 'Ah, How Splendid'}
aliases: [Yi Jie]
translationSource: corpus/shijing/shijing107.txt
introduction:
  zh: 讚美一位少年的儀容、舞姿和箭術。《毛詩序》的傳統說法認為寫的是齊國的外甥魯莊公，惋惜他雖有威儀技藝，卻不能以禮約束母親。三章都寫到眼睛和射箭，由總說射得好，到箭箭中的，再到四箭同穿一處。
  en: A young nobleman is admired for his bearing, dancing and archery. The Mao preface traditionally identifies him as Duke Zhuang of Lu, Qi’s nephew, gifted but unable to restrain his mother. Every stanza mentions his eyes, and each reports a finer feat with the bow.
anthology: 射場上來了個高個子的年輕人，額頭寬寬的，眼睛又清又亮，連小步快走都那麼好看。他行完禮，射了一整天，沒有一箭偏出靶心；隨著樂聲起舞，又步步合拍。最後四支箭竟射在同一個地方。看的人連聲讚歎：真不愧是我們的外甥，有他就不怕禍亂了。
corrections:
  - {segment: 008-65a.5, old: 侯，, new: 侯。, reason: Verse punctuation.}
  - {segment: 008-65a.6, old: 兮。, new: 兮，, reason: Verse punctuation.}
  - {segment: 008-66a.6, old: 兮。, new: 兮，, reason: Verse punctuation.}
paragraphs:
  - first: 008-64a.2
    last: 008-65a.1
    opening: 猗嗟昌兮
    lines:
      - {last: 008-64a.3, translation: 7-8}
      - {last: 008-64a.5, translation: 9-10}
      - {last: 008-65a.1, translation: 11-12}
    vernacular: 啊，多麼健壯，身材又高又長。額頭多麼豐美，漂亮的眼睛神采飛揚。快步走起來多麼靈巧有節，射起箭來多麼高明。
    readings:
      - {lemma: 長, pinyin: cháng}
  - first: 008-65a.2
    last: 008-66a.1
    opening: 猗嗟名兮
    lines:
      - {last: 008-65a.3, translation: 16-17}
      - {last: 008-65a.5, translation: 18-19}
      - {last: 008-66a.1, translation: 20-21}
    vernacular: 啊，眉宇多麼開朗，漂亮的眼睛多麼清亮。射禮的儀式已經完成，整天對著箭靶射箭。沒有一箭射出靶心，真不愧是我們的外甥。
    readings:
      - {lemma: 正, pinyin: zhēng}
  - first: 008-66a.2
    last: 008-67a.1
    opening: 猗嗟孌兮
    lines:
      - {last: 008-66a.3, translation: 25-26}
      - {last: 008-66a.5, translation: 27-28}
      - {last: 008-67a.1, translation: 29-30}
    vernacular: 啊，多麼俊美，眉清目秀多麼溫雅。跳起舞來合於節拍，射起箭來穿透箭靶。四支箭都射在同一處，這樣的本領可以抵禦禍亂。
    variants:
      - lemma: 選
        kind: textual
        text: 纂
        witness: shi-kao
        note:
          zh: 《詩攷》記韓詩作「舞則纂兮」，薛君說是舞步應和雅樂。
          en: The Shikao gives 纂 for the Han school, explained as dancing in time with the court music.
      - lemma: 反
        kind: textual
        text: 變
        witness: jingdian-shiwen
        note:
          zh: 《韓詩》作「變」，說四支箭各有變化；毛詩的「反」是箭箭重回原處。
          en: 'The Han text has 變: the four shots vary. Mao’s 反 has each arrow return to the same spot.'
