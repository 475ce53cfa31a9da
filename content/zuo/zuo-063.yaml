section: zuo-zhuang
title: {zh: 齊侯來獻戎捷, en: The Marquis of Qi Presents Spoils from the Rong}
subtitle: {zh: 莊公三十一年, en: 'Duke Zhuang, year 31 (663 BCE)'}
aliases: [Qi Hou Lai Xian Rong Jie]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 齊桓公遠征山戎得勝，把俘虜送到魯國來。看似友好，傳文卻判為非禮：對四夷的戰果只能獻給天子，諸侯之間不得互贈。經文另記莊公一年之內築了三座臺，冬天又不下雨，傳文未作解說，讀者不妨自己體會。
  en: 'Back from defeating the Mountain Rong, Duke Huan of Qi sends captives to Lu. The commentary calls this friendly gesture improper: such spoils belong to the king alone. The Annals also notes that Duke Zhuang built three terraces in one year and that no rain fell, leaving the reader to connect them.'
anthology: 齊桓公替燕國打敗了山戎，凱旋之後，把一批俘虜送到魯國，既是分享，也是炫耀。史家卻不以為然：打敗外族，戰果應當獻給天子，讓天子拿去警告四方；中原各國互相攻打，連獻也不該獻，更沒有諸侯彼此送俘虜的道理。這一年魯莊公自己也沒閒著，春、夏、秋各築了一座高臺。
paragraphs:
  - first: 003-356a.2
    last: 003-361a.3
    opening: 三十有一
    kind: annals
    vernacular: 三十一年春季，在郎地築臺。夏季四月，薛伯去世。在薛地築臺。六月，齊侯來獻伐戎所得的俘虜。秋季，在秦地築臺。冬季，沒有下雨。
    english: In the thirty-first year, in spring, we built a terrace at Lang. In summer, in the fourth month, the Earl of Xue died. We built a terrace at Xue. In the sixth month, the Marquis of Qi came to present spoils from the Rong. In autumn, we built a terrace at Qin. In winter, it did not rain.
    variants:
      - lemma: 臺
        context: 臺于郎
        kind: graphic
        text: 台
        note:
          zh: 「臺」是夯土築成的高臺，今簡化作「台」；在《左傳》裡，「台」是另一個字，用作地名。
          en: 臺, a raised earthen terrace, is now simplified to 台, which in the Zuo is a separate character used in place names.
  - first: 003-363a.2
    last: 003-364a.1
    opening: 三十一年
    vernacular: 三十一年夏季六月，齊侯來獻伐戎所得的俘虜，這是不合禮的。凡是諸侯對四方夷狄作戰有功，就把俘虜獻給周王，周王用來警戒夷狄；對中原國家作戰就不獻。諸侯之間不互相贈送俘虜。
    english: In the thirty-first year, in summer, in the sixth month, the Marquis of Qi came to present spoils from the Rong. This was contrary to ritual. When lords win a victory over the peoples of the four quarters, they present the spoils to the king, who uses them as a warning to those peoples. This is not done with victories over the central states. Lords do not give one another captives.
    readings:
      - {lemma: 遺, pinyin: wèi}
