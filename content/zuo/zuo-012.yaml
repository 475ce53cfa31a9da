section: zuo-yin
title: {zh: 滕薛爭長, en: Teng and Xue Dispute Precedence}
subtitle: {zh: 隱公十一年, en: 'Duke Yin, year 11 (712 BCE)'}
aliases: [潁考叔爭車, Teng Xue Zheng Zhang]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 滕、薛兩國國君同時來朝，為誰排在前面爭執不下。魯國的調解既講「異姓為後」的周禮，又替對方設想，是一段得體的外交辭令。緊接著寫鄭國兩位大夫爭一輛戰車，一場爭執化解了，另一場卻埋下伐許時的暗箭。
  en: Two visiting rulers quarrel over who goes first. Lu settles it tactfully, citing the Zhou rule that other clans come after the royal one while promising equal deference abroad. A second quarrel follows, over a chariot in Zheng; this one is left to fester and ends in an arrow from behind.
anthology: 滕侯和薛侯一同來魯國朝見，都要排在前頭，一個說我受封早，一個說我與周天子同姓。隱公派羽父去勸薛侯：客人有禮，主人來安排；周人的盟會一向同姓在先，將來我到貴國，也絕不和你們任姓各國爭位次。這回就請給我個面子吧。薛侯聽著順耳，便讓滕侯排在了前面。
corrections:
  - {segment: 001-198a.4, old: 『周, new: 周, reason: Unbalanced or misplaced quotation mark.}
paragraphs:
  - first: 001-192a.2
    last: 001-195a.3
    opening: 十有一年
    kind: annals
    vernacular: 十一年春季，滕侯、薛侯來朝見。夏季，隱公在時來會見鄭伯。秋季七月壬午日，隱公和齊侯、鄭伯攻入許國。冬季十一月壬辰日，隱公去世。
    english: In the eleventh year, in spring, the Marquises of Teng and Xue came on a court visit. In summer, the duke met the Earl of Zheng at Shilai. In autumn, in the seventh month, on the day renwu, the duke, the Marquis of Qi and the Earl of Zheng entered Xu. In winter, in the eleventh month, on the day renchen, the duke expired.
    variants:
      - lemma: 夏
        kind: textual
        text: 夏五月
        witness: guliang
        note:
          zh: 《穀梁》經文作「夏五月」，記明了會見的月份。
          en: The Guliang’s Annals dates the meeting more closely, to the fifth month.
  - first: 001-197a.2
    last: 001-199a.1
    opening: 十一年春
    vernacular: 十一年春季，滕侯、薛侯來朝見，爭著排在前面。薛侯說：「我國先受封。」滕侯說：「我國先祖是周朝的卜正；薛國是異姓，我不能排在他後面。」隱公派羽父向薛侯請求說：「承蒙您和滕君屈尊來看望我，周朝的諺語說：『山上有樹木，工匠就來量度；賓客有禮節，主人就來選擇。』周朝的盟會，異姓排在後面。我如果到薛國朝見，也不敢和任姓各國並列。您如果肯賞臉給我，我希望替滕君向您請求。」薛侯答應了，於是讓滕侯排在前面。
    english: 'In the eleventh year, in spring, the Marquises of Teng and Xue came on a court visit and disputed precedence. The Marquis of Xue said, “We were enfeoffed first.” The Marquis of Teng said, “We were Zhou’s chief diviners, and Xue is of another clan. I cannot come after him.” The duke sent Yufu to appeal to the Marquis of Xue: “You and the ruler of Teng have condescended to visit me. A Zhou proverb says, ‘When the mountain has timber, the craftsman measures it; when guests have courtesies to offer, the host chooses among them.’ In the covenants of the Zhou house, other clans come after. If I visited the court of Xue, I would not dare rank myself with the Ren clan states. If you would do me a kindness, I should like to ask it for the ruler of Teng.” The Marquis of Xue agreed, and the Marquis of Teng was given precedence.'
    readings:
      - {lemma: 度, pinyin: duó}
      - {lemma: 任, pinyin: rén}
  - first: 001-199a.2
    last: 001-202a.1
    opening: 夏公會鄭
    vernacular: 夏季，隱公在郲地會見鄭伯，商量攻打許國。鄭伯準備攻打許國。五月甲辰日，在太廟分發兵器。公孫閼和潁考叔爭奪一輛戰車，潁考叔夾起車轅就跑，子都拔出戟去追他。追到大路上，沒有追上，子都很憤怒。
    english: In summer, the duke met the Earl of Zheng at Lai to plan an attack on Xu. Preparing for it, in the fifth month, on the day jiachen, the earl issued weapons in the grand temple. Gongsun E and Ying Kaoshu quarreled over a chariot. Ying Kaoshu tucked the pole under his arm and ran, and Zidu, that is, Gongsun E, snatched up a halberd and chased him. He reached the main road without catching him, and was furious.
    readings:
      - {lemma: 棘, pinyin: jǐ, reason: {zh: 通「戟」, en: 'For 戟: halberd'}}
    variants:
      - lemma: 棘
        kind: loan
        text: 戟
        note:
          zh: 「棘」借作「戟」，子都拔的是兵器，不是荊棘。
          en: '棘, “thorn,” is a loan for 戟: Zidu seizes a halberd, not a branch.'
