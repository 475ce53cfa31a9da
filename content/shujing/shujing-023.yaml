section: shujing-shang
title: {zh: 說命下}
corrections:
- {segment: 023-1a.4, old: 來汝說！, new: 來，汝說！, reason: Punctuation follows the sentence structure.}
- {segment: 023-1a.4, old: 來，汝說！, new: 「來，汝說！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 023-1a.12, old: 爾惟麴糱；, new: 爾惟麴糵；, reason: 'Received reading, as in sbck-shujing and siku-shujing.'}
- {segment: 023-1a.13, old: 「若作和羹，, new: 若作和羹，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 023-1a.14, old: 爾惟鹽梅。」, new: 爾惟鹽梅。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 023-1a.15, old: 「爾交修予，, new: 爾交修予，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 023-1a.16, old: 罔予棄。」, new: 罔予棄。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 023-1a.17, old: 予惟克邁乃訓。, new: 予惟克邁乃訓。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 023-1a.19, old: 王！, new: 「王！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 023-1a.26, old: 「惟學, new: 惟學, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 023-1a.28, old: 厥修乃來。」, new: 厥修乃來。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 023-1a.32, old: 「斅學半」，, new: 斅學半，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 023-1a.33, old: 「念終始典于學」，, new: 念終始典于學，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 023-1a.39, old: 列于庶位。, new: 列于庶位。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 023-1a.41, old: 嗚呼！, new: 「嗚呼！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 023-1a.50, old: 予弗克俾厥后惟堯舜，, new: 『予弗克俾厥后惟堯舜，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 023-1a.52, old: 若撻于市。, new: 若撻于市。』, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 023-1a.54, old: 則曰時予之辜。, new: 則曰：『時予之辜。』, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 023-1a.62, old: 永綏民。, new: 永綏民。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 023-1a.64, old: 敢對揚天子之休命。, new: 「敢對揚天子之休命。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
paragraphs:
- first: 023-1a.3
  last: 023-1a.17
  opening: 王曰來汝說
- first: 023-1a.18
  last: 023-1a.39
  opening: 說曰王人求
- first: 023-1a.40
  last: 023-1a.64
  opening: 王曰嗚呼說
