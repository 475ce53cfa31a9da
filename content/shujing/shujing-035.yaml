section: shujing-zhou
title: {zh: 大誥, en: The Great Announcement}
aliases: [肯堂肯構, 周公東征, Da Gao]
author: {zh: 周公, en: The Duke of Zhou}
introduction:
  zh: 武王死後，紂子武庚聯合管叔、蔡叔叛亂，周公以成王的名義動員東征。諸侯畏難，他便反覆舉出吉卜和先人未竟的事業來說服。本篇是最難讀的周初文獻之一；篇中的「寧王」，晚清學者據金文認出是「文王」之誤。
  en: After King Wu’s death the Shang heir rebels, joined by the king’s own uncles. Speaking for young King Cheng, the Duke of Zhou urges reluctant lords to march east, citing the oracle and their fathers’ unfinished work. The language is very hard; bronze inscriptions show that “King Ning” is an old misreading of “King Wen.”
anthology: 武王剛去世，東方就反了，牽連在內的還有王室自家的人。諸侯都說這仗太難打，不如別聽占卜的。周公替年幼的成王回答：父親畫好了房子的圖樣，兒子卻連地基也不肯打；父親開好了荒地，兒子卻連種子也不肯撒，這還算有後人嗎？文王留下的寶龜已經顯示吉兆，這塊田，我們一定要耕到頭。
corrections:
  - {segment: 035-2a.3, old: 「猷、大誥爾, new: 「猷！大誥爾, reason: Punctuation follows the sentence structure.}
  - {segment: 035-2a.22, old: 紹天明。, new: 紹天明, reason: Punctuation follows the sentence structure.}
  - {segment: 035-2a.33, old: 『予復』，, new: 『予復！』, reason: Punctuation follows the sentence structure.}
  - {segment: 035-2a.36, old: 今翼日。, new: 今翼日，, reason: Punctuation follows the sentence structure.}
  - {segment: 035-2a.38, old: 予翼，以于敉寧、武圖功。, new: 予翼，以于敉寧武圖功。, reason: Punctuation follows the sentence structure.}
  - {segment: 035-2a.39, old: 我有大事、休，, new: 我有大事，休，, reason: Punctuation follows the sentence structure.}
  - {segment: 035-2a.55, old: 王害。不違卜？』, new: 王害不違卜？』, reason: Punctuation follows the sentence structure.}
  - {segment: 035-2a.59, old: 予造天役遺, new: 予造天役，遺, reason: Punctuation follows the sentence structure.}
  - {segment: 035-2a.60, old: 大，投艱于朕身，, new: 大投艱于朕身，, reason: Punctuation follows the sentence structure.}
  - {segment: 035-2a.92, old: 「若昔，朕其逝，, new: 「若昔朕其逝。, reason: Punctuation follows the sentence structure.}
  - {segment: 035-2a.93, old: 朕言艱，日思。, new: 朕言艱日思。, reason: Punctuation follows the sentence structure.}
  - {segment: 035-2a.101, old: 厥考其肯曰：, new: 厥考翼其肯曰：, reason: 'Received reading, as in sbck-shujing.'}
