section: zuo-cheng
title: {zh: 叔孫僑如之亂, en: Qiaoru’s Plot Against the Ji and Meng}
subtitle: {zh: 成公十六年, en: 'Duke Cheng, year 16 (575 BCE)'}
aliases: [妾不衣帛馬不食粟, 聲伯請季孫, 晉政多門, 怨豈在明, Shu Sun Qiao Ru Zhi Luan]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 叔孫僑如為了除掉季、孟兩家，向晉國進讒，使成公受辱、季文子被扣。聲伯奉命交涉，拒絕了權位和封邑的引誘；范文子也以季文子的儉樸為他作保，魯國才渡過危機。篇末郤至到周室誇耀戰功，單襄公由此預言他的敗亡。
  en: To destroy his rivals, Shusun Qiaoru slanders them to Jin, and Ji Wenzi is arrested. The envoy Shengbo refuses both power and land, Fan Wenzi vouches for a minister whose household wears no silk, and the plotter is banished. At the Zhou court, Xi Zhi boasts of Yanling and is marked for ruin.
anthology: 季文子被晉國扣押，聲伯去求情。收了賄賂的郤犨說：只要除掉季、孟兩人，我就讓你掌管魯國。聲伯說：這兩人早上沒了，魯國晚上就亡。郤犨又說替他討一塊封邑，他也謝絕了。范文子對欒書說：季孫輔佐了兩代國君，家裡的妾不穿絲綢，馬不吃糧食；聲伯又這樣無私，怎能拋棄好人？晉國於是放了季文子。
corrections:
  - {segment: 008-371a.3, old: 即位，, new: 即世，, reason: 'Received reading 世, as in sbck-zuo.'}
  - {segment: 008-375a.30, old: 室」, new: 室。」, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 008-375a.50, old: 齊、, new: 齊，, reason: Enumeration comma used after a topic.}
  - {segment: 008-377a.4, old: 之閒。, new: 之間。, reason: Rare graphic form of 間.}
  - {segment: 008-377a.7, old: 遂奔, new: 奔, reason: 遂 is intruded; absent from sbck-zuo and siku-zuo.}
  - {segment: 008-378a.1, old: 亦閒於, new: 亦間於, reason: Rare graphic form of 間.}
