section: zuo-zhuang
title: {zh: 子文毀家紓難, en: Ziwen Gives Up His Fortune to Relieve the State, pinyin: zǐ wén huǐ jiā shū nàn}
subtitle: {zh: 莊公三十年, en: 'Duke Zhuang, year 30 (664 BCE)'}
aliases: [毀家紓難, Zi Wen Hui Jia Shu Nan]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 楚國令尹子元竟住進王宮，還給勸阻的人戴上手銬，終於被殺。繼任的鬭穀於菟就是孔子稱許過的令尹子文，他一上任便捐出家產解救國難，留下成語「毀家紓難」。他古怪名字的來歷，要到宣公四年才揭曉。
  en: Chu’s prime minister moves into the royal palace, shackles a critic, and is killed. His successor is Ziwen, whom Confucius later praised; he begins by spending his own fortune on the state’s troubles, an act that became an idiom. His curious name is explained in the fourth year of Duke Xuan.
anthology: 楚成王年紀還小，叔父子元從鄭國撤兵回來，乾脆搬進王宮住下。有人出面勸阻，他就把人銬了起來。到了秋天，申公鬭班忍無可忍，殺了子元。楚國經過這一番折騰，元氣大傷。新上任的令尹子文沒有向百姓加徵，而是先拿出自己的家產來填補，寧可自家變窮，也要讓國家緩過這口氣。
paragraphs:
  - first: 003-344a.2
    last: 003-350a.2
    opening: 三十年春
    kind: annals
    vernacular: 三十年春季，周曆正月。夏季，魯軍駐紮在成地。秋季七月，齊國人迫使鄣邑投降。八月癸亥日，安葬紀國的叔姬。九月庚午日，初一，發生日食，擊鼓，用牲畜祭祀社神。冬季，莊公和齊侯在魯國境內的濟水邊臨時會面。齊國人攻打山戎。
    english: The thirtieth year, spring, the king’s first month. In summer, we encamped at Cheng. In autumn, in the seventh month, the men of Qi forced Zhang to surrender. In the eighth month, on the day guihai, Shu Ji of Ji was buried. In the ninth month, on the day gengwu, the first of the month, there was an eclipse of the sun; we beat drums and offered victims at the altar of soil. In winter, the duke and the Marquis of Qi met informally by the Ji River in Lu. The men of Qi attacked the Mountain Rong.
    readings:
      - {lemma: 降, pinyin: xiáng}
      - {lemma: 濟, pinyin: jǐ}
  - first: 003-352a.2
    last: 003-355a.1
    opening: 三十年春
    vernacular: 三十年春季，周王命令虢公討伐樊皮。夏季四月丙辰日，虢公攻入樊邑，捉住樊仲皮，押回京師。楚國的公子元伐鄭回來，就住在王宮裡，鬭射師勸諫他，他便把鬭射師抓起來戴上手銬。秋季，申公鬭班殺了子元。鬭穀於菟擔任令尹，捐出自己的家產來緩解楚國的危難。冬季，在魯國境內的濟水邊會面，是商量對付山戎。因為山戎侵害燕國的緣故。
    english: In the thirtieth year, in spring, the king ordered the Duke of Guo to punish Fan Pi. In summer, in the fourth month, on the day bingchen, the duke entered Fan, seized Fan Zhongpi and took him to the capital. Returning from his attack on Zheng, Prince Yuan of Chu took up residence in the royal palace. When Dou Sheshi remonstrated, he seized and manacled him. In autumn, Dou Ban, lord of Shen, killed Ziyuan. Dou Gouwutu became prime minister and gave up his own family’s wealth to relieve Chu’s troubles. In winter, the meeting by the Ji River in Lu was to plan against the Mountain Rong, because they were harassing Yan.
    readings:
      - {lemma: 穀, pinyin: gòu, reason: {zh: 人名, en: A personal name}}
      - {lemma: 濟, pinyin: jǐ}
      - {lemma: 燕, pinyin: yān}
    variants:
      - lemma: 紓
        kind: loan
        text: 舒
        note:
          zh: 「紓」是緩解，《釋文》注音同「舒」，兩字古書通用。
          en: 紓, “to ease,” is read like 舒, and the two are interchangeable in old texts.
