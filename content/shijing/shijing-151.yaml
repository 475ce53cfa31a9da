section: shijing-cao-feng
title: {zh: 候人, en: The Road Warden}
aliases: [不稱其服, Hou Ren]
translationSource: corpus/shijing/shijing152.txt
introduction:
  zh: 迎送賓客的小官扛著兵器辛苦當差，朝中卻有三百個不稱職的新貴。《毛詩序》的傳統說法認為諷刺曹共公疏遠君子、親近小人。鵜鶘站在魚梁上，翅膀不濕就有魚吃；末章轉到一個挨餓的少女，不再多說一句。
  en: A petty officer shoulders his weapons while three hundred upstarts wear the red of high rank. The Mao preface traditionally attacks Duke Gong of Cao’s favorites. They are pelicans that feed without getting wet; the poem ends, without comment, on a hungry girl.
anthology: 守在路口的小吏扛著戈和長棍，一站就是一天。從他面前過去的新貴，繫紅蔽膝的竟有三百個，沒有一個配得上那身官服，活像魚梁上的鵜鶘，連嘴都不必沾水就吃得飽飽的。清早，南山上雲氣騰騰，他想起家裡那個嬌小可愛的小女兒，這時候還餓著肚子。
corrections:
  - {segment: 014-10a.1, old: 芾？, new: 芾。, reason: Verse punctuation.}
  - {segment: 014-10a.3, old: 翼？, new: 翼。, reason: Verse punctuation.}
  - {segment: 014-11a.3, old: 咮？, new: 咮。, reason: Verse punctuation.}
paragraphs:
  - first: 014-9a.2
    last: 014-10a.1
    opening: 彼候人兮
    lines:
      - {last: 014-9a.3, translation: 7-8}
      - {last: 014-10a.1, translation: 9-10}
    vernacular: 那迎送賓客的小官啊，扛著戈和長棍。他們那些人啊，繫紅色蔽膝的竟有三百個。
    readings:
      - {lemma: 何, pinyin: hè, reason: {zh: 通「荷」, en: 'For 荷: to shoulder'}}
      - {lemma: 其, pinyin: jì}
    variants:
      - lemma: 何
        kind: textual
        text: 荷
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「荷」。「何」的本義就是肩扛，後來才借作疑問詞。
          en: The Kaowen’s old copy has 荷. “To shoulder” is the original meaning of 何, later borrowed as “what.”
  - first: 014-10a.2
    last: 014-10a.5
    opening: 維鵜在梁
    lines:
      - {last: 014-10a.3, translation: 14-15}
      - {last: 014-10a.5, translation: 16-17}
    vernacular: 鵜鶘站在魚梁上，竟不沾濕牠的翅膀。他們那些人啊，配不上所穿的官服。
    readings:
      - {lemma: 其, context: 其之, pinyin: jì}
      - {lemma: 稱, pinyin: chèn}
    variants:
      - lemma: 其
        context: 其之
        kind: textual
        text: 己
        witness: zuo-096
        note:
          zh: 《左傳》引作「彼己之子」，「己」與「其」同是語助詞。
          en: The Zuo Tradition quotes the line with 己, another spelling of the particle 其.
  - first: 014-11a.2
    last: 014-12a.1
    opening: 維鵜在梁
    lines:
      - {last: 014-11a.3, translation: 21-22}
      - {last: 014-12a.1, translation: 23-24}
    vernacular: 鵜鶘站在魚梁上，竟不沾濕牠的嘴。他們那些人啊，對不起所受的恩寵。
    readings:
      - {lemma: 其, context: 其之, pinyin: jì}
  - first: 014-12a.2
    last: 014-13a.1
    opening: 薈兮蔚兮
    lines:
      - {last: 014-12a.3, translation: 28-29}
      - {last: 014-13a.1, translation: 30-31}
    vernacular: 雲氣濃密瀰漫啊，清早從南山升起。多麼嬌小，多麼可愛啊，那小女兒卻在挨餓。
    readings:
      - {lemma: 朝, pinyin: zhāo}
