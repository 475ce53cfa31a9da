section: zuo-cheng
title:
  zh: 呂相絕秦
subtitle:
  zh: 成公十三年
  en: Duke Cheng, year 13 (578 BCE)
corrections:
  - {segment: 008-284a.2, old: 「及, new: 及, reason: Unbalanced or misplaced quotation mark.}
  - {segment: 008-284a.39, old: 我：, new: 我，, reason: Unbalanced or misplaced quotation mark.}
  - {segment: 008-284a.40, old: 「昭, new: 昭, reason: Unbalanced or misplaced quotation mark.}
  - {segment: 008-284a.43, old: 『余, new: 「余, reason: Unbalanced or misplaced quotation mark.}
  - {segment: 008-284a.44, old: 。』, new: 。」, reason: Unbalanced or misplaced quotation mark.}
  - {segment: 008-284a.47, old: 。」, new: 。』, reason: Unbalanced or misplaced quotation mark.}
  - {segment: 008-285a.1, old: 。』」, new: 。」, reason: Unbalanced or misplaced quotation mark.}
  - {segment: 008-286a.1, old: 訝晉, new: 迓晉, reason: 'Received reading 迓, as in sbck-zuo.'}
retained:
  - {segment: 008-283a.6, text: 勠, reason: 勠 and 戮 are alternative writings or accepted edition variants here; the sense is unaffected.}
paragraphs:
  - first: 008-283a.2
    last: 008-283a.27
    opening: 夏四月戊
  - first: 008-283a.28
    last: 008-283a.60
    opening: 鄭人怒君
  - first: 008-283a.61
    last: 008-284a.17
    opening: 康公我之
  - first: 008-284a.18
    last: 008-284a.47
    opening: 言誓未就
  - first: 008-284a.48
    last: 008-285a.6
    opening: 諸侯備聞
  - first: 008-285a.7
    last: 008-287a.1
    opening: 晉欒書將
  - first: 008-287a.2
    last: 008-288a.1
    opening: 六月丁卯
  - first: 008-288a.2
    last: 008-289a.1
    opening: 曹人使公
