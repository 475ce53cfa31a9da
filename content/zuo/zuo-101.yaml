section: zuo-xi
title:
  zh: 元咺訟衛侯
subtitle:
  zh: 僖公二十八年
  en: Duke Xi, year 28 (632 BCE)
corrections:
  - {segment: 005-492a.23, old: 相反也, new: 相及也, reason: 'Received reading 及, as in sbck-zuo and siku-zuo.'}
  - {segment: 005-493a.9, old: 叔孫將, new: 叔武將, reason: 'Received reading 武, as in sbck-zuo.'}
paragraphs:
  - first: 005-491a.2
    last: 005-492a.25
    opening: 或訴元咺
  - first: 005-492a.26
    last: 005-494a.1
    opening: 國人聞此
  - first: 005-494a.2
    last: 005-496a.1
    opening: 城濮之戰
  - first: 005-496a.2
    last: 005-498a.1
    opening: 冬會于溫
  - first: 005-498a.2
    last: 005-501a.1
    opening: 是會也晉
  - first: 005-501a.2
    last: 005-502a.1
    opening: 晉侯有疾
  - first: 005-502a.2
    last: 005-503a.1
    opening: 晉侯作三
