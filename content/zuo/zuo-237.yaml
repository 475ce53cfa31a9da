section: zuo-zhao
title: {zh: 醫和論晉侯之疾, en: Physician He on the Illness of the Marquis of Jin}
subtitle: {zh: 昭公元年, en: 'Duke Zhao, year 1 (541 BCE)'}
aliases: [六氣致病, 參商, 博物君子, Yi He Lun Jin Hou Zhi Ji]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 晉平公生病，卜人說是神靈作祟。子產講明兩位神的來歷，卻指出病因在起居失度；秦國的醫和進而提出六氣過度則生六疾。這是中國醫學擺脫鬼神之說的早期文獻，參、商二星永不相見的傳說也見於此。
  en: Diviners blame two spirits for Duke Ping’s illness. Zichan explains who the spirits are, then says that the real cause is the way he lives. A Qin physician agrees and sets out a theory of six influences that sicken in excess, one of the earliest Chinese accounts of disease in natural terms.
anthology: 晉平公病重，從秦國請來醫和。醫和說，這病不怪鬼神，也不怪飲食，是沉迷女色所致。天有陰、陽、風、雨、晦、明六種氣，哪一種過了頭都會生病，凡事要像音樂那樣有節制。他又說晉國的良臣快死了。趙武問良臣是誰，他答道：就是您，國君放縱到這個地步，您卻不能勸止。趙武稱他是良醫，厚禮送他回國。
corrections:
  - {segment: 010-38a.6, old: 女，, new: 女室，, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-38a.7, old: 生疾, new: 疾, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-43a.11, old: 汏, new: 汰, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-39a.34, old: ䷑, new: '', reason: Hexagram symbol; the name precedes it.}
retained:
  - {segment: 010-42a.9, text: 厎, reason: Valid form of 底 in the sense "to confer".}
