section: zuo-zhuang
title:
  zh: 鄭厲公復國
subtitle:
  zh: 莊公十四年
  en: Duke Zhuang, year 14 (680 BCE)
corrections:
  - {segment: 003-158a.29, old: 非二乎, new: 非貳乎, reason: 'Received reading 貳, as in sbck-zuo and siku-zuo.'}
  - {segment: 003-160a.4, old: 『『惡, new: 『惡, reason: Unbalanced or misplaced quotation mark.}
paragraphs:
  - first: 003-150a.2
    last: 003-153a.6
    opening: 十有四年
    kind: annals
  - first: 003-155a.2
    last: 003-156a.1
    opening: 十四年春
  - first: 003-156a.2
    last: 003-158a.1
    opening: 鄭厲公自
  - first: 003-158a.2
    last: 003-159a.1
    opening: 厲公入遂
  - first: 003-159a.2
    last: 003-161a.1
    opening: 蔡哀侯為
  - first: 003-161a.2
    last: 003-162a.1
    opening: 冬會于鄄
