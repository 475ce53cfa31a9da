section: shujing-shang
title: {zh: 湯誓}
corrections:
- {segment: 010-2a.13, old: 而割正？』, new: 而割正夏？』, reason: 'Received reading, as in sbck-shujing.'}
- {segment: 010-2a.13, old: 而割正夏？』, new: 而割正夏。』, reason: Punctuation follows the sentence structure.}
- {segment: 010-2a.19, old: 『夏罪、其如台？』, new: 『夏罪其如台？』, reason: Punctuation follows the sentence structure.}
paragraphs:
- first: 010-2a.2
  last: 010-2a.17
  opening: 王曰格爾眾
- first: 010-2a.18
  last: 010-2a.35
  opening: 今汝其曰夏
