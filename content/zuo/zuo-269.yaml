section: zuo-zhao
title:
  zh: 宋華氏之亂
subtitle:
  zh: 昭公二十一年
  en: Duke Zhao, year 21 (521 BCE)
corrections:
  - {segment: 010-516a.44, old: 汝, new: 女, reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 010-501a.2
    last: 010-507a.3
    opening: 二十有一
    kind: annals
  - first: 010-509a.2
    last: 010-510a.1
    opening: 二十一年
  - first: 010-510a.2
    last: 010-511a.1
    opening: 三月葬蔡
  - first: 010-511a.2
    last: 010-512a.1
    opening: 夏晉士鞅
  - first: 010-512a.2
    last: 010-512a.31
    opening: 宋華費遂
  - first: 010-512a.32
    last: 010-513a.1
    opening: 公飲之酒
  - first: 010-513a.2
    last: 010-515a.1
    opening: 秋七月壬
  - first: 010-515a.2
    last: 010-515a.26
    opening: 冬十月華
  - first: 010-515a.27
    last: 010-516a.1
    opening: 眾從之公
  - first: 010-516a.2
    last: 010-516a.31
    opening: 十一月癸
  - first: 010-516a.32
    last: 010-516a.61
    opening: 抽矢城射
  - first: 010-516a.62
    last: 010-517a.1
    opening: 使華登如
  - first: 010-517a.2
    last: 010-518a.1
    opening: 蔡侯朱出
  - first: 010-518a.2
    last: 010-519a.1
    opening: 公如晉及
