section: zuo-xiang
title: {zh: 崔氏之滅, en: The Destruction of the House of Cui}
subtitle: {zh: 襄公二十七年, en: 'Duke Xiang, year 27 (546 BCE)'}
aliases: [崔杼自縊, 司歷失閏, Cui Shi Zhi Mie]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 弒君才兩年，崔杼就因廢長立幼引起家變。盟友慶封表面上替他平亂，實際上滅了崔家。崔杼被送回已經無家可歸的宅第，上吊而死，正應了當年娶棠姜時「入于其宮，不見其妻」的爻辭。
  en: 'Two years after killing his ruler, Cui Zhu is undone by a quarrel among his sons and an ally who offers to help. His return to a ruined house fulfills the line he dismissed when he married Tang Jiang: “He enters his house and does not see his wife.”'
anthology: 崔杼偏愛後妻的兒子，前妻的兩個兒子心懷怨恨，在慶封的慫恿下殺了後妻的親人。崔杼氣得跑去找慶封，慶封說：崔家慶家是一家，我替您討伐他們。派去的甲士卻把崔家滿門掃平，崔杼的妻子也上了吊。領兵的人回來覆命，還親自駕車送崔杼回家。到了門前，家已經沒有了，崔杼便自縊而死。
corrections:
  - {segment: 009-687a.8, old: 有病, new: 有疾, reason: 'Received reading 疾, as in siku-zuo.'}
  - {segment: 009-687a.15, old: 崔、, new: 崔，, reason: Enumeration comma used after a topic.}
  - {segment: 009-687a.32, old: 彼、, new: 彼，, reason: Enumeration comma used after a topic.}
  - {segment: 009-691a.5, old: 司厤過, new: 司歷過, reason: Rare graphic form of 歷.}
retained:
  - {segment: 009-692a.1, text: 失, reason: False lead from misalignment; the text is the received reading.}
