section: shujing-zhou
title: {zh: 君牙}
corrections:
- {segment: 053-2a.3, old: 嗚呼！, new: 「嗚呼！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 053-2a.26, old: 「夏暑雨，, new: 夏暑雨，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 053-2a.29, old: 小民亦惟曰怨咨。」, new: 小民亦惟曰怨咨。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 053-2a.34, old: 「丕顯哉, new: 丕顯哉, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 053-2a.34, old: 丕顯哉, new: 丕顯哉，, reason: Punctuation follows the sentence structure.}
- {segment: 053-2a.36, old: 丕承哉, new: 丕承哉，, reason: Punctuation follows the sentence structure.}
- {segment: 053-2a.39, old: 咸以正罔缺。」, new: 咸以正罔缺。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 053-2a.42, old: 「對揚文武之光命」，, new: 對揚文武之光命，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 053-2a.43, old: 追配于前人。, new: 追配于前人。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 053-2a.45, old: 君牙！, new: 「君牙！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 053-2a.49, old: 昭乃辟之有乂。, new: 昭乃辟之有乂。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
paragraphs:
- first: 053-2a.2
  last: 053-2a.25
  opening: 王若曰嗚呼
- first: 053-2a.26
  last: 053-2a.49
  opening: 夏暑雨小民
