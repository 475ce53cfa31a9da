section: zuo-xiang
title: {zh: 靈王求后于齊, en: King Ling Seeks a Queen from Qi}
subtitle: {zh: 襄公十二年, en: 'Duke Xiang, year 12 (561 BCE)'}
aliases: [Ling Wang Qiu Hou Yu Qi]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 魯襄公十二年沒有大的戰事，《左傳》藉幾件小事說明禮制：諸侯去世，按親疏在不同的地方哭弔；天子向諸侯求婚，諸侯有固定的答辭。吳王壽夢與魯國同為姬姓，所以魯國在周文王的廟裡為他舉哀。
  en: The year 561 BCE is a quiet one, and the Zuo uses it to explain protocol. The death of Shoumeng of Wu shows how the place of mourning depends on kinship, and King Ling’s request for a bride shows the set words with which a lord describes the women of his house.
anthology: 吳王壽夢去世，魯國在周廟裡為他舉哀。按照禮制，異姓諸侯在城外哭弔，同姓在宗廟，同宗在祖廟，同族在父廟，關係越親，地方越近。這一年周靈王向齊國求娶王后，齊侯不知怎樣答覆。晏桓子告訴他，先王早有定好的辭令，只須說夫人所生的女兒有幾人，妾所生的有幾人。齊侯於是答應了婚事。
paragraphs:
  - first: 009-270a.2
    last: 009-275a.2
    opening: 十有二年
    kind: annals
    vernacular: 十二年春，周曆三月，莒國人攻打我國東部邊境，包圍台邑。季孫宿率軍救援台邑，接著攻入鄆邑。夏，晉侯派士魴來聘問。秋九月，吳子乘去世。冬，楚國公子貞率軍侵襲宋國。襄公前往晉國。
    english: In the twelfth year, in spring, in the king’s third month, men of Ju attacked our eastern border and besieged Tai. Jisun Su led an army to relieve Tai and went on to enter Yun. In summer the Marquis of Jin sent Shi Fang on a friendly mission. In autumn, in the ninth month, Cheng, Viscount of Wu, died. In winter Gongzi Zhen of Chu led an army and invaded Song. The duke went to Jin.
    readings:
      - {lemma: 台, context: 台季, pinyin: tái, reason: {zh: 地名, en: A place name}}
      - {lemma: 台, context: 台遂, pinyin: tái, reason: {zh: 地名, en: A place name}}
    variants:
      - lemma: 三
        kind: textual
        text: 二
        witness: sbck-zuo
        note:
          zh: 《四部叢刊》本作「王二月」，莒人來犯的時間早了一個月。
          en: The Sibu congkan edition has “second month,” dating Ju’s attack a month earlier.
      - lemma: 台
        context: 台季
        kind: textual
        text: 邰
        witness: guliang
        note:
          zh: 《穀梁》經文把被圍的魯邑寫作「邰」，加上了表示城邑的偏旁。
          en: The Guliang’s Annals writes the besieged town as 邰, adding the element for a settlement.
      - lemma: 台
        context: 台遂
        kind: textual
        text: 邰
        witness: guliang
        note:
          zh: 《穀梁》經文把被圍的魯邑寫作「邰」。
          en: The Guliang’s Annals writes the besieged Lu town as 邰.
      - lemma: 鄆
        kind: textual
        text: 運
        witness: gongyang
        note:
          zh: 《公羊》經文作「運」，與「鄆」同音，指同一座城邑。
          en: The Gongyang’s Annals has the homophone 運 for the same town.
      - lemma: 魴
        kind: textual
        text: 彭
        witness: gongyang
        note:
          zh: 《公羊》經文把晉國使者的名字寫作「士彭」，「彭」「魴」古音相近。
          en: The Gongyang’s Annals calls the Jin envoy 士彭; 彭 and 魴 were close in sound.
  - first: 009-277a.2
    last: 009-279a.1
    opening: 十二年春
    vernacular: 十二年春，莒國人攻打我國東部邊境，包圍台邑。季武子救援台邑，接著攻入鄆邑，取走那裡的鐘，改鑄成襄公的盤。夏天，晉國的士魴來聘問，同時拜謝魯國出兵。
    english: In the twelfth year, in spring, men of Ju attacked our eastern border and besieged Tai. Ji Wuzi relieved it, went on to enter Yun, and took its bell to make a basin for the duke. In summer Shi Fang of Jin came on a friendly mission and to give thanks for our troops.
    readings:
      - {lemma: 台, context: 台季, pinyin: tái, reason: {zh: 地名, en: A place name}}
      - {lemma: 台, context: 台遂, pinyin: tái, reason: {zh: 地名, en: A place name}}
  - first: 009-279a.2
    last: 009-280a.1
    opening: 秋吳子壽
    vernacular: 秋天，吳子壽夢去世，襄公在周廟哭弔，這是合於禮的。凡是諸侯的喪事，異姓的在城外哭弔，同姓的在宗廟，同宗的在祖廟，同族的在父廟。因此魯國為各姬姓國，在周廟哭弔；為邢、凡、蔣、茅、胙、祭各國，在周公的廟裡哭弔。
    english: In autumn Shoumeng, Viscount of Wu, died, and the wailing was held in the Zhou temple. This accorded with ritual. Whenever a lord dies, the wailing is held outside the city if he is of a different surname, in the ancestral temple if of the same surname, in the founder’s temple if of the same line, and in the father’s temple if of the same family. Thus for the Ji states Lu wails in the Zhou temple, and for Xing, Fan, Jiang, Mao, Zuo and Zhai in the temple of the Duke of Zhou.
    readings:
      - {lemma: 臨, context: 卒臨, pinyin: lìn, reason: {zh: 哭弔死者；《釋文》力蔭反。, en: To wail for the dead; the Shiwen gives the departing tone.}}
      - {lemma: 臨, context: 姓臨, pinyin: lìn, reason: {zh: 哭弔死者；《釋文》力蔭反。, en: To wail for the dead; the Shiwen gives the departing tone.}}
      - {lemma: 為, context: 為諸, pinyin: wèi}
      - {lemma: 臨, context: 姬臨, pinyin: lìn, reason: {zh: 哭弔死者；《釋文》力蔭反。, en: To wail for the dead; the Shiwen gives the departing tone.}}
      - {lemma: 為, context: 為邢, pinyin: wèi}
      - {lemma: 祭, pinyin: zhài, reason: {zh: 國名、族名, en: The name of a state or people}}
      - {lemma: 臨, context: 祭臨, pinyin: lìn, reason: {zh: 哭弔死者；《釋文》力蔭反。, en: To wail for the dead; the Shiwen gives the departing tone.}}
  - first: 009-280a.2
    last: 009-281a.1
    opening: 冬楚子囊
    vernacular: 冬天，楚國的子囊、秦國的庶長無地攻打宋國，軍隊駐紮在楊梁，以報復晉國奪得鄭國。
    english: In winter Zinang of Chu and the Qin commander Wudi attacked Song and camped at Yangliang, in retaliation for Jin’s winning Zheng.
  - first: 009-281a.2
    last: 009-284a.1
    opening: 靈王求后
    vernacular: 周靈王向齊國求娶王后，齊侯問晏桓子該怎樣答覆。桓子回答說：「先王的禮儀辭令中有這樣的話。天子向諸侯求娶王后，諸侯回答說：『夫人所生的有若干人，妾所生的有若干人。』沒有女兒而有姊妹和姑母的，就說：『先君某公留下的女兒有若干人。』」齊侯答應了婚事。周王派陰里去訂定婚約。襄公前往晉國朝見，同時拜謝士魴屈尊來聘，這是合於禮的。秦嬴嫁到了楚國。楚國的司馬子庚到秦國聘問，是為了夫人回娘家省親，這是合於禮的。
    english: King Ling sought a queen from Qi, and the Marquis of Qi asked Yan Huanzi how to reply. Huanzi answered, “The ritual formulas of the former kings provide for it. When the Son of Heaven seeks a queen from a lord, the lord replies, ‘Of daughters born to my wife there are so many; of daughters of my concubines, so many.’ If he has no daughters, but has sisters or aunts, he says, ‘Of the daughters left by my predecessor, Duke So-and-so, there are so many.’” The Marquis of Qi agreed to the marriage, and the king sent Yin Li to conclude it. The duke went to Jin to pay a court visit and to give thanks for the honor of Shi Fang’s mission. This accorded with ritual. Ying of Qin had been married to Chu. Zigeng, Chu’s marshal, went on a friendly mission to Qin on the occasion of her visit home. This accorded with ritual.
    readings:
      - {lemma: 為, pinyin: wèi}
