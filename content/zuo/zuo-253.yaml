section: zuo-zhao
title: {zh: 申無宇論尾大不掉, en: Shen Wuyu on the Tail Too Big to Wag}
subtitle: {zh: 昭公十一年, en: 'Duke Zhao, year 11 (531 BCE)'}
aliases: [尾大不掉, 末大必折, 楚滅蔡, Shen Wu Yu Lun Wei Da Bu Diao]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 楚靈王設宴誘殺蔡侯，滅了蔡國，還用蔡國太子祭山。叔向、子產都斷言這是上天在加深他的罪惡。靈王又在邊地築大城，交給弟弟棄疾鎮守，申無宇警告「末大必折，尾大不掉」，兩年後的政變正由此而起。
  en: King Ling lures the ruler of Cai to a feast, kills him, and sacrifices his heir. Observers agree that such success is only Heaven fattening him for punishment. When he gives his brother a great frontier city, an adviser warns that an oversized tail cannot be wagged; two years later that brother overthrows him.
anthology: 楚靈王滅了蔡國，在那裡修起大城，派弟弟棄疾去鎮守，問申無宇這樣安排好不好。申無宇說：親貴的人不該放在邊地，外來的人不該留在朝中。從前鄭國、宋國、齊國、衛國都有大城，結果不是殺了國君，就是趕走了國君。樹梢太大一定折斷，尾巴太大就搖不動，這個道理，君王是知道的。
corrections:
  - {segment: 010-285a.21, old: 視不道, new: 貌不道, reason: The received text has 貌; 視 repeats the preceding clause.}
