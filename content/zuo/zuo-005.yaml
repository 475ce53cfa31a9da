section: zuo-yin
title: {zh: 石碏大義滅親, en: Shi Que Puts Rightness Before Kin}
subtitle: {zh: 隱公四年, en: 'Duke Yin, year 4 (719 BCE)'}
aliases: [大義滅親, 眾叛親離, 治絲而棼, 州吁之亂, Shi Que Da Yi Mie Qin]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 州吁殺衛桓公自立，是《春秋》記下的第一樁弒君。他想靠對外用兵穩住人心，眾仲卻斷言他玩火必自焚。告老的石碏借陳國之手除掉他，連自己的兒子也不放過。「眾叛親離」「大義滅親」兩個成語都出在這裡。
  en: Zhouxu’s murder of Duke Huan of Wey is the first regicide in the Annals. He tries to secure his people by foreign war, but Zhong Zhong predicts that the fire will consume him. The retired Shi Que then lays a trap that destroys both the usurper and his own son.
anthology: 州吁殺了國君，卻坐不穩位子，便叫石厚回家向父親石碏討主意。石碏說，去求陳侯引見天子就好。兩人高高興興上了路，不知石碏的密信已經送往陳國：這兩個就是弒君的兇手，請動手吧。陳國扣住了他們。衛國派人處決州吁，石碏也派出自己的家臣，處決了親生兒子。
corrections:
  - {segment: 001-86a.6, old: 『『大, new: 『大, reason: Unbalanced or misplaced quotation mark.}
