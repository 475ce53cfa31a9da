section: shujing-shang
title: {zh: 說命上, en: 'The Charge to Yue, Part One: The Dream of a Helper'}
aliases: [傅說版築, 木從繩則正, 武丁夢傅說, Yue Ming Shang]
introduction:
  zh: 《說命》三篇記商王武丁與賢相傅說的對答，今本屬晚出古文，與清華簡的同名篇章不同。上篇寫武丁憑夢中所見，在築牆的工地找到傅說。命辭連用磨石、舟楫、霖雨、苦藥為喻，多取自《國語·楚語》。
  en: King Wuding dreams of a helper and finds him, Fu Yue, among laborers building a wall. The three received chapters are late Old Text and differ from the excavated bamboo texts of this name. Much of the king’s charge, with its whetstone, boat, rain and bitter medicine, comes from the Discourses of the States.
anthology: 武丁守喪期滿，還是一言不發，群臣都著急了。他寫了幾句話解釋：我怕自己說錯，一直在默想；夜裡夢見上帝賜給我一位幫手。於是畫出夢中人的相貌，到處尋找，竟在傅巖找到一個正在夯土築牆的人。武丁立他為相，只求他直言：藥不讓人頭暈，就治不好病。傅說答道，木頭照著墨線鋸，才會直。
corrections:
  - {segment: 021-2a.3, old: 亮陰三祀，, new: 亮陰三祀。, reason: Punctuation follows the sentence structure.}
  - {segment: 021-2a.7, old: 嗚呼！, new: 「嗚呼！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 021-2a.12, old: 「王言，惟作命；, new: 王言，惟作命；, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 021-2a.17, old: 茲故弗言。」, new: 茲故弗言。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 021-2a.20, old: 其代予言。, new: 其代予言。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 021-2a.28, old: 朝夕納誨，, new: 「朝夕納誨，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 021-2a.30, old: 「若金，, new: 若金，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 021-2a.41, old: 厥足用傷。」, new: 厥足用傷。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 021-2a.50, old: 其惟有終。, new: 其惟有終。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 021-2a.53, old: 后從諫則聖。」, new: 后從諫則聖。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 021-2a.56, old: 疇敢不祗若王之休命。, new: 疇敢不祗若王之休命。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
paragraphs:
  - first: 021-2a.2
    last: 021-2a.26
    opening: 王宅憂亮陰
    vernacular: 王居父喪，住在守喪的廬屋裡三年。除喪以後，他還是不說話。群臣都向王進諫說：「啊！通曉事理叫作明哲，明哲的人才能制定法則。天子君臨萬邦，百官都遵奉他的法式。王說話，就是命令；王不說話，臣下就無從接受命令。」王於是寫了文書告訴他們說：「讓我做四方的表率，我怕德行不好，所以不說話。我恭敬沉默地思考治道。夢見上帝賜給我一位賢良的輔臣，他將代我發言。」於是仔細回想那人的形貌，派人拿著畫像到天下各處尋找。傅說正在傅巖的郊野築牆，與畫像相似；於是立他為相，王把他安置在自己身邊。
    english: 'The king was in mourning and kept to the mourning hut for three years. Even when the mourning was over, he did not speak. His ministers all remonstrated: “Ah! One who understands is called wise, and the wise set the standard. The Son of Heaven rules all the states, and the officials take him as their pattern. When the king speaks, it is a command. If he does not speak, his subjects have no way to receive orders.” The king then announced in writing, “Since I am to set the four quarters right, I fear that my virtue is unequal to it, and so I have not spoken. I have been reverently and silently pondering the Way. I dreamed that the Lord on High gave me a good helper, who will speak for me.” He recalled the man’s appearance in detail and had the likeness used to search the whole world. Yue, who was building walls in the countryside at Fuyan, resembled it. He was made chief minister, and the king kept him at his side.'
    readings:
      - {lemma: 陰, pinyin: ān, reason: {zh: 通「闇」, en: 'For 闇: mourning hut'}}
      - {lemma: 相, pinyin: xiàng}
    variants:
      - lemma: 亮
        kind: textual
        text: 諒
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「諒」，與《論語》的「諒陰」相同，都指天子居喪。
          en: The Shiwen records 諒, the spelling of this term for royal mourning found in the Analects.
      - lemma: 不
        kind: textual
        text: 弗
        witness: qijing-kaowen
        note:
          zh: 《考文》古本作「弗言」，與上文「其惟弗言」用字一致。
          en: The Kaowen’s old copy has 弗, matching “he did not speak” earlier in the chapter.
  - first: 021-2a.27
    last: 021-2a.50
    opening: 命之曰朝夕
    vernacular: 王命令他說：「你要早晚進獻教誨，來輔助我修德。我好比金屬，就用你作磨石；好比要渡大河，就用你作船和槳；好比年歲大旱，就用你作連綿的甘雨。敞開你的心，來澆灌我的心。好比吃藥，不到頭暈目眩，病就不會好；好比赤腳走路，不看地面，腳就會受傷。你和你的同僚，都要同心匡正你們的君主。使我遵循先王，踏著我們高祖的足跡，來安定億萬人民。啊！敬奉我這個命令，希望你有始有終。」
    english: The king charged him, “Morning and evening offer your teaching to support my virtue. If I am metal, I will use you as my whetstone. If I am crossing a great river, I will use you as my boat and oars. If the year is one of great drought, I will use you as soaking rain. Open your heart and water mine. If medicine does not make the head swim, the sickness will not be cured. If one goes barefoot without watching the ground, the feet will be hurt. You and your colleagues must all be of one mind in correcting your sovereign. Make me follow the former kings and tread in the steps of our High Ruler, to give peace to the millions. Ah! Respect this charge of mine, and see it through to the end.”
    readings:
      - {lemma: 瞑, pinyin: miàn}
  - first: 021-2a.51
    last: 021-2a.56
    opening: 說復于王曰
    vernacular: 傅說回答王說：「木料依照墨線就能取直，君主聽從勸諫就能聖明。君主能夠聖明，臣子不等命令就會承意進諫，誰敢不恭敬地順從王的美好命令呢？」
    english: Yue answered the king, “Wood that follows the line becomes straight; a ruler who follows remonstrance becomes a sage. When the ruler can be a sage, his ministers respond without being ordered. Who would dare not to obey the king’s excellent charge with reverence?”
    famousLines:
      - {lemma: 惟木從繩則正后從諫則聖, english: Wood that follows the line becomes straight; a ruler who follows remonstrance becomes a sage.}
