section: shujing-zhou
title: {zh: 酒誥, en: The Announcement on Wine}
aliases: [人無於水監，當於民監, Jiu Gao]
author: {zh: 周公, en: The Duke of Zhou}
introduction:
  zh: 康叔的封地是紂的舊都一帶，飲酒成風，周公因此頒下這篇禁酒令。他把殷的滅亡歸咎於酗酒，卻並不一概禁絕，祭祀和奉養父母時仍可以喝。留意末段的區別對待：聚眾飲酒要處死，殷的舊臣和工匠則先加教育。
  en: 'Kang Shu’s new domain was notorious for drinking, to which the Zhou attributed the fall of Shang. This decree allows wine for sacrifice and for honoring parents, but little else. Notice the unequal penalties at the end: death for drinking in groups, but instruction first for the former officials and craftsmen of Yin.'
anthology: 周公對康叔說，商朝早先的君臣都不敢貪杯，也忙得沒有工夫喝；到了紂，整日大醉，酒氣一直衝到天上，國家就這樣亡了。酒是用來祭祀的。種好了莊稼，做完了買賣，回家讓父母高興，這時喝一點也無妨，只是不許醉。古人說，別拿水當鏡子，要拿百姓當鏡子。商朝這面鏡子就在眼前，先從你自己戒起。
corrections:
  - {segment: 038-1a.22, old: 越庶國飲，惟祀；, new: 越庶國，飲惟祀，, reason: Punctuation follows the sentence structure.}
  - {segment: 038-1a.23, old: 德將，無醉。, new: 德將無醉。, reason: Punctuation follows the sentence structure.}
  - {segment: 038-1a.31, old: 妹土嗣爾股肱, new: 妹土，嗣爾股肱，, reason: Punctuation follows the sentence structure.}
  - {segment: 038-1a.32, old: 純，其藝黍稷，, new: 純其藝黍稷，, reason: Punctuation follows the sentence structure.}
  - {segment: 038-1a.86, old: 用燕、喪威儀，, new: 用燕喪威儀，, reason: Punctuation follows the sentence structure.}
  - {segment: 038-1a.109, old: 我其可不大監撫于時。, new: 我其可不大監撫于時？, reason: Punctuation follows the sentence structure.}
  - {segment: 038-1a.118, old: 矧惟若疇, new: 矧惟若疇，, reason: Punctuation follows the sentence structure.}
  - {segment: 038-1a.119, old: 圻父，薄違農父，, new: 圻父薄違，農父, reason: Punctuation follows the sentence structure.}
  - {segment: 038-1a.120, old: 若保宏父，, new: 若保，宏父, reason: Punctuation follows the sentence structure.}
