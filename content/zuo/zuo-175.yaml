section: zuo-cheng
title:
  zh: 晉悼公即位
subtitle:
  zh: 成公十八年
  en: Duke Cheng, year 18 (573 BCE)
corrections:
  - {segment: 008-430a.8, old: 、土魴, new: 、士魴, reason: 'Received reading 士, as in sbck-zuo and siku-zuo.'}
paragraphs:
  - first: 008-414a.2
    last: 008-421a.3
    opening: 十有八年
    kind: annals
  - first: 008-422a.2
    last: 008-428a.3
    opening: 八月邾子
    kind: annals
  - first: 008-430a.2
    last: 008-431a.1
    opening: 十八年春
  - first: 008-431a.2
    last: 008-432a.1
    opening: 齊為慶氏
  - first: 008-432a.2
    last: 008-432a.30
    opening: 二月乙酉
  - first: 008-432a.31
    last: 008-433a.1
    opening: 卿無共御
  - first: 008-433a.2
    last: 008-434a.1
    opening: 公如晉朝
  - first: 008-434a.2
    last: 008-435a.1
    opening: 夏六月鄭
  - first: 008-435a.2
    last: 008-441a.1
    opening: 公至自晉
  - first: 008-441a.2
    last: 008-442a.1
    opening: 冬十一月
  - first: 008-442a.2
    last: 008-444a.3
    opening: 晉士魴來
