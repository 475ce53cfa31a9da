section: shijing-da-ya-dang
title:
  zh: 烝民
translationSource: corpus/shijing/shijing265.txt
corrections:
- {segment: 025-70a.7, old: 下，, new: 下。, reason: Verse punctuation.}
- {segment: 025-71a.3, old: 則：, new: 則。, reason: Verse punctuation.}
- {segment: 025-72a.2, old: 甫：, new: 甫，, reason: Verse punctuation.}
- {segment: 025-72a.3, old: 辟，, new: 辟。, reason: Verse punctuation.}
- {segment: 025-74a.2, old: 言：, new: 言，, reason: Verse punctuation.}
- {segment: 025-74a.3, old: 『, new: '', reason: Verse punctuation.}
- {segment: 025-75a.1, old: 。』, new: 。, reason: Verse punctuation.}
- {segment: 025-75a.2, old: 言：, new: 言，, reason: Verse punctuation.}
- {segment: 025-75a.3, old: 『, new: '', reason: Verse punctuation.}
- {segment: 025-76a.1, old: 。』, new: 。, reason: Verse punctuation.}
- {segment: 025-76a.3, old: 業，, new: 業。, reason: Verse punctuation.}
- {segment: 025-76a.8, old: 甫：, new: 甫，, reason: Verse punctuation.}
paragraphs:
- first: 025-70a.2
  last: 025-71a.1
  opening: 天生烝民
  lines:
  - {last: 025-70a.3, translation: 8-9}
  - {last: 025-70a.5, translation: 10-11}
  - {last: 025-70a.7, translation: 12-13}
  - {last: 025-71a.1, translation: 14-15}
- first: 025-71a.2
  last: 025-71a.9
  opening: 仲山甫之
  lines:
  - {last: 025-71a.3, translation: 20-21}
  - {last: 025-71a.5, translation: {lines: '22', supplied: He is careful and reverent in heart.}}
  - {last: 025-71a.7, translation: 23-24}
  - {last: 025-71a.9, translation: 25-26}
- first: 025-72a.2
  last: 025-72a.9
  opening: 王命仲山
  lines:
  - {last: 025-72a.3, translation: 31-32}
  - {last: 025-72a.5, translation: 33-34}
  - {last: 025-72a.7, translation: 35-36}
  - {last: 025-72a.9, translation: 37-38}
- first: 025-73a.2
  last: 025-74a.1
  opening: 肅肅王命
  lines:
  - {last: 025-73a.3, translation: 43-44}
  - {last: 025-73a.5, translation: 45-46}
  - {last: 025-73a.7, translation: 47-48}
  - {last: 025-74a.1, translation: 49-50}
- first: 025-74a.2
  last: 025-75a.1
  opening: 人亦有言
  lines:
  - {last: 025-74a.4, translation: 55-57}
  - {last: 025-74a.7, translation: 58-60}
  - {last: 025-75a.1, translation: 61-62}
- first: 025-75a.2
  last: 025-76a.1
  opening: 人亦有言
  lines:
  - {last: 025-75a.4, translation: 67-69}
  - {last: 025-75a.7, translation: 70-72}
  - {last: 025-76a.1, translation: 73-74}
- first: 025-76a.2
  last: 025-76a.9
  opening: 仲山甫出
  lines:
  - {last: 025-76a.3, translation: 79-80}
  - {last: 025-76a.5, translation: 81-82}
  - {last: 025-76a.7, translation: 83-84}
  - {last: 025-76a.9, translation: 85-86}
- first: 025-77a.2
  last: 025-78a.1
  opening: 四牡騤騤
  lines:
  - {last: 025-77a.3, translation: 91-92}
  - {last: 025-77a.5, translation: 93-94}
  - {last: 025-77a.7, translation: 95-96}
  - {last: 025-78a.1, translation: 97-98}
