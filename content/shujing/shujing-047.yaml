section: shujing-zhou
title: {zh: 立政, en: Establishing Government}
aliases: [克詰戎兵, Li Zheng]
author: {zh: 周公, en: The Duke of Zhou}
introduction:
  zh: 成王親政之初，周公專就用人一事告誡他。「政」通「正」，指長官。篇中比較夏、商、周三代任人的得失，強調管政事、管人民、管法律的三類長官必須選對。留意他一再叮囑：案件交給主管官員，君王不要親自干預。
  en: 'As King Cheng begins to rule, the Duke of Zhou advises him on appointments. Xia, Shang and Zhou rose or fell by their choice of three kinds of officer: for affairs, for the people and for the law. Notice the repeated warning that the king should leave lawsuits to those responsible for them.'
anthology: 周公對成王說：孩子，你如今是王了。做王最要緊的是把人選對，夏桀和商紂用了殘暴的人，結果都亡了國。你的祖父文王看人看到心裡，選定以後就放手，連訴訟案件也不過問，全交給主管的官員。你也要這樣，別在他們中間插一句話。不要用那些伶牙俐齒的小人，只用善良而靠得住的人。
corrections:
  - {segment: 047-2a.28, old: 是惟暴德、, new: 是惟暴德，, reason: Punctuation follows the sentence structure.}
  - {segment: 047-2a.49, old: 式商受命, new: 式商受命，, reason: Punctuation follows the sentence structure.}
  - {segment: 047-2a.64, old: 夷、微、盧、烝。三亳、阪尹。, new: 夷、微、盧烝，三亳、阪尹。, reason: Punctuation follows the sentence structure.}
  - {segment: 047-2a.71, old: 惟有司之牧夫，, new: 惟有司之牧夫, reason: Punctuation follows the sentence structure.}
  - {segment: 047-2a.79, old: 繼自今我其立政、立事。, new: 繼自今我其立政、立事、, reason: Punctuation follows the sentence structure.}
  - {segment: 047-2a.97, old: 立政、立事：牧夫、準人，, new: 立政、立事、牧夫、準人，, reason: Punctuation follows the sentence structure.}
