section: shujing-yu
title: {zh: 舜典}
corrections:
- {segment: 002-2a.17, old: 「格汝舜！, new: 「格，汝舜！, reason: Punctuation follows the sentence structure.}
- {segment: 002-2a.18, old: 詢事，考言，, new: 詢事考言，, reason: Punctuation follows the sentence structure.}
- {segment: 002-2a.20, old: 三載；, new: 三載。, reason: Punctuation follows the sentence structure.}
- {segment: 002-2a.22, old: 舜讓于德, new: 舜讓于德，, reason: Punctuation follows the sentence structure.}
- {segment: 002-2a.42, old: 協時、月，正日；, new: 協時月正日，, reason: Punctuation follows the sentence structure.}
- {segment: 002-2a.43, old: 同律、度、量、衡。, new: 同律度量衡。, reason: Punctuation follows the sentence structure.}
- {segment: 002-2a.49, old: 贄、, new: 贄，, reason: Punctuation follows the sentence structure.}
- {segment: 002-2a.75, old: 象以典刑。, new: 象以典刑，, reason: Punctuation follows the sentence structure.}
- {segment: 002-2a.76, old: 流宥五刑。, new: 流宥五刑，, reason: Punctuation follows the sentence structure.}
- {segment: 002-2a.80, old: 眚災肆、赦，, new: 眚災肆赦，, reason: Punctuation follows the sentence structure.}
- {segment: 002-2a.81, old: 怙終賊、刑。, new: 怙終賊刑。, reason: Punctuation follows the sentence structure.}
- {segment: 002-2a.116, old: 「俞！咨禹，, new: 「俞，咨！禹，, reason: Punctuation follows the sentence structure.}
- {segment: 002-2a.148, old: 「俞！咨垂。, new: 「俞，咨！垂，, reason: Punctuation follows the sentence structure.}
- {segment: 002-2a.151, old: 讓于殳、斨暨伯與。, new: 讓于殳斨暨伯與。, reason: Punctuation follows the sentence structure.}
- {segment: 002-2a.160, old: 「俞！咨益，, new: 「俞，咨！益，, reason: Punctuation follows the sentence structure.}
- {segment: 002-2a.163, old: 讓于朱、虎、熊、羆。, new: 讓于朱虎、熊羆。, reason: Punctuation follows the sentence structure.}
- {segment: 002-2a.172, old: 「俞！咨伯。, new: 「俞，咨！伯，, reason: Punctuation follows the sentence structure.}
- {segment: 002-2a.183, old: 教冑子。, new: 教胄子。, reason: 胄 (heir) is confused with 冑 (helmet).}
- {segment: 002-2a.205, old: 「咨！汝三十有二人，, new: 「咨！汝二十有二人，, reason: 'Received reading, as in sbck-shujing and siku-shujing.'}
- {segment: 002-2a.207, old: 三載考績；, new: 三載考績，, reason: Punctuation follows the sentence structure.}
- {segment: 002-2a.209, old: 黜陟，幽明, new: 黜陟幽明，, reason: Punctuation follows the sentence structure.}
- {segment: 002-2a.212, old: 舜生三十，徵庸, new: 舜生三十徵庸，, reason: Punctuation follows the sentence structure.}
- {segment: 002-2a.213, old: 三十，在位, new: 三十在位，, reason: Punctuation follows the sentence structure.}
- {segment: 002-2a.214, old: 五十載，陟方乃死。, new: 五十載陟方乃死。, reason: Punctuation follows the sentence structure.}
paragraphs:
- first: 002-2a.2
  last: 002-2a.15
  opening: 曰若稽古帝
- first: 002-2a.16
  last: 002-2a.35
  opening: 帝曰格汝舜
- first: 002-2a.36
  last: 002-2a.71
  opening: 歲二月東巡
- first: 002-2a.72
  last: 002-2a.88
  opening: 肇十有二州
- first: 002-2a.89
  last: 002-2a.106
  opening: 二十有八載
- first: 002-2a.107
  last: 002-2a.123
  opening: 舜曰咨四岳
- first: 002-2a.124
  last: 002-2a.142
  opening: 帝曰棄黎民
- first: 002-2a.143
  last: 002-2a.165
  opening: 帝曰疇若予
- first: 002-2a.166
  last: 002-2a.179
  opening: 帝曰咨四岳
- first: 002-2a.180
  last: 002-2a.197
  opening: 帝曰夔命汝
- first: 002-2a.198
  last: 002-2a.214
  opening: 帝曰龍朕堲
