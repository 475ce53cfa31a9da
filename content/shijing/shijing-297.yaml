section: shijing-lu-song
title:
  zh: 駉
corrections:
- {segment: 029-3a.2, old: 牧馬, new: 牡馬, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
- {segment: 029-4a.2, old: 牧馬, new: 牡馬, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
- {segment: 029-5a.2, old: 牧馬, new: 牡馬, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
- {segment: 029-6a.2, old: 牧馬, new: 牡馬, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
- {segment: 029-6a.7, old: 袪袪, new: 祛祛, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
- {segment: 029-3a.4, old: 者？, new: 者，, reason: Verse punctuation.}
- {segment: 029-3a.5, old: 皇，, new: 皇。, reason: Verse punctuation.}
- {segment: 029-3a.8, old: 疆：, new: 疆，, reason: Verse punctuation.}
- {segment: 029-4a.2, old: 馬。, new: 馬，, reason: Verse punctuation.}
- {segment: 029-4a.4, old: 者？, new: 者，, reason: Verse punctuation.}
- {segment: 029-4a.5, old: 駓，, new: 駓。, reason: Verse punctuation.}
- {segment: 029-4a.8, old: 期：, new: 期，, reason: Verse punctuation.}
- {segment: 029-5a.2, old: 馬。, new: 馬，, reason: Verse punctuation.}
- {segment: 029-5a.4, old: 者？, new: 者，, reason: Verse punctuation.}
- {segment: 029-5a.5, old: 駱，, new: 駱。, reason: Verse punctuation.}
- {segment: 029-5a.8, old: 斁：, new: 斁，, reason: Verse punctuation.}
- {segment: 029-6a.2, old: 馬。, new: 馬，, reason: Verse punctuation.}
- {segment: 029-6a.4, old: 者？, new: 者，, reason: Verse punctuation.}
- {segment: 029-6a.5, old: 騢，, new: 騢。, reason: Verse punctuation.}
- {segment: 029-6a.8, old: 邪：, new: 邪，, reason: Verse punctuation.}
paragraphs:
- first: 029-3a.2
  last: 029-3a.9
  opening: 駉駉牡馬
  lines:
  - {last: 029-3a.3}
  - {last: 029-3a.5}
  - {last: 029-3a.7}
  - {last: 029-3a.9}
- first: 029-4a.2
  last: 029-5a.1
  opening: 駉駉牡馬
  lines:
  - {last: 029-4a.3}
  - {last: 029-4a.5}
  - {last: 029-4a.7}
  - {last: 029-5a.1}
- first: 029-5a.2
  last: 029-6a.1
  opening: 駉駉牡馬
  lines:
  - {last: 029-5a.3}
  - {last: 029-5a.5}
  - {last: 029-5a.7}
  - {last: 029-6a.1}
- first: 029-6a.2
  last: 029-7a.1
  opening: 駉駉牡馬
  lines:
  - {last: 029-6a.3}
  - {last: 029-6a.5}
  - {last: 029-6a.7}
  - {last: 029-7a.1}
