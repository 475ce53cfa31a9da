section: zuo-zhao
title: {zh: 晏嬰叔向論季世, en: Yan Ying and Shuxiang on an Age of Decline}
subtitle: {zh: 昭公三年, en: 'Duke Zhao, year 3 (539 BCE)'}
aliases: [屨賤踊貴, 晏子不更宅, 非宅是卜唯鄰是卜, Yan Ying Shu Xiang Lun Ji Shi]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 晏嬰到晉國說親，宴席上與叔向互吐心事：齊國的民心已被陳氏收買，晉國的公室也只剩空殼。兩位賢臣都看見了結局，卻無力挽回。篇末補記晏子以「踊貴屨賤」一語勸齊景公減刑，以及不肯擴建住宅的故事。
  en: 'Over wine after a marriage negotiation, the two wisest ministers of their day admit that their ruling houses are finished: Qi’s people have been won by the Chens, and Jin’s ruler has no kin left to support him. An appended story shows Yanzi reducing mutilations with one remark about market prices.'
anthology: 齊景公嫌晏子的家靠近市場，又潮又吵，要給他換房子。晏子推辭說，住得近，買東西方便。景公笑問：那你知道什麼貴、什麼便宜嗎？當時受砍腳之刑的人很多，晏子便答：假腳貴，鞋子便宜。景公從此減了刑罰。後來景公趁他出使，拆了鄰居的屋給他蓋新宅，他回來謝過恩，把新宅拆掉，請老鄰居都搬了回來。
corrections:
  - {segment: 010-76a.11, old: 曰：, new: '', reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-76a.10, old: 之，, new: 之。, reason: Punctuation follows the corrected wording.}
  - {segment: 010-76a.12, old: 「諺, new: 「且諺, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-74a.19, old: 乎」？, new: 乎？」, reason: Question mark belongs inside the quotation.}
