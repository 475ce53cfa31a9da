section: liji-institutions
title: {zh: 月令, en: The Monthly Ordinances}
aliases: [東風解凍, 物勒工名, 腐草為螢, Yue Ling]
translationSource: corpus/liji/liji006.txt
introduction:
  zh: 一部按十二個月編排的施政曆書，內容與《呂氏春秋》十二紀的首篇大致相同。每月先記星象與物候，再列天子的起居和應行的政令，最後警告違時的後果，全以五行配合貫串。後世七十二候的名目多見於此，春季禁伐護幼的規定也值得留意。
  en: This almanac of government closely matches the twelve monthly chapters of the Lüshi chunqiu. Each month has its stars, its signs in nature, the king’s colors and food, its proper tasks and the disasters of acting out of season, all ordered by the five phases. Many of the traditional seventy-two seasonal signs appear here.
anthology: 東風吹化了冰，魚游上來，大雁北歸，天子穿著青衣到東郊迎春，親手扶犁。這時不許砍樹，不許掏鳥窩。夏天螳螂出生，蟬聲響起，人人在田裡忙碌。涼風一到，白露降下，便修倉收糧，審理案件。等到水面結冰，就關好門戶，讓農夫歇息。歲末喜鵲開始築巢，人們又取出種子，修理農具，等著下一個春天。
corrections:
  - {segment: 006-7a.10, old: 公, new: 三公, reason: Omission; supplied from siku-liji.}
  - {segment: 006-12a.3, old: 風雨, new: 雨水, reason: 'Received reading, as in siku-liji.'}
  - {segment: 006-17a.9, old: 奮, new: 奮木, reason: Omission; supplied from siku-liji.}
  - {segment: 006-18a.7, old: 農, new: 農之, reason: Omission; supplied from siku-liji.}
  - {segment: 006-39a.18, old: 既, new: '', reason: Intrusion; absent from siku-liji.}
  - {segment: 006-41a.11, old: 蟲蝗, new: 蝗蟲, reason: Transposition; order of siku-liji.}
  - {segment: 006-66a.32, old: 決, new: 斷, reason: Transposition; order of siku-liji.}
  - {segment: 006-66a.32, old: 斷, new: 斷決, reason: Punctuation.}
  - {segment: 006-66a.33, old: 斷, new: 決, reason: Transposition; order of siku-liji.}
  - {segment: 006-66a.33, old: ，, new: '', reason: Punctuation.}
  - {segment: 006-66a.33, old: 決, new: '', reason: Punctuation.}
  - {segment: 006-68a.8, old: 禮, new: 神, reason: 'Received reading, as in siku-liji.'}
  - {segment: 006-72a.6, old: 短長, new: 長短, reason: Transposition; order of siku-liji.}
  - {segment: 006-81a.3, old: 天, new: 大, reason: 'Received reading, as in siku-liji.'}
  - {segment: 006-92a.11, old: 以, new: '', reason: Intrusion; absent from siku-liji.}
  - {segment: 006-94a.2, old: 穴, new: 內, reason: 'Received reading, as in siku-liji.'}
  - {segment: 006-103a.14, old: 璽, new: 疆, reason: 'Received reading, as in siku-liji.'}
  - {segment: 006-104a.5, old: 小大, new: 大小, reason: Transposition; order of siku-liji.}
  - {segment: 006-104a.6, old: 薄厚, new: 厚薄, reason: Transposition; order of siku-liji.}
  - {segment: 006-114a.9, old: 且, new: 沮, reason: 'Received reading, as in siku-liji.'}
  - {segment: 006-122a.11, old: 蟲蝗, new: 蝗蟲, reason: Transposition; order of siku-liji.}
  - {segment: 006-134a.2, old: 令；, new: 令，, reason: 'The conditional clause takes a comma, as in the other months.'}
retained:
  - {segment: 006-13a.11, text: 律中夾鍾, reason: 鍾 is an old spelling of 鐘; editions differ.}
  - {segment: 006-15a.11, text: 安萌牙, reason: Edition difference; the sense is the same with 芽.}
  - {segment: 006-28a.12, text: 羅罔, reason: Edition difference; the sense is the same with 網.}
  - {segment: 006-29a.3, text: 命野虞無伐桑柘, reason: Edition difference; the sense is the same with 毋.}
  - {segment: 006-43a.4, text: 鶪始鳴, reason: Edition difference; the sense is the same with 鵙.}
  - {segment: 006-46a.1, text: 飭鍾, reason: 鍾 is an old spelling of 鐘; editions differ.}
  - {segment: 006-54a.11, text: 律中林鍾, reason: 鍾 is an old spelling of 鐘; editions differ.}
  - {segment: 006-62a.8, text: 律中黃鍾之宮, reason: 鍾 is an old spelling of 鐘; editions differ.}
  - {segment: 006-97a.11, text: 律中應鍾, reason: 鍾 is an old spelling of 鐘; editions differ.}
