section: zuo-yin
title: {zh: 鄭莊公戒飭守臣, en: Duke Zhuang of Zheng Instructs His Wardens in Xu}
subtitle: {zh: 隱公十一年, en: 'Duke Yin, year 11 (712 BCE)'}
aliases: [鄭伯入許, 度德量力, 冒天下之大不韙, 羽父弒隱公, Zheng Zhuang Gong Jie Chi Shou Chen]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 鄭莊公攻下許國，卻不吞併，只把東西兩邊分別交人看守。他的兩番告誡句句謙退，又句句為鄭國打算，歷來被視為辭令名篇。君子讚他知禮，隨即又譏他不敢懲辦射死潁考叔的兇手。篇末隱公被弒，攝政十一年就此告終。
  en: Having taken Xu, Duke Zhuang of Zheng declines to annex it and posts wardens east and west. His celebrated instructions sound humble while serving Zheng at every turn. The gentleman praises him, then faults him for cursing a murderer instead of punishing him. The passage ends with Duke Yin’s assassination.
anthology: 羽父想當太宰，便向隱公獻計：殺掉您的弟弟，君位就永遠是您的了。隱公說：我只因他年幼才代理，正要把位子還他，連養老的地方都在修了。羽父一聽，害怕事情傳出去，反過來到桓公面前誣陷隱公。那年十一月，隱公出宮齋戒，住在大夫家裡，被羽父派去的刺客殺害。
corrections:
  - {segment: 001-208a.8, old: 隰成、, new: 隰郕、, reason: 'Received reading 郕, as in sbck-zuo.'}
