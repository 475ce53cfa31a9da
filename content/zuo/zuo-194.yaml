section: zuo-xiang
title: {zh: 范宣子讓中軍, en: Fan Xuanzi Yields the Central Army}
subtitle: {zh: 襄公十三年, en: 'Duke Xiang, year 13 (560 BCE)'}
aliases: [讓為禮之主, 楚共王請謚, Fan Xuan Zi Rang Zhong Jun]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 魯襄公十三年，晉國重新任命將帥，范宣子帶頭讓出中軍，連驕橫的欒黶也只好跟著謙讓。《左傳》由此議論治世與亂世的分別。同年楚共王臨終，為鄢陵之敗自請惡謚，子囊卻因他能知過而謚之為「共」。
  en: When Jin reassigns its commands in 560 BCE, Fan Xuanzi declines the highest, and even the arrogant Luan Yan has to follow suit. The gentleman’s comment makes yielding the heart of ritual. That autumn the dying King Gong of Chu asks for a shameful posthumous name, and by asking earns a good one.
anthology: 晉悼公讓范宣子統率中軍，他推讓給年長的荀偃；讓韓起統率上軍，韓起推讓給趙武；再問欒黶，連一向驕橫的欒黶也說自己不如韓起。晉國上下因此十分和睦。同一年，楚共王病重，想起鄢陵戰敗，請求死後謚為「靈」或「厲」。他去世後，子囊說：「統治這樣大的楚國，還能知道自己的過錯，難道不是恭嗎？」於是謚為「共」。
corrections:
  - {segment: 009-293a.3, old: 讓、, new: 讓，, reason: Enumeration comma used after a topic.}
  - {segment: 009-293a.7, old: 為汏，, new: 為汰，, reason: 'Received reading 汰, as in sbck-zuo and siku-zuo.'}
  - {segment: 009-293a.8, old: 弗取違, new: 弗敢違, reason: 'Received reading 敢, as in sbck-zuo and siku-zuo.'}
  - {segment: 009-294a.16, old: 事、, new: 事，, reason: Enumeration comma used after a topic.}
retained:
  - {segment: 009-292a.12, text: 使, reason: 'Edition difference, not a copying error: a witness lacks 使.'}
  - {segment: 009-294a.15, text: 沒, reason: 沒 and 歿 are alternative writings or accepted edition variants here; the sense is unaffected.}
