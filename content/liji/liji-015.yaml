section: liji-household
title: {zh: 明堂位, en: Places in the Bright Hall}
aliases: [周公制禮作樂, Ming Tang Wei]
translationSource: corpus/liji/liji014.txt
introduction:
  zh: 開篇記周公在明堂接受諸侯朝見時各人的位次，接著說成王為酬答周公，特許魯國使用天子的禮樂，並列舉魯國兼有的虞、夏、商、周四代器物。全篇意在頌揚魯國；結尾說魯國君臣從未相弒，鄭玄已指出與史實不合。
  en: After mapping where each lord stood when the Duke of Zhou held court, the chapter explains why Lu was allowed royal ceremonies and catalogs its vessels, carriages and instruments from four dynasties. It is a celebration of Lu. Its closing claim that no ruler there was ever assassinated is false, as Zheng Xuan observed.
anthology: 武王去世時，成王還是個孩子，周公便替他治理天下。第六年，周公在明堂會見諸侯，公侯伯子男各有位置，四方的夷狄也依次站在門外。他制定禮樂，頒布度量，天下都心悅誠服。第七年，他把政權還給成王。成王感念這份功勞，把曲阜封給他，准許魯國世世代代用天子的禮樂祭祀他。從此各國要學禮樂，都到魯國去。
corrections:
  - {segment: 014-20a.3, old: 足鼓, new: 鼓足, reason: Transposition; order of siku-liji.}
retained:
  - {segment: 014-21a.2, text: 垂之和鍾, reason: 鍾 is an old spelling of 鐘; editions differ.}
translationCorrections:
  - {line: 4, old: reason to the cast, new: reason to the east, reason: Transcription error.}
  - {line: 4, old: eight Rong, new: eight Man, reason: Transcription error.}
  - {line: 4, old: six Zung, new: six Rong, reason: Transcription error.}
  - {line: 91, old: of thc sovereigns, new: of the sovereigns, reason: Transcription error.}
  - {line: 91, old: 300 Of Zhou, new: 300 of Zhou, reason: Transcription error.}
  - {line: 94, old: plumes Of Zhou, new: plumes of Zhou, reason: Transcription error.}
