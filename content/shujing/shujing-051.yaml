section: shujing-zhou
title: {zh: 康王之誥}
corrections:
- {segment: 051-2a.12, old: 王義嗣德答, new: 王義嗣德，答, reason: Punctuation follows the sentence structure.}
- {segment: 051-2a.27, old: 張皇六師。, new: 張皇六師，, reason: Punctuation follows the sentence structure.}
- {segment: 051-2a.32, old: 昔君文武丕平富，, new: 昔君文、武丕平富，, reason: Punctuation follows the sentence structure.}
- {segment: 051-2a.41, old: 付畀四方，, new: 付畀四方。, reason: Punctuation follows the sentence structure.}
paragraphs:
- first: 051-2a.2
  last: 051-2a.28
  opening: 王出在應門
- first: 051-2a.29
  last: 051-2a.53
  opening: 王若曰庶邦
