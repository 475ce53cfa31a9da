section: zuo-zhuang
title: {zh: 文姜會齊侯于禚, en: Wen Jiang Meets the Marquis of Qi at Zhuo}
subtitle: {zh: 莊公二年, en: 'Duke Zhuang, year 2 (692 BCE)'}
aliases: [Wen Jiang Hui Qi Hou Yu Zhuo]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 經文五條，傳文只解釋其中一條，而且只用三個字：「書姦也」。魯桓公死後，文姜與齊襄公公然相會，此後幾年《春秋》一次次照實記下時間地點。不加評語而讓事實說話，正是後人所說的直書其事、善惡自見。
  en: 'Of five entries in the Annals, the commentary explains just one, in three characters: it records adultery. After her husband’s murder, Wen Jiang openly meets her brother the Marquis of Qi. Over the next years the Annals notes each time and place, letting the bare facts pass judgment.'
anthology: 魯桓公死在齊國還不到三年，他的夫人文姜就又和齊襄公見面了，地點在邊境上的禚。國君的夫人不該出境會見別國的君主，何況對方正是害死她丈夫的人。史官沒有一句責罵，只像記錄諸侯盟會那樣，寫下年月、人物和地點。傳文把話挑明：這一筆，記的就是姦情。
paragraphs:
  - first: 003-15a.2
    last: 003-19a.3
    opening: 二年春王
    kind: annals
    vernacular: 二年春季，周曆二月，安葬陳莊公。夏季，公子慶父率軍攻打於餘丘。秋季七月，嫁到齊國的王姬去世。冬季十二月，夫人姜氏在禚地與齊侯相會。乙酉日，宋公馮去世。
    english: In the second year, in spring, in the king’s second month, Duke Zhuang of Chen was buried. In summer, Prince Qingfu led an army to attack Yuyuqiu. In autumn, in the seventh month, the royal princess of Qi died. In winter, in the twelfth month, the consort Lady Jiang met the Marquis of Qi at Zhuo. On the day yiyou, Ping, Duke of Song, died.
    readings:
      - {lemma: 馮, pinyin: píng, reason: {zh: 人名, en: A personal name}}
  - first: 003-21a.2
    last: 003-22a.1
    opening: 二年冬夫
    vernacular: 二年冬季，夫人姜氏在禚地與齊侯相會。《春秋》記下這件事，是揭露他們的姦情。
    english: In the second year, in winter, the consort Lady Jiang met the Marquis of Qi at Zhuo. This records their adultery.
    variants:
      - lemma: 姦
        kind: graphic
        text: 奸
        note:
          zh: 表示私通、邪惡的「姦」，後世多寫作「奸」；在《左傳》裡，「奸」通常另作干犯講。
          en: 姦, “adultery, wickedness,” was later commonly written 奸, which in the Zuo usually means “to violate.”
