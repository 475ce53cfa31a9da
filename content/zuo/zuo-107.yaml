section: zuo-xi
title: {zh: 秦晉殽之戰, en: Qin and Jin Fight at Xiao}
subtitle: {zh: 僖公三十三年, en: 'Duke Xi, year 33 (627 BCE)'}
aliases: [弦高犒師, 厲兵秣馬, 不以一眚掩大德, 王孫滿觀師, 先軫唾, Qin Jin Xiao Zhi Zhan]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 秦軍的敗局借幾雙旁觀的眼睛寫出：孩子王孫滿看出它輕狂，商人弦高看破它的企圖。殽山的戰鬥只有一句，重點仍在人物：先軫當著國君吐唾沫，孟明在船上話裡藏鋒，秦穆公素服迎接敗將。秦、晉之好從此變為世仇。
  en: 'Qin’s failure is seen through bystanders: a boy who notices its swagger and a merchant who bluffs it with twelve oxen. The ambush itself takes one sentence. What matters is character: Xian Zhen spitting before his ruler, Mengming’s veiled threat from the boat, and Duke Mu taking the blame. The two allies become lasting enemies.'
anthology: 鄭國商人弦高趕著牛去做買賣，半路撞見前來偷襲的秦軍。他急中生智，假稱奉國君之命，獻上十二頭牛勞軍，同時派人飛報國內。秦軍以為鄭國早有防備，只好回頭，走到殽山，被晉軍殺得全軍覆沒。三位主將獲釋回國，秦穆公穿著素服在郊外迎接，哭著說：是我不聽蹇叔的話，你們有什麼罪？
corrections:
  - {segment: 005-575a.13, old: 具圃也, new: 具囿也, reason: 'Received reading 囿, as in sbck-zuo and siku-zuo.'}
  - {segment: 005-576a.1, old: 揚孫, new: 楊孫, reason: 'Received reading 楊, as in siku-zuo.'}
retained:
  - {segment: 005-581a.9, text: 曰, reason: 'Edition difference, not a copying error: a witness lacks 曰.'}
