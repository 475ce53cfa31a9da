section: zuo-xiang
title: {zh: 衛殺甯喜, en: Wey Puts Ning Xi to Death}
subtitle: {zh: 襄公二十七年, en: 'Duke Xiang, year 27 (546 BCE)'}
aliases: [子鮮奔晉, 賦相鼠, Wei Sha Ning Xi]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 衛獻公復位後不甘心大權旁落，默許公孫免餘殺死甯喜。當初替他傳話作保的弟弟子鮮深感失信，出奔晉國，終身不仕。獻公口稱守約而心存殺機，子鮮卻為一句諾言付出一生，兩兄弟恰成對照。
  en: Restored to power, Duke Xian lets a follower kill the minister to whom he promised the government. His brother Zixian, who had carried that promise, leaves Wey forever. Set the duke’s carefully worded reluctance beside his brother’s lifelong penance for a pledge that someone else broke.
anthology: 衛獻公靠甯喜回國，不久卻讓人把甯喜殺了。當初替獻公許下諾言的，是他的弟弟子鮮。子鮮說：趕走我們的人安然在外，接回我們的人反而送命，何況這事是我去說的。他動身去了晉國，兩次派人也攔不住。此後他住在木門，坐下時從不面朝衛國，有人勸他做官，他也不肯，就這樣過完了一生。
retained:
  - {segment: 009-672a.10, text: 衹, reason: 衹 and 祗 are alternative writings or accepted edition variants here; the sense is unaffected.}
