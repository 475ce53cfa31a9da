section: zuo-xi
title:
  zh: 晉文公勤王
subtitle:
  zh: 僖公二十五年
  en: Duke Xi, year 25 (635 BCE)
corrections:
  - {segment: 005-410a.13, old: 「曰, new: 曰, reason: Unbalanced or misplaced quotation mark.}
  - {segment: 005-412a.15, old: 》䷍之, new: 》之, reason: 'Hexagram symbol, not part of the text.'}
  - {segment: 005-412a.16, old: ䷥，, new: ，, reason: 'Hexagram symbol, not part of the text.'}
  - {segment: 005-417a.13, old: 信、, new: 信，, reason: Enumeration comma used after a topic.}
retained:
  - {segment: 005-415a.4, text: 倉, reason: 倉 and 蒼 are alternative writings or accepted edition variants here; the sense is unaffected.}
paragraphs:
  - first: 005-402a.2
    last: 005-408a.5
    opening: 二十有五
    kind: annals
  - first: 005-410a.2
    last: 005-411a.1
    opening: 二十五年
  - first: 005-411a.2
    last: 005-412a.11
    opening: 秦伯師于
  - first: 005-412a.12
    last: 005-414a.1
    opening: 公曰筮之
  - first: 005-414a.2
    last: 005-415a.10
    opening: 戊午晉侯
  - first: 005-416a.2
    last: 005-417a.1
    opening: 秋秦晉伐
  - first: 005-417a.2
    last: 005-418a.1
    opening: 冬晉侯圍
  - first: 005-418a.2
    last: 005-419a.6
    opening: 衛人平莒
