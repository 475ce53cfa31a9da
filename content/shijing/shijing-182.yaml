section: shijing-xiao-ya-hong-yan
title: {zh: 庭燎, en: Torches in the Court}
aliases: [夜未央, Ting Liao]
translationSource: corpus/shijing/shijing187.txt
introduction:
  zh: 君王一夜三次問時辰，等待諸侯來朝。《毛詩序》的傳統說法認為讚美宣王勤政，同時含有規勸。火炬由通明到漸暗再到只剩煙氣，來朝的人由只聞鈴聲到看得見旗幟，不直說天亮，而天色一步步亮起來。
  en: 'Three times the king asks how far the night has gone. The Mao preface traditionally praises King Xuan’s diligence, with a hint of warning. Dawn is shown indirectly: the torches blaze, pale and smoke, and the arriving lords are first heard and finally seen.'
anthology: 君王半夜醒來就問：什麼時候了？侍從說：還早，那是院子裡火炬的光。他卻彷彿已經聽見車上的鈴聲。過一會兒又問，回答說夜還沒有盡，只是鈴聲真的近了。第三次問的時候，火炬只剩一縷縷煙，天邊發白，來朝見的諸侯到了，連他們的旗子都看得清了。
corrections:
  - {segment: 018-9a.3, old: 央。, new: 央，, reason: Verse punctuation.}
  - {segment: 018-10a.3, old: 艾。, new: 艾，, reason: Verse punctuation.}
  - {segment: 018-11a.3, old: 晨。, new: 晨，, reason: Verse punctuation.}
paragraphs:
  - first: 018-9a.2
    last: 018-9a.6
    opening: 夜如何其
    lines:
      - {last: 018-9a.4, translation: 7-9}
      - {last: 018-9a.6, translation: 10-11}
    vernacular: 夜色怎麼樣了？夜還沒有過半，庭中的火炬正放光明。諸侯們來到了，鸞鈴的聲音鏘鏘作響。
    readings:
      - {lemma: 其, pinyin: jī}
  - first: 018-10a.2
    last: 018-10a.6
    opening: 夜如何其
    lines:
      - {last: 018-10a.4, translation: 15-17}
      - {last: 018-10a.6, translation: 18-19}
    vernacular: 夜色怎麼樣了？夜還沒有盡，庭中的火炬還有亮光。諸侯們來到了，鸞鈴的聲音緩緩有節。
    readings:
      - {lemma: 其, pinyin: jī}
  - first: 018-11a.2
    last: 018-11a.6
    opening: 夜如何其
    lines:
      - {last: 018-11a.4, translation: 23-25}
      - {last: 018-11a.6, translation: 26-27}
    vernacular: 夜色怎麼樣了？夜已接近清晨，庭中的火炬煙光交雜。諸侯們來到了，已看得見他們的旗幟。
    readings:
      - {lemma: 其, context: 其夜, pinyin: jī}
      - {lemma: 鄉, pinyin: xiàng}
    variants:
      - lemma: 鄉
        kind: textual
        text: 嚮
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「嚮」，即趨向，「鄉晨」就是將近天亮。
          en: 'The Shiwen records 嚮, “toward”: the night is nearing dawn.'
