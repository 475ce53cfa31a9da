section: zuo-zhuang
title: {zh: 鄧三甥請殺楚子, en: Three Nephews of Deng Urge Killing the King of Chu}
subtitle: {zh: 莊公六年, en: 'Duke Zhuang, year 6 (688 BCE)'}
aliases: [噬臍莫及, 噬臍, 本枝百世, Deng San Sheng Qing Sha Chu Zi]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 楚文王路過舅家鄧國，三位大夫看出他必將滅鄧，勸鄧侯趁機下手，否則就像想咬自己的肚臍，後悔也搆不著。鄧侯顧念親情與名聲，沒有答應。傳文一口氣寫到十年後的結局。前半則評論衛國兩位公子立君不量本末。
  en: King Wen of Chu passes through his uncle’s state of Deng. Three advisers urge killing him now, or later regret will be as futile as biting one’s own navel. The uncle refuses, and the narrative leaps ten years to the result. The first half faults two Wey princes for backing a ruler who could not last.
anthology: 楚文王出兵路過鄧國，鄧侯說這是我的外甥，留他住下，設宴招待。三位大夫悄悄進言：將來滅鄧的一定是他，現在不動手，以後後悔就來不及了。鄧侯說：殺了外甥，別人連我吃剩的東西都不屑碰。三人說：國家都沒了，您哪還有剩飯？鄧侯終究不肯。十年以後，鄧國果然亡在這個外甥手裡。
corrections:
  - {segment: 003-63a.1, old: 『「, new: 「, reason: Unbalanced or misplaced quotation mark.}
paragraphs:
  - first: 003-54a.2
    last: 003-58a.3
    opening: 六年春王
    kind: annals
    vernacular: 六年春季，周曆正月，周王的屬官子突救援衛國。夏季六月，衛侯朔進入衛國。秋季，莊公伐衛歸來。發生螟災。冬季，齊國人送來從衛國得到的戰利品。
    english: In the sixth year, in spring, in the king’s first month, Zitu, a man of the king’s, went to the aid of Wey. In summer, in the sixth month, Shuo, Marquis of Wey, entered Wey. In autumn, the duke returned from attacking Wey. There were grain borers. In winter, men of Qi came to present spoils from Wey.
    variants:
      - lemma: 正
        kind: textual
        text: 三
        witness: gongyang
        note:
          zh: 《公羊》作「王三月」，周王救衛的時間晚了兩個月。
          en: The Gongyang dates the royal relief force to the third month, two months later.
      - lemma: 俘
        kind: textual
        text: 寶
        witness: guliang
        note:
          zh: 《穀梁》經文作「衛寶」，與《左傳》的傳文一致；杜預因此懷疑經文的「俘」是誤字。
          en: The Guliang’s Annals has “treasures,” agreeing with the Zuo’s own commentary; Du Yu suspected that “spoils” was an error.
  - first: 003-60a.2
    last: 003-64a.1
    opening: 六年春王
    vernacular: 六年春季，周王的屬官救援衛國。夏季，衛侯回國，把公子黔牟放逐到周，把甯跪放逐到秦國，殺了左公子洩、右公子職，然後即位。君子認為兩位公子擁立黔牟是沒有好好衡量。能使君位穩固的人，一定先衡量事情的本末，然後用適當的辦法立君。不了解他的根本，就不替他謀劃；知道他有根本卻長不出枝葉，就不勉強。《詩》說：「有根本有枝葉，才能傳到百代。」冬季，齊國人送來衛國的寶器，這是文姜請求的。
    english: In the sixth year, in spring, a man of the king’s went to the aid of Wey. In summer, the Marquis of Wey entered, banished Prince Qianmou to Zhou and Ning Gui to Qin, killed Xie, Prince of the Left, and Zhi, Prince of the Right, and then took his place as ruler. The gentleman holds that the two princes misjudged in establishing Qianmou. One who can secure a ruler’s position must first weigh root and branch, and then establish him in the fitting way. If he does not know the root, he makes no plans; if he knows that the root will bear no branches, he does not force it. The Songs say, “Root and branch for a hundred generations.” In winter, men of Qi came to present treasures from Wey, as Wen Jiang had requested.
    readings:
      - {lemma: 度, context: 度矣, pinyin: duó}
      - {lemma: 夫, pinyin: fú}
      - {lemma: 度, context: 度於, pinyin: duó}
      - {lemma: 強, pinyin: qiǎng}
  - first: 003-64a.2
    last: 003-65a.1
    opening: 楚文王伐
    vernacular: 楚文王攻打申國。路過鄧國。鄧祁侯說：「他是我的外甥。」留下他，設宴款待。騅甥、聃甥、養甥請求殺掉楚王。鄧侯不答應。三人說：「滅亡鄧國的，一定是這個人。如果不早作打算，以後您就像咬自己的肚臍一樣，來不及了。趁現在對付他吧！要對付他，這正是時候。」鄧侯說：「那樣人們會唾棄我，連我剩下的食物都不肯吃。」三人回答說：「如果不聽我們三個臣子的話，連社稷都得不到祭享，您還從哪裡得到剩餘的食物？」鄧侯不聽。伐申回國的那一年，楚王攻打鄧國。莊公十六年，楚國再次攻打鄧國，滅了它。
    english: King Wen of Chu, on his way to attack Shen, passed through Deng. Marquis Qi of Deng said, “He is my sister’s son,” and kept him for a feast. Zhui Sheng, Dan Sheng and Yang Sheng asked leave to kill him. The marquis refused. The three said, “This is the man who will destroy Deng. Unless you act early, you will later be trying to bite your own navel. Act while you can! If you are to act, this is the time.” The marquis said, “People would refuse to eat my leftovers.” They replied, “If you do not heed the three of us, the very altars will receive no sacrifices. Where then will you get leftovers?” He did not listen. In the year of his return, the Viscount of Chu attacked Deng. In our duke’s sixteenth year, Chu attacked again and extinguished it.
    readings:
      - {lemma: 齊, pinyin: qí, reason: {zh: 通「臍」, en: 'For 臍: navel'}}
