section: zuo-zhuang
title: {zh: 日食鼓用牲于社, en: Drums and Victims at an Eclipse}
subtitle: {zh: 莊公二十五年, en: 'Duke Zhuang, year 25 (669 BCE)'}
aliases: [晉盡殺群公子, Ri Shi Gu Yong Sheng Yu She]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 這一年魯國先遇日食，又遭水災，兩次都擊鼓、殺牲祭社。傳文指出兩次都不合常規，順便說明了古人救日、禳災的禮數。篇末士蒍的計策收網：公子們先被唆使自相殘殺，再被集中到一座城裡，由晉獻公一舉殺盡。
  en: 'Lu meets an eclipse and then a flood with drums and animal victims. The commentary calls both irregular and explains the proper rites for such portents. At the end Shi Wei’s scheme closes: having been incited to kill one another, Jin’s princes are gathered in one town and massacred.'
anthology: 晉獻公嫌同宗的公子們勢力太大，士蒍便混在他們中間，裝作替他們出主意。頭一年挑唆他們除掉富子，第二年殺了游家兩個兒子，這一年又把游家滅了族。然後他修好一座叫聚的城，請公子們都搬進去住。大家還當是優待。到了冬天，獻公的軍隊把城團團圍住，一個也沒有放過。
corrections:
  - {segment: 003-283a.2, old: 未，, new: 未, reason: Punctuation misdivides or fails to end the sentence.}
paragraphs:
  - first: 003-281a.2
    last: 003-286a.3
    opening: 二十有五
    kind: annals
    vernacular: 二十五年春季，陳侯派女叔來聘問。夏季五月癸丑日，衛侯朔去世。六月辛未日，初一，發生日食，擊鼓，用牲畜祭祀社神。伯姬嫁到杞國。秋季，發大水，擊鼓，用牲畜祭祀社神和城門。冬季，公子友到陳國去。
    english: In the twenty-fifth year, in spring, the Marquis of Chen sent Ru Shu on a friendly mission. In summer, in the fifth month, on the day guichou, Shuo, Marquis of Wey, died. In the sixth month, on the day xinwei, the first of the month, there was an eclipse of the sun; we beat drums and offered victims at the altar of soil. Bo Ji went in marriage to Qǐ. In autumn, there was a great flood; we beat drums and offered victims at the altar of soil and at the gates. In winter, Prince You went to Chen.
    variants:
      - lemma: 女
        kind: loan
        text: 汝
        note:
          zh: 陳國大夫的氏寫作「女」，《釋文》注明讀如「汝」，與男女的「女」無關。
          en: The Chen envoy’s family name is written 女 but, as the Shiwen notes, read like 汝; it does not mean “woman.”
  - first: 003-288a.2
    last: 003-293a.1
    opening: 二十五年
    vernacular: 二十五年春季，陳國的女叔來聘問，魯國開始和陳國結好。《春秋》讚許這件事，所以不寫他的名。夏季六月辛未日，初一，發生日食，擊鼓，用牲畜祭祀社神，這不合常禮。只有正陽之月的初一，陰氣還沒有發動，發生了日食，才用玉帛祭祀社神，在朝廷上擊鼓。秋季，發大水，擊鼓，用牲畜祭祀社神和城門，也不合常禮。凡是天災，只用玉帛，不用牲畜。不是日食、月食，就不擊鼓。晉國的士蒍讓公子們殺盡游氏的族人，然後在聚地築城，讓他們住進去。冬季，晉侯包圍聚邑，把公子們全部殺死。
    english: In the twenty-fifth year, in spring, Ru Shu of Chen came on a friendly mission, the beginning of friendship with Chen. This is commended, so his personal name is not given. In summer, in the sixth month, on the day xinwei, the first of the month, there was an eclipse of the sun, and we beat drums and offered victims at the altar of soil. This was irregular. Only when an eclipse falls on the first day of the month of full yang, before the dark force has stirred, does one offer silks at the altar of soil and beat drums at court. In autumn, there was a great flood, and we beat drums and offered victims at the altar and the gates. This too was irregular. In natural disasters there are silks but no victims, and except for eclipses of the sun or moon there is no drumming. Shi Wei of Jin had the princes kill the entire You family, then walled Ju and settled them there. In winter, the Marquis of Jin besieged Ju and killed all the princes.
    readings:
      - {lemma: 好, pinyin: hào}
      - {lemma: 正, pinyin: zhèng}
