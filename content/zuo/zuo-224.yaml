section: zuo-xiang
title: {zh: 季武子取卞, en: Ji Wuzi Takes Bian}
subtitle: {zh: 襄公二十九年, en: 'Duke Xiang, year 29 (544 BCE)'}
aliases: [瘠魯肥杞, 貸而不書, 史不絕書, Ji Wu Zi Qu Bian]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 魯襄公滯留楚國，季武子藉口平叛，把卞邑據為己有，襄公幾乎不敢回國，可見魯國君權已經旁落。同年鄭國的子皮、宋國的子罕發糧救饑，晉平公卻役使諸侯為母親的娘家築城，民心的去向由此分明。
  en: While Duke Xiang is detained in Chu, his minister seizes a town on a pretext, and the duke is almost afraid to come home. Elsewhere ministers in Zheng and Song feed the hungry, while Jin makes its allies wall a city for the ruler’s mother’s family. Each episode shows where loyalty is shifting.
anthology: 魯襄公從楚國回來，半路上季武子派公冶來問候，又追送一封密信，說卞邑要叛，自己已經把它拿下了。公冶交了信才知道內容，覺得自己被人用來欺騙國君。回國以後，他把封邑退還季氏，再也不進季家的門。臨終還囑咐家人：國君那次賞的禮服不是憑德行得來的，不要用來入殮，也不要讓季氏來葬我。
corrections:
  - {segment: 009-747a.2, old: 伐楚，, new: 伐越，, reason: 'Received reading 越, as in sbck-zuo and siku-zuo.'}
  - {segment: 009-750a.2, old: 高, new: 齊高, reason: 齊 is omitted; restored from sbck-zuo and siku-zuo.}
  - {segment: 009-752a.20, old: 杞、, new: 杞，, reason: Enumeration comma used after a topic.}
  - {segment: 009-752a.23, old: 魯、, new: 魯，, reason: Enumeration comma used after a topic.}
retained:
  - {segment: 009-740a.5, text: 祓, reason: 祓 and 袚 are alternative writings or accepted edition variants here; the sense is unaffected.}
  - {segment: 009-743a.6, text: 予, reason: 予 and 與 are alternative writings or accepted edition variants here; the sense is unaffected.}
  - {segment: 009-746a.14, text: 皇, reason: 皇 and 遑 are alternative writings or accepted edition variants here; the sense is unaffected.}
  - {segment: 009-752a.12, text: 楊, reason: 楊 and 揚 are alternative writings or accepted edition variants here; the sense is unaffected.}
