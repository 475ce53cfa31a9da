section: shujing-xia
title: {zh: 胤征, en: The Expedition of the Marquis of Yin}
aliases: [玉石俱焚, 咸與惟新, Yin Zheng]
introduction:
  zh: 掌管天文的羲和沉湎於酒，連日食也不知道，胤侯奉夏王仲康之命前去討伐，這是他的誓師詞。本篇屬晚出古文，寫日食的幾句出自《左傳》所引《夏書》。留意末段把首惡與脅從分開處理的主張。
  en: The royal astronomers, sunk in drink, have missed an eclipse, and the Marquis of Yin addresses the army sent against them. This late Old Text chapter takes its eclipse from a quotation in the Zuo Tradition. Notice the closing distinction between ringleaders, who must die, and those forced to follow them.
anthology: 秋末的一個初一，太陽忽然暗了下來。樂官趕緊擊鼓，小吏駕車飛奔，百姓四處亂跑，本該預先報告的天文官羲和卻醉得什麼也不知道。胤侯奉命出兵問罪。他提醒將士：大火燒上崑山，美玉和頑石會一起燒毀，軍隊濫殺比大火還可怕；所以只殺為首的人，被迫跟從的一概不問，讓他們重新做人。
corrections:
  - {segment: 009-2a.8, old: 嗟予有眾！, new: 嗟，予有眾！, reason: Punctuation follows the sentence structure.}
  - {segment: 009-2a.8, old: 嗟，予有眾！, new: 「嗟，予有眾！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 009-2a.9, old: 「聖有謨訓。, new: 聖有謨訓。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 009-2a.9, old: 聖有謨訓。, new: 聖有謨訓，, reason: Punctuation follows the sentence structure.}
  - {segment: 009-2a.10, old: 明徵定保。」, new: 明徵定保。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 009-2a.13, old: 百官修輔, new: 百官修輔，, reason: Punctuation follows the sentence structure.}
  - {segment: 009-2a.14, old: 厥后，惟明明。, new: 厥后惟明明。, reason: Punctuation follows the sentence structure.}
  - {segment: 009-2a.16, old: 「遒人以木鐸徇于路，, new: 遒人以木鐸徇于路，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 009-2a.18, old: 工執藝事以諫。」, new: 工執藝事以諫。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 009-2a.20, old: 邦有常刑，, new: 邦有常刑。, reason: Punctuation follows the sentence structure.}
  - {segment: 009-2a.23, old: 沈亂于酒。, new: 沈亂于酒，, reason: Punctuation follows the sentence structure.}
  - {segment: 009-2a.28, old: 「辰弗集于房，, new: 辰弗集于房，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 009-2a.31, old: 庶人走。」, new: 庶人走。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 009-2a.35, old: 政典曰：, new: 《政典》曰：, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 009-2a.36, old: 「先時者殺無赦，, new: 『先時者殺無赦，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 009-2a.37, old: 不及時者殺無赦。」, new: 不及時者殺無赦。』, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 009-2a.51, old: 「威克厥愛，, new: 威克厥愛，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 009-2a.52, old: 允濟。」, new: 允濟。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 009-2a.52, old: 允濟。, new: 允濟；, reason: Punctuation follows the sentence structure.}
  - {segment: 009-3a.1, old: 其爾眾士，懋戒哉！, new: 其爾眾士，懋戒哉！」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
paragraphs:
  - first: 009-2a.2
    last: 009-2a.20
    opening: 惟仲康肇位
    vernacular: 仲康開始君臨四海，胤侯受命掌管六軍。羲氏、和氏荒廢職守，在自己的封邑裡沉迷於酒，胤侯奉王命前去征討。他告訴眾人說：「啊，我的將士們！聖人有謀略訓誡，明白可驗，能安定保全國家。先王能謹慎對待上天的警戒，臣子能遵守常法，百官盡職輔佐，他們的君主因而十分英明。每年初春，宣令官搖著木舌的鈴在路上巡行宣告：官員們要互相規勸，工匠們要就各自的技藝進諫。如果有人不恭敬從事，國家有固定的刑罰。
    english: When Zhongkang first took the throne over the four seas, the Marquis of Yin was appointed to command the six armies. The Xi and He had abandoned their duties and were lost in drink in their own towns, and the marquis received the king’s order to go and punish them. He told the troops, “Ah, my men! The sages left counsels and teachings, clearly proved to bring stability and safety. The former kings heeded Heaven’s warnings, their subjects kept the constant laws, and all the officials gave their support, so that the ruler was truly enlightened. Each year in the first month of spring, the herald went along the roads with a wooden-tongued bell, calling on officers to correct one another and on craftsmen to remonstrate through their crafts. For any who failed in respect, the state had fixed penalties.
    variants:
      - lemma: 仲
        kind: textual
        text: 中
        witness: qijing-kaowen
        note:
          zh: 《考文》古本把「仲康」寫作「中康」；表示排行的「仲」古時常寫作「中」。
          en: The Kaowen’s old copy writes the king’s name with 中, the early spelling of 仲, “second-born.”
      - lemma: 訓
        kind: textual
        text: 勳
        witness: zuo-206
        note:
          zh: 《左傳》引作「謨勳」，說的是聖人有謀略和功勳，而不是謀略和訓誡。
          en: 'The Zuo Tradition quotes 勳: the sage has counsels and achievements, rather than counsels and teachings.'
  - first: 009-2a.21
    last: 009-2a.34
    opening: 惟時羲和顛
    vernacular: 這羲氏、和氏敗壞自己的德行，沉溺昏亂於酒，背棄官守，離開職位，開始擾亂天時曆法，遠遠拋開自己所管的事。就在秋季最後一月的初一，日月在房宿相會而不安其位，樂官擊鼓，嗇夫驅車，百姓奔跑。羲氏、和氏空佔著官位，竟然毫無所知，對天象昏然不明，因而觸犯了先王定下的死罪。
    english: These Xi and He have overturned their virtue and sunk into drunken disorder. They have betrayed their office and left their posts, been the first to confuse the reckoning of the heavens, and cast their duties far away. On the first day of the last month of autumn, the sun and moon did not meet peacefully in the constellation Chamber. The blind musicians beat drums, the petty officers galloped, and the commoners ran. The Xi and He sat idle in office, hearing and knowing nothing. Blind to the signs in the sky, they have incurred the death decreed by the former kings.
    readings:
      - {lemma: 沈, pinyin: chén}
    variants:
      - lemma: 弗
        kind: textual
        text: 不
        witness: zuo-261
        note:
          zh: 《左傳》昭公十七年引作「辰不集于房」，用來說明日食時的禮儀。
          en: The Zuo Commentary, Duke Zhao 17, quotes the line with 不 in a debate over the rites for an eclipse.
  - first: 009-2a.35
    last: 009-3a.1
    opening: 政典曰先時
    vernacular: 《政典》說：『推算比天時早的，處死不赦；比天時晚的，處死不赦。』現在我率領你們眾人，奉行上天的懲罰。你們眾將士要為王室同心協力，希望你們輔助我，恭敬地承奉天子的威嚴命令。大火焚燒崑山，美玉和頑石會一同燒毀。替天行罰的官吏如果失德，比猛火還要酷烈。要殲滅他們的首惡，被脅迫跟從的不予懲治，早先沾染了惡習的，都准許改過自新。啊！威嚴勝過私愛，就一定成功；私愛勝過威嚴，就一定無功。你們眾將士，要努力，要警戒啊！」
    english: The Statutes of Government say, ‘Those who are ahead of the time shall die without pardon; those who are behind the time shall die without pardon.’ Now I lead you to carry out Heaven’s punishment. Join your strength for the royal house, soldiers, and help me reverently fulfill the Son of Heaven’s stern command. When fire blazes on the ridges of Kun, jade and stone burn together. When Heaven’s officers exceed their virtue, they are fiercer than a raging fire. Destroy the ringleaders, but do not punish those forced to follow. Let all who have long been stained by foul customs make a new start. Ah! When authority overcomes affection, there is sure success; when affection overcomes authority, there is sure failure. Strive, soldiers, and take care!”
    famousLines:
      - {lemma: 火炎崑岡玉石俱焚, english: 'When fire blazes on the ridges of Kun, jade and stone burn together.'}