paragraphs:
  - first: 010-263a.2
    last: 010-272a.5
    opening: 十有一年
    kind: annals
    vernacular: 十一年春季，周曆二月，叔弓到宋國去。安葬宋平公。夏季四月丁巳日，楚王虔誘騙蔡侯般，在申地殺了他。楚國的公子棄疾率軍包圍蔡國。五月甲申日，夫人歸氏逝世。在比蒲舉行大規模閱兵。仲孫貜會見邾子，在祲祥結盟。秋季，季孫意如在厥憖會見晉國的韓起、齊國的國弱、宋國的華亥、衛國的北宮佗、鄭國的罕虎和曹國人、杞國人。九月己亥日，安葬我國夫人齊歸。冬季十一月丁酉日，楚軍滅了蔡國，抓住蔡國的太子有帶回去，殺了他用來祭祀。
    english: In the eleventh year, in spring, in the king’s second month, Shu Gong went to Song. Duke Ping of Song was buried. In summer, in the fourth month, on the day dingsi, Qian, Viscount of Chu, lured Ban, Marquis of Cai, and killed him at Shen. Prince Qiji of Chu led an army to besiege Cai. In the fifth month, on the day jiashen, Lady Gui expired. There was a great muster at Pipu. Zhongsun Jue met the Viscount of Zhu and made a covenant at Jinxiang. In autumn Jisun Yiru met Han Qi of Jin, Guo Ruo of Qi, Hua Hai of Song, Beigong Tuo of Wey, Han Hu of Zheng, a man of Cao and a man of Qǐ at Jueyin. In the ninth month, on the day jihai, we buried our lady Qi Gui. In winter, in the eleventh month, on the day dingyou, a Chu army extinguished Cai, seized You, its heir, took him home, and used him as a sacrifice.
    readings:
      - {lemma: 比, pinyin: pí, reason: {zh: 地名, en: A place name}}
    variants:
      - lemma: 二
        kind: textual
        text: 正
        witness: gongyang
        note:
          zh: 《公羊》經文作「王正月」，叔弓赴宋的時間比本書早一個月。
          en: The Gongyang has “the king’s first month,” dating Shu Gong’s journey a month earlier.
      - lemma: 意
        kind: textual
        text: 隱
        witness: gongyang
        note:
          zh: 《公羊》經文把季孫意如寫作「季孫隱如」，即季平子。
          en: The Gongyang’s Annals calls Jisun Yiru, Ji Pingzi, Jisun Yinru.
      - lemma: 弱
        kind: textual
        text: 酌
        witness: gongyang
        note:
          zh: 《公羊》經文把齊國大夫國弱的名字寫作「酌」。
          en: The Gongyang’s Annals writes the Qi grandee Guo Ruo’s name as 酌.
      - lemma: 子有
        kind: textual
        text: 子友
        witness: guliang
        note:
          zh: 《穀梁》經文把被用作祭品的蔡國太子的名字寫作「友」。
          en: The Guliang’s Annals writes 友 for the name of the Cai heir whom Chu sacrificed.
  - first: 010-274a.2
    last: 010-275a.1
    opening: 十一年春
    vernacular: 十一年春季，周曆二月，叔弓到宋國去，是為了參加宋平公的葬禮。
    english: In the spring of the eleventh year, in the king’s second month, Shu Gong went to Song for the burial of Duke Ping.
  - first: 010-275a.2
    last: 010-277a.1
    opening: 景王問於
    vernacular: 周景王問萇弘說：「今年諸侯中哪一國吉利？哪一國有凶險？」萇弘回答說：「蔡國有凶險。今年和蔡侯般殺他國君的那一年一樣，歲星在豕韋，他過不了今年了。楚國將會佔有蔡國，然而這是在積累罪惡。等歲星到了大梁，蔡國復國，楚國有凶險，這是天道。」楚王在申地，召見蔡靈侯。靈侯準備前去，蔡國的大夫說：「楚王貪婪而不守信用，獨獨怨恨蔡國。現在禮物很重，話又說得甜，是在引誘我們，不如不去。」蔡侯不同意。三月丙申日，楚王埋伏甲士，在申地宴請蔡侯，把他灌醉後抓了起來。夏季四月丁巳日，殺了他。又殺了他的隨從七十人。公子棄疾率軍包圍蔡國。
    english: King Jing asked Chang Hong, “Which of the states will have good fortune this year, and which misfortune?” He replied, “Cai will have misfortune. Jupiter is in Shiwei, as in the year when Ban, Marquis of Cai, assassinated his ruler. He will not get past it. Chu will possess Cai, but that will be piling up guilt. When Jupiter reaches Daliang, Cai will be restored and Chu will have misfortune. That is the Way of Heaven.” The Viscount of Chu was at Shen and summoned Marquis Ling of Cai. As he was about to go, a Cai grandee said, “The king is greedy and faithless, and has a special grudge against Cai. Now his gifts are rich and his words sweet. He is luring us. Better not to go.” The marquis would not agree. In the third month, on the day bingshen, the viscount hid armored men, feasted the marquis at Shen, made him drunk, and seized him. In summer, in the fourth month, on the day dingsi, he killed him, and executed seventy of his officers. Prince Qiji led an army to besiege Cai.
    readings:
      - {lemma: 感, pinyin: hàn, reason: {zh: 通「憾」, en: 'For 憾: to resent'}}
  - first: 010-277a.2
    last: 010-278a.1
    opening: 韓宣子問
    vernacular: 韓宣子問叔向說：「楚國能攻下嗎？」叔向回答說：「能攻下！蔡侯對他的國君犯了罪，又得不到百姓擁護，上天要借楚國的手來消滅他，為什麼攻不下？不過我聽說，靠不守信用而僥倖得利，不能有第二次。楚王擁奉孫吳去討伐陳國，說：『我要安定你們的國家。』陳國人聽從了，他卻就此把陳國變成了縣。現在又誘騙蔡國而殺了它的國君，包圍它的國都，即使僥倖攻下，也一定會遭殃，不能長久了。夏桀戰勝有緡，因而喪失了國家。商紂戰勝東夷，因而丟掉了性命。楚國小，地位低，暴行卻比那兩個君王還要頻繁，能沒有災禍嗎？上天借助不善的人，不是賜福給他，是加重他的凶惡，然後降下懲罰。好比天有五種材料，要加以使用，力量用盡就把它丟棄，因此無法挽救，再也不能振作。」
    english: 'Han Xuanzi asked Shuxiang, “Will Chu succeed?” He replied, “It will! The Marquis of Cai committed a crime against his ruler and could not win his people. Heaven will borrow Chu’s hand to bring him down. Why would it not succeed? But I have heard that luck won by bad faith cannot come twice. The king of Chu punished Chen in the name of Wu, its ruler’s grandson, saying, ‘I will settle your state.’ Chen obeyed, and he made it a district. Now he has lured Cai, killed its ruler, and besieged its capital. Though he may be lucky and succeed, he is sure to suffer for it and cannot last long. Jie conquered Youmin and so lost his state. Zhòu conquered the eastern Yi and lost his life. Chu is small and low in rank, yet more often violent than those two kings. Can it escape blame? When Heaven lends aid to the bad, it is not blessing them, but deepening their wickedness so as to send down punishment. It is like the five materials that Heaven provides: they are used, and when their strength is spent, discarded. So there is no saving him, and he will never recover.”'
    readings:
      - {lemma: 喪, pinyin: sàng}
      - {lemma: 亟, pinyin: qì}
  - first: 010-278a.2
    last: 010-281a.1
    opening: 五月齊歸
    vernacular: 五月，齊歸逝世。魯國卻在比蒲舉行大規模閱兵，這不合於禮。孟僖子會見邾莊公，在祲祥結盟，重修友好，這是合於禮的。泉丘有戶人家有個女兒，夢見用自己的帷幔覆蓋孟氏的祖廟，就私奔到僖子那裡，她的女伴也跟著去了。兩人在清丘的社壇盟誓說：「有了兒子，不要互相拋棄！」僖子讓她們在薳氏那裡做側室的幫手。他從祲祥回來，住在薳氏那裡，和泉丘女子生了懿子和南宮敬叔。她的女伴沒有兒子，就讓她撫養敬叔。
    english: In the fifth month Qi Gui expired. There was a great muster at Pipu. This was contrary to ritual. Meng Xizi met Duke Zhuang of Zhu and made a covenant at Jinxiang to renew our friendship. This accorded with ritual. A man of Quanqiu had a daughter who dreamed that she covered the Meng ancestral temple with her curtain. She ran off to Xizi, and her companion went with her. They swore at the altar of Qingqiu, “If either has a son, she will not abandon the other!” Xizi had them assist his secondary wife, Lady Wei. Returning from Jinxiang, he spent the night at Lady Wei’s, and by the woman of Quanqiu he had Yizi and Nangong Jingshu. Her companion had no son and was given Jingshu to raise.
    readings:
      - {lemma: 比, pinyin: pí, reason: {zh: 地名, en: A place name}}
    variants:
      - lemma: 薳
        context: 助薳
        kind: textual
        text: 蔿
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「蔿氏」，「薳」「蔿」是同一姓氏的兩種寫法。
          en: The Shiwen records 蔿, another spelling of the same surname.
      - lemma: 簉
        kind: textual
        text: 造
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「造」，是「簉」的借字，指副室。
          en: The Shiwen records 造, a loan for 簉, “secondary” wife.
  - first: 010-281a.2
    last: 010-285a.1
    opening: 楚師在蔡
    vernacular: 楚軍在蔡國，晉國的荀吳對韓宣子說：「不能救陳國，又不能救蔡國，別人就不會親附我們了。晉國的無能也就可想而知了。做盟主卻不顧念將要滅亡的國家，還要盟主做什麼？」秋季，各國在厥憖會見，是商量救援蔡國。鄭國的子皮將要動身。子產說：「走不了多遠的，救不了蔡國。蔡國小而不順服，楚國大而沒有德行，上天將要拋棄蔡國，來使楚國積累罪惡，等惡貫滿盈再懲罰它，蔡國一定滅亡。況且失去國君而能守住國家的很少。再過三年，楚王大概要有災禍吧！善和惡，到歲星運行一周時必有報應，楚王作惡就要滿一周了。」晉國人派狐父到楚國為蔡國求情，楚國不答應。
    english: While the Chu army was in Cai, Xun Wu of Jin told Han Xuanzi, “We could not save Chen, and now we cannot save Cai. No one will be attached to us. Jin’s incapacity is plain to see. What use is a leader of the covenant who does not care for perishing states?” In autumn they met at Jueyin to plan the rescue of Cai. As Zipi of Zheng was about to go, Zichan said, “You will not go far. Cai cannot be saved. It is small and disobedient, and Chu is great and without virtue. Heaven is going to abandon Cai to pile up Chu’s guilt, and punish it when it is full. Cai is sure to perish. Besides, few states that lose their ruler can hold out. In three years the king will surely meet misfortune! Good and evil are always repaid when Jupiter’s cycle comes round, and the king’s evil has almost come round.” Jin sent Hu Fu to plead with Chu for Cai, but Chu refused.
    readings:
      - {lemma: 喪, pinyin: sàng}
      - {lemma: 父, pinyin: fǔ}
  - first: 010-285a.2
    last: 010-286a.1
    opening: 單子會韓
    vernacular: 單子在戚地會見韓宣子，目光向下，說話遲緩。叔向說：「單子恐怕要死了吧！朝見有固定的位置，盟會有標明的位次；衣領有交會的地方，衣帶有打結的地方。盟會朝見時說話，一定要讓各個位置上的人都聽到，用來表明事情的條理；目光不超出衣領交會處和帶結之間，用來端正容貌。言語用來發布命令，容貌用來表明態度，做不到就有缺失。如今單子是天子百官的首長，在盟會上傳達命令，目光不高過衣帶，說話一步之外就聽不到，外貌不能顯出威儀，言語也不明白。不顯威儀，別人就不恭敬；不明白，別人就不服從。他已經沒有保養身體的精氣了。」
    english: The Viscount of Shan met Han Xuanzi at Qi. His gaze was low and his speech slow. Shuxiang said, “The Viscount of Shan is going to die! At court there are fixed places, and at meetings markers. A robe has its crossing at the collar, and a sash its knot. What is said at meetings and at court must be heard at every marked place, to make the order of business clear. The gaze should stay between the knot and the collar, to govern the demeanor. Words give the command, and demeanor makes it plain; if they fail, something is lacking. The viscount is chief of the king’s officers, but in giving orders at a meeting, his gaze does not rise above the sash and his voice does not carry a pace. His looks do not convey dignity, and his words are not clear. Without the one there is no respect, and without the other no obedience. He has no vital breath left to sustain him.”
    readings:
      - {lemma: 道, context: 以道, pinyin: dǎo}
      - {lemma: 道, context: 道容而, pinyin: dǎo}
      - {lemma: 道, context: 道不, pinyin: dǎo}
  - first: 010-286a.2
    last: 010-288a.1
    opening: 九月葬齊
    vernacular: 九月，安葬齊歸，昭公不悲傷。晉國來送葬的士人，回去把這事告訴史趙。史趙說：「他一定會流落到魯國的郊野。」侍從問：「什麼緣故？」史趙說：「他是歸氏所生，不思念母親，祖先就不會讓他歸來。」叔向說：「魯國的公室恐怕要衰微了吧！國君有大喪，國家卻不停止閱兵；有三年的喪期，卻沒有一天的悲傷。國家不為喪事哀痛，是不敬畏國君；國君沒有悲傷的面容，是不顧念親人。國家不敬畏國君，國君不顧念親人，能不衰微嗎？恐怕要失掉國家了。」
    english: In the ninth month Qi Gui was buried, and the duke did not grieve. A Jin officer who attended went home and told the scribe Zhao, who said, “He is sure to end up in Lu’s outskirts.” An attendant asked why. He said, “He is born of a Gui, which means ‘return.’ Since he does not think of his parent, his ancestors will not let him return.” Shuxiang said, “Lu’s ducal house will surely decline! The ruler has a great bereavement, and the state does not cancel its muster. He has three years of mourning and not one day of grief. When the state does not care about the bereavement, it has no awe of the ruler. When the ruler shows no grief, he has no regard for his parent. With the state not in awe of him and he without regard for his parent, can it fail to decline? He will probably lose his state.”
    readings:
      - {lemma: 語, pinyin: yù}
  - first: 010-288a.2
    last: 010-290a.1
    opening: 冬十一月
    vernacular: 冬季十一月，楚王滅了蔡國，殺了蔡國的隱太子來祭祀岡山。申無宇說：「不吉利。五種牲畜尚且不能互相用來祭祀，何況用諸侯呢！君王一定會後悔！」十二月，單成公去世。
    english: In winter, in the eleventh month, the Viscount of Chu extinguished Cai and sacrificed its heir, known as Yin, at Mount Gang. Shen Wuyu said, “This is ill-omened. Even the five sacrificial animals are not offered to their own kind, much less the lords of states! The king is sure to regret it!” In the twelfth month Duke Cheng of Shan died.
    readings:
      - {lemma: 為, pinyin: wèi}
  - first: 010-290a.2
    last: 010-291a.1
    opening: 楚子城陳
    vernacular: 楚王在陳、蔡、不羹築城。派棄疾做蔡縣的長官。楚王問申無宇說：「棄疾在蔡地，怎麼樣？」申無宇回答說：「挑選兒子沒有人比得上父親，挑選臣子沒有人比得上國君。鄭莊公在櫟地築城安置子元，使昭公不能安於君位。齊桓公在穀地築城安置管仲，到現在還受他的益處。臣聽說五種大人物不能放在邊境，五種小人物不能放在朝廷。親近的人不放在外面，寄居的人不放在裡面。現在棄疾在外面，鄭丹在裡面，君王還是稍加戒備！」楚王問：「國內有大城，怎麼樣？」回答說：「鄭國的京邑、櫟邑導致曼伯被殺，宋國的蕭邑、亳邑導致子游被殺，齊國的渠丘導致無知被殺，衛國的蒲邑、戚邑導致獻公被逐。由此看來，大城對國家是有害的。樹梢太大一定折斷，尾巴太大就搖不動，這是君王所知道的。」
    english: The Viscount of Chu walled Chen, Cai and Bulang, and made Qiji lord of Cai. He asked Shen Wuyu, “What do you think of Qiji’s being in Cai?” He replied, “No one judges a son like his father, or a subject like his ruler. Duke Zhuang of Zheng walled Li and placed Ziyuan there, so that Duke Zhao could not keep his throne. Duke Huan of Qi walled Gu and placed Guan Zhong there, and Qi benefits to this day. I have heard that five kinds of great men should not be at the frontier, nor five kinds of small men at court. Kinsmen should not be outside, nor refugees inside. Now Qiji is outside and Dan of Zheng inside. You should be a little on your guard!” The king asked, “What of a state’s having great cities?” He replied, “In Zheng, Jing and Li killed Manbo. In Song, Xiao and Bo killed Ziyou. In Qi, Quqiu killed Wuzhi. In Wey, Pu and Qi expelled Duke Xian. Seen in this light, they harm the state. A branch too large is sure to break, and a tail too large cannot be wagged, as you know.”
    readings:
      - {lemma: 少, pinyin: shǎo}
    variants:
      - lemma: 羹
        kind: textual
        text: 更
        witness: jingdian-shiwen
        note:
          zh: 《釋文》說《漢書·地理志》把這座楚城寫作「不更」，舊讀則如「郎」。
          en: The Shiwen notes that the History of the Han writes this Chu city 不更; the old reading was Bulang.
    famousLines:
      - {lemma: 末大必折尾大不掉, english: 'A branch too large is sure to break, and a tail too large cannot be wagged.'}
