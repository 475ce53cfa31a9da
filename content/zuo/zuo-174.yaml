section: zuo-cheng
title: {zh: 晉厲公殺三郤, en: Duke Li Kills the Three Xis}
subtitle: {zh: 成公十七年, en: 'Duke Cheng, year 17 (574 BCE)'}
aliases: [三郤之難, 一朝而尸三卿, 殺老牛莫之敢尸, 長魚矯, Jin Li Gong Sha San Xi]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 范文子預言的內亂終於爆發。晉厲公想用寵臣取代世家，欒書又從中構陷，郤氏三卿一天之內被殺。郤至明知大禍臨頭，仍不肯用國君給的俸祿反抗國君。厲公一時不忍，放過欒書和荀偃，轉眼自己就成了他們的階下囚。
  en: The strife that Fan Wenzi foresaw arrives. Duke Li wants to replace the great families with favorites, Luan Shu frames a rival, and three ministers of the Xi die in a day. Xi Zhi refuses to resist his ruler. The duke then cannot bring himself to kill two more, and they promptly seize him.
anthology: 晉厲公的寵臣假裝打官司，混到近前，一口氣殺了郤家三位大臣，又扣住欒書和荀偃。長魚矯說：不殺這兩個人，禍患必定落到您身上。厲公說：一個早上已經殺了三位卿，我不忍心再殺了。長魚矯說：別人對您可忍得下心。說完便逃出了晉國。不久厲公出遊，果然被他親手放走的那兩個人抓了起來。
paragraphs:
  - first: 008-406a.2
    last: 008-406a.29
    opening: 晉厲公侈
    vernacular: 晉厲公奢侈，有很多寵臣。從鄢陵回來後，他想把大夫們全部除掉，改立自己身邊的人。胥童因為父親胥克被郤氏廢黜，怨恨郤氏，又受到厲公的寵愛。郤錡奪了夷陽五的田地，夷陽五也受厲公寵愛。郤犨與長魚矯爭奪田地，把他抓來戴上手銬，同他的父母妻兒一起拴在一根車轅上。不久，長魚矯也受到厲公的寵愛。欒書怨恨郤至，因為他不聽從自己的主張卻打敗了楚軍，想廢掉他。欒書指使被俘的楚國公子茷告訴厲公說：「這次戰役，其實是郤至召來我們國君的，因為東方各國的軍隊還沒到，晉軍的將帥也沒有到齊，他說：『這一仗晉國必敗，我就趁機擁立孫周來事奉您。』」
    english: Duke Li of Jin was extravagant and had many male favorites. On returning from Yanling he wanted to remove all the grandees and install his own attendants. Xu Tong resented the Xi family for the dismissal of his father Xu Ke, and he was a favorite of the duke. Xi Qi had seized the fields of Yiyang Wu, who was also a favorite. Xi Chou had disputed fields with Changyu Jiao, seized and manacled him, and tied him to a cart shaft with his parents, wife and children; later Jiao too became a favorite. Luan Shu resented Xi Zhi for having rejected his plan and yet defeated Chu, and wanted him dismissed. He had the captive Prince Fa of Chu tell the duke, “It was Xi Zhi who called our ruler to that battle, because the eastern armies had not arrived and your commanders were not all present. He said, ‘We are sure to lose, and I will use the chance to set up Sun Zhou and serve you.’”
  - first: 008-406a.30
    last: 008-408a.10
    opening: 公告欒書
    vernacular: 厲公把這話告訴欒書。欒書說：「恐怕有這回事。不然，他怎麼會不顧死活，去接見敵人的使者呢？您何不試著派他到周王室去，再觀察他？」郤至到周王室聘問，欒書讓孫周去見他。厲公派人窺探，果然不假。於是怨恨郤至。厲公打獵，先同婦人們射殺禽獸，喝起酒來，然後才讓大夫們射。郤至進獻一頭野豬，宦官孟張把它奪走，郤至射死了孟張。厲公說：「郤至欺負我！」厲公準備發難，胥童說：「一定要先從三郤下手。他們家族大，怨家多。除掉大族，公室就不受逼迫；討伐怨家多的人，容易成功。」
    english: The duke told Luan Shu, who said, “It may well be so. Otherwise, why would he have received an enemy envoy with no thought for his life? Why not try sending him to Zhou and watching him?” Xi Zhi went on a mission to Zhou, and Luan Shu arranged for Sun Zhou to visit him. The duke had him spied on, found it true and bore him a grudge. On a hunt the duke and his women made their kills first and drank, and only afterward let the grandees kill. Xi Zhi was bringing a boar to present when the eunuch Meng Zhang snatched it, and Xi Zhi shot him dead. The duke said, “He is insulting me!” When the duke was about to strike, Xu Tong said, “You must begin with the three Xis. Their clan is large and has many enemies. Remove a large clan and you will not be pressed; oppose those with many enemies and you will succeed.”
    variants:
      - lemma: 逼
        kind: textual
        text: 偪
        witness: sbck-zuo
        note:
          zh: 四部叢刊本作「偪」，與下文「臣偪而不討」用字一致，是「逼」的古體。
          en: The Sibu congkan edition has 偪, the older form of “press,” as later in this same story.
  - first: 008-408a.11
    last: 008-408a.40
    opening: 公曰然郤
    vernacular: 厲公說：「對。」郤氏聽到消息，郤錡想攻打厲公，說：「我們即使死了，國君也必定危險。」郤至說：「人能夠立身，靠的是信、智、勇。有信就不背叛國君，有智就不殘害百姓，有勇就不發動叛亂。失去這三樣，還有誰親近我們？同樣是死，卻增加許多怨恨，有什麼用？國君擁有臣子而殺了他，又能把國君怎麼樣？我們如果有罪，我死得已經太晚了。如果他殺的是無辜的人，就會失去百姓，想要安穩，辦得到嗎？等候命令就是了。我們接受國君的俸祿，才能聚集黨羽。有了黨羽卻用來抗拒君命，還有比這更大的罪嗎？」
    english: 'The duke said, “Yes.” The Xi family heard of it, and Xi Qi wanted to attack the duke, saying, “Even if we die, he is sure to be endangered.” Xi Zhi said, “A man stands by good faith, wisdom and courage. Good faith does not rebel against the ruler, wisdom does not harm the people, and courage does not make disorder. If we lose these three, who will side with us? What is the use of dying with still more enemies? If a ruler has ministers and kills them, what can be said to him? If we are guilty, my death is overdue. If he kills the innocent he will lose the people, and how can he then be secure? We have only to await his orders. It is by receiving our ruler’s pay that we have gathered followers. To use them to resist his orders: what crime could be greater?”'
    readings:
      - {lemma: 知, context: 知勇, pinyin: zhì}
      - {lemma: 知, context: 知不, pinyin: zhì}
  - first: 008-408a.41
    last: 008-409a.6
    opening: 壬午胥童
    vernacular: 壬午日，胥童、夷羊五率領八百名甲士準備攻打郤氏，長魚矯請求不必動用這麼多人，厲公派清沸魋協助他。兩人抽出戈，把衣襟結在一起，假裝成打官司的人。三郤正要在臺榭上商議，長魚矯用戈把郤錡、郤犨殺死在座位上。郤至說：「我要逃避無罪被殺。」就快步跑開。長魚矯追到他的車旁，用戈殺了他。三人的屍體都陳列在朝廷上。胥童帶著甲士在朝廷上劫持了欒書、荀偃。長魚矯說：「不殺這兩個人，憂患必定落到您身上。」
    english: On the day renwu, Xu Tong and Yiyang Wu were going to attack the Xi with eight hundred armored men, but Changyu Jiao asked them not to use so many, and the duke sent Qing Feitui to help him. The two drew their halberds, knotted their lapels together and posed as litigants. The three Xis were about to confer in the pavilion when Jiao killed Xi Qi and Xi Chou in their seats with his halberd. Xi Zhi said, “I will flee from lawless violence,” and ran. Jiao caught him at his carriage and killed him with the halberd. All three bodies were exposed in the court. Xu Tong and his armored men seized Luan Shu and Zhonghang Yan at court. Jiao said, “If you do not kill these two, trouble is sure to reach you.”
  - first: 008-409a.7
    last: 008-409a.35
    opening: 公曰一朝
    vernacular: 厲公說：「一個早上就陳列了三位卿的屍體，我不忍心再增加了。」長魚矯回答說：「別人對您卻會忍心。臣聽說禍亂在外叫做姦，在內叫做軌。對付姦要用德，對付軌要用刑。不施恩就殺人，不能叫做德；臣下逼迫卻不討伐，不能叫做刑。德和刑都不能確立，姦和軌就會一起到來，臣請求離開。」於是逃奔到狄人那裡。厲公派人向那兩個人解釋說：「寡人討伐的是郤氏，郤氏已經伏罪，兩位大夫不要覺得受辱，請恢復職位吧！」兩人都拜了兩拜，叩頭說：「國君討伐有罪的人，而免臣等一死，是國君的恩惠。我們兩人即使死了，怎敢忘記國君的恩德？」於是都回去了。
    english: 'The duke said, “I have exposed three ministers in one morning. I cannot bear to add more.” Jiao replied, “They will be able to bear doing it to you. I have heard that disorder from without is called villainy, and from within, treachery. Villainy is met with virtue, and treachery with punishment. To kill without having shown kindness cannot be called virtue; to let ministers press you and not chastise them cannot be called punishment. When neither is established, villainy and treachery come together. I ask leave to go.” And he fled to the Di. The duke sent to excuse himself to the two: “I had a matter to settle with the Xi family, and they have paid for their crimes. Do not feel disgraced, but resume your posts!” Both bowed twice with their heads to the ground and said, “You have punished the guilty and spared us from death. That is your kindness. Even in death, how could we forget it?” And they went home.'
    readings:
      - {lemma: 朝, pinyin: zhāo}
    variants:
      - lemma: 軌
        context: 軌御
        kind: textual
        text: 宄
        witness: jingdian-shiwen
        note:
          zh: 別本作「宄」，是內亂的本字；「軌」是同音借用，與車軌無關。
          en: Another copy has 宄, the proper character for internal treachery. The received 軌, “wheel track,” is borrowed for its sound.
  - first: 008-410a.1
    last: 008-411a.1
    opening: 公使胥童
    vernacular: 厲公任命胥童為卿。厲公到匠麗氏那裡遊玩，欒書、荀偃就趁機把他抓了起來。他們召士匄，士匄拒絕了。召韓厥，韓厥也拒絕，說：「從前我受趙氏撫養，孟姬進讒言的時候，我能頂住不出兵。古人有句話：『殺一頭老牛，也沒有人敢作主。』何況是國君呢？你們幾位不能事奉國君，哪裡用得著我韓厥？」
    english: 'The duke made Xu Tong a minister. While he was on an outing to the Jiangli family, Luan Shu and Zhonghang Yan seized him. They summoned Shi Gai, who declined. They summoned Han Jue, who declined, saying, “I was raised by the Zhao family, and at the time of Meng Ji’s slander I was able to refuse to take up arms. The ancients had a saying: ‘No one dares take charge of killing an old ox.’ How much less a ruler! If you gentlemen cannot serve your ruler, what use have you for me?”'
  - first: 008-411a.2
    last: 008-413a.1
    opening: 舒庸人以
    vernacular: 舒庸人趁著楚軍戰敗，引導吳國人包圍巢地，攻打駕地，包圍釐、虺兩地，於是依仗吳國而不設防備。楚國的公子橐師偷襲舒庸，滅了它。閏月乙卯日，月末，欒書、荀偃殺了胥童。百姓不擁護郤氏，胥童又引導國君作亂，所以《春秋》都記載說「晉殺其大夫」。
    english: Because the Chu army had been defeated, the men of Shuyong guided Wu in besieging Chao, attacking Jia and besieging Li and Hui. Relying on Wu, they then made no preparations, and Prince Tuoshi of Chu made a surprise attack and extinguished them. In the intercalary month, on the day yimao, the last of the month, Luan Shu and Zhonghang Yan killed Xu Tong. The people did not side with the Xi, and Xu Tong had led his ruler into disorder, so in both cases the record says, “Jin put to death its grandees.”
    readings:
      - {lemma: 道, context: 道吳, pinyin: dǎo}
      - {lemma: 釐, pinyin: lí, reason: {zh: 地名, en: A place name}}
      - {lemma: 道, context: 道君, pinyin: dǎo}
    variants:
      - lemma: 橐
        kind: textual
        text: 櫜
        witness: siku-zuo
        note:
          zh: 四庫本作「櫜師」，與「橐師」形近；《釋文》的注音支持「橐」。
          en: The Siku edition has the look-alike 櫜, Gao, in the prince’s name. The Shiwen’s pronunciation supports Tuo.
