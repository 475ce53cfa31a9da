section: shijing-da-ya-sheng-min
title: {zh: 既醉, en: Filled with Wine}
aliases: [孝子不匱, 永錫爾類, 醉酒飽德, Ji Zui]
translationSource: corpus/shijing/shijing252.txt
introduction:
  zh: 祭祀後的宴會上，賓客答謝主人，並轉述公尸所傳的神意。《毛詩序》的傳統說法認為寫太平之世，人人有士君子之行。後五章一問一答，層層相扣，由祭品說到孝子、家室、子孫；《左傳》曾引「孝子不匱」稱讚潁考叔。
  en: After a sacrifice, the guests thank their host and repeat the blessing spoken for the ancestors. The Mao preface traditionally calls it a picture of great peace. A chain of questions leads from clean dishes to filial sons to posterity; the Zuo Tradition quotes it in its first story.
anthology: 酒喝足了，主人的情意也領受夠了，客人們起身道謝，又把剛才代表祖先的公尸說的話重述一遍：祭品很潔淨，助祭的朋友很恭敬，你又有孝順的兒子。孝心不斷，上天就永遠賜福給你這一族。什麼福呢？家業興旺。然後呢？天命跟著你。再然後呢？給你賢德的配偶，子子孫孫。
corrections:
  - {segment: 024-21a.4, old: 年。, new: 年，, reason: Verse punctuation.}
  - {segment: 024-22a.4, old: 年。, new: 年，, reason: Verse punctuation.}
  - {segment: 024-26a.4, old: 年。, new: 年，, reason: Verse punctuation.}
  - {segment: 024-27a.4, old: 年。, new: 年，, reason: Verse punctuation.}
translationCorrections:
  - {line: 30, old: asisting, new: assisting, reason: Misspelling.}
paragraphs:
  - first: 024-21a.2
    last: 024-21a.5
    opening: 既醉以酒
    lines:
      - {last: 024-21a.3, translation: 7-8}
      - {last: 024-21a.5, translation: 9-10}
    vernacular: 已經喝醉了您的酒，已經飽受了您的恩德。願君子長壽萬年，上天賜給您大福。
  - first: 024-22a.2
    last: 024-22a.5
    opening: 既醉以酒
    lines:
      - {last: 024-22a.3, translation: 14-15}
      - {last: 024-22a.5, translation: 16-17}
    vernacular: 已經喝醉了您的酒，您的菜餚也都精美。願君子長壽萬年，上天賜給您光明。
    readings:
      - {lemma: 殽, pinyin: yáo}
  - first: 024-23a.2
    last: 024-23a.5
    opening: 昭明有融
    lines:
      - {last: 024-23a.3, translation: 21-22}
      - {last: 024-23a.5, translation: 23-24}
    vernacular: 光明長久不息，高尚明朗，有好的結局。好的結局有好的開端，公尸說出了吉祥的話。
  - first: 024-24a.2
    last: 024-25a.1
    opening: 其告維何
    lines:
      - {last: 024-24a.3, translation: 28-29}
      - {last: 024-25a.1, translation: 30-31}
    vernacular: 他說的是什麼？竹籩木豆裡的祭品潔淨美好。朋友們都來助祭，助祭時儀態莊重。
  - first: 024-25a.2
    last: 024-25a.5
    opening: 威儀孔時
    lines:
      - {last: 024-25a.3, translation: 35-36}
      - {last: 024-25a.5, translation: 37-38}
    vernacular: 儀態十分合宜，君子又有孝順的兒子。孝子的孝心沒有窮盡，上天永遠賜福給你的族類。
    variants:
      - lemma: 錫
        kind: loan
        text: 賜
        note:
          zh: 「錫」通「賜」。「永錫爾類」的「類」，毛傳解作善，鄭玄解作族類。
          en: 錫 stands for 賜, “to bestow.” Mao takes the following 類 as “good,” Zheng Xuan as “your kind.”
    famousLines:
      - {lemma: 孝子不匱永錫爾類, english: A filial son’s devotion never fails; blessings will always be given to your kind.}
  - first: 024-26a.2
    last: 024-26a.5
    opening: 其類維何
    lines:
      - {last: 024-26a.3, translation: 42-43}
      - {last: 024-26a.5, translation: 44-45}
    vernacular: 那族類怎麼樣？家室和睦而興旺。願君子長壽萬年，永遠賜給你福祿和後代。
    variants:
      - lemma: 祚
        kind: textual
        text: 胙
        witness: sbck-shijing
        note:
          zh: 此本所附《釋文》記別本作「胙」，本指祭肉，引申為神賜的福。
          en: The Shiwen note in this edition records 胙 in another copy, sacrificial meat and hence the blessing it conveys.
  - first: 024-27a.2
    last: 024-27a.5
    opening: 其胤維何
    lines:
      - {last: 024-27a.3, translation: 49-50}
      - {last: 024-27a.5, translation: 51-52}
    vernacular: 那後代怎麼樣？上天把福祿加在你身上。願君子長壽萬年，偉大的天命附著於你。
  - first: 024-28a.2
    last: 024-29a.1
    opening: 其僕維何
    lines:
      - {last: 024-28a.3, translation: 56-57}
      - {last: 024-29a.1, translation: 58-59}
    vernacular: 怎樣附著於你？賜給你有士人德行的女子。賜給你有士人德行的女子，隨後便有子子孫孫。
    readings:
      - {lemma: 釐, context: 何釐, pinyin: lài, reason: {zh: 通「賚」, en: 'For 賚: to bestow'}}
      - {lemma: 釐, context: 士釐, pinyin: lài, reason: {zh: 通「賚」, en: 'For 賚: to bestow'}}
