section: zuo-cheng
title:
  zh: 齊靈公刖鮑牽
subtitle:
  zh: 成公十七年
  en: Duke Cheng, year 17 (574 BCE)
paragraphs:
  - first: 008-380a.2
    last: 008-386a.2
    opening: 十有七年
    kind: annals
  - first: 008-387a.2
    last: 008-393a.2
    opening: 冬公會單
    kind: annals
  - first: 008-395a.2
    last: 008-398a.1
    opening: 十七年春
  - first: 008-398a.2
    last: 008-400a.1
    opening: 乙酉同盟
  - first: 008-400a.2
    last: 008-401a.1
    opening: 齊慶克通
  - first: 008-401a.2
    last: 008-403a.1
    opening: 初鮑國去
  - first: 008-403a.2
    last: 008-404a.1
    opening: 冬諸侯伐
  - first: 008-404a.2
    last: 008-405a.1
    opening: 初聲伯夢
  - first: 008-405a.2
    last: 008-406a.1
    opening: 齊侯使崔
