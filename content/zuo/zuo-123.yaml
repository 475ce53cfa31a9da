section: zuo-wen
title: {zh: 齊人歸公孫敖之喪, en: Qi Returns the Body of Gongsun Ao}
subtitle: {zh: 文公十五年, en: 'Duke Wen, year 15 (612 BCE)'}
aliases: [兄弟致美, 善終可也, Qi Ren Gui Gong Sun Ao Zhi Sang]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 公孫敖曾奪走襄仲的未婚妻，最後客死齊國。這一年靈柩歸魯，襄仲不肯哭弔，惠伯勸他為親情求一個善終。篇中還說明日食時的禮制和《春秋》用「滅」「入」的條例，末尾季文子引詩，斷言不畏天的齊懿公難免於禍。
  en: Gongsun Ao, who once took Xiangzhong’s intended bride, has died in exile. When his coffin comes home, Xiangzhong refuses to weep until Huibo urges him to give their kinship a good ending. The year also explains the rites for an eclipse, and closes with Ji Wenzi’s prediction that Duke Yi of Qi will fall.
anthology: 公孫敖死在齊國，兒子惠叔哀傷消瘦，站在朝廷上苦苦請求，魯國才准許靈柩回來。堂兄弟襄仲還記著奪妻的舊怨，不想去哭。惠伯勸道：「喪事是親情的終點。開頭沒能處好，總可以好好收場。只要您自己不失道義，又何必怨恨別人呢？」襄仲聽了心裡釋然，便領著族中兄弟前去哭弔。
corrections:
  - {segment: 006-314a.4, old: 魯、, new: 魯，, reason: Enumeration comma used after a topic.}
  - {segment: 006-314a.26, old: 喪、, new: 喪，, reason: Enumeration comma used after a topic.}
  - {segment: 006-320a.10, old: 為也, new: 為故也, reason: 故 is omitted; restored from sbck-zuo.}
