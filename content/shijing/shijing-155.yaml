section: shijing-bin-feng
title: {zh: 鴟鴞, en: The Owl}
aliases: [未雨綢繆, 風雨飄搖, 拮据, Chi Xiao]
author: {zh: 周公（舊說）, en: The Duke of Zhou (traditional attribution)}
translationSource: corpus/shijing/shijing156.txt
introduction:
  zh: 全篇是一隻母鳥的哀訴：幼雛被奪，牠仍拚命修補危巢。《尚書·金縢》和《毛詩序》的傳統說法都認為是周公寫給成王、表明心跡的詩。這是現存最早的禽言詩之一，後兩章一連九個「予」字，聲聲急切。
  en: A mother bird, robbed of her young, struggles to repair her nest before the storm. The Documents and the traditional Mao preface say the Duke of Zhou sent it to the suspicious King Cheng. It is among the earliest Chinese poems spoken wholly by an animal.
anthology: 貓頭鷹抓走了牠的孩子，牠只求別再毀掉牠的窩。趁著天還沒下雨，牠啄來桑根的皮，把門窗一道道纏緊，又去捋茅花來墊底。爪子累僵了，嘴磨破了，羽毛稀了，尾巴禿了，那個窩還是懸在高枝上，在風雨裡晃來晃去。牠再沒有別的辦法，只能一聲聲地驚叫。
corrections:
  - {segment: 015-14a.2, old: 鴞。, new: 鴞，, reason: Verse punctuation.}
  - {segment: 015-14a.4, old: 室，, new: 室。, reason: Verse punctuation.}
  - {segment: 015-15a.2, old: 雨；, new: 雨，, reason: Verse punctuation.}
  - {segment: 015-16a.3, old: 荼，, new: 荼。, reason: Verse punctuation.}
paragraphs:
  - first: 015-14a.2
    last: 015-14a.6
    opening: 鴟鴞鴟鴞
    lines:
      - {last: 015-14a.4, translation: 7-9}
      - {last: 015-14a.6, translation: 10-11}
    vernacular: 貓頭鷹啊貓頭鷹，你已經抓走了我的孩子，不要再毀壞我的窩。我盡心愛護，辛勤操勞，為養育孩子都累病了。
    readings:
      - {lemma: 鬻, pinyin: yù, reason: {zh: 通「育」, en: 'For 育: to rear'}}
  - first: 015-15a.2
    last: 015-15a.6
    opening: 迨天之未
    lines:
      - {last: 015-15a.4, translation: 15-17}
      - {last: 015-15a.6, translation: 18-19}
    vernacular: 趁著天還沒有陰雨，我剝取那桑根的皮，把窗和門纏繞結實。如今你們樹下的人，還有誰敢來欺侮我？
    readings:
      - {lemma: 土, pinyin: dù, reason: {zh: 通「杜」, en: 'For 杜: root'}}
      - {lemma: 女, pinyin: rǔ}
    variants:
      - lemma: 土
        kind: textual
        text: 杜
        witness: jingdian-shiwen
        note:
          zh: 《韓詩》作「桑杜」。《釋文》引《方言》說東齊稱根為「杜」，可知「土」不是泥土。
          en: The Han text has 杜, an eastern word for “root” according to the Fangyan. The bird gathers roots, not soil.
    famousLines:
      - {lemma: 迨天之未陰雨徹彼桑土綢繆牖戶, english: 'Before the sky clouded and rained, I stripped mulberry roots and bound up window and door.'}
  - first: 015-16a.2
    last: 015-17a.1
    opening: 予手拮据
    lines:
      - {last: 015-16a.3, translation: 23-24}
      - {last: 015-16a.5, translation: 25-26}
      - {last: 015-17a.1, translation: '27'}
    vernacular: 我的爪子累得發僵，我還要去捋茅花。我還要積聚墊窩的草，我的嘴都累壞了。只因我還沒有安穩的家。
    readings:
      - {lemma: 据, pinyin: jū, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 卒, pinyin: cuì, reason: {zh: 通「瘁」, en: 'For 瘁: worn out'}}
  - first: 015-17a.2
    last: 015-18a.1
    opening: 予羽譙譙
    lines:
      - {last: 015-17a.3, translation: 31-32}
      - {last: 015-17a.5, translation: 33-34}
      - {last: 015-18a.1, translation: '35'}
    vernacular: 我的羽毛稀疏脫落，我的尾巴乾枯殘破。我的窩高高地懸著，被風雨吹打得搖搖晃晃。我只能驚恐地嘵嘵哀叫。
