section: zuo-zhao
title: {zh: 薳啟彊諫辱晉, en: Wei Qiqiang Warns Against Shaming Jin}
subtitle: {zh: 昭公五年, en: 'Duke Zhao, year 5 (537 BCE)'}
aliases: [蹶由犒師, 有備無患之辯, Wei Qi Qiang Jian Ru Jin]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 晉國兩位重臣送親到楚，楚靈王竟想把他們一個用作守門人，一個用作宦官。薳啟彊口口聲聲說「可」，卻細數晉國的人才兵力，使靈王自己認錯，是正話反說的名篇。後半吳使蹶由臨刑解說何謂吉兆，同樣機敏。
  en: King Ling proposes to humiliate Jin by making its two visiting ministers a gatekeeper and a eunuch. Wei Qiqiang says “Certainly,” then lists everything Jin would send in reply, until the king retracts. Later a Wu envoy saves his own life by explaining why being killed would be a lucky outcome.
anthology: 吳王派弟弟蹶由去犒勞來犯的楚軍，楚人把他抓起來，要殺了祭鼓，還問：你來之前占卜過，吉利嗎？蹶由說：吉利。您要是好好招待我，吳國就會鬆懈，離亡國不遠；如今您大發雷霆要殺我，吳國就知道該防備了。我們卜的是國家的吉凶，不是我一個人的，還有比這更吉利的嗎？楚王於是沒有殺他。
corrections:
  - {segment: 010-145a.43, old: 當, new: 常, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-146a.5, old: 繁陽, new: 繁揚, reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 010-137a.2
    last: 010-138a.15
    opening: 晉韓宣子
    vernacular: 晉國的韓宣子到楚國送親，叔向做副使。鄭國的子皮、子太叔在索氏慰勞他們。太叔對叔向說：「楚王驕縱得太厲害，您要提防！」叔向說：「驕縱得太厲害，是他自身的災禍，怎麼能連累別人？如果捧著我們的禮物，謹慎我們的威儀；用信用來持守，按禮節去行事；開始時恭敬而又考慮到結局，結局就沒有不可以再來一次的。順從而不失分寸，恭敬而不失尊嚴；用先賢的訓辭來引導，按舊有的法度來奉行，用先王的事例來考查，按兩國的形勢來衡量，他即使驕縱，又能把我們怎麼樣？」到了楚國。楚王召集大夫們上朝，說：「晉國是我們的仇敵。只要能稱心，就不必顧慮別的。現在他們來的，是上卿和上大夫。如果我讓韓起做守門人，讓羊舌肸做宮裡的宦官，就足以羞辱晉國，我也稱心了。可以嗎？」
    english: Han Xuanzi of Jin went to Chu to escort the bride, with Shuxiang as his deputy. Zipi and Zitaishu of Zheng greeted them at Suoshi. Taishu told Shuxiang, “The king of Chu is exceedingly arrogant. Be on your guard!” Shuxiang said, “Excessive arrogance is a disaster to oneself. How can it reach others? If we present our gifts and are careful of our bearing, keep to good faith and act by ritual, are reverent at the start and think of the end, there will be no end that could not be repeated. We shall comply without losing decorum and be respectful without losing dignity. We shall be guided by the words of the wise, uphold the old rules, test things by the former kings, and weigh them by the two states’ positions. However arrogant he is, what can he do to us?” They reached Chu. The Viscount of Chu assembled his grandees and said, “Jin is our enemy. If I can have my way, I care about nothing else. The men who have come are its senior minister and a senior grandee. If I make Han Qi a gatekeeper and Yangshe Xi a palace eunuch, that will suffice to shame Jin, and I shall have had my way. Can it be done?”
    readings:
      - {lemma: 勞, pinyin: lào}
      - {lemma: 道, pinyin: dǎo}
      - {lemma: 度, pinyin: duó}
  - first: 010-138a.16
    last: 010-138a.55
    opening: 大夫莫對
    vernacular: 大夫們沒有人回答。薳啟彊說：「可以。如果有防備，為什麼不可以？羞辱一個普通人還不能沒有防備，何況羞辱一個國家呢？因此聖王致力於行禮，不求羞辱別人。朝見聘問用圭，獻禮進見用璋，小國有述職，大國有巡視。擺著几案卻不倚靠，酒杯斟滿卻不喝；宴會有表示友好的禮物，便餐有加添的菜餚，入境有郊外的慰勞，離開有贈送的財物，這是禮的極致。國家敗亡，是因為失去了這個道理，禍亂就發生了。城濮之戰後，晉國不防備楚國，因此在邲地戰敗。邲之戰後，楚國不防備晉國，因此在鄢陵戰敗。自從鄢陵之戰以來，晉國沒有放鬆防備，而且對楚國加以禮遇，又講求和睦，因此楚國不能報復，反而去求親。已經結成姻親，又想羞辱他們，招來仇敵，防備得怎麼樣了？誰來承擔這件事？
    english: None of the grandees answered. Wei Qiqiang said, “It can. If we are prepared, why not? One cannot shame a common man without being prepared, much less a state. That is why the sage kings strove to practice ritual and did not seek to shame others. For court visits and missions there are jade tablets, and for presentations half-tablets. The small report on their duties, and the great make tours of inspection. Armrests are set out but not leaned on; cups are filled but not drunk. At banquets there are friendly gifts and at meals extra dishes; there is a welcome in the outskirts on arrival and presents on departure. This is the perfection of ritual. States are ruined when they lose this way, and disaster and disorder arise. After Chengpu, Jin was unprepared for Chu and so was defeated at Bi. After Bi, Chu was unprepared for Jin and so was defeated at Yanling. Since Yanling, Jin has not neglected its preparations, and has added ritual and friendliness besides. So Chu has been unable to take revenge and has sought a marriage instead. Having gained the alliance, you want to shame them and invite their enmity. How are we prepared? Who will bear the weight of it?
    readings:
      - {lemma: 好, pinyin: hào}
      - {lemma: 勞, pinyin: lào}
    variants:
      - lemma: 机
        kind: loan
        text: 几
        note:
          zh: 「机」通「几」，指供人倚靠的小桌，不是「機」的簡體。
          en: 机 stands for 几, an armrest; it is not the simplified form of 機.
  - first: 010-138a.56
    last: 010-138a.80
    opening: 若有其人
    vernacular: 「如果有能承擔的人，羞辱他們是可以的。如果還沒有，請君王再考慮。晉國事奉君王，臣認為已經可以了：要求諸侯來，諸侯就成群而來；求婚，就送上女兒，國君親自送行，上卿和上大夫送到這裡。還想羞辱他們，君王想必是有防備了。不然，怎麼辦？韓起之下，有趙成、中行吳、魏舒、范鞅、知盈；羊舌肸之下，有祁午、張趯、籍談、女齊、梁丙、張骼、輔躒、苗賁皇，都是諸侯中出類拔萃的人。韓襄做公族大夫，韓須已經能奉命出使了；箕襄、邢帶、叔禽、叔椒、子羽，都是大家族。
    english: “If we have the man, it is all right to shame them. If not, think again. In my view Jin has served you well enough. You asked for the lords, and they came in herds. You asked for a marriage, and it offered a daughter. Its ruler saw her off in person, and its senior minister and a senior grandee have delivered her. If you still want to shame them, you must be prepared. If not, what then? Below Han Qi are Zhao Cheng, Zhonghang Wu, Wei Shu, Fan Yang and Zhi Ying. Below Yangshe Xi are Qi Wu, Zhang Ti, Ji Tan, Ru Qi, Liang Bing, Zhang Ge, Fu Li and Miao Fenhuang, all the pick of the states. Han Xiang is grandee of the ducal lineages, and Han Xu already goes on missions. Ji Xiang, Xing Dai, Shuqin, Shujiao and Ziyu all head great houses.
    readings:
      - {lemma: 麇, pinyin: qún, reason: {zh: 通「群」, en: 'For 群: in a crowd'}}
      - {lemma: 知, pinyin: zhì, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 賁, pinyin: fén, reason: {zh: 人名, en: A personal name}}
    variants:
      - lemma: 輔躒
        kind: textual
        text: 輔櫟
        witness: jingdian-shiwen
        note:
          zh: 《釋文》所據本把這位晉國大夫的名字寫作「輔櫟」，並說別本作「躒」。
          en: The Shiwen’s own text spells this Jin grandee’s name 輔櫟, noting 躒 in other copies.
  - first: 010-138a.81
    last: 010-140a.1
    opening: 韓賦七邑
    vernacular: 「韓氏徵收軍賦的七個邑，都是大縣。羊舌氏的四族，都是強盛的家族。晉國如果失去韓起、楊肸，五位卿、八位大夫輔助韓須、楊石，依靠他們十家九縣的九百輛戰車，其餘四十個縣還有留守的四千輛，奮起他們的威武和憤怒，來報復這奇恥大辱。伯華為他們謀劃，中行伯、魏舒率領他們，沒有不成功的。君王要把親善換成怨恨，實在是以無禮招致敵人，卻又沒有防備，讓群臣去送給人家做俘虜，來滿足君王的心意，那有什麼不可以的？」楚王說：「這是我的過錯，大夫不必再說了。」於是厚待韓起。楚王想用叔向不知道的事來向他誇耀，卻難不倒他，也就厚待了他。韓起回國，鄭伯到圉地慰勞他。他辭謝說不敢相見，這是合於禮的。
    english: “The seven towns that pay the Hans’ levies are all full districts. The four Yangshe lineages are all strong houses. If Jin loses Han Qi and Yang Xi, five ministers and eight grandees will support Han Xu and Yang Shi. With their ten houses and nine districts they have nine hundred war chariots, while the other forty districts leave four thousand on guard at home. They will rouse their martial fury to avenge their great shame. With Bohua to plan and Zhonghang Bo and Wei Shu to lead, they cannot fail. You would exchange kinship for resentment, hasten an enemy by your own breach of ritual, and with no preparations send your officers to be handed over as captives, to satisfy your heart. Why should it not be done?” The king said, “The fault is mine. Say no more, sir.” He treated Master Han with generous ceremony. He hoped to crow over Shuxiang with something he did not know, but could not, and treated him generously too. When Han Qi returned, the Earl of Zheng came to greet him at Yu. He declined, not presuming to meet him. This accorded with ritual.
    readings:
      - {lemma: 喪, pinyin: sàng}
      - {lemma: 長, pinyin: cháng}
      - {lemma: 遺, context: 遺之, pinyin: wèi}
      - {lemma: 敖, pinyin: ào}
      - {lemma: 勞, pinyin: lào}
      - {lemma: 見, pinyin: xiàn}
  - first: 010-140a.2
    last: 010-141a.1
    opening: 鄭罕虎如
    vernacular: 鄭國的罕虎到齊國去，娶子尾家的女兒。晏子屢次去見他。陳桓子問是什麼緣故。晏子回答說：「他能任用善人，是百姓的主人。」
    english: Han Hu of Zheng went to Qi to marry a daughter of Ziwei. Yanzi visited him repeatedly. Chen Huanzi asked why. He replied, “He is able to employ good men. He is a true master of the people.”
  - first: 010-141a.2
    last: 010-144a.1
    opening: 夏莒牟夷
    vernacular: 夏季，莒國的牟夷帶著牟婁和防、茲三邑來投奔。牟夷不是卿，《春秋》卻記下他的名字，是因為重視土地。莒國人向晉國控訴，晉侯想扣留昭公。范獻子說：「不行。人家來朝見卻把他抓起來，這是誘騙；討伐不用軍隊，卻用誘騙來達到目的，這是怠惰。做盟主而犯了這兩條，恐怕不可以吧！請放他回去，等有機會再用軍隊討伐。」於是放昭公回國。秋季七月，昭公從晉國回來。莒國人前來討伐，自己卻不設防備。戊辰日，叔弓在蚡泉打敗他們，因為莒軍還沒有擺好陣勢。
    english: In summer Mouyi of Ju came in flight, bringing Moulou, Fang and Zi. He was not a minister, yet he is recorded, because land is important. Ju complained to Jin, and the Marquis of Jin wanted to detain the duke. Fan Xianzi said, “No. To seize a man who comes to court is entrapment. To punish not with an army but by entrapment is laziness. Surely it will not do for the leader of the covenant to commit both! Send him home, and punish him with an army when we have leisure.” So the duke was sent home. In autumn, in the seventh month, he returned from Jin. Ju came to punish us but took no precautions. On the day wuchen, Shu Gong defeated them at Fenquan, before they had formed ranks.
    readings:
      - {lemma: 間, pinyin: xián}
      - {lemma: 陳, pinyin: zhèn}
  - first: 010-144a.2
    last: 010-145a.4
    opening: 冬十月楚
    vernacular: 冬季十月，楚王率領諸侯和東夷攻打吳國，以報復棘、櫟、麻那次戰役。薳射率領繁揚的軍隊在夏汭會師。越國大夫常壽過率軍在瑣地和楚王會合。聽說吳軍出動，薳啟彊率軍迎上去，匆忙中沒有設防，吳國人在鵲岸打敗了他。楚王乘驛車到達羅汭。吳王派他的弟弟蹶由來犒勞楚軍，楚國人抓住他，準備殺了他用血塗鼓。
    english: In winter, in the tenth month, the Viscount of Chu led the lords and the eastern Yi to attack Wu, to avenge the campaign of Ji, Li and Ma. Wei Ye joined him at the bend of the Xia with the army of Fanyang. The Yue grandee Chang Shouguo led an army to meet him at Suo. Hearing that the Wu army had come out, Wei Qiqiang led troops after it, and in his haste took no precautions. Wu defeated him at Que’an. The Viscount of Chu came by relay carriage to the bend of the Luo. The Viscount of Wu sent his younger brother Guiyou with provisions for the Chu army. Chu seized him and prepared to smear its drums with his blood.
    readings:
      - {lemma: 射, pinyin: yè, reason: {zh: 人名, en: A personal name}}
      - {lemma: 過, pinyin: guō, reason: {zh: 人名, en: A personal name}}
  - first: 010-145a.5
    last: 010-146a.1
    opening: 王使問焉
    vernacular: 楚王派人問他：「你占卜過，來這裡吉利嗎？」他回答說：「吉利。我們國君聽說君王要到敝國用兵，就用國家的寶龜占卜，說：『我要趕快派人去犒勞軍隊，請他前去觀察楚王怒氣的大小，好作防備，希望神能讓我知道吉凶！』龜兆顯示吉利，說：『是可以知道的。』君王如果高高興興地好好接待使臣，助長敝國的懈怠，使我們忘了死亡的危險，那亡國就沒有幾天了。如今君王勃然大怒，如同雷電，暴虐地抓住使臣，要用來塗鼓，那麼吳國就知道該防備了。敝國雖然疲弱，如果及早修整城池武器，大概可以阻止貴軍。無論艱難還是平順都有防備，可以說是吉利了。況且吳國是為國家占卜，難道是為了我一個人？使臣能夠用血塗軍鼓，而敝國知道防備，來抵禦意外，還有比這更大的吉利嗎？國家的寶龜，什麼事不占卜？一次吉，一次凶，誰能說得準應在哪裡？城濮之戰時的吉兆，應驗在邲之戰。我這次出行的吉兆，也許會在日後應驗吧？」楚王就沒有殺他。
    english: The king sent to ask him, “Did you divine that coming here would be lucky?” He replied, “Yes. When our ruler heard that you were going to exercise your troops in our humble state, he divined with the state tortoise, saying, ‘I shall send a man at once with provisions for their army, to see how fierce or mild the king’s anger is, so that I may prepare. May I be able to know!’ The cracks were lucky and said, ‘It can be known.’ Had you gladly given me a friendly welcome, you would have encouraged our state to relax and forget its mortal danger, and its ruin would be only days away. Now you rage like thunder and lightning, cruelly seize an envoy, and mean to smear your drums with him. So Wu knows what to prepare for. Weak as we are, if we put our defenses in order early, we may halt your army. To be prepared for hard times and easy may be called lucky. Besides, it was for Wu’s altars that we divined, not for one man. If I get to smear your drums and my state learns to guard against the unforeseen, what luck could be greater? On what is the state tortoise not consulted? Now it is good, now bad. Who can fix where it will apply? The omen of Chengpu was fulfilled at Bi. May the omen of this journey not also have its fulfillment?” So he was not killed.
    readings:
      - {lemma: 女, pinyin: rǔ}
      - {lemma: 好, pinyin: hào}
      - {lemma: 馮, pinyin: píng}
      - {lemma: 為, context: 為一, pinyin: wèi}
      - {lemma: 否, pinyin: pǐ}
  - first: 010-146a.2
    last: 010-148a.1
    opening: 楚師濟於
    vernacular: 楚軍在羅汭渡河，沈尹赤和楚王會合，駐紮在萊山，薳射率領繁揚的軍隊先進入南懷，楚軍跟著前進，到達汝清。吳國無法攻入。楚王就在坁箕之山檢閱軍隊。這一次，吳國早已設防，楚軍無功而回，帶著蹶由回國。楚王畏懼吳國，派沈尹射在巢地待命，薳啟彊在雩婁待命，這是合於禮的。
    english: The Chu army crossed at the bend of the Luo. Chi, governor of Shen, joined the viscount, and they encamped at Mount Lai. Wei Ye led the army of Fanyang into Nanhuai first, and the Chu army followed as far as Ruqing. Wu could not be entered. The viscount then reviewed his troops at Mount Zhiji. In this campaign Wu had prepared early, and Chu returned without success, taking Guiyou home. Fearing Wu, the viscount had Ye, governor of Shen, await orders at Chao and Wei Qiqiang at Yulou. This accorded with ritual.
    readings:
      - {lemma: 射, context: 射帥, pinyin: yè, reason: {zh: 人名, en: A personal name}}
      - {lemma: 坁, pinyin: chí, reason: {zh: 地名, en: A place name}}
      - {lemma: 射, context: 射待, pinyin: yè, reason: {zh: 人名, en: A personal name}}
  - first: 010-148a.2
    last: 010-148a.3
    opening: 秦后子復
    vernacular: 秦國的后子又回到秦國，是因為秦景公去世的緣故。
    english: Houzi of Qin returned to Qin, because Duke Jing had died.
