section: zuo-ding
title: {zh: 吳人誘楚師于豫章, en: Wu Lures Chu’s Army to Yuzhang}
subtitle: {zh: 定公二年, en: 'Duke Ding, year 2 (508 BCE)'}
aliases: [豫章之役, Wu Ren You Chu Shi Yu Yu Zhang]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 魯定公二年，吳國假裝害怕楚國，答應替它攻打叛離的桐國，把戰船擺在明處，卻把軍隊暗中調到巢地，一舉擊敗楚軍。這是兩年後吳軍攻入郢都的前奏。末段邾國守門人挨打的小事，要到下一年才見分曉。
  en: In 508 BCE Wu pretends to be cowed, shows its boats in one place and hides its army in another, and defeats Chu. It is a prelude to the capture of Chu’s capital two years later. The closing scrap about a beaten gatekeeper in Zhu is the first half of a story finished in the next year.
anthology: 桐國背叛了楚國。吳王讓舒鳩人去引誘楚國，說：「請楚國出兵來逼我，我就裝作害怕，替他們去攻打桐國，好讓他們對我不起疑心。」楚國令尹囊瓦果然率軍來到豫章。吳國人把戰船擺在豫章給楚軍看，暗地裡卻把軍隊埋伏在巢地。到了冬天，吳軍突然進攻，打敗楚軍，接著攻下巢邑，俘虜了楚國的公子繁。
paragraphs:
  - first: 011-20a.2
    last: 011-23a.3
    opening: 二年春王
    kind: annals
    vernacular: 二年春，周曆正月。夏五月壬辰日，雉門和兩旁的觀樓發生火災。秋，楚國人攻打吳國。冬十月，重新建造雉門和兩旁的觀樓。
    english: The second year, spring, the king’s first month. In summer, in the fifth month, on the day renchen, the Pheasant Gate and its two towers burned. In autumn men of Chu attacked Wu. In winter, in the tenth month, the Pheasant Gate and its two towers were built anew.
    readings:
      - {lemma: 觀, context: 觀災, pinyin: guàn}
      - {lemma: 觀, occurrence: 2, pinyin: guàn}
  - first: 011-25a.2
    last: 011-28a.1
    opening: 二年夏四
    vernacular: 二年夏四月辛酉日，鞏氏的子弟們刺殺了鞏簡公。桐國背叛楚國。吳子派舒鳩氏去引誘楚國人，說：「讓楚國用軍隊逼近我們，我們就去攻打桐國，替我們使他們不存戒心。」秋天，楚國的囊瓦攻打吳國，軍隊駐紮在豫章。吳國人讓戰船出現在豫章，卻把軍隊暗中埋伏在巢地。冬十月，吳軍在豫章攻擊楚軍，打敗了他們。接著包圍巢邑，攻下了它，俘獲楚國的公子繁。
    english: In the second year, in summer, in the fourth month, on the day xinyou, the younger men of the Gong family murdered Duke Jian. Tong revolted from Chu. The Viscount of Wu had the people of Shujiu lure Chu on, saying, “Have them bring an army against us, and we will attack Tong. Do this for us, so that they will not suspect us.” In autumn Nang Wa of Chu attacked Wu and camped at Yuzhang. The men of Wu showed their boats at Yuzhang, but hid their army at Chao. In winter, in the tenth month, Wu fell on Chu’s army at Yuzhang and defeated it. They went on to besiege Chao, took it, and captured Gongzi Fan of Chu.
    readings:
      - {lemma: 為, pinyin: wèi}
      - {lemma: 見, pinyin: xiàn}
    variants:
      - lemma: 見
        kind: loan
        text: 現
        note:
          zh: 「見」讀作「現」，指故意把戰船顯露給楚軍看。
          en: '見 is read as 現, “display”: the boats were meant to be seen.'
  - first: 011-28a.2
    last: 011-29a.1
    opening: 邾莊公與
    vernacular: 邾莊公與夷射姑喝酒，夷射姑出去小便。守門人向他討肉，他奪過守門人的棍子敲打他。
    english: Duke Zhuang of Zhu was drinking with Yi Yegu, who went out to relieve himself. The gatekeeper begged him for some meat, and he snatched the man’s staff and struck him with it.
    variants:
      - lemma: 敲
        kind: textual
        text: 刜
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記「敲」字別本或作「刜」，是擊、砍的意思。
          en: The Shiwen records 刜, “strike, hack,” in some copies in place of 敲, “rap.”
