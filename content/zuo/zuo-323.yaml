section: zuo-ai
title: {zh: 子路結纓, en: Zilu Ties His Cap Strings}
subtitle: {zh: 哀公十五年, en: 'Duke Ai, year 15 (480 BCE)'}
aliases: [結纓而死, 君子死冠不免, Zi Lu Jie Ying]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 流亡的衛太子蒯聵潛回國都，劫持外甥孔悝，奪取兒子的君位。身為孔氏家臣的子路本可避開，卻認為吃人俸祿就該救人患難，入城戰死，臨死還繫好冠纓。孔子一聽衛國有亂，就料定高柴會回來，子路必死。
  en: In 480 BCE the exiled heir of Wey slips home and seizes his nephew Kong Kui in order to take the throne from his own son. Zilu, in Kong’s service, refuses to stay out of it and dies straightening his cap. Confucius knows the outcome before he is told.
anthology: 衛國發生政變，孔悝被劫持到高臺上。子路趕到城外，正遇見逃出來的子羔，子羔勸他別去送死。子路說：吃了人家的飯，就不能躲人家的難。他趁有人出門擠了進去，揚言要放火燒臺。兩名武士衝下來，一戈砍斷了他的冠纓。子路說：君子死，帽子也不能掉。他把冠纓繫好，就這樣死了。孔子聽到衛國有亂，說：仲由回不來了。
paragraphs:
  - first: 012-282a.2
    last: 012-283a.1
    opening: 衛孔圉取
    vernacular: 衛國的孔圉娶了太子蒯聵的姐姐，生下孔悝。孔家的僕人渾良夫身材高大，容貌俊美，孔圉死後，他就和主母私通。太子住在戚地，孔姬派渾良夫到他那裡去。太子對他說：「如果能讓我回去得到國家，我就讓你戴大夫的冕，坐大夫的車，三次死罪都不追究。」太子和他立了盟誓，他就替太子向孔姬請求。
    english: Kong Yu of Wey had married the elder sister of the heir Kuaikui, and she bore Kong Kui. Hun Liangfu, a servant of the Kong household, was tall and handsome, and after Kong Yu died he had an affair with the mistress of the house. The heir was at Qi, and Lady Kong sent Liangfu to him. The heir told him, “If you can get me in and I gain the state, you shall wear a grandee’s cap and ride in a grandee’s carriage, and be excused three capital crimes.” They made a covenant, and Liangfu pleaded for him with Lady Kong.
    readings:
      - {lemma: 長, pinyin: cháng}
      - {lemma: 與, context: 無與, pinyin: yù}
      - {lemma: 為, pinyin: wèi}
  - first: 012-283a.2
    last: 012-284a.1
    opening: 閏月良夫
    vernacular: 閏月，渾良夫和太子進入國都，住在孔家外面的菜園裡。黃昏時，兩個人用衣巾蒙著頭坐上車，由宦官羅駕車，到孔家去。孔家的總管欒寧盤問他們，他們自稱是親家的侍妾，就進了門，來到孔姬那裡。吃過飯，孔姬拿著戈走在前面，太子和五個人披著鎧甲，抬著一頭公豬跟在後面。他們把孔悝逼到牆角，強迫他立盟，隨即劫持他登上高臺。欒寧正要喝酒，肉還沒有烤熟，聽說發生了變亂，就派人告訴子路；又叫來獲駕好車子，在車上一邊喝酒，一邊吃烤肉，護送衛侯輒逃奔到魯國來。
    english: In the intercalary month, Liangfu and the heir entered the capital and lodged in the Kong family’s outer garden. At dusk the two covered their heads with cloaks and rode to the Kong house, with the eunuch Luo driving. Luan Ning, the Kongs’ senior steward, questioned them; they said they were concubines of a related family, and so went in and made for Lady Kong’s rooms. After they had eaten, Lady Kong went ahead with a dagger-axe in her hand, and the heir and five men followed in armor, carrying a boar. They cornered Kong Kui in a side room, forced a covenant on him, and dragged him up the terrace. Luan Ning was about to drink, and his meat was not yet roasted, when he heard of the trouble. He sent word to Zilu, called Huo to harness a carriage, and, passing the cup and eating the roast as they went, escorted Zhe, the Marquis of Wey, in flight to Lu.
    readings:
      - {lemma: 乘, context: 乘寺, pinyin: shèng}
      - {lemma: 強, pinyin: qiǎng}
      - {lemma: 召, pinyin: shào, reason: {zh: 人名, en: A personal name}}
      - {lemma: 乘, context: 乘車, pinyin: shèng}
    variants:
      - lemma: 孔悝
        kind: textual
        text: 叔悝
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「叔悝」，與下文子路稱他「孔叔」相應。
          en: The Shiwen records Shu Kui, which agrees with Zilu’s calling him Kong Shu below.
  - first: 012-284a.2
    last: 012-284a.30
    opening: 季子將入
    vernacular: 子路正要進城，遇見子羔正要出城，子羔說：「門已經關了。」子路說：「我姑且去一趟。」子羔說：「來不及了，不要去遭那場禍難！」子路說：「吃了他的俸祿，就不能躲避他的禍難。」子羔就出城去了，子路進了城。到了孔家門口，公孫敢守著門，說：「不要進去了。」子路說：「這是公孫啊，在這裡謀求好處，卻逃避這裡的禍難。我仲由不是這樣，享受了他的俸祿，就一定要救他的患難。」有使者出來，子路才趁機進去，說：「太子哪裡用得著孔悝？即使殺了他，也一定有人接替他。」又說：「太子沒有勇氣，如果放火燒臺，燒到一半，他一定會放了孔叔。」
    english: Zilu was about to enter the city when he met Zigao coming out, who said, “The gates are already shut.” Zilu said, “I will go there all the same.” Zigao said, “It is too late. Do not walk into their trouble!” Zilu said, “I eat their food, and I will not dodge their trouble.” So Zigao left and Zilu went in. When he reached the gate, Gongsun Gan was guarding it and said, “There is no point in coming in.” Zilu said, “So it is Gongsun, who seeks his profit here and runs from the danger. I am not like that. I profit from their pay, and I must help them in their distress.” A messenger came out, and he got in. He said, “What use is Kong Kui to the heir? Even if you kill him, someone will surely take his place.” He added, “The heir is no brave man. If we burn the terrace, by the time it is half gone he is sure to let Kong go.”
    readings:
      - {lemma: 難, context: 難季, pinyin: nàn}
      - {lemma: 難, context: 難子, pinyin: nàn}
      - {lemma: 難, context: 難由, pinyin: nàn}
      - {lemma: 舍, pinyin: shě}
    variants:
      - lemma: 辟
        kind: loan
        text: 避
        note:
          zh: 「辟」通「避」，子路說不躲避主人的禍難。
          en: '辟 stands for 避: Zilu will not avoid his master’s danger.'
  - first: 012-284a.31
    last: 012-286a.1
    opening: 大子聞之
    vernacular: 太子聽了，很害怕，派石乞、盂黶下臺去抵擋子路，他們用戈擊中子路，砍斷了他的冠纓。子路說：「君子就是死，冠也不能脫落。」他繫好冠纓而死。孔子聽說衛國發生變亂，說：「高柴大概會回來，仲由是要死的了。」孔悝立蒯聵為君，就是莊公。莊公忌恨原來的執政大臣，想把他們全部除掉，先對司徒瞞成說：「寡人在外面遭受苦難很久了，請您也去嘗一嘗。」瞞成回去告訴褚師比，想和他一起攻打莊公，沒有做成。
    english: The heir heard this and was afraid. He sent Shi Qi and Yu Yan down to oppose Zilu, and they struck him with their dagger-axes, cutting his cap strings. Zilu said, “When a gentleman dies, his cap does not come off.” He tied the strings and died. When Confucius heard of the disorder in Wey, he said, “Zigao will come back, but Zilu will die.” Kong Kui installed Kuaikui as Duke Zhuang. Duke Zhuang resented the former ministers and wished to be rid of them all. He first said to Man Cheng, the minister of the people, “I have long suffered hardship abroad. Please have a taste of it yourself.” Man Cheng went home and told Chushi Bi, and wanted to attack the duke with him, but nothing came of it.
    readings:
      - {lemma: 褚, pinyin: zhǔ, reason: {zh: 姓氏, en: A surname}}
    famousLines:
      - {lemma: 君子死冠不免, english: 'When a gentleman dies, his cap does not come off.'}
