section: liji-meanings
title: {zh: 鄉飲酒義}
translationSource: corpus/liji/liji045.txt
corrections:
- {segment: 046-2a.3, old: 中, new: 戶, reason: 'Received reading, as in siku-liji.'}
retained:
- {segment: 046-9a.1, text: 隆殺之義別矣, reason: Edition difference; the sense is the same with 辨.}
paragraphs:
- first: 046-1a.3
  last: 046-1a.16
  opening: 鄉飲酒之
  translation: '4'
- first: 046-1a.17
  last: 046-2a.1
  opening: 尊讓絜敬
  translation: '7'
- first: 046-2a.2
  last: 046-3a.1
  opening: 鄉人士君
  translation: '10'
- first: 046-3a.2
  last: 046-3a.8
  opening: 賓主象天
  translation: '13'
- first: 046-3a.9
  last: 046-3a.29
  opening: 天地嚴凝
  translation: '16'
- first: 046-3a.30
  last: 046-4a.1
  opening: 仁義接賓
  translation: '19'
- first: 046-4a.2
  last: 046-5a.1
  opening: 祭薦祭酒
  translation: '22'
- first: 046-5a.2
  last: 046-6a.1
  opening: 鄉飲酒之
  translation: '25'
- first: 046-6a.2
  last: 046-7a.1
  opening: 孔子曰吾
  translation: '28'
- first: 046-7a.2
  last: 046-8a.1
  opening: 主人親速
  translation: '31'
- first: 046-8a.2
  last: 046-9a.1
  opening: 三揖至于
  translation: '34'
- first: 046-9a.2
  last: 046-10a.1
  opening: 工入升歌
  translation: '37'
- first: 046-10a.2
  last: 046-11a.1
  opening: 賓酬主人
  translation: '40'
- first: 046-11a.2
  last: 046-12a.1
  opening: 降說屨升
  translation: '43'
- first: 046-12a.2
  last: 046-13a.1
  opening: 貴賤明隆
  translation: '46'
- first: 046-13a.2
  last: 046-14a.1
  opening: 鄉飲酒之
  translation: '49'
- first: 046-14a.2
  last: 046-15a.1
  opening: 亨狗於東
  translation: '52'
- first: 046-15a.2
  last: 046-15a.19
  opening: 賓必南鄉
  translation: '55'
- first: 046-15a.20
  last: 046-15a.27
  opening: 介必東鄉
  translation: '58'
- first: 046-15a.28
  last: 046-15a.34
  opening: 月者三日
  translation: '61'
