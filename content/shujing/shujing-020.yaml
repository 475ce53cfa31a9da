section: shujing-shang
title: {zh: 盤庚下}
corrections:
- {segment: 020-1a.6, old: 綏爰有眾。, new: 綏爰有眾，, reason: Punctuation follows the sentence structure.}
- {segment: 020-1a.21, old: 爾謂朕, new: 爾謂朕：, reason: Punctuation follows the sentence structure.}
- {segment: 020-1a.22, old: 『曷震動萬民以遷』，, new: 『曷震動萬民以遷？』, reason: Punctuation follows the sentence structure.}
- {segment: 020-1a.30, old: 各(格), new: '', reason: 'Received reading, as in sbck-shujing.'}
- {segment: 020-1a.31, old: 弔由靈。非敢違卜，, new: 弔由靈。各非敢違卜，, reason: 'Received reading, as in sbck-shujing.'}
- {segment: 020-1a.39, old: 敢恭生生、, new: 敢恭生生，, reason: Punctuation follows the sentence structure.}
- {segment: 020-1a.40, old: 鞠人、謀人之保居，, new: 鞠人謀人之保居，, reason: Punctuation follows the sentence structure.}
paragraphs:
- first: 020-1a.3
  last: 020-1a.18
  opening: 盤庚既遷奠
- first: 020-1a.19
  last: 020-1a.32
  opening: 今我民用蕩
- first: 020-1a.33
  last: 020-1a.47
  opening: 嗚呼邦伯師
