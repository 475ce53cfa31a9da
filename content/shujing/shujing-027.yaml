section: shujing-zhou
title: {zh: 泰誓上}
corrections:
- {segment: 027-2a.5, old: 嗟, new: 嗟！, reason: Punctuation follows the sentence structure.}
- {segment: 027-2a.5, old: 嗟！, new: 「嗟！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 027-2a.6, old: 我友邦冢君。越我御事庶士。, new: 我友邦冢君，越我御事庶士，, reason: Punctuation follows the sentence structure.}
- {segment: 027-2a.20, old: 惟宮室臺榭陂池侈服, new: 惟宮室、臺榭、陂池、侈服，, reason: Punctuation follows the sentence structure.}
- {segment: 027-2a.32, old: 「乃夷居, new: 乃夷居, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 027-2a.32, old: 乃夷居, new: 乃夷居，, reason: Punctuation follows the sentence structure.}
- {segment: 027-2a.34, old: 遺厥先宗廟弗祀。」, new: 遺厥先宗廟弗祀。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 027-2a.37, old: 「乃曰：, new: 乃曰：, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 027-2a.38, old: 吾有民有命，, new: 『吾有民有命。』, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 027-2a.39, old: 罔懲其侮。」, new: 罔懲其侮。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 027-2a.40, old: 「天佑下民，, new: 天佑下民，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 027-2a.46, old: 予曷敢有越厥志！」, new: 予曷敢有越厥志！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 027-2a.51, old: 「受有臣億萬。, new: 受有臣億萬。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 027-2a.51, old: 受有臣億萬。, new: 受有臣億萬，, reason: Punctuation follows the sentence structure.}
- {segment: 027-2a.52, old: 惟億萬心。, new: 惟億萬心；, reason: Punctuation follows the sentence structure.}
- {segment: 027-2a.53, old: 予有臣三千。, new: 予有臣三千，, reason: Punctuation follows the sentence structure.}
- {segment: 027-2a.54, old: 惟一心。」, new: 惟一心。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 027-2a.66, old: 「民之所欲，, new: 民之所欲，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 027-2a.67, old: 天必從之。」, new: 天必從之。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 027-2a.70, old: 時哉弗可失。, new: 時哉弗可失。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
paragraphs:
- first: 027-2a.2
  last: 027-2a.27
  opening: 惟十有三年
- first: 027-2a.28
  last: 027-2a.46
  opening: 肆予小子發
- first: 027-2a.47
  last: 027-2a.70
  opening: 同力度德同
