section: shijing-da-ya-dang
title: {zh: 蕩, en: Vast Is the Lord on High}
aliases: [殷鑒不遠, 靡不有初, 鮮克有終, 板蕩, 蜩螗沸羹, Dang]
author: {zh: 召穆公（舊說）, en: Duke Mu of Shao (traditional attribution)}
translationSource: corpus/shijing/shijing260.txt
introduction:
  zh: 除首章外，全篇假託文王斥責殷紂的口吻：任用貪暴，沉湎於酒，不守舊法。《毛詩序》的傳統說法認為召穆公傷痛厲王無道，周室大壞。句句說殷，句句指周；結尾說殷的鏡子是夏，沒有說出的是周的鏡子就是殷。
  en: After one stanza, the whole poem is King Wen denouncing the last Shang king. The Mao preface traditionally says Duke Mu of Shao meant every word for King Li. It ends by saying that Shang had Xia for a mirror, and leaves the listener to draw the next step.
anthology: 當面罵不得，詩人便請出文王來罵商紂：你重用貪婪凶暴的人，把招人怨恨當本事；你喝起酒來不分晝夜，國家亂得像一鍋滾湯，還照舊不改。就算沒有老臣，總還有舊法，你偏不聽。大樹倒下的時候，枝葉還好好的，是根先斷了。你的鏡子並不遠，就是夏桀。聽的人自然明白這是在說誰。
corrections:
  - {segment: 025-3a.2, old: 帝。, new: 帝，, reason: Verse punctuation.}
  - {segment: 025-3a.4, old: 帝。, new: 帝，, reason: Verse punctuation.}
  - {segment: 025-3a.5, old: 辟？, new: 辟。, reason: Verse punctuation.}
  - {segment: 025-3a.7, old: 諶？, new: 諶。, reason: Verse punctuation.}
  - {segment: 025-4a.2, old: 咨。, new: 咨，, reason: Verse punctuation.}
  - {segment: 025-4a.4, old: 禦？, new: 禦，, reason: Verse punctuation.}
  - {segment: 025-4a.5, old: 克？, new: 克。, reason: Verse punctuation.}
  - {segment: 025-4a.6, old: 位？, new: 位，, reason: Verse punctuation.}
  - {segment: 025-4a.7, old: 服？, new: 服。, reason: Verse punctuation.}
  - {segment: 025-5a.2, old: 咨。, new: 咨，, reason: Verse punctuation.}
  - {segment: 025-6a.2, old: 咨。, new: 咨，, reason: Verse punctuation.}
  - {segment: 025-7a.2, old: 咨。, new: 咨，, reason: Verse punctuation.}
  - {segment: 025-7a.7, old: 晦，, new: 晦。, reason: Verse punctuation.}
  - {segment: 025-8a.2, old: 咨。, new: 咨，, reason: Verse punctuation.}
  - {segment: 025-9a.2, old: 咨。, new: 咨，, reason: Verse punctuation.}
  - {segment: 025-9a.8, old: 聽？, new: 聽，, reason: Verse punctuation.}
  - {segment: 025-10a.2, old: 咨。, new: 咨，, reason: Verse punctuation.}
  - {segment: 025-10a.4, old: 言：, new: 言，, reason: Verse punctuation.}
  - {segment: 025-10a.5, old: 揭，, new: 揭。, reason: Verse punctuation.}
