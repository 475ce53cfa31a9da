section: shijing-da-ya-wen-wang
title:
  zh: 棫樸
translationSource: corpus/shijing/shijing243.txt
corrections:
- {segment: 023-40a.1, old: 人。, new: 人？, reason: Verse punctuation.}
paragraphs:
- first: 023-36a.2
  last: 023-36a.4
  opening: 芃芃棫樸
  lines:
  - {last: 023-36a.2, translation: 7-8}
  - {last: 023-36a.4, translation: 9-10}
- first: 023-37a.2
  last: 023-37a.5
  opening: 濟濟辟王
  lines:
  - {last: 023-37a.3, translation: 14-15}
  - {last: 023-37a.5, translation: 16-17}
- first: 023-38a.2
  last: 023-38a.5
  opening: 淠彼涇舟
  lines:
  - {last: 023-38a.3, translation: 21-22}
  - {last: 023-38a.5, translation: 23-24}
- first: 023-39a.2
  last: 023-40a.1
  opening: 倬彼雲漢
  lines:
  - {last: 023-39a.3, translation: 28-29}
  - {last: 023-40a.1, translation: 30-31}
- first: 023-40a.2
  last: 023-41a.1
  opening: 追琢其章
  lines:
  - {last: 023-40a.3, translation: 35-36}
  - {last: 023-41a.1, translation: 37-38}
