section: shijing-xiao-ya-fu-tian
title:
  zh: 鴛鴦
translationSource: corpus/shijing/shijing221.txt
corrections:
- {segment: 021-37a.4, old: 年。, new: 年，, reason: Verse punctuation.}
- {segment: 021-38a.4, old: 年。, new: 年，, reason: Verse punctuation.}
- {segment: 021-39a.4, old: 年。, new: 年，, reason: Verse punctuation.}
- {segment: 021-40a.4, old: 年。, new: 年，, reason: Verse punctuation.}
retained:
- {segment: 021-39a.2, text: 廄, reason: 廏 in the witnesses is a graphic variant of the standard form.}
- {segment: 021-40a.2, text: 廄, reason: 廏 in the witnesses is a graphic variant of the standard form.}
paragraphs:
- first: 021-37a.2
  last: 021-37a.5
  opening: 鴛鴦于飛
  lines:
  - {last: 021-37a.3, translation: 7-8}
  - {last: 021-37a.5, translation: 9-10}
- first: 021-38a.2
  last: 021-38a.5
  opening: 鴛鴦在梁
  lines:
  - {last: 021-38a.3, translation: 14-15}
  - {last: 021-38a.5, translation: 16-17}
- first: 021-39a.2
  last: 021-39a.5
  opening: 乘馬在廄
  lines:
  - {last: 021-39a.3, translation: 21-22}
  - {last: 021-39a.5, translation: 23-24}
- first: 021-40a.2
  last: 021-40a.5
  opening: 乘馬在廄
  lines:
  - {last: 021-40a.3, translation: 28-29}
  - {last: 021-40a.5, translation: 30-31}
