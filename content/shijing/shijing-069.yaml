section: shijing-wang-feng
title: {zh: 中谷有蓷, en: Motherwort in the Valley}
aliases: [遇人不淑, 仳離, Zhong Gu You Tui]
translationSource: corpus/shijing/shijing070.txt
introduction:
  zh: 荒年裡一個女子被丈夫遺棄，像谷中枯萎的益母草。《毛詩序》的傳統說法認為凶年饑饉，夫婦相棄，是周室衰敗的寫照。詩由旁觀者唱出，她從嘆氣、長嘯到抽泣，一章比一章悲苦；成語「遇人不淑」即出於此。
  en: In a famine year a woman is abandoned, like the herb withering in the valley. The Mao preface traditionally sees broken households as a sign of Zhou’s decline. An onlooker watches her sigh, cry out and finally sob. The idiom for a bad marriage comes from here.
anthology: 天旱得厲害，連山谷裡的益母草都焦了，長在濕處的也保不住。路邊坐著一個被丈夫趕出來的女人。她先是嘆氣，後來拖長了聲音呼號，最後只剩下低低的抽泣。過路的人都明白，她是嫁錯了人，又碰上這樣的年頭；可是到了這一步，後悔又哪裡來得及？
corrections:
  - {segment: 006-25a.6, old: 矣？, new: 矣，, reason: Verse punctuation.}
  - {segment: 006-26a.6, old: 矣？, new: 矣，, reason: Verse punctuation.}
  - {segment: 006-27a.6, old: 矣？, new: 矣，, reason: Verse punctuation.}
  - {segment: 006-28a.1, old: 矣。, new: 矣！, reason: Verse punctuation.}
paragraphs:
  - first: 006-25a.2
    last: 006-26a.1
    opening: 中谷有蓷
    lines:
      - {last: 006-25a.3, translation: 7-8}
      - {last: 006-25a.5, translation: 9-10}
      - {last: 006-26a.1, translation: 11-12}
    vernacular: 山谷中有益母草，被曬得乾枯了。有個女子遭到離棄，她感慨地嘆息。她感慨地嘆息，嫁個人竟這樣艱難啊。
    readings:
      - {lemma: 乾, pinyin: gān}
  - first: 006-26a.2
    last: 006-27a.1
    opening: 中谷有蓷
    lines:
      - {last: 006-26a.3, translation: 16-17}
      - {last: 006-26a.5, translation: 18-19}
      - {last: 006-27a.1, translation: 20-21}
    vernacular: 山谷中有益母草，被曬得乾縮了。有個女子遭到離棄，她長聲地悲嘯。她長聲地悲嘯，嫁的那個人不善良啊。
    famousLines:
      - {lemma: 遇人之不淑矣, english: The man she met with was no good.}
  - first: 006-27a.2
    last: 006-28a.1
    opening: 中谷有蓷
    lines:
      - {last: 006-27a.3, translation: 25-26}
      - {last: 006-27a.5, translation: 27-28}
      - {last: 006-28a.1, translation: 29-30}
    vernacular: 山谷中有益母草，長在濕處的也曬枯了。有個女子遭到離棄，她抽抽噎噎地哭泣。她抽抽噎噎地哭泣，悲嘆又哪裡來得及啊！
    variants:
      - lemma: 啜
        context: 離啜
        kind: textual
        text: 惙
        witness: shi-kao
        note:
          zh: 《韓詩外傳》引作「惙」，從心，著重憂傷；毛詩的「啜」形容抽泣。
          en: The Hanshi waizhuan has 惙, “sorrowful,” with the heart radical. Mao’s 啜 describes sobbing.
