section: shijing-zhou-song
title:
  zh: 臣工
translationSource: corpus/shijing/shijing281.txt
corrections:
- {segment: 027-3a.2, old: 工。, new: 工，, reason: Verse punctuation.}
- {segment: 027-3a.5, old: 茹：, new: 茹。, reason: Verse punctuation.}
- {segment: 027-3a.6, old: 介。, new: 介，, reason: Verse punctuation.}
- {segment: 027-3a.10, old: 牟。, new: 牟，, reason: Verse punctuation.}
- {segment: 027-3a.12, old: 帝。, new: 帝，, reason: Verse punctuation.}
- {segment: 027-3a.14, old: 人：, new: 人，, reason: Verse punctuation.}
paragraphs:
- first: 027-3a.2
  last: 027-4a.1
  opening: 嗟嗟臣工
  lines:
  - {last: 027-3a.3, translation: 10-11}
  - {last: 027-3a.5, translation: 12-13}
  - {last: 027-3a.7, translation: 14-15}
  - {last: 027-3a.9, translation: 16-17}
  - {last: 027-3a.11, translation: 18-19}
  - {last: 027-3a.13, translation: 20-21}
  - {last: 027-4a.1, translation: 22-24}
