section: shijing-xiao-ya-yu-zao
title: {zh: 白華, en: White Flowers, pinyin: bái huā}
aliases: [天步艱難, 之子無良, Bai Hua]
translationSource: corpus/shijing/shijing234.txt
introduction:
  zh: 被疏遠的妻子訴說孤獨與怨恨。《毛詩序》的傳統說法認為幽王得褒姒而廢申后，周人為此作詩；朱熹以為是申后自作。八章每章換一個比喻，或是萬物尚且相依，或是貴賤顛倒；對那個人，她時而斥責，時而仍在思念。
  en: A wife who has been put aside grieves. The Mao preface traditionally connects the poem with Queen Shen, displaced by Bao Si. Each of eight stanzas takes a new image, of things that belong together or things out of place, and she wavers between blame and longing.
anthology: 菅草還有白茅捆著，稻田還有池水浸著，只有她被丟在一邊。上好的桑柴，被拿去燒小爐子；貪吃的禿鶖佔了魚梁，白鶴倒餓在樹林裡。宮裡的鐘聲傳到她住的地方，她還在為那個人發愁，那個人見了她卻只有不耐煩。看見成雙的鴛鴦，她終於說出口：你沒有良心。
corrections:
  - {segment: 022-65a.4, old: 難？, new: 難，, reason: Verse punctuation.}
  - {segment: 022-69a.1, old: 邁？, new: 邁。, reason: Verse punctuation.}
translationCorrections:
  - {line: 18, old: does not confirm, new: does not conform, reason: Transcription error.}
paragraphs:
  - first: 022-64a.2
    last: 022-64a.5
    opening: 白華菅兮
    lines:
      - {last: 022-64a.3, translation: 8-9}
      - {last: 022-64a.5, translation: 10-11}
    vernacular: 開白花的菅草啊，用白茅把它捆起來。這個人疏遠了我，使我孤孤單單。
    readings:
      - {lemma: 華, pinyin: huā}
  - first: 022-65a.2
    last: 022-66a.1
    opening: 英英白雲
    lines:
      - {last: 022-65a.3, translation: 15-16}
      - {last: 022-66a.1, translation: 17-18}
    vernacular: 輕盈明亮的白雲，化成露水滋潤那菅草和茅草。我的命運這樣艱難，這個人還不如那白雲。
    variants:
      - lemma: 英英
        kind: textual
        text: 泱泱
        witness: jingdian-shiwen
        note:
          zh: 《韓詩》作「泱泱」，與「英英」音近，都形容白雲。
          en: The Han text has the similar-sounding 泱泱 for the white clouds.
  - first: 022-66a.2
    last: 022-67a.1
    opening: 滮池北流
    lines:
      - {last: 022-66a.3, translation: 22-23}
      - {last: 022-67a.1, translation: 24-25}
    vernacular: 滮池的水向北流，灌溉著那稻田。我長嘯悲歌，心中傷痛，想念那個高大的人。
  - first: 022-67a.2
    last: 022-68a.1
    opening: 樵彼桑薪
    lines:
      - {last: 022-67a.3, translation: 29-30}
      - {last: 022-68a.1, translation: 31-32}
    vernacular: 砍下那桑樹做柴，我卻只拿它在小爐裡烘火。就是那個高大的人，實在使我心中愁苦。
  - first: 022-68a.2
    last: 022-69a.1
    opening: 鼓鐘于宮
    lines:
      - {last: 022-68a.3, translation: 36-37}
      - {last: 022-69a.1, translation: 38-39}
    vernacular: 在宮裡敲鐘，聲音傳到了外面。我想念你，憂愁不安，你看待我卻很不高興。
    variants:
      - lemma: 邁邁
        kind: textual
        text: 㤄㤄
        witness: jingdian-shiwen
        note:
          zh: 《韓詩》和《說文》作「㤄㤄」，解作不悅或惱怒，可見「邁邁」與行走無關。
          en: The Han text and the Shuowen have 㤄㤄, “displeased” or “angry.” 邁邁 has nothing to do with walking here.
  - first: 022-69a.2
    last: 022-70a.1
    opening: 有鶖在梁
    lines:
      - {last: 022-69a.3, translation: 43-44}
      - {last: 022-70a.1, translation: 45-46}
    vernacular: 禿鶖在魚梁上，白鶴卻在樹林裡。就是那個高大的人，實在使我心中愁苦。
  - first: 022-70a.2
    last: 022-70a.5
    opening: 鴛鴦在梁
    lines:
      - {last: 022-70a.3, translation: 50-51}
      - {last: 022-70a.5, translation: 52-53}
    vernacular: 鴛鴦歇在魚梁上，收攏牠們的左翅。這個人沒有好品行，三心二意，反覆無常。
  - first: 022-71a.2
    last: 022-72a.1
    opening: 有扁斯石
    lines:
      - {last: 022-71a.3, translation: 57-58}
      - {last: 022-72a.1, translation: 59-60}
    vernacular: 這塊扁扁的墊腳石，踩在上面也還是低。這個人疏遠了我，使我憂愁成病。
