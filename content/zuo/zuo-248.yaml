section: zuo-zhao
title: {zh: 子產論伯有為厲, en: Zichan on the Ghost of Boyou}
subtitle: {zh: 昭公七年, en: 'Duke Zhao, year 7 (535 BCE)'}
aliases: [相驚伯有, 蕞爾國, 魂魄, 黃熊入寢, Zi Chan Lun Bo You Wei Li]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 死去八年的伯有據說化作厲鬼索命，鄭國人心惶惶。子產為他立了後嗣，讓鬼有所歸，恐慌才平息。他對晉人講的魂魄之說，是中國古代關於靈魂最重要的論述之一；他私下所說的理由，卻是為了取得百姓的信任。
  en: Eight years after his death, Boyou is said to be killing his enemies, and Zheng is in panic. Zichan ends it by giving the ghost an heir to feed him. His explanation of the two souls is a foundation of Chinese thinking about the afterlife, though in private he gives a political reason.
anthology: 有人夢見死去的伯有披甲而行，說某天要殺駟帶，某天要殺公孫段，兩人果然如期死了。鄭國人只要聽見一聲「伯有來了」，就四處亂跑。子產立伯有的兒子為大夫，鬧鬼的事便停了。別人問他緣故，他說：鬼有了歸宿，就不會作祟。伯有出身三代執政的大族，魂魄強盛，又是橫死，能變成鬼並不奇怪。
corrections:
  - {segment: 010-193a.3, old: 晉侯疾, new: 晉侯有疾, reason: Omitted text; sbck-zuo and siku-zuo have it.}
  - {segment: 010-193a.23, old: （乎）, new: 乎, reason: Editorial parentheses.}
  - {segment: 010-199a.4, old: 臣簡, new: 成簡, reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 010-193a.2
    last: 010-194a.1
    opening: 鄭子產聘
    vernacular: 鄭國的子產到晉國聘問。晉侯有病，韓宣子迎接客人，私下對他說：「我們國君臥病，到現在三個月了，應當祭祀的山川都去祈禱過，病情只加重而不見好。如今他夢見黃熊進了寢宮的門，這是什麼惡鬼呢！」子產回答說：「以國君的英明，又有您主持大政，哪會有什麼惡鬼？從前堯在羽山誅殺了鯀，他的魂靈化為黃熊，進入羽淵，成為夏朝郊祭的對象，夏、商、周三代都祭祀他。晉國做盟主，或許還沒有祭祀他吧！」韓子就祭祀了鯀。晉侯的病有了好轉，把莒國進獻的兩隻方鼎賜給子產。
    english: Zichan of Zheng went on a friendly mission to Jin. The Marquis of Jin was ill. Han Xuanzi met the guest and said privately, “Our ruler has been in bed for three months. We have hurried to all the mountains and rivers to which we sacrifice, but he grows worse instead of better. Now he has dreamed that a yellow bear came in at his chamber door. What vengeful ghost is this?” He replied, “With so enlightened a ruler, and with you at the head of the government, what vengeful ghost could there be? Long ago Yao executed Gun on Feather Mountain. His spirit turned into a yellow bear and entered Feather Pool. He received the suburban sacrifice of Xia, and all three dynasties sacrificed to him. Jin leads the covenant. Perhaps it has not yet sacrificed to him?” Master Han offered the Xia suburban sacrifice. The marquis improved, and gave Zichan two square cauldrons from Ju.
    readings:
      - {lemma: 間, pinyin: jiàn}
    variants:
      - lemma: 黃
        context: 夢黃
        kind: textual
        text: 能
        witness: jingdian-shiwen
        note:
          zh: 《釋文》所據本作「黃能」，一說是三足的鱉，因為熊不是入水的動物。
          en: The Shiwen’s text has 能, which some took for a three-legged turtle, since a bear would not enter a pool.
      - lemma: 殛
        kind: textual
        text: 極
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「極」，音義與「殛」相同。
          en: The Shiwen records 極, with the same sound and sense as 殛.
  - first: 010-194a.2
    last: 010-195a.1
    opening: 子產為豐
    vernacular: 子產替豐施把州縣的田地歸還給韓宣子，說：「從前貴國國君認為公孫段能勝任他的職事，賜給他州縣的田地。如今他沒有福氣，早早去世，不能長久享受國君的恩德。他的兒子不敢佔有，又不敢稟告國君，所以私下送給您。」宣子推辭。子產說：「古人有句話說：『父親劈下的柴，兒子背不動。』豐施還怕不能承受他先人的祿位，何況承受大國的賞賜？即使您執政時沒有問題，後來的人如果碰上有關邊界的議論，敝國就會獲罪，豐氏也要受到嚴厲的懲罰。您收下州縣，是使敝國免於罪過，又扶持了豐氏。謹以此為請。」宣子接受了，報告晉侯。晉侯把它賜給宣子。宣子因為當初說過的話，不好意思佔有，就拿它和樂大心交換了原縣。
    english: On behalf of Feng Shi, Zichan returned the lands of Zhou to Han Xuanzi, saying, “Your ruler once thought Gongsun Duan equal to his duties and granted him the lands of Zhou. Now he has unhappily died early and could not long enjoy that kindness. His son dares not keep them, nor dares he tell your ruler, so he hands them to you privately.” Xuanzi declined. Zichan said, “The ancients said, ‘The father splits firewood, and the son cannot carry it.’ Shi fears that he cannot bear his father’s salary, much less the gift of a great state. It may be all right while you govern. But if your successors should happen to raise the question of borders, our state will be blamed and the Fengs severely punished. By taking Zhou you will spare our state blame and set the Fengs on a firm footing. I venture to ask it.” Xuanzi accepted and told the Marquis of Jin, who gave it to him. Embarrassed to own it because of what he had once said, Xuanzi exchanged it with Yue Daxin for the district of Yuan.
    readings:
      - {lemma: 為, context: 為豐, pinyin: wèi}
      - {lemma: 夫, pinyin: fú}
      - {lemma: 屬, pinyin: zhǔ}
      - {lemma: 為, context: 為初, pinyin: wèi}
    variants:
      - lemma: 荷
        kind: textual
        text: 何
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「負何」，「何」是表示擔負的「荷」的本字。
          en: The Shiwen records 何, the original character for 荷, “to carry.”
  - first: 010-195a.2
    last: 010-196a.1
    opening: 鄭人相驚
    vernacular: 鄭國人拿伯有互相驚嚇，說：「伯有來了！」大家就都奔逃，不知道往哪裡跑。鑄刑書那年的二月，有人夢見伯有披著鎧甲走路，說：「壬子日，我要殺駟帶。明年壬寅日，我還要殺公孫段。」到了壬子日，駟帶死了，國都的人更加害怕。齊國和燕國講和的那個月，壬寅日，公孫段死了，國都的人越發害怕。下一個月，子產立公孫洩和伯有的兒子良止為大夫，來安撫鬼魂，事情才平息。子太叔問其中的緣故，子產說：「鬼有了歸宿，就不做惡鬼，我是給他安排歸宿。」太叔問：「立公孫洩又是為什麼？」子產說：「是為了有個說法。伯有本身不義，卻要為他立後，就得找個說法；執政有時要反常行事，來取得百姓的歡心。不得歡心，就不被信任；不被信任，百姓就不服從。」
    english: The people of Zheng frightened one another with Boyou. At the words “Boyou is here!” they would all run, without knowing where. In the second month of the year when the penal code was cast, someone dreamed that Boyou was walking in armor and saying, “On the day renzi I will kill Dai. Next year, on the day renyin, I will kill Duan as well.” On the day renzi, Si Dai died, and the people of the capital grew more afraid. In the month when Qi and Yan made peace, on the day renyin, Gongsun Duan died, and they were more afraid still. The next month Zichan gave office to Gongsun Xie and to Boyou’s son Liang Zhi to soothe the ghost, and it stopped. Zitaishu asked why. Zichan said, “When a ghost has somewhere to go, it does not turn vengeful. I have given it somewhere to go.” Taishu asked, “Why Gongsun Xie?” Zichan said, “To have an explanation. The man himself was not righteous, so I had to devise one. In governing one sometimes goes against the rule, to win the people’s goodwill. Without goodwill there is no trust, and without trust the people will not follow.”
    readings:
      - {lemma: 燕, pinyin: yān}
      - {lemma: 為, context: 為之, pinyin: wèi}
      - {lemma: 說, context: 說也, pinyin: shuō}
      - {lemma: 說, context: 說從, pinyin: shuō}
  - first: 010-196a.2
    last: 010-197a.1
    opening: 及子產適
    vernacular: 等到子產去晉國，趙景子問他說：「伯有還能做鬼嗎？」子產說：「能。人剛生下來，最先化成的叫作魄，有了魄以後，其中的陽氣叫作魂。享用的東西精美豐富，魂魄就強，因此有精神，以至達到神明的地步。普通男女死於非命，他們的魂魄還能依附在別人身上，成為作祟的惡鬼，何況良霄，是我們先君穆公的後代，子良的孫子，子耳的兒子，敝國的卿，已經三代執政了。鄭國雖然不富厚，或者像俗話說的是個『小小的國家』，但是三代掌握它的政權，他享用的東西很豐富，他汲取的精華很多，他的家族又大，所憑藉的很雄厚，卻死於非命，能夠做鬼，不也是應當的嗎！」
    english: When Zichan went to Jin, Zhao Jingzi asked him, “Can Boyou really act as a ghost?” Zichan said, “He can. What first takes form when a person is born is called the po soul. Once the po is born, its yang part is called the hun soul. If the things he uses are fine and plentiful, his hun and po are strong, and so he has a vital clarity that can become numinous. When an ordinary man or woman dies by violence, their souls can still attach themselves to people and become wanton demons. What then of Liang Xiao, descendant of our former ruler Duke Mu, grandson of Ziliang, son of Zi’er, a minister of our state, whose family governed for three generations? Zheng is not rich; it is, as the saying goes, ‘a tiny little state.’ But they held the handle of its government for three generations. The things he used were abundant, the essences he absorbed were many, and his clan was great. He had much to draw on, and he died by violence. Is it not natural that he can be a ghost?”
    readings:
      - {lemma: 馮, context: 馮依, pinyin: píng}
      - {lemma: 馮, context: 馮厚, pinyin: píng}
  - first: 010-197a.2
    last: 010-198a.1
    opening: 子皮之族
    vernacular: 子皮的族人喝酒沒有節制，所以馬師氏和子皮氏結了怨。齊軍從燕國回去的那個月，罕朔殺了罕魋。罕朔逃到晉國。韓宣子向子產詢問該給他什麼官位。子產說：「寄居在貴國國君這裡的臣子，只要能容身逃命就好，哪敢挑選什麼官位？卿離開本國，就列於大夫的位次；有罪的人按他的罪降等，這是自古以來的制度。罕朔在敝國是亞大夫，他的官職是馬師，獲罪而逃，聽憑執政安置。能免他一死，恩惠已經很大了，又怎敢要求官位？」宣子因為子產答得機敏得體，讓罕朔列於下大夫的位次。
    english: Zipi’s clan drank without limit, and so there was ill will between the master of horse’s family and Zipi’s. In the month when the Qi army returned from Yan, Han Shuo killed Han Tui. Han Shuo fled to Jin, and Han Xuanzi asked Zichan what rank to give him. Zichan said, “If a refugee with your ruler is sheltered and escapes death, how dare he choose his rank? A minister who leaves his state takes a grandee’s place, and an offender is lowered according to his offense. That is the ancient system. In our state Shuo was a grandee of the second class, and his office was master of horse. He fled after committing a crime, and it is for you to place him as you will. To spare his life is a great kindness. How dare he ask for rank as well?” Because of Zichan’s adroitness, Xuanzi placed him among the junior grandees.
    readings:
      - {lemma: 燕, pinyin: yān}
      - {lemma: 為, context: 為子, pinyin: wèi}
  - first: 010-198a.2
    last: 010-200a.1
    opening: 秋八月衛
    vernacular: 秋季八月，衛襄公去世。晉國有位大夫對范獻子說：「衛國事奉晉國最為親睦，晉國卻不加禮遇，庇護它的叛臣，還奪取它的土地，所以諸侯有了二心。《詩》說：『鶺鴒困在原野上，兄弟急著來救難。』又說：『死喪是可怕的，兄弟最為關懷。』兄弟不和睦，於是有喪事也不去弔問；何況關係疏遠的人，誰還敢來歸附？現在又對衛國的新君不加禮遇，衛國一定背叛我們，這是自絕於諸侯。」獻子告訴了韓宣子。宣子很贊同，派獻子到衛國弔唁，並且歸還戚邑的田地。衛國的齊惡到周王室報喪，同時請求賜命。周王派成簡公到衛國弔唁，並且追賜襄公策命說：「叔父升天了，在我們先王的左右，輔佐事奉上帝，我怎敢忘記高圉、亞圉受到追命的先例？」
    english: 'In autumn, in the eighth month, Duke Xiang of Wey died. A Jin grandee said to Fan Xianzi, “Wey has served Jin most amicably, but Jin has shown it no courtesy, sheltering its traitor and taking its land. So the states are disaffected. The Songs say, ‘The wagtail is on the plain; brothers hurry to each other in trouble.’ They also say, ‘In the dread of death and burial, brothers care most.’ If brothers are not on good terms and do not condole at such a time, which of those more distant will dare turn to us? If we now show no courtesy to Wey’s successor either, Wey is sure to revolt, and we shall have cut ourselves off from the states.” Xianzi told Han Xuanzi, who was pleased and sent him to Wey to offer condolences and return the lands of Qi. Qi E of Wey announced the death to Zhou and asked for a royal charge. The king sent Duke Jian of Cheng to Wey with condolences and a posthumous charge to Duke Xiang: “My uncle has ascended. He is at the side of our former kings, helping them serve the Lord on High. How dare I forget Gaoyu and Yayu?”'
    readings:
      - {lemma: 難, pinyin: nàn}
    variants:
      - lemma: 鴒
        kind: textual
        text: 令
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「即令」，鳥名不加鳥旁；《詩經》則寫作「脊令」。
          en: Another copy in the Shiwen writes the wagtail’s name 即令, without bird radicals; the Songs has 脊令.
