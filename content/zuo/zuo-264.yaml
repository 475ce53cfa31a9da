section: zuo-zhao
title: {zh: 伍員奔吳, en: Wu Yun Flees to Wu}
subtitle: {zh: 昭公二十年, en: 'Duke Zhao, year 20 (522 BCE)'}
aliases: [伍子胥奔吳, 伍尚歸死, 奮揚執己, Wu Yun Ben Wu]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 楚平王聽信讒言，逼走太子，囚禁伍奢，又假意赦免，召他的兩個兒子回來。哥哥伍尚明知是死仍然回去，讓弟弟伍員逃往吳國報仇。兄弟分任孝與仇的一段對話，開啟了伍子胥的故事，也埋下十六年後吳軍入郢的遠因。
  en: Deceived by slander, King Ping drives out his heir, jails the heir’s tutor, and summons the tutor’s sons with a false promise of pardon. The elder goes back to die; the younger, Wu Zixu, flees to Wu for revenge. Their parting begins a story that ends sixteen years later with the fall of Chu’s capital.
anthology: 楚平王扣押了伍奢，派人對他的兩個兒子說：你們來，我就放了你們的父親。哥哥伍尚對弟弟伍員說：聽到能救父親的命令，不能沒有人去；親人被殺，不能沒有人報仇。我的才智不如你，我能去死，你能報仇，你到吳國去吧。伍尚回去，和父親一同遇害。伍奢臨死聽說伍員沒來，歎道：楚國的君臣，往後別想按時吃飯了。
corrections:
  - {segment: 010-478a.31, old: 貣, new: 貳, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-479a.15, old: 棠尹, new: 棠君, reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 010-471a.2
    last: 010-475a.3
    opening: 二十年春
    kind: annals
    vernacular: 二十年春季，周曆正月。夏季，曹國的公孫會從鄸地出逃到宋國。秋季，盜賊殺了衛侯的哥哥縶。冬季十月，宋國的華亥、向寧、華定出逃到陳國。十一月辛卯日，蔡侯廬去世。
    english: The twentieth year, spring, the king’s first month. In summer Gongsun Hui of Cao fled from Meng to Song. In autumn brigands killed Zhi, elder brother of the Marquis of Wey. In winter, in the tenth month, Hua Hai, Xiang Ning and Hua Ding of Song fled to Chen. In the eleventh month, on the day xinmao, Lu, Marquis of Cai, died.
    variants:
      - lemma: 鄸
        kind: textual
        text: 夢
        witness: guliang
        note:
          zh: 《穀梁》經文把曹國的這個地名寫作「夢」，沒有邑旁。
          en: The Guliang writes this Cao place name as 夢, without the “town” element.
      - lemma: 縶
        kind: textual
        text: 輒
        witness: guliang
        note:
          zh: 《穀梁》經文把衛侯之兄的名字寫作「輒」，並解釋說那是兩腳不能交替行走的意思。
          en: The Guliang names the marquis’s brother 輒 and explains the word as being unable to put one foot past the other.
      - lemma: 侯廬
        kind: textual
        text: 侯盧
        witness: jingdian-shiwen
        note:
          zh: 《釋文》所據本把蔡侯的名字寫作「盧」。
          en: The Shiwen’s own text writes the marquis’s name as 盧.
  - first: 010-477a.2
    last: 010-478a.1
    opening: 二十年春
    vernacular: 二十年春季，周曆二月己丑日，冬至。梓慎觀望雲氣，說：「今年宋國有動亂，國家幾乎滅亡，三年以後才能平息。蔡國有大喪。」叔孫昭子說：「那麼就是戴公、桓公的後代華氏、向氏了。他們驕縱奢侈，無禮到了極點，動亂就出在他們那裡。」
    english: In the spring of the twentieth year, in the king’s second month, on the day jichou, the sun reached its southern limit. Zi Shen observed the vapors and said, “This year Song will have a revolt. The state will almost perish, and it will be three years before it subsides. Cai will have a great bereavement.” Shusun Zhaozi said, “Then it will be the descendants of Dukes Dai and Huan. They are arrogant, extravagant, and utterly without ritual. That is where the revolt will be.”
  - first: 010-478a.2
    last: 010-478a.21
    opening: 費無極言
    vernacular: 費無極對楚王說：「太子建和伍奢將要佔據方城山以外的地方叛變，自以為可以像宋國、鄭國一樣，齊國、晉國又一起輔助他們，將會危害楚國，這事就要成功了。」楚王相信了，質問伍奢。伍奢回答說：「君王有那一次過錯已經夠嚴重了，為什麼還聽信讒言？」楚王逮捕伍奢，派城父的司馬奮揚去殺太子。奮揚還沒有到，就先派人叫太子逃走。三月，太子建逃到宋國。楚王召奮揚，奮揚讓城父的人把自己綁起來送到都城。
    english: Fei Wuji told the Viscount of Chu, “Jian and Wu She are going to revolt with the lands beyond Fangcheng. They think they can be like Song or Zheng. Qi and Jin are both helping them, and they will harm Chu. Their plans are complete.” The king believed it and questioned Wu She, who replied, “Your one error was already enough. Why believe slander?” The king arrested Wu She and sent Fen Yang, marshal of Chengfu, to kill the heir. Before arriving, Fen Yang sent word for him to leave. In the third month the heir Jian fled to Song. The king summoned Fen Yang, who had the men of Chengfu arrest him and bring him in.
    readings:
      - {lemma: 父, context: 父司, pinyin: fǔ}
      - {lemma: 父, context: 父人, pinyin: fǔ}
  - first: 010-478a.22
    last: 010-479a.1
    opening: 王曰言出
    vernacular: 楚王說：「話從我嘴裡說出，進了你的耳朵，是誰告訴建的？」奮揚回答說：「是臣告訴他的。君王曾命令臣說：『事奉建要像事奉我一樣。』臣沒有才能，不能隨便懷有二心。奉行當初的命令來對待太子，就不忍心執行後來的命令，所以讓他走了。事後又後悔，也來不及了。」楚王說：「你還敢來，是為什麼？」回答說：「奉命辦事而沒有完成，召見又不來，這是兩次違抗命令。逃也沒有地方可去。」楚王說：「回去吧，像往日一樣辦理政事。」
    english: The king said, “The words left my mouth and entered your ear. Who told Jian?” He replied, “I told him. You once ordered me, ‘Serve Jian as you serve me.’ I lack ability and cannot be casually double-hearted. Having followed the first order all along, I could not bear to obey the later one, and so I sent him away. Afterward I regretted it, but it was too late.” The king said, “How is it that you dare to come?” He replied, “To fail in a mission and then not come when summoned would be to offend twice. And I would have nowhere to flee.” The king said, “Go back and carry on your duties as before.”
    readings:
      - {lemma: 奸, pinyin: gān, reason: {zh: 通「干」, en: 'For 干: to violate'}}
  - first: 010-479a.2
    last: 010-480a.1
    opening: 無極曰奢
    vernacular: 無極說：「伍奢的兒子有才能，如果到了吳國，一定成為楚國的憂患，何不用赦免他們父親的名義召他們來。他們仁愛，一定會來。不然，將成為禍患。」楚王派人去召他們，說：「回來，我就赦免你們的父親。」棠邑的長官伍尚對弟弟伍員說：「你到吳國去，我準備回去受死。我的才智不如你，我能去死，你能報仇。聽到赦免父親的命令，不能沒有人趕去；親人被殺，不能沒有人報仇。奔赴死地以求父親免罪，是孝；估量功效然後行動，是仁；選擇能擔當的責任前往，是智；明知要死而不逃避，是勇。父親不能拋棄，名聲不能廢棄，你要努力啊！你聽從我，這樣最好。」伍尚回去了。伍奢聽說伍員不來，說：「楚國的國君和大夫恐怕不能按時吃飯了！」楚國人把他們父子都殺了。
    english: Wuji said, “She’s sons are able. If they go to Wu, they are sure to trouble Chu. Why not summon them with a promise to pardon their father? They are benevolent and will surely come. Otherwise they will be a danger.” The king sent to summon them, saying, “Come, and I will pardon your father.” Shang, lord of Tang, told his younger brother Yun, “Go to Wu. I shall go back and die. My wits are not equal to yours. I can die, and you can take revenge. On hearing an order that would spare our father, someone must hurry to him. When our kin are executed, someone must avenge them. To hurry to death to spare a father is filial devotion. To gauge the chance of success and act is benevolence. To choose one’s burden and go is wisdom. To know that one will die and not shirk is courage. Our father cannot be abandoned, nor our name let fall. Do your utmost! It is best that you do as I say.” Wu Shang went back. When She heard that Yun was not coming, he said, “Chu’s ruler and grandees will be eating their meals late!” Chu killed them both.
    readings:
      - {lemma: 員, context: 員曰, pinyin: yún}
      - {lemma: 知, context: 知不, pinyin: zhì}
      - {lemma: 度, pinyin: duó}
      - {lemma: 知, context: 知也, pinyin: zhì}
      - {lemma: 員, context: 員不, pinyin: yún}
    variants:
      - lemma: 棠君
        kind: textual
        text: 棠尹
        witness: jingdian-shiwen
        note:
          zh: 《釋文》說「君」字有的本子作「尹」，是楚國縣邑長官的通稱。
          en: The Shiwen notes 尹 in some copies, the usual title of a Chu district governor.
  - first: 010-480a.2
    last: 010-481a.1
    opening: 員如吳言
    vernacular: 伍員到了吳國，向吳王州于陳說攻打楚國的好處。公子光說：「這個人是家族被殺，想要報私仇，不能聽他的。」伍員說：「他將有別的企圖，我姑且替他尋求勇士，住在郊野等待時機。」於是把鱄設諸引見給公子光，自己到郊野去種田。
    english: Yun went to Wu and told its king Zhouyu the advantages of attacking Chu. Prince Guang said, “This man’s family has been executed, and he wants revenge. He should not be heeded.” Yun said, “That man has other ambitions. For now I will find him a fighter, and wait in the countryside.” So he introduced Zhuan Shezhu to him and went to farm in the borderlands.
    readings:
      - {lemma: 員, context: 員如, pinyin: yún}
      - {lemma: 員, context: 員曰, pinyin: yún}
      - {lemma: 為, context: 為之, pinyin: wèi}
      - {lemma: 見, pinyin: xiàn}
  - first: 010-481a.2
    last: 010-482a.1
    opening: 宋元公無
    vernacular: 宋元公不守信用，私心很重，又厭惡華氏、向氏。華定、華亥和向寧商量說：「逃亡總比死好，我們先下手吧？」華亥假裝有病，來引誘公子們。公子們來探病，就把他們抓起來。夏季六月丙申日，殺了公子寅、公子御戎、公子朱、公子固、公孫援、公孫丁，把向勝、向行關在糧倉裡。元公到華氏家去求情，他們不答應，反而劫持了元公。癸卯日，他們拿太子欒和他的同母弟辰、公子地做人質。元公也拿華亥的兒子無慼、向寧的兒子羅、華定的兒子啟做人質，和華氏訂立盟約。
    english: Duke Yuan of Song was faithless and full of partialities, and he hated the Huas and Xiangs. Hua Ding, Hua Hai and Xiang Ning plotted, saying, “Exile is better than death. Shall we strike first?” Hua Hai feigned illness to lure the princes, and seized each one who came to inquire. In summer, in the sixth month, on the day bingshen, they killed Princes Yin, Yurong, Zhu and Gu, Gongsun Yuan and Gongsun Ding, and confined Xiang Sheng and Xiang Xing in their granary. The duke went to the Hua house to plead for them. They refused, and held him by force. On the day guimao they took the heir Luan, his full brother Chen and Prince Di as hostages. The duke for his part made a covenant with the Huas and took as hostages Hua Hai’s son Wuqi, Xiang Ning’s son Luo and Hua Ding’s son Qi.
    readings:
      - {lemma: 惡, pinyin: wù}
      - {lemma: 華, context: 華向, pinyin: huà}
