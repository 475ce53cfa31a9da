section: shijing-zheng-feng
title: {zh: 子衿, en: Your Blue Collar}
aliases: [青青子衿, 悠悠我心, Zi Jin]
translationSource: corpus/shijing/shijing092.txt
introduction:
  zh: 女子在城樓上等一位穿青領衣裳的人，怨他不來，也不捎個信。《毛詩序》的傳統說法認為諷刺亂世學校荒廢，「青衿」因此成為學子的代稱。曹操《短歌行》借用開頭兩句，又把它變成了求賢的話。
  en: Pacing the gate tower, a girl wonders why the man in the blue collar sends no word. The Mao preface traditionally laments the neglect of schools, and “blue collar” came to mean a student. Cao Cao later borrowed the opening to express his longing for able men.
anthology: 她心裡總晃著那一道青青的衣領，還有他佩玉上的青色絲帶。這幾天她沒有去找他，他竟也不來，連個口信都沒有。她越想越氣：就算我不去，你就不能來嗎？氣歸氣，她還是上了城樓，走過來，又走過去。其實才一天沒見，她卻覺得已經三個月了。
paragraphs:
  - first: 007-93a.2
    last: 007-94a.1
    opening: 青青子衿
    lines:
      - {last: 007-93a.3, translation: 7-8}
      - {last: 007-94a.1, translation: 9-10}
    vernacular: 青青的是你的衣領，悠悠不斷的是我的心思。縱然我沒有去找你，你難道就不給我捎個音信？
    readings:
      - {lemma: 寧, pinyin: nìng}
    variants:
      - lemma: 嗣
        kind: textual
        text: 詒
        witness: jingdian-shiwen
        note:
          zh: 《韓詩》作「詒音」，即寄來音信；毛傳把「嗣」解作溫習，鄭玄解作接續。
          en: The Han text has 詒, “send word.” Mao explains 嗣 as practicing music, Zheng Xuan as keeping in touch.
    famousLines:
      - {lemma: 青青子衿悠悠我心, english: 'Blue, blue is your collar; long, long the yearning of my heart.'}
  - first: 007-94a.2
    last: 007-95a.1
    opening: 青青子佩
    lines:
      - {last: 007-94a.3, translation: 14-15}
      - {last: 007-95a.1, translation: 16-17}
    vernacular: 青青的是你的佩帶，悠悠不斷的是我的思念。縱然我沒有去找你，你難道就不能自己來？
    readings:
      - {lemma: 寧, pinyin: nìng}
  - first: 007-95a.2
    last: 007-96a.1
    opening: 挑兮達兮
    lines:
      - {last: 007-95a.3, translation: 21-22}
      - {last: 007-96a.1, translation: 23-24}
    vernacular: 我走過來又走過去啊，在這城門的樓臺上啊。一天見不到你，就像隔了三個月啊。
    readings:
      - {lemma: 闕, pinyin: què}
