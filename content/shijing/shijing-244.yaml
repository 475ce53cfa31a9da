section: shijing-da-ya-wen-wang
title: {zh: 文王有聲, en: King Wen’s Renown}
aliases: [詒厥孫謀, 燕翼貽謀, 無思不服, Wen Wang You Sheng]
translationSource: corpus/shijing/shijing249.txt
introduction:
  zh: 前四章寫文王伐崇後遷都於豐，後四章寫武王營建鎬京。《毛詩序》的傳統說法認為武王能光大文王的聲譽，完成他的功業。每章末尾都有一句讚歎，像是眾人的和聲；結尾指出建都是為子孫作長遠的打算。
  en: Four stanzas tell how King Wen founded Feng, and four how King Wu founded Hao. The Mao preface traditionally says the son completed the father’s work. Each ends in a shout of acclamation, and the last explains that a capital is a plan made for one’s grandchildren.
anthology: 文王打下崇國，便在豐水邊築城。他並不是急著滿足自己的欲望，只是要把先人的心願辦成。四方的人都聚攏來，把他當作依靠。武王接著占卜，在河的另一邊建起鎬京，立了學宮，東西南北沒有不歸服的。父子兩代各建一座城，想的都是怎樣讓子孫過得安穩。
corrections:
  - {segment: 023-88a.4, old: 寧。, new: 寧，, reason: Verse punctuation.}
  - {segment: 023-89a.1, old: 哉。, new: 哉！, reason: Verse punctuation.}
  - {segment: 023-90a.1, old: 哉。, new: 哉！, reason: Verse punctuation.}
  - {segment: 023-91a.1, old: 哉。, new: 哉！, reason: Verse punctuation.}
  - {segment: 023-92a.1, old: 哉。, new: 哉！, reason: Verse punctuation.}
  - {segment: 023-93a.1, old: 哉。, new: 哉！, reason: Verse punctuation.}
  - {segment: 023-93a.2, old: 廱。, new: 廱，, reason: Verse punctuation.}
  - {segment: 023-93a.3, old: 東，, new: 東。, reason: Verse punctuation.}
  - {segment: 023-94a.1, old: 哉。, new: 哉！, reason: Verse punctuation.}
  - {segment: 023-95a.1, old: 哉。, new: 哉！, reason: Verse punctuation.}
  - {segment: 023-96a.1, old: 哉。, new: 哉！, reason: Verse punctuation.}
paragraphs:
  - first: 023-88a.2
    last: 023-89a.1
    opening: 文王有聲
    lines:
      - {last: 023-88a.3, translation: 7-8}
      - {last: 023-88a.5, translation: 9-10}
      - {last: 023-89a.1, translation: '11'}
    vernacular: 文王有好名聲，有很大的名聲。他謀求人民的安寧，看到了事業的成功。文王真是好君王啊！
    variants:
      - lemma: 遹
        context: 遹求
        kind: textual
        text: 欥
        witness: shi-kao
        note:
          zh: 《說文》引作「欥」，是發語詞的專用字；毛詩借「遹」來寫它。
          en: The Shuowen quotes 欥, a character made for this opening particle; Mao borrows 遹.
  - first: 023-89a.2
    last: 023-90a.1
    opening: 文王受命
    lines:
      - {last: 023-89a.3, translation: 15-16}
      - {last: 023-89a.5, translation: 17-18}
      - {last: 023-90a.1, translation: '19'}
    vernacular: 文王承受天命，有這樣的武功。已經討伐了崇國，又在豐地建立都邑。文王真是好君王啊！
  - first: 023-90a.2
    last: 023-91a.1
    opening: 築城伊淢
    lines:
      - {last: 023-90a.3, translation: 23-24}
      - {last: 023-90a.5, translation: 25-26}
      - {last: 023-91a.1, translation: '27'}
    vernacular: 築起城牆，挖好護城河，建造豐邑，規模與它相稱。不是急於滿足自己的欲望，是追念先人，盡他的孝心。君王真是好君王啊！
    variants:
      - lemma: 淢
        kind: textual
        text: 洫
        witness: jingdian-shiwen
        note:
          zh: 《韓詩》作「洫」，解作深池，即護城河；毛傳把「淢」解作田間的大溝。
          en: The Han text has 洫, a deep moat. Mao explains 淢 as a large field ditch.
  - first: 023-91a.2
    last: 023-92a.1
    opening: 王公伊濯
    lines:
      - {last: 023-91a.3, translation: 31-32}
      - {last: 023-91a.5, translation: 33-34}
      - {last: 023-92a.1, translation: '35'}
    vernacular: 王的功業多麼盛大，就像豐邑的城牆。四方都來會同，君王是他們的支柱。君王真是好君王啊！
  - first: 023-92a.2
    last: 023-93a.1
    opening: 豐水東注
    lines:
      - {last: 023-92a.3, translation: 39-40}
      - {last: 023-92a.5, translation: 41-42}
      - {last: 023-93a.1, translation: '43'}
    vernacular: 豐水向東流去，這是大禹的功績。四方都來會同，偉大的王是他們的君主。偉大的王真是好君王啊！
  - first: 023-93a.2
    last: 023-94a.1
    opening: 鎬京辟廱
    lines:
      - {last: 023-93a.3, translation: 47-48}
      - {last: 023-93a.5, translation: 49-50}
      - {last: 023-94a.1, translation: '51'}
    vernacular: 在鎬京建起辟廱，從西邊，從東邊，從南邊，從北邊，沒有人不歸服。偉大的王真是好君王啊！
  - first: 023-94a.2
    last: 023-95a.1
    opening: 考卜維王
    lines:
      - {last: 023-94a.3, translation: 55-56}
      - {last: 023-94a.5, translation: 57-58}
      - {last: 023-95a.1, translation: '59'}
    vernacular: 王考察占卜，要定居在這鎬京。龜甲作出了決定，武王完成了它。武王真是好君王啊！
  - first: 023-95a.2
    last: 023-96a.1
    opening: 豐水有芑
    lines:
      - {last: 023-95a.3, translation: 63-64}
      - {last: 023-95a.5, translation: 65-66}
      - {last: 023-96a.1, translation: '67'}
    vernacular: 豐水邊長著芑草，武王難道沒有事可做？他把謀略留給子孫，來安定、庇護後代。武王真是好君王啊！
