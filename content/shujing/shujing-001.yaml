section: shujing-yu
title: {zh: 堯典}
corrections:
- {segment: 001-2a.3, old: 稽古：, new: 稽古, reason: Punctuation follows the sentence structure.}
- {segment: 001-2a.4, old: 帝堯曰放勳。, new: 帝堯，曰放勳，, reason: Punctuation follows the sentence structure.}
- {segment: 001-2a.6, old: 文、思、安安，, new: 欽明文思安安，, reason: 'Omitted phrase, supplied from sbck-shujing.'}
- {segment: 001-2a.13, old: 平章, new: 平章百姓。, reason: 'Omitted repetition, supplied from sbck-shujing.'}
- {segment: 001-2a.16, old: 黎民於變飫蕃, new: 黎民於變, reason: 'Editorial insertion, absent from the witnesses.'}
- {segment: 001-2a.19, old: 欽若昊天；, new: 欽若昊天，, reason: Punctuation follows the sentence structure.}
- {segment: 001-2a.27, old: 日中、星鳥，, new: 日中星鳥，, reason: Punctuation follows the sentence structure.}
- {segment: 001-2a.29, old: 厥民析；, new: 厥民析，, reason: Punctuation follows the sentence structure.}
- {segment: 001-2a.32, old: 宅南，曰大交。, new: 宅南交。, reason: 'Received reading, as in sbck-shujing.'}
- {segment: 001-2a.33, old: 平秩南訛。, new: 平秩南訛，, reason: Punctuation follows the sentence structure.}
- {segment: 001-2a.35, old: 日永、星火，, new: 日永星火，, reason: Punctuation follows the sentence structure.}
- {segment: 001-2a.37, old: 厥民因；, new: 厥民因，, reason: Punctuation follows the sentence structure.}
- {segment: 001-2a.43, old: 宵中、星虛，, new: 宵中星虛，, reason: Punctuation follows the sentence structure.}
- {segment: 001-2a.51, old: 日短、星昴，, new: 日短星昴，, reason: Punctuation follows the sentence structure.}
- {segment: 001-2a.53, old: 厥民隩；, new: 厥民隩，, reason: Punctuation follows the sentence structure.}
- {segment: 001-2a.56, old: 「咨！汝羲暨和。, new: 「咨！汝羲暨和，, reason: Punctuation follows the sentence structure.}
- {segment: 001-2a.63, old: 「疇咨若時，登庸？」, new: 「疇咨若時登庸？」, reason: Punctuation follows the sentence structure.}
- {segment: 001-2a.88, old: 「異哉。, new: 「异哉。, reason: 'Received reading, as in sbck-shujing and siku-shujing.'}
- {segment: 001-2a.102, old: 帝位曰：, new: '', reason: Dittography of the preceding sentence.}
- {segment: 001-2a.103, old: 「明明揚側陋」, new: '', reason: Dittography of the preceding sentence.}
retained:
- {segment: 001-2a.57, text: 期三百, reason: 期 is the standard form of 朞 in this sense.}
paragraphs:
- first: 001-2a.2
  last: 001-2a.17
  opening: 曰若稽古帝
- first: 001-2a.18
  last: 001-2a.38
  opening: 乃命羲和欽
- first: 001-2a.39
  last: 001-2a.54
  opening: 分命和仲宅
- first: 001-2a.55
  last: 001-2a.61
  opening: 帝曰咨汝羲
- first: 001-2a.62
  last: 001-2a.74
  opening: 帝曰疇咨若
- first: 001-2a.75
  last: 001-2a.93
  opening: 帝曰咨四岳
- first: 001-2a.94
  last: 001-2a.125
  opening: 帝曰咨四岳
