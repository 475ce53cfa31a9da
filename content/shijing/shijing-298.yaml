section: shijing-lu-song
title:
  zh: 有駜
corrections:
- {segment: 029-10a.2, old: 駜。, new: 駜，, reason: Verse punctuation.}
- {segment: 029-10a.6, old: 鷺。, new: 鷺，, reason: Verse punctuation.}
- {segment: 029-11a.2, old: 駜。, new: 駜，, reason: Verse punctuation.}
- {segment: 029-11a.6, old: 鷺。, new: 鷺，, reason: Verse punctuation.}
- {segment: 029-12a.2, old: 駜。, new: 駜，, reason: Verse punctuation.}
paragraphs:
- first: 029-10a.2
  last: 029-11a.1
  opening: 有駜有駜
  lines:
  - {last: 029-10a.3}
  - {last: 029-10a.5}
  - {last: 029-10a.7}
  - {last: 029-10a.9}
  - {last: 029-11a.1}
- first: 029-11a.2
  last: 029-12a.1
  opening: 有駜有駜
  lines:
  - {last: 029-11a.3}
  - {last: 029-11a.5}
  - {last: 029-11a.7}
  - {last: 029-11a.9}
  - {last: 029-12a.1}
- first: 029-12a.2
  last: 029-13a.1
  opening: 有駜有駜
  lines:
  - {last: 029-12a.3}
  - {last: 029-12a.5}
  - {last: 029-12a.7}
  - {last: 029-12a.9}
  - {last: 029-13a.1}
