section: shujing-shang
title: {zh: 太甲上, en: 'Taijia, Part One: The King Is Sent to Tong'}
aliases: [習與性成, 坐以待旦, 伊尹放太甲, Tai Jia Shang]
author: {zh: 伊尹, en: Yi Yin}
introduction:
  zh: 《太甲》三篇寫伊尹如何使失德的新君悔改，都屬晚出古文。上篇記他先上書、再面諫，兩次都沒有效果，最後把太甲送到湯墓旁的桐宮居住。留意「習與性成」一語，以及用弩機瞄準來比喻行事先要審度。
  en: The three Taijia chapters, all late Old Text, tell how Yi Yin reformed a wayward king. Here he warns him in writing and then in person, fails both times, and sends him to live beside Tang’s tomb. Notice the image of the crossbow, and the claim that habit becomes nature.
anthology: 太甲不肯聽伊尹的話。伊尹寫信勸他，他不理；又當面告訴他，先王天不亮就起身，坐著等天明，做事要像射箭，瞄準了才放手，他還是不改。伊尹擔心壞習慣久了會變成本性，便在湯的墓旁修了一座桐宮，讓他離開那些不正派的人，住到那裡守喪。在祖父的墳前，太甲終於變了。
corrections:
  - {segment: 014-2a.4, old: 先王「顧諟天之明命」，, new: 「先王顧諟天之明命，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 014-2a.14, old: 「惟尹躬先見于西邑夏，, new: 惟尹躬先見于西邑夏，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 014-2a.16, old: 相亦惟終。」, new: 相亦惟終。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 014-2a.21, old: 「辟不辟。, new: 辟不辟，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 014-2a.25, old: 先王昧爽丕顯，, new: 「先王昧爽丕顯，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 014-2a.28, old: 「啟迪後人」。, new: 啟迪後人。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 014-2a.29, old: 「無越厥命以自覆」，, new: 無越厥命以自覆，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 014-2a.29, old: 無越厥命以自覆，, new: 無越厥命以自覆。, reason: Punctuation follows the sentence structure.}
  - {segment: 014-2a.32, old: 「若虞機張，, new: 若虞機張，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 014-2a.33, old: 往省括于度，則釋。」, new: 往省括于度，則釋。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 014-2a.37, old: 萬世有辭。, new: 萬世有辭。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 014-2a.40, old: 茲乃不義，, new: 「茲乃不義，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 014-2a.42, old: 「予弗狎于弗順」，, new: 予弗狎于弗順，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 014-2a.44, old: 密邇先王、其訓，, new: 密邇先王其訓，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 014-2a.45, old: 無俾世迷。, new: 無俾世迷。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
paragraphs:
  - first: 014-2a.2
    last: 014-2a.22
    opening: 惟嗣王不惠
    vernacular: 繼位的王不順從阿衡伊尹，伊尹寫了一篇文書說：「先王時時顧念上天光明的命令，以此事奉天地神靈，對社稷宗廟無不恭敬嚴肅。上天看到他的德行，因此把大命降在他身上，讓他安撫四方。我伊尹親身能夠輔助君主安定民眾，所以您才得以繼承這偉大的基業。我從前親眼見到西邊的夏國，君主以忠信而有善終，輔相也有善終；它後來繼位的王不能善終，輔相也沒有善終。繼位的王要警戒啊！要敬守您的君道，做君主而不像君主，就辱沒了您的祖先。」
    english: 'The new king would not follow his chief minister. Yi Yin wrote to him: “The former king kept his eye on Heaven’s bright mandate, and so served the spirits above and below. At the altars of soil and grain and in the ancestral temple he was never without reverence. Heaven saw his virtue and settled the great mandate on him, to comfort all the regions. I, Yin, was able to help my sovereign settle the people, and so you have inherited this great foundation. I myself once saw how it was in Xia, the city to the west. While its rulers kept faith and ended well, their ministers ended well too. When later kings could not end well, neither could their ministers. Take warning, O king! Revere your office as sovereign. A sovereign who is no sovereign disgraces his ancestors.”'
    readings:
      - {lemma: 監, pinyin: jiàn}
      - {lemma: 相, context: 相亦惟, pinyin: xiàng}
      - {lemma: 相, context: 相亦罔, pinyin: xiàng}
    variants:
      - lemma: 先
        context: 先見
        kind: textual
        text: 天
        witness: liji-034
        note:
          zh: 《禮記·緇衣》引作「天見」，鄭玄認為「天」是「先」的誤字。
          en: The Rites chapter “Black Robes” quotes 天, “Heaven,” which Zheng Xuan regarded as an error for 先, “formerly.”
  - first: 014-2a.23
    last: 014-2a.37
    opening: 王惟庸罔念
    vernacular: 王仍像平常一樣，不去想，也不去聽。伊尹於是說：「先王天還沒亮就思考如何光大德行，坐著等待天明；他廣泛尋求傑出的人才，來開導後人。不要丟棄他的命令而自取覆亡。要慎守節儉的德行，懷著長遠的打算。好比掌山澤的虞人張開了弩機，先察看箭尾是否合於準度，然後才發射。要敬守您的本分，遵循您祖先的作為。這樣我就高興了，您也會萬世享有美名。」
    english: The king went on as usual, neither thinking nor listening. Yi Yin then said, “Before daybreak the former king was already making his virtue bright, sitting up to wait for dawn. He sought everywhere for outstanding men to guide his successors. Do not throw away his charge and so overturn yourself. Be careful to practice frugality, and think of lasting plans. Be like the forester who, with his crossbow drawn, checks that the arrow’s notch is true to the mark and only then releases. Be reverent in your aims and follow what your grandfather did. I shall be glad, and you will be praised for ten thousand generations.”
    variants:
      - lemma: 俊
        kind: textual
        text: 畯
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「畯」。「畯」本指田官，這裡借指才俊。
          en: Another copy in the Shiwen has 畯, properly a field officer, used here for a man of talent.
      - lemma: 辭
        kind: textual
        text: 孠
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「孠」，是「嗣」的古字；照此便是萬世有後嗣，而不是有美名。
          en: 'The Kaowen’s old copy has 孠, an old form of 嗣: ten thousand generations of heirs rather than of praise.'
  - first: 014-2a.38
    last: 014-2a.47
    opening: 王未克變伊
    vernacular: 王還是不能改變。伊尹說：「這是他行為不義，習慣將要成為本性。我不能讓他親近不順正道的人，要在桐地營建宮室，使他靠近先王，領受教訓，不讓他終身迷誤。」王前往桐宮居喪，終於能夠真誠地修德。
    english: The king still could not change. Yi Yin said, “This is wrongdoing, and the habit is becoming his nature. I will not let him keep company with the disobedient. I will build a palace at Tong, where he will be close to the former king and be taught by him, so that he does not go astray all his life.” The king went to the Tong palace and lived in mourning, and in the end he became truly virtuous.
    variants:
      - lemma: 義
        kind: textual
        text: 誼
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「誼」，是表示道義的古字。
          en: The Shiwen records 誼, an old spelling of “rightness.”
    famousLines:
      - {lemma: 習與性成, english: Habit becomes nature.}
