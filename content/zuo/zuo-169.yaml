section: zuo-cheng
title:
  zh: 定姜勸納孫林父
subtitle:
  zh: 成公十四年
  en: Duke Cheng, year 14 (577 BCE)
retained:
  - {segment: 008-299a.6, text: 叔, reason: 'Edition difference, not a copying error: a witness lacks 叔.'}
paragraphs:
  - first: 008-290a.2
    last: 008-296a.2
    opening: 十有四年
    kind: annals
  - first: 008-298a.2
    last: 008-300a.1
    opening: 十四年春
  - first: 008-300a.2
    last: 008-303a.1
    opening: 秋宣伯如
  - first: 008-303a.2
    last: 008-304a.1
    opening: 衛侯有疾
