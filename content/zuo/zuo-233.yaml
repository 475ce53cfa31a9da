section: zuo-xiang
title: {zh: 北宮文子論威儀, en: Beigong Wenzi on Dignity of Bearing}
subtitle: {zh: 襄公三十一年, en: 'Duke Xiang, year 31 (542 BCE)'}
aliases: [威儀, 靡不有初鮮克有終, Bei Gong Wen Zi Lun Wei Yi]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 楚國令尹王子圍的排場已經像個國君，北宮文子卻說他沒有威儀，不得善終。他把「威」解作令人敬畏，「儀」解作可供效法，再以周文王為證：真正的威儀要使人既畏且愛，是德行的外現，不在儀仗的盛大。
  en: Chu’s prime minister already carries himself like a king, yet Beigong Wenzi says that he lacks true dignity and will end badly. Defining the term word by word, with King Wen as his example, he argues that real presence inspires love as well as awe and gives others something to imitate.
anthology: 北宮文子在楚國看見令尹王子圍的派頭，斷定他有野心，卻不會有好下場，因為他沒有威儀。衛侯問什麼是威儀。他說：叫人敬畏是威，讓人效法是儀。文王被囚禁，諸侯情願跟著坐牢，這是愛他；他一出兵，敵國就歸降，這是畏他；他的言行至今還是榜樣。一舉一動都值得別人學，才算有威儀。
corrections:
  - {segment: 009-831a.4, old: 之儀, new: 之威儀, reason: 威 is omitted; restored from sbck-zuo and siku-zuo.}
  - {segment: 009-831a.25, old: 可以終世。, new: 不可以終。, reason: 'Received reading 不, as in sbck-zuo and siku-zuo.'}
