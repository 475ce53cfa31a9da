section: zuo-xi
title: {zh: 晉惠公殺里克, en: Duke Hui of Jin Kills Li Ke}
subtitle: {zh: 僖公十年, en: 'Duke Xi, year 10 (650 BCE)'}
aliases: [欲加之罪，何患無辭, 欲加之罪, 幣重言甘, 狐突遇大子, Jin Hui Gong Sha Li Ke]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 里克連殺兩君，替惠公騰出了位子，惠公即位後第一個殺的就是他。「欲加之罪，其無辭乎」是他臨死的回答。中間一段寫申生的鬼魂向狐突預告韓原之敗，是《左傳》有名的鬼故事；最後惠公再殺一批大臣，人心盡失。
  en: Li Ke killed two rulers to clear Duke Hui’s path and is the first man the duke puts to death; his reply has become proverbial. Then Shensheng’s ghost waylays his old driver and foretells Jin’s defeat at Han, in one of the book’s best-known ghost stories. A further purge follows.
anthology: 晉惠公派人對里克說：沒有你，我坐不上這個位子；可是你殺過兩位國君和一位大夫，做你的國君，不是太難了嗎？里克答道：不廢掉他們，您怎麼起得來？想給人加罪名，還怕找不到理由嗎？我明白了。說完便拔劍自殺。這年冬天，他的同黨也被殺盡，只有丕豹逃到了秦國。
corrections:
  - {segment: 005-167a.13, old: 子殺二, new: 子弒二, reason: 'Received reading 弒, as in sbck-zuo and siku-zuo.'}
