section: zuo-wen
title:
  zh: 晉秦令狐之役
subtitle:
  zh: 文公七年
  en: Duke Wen, year 7 (620 BCE)
corrections:
  - {segment: 006-137a.5, old: 族、, new: 族，, reason: Enumeration comma used after a topic.}
  - {segment: 006-143a.9, old: 衰、, new: 衰，, reason: Enumeration comma used after a topic.}
  - {segment: 006-143a.11, old: 盾、, new: 盾，, reason: Enumeration comma used after a topic.}
  - {segment: 006-146a.18, old: 寇、猶, new: 寇，猶, reason: Enumeration comma used after a topic.}
  - {segment: 006-146a.19, old: 亂、自, new: 亂，自, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 006-123a.2
    last: 006-132a.2
    opening: 七年春公
    kind: annals
  - first: 006-134a.2
    last: 006-136a.1
    opening: 七年春公
  - first: 006-136a.2
    last: 006-138a.1
    opening: 夏四月宋
  - first: 006-138a.2
    last: 006-139a.28
    opening: 秦康公送
  - first: 006-139a.29
    last: 006-139a.54
    opening: 箕鄭居守
  - first: 006-139a.55
    last: 006-143a.1
    opening: 戊子敗秦
  - first: 006-143a.2
    last: 006-145a.1
    opening: 狄侵我西
  - first: 006-145a.2
    last: 006-147a.1
    opening: 穆伯娶于
  - first: 006-147a.2
    last: 006-148a.1
    opening: 晉郤缺言
