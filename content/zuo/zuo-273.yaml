section: zuo-zhao
title: {zh: 子大叔論禮, en: Zitaishu on Ritual}
subtitle: {zh: 昭公二十五年, en: 'Duke Zhao, year 25 (517 BCE)'}
aliases: [天經地義, 鸜鵒來巢, 黃父之會, Zi Tai Shu Lun Li]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 趙簡子請教揖讓周旋的禮節，子太叔說那只是「儀」，隨即轉述子產的話：禮是天的常道、地的法則、人的行為依據。他把飲食、聲色、人倫、刑政和喜怒哀樂都納入其中，是《左傳》論禮最完整的一篇，「天經地義」即出於此。
  en: Asked about bowing and etiquette, Zitaishu says that these are only ceremony. Ritual, as he learned from Zichan, is the pattern of heaven and earth, which people imitate in everything from food and music to family, law and emotion. It is the Zuo’s fullest account of its central idea.
anthology: 趙簡子向子太叔請教作揖行禮的規矩。子太叔說：那是儀式，不是禮。子產講過，禮是天經地義，是人行事的依據。天地有秩序，人就照著定出君臣、夫婦、親屬的名分；人有好惡喜怒哀樂，禮就讓它們不失分寸。能約束自己去合乎禮的，才算成人。趙簡子感歎禮竟這樣博大，說要終身記住這番話。
corrections:
  - {segment: 010-600a.2, old: 「「, new: 「, reason: Unbalanced quotation mark.}
