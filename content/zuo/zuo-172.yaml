section: zuo-cheng
title:
  zh: 叔孫僑如之亂
subtitle:
  zh: 成公十六年
  en: Duke Cheng, year 16 (575 BCE)
corrections:
  - {segment: 008-371a.3, old: 即位，, new: 即世，, reason: 'Received reading 世, as in sbck-zuo.'}
  - {segment: 008-375a.30, old: 室」, new: 室。」, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 008-375a.50, old: 齊、, new: 齊，, reason: Enumeration comma used after a topic.}
  - {segment: 008-377a.4, old: 之閒。, new: 之間。, reason: Rare graphic form of 間.}
  - {segment: 008-377a.7, old: 遂奔, new: 奔, reason: 遂 is intruded; absent from sbck-zuo and siku-zuo.}
  - {segment: 008-378a.1, old: 亦閒於, new: 亦間於, reason: Rare graphic form of 間.}
paragraphs:
  - first: 008-370a.2
    last: 008-371a.1
    opening: 秋會于沙
  - first: 008-371a.2
    last: 008-372a.1
    opening: 曹人請于
  - first: 008-372a.2
    last: 008-373a.1
    opening: 七月公會
  - first: 008-373a.2
    last: 008-375a.1
    opening: 諸侯遷于
  - first: 008-375a.2
    last: 008-375a.20
    opening: 宣伯使告
  - first: 008-375a.21
    last: 008-375a.56
    opening: 九月晉人
  - first: 008-375a.57
    last: 008-376a.1
    opening: 范文子謂
  - first: 008-376a.2
    last: 008-378a.1
    opening: 冬十月出
  - first: 008-378a.2
    last: 008-379a.1
    opening: 晉侯使郤