paragraphs:
  - first: 010-35a.2
    last: 010-35a.39
    opening: 晉侯有疾
    vernacular: 晉侯有病，鄭伯派公孫僑到晉國聘問，同時探問病情。叔向問他說：「我們國君的病很重，卜人說：『是實沈、臺駘在作怪』，史官都不知道他們是誰。請問這是什麼神？」子產說：「從前高辛氏有兩個兒子，大的叫閼伯，小的叫實沈，住在曠林，彼此不能相容，天天動用干戈互相攻打。帝堯認為他們不好，把閼伯遷到商丘，主管祭祀辰星。商朝人沿襲下來，所以辰星是商的星。把實沈遷到大夏，主管祭祀參星，唐國人沿襲下來，事奉夏朝、商朝。唐國的末代君主叫唐叔虞。當周武王的王后邑姜正懷著太叔的時候，夢見天帝對自己說：『我給你的兒子取名叫虞，將把唐國給他，把他歸屬於參星，使他的子孫繁衍。』等到出生，他手上有紋路像個『虞』字，就用來給他取名。
    english: The Marquis of Jin was ill, and the Earl of Zheng sent Gongsun Qiao on a friendly mission, also to ask after his health. Shuxiang asked him, “Our ruler’s illness is grave. The diviner says, ‘Shichen and Taitai are afflicting him,’ but none of the scribes knows of them. May I ask what spirits these are?” Zichan said, “Long ago Gaoxin had two sons, the elder called Ebo and the younger Shichen. They lived in the Great Forest and could not get along. Every day they took up shield and halberd to attack each other. The emperor disapproved and moved Ebo to Shangqiu, to preside over the star Chen. The Shang people followed him, so Chen is the star of Shang. He moved Shichen to Daxia, to preside over the constellation Shen. The people of Tang followed him, and served Xia and Shang. Their last ruler was called Tangshu Yu. When King Wu’s queen Yi Jiang was carrying Taishu, she dreamed that the Lord on High told her, ‘I name your son Yu. I will give him Tang, attach him to Shen, and multiply his descendants.’ When he was born, there were lines on his hand forming the word Yu, and he was named accordingly.
    readings:
      - {lemma: 沈, context: 沈臺, pinyin: chén, reason: {zh: 人名, en: A personal name}}
      - {lemma: 駘, pinyin: tāi, reason: {zh: 人名, en: A personal name}}
      - {lemma: 沈, context: 沈居, pinyin: chén, reason: {zh: 人名, en: A personal name}}
      - {lemma: 沈, context: 沈于, pinyin: chén, reason: {zh: 人名, en: A personal name}}
      - {lemma: 參, context: 參唐, pinyin: shēn}
      - {lemma: 震, pinyin: shēn, reason: {zh: 通「娠」, en: 'For 娠: to be pregnant'}}
      - {lemma: 屬, pinyin: zhǔ}
      - {lemma: 參, context: 參而, pinyin: shēn}
    variants:
      - lemma: 震
        kind: textual
        text: 娠
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「娠」，可知「方震」是正懷孕的意思。
          en: The Shiwen records 娠, showing that 方震 means “was then pregnant.”
  - first: 010-35a.40
    last: 010-35a.69
    opening: 及成王滅
    vernacular: 「等到成王滅了唐國，就把太叔封在那裡，所以參星是晉的星。由此看來，實沈就是參星之神。從前金天氏有個後代叫昧，做水官的首長，生了允格、臺駘。臺駘能繼承父親的官職，疏通汾水、洮水，為大澤築堤，讓百姓住在高平的原野上。天子因此嘉獎他，把他封在汾水流域，沈、姒、蓐、黃四國世代守著他的祭祀。現在晉國主宰汾水一帶，已經把它們滅了。由此看來，臺駘就是汾水之神。不過這兩位神都和貴國國君的身體無關。山川之神，是遇到水旱瘟疫的災害時向他們祭禱；日月星辰之神，是遇到雪霜風雨不合時令時向他們祭禱。至於國君的身體，那是起居、飲食、哀樂方面的事，山川、星辰之神又能做什麼呢？
    english: “When King Cheng extinguished Tang, he enfeoffed Taishu there, so Shen is the star of Jin. From this we see that Shichen is the spirit of Shen. Long ago Jintian had a descendant called Mei, chief of the water officers, who fathered Yunge and Taitai. Taitai carried on the office well. He cleared the Fen and Tao Rivers and diked the great marsh, so that people could settle the high plain. The emperor therefore commended him and enfeoffed him on the Fen, where the states of Shen, Si, Ru and Huang kept up his sacrifices. Now Jin rules the Fen and has extinguished them. From this we see that Taitai is the spirit of the Fen. But these two have nothing to do with your ruler’s body. To the spirits of mountains and rivers one sacrifices in times of flood, drought and pestilence. To the spirits of sun, moon and stars one sacrifices when snow, frost, wind and rain are unseasonable. Your ruler’s body is a matter of his comings and goings, food and drink, sorrows and joys. What have the spirits of mountains, rivers and stars to do with it?
    readings:
      - {lemma: 參, context: 參為, pinyin: shēn}
      - {lemma: 沈, context: 沈參, pinyin: chén, reason: {zh: 人名, en: A personal name}}
      - {lemma: 參, context: 參神, pinyin: shēn}
      - {lemma: 駘, context: 駘臺, pinyin: tāi, reason: {zh: 人名, en: A personal name}}
      - {lemma: 駘, context: 駘能, pinyin: tāi, reason: {zh: 人名, en: A personal name}}
      - {lemma: 大, context: 大原, pinyin: tài}
      - {lemma: 駘, context: 駘汾, pinyin: tāi, reason: {zh: 人名, en: A personal name}}
    variants:
      - lemma: 癘
        kind: textual
        text: 厲
        witness: sbck-zuo
        note:
          zh: 《四部叢刊》本作「厲疫」，「厲」通「癘」，指瘟疫。
          en: The Sibu congkan edition has 厲, used for 癘, “pestilence.”
  - first: 010-35a.70
    last: 010-35a.100
    opening: 僑聞之君
    vernacular: 「我聽說，君子一天有四段時間：早晨處理政事，白天諮詢訪問，傍晚修定政令，夜裡安歇身體。這樣就能有節制地散發體氣，不讓它壅塞積滯而使身體衰弱，以致心裡不清爽，各種事務都昏亂。如今恐怕是把精氣都用在一處，就生病了。我又聽說，國君的妻妾不能有同姓的，否則子孫不能繁盛。美好先在一處佔盡了，就會生出疾病，君子因此厭惡這種事。所以《志》說：『買妾不知道她的姓，就要占卜。』違背這兩條，是古人所謹慎提防的。男女婚配要辨別姓氏，是禮的大事。如今國君宮中有四位姬姓的侍妾，恐怕就是這個緣故吧？如果是由於這兩條，病就沒法治了。對四位姬姓女子有所節制還可以，不然就一定要生病。」
    english: '“I have heard that the gentleman has four times of day: morning for hearing government business, daytime for consultation, evening for drafting orders, and night for resting the body. In this way he regulates and releases his vital breath, not letting it be blocked and stagnate so as to waste his body, cloud his mind, and confuse all his affairs. Is it not that your ruler now spends it on one thing, and so has fallen ill? I have also heard that a ruler’s women should not be of his own surname, or his offspring will not thrive. When the good is used up beforehand, they breed illness in each other, and so the gentleman abhors it. Thus the Records say, ‘If you buy a concubine and do not know her surname, divine about it.’ The ancients took care not to violate these two rules. That man and wife be of different surnames is a great concern of ritual. Now your ruler has four women of his own Ji surname in his palace. May that not be the cause? If it comes from these two things, nothing can be done. If he sees less of the four, he may yet do well. If not, he is sure to be ill.”'
    readings:
      - {lemma: 朝, pinyin: zhāo}
      - {lemma: 省, pinyin: shěng}
  - first: 010-35a.101
    last: 010-38a.11
    opening: 叔向曰善
    vernacular: 叔向說：「說得好啊！我從沒聽說過，這些都是事實。」叔向出來，外交官公孫揮送他。叔向問起鄭國的情況，並且問到子晳。公孫揮回答說：「他還能活多久！沒有禮而喜歡欺凌別人，仗著富有而輕視上級，不能長久了。」晉侯聽到子產的話，說：「真是知識淵博的君子。」送給他厚禮。晉侯向秦國求醫，秦伯派醫和來診視，醫和說：「病沒法治了，這叫作親近女色，得病如同中了蠱。不是由於鬼神，也不是由於飲食，是迷惑而喪失了心志。良臣將要死去，上天也不保佑。」
    english: Shuxiang said, “Excellent! I had never heard this, and it is all true.” As he left, the envoy Hui saw him out. Shuxiang asked about affairs in Zheng, and about Zixi. He replied, “How long can he last! He lacks ritual propriety and likes to bully others; he trusts in his wealth and despises his superiors. It cannot be long.” Hearing Zichan’s words, the Marquis of Jin said, “He is a gentleman of wide learning,” and gave him rich gifts. The marquis asked Qin for a physician, and the Earl of Qin sent Physician He to examine him. He said, “The illness cannot be treated. It comes of closeness to the women’s chambers, and is like a gu bewitchment. It is caused neither by ghosts nor by food, but by infatuation that destroys the will. A good minister is going to die, and Heaven’s decree will not protect him.”
    readings:
      - {lemma: 與, pinyin: yú}
      - {lemma: 好, pinyin: hào}
      - {lemma: 喪, pinyin: sàng}
  - first: 010-38a.12
    last: 010-39a.1
    opening: 公曰女不
    vernacular: 晉侯問：「女人不可以親近嗎？」回答說：「要有節制。先王的音樂，是用來節制各種事情的，所以有五聲的節度；快慢、首尾互相配合，達到中和之聲就降下來。五聲都降下來以後，就不容再彈了。這時再彈，就有繁複的手法和放縱的聲音，使人心神蕩漾、耳朵壅塞，忘記了平和，君子是不聽的。別的事也是這樣。到了過度的時候，就該罷手，不要因此生病。君子接近琴瑟，是為了禮儀節度，不是為了使心神放蕩。天有六種氣，降下來生成五種味道，表現為五種顏色，應驗為五種聲音。過度就生出六種疾病。六種氣是陰、陽、風、雨、晦、明，分開來成為四時，排列起來成為五種節律，過度就成為災害：陰過度生寒病，陽過度生熱病，風過度生四肢的病，雨過度生腸胃的病，夜間活動過度生迷惑的病，白天操勞過度生心病。女色，是屬於陽的事而在夜間進行，過度就生出內熱、迷惑的病。如今您不加節制，不分晝夜，能不到這個地步嗎？」
    english: The marquis said, “May one not be close to women?” He replied, “With moderation. The music of the former kings served to moderate all affairs, and so it has five measured tones. Slow and fast, beginning and end follow one another, and when the balanced sound is reached, it subsides. After the five have subsided, no more playing is allowed. Beyond that come busy fingering and licentious sounds, which flood the mind and clog the ears until one forgets balance and harmony. The gentleman does not listen. It is the same with other things. When they reach excess, leave off, so as not to fall ill. The gentleman approaches the zither for decorum and measure, not to flood his mind. Heaven has six influences, which descend to produce the five flavors, issue as the five colors, and are manifest in the five tones. In excess they produce six illnesses. The six are yin, yang, wind, rain, darkness and light. They divide to make the four seasons and are ordered in five rhythms, and in excess they bring harm. Too much yin gives chills, too much yang fevers, too much wind diseases of the limbs, too much rain diseases of the belly, too much darkness delusions, and too much light diseases of the mind. Intercourse is a yang thing that belongs to the hours of darkness; in excess it produces inner heat and deluding gu. You observe neither moderation nor proper times. How could you not come to this?”
    readings:
      - {lemma: 彈, pinyin: tán}
      - {lemma: 舍, pinyin: shě}
      - {lemma: 菑, pinyin: zāi, reason: {zh: 通「災」, en: 'For 災: disaster'}}
  - first: 010-39a.2
    last: 010-40a.1
    opening: 出告趙孟
    vernacular: 醫和出來，告訴了趙孟。趙孟問：「誰算得上良臣？」回答說：「說的就是您。您輔佐晉國，到現在八年了，晉國沒有動亂，諸侯沒有缺失，可以說是良臣了。我聽說，國家的大臣，榮享寵信和俸祿，就要承擔國家的大事。有災禍發生，卻不能使它改變，一定要受到懲罰。如今國君到了放縱而生病的地步，將不能為國家操心，還有比這更大的禍嗎？您不能制止，我因此這樣說。」趙孟問：「什麼叫蠱？」回答說：「是沉溺迷亂所產生的。在文字上，『皿』和『蟲』合成『蠱』。穀物生出的飛蟲也叫蠱。在《周易》裡，女人迷惑男人、風吹落山上的草木，叫作《蠱》卦。都是同一類的事。」趙孟說：「真是良醫。」送給他厚禮，讓他回國。
    english: He came out and told Zhao Meng, who asked, “Who is the good minister?” He replied, “It is you I mean. You have guided Jin for eight years. Jin has had no disorder, and the states have wanted for nothing. You may be called good. But I have heard that a state’s great minister, honored with favor and salary, bears its great responsibilities. If a disaster arises and he does nothing to change it, he must suffer for it. Now your ruler has made himself ill by excess and will be unable to care for the altars of soil and grain. What disaster is greater? You could not stop him. That is why I said it.” Zhao Meng asked, “What is gu?” He replied, “It is what indulgence and delusion produce. In writing, ‘vessel’ and ‘insects’ make gu. The insects that fly out of grain are also gu. In the Zhouyi, a woman deluding a man and wind stripping a mountain make the hexagram Gu. They are all the same sort of thing.” Zhao Meng said, “He is a good physician,” and sent him home with generous gifts.
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 菑, pinyin: zāi, reason: {zh: 通「災」, en: 'For 災: disaster'}}
  - first: 010-40a.2
    last: 010-41a.17
    opening: 楚公子圍
    vernacular: 楚國的公子圍派公子黑肱、伯州犁在犨、櫟、郟三地築城。鄭國人很害怕。子產說：「沒有妨害。令尹要做大事，先除掉這兩個人罷了。禍患不會到鄭國，擔心什麼？」冬季，楚國的公子圍將到鄭國聘問，伍舉做副使。還沒有出國境，聽說楚王有病就回去了。伍舉繼續前去聘問。十一月己酉日，公子圍回到都城，進宮探問楚王的病，把他勒死了，接著殺了他的兩個兒子幕和平夏。右尹子干出逃到晉國，宮廄尹子晳出逃到鄭國，公子圍又在郟地殺了太宰伯州犁。把楚王葬在郟地，稱他為郟敖。
    english: Prince Wei of Chu sent Prince Heigong and Bo Zhouli to wall Chou, Li and Jia. Zheng was afraid. Zichan said, “There is no danger. The prime minister is about to do something great and is first getting rid of those two. The trouble will not reach Zheng. Why worry?” In winter Prince Wei set out on a friendly mission to Zheng, with Wu Ju as his deputy. Before crossing the border he heard that the king was ill and turned back. Wu Ju went on with the mission. In the eleventh month, on the day jiyou, Prince Wei arrived, went in to ask after the king’s health, and strangled him. He then killed the king’s two sons, Mu and Pingxia. Zigan, governor of the right, fled to Jin, and Zixi, governor of the palace stables, fled to Zheng. He had the grand steward Bo Zhouli killed at Jia. He buried the king at Jia and called him Jia’ao.
  - first: 010-41a.18
    last: 010-43a.1
    opening: 使赴于鄭
    vernacular: 楚國派人到鄭國報喪，伍舉問使者關於繼承人該怎樣措辭，使者回答說：「我國大夫圍。」伍舉更正說：「共王的兒子中，圍最年長。」子干逃到晉國，隨從的車只有五輛，叔向讓他和秦國的公子享受同樣的食祿，都是一百人的口糧。趙文子說：「秦國的公子富有。」叔向說：「授予俸祿依據德行，德行相當就依據年齡，年齡相同就依據地位。對公子要依據他的國家大小，沒聽說依據財富。況且帶著一千輛車離開自己的國家，也太強橫了。《詩》說：『不欺侮鰥夫寡婦，不畏懼強橫的人。』秦國、楚國，地位是相當的。」於是讓后子和子干並列，后子推辭說：「我怕被清算，楚國的公子不見容於國君，所以都來到這裡，一切聽從安排。不過我已經是晉國的臣子，和寄居的客人並列，恐怕不可以吧？史佚有句話說：『不敬客人，還敬誰？』」
    english: 'A messenger brought the death notice to Zheng. Wu Ju asked him what wording he would use for the successor. He replied, “Our grandee Wei.” Wu Ju changed it to “Wei, the eldest of King Gong’s sons.” Zigan fled to Jin with five carriages. Shuxiang gave him the same allowance as the Qin prince: rations for a hundred men each. Zhao Wenzi said, “The Qin prince is rich.” Shuxiang said, “Stipends are given by virtue; where virtue is equal, by age; where age is the same, by rank. Princes are treated according to their states. I have never heard of going by wealth. Besides, to leave one’s state with a thousand carriages is overbearing in the extreme. The Songs say, ‘He does not bully widowers and widows or fear the overbearing.’ Qin and Chu are equals.” Houzi was ranked with Zigan, but he demurred: “I feared being called to account, and the Chu prince found no favor. So we have both come, and will do as you command. But I am now your subject; should I rank with a guest? Scribe Yi said, ‘If not a guest, whom would one respect?’”'
    readings:
      - {lemma: 從, pinyin: zòng}
      - {lemma: 乘, context: 乘叔, pinyin: shèng}
      - {lemma: 鍼, pinyin: qián, reason: {zh: 人名, en: A personal name}}
    variants:
      - lemma: 鰥
        kind: textual
        text: 矜
        witness: shijing-260
        note:
          zh: 今本《詩經·烝民》作「不侮矜寡」，「矜」通「鰥」。
          en: The received Song “The Multitudes” has 矜, a loan for 鰥, “widower.”
  - first: 010-43a.2
    last: 010-44a.1
    opening: 楚靈王即
    vernacular: 楚靈王即位，薳罷做令尹，薳啟彊做太宰。鄭國的游吉到楚國去，參加郟敖的葬禮，同時聘問新立的國君。回國後對子產說：「準備出行的用具吧。楚王驕縱奢侈，又自我欣賞他做的事，一定要會合諸侯，我們沒幾天就得去了。」子產說：「沒有幾年的工夫，他辦不到。」
    english: King Ling of Chu acceded, with Wei Pi as prime minister and Wei Qiqiang as grand steward. You Ji of Zheng went to Chu for the burial of Jia’ao and on a friendly mission to the new ruler. On his return he told Zichan, “Get your traveling gear ready. The king of Chu is arrogant, extravagant, and pleased with his own doings. He is sure to assemble the lords. We shall be going any day.” Zichan said, “He cannot manage it for several years.”
    readings:
      - {lemma: 罷, pinyin: pí, reason: {zh: 人名, en: A personal name}}
  - first: 010-44a.2
    last: 010-45a.1
    opening: 十二月晉
    vernacular: 十二月，晉國舉行冬祭以後，趙孟前往南陽，準備祭祀先祖孟子餘。初一甲辰日，在溫地舉行冬祭；庚戌日，趙孟去世。鄭伯到晉國去弔唁，走到雍地就回去了。
    english: In the twelfth month, after Jin’s winter sacrifice, Zhao Meng went to Nanyang to sacrifice to his ancestor Meng Ziyu. On jiachen, the first day, he offered the winter sacrifice at Wen. On the day gengxu he died. The Earl of Zheng set out for Jin to offer condolences, but turned back on reaching Yong.