paragraphs:
  - first: 025-3a.2
    last: 025-4a.1
    opening: 蕩蕩上帝
    lines:
      - {last: 025-3a.3, translation: 8-9}
      - {last: 025-3a.5, translation: 10-11}
      - {last: 025-3a.7, translation: 12-13}
      - {last: 025-4a.1, translation: 14-15}
    vernacular: 法度廢壞的上帝，是天下人民的君主。暴虐的上帝，他的命令多是邪僻的。上天生下眾民，他的命令卻不可信賴。沒有誰沒有個好的開始，卻很少有人能夠堅持到底。
    readings:
      - {lemma: 辟, context: 辟天, pinyin: pì}
    variants:
      - lemma: 辟
        context: 辟天
        kind: textual
        text: 僻
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「僻」，即邪僻；上句的「辟」是君主，同字而音義不同。
          en: The Shiwen records 僻, “perverse.” The 辟 of the previous line is a different word, “ruler.”
    famousLines:
      - {lemma: 靡不有初鮮克有終, english: 'All have a beginning, but few can carry it to the end.'}
  - first: 025-4a.2
    last: 025-5a.1
    opening: 文王曰咨
    lines:
      - {last: 025-4a.3, translation: 20-21}
      - {last: 025-4a.5, translation: 22-23}
      - {last: 025-4a.7, translation: 24-25}
      - {last: 025-5a.1, translation: 26-27}
    vernacular: 文王說：「唉！唉，你這殷商！竟有這樣強橫的人，竟有這樣搜刮的人。竟讓他們居於高位，竟讓他們掌管政事。上天降下這些傲慢無德的人，你卻起用他們，助長他們。」
    readings:
      - {lemma: 女, context: 女殷, pinyin: rǔ}
      - {lemma: 女, context: 女興, pinyin: rǔ}
  - first: 025-5a.2
    last: 025-6a.1
    opening: 文王曰咨
    lines:
      - {last: 025-5a.3, translation: 32-33}
      - {last: 025-5a.5, translation: 34-35}
      - {last: 025-5a.7, translation: 36-37}
      - {last: 025-6a.1, translation: 38-39}
    vernacular: 文王說：「唉！唉，你這殷商！你本該任用善良的人，卻用強橫的人，招來許多怨恨。他們用流言來回答你，盜賊搶掠就發生在朝廷之內。於是人們詛咒，沒有盡頭，沒有終了。」
    readings:
      - {lemma: 女, pinyin: rǔ}
      - {lemma: 作, pinyin: zǔ, reason: {zh: 通「詛」, en: 'For 詛: to curse'}}
      - {lemma: 祝, pinyin: zhòu, reason: {zh: 通「咒」, en: 'For 咒: to curse'}}
    variants:
      - lemma: 作
        kind: textual
        text: 詛
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記有本子作「詛」，可知「作」在此是詛咒。
          en: The Shiwen records 詛, showing that 作 here means “to curse.”
  - first: 025-6a.2
    last: 025-7a.1
    opening: 文王曰咨
    lines:
      - {last: 025-6a.3, translation: 44-45}
      - {last: 025-6a.5, translation: 46-47}
      - {last: 025-6a.7, translation: 48-49}
      - {last: 025-7a.1, translation: 50-51}
    vernacular: 文王說：「唉！唉，你這殷商！你在國中咆哮逞威，把積聚怨恨當作美德。你不能修明你的德行，所以身後沒有人，身旁也沒有人。你的德行不修明，所以沒有輔佐，沒有卿士。」
    readings:
      - {lemma: 女, context: 女殷, pinyin: rǔ}
      - {lemma: 女, context: 女炰, pinyin: rǔ}
  - first: 025-7a.2
    last: 025-8a.1
    opening: 文王曰咨
    lines:
      - {last: 025-7a.3, translation: 56-57}
      - {last: 025-7a.5, translation: 58-59}
      - {last: 025-7a.7, translation: 60-61}
      - {last: 025-8a.1, translation: 62-63}
    vernacular: 文王說：「唉！唉，你這殷商！上天並沒有叫你沉溺於酒，你卻去做不該做的事。你的舉止已經失當，不分白天，不分黑夜。又是叫又是喊，把白天當作夜晚。」
    readings:
      - {lemma: 女, pinyin: rǔ}
      - {lemma: 號, pinyin: háo}
  - first: 025-8a.2
    last: 025-9a.1
    opening: 文王曰咨
    lines:
      - {last: 025-8a.3, translation: 68-69}
      - {last: 025-8a.5, translation: 70-71}
      - {last: 025-8a.7, translation: 72-73}
      - {last: 025-9a.1, translation: 74-75}
    vernacular: 文王說：「唉！唉，你這殷商！怨聲像蟬鳴一樣喧鬧，國事像開水、像滾湯。大事小事都快要敗亡，你們還照著老路走。在內激怒了國中的人，怨怒一直延伸到遙遠的鬼方。」
    readings:
      - {lemma: 女, pinyin: rǔ}
      - {lemma: 喪, pinyin: sàng}
  - first: 025-9a.2
    last: 025-10a.1
    opening: 文王曰咨
    lines:
      - {last: 025-9a.3, translation: 80-81}
      - {last: 025-9a.5, translation: 82-83}
      - {last: 025-9a.7, translation: 84-85}
      - {last: 025-10a.1, translation: 86-87}
    vernacular: 文王說：「唉！唉，你這殷商！不是上帝不好，是殷不遵用舊章。雖然沒有年高有德的老臣，也還有典章法度。你竟連這也不聽從，國家的命運因此傾覆。」
    readings:
      - {lemma: 女, pinyin: rǔ}
  - first: 025-10a.2
    last: 025-11a.1
    opening: 文王曰咨
    lines:
      - {last: 025-10a.3, translation: 92-93}
      - {last: 025-10a.5, translation: 94-95}
      - {last: 025-10a.7, translation: 96-97}
      - {last: 025-11a.1, translation: 98-99}
    vernacular: 文王說：「唉！唉，你這殷商！人們有句話：大樹倒下，樹根翹起，枝葉還沒有損傷，是樹根先斷絕了。殷的鏡子並不遠，就在夏王的時代。」
    readings:
      - {lemma: 女, pinyin: rǔ}
      - {lemma: 揭, pinyin: jiē}
    variants:
      - lemma: 在夏后
        kind: textual
        text: 近在夏后
        witness: shi-kao
        note:
          zh: 《詩攷》記《國語》引此句多一個「近」字，與上句的「不遠」相應。
          en: The Shikao records the Guoyu’s quotation with an added 近, “near,” answering “not far” in the preceding phrase.
    famousLines:
      - {lemma: 殷鑒不遠在夏后之世, english: The mirror for Yin is not far off; it lies in the age of the Xia kings.}
