section: zuo-xiang
title: {zh: 臧武仲論詰盜, en: Zang Wuzhong on Stopping Thieves}
subtitle: {zh: 襄公二十一年, en: 'Duke Xiang, year 21 (552 BCE)'}
aliases: [賞盜, 上之所為民之歸也, Zang Wu Zhong Lun Jie Dao]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 魯襄公二十一年，邾國的庶其帶著兩座城來投奔，季武子重重賞賜他，回頭卻責問司寇臧武仲為何不捕盜。臧武仲反問：你獎賞外來的大盜，我怎能禁止國內的小盜？他的道理是，在上者的行為就是百姓的歸向。
  en: In 552 BCE Ji Wuzi richly rewards a defector who brings two towns from Zhu, then asks why the minister of justice does not suppress theft. Zang Wuzhong answers that the people do as their superiors do. A closing anecdote shows a Chu noble going to elaborate lengths to avoid high office.
anthology: 邾國的庶其偷了兩座城來投奔魯國，季武子把公室的女子嫁給他，連隨從也都有賞。這時魯國盜賊很多，季武子問臧武仲為甚麼不查辦。臧武仲說：「您把外國的大盜招來，給他妻子和城邑，這是獎賞盜賊。一邊獎賞，一邊又要我除掉，恐怕太難了。上面的人不做的事，百姓做了才可以處罰；上面自己在做，還禁止得了嗎？」
paragraphs:
  - first: 009-474a.2
    last: 009-481a.9
    opening: 二十有一
    kind: annals
    vernacular: 二十一年春，周曆正月，襄公前往晉國。邾國的庶其帶著漆和閭丘兩邑來投奔。夏，襄公從晉國回來。秋，晉國欒盈逃奔楚國。九月庚戌日初一，發生日食。冬十月庚辰日初一，發生日食。曹伯來朝見。襄公在商任與晉侯、齊侯、宋公、衛侯、鄭伯、曹伯、莒子、邾子會見。
    english: In the twenty-first year, in spring, in the king’s first month, the duke went to Jin. Shuqi of Zhu fled to us, bringing Qi and Lüqiu. In summer the duke arrived from Jin. In autumn Luan Ying of Jin fled to Chu. In the ninth month, on the day gengxu, the first of the month, the sun was eclipsed. In winter, in the tenth month, on the day gengchen, the first of the month, the sun was eclipsed. The Earl of Cao came to pay a court visit. The duke met the Marquis of Jin, the Marquis of Qi, the Duke of Song, the Marquis of Wey, the Earl of Zheng, the Earl of Cao, the Viscount of Ju and the Viscount of Zhu at Shangren.
    readings:
      - {lemma: 任, pinyin: rén}
    variants:
      - lemma: 漆
        kind: textual
        text: 淶
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本把漆邑寫作「淶」，兩字字形相近。
          en: The Shiwen records the town’s name as 淶 in another copy; the characters look alike.
  - first: 009-483a.2
    last: 009-484a.1
    opening: 二十一年
    vernacular: 二十一年春，襄公前往晉國，拜謝晉國出兵以及為魯國取得邾國的田地。
    english: In the twenty-first year, in spring, the duke went to Jin to give thanks for the campaign and for the lands taken from Zhu.
  - first: 009-484a.2
    last: 009-484a.17
    opening: 邾庶其以
    vernacular: 邾國的庶其帶著漆和閭丘兩邑來投奔，季武子把襄公的姑母嫁給他，對他的隨從也都有賞賜。當時魯國盜賊很多。季孫對臧武仲說：「您為甚麼不查辦盜賊？」武仲說：「沒法查辦。我臧紇也沒有這個能力。」季孫說：「我們有四面的疆界，在境內查辦盜賊，為甚麼不可以？您做司寇，就該致力於除掉盜賊，怎麼說沒有能力？」
    english: When Shuqi of Zhu fled to us with Qi and Lüqiu, Ji Wuzi gave him the duke’s aunt in marriage and made gifts to all his followers. At this time Lu had many thieves. Jisun said to Zang Wuzhong, “Why do you not suppress the thieves?” Wuzhong said, “They cannot be suppressed. Nor am I able to do it.” Jisun said, “We have our four borders. Why can we not suppress the thieves within them? You are minister of justice, and getting rid of thieves is your business. How are you not able?”
    readings:
      - {lemma: 從, pinyin: zòng}
  - first: 009-484a.18
    last: 009-484a.41
    opening: 武仲曰子
    vernacular: 武仲說：「您招來外國的盜賊而大加禮遇，怎麼能禁止我們國內的盜賊？您做正卿，卻招來外國的盜賊；讓我去除掉國內的，我怎麼辦得到？庶其從邾國偷了城邑前來，您把姬姓的女子嫁給他，還給他城邑，他的隨從都得到賞賜。如果對大盜，用國君的姑母和大的城邑來禮遇，次一等的給僕役車馬，最小的也給衣裳佩劍和帶子，這就是獎賞盜賊。獎賞他們又要除掉他們，恐怕有些困難。我聽說，在上位的人要洗滌自己的內心，始終如一地待人；使自己的誠信合於法度，可以明白地驗證，然後才可以治理別人。
    english: Wuzhong said, “You invite thieves from abroad and treat them with great honor. How can we stop our own? You, the chief minister, bring foreign thieves in, and tell me to drive thieves out. How could I? Shuqi stole towns from Zhu and came here, and you gave him a lady of the Ji house in marriage and gave him towns, and his followers all had gifts. If the great thief is honored with the ruler’s aunt and large towns, the next with servants, grooms, carriages and horses, and the least with robes, swords and belts, that is rewarding theft. To reward it and also get rid of it may be rather hard. I have heard that those in high position wash their hearts clean, treat others consistently, and keep their good faith to a rule, so that it can be plainly verified. Only then can they govern others.
    readings:
      - {lemma: 從, pinyin: zòng}
      - {lemma: 洒, pinyin: xǐ, reason: {zh: 通「洗」, en: 'For 洗: wash'}}
      - {lemma: 度, pinyin: duó}
    variants:
      - lemma: 洒
        kind: loan
        text: 洗
        note:
          zh: 這裡的「洒」讀同「洗」，「洒濯」就是洗滌，不是「灑」的簡體。
          en: Here 洒 is read as 洗, “wash”; it is not a simplified form of 灑.
  - first: 009-484a.42
    last: 009-486a.1
    opening: 夫上之所
    vernacular: 上面的人所做的，就是百姓的歸向。上面的人不做的，百姓有人做了，因此對他施加刑罰，就沒有人敢不警戒。如果上面的人所做的，百姓也照著做，那是理所當然的，又怎麼能禁止呢？《夏書》說：『想做的事，要看是否合於這個標準；要捨棄的事，要看這個標準；稱說的話，要看這個標準；誠信的行為，也出於這個標準，只有天帝能記下這功績』，說的就是要從自身做起，始終如一。誠信從自身做起而始終如一，然後功績才值得記念。」庶其不是卿，因為帶著土地前來，雖然地位低，《春秋》也一定記載，這是由於重視土地。
    english: What superiors do is what the people turn to. When some of the people do what their superiors do not, punishments are applied, and no one dares not take warning. But if the people do what their superiors do, that is only natural. How can it be forbidden? The Documents of Xia says, ‘In thinking of a thing, keep to this; in letting a thing go, keep to this; in naming and speaking, keep to this; in what sincerely comes forth, keep to this. God alone bears the achievement in mind.’ It means that consistency must start from oneself. Only when good faith starts from oneself and is consistent can achievement be borne in mind.” Shuqi was not a minister, but he came with territory, and so, low as he was, he had to be recorded. This is because territory is important.
    readings:
      - {lemma: 夫, pinyin: fú}
  - first: 009-486a.2
    last: 009-487a.1
    opening: 齊侯使慶
    vernacular: 齊侯任命慶佐為大夫，再次懲治公子牙的黨羽，在句瀆之丘抓住了公子買。公子鉏逃來魯國。叔孫還逃奔燕國。
    english: The Marquis of Qi made Qing Zuo a grandee and again moved against the partisans of Gongzi Ya, seizing Gongzi Mai at the hill of Goudou. Gongzi Chu fled to us, and Shusun Xuan fled to Yan.
    readings:
      - {lemma: 還, pinyin: xuán, reason: {zh: 人名, en: A personal name}}
      - {lemma: 燕, pinyin: yān}
  - first: 009-487a.2
    last: 009-488a.1
    opening: 夏楚子庚
    vernacular: 夏天，楚國的子庚去世。楚子讓薳子馮做令尹，薳子馮去徵求申叔豫的意見。叔豫說：「國內寵臣很多而君王軟弱，國家沒法治理。」薳子馮便藉口有病推辭。當時正是大熱天，他挖開地面，放進冰塊，再在上面安床。他穿著兩層綿袍，又披上皮衣，吃得很少，躺在床上。楚子派醫生去看他。醫生回報說：「瘦是瘦極了，可是血氣沒有異常。」楚子於是讓子南做令尹。
    english: In summer Zigeng of Chu died. The Viscount of Chu appointed Wei Ziping chief minister, and he consulted Shen Shuyu. Shuyu said, “The state has many favorites and the king is weak. It cannot be governed.” So he declined on the plea of illness. It was the height of summer. He dug a pit, filled it with ice and set his bed over it, and lay there in two padded gowns and a fur robe, eating little. The viscount sent a physician to examine him, who reported, “He is extremely thin, but his blood and breath are undisturbed.” So Zinan was made chief minister.
    readings:
      - {lemma: 馮, pinyin: píng, reason: {zh: 人名, en: A personal name}}
      - {lemma: 闕, pinyin: jué, reason: {zh: 通「掘」, en: 'For 掘: dig'}}
      - {lemma: 重, pinyin: chóng}
      - {lemma: 衣, pinyin: yì}
      - {lemma: 鮮, pinyin: xiǎn}
