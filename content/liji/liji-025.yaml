section: liji-sacrifices
title: {zh: 祭義, en: The Meaning of Sacrifice}
aliases: [全受全歸, 霜露之思, Ji Yi]
translationSource: corpus/liji/liji024.txt
introduction:
  zh: 本篇解釋祭祀背後的心情：踏著秋霜春露而想起父母，齋戒時追憶他們的言笑，彷彿又見其人。由此推及孝道與敬老，收有曾子論孝、樂正子春傷足，以及孔子答宰我問鬼神等名段。論禮樂的一節又見於《樂記》。
  en: Sacrifice is explained here from the inside, as an act of remembering so intense that the dead seem present. The chapter moves on to filial devotion and respect for age, with Zengzi’s sayings, the story of Yuezheng Zichun’s injured foot, and Confucius’s account of what spirits are.
anthology: 樂正子春下堂時傷了腳，腳好了，幾個月不出門，臉上還帶著愁容。弟子不解。他說：老師曾子告訴我，父母把完整的身體交給我們，我們也該完整地歸還。所以君子每邁一步、每說一句話，都不敢忘記父母：走大路而不抄小道，坐船而不泅水，不說惡言，也不招來辱罵。這一次我竟然忘了，怎能不難過呢？
corrections:
  - {segment: 025-7a.14, old: 謂, new: 詩, reason: 'Received reading, as in siku-liji.'}
  - {segment: 025-16a.5, old: 教, new: 敬, reason: 'Received reading, as in siku-liji.'}
  - {segment: 025-35a.42, old: 「, new: '', reason: Punctuation.}
  - {segment: 025-35a.105, old: 嘉, new: 喜, reason: 'Received reading, as in siku-liji.'}
  - {segment: 025-36a.35, old: 及, new: 反, reason: 'Received reading, as in siku-liji.'}
  - {segment: 025-41a.6, old: 循, new: 脩, reason: 'Received reading, as in siku-liji.'}
  - {segment: 025-46a.10, old: 薦, new: 存, reason: 'Received reading, as in siku-liji.'}
retained:
  - {segment: 025-8a.5, text: 其行也趨趨以數, reason: Edition difference; the text is complete as it stands.}
  - {segment: 025-34a.38, text: 舉而錯之無難矣, reason: Edition difference; the sense is the same with 措.}
translationCorrections:
  - {line: 37, old: he is. engaged, new: he is engaged, reason: Transcription error.}
  - {line: 67, old: and therefore. they, new: and therefore they, reason: Transcription error.}
  - {line: 70, old: 'the, son', new: the son, reason: Transcription error.}
