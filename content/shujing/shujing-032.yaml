section: shujing-zhou
title: {zh: 洪範, en: The Great Plan}
aliases: [洪範九疇, 五行, 五福, 皇極, Hong Fan]
author: {zh: 箕子, en: Jizi}
introduction:
  zh: 「洪範」意為大法。武王克商後向商的遺臣箕子請教，箕子陳述相傳上天賜給禹的九類法則，從五行講到五福六極。寫定年代尚有爭議，對漢代的災異學說影響極大。可先記住第二段的總綱，再看居中的「皇極」如何統攝各項。
  en: After the conquest, the Shang prince Jizi explains to King Wu the nine divisions of a plan that Heaven gave to Yu. Its date is disputed, but its links between nature and royal conduct shaped Han thought. Learn the outline in the second paragraph, then notice the royal standard at the center of the nine.
anthology: 武王得了天下，卻不知道怎樣讓人們各得其所，便去請教前朝的箕子。箕子說，上天曾把九條大法交給禹，其中最要緊的是君王自己立一個公正的標準：不偏私，不結黨，不欺負孤苦的人，也不怕有權勢的人。遇到大的疑難，先問自己，再問大臣、百姓，最後問卜筮。這樣，人們才有希望長壽、富足、安寧，好德而善終。
corrections:
  - {segment: 032-2a.93, old: 予攸好德，, new: 『予攸好德。』, reason: Punctuation follows the sentence structure.}
  - {segment: 032-2a.105, old: 于其無好，, new: 于其無好德，, reason: 'Received reading, as in sbck-shujing.'}
  - {segment: 032-2a.154, old: 曰圛，曰, new: 曰蒙，曰, reason: 'Received reading, as in sbck-shujing.'}
  - {segment: 032-2a.155, old: 雺，曰克，, new: 驛，曰克，, reason: 'Received reading, as in sbck-shujing.'}
  - {segment: 032-2a.168, old: 洪範, new: '', reason: Chapter title intruded into the text.}
  - {segment: 032-2a.174, old: 子孫其逢吉。, new: 子孫其逢，吉。, reason: Punctuation follows the sentence structure.}
  - {segment: 032-2a.197, old: 曰風、曰時。, new: 曰風。曰時, reason: Punctuation follows the sentence structure.}
  - {segment: 032-2a.212, old: 曰舒，恆燠若；, new: 曰豫，恆燠若；, reason: 'Received reading, as in sbck-shujing.'}
  - {segment: 032-2a.239, old: 四曰攸(修)好德，, new: 四曰攸好德，, reason: 'Editorial insertion, absent from the witnesses.'}
retained:
  - {segment: 032-2a.13, text: 汩陳, reason: 汩 (disorder) is correct; 汨 is a graphic confusion in the witnesses.}
