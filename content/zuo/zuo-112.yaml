section: zuo-wen
title:
  zh: 甯武子不答賦
subtitle:
  zh: 文公四年
  en: Duke Wen, year 4 (623 BCE)
corrections:
  - {segment: 006-82a.3, old: 云，, new: 云：, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 006-83a.6, old: 不荅賦, new: 不答賦, reason: Rare graphic form of 答.}
paragraphs:
  - first: 006-68a.2
    last: 006-74a.3
    opening: 四年春公
    kind: annals
  - first: 006-76a.2
    last: 006-79a.1
    opening: 四年春晉
  - first: 006-79a.2
    last: 006-81a.1
    opening: 逆婦姜于
  - first: 006-81a.2
    last: 006-83a.1
    opening: 楚人滅江
  - first: 006-83a.2
    last: 006-84a.1
    opening: 衛甯武子
  - first: 006-84a.2
    last: 006-85a.1
    opening: 冬成風薨
