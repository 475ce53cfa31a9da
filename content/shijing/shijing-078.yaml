section: shijing-zheng-feng
title:
  zh: 大叔于田
translationSource: corpus/shijing/shijing079.txt
corrections:
- {segment: 007-21a.2, old: 大叔, new: 叔, reason: Intrusion from the title; stanzas 2 and 3 and the received text open with 叔于田.}
paragraphs:
- first: 007-21a.2
  last: 007-22a.1
  opening: 叔于田乘
  lines:
  - {last: 007-21a.3, translation: 7-8}
  - {last: 007-21a.5, translation: 9-10}
  - {last: 007-21a.7, translation: 11-12}
  - {last: 007-21a.9, translation: 13-14}
  - {last: 007-22a.1, translation: 15-16}
- first: 007-22a.2
  last: 007-22a.11
  opening: 叔于田乘
  lines:
  - {last: 007-22a.3, translation: 20-21}
  - {last: 007-22a.5, translation: 22-23}
  - {last: 007-22a.7, translation: 24-25}
  - {last: 007-22a.9, translation: 26-27}
  - {last: 007-22a.11, translation: 28-29}
- first: 007-23a.2
  last: 007-23a.11
  opening: 叔于田乘
  lines:
  - {last: 007-23a.3, translation: 33-34}
  - {last: 007-23a.5, translation: 35-36}
  - {last: 007-23a.7, translation: 37-38}
  - {last: 007-23a.9, translation: 39-40}
  - {last: 007-23a.11, translation: 41-42}
