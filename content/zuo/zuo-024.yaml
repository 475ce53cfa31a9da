section: zuo-huan
title: {zh: 虞叔懷璧其罪, en: Yu Shu and the Crime of Owning Jade}
subtitle: {zh: 桓公十年, en: 'Duke Huan, year 10 (702 BCE)'}
aliases: [匹夫無罪，懷璧其罪, 懷璧其罪, Yu Shu Huai Bi Qi Zui]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 虞公向弟弟索要美玉，得手後又要寶劍，終於把弟弟逼反。成語「懷璧其罪」就出自這段不足百字的故事。篇末交代郎之戰的起因：鄭國救齊有功，卻被魯國按周朝的舊次序排在後面，實力與名分的衝突由此可見。
  en: 'The Duke of Yu demands his brother’s jade, then his sword, and drives him to revolt. This tiny story is the source of the proverb that owning a treasure is crime enough. The year closes with a battle caused by protocol: Lu had ranked Zheng by old Zhou precedence rather than present merit.'
anthology: 虞叔有一塊美玉，哥哥虞公想要，他起先不肯給。過後一想，俗話說平民本來沒有罪，懷裡揣著玉璧就成了罪，何必為它惹禍？便把玉獻了上去。誰知虞公又開口要他的寶劍。虞叔這下明白了：這個人永遠不會滿足，下一回要的就是我的命。於是他搶先動手，把虞公趕出了國都。
corrections:
  - {segment: 002-155a.9, old: 『『匹, new: 『匹, reason: Unbalanced or misplaced quotation mark.}
paragraphs:
  - first: 002-147a.2
    last: 002-150a.5
    opening: 十年春王
    kind: annals
    vernacular: 十年春季，周曆正月庚申日，曹伯終生去世。夏季五月，安葬曹桓公。秋季，桓公到桃丘去會見衛侯，沒有見到。冬季十二月丙午日，齊侯、衛侯、鄭伯前來，在郎地交戰。
    english: In the tenth year, in spring, in the king’s first month, on the day gengshen, Zhongsheng, Earl of Cao, died. In summer, in the fifth month, Duke Huan of Cao was buried. In autumn, the duke went to meet the Marquis of Wey at Taoqiu, but did not find him. In winter, in the twelfth month, on the day bingwu, the Marquises of Qi and Wey and the Earl of Zheng came and fought at Lang.
  - first: 002-152a.2
    last: 002-155a.1
    opening: 十年春曹
    vernacular: 十年春季，曹桓公去世。虢仲在周王面前誣陷自己的大夫詹父。詹父有理，便率領周王的軍隊攻打虢國。夏季，虢公逃到虞國。秋季，秦國人把芮伯萬送回芮國。
    english: In the tenth year, in spring, Duke Huan of Cao died. Guo Zhong slandered his grandee Zhanfu to the king. Zhanfu had the better case, and attacked Guo with the king’s army. In summer, the Duke of Guo fled to Yu. In autumn, the men of Qin restored Wan, Earl of Rui, to his state.
    readings:
      - {lemma: 父, context: 父於, pinyin: fǔ}
      - {lemma: 父, context: 父有, pinyin: fǔ}
  - first: 002-155a.2
    last: 002-156a.1
    opening: 初虞叔有
    vernacular: 當初，虞叔有一塊玉，虞公向他索要。他沒有獻出。不久又後悔了，說：「周朝有句諺語：『平民本來沒有罪，懷藏玉璧就是他的罪。』我哪裡用得著這東西，難道要用它買來禍害嗎？」於是獻了出去。虞公又索要他的寶劍。虞叔說：「這是沒有滿足的時候了。沒有滿足，禍就要落到我身上。」於是攻打虞公。所以虞公逃到共池。
    english: Earlier, Yu Shu had a piece of jade, and the Duke of Yu asked for it. He would not present it. Later he regretted this, saying, “A Zhou proverb runs, ‘The common man has no crime; keeping a jade disk is his crime.’ What use is this to me? Shall I buy harm with it?” So he presented it. The duke then asked for his precious sword. Yu Shu said, “He is insatiable. Being insatiable, he will come for me.” He attacked the duke, who therefore fled to Gongchi.
    readings:
      - {lemma: 賈, pinyin: gǔ}
    variants:
      - lemma: 厭
        context: 厭也
        kind: loan
        text: 饜
        note:
          zh: 「厭」是飽足、滿足，後來寫作「饜」，不是討厭。
          en: 厭 here means “sated,” later written 饜, not “to dislike.”
    famousLines:
      - {lemma: 匹夫無罪懷璧其罪, english: The common man has no crime; keeping a jade disk is his crime.}
  - first: 002-156a.2
    last: 002-158a.1
    opening: 冬齊衛鄭
    vernacular: 冬季，齊、衛、鄭三國前來在郎地交戰，經文這樣寫，是因為我國有理。當初，北戎侵擾齊國，諸侯去救援，鄭國的公子忽立了功。齊國人給諸侯的軍隊贈送糧草，請魯國排定次序。魯國按周朝的班次把鄭國排在後面。鄭國人發怒，向齊國請求出兵。齊國人帶著衛軍幫助鄭國，所以經文不稱「侵」或「伐」。先寫齊、衛，是依照周王所封爵位的次序。
    english: 'In winter, Qi, Wey and Zheng “came and fought at Lang”: we were in the right. Earlier, when the Northern Rong troubled Qi and the lords went to its aid, Prince Hu of Zheng had distinguished himself. Qi gave the lords provisions and asked Lu to put them in order. Lu followed Zhou precedence and put Zheng last. The men of Zheng were angry and asked Qi for troops, and Qi helped them with the army of Wey. So the text does not say “invaded” or “attacked.” Qi and Wey are written first according to their royal ranks.'
