section: zuo-xi
title: {zh: 衛遷于帝丘, en: Wey Moves to Diqiu}
subtitle: {zh: 僖公三十一年, en: 'Duke Xi, year 31 (629 BCE)'}
aliases: [四卜郊, 濟西田, 鬼神非其族類不歆其祀, Wei Qian Yu Di Qiu]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 本年兩件事都關乎祭祀的分寸。魯國為該不該舉行郊祭連卜四次，傳文說常規的祭祀根本不必問卜；衛成公遷都後夢見始祖訴苦，想添祭夏代的古王，甯武子說不是自家的鬼神不能祭。開頭魯國分得曹國土地，全靠旅店裡的一句提醒。
  en: Two episodes concern the limits of sacrifice. Lu divines four times about a rite that needed no divination at all. In Wey’s new capital, the duke dreams that an ancient king is stealing his ancestor’s offerings, but is told not to feed another clan’s ghost. Lu also gains land thanks to an innkeeper’s tip.
anthology: 衛國為躲避狄人遷到帝丘，那裡原是夏王相的故都。衛成公夢見始祖康叔對他說：相搶走了我的祭品。他醒來便下令連相一起祭。甯武子不同意：鬼神只享用自家子孫的供奉，相該由夏朝的後代杞國、鄫國去祭。他在這裡斷了香火已經很久，又不是我們的錯，不能因此亂了周公定下的規矩。
corrections:
  - {segment: 005-541a.9, old: 其先。, new: 其共。, reason: 'Received reading 共, as in siku-zuo.'}
paragraphs:
  - first: 005-534a.2
    last: 005-539a.4
    opening: 三十有一
    kind: annals
    vernacular: 三十一年春季，取得濟水以西的田地。公子遂到晉國去。夏季四月，四次為郊祭占卜，都不吉利，於是放掉祭牛。仍然舉行了三處望祭。秋季七月。冬季，杞伯姬來為兒子求娶媳婦。狄人包圍衛國。十二月，衛國遷到帝丘。
    english: In the thirty-first year, in spring, we took the fields west of the Ji River. Prince Sui went to Jin. In summer, in the fourth month, we divined four times about the suburban sacrifice without a favorable answer, and so released the victim. We still held the three prospect sacrifices. Autumn, the seventh month. In winter, Bo Ji of Qǐ came to seek a bride for her son. The Di besieged Wey. In the twelfth month, Wey moved to Diqiu.
  - first: 005-541a.2
    last: 005-544a.1
    opening: 三十一年
    vernacular: 三十一年春季，取得濟水以西的田地，這是分得的曹國土地。僖公派臧文仲前去，他住在重地的客館。客館的人告訴他說：「晉國新近得到諸侯，一定親近恭順的國家。不趕快走，就趕不上了。」他聽從了。分得的曹國土地，從洮水以南，東邊靠著濟水，都是曹國原有的土地。襄仲到晉國去，拜謝所得的曹國田地。夏季四月，四次為郊祭占卜，都不吉利，於是放掉祭牛，這是不合禮的。仍然舉行三處望祭，也是不合禮的。按照禮制，常規的祭祀不占卜是否舉行，只占卜用哪頭牛、在哪一天。牛在卜定日期以後叫作牲。祭牲已經定了，卻又占卜是否郊祭，是在上的人懈怠輕慢。望祭是郊祭的細節。不舉行郊祭，也就可以不舉行望祭。
    english: 'In the thirty-first year, in spring, we took the fields west of the Ji: this was our share of Cao’s land. Zang Wenzhong was sent, and stayed overnight at the hostel in Chong. The keeper told him, “Jin has newly won the lords and is sure to favor the respectful. Unless you hurry, you will be too late.” He took the advice. Our share ran from the Tao southward and east to the Ji, all of it Cao’s land. Xiangzhong went to Jin to give thanks for it. In summer, in the fourth month, we divined four times about the suburban sacrifice without a favorable answer, and released the victim. This was contrary to ritual. Still holding the three prospect sacrifices was also contrary to ritual. By ritual one does not divine about a regular sacrifice, only about its victim and day. An ox is called a victim once the day is divined. To divine about the sacrifice after the victim is ready shows sloth and disrespect in those above. The prospect sacrifices are a minor part of the suburban one. Without it, they too may be omitted.'
    readings:
      - {lemma: 重, context: 於重, pinyin: chóng}
      - {lemma: 重, context: 館重, pinyin: chóng}
      - {lemma: 濟, context: 濟盡, pinyin: jǐ}
    variants:
      - lemma: 細
        kind: textual
        text: 屬
        witness: sbck-zuo
        note:
          zh: 《四部叢刊》本作「郊之屬也」，說望祭附屬於郊祭，與宣公三年的傳文相同。
          en: The Sibu Congkan edition has 屬, “an adjunct,” as in the parallel comment under Duke Xuan’s third year.
  - first: 005-544a.2
    last: 005-548a.1
    opening: 秋晉蒐于
    vernacular: 秋季，晉國在清原閱兵，建立五個軍來抵禦狄人。趙衰做了卿。冬季，狄人包圍衛國，衛國遷到帝丘，占卜的結果說可以立國三百年。衛成公夢見康叔說：「相奪走了我的祭品。」成公下令祭祀相。甯武子不同意，說：「鬼神對於不是自己族類的人，不享用他們的祭祀。杞國、鄫國是做什麼的？相在這裡得不到祭享已經很久了，不是衛國的罪過，不可以違反成王、周公所規定的祭祀，請您改變祭祀的命令。」鄭國的洩駕厭惡公子瑕，鄭伯也厭惡他，所以公子瑕逃到楚國。
    english: 'In autumn, Jin held a muster at Qingyuan and formed five armies to resist the Di. Zhao Cui became a minister. In winter, the Di besieged Wey, which moved to Diqiu. The divination said, “Three hundred years.” Duke Cheng of Wey dreamed that Kang Shu told him, “Xiang is stealing my offerings.” He ordered sacrifices to Xiang, the ancient Xia king. Ning Wuzi objected: “Spirits do not savor sacrifices from those not of their kind. What are Qǐ and Zeng for? Xiang has long gone without offerings here, and it is not Wey’s fault. We must not interfere with the sacrifices ordained by King Cheng and the Duke of Zhou. Please change your order.” Xie Jia of Zheng hated Prince Xia, and so did the Earl of Zheng, so the prince fled to Chu.'
    readings:
      - {lemma: 相, context: 相奪, pinyin: xiàng}
      - {lemma: 相, context: 相甯, pinyin: xiàng}
      - {lemma: 相, context: 相之, pinyin: xiàng}
      - {lemma: 間, pinyin: jiàn}
      - {lemma: 惡, context: 惡公, pinyin: wù}
