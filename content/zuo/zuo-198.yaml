section: zuo-xiang
title: {zh: 師曠論衛人出君, en: Music Master Kuang on a Ruler’s Expulsion}
subtitle: {zh: 襄公十四年, en: 'Duke Xiang, year 14 (559 BCE)'}
aliases: [養民如子, 推亡固存, Shi Kuang Lun Wei Ren Chu Jun]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 晉悼公問：衛國人趕走國君，不是太過分了嗎？樂師師曠回答，也許過分的是那位國君。他說上天立君是為了養民，絕不容一個人在百姓頭上胡作非為，並列舉各階層規諫的辦法。這是《左傳》民本思想的代表篇章。
  en: Asked whether the people of Wey went too far in expelling their ruler, the blind musician Kuang suggests that it was the ruler who did. Heaven sets up rulers for the people’s sake, he argues, and gives everyone a means of correcting them. This is among the Zuo’s strongest statements on the limits of power.
anthology: 晉悼公說：「衛國人趕走自己的國君，太過分了吧？」師曠回答：「也許是國君太過分。好的國君養育百姓如同子女，百姓愛他如同父母，怎麼趕得走？上天立國君，是要他照管百姓，又安排史官、樂師、大夫直到庶人來規勸他。上天非常愛護百姓，難道會讓一個人騎在百姓頭上為所欲為嗎？一定不會。」
corrections:
  - {segment: 009-330a.18, old: 君、, new: 君，, reason: Enumeration comma used after a topic.}
  - {segment: 009-336a.14, old: 忠、, new: 忠，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 009-330a.2
    last: 009-330a.31
    opening: 師曠侍於
    vernacular: 師曠陪侍在晉侯身邊。晉侯說：「衛國人趕走他們的國君，不也太過分了嗎？」師曠回答說：「也許是他們的國君實在太過分。好的國君會獎賞善良而懲罰邪惡，養育百姓如同子女，像天一樣覆蓋他們，像地一樣容納他們；百姓尊奉他們的國君，愛他如同父母，仰望他如同日月，敬重他如同神明，畏懼他如同雷霆，難道能趕得走嗎？國君，是祭神的主持者，也是百姓的希望。如果是個使百姓困苦的君主，讓神靈匱乏、祭祀斷缺，百姓絕望，社稷沒有主人，那還要他做甚麼？不趕走他還等甚麼？上天生下百姓，為他們設立國君，讓他管理養育他們，不使他們失去天性。有了國君，又為他設立輔佐，讓他們教導保護他，不使他超越法度。
    english: Music Master Kuang was attending the Marquis of Jin. The marquis said, “The people of Wey have expelled their ruler. Is that not going too far?” He replied, “Perhaps it was their ruler who went too far. A good ruler rewards the good and punishes the wicked. He nurtures the people like his children, covering them like heaven and holding them like earth. The people uphold him, loving him like a parent, looking up to him like the sun and moon, revering him like the spirits and fearing him like thunder. Could he be expelled? The ruler is the host of the spirits and the hope of the people. If he is a master who distresses the people, starves the spirits and lets the sacrifices lapse, so that the hundred clans lose hope and the altars have no host, what use is he? What can be done but remove him? Heaven gave birth to the people and set up a ruler for them, to oversee and shepherd them and not let them lose their nature. Having given them a ruler, it gave him helpers, to teach and guard him and not let him exceed the measure.
    readings:
      - {lemma: 夫, pinyin: fú}
    variants:
      - lemma: 霆
        kind: textual
        text: 電
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「雷電」，比喻的意思不變。
          en: The Shiwen records “thunder and lightning” in another copy; the comparison is the same.
      - lemma: 而
        context: 而民
        kind: textual
        text: 也
        witness: siku-zuo
        note:
          zh: 《四庫》本作「神之主也，民之望也」，分成兩個並列的判斷句。
          en: The Siku edition has 也 for 而, making two parallel statements.
  - first: 009-330a.32
    last: 009-331a.1
    opening: 是故天子
    vernacular: 所以天子有公，諸侯有卿，卿設置側室，大夫有貳宗，士有朋友，庶人、工匠、商人、皂、隸、牧人、馬夫都有親近的人，用來互相輔助。做得好就獎勵，有過錯就糾正，有患難就救助，有失誤就更改。從天子以下，各有父兄子弟來補救和察看他的政事。史官作記載，盲樂師作詩歌，樂工誦讀箴言，大夫規勸開導，士傳達意見，庶人公開批評，商人在市場上議論，各種工匠藉獻技來進言。所以《夏書》說：『宣令的遒人搖著木鐸在路上巡行，官員們互相規勸，工匠拿自己的技藝來勸諫。』每到正月初春，就有這樣的事，為的是勸諫失去常道的行為。上天愛護百姓是很深的，難道會讓一個人在百姓頭上任意妄為，放縱他的邪惡，而背棄天地的本性嗎？一定不會這樣的。」
    english: That is why the Son of Heaven has his dukes, the lords have ministers, ministers set up collateral houses, grandees have secondary lines, officers have friends, and commoners, artisans, merchants, runners, servants, herdsmen and grooms all have those close to them, to help one another. They reward what is good, correct what is wrong, rescue in trouble and remedy failure. From the king down, each has fathers and elder brothers, sons and younger brothers to watch over his conduct of affairs and make good its defects. Scribes write records, blind musicians make songs, performers recite admonitions, grandees counsel and instruct, officers pass on what is said, commoners criticize, merchants talk in the market, and the hundred artisans present their crafts. So the Documents of Xia says, ‘The herald goes along the roads with his wooden-clappered bell. Officials correct one another, and artisans remonstrate through their crafts.’ This takes place in the first month, at the start of spring, to remonstrate against departures from the norm. Heaven’s love for the people is very great. Would it let one man run riot over them, indulging his excesses and casting off the nature of heaven and earth? Certainly not.”
    readings:
      - {lemma: 從, pinyin: zòng, reason: {zh: 通「縱」, en: 'For 縱: indulge'}}
    variants:
      - lemma: 從
        kind: textual
        text: 縱
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「縱」，直接寫出「放縱」的本字。
          en: The Shiwen records 縱 in another copy, spelling out the sense “indulge.”
  - first: 009-331a.2
    last: 009-332a.1
    opening: 秋楚子為
    vernacular: 秋天，楚子因為庸浦那一戰的緣故，派子囊駐軍棠地，攻打吳國。吳軍不出戰，楚軍便撤回。子囊殿後，認為吳國無能而不加戒備。吳國人從皋舟的險道攔腰截擊。楚國人不能互相救援，吳國人打敗了他們，俘獲楚國的公子宜穀。
    english: In autumn, because of the battle of Yongpu, the Viscount of Chu had Zinang camp at Tang and attack Wu. Wu would not come out, so he withdrew. Zinang brought up the rear and, thinking Wu incapable, took no precautions. The men of Wu intercepted him from the defile of Gaozhou. The Chu forces could not come to one another’s aid, and Wu defeated them and captured Gongzi Yigu of Chu.
    readings:
      - {lemma: 為, context: 為庸, pinyin: wèi}
      - {lemma: 要, pinyin: yāo}
  - first: 009-332a.2
    last: 009-333a.1
    opening: 王使劉定
    vernacular: 周王派劉定公賜給齊侯策命，說：「從前伯舅太公輔助我的先王，是周室的股肱，萬民的師保。王室世世代代酬報太師，讓他的國家顯揚於東海。王室沒有敗壞，依靠的就是伯舅。現在我命令你環，要遵循舅氏的常法，繼承你的祖先，不要辱沒你的先人。要恭敬啊！不要廢棄我的命令！」
    english: 'The king sent Duke Ding of Liu to confer a charge on the Marquis of Qi: “Of old our elder uncle the Grand Duke aided our former kings. He was arms and legs to the house of Zhou, teacher and guardian to the myriad people. For generations the Grand Master has been rewarded, to stand as a model by the eastern sea. That the royal house has not fallen is owed to our elder uncle. Now I charge you, Huan: follow the statutes of our uncle’s house, continue your forefathers’ work, and do not disgrace those who went before. Be reverent! Do not neglect my charge!”'
    readings:
      - {lemma: 大, context: 大公, pinyin: tài}
      - {lemma: 女, pinyin: rǔ}
    variants:
      - lemma: 壞
        kind: textual
        text: 懷
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記服虔本作「懷」，與今本的「壞」（敗壞）是不同的詞。
          en: The Shiwen reports that Fu Qian’s text had 懷, a different word from the received 壞, “fall into ruin.”
  - first: 009-333a.2
    last: 009-336a.1
    opening: 晉侯問衛
    vernacular: 晉侯向中行獻子詢問衛國的事。獻子回答說：「不如就著現狀安定它。衛國已經有國君了，攻打它，未必能達到目的，反而勞動諸侯。史佚有句話說：『趁它已經穩固，就去安撫它。』仲虺有句話說：『將亡的就欺侮它，混亂的就攻取它。推倒將亡的，鞏固尚存的，是治國的常道。』國君還是安定衛國，等待時機吧！」冬天，在戚地會見，商議安定衛國。范宣子向齊國借了裝飾旗幟的羽毛而不歸還，齊國人開始有了二心。
    english: 'The Marquis of Jin asked Zhonghang Xianzi about the affair in Wey. He replied, “Better to accept things and settle them. Wey has a ruler. If we attack, we may not get our way, and we will have troubled the lords. Scribe Yi had a saying: ‘What is firmly set, accept and soothe.’ Zhonghui had a saying: ‘Despise the perishing and take the disordered. To push over what is falling and strengthen what stands is the way of a state.’ Settle Wey, my lord, and bide your time!” In winter they met at Qi to plan the settlement of Wey. Fan Xuanzi borrowed feather and yak-tail pennants from the state of Qi and did not return them, and Qi began to be disaffected.'
  - first: 009-336a.2
    last: 009-337a.1
    opening: 楚子囊還
    vernacular: 楚國的子囊攻打吳國回來，就去世了。臨死時，留下遺言對子庚說：「一定要修築郢都的城牆！」君子認為：「子囊忠誠。國君去世，不忘記給他增添美名；自己將死，不忘記保衛社稷，能不說是忠嗎？忠，是百姓所仰望的。《詩》說：『德行歸於忠信，是萬民所仰望的』，說的就是忠。」
    english: 'Zinang of Chu died on returning from the attack on Wu. As he was dying he left word for Zigeng: “You must wall Ying!” The gentleman says, “Zinang was loyal. When his ruler died he did not forget to enhance his name, and at his own death he did not forget to protect the altars. May he not be called loyal? Loyalty is what the people look up to. The Songs says, ‘Their conduct comes back to good faith; the myriad people look up to them.’ That is loyalty.”'
