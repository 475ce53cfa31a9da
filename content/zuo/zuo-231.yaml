section: zuo-xiang
title: {zh: 子產不毀鄉校, en: Zichan Will Not Close the Village Schools}
subtitle: {zh: 襄公三十一年, en: 'Duke Xiang, year 31 (542 BCE)'}
aliases: [不毀鄉校, 鄉校議政, Zi Chan Bu Hui Xiang Jiao]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 鄭國人聚在鄉校議論執政者，有人主張把鄉校毀掉。子產卻把批評當作老師和良藥，並用治水作比：堵塞只會釀成大決口，不如開個小口疏導。全文不足兩百字，是中國古代主張容納輿論最有名的篇章。
  en: People gather at Zheng’s village schools to criticize the government, and an official proposes closing them. Zichan calls the critics his teachers and compares silencing them to damming a river. In fewer than two hundred characters this gives early China’s best-known argument for tolerating public opinion.
anthology: 鄭國人做完一天的事，喜歡到鄉校裡議論政事的好壞。然明建議把鄉校拆了。子產說：他們稱讚的，我就照辦；他們討厭的，我就改正，這是我的老師，為什麼要拆？用威勢當然能馬上叫人閉嘴，可那就像堵河，一旦決口，傷的人更多。不如開個小口讓水流走，讓我聽了當藥吃。孔子知道後說，誰講子產不仁，我不信。
paragraphs:
  - first: 009-828a.2
    last: 009-830a.1
    opening: 鄭人游于
    vernacular: 鄭國人到鄉校裡遊玩聚會，議論執政者。然明對子產說：「把鄉校毀掉，怎麼樣？」子產說：「為什麼？人們早晚做完了事到那裡走走，議論執政的好壞。他們認為好的，我就推行；他們討厭的，我就改正，這是我的老師。為什麼要毀掉它？我聽說用忠誠和善行來減少怨恨，沒聽說靠擺威風來堵住怨恨。難道不能很快制止嗎？可是這就像堵塞河流。大決口沖到的地方，傷的人一定很多，我是救不了的。不如開個小口加以疏導，不如讓我聽到這些話，把它當作良藥。」然明說：「我從今以後才知道您確實值得事奉。小人實在沒有才能，如果真的這樣做，整個鄭國都要依靠它，豈只是我們幾個臣子？」孔子聽到這些話，說：「從這件事看來，有人說子產不仁，我不相信。」
    english: The people of Zheng would gather at the village schools and discuss those in power. Ran Ming asked Zichan, “How about doing away with the village schools?” Zichan said, “Why? People go there morning and evening when their work is done, and debate whether the government is good or bad. What they approve, I carry out; what they dislike, I change. They are my teachers. Why do away with them? I have heard of reducing resentment by loyalty and goodness, but not of blocking it by a show of force. Of course one could stop it at once. But it is like damming a river. A great breach is sure to injure many, and I could not save them. Better to make a small opening and channel it. Better that I hear it and take it as medicine.” Ran Ming said, “Only now do I know that you are truly worth serving. I am a man of no ability. If you really do this, all Zheng will benefit, not just we few officials.” When Confucius heard these words, he said, “Judging by this, when people say that Zichan was not benevolent, I do not believe it.”
    readings:
      - {lemma: 校, context: 校以, pinyin: xiào}
      - {lemma: 校, context: 校何, pinyin: xiào}
      - {lemma: 夫, pinyin: fú}
      - {lemma: 否, pinyin: pǐ}
      - {lemma: 道, pinyin: dǎo}
    variants:
      - lemma: 道
        kind: loan
        text: 導
        note:
          zh: 「道」通「導」，指疏導河水。
          en: 道 stands for 導, “to channel” the water.
    famousLines:
      - {lemma: 其所善者吾則行之其所惡者吾則改之是吾師也, english: 'What they approve, I carry out; what they dislike, I change. They are my teachers.'}
