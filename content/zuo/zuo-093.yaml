section: zuo-xi
title: {zh: 狐突教子以忠, en: Hu Tu Teaches His Sons Loyalty}
subtitle: {zh: 僖公二十三年, en: 'Duke Xi, year 23 (637 BCE)'}
aliases: [策名委質, 淫刑以逞, Hu Tu Jiao Zi Yi Zhong]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 剛即位的晉懷公害怕流亡在外的重耳，限期召回他的隨從，並扣押狐突作要挾。狐突寧死不叫兒子回來：做父親的不能教兒子背叛主人。「策名委質」是當時確立君臣關係的儀式。同年宋襄公死於腿傷，楚國則由子玉接任令尹。
  en: Jin’s insecure new ruler orders Chong’er’s followers home and holds their old father hostage. Hu Tu dies rather than summon them, since a father cannot teach his sons to betray the lord to whom they have pledged themselves. Duke Xiang of Song dies of his wound, and Ziyu becomes prime minister of Chu.
anthology: 晉懷公下令：跟隨重耳的人限期回國，過期不赦。老臣狐突的兩個兒子都在重耳身邊，懷公把他抓來，說兒子回來就放你。狐突答道：兒子能做官了，父親就教他忠誠。他們跟了重耳這麼多年，我再叫他們回來，就是教他們背叛，這樣的人又怎能事奉您？您要濫用刑罰，誰會沒有罪呢？懷公殺了他。
corrections:
  - {segment: 005-365a.6, old: 杞、, new: 杞，, reason: Enumeration comma used after a topic.}
retained:
  - {segment: 005-363a.4, text: 立, reason: 'Edition difference, not a copying error: a witness lacks 立.'}
paragraphs:
  - first: 005-355a.2
    last: 005-358a.3
    opening: 二十有三
    kind: annals
    vernacular: 二十三年春季，齊侯攻打宋國，包圍緡邑。夏季五月庚寅日，宋公茲父去世。秋季，楚國人攻打陳國。冬季十一月，杞子去世。
    english: In the twenty-third year, in spring, the Marquis of Qi attacked Song and besieged Min. In summer, in the fifth month, on the day gengyin, Zifu, Duke of Song, died. In autumn, the men of Chu attacked Chen. In winter, in the eleventh month, the Viscount of Qǐ died.
    readings:
      - {lemma: 父, pinyin: fǔ}
    variants:
      - lemma: 緡
        kind: textual
        text: 閔
        witness: guliang
        note:
          zh: 《穀梁》作「圍閔」，與「緡」音近，是同一宋邑。
          en: The Guliang writes the besieged Song town as 閔, a near homophone.
      - lemma: 茲
        kind: textual
        text: 慈
        witness: gongyang
        note:
          zh: 《公羊》把宋襄公的名字寫作「慈父」。
          en: The Gongyang writes Duke Xiang’s name with 慈, “kind.”
  - first: 005-360a.2
    last: 005-362a.1
    opening: 二十三年
    vernacular: 二十三年春季，齊侯攻打宋國，包圍緡邑，是討伐它不參加在齊國的盟會。夏季五月，宋襄公去世，是因為在泓水受了傷。
    english: In the twenty-third year, in spring, the Marquis of Qi attacked Song and besieged Min, to punish it for not joining the covenant in Qi. In summer, in the fifth month, Duke Xiang of Song died of the wound he had received at the Hong.
    readings:
      - {lemma: 與, pinyin: yù}
  - first: 005-362a.2
    last: 005-363a.1
    opening: 秋楚成得
    vernacular: 秋季，楚國的成得臣率軍攻打陳國，討伐它暗中親附宋國。於是攻取焦、夷兩邑，為頓國築城後回去。子文認為這是他的功勞，讓他做令尹。叔伯說：「您想把國家怎麼樣？」子文回答說：「我是用這個辦法來安定國家。立了大功卻沒有高位，這樣的人能安分的有幾個？」
    english: In autumn, Cheng Dechen of Chu led an army against Chen to punish its leaning toward Song. He took Jiao and Yi, walled Dun and returned. Ziwen credited him with the achievement and had him made prime minister. Shubo said, “What are you doing to the state?” He replied, “I am keeping it quiet. Of men who have great achievements and no high office, how many can stay quiet?”
    readings:
      - {lemma: 夫, pinyin: fú}
      - {lemma: 與, pinyin: yú}
      - {lemma: 幾, pinyin: jǐ}
  - first: 005-363a.2
    last: 005-365a.1
    opening: 九月晉惠
    vernacular: 九月，晉惠公去世。懷公即位，下令不准跟隨逃亡在外的人，定下期限，到期不回來的，決不赦免。狐突的兒子狐毛和狐偃跟隨重耳在秦國，狐突不召他們回來。冬季，懷公抓住狐突，說：「兒子回來就赦免你。」狐突回答說：「兒子能做官了，父親就教他忠誠，這是自古的制度。名字寫上了簡策，獻上了見面禮，再有二心就是罪過。現在臣的兒子，名字記在重耳那裡，已經好些年了。如果又召他們回來，就是教他們有二心。父親教兒子有二心，還拿什麼事奉國君？不濫用刑罰，是您的英明，也是臣的心願。濫用刑罰來逞快，誰會沒有罪？臣聽到命令了。」懷公便殺了他。卜偃推說有病，不再出門，說：「《周書》有這樣的話：『君主十分賢明，臣民才順服。』自己不賢明，卻靠殺人來逞快，不是很難長久嗎？百姓看不到德行，只聽到殺戮，他還會有什麼後代？」
    english: 'In the ninth month, Duke Hui of Jin died. On being established, Duke Huai forbade anyone to follow the exile and set a term: those not back by then would not be pardoned. Hu Tu’s sons Mao and Yan were with Chong’er in Qin, and he did not summon them. In winter, Duke Huai seized him and said, “If your sons come, you will be spared.” He replied, “When a son is able to serve, his father teaches him loyalty. That is the ancient rule. Once he has entered his name on the tablet and presented his pledge, to waver is a crime. My sons’ names have been with Chong’er for years now. To summon them would be to teach them disloyalty. If a father teaches his sons disloyalty, how can he serve his ruler? That punishments should not be abused is your wisdom and my wish. If you punish wantonly to please yourself, who will be guiltless? I have heard your command.” The duke killed him. Diviner Yan pleaded illness and stayed at home, saying, “The Documents of Zhou say, ‘When he is greatly enlightened, they submit.’ To be unenlightened and kill people to please oneself: will that not be hard to sustain? The people see no virtue and hear only of executions. What posterity can he have?”'
    readings:
      - {lemma: 期, context: 期而, pinyin: jī}
      - {lemma: 辟, pinyin: pì}
  - first: 005-365a.2
    last: 005-366a.1
    opening: 十一月杞
    vernacular: 十一月，杞成公去世。《春秋》稱他為「子」，因為杞國用夷人的禮。不記他的名字，因為沒有和魯國同盟。凡是同盟的諸侯，死後在訃告上寫名字，這是合禮的。訃告寫了名字，《春秋》也就記下，不然就不記，是為了避免弄錯。
    english: In the eleventh month, Duke Cheng of Qǐ died. He is recorded as “viscount” because Qǐ followed the ways of the Yi. His name is not recorded, because he had not joined us in a covenant. When lords are covenant partners, the notice of death gives the name; this accords with ritual. If the notice gives the name, it is recorded too, and otherwise not, to avoid mistakes.
