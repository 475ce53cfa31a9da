section: zuo-xiang
title: {zh: 伯州犁上下其手, en: Bo Zhouli Raises and Lowers His Hand}
subtitle: {zh: 襄公二十六年, en: 'Duke Xiang, year 26 (547 BCE)'}
aliases: [上下其手, 宋太子痤之死, Bo Zhou Li Shang Xia Qi Shou]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 王子圍與穿封戌爭奪戰俘，裁判伯州犁用抬手、垂手暗示俘虜該怎樣回答，成語「上下其手」由此而來。後半寫宋國宦官偽造盟誓現場，害死太子痤。兩件事都有看似確鑿的證據，真相卻被有心人擺布。
  en: Asked to decide who took a prisoner, Bo Zhouli steers the witness with a raised and a lowered hand, giving Chinese its idiom for rigging a case. In Song a eunuch fakes the traces of a covenant and destroys the heir. Both stories show how apparently solid evidence is manufactured.
anthology: 楚國縣尹穿封戌俘虜了鄭國的皇頡，楚王的弟弟王子圍卻來搶功，兩人請伯州犁評理。伯州犁說，問俘虜就是了。他把手高高抬起：「這位是王子圍，我們國君尊貴的弟弟。」又把手低低放下：「這個是穿封戌，方城外的縣官。是誰捉住你的？」皇頡心領神會，說自己敗在王子手下。穿封戌氣得抽出戈就追王子圍。
corrections:
  - {segment: 009-645a.14, old: 州犂。, new: 州犁。, reason: Rare graphic form of 犁.}
  - {segment: 009-645a.15, old: 州犂曰, new: 州犁曰, reason: Rare graphic form of 犁.}
  - {segment: 009-645a.18, old: 州犂曰, new: 州犁曰, reason: Rare graphic form of 犁.}
  - {segment: 009-652a.60, old: 我？」, new: 我。」, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 009-653a.13, old: 曰，, new: 曰：, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 009-653a.14, old: 獻」。, new: 獻。」, reason: Punctuation misdivides or fails to end the sentence.}
