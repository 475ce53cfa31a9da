section: shijing-qi-feng
title: {zh: 著, en: Inside the Gate}
aliases: [Zhu]
translationSource: corpus/shijing/shijing099.txt
introduction:
  zh: 新娘依次在門內、庭中、堂上看見等候她的新郎。《毛詩序》的傳統說法認為諷刺當時不行親迎之禮。「著」是大門與屏風之間的地方。她始終不寫他的面貌，只看見耳邊的絲線和美玉；每句都以「乎而」拖長聲調。
  en: A bride finds the groom waiting inside the gate, then in the court, then in the hall. The Mao preface traditionally complains that grooms no longer fetched their brides in person. She never describes his face, only the silk and jade beside his ears.
anthology: 她下了車，一進大門，他就在屏風前等著。她不敢抬頭細看，只瞥見他耳邊垂著白絲線，上頭綴著一塊發亮的玉。走到院子裡，他又在那裡等，這回看見的是青絲線；上了堂，看見的是黃絲線。一路走進來，新郎長什麼樣還沒看清，那幾塊玉倒記得清清楚楚。
corrections:
  - {segment: 008-15a.2, old: 而？, new: 而，, reason: Verse punctuation.}
  - {segment: 008-16a.1, old: 而？, new: 而。, reason: Verse punctuation.}
  - {segment: 008-16a.2, old: 而？, new: 而，, reason: Verse punctuation.}
  - {segment: 008-17a.1, old: 而？, new: 而。, reason: Verse punctuation.}
  - {segment: 008-17a.2, old: 而？, new: 而，, reason: Verse punctuation.}
  - {segment: 008-18a.1, old: 而？, new: 而。, reason: Verse punctuation.}
paragraphs:
  - first: 008-15a.2
    last: 008-16a.1
    opening: 俟我於著
    lines:
      - {last: 008-16a.1, translation: 7-9}
    vernacular: 他在大門和屏風之間等著我呀，冠旁的充耳用白絲線繫著呀，上面還綴著光彩的美玉呀。
    variants:
      - lemma: 俟
        kind: textual
        text: 竢
        witness: shi-kao
        note:
          zh: 《詩攷》記《漢書》引作「竢我於著」，顏師古把「著」解作濟南郡的地名，不是門屏之間。
          en: The Shikao records 竢 from the Han History, where Yan Shigu takes 著 as a county in Jinan rather than the space inside the gate.
      - lemma: 著
        kind: loan
        text: 宁
        note:
          zh: 「著」通「宁」（zhù），指大門與屏風之間；這個「宁」不是「寧」的簡寫。
          en: 著 stands for 宁 (zhù), the space between gate and screen, an old character unrelated to the simplified form of 寧.
  - first: 008-16a.2
    last: 008-17a.1
    opening: 俟我於庭
    lines:
      - {last: 008-17a.1, translation: 13-15}
    vernacular: 他在庭院裡等著我呀，冠旁的充耳用青絲線繫著呀，上面還綴著晶瑩的美玉呀。
  - first: 008-17a.2
    last: 008-18a.1
    opening: 俟我於堂
    lines:
      - {last: 008-18a.1, translation: 19-21}
    vernacular: 他在廳堂上等著我呀，冠旁的充耳用黃絲線繫著呀，上面還綴著精美的玉石呀。
