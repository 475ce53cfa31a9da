section: zuo-zhao
title: {zh: 叔孫豹不賂樂王鮒, en: Shusun Bao Refuses to Bribe Yue Wangfu}
subtitle: {zh: 昭公元年, en: 'Duke Zhao, year 1 (541 BCE)'}
aliases: [微禹吾其魚乎, 朝不謀夕, 裂裳帛, Shu Sun Bao Bu Lu Yue Wang Fu]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 盟會未散，魯國的季武子就出兵伐莒，在會的叔孫豹因此面臨殺身之禍。他寧死不肯行賄，以免禍及國家，趙武深受感動，極力營救。後半寫趙武在鄭國歡宴，又說出「朝不謀夕」的話，已露出暮氣。
  en: While Shusun Bao is at the peace conference, his rival at home attacks Ju, and Chu demands the envoy’s life. He refuses to buy his safety, since the punishment would then fall on Lu. Zhao Wu saves him, but his own weary words at the end suggest that he has not long to live.
anthology: 魯國在盟會期間攻打莒國，楚國要殺魯國的使者叔孫豹。晉國的樂王鮒暗示可以替他說情，派人來討一條腰帶。家臣勸他花錢保命，他說：我靠財物脫身，魯國就要挨打，那還算什麼保衛國家？他從下裳撕下一條布交給來人，說腰帶怕是窄了些。趙武聽說後，稱讚他臨難不忘國家，再三向楚國求情，終於救下了他。
paragraphs:
  - first: 010-18a.2
    last: 010-19a.30
    opening: 季武子伐
    vernacular: 季武子攻打莒國，奪取鄆邑。莒國人向盟會控告。楚國對晉國說：「重申盟約的會還沒有散，魯國就攻打莒國，褻瀆了共同的盟約，請殺掉它的使者。」樂桓子是趙文子的助手，想向叔孫索取財物，再替他求情。他派人去向叔孫要一條衣帶，叔孫不給。梁其踁說：「財物是用來保護自身的，您有什麼捨不得？」叔孫說：「參加諸侯的盟會，是為了保衛國家。我靠財物免禍，魯國必定遭到進攻，這是害了它，還談什麼保衛？人們有牆，是用來遮擋壞人的。牆裂了縫、倒塌了，是誰的過錯？要保衛它卻害了它，我的過錯比牆更大。雖然怨恨季孫，魯國有什麼罪？叔孫氏出使，季孫氏守國，向來如此，我又怨誰呢？不過樂王鮒貪財，不給他，他不會罷休。」
    english: Ji Wuzi attacked Ju and took Yun. Ju complained to the meeting. Chu told Jin, “Before we have even left the renewal of the covenant, Lu has attacked Ju and profaned our common oath. We ask that its envoy be executed.” Yue Huanzi, who was assisting Zhao Wenzi, wanted a bribe from Shusun for interceding. He sent to ask for a sash, and Shusun would not give one. Liang Qijing said, “Wealth is for protecting oneself. Why grudge it?” Shusun said, “One attends the lords’ meetings to guard the altars of soil and grain. If I escape by a bribe, Lu is sure to be attacked. That would be harming it; what sort of guarding is that? People have walls to keep out evil. If a wall cracks and falls, whose fault is it? If I, its guard, bring it harm, I am worse than the wall. I may resent Jisun, but what has Lu done? The Shusuns go abroad and the Jis stay home; it has long been so. Whom should I blame? Still, Fu is greedy, and will not stop unless he gets something.”
    readings:
      - {lemma: 齊, pinyin: zhāi}
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 惡, context: 惡之, pinyin: è}
  - first: 010-19a.31
    last: 010-19a.72
    opening: 召使者裂
    vernacular: 於是召來使者，從下裳撕下一條帛給他，說：「衣帶恐怕太窄了。」趙孟聽說後說：「面臨禍患不忘國家，是忠；想到危難而不放棄職守，是信；為國家打算而不顧生死，是貞；謀事以這三點為主，是義。具備這四點的人，難道可以殺嗎？」就向楚國請求說：「魯國雖然有罪，它的使臣卻不逃避禍難，畏懼貴國的威嚴而恭敬地聽命了。您如果赦免他，用來勉勵您的左右，是很好的。如果您的官吏們在國內不躲避勞苦的事，在國外不逃避禍難，還有什麼可憂慮的？憂患的產生，就是從勞苦的事不去辦、有禍難不堅守而來的。能做到這兩點，又憂慮什麼？不讓賢能的人安心，還有誰肯效法他？魯國的叔孫豹可以說是賢能了，請赦免他，好讓賢能的人安心。您主持盟會而赦免有罪的國家，又獎賞它的賢人，諸侯誰不高興地仰望楚國而歸附它，把遠方看得像近處一樣？
    english: 'He called in the messenger, tore a strip of silk from his skirt, and gave it to him, saying, “I am afraid the sash is rather narrow.” Zhao Meng heard of it and said, “Not to forget one’s state in the face of trouble is loyalty. Not to leave one’s post in view of danger is good faith. To plan for the state and forget death is constancy. To base one’s plans on these three is rightness. Can a man with these four be executed?” So he pleaded with Chu: “Though Lu is guilty, its officer does not shun danger. He stands in awe of your authority and respects your commands. You would do well to pardon him as an encouragement to your own staff. If your officials do not shirk dirty work at home or flee danger abroad, what troubles can you have? Troubles arise because dirty work is left undone and dangerous posts are not held. With these two things done, what is there to worry about? If the able are not made secure, who will follow their example? Shusun Bao of Lu may be called able. Please pardon him, to reassure the able. If at this meeting you forgive a guilty state and reward its worthy man as well, which of the lords will not look gladly to Chu and turn to it, regarding the far as near?'
    readings:
      - {lemma: 難, context: 難不, pinyin: nàn}
      - {lemma: 難, context: 難畏, pinyin: nàn}
      - {lemma: 難, context: 難其, pinyin: nàn}
      - {lemma: 難, context: 難而, pinyin: nàn}
  - first: 010-19a.73
    last: 010-20a.1
    opening: 疆埸之邑
    vernacular: 「邊境上的城邑，一時屬那邊，一時屬這邊，哪有一定？三王、五霸的政令，劃定疆界，設置官員，樹立界標，寫明法令，越界就要懲罰，尚且不能使它一成不變。於是虞舜時有三苗，夏朝有觀氏、扈氏，商朝有姺氏、邳氏，周朝有徐國、奄國。自從沒有英明的天子，諸侯競相擴張，輪流主持盟會，又怎能一成不變呢？操心大事而放過小事，就足以做盟主，又何必管這些？邊境被侵削，哪個國家沒有？主持盟會的人，誰能一一處理？吳國、百濮如果有機可乘，楚國的執事難道還會顧及盟約？莒國邊境上的事，楚國不要過問，諸侯也不受煩勞，不也很好嗎？莒、魯爭奪鄆邑，日子已經很久了。如果對它們的國家沒有大害，可以不必去庇護。免除煩勞，寬宥善人，就沒有人不爭相努力。請您考慮。」他堅決向楚國請求，楚國人答應了，於是赦免了叔孫。
    english: “Border towns belong now to that side, now to this. What permanence is there? Kings and overlords in their decrees drew the frontiers, appointed officers for them, raised markers, and published regulations punishing trespass, and still could not keep them fixed. So Yu had the Three Miao, Xia had Guan and Hu, Shang had Xian and Pi, and Zhou had Xú and Yan. Since there ceased to be good kings, the lords have raced to expand and presided over covenants in turn. How could frontiers stay fixed now? To attend to great matters and let small ones go is enough to lead the covenant. Why bother with this? What state has not had its borders pared? Which leader of the covenant can settle it all? If Wu or the Pu offered an opening, would Chu’s officers heed the covenant? Would it not be well for Chu to take no notice of Ju’s border affair and spare the states the trouble? Ju and Lu have long disputed Yun. If there is no great harm to their altars, there is no need to shield either. Remove a burden and pardon a good man, and all will vie to do their best. Please consider it.” He pressed the request, Chu agreed, and Shusun was released.
    readings:
      - {lemma: 伯, pinyin: bà}
      - {lemma: 觀, pinyin: guàn}
      - {lemma: 姺, pinyin: xiǎn, reason: {zh: 國名、族名, en: The name of a state or people}}
      - {lemma: 齊, context: 齊盟其, pinyin: zhāi}
      - {lemma: 舍, pinyin: shě}
      - {lemma: 齊, context: 齊盟者, pinyin: zhāi}
  - first: 010-20a.2
    last: 010-21a.1
    opening: 令尹享趙
    vernacular: 令尹設宴招待趙孟，吟誦《大明》的第一章。趙孟吟誦《小宛》的第二章。宴會結束，趙孟對叔向說：「令尹自以為是王了，你看怎麼樣？」回答說：「楚王弱，令尹強，大概能成功吧！雖然能成功，卻不能善終。」趙孟問：「什麼緣故？」回答說：「以強勝弱而心安理得，這種強是不義的。不義而強大，他的敗亡一定很快。《詩》說：『聲威顯赫的宗周，褒姒滅了它』，就是因為強而不義。令尹做了王，一定要謀求諸侯的擁護。晉國有些衰弱了，諸侯會去投靠他。如果得到諸侯，他的暴虐會更加厲害，百姓受不了，他憑什麼善終？用強力奪取，不義而能成功，他一定把這當作常道。把荒淫暴虐當作常道，是不能長久的。」
    english: The prime minister feasted Zhao Meng and recited the first stanza of “Great Brightness.” Zhao Meng recited the second stanza of “The Little Dove.” Afterward Zhao Meng said to Shuxiang, “The prime minister thinks of himself as king. What will come of it?” He replied, “The king is weak and the prime minister strong. He will probably succeed. But though he succeeds, he will not end well.” Zhao Meng asked why. He replied, “When the strong overcomes the weak and feels at ease about it, his strength is unrighteous. One who is unrighteous and strong is sure to fall quickly. The Songs say, ‘Glorious was ancestral Zhou, and Bao Si destroyed it.’ That was unrighteous strength. When the prime minister is king, he is sure to seek the states’ allegiance. Jin has grown somewhat feeble, and they will go to him. If he wins them, his cruelty will increase and the people will not bear it. How can he end well? Having taken by force and won without right, he is bound to think that this is the way. A way of excess and cruelty cannot last long.”
    readings:
      - {lemma: 少, pinyin: shǎo}
      - {lemma: 夫, pinyin: fú}
    variants:
      - lemma: 滅
        kind: textual
        text: 烕
        witness: shijing-192
        note:
          zh: 今本《詩經·正月》作「褒姒烕之」，「烕」是火熄滅，與「滅」義同，《釋文》已指出這一異文。
          en: The received Song has 烕, “to extinguish,” the same in sense as 滅; the Shiwen already notes the difference.
    famousLines:
      - {lemma: 不義而彊其斃必速, english: One who is unrighteous and strong is sure to fall quickly.}
  - first: 010-21a.2
    last: 010-21a.25
    opening: 夏四月趙
    vernacular: 夏季四月，趙孟、叔孫豹和曹國的大夫進入鄭國，鄭伯同時設宴招待他們。子皮去通知趙孟宴會的日期，禮節完畢，趙孟吟誦《瓠葉》。子皮接著通知穆叔，並且把這事告訴他。穆叔說：「趙孟想要只獻一次酒的簡單宴會，您就依他吧。」子皮說：「我敢嗎？」穆叔說：「是那個人自己想要的，又有什麼不敢？」到了宴會時，鄭國在帳幕下準備了獻酒五次所用的食器。趙孟推辭，私下對子產說：「我已經向貴國的上卿請求過了。」於是改用一獻之禮。趙孟是主賓。享禮完畢，就開始宴飲。
    english: In summer, in the fourth month, Zhao Meng, Shusun Bao and the grandee of Cao entered Zheng, and the Earl of Zheng feasted them together. Zipi went to invite Zhao Meng, who at the end of the formalities recited “Gourd Leaves.” Zipi then invited Mushu and told him of it. Mushu said, “Zhao Meng wants a single presentation of wine. You should comply.” Zipi said, “Dare I?” Mushu said, “It is what the man wants. Why not dare?” At the feast, vessels for five presentations were set out under a canopy. Zhao Meng declined, telling Zichan privately, “I have already made my request to the chief minister.” So they used a single presentation. Zhao Meng was chief guest. When the ceremony was over, they banqueted.
    readings:
      - {lemma: 夫, context: 夫人, pinyin: fú}
  - first: 010-21a.26
    last: 010-22a.1
    opening: 穆叔賦鵲
    vernacular: 穆叔吟誦《鵲巢》，趙孟說：「我不敢當。」穆叔又吟誦《采蘩》，說：「小國就是那白蒿，大國愛惜著使用它，它怎會不聽從命令？」子皮吟誦《野有死麇》的最後一章，趙孟吟誦《常棣》，並且說：「我們兄弟親密而安好，可以不讓那長毛狗叫了。」穆叔、子皮和曹國的大夫起身下拜，舉起犀角杯說：「小國依靠您，知道可以免於罪過了。」大家喝酒喝得很高興，趙孟出來後說：「我不會再有這樣的歡樂了。」
    english: Mushu recited “The Magpie’s Nest.” Zhao Meng said, “I am not worthy of it.” Mushu then recited “Gathering Artemisia,” saying, “The small states are the artemisia. If the great state uses them sparingly, what command will they not obey?” Zipi recited the last stanza of “A Dead Deer in the Wilds.” Zhao Meng recited “The Cherry Tree” and added, “If we brothers are close and at peace, the shaggy dog can be kept from barking.” Mushu, Zipi and the grandee of Cao rose, bowed, and raised their horn cups, saying, “With you to rely on, we small states know that we shall escape blame.” They drank happily. As he left, Zhao Meng said, “I shall not know this again.”
    readings:
      - {lemma: 省, pinyin: shěng}
      - {lemma: 比, pinyin: bì}
      - {lemma: 樂, pinyin: lè}
    variants:
      - lemma: 尨
        kind: textual
        text: 厖
        witness: siku-zuo
        note:
          zh: 《四庫》本作「厖」，是「尨」的通用字，指多毛的狗。
          en: The Siku edition has 厖, used for 尨, “a shaggy dog.”
  - first: 010-22a.2
    last: 010-23a.1
    opening: 天王使劉
    vernacular: 周天子派劉定公到潁地慰勞趙孟，讓他住在雒水的彎曲處。劉子說：「禹的功績真美好啊！他光明的德行流傳得真遠。沒有禹，我們恐怕都成了魚吧！我和您戴著禮帽、穿著禮服，來治理百姓、面對諸侯，都是禹的功勞。您何不也遠繼禹的功績，廣泛地庇護百姓呢！」趙孟回答說：「我這老頭子只怕犯下罪過，哪能顧到長遠？我們這些人苟且度日，早上不考慮晚上，哪裡想得那麼長遠？」劉子回去，把這話告訴周王，說：「俗話說人老了該有智慧，糊塗卻也跟著來了，說的就是趙孟吧！身為晉國的正卿，主持諸侯的事務，卻把自己等同於僕役，早上不考慮晚上，這是拋棄神和百姓了。神發怒，百姓背叛，怎麼能長久？趙孟活不過今年了。神發怒，就不享用他的祭祀；百姓背叛，就不替他做事。祭祀和政事都不順，又怎麼能過得了年？」
    english: The Heavenly King sent Duke Ding of Liu to greet Zhao Meng at Ying and lodge him at the bend of the Luo River. The Viscount of Liu said, “How fine were Yu’s achievements! His bright virtue reaches far. But for Yu, we would be fish! That you and I, in our caps and robes, govern the people and preside over the lords is Yu’s doing. Why not carry on his work from afar and give the people a great shelter?” He replied, “This old man only fears giving offense. How can I attend to distant things? People like me just get our meals as we can, not planning in the morning for the evening. Why look so far ahead?” The viscount returned and told the king, “The proverb says, ‘When age is about to bring wisdom, dotage overtakes it.’ Does this not describe Zhao Meng? He is Jin’s chief minister and presides over the states, yet classes himself with menials and does not plan in the morning for the evening. He has abandoned spirits and men. With the spirits angry and the people in revolt, how can he last? Zhao Meng will not see another year. Angry spirits will not accept his sacrifices; a rebellious people will not do his work. With neither sacrifices nor work going well, how can he see out the year?”
    readings:
      - {lemma: 勞, pinyin: lào}
      - {lemma: 朝, context: 食朝, pinyin: zhāo}
      - {lemma: 長, pinyin: cháng}
      - {lemma: 語, pinyin: yù}
      - {lemma: 知, pinyin: zhì}
      - {lemma: 朝, context: 人朝, pinyin: zhāo}
    famousLines:
      - {lemma: 微禹吾其魚乎, english: 'But for Yu, we would be fish!'}
  - first: 010-23a.2
    last: 010-24a.1
    opening: 叔孫歸曾
    vernacular: 叔孫回到魯國，曾夭為季孫駕車，前去慰勞他。從早晨等到中午，叔孫不肯出來。曾夭對叔孫的家臣曾阜說：「從早晨等到中午，我們知罪了。魯國是靠互相忍讓來治國的。在國外能忍，在國內卻不能忍，那有什麼用？」曾阜說：「他在外面辛苦了幾個月，你們在這裡等一個早上，有什麼妨害？做買賣想要賺錢，還能嫌市場喧鬧嗎？」曾阜對叔孫說：「可以出去了。」叔孫指著堂上的柱子說：「即使討厭這個，難道能把它去掉嗎？」於是出來見季孫。
    english: When Shusun came home, Zeng Yao drove Jisun over to welcome him. From dawn to noon he would not come out. Zeng Yao told Zeng Fu, “From dawn to noon! We know our fault. Lu is governed by mutual forbearance. What use is it to forbear abroad and not at home?” Fu said, “He was abroad for months. What harm is one morning here? Can a trader who wants a profit dislike the noise of the market?” Fu then told Shusun, “You may go out now.” Shusun pointed to a pillar and said, “Though I hate this, can I do away with it?” And he went out to see him.
    readings:
      - {lemma: 夭, context: 夭御, pinyin: yǎo, reason: {zh: 人名, en: A personal name}}
      - {lemma: 勞, pinyin: lào}
      - {lemma: 夭, context: 夭謂, pinyin: yǎo, reason: {zh: 人名, en: A personal name}}
      - {lemma: 賈, pinyin: gǔ}
      - {lemma: 惡, context: 惡囂, pinyin: wù}
      - {lemma: 惡, context: 惡是, pinyin: wù}
