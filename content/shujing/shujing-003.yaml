section: shujing-yu
title: {zh: 大禹謨, en: The Counsels of the Great Yu}
aliases: [十六字心傳, 滿招損，謙受益, Da Yu Mo]
introduction:
  zh: 本篇記舜與禹、益、皋陶論政，舜傳位給禹，以及禹征有苗的經過。它屬於東晉才出現的晚出古文，許多句子採自先秦典籍的引文。「人心惟危」以下十六字，被宋代理學家奉為聖人相傳的心法。
  en: Shun discusses government with Yu, Yi and Gao Yao and hands the throne to Yu, who then marches against the Miao. This late Old Text chapter, first seen in the fourth century CE, weaves in many earlier quotations. Song philosophers treated its sixteen characters on the human mind as the sages’ central teaching.
anthology: 禹率軍征討有苗，打了三十天，苗人還是不服。益勸他說，能感動上天的只有德行，自滿招來損失，謙虛才會得益；當年舜受盡家人的冷眼，仍然恭恭敬敬，終於連父親也被感化了。禹聽了便下拜，收兵回朝。舜於是大興文教，讓人拿著盾牌和羽毛在階前起舞。七十天後，苗人自己來歸順了。
corrections:
  - {segment: 003-2a.1, old: 「曰若稽古」, new: 曰若稽古, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.2, old: 大禹，曰，文命, new: 大禹，曰文命，, reason: Punctuation follows the sentence structure.}
  - {segment: 003-2a.5, old: 曰，, new: 曰：, reason: Punctuation follows the sentence structure.}
  - {segment: 003-2a.6, old: 后克艱厥后，, new: 「后克艱厥后，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.9, old: 黎民敏德。, new: 黎民敏德。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.11, old: 俞！, new: 「俞！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.13, old: 嘉言罔攸伏。, new: 嘉言罔攸伏，, reason: Punctuation follows the sentence structure.}
  - {segment: 003-2a.15, old: 「萬邦咸寧」。, new: 萬邦咸寧。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.16, old: 稽于眾。, new: 稽于眾，, reason: Punctuation follows the sentence structure.}
  - {segment: 003-2a.17, old: 「舍己從人」，, new: 舍己從人，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.18, old: 「不虐無告，, new: 不虐無告，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.19, old: 不廢困窮。」, new: 不廢困窮。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.19, old: 不廢困窮。, new: 不廢困窮，, reason: Punctuation follows the sentence structure.}
  - {segment: 003-2a.20, old: 惟帝時克。, new: 惟帝時克。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.22, old: 都！, new: 「都！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.23, old: 「帝德廣運，, new: 帝德廣運，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.25, old: 乃武乃文。」, new: 乃武乃文。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.27, old: 奄有四海，為天下君。, new: 奄有四海，為天下君。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.29, old: 惠迪吉，, new: 「惠迪吉，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.31, old: 惟影響。, new: 惟影響。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.33, old: 吁！, new: 「吁！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.39, old: 「任賢勿貳，, new: 任賢勿貳，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.40, old: 去邪勿疑。」, new: 去邪勿疑。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.46, old: 四夷來王。, new: 四夷來王。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.48, old: 於！, new: 「於！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.52, old: 「水、火、金、木、土、穀，, new: 水、火、金、木、土、穀，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.54, old: 正德利用厚生，, new: 正德、利用、厚生，, reason: Punctuation follows the sentence structure.}
  - {segment: 003-2a.55, old: 惟和」；, new: 惟和；, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.55, old: 惟和；, new: 惟和。, reason: Punctuation follows the sentence structure.}
  - {segment: 003-2a.58, old: 「戒之用休，, new: 戒之用休，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.63, old: 俞！, new: 「俞！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.64, old: 「地平天成」。, new: 地平天成。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.64, old: 地平天成。, new: 地平天成，, reason: Punctuation follows the sentence structure.}
  - {segment: 003-2a.67, old: 時乃功。, new: 時乃功。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.69, old: 格, new: 格，, reason: Punctuation follows the sentence structure.}
  - {segment: 003-2a.69, old: 格，, new: 「格，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.71, old: 朕宅帝位，三十有三載，, new: 朕宅帝位三十有三載，, reason: Punctuation follows the sentence structure.}
  - {segment: 003-2a.74, old: 總朕師。, new: 總朕師。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.76, old: 朕德罔克，, new: 「朕德罔克，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.78, old: 「皋陶邁種德，, new: 皋陶邁種德，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.79, old: 德乃降。」, new: 德乃降。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.79, old: 德乃降。, new: 德乃降，, reason: Punctuation follows the sentence structure.}
  - {segment: 003-2a.80, old: 「黎民懷之。」, new: 黎民懷之。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.82, old: 「念茲在茲，, new: 念茲在茲，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.88, old: 皋陶！, new: 「皋陶！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.89, old: 「惟茲臣庶。」, new: 惟茲臣庶。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.89, old: 惟茲臣庶。, new: 惟茲臣庶，, reason: Punctuation follows the sentence structure.}
  - {segment: 003-2a.90, old: 罔或于予正。, new: 罔或干予正。, reason: 'Received reading, as in sbck-shujing and siku-shujing.'}
  - {segment: 003-2a.91, old: 「汝作士。」, new: 汝作士。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.91, old: 汝作士。, new: 汝作士，, reason: Punctuation follows the sentence structure.}
  - {segment: 003-2a.93, old: 以弼五教。, new: 以弼五教，, reason: Punctuation follows the sentence structure.}
  - {segment: 003-2a.97, old: 時乃功。懋哉！, new: 時乃功。懋哉！」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.99, old: 帝德罔愆，, new: 「帝德罔愆，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.104, old: 「宥過無大，, new: 宥過無大，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.105, old: 刑故無小。」, new: 刑故無小。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.105, old: 刑故無小。, new: 刑故無小；, reason: Punctuation follows the sentence structure.}
  - {segment: 003-2a.107, old: 功疑惟重。, new: 功疑惟重；, reason: Punctuation follows the sentence structure.}
  - {segment: 003-2a.108, old: 「與其殺不辜，, new: 與其殺不辜，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.109, old: 寧失不經。」, new: 寧失不經。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.112, old: 茲用不犯于有司。, new: 茲用不犯于有司。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.114, old: 「俾予從欲以治。」, new: 俾予從欲以治。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.114, old: 俾予從欲以治。, new: 俾予從欲以治，, reason: Punctuation follows the sentence structure.}
  - {segment: 003-2a.114, old: 俾予從欲以治，, new: 「俾予從欲以治，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.116, old: 惟乃之休。, new: 惟乃之休。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.117, old: 「帝曰：, new: 帝曰：, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.118, old: 來！, new: 來，禹！, reason: Punctuation follows the sentence structure.}
  - {segment: 003-2a.118, old: 來，禹！, new: 「來，禹！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.119, old: 禹。」, new: 禹。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.119, old: 禹。, new: '', reason: Punctuation follows the sentence structure.}
  - {segment: 003-2a.120, old: 「降水儆予。」, new: 降水儆予。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.120, old: 降水儆予。, new: 降水儆予，, reason: Punctuation follows the sentence structure.}
  - {segment: 003-2a.121, old: 「成允成功。」, new: 成允成功。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.121, old: 成允成功。, new: 成允成功，, reason: Punctuation follows the sentence structure.}
  - {segment: 003-2a.122, old: 惟汝賢，, new: 惟汝賢；, reason: Punctuation follows the sentence structure.}
  - {segment: 003-2a.125, old: 不自滿假。, new: 不自滿假，, reason: Punctuation follows the sentence structure.}
  - {segment: 003-2a.126, old: 惟汝賢，, new: 惟汝賢。, reason: Punctuation follows the sentence structure.}
  - {segment: 003-2a.127, old: 「汝惟不矜，, new: 汝惟不矜，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.128, old: 天下莫與汝爭能。」, new: 天下莫與汝爭能。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.128, old: 天下莫與汝爭能。, new: 天下莫與汝爭能；, reason: Punctuation follows the sentence structure.}
  - {segment: 003-2a.133, old: 「天之歷數在汝躬。」, new: 天之歷數在汝躬。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.133, old: 天之歷數在汝躬。, new: 天之歷數在汝躬，, reason: Punctuation follows the sentence structure.}
  - {segment: 003-2a.135, old: 「人心惟危，, new: 人心惟危，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.136, old: 道心惟微。」, new: 道心惟微。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.136, old: 道心惟微。, new: 道心惟微，, reason: Punctuation follows the sentence structure.}
  - {segment: 003-2a.138, old: 「允執厥中。」, new: 允執厥中。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.143, old: 「眾非元后, new: 眾非元后, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.146, old: 罔與守邦。」, new: 罔與守邦。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.148, old: 「慎乃有位。」, new: 慎乃有位。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.148, old: 慎乃有位。, new: 慎乃有位，, reason: Punctuation follows the sentence structure.}
  - {segment: 003-2a.150, old: 「四海困窮，, new: 四海困窮，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.151, old: 天祿永終。」, new: 天祿永終。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.152, old: 「惟口出好興戎。」, new: 惟口出好興戎。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.152, old: 惟口出好興戎。, new: 惟口出好興戎，, reason: Punctuation follows the sentence structure.}
  - {segment: 003-2a.153, old: 朕言不再。, new: 朕言不再。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.155, old: 枚卜功臣，, new: 「枚卜功臣，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.156, old: 惟吉之從。, new: 惟吉之從。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.158, old: 禹！, new: 「禹！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.159, old: 「官占，惟先蔽志，, new: 官占，惟先蔽志，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.160, old: 昆命于元龜。」, new: 昆命于元龜。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.165, old: 「卜不習吉。」, new: 卜不習吉。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.169, old: 毋！, new: 「毋！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.170, old: 惟汝諧。, new: 惟汝諧。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.175, old: 咨, new: 咨，, reason: Punctuation follows the sentence structure.}
  - {segment: 003-2a.175, old: 咨，, new: 「咨，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.178, old: 汝徂征！, new: 汝徂征！」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.183, old: 蠢茲有苗」，, new: 蠢茲有苗，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.187, old: 「君子在野，, new: 君子在野，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.188, old: 小人在位。」, new: 小人在位。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.192, old: 「奉辭伐罪。」, new: 奉辭伐罪。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.194, old: 其克有勳。, new: 其克有勳。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.198, old: 惟德動天，, new: 「惟德動天，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.204, old: 「往于田，, new: 往于田，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.205, old: 日號泣于旻天, new: 日號泣于旻天，, reason: Punctuation follows the sentence structure.}
  - {segment: 003-2a.206, old: 于父母。」, new: 于父母。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.206, old: 于父母。, new: 于父母，, reason: Punctuation follows the sentence structure.}
  - {segment: 003-2a.208, old: 「祗載見瞽瞍，, new: 祗載見瞽瞍，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.210, old: 瞽亦允若。」, new: 瞽亦允若。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.212, old: 矧茲有苗？, new: 矧茲有苗？」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.213, old: 「禹拜昌言曰：, new: 禹拜昌言曰：, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 003-2a.214, old: 俞！」, new: 「俞！」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
paragraphs:
  - first: 003-2a.1
    last: 003-2a.20
    opening: 曰若稽古大
    vernacular: 考察古代的大禹，他名叫文命，教化遍布四海，恭敬地承奉帝舜。他說：「君主能把做君主看得艱難，臣子能把做臣子看得艱難，政事就能治理好，百姓就會勉力修德。」帝舜說：「是啊！果真這樣，好的言論就不會埋沒，民間不會有被遺漏的賢人，各邦都會安寧。向眾人考求意見，放棄自己的成見而聽從別人，不虐待無處申訴的人，不拋棄窮困的人，這只有帝堯才能做到。」
    english: 'Examining antiquity, we find the Great Yu, named Wenming, whose influence spread within the four seas and who reverently served the emperor. He said, “If the ruler can feel how hard it is to be a ruler, and the minister how hard to be a minister, government will be in order and the people quick to virtue.” The emperor said, “Yes! If it is truly so, good words will never lie hidden, no worthy will be left in the wilds, and all the states will be at peace. To consult the many, to give up one’s own view and follow others, not to oppress the helpless or abandon the poor: only Emperor Yao could do this.”'
    readings:
      - {lemma: 稽, context: 稽于, pinyin: jī}
      - {lemma: 舍, pinyin: shě}
  - first: 003-2a.21
    last: 003-2a.46
    opening: 益曰都帝德
    vernacular: 益說：「啊！帝堯的德行廣大深遠，又聖明，又神妙，又英武，又有文采。上天眷顧他，授命給他，使他擁有四海，做天下的君主。」禹說：「順從正道就吉，跟從邪逆就凶，就像影子隨形、回響應聲。」益說：「唉！要警戒啊！在沒有憂患的時候就要戒備，不要喪失法度，不要流連於安逸，不要沉溺於享樂。任用賢人不要三心二意，除去奸邪不要猶豫。可疑的謀劃不要實行，各種思慮就會明朗。不要違背正道去求取百姓的稱譽，不要違逆百姓來順從自己的私欲。不懈怠，不荒廢，四方的夷族就會來朝見。」
    english: Yi said, “Ah! The emperor’s virtue reached far and wide. He was sagely and divine, martial and cultivated. August Heaven favored him with its mandate, so that he held all within the four seas and became ruler of the world.” Yu said, “Following the right path brings good fortune and following the wrong brings misfortune, like shadow and echo.” Yi said, “Alas! Take care! Be on guard when there is no cause for worry. Do not lose the laws and standards, do not wander in ease, do not indulge in pleasure. Employ the worthy without wavering; remove the wicked without hesitating. Carry out no doubtful plan, and all your purposes will be clear. Do not go against the Way to seek the people’s praise, or oppose the people to follow your own desires. Be neither idle nor negligent, and the tribes of the four quarters will come to your court.”
    readings:
      - {lemma: 樂, pinyin: lè}
  - first: 003-2a.47
    last: 003-2a.67
    opening: 禹曰於帝念
    vernacular: 禹說：「啊！帝要記住啊。德行體現在良好的政治，政治的根本在於養育人民。水、火、金、木、土、穀，要治理好；端正德行、便利器用、豐厚民生，要配合好。這九項事功都有了條理，有了條理就值得歌頌。用美好的獎賞告誡人民，用威嚴督察他們，用九歌勉勵他們，使事功不致敗壞。」帝舜說：「是啊！水土平定，萬物長成，六府三事確實治理好了，千秋萬代永遠受益，這是你的功勞。」
    english: Yu said, “Ah! Let the emperor bear this in mind. Virtue lies in good government, and government lies in nourishing the people. Water, fire, metal, wood, earth and grain must be tended; correcting virtue, improving tools and enriching livelihood must be harmonized. These nine tasks are to be put in order, and their nine orders put into song. Caution the people with kindness, oversee them with authority, and encourage them with the nine songs, so that the work does not decay.” The emperor said, “Yes! Earth is leveled and Heaven’s work complete. The six storehouses and three tasks are truly in order, and ten thousand generations will rely on them. This is your achievement.”
    readings:
      - {lemma: 於, pinyin: wū}
    famousLines:
      - {lemma: 德惟善政政在養民, english: 'Virtue lies in good government, and government lies in nourishing the people.'}
  - first: 003-2a.68
    last: 003-2a.86
    opening: 帝曰格汝禹
    vernacular: 帝舜說：「來，禹啊！我居帝位三十三年，已到了八九十歲乃至近百的高齡，對辛勞的政事感到疲倦；你從不懈怠，來統領我的民眾吧。」禹說：「我的德行不能勝任，人民不會依從。皋陶勉力廣施德行，恩德普降，百姓都懷念他。帝要想到他啊。想到這件事，在於這個人；放下這件事，也在於這個人；口中稱說的是這個人，真心推出的也是這個人。請帝記念他的功勞。」
    english: The emperor said, “Come, Yu! I have held the throne for thirty-three years. I am very old and weary of the labor. You are never idle; take command of my people.” Yu said, “My virtue is not equal to it, and the people would not rely on me. Gao Yao has sown his virtue far and wide; it has come down to the people, and they cherish him. Let the emperor think of him. When I consider this, it rests with him; when I set it aside, it rests with him; when I speak of it, it rests with him; what comes truly from my heart rests with him. Let the emperor remember his achievements.”
    readings:
      - {lemma: 載, pinyin: zǎi}
      - {lemma: 種, pinyin: zhòng}
  - first: 003-2a.87
    last: 003-2a.112
    opening: 帝曰皋陶惟
    vernacular: 帝舜說：「皋陶！這些臣民沒有誰觸犯我的政令。你做法官，明察五刑，用來輔助五常的教化，期望使我的天下得到治理；用刑是期望不再用刑，使人民都合於中道。這是你的功勞。努力啊！」皋陶說：「帝的德行沒有過失，對待臣下簡約，治理民眾寬厚；懲罰不連累子孫，獎賞卻延續到後代；寬恕過失不論多大，懲處故意犯罪不論多小；罪有疑問就從輕，功有疑問就從重；與其殺害無罪的人，寧可犯不守常法的過失。這種愛惜生命的德行，深入民心，所以人們不去觸犯官府的法令。」
    english: The emperor said, “Gao Yao! None of these officials and people offends against my rule. As judge you have been clear about the five punishments, using them to support the five teachings and aiming at good order for me. You punish in the hope that there will be no punishments, and the people keep to the mean. This is your achievement. Exert yourself!” Gao Yao said, “The emperor’s virtue is faultless. You oversee subordinates with simplicity and guide the people with leniency. Punishments do not reach a man’s heirs, while rewards extend to his descendants. You pardon mistakes however great and punish deliberate crimes however small. A doubtful crime you treat lightly; a doubtful merit you reward generously. Rather than kill the innocent, you would err by departing from the rule. This virtue of cherishing life has soaked into the people’s hearts, and so they do not offend against the officials.”
    readings:
      - {lemma: 寧, pinyin: nìng}
    famousLines:
      - {lemma: 與其殺不辜寧失不經, english: 'Rather than kill the innocent, err by departing from the rule.'}
  - first: 003-2a.113
    last: 003-2a.130
    opening: 帝曰俾予從
    vernacular: 帝舜說：「使我能如願地治理天下，四方像草隨風一樣響應，這是你的美德。」帝舜說：「來，禹！洪水向我示警，你實現了諾言，完成了功業，這是你的賢能；你能為國辛勞，能在家節儉，不自滿自大，這也是你的賢能。正因為你不自誇才能，天下沒有人與你爭能；正因為你不自誇功勞，天下沒有人與你爭功。
    english: 'The emperor said, “That I can govern as I wish, with the four quarters stirring as before a wind, is due to your excellence.” The emperor said, “Come, Yu! When the flood gave me warning, you kept your word and finished the work: such is your worth. You can toil for the state and be frugal at home, without complacency or conceit: such is your worth. Because you do not boast, no one in the world disputes your ability; because you do not brag, no one in the world disputes your merit.'
    variants:
      - lemma: 乃
        kind: textual
        text: 女
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「惟女之休」，「女」即「汝」，與「乃」同指皋陶。
          en: The Kaowen’s old copy has the pronoun 女, “you,” for the possessive 乃; both address Gao Yao.
      - lemma: 降
        kind: textual
        text: 洚
        witness: siku-shujing
        note:
          zh: 四庫本作「洚水」，與《孟子》所引相同，指氾濫無邊的洪水。
          en: 'The Siku edition has 洚, as Mencius quotes it: a flood that overruns its channels.'
  - first: 003-2a.131
    last: 003-2a.153
    opening: 予懋乃德嘉
    vernacular: 我讚許你的德行，嘉獎你的大功。上天安排的次序落在你身上，你終究要登上君位。人心危險不安，道心幽微難明，要精誠，要專一，切實地把握中道。沒有根據的話不要聽，沒有徵詢過眾人的謀劃不要用。人民所愛戴的，不是君主嗎？君主所畏懼的，不是人民嗎？民眾沒有君主，擁戴誰呢？君主沒有民眾，就沒有人一起守護國家。要恭敬啊！慎守你的君位，認真做好人民所願望的事。如果天下人窮困，上天賜的祿位就永遠終結了。一張口既能說出好話，也能引起戰爭，我的話不再說第二遍了。」
    english: I commend your virtue and admire your great achievements. Heaven’s order of succession rests on your person, and in the end you will rise to be sovereign. The human mind is precarious; the mind of the Way is subtle. Be discerning, be single-minded, and hold faithfully to the mean. Do not listen to unfounded words or use plans made without consultation. Whom should the people love, if not the ruler? Whom should he fear, if not the people? Without a sovereign, whom would the people support? Without the people, he would have no one with whom to guard the state. Be reverent! Take care of your position, and respectfully cultivate what is to be wished for. If there is distress within the four seas, Heaven’s favor will end forever. The mouth gives out goodwill and also starts wars. I will not speak again.”
    readings:
      - {lemma: 稽, pinyin: jī}
    famousLines:
      - {lemma: 人心惟危道心惟微惟精惟一允執厥中, english: 'The human mind is precarious; the mind of the Way is subtle. Be discerning, be single-minded, and hold faithfully to the mean.'}
  - first: 003-2a.154
    last: 003-2a.173
    opening: 禹曰枚卜功
    vernacular: 禹說：「請逐個占卜有功之臣，誰得吉兆就依從誰。」帝舜說：「禹！卜官占卜，是先決定心意，然後才去問大龜。我的心意早已決定，徵詢眾人都贊同，鬼神也依從，龜卜蓍筮都相合，占卜是不重複求吉兆的。」禹跪拜叩頭，堅決推辭。帝舜說：「不要推辭！只有你合適。」正月初一早晨，禹在堯的宗廟接受任命，統率百官，就像帝舜當初那樣。
    english: Yu said, “Divine about each of the deserving ministers in turn, and follow the favorable sign.” The emperor said, “Yu! The rule of divination is first to settle one’s purpose and afterward put it to the great tortoise. My purpose was settled first. All whom I consulted agree, the spirits assent, and tortoise and milfoil concur. One does not divine again after a favorable sign.” Yu bowed his head to the ground and firmly declined. The emperor said, “Do not! You alone are suited.” On the first morning of the first month Yu received the mandate in the temple of the Divine Ancestor and took the lead of all the officials, as the emperor had at first.
  - first: 003-2a.174
    last: 003-2a.194
    opening: 帝曰咨禹惟
    vernacular: 帝舜說：「啊，禹！這有苗不遵從教令，你去征討他們！」禹於是會合諸侯，向軍隊誓師說：「眾多的將士們，都聽我的命令。這蠢動的有苗，昏亂迷惑，不知恭敬，輕慢別人，自以為賢，違反正道，敗壞德行。君子被棄在民間，小人卻佔據官位。人民拋棄他而不加保護，上天降災給他。所以我率領你們眾將士，奉命討伐罪人。希望你們同心協力，這樣才能建立功勳。」
    english: 'The emperor said, “Ah, Yu! The lord of the Miao does not obey. Go and punish him!” Yu assembled the lords and addressed the army: “All you multitudes, hear my command. This unruly lord of the Miao is benighted and disrespectful. Insolent and sure of his own worth, he overturns the Way and ruins virtue. Gentlemen are in the wilds and petty men in office. His people reject him and will not protect him, and Heaven sends calamity on him. Therefore I lead you, my soldiers, under orders to punish his crimes. Unite your hearts and strength, and you will win distinction.”'
    variants:
      - lemma: 伐
        kind: textual
        text: 罰
        witness: sbck-shujing
        note:
          zh: 四部叢刊本作「罰罪」，重在懲罰；「伐罪」重在出兵聲討。
          en: The Sibu congkan edition has 罰, “penalize,” where 伐 speaks of a military attack.
  - first: 003-2a.195
    last: 003-2a.218
    opening: 三旬苗民逆
    vernacular: 過了三十天，苗民仍然抗命。益向禹建議說：「只有德行能感動上天，再遠的地方也沒有達不到的。自滿招來損失，謙虛得到益處，這是上天的道理。帝舜當初在歷山，到田裡耕作，天天向著蒼天、向著父母呼號哭泣，自己背負罪名，承擔過錯，恭敬地盡子職去見父親瞽瞍，莊重而又戒懼。瞽瞍也就真的和順了。至誠能感動神明，何況這有苗呢？」禹拜謝這番善言，說：「是啊！」便整頓軍隊回朝。帝舜於是廣施文德，讓人在東西兩階之間拿著盾牌和羽毛起舞。過了七十天，有苗前來歸服。
    english: 'After thirty days the Miao still defied the command. Yi advised Yu, “Only virtue moves Heaven, and there is no distance it does not reach. Pride invites loss and humility receives gain: this is the Way of Heaven. When the emperor was first at Mount Li, he went to the fields and cried daily to compassionate Heaven and to his parents, bearing the guilt and taking the blame on himself. He attended dutifully on Gusou, grave and trembling, and even Gusou truly yielded. Utmost sincerity moves the spirits; how much more these Miao?” Yu bowed at the good words and said, “Yes!” He withdrew the army in good order. The emperor then spread civil virtue far and wide and had dances with shields and feathers performed between the two stairways. After seventy days the Miao came to submit.'
    readings:
      - {lemma: 號, pinyin: háo}
      - {lemma: 見, pinyin: xiàn}
    variants:
      - lemma: 田
        kind: textual
        text: 畋
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「畋」，在這裡指耕田，不指打獵。
          en: The Shiwen records 畋, which here would mean tilling, not its more common sense of hunting.
      - lemma: 齋
        kind: textual
        text: 齊
        witness: siku-shujing
        note:
          zh: 《四庫》本作「齊慄」。「齊」在這裡讀同「齋」，是莊敬的意思。
          en: 'The Siku edition has 齊, read like 齋: Shun was solemn before his father.'
    famousLines:
      - {lemma: 滿招損謙受益, english: Pride invites loss; humility receives gain.}
