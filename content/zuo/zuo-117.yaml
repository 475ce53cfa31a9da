section: zuo-wen
title: {zh: 范山勸楚圖北方, en: Fan Shan Urges Chu to Aim at the North}
subtitle: {zh: 文公九年, en: 'Duke Wen, year 9 (618 BCE)'}
aliases: [執幣傲, 毛伯求金, Fan Shan Quan Chu Tu Bei Fang]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 晉國國君年幼，大臣又自相殘殺，楚國看準機會，在城濮戰敗十四年後重新北上，鄭、陳兩國先後屈服，晉國的救兵卻姍姍來遲。楚使越椒獻禮時神情傲慢，魯人斷定他會毀掉自己的家族，這個預言要到宣公四年應驗。
  en: With a child on Jin’s throne and its ministers killing one another, Chu moves north again fourteen years after Chengpu. Zheng and Chen submit, and Jin’s relief arrives too late. A Chu envoy’s haughty way of holding his gifts prompts a prediction that he will destroy his clan, fulfilled thirteen years later.
anthology: 晉國幾位大夫為了舊怨互相殘殺，三個月裡死了六個人。楚國的范山對楚王說：晉君還是個孩子，顧不上諸侯，北方可以下手了。楚軍於是開進鄭國，抓走三位大夫，鄭國只得求和。等晉國慢吞吞地湊齊各國援兵，楚軍早已回去。陳國後來雖然打贏楚軍一仗，卻越想越怕，也自己去講和了。
paragraphs:
  - first: 006-166a.2
    last: 006-179a.2
    opening: 九年春毛
    kind: annals
    vernacular: 九年春季，毛伯來索求錢財。夫人姜氏到齊國去。二月，叔孫得臣到京師去。辛丑日，安葬周襄王。晉國人殺了他們的大夫先都。三月，夫人姜氏從齊國回來。晉國人殺了他們的大夫士縠和箕鄭父。楚國人攻打鄭國。公子遂會同晉國人、宋國人、衛國人、許國人救援鄭國。夏季，狄人侵襲齊國。秋季八月，曹伯襄去世。九月癸酉日，發生地震。冬季，楚王派椒來聘問。秦國人來贈送給僖公、成風的喪衣。安葬曹共公。
    english: In the ninth year, in spring, the Earl of Mao came to ask for money. The consort Lady Jiang went to Qi. In the second month, Shusun Dechen went to the capital. On the day xinchou, King Xiang was buried. The men of Jin killed their grandee Xian Du. In the third month, the consort Lady Jiang returned from Qi. The men of Jin killed their grandees Shi Hu and Ji Zhengfu. The men of Chu attacked Zheng. Prince Sui joined the men of Jin, Song, Wey and Xu in going to its aid. In summer, the Di invaded Qi. In autumn, in the eighth month, Xiang, Earl of Cao, died. In the ninth month, on the day guiyou, there was an earthquake. In winter, the Viscount of Chu sent Jiao on a friendly mission. Men of Qin came to present burial clothes for Duke Xi and Cheng Feng. Duke Gong of Cao was buried.
    variants:
      - lemma: 椒
        kind: textual
        text: 萩
        witness: guliang
        note:
          zh: 《穀梁》把楚國使者的名字寫作「萩」，與「椒」古音相近。
          en: The Guliang writes the Chu envoy’s name as 萩, anciently close in sound to 椒.
      - lemma: 襚
        kind: textual
        text: 裞
        witness: jingdian-shiwen
        note:
          zh: 《釋文》說《說文》把贈給死者的衣被寫作「裞」，而「襚」指給死者穿衣。
          en: The Shiwen notes that the Shuowen uses 裞 for clothes given to the dead, keeping 襚 for the act of dressing them.
  - first: 006-181a.2
    last: 006-186a.1
    opening: 九年春王
    vernacular: 九年春季，周曆正月己酉日，作亂的人派刺客殺了先克。乙丑日，晉國人殺了先都、梁益耳。毛伯衛來索求錢財，這是不合禮的。經文不說是奉周王的命令，因為襄王還沒有下葬。二月，莊叔到周朝去，參加襄王的葬禮。三月甲戌日，晉國人殺了箕鄭父、士縠、蒯得。范山對楚王說：「晉君年幼，心思不在諸侯身上，北方可以圖謀了。」楚王便駐軍在狼淵，攻打鄭國。俘虜了公子堅、公子尨和樂耳。鄭國和楚國講和。
    english: In the ninth year, in spring, in the king’s first month, on the day jiyou, the rebels had assassins kill Xian Ke. On the day yichou, the men of Jin killed Xian Du and Liang Yi’er. Wei, Earl of Mao, came to ask for money. This was contrary to ritual. No royal command is recorded, because the late king had not been buried. In the second month, Zhuangshu went to Zhou for King Xiang’s burial. In the third month, on the day jiaxu, the men of Jin killed Ji Zhengfu, Shi Hu and Kuai De. Fan Shan told the Viscount of Chu, “The ruler of Jin is young and has no thought for the lords. The north can be had.” The viscount camped at Langyuan and attacked Zheng, capturing Prince Jian, Prince Mang and Yue Er. Zheng made peace with Chu.
  - first: 006-186a.2
    last: 006-190a.1
    opening: 公子遂會
    vernacular: 公子遂會同晉國的趙盾、宋國的華耦、衛國的孔達、許國的大夫救援鄭國，沒有趕上楚軍。經文不寫這些卿的名字，是因為他們行動遲緩，以此懲戒辦事不認真。夏季，楚國侵襲陳國，攻克壺丘，因為陳國歸服晉國。秋季，楚國的公子朱從東夷攻打陳國，陳國人打敗了他，俘獲公子茷。陳國害怕了，便和楚國講和。冬季，楚國的子越椒來聘問，拿著禮物時態度傲慢。叔仲惠伯說：「這個人一定會使若敖氏的宗族滅亡。對他的先君傲慢，神不會保佑他。」
    english: Prince Sui joined Zhao Dun of Jin, Hua Ou of Song, Kong Da of Wey and a grandee of Xu in going to Zheng’s aid, but they missed the Chu army. The ministers are not named, because they were slow, as a warning against negligence. In summer, Chu invaded Chen and took Huqiu, because it had submitted to Jin. In autumn, Prince Zhu of Chu attacked Chen from the lands of the Eastern Yi. The men of Chen defeated him and captured Prince Fa. Chen then took fright and made peace with Chu. In winter, Ziyue Jiao of Chu came on a friendly mission and held his gifts haughtily. Shuzhong Huibo said, “This man will surely destroy the Ruo’ao lineage. He is haughty toward his former rulers, and their spirits will not bless him.”
    variants:
      - lemma: 傲
        context: 傲叔
        kind: textual
        text: 敖
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「敖」，借作「傲」，恰與下句「若敖氏」同字。
          en: Another copy has 敖, a loan for “haughty” that happens to match the clan name in the next sentence.
  - first: 006-190a.2
    last: 006-191a.1
    opening: 秦人來歸
    vernacular: 秦國人來贈送給僖公、成風的喪衣，這是合禮的。諸侯之間互相弔唁慶賀，即使不及時，只要合乎禮，就加以記載，表示不忘舊日的友好。
    english: Men of Qin came to present burial clothes for Duke Xi and Cheng Feng. This accorded with ritual. When lords send one another condolences or congratulations, even if they come after the event, they are recorded so long as they are courteous, so that old friendship is not forgotten.
