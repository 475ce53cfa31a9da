section: zuo-xi
title: {zh: 宮之奇諫假道, en: Gong Zhiqi Warns Against Lending the Road}
subtitle: {zh: 僖公五年, en: 'Duke Xi, year 5 (655 BCE)'}
aliases: [脣亡齒寒, 唇亡齒寒, 輔車相依, 一之謂甚, 虞不臘矣, 晉滅虞虢, Gong Zhi Qi Jian Jia Dao]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 晉國第二次借道，宮之奇分三層勸阻：虞、虢脣齒相依；同宗靠不住，晉侯連更近的親族都殺了；神也靠不住，鬼神只親近有德的人。虞公的兩句辯解一句比一句糊塗。中間插入卜偃據童謠推算星象，結局則只用幾筆帶過。
  en: 'When Jin asks for the road again, Gong Zhiqi argues in three steps: Yu and Guo are like lips and teeth; kinship is no protection from a man who killed closer kin; and the spirits favor virtue, not rich offerings. After a children’s rhyme dates Guo’s fall, Yu’s own takes only a sentence.'
anthology: 晉國又來借路。宮之奇說：虢國是我們的屏障，嘴脣沒了，牙齒就要受凍。虞公說晉國是同宗，不會害我。宮之奇說：虢國也是同宗，晉侯連堂兄弟都殺光了。虞公又說我祭品豐盛，神會保佑。宮之奇說神只看德行。虞公不聽，他便帶著全族離開，說虞國過不了年了。那年冬天，晉軍滅虢回來，順手滅了虞。
corrections:
  - {segment: 005-91a.5, old: 虢、, new: 虢，, reason: Enumeration comma used after a topic.}
  - {segment: 005-91a.20, old: 晉、, new: 晉，, reason: Enumeration comma used after a topic.}
  - {segment: 005-91a.39, old: 罪？, new: 罪，, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 005-91a.40, old: 戮？, new: 戮，, reason: Punctuation misdivides or fails to end the sentence.}
