section: shujing-zhou
title: {zh: 泰誓下, en: 'The Great Speech, Part Three: The Solitary Tyrant'}
aliases: [除惡務本, 奇技淫巧, 獨夫, Tai Shi Xia]
introduction:
  zh: 第二天，武王向自己的六軍作第三次誓師，言辭最為激烈，直稱紂為「獨夫」。本篇屬晚出古文。所引古語「撫我則后，虐我則讎」，把君主的名分繫於他如何對待人民，可與孟子「誅一夫」的議論對讀。
  en: The next day King Wu addresses his own armies in the fiercest of the three speeches, calling Shou a man alone. This is a late Old Text chapter. Its old saying, that a ruler who oppresses us is our enemy, may be read beside Mencius’s argument that killing a tyrant is not regicide.
anthology: 天亮以後，武王檢閱六軍。他說起紂的殘忍：看見有人清早蹚冷水過河，就砍開那人的腿來看；賢臣進諫，就剖開他的心。古人說得好，愛護我們的才是君主，虐待我們的就是仇敵，紂如今不過是個孤家寡人。最後武王說，這一仗若勝了，是先父文王的德；若敗了，只怪我自己不好。
corrections:
  - {segment: 029-1a.7, old: 嗚呼！, new: 「嗚呼！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 029-1a.9, old: 「天有顯道」，, new: 天有顯道，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 029-1a.27, old: 「上帝弗順，, new: 上帝弗順，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 029-1a.28, old: 祝降時喪。」, new: 祝降時喪。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 029-1a.33, old: 撫我則后，, new: 『撫我則后，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 029-1a.34, old: 虐我則讎。, new: 虐我則讎。』, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 029-1a.37, old: 「樹德務滋，, new: 樹德務滋，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 029-1a.38, old: 除惡務本。」, new: 除惡務本。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 029-1a.46, old: 「惟我文考若日月之照臨，, new: 惟我文考若日月之照臨，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 029-1a.48, old: 顯于西土。」, new: 顯于西土。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 029-1a.49, old: 「惟我有周，誕受多方。」, new: 惟我有周，誕受多方。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 029-1a.50, old: 「予克受，, new: 予克受，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
paragraphs:
  - first: 029-1a.3
    last: 029-1a.28
    opening: 時厥明王乃
    vernacular: 到了第二天，王大規模巡視六軍，明白地向眾將士宣誓。王說：「啊！我西方的君子們！上天有明顯的常道，它的法則十分昭著。現在商王受輕慢五常，荒廢懈怠，毫無敬意，自絕於上天，與人民結怨。他砍斷清早涉水者的小腿，剖開賢人的心。他逞威殺戮，毒害天下。他尊崇信任奸邪的人，放逐貶黜師保。他拋棄常法，囚禁奴役正直的人。祭天祭地的禮不舉行，宗廟也不祭享。他製作奇異過分的精巧玩物來討婦人歡心。上帝不容許他，斷然降下這滅亡的懲罰。
    english: On the next day the king made a great review of the six armies and a clear declaration to all the soldiers. He said, “Ah! My gentlemen of the western lands! Heaven has a manifest Way, and its principles are plain. Now Shou, king of Shang, mocks the five constant duties and is idle and irreverent. He has cut himself off from Heaven and earned the people’s hatred. He chopped through the shins of those who waded in the morning and cut open a worthy man’s heart. His terror and killing have poisoned all within the four seas. He honors and trusts the crooked and banishes his tutors and protectors. He throws away the statutes and imprisons and enslaves upright men. He neglects the sacrifices to Heaven and Earth and makes no offerings in the ancestral temple. He devises strange contrivances and extravagant toys to please a woman. The Lord on High will not go along with him and has resolved to send down this ruin.
    readings:
      - {lemma: 朝, pinyin: zhāo}
      - {lemma: 屏, pinyin: bǐng}
      - {lemma: 喪, pinyin: sàng}
    variants:
      - lemma: 剖
        kind: textual
        text: 割
        witness: qijing-kaowen
        note:
          zh: 《考文》古本作「割」，是割取；「剖」則是剖開來看。
          en: The Kaowen’s old copy has 割, “cut,” where the received text has “split open.”
      - lemma: 威
        kind: textual
        text: 畏
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「作畏」，下文「洪惟作威」也一樣，著眼於紂使人恐懼。
          en: The Kaowen’s old copy has 畏 here and in the later accusation, stressing the fear that the tyrant caused.
  - first: 029-1a.29
    last: 029-1a.55
    opening: 爾其孜孜奉
    vernacular: 你們要勤勉不懈，擁護我，恭敬地執行上天的懲罰。古人說過：『撫愛我們的就是君主，虐待我們的就是仇敵。』獨夫受大逞威虐，是你們世代的仇敵。培植德行務求滋長，剷除邪惡務求除根。所以我這小子率領你們眾將士，殲滅你們的仇敵。你們眾將士要果敢堅毅，來成就你們的君主。功勞多的有重賞，不照著做的要當眾處死。啊！我的先父文王像日月照臨，光輝遍及四方，在西方尤其顯著。我們周國因此廣受各方的歸附。如果我戰勝受，不是我勇武，是因為我的先父沒有過失。如果受戰勝我，不是我的先父有過失，只因我這小子不好。」
    english: 'Be untiring in support of me, the One Man, and reverently carry out Heaven’s punishment. The ancients had a saying: ‘He who cares for us is our ruler; he who oppresses us is our enemy.’ This solitary man Shou, with his great terrors, is your enemy for all generations. In planting virtue, see that it spreads; in removing evil, see to the root. So I, a little child, lead you soldiers to wipe out your enemy. Go forward with courage and resolve, to bring your sovereign success. Great merit will be richly rewarded, and those who do not advance will be publicly executed. Ah! My father Wen was like the shining of sun and moon. His light reached the four quarters and was brightest in the west, and so our Zhou has received the many regions. If I defeat Shou, it will not be my prowess, but that my father was blameless. If Shou defeats me, it will not be my father’s fault, but that I, a little child, am no good.”'
    variants:
      - lemma: 受
        context: 受非
        kind: textual
        text: 紂
        witness: liji-031
        note:
          zh: 《禮記·坊記》引作「予克紂」。「受」與「紂」是同一位商王的兩種稱呼。
          en: The Rites chapter “Record of Dikes” quotes the name as Zhòu. Shou and Zhòu are the same Shang king.
    famousLines:
      - {lemma: 撫我則后虐我則讎, english: He who cares for us is our ruler; he who oppresses us is our enemy.}
      - {lemma: 樹德務滋除惡務本, english: 'In planting virtue, see that it spreads; in removing evil, see to the root.'}
