section: shijing-xiao-ya-jie-nan-shan
title: {zh: 小旻, en: Crooked Counsels}
aliases: [戰戰兢兢, 如履薄冰, 暴虎馮河, 築室道謀, 發言盈庭, Xiao Min]
translationSource: corpus/shijing/shijing200.txt
introduction:
  zh: 全篇圍繞一個「謀」字，痛斥朝廷好主意不用、壞主意照辦，議論滿庭而無人負責。《毛詩序》的傳統說法認為是大夫諷刺幽王。末章說人人都知道空手打虎危險，卻看不見更大的危險；結尾三句，曾子臨終時曾引以自況。
  en: Good advice is refused, bad advice followed, and nobody in a court full of speakers will take responsibility. The Mao preface traditionally directs this at King You. People know better than to fight a tiger barehanded, yet miss the greater danger. The dying Zengzi quoted the last lines.
anthology: 朝廷天天在議事。好的主意，大家一齊反對；壞的主意，大家一齊贊成。說話的人擠滿了院子，卻沒有一個敢擔責任，連占卜的龜甲都被問煩了。這就像蓋房子去問過路的人，永遠蓋不成。人人都知道不能空手打虎、徒步過河，卻不知道自己正站在深淵邊上，踩在薄冰上面。
corrections:
  - {segment: 019-52a.1, old: 威。, new: 威，, reason: Verse punctuation.}
  - {segment: 019-55a.2, old: 猶。, new: 猶，, reason: Verse punctuation.}
retained:
  - {segment: 019-52a.8, text: 邛, reason: 卭 in the witnesses is a graphic variant of the standard form.}
paragraphs:
  - first: 019-52a.1
    last: 019-52a.8
    opening: 旻天疾威
    lines:
      - {last: 019-52a.2, translation: 8-9}
      - {last: 019-52a.4, translation: 10-11}
      - {last: 019-52a.6, translation: 12-13}
      - {last: 019-52a.8, translation: 14-15}
    vernacular: 上天暴虐，災禍遍布人間。朝廷的謀略邪僻，哪一天才能停止？好的謀略不聽從，不好的反而採用。我看這些謀略，弊病實在太大了。
    variants:
      - lemma: 遹
        kind: textual
        text: 鴥
        witness: jingdian-shiwen
        note:
          zh: 《韓詩》作「鴥」，與「遹」音義相同，都指邪僻。
          en: 'The Han text has 鴥, here identical with 遹 in sound and sense: “crooked.”'
  - first: 019-53a.2
    last: 019-54a.1
    opening: 潝潝訿訿
    lines:
      - {last: 019-53a.3, translation: 20-21}
      - {last: 019-53a.5, translation: 22-23}
      - {last: 019-53a.7, translation: 24-25}
      - {last: 019-54a.1, translation: 26-27}
    vernacular: 他們一會兒附和，一會兒詆毀，實在太可悲了。謀略是好的，就全都反對。謀略是不好的，就全都依從。我看這些謀略，要弄到什麼地步？
  - first: 019-54a.2
    last: 019-54a.9
    opening: 我龜既厭
    lines:
      - {last: 019-54a.3, translation: 32-33}
      - {last: 019-54a.5, translation: 34-35}
      - {last: 019-54a.7, translation: 36-37}
      - {last: 019-54a.9, translation: 38-39}
    vernacular: 我的龜甲已經厭煩，不再告訴我謀略的吉凶。出主意的人太多，所以事情辦不成。發言的人擠滿了朝廷，誰敢承擔那過錯？就像不上路而空談行程，所以在路上毫無進展。
    variants:
      - lemma: 集
        kind: textual
        text: 就
        witness: shi-kao
        note:
          zh: 《韓詩》作「是用不就」，「就」即成功，又與上下句押韻；毛傳也把「集」解作就。
          en: The Han text has 就, “to succeed,” which rhymes here. Mao glosses 集 with the same word.
  - first: 019-55a.2
    last: 019-56a.1
    opening: 哀哉為猶
    lines:
      - {last: 019-55a.4, translation: 44-46}
      - {last: 019-55a.6, translation: 47-48}
      - {last: 019-56a.1, translation: 49-50}
    vernacular: 可悲啊，這樣制定謀略，不以古人為法，不以大道為準。只聽淺近的話，只為淺近的話爭吵。就像蓋房子去同過路的人商量，所以不能蓋成。
  - first: 019-56a.2
    last: 019-57a.1
    opening: 國雖靡止
    lines:
      - {last: 019-56a.3, translation: 55-56}
      - {last: 019-56a.6, translation: 57-59}
      - {last: 019-57a.1, translation: 60-61}
    vernacular: 國家雖然不大，有人聖明，有人不是。人民雖然不多，有人明智，有人善謀，有人恭敬，有人能治事。不要像那泉水流去，一個接一個地敗亡。
    readings:
      - {lemma: 艾, pinyin: yì, reason: {zh: 通「乂」, en: 'For 乂: to govern'}}
  - first: 019-57a.2
    last: 019-58a.1
    opening: 不敢暴虎
    lines:
      - {last: 019-57a.3, translation: 66-67}
      - {last: 019-57a.5, translation: 68-69}
      - {last: 019-58a.1, translation: 70-72}
    vernacular: 不敢空手打虎，不敢徒步過河。人們只知道這一種危險，不知道還有別的。要戰戰兢兢，像面臨深淵，像踩著薄冰。
    famousLines:
      - {lemma: 戰戰兢兢如臨深淵如履薄冰, english: 'Fearful and wary, as if on the brink of a deep pool, as if treading on thin ice.'}
