section: shijing-tang-feng
title: {zh: 羔裘, en: Lambskin with Leopard Cuffs}
aliases: [Gao Qiu]
translationSource: corpus/shijing/shijing121.txt
introduction:
  zh: 責備一個身穿華服的人傲慢無情，卻又因舊情而不忍離開。《毛詩序》的傳統說法認為晉人諷刺在位者不體恤百姓；也有人讀作埋怨得勢的故友或情人。前兩句是怨，後兩句是念舊，短短四句轉了一個彎。
  en: A finely dressed man treats the speaker with disdain, yet old ties make it hard to leave. The Mao preface traditionally hears the people of Jin reproaching their rulers; it may equally be a friend or lover. Each stanza turns from grievance to loyalty.
anthology: 自從穿上那件豹皮鑲袖的羔裘，他對我們就端起了架子，說話愛理不理，臉上總帶著嫌惡。有人勸我：天下又不是只有他一個，何必受這份氣？這話我何嘗不知道。我所以還留在這裡，不過是念著從前的交情，念著他過去待我的那一點好。
corrections:
  - {segment: 010-37a.2, old: 袪。, new: 袪，, reason: Verse punctuation.}
  - {segment: 010-38a.2, old: 褎。, new: 褎，, reason: Verse punctuation.}
paragraphs:
  - first: 010-37a.2
    last: 010-38a.1
    opening: 羔裘豹袪
    lines:
      - {last: 010-37a.3, translation: 5-6}
      - {last: 010-38a.1, translation: 7-8}
    vernacular: 你穿著豹皮鑲袖口的羔裘，對我們這些人傲慢無禮。難道沒有別人可以相處？只因為同你有舊交。
  - first: 010-38a.2
    last: 010-39a.1
    opening: 羔裘豹褎
    lines:
      - {last: 010-38a.3, translation: 12-13}
      - {last: 010-39a.1, translation: 14-15}
    vernacular: 你穿著豹皮鑲衣袖的羔裘，對我們這些人冷酷嫌惡。難道沒有別人可以相處？只因為同你有舊好。
    readings:
      - {lemma: 褎, pinyin: xiù, reason: {zh: 通「袖」, en: 'For 袖: sleeve'}}
      - {lemma: 好, pinyin: hào}
    variants:
      - lemma: 褎
        kind: graphic
        text: 袖
        note:
          zh: 「褎」在這裡是「袖」的古字，與上章的「袪」（袖口）相對。
          en: 褎 here is the old form of 袖, “sleeve,” paired with “cuff” in the first stanza.
