section: shijing-da-ya-dang
title:
  zh: 桑柔
translationSource: corpus/shijing/shijing262.txt
corrections:
- {segment: 025-29a.3, old: 旬，, new: 旬。, reason: Verse punctuation.}
- {segment: 025-29a.4, old: 劉。, new: 劉，, reason: Verse punctuation.}
- {segment: 025-29a.5, old: 民，, new: 民。, reason: Verse punctuation.}
- {segment: 025-29a.6, old: 憂。, new: 憂，, reason: Verse punctuation.}
- {segment: 025-29a.9, old: 矜。, new: 矜？, reason: Verse punctuation.}
- {segment: 025-30a.8, old: 哀。, new: 哀，, reason: Verse punctuation.}
- {segment: 025-31a.6, old: 維：, new: 維，, reason: Verse punctuation.}
- {segment: 025-34a.7, old: 食；, new: 食。, reason: Verse punctuation.}
- {segment: 025-35a.3, old: 王？, new: 王。, reason: Verse punctuation.}
- {segment: 025-35a.7, old: 荒？, new: 荒。, reason: Verse punctuation.}
- {segment: 025-36a.2, old: 君。, new: 君，, reason: Verse punctuation.}
- {segment: 025-36a.6, old: 順。, new: 順，, reason: Verse punctuation.}
- {segment: 025-37a.6, old: 言：, new: 言，, reason: Verse punctuation.}
- {segment: 025-38a.1, old: 「, new: '', reason: Verse punctuation.}
- {segment: 025-38a.2, old: 人。, new: 人，, reason: Verse punctuation.}
- {segment: 025-38a.4, old: 人。, new: 人，, reason: Verse punctuation.}
- {segment: 025-39a.2, old: 人。, new: 人，, reason: Verse punctuation.}
- {segment: 025-39a.4, old: 心。, new: 心，, reason: Verse punctuation.}
- {segment: 025-40a.4, old: 人。, new: 人，, reason: Verse punctuation.}
- {segment: 025-40a.6, old: 順。, new: 順，, reason: Verse punctuation.}
- {segment: 025-42a.2, old: 友。, new: 友，, reason: Verse punctuation.}
- {segment: 025-43a.1, old: 赫？, new: 赫。, reason: Verse punctuation.}
- {segment: 025-43a.5, old: 克？, new: 克。, reason: Verse punctuation.}
- {segment: 025-44a.3, old: 寇，, new: 寇。, reason: Verse punctuation.}
- {segment: 025-44a.4, old: 可。, new: 可，, reason: Verse punctuation.}
- {segment: 025-44a.5, old: 詈，, new: 詈。, reason: Verse punctuation.}
translationCorrections:
- {line: 128, old: emjoyment, new: enjoyment, reason: Misspelling.}
paragraphs:
- first: 025-29a.2
  last: 025-29a.9
  opening: 菀彼桑柔
  lines:
  - {last: 025-29a.3, translation: 8-9}
  - {last: 025-29a.5, translation: 10-11}
  - {last: 025-29a.7, translation: 12-13}
  - {last: 025-29a.9, translation: 14-15}
- first: 025-30a.2
  last: 025-30a.9
  opening: 四牡騤騤
  lines:
  - {last: 025-30a.3, translation: 20-21}
  - {last: 025-30a.5, translation: 22-23}
  - {last: 025-30a.7, translation: 24-25}
  - {last: 025-30a.9, translation: 26-27}
- first: 025-31a.2
  last: 025-32a.1
  opening: 國步蔑資
  lines:
  - {last: 025-31a.3, translation: 32-33}
  - {last: 025-31a.5, translation: 34-35}
  - {last: 025-31a.7, translation: 36-37}
  - {last: 025-32a.1, translation: 38-39}
- first: 025-32a.2
  last: 025-32a.9
  opening: 憂心慇慇
  lines:
  - {last: 025-32a.3, translation: 44-45}
  - {last: 025-32a.5, translation: 46-47}
  - {last: 025-32a.7, translation: 48-49}
  - {last: 025-32a.9, translation: 50-51}
- first: 025-33a.2
  last: 025-34a.1
  opening: 為謀為毖
  lines:
  - {last: 025-33a.3, translation: 56-57}
  - {last: 025-33a.5, translation: 58-59}
  - {last: 025-33a.7, translation: 60-61}
  - {last: 025-34a.1, translation: 62-63}
- first: 025-34a.2
  last: 025-34a.9
  opening: 如彼遡風
  lines:
  - {last: 025-34a.3, translation: 68-69}
  - {last: 025-34a.5, translation: 70-71}
  - {last: 025-34a.7, translation: 72-73}
  - {last: 025-34a.9, translation: 74-75}
- first: 025-35a.2
  last: 025-36a.1
  opening: 天降喪亂
  lines:
  - {last: 025-35a.3, translation: 80-81}
  - {last: 025-35a.5, translation: 82-83}
  - {last: 025-35a.6, translation: {supplied: Grief and pain for the central states!}}
  - {last: 025-35a.7, translation: '84'}
  - {last: 025-36a.1, translation: 85-86}
- first: 025-36a.2
  last: 025-36a.9
  opening: 維此惠君
  lines:
  - {last: 025-36a.3, translation: 91-92}
  - {last: 025-36a.5, translation: 93-94}
  - {last: 025-36a.7, translation: 95-96}
  - {last: 025-36a.9, translation: 97-98}
- first: 025-37a.2
  last: 025-38a.1
  opening: 瞻彼中林
  lines:
  - {last: 025-37a.3, translation: 103-104}
  - {last: 025-37a.5, translation: 105-106}
  - {last: 025-38a.1, translation: 107-108}
- first: 025-38a.2
  last: 025-39a.1
  opening: 維此聖人
  lines:
  - {last: 025-38a.3, translation: 113-114}
  - {last: 025-38a.5, translation: 115-116}
  - {last: 025-39a.1, translation: 117-118}
- first: 025-39a.2
  last: 025-40a.1
  opening: 維此良人
  lines:
  - {last: 025-39a.3, translation: 123-124}
  - {last: 025-39a.5, translation: 125-126}
  - {last: 025-40a.1, translation: 127-128}
- first: 025-40a.2
  last: 025-40a.7
  opening: 大風有隧
  lines:
  - {last: 025-40a.3, translation: 133-134}
  - {last: 025-40a.5, translation: 135-136}
  - {last: 025-40a.7, translation: 137-138}
- first: 025-41a.2
  last: 025-42a.1
  opening: 大風有隧
  lines:
  - {last: 025-41a.3, translation: 143-144}
  - {last: 025-41a.5, translation: 145-146}
  - {last: 025-42a.1, translation: 147-148}
- first: 025-42a.2
  last: 025-43a.1
  opening: 嗟爾朋友
  lines:
  - {last: 025-42a.3, translation: 153-154}
  - {last: 025-42a.5, translation: 155-156}
  - {last: 025-43a.1, translation: 157-158}
- first: 025-43a.2
  last: 025-44a.1
  opening: 民之罔極
  lines:
  - {last: 025-43a.3, translation: 163-164}
  - {last: 025-43a.5, translation: 165-166}
  - {last: 025-44a.1, translation: 167-168}
- first: 025-44a.2
  last: 025-45a.1
  opening: 民之未戾
  lines:
  - {last: 025-44a.3, translation: 173-174}
  - {last: 025-44a.5, translation: 175-176}
  - {last: 025-45a.1, translation: 177-178}
