section: liji-discourses
title: {zh: 哀公問}
translationSource: corpus/liji/liji027.txt
corrections:
- {segment: 028-2a.95, old: 焉, new: '', reason: Intrusion; absent from siku-liji.}
- {segment: 028-2a.102, old: 。, new: '', reason: Punctuation.}
- {segment: 028-2a.103, old: 敬也者, new: 也, reason: Intrusion; absent from siku-liji.}
- {segment: 028-4a.3, old: 其, new: '', reason: Intrusion; absent from siku-liji.}
- {segment: 028-6a.5, old: 也, new: '', reason: Intrusion; absent from siku-liji.}
- {segment: 028-7a.3, old: 。, new: '', reason: Punctuation.}
- {segment: 028-7a.3, old: ，, new: '', reason: Punctuation.}
- {segment: 028-7a.4, old: 幸, new: '', reason: Intrusion; absent from siku-liji.}
- {segment: 028-7a.4, old: 煩, new: 煩，, reason: Punctuation.}
retained:
- {segment: 028-2a.122, text: 如此, reason: Edition difference; the text is complete as it stands.}
paragraphs:
- first: 028-1a.3
  last: 028-1a.40
  opening: 哀公問於
  translation: '4'
- first: 028-1a.41
  last: 028-2a.1
  opening: 公曰今之
  translation: '7'
- first: 028-2a.2
  last: 028-2a.10
  opening: 孔子侍坐
  translation: '10'
- first: 028-2a.11
  last: 028-2a.20
  opening: 公曰敢問
  translation: '13'
- first: 028-2a.21
  last: 028-2a.28
  opening: 公曰敢問
  translation: '16'
- first: 028-2a.29
  last: 028-2a.55
  opening: 公曰寡人
  translation: '19'
- first: 028-2a.56
  last: 028-2a.65
  opening: 公曰寡人
  translation: '22'
- first: 028-2a.66
  last: 028-2a.78
  opening: 公曰寡人
  translation: '25'
- first: 028-2a.79
  last: 028-2a.90
  opening: 孔子遂言
  translation: '28'
- first: 028-2a.91
  last: 028-3a.1
  opening: 孔子遂言
  translation: '31'
- first: 028-3a.2
  last: 028-4a.1
  opening: 公曰敢問
  translation: '34'
- first: 028-4a.2
  last: 028-4a.10
  opening: 公曰敢問
  translation: '37'
- first: 028-4a.11
  last: 028-5a.1
  opening: 孔子遂言
  translation: '40'
- first: 028-5a.2
  last: 028-6a.1
  opening: 公曰敢問
  translation: '43'
- first: 028-6a.2
  last: 028-7a.1
  opening: 公曰敢問
  translation: '46'
- first: 028-7a.2
  last: 028-7a.11
  opening: 公曰寡人
  translation: '49'
- first: 028-7a.12
  last: 028-7a.17
  opening: 公曰寡人
  translation: '52'
