section: zuo-zhao
title: {zh: 衛齊豹之亂, en: Qi Bao’s Revolt in Wey}
subtitle: {zh: 昭公二十年, en: 'Duke Zhao, year 20 (522 BCE)'}
aliases: [宗魯之死, 公孫青聘衛, 琴張欲弔宗魯, Wei Qi Bao Zhi Luan]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 衛侯的哥哥公孟縶欺人太甚，被齊豹伏擊殺死。護衛宗魯事先知情，既不告發也不逃走，最後以身殉主，孔子卻認為他不值得弔唁。齊國使者公孫青對逃難中的衛侯執禮不改，親自守夜，與宗魯的兩面周全形成對照。
  en: A bullying prince of Wey is ambushed. His bodyguard, warned by the plotter who got him the job, neither informs nor flees but dies at his post; Confucius refuses to see him as a hero. By contrast a Qi envoy treats the fugitive marquis as a reigning ruler and stands the night watch himself.
anthology: 齊豹要殺公孟縶，事先叫自己推薦的護衛宗魯別上那輛車。宗魯說：我靠你才得到這個差事，不會洩露你的計畫；可是臨難逃走，又會讓你的推薦落空，我就為他死吧。伏兵衝出時，他用脊背去擋，和主人一起被殺。琴張想去弔唁，孔子攔住說：齊豹成了盜賊，公孟丟了性命，都有他一份，你弔他做什麼？
corrections:
  - {segment: 010-486a.20, old: 貣, new: 貳, reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 010-482a.2
    last: 010-483a.1
    opening: 衛公孟縶
    vernacular: 衛國的公孟縶輕侮齊豹，奪了他的司寇官職和鄄邑。有差事就還給他，沒有差事又拿走。公孟厭惡北宮喜、褚師圃，想除掉他們。公子朝和襄公的夫人宣姜私通，心裡害怕，想乘機作亂。所以齊豹、北宮喜、褚師圃、公子朝發動了叛亂。
    english: Gongmeng Zhi of Wey treated Qi Bao with contempt and took away his office of minister of justice and his town of Juan. He gave them back when there was work to be done and took them when there was not. Gongmeng hated Beigong Xi and Chushi Pu and wanted to get rid of them. Prince Zhao was having an affair with Xuan Jiang, Duke Xiang’s widow, and in his fear wanted to start a revolt. So Qi Bao, Beigong Xi, Chushi Pu and Prince Zhao revolted.
    readings:
      - {lemma: 惡, pinyin: wù}
      - {lemma: 褚, context: 褚師圃欲, pinyin: zhǔ}
      - {lemma: 朝, context: 朝通, pinyin: zhāo, reason: {zh: 人名, en: A personal name}}
      - {lemma: 褚, context: 褚師圃公, pinyin: zhǔ}
      - {lemma: 朝, context: 朝作, pinyin: zhāo, reason: {zh: 人名, en: A personal name}}
  - first: 010-483a.2
    last: 010-484a.1
    opening: 初齊豹見
    vernacular: 當初，齊豹把宗魯引見給公孟，做他的陪乘。將要作亂時，齊豹對宗魯說：「公孟不是好人，這是您知道的，不要和他同車，我要殺他。」宗魯回答說：「我通過您才事奉公孟，您替我說了好話，所以他不疏遠我。雖然他不好，我也知道；可是為了利祿，不能離開他，這是我的過錯。現在聽說有禍難就逃走，這是使您的推薦失信。您辦您的事吧，我準備為此而死，來成全對您的情分，又回去為公孟而死，大概就可以了。」
    english: Earlier, Qi Bao had introduced Zong Lu to Gongmeng, and he became his chariot companion. On the eve of the revolt Qi Bao told him, “You know how bad Gongmeng is. Do not ride with him. I am going to kill him.” He replied, “I serve Gongmeng through you. You lent me a good name, and so he has kept me close. I know that he is bad, but for the sake of profit I could not leave him. That is my fault. If I now ran away on hearing of trouble, I would make a liar of you. Do what you must. I shall die in it, keeping faith with you to the end and giving my death to Gongmeng. That should do.”
    readings:
      - {lemma: 見, pinyin: xiàn}
      - {lemma: 難, pinyin: nàn}
  - first: 010-484a.2
    last: 010-485a.12
    opening: 丙辰衛侯
    vernacular: 丙辰日，衛侯在平壽。公孟要在蓋獲門外祭祀，齊氏在門外搭起帷帳，埋伏了甲士。派祝鼃把戈藏在柴車裡，堵住城門，又派一輛車跟著公孟出城；讓華齊為公孟駕車，宗魯做陪乘。到了城門洞裡，齊氏用戈擊殺公孟，宗魯用脊背掩護他，被砍斷了胳膊，戈又擊中公孟的肩膀。兩人都被殺死。衛侯聽說發生變亂，坐上車，從閱門飛馳進城。慶比為衛侯駕車，公南楚做陪乘。讓華寅乘坐副車。到了宮中，鴻駵魋也上了衛侯的車，成為第四個人。衛侯裝上寶物出城。褚師子申在馬路的十字路口遇見衛侯，就跟著走。
    english: On the day bingchen the Marquis of Wey was at Pingshou. Gongmeng had a sacrifice to perform outside the Gaihuo Gate. The Qis put up a tent outside the gate and hid armored men in it. They had the invocator Wa put halberds in a cart of firewood and block the gate with it, and had another cart follow Gongmeng out. Hua Qi was made to drive Gongmeng, with Zong Lu as companion. In the gateway the Qis struck at Gongmeng with a halberd. Zong Lu shielded him with his back; his arm was severed, and the blow hit Gongmeng’s shoulder. They killed them both. Hearing of the revolt, the marquis mounted his chariot and raced in by the Yue Gate. Qing Bi drove him, with Gongnan Chu as companion, and he had Hua Yin ride in the reserve chariot. At the palace Hongliu Tui joined the marquis as fourth man. The marquis loaded his treasures and left. Chushi Zishen met him at the Malu crossroads and followed.
    readings:
      - {lemma: 乘, context: 乘從, pinyin: shèng}
      - {lemma: 華, context: 華齊, pinyin: huà}
      - {lemma: 中, context: 中公, pinyin: zhòng}
      - {lemma: 華, context: 華寅, pinyin: huà}
      - {lemma: 乘, context: 乘于, pinyin: shèng}
      - {lemma: 褚, pinyin: zhǔ}
      - {lemma: 從, context: 遂從, pinyin: zòng}
  - first: 010-485a.13
    last: 010-486a.20
    opening: 過齊氏使
    vernacular: 經過齊氏家時，衛侯讓華寅光著上身，拿著車蓋擋住空隙，齊氏用箭射衛侯，射中公南楚的脊背，衛侯就逃出了城。華寅關上外城的門，翻過城牆跟上衛侯。衛侯到了死鳥。析朱鉏夜裡從城牆的排水洞出來，步行追隨衛侯。齊侯派公孫青到衛國聘問。他已經出發，聽說衛國有亂，派人請示該向誰聘問。齊侯說：「還在國境之內，他就是衛國的國君。」公孫青就去執行使命，跟到了死鳥。他請求舉行聘禮。衛侯辭謝說：「逃亡的人沒有才能，失守了國家，流落在草野之中，沒有地方讓您屈尊傳達貴國國君的命令。」客人說：「我們國君在朝廷上命令下臣說：『要謙恭地親附執事。』臣不敢違背。」
    english: 'As they passed the Qi house, he had Hua Yin strip to the waist and hold up a canopy to cover the gap. The Qis shot at the marquis and hit Nanchu in the back, and the marquis got out. Yin shut the outer gate, climbed over, and followed him. The marquis went to Siniao. Xi Zhuchu got out through a drain in the night and followed on foot. The Marquis of Qi had sent Gongsun Qing on a friendly mission to Wey. After setting out, he heard of the revolt and sent to ask to whom he should go. His ruler said, “So long as he is within the borders, he is the ruler of Wey.” So he proceeded, followed him to Siniao, and asked to carry out his mission. The marquis declined: “I am a fugitive without ability, who has failed to guard the altars and is cast out in the wilds. There is no place here for you to deliver your ruler’s message.” The guest said, “Our ruler ordered me at court, ‘Be humble and attentive to his officers.’ I dare not do otherwise.”'
    readings:
      - {lemma: 華, pinyin: huà}
      - {lemma: 中, pinyin: zhòng}
      - {lemma: 從, context: 而從, pinyin: zòng}
      - {lemma: 從, context: 行從, pinyin: zòng}
  - first: 010-486a.21
    last: 010-487a.1
    opening: 主人曰君
    vernacular: 主人說：「貴國國君如果加恩顧念先君的友好，光照敝國，安撫我們的國家，那麼還有宗廟在那裡，應當在那裡行禮。」於是沒有舉行聘禮。衛侯堅決請求見他。公孫青推辭不掉，就用自己的好馬作為見面禮，這是因為還沒有正式傳達使命。衛侯把這匹馬用來駕車。客人準備巡夜打更，主人辭謝說：「逃亡者的憂患，不能連累到您；草野之中，不值得勞動您的隨從。謹此辭謝。」客人說：「我們國君的下臣，就是君侯放牛養馬的人。如果不能擔任在外警衛的差役，就是心裡沒有我們國君。臣怕不能免罪，請讓我這樣做來免於一死。」他親自拿著大鈴，整夜和衛國人一起守著火堆。
    english: 'The host said, “If your ruler kindly remembers our former rulers’ friendship, and would shed his light on our state and steady its altars, there is the ancestral temple for that.” So the ceremony was not held. The marquis insisted on seeing him. Unable to refuse, he presented himself with his own fine horses, because he had not yet delivered his message. The marquis used them for his own carriage. The guest prepared to keep the night watch. The host declined: “A fugitive’s troubles must not involve you, and these wilds are not worthy of your followers. I venture to decline.” The guest said, “Our ruler’s servant is your herdsman and groom. If I may not stand guard for you in the field, I shall be disregarding our ruler. I fear that I shall not escape blame. Let me do it to save my life.” He carried the bell himself and stayed by the watch fires all night.'
    readings:
      - {lemma: 好, pinyin: hào}
      - {lemma: 見, context: 見為, pinyin: xiàn}
      - {lemma: 為, context: 為未, pinyin: wèi}
      - {lemma: 乘, pinyin: shèng}
      - {lemma: 從, pinyin: zòng}
      - {lemma: 與, pinyin: yù}
    variants:
      - lemma: 照
        kind: textual
        text: 昭
        witness: siku-zuo
        note:
          zh: 《四庫》本作「昭臨」，「昭」「照」古代通用。
          en: The Siku edition has 昭, anciently interchangeable with 照, “to shine on.”
  - first: 010-487a.2
    last: 010-488a.1
    opening: 齊氏之宰
    vernacular: 齊氏的家宰渠子去召北宮喜。北宮氏的家宰不讓主人知道，設計殺了渠子，接著攻打齊氏，消滅了他們。六月最後一天丁巳日，衛侯回到都城，和北宮喜在彭水邊盟誓。秋季七月初一戊午日，又和國都的人盟誓。八月辛亥日，公子朝、褚師圃、子玉霄、子高魴出逃到晉國。閏月戊辰日，殺了宣姜。衛侯後來賜給北宮喜的謚號叫貞子，賜給析朱鉏的謚號叫成子，並且把齊氏的墓地給了他們。
    english: Quzi, steward of the Qis, went to summon Master Beigong. The Beigong steward, without letting his master know, plotted and killed Quzi, and then attacked the Qis and destroyed them. On dingsi, the last day of the month, the marquis entered and made a covenant with Beigong Xi on the Peng River. In autumn, in the seventh month, on wuwu, the first day, he made a covenant with the people of the capital. In the eighth month, on the day xinhai, Prince Zhao, Chushi Pu, Ziyu Xiao and Zigao Fang fled to Jin. In the intercalary month, on the day wuchen, Xuan Jiang was killed. The marquis bestowed the posthumous name Zhenzi, “Steadfast,” on Beigong Xi and Chengzi, “Accomplished,” on Xi Zhuchu, and gave them the Qis’ burial ground.
    readings:
      - {lemma: 朝, pinyin: zhāo, reason: {zh: 人名, en: A personal name}}
      - {lemma: 褚, pinyin: zhǔ}
      - {lemma: 予, pinyin: yǔ}
  - first: 010-488a.2
    last: 010-490a.1
    opening: 衛侯告寧
    vernacular: 衛侯向齊國通報國內已經安定，並且稱道公孫青。齊侯正要喝酒，就遍賞大夫們，說：「這是各位教導的結果。」苑何忌辭謝說：「分享了對公孫青的賞賜，就一定要分擔對他的懲罰。《康誥》說，父子兄弟，罪過互不牽連，何況群臣之間？臣怎敢貪圖國君的賞賜而違背先王？」琴張聽說宗魯死了，準備去弔唁。孔子說：「齊豹因他而成為盜賊，孟縶因他而被害，你為什麼要去弔唁？君子不吃奸人的俸祿，不容許叛亂，不為了利益而被邪惡腐蝕，不用邪惡對待別人，不掩蓋不義的事，不做不合禮的事。」
    english: 'The Marquis of Wey informed Qi that order was restored, and spoke well of Zishi, that is, Gongsun Qing. The Marquis of Qi was about to drink, and gave rewards to all his grandees, saying, “It is your teaching.” Yuan Heji declined: “If I share in Qing’s reward, I must also share in his punishments. The Announcement to Kang says that guilt does not pass between father and son or elder and younger brother. How much less between officials! How dare I covet your gift and offend against the former kings?” Hearing that Zong Lu had died, Qin Zhang was going to offer condolences. Confucius said, “He made Qi Bao a brigand and got Meng Zhi murdered. Why should you mourn him? The gentleman does not eat a villain’s food or go along with revolt. He is not corrupted by crookedness for profit and does not treat others crookedly. He does not cover up wrongdoing or do what is contrary to ritual.”'
    readings:
      - {lemma: 苑, pinyin: yuān, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 與, pinyin: yù}
      - {lemma: 女, pinyin: rǔ}
      - {lemma: 為, pinyin: wèi}
  - first: 010-490a.2
    last: 010-491a.22
    opening: 宋華向之
    vernacular: 宋國華氏、向氏作亂時，公子城、公孫忌、樂舍、司馬彊、向宜、向鄭、楚國的太子建、郳甲出逃到鄭國。他們的部眾和華氏在鬼閻交戰，華氏打敗了公子城。公子城去了晉國。華亥和他的妻子，一定洗了手，先讓做人質的公子吃飯，然後自己才吃。宋元公和夫人每天一定到華氏家去，讓公子吃了飯才回去。華亥為此發愁，想把公子送回去。向寧說：「正因為他不守信用，才拿他的兒子做人質。如果又送回去，我們離死就沒有幾天了。」元公向華費遂請求，準備攻打華氏。華費遂回答說：「臣不敢怕死，只是這恐怕是想除去憂患，反而使它滋長吧！臣因此擔心，怎敢不聽從命令？」元公說：「兒子們的死活自有天命，我忍受不了這種恥辱。」
    english: In the revolt of the Huas and Xiangs in Song, Prince Cheng, Gongsun Ji, Yue She, the marshal Qiang, Xiang Yi, Xiang Zheng, Jian of Chu and Jia of Ni fled toward Zheng. Their followers fought the Huas at Guiyan, and Prince Cheng was defeated and went to Jin. Hua Hai and his wife always washed their hands and fed the hostage princes before eating themselves. The duke and his consort went to the Hua house every day without fail, fed the princes, and only then went home. Hua Hai was troubled by it and wanted to send the princes back. Xiang Ning said, “It is because he is faithless that we hold his sons. If we send them back, our death is only days away.” The duke appealed to Hua Feisui, intending to attack the Huas. He replied, “I do not grudge dying. But in seeking to end your sorrow, will you not increase it? That is my fear. How dare I not obey?” The duke said, “My sons’ life or death is fated. I cannot bear the shame.”
    readings:
      - {lemma: 華, context: 華向, pinyin: huà}
      - {lemma: 食, context: 食所, pinyin: sì}
      - {lemma: 食, context: 氏食, pinyin: sì}
    variants:
      - lemma: 甲
        kind: textual
        text: 申
        witness: sbck-zuo
        note:
          zh: 《四部叢刊》本把這位出逃者的名字寫作「郳申」，「甲」「申」形近。
          en: The Sibu congkan edition names this fugitive Shen; 甲 and 申 look much alike.
      - lemma: 訽
        kind: textual
        text: 詬
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「詬」，「訽」是它的異體，這裡指恥辱。
          en: The Shiwen records 詬, of which 訽 is a variant form, here “shame.”
  - first: 010-491a.23
    last: 010-492a.1
    opening: 冬十月公
    vernacular: 冬季十月，元公殺了華氏、向氏的人質，攻打他們。戊辰日，華氏、向氏逃到陳國，華登逃到吳國。向寧想殺掉太子。華亥說：「觸犯了國君而出逃，又殺他的兒子，還有誰肯接納我們？況且送他們回去，也是一份功勞。」就派少司寇華牼把公子們送回去，說：「您年紀大了，不能再去事奉別人。拿這三位公子作為憑信，一定可以免罪。」公子們進宮以後，華牼正要從宮門離開。元公急忙接見他，握著他的手說：「我知道你沒有罪，進來，恢復你的官職。」
    english: In winter, in the tenth month, the duke killed the Hua and Xiang hostages and attacked. On the day wuchen the Huas and Xiangs fled to Chen, and Hua Deng to Wu. Xiang Ning wanted to kill the heir. Hua Hai said, “If we leave after offending our ruler and kill his sons as well, who will take us in? Besides, it will be useful to have sent them back.” He had Keng, the junior minister of justice, take them back, saying, “You are getting on in years and cannot serve another master. With the three princes as your pledge, you are sure to be pardoned.” When the princes had gone in, Hua Keng was about to leave from the gate. The duke hurried to see him, took his hand, and said, “I know that you are innocent. Come in and resume your place.”
    readings:
      - {lemma: 華, context: 殺華, pinyin: huà}
      - {lemma: 華, context: 辰華, pinyin: huà}
