section: zuo-zhuang
title: {zh: 王子穨樂及徧舞, en: Prince Tui Has All the Dances Performed}
subtitle: {zh: 莊公二十年, en: 'Duke Zhuang, year 20 (674 BCE)'}
aliases: [哀樂失時, 樂禍, Wang Zi Tui Yue Ji Bian Wu]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 篡位的王子穨宴請黨羽，把歷代的樂舞演了個遍。收留周惠王的鄭厲公聽說後，斷定他「樂禍」必敗，便約虢公一同勤王。留意「樂」字一字兩讀，由音樂轉到快樂；成語「幸災樂禍」的後半就出在這裡。
  en: The usurper Prince Tui feasts his backers with every dance in the royal repertoire. Duke Li of Zheng, who shelters the true king, concludes that a man who delights in disaster is doomed, and enlists Guo. The argument turns on one character that means both “music” and “delight.”
anthology: 王子穨趕走天子，自己坐上王位，冬天大宴五位功臣，把歷代的樂舞從頭到尾演了一遍。鄭厲公聽說，便去找虢公：處決一個犯人，國君尚且要撤去盛饌和音樂；他犯下篡位的大禍，竟還歌舞不倦。大禍臨頭卻忘了發愁，愁事一定會找上門。我們何不送天子回去？虢公說：正合我意。
corrections:
  - {segment: 003-223a.11, old: 也, new: 也。, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 003-223a.12, old: 夫。, new: 夫, reason: Punctuation misdivides or fails to end the sentence.}
paragraphs:
  - first: 003-217a.2
    last: 003-220a.3
    opening: 二十年春
    kind: annals
    vernacular: 二十年春季，周曆二月，夫人姜氏到莒國去。夏季，齊國發生大火災。秋季七月。冬季，齊國人攻打戎人。
    english: In the twentieth year, in spring, in the king’s second month, the consort Lady Jiang went to Ju. In summer, there was a great fire in Qi. Autumn, the seventh month. In winter, the men of Qi attacked the Rong.
    variants:
      - lemma: 戎
        kind: textual
        text: 我
        witness: guliang
        note:
          zh: 《穀梁》作「伐我」，被攻打的就成了魯國；「我」「戎」字形相近，容易混淆。
          en: The Guliang has “attacked us,” making Lu the victim; 我 and 戎 look alike and are easily confused.
  - first: 003-222a.2
    last: 003-224a.1
    opening: 二十年春
    vernacular: 二十年春季，鄭伯調解王室的糾紛，沒有成功。他捉住了燕仲父。夏季，鄭伯便帶著惠王回國。惠王住在櫟邑。秋季，惠王和鄭伯進入鄔邑。接著進入成周，取了那裡的寶器回來。冬季，王子穨宴請五位大夫，奏樂時把歷代的舞蹈都演遍了。鄭伯聽說後，去見虢叔說：「我聽說：悲哀和歡樂不合時宜，災禍一定到來。現在王子穨歌舞不知疲倦，這是以禍為樂。司寇執行死刑，國君尚且為此撤去盛饌和音樂，何況敢以禍為樂呢？侵犯天子的位子，還有什麼禍比這更大？面臨災禍而忘記憂愁，憂愁一定落到他頭上。何不送天子回去呢！」虢公說：「這正是我的心願。」
    english: In the twentieth year, in spring, the Earl of Zheng tried to reconcile the royal house, without success. He seized Zhongfu of Yan. In summer, he took the king home with him, and the king lived at Li. In autumn, the king and the earl entered Wu, went on into Chengzhou, took its precious vessels and returned. In winter, Prince Tui feasted the five grandees, with music for all the dances. Hearing of it, the earl went to see Guo Shu and said, “I have heard that when grief or joy is untimely, calamity is sure to come. Now Prince Tui sings and dances without tiring. He is delighting in disaster. When the minister of justice carries out an execution, the ruler forgoes feasting and music. How then dare one delight in disaster? What disaster is greater than usurping the king’s place? He who forgets sorrow in the face of disaster will be overtaken by sorrow. Why not restore the king?” The Duke of Guo said, “That is my wish.”
    readings:
      - {lemma: 燕, pinyin: yān}
      - {lemma: 父, pinyin: fǔ}
      - {lemma: 樂, context: 倦樂, pinyin: lè}
      - {lemma: 夫, context: 夫司, pinyin: fú}
      - {lemma: 為, pinyin: wèi}
      - {lemma: 樂, context: 敢樂, pinyin: lè}
      - {lemma: 奸, pinyin: gān}