paragraphs:
  - first: 001-202a.2
    last: 001-204a.1
    opening: 秋七月公
    vernacular: 秋季七月，隱公會同齊侯、鄭伯攻打許國。庚辰日，軍隊逼近許國城下。潁考叔舉著鄭伯的蝥弧旗搶先登城，子都從下面射他，他跌了下來。瑕叔盈又舉著蝥弧旗登城，向四周揮動並高喊：「國君登城了！」鄭軍全部登上城牆。壬午日，便攻入許國。許莊公逃到衛國。齊侯把許國讓給隱公。隱公說：「您說許國不盡職貢，所以我跟隨您討伐它。許國既已服罪，即使您有命令，我也不敢過問。」於是把許國給了鄭國人。
    english: In autumn, in the seventh month, the duke joined the Marquis of Qi and the Earl of Zheng in attacking Xu. On the day gengchen, they closed on its walls. Ying Kaoshu took the earl’s banner, Maohu, and climbed up first. Zidu shot him from below, and he fell. Xia Shuying then climbed up with Maohu, waved it all around and shouted, “Our lord is on the wall!” The whole Zheng army climbed up. On the day renwu, they entered Xu. Duke Zhuang of Xu fled to Wey. The Marquis of Qi offered Xu to our duke, who said, “You said Xu had failed in its duties, so I followed you to punish it. Now that Xu has paid for its offense, I dare have no part in this, even at your command.” So it was given to Zheng.
    variants:
      - lemma: 共
        kind: textual
        text: 供
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「供」，則許國的罪名是不供職貢；若讀作「恭」，便是不恭順。
          en: Another copy has 供, making Xu’s offense a failure to supply its dues; read as 恭, the word would mean disrespect.
  - first: 001-204a.2
    last: 001-204a.24
    opening: 鄭伯使許
    vernacular: 鄭伯讓許國大夫百里侍奉許叔住在許國東部，說：「上天降禍給許國，鬼神確實對許君不滿，借我的手來懲罰他，我連一兩位父老兄弟都不能相安，怎敢把攻下許國當作自己的功勞呢？我有個弟弟，不能和睦相處，使他在四方寄食，又怎能長久占有許國呢？您就侍奉許叔來安撫這裡的百姓，我將派公孫獲來協助您。如果我得以壽終入土，上天或許依禮撤回降給許國的災禍，願意讓許公重新掌管他的國家，那時我們鄭國有所請求，希望許國像老親家一樣，能夠屈尊答應。不要助長別的族類逼近住在這裡，來和我們鄭國爭奪這塊土地。
    english: The Earl of Zheng had Baili, a grandee of Xu, attend Xu Shu and settle in the eastern part of Xu. He said, “Heaven has brought calamity on Xu. The spirits were displeased with its ruler and borrowed my hand. I cannot even live at peace with my few elders and brothers; how dare I count Xu as my achievement? I have a younger brother with whom I could not keep harmony, and I have left him begging his food abroad. How could I hold Xu for long? Attend Xu Shu and soothe these people; I shall send Huo to assist you. If I come to rest in the earth, and Heaven, in keeping with ritual, repents of Xu’s calamity and is willing that the Duke of Xu should again tend his altars, then when Zheng has a request, may he condescend to grant it, as between families long joined in marriage. Do not encourage another people to press in and settle here, to contend with Zheng for this land.
    readings:
      - {lemma: 寧, pinyin: nìng}
  - first: 001-204a.25
    last: 001-206a.1
    opening: 吾子孫其
    vernacular: 那樣我的子孫連挽救自己的危亡都來不及，何況祭祀許國的山川呢？我讓您住在這裡，不只是為了許國，也是姑且用來鞏固我的邊疆。」於是讓公孫獲住在許國西部，說：「凡是你的器物財貨，都不要放在許國。我一死，你就趕快離開！我的先君在這一帶新建都邑，王室已經衰微了，周的子孫一天天失去自己的基業。許國是太岳的後代。上天既然已經厭棄周德，我哪能和許國相爭呢？」君子評論鄭莊公說：「他在這件事上合乎禮。禮是治理國家、安定社稷、使人民有秩序、使後代得利益的。許國不守法度就討伐它，服罪了就寬恕它，衡量自己的德行來處置，估計自己的力量來行事。看準時機才行動，不連累後人，可以說是懂得禮了。」
    english: My descendants would then be too busy with their own ruin to offer the sacrifices of Xu. I place you here not only for Xu’s sake, but also to secure my frontier for the present.” He then stationed Gongsun Huo in the western part of Xu, saying, “Keep none of your equipment or valuables in Xu. When I die, leave at once! My forebears only recently built their city here. The royal house is already low, and Zhou’s descendants daily lose their inheritance. Xu descends from the Great Peak. Since Heaven has tired of Zhou’s virtue, how can we contend with Xu?” The gentleman says of Duke Zhuang of Zheng, “In this he observed ritual. Ritual is what regulates the state, settles its altars, orders its people and benefits posterity. When Xu was lawless he attacked it, and when it submitted he spared it. He gauged his virtue in dealing with it and measured his strength in acting. He watched the time before moving and laid no burden on his successors. He may be said to have understood ritual.”
    readings:
      - {lemma: 為, pinyin: wèi}
      - {lemma: 夫, pinyin: fú}
      - {lemma: 大, pinyin: tài}
      - {lemma: 舍, pinyin: shě}
      - {lemma: 度, pinyin: duó}
      - {lemma: 量, pinyin: liàng}
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 累, pinyin: lèi}
    famousLines:
      - {lemma: 禮經國家定社稷序民人利後嗣者也, english: 'Ritual is what regulates the state, settles its altars, orders its people and benefits posterity.'}
  - first: 001-206a.2
    last: 001-208a.1
    opening: 鄭伯使卒
    vernacular: 鄭伯讓每一百名士兵拿出一頭公豬，每二十五人拿出狗和雞，用來詛咒射死潁考叔的人。君子評論鄭莊公說：「他失掉政令和刑罰了。政令用來治理百姓，刑罰用來糾正邪惡。既沒有合乎道德的政令，又沒有威嚴的刑罰，所以才發生邪惡。發生了邪惡卻去詛咒它，有什麼益處呢！」
    english: The Earl of Zheng had each company of a hundred provide a boar, and each file of twenty-five a dog and a cock, to curse whoever had shot Ying Kaoshu. The gentleman says of Duke Zhuang of Zheng, “He failed in both government and punishment. Government is for ordering the people, and punishment for correcting evil. Having neither virtuous government nor awesome punishment, he met with evil. What good could it do to curse the evil afterward?”
    readings:
      - {lemma: 行, pinyin: háng}
  - first: 001-208a.2
    last: 001-210a.1
    opening: 王取鄔劉
    vernacular: 周王從鄭國取走鄔、劉、蒍、邘的田地，而把原屬蘇忿生的田地給了鄭國人：溫、原、絺、樊、隰郕、欑茅、向、盟、州、陘、隤、懷。君子因此知道桓王會失去鄭國。推己及人地行事，是道德的準則，禮的常法，自己保不住的東西卻拿去給別人。別人不來朝見，不也是應該的嗎？
    english: 'The king took the lands of Wu, Liu, Wei and Yu from Zheng and gave it the lands of Su Fensheng: Wen, Yuan, Chi, Fan, Xicheng, Cuanmao, Xiang, Meng, Zhou, Xing, Tui and Huai. From this the gentleman knew that King Huan would lose Zheng. To act with consideration for others is the rule of virtue and the constant of ritual. He gave another what he could not hold himself. Was it not fitting that the other stopped coming to court?'
    readings:
      - {lemma: 盟, pinyin: mèng, reason: {zh: 地名, en: A place name}}
  - first: 001-210a.2
    last: 001-212a.1
    opening: 鄭息有違
    vernacular: 鄭國和息國發生了口角。息侯攻打鄭國，鄭伯和他在邊境交戰，息軍大敗而回。君子因此知道息國將要滅亡：「不衡量德行，不估計力量，不親近同姓的親屬，不查證言辭的是非，不明察誰有罪過。犯了這五種錯誤還去攻打別人，損失軍隊，不也是應該的嗎？」
    english: 'Zheng and Xi had angry words. The Marquis of Xi attacked Zheng; the earl fought him at the border, and the Xi army went home badly defeated. From this the gentleman knew that Xi would perish: “It did not gauge its virtue, measure its strength, treat kin as kin, verify what had been said, or examine who was at fault. Committing these five wrongs, it attacked another. Was it not fitting that it lost its army?”'
    readings:
      - {lemma: 度, pinyin: duó}
      - {lemma: 量, pinyin: liàng}
  - first: 001-212a.2
    last: 001-214a.1
    opening: 冬十月鄭
    vernacular: 冬季十月，鄭伯率領虢國的軍隊攻打宋國。壬戌日，大敗宋軍，以報復宋國攻入鄭國。宋國沒有來通告，所以《春秋》不記載。凡是諸侯有大事，來通告就記載，不然就不記。出兵順利與否，也是這樣。即使是滅國，被滅的不通告戰敗，戰勝的不通告攻克，也不記在簡冊上。
    english: In winter, in the tenth month, the Earl of Zheng attacked Song with the army of Guo. On the day renxu, he inflicted a great defeat on the Song army, avenging its entry into Zheng. Song sent no report, so it is not recorded. Whenever the lords have official news, it is recorded if reported, and otherwise not. The same applies to the success or failure of a campaign. Even when a state is extinguished, if the vanquished do not report defeat and the victors do not report conquest, it is not written on the bamboo slips.
  - first: 001-214a.2
    last: 001-215a.20
    opening: 羽父請殺
    vernacular: 羽父請求殺掉桓公，想藉此求得太宰的官職。隱公說：「我是因為他年幼才代理的，我就要把君位交給他了。已經派人營建菟裘，我打算在那裡養老。」羽父害怕了，反過來在桓公面前誣陷隱公，請求殺掉他。隱公還是公子的時候，和鄭國人在狐壤交戰，被俘虜了。鄭國人把他囚禁在尹氏那裡。他賄賂尹氏，又向尹氏所祭的神鍾巫禱告。於是和尹氏一起逃回魯國，並立了鍾巫的神主。十一月，隱公要祭鍾巫，在社圃齋戒，住在寪氏家。壬辰日，羽父派刺客在寪氏家殺了隱公，立桓公為君，又把罪名加給寪氏來懲辦，有人因此被處死。《春秋》不記安葬，因為沒有按國君的規格辦喪事。
    english: Yufu asked leave to kill the future Duke Huan, hoping to be made grand steward. The duke said, “I have ruled because he was young, and I am about to hand over to him. I am having Tuqiu built and shall grow old there.” Frightened, Yufu turned and slandered the duke to Duke Huan and asked leave to assassinate him. While still a prince, the duke had fought the men of Zheng at Hurang and been captured. They confined him with the Yin family. He bribed them and prayed to their patron spirit, Zhongwu. He then returned home with the head of the family and set up the spirit’s tablet. In the eleventh month, to sacrifice to Zhongwu, the duke purified himself in the altar garden and lodged with the Wei family. On the day renchen, Yufu sent assassins to kill him there. He established Duke Huan and punished the Wei family, some of whom were put to death. No burial is recorded, because the full funeral rites were not performed.
    readings:
      - {lemma: 為, context: 為其, pinyin: wèi}
      - {lemma: 菟, pinyin: tú, reason: {zh: 地名, en: A place name}}
      - {lemma: 齊, pinyin: zhāi}
    variants:
      - lemma: 齊
        kind: textual
        text: 齋
        witness: siku-zuo
        note:
          zh: 《四庫》本直接寫作「齋」，可知這個「齊」是齋戒，與齊國無關。
          en: The Siku edition writes 齋, confirming that the word means ritual purification, not the state of Qi.
      - lemma: 弒
        context: 弒公
        kind: textual
        text: 殺
        witness: siku-zuo
        note:
          zh: 《四庫》本作「殺」，少了「弒」字所含的以臣殺君的罪責。
          en: The Siku edition has plain 殺, “kill,” without the condemnation carried by “assassinate.”
