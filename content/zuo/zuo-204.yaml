section: zuo-xiang
title: {zh: 甯惠子遺命, en: Ning Huizi’s Last Charge}
subtitle: {zh: 襄公二十年, en: 'Duke Xiang, year 20 (553 BCE)'}
aliases: [名藏在諸侯之策, Ning Hui Zi Yi Ming]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 魯襄公二十年，參與驅逐衛獻公的甯殖臨終悔恨，因為「出其君」三個字已經寫進各國的史冊。他要兒子迎回舊君，否則做了鬼也不來受祭。這段話可見史筆在當時的分量，也引出六年後衛國的又一場政變。
  en: 'Dying in 553 BCE, Ning Zhi is haunted by one sentence in the states’ chronicles: that he expelled his ruler. He binds his son to undo it, a charge that leads to another coup six years later. Earlier paragraphs tell how princes of Cai and Chen suffered for leaning, or seeming to lean, toward Jin.'
anthology: 衛國的甯殖病重，把兒子甯喜叫到床前說：「我得罪了國君，後悔也來不及了。我的名字已經記在各國的史冊上，寫著『孫林父、甯殖趕走了他們的國君』。只有國君回來，才能掩蓋這件事。你能辦到，才是我的兒子；辦不到，如果真有鬼神，我寧可挨餓，也不來享用你的祭品。」甯喜答應了，他才嚥氣。
corrections:
  - {segment: 009-467a.4, old: 履、其, new: 履，其, reason: Enumeration comma used after a topic.}
  - {segment: 009-469a.16, old: 也：, new: 也；, reason: Punctuation misdivides or fails to end the sentence.}
