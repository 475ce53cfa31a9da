section: zuo-huan
title:
  zh: 楚巴合兵圍鄾
subtitle:
  zh: 桓公九年
  en: Duke Huan, year 9 (703 BCE)
paragraphs:
  - first: 002-135a.2
    last: 002-138a.3
    opening: 九年春紀
    kind: annals
  - first: 002-140a.2
    last: 002-141a.1
    opening: 九年春紀
  - first: 002-141a.2
    last: 002-143a.1
    opening: 巴子使韓
  - first: 002-143a.2
    last: 002-146a.1
    opening: 秋虢仲芮
