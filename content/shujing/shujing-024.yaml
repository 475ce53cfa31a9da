section: shujing-shang
title: {zh: 高宗肜日}
corrections:
- {segment: 024-2a.15, old: 天既付命, new: 天既孚命, reason: 'Received reading, as in sbck-shujing and siku-shujing.'}
- {segment: 024-2a.19, old: 嗚呼！王嗣敬民。, new: 嗚呼！王司敬民。, reason: 'Received reading, as in sbck-shujing and siku-shujing.'}
- {segment: 024-2a.19, old: 嗚呼！王司敬民。, new: 嗚呼！王司敬民，, reason: Punctuation follows the sentence structure.}
- {segment: 024-2a.20, old: 罔非天胤, new: 罔非天胤，, reason: Punctuation follows the sentence structure.}
- {segment: 024-2a.21, old: '典，祀無豐[禮]于昵。」', new: 典，祀無豐于昵。」, reason: 'Editorial insertion, absent from the witnesses.'}
- {segment: 024-2a.21, old: 典，祀無豐于昵。」, new: 典祀無豐于昵。」, reason: Punctuation follows the sentence structure.}
paragraphs:
- first: 024-2a.2
  last: 024-2a.12
  opening: 高宗肜日越
- first: 024-2a.13
  last: 024-2a.21
  opening: 民有不若德
