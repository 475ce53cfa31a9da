section: zuo-zhuang
title: {zh: 士蒍城絳, en: Shi Wei Walls Jiang}
subtitle: {zh: 莊公二十六年, en: 'Duke Zhuang, year 26 (668 BCE)'}
aliases: [Shi Wei Cheng Jiang]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 這一年經與傳各說各的：經文五條，傳文一條也沒有解釋；傳文所記晉、虢的事，經文又全都沒有。可見《左傳》另有史料來源，並非只為解經。士蒍因剷除公族而升官，虢國一年兩次侵晉，則是日後「假道伐虢」的遠因。
  en: This year the Annals and the commentary have no event in common, a reminder that the Zuo Tradition had sources of its own. Shi Wei is promoted for destroying the princes and strengthens Jin’s capital. Guo raids Jin twice, starting the quarrel that will end in its destruction.
anthology: 替晉獻公除掉了同宗的公子們，士蒍第二年春天就當上大司空。他上任後的頭一件事，是加高都城絳的城牆，把宮室圍得更深更嚴。家裡的對手沒有了，外面的對手卻找上門來：南邊的虢國秋天來侵擾一次，冬天又來一次。晉國這一年沒有還手，但這兩筆帳，獻公都記下了。
paragraphs:
  - first: 003-294a.2
    last: 003-298a.3
    opening: 二十有六
    kind: annals
    vernacular: 二十六年春季，莊公攻打戎人。夏季，莊公伐戎歸來。曹國殺了它的大夫。秋季，莊公會同宋國人、齊國人攻打徐國。冬季十二月癸亥日，初一，發生日食。
    english: In the twenty-sixth year, in spring, the duke attacked the Rong. In summer, he returned from attacking the Rong. Cao put its grandee to death. In autumn, the duke joined the men of Song and Qi in attacking Xú. In winter, in the twelfth month, on the day guihai, the first of the month, there was an eclipse of the sun.
    variants:
      - lemma: 年春
        kind: textual
        text: 年
        witness: gongyang
        note:
          zh: 《公羊》經文沒有「春」字，伐戎一事便沒有標明季節。
          en: The Gongyang’s Annals lacks “spring,” leaving the attack on the Rong without a season.
  - first: 003-300a.2
    last: 003-303a.1
    opening: 二十六年
    vernacular: 二十六年春季，晉國的士蒍擔任大司空。夏季，士蒍修築絳都的城牆，並使宮牆更加高深。秋季，虢國人侵襲晉國。冬季，虢國人又侵襲晉國。
    english: In the twenty-sixth year, in spring, Shi Wei of Jin became grand minister of works. In summer, he walled Jiang and made the palace more secure. In autumn, the men of Guo invaded Jin. In winter, they invaded Jin again.
    variants:
      - lemma: 蒍
        context: 蒍為
        kind: graphic
        text: 蔿
        note:
          zh: 士蒍的名字，古本多寫作「蔿」，只是聲旁「為」「爲」的寫法不同。
          en: Old editions usually write Shi Wei’s name as 蔿, differing only in the form of the phonetic element.
