section: shujing-zhou
title: {zh: 蔡仲之命, en: The Charge to Cai Zhong}
aliases: [皇天無親，惟德是輔, Cai Zhong Zhi Ming]
introduction:
  zh: 蔡叔因參與叛亂被囚禁至死，他的兒子胡卻謹守德行，周公便請成王重新把他封在蔡國。本篇屬晚出古文，事情和部分文句取自《左傳》。命辭毫不迴避父親的罪過，而勉勵兒子從自己做起，體現了罪不相及的精神。
  en: Cai Shu died in confinement for his part in the rebellion, but his virtuous son Hu is given the state of Cai anew. This late Old Text chapter draws its story and some wording from the Zuo Tradition. The charge names the father’s guilt frankly, while insisting that the son can make his own start.
anthology: 蔡叔造反失敗，被關了起來，身邊只留下七輛車。他的兒子胡卻同父親不一樣，做人規矩謹慎。周公沒有因為父親而嫌棄他，先讓他在自己手下任職，蔡叔一死，就請成王封他做蔡國的國君。成王對他說：上天不偏愛誰，只幫助有德的人。父親沒有給你留下可走的路，你就從自己開始，走出一條來。
corrections:
  - {segment: 045-2a.5, old: 「乃致辟管叔于商，, new: 乃致辟管叔于商，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 045-2a.6, old: 囚蔡叔于郭鄰」，, new: 囚蔡叔于郭鄰，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 045-2a.10, old: 「蔡仲克庸祗德，, new: 蔡仲克庸祗德，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 045-2a.13, old: 乃命諸王，邦之蔡。」, new: 乃命諸王，邦之蔡。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 045-2a.15, old: 小子胡！, new: 「小子胡！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 045-2a.26, old: 「無若爾考之違王命」。, new: 無若爾考之違王命。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 045-2a.27, old: 「皇天無親，, new: 皇天無親，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 045-2a.28, old: 惟德是輔。」, new: 惟德是輔。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 045-2a.36, old: 「慎厥初，, new: 慎厥初，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 045-2a.38, old: 終以不困。」, new: 終以不困。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 045-2a.46, old: 率自中。, new: 率自中，, reason: Punctuation follows the sentence structure.}
  - {segment: 045-2a.50, old: 則予一人汝嘉。, new: 則予一人汝嘉。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 045-2a.52, old: 嗚呼！, new: 「嗚呼！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 045-2a.55, old: 「無荒棄朕命」。, new: 無荒棄朕命。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
paragraphs:
  - first: 045-2a.2
    last: 045-2a.26
    opening: 惟周公位冢
    vernacular: 周公位居冢宰，統領百官。幾位叔父散布謠言，周公於是在商地處死管叔，把蔡叔囚禁在郭鄰，給他七輛車，把霍叔降為平民，三年不予錄用。蔡仲能夠經常敬修德行，周公任用他為卿士。蔡叔死後，周公就請王下命令，把他封在蔡國。王這樣說：「年輕的胡啊！你遵循祖德，改變父親的行為，能夠慎守正道；所以我命你到東方做諸侯，前往你的封地。要謹慎啊！希望你能彌補前人的過錯，盡忠盡孝。你要從自身開始邁步前行，能夠勤勞不懈，給你的後代留下榜樣。遵循你祖父文王的常訓，不要像你父親那樣違抗王命。
    english: 'When the Duke of Zhou was chief minister and directed the officials, the king’s uncles spread rumors. He executed Guan Shu in Shang, confined Cai Shu at Guolin with seven chariots, and reduced Huo Shu to a commoner, unlisted for three years. Cai Zhong was constant in his reverence for virtue, and the Duke of Zhou made him a minister. When Cai Shu died, the duke obtained the king’s order to give him the state of Cai. The king spoke thus: “Young Hu! You have followed virtue, changed your family’s conduct, and been careful of your ways. I therefore appoint you a lord in the eastern lands. Go to your fief, and be reverent! May you cover your predecessor’s fault by loyalty and filial devotion. Make a new track, starting from yourself. Be diligent and never idle, and leave a model to your descendants. Follow the constant teachings of your grandfather, King Wen, and do not defy the king’s command as your father did.'
    readings:
      - {lemma: 乘, pinyin: shèng}
  - first: 045-2a.27
    last: 045-2a.55
    opening: 皇天無親惟
    vernacular: 上天沒有偏愛的人，只輔助有德的人。民心沒有固定的歸向，只懷念施恩惠的人。行善的方式不同，都歸於安定；作惡的方式不同，都歸於動亂。你要警戒啊！開始就謹慎，考慮到結局，最終就不會困窘。不考慮結局，最終就會困窮。努力建立你的功績，與四鄰和睦，來屏衛王室，來協和兄弟之國。安定救助小民，遵循中道，不要自作聰明擾亂舊有的典章。仔細審察你的所見所聞，不要因片面之詞改變法度，那麼我就會嘉獎你。」王說：「啊！年輕的胡，你去吧！不要廢棄我的命令。」
    english: August Heaven has no favorites; it helps only the virtuous. The people’s hearts are not constant; they cherish only the kind. Good deeds differ, but all lead to order; evil deeds differ, but all lead to disorder. Take warning! Be careful at the beginning and think of the end, and you will not end in difficulty. If you do not think of the end, you will end in distress. Strive in your work and be friendly with your neighbors, to screen the royal house and keep harmony among brothers. Give peace and help to the common people. Follow the mean, and do not upset the old statutes by trying to be clever. Examine what you see and hear, and do not change your standards because of one-sided words. Then I, the One Man, will commend you.” The king said, “Ah! Young Hu, go! Do not neglect or discard my charge.”
    readings:
      - {lemma: 蕃, pinyin: fān, reason: {zh: 通「藩」, en: 'For 藩: screen, protect'}}
    variants:
      - lemma: 無親
        kind: textual
        text: 亡親
        witness: qijing-kaowen
        note:
          zh: 《考文》古本把這裡和篇中另外幾個「無」字寫作「亡」，讀音和意思都同「無」。
          en: The Kaowen’s old copy writes 亡 for 無 here and several times nearby, with the same reading and meaning.
      - lemma: 蕃
        kind: loan
        text: 藩
        note:
          zh: 「蕃」通「藩」，本指籬笆，比喻諸侯環繞保衛王室。
          en: '蕃 stands for 藩, “fence”: the lords’ states surround and protect the royal house.'
    famousLines:
      - {lemma: 皇天無親惟德是輔, english: August Heaven has no favorites; it helps only the virtuous.}
