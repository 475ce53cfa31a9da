section: zuo-zhao
title: {zh: 楚靈王乾谿之難, en: The Fall of King Ling of Chu at Ganxi}
subtitle: {zh: 昭公十三年, en: 'Duke Zhao, year 13 (529 BCE)'}
aliases: [乾谿之難, 當璧, 取國有五難, 從善如流, Chu Ling Wang Gan Xi Zhi Nan]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 楚靈王遠駐乾谿，被他侮辱過的人在後方一齊發難，大軍隨即潰散，他獨自流落，自縊而死。幼弟棄疾又用謠言嚇死兩個哥哥，即位為平王。傳文倒敘埋璧擇嗣的舊事，並借叔向「取國有五難」之論，解釋誰勝誰敗。
  en: While King Ling lingers in the field, everyone he has wronged rises behind him. His army melts away, and he hangs himself in a subject’s house. His youngest brother then frightens two rivals into suicide. Flashbacks and Shuxiang’s list of five obstacles to winning a throne explain why it ended this way.
anthology: 楚靈王聽說兒子都被殺了，從車上摔下來，問身邊的人：別人愛兒子，也像我這樣嗎？侍從說：比您更甚。他說：我殺別人的兒子太多了，怎能不落到這一步？有人勸他回都城，勸他去借兵，他都搖頭，說大福不會再來，只是自取其辱。眾人散盡，只有一個受過他恩惠的人把他接回家中，他就在那裡上了吊。
corrections:
  - {segment: 010-345a.98, old: 貣, new: 貳, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-338a.29, old: 袛, new: 祇, reason: Standard form of 祇 (only).}
