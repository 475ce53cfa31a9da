section: zuo-xuan
title: {zh: 王孫滿對楚子, en: Wangsun Man Answers the Viscount of Chu}
subtitle: {zh: 宣公三年, en: 'Duke Xuan, year 3 (606 BCE)'}
aliases: [問鼎, 問鼎中原, 在德不在鼎, Wang Sun Man Dui Chu Zi]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 楚莊王在周的邊境陳兵示威，向前來慰勞的王孫滿打聽九鼎的大小輕重，意在取周而代之。王孫滿追述九鼎由夏到商、由商到周的經過，指出輕重在德不在鼎。後世稱圖謀政權為「問鼎」，便出於此。
  en: King Zhuang of Chu parades his army on the Zhou border and asks the weight of the royal cauldrons, the emblems of rule. Wangsun Man, with no army behind him, answers that their weight lies in their owner’s virtue. “Asking about the cauldrons” has meant aspiring to supreme power ever since.
anthology: 楚莊王率軍來到洛水邊，在周的邊境上閱兵。周王派王孫滿去慰勞，莊王開口就問九鼎有多大、多重。王孫滿答道：「要緊的是德，不是鼎。夏桀昏亂，鼎就遷到商；商紂暴虐，鼎又遷到周。德行美好，鼎再小也重；奸邪昏亂，鼎再大也輕。周德雖然衰微，天命還沒有改變，鼎的輕重，是不可以問的。」
corrections:
  - {segment: 007-60a.28, old: 小、, new: 小，, reason: Enumeration comma used after a topic.}
  - {segment: 007-60a.31, old: 大、, new: 大，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 007-49a.2
    last: 007-56a.2
    opening: 三年春王
    kind: annals
    vernacular: 三年春天，周曆正月，準備用於郊祭的牛傷了口，另外占卜選牛。那頭牛又死了，於是不舉行郊祭。仍然舉行了三處望祭。安葬周匡王。楚王攻打陸渾的戎人。夏天，楚國人侵襲鄭國。秋天，赤狄侵襲齊國。宋軍包圍曹國。冬天十月丙戌日，鄭伯蘭去世。安葬鄭穆公。
    english: In the third year, in spring, in the royal first month, the bull for the suburban sacrifice injured its mouth, and another was chosen by divination. That bull died, so the suburban sacrifice was not held. The three distant sacrifices were still performed. King Kuang was buried. The Viscount of Chu attacked the Rong of Luhun. In summer, the men of Chu invaded Zheng. In autumn, the Red Di invaded Qi. A Song army besieged Cao. In winter, in the tenth month, on the day bingxu, Lan, Earl of Zheng, died. Duke Mu of Zheng was buried.
    variants:
      - lemma: 之戎
        kind: textual
        text: 戎
        witness: guliang
        note:
          zh: 《穀梁》經文作「陸渾戎」，沒有「之」字，直接連成部族的名稱。
          en: The Guliang’s Annals lacks 之, making “Luhun Rong” a single name.
  - first: 007-58a.2
    last: 007-60a.1
    opening: 三年春不
    vernacular: 三年春天，不舉行郊祭，卻舉行望祭，都不合乎禮。望祭，是附屬於郊祭的。不舉行郊祭，也就可以不舉行望祭。晉侯攻打鄭國，到達郔地。鄭國和晉國講和，士會進入鄭國結盟。
    english: In the third year, in spring, the suburban sacrifice was omitted but the distant sacrifices were performed. Both were contrary to ritual. The distant sacrifices belong to the suburban sacrifice; if it is not held, they too may be omitted. The Marquis of Jin attacked Zheng and reached Yan. Zheng made peace with Jin, and Shi Hui entered the city to make a covenant.
  - first: 007-60a.2
    last: 007-61a.1
    opening: 楚子伐陸
    vernacular: 楚王攻打陸渾的戎人，於是到達雒水，在周的邊境上陳兵示威。周定王派王孫滿慰勞楚王。楚王問起九鼎的大小、輕重。王孫滿回答說：「這在於德行，不在於鼎。從前夏朝正有德的時候，遠方把各種物怪畫成圖像，九州的長官進貢銅，鑄成鼎，把那些物怪的形象鑄在上面，各種物怪都齊備了，讓百姓認得什麼是神靈、什麼是邪物。所以百姓進入川澤、山林，不會遇上不利的東西。山精水怪，都不會碰到。因此能使上下和諧，承受上天的福佑。夏桀德行昏亂，鼎就遷到商朝，前後六百年。商紂暴虐，鼎又遷到周朝。德行美好光明，鼎雖然小，也是重的。如果奸邪昏亂，鼎雖然大，也是輕的。上天賜福給有美德的人，是有一定期限的。成王把鼎安置在郟鄏，占卜得知可以傳三十代，享國七百年，這是上天所命定的。周的德行雖然衰微，天命還沒有改變。鼎的輕重，是不可以問的。」
    english: The Viscount of Chu attacked the Rong of Luhun, went on to the Luo, and paraded his troops on the Zhou border. King Ding sent Wangsun Man to greet him after his toils. The Viscount of Chu asked about the size and weight of the cauldrons. He replied, “It lies in virtue, not in the cauldrons. In the past, when Xia had virtue, distant regions drew pictures of their creatures and the nine governors sent metal as tribute. Cauldrons were cast with images of these creatures, every kind being shown, so that the people might know the divine from the malign. Thus when people entered rivers, marshes, hills and forests they met nothing harmful; no goblins or water sprites could cross their path. So high and low were brought into harmony and received Heaven’s blessing. Jie’s virtue was darkened, and the cauldrons passed to Shang for six hundred years. Zhòu of Shang was cruel, and the cauldrons passed to Zhou. When virtue is fine and bright, they are heavy though small. When there is depravity and disorder, they are light though large. Heaven blesses bright virtue, and sets a term to its blessing. When King Cheng placed the cauldrons at Jiaru, he divined thirty generations and seven hundred years. That is Heaven’s decree. Though Zhou’s virtue has declined, Heaven’s mandate has not yet changed. The weight of the cauldrons may not yet be asked.”
    readings:
      - {lemma: 勞, pinyin: lào}
      - {lemma: 載, pinyin: zǎi}
      - {lemma: 衰, pinyin: shuāi}
    variants:
      - lemma: 魅
        kind: textual
        text: 鬽
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「鬽」，是「魅」的古字，指物老而成的精怪。
          en: The Shiwen records 鬽 in another copy, the older graph for the same kind of goblin.
      - lemma: 兩
        kind: textual
        text: 蜽
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「蜽」，加上偏旁表明是精怪。「罔兩」後來多寫作「魍魎」。
          en: The Shiwen records 蜽 in another copy, with a radical marking it as a creature. The word was later usually written 魍魎.
  - first: 007-61a.2
    last: 007-63a.1
    opening: 夏楚人侵
    vernacular: 夏天，楚國人侵襲鄭國，是因為鄭國親附了晉國。宋文公即位的第三年，殺了同母弟須和昭公的兒子，是因為武氏謀劃作亂。文公派戴公、桓公的族人在司馬子伯的館舍攻打武氏，把武公、穆公的族人全部趕走。武公、穆公的族人帶領曹國軍隊攻打宋國。秋天，宋軍包圍曹國，是報復武氏的那場叛亂。
    english: In summer, the men of Chu invaded Zheng because it had gone over to Jin. In the third year after his accession, Duke Wen of Song had killed his full brother Xu and Duke Zhao’s son, because of the Wu lineage’s plot. He had the lineages of Dai and Huan attack the Wu at the lodge of Marshal Zibo, and drove out all the lineages of Wu and Mu. These then attacked Song with an army from Cao. In autumn, a Song army besieged Cao in return for the Wu lineage’s rebellion.
