section: zuo-wen
title: {zh: 季文子逐莒僕, en: Ji Wenzi Expels Pu of Ju}
subtitle: {zh: 文公十八年, en: 'Duke Wen, year 18 (609 BCE)'}
aliases: [八元八愷, 四凶, 世濟其美, 地平天成, Ji Wen Zi Zhu Ju Pu]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 莒國太子僕弒父竊寶，投奔魯國。宣公要賜他城邑，季文子卻當天把他逐出國境，再請太史克說明理由。這篇長辭追述舜舉用八元八愷、流放四凶，保存了珍貴的上古傳說，渾敦、窮奇、檮杌、饕餮之名都見於此。
  en: A parricide arrives in Lu with stolen jewels. The duke offers him a town; Ji Wenzi has him expelled the same day. The speech in his defense recalls how Shun promoted sixteen good men and banished four villains, preserving the legends of Hundun, Qiongqi, Taowu and Taotie.
anthology: 莒國太子僕殺了父親，帶著寶玉來獻給魯宣公。宣公下令當天賜他城邑，季文子卻下令當天把他趕出國境。宣公追問緣故，季文子託太史克回答：「這個人是盜賊，他的寶玉是贓物，收留他就是窩贓。從前舜舉用十六位賢人，流放四個凶族，才做了天子。我除去一個凶人，只及舜功勞的二十分之一，但願可以免罪。」
corrections:
  - {segment: 006-384a.48, old: 僕, new: 僕，, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 006-384a.53, old: 人、, new: 人，, reason: Enumeration comma used after a topic.}
  - {segment: 006-384a.55, old: 器、, new: 器，, reason: Enumeration comma used after a topic.}
  - {segment: 006-385a.1, old: 。」, new: 。, reason: Unbalanced or misplaced quotation mark.}
  - {segment: 006-385a.2, old: 「昔, new: 昔, reason: Unbalanced or misplaced quotation mark.}
  - {segment: 006-386a.2, old: 「昔, new: 昔, reason: Unbalanced or misplaced quotation mark.}
  - {segment: 006-386a.6, old: 物。, new: 物，, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 006-386a.10, old: 少暭氏, new: 少皞氏, reason: Rare graphic form of 皞.}
  - {segment: 006-387a.2, old: 「舜, new: 舜, reason: Unbalanced or misplaced quotation mark.}
