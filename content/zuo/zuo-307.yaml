section: zuo-ai
title: {zh: 楚人誘執蠻子, en: The Man Chief Is Lured and Seized}
subtitle: {zh: 哀公四年, en: 'Duke Ai, year 4 (491 BCE)'}
aliases: [盜殺蔡侯, 如牆而進, Chu Ren You Zhi Man Zi]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 公元前491年，蔡昭侯被擔心再次遷都的大夫射死。恢復元氣的楚國轉而北進，逼晉國交出前來投奔的戎蠻首領；晉國內亂未平，竟假稱要為他築城占卜，把他騙來送給楚軍。昔日盟主的軟弱，在這件事上表露無遺。
  en: In 491 BCE the Marquis of Cai is shot by grandees who dread another move of the capital. A recovering Chu turns north and demands a Man chief who has taken refuge in Jin. Distracted by civil war, the old leader of the covenant tricks its guest and hands him over.
anthology: 蠻氏被楚軍擊潰，首領赤逃到晉國。楚軍壓到邊境上要人，趙鞅說國內還不安寧，得罪不起楚國，叫守將趕快交出去。守將便放出消息，說要分給蠻子土地，替他築城，還要為此占卜。蠻子前來聽卜，當場被捉，送進了楚營。楚國人又照樣假裝要給蠻氏建邑立君，把逃散的百姓引出來，一個不剩地擄走了。
paragraphs:
  - first: 012-52a.2
    last: 012-62a.2
    opening: 四年春王
    kind: annals
    vernacular: 魯哀公四年春季，周曆二月庚戌日，盜賊殺了蔡侯申。蔡國的公孫辰逃往吳國。安葬秦惠公。宋國人拘捕了小邾子。夏季，蔡國殺了它的大夫公孫姓、公孫霍。晉國人拘捕戎蠻子赤，把他送交楚國。修築西面的外城。六月辛丑日，亳社發生火災。秋季八月甲寅日，滕子結去世。冬季十二月，安葬蔡昭公。安葬滕頃公。
    english: In the fourth year, in spring, in the king’s second month, on the day gengxu, a brigand killed Shen, Marquis of Cai. Gongsun Chen of Cai fled to Wu. Duke Hui of Qin was buried. The men of Song seized the Viscount of Lesser Zhu. In summer Cai put to death its grandees Gongsun Sheng and Gongsun Huo. The men of Jin seized Chi, Viscount of the Rong Man, and handed him over to Chu. We built the western outer wall. In the sixth month, on the day xinchou, the Bo altar burned. In autumn, in the eighth month, on the day jiayin, Jie, Viscount of Teng, died. In winter, in the twelfth month, Duke Zhao of Cai was buried. Duke Qing of Teng was buried.
    readings:
      - {lemma: 姓, pinyin: shēng, reason: {zh: 人名, en: A personal name}}
      - {lemma: 頃, pinyin: qīng, reason: {zh: 人名, en: A personal name}}
    variants:
      - lemma: 殺
        context: 殺蔡
        kind: textual
        text: 弒
        witness: guliang
        note:
          zh: 《穀梁》經文作「盜弒」，用的是臣下殺君的專字；《左傳》經文只作「殺」。
          en: The Guliang’s Annals has 弒, the special word for killing one’s ruler; the Zuo’s has the plain 殺.
      - lemma: 蠻
        kind: textual
        text: 曼
        witness: gongyang
        note:
          zh: 《公羊》經文作「戎曼子」，「曼」「蠻」音近，指同一部族。
          en: The Gongyang’s Annals has 曼, a near homophone of 蠻, for the same people.
      - lemma: 亳
        kind: textual
        text: 蒲
        witness: gongyang
        note:
          zh: 《公羊》經文作「蒲社」，解作一個亡國的社；《左傳》的「亳社」則指殷商的社。
          en: The Gongyang’s Annals has 蒲 and explains it as a fallen state’s altar. The Zuo’s 亳 identifies it as the altar of Shang.
  - first: 012-64a.2
    last: 012-65a.1
    opening: 四年春蔡
    vernacular: 四年春季，蔡昭侯準備前往吳國。大夫們怕他又要遷都，便跟著公孫翩追趕他，用箭射他，他逃進一戶百姓家裡就死了。公孫翩拿著兩支箭守住門口，眾人沒有誰敢上前。文之鍇後來趕到，說：「大家排成一堵牆那樣前進，他最多只能殺死兩個人。」文之鍇拿著弓走在前面，公孫翩射他，射中了手肘；文之鍇隨即殺了公孫翩。因此驅逐了公孫辰，殺了公孫姓、公孫盱。
    english: In the fourth year, in spring, Marquis Zhao of Cai was about to go to Wu. The grandees, fearing he would move the capital again, followed Gongsun Pian in chasing him and shooting him. He went into a commoner’s house and died. Pian held the door with two arrows, and no one dared advance. Wen Zhikai arrived later and said, “Go forward like a wall. At most he can kill two.” He went first, bow in hand. Pian shot him in the elbow, and Kai then killed him. For this they expelled Gongsun Chen and put Gongsun Sheng and Gongsun Xu to death.
    readings:
      - {lemma: 中, pinyin: zhòng}
      - {lemma: 姓, pinyin: shēng, reason: {zh: 人名, en: A personal name}}
  - first: 012-65a.2
    last: 012-65a.17
    opening: 夏楚人既
    vernacular: 夏季，楚國人攻下夷虎以後，就圖謀向北方擴張。左司馬眅、申公壽餘、葉公諸梁在負函召集蔡地的人，在繒關召集方城以外的人，說：「吳國將要溯長江而上攻入郢都，大家要奔赴那裡效命。」只給了一夜的期限，第二天卻襲擊了梁地和霍地。單浮餘包圍蠻氏，蠻氏潰散。蠻子赤逃往晉國的陰地。司馬徵發豐地、析地的人和狄戎，逼近上雒。
    english: In summer, having conquered the Yihu, Chu turned its plans to the north. Pan, marshal of the left, Shouyu, lord of Shen, and Zhuliang, lord of She, assembled the men of Cai at Fuhan and those from beyond Fangcheng at Zeng Pass. They said, “Wu is coming up the Yangzi to enter Ying, and we must rush to answer the call.” They allowed a single night, then made a surprise attack on Liang and Huo. Shan Fuyu besieged the Man, who scattered, and their viscount, Chi, fled to Yindi in Jin. The marshal raised the men of Feng and Xi, with the Di and Rong, and bore down on Shangluo.
  - first: 012-65a.18
    last: 012-66a.1
    opening: 左師軍于
    vernacular: 左翼部隊駐在菟和，右翼部隊駐在倉野，派人對鎮守陰地的晉國大夫士蔑說：「晉、楚兩國有盟約，喜愛和憎惡彼此一致。如果不廢棄盟約，那是寡君的願望。不然的話，我們就要打通少習山的道路，再來聽候你們的命令。」士蔑向趙鞅請示。趙鞅說：「晉國還不安寧，怎麼能同楚國交惡？一定要趕快把人交給他們！」士蔑就召集九州的戎人，說是要分出田地給蠻子，替他築城，並且要為這件事占卜。蠻子前來聽取占卜的結果，士蔑就逮捕了他和他的五位大夫，在三戶交給楚軍。楚國的司馬又假稱要給蠻氏城邑，為他們立宗主，以此引誘流散的百姓，然後把他們全部俘虜回去。
    english: 'With the left wing camped at Tuhe and the right at Cangye, he sent word to Shi Mie, the grandee commissioned to hold Yindi: “Jin and Chu have a covenant to share their likes and dislikes. That it should stand is our ruler’s wish. If not, we shall open the road through Shaoxi and await your commands.” Shi Mie consulted Zhao Yang, who said, “Jin is not yet at peace. How can we quarrel with Chu? Hand him over at once!” So Shi Mie assembled the Rong of the Nine Districts, as if to allot land to the Man viscount and wall a town for him, and as if to divine about it. When the viscount came to hear the result, he seized him and his five grandees and gave them to the Chu army at Sanhu. The marshal then offered the Man a town and a lineage head, to lure their remaining people, and took them all home as captives.'
    readings:
      - {lemma: 菟, pinyin: tú, reason: {zh: 地名, en: A place name}}
      - {lemma: 為, pinyin: wèi}
  - first: 012-66a.2
    last: 012-67a.1
    opening: 秋七月齊
    vernacular: 秋季七月，齊國的陳乞、弦施和衛國的甯跪救援范氏。庚午日，包圍五鹿。九月，趙鞅包圍邯鄲。冬季十一月，邯鄲投降。荀寅逃往鮮虞，趙稷逃往臨邑。十二月，弦施前去迎接趙稷，隨即拆毀了臨邑的城牆。國夏攻打晉國，奪取邢、任、欒、鄗、逆畤、陰人、盂、壺口，會合鮮虞人，把荀寅送進柏人。
    english: In autumn, in the seventh month, Chen Qi and Xian Shi of Qi and Ning Gui of Wey went to the aid of the Fan family. On the day gengwu they besieged Wulu. In the ninth month Zhao Yang besieged Handan, and in winter, in the eleventh month, it surrendered. Xun Yin fled to Xianyu and Zhao Ji to Lin. In the twelfth month Xian Shi went to fetch him and razed Lin. Guo Xia attacked Jin and took Xing, Ren, Luan, Hao, Nizhi, Yinren, Yu and Hukou. Joining Xianyu, he installed Xun Yin at Bairen.
    readings:
      - {lemma: 降, pinyin: xiáng}
      - {lemma: 任, pinyin: rén, reason: {zh: 地名, en: A place name}}
