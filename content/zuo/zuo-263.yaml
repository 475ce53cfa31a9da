section: zuo-zhao
title: {zh: 子產拒晉問駟氏, en: Zichan Rejects Jin’s Inquiry About the Si Succession}
subtitle: {zh: 昭公十九年, en: 'Duke Zhao, year 19 (523 BCE)'}
aliases: [龍鬭洧淵, 莒婦紡纑, 室於怒市於色, Zi Chan Ju Jin Wen Si Shi]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 晉國派人過問鄭國駟氏立嗣的事，子產雖然也不喜歡那位繼承人，卻斷然拒絕外國干涉內政。國人要為相鬥的龍舉行祭祀，他也說彼此兩不相求。同年費無極慫恿楚平王奪娶兒媳、調開太子，埋下了楚國大亂的禍根。
  en: Jin asks why a Zheng family passed over its young heir. Zichan dislikes the man chosen but refuses to let a foreign power appoint Zheng’s officers. He is just as brisk with two fighting dragons. In Chu, meanwhile, a slanderer persuades the king to take his son’s bride, beginning a long catastrophe.
anthology: 鄭國發大水，有人看見兩條龍在城門外的深潭裡相鬥，百姓請求舉行祭祀消災。子產不答應，說：我們人打架的時候，龍並不來看；龍打架，我們又何必去看？要把它們趕走吧，那深潭本來就是它們的家。我們對龍沒有什麼要求，龍對我們也沒有什麼要求。這場祭祀就這樣作罷了。
corrections:
  - {segment: 010-464a.1, old: 故太子, new: 故大子, reason: 'sbck-zuo has 大子, the form used throughout this text.'}
