section: shujing-zhou
title: {zh: 康誥, en: The Announcement to Kang Shu}
aliases: [明德慎罰, 作新民, 若保赤子, Kang Gao]
author: {zh: 周公, en: The Duke of Zhou}
introduction:
  zh: 康叔名封，受命到殷商故地建立衛國，周公以王命告誡這位幼弟。全篇的綱領是「明德慎罰」，對故意與過失、慣犯與偶犯的區分尤其可貴。開頭一段記營建洛邑，多被認為是錯簡。《大學》屢次引用本篇。
  en: The Duke of Zhou, speaking as king, sends his young brother Feng to govern the old Shang heartland. His theme is to make virtue bright and be careful with punishments, weighing intent above the size of an offense. The opening paragraph may be misplaced. The Great Learning quotes this chapter repeatedly.
anthology: 康叔還年輕，就要去治理剛剛平定的殷人。周公一聲聲叫著他的名字囑咐：要把百姓的病痛當成自己的，要像保護嬰兒那樣保護他們。判案不能只看罪的大小，明知故犯、不肯悔改的，小罪也不能饒；無心犯錯又肯坦白的，大罪也不可殺。供詞到手，要放在心裡想上五六天，甚至十天，千萬別憑自己的喜怒下判斷。
corrections:
  - {segment: 037-2a.44, old: 若德裕，乃身, new: 若德裕乃身，, reason: Punctuation follows the sentence structure.}
  - {segment: 037-2a.61, old: 乃服，惟弘, new: 乃服惟弘, reason: Punctuation follows the sentence structure.}
  - {segment: 037-2a.76, old: 適爾, new: 適爾，, reason: Punctuation follows the sentence structure.}
  - {segment: 037-2a.81, old: 有敘時，, new: 有敘，時, reason: Punctuation follows the sentence structure.}
  - {segment: 037-2a.91, old: 非汝封，, new: 非汝封, reason: Punctuation follows the sentence structure.}
  - {segment: 037-2a.96, old: 汝陳時臬，司師，, new: 汝陳時臬司，師, reason: Punctuation follows the sentence structure.}
  - {segment: 037-2a.156, old: 乃裕民。, new: 乃裕民, reason: Punctuation follows the sentence structure.}
  - {segment: 037-2a.185, old: 顧乃德。, new: 顧乃德，, reason: Punctuation follows the sentence structure.}
  - {segment: 037-2a.193, old: 無我殄。享, new: 無我殄享，, reason: Punctuation follows the sentence structure.}
