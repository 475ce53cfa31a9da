section: zuo-xi
title: {zh: 富辰諫以狄伐鄭, en: Fu Chen Warns Against Using the Di to Attack Zheng}
subtitle: {zh: 僖公二十四年, en: 'Duke Xi, year 24 (636 BCE)'}
aliases: [兄弟鬩于牆, 封建親戚, 王子帶之亂, 天子蒙塵, 鷸冠, Fu Chen Jian Yi Di Fa Zheng]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 周襄王為一點嫌隙，要借狄人攻打同姓的鄭國。富辰引《常棣》勸他兄弟不可失和，並歷數周初分封的二十六國，是研究西周封建的重要材料。襄王不聽，又娶狄女為后，終於被弟弟和狄人聯手趕出王城，給了晉文公勤王的機會。
  en: Over a slight, King Xiang would set the Di on his own kin in Zheng. Fu Chen quotes a Song on brotherhood and lists twenty-six states founded for the royal family, a key source on early Zhou. The king persists, marries a Di bride, and is driven out by his brother and the Di together.
anthology: 周襄王生鄭國的氣，想請狄人出兵。富辰勸道：兄弟在家裡吵架，遇上外人欺侮還是要一同抵擋，怎能為一點小怨就拋開至親？襄王不聽，打了勝仗，還立狄女為王后。不料王后與他的弟弟私通，他廢了王后，狄人便掉過頭來打他。襄王一路逃命，最後收留他的，恰恰是他剛剛攻打過的鄭國。
corrections:
  - {segment: 005-392a.15, old: 以攻, new: 以狄師攻, reason: 狄師 is omitted; restored from sbck-zuo and siku-zuo.}
  - {segment: 005-395a.8, old: 之及，, new: 之服，, reason: 'Received reading 服, as in sbck-zuo and siku-zuo.'}
  - {segment: 005-396a.9, old: 宋、, new: 宋，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 005-389a.2
    last: 005-389a.15
    opening: 鄭之入滑
    vernacular: 鄭國攻入滑國的時候，滑國人表示服從。鄭軍回去後，滑國又親附衛國。鄭國的公子士、洩堵俞彌率軍攻打滑國。周王派伯服、游孫伯到鄭國替滑國求情。鄭伯怨恨惠王復位時不給厲公酒爵，又怨恨襄王偏袒衛國和滑國。所以不聽王命，扣押了這兩個人。
    english: When Zheng entered Hua, its people submitted. Once the army had left, they went over to Wey again. Prince Shi and Xie Du Yumi of Zheng led troops to attack Hua. The king sent Bofu and Yousun Bo to Zheng to plead for it. The Earl of Zheng resented King Hui’s not giving Duke Li a ritual cup on his restoration, and also resented King Xiang’s siding with Wey and Hua. So he ignored the king’s command and seized the two men.
  - first: 005-389a.16
    last: 005-389a.63
    opening: 王怒將以
    vernacular: 周王發怒，準備率領狄人攻打鄭國。富辰勸諫說：「不可以。臣聽說：最高明的是用德行安撫百姓，其次是親近親屬，由近及遠。從前周公感傷管叔、蔡叔不能和睦到底，所以分封親族，作為周室的屏障。管、蔡、郕、霍、魯、衛、毛、聃、郜、雍、曹、滕、畢、原、酆、郇，是文王的兒子。邘、晉、應、韓，是武王的兒子。凡、蔣、邢、茅、胙、祭，是周公的後代。召穆公憂慮周德衰敗，所以在成周集合宗族而作詩，說：『常棣的花朵，花萼多麼鮮明。如今世上的人，沒有誰比得上兄弟。』詩的第四章說：『兄弟在牆裡爭吵，對外卻共同抵禦欺侮。』這樣看來，兄弟之間即使有小怨，也不能廢棄至親。現在天子不能忍受小怨而拋棄鄭國這門親屬，又能把它怎麼樣？酬報有功的人，親近親屬，愛護近鄰，尊敬賢人，是德行中最大的。靠近耳聾的人，跟從昏昧的人，結交頑劣的人，任用奸詐的人，是邪惡中最大的。
    english: 'The king was angry and prepared to attack Zheng with the Di. Fu Chen remonstrated: “You must not. I have heard that the highest rulers soothe the people by virtue, and the next best cherish their kin and reach outward from them. Long ago the Duke of Zhou, grieved that his two brothers had not kept faith, gave fiefs to his relatives as a screen for Zhou. Guan, Cai, Cheng, Huo, Lu, Wey, Mao, Dan, Gao, Yong, Cao, Teng, Bi, Yuan, Feng and Xun went to King Wen’s sons. Yu, Jin, Ying and Han went to King Wu’s sons. Fan, Jiang, Xing, Mao, Zuo and Zhai went to the Duke of Zhou’s descendants. Duke Mu of Shao, troubled that Zhou’s virtue had declined, gathered the lineage at Chengzhou and made a song: ‘The flowers of the wild cherry, how their calyxes shine! Of all the people in the world, none are like brothers.’ Its fourth stanza says, ‘Brothers may quarrel within the walls, but outside they fend off insult together.’ So although brothers have small grievances, they do not discard their precious kinship. If the Son of Heaven cannot bear a small grievance and casts off his kin in Zheng, what will come of it? To reward merit, cherish kin, be close to neighbors and honor the worthy are the greatest of virtues. To approach the deaf, follow the blind, side with the obstinate and employ the deceitful are the greatest of vices.'
    readings:
      - {lemma: 大, context: 大上, pinyin: tài}
      - {lemma: 蕃, pinyin: fān, reason: {zh: 通「藩」, en: 'For 藩: screen'}}
      - {lemma: 應, pinyin: yīng, reason: {zh: 國名、族名, en: The name of a state or people}}
      - {lemma: 祭, pinyin: zhài}
      - {lemma: 華, pinyin: huā}
    variants:
      - lemma: 侮
        kind: textual
        text: 務
        witness: jingdian-shiwen
        note:
          zh: 《釋文》指出《詩經》作「外禦其務」，「務」是「侮」的借字，《左傳》用的是本字。
          en: The Shiwen notes that the Songs have 務, a loan; the Zuo quotes the line with the proper word, 侮, “insult.”
    famousLines:
      - {lemma: 兄弟鬩于牆外禦其侮, english: 'Brothers may quarrel within the walls, but outside they fend off insult together.'}
  - first: 005-389a.64
    last: 005-390a.1
    opening: 棄德崇姦
    vernacular: 拋棄德行，推崇邪惡，是禍患中最大的。鄭國有輔助平王、惠王的功勳，又有厲王、宣王的親緣，捨棄寵臣而任用三位賢人，在姬姓各國中離王室最近，四種德行都具備了。耳朵聽不出五聲的和諧是聾，眼睛分不清五色的文采是昧，心裡不效法德義的準則是頑，嘴裡不講忠信的話是嚚。狄人樣樣如此，四種邪惡都具備了。周朝具有美德的時候，尚且說『沒有誰比得上兄弟』，所以分封他們。當它安撫天下的時候，還怕有外來的欺侮；抵禦欺侮，沒有比親近親屬更好的，所以用親屬作周室的屏障。召穆公也是這樣說的。現在周德已經衰落，這時又改變周公、召公的做法，去跟從各種邪惡，恐怕不可以吧？百姓還沒有忘記禍亂，您又把它挑起來，怎麼對得起文王、武王？」周王不聽，派頹叔、桃子去請狄人出兵。
    english: To abandon virtue and exalt vice is the greatest of calamities. Zheng has the merit of serving Kings Ping and Hui and kinship through Kings Li and Xuan; it has dismissed favorites and employs three good men; and it is the nearest of the Ji states. It has all four virtues. Not to hear the harmony of the five notes is deafness. Not to distinguish the patterns of the five colors is blindness. A heart that does not take virtue and rightness as its rule is obstinate. A mouth that does not speak loyal and true words is deceitful. The Di follow all of these, and have all four vices. Even when Zhou had fine virtue, it said, ‘None are like brothers,’ and so gave them fiefs. Even while it was gently winning the world, it feared insult from outside. Nothing wards off insult like cherishing kin, and so it made its kin a screen. Duke Mu of Shao said the same. Now that Zhou’s virtue has declined, surely it will not do to depart from the Dukes of Zhou and Shao and follow every vice? The people have not forgotten the last calamity, and you are raising another. How will you face Kings Wen and Wu?” The king did not listen, and sent Tui Shu and Taozi to call out the Di army.
    readings:
      - {lemma: 衰, pinyin: shuāi}
      - {lemma: 召, context: 召以, pinyin: shào}
    variants:
      - lemma: 桃
        kind: textual
        text: 姚
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記或本作「姚子」，但認為仍該讀作「桃」。
          en: The Shiwen records the name as 姚 in some copies, but would still read it Tao.
  - first: 005-390a.2
    last: 005-392a.1
    opening: 夏狄伐鄭
    vernacular: 夏季，狄人攻打鄭國，奪取櫟邑。周王感激狄人，準備立狄君的女兒為王后。富辰勸諫說：「不可以。臣聽說：『報答的人已經疲倦了，施恩的人還不滿足。』狄人本來貪婪，您又去助長他們。女子的心意沒有止境，婦人的怨恨沒有終結，狄人一定成為禍患。」周王又不聽。
    english: 'In summer, the Di attacked Zheng and took Li. In gratitude, the king planned to make their ruler’s daughter his queen. Fu Chen remonstrated: “You must not. I have heard, ‘The one who repays grows weary before the giver is satisfied.’ The Di are greedy by nature, and you are encouraging them. A woman’s desires have no limit, and a wife’s resentment no end. The Di will surely be a disaster.” Again the king did not listen.'
  - first: 005-392a.2
    last: 005-394a.1
    opening: 初甘昭公
    vernacular: 當初，甘昭公即太叔帶受惠后寵愛，惠后想立他為王，沒來得及就死了。昭公逃到齊國，襄王讓他回來，他又和王后隗氏私通。襄王廢了隗氏。頹叔、桃子說：「是我們叫狄人這樣做的，狄人一定會怨恨我們。」於是擁戴太叔，率領狄軍攻打襄王。襄王的侍衛準備抵抗，襄王說：「那樣的話，先母后會怎麼說我？寧可讓諸侯來想辦法。」襄王便出城，到了坎欿，國都的人又把他接回去。秋季，頹叔、桃子擁戴太叔，率領狄軍攻打周都，大敗周軍，俘虜了周公忌父、原伯、毛伯、富辰。襄王出奔到鄭國，住在氾地。太叔帶著隗氏住在溫地。
    english: Earlier, Duke Zhao of Gan, that is, Taishu Dai, had been Queen Hui’s favorite. She had meant to establish him but died before she could. He fled to Qi, and the king recalled him. Then he had an affair with the queen, Lady Wei, and the king deposed her. Tui Shu and Taozi said, “It was we who brought in the Di. They will resent us.” So they took Taishu as their leader and attacked the king with the Di army. The king’s guards were about to resist, but he said, “What would the late queen say of me? I would rather leave it to the lords.” He left, and had reached Kankan when the people of the capital brought him back. In autumn, Tui Shu and Taozi, in Taishu’s name, attacked Zhou with the Di army, routed its forces and captured Jifu, Duke of Zhou, the Earls of Yuan and Mao, and Fu Chen. The king left for Zheng and stayed at Fan. Taishu lived with Lady Wei at Wen.
    readings:
      - {lemma: 寧, pinyin: nìng}
      - {lemma: 父, pinyin: fǔ}
      - {lemma: 氾, pinyin: fán, reason: {zh: 地名, en: A place name}}
  - first: 005-394a.2
    last: 005-396a.1
    opening: 鄭子華之
    vernacular: 鄭國子華的弟弟子臧逃到宋國，喜歡收集鷸鳥的羽毛做帽子。鄭伯聽說後很厭惡，派刺客把他誘騙出來。八月，刺客在陳、宋兩國之間殺了他。君子說：「服飾不合適，是自身的災禍。《詩》說：『那個人啊，和他的服飾不相稱。』子臧的服飾，就是不相稱啊！《詩》說：『自己給自己招來憂傷』，說的就是子臧了。《夏書》說『大地平治，上天成全』，這才是相稱。」
    english: Zizang, younger brother of Zihua of Zheng, had fled to Song, where he liked collecting caps of snipe feathers. The Earl of Zheng heard of it with disgust and sent assassins to lure him out. In the eighth month, they killed him between Chen and Song. The gentleman says, “Unsuitable dress is a disaster to its wearer. The Songs say, ‘That man there does not match his clothes.’ Zizang’s clothes did not match him! The Songs say, ‘I have brought this sorrow on myself.’ That describes Zizang. The Documents of Xia say, ‘Earth is level and Heaven complete.’ That is matching.”
    readings:
      - {lemma: 好, pinyin: hào}
      - {lemma: 己, pinyin: jì, reason: {zh: 通「其」, en: 'For 其: that'}}
      - {lemma: 稱, context: 稱其, pinyin: chèn}
      - {lemma: 稱, context: 稱也夫, pinyin: chèn}
      - {lemma: 稱, context: 成稱, pinyin: chèn}
    variants:
      - lemma: 己
        kind: textual
        text: 其
        witness: shijing-151
        note:
          zh: 今本《詩經·候人》作「彼其之子」，「其」「己」都是語助詞。
          en: The received Song has 其 where the Zuo has 己; both are particles here.
  - first: 005-396a.2
    last: 005-397a.1
    opening: 宋及楚平
    vernacular: 宋國和楚國講和，宋成公到楚國去。回國途中，進入鄭國。鄭伯準備設宴款待他，向皇武子詢問禮節。皇武子回答說：「宋國是前代王朝的後裔，在周朝是客人。天子祭祀宗廟，要送祭肉給它；王室有喪事，它來弔唁，天子要答拜。禮節豐厚些是可以的。」鄭伯聽從了，用加等的禮節款待宋公，這是合禮的。
    english: Song made peace with Chu, and Duke Cheng of Song went there. On his way back he entered Zheng. About to feast him, the Earl of Zheng asked Huang Wuzi about the rites. He replied, “Song descends from the former dynasty and is Zhou’s guest. When the Son of Heaven sacrifices, he sends it roast meat; when he is in mourning, he bows to its condolences. You may be lavish.” The earl agreed and feasted the Duke of Song with extra honors. This accorded with ritual.
    variants:
      - lemma: 膰
        kind: textual
        text: 㸋
        witness: jingdian-shiwen
        note:
          zh: 《釋文》說《周禮》寫作「㸋」，從「火」，同指烤熟的祭肉。
          en: The Shiwen notes the form 㸋, with the fire element, in the Rites of Zhou; it is the same roast sacrificial meat.
      - lemma: 禮也
        kind: textual
        text: 禮
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記一本沒有「也」字，便連讀成「享宋公有加禮」，只敘事而沒有評語。
          en: One copy lacks 也, so that the words run on as “feasted him with extra ritual,” with no verdict attached.
  - first: 005-397a.2
    last: 005-399a.1
    opening: 冬王使來
    vernacular: 冬季，周王派人來通告禍難，說：「不穀沒有德行，得罪了母親寵愛的兒子、我的同母弟帶，現在僻居在鄭國的氾地，謹此告知叔父。」臧文仲回答說：「天子在外蒙受風塵，怎敢不趕去問候左右？」周王派簡師父通告晉國，派左鄢父通告秦國。天子無所謂出國，《春秋》寫作「天王出居于鄭」，是因為躲避同母弟的禍難。天子穿著喪服，降低自稱，這是合禮的。
    english: 'In winter, the king sent to report his trouble: “I, the unworthy one, lack virtue and have offended Dai, my mother’s favorite son and my own brother. I am living in obscurity at Fan in Zheng, and venture to inform my uncle.” Zang Wenzhong replied, “When the Son of Heaven is covered with the dust of the road, how dare we not hasten to inquire of his officers?” The king sent Jian Shifu to inform Jin and Zuo Yanfu to inform Qin. The Son of Heaven is never said to leave, but the record says, “The Heavenly King left and took up residence in Zheng,” because he was avoiding trouble from his own brother. That he wore mourning and used a humbler title accorded with ritual.'
    readings:
      - {lemma: 難, context: 難曰, pinyin: nàn}
      - {lemma: 氾, pinyin: fán, reason: {zh: 地名, en: A place name}}
      - {lemma: 父, context: 師父, pinyin: fǔ}
      - {lemma: 父, context: 鄢父, pinyin: fǔ}
  - first: 005-399a.2
    last: 005-401a.1
    opening: 鄭伯與孔
    vernacular: 鄭伯和孔將鉏、石甲父、侯宣多先到氾地察看周王的屬官和器用，然後才處理自己的政事，這是合禮的。衛國人準備攻打邢國，禮至說：「不掌握它的守臣，就得不到這個國家。請讓我們兄弟去那裡做官。」於是前往，在邢國做了官。
    english: The Earl of Zheng, with Kong Jiangchu, Shi Jiafu and Hou Xuanduo, saw to the king’s staff and equipment at Fan before attending to his own government. This accorded with ritual. The men of Wey were planning to attack Xing. Li Zhi said, “Unless we get at its defenders, we cannot take the state. Let my brother and me seek office there.” They went and obtained posts.
    readings:
      - {lemma: 氾, pinyin: fán, reason: {zh: 地名, en: A place name}}
