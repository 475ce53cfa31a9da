section: zuo-xi
title:
  zh: 狐突教子以忠
subtitle:
  zh: 僖公二十三年
  en: Duke Xi, year 23 (637 BCE)
corrections:
  - {segment: 005-365a.6, old: 杞、, new: 杞，, reason: Enumeration comma used after a topic.}
retained:
  - {segment: 005-363a.4, text: 立, reason: 'Edition difference, not a copying error: a witness lacks 立.'}
paragraphs:
  - first: 005-355a.2
    last: 005-358a.3
    opening: 二十有三
    kind: annals
  - first: 005-360a.2
    last: 005-362a.1
    opening: 二十三年
  - first: 005-362a.2
    last: 005-363a.1
    opening: 秋楚成得
  - first: 005-363a.2
    last: 005-365a.1
    opening: 九月晉惠
  - first: 005-365a.2
    last: 005-366a.1
    opening: 十一月杞
