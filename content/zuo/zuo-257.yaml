section: zuo-zhao
title:
  zh: 子產平丘爭承
subtitle:
  zh: 昭公十三年
  en: Duke Zhao, year 13 (529 BCE)
retained:
  - {segment: 010-360a.3, text: 子旗, reason: 子旗 (蔓成然) is the 令尹 of this year; 子期 is another person.}
paragraphs:
  - first: 010-346a.2
    last: 010-348a.1
    opening: 晉成虒祁
  - first: 010-348a.2
    last: 010-349a.1
    opening: 次于衛地
  - first: 010-349a.2
    last: 010-349a.30
    opening: 晉人將尋
  - first: 010-349a.31
    last: 010-349a.66
    opening: 叔向曰國
  - first: 010-349a.67
    last: 010-350a.11
    opening: 齊人懼對
  - first: 010-350a.12
    last: 010-351a.1
    opening: 子服惠伯
  - first: 010-351a.2
    last: 010-352a.28
    opening: 甲戌同盟
  - first: 010-352a.29
    last: 010-354a.1
    opening: 自日中以
  - first: 010-354a.2
    last: 010-356a.1
    opening: 子產歸未
  - first: 010-356a.2
    last: 010-359a.1
    opening: 鮮虞人聞
  - first: 010-359a.2
    last: 010-361a.1
    opening: 公如晉荀
  - first: 010-361a.2
    last: 010-361a.36
    opening: 季孫猶在
  - first: 010-361a.37
    last: 010-362a.1
    opening: 宣子患之
