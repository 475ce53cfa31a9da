section: zuo-xuan
title: {zh: 諸侯盟于黑壤, en: The Covenant at Heirang}
subtitle: {zh: 宣公七年, en: 'Duke Xuan, year 7 (602 BCE)'}
aliases: [黑壤之盟, Zhu Hou Meng Yu Hei Rang]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 晉成公即位，魯宣公既不朝見也不派人聘問，結果在黑壤之會上被晉國扣留，靠送禮才脫身。《春秋》只記會而不記盟，傳文認為是替國君隱諱。篇中還解釋了出兵時用「及」與用「會」的分別，在於是否參與事先的謀劃。
  en: Having ignored the accession of Jin’s new ruler, Duke Xuan is detained at a meeting and must buy his release. The Annals records the meeting but not the covenant, a silence that the commentary explains as tact. It also distinguishes two verbs for joining a campaign.
anthology: 晉國新君即位，魯宣公沒有去朝見，連一個大夫也沒有派。這年冬天，諸侯在黑壤相會，周王也派了卿士到場。晉國人趁機扣下宣公，不讓他參加盟誓，魯國送上財禮，他才得以脫身。魯國的史書只寫國君赴會，對結盟一字不提，就是為了遮掩這件丟臉的事。
paragraphs:
  - first: 007-112a.2
    last: 007-116a.7
    opening: 七年春衛
    kind: annals
    vernacular: 七年春天，衛侯派孫良夫前來結盟。夏天，宣公會合齊侯攻打萊國。秋天，宣公攻打萊國回來。發生大旱。冬天，宣公在黑壤會見晉侯、宋公、衛侯、鄭伯、曹伯。
    english: In the seventh year, in spring, the Marquis of Wey sent Sun Liangfu to make a covenant. In summer, the duke joined the Marquis of Qi in attacking Lai. In autumn, the duke arrived from the attack on Lai. There was a great drought. In winter, the duke met the Marquis of Jin, the Duke of Song, the Marquis of Wey and the Earls of Zheng and Cao at Heirang.
  - first: 007-118a.2
    last: 007-121a.1
    opening: 七年春衛
    vernacular: 七年春天，衛國的孫桓子前來結盟，兩國開始通好。同時也商量和晉國會見的事。夏天，宣公會合齊侯攻打萊國，他事先沒有參與謀劃。凡是出兵，參與謀劃的叫作「及」，沒有參與謀劃的叫作「會」。赤狄侵襲晉國，割走了向陰的穀子。
    english: In the seventh year, in spring, Sun Huanzi of Wey came to make a covenant, opening relations and also planning for a meeting with Jin. In summer, the duke joined the Marquis of Qi in attacking Lai; he had no part in the planning. Whenever an army goes out, if Lu shared in the planning the record says “with”; if not, it says “joined.” The Red Di invaded Jin and took the grain of Xiangyin.
    readings:
      - {lemma: 與, context: 與謀也, pinyin: yù}
      - {lemma: 與, context: 出與, pinyin: yù}
      - {lemma: 與, context: 及不與, pinyin: yù}
    variants:
      - lemma: 與
        context: 與謀也
        kind: loan
        text: 預
        note:
          zh: 「與謀」「與盟」的「與」音義同「預」，意思是參加。
          en: In the phrases for sharing in a plan or a covenant, 與 is read like 預 and means “take part.”
  - first: 007-121a.2
    last: 007-123a.1
    opening: 鄭及晉平
    vernacular: 鄭國和晉國講和，這是公子宋的主意，所以由他輔佐鄭伯赴會。冬天，在黑壤結盟。王叔桓公到場監臨，商量對付不順服的國家。晉侯即位的時候，宣公沒有去朝見，又不派大夫去聘問，晉國人就在會上扣留了宣公。在黃父結盟，宣公沒有參加。送了財禮才得以脫身。所以《春秋》不記載黑壤的結盟，是隱諱這件事。
    english: 'Zheng made peace with Jin on the advice of Gongzi Song, so he assisted the Earl of Zheng at the meeting. In winter, a covenant was made at Heirang. Duke Huan, the king’s uncle, presided, to plan against those who were not in accord. When the Marquis of Jin acceded, the duke had neither visited his court nor sent a high officer on a friendly mission, so the men of Jin detained him at the meeting. The covenant was made at Huangfu, and the duke took no part. He got free by paying a bribe. That is why the covenant at Heirang is not recorded: it is concealed.'
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 父, pinyin: fǔ}
      - {lemma: 與, pinyin: yù}
