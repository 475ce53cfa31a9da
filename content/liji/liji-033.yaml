section: liji-discourses
title: {zh: 表記, en: The Record of Example}
aliases: [君子之接如水, 口惠而實不至, Biao Ji]
translationSource: corpus/liji/liji032.txt
introduction:
  zh: 「表」是標準、表率。本篇輯錄託為孔子的語錄，以八個「子言之」領起各組，論恭敬、仁義、三代政教的得失、事君之道，以及言行一致。其中比較夏人尊命、殷人尊神、周人尊禮的一段，常為研究古代思想的人引用。
  en: 'These sayings, attributed to Confucius, describe the conduct that makes a person a model: reverence, benevolence, honest service, and words that do not outrun deeds. A much-cited passage weighs the styles of the Xia, Yin and Zhou and the failing each bred in its people.'
anthology: 君子不拿好聽的話做人情。問人冷不冷，就送他衣服；問人餓不餓，就給他飯吃；幫不上喪家的忙，就不問人家花了多少錢；沒有地方留客，就不問客人住在哪裡。他寧可因為拒絕而被人埋怨，也不肯答應了卻做不到。所以君子的交情像清水，雖然淡，卻能彼此成全；小人的交情像甜酒，雖然甜，終究要壞。
corrections:
  - {segment: 033-6a.8, old: 』, new: '', reason: Punctuation.}
  - {segment: 033-7a.1, old: 。, new: 。』, reason: Punctuation.}
  - {segment: 033-9a.24, old: 『, new: 「, reason: Quotation mark of the wrong nesting level.}
  - {segment: 033-9a.25, old: 』, new: 」, reason: Quotation mark of the wrong nesting level.}
