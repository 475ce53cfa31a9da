section: zuo-xuan
title:
  zh: 晉靈公不君
subtitle:
  zh: 宣公二年
  en: Duke Xuan, year 2 (607 BCE)
corrections:
  - {segment: 007-44a.3, old: 穿殺靈, new: 穿攻靈, reason: 'Received reading 攻, as in sbck-zuo and siku-zuo.'}
  - {segment: 007-44a.22, old: 狐、, new: 狐，, reason: Enumeration comma used after a topic.}
  - {segment: 007-44a.25, old: 子、, new: 子，, reason: Enumeration comma used after a topic.}
retained:
  - {segment: 007-44a.17, text: 《詩》曰, reason: 'Edition difference, not a copying error: a witness lacks 詩曰.'}
  - {segment: 007-46a.8, text: 而為之田, reason: 'Edition difference, not a copying error: a witness adds 子.'}
paragraphs:
  - first: 007-40a.2
    last: 007-40a.25
    opening: 晉靈公不
  - first: 007-40a.26
    last: 007-42a.1
    opening: 稽首而對
  - first: 007-42a.2
    last: 007-43a.1
    opening: 秋九月晉
  - first: 007-43a.2
    last: 007-44a.1
    opening: 初宣子田
  - first: 007-44a.2
    last: 007-46a.1
    opening: 乙丑趙穿
  - first: 007-46a.2
    last: 007-48a.1
    opening: 初麗姬之
