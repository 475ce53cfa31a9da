section: shijing-da-ya-dang
title:
  zh: 抑
translationSource: corpus/shijing/shijing261.txt
corrections:
- {segment: 025-14a.2, old: 儀。, new: 儀，, reason: Verse punctuation.}
- {segment: 025-14a.4, old: 言：, new: 言，, reason: Verse punctuation.}
- {segment: 025-14a.5, old: 「, new: '', reason: Verse punctuation.}
- {segment: 025-16a.7, old: 紹？, new: 紹。, reason: Verse punctuation.}
- {segment: 025-16a.8, old: 王。, new: 王，, reason: Verse punctuation.}
- {segment: 025-17a.2, old: 尚。, new: 尚，, reason: Verse punctuation.}
- {segment: 025-17a.6, old: 內。, new: 內，, reason: Verse punctuation.}
- {segment: 025-17a.7, old: 章：, new: 章。, reason: Verse punctuation.}
- {segment: 025-20a.4, old: 愆？, new: 愆。, reason: Verse punctuation.}
- {segment: 025-20a.6, old: 漏？, new: 漏。, reason: Verse punctuation.}
- {segment: 025-23a.2, old: 子。, new: 子，, reason: Verse punctuation.}
- {segment: 025-23a.10, old: 盈：, new: 盈，, reason: Verse punctuation.}
- {segment: 025-24a.2, old: 昭。, new: 昭，, reason: Verse punctuation.}
- {segment: 025-25a.2, old: 子。, new: 子，, reason: Verse punctuation.}
- {segment: 025-26a.1, old: 棘？, new: 棘。, reason: Verse punctuation.}
paragraphs:
- first: 025-14a.2
  last: 025-14a.9
  opening: 抑抑威儀
  lines:
  - {last: 025-14a.3, translation: 8-9}
  - {last: 025-14a.5, translation: 10-11}
  - {last: 025-14a.7, translation: 12-13}
  - {last: 025-14a.9, translation: 14-15}
- first: 025-15a.2
  last: 025-16a.1
  opening: 無競維人
  lines:
  - {last: 025-15a.3, translation: 20-21}
  - {last: 025-15a.5, translation: 22-23}
  - {last: 025-15a.7, translation: 24-25}
  - {last: 025-16a.1, translation: 26-27}
- first: 025-16a.2
  last: 025-17a.1
  opening: 其在于今
  lines:
  - {last: 025-16a.3, translation: 32-33}
  - {last: 025-16a.5, translation: 34-35}
  - {last: 025-16a.7, translation: 36-37}
  - {last: 025-17a.1, translation: 38-39}
- first: 025-17a.2
  last: 025-17a.11
  opening: 肆皇天弗
  lines:
  - {last: 025-17a.4, translation: 45-47}
  - {last: 025-17a.7, translation: 48-50}
  - {last: 025-17a.9, translation: 51-52}
  - {last: 025-17a.11, translation: 53-54}
- first: 025-18a.2
  last: 025-19a.1
  opening: 質爾人民
  lines:
  - {last: 025-18a.4, translation: 60-62}
  - {last: 025-18a.7, translation: 63-65}
  - {last: 025-18a.9, translation: 66-67}
  - {last: 025-19a.1, translation: 68-69}
- first: 025-19a.2
  last: 025-20a.1
  opening: 無易由言
  lines:
  - {last: 025-19a.3, translation: 75-76}
  - {last: 025-19a.5, translation: 77-78}
  - {last: 025-19a.7, translation: 79-80}
  - {last: 025-19a.9, translation: 81-82}
  - {last: 025-20a.1, translation: 83-84}
- first: 025-20a.2
  last: 025-21a.1
  opening: 視爾友君
  lines:
  - {last: 025-20a.4, translation: 90-92}
  - {last: 025-20a.6, translation: 93-94}
  - {last: 025-20a.8, translation: 95-96}
  - {last: 025-21a.1, translation: 97-99}
- first: 025-21a.2
  last: 025-22a.1
  opening: 辟爾為德
  lines:
  - {last: 025-21a.3, translation: 105-106}
  - {last: 025-21a.5, translation: 107-108}
  - {last: 025-21a.7, translation: 109-110}
  - {last: 025-21a.9, translation: 111-112}
  - {last: 025-22a.1, translation: 113-114}
- first: 025-22a.2
  last: 025-23a.1
  opening: 荏染柔木
  lines:
  - {last: 025-22a.3, translation: 120-121}
  - {last: 025-22a.5, translation: 122-123}
  - {last: 025-22a.8, translation: 124-126}
  - {last: 025-23a.1, translation: 127-129}
- first: 025-23a.2
  last: 025-24a.1
  opening: 於乎小子
  lines:
  - {last: 025-23a.3, translation: 135-136}
  - {last: 025-23a.5, translation: 137-138}
  - {last: 025-23a.7, translation: 139-140}
  - {last: 025-23a.9, translation: 141-142}
  - {last: 025-24a.1, translation: 143-144}
- first: 025-24a.2
  last: 025-25a.1
  opening: 昊天孔昭
  lines:
  - {last: 025-24a.3, translation: 150-151}
  - {last: 025-24a.5, translation: 152-153}
  - {last: 025-24a.7, translation: 154-155}
  - {last: 025-24a.9, translation: 156-157}
  - {last: 025-25a.1, translation: 158-159}
- first: 025-25a.2
  last: 025-26a.1
  opening: 於乎小子
  lines:
  - {last: 025-25a.3, translation: 165-166}
  - {last: 025-25a.5, translation: 167-168}
  - {last: 025-25a.7, translation: 169-170}
  - {last: 025-25a.9, translation: 171-172}
  - {last: 025-26a.1, translation: 173-174}