paragraphs:
  - first: 038-1a.3
    last: 038-1a.18
    opening: 王若曰明大
    vernacular: 王這樣說：「要在妹邦宣布重大的命令。你可敬的先父文王，在西方創建了國家。他告誡各國諸侯、眾位卿士，以及副長官和辦事的官員，早晚都說：『祭祀才用這酒。』上天降下命令，開始教我們人民造酒，只是為了大祭。上天降下威罰，我們的人民大亂而喪失德行，無不是因為酒敗壞了行為。大大小小的國家滅亡，也無不是酒造成的罪過。
    english: 'The king spoke thus: “Make my great command clear in the land of Mei. Your reverend father, King Wen, founded his state in the western lands. Morning and evening he warned the lords of the states, the officers, the deputies and the officials, ‘This wine is for sacrifice.’ When Heaven sent down its command and first gave it to our people, it was only for the great sacrifices. When Heaven sends down its terrors, and our people fall into great disorder and lose their virtue, it is always wine that is at work. When states small and great are destroyed, it is always wine that is to blame.'
    readings:
      - {lemma: 喪, context: 喪德, pinyin: sàng}
      - {lemma: 喪, context: 喪亦, pinyin: sàng}
    variants:
      - lemma: 王若
        kind: textual
        text: 成王若
        witness: jingdian-shiwen
        note:
          zh: 馬融本作「成王若曰」，多一「成」字，明指說話的是成王。
          en: Ma Rong’s text begins “King Cheng spoke thus,” naming the speaker whom the received text leaves as simply “the king.”
  - first: 038-1a.19
    last: 038-1a.30
    opening: 文王誥教小
    vernacular: 文王告誡教導年輕的子弟，以及有官職、有職事的人，不要經常喝酒。對於各國，只在祭祀時才可以喝，而且要用德行約束，不要喝醉。他說：『我們的人民要教導子弟，愛惜土地所產的糧食，使他們心地善良，好好聽從祖先的常訓。不論小德大德，子弟們都要同樣重視。』
    english: King Wen instructed the young men and those who held office or had duties not to drink habitually. In all the states, drinking was to be only at sacrifices, and governed by virtue so that no one became drunk. He said, ‘Let our people teach their young to cherish what the soil produces, so that their hearts will be good and they will listen well to the constant teachings of their ancestors. In virtues small and great, let the young be equally attentive.’
  - first: 038-1a.31
    last: 038-1a.51
    opening: 妹土嗣爾股
    vernacular: 妹土的人們，要繼續用你們的手腳，專心種植黍稷，勤快地事奉你們的父親和兄長。努力牽著牛車到遠方做買賣，用來孝養你們的父母。父母高興了，你們親自備辦潔淨豐盛的飲食，這時可以用酒。眾位士人、官員和各位長官君子，你們要經常聽從我的教導。你們能好好地向老人和君主進獻酒食，自己才可以吃飽喝足。就是說：你們要能長久地省察自己，行為合於中正的德。你們還要能進獻祭品，才可以自己求得安樂。這樣才真正是為王辦理政事的臣子；這樣也是上天所讚許的大德，永遠不會被王室忘記。」
    english: 'People of Mei, keep your limbs at work. Devote yourselves to growing millet, and be quick to serve your fathers and elders. Be diligent in leading your carts and oxen to trade far away, for the filial support of your parents. When your parents are happy, prepare a clean and ample meal yourselves, and then you may use wine. Officers, officials, chiefs and gentlemen, always listen to my teaching. When you have fully provided for the aged and your ruler, you may eat and drink your fill. That is to say: if you can always watch and examine yourselves, so that your actions accord with balanced virtue, and if you can present the sacrificial offerings, then you may allow yourselves enjoyment. Such men are truly the king’s ministers of state. Heaven too approves such great virtue, and they will never be forgotten in the royal house.”'
    readings:
      - {lemma: 賈, pinyin: gǔ}
      - {lemma: 洗, pinyin: xiǎn}
      - {lemma: 稽, pinyin: jī}
  - first: 038-1a.52
    last: 038-1a.80
    opening: 王曰封我西
    vernacular: 王說：「封！我們西方從前那些輔政的諸侯、辦事官員和年輕子弟，都能遵用文王的教導，不多喝酒。所以我們到今天，能夠承受殷的天命。」王說：「封！我聽人說：『從前殷代聖明的先王，敬畏上天，看重小民，常守德行，保持明智。從成湯一直到帝乙，都能成就王業，敬重輔臣。辦事的官員輔政都很恭敬，不敢自己偷閒，自己享樂，更何況說敢崇尚飲酒呢？在外地的，有侯、甸、男、衛各服的諸侯之長；在朝內的，有百官眾長、副官、任事的人、宗室官員，以及住在鄉里的貴族，沒有人敢沉湎於酒。不但不敢，也沒有空閒。他們只想著助成王的德行，使它顯揚，並治理人民，使人敬守法度。』
    english: 'The king said, “Feng! In our western lands the lords, officials and young men who gave their help in the past were able to follow King Wen’s teaching and not indulge in wine. That is why we have now been able to receive the mandate of Yin.” The king said, “Feng! I have heard it said, ‘Of old the former wise kings of Yin stood in awe of Heaven and honored the common people; they kept to virtue and held to wisdom. From Tang the Victorious down to Di Yi, they fulfilled their kingship and respected their helpers. Their officials assisted with reverence and dared not take leisure or ease; how much less would they dare to glory in drink? In the outer domains, the lords and chiefs of the hou, dian, nan and wei; in the inner domain, the officials and heads of offices, their deputies, the men with duties, the officers of the royal clan, and the nobles living in their villages: none dared to steep himself in wine. Not only did they not dare; they had no time. They were busy helping to make the king’s virtue shine and governing the people so that they respected the law.’'
    readings:
      - {lemma: 相, pinyin: xiàng}
    variants:
      - lemma: 徂
        kind: textual
        text: 往
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「往」，與「徂」同義，這裡指往日。
          en: The Kaowen’s old copy has the common word 往 for 徂, “gone,” here referring to former days.
  - first: 038-1a.81
    last: 038-1a.102
    opening: 我聞亦惟曰
    vernacular: 我又聽人說：『到了近來那位繼位的王，自己沉醉在酒中，他的政令在人民中沒有光彩，只是安於眾人的怨恨而不肯改變，大肆放縱，過分地享受不合常法的事，因為宴飲而喪失了威儀，人民沒有不悲痛傷心的。他只顧毫無節制地喝酒，不想自己停止，一味享樂。他的心乖戾兇狠，連死都不怕。他在商都作惡，對殷國的滅亡毫不憂慮。沒有德行的芳香和祭祀的香氣上聞於天，只有人民的怨氣。群臣私自飲酒，腥氣上聞於天；所以上天給殷降下滅亡之禍，不再愛惜殷，就因為他們貪圖享樂。不是上天暴虐，是人自己招來罪罰。』」
    english: I have also heard it said, ‘Their last king drowned himself in drink. His commands brought no credit among the people; he only held to what they resented and would not change. He gave himself over to lawless excess and lost all dignity in feasting, and the people were all stricken to the heart. He was wildly addicted to wine and never thought of stopping, but went on in his pleasures. His heart was spiteful and fierce, and he could not fear death. His crimes lay on the city of Shang, and he felt no grief at the ruin of Yin. No fragrance of virtue or sacrifice rose to Heaven, only the people’s resentment. The whole crowd drank as they pleased, and the stench was noticed on high. So Heaven sent ruin on Yin and had no love for it, because of its indulgence. Heaven is not cruel; people bring guilt on themselves.’”
    readings:
      - {lemma: 喪, context: 喪威, pinyin: sàng}
      - {lemma: 喪, context: 喪于, pinyin: sàng}
    variants:
      - lemma: 泆
        kind: textual
        text: 逸
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「逸」，又作「佚」，都指放縱無度。
          en: The Shiwen records 逸 and 佚 in other copies, both meaning unrestrained indulgence.
  - first: 038-1a.103
    last: 038-1a.122
    opening: 王曰封予不
    vernacular: 王說：「封！我不是只想這樣多多告誡。古人說過：『人不要拿水當鏡子，應當拿人民當鏡子。』現在殷喪失了它的天命，我們怎能不好好地以此為鑒呢？我要說：『你要切實告誡殷的賢臣，侯、甸、男、衛的諸侯，還有太史的僚屬、內史的僚屬，以及賢臣和眾多的宗室官員。還有為你辦事的人，管休息宴遊的、管朝會祭祀的，還有你的三卿：討伐叛逆的圻父，安撫人民的農父，制定法度的宏父；何況你自己，更要堅決地戒酒。』
    english: 'The king said, “Feng! I do not make so long an announcement for its own sake. The ancients had a saying: ‘Do not take water as your mirror; take the people as your mirror.’ Now that Yin has let fall its mandate, can we fail to look well into that mirror? I say, ‘Firmly warn the worthy ministers of Yin and the lords of the hou, dian, nan and wei domains; also the staffs of the grand scribe and the inner scribe, and the worthy ministers and many officers of the clans. Warn also those who serve you, in your leisure and in your business, and your peers: the minister of war who subdues rebels, the minister of farming who protects the people, and the minister of works who fixes the rules. Above all, be strict with yourself about wine.’'
    readings:
      - {lemma: 監, context: 監當, pinyin: jiàn}
      - {lemma: 監, context: 監今, pinyin: jiàn}
      - {lemma: 監, context: 監撫, pinyin: jiàn}
      - {lemma: 父, context: 父若, pinyin: fǔ}
      - {lemma: 父, context: 父定, pinyin: fǔ}
    variants:
      - lemma: 監
        context: 監當
        kind: textual
        text: 鍳
        witness: qijing-kaowen
        note:
          zh: 《考文》古本作「鍳」，即鏡鑒的「鑒」；「監」的古字正像人俯身照水。
          en: The Kaowen’s old copy has 鍳, “mirror.” The early form of 監 itself shows a person bending over a basin of water.
    famousLines:
      - {lemma: 人無於水監當於民監, english: Do not take water as your mirror; take the people as your mirror.}
  - first: 038-1a.123
    last: 038-1a.140
    opening: 厥或誥曰群
    vernacular: 如果有人報告說：『有人聚眾飲酒。』你不要放過，要全部逮捕，押送到周都，我要殺掉他們。至於殷所任用過的眾臣和工匠，他們沉湎於酒，不必殺他們，姑且先教育他們。有了這樣明白的勸誡，如果還不聽從我的教令，我就不再憐惜，不會寬免他們的事，這些人也同樣要處死。」王說：「封！你要經常聽從我的告誡，不要讓你管理人民的官員沉湎於酒。」
    english: If someone reports, ‘They are drinking in a group,’ let none escape. Seize them all and send them to Zhou, and I will put them to death. But when the former ministers and craftsmen of Yin steep themselves in wine, do not kill them; for the present, teach them. If after this clear favor they do not follow my teaching, I, the One Man, will have no pity and will not excuse their conduct; they too will be put to death.” The king said, “Feng! Always heed my warning. Do not let those who govern your people steep themselves in wine.”
