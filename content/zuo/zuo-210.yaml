section: zuo-xiang
title: {zh: 臧紇斬關出奔, en: Zang He Cuts the Gate Bar and Flees}
subtitle: {zh: 襄公二十三年, en: 'Duke Xiang, year 23 (550 BCE)'}
aliases: [禍福無門, 美疢不如惡石, 杞梁妻, Zang He Zhan Guan Chu Ben]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 臧紇以機智聞名，卻因幫季武子廢長立幼而結怨，最後斬關出逃。他看得出誰是良藥、誰是疾病，仍不能自保，孔子因此感歎用智之難。篇中杞梁之妻拒絕郊弔一節，是後世孟姜女故事的源頭。
  en: Clever Zang He helps Ji Wuzi pass over an elder son and makes the enemy who drives him from Lu. Confucius concludes that intelligence is not enough without consideration for others. The passage also introduces Qi Liang’s widow, whose insistence on proper condolences later grew into the legend of Meng Jiangnü.
anthology: 魯國的孟孫一向討厭臧紇，季孫卻很喜歡他。孟孫死了，臧紇哭得格外傷心。車夫不明白，他解釋說：季孫的喜愛像不痛不癢的病，孟孫的厭惡卻像治病的石針；石針雖痛，能叫人活命，舒服的病反而毒得更深。果然沒過多久，仇家誣告他要作亂，季孫下令攻打，他只得砍斷城門的門閂，逃往邾國。
corrections:
  - {segment: 009-547a.17, old: 於孟氏, new: 於臧氏, reason: 'Received reading 臧, as in sbck-zuo and siku-zuo.'}
  - {segment: 009-553a.9, old: 鼠、, new: 鼠，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 009-544a.2
    last: 009-546a.1
    opening: 季武子無
    vernacular: 季武子沒有嫡子，庶子中公彌年長，但他喜愛悼子，想立悼子為繼承人。他找申豐商量說：「彌和紇，我都喜愛，想挑有才能的立為繼承人。」申豐快步退出，回到家，準備帶全家出走。過了幾天，季武子又問他。他回答說：「要是這樣，我就套好我的破車走了。」季武子這才作罷。他又去問臧紇。臧紇說：「請我喝酒，我替您立他。」季氏請大夫們喝酒，臧紇是主賓。向賓客獻酒以後，臧孫吩咐朝北鋪上兩層席子，換上新酒樽，洗滌乾淨。他召來悼子，走下臺階迎接。大夫們都站了起來。到眾人依次敬酒的時候，才召來公鉏，讓他和一般賓客按年齡排座次。季孫驚得變了臉色。
    english: 'Ji Wuzi had no son by his principal wife. Gongmi was the eldest, but he loved Daozi and wanted him as heir. He consulted Shen Feng: “I love both Mi and He, and wish to choose the abler as heir.” Shen Feng hurried out, went home, and prepared to leave with his whole household. Asked again another day, he replied, “If that is so, I will ready my shabby carriage and go.” So Ji Wuzi desisted. He then consulted Zang He, who said, “Give me a drink, and I will establish him for you.” Ji held a drinking party for the grandees with Zang He as chief guest. After the presentation of wine Zangsun ordered a double mat laid facing north and a new wine vessel cleaned. He summoned Daozi and went down the steps to receive him. All the grandees rose. Only at the general toasts did he summon Gongchu, that is, Gongmi, and seat him among the others by age. Jisun turned pale.'
    readings:
      - {lemma: 飲, context: 飲我, pinyin: yìn}
      - {lemma: 為, context: 為子, pinyin: wèi}
      - {lemma: 飲, context: 飲大, pinyin: yìn}
      - {lemma: 召, context: 召公, pinyin: zhào}
    variants:
      - lemma: 樽
        kind: textual
        text: 尊
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「尊」。「尊」本是酒器之名，「樽」是後起的寫法。
          en: The Shiwen records 尊, the original name of the wine vessel; 樽 is a later spelling.
  - first: 009-546a.2
    last: 009-547a.1
    opening: 季氏以公
    vernacular: 季氏讓公鉏做管兵馬的家臣，公鉏心中怨恨，不肯出來任職。閔子馬去見他，說：「您不要這樣。禍和福沒有一定的門，全由人自己招來。做兒子的，該擔心的是不孝，不必擔心沒有地位。恭敬地遵從父親的命令，事情哪有一成不變的？如果能孝順恭敬，財富比季氏多一倍也是可能的。如果奸邪不守法度，禍患比平民多一倍也是可能的。」公鉏認為說得對，早晚恭敬地侍奉父親，謹慎地守著職位。季孫很高興，讓他請自己喝酒，帶著宴飲的器具前去，把器具全都留在他家。所以公鉏氏富了起來，後來又出任魯君的左宰。
    english: Ji made Gongchu his master of horse, but he was resentful and would not serve. Min Zima visited him and said, “Do not be like this. Calamity and blessing have no gate; people summon them themselves. A son should worry about being unfilial, not about lacking a place. Reverently obey your father, and who says things must stay as they are? If you are filial and reverent, you may be twice as rich as the head of the Ji. If you are wicked and lawless, you may suffer twice the calamity of a commoner.” Gongchu agreed. He was respectful morning and evening and attended carefully to his post. Pleased, Jisun had him give a party, brought the vessels for it himself, and left them all there. So Gongchu’s house grew rich, and he went on to become the duke’s steward of the left.
    readings:
      - {lemma: 飲, pinyin: yìn}
      - {lemma: 舍, pinyin: shě}
    famousLines:
      - {lemma: 禍福無門唯人所召, english: Calamity and blessing have no gate; people summon them themselves.}
  - first: 009-547a.2
    last: 009-547a.18
    opening: 孟孫惡臧
    vernacular: 孟孫厭惡臧孫，季孫卻喜愛他。孟氏管車馬的家臣豐點喜歡羯，對他說：「聽我的話，你一定能做孟孫氏的繼承人。」說了好幾次，羯聽從了。孟莊子病了，豐點對公鉏說：「如果立了羯，就讓他和臧氏為敵。」公鉏對季孫說：「孺子秩本來是該繼位的。如果改立羯，那麼季氏就確實比臧氏更有力量了。」季孫沒有答話。
    english: Mengsun hated Zangsun, while Jisun loved him. Feng Dian, the Mengs’ stable master, was fond of Jie and said, “Do as I say, and you will surely head the Mengsun house.” After he had said it several times, Jie agreed. When Meng Zhuangzi fell ill, Feng Dian told Gongchu, “If you establish Jie, we will be enemies to the Zangs.” Gongchu said to Jisun, “The place properly belongs to young Zhi. But if Jie is established, the Jis will truly have shown more power than the Zangs.” Jisun did not answer.
    readings:
      - {lemma: 惡, pinyin: wù}
      - {lemma: 好, pinyin: hào}
  - first: 009-547a.19
    last: 009-548a.10
    opening: 己卯孟孫
    vernacular: 己卯日，孟孫去世。公鉏扶著羯站在門旁喪主的位置上。季孫來到，進門，哭過，出來問：「秩在哪裡？」公鉏說：「羯已經在這裡了。」季孫說：「孺子秩年長。」公鉏說：「哪有什麼年長不年長？只看才能罷了。況且這是他父親的遺命。」於是立了羯。秩逃到邾國。臧孫進去哭弔，非常悲哀，流了很多眼淚。出來後，他的車夫說：「孟孫厭惡您，您卻悲哀成這樣。季孫要是死了，您又該怎麼樣呢？」
    english: On the day jimao, Mengsun died. Gongchu placed Jie beside the door as chief mourner. Jisun arrived, went in, wailed, and came out asking, “Where is Zhi?” Gongchu said, “Jie is here.” Jisun said, “Young Zhi is the elder.” Gongchu said, “What does age matter? Only ability counts. Besides, it was the late master’s command.” So Jie was established, and Zhi fled to Zhu. Zangsun went in and wailed with deep grief and many tears. When he came out, his driver said, “Mengsun hated you, yet you grieve like this. What would you do if Jisun died?”
    readings:
      - {lemma: 夫, pinyin: fū}
      - {lemma: 惡, pinyin: wù}
  - first: 009-548a.11
    last: 009-548a.37
    opening: 臧孫曰季
    vernacular: 臧孫說：「季孫喜愛我，好比疾病；孟孫厭惡我，好比治病的藥物和石針。叫人舒服的病不如叫人疼痛的石針。石針還能讓我活命，病越是舒服，它的毒害就越多。孟孫死了，我離滅亡沒有幾天了。」孟氏關起大門，告訴季孫說：「臧氏要作亂，不讓我們安葬。」季孫不相信。臧孫聽說了，便加以戒備。冬季十月，孟氏要開挖墓道，向臧氏借用役夫。臧孫派徒役去幫忙，在東門挖掘，自己帶著甲士前去察看。孟氏又去報告季孫。季孫發怒，下令攻打臧氏。
    english: Zangsun said, “Jisun’s love for me is a sickness; Mengsun’s hatred was medicine and the stone needle. A pleasant sickness is worse than a painful needle. The needle at least keeps me alive, but the pleasanter the sickness, the more its poison spreads. With Mengsun dead, my ruin is only days away.” The Mengs shut their gate and told Jisun, “The Zangs are about to revolt and will not let us hold the burial.” Jisun did not believe it. Zangsun heard and took precautions. In winter, in the tenth month, the Mengs were about to open a way to the grave and borrowed laborers from the Zangs. Zangsun sent conscripts to help. They dug at the east gate, and he went to inspect them with an armored escort. The Mengs reported him again. Jisun grew angry and ordered an attack on the Zangs.
    readings:
      - {lemma: 惡, context: 惡我, pinyin: wù}
      - {lemma: 夫, context: 夫石, pinyin: fú}
      - {lemma: 辟, pinyin: pì}
      - {lemma: 從, pinyin: zòng}
  - first: 009-548a.38
    last: 009-549a.21
    opening: 乙亥臧紇
    vernacular: 乙亥日，臧紇砍斷鹿門的門閂出城，逃往邾國。當初，臧宣叔從鑄國娶妻，她生了臧賈和臧為就死了。宣叔以她的姪女為繼室，那是穆姜姊妹的女兒，生下臧紇，臧紇在魯君的宮中長大。穆姜喜愛他，所以立他為繼承人。臧賈、臧為便離開魯國，住在鑄國。臧武仲從邾國派人告訴臧賈，並且送去一隻大龜，說：「紇沒有才能，不能守住宗廟，謹向您報告這不幸的消息。紇的罪還不至於斷絕祭祀，您把大龜獻上去請求立後，大概是可以的。」
    english: 'On the day yihai, Zang He cut the bar of the Deer Gate, went out, and fled to Zhu. Earlier, Zang Xuanshu had taken a wife from the state of Zhù, who bore Jia and Wei and died. He replaced her with her niece, a daughter of Mu Jiang’s sister. She bore He, who grew up in the ducal palace. Lady Jiang loved him, and so he was made heir. Zang Jia and Zang Wei left to live in Zhù. From his refuge Zang Wuzhong now sent word to Zang Jia, along with a great divining tortoise: “Lacking ability, I have failed to guard our ancestral temple, and I venture to report this misfortune. My offense does not warrant ending our sacrifices. If you present the great tortoise with a petition, it should be granted.”'
  - first: 009-549a.22
    last: 009-549a.57
    opening: 賈曰是家
    vernacular: 臧賈說：「這是家族的災禍，不是您的過錯。賈聽命了。」他拜了兩拜，收下大龜，讓臧為去進獻請求，臧為卻替自己請求。臧孫到了防邑，派人來報告說：「紇並不能為害，只是智謀不足。不敢為自己請求。如果能保住先人的祭祀，不廢棄兩位先人的功勳，怎敢不讓出封邑！」魯國於是立了臧為。臧紇交出防邑，逃往齊國。他的隨從問：「他們會為我們的事盟誓嗎？」臧孫說：「找不到罪名可寫。」魯國將為臧氏的事盟誓，季孫召來掌管逃亡罪臣事務的外史，問盟辭開頭的寫法。外史回答說：「為東門氏盟誓，寫的是『不要有人像東門遂那樣不聽國君的命令，殺嫡子而立庶子』。為叔孫氏盟誓，寫的是『不要有人像叔孫僑如那樣想廢棄國家的常法，顛覆公室』。」
    english: 'Jia said, “This is our family’s misfortune, not your fault. I accept your instruction.” He bowed twice, received the tortoise, and sent Wei to present the petition, but Wei asked on his own behalf. Zangsun went to Fang and sent word to the court: “I was not capable of doing harm; I merely lacked wisdom. I dare ask nothing for myself. If our ancestors’ sacrifices are maintained and the merit of my two forebears is not discarded, how would I dare not quit the town?” So Zang Wei was established. Zang He surrendered Fang and fled to Qi. His men asked, “Will they swear a covenant against us?” Zangsun said, “They have no charge to make.” Preparing the covenant against him, Jisun summoned the outer scribe in charge of disgraced officials and asked how such covenants began. He replied, “The one against the Dongmen said, ‘Let none be like Dongmen Sui, who disobeyed the duke’s command, killed the rightful heir and established a concubine’s son.’ The one against the Shusun said, ‘Let none be like Shusun Qiaoru, who sought to abolish the norms of the state and overturn the ducal house.’”'
    readings:
      - {lemma: 為, context: 為也, pinyin: wèi}
      - {lemma: 知, pinyin: zhì}
      - {lemma: 適, pinyin: dí}
  - first: 009-549a.58
    last: 009-550a.1
    opening: 季孫曰臧
    vernacular: 季孫說：「臧孫的罪都到不了這個地步。」孟椒說：「何不就寫他衝犯城門、砍斷門閂？」季孫採用了，於是為臧氏的事盟誓說：「不要有人像臧孫紇那樣觸犯國家的法紀，衝犯城門，砍斷門閂！」臧孫聽到後說：「國內有人才啊，是誰呢？大概是孟椒吧！」
    english: Jisun said, “Zangsun’s offenses come nowhere near these.” Meng Jiao said, “Why not use his forcing the gate and cutting the bar?” Jisun adopted this, and the covenant against Zang read, “Let none be like Zangsun He, who violated the laws of the state, forcing the gate and cutting the bar!” Hearing of it, Zangsun said, “There is an able man in the state. Who can it be? Surely Meng Jiao!”
    readings:
      - {lemma: 居, pinyin: jī}
  - first: 009-550a.2
    last: 009-551a.1
    opening: 晉人克欒
    vernacular: 晉國人在曲沃戰勝欒盈，把欒氏的族人和黨羽全部殺死。欒魴出逃到宋國。《春秋》記載「晉人殺欒盈」，不稱他為大夫，是說他是從國外打進來的。
    english: The men of Jin overcame Luan Ying at Quwo and killed all the Luan kinsmen and partisans. Luan Fang fled to Song. The Annals says, “The men of Jin killed Luan Ying.” It does not call him a grandee, indicating that he came from outside.
  - first: 009-551a.2
    last: 009-553a.1
    opening: 齊侯還自
    vernacular: 齊侯從晉國回來，不進國都，就去襲擊莒國。攻打且于的城門時，大腿受傷而退兵。第二天準備再戰，約定在壽舒會合。杞殖、華還用車載著甲士，夜裡進入且于的狹道，在莒都郊外露宿。第二天，他們先在蒲侯氏遇上了莒子。莒子送給他們厚禮，叫他們不要拼死作戰，說：「請和你們結盟。」華周回答說：「貪圖財貨而背棄命令，也是您所厭惡的。黃昏才接受命令，太陽還沒到正午就背棄它，還拿什麼事奉國君？」莒子親自擊鼓，追擊他們，殺死了杞梁。莒國人隨後求和。齊侯回國，在郊外遇見杞梁的妻子，派人向她弔唁。她辭謝說：「杞殖如果有罪，怎敢勞煩國君派人弔唁？如果能免於罪責，那麼還有先人留下的破屋在，賤妾不能在郊外接受弔唁。」齊侯就到她家裡弔唁。
    english: 'Returning from Jin, the Marquis of Qi did not enter his capital but went on to make a surprise attack on Ju. He assaulted the gate of Juyu, was wounded in the thigh, and withdrew. Intending to fight again next day, he fixed a rendezvous at Shoushu. Qi Zhi and Hua Xuan drove armored men into the Juyu defile by night and camped outside the Ju capital. Next day they were first to meet the Viscount of Ju, at Puhoushi. He offered them rich gifts not to fight to the death, saying, “Let us make a covenant.” Hua Zhou, that is, Hua Xuan, replied, “To covet goods and abandon orders is something you too would hate. If we received our orders at dusk and abandoned them before noon, how could we serve a ruler?” The viscount beat the drum himself, pursued and attacked them, and killed Qi Liang, that is, Qi Zhi. Ju then sought peace. On his way home the Marquis of Qi met Qi Liang’s wife in the outskirts and sent a man to offer condolences. She declined: “If Zhi was guilty, why trouble to send a message? If he is cleared of guilt, we still have our forebears’ humble cottage. I cannot accept condolences in the outskirts.” The marquis offered his condolences at her home.'
    readings:
      - {lemma: 且, context: 于且, pinyin: jū, reason: {zh: 地名, en: A place name}}
      - {lemma: 華, context: 華還, pinyin: huà, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 還, context: 還載, pinyin: xuán, reason: {zh: 人名, en: A personal name}}
      - {lemma: 且, context: 入且, pinyin: jū, reason: {zh: 地名, en: A place name}}
      - {lemma: 華, context: 華周, pinyin: huà, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 與, pinyin: yù}
  - first: 009-553a.2
    last: 009-555a.1
    opening: 齊侯將為
    vernacular: 齊侯打算封給臧紇田地。臧孫聽說了，去見齊侯，齊侯和他談起攻打晉國的事，他回答說：「戰功多是多了，可是國君像老鼠。老鼠白天躲藏，夜裡活動，不在宗廟裡打洞，是因為怕人。如今國君聽說晉國有亂才起兵，等晉國安寧了又要事奉它，不是老鼠是什麼？」齊侯於是沒有給他田地。孔子說：「運用智慧真難啊。有臧武仲那樣的智慧，卻不能被魯國容納，也是有原因的：他做事不順情理，待人不合恕道。《夏書》說：『想著這件事，心就在這件事上』，說的就是做事要順理、待人要體諒。」
    english: 'The Marquis of Qi was about to grant Zang He land. Hearing of it, Zangsun went to see him. When the marquis spoke of attacking Jin, he replied, “Your exploits were many indeed, but you are like a rat. A rat hides by day and moves by night, and does not burrow in the ancestral temple, because it fears people. You stirred only on hearing of disorder in Jin, and once it is at peace you will serve it. What is that if not a rat?” So he was given no land. Confucius said, “Wisdom is hard. That one as wise as Zang Wuzhong found no place in Lu had its reason: his actions went against right order, and his dealings lacked consideration. The Documents of Xia say, ‘Think of this, and be present in this.’ It means acting in right order and dealing considerately.”'
    readings:
      - {lemma: 見, pinyin: xiàn}
      - {lemma: 夫, pinyin: fú}
      - {lemma: 知, context: 知之, pinyin: zhì}
      - {lemma: 難, pinyin: nán}
      - {lemma: 知, context: 知而, pinyin: zhì}
