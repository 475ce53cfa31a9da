section: zuo-wen
title: {zh: 秦晉河曲之戰, en: Qin and Jin Fight at Hequ}
subtitle: {zh: 文公十二年, en: 'Duke Wen, year 12 (615 BCE)'}
aliases: [深壘固軍, 目動言肆, 西乞術來聘, 國無陋, Qin Jin He Qu Zhi Zhan]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 晉國的臾駢兩次看透秦軍，先主張固守，後主張追擊，都被驕縱的趙穿攪壞了。而指點秦國專挑趙穿下手的，正是流亡在秦的晉人士會，這才引出下一年設計接他回國。前半秦使辭令得體，使魯人對這個西陲之國刮目相看。
  en: Twice Yu Pian of Jin reads the enemy rightly, first urging defense and then pursuit, and twice the spoiled Zhao Chuan wrecks his plan. The man who tells Qin to bait Chuan is a Jin exile, whose recovery becomes next year’s plot. Earlier, a Qin envoy’s polish surprises his hosts in Lu.
anthology: 秦軍遠來，晉國的臾駢主張深溝高壘，拖垮他們。流亡在秦的士會獻計：晉君的女婿趙穿年輕氣盛，去撩撥他準行。趙穿果然獨自衝了出去，全軍只好跟著出戰。當夜秦國派人來約明天再打，臾駢見他眼珠亂轉，斷定秦軍要逃，主張追到河邊。趙穿卻堵著營門大喊這不算好漢，秦軍便連夜溜走了。
corrections:
  - {segment: 006-234a.5, old: 郕圭來, new: 郕邽來, reason: 'Received reading 邽, as in sbck-zuo and siku-zuo.'}
  - {segment: 006-239a.15, old: 賓荅曰, new: 賓答曰, reason: Rare graphic form of 答.}
  - {segment: 006-244a.13, old: 之。, new: 之，, reason: Punctuation misdivides or fails to end the sentence.}
