section: zuo-ai
title: {zh: 冉有敗齊師于郊, en: Ran You Defeats Qi in the Suburbs}
subtitle: {zh: 哀公十一年, en: 'Duke Ai, year 11 (484 BCE)'}
aliases: [執干戈以衛社稷, 孟之側不伐, 馬不進也, 汪錡, Ran You Bai Qi Shi Yu Jiao]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 公元前484年，齊軍逼近魯都，三桓互相推諉，孔子的弟子冉有連勸帶激，才促成一戰，並與樊遲率左師取勝。傳文用一連串小鏡頭寫各人的勇怯；孟之側斷後而不居功，也見於《論語》，童子汪錡之死則見於《禮記》。
  en: In 484 BCE Qi nears the Lu capital while the three families hang back. Confucius’s disciple Ran You goads them into fighting and wins on the left wing with Fan Chi. Brief glimpses show who was brave and who was not, including a modest rear guard praised in the Analects and a boy honored as a man.
anthology: 齊軍打到魯都郊外，冉有率領左軍迎戰，士兵卻不肯越過壕溝。樊遲說：不是過不去，是還不信任您，請把號令申明三遍。冉有照辦，大家果然跟著衝進敵陣。右軍卻潰退了，孟之側留在最後掩護，進城時抽箭打馬，只說是馬不肯走。少年汪錡也戰死了，孔子說：能拿起武器保衛國家，就不必按夭折的孩子來安葬。
paragraphs:
  - first: 012-175a.2
    last: 012-180a.2
    opening: 十有一年
    kind: annals
    vernacular: 魯哀公十一年春季，齊國的國書率軍攻打我國。夏季，陳國的轅頗逃往鄭國。五月，哀公會合吳國攻打齊國。甲戌日，齊國的國書率軍同吳國在艾陵交戰，齊軍大敗，國書被吳軍斬獲。秋季七月辛酉日，滕子虞母去世。冬季十一月，安葬滕隱公。衛國的世叔齊逃往宋國。
    english: In the eleventh year, in spring, Guo Shu of Qi led an army to attack us. In summer Yuan Po of Chen fled to Zheng. In the fifth month the duke joined Wu in attacking Qi. On the day jiaxu Guo Shu of Qi led an army and fought Wu at Ailing. The Qi army was routed, and Guo Shu of Qi was taken. In autumn, in the seventh month, on the day xinyou, Yumu, Viscount of Teng, died. In winter, in the eleventh month, Duke Yin of Teng was buried. Shishu Qi of Wey fled to Song.
    variants:
      - lemma: 轅
        kind: textual
        text: 袁
        witness: gongyang
        note:
          zh: 《公羊》經文作「袁頗」，陳國的轅氏也寫作袁氏。
          en: The Gongyang’s Annals has 袁; the Yuan lineage of Chen was written both ways.
  - first: 012-182a.2
    last: 012-182a.32
    opening: 十一年春
    vernacular: 十一年春季，齊國因為鄎地那一仗的緣故，派國書、高無丕率軍攻打我國，到達清地。季孫對他的家宰冉求說：「齊軍駐在清地，一定是衝著魯國來的，怎麼辦？」冉求說：「三位當中一位留守，兩位跟隨國君到邊境上抵禦。」季孫說：「辦不到。」冉求說：「那就在境內近郊一帶抵禦。」季孫告訴叔孫、孟孫，兩人不同意。冉求說：「如果不同意，那麼國君就不必出去。您一個人率領軍隊，背靠城牆作戰，不來跟從的，就不算魯國人。魯國卿大夫各家的兵車比齊國來的兵車還多，單憑您一家抵擋他們的兵車也有餘，您擔心甚麼？那兩位不想作戰是自然的，因為政權在季氏手裡。在您當政的時候，齊國人攻打魯國而不能應戰，這是您的恥辱，就完全不配列在諸侯之中了。」
    english: In the eleventh year, in spring, because of the campaign at Xi, Guo Shu and Gao Wupi of Qi led an army against us and reached Qing. Jisun said to his steward Ran Qiu, “The Qi army is at Qing, and it must be on Lu’s account. What shall we do?” Qiu said, “Let one of you three guard the city and two follow the duke to meet it at the border.” Jisun said, “It cannot be done.” Qiu said, “Then take a position inside our territory.” Jisun told the other two, and they refused. Qiu said, “If they refuse, the ruler need not go out. Lead the army yourself and fight with your back to the walls. Whoever does not join you is no man of Lu. Lu’s great houses have more chariots than Qi has brought, and your house alone is more than a match for them. Why worry? It is natural that the other two do not want to fight, since the government lies with the Ji. If, in your time, Qi attacks Lu and you cannot fight, the shame is yours, and we will have no standing at all among the states.”
    readings:
      - {lemma: 為, pinyin: wèi}
      - {lemma: 屬, pinyin: zhǔ}
  - first: 012-182a.33
    last: 012-182a.55
    opening: 季孫使從
    vernacular: 季孫讓冉求跟著上朝，在黨氏之溝等候。叔孫武叔把他叫過去，問他作戰的事。冉求回答說：「君子自有深遠的考慮，小人知道甚麼？」孟懿子一再追問，他回答說：「小人是衡量了對方的才能才說話，估量了自己的力量才效勞的。」武叔說：「這是說我算不上大丈夫。」回去就檢閱兵車。孟孺子洩率領右軍，顏羽為他駕車，邴洩擔任車右。冉求率領左軍，管周父為他駕車，樊遲擔任車右。季孫說：「樊遲太年輕了。」冉求說：「他能夠聽從命令。」
    english: Jisun had him come along to court and wait by the Zhang family’s ditch. Shusun Wushu called him over and asked about fighting. He answered, “Gentlemen have far-reaching plans. What would a petty man know?” When Meng Yizi pressed him, he said, “A petty man considers people’s abilities before he speaks and measures his strength before he offers it.” Wushu said, “He is saying that I am not a man.” He went home and mustered his chariots. Xie, the young heir of the Meng, led the right wing, with Yan Yu as driver and Bing Xie as spearman on the right. Ran Qiu led the left, with Guan Zhoufu as driver and Fan Chi as spearman. Jisun said, “Fan Chi is too young.” Ran Qiu said, “He will carry out orders.”
    readings:
      - {lemma: 黨, pinyin: zhǎng, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 強, pinyin: qiǎng}
      - {lemma: 乘, pinyin: shèng}
      - {lemma: 父, pinyin: fǔ}
    variants:
      - lemma: 丈夫
        kind: textual
        text: 大夫
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記有的本子作「不成大夫」，譏刺的便是不稱職，而非沒有男子氣概；陸德明認為不對。
          en: The Shiwen reports copies with 大夫, which would make the taunt “no grandee” instead of “no man,” and rejects the reading.
  - first: 012-182a.56
    last: 012-184a.1
    opening: 季氏之甲
    vernacular: 季氏有甲士七千人，冉有用三百名武城人做自己的步兵，讓年老和年幼的守衛宮室，軍隊駐紮在雩門外面。過了五天，右軍才跟上來。公叔務人看到守城的人，流著淚說：「徭役繁多，賦稅沉重，在上位的不能謀劃，戰士不能拚死，靠甚麼來治理百姓？我既然這樣說了，自己怎敢不努力呢！」魯軍同齊軍在郊外交戰。齊軍從稷曲攻來，魯軍不肯越過壕溝。樊遲說：「不是過不去，是不信任您，請把號令申明三遍，然後帶頭越過去。」冉有照他的話做了，眾人都跟了上去。魯軍衝進了齊軍陣中。
    english: The Ji family had seven thousand men in armor. Ran You, that is, Ran Qiu, took three hundred men of Wucheng as his own infantry, left the old and young to guard the palace, and encamped outside the Rain Altar Gate. Five days later the right wing followed. Gongshu Wuren wept at the sight of the defenders and said, “Labor duties are many and taxes heavy. Those above cannot plan, and the officers cannot die. How are the people to be governed? Having said this, dare I not do my utmost?” Our army fought Qi in the suburbs. Qi came on from Jiqu, and our men would not cross the ditch. Fan Chi said, “It is not that they cannot. They do not trust you. Give them your word three times, and then cross.” He did so, the troops followed, and they broke into the Qi army.
  - first: 012-184a.2
    last: 012-187a.1
    opening: 右師奔齊
    vernacular: 右軍奔逃，齊國人追趕他們。陳瓘、陳莊渡過了泗水。孟之側最後進城，為全軍斷後，他抽出一支箭鞭打自己的馬，說：「是馬不肯往前走。」林不狃同隊的人說：「逃跑嗎？」不狃說：「我們不如誰，要逃跑？」那人說：「那麼留下來抵抗嗎？」不狃說：「那又好在哪裡？」他從容地慢慢走，結果被殺。左軍斬獲甲士的首級八十個，齊國人潰不成軍。夜裡偵察的人報告說：「齊國人逃走了。」冉有三次請求追擊，季孫都不答應。孟孺子對人說：「我不如顏羽，卻比邴洩強。顏羽勇銳敏捷，我不想作戰卻能不作聲，邴洩卻喊『趕車快跑』。」公為，也就是公叔務人，同他寵愛的小僮汪錡同乘一輛車，兩人都戰死了，都入殮停柩。孔子說：「能夠拿起武器保衛國家，可以不用夭折者的喪禮。」冉有用矛對付齊軍，所以能衝進他們的陣中。孔子說：「這是合於義的。」
    english: The right wing fled, and the men of Qi pursued. Chen Guan and Chen Zhuang crossed the Si. Meng Zhice came in last, covering the rear; he drew an arrow and whipped his horse with it, saying, “The horse would not go.” Lin Buniu’s squad asked, “Shall we run?” He said, “Who is a better man than we?” They said, “Then shall we stand?” He said, “What would be the good of that?” He walked slowly on and was killed. Our army took eighty armored heads, and Qi could not keep its ranks. At night a scout reported, “The men of Qi are slipping away.” Three times Ran You asked to pursue, but Jisun refused. The young Meng told people, “I was not as good as Yan Yu, but better than Bing Xie. Yu was keen and quick. I did not want to fight but managed to keep quiet. Xie said, ‘Drive on, get away!’” Gongshu Wuren, also called Gongwei, rode with his favorite boy, Wang Qi. Both died, and both were laid in coffins. Confucius said, “He could hold shield and dagger-axe in defense of the altars of soil and grain. He need not be mourned as a child.” Ran You used spears against the Qi army and so was able to break into it. Confucius said, “That was right.”
    readings:
      - {lemma: 惡, pinyin: wū}
      - {lemma: 語, pinyin: yù}
      - {lemma: 乘, pinyin: shèng}
  - first: 012-187a.2
    last: 012-188a.1
    opening: 夏陳轅頗
    vernacular: 夏季，陳國的轅頗逃往鄭國。當初，轅頗擔任司徒，向境內的田地徵收賦稅，用來給國君的女兒辦嫁妝；有剩餘，就拿來給自己鑄造鐘鼎。國都的人驅逐他，所以他出逃。他在路上口渴，族人轅咺送上稻米甜酒、小米乾糧和加了薑桂的肉乾。轅頗高興地說：「怎麼準備得這樣齊全？」轅咺回答說：「您的鐘鼎一鑄成，我就準備好了。」轅頗說：「為甚麼不勸阻我？」轅咺回答說：「怕被您先趕走。」
    english: In summer Yuan Po of Chen fled to Zheng. As minister of the people he had taxed the state’s fields to provide for the marriage of the ruler’s daughter and used the surplus to make great bronzes for himself. The people of the capital drove him out, and so he left. On the road he was thirsty, and his kinsman Yuan Xuan served him sweet rice wine, parched millet and spiced dried meat. Delighted, he asked, “How are you so well supplied?” Xuan answered, “I got it ready when the bronzes were finished.” “Why did you not warn me?” “I was afraid I would have to leave first.”
    variants:
      - lemma: 腶
        kind: textual
        text: 鍜
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記此字也作「鍜」，取捶打之義；腶脯就是加薑桂捶製的肉乾。
          en: 'The Shiwen records a spelling with the metal radical, suggesting hammering: this dried meat was pounded with ginger and cinnamon.'