paragraphs:
  - first: 009-687a.2
    last: 009-688a.1
    opening: 齊崔杼生
    vernacular: 齊國的崔杼生了崔成和崔彊以後死了妻子，又娶東郭姜，生了崔明。東郭姜帶來前夫的孤兒，名叫棠无咎，和東郭偃一起輔佐崔氏。崔成有病，崔杼廢掉他，改立崔明。崔成請求在崔邑養老，崔子答應了，東郭偃和棠无咎卻不肯給，說：「崔邑是宗廟所在的地方，一定要歸宗主。」崔成和崔彊發怒，要殺他們，告訴慶封說：「我們父親的情形，也是您所知道的，只聽棠无咎和東郭偃的，同族的父兄都說不上話。我們很怕這會害了他老人家，謹向您報告。」慶封說：「你們暫且回去。我考慮一下。」他告訴了盧蒲嫳。盧蒲嫳說：「他是先君的仇人。上天或許要拋棄他了。是他自己家裡出亂子，您擔憂什麼？崔家削弱，就是慶家增強。」過了幾天，兩人又來告訴慶封。慶封說：「只要對你們父親有利，就一定要除掉他們。有危難，我幫助你們。」
    english: Cui Zhu of Qi had fathered Cheng and Qiang when he was widowed. He married Dongguo Jiang, who bore Ming. She brought with her a fatherless son, Tang Wujiu, who managed the Cui house with Dongguo Yan. Cui Cheng had an illness and was set aside in favor of Ming. Cheng asked to retire to the town of Cui, and Master Cui agreed, but Yan and Wujiu would not give it up, saying, “Cui is the ancestral seat and must belong to the head of the lineage.” Cheng and Qiang were angry and meant to kill them. They told Qing Feng, “You know how it is with our father. He listens only to Wujiu and Yan, and none of his kinsmen can get near him. We greatly fear he will come to harm, and venture to tell you.” Qing Feng said, “Withdraw for now. I will think it over.” He told Lupu Pie, who said, “That man was our ruler’s enemy. Perhaps Heaven is about to abandon him. It is his own house that is in disorder; why should you be troubled? Cui’s loss is Qing’s gain.” On another day they came again. Qing Feng said, “If it benefits your father, by all means get rid of them. If there is trouble, I will help you.”
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 予, pinyin: yǔ}
      - {lemma: 難, pinyin: nàn}
      - {lemma: 女, pinyin: rǔ}
  - first: 009-688a.2
    last: 009-689a.1
    opening: 九月庚辰
    vernacular: 九月庚辰日，崔成、崔彊在崔家的議事廳殺了東郭偃和棠无咎。崔子憤怒地走出來，他的手下都逃了，找人套車，找不到。他讓養馬的人套車，宦官駕車出門，還說：「崔氏如果有福，禍事到我一人為止還可以。」於是去見慶封。慶封說：「崔家、慶家是一家。他們怎麼敢這樣？請讓我替您討伐。」派盧蒲嫳率領甲士攻打崔家。崔家加高院牆防守。盧蒲嫳攻不下，就發動國都的人助攻，於是滅了崔氏，殺死崔成和崔彊，把全家人口財物都擄走，崔杼的妻子上吊而死。盧蒲嫳向崔子覆命，並且駕車送他回家。到了家，已經無家可歸了。崔杼就上吊死了。崔明夜裡躲在祖先的墓地裡。辛巳日，崔明逃來魯國。慶封掌握了國政。
    english: In the ninth month, on the day gengchen, Cui Cheng and Cui Qiang killed Dongguo Yan and Tang Wujiu in the Cui audience hall. Master Cui came out in a rage. His men had all fled, and he could find no one to harness his carriage. He had a groom harness it and a eunuch drive, and left saying, “If the Cuis are fortunate, this will stop with me.” He went to Qing Feng, who said, “Cui and Qing are one. How dare they do this? Let me punish them for you.” He sent Lupu Pie with armored men to attack the Cui house. The Cuis raised parapets on their walls and held out. Unable to take it, he had the people of the capital help. He then wiped out the Cuis, killed Cheng and Qiang, and carried off the whole household. Cui’s wife hanged herself. Pie reported back to Master Cui and even drove him home. When he arrived, there was no home to return to, and he hanged himself. Cui Ming hid overnight among the family tombs. On the day xinsi he came in flight to Lu. Qing Feng took charge of the state.
    readings:
      - {lemma: 為, pinyin: wèi}
      - {lemma: 辟, pinyin: pì}
    variants:
      - lemma: 帥
        kind: textual
        text: 率
        witness: qijing-kaowen
        note:
          zh: 《考文》記所校本作「率甲」。「帥」「率」相通，都是率領的意思。
          en: The Kaowen records 率 in a collated copy; both it and 帥 mean “to lead.”
      - lemma: 辟
        kind: loan
        text: 避
        note:
          zh: 「辟」通「避」，指崔明躲進墓地。一說讀如「闢」，指開挖祖墳。
          en: 辟 stands for 避, “to hide.” Another view takes it as 闢, “to open” the family tomb.
  - first: 009-689a.2
    last: 009-692a.1
    opening: 楚薳罷如
    vernacular: 楚國的薳罷到晉國參加盟誓，晉侯設宴招待他。他將要退席時，吟誦《既醉》。叔向說：「薳氏在楚國後嗣不絕，是應該的啊！奉了國君的命令，不忘機敏應對。子蕩將要執政了。機敏地事奉國君，一定能養育百姓，政權還會落到哪裡去？」崔氏作亂時，申鮮虞逃來魯國，在郊野受僱做僕役，為齊莊公服喪。冬季，楚國人召請他，他就去了楚國，做了右尹。十一月初一乙亥日，發生日食。當時斗柄指向申位，這是掌管曆法的官員的過失，已經兩次漏置閏月了。
    english: Wei Pi of Chu went to Jin to attend the covenant, and the Marquis of Jin feasted him. As he was leaving he recited “We Have Drunk Our Fill.” Shuxiang said, “It is fitting that this family should have posterity in Chu! Bearing his ruler’s commission, he does not forget to be alert. Zidang is going to head the government. One who serves his ruler alertly can surely nourish the people. Where else would the government go?” In the Cui revolt Shen Xianyu had fled to Lu and hired himself out as a servant in the countryside while mourning Duke Zhuang. In winter Chu invited him, and he went there and became governor of the right. In the eleventh month, on yihai, the first day, there was an eclipse of the sun. The Dipper’s handle was pointing to shen. The calendar officers were in error; they had twice missed an intercalary month.
    readings:
      - {lemma: 罷, pinyin: pí, reason: {zh: 人名, en: A personal name}}