paragraphs:
  - first: 009-454a.2
    last: 009-462a.2
    opening: 二十年春
    kind: annals
    vernacular: 二十年春，周曆正月辛亥日，仲孫速與莒國人會見，在向地結盟。夏六月庚申日，襄公與晉侯、齊侯、宋公、衛侯、鄭伯、曹伯、莒子、邾子、滕子、薛伯、杞伯、小邾子會見，在澶淵結盟。秋，襄公從會上回來。仲孫速率軍攻打邾國。蔡國殺了它的大夫公子燮。蔡國公子履逃奔楚國。陳侯的弟弟黃逃奔楚國。叔老前往齊國。冬十月丙辰日初一，發生日食。季孫宿前往宋國。
    english: In the twentieth year, in spring, in the king’s first month, on the day xinhai, Zhongsun Su met men of Ju and made a covenant at Xiang. In summer, in the sixth month, on the day gengshen, the duke met the Marquis of Jin, the Marquis of Qi, the Duke of Song, the Marquis of Wey, the Earl of Zheng, the Earl of Cao, the Viscount of Ju, the Viscount of Zhu, the Viscount of Teng, the Earl of Xue, the Earl of Qǐ and the Viscount of Little Zhu, and they made a covenant at Chanyuan. In autumn the duke arrived from the meeting. Zhongsun Su led an army and attacked Zhu. Cai put to death its grandee Gongzi Xie. Gongzi Lü of Cai fled to Chu. Huang, younger brother of the Marquis of Chen, fled to Chu. Shu Lao went to Qi. In winter, in the tenth month, on the day bingchen, the first of the month, the sun was eclipsed. Jisun Su went to Song.
    variants:
      - lemma: 速
        context: 速帥
        kind: textual
        text: 遬
        witness: gongyang
        note:
          zh: 《公羊》經文作「仲孫遬」，「遬」是「速」的古字。
          en: The Gongyang’s Annals has 遬, an old form of 速.
      - lemma: 燮
        kind: textual
        text: 濕
        witness: guliang
        note:
          zh: 《穀梁》經文把公子燮寫作「公子濕」，與襄公八年的寫法一致。
          en: The Guliang’s Annals calls Gongzi Xie 濕, as it does under the eighth year.
      - lemma: 黃
        kind: textual
        text: 光
        witness: gongyang
        note:
          zh: 《公羊》經文把陳侯的弟弟寫作「光」，《穀梁》相同。「光」「黃」古音相近。
          en: The Gongyang’s Annals names the marquis’s brother 光, as does the Guliang’s; 光 and 黃 were close in sound.
  - first: 009-464a.2
    last: 009-467a.1
    opening: 二十年春
    vernacular: 二十年春，魯國與莒國講和。孟莊子與莒國人會見，在向地結盟，這是因為有督揚的盟約。夏天，在澶淵結盟，是因為與齊國講和了。邾國人屢次來犯，魯國因為忙於諸侯的事，沒能報復。秋天，孟莊子攻打邾國作為報復。
    english: In the twentieth year, in spring, we made peace with Ju. Meng Zhuangzi met men of Ju and made a covenant at Xiang, following the covenant of Duyang. The covenant at Chanyuan in summer was made because of the peace with Qi. The men of Zhu had come against us again and again, and we had been too occupied with the lords’ affairs to retaliate. In autumn Meng Zhuangzi attacked Zhu in return.
  - first: 009-467a.2
    last: 009-470a.1
    opening: 蔡公子燮
    vernacular: 蔡國的公子燮想讓蔡國歸附晉國，蔡國人殺了他。公子履是他的同母弟，所以逃奔楚國。陳國的慶虎、慶寅害怕公子黃的威脅，向楚國誣告他說：「他與蔡國的司馬同謀。」楚國人因此來責問，公子黃便逃到楚國去申辯。當初，蔡文侯想事奉晉國，說：「先君參加過踐土的盟會，晉國不可以拋棄，況且是兄弟之國。」他因為害怕楚國，沒能實行就去世了。楚國人役使蔡國沒有定準，公子燮想遵從先君的意願來使蔡國得利，沒能辦到就死了。《春秋》記作「蔡殺其大夫公子燮」，是說他與百姓的願望不一致；記作「陳侯之弟黃出奔楚」，是說這不是他的罪過。公子黃將要出逃時，在國都裡高喊：「慶氏無道，想獨攬陳國的大權，欺侮蔑視國君，趕走國君的親人，五年之內不滅亡，就是沒有天理了。」
    english: 'Gongzi Xie of Cai wanted to take Cai over to Jin, and the people of Cai killed him. Gongzi Lü was his full brother, and so fled to Chu. Qing Hu and Qing Yin of Chen, fearing Gongzi Huang as a rival, accused him to Chu: “He was in the plot with the marshal of Cai.” Chu took the matter up, and Gongzi Huang fled there. Earlier, Marquis Wen of Cai had wished to serve Jin, saying, “Our former ruler took part in the covenant of Jiantu. Jin must not be abandoned, and besides we are brothers.” But he feared Chu and died without being able to act. Chu’s demands on Cai had no limit, and Gongzi Xie sought to follow the late ruler for Cai’s benefit; he failed and died. The text says “Cai put to death its grandee Gongzi Xie” to show that he did not share the people’s wishes, and “Huang, younger brother of the Marquis of Chen, fled to Chu” to show that he was not at fault. As Gongzi Huang was leaving, he cried out in the capital, “The Qing are lawless. They seek sole power in Chen, bully and scorn their ruler, and drive out his kin. If they are not destroyed within five years, there is no Heaven.”'
    readings:
      - {lemma: 與, context: 與於, pinyin: yù}
  - first: 009-470a.2
    last: 009-472a.1
    opening: 齊子初聘
    vernacular: 齊子第一次到齊國聘問，這是合於禮的。冬天，季武子前往宋國，回報向戌的聘問。褚師段迎接他去接受享禮，他賦了《常棣》的第七章直到末章。宋國人送給他豐厚的財禮。他回國復命，襄公設享禮招待他，他賦了《魚麗》的最後一章。襄公賦《南山有臺》。武子離開座位，說：「下臣不敢當。」
    english: Qizi went to Qi on the first friendly mission since the war. This accorded with ritual. In winter Ji Wuzi went to Song to return Xiang Xu’s mission. Chushi Duan met him and brought him to a feast, where he recited “The Cherry Tree” from the seventh stanza to the end. Song gave him rich gifts. When he came home and reported, the duke feasted him, and he recited the last stanza of “Fish in the Trap.” The duke recited “On the Southern Hill Grows Sedge.” Wuzi left his place and said, “I am not worthy of it.”
    readings:
      - {lemma: 褚, pinyin: zhǔ, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 麗, pinyin: lí}
  - first: 009-472a.2
    last: 009-473a.1
    opening: 衛甯惠子
    vernacular: 衛國的甯惠子生病，叫來悼子說：「我得罪了國君，後悔也來不及了。我的名字收藏在諸侯的史冊上，寫著『孫林父、甯殖趕走了他們的國君』。國君回國，才能掩蓋這件事。你如果能掩蓋它，就是我的兒子。如果不能，假使真有鬼神，我寧可挨餓，也不來享用你的祭品。」悼子答應了，惠子就去世了。
    english: Ning Huizi of Wey fell ill and summoned his son Daozi. He said, “I offended against my ruler, and it is too late for regret. My name is stored in the records of the lords, which say, ‘Sun Linfu and Ning Zhi expelled their ruler.’ If the ruler returns, that will cover it. If you can cover it, you are my son. If you cannot, and there are indeed spirits, I will go hungry rather than come to eat your offerings.” Daozi promised, and Huizi died.
    variants:
      - lemma: 矣
        kind: textual
        text: 也
        witness: qijing-kaowen
        note:
          zh: 《考文》記足利本句末作「也」，語氣是陳述決心；「矣」則含有「從此不再」的意思。
          en: The Kaowen reports 也 in the Ashikaga copy, a plain statement of resolve; 矣 adds the sense “never again.”
