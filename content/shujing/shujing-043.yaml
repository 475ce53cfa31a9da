section: shujing-zhou
title: {zh: 無逸, en: Against Idleness}
aliases: [稼穡之艱難, 不遑暇食, Wu Yi]
author: {zh: 周公, en: The Duke of Zhou}
introduction:
  zh: 周公怕成王貪圖安逸，舉出殷代三位賢王和周文王作榜樣，勸他先懂得耕種的艱難。全篇七次以「周公曰：嗚呼」發端，層次分明，是周誥中較易讀的一篇。留意結尾談怎樣對待民間的怨罵：先反省自己，而不是追究別人。
  en: 'The Duke of Zhou urges King Cheng to learn how hard farming is, citing three kings of Yin and King Wen. Seven speeches, each opening with a sigh, make this one of the clearest early Zhou chapters. Notice the closing advice on hearing that people curse you: examine yourself before you look for someone to punish.'
anthology: 周公對成王說，有的農家父母辛苦一輩子，兒子卻不知道糧食從哪裡來，還笑話老人沒見識。君王也是這樣。殷代那幾位在民間吃過苦的王，都在位幾十年；後來生下來就享福的，只有十年八年，甚至三四年。你的祖父文王忙到太陽偏西還顧不上吃飯。所以千萬別對自己說：就今天玩個痛快吧。
corrections:
  - {segment: 043-2a.11, old: 乃逸。乃諺。, new: 乃逸乃諺，, reason: Punctuation follows the sentence structure.}
  - {segment: 043-2a.12, old: 既誕，, new: 既誕。, reason: Punctuation follows the sentence structure.}
  - {segment: 043-2a.18, old: 嚴恭寅畏, new: 嚴恭寅畏，, reason: Punctuation follows the sentence structure.}
  - {segment: 043-2a.48, old: 立王，生則逸！, new: 立王，生則逸。, reason: Punctuation follows the sentence structure.}
  - {segment: 043-2a.49, old: 生則逸！, new: 生則逸，, reason: Punctuation follows the sentence structure.}
  - {segment: 043-2a.72, old: 以庶邦惟正之共。文王受命惟中身，, new: 以庶邦惟正之供。文王受命惟中身，, reason: 'Received reading, as in sbck-shujing and siku-shujing.'}
  - {segment: 043-2a.97, old: 民否，則厥心違怨；, new: 民否則厥心違怨，, reason: Punctuation follows the sentence structure.}