paragraphs:
  - first: 009-663a.2
    last: 009-668a.3
    opening: 二十有七
    kind: annals
    vernacular: 二十七年春季，齊侯派慶封來聘問。夏季，叔孫豹在宋國會見晉國的趙武、楚國的屈建、蔡國的公孫歸生、衛國的石惡、陳國的孔奐、鄭國的良霄和許國人、曹國人。衛國殺了它的大夫甯喜。衛侯的弟弟鱄出逃到晉國。秋季七月辛巳日，叔孫豹和諸侯的大夫在宋國結盟。冬季十二月初一乙亥日，發生日食。
    english: In the twenty-seventh year, in spring, the Marquis of Qi sent Qing Feng on a friendly mission. In summer Shusun Bao met Zhao Wu of Jin, Qu Jian of Chu, Gongsun Guisheng of Cai, Shi E of Wey, Kong Huan of Chen, Liang Xiao of Zheng, a man of Xu and a man of Cao in Song. Wey put to death its grandee Ning Xi. Zhuan, younger brother of the Marquis of Wey, fled to Jin. In autumn, in the seventh month, on the day xinsi, Bao and the grandees of the states made a covenant in Song. In winter, in the twelfth month, on yihai, the first day, there was an eclipse of the sun.
    variants:
      - lemma: 奐
        kind: textual
        text: 瑗
        witness: gongyang
        note:
          zh: 《公羊》經文把陳國大夫的名字寫作「孔瑗」。
          en: The Gongyang’s Annals names the Chen grandee Kong Yuan, 孔瑗.
      - lemma: 鱄
        kind: textual
        text: 專
        witness: guliang
        note:
          zh: 《穀梁》經文把衛侯之弟的名字寫作「專」，與「鱄」同音。
          en: The Guliang’s Annals writes the brother’s name with the homophone 專.
  - first: 009-670a.2
    last: 009-671a.1
    opening: 二十七年
    vernacular: 二十七年春季，胥梁帶讓失掉城邑的各國備好車馬步卒來接收土地，行動一定要隱密。又讓烏餘備好車馬步卒來接受封地。烏餘帶著他的人馬出來，胥梁帶讓各國假裝把封地送給烏餘，趁機抓住他，把他的人全部俘獲。收回他的所有城邑，歸還各國。諸侯因此和晉國親睦。
    english: In the spring of the twenty-seventh year Xu Liangdai told the states that had lost towns to ready chariots and men to receive the land, in strict secrecy. He told Wu Yu to ready chariots and men to receive his fief. When Wu Yu came out with his followers, he had the states pretend to be handing over the fief, then seized him and captured them all. He took all the towns and returned them to the states. The states were therefore well disposed toward Jin.
    readings:
      - {lemma: 喪, pinyin: sàng}
  - first: 009-671a.2
    last: 009-672a.1
    opening: 齊慶封來
    vernacular: 齊國的慶封來魯國聘問，他的車子很華美。孟孫對叔孫說：「慶季的車子，不是很漂亮嗎！」叔孫說：「我聽說：『車馬服飾華美而和人不相稱，一定沒有好結局。』漂亮的車子有什麼用？」叔孫請慶封吃飯，慶封很不恭敬。叔孫為他吟誦《相鼠》，他也不明白是在諷刺自己。
    english: Qing Feng of Qi came on a friendly mission in a splendid carriage. Mengsun said to Shusun, “Is not Qing Ji’s carriage splendid!” Shusun said, “I have heard, ‘When the finery does not suit the man, he is sure to end badly.’ What good is a splendid carriage?” Shusun dined with Qing Feng, who behaved disrespectfully. He recited “Look at the Rat” for him, and Qing Feng did not even understand.
    readings:
      - {lemma: 稱, pinyin: chèn}
      - {lemma: 為, context: 為賦, pinyin: wèi}
  - first: 009-672a.2
    last: 009-672a.21
    opening: 衛甯喜專
    vernacular: 衛國的甯喜專權，獻公為此憂慮，公孫免餘請求殺掉他。獻公說：「沒有甯子，我到不了今天。我已經對他有言在先了。事情成敗還不知道，只會落個壞名聲，算了吧。」免餘回答說：「臣去殺他，國君不要過問。」就和公孫無地、公孫臣商量，讓他們攻打甯氏，沒有成功，兩人都死了。獻公說：「公孫臣沒有罪，父子兩代都為我而死了！」
    english: Ning Xi monopolized power in Wey, and the duke was troubled by it. Gongsun Mianyu asked leave to kill him. The duke said, “But for Master Ning I would not be here. I gave him my word. The outcome is uncertain, and it would only earn me a bad name. Let it be.” He replied, “I will kill him; you need know nothing of it.” He plotted with Gongsun Wudi and Gongsun Chen and had them attack the Nings. They failed, and both died. The duke said, “Chen was guiltless. Father and son have both died for me!”
  - first: 009-672a.22
    last: 009-673a.13
    opening: 夏免餘復
    vernacular: 夏季，免餘再次攻打甯氏，殺了甯喜和右宰穀，把屍體陳列在朝廷上。石惡正要去參加宋國的盟會，接受命令出來，給甯喜的屍體穿上衣服，把他的頭枕在自己腿上痛哭。他想把屍體入殮後逃亡，又怕不能免禍，而且說：「已經接受使命了。」就動身走了。子鮮說：「趕走我們的人逃出去了，接納我們的人卻死了。賞罰沒有章法，拿什麼止惡勸善？國君失掉信用，國家沒有正當的刑罰，不是很難了嗎？況且是我叫甯喜這樣做的。」於是出逃晉國。獻公派人阻攔，他不答應。
    english: In summer Mianyu attacked the Nings again, killed Ning Xi and Gu, the steward of the right, and exposed their corpses at court. Shi E was about to attend the covenant in Song. Coming out with his orders, he clothed Ning Xi’s corpse, pillowed it on his thigh, and wailed. He wanted to coffin it and flee, but feared he would not escape, and also said, “I have accepted my orders.” So he set out. Zixian said, “The man who expelled us has got away; the man who took us in is dead. When rewards and punishments follow no rule, how can one deter or encourage? The ruler has broken faith, and the state has no just punishment. Is this not hard? Besides, it was I who made him do it.” He fled toward Jin. The duke sent to stop him, but he refused.
    readings:
      - {lemma: 衣, pinyin: yì}
      - {lemma: 枕, pinyin: zhèn}
      - {lemma: 鮮, pinyin: xiān}
  - first: 009-673a.14
    last: 009-675a.1
    opening: 及河又使
    vernacular: 到了黃河邊，獻公又派人阻攔，他攔住使者，對著黃河發誓不再回去。他寄居在木門，坐的時候都不面向衛國。木門的大夫勸他做官，他不答應，說：「做官而荒廢職事，是罪過；盡職做事，又等於張揚我出逃的原因。我能向誰訴說呢？我不能再站在別人的朝廷上了。」終身沒有做官。他死後，獻公為他穿細麻布的喪服，直到自己去世。獻公賜給免餘六十個邑，他推辭說：「只有卿才能有滿一百個邑，臣已經有六十個了。在下位而享有上位的俸祿，這是禍亂。臣不敢聽命。況且甯子正因為邑多，所以死了，臣怕死亡很快就會到來。」獻公堅持要給，他接受了一半。獻公讓他做少師。又要他做卿，他推辭說：「太叔儀沒有二心，能輔佐大事，請國君任命他。」獻公就讓太叔文子做了卿。
    english: 'At the Yellow River the duke again sent to stop him. He halted the messenger and swore an oath by the river. He lodged at Mumen and would not sit facing Wey. The grandee of Mumen urged him to take office, but he refused: “To hold office and neglect its duties would be a crime; to perform them would advertise why I left. To whom could I plead my case? I can no longer stand in anyone’s court.” He never held office again. The duke mourned him in fine sackcloth for the rest of his own life. The duke gave Mianyu sixty settlements. He declined: “Only a minister has a full hundred, and I have sixty already. For an inferior to have a superior’s income is disorder. I dare not hear of it. Besides, Master Ning died precisely because he had so many. I fear death would soon reach me.” When the duke insisted, he accepted half and was made junior preceptor. The duke wanted to make him a minister, but he declined: “Taishu Yi is not double-hearted and can assist in great affairs. Appoint him, my lord.” So Wenzi was made a minister.'
    readings:
      - {lemma: 鄉, pinyin: xiàng}
      - {lemma: 稅, pinyin: suì, reason: {zh: 通「繐」，細而疏的麻布喪服。, en: 'Stands for 繐, mourning dress of fine, loosely woven hemp.'}}
    variants:
      - lemma: 鄉
        kind: textual
        text: 嚮
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「嚮」，可見這裡的「鄉」是面向的意思。
          en: The Shiwen records 嚮, showing that 鄉 here means “to face.”
