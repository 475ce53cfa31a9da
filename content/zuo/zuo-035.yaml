section: zuo-zhuang
title: {zh: 紀季以酅入齊, en: Ji Ji Takes the Town of Xi Over to Qi}
subtitle: {zh: 莊公三年, en: 'Duke Zhuang, year 3 (691 BCE)'}
aliases: [Ji Ji Yi Xi Ru Qi]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 齊國步步進逼，紀侯的弟弟帶著酅邑歸附齊國，紀國從此一分為二。魯國想聯合鄭國援救，鄭國自顧不暇。周桓王死後七年才下葬，也見出王室的窘迫。末句界定軍隊駐留的「舍」「信」「次」，是讀《春秋》的常用詞。
  en: Under pressure from Qi, the Marquis of Ji’s brother submits with his town, and the state begins to break apart. Lu seeks Zheng’s help in vain. King Huan is buried seven years late, a sign of royal weakness. The last sentence defines three terms for an army’s halts.
anthology: 齊國早想吞併東邊的紀國，已經遷走了它三個城邑的百姓。這年秋天，紀侯的弟弟眼看撐不下去，帶著酅邑投靠齊國，好歹給祖宗留一處香火。魯國和紀國是親家，莊公帶兵來到滑地，想找鄭伯商量對策，一連住了好幾天。鄭伯卻回話說，自己國內也有麻煩，來不了。
paragraphs:
  - first: 003-23a.2
    last: 003-27a.3
    opening: 三年春王
    kind: annals
    vernacular: 三年春季，周曆正月，溺會同齊軍攻打衛國。夏季四月，安葬宋莊公。五月，安葬周桓王。秋季，紀季帶著酅邑歸入齊國。冬季，莊公駐紮在滑地。
    english: In the third year, in spring, in the king’s first month, Ni joined the Qi army in attacking Wey. In summer, in the fourth month, Duke Zhuang of Song was buried. In the fifth month, King Huan was buried. In autumn, Ji Ji went over to Qi with Xi. In winter, the duke encamped at Hua.
    variants:
      - lemma: 滑
        kind: textual
        text: 郎
        witness: gongyang
        note:
          zh: 《公羊》作「次于郎」，莊公便只到了魯國近郊；《左傳》的滑則在鄭國境內。
          en: The Gongyang has Lang, near Lu’s own capital; the Zuo’s Hua lies in Zheng.
  - first: 003-29a.2
    last: 003-34a.1
    opening: 三年春溺
    vernacular: 三年春季，溺會同齊軍攻打衛國，經文只稱他的名，是憎惡他。夏季五月，安葬周桓王，葬得太遲了。秋季，紀季帶著酅邑歸入齊國，紀國從這時開始分裂。冬季，莊公駐紮在滑地，準備會見鄭伯，商量紀國的事。鄭伯以國內有禍難為由推辭了。凡是軍隊在外，住一夜叫舍，住兩夜叫信，超過兩夜叫次。
    english: In the third year, in spring, Ni joined the Qi army in attacking Wey; the bare name shows disapproval. In summer, in the fifth month, King Huan was buried, after a long delay. In autumn, Ji Ji went over to Qi with Xi, and from then on Ji began to be divided. In winter, the duke encamped at Hua, intending to meet the Earl of Zheng and consult about Ji. The earl declined, pleading his own troubles. For an army, a stay of one night is called a halt, two nights a stopover, and anything longer an encampment.
    readings:
      - {lemma: 難, pinyin: nàn}
    variants:
      - lemma: 酅
        kind: textual
        text: 攜
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「攜」，是這個紀國城邑名的同音異寫。
          en: The Shiwen records 攜, a homophonous writing of the town’s name.
