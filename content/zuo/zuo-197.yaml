section: zuo-xiang
title:
  zh: 衛獻公出奔
subtitle:
  zh: 襄公十四年
  en: Duke Xiang, year 14 (559 BCE)
corrections:
  - {segment: 009-320a.7, old: 行請於, new: 行於, reason: 請 is intruded; absent from sbck-zuo and siku-zuo.}
  - {segment: 009-321a.10, old: 射而禮, new: 射為禮, reason: 'Received reading 為, as in sbck-zuo and siku-zuo.'}
  - {segment: 009-322a.14, old: 而暴蔑, new: 而蔑, reason: 暴 is intruded; absent from sbck-zuo and siku-zuo.}
  - {segment: 009-322a.17, old: 而（暴）妾, new: 而暴妾, reason: Editorial parentheses; the word is in sbck-zuo and siku-zuo.}
  - {segment: 009-323a.19, old: 佞, new: 佞，, reason: Punctuation misdivides or fails to end the sentence.}
paragraphs:
  - first: 009-318a.2
    last: 009-319a.1
    opening: 衛獻公戒
  - first: 009-319a.2
    last: 009-321a.1
    opening: 并帑於戚
  - first: 009-321a.2
    last: 009-322a.4
    opening: 初尹公佗
  - first: 009-322a.5
    last: 009-323a.16
    opening: 定姜曰無
  - first: 009-323a.17
    last: 009-325a.4
    opening: 衛人使大
  - first: 009-325a.5
    last: 009-328a.1
    opening: 辭曰余不
  - first: 009-328a.2
    last: 009-330a.1
    opening: 師歸自伐
