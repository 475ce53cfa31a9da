section: zuo-xi
title:
  zh: 晉惠公殺里克
subtitle:
  zh: 僖公十年
  en: Duke Xi, year 10 (650 BCE)
corrections:
  - {segment: 005-167a.13, old: 子殺二, new: 子弒二, reason: 'Received reading 弒, as in sbck-zuo and siku-zuo.'}
paragraphs:
  - first: 005-158a.2
    last: 005-164a.3
    opening: 十年春王
    kind: annals
  - first: 005-166a.2
    last: 005-167a.1
    opening: 十年春狄
  - first: 005-167a.2
    last: 005-168a.1
    opening: 夏四月周
  - first: 005-169a.1
    last: 005-171a.1
    opening: 晉侯改葬
  - first: 005-171a.2
    last: 005-173a.1
    opening: 冬秦伯使
