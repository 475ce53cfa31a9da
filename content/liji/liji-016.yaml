section: liji-household
title: {zh: 喪服小記}
translationSource: corpus/liji/liji015.txt
retained:
- {segment: 015-17a.29, text: 己則否, reason: 'Received order of the text, as in siku-liji; the lead follows a commentator’s rearrangement.'}
- {segment: 015-17a.33, text: 降而在緦小功者, reason: 'Received order of the text, as in siku-liji; the lead follows a commentator’s rearrangement.'}
- {segment: 015-52a.5, text: 妻卒而后夫為大夫, reason: The source agrees with siku-liji.}
paragraphs:
- first: 015-1a.3
  last: 015-1a.9
  opening: 斬衰括髮
  translation: '4'
- first: 015-1a.10
  last: 015-2a.1
  opening: 男子冠而
  translation: '7'
- first: 015-2a.2
  last: 015-3a.1
  opening: 苴杖竹也
  translation: '10'
- first: 015-3a.2
  last: 015-4a.1
  opening: 祖父卒而
  translation: '13'
- first: 015-4a.2
  last: 015-5a.1
  opening: 為父母長
  translation: '16'
- first: 015-5a.2
  last: 015-6a.1
  opening: 男主必使
  translation: '19'
- first: 015-6a.2
  last: 015-7a.1
  opening: 為父後者
  translation: '22'
- first: 015-7a.2
  last: 015-8a.1
  opening: 親親以三
  translation: '25'
- first: 015-8a.2
  last: 015-9a.1
  opening: 王者禘其
  translation: '28'
- first: 015-9a.2
  last: 015-9a.11
  opening: 別子為祖
  translation: '31'
- first: 015-9a.12
  last: 015-11a.1
  opening: 庶子不祭
  translation: '34'
- first: 015-11a.2
  last: 015-12a.1
  opening: 親親尊尊
  translation: '37'
- first: 015-12a.2
  last: 015-13a.1
  opening: 從服者所
  translation: '40'
- first: 015-14a.1
  last: 015-14a.1
  opening: 禮不王不
  translation: '43'
- first: 015-14a.2
  last: 015-15a.1
  opening: 世子不降
  translation: '46'
- first: 015-15a.2
  last: 015-16a.1
  opening: 父為士子
  translation: '49'
- first: 015-16a.2
  last: 015-17a.1
  opening: 婦當喪而
  translation: '52'
- first: 015-17a.2
  last: 015-17a.16
  opening: 再期之喪
  translation: '55'
- first: 015-17a.17
  last: 015-17a.18
  opening: 三年而后
  translation: '58'
- first: 015-17a.19
  last: 015-17a.23
  opening: 大功者主
  translation: '61'
- first: 015-17a.24
  last: 015-17a.26
  opening: 士妾有子
  translation: '64'
- first: 015-17a.27
  last: 015-17a.34
  opening: 生不及祖
  translation: '67'
- first: 015-17a.35
  last: 015-18a.1
  opening: 近臣君服
  translation: '70'
- first: 015-18a.2
  last: 015-19a.1
  opening: 虞杖不入
  translation: '73'
- first: 015-19a.2
  last: 015-20a.1
  opening: 為君母後
  translation: '76'
- first: 015-20a.2
  last: 015-21a.1
  opening: 絰殺五分
  translation: '79'
- first: 015-21a.2
  last: 015-21a.3
  opening: 妾為君之
  translation: '82'
- first: 015-21a.4
  last: 015-21a.7
  opening: 除喪者先
  translation: '85'
- first: 015-21a.8
  last: 015-22a.1
  opening: 無事不辟
  translation: '88'
- first: 015-22a.2
  last: 015-23a.1
  opening: 復與書銘
  translation: '91'
- first: 015-23a.2
  last: 015-24a.1
  opening: 斬衰之葛
  translation: '94'
- first: 015-24a.2
  last: 015-25a.1
  opening: 報葬者報
  translation: '97'
- first: 015-25a.2
  last: 015-26a.1
  opening: 父母之喪
  translation: '100'
- first: 015-26a.2
  last: 015-27a.1
  opening: 大夫降其
  translation: '103'