paragraphs:
  - first: 009-645a.2
    last: 009-645a.33
    opening: 楚子秦人
    vernacular: 楚王和秦國人侵襲吳國，到達雩婁，聽說吳國有防備就退兵了。接著侵襲鄭國。五月，到達城麇。鄭國的皇頡在那裡戍守，出城和楚軍交戰，打了敗仗。穿封戌俘虜了皇頡，公子圍和他爭功，請伯州犁評判。伯州犁說：「請問一問俘虜。」於是讓俘虜站在面前。伯州犁說：「他們所爭的這個人是位君子，他有什麼不明白的？」他抬高手，說：「那一位是王子圍，是我們國君尊貴的弟弟。」又放低手，說：「這個人是穿封戌，是方城山外的縣尹。是誰俘獲了您？」俘虜說：「我遇上王子，敵不過他。」
    english: The Viscount of Chu and the men of Qin invaded Wu. Reaching Yulou, they heard that Wu was prepared and turned back. They then invaded Zheng, and in the fifth month reached Chengjun. Huang Xie of Zheng, who held it, came out, fought the Chu army, and was defeated. Chuanfeng Xu took him prisoner, but Prince Wei disputed the capture, and they asked Bo Zhouli to decide. Bo Zhouli said, “Let us ask the prisoner.” So they stood him before them. Bo Zhouli said, “The man in dispute is a gentleman. What would he not understand?” Raising his hand, he said, “That gentleman is Prince Wei, our ruler’s noble younger brother.” Lowering it, he said, “This man is Chuanfeng Xu, governor of a district beyond Fangcheng. Who captured you?” The prisoner said, “I met the prince and was no match for him.”
  - first: 009-645a.34
    last: 009-647a.1
    opening: 戌怒抽戈
    vernacular: 穿封戌大怒，抽出戈追趕王子圍，沒有追上。楚國人帶著皇頡回國。印堇父和皇頡一起戍守城麇，楚國人俘虜了他，把他獻給秦國。鄭國人從印氏那裡取了財物，要向秦國贖他，子太叔擔任起草文書的令正，為此擬了請求的辭令。子產說：「贖不回來。接受了楚國獻的俘虜，卻從鄭國換取財物，就不成其為國家了，秦國不會這樣做。如果說：『拜謝君侯為鄭國操勞。沒有君侯的恩惠，楚軍恐怕還在敝國的城下』，那才可以。」子太叔沒有聽從，使者就出發了。秦國人不肯放人。鄭國改用一般的禮物，照子產的話去說，這才把人要了回來。
    english: Enraged, Xu drew his dagger-axe and chased Prince Wei but did not catch him. Chu took Huang Xie home. Yin Jinfu had held Chengjun with Huang Xie; Chu captured him and presented him to Qin. Zheng took goods from the Yin family to ransom him, and Zitaishu, as drafter of dispatches, composed the request. Zichan said, “You will not get him. To accept Chu’s trophy and then trade it for Zheng’s goods would be unworthy of a state. Qin will not do it. If you say, ‘We thank your lordship for your efforts on Zheng’s behalf. But for your kindness, the Chu army would still be beneath our walls,’ that should do.” His advice was not taken, and the envoy went. Qin refused. They changed to ordinary gifts, followed Zichan, and only then got him back.
    readings:
      - {lemma: 父, pinyin: fǔ}
      - {lemma: 為, context: 為請, pinyin: wèi}
      - {lemma: 予, pinyin: yǔ}
  - first: 009-647a.2
    last: 009-650a.1
    opening: 六月公會
    vernacular: 六月，襄公在澶淵會見晉國的趙武、宋國的向戌、鄭國的良霄和曹國人，以討伐衛國，劃定戚邑的田界。取了衛國西部邊境懿氏的六十個邑交給孫氏。《春秋》不寫趙武的名字，是為了尊重襄公。不寫向戌的名字，是因為他遲到了。把鄭國列在宋國之前，是因為鄭國沒有誤期。當時衛侯也來與會。晉國人拘捕了甯喜、北宮遺，讓女齊先把他們帶回去。衛侯到晉國去，晉國人把他抓起來，關在士弱家裡。
    english: In the sixth month the duke met Zhao Wu of Jin, Xiang Xu of Song, Liang Xiao of Zheng and a man of Cao at Chanyuan, to punish Wey and fix the boundaries of Sun’s town of Qi. They took sixty settlements of Yishi on Wey’s western border and gave them to the Suns. Zhao Wu is not named, out of respect for the duke. Xiang Xu is not named, because he was late. Zheng precedes Song because it did not miss the appointment. The Marquis of Wey also came to the meeting. Jin seized Ning Xi and Beigong Yi and had Ru Qi take them back ahead. When the Marquis of Wey went to Jin, he was seized and confined in the house of Shi Ruo.
  - first: 009-650a.2
    last: 009-650a.13
    opening: 秋七月齊
    vernacular: 秋季七月，齊侯、鄭伯為了衛侯的緣故到晉國去，晉侯同時設宴招待他們。晉侯吟誦《嘉樂》。國景子為齊侯贊禮，吟誦《蓼蕭》。子展為鄭伯贊禮，吟誦《緇衣》。叔向請晉侯向兩位國君下拜，說：「我們國君謹拜謝齊君安定我們先君的宗廟，謹拜謝鄭君沒有二心。」
    english: In autumn, in the seventh month, the Marquis of Qi and the Earl of Zheng went to Jin on behalf of the Marquis of Wey, and the Marquis of Jin feasted them together. He recited “Admirable and Happy.” Guo Jingzi, assisting the Marquis of Qi, recited “Tall Southernwood.” Zizhan, assisting the Earl of Zheng, recited “The Black Robe.” Shuxiang had the Marquis of Jin bow to the two rulers and said, “Our ruler ventures to thank the lord of Qi for giving peace to our ancestral temple, and the lord of Zheng for his undivided loyalty.”
    readings:
      - {lemma: 為, pinyin: wèi}
      - {lemma: 樂, pinyin: lè}
      - {lemma: 相, context: 相齊, pinyin: xiàng}
      - {lemma: 蓼, pinyin: lù}
      - {lemma: 相, context: 相鄭, pinyin: xiàng}
  - first: 009-650a.14
    last: 009-652a.1
    opening: 國子使晏
    vernacular: 國子派晏平仲私下對叔向說：「晉君向諸侯宣揚他的美德，體恤他們的憂患，彌補他們的缺失，糾正他們的過錯，治理他們的紛亂，所以才成為盟主。如今為了一個臣子而拘捕國君，這怎麼說得過去？」叔向告訴趙文子，文子又告訴晉侯。晉侯列舉衛侯的罪狀，派叔向轉告兩位國君。國子吟誦《轡之柔矣》，子展吟誦《將仲子兮》，晉侯這才答應放衛侯回國。叔向說：「鄭穆公後代的七個家族，罕氏大概是最後滅亡的，子展節儉而專一。」
    english: Master Guo had Yan Pingzhong say privately to Shuxiang, “The lord of Jin displays his bright virtue to the states, cares for their troubles and supplies their wants, corrects their faults and settles their disorders. That is why he leads the covenant. How is it that he now seizes a ruler for the sake of a subject?” Shuxiang told Zhao Wenzi, who told the Marquis of Jin. The marquis stated the offenses of the Marquis of Wey and had Shuxiang inform the two rulers. Master Guo recited “Soft Are the Reins,” and Zizhan “Please, Zhongzi.” The marquis then agreed to send the Marquis of Wey home. Shuxiang said, “Of the seven houses descended from Duke Mu of Zheng, the Han will be the last to fall. Zizhan is frugal and single-minded.”
    readings:
      - {lemma: 為, context: 為臣, pinyin: wèi}
    variants:
      - lemma: 將仲子兮
        kind: textual
        text: 將仲子
        witness: jingdian-shiwen
        note:
          zh: 《釋文》說有的本子沒有「兮」字，與今本《詩經》的篇名《將仲子》一致。
          en: The Shiwen says some copies lack 兮, matching the Song’s usual title, 將仲子.
  - first: 009-652a.2
    last: 009-652a.21
    opening: 初宋芮司
    vernacular: 當初，宋國的芮司徒生了個女兒，皮膚發紅，身上長毛，就把她丟在堤下，共姬的侍妾把她撿進宮來，取名叫棄。她長大後很美。宋平公晚上進宮向母親問安，共姬留他吃飯。平公見到棄，盯著她看，覺得美極了。共姬就把她送給平公做侍妾，她受到寵愛，生了佐，佐相貌醜而性情和順。太子痤相貌美而性情兇狠，左師向戌對他又怕又恨。宦官惠牆伊戾是太子宮中的總管，卻不受寵信。
    english: Earlier, Minister Rui of Song had a daughter born red and hairy and abandoned her below a dike. A maid of Gong Ji brought her in and named her Qi, “Abandoned.” She grew up beautiful. Duke Ping came to pay his evening respects, and Gong Ji gave him a meal. He saw Qi, gazed at her, and found her exceptional. Gong Ji placed her among his women. She won favor and bore Zuo, who was ugly but gentle. The heir Cuo was handsome but harsh, and Xiang Xu of He, the preceptor of the left, feared and hated him. The eunuch Huiqiang Yili was the heir’s household master but had no favor with him.
    variants:
      - lemma: 牆
        kind: textual
        text: 廧
        witness: jingdian-shiwen
        note:
          zh: 《釋文》所據本把伊戾的氏寫作「惠廧」，讀音同「牆」。
          en: The Shiwen’s base text writes the eunuch’s family name Huiqiang with 廧.
  - first: 009-652a.22
    last: 009-652a.57
    opening: 秋楚客聘
    vernacular: 秋季，楚國的使者到晉國聘問，經過宋國。太子和他相識，請求在郊野設宴招待他，平公讓他去了。伊戾請求跟著去。平公說：「他不是討厭你嗎？」伊戾回答說：「小人事奉君子，被討厭不敢疏遠，被喜歡不敢親近，恭敬地等候命令，哪敢有二心呢？即使有人在外面伺候他，也沒有人在裡面伺候，請讓臣去吧。」平公就派他去了。到了那裡，他挖了坑，殺了牲口，放上盟書，偽造好證據，然後飛馳回來報告平公說：「太子要作亂，已經和楚國的客人結盟了。」平公說：「他是我的繼承人，還要求什麼？」回答說：「想早點即位。」平公派人去察看，果然有那些東西。問夫人和左師，他們都說：「的確聽說過。」
    english: In autumn a Chu envoy passed through Song on a mission to Jin. The heir knew him and asked to entertain him in the countryside, and the duke let him go. Yili asked to accompany him. The duke said, “Does he not hate you?” He replied, “When a petty man serves a gentleman, he dares not keep away if hated or come too close if liked. He reverently awaits orders. How could he be disloyal? There may be people to attend the heir outside, but no one within. Let me go.” The duke sent him. On arriving he dug a pit, killed a victim, and laid a document on it to serve as proof. Then he raced back and told the duke, “The heir is about to revolt. He has already made a covenant with the Chu envoy.” The duke said, “He is my heir. What more could he want?” “He wants it sooner.” The duke sent men to look, and there indeed it was. He asked his consort and the preceptor of the left, and both said, “We had certainly heard so.”
    readings:
      - {lemma: 夫, context: 夫不, pinyin: fú}
      - {lemma: 惡, context: 惡女, pinyin: wù}
      - {lemma: 女, pinyin: rǔ}
    variants:
      - lemma: 共
        context: 有共
        kind: textual
        text: 供
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「供」，可知這裡的「共」是供職、伺候的意思。
          en: The Shiwen records 供, confirming that 共 here means “to attend, to serve.”
  - first: 009-652a.58
    last: 009-654a.1
    opening: 公囚大子
    vernacular: 平公囚禁了太子。太子說：「只有佐能使我免禍。」派人召佐來，要他去求情，說：「到正午還不來，我就知道該死了。」左師聽說了，就拉著佐絮絮叨叨地說個不停。過了約定的時間，太子就上吊死了。佐做了太子。平公漸漸聽說痤沒有罪，就把伊戾烹了。左師看見為夫人遛馬的人，問他是誰家的。回答說：「是君夫人家的。」左師說：「誰是君夫人？我怎麼不知道？」養馬的人回去，把這話告訴夫人。夫人派人送給左師錦緞和馬，先送上玉，說：「國君的侍妾棄派我來進獻。」左師讓來人改口稱「君夫人」，然後才拜了兩拜，叩頭收下。
    english: The duke imprisoned the heir. The heir said, “Only Zuo can save me.” He sent for him to intercede, saying, “If he has not come by noon, I shall know that I must die.” Hearing of this, the preceptor of the left kept Zuo in endless talk. The time passed, and the heir hanged himself. Zuo became heir. The duke gradually learned that Cuo had been innocent, and boiled Yili alive. The preceptor saw a man walking the consort’s horses and asked whose they were. He replied, “The ruler’s lady’s.” The preceptor said, “Who is the ruler’s lady? Why do I not know of her?” The groom went back and told her. She sent him brocade and horses, preceded by jade, with the message, “The ruler’s concubine Qi has sent me to present these.” The preceptor had the wording changed to “the ruler’s lady,” and only then bowed twice with his head to the ground and accepted them.
    readings:
      - {lemma: 亨, pinyin: pēng}
  - first: 009-654a.2
    last: 009-655a.1
    opening: 鄭伯歸自
    vernacular: 鄭伯從晉國回來，派子西到晉國聘問，致辭說：「我們國君前來麻煩了執事，怕不能免於罪過，派我公孫夏來為失禮之處道歉。」君子說：「鄭國善於事奉大國。」
    english: On returning from Jin, the Earl of Zheng sent Zixi there on a friendly mission, to say, “Our ruler came and troubled your officers. Fearing that he may have given offense, he sends me, Xia, to apologize for his shortcomings.” The gentleman says, “They were good at serving a great state.”
