section: liji-discourses
title: {zh: 坊記, en: The Record of the Dikes}
aliases: [天無二日, 禮以坊德, Fang Ji]
translationSource: corpus/liji/liji030.txt
introduction:
  zh: 「坊」就是堤防。全篇三十九章，都託為孔子的話，說禮怎樣在貧富、君臣、父子、男女之間預先設防，多引《詩》《書》作證。留意反覆出現的「以此坊民，民猶……」：作者很清楚，堤築得再高也有人越過。
  en: 'Thirty-nine sayings attributed to Confucius present ritual as a dike against greed, disloyalty and desire, most ending with a line from the Songs or the Documents. Notice the rueful refrain: even with this dike in place, people still get over it.'
anthology: 人窮了容易去偷，富了容易驕橫，禮就是順著人情築起的一道堤。有了功勞歸給別人，有了過失自己承擔，百姓就不爭；先讓別人，後顧自己，百姓就學會謙讓；收割時留下幾把禾穗給寡婦，做了官就不再和農夫爭利。可是孔子也一次次嘆息：堤防已經築得這麼高，還是有人為了利益忘掉道義，甚至送了性命。
corrections:
  - {segment: 031-9a.12, old: 怠, new: 忿, reason: 'Received reading, as in siku-liji.'}
retained:
  - {segment: 031-9a.49, text: 民猶有薄於孝而厚於慈, reason: Edition difference; the text is complete as it stands.}
  - {segment: 031-9a.56, text: 宗廟之主也, reason: Edition difference; the text is complete as it stands.}
translationCorrections:
  - {line: 91, old: deaths in Qin, new: deaths in Jin, reason: Transcription error.}
  - {line: 4, old: the Masters said, new: the Master said, reason: Transcription error.}
  - {line: 31, old: '(1, iii, ode 3, 4)', new: '(I, iii, ode 3, 4)', reason: Transcription error.}
