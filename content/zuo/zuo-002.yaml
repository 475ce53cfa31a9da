section: zuo-yin
title: {zh: 公會戎于潛, en: The Duke Meets the Rong at Qian}
subtitle: {zh: 隱公二年, en: 'Duke Yin, year 2 (721 BCE)'}
aliases: [Gong Hui Rong Yu Qian]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 隱公二年沒有長篇故事，卻很適合學習經與傳怎樣對讀。經文只記某人做了某事，傳文逐條補上原因：會見戎人是延續惠公的交情，莒人入向是為了追回妻子，鄭人伐衛則是上一年叔段之亂的餘波。
  en: This short year is a good place to learn how the Annals and the commentary work together. The Annals states an event; the commentary supplies its cause. Lu renews an old friendship with the Rong, Ju invades to recover a runaway bride, and Zheng pursues the aftermath of Duan’s revolt.
anthology: 隱公想延續父親與戎人的交情，春天在潛地和他們見面。戎人提出結盟，他沒有答應；到秋天對方再請，才在唐地訂了盟約。同一年，嫁到莒國的向姜住不慣，逕自回了娘家，莒國人竟帶兵闖進向國，把她接了回去。鄭國也沒閒著，為了叔段的兒子公孫滑，又向衛國動了兵。
paragraphs:
  - first: 001-35a.2
    last: 001-43a.2
    opening: 二年春公
    kind: annals
    vernacular: 二年春季，隱公在潛地會見戎人。夏季五月，莒國人攻入向國。無駭率軍攻入極國。秋季八月庚辰日，隱公和戎人在唐地結盟。九月，紀國的裂繻來迎娶魯女。冬季十月，伯姬嫁到紀國。紀子帛和莒子在密地結盟。十二月乙卯日，夫人子氏去世。鄭國人攻打衛國。
    english: In the second year, in spring, the duke met the Rong at Qian. In summer, in the fifth month, the men of Ju entered Xiang. Wuhai led troops into Ji. In autumn, in the eighth month, on the day gengchen, the duke made a covenant with the Rong at Tang. In the ninth month, Liexu of Ji came to fetch a bride. In winter, in the tenth month, Bo Ji went in marriage to Ji. Zibo of Ji and the Viscount of Ju made a covenant at Mi. In the twelfth month, on the day yimao, the consort Lady Zi expired. The men of Zheng attacked Wey.
    variants:
      - lemma: 駭
        kind: textual
        text: 侅
        witness: guliang
        note:
          zh: 《穀梁》作「無侅」，與無駭是同一位魯國大夫。
          en: The Guliang writes the same Lu commander’s name as 無侅.
      - lemma: 裂繻
        kind: textual
        text: 履緰
        witness: gongyang
        note:
          zh: 《公羊》把紀國使者的名字寫作「履緰」，是同一名字的音近異寫。
          en: The Gongyang spells the Ji envoy’s name 履緰, a different writing of similar sounds.
      - lemma: 帛
        kind: textual
        text: 伯
        witness: gongyang
        note:
          zh: 《公羊》作「紀子伯」。杜預據「帛」字把子帛當作裂繻的字；作「伯」則此人是誰便難以確定。
          en: The Gongyang has 伯. Du Yu took Zibo, with 帛, as Liexu’s courtesy name; with 伯 the man’s identity is uncertain.
  - first: 001-45a.2
    last: 001-52a.1
    opening: 二年春公
    vernacular: 二年春季，隱公在潛地會見戎人，是為了重修惠公時的友好。戎人請求結盟，隱公謝絕了。莒子從向國娶妻，向姜在莒國住不安心，回了娘家。夏季，莒國人攻入向國，帶著姜氏回去。司空無駭攻入極國，費庈父滅了它。戎人又請求結盟。秋季，在唐地結盟，是再次加強與戎人的友好。九月，紀國的裂繻來迎娶魯女，這是卿替國君迎親。冬季，紀子帛和莒子在密地結盟，是為了魯國的緣故。鄭國人攻打衛國，是聲討公孫滑的叛亂。
    english: 'In the second year, in spring, the duke met the Rong at Qian to renew Duke Hui’s friendship with them. They requested a covenant, but he declined. The Viscount of Ju had taken a wife from Xiang, but Xiang Jiang was unhappy in Ju and went home. In summer, the men of Ju entered Xiang and brought Lady Jiang back. Wuhai, the minister of works, entered Ji, and Bi Qinfu conquered it. The Rong asked for a covenant. In autumn, one was made at Tang, renewing the friendship again. In the ninth month, Liexu of Ji came to fetch a bride: a minister fetching her for his ruler. In winter, Zibo of Ji and the Viscount of Ju made a covenant at Mi for Lu’s sake. The men of Zheng attacked Wey to punish Gongsun Hua’s rebellion.'
    readings:
      - {lemma: 好, context: 之好, pinyin: hào}
      - {lemma: 費, pinyin: bì}
      - {lemma: 父, pinyin: fǔ}
      - {lemma: 好, context: 戎好, pinyin: hào}
      - {lemma: 為, pinyin: wèi}
