section: shijing-wey-feng
title: {zh: 河廣, en: The River Is Wide}
aliases:
- He Guang
- 一葦杭之
translationSource: shijing-english.txt
introduction:
  zh: 一首思歸的短詩。黃河本來寬闊，詩人偏說一束蘆葦就能渡過，用誇張寫出歸心的急切。《毛詩序》的傳統說法認為作者是回到衛國的宋襄公之母。這裡節選第一章。
  en: A short song of homesickness that shrinks the Yellow River to a reed’s crossing. The traditional Mao preface ascribes it to the mother of Duke Xiang of Song, sent home to Wey. This is the first stanza.
anthology: 一個住在衛國的人，天天想著河對岸的宋國。別人說黃河太寬，他說哪裡寬，一束蘆葦就渡得過去；別人說宋國太遠，他說哪裡遠，踮起腳就望得見。既然這樣近，為什麼還不回去呢？詩裡沒有說，只留下他站在岸邊。
paragraphs:
- first: 061-1
  last: 061-2
  opening: 誰謂河廣
  lines:
  - {last: 061-1, translation: 44-45}
  - {last: 061-2, translation: 46-47}
  vernacular: 誰說黃河寬廣？一束蘆葦就能渡過。誰說宋國遙遠？我踮起腳就能望見。
  readings:
  - {lemma: 跂, pinyin: qǐ, reason: {zh: 踮起腳, en: To stand on tiptoe}}
  variants:
  - lemma: 杭
    kind: loan
    text: 航
    note:
      zh: 「杭」通「航」，意思是渡水。
      en: 杭 stands for 航, “to cross water”.
