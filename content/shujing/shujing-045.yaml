section: shujing-zhou
title: {zh: 蔡仲之命}
corrections:
- {segment: 045-2a.5, old: 「乃致辟管叔于商，, new: 乃致辟管叔于商，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 045-2a.6, old: 囚蔡叔于郭鄰」，, new: 囚蔡叔于郭鄰，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 045-2a.10, old: 「蔡仲克庸祗德，, new: 蔡仲克庸祗德，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 045-2a.13, old: 乃命諸王，邦之蔡。」, new: 乃命諸王，邦之蔡。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 045-2a.15, old: 小子胡！, new: 「小子胡！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 045-2a.26, old: 「無若爾考之違王命」。, new: 無若爾考之違王命。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 045-2a.27, old: 「皇天無親，, new: 皇天無親，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 045-2a.28, old: 惟德是輔。」, new: 惟德是輔。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 045-2a.36, old: 「慎厥初，, new: 慎厥初，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 045-2a.38, old: 終以不困。」, new: 終以不困。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 045-2a.46, old: 率自中。, new: 率自中，, reason: Punctuation follows the sentence structure.}
- {segment: 045-2a.50, old: 則予一人汝嘉。, new: 則予一人汝嘉。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 045-2a.52, old: 嗚呼！, new: 「嗚呼！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 045-2a.55, old: 「無荒棄朕命」。, new: 無荒棄朕命。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
paragraphs:
- first: 045-2a.2
  last: 045-2a.26
  opening: 惟周公位冢
- first: 045-2a.27
  last: 045-2a.55
  opening: 皇天無親惟
