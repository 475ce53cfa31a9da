section: liji-discourses
title: {zh: 緇衣, en: The Black Robes}
aliases: [王言如絲, 民以君為心, Zi Yi]
author: {zh: 子思, en: Zisi}
translationSource: corpus/liji/liji033.txt
introduction:
  zh: 篇名取自第二章所引的《詩・緇衣》。各章先記孔子的話，再引《詩》《書》作結，反覆說明在上者的好惡言行是百姓的表率。舊說出自《子思子》，一說公孫尼子所作；郭店和上海博物館的戰國竹簡都有此篇，章序與今本不同。
  en: Named for a Song that it quotes, this chapter argues that people follow what rulers do, not what they order. Each saying is capped with the Songs or the Documents. It is ascribed to Zisi, or by some to Gongsun Nizi, and survives in two Warring States bamboo copies.
anthology: 下面的人不聽上面怎麼說，只看上面怎麼做；上面喜歡什麼，下面一定變本加厲。君王的話出口時細得像一根絲，傳到外面就粗得像繩索，所以做不到的話不能說，說不出口的事不能做。君主好比心，百姓好比身體：心靠身體保全，也會因身體受傷。白玉有了斑點還能磨掉，話說錯了，卻再也收不回來。
corrections:
  - {segment: 034-9a.4, old: 貣, new: 貳, reason: 'Received reading, as in siku-liji.'}
  - {segment: 034-15a.33, old: 天，, new: 天, reason: 天 stands for 先 and belongs with 見; the comma splits the clause.}
retained:
  - {segment: 034-15a.18, text: 大甲, reason: 大 is the old spelling of 太.}
  - {segment: 034-15a.27, text: 大甲, reason: 大 is the old spelling of 太.}
