section: zuo-xi
title: {zh: 諸侯救邢, en: The Lords Rescue Xing}
subtitle: {zh: 僖公元年, en: 'Duke Xi, year 1 (659 BCE)'}
aliases: [救患分災, Zhu Hou Jiu Xing]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 邢國被狄人攻破，齊桓公率諸侯趕走狄人，把邢國的器物原封不動搬到新都，還替它築城。傳文由此定下霸主的三項本分：救患、分災、討罪。同年季友因功受封於費，日後專擅魯政的季氏，根基就在這裡。
  en: 'After the Di overrun Xing, Qi’s allies drive them off, move its goods untouched to a new site and build its walls. The commentary defines an overlord’s duties: relieve distress, share in disasters, punish crimes. Jiyou receives the town of Bi, the future base of Lu’s most powerful family.'
anthology: 狄人攻破邢國，百姓四散奔逃，投到前來救援的諸侯軍中。聯軍趕走狄人，進城把邢國人來不及帶走的家當一件件收齊，運到夷儀，沒有一個士兵私拿東西。到了夏天，齊、宋、曹三國的軍隊又動手替他們築起新城。史家說：救人於患難，分擔別人的災禍，討伐有罪的人，這才是霸主該做的事。
corrections:
  - {segment: 005-18a.5, old: 挐。, new: 挐，, reason: 'Transcription artifact, not part of the text.'}
  - {segment: 005-18a.6, old: －－非, new: 非, reason: 'Transcription artifact, not part of the text.'}
paragraphs:
  - first: 005-2a.2
    last: 005-11a.3
    opening: 元年春王
    kind: annals
    vernacular: 元年春季，周曆正月。齊軍、宋軍、曹軍駐紮在聶北，救援邢國。夏季六月，邢國遷到夷儀。齊軍、宋軍、曹軍為邢國築城。秋季七月戊辰日，夫人姜氏死在夷地，齊國人把她的屍體帶回去。楚國人攻打鄭國。八月，僖公在檉地會見齊侯、宋公、鄭伯、曹伯、邾國人。九月，僖公在偃地打敗邾軍。冬季十月壬午日，公子友率軍在酈地打敗莒軍，俘獲莒國的挐。十二月丁巳日，夫人的靈柩從齊國運回。
    english: The first year, spring, the king’s first month. The armies of Qi, Song and Cao encamped at Niebei to aid Xing. In summer, in the sixth month, Xing moved to Yiyi. The armies of Qi, Song and Cao walled Xing. In autumn, in the seventh month, on the day wuchen, the consort Lady Jiang expired at Yi, and the men of Qi took her body home. The men of Chu attacked Zheng. In the eighth month, the duke met the Marquis of Qi, the Duke of Song, the Earls of Zheng and Cao and men of Zhu at Cheng. In the ninth month, he defeated the Zhu army at Yan. In winter, in the tenth month, on the day renwu, Prince You led troops to defeat the Ju army at Li and captured Ru of Ju. In the twelfth month, on the day dingsi, the consort’s coffin arrived from Qi.
    variants:
      - lemma: 夷
        context: 夷儀
        kind: textual
        text: 陳
        witness: gongyang
        note:
          zh: 《公羊》作「陳儀」，邢國新都的名稱首字不同。
          en: The Gongyang calls Xing’s new capital Chenyi rather than Yiyi.
      - lemma: 酈
        kind: textual
        text: 麗
        witness: guliang
        note:
          zh: 《穀梁》作「麗」，不加「邑」旁，是同一戰地。
          en: The Guliang writes the battlefield’s name without the “town” element.
      - lemma: 酈
        kind: textual
        text: 犂
        witness: gongyang
        note:
          zh: 《公羊》經文把公子友打敗莒軍的地方寫作「犂」。
          en: The Gongyang’s Annals writes 犂 for the place where Prince You defeated Ju.
  - first: 005-13a.2
    last: 005-18a.1
    opening: 元年春不
    vernacular: 元年春季，經文不說即位，是因為僖公曾經出奔。僖公出奔又回國，不加記載，是為了隱諱。隱諱本國的醜事，是合禮的。諸侯救援邢國。邢國人潰散，逃到諸侯軍中。諸侯的軍隊便趕走狄人，收齊邢國的器物，幫他們遷走，軍隊沒有私自拿取。夏季，邢國遷到夷儀，諸侯為它築城，是救助患難。凡是諸侯之長救助患難、分擔災禍、討伐有罪，都是合禮的。秋季，楚國人攻打鄭國，是因為鄭國親附齊國。諸侯在犖地結盟，商量救援鄭國。九月，僖公在偃地打敗邾軍，那是戍守虛丘、將要回國的部隊。
    english: In the first year, in spring, no accession is mentioned, because the duke had been out of the state. His leaving and returning are not recorded, to conceal them. To conceal the state’s disgraces accords with ritual. The lords went to aid Xing. Its people scattered and fled to their armies, which then drove off the Di, gathered Xing’s equipment and moved it, taking nothing for themselves. In summer, Xing moved to Yiyi, and the lords walled it, to relieve its distress. For an overlord to relieve distress, share in disasters and punish crimes accords with ritual. In autumn, the men of Chu attacked Zheng because it had gone over to Qi. A covenant was made at Luo to plan its relief. In the ninth month, the duke defeated the Zhu army at Yan; it was the garrison of Xuqiu, about to go home.
  - first: 005-18a.2
    last: 005-20a.1
    opening: 冬莒人來
    vernacular: 冬季，莒國人來索取送還慶父的酬謝，公子友在酈地打敗他們，俘獲莒子的弟弟挐。挐不是卿，記下他，是讚許這次俘獲。僖公把汶水以北的田地和費邑賜給季友。夫人的靈柩從齊國運回。君子認為齊國人殺哀姜是太過分了，女子出嫁後是從屬於夫家的。
    english: In winter, the men of Ju came to demand their bribe. Prince You defeated them at Li and captured Ru, the viscount’s younger brother. He was not a minister, but is recorded to commend the capture. The duke gave Jiyou the fields north of the Wen River and the town of Bi. The consort’s coffin arrived from Qi. The gentleman holds that Qi went too far in killing Ai Jiang, for a woman belongs to her husband’s house.
    readings:
      - {lemma: 費, pinyin: bì}
