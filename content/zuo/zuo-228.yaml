section: zuo-xiang
title: {zh: 子產為政, en: Zichan Takes Up the Government}
subtitle: {zh: 襄公三十年, en: 'Duke Xiang, year 30 (543 BCE)'}
aliases: [輿人之誦, 子產而死誰其嗣之, Zi Chan Wei Zheng]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 子產在子皮的支持下接掌鄭國。他先用封邑和官位穩住大族，再整頓田界、編定戶籍，處處遭到抵制。篇末兩首民謠最為傳神：執政一年，百姓恨不得殺了他；到第三年，卻擔心他死後無人接替。
  en: 'Backed by Zipi, Zichan takes charge of a small state full of powerful families. He buys their cooperation, then imposes order on fields and households. Two popular chants measure the result: after one year people want him killed, and after three they wonder who could ever replace him.'
anthology: 子產執政後，劃定田界，開挖溝渠，把農戶編成五家一組，獎勵節儉，懲治奢侈。頭一年，百姓唱道：收了我的衣帽，編了我的田地，誰要殺子產，我一定幫他！到了第三年，歌詞變了：我有子弟，子產教導他們；我有田地，子產使它增產。子產要是死了，誰來接替他呢？
paragraphs:
  - first: 009-798a.2
    last: 009-799a.16
    opening: 鄭子皮授
    vernacular: 鄭國的子皮把政權交給子產。子產推辭說：「國家小而受大國逼迫，家族勢力大，受寵的人又多，沒法治理。」子皮說：「我帶頭聽從您，誰敢冒犯您？您好好輔佐國政吧。國家不在乎小，小國能事奉好大國，國家就可以寬舒。」子產執政，有事要伯石去辦，就送給他城邑。子太叔說：「國家是大家的國家，為什麼單單送東西給他？」子產說：「沒有欲望實在很難。讓他們都滿足欲望，去辦各自的事，再要求他們辦成。這難道不是我的成功，而是別人的嗎？城邑有什麼可吝惜的，它還能跑到哪裡去？」
    english: 'Zipi of Zheng handed the government to Zichan. He declined: “The state is small and hard pressed, its clans are great, and favorites are many. It cannot be governed.” Zipi said, “If I lead the way in obeying, who will dare cross you? Guide it well. No state is too small. If the small can serve the great, it will have room to breathe.” When Zichan was governing, he had a task for Boshi and gave him a town as an inducement. Zitaishu said, “The state belongs to us all. Why bribe him alone?” Zichan said, “It is hard to be without desires. Let all have what they desire and attend to their tasks, and then require success of them. Will the success not be mine rather than theirs? Why grudge a town? Where is it going to go?”'
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 要, pinyin: yāo}
  - first: 009-799a.17
    last: 009-801a.1
    opening: 子大叔曰
    vernacular: 子太叔說：「四方鄰國會怎麼看？」子產說：「這不是彼此違背，而是彼此順從，鄰國有什麼可責怪的？《鄭書》有這樣的話：『要安定國家，一定先從大族做起。』姑且先安定大族，再看結果如何。」不久伯石害怕了，交還城邑，子產最終還是給了他。伯有死後，讓太史傳命任伯石為卿，他推辭了。太史退出後，他又請太史重新任命。再次任命，他又推辭。這樣三次，才接受策書，入朝拜謝。子產因此厭惡他的為人，卻讓他位居自己之下的第二位。子產使城鄉各有規章，上下各有職分；田地有疆界溝渠，農舍水井按五家編組。卿大夫中忠誠節儉的，就聽從他、親近他；驕縱奢侈的，就依法打倒他。
    english: Zitaishu said, “What about the neighboring states?” Zichan said, “This is not to set us against one another but to bring us into accord. What can they find to blame? The Documents of Zheng say, ‘To settle a state, begin with the great.’ Let us first settle the great families and await the outcome.” Later Boshi grew afraid and returned the town, but in the end it was given to him. After Boyou’s death the grand scribe was sent to appoint Boshi a minister. He declined, but when the scribe withdrew he asked to be appointed again. Appointed again, he declined again. Only after three rounds did he accept the tablet and go in to give thanks. Zichan therefore detested his character, but placed him next in rank to himself. Zichan gave town and country their regulations and high and low their duties. Fields had boundaries and ditches, and households sharing wells were grouped in fives. Great men who were loyal and frugal he heeded and supported; the arrogant and extravagant he brought down.
    readings:
      - {lemma: 惡, pinyin: wù}
  - first: 009-801a.2
    last: 009-803a.1
    opening: 豐卷將祭
    vernacular: 豐卷將要祭祀，請求打獵取得祭品。子產不准，說：「只有國君才用新獵的野味，眾人只要祭品夠用就行了。」豐卷發怒，回去就召集兵卒。子產要逃往晉國，子皮攔住他，驅逐了豐卷。豐卷逃到晉國。子產請求保留他的田地、住宅，三年後讓他回國，把田地、住宅連同這幾年的收入都還給他。子產執政一年，眾人唱道：「拿走我的衣帽收藏起來，拿走我的田地編排起來。誰要殺子產，我就去幫他。」到了第三年，又唱道：「我有子弟，子產教導他們；我有田地，子產使它增產。子產要是死了，誰來接替他？」
    english: 'Feng Juan was about to sacrifice and asked leave to hunt for it. Zichan refused: “Only the ruler uses fresh game. Others simply make do.” Zizhang, that is, Feng Juan, was angry, withdrew, and called up his men. Zichan started to flee to Jin, but Zipi stopped him and expelled Feng Juan, who fled to Jin. Zichan asked that his fields and house be preserved. After three years he recalled him and gave them back, along with their income. When he had governed for one year, the common people chanted, “He takes our clothes and caps and stores them; he takes our fields and groups them in fives. Whoever will kill Zichan, we will help him.” By the third year they chanted, “We have sons and brothers, and Zichan teaches them. We have fields, and Zichan makes them yield. If Zichan should die, who will succeed him?”'
    readings:
      - {lemma: 鮮, pinyin: xiān}
      - {lemma: 褚, pinyin: zhǔ}
    variants:
      - lemma: 褚
        kind: loan
        text: 貯
        note:
          zh: 「褚」通「貯」。杜預解作收藏，是說奢侈的人怕犯法，把衣冠藏了起來。
          en: 褚 stands for 貯, “to store.” Du Yu explains that the extravagant hid their finery for fear of the law.
    famousLines:
      - {lemma: 我有子弟子產誨之我有田疇子產殖之子產而死誰其嗣之, english: 'We have sons and brothers, and Zichan teaches them. We have fields, and Zichan makes them yield. If Zichan should die, who will succeed him?'}
