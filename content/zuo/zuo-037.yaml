section: zuo-zhuang
title: {zh: 諸侯伐衛納惠公, en: The Lords Attack Wey to Restore Duke Hui}
subtitle: {zh: 莊公五年, en: 'Duke Zhuang, year 5 (689 BCE)'}
aliases: [Zhu Hou Fa Wei Na Hui Gong]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 本年傳文只有兩條。一條解釋稱謂：郳國國君還沒得到周王冊命，所以直呼其名，這個小國就是後來的小邾。另一條點明伐衛的目的，是把流亡八年的衛惠公送回去。至於文姜跑到齊國軍中，傳文已不再多說。
  en: 'The commentary has only two notes. One explains a form of address: the ruler of Ni, later called Little Zhu, is named because he has no royal appointment. The other gives the purpose of the attack on Wey, restoring the exiled Duke Hui. Wen Jiang’s visit to the Qi camp passes without remark.'
anthology: 衛惠公當年靠陷害哥哥得到君位，又被國人趕走，在舅家齊國一住八年。這年冬天，齊國終於出面，拉上魯、宋、陳、蔡四國攻打衛國，要把他送回去。秋天，還有一位小國之君來魯國朝見，他沒有周王給的爵位，史官找不到合適的稱號，便只記下國名和他的名字：郳犁來。
paragraphs:
  - first: 003-46a.2
    last: 003-49a.6
    opening: 五年春王
    kind: annals
    vernacular: 五年春季，周曆正月。夏季，夫人姜氏到齊國軍中去。秋季，郳國的犁來前來朝見。冬季，莊公會同齊國人、宋國人、陳國人、蔡國人攻打衛國。
    english: The fifth year, spring, the king’s first month. In summer, the consort Lady Jiang went to the Qi army. In autumn, Lilai of Ni came on a court visit. In winter, the duke joined the men of Qi, Song, Chen and Cai in attacking Wey.
    variants:
      - lemma: 郳犁
        kind: textual
        text: 倪黎
        witness: gongyang
        note:
          zh: 《公羊》作「倪黎來」，國名和人名都用了同音的別字。
          en: The Gongyang has 倪黎來, writing both the state and the ruler’s name with homophones.
  - first: 003-51a.2
    last: 003-53a.1
    opening: 五年秋郳
    vernacular: 五年秋季，郳國的犁來前來朝見。經文稱他的名字，是因為他還沒有得到周王的冊命。冬季，攻打衛國，是為了送衛惠公回國。
    english: In the fifth year, in autumn, Lilai of Ni came on a court visit. He is named because he had not yet received the king’s appointment. In winter, Wey was attacked in order to restore Duke Hui.
