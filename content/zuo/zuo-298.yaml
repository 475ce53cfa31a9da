section: zuo-ding
title: {zh: 侯犯以郈叛, en: Hou Fan Holds Hou in Revolt}
subtitle: {zh: 定公十年, en: 'Duke Ding, year 10 (500 BCE)'}
aliases: [駟赤誘侯犯, 爾欲吳王我乎, Hou Fan Yi Hou Pan]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 叔孫氏的家臣侯犯佔據郈邑叛亂，大軍兩次圍攻都不能取勝，城中的工師駟赤卻只憑幾句建議、一則謠言就把他逼走。此事顯出三桓已難控制自己的封邑，是兩年後「墮三都」的背景。篇中另記宋景公因寵臣而逼走兄弟。
  en: Two sieges fail to dislodge a rebel retainer from the Shusun stronghold of Hou, but an artisan official inside removes him with helpful advice and a rumor. The episode shows why Lu would soon try to raze its great families’ walls. In Song, the duke’s infatuation with a favorite drives out his brothers.
anthology: 侯犯佔據郈邑造反，魯軍久攻不下。城裡的駟赤假意獻計，勸他投靠齊國，拿郈邑去換別的地方，又勸他在門口多放鎧甲防身，暗中卻散布消息，說齊國要把居民遷走。齊國官員快到時，駟赤派人滿城大喊：「齊軍來了！」居民驚慌起來，穿上侯犯門口現成的鎧甲，把他團團圍住。侯犯只得請求放他出城。
retained:
  - {segment: 011-196a.63, text: 侯犯, reason: The full name; an edition difference that leaves the sense unchanged.}