paragraphs:
  - first: 009-831a.2
    last: 009-831a.25
    opening: 衛侯在楚
    vernacular: 衛侯在楚國，北宮文子見到令尹王子圍的儀容舉止，對衛侯說：「令尹像個國君了，將會有別的企圖。即使實現了他的企圖，也不能善終。《詩》說：『凡事無不有個開頭，卻很少能有好的結局。』善終實在很難，令尹恐怕不能免禍。」衛侯問：「您怎麼知道？」回答說：「《詩》說：『恭敬謹慎地保持威儀，這是百姓的準則。』令尹沒有威儀，百姓就沒有準則。百姓不肯效法的人，卻居於百姓之上，是不能善終的。」
    english: While the Marquis of Wey was in Chu, Beigong Wenzi observed the bearing of the prime minister Wei and told the marquis, “The prime minister is like a ruler already. He has other ambitions. Even if he attains them, he cannot end well. The Songs say, ‘All have a beginning, but few can reach a good end.’ Ending well is truly hard, and he will not escape.” The marquis said, “How do you know?” He replied, “The Songs say, ‘Be reverent and careful in your dignity of bearing; it is the people’s model.’ The prime minister has no such dignity, so the people have no model. One who stands above the people without being their model cannot end well.”
    variants:
      - lemma: 惟
        kind: textual
        text: 維
        witness: shijing-256
        note:
          zh: 今本《詩經·抑》作「維民之則」，「維」「惟」是通用的虛詞。
          en: The received Song “Yi” has 維, an interchangeable spelling of the particle.
  - first: 009-831a.26
    last: 009-831a.62
    opening: 公曰善哉
    vernacular: 衛侯說：「說得好啊！什麼叫威儀？」回答說：「有威嚴而使人敬畏，叫作威；有儀表而可供仿效，叫作儀。國君有國君的威儀，他的臣子敬畏他又愛戴他，以他為準則而仿效他，所以能保有國家，好名聲長久流傳於世。臣子有臣子的威儀，他的下屬敬畏他又愛戴他，所以能守住官職，保全宗族，使家庭和睦。順著往下都是這樣，因此上下能互相鞏固。《衛詩》說：『威儀雍容嫻雅，好處數也數不清』，是說君臣、上下、父子、兄弟、內外、大小都有威儀。《周詩》說：『朋友互相輔助，用威儀來輔助』，是說朋友之道一定要用威儀互相教導。《周書》列舉文王的德行，說：『大國畏懼他的力量，小國懷念他的恩德』，是說敬畏他又愛戴他。《詩》說：『不知不覺，順從上帝的法則』，是說以他為準則而仿效他。
    english: The marquis said, “Well said! What is dignity of bearing?” He replied, “Having an authority that inspires awe is dignity; having a demeanor that can be imitated is bearing. A ruler has a ruler’s dignity of bearing. His ministers hold him in awe and love him, take him as a model and imitate him. So he can keep his state, and his good name lasts for generations. A minister has a minister’s dignity of bearing. His subordinates hold him in awe and love him. So he can keep his office, preserve his clan, and order his family. It is the same all the way down, and thus high and low make each other secure. A Song of Wey says, ‘My bearing is graceful, its merits beyond counting.’ It means that ruler and minister, high and low, father and son, elder and younger brother, inner and outer, great and small all have their dignity of bearing. A Song of Zhou says, ‘Friends assist, assisting with dignity of bearing.’ It means that friends must teach one another through it. The Documents of Zhou, listing King Wen’s virtues, say, ‘Great states feared his strength, and small states cherished his virtue.’ That is awe and love. The Songs say, ‘Without knowing, without noticing, he follows the Lord’s pattern.’ That is taking a model and imitating it.
    readings:
      - {lemma: 聞, pinyin: wèn}
      - {lemma: 長, pinyin: cháng}
      - {lemma: 數, pinyin: shǔ}
    variants:
      - lemma: 聞
        kind: textual
        text: 問
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「令問」，「問」通「聞」，指名聲。
          en: The Shiwen records 令問, in which 問 stands for 聞, “reputation.”
      - lemma: 小國
        kind: textual
        text: 小邦
        witness: shujing-031
        note:
          zh: 今本《尚書·武成》作「小邦懷其德」，上句的「國」也作「邦」。
          en: The received Documents chapter “Wu cheng” has 邦 for 國, “state,” in both halves of this line.
  - first: 009-831a.63
    last: 009-831a.90
    opening: 紂囚文王
    vernacular: 「紂王囚禁文王七年，諸侯都跟著他去坐牢，紂王於是害怕了，放他回去，這可以說是愛戴他。文王攻打崇國，兩次出兵，崇國就投降稱臣，蠻夷也相繼歸服，這可以說是敬畏他。文王的功業，天下人稱頌而且歌舞讚美，這可以說是以他為準則。文王的行事，到今天還是法度，這可以說是仿效他。這都是因為有威儀。所以君子在位令人敬畏，施予恩惠令人愛戴，進退可以作為法度，應酬可以作為準則，容貌舉止值得觀看，做事可供效法，德行可供仿效，聲音氣度使人愉快；動作有修養，言語有條理，這樣來對待下面的人，就叫作有威儀。」
    english: “When Zhòu imprisoned King Wen for seven years, the lords all followed him into prison, and Zhòu grew afraid and sent him home. That may be called loving him. When King Wen attacked Chong, it surrendered and became his subject at the second expedition, and the Man and Yi submitted one after another. That may be called holding him in awe. The world praised his achievements in song and dance. That may be called taking him as a model. His conduct is a standard to this day. That may be called imitating him. He had dignity of bearing. So the gentleman in office inspires awe, and in giving inspires love. His advances and withdrawals can be a measure, his dealings a model; his demeanor is worth watching, his work worth following, his virtue worth imitating, and his voice a pleasure. His movements are graceful and his words well ordered. When he presides over those below in this way, he is said to have dignity of bearing.”
    readings:
      - {lemma: 降, pinyin: xiáng}
      - {lemma: 舍, pinyin: shě}
      - {lemma: 樂, pinyin: lè}
