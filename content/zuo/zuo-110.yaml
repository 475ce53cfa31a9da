section: zuo-wen
title:
  zh: 狼瞫死於彭衙
subtitle:
  zh: 文公二年
  en: Duke Wen, year 2 (625 BCE)
corrections:
  - {segment: 006-45a.4, old: 祀、, new: 祀，, reason: Enumeration comma used after a topic.}
  - {segment: 006-49a.1, old: 孝、禮, new: 孝，禮, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 006-27a.2
    last: 006-34a.2
    opening: 二年春王
    kind: annals
  - first: 006-36a.2
    last: 006-37a.12
    opening: 二年春秦
  - first: 006-37a.13
    last: 006-38a.1
    opening: 箕之役先
  - first: 006-38a.2
    last: 006-40a.1
    opening: 君子謂狼
  - first: 006-40a.2
    last: 006-44a.1
    opening: 丁丑作僖
  - first: 006-44a.2
    last: 006-46a.1
    opening: 秋八月丁
  - first: 006-46a.2
    last: 006-47a.1
    opening: 仲尼曰臧
  - first: 006-47a.2
    last: 006-49a.1
    opening: 冬晉先且
