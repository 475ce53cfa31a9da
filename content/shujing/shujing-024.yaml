section: shujing-shang
title: {zh: 高宗肜日, en: The Day of Gaozong’s Second Sacrifice}
aliases: [雊雉, Gao Zong Rong Ri]
introduction:
  zh: 「肜」是正祭次日的再祭。祭祀時有野雞鳴叫，被看作異兆，祖己藉機勸王修德敬民。舊說是高宗武丁祭成湯，近人據甲骨文例，多認為是後王祭武丁。留意祖己不談如何禳災，而把壽命長短歸於人自己的行為。
  en: 'A pheasant calls during a sacrifice, and Zuji uses the omen to admonish the king. Tradition has Gaozong, King Wuding, making the offering; oracle-bone usage suggests that he was receiving it. Notice that Zuji proposes no rite to avert harm: people shorten their own lives, and the king’s business is their welfare.'
anthology: 祭典進行到第二天，忽然有一隻野雞叫了起來，人人都覺得不祥。祖己卻認為，該整頓的是王的心思。他對王說，上天看人，只看做得對不對；有人短命，不是天要害他，是他自己斷送的。王的職責是敬重百姓。歷代祖先都是上天的後嗣，祭祀自有常規，不要只給自己最親的那一位多擺供品。
corrections:
  - {segment: 024-2a.15, old: 天既付命, new: 天既孚命, reason: 'Received reading, as in sbck-shujing and siku-shujing.'}
  - {segment: 024-2a.19, old: 嗚呼！王嗣敬民。, new: 嗚呼！王司敬民。, reason: 'Received reading, as in sbck-shujing and siku-shujing.'}
  - {segment: 024-2a.19, old: 嗚呼！王司敬民。, new: 嗚呼！王司敬民，, reason: Punctuation follows the sentence structure.}
  - {segment: 024-2a.20, old: 罔非天胤, new: 罔非天胤，, reason: Punctuation follows the sentence structure.}
  - {segment: 024-2a.21, old: '典，祀無豐[禮]于昵。」', new: 典，祀無豐于昵。」, reason: 'Editorial insertion, absent from the witnesses.'}
  - {segment: 024-2a.21, old: 典，祀無豐于昵。」, new: 典祀無豐于昵。」, reason: Punctuation follows the sentence structure.}
paragraphs:
  - first: 024-2a.2
    last: 024-2a.12
    opening: 高宗肜日越
    vernacular: 高宗舉行肜祭的那天，有野雞鳴叫。祖己說：「要先端正王的心，再糾正這件事。」於是開導王說：「上天監察下民，以他們是否合於道義為準。上天賜給人的年壽有長有不長；不是上天要使人夭折，是人自己中途斷送了性命。
    english: On the day of Gaozong’s second sacrifice, a pheasant called. Zuji said, “First the king must be corrected; then this matter can be put right.” He instructed the king, saying, “Heaven watches the people below and takes their rightness as its standard. The years it sends down are long or not long. It is not Heaven that makes people die young; people cut off their own lives midway.
  - first: 024-2a.13
    last: 024-2a.21
    opening: 民有不若德
    vernacular: 有的人不遵循德行，不承認罪過，上天已經發出明確的命令來糾正他的德行，他卻說：『能把我怎麼樣？』啊！王的職責是敬重人民，歷代先王沒有不是上天後嗣的，按常規祭祀，不要對親近的父廟特別豐厚。」
    english: Some do not follow virtue and will not admit their guilt. When Heaven has given a sure command to correct their conduct, they say, ‘What can it do to me?’ Ah! The king’s charge is to respect the people. All the ancestors are Heaven’s heirs; in the regular sacrifices, do not be lavish toward those nearest to you.”
    readings:
      - {lemma: 昵, pinyin: nǐ, reason: {zh: 通「禰」, en: 'For 禰: father’s shrine'}}
    variants:
      - lemma: 無
        kind: textual
        text: 亡
        witness: qijing-kaowen
        note:
          zh: 《考文》古本作「亡豐」，「亡」讀作「無」，在這裡是勸阻之詞。
          en: The Kaowen’s old copy has 亡, read as 無 and here meaning “do not.”
      - lemma: 昵
        kind: loan
        text: 禰
        note:
          zh: 馬融把「昵」解作父廟，即「禰」；另一說照字面解作親近。
          en: Ma Rong takes 昵 as 禰, the father’s shrine. Others keep its literal sense, “near.”
