section: shujing-shang
title: {zh: 說命中, en: 'The Charge to Yue, Part Two: Knowing and Doing'}
aliases: [有備無患, 知易行難, Yue Ming Zhong]
introduction:
  zh: 傅說就任後向武丁陳述為政的要點：設官是為了治民，任人不可徇私，做事要有準備，祭祀不可過濫。本篇屬晚出古文。武丁稱讚他說得好，他卻回答難處不在知而在行，這句話成了後世討論知行問題的起點。
  en: Now in office, Fu Yue advises the king on appointments, preparation, pride and excessive sacrifice. This is a late Old Text chapter. When Wuding praises the advice, Yue replies that knowing is not the hard part, a remark with which centuries of Chinese debate on knowledge and action began.
anthology: 傅說做了百官之長，對武丁說：設立君王和官吏，不是讓他們享福的。話不可亂說，兵不可輕動，官職不可送給親信。自己覺得好，那點好就沒有了；凡事早作準備，才不會有禍患；有了錯，別因為怕丟臉就錯到底。武丁聽得連聲叫好。傅說叩頭說，懂得這些並不難，難的是真去做。
corrections:
  - {segment: 022-1a.11, old: 惟以亂民。」, new: 惟以亂民。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 022-1a.16, old: 「惟口起羞，, new: 惟口起羞，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 022-1a.19, old: 惟干戈省厥躬。」, new: 惟干戈省厥躬。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 022-1a.26, old: 「爵罔及惡德」，, new: 爵罔及惡德，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 022-1a.40, old: 「黷于祭祀，, new: 黷于祭祀，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 022-1a.45, old: 「旨哉！」, new: 旨哉！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 022-1a.45, old: 旨哉！, new: 旨哉，, reason: Punctuation follows the sentence structure.}
  - {segment: 022-1a.45, old: 旨哉，, new: 「旨哉，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 022-1a.46, old: 說！「乃言惟服」，, new: 說！乃言惟服，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 022-1a.46, old: 說！乃言惟服，, new: 說！乃言惟服。, reason: Punctuation follows the sentence structure.}
  - {segment: 022-1a.48, old: 予罔聞于行。, new: 予罔聞于行。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 022-1a.56, old: 有厥咎。, new: 有厥咎。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
paragraphs:
  - first: 022-1a.3
    last: 022-1a.22
    opening: 惟說命總百
    vernacular: 傅說受命總領百官，於是向王進言說：「啊！英明的君王奉順天道，建立邦國，設置都城，樹立天子和諸侯，又用大夫和各級長官來輔佐，不是為了安逸享樂，而是為了治理人民。上天耳聰目明，聖王以它為法，臣子恭敬地順從，人民也就順從而得到治理。言語輕率會招來羞辱，甲冑輕用會引起戰爭；賜人的禮服要慎藏在箱子裡，動用干戈要先反省自身。王要警戒這些，確實能在這些事上明察，就沒有不美好的了。
    english: Yue, charged with leading all the officials, came before the king and said, “Ah! Enlightened kings followed the Way of Heaven in founding states and capitals, setting up sovereigns and lords, and supporting them with grandees and heads of offices. This was not for ease and pleasure, but to govern the people. Heaven hears and sees clearly; the sage takes it as his model, ministers reverently comply, and the people follow and are well governed. The mouth gives rise to shame, and armor gives rise to war. Keep robes of honor in their chests, and examine yourself before taking up shield and dagger-axe. Be wary of these things, O king. If you are truly clear about them, all will be well.
    variants:
      - lemma: 戎
        kind: textual
        text: 兵
        witness: liji-034
        note:
          zh: 《禮記·緇衣》引作「起兵」，與「起戎」同指引起戰事。
          en: The Rites chapter “Black Robes” quotes 兵, “arms,” for 戎; both mean starting a war.
      - lemma: 省
        kind: textual
        text: 眚
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記一本作「眚」，意為災害，句意便成了干戈會傷及自身。
          en: The Shiwen records 眚, “harm,” which would make the line say that weapons injure their user.
  - first: 022-1a.23
    last: 022-1a.43
    opening: 惟治亂在庶
    vernacular: 治和亂取決於眾官，官職不可授給私下親近的人，只看他的才能。爵位不可授給品德惡劣的人，只看他是否賢良。考慮妥善才行動，行動要合乎時機。自以為有善，就喪失了他的善；誇耀自己的才能，就喪失了他的功勞。每件事都認真去做，才會有準備，有準備就沒有禍患。不要開寵幸之門而招來輕侮，不要羞於認錯而鑄成大錯。安於自己應處的正道，政事就會純粹。祭祀過於頻繁輕慢，這叫作不敬。禮儀繁瑣就會紊亂，這樣事奉神明就難了。」
    english: Order and disorder depend on the officials. Offices should not go to personal favorites, but only to the able. Ranks should not go to men of bad character, but only to the worthy. Consider what is good before you act, and act at the right time. Claim goodness, and you lose it; boast of ability, and you lose your achievement. Attend to each task and you will be prepared; with preparation there is no calamity. Do not open the way to favorites and so invite contempt. Do not be ashamed of a mistake and so make it a wrong. Rest where you should, and your government will be pure. To cheapen sacrifices by excess is called irreverence. When ritual is burdensome it becomes confused, and serving the spirits is then hard.”
    readings:
      - {lemma: 喪, context: 善喪, pinyin: sàng}
      - {lemma: 喪, context: 能喪, pinyin: sàng}
    famousLines:
      - {lemma: 惟事事乃其有備有備無患, english: Attend to each task and you will be prepared; with preparation there is no calamity.}
  - first: 022-1a.44
    last: 022-1a.56
    opening: 王曰旨哉說
    vernacular: 王說：「說得好啊，傅說！你的話應當實行。你若不是這樣善於進言，我就聽不到該怎麼做。」傅說跪拜叩頭說：「不是懂得道理難，實行起來才難。王有誠心，就不會覺得難，一定能合於先王的盛德。我傅說如果不進言，就有罪過了。」
    english: The king said, “Excellent, Yue! Your words are to be put into practice. Had you not spoken so well, I would not have heard how to act.” Yue bowed his head to the ground and said, “It is not knowing that is hard; it is doing that is hard. If the king is sincere, it will not be hard, and he will truly match the perfected virtue of the former kings. If I did not speak, the fault would be mine.”
    famousLines:
      - {lemma: 非知之艱行之惟艱, english: It is not knowing that is hard; it is doing that is hard.}
