section: zuo-zhuang
title: {zh: 有神降于莘, en: A Spirit Descends at Shen}
subtitle: {zh: 莊公三十二年, en: 'Duke Zhuang, year 32 (662 BCE)'}
aliases: [國將興聽於民, 季友酖叔牙, 割臂盟, You Shen Jiang Yu Shen]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 有神降臨虢國，虢公忙著求賜土地，兩位史官卻都斷言虢國將亡：「國將興，聽於民；將亡，聽於神。」後半轉入魯國的繼位之爭，從莊公早年的一段私情說起，到季友毒死叔牙、慶父殺害子般，魯國的大亂就此開場。
  en: 'A spirit descends in Guo, and its duke asks it for land. Two scribes conclude that he is doomed: a rising state listens to its people, a failing one to spirits. The second half opens Lu’s succession crisis, from an old love affair to the poisoning of one brother and the murder of the heir.'
anthology: 有神降在虢國的莘地，一住就是半年。虢公派人去祭祀，求神賜給土地。奉命前往的史嚚回來卻說：虢國怕是要亡了。國家要興旺，就聽百姓的；要滅亡，才聽神的。神聰明正直，一心一意，是看人的作為來行事的。虢國做了那麼多刻薄的事，哪裡還能得到土地？七年以後，虢國果然滅亡。
corrections:
  - {segment: 003-377a.12, old: 神、, new: 神，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 003-365a.2
    last: 003-371a.2
    opening: 三十有二
    kind: annals
    vernacular: 三十二年春季，在小穀築城。夏季，宋公、齊侯在梁丘臨時會面。秋季七月癸巳日，公子牙去世。八月癸亥日，莊公在正寢去世。冬季十月己未日，子般去世。公子慶父到齊國去。狄人攻打邢國。
    english: In the thirty-second year, in spring, we walled Xiaogu. In summer, the Duke of Song and the Marquis of Qi met informally at Liangqiu. In autumn, in the seventh month, on the day guisi, Prince Ya died. In the eighth month, on the day guihai, the duke expired in the main chamber. In winter, in the tenth month, on the day jiwei, his son Ban died. Prince Qingfu went to Qi. The Di attacked Xing.
    variants:
      - lemma: 己
        kind: textual
        text: 乙
        witness: gongyang
        note:
          zh: 《公羊》作「乙未」，子般遇害的日子不同；「己」「乙」形近易混。
          en: The Gongyang dates Ziban’s death to the day yiwei; 己 and 乙 are easily confused.
  - first: 003-373a.2
    last: 003-375a.1
    opening: 三十二年
    vernacular: 三十二年春季，在小穀築城，是為管仲修的。齊侯因為楚國攻打鄭國的緣故，請諸侯會見。宋公請求先和齊侯見面。夏季，兩人在梁丘臨時會面。
    english: In the thirty-second year, in spring, we walled Xiaogu for Guan Zhong. Because Chu had attacked Zheng, the Marquis of Qi asked the lords for a meeting. The Duke of Song asked to see him first, and in summer they met informally at Liangqiu.
    readings:
      - {lemma: 為, context: 為管, pinyin: wèi}
      - {lemma: 為, context: 為楚, pinyin: wèi}
      - {lemma: 見, pinyin: xiàn}
  - first: 003-375a.2
    last: 003-378a.1
    opening: 秋七月有
    vernacular: 秋季七月，有神降臨在莘地。周惠王問內史過說：「這是什麼緣故？」內史過回答說：「國家將要興盛，神明降臨，是考察它的德行；將要滅亡，神也降臨，是觀看它的罪惡。所以有得到神而興盛的，也有因此滅亡的，虞、夏、商、周都有過這種事。」惠王說：「該怎麼辦？」回答說：「用相應的物品祭祀祂。祂來到的日子該用什麼，就是祂的祭品。」惠王聽從了。內史過前去，聽說虢國向神求賜，回來說：「虢國一定要滅亡了。暴虐卻聽命於神。」神在莘地住了六個月。虢公派太祝應、宗人區、太史嚚去祭祀。神答應賜給他土地。史嚚說：「虢國大概要滅亡了吧！我聽說：國家將要興盛，就聽從百姓；將要滅亡，就聽從神。神是聰明正直而專一的，依照人的作為行事。虢國做了許多缺德的事，還能得到什麼土地？」
    english: In autumn, in the seventh month, a spirit descended at Shen. King Hui asked Guo, the inner scribe, “What is the reason for this?” He replied, “When a state is about to rise, bright spirits descend to inspect its virtue. When it is about to perish, spirits also descend, to observe its wickedness. So some have received a spirit and risen, and some have perished. Yu, Xia, Shang and Zhou all had such cases.” The king said, “What should we do?” He replied, “Offer it the proper things. The day of its arrival tells what those are.” The king agreed. The scribe went, heard that the state of Guo was asking the spirit for favors, and said on his return, “Guo will surely perish. It is cruel, and listens to spirits.” The spirit stayed at Shen for six months. The Duke of Guo sent the invocator Ying, the temple officer Qu and the scribe Yin to make offerings, and the spirit promised him land. Scribe Yin said, “Guo will surely perish! I have heard that a state about to rise listens to its people, and one about to perish listens to spirits. Spirits are keen, upright and constant, and act according to what people do. Guo’s virtue is thin in many ways. What land can it get?”
    readings:
      - {lemma: 過, context: 過曰, pinyin: guō, reason: {zh: 人名, en: A personal name}}
      - {lemma: 監, pinyin: jiàn, reason: {zh: 通「鑒」, en: 'For 鑒: inspect'}}
      - {lemma: 過, context: 過往, pinyin: guō, reason: {zh: 人名, en: A personal name}}
    variants:
      - lemma: 監
        kind: textual
        text: 鑑
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「鑑」，是照鏡子般察看的意思。
          en: The Shiwen records 鑑, “to examine as in a mirror.”
    famousLines:
      - {lemma: 國將興聽於民將亡聽於神, english: 'A state about to rise listens to its people, and one about to perish listens to spirits.'}
  - first: 003-378a.2
    last: 003-380a.1
    opening: 初公築臺
    vernacular: 當初，莊公築臺，從臺上可以望見黨氏家，看到孟任，就去追求她。孟任閉門拒絕。莊公答應立她為夫人，她便割破手臂和莊公盟誓，後來生了子般。一次舉行雩祭，先在梁氏家演習，莊公的女兒前去觀看。養馬人犖從牆外調戲她。子般發怒，派人鞭打他。莊公說：「不如殺了他，這個人不能鞭打。犖很有力氣，能把車蓋扔上稷門。」莊公生病，向叔牙詢問繼承人。叔牙回答說：「慶父有才能。」又問季友。季友回答說：「臣拚死擁戴子般。」莊公說：「剛才叔牙說『慶父有才能』。」成季即季友便派人用國君的名義，命令僖叔即叔牙在鍼巫氏家等候，叫鍼季用毒酒毒死他。說：「喝了這個，你的後代在魯國還有地位；不然，你死了，而且沒有後代。」叔牙喝了，往回走，到逵泉就死了。魯國立他的後人為叔孫氏。
    english: Earlier, the duke had built a terrace overlooking the Zhang family’s house. He saw Meng Ren there and pursued her. She shut the door on him. When he promised to make her his consort, she cut her arm and swore a covenant with him, and she bore Ziban. At a rehearsal for the rain sacrifice at the Liang family’s house, the duke’s daughter was watching, and the groom Luo flirted with her from beyond the wall. Ziban was angry and had him whipped. The duke said, “Better to kill him. He is not a man to whip. Luo is so strong that he can throw a canopy onto the Ji Gate.” Falling ill, the duke asked Shuya about the succession. He replied, “Qingfu is able.” He asked Jiyou, who replied, “I will support Ban with my life.” The duke said, “Just now Ya said, ‘Qingfu is able.’” Jiyou, later called Chengji, sent an order in the ruler’s name for Shuya, later called Xishu, to wait at the house of Qianwu, and had Qian Ji give him poison, saying, “Drink this, and you will have descendants in Lu. Otherwise you will die and have none.” He drank it, started home, and died on reaching Kuiquan. The Shusun lineage was established for his heirs.
    readings:
      - {lemma: 黨, pinyin: zhǎng, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 任, pinyin: rén}
      - {lemma: 鄉, pinyin: xiàng}
      - {lemma: 鍼, context: 鍼巫, pinyin: qián, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 鍼, context: 鍼季, pinyin: qián, reason: {zh: 姓氏, en: A surname}}
  - first: 003-380a.2
    last: 003-380a.10
    opening: 八月癸亥
    vernacular: 八月癸亥日，莊公在正寢去世。子般即位，住在黨氏家。冬季十月己未日，共仲即慶父派養馬人犖在黨氏家刺殺了子般。成季逃到陳國。魯國立閔公為君。
    english: In the eighth month, on the day guihai, the duke expired in the main chamber. Ziban acceded and lodged with the Zhang family. In winter, in the tenth month, on the day jiwei, Qingfu, later called Gongzhong, had the groom Luo murder Ziban there. Chengji fled to Chen. Duke Min was established.
    readings:
      - {lemma: 黨, context: 黨氏冬, pinyin: zhǎng, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 黨, context: 黨氏成, pinyin: zhǎng, reason: {zh: 姓氏, en: A surname}}
