section: shujing-xia
title: {zh: 甘誓}
paragraphs:
- first: 007-2a.2
  last: 007-2a.10
  opening: 大戰于甘乃
- first: 007-2a.11
  last: 007-2a.19
  opening: 左不攻于左
