section: shijing-zheng-feng
title: {zh: 褰裳, en: Lift Your Hem}
aliases: [褰裳涉溱, Qian Chang]
translationSource: corpus/shijing/shijing088.txt
introduction:
  zh: 你若想我，就提起衣裳過河來；你不想我，難道沒有別人？《毛詩序》的傳統說法認為鄭國人盼望大國來平定內亂，今人則讀作女子的戲謔。口氣爽快潑辣，與前一篇的纏綿恰成對照；過河的是誰，歷來有兩種讀法。
  en: If you care for me, wade the river; if not, there are others. The Mao preface traditionally hears Zheng appealing to a great state to settle its troubles; today it is read as a girl’s challenge. The Chinese does not say who wades, and Legge makes it her.
anthology: 兩個人只隔著一條溱水，他卻好些天沒有露面。她可不是躲在家裡抹眼淚的人，站到岸邊就朝對面喊：心裡要是有我，提起衣裳就蹚過來了，水能有多深？心裡要是沒有我，難道我就找不到別人？喊完又笑著補上一句：你這個傻小子，真是傻透了！
paragraphs:
  - first: 007-70a.2
    last: 007-71a.1
    opening: 子惠思我
    lines:
      - {last: 007-70a.3, translation: 7-8}
      - {last: 007-70a.5, translation: 9-10}
      - {last: 007-71a.1, translation: '11'}
    vernacular: 你要是愛我想我，就提起下裳蹚過溱水來。你要是不想我，難道就沒有別人？你這輕狂的小子，真是太狂了！
    readings:
      - {lemma: 且, pinyin: jū}
  - first: 007-71a.2
    last: 007-72a.1
    opening: 子惠思我
    lines:
      - {last: 007-71a.3, translation: 15-16}
      - {last: 007-71a.5, translation: 17-18}
      - {last: 007-72a.1, translation: '19'}
    vernacular: 你要是愛我想我，就提起下裳蹚過洧水來。你要是不想我，難道就沒有別的男子？你這輕狂的小子，真是太狂了！
    readings:
      - {lemma: 且, pinyin: jū}
    variants:
      - lemma: 褰
        kind: textual
        text: 騫
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記有本子作「騫」，並指為誤；這裡是從衣的「褰」，指提起衣裳。
          en: The Shiwen rejects a copy with 騫. The right character has the clothing radical and means to lift one’s hem.
