section: shujing-yu
title: {zh: 大禹謨}
corrections:
- {segment: 003-2a.1, old: 「曰若稽古」, new: 曰若稽古, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.2, old: 大禹，曰，文命, new: 大禹，曰文命，, reason: Punctuation follows the sentence structure.}
- {segment: 003-2a.5, old: 曰，, new: 曰：, reason: Punctuation follows the sentence structure.}
- {segment: 003-2a.6, old: 后克艱厥后，, new: 「后克艱厥后，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.9, old: 黎民敏德。, new: 黎民敏德。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.11, old: 俞！, new: 「俞！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.13, old: 嘉言罔攸伏。, new: 嘉言罔攸伏，, reason: Punctuation follows the sentence structure.}
- {segment: 003-2a.15, old: 「萬邦咸寧」。, new: 萬邦咸寧。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.16, old: 稽于眾。, new: 稽于眾，, reason: Punctuation follows the sentence structure.}
- {segment: 003-2a.17, old: 「舍己從人」，, new: 舍己從人，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.18, old: 「不虐無告，, new: 不虐無告，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.19, old: 不廢困窮。」, new: 不廢困窮。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.19, old: 不廢困窮。, new: 不廢困窮，, reason: Punctuation follows the sentence structure.}
- {segment: 003-2a.20, old: 惟帝時克。, new: 惟帝時克。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.22, old: 都！, new: 「都！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.23, old: 「帝德廣運，, new: 帝德廣運，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.25, old: 乃武乃文。」, new: 乃武乃文。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.27, old: 奄有四海，為天下君。, new: 奄有四海，為天下君。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.29, old: 惠迪吉，, new: 「惠迪吉，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.31, old: 惟影響。, new: 惟影響。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.33, old: 吁！, new: 「吁！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.39, old: 「任賢勿貳，, new: 任賢勿貳，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.40, old: 去邪勿疑。」, new: 去邪勿疑。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.46, old: 四夷來王。, new: 四夷來王。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.48, old: 於！, new: 「於！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.52, old: 「水、火、金、木、土、穀，, new: 水、火、金、木、土、穀，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.54, old: 正德利用厚生，, new: 正德、利用、厚生，, reason: Punctuation follows the sentence structure.}
- {segment: 003-2a.55, old: 惟和」；, new: 惟和；, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.55, old: 惟和；, new: 惟和。, reason: Punctuation follows the sentence structure.}
- {segment: 003-2a.58, old: 「戒之用休，, new: 戒之用休，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.63, old: 俞！, new: 「俞！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.64, old: 「地平天成」。, new: 地平天成。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.64, old: 地平天成。, new: 地平天成，, reason: Punctuation follows the sentence structure.}
- {segment: 003-2a.67, old: 時乃功。, new: 時乃功。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.69, old: 格, new: 格，, reason: Punctuation follows the sentence structure.}
- {segment: 003-2a.69, old: 格，, new: 「格，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.71, old: 朕宅帝位，三十有三載，, new: 朕宅帝位三十有三載，, reason: Punctuation follows the sentence structure.}
- {segment: 003-2a.74, old: 總朕師。, new: 總朕師。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.76, old: 朕德罔克，, new: 「朕德罔克，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.78, old: 「皋陶邁種德，, new: 皋陶邁種德，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.79, old: 德乃降。」, new: 德乃降。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.79, old: 德乃降。, new: 德乃降，, reason: Punctuation follows the sentence structure.}
- {segment: 003-2a.80, old: 「黎民懷之。」, new: 黎民懷之。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.82, old: 「念茲在茲，, new: 念茲在茲，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.88, old: 皋陶！, new: 「皋陶！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.89, old: 「惟茲臣庶。」, new: 惟茲臣庶。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.89, old: 惟茲臣庶。, new: 惟茲臣庶，, reason: Punctuation follows the sentence structure.}
- {segment: 003-2a.90, old: 罔或于予正。, new: 罔或干予正。, reason: 'Received reading, as in sbck-shujing and siku-shujing.'}
- {segment: 003-2a.91, old: 「汝作士。」, new: 汝作士。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.91, old: 汝作士。, new: 汝作士，, reason: Punctuation follows the sentence structure.}
- {segment: 003-2a.93, old: 以弼五教。, new: 以弼五教，, reason: Punctuation follows the sentence structure.}
- {segment: 003-2a.97, old: 時乃功。懋哉！, new: 時乃功。懋哉！」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.99, old: 帝德罔愆，, new: 「帝德罔愆，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.104, old: 「宥過無大，, new: 宥過無大，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.105, old: 刑故無小。」, new: 刑故無小。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.105, old: 刑故無小。, new: 刑故無小；, reason: Punctuation follows the sentence structure.}
- {segment: 003-2a.107, old: 功疑惟重。, new: 功疑惟重；, reason: Punctuation follows the sentence structure.}
- {segment: 003-2a.108, old: 「與其殺不辜，, new: 與其殺不辜，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.109, old: 寧失不經。」, new: 寧失不經。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.112, old: 茲用不犯于有司。, new: 茲用不犯于有司。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.114, old: 「俾予從欲以治。」, new: 俾予從欲以治。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.114, old: 俾予從欲以治。, new: 俾予從欲以治，, reason: Punctuation follows the sentence structure.}
- {segment: 003-2a.114, old: 俾予從欲以治，, new: 「俾予從欲以治，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.116, old: 惟乃之休。, new: 惟乃之休。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.117, old: 「帝曰：, new: 帝曰：, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.118, old: 來！, new: 來，禹！, reason: Punctuation follows the sentence structure.}
- {segment: 003-2a.118, old: 來，禹！, new: 「來，禹！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.119, old: 禹。」, new: 禹。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.119, old: 禹。, new: '', reason: Punctuation follows the sentence structure.}
- {segment: 003-2a.120, old: 「降水儆予。」, new: 降水儆予。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.120, old: 降水儆予。, new: 降水儆予，, reason: Punctuation follows the sentence structure.}
- {segment: 003-2a.121, old: 「成允成功。」, new: 成允成功。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.121, old: 成允成功。, new: 成允成功，, reason: Punctuation follows the sentence structure.}
- {segment: 003-2a.122, old: 惟汝賢，, new: 惟汝賢；, reason: Punctuation follows the sentence structure.}
- {segment: 003-2a.125, old: 不自滿假。, new: 不自滿假，, reason: Punctuation follows the sentence structure.}
- {segment: 003-2a.126, old: 惟汝賢，, new: 惟汝賢。, reason: Punctuation follows the sentence structure.}
- {segment: 003-2a.127, old: 「汝惟不矜，, new: 汝惟不矜，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.128, old: 天下莫與汝爭能。」, new: 天下莫與汝爭能。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.128, old: 天下莫與汝爭能。, new: 天下莫與汝爭能；, reason: Punctuation follows the sentence structure.}
- {segment: 003-2a.133, old: 「天之歷數在汝躬。」, new: 天之歷數在汝躬。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.133, old: 天之歷數在汝躬。, new: 天之歷數在汝躬，, reason: Punctuation follows the sentence structure.}
- {segment: 003-2a.135, old: 「人心惟危，, new: 人心惟危，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.136, old: 道心惟微。」, new: 道心惟微。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.136, old: 道心惟微。, new: 道心惟微，, reason: Punctuation follows the sentence structure.}
- {segment: 003-2a.138, old: 「允執厥中。」, new: 允執厥中。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.143, old: 「眾非元后, new: 眾非元后, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.146, old: 罔與守邦。」, new: 罔與守邦。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.148, old: 「慎乃有位。」, new: 慎乃有位。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.148, old: 慎乃有位。, new: 慎乃有位，, reason: Punctuation follows the sentence structure.}
- {segment: 003-2a.150, old: 「四海困窮，, new: 四海困窮，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.151, old: 天祿永終。」, new: 天祿永終。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.152, old: 「惟口出好興戎。」, new: 惟口出好興戎。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.152, old: 惟口出好興戎。, new: 惟口出好興戎，, reason: Punctuation follows the sentence structure.}
- {segment: 003-2a.153, old: 朕言不再。, new: 朕言不再。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.155, old: 枚卜功臣，, new: 「枚卜功臣，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.156, old: 惟吉之從。, new: 惟吉之從。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.158, old: 禹！, new: 「禹！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.159, old: 「官占，惟先蔽志，, new: 官占，惟先蔽志，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.160, old: 昆命于元龜。」, new: 昆命于元龜。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.165, old: 「卜不習吉。」, new: 卜不習吉。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.169, old: 毋！, new: 「毋！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.170, old: 惟汝諧。, new: 惟汝諧。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.175, old: 咨, new: 咨，, reason: Punctuation follows the sentence structure.}
- {segment: 003-2a.175, old: 咨，, new: 「咨，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.178, old: 汝徂征！, new: 汝徂征！」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.183, old: 蠢茲有苗」，, new: 蠢茲有苗，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.187, old: 「君子在野，, new: 君子在野，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.188, old: 小人在位。」, new: 小人在位。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.192, old: 「奉辭伐罪。」, new: 奉辭伐罪。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.194, old: 其克有勳。, new: 其克有勳。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.198, old: 惟德動天，, new: 「惟德動天，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.204, old: 「往于田，, new: 往于田，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.205, old: 日號泣于旻天, new: 日號泣于旻天，, reason: Punctuation follows the sentence structure.}
- {segment: 003-2a.206, old: 于父母。」, new: 于父母。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.206, old: 于父母。, new: 于父母，, reason: Punctuation follows the sentence structure.}
- {segment: 003-2a.208, old: 「祗載見瞽瞍，, new: 祗載見瞽瞍，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.210, old: 瞽亦允若。」, new: 瞽亦允若。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.212, old: 矧茲有苗？, new: 矧茲有苗？」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.213, old: 「禹拜昌言曰：, new: 禹拜昌言曰：, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 003-2a.214, old: 俞！」, new: 「俞！」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
paragraphs:
- first: 003-2a.1
  last: 003-2a.20
  opening: 曰若稽古大
- first: 003-2a.21
  last: 003-2a.46
  opening: 益曰都帝德
- first: 003-2a.47
  last: 003-2a.67
  opening: 禹曰於帝念
- first: 003-2a.68
  last: 003-2a.86
  opening: 帝曰格汝禹
- first: 003-2a.87
  last: 003-2a.112
  opening: 帝曰皋陶惟
- first: 003-2a.113
  last: 003-2a.130
  opening: 帝曰俾予從
- first: 003-2a.131
  last: 003-2a.153
  opening: 予懋乃德嘉
- first: 003-2a.154
  last: 003-2a.173
  opening: 禹曰枚卜功
- first: 003-2a.174
  last: 003-2a.194
  opening: 帝曰咨禹惟
- first: 003-2a.195
  last: 003-2a.218
  opening: 三旬苗民逆
