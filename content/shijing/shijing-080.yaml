section: shijing-zheng-feng
title: {zh: 羔裘, en: The Glossy Lambskin}
aliases: [舍命不渝, 孔武有力, 邦之司直, Gao Qiu]
translationSource: corpus/shijing/shijing081.txt
introduction:
  zh: 從大夫所穿的羔裘寫到他的品格：守命不變，主持正直，是國家的俊才。《毛詩序》的傳統說法認為稱述古代的君子，用來諷刺當時的朝廷。每章前兩句說衣，後兩句說人，衣服的潤澤、威武、鮮明都與德行相稱。
  en: 'An officer’s lambskin robe is matched, stanza by stanza, with his character: steadfast, upright, the pride of the state. The Mao preface traditionally says that it praises the men of old in order to shame the present court of Zheng.'
anthology: 他穿著一件潤澤的羔裘上朝，袖口鑲著豹皮，顯得英武有力，襟前三道裝飾光彩奪目。穿得起這樣衣服的人不少，配得上的卻不多。他是寧可捨了性命也不改操守的人，國君有錯，他敢糾正。大家說起他來都點頭：這才是我們國家的人才。
corrections:
  - {segment: 007-35a.3, old: 兮，, new: 兮。, reason: Verse punctuation.}
paragraphs:
  - first: 007-33a.2
    last: 007-34a.1
    opening: 羔裘如濡
    lines:
      - {last: 007-33a.3, translation: 6-7}
      - {last: 007-34a.1, translation: 8-9}
    vernacular: 羔皮袍子潤澤光亮，實在平順又美好。他那個人啊，捨棄性命也不改變節操。
    readings:
      - {lemma: 其, pinyin: jì}
      - {lemma: 舍, pinyin: shě}
    variants:
      - lemma: 渝
        kind: textual
        text: 偷
        witness: shi-kao
        note:
          zh: 《詩攷》記《韓詩外傳》引作「舍命不偷」，「不改變」便成了「不苟且」。
          en: 'The Shikao records 偷 from the Han Outer Commentary: he does not shirk, rather than does not change.'
  - first: 007-34a.2
    last: 007-35a.1
    opening: 羔裘豹飾
    lines:
      - {last: 007-34a.3, translation: 13-14}
      - {last: 007-35a.1, translation: 15-16}
    vernacular: 羔皮袍子用豹皮裝飾袖口，顯得十分威武有力。他那個人啊，是國家主持正直的人。
    readings:
      - {lemma: 其, pinyin: jì}
    variants:
      - lemma: 其
        kind: textual
        text: 己
        witness: zuo-220
        note:
          zh: 《左傳》引作「彼己之子」。「其」「己」都是讀jì的語助詞，只是寫法不同。
          en: The Zuo Tradition quotes 己. Both characters write the same particle, read jì.
  - first: 007-35a.2
    last: 007-36a.1
    opening: 羔裘晏兮
    lines:
      - {last: 007-35a.3, translation: 20-21}
      - {last: 007-36a.1, translation: 22-23}
    vernacular: 羔皮袍子多麼鮮明，三道裝飾多麼燦爛。他那個人啊，是國家的俊傑。
    readings:
      - {lemma: 其, pinyin: jì}
