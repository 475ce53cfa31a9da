section: zuo-ding
title: {zh: 申包胥以秦師救楚, en: Shen Baoxu Brings Qin’s Army to Save Chu}
subtitle: {zh: 定公五年, en: 'Duke Ding, year 5 (505 BCE)'}
aliases: [申包胥逃賞, 改步改玉, 大德滅小怨, Shen Bao Xu Yi Qin Shi Jiu Chu]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 公元前505年，秦軍來援，吳國又起內亂，楚昭王得以回到郢都。傳文細寫復國後的賞罰：曾想弒君的人也受賞，功勞最大的申包胥卻逃賞。同年魯國季平子去世，家臣陽虎囚禁季桓子，開始把持國政。
  en: 'In 505 BCE help from Qin and a revolt within Wu allow King Zhao to return to Ying. The account dwells on how he settles debts: a would-be assassin is rewarded, while Shen Baoxu runs from his reward. In Lu, the retainer Yang Hu imprisons his own master and takes power.'
anthology: 楚昭王回到郢都，獎賞患難中跟隨他的人，連曾想殺他的鬭懷也在其中。子西請求把這個名字去掉，昭王說，大恩可以抵消小怨。輪到借來秦兵的申包胥，他卻說：「我是為了國君，不是為了自己。國君已經安定，我還求甚麼？」從前他責怪過別人居功貪求，不願自己也那樣，於是躲了起來，沒有領賞。
corrections:
  - {segment: 011-91a.1, old: 敗, new: 役, reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 011-72a.2
    last: 011-77a.3
    opening: 五年春王
    kind: annals
    vernacular: 魯定公五年春季，周曆三月初一辛亥日，發生日食。夏季，魯國送糧食給蔡國。越國攻入吳國。六月丙申日，季孫意如去世。秋季七月壬子日，叔孫不敢去世。冬季，晉國的士鞅率軍包圍鮮虞。
    english: In the fifth year, in spring, in the king’s third month, on the day xinhai, the first of the month, there was an eclipse of the sun. In summer we sent grain to Cai. Yuyue entered Wu. In the sixth month, on the day bingshen, Jisun Yiru died. In autumn, in the seventh month, on the day renzi, Shusun Bugan died. In winter Shi Yang of Jin led an army to besiege Xianyu.
    readings:
      - {lemma: 歸, pinyin: kuì, reason: {zh: 通「饋」, en: 'For 饋: to send as a gift'}}
    variants:
      - lemma: 三
        kind: textual
        text: 正
        witness: gongyang
        note:
          zh: 《公羊》經文作「正月」，《左傳》經文作「三月」，這次日食所繫的月份不同。
          en: The Gongyang’s Annals dates this eclipse to the first month; the Zuo’s has the third.
      - lemma: 意
        kind: textual
        text: 隱
        witness: gongyang
        note:
          zh: 《公羊》經文把季平子的名字寫作「隱如」，「隱」「意」古音相近。
          en: The Gongyang’s Annals gives Ji Pingzi’s name as Yinru; 隱 and 意 were close in sound.
  - first: 011-79a.2
    last: 011-82a.1
    opening: 五年春王
    vernacular: 五年春季，周王的人在楚國殺了王子朝。夏季，魯國送糧食給蔡國，用來救濟急難，憐憫他們沒有糧食。越國攻入吳國，是因為吳軍正在楚國。
    english: In the fifth year, in spring, the king’s men killed Prince Chao in Chu. In summer Lu sent grain to Cai to relieve its emergency, out of pity for its want. Yue entered Wu because Wu’s forces were in Chu.
    readings:
      - {lemma: 朝, pinyin: zhāo, reason: {zh: 人名, en: A personal name}}
      - {lemma: 歸, pinyin: kuì, reason: {zh: 通「饋」, en: 'For 饋: to send as a gift'}}
  - first: 011-82a.2
    last: 011-83a.1
    opening: 六月季平
    vernacular: 六月，季平子巡視東野。回來時還沒有到達國都，丙申日，在房地去世。陽虎要用國君佩帶的美玉璵璠給他入殮，仲梁懷不肯給，說：「他既已改回臣子的步伐，佩玉也該改換。」陽虎想趕走仲梁懷，告訴了公山不狃。不狃說：「他是為了主君著想，您有甚麼可怨恨的？」安葬以後，季桓子巡視東野，到達費邑。子洩，也就是不狃，擔任費邑的長官，到郊外迎接慰勞，桓子對他很恭敬。他慰勞仲梁懷，仲梁懷卻不恭敬。子洩發怒，對陽虎說：「您要把他趕走嗎？」
    english: In the sixth month Ji Pingzi toured Dongye. On the way back, before he arrived, he died at Fang on the day bingshen. Yang Hu wanted to lay him out with the ruler’s yufan jade, but Zhongliang Huai would not hand it over, saying, “He changed back to a subject’s pace, so the jade must change too.” Yang Hu wanted to expel him and told Gongshan Buniu. Buniu said, “He did it for our lord’s sake. Why resent him?” After the burial, Ji Huanzi toured Dongye and came to Bi. Buniu, styled Zixie, was steward of Bi and came out to the suburbs to greet and refresh him, and Huanzi treated him with respect. But when he greeted Zhongliang Huai, Huai showed none. Zixie was angry and said to Yang Hu, “Will you send him on his way?”
    readings:
      - {lemma: 為, context: 為君, pinyin: wèi}
      - {lemma: 費, context: 費子, pinyin: bì, reason: {zh: 地名, en: A place name}}
      - {lemma: 勞, context: 勞於, pinyin: lào}
      - {lemma: 勞, context: 勞仲, pinyin: lào}
    variants:
      - lemma: 璵
        kind: textual
        text: 與
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「與璠」，這件魯君佩玉的名稱不加玉旁。
          en: Another copy in the Shiwen writes the first syllable of the Lu ruler’s jade, the yufan, as 與.
  - first: 011-83a.2
    last: 011-85a.8
    opening: 申包胥以
    vernacular: 申包胥帶著秦軍到達。秦國的子蒲、子虎率領五百輛兵車來救楚國。子蒲說：「我還不瞭解吳軍的戰法。」他讓楚國人先同吳國人交戰，自己從稷地前去會合，在沂地大敗夫概王。吳國人在柏舉俘獲了薳射，薳射的兒子率領潰散的士兵跟隨子西，在軍祥打敗吳軍。秋季七月，子期、子蒲滅了唐國。九月，夫概王回到吳國，自立為王，因而同吳王交戰，被打敗，逃往楚國，成為堂谿氏。
    english: Shen Baoxu arrived with the Qin army. Zipu and Zihu of Qin led five hundred chariots to rescue Chu. Zipu said, “I do not yet know how Wu fights.” He had Chu engage Wu first, then joined them from Ji and routed Fugai at Yi. Wu had captured Wei Yi at Boju; his son led the scattered troops to follow Zixi and defeated the Wu army at Junxiang. In autumn, in the seventh month, Ziqi and Zipu extinguished Tang. In the ninth month Fugai went home and made himself ruler. He fought the king, lost, and fled to Chu, where he founded the Tangxi lineage.
    readings:
      - {lemma: 射, pinyin: yè, reason: {zh: 人名, en: A personal name}}
  - first: 011-85a.9
    last: 011-86a.1
    opening: 吳師敗楚
    vernacular: 吳軍在雍澨打敗楚軍。秦軍又打敗吳軍。吳軍駐紮在麇地，子期要放火燒他們，子西說：「父兄親人的屍骨暴露在那裡，不能收殮，還要焚燒，這不行。」子期說：「國家都要亡了，死去的人如果有知覺，還能享受往日的祭祀嗎？他們哪裡會怕被焚燒？」楚軍放了火，接著又交戰，吳軍戰敗，又在公壻之谿交戰。吳軍大敗，吳王這才回國。吳國人囚禁了闉輿罷。闉輿罷請求先行，趁機逃回楚國。葉公諸梁的弟弟后臧跟著母親被擄到吳國，他不等母親就自己回來了。葉公終身不用正眼看他。
    english: The Wu army defeated Chu at Yongshi, and the Qin army then defeated Wu. Wu camped at Jun, and Ziqi prepared to set fire to the place. Zixi said, “The bones of our fathers, brothers and kin lie exposed there. We cannot gather them, and to burn them as well would be wrong.” Ziqi said, “The state is perishing. If the dead have awareness, could they then enjoy their old sacrifices? Why would they dread the fire?” They set the fire and fought again, and Wu was defeated. They fought once more at Gongxu Ravine. Wu was routed, and the Viscount of Wu went home. He had taken Yin Yupi prisoner, but Yin Yupi asked to go on ahead and so escaped home. Houzang, younger brother of Zhuliang, lord of She, had been with their mother in Wu and came home without waiting for her. The lord of She never looked him in the face again.
    readings:
      - {lemma: 暴, pinyin: pù}
      - {lemma: 罷, context: 罷闉, pinyin: pí, reason: {zh: 人名, en: A personal name}}
      - {lemma: 罷, context: 罷請, pinyin: pí, reason: {zh: 人名, en: A personal name}}
  - first: 011-86a.2
    last: 011-87a.1
    opening: 乙亥陽虎
    vernacular: 乙亥日，陽虎囚禁了季桓子和公父文伯，驅逐了仲梁懷。冬季十月丁亥日，殺了公何藐。己丑日，在稷門裡面與桓子盟誓。庚寅日，舉行大規模的詛咒儀式。驅逐公父歜和秦遄，兩人都逃往齊國。
    english: On the day yihai Yang Hu imprisoned Ji Huanzi and Gongfu Wenbo and expelled Zhongliang Huai. In winter, in the tenth month, on the day dinghai, he killed Gonghe Miao. On the day jichou he imposed a covenant on Huanzi inside the Ji Gate. On the day gengyin he held a great ceremony of imprecation. He expelled Gongfu Chu and Qin Chuan, who both fled to Qi.
  - first: 011-87a.2
    last: 011-88a.14
    opening: 楚子入于
    vernacular: 楚王進入郢都。當初，鬭辛聽說吳國人爭奪宮室，說：「我聽說：『不謙讓，就不和睦；不和睦，就不能遠征。』吳國人在楚國相爭，一定會有內亂；有了內亂，就一定要回去，哪裡能平定楚國？」楚王逃往隨國的時候，要在成臼渡河。藍尹亹用船渡自己的妻子兒女，不把船給楚王。等到局勢安定，楚王想殺他。子西說：「子常就是因為總記著舊怨才失敗的，您何必學他呢？」楚王說：「說得好。讓他恢復原來的職位，我藉此記住以前的過失。」
    english: The Viscount of Chu entered Ying. Earlier, on hearing that the men of Wu were quarreling over the palaces, Dou Xin had said, “I have heard, ‘Without yielding there is no harmony, and without harmony there can be no distant campaign.’ Since they quarrel in Chu, they will surely have a revolt, and with a revolt they must go home. How can they secure Chu?” When the king was fleeing to Sui and needed to cross at Chengjiu, Wei, the governor of Lan, ferried his own family over and would not give the king the boat. Once peace returned, the king wanted to kill him. Zixi said, “Zichang fell precisely because he brooded on old grudges. Why imitate him?” The king said, “Well said. Restore him to his post. He will remind me of my past faults.”
  - first: 011-88a.15
    last: 011-88a.30
    opening: 王賞鬭辛
    vernacular: 楚王賞賜鬭辛、王孫由于、王孫圉、鍾建、鬭巢、申包胥、王孫賈、宋木、鬭懷。子西說：「請把鬭懷去掉。」楚王說：「大的恩德可以抵消小的怨恨，這是正理。」申包胥說：「我是為了國君，不是為了自己。國君已經安定了，我還求甚麼？況且我曾責怪子旗居功貪求，難道自己又要那樣做嗎？」於是躲開了賞賜。
    english: The king rewarded Dou Xin, Wangsun Youyu, Wangsun Yu, Zhong Jian, Dou Chao, Shen Baoxu, Wangsun Jia, Song Mu and Dou Huai. Zixi said, “Please leave out Huai.” The king said, “A great kindness cancels a small grievance. That is the Way.” Shen Baoxu said, “I acted for the ruler, not for myself. Now that he is secure, what more should I want? Besides, I once blamed Ziqi, the former prime minister who traded on his services. Shall I do the same?” And he fled from the reward.
    readings:
      - {lemma: 舍, pinyin: shě}
      - {lemma: 為, context: 為君, pinyin: wèi}
      - {lemma: 為, context: 為身, pinyin: wèi}
  - first: 011-88a.31
    last: 011-90a.1
    opening: 王將嫁季
    vernacular: 楚王要把季羋嫁出去，季羋推辭說：「做女子的本分，就是遠離男子。鍾建已經背過我了。」楚王就把她嫁給鍾建，讓鍾建做掌管音樂的樂尹。楚王在隨國的時候，子西仿製了楚王的車子和服飾，用來安定道路上的流民，在脾洩設立臨時國都。聽到楚王的下落，然後才去跟隨。楚王派由于到麇地築城，由于回來覆命。子西問他城牆多高多厚，他不知道。子西說：「你做不了，就該推辭。築城連高厚都不知道，又怎麼知道它的大小？」由于回答說：「我本來再三推辭說做不了，是您派我去的。人各有做得到的事，也有做不到的事。君王在雲夢澤中遇到強盜，是我擋住了那一戈，傷處還在。」他脫下衣服把背給子西看，說：「這是我做得到的。您在脾洩做的事，我也做不到。」
    english: 'The king was going to give Ji Mi in marriage, but she declined: “What makes a woman proper is keeping her distance from men, and Zhong Jian has carried me on his back.” So he married her to Zhong Jian and made him director of music. While the king was in Sui, Zixi had made a royal carriage and robes to reassure the people on the roads and set up a capital at Pixie. Only when he heard where the king was did he go to join him. The king sent Youyu to wall Jun. When he reported back, Zixi asked the wall’s height and thickness, and he did not know. Zixi said, “If you could not do it, you should have declined. If you do not know a wall’s height and thickness, what can you know of its extent?” He answered, “I did insist that I could not, and you sent me. Everyone has things he can do and things he cannot. When the king met robbers in the Yun marshes, I took the dagger-axe, and the mark is still there.” He bared his back and showed it, saying, “This is what I can do. What you did at Pixie, I could not have done.”'
    readings:
      - {lemma: 遠, pinyin: yuàn}
      - {lemma: 妻, pinyin: qì}
    variants:
      - lemma: 示
        kind: textual
        text: 視
        witness: qijing-kaowen
        note:
          zh: 《考文》記有的刻本作「視之背」，「視」在古書中也可表示給人看。
          en: The Kaowen records 視 in some printed editions; in early texts it can mean “to show” as well as “to look.”
  - first: 011-90a.2
    last: 011-91a.1
    opening: 晉士鞅圍
    vernacular: 晉國的士鞅包圍鮮虞，是為了報復觀虎被俘的那次戰役。
    english: Shi Yang of Jin besieged Xianyu to avenge the campaign in which Guan Hu had been captured.
    readings:
      - {lemma: 觀, pinyin: guàn, reason: {zh: 姓氏, en: A surname}}
    variants:
      - lemma: 役
        kind: textual
        text: 敗
        witness: qijing-kaowen
        note:
          zh: 《考文》記足利本作「觀虎之敗」，直說要報復的是一場敗仗；今本只說「役」。
          en: The Kaowen reports 敗 in the Ashikaga copy, saying outright that a defeat was avenged. The received text says only “campaign.”