paragraphs:
  - first: 006-225a.2
    last: 006-232a.2
    opening: 十有二年
    kind: annals
    vernacular: 十二年春季，周曆正月，郕伯逃來魯國。杞伯來朝見。二月庚子日，子叔姬去世。夏季，楚國人包圍巢國。秋季，滕子來朝見。秦伯派術來聘問。冬季十二月戊午日，晉國人、秦國人在河曲交戰。季孫行父率軍在諸邑和鄆邑築城。
    english: In the twelfth year, in spring, in the king’s first month, the Earl of Cheng fled to us. The Earl of Qǐ came on a court visit. In the second month, on the day gengzi, the duke’s daughter Shu Ji died. In summer, the men of Chu besieged Chao. In autumn, the Viscount of Teng came on a court visit. The Earl of Qin sent Shu on a friendly mission. In winter, in the twelfth month, on the day wuwu, the men of Jin and Qin fought at Hequ. Jisun Xingfu led troops to wall Zhu and Yun.
    variants:
      - lemma: 郕
        kind: textual
        text: 盛
        witness: gongyang
        note:
          zh: 《公羊》作「盛伯」，是它對郕國一貫的寫法。
          en: The Gongyang has 盛, its regular writing of the state of Cheng.
      - lemma: 術
        kind: textual
        text: 遂
        witness: gongyang
        note:
          zh: 《公羊》把秦國使者的名字寫作「遂」，「遂」「術」古音相通。
          en: The Gongyang calls the Qin envoy Sui; the two characters were anciently interchangeable.
      - lemma: 鄆
        kind: textual
        text: 運
        witness: gongyang
        note:
          zh: 《公羊》作「運」，與「鄆」同音，是魯國東部的同一城邑。
          en: The Gongyang writes this town in eastern Lu with the homophone 運.
  - first: 006-234a.2
    last: 006-239a.1
    opening: 十二年春
    vernacular: 十二年春季，郕伯去世，郕國人另立了國君。太子帶著夫鍾和郕邽逃來魯國。文公按諸侯的禮節迎接他，這是不合禮的，所以經文寫作「郕伯來奔」。不記他帶來的土地，是把他當作諸侯來尊重。杞桓公來朝見，是第一次朝見文公。他同時請求休掉叔姬，但不斷絕兩國的婚姻關係，文公答應了。二月，叔姬去世。經文不說「杞」，是因為已被休棄。稱她「叔姬」，表示她已經不是未嫁的女子。楚國令尹大孫伯去世，成嘉做了令尹。舒姓各國背叛楚國，夏季，子孔即成嘉捉住舒子平和宗國的國君，接著包圍巢國。秋季，滕昭公來朝見，也是第一次朝見文公。
    english: In the twelfth year, in spring, the Earl of Cheng died, and its people established another ruler. The heir fled to us with Fuzhong and Chenggui. The duke received him as a lord. This was contrary to ritual, and is why the record says, “The Earl of Cheng fled to us.” The lands are not recorded, out of respect for him as a lord. Duke Huan of Qǐ came on his first court visit to the duke. He also asked to divorce Shu Ji without ending the marriage alliance, and the duke agreed. In the second month, Shu Ji died. She is not called “of Qǐ,” because she had been divorced. She is recorded as “Shu Ji” to show that she was no longer a maiden. Da Sunbo, prime minister of Chu, died, and Cheng Jia succeeded him. The Shu states rebelled against Chu. In summer, Cheng Jia, known as Zikong, seized Ping, Viscount of Shu, and the Viscount of Zong, and went on to besiege Chao. In autumn, Duke Zhao of Teng came, also on his first court visit to the duke.
    readings:
      - {lemma: 夫, pinyin: fú, reason: {zh: 地名, en: A place name}}
  - first: 006-239a.2
    last: 006-239a.28
    opening: 秦伯使西
    vernacular: 秦伯派西乞術來聘問，並且告知將要攻打晉國。襄仲辭謝他帶來的玉，說：「貴國國君不忘先君的友好，光照魯國，安撫我們的社稷，又加贈貴重的寶器，敝國國君謹辭謝這塊玉。」西乞術回答說：「不貴重的普通器物，不值得辭謝。」主人辭謝了三次。客人回答說：「敝國國君希望向周公、魯公求福，以事奉貴國國君，這件先君留下的普通器物，派下臣交給您的左右，作為祥瑞的信物，來締結友好，是用來表達敝國國君的心意，結成兩國的友好的，因此才敢獻上。」襄仲說：「沒有君子，怎能治理國家？秦國並不鄙陋啊。」送給他很重的禮物。
    english: The Earl of Qin sent Xiqi Shu on a friendly mission, and also to say that he was going to attack Jin. Xiangzhong declined the jade, saying, “Your ruler has not forgotten the friendship of our former rulers. He shines upon Lu, steadies our altars and adds this great treasure besides. Our ruler ventures to decline it.” He replied, “This poor, worn thing is not worth declining.” The host declined three times. The guest replied, “Our ruler hopes to seek blessings from the Duke of Zhou and the first Duke of Lu in serving your ruler. He sends me to deliver this poor, worn thing of our former rulers to your officers as an auspicious token, to bind a pledge of friendship. It is the cushion for our ruler’s message and the tie between our two states. That is why I venture to present it.” Xiangzhong said, “Without gentlemen, could there be a state? No state is backward after all.” He gave him rich gifts.
    readings:
      - {lemma: 好, context: 好照, pinyin: hào}
      - {lemma: 要, pinyin: yāo}
      - {lemma: 好, context: 好是, pinyin: hào}
    variants:
      - lemma: 答
        kind: textual
        text: 客
        witness: siku-zuo
        note:
          zh: 《四庫》本作「賓客曰」，只點出說話的人；作「答」則表明是對三次辭謝的回答。
          en: The Siku edition has “the guest said,” without marking the speech as an answer to the three refusals.
  - first: 006-240a.2
    last: 006-243a.1
    opening: 秦為令狐
    vernacular: 秦國因為令狐那一仗的緣故，冬季，秦伯攻打晉國，奪取羈馬。晉國人出兵抵禦。趙盾統率中軍，荀林父輔佐他。郤缺統率上軍，臾駢輔佐他。欒盾統率下軍，胥甲輔佐他。范無恤駕戰車，在河曲迎戰秦軍。臾駢說：「秦軍不能持久，請築高營壘，鞏固軍營，等他們疲憊。」趙盾聽從了。秦國人想要交戰。秦伯問士會說：「怎樣才能打起來？」士會回答說：「趙氏新提拔的一個部屬叫臾駢，一定是他出的這個主意，想使我軍久駐疲憊。趙氏有個旁支子弟叫趙穿，是晉君的女婿，受寵而年輕，不懂軍事；好逞勇而又狂妄，並且忌恨臾駢做了上軍副帥。如果派輕快的部隊去襲擾一下，大概可以。」秦伯把玉璧投進黃河，祈求戰勝。
    english: On account of Linghu, in winter the Earl of Qin attacked Jin and took Jima. The men of Jin went to resist. Zhao Dun commanded the central army, with Xun Linfu as his second; Xi Que the upper, with Yu Pian; and Luan Dun the lower, with Xu Jia. Fan Wuxu drove the commander’s chariot, and they met the Qin army at Hequ. Yu Pian said, “Qin cannot stay long. Let us build high ramparts, secure the camp and wait.” This was agreed. The men of Qin wanted to fight, and the earl asked Shi Hui, “How can we get a battle?” He replied, “The Zhao family has just promoted a follower called Yu Pian. This must be his plan, to wear out our army. There is a Zhao cousin called Chuan, son-in-law of Jin’s ruler, indulged and young, with no knowledge of war. He is rashly fond of daring, and resents Yu Pian’s being second in the upper army. If you send light troops to provoke him, it may work.” The earl offered a jade disk to the Yellow River and prayed for the battle.
    readings:
      - {lemma: 為, context: 為令, pinyin: wèi}
      - {lemma: 令, pinyin: líng, reason: {zh: 地名, en: A place name}}
      - {lemma: 好, pinyin: hào}
      - {lemma: 惡, pinyin: wù}
  - first: 006-243a.2
    last: 006-245a.1
    opening: 十二月戊
    vernacular: 十二月戊午日，秦軍突襲晉國的上軍。趙穿追趕，沒有追上。回來後發怒說：「帶著乾糧，披甲而坐，本來就是要找敵人。敵人來了卻不打，還等什麼？」軍官說：「是有所等待。」趙穿說：「我不懂什麼謀略，我要自己出戰。」便帶著部下出去。宣子說：「秦國如果捉到趙穿，就是捉到一個卿了。秦軍帶著勝利回去，我拿什麼回報國家？」於是全軍出戰，剛一交鋒就各自退兵。秦國的使者夜裡來告訴晉軍說：「兩國國君的戰士都沒有打痛快，請明天再相見。」臾駢說：「使者眼珠轉動，聲音失常，是害怕我們，他們要逃了。把他們逼到黃河邊，一定能打敗他們。」胥甲、趙穿擋在營門口喊道：「死傷的人還沒有收拾就丟下他們，是不仁慈。不等約定的時間就把人逼到險地，是不勇敢。」晉軍便停止行動。秦軍連夜逃走。後來又侵襲晉國，攻入瑕地。
    english: 'In the twelfth month, on the day wuwu, the Qin army made a sudden attack on Jin’s upper army. Zhao Chuan pursued but did not catch it. On his return he said angrily, “We pack rations and sit in armor precisely to find the enemy. If he comes and we do not strike, what are we waiting for?” An officer said, “We are waiting for our moment.” Chuan said, “I know nothing of strategy. I shall go out alone.” And he went out with his followers. Xuanzi said, “If Qin captures Chuan, it has captured a minister. If it goes home victorious, what shall I have to report?” So they all went out to fight, and both sides drew back at first contact. That night a Qin envoy gave notice to the Jin army: “The men of our two rulers have not had their fill. Let us meet tomorrow.” Yu Pian said, “The envoy’s eyes were shifting and his voice was strained. They fear us and are going to run. If we press them against the river, we shall surely defeat them.” Xu Jia and Zhao Chuan blocked the camp gate and shouted, “To abandon our dead and wounded before they are gathered is unkind. To press men in a tight place before the appointed time is cowardly.” So they stopped. The Qin army slipped away by night. It later invaded Jin again and entered Xia.'
  - first: 006-245a.2
    last: 006-246a.1
    opening: 城諸及鄆
    vernacular: 在諸邑和鄆邑築城，記下來是因為合乎農時。
    english: We walled Zhu and Yun; it is recorded as timely.
