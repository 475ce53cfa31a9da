section: shujing-zhou
title: {zh: 君陳}
corrections:
- {segment: 049-2a.3, old: 君陳！, new: 「君陳！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 049-2a.5, old: 「惟孝友于兄弟，, new: 惟孝友于兄弟，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 049-2a.5, old: 惟孝友于兄弟，, new: 惟孝，友于兄弟，, reason: Punctuation follows the sentence structure.}
- {segment: 049-2a.6, old: 克施有政。」, new: 克施有政。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 049-2a.16, old: 至治馨香，, new: 『至治馨香，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 049-2a.18, old: 「黍稷非馨，, new: 黍稷非馨，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 049-2a.19, old: 明德惟馨。」, new: 明德惟馨。』, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 049-2a.23, old: 「凡人未見聖，, new: 凡人未見聖，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 049-2a.26, old: 亦不克由聖。」, new: 亦不克由聖。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 049-2a.28, old: 「爾惟風，, new: 爾惟風，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 049-2a.29, old: 下民惟草。」, new: 下民惟草。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 049-2a.33, old: 「出入自爾師，, new: 出入自爾師，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 049-2a.33, old: 出入自爾師，, new: 出入自爾師虞，, reason: Punctuation follows the sentence structure.}
- {segment: 049-2a.34, old: 虞庶言同則繹。」, new: 虞庶言同則繹。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 049-2a.34, old: 虞庶言同則繹。, new: 庶言同則繹。, reason: Punctuation follows the sentence structure.}
- {segment: 049-2a.35, old: 「爾有嘉謀嘉猷，, new: 爾有嘉謀嘉猷，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 049-2a.37, old: 爾乃順之于外。, new: 爾乃順之于外，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 049-2a.39, old: 斯謀斯猷, new: 『斯謀斯猷，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 049-2a.40, old: 惟我后之德。, new: 惟我后之德。』, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 049-2a.45, old: 君陳！, new: 「君陳！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 049-2a.64, old: 「無求備于一夫」，, new: 無求備于一夫，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 049-2a.65, old: 「必有忍，, new: 必有忍，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 049-2a.66, old: 其乃有濟。」, new: 其乃有濟。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 049-2a.82, old: 終有辭於永世。, new: 終有辭於永世。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
paragraphs:
- first: 049-2a.2
  last: 049-2a.22
  opening: 王若曰君陳
- first: 049-2a.23
  last: 049-2a.43
  opening: 凡人未見聖
- first: 049-2a.44
  last: 049-2a.68
  opening: 王曰君陳爾
- first: 049-2a.69
  last: 049-2a.82
  opening: 簡厥修亦簡
