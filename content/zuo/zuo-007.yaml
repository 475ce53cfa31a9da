section: zuo-yin
title:
  zh: 陳桓公長惡不悛
subtitle:
  zh: 隱公六年
  en: Duke Yin, year 6 (717 BCE)
corrections:
  - {segment: 001-119a.7, old: 徒自, new: 從自, reason: 'Received reading 從, as in sbck-zuo and siku-zuo.'}
  - {segment: 001-119a.11, old: 『『惡, new: 『惡, reason: Unbalanced or misplaced quotation mark.}
  - {segment: 001-119a.16, old: 『『為, new: 『為, reason: Unbalanced or misplaced quotation mark.}
paragraphs:
  - first: 001-109a.2
    last: 001-112a.3
    opening: 六年春鄭
    kind: annals
  - first: 001-114a.2
    last: 001-117a.1
    opening: 六年春鄭
  - first: 001-117a.2
    last: 001-120a.1
    opening: 五月庚申
  - first: 001-120a.2
    last: 001-123a.1
    opening: 秋宋人取
