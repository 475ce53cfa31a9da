section: shujing-zhou
title: {zh: 呂刑, en: The Marquis of Lü on Punishments}
aliases: [甫刑, 絕地天通, 一人有慶, 兩造具備, 惟良折獄, 刑罰世輕世重, Lü Xing]
introduction:
  zh: 相傳周穆王晚年命呂侯制定刑法，古書引用時也稱《甫刑》。前半借苗民濫刑而滅亡的傳說，申明用刑須以德為本；後半規定聽取雙方供詞、疑罪從輕、以銅贖罪等辦法，並列舉法官的五種弊病，是中國法制史上的重要文獻。
  en: Traditionally issued by the aged King Mu through the Marquis of Lü, this is a founding text of Chinese law. A myth of the Miao, destroyed for their cruelty, introduces rules for hearing both parties, reducing penalties in doubtful cases and commuting them to fines. Notice how often judges themselves are warned.
anthology: 年老的周穆王告誡各地的法官：從前苗民濫用酷刑，血腥氣直衝上天，終於遭到滅絕。你們審案，要等雙方到齊，仔細核對供詞；罪證可疑，就改判罰金，再有疑問，就赦免。不可畏懼權勢，不可報私怨，不可徇親情，不可收賄賂，不可受請託。斷案靠的不是口才，而是善良，要懷著哀憐和敬慎，務求公正。
corrections:
  - {segment: 055-2a.2, old: 惟呂命。, new: 惟呂命，, reason: Punctuation follows the sentence structure.}
  - {segment: 055-2a.3, old: 王享國百年, new: 王享國百年，, reason: Punctuation follows the sentence structure.}
  - {segment: 055-2a.4, old: 耄荒，度作刑, new: 耄荒，度作刑，, reason: Punctuation follows the sentence structure.}
  - {segment: 055-2a.28, old: 罔有馨香，德, new: 罔有馨香德，, reason: Punctuation follows the sentence structure.}
  - {segment: 055-2a.93, old: 今爾罔不由慰，, new: 今爾罔不由慰, reason: Punctuation follows the sentence structure.}
  - {segment: 055-2a.97, old: 俾我，一日, new: 俾我一日，, reason: Punctuation follows the sentence structure.}
  - {segment: 055-2a.98, old: 非終，惟終在人。, new: 非終惟終，在人。, reason: Punctuation follows the sentence structure.}
  - {segment: 055-2a.112, old: 何擇、非人？, new: 何擇非人？, reason: Punctuation follows the sentence structure.}
  - {segment: 055-2a.113, old: 何敬、非刑？, new: 何敬非刑？, reason: Punctuation follows the sentence structure.}
  - {segment: 055-2a.114, old: 何度、非及？, new: 何度非及？, reason: Punctuation follows the sentence structure.}
  - {segment: 055-2a.208, old: 今往何監？, new: 今往何監，, reason: Punctuation follows the sentence structure.}
  - {segment: 055-2a.209, old: 非德于民之中，, new: 非德于民之中？, reason: Punctuation follows the sentence structure.}
