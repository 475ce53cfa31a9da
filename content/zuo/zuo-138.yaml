section: zuo-xuan
title:
  zh: 敬嬴雨不克葬
subtitle:
  zh: 宣公八年
  en: Duke Xuan, year 8 (601 BCE)
paragraphs:
  - first: 007-124a.2
    last: 007-133a.2
    opening: 八年春公
    kind: annals
  - first: 007-135a.2
    last: 007-142a.1
    opening: 八年春白
