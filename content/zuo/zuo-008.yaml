section: zuo-yin
title: {zh: 陳五父如鄭涖盟, en: Wufu of Chen Swears a Covenant Absentmindedly, pinyin: chén wǔ fǔ rú zhèng lì méng}
subtitle: {zh: 隱公七年, en: 'Duke Yin, year 7 (716 BCE)'}
aliases: [歃如忘, 戎伐凡伯, Chen Wu Fu Ru Zheng Li Meng]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 本年傳文首次以「凡」字說明通例：諸侯曾經同盟，死時訃告才寫名字。兩件小事都從失禮看後果：凡伯怠慢戎人，日後被劫；陳國五父歃血時心不在焉，旁人便斷定他不得善終。由舉止預見禍福，是《左傳》常用的筆法。
  en: 'Here the commentary states its first general rule: a dead lord is named only if he was a covenant partner. Two small lapses then show the cost of discourtesy. The Earl of Fan slights the Rong and is kidnapped; Wufu’s wandering mind at an oath foretells his ruin, a typical Zuo prediction.'
anthology: 戎人到周朝朝見，給公卿一一送禮，只有凡伯不把他們當客人。後來凡伯出使魯國，回程走到楚丘，就被戎人劫走了。同一個冬天，陳國的五父到鄭國結盟，歃血的時候神思恍惚，好像忘了自己在做什麼。鄭國的洩伯看在眼裡，說：這個人不把盟約當回事，將來一定逃不過災禍。
paragraphs:
  - first: 001-124a.2
    last: 001-129a.4
    opening: 七年春王
    kind: annals
    vernacular: 七年春季，周曆三月，叔姬嫁到紀國。滕侯去世。夏季，在中丘築城。齊侯派他的弟弟年來聘問。秋季，隱公攻打邾國。冬季，周天子派凡伯來聘問。戎人在楚丘襲擊凡伯，把他擄了回去。
    english: In the seventh year, in spring, in the king’s third month, Shu Ji went in marriage to Ji. The Marquis of Teng died. In summer, we walled Zhongqiu. The Marquis of Qi sent his younger brother Nian on a friendly mission. In autumn, the duke attacked Zhu. In winter, the Heavenly King sent the Earl of Fan on a friendly mission. The Rong attacked the Earl of Fan at Chuqiu and carried him off.
  - first: 001-131a.2
    last: 001-136a.1
    opening: 七年春滕
    vernacular: 七年春季，滕侯去世。《春秋》不記他的名字，因為他沒有和魯國同盟。凡是諸侯同盟，盟時就向神稱名，所以去世時訃告也寫名字，報告舊君去世，說明由誰繼位，以延續友好、安定百姓，這叫作禮的常法。夏季，在中丘築城。《春秋》記載它，是因為不合農時。齊侯派夷仲年來聘問，是為了鞏固艾地的盟約。秋季，宋國和鄭國講和。七月庚申日，在宿地結盟。隱公攻打邾國，是替宋國聲討它。當初，戎人到周朝朝見，向公卿致送禮物，凡伯不以賓客之禮接待。冬季，周王派凡伯來聘問。回去時，戎人在楚丘襲擊他，把他擄了回去。
    english: In the seventh year, in spring, the Marquis of Teng died. His name is not recorded, because he had not joined us in a covenant. Whenever lords make a covenant, they declare their names. So when one expires, the notice gives his name, announcing his end and naming his successor, to continue the friendship and give the people rest. This is called a constant of ritual. In summer, we walled Zhongqiu; it is recorded because it was unseasonable. The Marquis of Qi sent Yi Zhongnian on a friendly mission to confirm the covenant of Ai. In autumn, Song and Zheng made peace. In the seventh month, on the day gengshen, they made a covenant at Su. The duke attacked Zhu to punish it on Song’s behalf. Earlier, the Rong had visited the Zhou court and presented gifts to its dukes and ministers, but the Earl of Fan had not treated them as guests. In winter, the king sent him to us on a friendly mission. On his way back, the Rong attacked him at Chuqiu and carried him off.
    readings:
      - {lemma: 為, pinyin: wèi}
  - first: 001-136a.2
    last: 001-139a.1
    opening: 陳及鄭平
    vernacular: 陳國和鄭國講和。十二月，陳國的五父到鄭國參加結盟。壬申日，和鄭伯盟誓，歃血時心不在焉。洩伯說：「五父一定免不了禍，他不把盟約當作依靠了。」鄭國的良佐到陳國參加結盟，辛巳日，和陳侯盟誓，也看出陳國將要發生動亂。鄭國的公子忽在周王那裡，所以陳侯請求把女兒嫁給他，鄭伯答應了，於是訂了婚。
    english: Chen and Zheng made peace. In the twelfth month, Wufu of Chen went to Zheng to attend the covenant. On the day renshen, he swore with the Earl of Zheng, touching the blood to his lips as if his mind were elsewhere. Xie Bo said, “Wufu will surely not escape. He puts no reliance on the covenant.” Liang Zuo of Zheng went to Chen to attend the covenant. On the day xinsi, he swore with the Marquis of Chen, and he too saw that Chen would fall into disorder. Prince Hu of Zheng was at the king’s court, so the Marquis of Chen offered him a daughter in marriage. The Earl of Zheng agreed, and the match was concluded.
    readings:
      - {lemma: 父, context: 父如, pinyin: fǔ}
      - {lemma: 父, context: 父必, pinyin: fǔ}
    variants:
      - lemma: 昏
        kind: loan
        text: 婚
        note:
          zh: 「昏」即後來的「婚」。古代在黃昏行迎娶之禮，所以用這個字。
          en: '昏, “dusk,” stands for the later 婚, “marriage”: the wedding rite took place at nightfall.'
