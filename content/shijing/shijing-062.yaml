section: shijing-wey-feng
title: {zh: 伯兮, en: My Husband Goes to War}
aliases: [首如飛蓬, 誰適為容, Bo Xi]
translationSource: corpus/shijing/shijing063.txt
introduction:
  zh: 妻子為出征的丈夫自豪，又被思念折磨。《毛詩序》的傳統說法認為諷刺行役過時不歸。首章的誇耀與次章的蓬頭形成對照，此後由頭痛寫到心病；無心梳妝、想種忘憂草，都成了後代閨怨詩常用的寫法。
  en: A wife is proud of her soldier husband and sick with missing him. The Mao preface traditionally criticizes service that ran beyond its term. Her uncombed hair and her wish for the herb of forgetting became standard images in later poems of separation.
anthology: 提起丈夫，她滿臉光彩：他是全國數一數二的勇士，手持長殳，給君王打頭陣。可是他往東一走，她的頭髮就亂成了蓬草。髮油不是沒有，打扮給誰看呢？盼他回來，就像盼雨偏偏出太陽。她想得頭也痛了，心也病了，只想討一棵忘憂草種在屋後。
corrections:
  - {segment: 005-48a.2, old: 兮。, new: 兮，, reason: Verse punctuation.}
  - {segment: 005-49a.4, old: 沐，, new: 沐？, reason: Verse punctuation.}
  - {segment: 005-50a.2, old: 雨？, new: 雨，, reason: Verse punctuation.}
paragraphs:
  - first: 005-48a.2
    last: 005-48a.5
    opening: 伯兮朅兮
    lines:
      - {last: 005-48a.3, translation: 7-8}
      - {last: 005-48a.5, translation: 9-10}
    vernacular: 我的夫君多麼威武啊，是國中傑出的人啊。我的夫君手持長殳，給君王做先鋒。
    readings:
      - {lemma: 為, pinyin: wèi}
  - first: 005-49a.2
    last: 005-50a.1
    opening: 自伯之東
    lines:
      - {last: 005-49a.3, translation: 14-15}
      - {last: 005-50a.1, translation: 16-17}
    vernacular: 自從夫君去了東方，我的頭髮亂得像飛散的蓬草。難道沒有潤髮洗髮的東西？只是為了誰去打扮呢？
    readings:
      - {lemma: 適, pinyin: dí}
      - {lemma: 為, pinyin: wèi}
    famousLines:
      - {lemma: 豈無膏沐誰適為容, english: 'It is not that I lack oil and rinse; for whom should I make myself beautiful?'}
  - first: 005-50a.2
    last: 005-51a.1
    opening: 其雨其雨
    lines:
      - {last: 005-50a.3, translation: 21-22}
      - {last: 005-51a.1, translation: 23-24}
    vernacular: 下雨吧，下雨吧，偏偏出了明晃晃的太陽。我深深地思念夫君，想得頭痛也心甘情願。
  - first: 005-51a.2
    last: 005-52a.1
    opening: 焉得諼草
    lines:
      - {last: 005-51a.3, translation: 28-29}
      - {last: 005-52a.1, translation: 30-31}
    vernacular: 哪裡能得到忘憂草？好把它種在北堂。我深深地思念夫君，使我的心都成了病。
    variants:
      - lemma: 諼
        kind: textual
        text: 萱
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「萱」。「諼」本義是忘記，寫成「萱草」，就成了具體的植物名。
          en: The Shiwen records 萱. The received 諼 means “forget”; with the grass radical it becomes the name of the daylily.
