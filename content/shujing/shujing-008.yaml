section: shujing-xia
title: {zh: 五子之歌}
corrections:
- {segment: 008-2a.2, old: 太康尸位, new: 太康尸位，, reason: Punctuation follows the sentence structure.}
- {segment: 008-2a.8, old: 「有窮后羿」，因民弗忍，, new: 有窮后羿，因民弗忍，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 008-2a.8, old: 有窮后羿，因民弗忍，, new: 有窮后羿因民弗忍，, reason: Punctuation follows the sentence structure.}
- {segment: 008-2a.15, old: 皇祖有訓。, new: 皇祖有訓：, reason: Punctuation follows the sentence structure.}
- {segment: 008-2a.15, old: 皇祖有訓：, new: 「皇祖有訓：, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 008-2a.20, old: 予視天下。, new: 予視天下，, reason: Punctuation follows the sentence structure.}
- {segment: 008-2a.21, old: 愚夫愚婦，, new: 愚夫愚婦, reason: Punctuation follows the sentence structure.}
- {segment: 008-2a.23, old: 「一人三失，, new: 一人三失，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 008-2a.25, old: 不見是圖。」, new: 不見是圖。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 008-2a.29, old: 奈何不敬！其二曰：, new: 奈何不敬！」其二曰：, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 008-2a.30, old: 訓有之，, new: 訓有之：, reason: Punctuation follows the sentence structure.}
- {segment: 008-2a.30, old: 訓有之：, new: 「訓有之：, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 008-2a.31, old: 「內作色荒。, new: 內作色荒。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 008-2a.31, old: 內作色荒。, new: 內作色荒，, reason: Punctuation follows the sentence structure.}
- {segment: 008-2a.32, old: 外作禽荒。」, new: 外作禽荒。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 008-2a.32, old: 外作禽荒。, new: 外作禽荒，, reason: Punctuation follows the sentence structure.}
- {segment: 008-2a.36, old: 未或不亡。, new: 未或不亡。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 008-2a.44, old: 明明我祖，, new: 「明明我祖，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 008-2a.48, old: 「關石和鈞，, new: 關石和鈞，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 008-2a.49, old: 王府則有。」, new: 王府則有。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 008-2a.51, old: 覆宗絕祀。, new: 覆宗絕祀。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 008-2a.53, old: 嗚呼曷歸！, new: 「嗚呼曷歸！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 008-2a.57, old: 「鬱陶乎予心，, new: 鬱陶乎予心，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 008-2a.58, old: 顏厚有忸怩。」, new: 顏厚有忸怩。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
- {segment: 008-2a.60, old: 雖悔可追。, new: 雖悔可追？, reason: Punctuation follows the sentence structure.}
- {segment: 008-2a.60, old: 雖悔可追？, new: 雖悔可追？」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
paragraphs:
- first: 008-2a.2
  last: 008-2a.13
  opening: 太康尸位以
- first: 008-2a.14
  last: 008-2a.36
  opening: 其一曰皇祖
- first: 008-2a.37
  last: 008-2a.60
  opening: 其三曰惟彼
