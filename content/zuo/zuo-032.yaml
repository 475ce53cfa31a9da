section: zuo-huan
title:
  zh: 魯桓公薨于齊
subtitle:
  zh: 桓公十八年
  en: Duke Huan, year 18 (694 BCE)
retained:
  - {segment: 002-278a.2, text: 弒, reason: 弒 and 弑 are alternative writings or accepted edition variants here; the sense is unaffected.}
paragraphs:
  - first: 002-266a.2
    last: 002-270a.3
    opening: 十有八年
    kind: annals
  - first: 002-272a.2
    last: 002-276a.1
    opening: 十八年春
  - first: 002-276a.2
    last: 002-278a.1
    opening: 秋齊侯師
  - first: 002-278a.2
    last: 002-279a.9
    opening: 周公欲弒
