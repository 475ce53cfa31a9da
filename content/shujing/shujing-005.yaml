section: shujing-yu
title: {zh: 益稷}
corrections:
- {segment: 005-1a.6, old: 「都！帝。予何言？, new: 「都！帝，予何言？, reason: Punctuation follows the sentence structure.}
- {segment: 005-1a.21, old: 暨稷播奏庶艱食、鮮食，, new: 暨稷播，奏庶艱食鮮食。, reason: Punctuation follows the sentence structure.}
- {segment: 005-1a.29, old: 「都！帝。慎乃在位。」, new: 「都！帝，慎乃在位。」, reason: Punctuation follows the sentence structure.}
- {segment: 005-1a.36, old: 惟動丕應。, new: 惟動丕應, reason: Punctuation follows the sentence structure.}
- {segment: 005-1a.37, old: 徯志以昭受上帝，, new: 徯志。以昭受上帝，, reason: Punctuation follows the sentence structure.}
- {segment: 005-1a.52, old: 山、龍、華蟲、, new: 山、龍、華蟲，, reason: Punctuation follows the sentence structure.}
- {segment: 005-1a.53, old: 作會，宗彝、, new: 作會；宗彝、, reason: Punctuation follows the sentence structure.}
- {segment: 005-1a.55, old: 黼黻、絺繡，, new: 黼、黻，絺繡，, reason: Punctuation follows the sentence structure.}
- {segment: 005-1a.63, old: 汝聽；, new: 汝聽。, reason: Punctuation follows the sentence structure.}
- {segment: 005-1a.68, old: 欽四鄰，, new: 欽四鄰。, reason: Punctuation follows the sentence structure.}
- {segment: 005-1a.80, old: 「俞哉！帝。, new: 「俞哉！帝, reason: Punctuation follows the sentence structure.}
- {segment: 005-1a.84, old: 萬邦黎獻, new: 萬邦黎獻，, reason: Punctuation follows the sentence structure.}
- {segment: 005-1a.85, old: 共惟帝臣。, new: 共惟帝臣，, reason: Punctuation follows the sentence structure.}
- {segment: 005-1a.86, old: 惟帝時舉，, new: 惟帝時舉。, reason: Punctuation follows the sentence structure.}
- {segment: 005-1a.120, old: 夔曰, new: 夔曰：, reason: Punctuation follows the sentence structure.}
- {segment: 005-1a.121, old: 戛擊鳴球，, new: 「戛擊鳴球、, reason: Punctuation follows the sentence structure.}
- {segment: 005-1a.122, old: 搏拊琴瑟，, new: 搏拊琴瑟, reason: Punctuation follows the sentence structure.}
- {segment: 005-1a.126, old: 下管鼗、鼓，, new: 下管鼗鼓，, reason: Punctuation follows the sentence structure.}
- {segment: 005-1a.130, old: 簫韶九成，, new: 《簫韶》九成，, reason: Punctuation follows the sentence structure.}
- {segment: 005-1a.131, old: 鳳皇來儀。, new: 鳳皇來儀。」, reason: Punctuation follows the sentence structure.}
- {segment: 005-1a.136, old: 帝庸作歌。, new: 帝庸作歌，, reason: Punctuation follows the sentence structure.}
paragraphs:
- first: 005-1a.3
  last: 005-1a.27
  opening: 帝曰來禹汝
- first: 005-1a.28
  last: 005-1a.41
  opening: 禹曰都帝慎
- first: 005-1a.42
  last: 005-1a.63
  opening: 禹曰俞帝曰
- first: 005-1a.64
  last: 005-1a.78
  opening: 予違汝弼汝
- first: 005-1a.79
  last: 005-1a.99
  opening: 禹曰俞哉帝
- first: 005-1a.100
  last: 005-1a.119
  opening: 予創若時娶
- first: 005-1a.120
  last: 005-1a.135
  opening: 夔曰戛擊鳴
- first: 005-1a.136
  last: 005-1a.160
  opening: 帝庸作歌曰