paragraphs:
  - first: 033-1a.3
    last: 033-2a.1
    opening: 子言之歸
    translation: '4'
    vernacular: 孔子說：「還是回去吧！君子雖然隱居，名聲卻顯著；不自尊自大而莊重，不嚴厲而有威儀，不說話而受人信任。」
  - first: 033-2a.2
    last: 033-3a.1
    opening: 子曰君子
    translation: '7'
    vernacular: 孔子說：「君子在人前舉止不失當，在人前臉色不失當，在人前說話不失當，所以君子的容貌足以使人敬畏，臉色足以使人忌憚，言語足以使人信服。《甫刑》說：『恭敬戒懼，自己身上就沒有可被挑剔的話。』」
  - first: 033-3a.2
    last: 033-3a.4
    opening: 子曰裼襲
    translation: '10'
    vernacular: 孔子說：「行禮時，有的場合敞開外衣露出裼衣，有的場合把它掩好，兩者不相沿用，是要百姓不互相輕慢。」
  - first: 033-3a.5
    last: 033-4a.1
    opening: 子曰祭極
    translation: '13'
    vernacular: 孔子說：「祭祀要極其恭敬，不可接著就尋歡作樂；上朝要極其認真地辦事，不可接著就倦怠下來。」
    readings:
      - {lemma: 樂, pinyin: lè}
  - first: 033-4a.2
    last: 033-5a.1
    opening: 子曰君子
    translation: '16'
    vernacular: 孔子說：「君子用謹慎來避開禍患，用篤厚來免於困窘，用恭敬來遠離恥辱。」
    readings:
      - {lemma: 遠, pinyin: yuàn}
  - first: 033-5a.2
    last: 033-5a.6
    opening: 子曰君子
    translation: '19'
    vernacular: 孔子說：「君子莊重恭敬，就一天天堅強；安逸放縱，就一天天苟且。君子一天也不讓自己輕浮隨便，像小人那樣惶惶然連一天都過不下去。」
    readings:
      - {lemma: 儳, pinyin: chàn}
    famousLines:
      - {lemma: 君子莊敬日強安肆日偷, english: With gravity and reverence the gentleman grows stronger each day; with ease and license he grows slacker.}
  - first: 033-5a.7
    last: 033-5a.10
    opening: 子曰齊戒
    translation: '22'
    vernacular: 孔子說：「先齋戒再事奉鬼神，選定日期再朝見國君，是怕百姓不恭敬。」
    readings:
      - {lemma: 見, pinyin: xiàn}
  - first: 033-5a.11
    last: 033-6a.1
    opening: 子曰狎侮
    translation: '25'
    vernacular: 孔子說：「小人輕佻侮慢慣了，即使死到臨頭也不知道害怕。」
  - first: 033-6a.2
    last: 033-7a.1
    opening: 子曰無辭
    translation: '28'
    vernacular: 孔子說：「沒有通報的辭令，就不互相交接；沒有見面的禮物，就不互相會見；這是要百姓不互相輕慢。《易》說：『第一次占問就告訴他，再三地問就是褻瀆，褻瀆就不再告訴。』」
  - first: 033-7a.2
    last: 033-7a.8
    opening: 子言之仁
    translation: '31'
    vernacular: 孔子說：「仁，是天下的表率；義，是天下的準則；有來有往的回報，是天下的利益。」
  - first: 033-7a.9
    last: 033-7a.21
    opening: 子曰以德
    translation: '34'
    vernacular: 孔子說：「用恩德回報恩德，百姓就得到勉勵；用怨恨回報怨恨，百姓就有所警戒。《詩》說：『沒有一句話得不到回答，沒有一種恩德得不到報答。』《太甲》說：『百姓沒有君主，就不能彼此安寧；君主沒有百姓，就無法統治四方。』」
    variants:
      - lemma: 無能胥以寧
        kind: textual
        text: 罔克胥匡以生
        witness: jingdian-shiwen
        note:
          zh: 《釋文》指出《尚書》作「罔克胥匡以生」，說百姓不能互相扶持而生存，與這裡的引文不同。
          en: The Shiwen notes that the Documents says the people cannot “correct one another and so live,” where this quotation has “be at peace together.”
  - first: 033-7a.22
    last: 033-7a.26
    opening: 子曰以德
    translation: '37'
    vernacular: 孔子說：「用恩德回報怨恨，是只求寬容以保全自身的人；用怨恨回報恩德，是應該受刑罰的人。」
  - first: 033-7a.27
    last: 033-7a.32
    opening: 子曰無欲
    translation: '40'
    vernacular: 孔子說：「沒有私欲而愛好仁，不因畏懼而厭惡不仁，這樣的人天下只有極少數罷了。所以君子談論道理，從自己做起；設立法度，卻以百姓能做到的為準。」
    readings:
      - {lemma: 惡, pinyin: wù}
  - first: 033-7a.33
    last: 033-8a.1
    opening: 子曰仁有
    translation: '43'
    vernacular: 孔子說：「行仁有三種情形，功效和仁相同，動機卻不一樣。只看功效和仁相同，還不能知道他是不是仁；看他行仁時犯了什麼過失，然後才能知道他是不是仁。仁者安於行仁，智者為了好處而行仁，怕犯罪的人勉強行仁。仁好比右手，道好比左手。仁講的是愛人，道講的是合宜。仁多而義少的，使人親近卻不受尊敬；義多而仁少的，受人尊敬卻不使人親近。道有兼具仁義的至道，有只取合宜的義道，有考求而得的考道。行至道可以稱王，行義道可以稱霸，行考道可以沒有過失。」
    readings:
      - {lemma: 知, context: 知者, pinyin: zhì}
      - {lemma: 強, pinyin: qiǎng}
      - {lemma: 王, pinyin: wàng}
  - first: 033-8a.2
    last: 033-9a.1
    opening: 子言之仁
    translation: '46'
    vernacular: 孔子說：「仁有多少的差別，義有長短大小的不同。心中為人傷痛，是出於愛人的仁；遵循法度而勉力去做，是借用仁的人。《詩》說：『豐水邊長著芑草，武王難道無所事事？他給子孫留下謀略，來安定扶助後代，武王真是好君王啊。』這是延及幾代人的仁。《國風》說：『我現在尚且不被容納，哪有工夫顧念我的後人。』這是只及於自己一生的仁。」
    variants:
      - lemma: 今
        kind: textual
        text: 躬
        witness: shijing-035
        note:
          zh: 《邶風·谷風》作「我躬」，是自身不被容納；這裡的「今」與下句的「後」相對。
          en: The song itself has 躬, “my person”; the 今, “now,” of this quotation contrasts with “afterward” in the next phrase.
  - first: 033-9a.2
    last: 033-9a.13
    opening: 子曰仁之
    translation: '49'
    vernacular: 孔子說：「仁作為器物是很重的，作為道路是很遠的，舉它的人沒有誰舉得起，走它的人沒有誰走得完，只能把做到的分量多的算作仁；努力行仁，不是很難嗎？所以君子如果用義的最高標準衡量人，做人就很難了；如果用一般人的標準來比較，誰是賢者就可以知道了。」
    readings:
      - {lemma: 勝, pinyin: shēng}
      - {lemma: 夫, pinyin: fú}
      - {lemma: 度, pinyin: duó}
  - first: 033-9a.14
    last: 033-9a.25
    opening: 子曰中心
    translation: '52'
    vernacular: 孔子說：「從心底安於仁的，天下只有極少數的人罷了。《大雅》說：『德輕得像羽毛，卻很少有人能舉起它；我細細思量，只有仲山甫能舉起，我敬愛他卻幫不上忙。』」《小雅》說：「高山讓人仰望，大道讓人行走。」
    readings:
      - {lemma: 行, context: 景行, pinyin: háng}
  - first: 033-9a.26
    last: 033-9a.34
    opening: 子曰詩之
    translation: '55'
    vernacular: 孔子說：「作《詩》的人愛好仁到這種地步：朝著正道走去，走到半路力氣用盡才停下，忘了自己已經衰老，也不計較剩下的年歲不多，每天勤勉不懈，到死才罷休。」
    readings:
      - {lemma: 鄉, pinyin: xiàng}
      - {lemma: 俛, pinyin: miǎn, reason: {zh: 通「勉」, en: 'For 勉: diligent'}}
  - first: 033-9a.35
    last: 033-9a.38
    opening: 子曰仁之
    translation: '58'
    vernacular: 孔子說：「仁難以成就，已經很久了！人人都在自己所愛好的事上有偏失；所以仁者的過失是容易解釋的。」
  - first: 033-9a.39
    last: 033-9a.53
    opening: 子曰恭近
    translation: '61'
    vernacular: 孔子說：「恭敬接近禮，節儉接近仁，誠信接近人的真情；用恭敬謙讓的態度來實行，這樣即使有過失，也不會太嚴重。恭敬就少犯過錯，真情就可以信賴，節儉就容易被人接納；這樣做還出差錯的，不是很少嗎？《詩》說：『溫和恭敬的人，是德行的根基。』」
    readings:
      - {lemma: 夫, pinyin: fú}
  - first: 033-9a.54
    last: 033-9a.71
    opening: 子曰仁之
    translation: '64'
    vernacular: 孔子說：「仁難以成就已經很久了，只有君子能做到。所以君子不拿自己能做到的去責難別人，也不拿別人做不到的去使人羞愧。因此聖人制定行為的規範，不以自己為標準，而是使百姓有所勉勵，知道羞恥，來實行他的教導。用禮來節制他們，用誠信來團結他們，用儀容來文飾他們，用衣服來改變他們，用朋友來督促他們，是希望百姓專心向善。《小雅》說：『難道在人前不慚愧，對上天不畏懼？』
  - first: 033-9a.72
    last: 033-10a.1
    opening: 是故君子
    translation: '67'
    vernacular: 所以君子穿上了君子的衣服，就配上君子的儀容；有了那樣的儀容，就配上君子的言辭；言辭得體了，就用君子的德行來充實。所以君子以穿著那樣的衣服卻沒有那樣的儀容為恥，以有儀容卻沒有言辭為恥，以有言辭卻沒有德行為恥，以有德行卻沒有行動為恥。因此君子穿喪服就有哀傷的神色；穿禮服、戴冕就有恭敬的神色；披甲戴盔就有不可侮辱的神色。《詩》說：『鵜鶘站在魚梁上，連翅膀也沒有沾濕；那些人啊，配不上他們的衣服。』」
    readings:
      - {lemma: 稱, pinyin: chèn}
    variants:
      - lemma: 記
        kind: textual
        text: 其
        witness: shijing-151
        note:
          zh: 今本《詩經》作「彼其之子」，「其」讀如「記」，都是語助詞。
          en: The received Songs has 其, read like 記; both merely write a particle.
  - first: 033-10a.2
    last: 033-10a.7
    opening: 子言之君
    translation: '70'
    vernacular: 孔子說：「君子所說的義，是不論貴賤，在天下都有該做的事；天子親自耕田，備辦黍稷和香酒來事奉上帝，所以諸侯也勤勉地輔佐事奉天子。」
  - first: 033-10a.8
    last: 033-10a.24
    opening: 子曰下之
    translation: '73'
    vernacular: 孔子說：「在下的人事奉在上的人，即使有庇護百姓的大德，也不敢有做百姓君主的念頭，這是深厚的仁。所以君子恭敬節儉以求實行仁，誠信謙讓以求實行禮，不抬高自己的事功，不抬高自己的身分，在位節儉而少有欲望，把機會讓給賢人，貶抑自己而尊重別人，小心謹慎而敬畏道義，只求這樣事奉君主，得志是這樣，不得志也是這樣，一切聽從天命。
  - first: 033-10a.25
    last: 033-10a.40
    opening: 詩云莫莫
    translation: '76'
    vernacular: 《詩》說：『茂密的葛藤，蔓延到樹枝樹幹上；和樂平易的君子，求福不走邪路。』說的大概就是舜、禹、文王、周公吧！他們有統治百姓的大德，又有事奉君主的小心。《詩》說：『這位文王，小心翼翼，光明正大地事奉上帝，招來許多福祿，他的德行純正不邪，因而得到四方各國的歸附。』」
    readings:
      - {lemma: 施, pinyin: yì}
      - {lemma: 弟, pinyin: tì}
      - {lemma: 與, pinyin: yú}
  - first: 033-10a.41
    last: 033-10a.54
    opening: 子曰先王
    translation: '79'
    vernacular: 孔子說：「先王用諡號來尊崇死者的名聲，只節取他的一項美德來定諡，是以名聲超過實際行為為恥。所以君子不誇大自己的事業，不抬高自己的功勞，以求合乎實情；有了過失的行為就不再照著做，以求歸於篤厚；表彰別人的善行，讚美別人的功勞，以求謙居賢人之下。所以君子雖然自處卑下，百姓卻尊敬他。」
  - first: 033-10a.55
    last: 033-11a.1
    opening: 子曰后稷
    translation: '82'
    vernacular: 孔子說：「后稷建立的是遍及天下的功業，受益的何止一兩個人呢！只因為他希望行為超過名聲，所以自稱只是個熟習農事的人。」
  - first: 033-11a.2
    last: 033-11a.17
    opening: 子言之君
    translation: '85'
    vernacular: 孔子說：「君子所說的仁，真是難啊！《詩》說：『和樂平易的君子，是百姓的父母。』和樂，是用來教導百姓自強；平易，是用來使百姓喜悅安定。使他們快樂而不荒廢正事；有禮而又相親；威嚴莊重而又安寧；孝順慈愛而又恭敬。使百姓對他像對父親一樣尊敬，像對母親一樣親近。這樣才可以做百姓的父母；不是具有最高德行的人，誰能這樣呢？
    readings:
      - {lemma: 弟, context: 弟君, pinyin: tì}
      - {lemma: 強, pinyin: qiǎng}
      - {lemma: 弟, context: 弟以, pinyin: tì}
      - {lemma: 樂, pinyin: lè}
  - first: 033-11a.18
    last: 033-12a.1
    opening: 今父之親
    translation: '88'
    vernacular: 父親愛兒子，是親近賢能的而看輕無能的；母親愛兒子，賢能的就親近他，無能的就憐惜他。母親可親而不尊嚴，父親尊嚴而不可親。水對於百姓，可親而不尊嚴；火尊嚴而不可親。土地對於百姓，可親而不尊嚴；天尊嚴而不可親。政令對於百姓，可親而不尊嚴；鬼神尊嚴而不可親。」
  - first: 033-12a.2
    last: 033-14a.1
    opening: 子曰夏道
    translation: '91'
    vernacular: 孔子說：「夏代的治道是尊重政令，事奉鬼神，恭敬而保持距離，接近人情而待人忠厚，先給俸祿後用威嚴，先行賞賜後用刑罰，可親而不尊嚴；它的百姓的毛病是：遲鈍而愚昧，驕傲而粗野，質樸而沒有文采。」「殷人尊崇神，率領百姓事奉神，把鬼神放在前面，把禮放在後面，先用刑罰後行賞賜，尊嚴而不可親；它的百姓的毛病是：放蕩而不安分，好勝而不知羞恥。周人尊崇禮，注重施惠往來，事奉鬼神，恭敬而保持距離，接近人情而待人忠厚，賞罰依照爵位的等級，可親而不尊嚴；它的百姓的毛病是：貪利而取巧，善於文飾而不知慚愧，互相傷害而不明事理。」
    readings:
      - {lemma: 遠, occurrence: 1, pinyin: yuàn}
      - {lemma: 喬, pinyin: jiāo, reason: {zh: 通「驕」, en: 'For 驕: arrogant'}}
      - {lemma: 遠, occurrence: 2, pinyin: yuàn}
  - first: 033-14a.2
    last: 033-15a.1
    opening: 子曰夏道
    translation: '94'
    vernacular: 孔子說：「夏代的治道，政令還不繁瑣，不求全責備，對百姓沒有過多的要求，百姓還沒有厭棄親近君上的感情；殷人的禮還不繁瑣，卻對百姓求全責備；周人強迫百姓服從教化，雖然還不濫祭鬼神，賞賜爵位和刑罰的手段卻都用盡了。」
    readings:
      - {lemma: 強, pinyin: qiǎng}
  - first: 033-15a.2
    last: 033-15a.6
    opening: 子曰虞夏
    translation: '97'
    vernacular: 孔子說：「虞、夏的治道，很少招來百姓的怨恨；殷、周的治道，弊病多得收拾不了。」
    readings:
      - {lemma: 勝, pinyin: shēng}
  - first: 033-15a.7
    last: 033-15a.12
    opening: 子曰虞夏
    translation: '100'
    vernacular: 孔子說：「虞、夏的質樸，殷、周的文采，都到了極點。虞、夏的文采勝不過它的質樸；殷、周的質樸勝不過它的文采。」
    readings:
      - {lemma: 勝, context: 勝其質, pinyin: shēng}
      - {lemma: 勝, context: 勝其文, pinyin: shēng}
  - first: 033-15a.13
    last: 033-16a.1
    opening: 子言之曰
    translation: '103'
    vernacular: 孔子說：「後世即使有聖王興起，也趕不上虞舜了；他統治天下，活著沒有私心，死後不厚待自己的兒子；像父母一樣愛護百姓，有發自內心的憐愛，有真誠為他們謀利的教導；可親而又尊嚴，安詳而又恭敬，威嚴而又慈愛，富有而又有禮，施惠而能普及；他手下的君子尊崇仁，敬畏義，以浪費為恥，看輕財貨，忠誠而不冒犯，守義而又和順，文雅而又沉靜，寬厚而有分辨。《甫刑》說：『以德立威，才是真正的威嚴；以德明察，才是真正的明察。』不是虞舜，誰能這樣呢？」
    variants:
      - lemma: 惟威
        kind: textual
        text: 惟畏
        witness: shujing-055
        note:
          zh: 今本《尚書・呂刑》作「惟畏」，說德威使人敬畏；古時「威」「畏」通用。
          en: The received Documents has 畏, “inspire awe”; the two graphs were interchangeable.
  - first: 033-16a.2
    last: 033-17a.1
    opening: 子言之事
    translation: '106'
    vernacular: 孔子說：「事奉君主，先拿出自己的主張，然後下拜受命，獻出自身，來兌現自己的話。所以君主可以要求臣子負責，臣子要為自己的話效死。因此他接受俸祿就不是騙取，獲罪也就更少。」
  - first: 033-17a.2
    last: 033-18a.1
    opening: 子曰事君
    translation: '109'
    vernacular: 孔子說：「事奉君主，大的建議被採納，就可以指望大的報酬；小的建議被採納，就指望小的報酬；所以君子不因小的建議接受大的俸祿，也不因大的建議接受小的俸祿。《易》說：『不讓賢人在家裡吃飯，吉利。』」
  - first: 033-18a.2
    last: 033-19a.1
    opening: 子曰事君
    translation: '112'
    vernacular: 孔子說：「事奉君主，不拿瑣碎的私事去上達，不崇尚浮華的言辭，不是正派的人，就不通過他進身。《小雅》說：『安分恭謹地守著你的職位，和正直的人交往，神明聽到了，就會把福祿賜給你。』」
    readings:
      - {lemma: 女, pinyin: rǔ}
  - first: 033-19a.2
    last: 033-19a.6
    opening: 子曰事君
    translation: '115'
    vernacular: 孔子說：「事奉君主，地位疏遠卻越級進諫，就是諂媚；身在近旁卻不進諫，就是白拿俸祿。」
  - first: 033-19a.7
    last: 033-19a.10
    opening: 子曰邇臣
    translation: '118'
    vernacular: 孔子說：「身邊的近臣要調和君主的德行，冢宰要整飭百官，大臣要謀慮四方的事務。」
  - first: 033-19a.11
    last: 033-20a.1
    opening: 子曰事君
    translation: '121'
    vernacular: 孔子說：「事奉君主，要勸諫他，卻不要向外宣揚他的過失。《詩》說：『心裡敬愛他，為什麼不告訴他；把他藏在心中，哪一天能忘記。』」
    variants:
      - lemma: 瑕
        kind: textual
        text: 遐
        witness: shijing-228
        note:
          zh: 《小雅·隰桑》作「遐」。鄭玄注《禮記》解為「何」，箋《詩》卻解為遠。
          en: The ode itself has 遐. Zheng Xuan glosses the word as “why” here, but as “far” in his commentary on the Songs.
      - lemma: 藏
        kind: textual
        text: 臧
        witness: jingdian-shiwen
        note:
          zh: 《釋文》指出鄭玄解《詩》時作「臧」，是心中認為他好，而不是藏在心中。
          en: 'The Shiwen notes that Zheng Xuan read 臧 in the Songs: “I approve of him in my heart,” instead of “I keep him there.”'
  - first: 033-20a.2
    last: 033-20a.9
    opening: 子曰事君
    translation: '124'
    vernacular: 孔子說：「事奉君主，進用難而引退容易，官位就有秩序；進用容易而引退難，就亂了。所以君子作客，三次揖讓才進門，告辭一次就退出，用來避免混亂。」
    readings:
      - {lemma: 遠, pinyin: yuàn}
  - first: 033-20a.10
    last: 033-20a.14
    opening: 子曰事君
    translation: '127'
    vernacular: 孔子說：「事奉君主，三次意見不合而離職，卻還不離開國境，就是貪圖俸祿：即使有人說他不是有所要求，我也不相信。」
    readings:
      - {lemma: 要, pinyin: yāo}
  - first: 033-20a.15
    last: 033-20a.16
    opening: 子曰事君
    translation: '130'
    vernacular: 孔子說：「事奉君主，要謹慎地開始，恭敬地做到最後。」
  - first: 033-20a.17
    last: 033-21a.1
    opening: 子曰事君
    translation: '133'
    vernacular: 孔子說：「事奉君主的人，可以使他尊貴，可以使他卑賤，可以使他富有，可以使他貧窮，可以讓他活，可以把他殺死，卻不可以使他做違背道義的事。」
  - first: 033-21a.2
    last: 033-22a.1
    opening: 子曰事君
    translation: '136'
    vernacular: 孔子說：「事奉君主，在軍隊裡不逃避危難，在朝廷上不推辭卑賤的職務；佔著那個職位卻不履行職責，就亂了。所以君主差遣臣子，合乎臣子的心意，臣子就慎重考慮然後去做；不合心意，就深思熟慮然後去做，把事情辦完再引退，這是做臣子的厚道。《易》說：『不再事奉王侯，保持自己高尚的志節。』」
    readings:
      - {lemma: 難, pinyin: nàn}
  - first: 033-22a.2
    last: 033-23a.1
    opening: 子曰唯天
    translation: '139'
    vernacular: 孔子說：「即使是天子，也是從上天接受命令，正如士從君主接受命令。所以君主的命令順乎天理，臣子就順從命令；君主的命令違背天理，臣子就會違抗命令。《詩》說：『喜鵲爭鬥不休，鵪鶉互相搏擊；這個人不善良，我卻得把他當作國君。』」
    readings:
      - {lemma: 唯, pinyin: suī, reason: {zh: 通「雖」, en: 'For 雖: even'}}
      - {lemma: 賁, context: 之賁, pinyin: bēn, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 賁, context: 賁人, pinyin: bēn, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
  - first: 033-23a.2
    last: 033-24a.1
    opening: 子曰君子
    translation: '142'
    vernacular: 孔子說：「君子不憑言辭就斷定一個人。所以天下有道，人們的行為就像枝葉一樣茂盛；天下無道，人們的言辭就像枝葉一樣繁多。因此君子在有喪事的人身旁，不能資助他，就不問他花費多少；在病人身旁，不能送他東西，就不問他想要什麼；有客人來，不能留他住宿，就不問他住在哪裡。所以君子的交往像清水；小人的交往像甜酒。君子的交往清淡，卻能互相成全；小人的交往甘甜，卻會互相敗壞。《小雅》說：『壞人的話非常甜，禍亂因此增多。』」
    readings:
      - {lemma: 餤, pinyin: tán}
    variants:
      - lemma: 餤
        kind: textual
        text: 鹽
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記徐邈本作「鹽」，音近借用；「餤」是進的意思，說禍亂因此加深。
          en: The Shiwen reports Xu Miao’s 鹽, a near homophone; 餤 means “to advance,” of disorder that grows.
    famousLines:
      - {lemma: 君子之接如水小人之接如醴, english: The gentleman’s friendship is like water; the petty man’s is like sweet wine.}
  - first: 033-24a.2
    last: 033-25a.1
    opening: 子曰君子
    translation: '145'
    vernacular: 孔子說：「君子不用空話稱讚人，百姓就興起忠實的風氣。所以君子問人冷不冷，就給他衣服穿；問人餓不餓，就給他東西吃；稱讚人的美德，就授給他爵位。《國風》說：『心裡為你憂愁，到我這裡來歇息吧。』」
    readings:
      - {lemma: 衣, pinyin: yì}
      - {lemma: 食, pinyin: sì}
      - {lemma: 說, pinyin: shuì}
  - first: 033-25a.2
    last: 033-26a.1
    opening: 子曰口惠
    translation: '148'
    vernacular: 孔子說：「嘴上給人好處而實際並不兌現，怨恨和災禍就會落到自己身上。所以君子與其承擔許諾不兌現的責備，寧可承受拒絕別人的埋怨。《國風》說：『當初有說有笑多麼溫和，誓言多麼誠懇，沒想到你會反悔；反悔了又不念舊情，那也就算了吧！』」
    readings:
      - {lemma: 菑, pinyin: zāi, reason: {zh: 通「災」, en: 'For 災: disaster'}}
      - {lemma: 寧, pinyin: nìng}
    variants:
      - lemma: 信
        kind: textual
        text: 矢
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「矢誓」，「矢」也是發誓，與今本《詩經》的「信誓」不同。
          en: The Shiwen records 矢誓, “swore an oath,” against the “faithful oath” of the received Songs.
    famousLines:
      - {lemma: 口惠而實不至怨菑及其身, english: 'When kindness is on the lips but never arrives in fact, resentment and harm come to the speaker.'}
  - first: 033-26a.2
    last: 033-26a.5
    opening: 子曰君子
    translation: '151'
    vernacular: 孔子說：「君子不裝出好臉色去親近人；感情疏遠而外表親熱，拿小人來比，就是挖牆洞的竊賊吧？」
    readings:
      - {lemma: 與, pinyin: yú}
  - first: 033-26a.6
    last: 033-27a.1
    opening: 子曰情欲
    translation: '154'
    vernacular: 孔子說：「內心的情意要真實，說出的言辭要和順美好。」
  - first: 033-27a.2
    last: 033-27a.16
    opening: 子言之昔
    translation: '157'
    vernacular: 孔子說：「從前三代聖明的君王都事奉天地的神明，沒有一件事不用卜筮來決定，不敢憑自己的私意輕慢地事奉上帝。所以不衝犯規定的日期，不違背卜筮的結果。龜卜和蓍筮不接連重複使用。大的祭祀有固定的時日；小的祭祀沒有固定的時日，用蓍草來占定。郊外的事用單數的剛日，宗廟內的事用雙數的柔日。都不違背龜卜蓍筮的結果。」
  - first: 033-27a.17
    last: 033-28a.1
    opening: 子曰牲牷
    translation: '160'
    vernacular: 孔子說：「犧牲完好，禮樂齊備，黍稷潔淨，因此鬼神不會降害，百姓也沒有怨言。」
    variants:
      - lemma: 牷
        kind: textual
        text: 全
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「全」，指犧牲完好。
          en: The Shiwen records 全, “whole,” for the unblemished victim.
  - first: 033-28a.2
    last: 033-29a.1
    opening: 子曰后稷
    translation: '163'
    vernacular: 孔子說：「后稷的祭祀是容易備辦的；他的祝辭恭敬，他的欲望儉約，他的福祿延及子孫。《詩》說：『后稷開始祭祀，幾乎沒有罪過和悔恨，一直傳到今天。』」
    variants:
      - lemma: 兆
        kind: textual
        text: 肇
        witness: shijing-245
        note:
          zh: 今本《詩經》作「肇」，是開始；鄭玄把這裡的「兆」解作郊外的祭壇。
          en: The received Songs has 肇, “begin.” Zheng Xuan takes the 兆 quoted here as the altar site in the suburbs.
  - first: 033-29a.2
    last: 033-29a.9
    opening: 子曰大人
    translation: '166'
    vernacular: 孔子說：「天子、諸侯所用的龜甲和蓍草，是威嚴可敬的。天子的大事不用蓍筮；諸侯守在國內，有事可以用蓍筮。天子在路上，就用蓍筮；諸侯不在本國，就不用蓍筮。但要改換住處和寢室時，可以用龜卜。天子巡行，住在諸侯的太廟，不必占卜。」
  - first: 033-29a.10
    last: 033-29a.16
    opening: 子曰君子
    translation: '169'
    vernacular: 孔子說：「君子表示敬意，就使用祭器。因此不耽誤規定的日期，不違背龜卜蓍筮，來恭敬地事奉君長。這樣，在上者不輕慢百姓，在下者也不褻瀆在上者。」
