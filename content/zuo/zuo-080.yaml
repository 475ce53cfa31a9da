section: zuo-xi
title: {zh: 晉惠公受玉惰, en: Duke Hui of Jin Receives the Jade Carelessly}
subtitle: {zh: 僖公十一年, en: 'Duke Xi, year 11 (649 BCE)'}
aliases: [禮國之幹, Jin Hui Gong Shou Yu Duo]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 周王派人冊命晉惠公，惠公接受玉圭時懶懶散散，內史過便斷言他不會有後代繼位。他的理由是一個比喻：禮是國家的軀幹，敬是載禮的車。十多年後，惠公之子懷公果然被殺。同年王子帶勾引戎人攻入王城，周室再起內亂。
  en: 'Duke Hui of Jin slouches through his royal investiture, and the king’s scribe predicts that his line will not last: ritual is the trunk of the state, and reverence the carriage that bears ritual. His son will indeed be killed. Meanwhile the king’s brother brings Rong raiders into the royal city.'
anthology: 周王的使者來給晉惠公頒授玉圭，正式承認他的君位。惠公伸手去接，一副無精打采的樣子。內史過回去對周王說：晉侯的子孫怕是保不住君位了。連天子給的信物都不當回事，這是自己先拋棄了自己。禮好比國家的軀幹，恭敬好比載著它前進的車子；心裡不敬，禮就走不動，上下一亂，怎能傳得長久？
corrections:
  - {segment: 005-180a.13, old: 禮、, new: 禮，, reason: Enumeration comma used after a topic.}
  - {segment: 005-180a.15, old: 敬、, new: 敬，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 005-174a.2
    last: 005-177a.3
    opening: 十有一年
    kind: annals
    vernacular: 十一年春季，晉國殺了它的大夫丕鄭父。夏季，僖公和夫人姜氏在陽穀會見齊侯。秋季八月，舉行求雨的大祭。冬季，楚國人攻打黃國。
    english: In the eleventh year, in spring, Jin put to death its grandee Pi Zhengfu. In summer, the duke and his consort Lady Jiang met the Marquis of Qi at Yanggu. In autumn, in the eighth month, there was a great rain sacrifice. In winter, the men of Chu attacked Huang.
    readings:
      - {lemma: 父, pinyin: fǔ}
  - first: 005-179a.2
    last: 005-181a.1
    opening: 十一年春
    vernacular: 十一年春季，晉侯派人來通告丕鄭的叛亂。周天子派召武公、內史過賜給晉侯策命，晉侯接受玉圭時神情懶散。內史過回去，告訴周王說：「晉侯大概不會有後代繼位吧！天子賜給他策命，他卻懶洋洋地接受瑞玉，這是先拋棄了自己，還會有什麼繼承人？禮是國家的軀幹，敬是載禮的車子。不恭敬，禮就不能施行；禮不能施行，上下就會昏亂，靠什麼延續世代？」
    english: In the eleventh year, in spring, the Marquis of Jin sent to report Pi Zheng’s revolt. The Heavenly King sent Duke Wu of Shao and Guo, the inner scribe, to bestow a charge on the marquis, who received the jade listlessly. On his return Guo told the king, “The Marquis of Jin will surely have no successors! The king gave him a charge, and he was listless in receiving its token. He has already abandoned himself; what heirs can he have? Ritual is the trunk of the state, and reverence is the carriage of ritual. Without reverence, ritual does not move; when ritual does not move, high and low are confounded. How can his line endure?”
    readings:
      - {lemma: 過, context: 過賜, pinyin: guō, reason: {zh: 人名, en: A personal name}}
      - {lemma: 過, context: 過歸, pinyin: guō, reason: {zh: 人名, en: A personal name}}
      - {lemma: 長, pinyin: cháng}
    variants:
      - lemma: 其
        context: 其何
        kind: textual
        text: 而
        witness: siku-zuo
        note:
          zh: 《四庫》本作「而何繼之有」，順著上句說下來；作「其」則反問的語氣更重。
          en: The Siku edition has 而, running on from the previous clause; 其 makes the rhetorical question more emphatic.
  - first: 005-181a.2
    last: 005-183a.1
    opening: 夏揚拒泉
    vernacular: 夏季，揚、拒、泉、皋和伊水、雒水一帶的戎人一同攻打京師，進入王城，燒了東門，他們是王子帶招來的。秦國、晉國攻打戎人來救周。秋季，晉侯使戎人和周王講和。黃國人不向楚國進貢。冬季，楚國人攻打黃國。
    english: In summer, the Rong of Yang, Ju, Quan, Gao and the Yi and Luo Rivers together attacked the capital, entered the royal city and burned the east gate. Prince Dai had called them in. Qin and Jin attacked the Rong to save Zhou. In autumn, the Marquis of Jin made peace between the Rong and the king. The men of Huang did not send their tribute to Chu. In winter, the men of Chu attacked Huang.
    readings:
      - {lemma: 拒, pinyin: jǔ, reason: {zh: 地名, en: A place name}}
