section: zuo-ai
title:
  zh: 吳為邾伐魯
subtitle:
  zh: 哀公八年
  en: Duke Ai, year 8 (487 BCE)
corrections:
  - {segment: 012-131a.24, old: 疾之, new: 病之, reason: sbck-zuo and siku-zuo agree on this reading.}
retained:
  - {segment: 012-130a.12, text: 陽, reason: The ruler's name; an edition difference that leaves the sense unchanged.}
paragraphs:
  - first: 012-122a.2
    last: 012-128a.2
    opening: 八年春王
    kind: annals
  - first: 012-130a.2
    last: 012-131a.1
    opening: 八年春宋
  - first: 012-131a.2
    last: 012-132a.1
    opening: 吳為邾故
  - first: 012-132a.2
    last: 012-132a.27
    opening: 三月吳伐
  - first: 012-132a.28
    last: 012-133a.1
    opening: 明日舍於
  - first: 012-133a.2
    last: 012-134a.1
    opening: 吳人行成
  - first: 012-134a.2
    last: 012-137a.1
    opening: 齊悼公之
  - first: 012-137a.2
    last: 012-139a.1
    opening: 秋及齊平
  - first: 012-139a.2
    last: 012-140a.1
    opening: 冬十二月