paragraphs:
  - first: 010-323a.2
    last: 010-326a.15
    opening: 十有三年
    kind: annals
    vernacular: 十三年春季，叔弓率軍包圍費邑。夏季四月，楚國的公子比從晉國回到楚國，在乾谿殺了他的國君虔。楚國的公子棄疾殺了公子比。秋季，昭公在平丘會見劉子、晉侯、齊侯、宋公、衛侯、鄭伯、曹伯、莒子、邾子、滕子、薛伯、杞伯、小邾子。
    english: In the thirteenth year, in spring, Shu Gong led an army to besiege Bi. In summer, in the fourth month, Prince Bi of Chu returned from Jin to Chu and assassinated his ruler Qian at Ganxi. Prince Qiji of Chu killed Prince Bi. In autumn the duke met the Viscount of Liu, the Marquis of Jin, the Marquis of Qi, the Duke of Song, the Marquis of Wey, the Earl of Zheng, the Earl of Cao, the Viscount of Ju, the Viscount of Zhu, the Viscount of Teng, the Earl of Xue, the Earl of Qǐ and the Viscount of Lesser Zhu at Pingqiu.
    readings:
      - {lemma: 費, pinyin: bì}
  - first: 010-327a.2
    last: 010-333a.2
    opening: 八月甲戌
    kind: annals
    vernacular: 八月甲戌日，在平丘共同結盟。昭公沒有參加結盟。晉國人抓住季孫意如帶回去。昭公從盟會回國。蔡侯廬回到蔡國。陳侯吳回到陳國。冬季十月，安葬蔡靈公。昭公到晉國去，走到黃河邊就回來了。吳國滅了州來。
    english: In the eighth month, on the day jiaxu, they made a covenant together at Pingqiu. The duke did not take part. The men of Jin seized Jisun Yiru and took him home. The duke returned from the meeting. Lu, Marquis of Cai, returned to Cai. Wu, Marquis of Chen, returned to Chen. In winter, in the tenth month, Duke Ling of Cai was buried. The duke set out for Jin but turned back at the Yellow River. Wu extinguished Zhoulai.
    readings:
      - {lemma: 與, pinyin: yù}
  - first: 010-335a.2
    last: 010-336a.1
    opening: 十三年春
    vernacular: 十三年春季，叔弓包圍費邑，沒有攻下，反被打敗。季平子發怒，下令見到費邑人就抓起來，當作俘虜。冶區夫說：「不對。如果見到費邑人，受凍的給他衣服穿，挨餓的給他飯吃，做他們的好主人，供給他們所缺乏的，費邑人來投奔就像回家一樣，南氏就滅亡了。百姓將要背叛他，誰還跟他住在城裡？如果用威勢嚇唬他們，用憤怒恐嚇他們，百姓憎恨而背叛您，這是替南氏聚集民眾。如果各國都這樣，費邑人沒有地方可去，不親近南氏，還能到哪裡去呢？」平子聽從了，費邑人就背叛了南氏。
    english: In the spring of the thirteenth year Shu Gong besieged Bi, failed to take it, and was defeated. Pingzi was angry and ordered that any man of Bi who was seen be seized and held captive. Ye Oufu said, “That is wrong. When you see people of Bi, clothe the cold and feed the hungry. Be a good master to them and supply their wants. Bi will come to you as if coming home, and the Nans will be finished. When the people turn against him, who will stay in the town with him? If you daunt them with force and frighten them with anger, they will hate you and turn away, and you will be gathering them for him. If all the lords did the same, the people of Bi would have nowhere to turn. Where could they go but to the Nans?” Pingzi followed his advice, and the people of Bi turned against the Nans.
    readings:
      - {lemma: 費, context: 費弗, pinyin: bì}
      - {lemma: 區, pinyin: ōu, reason: {zh: 人名, en: A personal name}}
      - {lemma: 衣, pinyin: yì}
      - {lemma: 食, pinyin: sì}
      - {lemma: 費, context: 費來, pinyin: bì}
      - {lemma: 為, context: 叛為, pinyin: wèi}
  - first: 010-336a.2
    last: 010-337a.1
    opening: 楚子之為
    vernacular: 楚靈王做令尹的時候，殺了大司馬薳掩，奪取他的家產。即位以後，又奪了薳居的田地；遷走許國，把許圍扣作人質。蔡洧受靈王寵信，靈王滅蔡國時，他的父親死在那裡，靈王卻讓他參與留守國都，自己出行。在申地會盟時，越國的大夫受到侮辱。靈王奪了鬭韋龜的中犨邑，又奪了他兒子成然的封邑，讓成然做郊尹。蔓成然從前事奉過蔡公棄疾。所以薳氏的族人以及薳居、許圍、蔡洧、蔓成然，都是靈王不加禮遇的人，他們依靠那些失去職位的家族，誘導越國大夫常壽過作亂，包圍固城，攻下息舟，築城據守。
    english: When the Viscount of Chu was prime minister, he killed the grand marshal Wei Yan and took his property. After acceding, he seized Wei Ju’s lands. He moved Xu and held Xu Wei hostage. Cai Wei was a favorite of his; when the king extinguished Cai, this man’s father died there, yet the king gave him a share in guarding the capital when he left. At the meeting at Shen a grandee of Yue had been humiliated. The king took Zhongchou from Dou Weigui, and also took Chengran’s town and made him governor of the outskirts. Man Chengran had formerly served the lord of Cai. So the Wei clan, with Wei Ju, Xu Wei, Cai Wei and Man Chengran, were all men whom the king had slighted. With the help of the clans that had lost their offices, they prompted the Yue grandee Chang Shouguo to revolt. They besieged Gucheng, took Xizhou, walled it, and occupied it.
    readings:
      - {lemma: 與, pinyin: yù}
      - {lemma: 喪, pinyin: sàng}
      - {lemma: 過, pinyin: guō, reason: {zh: 人名, en: A personal name}}
  - first: 010-337a.2
    last: 010-337a.25
    opening: 觀起之死
    vernacular: 觀起死的時候，他的兒子觀從在蔡國，事奉朝吳，這時他說：「現在不恢復蔡國，蔡國就永遠不能恢復了。請讓我試一試。」他假借蔡公的命令召子干、子皙回國，到了蔡都郊外，才把實情告訴他們，強迫和他們盟誓，進城襲擊蔡邑。蔡公正要吃飯，看見他們就逃走了。觀從讓子干吃了那份飯，挖坑，殺牲，放上盟書，然後讓他趕快走。自己在蔡邑宣告說：「蔡公召來兩位公子，準備送他們回楚國，已經和他們結盟，打發他們先走了，隨後就要率軍跟去。」
    english: When Guan Qi died, his son Cong was in Cai, serving Zhao Wu. He now said, “If Cai is not restored now, it never will be. Let me try.” In the name of the lord of Cai he summoned Zigan and Zixi. When they reached the outskirts, he told them the truth, forced them into a covenant, and entered Cai by surprise. The lord of Cai was about to eat; seeing them, he fled. Guan Cong had Zigan eat the meal, dug a pit, killed a victim, laid a document on it, and sent him quickly on. He himself proclaimed through Cai, “The lord of Cai has summoned the two princes and is going to install them. He has made a covenant with them and sent them ahead, and will follow with an army.”
    readings:
      - {lemma: 朝, pinyin: zhāo, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 強, pinyin: qiǎng}
  - first: 010-337a.26
    last: 010-337a.58
    opening: 蔡人聚將
    vernacular: 蔡邑的人聚集起來，要抓觀從。他辯解說：「賊人已經走了，軍隊也組成了，殺了我，有什麼用？」大家就放了他。朝吳說：「諸位如果能為楚王去死、去逃亡，那就該違抗蔡公，等著看事情的結果。如果想求得安定，那就該支持他，來實現自己的願望。況且違抗上司，到哪裡去才好呢？」眾人說：「支持他！」於是擁戴蔡公，召回兩位公子，在鄧地結盟，用復國的許諾來依靠陳人、蔡人。楚國的公子比、公子黑肱、公子棄疾、蔓成然和蔡國的朝吳率領陳、蔡、不羹、許、葉等地的軍隊，依靠那四個家族的部眾，進入楚國。到了郢都郊外，陳人、蔡人想宣揚名聲，請求修築壁壘。蔡公知道後說：「我們要快，況且役夫已經疲勞了，圍上籬笆就行了。」於是用籬笆圍成軍營。
    english: The people of Cai gathered and were about to seize him. He pleaded, “The culprits have got away and the army is formed. What good will it do to kill me?” So they let him go. Zhao Wu said, “If you gentlemen can die or go into exile for the king, you had best oppose this and wait to see who succeeds. If you seek peace and security, you had best join it and get what you want. Besides, if you oppose your superior, where can you go?” They all said, “Join it!” So they put the lord of Cai at their head, recalled the two princes, and made a covenant at Deng, winning the men of Chen and Cai with the promise of their states. Prince Bi, Prince Heigong, Prince Qiji and Man Chengran of Chu and Zhao Wu of Cai led the troops of Chen, Cai, Bulang, Xu and She and, with the followers of the four clans, entered Chu. At the outskirts of the capital, the men of Chen and Cai wanted to make a name and asked to raise a fortified monument. Learning of it, the lord of Cai said, “We want speed, and the laborers are worn out. Let us just have a fence.” So they fenced the camp.
    readings:
      - {lemma: 朝, context: 之朝, pinyin: zhāo, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 朝, context: 蔡朝, pinyin: zhāo, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 葉, pinyin: shè}
  - first: 010-337a.59
    last: 010-338a.16
    opening: 蔡公使須
    vernacular: 蔡公派須務牟和史猈先進城，通過太子身邊的近臣，殺了太子祿和公子罷敵。公子比做楚王，公子黑肱做令尹，駐紮在魚陂。公子棄疾做司馬，先去清理王宮，派觀從到乾谿的軍中去，把情況告訴他們，並且說：「先回去的恢復原有的職位家產，後回去的割掉鼻子。」靈王的軍隊走到訾梁就潰散了。靈王聽說兒子們死了，自己摔到車下，說：「別人愛自己的兒子，也像我這樣嗎？」侍從說：「還要厲害些，小人年老而沒有兒子，知道自己將來會被推到山溝裡去。」靈王說：「我殺別人的兒子太多了，能不落到這一步嗎？」右尹子革說：「請在國都郊外等候，聽憑國人處置。」
    english: The lord of Cai sent Xu Wumou and Shi Pi in first. Through the heir’s chief attendant they killed the heir Lu and Prince Pidi. Prince Bi became king and Prince Heigong prime minister, and they encamped at Yubei. Prince Qiji became marshal and went ahead to clear the palace. He sent Guan Cong to the army at Ganxi to tell them the news, adding, “Those who come home first will get their places back. Latecomers will lose their noses.” On reaching Ziliang the army scattered. When the king heard of his sons’ deaths, he threw himself from his chariot and said, “Do other men love their sons as I do?” An attendant said, “Even more. I am old and have no son, and I know that I shall be pushed into a ditch.” The king said, “I have killed many men’s sons. How could I not come to this?” Zige, governor of the right, said, “Please wait in the outskirts and submit to the people of the capital.”
    readings:
      - {lemma: 罷, pinyin: pí, reason: {zh: 人名, en: A personal name}}
    variants:
      - lemma: 猈
        kind: textual
        text: 篺
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本把史猈的名字寫作「篺」，讀音相同。
          en: The Shiwen records the homophone 篺 for the name of this agent of the Duke of Cai.
  - first: 010-338a.17
    last: 010-338a.41
    opening: 王曰眾怒
    vernacular: 靈王說：「眾人的憤怒不可觸犯。」子革說：「或者進入一座大城，再向諸侯請求援兵。」靈王說：「都背叛了。」子革說：「或者逃亡到別國，聽憑大國為君王想辦法。」靈王說：「大福不會再來，只是自取其辱罷了。」子革於是回到郢都。靈王沿著漢水而下，打算進入鄢城。芋尹無宇的兒子申亥說：「我父親兩次觸犯君王的命令，君王沒有殺他，還有比這更大的恩惠嗎？對國君不能忍心不管，恩惠不能背棄，我要去跟隨君王。」就去尋找靈王，在棘闈遇見，把他帶回家。
    english: The king said, “The anger of the multitude cannot be defied.” “Then enter one of the great cities and ask the lords for troops.” “They have all revolted.” “Then go into exile among the states and let a great state plan for you.” The king said, “Great fortune does not come twice. I would only bring shame on myself.” Ran Dan, that is, Zige, then went back to the capital. The king went down along the Xia River, meaning to enter Yan. Shen Hai, son of Wuyu, governor of Yu, said, “My father twice defied the king’s orders, and the king did not execute him. What kindness could be greater? One cannot harden one’s heart to a ruler or discard a kindness. I will follow the king.” He searched for him, met him at Jiwei, and took him home.
    readings:
      - {lemma: 祇, pinyin: zhǐ, reason: {zh: 副詞，只是、僅僅。, en: 'An adverb: only, merely.'}}
      - {lemma: 奸, pinyin: gān, reason: {zh: 通「干」, en: 'For 干: to violate'}}
    variants:
      - lemma: 入
        context: 入鄢
        kind: textual
        text: 至
        witness: jingdian-shiwen
        note:
          zh: 《釋文》說「入」字有的本子作「至」，只說靈王想到鄢地去。
          en: 'The Shiwen says some copies have 至: the king meant to reach Yan rather than enter it.'
  - first: 010-338a.42
    last: 010-339a.27
    opening: 夏五月癸
    vernacular: 夏季五月癸亥日，靈王在芋尹申亥家裡上吊而死。申亥用自己的兩個女兒殉葬，安葬了他。觀從對子干說：「不殺棄疾，即使得到國家，還是要遭禍。」子干說：「我不忍心。」觀從說：「人家會對您忍心的，我不忍心等著看。」就走了。國都裡每夜都有人驚叫：「君王進城了！」乙卯日夜裡，棄疾派人四處奔跑呼喊：「君王到了！」國都的人大為驚恐。他又派蔓成然跑去告訴子干、子皙說：「君王到了，國人殺了您的司馬，就要到這裡來了。您如果早點自己拿主意，可以不受侮辱。眾人的憤怒像水火一樣，沒有辦法可想了。」又有人喊著跑來，說：「眾人到了！」兩位公子都自殺了。
    english: 'In summer, in the fifth month, on the day guihai, the king hanged himself in the house of Shen Hai, governor of Yu. Shen Hai buried him, with his own two daughters to follow him in death. Guan Cong told Zigan, “Unless you kill Qiji, you will come to grief even though you have the state.” Zigan said, “I cannot bear to.” Ziyu, that is, Guan Cong, said, “He will bear to do it to you, and I cannot bear to wait.” And he left. Every night there were alarms in the capital: “The king has entered!” On the night of yimao, Qiji sent men running everywhere, shouting, “The king has come!” The people were terrified. He had Man Chengran run and tell Zigan and Zixi, “The king has come. The people have killed your marshal and are on their way here. If you take thought for yourselves in time, you may avoid disgrace. The anger of the multitude is like flood and fire; no plan can deal with it.” Another man came running and shouting, “The mob is here!” Both princes killed themselves.'
  - first: 010-339a.28
    last: 010-341a.21
    opening: 丙辰棄疾
    vernacular: 丙辰日，棄疾即位，改名熊居。把子干葬在訾地，這就是訾敖。又殺了一個囚犯，給他穿上楚王的衣服，讓屍體在漢水裡漂流，再撈起來安葬，來安定國都的人心。任命子旗做令尹。楚軍從徐國撤回，吳國人在豫章打敗他們，俘虜了五位將領。平王重新封立陳國、蔡國，讓被遷徙的城邑復歸原地，兌現許下的各種賞賜，施捨恩惠，寬待百姓，赦免罪人，起用被廢黜的官員。他召見觀從，說：「你想要什麼都可以。」觀從回答說：「臣的先人是協助占卜的。」於是讓他做卜尹。平王派枝如子躬到鄭國聘問，並且交還犨、櫟兩地的田。聘問完畢，他卻沒有交還。鄭國人請問說：「聽路上的人說，將要把犨、櫟賜給我們國君，謹請示命令。」他回答說：「臣沒有聽到這個命令。」
    english: On the day bingchen, Qiji acceded and took the name Xiong Ju. He buried Zigan at Zi; this is Zi’ao. He killed a prisoner, dressed him in the king’s robes, and floated him down the Han River, then recovered and buried him, to calm the people of the capital. He made Ziqi prime minister. As the Chu army was returning from Xú, Wu defeated it at Yuzhang and captured its five commanders. King Ping restored Chen and Cai, returned the displaced towns, delivered all the promised rewards, gave bounty and eased the people’s burdens, pardoned offenders and restored officials. He summoned Guan Cong and said, “Whatever you wish.” He replied, “My ancestors assisted at divination.” So he was made governor of divination. The king sent Zhiru Zigong on a friendly mission to Zheng, and also to hand over the lands of Chou and Li. He finished his business without handing them over. The men of Zheng inquired, “We have heard on the road that our ruler is to be granted Chou and Li. May we ask your instructions?” He replied, “I have heard of no such order.”
    readings:
      - {lemma: 衣, pinyin: yì}
      - {lemma: 舍, pinyin: shě}
  - first: 010-341a.22
    last: 010-344a.1
    opening: 既復王問
    vernacular: 回國覆命以後，平王問起犨、櫟的事，他脫去上衣請罪說：「臣犯了過錯，違背了命令，沒有交還。」平王握著他的手說：「您不要自責！先回去吧，我以後有事，還會告訴您的。」過了幾年，芋尹申亥把靈王棺柩的下落報告平王，於是改葬了靈王。當初，靈王占卜說：「但願我能得到天下！」結果不吉利。他把龜甲扔在地上，罵著天大喊：「這麼一點點東西都不給我，我一定要自己去取。」百姓苦於靈王貪得無厭，所以參加叛亂就像回家一樣。
    english: When he had reported back, the king asked about Chou and Li. He stripped off his outer robe and replied, “I am at fault. I failed in my orders and did not hand them over.” The king took his hand and said, “Do not distress yourself! Go home for now. When I have business, I shall tell you.” Some years later Shen Hai, governor of Yu, reported the whereabouts of the king’s coffin, and it was reburied. Earlier, King Ling had divined, saying, “May I win the world!” It was not auspicious. He threw down the tortoise shell, cursed Heaven, and shouted, “If you will not give me even this trifle, I will take it myself.” The people suffered from his insatiability, and so they joined the revolt as if going home.
    variants:
      - lemma: 詬
        kind: textual
        text: 訽
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「訽天」，「訽」是「詬」的異體，意為辱罵。
          en: The Shiwen records 訽, another form of 詬, “to curse.”
  - first: 010-344a.2
    last: 010-345a.1
    opening: 初共王無
    vernacular: 當初，楚共王沒有嫡長子，有五個寵愛的兒子，不知道該立哪一個。他就大祭各處的名山大川，祈禱說：「請神在這五個人中挑選，讓他主持國家。」於是把一塊玉璧向各處山川一一展示，說：「正對著玉璧下拜的，就是神所立的，誰敢違背？」祭祀完畢，他和巴姬祕密地把玉璧埋在祖廟的庭院裡，讓五個兒子齋戒，按長幼次序進去下拜。康王兩腳跨在玉璧上，靈王的手肘壓在上面，子干、子皙都離得很遠。平王還小，被人抱進去，兩次下拜，都壓在玉璧的紐上。鬭韋龜把兒子成然託付給平王，並且說：「拋棄立長的禮法，又違背神的命令，楚國恐怕危險了！」
    english: Earlier, King Gong had no son by his principal wife. He had five favored sons and could not settle on one. So he held a great service to all the mountains and rivers and prayed, “May the spirits choose among the five one to preside over the altars.” He showed a jade disk to each of them and said, “The one who bows over this disk is the one the spirits establish. Who will dare oppose him?” Afterward he and his consort Ba Ji secretly buried the disk in the court of the ancestral temple. He had the five purify themselves and go in to bow in order of age. King Kang straddled it. King Ling’s elbow touched it. Zigan and Zixi were both far from it. King Ping was small and was carried in; he bowed twice, and both times pressed on its knob. Dou Weigui entrusted Chengran to him, and said, “Ritual has been discarded and the spirits’ command disobeyed. Chu is in danger!”
    readings:
      - {lemma: 適, context: 適立, pinyin: dí}
      - {lemma: 見, pinyin: xiàn}
      - {lemma: 齊, pinyin: zhāi}
      - {lemma: 厭, pinyin: yā}
      - {lemma: 屬, pinyin: zhǔ}
    variants:
      - lemma: 齊
        kind: textual
        text: 齋
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「齋」，可知「五人齊」是讓五人齋戒。
          en: The Shiwen records 齋, showing that the five sons were made to purify themselves.
  - first: 010-345a.2
    last: 010-345a.30
    opening: 子干歸韓
    vernacular: 子干回國時，韓宣子問叔向說：「子干大概能成功吧！」叔向回答說：「很難。」宣子說：「憎惡相同的人互相需要，就像市場上的商人一樣，有什麼難的？」回答說：「沒有人和他喜好相同，誰和他憎惡相同？取得國家有五種難處：有尊貴的身分而沒有賢人，這是一；有賢人而沒有內應，這是二；有內應而沒有謀略，這是三；有謀略而沒有百姓，這是四；有百姓而沒有德行，這是五。子干在晉國十三年了。晉國、楚國跟從他的人，沒聽說有賢達的，可以說沒有賢人。族人被滅盡，親戚都背叛，可以說沒有內應。
    english: When Zigan went home, Han Xuanzi asked Shuxiang, “Zigan will succeed, will he not?” He replied, “It will be hard.” Xuanzi said, “Men with a common hatred seek each other like traders in a market. What is hard?” He replied, “When no one shares his loves, who will share his hatreds? There are five difficulties in taking a state. The first is to have standing but no able men; the second, to have men but no supporter inside; the third, to have a supporter but no plan; the fourth, to have a plan but not the people; the fifth, to have the people but no virtue. Zigan has been in Jin for thirteen years, and among his followers from Jin and Chu I have heard of no one distinguished. He may be said to have no men. His clan is gone and his kin have turned away. He may be said to have no supporter.
    readings:
      - {lemma: 惡, context: 惡相, pinyin: wù}
      - {lemma: 賈, pinyin: gǔ}
      - {lemma: 惡, context: 惡取, pinyin: wù}
  - first: 010-345a.31
    last: 010-345a.76
    opening: 無釁而動
    vernacular: 「沒有可乘之機就行動，可以說沒有謀略。一輩子寄居在外，可以說沒有百姓。流亡在外而沒有人懷念他的跡象，可以說沒有德行。楚王雖然暴虐，卻不猜忌，楚國要以子干為君，他得越過五種難處去殺死舊君，誰能幫他成功？得到楚國的，大概是棄疾吧！他治理陳、蔡兩地，方城山以外也歸他管轄。沒有煩苛邪惡的事，盜賊銷聲匿跡，有私欲也不違背禮法，百姓沒有怨恨之心。神靈早已任命他，國內的百姓信任他。羋姓發生動亂，總是最小的兒子即位，這是楚國的常例。得到神的保佑，是一；擁有百姓，是二；有美德，是三；受寵而尊貴，是四；合乎常例，是五。有五個有利條件來排除五種難處，誰能妨害他？子干的官職，不過是右尹；論他的尊貴受寵，不過是個庶子；按神的任命，他又離玉璧很遠。他的尊貴已經沒有了，他的寵愛已經失去了。百姓不懷念他，國內沒有人幫助他，他憑什麼即位？」
    english: “He moves without an opening. He may be said to have no plan. He has been a refugee all his life. He may be said not to have the people. In exile there was no sign that anyone loved him. He may be said to have no virtue. The king is cruel but not suspicious. For Chu to make Zigan its ruler, he must cross five difficulties and assassinate the old ruler. Who can carry him through? The one to have Chu will surely be Qiji! He governs Chen and Cai, and the lands beyond Fangcheng are under him. Oppression and evil do not arise, and robbers lie low. His private desires do not transgress, and the people bear no resentment. The spirits appointed him beforehand, and the people trust him. When the Mi house has disorders, it is always the youngest who is established; that is Chu’s rule. He has the spirits, first; the people, second; fine virtue, third; favor and rank, fourth; and the rule on his side, fifth. With five advantages to remove five difficulties, who can harm him? Zigan’s office was governor of the right. If we reckon his rank and favor, he is a concubine’s son. As for the spirits’ appointment, he was far from it. His rank is gone and his favor lost. The people do not cherish him, and he has no allies in the state. How can he be established?”
    readings:
      - {lemma: 數, pinyin: shǔ}
      - {lemma: 與, pinyin: yù}
    variants:
      - lemma: 苛
        kind: textual
        text: 荷
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「荷慝」，「荷」是「苛」的借字。
          en: The Shiwen records 荷, a loan for 苛, “oppressive.”
  - first: 010-345a.77
    last: 010-345a.100
    opening: 宣子曰齊
    vernacular: 宣子說：「齊桓公、晉文公不也是這樣嗎？」叔向回答說：「齊桓公是衛姬的兒子，受僖公寵愛；有鮑叔牙、賓須無、隰朋做輔佐；有莒國、衛國做外援；有國氏、高氏做內應；聽從善言像流水一樣，謙恭地對待善人，莊重嚴肅；不貪藏財貨，不放縱欲望，施捨不知疲倦，求善不知滿足。因此擁有國家，不也是應該的嗎？我們的先君文公，是狐季姬的兒子，受獻公寵愛；好學而專心，十七歲時，就有五位賢士。
    english: Xuanzi said, “Was it not the same with Huan of Qi and Wen of Jin?” He replied, “Huan of Qi was the son of Wey Ji and was favored by Duke Xi. He had Bao Shuya, Bin Xuwu and Xi Peng to assist him, Ju and Wey as supporters outside, and the Guos and Gaos as supporters inside. He followed good advice as water flows, and humbled himself before the good, grave and reverent. He did not hoard wealth or indulge his desires. He never tired of giving and never had enough of seeking the good. Was it not fitting that he gained the state? Our former ruler Duke Wen was the son of Hu Ji Ji and was favored by Duke Xian. He loved learning and did not waver, and at seventeen he had five officers.
    readings:
      - {lemma: 齊, context: 齊肅, pinyin: zhāi}
      - {lemma: 從, context: 從欲, pinyin: zòng}
      - {lemma: 舍, pinyin: shě}
    famousLines:
      - {lemma: 從善如流, english: To follow good advice as readily as water flows.}
  - first: 010-345a.101
    last: 010-346a.1
    opening: 有先大夫
    vernacular: 「有先大夫子餘、子犯做心腹，有魏犨、賈佗做臂膀，有齊、宋、秦、楚做外援，有欒氏、郤氏、狐氏、先氏做內應，流亡十九年，志向更加堅定。惠公、懷公拋棄百姓，百姓就跟從文公、擁護他。獻公沒有別的兒子了，百姓沒有別的指望。上天正幫助晉國，還有誰能代替文公？這兩位國君，和子干不同。共王還有受寵的兒子，國內還有深居高位的君主；子干對百姓沒有恩惠，在國外沒有援助；離開晉國沒有人送行，回到楚國沒有人迎接，憑什麼希望得到國家？」
    english: “He had our late grandees Ziyu and Zifan as his heart and belly, and Wei Chou and Jia Tuo as his arms and legs. He had Qi, Song, Qin and Chu as supporters outside, and the Luans, Xis, Hus and Xians inside. In nineteen years of exile he held ever more firmly to his purpose. Dukes Hui and Huai abandoned the people, who went over to him. Duke Xian had no other son, and the people no other hope. Heaven was assisting Jin; who could have taken Wen’s place? Those two rulers were different from Zigan. King Gong has a favored son, and the state has a master in the inner hall. Zigan has given nothing to the people and has no help from abroad. No one saw him off when he left Jin, and no one met him when he returned to Chu. How can he hope for the state?”
    readings:
      - {lemma: 相, pinyin: xiàng}
