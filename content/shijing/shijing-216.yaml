section: shijing-xiao-ya-fu-tian
title: {zh: 鴛鴦, en: Mandarin Ducks}
aliases: [鴛鴦于飛, Yuan Yang]
translationSource: corpus/shijing/shijing221.txt
introduction:
  zh: 祝君子萬年有福的頌歌。《毛詩序》的傳統說法認為思念古代明王取用萬物有節，藉以諷刺幽王。鴛鴦是成雙的鳥，餵馬又與親迎有關，所以後人多看作賀婚之辭；「戢其左翼」寫鳥把嘴插進翅膀安歇，觀察很細。
  en: Paired ducks and well-fed horses accompany wishes for a lord’s long life. The Mao preface traditionally recalls kings who used living things with restraint. Since both images belong to courtship, many readers take it for a wedding song.
anthology: 一對鴛鴦飛起來，落網也不分開；一對鴛鴦歇在魚梁上，把嘴插進左邊的翅膀，睡得安安穩穩。馬棚裡的四匹馬，正吃著鍘好的草和穀子，養足了力氣等著上路。賀喜的人看著這些好兆頭，一遍遍地唱：祝君子長壽萬年，福祿同他相配，把他供養，使他安寧。
corrections:
  - {segment: 021-37a.4, old: 年。, new: 年，, reason: Verse punctuation.}
  - {segment: 021-38a.4, old: 年。, new: 年，, reason: Verse punctuation.}
  - {segment: 021-39a.4, old: 年。, new: 年，, reason: Verse punctuation.}
  - {segment: 021-40a.4, old: 年。, new: 年，, reason: Verse punctuation.}
retained:
  - {segment: 021-39a.2, text: 廄, reason: 廏 in the witnesses is a graphic variant of the standard form.}
  - {segment: 021-40a.2, text: 廄, reason: 廏 in the witnesses is a graphic variant of the standard form.}
paragraphs:
  - first: 021-37a.2
    last: 021-37a.5
    opening: 鴛鴦于飛
    lines:
      - {last: 021-37a.3, translation: 7-8}
      - {last: 021-37a.5, translation: 9-10}
    vernacular: 鴛鴦雙雙飛翔，用小網大網去捕牠。願君子長壽萬年，福祿正與他相宜。
  - first: 021-38a.2
    last: 021-38a.5
    opening: 鴛鴦在梁
    lines:
      - {last: 021-38a.3, translation: 14-15}
      - {last: 021-38a.5, translation: 16-17}
    vernacular: 鴛鴦歇在魚梁上，收攏牠們的左翅。願君子長壽萬年，正該享有久遠的福。
  - first: 021-39a.2
    last: 021-39a.5
    opening: 乘馬在廄
    lines:
      - {last: 021-39a.3, translation: 21-22}
      - {last: 021-39a.5, translation: 23-24}
    vernacular: 四匹馬在馬棚裡，鍘草餵牠，拿穀餵牠。願君子長壽萬年，福祿供養著他。
    readings:
      - {lemma: 乘, pinyin: shèng}
      - {lemma: 摧, pinyin: cuò, reason: {zh: 通「莝」, en: 'For 莝: to chop fodder'}}
    variants:
      - lemma: 摧
        kind: loan
        text: 莝
        note:
          zh: 「摧」通「莝」，讀cuò，指鍘草餵馬，不是摧毀。
          en: 摧 stands for 莝 and is read cuò, “to chop fodder,” not “to destroy.”
  - first: 021-40a.2
    last: 021-40a.5
    opening: 乘馬在廄
    lines:
      - {last: 021-40a.3, translation: 28-29}
      - {last: 021-40a.5, translation: 30-31}
    vernacular: 四匹馬在馬棚裡，拿穀餵牠，鍘草餵牠。願君子長壽萬年，福祿使他安寧。
    readings:
      - {lemma: 乘, pinyin: shèng}
      - {lemma: 摧, pinyin: cuò, reason: {zh: 通「莝」, en: 'For 莝: to chop fodder'}}
