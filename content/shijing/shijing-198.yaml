section: shijing-xiao-ya-jie-nan-shan
title:
  zh: 巧言
translationSource: corpus/shijing/shijing203.txt
corrections:
- {segment: 019-81a.2, old: 天。, new: 天，, reason: Verse punctuation.}
- {segment: 019-81a.4, old: 辜。, new: 辜，, reason: Verse punctuation.}
- {segment: 019-81a.6, old: 威。, new: 威，, reason: Verse punctuation.}
- {segment: 019-81a.8, old: 幠。, new: 幠，, reason: Verse punctuation.}
retained:
- {segment: 019-84a.1, text: 邛, reason: 卭 in the witnesses is a graphic variant of the standard form.}
- {segment: 019-81a.5, text: 幠, reason: 幠 "great" is the received form; 憮 is an edition difference.}
- {segment: 019-81a.8, text: 幠, reason: 幠 "great" is the received form; 憮 is an edition difference.}
translationCorrections:
- {line: 70, old: strenghth, new: strength, reason: Misspelling.}
paragraphs:
- first: 019-81a.2
  last: 019-81a.9
  opening: 悠悠昊天
  lines:
  - {last: 019-81a.3, translation: 8-9}
  - {last: 019-81a.5, translation: 10-11}
  - {last: 019-81a.7, translation: 12-13}
  - {last: 019-81a.9, translation: 14-15}
- first: 019-82a.2
  last: 019-82a.9
  opening: 亂之初生
  lines:
  - {last: 019-82a.3, translation: 20-21}
  - {last: 019-82a.5, translation: 22-23}
  - {last: 019-82a.7, translation: 24-25}
  - {last: 019-82a.9, translation: 26-27}
- first: 019-83a.2
  last: 019-84a.1
  opening: 君子屢盟
  lines:
  - {last: 019-83a.3, translation: 32-33}
  - {last: 019-83a.5, translation: 34-35}
  - {last: 019-83a.7, translation: 36-37}
  - {last: 019-84a.1, translation: 38-39}
- first: 019-84a.2
  last: 019-85a.1
  opening: 奕奕寢廟
  lines:
  - {last: 019-84a.3, translation: 44-45}
  - {last: 019-84a.5, translation: 46-47}
  - {last: 019-84a.7, translation: 48-49}
  - {last: 019-85a.1, translation: 50-51}
- first: 019-85a.2
  last: 019-86a.1
  opening: 荏染柔木
  lines:
  - {last: 019-85a.3, translation: 56-57}
  - {last: 019-85a.5, translation: 58-59}
  - {last: 019-85a.7, translation: 60-61}
  - {last: 019-86a.1, translation: 62-63}
- first: 019-86a.2
  last: 019-87a.1
  opening: 彼何人斯
  lines:
  - {last: 019-86a.3, translation: 68-69}
  - {last: 019-86a.5, translation: 70-71}
  - {last: 019-86a.7, translation: 72-73}
  - {last: 019-87a.1, translation: 74-75}