paragraphs:
  - first: 006-384a.2
    last: 006-384a.14
    opening: 莒紀公生
    vernacular: 莒紀公生了太子僕，又生了季佗，他喜愛季佗而廢黜了僕，而且在國內做了許多無禮的事。僕依靠國人殺了紀公，帶著他的寶玉逃來魯國，獻給宣公。宣公下令給他城邑，說：「今天一定要給！」季文子卻讓司寇把他趕出國境，說：「今天一定要送出去！」
    english: Duke Ji of Ju fathered Pu, his heir, and then Jituo. He loved Jituo and set Pu aside, and he also did much in the state that was contrary to ritual. With the help of the people, Pu assassinated Duke Ji and fled to Lu with his precious jades, which he presented to Duke Xuan. The duke ordered that he be given a town, saying, “It must be granted today!” Ji Wenzi had the minister of justice put him over the border, saying, “It must be done today!”
  - first: 006-384a.15
    last: 006-384a.52
    opening: 公問其故
    vernacular: 宣公問其中的緣故。季文子讓太史克回答說：「先大夫臧文仲教導行父事奉國君的禮，行父奉行它來處事應對，不敢丟失。他說：『見到對自己國君有禮的人，就事奉他，如同孝子奉養父母；見到對自己國君無禮的人，就誅除他，如同鷹鸇追逐鳥雀。』先君周公制定《周禮》說：『法則用來觀察德行，德行用來處理事務，事務用來衡量功勞，功勞用來養育百姓。』又作《誓命》說：『毀壞法則就是賊，隱匿賊人就是窩藏。偷竊財物就是盜，盜取寶器就是姦。擔著窩藏的名聲，貪圖姦人的器物，是極大的凶德，對此有固定的刑罰，不能赦免。這記在九刑裡，不可忘記。』行父反覆觀察莒僕，沒有一點可以效法。孝敬、忠信是吉德，盜賊、藏姦是凶德。那個莒僕，要效法他的孝敬吧，他卻殺了君父；要效法他的忠信吧，他卻偷了寶玉。
    english: The duke asked why. Ji Wenzi had Grand Scribe Ke reply, “The late high officer Zang Wenzhong taught Xingfu the ritual of serving a ruler. Xingfu has followed it in all his dealings and dares not let it fall. He said, ‘When you see one who treats his ruler with ritual propriety, serve him as a filial son cares for his parents. When you see one who does not, punish him as a hawk pursues a sparrow.’ Our former ruler the Duke of Zhou made the Rites of Zhou, which say, ‘By the norms we observe virtue; by virtue we manage affairs; by affairs we measure merit; by merit we feed the people.’ He made the Oath and Charge, which says, ‘To destroy the norms is villainy; to hide a villain is harboring. To steal goods is theft; to steal state treasures is treachery. To bear the name of a harborer and profit from a traitor’s goods is great wickedness. There is a fixed penalty, without pardon. It stands in the Nine Punishments and is not to be forgotten.’ Xingfu has examined Pu of Ju from every side and finds nothing to take as a norm. Filial reverence, loyalty and good faith are auspicious qualities; theft, villainy, harboring and treachery are wicked ones. As for Pu of Ju, would we copy his filial reverence? He assassinated his ruler and father. His loyalty and good faith? He stole the precious jades.
    readings:
      - {lemma: 度, pinyin: duó}
      - {lemma: 食, pinyin: sì}
      - {lemma: 還, pinyin: xuán}
      - {lemma: 夫, context: 夫莒, pinyin: fú}
  - first: 006-384a.53
    last: 006-385a.26
    opening: 其人則盜
    vernacular: 他這個人，是盜賊；他的器物，是姦邪的證據。保護他又貪圖他的器物，就是窩藏。拿這個來教導百姓，就會造成昏亂，百姓便沒有法則可依了。他不居於善，而全都屬於凶德，所以把他趕走。從前高陽氏有八位有才德的子孫：蒼舒、隤敳、檮戭、大臨、尨降、庭堅、仲容、叔達，他們中正、通達、寬宏、深遠、明智、守信、厚道、誠實，天下的百姓稱他們為『八愷』。高辛氏有八位有才德的子孫：伯奮、仲堪、叔獻、季仲、伯虎、仲熊、叔豹、季貍，他們忠誠、恭敬、勤謹、純美、周遍、慈祥、仁惠、平和，天下的百姓稱他們為『八元』。這十六個家族，世世代代成就他們的美德，沒有喪失名聲。一直到堯的時代，堯沒能舉用他們。舜做了堯的臣子，舉用八愷，讓他們主管土地，處理各種事務，沒有一件不及時而有條理，於是大地平治，上天的化育得以完成。
    english: '“The man is a thief and a villain, and his treasures are the evidence of treachery. To protect him and profit by them would be harboring. To teach by such an example would bring confusion, and the people would have no norm. He has no place among the good and belongs wholly among the wicked. That is why he was removed. In the past, Gaoyang had eight gifted descendants: Cangshu, Tui’ai, Taoyan, Dalin, Mangxiang, Tingjian, Zhongrong and Shuda. They were balanced, sagacious, broad, deep, discerning, trustworthy, generous and sincere, and the people of the world called them the Eight Harmonious Ones. Gaoxin had eight gifted descendants: Bofen, Zhongkan, Shuxian, Jizhong, Bohu, Zhongxiong, Shubao and Jili. They were loyal, reverent, diligent, admirable, thorough, loving, kind and gentle, and the people of the world called them the Eight Excellent Ones. These sixteen lineages sustained their goodness from generation to generation and never let their good name fall. So it was down to Yao, but Yao could not raise them to office. When Shun served Yao, he raised the Eight Harmonious Ones and put them in charge of the land, to direct all the tasks of government. Everything was timely and in order; the earth was leveled and Heaven’s work completed.'
    readings:
      - {lemma: 度, pinyin: duó}
      - {lemma: 降, pinyin: xiáng}
  - first: 006-385a.27
    last: 006-386a.30
    opening: 舉八元使
    vernacular: 又舉用八元，讓他們向四方傳布五種教化：父親有道義，母親慈愛，兄長友愛，弟弟恭敬，兒子孝順，於是內外都平和安定。從前帝鴻氏有個不成材的子孫，掩蔽道義，包庇賊人，喜歡做凶德的事；凡是邪惡的東西，愚頑奸詐、不講友愛的人，他都和他們勾結，天下的百姓稱他為『渾敦』。少皞氏有個不成材的子孫，毀壞信用，廢棄忠誠，粉飾邪惡的言論；安於誣陷，任用奸邪，聽信讒言，隱藏罪惡，來誣衊有盛德的人，天下的百姓稱他為『窮奇』。顓頊氏有個不成材的子孫，無法教導，不懂得好話；開導他，他愚頑不化；不管他，他又刁惡奸詐；他傲視違抗美德，擾亂上天的常道，天下的百姓稱他為『檮杌』。這三個家族，世世代代延續他們的凶惡，增加他們的壞名聲，一直到堯的時代，堯沒能除去他們。
    english: '“He raised the Eight Excellent Ones and had them spread the five teachings to the four quarters: that fathers be just, mothers loving, elder brothers friendly, younger brothers respectful and sons filial. There was peace within and concord without. In the past, Dihong had a worthless descendant who suppressed the right, sheltered villains and loved wickedness. Vile creatures, the stubborn, the deceitful and the unfriendly were his close companions. The people of the world called him Hundun. Shaohao had a worthless descendant who destroyed good faith, cast off loyalty and dressed up evil words. He was at ease with slander, employed the crooked, practiced calumny and hid vice, to malign those of great virtue. The people of the world called him Qiongqi. Zhuanxu had a worthless descendant who could not be taught and did not know good words. When instructed he was stubborn; when left alone he was deceitful. He scorned and defied bright virtue and disturbed Heaven’s constant order. The people of the world called him Taowu. These three lineages sustained their wickedness from generation to generation and added to their evil name. So it was down to Yao, but Yao could not remove them.'
    readings:
      - {lemma: 好, pinyin: hào}
      - {lemma: 比, pinyin: bì}
      - {lemma: 渾, pinyin: hùn, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 敦, pinyin: dùn, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 舍, pinyin: shě}
  - first: 006-386a.31
    last: 006-388a.1
    opening: 縉雲氏有
    vernacular: 縉雲氏有個不成材的子孫，貪圖飲食，貪求財貨，侵奪的欲望和奢侈的排場，無法滿足，搜刮積聚財物，不知道限度，不分給孤兒寡婦，不周濟貧窮困乏的人，天下的百姓把他和那三個凶人並列，稱他為『饕餮』。舜做了堯的臣子，在四方的城門接待賓客，流放了四個凶惡的家族，把渾敦、窮奇、檮杌、饕餮扔到四方邊遠之地，讓他們去抵禦妖怪。因此堯去世以後，天下如同一人，同心擁戴舜做天子，就因為他舉用了十六位輔佐，除去了四個凶人。所以《虞書》列舉舜的功勞，說：『謹慎地發揚五種常道，五種常道都能被遵從。』這是說沒有違背教化的。說：『讓他總理各種事務，各種事務都及時而有條理。』這是說沒有荒廢的事情。說：『在四方的城門接待賓客，四門的賓客都恭敬肅穆。』這是說沒有凶惡的人。舜有二十件大功而做了天子，如今行父雖然沒有得到一個好人，卻已除去一個凶人了。比起舜的功勞，是二十分之一，大概可以免於罪過了吧！」
    english: “Jinyun had a worthless descendant who was greedy for food and drink and grasping for goods. His encroaching desires and extravagance could never be satisfied. He gathered and hoarded without limit, shared nothing with orphans or widows, and cared nothing for the poor. The people of the world ranked him with the three wicked ones and called him Taotie. When Shun served Yao, he received guests at the four gates and banished the four wicked lineages, Hundun, Qiongqi, Taowu and Taotie, casting them out to the four margins of the world to ward off goblins. So when Yao died, all the world as one upheld Shun as Son of Heaven, because he had raised sixteen helpers and removed four wicked men. Thus the Documents of Yu, counting Shun’s merits, says, ‘He carefully honored the five standards, and the five standards were followed.’ No one went against his teaching. It says, ‘He was set over all the tasks of government, and all were timely and in order.’ No task was neglected. It says, ‘He received guests at the four gates, and all at the four gates were reverent.’ There were no wicked men. Shun had twenty great merits and became Son of Heaven. Now Xingfu has not found one good man, but he has removed one wicked man. That is a twentieth of Shun’s merit. Perhaps he may escape blame!”
    readings:
      - {lemma: 渾, pinyin: hùn, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 敦, pinyin: dùn, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 數, pinyin: shǔ}
    variants:
      - lemma: 魅
        kind: textual
        text: 鬽
        witness: jingdian-shiwen
        note:
          zh: 《釋文》指出《說文》寫作「鬽」，解作年久成精的怪物；「魅」是它的或體。
          en: The Shiwen notes that the Shuowen writes 鬽, the spirit of an aged thing, with 魅 as an alternative form.
  - first: 006-388a.2
    last: 006-388a.11
    opening: 宋武氏之
    vernacular: 宋國武氏的族人引導昭公的兒子，打算擁戴司城須發動叛亂。十二月，宋公殺了同母弟須和昭公的兒子，派戴公、莊公、桓公的族人在司馬子伯的館舍攻打武氏，於是趕走了武公、穆公的族人。他讓公孫師擔任司城。公子朝去世，又讓樂呂擔任司寇，來安定國人。
    english: The Wu lineage of Song led on the son of Duke Zhao, intending to rebel in support of Xu, the minister of works. In the twelfth month, the Duke of Song killed his full brother Xu and Duke Zhao’s son. He had the lineages of Dai, Zhuang and Huan attack the Wu at the lodge of Marshal Zibo, and then expelled the lineages of Wu and Mu. He made Gongsun Shi minister of works. When Gongzi Zhao died, he made Yue Lü minister of justice, to calm the people.
    readings:
      - {lemma: 道, pinyin: dǎo, reason: {zh: 通「導」, en: 'For 導: lead'}}
      - {lemma: 朝, pinyin: zhāo, reason: {zh: 人名, en: A personal name}}
    variants:
      - lemma: 武氏之族
        kind: textual
        text: 武穆之族
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「武穆之族」，並認為是後人依據下文妄改的。
          en: The Shiwen records a copy naming the lineages of both Wu and Mu, and judges it a later alteration drawn from the next sentence.
