section: zuo-xuan
title:
  zh: 晉楚邲之戰
subtitle:
  zh: 宣公十二年
  en: Duke Xuan, year 12 (597 BCE)
corrections:
  - {segment: 007-231a.5, old: 》䷆之, new: 》之, reason: 'Hexagram symbol, not part of the text.'}
  - {segment: 007-231a.6, old: ䷒，, new: ，, reason: 'Hexagram symbol, not part of the text.'}
  - {segment: 007-231a.21, old: 行謂之《, new: 行之謂《, reason: 'Received reading 之謂, as in sbck-zuo.'}
  - {segment: 007-233a.35, old: 「『, new: 『, reason: Unbalanced or misplaced quotation mark.}
  - {segment: 007-233a.51, old: 良、, new: 良，, reason: Enumeration comma used after a topic.}
  - {segment: 007-233a.53, old: 叔、, new: 叔，, reason: Enumeration comma used after a topic.}
  - {segment: 007-238a.39, old: 之可也, new: 之也, reason: 可 is intruded; absent from sbck-zuo and siku-zuo.}
retained:
  - {segment: 007-230a.29, text: 君, reason: 'Edition difference, not a copying error: a witness has 軍 for 君.'}
paragraphs:
  - first: 007-230a.2
    last: 007-230a.21
    opening: 夏六月晉
  - first: 007-230a.22
    last: 007-230a.63
    opening: 隨武子曰
  - first: 007-230a.64
    last: 007-230a.96
    opening: 舉不失德
  - first: 007-230a.97
    last: 007-230a.113
    opening: 彘子曰不
  - first: 007-231a.1
    last: 007-231a.29
    opening: 以中軍佐
  - first: 007-231a.30
    last: 007-232a.22
    opening: 韓獻子謂
  - first: 007-232a.23
    last: 007-233a.16
    opening: 令尹南轅
  - first: 007-233a.17
    last: 007-233a.43
    opening: 欒武子曰
  - first: 007-233a.44
    last: 007-233a.70
    opening: 右廣初駕
  - first: 007-233a.71
    last: 007-234a.17
    opening: 趙莊子曰
  - first: 007-234a.18
    last: 007-235a.17
    opening: 彘子以為
  - first: 007-235a.18
    last: 007-236a.12
    opening: 攝叔曰吾
  - first: 007-236a.13
    last: 007-236a.39
    opening: 楚潘黨逐
  - first: 007-236a.40
    last: 007-238a.5
    opening: 士季曰備
  - first: 007-238a.6
    last: 007-238a.26
    opening: 楚子為乘
  - first: 007-238a.27
    last: 007-239a.1
    opening: 楚人亦懼
  - first: 007-239a.2
    last: 007-239a.27
    opening: 晉師右移
  - first: 007-239a.28
    last: 007-242a.16
    opening: 殿其卒而
  - first: 007-242a.17
    last: 007-245a.1
    opening: 明日以表
  - first: 007-245a.2
    last: 007-245a.35
    opening: 丙辰楚重
  - first: 007-245a.36
    last: 007-246a.1
    opening: 今我使二
