section: zuo-cheng
title:
  zh: 晉楚鄢陵之戰
subtitle:
  zh: 成公十六年
  en: Duke Cheng, year 16 (575 BCE)
corrections:
  - {segment: 008-342a.2, old: 子，, new: 子、, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 008-357a.11, old: 復徒，, new: 復從，, reason: 'Received reading 從, as in sbck-zuo and siku-zuo.'}
  - {segment: 008-359a.4, old: 州犂侍, new: 州犁侍, reason: Rare graphic form of 犁.}
  - {segment: 008-359a.34, old: 州犂以, new: 州犁以, reason: Rare graphic form of 犁.}
  - {segment: 008-359a.46, old: 而四軍, new: 而三軍, reason: 'Received reading 三, as in sbck-zuo and siku-zuo.'}
  - {segment: 008-359a.52, old: ䷗，, new: ，, reason: 'Hexagram symbol, not part of the text.'}
  - {segment: 008-360a.17, old: 官、, new: 官，, reason: Enumeration comma used after a topic.}
  - {segment: 008-360a.19, old: 官、, new: 官，, reason: Enumeration comma used after a topic.}
  - {segment: 008-360a.21, old: 局、, new: 局，, reason: Enumeration comma used after a topic.}
  - {segment: 008-361a.19, old: 姓、, new: 姓，, reason: Enumeration comma used after a topic.}
  - {segment: 008-361a.21, old: 姓、, new: 姓，, reason: Enumeration comma used after a topic.}
  - {segment: 008-362a.9, old: 有𩎟韋, new: 有韎韋, reason: Rare graphic form of 韎.}
  - {segment: 008-363a.4, old: 之？, new: 之！, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 008-368a.14, old: 重復謂, new: 重使謂, reason: 'Received reading 使, as in sbck-zuo and siku-zuo.'}
retained:
  - {segment: 008-355a.49, text: 厎, reason: 厎 and 底 are alternative writings or accepted edition variants here; the sense is unaffected.}
paragraphs:
  - first: 008-333a.2
    last: 008-340a.8
    opening: 十有六年
    kind: annals
  - first: 008-341a.2
    last: 008-348a.3
    opening: 公至自會
    kind: annals
  - first: 008-350a.2
    last: 008-354a.1
    opening: 十六年春
  - first: 008-354a.2
    last: 008-355a.8
    opening: 晉侯將伐
  - first: 008-355a.9
    last: 008-355a.52
    opening: 過申子反
  - first: 008-355a.53
    last: 008-357a.1
    opening: 姚句耳先
  - first: 008-357a.2
    last: 008-358a.1
    opening: 六月晉楚
  - first: 008-358a.2
    last: 008-359a.1
    opening: 甲午晦楚
  - first: 008-359a.2
    last: 008-359a.33
    opening: 楚子登巢
  - first: 008-359a.34
    last: 008-359a.58
    opening: 伯州犁以
  - first: 008-360a.1
    last: 008-361a.1
    opening: 公從之有
  - first: 008-361a.2
    last: 008-362a.1
    opening: 癸巳潘尪
  - first: 008-362a.2
    last: 008-363a.1
    opening: 郤至三遇
  - first: 008-363a.2
    last: 008-364a.1
    opening: 晉韓厥從
  - first: 008-364a.2
    last: 008-365a.21
    opening: 楚師薄於
  - first: 008-365a.22
    last: 008-366a.7
    opening: 公許之使
  - first: 008-366a.8
    last: 008-368a.1
    opening: 晉人患之
  - first: 008-368a.2
    last: 008-369a.1
    opening: 楚師還及
  - first: 008-369a.2
    last: 008-370a.1
    opening: 戰之日齊
