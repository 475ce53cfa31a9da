section: zhouyi-yi-zhuan
title:
  zh: 序卦
aliases:
- 序卦傳
corrections:
- {segment: 068-1a.8, old: 盈也。, new: 盈也；, reason: Conventional punctuation.}
- {segment: 068-1a.15, old: 物之稺也。, new: 物之穉也。, reason: 'Received reading, as in sbck-zhouyi.'}
- {segment: 068-1a.16, old: 物稺不可不養也，, new: 物穉不可不養也，, reason: 'Received reading, as in sbck-zhouyi.'}
- {segment: 068-1a.34, old: 履者，, new: '', reason: Intruded text; absent from sbck-zhouyi.}
- {segment: 068-1a.35, old: 禮也。, new: '', reason: Intruded text; absent from sbck-zhouyi.}
- {segment: 068-1a.75, old: 物不可以終盡剝，, new: 物不可以終盡，剝, reason: Conventional punctuation.}
- {segment: 068-1a.80, old: 有无妄，, new: 有无妄, reason: Conventional punctuation.}
- {segment: 068-1a.81, old: 物然後可畜，, new: 然後可畜，, reason: Intruded text; absent from sbck-zhouyi.}
paragraphs:
- first: 068-1a.3
  last: 068-1a.21
  opening: 有天地然後萬
- first: 068-1a.22
  last: 068-1a.37
  opening: 訟必有眾起故
- first: 068-1a.38
  last: 068-1a.52
  opening: 泰者通也物不
- first: 068-1a.53
  last: 068-1a.77
  opening: 以喜隨人者必
- first: 068-1a.78
  last: 068-1a.96
  opening: 復則不妄矣故
- first: 068-2a.2
  last: 068-2a.26
  opening: 有天地然後有
- first: 068-2a.27
  last: 068-2a.42
  opening: 傷於外者必反
- first: 068-2a.43
  last: 068-2a.60
  opening: 損而不已必益
- first: 068-2a.61
  last: 068-2a.77
  opening: 困乎上者必反
- first: 068-2a.78
  last: 068-2a.87
  opening: 漸者進也進必
- first: 068-2a.88
  last: 068-2a.110
  opening: 旅而无所容故