translationCorrections:
  - {line: 4, old: its take is sour, new: its taste is sour, reason: Transcription error.}
  - {line: 19, old: of the o-round, new: of the ground, reason: Transcription error.}
  - {line: 145, old: hail and told, new: hail and cold, reason: Transcription error.}
  - {line: 139, old: those 'Of brightness, new: those of brightness, reason: Transcription error.}
  - {line: 172, old: (between. Heaven, new: (between Heaven, reason: Transcription error.}
  - {line: 22, old: in the Womb, new: in the womb, reason: Transcription error.}
  - {line: 238, old: 'various, officers', new: various officers, reason: Transcription error.}
  - {line: 277, old: 'its, genuineness', new: its genuineness, reason: Transcription error.}
  - {line: 301, old: 'take, them', new: take them, reason: Transcription error.}
  - {line: 301, old: 'from, the hills', new: from the hills, reason: Transcription error.}
  - {line: 301, old: meres. edible, new: 'meres, edible', reason: Transcription error.}
  - {line: 322, old: 'is, closed', new: is closed, reason: Transcription error.}
  - {line: 325, old: 'sacrifices:-to', new: 'sacrifices: to', reason: Transcription error.}
  - {line: 181, old: dew descends the, new: dew descends; the, reason: Transcription error.}
  - {line: 187, old: the ceremony) the, new: 'the ceremony, the', reason: Transcription error.}
paragraphs:
  - first: 006-1a.3
    last: 006-2a.1
    opening: 孟春之月
    translation: '4'
    vernacular: 春季的第一個月，太陽運行到營室宿，黃昏時參宿在南方天空正中，黎明時尾宿在正中。這一季的日干是甲乙。主宰的帝是太皞，輔佐的神是句芒。相配的動物是有鱗的一類。五音中屬角。十二律中應太蔟。數是八。味道是酸，氣味是羶。祭祀的是戶神，祭品以脾臟為先。
    readings:
      - {lemma: 參, pinyin: shēn}
      - {lemma: 角, pinyin: jué}
      - {lemma: 中, context: 中大, pinyin: zhòng}
  - first: 006-2a.2
    last: 006-3a.1
    opening: 東風解凍
    translation: '7'
    vernacular: 東風使冰凍融化，蟄伏的蟲開始活動，魚游到冰層下面，水獺捕魚陳列在岸邊，像在祭祀，大雁從南方飛來。
  - first: 006-3a.2
    last: 006-4a.1
    opening: 天子居青
    translation: '10'
    vernacular: 天子住在明堂東面青陽的左側室。乘坐有鸞鈴的車，駕青色的駿馬，車上插青色的龍旗，穿青色的衣服，佩青色的玉。吃麥和羊肉，用的器物花紋疏朗而通達。
    readings:
      - {lemma: 衣, context: 衣青, pinyin: yì}
    variants:
      - lemma: 路
        kind: textual
        text: 輅
        witness: jingdian-shiwen
        note:
          zh: 別本作「輅」，是天子之車的專字；今本借「路」字來寫。
          en: Another copy has 輅, the special character for a royal carriage, which the received text writes with 路, “road.”
  - first: 006-4a.2
    last: 006-7a.1
    opening: 是月也以
    translation: '13'
    vernacular: 這個月，節氣是立春。立春前三天，太史稟告天子說：「某日立春，旺盛的德性在木。」天子於是齋戒。立春那天，天子親自率領三公、九卿、諸侯、大夫，到東郊迎接春天。回來以後，在朝廷上賞賜公卿、諸侯、大夫。命令輔相宣布德教，發布寬和的政令，褒獎好人，施予恩惠，一直普及到萬民。褒獎賞賜隨即施行，不得有不恰當的。又命令太史遵守典籍，奉行法則，觀測天上日月星辰的運行，它們停留和經過的位置不得推算錯誤，不得弄錯運行的度數，以歷來的方法為常規。
    readings:
      - {lemma: 齊, pinyin: zhāi}
      - {lemma: 還, pinyin: xuán}
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 當, pinyin: dàng}
      - {lemma: 離, pinyin: lì}
      - {lemma: 貸, pinyin: tè, reason: {zh: 通「忒」, en: 'For 忒: error'}}
  - first: 006-7a.2
    last: 006-8a.1
    opening: 是月也天
    translation: '16'
    vernacular: 這個月，天子在吉日向上帝祈求五穀豐收。又選擇吉利的時辰，天子親自把耒耜載在車上，放在披甲的陪乘和駕車人之間，率領三公、九卿、諸侯、大夫，親自耕種供奉上帝的藉田。天子推耜三下，三公推五下，卿和諸侯推九下。回來以後，在正寢舉杯飲宴，三公、九卿、諸侯、大夫都來陪侍，叫做「勞酒」。
    readings:
      - {lemma: 藉, pinyin: jí}
      - {lemma: 大, context: 大寢, pinyin: tài}
      - {lemma: 勞, pinyin: lào}
  - first: 006-8a.2
    last: 006-9a.1
    opening: 是月也天
    translation: '19'
    vernacular: 這個月，天氣下降，地氣上升，天地之氣和合，草木萌芽生長。君王下令部署農事，命令田官住到東郊，讓大家都修整田界，審察並修直田間的小路和水溝。要仔細察看丘陵、坡地、平原、窪地各適宜種什麼，五穀該種在哪裡，用來教導人民，而且一定要親自去做。農事整頓好了，事先定好田界的標準，農民才不會有疑惑。
    readings:
      - {lemma: 術, pinyin: suì, reason: {zh: 通「遂」, en: 'For 遂: field ditch'}}
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 道, pinyin: dǎo}
  - first: 006-9a.2
    last: 006-11a.1
    opening: 是月也命
    translation: '22'
    vernacular: 這個月，命令樂正到學校教練舞蹈。修訂祭祀的典則。下令祭祀山林川澤，犧牲不得用母畜。禁止砍伐樹木。不得搗翻鳥巢，不得殺害幼蟲、懷胎的母獸、初生的動物和剛學飛的鳥。不得捕捉幼獸，不得掏取鳥蛋。不得聚集大批民眾，不得修建城郭。要掩埋暴露的枯骨和腐屍。
    readings:
      - {lemma: 夭, pinyin: ǎo}
  - first: 006-11a.2
    last: 006-12a.1
    opening: 是月也不
    translation: '25'
    vernacular: 這個月，不可以興兵，興兵必定遭到天降的災禍。戰事本不該發生，更不可由我方挑起。不要改變天的規律，不要斷絕地的條理，不要擾亂人的綱紀。
  - first: 006-12a.2
    last: 006-13a.1
    opening: 孟春行夏
    translation: '28'
    vernacular: 孟春如果施行夏季的政令，雨水就不按時到來，草木過早凋落，國中常有驚恐。施行秋季的政令，人民就會遭受大疫，旋風暴雨一齊來到，藜、莠、蓬、蒿等雜草一同瘋長。施行冬季的政令，就會積水成災，霜雪猛烈，最早播種的穀物無法下種。
    readings:
      - {lemma: 蚤, pinyin: zǎo, reason: {zh: 通「早」, en: 'For 早: early'}}
  - first: 006-13a.2
    last: 006-14a.1
    opening: 仲春之月
    translation: '31'
    vernacular: 春季的第二個月，太陽運行到奎宿，黃昏時弧星在南方天空正中，黎明時建星在正中。日干是甲乙，主宰的帝是太皞，輔佐的神是句芒。相配的動物是有鱗的一類。五音中屬角，十二律中應夾鍾。數是八。味道是酸，氣味是羶，祭祀的是戶神，祭品以脾臟為先。
    readings:
      - {lemma: 角, pinyin: jué}
      - {lemma: 中, context: 中夾, pinyin: zhòng}
  - first: 006-14a.2
    last: 006-15a.1
    opening: 始雨水桃
    translation: '34'
    vernacular: 這時開始下雨，桃樹開始開花，黃鸝鳴叫，鷹變成了布穀鳥。
    readings:
      - {lemma: 華, pinyin: huā}
  - first: 006-15a.2
    last: 006-15a.9
    opening: 天子居青
    translation: '37'
    vernacular: 天子住在青陽的正室，乘坐有鸞鈴的車，駕青色的駿馬，車上插青色的龍旗，穿青色的衣服，佩青色的玉。吃麥和羊肉。用的器物花紋疏朗而通達。
    readings:
      - {lemma: 衣, context: 衣青, pinyin: yì}
  - first: 006-15a.10
    last: 006-16a.1
    opening: 是月也安
    translation: '40'
    vernacular: 這個月，要保護植物的嫩芽，養育幼小的孩子，撫恤所有的孤兒。選擇吉日，命令人民祭祀社神。命令主管官員減少牢獄裡的囚犯，除去腳鐐手銬，不得陳屍示眾和拷打犯人，平息訴訟。
  - first: 006-16a.2
    last: 006-17a.1
    opening: 是月也玄
    translation: '43'
    vernacular: 這個月，燕子飛來。燕子來的那天，用牛、羊、豬三牲祭祀主管婚育的高禖神。天子親自前往，后妃率領九嬪陪同。於是向受天子寵幸而有孕的嬪妃行禮，在高禖神前給她佩上弓套，交給她弓箭。
  - first: 006-17a.2
    last: 006-18a.1
    opening: 是月也日
    translation: '46'
    vernacular: 這個月，白天和黑夜一樣長。雷開始發出聲響，開始有閃電，蟄伏的蟲都活動起來，打開洞口爬出來。在打雷前三天，搖動木舌的鈴告誡萬民說：「雷就要響了，有誰不檢點自己的舉止，生下的孩子就會有殘缺，一定有災禍。」在晝夜平分的時候，要統一尺度和量器，校準秤桿和重量，校驗斗斛，核正秤錘和刮平斗斛的木板。
    readings:
      - {lemma: 量, pinyin: liàng}
      - {lemma: 角, pinyin: jué}
  - first: 006-18a.2
    last: 006-18a.7
    opening: 是月也耕
    translation: '49'
    vernacular: 這個月，耕田的人稍有休息。於是修整門扇，把寢室和宗廟都收拾完備。不得興辦大的工役，以免妨礙農事。
    readings:
      - {lemma: 少, pinyin: shǎo}
      - {lemma: 舍, pinyin: shě}
  - first: 006-18a.8
    last: 006-21a.1
    opening: 是月也毋
    translation: '52'
    vernacular: 這個月，不得放乾河湖的水，不得排盡池塘的水，不得焚燒山林。天子於是獻上羔羊，打開冰窖，先把冰進獻給宗廟。上旬的丁日，命令樂正教練舞蹈，用菜蔬祭祀先師。天子率領三公、九卿、諸侯、大夫親自前去觀看。中旬的丁日，又命令樂正到學校教練音樂。
    readings:
      - {lemma: 鮮, pinyin: xiàn, reason: {zh: 通「獻」, en: 'For 獻: to offer'}}
  - first: 006-21a.2
    last: 006-22a.1
    opening: 是月也祀
    translation: '55'
    vernacular: 這個月，一般的祭祀不用犧牲，而用圭璧，或者改用皮毛和束帛。
  - first: 006-22a.2
    last: 006-23a.1
    opening: 仲春行秋
    translation: '58'
    vernacular: 仲春如果施行秋季的政令，國中就會發大水，寒氣一齊襲來，敵寇前來攻打。施行冬季的政令，陽氣就敵不過陰氣，麥子不能成熟，人民多互相劫掠。施行夏季的政令，國中就會大旱，熱氣提早到來，螟蟲為害。
  - first: 006-23a.2
    last: 006-24a.1
    opening: 季春之月
    translation: '61'
    vernacular: 春季的第三個月，太陽運行到胃宿，黃昏時七星在南方天空正中，黎明時牽牛宿在正中。日干是甲乙。主宰的帝是太皞，輔佐的神是句芒。相配的動物是有鱗的一類。五音中屬角，十二律中應姑洗。數是八。味道是酸，氣味是羶，祭祀的是戶神，祭品以脾臟為先。
    readings:
      - {lemma: 角, pinyin: jué}
      - {lemma: 中, context: 中姑, pinyin: zhòng}
  - first: 006-24a.2
    last: 006-25a.1
    opening: 桐始華田
    translation: '64'
    vernacular: 這時桐樹開始開花，田鼠變成鵪鶉一類的小鳥，彩虹開始出現，浮萍開始生長。
    readings:
      - {lemma: 華, pinyin: huā}
      - {lemma: 見, pinyin: xiàn}
  - first: 006-25a.2
    last: 006-26a.1
    opening: 天子居青
    translation: '67'
    vernacular: 天子住在青陽的右側室，乘坐有鸞鈴的車，駕青色的駿馬，車上插青色的龍旗，穿青色的衣服，佩青色的玉。吃麥和羊肉。用的器物花紋疏朗而通達。
    readings:
      - {lemma: 衣, context: 衣青, pinyin: yì}
  - first: 006-26a.2
    last: 006-27a.1
    opening: 是月也天
    translation: '70'
    vernacular: 這個月，天子向先代的帝進獻顏色像嫩桑葉的黃衣，為蠶事祈福。命令管船的官把船翻過來檢查，翻過去五次，翻回來五次。然後向天子報告「船已備妥」，天子才開始乘船。向宗廟進獻鱘魚，為麥子祈求籽粒飽滿。
    readings:
      - {lemma: 為, pinyin: wèi}
  - first: 006-27a.2
    last: 006-28a.1
    opening: 是月也生
    translation: '73'
    vernacular: 這個月，生長的氣息正旺盛，陽氣散發，彎曲的嫩芽都鑽出地面，直立的嫩芽都伸展開來。這時不可以收斂積藏。天子布施恩德，命令主管官員打開糧倉，賜給貧窮的人，救濟斷糧的人；打開府庫，拿出布帛，周濟天下。勉勵諸侯，聘請名士，禮遇賢人。
    readings:
      - {lemma: 內, pinyin: nà}
  - first: 006-28a.2
    last: 006-29a.1
    opening: 是月也命
    translation: '76'
    vernacular: 這個月，命令司空說：「應時的雨就要降下，地下的水往上湧。你要巡視國都城邑，遍察原野，修好堤防，疏通溝渠，開通道路，不得有阻塞。打獵用的捕獸網、捕鳥網、長柄網、隱蔽身體的器具和毒殺野獸的藥，都不准帶出都城的九座城門。」
    readings:
      - {lemma: 道, context: 道達, pinyin: dǎo}
  - first: 006-29a.2
    last: 006-29a.14
    opening: 是月也命
    translation: '79'
    vernacular: 這個月，命令主管田野山林的官禁止砍伐桑樹和柘樹。斑鳩拍打著翅膀，戴勝鳥落在桑樹上。要備好蠶箔、蠶架和圓筐方筐。后妃齋戒以後，親自面向東方採桑。禁止婦女修飾打扮，減少她們的雜務，鼓勵她們專心養蠶。蠶事完成以後，分配蠶繭，稱量繅出的絲，考核成績，用來供給祭天祭祖的禮服，沒有人敢偷懶。
    readings:
      - {lemma: 籧, pinyin: jǔ, reason: {zh: 通「筥」, en: 'For 筥: round basket'}}
      - {lemma: 觀, pinyin: guàn}
      - {lemma: 省, pinyin: shěng}
    variants:
      - lemma: 戴
        kind: textual
        text: 載
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「載勝」，是同一種鳥；「戴勝」得名於頭上的羽冠。
          en: The Shiwen records 載 in another copy for the same bird, the hoopoe, named for the crest that it wears.
      - lemma: 籧
        kind: textual
        text: 筥
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「筥」，是圓形的竹器，與方形的「筐」相對。
          en: The Shiwen records 筥, a round basket, as against the square 筐.
  - first: 006-29a.15
    last: 006-31a.1
    opening: 是月也命
    translation: '82'
    vernacular: 這個月，命令工師讓各種工匠檢查五庫材料的品質：銅鐵，皮革和獸筋，獸角和象牙，羽毛和箭桿，油脂、膠、朱砂和漆，不得有不好的。各種工匠都動手工作，監工每天發出號令：不得違背時令，不得製作過分奇巧的東西來惑亂君上的心。
    readings:
      - {lemma: 量, pinyin: liàng}
  - first: 006-31a.2
    last: 006-32a.1
    opening: 是月之末
    translation: '85'
    vernacular: 這個月的月底，選擇吉日，舉行大規模的樂舞合演，天子率領三公、九卿、諸侯、大夫親自前去觀看。
  - first: 006-32a.2
    last: 006-34a.1
    opening: 是月也乃
    translation: '88'
    vernacular: 這個月，把公牛、公馬集中起來，把母畜放到牧場上讓牠們交配。可供祭祀的牲畜和馬駒、牛犢，都要清點，登記數目。命令國都舉行驅逐疫鬼的儺祭，在九座城門肢解牲畜禳除災禍，來結束春季的時氣。
    readings:
      - {lemma: 累, pinyin: léi}
      - {lemma: 難, pinyin: nuó, reason: {zh: 通「儺」, en: 'For 儺: exorcism'}}
  - first: 006-34a.2
    last: 006-35a.1
    opening: 季春行冬
    translation: '91'
    vernacular: 季春如果施行冬季的政令，寒氣就時常發作，草木都枯縮，國中有大的恐慌。施行夏季的政令，人民就多患疫病，應時的雨不下，山林沒有收成。施行秋季的政令，天氣就多陰沉，連綿的雨提早降下，戰事到處發生。
    readings:
      - {lemma: 沈, pinyin: chén}
      - {lemma: 蚤, pinyin: zǎo, reason: {zh: 通「早」, en: 'For 早: early'}}
  - first: 006-35a.2
    last: 006-35a.16
    opening: 孟夏之月
    translation: '94'
    vernacular: 夏季的第一個月，太陽運行到畢宿，黃昏時翼宿在南方天空正中，黎明時婺女宿在正中。這一季的日干是丙丁。主宰的帝是炎帝，輔佐的神是祝融。相配的動物是有羽毛的一類。五音中屬徵，十二律中應中呂。數是七。味道是苦，氣味是焦。祭祀的是灶神，祭品以肺為先。
    readings:
      - {lemma: 中, context: 律中, pinyin: zhòng}
  - first: 006-35a.17
    last: 006-36a.1
    opening: 螻蟈鳴蚯
    translation: '97'
    vernacular: 這時蛙類鳴叫，蚯蚓鑽出地面，王瓜生長，苦菜開花。
  - first: 006-36a.2
    last: 006-37a.1
    opening: 天子居明
    translation: '100'
    vernacular: 天子住在南面明堂的左側室，乘坐朱紅的車，駕赤身黑鬃的馬，車上插紅色的龍旗，穿朱紅的衣服，佩紅色的玉。吃豆子和雞肉。用的器物高而粗大。
    readings:
      - {lemma: 衣, context: 衣朱, pinyin: yì}
  - first: 006-37a.2
    last: 006-38a.9
    opening: 是月也以
    translation: '103'
    vernacular: 這個月，節氣是立夏。立夏前三天，太史稟告天子說：「某日立夏，旺盛的德性在火。」天子於是齋戒。立夏那天，天子親自率領三公、九卿、大夫，到南郊迎接夏天。回來以後，頒行賞賜，分封諸侯。褒獎賞賜隨即施行，沒有人不歡喜。又命令樂師把禮和樂配合起來演習。命令太尉選拔才能出眾的人，引進賢良的人，舉薦身材高大的人；頒授爵位，給予俸祿，一定要同他們的職位相當。
    readings:
      - {lemma: 齊, pinyin: zhāi}
      - {lemma: 還, pinyin: xuán}
      - {lemma: 大, context: 大尉, pinyin: tài}
      - {lemma: 長, pinyin: cháng}
      - {lemma: 當, pinyin: dàng}
  - first: 006-38a.10
    last: 006-38a.15
    opening: 是月也繼
    translation: '106'
    vernacular: 這個月，萬物繼續生長增高，不得有所毀壞，不得興辦土木工程，不得徵發大批民眾，不得砍伐大樹。
    variants:
      - lemma: 墮
        kind: textual
        text: 隳
        witness: jingdian-shiwen
        note:
          zh: 別本作「隳」，可見這個「墮」是毀壞，不是墜落。
          en: Another copy has 隳, showing that 墮 here means “to demolish” and not “to fall.”
  - first: 006-38a.16
    last: 006-39a.4
    opening: 是月也天
    translation: '109'
    vernacular: 這個月，天子開始穿細葛布的衣服。命令主管田野的官出去巡視田地，代表天子慰勞農夫，勉勵人民，不要錯過農時。命令司徒巡視各縣各鄉，叫農民努力耕作，不要在城邑裡歇著。
    readings:
      - {lemma: 為, pinyin: wèi}
      - {lemma: 勞, pinyin: lào}
  - first: 006-39a.5
    last: 006-39a.10
    opening: 是月也驅
    translation: '112'
    vernacular: 這個月，要驅趕野獸，不讓牠們傷害五穀，但不得大規模打獵。農官獻上新麥，天子就配著豬肉嘗新麥，先進獻給宗廟。
  - first: 006-39a.11
    last: 006-40a.1
    opening: 是月也聚
    translation: '115'
    vernacular: 這個月，要採集儲存各種藥材。枝葉細弱的草枯死，麥子成熟的時節到了。判決輕的刑罰，處理小的罪案，釋放因輕罪被拘押的人。蠶事結束，后妃獻上蠶繭。於是徵收繭稅，按所用桑樹的多少來均攤，不論貴賤長幼都一樣，用來供給祭天祭祖的禮服。
  - first: 006-40a.2
    last: 006-41a.1
    opening: 是月也天
    translation: '118'
    vernacular: 這個月，天子同群臣飲用多次釀成的醇酒，配合禮樂來進行。
  - first: 006-41a.2
    last: 006-42a.1
    opening: 孟夏行秋
    translation: '121'
    vernacular: 孟夏如果施行秋季的政令，傷害莊稼的雨就頻頻到來，五穀不能生長，四方邊境的人民躲進城堡。施行冬季的政令，草木就過早枯萎，隨後又有大水，沖壞城郭。施行春季的政令，就會蝗蟲成災，暴風襲來，草木開了花卻不結實。
    readings:
      - {lemma: 數, pinyin: shuò}
      - {lemma: 蚤, pinyin: zǎo, reason: {zh: 通「早」, en: 'For 早: early'}}
  - first: 006-42a.2
    last: 006-43a.1
    opening: 仲夏之月
    translation: '124'
    vernacular: 夏季的第二個月，太陽運行到東井宿，黃昏時亢宿在南方天空正中，黎明時危宿在正中。日干是丙丁。主宰的帝是炎帝，輔佐的神是祝融。相配的動物是有羽毛的一類，五音中屬徵，十二律中應蕤賓。數是七。味道是苦，氣味是焦，祭祀的是灶神，祭品以肺為先。
    readings:
      - {lemma: 亢, pinyin: gāng}
      - {lemma: 中, context: 中蕤, pinyin: zhòng}
  - first: 006-43a.2
    last: 006-44a.1
    opening: 小暑至螳
    translation: '127'
    vernacular: 小暑到來，螳螂出生。伯勞開始鳴叫，百舌鳥不再出聲。
  - first: 006-44a.2
    last: 006-45a.1
    opening: 天子居明
    translation: '130'
    vernacular: 天子住在明堂的正室，乘坐朱紅的車，駕赤身黑鬃的馬，車上插紅色的龍旗，穿朱紅的衣服，佩紅色的玉，吃豆子和雞肉。用的器物高而粗大。要供養強壯健美的人。
    readings:
      - {lemma: 衣, context: 衣朱, pinyin: yì}
  - first: 006-45a.2
    last: 006-47a.2
    opening: 是月也命
    translation: '133'
    vernacular: 這個月，命令樂師修整搖鼓、小鼓和大鼓，調準琴、瑟、管、簫，備好舞蹈用的盾、斧、戈、羽，調好竽、笙、篪、簧，整治鐘、磬、柷、敔。命令主管官員為人民向山川和各條河流的源頭祈禱，舉行盛大的雩祭向上帝求雨，使用隆重的音樂。又命令各縣舉行雩祭，祭祀生前有益於人民的歷代諸侯卿士，祈求穀物結實。農官獻上黍米。
    readings:
      - {lemma: 鞞, pinyin: pí, reason: {zh: 通「鼙」, en: 'For 鼙: small drum'}}
      - {lemma: 為, pinyin: wèi}
  - first: 006-47a.3
    last: 006-50a.1
    opening: 是月也天
    translation: '136'
    vernacular: 這個月，天子配著小雞嘗黍米，再加上櫻桃，先進獻給宗廟。命令人民不要割藍草來染布，不要燒草木灰，不要曝曬布匹。城門和里門不關閉，關卡和集市不搜查。寬待重罪的囚犯，增加他們的飯食。把懷孕的母馬分群放牧，把好跳躍的公馬拴起來，頒布養馬的政令。
    readings:
      - {lemma: 艾, pinyin: yì}
      - {lemma: 暴, pinyin: pù}
  - first: 006-50a.2
    last: 006-52a.1
    opening: 是月也日
    translation: '139'
    vernacular: 這個月，白天最長的日子到了，陰陽二氣相爭，萬物的死和生從此分界。君子要齋戒，居處一定要遮掩身體，不可急躁。停止音樂和女色，不要進用。口味要清淡，不要追求調和的美味。節制嗜好慾望，安定心氣。百官安靜辦事，不動刑罰，來穩定初生的陰氣所要成就的事。這時鹿角脫落，蟬開始鳴叫。半夏長出，木槿開花。
    readings:
      - {lemma: 長, pinyin: cháng}
      - {lemma: 耆, pinyin: shì, reason: {zh: 通「嗜」, en: 'For 嗜: craving'}}
  - first: 006-52a.2
    last: 006-53a.1
    opening: 是月也毋
    translation: '142'
    vernacular: 這個月，不要在南方用火。可以住在高敞明亮的地方，可以眺望遠方，可以登上山陵，可以待在臺榭上。
  - first: 006-53a.2
    last: 006-54a.1
    opening: 仲夏行冬
    translation: '145'
    vernacular: 仲夏如果施行冬季的政令，就會有冰雹寒凍傷害穀物，道路不通，強暴的軍隊到來。施行春季的政令，五穀就成熟得晚，各種食葉的害蟲時時發生，國家就鬧饑荒。施行秋季的政令，草木就凋零，果實過早成熟，人民遭受疫病。
    readings:
      - {lemma: 螣, pinyin: tè}
  - first: 006-54a.2
    last: 006-54a.16
    opening: 季夏之月
    translation: '148'
    vernacular: 夏季的第三個月，太陽運行到柳宿，黃昏時大火星在南方天空正中，黎明時奎宿在正中。日干是丙丁。主宰的帝是炎帝，輔佐的神是祝融。相配的動物是有羽毛的一類。五音中屬徵，十二律中應林鍾。數是七。味道是苦，氣味是焦。祭祀的是灶神，祭品以肺為先。
    readings:
      - {lemma: 中, context: 中林, pinyin: zhòng}
  - first: 006-54a.17
    last: 006-55a.1
    opening: 溫風始至
    translation: '151'
    vernacular: 熱風開始吹來，蟋蟀待在牆縫裡，幼鷹練習飛翔搏擊，腐草化成螢火蟲。
  - first: 006-55a.2
    last: 006-57a.1
    opening: 天子居明
    translation: '154'
    vernacular: 天子住在明堂的右側室，乘坐朱紅的車，駕赤身黑鬃的馬，車上插紅色的龍旗，穿朱紅的衣服，佩紅色的玉。吃豆子和雞肉，用的器物高而粗大。命令漁師斬蛟捕鱷，進獻龜，捕捉黿。命令管理湖澤的人交納可用的蘆葦。
    readings:
      - {lemma: 衣, context: 衣朱, pinyin: yì}
  - first: 006-57a.2
    last: 006-58a.1
    opening: 是月也命
    translation: '157'
    vernacular: 這個月，命令四方的監官大量徵集各縣按定額應交的草料，用來飼養祭祀用的牲畜。讓人民沒有一個不出力，來供奉皇天、上帝、名山、大川和四方的神，祭祀宗廟社稷的神靈，為人民祈福。
    readings:
      - {lemma: 監, pinyin: jiàn}
      - {lemma: 為, pinyin: wèi}
  - first: 006-58a.2
    last: 006-59a.1
    opening: 是月也命
    translation: '160'
    vernacular: 這個月，命令主管女工的官染製彩色，各種黼黻花紋的配色一定要依照成法舊例，不得有差錯。黑、黃、青、赤，沒有一樣不是質地優良的，不得作假，用來供給祭天祭祖的禮服，用來製作旗幟徽章，用來區別貴賤等級的差度。
    readings:
      - {lemma: 貸, pinyin: tè, reason: {zh: 通「忒」, en: 'For 忒: error'}}
      - {lemma: 給, context: 給之, pinyin: jí, reason: {zh: 通「級」, en: 'For 級: grade'}}
  - first: 006-59a.2
    last: 006-60a.1
    opening: 是月也樹
    translation: '163'
    vernacular: 這個月，樹木正茂盛，於是命令虞人進山巡視林木，不准砍伐。不可以興辦土木工程，不可以會合諸侯，不可以興師動眾，不要舉辦大事，以免動搖長養萬物的氣。不要提前發出徭役的命令讓人民等著，以免妨礙神農的事。這時雨水正多，神農將要成就農功，舉辦大事就會有天降的災禍。
  - first: 006-60a.2
    last: 006-61a.1
    opening: 是月也土
    translation: '166'
    vernacular: 這個月，土地濕潤，天氣悶熱，大雨時常降下。把割下的草燒掉，再灌上雨水，有利於殺死野草，就像用熱水燙過一樣。這樣可以給田地施肥，可以改良堅硬的土壤。
    readings:
      - {lemma: 彊, pinyin: qiǎng}
  - first: 006-61a.2
    last: 006-62a.1
    opening: 季夏行春
    translation: '169'
    vernacular: 季夏如果施行春季的政令，穀粒就會未熟先落，國中多有傷風咳嗽，人民就要遷徙。施行秋季的政令，高地低地都會積水，莊稼不能成熟，婦女多有流產的災禍。施行冬季的政令，風寒就不合時節地到來，鷹隼過早開始搏擊，四方邊境的人民躲進城堡。
    readings:
      - {lemma: 鮮, pinyin: xiān}
      - {lemma: 蚤, pinyin: zǎo, reason: {zh: 通「早」, en: 'For 早: early'}}
  - first: 006-62a.2
    last: 006-62a.13
    opening: 中央土其
    translation: '172'
    vernacular: 一年的中央屬土。日干是戊己，主宰的帝是黃帝，輔佐的神是后土。相配的動物是沒有鱗甲羽毛的一類，五音中屬宮，十二律中應黃鍾的宮聲。數是五。味道是甜，氣味是香。祭祀的是居室中央的中霤神，祭品以心為先。
    readings:
      - {lemma: 中, context: 中黃, pinyin: zhòng}
  - first: 006-62a.14
    last: 006-63a.1
    opening: 天子居大
    translation: '175'
    vernacular: 天子住在明堂中央的太室。乘坐大輅車，駕黃身黑鬃的馬，車上插黃色的龍旗，穿黃色的衣服，佩黃色的玉。吃稷和牛肉。用的器物圓而寬大。
    readings:
      - {lemma: 衣, context: 衣黃, pinyin: yì}
  - first: 006-63a.2
    last: 006-64a.1
    opening: 孟秋之月
    translation: '178'
    vernacular: 秋季的第一個月，太陽運行到翼宿，黃昏時建星在南方天空正中，黎明時畢宿在正中。這一季的日干是庚辛。主宰的帝是少皞，輔佐的神是蓐收。相配的動物是長毛的獸類。五音中屬商，十二律中應夷則。數是九。味道是辛辣，氣味是腥。祭祀的是門神，祭品以肝為先。
    readings:
      - {lemma: 中, context: 中夷, pinyin: zhòng}
  - first: 006-64a.2
    last: 006-65a.1
    opening: 涼風至白
    translation: '181'
    vernacular: 涼風吹來，白露降下，寒蟬鳴叫。鷹捕到鳥先陳列起來，像在祭祀，從這時起開始施行殺戮。
  - first: 006-65a.2
    last: 006-66a.1
    opening: 天子居總
    translation: '184'
    vernacular: 天子住在西面總章的左側室，乘坐兵車，駕白身黑鬃的馬，車上插白色的龍旗，穿白色的衣服，佩白色的玉，吃麻籽和狗肉，用的器物有棱角而深。
    readings:
      - {lemma: 衣, context: 衣白, pinyin: yì}
  - first: 006-66a.2
    last: 006-66a.21
    opening: 是月也以
    translation: '187'
    vernacular: 這個月，節氣是立秋。立秋前三天，太史稟告天子說：「某日立秋，旺盛的德性在金。」天子於是齋戒。立秋那天，天子親自率領三公、九卿、諸侯、大夫，到西郊迎接秋天。回來以後，在朝廷上賞賜將帥和武士。天子命令將帥挑選士兵，磨利兵器，選拔訓練傑出的人，專任有戰功的人，去征討不義。查辦誅罰暴虐傲慢的人，來表明好惡，使遠方的人歸順。
    readings:
      - {lemma: 齊, pinyin: zhāi}
      - {lemma: 還, pinyin: xuán}
    variants:
      - lemma: 帥
        context: 帥武
        kind: textual
        text: 師
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「軍師」，受賞的便可以是軍隊，不限於將帥。
          en: The Shiwen records 師 in another copy, so that the reward may go to the troops rather than only their commanders.
  - first: 006-66a.22
    last: 006-66a.38
    opening: 是月也命
    translation: '190'
    vernacular: 這個月，命令主管官員修訂法制，修繕監獄，備好腳鐐手銬，禁止奸邪，慎重懲治罪惡，務必把罪犯捉拿歸案。命令獄官察看傷勢，檢驗創口，查看骨折，審定是否斷裂。判決訴訟一定要公正。處決有罪的人，從嚴判定刑罰。天地間開始有肅殺之氣，不可以寬縱懈怠。
    readings:
      - {lemma: 創, pinyin: chuāng}
  - first: 006-66a.39
    last: 006-66a.50
    opening: 是月也農
    translation: '193'
    vernacular: 這個月，農官獻上新穀。天子嘗新，先進獻給宗廟。命令百官開始徵收，修好堤防，仔細堵塞缺口，來防備水災。修繕房屋，給牆壁培土，修補城郭。
  - first: 006-66a.51
    last: 006-67a.1
    opening: 是月也毋
    translation: '196'
    vernacular: 這個月，不要分封諸侯，不要任命大官。不要分割土地，不要派遣重要的使節，不要送出厚重的禮物。
  - first: 006-67a.2
    last: 006-68a.1
    opening: 孟秋行冬
    translation: '199'
    vernacular: 孟秋如果施行冬季的政令，陰氣就過於強盛，有甲殼的蟲毀壞穀物，敵軍就會到來。施行春季的政令，國中就會乾旱，陽氣又回轉，五穀不結實。施行夏季的政令，國中就多火災。冷熱失去節度，人民多患瘧疾。
  - first: 006-68a.2
    last: 006-69a.1
    opening: 仲秋之月
    translation: '202'
    vernacular: 秋季的第二個月，太陽運行到角宿，黃昏時牽牛宿在南方天空正中，黎明時觜宿在正中。日干是庚辛，主宰的帝是少皞，輔佐的神是蓐收。相配的動物是長毛的獸類。五音中屬商，十二律中應南呂。數是九。味道是辛辣，氣味是腥。祭祀的是門神，祭品以肝為先。
    readings:
      - {lemma: 中, context: 中南, pinyin: zhòng}
  - first: 006-69a.2
    last: 006-70a.1
    opening: 盲風至鴻
    translation: '205'
    vernacular: 疾風颳來，大雁從北方飛來，燕子回南方去。各種鳥兒儲存過冬的食物。
  - first: 006-70a.2
    last: 006-71a.1
    opening: 天子居總
    translation: '208'
    vernacular: 天子住在總章的正室，乘坐兵車，駕白身黑鬃的馬，車上插白色的龍旗，穿白色的衣服，佩白色的玉，吃麻籽和狗肉。用的器物有棱角而深。
    readings:
      - {lemma: 衣, context: 衣白, pinyin: yì}
  - first: 006-71a.2
    last: 006-74a.1
    opening: 是月也養
    translation: '211'
    vernacular: 這個月，要奉養衰老的人，送給他們憑几和手杖，分發粥和飲食。命令掌管服裝的官備辦整理衣裳，花紋刺繡有定規，尺寸有大小，長度有長短。衣服各有定量，一定遵循舊制，冠和帶也有常規。命令主管官員重申各種刑罰，處斬處死一定要恰當，不得枉法冤屈。枉法冤屈而判得不當，自己反要遭殃。
    readings:
      - {lemma: 衰, pinyin: shuāi}
      - {lemma: 量, pinyin: liàng}
      - {lemma: 當, context: 當毋, pinyin: dàng}
      - {lemma: 當, context: 當反, pinyin: dàng}
  - first: 006-74a.2
    last: 006-77a.1
    opening: 是月也乃
    translation: '214'
    vernacular: 這個月，命令太宰、太祝巡視祭祀用的牲畜，看肢體是否完整，查飼料餵養的情況，看肥瘦，察毛色。一定要按祭祀的種類分別，量大小，看角的長短，都要合乎標準。這五項都合適了，上帝才會享用。天子於是舉行驅逐疫鬼的儺祭，使秋氣通暢。配著狗肉嘗新收的麻籽，先進獻給宗廟。
    readings:
      - {lemma: 中, pinyin: zhòng}
      - {lemma: 當, pinyin: dàng}
      - {lemma: 難, pinyin: nuó, reason: {zh: 通「儺」, en: 'For 儺: exorcism'}}
  - first: 006-77a.2
    last: 006-79a.1
    opening: 是月也可
    translation: '217'
    vernacular: 這個月，可以修築城郭，建造都邑，挖掘地窖，修整糧倉。命令主管官員督促人民收割，務必儲存蔬菜，多多積聚。又鼓勵種麥，不得錯過農時。有錯過農時的，一定治罪，不必遲疑。
    readings:
      - {lemma: 趣, pinyin: cù}
      - {lemma: 種, pinyin: zhòng}
  - first: 006-79a.2
    last: 006-80a.6
    opening: 是月也日
    translation: '220'
    vernacular: 這個月，白天和黑夜一樣長，雷聲開始停息。蟄伏的蟲用泥把洞口封小，肅殺之氣漸漸強盛，陽氣一天天衰退，水開始乾涸。在晝夜平分的時候，要統一尺度和量器，校平秤錘和秤桿，核正鈞、石的重量，校驗斗斛。
    readings:
      - {lemma: 衰, pinyin: shuāi}
      - {lemma: 量, pinyin: liàng}
      - {lemma: 角, pinyin: jué}
  - first: 006-80a.7
    last: 006-82a.1
    opening: 是月也易
    translation: '223'
    vernacular: 這個月，減輕關卡和集市的稅，招徠商販，收進貨物，來方便人民的生計。四方的人都來聚集，遠鄉的人都來到，財物就不會短缺，國家不會缺少用度，各種事情都能辦成。凡是舉辦大事，不要違背天道，一定要順應時令，謹慎地依照相應的類別去做。
  - first: 006-82a.2
    last: 006-83a.1
    opening: 仲秋行春
    translation: '226'
    vernacular: 仲秋如果施行春季的政令，秋雨就不下，草木又開花，國中就有恐慌。施行夏季的政令，國中就會乾旱，該蟄伏的蟲不躲藏，五穀又發芽。施行冬季的政令，風災就屢次發生，雷聲提前停息，草木過早枯死。
    readings:
      - {lemma: 數, pinyin: shuò}
      - {lemma: 蚤, pinyin: zǎo, reason: {zh: 通「早」, en: 'For 早: early'}}
  - first: 006-83a.2
    last: 006-84a.1
    opening: 季秋之月
    translation: '229'
    vernacular: 秋季的第三個月，太陽運行到房宿，黃昏時虛宿在南方天空正中，黎明時柳宿在正中。日干是庚辛。主宰的帝是少皞，輔佐的神是蓐收。相配的動物是長毛的獸類，五音中屬商，十二律中應無射。數是九。味道是辛辣，氣味是腥。祭祀的是門神，祭品以肝為先。
    readings:
      - {lemma: 中, context: 中無, pinyin: zhòng}
  - first: 006-84a.2
    last: 006-85a.1
    opening: 鴻鴈來賓
    translation: '232'
    vernacular: 大雁飛來，像賓客一樣暫住。雀鳥進入大海變成蛤蜊。菊開出黃花，豺捕到野獸陳列起來，像在祭祀，然後殺來吃。
    readings:
      - {lemma: 爵, pinyin: què}
      - {lemma: 華, pinyin: huā}
    variants:
      - lemma: 鞠
        kind: textual
        text: 菊
        witness: jingdian-shiwen
        note:
          zh: 別本作「菊」，是後起的通行字；這是古書中記菊花物候的名句。
          en: Another copy has 菊, the later standard character for the chrysanthemum.
  - first: 006-85a.2
    last: 006-86a.1
    opening: 天子居總
    translation: '235'
    vernacular: 天子住在總章的右側室，乘坐兵車，駕白身黑鬃的馬，車上插白色的龍旗，穿白色的衣服，佩白色的玉。吃麻籽和狗肉，用的器物有棱角而深。
    readings:
      - {lemma: 衣, context: 衣白, pinyin: yì}
  - first: 006-86a.2
    last: 006-87a.6
    opening: 是月也申
    translation: '238'
    vernacular: 這個月，重申並嚴明號令。命令百官不論貴賤都要致力於收納，來配合天地的閉藏，不得再有散出。又命令冢宰，在農作物全部收齊以後，登記五穀的總數，把藉田的收成藏進供祭祀用的神倉，一定要恭敬謹慎。
    readings:
      - {lemma: 內, pinyin: nà}
      - {lemma: 藏, context: 藏無, pinyin: zàng}
      - {lemma: 藉, pinyin: jí}
  - first: 006-87a.7
    last: 006-90a.1
    opening: 是月也霜
    translation: '241'
    vernacular: 這個月，開始降霜，各種工匠就停工休息。命令主管官員說：「寒氣一齊來到，人民的體力承受不了，讓他們都回到屋裡去。」上旬的丁日，命令樂正到學校教練吹奏。
  - first: 006-90a.2
    last: 006-92a.1
    opening: 是月也大
    translation: '244'
    vernacular: 這個月，舉行遍祭五帝的大饗和宗廟的嘗祭，主管的人向天子報告犧牲已經備齊。會合諸侯，命令各縣，領受來年每月的朔日，以及諸侯向人民徵稅輕重的法則、進貢的數目；這些都以路程的遠近和土地適宜的出產為標準，用來供給祭天祭祖的事，不得有偏私。
    readings:
      - {lemma: 為, context: 為來, pinyin: wèi}
  - first: 006-92a.2
    last: 006-93a.1
    opening: 是月也天
    translation: '247'
    vernacular: 這個月，天子借打獵來教練人民，演習五種兵器，頒布用馬的政令。命令車夫和七類管馬的人都套好車，插上旌旗，按等級分派車輛，整齊地排列在獵場的屏障外面。司徒把教鞭插在腰帶上，面朝北告誡眾人。天子於是穿上戎裝，拿著弓，挾著箭去打獵，命令主管祭祀的官用獵物祭四方的神。
  - first: 006-93a.2
    last: 006-95a.1
    opening: 是月也草
    translation: '250'
    vernacular: 這個月，草木枯黃凋落，於是砍柴燒炭。蟄伏的蟲都低頭躲在洞裡，用泥封住洞口。於是督促判案行刑，不得留下有罪而未決的人。收回不應得的俸祿官秩，取消不合宜的供養。
    readings:
      - {lemma: 趣, pinyin: cù}
      - {lemma: 當, pinyin: dàng}
  - first: 006-95a.2
    last: 006-96a.1
    opening: 是月也天
    translation: '253'
    vernacular: 這個月，天子配著狗肉嘗新收的稻米，先進獻給宗廟。
  - first: 006-96a.2
    last: 006-97a.1
    opening: 季秋行夏
    translation: '256'
    vernacular: 季秋如果施行夏季的政令，國中就會發大水，過冬的儲藏被毀壞，人民多鼻塞打噴嚏。施行冬季的政令，國中就多盜賊，邊境不安寧，國土被分裂。施行春季的政令，暖風就會吹來，人民精神懈怠，戰事興起而不止息。
    readings:
      - {lemma: 解, pinyin: xiè}
  - first: 006-97a.2
    last: 006-98a.1
    opening: 孟冬之月
    translation: '259'
    vernacular: 冬季的第一個月，太陽運行到尾宿，黃昏時危宿在南方天空正中，黎明時七星在正中。這一季的日干是壬癸。主宰的帝是顓頊，輔佐的神是玄冥。相配的動物是有甲殼的一類。五音中屬羽，十二律中應應鍾。數是六。味道是鹹，氣味是腐朽。祭祀的是路神，祭品以腎為先。
    readings:
      - {lemma: 中, context: 中應, pinyin: zhòng}
  - first: 006-98a.2
    last: 006-99a.1
    opening: 水始冰地
    translation: '262'
    vernacular: 水開始結冰，地開始上凍。野雞進入大水變成大蛤。彩虹隱藏起來，不再出現。
    readings:
      - {lemma: 見, pinyin: xiàn}
  - first: 006-99a.2
    last: 006-100a.1
    opening: 天子居玄
    translation: '265'
    vernacular: 天子住在北面玄堂的左側室，乘坐黑色的車，駕鐵黑色的馬，車上插黑色的龍旗，穿黑色的衣服，佩黑色的玉。吃黍米和豬肉。用的器物腹大而口小。
    readings:
      - {lemma: 衣, context: 衣黑, pinyin: yì}
  - first: 006-100a.2
    last: 006-101a.1
    opening: 是月也以
    translation: '268'
    vernacular: 這個月，節氣是立冬。立冬前三天，太史稟告天子說：「某日立冬，旺盛的德性在水。」天子於是齋戒。立冬那天，天子親自率領三公、九卿、大夫，到北郊迎接冬天。回來以後，獎賞為國事而死的人，撫恤他們留下的孤兒寡婦。
    readings:
      - {lemma: 齊, pinyin: zhāi}
      - {lemma: 還, pinyin: xuán}
  - first: 006-101a.2
    last: 006-102a.1
    opening: 是月也命
    translation: '271'
    vernacular: 這個月，命令太史用牲血塗龜甲和蓍草，察看兆紋，審定卦象的吉凶。要查察曲意逢迎、結黨營私的人，使他們的罪行無從掩蓋。
  - first: 006-102a.2
    last: 006-105a.1
    opening: 是月也天
    translation: '274'
    vernacular: 這個月，天子開始穿皮裘。命令主管官員說：「天氣上升，地氣下降，天地不相交通，閉塞起來就成了冬天。」命令百官小心做好遮蓋收藏。命令司徒巡視堆積的糧草，不得有沒收藏起來的。給城郭培土，警戒城門里門，修好門閂，管好鎖鑰，加固疆界，防備邊境，修好要塞，嚴守關卡橋梁，堵塞小路。整頓喪事的規章，分辨殮衣的多少，審定棺椁的厚薄，以及墓地、墳丘的大小、高低、厚薄的尺度，使它們合乎貴賤的等級。
    readings:
      - {lemma: 藏, pinyin: zàng}
      - {lemma: 塞, context: 塞謹, pinyin: sài}
  - first: 006-105a.2
    last: 006-106a.1
    opening: 是月也命
    translation: '277'
    vernacular: 這個月，命令工師呈報工匠的成績，陳列祭器，查驗是否合乎規格。不得製作過分奇巧的東西來惑亂君上的心。一定以做工精緻為上等。器物上要刻上工匠的名字，來考查他是否實在。做得不合格的，一定要治他的罪，並追究實情。
    readings:
      - {lemma: 當, pinyin: dàng}
    famousLines:
      - {lemma: 物勒工名以考其誠, english: 'Every article is engraved with its maker’s name, so that his honesty can be checked.'}
  - first: 006-106a.2
    last: 006-109a.1
    opening: 是月也大
    translation: '280'
    vernacular: 這個月，舉行盛大的飲宴，把牲肉盛在俎上。天子向日月星辰祈求來年豐收，大量宰殺牲畜祭祀國社以及城門里門。用獵物祭祀祖先和五祀之神，慰勞農夫，讓他們休息。天子又命令將帥講習武事，演練射箭、駕車，比試力氣。
    readings:
      - {lemma: 勞, pinyin: lào}
      - {lemma: 角, pinyin: jué}
  - first: 006-109a.2
    last: 006-110a.1
    opening: 是月也乃
    translation: '283'
    vernacular: 這個月，命令主管水澤的官和漁師徵收河泉池澤的賦稅。不得侵奪剝削廣大人民，替天子在下面招來怨恨。有這樣做的，一定治罪，不予赦免。
    readings:
      - {lemma: 為, pinyin: wèi}
  - first: 006-110a.2
    last: 006-111a.1
    opening: 孟冬行春
    translation: '286'
    vernacular: 孟冬如果施行春季的政令，冰凍就封閉不嚴，地氣向上洩散，人民多有流亡。施行夏季的政令，國中就多暴風，正當冬天卻不冷，蟄伏的蟲又爬出來。施行秋季的政令，霜雪就不按時降下，小的戰事時常發生，國土被侵佔。
  - first: 006-111a.2
    last: 006-112a.1
    opening: 仲冬之月
    translation: '289'
    vernacular: 冬季的第二個月，太陽運行到斗宿，黃昏時壁宿在南方天空正中，黎明時軫宿在正中。日干是壬癸。主宰的帝是顓頊，輔佐的神是玄冥。相配的動物是有甲殼的一類。五音中屬羽，十二律中應黃鍾。數是六。味道是鹹，氣味是腐朽。祭祀的是路神，祭品以腎為先。
    readings:
      - {lemma: 中, context: 中黃, pinyin: zhòng}
  - first: 006-112a.2
    last: 006-113a.1
    opening: 冰益壯地
    translation: '292'
    vernacular: 冰結得更厚，地面開始凍裂。夜裡鳴叫盼天亮的鶡旦鳥不再叫，老虎開始交配。
  - first: 006-113a.2
    last: 006-115a.1
    opening: 天子居玄
    translation: '295'
    vernacular: 天子住在玄堂的正室，乘坐黑色的車，駕鐵黑色的馬，車上插黑色的龍旗，穿黑色的衣服，佩黑色的玉。吃黍米和豬肉，用的器物腹大而口小。告誡軍士要有為國效死的決心。命令主管官員說：「不要興辦土木工程，千萬不要揭開遮蓋的東西，不要拆開房屋，不要徵發大批民眾，要牢牢地封閉。地氣如果洩漏，就叫做打開了天地的房屋，各種蟄伏的蟲就會死去，人民必定染上疫病，隨之而來的是死亡。這個月叫做暢月，是萬物充實的月份。」
    readings:
      - {lemma: 衣, context: 衣黑, pinyin: yì}
      - {lemma: 喪, pinyin: sàng}
    variants:
      - lemma: 沮
        kind: textual
        text: 且
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「且泄」，是說地氣將要洩出；今本「沮泄」是說地氣敗壞洩漏。
          en: The Kaowen’s old copy has 且, so that the earth’s vapors are “about to” escape; the received 沮 has them spoil and leak away.
  - first: 006-115a.2
    last: 006-118a.1
    opening: 是月也命
    translation: '298'
    vernacular: 這個月，命令宦官之長重申宮中的禁令，檢查門戶，小心看守房室，內外的門一定都要關好。減省婦女的勞作，不准做過分奇巧的東西，即使是尊貴的親戚和親近的人，也沒有不受禁止的。命令酒官之長釀酒：高粱和稻米一定要齊備，酒麴一定要合時，浸泡蒸煮一定要潔淨，泉水一定要甘美，陶器一定要精良，火候一定要得當，這六樣都要兼顧。由酒官之長監督，不得有差錯。天子命令主管官員祭祀四海、大川、著名的水源、深淵湖澤和井泉，向它們祈禱。
    readings:
      - {lemma: 奄, pinyin: yān, reason: {zh: 通「閹」, en: 'For 閹: a eunuch'}}
      - {lemma: 重, pinyin: chóng}
      - {lemma: 省, pinyin: shěng}
      - {lemma: 湛, pinyin: jiān}
      - {lemma: 齊, context: 齊必, pinyin: jì}
      - {lemma: 貸, pinyin: tè, reason: {zh: 通「忒」, en: 'For 忒: error'}}
  - first: 006-118a.2
    last: 006-118a.11
    opening: 是月也農
    translation: '301'
    vernacular: 這個月，農民有不把堆積的糧草收藏好的，馬牛等牲畜有散放在外的，別人拿去也不追究。山林沼澤中，有能採摘野菜果實、獵取禽獸的人，主管田野的官要加以指導；有互相侵犯搶奪的，要治罪，不予赦免。
    readings:
      - {lemma: 畜, pinyin: chù}
      - {lemma: 道, pinyin: dǎo}
  - first: 006-118a.12
    last: 006-120a.4
    opening: 是月也日
    translation: '304'
    vernacular: 這個月，白天最短的日子到了。陰陽二氣相爭，各種生命開始萌動。君子要齋戒，居處一定要遮掩身體。身體要安寧，屏除音樂和女色，禁絕嗜好慾望。安定形體和性情，凡事都要平靜，等待陰陽消長的確定。這時芸香開始生長，荔挺草冒出來，蚯蚓在土中蜷曲，麋角脫落，泉水湧動。白天最短的時候，就可以砍伐樹木，割取大小竹子。
    readings:
      - {lemma: 耆, pinyin: shì, reason: {zh: 通「嗜」, en: 'For 嗜: craving'}}
  - first: 006-120a.5
    last: 006-122a.1
    opening: 是月也可
    translation: '307'
    vernacular: 這個月，可以裁撤沒有事做的官職，除去沒有用處的器物。用泥塗抹宮闕、庭院和門戶，修築監獄，這是用來幫助天地閉藏的。
    readings:
      - {lemma: 闕, pinyin: què}
  - first: 006-122a.2
    last: 006-123a.1
    opening: 仲冬行夏
    translation: '310'
    vernacular: 仲冬如果施行夏季的政令，國中就會乾旱，霧氣昏暗，還會打雷。施行秋季的政令，天就時常雨雪夾雜，瓜和葫蘆長不成，國家有大的戰事。施行春季的政令，就會蝗蟲為害，泉水都枯竭，人民多生疥瘡惡疾。
    readings:
      - {lemma: 雨, pinyin: yù}
  - first: 006-123a.2
    last: 006-124a.1
    opening: 季冬之月
    translation: '313'
    vernacular: 冬季的第三個月，太陽運行到婺女宿，黃昏時婁宿在南方天空正中，黎明時氐宿在正中。日干是壬癸。主宰的帝是顓頊，輔佐的神是玄冥。相配的動物是有甲殼的一類。五音中屬羽，十二律中應大呂。數是六。味道是鹹，氣味是腐朽。祭祀的是路神，祭品以腎為先。
    readings:
      - {lemma: 中, context: 中大, pinyin: zhòng}
  - first: 006-124a.2
    last: 006-125a.1
    opening: 鴈北鄉鵲
    translation: '316'
    vernacular: 大雁轉向北飛，喜鵲開始築巢。野雞鳴叫求偶，母雞下蛋孵雛。
  - first: 006-125a.2
    last: 006-128a.1
    opening: 天子居玄
    translation: '319'
    vernacular: 天子住在玄堂的右側室。乘坐黑色的車，駕鐵黑色的馬，車上插黑色的龍旗，穿黑色的衣服，佩黑色的玉，吃黍米和豬肉，用的器物腹大而口小。命令主管官員舉行盛大的儺祭，在四方城門肢解牲畜，做出土牛，來送走寒氣。這時鷹隼兇猛而迅疾。於是把對山川、五帝的輔臣以及天上眾神的祭祀全部完成。
    readings:
      - {lemma: 衣, context: 衣黑, pinyin: yì}
      - {lemma: 難, pinyin: nuó, reason: {zh: 通「儺」, en: 'For 儺: exorcism'}}
  - first: 006-128a.2
    last: 006-131a.3
    opening: 是月也命
    translation: '322'
    vernacular: 這個月，命令漁師開始捕魚，天子親自前往，於是嘗魚，先進獻給宗廟。冰正結得厚，湖澤凍得又深又堅實。下令鑿冰，把冰藏進冰窖。下令通告人民取出五穀的種子。命令農官計劃耕作的事，修理耒耜，備好農具。命令樂師舉行大規模的吹奏合演，然後結束一年的樂事。又命令四方的監官收取按定額應交的柴木，來供給祭天祭祖以及各種祭祀燒火照明之用。
    readings:
      - {lemma: 監, pinyin: jiàn}
      - {lemma: 燎, pinyin: liào}
    variants:
      - lemma: 腹
        kind: textual
        text: 複
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「複」，解為厚，是說冰結得又厚又硬。
          en: 'The Shiwen records 複 in another copy and glosses the word as “thick”: the ice is thick and hard.'
  - first: 006-131a.4
    last: 006-134a.1
    opening: 是月也日
    translation: '325'
    vernacular: 這個月，太陽走完了所有的星次，月亮完成了一年與太陽的會合，星辰在天上轉回原位。一年的日數快要終了，新的一年即將開始。要讓你們的農民專心務農，不要另有差使。天子於是同公、卿、大夫一起整頓國家的典章，討論四時的政令，以適應來年的需要。命令太史排定諸侯的次序，向他們徵收犧牲，來供給皇天、上帝、社稷的祭享。命令同姓的諸侯國供給宗廟祭祀用的牛羊犬豬。命令小宰依次列出從卿大夫到平民的田地數目，據此徵收犧牲，來供給山林名川的祭祀。凡是天下九州的人民，沒有不貢獻力量的，來供給皇天、上帝、社稷、宗廟、山林、名川的祭祀。
    readings:
      - {lemma: 共, context: 共飭, pinyin: gòng}
  - first: 006-134a.2
    last: 006-134a.13
    opening: 季冬行秋
    translation: '328'
    vernacular: 季冬如果施行秋季的政令，白露就過早降下，有甲殼的蟲作怪成災，四方邊境的人民躲進城堡。施行春季的政令，胎兒和初生的幼兒就多受傷害，國中多有久治不癒的病，這叫做「逆」。施行夏季的政令，積水就會毀壞國家，應時的雪不下，冰凍消融。
    readings:
      - {lemma: 蚤, pinyin: zǎo, reason: {zh: 通「早」, en: 'For 早: early'}}
      - {lemma: 夭, pinyin: ǎo}
    variants:
      - lemma: 釋
        kind: textual
        text: 液
        witness: jingdian-shiwen
        note:
          zh: 一本作「消液」，說冰化成了水，意思與「消釋」相近。
          en: One copy has 液, saying that the ice turns to liquid, close in sense to the received “melts away.”
