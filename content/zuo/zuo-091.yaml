section: zuo-xi
title: {zh: 臧文仲諫焚巫尪, en: Zang Wenzhong Objects to Burning a Shaman and a Cripple}
subtitle: {zh: 僖公二十一年, en: 'Duke Xi, year 21 (639 BCE)'}
aliases: [焚巫尪, 鹿上之盟, 小國爭盟, Zang Wen Zhong Jian Fen Wu Wang]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 魯國大旱，僖公想照舊俗燒死女巫和仰面的殘疾人來求雨。臧文仲用一個兩難推理駁倒了他，並提出節用、務農、勸人分糧的實際辦法。同年宋襄公爭當盟主，在自己召集的會上被楚國扣押；子魚三次預言，一次比一次沉痛。
  en: In a drought the duke proposes burning a shaman and a disabled man to bring rain. Zang Wenzhong refutes him with a neat dilemma and prescribes thrift, farming and sharing instead. Meanwhile Duke Xiang of Song is kidnapped by Chu at his own conference, as Ziyu’s warnings grow steadily darker.
anthology: 夏天大旱，有人說是女巫求雨不力，又說上天可憐那些臉朝天的殘疾人，怕雨水灌進他們的鼻子。僖公便要把他們燒死。臧文仲說：上天要他們死，當初就不會生他們；他們真能造成旱災，燒了豈不更糟？該做的是節省開支，抓緊農事，勸有糧的人分糧。僖公照辦了，這年雖然歉收，卻沒有釀成大害。
retained:
  - {segment: 005-331a.5, text: 尪, reason: 尪 and 尫 are alternative writings or accepted edition variants here; the sense is unaffected.}
  - {segment: 005-331a.14, text: 尪, reason: 尪 and 尫 are alternative writings or accepted edition variants here; the sense is unaffected.}
paragraphs:
  - first: 005-322a.2
    last: 005-328a.4
    opening: 二十有一
    kind: annals
    vernacular: 二十一年春季，狄人侵襲衛國。宋國人、齊國人、楚國人在鹿上結盟。夏季，大旱。秋季，宋公、楚子、陳侯、蔡侯、鄭伯、許男、曹伯在盂地會見。會上捉住宋公，攻打宋國。冬季，僖公攻打邾國。楚國人派宜申來獻戰利品。十二月癸丑日，僖公會見諸侯，在薄地結盟，釋放了宋公。
    english: In the twenty-first year, in spring, the Di invaded Wey. Men of Song, Qi and Chu made a covenant at Lushang. In summer, there was a great drought. In autumn, the Duke of Song, the Viscount of Chu, the Marquises of Chen and Cai, the Earl of Zheng, the Baron of Xu and the Earl of Cao met at Yu. They seized the Duke of Song and attacked Song. In winter, the duke attacked Zhu. The men of Chu sent Yishen to present spoils. In the twelfth month, on the day guichou, the duke met the lords and made a covenant at Bo, and the Duke of Song was released.
    variants:
      - lemma: 盂
        kind: textual
        text: 雩
        witness: guliang
        note:
          zh: 《穀梁》作「會于雩」，與「盂」同音，是同一會地。
          en: The Guliang writes the meeting place with the homophone 雩.
  - first: 005-330a.2
    last: 005-331a.1
    opening: 二十一年
    vernacular: 二十一年春季，宋國人舉行鹿上的盟會，請求楚國讓諸侯歸附自己。楚國人答應了。公子目夷說：「小國爭當盟主，是災禍。宋國恐怕要滅亡了吧！只打個敗仗就算幸運了。」
    english: In the twenty-first year, in spring, the men of Song held the covenant at Lushang to ask Chu for leadership of the lords. Chu agreed. Prince Muyi said, “For a small state to contend for leadership of the covenant is a calamity. Song will surely perish! We shall be lucky if we are only defeated.”
  - first: 005-331a.2
    last: 005-332a.1
    opening: 夏大旱公
    vernacular: 夏季，大旱。僖公想燒死女巫和仰面朝天的殘疾人。臧文仲說：「這不是防備旱災的辦法。修築城郭，減少飲食，節省開支，致力農事，勸人分糧，這才是該做的事。女巫和殘疾人能做什麼？上天要殺他們，就不如不生他們；如果他們能造成旱災，燒死他們，旱災會更厲害。」僖公聽從了。這一年，雖有饑荒，卻沒有造成大害。
    english: 'In summer, there was a great drought. The duke wanted to burn a shaman and a cripple. Zang Wenzhong said, “That is no defense against drought. Repair the walls, eat less, cut expenses, work at the harvest and encourage sharing: those are the tasks. What can a shaman or a cripple do? If Heaven wanted them dead, it would not have given them life. If they can cause a drought, burning them will make it worse.” The duke agreed. That year there was a famine, but it did no great harm.'
    readings:
      - {lemma: 省, pinyin: shěng}
  - first: 005-332a.2
    last: 005-334a.1
    opening: 秋諸侯會
    vernacular: 秋季，諸侯在盂地會見宋公。子魚說：「禍患大概就在這裡吧！國君的欲望太過分了，別人怎麼受得了？」楚國就在會上捉住宋公，攻打宋國。冬季，在薄地會見，釋放了他。子魚說：「禍患還沒有完，這還不足以使國君得到教訓。」
    english: In autumn, the lords met the Duke of Song at Yu. Ziyu said, “The calamity will surely be here! Our ruler’s ambition is too great. How can they put up with it?” There Chu seized the duke and attacked Song. In winter, they met at Bo and released him. Ziyu said, “The calamity is not over. This has not been enough to teach him.”
  - first: 005-334a.2
    last: 005-335a.1
    opening: 任宿須句
    vernacular: 任、宿、須句、顓臾，都是風姓的國家，主持太皞和濟水的祭祀，而服從中原各國。邾國人滅了須句。須句子逃來魯國，是因為成風是須句人。成風替他對僖公說：「尊崇神明的祭祀，保護弱小的國家，是周朝的禮；蠻夷擾亂中原，是周朝的禍。如果重新封立須句，就是尊崇太皞和濟水，修明祭祀，緩解禍患。」
    english: 'Ren, Su, Xuqu and Zhuanyu were states of the Feng clan. They had charge of the sacrifices to Taihao and the Ji River, and served the central states. The men of Zhu extinguished Xuqu, and its viscount fled to us, because of Cheng Feng. She spoke to the duke for him: “To honor the bright sacrifices and protect the small and weak is the ritual of Zhou. For the Man and Yi to disturb the central states is Zhou’s calamity. If you restore Xuqu, you will honor Taihao and the Ji, maintain their sacrifices and relieve that calamity.”'
    readings:
      - {lemma: 任, pinyin: rén}
      - {lemma: 濟, context: 濟之, pinyin: jǐ}
      - {lemma: 為, pinyin: wèi}
      - {lemma: 濟, context: 濟而, pinyin: jǐ}
    variants:
      - lemma: 風姓
        kind: textual
        text: 皆風姓
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「皆風姓」，點明所列四國都姓風。
          en: Another copy in the Shiwen adds “all,” stating that each of the four states bore the clan name Feng.
