section: zuo-zhuang
title: {zh: 宋萬弒閔公, en: Wan of Song Assassinates Duke Min}
subtitle: {zh: 莊公十二年, en: 'Duke Zhuang, year 12 (682 BCE)'}
aliases: [南宮萬, 天下之惡一也, Song Wan Shi Min Gong]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 受了奚落的南宮萬殺死宋閔公和兩位大臣，事敗出逃。傳文不直說他力大，只寫他一掌打死仇牧、一天把母親拉到陳國、手腳掙破犀牛皮，形象便躍然紙上。石祁子「天下之惡一也」的話，則道出各國不該庇護罪人的道理。
  en: The taunted champion Nangong Wan kills his duke and two ministers, then flees. The narrator never says that he is strong, but shows a fatal slap, a day’s run pulling his mother’s cart, and limbs bursting through rhinoceros hide. A Wey minister argues that no state should shelter another’s criminal.
anthology: 大力士南宮萬殺了宋閔公，又一掌打死趕來的大夫仇牧。宋國各族聯合反攻，他便讓母親坐在車上，自己拉著車，一天就跑到陳國。宋國送上財物要人。陳國人不敢硬抓，派女子把他灌醉，用犀牛皮緊緊裹住押送回去。他一路掙扎，到宋國時手腳都已撐破皮革露了出來，最終還是被處死了。
retained:
  - {segment: 003-134a.3, text: 弒, reason: 弒 and 弑 are alternative writings or accepted edition variants here; the sense is unaffected.}
  - {segment: 003-137a.3, text: 弒, reason: 弒 and 弑 are alternative writings or accepted edition variants here; the sense is unaffected.}
paragraphs:
  - first: 003-132a.2
    last: 003-135a.3
    opening: 十有二年
    kind: annals
    vernacular: 十二年春季，周曆三月，紀國的叔姬回到酅邑。夏季四月。秋季八月甲午日，宋國的萬殺了他的國君捷和大夫仇牧。冬季十月，宋國的萬逃到陳國。
    english: In the twelfth year, in spring, in the king’s third month, Shu Ji of Ji went home to Xi. Summer, the fourth month. In autumn, in the eighth month, on the day jiawu, Wan of Song assassinated his ruler Jie and the grandee Qiu Mu. In winter, in the tenth month, Wan of Song fled to Chen.
    readings:
      - {lemma: 仇, pinyin: qiú, reason: {zh: 姓氏, en: A surname}}
    variants:
      - lemma: 捷
        kind: textual
        text: 接
        witness: gongyang
        note:
          zh: 《公羊》經文把宋閔公的名字寫作「接」，與「捷」音近。
          en: The Gongyang’s Annals writes the name of Duke Min of Song with the near homophone 接.
  - first: 003-137a.2
    last: 003-140a.1
    opening: 十二年秋
    vernacular: 十二年秋季，宋國的南宮萬在蒙澤殺了閔公。他在門口遇到仇牧，反手一掌把他打死。在東宮西面遇到太宰華督，又殺了他。立子游為君。公子們逃到蕭邑，公子御說逃到亳邑，南宮牛、猛獲率軍包圍亳邑。冬季十月，蕭叔大心和戴公、武公、宣公、穆公、莊公的族人率領曹國軍隊討伐他們。在軍中殺了南宮牛，在宋都殺了子游，立桓公為君。猛獲逃到衛國。南宮萬逃到陳國，親自拉著車載他的母親，一天就到了。宋國人向衛國索要猛獲。衛國人想不給。石祁子說：「不行。天下人憎惡的罪惡是一樣的，他在宋國作惡卻在我國受保護，保護他有什麼好處？得到一個人而失去一個國家，結交惡人而拋棄友邦，不是好主意。」衛國人把他送回去。宋國也用財物向陳國索要南宮萬。陳國人派女子勸他喝酒，然後用犀牛皮把他裹起來。等送到宋國，他的手腳都已掙破皮革露了出來。宋國人把兩人都剁成了肉醬。
    english: In the twelfth year, in autumn, Wan of Song assassinated Duke Min at Mengze. Meeting Qiu Mu at the gate, he killed him with a slap. Meeting the grand steward Du west of the eastern palace, he killed him too. He established Ziyou. The other princes fled to Xiao, and Prince Yuyue to Bo, where Nangong Niu and Meng Huo besieged him. In winter, in the tenth month, Shu Daxin of Xiao and the lineages of Dukes Dai, Wu, Xuan, Mu and Zhuang attacked them with the army of Cao. They killed Nangong Niu in the field and Ziyou in the capital, and established Duke Huan. Meng Huo fled to Wey. Nangong Wan fled to Chen, pulling his mother in a carriage, and arrived in a single day. Song asked Wey for Meng Huo. The men of Wey did not want to give him up. Shi Qizi said, “That will not do. Evil is the same throughout the world. What is gained by protecting here one who did evil in Song? To win one man and lose a state, to side with evil and discard a friend, is no policy.” Wey returned him. Song also asked Chen for Nangong Wan, offering a bribe. The men of Chen had women make him drunk and wrapped him in rhinoceros hide. By the time he reached Song, his hands and feet had burst through. The men of Song minced and pickled them both.
    readings:
      - {lemma: 仇, pinyin: qiú, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 乘, pinyin: shèng}
      - {lemma: 好, pinyin: hào}
      - {lemma: 比, pinyin: bì}
      - {lemma: 見, pinyin: xiàn}
    variants:
      - lemma: 南宮萬
        context: 南宮萬奔
        kind: textual
        text: 南宮長萬
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本多一個「長」字，作「長萬」，認為是衍文。
          en: The Shiwen records the fuller name Changwan in another copy, but judges 長 an intrusion here.
      - lemma: 見
        kind: loan
        text: 現
        note:
          zh: 「見」讀作「現」，是說手腳掙破犀皮露了出來。
          en: '見 is read as 現, “appear”: his hands and feet had broken through the hide.'