paragraphs:
  - first: 010-62a.2
    last: 010-68a.2
    opening: 三年春王
    kind: annals
    vernacular: 三年春季，周曆正月丁未日，滕子原去世。夏季，叔弓到滕國去。五月，安葬滕成公。秋季，小邾子前來朝見。八月，舉行盛大的求雨祭。冬季，下大冰雹。北燕伯款出逃到齊國。
    english: In the third year, in spring, in the king’s first month, on the day dingwei, Yuan, Viscount of Teng, died. In summer Shu Gong went to Teng. In the fifth month Duke Cheng of Teng was buried. In autumn the Viscount of Lesser Zhu paid a court visit. In the eighth month there was a great rain sacrifice. In winter there was a great fall of hail. Kuan, Earl of Northern Yan, fled to Qi.
    variants:
      - lemma: 原
        kind: textual
        text: 泉
        witness: gongyang
        note:
          zh: 《公羊》經文把滕子的名字寫作「泉」，「原」的本義就是水泉的源頭。
          en: The Gongyang names the viscount 泉, “spring”; 原 originally meant the source of a spring.
  - first: 010-70a.2
    last: 010-70a.34
    opening: 三年春王
    vernacular: 三年春季，周曆正月，鄭國的游吉到晉國去，為少姜送葬。梁丙和張趯來見他。梁丙說：「太過分了，您竟為這件事而來！」子太叔說：「能不來嗎！從前文公、襄公稱霸的時候，力求不煩擾諸侯，命令諸侯三年聘問一次，五年朝見一次，有事才會見，不和才結盟。國君去世，大夫弔唁，卿參加葬禮；夫人去世，士弔唁，大夫送葬。只要足以昭明禮節、發布命令、商量補救缺失就行了，沒有額外的命令。如今是寵妾的喪事，我們不敢按身分選派來人，禮數比對正夫人還多，唯恐獲罪，哪敢怕麻煩？少齊受寵而死，齊國一定會再送女子來續娶。今年我還要來賀喜，不只是這一趟呢。」
    english: In the spring of the third year, in the king’s first month, You Ji of Zheng went to Jin for the funeral of Shao Jiang. Liang Bing and Zhang Ti called on him. Liang Bing said, “It is too much that you should come for this!” Zitaishu said, “Could I help it? When Dukes Wen and Xiang were overlords, they took care not to burden the states. They required a friendly mission every three years and a court visit every five, meetings when there was business, and covenants when there was discord. When a ruler died, a grandee offered condolences and a minister attended the burial. For a consort, an officer offered condolences and a grandee attended. It was enough to make ritual clear, give orders and remedy failings; nothing more was demanded. Now, at the death of a favorite, we dare not choose an envoy of fitting rank, but do more than for a principal wife. We only fear giving offense. How dare we shrink from trouble? Shao Qi died in favor, so Qi is sure to send a successor. I shall be coming again this year with congratulations. This is not my only journey.”
    readings:
      - {lemma: 為, pinyin: wèi}
      - {lemma: 適, pinyin: dí}
    variants:
      - lemma: 適
        kind: textual
        text: 嫡
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「嫡」，可知「守適」指正夫人。
          en: The Shiwen records 嫡, showing that 守適 means the principal wife.
      - lemma: 齊
        context: 齊有
        kind: textual
        text: 姜
        witness: siku-zuo
        note:
          zh: 《四庫》本作「少姜」，用她的本稱；「少齊」是晉侯對她的暱稱。
          en: The Siku edition has Shao Jiang, her proper name; Shao Qi was the marquis’s pet name for her.
  - first: 010-70a.35
    last: 010-71a.1
    opening: 張趯曰善
    vernacular: 張趯說：「好啊，我能聽到這些禮數！不過從今以後，您大概沒有什麼事了。好比大火星，它升到天空正中，寒氣或暑氣就要消退。這已經到了極點，能不消退嗎？晉國將要失去諸侯，諸侯想找麻煩還找不到呢。」兩位大夫告退。子太叔對人說：「張趯有見識，大概還可以跟在君子的後面吧！」
    english: 'Zhang Ti said, “How good to hear these rules! But from now on you will have little to do. It is like the Fire Star: when it reaches the meridian, the cold or the heat recedes. This is the peak. Can it fail to recede? Jin is going to lose the states, and they will not find such burdens even if they look for them.” The two grandees withdrew. Zitaishu told others, “Zhang Ti has insight. He may yet be counted in the rear of the gentlemen!”'
    readings:
      - {lemma: 知, pinyin: zhì}
  - first: 010-71a.2
    last: 010-72a.1
    opening: 丁未滕子
    vernacular: 丁未日，滕子原去世。因為是同盟國，所以《春秋》記下他的名字。
    english: On the day dingwei, Yuan, Viscount of Teng, died. He was a covenant ally, so his name is recorded.
  - first: 010-72a.2
    last: 010-72a.24
    opening: 齊侯使晏
    vernacular: 齊侯派晏嬰到晉國，請求再送女子續娶，說：「我們國君派我來說：『寡人願意事奉君侯，早晚不倦，本想按時奉獻禮物，只因國家多難，所以不能親自前來。先君那位不成器的嫡女得以充任君侯的內官，照亮了寡人的希望，卻又沒有福氣，過早去世，使寡人失望。君侯如果不忘先君的友好，加恩顧念齊國，屈尊接納寡人，向太公、丁公求福，光輝照臨敝國，安撫我們的國家，那麼還有先君的嫡女和其餘的姑姊妹若干人。君侯如果不嫌棄敝國，肯派使者來慎重挑選，讓她充任嬪妃，這就是寡人的願望。』」
    english: The Marquis of Qi sent Yan Ying to offer Jin a successor bride. He said, “Our ruler has sent me to say, ‘I wish to serve you tirelessly morning and evening, and would bring my gifts without missing a season, but my state has many troubles and I have been unable to come. Our former ruler’s unworthy daughter by his principal wife filled a place in your palace and brightened my hopes. But she was unfortunate and died young, and my hopes were lost. If you do not forget our former rulers’ friendship, but look kindly on Qi and deign to accept me, seeking blessings from Taigong and Duke Ding, shedding your light on our humble state and giving peace to its altars, there are still a number of the former ruler’s daughters, by his principal wife and by others. If you do not reject us, and will deign to send someone to choose carefully among them for a place among your ladies, that is my hope.’”
    readings:
      - {lemma: 適, context: 適以, pinyin: dí}
      - {lemma: 好, pinyin: hào}
      - {lemma: 大, pinyin: tài}
      - {lemma: 適, context: 適及, pinyin: dí}
  - first: 010-72a.25
    last: 010-73a.1
    opening: 韓宣子使
    vernacular: 韓宣子讓叔向回答說：「這正是我們國君的願望。我們國君不能獨自承擔國家的事務，還沒有正妻，因為正在服喪期間，所以沒敢提出請求。承蒙貴國國君下令，沒有比這更大的恩惠了。如果加恩顧念敝國，安撫晉國，賜給一位主持內宮的人，豈只是我們國君和全體臣子受到恩賜，從唐叔以下的歷代先君，都會感到榮耀而讚許。」
    english: Han Xuanzi had Shuxiang reply, “That is our ruler’s wish. He cannot bear the affairs of the altars alone and has no principal consort, but being in mourning he has not dared to ask. Now that your ruler has deigned to speak, no kindness could be greater. If he looks kindly on our humble state, takes Jin under his care, and gives it a mistress for its inner palace, it will not only be our ruler and all his ministers who receive the gift. All our ancestors from Tangshu down will be honored and pleased.”
  - first: 010-73a.2
    last: 010-73a.41
    opening: 既成昏晏
    vernacular: 婚事訂好以後，晏子接受宴享之禮，叔向陪他飲宴，互相交談。叔向問：「齊國怎麼樣？」晏子說：「已經是末世了，我不敢說齊國不會變成陳氏的。國君拋棄他的百姓，讓他們歸向陳氏。齊國原有四種量器：豆、區、釜、鍾。四升是一豆，各自以四進位，一直到釜。十釜就是一鍾。陳氏的前三種量器都加大一份，鍾也就大了。他們用自家的量器借出，卻用公家的量器收回。山上的木材運到市場，價錢不比山上高；魚、鹽、蛤蜊，價錢不比海邊高。百姓把勞力分成三份，兩份歸國君，只有一份用來維持衣食。國君積聚的財物腐爛生蟲，老人們卻挨凍受餓，國內的各個市場上，鞋子便宜而假腳昂貴。百姓有痛苦疾病，陳氏就去撫慰。百姓愛他如同父母，歸附他如同流水。他想不得到百姓，又怎麼躲得開？陳氏的祖先箕伯、直柄、虞遂、伯戲，他們的神靈跟隨著胡公、太姬，已經在齊國了。」
    english: 'When the marriage was settled, Yanzi was ceremonially entertained. Shuxiang joined him at the banquet, and they talked. Shuxiang asked, “How is Qi?” Yanzi said, “This is its last age. For all I know, Qi will become the Chens’. The duke abandons his people and they turn to the Chens. Qi has long had four measures: the dou, ou, fu and zhong. Four sheng make a dou, and each is four of the last, up to the fu. Ten fu make a zhong. The Chens add one unit to each of the first three, so their zhong is larger. They lend by the family measure and collect by the duke’s. Their timber costs no more in the market than in the hills; their fish, salt and shellfish no more than by the sea. The people’s labor is divided in three: two parts go to the duke, and they feed and clothe themselves on one. The duke’s stores rot and breed worms while the aged freeze and starve. In the markets of the state, shoes are cheap and false feet are dear. When the people suffer, there is someone who comforts them. They love him like a parent and flow to him like water. Even if he wished not to win the people, how could he avoid it? The Chen ancestors Jibo, Zhibing, Yusui and Boxi, attending Duke Hu and Tai Ji, are already in Qi.”'
    readings:
      - {lemma: 量, context: 量豆, pinyin: liàng}
      - {lemma: 區, pinyin: ōu}
      - {lemma: 量, context: 量皆, pinyin: liàng}
      - {lemma: 量, context: 量貸, pinyin: liàng}
      - {lemma: 量, context: 量收, pinyin: liàng}
      - {lemma: 參, pinyin: sān}
      - {lemma: 休, pinyin: xǔ, reason: {zh: 「燠休」是撫慰病痛的聲音，不讀休息的「休」。, en: 'In 燠休, the sound of soothing someone in pain; not “to rest.”'}}
      - {lemma: 戲, pinyin: xī, reason: {zh: 人名, en: A personal name}}
      - {lemma: 相, context: 相胡, pinyin: xiàng}
  - first: 010-73a.42
    last: 010-74a.1
    opening: 叔向曰然
    vernacular: 叔向說：「是啊。就是我們的公室，現在也是末世了。戰馬不駕車，卿不統率軍隊，公室的戰車沒有人乘駕，步兵的隊列沒有長官。百姓疲憊困苦，宮室卻越來越奢侈。路上餓死的人一個接一個，寵姬的家裡卻富得過了頭。百姓聽到國君的命令，就像躲避仇敵。欒、郤、胥、原、狐、續、慶、伯這八家已經淪為賤役，政權落在私家手裡，百姓無所依靠。國君沒有一天肯悔改，用享樂來掩蓋憂患。公室的衰微，還能有多少日子？《讒鼎之銘》說：『天不亮就起來，創下顯赫的功業，後代還是會懈怠』，何況沒有一天肯悔改，能夠長久嗎？」晏子問：「您打算怎麼辦？」叔向說：「晉國的公族已經完了。我聽說，公室將要衰微，它的宗族像枝葉一樣先凋落，公室就跟著凋落。我這一宗有十一族，只剩下羊舌氏還在。我又沒有好兒子，公室又沒有法度，能得善終就算僥倖，難道還指望受到祭祀嗎？」
    english: Shuxiang said, “Yes. Our own ducal house is in its last age too. The war horses are not harnessed, and the ministers lead no troops. The duke’s chariots have no crews, and the infantry no officers. The commoners are worn out, while the palaces grow more lavish. The starved lie within sight of one another on the roads, while the favorites’ families overflow with wealth. When the people hear the duke’s commands, it is as if they were fleeing enemies. The Luans, Xis, Xus, Yuans, Hus, Xùs, Qings and Bos have sunk to menials. Government lies with private houses, and the people have nothing to rely on. Day after day the ruler does not reform, but drowns his cares in pleasure. How many days can it be before the ducal house is brought low? The inscription on the Chan Cauldron says, ‘Though you rise before dawn to win great glory, your descendants will still grow idle.’ What then of one who never reforms? Can he last?” Yanzi asked, “What will you do?” Shuxiang said, “Jin’s ducal lineages are finished. I have heard that when a ducal house is about to sink, its lineages fall first like branches and leaves, and the duke follows. My own line had eleven lineages, and only the Yangshe remain. And I have no worthy son, and the ducal house has no standards. I shall be lucky to die a natural death. How can I expect sacrifices?”
    readings:
      - {lemma: 行, pinyin: háng}
      - {lemma: 乘, pinyin: shèng}
      - {lemma: 罷, pinyin: pí}
      - {lemma: 樂, pinyin: lè}
  - first: 010-74a.2
    last: 010-75a.1
    opening: 初景公欲
    vernacular: 當初，齊景公想更換晏子的住宅，說：「您的住宅靠近市場，低濕狹窄，喧鬧多塵，不能居住，請換到明亮乾燥的地方去。」晏子推辭說：「國君的先臣就住在這裡，臣不配繼承它，這對臣來說已經過分了。況且小人靠近市場，早晚都能買到需要的東西，這是小人的便利，怎敢麻煩鄰里眾人？」景公笑著說：「您靠近市場，知道物價的貴賤嗎？」回答說：「既然得到它的便利，怎敢不知道？」景公問：「什麼貴？什麼便宜？」當時景公濫用刑罰，市場上有賣假腳的，所以晏子回答說：「假腳貴，鞋子便宜。」他已經對國君說過，所以和叔向談話時也提到這事。景公因此減省了刑罰。
    english: 'Earlier, Duke Jing had wanted to change Yanzi’s house, saying, “Your house is near the market. It is damp, cramped, noisy and dusty, not fit to live in. Let me move you somewhere bright and dry.” He declined: “Your former servant, my father, lived there. I am not worthy to succeed him, so it is already too grand for me. Besides, living near the market, I can get what I need morning and evening. That is to my advantage. How dare I trouble the neighborhood?” The duke laughed and said, “Living near the market, do you know what is dear and what is cheap?” He replied, “Since I profit by it, how could I not?” “What is dear? What is cheap?” At that time Duke Jing punished freely, and there were sellers of false feet. So he replied, “False feet are dear, and shoes are cheap.” Having already said this to the ruler, he mentioned it in talking with Shuxiang. Because of it Duke Jing reduced his punishments.'
    readings:
      - {lemma: 為, pinyin: wèi}
      - {lemma: 省, pinyin: shěng}
  - first: 010-75a.2
    last: 010-77a.1
    opening: 君子曰仁
    vernacular: 君子說：「仁人的話，好處多麼廣大啊！晏子一句話，齊侯就減省了刑罰。《詩》說：『君子如果喜歡納諫，禍亂差不多就會很快平息』，說的就是這個吧！」等到晏子去晉國，景公改建了他的住宅。他回來時，已經建成了。晏子拜謝以後，就把它拆掉，重建鄰里的房屋，都和原來一樣，讓原來的住戶搬回來。他說：「況且俗話說：『要占卜的不是住宅，而是鄰居。』這幾位早就占卜選定鄰居了。違背占卜不吉利。君子不做不合禮的事，小人不做不吉利的事，這是自古以來的規矩。我敢違背嗎？」他終於要恢復舊宅，景公不准；託陳桓子去請求，景公才准許了。
    english: The gentleman says, “How widely the words of a benevolent man do good! Yanzi spoke once, and the Marquis of Qi reduced his punishments. The Songs say, ‘If the lord took pleasure in good counsel, disorder would soon cease.’ Is this not what they mean?” When Yanzi went to Jin, the duke rebuilt his house. By his return it was finished. After bowing his thanks, he tore it down, rebuilt the neighbors’ homes just as they had been, and had the occupants come back. “Besides,” he said, “the proverb says, ‘Divine not about the house, but about the neighbors.’ These people divined about their neighbors long ago. To go against a divination is unlucky. The gentleman does not do what is contrary to ritual, and the petty man does not do what is unlucky. That is the ancient rule. Dare I violate it?” In the end he would restore his old house. The duke refused, but when he asked through Chen Huanzi, consented.
    readings:
      - {lemma: 省, pinyin: shěng}
    famousLines:
      - {lemma: 非宅是卜唯鄰是卜, english: 'Divine not about the house, but about the neighbors.'}
