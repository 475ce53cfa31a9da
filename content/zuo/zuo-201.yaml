section: zuo-xiang
title: {zh: 子罕分謗, en: Zihan Shares the Blame}
subtitle: {zh: 襄公十七年, en: 'Duke Xiang, year 17 (556 BCE)'}
aliases: [晏嬰居喪, 國人逐瘈狗, Zi Han Fen Bang]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 魯襄公十七年，宋平公在農忙時築臺，役夫唱歌埋怨皇國父，稱讚曾經勸阻的子罕。子罕反而拿起棍子去督工，為的是不讓小國的執政有褒有貶。同篇還記臧堅不受辱而死、華臣被瘋狗嚇走，以及晏嬰為父守喪。
  en: 'When conscripts in Song sing against one minister and in praise of Zihan in 556 BCE, Zihan takes up a rod and drives them to work: a small state cannot afford such partisanship. Other sketches show a captive who dies of an insult, a murderer undone by a mad dog, and Yan Ying mourning his father.'
anthology: 宋國的太宰皇國父替國君築臺，耽誤了秋收。子罕請求等農事完了再築，國君不許。役夫們便唱道：「澤門那個白臉的，害我們服役；城裡那個黑臉的，才體貼我們。」子罕聽說，親自拿著棍子去督工，責打偷懶的人，歌聲從此停了。有人問他為甚麼，他說：「宋國這麼小，卻有人挨罵，有人受捧，這是禍亂的根源。」
paragraphs:
  - first: 009-378a.2
    last: 009-384a.3
    opening: 十有七年
    kind: annals
    vernacular: 十七年春，周曆二月庚午日，邾子牼去世。宋國人攻打陳國。夏，衛國石買率軍攻打曹國。秋，齊侯攻打我國北部邊境，包圍桃邑。高厚率軍攻打我國北部邊境，包圍防邑。九月，舉行大雩祭。宋國華臣逃奔陳國。冬，邾國人攻打我國南部邊境。
    english: In the seventeenth year, in spring, in the king’s second month, on the day gengwu, Keng, Viscount of Zhu, died. Men of Song attacked Chen. In summer Shi Mai of Wey led an army and attacked Cao. In autumn the Marquis of Qi attacked our northern border and besieged Tao. Gao Hou led an army, attacked our northern border and besieged Fang. In the ninth month there was a great rain sacrifice. Hua Chen of Song fled to Chen. In winter men of Zhu attacked our southern border.
    variants:
      - lemma: 牼
        kind: textual
        text: 瞷
        witness: guliang
        note:
          zh: 《穀梁》經文把邾子的名字寫作「瞷」，與「牼」讀音相近。
          en: The Guliang’s Annals gives the viscount’s name as 瞷, close in sound to 牼.
  - first: 009-386a.2
    last: 009-389a.1
    opening: 十七年春
    vernacular: 十七年春，宋國的莊朝攻打陳國，俘獲司徒卬，這是因為陳國輕視宋國。衛國的孫蒯到曹隧打獵，在重丘飲馬，打破了那裡的水瓶。重丘人關上門罵他，說：「你親自趕走你的國君，你的父親是個惡人。不為這個擔憂，還打甚麼獵？」夏天，衛國的石買、孫蒯攻打曹國，佔取重丘。曹國人向晉國控訴。
    english: 'In the seventeenth year, in spring, Zhuang Chao of Song attacked Chen and captured Ang, its minister of the multitude, because Chen had underrated Song. Sun Kuai of Wey was hunting at Caosui. He watered his horses at Chongqiu and broke the pitcher there. The people of Chongqiu shut their gate and abused him: “You drove out your own ruler, and your father is a fiend. Why are you out hunting instead of worrying about that?” In summer Shi Mai and Sun Kuai of Wey attacked Cao and took Chongqiu. Cao complained to Jin.'
    readings:
      - {lemma: 朝, pinyin: zhāo, reason: {zh: 人名, en: A personal name}}
      - {lemma: 飲, pinyin: yìn}
  - first: 009-389a.2
    last: 009-391a.1
    opening: 齊人以其
    vernacular: 齊國人因為沒能在我國達到目的，秋天，齊侯攻打我國北部邊境，包圍桃邑。高厚把臧紇圍困在防邑。魯軍從陽關出發去接應臧孫，到達旅松。郰叔紇、臧疇、臧賈率領三百名甲士，夜裡衝擊齊軍，把臧紇送到旅松，又返回防邑。齊軍便撤離了。齊國人俘獲臧堅，齊侯派夙沙衛去慰問他，並且說「不要尋死」。臧堅叩頭說：「拜謝國君屈尊下達的命令。不過國君賜我不死，卻又故意派他受過宮刑的臣子來向一個士致禮。」他用小木樁戳開自己的傷口而死。
    english: Because Qi had not had its way with us, in autumn the Marquis of Qi attacked our northern border and besieged Tao. Gao Hou besieged Zang He in Fang. Our army set out from Yangguan to meet Zangsun and got as far as Lüsong. Shu He of Zou, Zang Chou and Zang Jia led three hundred armored men through Qi’s lines by night, escorted him there and went back. Qi’s army left. Qi had captured Zang Jian, and the marquis sent Susha Wei to console him and tell him, “Do not die.” Jian bowed his head to the ground and said, “I bow to the honor of this command. But the ruler grants me my life, and then sends his eunuch to pay his respects to an officer.” He tore open his wound with a stake and died.
    variants:
      - lemma: 傷
        kind: textual
        text: 瘍
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記一本作「瘍」，同樣指創口。
          en: The Shiwen records 瘍 in one copy, likewise meaning a wound.
  - first: 009-391a.2
    last: 009-392a.1
    opening: 冬邾人伐
    vernacular: 冬天，邾國人攻打我國南部邊境，這是為了齊國的緣故。
    english: In winter men of Zhu attacked our southern border on Qi’s behalf.
    readings:
      - {lemma: 為, pinyin: wèi}
  - first: 009-392a.2
    last: 009-394a.1
    opening: 宋華閱卒
    vernacular: 宋國的華閱去世，華臣認為他的兒子皋比一家軟弱可欺，派刺客去殺他的家宰華吳，六名刺客用鈹把華吳殺死在盧門合左師家的屋後。左師害怕，說：「我這個老頭子沒有罪。」刺客說：「是皋比私下要懲治華吳。」接著囚禁了華吳的妻子，說：「把你家的大玉璧給我。」宋公聽說了，說：「華臣不只殘害他的宗族，還大大擾亂宋國的政事，一定要趕走他。」左師說：「華臣也是個卿。大臣不和順，是國家的恥辱。不如把事情掩蓋起來。」於是放過了他。左師給自己做了一根短馬鞭，只要經過華臣的門口，一定催馬快跑。十一月甲午日，國都裡的人追趕一條瘋狗。瘋狗跑進華臣家，人們跟著追進去。華臣害怕，就逃奔陳國。
    english: Hua Yue of Song died. Hua Chen thought the household of his son Gaobi weak, and sent assassins to kill its steward, Hua Wu. Six of them killed him with long blades at the Lu Gate, behind the house of the Minister of the Left of He. The minister was frightened and said, “I am an old man and have done no wrong.” The assassins said, “Gaobi had a private score to settle with Wu.” They then shut up Wu’s wife, saying, “Give us your great jade disk.” The Duke of Song heard of it and said, “Chen not only does violence to his own kin but throws Song’s government into great disorder. He must be banished.” The Minister of the Left said, “Chen is a minister too. Discord among great ministers is a disgrace to the state. Better to cover it up.” So he was let alone. The minister made himself a short whip, and whenever he passed Hua Chen’s gate he drove at a gallop. In the eleventh month, on the day jiawu, the people of the capital were chasing a mad dog. It ran into Hua Chen’s house and they followed it. Hua Chen took fright and fled to Chen.
    readings:
      - {lemma: 比, context: 比之, pinyin: pí, reason: {zh: 人名, en: A personal name}}
      - {lemma: 華, context: 華吳, pinyin: huà}
      - {lemma: 比, context: 比私, pinyin: pí, reason: {zh: 人名, en: A personal name}}
      - {lemma: 舍, pinyin: shě}
      - {lemma: 為, pinyin: wèi}
    variants:
      - lemma: 瘈
        context: 狗瘈
        kind: textual
        text: 狾
        witness: jingdian-shiwen
        note:
          zh: 《釋文》引《字林》作「狾」，解作狂犬。
          en: The Shiwen cites the Zilin’s spelling 狾, glossed “mad dog.”
  - first: 009-394a.2
    last: 009-395a.1
    opening: 宋皇國父
    vernacular: 宋國的皇國父任太宰，為平公修築高臺，妨礙了農作物的收割。子罕請求等農事完畢再築，平公不答應。築臺的人唱道：「澤門那個白臉的，就是他發起我們的勞役。城裡那個黑臉的，真正安慰了我們的心。」子罕聽到了，親自拿著棍子，去巡視築臺的人，責打其中不賣力的，說：「我們這些小人都有房屋來躲避乾濕寒暑。如今國君要造一座臺，你們卻不趕快完成，還怎麼服役？」唱歌的人這才停止。有人問他這樣做的緣故。子罕說：「宋國這樣小，卻有的人被詛咒，有的人受頌揚，這是禍亂的根源。」
    english: Huang Guofu, grand steward of Song, was building a terrace for Duke Ping, and it interfered with the harvest. Zihan asked to wait until the farm work was done, but the duke refused. The builders sang, “The pale one at the Marsh Gate, he started our toil. The dark one in the town, he comforts our hearts.” When Zihan heard this he took up a rod himself, went round among the builders and beat those who were not working hard, saying, “Even we humble people all have houses to shelter us from drought and damp, cold and heat. Now the ruler is building a single terrace and you will not finish it quickly. What sort of service is that?” The singing stopped. Someone asked him why he had done it. Zihan said, “For a state as tiny as Song to have one man cursed and another blessed is the root of disaster.”
    readings:
      - {lemma: 父, pinyin: fǔ}
      - {lemma: 為, context: 為平, pinyin: wèi}
      - {lemma: 辟, pinyin: bì, reason: {zh: 通「避」, en: 'For 避: avoid'}}
      - {lemma: 祝, pinyin: zhòu, reason: {zh: 向神祝告，這裡指頌揚；《釋文》之又反。, en: 'To invoke the spirits, here in someone’s praise; the Shiwen gives this reading.'}}
    variants:
      - lemma: 澤
        kind: textual
        text: 皐
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「皐門」，並斷為誤字。澤門是宋都的一座城門。
          en: The Shiwen records 皐門 in some copies and calls it an error. The Marsh Gate was a gate of Song’s capital.
  - first: 009-395a.2
    last: 009-396a.1
    opening: 齊晏桓子
    vernacular: 齊國的晏桓子去世，晏嬰穿著不縫邊的粗麻喪服，頭上腰間繫著粗麻帶，手拿竹杖，腳穿草鞋，喝粥，住在靠牆搭的草棚裡，睡草墊，用草當枕頭。他的家臣首領說：「這不是大夫的喪禮。」晏嬰說：「只有卿才算得上大夫。」
    english: Yan Huanzi of Qi died. Yan Ying wore coarse unhemmed sackcloth with a headband and sash of rough hemp, carried a staff and wore straw sandals. He ate gruel, lived in a lean-to, slept on a straw mat and used grass for a pillow. His chief retainer said, “These are not the rites for a grandee.” He said, “Only a minister counts as a grandee.”
    readings:
      - {lemma: 鬻, pinyin: zhōu, reason: {zh: 通「粥」, en: 'For 粥: gruel'}}
      - {lemma: 枕, pinyin: zhèn}
