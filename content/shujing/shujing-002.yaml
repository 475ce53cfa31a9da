section: shujing-yu
title: {zh: 舜典, en: The Canon of Shun}
aliases: [詩言志, 百獸率舞, Shun Dian]
introduction:
  zh: 本篇記舜接受考驗、代堯攝政、巡守四方，以及即位後任命禹、棄、契、皋陶等人。今文本原與《堯典》合為一篇，開頭二十八字是南朝以後補入的。命夔典樂一段提出「詩言志」，被視為中國詩論的源頭。
  en: Shun is tested, governs for Yao, tours the realm, and appoints Yu, Qi, Xie, Gao Yao and others. In the New Text this was part of the Canon of Yao; the first twenty-eight characters were added much later. The charge to the music master Kui contains the founding statement of Chinese poetics.
anthology: 舜即位以後，先敞開四方的大門聽取意見，再把事情一件件交給合適的人。禹去治水，棄去教人種莊稼，契去教人和睦相處，皋陶掌管刑法。被點到名的人往往先叩頭，推讓給別人。輪到夔，舜要他用音樂教導子弟，使他們正直而不失溫和。夔回答說，只要自己敲起石磬，連百獸都會跟著起舞。
corrections:
  - {segment: 002-2a.17, old: 「格汝舜！, new: 「格，汝舜！, reason: Punctuation follows the sentence structure.}
  - {segment: 002-2a.18, old: 詢事，考言，, new: 詢事考言，, reason: Punctuation follows the sentence structure.}
  - {segment: 002-2a.20, old: 三載；, new: 三載。, reason: Punctuation follows the sentence structure.}
  - {segment: 002-2a.22, old: 舜讓于德, new: 舜讓于德，, reason: Punctuation follows the sentence structure.}
  - {segment: 002-2a.42, old: 協時、月，正日；, new: 協時月正日，, reason: Punctuation follows the sentence structure.}
  - {segment: 002-2a.43, old: 同律、度、量、衡。, new: 同律度量衡。, reason: Punctuation follows the sentence structure.}
  - {segment: 002-2a.49, old: 贄、, new: 贄，, reason: Punctuation follows the sentence structure.}
  - {segment: 002-2a.75, old: 象以典刑。, new: 象以典刑，, reason: Punctuation follows the sentence structure.}
  - {segment: 002-2a.76, old: 流宥五刑。, new: 流宥五刑，, reason: Punctuation follows the sentence structure.}
  - {segment: 002-2a.80, old: 眚災肆、赦，, new: 眚災肆赦，, reason: Punctuation follows the sentence structure.}
  - {segment: 002-2a.81, old: 怙終賊、刑。, new: 怙終賊刑。, reason: Punctuation follows the sentence structure.}
  - {segment: 002-2a.116, old: 「俞！咨禹，, new: 「俞，咨！禹，, reason: Punctuation follows the sentence structure.}
  - {segment: 002-2a.148, old: 「俞！咨垂。, new: 「俞，咨！垂，, reason: Punctuation follows the sentence structure.}
  - {segment: 002-2a.151, old: 讓于殳、斨暨伯與。, new: 讓于殳斨暨伯與。, reason: Punctuation follows the sentence structure.}
  - {segment: 002-2a.160, old: 「俞！咨益，, new: 「俞，咨！益，, reason: Punctuation follows the sentence structure.}
  - {segment: 002-2a.163, old: 讓于朱、虎、熊、羆。, new: 讓于朱虎、熊羆。, reason: Punctuation follows the sentence structure.}
  - {segment: 002-2a.172, old: 「俞！咨伯。, new: 「俞，咨！伯，, reason: Punctuation follows the sentence structure.}
  - {segment: 002-2a.183, old: 教冑子。, new: 教胄子。, reason: 胄 (heir) is confused with 冑 (helmet).}
  - {segment: 002-2a.205, old: 「咨！汝三十有二人，, new: 「咨！汝二十有二人，, reason: 'Received reading, as in sbck-shujing and siku-shujing.'}
  - {segment: 002-2a.207, old: 三載考績；, new: 三載考績，, reason: Punctuation follows the sentence structure.}
  - {segment: 002-2a.209, old: 黜陟，幽明, new: 黜陟幽明，, reason: Punctuation follows the sentence structure.}
  - {segment: 002-2a.212, old: 舜生三十，徵庸, new: 舜生三十徵庸，, reason: Punctuation follows the sentence structure.}
  - {segment: 002-2a.213, old: 三十，在位, new: 三十在位，, reason: Punctuation follows the sentence structure.}
  - {segment: 002-2a.214, old: 五十載，陟方乃死。, new: 五十載陟方乃死。, reason: Punctuation follows the sentence structure.}
