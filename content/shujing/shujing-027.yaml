section: shujing-zhou
title: {zh: 泰誓上, en: 'The Great Speech, Part One: At the Ford of Meng'}
aliases: [惡貫滿盈, 萬物之靈, 孟津之誓, Tai Shi Shang]
introduction:
  zh: 《周書》從武王伐紂開始。諸侯在孟津會師，武王歷數紂的罪狀，說明上天立君是為了保護人民。今本《泰誓》三篇屬晚出古文，與漢代流傳的《泰誓》不同，但保存了《左傳》《孟子》等書所引的不少名句。
  en: The Documents of Zhou open as King Wu addresses his allies at the Yellow River crossing. He lists the crimes of the Shang king Shou, or Zhòu, and argues that Heaven appoints rulers for the people’s sake. All three parts are late Old Text, though they preserve sayings quoted in genuinely early books.
anthology: 春天，各路諸侯聚集在孟津。武王對他們說，人是萬物中最有靈性的，君主本該做百姓的父母，紂王卻一人有罪就殺全族，連孕婦也不放過，還說天命在他手裡。紂的臣子雖有億萬，卻是億萬條心；我們只有三千人，卻是一條心。百姓想要的，上天一定依從，這個時機不能再錯過了。
corrections:
  - {segment: 027-2a.5, old: 嗟, new: 嗟！, reason: Punctuation follows the sentence structure.}
  - {segment: 027-2a.5, old: 嗟！, new: 「嗟！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 027-2a.6, old: 我友邦冢君。越我御事庶士。, new: 我友邦冢君，越我御事庶士，, reason: Punctuation follows the sentence structure.}
  - {segment: 027-2a.20, old: 惟宮室臺榭陂池侈服, new: 惟宮室、臺榭、陂池、侈服，, reason: Punctuation follows the sentence structure.}
  - {segment: 027-2a.32, old: 「乃夷居, new: 乃夷居, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 027-2a.32, old: 乃夷居, new: 乃夷居，, reason: Punctuation follows the sentence structure.}
  - {segment: 027-2a.34, old: 遺厥先宗廟弗祀。」, new: 遺厥先宗廟弗祀。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 027-2a.37, old: 「乃曰：, new: 乃曰：, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 027-2a.38, old: 吾有民有命，, new: 『吾有民有命。』, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 027-2a.39, old: 罔懲其侮。」, new: 罔懲其侮。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 027-2a.40, old: 「天佑下民，, new: 天佑下民，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 027-2a.46, old: 予曷敢有越厥志！」, new: 予曷敢有越厥志！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 027-2a.51, old: 「受有臣億萬。, new: 受有臣億萬。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 027-2a.51, old: 受有臣億萬。, new: 受有臣億萬，, reason: Punctuation follows the sentence structure.}
  - {segment: 027-2a.52, old: 惟億萬心。, new: 惟億萬心；, reason: Punctuation follows the sentence structure.}
  - {segment: 027-2a.53, old: 予有臣三千。, new: 予有臣三千，, reason: Punctuation follows the sentence structure.}
  - {segment: 027-2a.54, old: 惟一心。」, new: 惟一心。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 027-2a.66, old: 「民之所欲，, new: 民之所欲，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 027-2a.67, old: 天必從之。」, new: 天必從之。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 027-2a.70, old: 時哉弗可失。, new: 時哉弗可失。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
paragraphs:
  - first: 027-2a.2
    last: 027-2a.27
    opening: 惟十有三年
    vernacular: 十三年春天，諸侯在孟津大會。王說：「啊！我友邦的大君們，以及我的辦事大臣和眾位將士，仔細聽我的誓言！天地是萬物的父母，人是萬物中最有靈性的，真正聰明的人做君主，君主做人民的父母。現在商王受不敬上天，給下民降下災禍；沉湎於酒，貪戀女色，膽敢施行暴虐；懲罰人就株連全族，任用人只憑世襲。他大造宮室、臺榭、池塘，講究奢侈的服飾，來殘害你們萬民。他燒烤忠良，剖開孕婦。上天震怒，命令我的先父文王恭敬地執行天威，可是大功沒有完成。
    english: In the spring of the thirteenth year there was a great assembly at Mengjin. The king said, “Ah! Great lords of my allied states, and my officials and officers, listen well to my declaration! Heaven and earth are father and mother to all things, and of all things human beings are the most intelligent. The truly clear-sighted one becomes sovereign, and the sovereign is father and mother to the people. Now Shou, king of Shang, does not revere Heaven above and brings calamity on the people below. Sunk in drink and greedy for women, he dares to act with cruelty. He punishes whole clans for one man’s crime and gives offices by heredity. With palaces, terraces, pools and extravagant dress he ravages you, the myriad people. He has burned and roasted the loyal and good and cut open pregnant women. August Heaven was enraged and commanded my late father Wen to carry out its terrors with reverence, but the great work was not completed.
    readings:
      - {lemma: 沈, pinyin: chén}
    variants:
      - lemma: 十有三年
        kind: textual
        text: 十有一年
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記有的本子作「十有一年」，並說是後人照《書序》妄改的。
          en: The Shiwen records “eleventh year,” and dismisses it as a careless change made to agree with the preface.
      - lemma: 榭
        kind: textual
        text: 謝
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「謝」，是臺上屋宇之「榭」的古寫。
          en: The Shiwen records 謝, an old way of writing the word for a pavilion on a terrace.
    famousLines:
      - {lemma: 惟天地萬物父母惟人萬物之靈, english: 'Heaven and earth are father and mother to all things, and of all things human beings are the most intelligent.'}
  - first: 027-2a.28
    last: 027-2a.46
    opening: 肆予小子發
    vernacular: 所以我這小子發，同你們友邦的大君們觀察商的政治。受卻毫無悔改之心，傲慢地安坐著，不事奉上帝和天地神靈，丟下祖先的宗廟不去祭祀。祭祀用的牲畜和穀物，都被惡人偷光了，他還說：『我有人民，有天命。』不肯戒除他的傲慢。上天保佑下民，為他們設立君主，為他們設立師長，是要君師能夠輔助上帝，愛護安定四方。誰有罪，誰無罪，我怎敢違背上天的意志！
    english: Therefore I, the little child Fa, have watched the government of Shang together with you, the great lords of my allied states. But Shou has no thought of repenting. He sits at his ease, does not serve the Lord on High or the spirits, and leaves his ancestral temple without sacrifices. The victims and the vessels of grain have all gone to thieves, yet he says, ‘I have the people; I have the mandate,’ and does not check his insolence. Heaven, to help the people below, made rulers for them and made teachers for them, so that these might assist the Lord on High in cherishing and calming the four quarters. As to who is guilty and who is not, how would I dare to overstep its will?
    readings:
      - {lemma: 相, pinyin: xiàng}
  - first: 027-2a.47
    last: 027-2a.70
    opening: 同力度德同
    vernacular: 力量相同就衡量德行，德行相同就衡量道義。受有臣子億萬，卻是億萬條心；我有臣子三千，只有一條心。商的罪惡已經滿盈，上天命令誅滅它；我如果不順從上天，罪過就與他相等。我這小子早晚敬慎戒懼，在先父文王的廟裡接受命令，向上帝舉行類祭，向大社舉行宜祭，率領你們眾人執行上天的懲罰。上天憐憫人民，人民所願望的，上天一定依從。希望你們輔助我，使四海永遠清平。時機啊，不可錯過！」
    english: Where strength is equal, measure virtue; where virtue is equal, measure rightness. Shou has countless subjects, with countless hearts. I have three thousand subjects, with one heart. The string of Shang’s crimes is full, and Heaven commands its destruction. If I did not obey Heaven, my guilt would be as great. I, a little child, am reverent and fearful day and night. I have received the charge at my father Wen’s shrine and sacrificed to the Lord on High and at the great altar of the soil, and I lead you to carry out Heaven’s punishment. Heaven pities the people; what the people desire, Heaven is sure to grant. Help me, the One Man, to cleanse all within the four seas forever. Now is the time! It must not be lost.”
    readings:
      - {lemma: 度, context: 度德, pinyin: duó}
      - {lemma: 度, context: 度義, pinyin: duó}
    famousLines:
      - {lemma: 民之所欲天必從之, english: 'What the people desire, Heaven is sure to grant.'}