paragraphs:
  - first: 006-297a.2
    last: 006-308a.4
    opening: 十有五年
    kind: annals
    vernacular: 十五年春天，季孫行父前往晉國。三月，宋國的司馬華孫前來結盟。夏天，曹伯前來朝見。齊國人送回公孫敖的靈柩。六月辛丑日，初一，發生日食。在社壇擊鼓，並用犧牲祭祀。單伯從齊國來到魯國。晉國的郤缺率軍攻打蔡國。戊申日，攻入蔡國。秋天，齊國人侵襲我國西部邊境。季孫行父前往晉國。冬天十一月，諸侯在扈地結盟。十二月，齊國人送回子叔姬。齊侯侵襲我國西部邊境，接著攻打曹國，進入它的外城。
    english: In the fifteenth year, in spring, Jisun Xingfu went to Jin. In the third month, Huasun, marshal of Song, came to make a covenant. In summer, the Earl of Cao came on a court visit. The men of Qi returned the body of Gongsun Ao. In the sixth month, on the day xinchou, the first of the month, the sun was eclipsed. Drums were beaten and victims offered at the altar of the soil. The Earl of Shan arrived from Qi. Xi Que of Jin led an army to attack Cai. On the day wushen he entered Cai. In autumn, the men of Qi invaded our western border. Jisun Xingfu went to Jin. In winter, in the eleventh month, the lords made a covenant at Hu. In the twelfth month, the men of Qi came to return Zi Shu Ji. The Marquis of Qi invaded our western border, then attacked Cao and entered its outer wall.
  - first: 006-310a.2
    last: 006-313a.1
    opening: 十五年春
    vernacular: 十五年春天，季文子前往晉國，是為了單伯和子叔姬的緣故。三月，宋國的華耦前來結盟，他的屬官都跟隨而來。《春秋》寫作「宋司馬華孫」，是表示尊重他。文公要和他宴飲。他推辭說：「國君的先臣華督得罪了宋殤公，名字記在諸侯的簡策上。臣承繼他的祭祀，怎敢使國君蒙受恥辱？請讓我在亞旅那裡接受命令。」魯國人認為他應對敏捷。
    english: In the fifteenth year, in spring, Ji Wenzi went to Jin on account of the Earl of Shan and Zi Shu Ji. In the third month, Hua Ou of Song came to make a covenant, with all his officers in attendance. The record says, “Huasun, marshal of Song,” to honor him. The duke offered him a feast. He declined, saying, “Your former servant Du committed a crime against Duke Shang of Song, and his name stands in the records of the lords. I have inherited his sacrifices. How dare I disgrace you? Let me receive your commands from one of your lesser officers.” The people of Lu thought him quick-witted.
    readings:
      - {lemma: 為, context: 為單, pinyin: wèi}
  - first: 006-313a.2
    last: 006-314a.1
    opening: 夏曹伯來
    vernacular: 夏天，曹伯前來朝見，這是合乎禮的。諸侯每五年互相朝見兩次，來重申天子的命令，這是古代的制度。
    english: 'In summer, the Earl of Cao came on a court visit. This accorded with ritual. The lords visited one another’s courts twice in five years to renew the king’s commands: such was the ancient rule.'
  - first: 006-314a.2
    last: 006-314a.23
    opening: 齊人或為
    vernacular: 齊國有人替孟氏出主意，說：「魯國是你們的親族，把棺材裝飾好放在堂阜，魯國一定會來取。」孟氏照辦了。卞邑的人把這事報告上去。惠叔仍然哀傷得形容憔悴，為此向國君請求，站在朝廷上等待命令。魯國答應了。於是取回靈柩停殯。齊國人前來送喪。《春秋》寫作「齊國人送回公孫敖的靈柩」，是為了孟氏，也是為了國家的緣故。葬禮比照共仲的規格。聲己不肯去看靈柩，只在堂上掛起帷幕哭泣。
    english: Someone in Qi advised the Meng family, “Lu is your kin. Adorn the coffin and set it down at Tangfu, and Lu is sure to fetch it.” They did so. The men of Bian reported it. Huishu, still wasted with grief, pleaded for the body and stood in the court awaiting an order. Permission was granted. The body was fetched and laid in state. The men of Qi escorted it. The record says, “The men of Qi returned the body of Gongsun Ao,” for the sake of the Meng family and also of the state. The burial followed that of Gongzhong. Sheng Ji would not look at the coffin, but wept behind a curtain in the hall.
    readings:
      - {lemma: 為, context: 或為, pinyin: wèi}
      - {lemma: 為, context: 喪為, pinyin: wèi}
  - first: 006-314a.24
    last: 006-316a.1
    opening: 襄仲欲勿
    vernacular: 襄仲不想去哭喪。惠伯說：「喪事，是親情的終結，雖然不能有好的開始，有好的結束總是可以的。史佚有句話說：『兄弟之間要各盡美意。救濟困乏、祝賀喜慶、慰問災禍、祭祀恭敬、喪事哀痛，情形雖然不同，都不要斷絕彼此的友愛，這是對待親人的道理。』您自己不失道義，何必怨恨別人？」襄仲聽了很高興。他帶領兄弟們前去哭喪。後來，公孫敖的兩個兒子來到魯國，孟獻子喜愛他們，全國都知道。有人誣陷他們，對孟獻子說：「他們要殺您。」孟獻子把這話告訴了季文子。那兩個人說：「他老人家以愛護我們聞名，我們卻以要殺他聞名，這不是離禮太遠了嗎？遠離了禮，不如去死。」一個在句鼆守衛城門，一個在戾丘守衛城門，都戰死了。
    english: 'Xiangzhong did not want to weep for him. Huibo said, “Mourning is the last act of kinship. Though you could not begin well, you can end well. Scribe Yi had a saying: ‘Brothers give each other their best. They relieve want, rejoice in good fortune, condole in disaster, show reverence at sacrifices and grieve at funerals. The feelings differ, but their love must never be broken off. This is the way of kinship.’ If you do not stray from that way yourself, why resent another?” Xiangzhong was pleased. He led his brothers in weeping for him. In a later year, two of Ao’s sons came to Lu, and Meng Xianzi’s love for them was known throughout the state. Someone slandered them, saying, “They mean to kill you.” Xianzi told Ji Wenzi. The two said, “He is known for loving us, and we are known for meaning to kill him. Is that not far from ritual? Better to die than be far from ritual.” One fought at the gate of Goumeng and the other at the gate of Liqiu, and both were killed.'
    variants:
      - lemma: 鼆
        kind: textual
        text: 黽
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「黽」。句鼆是魯國的邑，兩種寫法指同一地。
          en: The Shiwen records 黽 in another copy. Both spellings name the same town of Lu.
  - first: 006-316a.2
    last: 006-319a.1
    opening: 六月辛丑
    vernacular: 六月辛丑日，初一，發生日食。在社壇擊鼓，並用犧牲祭祀，這是不合乎禮的。發生日食，天子減去盛饌，在社壇擊鼓；諸侯在社壇獻上幣帛，在朝廷擊鼓，用來表明怎樣事奉神靈、教導百姓、事奉君主，顯示威儀有等級，這是古代的做法。齊國人答應了單伯的請求，並且赦免了他，讓他來魯國傳達命令。《春秋》寫作「單伯從齊國來到」，是表示尊重他。新城的盟會，蔡國人沒有參加。晉國的郤缺率領上軍、下軍攻打蔡國，說：「國君年幼，我們不可以懈怠。」戊申日，攻入蔡國，訂立了城下之盟才回去。凡是戰勝一國而佔有它，叫作「滅之」；攻得它的大城，叫作「入之」。
    english: In the sixth month, on the day xinchou, the first of the month, the sun was eclipsed. Drums were beaten and victims offered at the altar of the soil. This was contrary to ritual. When the sun is eclipsed, the Son of Heaven forgoes his full meal and has drums beaten at the altar of the soil; the lords offer silks at that altar and have drums beaten in their courts. This makes clear how to serve the spirits, instruct the people and serve the ruler, and shows that dignity has its degrees. Such was the ancient way. The men of Qi granted the Earl of Shan’s request, released him, and sent him to deliver their message. The record says, “The Earl of Shan arrived from Qi,” to honor him. The men of Cai had not joined the covenant at Xincheng. Xi Que of Jin attacked Cai with the upper and lower armies, saying, “Our ruler is young; we must not be slack.” On the day wushen he entered Cai, imposed a covenant beneath its walls, and returned. Whenever a state is conquered, the record says “extinguished it”; when a great city is taken, it says “entered it.”
    readings:
      - {lemma: 與, pinyin: yù}
  - first: 006-319a.2
    last: 006-322a.1
    opening: 秋齊人侵
    vernacular: 秋天，齊國人侵襲我國西部邊境，所以季文子去向晉國報告。冬天十一月，晉侯、宋公、衛侯、蔡侯、陳侯、鄭伯、許男、曹伯在扈地結盟，重溫新城的盟約，並且商量攻打齊國。齊國人賄賂晉侯，所以沒有打成就回去了。這時魯國有齊國來犯的禍難，因此文公沒有赴會。《春秋》寫作「諸侯在扈地結盟」，是因為他們沒能有所作為。凡是諸侯會見，魯君沒有參加，就不列出各國，這是為國君的過失隱諱。參加了卻不列出，是因為遲到。齊國人送回子叔姬，是由於周王的緣故。
    english: In autumn, the men of Qi invaded our western border, so Ji Wenzi reported it to Jin. In winter, in the eleventh month, the Marquis of Jin, the Duke of Song, the Marquises of Wey, Cai and Chen, the Earl of Zheng, the Baron of Xu and the Earl of Cao made a covenant at Hu, renewing that of Xincheng and planning an attack on Qi. The men of Qi bribed the Marquis of Jin, so they went home with nothing achieved. At this time Lu was troubled by Qi, and so the duke did not attend. The record says, “The lords made a covenant at Hu,” because they could accomplish nothing. Whenever the lords meet and the duke does not take part, they are not listed, to conceal the ruler’s fault. If he takes part and they are not listed, he came late. The men of Qi returned Zi Shu Ji on account of the king.
    readings:
      - {lemma: 難, pinyin: nàn}
      - {lemma: 與, context: 與不, pinyin: yù}
      - {lemma: 與, context: 與而, pinyin: yù}
  - first: 006-322a.2
    last: 006-324a.1
    opening: 齊侯侵我
    vernacular: 齊侯侵襲我國西部邊境，是認為諸侯拿他沒有辦法。接著攻打曹國，進入外城，是討伐它來魯國朝見。季文子說：「齊侯恐怕免不了禍難吧？自己沒有禮，卻去討伐有禮的人，說：『你為什麼要行禮？』禮是用來順應上天的，這是上天的常道。自己違反上天，又因此討伐別人，就難以免禍了。《詩》說：『為什麼不互相敬畏？是因為不敬畏上天。』君子不虐待幼小和卑賤的人，就是因為敬畏上天。在《周頌》裡說：『敬畏上天的威嚴，於是能保有福祿。』不敬畏上天，又能保住什麼？靠作亂取得國家，遵奉禮來守護它，還怕不得善終；多做無禮的事，就不能存身了。」
    english: The Marquis of Qi invaded our western border, thinking the lords powerless. He then attacked Cao and entered its outer wall, to punish it for visiting our court. Ji Wenzi said, “The Marquis of Qi will hardly escape. He himself is without ritual, yet he punishes those who have it, asking, ‘Why do you practice ritual?’ Ritual is the means of obeying Heaven; it is Heaven’s way. He defies Heaven himself and punishes others besides. It will be hard for him to escape. The Songs say, ‘Why do you not stand in awe of one another? You have no awe of Heaven.’ A gentleman does not mistreat the young or the lowly, because he stands in awe of Heaven. The Hymns of Zhou say, ‘Stand in awe of Heaven’s majesty, and so preserve its favor.’ Without awe of Heaven, what can he preserve? One who took a state by rebellion might fear a bad end even if he guarded it with ritual. One who so often acts without ritual cannot last.”
    readings:
      - {lemma: 女, pinyin: rǔ}
    variants:
      - lemma: 女
        kind: textual
        text: 汝
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「汝」，直接寫出「女」所表示的第二人稱。
          en: The Kaowen’s old copy has 汝, spelling out the pronoun “you” for which 女 stands.
