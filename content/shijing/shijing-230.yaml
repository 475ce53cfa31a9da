section: shijing-xiao-ya-yu-zao
title:
  zh: 綿蠻
translationSource: corpus/shijing/shijing235.txt
corrections:
- {segment: 022-75a.2, old: 鳥。, new: 鳥，, reason: Verse punctuation.}
- {segment: 022-76a.5, old: 飲之食之，, new: '', reason: 'Moved to the next segment, where its couplet is.'}
- {segment: 022-76a.6, old: 教之誨之。, new: 飲之食之，教之誨之。, reason: Moved from the previous segment to complete the couplet.}
- {segment: 022-76a.2, old: 鳥。, new: 鳥，, reason: Verse punctuation.}
- {segment: 022-77a.2, old: 鳥。, new: 鳥，, reason: Verse punctuation.}
paragraphs:
- first: 022-75a.2
  last: 022-75a.9
  opening: 綿蠻黃鳥
  lines:
  - {last: 022-75a.3, translation: 8-9}
  - {last: 022-75a.5, translation: 10-11}
  - {last: 022-75a.7, translation: 12-13}
  - {last: 022-75a.9, translation: 14-15}
- first: 022-76a.2
  last: 022-76a.8
  opening: 綿蠻黃鳥
  lines:
  - {last: 022-76a.3, translation: 20-21}
  - {last: 022-76a.5, translation: 22-23}
  - {last: 022-76a.6, translation: 24-25}
  - {last: 022-76a.8, translation: 26-27}
- first: 022-77a.2
  last: 022-77a.9
  opening: 綿蠻黃鳥
  lines:
  - {last: 022-77a.3, translation: 32-33}
  - {last: 022-77a.5, translation: 34-35}
  - {last: 022-77a.7, translation: 36-37}
  - {last: 022-77a.9, translation: 38-39}
