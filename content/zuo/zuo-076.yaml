section: zuo-xi
title: {zh: 管仲論招攜以禮, en: Guan Zhong on Winning the Disaffected by Ritual}
subtitle: {zh: 僖公七年, en: 'Duke Xi, year 7 (653 BCE)'}
aliases: [予取予求, 招攜以禮, 知臣莫若君, 朝不及夕, Guan Zhong Lun Zhao Xie Yi Li]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 鄭國太子華想借齊國之力除掉本國三家大族，桓公有些動心，管仲卻說霸業靠禮與信維繫，各國史官都在記錄，不能收容背叛父親的人。這是管仲在《左傳》裡最長的一段議論。前半寫申侯之死，留下成語「予取予求」。
  en: The heir of Zheng offers to make his state Qi’s vassal if Qi will destroy his rivals. Duke Huan is tempted, but Guan Zhong argues that leadership rests on ritual and good faith, and that every state’s scribes are watching. Earlier, the grasping favorite Shen Hou meets the end his old master foresaw.
anthology: 鄭國的太子華奉命赴會，卻私下對齊桓公說：替我除掉國內三家大族，我就讓鄭國做您的屬臣。桓公正想答應，管仲說：您是憑禮和信召集諸侯的，怎能用奸邪來收場？兒子背叛父親，使者背棄使命，沒有比這更壞的了；何況會上的一舉一動，各國都會記下。桓公便回絕了。到冬天，鄭國自己來求盟。
retained:
  - {segment: 005-119a.9, text: 君, reason: 'Edition difference, not a copying error: a witness lacks 君.'}
  - {segment: 005-119a.9, text: 君若去之以為成, reason: 'Edition difference, not a copying error: a witness adds 君.'}
