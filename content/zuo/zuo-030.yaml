section: zuo-huan
title: {zh: 急子壽子爭死, en: Jizi and Shouzi Vie to Die}
subtitle: {zh: 桓公十六年, en: 'Duke Huan, year 16 (696 BCE)'}
aliases: [二子乘舟, Ji Zi Shou Zi Zheng Si]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 經文只說衛侯朔出奔，傳文用一個「初」字追述緣由：衛宣公奪了兒媳，又聽信讒言要殺兒子急子。急子不肯逃，異母弟壽子便搶先替死。敘事極簡，不加一句評論。《毛詩序》認為《新臺》《二子乘舟》寫的就是這段往事。
  en: 'The Annals notes only that the Marquis of Wey fled. The commentary goes back to explain: his father stole a son’s bride, then plotted that son’s death, and a half brother tried to die in his place. The story is told without comment. The Mao preface links two Songs to these events.'
anthology: 衛宣公派兒子急子出使齊國，暗中叫強盜在半路等著。異母弟壽子得知，勸哥哥快逃。急子說：違背父命，還算什麼兒子？餞行時，壽子把他灌醉，插上他的旗子先走了，被強盜殺死。急子醒來，趕到那裡說：你們要找的是我，他有什麼罪？強盜把他也殺了。進讒言的弟弟朔，後來做了國君。
paragraphs:
  - first: 002-234a.2
    last: 002-238a.3
    opening: 十有六年
    kind: annals
    vernacular: 十六年春季正月，桓公在曹國會見宋公、蔡侯、衛侯。夏季四月，桓公會同宋公、衛侯、陳侯、蔡侯攻打鄭國。秋季七月，桓公伐鄭歸來。冬季，在向地築城。十一月，衛侯朔逃到齊國。
    english: In the sixteenth year, in spring, in the first month, the duke met the Duke of Song and the Marquises of Cai and Wey in Cao. In summer, in the fourth month, he joined the Duke of Song and the Marquises of Wey, Chen and Cai in attacking Zheng. In autumn, in the seventh month, he returned from attacking Zheng. In winter, we walled Xiang. In the eleventh month, Shuo, Marquis of Wey, fled to Qi.
  - first: 002-240a.2
    last: 002-244a.1
    opening: 十六年春
    vernacular: 十六年春季正月，在曹國會見，商量攻打鄭國。夏季，攻打鄭國。秋季七月，桓公伐鄭歸來，記下來是因為舉行了告廟宴飲的禮儀。冬季，在向地築城。記下來是因為合乎農時。
    english: In the sixteenth year, in spring, in the first month, the meeting in Cao planned an attack on Zheng. In summer, Zheng was attacked. In autumn, in the seventh month, the duke’s return is recorded because he held the rite of drinking to mark his arrival. In winter, we walled Xiang; it is recorded as timely.
  - first: 002-244a.2
    last: 002-246a.1
    opening: 初衛宣公
    vernacular: 當初，衛宣公和庶母夷姜私通，生了急子，把他託付給右公子。宣公為急子從齊國娶妻，那女子很美，宣公就自己娶了她。她生了壽和朔。宣公把壽託付給左公子。夷姜上吊自殺。宣姜和公子朔一起誣陷急子。宣公派急子出使齊國。又派強盜在莘地等候，要殺掉他。壽子把這事告訴急子，叫他逃走。急子不肯，說：「背棄父親的命令，還要兒子做什麼？如果世上有沒有父親的國家，才可以逃去。」臨行時，壽子用酒把他灌醉。壽子車上插著急子的旗幟先走，強盜殺了他。急子趕到，說：「你們要找的是我，他有什麼罪？請殺我吧！」強盜又殺了急子。兩位公子因此怨恨惠公朔。十一月，左公子洩、右公子職立公子黔牟為君。惠公逃到齊國。
    english: 'Earlier, Duke Xuan of Wey had lain with his father’s concubine Yi Jiang. She bore Jizi, whom he entrusted to the Prince of the Right. He found Jizi a bride in Qi, but she was beautiful, and he took her himself. She bore Shou and Shuo. Shou was entrusted to the Prince of the Left. Yi Jiang hanged herself. Xuan Jiang and Prince Shuo framed Jizi. The duke sent him on a mission to Qi and had bandits wait at Shen to kill him. Shouzi told him and urged him to flee. He refused: “If I reject my father’s command, what use am I as a son? If there were a country without fathers, I could go there.” When he was to leave, Shouzi made him drunk, took his banner and went ahead, and the bandits killed him. Jizi arrived and said, “It is me you want. What has he done? Kill me!” They killed him too. The two princes therefore hated Shuo, now Duke Hui. In the eleventh month, Xie, Prince of the Left, and Zhi, Prince of the Right, established Prince Qianmou. Duke Hui fled to Qi.'
    readings:
      - {lemma: 屬, context: 屬諸, pinyin: zhǔ}
      - {lemma: 為, pinyin: wèi}
      - {lemma: 屬, context: 屬壽, pinyin: zhǔ}
      - {lemma: 惡, pinyin: wū}
      - {lemma: 飲, pinyin: yìn}
    variants:
      - lemma: 急
        context: 生急
        kind: textual
        text: 伋
        witness: jingdian-shiwen
        note:
          zh: 《釋文》指出《詩》的傳注把急子寫作「伋」，兩字同音，是同一人。
          en: The Shiwen notes that the Songs tradition writes the name as 伋; it is the same prince.
      - lemma: 以
        context: 以酒
        kind: textual
        text: 之
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記一本作「飲之酒」，明說被灌酒的是急子，句意相同。
          en: One copy has 之, “made him drink wine,” supplying the object without changing the sense.
