section: shijing-zhou-song
title:
  zh: 載芟
translationSource: corpus/shijing/shijing295.txt
paragraphs:
- first: 028-19a.2
  last: 028-20a.1
  opening: 載芟載柞
  lines:
  - {last: 028-19a.3, translation: 14-15}
  - {last: 028-19a.5, translation: 16-17}
  - {last: 028-19a.8, translation: 18-20}
  - {last: 028-19a.11, translation: 21-23}
  - {last: 028-19a.13, translation: 24-25}
  - {last: 028-19a.15, translation: 26-27}
  - {last: 028-19a.17, translation: 28-29}
  - {last: 028-19a.19, translation: 30-31}
  - {last: 028-19a.22, translation: 32-34}
  - {last: 028-19a.25, translation: 35-37}
  - {last: 028-19a.27, translation: 38-39}
  - {last: 028-19a.29, translation: 40-41}
  - {last: 028-20a.1, translation: 42-44}
