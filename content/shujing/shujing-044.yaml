section: shujing-zhou
title: {zh: 君奭, en: To Lord Shi}
aliases: [天不可信, Jun Shi]
author: {zh: 周公, en: The Duke of Zhou}
introduction:
  zh: 奭是召公的名。《書序》說召公不悅，周公因而向他剖白心意，請他一同輔政。篇中歷數商代和文王、武王時的賢臣，說明王業離不開輔佐。最可注意的是「天不可信」：已得的天命並不可靠，能否延續全在人為。
  en: 'Shi is the Duke of Shao, who, the preface says, was displeased. The Duke of Zhou asks him to stay and share the burden, recalling the great ministers of Shang and of Kings Wen and Wu. Notice the startling statement that Heaven cannot be trusted: whether the mandate lasts is up to people.'
anthology: 召公心裡有了疙瘩，周公便同他長談。周公說，天命如今在周，可誰也不敢保證它永遠在周。商朝能維持那麼多年，是因為每一代都有伊尹那樣的賢臣；文王身邊有五位，到武王時還剩四位，現在只剩你我兩人了。我好像正在游過一條大河，得有你一起才到得了對岸。做事開頭都不難，難的是做到底。
corrections:
  - {segment: 044-2a.2, old: 周公若曰：「君奭，, new: 周公若曰：「君奭！, reason: Punctuation follows the sentence structure.}
  - {segment: 044-2a.11, old: 嗚呼！君！已曰, new: 嗚呼！君已曰, reason: Punctuation follows the sentence structure.}
  - {segment: 044-2a.14, old: 弗永遠念天威。越我民, new: 弗永遠念天威越我民，, reason: Punctuation follows the sentence structure.}
  - {segment: 044-2a.15, old: 罔尤違，惟人在, new: 罔尤違，惟人。在, reason: Punctuation follows the sentence structure.}
  - {segment: 044-2a.19, old: 不知，天命不易。, new: 不知。天命不易，, reason: Punctuation follows the sentence structure.}
  - {segment: 044-2a.30, old: 我迪, new: 我道, reason: 'Received reading, as in sbck-shujing and siku-shujing.'}
  - {segment: 044-2a.65, old: 有殷嗣天滅威。, new: 有殷嗣，天滅威。, reason: Punctuation follows the sentence structure.}
  - {segment: 044-2a.74, old: 其集大命于厥躬？, new: 其集大命于厥躬。, reason: Punctuation follows the sentence structure.}
  - {segment: 044-2a.77, old: 有若閎夭。, new: 有若閎夭，, reason: Punctuation follows the sentence structure.}
  - {segment: 044-2a.98, old: 予往暨汝奭其濟, new: 予往暨汝奭其濟。, reason: Punctuation follows the sentence structure.}
  - {segment: 044-2a.132, old: 在明我俊民，, new: 明我俊民，, reason: 'Received reading, as in sbck-shujing.'}
  - {segment: 044-2a.133, old: 讓後人于丕時。, new: 在讓後人于丕時。, reason: 'Received reading, as in sbck-shujing.'}
  - {segment: 044-2a.74, old: 躬。, new: 躬？, reason: 'The sentence is a question: 割 is read as 曷.'}