paragraphs:
  - first: 032-2a.2
    last: 032-2a.20
    opening: 惟十有三祀
    vernacular: 十三年，武王去拜訪箕子。王說：「啊！箕子。上天默默地安定下民，幫助他們和睦地居住，我卻不知道治國的常理是怎樣安排的。」箕子說：「我聽說從前鯀堵塞洪水，擾亂了五行的排列。上帝於是震怒，不給他九類大法，常理因此敗壞。鯀被流放而死，禹繼承他而興起。上天於是把九類大法賜給禹，常理因此有了次序。
    english: In the thirteenth year the king consulted Jizi. The king said, “Ah! Jizi, Heaven silently settles the people below and helps them to live in harmony, but I do not know how its constant principles are ordered.” Jizi said, “I have heard that long ago Gun dammed the flood and threw the five phases into disarray. The Lord was enraged and did not give him the Great Plan in its nine divisions, and so the constant principles were ruined. Gun was banished until his death, and Yu rose to succeed him. Heaven then gave Yu the Great Plan in its nine divisions, and so the constant principles were put in order.
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 斁, pinyin: dù}
    variants:
      - lemma: 殛
        kind: textual
        text: 極
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「極」，有人據此解作把鯀放逐到極遠之地，而不是處死。
          en: Another copy in the Shiwen has 極, which some take to mean that Gun was banished to the farthest limit, not executed.
  - first: 032-2a.21
    last: 032-2a.30
    opening: 初一曰五行
    vernacular: 第一是五行，第二是恭敬地做好五件事，第三是努力辦好八項政務，第四是協調地運用五種紀時的方法，第五是建立君王的準則，第六是用三種德行治民，第七是明智地用卜筮考決疑難，第八是用心考察各種徵兆，第九是用五福勸勉人，用六種困厄警戒人。
    english: The first is the five phases. The second is reverent use of the five activities. The third is earnest use of the eight concerns of government. The fourth is harmonious use of the five measures of time. The fifth is the establishment of the royal standard. The sixth is governing by the three virtues. The seventh is clear use of the examination of doubts. The eighth is thoughtful use of the various signs. The ninth is encouraging with the five blessings and overawing with the six extremities.
  - first: 032-2a.31
    last: 032-2a.46
    opening: 一五行一曰
    vernacular: 一、五行：第一是水，第二是火，第三是木，第四是金，第五是土。水的性質是向下滋潤，火是向上燃燒，木是可曲可直，金是可以順從人意而改變形狀，土則用來播種收穫。向下滋潤的產生鹹味，向上燃燒的產生苦味，可曲可直的產生酸味，順從改變的產生辣味，播種收穫的產生甜味。
    english: 'First, the five phases: the first is water, the second fire, the third wood, the fourth metal, the fifth earth. Water soaks and descends; fire blazes and rises; wood bends and straightens; metal yields and changes; earth takes seed and gives crops. Soaking and descending make saltiness; blazing and rising, bitterness; bending and straightening, sourness; yielding and changing, pungency; sowing and reaping, sweetness.'
    famousLines:
      - {lemma: 水曰潤下火曰炎上木曰曲直金曰從革土爰稼穡, english: Water soaks and descends; fire blazes and rises; wood bends and straightens; metal yields and changes; earth takes seed and gives crops.}
  - first: 032-2a.47
    last: 032-2a.62
    opening: 二五事一曰
    vernacular: 二、五事：第一是容貌，第二是言語，第三是觀察，第四是聽聞，第五是思考。容貌要恭敬，言語要順理，觀察要明白，聽聞要敏銳，思考要通達。恭敬就能嚴肅，順理就能治理，明白就能明智，敏銳就能善於謀劃，通達就能聖明。
    english: 'Second, the five activities: the first is bearing, the second speech, the third sight, the fourth hearing, the fifth thought. Bearing should be respectful, speech reasonable, sight clear, hearing keen, and thought penetrating. Respect makes for gravity, reasonableness for order, clarity for wisdom, keenness for good counsel, and penetration for sagehood.'
  - first: 032-2a.63
    last: 032-2a.75
    opening: 三八政一曰
    vernacular: 三、八政：第一是糧食，第二是財貨，第三是祭祀，第四是司空所管的土地工程，第五是司徒所管的教化，第六是司寇所管的刑獄，第七是接待賓客，第八是軍事。四、五紀：第一是年，第二是月，第三是日，第四是星辰，第五是曆法的推算。
    english: 'Third, the eight concerns of government: the first is food, the second goods, the third sacrifices, the fourth the ministry of works, the fifth the ministry of the people, the sixth the ministry of justice, the seventh guests, the eighth the army. Fourth, the five measures of time: the first is the year, the second the month, the third the day, the fourth the stars and constellations, the fifth the calculations of the calendar.'
  - first: 032-2a.76
    last: 032-2a.97
    opening: 五皇極皇建
    vernacular: 五、君王的準則：君王建立他的準則，聚集這五種福，普遍賜給民眾，這樣民眾就會依從您的準則，並同您一起維護它。凡是民眾，沒有邪惡的朋黨，官員沒有私相勾結的行為，只以君王為準則。凡是民眾，有謀略、有作為、有操守的，您要記住他們。行為不合準則，但也沒有陷入罪過的，君王就容納他們。有人和顏悅色地說：『我所愛好的是德。』您就賜給他福，這樣人們就會趨向君王的準則。不要虐待孤苦無依的人，卻畏懼顯貴。
    english: Fifth, the royal standard. The sovereign sets up his standard, gathers the five blessings, and bestows them widely on the people. Then the people will keep to your standard and help you to preserve it. The people will have no wicked factions and the officials no partisan ways, for the sovereign alone makes the standard. Keep in mind those among the people who have ideas, who act, and who have integrity. Those who do not meet the standard but have not fallen into guilt, the sovereign should accept. When someone says with a contented face, ‘What I love is virtue,’ bestow blessings on him, and such people will follow the royal standard. Do not oppress the friendless and childless while fearing the high and eminent.
    readings:
      - {lemma: 比, pinyin: bì}
    variants:
      - lemma: 無虐
        kind: textual
        text: 亡侮
        witness: jingdian-shiwen
        note:
          zh: 馬融本作「亡侮」，是不要欺侮孤苦的人，語氣比「虐」輕。
          en: Ma Rong has “do not insult” the friendless, a milder word than “oppress.”
  - first: 032-2a.98
    last: 032-2a.107
    opening: 人之有能有
    vernacular: 有才能、有作為的人，讓他們進一步施展，您的國家就會昌盛。凡是做官的人，先要使他們富足，才會向善；您如果不能使他們對您的國家有所貢獻，這些人就會犯罪。對那些不愛好德行的人，您即使賜給他福，他也會給您招來過錯。
    english: Let those who are able and active advance in their conduct, and your state will flourish. Officials will be good once they are well provided for. If you cannot enable them to do good for your house, such men will fall into crime. As for those who have no love of virtue, even if you bestow blessings on them, they will bring blame on you.
  - first: 032-2a.108
    last: 032-2a.130
    opening: 無偏無陂遵
    vernacular: 不要偏頗不正，要遵守君王的正義；不要有私心的偏好，要遵守君王的正道；不要有私心的憎惡，要遵守君王的正路。不偏私，不結黨，王道就寬廣；不結黨，不偏私，王道就平坦；不反覆，不傾斜，王道就正直。大家都會合到準則上，歸向準則。以上對君王準則的陳述，就是常法，就是教訓，是順從上帝的教訓。凡是民眾，對所陳述的準則，都要順從，都要實行，來接近天子的光輝。所以說，天子做人民的父母，因而成為天下的君王。
    english: Without bias, without slant, follow the king’s rightness. Without private liking, follow the king’s Way. Without private hatred, follow the king’s road. Without bias, without faction, the king’s Way is broad. Without faction, without bias, the king’s Way is smooth. Without reversal, without leaning, the king’s Way is straight. Gather to the standard; turn to the standard. This statement of the royal standard is the constant rule and the teaching; it is the teaching of the Lord. When the people take this statement as their teaching and practice it, they draw near to the light of the Son of Heaven. So it is said that the Son of Heaven is father and mother to the people, and thus king of the world.
    readings:
      - {lemma: 陂, pinyin: bì}
      - {lemma: 好, pinyin: hào}
      - {lemma: 惡, pinyin: wù}
      - {lemma: 平平, pinyin: pián pián, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
    variants:
      - lemma: 陂
        kind: textual
        text: 頗
        witness: jingdian-shiwen
        note:
          zh: 《釋文》說舊本作「頗」，與下句「義」的古音押韻；唐玄宗覺得不協韻，下詔改成了「陂」。
          en: Old copies had 頗, which anciently rhymed with 義. Emperor Xuanzong of Tang, no longer hearing the rhyme, ordered it changed to 陂.
    famousLines:
      - {lemma: 無偏無黨王道蕩蕩, english: 'Without bias, without faction, the king’s Way is broad.'}
  - first: 032-2a.131
    last: 032-2a.149
    opening: 六三德一曰
    vernacular: 六、三德：第一是正直，第二是以剛取勝，第三是以柔取勝。對平和安順的人，用正直。對強硬不友善的人用剛，對和順友善的人用柔。對深沉退縮的人用剛來激勵，對高亢明爽的人用柔來調和。只有君主可以賜福，只有君主可以施威，只有君主可以享用珍美的食物；臣子不可賜福、施威、享用珍美的食物。臣子如果賜福、施威、享用珍美的食物，就會危害您的家，禍害您的國。官員因此偏邪不正，民眾因此越分作惡。
    english: 'Sixth, the three virtues: the first is straightforwardness, the second mastery by firmness, the third mastery by mildness. With the peaceable, be straightforward. With the stubborn and unfriendly, use firmness; with the agreeable and friendly, mildness. With the withdrawn, use firmness; with the high-spirited, mildness. Only the ruler confers blessings, only the ruler inflicts terrors, and only the ruler eats the finest food. No subject may confer blessings, inflict terrors or eat the finest food. If a subject does so, it will harm your house and bring misfortune on your state. Officials will become crooked and partial, and the people will overstep and go wrong.'
    variants:
      - lemma: 潛
        kind: textual
        text: 漸
        witness: zuo-113
        note:
          zh: 《左傳》引作「沈漸」，並稱此篇為《商書》，因為說話的箕子是商人。
          en: The Zuo Tradition quotes 漸 for 潛 and calls the source a Document of Shang, the speaker Jizi being a man of Shang.
  - first: 032-2a.150
    last: 032-2a.162
    opening: 七稽疑擇建
    vernacular: 七、考決疑難：選擇任命掌管龜卜和蓍筮的人，命令他們卜筮。兆象有像雨的，有像雨後放晴的，有像霧氣蒙蒙的，有像浮雲稀疏相連的，有互相交錯的；卦有內卦，有外卦，一共七種。龜卜用五種，蓍筮用兩種，據此推演變化。任用這些人卜筮，三個人占問，就聽從其中兩個人的說法。
    english: 'Seventh, the examination of doubts. Choose and appoint diviners by tortoise and by milfoil, and order them to divine. The signs are rain, clearing, mist, scattered cloud and crossing, and the inner and outer trigrams: seven in all. Five are for the tortoise and two for the milfoil, and from them the changes are worked out. Appoint these men to divine, and when three interpret, follow the words of two.'
  - first: 032-2a.163
    last: 032-2a.194
    opening: 汝則有大疑
    vernacular: 您如果有重大的疑難，先在自己心裡考慮，再同卿士商量，再同庶民商量，再問卜筮。您贊同，龜卜贊同，蓍筮贊同，卿士贊同，庶民贊同，這叫作大同。您自身會康強，子孫會興旺，吉利。您贊同，龜卜贊同，蓍筮贊同，卿士反對，庶民反對，吉利。卿士贊同，龜卜贊同，蓍筮贊同，您反對，庶民反對，吉利。庶民贊同，龜卜贊同，蓍筮贊同，您反對，卿士反對，吉利。您贊同，龜卜贊同，蓍筮反對，卿士反對，庶民反對，辦國內的事吉利，辦對外的事凶險。龜卜蓍筮都與人意相違，安靜不動就吉利，有所舉動就凶險。
    english: When you have a great doubt, consult your own heart, consult the ministers, consult the commoners, and consult the tortoise and milfoil. If you, the tortoise, the milfoil, the ministers and the commoners all agree, this is called great concord. You will be healthy and strong and your descendants will prosper; it is fortunate. If you, the tortoise and the milfoil agree while the ministers and commoners oppose, it is fortunate. If the ministers, the tortoise and the milfoil agree while you and the commoners oppose, it is fortunate. If the commoners, the tortoise and the milfoil agree while you and the ministers oppose, it is fortunate. If you and the tortoise agree while the milfoil, the ministers and the commoners oppose, action at home is fortunate and action abroad unfortunate. If tortoise and milfoil both go against the people concerned, stillness is fortunate and action unfortunate.
    readings:
      - {lemma: 共, pinyin: gòng}
  - first: 032-2a.195
    last: 032-2a.214
    opening: 八庶徵曰雨
    vernacular: 八、各種徵兆：是雨，是晴，是暖，是寒，是風。這五種都齊備，各按次序到來，百草就繁盛。其中一種過多，就凶；一種過少，也凶。好的徵兆是：君王嚴肅，雨就適時；政治修明，晴就適時；明智，暖就適時；善於謀劃，寒就適時；聖明，風就適時。壞的徵兆是：君王狂妄，就久雨；行事錯亂，就久晴；貪圖安逸，就久暖；急躁，就久寒；昏昧，就久風。
    english: 'Eighth, the various signs: rain, sunshine, warmth, cold and wind. When these five all come, each in its order, the plants grow in abundance. Too much of one is unfortunate, and so is too little. The good signs are these: gravity brings timely rain; order, timely sunshine; wisdom, timely warmth; good counsel, timely cold; sagehood, timely wind. The bad signs are these: wildness brings constant rain; error, constant sunshine; indulgence, constant warmth; haste, constant cold; stupidity, constant wind.'
  - first: 032-2a.215
    last: 032-2a.234
    opening: 曰王省惟歲
    vernacular: 君王省察得失要看一年，卿士看一月，眾官看一日。年、月、日的時序沒有改變，百穀因此成熟，政治因此清明，傑出的人因此顯達，國家因此太平安康。日、月、年的時序改變了，百穀因此不能成熟，政治因此昏暗不明，傑出的人因此隱沒，國家因此不得安寧。民眾好比星星，有的星喜好風，有的星喜好雨。日月運行，就有冬天和夏天。月亮隨從星星，就會帶來風雨。
    english: The king examines himself by the year, the ministers by the month, and the officers by the day. When the seasons of year, month and day are undisturbed, the grains ripen, government is enlightened, outstanding people become prominent, and families are at peace. When the seasons of day, month and year are disturbed, the grains fail, government is dark and unenlightened, outstanding people remain obscure, and families have no rest. The common people are the stars. Some stars love wind and some love rain. The courses of sun and moon bring winter and summer. When the moon follows the stars, it brings wind and rain.
    readings:
      - {lemma: 好, context: 好風, pinyin: hào}
      - {lemma: 好, context: 好雨, pinyin: hào}
  - first: 032-2a.235
    last: 032-2a.247
    opening: 九五福一曰
    vernacular: 九、五福：第一是長壽，第二是富裕，第三是健康安寧，第四是愛好德行，第五是年老而得善終。六種困厄：第一是橫死夭折，第二是疾病，第三是憂愁，第四是貧窮，第五是醜惡，第六是懦弱。」
    english: 'Ninth, the five blessings: the first is long life, the second wealth, the third health and peace, the fourth love of virtue, the fifth a natural death in old age. The six extremities: the first is violent or early death, the second sickness, the third grief, the fourth poverty, the fifth ugliness, the sixth weakness.”'