paragraphs:
  - first: 043-2a.2
    last: 043-2a.14
    opening: 周公曰嗚呼
    vernacular: 周公說：「啊！君子在位，不可貪圖安逸。先了解耕種收穫的艱難，然後再享安逸，就會知道小民賴以生活的是什麼。看那些小民，父母辛勤地耕種收穫，兒子卻不知道耕種收穫的艱難，於是貪圖安逸，粗暴不恭，終至放肆。不然就輕侮他的父母，說：『上了年紀的人什麼也不懂。』」
    english: The Duke of Zhou said, “Ah! The gentleman in his place is never idle. If he first knows the hardship of sowing and reaping and only then takes his ease, he will know what the common people depend on. Look at the common people. The parents toil at sowing and reaping, but their sons know nothing of that hardship. They grow idle and rude and end up unruly. Or else they insult their parents, saying, ‘Those old people have heard nothing and know nothing.’”
    readings:
      - {lemma: 相, pinyin: xiàng}
    variants:
      - lemma: 乃
        context: 乃不
        kind: textual
        text: 亦
        witness: qijing-kaowen
        note:
          zh: 《考文》所據宋本作「厥子亦不知」；今本的「乃」有「竟然」的語氣，責備更重。
          en: The Song edition in the Kaowen has 亦, “also.” The received 乃, “and yet,” carries more reproach.
    famousLines:
      - {lemma: 君子所其無逸, english: The gentleman in his place is never idle.}
      - {lemma: 先知稼穡之艱難, english: First know the hardship of sowing and reaping.}
  - first: 043-2a.15
    last: 043-2a.37
    opening: 周公曰嗚呼
    vernacular: 周公說：「啊！我聽說：從前殷王中宗，莊重恭謹，心存敬畏，用天命來約束自己，治理人民敬慎戒懼，不敢荒廢偷安。所以中宗在位七十五年。到了高宗，他曾長期在外辛勞，同小民一起生活；等到即位，又居喪守廬，三年不說話。正因為他不輕易說話，一說話大家就和悅。他不敢荒廢偷安，使殷國美好安定。從小民到大臣，沒有人怨恨他。所以高宗在位五十九年。
    english: The Duke of Zhou said, “Ah! I have heard that of old the Yin king Zhongzong was grave, respectful and full of awe. He measured himself by the Mandate of Heaven, governed the people with reverent fear, and dared not be negligent or at ease. So Zhongzong enjoyed the state for seventy-five years. Gaozong had long toiled away from court among the common people. When he came to the throne, he kept to the mourning hut and did not speak for three years. Because he did not speak, his words, when they came, brought harmony. He dared not be negligent or at ease, and he made Yin fair and tranquil. Among small and great there was never any resentment. So Gaozong enjoyed the state for fifty-nine years.
    readings:
      - {lemma: 度, pinyin: duó}
      - {lemma: 陰, pinyin: ān, reason: {zh: 通「闇」, en: 'For 闇: mourning hut'}}
    variants:
      - lemma: 嚴
        kind: textual
        text: 儼
        witness: jingdian-shiwen
        note:
          zh: 馬融本作「儼」，指儀態莊重，而不是嚴厲。
          en: Ma Rong has 儼, a dignified bearing rather than strictness.
  - first: 043-2a.38
    last: 043-2a.58
    opening: 其在祖甲不
    vernacular: 到了祖甲，他認為自己做王不合道義，長期做平民。等到即位，就知道小民賴以生活的是什麼，能夠保護並施惠於民眾，不敢欺侮鰥夫寡婦。所以祖甲在位三十三年。從此以後即位的王，生下來就安逸。生下來就安逸，不知道耕種收穫的艱難，沒聽說過小民的勞苦，只知追求過度的享樂。從此以後，也就沒有誰能長壽，在位有的十年，有的七八年，有的五六年，有的三四年。」
    english: Zujia thought it wrong that he should be king, and long lived as a commoner. When he came to the throne, he knew what the common people depend on. He could protect and be kind to them, and dared not mistreat widowers and widows. So Zujia enjoyed the state for thirty-three years. The kings who came after were born to ease. Born to ease, they did not know the hardship of sowing and reaping or hear of the common people’s toil, but only pursued pleasure. From then on none of them could live long. Some reigned ten years, some seven or eight, some five or six, some three or four.”
    readings:
      - {lemma: 樂, pinyin: lè}
  - first: 043-2a.59
    last: 043-2a.73
    opening: 周公曰嗚呼
    vernacular: 周公說：「啊！也只有我們周的太王、王季，能夠自己謙抑敬畏。文王穿著粗劣的衣服，從事安民和耕田的事。他善良柔和，美好恭敬，關懷保護小民，加惠於鰥夫寡婦。從早晨到中午，到太陽偏西，都沒有空閒吃飯，為的是使萬民都和睦。文王不敢沉迷於遊玩打獵，對各國只收取正常的貢賦。文王在中年承受天命，在位五十年。」
    english: The Duke of Zhou said, “Ah! There were also our King Tai and Wang Ji of Zhou, who could restrain themselves and stand in awe. King Wen dressed meanly and took up the work of settling the people and the work of the fields. Gentle and mild, good and respectful, he cherished and protected the common people and was kind to widowers and widows. From morning until the sun passed noon and declined he had no leisure to eat, so as to bring harmony to all the people. King Wen dared not amuse himself with excursions and hunts, and took from the states only the proper contributions. He received the mandate in middle life and enjoyed the state for fifty years.”
    readings:
      - {lemma: 朝, pinyin: zhāo}
    variants:
      - lemma: 卑
        kind: textual
        text: 俾
        witness: jingdian-shiwen
        note:
          zh: 馬融本作「俾」，解作「使」，這一句就與文王穿粗劣的衣服無關了。
          en: Ma Rong has 俾, “cause,” which removes the picture of King Wen in mean clothing.
  - first: 043-2a.74
    last: 043-2a.86
    opening: 周公曰嗚呼
    vernacular: 周公說：「啊！從今以後繼位的王，不要沉溺於觀賞、安逸、遊玩、打獵，對萬民只收取正常的貢賦。不要自我寬解說：『今天就盡情享樂一下。』這不是可以教導人民的，也不是上天所贊同的，這樣的人就有過錯了。不要像殷王受那樣迷惑昏亂，把酗酒當作德行啊。」
    english: The Duke of Zhou said, “Ah! From now on, let succeeding kings not go to excess in spectacles, in ease, in excursions or in hunts, and let them take from the people only the proper contributions. Do not allow yourself to say, ‘Just for today I will indulge in pleasure.’ That is no lesson for the people and is not what Heaven approves; such a man is greatly at fault. Do not be like Shou, king of Yin, deluded and disorderly, who made a virtue of drunkenness.”
    readings:
      - {lemma: 樂, pinyin: lè}
  - first: 043-2a.87
    last: 043-2a.98
    opening: 周公曰嗚呼
    vernacular: 周公說：「啊！我聽說：『古時的人還互相勸告，互相愛護，互相教誨；人民沒有互相欺騙迷惑的。』如果不聽這些話，人們就會照著學；就會變亂先王的正法，以至於大大小小的法令。人民於是心裡違逆怨恨，於是口中發出詛咒。」
    english: The Duke of Zhou said, “Ah! I have heard it said, ‘The ancients still advised one another, cared for one another and taught one another, and none of the people deceived one another with lies.’ If you do not listen to this, others will take it as their lesson, and will change and confuse the correct laws of the former kings, small and great. The people will then rebel and resent you in their hearts, and curse you with their mouths.”
    readings:
      - {lemma: 祝, pinyin: zhòu, reason: {zh: 通「咒」, en: 'For 咒: curse'}}
    variants:
      - lemma: 譸
        kind: textual
        text: 輈
        witness: jingdian-shiwen
        note:
          zh: 馬融本作「輈張」。這是個記音的詞，又寫作「侜張」，都是欺誑的意思。
          en: Ma Rong has 輈. The two-syllable word for “deceive” was written by sound and has several spellings.
  - first: 043-2a.99
    last: 043-2a.122
    opening: 周公曰嗚呼
    vernacular: 周公說：「啊！從殷王中宗，到高宗，到祖甲，到我們周的文王，這四個人都實踐了明智之道。有人告訴他們說：『小民怨你，罵你！』他們就更加敬修自己的德行。有了過錯，就說：『我的過錯，確實是這樣。』不只是不敢懷怒而已。如果不聽這些話，就會有人來欺騙迷惑你，說：『小民怨你，罵你！』你就信以為真。這樣一來，就不會長遠地考慮為君之道，不能放寬自己的心胸，胡亂懲罰無罪的人，殺害無辜的人，怨恨就會匯合起來，都集中到你的身上。」周公說：「啊！繼位的王要以此為鑒！」
    english: 'The Duke of Zhou said, “Ah! Zhongzong, Gaozong and Zujia of Yin, and our King Wen of Zhou: these four men followed wisdom. If someone told them, ‘The common people resent you and revile you,’ they attended all the more to their own virtue. Of a fault they said, ‘It is my fault; it is truly so.’ It was not merely that they dared not harbor anger. If you do not listen to this, someone may deceive you with lies, saying, ‘The common people resent you and revile you,’ and you will believe him. Then you will not keep in mind what a sovereign should be, or keep your heart generous. You will recklessly punish the guiltless and kill the innocent, and resentments will join together and gather on your person.” The Duke of Zhou said, “Ah! Let the new king take warning from this!”'
    readings:
      - {lemma: 監, pinyin: jiàn}
