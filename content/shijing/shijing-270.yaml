section: shijing-zhou-song
title: {zh: 天作, en: Heaven Made the High Mountain}
aliases: [天作高山, Tian Zuo]
translationSource: corpus/shijing/shijing275.txt
introduction:
  zh: 歌頌太王開闢岐山、文王繼續經營的短歌。《毛詩序》的傳統說法認為用於祭祀先王先公。全篇只有二十七字，從天造的山寫到人走出的路；「岐有夷之行」既是山路變得平坦，也常被理解為周的政道平易。
  en: Heaven made Mount Qi, King Tai cleared it and King Wen brought it peace. The Mao preface traditionally assigns the hymn to sacrifices for the former rulers. In twenty-seven characters a wild mountain acquires a level road, which commentators also take as an image of easy government.
anthology: 岐山是上天造的，起初只有荒草和亂石。太王來了，把它一點點開墾出來；文王接著經營，讓住在這裡的人過上安穩日子。投奔的人越來越多，那麼險的山，竟被踩出了一條平坦的大路。山是天給的，路是先人走出來的，後世的子孫，要好好守住它。
paragraphs:
  - first: 026-19a.2
    last: 026-20a.1
    opening: 天作高山
    lines:
      - {last: 026-19a.3, translation: 10-11}
      - {last: 026-19a.5, translation: 12-13}
      - {last: 026-19a.7, translation: 14-15}
      - {last: 026-20a.1, translation: '16'}
    vernacular: 上天造就了這座高山，太王開墾了它。太王開創了基業，文王使它安定。人們都前來歸附，岐山有了平坦的道路。子孫要永遠保住它。
    readings:
      - {lemma: 行, pinyin: háng}
    variants:
      - lemma: 徂
        kind: loan
        text: 岨
        note:
          zh: 「徂」舊解為前往；朱熹讀作「岨」，指山勢險峻，理雅各的譯文從之。
          en: 徂 is traditionally “to go there.” Zhu Xi reads it as 岨, “rugged,” and Legge follows him.
