section: zuo-ai
title: {zh: 司鐸火災, en: The Fire at Siduo}
subtitle: {zh: 哀公三年, en: 'Duke Ai, year 3 (492 BCE)'}
aliases: [桓僖災, 舊章不可亡, 萇弘之死, Si Duo Huo Zai]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 公元前492年，魯國宮中失火，延燒桓公、僖公兩廟。傳文依次記下五位大夫到場後的命令，是難得的古代救火實錄：眾人只顧府庫，他們卻先搶救典籍，又說人命重於財物。同年季桓子去世，他的遺腹子剛出生便遭殺害。
  en: 'In 492 BCE a fire spreads to two ancestral temples in Lu. The orders of five officials, given as each arrives, make a rare record of ancient firefighting: books are rescued first, and lives are put before goods. Later that year the Ji family’s newborn heir is quietly murdered.'
anthology: 魯國的官署起火，火勢越過宮牆，救火的人都喊著要保住府庫。南宮敬叔趕來，先叫人搬出國君的典籍；子服景伯趕來，叫人搬出禮書，又用浸濕的帷幕蓋住屋頂。季桓子下令：有人受傷就停下，財物還可以再造。富父槐則清走易燃的東西，繞著宮室開出一條隔火道。遠在陳國的孔子聽說失火，一下就猜中燒的是哪兩座廟。
paragraphs:
  - first: 012-34a.2
    last: 012-42a.3
    opening: 三年春齊
    kind: annals
    vernacular: 魯哀公三年春季，齊國的國夏、衛國的石曼姑率軍包圍戚地。夏季四月甲午日，發生地震。五月辛卯日，桓公廟、僖公廟發生火災。季孫斯、叔孫州仇率軍在啟陽築城。宋國的樂髡率軍攻打曹國。秋季七月丙子日，季孫斯去世。蔡國人把他們的大夫公孫獵放逐到吳國。冬季十月癸卯日，秦伯去世。叔孫州仇、仲孫何忌率軍包圍邾國。
    english: In the third year, in spring, Guo Xia of Qi and Shi Mangu of Wey led an army to besiege the town of Qi. In summer, in the fourth month, on the day jiawu, there was an earthquake. In the fifth month, on the day xinmao, the temples of Duke Huan and Duke Xi burned. Jisun Si and Shusun Zhouchou led an army to wall Qiyang. Yue Kun of Song led an army to attack Cao. In autumn, in the seventh month, on the day bingzi, Jisun Si died. The men of Cai banished their grandee Gongsun Lie to Wu. In winter, in the tenth month, on the day guimao, the Earl of Qin died. Shusun Zhouchou and Zhongsun Heji led an army to besiege Zhu.
    variants:
      - lemma: 啟
        kind: textual
        text: 開
        witness: gongyang
        note:
          zh: 《公羊》經文作「開陽」，一般認為是漢人避景帝劉啟的名諱而改。
          en: The Gongyang’s Annals has 開陽, usually explained as a Han avoidance of Emperor Jing’s personal name, 啟.
  - first: 012-44a.2
    last: 012-45a.1
    opening: 三年春齊
    vernacular: 三年春季，齊國、衛國包圍戚地，並向中山請求援助。
    english: In the third year, in spring, Qi and Wey besieged the town of Qi and sought help from Zhongshan.
  - first: 012-45a.2
    last: 012-47a.1
    opening: 夏五月辛
    vernacular: 夏季五月辛卯日，司鐸官署失火。火勢越過公宮，燒毀了桓公廟、僖公廟。救火的人都喊著要照顧府庫。南宮敬叔來到，命令掌管周朝典籍的人搬出國君閱覽的書，在宮中等候，說：「這些交給你保管，你要是不在，就處死。」子服景伯來到，命令宰人搬出禮書，等候命令。不遵守命令，就按常法處罰。校人備好駕車的馬，巾車給車軸上好油，百官各守崗位，府庫嚴加看管，主管供應的人迅速供給。把帷幕浸濕，火氣燒到哪裡就跟到哪裡。用它覆蓋公家的房屋，從太廟開始，由外到內依次進行。人手物資不足的地方，就加以援助。有不聽從命令的，就按常法處罰，決不赦免。公父文伯來到，命令校人套好國君的車。季桓子來到，為哀公駕車，停在宮門的高闕外面，命令救火的人一有人受傷就停下來，因為財物是可以再造的。又命令把懸掛在高闕上的法令收藏起來，說：「舊有的典章不可以丟失。」富父槐來到，說：「沒有準備而叫百官倉促辦事，就像要撿起潑在地上的湯汁。」於是清除火道上的乾枯易燃之物，環繞公宮開出一條隔火的通道。孔子正在陳國，聽說發生火災，說：「燒的恐怕是桓公廟、僖公廟吧！」
    english: In summer, in the fifth month, on the day xinmao, fire broke out at the Siduo office. It leaped the duke’s palace and burned the temples of Huan and Xi. The firefighters all cried, “See to the treasury!” Nangong Jingshu arrived and ordered the keeper of the Zhou records to bring out the ruler’s books and wait in the palace, saying, “They are in your charge. If you are not here, you die.” Zifu Jingbo arrived and ordered the steward’s staff to bring out the books of ritual and await orders, with the regular penalty for disobedience. The stable master was to ready the teams and the carriage master to grease the axles. Every official was to be at his post, the storehouses closely guarded, and supplies promptly issued. Curtains were to be soaked and carried wherever the heat went, and the state buildings covered with them, beginning with the Grand Temple and working in order from outside to inside. Help was to go wherever it was short. Anyone who disobeyed would suffer the regular penalty, without pardon. Gongfu Wenbo arrived and ordered the stable master to harness the duke’s carriage. Ji Huanzi arrived and drove the duke to a spot outside the gate towers. He ordered the firefighters to stop if anyone was hurt, since goods could be made again. He had the laws posted on the towers put away, saying, “The old statutes must not be lost.” Fufu Huai arrived and said, “To set officials to work without preparation is like picking up spilled broth.” So they removed the dry material from the fire’s path and cleared a lane around the palace. Confucius, who was in Chen, heard of the fire and said, “It will be the temples of Huan and Xi!”
    readings:
      - {lemma: 女, pinyin: rǔ}
      - {lemma: 乘, context: 乘馬, pinyin: shèng}
      - {lemma: 乘, context: 乘車, pinyin: shèng}
    variants:
      - lemma: 轄
        kind: textual
        text: 鎋
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「鎋」，從金，同指車軸兩端固定車輪的銷子。
          en: The Shiwen records 鎋, with the metal radical, for the same linchpin at the end of an axle.
      - lemma: 大
        kind: textual
        text: 太
        witness: sbck-zuo
        note:
          zh: 《四部叢刊》本作「太廟」，用後起的「太」字寫出了「大」在此處的讀音。
          en: The Sibu congkan edition has the later character 太, spelling out how 大 is read in “Grand Temple.”
      - lemma: 還
        kind: textual
        text: 環
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「環」，可知「道還公宮」是環繞宮室開道，不是返回宮中。
          en: The Shiwen records 環, “to encircle,” showing that the lane goes around the palace; no one is returning to it.
  - first: 012-47a.2
    last: 012-48a.1
    opening: 劉氏范氏
    vernacular: 劉氏、范氏世代結為姻親，萇弘事奉劉文公，所以周王室支持范氏。趙鞅為此前來責問。六月癸卯日，周人殺了萇弘。
    english: The Liu and Fan families had intermarried for generations, and Chang Hong had served Duke Wen of Liu, so Zhou sided with the Fan. Zhao Yang called Zhou to account for it. In the sixth month, on the day guimao, the men of Zhou put Chang Hong to death.
  - first: 012-48a.2
    last: 012-49a.1
    opening: 秋季孫有
    vernacular: 秋季，季桓子生病，吩咐家臣正常說：「你不要為我殉死！南孺子生的孩子，如果是男孩，就報告國君，立他為繼承人；如果是女孩，那麼立肥就可以了。」季桓子去世，康子肥繼位。安葬以後，康子正在朝廷上。南氏生了男孩，正常用車載著他到朝廷，報告說：「先生留有遺言，吩咐他的僕臣說：『南氏生了男孩，就報告國君和大夫們，立他為繼承人。』如今生下來了，是男孩，謹此報告。」說完就逃往衛國。康子請求退位。哀公派共劉去看孩子，卻已經有人把他殺了。於是懲辦了兇手。召正常回來，正常不肯回來。
    english: In autumn Ji Huanzi fell ill and charged his retainer Zhengchang, “Do not die with me! If Lady Nan’s child is a boy, report it and make him my successor. If it is a girl, Fei will do.” He died, and Fei, known as Kangzi, succeeded. After the burial, Kangzi was at court. Lady Nan bore a boy, and Zhengchang drove with him to the court and announced, “My master left last words, charging his servant, ‘If Lady Nan bears a boy, report it to the ruler and the grandees and make him my successor.’ The child is born, and it is a boy. I venture to report it.” He then fled to Wey. Kangzi asked to step down. The duke sent Gong Liu to see the child, but someone had already killed it. The killer was punished. Zhengchang was summoned but would not return.
  - first: 012-49a.2
    last: 012-51a.1
    opening: 冬十月晉
    vernacular: 冬季十月，晉國的趙鞅包圍朝歌，軍隊駐在城南。荀寅攻打南面的外城，讓他的部下從北門進城，自己突破敵軍衝了出去。癸丑日，他逃往邯鄲。十一月，趙鞅殺了士皋夷，這是因為憎惡范氏。
    english: In winter, in the tenth month, Zhao Yang of Jin besieged Zhaoge, with his army to the south. Xun Yin attacked at the outer wall, had his followers come in by the north gate, and himself broke out through the army. On the day guichou he fled to Handan. In the eleventh month Zhao Yang killed Shi Gaoyi, out of hatred for the Fan family.
    readings:
      - {lemma: 惡, pinyin: wù}
