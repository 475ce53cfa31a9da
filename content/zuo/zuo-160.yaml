section: zuo-cheng
title:
  zh: 晉遷都新田
subtitle:
  zh: 成公六年
  en: Duke Cheng, year 6 (585 BCE)
corrections:
  - {segment: 008-146a.11, old: 子，范, new: 子、范, reason: Punctuation misdivides or fails to end the sentence.}
paragraphs:
  - first: 008-124a.2
    last: 008-134a.2
    opening: 六年春王
    kind: annals
  - first: 008-136a.2
    last: 008-139a.1
    opening: 六年春鄭
  - first: 008-139a.2
    last: 008-140a.1
    opening: 三月晉伯
  - first: 008-140a.2
    last: 008-141a.1
    opening: 晉人謀去
  - first: 008-141a.2
    last: 008-146a.1
    opening: 六月鄭悼
  - first: 008-146a.2
    last: 008-147a.1
    opening: 晉欒書救
  - first: 008-147a.2
    last: 008-148a.1
    opening: 於是軍帥
