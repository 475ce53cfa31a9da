section: liji-household
title: {zh: 大傳}
translationSource: corpus/liji/liji016.txt
paragraphs:
- first: 016-1a.3
  last: 016-1a.11
  opening: 禮不王不
  translation: '4'
- first: 016-1a.12
  last: 016-2a.1
  opening: 牧之野武
  translation: '7'
- first: 016-2a.2
  last: 016-2a.10
  opening: 上治祖禰
  translation: '10'
- first: 016-2a.11
  last: 016-2a.26
  opening: 聖人南面
  translation: '13'
- first: 016-2a.27
  last: 016-3a.1
  opening: 立權度量
  translation: '16'
- first: 016-3a.2
  last: 016-4a.1
  opening: 同姓從宗
  translation: '19'
- first: 016-4a.2
  last: 016-5a.1
  opening: 四世而緦
  translation: '22'
- first: 016-5a.2
  last: 016-5a.8
  opening: 服術有六
  translation: '25'
- first: 016-6a.2
  last: 016-7a.1
  opening: 從服有六
  translation: '28'
- first: 016-7a.2
  last: 016-8a.1
  opening: 自仁率親
  translation: '31'
- first: 016-8a.2
  last: 016-9a.1
  opening: 君有合族
  translation: '34'
- first: 016-9a.2
  last: 016-9a.5
  opening: 庶子不祭
  translation: '37'
- first: 016-9a.6
  last: 016-9a.8
  opening: 別子為祖
  translation: '40'
- first: 016-9a.9
  last: 016-10a.1
  opening: 有百世不
  translation: '43'
- first: 016-10a.2
  last: 016-11a.1
  opening: 有小宗而
  translation: '46'
- first: 016-11a.2
  last: 016-12a.1
  opening: 絕族無移
  translation: '49'
- first: 016-12a.2
  last: 016-12a.9
  opening: 自仁率親
  translation: '52'
- first: 016-12a.10
  last: 016-12a.25
  opening: 親親故尊
  translation: '55'
