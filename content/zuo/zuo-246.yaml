section: zuo-zhao
title:
  zh: 鄭人鑄刑書
subtitle:
  zh: 昭公六年
  en: Duke Zhao, year 6 (536 BCE)
corrections:
  - {segment: 010-163a.2, old: 「, new: '', reason: Repeated opening mark inside a continuing quotation.}
  - {segment: 010-163a.34, old: 「, new: '', reason: Unbalanced quotation mark.}
paragraphs:
  - first: 010-150a.2
    last: 010-158a.2
    opening: 六年春王
    kind: annals
  - first: 010-160a.2
    last: 010-162a.1
    opening: 六年春王
  - first: 010-162a.2
    last: 010-162a.20
    opening: 三月鄭人
  - first: 010-162a.21
    last: 010-163a.16
    opening: 懼其未也
  - first: 010-163a.17
    last: 010-166a.1
    opening: 詩曰儀式
  - first: 010-166a.2
    last: 010-167a.1
    opening: 夏季孫宿
  - first: 010-167a.2
    last: 010-168a.1
    opening: 宋寺人柳
  - first: 010-168a.2
    last: 010-169a.1
    opening: 六月丙戌
  - first: 010-169a.2
    last: 010-169a.21
    opening: 楚公子棄
  - first: 010-169a.22
    last: 010-171a.1
    opening: 誓曰有犯
  - first: 010-171a.2
    last: 010-174a.1
    opening: 秋九月大
  - first: 010-174a.2
    last: 010-175a.1
    opening: 十一月齊
