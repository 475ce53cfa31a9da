section: zuo-ai
title: {zh: 吳為邾伐魯, en: Wu Attacks Lu on Zhu’s Behalf, pinyin: wú wèi zhū fá lǔ}
subtitle: {zh: 哀公八年, en: 'Duke Ai, year 8 (487 BCE)'}
aliases: [不以所惡廢鄉, 城下之盟, 一夕三遷, 宋滅曹, Wu Wei Zhu Fa Lu]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 公元前487年，曹國滅亡，吳軍為邾國攻入魯境。流亡在吳的公山不狃本是魯國的叛臣，卻不肯因私怨危害故國，還故意帶吳軍走險路。魯國將士的拚死之心使吳王一夜三次移營，孔子的弟子有若也在敢死隊中。
  en: In 487 BCE Cao is extinguished and Wu invades Lu. Gongshan Buniu, once a rebel and now an exile in Wu, refuses to let a grudge ruin his homeland and guides the invaders by the worst road. Lu’s volunteers, among them Confucius’s disciple You Ruo, frighten the king into moving camp three times in a night.
anthology: 吳王想攻打魯國，問流亡來的叔孫輒，叔孫輒說魯國有名無實，一打就能得手。同樣流亡在吳的公山不狃責備他：君子離開祖國，也不因為怨恨而禍害鄉土，你怎能為一點私怨就要顛覆它？輪到自己被問，不狃說，魯國危急時一定有人來救，唇亡齒寒。吳王還是出了兵，叫他帶路，他便故意挑了一條險道。
corrections:
  - {segment: 012-131a.24, old: 疾之, new: 病之, reason: sbck-zuo and siku-zuo agree on this reading.}
