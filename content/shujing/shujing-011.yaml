section: shujing-shang
title: {zh: 仲虺之誥}
corrections:
- {segment: 011-2a.3, old: 「惟有慚德」。, new: 惟有慚德。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 011-2a.5, old: 「予恐來世以台為口實」。, new: 「予恐來世以台為口實。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 011-2a.7, old: 嗚呼！, new: 「嗚呼！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 011-2a.18, old: 「夏王有罪，, new: 夏王有罪，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 011-2a.20, old: 以布命于下」。, new: 以布命于下。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 011-2a.21, old: 「帝用不臧」，, new: 帝用不臧，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 011-2a.22, old: 「式商受命」，, new: 式商受命，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 011-2a.25, old: 「寔繁有徒」，, new: 寔繁有徒，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 011-2a.25, old: 寔繁有徒，, new: 寔繁有徒。, reason: Punctuation follows the sentence structure.}
- {segment: 011-2a.41, old: 「乃葛伯仇餉，, new: 乃葛伯仇餉，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 011-2a.46, old: 北狄怨。, new: 北狄怨，, reason: Punctuation follows the sentence structure.}
- {segment: 011-2a.48, old: 奚獨後予？」, new: 『奚獨後予？』, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 011-2a.50, old: 室家相慶。, new: 室家相慶，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 011-2a.52, old: 「徯予后。, new: 『徯予后，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 011-2a.53, old: 后來其蘇」。, new: 后來其蘇。』, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 011-2a.58, old: 「兼弱攻昧」，, new: 兼弱攻昧，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 011-2a.59, old: 「取亂侮亡」；, new: 取亂侮亡；, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 011-2a.60, old: 「推亡固存」，, new: 推亡固存，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 011-2a.72, old: 「能自得師者王，, new: 『能自得師者王，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 011-2a.73, old: 謂人莫己若者亡」。, new: 謂人莫己若者亡。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 011-2a.75, old: 自用則小。, new: 自用則小。』, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 011-2a.79, old: 「殖有禮，, new: 殖有禮，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 011-2a.80, old: 覆昏暴。」, new: 覆昏暴。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 011-2a.82, old: 永保天命。, new: 永保天命。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
paragraphs:
- first: 011-2a.2
  last: 011-2a.17
  opening: 成湯放桀于
- first: 011-2a.18
  last: 011-2a.40
  opening: 夏王有罪矯
- first: 011-2a.41
  last: 011-2a.65
  opening: 乃葛伯仇餉
- first: 011-2a.66
  last: 011-2a.82
  opening: 王懋昭大德
