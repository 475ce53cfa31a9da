section: shujing-shang
title: {zh: 微子, en: The Viscount of Wei Takes Counsel}
aliases: [殷有三仁, Wei Zi]
introduction:
  zh: 《商書》的末篇。商朝將亡，紂的庶兄微子向父師、少師商量去留，舊注說二人是箕子和比干。父師勸他出走，自己則決定留下。孔子稱這三人為「三仁」。留意篇中由商人自己說出的亡國景象：酗酒、盜竊、重斂。
  en: 'In the last Document of Shang, the king’s half brother asks two senior ministers, traditionally Jizi and Bigan, whether to flee. He is told to go, while the speaker will stay. Confucius called all three benevolent. Notice the picture of collapse from within: drunkenness, theft from the altars, and crushing taxes.'
anthology: 微子眼看商朝像一個人走進了望不到岸的大水，不知道自己該逃走還是該留下，便去問父師和少師。父師說，如今連祭神的牛羊都有人敢偷吃，這個國家沒救了。王子應當走，你不走，我們的宗族就全完了；至於我，國家有難，我就跟著受難。各人求自己心安，對得起先王就是了。
corrections:
  - {segment: 026-2a.23, old: 吾家耄，遜于荒。, new: 吾家耄遜于荒。, reason: Punctuation follows the sentence structure.}
  - {segment: 026-2a.24, old: 今爾無指(耆)告予，, new: 今爾無指告予，, reason: 'Editorial insertion, absent from the witnesses.'}
  - {segment: 026-2a.32, old: 今殷民乃攘竊神祇之犧牷牲, new: 今殷民乃攘竊神祇之犧牷牲，, reason: Punctuation follows the sentence structure.}
  - {segment: 026-2a.33, old: 用，, new: 用, reason: Punctuation follows the sentence structure.}
  - {segment: 026-2a.35, old: 降監殷民, new: 降監殷民，, reason: Punctuation follows the sentence structure.}
  - {segment: 026-2a.36, old: 用乂，, new: 用乂, reason: Punctuation follows the sentence structure.}
  - {segment: 026-2a.42, old: 商其淪其典喪，, new: 商其淪喪，, reason: 'Received reading, as in sbck-shujing.'}
  - {segment: 026-2a.45, old: 我舊云，刻子；, new: 我舊云刻子；, reason: Punctuation follows the sentence structure.}
paragraphs:
  - first: 026-2a.2
    last: 026-2a.25
    opening: 微子若曰父
    vernacular: 微子這樣說：「父師、少師，殷恐怕不能再治理四方了吧？我們祖先成就的功業陳列在前代。我們卻沉溺於酗酒，在後世敗壞了他的德行。殷人不論大小，都喜歡搶掠偷竊，內外作亂；卿士互相效法，不守法度，凡是有罪的人，總是得不到懲治。小民紛紛起來，互相為敵結仇。現在殷將要淪亡，就像渡大河，找不到渡口和河岸。殷的滅亡，竟然就在今天了。」又說：「父師、少師，我該出走呢，還是留在家中直到昏老，退避荒野？現在你們不指點告訴我，國家就要傾覆，該怎麼辦啊？」
    english: 'The Viscount of Wei spoke thus: “Senior Preceptor, Junior Preceptor, can Yin no longer govern the four quarters? Our ancestor’s achievements stand displayed in the past, but we, sunk in drunkenness, have ruined his virtue in our day. Great and small in Yin all love robbery, theft and treachery. The ministers teach one another lawlessness, and the guilty are never caught. The common people are rising and making enemies of one another. Now Yin is sinking to ruin, like a man crossing a great water with neither ford nor shore. Yin’s destruction has come in our own time.” He said, “Senior Preceptor, Junior Preceptor, shall I set out and leave, or grow old at home and withdraw to the wilds? If you give me no guidance now, as we fall, what is to be done?”'
    readings:
      - {lemma: 沈, pinyin: chén}
      - {lemma: 好, pinyin: hào}
      - {lemma: 喪, context: 喪若, pinyin: sàng}
      - {lemma: 喪, context: 喪越, pinyin: sàng}
      - {lemma: 其, context: 何其, pinyin: jī}
    variants:
      - lemma: 耄
        kind: textual
        text: 旄
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「旄」，是借旄牛尾的「旄」來寫年老昏亂的「耄」。
          en: Another copy in the Shiwen borrows 旄, “yak-tail banner,” to write 耄, “senile.”
  - first: 026-2a.26
    last: 026-2a.39
    opening: 父師若曰王
    vernacular: 父師這樣說：「王子，上天重重降下災禍，要使殷國荒亡，人們卻正紛紛沉溺於酗酒。他們不怕應當畏懼的天威，違逆年高的長者和久在官位的人。現在殷人竟然偷竊祭祀天地神靈的純色完整的牲畜，卻得到寬容，拿去吃了也不受懲罰。往下看殷的人民，治理他們的辦法是像對仇敵那樣搜刮，不停地招來敵對和仇恨。這些罪惡合在一起，許多困苦的人無處申訴。
    english: 'The Senior Preceptor spoke thus: “Prince, Heaven is sending down bitter calamity to lay waste the state of Yin, yet men are sinking ever deeper into drunkenness. They do not fear what should be feared, and they defy the elders and those long in office. Now the people of Yin steal the pure and perfect victims meant for the spirits of heaven and earth; this is tolerated, and they eat them without harm. I look down on the people of Yin and see them governed by hostile exactions that ceaselessly provoke enmity. These crimes combine into one, and the many who are starving have no one to tell.'
    readings:
      - {lemma: 沈, pinyin: chén}
    variants:
      - lemma: 讎
        context: 讎斂
        kind: textual
        text: 稠
        witness: jingdian-shiwen
        note:
          zh: 馬融本作「稠」，解作頻繁，「稠斂」就是屢次徵稅。
          en: Ma Rong has 稠, “frequent,” so that the charge is repeated taxation.
  - first: 026-2a.40
    last: 026-2a.49
    opening: 商今其有災
    vernacular: 商現在將有災難，我要起來承受這禍敗。商如果淪亡，我不會做別人的臣僕。我勸王子出走，我從前說過的話害了您；王子如果不出走，我們的宗祀就要斷絕了。各自求得心安，每個人自己向先王盡心吧；我是不考慮逃走的。」
    english: Shang is about to meet disaster, and I will rise to share its ruin. When Shang has fallen, I will be no one’s servant. I tell you, Prince, that to leave is your way. What I said long ago has done you harm. If you do not leave, our house will fall utterly. Let each settle his own mind and offer himself to the former kings. For my part, I do not think of fleeing.”
    readings:
      - {lemma: 喪, pinyin: sàng}
    variants:
      - lemma: 臣僕
        kind: textual
        text: 僕
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記一本沒有「臣」字，只說不做人的奴僕。
          en: The Shiwen records a copy without 臣, saying simply “I will be no one’s slave.”
      - lemma: 弗
        kind: textual
        text: 不
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「王子不出」，下句的「隮」又作「隕」，墜落的意思更明白。
          en: The Kaowen’s old copy has the negative 不, and in the next clause the plainer 隕, “fall,” for 隮.
      - lemma: 靖
        kind: textual
        text: 淸
        witness: jingdian-shiwen
        note:
          zh: 馬融本作「淸」，解作潔淨，「自淸」是各自保全清白。
          en: 'Ma Rong has 淸, “pure”: let each keep himself unstained.'
