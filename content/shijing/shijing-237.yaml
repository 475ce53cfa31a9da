section: shijing-da-ya-wen-wang
title:
  zh: 綿
translationSource: corpus/shijing/shijing242.txt
corrections:
- {segment: 023-28a.2, old: 乃迺, new: 乃, reason: Doubled word; sbck-shijing and siku-shijing read 乃召.}
- {segment: 023-28a.3, old: 乃迺, new: 乃, reason: Doubled word; sbck-shijing and siku-shijing read 乃召.}
- {segment: 023-24a.2, old: 瓞。, new: 瓞，, reason: Verse punctuation.}
- {segment: 023-24a.5, old: 父。, new: 父，, reason: Verse punctuation.}
- {segment: 023-25a.2, old: 父。, new: 父，, reason: Verse punctuation.}
- {segment: 023-26a.5, old: 龜：, new: 龜。, reason: Verse punctuation.}
- {segment: 023-32a.5, old: 後，, new: 後。, reason: Verse punctuation.}
translationCorrections:
- {line: 70, old: nto, new: not, reason: Misspelling.}
paragraphs:
- first: 023-24a.2
  last: 023-24a.7
  opening: 綿綿瓜瓞
  lines:
  - {last: 023-24a.4, translation: 7-9}
  - {last: 023-24a.7, translation: 10-12}
- first: 023-25a.2
  last: 023-25a.7
  opening: 古公亶父
  lines:
  - {last: 023-25a.3, translation: 16-17}
  - {last: 023-25a.5, translation: 18-19}
  - {last: 023-25a.7, translation: 20-21}
- first: 023-26a.2
  last: 023-26a.7
  opening: 周原膴膴
  lines:
  - {last: 023-26a.3, translation: 25-26}
  - {last: 023-26a.5, translation: 27-28}
  - {last: 023-26a.7, translation: 29-30}
- first: 023-27a.2
  last: 023-28a.1
  opening: 迺慰迺止
  lines:
  - {last: 023-27a.3, translation: 34-35}
  - {last: 023-27a.5, translation: 36-37}
  - {last: 023-28a.1, translation: 38-39}
- first: 023-28a.2
  last: 023-29a.1
  opening: 乃召司空
  lines:
  - {last: 023-28a.4, translation: 43-45}
  - {last: 023-29a.1, translation: 46-48}
- first: 023-29a.2
  last: 023-30a.1
  opening: 捄之陾陾
  lines:
  - {last: 023-29a.3, translation: 52-53}
  - {last: 023-29a.5, translation: 54-55}
  - {last: 023-30a.1, translation: 56-57}
- first: 023-30a.2
  last: 023-30a.7
  opening: 迺立皋門
  lines:
  - {last: 023-30a.3, translation: 61-62}
  - {last: 023-30a.5, translation: 63-64}
  - {last: 023-30a.7, translation: 65-66}
- first: 023-31a.2
  last: 023-32a.1
  opening: 肆不殄厥
  lines:
  - {last: 023-31a.3, translation: 70-71}
  - {last: 023-31a.5, translation: 72-73}
  - {last: 023-32a.1, translation: 74-75}
- first: 023-32a.2
  last: 023-32a.7
  opening: 虞芮質厥
  lines:
  - {last: 023-32a.3, translation: 79-80}
  - {last: 023-32a.5, translation: 81-82}
  - {last: 023-32a.7, translation: 83-84}
