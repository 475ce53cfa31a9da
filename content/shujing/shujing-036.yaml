section: shujing-zhou
title: {zh: 微子之命}
corrections:
- {segment: 036-2a.3, old: 猷。, new: 猷！, reason: Punctuation follows the sentence structure.}
- {segment: 036-2a.3, old: 猷！, new: 「猷！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 036-2a.13, old: 乃祖成湯克「齊聖廣淵」。, new: 乃祖成湯克齊聖廣淵。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 036-2a.15, old: 「誕受厥命」。, new: 誕受厥命。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 036-2a.24, old: 「予嘉乃德，, new: 予嘉乃德，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 036-2a.25, old: 曰篤不忘。」, new: 曰篤不忘。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 036-2a.26, old: 「上帝時歆」，, new: 上帝時歆，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 036-2a.32, old: 「慎乃服命」；, new: 慎乃服命；, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 036-2a.37, old: 「永綏厥位」，, new: 永綏厥位，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 036-2a.44, old: 「無替朕命」。, new: 無替朕命。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
paragraphs:
- first: 036-2a.2
  last: 036-2a.23
  opening: 王若曰猷殷
- first: 036-2a.24
  last: 036-2a.44
  opening: 予嘉乃德曰
