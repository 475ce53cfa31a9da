section: zuo-min
title: {zh: 衛懿公好鶴, en: Duke Yi of Wey Loves Cranes, pinyin: wèi yì gōng hào hè}
subtitle: {zh: 閔公二年, en: 'Duke Min, year 2 (660 BCE)'}
aliases: [鶴有乘軒, 狄滅衛, 慶父之死, 鄭棄其師, Wei Yi Gong Hao He]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 衛懿公讓鶴乘坐大夫的車，狄人來攻時，將士都說「叫鶴去打」，衛國就此覆亡，渡河的遺民只剩七百三十人。齊桓公送去的救濟清單細到雞狗和門板，可見殘破之甚。篇中還交代慶父的下場，以及《載馳》《清人》兩詩的來歷。
  en: Duke Yi of Wey gives his cranes the carriages of grandees, and when the Di attack his soldiers say, “Send the cranes.” Only 730 survivors cross the river; Qi’s relief list runs down to chickens and door timber. The year also tells of Qingfu’s end and the occasions of two Songs.
anthology: 衛懿公愛鶴，讓鶴享受大夫的待遇，出門還坐車。狄人打來了，他把盔甲發給百姓，大家卻說：派鶴去吧，鶴有官有祿，我們哪會打仗？懿公只得硬著頭皮出戰，又不肯收起自己的大旗，結果全軍覆沒。國都的人連夜出逃，被追殺到黃河邊，渡過河去一數，男女老少只剩下七百三十人。
corrections:
  - {segment: 004-32a.14, old: 》䷍之, new: 》之, reason: 'Hexagram symbol, not part of the text.'}
  - {segment: 004-32a.15, old: ䷀曰, new: ，曰, reason: 'Hexagram symbol, not part of the text.'}
  - {segment: 004-33a.32, old: 我、, new: 我，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 004-19a.2
    last: 004-26a.2
    opening: 二年春王
    kind: annals
    vernacular: 二年春季，周曆正月，齊國人遷走陽國的居民。夏季五月乙酉日，為莊公舉行除喪後的禘祭。秋季八月辛丑日，閔公去世。九月，夫人姜氏避居到邾國。公子慶父逃到莒國。冬季，齊國的高子來結盟。十二月，狄人攻入衛國。鄭國拋棄了自己的軍隊。
    english: In the second year, in spring, in the king’s first month, the men of Qi relocated Yang. In summer, in the fifth month, on the day yiyou, we held the auspicious di sacrifice for Duke Zhuang. In autumn, in the eighth month, on the day xinchou, the duke expired. In the ninth month, the consort Lady Jiang withdrew to Zhu. Prince Qingfu fled to Ju. In winter, Gaozi of Qi came to make a covenant. In the twelfth month, the Di entered Wey. Zheng abandoned its army.
    readings:
      - {lemma: 孫, pinyin: xùn}
  - first: 004-28a.2
    last: 004-30a.1
    opening: 二年春虢
    vernacular: 二年春季，虢公在渭水轉彎處打敗犬戎。舟之僑說：「沒有德行卻得到福祿，這是災殃。災殃就要來了。」於是逃到晉國。夏季，為莊公舉行除喪後的禘祭，舉行得太早了。
    english: In the second year, in spring, the Duke of Guo defeated the Quan Rong at the bend of the Wei River. Zhou Zhiqiao said, “Good fortune without virtue is a calamity. The calamity is coming.” And he fled to Jin. In summer, the auspicious di sacrifice for Duke Zhuang was held too soon.
  - first: 004-30a.2
    last: 004-32a.1
    opening: 初公傅奪
    vernacular: 當初，閔公的師傅奪取卜齮的田地，閔公沒有制止。秋季八月辛丑日，共仲即慶父派卜齮在宮中的武闈刺殺了閔公。成季帶著僖公前往邾國。共仲逃到莒國。成季這才回國，立僖公為君。魯國用財物向莒國索要共仲，莒國人把他送回來。到了密地，共仲派公子魚去求情。沒有獲准，公子魚哭著回去。共仲說：「這是奚斯的哭聲。」於是上吊自殺。閔公是哀姜的妹妹叔姜的兒子，所以齊國人立了他。共仲和哀姜私通，哀姜想立共仲為君。閔公被害，哀姜事先知情，所以避居到邾國。齊國人把她抓來，在夷地殺了她，把屍體帶回去，僖公請求歸還，安葬了她。
    english: Earlier, the duke’s tutor had seized Bu Yi’s fields, and the duke had not stopped him. In autumn, in the eighth month, on the day xinchou, Gongzhong, that is, Qingfu, had Bu Yi murder the duke at the Wu side gate. Chengji took the future Duke Xi to Zhu. When Gongzhong fled to Ju, he came back and established him. He offered Ju bribes for Gongzhong, and Ju sent him back. On reaching Mi, Gongzhong sent Prince Yu to plead for him. The plea was refused, and Yu went back wailing. Gongzhong said, “That is Xisi’s voice,” and hanged himself. Duke Min was the son of Ai Jiang’s younger sister Shu Jiang, which is why Qi had established him. Gongzhong was Ai Jiang’s lover, and she wanted him to rule. She was privy to Duke Min’s death, and so withdrew to Zhu. The men of Qi took her, killed her at Yi and carried her body home. Duke Xi asked for it and buried her.
    readings:
      - {lemma: 孫, pinyin: xùn}
  - first: 004-32a.2
    last: 004-33a.1
    opening: 成季之將
    vernacular: 成季將要出生時，桓公讓卜楚丘的父親占卜，他說：「是個男孩，名字叫友，在國君的身邊；處在周社和亳社之間，做公室的輔佐。季氏滅亡，魯國就不會昌盛。」又占筮，得到《大有》卦變為《乾》卦，他說：「尊貴和父親相同，受人敬重如同在君位上。」等到出生，手上有紋路像個「友」字，就用來給他命名。
    english: When Chengji was about to be born, Duke Huan had the father of Diviner Chuqiu consult the shell. He said, “It is a boy, and his name is You. He will stand at the ruler’s right, between the two altars, as the support of the ducal house. When the Ji family perishes, Lu will not flourish.” He also consulted the stalks and obtained Dayou changing to Qian. He said, “He will come to be like his father, and be revered as if in the ruler’s place.” At birth the child had marks on his hand that read “You,” and so he was given that name.
    readings:
      - {lemma: 間, pinyin: jiàn}
  - first: 004-33a.2
    last: 004-33a.23
    opening: 冬十二月
    vernacular: 冬季十二月，狄人攻打衛國。衛懿公喜愛鶴，有的鶴還乘坐大夫的車。將要作戰，領到鎧甲的國人都說：「派鶴去！鶴才有俸祿官位，我們哪能作戰？」懿公把玉玦交給石祁子，把箭交給甯莊子，讓他們守城，說：「用這個來輔助國家，選擇有利的去做。」又把繡衣交給夫人，說：「聽這兩位的！」渠孔駕戰車，子伯任車右；黃夷作前鋒，孔嬰齊殿後。
    english: In winter, in the twelfth month, the Di attacked Wey. Duke Yi of Wey loved cranes, and some of them rode in grandees’ carriages. As battle approached, the people of the capital who were issued armor all said, “Send the cranes! It is the cranes that have salary and rank. How can we fight?” The duke gave Shi Qizi a jade ring of decision and Ning Zhuangzi an arrow, and put them in charge of the defense, saying, “Use these to aid the state, and do whatever is advantageous.” He gave his consort an embroidered robe, saying, “Obey these two.” Qu Kong drove his chariot, with Zibo as spearman on the right. Huang Yi led the van, and Kong Yingqi brought up the rear.
    readings:
      - {lemma: 好, pinyin: hào}
  - first: 004-33a.24
    last: 004-34a.1
    opening: 及狄人戰
    vernacular: 衛軍和狄人在熒澤交戰，衛軍大敗，狄人於是滅了衛國。衛侯不肯撤去他的旗幟，因此敗得很慘。狄人俘虜了史官華龍滑和禮孔，帶著他們追趕衛國人。兩人說：「我們是太史，掌管衛國的祭祀。我們不先回去，你們得不到國都。」狄人就讓他們先走。兩人到了國都，告訴守城的人說：「抵擋不住了。」夜裡和國都的人一起出逃。狄人進入衛都，接著追趕他們，又在黃河邊打敗了他們。
    english: They fought the Di at Xing Marsh. The Wey army was routed, and Wey was extinguished. The Marquis of Wey would not put away his banner, and so the defeat was severe. The Di captured the scribes Hua Longhua and Li Kong and took them along in pursuit. The two said, “We are the grand scribes and have charge of the sacrifices. Unless we go ahead, you cannot take the capital.” So they were sent ahead. On arriving, they told the defenders, “You cannot hold out.” That night they left with the people of the capital. The Di entered Wey, pursued them, and defeated them again at the Yellow River.
    readings:
      - {lemma: 熒, pinyin: xíng, reason: {zh: 地名, en: A place name}}
      - {lemma: 華, pinyin: huà}
    variants:
      - lemma: 熒
        kind: textual
        text: 滎
        witness: siku-zuo
        note:
          zh: 《四庫》本作「滎澤」，是這個澤名後世通行的寫法。
          en: The Siku edition has 滎, the later standard writing of the marsh’s name.
  - first: 004-34a.2
    last: 004-35a.1
    opening: 初惠公之
    vernacular: 當初，衛惠公即位時年紀還小，齊國人讓昭伯和庶母宣姜同居，昭伯不肯，就強迫他。生下齊子、戴公、文公、宋桓夫人、許穆夫人。文公因為衛國禍患太多，先去了齊國。到衛國戰敗，宋桓公在黃河邊接應衛國人，連夜渡河。衛國的遺民男女共七百三十人，加上共、滕兩邑的百姓，合成五千人。他們立戴公為君，暫時寄居在曹邑。許穆夫人作了《載馳》這首詩。齊侯派公子無虧率領三百輛戰車、三千名甲士戍守曹邑。送給戴公駕車的馬，祭服五套，牛、羊、豬、雞、狗各三百，還有做門戶的木材。送給夫人魚皮裝飾的車、細錦三十匹。
    english: Earlier, Duke Hui had been young at his accession, and the men of Qi had told Zhaobo to take his father’s widow Xuan Jiang. He refused, and they forced him. She bore Qizi, Duke Dai, Duke Wen, the consort of Duke Huan of Song and the consort of Duke Mu of Xu. Because of Wey’s many troubles, Duke Wen had already gone to Qi. After the defeat, Duke Huan of Song met the fugitives at the Yellow River and ferried them across by night. The survivors of Wey, men and women, numbered seven hundred and thirty; with the people of Gong and Teng added, they made five thousand. They established Duke Dai and camped at Cao. The consort of Duke Mu of Xu composed “Galloping On.” The Marquis of Qi sent Prince Wukui with three hundred chariots and three thousand armored men to garrison Cao. He gave the duke a team of horses, five sets of sacrificial robes, three hundred each of cattle, sheep, pigs, chickens and dogs, and timber for doors. He gave the consort a carriage trimmed with fish skin and thirty lengths of fine brocade.
    readings:
      - {lemma: 為, context: 為衛, pinyin: wèi}
      - {lemma: 有, pinyin: yòu}
      - {lemma: 乘, context: 乘馬, pinyin: shèng}
      - {lemma: 稱, pinyin: chèn}
    variants:
      - lemma: 曹
        context: 曹許
        kind: textual
        text: 漕
        witness: jingdian-shiwen
        note:
          zh: 《釋文》指出《詩經》把這個地方寫作「漕」；它是衛國的城邑，不是曹國。
          en: The Shiwen notes that the Songs write this place as 漕; it is a town of Wey, not the state of Cao.
  - first: 004-35a.2
    last: 004-36a.1
    opening: 鄭人惡高
    vernacular: 鄭國人厭惡高克，派他率軍駐紮在黃河邊，很久也不召回，軍隊潰散回家，高克逃到陳國。鄭國人為此作了《清人》這首詩。
    english: The ruler of Zheng disliked Gao Ke and sent him with an army to encamp by the Yellow River. For a long time he was not recalled, until the army melted away and went home. Gao Ke fled to Chen. It was about this that the people of Zheng composed “The Men of Qing.”
    readings:
      - {lemma: 惡, pinyin: wù}
      - {lemma: 為, pinyin: wèi}
