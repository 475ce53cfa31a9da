section: zuo-zhuang
title: {zh: 文姜孫于齊, en: Wen Jiang Withdraws to Qi, pinyin: wén jiāng xùn yú qí}
subtitle: {zh: 莊公元年, en: 'Duke Zhuang, year 1 (693 BCE)'}
aliases: [Wen Jiang Xun Yu Qi]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 父親死於非命，母親牽涉其中，少年莊公的第一年處處尷尬。傳文從經文沒寫的字裡讀出含義：不寫「即位」，不寫夫人的姓。魯國還得替周王主婚，把王姬嫁給仇家齊襄公，只好把館舍蓋在城外。
  en: 'His father murdered and his mother implicated, the young Duke Zhuang begins awkwardly. The commentary finds meaning in what the Annals omits: his accession and his mother’s clan name. Lu must also sponsor a royal princess’s marriage to the very ruler who killed its duke, and lodges her outside the city.'
anthology: 莊公繼位時，母親文姜還躲在齊國，即位的典禮也就免了。史官記到她，只寫「夫人」，連姓都不肯寫，表示母子的情分已斷。偏偏這一年周王要把女兒嫁到齊國，照例由同姓的魯國主婚。王命不能推辭，殺父的仇人又不能請進宗廟，魯國便在城外另蓋一座館舍，把喜事辦了過去。
paragraphs:
  - first: 003-2a.2
    last: 003-9a.3
    opening: 元年春王
    kind: annals
    vernacular: 元年春季，周曆正月。三月，夫人避居到齊國。夏季，單伯送王姬來魯國。秋季，在城外為王姬建造館舍。冬季十月乙亥日，陳侯林去世。周王派榮叔來追賜桓公策命。王姬嫁到齊國。齊軍遷走紀國郱、鄑、郚三邑的居民。
    english: The first year, spring, the king’s first month. In the third month, the consort withdrew to Qi. In summer, the Earl of Shan escorted the royal princess. In autumn, we built a lodge for her outside the city. In winter, in the tenth month, on the day yihai, Lin, Marquis of Chen, died. The king sent Rong Shu to bestow a charge on the late Duke Huan. The royal princess went in marriage to Qi. The Qi army removed the people of Ping, Zi and Wu in Ji.
    readings:
      - {lemma: 孫, pinyin: xùn}
    variants:
      - lemma: 送
        kind: textual
        text: 逆
        witness: gongyang
        note:
          zh: 《公羊》作「逆王姬」，單伯便是魯國派去迎接的大夫；作「送」，他就是周王派來送親的人。
          en: The Gongyang has “fetched,” making Shan Bo a Lu grandee sent to meet her; with “escorted,” he is the king’s man.
  - first: 003-11a.2
    last: 003-14a.1
    opening: 元年春不
    vernacular: 元年春季，經文不說即位，是因為文姜出國在外的緣故。三月，夫人避居到齊國。不稱她姜氏，是斷絕關係，不再認作親人，這是合禮的。秋季，在城外為王姬建造館舍。建在城外，是合禮的。
    english: In the first year, in spring, no accession is mentioned, because Wen Jiang was out of the state. In the third month, the consort withdrew to Qi. She is not called Lady Jiang, for the tie was severed and she was no longer treated as kin. This accorded with ritual. In autumn, we built a lodge for the royal princess outside the city. Placing it outside accorded with ritual.
    readings:
      - {lemma: 孫, pinyin: xùn}
