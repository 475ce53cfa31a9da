section: shujing-zhou
title: {zh: 洪範}
corrections:
- {segment: 032-2a.93, old: 予攸好德，, new: 『予攸好德。』, reason: Punctuation follows the sentence structure.}
- {segment: 032-2a.105, old: 于其無好，, new: 于其無好德，, reason: 'Received reading, as in sbck-shujing.'}
- {segment: 032-2a.154, old: 曰圛，曰, new: 曰蒙，曰, reason: 'Received reading, as in sbck-shujing.'}
- {segment: 032-2a.155, old: 雺，曰克，, new: 驛，曰克，, reason: 'Received reading, as in sbck-shujing.'}
- {segment: 032-2a.168, old: 洪範, new: '', reason: Chapter title intruded into the text.}
- {segment: 032-2a.174, old: 子孫其逢吉。, new: 子孫其逢，吉。, reason: Punctuation follows the sentence structure.}
- {segment: 032-2a.197, old: 曰風、曰時。, new: 曰風。曰時, reason: Punctuation follows the sentence structure.}
- {segment: 032-2a.212, old: 曰舒，恆燠若；, new: 曰豫，恆燠若；, reason: 'Received reading, as in sbck-shujing.'}
- {segment: 032-2a.239, old: 四曰攸(修)好德，, new: 四曰攸好德，, reason: 'Editorial insertion, absent from the witnesses.'}
retained:
- {segment: 032-2a.13, text: 汩陳, reason: 汩 (disorder) is correct; 汨 is a graphic confusion in the witnesses.}
paragraphs:
- first: 032-2a.2
  last: 032-2a.20
  opening: 惟十有三祀
- first: 032-2a.21
  last: 032-2a.30
  opening: 初一曰五行
- first: 032-2a.31
  last: 032-2a.46
  opening: 一五行一曰
- first: 032-2a.47
  last: 032-2a.62
  opening: 二五事一曰
- first: 032-2a.63
  last: 032-2a.75
  opening: 三八政一曰
- first: 032-2a.76
  last: 032-2a.97
  opening: 五皇極皇建
- first: 032-2a.98
  last: 032-2a.107
  opening: 人之有能有
- first: 032-2a.108
  last: 032-2a.130
  opening: 無偏無陂遵
- first: 032-2a.131
  last: 032-2a.149
  opening: 六三德一曰
- first: 032-2a.150
  last: 032-2a.162
  opening: 七稽疑擇建
- first: 032-2a.163
  last: 032-2a.194
  opening: 汝則有大疑
- first: 032-2a.195
  last: 032-2a.214
  opening: 八庶徵曰雨
- first: 032-2a.215
  last: 032-2a.234
  opening: 曰王省惟歲
- first: 032-2a.235
  last: 032-2a.247
  opening: 九五福一曰