paragraphs:
  - first: 009-285a.2
    last: 009-288a.3
    opening: 十有三年
    kind: annals
    vernacular: 十三年春，襄公從晉國回來。夏，佔取邿國。秋九月庚辰日，楚子審去世。冬，在防地築城。
    english: In the thirteenth year, in spring, the duke arrived from Jin. In summer we took Shi. In autumn, in the ninth month, on the day gengchen, Shen, Viscount of Chu, died. In winter we walled Fang.
  - first: 009-290a.2
    last: 009-292a.1
    opening: 十三年春
    vernacular: 十三年春，襄公從晉國回來，孟獻子在宗廟裡記下這次的功勞，這是合於禮的。夏天，邿國發生內亂，分裂成三部分。魯軍救援邿國，就勢佔取了它。凡是記作「取」，是說得來容易；動用大軍的叫作「滅」；不佔有它的土地的叫作「入」。
    english: In the thirteenth year, in spring, the duke arrived from Jin, and Meng Xianzi recorded his labors in the temple. This accorded with ritual. In summer Shi fell into disorder and split in three. Our army went to its aid and then took it. Whenever the text says “took,” it means that this was easy; where a great army is used it says “destroyed”; where the land is not kept it says “entered.”
    readings:
      - {lemma: 大, pinyin: dà}
  - first: 009-292a.2
    last: 009-293a.1
    opening: 荀罃士魴
    vernacular: 荀罃、士魴去世，晉侯在緜上舉行大蒐來整訓軍隊。他派士匄統率中軍，士匄推辭說：「伯游年長。從前下臣熟悉知伯，因此做他的副手，並不是我賢能。請讓我跟隨伯游。」於是派荀偃統率中軍，士匄輔佐他。派韓起統率上軍，韓起推讓給趙武。又派欒黶，欒黶推辭說：「下臣不如韓起，韓起願意讓趙武居上位，請國君聽從他。」於是派趙武統率上軍，韓起輔佐他；欒黶統率下軍，魏絳輔佐他。新軍沒有統帥，晉侯難以找到合適的人，就讓新軍的十名軍吏率領步兵、車兵和所屬官員，附屬於下軍，這是合於禮的。晉國的百姓因此十分和睦，諸侯也就親睦了。
    english: 'Xun Ying and Shi Fang died, and the Marquis of Jin held a muster at Mianshang to drill the troops. He appointed Shi Gai to command the central army, but he declined: “Boyou is my senior. I served as Zhi Bo’s second because I knew him well, not because I was worthy. Let me follow Boyou.” So Xun Yan was given the central army, with Shi Gai as his second. Han Qi was appointed to command the upper army, but declined in favor of Zhao Wu. It was then offered to Luan Yan, who declined: “I am not Han Qi’s equal. He wishes to have Zhao Wu above him; please listen to him.” So Zhao Wu was given the upper army, with Han Qi as his second, and Luan Yan the lower army, with Wei Jiang as his second. The new army had no commander, and finding it hard to choose one, the marquis had its ten officers lead their infantry, chariots and staff and attach themselves to the lower army. This accorded with ritual. The people of Jin were thus in great harmony, and the lords in turn grew friendly.'
    readings:
      - {lemma: 知, pinyin: zhì, reason: {zh: 姓氏, en: A surname}}
  - first: 009-293a.2
    last: 009-294a.1
    opening: 君子曰讓
    vernacular: 君子說：「謙讓，是禮的根本。范宣子謙讓，他的下屬都謙讓。欒黶為人驕橫，也不敢違背。晉國因此安定，幾代人都得到好處，這是效法善行的緣故啊！一個人效法善行，百官就都安寧和睦，能不致力於此嗎！《書》說：『一個人有善行，億萬百姓都仰賴他，國家的安寧就能長久。』說的大概就是這個吧！周朝興起的時候，它的詩說：『效法文王，萬國都會信服。』說的是效法善行。到它衰落的時候，它的詩說：『大夫不公平，派我做的事獨獨最多』，說的是不謙讓。世道太平的時候，君子崇尚賢能而對下謙讓，小人努力耕作來事奉上面，因此上下有禮，讒佞邪惡的人被廢黜疏遠，這是由於不相爭，叫作美德。到了世道混亂的時候，君子誇耀自己的功勞來壓制小人，小人誇耀自己的技能來凌駕君子，因此上下無禮，動亂和暴虐一起發生，這是由於爭著自以為好，叫作昏德。國家的敗壞，總是由此而來。」
    english: The gentleman says, “Yielding is the mainstay of ritual. Fan Xuanzi yielded, and all below him yielded. Even Luan Yan, arrogant as he was, did not dare do otherwise. Jin was at peace because of it and benefited for generations. Such is the effect of taking goodness as a model! When one man does so, the hundred clans are at ease and in harmony. Should we not strive for it? The Documents says, ‘When the One Man has goodness, the myriad people rely on it, and their peace is lasting.’ Surely this is what it means! When Zhou was rising, its song said, ‘Take King Wen as your model, and the myriad states will trust you.’ That speaks of modeling goodness. When it declined, its song said, ‘The grandees are unfair; I alone am worked so hard.’ That speaks of not yielding. In a well-ordered age, gentlemen honor ability and yield to those below, and common men work hard at farming to serve those above. High and low keep to ritual, and slanderers and villains are sent far away. This comes of not contending, and is called fine virtue. In a disordered age, gentlemen proclaim their merits to bear down on common men, and common men boast of their skills to ride over gentlemen. High and low abandon ritual, and disorder and cruelty arise together. This comes of contending over who is best, and is called benighted virtue. The ruin of states always comes from it.”
    readings:
      - {lemma: 衰, pinyin: shuāi}
      - {lemma: 馮, pinyin: píng}
  - first: 009-294a.2
    last: 009-296a.1
    opening: 楚子疾告
    vernacular: 楚子生病，告訴大夫們說：「我沒有德行，年幼時就主持國家。出生十年便失去了先君，沒來得及學習師保的教訓，就承受了許多福祿，因此缺少德行，在鄢陵損失了軍隊；使社稷蒙受恥辱，讓大夫們憂慮，罪過實在太大了。如果託各位大夫的福，我得以保全頭顱而死，埋入地下，那麼在春秋祭祀和安葬的事上，用來在父廟中追隨先君的名號，請定為『靈』或者『厲』。請大夫們從中選擇。」沒有人回答。直到第五次下令，大家才答應。秋天，楚共王去世。子囊商議謚號。大夫們說：「國君已經有命令了。」子囊說：「國君是用恭敬的態度下命令的，怎麼能毀掉它呢？聲威赫赫的楚國，由國君來統治，安撫蠻夷，遠征南海，使他們從屬於中原，而他還知道自己的過錯，能不說是恭嗎？請謚他為『共』。」大夫們聽從了。
    english: The Viscount of Chu fell ill and told his grandees, “I lack virtue and came to preside over the altars young. At ten I lost my father, and received many blessings before I had learned what my tutors had to teach. So I lacked virtue and lost the army at Yan, disgracing the altars and bringing you grief. My faults are very great. If by your blessing I keep my head and go whole into the earth, then for the seasonal offerings and the long night of the tomb, when I follow the former rulers in my father’s temple, I ask to be called Ling or Li. Choose between them.” No one answered. Only when he had given the order five times did they consent. In autumn King Gong of Chu died. Zinang raised the question of his posthumous name. The grandees said, “The ruler has given his order.” Zinang said, “He gave it in a spirit of reverence. How can we ruin that? Glorious is Chu, and he ruled it. He soothed and held the Man and Yi and campaigned to the southern sea, attaching them to the Xia states, and yet he knew his faults. May he not be called reverent? Let us name him Gong, ‘Reverent.’” The grandees agreed.
    readings:
      - {lemma: 喪, pinyin: sàng}
      - {lemma: 應, pinyin: yīng}
      - {lemma: 共, context: 共若, pinyin: gōng, reason: {zh: 通「恭」，恭敬，也是楚王的謚號。, en: 'Read as 恭, “reverent,” which becomes the king’s posthumous name.'}}
      - {lemma: 屬, pinyin: zhǔ}
  - first: 009-296a.2
    last: 009-298a.1
    opening: 吳侵楚養
    vernacular: 吳國侵襲楚國，養由基急行軍前去迎敵，子庚率軍跟在後面。養叔說：「吳國趁我們有喪事，以為我們不能出兵，一定會輕視我們而不加戒備。您設下三處伏兵等著我，請讓我去引誘他們。」子庚聽從了。兩軍在庸浦交戰，楚軍大敗吳軍，俘獲公子黨。君子認為吳國不善，《詩》說：「不為上天所憐恤，禍亂就沒有平定的時候。」
    english: Wu invaded Chu. Yang Youji raced to meet it, and Zigeng followed with the army. Yang Shu said, “Wu is taking advantage of our mourning and thinks we cannot field an army. It is sure to take us lightly and be off its guard. Lay three ambushes and wait for me; let me lure them in.” Zigeng agreed. They fought at Yongpu, utterly defeated Wu’s army and captured Gongzi Dang. The gentleman considers that Wu was pitiless. The Songs says, “Unpitied by great Heaven, the disorder has no end.”
  - first: 009-298a.2
    last: 009-299a.1
    opening: 冬城防書
    vernacular: 冬天，在防地築城。《春秋》記載這件事，是因為合於時令。當時本想早些築城，臧武仲請求等農事完畢再動工，這是合於禮的。
    english: In winter we walled Fang. The work is recorded because it was timely. There had been a plan to build earlier, but Zang Wuzhong asked to wait until the farm work was finished. This accorded with ritual.
  - first: 009-299a.2
    last: 009-300a.1
    opening: 鄭良霄大
    vernacular: 鄭國的良霄、太宰石㚟還被扣在楚國。石㚟對子囊說：「先王為了征伐，連續占卜五年，要年年重複得到吉兆，吉兆重複才出兵。如果不重複，就更加修養德行，重新占卜。如今實在是楚國自己不強，使者有甚麼罪？扣留鄭國一個卿，正好替鄭國除掉了內部的威脅，使他們上下和睦而怨恨楚國，從而牢固地親附晉國，這有甚麼用？讓他回去，他因為沒有完成使命，會埋怨他的國君，憎恨他的同僚，從而互相牽制，不是更好嗎？」楚國人就放他們回去了。
    english: Liang Xiao of Zheng and the grand steward Shi Chuo were still in Chu. Shi Chuo said to Zinang, “The former kings divined about a campaign for five years, looking for the good omen to be repeated each year. If it was repeated they marched; if not, they cultivated their virtue further and divined afresh. Now it is Chu that is not strong. What is an envoy’s crime? By holding one of Zheng’s ministers you relieve it of a rival, making it united, hostile to Chu and firm for Jin. What use is that? Send him home with his mission failed, and he will resent his ruler and hate the grandees, and they will pull against one another. Would that not be better?” Chu sent them home.
    variants:
      - lemma: 大
        context: 大宰
        kind: textual
        text: 太
        witness: siku-zuo
        note:
          zh: 《四庫》本作「太宰」，可見這個官名中的「大」讀作「太」。
          en: The Siku edition has 太宰, showing that 大 in this title is read tài.
      - lemma: 焉用之
        kind: textual
        text: 將焉用之
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本多一個「將」字，反問的語氣更重。
          en: The Shiwen records a copy that adds 將, sharpening the rhetorical question.
