section: zuo-wen
title:
  zh: 公子燮劫楚莊王
subtitle:
  zh: 文公十四年
  en: Duke Wen, year 14 (613 BCE)
corrections:
  - {segment: 006-282a.6, old: 國。, new: 國，, reason: Punctuation misdivides or fails to end the sentence.}
retained:
  - {segment: 006-281a.1, text: 懲不敬也, reason: 'Edition difference, not a copying error: a witness adds 懲.'}
paragraphs:
  - first: 006-266a.2
    last: 006-278a.2
    opening: 十有四年
    kind: annals
  - first: 006-280a.2
    last: 006-283a.1
    opening: 十四年春
  - first: 006-283a.2
    last: 006-287a.1
    opening: 邾文公元
  - first: 006-287a.2
    last: 006-289a.1
    opening: 晉趙盾以
  - first: 006-289a.2
    last: 006-291a.1
    opening: 楚莊王立
  - first: 006-291a.2
    last: 006-292a.1
    opening: 穆伯之從
  - first: 006-292a.2
    last: 006-296a.1
    opening: 宋高哀為
