section: zuo-wen
title:
  zh: 楚莊王滅庸
subtitle:
  zh: 文公十六年
  en: Duke Wen, year 16 (611 BCE)
corrections:
  - {segment: 006-342a.18, old: 子、, new: 子，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 006-325a.2
    last: 006-331a.3
    opening: 十有六年
    kind: annals
  - first: 006-333a.2
    last: 006-336a.1
    opening: 十六年春
  - first: 006-336a.2
    last: 006-339a.8
    opening: 楚大饑戎
  - first: 006-339a.9
    last: 006-341a.1
    opening: 三宿而逸
  - first: 006-341a.2
    last: 006-342a.7
    opening: 宋公子鮑
  - first: 006-342a.8
    last: 006-345a.1
    opening: 初司城蕩
  - first: 006-345a.2
    last: 006-347a.1
    opening: 冬十一月
