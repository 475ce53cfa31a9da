section: zuo-xiang
title:
  zh: 欒盈入于曲沃
subtitle:
  zh: 襄公二十三年
  en: Duke Xiang, year 23 (550 BCE)
corrections:
  - {segment: 009-533a.7, old: 禮、, new: 禮，, reason: Enumeration comma used after a topic.}
  - {segment: 009-539a.3, old: 豹、, new: 豹，, reason: Enumeration comma used after a topic.}
retained:
  - {segment: 009-538a.1, text: 解, reason: 解 and 懈 are alternative writings or accepted edition variants here; the sense is unaffected.}
paragraphs:
  - first: 009-519a.2
    last: 009-531a.2
    opening: 二十有三
    kind: annals
  - first: 009-533a.2
    last: 009-534a.1
    opening: 二十三年
  - first: 009-534a.2
    last: 009-535a.1
    opening: 陳侯如楚
  - first: 009-535a.2
    last: 009-536a.1
    opening: 晉將嫁女
  - first: 009-536a.2
    last: 009-537a.1
    opening: 四月欒盈
  - first: 009-537a.2
    last: 009-538a.1
    opening: 樂王鮒侍
  - first: 009-538a.2
    last: 009-539a.1
    opening: 公有姻喪
  - first: 009-539a.2
    last: 009-541a.1
    opening: 初斐豹隸
  - first: 009-541a.2
    last: 009-542a.1
    opening: 秋齊侯伐
  - first: 009-542a.2
    last: 009-542a.27
    opening: 晏平仲曰
  - first: 009-542a.28
    last: 009-544a.1
    opening: 文子退告