paragraphs:
  - first: 034-1a.3
    last: 034-2a.1
    opening: 子言之曰
    translation: '4'
    vernacular: 孔子說：「在上的人容易事奉，在下的人容易了解，刑罰就不必繁多了。」
  - first: 034-2a.2
    last: 034-3a.1
    opening: 子曰好賢
    translation: '7'
    vernacular: 孔子說：「喜愛賢人像《緇衣》詩那樣真切，憎惡壞人像《巷伯》詩那樣深切，那麼不必濫賞爵位，百姓就會謹厚；不必動用刑罰，百姓就都服從。《大雅》說：『效法文王，萬國都會信服。』」
    readings:
      - {lemma: 惡, context: 衣惡, pinyin: wù}
    variants:
      - lemma: 國
        kind: textual
        text: 邦
        witness: shijing-235
        note:
          zh: 今本《詩經》作「萬邦」；這裡的「國」一般認為是漢人避高祖劉邦的名諱所改。
          en: The received Songs has 邦. The 國 here is usually explained as a Han avoidance of the founder Liu Bang’s name.
  - first: 034-3a.2
    last: 034-4a.1
    opening: 子曰夫民
    translation: '10'
    vernacular: 孔子說：「對於百姓，用道德教導他們，用禮整齊他們，百姓就有歸向的心；用政令教導他們，用刑罰整齊他們，百姓就有逃避的心。所以統治百姓的人，像對子女一樣愛護他們，百姓就親近他；用誠信團結他們，百姓就不背叛；用恭敬對待他們，百姓就有順從的心。《甫刑》說：『苗民不聽從命令，就用刑罰來制裁，制定了五種暴虐的刑罰，叫做法。』因此百姓的品行變壞，終於斷絕了後代。」
    readings:
      - {lemma: 夫, pinyin: fú}
      - {lemma: 孫, pinyin: xùn, reason: {zh: 通「遜」, en: 'For 遜: compliant'}}
    variants:
      - lemma: 命
        kind: textual
        text: 靈
        witness: shujing-055
        note:
          zh: 今本《尚書・呂刑》作「弗用靈」，舊解為不用善道；這裡作「命」，是不聽命令。
          en: The received Documents has 靈, traditionally “goodness”; with 命 the Miao fail to heed commands.
  - first: 034-4a.2
    last: 034-5a.1
    opening: 子曰下之
    translation: '13'
    vernacular: 孔子說：「在下的人事奉在上的人，不是聽從他的命令，而是跟從他的行為。在上的人喜好某樣東西，下面必定有喜好得更厲害的。所以在上者的好惡，不可不謹慎，這是百姓的表率。」
    readings:
      - {lemma: 好, context: 好是, pinyin: hào}
      - {lemma: 惡, pinyin: wù}
    famousLines:
      - {lemma: 下之事上也不從其所令從其所行, english: 'In serving those above, those below follow not what they order but what they do.'}
  - first: 034-5a.2
    last: 034-6a.1
    opening: 子曰禹立
    translation: '16'
    vernacular: 孔子說：「禹即位三年，百姓就都依著仁去做，難道他們本來一定都是仁人嗎？《詩》說：『顯赫的太師尹氏，百姓都看著你。』《甫刑》說：『天子一人有善行，億萬百姓都依賴他。』《大雅》說：『成就了王者的信譽，成為天下的榜樣。』」
  - first: 034-6a.2
    last: 034-7a.1
    opening: 子曰上好
    translation: '19'
    vernacular: 孔子說：「在上的人愛好仁，下面的人就爭先恐後地行仁。所以做百姓長上的人，要表明志向，端正教化，尊崇仁道，像對子女一樣愛護百姓；百姓就會盡力修養自己，來使在上者喜悅。《詩》說：『有正直偉大的德行，四方各國都順從他。』」
    readings:
      - {lemma: 梏, pinyin: jué, reason: {zh: 通「覺」, en: 'For 覺: upright'}}
    variants:
      - lemma: 梏
        kind: textual
        text: 覺
        witness: shijing-256
        note:
          zh: 今本《詩經》作「覺」，是正直、宏大；「梏」是借字，與刑具無關。
          en: The received Songs has 覺, “upright” or “great”; 梏, ordinarily a manacle, is a loan.
  - first: 034-7a.2
    last: 034-8a.1
    opening: 子曰王言
    translation: '22'
    vernacular: 孔子說：「君王的話像絲那樣細，傳出去就像綬帶那樣粗；君王的話像綬帶那樣粗，傳出去就像拉棺的大繩。所以在上位的人不帶頭說空話。可以說卻不可以做的，君子不說；可以做卻不可以說的，君子不做。這樣，百姓說的就不會高過做的，做的也不會高過說的了。《詩》說：『好好地謹慎你的舉止，不要在禮儀上出差錯。』」
  - first: 034-8a.2
    last: 034-9a.1
    opening: 子曰君子
    translation: '25'
    vernacular: 孔子說：「君子用言語引導人，用行為約束人。所以說話一定要考慮它的後果，做事一定要考察它的流弊；這樣百姓就會說話謹慎，做事小心。《詩》說：『謹慎你說出的話，莊重你的儀容。』《大雅》說：『端莊的文王，啊，光明而又恭敬。』」
    readings:
      - {lemma: 道, pinyin: dǎo}
      - {lemma: 稽, pinyin: jī}
      - {lemma: 於, context: 於緝, pinyin: wū}
  - first: 034-9a.2
    last: 034-10a.1
    opening: 子曰長民
    translation: '28'
    vernacular: 孔子說：「做百姓長上的人，衣著不隨便改變，舉止有一定的常規，用這個來整齊百姓，百姓的德行就能專一。《詩》說：『那京都的人士，穿著黃黃的狐皮袍，他的儀容不改常態，說出話來有條有理，行為歸於忠信，是萬民所仰望的。』」
  - first: 034-10a.2
    last: 034-11a.1
    opening: 子曰為上
    translation: '31'
    vernacular: 孔子說：「在上的人，一望就可以知道他的心意；在下的人，他的言行可以稱述而記住；這樣，君主就不會懷疑他的臣子，臣子也不會對君主感到困惑。《尹誥》說：『我伊尹自己和湯，都有純一的德行。』《詩》說：『那善良的君子，他的儀容沒有差錯。』」
    readings:
      - {lemma: 吉, pinyin: gào, reason: {zh: 通「誥」, en: 'For 誥: announcement'}}
    variants:
      - lemma: 忒
        kind: textual
        text: 貳
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「不貳」，是儀態始終如一；「不忒」則是沒有差錯。
          en: 'The Shiwen records 貳 in another copy: his bearing is never double, rather than never at fault.'
  - first: 034-11a.2
    last: 034-12a.1
    opening: 子曰有國
    translation: '34'
    vernacular: 孔子說：「擁有國家的人，表彰正義，憎惡邪惡，向百姓顯示什麼是淳厚，百姓就不會三心二意。《詩》說：『安分恭謹地守著你的職位，喜愛這些正直的人。』」
    readings:
      - {lemma: 好, pinyin: hào}
    variants:
      - lemma: 義
        kind: textual
        text: 善
        witness: jingdian-shiwen
        note:
          zh: 《釋文》指出《尚書》作「善」，即成語「彰善癉惡」的說法。
          en: The Shiwen notes that the Documents has 善, “the good,” the wording that became proverbial.
  - first: 034-12a.2
    last: 034-13a.1
    opening: 子曰上人
    translation: '37'
    vernacular: 孔子說：「在上的人好惡不明，百姓就迷惑；在下的人難以了解，君長就勞苦。所以統治百姓的人，表明自己的喜好來引導民俗，謹慎自己的憎惡來防止百姓放縱，百姓就不迷惑了。臣子依照道義行事，不看重言辭，不拿君主做不到的事去強求他，不拿君主不知道的事去煩擾他，君主就不勞苦了。《詩》說：『上帝反覆無常，下民都受苦受難。』《小雅》說：『他們不是恭敬盡職，只是給君王添麻煩。』」
    readings:
      - {lemma: 好, pinyin: hào}
      - {lemma: 惡, pinyin: wù}
    variants:
      - lemma: 共
        kind: textual
        text: 躬
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記皇侃本作「躬」，仍解為恭敬。
          en: The Shiwen reports Huang Kan’s 躬, which he still understands as “respectful.”
  - first: 034-13a.2
    last: 034-14a.1
    opening: 子曰政之
    translation: '40'
    vernacular: 孔子說：「政令不能推行，教化不能成功，是因為爵位俸祿不足以勉勵人，刑罰不足以使人羞恥。所以在上者不可以濫用刑罰，輕授爵位。《康誥》說：『要謹慎嚴明地施行你的刑罰。』《甫刑》說：『施行刑罰要合乎道理。』」
  - first: 034-14a.2
    last: 034-14a.22
    opening: 子曰大臣
    translation: '43'
    vernacular: 孔子說：「大臣不親近君主，百姓不得安寧，是因為忠誠和敬重不夠，而給的富貴已經過分；大臣不理政事，近臣就互相勾結了。所以對大臣不可不敬重，他們是百姓的表率；對近臣不可不慎選，他們是百姓的引導。君主不要和小臣謀議大臣的事，不要和遠臣談論近臣，不要和內臣圖謀外臣，這樣大臣就不怨恨，近臣就不嫉妒，遠臣也不會被埋沒了。葉公的遺命說：『不要因小臣的計謀敗壞大臣的作為，不要因寵妾而厭棄端莊的夫人，不要因寵臣而厭棄端莊的士人，也就是那些大夫、卿、士。』」
    readings:
      - {lemma: 比, pinyin: bì}
      - {lemma: 道, pinyin: dǎo}
  - first: 034-14a.23
    last: 034-15a.1
    opening: 子曰大人
    translation: '46'
    vernacular: 孔子說：「在上位的人不親近他認為賢能的人，卻信任他所鄙視的人；百姓因此親近了不該親近的人，教令因此變得煩亂。《詩》說：『他當初求我的時候，好像唯恐得不到我；得到了卻傲慢地把我擱在一邊，也不肯重用我。』《君陳》說：『沒有見到聖人，好像自己永遠見不到；見到了聖人，又不能聽從聖人。』」
    readings:
      - {lemma: 仇, context: 我仇, pinyin: qiú}
      - {lemma: 仇, context: 仇亦, pinyin: qiú}
  - first: 034-15a.2
    last: 034-16a.1
    opening: 子曰小人
    translation: '49'
    vernacular: 孔子說：「小人淹沒在水裡，君子淹沒在嘴上，在上位的人淹沒在百姓中，都是栽在自己所輕慢的東西上。水和人很接近，卻會淹死人，它的性情容易讓人戲玩，卻難以真正親近，所以容易淹沒人；嘴巴話多而煩人，說出去容易，後悔卻難，所以容易淹沒人；百姓不通人情事理，而有鄙陋的心思，只可以敬重，不可以怠慢，所以容易淹沒人。因此君子不可以不謹慎。《太甲》說：『不要敗壞你的使命，自取滅亡。』『要像管山林的人張開了弩機，先察看箭尾合乎準度，然後才發射。』《說命》說：『嘴巴會招來羞辱，盔甲會引起戰爭；禮服要收在箱子裡，不可輕易賜人；動用干戈之前，要先反省自己。』《太甲》說：『上天降下的災禍，還可以躲避；自己造成的災禍，就無法逃脫。』《尹誥》說：『我伊尹的先人，親眼見過西邊的夏朝，君主因忠信而得善終，輔佐的人也得善終。』」
    readings:
      - {lemma: 夫, context: 夫水, pinyin: fú}
      - {lemma: 夫, context: 夫民, pinyin: fú}
      - {lemma: 兌, pinyin: yuè, reason: {zh: 通「說」, en: 'For 說: Fu Yue'}}
      - {lemma: 吉, pinyin: gào, reason: {zh: 通「誥」, en: 'For 誥: announcement'}}
      - {lemma: 天, context: 天見, pinyin: xiān, reason: {zh: 通「先」, en: 'For 先: forebears'}}
      - {lemma: 相, pinyin: xiàng}
    variants:
      - lemma: 兵
        kind: textual
        text: 戎
        witness: shujing-022
        note:
          zh: 今本《尚書·說命》作「起戎」，與「起兵」同指引起戰事。
          en: The received Documents has 戎; both words mean that armor gives rise to war.
      - lemma: 天
        context: 天見
        kind: textual
        text: 先
        witness: shujing-014
        note:
          zh: 今本《尚書》作「先見」，鄭玄也認為「天」是「先」的誤字。
          en: The received Documents has 先, and Zheng Xuan likewise judged 天 a copying error for it.
  - first: 034-16a.2
    last: 034-17a.1
    opening: 子曰民以
    translation: '52'
    vernacular: 孔子說：「百姓把君主當作心，君主把百姓當作身體；內心莊重，身體就舒泰；內心嚴肅，容貌就恭敬。心裡喜好什麼，身體必定安於什麼；君主喜好什麼，百姓必定想要什麼。心靠身體而保全，也因身體而受傷；君主靠百姓而存在，也因百姓而滅亡。《詩》說：『從前我們有位賢臣，他的話明白又清楚，國家因此安寧，都邑因此建成，百姓因此生存；如今誰能掌握國政，不自以為是，始終慰勞百姓。』《君雅》說：『夏天炎熱多雨，小民只知埋怨；到了冬天嚴寒，小民也只知埋怨。』」
    readings:
      - {lemma: 勞, pinyin: lào}
      - {lemma: 雅, pinyin: yá, reason: {zh: 人名, en: A personal name}}
    variants:
      - lemma: 雅
        kind: textual
        text: 牙
        witness: jingdian-shiwen
        note:
          zh: 《釋文》指出《尚書》作「君牙」，「雅」在這裡就讀作「牙」。
          en: The Shiwen notes that the Documents writes the name as 君牙, and 雅 is read yá accordingly.
      - lemma: 資
        kind: textual
        text: 咨
        witness: jingdian-shiwen
        note:
          zh: 《釋文》指出《尚書》作「咨」，連上句讀為「怨咨」；這裡作「資」，屬下句，鄭玄讀為「至」。
          en: The Shiwen notes that the Documents has 咨, “sigh,” ending the previous clause. Here 資 opens the next, read by Zheng Xuan as “on reaching.”
    famousLines:
      - {lemma: 民以君為心君以民為體, english: The people take the ruler as their heart; the ruler takes the people as his body.}
  - first: 034-17a.2
    last: 034-17a.7
    opening: 子曰下之
    translation: '55'
    vernacular: 孔子說：「在下的人事奉在上的人，如果自身不端正，說話不守信，那麼道義就不能專一，行為就沒有準則了。」
  - first: 034-17a.8
    last: 034-18a.1
    opening: 子曰言有
    translation: '58'
    vernacular: 孔子說：「說話要有事實根據，行為要有法度；這樣，活著不能被人改變志向，死後不能被人奪去美名。所以君子要多聽，加以核實而堅守它；要多記，加以核實而親近它；要精深地理解，抓住要點去實行。《君陳》說：『政令的發出和收回，要和你的眾人商量，使大家意見一致。』《詩》說：『那善良的君子，他的儀容始終如一。』」
    famousLines:
      - {lemma: 言有物而行有格, english: Let words have substance and conduct have a standard.}
  - first: 034-18a.2
    last: 034-19a.1
    opening: 子曰唯君
    translation: '61'
    vernacular: 孔子說：「只有君子能喜愛糾正自己的朋友，小人卻痛恨糾正自己的人。所以君子結交朋友有一定的取向，他的憎惡也有一定的原則；因此接近他的人不迷惑，遠離他的人也不懷疑。《詩》說：『君子有好的伴侶。』」
    readings:
      - {lemma: 好, context: 好其, pinyin: hào}
      - {lemma: 鄉, pinyin: xiàng}
      - {lemma: 惡, pinyin: wù}
      - {lemma: 仇, pinyin: qiú}
  - first: 034-19a.2
    last: 034-20a.1
    opening: 子曰輕絕
    translation: '64'
    vernacular: 孔子說：「輕易就和貧賤的朋友絕交，卻很難和富貴的朋友絕交，那就是喜愛賢人不堅定，憎惡壞人不鮮明。即使有人說他不是貪利，我也不相信。《詩》說：『朋友互相輔助，用威儀來互相輔助。』」
    readings:
      - {lemma: 惡, context: 而惡, pinyin: wù}
  - first: 034-20a.2
    last: 034-21a.1
    opening: 子曰私惠
    translation: '67'
    vernacular: 孔子說：「私下的恩惠如果不合乎道德，君子不會把它留下。《詩》說：『喜愛我的人，把大道指給我看。』」
    readings:
      - {lemma: 好, pinyin: hào}
  - first: 034-21a.2
    last: 034-22a.1
    opening: 子曰苟有
    translation: '70'
    vernacular: 孔子說：「如果有車，一定看得見車前的橫木；如果有衣服，一定看得見它穿舊；人如果說了話，一定聽得見他的聲音；如果做了事，一定看得見他的成果。《葛覃》說：『穿著它從不厭倦。』」
  - first: 034-22a.2
    last: 034-23a.1
    opening: 子曰言從
    translation: '73'
    vernacular: 孔子說：「說了隨即就去做，說的話就不能虛飾；做了隨即就要說，做的事就不能虛飾。所以君子少說而多做，來成就他的信用，這樣百姓就不能誇大自己的好處，縮小自己的壞處。《詩》說：『白玉圭上的斑點，還可以磨掉；這話語中的污點，就沒有辦法了。』《小雅》說：『真是誠信的君子，確實有大的成就。』《君奭》說：『從前上帝一再勉勵文王的德行，把大命降在他的身上。』」
    variants:
      - lemma: 允也
        kind: textual
        text: 允矣
        witness: shijing-179
        note:
          zh: 《小雅·車攻》作「允矣君子」；這裡作「也」，與下句「展也」一律。
          en: The ode itself has 矣; the 也 of this quotation matches the particle in the next phrase.
  - first: 034-23a.2
    last: 034-23a.25
    opening: 子曰南人
    translation: '76'
    vernacular: 孔子說：「南方人有句話說：『人如果沒有恆心，就不可以替他卜筮。』這大概是古人留下的話吧？連龜甲蓍草都不能知道這種人的吉凶，何況是人呢？《詩》說：『我的靈龜已經厭倦，不再告訴我謀劃的吉凶。』《說命》說：『爵位不要給品德惡劣的人，否則百姓會把他立為榜樣而效法。』『頻繁地祭祀，這就是不敬；事情繁瑣就會混亂，事奉鬼神也就難以得福。』《易》說：『不能長久保持德行，就可能蒙受羞辱。』『長久保持順從的德行，凡事問人，對婦人是吉，對男子是凶。』」
    readings:
      - {lemma: 與, pinyin: yú}
      - {lemma: 兌, pinyin: yuè, reason: {zh: 通「說」, en: 'For 說: Fu Yue'}}
    variants:
      - lemma: 偵
        kind: textual
        text: 貞
        witness: zhouyi-032
        note:
          zh: 今本《周易》作「貞」；「偵」是問的意思，正與「貞」的卜問古義相合。
          en: The received Zhouyi has 貞. The 偵 here means “inquire,” agreeing with the old divinatory sense of that word.
