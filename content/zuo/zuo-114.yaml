section: zuo-wen
title:
  zh: 秦以三良為殉
subtitle:
  zh: 文公六年
  en: Duke Wen, year 6 (621 BCE)
corrections:
  - {segment: 006-104a.3, old: 卒, new: 卒。, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 006-116a.12, old: 秦、, new: 秦，, reason: Enumeration comma used after a topic.}
  - {segment: 006-116a.31, old: 二君嬖, new: 二嬖, reason: 君 is intruded; absent from sbck-zuo and siku-zuo.}
paragraphs:
  - first: 006-101a.2
    last: 006-109a.3
    opening: 六年春葬
    kind: annals
  - first: 006-111a.2
    last: 006-112a.1
    opening: 六年春晉
  - first: 006-112a.2
    last: 006-113a.1
    opening: 臧文仲以
  - first: 006-113a.2
    last: 006-115a.1
    opening: 秦伯任好
  - first: 006-115a.2
    last: 006-116a.1
    opening: 秋季文子
  - first: 006-116a.2
    last: 006-116a.26
    opening: 八月乙亥
  - first: 006-116a.27
    last: 006-117a.1
    opening: 趙孟曰辰
  - first: 006-117a.2
    last: 006-119a.1
    opening: 賈季怨陽
  - first: 006-119a.2
    last: 006-121a.1
    opening: 十一月丙
  - first: 006-121a.2
    last: 006-122a.1
    opening: 閏月不告
