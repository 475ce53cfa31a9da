section: zhouyi-yi-zhuan
title:
  zh: 說卦
aliases:
- 說卦傳
corrections:
- {segment: 067-1a.3, old: 昔者聖人之作易也，, new: 昔者聖人之作《易》也，, reason: Conventional punctuation.}
- {segment: 067-1a.5, old: 參天兩地而倚數，, new: 參天兩地而倚數。, reason: Conventional punctuation.}
- {segment: 067-2a.2, old: 昔者聖人之作易也，, new: 昔者聖人之作《易》也，, reason: Conventional punctuation.}
- {segment: 067-2a.3, old: 將以順性命之理，, new: 將以順性命之理。, reason: Conventional punctuation.}
- {segment: 067-2a.8, old: 故易六畫而成卦。, new: 故《易》六畫而成卦。, reason: Conventional punctuation.}
- {segment: 067-2a.11, old: 故易六位而成章。, new: 故《易》六位而成章。, reason: Conventional punctuation.}
- {segment: 067-3a.6, old: 八封相錯。, new: 八卦相錯。, reason: 'Received reading, as in sbck-zhouyi.'}
- {segment: 067-3a.9, old: 是故易逆數也。, new: 是故《易》逆數也。, reason: Conventional punctuation.}
- {segment: 067-4a.5, old: 日以烜之，, new: 日以烜之。, reason: Conventional punctuation.}
- {segment: 067-4a.19, old: 震東方也。, new: 震，東方也。, reason: Conventional punctuation.}
- {segment: 067-4a.21, old: 巽東南也，, new: 巽，東南也；, reason: Conventional punctuation.}
- {segment: 067-4a.34, old: 故曰：, new: 故曰, reason: Conventional punctuation.}
- {segment: 067-4a.38, old: 故曰：, new: 故曰, reason: Conventional punctuation.}
- {segment: 067-4a.48, old: 故曰：, new: 故曰, reason: Conventional punctuation.}
- {segment: 067-4a.50, old: 艮，東北之卦也。, new: 艮，東北之卦也，, reason: Conventional punctuation.}
- {segment: 067-4a.51, old: 萬物之所成終而所成始也。, new: 萬物之所成終而所成始也，, reason: Conventional punctuation.}
- {segment: 067-4a.52, old: 故曰：, new: 故曰, reason: Conventional punctuation.}
- {segment: 067-5a.9, old: 終萬物，, new: 終萬物, reason: Conventional punctuation.}
- {segment: 067-5a.10, old: 始萬物者，, new: 始萬物者, reason: Conventional punctuation.}
- {segment: 067-6a.3, old: 健也，, new: 健也；, reason: Conventional punctuation.}
- {segment: 067-6a.4, old: 坤，順也，, new: 坤，順也。, reason: Conventional punctuation.}
- {segment: 067-6a.5, old: 震，動也，, new: 震，動也；, reason: Conventional punctuation.}
- {segment: 067-6a.6, old: 巽，入也，, new: 巽，入也。, reason: Conventional punctuation.}
- {segment: 067-6a.7, old: 坎，陷也，, new: 坎，陷也；, reason: Conventional punctuation.}
- {segment: 067-6a.8, old: 離，麗也，, new: 離，麗也。, reason: Conventional punctuation.}
- {segment: 067-6a.9, old: 艮，止也，, new: 艮，止也；, reason: Conventional punctuation.}
- {segment: 067-7a.2, old: 乾為馬。, new: 乾為馬，, reason: Conventional punctuation.}
- {segment: 067-7a.3, old: 坤為牛。, new: 坤為牛，, reason: Conventional punctuation.}
- {segment: 067-7a.4, old: 震為龍。, new: 震為龍，, reason: Conventional punctuation.}
- {segment: 067-7a.5, old: 巽為雞。, new: 巽為雞，, reason: Conventional punctuation.}
- {segment: 067-7a.6, old: 坎為豕。, new: 坎為豕，, reason: Conventional punctuation.}
- {segment: 067-7a.7, old: 離為雉。, new: 離為雉，, reason: Conventional punctuation.}
- {segment: 067-7a.8, old: 艮為狗。, new: 艮為狗，, reason: Conventional punctuation.}
- {segment: 067-8a.2, old: 乾為首。, new: 乾為首，, reason: Conventional punctuation.}
- {segment: 067-8a.3, old: 坤為腹。, new: 坤為腹，, reason: Conventional punctuation.}
- {segment: 067-8a.4, old: 震為足。, new: 震為足，, reason: Conventional punctuation.}
- {segment: 067-8a.5, old: 巽為股。, new: 巽為股，, reason: Conventional punctuation.}
- {segment: 067-8a.6, old: 坎為耳。, new: 坎為耳，, reason: Conventional punctuation.}
- {segment: 067-8a.7, old: 離為目。, new: 離為目，, reason: Conventional punctuation.}
- {segment: 067-8a.8, old: 艮為手。, new: 艮為手，, reason: Conventional punctuation.}
- {segment: 067-11a.12, old: 為柄，, new: 為柄。, reason: Conventional punctuation.}
- {segment: 067-13a.14, old: 為宣髮，, new: 為寡髮，, reason: 'Received reading, as in sbck-zhouyi.'}
- {segment: 067-13a.17, old: 為近利市三倍，, new: 為近利市三倍。, reason: Conventional punctuation.}
paragraphs:
- first: 067-1a.3
  last: 067-1a.9
  opening: 昔者聖人之作
- first: 067-2a.2
  last: 067-2a.11
  opening: 昔者聖人之作
- first: 067-3a.2
  last: 067-3a.9
  opening: 天地定位山澤
- first: 067-4a.2
  last: 067-4a.9
  opening: 雷以動之風以
- first: 067-4a.10
  last: 067-4a.30
  opening: 帝出乎震齊乎
- first: 067-4a.31
  last: 067-4a.53
  opening: 坤也者地也萬
- first: 067-5a.2
  last: 067-5a.16
  opening: 神也者妙萬物
- first: 067-6a.2
  last: 067-6a.10
  opening: 乾健也坤順也
- first: 067-7a.2
  last: 067-7a.9
  opening: 乾為馬坤為牛
- first: 067-8a.2
  last: 067-8a.9
  opening: 乾為首坤為腹
- first: 067-9a.2
  last: 067-9a.18
  opening: 乾天也故稱乎
- first: 067-10a.2
  last: 067-10a.15
  opening: 乾為天為圜為
- first: 067-11a.2
  last: 067-11a.13
  opening: 坤為地為母為
- first: 067-12a.2
  last: 067-12a.19
  opening: 震為雷為龍為
- first: 067-13a.2
  last: 067-13a.18
  opening: 巽為木為風為
- first: 067-14a.2
  last: 067-14a.25
  opening: 坎為水為溝瀆
- first: 067-15a.2
  last: 067-15a.17
  opening: 離為火為日為
- first: 067-16a.2
  last: 067-16a.13
  opening: 艮為山為徑路
- first: 067-17a.2
  last: 067-17a.11
  opening: 兌為澤為少女
