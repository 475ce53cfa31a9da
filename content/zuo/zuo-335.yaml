section: zuo-ai
title:
  zh: 宋大尹專政
subtitle:
  zh: 哀公二十六年
  en: Duke Ai, year 26 (469 BCE)
retained:
  - {segment: 012-355a.4, text: 舌庸, reason: 舌庸 and 后庸 are both attested forms of this name.}
paragraphs:
  - first: 012-355a.2
    last: 012-356a.19
    opening: 二十六年
  - first: 012-356a.20
    last: 012-357a.1
    opening: 重賂越人
  - first: 012-357a.2
    last: 012-358a.1
    opening: 宋景公無
  - first: 012-358a.2
    last: 012-359a.1
    opening: 冬十月公
  - first: 012-359a.2
    last: 012-360a.20
    opening: 得夢啟北
  - first: 012-360a.21
    last: 012-361a.1
    opening: 眾曰與之
  - first: 012-361a.2
    last: 012-362a.1
    opening: 衛出公自
