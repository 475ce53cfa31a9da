section: zuo-xi
title: {zh: 宋大子茲父讓國, en: 'Zifu, Heir of Song, Offers to Yield the State', pinyin: sòng tài zǐ zī fǔ ràng guó}
subtitle: {zh: 僖公八年, en: 'Duke Xi, year 8 (652 BCE)'}
aliases: [采桑之役, 目夷讓國, Song Tai Zi Zi Fu Rang Guo]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 宋桓公病重，太子茲父請求改立庶兄目夷，目夷說能讓國就是最大的仁，轉身跑開了。這兩人就是後來泓之戰中的宋襄公和子魚，一個好仁義之名，一個清醒務實，性格已見端倪。同年周襄王靠齊桓公撐腰，才敢公布父喪。
  en: The heir of Song asks his dying father to choose his elder half brother, who replies that yielding a state is the height of benevolence and runs from the room. They are the future Duke Xiang and Ziyu of the battle of the Hong. Meanwhile the new king needs Qi’s backing before announcing his father’s death.
anthology: 宋桓公病倒了，太子茲父再三請求：哥哥目夷比我年長，又有仁德，請立他吧。桓公便傳話給目夷。目夷說：連國家都肯讓出來，還有比這更大的仁德嗎？我比不上他；何況我是庶出，名分也不順。說完就快步退了出去。第二年茲父即位，就是宋襄公，他請這位哥哥主持國政，宋國治理得很好。
paragraphs:
  - first: 005-123a.2
    last: 005-126a.3
    opening: 八年春王
    kind: annals
    vernacular: 八年春季，周曆正月，僖公會見周王的使者、齊侯、宋公、衛侯、許男、曹伯、陳國世子款，在洮地結盟。鄭伯乞求參加盟會。夏季，狄人攻打晉國。秋季七月，在太廟舉行禘祭，把夫人的神主送進去。冬季十二月丁未日，周天子駕崩。
    english: In the eighth year, in spring, in the king’s first month, the duke met a man of the king’s, the Marquis of Qi, the Duke of Song, the Marquis of Wey, the Baron of Xu, the Earl of Cao and Kuan, heir of Chen, and made a covenant at Tao. The Earl of Zheng begged to join the covenant. In summer, the Di attacked Jin. In autumn, in the seventh month, we held the di sacrifice in the grand temple to install the consort’s tablet. In winter, in the twelfth month, on the day dingwei, the Heavenly King passed away.
  - first: 005-128a.2
    last: 005-129a.1
    opening: 八年春盟
    vernacular: 八年春季，在洮地結盟，是為了設法安定王室。鄭伯乞求參加盟會，是請求歸服。襄王的王位穩定以後，才公布惠王的喪事。
    english: In the eighth year, in spring, the covenant at Tao concerned the royal house. The Earl of Zheng begged to join it, asking to submit. Only when King Xiang’s position was secure did he announce the death.
  - first: 005-129a.2
    last: 005-131a.1
    opening: 晉里克帥
    vernacular: 晉國的里克率領軍隊，梁由靡駕車，虢射任車右，在采桑打敗了狄人。梁由靡說：「狄人不以逃跑為恥，追擊他們，一定大勝。」里克說：「嚇嚇他們就行了，不要招來更多的狄人。」虢射說：「滿一年狄人一定再來，我們向他們示弱了。」夏季，狄人攻打晉國，報復采桑那一仗。正應了滿一年的話。
    english: Li Ke of Jin had led an army, with Liang Youmi driving and Guo She on the right, and defeated the Di at Caisang. Liang Youmi said, “The Di have no shame about running. If we pursue, we shall win a great victory.” Li Ke said, “It is enough to frighten them. Let us not bring all the Di down on us.” Guo She said, “In a year the Di will surely come. We have shown them weakness.” In summer, the Di attacked Jin to avenge Caisang. The year had just come round.
    variants:
      - lemma: 懼
        kind: textual
        text: 拒
        witness: sbck-zuo
        note:
          zh: 《四部叢刊》本作「拒之而已」，里克便只主張擋住狄人；作「懼」則是嚇退他們。
          en: The Sibu Congkan edition has 拒, so that Li Ke is content to hold the Di off rather than frighten them.
      - lemma: 期
        context: 期年
        kind: textual
        text: 朞
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「朞年」，專指滿一周年，讀作「基」。
          en: Another copy in the Shiwen has 朞, read ji, specifically a full year.
  - first: 005-131a.2
    last: 005-134a.1
    opening: 秋禘而致
    vernacular: 秋季，舉行禘祭，把哀姜的神主送進太廟，這是不合禮的。凡是夫人，如果不是死在正房，沒有在祖廟停棺，沒有向同盟國發訃告，沒有附祭在婆婆旁邊，就不能把神主送進太廟。冬季，周王的使者來報喪，因為王室有禍難，所以遲了。宋公生病，太子茲父堅決請求說：「目夷年長而且仁愛，您還是立他吧！」宋公便命令子魚即目夷繼位。子魚推辭說：「能把國家讓給別人，還有什麼仁愛比這更大？臣比不上他，而且又不合立君的順序。」於是快步退了出去。
    english: 'In autumn, the di sacrifice was held and Ai Jiang’s tablet installed. This was contrary to ritual. A consort is not installed if she did not expire in her chamber, lie in state in the temple, have her death announced to the allies and have her tablet placed beside her mother-in-law’s. In winter, a man of the king’s came to announce the death; it was late because of the troubles. The Duke of Song fell ill, and his heir Zifu earnestly pleaded, “Muyi is older, and benevolent too. Please establish him!” The duke so ordered Muyi, known as Ziyu. Ziyu declined: “What greater benevolence is there than being able to yield a state? I am not his equal, and besides it would be out of order.” And he hurried out.'
    readings:
      - {lemma: 難, pinyin: nàn}
      - {lemma: 父, pinyin: fǔ}