paragraphs:
  - first: 031-1a.3
    last: 031-2a.1
    opening: 子言之君
    translation: '4'
    vernacular: 孔子說：「君子的治道，打個比方，就像堤防吧？是用來防範百姓德行不足的地方的。大大地築起堤防，百姓還是有越過去的。所以君子用禮來防止道德的缺失，用刑罰來防止淫邪，用政令來防止貪欲。」
    readings:
      - {lemma: 辟, pinyin: pì}
      - {lemma: 與, pinyin: yú}
  - first: 031-2a.2
    last: 031-3a.1
    opening: 子云小人
    translation: '7'
    vernacular: 孔子說：「小人貧窮就困窘，富有就驕橫；困窘就去偷盜，驕橫就會作亂。禮，是順著人的常情而定出節制和儀文，作為百姓的堤防的。所以聖人規定富貴的限度，使百姓富有而不足以驕橫，貧窮而不至於困窘，尊貴而不對上級心懷不滿，因此禍亂就越來越少。」
    readings:
      - {lemma: 慊, pinyin: qiǎn}
  - first: 031-3a.2
    last: 031-4a.1
    opening: 子云貧而
    translation: '10'
    vernacular: 孔子說：「貧窮而能自得其樂，富有而愛好禮，家族人多勢眾而能安分的，天下大概沒有幾個。《詩》說：『百姓盼著作亂，寧可做出狠毒的事。』所以定下制度：諸侯國的兵車不超過一千輛，都邑的城牆不超過一百雉，大夫家的財力不超過一百輛兵車。用這種辦法防範百姓，諸侯還是有反叛的。」
    readings:
      - {lemma: 好, context: 好樂, pinyin: hào}
      - {lemma: 樂, pinyin: lè}
      - {lemma: 幾, pinyin: jǐ}
  - first: 031-4a.2
    last: 031-4a.9
    opening: 子云夫禮
    translation: '13'
    vernacular: 孔子說：「禮，是用來辨明疑似、區別細微，作為百姓的堤防的。所以貴賤有等級，衣服有分別，朝廷上有固定的位次，百姓就懂得謙讓了。」
    readings:
      - {lemma: 夫, pinyin: fú}
  - first: 031-4a.10
    last: 031-4a.23
    opening: 子云天無
    translation: '16'
    vernacular: 孔子說：「天上沒有兩個太陽，地上沒有兩個君王，一家沒有兩個主人，最尊貴的地位不能有兩個，這是向百姓顯示君臣有分別。《春秋》不記載楚國、越國自稱為王的國君的葬禮；按照禮，諸侯不稱『天』，大夫不稱『君』，是怕百姓迷惑。《詩》說：『看那夜裡叫著盼天亮的盍旦鳥，人們尚且厭惡牠。』」
    readings:
      - {lemma: 相, pinyin: xiàng}
  - first: 031-4a.24
    last: 031-5a.1
    opening: 子云君不
    translation: '19'
    vernacular: 孔子說：「國君不和同姓的人同乘一輛車，和異姓的人同車時不穿同樣的服裝，這是讓百姓不致認錯。用這種辦法防範百姓，百姓中還是有擁戴同姓來殺害國君的。」
  - first: 031-5a.2
    last: 031-5a.7
    opening: 子云君子
    translation: '22'
    vernacular: 孔子說：「君子推辭尊貴而不推辭卑賤，推辭富有而不推辭貧窮，禍亂就越來越少。所以君子與其讓俸祿超過自己的才德，寧可讓才德超過俸祿。」
    readings:
      - {lemma: 寧, pinyin: nìng}
  - first: 031-5a.8
    last: 031-5a.21
    opening: 子云觴酒
    translation: '25'
    vernacular: 孔子說：「一杯酒、一盤肉，君子都謙讓而接受較差的，百姓還是有冒犯長者的；在坐席上謙讓而坐在下位，百姓還是有冒犯尊貴者的；朝廷的位次謙讓而站在卑位，百姓還是有冒犯國君的。《詩》說：『人們心地不善，各執一端互相埋怨；接受爵位不肯謙讓，直到自己敗亡。』」
  - first: 031-5a.22
    last: 031-5a.27
    opening: 子云君子
    translation: '28'
    vernacular: 孔子說：「君子尊重別人而貶抑自己，先人後己，百姓就會興起謙讓的風氣。所以稱別人的國君為『君』，對人稱自己的國君為『寡君』。」
    famousLines:
      - {lemma: 君子貴人而賤己先人而後己, english: The gentleman honors others and humbles himself; he puts others first and himself last.}
  - first: 031-5a.28
    last: 031-6a.1
    opening: 子云利祿
    translation: '31'
    vernacular: 孔子說：「利益和俸祿，先給為國而死的人，後給活著的人，百姓就不會背棄死者；先給為國事出亡在外的人，後給留在國內的人，百姓就可以託付大事。《詩》說：『你用思念先君的話，來勉勵我。』用這種辦法防範百姓，百姓還是有背棄死者，使他的老小哭號而無處求告的。」
    readings:
      - {lemma: 號, pinyin: háo}
    variants:
      - lemma: 畜
        kind: textual
        text: 勗
        witness: shijing-028
        note:
          zh: 今本《詩經》作「勗」，是勉勵；這裡作「畜」，鄭玄解作孝養。
          en: The received Songs has 勗, “encourage”; Zheng Xuan explains the 畜 quoted here as filial care.
  - first: 031-6a.2
    last: 031-7a.1
    opening: 子云有國
    translation: '34'
    vernacular: 孔子說：「治理國家的人，看重人才而不吝惜俸祿，百姓就興起謙讓；崇尚技能而不吝惜車馬，百姓就興起學習技藝。所以君子說得少，小人卻還沒做就先說。」
  - first: 031-7a.2
    last: 031-8a.1
    opening: 子云上酌
    translation: '37'
    vernacular: 孔子說：「在上者酌取百姓的意見，下民就把上面的施政看得像天的恩賜一樣；在上者不酌取百姓的意見，就會觸犯民心；下民不把上面的施政看得像天的恩賜，就會作亂。所以君子用誠信謙讓來對待百姓，百姓回報的禮也就厚重。《詩》說：『古人有句話，要向割草打柴的人請教。』」
  - first: 031-8a.2
    last: 031-8a.11
    opening: 子云善則
    translation: '40'
    vernacular: 孔子說：「有了好事就歸功別人，有了過錯就歸咎自己，百姓就不爭；有了好事就歸功別人，有了過錯就歸咎自己，怨恨就越來越少。《詩》說：『你卜了龜，你占了蓍，卦象上沒有不吉的話。』」
    variants:
      - lemma: 履
        kind: textual
        text: 體
        witness: shijing-058
        note:
          zh: 今本《詩經》作「體」，指卜筮所得的兆象；這裡作「履」，鄭玄解作禮。
          en: The received Songs has 體, the sign obtained in divination; Zheng Xuan glosses the 履 quoted here as ritual.
    famousLines:
      - {lemma: 善則稱人過則稱己則民不爭, english: 'Credit others with the good and yourself with the fault, and the people will not contend.'}
  - first: 031-8a.12
    last: 031-8a.20
    opening: 子云善則
    translation: '43'
    vernacular: 孔子說：「有了好事就歸功別人，有了過錯就歸咎自己，百姓就會把功勞讓給別人。《詩》說：『占卜問事的是武王，謀劃定都在鎬京；是靈龜作了決定，武王把它建成。』」
    readings:
      - {lemma: 度, pinyin: duó}
    variants:
      - lemma: 度
        kind: textual
        text: 宅
        witness: jingdian-shiwen
        note:
          zh: 《釋文》指出《毛詩》作「宅」，是定居鎬京；作「度」則是謀劃。
          en: The Shiwen notes that the Mao Songs has 宅, “settle in” Hao, where 度 means “plan.”
  - first: 031-8a.21
    last: 031-8a.33
    opening: 子云善則
    translation: '46'
    vernacular: 孔子說：「有了好事就歸功君主，有了過錯就歸咎自己，百姓就興起忠心。《君陳》說：『你有好計謀、好主張，就進去告訴你的君主，然後你在外面依照著施行，說：「這計謀，這主張，都出於我們君主的德行。」啊！這樣才是賢良而顯耀啊。』」
    readings:
      - {lemma: 女, pinyin: rǔ}
  - first: 031-8a.34
    last: 031-9a.1
    opening: 子云善則
    translation: '49'
    vernacular: 孔子說：「有了好事就歸功父母，有了過錯就歸咎自己，百姓就興起孝心。《泰誓》說：『如果我戰勝了紂，不是我勇武，而是我的先父文王沒有罪過；如果紂戰勝了我，不是我的先父文王有罪過，而是我這小子不好。』」
    readings:
      - {lemma: 大, pinyin: tài}
    variants:
      - lemma: 紂
        context: 紂非
        kind: textual
        text: 受
        witness: shujing-029
        note:
          zh: 今本《尚書・泰誓》稱商王為「受」，這裡用的是通行的稱呼「紂」。
          en: The received Documents calls the last Shang king Shou; this quotation uses his more familiar name, Zhòu.
  - first: 031-9a.2
    last: 031-9a.10
    opening: 子云君子
    translation: '52'
    vernacular: 孔子說：「君子不把父母的過錯記在心上，而敬重他們的美德。《論語》說：『三年不改變父親的做法，可以說是孝了。』關於殷高宗，《書》上說：『他守喪三年不說話，一開口，天下都歡喜。』」
    readings:
      - {lemma: 論, pinyin: lún}
  - first: 031-9a.11
    last: 031-9a.17
    opening: 子云從命
    translation: '55'
    vernacular: 孔子說：「聽從父母的吩咐而不氣憤，委婉地勸諫而不厭倦，為父母辛勞而不埋怨，可以說是孝了。《詩》說：『孝子的孝心永不匱竭。』」
  - first: 031-9a.18
    last: 031-9a.26
    opening: 子云睦於
    translation: {lines: '58', supplied: 'Therefore the superior man uses that harmony to unite his clan.'}
    vernacular: 孔子說：「能和父母的親族和睦相處，可以說是孝了。所以君子借著和睦來團聚宗族。《詩》說：『這些好兄弟，相處寬厚有餘；不好的兄弟，卻互相傷害。』」
  - first: 031-9a.27
    last: 031-9a.31
    opening: 子云於父
    translation: '61'
    vernacular: 孔子說：「對於父親的好友，可以乘坐他的車，卻不可以穿他的衣服。君子這樣來推廣孝心。」
    readings:
      - {lemma: 衣, context: 衣其, pinyin: yì}
  - first: 031-9a.32
    last: 031-9a.35
    opening: 子云小人
    translation: '64'
    vernacular: 孔子說：「連小人都能供養自己的父母，君子如果不恭敬，拿什麼和他們區別呢？」
  - first: 031-9a.36
    last: 031-9a.41
    opening: 子云父子
    translation: '67'
    vernacular: 孔子說：「父子不處在同等的位置，是為了加深敬意。《書》說：『做君主的不像君主，就辱沒了他的祖先。』」
  - first: 031-9a.42
    last: 031-9a.49
    opening: 子云父母
    translation: '70'
    vernacular: 孔子說：「父母在世，做兒子的不說自己老，只講孝順父母，不講慈愛兒女；在家門之內，可以逗父母歡笑，卻不可以嘆氣。君子用這種辦法防範百姓，百姓還是有對父母孝心淡薄、對兒女慈愛深厚的。」
  - first: 031-9a.50
    last: 031-9a.53
    opening: 子云長民
    translation: '73'
    vernacular: 孔子說：「治理百姓的人，在朝廷上敬重老人，百姓就會興起孝心。」
  - first: 031-9a.54
    last: 031-10a.1
    opening: 子云祭祀
    translation: '76'
    vernacular: 孔子說：「祭祀時有尸，宗廟裡有神主，是向百姓顯示有應當事奉的對象。修建宗廟，恭敬地祭祀，是教百姓追念先人，繼續盡孝。用這種辦法防範百姓，百姓還是有忘記父母的。」
  - first: 031-10a.2
    last: 031-11a.1
    opening: 子云敬則
    translation: '79'
    vernacular: 孔子說：「對賓客表示敬意，就使用祭器。所以君子不因為東西菲薄而廢棄禮，也不因為東西豐美而掩蓋了禮。因此食禮規定：主人親自送上食物，客人就先祭再吃；主人不親自送上，客人就不祭。所以對君子來說，如果沒有禮，即使是美味也不吃。《易》說：『東鄰殺牛大祭，不如西鄰的薄祭，能實在地得到福佑。』《詩》說：『既用美酒使我們陶醉，又用恩德使我們飽足。』拿這個給百姓看，百姓還是有爭利忘義的。」
    readings:
      - {lemma: 食, context: 食禮, pinyin: sì}
    variants:
      - lemma: 寔
        kind: textual
        text: 實
        witness: zhouyi-063
        note:
          zh: 今本《周易》作「實」，與「寔」通用，都是確實的意思。
          en: The received Zhouyi has 實, interchangeable with 寔, “truly.”
  - first: 031-11a.2
    last: 031-12a.1
    opening: 子云七日
    translation: '82'
    vernacular: 孔子說：「散齋七天，致齋三天，尊奉一個人做尸，經過他面前的人都要快步走，這是教人恭敬。最薄的甜酒放在室內，紅色的醍酒放在堂上，清酒放在堂下，是向百姓顯示不要貪味。尸飲三次，眾賓客才飲一次，是向百姓顯示有上下之分。借著祭祀的酒肉，聚集宗族，是教百姓和睦。所以堂上的人看著室內的人行禮，堂下的人看著堂上的人行禮。《詩》說：『禮儀全都合乎法度，談笑全都恰到好處。』」
    readings:
      - {lemma: 齊, pinyin: zhāi}
      - {lemma: 醍, pinyin: tǐ}
  - first: 031-12a.2
    last: 031-12a.15
    opening: 子云賓禮
    translation: '85'
    vernacular: 孔子說：「迎賓的禮，每前進一步都要謙讓；喪禮，每進行一項就離得更遠。在室中央洗身，在窗下飯含，在室門內小斂，在東階上大斂，在西階的客位停殯，在庭中設奠餞行，最後葬到墓地，這是表示死者一步步遠去。殷人在墓穴旁弔慰喪主，周人等回到家中再弔慰，這是向百姓顯示不要背棄死者。」
  - first: 031-12a.16
    last: 031-13a.1
    opening: 子云死民
    translation: '88'
    vernacular: 孔子說：「死，是人的最後一件事，我贊成周人的做法。用這種辦法防範百姓，諸侯中還是有死了而得不到依禮安葬的。」
  - first: 031-13a.2
    last: 031-14a.1
    opening: 子云升自
    translation: '91'
    vernacular: 孔子說：「葬後回家，孝子從西階登堂，在賓客的位置上接受弔唁，這是教百姓追念父親，繼續盡孝。喪期未滿，不稱為國君，這是向百姓顯示不爭君位。所以魯國的《春秋》記載晉國的喪事說：『殺了他們國君的兒子奚齊，以及他們的國君卓。』用這種辦法防範百姓，做兒子的還是有殺害父親的。」
    readings:
      - {lemma: 殺, pinyin: shì, reason: {zh: 通「弒」, en: 'For 弒: to assassinate'}}
  - first: 031-14a.2
    last: 031-15a.1
    opening: 子云孝以
    translation: '94'
    vernacular: 孔子說：「用孝來事奉國君，用悌來事奉長上，是向百姓顯示不可有二心。所以國君的兒子，國君在世時不謀求官位，只有代替國君占卜的日子，才自稱國君的副手。為父親服喪三年，為國君也服喪三年，是向百姓顯示國君的尊貴無可懷疑。父母在世，不敢把身體看作自己的，不敢私自積蓄財物，是向百姓顯示有上下之分。所以天子在四海之內沒有作客的禮節，因為沒有誰敢做他的主人。所以國君到臣子家去，從東階登堂，在堂上就位，是向百姓顯示不敢把房屋看作自己的。父母在世，送人的禮物不能貴重到車馬，是向百姓顯示不敢自作主張。用這種辦法防範百姓，百姓還是有忘記父母、對國君懷二心的。」
    readings:
      - {lemma: 弟, pinyin: tì}
  - first: 031-15a.2
    last: 031-16a.1
    opening: 子云禮之
    translation: '97'
    vernacular: 孔子說：「先行相見的禮，然後才送上幣帛，是要百姓先做事，後得俸祿。先送財物後行禮，百姓就貪利；沒有辭讓而直接按自己的心意行事，百姓就相爭。所以君子遇到有人送禮，如果自己不能接見他，就不收他的禮物。《易》說：『不耕種就收穫，不開荒就得到熟田，凶險。』用這種辦法防範百姓，百姓還是有看重俸祿而輕視德行的。」
  - first: 031-16a.2
    last: 031-17a.1
    opening: 子云君子
    translation: '100'
    vernacular: 孔子說：「君子不把利益佔盡，要留一些給百姓。《詩》說：『那裡有遺落的禾把，這裡有沒收起的禾束，那是留給寡婦的好處。』所以君子做了官就不種田，打獵就不捕魚；吃當令的東西而不力求珍味，大夫不無故殺羊而坐羊皮，士不無故殺狗而坐狗皮。《詩》說：『採蔓菁，採蘿蔔，不要連根也拔盡；好話不要違背，我願和你同生共死。』用這種辦法防範百姓，百姓還是有忘義爭利，以致喪命的。」
    readings:
      - {lemma: 遺, context: 遺民, pinyin: wèi}
  - first: 031-17a.2
    last: 031-18a.1
    opening: 子云夫禮
    translation: {lines: '103', supplied: 'Therefore man and woman have no dealings without a go-between, and do not meet until the betrothal gifts have been given, for fear that the separation between them be lost.'}
    vernacular: 孔子說：「禮，是用來防止百姓貪戀淫欲，彰明男女的分別，使百姓沒有嫌疑，作為百姓的綱紀的。所以男女沒有媒人就不交往，沒有聘禮就不相見，是怕男女之間沒有分別。用這種辦法防範百姓，百姓還是有私自以身相許的。《詩》說：『砍斧柄該怎麼辦？沒有斧頭就不行；娶妻該怎麼辦？沒有媒人就不成。』『種麻該怎麼辦？先橫著直著把田耕好；娶妻該怎麼辦？一定要先稟告父母。』」
    readings:
      - {lemma: 夫, pinyin: fú}
      - {lemma: 從, pinyin: zòng, reason: {zh: 通「縱」, en: 'For 縱: lengthwise'}}
  - first: 031-18a.2
    last: 031-19a.1
    opening: 子云取妻
    translation: '106'
    vernacular: 孔子說：「娶妻不娶同姓的女子，是為了加強分別。所以買妾而不知道她的姓，就要占卜。用這種辦法防範百姓，魯國的《春秋》還是不得不隱去昭公夫人的姓，只說她來自吳國，她死時只記作『孟子卒』。」
  - first: 031-19a.2
    last: 031-20a.1
    opening: 子云禮非
    translation: '109'
    vernacular: 孔子說：「按照禮，不是祭祀，男女之間不互相敬酒。用這種辦法防範百姓，陽侯還是殺了繆侯，奪走了他的夫人。所以諸侯的大宴，廢除了夫人出席的禮節。」
  - first: 031-20a.2
    last: 031-20a.12
    opening: 子云寡婦
    translation: '112'
    vernacular: 孔子說：「寡婦的兒子，如果不是才能出眾，就不和他交朋友，君子這樣來遠避嫌疑。所以朋友交往，主人不在家，沒有重大的事故，就不進他的門。用這種辦法防範百姓，百姓還是有把美色看得比德行重的。」
    readings:
      - {lemma: 見, pinyin: xiàn}
      - {lemma: 遠, pinyin: yuàn}
  - first: 031-20a.13
    last: 031-21a.1
    opening: 子云好德
    translation: '115'
    vernacular: 孔子說：「愛好德行，要像愛好美色一樣。諸侯不在本國臣民中獵取美色。所以君子遠離美色，給百姓做榜樣。所以男女之間不親手遞接東西。為婦人駕車，要把左手放在前面，側身背著她。姑母、姊妹、女兒出嫁以後回娘家，男子不和她們同坐一張席。寡婦不在夜裡哭。婦人生病，去問候她，不問是什麼病。用這種辦法防範百姓，百姓還是有淫蕩放縱而在族中亂倫的。」
    readings:
      - {lemma: 遠, pinyin: yuàn}
    variants:
      - lemma: 泆
        kind: textual
        text: 佚
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「佚」，同是放縱的意思。
          en: The Shiwen records 佚, another spelling of “dissolute.”
  - first: 031-21a.2
    last: 031-21a.9
    opening: 子云昏禮
    translation: '118'
    vernacular: 孔子說：「按照婚禮，女婿親自去迎娶，拜見岳父岳母，岳父岳母把女兒親手交給女婿，唯恐她做事有違婦道。用這種辦法防範百姓，新婦還是有不肯跟著去的。」
    readings:
      - {lemma: 迎, pinyin: yìng}
      - {lemma: 見, pinyin: xiàn}