paragraphs:
  - first: 005-158a.2
    last: 005-164a.3
    opening: 十年春王
    kind: annals
    vernacular: 十年春季，周曆正月，僖公到齊國去。狄人滅了溫國，溫子逃到衛國。晉國的里克殺了他的國君卓和大夫荀息。夏季，齊侯、許男攻打北戎。晉國殺了它的大夫里克。秋季七月。冬季，下大雪。
    english: In the tenth year, in spring, in the king’s first month, the duke went to Qi. The Di extinguished Wen, and its viscount fled to Wey. Li Ke of Jin assassinated his ruler Zhuo and the grandee Xun Xi. In summer, the Marquis of Qi and the Baron of Xu attacked the Northern Rong. Jin put to death its grandee Li Ke. Autumn, the seventh month. In winter, there was a heavy fall of snow.
    variants:
      - lemma: 卓
        kind: textual
        text: 卓子
        witness: gongyang
        note:
          zh: 《公羊》經文作「卓子」，與《左傳》傳文對這位幼君的稱呼相同。
          en: The Gongyang’s Annals calls the boy ruler Zhuozi, as the Zuo’s own narrative does.
  - first: 005-166a.2
    last: 005-167a.1
    opening: 十年春狄
    vernacular: 十年春季，狄人滅了溫國，是因為蘇子不講信用。蘇子背叛周王投靠狄人，又和狄人處不好，狄人攻打他，周王不救，所以滅亡。蘇子逃到衛國。
    english: In the tenth year, in spring, the Di extinguished Wen because its lord, Suzi, had no good faith. He had rebelled against the king and gone over to the Di, then failed to get along with them. When they attacked him, the king did not help, and so he was extinguished. Suzi fled to Wey.
  - first: 005-167a.2
    last: 005-168a.1
    opening: 夏四月周
    vernacular: 夏季四月，周公忌父、王子黨會同齊國的隰朋立晉侯為君。晉侯殺了里克，來表明自己與弒君無關。將要殺里克時，惠公派人對他說：「沒有您，我就到不了這一步。雖然如此，您殺了兩位國君和一位大夫，做您的國君，不是太難了嗎？」里克回答說：「沒有人被廢掉，您怎麼能興起？想給人加上罪名，難道會沒有說辭嗎？臣聽到命令了。」便用劍自殺。這時丕鄭正在秦國聘問，並為推遲割地而道歉，所以沒有遭禍。
    english: 'In summer, in the fourth month, Jifu, Duke of Zhou, and Prince Dang joined Xi Peng of Qi in establishing the Marquis of Jin. He killed Li Ke to clear himself. Before doing so, he sent word to him: “But for you I would not be here. Even so, you have assassinated two rulers and a grandee. Is it not hard to be your ruler?” He replied, “Had none been removed, how could you have risen? If you wish to lay a charge on a man, will you lack a pretext? I have heard your command.” He fell on his sword and died. Pi Zheng was then on a friendly mission to Qin, also apologizing for the delay in paying the bribe, and so was not caught up in it.'
    readings:
      - {lemma: 父, pinyin: fǔ}
    famousLines:
      - {lemma: 欲加之罪其無辭乎, english: 'If you wish to lay a charge on a man, will you lack a pretext?'}
  - first: 005-169a.1
    last: 005-171a.1
    opening: 晉侯改葬
    vernacular: 晉侯改葬恭太子申生。秋季，狐突到曲沃去，遇見了太子。太子讓他上車駕馭，告訴他說：「夷吾無禮，我已經向天帝請求獲准，要把晉國交給秦國，秦國將會祭祀我。」狐突回答說：「臣聽說：『神不享用別族的祭品，百姓不祭祀別族的神。』您的祭祀恐怕要斷絕吧？況且百姓有什麼罪？刑罰失當，祭祀斷絕，您考慮一下吧！」太子說：「好。我再去請求。七天以後，新城西邊將有一個巫師，我會藉他顯現。」狐突答應了，太子就不見了。到了約定的日子前去，太子告訴他說：「天帝准許我只懲罰有罪的人了，他將在韓地戰敗。」丕鄭到秦國去的時候，對秦伯說：「呂甥、郤稱、冀芮是不同意割地的人，如果用厚禮問候，把他們召來，臣趕走晉君，您送重耳回國，沒有不成功的。」
    english: The Marquis of Jin reburied the Respectful Heir, Shensheng. In autumn, on his way to the lower capital, Hu Tu met the heir. The heir had him mount and drive, and told him, “Yiwu has violated ritual. The Lord on High has granted my request. I shall give Jin to Qin, and Qin will sacrifice to me.” He replied, “I have heard, ‘Spirits do not savor the offerings of those not of their kind, and people do not sacrifice to those not of their clan.’ Will not your sacrifices come to an end? And what have the people done? The punishment would be misplaced and the sacrifices lost. Please consider it!” The heir said, “Very well. I shall ask again. In seven days there will be a shaman on the west side of Xincheng, through whom I shall appear.” Hu Tu agreed, and he vanished. When Hu Tu went at the appointed time, he was told, “The Lord on High allows me to punish the guilty one. He will fall at Han.” When Pi Zheng went to Qin, he had told the earl, “It is Lü Sheng, Xi Cheng and Ji Rui who refuse to comply. If you summon them with rich gifts, I will drive out the ruler of Jin, and you can install Chong’er. It cannot fail.”
    readings:
      - {lemma: 見, context: 見我, pinyin: xiàn}
      - {lemma: 見, context: 見及, pinyin: xiàn}
    variants:
      - lemma: 共
        kind: textual
        text: 恭
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「恭」，正是申生諡號的本字。
          en: Another copy in the Shiwen has 恭, “Respectful,” the word meant by Shensheng’s posthumous name.
  - first: 005-171a.2
    last: 005-173a.1
    opening: 冬秦伯使
    vernacular: 冬季，秦伯派泠至回訪並贈送禮物，同時召請這三個人。郤芮說：「禮物貴重，言語甜蜜，這是在引誘我們。」於是殺了丕鄭、祁舉和七位輿大夫：左行共華、右行賈華、叔堅、騅歂、纍虎、特宮、山祁，他們都是里克、丕鄭的同黨。丕豹逃到秦國，對秦伯說：「晉侯背棄大恩主，又記恨小仇怨，百姓不擁護他。討伐他，一定能把他趕走。」秦伯說：「他要是失去了民眾，怎麼能殺這麼多大臣？大家都在逃避禍難，誰能趕走國君？」
    english: 'In winter, the Earl of Qin sent Ling Zhi to return the visit with gifts and to invite the three men. Xi Rui said, “The gifts are rich and the words sweet. They are luring us.” So they killed Pi Zheng, Qi Ju and the seven chariot grandees: Gong Hua of the left column, Jia Hua of the right column, Shu Jian, Zhui Chuan, Lei Hu, Te Gong and Shan Qi, all partisans of Li and Pi. Pi Bao fled to Qin and told the earl, “The Marquis of Jin betrays his great patron and nurses petty grudges. The people are not with him. Attack him, and he will surely be driven out.” The earl said, “If he had lost the multitude, how could he kill so many? When everyone is fleeing disaster, who can drive out the ruler?”'
    readings:
      - {lemma: 行, context: 行共, pinyin: háng}
      - {lemma: 行, context: 行賈, pinyin: háng}
