section: shijing-xiao-ya-jie-nan-shan
title:
  zh: 小宛
translationSource: corpus/shijing/shijing201.txt
corrections:
- {segment: 019-64a.2, old: 令。, new: 令，, reason: Verse punctuation.}
- {segment: 019-65a.3, old: 粟，, new: 粟。, reason: Verse punctuation.}
- {segment: 019-65a.5, old: 獄？, new: 獄。, reason: Verse punctuation.}
paragraphs:
- first: 019-61a.2
  last: 019-61a.7
  opening: 宛彼鳴鳩
  lines:
  - {last: 019-61a.3, translation: 6-7}
  - {last: 019-61a.5, translation: 8-9}
  - {last: 019-61a.7, translation: 10-11}
- first: 019-62a.2
  last: 019-62a.7
  opening: 人之齊聖
  lines:
  - {last: 019-62a.3, translation: 15-16}
  - {last: 019-62a.5, translation: 17-18}
  - {last: 019-62a.7, translation: 19-20}
- first: 019-63a.2
  last: 019-64a.1
  opening: 中原有菽
  lines:
  - {last: 019-63a.3, translation: 24-25}
  - {last: 019-63a.5, translation: 26-27}
  - {last: 019-64a.1, translation: 28-29}
- first: 019-64a.2
  last: 019-65a.1
  opening: 題彼脊令
  lines:
  - {last: 019-64a.3, translation: 33-34}
  - {last: 019-64a.5, translation: 35-36}
  - {last: 019-65a.1, translation: 37-38}
- first: 019-65a.2
  last: 019-66a.1
  opening: 交交桑扈
  lines:
  - {last: 019-65a.3, translation: 42-43}
  - {last: 019-65a.5, translation: 44-45}
  - {last: 019-66a.1, translation: 46-47}
- first: 019-66a.2
  last: 019-67a.1
  opening: 溫溫恭人
  lines:
  - {last: 019-66a.3, translation: 51-52}
  - {last: 019-66a.5, translation: 53-54}
  - {last: 019-67a.1, translation: 55-56}
