section: zuo-xi
title: {zh: 介之推不言祿, en: Jie Zhitui Does Not Speak of Reward}
subtitle: {zh: 僖公二十四年, en: 'Duke Xi, year 24 (636 BCE)'}
aliases: [寺人披見文公, 貪天之功, 有如白水, 介子推, 緜上之田, Jie Zhi Tui Bu Yan Lu]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 重耳回國即位，接連面對幾種人：渡河時先討保證的舅父，曾追殺他的宦官，捲款逃走的小吏。他一一容納，才站穩了腳跟。只有介之推不肯「貪天之功」，與母親一同隱居而死。放火燒山和寒食節的傳說都是後起的，這裡並沒有。
  en: Back in Jin, Duke Wen faces an uncle who wants guarantees, the eunuch who twice tried to kill him, and a servant who ran off with his funds. He accommodates them all. Only Jie Zhitui refuses to claim Heaven’s work as his own, and dies in hiding. The legend of the burning mountain came later.
anthology: 晉文公賞賜跟隨他流亡的人，介之推不開口，賞賜也就漏了他。他對母親說：公子能回國是天意，那些人卻當作自己的功勞，這比偷東西還不如。母親問：你何不也去求一份？他說：明知不對還去學，錯得更厲害。母親說：那總該讓國君知道吧？他說：人都要隱居了，還表白什麼？母親說：好，我跟你一起去。
corrections:
  - {segment: 005-383a.7, old: 罪其多, new: 罪甚多, reason: 'Received reading 甚, as in sbck-zuo and siku-zuo.'}
  - {segment: 005-384a.19, old: 入于絳，, new: '', reason: 入于絳 is intruded; absent from sbck-zuo and siku-zuo.}
  - {segment: 005-385a.40, old: 者其眾, new: 者甚眾, reason: 'Received reading 甚, as in sbck-zuo and siku-zuo.'}
  - {segment: 005-386a.20, old: 者其眾, new: 者甚眾, reason: 'Received reading 甚, as in sbck-zuo and siku-zuo.'}
  - {segment: 005-388a.38, old: 言、, new: 言，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 005-376a.2
    last: 005-380a.2
    opening: 二十有四
    kind: annals
    vernacular: 二十四年春季，周曆正月。夏季，狄人攻打鄭國。秋季，七月。冬季，周天子出奔，住在鄭國。晉侯夷吾去世。
    english: The twenty-fourth year, spring, the king’s first month. In summer, the Di attacked Zheng. Autumn, the seventh month. In winter, the Heavenly King left and took up residence in Zheng. Yiwu, Marquis of Jin, died.
  - first: 005-382a.2
    last: 005-384a.5
    opening: 二十四年
    vernacular: 二十四年春季，周曆正月，秦伯送重耳回國。《春秋》沒有記載，因為晉國沒有來通告。到了黃河邊，子犯把玉璧交還公子，說：「臣背著馬籠頭和韁繩跟隨您走遍天下，臣的罪過很多，臣自己尚且知道，何況您呢？請讓我從這裡離開。」公子說：「我如果不和舅父同心，有這清白的河水作證！」把那塊玉璧投進黃河。渡過黃河，包圍令狐，進入桑泉，攻取臼衰。
    english: In the twenty-fourth year, in spring, in the king’s first month, the Earl of Qin installed Chong’er. It is not recorded, because his entry was not reported. At the Yellow River, Zifan handed the prince a jade disk and said, “I have carried bridle and reins and followed you all over the world, and my offenses have been many. Even I know it; how much more must you? Let me leave you here.” The prince said, “If I am not of one heart with you, uncle, may this bright water be my witness!” He threw the jade into the river. They crossed, besieged Linghu, entered Sangquan and took Jiucui.
    readings:
      - {lemma: 令, pinyin: líng, reason: {zh: 地名, en: A place name}}
  - first: 005-384a.6
    last: 005-385a.4
    opening: 二月甲午
    vernacular: 二月甲午日，晉懷公的軍隊駐紮在廬柳。秦伯派公子縶到晉軍中去。晉軍後退，駐紮在郇地。辛丑日，狐偃和秦、晉兩國的大夫在郇地結盟。壬寅日，公子進入晉軍。丙午日，進入曲沃。丁未日，到武公的廟裡朝拜。戊申日，派人在高梁殺了懷公。《春秋》沒有記載，也是因為沒有來通告。呂甥、郤芮害怕受到迫害，準備焚燒宮室，殺死晉侯。
    english: In the second month, on the day jiawu, the Jin army camped at Luliu. The Earl of Qin sent Prince Zhi to it, and it withdrew and camped at Xun. On the day xinchou, Hu Yan made a covenant at Xun with the grandees of Qin and Jin. On the day renyin, the prince entered the Jin army. On the day bingwu, he entered Quwo. On the day dingwei, he presented himself at the temple of Duke Wu. On the day wushen, he had Duke Huai killed at Gaoliang. This is not recorded, as it too was not reported. Fearing persecution, Lü and Xi planned to burn the palace and assassinate the marquis.
  - first: 005-385a.5
    last: 005-385a.45
    opening: 寺人披請
    vernacular: 宦官披請求進見。文公派人責備他，並且拒絕接見，說：「蒲城那一次，國君命令你過一夜到達，你當天就到了。後來我跟狄君在渭水邊打獵，你替惠公來殺我，命令你過三夜到達，你第二夜就到了。雖然有國君的命令，為什麼那樣快？那隻袖口還在。你還是走吧！」披回答說：「臣以為您這次回國，已經懂得為君之道了。如果還沒有懂，又要遭到禍難。執行國君的命令不能有二心，這是自古的制度。除掉國君所憎惡的人，只看自己有多大力量。那時您是蒲人、狄人，和我有什麼相干？現在您即位了，難道就沒有蒲、狄那樣的禍患了嗎！齊桓公把射中帶鉤的仇放在一邊，讓管仲輔佐他。您如果不這樣做，何必勞您下令？要走的人多得很，豈止我這個受過宮刑的小臣？」文公接見了他，他把即將發生的禍難告訴文公。三月，晉侯祕密地在王城會見秦伯。
    english: 'The eunuch Pi asked for an audience. The duke sent a rebuke and a refusal: “In the affair of Pucheng, the ruler allowed you one night, and you came at once. Later, when I was hunting by the Wei River with the ruler of the Di, you came to kill me for Duke Hui. You were allowed three nights and came on the second. Though you had the ruler’s command, why such speed? I still have that cuff. You had better go!” He replied, “I thought that on your return you would have understood. If you still do not, you will meet trouble again. A ruler’s command admits no second thought; that is the ancient rule. In removing those a ruler hates, one considers only one’s strength. What was a man of Pu or of the Di to me? Now that you have acceded, will you have no Pu or Di of your own? Duke Huan of Qi set aside the shot at his belt hook and made Guan Zhong his minister. If you do otherwise, why trouble to command me? Very many will be leaving, not just one mutilated servant.” The duke saw him, and he told of the plot. In the third month, the marquis secretly met the Earl of Qin at Wangcheng.'
    readings:
      - {lemma: 見, context: 見公, pinyin: xiàn}
      - {lemma: 女, context: 女即, pinyin: rǔ}
      - {lemma: 女, context: 女為, pinyin: rǔ}
      - {lemma: 為, pinyin: wèi}
      - {lemma: 女, context: 女三, pinyin: rǔ}
      - {lemma: 女, context: 女中, pinyin: rǔ}
      - {lemma: 中, pinyin: zhòng}
      - {lemma: 夫, pinyin: fú}
      - {lemma: 女, context: 女其, pinyin: rǔ}
      - {lemma: 難, context: 難君, pinyin: nàn}
      - {lemma: 惡, pinyin: wù}
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 難, context: 難告, pinyin: nàn}
    variants:
      - lemma: 寺
        kind: textual
        text: 侍
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「侍人披」，只說是侍從；「寺人」則專指宦官。
          en: Another copy has 侍人, simply “attendant,” where 寺人 specifies a eunuch.
      - lemma: 甚
        kind: textual
        text: 其
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記一本作「行者其衆」，是推測要走的人大概很多；作「甚」則是直說很多。
          en: One copy has 其, making it a conjecture that many will leave; 甚 states it outright.
  - first: 005-385a.46
    last: 005-386a.20
    opening: 己丑晦公
    vernacular: 己丑日，月末，宮室起火。瑕甥、郤芮沒有找到文公，就趕到黃河邊，秦伯把他們誘騙過去殺了。晉侯迎接夫人嬴氏回國。秦伯送給晉國三千名衛士，都是得力的僕從。當初，晉侯的小僕頭須是看管財物的，晉侯出亡時，他偷了財物逃走，全部用來設法讓晉侯回國。晉侯回國後，他請求進見。文公推說正在洗頭，不見。他對僕人說：「洗頭時低著頭，心就倒過來，心倒過來，想法就反了，難怪我不能被接見。留在國內的人是國家的守衛，跟著出亡的人是牽馬的僕役，這都可以，何必怪罪留下的人？身為國君卻仇視一個普通人，害怕的人就太多了。」
    english: On the day jichou, the last of the month, the palace burned. Not finding the duke, Xia Sheng and Xi Rui went to the Yellow River, where the Earl of Qin lured them over and killed them. The marquis fetched his consort Lady Ying and brought her home. The Earl of Qin sent Jin three thousand guards, servants able to keep order. Earlier, the marquis had had a page, Touxu, who kept his stores. When he went into exile, Touxu ran off with them and spent them all in trying to bring him back. After his return, Touxu asked for an audience. The duke declined, saying that he was washing his hair. Touxu told the attendant, “When one washes one’s hair the heart is upside down, and when the heart is upside down one’s thoughts are reversed. No wonder I cannot see him. Those who stayed guarded the altars, and those who went carried bridle and reins. Both did well. Why blame those who stayed? If the ruler of a state bears a grudge against a common man, very many will be afraid.”
    readings:
      - {lemma: 藏, context: 藏者, pinyin: zàng}
      - {lemma: 藏, context: 藏以, pinyin: zàng}
      - {lemma: 見, context: 見公, pinyin: xiàn}
      - {lemma: 見, context: 見也, pinyin: xiàn}
  - first: 005-386a.21
    last: 005-388a.1
    opening: 僕人以告
    vernacular: 僕人把這話報告上去，文公立刻接見了他。狄人把季隗送回晉國，而請求留下她的兩個兒子。文公把女兒嫁給趙衰，生了原同、屏括、樓嬰。趙姬請求把趙盾和他的母親接回來，子餘即趙衰推辭。趙姬說：「得了新寵就忘了舊人，還怎麼使喚別人？一定要把他們接回來！」她堅決請求，趙衰答應了。他們來了以後，趙姬認為趙盾有才能，堅決向文公請求，立他為嫡子，讓自己的三個兒子居於他之下；又讓叔隗做正妻，自己居於她之下。
    english: The attendant reported this, and the duke saw him at once. The Di sent Ji Wei to Jin but asked to keep her two sons. Duke Wen gave a daughter to Zhao Cui, and she bore Tong of Yuan, Kuo of Ping and Ying of Lou. This lady, Zhao Ji, asked him to send for Dun and his mother, but he declined. She said, “If you forget the old on gaining a new favorite, how can you command others? You must send for them!” She insisted, and he agreed. When they came, she found Dun talented and pressed the duke to make him the heir, placing her own three sons below him. She made Shu Wei the principal wife and placed herself below her.
    readings:
      - {lemma: 妻, pinyin: qì}
    variants:
      - lemma: 嫡
        kind: textual
        text: 適
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「適子」，「適」讀同「嫡」，指正妻所生的繼承人。
          en: Another copy in the Shiwen has 適, read like 嫡, for the heir by a principal wife.
  - first: 005-388a.2
    last: 005-388a.24
    opening: 晉侯賞從
    vernacular: 晉侯賞賜跟隨他流亡的人，介之推不提祿賞，祿賞也沒有輪到他。介之推說：「獻公的兒子有九個，只有國君還在世。惠公、懷公沒有親近的人，國內國外都拋棄他們。上天不斷絕晉國，就一定會有君主。主持晉國祭祀的人，不是國君又是誰？這實在是上天安排的，那幾個人卻認為是自己的力量，不是欺騙嗎？偷別人的財物，尚且叫作盜，何況貪取上天的功勞當作自己的力量呢？在下的人把罪過當作正義，在上的人獎賞他們的奸詐；上下互相蒙蔽，難以和他們相處了。」
    english: The marquis rewarded those who had followed him in exile. Jie Zhitui did not speak of reward, and no reward reached him. He said, “Duke Xian had nine sons, and only our ruler remains. Hui and Huai had no friends and were rejected at home and abroad. Since Heaven had not cut off Jin, it was bound to have a master. Who but our ruler could preside over its sacrifices? It was Heaven that placed him there, yet these gentlemen think it their own doing. Is that not fraud? One who steals another’s goods is called a thief. What of one who covets Heaven’s achievement as his own doing? Those below call their crime right, and the one above rewards their deceit. High and low delude each other, and it is hard to live among them.”
    famousLines:
      - {lemma: 竊人之財猶謂之盜況貪天之功以為己力乎, english: 'One who steals another’s goods is called a thief. What of one who covets Heaven’s achievement as his own doing?'}
  - first: 005-388a.25
    last: 005-389a.1
    opening: 其母曰盍
    vernacular: 他母親說：「何不也去求賞？就這樣死了，又能怨誰？」他回答說：「指責別人的過錯卻又仿效它，罪就更重了。況且我已經說了怨言，不能再吃他的俸祿。」他母親說：「也讓他知道一下，怎麼樣？」回答說：「言語是自身的文飾。自身都要隱藏了，哪裡用得著文飾？那是在求顯達。」他母親說：「你能這樣嗎？我和你一起隱居。」於是隱居到死。晉侯尋找他，沒有找到。就把緜上作為他的祭田，說：「用來記下我的過失，並且表彰善人。」
    english: His mother said, “Why not ask as well? If you die like this, whom can you blame?” He replied, “To imitate what I have condemned would be a worse crime. Besides, having spoken resentfully, I will not eat his food.” She said, “What about just letting him know?” He replied, “Words are a person’s adornment. When the person is about to hide, what need is there to adorn him? That would be seeking notice.” She said, “Can you really do this? Then I will go into hiding with you.” So he lived in hiding until he died. The marquis searched for him without success, and set aside Mianshang as his sacrificial land, saying, “Let this mark my fault and honor a good man.”
    readings:
      - {lemma: 女, pinyin: rǔ}
