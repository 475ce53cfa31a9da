section: shijing-qin-feng
title: {zh: 權輿, en: Not as It Began}
aliases: [不承權輿, Quan Yu]
translationSource: corpus/shijing/shijing136.txt
introduction:
  zh: 從前住大屋、每餐四簋，如今連飯也吃不飽。《毛詩序》的傳統說法認為諷刺秦康公對待先君的舊臣和賢者有始無終；今人也讀作沒落貴族的自嘆。「權輿」意為起初，今昔的落差全從一日三餐上說出。
  en: Once there was a great house and four dishes at every meal; now there is not enough to eat. The Mao preface traditionally says Duke Kang of Qin failed to keep up his regard for worthy men. The title word means “beginning,” and the decline is measured entirely in food.
anthology: 他剛來的時候，主人待他多麼周到：住的是又高又深的大屋，每頓飯擺上四只食簋。後來菜一樣樣少了，先是吃完剩不下什麼，再後來索性吃不飽。沒有人對他說過一句難聽的話，可是他看著面前的碗，什麼都明白了，只嘆一聲：唉，同當初不一樣了。
corrections:
  - {segment: 011-55a.2, old: 乎。, new: 乎，, reason: Verse punctuation.}
  - {segment: 011-55a.3, old: 渠；, new: 渠，, reason: Verse punctuation.}
  - {segment: 011-55a.5, old: 乎。, new: 乎，, reason: Verse punctuation.}
  - {segment: 011-56a.1, old: 輿？, new: 輿。, reason: Verse punctuation.}
  - {segment: 011-56a.2, old: 乎。, new: 乎，, reason: Verse punctuation.}
  - {segment: 011-56a.3, old: 簋；, new: 簋，, reason: Verse punctuation.}
  - {segment: 011-56a.5, old: 乎。, new: 乎，, reason: Verse punctuation.}
  - {segment: 011-57a.1, old: 輿？, new: 輿。, reason: Verse punctuation.}
paragraphs:
  - first: 011-55a.2
    last: 011-56a.1
    opening: 於我乎夏
    lines:
      - {last: 011-55a.4, translation: 7-8}
      - {last: 011-56a.1, translation: '9'}
    vernacular: 對我啊，從前給的是又高又深的大屋，如今每頓飯都沒有剩餘。唉，不能繼續當初那樣了。
    variants:
      - lemma: 于
        kind: loan
        text: 吁
        note:
          zh: 「于嗟乎」的「于」通「吁」，是嘆息聲，與首句的「於」不是一個詞。
          en: The 于 of 于嗟乎 stands for 吁, a sigh. It is a different word from the 於 that opens the poem.
      - lemma: 乎
        context: 乎不
        kind: textual
        text: 胡
        witness: shi-kao
        note:
          zh: 《詩攷》記《爾雅》注引作「胡不承權輿」，嘆息便成了質問：為什麼不能像當初一樣？
          en: 'The Shikao records 胡, “why,” from the Erya commentary, turning the sigh into a question: why not go on as at first?'
  - first: 011-56a.2
    last: 011-57a.1
    opening: 於我乎每
    lines:
      - {last: 011-56a.4, translation: 13-14}
      - {last: 011-57a.1, translation: '15'}
    vernacular: 對我啊，從前每頓飯都有四簋，如今每頓飯都吃不飽。唉，不能繼續當初那樣了。
