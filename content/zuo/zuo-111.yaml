section: zuo-wen
title:
  zh: 秦穆公濟河焚舟
subtitle:
  zh: 文公三年
  en: Duke Wen, year 3 (624 BCE)
corrections:
  - {segment: 006-62a.12, old: 曰，, new: 曰：, reason: Punctuation misdivides or fails to end the sentence.}
retained:
  - {segment: 006-62a.3, text: 秦穆之為君也, reason: 'Edition difference, not a copying error: a witness adds 公.'}
paragraphs:
  - first: 006-50a.2
    last: 006-56a.2
    opening: 三年春王
    kind: annals
  - first: 006-58a.2
    last: 006-61a.1
    opening: 三年春莊
  - first: 006-61a.2
    last: 006-63a.1
    opening: 秦伯伐晉
  - first: 006-63a.2
    last: 006-66a.1
    opening: 秋雨螽于
  - first: 006-66a.2
    last: 006-67a.1
    opening: 晉人懼其
