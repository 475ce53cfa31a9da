section: zuo-ai
title: {zh: 釁夏諫以妾為夫人, en: Xin Xia Objects to Making a Concubine the Consort}
subtitle: {zh: 哀公二十四年, en: 'Duke Ai, year 24 (471 BCE)'}
aliases: [以妾為夫人, Xin Xia Jian Yi Qie Wei Fu Ren]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 魯哀公要立寵妾為夫人，叫掌禮的宗人釁夏擬定儀式，釁夏直答「沒有這種禮」。哀公不聽，從此失去國人的擁護；他又親自到越國結交太子，使季孫大為不安。這些都為三年後哀公出奔埋下伏筆。
  en: In 471 BCE Duke Ai asks for the ceremony by which a concubine is made consort and is told flatly that none exists. He goes ahead and loses his people’s goodwill. His courting of Yue, which alarms the Ji family, points toward his exile three years later.
anthology: 魯哀公寵愛公子荊的母親，想把她立為夫人，就叫掌管禮儀的釁夏獻上儀式。釁夏說：沒有。哀公發怒：立夫人是國家的大禮，怎麼會沒有？釁夏答道：歷代先君從薛國、宋國、齊國迎娶夫人，那樣的禮是有的；把妾立為夫人，本來就沒有這種禮。哀公終究還是立了她，國人從此開始厭惡他。
paragraphs:
  - first: 012-344a.2
    last: 012-345a.1
    opening: 二十四年
    vernacular: 二十四年夏天四月，晉侯將要攻打齊國，派人來魯國請求出兵，說：「從前臧文仲帶著楚軍攻打齊國，取得了穀地；臧宣叔帶著晉軍攻打齊國，取得了汶陽。敝國國君想向周公求福，也希望借重臧氏的威靈。」臧石率領軍隊和晉軍會合，攻取了廩丘。軍吏下令修整裝備，準備繼續前進。齊國的萊章說：「晉國國君地位卑弱，政治暴虐，去年戰勝了敵人，如今又攻下都邑，上天給他們的已經很多了，又怎麼能再前進？這是大話。軍隊就要撤回了。」晉軍果然回去了。晉國人送給臧石活牛，太史向他致歉，說：「因為敝國國君出行在外，贈送的牲口不合禮數，謹此表示歉意。」
    english: 'In the twenty-fourth year, in summer, in the fourth month, the Marquis of Jin was about to attack Qi and sent to ask us for troops, saying: “In the past Zang Wenzhong attacked Qi with an army of Chu and took Gu, and Zang Xuanshu attacked Qi with an army of Jin and took Wenyang. Our ruler wishes to seek a blessing from the Duke of Zhou and to beg the good fortune of the Zang family.” Zang Shi led an army to join him, and they took Linqiu. The army officers ordered repairs in preparation for an advance. Lai Zhang of Qi said, “Their ruler is weak and their government harsh. Last year they defeated their enemy, and now they have overcome a city. Heaven has given them a great deal. How can they advance further? This is empty talk. The campaign is about to be called off.” The Jin army did withdraw. They presented Zang Shi with live oxen, and the grand scribe apologized: “Because our ruler is in the field, the gift of animals falls short of the rule. I venture to offer our apologies.”'
    readings:
      - {lemma: 行, pinyin: háng}
  - first: 012-345a.2
    last: 012-346a.1
    opening: 邾子又無
    vernacular: 邾子又不守正道，越國人把他抓起來帶回去，另立了公子何。公子何也同樣不守正道。
    english: The Viscount of Zhu again acted against the Way. The men of Yue seized him and took him home with them, and installed Prince He. He too acted against the Way.
  - first: 012-346a.2
    last: 012-347a.1
    opening: 公子荊之
    vernacular: 公子荊的母親受到寵愛，哀公打算立她為夫人，讓宗人釁夏獻上立夫人的禮儀。釁夏回答說：「沒有這種禮。」哀公發怒說：「你做宗人，立夫人是國家的大禮，為什麼沒有？」釁夏回答說：「周公和武公從薛國娶妻，孝公、惠公從宋國娶妻，從桓公以下從齊國娶妻，這樣的禮是有的。至於把妾立為夫人，那本來就沒有這種禮。」哀公終於還是立了她，並把荊立為太子，國人開始厭惡哀公。
    english: The mother of Prince Jing was a favorite, and the duke meant to make her his consort. He told Xin Xia, the master of ancestral rites, to submit the ceremony for it. He replied, “There is none.” The duke said angrily, “You are in charge of the ancestral rites, and installing a consort is a great ceremony of state. How can there be none?” He replied, “The Duke of Zhou and Duke Wu took wives from Xue, Dukes Xiao and Hui from Shang, that is, Song, and those from Duke Huan on from Qi. For that there is a ceremony. But for making a concubine the consort, there has never been one.” The duke installed her in the end and made Jing his heir, and the people of the capital began to hate him.
    readings:
      - {lemma: 女, pinyin: rǔ}
    variants:
      - lemma: 女
        kind: loan
        text: 汝
        note:
          zh: 「女」通「汝」，是哀公對釁夏說「你」；《釋文》注明讀作「汝」。
          en: 女 stands for 汝, “you,” as the Shiwen’s reading shows; the duke is addressing Xin Xia.
  - first: 012-347a.2
    last: 012-348a.1
    opening: 閏月公如
    vernacular: 閏月，哀公到越國去，和太子適郢相處得很好，太子準備把女兒嫁給哀公，並且多給他土地。公孫有山派人告訴季孫。季孫害怕，派人通過太宰嚭送上財禮，事情才作罷。
    english: In the intercalary month, the duke went to Yue and won the friendship of the heir Shiying, who was going to give him a daughter in marriage and a great deal of land. Gongsun Youshan sent word to Jisun. Jisun was alarmed and sent gifts by way of the grand steward Pi, and so the plan was dropped.
    readings:
      - {lemma: 妻, pinyin: qì}