paragraphs:
  - first: 001-72a.2
    last: 001-78a.3
    opening: 四年春王
    kind: annals
    vernacular: 四年春季，周曆二月，莒國人攻打杞國，奪取了牟婁。戊申日，衛國的州吁殺了他的國君完。夏季，隱公和宋公在清地臨時會面。宋公、陳侯、蔡國人、衛國人攻打鄭國。秋季，翬率軍會同宋公、陳侯、蔡國人、衛國人攻打鄭國。九月，衛國人在濮地殺了州吁。冬季十二月，衛國人立晉為國君。
    english: In the fourth year, in spring, in the king’s second month, the men of Ju attacked Qǐ and took Moulou. On the day wushen, Zhouxu of Wey assassinated his ruler Wan. In summer, the duke and the Duke of Song met informally at Qing. The Duke of Song, the Marquis of Chen and the men of Cai and Wey attacked Zheng. In autumn, Hui led troops to join the Duke of Song, the Marquis of Chen and the men of Cai and Wey in attacking Zheng. In the ninth month, the men of Wey put Zhouxu to death at Pu. In winter, in the twelfth month, the men of Wey established Jin as ruler.
    variants:
      - lemma: 州
        context: 衛州
        kind: textual
        text: 祝
        witness: guliang
        note:
          zh: 《穀梁》作「祝吁」。「州」「祝」古音相近，指的是同一個人。
          en: The Guliang calls him Zhuxu, 祝吁; the two first syllables were close in ancient pronunciation.
      - lemma: 州
        context: 殺州
        kind: textual
        text: 祝
        witness: guliang
        note:
          zh: 《穀梁》經文把州吁寫作「祝吁」，「州」「祝」古音相近。
          en: The Guliang’s Annals calls the usurper Zhuxu; 州 and 祝 were close in sound.
  - first: 001-80a.2
    last: 001-82a.1
    opening: 四年春衛
    vernacular: 四年春季，衛國的州吁殺了桓公而自立。隱公和宋公約定會見，準備重申宿地的盟約。還沒到約定的日期，衛國人來通告國內發生了變亂。夏季，隱公和宋公在清地臨時會面。
    english: In the fourth year, in spring, Zhouxu of Wey assassinated Duke Huan and took his place. The duke had arranged a meeting with the Duke of Song to renew the covenant of Su. Before the date, men of Wey came to report the disorder. In summer, the duke and the Duke of Song met informally at Qing.
  - first: 001-82a.2
    last: 001-84a.1
    opening: 宋殤公之
    vernacular: 宋殤公即位的時候，公子馮逃到鄭國。鄭國人想送他回國為君。等到衛國州吁自立，打算向鄭國報先君的舊怨，並討好諸侯，以安定自己的百姓。他派人告訴宋國說：「您如果攻打鄭國，除掉您的禍害，就由您作主帥，敝國出兵和陳、蔡兩國跟隨，這正是衛國的心願。」宋國人答應了。這時陳、蔡正和衛國友好，所以宋公、陳侯、蔡國人、衛國人攻打鄭國，包圍了國都的東門，五天後撤回。隱公問眾仲說：「衛國的州吁會成功嗎？」眾仲回答說：「我聽說用德行安定百姓，沒聽說用禍亂的。用禍亂，就好比整理絲線卻把它弄得更亂。州吁這個人，依仗武力而安於殘忍，依仗武力就沒有群眾，安於殘忍就沒有親信，群眾背叛，親信離去，就難以成功了。武力就像火，不收斂，將會燒到自己。州吁殺了他的國君，又殘暴地役使百姓，這時不致力於美德，卻想靠禍亂成事，一定免不了災禍。」
    english: 'When Duke Shang of Song acceded, Prince Ping fled to Zheng, whose people wished to install him at home. Once established, Zhouxu of Wey meant to pursue his predecessors’ grievance against Zheng and win favor with the lords, so as to reconcile his people. He sent word to Song: “If you attack Zheng to remove the threat to yourself, you shall lead, and our humble state will follow with its levies, together with Chen and Cai. That is Wey’s wish.” Song agreed. Chen and Cai were then friendly with Wey, so the Duke of Song, the Marquis of Chen and the men of Cai and Wey attacked Zheng, besieged its east gate, and withdrew after five days. The duke asked Zhong Zhong, “Will Zhouxu of Wey succeed?” He replied, “I have heard of reconciling the people by virtue, never by disorder. To use disorder is like sorting silk by tangling it. Zhouxu relies on arms and is at ease with cruelty. Relying on arms, he has no following; at ease with cruelty, he has no intimates. With the multitude in revolt and his intimates gone, he can hardly succeed. Arms are like fire: left unchecked, they burn their user. Zhouxu assassinated his ruler and uses his people brutally. Instead of striving for fine virtue now, he hopes to succeed through disorder. He will surely not escape.”'
    readings:
      - {lemma: 馮, pinyin: píng, reason: {zh: 人名, en: A personal name}}
      - {lemma: 夫, context: 之也夫, pinyin: fú}
      - {lemma: 夫, context: 夫兵, pinyin: fú}
      - {lemma: 夫, context: 焚也夫, pinyin: fú}
    famousLines:
      - {lemma: 夫兵猶火也弗戢將自焚也, english: 'Arms are like fire: left unchecked, they burn their user.'}
  - first: 001-84a.2
    last: 001-85a.1
    opening: 秋諸侯復
    vernacular: 秋季，諸侯再次攻打鄭國。宋公派人來請求出兵，隱公推辭了。羽父請求率軍與他們會合，隱公不答應。他堅決請求，帶兵去了。所以《春秋》寫作「翬帥師」，是憎惡他。諸侯的軍隊打敗了鄭國的步兵，割取那裡的穀子後回去。
    english: In autumn, the lords attacked Zheng again. The Duke of Song sent to ask for troops, and the duke declined. Yufu asked to join them with an army, and the duke refused. He insisted and went. The record therefore says “Hui led troops,” in disapproval. The lords’ armies defeated Zheng’s infantry, took its grain and withdrew.
  - first: 001-85a.2
    last: 001-87a.1
    opening: 州吁未能
    vernacular: 州吁沒能安定他的百姓，石厚向石碏請教穩定君位的辦法。石碏說：「朝見周王就可以了。」石厚問：「怎樣才能朝見？」石碏說：「陳桓公正受周王寵信。陳、衛兩國正友好，如果去朝見陳侯，請他代為請求，一定能辦到。」石厚跟隨州吁到了陳國。石碏派人告訴陳國說：「衛國狹小，我老頭子年邁，做不了什麼了。這兩個人正是殺害我們國君的人，冒昧請你們就此處置他們。」陳國人抓住兩人，請衛國派人來處理。九月，衛國人派右宰醜到濮地監殺州吁。石碏派他的家宰獳羊肩到陳國監殺石厚。君子說：「石碏是忠貞不二的臣子。他憎恨州吁，把石厚也算在其中。『為了大義而不顧親情』，說的就是這種情形吧！」
    english: 'Zhouxu could not reconcile his people, and Hou asked Shi Que how to secure the ruler’s position. Shi Que said, “An audience with the king would do it.” “How can he get an audience?” “Duke Huan of Chen enjoys the king’s favor, and Chen and Wey are on good terms. If he visits the Chen court and has Chen make the request, he will surely get one.” Hou accompanied Zhouxu to Chen. Shi Que sent word to Chen: “Wey is a small state, and I am a very old man who can do nothing. These two are the men who assassinated our ruler. I venture to ask you to deal with them at once.” The men of Chen seized them and asked Wey to send someone to preside. In the ninth month, Wey sent Chou, steward of the right, to oversee Zhouxu’s execution at Pu. Shi Que sent his own steward, Nouyang Jian, to oversee Shi Hou’s execution in Chen. The gentleman says, “Shi Que was a subject of undivided loyalty. He hated Zhouxu, and Hou was included. ‘For a great principle, to destroy one’s kin’: surely this is what is meant!”'
    readings:
      - {lemma: 惡, pinyin: wù}
      - {lemma: 與, pinyin: yù}
    famousLines:
      - {lemma: 大義滅親, english: 'For a great principle, to destroy one’s kin.'}
  - first: 001-87a.2
    last: 001-88a.1
    opening: 衛人逆公
    vernacular: 衛國人到邢國迎接公子晉。冬季十二月，宣公即位。《春秋》寫作「衛人立晉」，表示這是眾人的意願。
    english: The men of Wey fetched Prince Jin from Xing. In winter, in the twelfth month, he acceded as Duke Xuan. The record says “the men of Wey established Jin” because it was the will of the many.