paragraphs:
  - first: 014-1a.3
    last: 014-1a.38
    opening: 昔者周公
    translation: '4'
    vernacular: 從前周公在明堂接受諸侯朝見，位次是這樣的：天子背靠畫著斧紋的屏風，面朝南站立。三公在中間的臺階前，面朝北，以東邊為上。侯爵的位置在東階的東邊，面朝西，以北邊為上。伯爵各國在西階的西邊，面朝東，以北邊為上。子爵各國在門內的東邊，面朝北，以東邊為上。男爵各國在門內的西邊，面朝北，以東邊為上。九夷各國在東門外，面朝西，以北邊為上。八蠻各國在南門外，面朝北，以東邊為上。六戎各國在西門外，面朝東，以南邊為上。五狄各國在北門外，面朝南，以東邊為上。九州之牧在應門外，面朝北，以東邊為上。四方邊塞的國家，每一代君主只來朝見一次。這就是周公明堂的位次。所謂明堂，是用來表明諸侯尊卑的。
    readings:
      - {lemma: 依, pinyin: yǐ, reason: {zh: 通「扆」, en: 'For 扆: screen'}}
      - {lemma: 采, pinyin: cài}
      - {lemma: 塞, pinyin: sài}
    variants:
      - lemma: 依
        kind: textual
        text: 扆
        witness: jingdian-shiwen
        note:
          zh: 別本作「扆」，是屏風的專字；「依」是借字。
          en: Another copy has 扆, the proper character for the screen, for which 依 is a loan.
  - first: 014-1a.39
    last: 014-1a.57
    opening: 昔殷紂亂
    translation: '7'
    vernacular: 從前殷紂擾亂天下，把鬼侯殺了做成肉乾，用來宴請諸侯。所以周公輔佐武王討伐紂。武王去世，成王年幼，周公登上天子的位置來治理天下。第六年，在明堂接受諸侯朝見，制定禮儀，創作樂舞，頒布度量的標準，天下都心悅誠服。第七年，把政權交還成王。成王認為周公對天下有功勞，所以把他封在曲阜，土地方圓七百里，兵車一千輛，命令魯國的國君世世代代用天子的禮樂祭祀周公。
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 量, pinyin: liàng}
  - first: 014-1a.58
    last: 014-2a.1
    opening: 是以魯君
    translation: '10'
    vernacular: 因此魯國的國君，在孟春乘坐大輅，車上插著張旗的竹弓和弓套；旗上有十二條飄帶，畫著日月的圖案；到郊外祭祀上帝，以后稷配享。這是天子的禮。
    variants:
      - lemma: 旒
        kind: textual
        text: 斿
        witness: jingdian-shiwen
        note:
          zh: 別本作「斿」，同指旌旗下垂的飄帶。
          en: Another copy has 斿, another way of writing the streamers of a banner.
  - first: 014-2a.2
    last: 014-3a.1
    opening: 季夏六月
    translation: '13'
    vernacular: 季夏六月，在太廟用禘禮祭祀周公，犧牲用白色的公牛；酒樽用犧樽、象樽和畫著山雲的罍；盛鬱金香酒的用刻著金黃眼睛的樽；灌酒用以大圭為柄的玉勺；進獻食物用玉飾的豆和雕花的籩；獻酒用玉盞，並加以雕飾，加獻時用以璧玉飾口的散和角；俎用虞代的梡和夏代的嶡。樂工登堂唱《清廟》，堂下用管樂吹奏《象》；舞者拿著朱紅的盾和玉飾的斧，戴著冕跳《大武》；戴著皮弁，穿著打褶的白色下裳，露出裼衣跳《大夏》。《昧》是東夷的音樂，《任》是南蠻的音樂。把夷蠻的音樂納入太廟，是表示要把魯國的聲名推廣到天下。
    readings:
      - {lemma: 犧, pinyin: suō}
      - {lemma: 散, pinyin: sǎn}
      - {lemma: 任, pinyin: rén}
  - first: 014-3a.2
    last: 014-4a.1
    opening: 君卷冕立
    translation: '16'
    vernacular: 國君穿袞服、戴冕站在東階上，夫人戴著首飾、穿著褘衣站在房中。國君袒露手臂到廟門迎接犧牲，夫人進獻豆和籩。卿大夫協助國君，有封號的婦人協助夫人，各自盡到職責。百官有荒廢職責的，要受重刑，於是天下都心悅誠服。
    readings:
      - {lemma: 卷, pinyin: gǔn, reason: {zh: 通「袞」, en: 'For 袞: dragon robe'}}
  - first: 014-4a.2
    last: 014-5a.1
    opening: 是故夏礿
    translation: '19'
    vernacular: 所以魯國夏天的礿祭、秋天的嘗祭、冬天的烝祭，春天的社祭、秋天打獵後的祭祀，一直到年終的大蜡，都是天子的祭禮。
    readings:
      - {lemma: 省, pinyin: xiǎn, reason: {zh: 通「獮」, en: 'For 獮: autumn hunt'}}
  - first: 014-5a.2
    last: 014-6a.1
    opening: 大廟天子
    translation: '22'
    vernacular: 魯國的太廟，相當於天子的明堂。庫門，相當於天子的皋門。雉門，相當於天子的應門。
  - first: 014-6a.2
    last: 014-7a.1
    opening: 振木鐸於
    translation: '25'
    vernacular: 在朝廷上搖動木舌的鈴來宣布命令，這是天子發布政令的方式。
  - first: 014-7a.2
    last: 014-8a.1
    opening: 山節藻梲
    translation: '28'
    vernacular: 斗栱刻成山形，梁上短柱畫著水草，雙層的屋頂，重疊的屋檐，磨光的楹柱，通敞的窗戶，放還酒爵的土臺設在酒樽的南邊，又有高高的土臺安放玉圭，還有鏤刻的屏風。這些都是天子宗廟的裝飾。
    readings:
      - {lemma: 重, pinyin: chóng}
      - {lemma: 鄉, pinyin: xiàng}
      - {lemma: 康, pinyin: kàng, reason: {zh: 通「亢」, en: 'For 亢: to raise'}}
  - first: 014-8a.2
    last: 014-9a.1
    opening: 鸞車有虞
    translation: '31'
    vernacular: 有鸞鈴的鸞車，是有虞氏的車。前欄彎曲的鉤車，是夏后氏的車。木製的大路，是殷代的車。玉飾的乘路，是周代的車。
    readings:
      - {lemma: 乘, pinyin: shèng}
  - first: 014-9a.2
    last: 014-10a.1
    opening: 有虞氏之
    translation: '34'
    vernacular: 旗幟有：有虞氏的旂，夏后氏竿頭飾旄牛尾的旗，殷代的大白旗，周代的大赤旗。
    readings:
      - {lemma: 綏, pinyin: ruí}
  - first: 014-10a.2
    last: 014-11a.1
    opening: 夏后氏駱
    translation: '37'
    vernacular: 夏后氏用白身的駱馬，鬃毛是黑的。殷人用白馬，頭是黑的。周人用黃馬，鬃毛是紅的。
  - first: 014-11a.2
    last: 014-12a.1
    opening: 夏后氏牲
    translation: '40'
    vernacular: 夏后氏的祭牲崇尚黑色，殷代用白色的公牛，周代用紅色的公牛。
  - first: 014-12a.2
    last: 014-13a.1
    opening: 泰有虞氏
    translation: '43'
    vernacular: 陶製的泰，是有虞氏的酒樽。山罍，是夏后氏的酒樽。沒有足的著，是殷代的酒樽。犧樽、象樽，是周代的酒樽。
    readings:
      - {lemma: 著, pinyin: zhuó}
      - {lemma: 犧, pinyin: suō}
  - first: 014-13a.2
    last: 014-14a.1
    opening: 爵夏后氏
    translation: '46'
    vernacular: 飲酒的杯，夏后氏用琖，殷代用斝，周代用爵。
  - first: 014-14a.2
    last: 014-15a.1
    opening: 灌尊夏后
    translation: '49'
    vernacular: 盛灌祭香酒的樽，夏后氏用刻著雞形的雞彝，殷代用斝彝，周代用刻著金黃眼睛的黃目。
  - first: 014-15a.2
    last: 014-16a.1
    opening: 其勺夏后
    translation: '52'
    vernacular: 舀酒的勺，夏后氏用龍頭形的勺，殷代用通體鏤刻的勺，周代用刻成蒲草形的勺。
  - first: 014-16a.2
    last: 014-17a.1
    opening: 土鼓蕢桴
    translation: '55'
    vernacular: 土做的鼓，土塊做的鼓槌，蘆葦做的籥，是伊耆氏的樂器。填糠的小鼓拊搏、玉磬、柷和敔，大琴、大瑟，中琴、小瑟，是虞夏商周四代的樂器。
    readings:
      - {lemma: 蕢, pinyin: kuài, reason: {zh: 通「塊」, en: 'For 塊: clod'}}
      - {lemma: 揩, pinyin: jiá, reason: {zh: 通「戛」, en: 'For 戛: to strike'}}
  - first: 014-17a.2
    last: 014-18a.1
    opening: 魯公之廟
    translation: '58'
    vernacular: 魯公伯禽的廟，相當於周文王永不遷毀的世室。武公的廟，相當於周武王的世室。
  - first: 014-18a.2
    last: 014-19a.1
    opening: 米廩有虞
    translation: '61'
    vernacular: 魯國的米廩，就是有虞氏的學校庠；序，就是夏后氏的學校序；瞽宗，是殷代的學校；頖宮，是周代的學校。
  - first: 014-19a.2
    last: 014-20a.1
    opening: 崇鼎貫鼎
    translation: '64'
    vernacular: 崇國的鼎、貫國的鼎、大玉璜、封父國的龜，是天子的寶器。越國的戟和大弓，是天子的兵器。
    readings:
      - {lemma: 父, pinyin: fǔ}
  - first: 014-20a.2
    last: 014-22a.1
    opening: 夏后氏之
    translation: '67'
    vernacular: 夏后氏的鼓下面有足。殷代的鼓用柱子貫穿；周代的鼓懸掛在架上。還有垂所造的和鐘，叔所造的編磬，女媧所造的笙簧。
    readings:
      - {lemma: 縣, pinyin: xuán}
    variants:
      - lemma: 鼓足
        kind: textual
        text: 足鼓
        witness: qijing-kaowen
        note:
          zh: 足利本作「足鼓」，與下文「楹鼓」「縣鼓」的構詞一致；通行本作「鼓足」。
          en: The Ashikaga copy has 足鼓, “footed drum,” parallel to the pillar drum and hanging drum; the received text reverses the words.
  - first: 014-22a.2
    last: 014-22a.4
    opening: 夏后氏之
    translation: '70'
    vernacular: 懸掛鐘磬的架子，夏后氏刻上龍紋，殷代又在橫梁上加了齒狀的崇牙，周代又加上飾有璧玉的扇形裝飾。
  - first: 014-22a.5
    last: 014-23a.1
    opening: 有虞氏之
    translation: '73'
    vernacular: 盛黍稷的器皿，有虞氏用兩個敦，夏后氏用四個璉，殷代用六個瑚，周代用八個簋。
    readings:
      - {lemma: 敦, pinyin: duì}
      - {lemma: 連, pinyin: liǎn, reason: {zh: 通「璉」, en: 'For 璉: grain vessel'}}
    variants:
      - lemma: 連
        kind: textual
        text: 璉
        witness: jingdian-shiwen
        note:
          zh: 別本作「璉」，即《論語》「瑚璉」的「璉」。
          en: Another copy has 璉, the vessel paired with 瑚 in the Analects.
  - first: 014-23a.2
    last: 014-24a.1
    opening: 俎有虞氏
    translation: '76'
    vernacular: 盛肉的俎，有虞氏用四足的梡，夏后氏用足間有橫木的嶡，殷代用曲足的椇，周代用足下有底座的房俎。
  - first: 014-24a.2
    last: 014-25a.1
    opening: 夏后氏以
    translation: '79'
    vernacular: 夏后氏用不加裝飾的木豆，殷代用玉飾的豆，周代用鏤刻的豆。
    readings:
      - {lemma: 楬, pinyin: qià}
      - {lemma: 獻, pinyin: suō, reason: {zh: 通「莎」, en: 'For 莎: openwork'}}
  - first: 014-25a.2
    last: 014-26a.1
    opening: 有虞氏服
    translation: '82'
    vernacular: 有虞氏的祭服用沒有花紋的蔽膝，夏后氏在上面畫山，殷代加畫火，周代又加畫龍紋。
  - first: 014-26a.2
    last: 014-27a.1
    opening: 有虞氏祭
    translation: '85'
    vernacular: 有虞氏祭祀重在獻牲的頭，夏后氏重在獻心，殷代重在獻肝，周代重在獻肺。
  - first: 014-27a.2
    last: 014-28a.1
    opening: 夏后氏尚
    translation: '88'
    vernacular: 夏后氏祭祀崇尚清水，殷代崇尚甜酒，周代崇尚釀成的酒。
  - first: 014-28a.2
    last: 014-28a.5
    opening: 有虞氏官
    translation: '91'
    vernacular: 有虞氏設五十個官職，夏后氏設一百個，殷代二百個，周代三百個。
  - first: 014-28a.6
    last: 014-28a.9
    opening: 有虞氏之
    translation: '94'
    vernacular: 送葬的裝飾，有虞氏在旗竿頭繫旄牛尾，夏后氏用白絹纏旗竿，殷代在旗邊加齒狀的崇牙，周代加飾有璧玉的翣扇。
    readings:
      - {lemma: 綏, pinyin: ruí}
      - {lemma: 綢, pinyin: tāo, reason: {zh: 通「韜」, en: 'For 韜: to wrap'}}
  - first: 014-28a.10
    last: 014-28a.22
    opening: 凡四代之
    translation: '97'
    vernacular: 凡是四代的服飾、器物、官職，魯國都兼用。所以魯國行的是天子的禮，天下傳述這件事已經很久了。魯國君臣之間從沒有互相殺害，禮樂、刑法、政令、風俗從沒有改變。天下都認為它是有道的國家。所以天下都到魯國來取法禮樂。
