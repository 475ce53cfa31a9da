section: zuo-xuan
title: {zh: 中行桓子論赤狄, en: Xun Linfu on Letting the Red Di Overreach}
subtitle: {zh: 宣公六年, en: 'Duke Xuan, year 6 (603 BCE)'}
aliases: [以盈其貫, 無德而貪, Zhong Hang Huan Zi Lun Chi Di]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 赤狄來犯，荀林父主張暫不還擊，讓它勞苦百姓、積滿罪惡，再一舉消滅，九年後晉國果然滅了潞氏。鄭國的伯廖則引《周易》的爻變，斷定無德而貪的曼滿難過三年。兩段短文說的都是貪求過度、自取滅亡。
  en: 'Two short predictions share one idea: greed brings its own end. Xun Linfu advises Jin to let the Red Di exhaust their people before striking. In Zheng, Boliao cites a line of the Zhouyi, without casting any stalks, as a comment on a man whose ambition exceeds his virtue.'
anthology: 赤狄攻打晉國，包圍了兩座城，晉侯想要還擊。荀林父說：「讓他們去折騰自己的百姓，等罪惡積滿了，就可以一舉消滅。」同一年，鄭國的公子曼滿對伯廖說自己想做卿。伯廖告訴別人：「沒有德行卻又貪心，正像《豐》卦最後一爻說的那座空屋，他過不了那個期限。」隔了一年，曼滿果然被殺。
corrections:
  - {segment: 007-110a.6, old: 》䷶之, new: 》之, reason: 'Hexagram symbol, not part of the text.'}
  - {segment: 007-110a.7, old: ䷝，, new: ，, reason: 'Hexagram symbol, not part of the text.'}
paragraphs:
  - first: 007-100a.2
    last: 007-103a.2
    opening: 六年春晉
    kind: annals
    vernacular: 六年春天，晉國的趙盾、衛國的孫免侵襲陳國。夏天四月。秋天八月，發生蝗災。冬天十月。
    english: In the sixth year, in spring, Zhao Dun of Jin and Sun Mian of Wey invaded Chen. It was summer, the fourth month. In autumn, in the eighth month, there were locusts. It was winter, the tenth month.
  - first: 007-105a.2
    last: 007-111a.1
    opening: 六年春晉
    vernacular: 六年春天，晉國、衛國侵襲陳國，是因為陳國親附了楚國。夏天，周定王派子服到齊國求娶王后。秋天，赤狄攻打晉國，包圍了懷地和邢丘。晉侯想要攻打他們。中行桓子說：「讓他們危害自己的百姓，好使他們惡貫滿盈。那時就可以殲滅了。《周書》說『殲滅大國殷』，說的就是這一類事。」冬天，召桓公到齊國迎接王后。楚國人攻打鄭國，得到和約便回去了。鄭國的公子曼滿和王子伯廖談話，說想做卿。伯廖告訴別人說：「沒有德行卻又貪心，這在《周易》裡就是《豐》卦變為《離》卦的那一爻，他過不了那爻辭說的三年。」隔了一年，鄭國人殺了曼滿。
    english: In the sixth year, in spring, Jin and Wey invaded Chen because it had gone over to Chu. In summer, King Ding sent Zifu to seek a queen from Qi. In autumn, the Red Di attacked Jin and besieged Huai and Xingqiu. The Marquis of Jin wished to attack them. Zhonghang Huanzi said, “Let them afflict their people until the measure of their crimes is full. Then they can be wiped out. When the Documents of Zhou says, ‘Wipe out great Yin,’ it means just such a case.” In winter, Duke Huan of Shao went to Qi to meet the queen. The men of Chu attacked Zheng, obtained a peace, and returned. Gongzi Manman of Zheng told Wangzi Boliao that he wished to be a minister. Boliao told someone, “He has no virtue and is greedy. In the Zhouyi that is the line where Feng changes to Li. He will not outlast its three years.” After a year’s interval, the people of Zheng killed him.
    readings:
      - {lemma: 召, pinyin: shào, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 曼, pinyin: wàn, reason: {zh: 人名, en: A personal name}}
      - {lemma: 廖, context: 廖語, pinyin: liáo, reason: {zh: 人名, en: A personal name}}
      - {lemma: 廖, context: 廖告, pinyin: liáo, reason: {zh: 人名, en: A personal name}}
      - {lemma: 間, pinyin: jiàn}
    variants:
      - lemma: 間
        kind: graphic
        text: 閒
        note:
          zh: 《釋文》寫作「閒」，是「間」的古字，並注明讀作間隔的「間」：中間隔了一年。
          en: 'The Shiwen uses the older graph 閒 and marks it as the verb “to intervene”: one year lay between.'
