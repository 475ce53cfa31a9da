section: shujing-zhou
title: {zh: 費誓}
corrections:
- {segment: 057-2a.26, old: 無敢寇攘。, new: 無敢寇攘，, reason: Punctuation follows the sentence structure.}
- {segment: 057-2a.39, old: 無餘刑、, new: 無餘刑，, reason: Punctuation follows the sentence structure.}
paragraphs:
- first: 057-2a.2
  last: 057-2a.18
  opening: 公曰嗟人無
- first: 057-2a.19
  last: 057-2a.29
  opening: 馬牛其風臣
- first: 057-2a.30
  last: 057-2a.44
  opening: 甲戌我惟征
