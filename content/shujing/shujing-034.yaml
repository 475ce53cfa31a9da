section: shujing-zhou
title: {zh: 金縢}
corrections:
- {segment: 034-2a.5, old: 「我其為王穆卜？」, new: 「我其為王穆卜。」, reason: Punctuation follows the sentence structure.}
- {segment: 034-2a.8, old: (貢)公乃自以為功，, new: 公乃自以為功，, reason: 'Editorial insertion, absent from the witnesses.'}
- {segment: 034-2a.19, old: 寔有丕子之責, new: 是有丕子之責, reason: 'Received reading, as in sbck-shujing and siku-shujing.'}
- {segment: 034-2a.22, old: 予仁若巧能，, new: 予仁若考能，, reason: 'Received reading, as in sbck-shujing and siku-shujing.'}
- {segment: 034-2a.22, old: 予仁若考能，, new: 予仁若考，能, reason: Punctuation follows the sentence structure.}
- {segment: 034-2a.28, old: 敷佑(有)四方，, new: 敷佑四方，, reason: 'Editorial insertion, absent from the witnesses.'}
- {segment: 034-2a.37, old: 我其以璧與珪, new: 我其以璧與珪，, reason: Punctuation follows the sentence structure.}
- {segment: 034-2a.38, old: 歸，俟爾命；, new: 歸俟爾命；, reason: Punctuation follows the sentence structure.}
- {segment: 034-2a.79, old: (貢)自以為功、, new: 自以為功、, reason: 'Editorial insertion, absent from the witnesses.'}
- {segment: 034-2a.91, old: 親迎惟朕小子其新逆，, new: 惟朕小子其新逆，, reason: 'Editorial insertion, absent from the witnesses.'}
paragraphs:
- first: 034-2a.2
  last: 034-2a.14
  opening: 既克商二年
- first: 034-2a.15
  last: 034-2a.40
  opening: 史乃冊祝曰
- first: 034-2a.41
  last: 034-2a.56
  opening: 乃卜三龜一
- first: 034-2a.57
  last: 034-2a.69
  opening: 武王既喪管
- first: 034-2a.70
  last: 034-2a.84
  opening: 秋大熟未穫
- first: 034-2a.85
  last: 034-2a.99
  opening: 王執書以泣