paragraphs:
  - first: 005-106a.2
    last: 005-112a.3
    opening: 七年春齊
    kind: annals
    vernacular: 七年春季，齊國人攻打鄭國。夏季，小邾子來朝見。鄭國殺了它的大夫申侯。秋季七月，僖公會見齊侯、宋公、陳國世子款、鄭國世子華，在甯母結盟。曹伯班去世。公子友到齊國去。冬季，安葬曹昭公。
    english: In the seventh year, in spring, the men of Qi attacked Zheng. In summer, the Viscount of Little Zhu came on a court visit. Zheng put to death its grandee Shen Hou. In autumn, in the seventh month, the duke met the Marquis of Qi, the Duke of Song, Kuan, heir of Chen, and Hua, heir of Zheng, and made a covenant at Ningmu. Ban, Earl of Cao, died. Prince You went to Qi. In winter, Duke Zhao of Cao was buried.
    variants:
      - lemma: 甯
        kind: textual
        text: 寧
        witness: guliang
        note:
          zh: 《穀梁》作「寧母」，「甯」「寧」同音通用。
          en: The Guliang writes the meeting place with the interchangeable 寧.
  - first: 005-114a.2
    last: 005-115a.1
    opening: 七年春齊
    vernacular: 七年春季，齊國人攻打鄭國。孔叔對鄭伯說：「諺語說：『心志既然不強，又何必怕受屈辱？』既不能強硬，又不能示弱，這就是滅亡的原因。國家危急了，請向齊國低頭來挽救國家。」鄭伯說：「我知道他們是為什麼來的，姑且稍等我一下。」孔叔回答說：「早上都保不到晚上了，怎麼等您？」
    english: In the seventh year, in spring, the men of Qi attacked Zheng. Kong Shu said to the Earl of Zheng, “There is a proverb, ‘If your heart is not strong, why shrink from humiliation?’ To be able neither to be strong nor to be weak is the way to ruin. The state is in danger. Please submit to Qi and save it.” The duke said, “I know what has brought them. Just wait for me a little.” He replied, “In the morning we cannot count on the evening. How can we wait for you?”
    readings:
      - {lemma: 少, pinyin: shǎo}
      - {lemma: 朝, pinyin: zhāo}
  - first: 005-115a.2
    last: 005-117a.1
    opening: 夏鄭殺申
    vernacular: 夏季，鄭國殺了申侯來向齊國解釋，也是因為聽信了陳國轅濤塗的誣陷。當初，申侯是申國女子所生，受楚文王寵信。文王臨死時，給他一塊玉璧，叫他離開，說：「只有我了解你。你壟斷財利而不知滿足，向我要這要那，我都不挑你的毛病。後來的國君會對你多所要求，你一定免不了禍。我死後，你一定要趕快走，不要到小國去，它們不會容你。」文王下葬後，他逃到鄭國，又受到厲公寵信。子文聽說他死了，說：「古人有句話：『沒有誰比國君更了解臣子』，這話真是改不了啊。」
    english: In summer, Zheng killed Shen Hou to appease Qi, acting also on the slander of Yuan Taotu of Chen. Shen Hou, born of a woman of Shen, had once been a favorite of King Wen of Chu. When the king was dying, he gave him a jade disk and told him to leave, saying, “Only I understand you. You grasp at profit and are never satisfied. You have taken from me and demanded of me, and I have found no fault with you. My successors will demand much of you, and you will not escape. When I die, you must leave quickly. Do not go to a small state, for it will not tolerate you.” After the burial he fled to Zheng, where he won Duke Li’s favor in turn. Hearing of his death, Ziwen said, “The ancients had a saying, ‘No one knows a subject like his ruler.’ It cannot be gainsaid.”
    readings:
      - {lemma: 女, context: 知女, pinyin: rǔ}
      - {lemma: 女, context: 女專, pinyin: rǔ}
      - {lemma: 女, context: 女疵, pinyin: rǔ}
      - {lemma: 女, context: 於女, pinyin: rǔ}
      - {lemma: 女, context: 女必不, pinyin: rǔ}
      - {lemma: 女, context: 死女, pinyin: rǔ}
      - {lemma: 女, context: 女容, pinyin: rǔ}
  - first: 005-117a.2
    last: 005-119a.20
    opening: 秋盟于甯
    vernacular: 秋季，在甯母結盟，是為了商量鄭國的事。管仲對齊侯說：「臣聽說：用禮來招撫離心的國家，用德來使遠方歸附。不違背德和禮，就沒有人不歸附。」齊侯便以禮對待諸侯，諸侯的官員接受了各自應向周王進貢的土產名目。鄭伯派太子華到會上聽候命令，他對齊侯說：「洩氏、孔氏、子人氏三族，違抗了您的命令。您如果除掉他們來和鄭國講和，我就讓鄭國做您的屬臣，對您也沒有什麼不利。」齊侯準備答應他。管仲說：「您用禮和信會合諸侯，卻用奸邪來收場，恐怕不可以吧？兒子不冒犯父親叫作禮，遵守使命、按時盡職叫作信，違背這兩樣，沒有比這更大的奸邪了。」
    english: In autumn, the covenant at Ningmu concerned Zheng. Guan Zhong told the Marquis of Qi, “I have heard that one summons the disaffected with ritual and wins the distant with virtue. If virtue and ritual are not abandoned, there is no one who will not be won.” The marquis treated the lords with ritual, and their officers received the lists of local products due as tribute. The Earl of Zheng sent his heir Hua to take orders at the meeting. Hua told the marquis, “It is the Xie, Kong and Ziren families who have defied your commands. If you remove them and make peace, I will make Zheng your own vassal, and you will lose nothing by it.” The marquis was about to agree. Guan Zhong said, “You gathered the lords by ritual and good faith. Surely it will not do to end with treachery? For son and father not to wrong each other is called ritual; to keep to one’s orders and serve the need of the time is called good faith. There is no greater treachery than violating these two.”
    readings:
      - {lemma: 屬, pinyin: zhǔ}
      - {lemma: 奸, pinyin: gān}
  - first: 005-119a.21
    last: 005-120a.1
    opening: 公曰諸侯
    vernacular: 桓公說：「諸侯討伐鄭國，沒有取勝；現在如果有機可乘，利用它，不也可以嗎？」管仲回答說：「您如果用德來安撫，再加以訓導，他們不接受，然後率領諸侯討伐鄭國，鄭國連挽救滅亡都來不及，怎敢不害怕？如果帶著它的罪人去威逼它，鄭國就有理了，還怕什麼？況且會合諸侯，是為了尊崇德行。盟會卻讓奸邪的人列席，拿什麼昭示後代？諸侯的盟會，其中的德行、刑罰、禮儀、道義，沒有哪個國家不記載。記下奸邪的人在位，您的盟約就要廢了。做了事卻不能記載，就不是盛德。您不要答應！鄭國一定會接受盟約。子華身為太子，卻求助於大國來削弱自己的國家，也一定免不了禍。鄭國有叔詹、堵叔、師叔三位賢臣執政，還沒有空子可鑽。」齊侯便拒絕了子華。子華從此得罪了鄭伯。
    english: The duke said, “The lords have been punishing Zheng without success. If there is now an opening, why not take it?” He replied, “If you soothe Zheng with virtue and add instruction, and it refuses, and you then lead the lords to punish it, Zheng will be too busy saving itself from ruin not to be afraid. But if you confront it with its own criminal in your train, Zheng will be in the right. What will it fear? Besides, the lords are assembled to exalt virtue. If a traitor is given a place at the meeting, what will you show posterity? At meetings of the lords, every state records the virtue, punishments, ritual and rightness displayed. If they record a traitor’s place, your covenant will lapse. To do what cannot be recorded is not great virtue. Do not agree! Zheng will surely accept the covenant. As for Zihua, being the heir, he seeks a great state’s help to weaken his own, and he will not escape. Zheng is governed by three good men, Shu Zhan, Du Shu and Shi Shu, and offers no opening yet.” The marquis refused him. From then on Zihua was held guilty in Zheng.
    readings:
      - {lemma: 夫, context: 夫諸, pinyin: fú}
      - {lemma: 夫, context: 夫子, pinyin: fú}
      - {lemma: 間, pinyin: jiàn}
    variants:
      - lemma: 揔
        kind: textual
        text: 總
        witness: siku-zuo
        note:
          zh: 《四庫》本作「總」，「揔」是它的異體，這裡指帶領。
          en: The Siku edition has the standard 總, here meaning “to bring along under one’s command.”
  - first: 005-120a.2
    last: 005-122a.1
    opening: 冬鄭伯使
    vernacular: 冬季，鄭伯派人向齊國請求結盟。閏月，周惠王駕崩。襄王擔心太叔帶作亂。他怕不能即位，不公布喪事，而向齊國告急。
    english: In winter, the Earl of Zheng sent to ask Qi for a covenant. In the intercalary month, King Hui passed away. King Xiang dreaded trouble from Taishu Dai. Fearing that he would not be established, he did not announce the death, but reported his danger to Qi.
    readings:
      - {lemma: 惡, pinyin: wù}
      - {lemma: 難, context: 難于, pinyin: nàn}
