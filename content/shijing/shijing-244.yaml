section: shijing-da-ya-wen-wang
title:
  zh: 文王有聲
translationSource: corpus/shijing/shijing249.txt
corrections:
- {segment: 023-88a.4, old: 寧。, new: 寧，, reason: Verse punctuation.}
- {segment: 023-89a.1, old: 哉。, new: 哉！, reason: Verse punctuation.}
- {segment: 023-90a.1, old: 哉。, new: 哉！, reason: Verse punctuation.}
- {segment: 023-91a.1, old: 哉。, new: 哉！, reason: Verse punctuation.}
- {segment: 023-92a.1, old: 哉。, new: 哉！, reason: Verse punctuation.}
- {segment: 023-93a.1, old: 哉。, new: 哉！, reason: Verse punctuation.}
- {segment: 023-93a.2, old: 廱。, new: 廱，, reason: Verse punctuation.}
- {segment: 023-93a.3, old: 東，, new: 東。, reason: Verse punctuation.}
- {segment: 023-94a.1, old: 哉。, new: 哉！, reason: Verse punctuation.}
- {segment: 023-95a.1, old: 哉。, new: 哉！, reason: Verse punctuation.}
- {segment: 023-96a.1, old: 哉。, new: 哉！, reason: Verse punctuation.}
paragraphs:
- first: 023-88a.2
  last: 023-89a.1
  opening: 文王有聲
  lines:
  - {last: 023-88a.3, translation: 7-8}
  - {last: 023-88a.5, translation: 9-10}
  - {last: 023-89a.1, translation: '11'}
- first: 023-89a.2
  last: 023-90a.1
  opening: 文王受命
  lines:
  - {last: 023-89a.3, translation: 15-16}
  - {last: 023-89a.5, translation: 17-18}
  - {last: 023-90a.1, translation: '19'}
- first: 023-90a.2
  last: 023-91a.1
  opening: 築城伊淢
  lines:
  - {last: 023-90a.3, translation: 23-24}
  - {last: 023-90a.5, translation: 25-26}
  - {last: 023-91a.1, translation: '27'}
- first: 023-91a.2
  last: 023-92a.1
  opening: 王公伊濯
  lines:
  - {last: 023-91a.3, translation: 31-32}
  - {last: 023-91a.5, translation: 33-34}
  - {last: 023-92a.1, translation: '35'}
- first: 023-92a.2
  last: 023-93a.1
  opening: 豐水東注
  lines:
  - {last: 023-92a.3, translation: 39-40}
  - {last: 023-92a.5, translation: 41-42}
  - {last: 023-93a.1, translation: '43'}
- first: 023-93a.2
  last: 023-94a.1
  opening: 鎬京辟廱
  lines:
  - {last: 023-93a.3, translation: 47-48}
  - {last: 023-93a.5, translation: 49-50}
  - {last: 023-94a.1, translation: '51'}
- first: 023-94a.2
  last: 023-95a.1
  opening: 考卜維王
  lines:
  - {last: 023-94a.3, translation: 55-56}
  - {last: 023-94a.5, translation: 57-58}
  - {last: 023-95a.1, translation: '59'}
- first: 023-95a.2
  last: 023-96a.1
  opening: 豐水有芑
  lines:
  - {last: 023-95a.3, translation: 63-64}
  - {last: 023-95a.5, translation: 65-66}
  - {last: 023-96a.1, translation: '67'}
