section: zuo-cheng
title: {zh: 巫臣通吳于晉, en: Wuchen Arms Wu Against Chu}
subtitle: {zh: 成公七年, en: 'Duke Cheng, year 7 (584 BCE)'}
aliases: [疲於奔命, 罷於奔命, 一歲七奔命, 吳始通上國, Wu Chen Tong Wu Yu Jin]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 吳國在這一年首次見於《春秋》。楚國的子重、子反為報私怨，殺盡巫臣的族人；巫臣便從晉國出使吳國，教他們車戰，使楚國從此腹背受敵。一場家族恩怨改變了天下的格局，成語「疲於奔命」就出自他寫給仇人的信。
  en: Wu enters the Annals this year. Two Chu ministers settle old scores by slaughtering Wuchen’s kin; from exile he promises to run them to death, then goes to Wu and teaches it chariot warfare. A private feud opens the second front that will eventually bring Chu to its knees.
anthology: 巫臣逃到晉國後，仇人子重、子反殺光了他的族人，分了家產。他寫信回去說：我一定要讓你們奔波到死。隨後他帶著一隊戰車到了吳國，教吳人駕車、射箭、布陣，又把兒子留在那裡。吳國從此不斷攻打楚國和它的屬國，子重、子反東奔西救，一年之中竟來回趕了七趟。
corrections:
  - {segment: 008-168a.6, old: 以一, new: 以兩之一, reason: 兩之 is omitted; restored from sbck-zuo.}
  - {segment: 008-168a.22, old: 大, new: 大，, reason: Punctuation misdivides or fails to end the sentence.}
