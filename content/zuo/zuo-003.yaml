section: zuo-yin
title:
  zh: 周鄭交質
subtitle:
  zh: 隱公三年
  en: Duke Yin, year 3 (720 BCE)
corrections:
  - {segment: 001-62a.3, old: 卒。, new: 卒，, reason: 'Transcription artifact, not part of the text.'}
  - {segment: 001-62a.4, old: －－聲, new: 聲, reason: 'Transcription artifact, not part of the text.'}
  - {segment: 001-67a.8, old: 『『殷, new: 『殷, reason: Unbalanced or misplaced quotation mark.}
paragraphs:
  - first: 001-53a.2
    last: 001-59a.3
    opening: 三年春王
    kind: annals
  - first: 001-61a.2
    last: 001-63a.1
    opening: 三年春王
  - first: 001-63a.2
    last: 001-65a.1
    opening: 鄭武公莊
  - first: 001-65a.2
    last: 001-66a.1
    opening: 武氏子來
  - first: 001-66a.2
    last: 001-68a.1
    opening: 宋穆公疾
  - first: 001-68a.2
    last: 001-69a.1
    opening: 冬齊鄭盟
