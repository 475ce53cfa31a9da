section: shijing-da-ya-dang
title: {zh: 召旻, en: The Duke of Shao and Heaven, pinyin: shào mín}
aliases: [日蹙百里, 日辟國百里, Shao Min]
author: {zh: 凡伯（舊說）, en: The Earl of Fan (traditional attribution)}
translationSource: corpus/shijing/shijing270.txt
introduction:
  zh: 《大雅》的末篇，寫饑荒流亡、小人內訌、國土日削。《毛詩序》的傳統說法認為凡伯諷刺幽王，痛惜天下再沒有召公那樣的臣子。篇名取首章的「旻」與末章的「召」；句子長短不齊，最後以一個沒有回答的問句結束。
  en: The last of the Greater Odes surveys famine, faction and a shrinking realm. The Mao preface traditionally credits the Earl of Fan, lamenting that King You has no Duke of Shao. The title joins words from the first and last stanzas, and the poem ends on an unanswered question.
anthology: 饑荒一來，百姓全逃光了，從國中到邊境一片荒涼。朝廷裡的蛀蟲還在互相咬，小心辦事的人反而被貶。池塘乾涸，是從邊上開始的；泉水枯竭，是從裡頭開始的。想當年有召公那樣的人，一天能開闢百里國土；如今是一天縮小百里。唉，今天這些人裡，難道就沒有一個像從前的嗎？
corrections:
  - {segment: 025-118a.2, old: 威。, new: 威，, reason: Verse punctuation.}
  - {segment: 025-119a.2, old: 罟。, new: 罟，, reason: Verse punctuation.}
  - {segment: 025-120a.1, old: 邦？, new: 邦。, reason: Verse punctuation.}
  - {segment: 025-120a.3, old: 玷？, new: 玷。, reason: Verse punctuation.}
  - {segment: 025-121a.1, old: 貶？, new: 貶。, reason: Verse punctuation.}
  - {segment: 025-123a.6, old: 矣。, new: 矣，, reason: Verse punctuation.}
  - {segment: 025-124a.6, old: 哉。, new: 哉，, reason: Verse punctuation.}
translationCorrections:
  - {line: 19, old: neglient, new: negligent, reason: Misspelling.}
  - {line: 44, old: 'days,,', new: 'days,', reason: Transcription error.}
paragraphs:
  - first: 025-118a.2
    last: 025-119a.1
    opening: 旻天疾威
    lines:
      - {last: 025-118a.3, translation: 8-9}
      - {last: 025-119a.1, translation: 10-12}
    vernacular: 上天暴虐，降下深重的死喪。用饑荒來害我們，人民全都流亡，從我們的國中到邊境全都荒蕪。
    readings:
      - {lemma: 喪, pinyin: sàng}
  - first: 025-119a.2
    last: 025-120a.1
    opening: 天降罪罟
    lines:
      - {last: 025-119a.3, translation: 17-18}
      - {last: 025-120a.1, translation: 19-21}
    vernacular: 上天降下治罪的法網，害蟲般的小人在內部爭鬥。他們昏亂讒毀，不盡職守，胡作非為，邪僻不正，卻讓他們來治理我們的國家。
  - first: 025-120a.2
    last: 025-121a.1
    opening: 皋皋訿訿
    lines:
      - {last: 025-120a.3, translation: 26-27}
      - {last: 025-121a.1, translation: 28-30}
    vernacular: 那些人頑劣懶惰，互相詆毀，王竟不知道他們的污點。我們兢兢業業，很久不得安寧，我們的職位卻大受貶黜。
    readings:
      - {lemma: 填, pinyin: chén, reason: {zh: 通「塵」, en: 'For 塵: long-lasting'}}
  - first: 025-121a.2
    last: 025-122a.1
    opening: 如彼歲旱
    lines:
      - {last: 025-121a.4, translation: 35-37}
      - {last: 025-122a.1, translation: 38-39}
    vernacular: 就像那乾旱的年頭，草長得不茂盛，像那掛在樹上的枯草。我看這個國家，沒有不崩潰的道理。
    readings:
      - {lemma: 苴, pinyin: chá}
      - {lemma: 相, pinyin: xiàng}
    variants:
      - lemma: 潰
        context: 潰茂
        kind: textual
        text: 彚
        witness: jingdian-shiwen
        note:
          zh: 鄭玄認為「潰」當作「彙」，形容茂盛；毛傳解作遂，即長成。
          en: Zheng Xuan emends to 彙, “luxuriant.” Mao takes 潰 as “to reach full growth.”
  - first: 025-122a.2
    last: 025-123a.1
    opening: 維昔之富
    lines:
      - {last: 025-122a.3, translation: 44-45}
      - {last: 025-122a.5, translation: 46-47}
      - {last: 025-123a.1, translation: 48-50}
    vernacular: 從前是那樣富足，不像現在。如今的貧病，從沒有像這樣。那些人是粗糧，這些人是精米，他們為什麼不自己退下？只是使這禍亂延續下去。
    readings:
      - {lemma: 兄, pinyin: kuàng, reason: {zh: 通「況」, en: 'For 況: increasingly'}}
    variants:
      - lemma: 兄
        kind: textual
        text: 况
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「况」，意為更加，可知「兄」不是兄長。
          en: The Kaowen’s old copy has 况, “still more,” showing that 兄 is not “elder brother.”
  - first: 025-123a.2
    last: 025-124a.1
    opening: 池之竭矣
    lines:
      - {last: 025-123a.3, translation: 55-56}
      - {last: 025-123a.5, translation: 57-58}
      - {last: 025-124a.1, translation: 59-61}
    vernacular: 池水的枯竭，不是從邊上開始的嗎？泉水的枯竭，不是從中間開始的嗎？這禍害已經很普遍，只是越來越大，難道不會殃及我自身？
    readings:
      - {lemma: 頻, pinyin: bīn, reason: {zh: 通「濱」, en: 'For 濱: water’s edge'}}
      - {lemma: 兄, pinyin: kuàng, reason: {zh: 通「況」, en: 'For 況: increasingly'}}
    variants:
      - lemma: 頻
        kind: textual
        text: 濵
        witness: jingdian-shiwen
        note:
          zh: 鄭玄認為「頻」當作「濱」，即水邊；《釋文》指出兩字本是古今字。
          en: Zheng Xuan reads 濱, “edge.” The Shiwen notes that the two are old and new forms of one word.
  - first: 025-124a.2
    last: 025-125a.1
    opening: 昔先王受
    lines:
      - {last: 025-124a.3, translation: 66-67}
      - {last: 025-124a.5, translation: 68-69}
      - {last: 025-125a.1, translation: 70-72}
    vernacular: 從前先王承受天命，有召公那樣的臣子。一天開闢國土一百里，如今卻一天縮小國土一百里。唉，可悲啊！如今的這些人，難道就沒有像舊日那樣的賢臣嗎？
    readings:
      - {lemma: 辟, pinyin: pì}