paragraphs:
  - first: 008-370a.2
    last: 008-371a.1
    opening: 秋會于沙
    vernacular: 秋天，諸侯在沙隨相會，商量攻打鄭國。叔孫僑如派人告訴郤犨說：「魯侯在壞隤停留，是等著看誰打勝。」郤犨統率新軍，又擔任公族大夫，主管東方諸侯的事務。他收了叔孫僑如的財物，便向晉侯毀謗成公。晉侯因此不接見成公。
    english: 'The meeting at Shasui that autumn was to plan an attack on Zheng. Shusun Qiaoru sent word to Xi Chou: “The Marquis of Lu waited at Huaitui to see who would win.” Xi Chou commanded the new army and was also grandee for the ducal clans, in charge of the eastern lords. He took a bribe from Qiaoru and accused the duke to the Marquis of Jin, who refused to receive him.'
  - first: 008-371a.2
    last: 008-372a.1
    opening: 曹人請于
    vernacular: 曹國人向晉國請求說：「自從我們先君宣公去世，國人都說：『怎麼辦？憂患還沒有消除。』你們卻又討伐我們國君，使鎮守曹國社稷的公子出走，這是要徹底滅掉曹國，莫非先君有罪嗎？如果有罪，您卻已經讓他列席盟會了。您正因為不遺漏德和刑，才能稱霸諸侯，難道唯獨遺漏敝國嗎？冒昧地私下向您陳述。」
    english: 'The men of Cao petitioned Jin: “Since our former ruler Duke Xuan died, our people have been saying, ‘What shall we do? Our sorrows are not over.’ And now you have punished our ruler, and so driven away the prince who was the mainstay of our altars. This is to destroy Cao utterly. Can our former ruler have been guilty? If he was, you nonetheless gave him a place at the meetings. You are overlord because you neglect neither kindness nor punishment. Will you neglect our humble state alone? We venture to lay this before you privately.”'
    readings:
      - {lemma: 伯, pinyin: bà}
    variants:
      - lemma: 伯
        kind: loan
        text: 霸
        note:
          zh: 「以伯諸侯」的「伯」可讀作「霸」，指做諸侯之長；《釋文》兩音並存。
          en: 伯 here may be read as 霸, “to be overlord”; the Shiwen allows both readings.
  - first: 008-372a.2
    last: 008-373a.1
    opening: 七月公會
    vernacular: 七月，成公會合尹武公和諸侯攻打鄭國。將要出發時，穆姜又像上次那樣命令他。成公又布置好防守才動身。諸侯的軍隊駐紮在鄭國西部，我軍駐紮在督揚，不敢經過鄭國。子叔聲伯派叔孫豹去請晉軍來迎接，自己在鄭國郊外為他們準備飯食。晉軍來迎接，我軍才到達。聲伯四天沒有吃飯等著他們，讓使者吃了以後自己才吃。
    english: In the seventh month the duke joined Duke Wu of Yin and the lords in attacking Zheng. As he was setting out, Mu Jiang gave him the same order as before, and again he strengthened the guard before leaving. The armies of the lords camped west of Zheng, while ours camped at Duyang and did not dare cross Zheng. Zishu Shengbo sent Shusun Bao to ask the Jin army for an escort, and prepared food for it on the outskirts of Zheng. The escort came and brought our army through. Shengbo had waited four days without eating, and he fed the messengers before he ate.
    readings:
      - {lemma: 食, context: 食使, pinyin: sì}
    variants:
      - lemma: 而後食
        kind: textual
        text: 聲伯而後食
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記一本作「聲伯而後食」，重複主語，點明後吃的是聲伯。
          en: The Shiwen records a copy that repeats the name, making it explicit that Shengbo is the one who eats afterward.
  - first: 008-373a.2
    last: 008-375a.1
    opening: 諸侯遷于
    vernacular: 諸侯遷到制田，荀罃輔佐下軍，率領諸侯的軍隊侵襲陳國，到達鳴鹿。接著侵襲蔡國。他們還沒回來，諸侯又遷到潁水邊。戊午日，鄭國的子罕夜裡發動襲擊，宋、齊、衛三國的軍隊都潰散了。曹國人再次向晉國請求。晉侯對子臧說：「你回去，我就放回你們的國君。」子臧回國，曹伯也回了國。子臧交出全部封邑和卿位，從此不再出仕。
    english: The lords moved to Zhitian. Xun Ying, second in the lower army, led their troops to invade Chen as far as Minglu, and then invaded Cai. Before he returned, the lords moved to the banks of the Ying. On the day wuwu, Zihan of Zheng attacked by night, and the armies of Song, Qi and Wey all broke up. The men of Cao petitioned Jin again. The Marquis of Jin told Zizang, “Go back, and I will return your ruler.” Zizang went back, and the Earl of Cao came home. Zizang gave up all his lands and his post as minister and never served again.
    readings:
      - {lemma: 知, pinyin: zhì, reason: {zh: 姓氏, en: A surname}}
    variants:
      - lemma: 潁
        kind: textual
        text: 頴
        witness: qijing-kaowen
        note:
          zh: 《考文》所記足利本作「頴」，是「潁」的形近俗寫；地在潁水邊，應當從「水」。
          en: The Ashikaga copy reported in the Kaowen has the look-alike 頴. The place is on the Ying River, so the water radical is right.
  - first: 008-375a.2
    last: 008-375a.20
    opening: 宣伯使告
    vernacular: 叔孫僑如派人告訴郤犨說：「魯國有季氏、孟氏，就像晉國有欒氏、范氏，政令都由他們決定。現在他們商量說：『晉國的政令出自多家，不可以聽從。寧可事奉齊國、楚國，大不了亡國，也不跟從晉國了。』如果想在魯國實現你們的意願，請扣留季孫行父殺掉他，我殺死仲孫蔑，然後事奉晉國，就沒有二心了。魯國沒有二心，小國必定親附。不然的話，他一回國必定背叛。」
    english: 'Shusun Qiaoru sent word to Xi Chou: “The Ji and Meng are to Lu what the Luan and Fan are to Jin: all policy is made by them. Now they are plotting, ‘Jin’s government issues from many gates and cannot be followed. We would rather serve Qi or Chu. At worst we perish, but we will not follow Jin.’ If you want to have your way in Lu, detain Jisun Xingfu and kill him. I will do away with Zhongsun Mie and serve Jin, and there will be no more wavering. If Lu does not waver, the small states are sure to be friendly. Otherwise he will certainly revolt when he gets home.”'
    readings:
      - {lemma: 寧, pinyin: nìng}
  - first: 008-375a.21
    last: 008-375a.56
    opening: 九月晉人
    vernacular: 九月，晉國人在苕丘逮捕了季文子。成公回國途中，在鄆地等候，派子叔聲伯向晉國請求釋放季文子。郤犨說：「只要除掉仲孫蔑，扣下季孫行父，我就把魯國的政權交給您，對您比對公室還親。」聲伯回答說：「僑如的實情，您必定聽說了。如果除掉仲孫蔑和行父，就是徹底拋棄魯國，懲罰我們國君。如果還不拋棄魯國，肯向周公求福，讓我們國君能夠事奉晉君，那麼這兩個人，正是魯國的社稷之臣。如果早晨沒有了他們，魯國晚上必定滅亡。魯國緊挨著晉國的仇敵，滅亡以後也成了仇敵，到那時再補救怎麼來得及？」郤犨說：「我替您請求封邑。」聲伯回答說：「我嬰齊，是魯國的一個普通小臣，怎敢倚仗大國來謀求厚祿？我奉國君的命令來請求，如果得到准許，您的恩賜就很多了，還求什麼？」
    english: In the ninth month the men of Jin seized Ji Wenzi at Tiaoqiu. The duke, on his way home, waited at Yun and sent Zishu Shengbo to ask Jin for his release. Xi Chou said, “If you will remove Zhongsun Mie and let us hold Jisun Xingfu, I will give you the state and be closer to you than to the ducal house.” He replied, “You must have heard the truth about Qiaoru. To remove Mie and Xingfu is to cast Lu off entirely and to condemn our ruler. If you will not cast us off, but will kindly seek blessings from the Duke of Zhou and let our ruler serve the ruler of Jin, then those two are the ministers on whom our altars rest. Lose them in the morning, and Lu is sure to perish by evening. Lu lies very close to your enemies. Once it has perished and become an enemy too, will it not be too late to act?” Xi Chou said, “I will ask for a town for you.” He replied, “I am an ordinary servant of Lu. Dare I use a great state to seek riches? I have come with a request on my ruler’s orders. If it is granted, you will have given me a great deal. What more could I want?”
    readings:
      - {lemma: 夫, pinyin: fú}
      - {lemma: 朝, pinyin: zhāo}
      - {lemma: 為, context: 為子, pinyin: wèi}
  - first: 008-375a.57
    last: 008-376a.1
    opening: 范文子謂
    vernacular: 范文子對欒書說：「季孫在魯國，已經輔佐了兩位國君。他的妾不穿絲綢，馬不吃糧食，能說他不忠嗎？聽信讒言邪說，拋棄忠良，怎麼向諸侯交代？子叔嬰齊奉行國君的命令沒有私心，為國家謀劃沒有二心，考慮自己時也不忘記國君。如果讓他的請求落空，就是拋棄好人。您考慮一下吧！」於是答應與魯國講和，赦免了季文子。
    english: Fan Wenzi said to Luan Shu, “Jisun has been chief minister to two rulers of Lu. His concubines do not wear silk, and his horses do not eat grain. Can he be called anything but loyal? If we believe wicked slander and cast off the loyal and good, how shall we face the lords? Zishu Yingqi carries out his ruler’s orders without self-interest, plans for his state without wavering, and in thinking of himself does not forget his ruler. To refuse his request is to cast off a good man. Please consider it!” So they granted Lu peace and pardoned Ji Wenzi.
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 衣, pinyin: yì}
    famousLines:
      - {lemma: 妾不衣帛馬不食粟, english: 'His concubines do not wear silk, and his horses do not eat grain.'}
  - first: 008-376a.2
    last: 008-378a.1
    opening: 冬十月出
    vernacular: 冬十月，魯國驅逐了叔孫僑如，大夫們為此盟誓。僑如逃到齊國。十二月，季文子與郤犨在扈地結盟，回國後，處死了公子偃。從齊國召回叔孫豹，立他為叔孫氏的繼承人。齊靈公的母親聲孟子與僑如私通，讓他的地位處在高氏、國氏之間。僑如說：「不能再犯一次罪了。」便逃到衛國，地位也在卿之間。
    english: In winter, in the tenth month, Shusun Qiaoru was expelled, and a covenant was sworn against him. He fled to Qi. In the twelfth month Ji Wenzi made a covenant with Xi Chou at Hu, and on his return he executed Prince Yan. Shusun Bao was recalled from Qi and made head of his family. Sheng Mengzi, the dowager of Qi, took Qiaoru as her lover and had him ranked with the Gao and Guo families. He said, “I must not commit the same crime twice,” and fled to Wey, where he also ranked among the ministers.
    readings:
      - {lemma: 間, context: 間於, pinyin: jiàn}
  - first: 008-378a.2
    last: 008-379a.1
    opening: 晉侯使郤
    vernacular: 晉侯派郤至到周王室進獻楚國的俘虜，郤至與單襄公談話，屢次誇耀自己的功勞。單襄公對大夫們說：「郤至恐怕要滅亡了吧！他的地位在七個人之下，卻想蓋過在他上面的人。怨恨聚集的地方，就是禍亂的根源。招來許多怨恨，搭起禍亂的階梯，怎麼還能保住官位？《夏書》說：『怨恨哪裡只在明處？看不見的才要考慮。』是要在細微的地方謹慎。現在他卻把怨恨招到明處，這怎麼行呢？」
    english: The Marquis of Jin sent Xi Zhi to present the spoils from Chu to Zhou. Talking with Duke Xiang of Shan, he kept dwelling on his own exploits. Duke Xiang told the grandees, “Xi Zhi is going to perish! He ranks below seven men, yet seeks to eclipse those above him. Where resentment gathers is the root of disorder. With so many resenting him, and a stairway built for disorder, how can he keep his place? The Documents of Xia says, ‘Is resentment only in the open? Plan for it while it is unseen.’ That means taking care over small things. Now he brings it into the open. How can that do?”
    readings:
      - {lemma: 語, context: 語諸, pinyin: yù}
      - {lemma: 見, pinyin: xiàn}