retained:
  - {segment: 010-600a.19, text: 裯, reason: 裯 is Duke Zhao's name as written in Xiang 31.}
paragraphs:
  - first: 010-585a.2
    last: 010-592a.3
    opening: 二十有五
    kind: annals
    vernacular: 二十五年春季，叔孫婼到宋國去。夏季，叔詣在黃父會見晉國的趙鞅、宋國的樂大心、衛國的北宮喜、鄭國的游吉和曹國人、邾國人、滕國人、薛國人、小邾國人。有八哥來魯國築巢。秋季七月上旬的辛日，舉行盛大的求雨祭；下旬的辛日，又舉行求雨祭。九月己亥日，昭公出走到齊國，停留在陽州。齊侯到野井慰問昭公。冬季十月戊辰日，叔孫婼去世。十一月己亥日，宋公佐在曲棘去世。十二月，齊侯攻取鄆邑。
    english: In the twenty-fifth year, in spring, Shusun Chuo went to Song. In summer Shu Yi met Zhao Yang of Jin, Yue Daxin of Song, Beigong Xi of Wey, You Ji of Zheng, and men of Cao, Zhu, Teng, Xue and Lesser Zhu at Huangfu. Mynas came and nested. In autumn, in the seventh month, on the first xin day, there was a great rain sacrifice, and on the last xin day another. In the ninth month, on the day jihai, the duke withdrew to Qi and stopped at Yangzhou. The Marquis of Qi consoled the duke at Yejing. In winter, in the tenth month, on the day wuchen, Shusun Chuo died. In the eleventh month, on the day jihai, Zuo, Duke of Song, died at Quji. In the twelfth month the Marquis of Qi took Yun.
    readings:
      - {lemma: 父, pinyin: fǔ}
      - {lemma: 孫, context: 孫于, pinyin: xùn}
    variants:
      - lemma: 詣
        kind: textual
        text: 倪
        witness: guliang
        note:
          zh: 《穀梁》經文把這位魯國大夫的名字寫作「叔倪」。
          en: The Guliang’s Annals names this Lu grandee Shu Ni, 叔倪.
      - lemma: 鸜
        kind: textual
        text: 鸛
        witness: gongyang
        note:
          zh: 《公羊》經文作「鸛鵒」，《釋文》也記下了這一異文，所指仍是同一種鳥。
          en: The Gongyang has 鸛鵒, a reading the Shiwen also records; the same bird is meant.
      - lemma: 己
        context: 己亥公
        kind: textual
        text: 乙
        witness: guliang
        note:
          zh: 《穀梁》經文把昭公出奔記在乙亥日，不是己亥日。
          en: The Guliang’s Annals dates the duke’s flight to the day yihai rather than jihai.
      - lemma: 孫
        context: 孫于
        kind: textual
        text: 遜
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「遜」。《春秋》諱言魯君出奔，改用表示退讓的「孫」。
          en: The Shiwen records 遜, “to withdraw.” The Annals uses this word to avoid saying that a ruler of Lu fled.
      - lemma: 陽
        kind: textual
        text: 楊
        witness: gongyang
        note:
          zh: 昭公停留的地方，《公羊》經文作「楊州」。
          en: The Gongyang spells the duke’s stopping place 楊州.
  - first: 010-594a.2
    last: 010-596a.1
    opening: 二十五年
    vernacular: 二十五年春季，叔孫婼到宋國聘問，住在桐門的右師樂大心來見他。交談時，樂大心看不起宋國的大夫，又輕視同宗的司城氏。昭子對手下人說：「右師恐怕要逃亡吧！君子尊重自己，然後才能推及別人，因此有禮。現在這個人看不起本國的大夫，又輕視自己的宗族，這就是輕視他自己，能有禮嗎？沒有禮，一定會逃亡。」宋公設宴招待昭子，吟誦《新宮》。昭子吟誦《車轄》。第二天飲宴，喝酒喝得很高興，宋公讓昭子坐在自己右邊，說著說著，兩人相對流淚。樂祁在旁陪席，退下後對人說：「今年國君和叔孫恐怕都要死了吧！我聽說：『該高興時悲哀，該悲哀時高興，都是喪失了心神。』心的精華神明，就叫作魂魄。魂魄離開了，怎麼能長久？」
    english: In the spring of the twenty-fifth year Shusun Chuo went on a friendly mission to Song. Yue Daxin, the preceptor of the right who lived by the Tong Gate, called on him. In conversation he belittled the grandees of Song and disparaged his own kin, the house of the minister of works. Zhaozi told his men, “The preceptor will surely end in exile! A gentleman values himself, and only then can he extend that to others. That is how he has ritual propriety. This man belittles his fellow grandees and disparages his lineage, which is to disparage himself. Can he have ritual propriety? Without it he is sure to be exiled.” The Duke of Song feasted Zhaozi and recited “The New Palace.” Zhaozi recited “The Linchpin.” At the next day’s banquet they drank and were merry. The duke had Zhaozi sit on his right, and as they talked they wept together. Yue Qi, who was assisting, withdrew and told others, “This year our ruler and Shusun will surely both die! I have heard, ‘To be sad amid joy, or joyful amid sadness, is to have lost one’s mind.’ The mind’s vital clarity is what we call the souls. When the souls have left, how can one last?”
    readings:
      - {lemma: 夫, context: 夫子, pinyin: fū}
      - {lemma: 樂, context: 樂宋, pinyin: lè}
      - {lemma: 樂, context: 樂哀, pinyin: lè}
      - {lemma: 喪, pinyin: sàng}
    variants:
      - lemma: 轄
        kind: textual
        text: 舝
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「車舝」，與今本《詩經》的篇名相同，指車軸頭的插銷。
          en: Another copy in the Shiwen has 舝, “linchpin,” as in the title of the received Song.
  - first: 010-596a.2
    last: 010-597a.1
    opening: 季公若之
    vernacular: 季公若的姊姊是小邾國的夫人，生了宋元公的夫人，宋元公的夫人生了女兒，要嫁給季平子。昭子到宋國聘問，同時替平子迎親。公若隨行，他勸宋元公的夫人曹氏不要把女兒嫁過去，說魯國將要驅逐平子。曹氏告訴宋公。宋公告訴樂祁。樂祁說：「嫁給他。如果真是這樣，出走的一定是魯君。政權在季氏手裡已經三代了，魯君喪失政權已經四代了。沒有百姓而能實現自己心願的，從來沒有過，國君因此要安撫百姓。《詩》說：『人都失去了，心裡真憂愁。』魯君已經失去百姓了，怎能實現心願？安靜地等待天命還可以，有所舉動一定招來憂患。」
    english: Ji Gongruo’s elder sister was the consort of Lesser Zhu and bore the consort of Duke Yuan of Song, who bore a daughter, who was to marry Ji Pingzi. On his mission to Song, Zhaozi was also to fetch her. Gongruo went with him and told Lady Cao not to give her, since Lu was going to expel Pingzi. Lady Cao told the duke, and the duke told Yue Qi. Yue Qi said, “Give her. If that is so, it is the ruler of Lu who is sure to leave. The government has been with the Jis for three generations, and Lu’s rulers have been without it for four. No one has ever had his way without the people. That is why a ruler settles and comforts them. The Songs say, ‘When the men are gone, the heart is grieved.’ The ruler of Lu has lost his people. How can he have his way? If he keeps quiet and awaits his fate, he may manage. If he moves, he is sure to come to grief.”
    readings:
      - {lemma: 妻, pinyin: qì}
      - {lemma: 從, pinyin: zòng}
      - {lemma: 喪, pinyin: sàng}
  - first: 010-597a.2
    last: 010-598a.32
    opening: 夏會于黃
    vernacular: 夏季，各國在黃父會見，是為了商量安定王室。趙簡子命令各國的大夫給周王輸送糧食，準備戍守的士兵，說：「明年要送天子回王城。」子太叔去見趙簡子，簡子向他請教作揖謙讓、進退應酬的禮。他回答說：「這是儀式，不是禮。」簡子說：「請問什麼叫禮？」回答說：「我聽先大夫子產說：『禮，是天的常道，地的法則，百姓行為的依據。』天地的常道，百姓加以效法。效法天的光明，依循地的本性，生出六氣，運用五行。氣形成五種味道，表現為五種顏色，顯示為五種聲音。過度了就會昏亂，百姓就失去本性。因此制定禮來保持它：規定六畜、五牲、三犧，來保持五味；規定九種花紋、六種色彩、五種配色，來保持五色；規定九歌、八風、七音、六律，來保持五聲。
    english: In summer they met at Huangfu to plan for the royal house. Zhao Jianzi ordered the grandees of the states to send the king grain and provide garrison troops, saying, “Next year we shall install the king.” Zitaishu called on Zhao Jianzi, who asked him about the ritual of bowing, yielding and turning. He replied, “That is ceremony, not ritual.” Jianzi said, “May I ask what ritual is?” He replied, “I heard our late grandee Zichan say, ‘Ritual is the constant thread of heaven, the rightness of earth, and the conduct of the people.’ It is the constant thread of heaven and earth, and the people take it as their model. They model themselves on heaven’s lights and follow earth’s nature, which produce the six influences and employ the five phases. The influences become the five flavors, issue as the five colors, and are displayed as the five tones. In excess they bring confusion, and the people lose their nature. So ritual was made to sustain it. The six domestic animals, five game animals and three sacrificial victims sustain the five flavors. The nine emblems, six hues and five patterns sustain the five colors. The nine songs, eight winds, seven notes and six pitches sustain the five tones.
    readings:
      - {lemma: 父, pinyin: fǔ}
      - {lemma: 夫, context: 夫禮, pinyin: fú}
    famousLines:
      - {lemma: 夫禮天之經也地之義也民之行也, english: 'Ritual is the constant thread of heaven, the rightness of earth, and the conduct of the people.'}
  - first: 010-598a.33
    last: 010-598a.71
    opening: 為君臣上
    vernacular: 「規定君臣上下的關係，來效法地的高低之義；規定夫婦內外的分別，來規範陰陽兩類事物；規定父子、兄弟、姑姊、甥舅、翁婿、連襟的關係，來象徵天上的星辰；規定政令事務、功勞力役、日常的和臨時的工作，來順應四季；規定刑罰和牢獄，使百姓畏懼，來模仿雷電的殺傷；規定溫和慈愛的措施，來效法上天的生長養育。百姓有好惡、喜怒、哀樂，是從六氣產生的，因此要審慎地效法，適當地模仿，來節制這六種心志。哀有哭泣，樂有歌舞，喜有施捨，怒有戰鬥；喜從愛好產生，怒從厭惡產生。因此要行事審慎，政令有信，用禍福賞罰來制約生死。生，是人們喜好的；死，是人們厭惡的。喜好的事物帶來歡樂，厭惡的事物帶來悲哀。哀樂不失分寸，才能和天地的本性協調，因此能夠長久。」
    english: “Ruler and subject, high and low, were instituted on the model of earth’s rightness; husband and wife, outer and inner, to order the two kinds of things. Father and son, elder and younger brother, aunt and sister, nephew and uncle, and the various ties of marriage image heaven’s lights. Government and business, service and labor, daily and seasonal tasks follow the four seasons. Punishments and prisons, which make the people afraid, resemble the killing of thunder and lightning. Warmth, kindness, generosity and gentleness imitate heaven’s giving of life and nurture. The people have love and hate, pleasure and anger, sorrow and joy, born of the six influences. So one chooses models carefully and analogies fitly, to regulate these six impulses. Sorrow has its wailing, joy its song and dance, pleasure its giving, and anger its fighting. Pleasure is born of love, and anger of hate. So one acts carefully and gives trustworthy orders, with calamity and blessing, reward and punishment, to govern death and life. Life is a thing loved, and death a thing hated. What is loved brings joy, and what is hated sorrow. When sorrow and joy do not miss their measure, one can accord with the nature of heaven and earth, and so endure.”
    readings:
      - {lemma: 樂, context: 樂有, pinyin: lè}
      - {lemma: 舍, pinyin: shě}
      - {lemma: 好, context: 好怒, pinyin: hào}
      - {lemma: 惡, context: 惡是, pinyin: wù}
      - {lemma: 好, context: 生好, pinyin: hào}
      - {lemma: 惡, context: 死惡, pinyin: wù}
      - {lemma: 好, context: 也好, pinyin: hào}
      - {lemma: 樂, context: 樂也, pinyin: lè}
      - {lemma: 惡, context: 也惡, pinyin: wù}
    variants:
      - lemma: 亞
        kind: textual
        text: 婭
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「婭」，並解釋說姊妹的丈夫互稱為亞。
          en: Another copy in the Shiwen has 婭, the term that the husbands of two sisters use for each other.
  - first: 010-598a.72
    last: 010-600a.1
    opening: 簡子曰甚
    vernacular: 簡子說：「禮真是太偉大了！」子太叔回答說：「禮，是上下的綱紀，天地的經緯，百姓賴以生存的東西，因此先王尊崇它。所以能夠或曲或直地調整自己來達到禮的人，叫作成人。說它偉大，不也是應該的嗎！」簡子說：「我願意終身遵守這些話。」宋國的樂大心說：「我們不輸送糧食。我們對周朝來說是客人，怎麼能役使客人？」晉國的士景伯說：「從踐土之盟以來，宋國哪一次戰役沒有參加，哪一次結盟沒有在一起？盟辭說『共同為王室分憂』，您怎麼能逃避？您奉國君的命令，來參加大事，宋國卻背棄盟約，恐怕不可以吧？」樂大心不敢回答，接過簡札退了下去。士景伯告訴簡子說：「宋國的右師一定會逃亡。奉國君的命令出使，卻想背棄盟約來觸犯盟主，沒有比這更不吉利的了。」
    english: 'Jianzi said, “How very great ritual is!” He replied, “Ritual is the bond between high and low, the warp and weft of heaven and earth, and what the people live by. That is why the former kings honored it. So one who can bend or straighten himself to meet ritual is called a complete person. Is it not right to call it great?” Jianzi said, “Let me keep these words all my life.” Yue Daxin of Song said, “We will not send grain. We are Zhou’s guests. How can it give orders to a guest?” Shi Bo of Jin said, “Since Jiantu, what campaign has Song not joined, and what covenant has it not shared? They say, ‘Together we will care for the royal house.’ How can you evade that? You come with your ruler’s commission to take part in a great affair. Surely it will not do for Song to break the covenant?” The preceptor of the right dared not reply. He took the tablet of instructions and withdrew. Shi Bo told Jianzi, “Song’s preceptor of the right is sure to end in exile. To come on his ruler’s mission and want to break the covenant and offend its leader: nothing is more ill-omened.”'
  - first: 010-600a.2
    last: 010-601a.1
    opening: 有鸜鵒來
    vernacular: 《春秋》記「有鸜鵒來巢」，是記載從來沒有過的事。師己說：「奇怪啊！我聽說文公、成公的時代，有這樣的童謠：『八哥啊八哥，國君出走受折磨。八哥的羽毛，國君住在遠郊，臣下去把馬送到。八哥蹦蹦跳跳，國君住在乾侯，向人討要套褲短襖。八哥的老巢，路途多麼遙遙，裯父勞苦而死，宋父因而驕傲。八哥啊八哥，去時唱歌，回來號哭。』童謠是這樣說的。現在八哥來築巢，禍事恐怕就要到了吧！」
    english: '“Mynas came and nested.” This records something that had never happened. Music Master Ji said, “How strange! I have heard that in the time of Dukes Wen and Cheng there was a children’s rhyme: ‘Myna, oh myna, the duke goes out in shame. The myna has its feathers; the duke is in the wilds, and they go to bring him horses. The myna hops and hops; the duke is at Ganhou, asking for trousers and a coat. The myna has its nest, far, far away. Choufu dies in toil, and Songfu grows proud. Myna, myna, they go singing and come back wailing.’ So the rhyme goes. Now the mynas have come and nested. It is surely about to happen!”'
    readings:
      - {lemma: 父, context: 父喪, pinyin: fǔ}
      - {lemma: 喪, pinyin: sàng}
      - {lemma: 父, context: 父以, pinyin: fǔ}
  - first: 010-601a.2
    last: 010-602a.1
    opening: 秋書再雩
    vernacular: 秋季，《春秋》記載兩次求雨祭，是因為旱得厲害。
    english: In autumn two rain sacrifices are recorded, because the drought was severe.
