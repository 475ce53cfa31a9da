section: zuo-xiang
title: {zh: 齊侯滅萊, en: Qi Extinguishes Lai}
subtitle: {zh: 襄公六年, en: 'Duke Xiang, year 6 (567 BCE)'}
aliases: [同罪異罰, 以弓梏華弱, 莒人滅鄫, Qi Hou Mie Lai]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 這一年有兩個小國滅亡，傳文各用兩個字點出原因：鄫國「恃賂」，萊國「恃謀」，都是靠別的東西而不靠自己的防備。齊國吞併萊國，從此據有山東半島。宋國兩位大夫在朝廷上胡鬧，子罕提出「同罪異罰，非刑也」，自己卻沒能堅持到底。
  en: 'Two small states perish, each explained in two words: Zeng trusted in bribes, Lai in schemes. By absorbing Lai, Qi gains the Shandong peninsula. In Song, horseplay at court leads Zihan to insist that the same offense must have the same penalty, though he does not hold to it when threatened.'
anthology: 宋國的華弱和樂轡從小打鬧慣了，長大還互相取笑。一天樂轡動了氣，在朝廷上用弓套住華弱的脖子。國君嫌華弱身為司馬竟被人這樣制住，把他趕走了。子罕說：同罪不同罰，不成法度，樂轡也該驅逐。樂轡一箭射在子罕的門上，說：看你還有幾天不跟我一樣！子罕便不再提了，待他還像從前。
paragraphs:
  - first: 009-117a.2
    last: 009-124a.3
    opening: 六年春王
    kind: annals
    vernacular: 六年春天，周曆三月壬午日，杞伯姑容去世。夏天，宋國的華弱逃來我國。秋天，安葬杞桓公。滕子來朝見。莒國人滅掉鄫國。冬天，叔孫豹前往邾國。季孫宿前往晉國。十二月，齊侯滅掉萊國。
    english: In the sixth year, in spring, in the king’s third month, on the day renwu, Gurong, Earl of Qǐ, died. In summer Hua Ruo of Song fled to us. In autumn Duke Huan of Qǐ was buried. The Viscount of Teng paid a court visit. The men of Ju extinguished Zeng. In winter Shusun Bao went to Zhu. Jisun Su went to Jin. In the twelfth month the Marquis of Qi extinguished Lai.
  - first: 009-126a.2
    last: 009-127a.1
    opening: 六年春杞
    vernacular: 六年春天，杞桓公去世。杞國的訃告第一次寫上國君的名字，是因為兩國曾經同盟。
    english: In the spring of the sixth year, Duke Huan of Qǐ died. For the first time its notice gave the ruler’s name, because he had shared a covenant with us.
    variants:
      - lemma: 赴
        kind: loan
        text: 訃
        note:
          zh: 「赴」就是後來的「訃」，指派人奔赴各國報喪。
          en: 赴, “to hasten to,” is the word later written 訃, a notice of death sent to other states.
  - first: 009-127a.2
    last: 009-129a.1
    opening: 宋華弱與
    vernacular: 宋國的華弱與樂轡小時候彼此親暱，長大後彼此戲弄，又互相毀謗。樂轡發怒，在朝廷上用弓套住華弱的脖子，像給他戴枷一樣。宋平公看見了，說：「身為司馬，卻在朝廷上被人套住，打仗就難以取勝了。」於是驅逐了華弱。夏天，華弱逃來我國。司城子罕說：「罪相同而處罰不同，這不合刑法。在朝廷上擅自羞辱人，還有比這更大的罪嗎？」也要驅逐樂轡。樂轡用箭射子罕的門，說：「看你還有幾天不跟著我被趕走！」子罕便仍像從前那樣善待他。
    english: Hua Ruo and Yue Pei of Song had been playmates as children. Grown up, they teased each other and then slandered each other. Yue Pei lost his temper and collared Hua Ruo with his bow at court. Duke Ping saw it and said, “A marshal who gets collared at court will hardly win battles,” and he expelled him. In summer Hua Ruo fled to us. Zihan, minister of works, said, “Different penalties for the same offense are not justice. And what offense is greater than taking it on oneself to humiliate a man at court?” He moved to expel Yue Pei too. Yue Pei shot an arrow at his gate, saying, “How many days before you follow me?” And Zihan treated him as well as before.
  - first: 009-129a.2
    last: 009-133a.1
    opening: 秋滕成公
    vernacular: 秋天，滕成公來朝見，這是他第一次朝見襄公。莒國人滅掉鄫國，是因為鄫國仗著送過財物而不設防。冬天，叔孫豹到邾國聘問，並且重修和好。晉國人因為鄫國的事前來責問，說：「為什麼讓鄫國滅亡？」季武子到晉國進見，並且聽候處置。
    english: In autumn Duke Cheng of Teng paid a court visit, his first to the duke. The men of Ju extinguished Zeng, because Zeng had trusted in bribes. In winter Shusun Bao went on a friendly mission to Zhu and to restore peace. Jin sent to call us to account over Zeng, asking, “Why did you let it perish?” Ji Wuzi went to Jin to present himself and to hear its orders.
    readings:
      - {lemma: 見, pinyin: xiàn}
  - first: 009-133a.2
    last: 009-135a.1
    opening: 十一月齊
    vernacular: 十一月，齊侯滅掉萊國，是因為萊國仗著計謀而不設防。在鄭國的子國來聘問的那一年，四月，晏弱在東陽築城，接著包圍萊國。甲寅日，環繞萊城堆起土山，一直貼近城上的矮牆。到杞桓公去世的那個月，乙未日，王湫率領軍隊，同正輿子、棠邑人一起攻打齊軍，齊軍把他們打得大敗。丁未日，齊軍進入萊城。萊共公浮柔逃到棠邑。正輿子、王湫逃到莒國，莒國人殺了他們。四月，陳無宇把萊國宗廟的器物獻到齊襄公的廟裡。晏弱包圍棠邑，十一月丙辰日滅了它。把萊國的百姓遷到郳地。高厚、崔杼劃定了萊國的田地。
    english: In the eleventh month the Marquis of Qi extinguished Lai, because Lai had trusted in schemes. In the year when Ziguo of Zheng came on his mission, in the fourth month, Yan Ruo had walled Dongyang and then besieged Lai. On the day jiayin he raised earthworks all round the city, right up against the parapets. In the month when Duke Huan of Qǐ died, on the day yiwei, Wang Jiao led an army with Zheng Yuzi and the men of Tang against the Qi army, which utterly defeated them. On the day dingwei it entered Lai. Furou, Duke Gong of Lai, fled to Tang. Zheng Yuzi and Wang Jiao fled to Ju, whose people killed them. In the fourth month Chen Wuyu presented the vessels of Lai’s ancestral temple at the temple of Duke Xiang. Yan Ruo besieged Tang and destroyed it in the eleventh month, on the day bingchen. The people of Lai were moved to Ni, and Gao Hou and Cui Zhu settled the division of their land.
    variants:
      - lemma: 傅
        kind: loan
        text: 附
        note:
          zh: 「傅於堞」的「傅」通「附」，是貼近的意思，《釋文》音附。
          en: 傅 stands for 附, “be up against”; the Shiwen gives this reading.
