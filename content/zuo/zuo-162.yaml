section: zuo-cheng
title:
  zh: 趙氏孤兒復立
subtitle:
  zh: 成公八年
  en: Duke Cheng, year 8 (583 BCE)
corrections:
  - {segment: 008-192a.14, old: 然、, new: 然，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 008-171a.2
    last: 008-181a.2
    opening: 八年春晉
    kind: annals
  - first: 008-183a.2
    last: 008-184a.1
    opening: 八年春晉
  - first: 008-184a.2
    last: 008-190a.1
    opening: 晉欒書侵
  - first: 008-190a.2
    last: 008-191a.1
    opening: 晉趙莊姬
  - first: 008-191a.2
    last: 008-194a.1
    opening: 秋召桓公
  - first: 008-194a.2
    last: 008-195a.1
    opening: 晉士燮來
  - first: 008-195a.2
    last: 008-196a.1
    opening: 衛人來媵
