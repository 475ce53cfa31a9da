section: shijing-xiao-ya-yu-zao
title:
  zh: 角弓
translationSource: corpus/shijing/shijing228.txt
corrections:
- {segment: 022-21a.3, old: 後：, new: 後。, reason: Verse punctuation.}
paragraphs:
- first: 022-17a.2
  last: 022-17a.5
  opening: 騂騂角弓
  lines:
  - {last: 022-17a.3, translation: 7-8}
  - {last: 022-17a.5, translation: 9-10}
- first: 022-18a.2
  last: 022-18a.5
  opening: 爾之遠矣
  lines:
  - {last: 022-18a.3, translation: 14-15}
  - {last: 022-18a.5, translation: 16-17}
- first: 022-19a.2
  last: 022-19a.5
  opening: 此令兄弟
  lines:
  - {last: 022-19a.3, translation: 21-22}
  - {last: 022-19a.5, translation: 23-24}
- first: 022-20a.2
  last: 022-21a.1
  opening: 民之無良
  lines:
  - {last: 022-20a.3, translation: 28-29}
  - {last: 022-21a.1, translation: 30-31}
- first: 022-21a.2
  last: 022-21a.5
  opening: 老馬反為
  lines:
  - {last: 022-21a.3, translation: 35-36}
  - {last: 022-21a.5, translation: 37-38}
- first: 022-22a.2
  last: 022-22a.5
  opening: 毋教猱升
  lines:
  - {last: 022-22a.3, translation: 42-43}
  - {last: 022-22a.5, translation: 44-45}
- first: 022-23a.2
  last: 022-23a.5
  opening: 雨雪瀌瀌
  lines:
  - {last: 022-23a.3, translation: 49-50}
  - {last: 022-23a.5, translation: 51-52}
- first: 022-24a.2
  last: 022-25a.1
  opening: 雨雪浮浮
  lines:
  - {last: 022-24a.3, translation: 56-57}
  - {last: 022-25a.1, translation: 58-59}
