section: zuo-ai
title: {zh: 越人侵楚誤吳, en: Yue Raids Chu to Mislead Wu}
subtitle: {zh: 哀公十九年, en: 'Duke Ai, year 19 (476 BCE)'}
aliases: [Yue Ren Qin Chu Wu Wu]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 這一年只有四條簡短的記事。越國侵犯楚國，目的卻在迷惑吳國，使它放鬆戒備；第二年越軍就包圍了吳都。楚國追擊不及，轉而攻打東夷。末句記周敬王去世，傳統上多以此前後作為春秋時代的終點。
  en: Four brief notices make up 476 BCE. Yue raids Chu only to put Wu off its guard, a year before besieging the Wu capital. Chu campaigns in the east, and Lu sends an envoy on the death of King Jing, whose reign is often taken to close the Spring and Autumn period.
anthology: 越王一心要滅吳，這年春天卻忽然出兵去打楚國。原來這是做給吳國看的，好讓吳王以為越國的心思不在自己身上。楚軍追到冥地，沒有追上，只好回去；秋天轉而攻打東夷，和三支夷人訂立了盟約。到了冬天，魯國派叔青前往王都，因為在位四十多年的周敬王去世了。
paragraphs:
  - first: 012-323a.2
    last: 012-326a.1
    opening: 十九年春
    vernacular: 十九年春天，越國人侵犯楚國，是為了迷惑吳國。夏天，楚國的公子慶、公孫寬追趕越軍，追到冥地，沒有追上，就回去了。秋天，楚國的沈諸梁攻打東夷，三支夷人的男女和楚軍在敖地結盟。冬天，魯國的叔青到王都去，是因為周敬王去世的緣故。
    english: In the nineteenth year, in spring, the men of Yue invaded Chu in order to mislead Wu. In summer, Prince Qing and Gongsun Kuan of Chu pursued the Yue army as far as Ming, failed to overtake it, and turned back. In autumn, Shen Zhuliang of Chu attacked the Eastern Yi, and the men and women of three Yi peoples made a covenant with the Chu army at Ao. In winter, Shu Qing went to the royal capital, because King Jing had passed away.
    variants:
      - lemma: 于
        kind: graphic
        text: 於
        note:
          zh: 「于」是較古的介詞，與「於」通用，並非簡化字；《左傳》記會盟的地點多用「于」。
          en: 于 is the older form of the preposition 於, not a modern simplification. The Zuo Tradition prefers it before the site of a covenant.
