section: zuo-ai
title: {zh: 西狩獲麟, en: A Unicorn Is Caught in the Western Hunt}
subtitle: {zh: 哀公十四年, en: 'Duke Ai, year 14 (481 BCE)'}
aliases: [獲麟, 子路一言, 獲麟絕筆, Xi Shou Huo Lin]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 魯哀公十四年春，獵人捕到一頭怪獸，以為不祥，孔子認出是麟。《公羊》《穀梁》的經文到此結束，相傳孔子就此絕筆；《左傳》的經文還續記兩年，敘事也十分平淡。後段寫子路一句話比一國的盟誓更受人信任。
  en: In 481 BCE a strange beast is caught, and Confucius identifies it as a lin, the auspicious “unicorn.” Tradition says that he ended the Annals here, as the Gongyang and Guliang texts do; the Zuo’s runs two years further and tells the story without comment. A defector then values Zilu’s word above a state’s covenant.
anthology: 魯國人在大野打獵，捕到一頭誰也不認識的野獸，以為不吉利，就送給了看管山林的人。孔子去看，說：「這是麟。」人們才把牠收下。同一年，小邾國的大夫帶著城邑來投奔，說只要子路一句話，就不必與魯國結盟。子路卻不肯，說：「為國戰死在他的城下可以；他背叛國君，我若成全他，就是承認他做得對。」
paragraphs:
  - first: 012-237a.2
    last: 012-244a.2
    opening: 十有四年
    kind: annals
    vernacular: 十四年春，在西部打獵，捕獲一頭麟。小邾國的射帶著句繹來投奔。夏四月，齊國陳恆拘禁他的國君，安置在舒州。庚戌日，叔還去世。五月庚申日初一，發生日食。陳國宗豎逃奔楚國。宋國向魋進入曹地，據以反叛。莒子狂去世。
    english: In the fourteenth year, in spring, a unicorn was caught on a hunt in the west. Yi of Little Zhu fled to us, bringing Gouyi. In summer, in the fourth month, Chen Heng of Qi seized his ruler and placed him at Shuzhou. On the day gengxu, Shu Xuan died. In the fifth month, on the day gengshen, the first of the month, the sun was eclipsed. Zong Shu of Chen fled to Chu. Xiang Tui of Song entered Cao and rebelled. Kuang, Viscount of Ju, died.
    readings:
      - {lemma: 射, pinyin: yì, reason: {zh: 人名, en: A personal name}}
      - {lemma: 還, pinyin: xuán}
    variants:
      - lemma: 寘
        kind: graphic
        text: 置
        note:
          zh: 「寘」與「置」同義通用，這裡指把國君安置、軟禁在舒州。
          en: 寘 is interchangeable with 置, “place”; here it means that the ruler was confined at Shuzhou.
  - first: 012-245a.2
    last: 012-253a.2
    opening: 六月宋向
    kind: annals
    vernacular: 六月，宋國向魋從曹地逃奔衛國。宋國向巢來投奔。齊國人在舒州殺死他們的國君壬。秋，晉國趙鞅率軍攻打衛國。八月辛丑日，仲孫何忌去世。冬，陳國宗豎從楚國又回到陳國，陳國人殺了他。陳國轅買逃奔楚國。有彗星出現。發生饑荒。
    english: In the sixth month Xiang Tui of Song fled from Cao to Wey. Xiang Chao of Song fled to us. The men of Qi murdered their ruler Ren at Shuzhou. In autumn Zhao Yang of Jin led an army and attacked Wey. In the eighth month, on the day xinchou, Zhongsun Heji died. In winter Zong Shu of Chen reentered Chen from Chu, and the men of Chen killed him. Yuan Mai of Chen fled to Chu. A comet appeared. There was a famine.
  - first: 012-255a.2
    last: 012-256a.1
    opening: 十四年春
    vernacular: 十四年春，在西部的大野打獵，叔孫氏管車的子鉏商捕獲一頭麟，認為不吉利，把牠給了掌管山澤的虞人。仲尼看了，說：「這是麟。」然後才把牠收下。
    english: In the fourteenth year, in spring, there was a hunt in the west at Daye. Zichu Shang, a wagoner of the Shusun family, caught a unicorn. Thinking it unlucky, he gave it to the gamekeeper. Zhongni examined it and said, “It is a unicorn,” and only then was it taken in.
  - first: 012-256a.2
    last: 012-257a.1
    opening: 小邾射以
    vernacular: 小邾國的射帶著句繹來投奔，說：「讓季路與我約定，我就不用盟誓了。」魯國派子路去，子路推辭。季康子派冉有對他說：「一個有千輛兵車的國家，人家不相信它的盟誓，卻相信您的一句話，這對您有甚麼屈辱呢？」子路回答說：「魯國如果對小邾國有戰事，我不敢問緣故，戰死在它的城下也可以。他不守臣道，我卻成全他的話，這就是認為他合於道義，我仲由做不到。」
    english: When Yi of Little Zhu fled to us with Gouyi, he said, “Let Jilu give me his word, and I need no covenant.” Zilu was asked to do so, and declined. Ji Kangzi sent Ran You to say to him, “The man does not trust the covenant of a thousand-chariot state, but trusts your word. How does that dishonor you?” He replied, “If Lu were at war with Little Zhu, I would not presume to ask why, and could die beneath its walls. But he is a disloyal subject, and to grant what he asks would be to call him right. I, You, cannot do it.”
    readings:
      - {lemma: 射, pinyin: yì, reason: {zh: 人名, en: A personal name}}
      - {lemma: 要, pinyin: yāo}
