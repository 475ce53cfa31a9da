section: zuo-ai
title:
  zh: 趙鞅卜救鄭
subtitle:
  zh: 哀公九年
  en: Duke Ai, year 9 (486 BCE)
corrections:
  - {segment: 012-152a.9, old: 予商, new: 子商, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 012-152a.31, old: ䷊, new: '', reason: Hexagram symbol; the name precedes it.}
  - {segment: 012-152a.31, old: ䷄, new: '', reason: Hexagram symbol; the name precedes it.}
paragraphs:
  - first: 012-141a.2
    last: 012-145a.2
    opening: 九年春王
    kind: annals
  - first: 012-147a.2
    last: 012-148a.1
    opening: 九年春齊
  - first: 012-148a.2
    last: 012-152a.1
    opening: 鄭武子賸
  - first: 012-152a.2
    last: 012-153a.1
    opening: 晉趙鞅卜
  - first: 012-153a.2
    last: 012-154a.1
    opening: 冬吳子使
