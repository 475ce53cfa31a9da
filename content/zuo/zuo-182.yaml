section: zuo-xiang
title: {zh: 楚殺令尹子辛, en: Chu Executes a Greedy Prime Minister}
subtitle: {zh: 襄公五年, en: 'Duke Xiang, year 5 (568 BCE)'}
aliases: [季文子卒, 相三君而無私積, 成允成功, Chu Sha Ling Yin Zi Xin]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 陳國因不堪勒索而叛楚，楚國便殺了貪婪的令尹子辛；范宣子卻由此看出，楚國一改作風，晉國就保不住陳國了。年底魯國的季文子去世，家中竟找不出金玉和多餘的器物。一貪一廉，兩位執政的結局記在同一年裡。
  en: Chu executes the prime minister whose extortions drove Chen away, and Jin’s Fan Xuanzi sees at once that a reformed Chu will win Chen back. At the year’s end Ji Wenzi of Lu dies, and his house proves to hold no treasure. Two chief ministers, one grasping and one frugal, end in the same year.
anthology: 季文子去世了，魯君親自來看入殮。家臣清點家裡的東西準備下葬，這才發現：沒有穿絲綢的妾，沒有吃糧食的馬，沒有收藏的金玉，連器具也沒有重複的第二套。他先後輔佐過三位國君，掌了幾十年的權，竟沒有一點私人的積蓄。人們到這時才知道，他對公家是怎樣的忠心。
paragraphs:
  - first: 009-89a.2
    last: 009-95a.14
    opening: 五年春公
    kind: annals
    vernacular: 五年春天，襄公從晉國回來。夏天，鄭伯派公子發來聘問。叔孫豹、鄫國世子巫前往晉國。仲孫蔑、衛國的孫林父在善道與吳國相會。秋天，舉行盛大的求雨祭祀。楚國殺了它的大夫公子壬夫。襄公在戚地會見晉侯、宋公、陳侯、衛侯、鄭伯、曹伯、莒子、邾子、滕子、薛伯、齊國世子光、吳國人、鄫國人。
    english: In the fifth year, in spring, the duke returned from Jin. In summer the Earl of Zheng sent Prince Fa on a friendly mission. Shusun Bao and Wu, heir of Zeng, went to Jin. Zhongsun Mie and Sun Linfu of Wey met Wu at Shandao. In autumn there was a great rain sacrifice. Chu put to death its grandee Prince Renfu. The duke met the Marquis of Jin, the Duke of Song, the Marquis of Chen, the Marquis of Wey, the Earl of Zheng, the Earl of Cao, the Viscount of Ju, the Viscount of Zhu, the Viscount of Teng, the Earl of Xue, Guang the heir of Qi, and men of Wu and Zeng at Qi.
    variants:
      - lemma: 鄫
        context: 鄫世
        kind: textual
        text: 繒
        witness: guliang
        note:
          zh: 《穀梁》經文把鄫國一律寫作「繒」，是同一個姒姓小國。
          en: The Guliang’s Annals always writes the small state of Zeng as 繒.
      - lemma: 道
        kind: textual
        text: 稻
        witness: guliang
        note:
          zh: 《穀梁》經文作「善稻」，「稻」「道」同音，是吳地地名的不同記法。
          en: The Guliang’s Annals writes the second syllable with the homophone 稻, another transcription of this southern place name.
      - lemma: 鄫
        context: 鄫人
        kind: textual
        text: 繒
        witness: guliang
        note:
          zh: 《穀梁》經文把與會的鄫人寫作「繒人」。
          en: The Guliang’s Annals lists the men of Zeng at this meeting as 繒人.
  - first: 009-96a.2
    last: 009-101a.3
    opening: 公至自會
    kind: annals
    vernacular: 襄公從盟會回國。冬天，派兵駐守陳國。楚國的公子貞率領軍隊攻打陳國。襄公會合晉侯、宋公、衛侯、鄭伯、曹伯、齊國世子光救援陳國。十二月，襄公從救援陳國的戰役回國。辛未日，季孫行父去世。
    english: The duke returned from the meeting. In winter we garrisoned Chen. Prince Zhen of Chu led an army and attacked Chen. The duke joined the Marquis of Jin, the Duke of Song, the Marquis of Wey, the Earl of Zheng, the Earl of Cao and Guang, heir of Qi, to rescue Chen. In the twelfth month the duke returned from the rescue of Chen. On the day xinwei, Jisun Xingfu died.
  - first: 009-103a.2
    last: 009-108a.1
    opening: 五年春公
    vernacular: 五年春天，襄公從晉國回來。周王派王叔陳生向晉國控告戎人，晉國人卻逮捕了他。士魴前往京師，說明王叔私通戎人。夏天，鄭國的子國來聘問，是為新即位的國君通好。叔孫豹帶著鄫國太子去見晉侯，以完成鄫國附屬魯國的手續。《春秋》記載說「叔孫豹、鄫太子巫如晉」，是把他比作魯國的大夫。吳子派壽越前往晉國，解釋沒有參加雞澤之會的原因，並且請求聽命，與諸侯交好。晉國人準備為吳國會合諸侯，讓魯國、衛國先與吳國相會，並且通知會期。所以孟獻子、孫文子在善道與吳國相會。
    english: In the spring of the fifth year, the duke returned from Jin. The king sent Wangshu Chensheng to complain to Jin about the Rong, and Jin seized him. Shi Fang went to the royal capital to say that he had been dealing with the Rong himself. In summer Ziguo of Zheng came on a friendly mission to open relations for its new ruler. Shusun Bao presented the heir of Zeng in Jin to complete the arrangement making Zeng dependent on Lu. The record says, “Shusun Bao and Wu, heir of Zeng, went to Jin,” treating him like a grandee of Lu. The Viscount of Wu sent Shou Yue to Jin to explain his absence from Jize and to ask to share in the lords’ friendship. Jin planned to assemble the lords for him, and had Lu and Wey meet Wu first and tell it the date. That is why Meng Xianzi and Sun Wenzi met Wu at Shandao.
    readings:
      - {lemma: 好, pinyin: hào}
      - {lemma: 為, pinyin: wèi}
    variants:
      - lemma: 大
        context: 大子于
        kind: textual
        text: 太
        witness: siku-zuo
        note:
          zh: 四庫本作「太子」；經文稱「世子」，傳文稱「大子」，所指相同。
          en: The Siku edition has the later spelling 太子. The Annals says 世子 and the commentary 大子 for the same heir.
  - first: 009-108a.2
    last: 009-111a.1
    opening: 秋大雩旱
    vernacular: 秋天，舉行盛大的求雨祭祀，是因為天旱。楚國人追究陳國背叛的原因，說：「是由於令尹子辛侵奪它來滿足私欲。」於是殺了子辛。《春秋》記載說「楚殺其大夫公子壬夫」，是因為他貪婪。君子認為「楚共王在這件事上用刑不當。《詩》說：『大路筆直，我的心明察。商量的事情不妥當，就召集賢人來決定。』自己不講信用，卻靠殺人來洩憤，不是很難治理國家嗎？《夏書》說：『做到了誠信，才能成就功業。』」
    english: 'The great rain sacrifice in autumn was because of drought. Inquiring into Chen’s revolt, the men of Chu said, “It was because the prime minister Zixin preyed on it,” and they killed him. The record says, “Chu put to death its grandee Prince Renfu,” because of his greed. The gentleman says, “In this King Gong of Chu misused punishment. A Song says, ‘The great road is straight, and my heart is clear. When plans are not good, gather men to settle them.’ To lack good faith oneself and kill others for satisfaction: is that not a hard way to rule? The Documents of Xia says, ‘Perfect your good faith and you perfect your work.’”'
    readings:
      - {lemma: 扃, context: 心扃, pinyin: jiǒng}
      - {lemma: 扃, context: 扃講, pinyin: jiǒng}
  - first: 009-111a.2
    last: 009-113a.1
    opening: 九月丙午
    vernacular: 九月丙午日，諸侯在戚地結盟，是為了與吳國相會，並且下令駐守陳國。叔孫豹認為把鄫國作為附屬並不有利，就讓鄫國的大夫自己到會上聽取命令。
    english: In the ninth month, on the day bingwu, they made a covenant at Qi, to meet with Wu and also to order the garrisoning of Chen. Shusun Bao had decided that it was no advantage to have Zeng as a dependency, and had its grandee take his own orders at the meeting.
  - first: 009-113a.2
    last: 009-115a.1
    opening: 楚子囊為
    vernacular: 楚國的子囊做了令尹。范宣子說：「我們要失去陳國了。楚國人追究了陳國離心的原因而任用子囊，必定改變做法，並且迅速討伐陳國。陳國靠近楚國，百姓早晚都處在危急之中，能不歸附楚國嗎？保有陳國，不是我們做得到的事；放棄它，以後才好辦。」冬天，諸侯駐守陳國。子囊攻打陳國。十一月甲午日，諸侯在城棣會合去救援它。
    english: Zinang became prime minister of Chu. Fan Xuanzi said, “We have lost Chen. Chu has looked into its disloyalty and appointed Zinang. It is sure to change its ways and be quick to punish Chen. Chen is close to Chu, and its people will be in danger morning and night. Can it fail to go over? Holding Chen is not for us. We shall do well only when we are rid of it.” In winter the lords garrisoned Chen, and Zinang attacked it. In the eleventh month, on the day jiawu, they met at Chengdi to rescue it.
    readings:
      - {lemma: 喪, pinyin: sàng}
  - first: 009-115a.2
    last: 009-116a.1
    opening: 季文子卒
    vernacular: 季文子去世。按大夫的禮節入殮，襄公親自到場。家宰收集家中的器物作為葬具，家裡沒有穿絲綢的妾，沒有吃糧食的馬，沒有收藏的金玉，沒有重複的器具，君子由此知道季文子對公室的忠心：「輔佐了三位國君，卻沒有私人的積蓄，能說不忠嗎？」
    english: 'Ji Wenzi died. He was laid in his coffin with the rites of a grandee, the duke being present. When his steward collected household goods for the burial, there were no concubines who wore silk, no horses that ate grain, no hoarded gold or jade and no duplicate utensils. From this the gentleman knows his loyalty to the ducal house: “He was chief minister to three rulers and had no private store. Can he be called anything but loyal?”'
    readings:
      - {lemma: 衣, pinyin: yì}
      - {lemma: 重, pinyin: chóng}
      - {lemma: 相, pinyin: xiàng}