paragraphs:
  - first: 035-2a.2
    last: 035-2a.20
    opening: 王若曰猷大
    vernacular: 王這樣說：「啊！我鄭重告誡你們各國諸侯，以及你們這些辦事大臣。不幸啊！上天給我們家降下禍害，一點也不延緩！我這年幼的人，繼承了無窮的大業。我沒有遇到明哲的人來引導人民走向安康，更何況說能推知天命呢？唉！我這小子好像要渡過深淵，只想前去尋求渡過的辦法。我要發揚大業，發揚先人所受的天命，這才是不忘他們的大功！上天降下了威嚴，我不敢把它隱藏起來。
    english: 'The king spoke thus: “Ah! I make a great announcement to your many states and to you, my officials. How unkind! Heaven has sent harm on our house without the least delay! I, a young child, have inherited a great and boundless charge. I have not found the wisdom to lead the people to peace; how could I claim to fathom the Mandate of Heaven? Yes! I, a little child, am like one crossing deep water, and I must go and seek a way over. I must extend the great work and extend the mandate that my forebears received, so as not to forget their great achievement! I dare not shut out the terrors that Heaven sends down.'
    readings:
      - {lemma: 弔, pinyin: dì}
      - {lemma: 少, pinyin: shǎo}
      - {lemma: 賁, pinyin: fén}
    variants:
      - lemma: 割
        kind: textual
        text: 害
        witness: jingdian-shiwen
        note:
          zh: 馬融本作「害」，直接說上天降下禍害；「割」與「害」古音相近。
          en: Ma Rong has 害, “harm,” the plain sense of the received 割, “cutting.” The two once sounded alike.
  - first: 035-2a.21
    last: 035-2a.40
    opening: 寧王遺我大
    vernacular: 文王留給我大寶龜，用來卜問上天的明命，我就去向它請命，卜辭說：『西方將有大的艱難，西方的人也不安靜，現在已經騷動了。』殷人稍稍富足，竟敢重整他們的王統。上天降下威嚴，他們知道我們國家有了毛病，人民不安，就說：『我們要復國！』反而要把我們周國當作他們的邊邑。現在他們蠢動起來，就在第二天，有十位賢人來輔助我，前去完成文王、武王所謀劃的功業。我將有征伐的大事，會順利的，我的占卜全都吉利！
    english: 'King Wen left me the great precious tortoise to convey Heaven’s will. I sought its command, and it said, ‘There will be great trouble in the western lands, and the people of the west too will be unquiet; even now they stir.’ Yin, a little recovered, dares to take up its broken line. Heaven has sent down its terrors, and knowing that our state has a flaw and the people are uneasy, they say, ‘We shall be restored!’ They would make a borderland of our Zhou. Now they are stirring, and on the very next day ten worthy men have come to help me complete the work that Wen and Wu planned. I have a great undertaking, and it will go well: my divinations are all favorable!'
    readings:
      - {lemma: 遺, pinyin: wèi}
    variants:
      - lemma: 寧
        context: 寧王
        kind: graphic
        text: 文
        note:
          zh: 金文「文」字中間常有「心」形，與「寧」相似，「寧王」就是由「文王」訛變而來。
          en: In bronze script 文 often encloses a heart and resembles 寧. “King Ning” arose from a misreading of “King Wen.”
      - lemma: 威
        kind: textual
        text: 畏
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「天降畏」，即上天降下可畏的事，指武王去世。
          en: 'The Kaowen’s old copy has 畏: Heaven sent down something fearful, the death of King Wu.'
      - lemma: 敉
        kind: textual
        text: 撫
        witness: qijing-kaowen
        note:
          zh: 《考文》古本作「撫」，以安撫解釋生僻的「敉」字。
          en: The Kaowen’s old copy has 撫, “to soothe,” in place of the rare 敉.
  - first: 035-2a.41
    last: 035-2a.55
    opening: 肆予告我友
    vernacular: 所以我告訴我友邦的君主，以及各位長官、眾位士人和辦事大臣說：『我得到了吉卜，我要率領你們各國，去討伐殷的那些逃亡流竄的臣子。』你們各國君主和眾位士人、辦事大臣沒有不反對的，說：『困難太大，民心不安。亂子又出在王宮和諸侯的家裡，而且是我們這些小子所敬重的父輩，不可以征討；王為什麼不違背占卜呢？』
    english: So I told the rulers of my allied states, and the heads of offices, the officers and the officials, ‘I have a favorable oracle, and I will lead your states to attack the runaway subjects of Yin.’ But you rulers, officers and officials all objected, saying, ‘The difficulty is great and the people are unquiet. The trouble also lies in the royal palace and the lords’ own houses, among elders whom we younger men respect. They must not be attacked. Why does the king not go against the oracle?’
    readings:
      - {lemma: 害, pinyin: hé, reason: {zh: 通「曷」, en: 'For 曷: why'}}
  - first: 035-2a.56
    last: 035-2a.76
    opening: 肆予沖人永
    vernacular: 因此我這年幼的人長久地思量這些困難，說：啊！真要動兵了，鰥夫寡婦多麼可憐！可是我受上天的役使，上天把重大而艱難的事交到我身上，我這年幼的人不能只為自己擔憂。按理你們各國君主，以及眾位士人、長官、辦事大臣，應當安慰我說：『不要為憂患過分勞心，不可不完成您先人文王所謀劃的功業。』唉！我這小子不敢廢棄上帝的命令。上天賜福給文王，使我們小小的周國興起。文王就是依從占卜，才能安然承受這天命。現在上天要幫助人民，我們也只有依從占卜。啊！天命顯明可畏，你們要輔助我成就這偉大的基業！」
    english: 'So I, a young man, have thought long about the difficulty, and I say: Alas! This upheaval is indeed pitiful for widowers and widows! But I am in Heaven’s service; it has left a great task and thrown a hard one on me, and I, young as I am, may not care for myself. By rights you rulers, officers, heads of offices and officials should comfort me, saying, ‘Do not wear yourself out with care. You must not fail to complete the work that your forebear Wen planned.’ Yes! I, a little child, dare not set aside the command of the Lord on High. Heaven favored King Wen and raised up our small state of Zhou. It was by following the oracle that he could securely receive the mandate. Now that Heaven is helping the people, we too must follow the oracle. Ah! Heaven is bright and awesome. Help me with this great foundation!”'
    readings:
      - {lemma: 相, pinyin: xiàng}
    variants:
      - lemma: 義
        kind: textual
        text: 誼
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「誼」，是表示合宜、應當的「義」的古寫。
          en: The Kaowen’s old copy has 誼, the older spelling of 義 in its sense “it is right that.”
  - first: 035-2a.77
    last: 035-2a.90
    opening: 王曰爾惟舊
    vernacular: 王說：「你們都是老臣，很能回想久遠的往事，你們知道文王是怎樣勤勞的吧？上天慎重地告訴我成功的所在，我不敢不竭力完成文王所謀劃的事。所以我懇切地開導我友邦的君主：上天輔助誠信的言辭，它要成全我們的人民，我怎能不去完成先人文王所謀劃的功業？上天也因此殷勤地慰勞我們的人民，好像要治好他們的病，我怎敢不去完成先人文王所承受的美好使命！」
    english: The king said, “You are men of the old days and can look far back. Do you know how hard King Wen toiled? Heaven has earnestly shown me where success lies, and I dare not fail to do my utmost to finish what he planned. So I urge and guide you, rulers of my allied states. Heaven helps sincere words and means to bring our people to fulfillment. How could I not carry through the work that our cultured forebear planned? Heaven is also taking pains over our people, as over someone who is ill. How could I dare not to complete the blessing that our cultured forebear received!”
  - first: 035-2a.91
    last: 035-2a.107
    opening: 王曰若昔朕
    vernacular: 王說：「像從前那樣，我要前往征討。我說過這事艱難，天天都在思量。好比父親要蓋房子，已經定好了規劃，他的兒子卻不肯築屋基，何況架起屋子呢？父親開墾了荒地，他的兒子卻不肯播種，何況收穫呢？這位受敬重的父親難道肯說：『我有後代，不會廢棄基業。』所以我怎敢不由我自己來完成文王的大命？又好比做父兄的，有友人來攻打他的孩子，那些受他供養的人難道可以鼓勵對方而不去救助嗎？」
    english: The king said, “As in the past, I will go. I have spoken of the difficulty and think of it daily. Suppose a father is building a house and has settled the plan. If his son will not lay the foundation, will he raise the roof? The father has broken the ground. If his son will not sow, will he reap? Would that honored father be willing to say, ‘I have an heir who will not abandon my foundation’? How then could I dare not to secure in my own person King Wen’s great mandate? If a father or elder brother has a friend who attacks his son, will the people of his household cheer it on and not come to the rescue?”
  - first: 035-2a.108
    last: 035-2a.131
    opening: 王曰嗚呼肆
    vernacular: 王說：「啊！盡力吧！你們各國君主，以及你們這些辦事大臣。使國家清明要靠明哲的人，也只有那十個人，真正懂得上帝的命令。上天輔助誠信的人，你們那時都不敢輕慢法度，何況現在上天給周國降下了禍難？那些發動大難的人，招引鄰人來攻打自己的家室，你們也不知道天命是不可改變的啊！我長久地思考，認為上天要滅亡殷；我好比農夫，怎敢不把我的田耕完？上天也要賜福給先人文王，我何必再一次次占卜？怎敢不依從？怎敢不遵循文王的遺志，保有這美好的疆土？何況現在占卜全都吉利，所以我要率領你們東征。天命不會有差錯，卜兆所顯示的就是這樣。」
    english: 'The king said, “Ah! Exert yourselves, you rulers of the states and you officials! A state is made bright by wise men, and it is those ten who truly know the command of the Lord on High. Heaven helps the sincere. In those days none of you dared to slight the law; how much less now, when Heaven has sent trouble on Zhou! The makers of this great trouble call in neighbors to attack their own house. Do you too not know that the Mandate of Heaven is not to be changed? I have long reflected that Heaven is destroying Yin. I am like a farmer: how could I dare not to finish my field? Heaven also means to bless our cultured forebear. Why should I divine to the very end? Would I dare not to obey, or not to follow him in keeping his fair territories? Now, moreover, the divinations are all favorable, and so I will lead you on the eastern campaign. The Mandate of Heaven does not err. This is what the oracle shows.”'
    readings:
      - {lemma: 喪, pinyin: sàng}
    variants:
      - lemma: 由
        kind: textual
        text: 用
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「爽邦用哲」，可以讀成使國家清明要任用哲人。
          en: The Kaowen’s old copy has 用, allowing the reading “to make a state bright, employ the wise.”
