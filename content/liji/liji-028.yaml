section: liji-discourses
title: {zh: 哀公問, en: The Questions of Duke Ai}
aliases: [人道政為大, 政者正也, Ai Gong Wen]
translationSource: corpus/liji/liji027.txt
introduction:
  zh: 魯哀公向孔子問禮、問政，孔子從「政者，正也」說到愛人與恭敬，竟把國君親自迎娶看作政治的根本。哀公一再懷疑、追問，孔子兩次變色作答，對話很有現場感。本篇又見於《大戴禮記》，題為〈哀公問於孔子〉。
  en: 'Duke Ai of Lu asks about ritual and government, and Confucius leads him from “to govern is to correct” to a surprising foundation: the respect a ruler shows his bride. The duke’s doubts and admissions of slowness keep the exchange lively. It also appears in the Elder Dai’s Rites.'
anthology: 魯哀公問怎樣治國，孔子說：政就是正，國君自己端正，百姓自然跟從；而治國先要愛人，愛人先要恭敬，所以國君娶妻，要穿著禮服親自去迎接。哀公覺得未免太隆重。孔子臉色一變：兩姓結好，延續祖先，怎麼能說太隆重？敬重妻子，敬重兒女，敬重自己，再把這份心推到百姓的妻兒身上，國家就和順了。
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
    vernacular: 魯哀公問孔子說：「大禮是怎樣的？君子談到禮，為什麼那樣推崇？」孔子說：「我孔丘是個小人物，還不夠資格懂得禮。」哀公說：「不！請先生說說吧。」孔子說：「我聽說，人民賴以生存的事物中，禮是最重要的。沒有禮，就無法按規矩事奉天地的神靈；沒有禮，就無法辨別君臣、上下、長幼的地位；沒有禮，就無法區別男女、父子、兄弟的親情，以及姻親之間往來的疏密；君子因此才這樣尊敬它。然後用自己所能做到的去教導百姓，使他們不荒廢行禮的時節。有了成效，然後再講究器物的雕刻、禮服的花紋，使禮傳續下去。百姓順從了，然後告訴他們喪期的月數，備好鼎和俎，擺上豬肉和乾肉，修建宗廟，每年按時恭敬地祭祀，借此排定宗族的次序。自己則安於所居，衣服節儉合度，房屋低矮，車子不雕花紋，器具不加鏤刻，吃飯不用兩樣菜，來和百姓同享利益。從前的君子就是這樣行禮的。」
    readings:
      - {lemma: 數, pinyin: shuò}
      - {lemma: 幾, pinyin: qí, reason: {zh: 通「圻」, en: 'For 圻: raised ornament'}}
    variants:
      - lemma: 雕
        context: 雕鏤
        kind: textual
        text: 彫
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「彫」，是表示雕飾的本字。
          en: The Shiwen records 彫, the original graph for carved decoration.
  - first: 028-1a.41
    last: 028-2a.1
    opening: 公曰今之
    translation: '7'
    vernacular: 哀公說：「如今的君子，為什麼沒有人這樣做呢？」孔子說：「如今的君子，貪愛財貨而不知滿足，行為放縱而不知厭倦，荒廢懶惰，傲慢無禮，一味要搜盡百姓的財力，違背眾人的心意去攻打有道的人；只求滿足自己的欲望，不管手段是否正當。從前治理百姓的人用的是前一種做法，如今治理百姓的人用的是後一種做法。如今的君子，沒有人行禮了。」
    readings:
      - {lemma: 好, pinyin: hào}
      - {lemma: 敖, pinyin: ào, reason: {zh: 通「傲」, en: 'For 傲: arrogant'}}
      - {lemma: 當, pinyin: dàng}
    variants:
      - lemma: 午
        kind: textual
        text: 迕
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記王肅本作「迕」，明白寫出違逆眾人的意思。
          en: The Shiwen says Wang Su had 迕, spelling out the sense of going against the multitude.
  - first: 028-2a.2
    last: 028-2a.10
    opening: 孔子侍坐
    translation: '10'
    vernacular: 孔子陪魯哀公坐著，哀公說：「請問治人之道，什麼最重要？」孔子神色一變，嚴肅地回答說：「您問到這句話，是百姓的福氣啊！我這鄙陋的臣子怎敢不好好回答？治人之道，政治最重要。」
  - first: 028-2a.11
    last: 028-2a.20
    opening: 公曰敢問
    translation: '13'
    vernacular: 哀公說：「請問什麼叫做為政？」孔子回答說：「政，就是正。國君做得端正，百姓就服從政令了。國君所做的，就是百姓所跟從的。國君不做的，百姓從哪裡跟從呢？」
    famousLines:
      - {lemma: 政者正也君為正則百姓從政矣, english: 'To govern is to correct. When the ruler is correct, the people follow his government.'}
  - first: 028-2a.21
    last: 028-2a.28
    opening: 公曰敢問
    translation: '16'
    vernacular: 哀公說：「請問該怎樣為政？」孔子回答說：「夫婦要有分別，父子要相親愛，君臣要相敬重。這三件事端正了，其他各種事情就跟著端正了。」
  - first: 028-2a.29
    last: 028-2a.55
    opening: 公曰寡人
    translation: '19'
    vernacular: 哀公說：「我雖然不成材，卻希望聽聽實行這三句話的方法，可以說給我聽嗎？」孔子回答說：「古人為政，把愛人看得最重要。要做到愛人，禮最重要。要行好禮，敬最重要。敬的極致，以國君的婚禮最重要。國君的婚禮是敬的極致啊！婚禮既然是敬的極致，國君就戴著冕親自去迎娶，表示親愛她。親愛她，也是要她親愛自己。所以君子用恭敬來建立親愛；捨棄恭敬，就是丟掉了親愛。沒有愛就不能親近；沒有敬就不能端正。愛和敬，大概就是政治的根本吧？」
    readings:
      - {lemma: 迎, pinyin: yìng}
      - {lemma: 舍, pinyin: shě}
      - {lemma: 與, context: 本與, pinyin: yú}
    famousLines:
      - {lemma: 古之為政愛人為大, english: 'In the government of the ancients, loving others came first.'}
  - first: 028-2a.56
    last: 028-2a.65
    opening: 公曰寡人
    translation: '22'
    vernacular: 哀公說：「我想插一句話。戴著冕親自去迎娶，不是太隆重了嗎？」孔子神色一變，嚴肅地回答說：「結合兩姓的情誼，來延續先聖的後代，做天地、宗廟、社稷的祭主，您怎麼說太隆重呢？」
    readings:
      - {lemma: 迎, pinyin: yìng}
      - {lemma: 好, pinyin: hào}
  - first: 028-2a.66
    last: 028-2a.78
    opening: 公曰寡人
    translation: '25'
    vernacular: 哀公說：「我真鄙陋！要不是鄙陋，又怎能聽到這番話呢。我還想問，卻找不到合適的話，請您再稍微說下去！」孔子說：「天地不交合，萬物就不能生長。國君的婚禮，關係到千秋萬代的傳承，您怎麼說太隆重呢！」
    readings:
      - {lemma: 少, pinyin: shǎo}
  - first: 028-2a.79
    last: 028-2a.90
    opening: 孔子遂言
    translation: '28'
    vernacular: 孔子接著說：「夫婦在內主持宗廟的祭禮，足以配合天地的神明；對外施行發佈政教的禮，足以建立上下之間的恭敬。臣下辦事有了恥辱，禮足以挽救；國家有了恥辱，禮足以復興。為政要把禮放在前面，禮大概就是政治的根本吧？」
    readings:
      - {lemma: 與, pinyin: yú}
  - first: 028-2a.91
    last: 028-3a.1
    opening: 孔子遂言
    translation: '31'
    vernacular: 孔子接著說：「從前三代聖明的君王為政，必定敬重自己的妻子和兒子，這是有道理的。妻子，是祭祀父母的主婦，敢不敬重嗎？兒子，是父母的後代，敢不敬重嗎？君子沒有什麼不敬重的，而以敬重自身最為重要。自身，是父母生出的枝條，敢不敬重嗎？不能敬重自身，就是傷害父母；傷害父母，就是傷害根本；傷害了根本，枝條也跟著枯死。自身、妻子、兒子這三者，是百姓的象徵。由自身推及百姓的自身，由自己的兒子推及百姓的兒子，由自己的配偶推及百姓的配偶，國君做到這三點，教化就遍及天下了，這是周太王的做法。這樣，國家就和順了。」
    readings:
      - {lemma: 與, context: 與子, pinyin: yú}
      - {lemma: 與, context: 與君, pinyin: yú}
      - {lemma: 與, context: 與不, pinyin: yú}
      - {lemma: 愾, pinyin: xì, reason: {zh: 通「迄」, en: 'For 迄: to reach'}}
  - first: 028-3a.2
    last: 028-4a.1
    opening: 公曰敢問
    translation: '34'
    vernacular: 哀公說：「請問什麼叫做敬重自身？」孔子回答說：「君子說錯了話，百姓也會拿來當作說法；做錯了事，百姓也會拿來當作準則。君子說話不失分寸，舉動不越準則，百姓不用命令就會恭敬，這樣，就是能敬重自身；能敬重自身，就能成全他的父母了。」
  - first: 028-4a.2
    last: 028-4a.10
    opening: 公曰敢問
    translation: '37'
    vernacular: 哀公說：「請問什麼叫做成全父母？」孔子回答說：「『君子』，是一個人成就了的美名。百姓把美名送給他，稱他是『君子的兒子』。這就使他的父母也成了君子，這就是成全了父母的名聲啊！」
  - first: 028-4a.11
    last: 028-5a.1
    opening: 孔子遂言
    translation: '40'
    vernacular: 孔子接著說：「古人為政，把愛人看得最重要。不能愛人，就不能保有自身。不能保有自身，就不能安居在自己的土地上。不能安居，就不能樂於天命。不能樂於天命，就不能成就自身。」
  - first: 028-5a.2
    last: 028-6a.1
    opening: 公曰敢問
    translation: '43'
    vernacular: 哀公說：「請問什麼叫做成就自身？」孔子回答說：「凡事都不越過它應有的分寸。」
  - first: 028-6a.2
    last: 028-7a.1
    opening: 公曰敢問
    translation: '46'
    vernacular: 哀公說：「請問君子為什麼看重天道？」孔子回答說：「看重它的『永不停息』。像太陽月亮從東到西相隨運行而不停息，這是天道；暢通無阻而能長久，這是天道；看不見作為而萬物生成，這是天道；生成以後，功績明明白白，這是天道。」
  - first: 028-7a.2
    last: 028-7a.11
    opening: 公曰寡人
    translation: '49'
    vernacular: 哀公說：「我愚笨糊塗，頭緒又亂，您心裡是知道的。」孔子不安地離開坐席，回答說：「仁人凡事不越過分寸，孝子凡事不越過分寸。所以仁人事奉父母就像事奉上天，事奉上天就像事奉父母，因此孝子能成就自身。」
  - first: 028-7a.12
    last: 028-7a.17
    opening: 公曰寡人
    translation: '52'
    vernacular: 哀公說：「我已經聽到這番話了，只怕以後還會犯過錯，那怎麼辦！」孔子回答說：「您能說到這句話，就是臣下的福氣了。」
