section: zuo-xi
title: {zh: 齊桓公卒諸子爭立, en: Duke Huan of Qi Dies and His Sons Fight to Succeed}
subtitle: {zh: 僖公十七年, en: 'Duke Xi, year 17 (643 BCE)'}
aliases: [五公子爭立, 如夫人, 易牙豎貂, Qi Huan Gong Zu Zhu Zi Zheng Li]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 一代霸主的結局寫得極冷：先列出六位寵妾和她們的兒子，再記管仲一死，五子爭位。最後只排三個日期，十月去世，十二月才發訃告，又過六天才在夜裡入殮。傳文不加一字評論，讀者自己算得出屍體停放了六十七天。
  en: 'The great overlord’s end is told coldly: a list of six favorites and their sons, then Guan Zhong’s death and a scramble for the throne. Three dates close the account. The narrator makes no comment, leaving the reader to work out that the body lay unattended for sixty-seven days.'
anthology: 齊桓公的三位夫人都沒有兒子，六位寵妾卻各有一個。他本已立了太子，又禁不住廚子易牙的奉承，答應改立另一個。管仲一死，五位公子都來爭位。十月，桓公去世，易牙和宦官貂闖進宮中，殺了一批官員，太子逃往宋國。大家忙著廝殺，誰也顧不上死人，直到兩個多月後的一個夜裡，他才被裝進棺材。
paragraphs:
  - first: 005-265a.2
    last: 005-269a.3
    opening: 十有七年
    kind: annals
    vernacular: 十七年春季，齊國人、徐國人攻打英氏。夏季，魯國滅了項國。秋季，夫人姜氏在卞地會見齊侯。九月，僖公從盟會回來。冬季十二月乙亥日，齊侯小白去世。
    english: In the seventeenth year, in spring, the men of Qi and Xú attacked Yingshi. In summer, we extinguished Xiang. In autumn, the consort Lady Jiang met the Marquis of Qi at Bian. In the ninth month, the duke returned from the meeting. In winter, in the twelfth month, on the day yihai, Xiaobai, Marquis of Qi, died.
  - first: 005-271a.2
    last: 005-274a.1
    opening: 十七年春
    vernacular: 十七年春季，齊國人替徐國攻打英氏，以報復婁林那一仗。夏季，晉國太子圉到秦國作人質，秦國歸還河東的土地，並把女兒嫁給他。惠公在梁國的時候，梁伯把女兒嫁給他。梁嬴懷孕，過了產期還沒生。卜招父和他的兒子為此占卜。他的兒子說：「將要生一男一女。」招父說：「對。男的做別人的臣僕，女的做別人的婢妾。」所以給男孩取名叫圉，女孩叫妾。等到子圉西去作人質，妾也在秦國做了侍女。
    english: In the seventeenth year, in spring, the men of Qi attacked Yingshi on Xú’s behalf, to avenge the battle of Loulin. In summer, Yu, heir of Jin, became a hostage in Qin, which returned the lands east of the Yellow River and gave him a wife. When Duke Hui was in Liang, its earl had given him a daughter. Liang Ying conceived and went past her time. Diviner Zhaofu and his son divined about it. The son said, “She will bear a boy and a girl.” Zhao said, “Yes. The boy will be another’s servant, and the girl another’s handmaid.” So the boy was named Yu, “Groom,” and the girl Qie, “Handmaid.” When Yu went west as a hostage, Qie became a serving woman there.
    readings:
      - {lemma: 為, context: 為徐, pinyin: wèi}
      - {lemma: 父, pinyin: fǔ}
  - first: 005-274a.2
    last: 005-276a.1
    opening: 師滅項淮
    vernacular: 魯軍滅了項國。淮地會見時，僖公正和諸侯辦事，還沒有回國，魯軍就攻取了項國。齊國人因此問罪，扣留了僖公。秋季，聲姜為了僖公的緣故，在卞地會見齊侯。九月，僖公回國。《春秋》寫作「至自會」，好像他還在和諸侯辦事，同時也是隱諱被扣留的事。
    english: Our army extinguished Xiang. At the time of the Huai meeting, while the duke was occupied with the lords and had not yet returned, Xiang was taken. The men of Qi held him to account and detained him. In autumn, Sheng Jiang met the Marquis of Qi at Bian on his behalf. In the ninth month, he came home. The record says “returned from the meeting,” as if he had still been on the lords’ business, and also to conceal the matter.
  - first: 005-276a.2
    last: 005-277a.1
    opening: 齊侯之夫
    vernacular: 齊侯有三位夫人，王姬、徐嬴、蔡姬，都沒有兒子。齊侯喜好女色，寵愛的姬妾很多，受寵如同夫人的有六人：大衛姬，生了武孟；小衛姬，生了惠公；鄭姬，生了孝公；葛嬴，生了昭公；密姬，生了懿公；宋華子，生了公子雍。桓公和管仲把孝公託付給宋襄公，立他為太子。雍巫受衛共姬寵信，通過宦官貂向桓公進獻美味，也得到了寵信。桓公答應他立武孟。管仲死後，五位公子都謀求繼位。冬季十月乙亥日，齊桓公去世。易牙即雍巫進宮，和宦官貂依靠宮中受寵的人殺了眾官吏，立公子無虧為君。孝公逃到宋國。十二月乙亥日，發出訃告。辛巳日，在夜裡入殮停棺。
    english: The Marquis of Qi had three consorts, Wang Ji, Xú Ying and Cai Ji, none of whom had a son. He was fond of women and had many favorites, six of them treated like consorts. The elder Wey Ji bore Wumeng; the younger Wey Ji bore Duke Hui; Zheng Ji bore Duke Xiao; Ge Ying bore Duke Zhao; Mi Ji bore Duke Yi; and Hua Zi of Song bore Prince Yong. The duke and Guan Zhong entrusted the future Duke Xiao to Duke Xiang of Song as heir. The cook Wu, known as Yiya, was a favorite of Gong Ji of Wey. Through the eunuch Diao he presented delicacies to the duke and won his favor too. The duke promised him that he would establish Wumeng. When Guan Zhong died, five princes all sought the succession. In winter, in the tenth month, on the day yihai, Duke Huan of Qi died. Yiya entered the palace and, with the eunuch Diao and the help of the favorites, killed the officials and established Wumeng, Prince Wukui. Duke Xiao fled to Song. In the twelfth month, on the day yihai, the death was announced. On the day xinsi, he was coffined by night.
    readings:
      - {lemma: 好, pinyin: hào}
      - {lemma: 華, pinyin: huà}
      - {lemma: 屬, pinyin: zhǔ}
    variants:
      - lemma: 共
        kind: textual
        text: 恭
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「恭姬」，可知「共」是謚號「恭」的借字。
          en: Another copy has 恭, showing that 共 stands for the posthumous epithet “Respectful.”
