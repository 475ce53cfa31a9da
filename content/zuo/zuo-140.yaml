section: zuo-xuan
title:
  zh: 夏徵舒弒陳靈公
subtitle:
  zh: 宣公十年
  en: Duke Xuan, year 10 (599 BCE)
paragraphs:
  - first: 007-168a.2
    last: 007-177a.3
    opening: 十年春公
    kind: annals
  - first: 007-178a.2
    last: 007-187a.2
    opening: 公孫歸父
    kind: annals
  - first: 007-189a.2
    last: 007-193a.1
    opening: 十年春公
  - first: 007-193a.2
    last: 007-202a.1
    opening: 陳靈公與
  - first: 007-202a.2
    last: 007-203a.1
    opening: 鄭子家卒
