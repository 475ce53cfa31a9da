section: shijing-bin-feng
title:
  zh: 七月
translationSource: corpus/shijing/shijing155.txt
corrections:
- {segment: 015-5a.8, old: 鶪, new: 鵙, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
- {segment: 015-5a.5, old: 斨，, new: 斨。, reason: Verse punctuation.}
- {segment: 015-5a.9, old: 績，, new: 績。, reason: Verse punctuation.}
- {segment: 015-8a.4, old: 棗；, new: 棗，, reason: Verse punctuation.}
- {segment: 015-8a.5, old: 稻，, new: 稻。, reason: Verse punctuation.}
- {segment: 015-8a.9, old: 壺，, new: 壺。, reason: Verse punctuation.}
- {segment: 015-9a.3, old: 稼：, new: 稼。, reason: Verse punctuation.}
- {segment: 015-9a.6, old: 夫。, new: 夫，, reason: Verse punctuation.}
translationCorrections:
- {line: 9, old: 9th, new: ninth, reason: Transcription error.}
paragraphs:
- first: 015-3a.2
  last: 015-3a.12
  opening: 七月流火
  lines:
  - {last: 015-3a.3, translation: 8-9}
  - {last: 015-3a.5, translation: 10-11}
  - {last: 015-3a.7, translation: 12-13}
  - {last: 015-3a.9, translation: 14-15}
  - {last: 015-3a.12, translation: 16-18}
- first: 015-4a.2
  last: 015-5a.1
  opening: 七月流火
  lines:
  - {last: 015-4a.3, translation: 23-24}
  - {last: 015-4a.5, translation: 25-26}
  - {last: 015-4a.8, translation: 27-29}
  - {last: 015-4a.10, translation: 30-31}
  - {last: 015-5a.1, translation: 32-33}
- first: 015-5a.2
  last: 015-5a.12
  opening: 七月流火
  lines:
  - {last: 015-5a.3, translation: 38-39}
  - {last: 015-5a.5, translation: 40-41}
  - {last: 015-5a.7, translation: 42-43}
  - {last: 015-5a.9, translation: 44-45}
  - {last: 015-5a.12, translation: 46-48}
- first: 015-6a.2
  last: 015-6a.12
  opening: 四月秀葽
  lines:
  - {last: 015-6a.3, translation: 53-54}
  - {last: 015-6a.5, translation: 55-56}
  - {last: 015-6a.8, translation: 57-59}
  - {last: 015-6a.10, translation: 60-61}
  - {last: 015-6a.12, translation: 62-63}
- first: 015-7a.2
  last: 015-8a.1
  opening: 五月斯螽
  lines:
  - {last: 015-7a.3, translation: 68-69}
  - {last: 015-7a.8, translation: 70-74}
  - {last: 015-7a.10, translation: 75-77}
  - {last: 015-8a.1, translation: 78-80}
- first: 015-8a.2
  last: 015-9a.1
  opening: 六月食鬱
  lines:
  - {last: 015-8a.3, translation: 85-86}
  - {last: 015-8a.5, translation: 87-88}
  - {last: 015-8a.7, translation: 89-90}
  - {last: 015-8a.9, translation: 91-92}
  - {last: 015-9a.1, translation: 93-95}
- first: 015-9a.2
  last: 015-10a.1
  opening: 九月築場
  lines:
  - {last: 015-9a.3, translation: 100-101}
  - {last: 015-9a.5, translation: 102-103}
  - {last: 015-9a.8, translation: 104-106}
  - {last: 015-9a.10, translation: 107-108}
  - {last: 015-10a.1, translation: 109-110}
- first: 015-10a.2
  last: 015-11a.1
  opening: 二之日鑿
  lines:
  - {last: 015-10a.3, translation: 115-116}
  - {last: 015-10a.5, translation: 117-118}
  - {last: 015-10a.7, translation: 119-120}
  - {last: 015-10a.9, translation: 121-122}
  - {last: 015-11a.1, translation: 123-125}
