section: shujing-shang
title: {zh: 伊訓, en: The Instructions of Yi Yin}
aliases: [三風十愆, 與人不求備, Yi Xun]
author: {zh: 伊尹, en: Yi Yin}
introduction:
  zh: 湯死後太甲繼位，老臣伊尹在祭祀先王時訓誡新君。本篇屬晚出古文。伊尹先舉夏朝的興亡為鑒，再講湯如何待人律己，最後列出足以喪家亡國的「三風十愆」。留意他反覆強調起初與細微之處。
  en: At a sacrifice to the dead Tang, the old minister Yi Yin instructs the new king, Taijia. This is a late Old Text chapter. It passes from the fall of Xia to Tang’s example and a list of three corrupt fashions and ten faults. Notice its insistence on beginnings and small things.
anthology: 年輕的太甲剛即位，伊尹領他到祖父湯的神位前，當著諸侯百官講起往事。湯聽得進勸告，對別人不求全責備，對自己卻總嫌做得不夠。湯還立過規矩：整天歌舞，貪財好色，疏遠正直的老人而親近頑劣的少年，這些毛病只要沾上一樣，家和國就保不住。伊尹說，好事不怕小，壞事卻不必等到大，就足以毀掉宗廟。
corrections:
  - {segment: 013-2a.2, old: 「惟元祀，十有二月乙丑，, new: 惟元祀，十有二月乙丑，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 013-2a.3, old: 伊尹祠于先王」。, new: 伊尹祠于先王。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 013-2a.3, old: 伊尹祠于先王。, new: 伊尹祠于先王，, reason: Punctuation follows the sentence structure.}
  - {segment: 013-2a.6, old: 「百官總己以聽冢宰」；, new: 百官總己以聽冢宰；, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 013-2a.10, old: 嗚呼！, new: 「嗚呼！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 013-2a.14, old: 「山川鬼神, new: 山川鬼神, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 013-2a.15, old: 亦莫不寧。」, new: 亦莫不寧。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 013-2a.15, old: 亦莫不寧。, new: 亦莫不寧，, reason: Punctuation follows the sentence structure.}
  - {segment: 013-2a.20, old: 「造攻自鳴條，, new: 造攻自鳴條，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 013-2a.21, old: 朕哉自亳。」, new: 朕哉自亳。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 013-2a.25, old: 兆民允懷，, new: 兆民允懷。, reason: Punctuation follows the sentence structure.}
  - {segment: 013-2a.27, old: 罔不在初，, new: 罔不在初。, reason: Punctuation follows the sentence structure.}
  - {segment: 013-2a.28, old: 「立愛惟親，, new: 立愛惟親，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 013-2a.29, old: 立敬惟長。」, new: 立敬惟長。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 013-2a.29, old: 立敬惟長。, new: 立敬惟長，, reason: Punctuation follows the sentence structure.}
  - {segment: 013-2a.34, old: 「從諫弗咈，, new: 從諫弗咈，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 013-2a.37, old: 為下克忠。」, new: 為下克忠。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 013-2a.45, old: 儆于有位。, new: 儆于有位，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 013-2a.47, old: 「敢有恆舞于宮，, new: 『敢有恆舞于宮，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 013-2a.49, old: 時謂巫風。」, new: 時謂巫風。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 013-2a.49, old: 時謂巫風。, new: 時謂巫風；, reason: Punctuation follows the sentence structure.}
  - {segment: 013-2a.65, old: 具訓于蒙士。, new: 具訓于蒙士。』, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 013-2a.69, old: 「聖謨洋洋，, new: 聖謨洋洋，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 013-2a.73, old: 作不善，降之百殃。」, new: 作不善，降之百殃。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 013-2a.74, old: 爾惟德，罔小，, new: 爾惟德罔小，, reason: Punctuation follows the sentence structure.}
  - {segment: 013-2a.77, old: 墜厥宗。, new: 墜厥宗。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
paragraphs:
  - first: 013-2a.2
    last: 013-2a.21
    opening: 惟元祀十有
    vernacular: 太甲元年十二月乙丑日，伊尹祭祀先王，陪同繼位的新王恭敬地拜見他的祖先。侯服、甸服的諸侯都在場，百官各守本職，聽命於冢宰；伊尹於是明白地講述功業顯赫的祖先成湯的盛德，來教導新王。他說：「啊！古時夏朝的先王正努力修德的時候，沒有天災；山川鬼神沒有不安寧的，連鳥獸魚鱉都順利生長。到了他們的子孫不遵循祖德，上天就降下災禍，借助我們承受天命的商王之手。討伐起因於桀在鳴條作惡，我們的德業則從亳開始。
    english: In the first year, on the day yichou of the twelfth month, Yi Yin sacrificed to the former king and reverently presented the successor before his grandfather. The lords of the inner domains were all present, and the officials attended to their duties under the chief minister. Yi Yin then set forth the perfected virtue of the illustrious ancestor to instruct the king. He said, “Ah! Of old, while the early rulers of Xia strove for virtue, there were no calamities from Heaven. The spirits of mountains and rivers were all at peace, and even birds, beasts, fish and turtles thrived. When their descendants did not follow them, august Heaven sent down calamity, borrowing the hand of our ruler, who had its mandate. The cause of the attack arose at Mingtiao; our beginning was at Bo.
    readings:
      - {lemma: 見, pinyin: xiàn}
  - first: 013-2a.22
    last: 013-2a.31
    opening: 惟我商王布
    vernacular: 我們的商王，廣泛顯示聖明的武德，用寬厚代替暴虐，億萬人民真心歸向。現在大王繼承他的德業，一切無不取決於開始。樹立仁愛要從親人做起，樹立恭敬要從長輩做起，從家和國開始，最終推廣到四海。
    english: Our king of Shang displayed his sagely might and replaced cruelty with leniency, and the millions truly cherished him. Now you succeed to his virtue, and everything depends on how you begin. Establish love by starting with your kin, and respect by starting with your elders. Begin in the family and the state, and end with all within the four seas.
  - first: 013-2a.32
    last: 013-2a.41
    opening: 嗚呼先王肇
    vernacular: 啊！先王開始整頓做人的綱紀，聽從勸諫而不違逆，順從前代賢人的教導。他居上位能夠明察，做臣下能夠盡忠。對待別人不求全責備，檢點自己總像做得不夠，這才達到擁有萬邦的地步。這是很艱難的啊！
    english: Ah! The former king began by restoring the bonds between people. He followed remonstrance without resisting and conformed to the wise men of old. In high position he could be clear-sighted; in low position he could be loyal. He did not demand perfection of others, and he examined himself as though always falling short. So he came to possess all the states. How hard that was!
    variants:
      - lemma: 艱
        kind: textual
        text: 難
        witness: qijing-kaowen
        note:
          zh: 《考文》古本作「難」，與「艱」同義，都說創業不易。
          en: The Kaowen’s old copy has the commoner 難 for “hard,” likewise stressing what the founding cost.
    famousLines:
      - {lemma: 與人不求備檢身若不及, english: Do not demand perfection of others; examine yourself as though always falling short.}
  - first: 013-2a.42
    last: 013-2a.65
    opening: 敷求哲人俾
    vernacular: 他廣泛尋求賢哲，讓他們輔佐你們這些後代。他制定官吏的刑法，警戒在位的人，說：『膽敢經常在宮中跳舞，在室內醉酒唱歌，這叫作巫風；膽敢貪求財貨女色，經常遊樂打獵，這叫作淫風；膽敢輕侮聖人的話，拒絕忠直的勸告，疏遠年高有德的人，親近頑劣的少年，這叫作亂風。這三種風氣、十種過錯，卿士身上有一種，他的家必定喪失；國君身上有一種，他的國必定滅亡。臣下不加匡正，要處以墨刑。這些都要詳細地教給初學的士人。』
    english: He searched widely for wise men to help you, his successors. He made penalties for officials to warn those in office, saying, ‘If you dare to dance constantly in your palaces and sing drunkenly in your chambers, that is the fashion of shamans. If you dare to pursue wealth and women and spend your time roaming and hunting, that is the fashion of excess. If you dare to scorn the sages’ words, resist the loyal and upright, keep the old and virtuous away, and consort with wayward youths, that is the fashion of disorder. Of these three fashions and ten faults, if a minister has one, his house will surely be lost; if a ruler has one, his state will surely perish. Subordinates who do not correct him shall be tattooed. Teach all this to young officers in their training.’
    readings:
      - {lemma: 遠, pinyin: yuàn}
      - {lemma: 比, pinyin: bì}
      - {lemma: 喪, pinyin: sàng}
    variants:
      - lemma: 哲
        kind: textual
        text: 喆
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「喆」，是「哲」的古體，今天仍見於人名。
          en: The Shiwen records 喆, an old form of “wise” that survives in personal names.
  - first: 013-2a.66
    last: 013-2a.77
    opening: 嗚呼嗣王祗
    vernacular: 啊！繼位的王要敬慎自身。記住啊！聖人的謀略博大，美好的言論十分明白。上帝的賜予沒有一定，行善，就降給他各種吉祥；作惡，就降給他各種災殃。您修德，不論多小，萬邦都會慶幸；您失德，不必多大，就會使宗廟傾覆。」
    english: Ah! Let the new king be reverent in his own person. Remember this! The sage’s counsels are vast and his good words very clear. The Lord on High is not fixed in his favor. On those who do good he sends down a hundred blessings; on those who do evil, a hundred misfortunes. Your virtue, however small, will be a joy to all the states. Your lack of virtue, though not great, will bring down your lineage.”
    famousLines:
      - {lemma: 作善降之百祥作不善降之百殃, english: 'On those who do good he sends a hundred blessings; on those who do evil, a hundred misfortunes.'}
