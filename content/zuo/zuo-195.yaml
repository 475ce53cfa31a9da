section: zuo-xiang
title: {zh: 駒支不屈于晉, en: Juzhi of the Rong Answers Jin}
subtitle: {zh: 襄公十四年, en: 'Duke Xiang, year 14 (559 BCE)'}
aliases: [駒支不屈於晉, 掎角之勢, 季札讓國, Ju Zhi Bu Qu Yu Jin]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 魯襄公十四年的向之會上，范宣子把諸侯離心歸咎於姜戎洩密，要拘捕戎子駒支。駒支逐條駁斥，自稱言語不通，臨走卻賦了一首諷刺讒言的《青蠅》，范宣子只得道歉。篇末記吳國季札第一次辭讓君位。
  en: At a meeting in 559 BCE, Fan Xuanzi blames Jin’s waning influence on the Rong chief Juzhi. Juzhi answers point by point. Notice that after calling himself a stranger to Hua speech, he leaves by reciting a Song against slander. The passage ends with Jizha’s first refusal of the throne of Wu.
anthology: 范宣子當眾斥責戎子駒支，說他洩露機密，不許他參加盟會。駒支回答：「你們給的是狐狸豺狼出沒的荒地，是我們自己開墾的。殽山一戰好比捕鹿，晉國抓角，我們拖腿，才把秦軍扳倒。如今怕是你們自己有了過失，才使諸侯離心。不參加盟會，我也不煩悶。」說完，賦《青蠅》而退。范宣子連忙道歉，請他入會。
corrections:
  - {segment: 009-311a.26, old: 裔冑也, new: 裔胄也, reason: 冑 (helmet) is confused with 胄 (descendant).}
  - {segment: 009-311a.42, old: 實。, new: 實, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 009-311a.43, old: 然, new: 然。, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 009-313a.13, old: 君、, new: 君，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 009-301a.2
    last: 009-302a.3
    opening: 十有四年
    kind: annals
    vernacular: 十四年春，周曆正月，季孫宿、叔老會合晉國士匄、齊國人、宋國人、衛國人、鄭國公孫蠆、曹國人、莒國人、邾國人、滕國人、薛國人、杞國人、小邾國人，在向地與吳國會見。二月乙未日初一，發生日食。
    english: In the fourteenth year, in spring, in the king’s first month, Jisun Su and Shu Lao joined Shi Gai of Jin, men of Qi, Song and Wey, Gongsun Chai of Zheng, and men of Cao, Ju, Zhu, Teng, Xue, Qǐ and Little Zhu in meeting Wu at Xiang. In the second month, on the day yiwei, the first of the month, the sun was eclipsed.
    variants:
      - lemma: 蠆
        kind: textual
        text: 囆
        witness: gongyang
        note:
          zh: 《公羊》經文把鄭國公孫蠆的名字寫作「囆」，讀音相同。
          en: The Gongyang’s Annals writes Gongsun Chai’s name as the homophone 囆.
  - first: 009-303a.2
    last: 009-307a.8
    opening: 夏四月叔
    kind: annals
    vernacular: 夏四月，叔孫豹會合晉國荀偃、齊國人、宋國人、衛國北宮括、鄭國公孫蠆、曹國人、莒國人、邾國人、滕國人、薛國人、杞國人、小邾國人攻打秦國。己未日，衛侯逃奔齊國。莒國人侵襲我國東部邊境。秋，楚國公子貞率軍攻打吳國。冬，季孫宿在戚地與晉國士匄、宋國華閱、衛國孫林父、鄭國公孫蠆、莒國人、邾國人會見。
    english: In summer, in the fourth month, Shusun Bao joined Xun Yan of Jin, men of Qi and Song, Beigong Kuo of Wey, Gongsun Chai of Zheng, and men of Cao, Ju, Zhu, Teng, Xue, Qǐ and Little Zhu in attacking Qin. On the day jiwei the Marquis of Wey fled to Qi. Men of Ju raided our eastern border. In autumn Gongzi Zhen of Chu led an army and attacked Wu. In winter Jisun Su met Shi Gai of Jin, Hua Yue of Song, Sun Linfu of Wey, Gongsun Chai of Zheng, and men of Ju and Zhu at Qi.
    variants:
      - lemma: 衛侯
        kind: textual
        text: 衛侯衎
        witness: gongyang
        note:
          zh: 《公羊》經文寫出衛獻公的名字「衎」；《左傳》的經文不記名。
          en: The Gongyang’s Annals gives the fleeing marquis’s name, Kan, which the Zuo’s text withholds.
  - first: 009-309a.2
    last: 009-311a.19
    opening: 十四年春
    vernacular: 十四年春，吳國向晉國報告戰敗。諸侯在向地會見，是為了替吳國謀劃對付楚國。范宣子責備吳國不講道德，以此回絕了吳國人。他拘捕莒國的公子務婁，因為莒國與楚國有使者往來。又準備拘捕戎子駒支，范宣子親自在朝會上責備他，說：「過來！姜戎氏！從前秦國人在瓜州驅趕你的祖父吾離，你的祖父吾離披著茅草衣、戴著荊棘帽來歸附我們先君，我們先君惠公只有不多的田地，還與你們平分，讓你們靠它生活。如今諸侯事奉我們國君不如從前了，大概是有話洩露出去，這主要是由於你。明天早晨的會見，你不要參加。參加的話，就把你抓起來。」
    english: 'In the fourteenth year, in spring, Wu reported its defeat to Jin. The meeting at Xiang was held to plan action against Chu on Wu’s behalf. Fan Xuanzi listed Wu’s failings in virtue and so turned its men away. He seized Gongzi Wulou of Ju, because Ju was exchanging envoys with Chu. He was also going to seize Juzhi, Viscount of the Rong, and rebuked him personally in the assembly: “Come here, you of the Jiang Rong! Long ago Qin drove your grandfather Wuli out of Guazhou. Cloaked in thatch and capped with brambles, he came to our former ruler. Duke Hui had only meager lands, but he split them with you so that you could eat. Now the lords do not serve our ruler as they once did. Words must have leaked out, and you are the cause. You shall take no part in tomorrow morning’s business. If you do, I will have you seized.”'
    readings:
      - {lemma: 為, pinyin: wèi}
      - {lemma: 數, context: 數吳, pinyin: shǔ}
      - {lemma: 數, context: 數諸, pinyin: shǔ}
      - {lemma: 被, pinyin: pī}
      - {lemma: 女, context: 女剖, pinyin: rǔ}
      - {lemma: 女, context: 女之, pinyin: rǔ}
      - {lemma: 朝, context: 朝之, pinyin: zhāo}
      - {lemma: 與, context: 與焉, pinyin: yù}
      - {lemma: 與, context: 與將, pinyin: yù}
      - {lemma: 女, context: 執女, pinyin: rǔ}
  - first: 009-311a.20
    last: 009-311a.48
    opening: 對曰昔秦
    vernacular: 駒支回答說：「從前秦國人仗著他們人多，貪求土地，驅逐我們各部戎人。惠公顯示他的大德，說我們各部戎人是四嶽的後代，不應該這樣被剪除拋棄。他賜給我們南部邊境的田地，那是狐狸居住、豺狼嚎叫的地方。我們各部戎人剷除那裡的荊棘，趕走那裡的狐狸豺狼，做了先君不侵犯、不背叛的臣子，直到今天沒有二心。從前文公與秦國攻打鄭國，秦國人私下與鄭國結盟，還留下軍隊戍守，於是有了殽山的戰役。晉國在上面抵禦，戎人在下面抗擊，秦軍有去無回，實在是我們各部戎人出的力。譬如捕鹿，晉國人抓住牠的角，各部戎人拖住牠的腿，與晉國一起把牠扳倒。戎人為甚麼還不能免於罪責？
    english: 'He replied, “Long ago the men of Qin, relying on their numbers and greedy for land, drove us Rong out. Duke Hui showed his great virtue. He said that we were descendants of the Four Peaks and should not be cut off and cast away. He gave us lands on his southern border, where foxes lived and wolves howled. We cleared the brambles, drove out the foxes and wolves, and became subjects of your former ruler who neither raided nor rebelled. To this day we have not wavered. When Duke Wen attacked Zheng together with Qin, Qin secretly made a covenant with Zheng and left a garrison there, and so came the campaign at Xiao. Jin met them above and the Rong held them below. That Qin’s army never returned was our doing. It was like catching a deer: Jin seized the antlers, the Rong seized the legs, and together we threw it down. Why are the Rong not free of blame?'
    readings:
      - {lemma: 舍, pinyin: shě}
  - first: 009-311a.49
    last: 009-313a.1
    opening: 自是以來
    vernacular: 從那時以來，晉國的歷次戰役，我們各部戎人都一次接一次按時參加，追隨你們的執政，心意如同殽山之戰時一樣，哪裡敢疏遠背離？如今恐怕實在是你們的官員有了過失，使諸侯離心，卻來怪罪我們各部戎人！我們各部戎人飲食衣服與華夏不同，財禮不相往來，言語不能相通，能做甚麼壞事呢？不參加會見，我也沒有甚麼可煩悶的。」他賦了《青蠅》這首詩，然後退下。范宣子向他道歉，讓他到會上參與事務，以成全自己和樂平易、不信讒言的名聲。當時子叔齊子作為季武子的副手參加會見，從此晉國人減輕了魯國的貢禮，而更加敬重它的使者。
    english: Since then, in all Jin’s hundred campaigns, we Rong have come in season, one time after another, following your ministers in the same spirit as at Xiao. How would we dare draw away? Is it not rather that your own officers have been at fault and have estranged the lords, and now you blame us? Our food, drink and clothes are not those of the Hua. We exchange no gifts with them, and our speech is not understood. What harm could we do? If I take no part in the meeting, it will not distress me.” He recited “The Blue Flies” and withdrew. Xuanzi apologized and had him take his place at the meeting, so living up to the song’s “easy and gracious gentleman.” On this occasion Zishu Qizi attended as Ji Wuzi’s deputy. From then on Jin lightened Lu’s tribute and showed its envoys greater respect.
    readings:
      - {lemma: 惡, pinyin: è}
      - {lemma: 與, context: 與於, pinyin: yù}
    variants:
      - lemma: 逷
        kind: graphic
        text: 逖
        note:
          zh: 「逷」是「逖」的古字，意思是遠離。
          en: 逷 is an old form of 逖, “keep at a distance.”
  - first: 009-313a.2
    last: 009-314a.1
    opening: 吳子諸樊
    vernacular: 吳子諸樊服喪期滿以後，準備立季札為君。季札推辭說：「曹宣公去世的時候，諸侯和曹國人都認為新的曹君不義，準備立子臧。子臧離開了曹國，終於沒有做國君，以此成全了曹君。君子說他『能夠保持節操』。您是合法的繼承人，誰敢冒犯您？擁有國家，不合我的節操。我季札雖然沒有才能，願意追隨子臧，以免失去節操。」諸樊堅持要立他，他便拋棄家產去種田，諸樊這才作罷。
    english: 'When Zhufan, Viscount of Wu, had completed his mourning, he wished to make Jizha ruler. Jizha declined: “When Duke Xuan of Cao died, the lords and the people of Cao thought the new ruler unrighteous and wished to install Zizang. Zizang left the state and never took the throne, and so confirmed the ruler of Cao. The gentleman says that he ‘could keep to his principles.’ You are the rightful heir. Who would dare encroach on you? To possess the state is not my principle. Though I have no talent, I wish to follow Zizang and not lose it.” When Zhufan insisted, he abandoned his household and took up farming, and so Zhufan let him be.'
    readings:
      - {lemma: 奸, pinyin: gān}
      - {lemma: 舍, pinyin: shě}
