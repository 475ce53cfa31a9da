section: zuo-xuan
title: {zh: 郤克受辱于齊, en: Xi Ke Is Laughed at in Qi}
subtitle: {zh: 宣公十七年, en: 'Duke Xuan, year 17 (592 BCE)'}
aliases: [婦人笑於房, 斷道之盟, 范武子請老, Xi Ke Shou Ru Yu Qi]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 晉國使者郤克有殘疾，齊頃公讓婦人躲在帷後看他登階，笑聲種下了兩年後鞌之戰的禍根。晉國隨即扣押齊國使臣，苗賁皇指出這是懲罰了肯來的人。士會則擔心郤克的怒氣無處發洩，會在國內生亂，索性告老讓位。
  en: The Duke of Qi lets women watch from behind a curtain as Jin’s disabled envoy climbs the steps, and their laughter leads to war two years later. Jin seizes the Qi envoys who dare to attend its meeting. The aged Shi Hui, fearing what Xi Ke’s anger may do at home, resigns in his favor.
anthology: 郤克出使齊國，一跛一跛地走上臺階，帷幕後面忽然傳出女人的笑聲。他退出來對天發誓：此仇不報，絕不再渡黃河。回國後他請求出兵，國君不許；請求只帶自己的家兵，還是不許。執政的士會看在眼裡，對兒子說：這股怒氣不在齊國了結，就會在別處鬧得更大。於是他告老退休，把位子讓給了郤克。
paragraphs:
  - first: 007-315a.2
    last: 007-322a.3
    opening: 十有七年
    kind: annals
    vernacular: 十七年春天，周曆正月庚子日，許男錫我去世。丁未日，蔡侯申去世。夏天，安葬許昭公。安葬蔡文公。六月癸卯日，發生日食。己未日，宣公會合晉侯、衛侯、曹伯、邾子，在斷道共同結盟。秋天，宣公從盟會回國。冬十一月壬午日，宣公的弟弟叔肸去世。
    english: In the seventeenth year, in spring, in the king’s first month, on the day gengzi, Xiwo, Baron of Xu, died. On the day dingwei, Shen, Marquis of Cai, died. In summer Duke Zhao of Xu was buried. Duke Wen of Cai was buried. In the sixth month, on the day guimao, there was an eclipse of the sun. On the day jiwei the duke met the Marquis of Jin, the Marquis of Wey, the Earl of Cao and the Viscount of Zhu, and they made a covenant together at Duandao. In autumn the duke returned from the meeting. In winter, in the eleventh month, on the day renwu, the duke’s younger brother Shuxi died.
  - first: 007-324a.2
    last: 007-326a.4
    opening: 十七年春
    vernacular: 十七年春天，晉侯派郤克到齊國召請齊侯參加盟會。齊頃公用帷幕遮住婦人，讓她觀看。郤克登上臺階，婦人在廂房裡笑了起來。郤克大怒，出來發誓說：「不報這個仇，就不再渡過黃河！」郤克先回國，讓欒京廬留在齊國等候答覆，說：「齊國的事辦不成，就不要回來覆命了。」郤克回到晉國，請求攻打齊國。晉侯不答應。請求帶自己的家兵去，也不答應。齊侯派高固、晏弱、蔡朝、南郭偃去參加盟會。走到斂盂，高固逃了回去。
    english: In the spring of the seventeenth year, the Marquis of Jin sent Xi Ke to summon Qi to a meeting. Duke Qing of Qi put a woman behind a curtain to watch him. As Xi Ke climbed the steps, she laughed in the side chamber. He was furious, and on coming out he swore, “If I do not repay this, may I never cross the Yellow River!” He went home ahead, leaving Luan Jinglu to await an answer in Qi, and told him, “If you do not settle the business with Qi, do not come back to report.” On arriving he asked to attack Qi, and the Marquis of Jin refused. He asked to use his own retainers and was refused again. The Marquis of Qi sent Gao Gu, Yan Ruo, Cai Zhao and Nanguo Yan to the meeting. At Lianyu, Gao Gu fled home.
    readings:
      - {lemma: 頃, pinyin: qīng}
      - {lemma: 朝, pinyin: zhāo, reason: {zh: 人名, en: A personal name}}
      - {lemma: 斂, pinyin: lián, reason: {zh: 地名, en: A place name}}
  - first: 007-326a.5
    last: 007-328a.1
    opening: 夏會于斷
    vernacular: 夏天，諸侯在斷道相會，是為了討伐有二心的國家。在卷楚結盟，拒絕齊國人參加。晉國人在野王逮捕了晏弱，在原地逮捕了蔡朝，在溫地逮捕了南郭偃。苗賁皇出使，路上見到晏弱。回來後對晉侯說：「那晏子有什麼罪？從前諸侯事奉我們的先君，都唯恐趕不上；現在都說我們的群臣不講信用，諸侯都有了二心。齊君怕得不到禮遇，所以自己不出來，派這四個人來。他的左右有人阻止，說：『您不出去，晉國必定逮捕我們的使者。』所以高子走到斂盂就逃了。那三個人說：『如果因此斷絕了兩國國君的友好，我們寧可去送死。』為此冒著危難前來。我們應當好好迎接他們，來安撫前來的人。我們卻又逮捕他們，證實了齊國那些阻止者的話，我們不是已經錯了嗎？錯了不改，又長久地扣押他們，使他們後悔前來，有什麼好處呢？讓逃回去的人有了說辭，卻傷害前來的人，使諸侯害怕，這有什麼用？」晉國人便放鬆看管，晏弱逃走了。秋八月，晉軍回國。
    english: 'The meeting at Duandao that summer was to deal with the disloyal. They made a covenant at Quanchu and refused to admit the men of Qi. Jin seized Yan Ruo at Yewang, Cai Zhao at Yuan and Nanguo Yan at Wen. Miao Fenhuang, away on a mission, saw Yan Ruo. On his return he said to the Marquis of Jin, “What is Master Yan’s crime? In the past the lords served our former rulers as if they could not come fast enough. Now they all say that our ministers cannot be trusted, and all are of two minds. The ruler of Qi feared that he would not be treated with courtesy, so he stayed home and sent these four. Some of his attendants tried to stop it, saying, ‘If you do not go, they are sure to seize our envoys.’ That is why Master Gao fled at Lianyu. The other three said, ‘Rather than break the friendship between our rulers, we will go to our deaths,’ and so they braved the danger and came. We should have welcomed them well, to encourage those who come. Instead we have seized them and proved the objectors in Qi right. Have we not already erred? To err and not correct it, and to hold them so long that they regret coming: what is the gain in that? We give the man who turned back his excuse, harm those who came and frighten the lords. What is the use of it?” The men of Jin relaxed their guard, and he escaped. In autumn, in the eighth month, the Jin army returned.'
    readings:
      - {lemma: 卷, pinyin: quán, reason: {zh: 地名, en: A place name}}
      - {lemma: 朝, pinyin: zhāo, reason: {zh: 人名, en: A personal name}}
      - {lemma: 賁, pinyin: fén, reason: {zh: 人名, en: A personal name}}
      - {lemma: 夫, context: 夫晏, pinyin: fú}
      - {lemma: 斂, pinyin: lián, reason: {zh: 地名, en: A place name}}
      - {lemma: 夫, context: 夫三, pinyin: fú}
      - {lemma: 好, pinyin: hào}
      - {lemma: 寧, pinyin: nìng}
      - {lemma: 為, pinyin: wèi}
      - {lemma: 難, pinyin: nàn}
  - first: 007-328a.2
    last: 007-329a.1
    opening: 范武子將
    vernacular: 范武子準備告老，把兒子文子叫來說：「燮啊！我聽說，喜怒合乎道理的人很少，相反的卻很多。《詩》說：『君子如果發怒，禍亂或許很快就被阻止。君子如果歡喜，禍亂或許很快就會停息。』君子的喜怒，是用來平息禍亂的。不能平息，就必定加重它。郤子也許是想在齊國平息禍亂吧。不然的話，我怕他會加重禍亂。我打算告老，讓郤子實現他的心願，禍亂或許可以化解。你跟隨各位大夫，一定要恭敬。」於是請求告老。郤克執掌了國政。
    english: Fan Wuzi was about to retire. He called his son Wenzi and said, “Xie! I have heard that few people are pleased or angry as the case deserves, and many are otherwise. The Songs says, ‘If the gentleman would be angry, disorder might quickly be checked. If the gentleman would be glad, disorder might quickly end.’ A gentleman’s pleasure and anger serve to end disorder. If they do not end it, they are sure to increase it. Perhaps Master Xi wishes to end disorder in Qi. If not, I fear he will increase it. I shall retire and let him have his will, and perhaps there will be a resolution. In following the other ministers, be nothing but respectful.” He then asked leave to retire, and Xi Ke took charge of the government.
  - first: 007-329a.2
    last: 007-330a.1
    opening: 冬公弟叔
    vernacular: 冬天，宣公的弟弟叔肸去世，他是宣公的同母弟。凡是太子的同母弟，國君在世時稱「公子」，國君去世後稱「弟」；凡是稱「弟」的，都是同母弟。
    english: In winter the duke’s younger brother Shuxi died. He had the same mother as the duke. In all cases an heir’s full younger brother is called “Prince” while their father lives, and “younger brother” afterward. Whenever the term “younger brother” is used, it means one by the same mother.
    variants:
      - lemma: 大
        kind: textual
        text: 太
        witness: siku-zuo
        note:
          zh: 四庫本作「太子」；《左傳》舊本通常寫作「大子」，「大」讀如「太」。
          en: The Siku edition has the later spelling 太子. Older texts of the Zuo write 大子, read the same way.
