section: shujing-zhou
title: {zh: 多方, en: To the Many Regions}
aliases: [克念作聖, Duo Fang]
author: {zh: 周公, en: The Duke of Zhou}
introduction:
  zh: 東方再度叛亂，成王滅奄回來，周公代王向各國和殷的舊臣訓話。大意與《多士》相近，語氣更加嚴厲：夏、殷不是被上天拋棄，而是自己放縱才亡的。「惟聖罔念作狂」兩句指出聖與狂只在一念之間，最為後人傳誦。
  en: 'After another eastern revolt, the Duke of Zhou conveys the king’s words to the defeated states and the officers of Yin. Sterner than the address to the Many Officers, it insists that Heaven did not abandon Xia or Yin: they ruined themselves. Its best-known sentence makes thought the only difference between sage and fool.'
anthology: 東方各國屢次反叛，周公又一次向他們講起歷史。上天並沒有存心丟開夏，也沒有存心丟開商；對紂，它甚至多等了五年，盼他回頭。聰明人不肯想，就成了狂人；狂人肯想，也能變成聰明人。如今你們的房子還住著，田還種著，我已經一而再、再而三地勸過了。這是重新開始的機會，再不和順，就別怨我。
corrections:
  - {segment: 046-2a.11, old: 洪惟天之命，, new: 洪惟圖天之命，, reason: 'Received reading, as in siku-shujing.'}
  - {segment: 046-2a.40, old: 乃惟成湯克以爾多方，, new: 乃惟成湯克以爾多方, reason: Punctuation follows the sentence structure.}
  - {segment: 046-2a.41, old: 代夏，作民主。, new: 簡代夏，作民主。, reason: 'Received reading, as in sbck-shujing and siku-shujing.'}
  - {segment: 046-2a.41, old: 簡代夏，作民主。, new: 簡代夏作民主。, reason: Punctuation follows the sentence structure.}
  - {segment: 046-2a.110, old: 『嗚呼！猷，告爾有方多士、, new: 『嗚呼！猷，告爾有方多士, reason: Punctuation follows the sentence structure.}
  - {segment: 046-2a.123, old: 克閱于乃邑、謀介。, new: 克閱于乃邑謀介。, reason: Punctuation follows the sentence structure.}