paragraphs:
  - first: 044-2a.2
    last: 044-2a.32
    opening: 周公若曰君
    vernacular: 周公這樣說：「君奭啊！不幸，上天給殷降下滅亡之禍，殷已經喪失了它的天命。我們周已經承受了，但我不敢說知道這基業會永遠保持美好。上天雖然輔助誠信的人，我也不敢說知道它最終會不會落得不祥。啊！您曾說這要靠我們自己。我也不敢安享上帝的命令，不長遠地顧念上天的威嚴和我們的人民；要使人民沒有怨尤違逆，全在於人。如果我們的後代子孫，很不能敬奉天地，斷絕丟失了前人的光輝，我們退居家中就無從知道了。天命不容易保有，上天難以信賴，他們就會喪失天命，不能長久，不能繼承前人恭敬光明的德行。現在我這小子旦，並不能有什麼匡正，只是想把前人的光輝，延續到我們年輕的王身上。」又說：「上天不可一味信賴，我們的辦法只有延續文王的德行，上天才不會捨棄文王所受的天命。」
    english: 'The Duke of Zhou spoke thus: “Lord Shi! Unpitying, Heaven sent ruin on Yin, and Yin has let fall its mandate. Our Zhou has received it, but I do not presume to know that its foundation will always be assured of blessing. Though Heaven helps the sincere, I do not presume to know whether it will end in misfortune. Ah! You have said that it depends on us. I too dare not rest in the mandate of the Lord on High and fail to keep always in mind Heaven’s terrors and our people. That there is no complaint or disobedience depends on men. If our descendants should be quite unable to revere the powers above and below, and should cut off and lose the glory of our forebears, we, retired at home, would not know it. The Mandate of Heaven is not easy to keep, and Heaven is hard to rely on. They would let the mandate fall and be unable to last, or to continue our forebears’ reverent and shining virtue. As for me, the little child Dan, I am not able to set anything right. I only carry the glory of our forebears forward to our young king.” He also said, “Heaven cannot be trusted. Our way is simply to prolong the virtue of King Wen, so that Heaven will not let go of the mandate that he received.”'
    readings:
      - {lemma: 弔, pinyin: dì}
      - {lemma: 喪, pinyin: sàng}
      - {lemma: 施, pinyin: yì}
    variants:
      - lemma: 終
        kind: textual
        text: 崇
        witness: jingdian-shiwen
        note:
          zh: 馬融本作「崇」，解作充實；「崇」「終」古音相近，常相通用。
          en: Ma Rong has 崇, glossed “fill.” It sounded like 終, “end,” and the two often interchange.
  - first: 044-2a.33
    last: 044-2a.61
    opening: 公曰君奭我
    vernacular: 周公說：「君奭，我聽說從前成湯承受天命以後，當時有伊尹這樣的人，功德上達於天。在太甲時，有保衡這樣的人。在太戊時，有伊陟、臣扈這樣的人，功德上達於上帝。又有巫咸治理王室。在祖乙時，有巫賢這樣的人。在武丁時，有甘盤這樣的人。正是靠這些人各盡其力，安定治理殷國；所以殷的祭禮能使先王升而配天，經歷了許多年代。上天專一地佑助它的國運，商就人才充實，百官和王室的人，沒有不保持德行、明白憂患的，小臣和作為屏藩的侯、甸諸侯，也都奔走效力。這些人都因德行而被舉用，來輔助他們的君主。所以天子一旦有事於四方，就像卜筮一樣，沒有人不信從。」
    english: 'The duke said, “Lord Shi, I have heard that of old, when Tang the Victorious had received the mandate, he had such a man as Yi Yin, who reached to august Heaven. Taijia had such a man as Baoheng. Taiwu had such men as Yi Zhi and Chen Hu, who reached to the Lord on High, and Wu Xian governed the royal house. Zuyi had such a man as Wu Xian the younger. Wuding had such a man as Gan Pan. It was by their exertions that Yin was protected and governed, so that in Yin’s rituals its kings ascended to match Heaven, and it lasted for many years. Heaven gave its whole support to the mandate, and Shang was rich in men. The official clans and the king’s men all held to virtue and understood their cares, and the lesser officials and the protecting lords of the domains all hastened to serve. These men were raised up for their virtue, to assist their sovereign. So when the One Man had business in the four quarters, it was like an oracle: no one failed to trust it.”'
    readings:
      - {lemma: 屏, pinyin: bǐng}
  - first: 044-2a.62
    last: 044-2a.80
    opening: 公曰君奭天
    vernacular: 周公說：「君奭，上天使公正通達的人長壽，來安定治理殷國；殷的繼位者紂，上天卻用威罰滅掉了他。現在您能長遠地記住這些，就會有穩固的天命，治績就能在我們新建的國家顯明。」周公說：「君奭，從前上帝為什麼一再勸勉文王修德，把大命降在他身上呢？因為文王能夠治理和諧我們華夏。也因為有虢叔這樣的人，有閎夭這樣的人，有散宜生這樣的人，有泰顛這樣的人，有南宮括這樣的人。」
    english: The duke said, “Lord Shi, Heaven gave long life to the just and discerning, to protect and govern Yin; but Yin’s last heir it destroyed with its terrors. If you now keep this always in mind, we shall have a firm mandate, and good government will shine in our newly founded state.” The duke said, “Lord Shi, why did the Lord on High in the past repeatedly encourage the virtue of King Wen and settle the great mandate on his person? It was because King Wen could order and harmonize our central lands. It was also because he had such men as Guo Shu, Hong Yao, San Yisheng, Tai Dian and Nangong Kuo.”
    readings:
      - {lemma: 割, pinyin: hé, reason: {zh: 通「曷」, en: 'For 曷: why'}}
      - {lemma: 散, pinyin: sǎn, reason: {zh: 姓氏, en: A surname}}
  - first: 044-2a.81
    last: 044-2a.95
    opening: 又曰無能往
    vernacular: 又說：「如果沒有他們往來奔走，引導這常道的教化，文王也就沒有恩德施給國人。也正因為上天專一佑助，他們保持德行，深知上天的威嚴，才這樣使文王顯揚，使他的努力顯現出來，上聞於上帝，因此承受了殷的天命啊。到武王時，這些人中還有四位在世。後來他們同武王一起奉行上天的威罰，把敵人全部消滅。正是這四個人使武王顯揚而勉力不懈，天下才都稱頌他的德行。
    english: He also said, “Had they not been able to go to and fro, spreading the constant teachings, King Wen would have had no virtue to send down to his people. Wholly supported by Heaven, they held to virtue and knew Heaven’s terrors. So they made King Wen illustrious, and his exertions were seen and were heard of by the Lord on High, and he received the mandate of Yin. Under King Wu, four of these men were still alive. Later, with King Wu, they carried out Heaven’s terrors and slew all his enemies. These four made King Wu illustrious in his exertions, so that all praised his virtue.
    readings:
      - {lemma: 見, pinyin: xiàn}
      - {lemma: 單, pinyin: dān}
    variants:
      - lemma: 佑
        kind: textual
        text: 佐
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「純佐」，偏指臣子的輔佐；「佑」則多指上天的保佑。
          en: The Kaowen’s old copy has 佐, which suggests a minister’s help; 佑 more often means Heaven’s protection.
      - lemma: 冒
        context: 冒聞
        kind: textual
        text: 朂
        witness: jingdian-shiwen
        note:
          zh: 馬融本作「朂」，解作勉力；舊注照「冒」字解作德澤覆蓋天下。
          en: Ma Rong has 朂, “exert oneself.” The old commentary takes the received 冒 as virtue “covering” the world.
  - first: 044-2a.96
    last: 044-2a.110
    opening: 今在予小子
    vernacular: 現在我這小子旦，好像在大河裡游水，我要同您一起渡過去。年輕的王還像沒有即位一樣，您難道能不替我分擔責任？您若退隱，不勉勵我做不到的地方，年高有德者的恩澤不再施下，我就連鳳鳥的鳴聲也聽不到，更何況說能上達於天呢？」周公說：「啊！您現在要以此為鑒，我們承受天命，有無窮的福澤，也有極大的艱難。我請您把謀略放寬遠，我不想讓後人迷失。」
    english: Now I, the little child Dan, am like one swimming a great river, and I go on with you, Shi, to cross it. The young king is as though not yet on the throne; will you take none of my responsibility? If you withdraw and do not urge me on where I fall short, and the virtue of the aged and accomplished does not come down, I shall not even hear the phoenix sing. How much less could I reach to Heaven?” The duke said, “Ah! My lord, look to this example. We have received the mandate, with boundless blessing but also with great hardship. I ask you to be generous in your plans. I would not have those who come after go astray.”
    readings:
      - {lemma: 監, pinyin: jiàn}
  - first: 044-2a.111
    last: 044-2a.133
    opening: 公曰前人敷
    vernacular: 周公說：「先王敞開他的心，詳盡地囑咐您，讓您做人民的準則。他說：『你們要勤勉地一同輔助王，在於誠信。擔起這大命，想著文王的德行，承受無窮的憂患。』」周公說：「您啊，我告訴您我的真心話，太保奭。希望您能恭敬地同我一起，以殷滅亡的大禍為鑒，長久顧念上天對我們的威嚴。我若不是出於真誠，會這樣相告嗎？我只是說：『成就大業靠我們二人，您與我心意相合吧。』您也會說：『在於這兩個人。』上天的福澤越來越多，只是我們二人承受不起。希望您能敬重德行，顯揚我們傑出的人才，在盛世把位置讓給後來的人。
    english: The duke said, “Our late king opened his heart and gave you his full charge, making you a standard for the people. He said, ‘Wisely strive together to assist the king, in sincerity. Bear this great mandate, think of King Wen’s virtue, and take up its boundless cares.’” The duke said, “My lord, I tell you my true mind, Protector Shi. May you, with me, reverently take warning from the ruin and great distress of Yin, and so keep Heaven’s terrors for us in mind. Would I speak like this if I were not sincere? I say, ‘It is for us two to complete it; you agree, do you not?’ And you will say, ‘It rests with these two.’ Heaven’s blessings come ever more, and we two are not equal to them. May you revere virtue and bring our outstanding men to light, so as to give place to successors in a time of greatness.
    readings:
      - {lemma: 監, pinyin: jiàn}
      - {lemma: 喪, pinyin: sàng}
      - {lemma: 否, pinyin: pǐ}
  - first: 044-2a.134
    last: 044-2a.148
    opening: 嗚呼篤棐時
    vernacular: 啊！正因為我們二人盡心輔佐，我們才能有今天的美好。我們要一同不懈地完成文王的功業，廣被天下，直到海邊日出的地方，沒有不順從的。」周公說：「您啊，我並不是愛這樣多說，我只是憂慮天命和人民。」周公說：「啊！您知道人的常情，沒有誰不能好好開頭，要緊的是結局。請恭敬地照這樣做，去謹慎地治理國家吧。」
    english: 'Ah! It is through the solid support of us two that we have reached today’s blessings. Let us together complete King Wen’s work without slackening and spread it wide, so that to the corners of the sea where the sun rises none will fail to follow.” The duke said, “My lord, it is not that I like to make so long an announcement. I am simply anxious about Heaven and the people.” The duke said, “Ah! My lord, you know the ways of people: none is unable to begin well, but it is the end that counts. Respectfully act on this. Go, and govern with reverence.”'
