section: zuo-huan
title: {zh: 楚人伐絞, en: Chu Attacks Jiao}
subtitle: {zh: 桓公十二年, en: 'Duke Huan, year 12 (700 BCE)'}
aliases: [城下之盟, Chu Ren Fa Jiao]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 這一年魯、宋兩國一會再會，最後還是兵戎相見，君子因而感嘆沒有誠信，盟約再多也無用。楚國則用一批無人保護的樵夫作餌，誘絞人出城，逼出了「城下之盟」。末尾羅國探子三次點數楚軍，已為屈瑕明年的慘敗伏筆。
  en: 'Lu and Song meet again and again, yet end the year at war: covenants are useless without good faith. Meanwhile Chu baits Jiao with unguarded woodcutters and forces a “covenant beneath the walls,” still the idiom for humiliating terms. The scout counting Chu’s troops at the end foreshadows next year’s disaster.'
anthology: 楚軍圍住絞國的南門，屈瑕說：絞國小而輕躁，不如派些砍柴的人出去，不給護衛。絞人果然出城，抓到三十個，嘗了甜頭。第二天，他們爭先恐後地衝出來，滿山追趕楚國的役夫。楚軍早已守住北門，又在山下設了埋伏，一舉把他們打垮。絞國只好在自己的城牆下簽了屈辱的盟約。
corrections:
  - {segment: 002-186a.2, old: 曰；, new: 曰：, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 002-186a.6, old: 『『君, new: 『君, reason: Unbalanced or misplaced quotation mark.}
paragraphs:
  - first: 002-174a.2
    last: 002-182a.5
    opening: 十有二年
    kind: annals
    vernacular: 十二年春季正月。夏季六月壬寅日，桓公會見杞侯、莒子，在曲池結盟。秋季七月丁亥日，桓公會見宋公、燕國人，在穀丘結盟。八月壬辰日，陳侯躍去世。桓公在虛地會見宋公。冬季十一月，桓公在龜地會見宋公。丙戌日，桓公會見鄭伯，在武父結盟。丙戌日，衛侯晉去世。十二月，魯軍和鄭軍攻打宋國。丁未日，在宋國交戰。
    english: The twelfth year, spring, the first month. In summer, in the sixth month, on the day renyin, the duke met the Marquis of Qǐ and the Viscount of Ju and made a covenant at Quchi. In autumn, in the seventh month, on the day dinghai, he met the Duke of Song and the men of Yan and made a covenant at Guqiu. In the eighth month, on the day renchen, Yue, Marquis of Chen, died. The duke met the Duke of Song at Xu. In winter, in the eleventh month, he met the Duke of Song at Gui. On the day bingxu, he met the Earl of Zheng and made a covenant at Wufu. On the day bingxu, Jin, Marquis of Wey, died. In the twelfth month, we attacked Song with the Zheng army. On the day dingwei, we fought in Song.
    readings:
      - {lemma: 父, pinyin: fǔ}
    variants:
      - lemma: 杞
        kind: textual
        text: 紀
        witness: guliang
        note:
          zh: 《穀梁》作「紀侯」，與盟的就不是杞國；《左傳》說這次是調停杞、莒。
          en: The Guliang has the Marquis of Ji, a different participant; the Zuo says the meeting reconciled Qǐ and Ju.
  - first: 002-184a.2
    last: 002-187a.1
    opening: 十二年夏
    vernacular: 十二年夏季，在曲池結盟，是為了使杞、莒兩國和好。桓公想使宋、鄭兩國和好。秋季，桓公和宋公在句瀆之丘結盟。宋國是否真肯講和還不能確定，所以又在虛地會見，冬季，又在龜地會見。宋公拒絕講和，所以桓公和鄭伯在武父結盟，隨即率軍攻打宋國，在那裡交戰，這是因為宋國不講信用。君子說：「如果信用跟不上，結盟也沒有益處。《詩》說：『君子屢次結盟，禍亂因此滋長。』就是因為沒有信用。」
    english: In the twelfth year, in summer, the covenant at Quchi reconciled Qǐ and Ju. The duke wished to reconcile Song and Zheng. In autumn, he made a covenant with the Duke of Song at the hill of Goudou. Song’s willingness to make peace was still uncertain, so they met again at Xu, and in winter again at Gui. The Duke of Song refused peace. Our duke therefore made a covenant with the Earl of Zheng at Wufu, led an army against Song and fought there, because Song had no good faith. The gentleman says, “If good faith does not follow, covenants are useless. The Songs say, ‘The lords make covenant upon covenant, and so disorder grows.’ It is because they lack good faith.”
    readings:
      - {lemma: 父, pinyin: fǔ}
    variants:
      - lemma: 屢
        kind: textual
        text: 婁
        witness: jingdian-shiwen
        note:
          zh: 《釋文》所據本作「婁盟」，「婁」是「屢」較早的寫法。
          en: The Shiwen’s base text has 婁, the earlier spelling of 屢, “repeatedly.”
  - first: 002-187a.2
    last: 002-189a.1
    opening: 楚伐絞軍
    vernacular: 楚國攻打絞國，駐軍在它的南門。莫敖屈瑕說：「絞國弱小而輕率，輕率就缺少謀略。請不派兵保護砍柴的人，來引誘他們。」楚王聽從了。絞國人捉到三十個人。第二天，絞國人爭著出城，到山裡追趕楚國的役夫。楚國人守在絞國的北門，又在山下設伏。把他們打得大敗。訂立了城下之盟才回去。
    english: Chu attacked Jiao and camped at its south gate. Qu Xia, the mo’ao, said, “Jiao is small and rash, and the rash do little planning. Let us leave our woodcutters unguarded to lure them.” This was done. The men of Jiao caught thirty of them. The next day they vied to come out, and chased the Chu laborers into the hills. The men of Chu took up position at the north gate and set an ambush at the foot of the hills. They defeated them utterly, imposed a covenant beneath the walls, and went home.
  - first: 002-189a.2
    last: 002-190a.1
    opening: 伐絞之役
    vernacular: 攻打絞國那一仗，楚軍分兵渡過彭水。羅國人想襲擊他們。派伯嘉去偵察。他來回三遍點數楚軍的人數。
    english: During the campaign against Jiao, the Chu army crossed the Peng River in separate groups. The men of Luo wanted to attack it and sent Bojia to spy. He went around and counted it three times.
    readings:
      - {lemma: 數, pinyin: shǔ}