retained:
  - {segment: 012-130a.12, text: 陽, reason: The ruler's name; an edition difference that leaves the sense unchanged.}
paragraphs:
  - first: 012-122a.2
    last: 012-128a.2
    opening: 八年春王
    kind: annals
    vernacular: 魯哀公八年春季，周曆正月，宋公攻入曹國，把曹伯陽帶回去。吳國攻打我國。夏季，齊國人奪取讙地和闡地。把邾子益送回邾國。秋季七月。冬季十二月癸亥日，杞伯過去世。齊國人歸還讙地和闡地。
    english: In the eighth year, in spring, in the king’s first month, the Duke of Song entered Cao and took Yang, Earl of Cao, back with him. Wu attacked us. In summer the men of Qi took Huan and Chan. We returned Yi, Viscount of Zhu, to Zhu. Autumn, the seventh month. In winter, in the twelfth month, on the day guihai, Guo, Earl of Qǐ, died. The men of Qi returned Huan and Chan.
    readings:
      - {lemma: 過, pinyin: guō, reason: {zh: 人名, en: A personal name}}
    variants:
      - lemma: 闡
        context: 闡歸
        kind: textual
        text: 僤
        witness: gongyang
        note:
          zh: 《公羊》經文把被齊國奪去的「闡」寫作「僤」，兩字同從單聲。
          en: The Gongyang’s Annals writes Chan, one of the towns Qi took, as 僤, with the same phonetic element.
      - lemma: 闡
        context: 歸讙及闡
        kind: textual
        text: 僤
        witness: gongyang
        note:
          zh: 《公羊》經文把齊國歸還的闡邑寫作「僤」。
          en: The Gongyang’s Annals writes 僤 for Chan, one of the towns that Qi returned.
  - first: 012-130a.2
    last: 012-131a.1
    opening: 八年春宋
    vernacular: 八年春季，宋公攻打曹國，正要撤回，褚師子肥斷後。曹國人辱罵他，他就停下不走。大軍都等著他。宋公聽說了，發怒，命令回師，於是滅了曹國，捉住曹伯陽和司城公孫彊帶回去，把他們殺了。
    english: In the eighth year, in spring, the Duke of Song was about to withdraw from his attack on Cao, with Chushi Zifei in the rear. The men of Cao jeered at Zifei, and he halted. The army waited for him. When the duke heard, he was furious and ordered it to turn around. He extinguished Cao, took Earl Yang and Qiang, the minister of works, back as prisoners, and put them to death.
    readings:
      - {lemma: 褚, pinyin: zhǔ, reason: {zh: 姓氏, en: A surname}}
    variants:
      - lemma: 詬
        kind: textual
        text: 訽
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「訽」，是「詬」的異體，指辱罵。
          en: The Shiwen records 訽, another way of writing 詬, “to revile.”
  - first: 012-131a.2
    last: 012-132a.1
    opening: 吳為邾故
    vernacular: 吳國為了邾國的緣故，準備攻打魯國，向叔孫輒詢問。叔孫輒回答說：「魯國有名無實，攻打它，一定能如願。」他退下來告訴了公山不狃。公山不狃說：「這不合於禮。君子離開本國，不到敵國去。在別國還沒有做臣子，那一國卻去攻打本國，就應當奔回去效命，為它而死也是可以的。如果已經託身在那裡，就應當迴避。況且一個人離開祖國，不能因為有所怨恨就禍害鄉土。如今您因為小小的怨恨就想顛覆祖國，不也太難了嗎？如果派您帶路，您一定要推辭。吳王就會派我去。」叔孫輒很後悔。吳王又問公山不狃。不狃回答說：「魯國平時雖然沒有同它並肩而立的盟國，危急時卻一定有同它共存亡的國家；諸侯將會救它，是不能如願的。晉國和齊國、楚國一起幫助它，這就是四個敵國了。魯國是齊國、晉國的嘴唇。嘴唇沒有了，牙齒就受凍，這是您所知道的，他們怎麼會不去救呢？」
    english: Wu was going to attack Lu on Zhu’s behalf and consulted Shusun Zhe. He answered, “Lu has a name but no substance. Attack it, and you are sure to get your way.” He withdrew and told Gongshan Buniu, who said, “That was contrary to ritual. A gentleman who leaves his state does not go to its enemy. If, before he has taken service, his hosts attack it, he should hurry back to serve, and may well die for it. If he has committed himself to them, he keeps out of it. A man who goes abroad does not ruin his native place because of what he hates there. Now for a small grudge you would overturn your ancestral state. Is that not too hard? If he asks you to lead the way, you must decline. The king will then send me.” Shusun Zhe was ashamed. The king asked Buniu, who answered, “Lu may have no one to stand with it, but it will surely have some to fall with it. The lords will come to its aid, and you cannot get your way. With Jin, Qi and Chu supporting it, you will have four enemies. Lu is the lips of Qi and Jin. When the lips are gone the teeth are cold, as you know. How could they fail to help?”
    readings:
      - {lemma: 為, context: 為邾, pinyin: wèi}
      - {lemma: 惡, context: 惡而, pinyin: wù}
      - {lemma: 夫, context: 夫魯, pinyin: fú}
  - first: 012-132a.2
    last: 012-132a.27
    opening: 三月吳伐
    vernacular: 三月，吳國攻打我國，公山不狃帶路，故意走險道，經過武城。當初，武城有人在吳國邊境上種田，拘禁了一個浸泡菅草的鄫地人，說：「為甚麼把我的水弄渾？」等到吳軍來到，被拘禁過的那個人就領著他們去攻打武城，攻了下來。吳國的王犯曾經做過武城的長官，澹臺子羽的父親同他交好，國都的人因此很害怕。孟懿子對景伯說：「怎麼辦？」景伯回答說：「吳軍來了，就同他們作戰，有甚麼可擔心的？況且是我們把他們招來的，還能求甚麼？」吳軍攻下東陽，繼續前進，駐紮在五梧。
    english: In the third month Wu attacked us. Buniu was guide and deliberately took a difficult road, by way of Wucheng. Earlier, a man of Wucheng who farmed on the Wu border had detained a man of Zeng for soaking rushes, saying, “Why are you muddying my water?” When the Wu army came, the man who had been detained guided it against Wucheng, and it was taken. Wang Fan of Wu had once been steward there and was a friend of Tantai Ziyu’s father, so the people of the capital were afraid. Meng Yizi asked Jingbo, “What shall we do?” He answered, “When the Wu army comes, we fight it. Why worry? We invited it, and it has come. What more do you want?” The Wu army took Dongyang, advanced, and camped at Wuwu.
    readings:
      - {lemma: 道, context: 道之, pinyin: dǎo}
      - {lemma: 澹, pinyin: tán, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 好, pinyin: hào}
    variants:
      - lemma: 滋
        kind: textual
        text: 兹
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「兹」，並解作渾濁、發黑；「滋」在此不是滋長的意思。
          en: The Shiwen records 兹 in another copy and glosses the word “muddy” or “black.” It does not mean “to increase” here.
  - first: 012-132a.28
    last: 012-133a.1
    opening: 明日舍於
    vernacular: 第二天，吳軍駐紮在蠶室。公賓庚、公甲叔子同他們在夷地交戰，吳軍殺死叔子和析朱鉏，把屍首獻給吳王。吳王說：「這些人同乘一輛戰車而一起戰死，魯國一定任用了能人，這個國家還不能指望得到。」第二天，駐紮在庚宗，接著駐軍泗水邊上。微虎想夜襲吳王的住處，私下召集七百名部下，讓他們在帳幕前的庭院裡各跳三次，最後選定三百人，有若也在其中。走到稷門裡面，有人對季孫說：「這不足以危害吳國，卻會使許多國中的傑出之士送命，不如停止。」季孫就制止了他們。吳王聽說這件事，一夜之間換了三次住處。
    english: The next day it camped at Canshi. Gongbin Geng and Gongjia Shuzi fought it at Yi. Shuzi and Xi Zhuchu were killed and presented to the king, who said, “These men shared one chariot. Lu must be employing able men, and we cannot yet hope to have it.” The next day they camped at Gengzong and then by the Si River. Wei Hu wanted to attack the king’s quarters by night. He privately gathered seven hundred followers, had each leap three times in the yard before his tent, and ended with three hundred, You Ruo among them. When they had got as far as the Ji Gate, someone told Jisun, “It is not enough to hurt Wu, and it will kill many of the state’s best men. Better call it off.” So he stopped them. When the Viscount of Wu heard of it, he moved three times in one night.
    readings:
      - {lemma: 屬, pinyin: zhǔ}
      - {lemma: 與, context: 與焉, pinyin: yù}
  - first: 012-133a.2
    last: 012-134a.1
    opening: 吳人行成
    vernacular: 吳國人求和，將要結盟，景伯說：「楚國人包圍宋國，宋國人交換孩子來吃，劈開屍骨當柴燒，尚且沒有訂立城下之盟；我們還沒有受到大的損失，就訂立城下之盟，這是拋棄國家。吳軍輕率而又遠離本土，不能持久，就要回去了，請稍微等一等。」執政的人不聽。景伯背著盟書，來到萊門。魯國於是請求把景伯留在吳國做人質，吳國人答應了；魯國又要求用王子姑曹來相抵，結果雙方都作罷。吳國人訂了盟約就回去了。
    english: Wu proposed peace. As the covenant was about to be made, Jingbo said, “When Chu besieged Song, people exchanged their children to eat and split bones for fuel, and still they made no covenant beneath their walls. To make one before we have even been weakened is to throw the state away. Wu is rash and far from home. It cannot last and will soon go back. Please wait a little.” He was not heeded. Jingbo carried the covenant document on his back to the Lai Gate. Lu then proposed to leave him with Wu as a hostage, and Wu agreed; but when Lu asked for Prince Gucao in exchange, the matter was dropped. The men of Wu made the covenant and went home.
    readings:
      - {lemma: 少, pinyin: shǎo}
    variants:
      - lemma: 骸
        kind: textual
        text: 骨
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「析骨」，與「析骸」同指劈開人骨當柴燒。
          en: The Shiwen records 骨, the ordinary word for “bones,” in this description of the starving city’s fuel.
  - first: 012-134a.2
    last: 012-137a.1
    opening: 齊悼公之
    vernacular: 齊悼公流亡來魯國的時候，季康子把妹妹嫁給他，他即位以後派人來迎接她。季魴侯同她私通，她說出了實情，季康子不敢把她送去。齊侯發怒。夏季五月，齊國的鮑牧率軍攻打我國，奪取讙地和闡地。有人在齊侯面前誣陷胡姬說：「她是安孺子的同黨。」六月，齊侯殺了胡姬。齊侯派人到吳國請求出兵，準備攻打我國，魯國於是送回邾子。邾子回國後仍然無道，吳王派太宰子餘去懲罰他，把他囚禁在樓臺上，用荊棘編成籬笆圍起來。又讓大夫們擁奉太子革來執政。
    english: When Duke Dao of Qi was an exile in Lu, Ji Kangzi had given him his younger sister in marriage, and on his accession he sent for her. But Ji Fanghou had had an affair with her. She confessed it, and they dared not send her. The Marquis of Qi was furious. In summer, in the fifth month, Bao Mu of Qi led an army against us and took Huan and Chan. Someone slandered Hu Ji to the marquis, saying, “She belongs to the child ruler’s party,” and in the sixth month he put her to death. He sent to Wu for troops with which to attack us, so Lu returned the Viscount of Zhu. The viscount again behaved lawlessly, and the Viscount of Wu sent the grand steward Ziyu to punish him. He was imprisoned in a tower fenced with thorns, and the grandees were told to govern under his heir, Ge.
  - first: 012-137a.2
    last: 012-139a.1
    opening: 秋及齊平
    vernacular: 秋季，魯國同齊國講和。九月，臧賓如到齊國參加盟誓。齊國的閭丘明前來參加盟誓，並且迎接季姬回去，季姬很受寵愛。鮑牧又對公子們說：「要不要讓你們擁有四千匹馬，做個國君？」公子們告發了他。齊侯對鮑牧說：「有人說您的壞話，您暫且住到潞地去，等我查明。如果真有這事，您就帶一半家產出國；如果沒有，就回到您原來的位置。」鮑牧出門時，齊侯只讓他帶三分之一的家產；走到半路，只讓他帶兩輛車。到了潞地，把他捆綁著押進去，隨即殺了他。
    english: In autumn Lu made peace with Qi. In the ninth month Zang Binru went to Qi to attend the covenant. Lüqiu Ming of Qi came to attend it and also took Ji Ji back with him, and she became a favorite. Bao Mu now said to the princes, “Shall I get you a thousand teams of horses?” They reported him. The marquis told him, “Someone has slandered you. Stay at Lu Town for now while I look into it. If it is true, you may leave with half your property; if not, you will be restored to your place.” At the gate he was allowed only a third, and halfway there only two carriages. On reaching the town he was taken in bound and then killed.
    readings:
      - {lemma: 女, pinyin: rǔ}
      - {lemma: 乘, context: 乘及, pinyin: shèng}
      - {lemma: 麇, pinyin: qǔn, reason: {zh: 《釋文》音丘隕反，意為捆綁。, en: 'The Shiwen’s spelling gives qǔn, “to tie up.”'}}
  - first: 012-139a.2
    last: 012-140a.1
    opening: 冬十二月
    vernacular: 冬季十二月，齊國人歸還讙地和闡地，是因為季姬受寵的緣故。
    english: In winter, in the twelfth month, Qi returned Huan and Chan, because Ji Ji was in favor.
