section: zuo-xiang
title: {zh: 魏絳論居安思危, en: 'Wei Jiang: In Safety Think of Danger'}
subtitle: {zh: 襄公十一年, en: 'Duke Xiang, year 11 (562 BCE)'}
aliases: [居安思危, 有備無患, 蕭魚之會, 九合諸侯, Wei Jiang Lun Ju An Si Wei]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 蕭魚之會以後，鄭國終於歸附晉國，晉悼公的霸業達到頂點。他把鄭國送來的樂隊分一半給魏絳，酬謝和戎之功；魏絳卻趁機提醒他「居安思危」。篇末緊接著記晉軍因輕敵而敗給秦國，正好印證這番話。
  en: 'With Zheng finally won over in 562 BCE, Duke Dao of Jin is at the height of his power. He gives half of Zheng’s musicians to Wei Jiang, who made peace with the Rong, and receives a warning in return. Notice what follows at once: a Jin army defeated because it made no preparations.'
anthology: 鄭國歸附晉國，送來樂師、鐘磬和女樂。晉悼公分出一半賜給魏絳，說：「您教我與戎狄和好，八年之中九次會合諸侯，像音樂一樣和諧，請與我同享。」魏絳推辭說：「這是國君的威靈和眾人的辛勞。只願您在安樂時想到結局。處在安定中要想到危險，想到了就有防備，有防備就沒有禍患。」悼公接受了勸告，仍堅持行賞。
corrections:
  - {segment: 009-267a.48, old: 賞、, new: 賞，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 009-264a.2
    last: 009-265a.7
    opening: 九月諸侯
    vernacular: 九月，諸侯出動全部軍隊再次攻打鄭國，鄭國人派良霄、太宰石㚟前往楚國，報告將要順服晉國，說：「我因為社稷的緣故，不能再心向君王了。君王如果能用玉帛與晉國和好，不然的話，就用武力去震懾它，這都是我的願望。」楚國人扣留了他們。《春秋》記作「行人」，是說他們是使者。諸侯的軍隊在鄭國東門外炫耀兵力。鄭國人派王子伯駢求和。甲戌日，晉國的趙武進城與鄭伯結盟。冬十月丁亥日，鄭國的子展出城與晉侯結盟。
    english: 'In the ninth month the lords brought all their forces to attack Zheng again. Zheng sent Liang Xiao and the grand steward Shi Chuo to Chu to announce that it would submit to Jin: “For the sake of our altars I cannot remain attached to you. If you can pacify Jin with jade and silk, or failing that overawe it by force of arms, that is my wish.” The men of Chu seized them. The text says “envoy” to show that they were messengers. The lords’ armies displayed their forces at Zheng’s east gate, and Zheng sent Wangzi Bopian to sue for peace. On the day jiaxu, Zhao Wu of Jin entered the city and made a covenant with the Earl of Zheng. In winter, in the tenth month, on the day dinghai, Zizhan of Zheng came out and made a covenant with the Marquis of Jin.'
  - first: 009-265a.8
    last: 009-267a.10
    opening: 十二月戊
    vernacular: 十二月戊寅日，在蕭魚會見。庚辰日，赦免鄭國的俘虜，都以禮相待，放他們回去；撤回偵察的哨兵；禁止侵擾掠奪。晉侯派叔肸通告諸侯。襄公派臧孫紇回答說：「凡是我們同盟的國家，小國有了罪，大國出兵討伐，只要稍有所得，很少不加以赦免的，我們國君聽到命令了。」鄭國人送給晉侯樂師悝、樂師觸、樂師蠲；配對的廣車、軘車各十五輛，盔甲兵器齊備，連同其他兵車共一百輛；歌鐘兩列，以及配套的鎛和磬；女樂兩隊，每隊八人。晉侯把樂隊的一半賜給魏絳，說：「您教我與各部戎狄和好，來整頓中原各國，八年之中九次會合諸侯，就像音樂的和諧，沒有不協調的地方，請讓我與您一同享用它。」
    english: In the twelfth month, on the day wuyin, they met at Xiaoyu. On the day gengchen the Zheng prisoners were pardoned, treated with courtesy and sent home; the scouts were called in, and raiding and plunder were forbidden. The Marquis of Jin sent Shuxi to inform the lords. The duke had Zangsun He reply, “Among all of us who covenant together, when a small state offends and the great state punishes it, pardon is seldom refused once there is something to show. Our ruler has heard your command.” Zheng presented the Marquis of Jin with the music masters Kui, Chu and Juan; fifteen pairs of broad chariots and guard chariots, complete with armor and weapons, and a hundred war chariots in all; two sets of singing bells, with their great bells and stone chimes; and two rows of eight women musicians. The marquis gave half the music to Wei Jiang, saying, “You taught me to make peace with the Rong and Di so as to set the Hua states in order. In eight years I have assembled the lords nine times, and as in the harmony of music, nothing has been out of tune. Let me enjoy this with you.”
    readings:
      - {lemma: 廣, pinyin: guàng, reason: {zh: 廣車是一種兵車，《釋文》音古曠反。, en: A kind of war chariot; the Shiwen spells it 古曠反.}}
      - {lemma: 乘, context: 乘甲, pinyin: shèng}
      - {lemma: 樂, context: 子樂, pinyin: lè}
  - first: 009-267a.11
    last: 009-268a.1
    opening: 辭曰夫和
    vernacular: 魏絳推辭說：「與戎狄和好，是國家的福氣；八年之中九次會合諸侯，諸侯沒有二心，這是國君的威靈，是各位大夫的辛勞，下臣出過甚麼力呢？不過下臣希望國君在安享快樂的時候，想到它的結局。《詩》說：『快樂的君子，鎮守天子的邦國。快樂的君子，福祿與人同享。左右的國家治理得宜，也都相率前來順從。』音樂用來安定德行，要用道義來對待它，用禮儀來推行它，用信用來保守它，用仁愛來勉勵它，然後才可以鎮守邦國、同享福祿、招來遠方的人，這才是所說的樂。《書》說：『處在安定之中，要想到危險。』想到了就有防備，有防備就沒有禍患。謹以此規勸國君。」晉侯說：「您的教誨，我怎敢不接受！不過要是沒有您，我就沒有辦法對待戎人，也不能渡過黃河。賞賜是國家的典章，收藏在盟府裡，不能廢除。您還是接受吧！」魏絳從這時起才有了鐘磬之樂，這是合於禮的。
    english: 'He declined: “Peace with the Rong and Di was the state’s good fortune. That the lords were assembled nine times in eight years and none proved false is due to your majesty and the labors of your ministers. What did I contribute? But I hope that as you rest in your pleasure you will think of how it may end. The Songs says, ‘Joyful is the gentleman, guardian of the Son of Heaven’s lands. Joyful is the gentleman, in whom blessings are shared. Well ordered are those to left and right, and they too come following.’ Music serves to settle virtue. Dwell in it with rightness, practice it with ritual, guard it with good faith and strengthen it with humaneness; only then can you guard the lands, share blessings and draw distant peoples. That is what is meant by music. The Documents says, ‘In safety think of danger.’ Think, and you will be prepared; be prepared, and you will have no calamity. I venture to offer this as my counsel.” The marquis said, “How would I dare not accept your teaching? But without you I would have had no way to deal with the Rong and could not have crossed the Yellow River. Rewards are a statute of the state, kept in the covenant archive, and cannot be set aside. Accept it, sir!” From this time Wei Jiang had the music of bells and chimes. This accorded with ritual.'
    readings:
      - {lemma: 夫, context: 夫和, pinyin: fú}
      - {lemma: 樂, context: 樂而, pinyin: lè}
      - {lemma: 便, pinyin: pián, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 夫, context: 夫樂, pinyin: fú}
      - {lemma: 夫, context: 夫賞, pinyin: fú}
    variants:
      - lemma: 只
        context: 曰樂只
        kind: textual
        text: 旨
        witness: siku-zuo
        note:
          zh: 《四庫》本引詩作「樂旨君子」，「旨」「只」在這裡都是語助詞。
          en: The Siku edition quotes the line with 旨; like 只, it serves here as a particle.
      - lemma: 福
        context: 子福
        kind: textual
        text: 萬
        witness: shijing-222
        note:
          zh: 今本《詩·采菽》作「萬福攸同」，《左傳》引作「福祿」，下文「同福祿」即承此而來。
          en: The received Song “Gathering Beans” has 萬福, “myriad blessings.” The Zuo quotes 福祿, which Wei Jiang takes up in his comment.
      - lemma: 便蕃
        kind: textual
        text: 平平
        witness: shijing-222
        note:
          zh: 今本《詩·采菽》作「平平左右」，與「便蕃」音近，形容治理得宜。
          en: The received Song has 平平, close in sound to 便蕃 and meaning “well ordered.”
    famousLines:
      - {lemma: 居安思危, english: In safety think of danger.}
  - first: 009-268a.2
    last: 009-269a.1
    opening: 秦庶長鮑
    vernacular: 秦國的庶長鮑、庶長武率軍攻打晉國，以救援鄭國。鮑先進入晉國境內，士魴抵禦他，認為秦軍人少而不加防備。壬午日，武從輔氏渡河，與鮑夾攻晉軍。己丑日，秦、晉兩軍在櫟地交戰，晉軍大敗，這是因為輕視秦軍的緣故。
    english: Bao and Wu, commanders of Qin, led an army against Jin to relieve Zheng. Bao entered Jin’s territory first. Shi Fang opposed him, but thought Qin’s force small and made no preparations. On the day renwu, Wu crossed the river from Fushi and joined Bao in attacking Jin’s army from both sides. On the day jichou, Qin and Jin fought at Li, and Jin’s army was routed, because it had taken Qin lightly.
    readings:
      - {lemma: 少, pinyin: shǎo}
