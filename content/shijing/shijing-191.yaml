section: shijing-xiao-ya-jie-nan-shan
title:
  zh: 節南山
translationSource: corpus/shijing/shijing196.txt
corrections:
- {segment: 019-5a.2, old: 師。, new: 師，, reason: Verse punctuation.}
- {segment: 019-5a.5, old: 維，, new: 維。, reason: Verse punctuation.}
- {segment: 019-5a.8, old: 天。, new: 天，, reason: Verse punctuation.}
- {segment: 019-6a.3, old: 信？, new: 信。, reason: Verse punctuation.}
- {segment: 019-6a.5, old: 子？, new: 子。, reason: Verse punctuation.}
- {segment: 019-6a.7, old: 殆？, new: 殆。, reason: Verse punctuation.}
- {segment: 019-7a.1, old: 仕？, new: 仕。, reason: Verse punctuation.}
- {segment: 019-7a.2, old: 傭。, new: 傭，, reason: Verse punctuation.}
- {segment: 019-7a.4, old: 惠。, new: 惠，, reason: Verse punctuation.}
- {segment: 019-8a.2, old: 天。, new: 天，, reason: Verse punctuation.}
- {segment: 019-10a.6, old: 平。, new: 平，, reason: Verse punctuation.}
paragraphs:
- first: 019-3a.2
  last: 019-4a.1
  opening: 節彼南山
  lines:
  - {last: 019-3a.3, translation: 8-9}
  - {last: 019-3a.5, translation: 10-11}
  - {last: 019-3a.7, translation: 12-13}
  - {last: 019-4a.1, translation: 14-15}
- first: 019-4a.2
  last: 019-5a.1
  opening: 節彼南山
  lines:
  - {last: 019-4a.3, translation: 20-21}
  - {last: 019-4a.5, translation: 22-23}
  - {last: 019-4a.7, translation: 24-25}
  - {last: 019-5a.1, translation: 26-27}
- first: 019-5a.2
  last: 019-5a.9
  opening: 尹氏大師
  lines:
  - {last: 019-5a.3, translation: 32-33}
  - {last: 019-5a.5, translation: 34-35}
  - {last: 019-5a.7, translation: 36-37}
  - {last: 019-5a.9, translation: 38-39}
- first: 019-6a.2
  last: 019-7a.1
  opening: 弗躬弗親
  lines:
  - {last: 019-6a.3, translation: 44-45}
  - {last: 019-6a.5, translation: 46-47}
  - {last: 019-6a.7, translation: 48-49}
  - {last: 019-7a.1, translation: 50-51}
- first: 019-7a.2
  last: 019-7a.9
  opening: 昊天不傭
  lines:
  - {last: 019-7a.3, translation: 56-57}
  - {last: 019-7a.5, translation: 58-59}
  - {last: 019-7a.7, translation: 60-61}
  - {last: 019-7a.9, translation: 62-63}
- first: 019-8a.2
  last: 019-9a.1
  opening: 不弔昊天
  lines:
  - {last: 019-8a.3, translation: 68-69}
  - {last: 019-8a.5, translation: 70-71}
  - {last: 019-8a.7, translation: 72-73}
  - {last: 019-9a.1, translation: 74-75}
- first: 019-9a.2
  last: 019-10a.1
  opening: 駕彼四牡
  lines:
  - {last: 019-9a.3, translation: 79-80}
  - {last: 019-10a.1, translation: 81-82}
- first: 019-10a.2
  last: 019-10a.5
  opening: 方茂爾惡
  lines:
  - {last: 019-10a.3, translation: 86-87}
  - {last: 019-10a.5, translation: 88-89}
- first: 019-10a.6
  last: 019-10a.9
  opening: 昊天不平
  lines:
  - {last: 019-10a.7, translation: 93-94}
  - {last: 019-10a.9, translation: 95-96}
- first: 019-11a.2
  last: 019-12a.1
  opening: 家父作誦
  lines:
  - {last: 019-11a.3, translation: 100-101}
  - {last: 019-12a.1, translation: 102-103}
