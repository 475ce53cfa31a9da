section: shujing-zhou
title: {zh: 旅獒}
corrections:
- {segment: 033-2a.2, old: 「惟克商，, new: 惟克商，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 033-2a.3, old: 遂通道于九夷八蠻。」, new: 遂通道于九夷八蠻。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 033-2a.5, old: 太保乃作旅獒，, new: 太保乃作《旅獒》，, reason: Punctuation follows the sentence structure.}
- {segment: 033-2a.8, old: 嗚呼！, new: 「嗚呼！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 033-2a.17, old: 「分寶玉于伯叔之國，, new: 分寶玉于伯叔之國，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 033-2a.18, old: 時庸展親。」, new: 時庸展親。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 033-2a.19, old: 「人不易物，, new: 人不易物，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 033-2a.20, old: 惟德其物。」, new: 惟德其物。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 033-2a.21, old: 德盛不狎侮，, new: 德盛不狎侮。, reason: Punctuation follows the sentence structure.}
- {segment: 033-2a.50, old: 惟乃世王。, new: 惟乃世王。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
paragraphs:
- first: 033-2a.2
  last: 033-2a.21
  opening: 惟克商遂通
- first: 033-2a.22
  last: 033-2a.41
  opening: 狎侮君子罔
- first: 033-2a.42
  last: 033-2a.50
  opening: 嗚呼夙夜罔
