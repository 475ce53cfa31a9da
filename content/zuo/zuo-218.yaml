section: zuo-xiang
title:
  zh: 衛殺甯喜
subtitle:
  zh: 襄公二十七年
  en: Duke Xiang, year 27 (546 BCE)
retained:
  - {segment: 009-672a.10, text: 衹, reason: 衹 and 祗 are alternative writings or accepted edition variants here; the sense is unaffected.}
paragraphs:
  - first: 009-663a.2
    last: 009-668a.3
    opening: 二十有七
    kind: annals
  - first: 009-670a.2
    last: 009-671a.1
    opening: 二十七年
  - first: 009-671a.2
    last: 009-672a.1
    opening: 齊慶封來
  - first: 009-672a.2
    last: 009-672a.21
    opening: 衛甯喜專
  - first: 009-672a.22
    last: 009-673a.13
    opening: 夏免餘復
  - first: 009-673a.14
    last: 009-675a.1
    opening: 及河又使
