section: liji-mourning
title: {zh: 問喪, en: Questions about Mourning}
aliases: [人情而已, Wen Sang]
translationSource: corpus/liji/liji035.txt
introduction:
  zh: 本篇先描寫孝子從親人斷氣到送葬歸來的心情，再用問答解釋為什麼三天才入斂、為什麼袒臂、束巾、拄杖。「入門而弗見也，上堂又弗見也，入室又弗見也」一段極為動人；結論是禮不從天降，不從地出，只是人情。
  en: 'After a moving portrait of a son who comes home from the burial and searches each room in vain, this chapter answers questions about mourning customs: why wait three days, why bare the arm, why carry a staff? Ritual comes from neither Heaven nor Earth, it concludes, but from human feeling.'
anthology: 送葬的時候，孝子眼巴巴地望著前面，像在追趕什麼卻追不上。回來的時候，他心神不定，像在尋找什麼卻找不到：進了門，不見親人；上了堂，還是不見；走進內室，仍然不見。人真的沒有了，再也見不到了。他不忍回房安睡，因為親人還在野外；他枕著土塊，因為親人躺在土裡。這些禮節，不過是人之常情罷了。
paragraphs:
  - first: 036-1a.3
    last: 036-2a.1
    opening: 親始死雞
    translation: '4'
    vernacular: 父母剛死，孝子摘下冠，只留髮簪和包髮的帛，光著腳，把衣襟下襬掖在腰帶裡，兩手交替捶胸而哭。悲傷的心情，痛苦的感受，使他腎臟受傷，肝臟枯乾，肺臟焦灼，連湯水也不入口，家裡三天不生火，所以鄰居替他煮些稀粥，給他喝、給他吃。悲哀在心中，所以外面的形貌都變了；痛苦在心裡，所以嘴裡嘗不出美味，身上穿不住好衣服。
    readings:
      - {lemma: 斯, pinyin: xǐ, reason: {zh: 通「纚」, en: 'For 纚: hair wrap'}}
      - {lemma: 乾, pinyin: gān}
      - {lemma: 為, pinyin: wèi}
      - {lemma: 飲, pinyin: yìn}
      - {lemma: 食, pinyin: sì}
      - {lemma: 夫, pinyin: fú}
    variants:
      - lemma: 雞斯
        kind: loan
        text: 笄纚
        note:
          zh: 鄭玄認為「雞斯」是「笄纚」的音近之誤，指髮簪和包髮的帛。
          en: Zheng Xuan takes 雞斯 as a mishearing of 笄纚, the hairpin and silk hair wrap.
  - first: 036-2a.2
    last: 036-3a.1
    opening: 三日而斂
    translation: '7'
    vernacular: 死後第三天入斂，遺體在床上叫做尸，裝進棺材叫做柩；每當移動遺體、抬起靈柩，孝子就哭著頓足，不計次數。悲傷的心情，痛苦的感受，使他心中煩悶，氣血上湧，所以袒露手臂來頓足，借此活動身體，安定心神，平息鬱氣。婦人不宜袒露，所以敞開胸前的外衣，捶打心口，像麻雀一樣跳腳，聲音咚咚作響，好像牆壁倒塌，這是悲哀痛苦到了極點。所以說：「捶胸頓足，痛哭流淚，悲哀地送別親人。送他的形體前去，迎他的精魂回來。」
    readings:
      - {lemma: 爵, pinyin: què, reason: {zh: 通「雀」, en: 'For 雀: sparrow'}}
      - {lemma: 殷, context: 踊殷, pinyin: yǐn, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 殷, context: 殷田, pinyin: yǐn, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 辟, pinyin: pì, reason: {zh: 通「擗」, en: 'For 擗: to beat the breast'}}
  - first: 036-3a.2
    last: 036-4a.13
    opening: 其往送也
    translation: '10'
    vernacular: 孝子去送葬的時候，眼巴巴地望著，急切地跟著，好像在追趕什麼卻追不上；葬後回家哭的時候，彷徨不安，好像在尋找什麼卻找不到。所以他去送葬時像孩子依戀父母，回來時又像疑心親人沒有跟著回來。到處尋找都找不到：進了門看不見，上了堂又看不見，進了內室還是看不見。沒有了！失去了！再也見不到了！所以痛哭流淚，捶胸頓足，直到哀痛發洩盡了才停止。心中惆悵，淒愴，恍惚，嘆息，只有絕望和悲傷罷了。
    readings:
      - {lemma: 喪, pinyin: sàng}
      - {lemma: 辟, pinyin: pì, reason: {zh: 通「擗」, en: 'For 擗: to beat the breast'}}
  - first: 036-4a.14
    last: 036-6a.1
    opening: 祭之宗廟
    translation: '13'
    vernacular: 在宗廟裡祭祀，把親人當作鬼神來供奉，是存著萬一的希望，盼他再回來。築好墳墓回家，不敢進內室居住，而住在靠牆搭的草棚裡，是哀傷親人還在野外；睡草墊，枕土塊，是哀傷親人躺在土裡。所以哭泣沒有定時，憂勞三年，這種思念依戀的心，是孝子的心意，是人的真情。
    readings:
      - {lemma: 徼, pinyin: jiǎo}
      - {lemma: 枕, pinyin: zhèn}
    variants:
      - lemma: 饗
        kind: textual
        text: 享
        witness: siku-liji
        note:
          zh: 《四庫》本作「享」，與「饗」通用，都指獻上祭品請鬼神享用。
          en: The Siku edition has 享, interchangeable with 饗 for presenting offerings to the dead.
  - first: 036-6a.2
    last: 036-7a.1
    opening: 或問曰死
    translation: '16'
    vernacular: 有人問：「死後三天才入斂，是為什麼？」回答說：「孝子在父母死後，悲哀煩悶，所以伏在地上痛哭，好像親人還會復活似的，怎麼可以從他手中奪過來就入斂呢。所以說：三天以後才入斂，是為了等死者復活；三天還不復活，也就不會復活了。孝子盼望的心也漸漸減弱了；家中費用的籌劃，衣服用品的準備，也可以辦好了；住得遠的親戚，也可以趕到了。所以聖人為此作出決斷，把三天定為禮制。」
    readings:
      - {lemma: 衰, pinyin: shuāi}
      - {lemma: 為, context: 人為, pinyin: wèi}
  - first: 036-7a.2
    last: 036-9a.1
    opening: 或問曰冠
    translation: '19'
    vernacular: 有人問：「戴著冠的人不袒露身體，是為什麼？」回答說：「冠是最尊貴的，不能戴在袒露的身體上，所以做了喪巾來代替它。」「這樣說來，禿頭的人不束喪巾，駝背的人不袒露，跛腳的人不頓足，並不是不悲哀；而是身有治不好的殘疾，不能把禮節做全。所以說：『喪禮只以哀痛為主。』女子悲哀地哭泣，捶胸傷心；男子悲哀地哭泣，叩頭觸地，不顧儀容，這就是哀痛到了極點。」
    readings:
      - {lemma: 冠, context: 冠者, pinyin: guān}
      - {lemma: 免, context: 免以, pinyin: wèn}
      - {lemma: 免, context: 免傴, pinyin: wèn}
  - first: 036-9a.2
    last: 036-10a.1
    opening: 或問曰免
    translation: '22'
    vernacular: 有人問：「喪巾是做什麼用的？」回答說：「是不戴冠的人所戴的。《禮》上說：『兒童不服緦麻，只有當家的才服緦麻。』服緦麻就要束喪巾，兒童當了家，就要束喪巾，而且持喪杖了。」
    readings:
      - {lemma: 免, context: 免者, pinyin: wèn}
      - {lemma: 為, pinyin: wèi}
      - {lemma: 冠, pinyin: guān}
      - {lemma: 免, context: 免也, pinyin: wèn}
      - {lemma: 免, context: 免而, pinyin: wèn}
  - first: 036-10a.2
    last: 036-11a.1
    opening: 或問曰杖
    translation: '25'
    vernacular: 有人問：「喪杖是什麼做的？」回答說：「用竹子或桐木，意義是一樣的。為父親用粗黑的苴杖，苴杖是竹子做的；為母親用削過的削杖，削杖是桐木做的。」
    readings:
      - {lemma: 為, context: 為父, pinyin: wèi}
      - {lemma: 為, context: 為母, pinyin: wèi}
  - first: 036-11a.2
    last: 036-11a.21
    opening: 或問曰杖
    translation: '28'
    vernacular: 有人問：「喪杖是做什麼用的？」回答說：「孝子失去父母，哭泣無數次，憂勞三年，身體病弱消瘦，要用杖來支撐病體。可是父親在世就不敢拄杖，因為有尊者在；在堂上不拄杖，是避開尊者所在的地方；在堂上不快步走，是表示不慌張，免得觸動父親的傷心。這是孝子的心意，是人的真情，是禮義的常道；它不是從天上掉下來的，不是從地裡冒出來的，只是人情罷了。」
    readings:
      - {lemma: 為, pinyin: wèi}
      - {lemma: 處, pinyin: chù}
    famousLines:
      - {lemma: 非從天降也非從地出也人情而已矣, english: It does not fall from Heaven or spring from the Earth; it is human feeling and nothing more.}
