section: shijing-xiao-ya-jie-nan-shan
title: {zh: 十月之交, en: The Eclipse in the Tenth Month}
aliases: [高岸為谷, 深谷為陵, 陵谷變遷, Shi Yue Zhi Jiao]
translationSource: corpus/shijing/shijing198.txt
introduction:
  zh: 由日食、地震說到皇父等七人當權亂政。《毛詩序》的傳統說法認為是大夫諷刺幽王；所記的日食，舊多推定在公元前七七六年。詩人雖把天變看作警告，卻明說災禍「匪降自天」而是由人造成，最後仍決定留守職位。
  en: An eclipse and an earthquake lead to a roll call of the ministers ruining the state. The Mao preface traditionally assigns the poem to King You’s reign, and the eclipse is often dated to 776 BCE. For all the omens, the poet insists that calamity comes from men.
anthology: 十月初一，太陽被吞食了；接著雷電交加，河水沸騰，高岸陷成深谷，深谷隆成山陵。當權的皇父卻毫不警醒，拆了我的房，荒了我的田，帶著有錢的大臣到向邑去築自己的城，一個老臣也不給王留下。災禍哪裡是天上掉下來的？都是人造的。別人都去享清福了，我還是不敢休息。
corrections:
  - {segment: 019-31a.6, old: 微？, new: 微。, reason: Verse punctuation.}
  - {segment: 019-32a.3, old: 行；, new: 行。, reason: Verse punctuation.}
  - {segment: 019-33a.1, old: 臧。, new: 臧？, reason: Verse punctuation.}
  - {segment: 019-33a.3, old: 令：, new: 令。, reason: Verse punctuation.}
  - {segment: 019-35a.2, old: 父。, new: 父，, reason: Verse punctuation.}
  - {segment: 019-36a.2, old: 聖。, new: 聖，, reason: Verse punctuation.}
translationCorrections:
  - {line: 86, old: multitide, new: multitude, reason: Misspelling.}
paragraphs:
  - first: 019-31a.2
    last: 019-32a.1
    opening: 十月之交
    lines:
      - {last: 019-31a.2, translation: 8-9}
      - {last: 019-31a.4, translation: 10-11}
      - {last: 019-31a.6, translation: 12-13}
      - {last: 019-32a.1, translation: 14-15}
    vernacular: 十月裡日月交會，初一這天是辛卯。發生了日食，這是很凶惡的事。上回是月亮昏暗，這回是太陽昏暗。如今天下的百姓，也實在太可哀了。
  - first: 019-32a.2
    last: 019-33a.1
    opening: 日月告凶
    lines:
      - {last: 019-32a.3, translation: 20-21}
      - {last: 019-32a.5, translation: 22-23}
      - {last: 019-32a.7, translation: 24-25}
      - {last: 019-33a.1, translation: 26-27}
    vernacular: 日月顯示凶兆，不遵循它們的軌道。四方各國沒有善政，不任用那些賢良的人。上回月亮被食，那還是平常的事。這回太陽被食，是多麼不吉利啊！
    readings:
      - {lemma: 行, pinyin: háng}
  - first: 019-33a.2
    last: 019-34a.1
    opening: 爗爗震電
    lines:
      - {last: 019-33a.3, translation: 32-33}
      - {last: 019-33a.5, translation: 34-35}
      - {last: 019-33a.7, translation: 36-37}
      - {last: 019-34a.1, translation: 38-39}
    vernacular: 雷電閃閃轟鳴，天下不安寧，不美好。千百條河流沸騰，山頂的巨石崩塌。高高的崖岸變成深谷，深深的山谷變成丘陵。可嘆如今當政的人，為什麼竟不知警戒？
    famousLines:
      - {lemma: 高岸為谷深谷為陵, english: High banks become valleys; deep valleys become hills.}
  - first: 019-34a.2
    last: 019-35a.1
    opening: 皇父卿士
    lines:
      - {last: 019-34a.3, translation: 44-45}
      - {last: 019-34a.5, translation: 46-47}
      - {last: 019-34a.7, translation: 48-49}
      - {last: 019-35a.1, translation: 50-51}
    vernacular: 皇父做卿士，番氏做司徒。家伯做冢宰，仲允做膳夫。棸子做內史，蹶氏做管馬的官。楀氏做師氏，美豔的王妃正得勢，氣焰熾盛。
    readings:
      - {lemma: 番, pinyin: pó, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 趣, pinyin: cǒu}
  - first: 019-35a.2
    last: 019-36a.1
    opening: 抑此皇父
    lines:
      - {last: 019-35a.3, translation: 56-57}
      - {last: 019-35a.5, translation: 58-59}
      - {last: 019-35a.7, translation: 60-61}
      - {last: 019-36a.1, translation: 62-63}
    vernacular: 唉，這個皇父，哪裡肯說自己不顧農時？為什麼派我去服役，卻不來同我商量？拆毀了我的牆和屋，田地全都積水長草。他還說：「不是我害你，照禮法就該這樣。」
    variants:
      - lemma: 戕
        kind: textual
        text: 臧
        witness: jingdian-shiwen
        note:
          zh: 王肅本作「不臧」，即不善；鄭玄本的「不戕」是「我沒有害你」。
          en: Wang Su’s text has 臧, “good.” With Zheng Xuan’s 戕 the minister says, “I am not harming you.”
  - first: 019-36a.2
    last: 019-36a.9
    opening: 皇父孔聖
    lines:
      - {last: 019-36a.3, translation: 68-69}
      - {last: 019-36a.5, translation: 70-71}
      - {last: 019-36a.7, translation: 72-73}
      - {last: 019-36a.9, translation: 74-75}
    vernacular: 皇父自以為很聖明，在向地修築都邑。他挑選了三位大臣，實在都是積財很多的人。不肯留下一位老臣，讓他守護我們的王。又挑選有車馬的人家，遷到向地去住。
    readings:
      - {lemma: 藏, pinyin: zàng}
  - first: 019-37a.2
    last: 019-38a.1
    opening: 黽勉從事
    lines:
      - {last: 019-37a.3, translation: 80-81}
      - {last: 019-37a.5, translation: 82-83}
      - {last: 019-37a.7, translation: 84-85}
      - {last: 019-38a.1, translation: 86-87}
    vernacular: 我盡力地辦事，不敢訴說勞苦。沒有罪，沒有過錯，讒言卻喧囂不止。百姓的災禍，不是從天上降下來的。當面談笑，背後憎恨，這全是人爭著造成的。
    variants:
      - lemma: 噂
        kind: textual
        text: 僔
        witness: zuo-084
        note:
          zh: 《左傳》引作「僔沓」，《說文》解「僔」為聚；毛詩的「噂」從口，著重聚在一起說話。
          en: The Zuo Tradition quotes 僔, “to gather.” Mao’s 噂, with the mouth radical, stresses the chatter.
  - first: 019-38a.2
    last: 019-39a.1
    opening: 悠悠我里
    lines:
      - {last: 019-38a.3, translation: 93-94}
      - {last: 019-38a.5, translation: 95-96}
      - {last: 019-38a.7, translation: 97-98}
      - {last: 019-39a.1, translation: 99-100}
    vernacular: 我的憂思綿綿不斷，也實在成了大病。四方的人都有餘裕，唯獨我處在憂愁裡。人們沒有不安逸的，唯獨我不敢休息。天命不循常道，我不敢學我的朋友那樣自求安逸。
