section: liji-meanings
title: {zh: 聘義, en: The Meaning of Friendly Missions}
aliases: [君子比德於玉, 瑕不掩瑜, 貴玉賤珉, Pin Yi]
translationSource: corpus/liji/liji048.txt
introduction:
  zh: 「聘」是諸侯之間派使者互相訪問。本篇解釋迎接、傳話、還玉、款待各項禮節，認為各國以禮相勉，就不必動武；又指出真正的勇敢是敢於行禮義。篇末孔子答子貢問玉，把玉的種種特質比作君子的德行，是論「玉德」的名篇。
  en: 'States that exchange courteous embassies have no need of war, this chapter argues, and real courage is the stamina to do what ritual and rightness demand. Because envoys carried jade, it closes with Confucius’s famous explanation of why jade is prized: each of its qualities resembles a virtue.'
anthology: 子貢問：君子看重玉而看輕像玉的石頭，是因為玉少而石頭多嗎？孔子說不是。玉溫和潤澤，像仁；細密堅實，像智；有稜角卻不傷人，像義；掛起來沉沉下垂，像謙恭的禮；敲一敲，聲音清亮悠長，像樂；斑點遮不住光彩，光彩也不掩飾斑點，像忠。君子在玉身上看見了自己嚮往的品德，所以才珍愛它。
paragraphs:
  - first: 049-1a.3
    last: 049-1a.7
    opening: 聘禮上公
    translation: '4'
    vernacular: 聘問的禮節，上公的使者帶七名副使，侯、伯的帶五名，子、男的帶三名，這是用來表明貴賤的。
  - first: 049-1a.8
    last: 049-2a.1
    opening: 介紹而傳
    translation: '7'
    vernacular: 副使一個接一個地站著，依次傳話，因為君子對於自己尊敬的人不敢直接對話，這是恭敬到了極點。
  - first: 049-2a.2
    last: 049-3a.1
    opening: 三讓而后
    translation: '10'
    vernacular: 使者三次謙讓然後才傳達來意，三次謙讓然後才進廟門，三次作揖然後走到階前，三次謙讓然後登堂，這是為了表達尊重和謙讓。
  - first: 049-3a.2
    last: 049-4a.1
    opening: 君使士迎
    translation: '13'
    vernacular: 主國的國君派士到邊境上迎接，派大夫到近郊慰勞，自己親自在大門內拜迎，在宗廟裡接受聘問，面向北拜謝送來的禮物，拜謝對方國君屈尊派人前來，這是為了表達恭敬。
    readings:
      - {lemma: 勞, pinyin: lào}
  - first: 049-4a.2
    last: 049-5a.1
    opening: 敬讓也者
    translation: '16'
    vernacular: 恭敬和謙讓，是君子互相交往的原則。所以諸侯用恭敬謙讓互相交往，就不會互相侵犯欺凌。
  - first: 049-5a.2
    last: 049-6a.1
    opening: 卿為上擯
    translation: '19'
    vernacular: 主國由卿擔任首席迎賓，大夫擔任次席迎賓，士擔任接續傳話的迎賓。國君親自用甜酒禮敬使者；使者以私人身分會見卿大夫，又以私人身分拜見國君；主國把宰好的和活的牲口送到館舍，歸還圭、璋，回贈禮物，舉行饗禮、食禮、燕禮，這些都是用來表明賓主、君臣的大義的。
    readings:
      - {lemma: 食, pinyin: sì}
  - first: 049-6a.2
    last: 049-7a.1
    opening: 故天子制
    translation: '22'
    vernacular: 所以天子為諸侯定下制度：每年一次小聘，三年一次大聘，用禮來互相勉勵。使者聘問時禮節有了差錯，主國的國君就不親自為他舉行饗禮、食禮。這是為了使他慚愧而自勉。諸侯用禮互相勉勵，對外就不互相侵犯，對內就不互相欺凌。這就是天子用來教養諸侯，不必動用武力，而諸侯自己就歸於正道的工具。
    readings:
      - {lemma: 食, pinyin: sì}
  - first: 049-7a.2
    last: 049-8a.1
    opening: 以圭璋聘
    translation: '25'
    vernacular: 拿著圭、璋去聘問，是重視禮；聘問完畢，主國把圭、璋歸還，這是看輕財物而看重禮的意思。諸侯用輕財重禮互相勉勵，百姓就興起謙讓的風氣了。
  - first: 049-8a.2
    last: 049-9a.1
    opening: 主國待客
    translation: '28'
    vernacular: 主國招待來客，入境、出境都三次供給糧草；把牲口送到客人的館舍，五套牛羊豬陳列在門內；米三十車，禾三十車，草料和柴薪比禾多一倍，都陳列在門外；成群的禽鳥每天送五對；各位副使也都有牲口；舉行一次食禮、兩次饗禮，宴飲和隨時的賞賜沒有定數，這是為了表示對禮的厚重。
    readings:
      - {lemma: 乘, pinyin: shèng}
      - {lemma: 食, pinyin: sì}
  - first: 049-9a.2
    last: 049-10a.1
    opening: 古之用財
    translation: '31'
    vernacular: 古人使用財物，不能處處都這樣，然而在這裡用得如此豐厚，是說要把財力盡量用在禮上。盡量用在禮上，國內君臣就不互相欺凌，對外各國就不互相侵犯。所以天子制定它，諸侯都致力於此。
  - first: 049-10a.2
    last: 049-11a.1
    opening: 聘射之禮
    translation: '34'
    vernacular: 聘禮和射禮，是最盛大的禮。天剛亮就開始行禮，將近中午禮才完成，不是堅強有力的人是做不到的。所以堅強有力，是要用來行禮的。酒已經澄清，人渴了卻不敢喝；肉已經放乾，人餓了卻不敢吃；天色已晚，人已疲倦，仍然莊重整齊，不敢懈怠。這樣來完成禮節，來端正君臣的名分，來使父子親愛，來使長幼和睦。這是一般人難以做到的，而君子做到了，所以稱他有德行；有德行就叫做有義，有義就叫做勇敢。所以勇敢之所以可貴，貴在能夠樹立義；樹立義之所以可貴，貴在有德行；有德行之所以可貴，貴在能夠行禮。所以勇敢之所以可貴，貴在敢於實行禮義。因此勇敢而堅強有力的人，天下太平，就把力量用在禮義上；天下有戰事，就把力量用在克敵制勝上。用在克敵制勝上，就沒有敵手；用在禮義上，就和順安定；對外沒有敵手，對內和順安定，這就叫做盛德。所以聖王是這樣看重勇敢和堅強有力的。勇敢而堅強有力，卻不用在禮義和克敵制勝上，而用在私人的爭鬥上，就叫做作亂的人。國家施行刑罰，所要懲處的就是作亂的人。這樣，百姓就和順安定，國家就太平了。
    readings:
      - {lemma: 乾, pinyin: gān}
      - {lemma: 莫, pinyin: mù}
      - {lemma: 齊, context: 齊莊, pinyin: zhāi}
      - {lemma: 解, pinyin: xiè, reason: {zh: 通「懈」, en: 'For 懈: to slacken'}}
  - first: 049-11a.2
    last: 049-11a.37
    opening: 子貢問於
    translation: '37'
    vernacular: 子貢問孔子說：「請問君子看重玉而看輕像玉的珉石，是為什麼？是因為玉少而珉石多嗎？」孔子說：「並不是因為珉石多，所以看輕它；玉少，所以看重它。從前的君子是拿玉來比擬德行的。玉溫和潤澤，像仁；細密堅實，像智；有稜角而不傷人，像義；佩掛起來沉沉下垂，像謙卑的禮；敲擊它，聲音清亮悠長，終了時戛然而止，像樂；斑點遮不住光彩，光彩也不掩蓋斑點，像忠；色澤從裡面透出來，通達四方，像信；光氣像白虹，像天；精氣顯現在山川之間，像地；做成圭、璋，不用別的禮物陪襯就能單獨送達，像德。天下沒有人不看重它，像道。《詩》說：『想念那位君子，他溫和得像玉一樣。』所以君子看重它。」
    readings:
      - {lemma: 為, context: 為玉, pinyin: wèi}
      - {lemma: 與, pinyin: yú}
      - {lemma: 為, context: 為珉, pinyin: wèi}
      - {lemma: 夫, pinyin: fú}
      - {lemma: 知, pinyin: zhì}
      - {lemma: 長, pinyin: cháng}
      - {lemma: 尹, pinyin: yún, reason: {zh: 通「筠」, en: 'For 筠: sheen of bamboo'}}
      - {lemma: 見, pinyin: xiàn}
    variants:
      - lemma: 揜
        context: 揜瑜
        kind: graphic
        text: 掩
        note:
          zh: 「揜」同「掩」，今天的成語寫作「瑕不掩瑜」。
          en: 揜 is the same word as 掩, “conceal,” the spelling used in the modern idiom.
      - lemma: 尹
        kind: textual
        text: 筠
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記此字又作「筠」，本是竹子的青皮，借來形容玉色外透。
          en: The Shiwen records 筠, the green skin of bamboo, used for the color that shines through jade.
    famousLines:
      - {lemma: 君子比德於玉焉, english: The gentleman likens virtue to jade.}
      - {lemma: 瑕不揜瑜瑜不揜瑕, english: 'Its flaws do not hide its luster, nor does its luster hide its flaws.'}
