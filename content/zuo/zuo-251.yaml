section: zuo-zhao
title: {zh: 詹桓伯責晉, en: Zhan Huanbo Rebukes Jin}
subtitle: {zh: 昭公九年, en: 'Duke Zhao, year 9 (533 BCE)'}
aliases: [裂冠毀冕, 拔本塞原, 屠蒯諫飲, 杜蕢揚觶, Zhan Huan Bo Ze Jin]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 晉國為了一塊田地，竟帶著戎人攻打王畿。周王派詹桓伯責問，把王室比作衣服的冠冕、樹木的根，晉國理屈退讓。後半寫廚師屠蒯連罰三杯酒，勸止晉平公在大臣未葬時宴樂，此事也見於《禮記·檀弓》。
  en: In a land dispute Jin leads Rong tribesmen against the royal domain. The king’s envoy answers that Zhou is to Jin as cap to robe and root to tree, and Jin backs down. Then a cook stops his ruler’s untimely party by handing out three penalty cups, a story also told in the Rites.
anthology: 晉國大臣荀盈死了還沒有下葬，晉平公就喝酒聽樂。廚師屠蒯快步進來，請求幫忙斟酒。他先罰樂師一杯：你是國君的耳朵，國君失了手足，你卻照樣奏樂。又罰寵臣一杯：你是國君的眼睛，卻看不見他的舉止不對。最後自罰一杯：我管口味，沒能讓國君下令糾正你們。平公聽明白了，撤去了酒席。
corrections:
  - {segment: 010-235a.53, old: 蔑, new: 滅, reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 010-227a.2
    last: 010-231a.3
    opening: 九年春叔
    kind: annals
    vernacular: 九年春季，叔弓在陳地會見楚王。許國遷到夷地。夏季四月，陳地發生火災。秋季，仲孫貜到齊國去。冬季，在郎地修築園林。
    english: In the ninth year, in spring, Shu Gong met the Viscount of Chu in Chen. Xu moved to Yi. In summer, in the fourth month, there was a fire in Chen. In autumn Zhongsun Jue went to Qi. In winter we built the park at Lang.
    variants:
      - lemma: 災
        kind: textual
        text: 火
        witness: gongyang
        note:
          zh: 《公羊》《穀梁》經文都作「陳火」。《左傳》以人為的叫火，天降的叫災。
          en: The Gongyang and the Guliang have 火. In the Zuo’s usage 火 is a fire caused by people, and 災 one sent by Heaven.
  - first: 010-233a.2
    last: 010-235a.1
    opening: 九年春叔
    vernacular: 九年春季，叔弓和宋國的華亥、鄭國的游吉、衛國的趙黶在陳地會見楚王。二月庚申日，楚國的公子棄疾把許國遷到夷地，也就是城父。又拿州來在淮水以北的田地增補給它，由伍舉把田地授予許男。然丹把城父的人遷到陳地，拿夷地在濮水以西的田地增補給他們。把方城山外的人遷到許國的舊地。
    english: In the spring of the ninth year Shu Gong, Hua Hai of Song, You Ji of Zheng and Zhao Yan of Wey met the Viscount of Chu in Chen. In the second month, on the day gengshen, Prince Qiji of Chu moved Xu to Yi, that is, Chengfu. He added the lands of Zhoulai north of the Huai, and Wu Ju handed the lands to the Baron of Xu. Ran Dan moved the people of Chengfu to Chen and added the lands of Yi west of the Pu for them. People from beyond Fangcheng were moved to Xu.
    readings:
      - {lemma: 父, context: 父取, pinyin: fǔ}
      - {lemma: 父, context: 父人, pinyin: fǔ}
  - first: 010-235a.2
    last: 010-235a.16
    opening: 周甘人與
    vernacular: 周王室甘邑的人和晉國的閻嘉爭奪閻地的田。晉國的梁丙、張趯率領陰戎攻打王室的潁邑。周王派詹桓伯去責備晉國說：「我們從夏代起，由於后稷的功勞，魏、駘、芮、岐、畢，就是我們西部的領土。到武王戰勝商朝，蒲姑、商奄，是我們東部的領土；巴、濮、楚、鄧，是我們南部的領土；肅慎、燕、亳，是我們北部的領土。我們哪有什麼近在眼前的疆界？
    english: 'The people of Gan in Zhou disputed the lands of Yan with Yan Jia of Jin. Liang Bing and Zhang Ti of Jin led the Yin Rong in an attack on Ying. The king sent Zhan Huanbo to protest to Jin: “Since Xia times, through Lord Millet, Wei, Tai, Rui, Qi and Bi have been our western lands. When King Wu conquered Shang, Pugu and Shangyan became our eastern lands; Ba, Pu, Chu and Deng our southern lands; and Sushen, Yan and Bo our northern lands. What borders have we so close at hand?'
    readings:
      - {lemma: 燕, pinyin: yān}
    variants:
      - lemma: 駘
        kind: textual
        text: 邰
        witness: jingdian-shiwen
        note:
          zh: 《釋文》認為依本字應當作「邰」，即后稷受封的地方。
          en: The Shiwen says that the proper character is 邰, the fief of Hou Ji.
  - first: 010-235a.17
    last: 010-235a.45
    opening: 文武成康
    vernacular: 「文王、武王、成王、康王分封同母的弟弟，用來護衛周室，也是為了防備周室衰敗，難道能像行冠禮時的黑布帽和孩子的垂髮，用過就拋棄嗎？先王把檮杌這類惡人安置在四方邊遠之地，讓他們抵禦鬼怪，所以允姓的壞人住在瓜州。伯父的先君惠公從秦國回來，把他們引誘過來，讓他們逼迫我們姬姓各國，進入我們的郊野，戎人於是佔取了這些地方。戎人佔有中原，是誰的過錯？后稷培植了天下，現在卻由戎人控制，不是叫人很難堪嗎？請伯父考慮！我對於伯父，就像衣服有冠冕，樹木有根、水流有源，百姓有謀主。伯父如果撕毀冠冕，拔掉樹根，堵塞水源，專斷地拋棄謀主，那麼即使是戎狄，眼裡又哪裡會有我這個天子？」
    english: “Wen, Wu, Cheng and Kang enfeoffed their full brothers as a screen for Zhou, and against the day of its decline. Are we like a boy’s first cap or his childhood locks, to be thrown away once used? The former kings settled Taowu and his kind on the four frontiers to ward off goblins, and so the villains of the Yun surname lived in Guazhou. When your ancestor Duke Hui returned from Qin, Uncle, he lured them here and let them press on our Ji states and enter our outskirts, which the Rong then took. Whose fault is it that the Rong are in the central states? Lord Millet planted the world, and now the Rong control it. Is that not hard? Consider it, Uncle! I am to you as the cap to the robe, as root and source to tree and stream, as the chief counselor to the people. If you tear the cap and smash the crown, pull up the root and block the source, and willfully discard the counselor, what regard will even the Rong and Di have for me, the One Man?”
    readings:
      - {lemma: 蕃, pinyin: fān, reason: {zh: 通「藩」, en: 'For 藩: a protective screen'}}
      - {lemma: 為, pinyin: wèi}
    variants:
      - lemma: 魅
        kind: textual
        text: 鬽
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「鬽」，是「魅」的古字，指精怪。
          en: The Shiwen records 鬽, the old form of 魅, “goblin.”
  - first: 010-235a.46
    last: 010-236a.1
    opening: 叔向謂宣
    vernacular: 叔向對韓宣子說：「文公稱霸，難道能改變禮制？他輔佐擁戴天子，而且更加恭敬。從文公以來，德行一代比一代衰微，欺凌蔑視周室，來顯示自己的驕橫；諸侯有二心，不也是應該的嗎！況且天子的話理直，您還是考慮一下。」宣子心悅誠服。周王正有姻親的喪事，晉國就派趙成到王室弔唁，並且送上閻地的田和給死者的衣服，遣返潁邑的俘虜。周王也派賓滑抓了甘邑的大夫襄，來向晉國交代，晉國人對他以禮相待，把他送了回去。
    english: Shuxiang told Xuanzi, “When Duke Wen was overlord, could he change the established order? He supported the Son of Heaven and showed him added respect. Since Wen, each generation has declined in virtue, and we have abused and slighted the house of Zhou to flaunt our arrogance. Is it not natural that the states are disaffected? Besides, the king’s words are just. You should consider it.” Xuanzi was persuaded. The king was in mourning for a relative by marriage, so he sent Zhao Cheng to Zhou to offer condolences, deliver the lands of Yan and grave clothes, and return the captives from Ying. The king for his part had Bin Hua seize Xiang, grandee of Gan, to satisfy Jin. Jin treated him courteously and sent him home.
    readings:
      - {lemma: 伯, pinyin: bà}
      - {lemma: 衰, pinyin: shuāi}
      - {lemma: 說, context: 說於, pinyin: shuō}
  - first: 010-236a.2
    last: 010-237a.1
    opening: 夏四月陳
    vernacular: 夏季四月，陳地發生火災。鄭國的裨竈說：「過五年陳國將重新受封，受封五十二年以後就滅亡。」子產問他緣故。他回答說：「陳國屬於水，火是水的配偶，又是楚國所主管的。現在大火星出現而陳地起火，是要驅逐楚國而重建陳國。五行以五相配而成，所以說五年。歲星五次到達鶉火，然後陳國最終滅亡，楚國佔有它，這是天道，所以說五十二年。」
    english: 'In summer, in the fourth month, there was a fire in Chen. Pi Zao of Zheng said, “In five years Chen will be restored, and fifty-two years after that it will perish for good.” Zichan asked why. He replied, “Chen belongs to water. Fire is water’s mate, and is what Chu presides over. Now the Fire Star has come out and set fire to Chen: it will drive out Chu and establish Chen. Pairings are completed in fives, so I say five years. When Jupiter has reached Quail Fire five times, Chen will finally perish and Chu will possess it. That is the Way of Heaven. So I say fifty-two years.”'
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 妃, context: 妃以, pinyin: pèi, reason: {zh: 通「配」, en: 'For 配: to pair'}}
  - first: 010-237a.2
    last: 010-237a.39
    opening: 晉荀盈如
    vernacular: 晉國的荀盈到齊國迎娶妻子，回來時，六月，死在戲陽。靈柩停放在絳都，還沒有安葬。晉侯喝酒，奏樂。主管膳食的屠蒯快步進來，請求幫著斟酒，晉侯答應了。他就斟酒給樂師喝，說：「你是國君的耳朵，職責是使它靈敏。逢甲子、乙卯，叫作忌日，國君撤去宴樂，學音樂的人停止練習，是因為忌諱的緣故。國君的卿佐，叫作大腿和胳膊。大腿、胳膊有了虧損，還有什麼痛苦比得上？你不讓國君知道而照常奏樂，這是耳朵不靈。」又斟酒給寵臣嬖叔喝，說：「你是國君的眼睛，職責是使它明亮。服飾用來表明禮儀，禮儀用來推行事務，事務各有類別，各類有相應的容色。現在國君的容色，不合於這類事；你卻看不見，這是眼睛不亮。」
    english: Xun Ying of Jin went to Qi to fetch a bride, and on his way back, in the sixth month, died at Xiyang. He lay in his coffin at Jiang, not yet buried. The Marquis of Jin was drinking, with music. The chief cook Tu Kuai hurried in and asked to help serve the wine, which was allowed. He poured a cup for the musician and said, “You are the ruler’s ears, charged with keeping them sharp. The days jiazi and yimao are called ill days. The ruler gives up feasts and music, and students leave their practice, because of the ill. A ruler’s ministers are called his arms and legs. If an arm or leg is lost, what pain can compare? You did not let him hear of it, but made music. Your hearing is not sharp.” He next gave a cup to the favorite Bishu and said, “You are the ruler’s eyes, charged with keeping them clear. Dress displays ritual, and ritual conducts affairs. Affairs have their kinds, and each kind its demeanor. The ruler’s demeanor now is not of the right kind, and you do not see it. Your sight is not clear.”
    readings:
      - {lemma: 戲, pinyin: xī, reason: {zh: 地名, en: A place name}}
      - {lemma: 樂, context: 樂膳, pinyin: lè}
      - {lemma: 飲, context: 飲工, pinyin: yìn}
      - {lemma: 女, context: 工曰女, pinyin: rǔ}
      - {lemma: 舍, pinyin: shě}
      - {lemma: 為, context: 為疾, pinyin: wèi}
      - {lemma: 女, context: 女弗, pinyin: rǔ}
      - {lemma: 飲, context: 飲外, pinyin: yìn}
      - {lemma: 女, context: 叔曰女, pinyin: rǔ}
      - {lemma: 女, context: 女不, pinyin: rǔ}
    variants:
      - lemma: 屠
        kind: textual
        text: 杜
        witness: jingdian-shiwen
        note:
          zh: 《釋文》指出《禮記》作「杜」，即《檀弓》中揚觶的杜蕢。
          en: The Shiwen notes that the Rites gives his surname as 杜; he is the Du Kuai of the “Tan Gong” chapter.
  - first: 010-237a.40
    last: 010-239a.1
    opening: 亦自飲也
    vernacular: 他又自己喝了一杯，說：「口味用來使氣血流通，氣血用來充實心志，心志用來確定言語，言語用來發布命令。臣是掌管口味的，兩個侍從失職，國君卻沒有下令治罪，這是臣的罪過。」晉侯很高興，撤去了酒席。起初，晉侯想廢掉知氏而立自己的寵臣，因為這件事而悔改作罷。秋季八月，任命荀盈的兒子荀躒為下軍副帥，來表明自己的心意。
    english: He then drank a cup himself and said, “Flavors make the vital breath flow, the breath fills the will, the will settles words, and words issue commands. I am in charge of flavors. Two attendants have failed in their offices, and the ruler has given no command. That is my offense.” The marquis was pleased and had the wine removed. He had wanted to set aside the Zhi family and promote his favorite, but because of this he repented and desisted. In autumn, in the eighth month, he made Xun Li second in command of the lower army, by way of amends.
    readings:
      - {lemma: 知, pinyin: zhì, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 為, pinyin: wèi}
      - {lemma: 說, context: 說焉, pinyin: shuō}
    variants:
      - lemma: 躒
        kind: textual
        text: 櫟
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本把荀躒的名字寫作「櫟」。
          en: The Shiwen records Xun Li’s name spelled 櫟.
  - first: 010-239a.2
    last: 010-241a.1
    opening: 孟僖子如
    vernacular: 孟僖子到齊國舉行隆重的聘問，這是合於禮的。冬季，在郎地修築園林。《春秋》記載，是因為合於時令。季平子想讓它趕快完工，叔孫昭子說：「《詩》說：『開始營建時並不著急，百姓卻像兒子一樣趕來。』哪裡用得著趕快完工，難道要使百姓勞累嗎？沒有園林還可以；沒有百姓，可以嗎？」
    english: Meng Xizi went to Qi on a full ceremonial mission. This accorded with ritual. In winter we built the park at Lang. It is recorded because it was in season. Ji Pingzi wanted it finished quickly. Shusun Zhaozi said, “The Songs say, ‘He began it without urgency, and the people came like sons.’ Why finish it quickly and wear out the people? One can do without a park. Can one do without the people?”
