section: shujing-zhou
title: {zh: 旅獒, en: The Hound of Lü}
aliases: [玩物喪志, 功虧一簣, Lü Ao]
author: {zh: 召公奭, en: 'Shi, Duke of Shao'}
introduction:
  zh: 西方的旅國進獻一頭大犬，太保召公擔心武王從此喜好珍玩，便作此篇勸誡。本篇屬晚出古文。文章從一件小小的貢品說起，推到用人、愛民和守成，「玩物喪志」「功虧一簣」兩個成語都出在這裡。
  en: A western people sends a huge dog as tribute, and the grand protector, the Duke of Shao, warns King Wu against a taste for curiosities. This late Old Text chapter moves from one small gift to the keeping of a kingdom. It supplies two common idioms, on playthings and on the last basket of earth.
anthology: 滅商以後，遠方的旅國送來一頭高大的獒犬。召公沒有道賀，反而寫了一篇文章給武王。他說，貢品有吃的、穿的、用的就夠了；拿人取樂會丟掉德行，迷上玩物會丟掉志向，真正的寶貝是賢人。別以為這只是一條狗的小事：堆一座九仞高的山，只差最後一筐土，也不能算完成。
corrections:
  - {segment: 033-2a.2, old: 「惟克商，, new: 惟克商，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 033-2a.3, old: 遂通道于九夷八蠻。」, new: 遂通道于九夷八蠻。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 033-2a.5, old: 太保乃作旅獒，, new: 太保乃作《旅獒》，, reason: Punctuation follows the sentence structure.}
  - {segment: 033-2a.8, old: 嗚呼！, new: 「嗚呼！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 033-2a.17, old: 「分寶玉于伯叔之國，, new: 分寶玉于伯叔之國，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 033-2a.18, old: 時庸展親。」, new: 時庸展親。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 033-2a.19, old: 「人不易物，, new: 人不易物，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 033-2a.20, old: 惟德其物。」, new: 惟德其物。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 033-2a.21, old: 德盛不狎侮，, new: 德盛不狎侮。, reason: Punctuation follows the sentence structure.}
  - {segment: 033-2a.50, old: 惟乃世王。, new: 惟乃世王。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
paragraphs:
  - first: 033-2a.2
    last: 033-2a.21
    opening: 惟克商遂通
    vernacular: 周戰勝商以後，就開通了通往四方各族的道路。西方的旅國進貢那裡的大犬。太保於是寫了《旅獒》，用來勸誡王。他說：「啊！英明的君王慎修德行，四方各族都來歸服，不論遠近，都進獻本地的物產，但只限於衣服、食物和器用。君王於是把因德行而得到的貢物分示給異姓諸侯，使他們不荒廢職事；把寶玉分給同姓諸侯，以此表達親情。人們不會輕看這些東西，是因為德行使東西貴重。德行盛大的人不輕慢別人。
    english: After the conquest of Shang, roads were opened to the nine Yi and eight Man peoples. Lü, in the west, sent one of its great hounds as tribute. The grand protector then wrote “The Hound of Lü” to instruct the king. He said, “Ah! When an enlightened king is careful of his virtue, the tribes on every side come as guests. Far and near, all present their local products, but only clothing, food and useful things. The king displays what his virtue has brought to the states of other surnames, so that they will not neglect their duties. He shares precious jade among his uncles’ states, to express his affection. People do not slight such things, for it is virtue that gives things worth. One rich in virtue does not treat others with contempt.
    variants:
      - lemma: 其
        kind: textual
        text: 繄
        witness: zuo-074
        note:
          zh: 《左傳》引作「民不易物，惟德繄物」，說的是祭品相同，有德者所獻的才算數。
          en: 'The Zuo Tradition quotes the line with 繄 and applies it to sacrifices: the offerings are the same, and only virtue makes them count.'
  - first: 033-2a.22
    last: 033-2a.41
    opening: 狎侮君子罔
    vernacular: 輕慢君子，就不能使人盡心；輕慢小民，就不能使他們盡力。不被耳目的欲望役使，各種事情就都合於正道。戲弄人會喪失德行，沉迷玩物會喪失志向。心志要靠道來安定，言論要依道來接納。不做無益的事來妨害有益的事，功業才能成就；不看重奇異的東西而輕視日用的東西，人民才能富足。犬馬不是本土所生的不畜養，珍禽奇獸不在國內飼育；不把遠方的東西當寶貝，遠方的人就會來歸；所寶貴的只是賢人，近處的人就會安寧。
    english: Treat gentlemen with contempt, and you cannot have their whole hearts. Treat common people with contempt, and you cannot have their whole strength. Do not be a slave to your ears and eyes, and all your measures will be right. Toying with people destroys virtue; toying with things destroys purpose. Let your purpose rest in the Way, and receive words according to the Way. Do not let the useless harm the useful, and your work will succeed. Do not prize strange things and despise useful ones, and the people will have enough. Keep no dogs or horses that are not native to the land, and raise no rare birds or strange beasts in the state. If you do not treasure things from afar, people from afar will come. If you treasure only the worthy, those nearby will be at peace.
    readings:
      - {lemma: 喪, context: 喪德, pinyin: sàng}
      - {lemma: 喪, context: 喪志, pinyin: sàng}
    famousLines:
      - {lemma: 玩人喪德玩物喪志, english: Toying with people destroys virtue; toying with things destroys purpose.}
  - first: 033-2a.42
    last: 033-2a.50
    opening: 嗚呼夙夜罔
    vernacular: 啊！從早到晚不可有一刻不勤勉。不注重細小的行為，終究會損害大德。好比堆九仞高的山，只差一筐土也不能成功。真能照這樣做，人民就能安居，您也就能世代為王。」
    english: Ah! From morning to night, never be less than diligent. Neglect of small acts will in the end burden your great virtue. In building a mound nine fathoms high, the work may fail for want of one basket of earth. If you truly follow this, the people will keep their homes, and your line will be kings for generations.”
    readings:
      - {lemma: 累, pinyin: lèi}
    variants:
      - lemma: 仞
        kind: textual
        text: 刃
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記此字又作「刃」，是同音借字，仍指七尺或八尺的長度。
          en: The Shiwen records 刃, “blade,” a homophone borrowed for the measure of seven or eight feet.
    famousLines:
      - {lemma: 為山九仞功虧一簣, english: 'In building a mound nine fathoms high, the work may fail for want of one basket of earth.'}
