section: zuo-ding
title:
  zh: 陽虎作亂
subtitle:
  zh: 定公八年
  en: Duke Ding, year 8 (502 BCE)
corrections:
  - {segment: 011-148a.1, old: 陽州。, new: 陽州」。, reason: Unbalanced quotation mark.}
  - {segment: 011-144a.2, old: 三月, new: 二月, reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 011-126a.2
    last: 011-141a.3
    opening: 八年春王
    kind: annals
  - first: 011-143a.2
    last: 011-144a.1
    opening: 八年春王
  - first: 011-144a.2
    last: 011-145a.1
    opening: 二月己丑
  - first: 011-145a.2
    last: 011-146a.1
    opening: 趙鞅言於
  - first: 011-146a.2
    last: 011-149a.1
    opening: 公侵齊攻
  - first: 011-149a.2
    last: 011-149a.32
    opening: 晉師將盟
  - first: 011-149a.33
    last: 011-150a.1
    opening: 公曰又有
  - first: 011-150a.2
    last: 011-152a.1
    opening: 秋晉士鞅
  - first: 011-152a.2
    last: 011-152a.10
    opening: 季寤公鉏
  - first: 011-152a.11
    last: 011-154a.5
    opening: 冬十月順
  - first: 011-154a.6
    last: 011-154a.30
    opening: 將如蒲圃
  - first: 011-154a.31
    last: 011-155a.1
    opening: 陽虎劫公
  - first: 011-156a.1
    last: 011-156a.1
    opening: 鄭駟歂嗣