paragraphs:
  - first: 005-91a.2
    last: 005-91a.44
    opening: 晉侯復假
    vernacular: 晉侯再次向虞國借路去攻打虢國。宮之奇勸諫說：「虢國是虞國的屏障，虢國滅亡，虞國一定跟著滅亡。晉國的野心不能助長，對入侵者不能掉以輕心。一次已經過分了，怎麼可以有第二次？諺語所說的『面頰和牙床互相依存，嘴脣沒有了牙齒就寒冷』，說的就是虞國和虢國。」虞公說：「晉國是我的同宗，難道會害我嗎？」宮之奇回答說：「太伯、虞仲是太王的兒子；太伯沒有留在父親身邊，因此沒有繼位。虢仲、虢叔是王季的兒子；做過文王的卿士，對王室有功勳，記錄藏在盟府。晉國連虢國都要滅掉，對虞國還有什麼愛惜？況且虞國能比桓叔、莊伯的後代更親嗎？晉侯要是愛惜同宗，桓、莊兩族有什麼罪，卻把他們殺了，不就是因為他們威脅到自己嗎？親族因為勢大而造成威脅，尚且要加害，何況是一個國家呢？」
    english: 'The Marquis of Jin again asked Yu for a road to attack Guo. Gong Zhiqi remonstrated: “Guo is Yu’s outer covering. If Guo perishes, Yu will follow. Jin must not be encouraged, and raiders must not be trifled with. Once was too much; how can it be done twice? The proverb ‘Cheek and jaw depend on each other; when the lips are gone, the teeth are cold’ describes Yu and Guo.” The duke said, “Jin is of my own lineage. Why would it harm me?” He replied, “Our ancestors Taibo and Yu Zhong were sons of King Tai; Taibo did not stay with him, and so did not succeed. Guo Zhong and Guo Shu were sons of King Ji. They were ministers to King Wen, and their service to the royal house is recorded in the covenant archive. If Jin will extinguish Guo, why should it spare Yu? And can Yu be closer to it than the lines of Huan Shu and Earl Zhuang? If Jin loves its kin, what crime had those families committed, that they were slaughtered? Was it not simply that they were a threat? If it destroys close kin when their standing is a threat, what of a whole state?”'
    variants:
      - lemma: 脣
        kind: graphic
        text: 唇
        note:
          zh: 「脣」是嘴脣的本字，今天成語多寫作「唇亡齒寒」。
          en: 脣 is the original character for “lip”; today the idiom is usually written with 唇.
    famousLines:
      - {lemma: 輔車相依脣亡齒寒, english: 'Cheek and jaw depend on each other; when the lips are gone, the teeth are cold.'}
  - first: 005-91a.45
    last: 005-92a.1
    opening: 公曰吾享
    vernacular: 虞公說：「我的祭品豐盛潔淨，神一定保佑我。」宮之奇回答說：「臣聽說，鬼神並不親近哪一個人，只依從德行。所以《周書》說：『上天沒有偏愛，只輔助有德的人。』又說：『黍稷並不芳香，光明的德行才芳香。』又說：『人們的祭品沒有兩樣，只有德行才算真正的祭品。』這樣看來，沒有德行，百姓就不和睦，神也不來享用了。神所依憑的，就在於德行。如果晉國奪取了虞國，而修明德行，獻上芳香的祭品，神難道會吐出來嗎？」虞公不聽，答應了晉國使者。宮之奇帶著他的族人離開，說：「虞國等不到年終的臘祭了。就在這一次，晉國不必再出兵了。」
    english: The duke said, “My sacrifices are abundant and pure. The spirits will surely stand by me.” He replied, “I have heard that spirits are not attached to persons, but cleave only to virtue. So the Documents of Zhou say, ‘August Heaven has no favorites; it aids only the virtuous.’ Again, ‘It is not the millet that is fragrant; only bright virtue is fragrant.’ And again, ‘People do not vary their offerings; it is virtue that makes the offering.’ If so, then without virtue the people are not in harmony and the spirits do not accept the feast. What the spirits rest upon is virtue. If Jin takes Yu and then offers fragrant gifts with bright virtue, will the spirits spit them out?” The duke did not listen, and granted the Jin envoy’s request. Gong Zhiqi left with his clan, saying, “Yu will not see the year-end sacrifice. It will be on this march; Jin will not need another.”
    readings:
      - {lemma: 馮, pinyin: píng}
      - {lemma: 更, pinyin: gèng}
    variants:
      - lemma: 繄
        kind: textual
        text: 其
        witness: shujing-033
        note:
          zh: 今本《尚書·旅獒》作「人不易物，惟德其物」，說的是貢物；宮之奇引來講祭品。
          en: The received Hounds of Lü chapter has 其 and speaks of tribute gifts; Gong Zhiqi applies the line to sacrificial offerings.
  - first: 005-92a.2
    last: 005-93a.1
    opening: 八月甲午
    vernacular: 八月甲午日，晉侯包圍上陽。他問卜偃說：「我能成功嗎？」卜偃回答說：「能攻克。」獻公說：「什麼時候？」回答說：「童謠說：『丙日的清晨，龍尾星隱沒在日月相會的地方；軍服整齊多威武，奪取虢國的旗幟。鶉火星像鳥一樣飛騰，天策星暗淡無光，鶉火升到正南就整軍，虢公將要逃亡。』大概在夏曆九月、十月之交吧！丙子日清晨，太陽在尾宿，月亮在天策，鶉火在正南方，一定是這個時候。」
    english: In the eighth month, on the day jiawu, the Marquis of Jin besieged Shangyang. He asked Diviner Yan, “Shall I succeed?” He replied, “You will take it.” “When?” He replied, “A children’s rhyme says, ‘At dawn on a bing day, the Dragon’s Tail hides where sun and moon meet. In splendid matching uniforms they seize the banners of Guo. The Quail is soaring, the Heavenly Whip is dim. When the Fire stands due south the army forms, and the Duke of Guo will flee.’ It will be where the ninth month meets the tenth. At dawn on the day bingzi, the sun will be in the Tail, the moon in the Whip, and Quail Fire due south. That must be the time.”
    readings:
      - {lemma: 振, context: 服振, pinyin: zhēn, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 振, context: 振取, pinyin: zhēn, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 賁, context: 之賁, pinyin: bēn, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 賁, context: 賁天, pinyin: bēn, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
  - first: 005-93a.2
    last: 005-95a.1
    opening: 冬十二月
    vernacular: 冬季十二月丙子日，初一，晉國滅了虢國。虢公醜逃到京師。晉軍回國，在虞國駐紮，乘機襲擊虞國，滅了它。捉住虞公和他的大夫井伯，把他們作為秦穆姬的陪嫁，同時繼續虞國的祭祀，並且把虞國應納的貢賦交給周王。所以《春秋》寫作「晉人執虞公」，是歸罪於虞公，並且表示事情很容易。
    english: In winter, in the twelfth month, on the day bingzi, the first of the month, Jin extinguished Guo. Chou, Duke of Guo, fled to the royal capital. On its way home the army lodged in Yu, made a surprise attack and extinguished it. Jin seized the Duke of Yu and his grandee Jing Bo and sent them as attendants with the bride of Duke Mu of Qin, but kept up Yu’s sacrifices and paid its tribute to the king. So the record says, “The men of Jin seized the Duke of Yu,” to blame Yu and to show how easy it was.