paragraphs:
  - first: 046-2a.2
    last: 046-2a.18
    opening: 惟五月丁亥
    vernacular: 五月丁亥日，王從奄地回來，到達宗周。周公說：「王這樣說：『啊！告訴你們四國和各方諸侯，以及你們這些治理人民的殷的諸侯。我對你們大加寬赦，保全了你們的性命，你們沒有不知道的。你們卻大肆圖謀天命，不長久恭敬地顧念自己的祭祀。上帝給夏降下警告，夏王卻更加放縱逸樂，不肯對人民說一句憂念的話；竟然十分荒淫昏亂，不能有一天勉力遵行上帝的引導，這是你們聽說過的。
    english: 'On the day dinghai of the fifth month, the king came from Yan to Ancestral Zhou. The Duke of Zhou said, “The king speaks thus: ‘Ah! I address you of the four states and the many regions, and you lords of Yin who govern the people. I have greatly eased your sentence, as you all know. Yet you scheme for the Mandate of Heaven and give no lasting, reverent thought to your sacrifices. The Lord sent down warnings to Xia, but its ruler increased his indulgence and would not speak a word of concern for the people. He was so dissolute and benighted that he could not strive for one day to follow the Lord’s guidance. This you have heard.'
    variants:
      - lemma: 迪
        kind: textual
        text: 攸
        witness: jingdian-shiwen
        note:
          zh: 馬融本作「攸」，解作「所」。兩字古音相近，在周誥中常相通用。
          en: Ma Rong has 攸, glossed as the particle “that which.” The two words sounded alike and interchange in the Zhou announcements.
  - first: 046-2a.19
    last: 046-2a.32
    opening: 厥圖帝之命
    vernacular: 他妄自揣度上帝的命令，不能為人民開闢賴以生存的道路；反而大施刑罰，加重夏國的禍亂，因而習慣於內亂。他不能好好地對待民眾，無不只進用搜刮的人，大肆荼毒人民。夏的那些貪婪暴戾的人，也天天受到尊崇，殘害夏國。上天因此尋求人民的君主，於是把光明美好的大命降給成湯，懲罰並滅掉了夏。
    english: He presumed on the Lord’s mandate and could not open the way to the people’s livelihood. Instead he sent down great punishments and piled up disorder in Xia, growing used to strife within. He could not treat the multitudes well, but only advanced those who extorted, to the people’s great suffering. The greedy and violent men of Xia were honored daily as they maimed and cut up its city. Heaven therefore sought a lord for the people, and sent down its bright and blessed mandate on Tang the Victorious, to punish and destroy Xia.
    readings:
      - {lemma: 麗, pinyin: lí, reason: {zh: 通「附」, en: 'For 附: to depend on'}}
      - {lemma: 甲, pinyin: xiá, reason: {zh: 通「狎」, en: 'For 狎: grow used to'}}
  - first: 046-2a.33
    last: 046-2a.52
    opening: 惟天不畀純
    vernacular: 上天不把大福給夏，是因為它使你們各方的賢人不能長久地享有祿位。夏所任用的眾臣很不能盡力保護養育人民，反而一起虐待人民；以至於各種事情，都行不通。只有成湯能夠得到你們各方的擁戴，被選中取代夏，做人民的君主。他慎重對待人民的生計，人民就勉力向善。他對人民用刑，也是為了勸勉。直到帝乙，沒有不彰明德行、慎用刑罰的，也都能以此勸勉人民。審核囚犯，處死罪大的人，也能以此勸勉。釋放無罪的人，也能以此勸勉。如今到了你們的君主，卻不能同你們各方一起享有天命。』
    english: Heaven withheld its great favor because the just men of your many regions could not long enjoy their positions. The many officers whom Xia employed were quite unable to protect and nourish the people, but joined in oppressing them, until nothing that was done could succeed. Then Tang the Victorious, with your many regions, was chosen to replace Xia as lord of the people. He was careful of their livelihood, and they were encouraged. When he punished them, that too encouraged them. Down to Di Yi, all made virtue bright and were careful with punishments, and so could encourage the people. Trying prisoners and executing the guiltiest encouraged them. Releasing the innocent also encouraged them. But when it came to your sovereign, he could not, with your many regions, enjoy the Mandate of Heaven.’
    readings:
      - {lemma: 麗, pinyin: lí, reason: {zh: 通「附」, en: 'For 附: to depend on'}}
      - {lemma: 要, pinyin: yāo}
  - first: 046-2a.53
    last: 046-2a.70
    opening: 嗚呼王若曰
    vernacular: 啊！王這樣說：『告訴你們各方，不是上天要捨棄夏，也不是上天要捨棄殷。而是你們的君主帶著你們各方大肆放縱，妄自揣度天命，還有種種瑣碎的說辭。夏謀劃它的政事，不能做到長久享國；上天就降下這滅亡之禍，讓別的邦國取代了它。你們商的後王一味縱情逸樂，謀劃他的政事，不潔淨，不上進，上天才降下這滅亡之禍。
    english: 'Ah! The king speaks thus: ‘I announce to your many regions that it was not that Heaven chose to discard Xia, nor that Heaven chose to discard Yin. Your sovereign, with your many regions, went to great excess, presumed on the Mandate of Heaven, and made petty excuses. Xia planned its government in a way that could not last, so Heaven sent down that ruin, and another state replaced it. Your last king of Shang indulged his indulgence and planned a government that was neither pure nor improving, so Heaven sent down this ruin.'
    readings:
      - {lemma: 喪, context: 喪有, pinyin: sàng}
      - {lemma: 間, pinyin: jiàn}
      - {lemma: 喪, context: 惟降時喪, pinyin: sàng}
  - first: 046-2a.71
    last: 046-2a.87
    opening: 惟聖罔念作
    vernacular: 聖明的人不肯思考就會變成狂人，狂人能夠思考就會變成聖明的人。上天用五年時間等待寬限商的子孫，讓他繼續做人民的君主；他卻沒有什麼值得顧念聽取的。上天於是在你們各方中尋求，用威嚴大加震動，來啟發能顧念天意的人。可是你們各方沒有誰能顧念它。只有我們周王善待民眾，能夠施行德政，主持對神和天的祭祀。上天於是用福澤教導我們，選中我們，把殷的天命交給我們，來治理你們各方。
    english: A sage who does not think becomes a fool; a fool who can think becomes a sage. For five years Heaven waited and gave respite to the descendant of Shang, letting him be lord of the people, but he did nothing worth its notice. Heaven then searched your many regions, shaking them with its terrors to rouse someone who would regard it. None in your many regions was able to. But our kings of Zhou treated the multitudes well, were capable of using virtue, and presided over the worship of the spirits and Heaven. Heaven therefore taught us with its favor, chose us, and gave us the mandate of Yin, to govern your many regions.
    famousLines:
      - {lemma: 惟聖罔念作狂惟狂克念作聖, english: A sage who does not think becomes a fool; a fool who can think becomes a sage.}
  - first: 046-2a.88
    last: 046-2a.108
    opening: 今我曷敢多
    vernacular: 現在我怎敢多作告誡？我只是對你們四國的人民大加寬赦，保全你們的性命。你們為什麼不在你們各方誠心勸導？你們為什麼不輔助我們周王治理，共享天命？現在你們還住著你們的房屋，種著你們的田地，你們為什麼不順從王，光大天命？你們竟屢經教導還不安靜，你們的心還不知自愛，你們竟不肯好好安於天命，你們竟輕易拋棄天命。你們竟自己做不法的事，還想取信於長官。我因此教導告誡你們，我因此用兵討伐、審訊囚禁你們，一而再，再而三。如果還有人不聽從我寬赦你們的命令，我就要重重地懲罰誅殺他。不是我們周國生性不讓人安寧，而是你們自己招來罪罰。』
    english: Now why should I presume to say much? I have greatly eased the sentence on the people of your four states. Why do you not sincerely guide your many regions? Why do you not support and assist our king of Zhou and enjoy the Mandate of Heaven? You still live in your houses and till your fields. Why do you not obey the king and add luster to the Mandate of Heaven? Though often guided, you are unquiet, and your hearts have no love. You will not settle under the Mandate of Heaven, but lightly throw it away. You act lawlessly, yet expect to be trusted by your superiors. So I have instructed you, and so I have fought, tried and imprisoned you, a second time and a third. If any still disregard the mercy I have shown, I will punish them severely with death. It is not that we of Zhou are restless by nature; you bring guilt on yourselves.’
    readings:
      - {lemma: 要, pinyin: yāo}
    variants:
      - lemma: 殛
        kind: textual
        text: 極
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「極」，是「殛」的借字，《考文》古本也如此。
          en: The Shiwen records 極, a loan for “put to death.” The Kaowen’s old copy agrees.
  - first: 046-2a.109
    last: 046-2a.130
    opening: 王曰嗚呼猷
    vernacular: 王說：『啊！告訴你們各方的眾臣和殷的眾臣，現在你們奔走臣服於我所設的監國，已經五年了。對於徭役、賦稅和大大小小的各種政令，你們沒有不能守法的。你們自己造成不和，你們要和好啊；你們的家庭不和睦，你們要使它和睦啊。你們的城邑能夠清明，就是你們能勤於職事；希望你們不要圖謀惡行，恭恭敬敬地守在你們的職位上。要能在你們的城邑裡選用人才，謀求輔助。你們從此在這洛邑，長久地努力耕種你們的田地，上天就會賜福憐憫你們。我們周國也會大大地幫助賞賜你們，把你們選拔到王庭，提升你們的職事，讓你們擔任大官。』
    english: 'The king says: ‘Ah! I tell you, officers of the regions and officers of Yin, you have now hastened about as subjects of our overseers for five years. In labor service, taxes and the many regulations small and great, let none of you fail to keep the law. If you have made discord, be reconciled! If your households are not friendly, reconcile them! If your towns can be enlightened, you will have been diligent in your work. Do not plot wickedness, but stay with dignity in your places. Look through your towns for men to help you. If from now on, in this city of Luo, you long and vigorously till your fields, Heaven will be generous and pity you. We of Zhou will greatly help and reward you, select you for the royal court, raise your duties, and give you posts among the high officials.’'
    readings:
      - {lemma: 監, pinyin: jiàn}
  - first: 046-2a.131
    last: 046-2a.146
    opening: 王曰嗚呼多
    vernacular: 王說：『啊！眾臣們，你們如果不能勉力信從我的命令，你們就是不能事奉上面，所有的人民也都會說不必事奉。你們如果放縱邪僻，遠遠背離王命，那就是你們各方在試探上天的威嚴，我就要執行上天的懲罰，使你們遠離自己的土地。』王說：『我不想多作告誡，我只是鄭重地把命令告訴你們。』又說：『這是你們重新開始的時候；如果不能恭敬和睦，就不要怨恨我。』」
    english: 'The king says: ‘Ah! Officers, if you cannot strive to trust my commands, you will be unable to pay your dues, and all the people will say that none need be paid. If you are idle and perverse and stray far from the king’s command, your many regions will be testing Heaven’s terrors. I will then carry out Heaven’s punishment and remove you far from your lands.’ The king says: ‘I do not wish to make a long announcement. I only solemnly tell you my command.’ He also says: ‘This is your new beginning. If you cannot be reverent and keep harmony, do not resent me.’”'