paragraphs:
  - first: 010-452a.2
    last: 010-456a.3
    opening: 十有九年
    kind: annals
    vernacular: 十九年春季，宋公攻打邾國。夏季五月戊辰日，許國的太子止殺了他的國君買。己卯日，發生地震。秋季，齊國的高發率軍攻打莒國。冬季，安葬許悼公。
    english: In the nineteenth year, in spring, the Duke of Song attacked Zhu. In summer, in the fifth month, on the day wuchen, Zhi, heir of Xu, assassinated his ruler Mai. On the day jimao there was an earthquake. In autumn Gao Fa of Qi led an army to attack Ju. In winter Duke Dao of Xu was buried.
  - first: 010-458a.2
    last: 010-459a.1
    opening: 十九年春
    vernacular: 十九年春季，楚國的工尹赤把陰戎遷到下陰，令尹子瑕在郟地築城。叔孫昭子說：「楚國的心思不在諸侯了，它只能保全自己，維持它的世代罷了。」
    english: In the spring of the nineteenth year Chi, Chu’s director of works, moved the Yin to Lower Yin, and the prime minister Zixia walled Jia. Shusun Zhaozi said, “Chu’s mind is no longer on the states. It is merely keeping itself whole, to hold on through this generation.”
    variants:
      - lemma: 持
        kind: textual
        text: 恃
        witness: jingdian-shiwen
        note:
          zh: 《釋文》說有的本子把「持」寫作依恃的「恃」，並判定不對。
          en: The Shiwen notes 恃, “to rely on,” in some copies and rejects it in favor of 持, “to maintain.”
  - first: 010-459a.2
    last: 010-460a.1
    opening: 楚子之在
    vernacular: 楚平王在蔡地的時候，郹陽守邊官的女兒私奔到他那裡，生了太子建。即位以後，派伍奢做太子的師傅，費無極做少師。費無極不受太子寵信，想在楚王面前誣陷他，就說：「建可以娶妻了。」楚王為太子到秦國訂親，無極參加迎親，卻勸楚王自己娶這個女子。正月，楚國夫人嬴氏從秦國來到。
    english: When the Viscount of Chu was in Cai, the daughter of the border warden of Juyang ran off to him and bore the heir Jian. On acceding, he made Wu She the boy’s preceptor and Fei Wuji junior preceptor. Wuji found no favor with the heir and wanted to slander him to the king. He said, “Jian is ready for a wife.” The king arranged a match for him in Qin. Wuji was among those who fetched her, and he urged the king to take her himself. In the first month Lady Ying, consort of Chu, arrived from Qin.
    readings:
      - {lemma: 為, context: 王為, pinyin: wèi}
      - {lemma: 與, pinyin: yù}
  - first: 010-460a.2
    last: 010-463a.1
    opening: 鄅夫人宋
    vernacular: 鄅國夫人是宋國向戌的女兒，所以向寧請求出兵。二月，宋公攻打邾國，包圍蟲邑。三月，攻取了它，於是邾國把鄅國的俘虜全部放回。夏季，許悼公患瘧疾。五月戊辰日，喝了太子止送的藥就死了。太子逃到晉國。《春秋》記載「弒其君」，君子說：「盡心盡力事奉國君就是了，不進獻藥物是可以的。」邾國人、郳國人、徐國人會見宋公。乙亥日，在蟲邑共同結盟。
    english: The consort of Yu was a daughter of Xiang Xu of Song, so Xiang Ning asked for troops. In the second month the Duke of Song attacked Zhu and besieged Chong. In the third month he took it, and all the captives from Yu were returned. In summer Duke Dao of Xu had malaria. In the fifth month, on the day wuchen, he drank medicine from his heir Zhi and died. The heir fled to Jin. The Annals says that he “assassinated his ruler.” The gentleman says, “Serve your ruler with all your heart and strength, and you may leave medicines alone.” Men of Zhu, Ni and Xú met the Duke of Song. On the day yihai they made a covenant together at Chong.
    readings:
      - {lemma: 舍, pinyin: shě}
  - first: 010-463a.2
    last: 010-465a.1
    opening: 楚子為舟
    vernacular: 楚王組織水軍攻打濮人。費無極對楚王說：「晉國稱霸，是因為靠近中原各國，楚國卻地處偏僻，所以不能和它相爭。如果大規模修築城父，把太子安置在那裡，來聯絡北方，君王收取南方，這就得到天下了。」楚王很高興，聽從了。所以太子建住在城父。令尹子瑕到秦國聘問，是為了拜謝秦國嫁來夫人。
    english: The Viscount of Chu formed a fleet to attack the Pu. Fei Wuji told him, “Jin is overlord because it is near the central states, while Chu is remote and so cannot contend with it. If you build a great wall at Chengfu and place the heir there to deal with the north, while you gather in the south, you will have the world.” The king was pleased and agreed. So the heir Jian went to live at Chengfu. The prime minister Zixia went on a friendly mission to Qin to give thanks for the consort.
    readings:
      - {lemma: 伯, pinyin: bà}
      - {lemma: 辟, pinyin: pì}
      - {lemma: 父, context: 父而, pinyin: fǔ}
      - {lemma: 父, context: 父令, pinyin: fǔ}
  - first: 010-465a.2
    last: 010-466a.1
    opening: 秋齊高發
    vernacular: 秋季，齊國的高發率軍攻打莒國，莒子逃到紀鄣。齊國派孫書去攻打。當初，莒國有個婦人，莒子殺了她的丈夫，她成了寡婦。到年老時，寄居在紀鄣，她紡線搓繩，量好城牆的高度，收藏起來。等齊軍來到，就把繩子扔到城外。有人把這事報告孫書，孫書派軍隊夜裡攀著繩子登城。登上去六十個人，繩子斷了。軍隊擊鼓吶喊，城上的人也吶喊。莒共公害怕，打開西門逃了出去。七月丙子日，齊軍進入紀鄣。
    english: In autumn Gao Fa of Qi led an army against Ju, and the Viscount of Ju fled to Jizhang. Sun Shu was sent to attack it. Earlier there had been a woman in Ju whose husband the viscount had killed, leaving her a widow. In old age she lodged at Jizhang, where she spun a rope to the measure of the wall and put it away. When the army arrived, she threw it over. Someone reported it to Zizhan, that is, Sun Shu, who had his troops climb it by night. When sixty men had gone up, the rope broke. The army drummed and shouted, and the men on the wall shouted too. Duke Gong of Ju was frightened, opened the west gate, and left. In the seventh month, on the day bingzi, the Qi army entered Ji.
    readings:
      - {lemma: 度, pinyin: duó}
      - {lemma: 去, pinyin: jǔ, reason: {zh: 收藏，後來寫作「弆」。, en: 'To store away, later written 弆.'}}
    variants:
      - lemma: 嫠婦
        kind: textual
        text: 釐婦
        witness: jingdian-shiwen
        note:
          zh: 《釋文》所據本作「釐婦」，並說本字應作「嫠」，指寡婦。
          en: The Shiwen’s own text has 釐, noting that the proper character for “widow” is 嫠.
  - first: 010-466a.2
    last: 010-466a.22
    opening: 是歲也鄭
    vernacular: 這一年，鄭國的駟偃去世。駟偃娶了晉國大夫的女兒，生了絲，絲還年幼，族中的父兄就立了駟乞。子產憎惡駟乞的為人，又認為這不合繼承的次序，既不表示同意，也不制止。駟氏很害怕。過了些日子，絲把這事告訴了舅父。冬季，晉國人派使者帶著禮物到鄭國，詢問立駟乞的緣故。駟氏害怕，駟乞想逃走，子產不放他走；他請求用龜甲占卜，子產也不給。
    english: That year Si Yan of Zheng died. Ziyou, that is, Si Yan, had married the daughter of a Jin grandee and had a son, Si, who was still young. The elders of the family established Zixia, that is, Si Qi. Zichan detested his character and thought it irregular. He neither approved nor forbade it, and the Sis were uneasy. Later the boy told his mother’s brother. In winter Jin sent an envoy with gifts to Zheng to ask why Si Qi had been established. The Sis were afraid. Si Qi wanted to flee, but Zichan would not let him go. He asked for a tortoise to divine with, and Zichan would not give him that either.
    readings:
      - {lemma: 予, pinyin: yǔ}
  - first: 010-466a.23
    last: 010-467a.1
    opening: 大夫謀對
    vernacular: 大夫們商量怎樣答覆，子產不等商量好就回答客人說：「鄭國得不到上天保佑，我們國君的幾位臣子或病死，或早夭，現在又失去了先大夫駟偃。他的兒子年幼，族中的幾位父兄怕宗族沒有主人，在族內私下商量，立了年長的親屬。我們國君和幾位老臣說：『或許是上天要攪亂這一家，我們何必過問？』俗話說『不要經過有亂事的人家門口』，百姓家動刀兵作亂，尚且怕從那裡經過，何況敢過問上天所攪亂的？現在大夫要問它的緣故，連我們國君都不敢過問，還有誰知道？平丘之會，貴國國君重申舊盟說：『不要有人失職！』如果我們國君的臣子有去世的，都由晉國的大夫來專斷他的繼承人，鄭國就成了晉國的邊縣，還成什麼國家？」他辭謝了客人的禮物，又派人回訪，晉國人就不再追究。
    english: 'The grandees were discussing a reply, but Zichan answered the visitor without waiting: “Zheng lacks Heaven’s favor. Several of our ruler’s ministers have been carried off by plague and early death, and now we have lost our grandee Yan. His son is young, and some of the elders, fearing that the lineage would be left without a head, consulted privately within the clan and established an older kinsman. Our ruler and his senior ministers said, ‘Perhaps Heaven is throwing that house into disorder. What business is it of ours?’ The proverb says, ‘Do not pass a disorderly gate.’ When commoners take up arms in a quarrel, one is afraid to pass by. How much less dare we inquire into what Heaven disorders? Now you ask the reason. If our ruler dares not know it, who does? At Pingqiu your ruler renewed the old covenant, saying, ‘Let none fail in his duties!’ If, whenever one of our ruler’s ministers dies, Jin’s grandees dictate who takes his place, we are a border district of Jin. What kind of state would we be?” He declined the visitor’s gifts and sent an envoy in return, and Jin let the matter drop.'
    readings:
      - {lemma: 喪, pinyin: sàng}
      - {lemma: 舍, pinyin: shě}
  - first: 010-467a.2
    last: 010-468a.1
    opening: 楚人城州
    vernacular: 楚國人在州來築城，沈尹戌說：「楚國人一定失敗。從前吳國滅州來，子旗請求攻打。君王說：『我還沒有安撫好我的百姓。』現在還是那樣，卻在州來築城去挑動吳國，能不失敗嗎？」侍從說：「君王施捨不知疲倦，讓百姓休養了五年，可以說是安撫他們了。」沈尹戌說：「我聽說安撫百姓的人，在內節約用度，在外樹立恩德，百姓樂於生活，又沒有仇敵。現在宮室的修建沒有限度，百姓天天受驚，勞累疲困，死了被拋在溝裡，連睡覺吃飯都顧不上，這不是安撫他們。」
    english: Chu walled Zhoulai. Xu, governor of Shen, said, “Chu is sure to be defeated. When Wu extinguished Zhoulai, Ziqi asked to attack, and the king said, ‘I have not yet comforted my people.’ It is the same now, yet we wall Zhoulai and provoke Wu. Can we avoid defeat?” An attendant said, “The king gives tirelessly and has rested the people for five years. He may be said to have comforted them.” Xu said, “I have heard that one who comforts the people is frugal at home and plants virtue abroad, so that the people enjoy their lives and have no enemies. Now there is no limit to the palaces. The people are alarmed daily, toil until they die and roll into ditches, and forget to sleep and eat. That is not comforting them.”
    readings:
      - {lemma: 挑, pinyin: tiǎo}
      - {lemma: 舍, pinyin: shě}
      - {lemma: 樂, pinyin: lè}
      - {lemma: 量, pinyin: liàng}
      - {lemma: 罷, pinyin: pí}
    variants:
      - lemma: 罷
        kind: textual
        text: 疲
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「勞疲」，「罷」是「疲」的古寫。
          en: The Shiwen records 疲, “weary,” of which 罷 is the older spelling.
  - first: 010-468a.2
    last: 010-470a.1
    opening: 鄭大水龍
    vernacular: 鄭國發大水，有龍在時門外的洧淵裡相鬥，國都的人請求舉行消災的祭祀。子產不答應，說：「我們爭鬥，龍不來看我們；龍爭鬥，我們為什麼偏要去看？要祭祀驅除它們，那裡卻本來就是它們的家。我們對龍沒有要求，龍對我們也沒有要求。」事情就作罷了。令尹子瑕為蹶由向楚王進言說：「他有什麼罪？俗話所說的『在家裡生了氣，卻到街市上給人臉色看』，說的就是楚國。可以拋開從前的怨憤了。」於是放蹶由回國。
    english: 'There was a great flood in Zheng, and dragons fought in the Wei Pool outside the Shi Gate. The people of the capital asked to hold an averting sacrifice. Zichan refused: “When we fight, the dragons do not watch us. When dragons fight, why should we watch them? If we would exorcise them, that is their home. We ask nothing of the dragons, and they ask nothing of us.” So it was dropped. The prime minister Zixia spoke to the Viscount of Chu about Guiyou: “What is his offense? The proverb ‘Angry at home, he scowls in the market’ describes Chu. It is time to let go of the old grudge.” So Guiyou was sent home.'
    readings:
      - {lemma: 舍, pinyin: shě}