- first: 015-28a.1
  last: 015-28a.1
  opening: 為慈母之
  translation: '106'
- first: 015-28a.2
  last: 015-29a.1
  opening: 夫為人後
  translation: '109'
- first: 015-30a.1
  last: 015-30a.1
  opening: 士祔於大
  translation: '112'
- first: 015-30a.2
  last: 015-31a.1
  opening: 繼父不同
  translation: '115'
- first: 015-31a.2
  last: 015-32a.1
  opening: 哭朋友者
  translation: '118'
- first: 015-33a.1
  last: 015-33a.1
  opening: 祔葬者不
  translation: '121'
- first: 015-33a.2
  last: 015-34a.1
  opening: 士大夫不
  translation: '124'
- first: 015-34a.2
  last: 015-35a.1
  opening: 為母之君
  translation: '127'
- first: 015-35a.2
  last: 015-36a.1
  opening: 宗子母在
  translation: '130'
- first: 015-36a.2
  last: 015-37a.1
  opening: 為慈母後
  translation: '133'
- first: 015-38a.1
  last: 015-38a.1
  opening: 為父母妻
  translation: '136'
- first: 015-38a.2
  last: 015-39a.1
  opening: 慈母與妾
  translation: '139'
- first: 015-39a.2
  last: 015-41a.1
  opening: 丈夫冠而
  translation: '142'
- first: 015-41a.2
  last: 015-42a.1
  opening: 久而不葬
  translation: '145'
- first: 015-42a.2
  last: 015-42a.2
  opening: 箭笄終喪
  translation: '148'
- first: 015-42a.3
  last: 015-43a.1
  opening: 齊衰三月
  translation: '151'
- first: 015-43a.2
  last: 015-44a.1
  opening: 練筮日筮
  translation: '154'
- first: 015-44a.2
  last: 015-45a.1
  opening: 庶子在父
  translation: '157'
- first: 015-45a.2
  last: 015-46a.1
  opening: 諸侯弔於
  translation: '160'
- first: 015-46a.2
  last: 015-47a.1
  opening: 諸侯弔必
  translation: '163'
- first: 015-47a.2
  last: 015-48a.1
  opening: 養有疾者
  translation: '166'
- first: 015-48a.2
  last: 015-49a.1
  opening: 妾無妾祖
  translation: '169'
- first: 015-49a.2
  last: 015-49a.5
  opening: 婦之喪虞
  translation: '172'
- first: 015-49a.6
  last: 015-49a.8
  opening: 士不攝大
  translation: '175'
- first: 015-49a.9
  last: 015-49a.11
  opening: 主人未除
  translation: '178'
- first: 015-49a.12
  last: 015-50a.1
  opening: 陳器之道
  translation: '181'
- first: 015-50a.2
  last: 015-51a.1
  opening: 奔兄弟之
  translation: '184'
- first: 015-51a.2
  last: 015-51a.2
  opening: 父不為眾
  translation: '187'
- first: 015-51a.3
  last: 015-51a.3
  opening: 與諸侯為
  translation: '190'
- first: 015-51a.4
  last: 015-51a.7
  opening: 下殤小功
  translation: '193'
- first: 015-51a.8
  last: 015-52a.1
  opening: 婦祔於祖
  translation: '196'
- first: 015-52a.2
  last: 015-53a.1
  opening: 其妻為大
  translation: '199'
- first: 015-53a.2
  last: 015-54a.1
  opening: 為父後者
  translation: '202'
- first: 015-54a.2
  last: 015-55a.1
  opening: 婦人不為
  translation: '205'
- first: 015-55a.2
  last: 015-55a.14
  opening: 緦小功虞
  translation: '208'
- first: 015-55a.15
  last: 015-55a.21
  opening: 君弔雖不
  translation: '211'
- first: 015-55a.22
  last: 015-57a.1
  opening: 除殤之喪
  translation: '214'
- first: 015-57a.2
  last: 015-58a.1
  opening: 奔父之喪
  translation: '217'
- first: 015-58a.2
  last: 015-58a.3
  opening: 適婦不為
  translation: '220'
