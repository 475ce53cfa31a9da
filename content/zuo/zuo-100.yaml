section: zuo-xi
title:
  zh: 晉楚城濮之戰
subtitle:
  zh: 僖公二十八年
  en: Duke Xi, year 28 (632 BCE)
corrections:
  - {segment: 005-478a.26, old: 伯（󰇚）, new: 伯, reason: 'Transcription artifact, not part of the text.'}
  - {segment: 005-483a.3, old: 、靳、, new: 、靷、, reason: 'Received reading 靷, as in sbck-zuo and siku-zuo.'}
  - {segment: 005-487a.28, old: 休、, new: 休, reason: Punctuation misdivides or fails to end the sentence.}
retained:
  - {segment: 005-476a.8, text: 稱, reason: 'Edition difference, not a copying error: a witness adds 曰.'}
paragraphs:
  - first: 005-453a.2
    last: 005-461a.2
    opening: 二十有八
    kind: annals
  - first: 005-462a.2
    last: 005-472a.3
    opening: 公朝于王
    kind: annals
  - first: 005-474a.2
    last: 005-475a.1
    opening: 二十八年
  - first: 005-475a.2
    last: 005-476a.1
    opening: 公子買戍
  - first: 005-476a.2
    last: 005-476a.35
    opening: 晉侯圍曹
  - first: 005-476a.36
    last: 005-477a.23
    opening: 魏犨束胸
  - first: 005-477a.24
    last: 005-478a.30
    opening: 公說執曹
  - first: 005-478a.31
    last: 005-479a.30
    opening: 王怒少與
  - first: 005-479a.31
    last: 005-481a.1
    opening: 公說乃拘
  - first: 005-481a.2
    last: 005-482a.1
    opening: 夏四月戊
  - first: 005-482a.2
    last: 005-484a.6
    opening: 子玉使鬭
  - first: 005-484a.7
    last: 005-484a.26
    opening: 子玉以若
  - first: 005-484a.27
    last: 005-487a.7
    opening: 子玉收其
  - first: 005-487a.8
    last: 005-488a.7
    opening: 己酉王享
  - first: 005-488a.8
    last: 005-489a.1
    opening: 癸亥王子
  - first: 005-489a.2
    last: 005-491a.1
    opening: 初楚子玉
