section: liji-learning-and-music
title: {zh: 學記, en: Record of Learning}
aliases: [教學相長, 玉不琢不成器, 雖有嘉肴, 敬業樂群, 孤陋寡聞, Xue Ji]
translationSource: corpus/liji/liji018.txt
introduction:
  zh: 這是中國最早系統討論教育的專篇，從興學化民說起，依次講學制與考核、教學的成敗、老師的條件和問答的方法。它主張教與學互相促進，引導而不強拉，啟發而不代答。文中多用比喻，琢玉、撞鐘、攻堅木，都值得細細體會。
  en: 'China’s earliest systematic essay on education covers schools and examinations, why teaching succeeds or fails, and the art of asking and answering. Teaching and learning, it argues, advance each other, and a good teacher leads without dragging. Its images do much of the work: uncut jade, a struck bell, a knotty log.'
anthology: 再好的菜，不嘗就不知道滋味；再好的道理，不學就不知道好在哪裡。學了，才發現自己不夠；去教別人，才發現自己還有弄不通的地方。好老師在前面引路，卻不拖著學生走；替他打開一扇門，卻不把答案全說出來。他像一口鐘，輕輕敲就輕輕響，用力敲就大聲鳴。這樣教出來的學生，即使離開了師友，也不會走回頭路。
corrections:
  - {segment: 018-12a.8, old: 學, new: 本, reason: 'Received reading, as in siku-liji.'}
  - {segment: 018-3a.23, old: 也時，, new: 也，時, reason: 'Customary punctuation, after Zhu Xi.'}
  - {segment: 018-3a.25, old: 居。, new: 居學。, reason: 'Customary punctuation: 居學 is one term.'}
  - {segment: 018-3a.26, old: 學，, new: '', reason: The character moves to the preceding sentence.}
  - {segment: 018-4a.4, old: 訊, new: 訊，, reason: Punctuation after Zheng Xuan's commentary.}
  - {segment: 018-4a.5, old: 言，及, new: 言及, reason: Punctuation after Zheng Xuan's commentary.}
retained:
  - {segment: 018-2a.18, text: 是故學然後知不足, reason: Edition difference; the text is complete as it stands.}
  - {segment: 018-10a.4, text: 必也其聽語乎, reason: Edition difference; the text is complete as it stands.}
  - {segment: 018-10a.13, text: 始駕馬者反之, reason: Edition difference; the text is complete as it stands.}
translationCorrections:
  - {line: 10, old: 'learn it, be does', new: 'learn it, he does', reason: Transcription error.}
  - {line: 16, old: would in be, new: would be, reason: Transcription error.}
  - {line: 49, old: different' things, new: different things, reason: Transcription error.}
paragraphs:
  - first: 018-1a.3
    last: 018-2a.1
    opening: 發慮憲求
    translation: '4'
    vernacular: 思慮合乎法度，訪求善良的人，足以得到小小的聲譽，卻不足以感動民眾；親近賢人，體恤遠方的人，足以感動民眾，卻還不足以教化人民。君子如果想教化人民，形成良好的風俗，那一定要從教育入手吧！
    readings:
      - {lemma: 聞, pinyin: wèn}
  - first: 018-2a.2
    last: 018-2a.11
    opening: 玉不琢不
    translation: '7'
    vernacular: 玉不經過雕琢，就不能成為器物；人不經過學習，就不懂得道理。因此古代的君王建立國家、治理人民，把教育放在首位。《說命》說：「要自始至終常常想著學習。」說的大概就是這個道理吧！
    readings:
      - {lemma: 兌, pinyin: yuè, reason: {zh: 通「說」, en: 'For 說: the minister Fu Yue'}}
    famousLines:
      - {lemma: 玉不琢不成器人不學不知道, english: Jade uncut makes no vessel; a person untaught does not know the Way.}
  - first: 018-2a.12
    last: 018-2a.28
    opening: 雖有嘉肴
    translation: '10'
    vernacular: 即使有美味的菜餚，不去吃，就不知道它的甘美；即使有最高明的道理，不去學，就不知道它的好處。所以學習以後才知道自己的不足，教人以後才知道自己的困惑。知道不足，然後才能反過來要求自己；知道困惑，然後才能自我勉勵。所以說，教和學是互相促進的。《說命》說：「教別人，佔了自己學習的一半。」說的大概就是這個道理吧。
    readings:
      - {lemma: 兌, pinyin: yuè, reason: {zh: 通「說」, en: 'For 說: the minister Fu Yue'}}
      - {lemma: 學, context: 曰學, pinyin: xiào}
    famousLines:
      - {lemma: 學然後知不足教然後知困, english: Only by learning do we know what we lack; only by teaching do we know where we are stuck.}
  - first: 018-2a.29
    last: 018-3a.1
    opening: 古之教者
    translation: '13'
    vernacular: 古代的教育，二十五家的閭有塾，五百家的黨有庠，一萬二千五百家的遂有序，國都有大學。每年都有學生入學，每隔一年考核一次。第一年考查能否給經文斷句、辨明志向，第三年考查是否專心學業、樂於合群，第五年考查是否廣泛學習、親近老師，第七年考查能否討論學問、選擇朋友，做到這些叫做小成。第九年能夠觸類旁通，堅定自立而不違背所學，叫做大成。這樣才足以教化人民，改變風俗，使近處的人心悅誠服，遠方的人嚮往歸附，這就是大學教育的道理。古書上說：「小螞蟻時時學著銜土。」說的大概就是這個道理吧。
    readings:
      - {lemma: 術, context: 術有, pinyin: suì, reason: {zh: 通「遂」, en: 'For 遂: a large district'}}
      - {lemma: 樂, pinyin: lè}
      - {lemma: 夫, pinyin: fú}
      - {lemma: 大, context: 大學, pinyin: tài}
    variants:
      - lemma: 蛾
        kind: textual
        text: 蟻
        witness: jingdian-shiwen
        note:
          zh: 別本作「蟻」。「蛾」是它的古字，這裡說的是小螞蟻學銜土，不是飛蛾。
          en: 'Another copy has 蟻, “ant.” 蛾 is its old spelling: the proverb is about young ants carrying soil, not moths.'
  - first: 018-3a.2
    last: 018-3a.22
    opening: 大學始教
    translation: '16'
    vernacular: 大學開學的時候，戴著皮弁，用菜蔬祭祀先聖先師，是表示敬重道藝；練習《小雅》的頭三篇，是一開始就用做官的道理勉勵學生；上學時擊鼓，然後打開書箱，是要他們恭順地對待學業；備有榎木和荊條兩種教鞭，是用來整肅威儀；不到占卜舉行禘祭以後，不去視察考核，是讓他們的心志從容寬舒；時時觀察而不輕易開口，是讓他們自己用心思考；年幼的只聽講而不發問，是因為學習不能超越等級。這七項，是教學的大綱。古書上說：「凡是學習，做官的先學辦事，做學士的先學立志。」說的大概就是這個道理吧。
    readings:
      - {lemma: 大, context: 大學, pinyin: tài}
      - {lemma: 孫, pinyin: xùn}
      - {lemma: 夏, pinyin: jiǎ, reason: {zh: 通「檟」, en: 'For 檟: a cane'}}
      - {lemma: 語, pinyin: yù}
  - first: 018-3a.23
    last: 018-4a.1
    opening: 大學之教
    translation: '19'
    vernacular: 大學的教育，按時進行的教學一定有正式的課業，課後休息也一定有在家的練習。不練習撥弄琴弦，就不能把琴彈得順手；不廣泛學習譬喻，就不能領會詩；不學習各種服飾器物的細節，就不能熟習禮；不喜歡這些技藝，就不能樂於學習。所以君子對於學習，要放在心裡，時時研習，休息時不離它，遊玩時也不離它。這樣，才能安心學習而親近老師，喜愛朋友而信奉所學的道。因此即使離開了老師和朋友，也不會違背它。《說命》說：「恭敬謙遜，務必時時勤勉，所修的學業才會有成。」說的大概就是這個道理吧。
    readings:
      - {lemma: 大, pinyin: tài}
      - {lemma: 依, pinyin: yǐ}
      - {lemma: 興, pinyin: xìng}
      - {lemma: 樂, context: 樂學, pinyin: lè}
      - {lemma: 夫, pinyin: fú}
      - {lemma: 樂, context: 樂其, pinyin: lè}
      - {lemma: 兌, pinyin: yuè, reason: {zh: 通「說」, en: 'For 說: the minister Fu Yue'}}
      - {lemma: 孫, pinyin: xùn}
  - first: 018-4a.2
    last: 018-4a.17
    opening: 今之教者
    translation: '22'
    vernacular: 如今的教師，只是照著簡冊吟誦，頻頻發問，講的盡是名物度數，只顧趕進度，不管學生是否領會；使喚學生不出於誠心，教導學生不能發揮他們的才能。施教的方法違背情理，對學生的要求也不合實際。這樣，學生就厭惡學習而怨恨老師，只覺得艱難痛苦，而不知道有什麼益處；即使勉強完成了學業，也一定很快就丟掉。教育所以不成功，大概就是這個原因吧！
    readings:
      - {lemma: 佛, pinyin: fú, reason: {zh: 通「拂」, en: 'For 拂: contrary'}}
      - {lemma: 夫, pinyin: fú}
    variants:
      - lemma: 訊
        kind: textual
        text: 誶
        witness: jingdian-shiwen
        note:
          zh: 別本作「誶」，有告知、責讓的意思；今本「訊」是發問。
          en: Another copy has 誶, which can mean telling or scolding; the received 訊 means questioning.
      - lemma: 佛
        kind: textual
        text: 拂
        witness: jingdian-shiwen
        note:
          zh: 別本作「拂」，是違逆的意思，與佛教的「佛」無關。
          en: Another copy has 拂, “to go against.” The received 佛 has nothing to do with the Buddha.
  - first: 018-4a.18
    last: 018-6a.1
    opening: 大學之法
    translation: '25'
    vernacular: 大學的教育方法，在過失還沒有發生時就加以防止，叫做預防；在恰好可以接受的時候施教，叫做適時；不超越階段地施教，叫做循序；讓學生互相觀摩而得到好處，叫做切磋。這四點，是教育興盛的原因。過失發生以後再禁止，就會遭到抵觸而難以制止；錯過了時機再學習，就會勤苦而難有成就；雜亂地施教而不循序，就會混亂而無法收拾；獨自學習而沒有朋友，就會孤陋寡聞；結交輕慢的朋友，就會違背老師；沉溺於不正經的談笑，就會荒廢學業。這六點，是教育失敗的原因。
    readings:
      - {lemma: 大, pinyin: tài}
      - {lemma: 孫, context: 孫相, pinyin: xùn}
      - {lemma: 勝, pinyin: shēng}
      - {lemma: 孫, context: 孫則, pinyin: xùn}
      - {lemma: 辟, pinyin: pì}
    variants:
      - lemma: 摩
        kind: textual
        text: 靡
        witness: jingdian-shiwen
        note:
          zh: 別本作「靡」，與「摩」通用，都指互相切磋。
          en: Another copy has 靡, used interchangeably with 摩 for students polishing one another.
      - lemma: 辟
        kind: textual
        text: 譬
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「譬」，合於鄭玄「輕慢老師的譬喻」之解；後人多把「辟」解作邪僻。
          en: The Kaowen’s old copy has 譬, fitting Zheng Xuan’s “making light of the teacher’s analogies.” Later readers usually take 辟 as “depraved.”
    famousLines:
      - {lemma: 獨學而無友則孤陋而寡聞, english: 'Study alone without friends, and you will be narrow and ill informed.'}
  - first: 018-6a.2
    last: 018-7a.1
    opening: 君子既知
    translation: '28'
    vernacular: 君子既知道教育興盛的原因，又知道教育失敗的原因，然後才可以做別人的老師。所以君子教導學生，引導而不硬拉，勉勵而不壓抑，啟發而不全部說破。引導而不硬拉，師生就融洽；勉勵而不壓抑，學起來就容易；啟發而不全部說破，學生就會思考。融洽、容易而又能思考，可以說是善於教導了。
    readings:
      - {lemma: 道, context: 也道, pinyin: dǎo}
      - {lemma: 強, context: 牽強, pinyin: qiǎng}
      - {lemma: 道, context: 達道, pinyin: dǎo}
      - {lemma: 強, context: 和強, pinyin: qiǎng}
    famousLines:
      - {lemma: 道而弗牽強而弗抑開而弗達, english: 'Lead without dragging, urge without crushing, open the way without going to its end.'}
  - first: 018-7a.2
    last: 018-8a.1
    opening: 學者有四
    translation: '31'
    vernacular: 學習的人有四種過失，教師一定要知道。人們學習，有的失於貪多，有的失於狹窄，有的失於把它看得太容易，有的失於停滯不前。這四種過失，心理各不相同。了解他們的心理，然後才能補救他們的過失。教育，就是發揚學生的長處，補救他們的過失。善於唱歌的人，能使人跟著他的歌聲唱；善於教學的人，能使人繼承他的志向。他的話簡約而明白，精微而妥善，少用比喻而使人領悟，這就可以說是能使人繼承志向了。
  - first: 018-8a.2
    last: 018-9a.1
    opening: 君子知至
    translation: '34'
    vernacular: 君子知道求學有難有易，又知道學生的資質有好有差，然後才能多方面地啟發；能多方面地啟發，然後才能做老師；能做老師，然後才能做官長；能做官長，然後才能做國君。所以從師學習，就是學習做國君的道理。因此選擇老師不可不慎重。古書上說：「三王和虞夏商周四代，靠的就是他們的老師。」說的就是這個道理吧。
  - first: 018-9a.2
    last: 018-9a.12
    opening: 凡學之道
    translation: '37'
    vernacular: 求學的道理，最難的是尊敬老師。老師受到尊敬，然後道才受到尊重；道受到尊重，然後人民才知道敬重學問。所以國君不把臣子當作臣子的情形有兩種：當他在祭祀中充當尸的時候，不把他當作臣子；當他做自己老師的時候，不把他當作臣子。按照大學的禮，老師即使給天子講學，也不面朝北行臣子的禮，這是為了尊敬老師。
    readings:
      - {lemma: 大, pinyin: tài}
  - first: 018-9a.13
    last: 018-10a.1
    opening: 善學者師
    translation: '40'
    vernacular: 善於學習的人，老師很輕鬆，效果卻加倍，他還把功勞歸於老師；不善於學習的人，老師很辛苦，效果卻只有一半，他還埋怨老師。善於發問的人，像砍削堅硬的木頭，先從容易的地方下手，後砍有節疤的地方，時間久了，木頭自然脫落分解；不善於發問的人正好相反。善於答問的人，像被撞的鐘，輕輕地敲就輕輕地響，重重地敲就大聲地響，等敲的人從容不迫，才把餘音全部發出來；不善於答問的人正好相反。這些都是增進學問的方法。
    readings:
      - {lemma: 說, pinyin: tuō}
  - first: 018-10a.2
    last: 018-10a.8
    opening: 記問之學
    translation: '43'
    vernacular: 只靠記誦一些現成答案的學問，不足以做別人的老師。一定要聽了學生的問題再講解吧；學生沒有能力提出問題，然後才主動告訴他；告訴了他還是不懂，暫且放一放也可以。
    readings:
      - {lemma: 語, context: 後語, pinyin: yù}
      - {lemma: 語, context: 之語, pinyin: yù}
      - {lemma: 舍, pinyin: shě}
  - first: 018-10a.9
    last: 018-11a.1
    opening: 良冶之子
    translation: '46'
    vernacular: 好鐵匠的兒子，一定先學縫補皮裘；好弓匠的兒子，一定先學編簸箕；剛學駕車的小馬，要反過來拴在車後，讓車走在牠的前面。君子明察這三件事，就可以立志向學了。
  - first: 018-11a.2
    last: 018-12a.1
    opening: 古之學者
    translation: '49'
    vernacular: 古代的學者，善於比較各種事物，歸納它們的類別。鼓不相當於五聲中的哪一聲，五聲沒有它卻不能和諧。水不相當於五色中的哪一色，五色沒有它卻不能鮮明。學習不相當於五種官職中的哪一種，五種官職沒有它卻不能辦好。老師不相當於五等喪服中的哪一等親屬，五等親屬沒有他卻不懂得相親。
    readings:
      - {lemma: 當, context: 鼓無當, pinyin: dàng}
      - {lemma: 當, context: 水無當, pinyin: dàng}
      - {lemma: 當, context: 學無當, pinyin: dàng}
      - {lemma: 當, context: 師無當, pinyin: dàng}
  - first: 018-12a.2
    last: 018-12a.13
    opening: 君子曰大
    translation: {lines: '52', supplied: 'When the kings of the three dynasties sacrificed to the waters, they all put the river first and the sea after it, for the one is the source and the other is where the waters gather. This is what is meant by attending to the root.'}
    vernacular: 君子說：「最高的德行不限於一種官職，最大的道理不限於一種用途，最大的誠信不靠盟約，最大的天時不使萬物整齊劃一。明察這四點，就可以立志追求根本了。」三代的君王祭祀河川，都是先祭河，後祭海，因為一個是源頭，一個是歸宿。這就叫做致力於根本。
