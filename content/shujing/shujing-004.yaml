section: shujing-yu
title: {zh: 皋陶謨}
corrections:
- {segment: 004-1a.3, old: 曰若稽古，皋陶曰：, new: 曰若稽古皋陶，曰：, reason: Punctuation follows the sentence structure.}
- {segment: 004-1a.9, old: 「都！慎厥身, new: 「都！慎厥身，, reason: Punctuation follows the sentence structure.}
- {segment: 004-1a.10, old: 修，思永。, new: 修思永。, reason: Punctuation follows the sentence structure.}
- {segment: 004-1a.13, old: 邇可遠, new: 邇可遠，, reason: Punctuation follows the sentence structure.}
- {segment: 004-1a.52, old: 夙夜浚明，有家。, new: 夙夜浚明有家。, reason: Punctuation follows the sentence structure.}
- {segment: 004-1a.66, old: 天工，人其代之。, new: 天工人其代之。, reason: Punctuation follows the sentence structure.}
- {segment: 004-1a.92, old: 「予未有知思，, new: 「予未有知，思曰, reason: 'Received reading, as in sbck-shujing.'}
paragraphs:
- first: 004-1a.3
  last: 004-1a.16
  opening: 曰若稽古皋
- first: 004-1a.17
  last: 004-1a.31
  opening: 皋陶曰都在
- first: 004-1a.32
  last: 004-1a.50
  opening: 皋陶曰都亦
- first: 004-1a.51
  last: 004-1a.66
  opening: 日宣三德夙
- first: 004-1a.67
  last: 004-1a.84
  opening: 天敘有典敕
- first: 004-1a.85
  last: 004-1a.93
  opening: 皋陶曰朕言