paragraphs:
  - first: 011-195a.2
    last: 011-196a.1
    opening: 初叔孫成
    vernacular: 當初，叔孫成子想立武叔為繼承人，公若藐堅決勸阻，說：「不可以。」成子還是立了武叔，隨後去世。公南派刺客用箭射公若，沒能殺死他。公南擔任馬正，讓公若去做郈邑的長官。武叔地位穩固以後，派郈邑的馬正侯犯去殺公若，也沒有辦到。武叔的馬夫說：「我帶著劍走過他的廳堂，公若一定會問：『這是誰的劍？』我說是您的，他一定要看。我假裝不懂規矩，把劍尖朝著他遞過去，就可以殺掉他了。」武叔讓他照這樣去做。公若說：「你想把我當吳王僚來刺殺嗎？」馬夫就殺了公若。侯犯佔據郈邑叛亂，武叔、孟懿子包圍郈邑，沒有攻下。
    english: 'Earlier, when Shusun Chengzi wanted to make Wushu his heir, Gongruo Miao had firmly objected: “It will not do.” Chengzi named him anyway and died. Gongnan sent an assassin to shoot Gongruo but failed to kill him. Gongnan became master of horse and had Gongruo made steward of Hou. Once secure, Wushu ordered Hou Fan, master of horse at Hou, to kill Gongruo, but he could not. Wushu’s groom said, “I will walk through his hall with a sword. Gongruo is sure to ask, ‘Whose sword is that?’ I will say it is yours, and he will want to see it. I will play the bumpkin and hand it over point first, and then I can kill him.” He was told to do so. Gongruo said, “Do you mean to make a King of Wu of me?” And the groom killed him. Hou Fan held Hou in revolt. Wushu and Meng Yizi besieged it without success.'
    variants:
      - lemma: 不
        context: 若不
        kind: textual
        text: 弗
        witness: sbck-zuo
        note:
          zh: 《四部叢刊》本作「弗能」。「弗」隱含賓語，即沒能殺掉他，意思與「不能」相同。
          en: 'The Sibu congkan edition has 弗, a negative that implies an object: he could not do it. The sense is the same.'
  - first: 011-196a.2
    last: 011-196a.17
    opening: 秋二子及
    vernacular: 秋季，兩人同齊軍再次包圍郈邑，還是沒有攻下。武叔對郈邑掌管工匠的駟赤說：「郈邑不只是叔孫氏的憂患，也是國家的禍患，該怎麼辦？」駟赤回答說：「下臣要做的事，就在《揚水》末章的那四個字裡了。」武叔向他叩頭。駟赤對侯犯說：「處在齊、魯兩國之間而不事奉任何一國，一定不行。您何不請求事奉齊國，藉以統治百姓？不然，他們就要反叛了。」
    english: In autumn the two besieged Hou again, with an army from Qi, and again failed. Shusun said to Si Chi, master of artisans at Hou, “Hou is not only a worry to the Shusun family but a danger to the altars of soil and grain. What is to be done?” He answered, “My task lies in four words of the last stanza of ‘Rising Waters,’” meaning “I have heard the command.” Shusun bowed his head to the ground. Si Chi then said to Hou Fan, “You cannot possibly sit between Qi and Lu and serve neither. Why not ask to serve Qi, so as to control the people? Otherwise they will rebel.”
    variants:
      - lemma: 在揚水卒章
        kind: textual
        text: 揚之水卒章
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「揚之水卒章」，用的是詩的全名。《唐風．揚之水》末章有「我聞有命」一句，駟赤藉它暗示從命。
          en: The Shiwen records the song’s full title, 揚之水, in some copies. Its last stanza in the Airs of Tang has “I have heard the command,” Si Chi’s coded assent.
  - first: 011-196a.18
    last: 011-196a.33
    opening: 侯犯從之
    vernacular: 侯犯聽從了。齊國的使者來到。駟赤和一些郈邑人趁機在城中散布消息說：「侯犯要拿郈邑同齊國交換，齊國人要把郈邑的百姓遷走。」眾人都驚恐不安。駟赤對侯犯說：「大家的口氣變了。您與其死在這裡，不如把郈邑同齊國交換，換來的地方還是同郈邑一樣，禍患卻可以緩解，何必一定要守著這裡？齊國人想藉這裡威逼魯國，一定會加倍給您土地。再說，何不在您門口多放些鎧甲，以防意外？」
    english: 'Hou Fan agreed, and an envoy came from Qi. Si Chi and some men of Hou took the occasion to spread word in the town: “Hou Fan is going to trade Hou to Qi, and Qi is going to deport its people.” The populace was in an uproar of fear. Si Chi told Hou Fan, “The people’s talk has changed. Rather than die, you had better make an exchange with Qi. You would have as good a place as Hou and be out of danger. Why must it be this one? Qi wants it to put pressure on Lu and is sure to give you double the land. And why not keep plenty of armor at your gate, in case of the unexpected?”'
    readings:
      - {lemma: 為, pinyin: wèi}
  - first: 011-196a.34
    last: 011-197a.1
    opening: 侯犯曰諾
    vernacular: 侯犯說：「好。」就在門口放了許多鎧甲。侯犯向齊國請求交換，齊國派官員來察看郈邑。官員快到的時候，駟赤派人跑遍全城大喊：「齊軍到了！」郈邑人大為驚駭，穿上侯犯門口的鎧甲，把侯犯包圍起來。駟赤作勢要射他們，侯犯攔住他，說：「想辦法讓我脫身。」侯犯請求出走，眾人答應了。駟赤先動身去宿地，侯犯走在最後。每走出一道門，郈邑人就把那道門關上。到了外城門，眾人攔住侯犯，說：「您帶著叔孫氏的鎧甲出去，官員如果追究，我們這些人怕要被處死。」駟赤說：「叔孫氏的鎧甲有標記，我們不敢帶出去。」侯犯對駟赤說：「您留下來同他們清點。」駟赤留下來，就把魯國人迎進了城。侯犯逃往齊國。齊國人於是把郈邑交還魯國。
    english: Hou Fan said, “Very well,” and put a great deal of armor there. He asked Qi for an exchange, and Qi sent officials to inspect Hou. As they approached, Si Chi had men run all through the town shouting, “The Qi army is here!” The people were terrified. They put on the armor at Hou Fan’s gate and surrounded him. Si Chi made as if to shoot at them, but Hou Fan stopped him and said, “Find a way to get me out.” Hou Fan asked to leave, and they agreed. Si Chi set off first for Su, with Hou Fan in the rear. Each time they passed a gate, the people shut it. At the outer gate they stopped him and said, “You are leaving with the Shusun family’s armor. If the authorities demand an account, we fear for our lives.” Si Chi said, “The Shusun armor is marked. We have not dared take any.” Hou Fan told him, “Stay and count it with them.” Si Chi stayed and let in the men of Lu. Hou Fan fled to Qi, and Qi then handed Hou back.
    readings:
      - {lemma: 數, pinyin: shǔ}
  - first: 011-197a.2
    last: 011-198a.1
    opening: 宋公子地
    vernacular: 宋國的公子地寵愛蘧富獵，把自己的家產分成十一份，拿五份給了他。公子地有四匹白馬，宋公寵愛向魋，向魋想要這些馬。宋公把馬取來，將馬尾和馬鬃染紅，送給了向魋。公子地發怒，派手下鞭打向魋，把馬奪了回來。向魋害怕，準備逃走，宋公關起門來對著他哭，眼睛都哭腫了。宋公的同母弟辰對公子地說：「您把家產分給富獵，卻偏偏看不起向魋，這也不公平。您對國君盡禮，出走避讓，最多走到國境，國君一定會挽留您。」公子地逃往陳國，宋公卻沒有挽留。辰替他求情，宋公不聽。辰說：「這是我欺騙了我的哥哥。我要是帶著國都的人出走，國君還同誰在一起？」冬季，同母弟辰和仲佗、石彄逃往陳國。
    english: Prince Di of Song doted on Qu Fulie. He divided his property into eleven parts and gave him five. Prince Di had four white horses, and Xiang Tui, the duke’s favorite, wanted them. The duke took them, dyed their tails and manes red, and gave them to him. Di was furious and had his men flog Tui and take them back. Tui was frightened and prepared to flee, and the duke shut the doors and wept over him until his eyes were swollen. The duke’s full brother Chen said to Di, “You split your property with Lie, yet you despise Tui. That is hardly fair. Show the ruler due deference by leaving. You will get no farther than the border before he stops you.” Prince Di left for the state of Chen, and the duke did not stop him. His brother pleaded for him in vain and said, “So I have deceived my elder brother. If I leave with the people of the capital, who will the ruler have left?” In winter he too fled to Chen, with Zhong Tuo and Shi Kou.
  - first: 011-198a.2
    last: 011-199a.1
    opening: 武叔聘于
    vernacular: 武叔到齊國聘問，齊侯設宴款待他，說：「叔孫先生！假使郈邑在貴國別處的邊境上，寡人哪裡會過問呢？它恰好同敝國交界，所以才敢幫助貴君分憂。」武叔回答說：「這不是寡君所期望的。我們事奉您，是為了疆土和國家，怎敢因為一個家臣而勞動您的官員？不守本分的臣子，是天下人都厭惡的，您難道把這當作對寡君的恩賜嗎？」
    english: Wushu went on a friendly mission to Qi. The Marquis of Qi gave him a banquet and said, “Master Shusun! Had Hou lain on another of your ruler’s borders, what would I have had to do with it? It happens to adjoin our humble state, so I ventured to share his concern.” He answered, “That is not what our ruler looked for. We serve you for the sake of our borders and our altars. Would we dare trouble your officers over a household servant? A disobedient subject is hated by all the world. Do you really count this as a favor to our ruler?”
    readings:
      - {lemma: 屬, pinyin: zhǔ}
      - {lemma: 夫, pinyin: fú}