paragraphs:
  - first: 047-2a.2
    last: 047-2a.12
    opening: 周公若曰拜
    vernacular: 周公這樣說：「我跪拜叩頭，稟告繼位的天子：您已經是王了。」於是全面地告誡王，說：「王的左右有治民的常伯、理事的常任、執法的準人、掌衣服的綴衣和護衛的虎賁。」周公說：「啊！這些官職多好啊，可是懂得為用人而憂慮的人太少了！
    english: 'The Duke of Zhou spoke thus: “I bow with my head to my hands and to the ground and declare to the Son of Heaven’s heir that he is now king.” He then cautioned the king in full, saying, “At the king’s side are the regular governors, the regular administrators, the officers of law, the keepers of robes and the guards.” The Duke of Zhou said, “Ah! These are fine offices, but few know how to take care over them!'
  - first: 047-2a.13
    last: 047-2a.29
    opening: 古之人迪惟
    vernacular: 古人之中有夏的君主，他們的王室十分強盛，還招求傑出的人來尊奉上帝，確實懂得誠信地實行九德。這些人才敢告訴教導他們的君主說：『我們跪拜叩頭，您是君主了。』又說：『選好您管政事的人，選好您管人民的人，選好您管法律的人，這才算是君主。如果只憑外貌就認為他順從德行，這樣來任用人，這三種職位上就沒有賢人了。』桀的為人，不採用從前任人的辦法，只任用暴虐的人，因此斷絕了後代。
    english: 'Among the ancients were the rulers of Xia. When their house was very strong, they called outstanding men to honor the Lord on High, men who truly knew and faithfully practiced the nine virtues. These dared to instruct their ruler, saying, ‘We bow to the ground: you are the ruler.’ They said, ‘Place well your officers of affairs, place well your shepherds of the people, place well your officers of law; that is to be a ruler. If you judge by faces, suppose men virtuous, and place them accordingly, there will be no just men in these three positions.’ Jie’s way was not to make appointments as in the past. He used only the violent, and had no successor.'
    variants:
      - lemma: 義
        kind: textual
        text: 誼
        witness: qijing-kaowen
        note:
          zh: 《考文》古本作「誼民」，「誼」是道義之「義」的古字。
          en: The Kaowen’s old copy has 誼, the old spelling of “just” or “right.”
      - lemma: 弗
        kind: textual
        text: 不
        witness: qijing-kaowen
        note:
          zh: 《考文》古本作「不作」，否定詞不同，仍是說桀不依舊法任人。
          en: The Kaowen’s old copy uses the negative 不; Jie still fails to follow the old way of appointing men.
  - first: 047-2a.30
    last: 047-2a.50
    opening: 亦越成湯陟
    vernacular: 到了成湯登上王位，很好地執行上帝的光明命令。他任用的三類長官，都能勝任職位；所說的三類傑出人才，都確實傑出。他嚴格地以此為法則，所以能用好這三類長官和三類人才。他們在商都，使都城和諧；他們在四方，使四方以他們為榜樣，見到成湯的德行。啊！到了受，他性情強橫，只進用好用刑罰、德行暴虐的人，同他一起治國；只進用眾多親近而放縱失德的人，同他一起理政。上帝重重地懲罰他，於是讓我們擁有華夏，代替商承受天命，統治萬民。
    english: Then Tang the Victorious rose and fully carried out the bright mandate of the Lord on High. Those he placed in the three positions were fit for them, and those he called outstanding in the three fields were truly so. He strictly made this his rule and could use both the officers and the outstanding men. In the city of Shang they brought harmony to the city; in the four quarters they were a model in which his virtue was seen. Ah! Shou was violent by nature. He shared his state only with men of punishments and cruelty, and his government only with a crowd of dissolute intimates. The Lord punished him heavily and caused us to possess the central lands, receive the mandate in place of Shang, and govern all the people.
    readings:
      - {lemma: 釐, pinyin: lí}
      - {lemma: 見, pinyin: xiàn}
  - first: 047-2a.51
    last: 047-2a.64
    opening: 亦越文王武
    vernacular: 到了文王、武王，能夠了解三類長官的心，清楚地看到三類人才的心；用他們來恭敬地事奉上帝，為人民設立官長。所設的長官是：理事的任人、執法的準夫、治民的牧，掌管三方面的事務。還有護衛的虎賁、掌衣服的綴衣、養馬的趣馬、小官之長，左右的侍從僕役，以及各個部門和府庫的官員。還有大小都邑的長官、有技藝的官、外臣和各部門的官員，太史、各官之長，以及各守常職的賢士。還有司徒、司馬、司空，他們的副職和眾士。還有夷、微、盧各族的君長，以及三亳和險要之地的長官。
    english: 'Then Kings Wen and Wu could know the hearts of those in the three positions and clearly see the hearts of the outstanding in the three fields. With them they reverently served the Lord on High and set up chiefs for the people. These were the heads of government: the administrators, the officers of law and the shepherds, for the three kinds of work. There were the guards, the keepers of robes, the grooms and the minor chiefs; the personal attendants, and the many bureaus and storehouses. There were the chiefs of great and small towns, the skilled men, the outer officials and their bureaus; the grand scribe, the heads of offices, and all the good officers with regular duties. There were the minister of the people, the marshal and the minister of works, with their deputies and staffs. There were the chiefs of the Yi, Wei and Lu, and the governors of the three Bo and of the passes.'
    readings:
      - {lemma: 趣, pinyin: cǒu}
  - first: 047-2a.65
    last: 047-2a.77
    opening: 文王惟克厥
    vernacular: 文王正因為能夠體察他們的心，才能設立這些常任的理事、治民之官，任用才能傑出而有德的人。文王不兼管各種號令。各種訴訟、各種禁戒，都只由主管的官員去裁定誰是遵從、誰是違犯。各種訴訟、各種禁戒，文王都不敢過問。到了武王，遵循文王安定天下的功業，不敢廢棄他合於道義的德行；遵循他的謀略，依從他寬容的德行，因而君臣一同承受了這偉大的基業。
    english: Because King Wen could weigh their hearts, he could set up these regular officers of affairs and shepherds of the people, using men both able and virtuous. King Wen did not take on himself the various orders. In lawsuits and prohibitions, it was the responsible officers who determined obedience and disobedience. Of lawsuits and prohibitions King Wen did not presume to take notice. Then King Wu followed his work of pacification and dared not discard his just virtue. He followed his plans and kept to his generous virtue, and so they together received this great foundation.
  - first: 047-2a.78
    last: 047-2a.94
    opening: 嗚呼孺子王
    vernacular: 啊！年輕人，您已經是王了！從今以後，我們設立長官，設立理事、執法、治民的官員，要能清楚地知道他們的長處，然後才讓他們治理；讓他們幫助我們所受的人民，處理好我們的各種訴訟和禁戒。這時就不要去干預，哪怕是一句話、一個字。我們要始終任用德行完備的賢才，來治理我們所受的人民。啊！我姬旦已經把從別人那裡聽到的好話，全都告訴您這年輕的王了！從今以後，文王的子孫，不要在各種訴訟和禁戒上誤事，只讓主管的長官去治理。
    english: Ah! Young man, you are king! From now on, when we set up heads of government, officers of affairs, officers of law and shepherds, let us know clearly what they are fit for and only then have them govern, helping the people we have received and settling our lawsuits and prohibitions. Then let there be no interference, not so much as a word or a remark. Let us to the end use men of complete virtue to govern the people we have received. Ah! I, Dan, have told you, young king, all the good words that I have received from others! From now on, let the sons and grandsons of Wen make no errors in lawsuits and prohibitions, but leave them to the proper officers.
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 間, pinyin: jiàn}
  - first: 047-2a.95
    last: 047-2a.108
    opening: 自古商人亦
    vernacular: 從古時的商人，到我們周的文王，設立長官，設立理事、治民、執法的官員，都能考察他們，能使他們施展才能，這才讓他們治理。一個國家不可在設立長官時任用奸佞的人，他們不順從德行，這樣君主在世就不能顯耀。從今以後設立長官，不要用奸佞的人，只用善良的人，讓他們努力輔助我們的國家。
    english: From the men of Shang of old to our King Wen of Zhou, in setting up heads of government, officers of affairs, shepherds and officers of law, they could weigh them and draw out their abilities, and only then had them govern. No state should set up glib men in government. They do not follow virtue, and their ruler will have no distinction in his time. From now on, in establishing government, do not use glib men, but only good officers who will exert themselves to help our state.
    readings:
      - {lemma: 相, pinyin: xiàng}
  - first: 047-2a.109
    last: 047-2a.128
    opening: 今文子文孫
    vernacular: 現在文王的子孫，年輕人，您已經是王了。不要在各種訴訟上誤事，只交給主管的官員。要能整治您的軍隊，踏著禹的足跡。遍行天下，直到海外，沒有不歸服的。以此顯現文王的光輝，發揚武王的偉業。啊！從今以後，後來的王設立長官，一定要能任用有常德的人。」周公這樣說：「太史！司寇蘇公！要謹慎地對待你們所辦的案件，使我們的王國長久。要像這樣慎重，依照條例施用適中的刑罰。」
    english: 'Now, son and grandson of Wen, young man, you are king. Make no errors in lawsuits, but leave them to the responsible officers. Keep your armies in good order, so as to tread in the tracks of Yu and go throughout the world, even beyond the seas, with none failing to submit. So you will display the bright glory of King Wen and extend the great achievements of King Wu. Ah! From now on, may later kings, in establishing government, be able to use men of constancy.” The Duke of Zhou spoke thus: “Grand scribe! Duke of Su, minister of justice! Be reverent in the cases that you handle, so as to prolong our kingdom. Be careful in this way, and apply balanced penalties according to the precedents.”'
    readings:
      - {lemma: 長, pinyin: cháng}
