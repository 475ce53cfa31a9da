section: zuo-zhao
title: {zh: 王子朝告諸侯, en: Prince Zhao’s Manifesto to the States, pinyin: wáng zǐ zhāo gào zhū hóu}
subtitle: {zh: 昭公二十六年, en: 'Duke Zhao, year 26 (516 BCE)'}
aliases: [王子朝奔楚, 奉周之典籍以奔楚, Wang Zi Zhao Gao Zhu Hou]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 王子朝戰敗，帶著周王室的典籍逃往楚國，並向諸侯發出文告。文告從武王一直數到景王，是一篇簡要的周代王室史，厲王被逐、二王並立等事都賴以考見。文章雖好，閔馬父卻只問一句：無禮到這個地步，文辭有什麼用？
  en: Defeated, Prince Zhao flees to Chu with the royal archives and sends the states a manifesto. Its review of crises from King Wu onward is a valuable short history of the dynasty, including the exile of King Li and the rival king after the fall of the west. A Lu critic dismisses its eloquence.
anthology: 王子朝爭位失敗，帶著王室的典籍逃到楚國，派人遍告諸侯：先王分封兄弟，就是為了王室有難時有人相救。厲王被逐，幽王亡國，惠王、襄王出奔，哪一次不是靠諸侯安定下來？如今單、劉兩家廢長立幼，晉國還幫著他們，請各位主持公道。魯國的閔馬父聽了說：文辭是用來行禮的，他自己無禮，寫得再好有什麼用？
corrections:
  - {segment: 010-636a.33, old: －－, new: '', reason: Redundant dash after a punctuation mark.}
  - {segment: 010-636a.9, old: 「, new: '', reason: Unbalanced quotation mark.}
  - {segment: 010-637a.2, old: 「, new: '', reason: Repeated opening mark inside a continuing quotation.}
  - {segment: 010-638a.2, old: 「, new: '', reason: Repeated opening mark inside a continuing quotation.}
retained:
  - {segment: 010-635a.20, text: 使, reason: sbck-zuo also has 使.}
