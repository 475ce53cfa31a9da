section: zuo-cheng
title:
  zh: 晉景公病入膏肓
subtitle:
  zh: 成公十年
  en: Duke Cheng, year 10 (581 BCE)
corrections:
  - {segment: 008-243a.5, old: 使逆葬, new: 使送葬, reason: 'Received reading 送, as in sbck-zuo and siku-zuo.'}
paragraphs:
  - first: 008-230a.2
    last: 008-236a.2
    opening: 十年春衛
    kind: annals
  - first: 008-238a.2
    last: 008-240a.1
    opening: 十年春晉
  - first: 008-240a.2
    last: 008-241a.1
    opening: 鄭公子班
  - first: 008-241a.2
    last: 008-241a.33
    opening: 晉侯夢大
  - first: 008-241a.34
    last: 008-242a.1
    opening: 醫至曰疾
  - first: 008-242a.2
    last: 008-245a.1
    opening: 鄭伯討立
