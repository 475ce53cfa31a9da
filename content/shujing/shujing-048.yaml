section: shujing-zhou
title: {zh: 周官, en: The Offices of Zhou}
aliases: [三公六卿, 功崇惟志，業廣惟勤, 心勞日拙, Zhou Guan]
introduction:
  zh: 成王平定四方以後整頓官制，先宣布三公、三孤、六卿的職掌，再訓勉百官。本篇屬晚出古文，六卿的分工與《周禮》相合，未必是周初的實況。後半篇多是為官的格言，談公私、學問、勤儉和薦賢，流傳很廣。
  en: King Cheng sets out the three dukes, their three deputies and the six ministers, then exhorts his officials. This late Old Text chapter agrees with the later Rites of Zhou more than with early Zhou practice. Its second half is a much-quoted collection of maxims on public spirit, study, diligence and honesty.
anthology: 天下安定了，成王把官員們的職責一一分清，又對他們說：官位不必填滿，要緊的是人選得對。命令發出以前要慎重，發出了就要執行；不讀書就來做官，好比面對著牆壁，什麼也看不見。功業靠志向，也靠勤奮。老老實實做事的人，心裡輕鬆，一天比一天好；弄虛作假的人，費盡心思，卻一天比一天窘迫。
corrections:
  - {segment: 048-2a.10, old: 若昔大猷，, new: 「若昔大猷，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 048-2a.12, old: 保邦于未危。, new: 保邦于未危。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 048-2a.14, old: 唐虞稽古，, new: 「唐虞稽古，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 048-2a.19, old: 「萬國咸寧」。, new: 萬國咸寧。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 048-2a.28, old: 仰惟前代時若, new: 仰惟前代時若，, reason: Punctuation follows the sentence structure.}
  - {segment: 048-2a.29, old: 訓，, new: 訓, reason: Punctuation follows the sentence structure.}
  - {segment: 048-2a.31, old: 「立太師、太傅、太保，, new: 立太師、太傅、太保，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 048-2a.32, old: 茲惟三公。」, new: 茲惟三公。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 048-2a.32, old: 茲惟三公。, new: 茲惟三公，, reason: Punctuation follows the sentence structure.}
  - {segment: 048-2a.35, old: 「官不必備，, new: 官不必備，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 048-2a.36, old: 惟其人。」, new: 惟其人。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 048-2a.37, old: 「少師、少傅、少保，, new: 少師、少傅、少保，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 048-2a.38, old: 曰三孤」。, new: 曰三孤。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 048-2a.38, old: 曰三孤。, new: 曰三孤，, reason: Punctuation follows the sentence structure.}
  - {segment: 048-2a.70, old: 大明黜陟。, new: 大明黜陟。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 048-2a.72, old: 嗚呼！, new: 「嗚呼！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 048-2a.76, old: 令出惟行, new: 令出惟行，, reason: Punctuation follows the sentence structure.}
  - {segment: 048-2a.81, old: 「議事以制」，, new: 議事以制，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 048-2a.97, old: 「無載爾偽」。, new: 無載爾偽。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 048-2a.102, old: 「居寵思危」，, new: 居寵思危，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 048-2a.104, old: 「弗畏入畏」。, new: 弗畏入畏。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 048-2a.111, old: 惟爾不任。, new: 惟爾不任。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 048-2a.113, old: 嗚呼！, new: 「嗚呼！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 048-2a.114, old: 「三事暨大夫」，, new: 三事暨大夫，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 048-2a.119, old: 萬邦惟無斁。, new: 萬邦惟無斁。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
paragraphs:
  - first: 048-2a.1
    last: 048-2a.30
    opening: 惟周王撫萬
    vernacular: 周王安撫萬邦，巡視侯服、甸服，四面征討不來朝見的諸侯，安定億萬人民。六服的諸侯，沒有不承受他的德教的。他回到宗周，督察整頓治事的官員。王說：「依照從前的大道，要在動亂發生以前就治理，在危險出現以前就保衛國家。」又說：「唐堯、虞舜考察古制，設官一百，在內有百揆、四岳，在外有州牧、侯伯。各種政事都和順，萬國都安寧。夏、商的官員加了一倍，也能治理得好。英明的君王設立政府，不在於官多，而在於用人得當。現在我這小子恭敬勤勉地修德，從早到晚還怕趕不上。我仰慕前代，依照他們來教導我的官員。
    english: The king of Zhou calmed all the states, toured the domains, and marched in every direction against those who did not come to court, giving peace to the millions. The lords of the six domains all received his virtue. He returned to Ancestral Zhou and put the offices of government in order. The king said, “The great rule of old was to establish order before there was disorder, and protect the state before there was danger.” He said, “Yao and Shun studied antiquity and set up only a hundred offices. At court were the general overseer and the Four Peaks; outside were the provincial governors and the lords. All government was harmonious and all the states at peace. Xia and Shang doubled the offices and also governed well. In establishing government, an enlightened king looks not to the offices but to the men. Now I, a little child, am reverently diligent in virtue, yet morning and night I fall short. I look up to earlier ages and follow them in instructing my officials.
    variants:
      - lemma: 弗
        kind: textual
        text: 不
        witness: qijing-kaowen
        note:
          zh: 《考文》古本作「不庭」，與《詩經》稱不來朝見者的說法相同。
          en: The Kaowen’s old copy has 不庭, the form that the Songs uses for lords who do not come to court.
  - first: 048-2a.31
    last: 048-2a.44
    opening: 立太師太傅
    vernacular: 設立太師、太傅、太保，這是三公，他們講論大道，經營國家，調和陰陽。這些官位不必齊備，只看有沒有合適的人。少師、少傅、少保，叫作三孤，他們協助三公弘揚教化，恭敬地彰明天地之道，輔助我。冢宰掌管國家的治理，統領百官，使四海均平。
    english: I appoint the grand preceptor, grand tutor and grand protector. These are the three dukes, who discuss the Way, order the state, and harmonize yin and yang. The offices need not all be filled; there must be the right men. The junior preceptor, junior tutor and junior protector are called the three solitaries. They second the dukes in spreading civilization, reverently make clear the ways of heaven and earth, and assist me, the One Man. The chief minister has charge of the state’s administration, leads all the officials, and keeps balance within the four seas.
  - first: 048-2a.45
    last: 048-2a.70
    opening: 司徒掌邦教
    vernacular: 司徒掌管國家的教化，傳布五常，使億萬人民安順。宗伯掌管國家的禮儀，處理神和人的事務，使上下和諧。司馬掌管國家的軍政，統率六軍，平定各國。司寇掌管國家的禁令，查辦奸邪，懲處暴亂。司空掌管國家的土地，安置士農工商，依照時令興發地利。六卿分掌職事，各自率領屬官，來倡導九州的長官，使億萬人民富足安定。每六年，五服的諸侯來朝見一次。再過六年，王就按季節巡視。在四嶽考察制度，諸侯各在本方的大山朝見，公開地進行升降。」
    english: The minister of the people has charge of the state’s teaching, spreads the five relationships, and makes the millions gentle. The minister of ritual has charge of the state’s ceremonies, orders the affairs of spirits and men, and harmonizes high and low. The marshal has charge of the state’s military affairs, leads the six armies, and pacifies the states. The minister of justice has charge of the state’s prohibitions, investigates wickedness, and punishes violence and disorder. The minister of works has charge of the state’s land, settles the four classes of people, and develops the land’s resources in season. The six ministers have their separate duties, and each leads his staff in setting an example to the nine governors and enriching the millions. Once in six years the lords of the five domains come to court. After another six years the king makes his seasonal tours. He examines the regulations at the four peaks; the lords attend him, each at the peak of his region, and he openly demotes and promotes them.”
  - first: 048-2a.71
    last: 048-2a.88
    opening: 王曰嗚呼凡
    vernacular: 王說：「啊！凡是我的有官職的君子們，要認真對待你們的職守，慎重地發布命令，命令發出就要實行，不可反覆。用公心消除私欲，人民就會真心歸向。學習古訓然後做官，依據制度議事，政事才不會迷亂。你們要以常法為師，不要用巧辯擾亂官守。積疑不決會敗壞謀劃，懈怠輕忽會荒廢政事；不學習就像面對著牆，臨事只會煩亂。
    english: The king said, “Ah! All my gentlemen in office, respect your duties and be careful in issuing orders. An order once issued is to be carried out, not reversed. Extinguish private interest with public spirit, and the people will truly cherish you. Study antiquity before entering office and deliberate according to the institutions, and government will not go astray. Take the regular statutes as your teacher, and do not confuse your offices with a sharp tongue. Accumulated doubts ruin plans; idleness and carelessness waste government. Without learning you stand facing a wall, and handle affairs in confusion.
    variants:
      - lemma: 攸
        kind: textual
        text: 有
        witness: sbck-shujing
        note:
          zh: 四部叢刊本作「有司」，指主管的官吏；「攸司」則是各人所掌的職事。
          en: The Sibu congkan edition has 有司, “the officers in charge,” where 攸司 means the duties with which one is charged.
  - first: 048-2a.89
    last: 048-2a.119
    opening: 戒爾卿士功
    vernacular: 告誡你們各位卿士：功勞崇高靠的是志向，事業廣大靠的是勤奮，能夠果斷，才沒有以後的艱難。地位高了，不想驕傲也會驕傲；俸祿厚了，不想奢侈也會奢侈。要以恭敬節儉為德，不要做虛偽的事。行德，內心安逸，一天比一天美好；作偽，內心勞苦，一天比一天笨拙。身處寵榮要想到危險，沒有什麼不該敬畏，不知敬畏就會陷入可畏的境地。推舉賢人，謙讓能人，百官才會和睦；不和睦，政事就雜亂。所舉薦的人能勝任官職，就是你們有才能；所舉薦的不是合適的人，就是你們不稱職。」王說：「啊！三公和各位大夫，敬守你們的官職，治理好你們的政事，來輔佐你們的君主，使億萬人民永遠安康，萬邦就不會厭棄我們。」
    english: 'I caution you, ministers: high achievement comes from purpose and broad accomplishment from diligence. Only if you are decisive will there be no trouble later. Rank brings pride unlooked for, and income brings extravagance unlooked for. Let respect and frugality be your virtues, and practice no deceit. Practice virtue, and your heart is at ease and you grow better daily. Practice deceit, and your heart labors and you grow clumsier daily. When in favor, think of danger. Be cautious in everything, for one who does not fear walks into what is fearful. Recommend the worthy and yield to the able, and the officials will be in harmony; without harmony, government is a jumble. If those you recommend are fit for office, that is your ability. If you praise the wrong men, you are unfit for your post.” The king said, “Ah! You three high officers and you grandees, respect your offices and order your affairs, to help your sovereign give lasting peace to the millions, so that the states never tire of us.”'
    famousLines:
      - {lemma: 功崇惟志業廣惟勤, english: 'High achievement comes from purpose, and broad accomplishment from diligence.'}
