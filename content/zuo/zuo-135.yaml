section: zuo-xuan
title: {zh: 高固來逆叔姬, en: Gao Gu Comes for His Bride Shu Ji}
subtitle: {zh: 宣公五年, en: 'Duke Xuan, year 5 (604 BCE)'}
aliases: [反馬, Gao Gu Lai Ni Shu Ji]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 魯宣公到齊國朝見，被齊侯扣留，只為逼他把叔姬嫁給齊國大夫高固。傳文說《春秋》記他回國是「書過」。篇中的「反馬」是古代婚俗：新婦乘母家的車馬出嫁，過些時候夫家把馬送回，表示不會休棄她。
  en: Qi detains Duke Xuan until he agrees to give Shu Ji in marriage to a mere high officer, Gao Gu. The commentary reads the record of his return as a mark of fault. It also preserves the custom of “returning the horses,” by which a husband showed that his bride would not be sent home.
anthology: 魯宣公去齊國朝見。齊國大夫高固看中了魯國的叔姬，竟請齊侯把宣公留下，逼他答應婚事。宣公到夏天才得以回國。秋天，高固親自來迎娶；冬天，又帶著新婦回魯國，把她出嫁時乘用的馬送還。同一年，楚國攻打鄭國，陳國倒向楚國，晉國的荀林父便出兵救鄭伐陳。
paragraphs:
  - first: 007-87a.2
    last: 007-92a.2
    opening: 五年春公
    kind: annals
    vernacular: 五年春天，宣公前往齊國。夏天，宣公從齊國回來。秋天九月，齊國的高固前來迎娶叔姬。叔孫得臣去世。冬天，齊國的高固和子叔姬前來。楚國人攻打鄭國。
    english: In the fifth year, in spring, the duke went to Qi. In summer, the duke arrived from Qi. In autumn, in the ninth month, Gao Gu of Qi came to meet his bride Shu Ji. Shusun Dechen died. In winter, Gao Gu of Qi came with Zi Shu Ji. The men of Chu attacked Zheng.
    variants:
      - lemma: 叔姬
        context: 叔姬叔
        kind: textual
        text: 子叔姬
        witness: gongyang
        note:
          zh: 《公羊》《穀梁》的經文在迎娶時已稱「子叔姬」，《左傳》的經文到冬天才加「子」字。
          en: The Gongyang and Guliang Annals already call the bride Zi Shu Ji here; the Zuo’s text adds 子 only in winter.
  - first: 007-94a.2
    last: 007-99a.1
    opening: 五年春公
    vernacular: 五年春天，宣公前往齊國。高固讓齊侯留住宣公，向他求娶叔姬。夏天，宣公從齊國回來，《春秋》這樣記是記下他的過失。秋天九月，齊國的高固前來迎親，是為自己娶妻。所以《春秋》寫作「迎娶叔姬」，表示是卿自己來迎娶。冬天，他們前來，是送還陪嫁的馬。楚王攻打鄭國。陳國和楚國講和。晉國的荀林父救援鄭國，攻打陳國。
    english: 'In the fifth year, in spring, the duke went to Qi. Gao Gu had the Marquis of Qi detain him, and asked for Shu Ji in marriage. In summer, the duke arrived from Qi; this is recorded to mark a fault. In autumn, in the ninth month, Gao Gu of Qi came to meet a bride for himself. So the record says, “to meet his bride Shu Ji”: a minister was fetching his own wife. In winter they came to return the horses. The Viscount of Chu attacked Zheng. Chen made peace with Chu. Xun Linfu of Jin relieved Zheng and attacked Chen.'
    readings:
      - {lemma: 為, pinyin: wèi}
    variants:
      - lemma: 卿
        kind: textual
        text: 即
        witness: qijing-kaowen
        note:
          zh: 《考文》記足利本與宋本作「即自逆」，不再點明卿的身分；校者自己也覺得文義可疑。
          en: The Kaowen reports 即, “that is,” for 卿, “minister,” in the Ashikaga and Song copies, though its editor doubts the sense.
