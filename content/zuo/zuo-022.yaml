section: zuo-huan
title:
  zh: 楚敗隨師于速杞
subtitle:
  zh: 桓公八年
  en: Duke Huan, year 8 (704 BCE)
corrections:
  - {segment: 002-130a.4, old: 也」。, new: 也。」, reason: Punctuation misdivides or fails to end the sentence.}
paragraphs:
  - first: 002-120a.2
    last: 002-125a.3
    opening: 八年春正
    kind: annals
  - first: 002-127a.2
    last: 002-128a.1
    opening: 八年春滅
  - first: 002-128a.2
    last: 002-132a.1
    opening: 隨少師有
  - first: 002-132a.2
    last: 002-134a.1
    opening: 冬王命虢
