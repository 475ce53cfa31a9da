section: liji-scholar
title: {zh: 儒行}
translationSource: corpus/liji/liji041.txt
corrections:
- {segment: 042-1a.30, old: 「, new: '', reason: Repeated opening mark inside one speech.}
- {segment: 042-1a.39, old: 「, new: '', reason: Repeated opening mark inside one speech.}
- {segment: 042-1a.48, old: 「, new: '', reason: Repeated opening mark inside one speech.}
- {segment: 042-1a.63, old: 「, new: '', reason: Repeated opening mark inside one speech.}
- {segment: 042-1a.69, old: 其勇, new: 勇者, reason: 'Received reading, as in siku-liji.'}
retained:
- {segment: 042-6a.9, text: 舉賢而容眾, reason: Edition difference; both 舉 and 慕 give good sense.}
paragraphs:
- first: 042-1a.3
  last: 042-1a.14
  opening: 魯哀公問
  translation: '4'
- first: 042-1a.15
  last: 042-1a.22
  opening: 哀公曰敢
  translation: '7'
- first: 042-1a.23
  last: 042-1a.29
  opening: 孔子侍曰
  translation: '10'
- first: 042-1a.30
  last: 042-1a.38
  opening: 儒有衣冠
  translation: '13'
- first: 042-1a.39
  last: 042-1a.47
  opening: 儒有居處
  translation: '16'
- first: 042-1a.48
  last: 042-1a.62
  opening: 儒有不寶
  translation: '19'
- first: 042-1a.63
  last: 042-2a.1
  opening: 儒有委之
  translation: '22'
- first: 042-2a.2
  last: 042-3a.1
  opening: 儒有可親
  translation: '25'
- first: 042-3a.2
  last: 042-4a.1
  opening: 儒有忠信
  translation: '28'
- first: 042-4a.2
  last: 042-5a.1
  opening: 儒有一畝
  translation: '31'
- first: 042-5a.2
  last: 042-6a.1
  opening: 儒有今人
  translation: '34'
- first: 042-6a.2
  last: 042-7a.1
  opening: 儒有博學
  translation: '37'
- first: 042-7a.2
  last: 042-8a.1
  opening: 儒有內稱
  translation: '40'
- first: 042-8a.2
  last: 042-9a.1
  opening: 儒有聞善
  translation: '43'
- first: 042-9a.2
  last: 042-10a.1
  opening: 儒有澡身
  translation: '46'
- first: 042-10a.2
  last: 042-11a.1
  opening: 儒有上不
  translation: '49'
- first: 042-11a.2
  last: 042-12a.1
  opening: 儒有合志
  translation: '52'
- first: 042-12a.2
  last: 042-13a.1
  opening: 溫良者仁
  translation: '55'
- first: 042-13a.2
  last: 042-13a.9
  opening: 儒有不隕
  translation: '58'
- first: 042-13a.10
  last: 042-13a.16
  opening: 孔子至舍
  translation: '61'
