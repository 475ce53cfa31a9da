section: zuo-wen
title:
  zh: 范山勸楚圖北方
subtitle:
  zh: 文公九年
  en: Duke Wen, year 9 (618 BCE)
paragraphs:
  - first: 006-166a.2
    last: 006-179a.2
    opening: 九年春毛
    kind: annals
  - first: 006-181a.2
    last: 006-186a.1
    opening: 九年春王
  - first: 006-186a.2
    last: 006-190a.1
    opening: 公子遂會
  - first: 006-190a.2
    last: 006-191a.1
    opening: 秦人來歸
