section: shijing-da-ya-dang
title:
  zh: 瞻卬
translationSource: corpus/shijing/shijing269.txt
corrections:
- {segment: 025-108a.2, old: 天。, new: 天，, reason: Verse punctuation.}
- {segment: 025-108a.3, old: 惠？, new: 惠。, reason: Verse punctuation.}
- {segment: 025-110a.4, old: 婦。, new: 婦，, reason: Verse punctuation.}
- {segment: 025-111a.7, old: 識；, new: 識。, reason: Verse punctuation.}
- {segment: 025-112a.1, old: 織？, new: 織。, reason: Verse punctuation.}
- {segment: 025-112a.5, old: 忌？, new: 忌。, reason: Verse punctuation.}
- {segment: 025-113a.3, old: 矣？, new: 矣。, reason: Verse punctuation.}
- {segment: 025-113a.7, old: 矣？, new: 矣。, reason: Verse punctuation.}
- {segment: 025-114a.3, old: 矣？, new: 矣。, reason: Verse punctuation.}
- {segment: 025-114a.5, old: 矣：, new: 矣？, reason: Verse punctuation.}
paragraphs:
- first: 025-108a.2
  last: 025-109a.1
  opening: 瞻卬昊天
  lines:
  - {last: 025-108a.3, translation: 9-10}
  - {last: 025-108a.5, translation: 11-12}
  - {last: 025-108a.7, translation: 13-14}
  - {last: 025-108a.9, translation: 15-16}
  - {last: 025-109a.1, translation: 17-18}
- first: 025-109a.2
  last: 025-109a.9
  opening: 人有土田
  lines:
  - {last: 025-109a.3, translation: 23-24}
  - {last: 025-109a.5, translation: 25-26}
  - {last: 025-109a.7, translation: 27-28}
  - {last: 025-109a.9, translation: 29-30}
- first: 025-110a.2
  last: 025-111a.1
  opening: 哲夫成城
  lines:
  - {last: 025-110a.3, translation: 36-37}
  - {last: 025-110a.5, translation: 38-39}
  - {last: 025-110a.7, translation: 40-41}
  - {last: 025-110a.9, translation: 42-43}
  - {last: 025-111a.1, translation: 44-45}
- first: 025-111a.2
  last: 025-112a.1
  opening: 鞫人忮忒
  lines:
  - {last: 025-111a.3, translation: 50-51}
  - {last: 025-111a.5, translation: 52-53}
  - {last: 025-111a.7, translation: 54-55}
  - {last: 025-112a.1, translation: 56-57}
- first: 025-112a.2
  last: 025-113a.1
  opening: 天何以刺
  lines:
  - {last: 025-112a.3, translation: 62-63}
  - {last: 025-112a.5, translation: 64-65}
  - {last: 025-112a.7, translation: 66-67}
  - {last: 025-113a.1, translation: 68-69}
- first: 025-113a.2
  last: 025-114a.1
  opening: 天之降罔
  lines:
  - {last: 025-113a.3, translation: 74-75}
  - {last: 025-113a.5, translation: 76-77}
  - {last: 025-113a.7, translation: 78-79}
  - {last: 025-114a.1, translation: 80-81}
- first: 025-114a.2
  last: 025-115a.1
  opening: 觱沸檻泉
  lines:
  - {last: 025-114a.3, translation: 87-88}
  - {last: 025-114a.5, translation: 89-90}
  - {last: 025-114a.7, translation: 91-92}
  - {last: 025-114a.9, translation: 93-94}
  - {last: 025-115a.1, translation: 95-96}