paragraphs:
  - first: 010-635a.2
    last: 010-635a.17
    opening: 冬十月丙
    vernacular: 冬季十月丙申日，敬王在滑地起兵。辛丑日，到達郊邑，隨後駐紮在尸地。十一月辛酉日，晉軍攻下鞏地。召伯盈趕走王子朝，王子朝和召氏的族人、毛伯得、尹氏固、南宮嚚帶著周朝的典籍逃到楚國。陰忌逃到莒邑，據以叛變。召伯到尸地迎接敬王，和劉子、單子結盟。於是在圉澤駐軍，又進駐隄上。癸酉日，敬王進入成周。
    english: In winter, in the tenth month, on the day bingshen, the king raised his army at Hua. On the day xinchou he was at Jiao, and went on to encamp at Shi. In the eleventh month, on the day xinyou, the Jin army took Gong. Ying, Earl of Shao, drove out Prince Zhao, who fled to Chu with members of the Shao lineage, De, Earl of Mao, Gu, lord of Yin, and Nangong Yin, taking the documents and records of Zhou. Yin Ji fled to the town of Ju and revolted. The Earl of Shao met the king at Shi and made a covenant with the Viscounts of Liu and Shan. They then took up a position at Yuze and encamped at Dishang. On the day guiyou the king entered Chengzhou.
    readings:
      - {lemma: 朝, context: 朝王, pinyin: zhāo, reason: {zh: 人名, en: A personal name}}
      - {lemma: 朝, context: 朝及, pinyin: zhāo, reason: {zh: 人名, en: A personal name}}
      - {lemma: 召, context: 召氏, pinyin: shào}
  - first: 010-635a.18
    last: 010-636a.20
    opening: 甲戌盟于
    vernacular: 甲戌日，在襄王廟結盟。晉軍留下成公般戍守王都，就回國了。十二月癸未日，敬王進入莊宮。王子朝派人通告諸侯說：「從前武王戰勝殷商，成王安定四方，康王使百姓休養生息，都分封同母的弟弟，來做周室的屏障，還說：『我不獨自享受文王、武王的功業，而且也是為了後代一旦迷亂敗壞、傾覆而陷入危難時，有人來拯救。』到了夷王，身患惡疾，諸侯無不奔走祭祀境內的山川，為他的身體祈禱。到了厲王，心地乖戾暴虐，萬民不能忍受，就讓他住到彘地。
    english: 'On the day jiaxu they made a covenant in King Xiang’s temple. The Jin army left Chenggong Ban to garrison Zhou and went home. In the twelfth month, on the day guiwei, the king entered the Zhuang Palace. Prince Zhao sent a message to the lords: “Long ago King Wu conquered Yin, King Cheng settled the four quarters, and King Kang gave the people rest. They all enfeoffed their full brothers as a screen for Zhou, saying, ‘We will not enjoy the achievements of Wen and Wu alone. And if our descendants go astray, are overthrown, and sink into trouble, there will be those to rescue them.’ When King Yi was afflicted in his body, every one of the lords hurried to his mountains and rivers to pray for him. King Li’s heart was perverse and cruel. The myriad people could not bear it, and made him live at Zhi.'
    readings:
      - {lemma: 朝, pinyin: zhāo, reason: {zh: 人名, en: A personal name}}
      - {lemma: 蕃, pinyin: fān, reason: {zh: 通「藩」, en: 'For 藩: a protective screen'}}
      - {lemma: 為, pinyin: wèi}
      - {lemma: 難, pinyin: nàn}
    variants:
      - lemma: 以蕃
        kind: textual
        text: 以藩
        witness: jingdian-shiwen
        note:
          zh: 《釋文》所據本作「藩」，是籬笆、屏障的本字，「蕃」是借字。
          en: The Shiwen’s own text has 藩, the proper character for “fence, screen”; 蕃 is a loan.
  - first: 010-636a.21
    last: 010-636a.42
    opening: 諸侯釋位
    vernacular: 「諸侯離開自己的職位，來參與王室的政事。宣王長大有了志向，然後諸侯把職權交還給他。到了幽王，上天不憐憫周朝，天子昏亂不順，因而失去王位。攜王違背天命，諸侯廢了他，另立繼承人，因此遷都到郟鄏，這就是兄弟們能為王室效力。到了惠王，上天不讓周朝安定，使王子穨生出作亂之心，又延及叔帶。惠王、襄王躲避禍難，離開了王都。於是有晉國、鄭國來清除所有不正派的人，使王室安定。這就是兄弟們能遵循先王的命令。
    english: “The lords left their own places to take part in the royal government. When King Xuan showed his purpose, they handed back the offices. In King You’s time Heaven had no pity on Zhou. The king was benighted and wayward, and so lost his throne. The king at Xie usurped the Mandate. The lords deposed him, set up the royal heir, and moved the capital to Jiaru. Thus the brothers were able to exert themselves for the royal house. In King Hui’s time Heaven gave Zhou no peace. It bred treason in Tui’s heart, which spread to Shudai. Kings Hui and Xiang fled from trouble and left the royal capital. Then Jin and Zheng removed all the crooked and restored peace to the royal family. Thus the brothers were able to follow the former kings’ commands.
    readings:
      - {lemma: 間, pinyin: jiàn}
      - {lemma: 奸, pinyin: gān, reason: {zh: 通「干」, en: 'For 干: to violate'}}
      - {lemma: 施, pinyin: yì}
      - {lemma: 難, pinyin: nàn}
  - first: 010-636a.43
    last: 010-637a.20
    opening: 在定王六
    vernacular: 「定王六年，秦國出現妖言，說：『周朝將有一位生下來就長鬍子的天子，也能夠盡他的職責，諸侯順服進貢，兩代都謹守職分。王室將有人覬覦王位，諸侯不替它打算，就要遭受動亂和災禍。』到了靈王，果然生下來就有鬍子。他非常神明聖哲，對諸侯沒有做過壞事。靈王、景王都能善終。如今王室動亂，單旗、劉狄攪亂天下，專做不順的事，說『先王哪有什麼常法，只看我心裡想立誰，有誰敢來討伐』，率領一群不善的人，在王室作亂。他們侵吞沒有滿足，貪求沒有限度，慣於褻瀆鬼神，輕慢拋棄刑法，違背觸犯盟約，蔑視禮儀，假託誣蔑先王。晉國不講道義，扶持他們，幫助他們，想放縱他們沒有止境的欲望。
    english: '“In the sixth year of King Ding an oracle came down among the people of Qin: ‘Zhou will have a mustached king, well able to perform his duties. The lords will submit and bring offerings, and for two reigns will do their service. Then someone in the royal house will intrude on the throne. The lords will take no thought for it, and will suffer disorder and disaster.’ King Ling was born with a mustache. He was most divine and sage and did the lords no wrong. Kings Ling and Jing both completed their reigns. Now the royal house is in disorder. Shan Qi and Liu Di are tearing the world apart, doing nothing but wrong. They say, ‘What fixed rule had the former kings? It is whomever my heart appoints. Who will dare punish me?’ They lead a band of wicked men in making havoc in the royal house. Their encroachments are insatiable and their demands without limit. They habitually profane the spirits, slight and discard the laws, break the common covenants, scorn decorum, and lie about the late king. Jin, acting against the Way, supports and assists them, meaning to give rein to their boundless desires.'
    readings:
      - {lemma: 間, pinyin: jiàn}
      - {lemma: 奸, pinyin: gān, reason: {zh: 通「干」, en: 'For 干: to violate'}}
      - {lemma: 齊, pinyin: zhāi}
    variants:
      - lemma: 妖
        kind: textual
        text: 訞
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「訞」，從言，專指歌謠一類的怪異。
          en: The Shiwen records 訞, written with the “speech” element, for an uncanny saying or song.
  - first: 010-637a.21
    last: 010-640a.1
    opening: 茲不穀震
    vernacular: 「現在我動盪流離，逃竄在荊蠻，還沒有歸宿。如果我的幾位兄弟甥舅能順從上天的法度，不幫助狡猾的人，遵從先王的命令，不招致上天的懲罰，解除我的憂患，為我謀劃，那就是我的願望。謹此盡情陳述我的心裡話和先王的常法，希望諸侯深思。從前先王的命令說：『王后沒有嫡子，就選立年長的。年齡相當就看德行，德行相當就用占卜。』天子不立自己偏愛的，公卿沒有私心，這是自古以來的制度。穆后和太子壽早早去世，單氏、劉氏出於私心，擁立年幼的，違犯了先王的制度。請各位長幼諸侯考慮！」閔馬父聽到王子朝的文告，說：「文辭是用來實行禮的。子朝違背景王的命令，疏遠晉國這個大國，一心只想做天子，無禮到了極點，文辭又有什麼用？」
    english: “Now I am shaken and cast adrift, hiding among the Man of Jing with nowhere to settle. If some of you, my brothers, nephews and uncles, will uphold Heaven’s law and not aid the cunning, follow the former kings’ commands and not invite Heaven’s punishment, and relieve me and plan for me, that is my wish. I venture to lay out my inmost heart and the former kings’ rule, and may you lords consider it deeply. The former kings commanded, ‘When the queen has no son, choose the eldest. Where ages are equal, go by virtue. Where virtue is equal, go by divination.’ The king does not establish a favorite, and the dukes and ministers have no partiality. That is the ancient system. Queen Mu and the heir Shou died early. Shan and Liu, for their private ends, have helped establish a younger son, violating the former kings’ rule. May you all, elder and younger, consider it!” When Min Mafu heard Prince Zhao’s words, he said, “Fine words are for carrying out ritual. Zizhao has violated King Jing’s command and estranged great Jin, intent only on his own ambition. He is utterly without ritual. What use are fine words?”
    readings:
      - {lemma: 適, pinyin: dí}
      - {lemma: 間, pinyin: jiàn}
      - {lemma: 父, pinyin: fǔ}
      - {lemma: 朝, context: 朝之, pinyin: zhāo, reason: {zh: 人名, en: A personal name}}
      - {lemma: 朝, context: 朝干, pinyin: zhāo, reason: {zh: 人名, en: A personal name}}
    variants:
      - lemma: 震盪
        kind: textual
        text: 震蕩
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「震蕩」，兩字通用。
          en: The Shiwen records the interchangeable spelling 震蕩.
