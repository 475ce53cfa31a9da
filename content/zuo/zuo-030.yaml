section: zuo-huan
title:
  zh: 急子壽子爭死
subtitle:
  zh: 桓公十六年
  en: Duke Huan, year 16 (696 BCE)
paragraphs:
  - first: 002-234a.2
    last: 002-238a.3
    opening: 十有六年
    kind: annals
  - first: 002-240a.2
    last: 002-244a.1
    opening: 十六年春
  - first: 002-244a.2
    last: 002-246a.1
    opening: 初衛宣公