paragraphs:
  - first: 008-149a.2
    last: 008-158a.2
    opening: 七年春王
    kind: annals
    vernacular: 七年春天，周曆正月，鼷鼠咬了準備郊祭的牛的角，於是另外占卜選牛。鼷鼠又咬了那頭牛的角，於是放掉牛不用。吳國攻打郯國。夏五月，曹伯來朝見。不舉行郊祭，仍然舉行三處望祭。秋天，楚國的公子嬰齊率領軍隊攻打鄭國。成公會合晉侯、齊侯、宋公、衛侯、曹伯、莒子、邾子、杞伯救援鄭國。八月戊辰日，在馬陵共同結盟。成公從盟會回國。吳國攻入州來。冬天，舉行盛大的求雨祭祀。衛國的孫林父逃奔晉國。
    english: In the seventh year, in spring, in the king’s first month, mice gnawed the horns of the bull for the suburban sacrifice, and another was chosen by divination. Mice gnawed its horns too, so the bull was released. Wu attacked Tan. In summer, in the fifth month, the Earl of Cao paid a court visit. The suburban sacrifice was not held, but the three sacrifices to distant mountains and rivers still were. In autumn Prince Yingqi of Chu led an army and attacked Zheng. The duke joined the Marquis of Jin, the Marquis of Qi, the Duke of Song, the Marquis of Wey, the Earl of Cao, the Viscount of Ju, the Viscount of Zhu and the Earl of Qǐ to rescue Zheng. In the eighth month, on the day wuchen, they made a covenant together at Maling. The duke returned from the meeting. Wu entered Zhoulai. In winter there was a great rain sacrifice. Sun Linfu of Wey fled to Jin.
  - first: 008-160a.2
    last: 008-164a.1
    opening: 七年春吳
    vernacular: 七年春天，吳國攻打郯國，郯國求和。季文子說：「中原各國不整頓軍隊，蠻夷打了進來，卻沒有誰為此憂慮。這是沒有好的霸主啊！《詩》說：『上天不仁，禍亂沒有平定的時候。』說的就是這種情形吧！在上的人不好，誰能不遭受禍亂？我們離滅亡沒有幾天了。」君子說：「像這樣知道戒懼，就不會滅亡了。」鄭國的子良輔佐鄭成公前往晉國，進見晉侯，並且拜謝出兵相救。夏天，曹宣公來朝見。
    english: In the spring of the seventh year, Wu attacked Tan, which came to terms. Ji Wenzi said, “The central states do not keep their armies in order. The Man and Yi come in and attack, and no one cares. There is no good leader! The Songs says, ‘Unkind is great Heaven; the disorder never settles.’ This is what it means! When those above are no good, who will escape disorder? Our ruin is only days away.” The gentleman says, “One who knows how to fear like this will not be ruined.” Ziliang of Zheng attended Duke Cheng of Zheng to Jin, to be received and to give thanks for the army’s help. In summer Duke Xuan of Cao paid a court visit.
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 見, pinyin: xiàn}
  - first: 008-164a.2
    last: 008-167a.1
    opening: 秋楚子重
    vernacular: 秋天，楚國的子重攻打鄭國，駐軍在氾地。諸侯救援鄭國。鄭國的共仲、侯羽包圍楚軍，俘虜了鄖公鍾儀，把他獻給晉國。八月，在馬陵共同結盟，是重溫蟲牢的盟約，也因為莒國順服了。晉國人把鍾儀帶回去，囚禁在軍用的庫房裡。
    english: In autumn Zichong of Chu attacked Zheng and camped at Fan, and the lords came to its rescue. Gong Zhong and Hou Yu of Zheng surrounded the Chu army, took Zhong Yi, Lord of Yun, prisoner and presented him to Jin. The covenant at Maling in the eighth month renewed that of Chonglao and also marked the submission of Ju. The men of Jin took Zhong Yi home and confined him in the arsenal.
    readings:
      - {lemma: 重, pinyin: chóng, reason: {zh: 人名, en: A personal name}}
      - {lemma: 氾, pinyin: fán, reason: {zh: 地名, en: A place name}}
    variants:
      - lemma: 氾
        kind: textual
        text: 汜
        witness: sbck-zuo
        note:
          zh: 四部叢刊本作「汜」，與「氾」形近；鄭國的這兩個地名在古書中常常相混。
          en: The Sibu congkan edition has the look-alike 汜. These two place names in Zheng are often confused.
      - lemma: 鄖
        kind: textual
        text: 貟
        witness: jingdian-shiwen
        note:
          zh: 別本作「貟」，即「員」，是楚邑「鄖」不加邑旁的寫法。
          en: Another copy writes the Chu town of Yun without the “town” radical.
  - first: 008-167a.2
    last: 008-167a.28
    opening: 楚圍宋之
    vernacular: 楚國包圍宋國的那次戰役，軍隊回來後，子重請求把申、呂兩地的一部分作為賞給他的田地。楚王答應了。申公巫臣說：「不行。申、呂靠這些田地才成為城邑，從這裡徵收軍賦，來抵禦北方。如果拿走，就沒有申、呂了，晉國、鄭國必定會打到漢水。」楚王於是作罷。子重因此怨恨巫臣。子反想娶夏姬，巫臣阻止了他，自己卻娶了她逃走，子反也怨恨巫臣。等到共王即位，子重、子反殺了巫臣的族人子閻、子蕩和清尹弗忌，以及襄老的兒子黑要，瓜分了他們的家產。子重取得子閻的家產，讓沈尹和王子罷分子蕩的家產，子反取得黑要和清尹的家產。
    english: When the army returned from Chu’s siege of Song, Zichong had asked for land from Shen and Lü as his reward, and the king agreed. Wuchen, Lord of Shen, said, “You must not. This land is what makes Shen and Lü towns. From it come the levies that hold off the north. Take it away and there is no Shen or Lü, and Jin and Zheng are sure to reach the Han.” So the king desisted, and Zichong resented Wuchen for it. Zifan had wanted to marry Xia Ji; Wuchen stopped him and then took her and left, so Zifan resented him too. After King Gong acceded, Zichong and Zifan killed Wuchen’s kinsmen Ziyan, Zidang and Fuji, governor of Qing, along with Xiang Lao’s son Heiyao, and divided their property. Zichong took Ziyan’s, and had the governor of Shen and Prince Pi share Zidang’s. Zifan took that of Heiyao and the governor of Qing.
    readings:
      - {lemma: 重, context: 重請, pinyin: chóng, reason: {zh: 人名, en: A personal name}}
      - {lemma: 重, context: 重是, pinyin: chóng, reason: {zh: 人名, en: A personal name}}
      - {lemma: 重, context: 重子, pinyin: chóng, reason: {zh: 人名, en: A personal name}}
      - {lemma: 要, context: 要而, pinyin: yāo, reason: {zh: 人名, en: A personal name}}
      - {lemma: 重, context: 重取, pinyin: chóng, reason: {zh: 人名, en: A personal name}}
      - {lemma: 罷, pinyin: pí, reason: {zh: 人名, en: A personal name}}
      - {lemma: 要, context: 要與, pinyin: yāo, reason: {zh: 人名, en: A personal name}}
  - first: 008-167a.29
    last: 008-169a.1
    opening: 巫臣自晉
    vernacular: 巫臣從晉國寫信給這兩個人，說：「你們用讒言、邪惡和貪婪來事奉國君，又殺了許多無辜的人，我一定要讓你們為奉命奔走而疲憊至死。」巫臣請求出使吳國，晉侯答應了。吳子壽夢很喜歡他。於是他使吳國與晉國通好，帶了三十輛戰車到吳國，留下其中的一半。又給他們射手和車夫，教吳國人駕車，教他們列陣作戰，教他們背叛楚國。把自己的兒子狐庸安置在那裡，讓他在吳國擔任外交官。吳國開始攻打楚國、巢國、徐國，子重奉命奔走救援。馬陵會盟的時候，吳國攻入州來，子重又從鄭國奉命趕去。子重、子反就這樣一年之中七次奉命奔走。原來歸屬楚國的蠻夷，吳國全都奪了過去，從此開始強大，與中原各國有了往來。
    english: 'Wuchen sent the two a letter from Jin: “You serve your ruler with slander, malice and greed, and have killed many innocent people. I will see to it that you wear yourselves to death running to answer orders.” He asked to be sent to Wu, and the Marquis of Jin agreed. Shoumeng, Viscount of Wu, took a liking to him, and so he opened relations between Wu and Jin. He went to Wu with a company of chariots and left half of it there, with archers and drivers. He taught Wu to ride in chariots, taught it battle formations, and taught it to revolt against Chu. He placed his son Huyong there to serve as Wu’s envoy. Wu began to attack Chu, Chao and Xú, and Zichong ran to answer orders. During the meeting at Maling, Wu entered Zhoulai, and Zichong ran there from Zheng. In this way Zichong and Zifan ran to answer orders seven times in one year. Wu took all the Man and Yi who had belonged to Chu. Thus it began to grow great and came into contact with the central states.'
    readings:
      - {lemma: 遺, pinyin: wèi}
      - {lemma: 罷, pinyin: pí}
      - {lemma: 舍, pinyin: shě}
      - {lemma: 陳, pinyin: zhèn}
      - {lemma: 重, context: 重奔, pinyin: chóng, reason: {zh: 人名, en: A personal name}}
      - {lemma: 重, context: 重自, pinyin: chóng, reason: {zh: 人名, en: A personal name}}
      - {lemma: 重, context: 重子, pinyin: chóng, reason: {zh: 人名, en: A personal name}}
    famousLines:
      - {lemma: 余必使爾罷於奔命以死, english: I will see to it that you wear yourselves to death running to answer orders.}
  - first: 008-169a.2
    last: 008-170a.1
    opening: 衛定公惡
    vernacular: 衛定公厭惡孫林父。冬天，孫林父逃奔晉國。衛侯前往晉國，晉國把孫林父的封邑戚地還給了衛國。
    english: Duke Ding of Wey hated Sun Linfu, and in winter Sun Linfu fled to Jin. The Marquis of Wey went to Jin, and Jin gave him back Sun’s town of Qi.
    readings:
      - {lemma: 惡, pinyin: wù}
