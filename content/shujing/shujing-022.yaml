section: shujing-shang
title: {zh: 說命中}
corrections:
- {segment: 022-1a.11, old: 惟以亂民。」, new: 惟以亂民。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 022-1a.16, old: 「惟口起羞，, new: 惟口起羞，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 022-1a.19, old: 惟干戈省厥躬。」, new: 惟干戈省厥躬。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 022-1a.26, old: 「爵罔及惡德」，, new: 爵罔及惡德，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 022-1a.40, old: 「黷于祭祀，, new: 黷于祭祀，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 022-1a.45, old: 「旨哉！」, new: 旨哉！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 022-1a.45, old: 旨哉！, new: 旨哉，, reason: Punctuation follows the sentence structure.}
- {segment: 022-1a.45, old: 旨哉，, new: 「旨哉，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 022-1a.46, old: 說！「乃言惟服」，, new: 說！乃言惟服，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 022-1a.46, old: 說！乃言惟服，, new: 說！乃言惟服。, reason: Punctuation follows the sentence structure.}
- {segment: 022-1a.48, old: 予罔聞于行。, new: 予罔聞于行。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 022-1a.56, old: 有厥咎。, new: 有厥咎。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
paragraphs:
- first: 022-1a.3
  last: 022-1a.22
  opening: 惟說命總百
- first: 022-1a.23
  last: 022-1a.43
  opening: 惟治亂在庶
- first: 022-1a.44
  last: 022-1a.56
  opening: 王曰旨哉說
