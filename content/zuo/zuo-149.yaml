section: zuo-xuan
title:
  zh: 士會為政晉盜奔秦
subtitle:
  zh: 宣公十六年
  en: Duke Xuan, year 16 (593 BCE)
corrections:
  - {segment: 007-303a.3, old: 月。, new: 月，, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 007-309a.1, old: 吁鐸, new: 吁、鐸, reason: Punctuation misdivides or fails to end the sentence.}
retained:
  - {segment: 007-313a.7, text: 季, reason: 'Edition difference, not a copying error: a witness has 子 for 季.'}
paragraphs:
  - first: 007-303a.2
    last: 007-306a.3
    opening: 十有六年
    kind: annals
  - first: 007-308a.2
    last: 007-310a.1
    opening: 十六年春
  - first: 007-310a.2
    last: 007-312a.1
    opening: 夏成周宣
  - first: 007-312a.2
    last: 007-314a.1
    opening: 為毛召之