paragraphs:
  - first: 005-559a.2
    last: 005-571a.4
    opening: 三十有三
    kind: annals
    vernacular: 三十三年春季，周曆二月，秦國人攻入滑國。齊侯派國歸父來聘問。夏季四月辛巳日，晉國人和姜戎在殽山打敗秦軍。癸巳日，安葬晉文公。狄人侵襲齊國。僖公攻打邾國，奪取訾婁。秋季，公子遂率軍攻打邾國。晉國人在箕地打敗狄人。冬季十月，僖公到齊國去。十二月，僖公從齊國回來。乙巳日，僖公在內寢去世。降了霜卻沒有凍死草。李樹、梅樹結了果實。晉國人、陳國人、鄭國人攻打許國。
    english: In the thirty-third year, in spring, in the king’s second month, the men of Qin entered Hua. The Marquis of Qi sent Guo Guifu on a friendly mission. In summer, in the fourth month, on the day xinsi, the men of Jin and the Jiang Rong defeated the Qin army at Xiao. On the day guisi, Duke Wen of Jin was buried. The Di invaded Qi. The duke attacked Zhu and took Zilou. In autumn, Prince Sui led an army against Zhu. The men of Jin defeated the Di at Ji. In winter, in the tenth month, the duke went to Qi. In the twelfth month, he returned from Qi. On the day yisi, he expired in the small chamber. Frost fell but did not kill the grass. Plums and apricots bore fruit. The men of Jin, Chen and Zheng attacked Xu.
    variants:
      - lemma: 婁
        kind: textual
        text: 樓
        witness: guliang
        note:
          zh: 《穀梁》作「訾樓」，是這個邾國城邑的異寫。
          en: The Guliang writes the captured Zhu town with 樓.
      - lemma: 帥
        kind: textual
        text: 率
        witness: gongyang
        note:
          zh: 《公羊》作「率師」，與「帥師」同義，是它一貫的用字。
          en: The Gongyang has 率, its regular writing of the verb “to lead.”
  - first: 005-573a.2
    last: 005-574a.13
    opening: 三十三年
    vernacular: 三十三年春季，秦軍經過周都的北門，戰車上左右兩邊的甲士脫下頭盔下車致敬，隨即一躍上車的有三百輛。王孫滿年紀還小，看到這情形，對周王說：「秦軍輕狂而無禮，一定失敗。輕狂就缺少謀略，無禮就粗心大意。進入險地而粗心大意，又不能謀劃，能不失敗嗎？」秦軍到了滑國，鄭國商人弦高正要到周都去做買賣，遇見他們，先送上四張熟牛皮，再送十二頭牛犒勞秦軍，說：「敝國國君聽說您將要行軍經過敝國，冒昧地來犒勞您的部下。敝國雖不富裕，因為您的部下在外日久，住下來就供給一天的糧草，要走就準備一夜的守衛。」
    english: In the thirty-third year, in spring, the Qin army passed the north gate of Zhou. The men on the left and right of each chariot took off their helmets and got down, but in three hundred chariots they vaulted straight back on. Wangsun Man, still a boy, watched and told the king, “The Qin army is flippant and lacks ritual. It is sure to be defeated. The flippant plan little, and those without ritual are careless. If they enter dangerous ground carelessly and cannot plan, how can they escape defeat?” At Hua they were met by Xian Gao, a merchant of Zheng on his way to trade in Zhou. He presented four hides first, then twelve oxen to feast the army, saying, “Our ruler has heard that you will be marching through our humble state, and ventures to feast your followers. Poor as we are, since they have been long on the road, we will supply a day’s provisions if you stay, and a night’s guard if you move on.”
    readings:
      - {lemma: 乘, context: 乘者, pinyin: shèng}
      - {lemma: 為, pinyin: wèi}
  - first: 005-575a.1
    last: 005-577a.1
    opening: 且使遽告
    vernacular: 他同時派人乘驛車向鄭國報告。鄭穆公派人去察看客館，杞子等人已經捆好行裝、磨好兵器、餵飽馬匹了。穆公派皇武子去下逐客令，說：「各位在敝國住得久了，敝國的乾肉、糧食、牲口都用完了，因為各位就要動身，鄭國有原圃，就像秦國有具囿一樣，請各位自己去獵取麋鹿，讓敝國歇一歇，怎麼樣？」杞子逃到齊國，逢孫、楊孫逃到宋國。孟明說：「鄭國有防備了，不能指望了。攻打它不能取勝，包圍它又沒有後援，我們還是回去吧。」滅了滑國就回去了。
    english: 'He also sent an express to warn Zheng. Duke Mu of Zheng had the guest lodge inspected, and the Qin officers had packed their carts, sharpened their weapons and fed their horses. He sent Huang Wuzi to dismiss them: “You have stayed so long in our humble state that our dried meat, grain and livestock are exhausted. Since you are about to leave, Zheng has the Yuan Park, just as Qin has the Ju Park. Why not take your own deer there and give us some respite?” Qizi fled to Qi, and Pangsun and Yangsun to Song. Mengming said, “Zheng is prepared, and there is no hope. If we attack we shall not win, and if we besiege it we have no support. Let us go home.” They extinguished Hua and turned back.'
    readings:
      - {lemma: 為, pinyin: wèi}
      - {lemma: 間, pinyin: xián, reason: {zh: 通「閒」, en: 'For 閒: respite'}}
      - {lemma: 逢, pinyin: páng, reason: {zh: 姓氏, en: A surname}}
    variants:
      - lemma: 秣
        kind: textual
        text: 䬴
        witness: jingdian-shiwen
        note:
          zh: 《釋文》說《說文》作「䬴」，從「食」，就是用穀物餵馬。
          en: The Shiwen notes that the Shuowen writes this word for feeding horses with the food element.
      - lemma: 囿
        kind: textual
        text: 圃
        witness: qijing-kaowen
        note:
          zh: 《考文》記宋板作「具圃」，與上句鄭國的「原圃」同字；「囿」是養禽獸的園林，與獵取麋鹿更貼合。
          en: The Kaowen’s Song edition has 圃, “garden,” matching the previous clause; 囿, a game park, better suits the deer.
  - first: 005-577a.2
    last: 005-578a.1
    opening: 齊國莊子
    vernacular: 齊國的國莊子來聘問，從郊外迎接慰勞直到臨別贈送禮物，他都行禮周全，而且審慎得當。臧文仲對僖公說：「國子執政，齊國還是有禮的，您去朝見吧！臣聽說：服從有禮的國家，是社稷的保障。」
    english: Guo Zhuangzi of Qi came on a friendly mission. From the welcome in the outskirts to the parting gifts, he completed the rites and was alert besides. Zang Wenzhong told the duke, “With Guozi in charge, Qi still has ritual. You should visit its court! I have heard that submitting to those who have ritual is a defense for the altars.”
    readings:
      - {lemma: 勞, pinyin: lào}
  - first: 005-578a.2
    last: 005-578a.28
    opening: 晉原軫曰
    vernacular: 晉國的原軫說：「秦君不聽蹇叔的話，因為貪心而使百姓勞苦，這是上天送給我們的機會。送來的機會不能錯過，敵人不能放走。放走敵人，就會產生禍患；違背天意，不吉祥。一定要攻打秦軍！」欒枝說：「還沒有報答秦國的恩惠，卻去攻打它的軍隊，心裡還有死去的國君嗎？」先軫說：「秦國不為我們的喪事哀傷，反而攻打我們的同姓國家，是秦國無禮，還講什麼恩惠？我聽說：『一天放走敵人，是幾代的禍患。』為子孫打算，可以對死去的國君交代了吧！」於是發布命令，緊急調動姜戎的軍隊。
    english: Yuan Zhen of Jin said, “Qin ignored Jian Shu and has wearied its people out of greed. This is Heaven’s gift to us. A gift must not be lost, nor an enemy let go. Let an enemy go, and trouble follows; defy Heaven, and it is unlucky. We must attack the Qin army!” Luan Zhi said, “We have not repaid Qin’s kindness. To attack its army, is that not to treat our ruler as dead and gone?” Xian Zhen said, “Qin shows no sorrow for our bereavement and attacks a state of our own clan. It is Qin that lacks ritual. What kindness is there to consider? I have heard, ‘An enemy let go for one day is a trouble for generations.’ We are planning for his descendants. Can that be called treating our ruler as dead?” So orders were issued, and the Jiang Rong were urgently called out.
  - first: 005-578a.29
    last: 005-580a.22
    opening: 子墨衰絰
    vernacular: 晉襄公把喪服染成黑色出征，梁弘駕戰車，萊駒任車右。夏季四月辛巳日，在殽山打敗秦軍，俘獲百里孟明視、西乞術、白乙丙回來。於是穿著黑色喪服安葬文公，晉國從此開始用黑色喪服。文嬴替三位秦將求情，說：「正是他們挑撥我們兩國國君，秦君如果得到他們，吃了他們的肉也不解恨，何必勞您去懲罰？讓他們回秦國受死，來滿足秦君的心願，怎麼樣？」襄公答應了。先軫上朝，問起秦國的俘虜。襄公說：「夫人替他們求情，我把他們放了。」先軫發怒說：「武士們拚力在戰場上捉住他們，婦人一句話就在國都裡把他們放了，毀掉戰果而助長仇敵，亡國沒有幾天了！」
    english: 'The young ruler dyed his mourning clothes black. Liang Hong drove his chariot, with Lai Ju on the right. In summer, in the fourth month, on the day xinsi, they defeated the Qin army at Xiao and brought back Baili Mengming Shi, Xiqi Shu and Baiyi Bing as captives. They then buried Duke Wen in black, and from that time Jin wore black for mourning. Wen Ying pleaded for the three commanders: “It is they who set our two rulers at odds. If the ruler of Qin could get them and eat them, he would not be satisfied. Why should you stoop to punish them? Why not send them back to be executed in Qin, and let him have his wish?” The duke agreed. Xian Zhen came to court and asked about the Qin prisoners. The duke said, “The lady pleaded for them, and I have let them go.” Xian Zhen said in fury, “Warriors strained to seize them in the field, and a woman frees them in a moment in the capital. We throw away our spoils and strengthen our enemy. Our ruin is only days away!”'
    readings:
      - {lemma: 舍, pinyin: shě}
  - first: 005-580a.23
    last: 005-582a.1
    opening: 不顧而唾
    vernacular: 他不顧國君在面前，就往地上吐唾沫。襄公派陽處父去追，追到黃河邊，三人已經在船上了。陽處父解下左邊的驂馬，用襄公的名義贈給孟明。孟明叩頭說：「蒙貴國國君的恩惠，不用我們這些俘虜的血塗鼓，讓我們回秦國受死，敝國國君如果處死我們，死了也不會忘記這份恩德。如果託貴國國君的福而得到赦免，三年之後將來拜謝他的賞賜。」秦伯穿著素服在郊外等候，對著軍隊哭泣，說：「我不聽蹇叔的話，使你們受辱，這是我的罪過。」他不撤換孟明，說：「這是我的過錯，大夫有什麼罪？況且我不會因為一次過失就抹殺大的功德。」
    english: He spat without turning aside. The duke sent Yang Chufu after them, but when he reached the Yellow River they were already in the boat. He unhitched his left outer horse and offered it to Mengming in the duke’s name. Mengming bowed to the deck and said, “By your ruler’s kindness, our captive blood has not been used to anoint his drums, and we are sent home to be executed in Qin. If our ruler executes us, our gratitude will outlast death. If through your ruler’s kindness he spares us, in three years we shall come to thank him for his gift.” The Earl of Qin waited in the outskirts in plain white. Facing the troops, he wept and said, “I ignored Jian Shu and brought shame on you. The guilt is mine.” He did not dismiss Mengming, saying, “The mistake was mine. What have you grandees done wrong? Nor will I let one lapse obscure great merit.”
    readings:
      - {lemma: 鄉, pinyin: xiàng}
  - first: 005-582a.2
    last: 005-584a.1
    opening: 狄侵齊因
    vernacular: 狄人侵襲齊國，是趁晉國有喪事。僖公攻打邾國，奪取訾婁，以報復升陘那一仗。邾國人沒有設防。秋季，襄仲再次攻打邾國。
    english: The Di invaded Qi, taking advantage of Jin’s mourning. Our duke attacked Zhu and took Zilou, to avenge the battle of Shengxing. The men of Zhu took no precautions, and in autumn Xiangzhong attacked Zhu again.
