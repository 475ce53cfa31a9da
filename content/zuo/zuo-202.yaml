section: zuo-xiang
title:
  zh: 晉齊平陰之戰
subtitle:
  zh: 襄公十八年
  en: Duke Xiang, year 18 (555 BCE)
corrections:
  - {segment: 009-408a.4, old: 言, new: 言，, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 009-410a.30, old: 甲而縛, new: 甲面縛, reason: 'Received reading 面, as in sbck-zuo.'}
  - {segment: 009-413a.8, old: 使揚豚, new: 使楊豚, reason: 'Received reading 楊, as in sbck-zuo and siku-zuo.'}
  - {segment: 009-415a.1, old: 師, new: 師。, reason: Punctuation misdivides or fails to end the sentence.}
retained:
  - {segment: 009-408a.4, text: 湨, reason: 湨 and 溴 are alternative writings or accepted edition variants here; the sense is unaffected.}
paragraphs:
  - first: 009-397a.2
    last: 009-402a.2
    opening: 十有八年
    kind: annals
  - first: 009-404a.2
    last: 009-406a.1
    opening: 十八年春
  - first: 009-406a.2
    last: 009-408a.1
    opening: 秋齊侯伐
  - first: 009-408a.2
    last: 009-409a.1
    opening: 冬十月會
  - first: 009-409a.2
    last: 009-410a.1
    opening: 齊侯登巫
  - first: 009-410a.2
    last: 009-411a.5
    opening: 十一月丁
  - first: 009-411a.6
    last: 009-411a.21
    opening: 乙酉魏絳
  - first: 009-411a.22
    last: 009-413a.1
    opening: 壬寅焚東
  - first: 009-413a.2
    last: 009-413a.18
    opening: 鄭子孔欲
  - first: 009-413a.19
    last: 009-415a.3
    opening: 子庚歎曰
  - first: 009-415a.4
    last: 009-417a.1
    opening: 右師城上