paragraphs:
  - first: 055-2a.2
    last: 055-2a.29
    opening: 惟呂命王享
    vernacular: 呂侯受命的時候，穆王在位，已經百歲，年紀老邁，仍考量時宜，制定刑法，用來整治四方。王說：「古時候有這樣的教訓：蚩尤開始作亂，影響到平民百姓。人們沒有不搶劫殺害的，輕狂邪惡，內外作亂，搶奪偷竊，詐騙強取。苗民不用善道，而用刑罰來制服人；制定了五種殘虐的刑罰，把它叫作法。他們殺戮無罪的人。從此開始濫用割鼻、割耳、宮刑和刺面的刑罰；凡是牽連到刑獄的一律治罪，不分辨有沒有申訴的理由。百姓於是互相沾染惡習，昏昧紛亂；心中不講信用，違背了在神前立下的盟誓。受酷刑威逼而遭殺戮的眾人，紛紛向上天申訴自己無罪。上帝察看苗民，沒有芬芳的德行，刑罰散發出來的只有腥臭。
    english: When Lü received the charge, the king had enjoyed the realm to his hundredth year. In great old age he took thought and made punishments with which to discipline the four quarters. The king said, “There is a lesson from antiquity. Chiyou first made disorder, and it spread to the common people. All became robbers and killers, reckless and treacherous within and without, seizing, stealing, cheating and extorting. The Miao did not use goodness but controlled by punishment. They made five cruel punishments and called them law. They slaughtered the innocent. They began the wanton cutting off of noses and ears, castration and tattooing. All who were caught up in a case were condemned alike, with no distinction for those who had a defense. The people began to infect one another, in darkness and confusion. With no good faith within them, they broke their oaths and covenants. The multitudes who suffered under this terror all declared their innocence to Heaven. The Lord on High surveyed the people and found no fragrance of virtue, only the stench that rose from punishments.
    readings:
      - {lemma: 度, pinyin: duó}
      - {lemma: 麗, pinyin: lí}
      - {lemma: 漸, pinyin: jiān}
    variants:
      - lemma: 義
        kind: textual
        text: 誼
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「誼」，是「義」的古寫；「鴟義」舊注解作像鴟梟一樣的行徑。
          en: Another copy in the Shiwen has 誼, an older spelling of 義. The old commentary takes the phrase as behaving like owls.
      - lemma: 靈
        kind: textual
        text: 命
        witness: liji-034
        note:
          zh: 《禮記．緇衣》引作「苗民匪用命」，說的是不聽命令；今本「弗用靈」，舊注解作不用善道。
          en: 'The Rites quotes the line with 命: the Miao would not obey commands. The received 靈 is traditionally glossed “goodness.”'
      - lemma: 辜
        context: 辜爰
        kind: textual
        text: 罪
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「亡罪」，與「無辜」同義。
          en: The Kaowen’s old copy says “without crime,” 亡罪, for the received “without guilt.”
      - lemma: 刑
        context: 刑并
        kind: textual
        text: 戮
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「麗戮」，指遭到殺戮，比泛指刑罰的「刑」更重。
          en: The Kaowen’s old copy has 戮, “slaughter,” harsher than the general word for punishment.
  - first: 055-2a.30
    last: 055-2a.44
    opening: 皇帝哀矜庶
    vernacular: 偉大的帝王哀憐眾多被殺戮的人沒有罪，用威罰來報復暴虐，滅絕了苗民，使他們在人間沒有後代。於是命令重和黎斷絕地上與天上的往來，使神和人不再升降混雜。眾位諸侯以至在下的臣民，都顯明德行，輔助常道，連鰥夫寡婦的苦情也不被掩蓋。偉大的帝王詳細詢問下民，鰥夫寡婦都對苗民有怨言。以德立威，人們才敬畏；以德明察，才是真正的明察。
    english: “The August Emperor pitied the innocent multitudes who had been slain. He repaid cruelty with his might and cut off the Miao, leaving them no posterity below. Then he charged Chong and Li to sever the passage between earth and Heaven, so that there was no more descending and ascending. From the lords down to the lowest, all made virtue clear and upheld the constant rule, and not even widowers and widows went unheard. The August Emperor questioned the people closely, and the widowers and widows brought their complaints against the Miao. Only the authority of virtue inspires awe; only the clarity of virtue gives light.
    variants:
      - lemma: 畏
        kind: textual
        text: 威
        witness: liji-033
        note:
          zh: 《禮記．表記》引作「德威惟威」，與下句「德明惟明」句式完全相同；「威」「畏」古時通用。
          en: The Rites quotes it with 威 repeated, exactly parallel to the next phrase. 威 and 畏 were interchangeable in early texts.
  - first: 055-2a.45
    last: 055-2a.70
    opening: 乃命三后恤
    vernacular: 於是命令三位大臣為百姓操勞立功：伯夷頒布法典，依照刑法為百姓斷案；禹平治水土，主持為山川命名；后稷傳授播種的方法，讓百姓努力種植好的穀物。三位大臣完成了功業，百姓因而富足。掌刑的士師用公正的刑罰約束百官，教導他們敬重德行。在上的君主莊嚴和美，在下的臣子明察勤勉，光輝照耀四方，沒有人不勤修德行。所以能夠明白用刑的公正，用來治理百姓，輔助常道。主管刑獄的人，不是以立威為目的，而是以造福為目的。他們恭敬戒懼，身上沒有可指責的言論。正因為能夠效法上天的德行，便為自己造就了大命，得以在人間配享天祿。」
    english: “Then he charged three lords to labor with care for the people. Bo Yi handed down the statutes and judged the people by the penal law. Yu ordered the waters and the land and presided over the naming of mountains and rivers. Ji taught sowing, and the diligent growing of good grain. When the three had completed their work, the people prospered. The judge held the people to the just mean in punishments, and so taught them to revere virtue. With majesty above and clear sight below, their light shone over the four quarters, and everyone strove for virtue. Thus they understood the just mean in punishments, and used it to govern the people and uphold the constant rule. Those in charge of cases aimed not at terror but at well-being. Reverent and wary, they spoke no word that could be faulted. Because they could match Heaven’s virtue, they made a great destiny for themselves and shared its blessings here below.”
  - first: 055-2a.71
    last: 055-2a.86
    opening: 王曰嗟四方
    vernacular: 王說：「唉！四方主持政事、掌管刑獄的人們。難道不是你們在替上天治理百姓嗎？如今你們要效法甚麼？難道不是伯夷施行刑法的正道嗎？如今你們要以甚麼為鑒戒？就是那苗民不能詳察刑獄的施用；不選擇善良的人，去考察五刑是否用得公正；只有那些倚仗威勢、掠奪財貨的人，來裁斷五刑，擾害無罪的人。上帝不肯寬免，降災給苗民；苗民對上天的懲罰無話可說，於是他們的後代就斷絕了。」
    english: The king said, “Ah, you who direct government and have charge of cases in the four quarters! Are you not Heaven’s shepherds? What should you now take as your model? Is it not Bo Yi’s way of applying punishments? And what should you take as your warning? It is the Miao, who did not examine how cases were brought. They did not choose good men to see that the five punishments were just. Instead, bullies who seized people’s goods decided the five punishments and harried the innocent. The Lord on High did not excuse them and sent down calamity on the Miao. They had no plea against the penalty, and their line was cut off.”
    readings:
      - {lemma: 監, pinyin: jiàn}
      - {lemma: 麗, pinyin: lí}
  - first: 055-2a.87
    last: 055-2a.107
    opening: 王曰嗚呼念
    vernacular: 王說：「啊！要記住這些啊！伯父、伯兄、叔父、弟弟們，年幼的兒子和孫子們，都要聽我的話，這樣或許可以享有上天賜予的好命。如今你們沒有誰不以天天勤勉來自我安慰，你們沒有誰不該戒除不勤勉。上天為了整治百姓，讓我暫時掌管一天的權柄，不得善終還是得到善終，都在於人自己。你們應當恭敬地迎受天命，來擁戴我。即使有人威嚇，也不要畏懼；即使有人稱美，也不要自以為美。要慎用五刑，來成就正直、剛、柔三種德行。天子一人有善政，億萬百姓都仰賴他，國家的安寧才會長久。」
    english: The king said, “Ah! Keep this in mind! Uncles and elder brothers, younger uncles and younger brothers, young sons and little grandsons, all listen to my words, and you may receive the highest favor. Let each of you find his comfort in daily diligence, and let none fail to guard against slackness. Heaven, to bring order to the people, has lent me this one day. Whether it ends badly or well depends on men. May you reverently receive Heaven’s mandate and so support me, the One Man. Though threatened, do not be afraid; though praised, do not be complacent. Be reverent in the five punishments, and so perfect the three virtues. When the One Man does well, the myriad people rely on it, and their peace will last.”
    variants:
      - lemma: 俾
        kind: textual
        text: 矜
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記馬融本作「矜我」，意為上天哀憐我；今本「俾我」是使我。
          en: 'The Shiwen reports 矜 in Ma Rong’s text: Heaven pities me. The received 俾 means that it causes or allows me.'
    famousLines:
      - {lemma: 一人有慶兆民賴之, english: 'When the One Man does well, the myriad people rely on it.'}
  - first: 055-2a.108
    last: 055-2a.134
    opening: 王曰吁來有
    vernacular: 王說：「唉！來吧！擁有邦國和封地的人們，我告訴你們甚麼是妥善的刑法。如今你們要安定百姓，該選擇甚麼？難道不是賢人嗎？該慎重甚麼？難道不是刑罰嗎？該考慮甚麼？難道不是判得恰當嗎？原告、被告都到齊了，法官們就從五個方面聽取供詞。供詞經過核實，確實可信，就按五刑來定罪。按五刑定罪不能核實的，就按五等罰金來處理。按五等罰金處理仍不能使人信服的，就按五種過失來處理。按五種過失處理的弊病，在於畏懼權勢，在於報恩報怨，在於顧念內親，在於貪圖財貨，在於受人請託。法官犯了這些，罪與犯人相同，一定要詳細查實。判處五刑而有疑問的，可以赦減；判處五罰而有疑問的，也可以赦減，一定要詳細查實。要向眾人核實驗證，連細微的情狀也要加以考察；沒有核實的不予定罪，大家都要敬畏上天的威嚴。
    english: The king said, “Oh, come, you who hold states and lands! I will tell you how punishment becomes a blessing. In bringing peace to the people now, what should you choose, if not the right men? What should you revere, if not punishments? What should you weigh, if not whom they reach? When both parties are present, let the judges hear the five kinds of pleading. If these are verified and credible, decide by the five punishments. If the five punishments are not borne out, decide by the five fines. If the five fines would not be accepted as just, decide by the five kinds of error. The abuses in ruling a thing an error are deference to office, paying back scores, family influence, bribes and solicitations. A judge’s guilt in these is equal to the offender’s. Examine it thoroughly. Where there is doubt about the five punishments, there is pardon; where there is doubt about the five fines, there is pardon. Examine it thoroughly. Verify the facts with many people, and look even into demeanor. Hear no charge that cannot be verified, and all stand in awe of Heaven’s majesty.
    readings:
      - {lemma: 度, pinyin: duó}
      - {lemma: 稽, pinyin: jī}
    variants:
      - lemma: 吁
        kind: textual
        text: 于
        witness: jingdian-shiwen
        note:
          zh: 馬融本作「于」，解作「於」；今本「吁」是嘆詞。
          en: Ma Rong’s text has 于, which he glosses as 於; the received 吁 is a sigh.
      - lemma: 來
        context: 來其
        kind: textual
        text: 求
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記馬融本作「惟求」，解作請託行賄；今本「來」，舊注解作舊日有往來。
          en: The Shiwen reports 求, “solicitation,” in Ma Rong’s text. The received 來 is traditionally explained as past dealings with a party.
  - first: 055-2a.135
    last: 055-2a.160
    opening: 墨辟疑赦其
    vernacular: 判處刺面之刑而有疑問的，予以赦免，罰銅一百鍰，要查實他的罪狀。判處割鼻之刑而有疑問的，予以赦免，罰金加倍，要查實他的罪狀。判處斷足之刑而有疑問的，予以赦免，罰金加倍之後再加一些，要查實他的罪狀。判處宮刑而有疑問的，予以赦免，罰銅六百鍰，要查實他的罪狀。判處死刑而有疑問的，予以赦免，罰銅一千鍰，要查實他的罪狀。刺面的條款有一千條，割鼻的條款有一千條，斷足的條款有五百條，宮刑的條款有三百條，死刑的條款有二百條：五刑的條款共有三千條。沒有明文的，就比照輕重相近的罪來判定，不要使供詞錯亂，不要援用已經廢止的條文；要明察，要依法，一定要詳細查實。
    english: '“When tattooing is remitted for doubt, the fine is a hundred huan; check the facts of the offense. When cutting off the nose is remitted for doubt, the fine is double; check the facts of the offense. When cutting off the foot is remitted for doubt, the fine is doubled again with an increment; check the facts of the offense. When castration is remitted for doubt, the fine is six hundred huan; check the facts of the offense. When death is remitted for doubt, the fine is a thousand huan; check the facts of the offense. There are a thousand offenses under tattooing, a thousand under cutting off the nose, five hundred under cutting off the foot, three hundred under castration and two hundred under death: three thousand under the five punishments. Compare offenses with those above and below. Do not falsify or confuse the pleadings, and do not use laws no longer in force. Be searching and keep to the law. Examine it thoroughly.'
    readings:
      - {lemma: 辟, context: 墨辟, pinyin: pì}
      - {lemma: 辟, context: 劓辟, pinyin: pì}
      - {lemma: 辟, context: 剕辟, pinyin: pì}
      - {lemma: 辟, context: 宮辟, pinyin: pì}
      - {lemma: 辟, context: 大辟疑, pinyin: pì}
      - {lemma: 辟, context: 辟之, pinyin: pì}
  - first: 055-2a.161
    last: 055-2a.184
    opening: 上刑適輕下
    vernacular: 罪當重刑而情節適宜從輕的，就減一等處罰。罪當輕刑而情節適宜從重的，就加一等處罰。各種刑罰的輕重，可以權衡變通。刑罰隨著時代有時輕、有時重，不求一律，正是為了公平，其中自有條理，自有綱要。罰金的懲處雖然不置人於死地，人們也會因此極其困苦。不要讓巧言善辯的人斷案，要讓善良的人斷案，沒有一件不求公正。要從供詞的矛盾處詳察，不可輕信的地方查清了，才能依從實情。要懷著哀憐敬慎的心來斷案，當眾打開刑書，共同斟酌，使判決都能公正。不論用刑還是罰金，一定要詳細查實。案子判定了要使人信服，上報的案情也要確實可信。判刑的文書要完備地呈報上級，有兩罪並罰的，也要一併列出。」
    english: “If a heavier punishment is due but the case deserves leniency, apply the lower. If a lighter one is due but the case deserves severity, apply the higher. In all penalties, light and heavy must be weighed. Punishments are light in one age and heavy in another. They are made equal by not being uniform, yet they have their order and their essentials. A fine is not death, but it can bring a man to utter distress. Let not the glib decide cases; let the good decide them, always keeping to the mean. Examine the pleadings for discrepancies, so as to find what should be followed in what should not. Decide cases with pity and reverence. Open the penal code for all to see and consult it together, so that all may be fair and correct. Whether punishment or fine, examine it thoroughly. A case concluded must command trust, and so must its report. Submit the sentence in full, and where two punishments are combined, include both.”
  - first: 055-2a.185
    last: 055-2a.205
    opening: 王曰嗚呼敬
    vernacular: 王說：「啊！要敬慎啊，各位長官和同族、異姓的人們！我的話多是出於戒懼。我對刑罰十分慎重，有德的人才可以掌管刑罰。如今上天扶助百姓，在人間設立了配合天意的君主，對沒有佐證的一面之詞，要明察而公正。百姓得到治理，無不在於公正地聽取訴訟雙方的供詞；不要借訴訟雙方的供詞為自家謀私利。從訴訟中得來的財貨不是寶物，只是積聚罪過，會招來種種禍殃的報應。永遠要畏懼的是上天的懲罰，不是上天不公正，而是人自己決定了命運。上天的懲罰如果不降到這些人身上，百姓在天下就得不到善政了。」
    english: The king said, “Ah! Be reverent, you chiefs of office and men of every clan! I speak in great fear. I am reverent about punishments; only the virtuous should apply them. Heaven now aids the people and has made a counterpart for itself below. Be clear and unbiased when there is only one side’s plea. Good order among the people always comes from hearing both pleas fairly. Never enrich your own house from the two sides of a case. Wealth from a lawsuit is no treasure. It only stores up guilt and is repaid with every kind of ill. Forever fear that penalty. It is not that Heaven is unjust; men bring their fate on themselves. If Heaven’s penalties did not reach them, the common people would have no good government anywhere in the world.”
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 單, pinyin: dān}
  - first: 055-2a.206
    last: 055-2a.216
    opening: 王曰嗚呼嗣
    vernacular: 王說：「啊！繼位的子孫們！從今以後你們要以甚麼為借鑒，難道不是在百姓的訟事中施行德政、做到公正嗎？希望你們明白地聽取我的話啊！明智的人掌管刑罰；無窮無盡的訟辭，都要歸到五刑的準則上；全都判得公正，就會有福慶。你們接受了君王的善良民眾，要以這妥善的刑法為借鑒。」
    english: The king said, “Ah, my heirs and grandsons! From now on, what should you look to, if not virtue in doing justice among the people? May you listen with understanding! It is the wise who should apply punishments. The endless pleadings must be referred to the five standards, and when all are judged fairly, there will be blessing. You who receive the king’s good multitudes, look to these punishments that bring a blessing.”
    readings:
      - {lemma: 監, context: 監非, pinyin: jiàn}
      - {lemma: 屬, pinyin: zhǔ}
      - {lemma: 監, context: 監于, pinyin: jiàn}
