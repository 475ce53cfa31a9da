section: zuo-xiang
title: {zh: 鄭西宮之難, en: The Murders in Zheng’s Western Palace}
subtitle: {zh: 襄公十年, en: 'Duke Xiang, year 10 (563 BCE)'}
aliases: [眾怒難犯, 專欲難成, 篳門閨竇, 子產焚書, Zheng Xi Gong Zhi Nan]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 魯襄公十年，鄭國五個失意的家族作亂，一個早晨殺死三位執政。子西和子產同樣死了父親，一個倉促出門，一個部署妥當才動手。事後子產又勸子孔燒掉專權的盟書，留下「眾怒難犯」的名言。篇末記周王室的一場訴訟。
  en: In 563 BCE five aggrieved families kill three of Zheng’s ministers in one morning. Zixi and Zichan both lose fathers; compare how each responds. Zichan then persuades the new chief minister to burn a covenant that would concentrate power in his hands. The passage ends with a lawsuit at the royal court.
anthology: 鄭國的亂黨清晨殺進西宮，三位執政遇害。子西聽說後不加戒備就衝出去，家中奴僕器物散失大半；子產卻先派人守門，關好府庫，列好隊伍才出發，一舉平亂。接著子孔掌權，要眾人立誓聽命，不服的便殺。子產勸他：「眾人的怒氣難以觸犯，專權的欲望難以實現。」子孔在倉門外當眾燒掉盟書，人心這才安定。
corrections:
  - {segment: 009-243a.2, old: 子矯曰, new: 子蟜曰, reason: 'Received reading 蟜, as in siku-zuo.'}
