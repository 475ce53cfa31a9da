section: zuo-xuan
title: {zh: 趙穿侵崇, en: Zhao Chuan Invades Chong}
subtitle: {zh: 宣公元年, en: 'Duke Xuan, year 1 (608 BCE)'}
aliases: [晉不足與, 齊取濟西田, Zhao Chuan Qin Chong]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 宣公靠篡奪得位，即位第一年就用濟西的田地換取齊國承認。晉國身為盟主，兩次出兵都收了賄賂便回，鄭國因此改投楚國。篇末點出晉靈公奢侈、趙盾屢諫不聽，既解釋晉國為何爭不過楚，也為次年的弒君伏筆。
  en: Duke Xuan buys Qi’s recognition of his irregular succession with land. Jin, twice bribed into abandoning a campaign, loses Zheng to Chu, and Zhao Chuan’s scheme to force a peace with Qin fails. The last sentence, on Duke Ling’s extravagance and Zhao Dun’s unheeded warnings, prepares for the next year’s murder.
anthology: 晉國討伐宋國的弒君之罪，又說要替魯國討伐齊國，結果兩次都是收了財禮就撤兵。鄭穆公說：「晉國不值得結交。」轉身與楚國結盟。晉國想同秦國講和，趙穿獻計：先打秦國的屬國崇，等秦國來救，再趁機議和。崇是打了，秦國卻不肯和。這時晉靈公奢侈，聽不進勸諫，晉國便漸漸爭不過楚國了。
corrections:
  - {segment: 007-18a.3, old: 衛。, new: 衛，, reason: Punctuation misdivides or fails to end the sentence.}
