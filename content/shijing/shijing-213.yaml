section: shijing-xiao-ya-fu-tian
title:
  zh: 瞻彼洛矣
translationSource: corpus/shijing/shijing218.txt
corrections:
- {segment: 021-17a.6, old: 𩎟, new: 韎, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
paragraphs:
- first: 021-17a.2
  last: 021-17a.7
  opening: 瞻彼洛矣
  lines:
  - {last: 021-17a.3, translation: 7-8}
  - {last: 021-17a.5, translation: 9-10}
  - {last: 021-17a.7, translation: 11-12}
- first: 021-18a.2
  last: 021-19a.1
  opening: 瞻彼洛矣
  lines:
  - {last: 021-18a.3, translation: 16-17}
  - {last: 021-18a.5, translation: 18-19}
  - {last: 021-19a.1, translation: 20-21}
- first: 021-19a.2
  last: 021-20a.1
  opening: 瞻彼洛矣
  lines:
  - {last: 021-19a.3, translation: 25-26}
  - {last: 021-19a.5, translation: 27-28}
  - {last: 021-20a.1, translation: 29-30}
