section: shijing-da-ya-sheng-min
title:
  zh: 生民
translationSource: corpus/shijing/shijing250.txt
corrections:
- {segment: 024-3a.10, old: 育。, new: 育，, reason: Verse punctuation.}
- {segment: 024-4a.8, old: 祀。, new: 祀，, reason: Verse punctuation.}
- {segment: 024-5a.9, old: 矣，, new: 矣。, reason: Verse punctuation.}
- {segment: 024-8a.2, old: 種：, new: 種，, reason: Verse punctuation.}
- {segment: 024-9a.7, old: 惟：, new: 惟，, reason: Verse punctuation.}
- {segment: 024-9a.8, old: 脂。, new: 脂，, reason: Verse punctuation.}
- {segment: 024-9a.10, old: 烈。, new: 烈，, reason: Verse punctuation.}
- {segment: 024-10a.6, old: 時。, new: 時，, reason: Verse punctuation.}
- {segment: 024-10a.7, old: 祀，, new: 祀。, reason: Verse punctuation.}
paragraphs:
- first: 024-3a.2
  last: 024-3a.11
  opening: 厥初生民
  lines:
  - {last: 024-3a.3, translation: 8-9}
  - {last: 024-3a.6, translation: 10-12}
  - {last: 024-3a.8, translation: 13-14}
  - {last: 024-3a.11, translation: 15-17}
- first: 024-4a.2
  last: 024-4a.9
  opening: 誕彌厥月
  lines:
  - {last: 024-4a.3, translation: 22-23}
  - {last: 024-4a.5, translation: 24-25}
  - {last: 024-4a.7, translation: 26-27}
  - {last: 024-4a.9, translation: 28-29}
- first: 024-5a.2
  last: 024-6a.1
  opening: 誕寘之隘
  lines:
  - {last: 024-5a.3, translation: 35-36}
  - {last: 024-5a.5, translation: 37-38}
  - {last: 024-5a.7, translation: 39-40}
  - {last: 024-5a.9, translation: 41-42}
  - {last: 024-6a.1, translation: 43-44}
- first: 024-6a.2
  last: 024-6a.9
  opening: 誕實匍匐
  lines:
  - {last: 024-6a.4, translation: 50-52}
  - {last: 024-6a.6, translation: 53-54}
  - {last: 024-6a.9, translation: 55-57}
- first: 024-7a.2
  last: 024-8a.1
  opening: 誕后稷之
  lines:
  - {last: 024-7a.3, translation: 62-63}
  - {last: 024-7a.5, translation: 64-65}
  - {last: 024-7a.7, translation: 66-67}
  - {last: 024-7a.9, translation: 68-69}
  - {last: 024-8a.1, translation: 70-71}
- first: 024-8a.2
  last: 024-8a.10
  opening: 誕降嘉種
  lines:
  - {last: 024-8a.4, translation: 76-78}
  - {last: 024-8a.6, translation: 79-80}
  - {last: 024-8a.10, translation: 81-83}
- first: 024-9a.2
  last: 024-9a.11
  opening: 誕我祀如
  lines:
  - {last: 024-9a.4, translation: 88-90}
  - {last: 024-9a.6, translation: 91-92}
  - {last: 024-9a.9, translation: 93-95}
  - {last: 024-9a.11, translation: 96-97}
- first: 024-10a.2
  last: 024-11a.1
  opening: 卬盛于豆
  lines:
  - {last: 024-10a.3, translation: 102-103}
  - {last: 024-10a.5, translation: 104-105}
  - {last: 024-10a.7, translation: 106-107}
  - {last: 024-11a.1, translation: 108-109}