paragraphs:
  - first: 007-2a.2
    last: 007-13a.3
    opening: 元年春王
    kind: annals
    vernacular: 元年春天，周曆正月，宣公即位。公子遂到齊國迎接齊女。三月，公子遂帶著夫人婦姜從齊國回來。夏天，季孫行父前往齊國。晉國把它的大夫胥甲父放逐到衛國。宣公在平州會見齊侯。公子遂前往齊國。六月，齊國人取得濟水以西的田地。秋天，邾子前來朝見。楚王和鄭國人侵襲陳國，接著侵襲宋國。晉國的趙盾率軍救援陳國。宋公、陳侯、衛侯、曹伯在棐林和晉軍會合，攻打鄭國。冬天，晉國的趙穿率軍侵襲崇國。晉國人、宋國人攻打鄭國。
    english: In the first year, in spring, in the royal first month, the duke acceded. Gongzi Sui went to Qi to meet the bride. In the third month, Sui arrived from Qi with the consort, the bride Jiang. In summer, Jisun Xingfu went to Qi. Jin banished its high officer Xu Jiafu to Wey. The duke met the Marquis of Qi at Pingzhou. Gongzi Sui went to Qi. In the sixth month, the men of Qi took the fields west of the Ji. In autumn, the Viscount of Zhu came on a court visit. The Viscount of Chu and the men of Zheng invaded Chen and then Song. Zhao Dun of Jin led an army to relieve Chen. The Duke of Song, the Marquises of Chen and Wey and the Earl of Cao joined the Jin army at Feilin and attacked Zheng. In winter, Zhao Chuan of Jin led an army to invade Chong. The men of Jin and Song attacked Zheng.
    variants:
      - lemma: 棐
        kind: textual
        text: 斐
        witness: gongyang
        note:
          zh: 《公羊》經文把諸侯與晉軍會合的棐林寫作「斐林」。
          en: The Gongyang’s Annals writes 斐林 for Feilin, where the lords joined the Jin army.
      - lemma: 崇
        kind: textual
        text: 柳
        witness: gongyang
        note:
          zh: 《公羊》經文作「柳」，並把它解作天子的城邑；《左傳》的崇則是親附秦國的小國。
          en: The Gongyang’s Annals has 柳, Liu, which it explains as a royal town. The Zuo’s Chong is a small state attached to Qin.
  - first: 007-15a.2
    last: 007-22a.1
    opening: 元年春王
    vernacular: 元年春天，周曆正月，公子遂到齊國迎接齊女。稱他「公子」，是尊重國君的命令。三月，遂帶著夫人婦姜從齊國回來。只稱「遂」，是尊重夫人。夏天，季文子前往齊國，送上財禮，請求會見。晉國人懲處不服從命令的人，把胥甲父放逐到衛國，而立了胥克。先辛逃到齊國。宣公和齊侯在平州會見，是為了穩定宣公的君位。東門襄仲到齊國拜謝會見成功。六月，齊國人取得濟水以西的田地，這是因為齊國支持立宣公，魯國拿它來酬謝齊國。
    english: 'In the first year, in spring, in the royal first month, Gongzi Sui went to Qi to meet the bride. His title is given to honor the ruler’s command. In the third month, Sui arrived from Qi with the consort, the bride Jiang. It is omitted to honor the consort. In summer, Ji Wenzi went to Qi with gifts to request a meeting. The men of Jin, punishing those who had disobeyed orders, banished Xu Jiafu to Wey and installed Xu Ke. Xian Xin fled to Qi. The meeting at Pingzhou was to secure the duke’s position. Dongmen Xiangzhong went to Qi to give thanks for the settlement. In the sixth month, the men of Qi took the fields west of the Ji: they were a payment to Qi for installing the duke.'
    readings:
      - {lemma: 為, pinyin: wèi}
  - first: 007-22a.2
    last: 007-24a.1
    opening: 宋人之弒
    vernacular: 宋國人殺害昭公的時候，晉國的荀林父率領諸侯的軍隊攻打宋國，宋國和晉國講和，宋文公接受了晉國的盟約。晉國又在扈地會合諸侯，準備替魯國討伐齊國，兩次都是收取了財禮就回去。鄭穆公說：「晉國不值得結交。」於是接受了楚國的盟約。陳共公去世的時候，楚國人不依禮弔唁。陳靈公便接受了晉國的盟約。秋天，楚王侵襲陳國，接著侵襲宋國。晉國的趙盾率軍救援陳國、宋國。諸侯在棐林會合，是為了攻打鄭國。楚國的蒍賈救援鄭國，和晉軍在北林相遇，俘虜了晉國的解揚。晉國人就回去了。
    english: When the people of Song assassinated Duke Zhao, Xun Linfu of Jin attacked Song with the armies of the lords. Song made peace with Jin, and Duke Wen of Song accepted a covenant from it. Jin also assembled the lords at Hu, intending to punish Qi for Lu. Both times it took bribes and withdrew. Duke Mu of Zheng said, “Jin is not worth joining,” and accepted a covenant from Chu. When Duke Gong of Chen died, the men of Chu did not pay the ritual courtesies, so Duke Ling of Chen accepted a covenant from Jin. In autumn, the Viscount of Chu invaded Chen and then Song. Zhao Dun of Jin led an army to relieve Chen and Song. The meeting at Feilin was in order to attack Zheng. Wei Jia of Chu came to Zheng’s relief, met them at Beilin, and captured Xie Yang of Jin. The men of Jin then withdrew.
    readings:
      - {lemma: 為, pinyin: wèi}
  - first: 007-24a.2
    last: 007-26a.1
    opening: 晉欲求成
    vernacular: 晉國想向秦國求和。趙穿說：「我們侵襲崇國，秦國為崇國著急，一定會去救援。我們就藉此求和。」冬天，趙穿侵襲崇國。秦國不肯和晉國講和。晉國人攻打鄭國，來報復北林那一仗。這時晉侯奢侈，趙宣子執政，屢次勸諫都聽不進去，所以晉國爭不過楚國。
    english: Jin wished to seek peace with Qin. Zhao Chuan said, “If we invade Chong, Qin will be alarmed for it and is sure to come to its relief. We can use that to seek peace.” In winter, Zhao Chuan invaded Chong. Qin would not make peace. The men of Jin attacked Zheng to avenge the encounter at Beilin. At this time the Marquis of Jin was extravagant. Zhao Xuanzi, who led the government, remonstrated repeatedly but was not heeded, and so Jin could not compete with Chu.
    variants:
      - lemma: 秦急崇
        kind: textual
        text: 崇急秦
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「崇急，秦必救之」，著急的成了崇國，並指出這是後人所改。
          en: The Shiwen records a copy reading “Chong will be in distress, and Qin is sure to relieve it,” and calls this a later alteration.
