section: zuo-xiang
title:
  zh: 韓無忌讓賢
subtitle:
  zh: 襄公七年
  en: Duke Xiang, year 7 (566 BCE)
corrections:
  - {segment: 009-153a.5, old: 有癈疾, new: 有廢疾, reason: Rare graphic form of 廢.}
  - {segment: 009-158a.20, old: 。𥳑, new: 。簡, reason: Rare graphic form of 簡.}
paragraphs:
  - first: 009-136a.2
    last: 009-145a.2
    opening: 七年春郯
    kind: annals
  - first: 009-147a.2
    last: 009-152a.1
    opening: 七年春郯
  - first: 009-152a.2
    last: 009-153a.1
    opening: 秋季武子
  - first: 009-153a.2
    last: 009-155a.1
    opening: 冬十月晉
  - first: 009-155a.2
    last: 009-157a.1
    opening: 衛孫文子
  - first: 009-157a.2
    last: 009-158a.1
    opening: 楚子囊圍
  - first: 009-158a.2
    last: 009-159a.1
    opening: 鄭僖公之
  - first: 009-159a.2
    last: 009-160a.1
    opening: 陳人患楚
