section: zuo-wen
title:
  zh: 齊人歸公孫敖之喪
subtitle:
  zh: 文公十五年
  en: Duke Wen, year 15 (612 BCE)
corrections:
  - {segment: 006-314a.4, old: 魯、, new: 魯，, reason: Enumeration comma used after a topic.}
  - {segment: 006-314a.26, old: 喪、, new: 喪，, reason: Enumeration comma used after a topic.}
  - {segment: 006-320a.10, old: 為也, new: 為故也, reason: 故 is omitted; restored from sbck-zuo.}
paragraphs:
  - first: 006-297a.2
    last: 006-308a.4
    opening: 十有五年
    kind: annals
  - first: 006-310a.2
    last: 006-313a.1
    opening: 十五年春
  - first: 006-313a.2
    last: 006-314a.1
    opening: 夏曹伯來
  - first: 006-314a.2
    last: 006-314a.23
    opening: 齊人或為
  - first: 006-314a.24
    last: 006-316a.1
    opening: 襄仲欲勿
  - first: 006-316a.2
    last: 006-319a.1
    opening: 六月辛丑
  - first: 006-319a.2
    last: 006-322a.1
    opening: 秋齊人侵
  - first: 006-322a.2
    last: 006-324a.1
    opening: 齊侯侵我
