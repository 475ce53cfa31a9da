section: zuo-xuan
title: {zh: 夏徵舒弒陳靈公, en: Xia Zhengshu Assassinates Duke Ling of Chen}
subtitle: {zh: 宣公十年, en: 'Duke Xuan, year 10 (599 BCE)'}
aliases: [徵舒似女, 斲棺逐族, Xia Zheng Shu Shi Chen Ling Gong]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 殺了諫臣的第二年，陳靈公在夏姬家中飲酒，拿她兒子的相貌開玩笑，當場被射死。傳文只用幾句對話便寫完這場禍事。同年齊國逐崔杼，鄭國劈開子家的棺材追究弒君之罪；篇中還記下大夫出奔時通告諸侯的格式。
  en: A year after silencing his critic, Duke Ling of Chen jokes about who fathered his mistress’s son, and the son shoots him. The whole affair takes a few sentences. Elsewhere Qi expels Cui Zhu, and Zheng breaks open the coffin of a minister who had joined in killing his ruler.
anthology: 陳靈公帶著孔寧、儀行父到夏姬家裡喝酒。靈公指著夏姬的兒子徵舒，對儀行父說：「他長得像你。」儀行父笑著回答：「也像您。」徵舒聽在耳裡，又羞又恨。等靈公喝完酒出門，他從馬房裡一箭射去，把國君射死了。孔寧和儀行父逃往楚國，陳國從此大亂。
paragraphs:
  - first: 007-168a.2
    last: 007-177a.3
    opening: 十年春公
    kind: annals
    vernacular: 十年春天，宣公前往齊國。宣公從齊國回來。齊國人歸還我國濟水以西的田地。夏天四月丙辰日，發生日食。己巳日，齊侯元去世。齊國的崔氏逃亡到衛國。宣公前往齊國。五月，宣公從齊國回來。癸巳日，陳國的夏徵舒殺了他的國君平國。六月，宋軍攻打滕國。
    english: In the tenth year, in spring, the duke went to Qi. The duke arrived from Qi. The men of Qi returned to us the fields west of the Ji. In summer, in the fourth month, on the day bingchen, the sun was eclipsed. On the day jisi, Yuan, Marquis of Qi, died. The Cui lineage of Qi fled to Wey. The duke went to Qi. In the fifth month, the duke arrived from Qi. On the day guisi, Xia Zhengshu of Chen assassinated his ruler, Pingguo. In the sixth month, a Song army attacked Teng.
  - first: 007-178a.2
    last: 007-187a.2
    opening: 公孫歸父
    kind: annals
    vernacular: 公孫歸父前往齊國。安葬齊惠公。晉國人、宋國人、衛國人、曹國人攻打鄭國。秋天，周天子派王季子前來聘問。公孫歸父率軍攻打邾國，奪取了繹地。發生大水。季孫行父前往齊國。冬天，公孫歸父前往齊國。齊侯派國佐前來聘問。發生饑荒。楚王攻打鄭國。
    english: Gongsun Guifu went to Qi. Duke Hui of Qi was buried. The men of Jin, Song, Wey and Cao attacked Zheng. In autumn, the Heavenly King sent Wang Jizi on a friendly mission. Gongsun Guifu led an army to attack Zhu and took Yi. There was a great flood. Jisun Xingfu went to Qi. In winter, Gongsun Guifu went to Qi. The Marquis of Qi sent Guo Zuo on a friendly mission. There was a famine. The Viscount of Chu attacked Zheng.
  - first: 007-189a.2
    last: 007-193a.1
    opening: 十年春公
    vernacular: 十年春天，宣公前往齊國。齊侯因為我國順服，歸還了濟水以西的田地。夏天，齊惠公去世。崔杼受惠公寵信，高氏、國氏怕他威逼自己，惠公一死就把他趕走，他逃到了衛國。《春秋》寫作「崔氏」，是因為這不是他的罪過；而且齊國來通告時只說族名，沒有說人名。凡是諸侯的大夫離開本國，通告諸侯說：「某氏的守臣某人，不能再守護宗廟，謹此通告。」凡是有玉帛往來、互通使者的國家就通告；否則就不通告。宣公前往齊國奔喪。
    english: In the tenth year, in spring, the duke went to Qi. Because we had been compliant, the Marquis of Qi returned the fields west of the Ji. In summer, Duke Hui of Qi died. Cui Zhu had been his favorite, and the Gao and Guo lineages feared his encroachment. When the duke died they drove him out, and he fled to Wey. The record says “the Cui lineage” because he was not at fault, and also because the notice gave his lineage and not his name. Whenever a lord’s high officer leaves his state, the notice to the other lords says, “So-and-so, guardian of such-and-such a lineage, has failed to keep his ancestral temple. We venture to inform you.” It is sent wherever envoys have gone with jade and silk, and not elsewhere. The duke hurried to Qi for the funeral.
    variants:
      - lemma: 偪
        kind: graphic
        text: 逼
        note:
          zh: 「偪」是「逼」的異體，這裡指崔杼的權勢逼近高、國兩家。
          en: '偪 is another form of 逼: Cui Zhu’s power was pressing on the two senior houses.'
  - first: 007-193a.2
    last: 007-202a.1
    opening: 陳靈公與
    vernacular: 陳靈公和孔寧、儀行父在夏家喝酒。靈公對行父說：「徵舒長得像你。」行父回答說：「也像國君。」徵舒對此感到恥辱。靈公出來的時候，徵舒從馬房裡用箭射死了他。那兩個人逃到楚國。滕國人依仗晉國而不事奉宋國，六月，宋軍攻打滕國。鄭國和楚國講和，諸侯的軍隊攻打鄭國，得到和約便回去了。秋天，劉康公前來回聘。魯軍攻打邾國，奪取了繹地。季文子第一次到齊國向新君聘問。冬天，子家前往齊國，是為了攻打邾國的緣故。國武子前來回聘。楚王攻打鄭國。晉國的士會救援鄭國，在潁水北面趕走了楚軍。諸侯的軍隊留在鄭國戍守。
    english: Duke Ling of Chen was drinking at the Xia house with Kong Ning and Yi Xingfu. He said to Xingfu, “Zhengshu looks like you.” Xingfu replied, “He looks like you too, my lord.” Zhengshu was mortified. As the duke came out, he shot him dead from the stable. The other two fled to Chu. The men of Teng relied on Jin and would not serve Song, so in the sixth month a Song army attacked Teng. Zheng made peace with Chu. The armies of the lords attacked it, obtained a peace, and returned. In autumn, Duke Kang of Liu came in return for our friendly mission. Our army attacked Zhu and took Yi. Ji Wenzi went on a first friendly mission to the new ruler of Qi. In winter, Zijia went to Qi on account of the attack on Zhu. Guo Wuzi came in return for our mission. The Viscount of Chu attacked Zheng. Shi Hui of Jin relieved it and drove the Chu army off north of the Ying. The armies of the lords garrisoned Zheng.
    readings:
      - {lemma: 女, pinyin: rǔ}
    variants:
      - lemma: 女
        kind: loan
        text: 汝
        note:
          zh: 「似女」的「女」通「汝」，是說像你，不是說像女子。
          en: '女 stands for 汝: the duke says “like you,” not “like a woman.”'
  - first: 007-202a.2
    last: 007-203a.1
    opening: 鄭子家卒
    vernacular: 鄭國的子家去世。鄭國人追究殺害幽公的那場叛亂，劈開子家的棺材，並趕走了他的族人。又改葬幽公，給他改諡為「靈」。
    english: Zijia of Zheng died. To punish the revolt against Duke You, the people of Zheng hacked open Zijia’s coffin and drove out his lineage. They reburied Duke You and gave him the posthumous name Ling.
