section: zuo-xi
title: {zh: 隨以漢東諸侯叛楚, en: Sui Leads the States East of the Han in Revolt Against Chu}
subtitle: {zh: 僖公二十年, en: 'Duke Xi, year 20 (640 BCE)'}
aliases: [量力而動, 善敗由己, 以欲從人, Sui Yi Han Dong Zhu Hou Pan Chu]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 本年兩段評語講的是同一個道理。隨國不自量力，帶頭叛楚而被討伐，君子說成敗在自己；宋襄公想召集諸侯，臧文仲說讓自己的欲望順從眾人可以，要眾人順從自己的欲望就難了。前一事正是後一事的影子。
  en: Two verdicts make one point. Sui overestimates itself, leads a revolt against Chu and is punished; success and failure, says the gentleman, come from oneself. Then Duke Xiang of Song plans to assemble the lords, and Zang Wenzhong remarks that one can fit one’s wishes to others but seldom others to one’s wishes.
anthology: 隨國拉上漢水以東的幾個小國，想一起擺脫楚國，楚軍一到，只好低頭求和。君子說：這是沒掂量自己的力氣，成敗都在自己，怪不得別人。同一年，宋襄公正張羅著要當諸侯的盟主。魯國的臧文仲聽說後，只說了一句：讓自己的願望去遷就別人，行得通；要別人都來遷就自己的願望，很少有成功的。
paragraphs:
  - first: 005-308a.2
    last: 005-313a.3
    opening: 二十年春
    kind: annals
    vernacular: 二十年春季，新建南門。夏季，郜子來朝見。五月乙巳日，西宮發生火災。鄭國人攻入滑國。秋季，齊國人、狄人在邢國結盟。冬季，楚國人攻打隨國。
    english: In the twentieth year, in spring, we rebuilt the south gate. In summer, the Viscount of Gao came on a court visit. In the fifth month, on the day yisi, the western palace caught fire. The men of Zheng entered Hua. In autumn, the men of Qi and the Di made a covenant in Xing. In winter, the men of Chu attacked Sui.
  - first: 005-315a.2
    last: 005-318a.1
    opening: 二十年春
    vernacular: 二十年春季，新建南門。記下來是因為不合農時。凡是門戶道橋、城郭牆塹的工程，都要順應時令。滑國人背叛鄭國，歸服衛國。夏季，鄭國的公子士、洩堵寇率軍攻入滑國。秋季，齊國和狄人在邢國結盟，是替邢國商量對付衛國的威脅。這時衛國正使邢國受困。
    english: In the twentieth year, in spring, the south gate was rebuilt; it is recorded because it was unseasonable. All work on gates and barriers should follow the season. The men of Hua turned against Zheng and submitted to Wey. In summer, Prince Shi and Xie Dukou of Zheng led troops into Hua. In autumn, Qi and the Di made a covenant in Xing to plan for its defense against Wey, which was then harassing it.
    readings:
      - {lemma: 為, pinyin: wèi}
      - {lemma: 難, pinyin: nàn}
  - first: 005-318a.2
    last: 005-320a.1
    opening: 隨以漢東
    vernacular: 隨國率領漢水以東的諸侯背叛楚國。冬季，楚國的鬭穀於菟率軍攻打隨國，迫使它講和後回去。君子說：「隨國被攻打，是因為不估量自己的力量。估量力量再行動，過失就少了。成敗在於自己，難道在於別人嗎？《詩》說：『難道不想早晚趕路，只怕路上露水太多。』」
    english: Sui led the lords east of the Han in revolt against Chu. In winter, Dou Gouwutu of Chu led an army against Sui, obtained its submission and withdrew. The gentleman says, “Sui was attacked because it did not measure its strength. One who measures his strength before acting makes few mistakes. Success and failure come from oneself; how could they come from others? The Songs say, ‘Would I not travel early and late? But I fear the heavy dew on the road.’”
    readings:
      - {lemma: 穀, pinyin: gòu, reason: {zh: 人名, en: A personal name}}
      - {lemma: 量, context: 不量, pinyin: liàng}
      - {lemma: 量, context: 也量, pinyin: liàng}
    variants:
      - lemma: 謂
        kind: loan
        text: 畏
        note:
          zh: 引詩中的「謂」，有學者讀作「畏」，是怕露水沾溼衣裳的意思。
          en: 'Some scholars read 謂, “say,” in this Song as a loan for 畏: the traveler fears the dew.'
  - first: 005-320a.2
    last: 005-321a.1
    opening: 宋襄公欲
    vernacular: 宋襄公想要會合諸侯。臧文仲聽說後，說：「使自己的欲望順從別人，是可以的；使別人順從自己的欲望，很少能成功。」
    english: Duke Xiang of Song wished to assemble the lords. Hearing of it, Zang Wenzhong said, “To make one’s wishes follow others will work. To make others follow one’s wishes seldom succeeds.”
