section: zuo-cheng
title:
  zh: 晉楚鄢陵之戰
subtitle:
  zh: 成公十六年
  en: Duke Cheng, year 16 (575 BCE)
paragraphs:
  - first: 008-333a.2
    last: 008-340a.8
    opening: 十有六年
    kind: annals
  - first: 008-341a.2
    last: 008-348a.3
    opening: 公至自會
    kind: annals
  - first: 008-350a.2
    last: 008-354a.1
    opening: 十六年春
  - first: 008-354a.2
    last: 008-355a.8
    opening: 晉侯將伐
  - first: 008-355a.9
    last: 008-355a.52
    opening: 過申子反
  - first: 008-355a.53
    last: 008-357a.1
    opening: 姚句耳先
  - first: 008-357a.2
    last: 008-358a.1
    opening: 六月晉楚
  - first: 008-358a.2
    last: 008-359a.1
    opening: 甲午晦楚
  - first: 008-359a.2
    last: 008-359a.33
    opening: 楚子登巢
  - first: 008-359a.34
    last: 008-359a.58
    opening: 伯州犂以
  - first: 008-360a.1
    last: 008-361a.1
    opening: 公從之有
  - first: 008-361a.2
    last: 008-362a.1
    opening: 癸巳潘尪
  - first: 008-362a.2
    last: 008-363a.1
    opening: 郤至三遇
  - first: 008-363a.2
    last: 008-364a.1
    opening: 晉韓厥從
  - first: 008-364a.2
    last: 008-365a.21
    opening: 楚師薄於
  - first: 008-365a.22
    last: 008-366a.7
    opening: 公許之使
  - first: 008-366a.8
    last: 008-368a.1
    opening: 晉人患之
  - first: 008-368a.2
    last: 008-369a.1
    opening: 楚師還及
  - first: 008-369a.2
    last: 008-370a.1
    opening: 戰之日齊