paragraphs:
  - first: 002-2a.2
    last: 002-2a.15
    opening: 曰若稽古帝
    vernacular: 考察古代的帝舜，他名叫重華，德行與帝堯相合。他智慧深邃，文雅明達，溫和恭敬，誠信篤實。他潛藏的德行上傳到朝廷，堯於是授給他職位。舜慎重地推行五種倫常，人們都能遵從；讓他總理各項政務，政務都有條不紊；讓他在四門接待賓客，四門的賓客都肅穆恭敬；讓他進入山麓的大林，遇上狂風雷雨也不迷失。
    english: Examining antiquity, we find Emperor Shun, named Chonghua, who matched the emperor before him. He was profound and wise, cultivated and discerning, gentle and courteous, truthful and solid. Word of his hidden virtue rose to the court, and he was given office. He carefully upheld the five relationships, and they were observed. Placed over all the departments, he kept them in timely order. He received guests at the four gates, and at all four there was dignity. Sent into the great forest at the foot of the mountains, he did not lose his way in fierce wind, thunder and rain.
  - first: 002-2a.16
    last: 002-2a.35
    opening: 帝曰格汝舜
    vernacular: 帝堯說：「來，舜啊！我詢問你辦的事，考察你說的話，你的話都能見到功效，已經三年了。你登上帝位吧。」舜要讓給有德的人，不肯繼承。正月初一，舜在文祖廟接受了堯交卸的政事。他觀察美玉製成的天文儀器，來校正日月五星的運行。於是向上帝舉行類祭，向六宗舉行禋祭，向山川舉行望祭，遍祭眾神。他收集諸侯的五種瑞玉，到這個月過完，便天天接見四岳和各州長官，再把瑞玉頒還給各位諸侯。
    english: The emperor said, “Come, Shun! For three years I have inquired into your work and examined your words, and your words have borne results. Ascend the throne.” Shun deferred to someone of virtue and would not succeed. On the first day of the first month he received Yao’s completed charge in the temple of the Cultured Ancestor. He examined the jade sphere and its sighting tube to align the seven heavenly regulators. Then he made the lei sacrifice to the Lord on High and a pure offering to the Six Honored Ones, sacrificed from afar to the mountains and rivers, and went the round of all the spirits. He called in the five kinds of jade token. When the month was over, he gave daily audience to the Four Peaks and the governors, and handed the tokens back to the lords.
  - first: 002-2a.36
    last: 002-2a.71
    opening: 歲二月東巡
    vernacular: 這年二月，舜到東方巡視，到達泰山，燒柴祭天，又按等級望祭山川。隨後接見東方的諸侯。他協調四季和月份，校正日期，統一音律、尺度、量器和秤。他修訂五種禮儀，規定五種瑞玉、三種帛、兩種活物和一種死物作為見面禮；至於那五種玉器，禮畢就歸還。五月到南方巡視，到達南嶽，禮儀與在泰山一樣。八月到西方巡視，到達西嶽，禮儀和起初一樣。十一月到北方巡視，到達北嶽，禮儀與在西嶽一樣。回來後到藝祖廟，用一頭公牛祭告。此後五年巡視一次，諸侯分四方來朝見；讓他們一一陳述政見，用實績明白地考核，再用車馬服飾酬報功勞。
    english: 'In the second month of the year he toured the east and reached Mount Tai, where he burned an offering to Heaven and sacrificed to the mountains and rivers in their order. Then he received the eastern lords. He harmonized the seasons and months, corrected the days, and made uniform the pitch pipes and the measures of length, capacity and weight. He regulated the five rituals and the gifts of introduction: five jades, three silks, two living creatures and one dead. The five jades he returned at the end. In the fifth month he toured the south and reached the Southern Peak, with the same ritual as at Mount Tai. In the eighth month he toured the west and reached the Western Peak, doing as at first. In the eleventh month he toured the north and reached the Northern Peak, with the same ritual as in the west. On his return he went to the temple of the Accomplished Ancestor and offered a single bull. He made one tour every five years, and the lords attended court in four groups. They reported in words, were openly tested by their achievements, and received chariots and robes for their service.'
    readings:
      - {lemma: 守, context: 東巡守, pinyin: shòu}
      - {lemma: 量, pinyin: liàng}
      - {lemma: 守, context: 南巡守, pinyin: shòu}
      - {lemma: 守, context: 西巡守, pinyin: shòu}
      - {lemma: 守, context: 朔巡守, pinyin: shòu}
      - {lemma: 守, context: 守群, pinyin: shòu}
    variants:
      - lemma: 守
        context: 東巡守
        kind: textual
        text: 狩
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「狩」。「巡守」重在巡視諸侯所守之地，「巡狩」是後世通行的寫法。
          en: The Shiwen records 狩, the spelling later usual for a royal tour. 守 points to the lands that the lords guard.
      - lemma: 贄
        kind: textual
        text: 摯
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「摯」。見面禮的「贄」，古書常借「摯」字來寫。
          en: Another copy in the Shiwen has 摯, a frequent early spelling of the word for a gift brought to an audience.
  - first: 002-2a.72
    last: 002-2a.88
    opening: 肇十有二州
    vernacular: 舜開始劃定十二州，在十二座名山上築壇，疏通河道。他把常用的刑罰明示出來，用流放來寬減五刑，用鞭打作為官府的刑罰，用戒尺作為教學的刑罰，用銅作為贖罪的刑罰。因過失或意外而犯罪的就赦免，有所倚仗而始終不改的就嚴懲。謹慎啊，謹慎啊，用刑一定要心懷憂憫啊！他把共工流放到幽洲，把驩兜放逐到崇山，把三苗驅逐到三危，把鯀貶死在羽山；懲處了這四個罪人，天下都心服。
    english: He first marked out twelve provinces, raised altars on twelve mountains, and deepened the rivers. He displayed the regular punishments and allowed banishment in mitigation of the five. The whip was the punishment in offices, the rod in schools, and metal was paid in redemption. Offenses of error and mischance were pardoned; those who were presumptuous and persistent were punished severely. Be reverent, be reverent, and let there be compassion in punishment! He banished Gonggong to Youzhou, exiled Huandou to Mount Chong, drove the Three Miao to Sanwei, and confined Gun until death on Mount Yu. With these four sentences the whole world submitted.
  - first: 002-2a.89
    last: 002-2a.106
    opening: 二十有八載
    vernacular: 過了二十八年，帝堯去世了。百姓像死了父母一樣悲痛，三年之間，四海之內停止了一切音樂。正月初一，舜來到文祖廟。他與四岳商議，打開四方的門，看清四方的情形，聽取四方的聲音。他告誡十二州的長官說：「糧食要緊啊，務必不誤農時！安撫遠方的人，親善近處的人，厚待有德者，信任善良者，拒絕奸佞的人，蠻夷就會相繼歸服。」
    english: After twenty-eight years the emperor died. The people mourned as for a father or mother, and for three years all music was stilled within the four seas. On the first day of the first month Shun went to the temple of the Cultured Ancestor. He consulted the Four Peaks, to open the gates on all four sides and to see and hear in all four directions. He told the twelve governors, “Food depends on keeping the seasons! Be gentle to the distant and good to the near, honor the virtuous, trust the good, and keep off the artful. Then the Man and Yi will lead one another to submit.”
    readings:
      - {lemma: 載, context: 載帝, pinyin: zǎi}
      - {lemma: 喪, pinyin: sàng}
      - {lemma: 難, pinyin: nàn}
      - {lemma: 任, pinyin: rén}
  - first: 002-2a.107
    last: 002-2a.123
    opening: 舜曰咨四岳
    vernacular: 舜說：「啊！四岳。有誰能奮力建功，光大帝堯的事業，可以讓他總理百官，輔佐政事，使各類事務順當？」大家都說：「伯禹正擔任司空。」帝舜說：「是啊，啊！禹，你已平治了水土，這件事也要努力啊！」禹跪拜叩頭，要讓給稷、契和皋陶。帝舜說：「好了！還是你去吧！」
    english: Shun said, “Ah! Four Peaks, is there anyone who can exert himself to extend the emperor’s work, whom I may set over all the departments to assist in affairs and put each in order?” All said, “There is Lord Yu, the minister of works.” The emperor said, “Yes. Ah! Yu, you have brought order to water and land. Exert yourself in this too!” Yu bowed his head to the ground and deferred to Ji, Xie and Gao Yao. The emperor said, “Yes, but you are to go!”
  - first: 002-2a.124
    last: 002-2a.142
    opening: 帝曰棄黎民
    vernacular: 帝舜說：「棄！百姓正苦於飢餓。你主管農事，去播種各種穀物。」帝舜說：「契！百姓不相親愛，父母兄弟子女之間不和順。你做司徒，恭敬地推行五常的教化，要以寬厚為本。」帝舜說：「皋陶！蠻夷擾亂華夏，搶劫殺人，內外作亂。你做法官，五種刑罰各有適用的罪名，分在三處執行；五種流放各有安置的地方，分為遠近三等。只有明察，才能使人信服。」
    english: The emperor said, “Qi! The people are in want of food. Be Lord of Millet and sow the hundred grains.” The emperor said, “Xie! The people lack affection, and the five family relationships are not respected. Be minister of the people and reverently spread the five teachings, with leniency.” The emperor said, “Gao Yao! The Man and Yi trouble the central states; there are robbers and murderers, and villains within and without. Be the judge. The five punishments have their applications and are carried out in three places; the five banishments have their destinations, at three distances. Only by being clear can you win trust.”
  - first: 002-2a.143
    last: 002-2a.165
    opening: 帝曰疇若予
    vernacular: 帝舜說：「誰能管好我的百工？」大家都說：「垂吧！」帝舜說：「是啊，啊！垂，你擔任共工。」垂跪拜叩頭，要讓給殳斨和伯與。帝舜說：「好了！去吧，你能把事情協調好。」帝舜說：「誰能替我管好山林川澤的草木鳥獸？」大家都說：「益吧！」帝舜說：「是啊，啊！益，你做我掌管山澤的虞官。」益跪拜叩頭，要讓給朱虎和熊羆。帝舜說：「好了！去吧，你能把事情協調好。」
    english: The emperor said, “Who can manage my craftsmen?” All said, “Chui!” The emperor said, “Yes. Ah! Chui, be master of works.” Chui bowed his head to the ground and deferred to Shuqiang and Boyu. The emperor said, “Yes, but go; you will bring harmony to it.” The emperor said, “Who can manage the plants, trees, birds and beasts of my highlands and lowlands?” All said, “Yi!” The emperor said, “Yes. Ah! Yi, be my forester.” Yi bowed his head to the ground and deferred to Zhuhu and Xiongpi. The emperor said, “Yes, but go; you will bring harmony to it.”
    readings:
      - {lemma: 與, pinyin: yú, reason: {zh: 人名, en: A personal name}}
    variants:
      - lemma: 疇
        context: 疇若予工
        kind: textual
        text: 誰
        witness: qijing-kaowen
        note:
          zh: 《考文》古本作「誰」，以常用字代替同義的古語「疇」。
          en: The Kaowen’s old copy has the ordinary word 誰, “who,” for the archaic 疇.
  - first: 002-2a.166
    last: 002-2a.179
    opening: 帝曰咨四岳
    vernacular: 帝舜說：「啊！四岳。有誰能替我主持祭天、祭地、祭祖的三禮？」大家都說：「伯夷。」帝舜說：「是啊，啊！伯夷，你做掌禮的秩宗。從早到晚都要恭敬，要正直，要清明。」伯夷跪拜叩頭，要讓給夔和龍。帝舜說：「好了。去吧，要謹慎啊！」
    english: The emperor said, “Ah! Four Peaks, is there anyone who can direct my three rituals?” All said, “Boyi.” The emperor said, “Yes. Ah! Bo, be master of ritual order. Morning and night be reverent; be upright and pure.” Bo bowed his head to the ground and deferred to Kui and Long. The emperor said, “Yes, but go, and be reverent!”
  - first: 002-2a.180
    last: 002-2a.197
    opening: 帝曰夔命汝
    vernacular: 帝舜說：「夔！我命你主管音樂，教導貴族子弟，使他們正直而溫和，寬厚而莊重，剛強而不暴虐，簡易而不傲慢。詩表達心志，歌把詩的語言延長，五聲依隨歌詠，六律調和五聲。八類樂器的聲音能夠和諧，不互相擾亂次序，神和人就因此和睦。」夔說：「啊！我或重或輕地敲起石磬，各種野獸都相隨起舞。」
    english: The emperor said, “Kui! I appoint you to direct music and teach the heirs of the nobility to be upright yet gentle, generous yet firm, strong but not cruel, and plain but not arrogant. Poetry puts intent into words; song prolongs the words; the notes follow the prolonging; the pitch pipes harmonize the notes. When the eight kinds of instrument accord and none displaces another, spirits and people are brought into harmony.” Kui said, “Ah! When I strike the stone chimes and tap them, all the beasts join in the dance.”
    readings:
      - {lemma: 於, pinyin: wū}
    variants:
      - lemma: 依永
        kind: textual
        text: 依詠
        witness: qijing-kaowen
        note:
          zh: 《考文》古本作「詠」，直接指吟詠；「永」則兼有把聲音延長的意思。
          en: The Kaowen’s old copy has 詠, “chanting,” where 永 also suggests drawing out the sound.
    famousLines:
      - {lemma: 直而溫寬而栗, english: 'Upright yet gentle, generous yet firm.'}
      - {lemma: 詩言志歌永言聲依永律和聲, english: Poetry puts intent into words; song prolongs the words; the notes follow the prolonging; the pitch pipes harmonize the notes.}
  - first: 002-2a.198
    last: 002-2a.214
    opening: 帝曰龍朕堲
    vernacular: 帝舜說：「龍！我痛恨讒毀的言論和敗壞的行為，它們使我的民眾震驚。我命你做納言，早晚傳達我的命令，轉呈下面的意見，務必真實。」帝舜說：「啊！你們二十二人，要謹慎啊！要時時輔成上天的事業。」舜每三年考核一次政績，考核三次以後，罷黜昏庸的，提升賢明的，各項事業都興盛起來。他又把三苗分別遷離。舜三十歲被徵召任用，在官位三十年，又過了五十年，在巡行途中去世。
    english: The emperor said, “Long! I detest slanderous talk and destructive conduct, which alarm my people. I appoint you to be communicator. Morning and night send out my orders and bring in reports, and be truthful.” The emperor said, “Ah! You twenty-two men, be reverent! Always assist in the work of Heaven.” Every three years he examined achievements, and after three examinations he demoted the dull and promoted the bright, and all the works flourished. He divided and dispersed the Three Miao. Shun was called to service at thirty and held office for thirty years; fifty years later he died while on a tour of the regions.
    readings:
      - {lemma: 說, pinyin: shuō}
      - {lemma: 北, pinyin: bèi}
      - {lemma: 載, context: 載陟, pinyin: zǎi}
    variants:
      - lemma: 庸
        kind: textual
        text: 用
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「徵用」，把「庸」換成了更通行的同義字。
          en: The Kaowen’s old copy has 用, the ordinary word for “employ,” in place of the archaic 庸.
