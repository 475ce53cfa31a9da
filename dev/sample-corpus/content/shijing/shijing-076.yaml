section: shijing-zheng-feng
title: {zh: 將仲子, en: 'Please, Zhongzi'}
aliases:
- Qiang Zhong Zi
- 人言可畏
translationSource: shijing-english.txt
introduction:
  zh: 女子勸情人不要翻牆來找她，既思念他，又害怕父母責備。《毛詩序》的傳統說法認為它諷刺鄭莊公不能約束弟弟。這裡節選第一章，開頭的「將」是請求的意思。
  en: A girl begs her lover not to climb in, torn between him and her parents. The traditional Mao preface reads it as criticism of Duke Zhuang of Zheng. In this first stanza the opening word means “please”.
anthology: 姑娘隔著牆小聲央求：仲子啊，別翻進我們的里巷，別踩斷我家的杞樹。話一出口，她又怕他誤會，趕緊解釋：我哪裡是捨不得那幾棵樹，我是怕爹娘知道。你當然叫我牽掛，可是爹娘的責罵，也實在叫我害怕呀。
paragraphs:
- first: 076-1
  last: 076-3
  opening: 將仲子兮
  lines:
  - {last: 076-1, translation: 54-56}
  - {last: 076-2, translation: 57-58}
  - {last: 076-3, translation: 59-61}
  vernacular: 請求仲子啊，不要翻進我的里巷，不要折斷我種的杞樹。哪裡敢吝惜那些樹？是怕我的父母。仲子值得思念，父母的話也叫人害怕。
  variants:
  - lemma: 踰
    kind: graphic
    text: 逾
    note:
      zh: 「踰」是「逾」的異體字，意思是越過。
      en: 踰 is another form of 逾, “to climb over”.
