section: zuo-zhao
title: {zh: 韓宣子觀書于魯, en: Han Xuanzi Views the Records of Lu}
subtitle: {zh: 昭公二年, en: 'Duke Zhao, year 2 (540 BCE)'}
aliases: [周禮盡在魯, 公孫黑之死, Han Xuan Zi Guan Shu Yu Lu]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 晉國新執政韓起訪問魯國，看到太史收藏的《易》、《象》和《魯春秋》，感歎「周禮盡在魯矣」，是經書早期流傳的重要記載。同年秋天，子產等到了時機，趕回都城，歷數三條死罪，逼橫行多年的公孫黑自盡。
  en: Jin’s new chief minister visits Lu, is shown the Changes and the Lu Annals, and declares that the whole ritual order of Zhou survives there. It is a key early notice of these books. Later that year Zichan, who has long bided his time, forces the troublemaker Gongsun Hei to kill himself.
anthology: 韓宣子出使魯國，在太史那裡看到《易》、《象》和魯國的《春秋》，不禁感歎：周朝的禮都保存在魯國了，我今天才懂得周公的德行，懂得周人為什麼能得天下。隨後他到季武子家赴宴，隨口稱讚院裡的一棵樹。主人馬上說要好好培植它，還吟起懷念召公的《甘棠》，韓宣子連說不敢當。
paragraphs:
  - first: 010-46a.2
    last: 010-50a.2
    opening: 二年春晉
    kind: annals
    vernacular: 二年春季，晉侯派韓起來聘問。夏季，叔弓到晉國去。秋季，鄭國殺了它的大夫公孫黑。冬季，昭公到晉國去，走到黃河邊就回來了。季孫宿到晉國去。
    english: In the second year, in spring, the Marquis of Jin sent Han Qi on a friendly mission. In summer Shu Gong went to Jin. In autumn Zheng put to death its grandee Gongsun Hei. In winter the duke set out for Jin but turned back at the Yellow River. Jisun Su went to Jin.
  - first: 010-52a.2
    last: 010-52a.19
    opening: 二年春晉
    vernacular: 二年春季，晉侯派韓宣子來聘問，同時通告他已經執政，因而前來進見，這是合於禮的。他在太史那裡觀看典籍，見到《易》、《象》和《魯春秋》，說：「周禮都在魯國了，我今天才知道周公的德行，以及周朝能夠成就王業的原因。」昭公設宴招待他，季武子吟誦《緜》的最後一章。韓子吟誦《角弓》。季武子下拜說：「謹拜謝您彌補敝國的缺失，我們國君有指望了。」武子又吟誦《節南山》的最後一章。
    english: In the spring of the second year the Marquis of Jin sent Han Xuanzi on a friendly mission, and also to announce that he now headed the government and to present himself. This accorded with ritual. He viewed the documents in the grand scribe’s keeping, saw the Changes, the Images and the Annals of Lu, and said, “The rites of Zhou are all in Lu. Only now do I understand the virtue of the Duke of Zhou, and why Zhou won the kingship.” The duke feasted him, and Ji Wuzi recited the last stanza of “Spreading.” Master Han recited “The Horn Bow.” Ji Wuzi bowed and said, “I thank you for mending our humble state. Our ruler has hope.” He then recited the last stanza of “Lofty.”
    readings:
      - {lemma: 見, context: 見禮, pinyin: xiàn}
      - {lemma: 王, pinyin: wàng}
    famousLines:
      - {lemma: 周禮盡在魯矣, english: The rites of Zhou are all in Lu.}
  - first: 010-52a.20
    last: 010-55a.1
    opening: 既享宴于
    vernacular: 享禮結束後，又在季氏家裡宴飲。那裡有一棵好樹，宣子稱讚它。武子說：「我怎敢不培植這棵樹，來表示不忘《角弓》。」於是吟誦《甘棠》。宣子說：「我不敢當，我哪裡比得上召公。」宣子接著到齊國為晉侯送聘禮。他去見子雅。子雅叫來兒子子旗，讓他拜見宣子。宣子說：「這不是能保住家族的人，不像個臣子。」又去見子尾。子尾讓兒子高彊來拜見，宣子對他的評語和對子旗的一樣。大夫們大多譏笑宣子，只有晏子相信他，說：「這位先生是君子。君子的話可信，他這樣判斷是有根據的。」宣子從齊國到衛國聘問，衛侯設宴招待他。北宮文子吟誦《淇澳》，宣子吟誦《木瓜》。
    english: After the feast there was a banquet at the Ji house. A fine tree grew there, and Xuanzi praised it. Wuzi said, “How would I dare not cherish this tree, so as never to forget ‘The Horn Bow’?” He then recited “The Sweet Pear.” Xuanzi said, “I am not worthy. I cannot compare with the Duke of Shao.” Xuanzi went on to Qi to present betrothal gifts. He visited Ziya, who called in his son Ziqi and presented him. Xuanzi said, “He is not one to preserve his house. He is not like a subject.” He visited Ziwei, who presented his son Qiang, and Xuanzi said the same of him as of Ziqi. Most of the grandees laughed. Only Yanzi believed it, saying, “He is a gentleman. A gentleman is to be trusted; he must have some way of knowing.” From Qi he went on a mission to Wey, whose marquis feasted him. Beigong Wenzi recited “The Bend of the Qi,” and Xuanzi “The Quince.”
    readings:
      - {lemma: 見, context: 見宣, pinyin: xiàn}
      - {lemma: 見, context: 見彊, pinyin: xiàn}
      - {lemma: 澳, pinyin: yù, reason: {zh: 水岸彎曲處，今本《詩經》作「奧」。, en: A bend in a riverbank; the received Songs write 奧.}}
  - first: 010-55a.2
    last: 010-56a.1
    opening: 夏四月韓
    vernacular: 夏季四月，韓須到齊國為晉侯迎娶齊女。齊國的陳無宇送親，把少姜送到晉國。少姜很受晉侯寵愛，晉侯稱她為少齊。晉侯認為陳無宇不是卿，把他拘留在中都。少姜替他求情說：「送親的人，地位依從迎親的人。齊國敬畏大國，還作了些改變，派了地位更高的人，這才出了亂子。」
    english: 'In summer, in the fourth month, Han Xu went to Qi to fetch the bride. Chen Wuyu of Qi escorted her and delivered Shao Jiang. She won the favor of the Marquis of Jin, who called her Shao Qi. Because Chen Wuyu was not a minister, the marquis had him detained at Zhongdu. Shao Jiang pleaded for him: “The escort’s rank follows that of the man who fetches the bride. Out of awe for your great state, Qi even changed it upward, and that is how this trouble arose.”'
  - first: 010-56a.2
    last: 010-57a.1
    opening: 叔弓聘于
    vernacular: 叔弓到晉國聘問，是回報韓宣子的來訪。晉侯派人到郊外慰勞，他推辭說：「我們國君派我來延續舊日的友好，一再說『你不可以自居賓客』，只要把使命傳達給執事，敝國就很有光彩了，怎敢勞動郊外迎接的使者？請允許我辭謝。」請他住進賓館，他又推辭說：「我們國君命令下臣來延續舊日的友好，友好達成，使命完成，就是臣的福分。怎敢住進高大的賓館！」叔向說：「子叔子真懂得禮啊！我聽說：『忠信是禮的載體，謙讓是禮的根本。』言辭不忘國家，是忠信；先說國家後說自己，是謙讓。《詩》說：『恭敬謹慎地保持威儀，來親近有德的人。』這位先生接近有德了。」
    english: 'Shu Gong went on a friendly mission to Jin to return Xuanzi’s visit. The Marquis of Jin sent a man to welcome him in the outskirts. He declined: “Our ruler sent me to continue our old friendship, and said firmly, ‘Do not presume to be a guest.’ If I convey his message to your officers, our humble state is greatly honored. How dare I trouble an envoy to come to the outskirts? Allow me to decline.” Offered the guesthouse, he declined: “Our ruler ordered me to continue our old friendship. If the friendship is joined and the mission completed, that is my reward. How dare I occupy the great guesthouse?” Shuxiang said, “Zishuzi knows ritual! I have heard, ‘Loyalty and good faith are the vessel of ritual; humility and deference are its root.’ That his words do not forget his state is loyalty and good faith. That he puts the state before himself is humility and deference. The Songs say, ‘Be reverent and careful in your bearing, to draw near the virtuous.’ This gentleman is near to virtue.”'
    readings:
      - {lemma: 勞, pinyin: lào}
      - {lemma: 女, pinyin: rǔ}
      - {lemma: 好, context: 好合, pinyin: hào}
  - first: 010-57a.2
    last: 010-57a.28
    opening: 秋鄭公孫
    vernacular: 秋季，鄭國的公孫黑準備作亂，想除掉游氏而取代他的地位，因為舊傷發作而沒有實行。駟氏和大夫們想殺掉他。子產正在邊境，聽說後怕趕不上，乘驛車趕回來。他派官吏列舉公孫黑的罪狀說：「伯有那次動亂，因為忙於應付大國的事，沒有懲治你。你作亂的心思沒有滿足的時候，國家不能再容忍你了。擅自攻打伯有，是你的第一條罪；兄弟爭奪妻子，是你的第二條罪；薰隧那次結盟，你假託君命，竊據位次，是你的第三條罪。有三條死罪，怎麼能容忍？你不趕快自己去死，死刑就要到了。」
    english: 'In autumn Gongsun Hei of Zheng planned a revolt, wanting to remove the Yous and take their place, but his wound broke out again and he did not go through with it. The Sis and the other grandees wanted to kill him. Zichan heard of it at the frontier and, fearing he would be too late, came by relay carriage. He sent an officer to list the man’s offenses: “At the time of Boyou’s revolt we did not punish you, being occupied with the great states. Your appetite for disorder is insatiable, and the state cannot bear you. You attacked Boyou on your own authority; that is your first offense. You fought your cousin for a wife; that is your second. At the covenant of Xunsui you usurped a place as though by the ruler’s order; that is your third. With three capital offenses, how can you be borne? If you do not die quickly, the supreme penalty will follow.”'
    readings:
      - {lemma: 數, pinyin: shǔ}
      - {lemma: 女, context: 女堪, pinyin: rǔ}
      - {lemma: 女, context: 女矯, pinyin: rǔ}
  - first: 010-57a.29
    last: 010-58a.1
    opening: 再拜稽首
    vernacular: 公孫黑拜了兩拜，叩頭到地，推辭說：「我早晚就要死了，不要幫著上天來虐待我。」子產說：「人誰不死？兇惡的人不得善終，這是天命。做了兇惡的事，就是兇惡的人。不幫助上天，難道幫助兇惡的人嗎！」公孫黑請求讓兒子印做管理市場的官。子產說：「印如果有才能，國君自會任用他；沒有才能，早晚會跟著你去。你不擔心自己的罪，還請求什麼？不趕快去死，司寇就要到了。」七月壬寅日，公孫黑上吊而死。屍體被陳列在周氏的大路上，上面放著寫明罪狀的木牌。
    english: He bowed twice with his head to the ground and pleaded, “I shall die any morning or evening. Do not help Heaven to torment me.” Zichan said, “Who does not die? It is decreed that a wicked man does not end well. One who does wicked things is a wicked man. If I do not help Heaven, am I to help the wicked?” He asked that his son Yin be made superintendent of the market. Zichan said, “If Yin has ability, the ruler will employ him. If not, he will follow you any morning or evening. You do not worry about your own crimes, yet you make requests? If you do not die quickly, the minister of justice will come.” In the seventh month, on the day renyin, he hanged himself. His corpse was exposed on the Zhoushi Avenue with a placard on it.
    readings:
      - {lemma: 褚, pinyin: zhǔ}
      - {lemma: 女, context: 從女, pinyin: rǔ}
      - {lemma: 女, context: 女罪, pinyin: rǔ}
  - first: 010-58a.2
    last: 010-61a.1
    opening: 晉少姜卒
    vernacular: 晉國的少姜去世，昭公到晉國去弔唁，到了黃河邊，晉侯派士文伯來辭謝，說：「她不是正妻，請您不必屈駕。」昭公就回國了。季孫宿接著去送了給死者的衣服。叔向為陳無宇向晉侯進言說：「他有什麼罪？國君派公族大夫去迎親，齊國派上大夫來送親，還說人家不恭敬，國君的要求太過分了。我國自己不恭敬，卻拘留人家的使者。國君的刑罰太偏頗，還怎麼做盟主？況且少姜生前為他說過話。」冬季十月，陳無宇回國。十一月，鄭國的印段到晉國弔唁。
    english: 'Shao Jiang of Jin died, and the duke set out for Jin. At the Yellow River the Marquis of Jin sent Shi Wenbo to decline the visit: “She was not my principal consort. Please do not trouble yourself.” The duke turned back, and Jisun Su went on to present grave clothes. Shuxiang spoke to the marquis about Chen Wuyu: “What is his offense? You sent a grandee of the ducal lineage to fetch her, and Qi sent a senior grandee to escort her. If you still call that disrespect, you ask too much. It is our state that was disrespectful, yet we seize their envoy. With punishments so one-sided, how can you lead the covenant? Besides, Shao Jiang spoke for him.” In winter, in the tenth month, Chen Wuyu went home. In the eleventh month Yin Duan of Zheng went to Jin to offer condolences.'
    variants:
      - lemma: 共
        context: 共君
        kind: loan
        text: 恭
        note:
          zh: 「共」通「恭」，「不共」就是不恭敬。
          en: 共 stands for 恭, so 不共 means “disrespectful.”
