section: shujing-shang
title: {zh: 湯誥}
corrections:
- {segment: 012-2a.6, old: 嗟！爾萬方有眾，, new: 「嗟！爾萬方有眾，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 012-2a.8, old: 惟皇上帝，降衷于下民，, new: 惟皇上帝，降衷于下民。, reason: Punctuation follows the sentence structure.}
- {segment: 012-2a.17, old: 「天道福善禍淫」，, new: 天道福善禍淫，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 012-2a.23, old: 「敢用玄牡，, new: 敢用玄牡，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 012-2a.24, old: 敢昭告于上天神后。」, new: 敢昭告于上天神后。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 012-2a.24, old: 敢昭告于上天神后。, new: 敢昭告于上天神后，, reason: Punctuation follows the sentence structure.}
- {segment: 012-2a.25, old: 請罪有夏，, new: 請罪有夏。, reason: Punctuation follows the sentence structure.}
- {segment: 012-2a.26, old: 「聿求元聖，, new: 聿求元聖，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 012-2a.27, old: 與之勠力。」, new: 與之勠力。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 012-2a.27, old: 與之勠力。, new: 與之勠力，, reason: Punctuation follows the sentence structure.}
- {segment: 012-2a.31, old: 「天命弗僭」。, new: 天命弗僭。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 012-2a.31, old: 天命弗僭。, new: 天命弗僭，, reason: Punctuation follows the sentence structure.}
- {segment: 012-2a.35, old: 茲朕「未知獲戾于上下」，, new: 茲朕未知獲戾于上下，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 012-2a.38, old: 「凡我造邦，, new: 凡我造邦，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 012-2a.42, old: 以承天休。」, new: 以承天休。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 012-2a.43, old: 「爾有善，, new: 爾有善，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 012-2a.51, old: 無以爾萬方。」, new: 無以爾萬方。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 012-2a.54, old: 乃亦有終。, new: 乃亦有終。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
paragraphs:
- first: 012-2a.2
  last: 012-2a.10
  opening: 王歸自克夏
- first: 012-2a.11
  last: 012-2a.33
  opening: 夏王滅德作
- first: 012-2a.34
  last: 012-2a.54
  opening: 俾予一人輯
