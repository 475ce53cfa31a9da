section: zuo-zhao
title:
  zh: 晉滅祁氏羊舌氏
subtitle:
  zh: 昭公二十八年
  en: Duke Zhao, year 28 (514 BCE)
paragraphs:
  - first: 010-665a.2
    last: 010-670a.3
    opening: 二十有八
    kind: annals
  - first: 010-672a.2
    last: 010-673a.1
    opening: 二十八年
  - first: 010-673a.2
    last: 010-674a.1
    opening: 晉祁勝與
  - first: 010-674a.2
    last: 010-674a.41
    opening: 初叔向欲
  - first: 010-674a.42
    last: 010-675a.1
    opening: 叔向懼不
