section: liji-conduct
title: {zh: 檀弓上, en: 'Tan Gong, Part One: Stories of Mourning'}
aliases: [曾子易簀, 泰山其頹, 離群索居, 有子之言似夫子, 狐死首丘, Tan Gong Shang]
translationSource: corpus/liji/liji003.txt
introduction:
  zh: 本篇因首章的人物檀弓得名，彙集孔門師弟和春秋人物處理喪事的一百多則故事與議論。禮文沒有寫到的情形該怎麼辦，哀情與節度怎樣兩全，是反覆出現的問題。曾子易簀、申生之死、孔子夢奠諸章，用字極省而神情畢現，歷來被奉為敘事的典範。
  en: Named for the man in its first story, this chapter gathers anecdotes about deaths and funerals, many from Confucius’s circle. They ask what to do where the rules are silent and how grief can keep its measure. The last hours of Zengzi, Prince Shensheng and Confucius himself are classic examples of spare Chinese narrative.
anthology: 曾子病危的那一夜，拿著火燭的孩子忽然說：「這席子真漂亮，是大夫用的吧？」旁人連忙叫他住口，曾子卻聽見了。席子是季孫送的，而他並不是大夫。他要兒子馬上換掉，兒子求他等到天亮。他說：「你愛我還不如這孩子。真愛一個人，要成全他的德行。」眾人只得扶他起來。新席鋪好，他還沒躺穩，便去世了。
corrections:
  - {segment: 003-34a.9, old: 禮, new: '', reason: Intrusion; absent from siku-liji.}
  - {segment: 003-44a.8, old: ，, new: ！, reason: Punctuation.}
  - {segment: 003-44a.39, old: 也, new: '', reason: Intrusion; absent from siku-liji.}
  - {segment: 003-63a.4, old: 夫二, new: 二夫, reason: Transposition; order of siku-liji.}
  - {segment: 003-80a.5, old: 「, new: '', reason: Punctuation.}
  - {segment: 003-84a.8, old: 汏, new: 汰, reason: 'Received reading, as in siku-liji.'}
  - {segment: 003-92a.14, old: 吾, new: '', reason: Intrusion; absent from siku-liji.}
  - {segment: 003-34a.34, old: 者。, new: 者，, reason: The sentence continues with 勿拜也.}
  - {segment: 003-47a.16, old: 父、, new: 父, reason: 'One kinship term: paternal cousins.'}
  - {segment: 003-49a.2, old: 墓、, new: 墓，, reason: 'Clause break, not an enumeration.'}
  - {segment: 003-51a.11, old: 且、, new: 且，, reason: 'Clause break, not an enumeration.'}
  - {segment: 003-100a.2, old: 剝，, new: 剝, reason: 剝奠 is one phrase in Zheng Xuan's commentary.}
retained:
  - {segment: 003-71a.15, text: 且臣聞之, reason: The source agrees with siku-liji.}
translationCorrections:
  - {line: 62, old: alarmed and. restless, new: alarmed and restless, reason: Transcription error.}
  - {line: 29, old: (longer) wall for, new: (longer) wail for, reason: Transcription error.}
  - {line: 152, old: heaven s able, new: heaven is able, reason: Transcription error.}
  - {line: 7, old: three' years, new: three years, reason: Transcription error.}
  - {line: 56, old: Xiun Ben-fu, new: Xian Ben-fu, reason: Transcription error.}
  - {line: 59, old: Zang Yuan, new: Zeng Yuan, reason: Transcription error.}
  - {line: 71, old: 'stands,. but', new: 'stands, but', reason: Transcription error.}
  - {line: 152, old: 'whom, shall', new: whom shall, reason: Transcription error.}
  - {line: 179, old: went an a, new: went on a, reason: Transcription error.}
  - {line: 185, old: 'is in, rule', new: is in rule, reason: Transcription error.}
  - {line: 203, old: 'with, Qu', new: with Qu, reason: Transcription error.}
  - {line: 233, old: should work to become, new: should wish to become, reason: Transcription error.}
  - {line: 233, old: to Hwan, new: to Huan, reason: Transcription error.}
  - {line: 68, old: 'Nan-gong Jiang, about', new: 'Nan-gong Tao, about', reason: Transcription error.}
paragraphs:
  - first: 003-1a.3
    last: 003-2a.1
    opening: 公儀仲子
    translation: '4'
    vernacular: 公儀仲子家辦喪事，檀弓故意以麻布束髮的「免」的裝束去弔唁。原來仲子捨棄嫡孫而立庶子為繼承人，檀弓說：「這是為什麼呢？我從前沒聽說過這樣的事。」他快步走到門的右邊，問子服伯子：「仲子捨棄嫡孫而立庶子，是什麼道理？」伯子說：「仲子也還是在照古人的辦法做。從前文王捨棄伯邑考而立武王，微子捨棄嫡孫腯而立弟弟衍；仲子也還是在照古人的辦法做。」子游拿這件事問孔子，孔子說：「不對！應當立嫡孫。」
    readings:
      - {lemma: 免, pinyin: wèn}
      - {lemma: 舍, context: 焉仲子舍, pinyin: shě}
      - {lemma: 居, pinyin: jī}
      - {lemma: 舍, context: 曰仲子舍, pinyin: shě}
      - {lemma: 舍, context: 舍伯, pinyin: shě}
      - {lemma: 舍, context: 微子舍, pinyin: shě}
      - {lemma: 夫, pinyin: fú}
    variants:
      - lemma: 腯
        kind: textual
        text: 遁
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記徐邈本把微子之孫的名字寫作「遁」。
          en: The Shiwen reports that Xu Miao’s text writes the name of Weizi’s grandson as 遁.
  - first: 003-2a.2
    last: 003-3a.1
    opening: 事親有隱
    translation: '7'
    vernacular: 侍奉父母，要替他們隱諱過失而不冒犯直諫，在身邊奉養，不限於一定的職分，盡力服事直到他們去世，極盡哀戚地守喪三年。侍奉國君，要犯顏直諫而不替他隱諱，在身邊奉事有一定的職分，盡力服事直到他去世，比照父喪守喪三年。侍奉老師，既不冒犯也不隱諱，在身邊奉養，不限於一定的職分，盡力服事直到他去世，不穿喪服而在心裡哀悼三年。
  - first: 003-3a.2
    last: 003-4a.1
    opening: 季武子成
    translation: '10'
    vernacular: 季武子建成了住宅，杜家的墓正在西階下面，杜家請求遷出去合葬，他答應了。杜家的人進了宅子卻不敢哭。武子說：「合葬不是古制，但從周公以來就沒有改變過。我答應了他們的大事，卻不答應小事，那算什麼呢？」於是讓他們哭。
    readings:
      - {lemma: 居, pinyin: jī}
  - first: 003-4a.2
    last: 003-5a.1
    opening: 子上之母
    translation: '13'
    vernacular: 子上那已被休棄的母親死了，子上不為她服喪。門人問子思：「從前您的先父為被休的母親服喪嗎？」子思說：「是的。」門人問：「您卻不讓孔白為她服喪，這是為什麼？」子思說：「從前我的先父做事沒有不合道的；按道該隆重就隨著隆重，按道該減省就隨著減省。我孔伋哪裡做得到？是我的妻子，就是孔白的母親；不是我的妻子，就不是孔白的母親。」所以孔家不為被休的母親服喪，是從子思開始的。
  - first: 003-5a.2
    last: 003-6a.1
    opening: 孔子曰拜
    translation: '17'
    vernacular: 孔子說：「先拜賓客，然後以額觸地，是恭敬而合乎次序的；先以額觸地，然後拜賓客，是哀痛懇切到了極點。父母的三年之喪，我贊同那哀痛至極的做法。」
    readings:
      - {lemma: 頎, pinyin: kěn, reason: {zh: 通「懇」, en: 'For 懇: earnest'}}
  - first: 003-6a.2
    last: 003-6a.10
    opening: 孔子既得
    translation: '21'
    vernacular: 孔子把父母合葬在防地以後，說：「我聽說，古時只有墓穴而不堆墳；如今我孔丘是東西南北到處奔走的人，不能不做個標記。」於是堆土成墳，高四尺。
    readings:
      - {lemma: 識, pinyin: zhì}
  - first: 003-6a.11
    last: 003-7a.1
    opening: 孔子先反
    translation: '23'
    vernacular: 孔子先回去，弟子們留在後面。雨下得很大，弟子們回來後，孔子問他們：「你們怎麼來得這麼遲？」回答說：「防地的墓塌了。」孔子不作聲。弟子連說了三遍。孔子才流著淚說：「我聽說，古時候是不修墓的。」
  - first: 003-7a.2
    last: 003-8a.1
    opening: 孔子哭子
    translation: '26'
    vernacular: 孔子在庭院中哭子路。有人來弔唁，夫子以主人的身分拜謝。哭過以後，叫報喪的使者進來，問子路死的情形。使者說：「被剁成肉醬了。」孔子就叫人把家裡的肉醬倒掉。
  - first: 003-8a.2
    last: 003-9a.1
    opening: 曾子曰朋
    translation: '29'
    vernacular: 曾子說：「朋友的墓上有了隔年的草，就不再為他哭了。」
  - first: 003-9a.2
    last: 003-10a.1
    opening: 子思曰喪
    translation: '32'
    vernacular: 子思說：「人死後三天入棺停殯，凡是隨身入殮的東西，一定要盡心、一定要實在，不要留下悔恨就是了。三個月後下葬，凡是隨棺入墓的東西，一定要盡心、一定要實在，不要留下悔恨就是了。服喪以三年為極限，親人雖已亡故，卻不能忘記他們。所以君子有終身的哀思，卻不會有一時哀毀傷生的禍患。所以每逢忌日不奏樂。」
    readings:
      - {lemma: 朝, pinyin: zhāo}
    variants:
      - lemma: 亡
        kind: textual
        text: 忘
        witness: jingdian-shiwen
        note:
          zh: 王肅作「忘」，並在「極」字斷句，把此字連下讀；鄭玄本作「亡」，指親人已經亡故。
          en: Wang Su reads 忘, “forget,” and joins it to the next clause. Zheng Xuan’s 亡 says that the parents are gone.
  - first: 003-10a.2
    last: 003-11a.1
    opening: 孔子少孤
    translation: '35'
    vernacular: 孔子幼年喪父，不知道父親的墓在哪裡。母親死後，他把靈柩停在五父之衢。看見的人，都以為是下葬。看那拉柩車的繩索，其實是停殯所用的。他向郰地曼父的母親打聽，然後才得以把父母合葬在防地。
    readings:
      - {lemma: 父, context: 五父, pinyin: fǔ}
      - {lemma: 慎, pinyin: yǐn, reason: {zh: 通「引」, en: 'For 引: hearse rope'}}
      - {lemma: 曼, pinyin: wàn, reason: {zh: 人名, en: A personal name}}
      - {lemma: 父, context: 曼父, pinyin: fǔ}
  - first: 003-11a.2
    last: 003-12a.1
    opening: 鄰有喪舂
    translation: '38'
    vernacular: 鄰家有喪事，舂米時不唱號子；同里有人停柩未葬，不在巷中唱歌。喪冠的帶子打結後不留下垂的穗。
    readings:
      - {lemma: 相, pinyin: xiàng}
  - first: 003-12a.2
    last: 003-13a.1
    opening: 有虞氏瓦
    translation: '41'
    vernacular: 有虞氏用陶棺，夏后氏燒土成磚圍在棺的四周，殷人用內棺和外椁，周人又加上遮柩的帷帳和扇形的翣。周人用殷人的棺椁葬十六到十九歲夭折的人，用夏后氏的磚圍葬十二到十五歲、八到十一歲夭折的人，用有虞氏的陶棺葬不滿八歲、無須為他服喪的孩子。
  - first: 003-13a.2
    last: 003-14a.1
    opening: 夏后氏尚
    translation: '44'
    vernacular: 夏后氏崇尚黑色：喪事在黃昏入殮，作戰用黑馬駕車，祭牲用黑色的。殷人崇尚白色：喪事在正午入殮，作戰用白馬駕車，祭牲用白色的。周人崇尚紅色：喪事在日出時入殮，作戰用赤身白腹的馬駕車，祭牲用紅色的。
  - first: 003-14a.2
    last: 003-15a.1
    opening: 穆公之母
    translation: '47'
    vernacular: 魯穆公的母親去世，他派人問曾申：「喪事該怎麼辦？」曾申回答說：「我聽我父親說過：用哭泣表達悲哀，穿齊衰、斬衰表達親情，只吃稠粥稀粥，從天子到庶人都是一樣的。至於用麻布做蓋棺的幕，是衛國的習俗；用綢子做幕，是魯國的習俗。」
    readings:
      - {lemma: 齊, pinyin: zī}
      - {lemma: 縿, pinyin: xiāo, reason: {zh: 通「綃」, en: 'For 綃: silk'}}
  - first: 003-15a.2
    last: 003-16a.1
    opening: 晉獻公將
    translation: '50'
    vernacular: 晉獻公要殺他的太子申生，公子重耳對申生說：「您何不把自己的心意向父親說明呢？」太子說：「不行，父親有驪姬才過得安適，我去說，就傷了他的心。」重耳說：「那麼何不逃走呢？」太子說：「不行，父親說我要弒君，天下難道有不認父親的國家嗎！我能逃到哪裡去？」他派人向狐突訣別說：「申生有罪，沒有聽您的話，以致落到死的地步。申生不敢貪生怕死，雖然如此，我們的國君老了，他的愛子還小，國家多難，您又不肯出來為國君謀劃。您如果肯出來為國君謀劃，申生就是蒙受您的恩惠而死了。」他再拜叩頭，就自盡了。因此他被謚為「恭世子」。
    readings:
      - {lemma: 蓋, context: 蓋言, pinyin: hé}
      - {lemma: 蓋, context: 蓋行, pinyin: hé}
  - first: 003-16a.2
    last: 003-17a.1
    opening: 魯人有朝
    translation: '53'
    vernacular: 魯國有個人，早上行過大祥祭，晚上就唱起歌來，子路譏笑他。夫子說：「仲由，你責備別人，就沒完沒了嗎？三年的喪期，也已經夠久了。」子路出去後，夫子說：「其實又還要多久呢，再過一個月唱，那就好了。」
    readings:
      - {lemma: 朝, pinyin: zhāo}
      - {lemma: 莫, pinyin: mù}
      - {lemma: 夫, context: 夫三, pinyin: fú}
  - first: 003-17a.2
    last: 003-18a.1
    opening: 魯莊公及
    translation: '56'
    vernacular: 魯莊公同宋國人在乘丘交戰。縣賁父駕車，卜國做車右。馬受了驚，車子翻倒，莊公摔了下來。副車上的人遞過繩子拉他上車。莊公說：「卜國太沒用了。」縣賁父說：「往日駕車從不出事，今天卻出了事，這是我們沒有勇氣。」於是赴敵戰死。後來馬夫洗馬，發現有一支流箭射在馬腿內側的肉裡。莊公說：「這不是他們的罪過。」於是為他們作了表彰功德的誄文。士死後有誄，是從這時開始的。
    readings:
      - {lemma: 縣, context: 丘縣, pinyin: xuán, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 賁, context: 賁父御, pinyin: bēn, reason: {zh: 人名, en: A personal name}}
      - {lemma: 父, context: 父御, pinyin: fǔ}
      - {lemma: 縣, context: 也縣, pinyin: xuán, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 賁, context: 賁父曰, pinyin: bēn, reason: {zh: 人名, en: A personal name}}
      - {lemma: 父, context: 父曰, pinyin: fǔ}
    variants:
      - lemma: 馬驚敗
        kind: textual
        text: 馬敗
        witness: jingdian-shiwen
        note:
          zh: 一本沒有「驚」字，只說馬出了事，未點明是受驚。
          en: One copy lacks 驚 and says only that the horses came to grief, without saying that they took fright.
  - first: 003-18a.2
    last: 003-19a.1
    opening: 曾子寢疾
    translation: '59'
    vernacular: 曾子臥病在床，病勢沉重。樂正子春坐在床下，曾元、曾申坐在腳邊，一個童子坐在角落裡拿著火燭。童子說：「又華美又光亮，是大夫用的竹席吧？」子春說：「別說了！」曾子聽見了，吃驚地說：「啊！」童子又說：「又華美又光亮，是大夫用的竹席吧？」曾子說：「是的，這是季孫送的，我還沒能換下來。元，扶我起來換席子。」曾元說：「您的病很危急了，不能挪動，希望能等到天亮，再讓我恭敬地換掉。」曾子說：「你愛我還不如那孩子。君子愛人，是成全他的德行；小人愛人，是姑息遷就。我還求什麼呢？我能合乎正道地死去，這就夠了。」大家扶起他換了席子。他回到席上還沒躺穩，就去世了。
    readings:
      - {lemma: 與, context: 與子, pinyin: yú}
      - {lemma: 呼, pinyin: xū, reason: {zh: 通「吁」, en: 'For 吁: a gasp'}}
      - {lemma: 與, context: 與曾, pinyin: yú}
      - {lemma: 革, pinyin: jí}
    famousLines:
      - {lemma: 君子之愛人也以德細人之愛人也以姑息, english: The gentleman loves others by upholding their virtue; the petty man loves them by indulging them.}
  - first: 003-19a.2
    last: 003-20a.1
    opening: 始死充充
    translation: '62'
    vernacular: 父母剛死，孝子滿心悲痛，像走到了絕路；停殯以後，目光不定，像在尋找什麼而找不到；下葬以後，彷徨不安，像在盼望誰而總不見來。滿一年行練祭，感慨時光過得太快；滿兩年行大祥祭，心裡空空蕩蕩。
  - first: 003-20a.2
    last: 003-21a.1
    opening: 邾婁復之
    translation: '65'
    vernacular: 邾婁人用箭來招魂，大概是從升陘之戰開始的。魯國婦人露著用麻束起的喪髻去弔喪，是從臺鮐戰敗開始的。
    readings:
      - {lemma: 婁, pinyin: lǘ, reason: {zh: 國名、族名, en: The name of a state or people}}
      - {lemma: 臺, pinyin: hú, reason: {zh: 地名, en: A place name}}
  - first: 003-21a.2
    last: 003-22a.1
    opening: 南宮縚之
    translation: '68'
    vernacular: 南宮縚的妻子死了婆婆，夫子教她梳喪髻，說：「你不要梳得高高的，你不要梳得大大的。用榛木做簪子，長一尺，束髮的布條垂下八寸。」
    readings:
      - {lemma: 從, context: 毋從, pinyin: zǒng, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 從, context: 從爾, pinyin: zǒng, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 長, pinyin: cháng}
  - first: 003-22a.2
    last: 003-23a.1
    opening: 孟獻子禫
    translation: '71'
    vernacular: 孟獻子行過除服的禫祭，樂器掛起來了卻不演奏，到了可以讓婦人侍寢的時候卻不進內室。夫子說：「獻子比別人高出一等啊！」
    readings:
      - {lemma: 縣, pinyin: xuán}
      - {lemma: 比, pinyin: bì}
  - first: 003-23a.2
    last: 003-24a.1
    opening: 孔子既祥
    translation: '74'
    vernacular: 孔子行過祥祭，五天後彈琴還不成聲調，十天後才能把笙吹成曲子。
    readings:
      - {lemma: 彈, pinyin: tán}
  - first: 003-24a.2
    last: 003-25a.1
    opening: 有子蓋既
    translation: '77'
    vernacular: 有子似乎剛行過祥祭，就穿起有絲飾的鞋，繫上絲編的帽帶了。
  - first: 003-25a.2
    last: 003-25a.4
    opening: 死而不弔
    translation: '80'
    vernacular: 死了而不去弔唁的有三種：受脅迫而輕生的，立在危險處被壓死的，涉險淹死的。
    readings:
      - {lemma: 厭, pinyin: yā}
  - first: 003-25a.5
    last: 003-26a.1
    opening: 子路有姊
    translation: '83'
    vernacular: 子路為姐姐服喪，到了可以除服的時候，卻不除。孔子問：「為什麼不除服呢？」子路說：「我兄弟姐妹少，不忍心除。」孔子說：「這是先王制定的禮，要說不忍心，凡是實行仁道的人都不忍心。」子路聽了，就除了喪服。
  - first: 003-26a.2
    last: 003-27a.1
    opening: 大公封於
    translation: '86'
    vernacular: 太公受封在營丘，一直到第五代，死後都送回周地安葬。君子說：「音樂，是歡慶自己所由興起的功業；禮，是不忘自己的根本。古人有句話說：狐狸死的時候，頭總是正對著自己洞穴所在的山丘，這就是仁。」
    readings:
      - {lemma: 大, pinyin: tài}
      - {lemma: 樂, context: 樂其, pinyin: lè}
  - first: 003-27a.2
    last: 003-28a.1
    opening: 伯魚之母
    translation: '89'
    vernacular: 伯魚的母親死了，滿了一年他還在哭。夫子聽見了，問：「哭的是誰呀？」弟子說：「是孔鯉。」夫子說：「唉！太過分了。」伯魚聽說以後，就除服不再哭了。
    readings:
      - {lemma: 期, pinyin: jī}
      - {lemma: 與, pinyin: yú}
  - first: 003-28a.2
    last: 003-28a.5
    opening: 舜葬於蒼
    translation: '92'
    vernacular: 舜葬在蒼梧的郊野，他的三位妃子大概都沒有同他合葬。季武子說：「夫婦合葬大概是從周公開始的。」
  - first: 003-28a.6
    last: 003-29a.1
    opening: 曾子之喪
    translation: '95'
    vernacular: 曾子的喪事，是在廚房裡為遺體沐浴的。
  - first: 003-29a.2
    last: 003-30a.1
    opening: 大功廢業
    translation: '98'
    vernacular: 服大功之喪，要停止學業。也有人說：「服大功時，誦讀還是可以的。」
  - first: 003-30a.2
    last: 003-31a.1
    opening: 子張病召
    translation: '101'
    vernacular: 子張病重，把申祥叫來對他說：「君子去世叫做『終』，小人去世叫做『死』；我今天大概可以稱得上『終』了吧？」
    readings:
      - {lemma: 語, pinyin: yù}
  - first: 003-31a.2
    last: 003-31a.4
    opening: 曾子曰始
    translation: '104'
    vernacular: 曾子說：「人剛死時擺的祭品，大概就用他食櫥裡剩下的食物吧？」
    readings:
      - {lemma: 與, pinyin: yú}
  - first: 003-31a.5
    last: 003-32a.1
    opening: 曾子曰小
    translation: '107'
    vernacular: 曾子說：「服小功之喪而不按親疏排定哭位，那是陋巷裡的禮。子思哭他的嫂子，就排定了哭位，由婦人帶頭頓足；申祥哭妻子的兄弟言思，也是這樣。」
  - first: 003-32a.2
    last: 003-32a.7
    opening: 古者冠縮
    translation: '110'
    vernacular: 古時候，冠都是直著縫的，如今卻橫著縫；所以直縫的喪冠同橫縫的吉冠相反，並不是古制。
  - first: 003-32a.8
    last: 003-33a.1
    opening: 曾子謂子
    translation: '113'
    vernacular: 曾子對子思說：「伋，我為父母守喪的時候，七天沒有喝一口水漿。」子思說：「先王制定禮，是要做得過頭的人俯身遷就它，做不到的人踮起腳來夠上它。所以君子為父母守喪，三天不喝水漿，拄著杖還能站起來。」
  - first: 003-33a.2
    last: 003-34a.1
    opening: 曾子曰小
    translation: '116'
    vernacular: 曾子說：「服小功的，如果過了喪期才得到消息就不追補服喪，那麼住在遠方的堂兄弟就始終沒有人為他服喪了，這行嗎？」
    readings:
      - {lemma: 稅, pinyin: tuì}
  - first: 003-34a.2
    last: 003-34a.9
    opening: 伯高之喪
    translation: '119'
    vernacular: 伯高死了，孔家派去致送財物的使者還沒到，冉子就代備了一束帛、四匹馬，以孔子的名義送去。孔子說：「奇怪啊，白白地讓我對伯高顯得不誠心。」
    readings:
      - {lemma: 乘, pinyin: shèng}
  - first: 003-34a.10
    last: 003-35a.1
    opening: 伯高死於
    translation: '122'
    vernacular: 伯高死在衛國，向孔子報喪。孔子說：「我在哪裡哭他呢？兄弟，我在祖廟裡哭；父親的朋友，我在廟門外哭；老師，我在正寢裡哭；朋友，我在寢門外哭；相識的人，我在野外哭。對伯高，在野外哭就太疏遠，在正寢哭又太隆重。他是通過端木賜認識我的，我就到端木賜家去哭他吧。」於是叫子貢做喪主，說：「因為你在哭而來弔唁的，你就拜謝；因為認識伯高而來的，你不要拜。」
    readings:
      - {lemma: 惡, pinyin: wū}
      - {lemma: 夫, pinyin: fú}
      - {lemma: 為, context: 為爾, pinyin: wèi}
  - first: 003-35a.2
    last: 003-36a.1
    opening: 曾子曰喪
    translation: '125'
    vernacular: 曾子說：「居喪期間有病，可以吃肉飲酒，一定要加上草木的滋味。」這說的是生薑和肉桂。
  - first: 003-36a.2
    last: 003-37a.1
    opening: 子夏喪其
    translation: '128'
    vernacular: 子夏死了兒子，哭瞎了眼睛。曾子去慰問他，說：「我聽說，朋友失明，就要為他哭。」曾子哭了，子夏也哭，說：「天啊！我是沒有罪的呀。」曾子生氣地說：「卜商，你怎麼沒有罪？我和你在洙水、泗水之間侍奉夫子，你退居西河邊養老，讓西河的人把你比作夫子，這是你的第一條罪；你為父母守喪，沒有什麼可讓百姓稱道的，這是你的第二條罪；你死了兒子，就哭瞎了眼睛，這是你的第三條罪。還說你有什麼罪嗎！」子夏扔下手杖下拜說：「我錯了！我錯了！我離開朋友獨自居住，也已經太久了。」
    readings:
      - {lemma: 喪, context: 而喪, pinyin: sàng}
      - {lemma: 喪, context: 喪明, pinyin: sàng}
      - {lemma: 女, context: 商女, pinyin: rǔ}
      - {lemma: 女, context: 女事, pinyin: rǔ}
      - {lemma: 女, context: 女於, pinyin: rǔ}
      - {lemma: 喪, context: 子喪, pinyin: sàng}
      - {lemma: 女, context: 曰女, pinyin: rǔ}
      - {lemma: 與, context: 與子, pinyin: yú}
  - first: 003-37a.2
    last: 003-38a.1
    opening: 夫晝居於
    translation: '131'
    vernacular: 白天待在內寢，別人就可以來探病；夜裡住在門外，別人就可以來弔喪。所以君子沒有大的變故，不在外面過夜；不是專心齋戒，不是生病，不日夜都待在內寢。
    readings:
      - {lemma: 夫, pinyin: fú}
  - first: 003-38a.2
    last: 003-39a.1
    opening: 高子皋之
    translation: '134'
    vernacular: 高子皋為父母守喪，無聲地流了三年淚，從沒有露齒笑過，君子認為這很難做到。
    readings:
      - {lemma: 見, pinyin: xiàn}
  - first: 003-39a.2
    last: 003-40a.1
    opening: 衰與其不
    translation: '137'
    vernacular: 喪服，與其不合規格，寧可不穿。穿著齊衰，不可偏倚著坐；穿著大功，不可去做勞役。
    readings:
      - {lemma: 當, pinyin: dàng}
      - {lemma: 寧, pinyin: nìng}
  - first: 003-40a.2
    last: 003-41a.1
    opening: 孔子之衛
    translation: '140'
    vernacular: 孔子到衛國去，遇上從前館舍的主人的喪事，進去哭得很傷心。出來以後，叫子貢解下一匹駕在旁邊的馬送去助喪。子貢說：「對弟子的喪事，您還沒有解過馬相贈，為從前的館舍主人解馬，豈不是太重了嗎？」夫子說：「我剛才進去哭他，正趕上一陣悲哀，流下了眼淚。我不願意光流了淚而沒有相應的表示。你就去辦吧。」
    readings:
      - {lemma: 說, context: 貢說, pinyin: tuō}
      - {lemma: 說, context: 所說, pinyin: tuō}
      - {lemma: 說, context: 驂說, pinyin: tuō}
      - {lemma: 鄉, pinyin: xiàng}
      - {lemma: 惡, pinyin: wù}
      - {lemma: 夫, context: 夫涕, pinyin: fú}
  - first: 003-41a.2
    last: 003-42a.1
    opening: 孔子在衛
    translation: '143'
    vernacular: 孔子在衛國，有人送葬，夫子在旁觀看，說：「這喪事辦得真好啊！足以作為榜樣了，你們記住。」子貢說：「夫子為什麼稱讚他呢？」夫子說：「他送葬去的時候，像孩子哭著追隨父母；回來的時候，又像不知親人的神靈是否跟來而遲疑不前。」子貢說：「哪裡比得上趕快回去舉行安魂的虞祭呢！」夫子說：「你們記住吧，連我也還做不到呢。」
    readings:
      - {lemma: 識, context: 識之子, pinyin: zhì}
      - {lemma: 識, context: 識之我, pinyin: zhì}
  - first: 003-42a.2
    last: 003-43a.1
    opening: 顏淵之喪
    translation: '146'
    vernacular: 顏淵的喪事期滿，他家送來大祥祭的祭肉，孔子出門接受；進屋以後，先彈琴排遣哀思，然後才吃。
    readings:
      - {lemma: 彈, pinyin: tán}
  - first: 003-43a.2
    last: 003-44a.1
    opening: 孔子與門
    translation: '149'
    vernacular: 孔子同弟子們站在一起，拱手時右手在外，弟子們也都把右手放在外面。孔子說：「你們真是好學啊，我是因為有姐姐的喪事才這樣的。」弟子們就都改成左手在外。
  - first: 003-44a.2
    last: 003-44a.34
    opening: 孔子蚤作
    translation: '152'
    vernacular: 孔子一早起來，背著手，拖著手杖，在門口悠然漫步，唱道：「泰山要崩塌了吧，梁木要折壞了吧，哲人要凋零了吧！」唱完走進屋，對著門坐下。子貢聽見了，說：「泰山崩塌了，我將仰望什麼？梁木折壞了，哲人凋零了，我將效法誰？夫子恐怕要病重了。」就快步走進去。夫子說：「賜！你怎麼來得這麼遲？夏后氏把靈柩停在東階上，那還是在主人的位置；殷人停在兩根楹柱之間，那是夾在賓主之間；周人停在西階上，那就像把死者當作賓客了。而我孔丘是殷人的後代。我昨天夜裡，夢見自己坐在兩楹之間受人祭奠。聖明的君王不出現，天下有誰會尊我坐在那個位置呢？我大概快要死了。」他臥病大約七天就去世了。
    readings:
      - {lemma: 蚤, pinyin: zǎo, reason: {zh: 通「早」, en: 'For 早: early'}}
      - {lemma: 放, pinyin: fǎng}
      - {lemma: 夫, context: 夫明, pinyin: fú}
    famousLines:
      - {lemma: 泰山其頹乎梁木其壞乎哲人其萎乎, english: 'Mount Tai is crumbling, the roof beam is breaking, the wise man is withering away.'}
  - first: 003-44a.35
    last: 003-45a.1
    opening: 孔子之喪
    translation: '155'
    vernacular: 孔子去世，弟子們拿不定該穿什麼喪服。子貢說：「從前夫子哀悼顏淵，就像死了兒子一樣，卻不穿喪服；哀悼子路也是這樣。讓我們哀悼夫子，就像死了父親一樣，也不穿喪服。」
  - first: 003-45a.2
    last: 003-46a.1
    opening: 孔子之喪
    translation: '158'
    vernacular: 孔子的喪事，由公西赤設計表彰的儀飾：裝飾棺柩，圍上帷帳，安置翣扇，繫上扶柩的長帶，這是周制；設置有齒狀邊飾的旌旗，這是殷制；用白絹纏旗竿，掛上長幡，這是夏制。
    readings:
      - {lemma: 披, pinyin: bì}
      - {lemma: 綢, pinyin: tāo, reason: {zh: 通「韜」, en: 'For 韜: to wrap'}}
  - first: 003-46a.2
    last: 003-47a.1
    opening: 子張之喪
    translation: '161'
    vernacular: 子張的喪事，由公明儀設計表彰的儀飾。蓋棺的幕用紅色作底，四角畫著螞蟻往來交錯似的花紋，這是殷代士的禮制。
    readings:
      - {lemma: 褚, pinyin: zhǔ}
    variants:
      - lemma: 蟻
        kind: textual
        text: 蛾
        witness: jingdian-shiwen
        note:
          zh: 別本作「蛾」，是「蟻」的古字，並非飛蛾。
          en: Another copy has 蛾, here the old way of writing “ant” and not the word for a moth.
  - first: 003-47a.2
    last: 003-48a.1
    opening: 子夏問於
    translation: '164'
    vernacular: 子夏問孔子：「對殺父母的仇人該怎麼辦？」夫子說：「睡草墊，枕盾牌，不做官，不和仇人共存於天下；在集市或朝廷上遇見他，不用回去取兵器就同他決鬥。」子夏說：「請問對殺兄弟的仇人該怎麼辦？」夫子說：「不和他在同一國做官；奉國君的命令出使，即使遇見他也不同他決鬥。」子夏說：「請問對殺堂兄弟的仇人該怎麼辦？」夫子說：「自己不帶頭，死者的家人能報仇，就拿著兵器跟在後面協助。」
    readings:
      - {lemma: 枕, pinyin: zhèn}
      - {lemma: 共, context: 共天, pinyin: gòng}
      - {lemma: 共, context: 共國, pinyin: gòng}
      - {lemma: 從, pinyin: zòng}
  - first: 003-48a.2
    last: 003-49a.1
    opening: 孔子之喪
    translation: '167'
    vernacular: 孔子去世，弟子們出門也都繫著麻絰。弟子之間互相服喪，只在家居時繫絰，出門就不繫。
  - first: 003-49a.2
    last: 003-50a.1
    opening: 易墓非古
    translation: '170'
    vernacular: 修整墓地、剷除草木，不是古來的做法。
  - first: 003-50a.2
    last: 003-51a.1
    opening: 子路曰吾
    translation: '173'
    vernacular: 子路說：「我聽夫子說過：『辦喪禮，與其哀痛不足而禮數有餘，不如禮數不足而哀痛有餘。行祭禮，與其恭敬不足而禮數有餘，不如禮數不足而恭敬有餘。』」
    famousLines:
      - {lemma: 喪禮與其哀不足而禮有餘也不若禮不足而哀有餘也, english: 'In mourning, too little ceremony with grief to spare is better than too little grief with ceremony to spare.'}
  - first: 003-51a.2
    last: 003-52a.1
    opening: 曾子弔於
    translation: '176'
    vernacular: 曾子到負夏去弔喪，主人已經行了柩車啟行前的祖奠，這時又撤去奠品，把柩車推回原處，讓婦人下堂，然後行受弔的禮。隨從的人問：「這合禮嗎？」曾子說：「『祖』是暫且的意思；既是暫且，為什麼不可以推回來再停一夜呢？」隨從的人又去問子游：「這合禮嗎？」子游說：「在窗下給死者口中含米，在室門內小斂，在東階上大斂，在西階的客位停殯，在庭中行祖奠，在墓地下葬，是表示一步步遠去。所以喪事只有向前而沒有後退。」曾子聽到後說：「這比我對出葬祖奠的解釋高明多了。」
    readings:
      - {lemma: 填, pinyin: diàn, reason: {zh: 通「奠」, en: 'For 奠: offering'}}
      - {lemma: 池, pinyin: chè, reason: {zh: 通「徹」, en: 'For 徹: to remove'}}
      - {lemma: 從, context: 禮從, pinyin: zòng}
      - {lemma: 與, context: 與曾, pinyin: yú}
      - {lemma: 夫, pinyin: fú}
      - {lemma: 為, pinyin: wéi}
      - {lemma: 從, context: 也從, pinyin: zòng}
      - {lemma: 與, context: 與子, pinyin: yú}
  - first: 003-52a.2
    last: 003-53a.1
    opening: 曾子襲裘
    translation: '179'
    vernacular: 曾子掩著外衣去弔喪，子游敞開外衣、露出裼衣去弔喪。曾子指著子游對人說：「那個人是熟習禮的，怎麼露著裼衣來弔喪呢？」等到主人行過小斂，袒露左臂，用麻束髮，子游快步出去，掩好外衣，繫上葛帶和麻絰再進來。曾子說：「我錯了，我錯了，那個人是對的。」
    readings:
      - {lemma: 夫, context: 曰夫, pinyin: fú}
      - {lemma: 夫, context: 矣夫, pinyin: fú}
  - first: 003-53a.2
    last: 003-54a.1
    opening: 子夏既除
    translation: '182'
    vernacular: 子夏除喪以後去見孔子，孔子給他一張琴，他調弦調不準，彈也彈不成曲調。他站起來說：「悲哀還沒有忘掉。只是先王制定了禮，我不敢超過期限。」子張除喪以後去見孔子，孔子給他一張琴，他一調就準，一彈就成曲調，站起來說：「先王制定了禮，我不敢不努力做到。」
    readings:
      - {lemma: 見, occurrence: 1, pinyin: xiàn}
      - {lemma: 予, occurrence: 1, pinyin: yǔ}
      - {lemma: 彈, context: 不和彈, pinyin: tán}
      - {lemma: 見, occurrence: 2, pinyin: xiàn}
      - {lemma: 予, occurrence: 2, pinyin: yǔ}
      - {lemma: 彈, context: 而和彈, pinyin: tán}
  - first: 003-54a.2
    last: 003-55a.1
    opening: 司寇惠子
    translation: '185'
    vernacular: 司寇惠子死了，家裡沒有立嫡子做喪主。子游故意為他穿上麻衰，繫上牡麻絰。惠子的哥哥文子辭謝說：「承蒙您同我彌牟的弟弟交往，又屈尊為他服喪，實在不敢當。」子游說：「這是合禮的。」文子退下，回到原位哭泣。子游快步走到家臣的位置上，文子又辭謝說：「承蒙您同我彌牟的弟弟交往，又屈尊為他服喪，還屈尊來參加他的喪禮，實在不敢當。」子游說：「請一定讓我這樣做。」文子明白過來，退下去，扶著嫡子虎面朝南站好，說：「承蒙您同我彌牟的弟弟交往，又屈尊為他服喪，還屈尊來參加他的喪禮，虎怎敢不回到喪主的位置上。」子游這才快步走到賓客的位置。
    readings:
      - {lemma: 為, context: 游為, pinyin: wèi}
      - {lemma: 為, context: 為之服敢, pinyin: wèi}
      - {lemma: 為, occurrence: 3, pinyin: wèi}
      - {lemma: 為, occurrence: 4, pinyin: wèi}
  - first: 003-55a.2
    last: 003-56a.1
    opening: 將軍文子
    translation: '188'
    vernacular: 將軍文子的喪事，已經除喪以後，才有越國人來弔唁。主人穿著深衣，戴著練冠，在祖廟裡等候，默默地流著眼淚鼻涕。子游看了說：「將軍文子的兒子做得差不多了吧！這是禮文裡所沒有的禮，他的舉動恰到好處。」
    readings:
      - {lemma: 亡, pinyin: wú}
      - {lemma: 中, pinyin: zhòng}
  - first: 003-56a.2
    last: 003-56a.6
    opening: 幼名冠字
    translation: '191'
    vernacular: 幼年稱名，行冠禮後稱字，五十歲以後按排行稱伯、仲，死後稱謚號，這是周代的制度。
    readings:
      - {lemma: 冠, pinyin: guàn}
  - first: 003-56a.7
    last: 003-57a.1
    opening: 絰也者實
    translation: '194'
    vernacular: 「絰」的意思是「實」，表示哀痛出於真心。在室中央挖坑，架床在上面為死者沐浴；拆了灶，用灶磚固定死者的腳；到出葬時，拆掉宗廟的一段牆，越過路神的位置，從大門出去，這是殷代的制度。跟孔子學習的人都這樣做。
  - first: 003-57a.2
    last: 003-58a.1
    opening: 子柳之母
    translation: '197'
    vernacular: 子柳的母親死了，弟弟子碩請求置辦葬具。子柳說：「拿什麼來辦呢？」子碩說：「把庶弟的母親賣了吧。」子柳說：「怎麼能賣掉別人的母親來葬自己的母親呢？不行。」下葬以後，子碩想用別人助喪剩下的錢置辦祭器。子柳說：「不行，我聽說，君子不靠喪事來使家裡得利。把錢分給兄弟中貧窮的人吧。」
    readings:
      - {lemma: 粥, context: 粥庶, pinyin: yù}
      - {lemma: 粥, context: 粥人, pinyin: yù}
  - first: 003-58a.2
    last: 003-59a.1
    opening: 君子曰謀
    translation: '200'
    vernacular: 君子說：「替人謀劃軍事，打了敗仗就應當為此而死；替人謀劃國事，使國家陷入危險，就應當引咎出亡。」
  - first: 003-59a.2
    last: 003-60a.1
    opening: 公叔文子
    translation: '203'
    vernacular: 公叔文子登上瑕丘，蘧伯玉跟隨著。文子說：「這座山丘真叫人喜歡啊，我死後想葬在這裡。」蘧伯玉說：「您既然喜歡它，那就請讓我蘧瑗先死，先葬在這裡吧。」
    readings:
      - {lemma: 從, pinyin: zòng}
      - {lemma: 樂, context: 樂哉, pinyin: lè}
      - {lemma: 樂, context: 樂之, pinyin: lè}
  - first: 003-60a.2
    last: 003-61a.1
    opening: 弁人有其
    translation: '206'
    vernacular: 弁地有個人死了母親，像小孩子一樣盡情號哭。孔子說：「悲哀是夠悲哀了，可是別人難以跟著做。禮，是要能夠傳布，能夠讓人接著做的。所以哭泣頓足都有節度。」
    readings:
      - {lemma: 夫, pinyin: fú}
  - first: 003-61a.2
    last: 003-62a.1
    opening: 叔孫武叔
    translation: '209'
    vernacular: 叔孫武叔的母親死了，小斂完畢，抬遺體的人出了室門，他跟出室門才袒露左臂，並且扔掉帽子，用麻束髮。子游譏諷說：「真懂得禮啊。」
  - first: 003-62a.2
    last: 003-63a.1
    opening: 扶君卜人
    translation: '212'
    vernacular: 攙扶生病的國君，由僕人之長扶右邊，射人之長扶左邊；國君去世，也由他們抬遺體。
    readings:
      - {lemma: 卜, pinyin: pú, reason: {zh: 通「僕」, en: 'For 僕: attendant'}}
  - first: 003-63a.2
    last: 003-64a.1
    opening: 從母之夫
    translation: '215'
    vernacular: 姨母的丈夫，舅舅的妻子，這兩種人和外甥互相服喪，君子沒有這樣說過。有人說：如果同灶吃飯，可以服緦麻。
    readings:
      - {lemma: 從, pinyin: zòng}
      - {lemma: 夫, context: 夫人, pinyin: fú}
      - {lemma: 為, pinyin: wèi}
  - first: 003-64a.2
    last: 003-65a.1
    opening: 喪事欲其
    translation: '218'
    vernacular: 辦喪事，要顯得急切；辦吉事，要顯得從容。所以喪事雖然急迫，也不超越節次；吉事雖有停頓，也不懈怠。過於匆忙就顯得粗野，過於拖沓就像小人。君子總是快慢適中。
    readings:
      - {lemma: 縱, context: 其縱, pinyin: zǒng, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 縱, context: 縱爾, pinyin: zǒng, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 折, context: 其折, pinyin: tí, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 折, context: 折爾, pinyin: tí, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
  - first: 003-65a.2
    last: 003-68a.1
    opening: 喪具君子
    translation: '221'
    vernacular: 送終的器物，君子以早早備齊為恥，一兩天就能做好的東西，君子不預先去做。按照喪服的規定，對兄弟的兒子如同對自己的兒子，這是為了把關係拉近；嫂子和小叔之間不服喪，這是為了把關係推遠；對出嫁的姑母、姐妹減輕喪服，是因為已有人從我家娶去她們，會為她們服重喪。孔子在有喪事的人旁邊吃飯，從來沒有吃飽過。
    readings:
      - {lemma: 遠, pinyin: yuàn}
  - first: 003-68a.2
    last: 003-69a.1
    opening: 曾子與客
    translation: '224'
    vernacular: 曾子和客人站在門旁，他的一個門徒快步往外走。曾子問：「你要到哪裡去？」那人說：「我父親死了，我要到巷子裡去哭。」曾子說：「回來，就在你的住處哭吧。」曾子面朝北，以賓客的身分向他弔唁。
  - first: 003-69a.2
    last: 003-70a.1
    opening: 孔子曰之
    translation: '227'
    vernacular: 孔子說：「送別死者，就把他完全當作無知的死物，這是不仁，不可以這樣做；送別死者，卻把他完全當作活人，這是不智，也不可以這樣做。所以隨葬的竹器不能使用，陶器沒有光澤，木器不加雕琢，琴瑟張了弦卻不調準，竽笙齊備卻不成音調，有鐘磬卻沒有懸掛的架子。這些叫做『明器』，是把死者當作神明來對待。」
    readings:
      - {lemma: 知, pinyin: zhì}
      - {lemma: 味, pinyin: mò, reason: {zh: 通「沫」, en: 'For 沫: luster'}}
  - first: 003-70a.2
    last: 003-70a.18
    opening: 有子問於
    translation: '230'
    vernacular: 有子問曾子：「你向夫子請教過丟了官位該怎麼辦嗎？」曾子說：「聽夫子說過：丟了官位，要快些變窮；死了，要快些腐爛。」有子說：「這不是君子說的話。」曾子說：「我是從夫子那裡聽來的。」有子又說：「這不是君子說的話。」曾子說：「我是和子游一起聽到的。」有子說：「是嗎，那麼夫子一定是有所指才這樣說的。」
    readings:
      - {lemma: 喪, context: 喪於, pinyin: sàng}
      - {lemma: 喪, context: 喪欲, pinyin: sàng}
      - {lemma: 參, context: 參也聞, pinyin: shēn, reason: {zh: 人名, en: A personal name}}
      - {lemma: 參, context: 參也與, pinyin: shēn, reason: {zh: 人名, en: A personal name}}
      - {lemma: 為, pinyin: wèi}
    variants:
      - lemma: 曰問
        kind: textual
        text: 曰聞
        witness: jingdian-shiwen
        note:
          zh: 《釋文》說「問」或作「聞」，則是問曾子可曾聽說過，與答語「聞之矣」正相應。
          en: The Shiwen notes 聞, “heard,” for 問, “asked,” which matches Zengzi’s reply, “I have heard.”
  - first: 003-70a.19
    last: 003-70a.37
    opening: 曾子以斯
    translation: '233'
    vernacular: 曾子把這番話告訴子游。子游說：「有子說話真像夫子啊！從前夫子住在宋國，看見桓司馬為自己造石椁，三年還沒造成。夫子說：『像這樣奢侈，死了還不如快些腐爛的好。』死了要快些腐爛，是針對桓司馬說的。南宮敬叔丟官後回國，總是載著珍寶去上朝。夫子說：『像這樣行賄，丟了官還不如快些變窮的好。』丟了官要快些變窮，是針對敬叔說的。」
    readings:
      - {lemma: 為, context: 為桓, pinyin: wèi}
      - {lemma: 喪, context: 喪不, pinyin: sàng}
      - {lemma: 喪, context: 喪之, pinyin: sàng}
      - {lemma: 為, context: 為敬, pinyin: wèi}
  - first: 003-70a.38
    last: 003-71a.1
    opening: 曾子以子
    translation: '236'
    vernacular: 曾子把子游的話告訴有子，有子說：「是啊，我本來就說那不是夫子的本意。」曾子問：「你是怎麼知道的？」有子說：「夫子在中都定下制度，內棺厚四寸，外椁厚五寸，由此知道他並不主張快些腐爛。從前夫子失去魯國司寇的職位，準備到楚國去，先派子夏去接洽，又派冉有去重申，由此知道他並不主張快些變窮。」
  - first: 003-71a.2
    last: 003-72a.1
    opening: 陳莊子死
    translation: '239'
    vernacular: 齊國的陳莊子死了，向魯國報喪，魯國人不想為他哭，魯穆公召見縣子詢問。縣子說：「古時的大夫，連送一束乾肉這樣的往來也不出國境，即使想哭他，又怎麼哭得著？如今的大夫，把持政權，同中原各國交往，即使不想哭他，又怎麼能不哭？而且我聽說，哭有兩種：有因為愛他而哭的，有因為怕他而哭的。」穆公說：「對，那麼怎麼辦才好呢？」縣子說：「請到異姓的宗廟裡去哭他。」於是穆公就到縣氏的宗廟去參加哭禮。
    readings:
      - {lemma: 縣, context: 召縣, pinyin: xuán}
      - {lemma: 縣, context: 焉縣, pinyin: xuán}
      - {lemma: 縣, context: 可縣, pinyin: xuán}
      - {lemma: 與, pinyin: yù}
      - {lemma: 縣, context: 縣氏, pinyin: xuán}
  - first: 003-72a.2
    last: 003-73a.1
    opening: 仲憲言於
    translation: '242'
    vernacular: 仲憲對曾子說：「夏后氏用明器隨葬，是向人民表示死者沒有知覺；殷人用祭器，是向人民表示死者有知覺；周人兩樣都用，是向人民表示難以確定。」曾子說：「恐怕不是這樣吧！恐怕不是這樣吧！明器，是給鬼用的器物；祭器，是人用的器物。古人怎麼會認定自己的親人死了就毫無知覺呢？」
    readings:
      - {lemma: 夫, context: 夫明, pinyin: fú}
      - {lemma: 夫, context: 夫古, pinyin: fú}
      - {lemma: 為, pinyin: wéi}
  - first: 003-73a.2
    last: 003-74a.1
    opening: 公叔木有
    translation: '245'
    vernacular: 公叔木有個同母異父的兄弟死了，他問子游該服什麼喪。子游說：「大概是大功吧？」狄儀有個同母異父的兄弟死了，去問子夏，子夏說：「我從前沒聽說過；魯國人是為他服齊衰的。」狄儀就服了齊衰。如今這種情形服齊衰，是從狄儀這一問來的。
    readings:
      - {lemma: 木, pinyin: shù, reason: {zh: 人名, en: A personal name}}
      - {lemma: 為, pinyin: wèi}
  - first: 003-74a.2
    last: 003-75a.1
    opening: 子思之母
    translation: '248'
    vernacular: 子思那改嫁的母親死在衛國，柳若對子思說：「您是聖人的後代，四方的人都要看您怎樣行禮，您何不謹慎些呢？」子思說：「我有什麼要格外謹慎的？我聽說：有那樣的禮，沒有那樣的財力，君子不去行；有那樣的禮，有那樣的財力，卻沒有合適的時機，君子也不去行。我有什麼要格外謹慎的？」
    readings:
      - {lemma: 蓋, pinyin: hé}
  - first: 003-75a.2
    last: 003-76a.1
    opening: 縣子瑣曰
    translation: '251'
    vernacular: 縣子瑣說：「我聽說，古時不因自己地位尊貴而降低喪服，對長輩晚輩各按親屬關係服喪。滕伯文為孟虎服齊衰，因為孟虎是他的叔父；為孟皮服齊衰，因為他是孟皮的叔父。」
    readings:
      - {lemma: 縣, pinyin: xuán}
      - {lemma: 為, context: 文為, pinyin: wèi}
      - {lemma: 為, context: 也為, pinyin: wèi}
  - first: 003-76a.2
    last: 003-77a.1
    opening: 后木曰喪
    translation: '254'
    vernacular: 后木說：「關於喪事，我聽縣子說過：辦喪事不能不作深遠的考慮，買棺材要內外都平整光滑。我死了，也要照這樣辦。」
    readings:
      - {lemma: 縣, pinyin: xuán}
      - {lemma: 夫, pinyin: fú}
      - {lemma: 長, pinyin: cháng}
  - first: 003-77a.2
    last: 003-78a.1
    opening: 曾子曰尸
    translation: '257'
    vernacular: 曾子說：「遺體還沒有穿戴整飾，所以在堂上張起帷幕，小斂以後才撤去。」仲梁子說：「喪家夫婦正在忙亂之中，所以在堂上張起帷幕，小斂以後才撤去。」
  - first: 003-78a.2
    last: 003-79a.1
    opening: 小斂之奠
    translation: '260'
    vernacular: 小斂時的奠品，子游說：「放在東邊。」曾子說：「放在西邊，而且小斂時就鋪席。」小斂的奠品放在西邊，是魯國後期行禮的失誤。
  - first: 003-79a.2
    last: 003-80a.1
    opening: 縣子曰綌
    translation: '263'
    vernacular: 縣子說：「用粗葛布做喪服的上衣，用細而稀的麻布做下裳，不是古制。」
    readings:
      - {lemma: 縣, pinyin: xuán}
  - first: 003-80a.2
    last: 003-81a.1
    opening: 子蒲卒哭
    translation: '266'
    vernacular: 子蒲去世，哭的人喊著他的名字「滅」。子皋說：「這樣太粗野了。」哭的人就改了口。
  - first: 003-81a.2
    last: 003-82a.1
    opening: 杜橋之母
    translation: '269'
    vernacular: 杜橋的母親去世，家中沒有請贊禮的人，人們認為太粗略了。
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 沽, pinyin: gǔ}
  - first: 003-82a.2
    last: 003-83a.1
    opening: 夫子曰始
    translation: '272'
    vernacular: 夫子說：「親人剛死，穿羔皮袍、戴黑帽的人，把這身吉服換掉就是了。」羔皮袍和黑帽，夫子是不穿戴著去弔喪的。
    readings:
      - {lemma: 冠, context: 冠者, pinyin: guān}
  - first: 003-83a.2
    last: 003-84a.1
    opening: 子游問喪
    translation: '275'
    vernacular: 子游問送終的器物該怎樣備辦，夫子說：「同家境的貧富相稱。」子游問：「貧富不同，怎樣掌握分寸呢？」夫子說：「有錢，也不要超過禮的規定；如果沒有錢，只要衣被能遮住頭腳身體，斂後就下葬，用繩子把棺木懸放進墓穴，難道會有人責備他嗎？」
    readings:
      - {lemma: 稱, pinyin: chèn}
      - {lemma: 亡, context: 亡子, pinyin: wú}
      - {lemma: 亡, context: 亡惡, pinyin: wú}
      - {lemma: 惡, pinyin: wū}
      - {lemma: 齊, pinyin: jì}
      - {lemma: 亡, context: 亡矣, pinyin: wú}
      - {lemma: 還, pinyin: xuán}
      - {lemma: 縣, pinyin: xuán}
      - {lemma: 封, pinyin: biǎn, reason: {zh: 通「窆」, en: 'For 窆: to lower a coffin'}}
    variants:
      - lemma: 首
        kind: textual
        text: 手
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「手」，便成了遮住手腳；今本的「首足」是說從頭到腳。
          en: The Kaowen’s old copy has 手, covering “hands and feet”; the received text covers the body from head to foot.
  - first: 003-84a.2
    last: 003-85a.1
    opening: 司士賁告
    translation: '278'
    vernacular: 司士賁告訴子游說：「我想在床上給死者穿衣。」子游說：「可以。」縣子聽到後說：「叔氏太自大了，竟把禮當作由他來批准別人的東西。」
    readings:
      - {lemma: 賁, pinyin: bēn, reason: {zh: 人名, en: A personal name}}
      - {lemma: 縣, pinyin: xuán}
  - first: 003-85a.2
    last: 003-86a.1
    opening: 宋襄公葬
    translation: '281'
    vernacular: 宋襄公安葬他的夫人，隨葬了一百甕醋和肉醬。曾子說：「既然叫做明器，卻又把它們裝滿了。」
  - first: 003-86a.2
    last: 003-87a.1
    opening: 孟獻子之
    translation: '284'
    vernacular: 孟獻子的喪事辦完，家臣司徒派下士把四方助喪剩下的錢退還回去。夫子說：「做得可以。」
  - first: 003-87a.2
    last: 003-88a.1
    opening: 讀賵曾子
    translation: '287'
    vernacular: 出葬前宣讀助葬財物的清單，曾子說：「這不是古制，這是向死者報告第二遍了。」
  - first: 003-88a.2
    last: 003-89a.1
    opening: 成子高寢
    translation: '290'
    vernacular: 成子高臥病，慶遺進去請示說：「您的病很危急了，如果有個不測，該怎麼辦？」子高說：「我聽說，活著要對人有益，死了不要對人有害。我縱然活著對人沒有益處，難道可以死了還去害人嗎？我死以後，就選一塊不能耕種的地把我葬了。」
    readings:
      - {lemma: 遺, pinyin: wèi, reason: {zh: 人名, en: A personal name}}
      - {lemma: 革, pinyin: jí}
  - first: 003-89a.2
    last: 003-90a.1
    opening: 子夏問諸
    translation: '293'
    vernacular: 子夏問夫子：「為國君的母親和妻子服喪，應當怎樣？」夫子說：「起居、言談、飲食，像平常一樣安和就可以了。」
  - first: 003-90a.2
    last: 003-91a.1
    opening: 賓客至無
    translation: '296'
    vernacular: 賓客來了，沒有地方住。夫子說：「活著就住在我這裡，死了就由我來殯殮。」
  - first: 003-91a.2
    last: 003-92a.1
    opening: 國子高曰
    translation: '299'
    vernacular: 國子高說：「葬，就是藏；藏，是想讓人看不見。所以衣服足以裹住身體，內棺包住衣服，外椁包住內棺，泥土包住外椁，就夠了；何必反而堆土成墳、種樹作標記呢？」
  - first: 003-92a.2
    last: 003-93a.1
    opening: 孔子之喪
    translation: '302'
    vernacular: 孔子的喪事，有人從燕國趕來觀禮，住在子夏家裡。子夏說：「這是聖人在葬人嗎？這是常人在葬聖人啊。您有什麼可看的呢？從前夫子說過：『我見過把墳築得像堂基的，見過像堤防的，見過像寬大屋頂的，見過像斧刃朝上的。我贊成像斧刃的那種。』那就是俗話說的馬鬣封。如今我們一天之內換了三次夾板，就把墳築成了，這也許算是實現了夫子的心願吧。」
    readings:
      - {lemma: 燕, pinyin: yān}
      - {lemma: 與, pinyin: yú}
  - first: 003-94a.1
    last: 003-94a.1
    opening: 婦人不葛
    translation: '305'
    vernacular: 婦人服喪，腰間的麻帶始終不換成葛帶。
  - first: 003-94a.2
    last: 003-95a.1
    opening: 有薦新如
    translation: '308'
    vernacular: 向未葬的死者獻上時鮮食物，禮節同每月初一的奠祭一樣。
  - first: 003-95a.2
    last: 003-96a.1
    opening: 既葬各以
    translation: '311'
    vernacular: 下葬以後，親屬各按自己喪服的等級，到期就除服。
  - first: 003-97a.1
    last: 003-97a.1
    opening: 池視重霤
    translation: '314'
    vernacular: 柩車上竹編的「池」，數目比照死者生前房屋承接雨水的檐槽。
    readings:
      - {lemma: 重, pinyin: chóng}
  - first: 003-97a.2
    last: 003-98a.1
    opening: 君即位而
    translation: '317'
    vernacular: 國君一即位就做好貼身的內棺，每年漆一次，收藏起來。
  - first: 003-98a.2
    last: 003-98a.7
    opening: 復楔齒綴
    translation: '320'
    vernacular: 招魂、撐開牙齒、固定雙腳、往口中放米、穿戴整飾、在堂上張帷幕，這些事同時進行。
  - first: 003-99a.1
    last: 003-100a.1
    opening: 父兄命赴
    translation: '323'
    vernacular: 報喪的人由死者的父兄派遣。為國君招魂，要在小寢、正寢，在各親廟、太祖廟，在庫門和四郊。
    readings:
      - {lemma: 大, context: 大寢, pinyin: tài}
  - first: 003-100a.2
    last: 003-100a.4
    opening: 喪不剝奠
    translation: '326'
    vernacular: 喪事中的奠品都不能敞露著嗎？還是只有祭肉才要蓋上呢？
    readings:
      - {lemma: 與, context: 與祭, pinyin: yú}
      - {lemma: 與, context: 肉也與, pinyin: yú}
  - first: 003-100a.5
    last: 003-100a.6
    opening: 既殯旬而
    translation: '329'
    vernacular: 停殯以後，過十天就陳列晾曬做椁和明器的材料。
  - first: 003-100a.7
    last: 003-100a.8
    opening: 朝奠日出
    translation: '332'
    vernacular: 早上的奠祭在日出時舉行，傍晚的奠祭趕在日落之前。
    readings:
      - {lemma: 朝, pinyin: zhāo}
  - first: 003-100a.9
    last: 003-101a.1
    opening: 父母之喪
    translation: '335'
    vernacular: 為父母服喪，哀痛一來就哭，沒有定時；奉命出使，回來一定要祭告，讓父母知道自己已經返回。
  - first: 003-101a.2
    last: 003-102a.1
    opening: 練練衣黃
    translation: '338'
    vernacular: 週年練祭以後，穿練過的布做的中衣，黃色襯裡，淺紅色鑲邊，腰繫葛絰，穿沒有鞋頭裝飾的麻繩鞋，戴角製的耳飾；鹿皮裘可以加寬加長，接上袖口，袖口也可以加上裝飾。
    readings:
      - {lemma: 緣, pinyin: yuàn}
      - {lemma: 要, pinyin: yāo}
      - {lemma: 長, pinyin: cháng}
  - first: 003-102a.2
    last: 003-103a.1
    opening: 有殯聞遠
    translation: '341'
    vernacular: 家中有靈柩未葬，聽到遠房兄弟的喪事，即使只是緦麻之親，也一定要去；不是兄弟，即使是近鄰也不去。對相識的人，他那些不同住的兄弟死了，也都要去慰問。
  - first: 003-103a.2
    last: 003-104a.1
    opening: 天子之棺
    translation: '344'
    vernacular: 天子的棺有四層：最裡層用水牛皮和兕皮蒙成，厚三寸，外面是一層椴木棺，再外是兩層梓木棺，四層都上下四周合圍。捆棺的皮帶縱的兩道，橫的三道，每道皮帶的地方有一個接合棺蓋的木榫。柏木的椁用近根部的木段做成，每段長六尺。
    readings:
      - {lemma: 重, pinyin: chóng}
      - {lemma: 長, pinyin: cháng}
  - first: 003-104a.2
    last: 003-105a.1
    opening: 天子之哭
    translation: '347'
    vernacular: 天子哭諸侯，戴爵弁，加麻絰，穿黑衣。有人說：是派官員代哭，天子只是為此在進食時不奏樂。
    readings:
      - {lemma: 為, pinyin: wèi}
    variants:
      - lemma: 䊷
        kind: textual
        text: 緇
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「緇」，又作「純」，都指黑色的衣服。
          en: The Shiwen records 緇 and 純 in other copies, all meaning a black robe.
  - first: 003-105a.2
    last: 003-106a.1
    opening: 天子之殯
    translation: '350'
    vernacular: 天子停殯，把棺放在畫著龍的柩車上，四周堆起木料，塗上泥，做成椁的樣子，在椁上蓋上繡有斧紋的棺罩，再搭起屋頂，全部塗泥。這是天子的禮。
    readings:
      - {lemma: 菆, pinyin: cuán}
  - first: 003-106a.2
    last: 003-107a.1
    opening: 唯天子之
    translation: '353'
    vernacular: 只有天子的喪禮，諸侯才按同姓、異姓分別排列哭位。
  - first: 003-107a.2
    last: 003-108a.1
    opening: 魯哀公誄
    translation: '356'
    vernacular: 魯哀公為孔丘作誄文說：「上天不肯留下這位老人，沒有人輔助我居於君位了。唉，悲哀啊！尼父！」
    readings:
      - {lemma: 相, pinyin: xiàng}
  - first: 003-108a.2
    last: 003-109a.1
    opening: 國亡大縣
    translation: '359'
    vernacular: 國家丟失了大的縣邑，公、卿、大夫、士都戴上喪冠，到太廟裡哭三天，國君用膳不殺牲奏樂。也有人說：國君照常殺牲用膳，但要到土神的社壇去哭。
    readings:
      - {lemma: 厭, pinyin: yā}
  - first: 003-110a.1
    last: 003-110a.1
    opening: 孔子惡野
    translation: '362'
    vernacular: 孔子厭惡不依禮而在野外號哭的人。
    readings:
      - {lemma: 惡, pinyin: wù}
  - first: 003-110a.2
    last: 003-111a.1
    opening: 未仕者不
    translation: '365'
    vernacular: 還沒有做官的人，不敢拿財物送人；如果要送人，就要用父兄的名義。
  - first: 003-112a.1
    last: 003-112a.1
    opening: 士備入而
    translation: '368'
    vernacular: 國君的喪禮，要等士全都進來以後，才一同行早晚的頓足之禮。
  - first: 003-112a.2
    last: 003-113a.1
    opening: 祥而縞是
    translation: '371'
    vernacular: 大祥祭後戴白絹的冠，這個月裡舉行禫祭，再過一個月就可以奏樂。
  - first: 003-113a.2
    last: 003-113a.2
    opening: 君於士有
    translation: '374'
    vernacular: 國君對於士，有時會賜給遮在靈柩上方的小帳幕。
