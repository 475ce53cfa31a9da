section: zuo-ai
title: {zh: 齊人責稽首, en: Qi Mocks Lu for Its Bookish Bow}
subtitle: {zh: 哀公二十一年, en: 'Duke Ai, year 21 (474 BCE)'}
aliases: [魯人之皋, 儒書, Qi Ren Ze Qi Shou]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 四年前在蒙地會盟，齊侯叩頭至地，魯哀公卻依禮只作揖拜。這回齊國人舊事重提，編了一首歌，譏笑魯國人死守「儒書」，害得兩國不和。這是「儒」字在《左傳》中僅有的一次出現。同年越國首次派使者到魯國。
  en: Four years after Duke Ai refused to return the Marquis of Qi’s full prostration, the men of Qi are still annoyed, and in 474 BCE they sing a song blaming Lu’s “scholars’ books.” The same year brings Lu its first embassy from the rising power of Yue.
anthology: 幾年前齊、魯兩國會盟，齊侯叩頭至地，魯哀公卻照禮書的規定，只彎了彎腰。齊國人一直記著這件事，再次見面時就唱起歌來：魯國人真遲鈍，過了幾年還不醒悟，害得我們老遠跑來；就因為抱著那幾本儒家的書，弄得兩國都不痛快。這一回哀公到得早，齊國人說要替他打掃館舍，魯國人連忙推辭：哪敢勞動你們呢。
paragraphs:
  - first: 012-331a.2
    last: 012-332a.1
    opening: 二十一年
    vernacular: 二十一年夏天五月，越國第一次派人到魯國來。
    english: In the twenty-first year, in summer, in the fifth month, men of Yue came for the first time.
  - first: 012-332a.2
    last: 012-334a.1
    opening: 秋八月公
    vernacular: 秋天八月，哀公和齊侯、邾子在顧地結盟。齊國人責備從前哀公不肯叩頭回禮，因而唱歌說：「魯國人真遲鈍，幾年了還不醒悟，害得我們遠道奔波。只因為他們那些儒家的書，造成了兩國的憂患。」這一次，哀公先到達陽穀。齊國的閭丘息說：「您屈尊親自前來，慰問敝國國君的軍隊，臣下們將用驛車去報告敝國國君。等到他們回來，您豈不是太勞累了？因為僕人還沒有準備好住處，請讓我們在舟道打掃館舍。」哀公辭謝說：「怎敢勞動貴國的僕人？」
    english: 'In autumn, in the eighth month, the duke made a covenant with the Marquis of Qi and the Viscount of Zhu at Gu. The men of Qi reproached him over the matter of the prostration, and sang about it: “How slow are the men of Lu! Years pass and they do not wake, and they make us tramp all this way. It is only their scholars’ books that bring trouble to our two states.” On this journey the duke reached Yanggu first. Lüqiu Xi of Qi said, “You have deigned to lift your jade feet to visit our ruler’s army. We will send a courier to tell our ruler. But by the time he returns, will you not be weary? Since our servants have not yet prepared your quarters, allow us to clear a lodging at Zhoudao.” The duke declined, saying, “How would I dare trouble your servants?”'
    readings:
      - {lemma: 傳, pinyin: zhuàn}
      - {lemma: 比, pinyin: bì}
      - {lemma: 為, context: 為僕, pinyin: wèi}
    variants:
      - lemma: 皋
        kind: graphic
        text: 皐
        note:
          zh: 「皋」在《釋文》中寫作「皐」，解作遲緩，不是水邊高地。
          en: The Shiwen writes 皐 and glosses it as “slow”; it does not have its usual sense of a riverbank.