paragraphs:
  - first: 009-237a.2
    last: 009-239a.4
    opening: 初子駟與
    vernacular: 當初，子駟與尉止有爭執，將要抵禦諸侯的軍隊時，削減了尉止的兵車。尉止俘獲了敵人，子駟又與他爭功。子駟壓制尉止說：「你的兵車不合規定。」於是不讓他獻俘。當初，子駟開挖田間的溝渠，司氏、堵氏、侯氏、子師氏都因此喪失了田地。所以這五個家族聚集一群不得志的人，依靠被殺的公子們的黨徒來發動叛亂。這時子駟掌管國政，子國任司馬，子耳任司空，子孔任司徒。冬十月戊辰日，尉止、司臣、侯晉、堵女父、子師僕率領叛黨進入宮中，清晨在西宮的朝堂上攻擊執政，殺了子駟、子國、子耳，劫持鄭伯到北宮。子孔事先知道這件事，所以沒有死。《春秋》記作「盜」，是說其中沒有大夫。子西聽說有叛亂，不加戒備就出門，收了父親的屍體就去追趕叛黨。
    english: Earlier, Zisi had quarreled with Wei Zhi, and when about to resist the lords’ armies he cut the number of his chariots. Wei Zhi took captives, and Zisi disputed that with him too. He put him down, saying, “Your chariots are against the rules,” and would not let him present them. Earlier still, when Zisi laid out field ditches, the Si, Du, Hou and Zishi families had all lost land. So the five families gathered a band of malcontents and, with the followers of the slain princes, raised a revolt. At this time Zisi headed the state, Ziguo was marshal, Zi’er minister of works and Zikong minister of the people. In winter, in the tenth month, on the day wuchen, Wei Zhi, Si Chen, Hou Jin, Du Rufu and Zishi Pu led the rebels in. At dawn they attacked the ministers in the court of the Western Palace, killed Zisi, Ziguo and Zi’er, and carried the Earl of Zheng off to the Northern Palace. Zikong had known of it, and so did not die. The text says “bandits” to show that there was no grandee among them. When Zixi heard of the rebels he went out without taking precautions, saw to his father’s body and pursued them.
    readings:
      - {lemma: 喪, pinyin: sàng}
      - {lemma: 女, pinyin: rǔ, reason: {zh: 人名, en: A personal name}}
      - {lemma: 父, pinyin: fǔ}
  - first: 009-239a.5
    last: 009-240a.4
    opening: 盜入於北
    vernacular: 叛黨進了北宮，他便回家分發盔甲，家中的男女奴僕大多已經逃走，器物也大多丟失了。子產聽說有叛亂，安排好守門的人，配齊各項職事，關閉府庫，小心收藏財物，完善守備，排好隊列然後才出門，有兵車十七輛。他收了父親的屍體，就到北宮攻打叛黨，子蟜率領國人協助他，殺了尉止、子師僕，叛黨的部眾全都死了。侯晉逃奔晉國，堵女父、司臣、尉翩、司齊逃奔宋國。子孔掌管國政，寫了一份盟書，規定官員各守職位次序，聽從他的政令法度。
    english: They had entered the Northern Palace, so he went home to issue armor, only to find that many of his servants had fled and many of his goods were gone. When Zichan heard of the rebels he posted gatekeepers, had all his officers in place, shut the storehouses, locked things away with care, completed the defenses, and formed ranks before going out, with seventeen chariots. He saw to his father’s body and attacked the rebels in the Northern Palace. Zijiao led the people of the capital to help him. They killed Wei Zhi and Zishi Pu, and the whole band died. Hou Jin fled to Jin; Du Rufu, Si Chen, Wei Pian and Si Qi fled to Song. Zikong took charge of the state and drew up a covenant requiring all to keep to their ranks and obey his rulings.
    readings:
      - {lemma: 喪, pinyin: sàng}
      - {lemma: 藏, pinyin: zàng}
      - {lemma: 乘, pinyin: shèng}
      - {lemma: 女, pinyin: rǔ, reason: {zh: 人名, en: A personal name}}
      - {lemma: 父, pinyin: fǔ}
      - {lemma: 辟, pinyin: pì}
  - first: 009-240a.5
    last: 009-241a.1
    opening: 大夫諸司
    vernacular: 大夫、各部門的官員和卿的嫡子們不肯順從，子孔準備殺掉他們。子產勸阻他，請求為此燒掉盟書。子孔不同意，說：「寫盟書是為了安定國家，眾人一發怒就燒掉它，這就成了眾人在執政，國家不是很難治理了嗎？」子產說：「眾人的憤怒難以觸犯，專權的欲望難以實現，把這兩件難事合在一起來安定國家，是危險的辦法。不如燒掉盟書來安定眾人，您得到想要的執政地位，眾人也能安心，不也可以嗎？專權的欲望不會成功，觸犯眾人會引起禍亂，您一定要聽從他們！」於是在倉門外面燒掉盟書，眾人這才安定下來。
    english: 'The grandees, the officials and the ministers’ heirs would not comply, and he was going to execute them. Zichan stopped him and asked that the document be burned for their sake. Zikong refused: “I wrote it to settle the state. If I burn it because the many are angry, then it is the many who govern. Will the state not be hard to rule?” Zichan said, “The anger of the many is hard to defy, and one man’s will is hard to impose. To join two hard things in order to settle the state is the road to danger. Better to burn the document and calm the many. You will have what you want, and they will be at ease. Is that not acceptable? One man’s will does not succeed, and defying the many brings disaster. You must give way to them!” So the document was burned outside the Granary Gate, and only then did the people settle down.'
    readings:
      - {lemma: 為, context: 為之, pinyin: wèi}
  - first: 009-241a.2
    last: 009-242a.1
    opening: 諸侯之師
    vernacular: 諸侯的軍隊在虎牢築城並且戍守，晉軍在梧地和制地築城，由士魴、魏絳戍守。《春秋》記作「戍鄭虎牢」，當時它並不是鄭國的土地，這樣寫是說將要歸還給鄭國。鄭國與晉國講和。
    english: The lords’ armies walled Hulao and garrisoned it. Jin’s army walled Wu and Zhi, which Shi Fang and Wei Jiang garrisoned. The text says “garrisoned Hulao in Zheng,” though it was not then Zheng’s territory, to show that it was to be returned. Zheng made peace with Jin.
  - first: 009-242a.2
    last: 009-244a.1
    opening: 楚子囊救
    vernacular: 楚國的子囊救援鄭國。十一月，諸侯的軍隊繞過鄭都向南，到達陽陵。楚軍不退。知武子想退兵，說：「現在我們避開楚軍，楚軍一定驕傲，驕傲了就可以與他們交戰。」欒黶說：「逃避楚軍，是晉國的恥辱。會合諸侯來增加恥辱，還不如死。我要單獨前進。」軍隊於是前進。己亥日，與楚軍隔著潁水駐紮。子蟜說：「諸侯已經做好了撤軍的準備，一定不會作戰了。順從他們，他們要退；不順從，他們也要退。他們一退，楚國一定包圍我們。既然同樣要退，不如順從楚國，也好讓楚軍退去。」於是連夜渡過潁水，與楚國人結盟。欒黶想攻打鄭軍，荀罃不同意，說：「實在是我們不能抵禦楚國，又不能庇護鄭國，鄭國有甚麼罪？不如把怨恨留給楚國然後回去。現在攻打它的軍隊，楚國一定來救。交戰而不能取勝，會被諸侯恥笑。勝利沒有把握，不如回去。」丁未日，諸侯的軍隊撤退，侵襲了鄭國北部邊境然後回國。楚國人也撤軍了。
    english: 'Zinang of Chu came to relieve Zheng. In the eleventh month the lords’ armies circled the Zheng capital and went south as far as Yangling. Chu’s army did not retire. Zhi Wuzi wished to withdraw: “If we avoid Chu now it will grow arrogant, and once it is arrogant we can fight it.” Luan Yan said, “To run from Chu is a disgrace to Jin. Better to die than to gather the lords only to add to our disgrace. I will advance alone.” So the army advanced. On the day jihai it camped across the Ying from Chu’s army. Zijiao said, “The lords are all ready to leave and will certainly not fight. They will withdraw whether we submit or not, and when they do, Chu will surely besiege us. Since they will withdraw anyway, we had better submit to Chu and so make it withdraw too.” They forded the Ying by night and made a covenant with Chu. Luan Yan wanted to attack Zheng’s army, but Xun Ying refused: “It is we who cannot resist Chu or shelter Zheng. What is Zheng’s crime? Better to leave it a grievance against Chu and go home. If we attack its army now, Chu is sure to come to its aid. If we fight and do not win, the lords will laugh at us. Victory cannot be commanded. We had better go back.” On the day dingwei the lords’ armies turned back, raided Zheng’s northern border and went home. The men of Chu also withdrew.'
    readings:
      - {lemma: 知, pinyin: zhì, reason: {zh: 姓氏, en: A surname}}
    variants:
      - lemma: 還
        context: 還鄭
        kind: textual
        text: 環
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「環鄭」，說明這個「還」是環繞，不是返回。
          en: The Shiwen records 環 in another copy, showing that 還 here means “circle,” not “return.”
  - first: 009-244a.2
    last: 009-244a.16
    opening: 王叔陳生
    vernacular: 王叔陳生與伯輿爭奪政權，周王幫助伯輿。王叔陳生發怒出走。到了黃河邊，周王請他回來，並殺了史狡來討他歡心。他不肯回京，就住在那裡。晉侯派士匄調解王室的糾紛，王叔與伯輿向他提起訴訟。王叔的家宰和伯輿的大夫瑕禽在周王的朝廷上對質，士匄聽取訴訟。王叔的家宰說：「柴門小戶的人都要凌駕到上面的人頭上，上面的人就很難做了。」
    english: Wangshu Chensheng and Boyu were contending for control of the government, and the king favored Boyu. Wangshu Chensheng left in anger. When he reached the Yellow River the king recalled him and killed Shi Jiao to please him, but he would not come back and stayed where he was. The Marquis of Jin sent Shi Gai to make peace in the royal house, and Wangshu and Boyu brought their suit before him. Wangshu’s steward and Boyu’s grandee Xia Qin pleaded in the royal court, and Shi Gai heard the case. The steward said, “When people from wicker gates and hole-in-the-wall doors all lord it over their superiors, it is hard to be a superior.”
    variants:
      - lemma: 輿
        context: 輿爭
        kind: textual
        text: 與
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本把伯輿的名字寫作「與」，讀音相同。
          en: The Shiwen records Boyu’s name as 與 in another copy, read the same way.
      - lemma: 閨
        kind: textual
        text: 圭
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「圭竇」，指牆上鑿出的上尖下方、形狀像圭的小門。
          en: 'The Shiwen records 圭竇: a doorway cut in a wall, pointed above and square below like a jade tablet.'
  - first: 009-244a.17
    last: 009-245a.1
    opening: 瑕禽曰昔
    vernacular: 瑕禽說：「從前平王東遷，我們七姓跟隨天子，犧牲和用具全都備齊，天子依靠我們，賜給我們用赤色公牛祭神的盟約，說：『世世代代不要失去職位。』如果是柴門小戶，能夠來到東方安居嗎？而且天子又依靠我們甚麼呢？如今自從王叔輔政，政事靠賄賂來辦成，刑罰任憑寵臣處置。各級官員富得不得了，我們能不落到柴門小戶的地步嗎？請大國考慮！在下位的就沒有理，那還叫甚麼公正呢？」范宣子說：「天子所支持的，我們國君也支持；天子所不支持的，我們國君也不支持。」他讓王叔氏與伯輿核對訟辭，王叔氏拿不出他的憑證。王叔逃奔晉國。《春秋》沒有記載，是因為沒有來通告。單靖公擔任卿士，輔佐王室。
    english: Xia Qin said, “Long ago, when King Ping moved east, our seven clans followed him and supplied all the victims and utensils. The king relied on us and granted us a covenant sworn over a red bull, saying, ‘From generation to generation you shall not lose your offices.’ Had we been people of wicker gates and hole-in-the-wall doors, could we have come east and settled? And how would the king have relied on us? Now, since Wangshu became minister, business is done by bribery and punishments are left to favorites. His officials have more wealth than they can manage. How could we not be reduced to wicker gates and hole-in-the-wall doors? Let your great state consider it! If the lower party can never be in the right, what is meant by justice?” Fan Xuanzi said, “Whom the Son of Heaven supports, our ruler supports; whom he opposes, our ruler opposes.” He had Wangshu and Boyu compare their pleas, and Wangshu could not produce his documents. Wangshu fled to Jin. This is not recorded because it was not announced. Duke Jing of Shan became chief minister and assisted the royal house.
    readings:
      - {lemma: 從, pinyin: zòng}
      - {lemma: 相, context: 相也, pinyin: xiàng}
      - {lemma: 勝, pinyin: shēng}
      - {lemma: 契, pinyin: qì}
      - {lemma: 相, context: 相王, pinyin: xiàng}
    variants:
      - lemma: 厎
        kind: textual
        text: 底
        witness: siku-zuo
        note:
          zh: 《四庫》本作「底」；《釋文》作「厎」，音旨，是到達、安定的意思。
          en: The Siku edition has 底. The Shiwen has 厎, read zhǐ, “arrive and settle.”