paragraphs:
  - first: 037-2a.2
    last: 037-2a.12
    opening: 惟三月哉生
    vernacular: 三月月亮開始發光的時候，周公開始籌劃在東方的洛水邊建造新的大城，四方的人民都和睦地聚集到這裡。侯、甸、男、采、衛各服的諸侯，百官和遷來的殷民都來會合，為周效力。周公一一慰勞他們，於是廣泛地宣告治國的道理。
    english: In the third month, when the moon first shone, the Duke of Zhou began laying out a great new city at Luo in the eastern lands, and people from the four quarters gathered in great harmony. The lords of the hou, dian, nan, cai and wei domains, the officials and the displaced people joined together to do service for Zhou. The Duke of Zhou encouraged them all and then made a great announcement on government.
    readings:
      - {lemma: 采, pinyin: cài}
      - {lemma: 見, pinyin: xiàn}
  - first: 037-2a.13
    last: 037-2a.32
    opening: 王若曰孟侯
    vernacular: 王這樣說：「諸侯之長，我的弟弟，年輕的封啊。你偉大光明的先父文王，能夠彰明德行，慎用刑罰，不敢欺侮鰥夫寡婦，任用該任用的，尊敬該尊敬的，威懲該威懲的，把這些明示給人民。因此開創了我們這片華夏之地和我們的一兩個友邦，治理好我們西方，他的努力上聞於上帝，上帝很高興。上天於是降大命給文王，滅掉強大的殷，承受它的天命。它的邦國和人民都因此安定有序，你的長兄武王又勉力繼承，所以你這年輕的封才能在這東方的土地上。」
    english: 'The king spoke thus: “Chief of the lords, my younger brother, young Feng! Your illustrious father, King Wen, could make virtue bright and be careful with punishments. He dared not mistreat widowers and widows. He employed those fit for employment, respected those worthy of respect, overawed those who needed it, and made this plain to the people. So he founded our part of the central lands, with our one or two allies, and set our western lands in order. His exertions were heard of by the Lord on High, and the Lord was pleased. Heaven then gave King Wen the great command to destroy mighty Yin and receive its mandate. Its states and people were brought into order, and your elder brother strove on. That is why you, young Feng, are here in the eastern lands.”'
    famousLines:
      - {lemma: 克明德慎罰, english: He could make virtue bright and be careful with punishments.}
  - first: 037-2a.33
    last: 037-2a.45
    opening: 王曰嗚呼封
    vernacular: 王說：「啊！封。你要記住啊！現在治理人民，就在於恭敬地追隨你的先父文王，繼續聽取並奉行有德的言論。你去那裡要廣泛尋求殷代聖明先王的治道，用來安定治理人民。你要深遠地思考商代年高有德者的話，用心揣度，懂得怎樣教導。另外還要尋求古代聖明先王的遺聞，用來使人民安康。胸懷要像天一樣宏大，德行充實在你身上，才不會廢棄王的命令。」
    english: The king said, “Ah! Feng, remember this! Governing the people now depends on reverently following your father Wen, continuing what you have heard and clothing yourself in his virtuous words. Go and seek widely among the former wise kings of Yin for ways to protect and govern the people. Think far back to the old and experienced men of Shang; take them to heart and learn how to teach. Seek also what is told of the wise kings of antiquity, to give the people peace and security. Be broad as Heaven, and let virtue fill your person, so that you do not fail in the king’s charge.”
  - first: 037-2a.46
    last: 037-2a.64
    opening: 王曰嗚呼小
    vernacular: 王說：「啊！年輕的封。要像病痛就在自己身上一樣，要謹慎啊！上天可畏，只輔助誠信的人，這從民情中大可以看出來。小民不容易安定，你去要盡心，不要安於喜好逸樂，才能治理好人民。我聽說：『怨恨不在於事大，也不在於事小；要使不順從的人順從，使不努力的人努力。』唉！你這年輕人，你的職責是光大王業，接受並保護殷民。也是輔助王安定天命，振作人民，使他們自新。」
    english: The king said, “Ah! Young Feng, feel their pain and sickness in your own body. Be reverent! Heaven is to be feared and helps the sincere, as can be plainly seen in the people’s feelings. The common people are hard to keep. Go and give your whole heart. Do not rest in a love of ease and pleasure; then you can govern them. I have heard it said, ‘Resentment does not depend on whether a matter is great or small. Make the unwilling willing and the idle diligent.’ Yes! Young as you are, your task is to enlarge the king’s work and to receive and protect the people of Yin. It is also to help the king secure the Mandate of Heaven and rouse the people to become new.”
    readings:
      - {lemma: 好, pinyin: hào}
  - first: 037-2a.65
    last: 037-2a.78
    opening: 王曰嗚呼封
    vernacular: 王說：「啊！封。要謹慎嚴明地使用你的刑罰。有人犯了小罪，卻不是過失，而是一貫如此，自己存心做不法的事；像這樣，即使他的罪小，也不可不殺。有人犯了大罪，卻不是一貫如此，而是過失或意外，偶然這樣，已經把罪過全都說出來，這就不可以殺。」
    english: The king said, “Ah! Feng, be reverent and clear in your punishments. If a man’s offense is small, yet is no mistake but persistent, a lawless act of his own will, then though the offense is small he must be put to death. If a man’s offense is great, yet is not persistent but a mistake or mischance, a thing that just happened, and he has fully confessed his guilt, he must not be put to death.”
    variants:
      - lemma: 眚
        context: 眚災
        kind: textual
        text: 省
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「省」，是「眚」的借字，仍指無心的過失。
          en: The Shiwen records 省, a loan for 眚, an unintended fault.
  - first: 037-2a.79
    last: 037-2a.93
    opening: 王曰嗚呼封
    vernacular: 王說：「啊！封。能照這樣有條理地做，就十分嚴明而使人心服，人民就會互相告誡，努力和順。像醫治自己的病一樣對待犯罪，人民就會完全拋棄過惡。像保護嬰兒一樣保護人民，人民就會安康而得到治理。不是你封可以憑己意刑人殺人，誰都不可擅自刑人殺人。也不是你封可以說要割人的鼻子耳朵，誰都不可擅自割人的鼻子耳朵。」
    english: The king said, “Ah! Feng, when there is such order, you will be very clear and win assent, and the people will urge one another to strive for harmony. Treat their faults like an illness of your own, and they will wholly give up wrongdoing. Protect them as you would a newborn child, and they will be peaceful and orderly. It is not you, Feng, who punish or kill; let no one punish or kill at will. Nor is it for you, Feng, to order a nose or ear cut off; let no one cut off noses or ears at will.”
  - first: 037-2a.94
    last: 037-2a.118
    opening: 王曰外事汝
    vernacular: 王說：「審理外朝的案件，你要公布這些法度給主管的人，效法殷代刑罰中合理的部分。」又說：「審核囚犯的供詞，要反覆考慮五六天，甚至十天、一季，才作出判決。」王說：「你公布這些法度來辦事，依照殷的常法判罰；要採用其中合宜的刑罰和死罪，不要用來遷就你封的私意。即使你完全做得順當，可以說有條理了，也要說還沒有把事情辦順當。唉！你雖是年輕人，卻沒有人有你封這樣的心，我的心意和德行也只有你了解。凡是人民自己犯罪，搶劫偷竊，內外作亂，殺人奪財，強橫不怕死的，沒有人不痛恨。」
    english: The king said, “In the cases of the outer court, set out these standards for the officers, and follow what is reasonable in the penalties of Yin.” He also said, “When you review a prisoner’s case, reflect on it for five or six days, even ten days or a season, and only then decide it.” The king said, “Set out these standards for your work, and decide penalties by the regular laws of Yin. Use those punishments and executions that are just; do not use them to suit yourself, Feng. Even when you have done everything properly and could call it well ordered, say that it is not yet properly done. Yes! Young as you are, no one has a heart like yours, Feng, and only you know my heart and my conduct. People who bring guilt on themselves by robbery, theft and treachery, who kill and strike down others for their goods, and who are violent and unafraid of death, are hated by all.”
    readings:
      - {lemma: 要, context: 曰要, pinyin: yāo}
      - {lemma: 要, context: 蔽要, pinyin: yāo}
    variants:
      - lemma: 庸
        kind: textual
        text: 用
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「勿用」，正好說明這裡的「庸」就是「用」。
          en: The Kaowen’s old copy has 勿用, confirming that 庸 here means “use.”
  - first: 037-2a.119
    last: 037-2a.135
    opening: 王曰封元惡
    vernacular: 王說：「封，首惡的人大受痛恨，何況是不孝順、不友愛的人。做兒子的不恭敬地辦父親的事，大傷父親的心；做父親的不能愛護兒子，反而厭惡兒子。做弟弟的不顧念天定的倫常，不能恭敬他的哥哥；做哥哥的也不顧念幼弟的可憐，對弟弟很不友愛。到了這個地步，如果不由我們執政的人來治罪，上天給我們人民的常道就會大大混亂。所以說：你要趕快依照文王制定的刑罰，懲辦這些人，不要赦免。
    english: 'The king said, “Feng, the chief criminals are greatly hated; how much more the unfilial and unbrotherly! A son does not reverently do his father’s work and deeply wounds his father’s heart. A father cannot cherish his son but hates him. A younger brother forgets the order that Heaven has made plain and cannot respect his elder. The elder forgets the helplessness of the young child and is most unkind to him. If things come to this and they are not found guilty by us who govern, the norms that Heaven has given our people will fall into utter confusion. I say: quickly apply the penalties that King Wen made, and punish these without pardon.'
    readings:
      - {lemma: 弔, pinyin: dì}
  - first: 037-2a.136
    last: 037-2a.159
    opening: 不率大戛矧
    vernacular: 不遵守大法的人要懲辦，何況是外庶子、掌教的人，以及各級長官、小臣和持符節的使者；他們另行發布政令，在人民中間為自己製造大名聲；不顧念、不執行國法，危害他們的君主。這是助長罪惡，是我所痛恨的。唉！你要趕快依照這些合宜的法律一律處死他們。也有做君長的，不能管好他的家人，以及他的小臣和外官。只知作威施虐，完全拋棄王命；這就不是用德可以治理的了。你也不可不敬守常法，由此來引導人民；想著文王的敬謹戒懼，來引導人民，說：『我要趕得上他。』那麼我就高興了。」
    english: Those who do not follow the great law must be punished; how much more the tutors of the nobles’ sons, the instructors, the heads of offices, the minor officials and the bearers of tallies, when they spread orders of their own and make a great name among the people, heedless of the law and failing to apply it, to their ruler’s harm! This leads on evil, and I hate it. Yes! Quickly put them all to death according to these just laws. There are also rulers and chiefs who cannot manage their own households, their minor officials and their outside officers. They use only terror and cruelty and wholly cast off the king’s command. Such men cannot be governed by kindness. You too must never fail to respect the statutes, and by them guide the people. Think of King Wen’s reverence and caution, and guide the people, saying, ‘May I come up to him.’ Then I, the One Man, will be pleased.”
  - first: 037-2a.160
    last: 037-2a.177
    opening: 王曰封爽惟
    vernacular: 王說：「封！人民得到引導，才會善良安康。我因此想著殷代聖明先王的德行，用來安定治理人民，求得與他們相稱。何況現在的人民，不引導就不會向善，不引導，那個國家就沒有善政。」王說：「封，我不可不以前事為鑒，所以告訴你怎樣施德、怎樣用刑。現在人民不安靜，他們的心還沒有安定，屢次引導，仍未和同；上天如果要懲罰誅責我，我也不會怨恨。罪過不在於大，也不在於多，何況這些罪過已經明顯地上聞於天呢。」
    english: 'The king said, “Feng! When the people are guided, they are good and at peace. So I think of the virtue of Yin’s former wise kings, and seek to match it in calming and governing the people. Still more now: without guidance the people will not go the right way, and without guidance there is no government in their state.” The king said, “Feng, I cannot fail to take warning, and so I have told you the meaning of virtue and the practice of punishment. Now the people are unquiet and their hearts unsettled; though often guided, they are not yet with us. If Heaven punishes and destroys me, I shall not complain. Guilt need not be great, nor need offenses be many; how much more when they are plainly heard of in Heaven!”'
    readings:
      - {lemma: 監, pinyin: jiàn}
      - {lemma: 說, pinyin: shuō}
    variants:
      - lemma: 時
        kind: textual
        text: 是
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「我是」。《尚書》的「時」常作「是」講，不指時間。
          en: The Kaowen’s old copy has 是, “this.” In the Documents 時 is often this demonstrative and not “time.”
  - first: 037-2a.178
    last: 037-2a.201
    opening: 王曰嗚呼封
    vernacular: 王說：「啊！封。要謹慎啊！不要製造怨恨，不要採用不好的計謀和不合常法的措施，要憑誠信來決斷，努力修德。要安定你的心，省察你的德行，使你的謀略深遠，這樣就能使人民安寧，我也不會責備你、棄絕你。」王說：「啊！現在你這年輕的封。天命不是固定不變的；你要記住啊！不要斷絕了我們的祭祀，要明白你的職責和使命，廣開你的聽聞，來安定治理人民。」王這樣說：「去吧！封。不要廢棄應當敬守的常法；聽從我對你的告誡，你就能帶著殷民世世代代享有封國。」
    english: 'The king said, “Ah! Feng, be reverent! Do not create resentment, and use no bad counsel or irregular measures. Decide with sincerity, and be quick in virtue. Calm your heart, look to your conduct, and make your plans far-reaching. Then you will give the people peace, and I will not fault you or cut you off.” The king said, “Ah! Now, young Feng, the mandate is not constant. Remember this! Do not let our sacrifices be cut off. Be clear about your duties and charge, and listen from on high, so as to give the people peace and order.” The king spoke thus: “Go, Feng! Do not set aside the statutes that you should revere. Heed what I have told you, and with the people of Yin you will enjoy your state for generations.”'
    variants:
      - lemma: 告
        kind: textual
        text: 誥
        witness: qijing-kaowen
        note:
          zh: 《考文》古本作「誥」，與篇名相應，指上對下的鄭重告誡。
          en: The Kaowen’s old copy has 誥, the solemn “announcement” of the title, instead of simply “tell.”
    famousLines:
      - {lemma: 惟命不于常, english: The mandate is not constant.}
