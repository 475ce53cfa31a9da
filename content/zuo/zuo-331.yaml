section: zuo-ai
title: {zh: 越王句踐滅吳, en: Goujian of Yue Destroys Wu}
subtitle: {zh: 哀公二十二年, en: 'Duke Ai, year 22 (473 BCE)'}
aliases: [越滅吳, 夫差之死, Yue Wang Gou Jian Mie Wu]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 公元前四七三年，越國滅吳。二十一年前，夫差在會稽放過了句踐；如今句踐也留他一條活路，讓他住到海島上，他卻以年老為辭，自縊而死。吳越數十年的爭鬥，《左傳》只用二十幾個字收束，不加一句評論。
  en: In 473 BCE Yue destroys Wu. Fuchai, who had spared Goujian twenty-one years before, is offered his life on an island and chooses to hang himself. The Zuo Tradition ends the great rivalry in a few plain sentences, without comment.
anthology: 圍城三年之後，越國終於攻滅了吳國。當年吳王夫差打敗句踐，曾經饒他不死；如今句踐也給夫差留了一條生路，請他搬到東海的甬東去住。夫差辭謝說：「我老了，哪裡還能事奉您呢？」說完就上吊自盡。越國人帶著他的遺體回國，曾經北上爭霸的吳國，就這樣從歷史上消失了。
paragraphs:
  - first: 012-335a.2
    last: 012-337a.1
    opening: 二十二年
    vernacular: 二十二年夏天四月，邾隱公從齊國逃奔到越國，說：「吳國不講道義，抓走父親，立了兒子。」越國人把他送回國，太子革逃奔到越國。冬天十一月丁卯日，越國滅亡了吳國，提出讓吳王住到甬東去。吳王辭謝說：「我老了，哪裡還能事奉君王？」就上吊死了。越國人把他的遺體帶了回去。
    english: In the twenty-second year, in summer, in the fourth month, Duke Yin of Zhu fled from Qi to Yue and said, “Wu has acted against the Way, seizing the father and installing the son.” The men of Yue restored him, and the heir Ge fled to Yue. In winter, in the eleventh month, on the day dingmao, Yue extinguished Wu and proposed that the King of Wu live at Yongdong. He declined, saying, “I am old. How could I serve you?” Then he hanged himself. The men of Yue took his body back with them.
    variants:
      - lemma: 大
        kind: loan
        text: 太
        note:
          zh: 「大子」即「太子」，古書多用「大」寫「太」。
          en: 大子 is 太子, the heir; early texts regularly write 太 as 大.