paragraphs:
  - first: 025-1a.3
    last: 025-2a.1
    opening: 祭不欲數
    translation: '4'
    vernacular: 祭祀不可太頻繁，頻繁就會厭煩，厭煩就不恭敬。祭祀也不可太稀少，稀少就會懈怠，懈怠就會遺忘。所以君子配合天時的運行：春天舉行禘祭，秋天舉行嘗祭。秋天霜露降下，君子踩在上面，必定生出淒涼悲傷的心情，這不是因為寒冷。春天雨露滋潤了大地，君子踩在上面，必定心中一動，好像就要見到去世的親人。用歡樂迎接親人到來，用悲哀送親人離去，所以禘祭用樂，而嘗祭不用樂。
    readings:
      - {lemma: 數, context: 欲數, pinyin: shuò}
      - {lemma: 數, context: 數則, pinyin: shuò}
  - first: 025-2a.2
    last: 025-3a.1
    opening: 致齊於內
    translation: '7'
    vernacular: 嚴格的致齋在內室進行，較寬的散齋在外面進行。齋戒的日子裡，要想著親人生前的起居，想著他的歡笑言談，想著他的志向心意，想著他所喜愛的事，想著他愛吃的東西。這樣齋戒三天，就彷彿見到了為之齋戒的那位親人。
    readings:
      - {lemma: 散, pinyin: sǎn}
      - {lemma: 齊, context: 齊之, pinyin: zhāi}
      - {lemma: 樂, pinyin: yào}
      - {lemma: 齊, context: 齊三, pinyin: zhāi}
      - {lemma: 為, pinyin: wèi}
      - {lemma: 齊, context: 齊者, pinyin: zhāi}
  - first: 025-3a.2
    last: 025-4a.1
    opening: 祭之日入
    translation: '10'
    vernacular: 祭祀那天，進入廟室，隱隱約約，一定像是看見親人在神位上；行完禮轉身出門，心中肅然，一定像是聽見親人舉動的聲音；出了門再聽，滿懷感慨，一定像是聽見親人嘆息的聲音。
    readings:
      - {lemma: 還, pinyin: xuán}
    variants:
      - lemma: 還
        kind: textual
        text: 旋
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「旋」，「周還」就是轉身。
          en: The Shiwen records 旋, confirming that the word means “turn around.”
  - first: 025-4a.2
    last: 025-5a.1
    opening: 是故先王
    translation: '13'
    vernacular: 所以先王的孝，是親人的面容不從眼前消失，親人的聲音不在耳邊斷絕，親人的心意和喜好不從心裡忘掉。愛到極點，親人就像還活著；誠到極點，親人的形象就顯現出來。顯現著、活著的親人時刻不忘於心，怎麼會不恭敬呢？
    readings:
      - {lemma: 夫, pinyin: fú}
  - first: 025-5a.2
    last: 025-6a.1
    opening: 君子生則
    translation: '16'
    vernacular: 君子在父母活著時恭敬地奉養，父母死後恭敬地祭享，想的是一輩子不使父母受辱。所謂君子有終身的喪事，說的就是父母的忌日。忌日不做別的事，並不是因為這天不吉利。而是說到了這一天，心思全在親人身上，不敢再盡心去辦自己的私事。
    readings:
      - {lemma: 夫, pinyin: fú}
    variants:
      - lemma: 夫日
        kind: textual
        text: 夫忌日
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「言夫忌日」，明說「那一天」就是父母的忌日。
          en: The Shiwen records a copy that spells out “that day” as the anniversary of a parent’s death.
  - first: 025-6a.2
    last: 025-7a.1
    opening: 唯聖人為
    translation: '19'
    vernacular: 只有聖人才能使上帝來享用祭祀，只有孝子才能使父母來享用祭祀。「饗」就是「向」的意思。一心向著他，然後才能使他來享用。所以孝子面對著尸，臉上沒有不安的神色。國君牽著犧牲，夫人陳設白酒。國君向尸獻酒，夫人進上盛著菜餚的豆。卿大夫協助國君，命婦協助夫人。整整齊齊，是那樣恭敬；和和悅悅，是那樣盡心；殷殷切切，是那樣盼望親人來享用。
    readings:
      - {lemma: 鄉, context: 鄉也, pinyin: xiàng}
      - {lemma: 鄉, context: 鄉之, pinyin: xiàng}
      - {lemma: 相, context: 相君, pinyin: xiàng}
      - {lemma: 相, context: 相夫, pinyin: xiàng}
  - first: 025-7a.2
    last: 025-8a.1
    opening: 文王之祭
    translation: '22'
    vernacular: 文王祭祀的時候，事奉死者就像事奉活人，思念死者就像自己不想再活下去，每逢忌日必定悲哀，提到父母的名諱就像見到了父母。他祭祀時的盡心，就像看見了父母所喜愛的東西，就像看見父母想要它的神色；能這樣的，大概就是文王吧？《詩》說：「直到天亮睡不著，心中懷念二老。」這是寫文王的詩。正祭的第二天，直到天亮還睡不著，設祭把父母請來，祭後又接著思念他們。祭祀那天，歡樂和悲哀各佔一半：父母來享用，必定歡樂；來過了又要離去，必定悲哀。
    readings:
      - {lemma: 與, context: 與詩, pinyin: yú}
      - {lemma: 樂, context: 樂與, pinyin: lè}
      - {lemma: 樂, context: 樂已, pinyin: lè}
  - first: 025-8a.2
    last: 025-8a.12
    opening: 仲尼嘗奉
    translation: '25'
    vernacular: 仲尼舉行秋祭，捧著祭品上前，他親自行禮，神態質樸誠實，走路的步子又急又快。祭祀完畢，子貢問道：「您談到祭祀，說要儀態莊重、修飾整飭；今天您祭祀，卻不莊重整飭，這是為什麼？」
    readings:
      - {lemma: 奉, pinyin: pěng}
      - {lemma: 趨, context: 也趨, pinyin: cù, reason: {zh: 通「促」, en: 'For 促: quick'}}
      - {lemma: 趨, context: 趨以, pinyin: cù, reason: {zh: 通「促」, en: 'For 促: quick'}}
      - {lemma: 數, pinyin: shuò}
      - {lemma: 漆, context: 祭濟濟漆, pinyin: qiè, reason: {zh: 通「切」, en: 'For 切: trim and formal'}}
      - {lemma: 漆, context: 漆然, pinyin: qiè, reason: {zh: 通「切」, en: 'For 切: trim and formal'}}
      - {lemma: 漆, context: 無濟濟漆, pinyin: qiè, reason: {zh: 通「切」, en: 'For 切: trim and formal'}}
      - {lemma: 漆, context: 漆何, pinyin: qiè, reason: {zh: 通「切」, en: 'For 切: trim and formal'}}
  - first: 025-8a.13
    last: 025-9a.1
    opening: 子曰濟濟
    translation: '28'
    vernacular: 孔子說：「儀態莊重，那是顯得疏遠的容貌；修飾整飭，那是只顧檢點自己的容貌。容貌疏遠，又只顧檢點自己，怎麼能和神明交通呢？親自祭父母，哪裡用得著莊重整飭呢？天子諸侯的大祭，尸回到室中接受饋食，樂舞奏成，進上豆和俎，禮樂依次進行，百官齊備。助祭的君子極盡莊重整飭，哪裡會有恍惚如見親人的心情呢？話難道只能從一面去理解嗎？各有它適用的場合。」
    readings:
      - {lemma: 漆, context: 也漆, pinyin: qiè, reason: {zh: 通「切」, en: 'For 切: trim and formal'}}
      - {lemma: 漆, context: 漆者, pinyin: qiè, reason: {zh: 通「切」, en: 'For 切: trim and formal'}}
      - {lemma: 夫, context: 也夫, pinyin: fú}
      - {lemma: 夫, context: 交夫, pinyin: fú}
      - {lemma: 漆, context: 何濟濟漆, pinyin: qiè, reason: {zh: 通「切」, en: 'For 切: trim and formal'}}
      - {lemma: 漆, context: 漆之, pinyin: qiè, reason: {zh: 通「切」, en: 'For 切: trim and formal'}}
      - {lemma: 漆, context: 其濟濟漆, pinyin: qiè, reason: {zh: 通「切」, en: 'For 切: trim and formal'}}
      - {lemma: 漆, context: 漆夫, pinyin: qiè, reason: {zh: 通「切」, en: 'For 切: trim and formal'}}
      - {lemma: 夫, context: 漆夫, pinyin: fú}
      - {lemma: 慌, pinyin: huǎng, reason: {zh: 通「恍」, en: 'For 恍: rapt'}}
      - {lemma: 夫, context: 夫言, pinyin: fú}
      - {lemma: 夫, context: 夫各, pinyin: fú}
      - {lemma: 當, pinyin: dàng}
  - first: 025-9a.2
    last: 025-12a.1
    opening: 孝子將祭
    translation: '31'
    vernacular: 孝子將要祭祀，考慮事情不可不提早；到時候要用的物品，不可不齊備；要清除心中的雜念來辦理。廟宇已經修好，牆壁屋頂已經整治，各種物品已經備齊，夫婦齋戒、沐浴，穿上禮服，捧著祭品進獻，那樣虔誠，那樣專注，好像拿不動，又好像怕失手掉落，孝敬的心真是到了極點吧！進上豆和俎，禮樂依次進行，百官齊備，捧著祭品進獻。這時通過祝辭表明自己的心意，在恍惚之中和神明交通，但願他們或許會來享用。「但願他們或許會來享用」，這就是孝子的心願。
    readings:
      - {lemma: 比, pinyin: bì}
      - {lemma: 奉, context: 服奉, pinyin: pěng}
      - {lemma: 屬, context: 乎屬, pinyin: zhǔ}
      - {lemma: 屬, context: 屬乎, pinyin: zhǔ}
      - {lemma: 勝, pinyin: shēng}
      - {lemma: 與, context: 與薦, pinyin: yú}
      - {lemma: 奉, context: 官奉, pinyin: pěng}
      - {lemma: 慌, pinyin: huǎng, reason: {zh: 通「恍」, en: 'For 恍: rapt'}}
  - first: 025-12a.2
    last: 025-13a.1
    opening: 孝子之祭
    translation: '34'
    vernacular: 孝子祭祀，竭盡誠懇而表現出誠懇，竭盡信實而表現出信實，竭盡恭敬而表現出恭敬，完全依禮而沒有差錯。一進一退必定恭敬，好像親耳聽著父母的吩咐，或許有什麼事要差遣自己。
  - first: 025-13a.2
    last: 025-14a.1
    opening: 孝子之祭
    translation: '37'
    vernacular: 孝子的祭祀是看得出來的：他站立的時候，恭敬而身子微彎；捧著祭品上前的時候，恭敬而和悅；獻上祭品的時候，恭敬而盼望親人享用；退回來站著，好像還要接受吩咐；撤去祭品退下以後，恭敬莊重的神色仍然留在臉上。孝子祭祀，如果站著而不彎身，就是粗鄙；上前而不和悅，就是疏遠；進獻而不盼望親人享用，就是不愛；退回站著而不像等候吩咐，就是傲慢；撤去祭品退下以後，就沒有了恭敬莊重的神色，就是忘本。像這樣祭祀，就失去祭祀的意義了。
    readings:
      - {lemma: 敖, pinyin: ào, reason: {zh: 通「傲」, en: 'For 傲: arrogant'}}
  - first: 025-14a.2
    last: 025-15a.1
    opening: 孝子之有
    translation: '40'
    vernacular: 孝子對父母有深切的愛，就必定有和順的氣度；有和順的氣度，就必定有愉快的臉色；有愉快的臉色，就必定有溫婉的儀容。孝子好像手拿著玉，好像捧著盛滿的水，虔誠專注，好像拿不動，又好像怕失手掉落。威嚴莊重的樣子，不是用來事奉父母的，那是成年人在外立身的態度。
    readings:
      - {lemma: 奉, pinyin: pěng}
      - {lemma: 屬, context: 洞屬, pinyin: zhǔ}
      - {lemma: 屬, context: 屬然, pinyin: zhǔ}
      - {lemma: 勝, pinyin: shēng}
    variants:
      - lemma: 玉
        kind: textual
        text: 圭
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「執圭」，說的是禮器中的圭，比泛稱「玉」更具體。
          en: The Kaowen’s old copy has the son holding a ceremonial gui tablet instead of jade in general.
    famousLines:
      - {lemma: 孝子之有深愛者必有和氣, english: A filial son who loves deeply is sure to have a gentle air.}
  - first: 025-15a.2
    last: 025-15a.20
    opening: 先王之所
    translation: '43'
    vernacular: 先王用來治理天下的原則有五條：尊重有德的人，尊重有地位的人，尊重老人，敬重年長的人，慈愛幼小的人。這五條，是先王用來安定天下的。尊重有德的人，是為什麼呢？因為他們接近於道。尊重有地位的人，因為他們接近於君主。尊重老人，因為他們近似自己的父母。敬重年長的人，因為他們近似自己的兄長。慈愛幼小的人，因為他們近似自己的子女。
    readings:
      - {lemma: 為, context: 為也, pinyin: wèi}
      - {lemma: 為, context: 也為, pinyin: wèi}
      - {lemma: 為, context: 貴為, pinyin: wèi}
      - {lemma: 為, context: 老為, pinyin: wèi}
      - {lemma: 為, context: 長為, pinyin: wèi}
      - {lemma: 為, context: 幼為, pinyin: wèi}
  - first: 025-15a.21
    last: 025-16a.1
    opening: 是故至孝
    translation: '46'
    vernacular: 所以孝到極點，就接近王者；悌到極點，就接近霸主。孝到極點接近王者，因為即使是天子，也必定有像父親一樣事奉的人；悌到極點接近霸主，因為即使是諸侯，也必定有像兄長一樣敬重的人。先王的教化，順著這種人情而不加改變，所以能夠統領天下國家。
    readings:
      - {lemma: 王, context: 王至, pinyin: wàng}
      - {lemma: 弟, context: 王至弟, pinyin: tì}
      - {lemma: 王, context: 王雖, pinyin: wàng}
      - {lemma: 弟, context: 父至弟, pinyin: tì}
  - first: 025-16a.2
    last: 025-17a.1
    opening: 子曰立愛
    translation: '49'
    vernacular: 孔子說：「樹立愛心從愛父母開始，這是教百姓和睦。樹立敬意從敬兄長開始，這是教百姓順從。教他們慈愛和睦，百姓就看重親人；教他們敬重長上，百姓就看重服從命令。用孝來事奉父母，用順來聽從命令，把這些推行到天下，就沒有行不通的。」
    readings:
      - {lemma: 錯, pinyin: cù}
  - first: 025-17a.2
    last: 025-18a.1
    opening: 郊之祭也
    translation: '52'
    vernacular: 在南郊祭天的時候，有喪事的人不敢哭，穿喪服的人不敢進國都的城門，這是恭敬到了極點。
  - first: 025-18a.2
    last: 025-19a.1
    opening: 祭之日君
    translation: '55'
    vernacular: 宗廟祭祀那天，國君牽著犧牲，嗣子在對面協助國君，卿大夫依次跟隨。進了廟門，把犧牲拴在庭中的碑上，卿大夫袒露左臂，取下牛毛獻神，以耳朵上的毛為貴，再用帶鈴的刀剖開牛身，取出血和腸間的脂肪，然後退下。又用湯裡燙過的肉來祭，用生肉來祭，然後退下，這是恭敬到了極點。
    readings:
      - {lemma: 從, pinyin: zòng}
  - first: 025-19a.2
    last: 025-23a.1
    opening: 郊之祭大
    translation: '58'
    vernacular: 南郊的祭祀，是隆重地報答上天，以太陽為主，以月亮配享。夏后氏在黃昏時祭，殷人在正午祭，周人祭太陽，從早晨一直到黃昏。在壇上祭太陽，在坑裡祭月亮，用來區別幽暗和光明，定出上和下。在東方祭太陽，在西方祭月亮，用來區別外和內，擺正它們的位置。太陽從東方升起，新月在西方出現。陰陽消長，晝夜長短，終而復始，循環不已，從而造成天下的和諧。
    readings:
      - {lemma: 朝, pinyin: zhāo}
  - first: 025-23a.2
    last: 025-24a.1
    opening: 天下之禮
    translation: '61'
    vernacular: 天下的禮，是要使人回念本始，使人敬事鬼神，使財用和足，使人講求道義，使人懂得謙讓。使人回念本始，是為了加厚根本；使人敬事鬼神，是為了尊崇在上者；使財物足用，是為了建立百姓生活的綱紀。講求道義，上下就不會背逆了。懂得謙讓，是為了消除爭奪。把這五項合起來，作為治理天下的禮，即使還有怪異邪僻而不服治理的人，也是很少的了。
    readings:
      - {lemma: 奇, pinyin: jī}
  - first: 025-24a.2
    last: 025-28a.1
    opening: 宰我曰吾
    translation: '64'
    vernacular: 宰我說：「我聽過鬼和神的名稱，卻不知道它們指什麼。」孔子說：「氣，是神的充盛表現；魄，是鬼的充盛表現；把鬼和神合起來祭祀，是教化的極致。」一切生物都必定會死，死後必定回歸泥土，這就叫做鬼。骨肉在地下腐爛，埋沒而化為田野的泥土。它的氣卻向上發散飛揚，成為光明，蒸騰出氣味，使人感到淒愴，這就是萬物的精氣，是神的顯現。聖人依據萬物的精氣，制定最尊貴的稱號，明確地命名為鬼神，作為百姓遵奉的準則。眾人因此敬畏，萬民因此順服。
    readings:
      - {lemma: 陰, pinyin: yìn, reason: {zh: 通「蔭」, en: 'For 蔭: covered over'}}
    variants:
      - lemma: 斃
        kind: textual
        text: 弊
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「弊」，指骨肉敗壞。
          en: The Shiwen records 弊, “decay,” for the flesh and bones in the ground.
  - first: 025-28a.2
    last: 025-30a.1
    opening: 聖人以是
    translation: '67'
    vernacular: 聖人認為這樣還不夠，又建造宮室，設立宗廟和祧廟，用來區別親疏遠近，教百姓追念遠古，回溯本始，不忘記自己是從哪裡來的。眾人從此信服，所以聽從教令，而且聽從得很快。氣和魄這兩方面的名稱既已確立，就用兩種禮來報答。設立清晨的祭禮，焚燒牲脂，發出香氣，再夾雜著艾蒿燃燒的火光，用來報答氣。這是教眾人回念本始。進獻黍稷，獻上肝、肺、頭、心，配上兩甒甜酒，再加上鬱金香草調製的香酒，用來報答魄。這是教百姓彼此相愛，上下以真情相待，是禮的極致。
    readings:
      - {lemma: 羶, pinyin: xīn, reason: {zh: 通「馨」, en: 'For 馨: fragrant'}}
      - {lemma: 間, pinyin: jiàn}
      - {lemma: 俠, pinyin: jiā, reason: {zh: 通「夾」, en: 'For 夾: paired'}}
  - first: 025-30a.2
    last: 025-32a.1
    opening: 君子反古
    translation: '70'
    vernacular: 君子追念遠古，回溯本始，不忘記自己是從哪裡來的，所以竭盡敬意，抒發真情，盡力辦事，來報答親人，不敢不盡心。因此從前天子有一千畝藉田，戴著繫朱紅帶子的冕，親自扶犁耕種。諸侯有一百畝藉田，戴著繫青色帶子的冕，親自扶犁耕種，用來祭祀天地、山川、社稷和先祖；做甜酒、醋漿和祭飯的糧食，都從這裡取得，這是恭敬到了極點。
    readings:
      - {lemma: 藉, context: 藉千, pinyin: jí}
      - {lemma: 藉, context: 藉百, pinyin: jí}
  - first: 025-32a.2
    last: 025-33a.1
    opening: 古者天子
    translation: '73'
    vernacular: 古時候天子、諸侯必定設有飼養牲畜的官，到了每年一定的時節，齋戒沐浴，親自去察看。毛色純一、肢體完整的祭牲，必定從這裡選取，這是恭敬到了極點。國君命人把牛牽來，收下察看，挑選毛色合適的加以占卜，得到吉兆，然後專門飼養。國君戴皮弁，穿白色褶裙，每月初一、十五去巡視祭牲，用這種方式盡自己的力，這是孝到了極點。
  - first: 025-33a.2
    last: 025-34a.1
    opening: 古者天子
    translation: '76'
    vernacular: 古時候天子、諸侯必定有公家的桑園和蠶室，靠近河邊修建。築起院落，牆高一仞又三尺，牆頭插著荊棘，門從外面關閉。到了季春初一的早晨，國君戴皮弁，穿白色褶裙，在三宮的夫人、世婦中卜選吉利的人，讓她們進蠶室養蠶；她們捧著蠶種到河裡浸洗，到公家的桑園採桑，讓風吹乾葉上的露水，拿來餵蠶。春季過完，世婦養蠶結束，捧著蠶繭請國君過目，接著把蠶繭獻給夫人。夫人說：「這就是給國君做祭服用的吧？」於是戴上首飾、穿上褘衣來接受，並用羊和豬款待她們。古時候獻繭的禮，大概都是這樣吧？到了吉日，夫人繅絲，把手伸進盆裡三次抽出絲頭，然後把繭分給三宮中卜得吉利的夫人、世婦，讓她們繅絲；再染成紅色、綠色、黑色、黃色，做成禮服上的各種花紋。祭服做成以後，國君穿著它祭祀先王、先公，這是恭敬到了極點。
    readings:
      - {lemma: 有, context: 有三, pinyin: yòu}
      - {lemma: 朝, pinyin: zhāo}
      - {lemma: 奉, context: 奉種, pinyin: pěng}
      - {lemma: 食, pinyin: sì}
      - {lemma: 單, pinyin: dān}
      - {lemma: 奉, context: 奉繭, pinyin: pěng}
      - {lemma: 與, context: 與遂, pinyin: yú}
      - {lemma: 率, pinyin: lǜ}
      - {lemma: 與, context: 與及, pinyin: yú}
  - first: 025-34a.2
    last: 025-34a.20
    opening: 君子曰禮
    translation: '79'
    vernacular: 君子說：「禮樂片刻也不能離開自身。深入體會樂來陶冶內心，平易、正直、慈愛、誠信的心就自然而然地產生了。平易、正直、慈愛、誠信的心產生了就會快樂，快樂就會安寧，安寧就能持久，持久就合於天，合於天就通於神。合於天，不說話也有信用；通於神，不發怒也有威嚴。這就是深入體會樂來陶冶內心。深入體會禮來約束自身，就會莊重恭敬；莊重恭敬，就有威嚴。心中只要有片刻不平和、不快樂，卑鄙欺詐的念頭就進來了；外貌只要有片刻不莊重、不恭敬，輕忽怠慢的念頭就進來了。
    readings:
      - {lemma: 子, context: 則易直子, pinyin: cí, reason: {zh: 通「慈」, en: 'For 慈: kindly'}}
      - {lemma: 子, context: 矣易直子, pinyin: cí, reason: {zh: 通「慈」, en: 'For 慈: kindly'}}
      - {lemma: 樂, context: 則樂, pinyin: lè}
      - {lemma: 樂, context: 樂則, pinyin: lè}
      - {lemma: 樂, context: 樂而, pinyin: lè}
  - first: 025-34a.21
    last: 025-34a.38
    opening: 故樂也者
    translation: '82'
    vernacular: 所以樂是在內心起作用的，禮是在外表起作用的。樂的極致是平和，禮的極致是恭順。內心平和而外表恭順，百姓看到他的臉色，就不會和他相爭；望見他的容貌，眾人就不會產生輕慢的心。所以德行的光輝在內心發動，百姓沒有不聽從的；合理的舉止在外表顯現，眾人沒有不順服的。所以說：『深入體會禮樂的道理，使它充滿天下，拿來施行，就沒有難事了。』
    readings:
      - {lemma: 錯, pinyin: cù}
  - first: 025-34a.39
    last: 025-35a.1
    opening: 樂也者動
    translation: '85'
    vernacular: 樂是在內心起作用的；禮是在外表起作用的。所以禮以謙退收斂為主，樂以充實豐盈為主。禮雖收斂，卻要勉力向前，以向前為美；樂雖豐盈，卻要回頭節制，以節制為美。禮只收斂而不向前，就會消亡；樂只豐盈而不節制，就會放縱。所以禮要有勉勵，樂要有節制。禮得到勉勵，人就快樂；樂得到節制，人就安寧。禮的勉勵和樂的節制，道理是一樣的。」
    readings:
      - {lemma: 報, context: 報而, pinyin: bāo, reason: {zh: 通「褒」, en: 'For 褒: to encourage'}}
      - {lemma: 報, context: 報則, pinyin: bāo, reason: {zh: 通「褒」, en: 'For 褒: to encourage'}}
      - {lemma: 樂, context: 則樂, pinyin: lè}
      - {lemma: 報, context: 報樂, pinyin: bāo, reason: {zh: 通「褒」, en: 'For 褒: to encourage'}}
  - first: 025-35a.2
    last: 025-35a.17
    opening: 曾子曰孝
    translation: '88'
    vernacular: 曾子說：「孝有三等：大孝是使父母受人尊敬，其次是不使父母受辱，最下一等是能夠供養。」公明儀問曾子說：「老師可以算是孝了吧？」曾子說：「這是什麼話！這是什麼話！君子所說的孝，是在父母表示之前就體會到他們的意思，順承他們的心願，又能使父母明白正道。我曾參只不過是供養父母罷了！怎麼能算是孝呢？」
    readings:
      - {lemma: 與, context: 與是, pinyin: yú}
      - {lemma: 與, context: 與君, pinyin: yú}
      - {lemma: 參, pinyin: shēn, reason: {zh: 人名, en: A personal name}}
    famousLines:
      - {lemma: 孝有三大孝尊親其次弗辱其下能養, english: 'Filial devotion has three degrees: the greatest brings one’s parents honor, the next spares them disgrace, the least supports them.'}
  - first: 025-35a.18
    last: 025-35a.35
    opening: 曾子曰身
    translation: '91'
    vernacular: 曾子說：「自己的身體，是父母留下來的身體。用父母留下來的身體去行事，敢不恭敬嗎？日常起居不莊重，不是孝；事奉君主不忠誠，不是孝；擔任官職不認真，不是孝；對朋友不守信，不是孝；上陣作戰不勇敢，不是孝。這五件事做不到，災禍就會連累父母，敢不恭敬嗎？
    readings:
      - {lemma: 父, context: 行父, pinyin: fù}
      - {lemma: 陳, pinyin: zhèn}
  - first: 025-35a.36
    last: 025-35a.71
    opening: 亨孰羶薌
    translation: '94'
    vernacular: 把肉和飯煮得又熟又香，嘗過以後獻給父母，這不算孝，只是供養。君子所說的孝，是全國的人都稱讚羨慕地說：『真有福氣啊，有這樣的兒子！』這才是所說的孝。教導眾人的根本叫做孝，它表現在行為上叫做養。供養是可以做到的，恭敬就難了；恭敬是可以做到的，出於自然就難了；出於自然是可以做到的，終身如此就難了。父母去世以後，仍然謹慎行事，不給父母留下惡名，這才可以說能夠有始有終。所謂仁，就是以孝為仁；所謂禮，就是實踐這個孝；所謂義，就是做得合乎這個孝；所謂信，就是在孝上真實不欺；所謂強，就是在孝上勉力。和樂是順著孝道產生的，刑罰是違反孝道招來的。」
    readings:
      - {lemma: 亨, pinyin: pēng}
      - {lemma: 羶, pinyin: xīn, reason: {zh: 通「馨」, en: 'For 馨: fragrant'}}
  - first: 025-35a.72
    last: 025-35a.84
    opening: 曾子曰夫
    translation: '97'
    vernacular: 曾子說：「孝，樹立起來就充滿天地，鋪展開來就遍及四海，傳到後世就沒有一朝一夕不在，推行到東海可以作準則，推行到西海可以作準則，推行到南海可以作準則，推行到北海也可以作準則。《詩》說：『從西到東，從南到北，沒有誰不順服。』說的就是這個。」
    readings:
      - {lemma: 夫, pinyin: fú}
      - {lemma: 放, context: 放諸東, pinyin: fǎng}
      - {lemma: 放, context: 放諸西, pinyin: fǎng}
      - {lemma: 放, context: 放諸南, pinyin: fǎng}
      - {lemma: 放, context: 放諸北, pinyin: fǎng}
    variants:
      - lemma: 溥
        kind: textual
        text: 敷
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「敷」，與「溥」同是鋪展的意思。
          en: The Shiwen records 敷, the usual word for spreading something out.
  - first: 025-35a.85
    last: 025-36a.1
    opening: 曾子曰樹
    translation: '100'
    vernacular: 曾子說：「樹木要按時節砍伐，禽獸要按時節捕殺。夫子說：『砍一棵樹，殺一頭獸，不在適當的時節，就不是孝。』孝有三等：小孝靠出力氣，中孝靠建功勞，大孝永不匱竭。想著父母的慈愛而忘了勞苦，可以說是出力氣了。尊崇仁德，安於道義，可以說是建功勞了。廣施恩惠，使四方的物產都齊備來供祭，可以說是永不匱竭了。父母喜愛自己，就高興而不忘記；父母厭惡自己，就戒懼而不怨恨；父母有過錯，就勸諫而不頂撞；父母去世以後，一定用從仁者那裡得來的糧食祭祀他們。這叫做依禮盡孝到底。」
  - first: 025-36a.2
    last: 025-37a.1
    opening: 樂正子春
    translation: '103'
    vernacular: 樂正子春下堂時傷了腳，幾個月不出門，臉上還帶著憂愁。他的弟子說：「老師的腳已經好了，幾個月不出門，還帶著憂愁，這是為什麼？」樂正子春說：「你問得真好啊！你問得真好啊！我聽曾子說過，曾子又是聽夫子說的：『天所生的，地所養的，沒有比人更偉大的。父母把兒子完完整整地生下來，兒子完完整整地歸還，可以說是孝了。不損傷自己的形體，不辱沒自己的人格，可以說是完整了。所以君子邁半步也不敢忘記孝。』如今我忘了孝道，所以才面帶憂愁。每抬一次腳都不敢忘記父母，每說一句話都不敢忘記父母。每抬一次腳都不敢忘記父母，所以走大路而不抄小道，坐船而不泅水，不敢用先父母留下的身體去冒險。每說一句話都不敢忘記父母，所以惡言不從自己口中說出，別人憤恨的話也就不會回到自己身上。不使自己受辱，不使父母蒙羞，可以說是孝了。」
    readings:
      - {lemma: 頃, pinyin: kuǐ, reason: {zh: 通「跬」, en: 'For 跬: half a pace'}}
    variants:
      - lemma: 反
        kind: textual
        text: 及
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「及」，只說怨言不落到自己身上，少了「反」字自作自受的意味。
          en: 'The Kaowen’s old copy has 及: angry words do not reach him. The received 反 adds that they would be his own words coming back.'
    famousLines:
      - {lemma: 惡言不出於口忿言不反於身, english: 'If no harsh word leaves your mouth, no angry word will come back to you.'}
  - first: 025-37a.2
    last: 025-38a.1
    opening: 昔者有虞
    translation: '106'
    vernacular: 從前有虞氏看重德行，同時尊重年長的人；夏后氏看重爵位，同時尊重年長的人；殷人看重財富，同時尊重年長的人；周人看重親屬，同時尊重年長的人。虞、夏、殷、周，是天下興盛的王朝，沒有一個忽略年長的人。年長被天下人看重，已經很久了；它的重要僅次於事奉父母。
  - first: 025-38a.2
    last: 025-39a.1
    opening: 是故朝廷
    translation: '109'
    vernacular: 所以在朝廷上，爵位相同就以年長的為上。七十歲的人可以在朝廷上拄杖，國君有事問他，要給他設席。八十歲的人不必等到散朝，國君有事問他，就到他家裡去，這樣，敬長之道就通行於朝廷了。
    readings:
      - {lemma: 弟, pinyin: tì}
  - first: 025-39a.2
    last: 025-40a.1
    opening: 行肩而不
    translation: '112'
    vernacular: 和長者同行，不能肩並著肩，不是斜著錯後一點，就是跟在後面。遇見老人，不論乘車步行都要讓路；不讓頭髮花白的人背著重物在路上走，這樣，敬長之道就通行於道路了。住在鄉里，按年齡排先後，年老貧困的人不被遺棄，強的不欺負弱的，人多的不欺凌人少的，這樣，敬長之道就通行於鄉里街巷了。
    readings:
      - {lemma: 弟, context: 路而弟, pinyin: tì}
      - {lemma: 弟, context: 寡而弟, pinyin: tì}
    variants:
      - lemma: 遺
        kind: textual
        text: 匱
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記一本作「匱」，是說老人窮人不致匱乏，而不是不被遺棄。
          en: 'One copy in the Shiwen has 匱: the old and poor are not left in want, instead of not abandoned.'
  - first: 025-40a.2
    last: 025-41a.1
    opening: 古之道五
    translation: '115'
    vernacular: 古時候的規矩，五十歲的人不再充當田獵的徒役，分配獵物時，年長的人多分，這樣，敬長之道就通行於田獵了。軍隊的行伍之中，爵位相同就以年長的為上，這樣，敬長之道就通行於軍隊了。
    readings:
      - {lemma: 甸, pinyin: tián, reason: {zh: 通「田」, en: 'For 田: hunting'}}
      - {lemma: 弟, context: 者而弟, pinyin: tì}
      - {lemma: 弟, context: 齒而弟, pinyin: tì}
  - first: 025-41a.2
    last: 025-42a.1
    opening: 孝弟發諸
    translation: '118'
    vernacular: 孝悌之道從朝廷發端，在道路上實行，傳到鄉里街巷，推及田獵，在軍隊中也得到遵循，眾人寧可為這個道義而死，也不敢違犯它。
    readings:
      - {lemma: 放, pinyin: fǎng}
    variants:
      - lemma: 脩
        kind: textual
        text: 循
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「循」，意思是孝悌之道在軍中也被遵循。
          en: The Kaowen’s old copy has 循, so that these duties are “followed” in the army instead of “cultivated.”
  - first: 025-42a.2
    last: 025-43a.1
    opening: 祀乎明堂
    translation: '121'
    vernacular: 在明堂祭祀先王，是用來教諸侯行孝的；在太學宴請三老五更，是用來教諸侯敬長的。在西學祭祀先代的賢人，是用來教諸侯修德的；親耕藉田，是用來教諸侯奉養神明的；舉行朝覲，是用來教諸侯守臣道的。這五項，是天下最重大的教化。
    readings:
      - {lemma: 食, pinyin: sì}
      - {lemma: 大, context: 大學, pinyin: tài}
      - {lemma: 弟, pinyin: tì}
      - {lemma: 藉, pinyin: jí}
  - first: 025-43a.2
    last: 025-44a.1
    opening: 食三老五
    translation: '124'
    vernacular: 在太學宴請三老五更，天子袒露左臂親自切肉，捧著醬請他們吃，端著酒請他們漱口，又戴著冕、拿著盾牌為他們起舞，這是用來教諸侯敬長的。所以鄉里之中講究長幼，年老貧困的人不被遺棄，強的不欺負弱的，人多的不欺凌人少的，這種風氣是從太學來的。天子設立四所學校，到了入學的時候，太子也和同學按年齡排先後。
    readings:
      - {lemma: 食, pinyin: sì}
      - {lemma: 大, context: 於大, pinyin: tài}
      - {lemma: 弟, pinyin: tì}
      - {lemma: 大, context: 由大, pinyin: tài}
  - first: 025-44a.2
    last: 025-45a.1
    opening: 天子巡守
    translation: '127'
    vernacular: 天子巡視各地，諸侯在邊境上等候。天子到了，先去看望百歲的老人。八十、九十歲的老人往東走，往西走的人遇上了，不敢逕自走過；老人往西走，往東走的人也不敢逕自走過。老人想談論政事，國君應當到他那裡去。
    readings:
      - {lemma: 守, pinyin: shòu}
  - first: 025-45a.2
    last: 025-46a.1
    opening: 壹命齒于
    translation: '130'
    vernacular: 受過一命的官員，在鄉里仍按年齡排位次；受過再命的，在本族中按年齡排位次；受過三命的，就不按年齡排了；但族中有七十歲的人，仍不敢排在他前面。七十歲的人，沒有大事不上朝；如果有大事而上朝，國君一定先和他作揖謙讓，然後才輪到有爵位的人。
  - first: 025-46a.2
    last: 025-46a.13
    opening: 天子有善
    translation: '133'
    vernacular: 天子有了善績，把功德讓給上天；諸侯有了善績，歸功於天子；卿大夫有了善績，進獻給諸侯；士和平民有了善行，歸本於父母，記在長輩的名下；頒授俸祿爵位，舉行慶賀賞賜，都在宗廟裡完成；這些都是用來表示恭順的。
  - first: 025-46a.14
    last: 025-47a.1
    opening: 昔者聖人
    translation: '136'
    vernacular: 從前聖人依據陰陽天地的實情，創立了《易》。掌管卜筮的官抱著龜甲面向南，天子穿袞服、戴冕，面向北，即使有聰明智慧的心，也一定要上前請它決斷自己的想法。這是表示不敢自作主張，以此尊崇上天。有了好事就說是別人的功勞，有了過錯就說是自己的責任。這是教人不要自誇，以此尊重賢人。
    readings:
      - {lemma: 卷, pinyin: gǔn, reason: {zh: 通「袞」, en: 'For 袞: dragon robe'}}
      - {lemma: 知, pinyin: zhì}
  - first: 025-47a.2
    last: 025-48a.1
    opening: 孝子將祭
    translation: '139'
    vernacular: 孝子將要祭祀，必定懷著整肅莊重的心來考慮事情，來準備祭服祭品，來修繕廟宇，來處理各種事務。到了祭祀那天，臉色必定溫和，走路必定戒懼，好像唯恐趕不上見到所愛的親人。他放置祭品時，容貌必定溫和，身子必定前彎，好像親人要說話而還沒有開口。助祭的賓客都出去了，他仍謙卑安靜、端端正正地站著，好像就要再也見不到親人。到祭祀結束以後，還神思恍惚，依依不捨。好像親人還會再進來。所以誠懇和善不離開他的身，所見所聞不離開他的心，所思所想不離開他的父母。這種感情凝結在心裡，流露在臉上，而且反覆地追想省察，這就是孝子的心意。
    readings:
      - {lemma: 齊, pinyin: zhāi}
      - {lemma: 陶, context: 後陶, pinyin: yáo}
      - {lemma: 陶, context: 陶遂, pinyin: yáo}
  - first: 025-48a.2
    last: 025-48a.4
    opening: 建國之神
    translation: '142'
    vernacular: 設立國家的神位：社稷壇在宮門的右邊，宗廟在左邊。
