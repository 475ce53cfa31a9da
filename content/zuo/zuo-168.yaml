section: zuo-cheng
title:
  zh: 呂相絕秦
subtitle:
  zh: 成公十三年
  en: Duke Cheng, year 13 (578 BCE)
paragraphs:
  - first: 008-283a.2
    last: 008-283a.27
    opening: 夏四月戊
  - first: 008-283a.28
    last: 008-283a.60
    opening: 鄭人怒君
  - first: 008-283a.61
    last: 008-284a.17
    opening: 康公我之
  - first: 008-284a.18
    last: 008-284a.47
    opening: 言誓未就
  - first: 008-284a.48
    last: 008-285a.6
    opening: 諸侯備聞
  - first: 008-285a.7
    last: 008-287a.1
    opening: 晉欒書將
  - first: 008-287a.2
    last: 008-288a.1
    opening: 六月丁卯
  - first: 008-288a.2
    last: 008-289a.1
    opening: 曹人使公