paragraphs:
  - first: 009-727a.2
    last: 009-737a.3
    opening: 二十有九
    kind: annals
    vernacular: 二十九年春季，周曆正月，襄公在楚國。夏季五月，襄公從楚國回國。庚午日，衛侯衎去世。守門人殺了吳王餘祭。仲孫羯會合晉國的荀盈、齊國的高止、宋國的華定、衛國的世叔儀、鄭國的公孫段以及曹國人、莒國人、滕國人、薛國人、小邾國人為杞國築城。晉侯派士鞅來聘問。杞子前來結盟。吳王派季札來聘問。秋季九月，安葬衛獻公。齊國的高止出逃到北燕。冬季，仲孫羯到晉國去。
    english: In the twenty-ninth year, in spring, in the king’s first month, the duke was in Chu. In summer, in the fifth month, the duke returned from Chu. On the day gengwu, Kan, Marquis of Wey, died. A gatekeeper assassinated Yuzhai, Viscount of Wu. Zhongsun Jie joined Xun Ying of Jin, Gao Zhi of Qi, Hua Ding of Song, Shishu Yi of Wey, Gongsun Duan of Zheng, and men of Cao, Ju, Teng, Xue and Lesser Zhu in walling Qǐ. The Marquis of Jin sent Shi Yang on a friendly mission. The Viscount of Qǐ came to make a covenant. The Viscount of Wu sent Zha on a friendly mission. In autumn, in the ninth month, Duke Xian of Wey was buried. Gao Zhi of Qi fled to Northern Yan. In winter Zhongsun Jie went to Jin.
    readings:
      - {lemma: 祭, pinyin: zhài, reason: {zh: 人名, en: A personal name}}
    variants:
      - lemma: 莒人
        kind: textual
        text: 莒人邾人
        witness: guliang
        note:
          zh: 《穀梁》經文多出「邾人」，為杞國築城的還有邾國。
          en: The Guliang’s Annals adds the men of Zhu to those who walled Qǐ.
      - lemma: 九
        context: 九月
        kind: textual
        text: 七
        witness: guliang
        note:
          zh: 《穀梁》經文把安葬衛獻公記在七月，不是九月。
          en: The Guliang’s Annals dates the burial of Duke Xian of Wey to the seventh month, not the ninth.
  - first: 009-739a.2
    last: 009-742a.1
    opening: 二十九年
    vernacular: 二十九年春季周曆正月，《春秋》記「公在楚」，是解釋襄公為什麼沒有在宗廟舉行正月的朝祭。楚國人要襄公親自為死去的楚王送上衣服，襄公為此憂慮。穆叔說：「先為靈柩祓除不祥再送衣服，就和朝見時陳列禮物一樣了。」於是讓巫師用桃木棒、笤帚先為靈柩祓除不祥。楚國人沒有禁止，事後又後悔了。二月癸卯日，齊國人把莊公安葬在北城。
    english: 'In the spring of the twenty-ninth year, in the king’s first month, “the duke was in Chu”: this explains why he did not hold the new year’s audience in the temple. Chu required him to present grave clothes to its late king in person, and he was distressed. Mushu said, “Exorcise the coffin before presenting the clothes, and it will be no more than laying out gifts.” So they had a shaman first exorcise the coffin with a peach rod and a reed broom. Chu did not forbid it, but afterward regretted that. In the second month, on the day guimao, Qi buried Duke Zhuang at the north wall.'
    readings:
      - {lemma: 正, context: 正于, pinyin: zhēng}
  - first: 009-742a.2
    last: 009-743a.1
    opening: 夏四月葬
    vernacular: 夏季四月，安葬楚康王，襄公和陳侯、鄭伯、許男送葬，送到西門外，各國的大夫都送到墓地。楚國的郟敖即位，王子圍做令尹。鄭國的外交官子羽說：「這叫作不相宜，令尹一定會取代國君而興盛。松柏的下面，草是長不旺的。」
    english: In summer, in the fourth month, King Kang of Chu was buried. The duke, the Marquis of Chen, the Earl of Zheng and the Baron of Xu followed the procession beyond the west gate, and the grandees of the states all went as far as the tomb. Jia’ao of Chu acceded, and Prince Wei became prime minister. The Zheng envoy Ziyu said, “This is what is called a bad match. He is sure to flourish in the king’s place. Under pines and cypresses the grass does not thrive.”
  - first: 009-743a.2
    last: 009-746a.1
    opening: 公還及方
    vernacular: 襄公回國，到達方城山。季武子佔取了卞邑，派公冶來問候，又把蓋了印的信追送給公冶，信上說：「聽說守卞邑的人要叛變，臣率領部下去討伐，已經得到卞邑了。謹此報告。」公冶完成使命退下，回到住處，才聽說佔取卞邑的事。襄公說：「自己想要，卻說它叛變，只顯得和我疏遠罷了。」襄公問公冶：「我可以回國嗎？」公冶回答說：「國家是國君所有的，誰敢違抗國君？」襄公賜給公冶冕服。他堅決推辭，勉強他才接受。襄公想不回國。榮成伯吟誦《式微》，襄公這才回去。五月，襄公從楚國回到國都。公冶把封邑交還季氏，從此再不進季家。他說：「欺騙自己的國君，何必派我去？」季孫來見他，他就像往日一樣談季氏的事；不見面，就始終不談季氏。等到病重，他召集家臣說：「我死了，一定不要用冕服入殮，那不是因為德行而得的賞賜。並且不要讓季氏來安葬我。」
    english: On his way home the duke reached Fangcheng. Ji Wuzi had taken Bian. He sent Gongye to inquire after the duke, and had a sealed letter sent after him to deliver. It said, “Hearing that the keeper of Bian was about to revolt, I led my men to punish him and have now taken it. I venture to report this.” Gongye discharged his mission and withdrew; only at his lodging did he hear that Bian had been taken. The duke said, “He wanted it and calls it a revolt. It only shows how he keeps me at a distance.” He asked Gongye, “Can I enter the state?” He replied, “The state is yours, my lord. Who would dare oppose you?” The duke gave him a cap and robes of rank. He firmly declined, and accepted only when pressed. The duke was inclined not to go back. Rong Chengbo recited “How Low We Have Fallen,” and he returned. In the fifth month he arrived from Chu. Gongye gave his town back to the Jis and never entered their house again. He said, “If he would deceive his ruler, why must he send me?” When Jisun visited him, he spoke of Ji affairs as before; otherwise he never mentioned them. When he fell ill, he gathered his retainers and said, “When I die, on no account lay me out in that cap and those robes. They were not a reward for virtue. And do not let the Jis bury me.”
    readings:
      - {lemma: 予, pinyin: yǔ}
      - {lemma: 見, context: 見疏, pinyin: xiàn}
    variants:
      - lemma: 卞
        context: 卞使
        kind: textual
        text: 弁
        witness: jingdian-shiwen
        note:
          zh: 《釋文》所據本把季武子奪取的魯邑寫作「弁」。
          en: The Shiwen’s base text writes the Lu town that Ji Wuzi seized as 弁.
  - first: 009-746a.2
    last: 009-747a.1
    opening: 葬靈王鄭
    vernacular: 安葬周靈王時，鄭國的上卿子展有事不能離開。子展派印段去。伯有說：「他太年輕，不行。」子展說：「與其沒有人去，派個年輕的，不還是好些嗎？《詩》說：『天子的差事沒有止息，沒有工夫安坐休息。』東西南北，誰敢安居？我們堅定地事奉晉、楚，正是為了捍衛王室。只要天子的事沒有荒廢，哪有什麼常例？」於是派印段到周王室去。
    english: At the burial of King Ling, Zheng’s senior minister Zizhan was occupied, and he sent Yin Duan. Boyou said, “He is too young. It will not do.” Zizhan said, “Is not a young man better than no one at all? The Songs say, ‘The king’s business never ends; I have no leisure to sit and rest.’ East, west, south or north, who dares live at ease? We steadfastly serve Jin and Chu in order to shield the royal house. So long as the king’s business is not neglected, what does precedent matter?” So Yin Duan was sent to Zhou.
    readings:
      - {lemma: 蕃, pinyin: fān, reason: {zh: 通「藩」, en: 'For 藩: a protective screen'}}
    variants:
      - lemma: 皇
        kind: textual
        text: 遑
        witness: shijing-162
        note:
          zh: 今本《詩經·四牡》作「不遑啟處」，「皇」是「遑」的借字，指閒暇。
          en: The received Song “Four Stallions” has 遑, “leisure,” for which 皇 is a loan.
  - first: 009-747a.2
    last: 009-748a.1
    opening: 吳人伐越
    vernacular: 吳國人攻打越國，抓到一個俘虜，讓他做守門人，又派他看守船隻。吳王餘祭去看船，守門人用刀殺了他。
    english: Wu attacked Yue and took a captive, whom it made a gatekeeper and set to guard the boats. When Yuzhai, Viscount of Wu, came to view the boats, the gatekeeper assassinated him with a knife.
    readings:
      - {lemma: 祭, pinyin: zhài, reason: {zh: 人名, en: A personal name}}
  - first: 009-748a.2
    last: 009-749a.1
    opening: 鄭子展卒
    vernacular: 鄭國的子展去世，子皮繼承他的職位。這時鄭國鬧饑荒，又還沒到麥收，百姓困苦，子皮用子展遺命的名義，把糧食送給國都的人，每戶一鍾，因此得到鄭國百姓的擁護，所以罕氏長期掌握國政，擔任上卿。宋國的司城子罕聽說後說：「接近善人，是百姓的願望。」宋國也鬧饑荒，他向平公請求，拿出公家的糧食借給百姓；又讓大夫們都出借。司城氏借出糧食不寫借據，還替沒有糧食的大夫出借。宋國沒有挨餓的人。叔向聽說後說：「鄭國的罕氏，宋國的樂氏，大概是最後衰亡的，這兩家大概都會掌握國政吧！因為百姓歸向他們。施恩而不自以為有德，樂氏更勝一籌，大概要和宋國一同盛衰吧！」
    english: Zizhan of Zheng died, and Zipi took his place. Zheng then had a famine; the wheat was not yet ripe, and the people were suffering. In Zizhan’s name Zipi gave the people of the capital grain, one zhong to a household. He thereby won the people of Zheng, and so the Hans long held the government as senior ministers. Hearing of it, Zihan, minister of works in Song, said, “To live near the good is what the people hope for.” Song also had a famine. He asked Duke Ping to lend grain from the public stores, and had all the grandees lend as well. His own house lent without keeping records, and lent on behalf of grandees who had none. No one in Song went hungry. Shuxiang heard of it and said, “The Hans of Zheng and the Yues of Song will be the last to fall. Both will surely hold their states’ government, for the people turn to them. In giving without claiming credit the Yues go further. They will surely rise and fall with Song itself!”
    readings:
      - {lemma: 為, context: 為大, pinyin: wèi}
  - first: 009-749a.2
    last: 009-750a.1
    opening: 晉平公杞
    vernacular: 晉平公是杞國女子所生，所以替杞國修整城池。六月，知悼子會合諸侯的大夫為杞國築城，孟孝伯參加了，鄭國的子太叔和伯石也去了。子太叔見到衛國的太叔文子，和他交談。文子說：「為杞國築城，太過分了！」子太叔說：「有什麼辦法呢！晉國不擔憂周室宗族的衰敗，卻去保護夏朝的殘餘，它要拋棄姬姓各國，也就可想而知了。拋棄姬姓各國，還有誰歸附它？我聽說，拋棄同姓、親近異姓，這叫作離德。《詩》說：『和鄰里親近協和，姻親就都來往周旋。』晉國不親近鄰國，還有誰來和它周旋？」
    english: Duke Ping of Jin was born of a woman of Qǐ, and so he took Qǐ’s affairs in hand. In the sixth month Zhi Daozi assembled the grandees of the states to wall Qǐ. Meng Xiaobo joined them, and Zitaishu and Boshi went from Zheng. Zitaishu met Taishu Wenzi and talked with him. Wenzi said, “This walling of Qǐ goes too far!” Zitaishu said, “What can be done? Jin cares nothing for the decay of the Zhou lineage, but shelters a remnant of Xia. One can see that it will abandon the states of the Ji surname. If it abandons them, who will turn to it? I have heard that to abandon one’s own and go over to strangers is called estranged virtue. The Songs say, ‘They draw close to their neighbors, and their in-laws throng about them.’ Jin is no longer neighborly. Who will throng about it?”
    readings:
      - {lemma: 知, context: 知悼, pinyin: zhì, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 比, pinyin: bì}
  - first: 009-750a.2
    last: 009-751a.1
    opening: 齊高子容
    vernacular: 齊國的高子容和宋國的司徒華定進見知伯，女齊做贊禮。賓客出去後，司馬侯女齊對知伯說：「這兩位都將不能免禍。子容專橫，司徒奢侈，都是使家族敗亡的人。」知伯問：「會怎麼樣？」回答說：「專橫，禍患就來得快；奢侈，會因為自己的財勢而敗亡；專橫，則是別人要使他敗亡，禍患就要到了。」
    english: Gao Zirong of Qi and Song’s minister of the people called on Zhi Bo, with Ru Qi directing the ceremony. When the guests had left, Ru Qi, the marshal Hou, told Zhi Bo, “Neither of them will escape. Zirong is domineering, and the minister extravagant. Both are men who ruin their houses.” Zhi Bo asked, “How so?” He replied, “The domineering meet trouble quickly. The extravagant are brought down by their own resources; the domineering, by others. It is about to reach him.”
    readings:
      - {lemma: 知, context: 見知, pinyin: zhì, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 知, context: 於知, pinyin: zhì, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 知, context: 也知, pinyin: zhì, reason: {zh: 姓氏, en: A surname}}
  - first: 009-751a.2
    last: 009-752a.1
    opening: 范獻子來
    vernacular: 范獻子來魯國聘問，拜謝為杞國築城。襄公設宴招待他，展莊叔捧著贈送的禮物。射禮需要三對射手。公室的臣子不夠，就從大夫的家臣中選取。家臣中，展瑕、展王父為一對；公室的臣子中，公巫召伯、仲顏莊叔為一對，鄫鼓父、黨叔為一對。
    english: Fan Xianzi came on a friendly mission to give thanks for the walling of Qǐ. The duke feasted him, with Zhan Zhuangshu holding the gifts. The archery required three pairs. The duke had too few officers, so some were drawn from private retainers. Of the retainers, Zhan Xia and Zhan Wangfu made one pair. Of the duke’s officers, Gongwu Shaobo and Zhongyan Zhuangshu made one pair, and Zeng Gufu and Zhang Shu another.
    readings:
      - {lemma: 父, context: 父為, pinyin: fǔ}
      - {lemma: 父, context: 父黨, pinyin: fǔ}
      - {lemma: 黨, pinyin: zhǎng, reason: {zh: 姓氏, en: A surname}}
    variants:
      - lemma: 王
        kind: textual
        text: 玉
        witness: sbck-zuo
        note:
          zh: 《四部叢刊》本把這位射手的名字寫作「展玉父」。
          en: The Sibu congkan edition names this archer Zhan Yufu, 展玉父.
  - first: 009-752a.2
    last: 009-753a.1
    opening: 晉侯使司
    vernacular: 晉侯派司馬女叔侯來魯國辦理歸還杞國田地的事，他沒有讓魯國全部歸還。晉悼公的夫人生氣地說：「女齊收了賄賂，先君如果有知，不會贊成他這樣做。」晉侯告訴了叔侯。叔侯說：「虞、虢、焦、滑、霍、楊、韓、魏，都是姬姓國家，晉國靠它們才成為大國。如果不侵佔小國，從哪裡取得土地？武公、獻公以來，兼併的國家多了，誰能一一清理退還？杞國是夏朝的殘餘，而且親近東夷。魯國是周公的後代，而且和晉國和睦。把杞國封給魯國都可以，那點田地又算什麼？魯國對晉國，貢品從不短缺，珍玩按時送到，國君和卿大夫接連來朝，史官的記載沒有間斷，府庫沒有一個月不收到禮物。這樣就可以了，何必削瘦魯國來養肥杞國？況且先君如果有知，寧可責怪夫人，哪裡用得著責怪老臣？」
    english: The Marquis of Jin sent the marshal Ru Shuhou to settle the matter of Qǐ’s lands, and he did not have Lu return them all. Duke Dao’s widow said angrily, “Ru Qi has taken bribes. If the late ruler has awareness, he will not approve.” The marquis told Shuhou, who said, “Yu, Guo, Jiao, Hua, Huo, Yang, Han and Wei were all of the Ji surname, and by them Jin grew great. If not by encroaching on small states, where would it have got its land? Since Dukes Wu and Xian we have annexed many states. Who could put that right? Qǐ is a remnant of Xia and has gone over to the eastern Yi. Lu descends from the Duke of Zhou and is friendly to Jin. It would be acceptable to give Qǐ itself to Lu; what do these lands matter? Lu never fails in tribute to Jin. Its rarities arrive on time, and its ruler, ministers and grandees follow one another to our court. The scribes never stop recording it, and the treasury has no empty month. That is enough. Why starve Lu to fatten Qǐ? And if the late ruler has awareness, he would sooner blame the lady. Why should he trouble with his old servant?”
    readings:
      - {lemma: 好, pinyin: hào}
      - {lemma: 寧, pinyin: nìng}
  - first: 009-753a.2
    last: 009-754a.1
    opening: 杞文公來
    vernacular: 杞文公前來結盟，《春秋》稱他為「子」，是表示輕視他。
    english: Duke Wen of Qǐ came to make a covenant. The Annals calls him “viscount” to belittle him.
