section: zuo-ding
title:
  zh: 陽虎奔齊適晉
subtitle:
  zh: 定公九年
  en: Duke Ding, year 9 (501 BCE)
corrections:
  - {segment: 011-170a.1, old: 之有靳, new: 之靳, reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 011-157a.2
    last: 011-163a.3
    opening: 九年春王
    kind: annals
  - first: 011-165a.2
    last: 011-166a.1
    opening: 九年春宋
  - first: 011-166a.2
    last: 011-167a.1
    opening: 鄭駟歂殺
  - first: 011-167a.2
    last: 011-168a.23
    opening: 夏陽虎歸
  - first: 011-168a.24
    last: 011-169a.1
    opening: 夫陽虎有
  - first: 011-169a.2
    last: 011-170a.1
    opening: 秋齊侯伐
  - first: 011-170a.2
    last: 011-171a.7
    opening: 晉車千乘
  - first: 011-171a.8
    last: 011-173a.1
    opening: 公使視東
