section: zuo-xiang
title:
  zh: 晏子不死君難
subtitle:
  zh: 襄公二十五年
  en: Duke Xiang, year 25 (548 BCE)
corrections:
  - {segment: 009-599a.16, old: 》䷮之, new: 》之, reason: 'Hexagram symbol, not part of the text.'}
  - {segment: 009-599a.17, old: ䷛。, new: 。, reason: 'Hexagram symbol, not part of the text.'}
  - {segment: 009-599a.24, old: 其《繇》曰, new: 其繇曰, reason: Unbalanced or misplaced quotation mark.}
  - {segment: 009-601a.24, old: 勿許, new: 弗許, reason: 'Received reading 弗, as in sbck-zuo.'}
retained:
  - {segment: 009-606a.2, text: 縛, reason: 縛 and 縳 are alternative writings or accepted edition variants here; the sense is unaffected.}
paragraphs:
  - first: 009-587a.2
    last: 009-596a.5
    opening: 二十有五
    kind: annals
  - first: 009-598a.2
    last: 009-599a.1
    opening: 二十五年
  - first: 009-599a.2
    last: 009-599a.37
    opening: 齊棠公之
  - first: 009-599a.38
    last: 009-601a.1
    opening: 崔子曰嫠
  - first: 009-601a.2
    last: 009-601a.17
    opening: 夏五月莒
  - first: 009-601a.18
    last: 009-602a.1
    opening: 甲興公登
  - first: 009-602a.2
    last: 009-602a.36
    opening: 晏子立於
  - first: 009-602a.37
    last: 009-604a.15
    opening: 興三踊而
  - first: 009-604a.16
    last: 009-606a.10
    opening: 辛巳公與
  - first: 009-606a.11
    last: 009-608a.1
    opening: 行及弇中
  - first: 009-608a.2
    last: 009-609a.1
    opening: 晉侯濟自
  - first: 009-609a.2
    last: 009-610a.1
    opening: 晉侯使魏
