section: shujing-zhou
title: {zh: 泰誓中, en: 'The Great Speech, Part Two: North of the River'}
aliases: [同心同德, 離心離德, 天視自我民視, Tai Shi Zhong]
introduction:
  zh: 大軍渡過黃河以後，武王巡視各部，第二次誓師。他把紂比作夏桀，把自己的出兵比作商湯革命，用商人自己的歷史來證明伐商有理。本篇屬晚出古文，但「天視自我民視」兩句見於《孟子》所引，來源很早。
  en: 'Across the Yellow River, King Wu speaks again. He likens Shou to Jie of Xia and himself to Tang, turning Shang’s own founding story against it. Although the chapter is late Old Text, its saying that Heaven sees as the people see is ancient: Mencius already quotes it.'
anthology: 軍隊在黃河北岸紮了營。武王對將士說，好人行善，總嫌日子不夠用；壞人作惡，也嫌日子不夠用。當年夏桀無道，商湯起來推翻了他，如今紂比桀還壞。他的人雖多，心卻散了；我只有十位能臣，卻同心同德。上天是借百姓的眼睛看、借百姓的耳朵聽的。不過大家切莫輕敵，寧可把對手想得強一些。
corrections:
  - {segment: 028-1a.7, old: 嗚呼！, new: 「嗚呼！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 028-1a.9, old: 咸聽朕言：, new: 咸聽朕言。, reason: Punctuation follows the sentence structure.}
  - {segment: 028-1a.11, old: 「惟日不足」；, new: 惟日不足；, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 028-1a.16, old: 「播棄犂老」。, new: 播棄犂老。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 028-1a.16, old: 播棄犂老。, new: 播棄犂老，, reason: Punctuation follows the sentence structure.}
  - {segment: 028-1a.33, old: 「謂己有天命，, new: 謂己有天命，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 028-1a.38, old: 在彼夏王。」, new: 在彼夏王。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 028-1a.40, old: 「朕夢協朕卜，, new: 朕夢協朕卜，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 028-1a.42, old: 戎商必克。」, new: 戎商必克。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 028-1a.43, old: 「受有億兆夷人，, new: 受有億兆夷人，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 028-1a.46, old: 同心同德。」, new: 同心同德。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 028-1a.47, old: 「雖有周親，, new: 雖有周親，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 028-1a.48, old: 不如仁人。」, new: 不如仁人。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 028-1a.49, old: 「天視自我民視，, new: 天視自我民視，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 028-1a.50, old: 天聽自我民聽。」, new: 天聽自我民聽。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 028-1a.51, old: 「百姓有過，, new: 百姓有過，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 028-1a.52, old: 在予一人。」, new: 在予一人。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 028-1a.53, old: 「今朕必往」。, new: 今朕必往。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 028-1a.54, old: 「我武惟揚，, new: 我武惟揚，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 028-1a.58, old: 于湯有光。」, new: 于湯有光。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 028-1a.59, old: 「勗哉夫子」！, new: 勗哉夫子！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 028-1a.61, old: 寧執非敵，, new: 寧執非敵。, reason: Punctuation follows the sentence structure.}
  - {segment: 028-1a.63, old: 「若崩厥角」。, new: 若崩厥角。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 028-1a.67, old: 惟克永世。, new: 惟克永世。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
paragraphs:
  - first: 028-1a.3
    last: 028-1a.23
    opening: 惟戊午王次
    vernacular: 戊午日，王駐紮在黃河北岸，諸侯率領軍隊全都會合了。王於是巡視軍隊並誓師，說：「啊！西方的將士們，都聽我說。我聽說好人做善事，只覺得時日不夠；惡人做壞事，也只覺得時日不夠。現在商王受竭力做不合法度的事，拋棄年老的大臣，親近有罪的人，過度酗酒，肆意暴虐，臣下都受了他的影響。他們各結朋黨，彼此為仇，挾持權勢，互相誅滅。無罪的人向上天呼告，他的穢惡行徑已經昭彰，上聞於天。
    english: 'On the day wuwu the king encamped north of the Yellow River, and the lords all assembled with their troops. The king went round the army and made a declaration: “Ah! Men of the western lands, all hear my words. I have heard that the good man, doing good, finds the day too short, and that the evil man, doing evil, also finds the day too short. Now Shou, king of Shang, puts all his strength into lawlessness. He casts aside the aged and is intimate with criminals. He is drunken and wantonly cruel, and his subjects have become like him. They form factions and feuds and use their power to destroy one another. The innocent cry to Heaven, and his foul conduct is plainly known.'
    readings:
      - {lemma: 比, pinyin: bì}
    variants:
      - lemma: 聞
        context: 聞吉
        kind: textual
        text: 聽
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「我聽」，今本「我聞」是引述古語的常用說法。
          en: The Kaowen’s old copy has 聽, “listen,” where the received text has the usual formula for citing a saying, “I have heard.”
      - lemma: 犂
        kind: textual
        text: 黎
        witness: qijing-kaowen
        note:
          zh: 《考文》古本作「黎老」。兩字相通，都指面色黧黑的老人。
          en: The Kaowen’s old copy has 黎. Both spellings describe old people whose faces have darkened with age.
  - first: 028-1a.24
    last: 028-1a.42
    opening: 惟天惠民惟
    vernacular: 上天愛護人民，君主奉行天意。夏桀不能順從上天，把禍害散布到各國，上天於是保佑並命令成湯，廢黜了夏的天命。受的罪惡超過了桀，他傷害除去最賢良的人，殘殺進諫的輔臣。他說自己有天命，說恭敬不值得實行，說祭祀沒有益處，說暴虐沒有妨害。他的鑒戒並不遠，就在那夏王身上。上天將要讓我治理人民，我的夢與我的占卜相合，接連得到吉兆，討伐商一定能勝。
    english: 'Heaven is kind to the people, and the ruler serves Heaven. Jie of Xia could not follow Heaven and let his poison flow through the states below, so Heaven helped and charged Tang the Victorious to bring down the mandate of Xia. Shou’s crimes exceed Jie’s. He has stripped and destroyed the best of men and murdered the helper who remonstrated. He says that he has the Mandate of Heaven, that reverence is not worth practicing, that sacrifice is useless, and that cruelty does no harm. His mirror is not far off: it is that king of Xia. Heaven means to govern the people through me. My dreams agree with my divinations, good omen upon good omen. If we attack Shang, we shall surely win.'
    readings:
      - {lemma: 喪, pinyin: sàng}
      - {lemma: 監, pinyin: jiàn}
  - first: 028-1a.43
    last: 028-1a.67
    opening: 受有億兆夷
    vernacular: 受有億萬平庸的人，卻離心離德；我有治國的大臣十人，同心同德。雖有至親，不如有仁德的人。上天所看到的，來自我們人民所看到的；上天所聽到的，來自我們人民所聽到的。百姓有過錯，責任在我一人。現在我一定要前往。我們的威武要發揚，要攻入他的疆界，擒拿那凶殘的人，我們的征伐因此大展，比起成湯更有光彩。努力啊，將士們！不要有人無所畏懼，寧可抱著不是他對手的想法。百姓恐懼不安，好像額角就要崩落。啊！你們要一德一心，建立功業，才能世代長久。」
    english: Shou has millions of ordinary men, divided in heart and in virtue. I have ten able ministers, one in heart and in virtue. Close kinsmen are not as good as benevolent men. Heaven sees as our people see; Heaven hears as our people hear. If the people have faults, they rest on me, the One Man. Now I must go. Our might is displayed; we enter his borders and seize that cruel oppressor. Our punishment is spread wide, with a glory beyond Tang’s. Strive, men! Let none be without fear; rather suppose that you are no match for him. The people are trembling, as if their horns were breaking off. Ah! Be of one virtue and one heart, establish the achievement, and it will last for generations.”
    variants:
      - lemma: 予
        context: 予有
        kind: textual
        text: 余
        witness: zuo-272
        note:
          zh: 《左傳》引《大誓》作「余」，上句作「亦有離德」，與今本整齊的對句不同。
          en: The Zuo Tradition quotes this with 余 for “I,” and its preceding clause lacks the neat parallelism of the received text.
    famousLines:
      - {lemma: 天視自我民視天聽自我民聽, english: Heaven sees as our people see; Heaven hears as our people hear.}
