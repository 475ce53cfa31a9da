section: zuo-xuan
title: {zh: 敬嬴雨不克葬, en: Rain Delays the Burial of Jing Ying}
subtitle: {zh: 宣公八年, en: 'Duke Xuan, year 8 (601 BCE)'}
aliases: [雨不克葬, 秦諜六日而蘇, Jing Ying Yu Bu Ke Zang]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 這一年的兩場喪事顯出禮的用意：大臣襄仲剛死，魯國照舊舉行次日的繹祭，被判為非禮；宣公之母下葬遇雨而延後一天，卻被判為合禮，因為不急於下葬才見得懷念。傳文還記下秦國間諜被殺六天後復活的異聞。
  en: Two deaths in Lu show what ritual is for. Carrying on with a festival after a minister has died is wrong; postponing a burial for rain is right, since haste would suggest a lack of love. The year also includes the strange report of an executed spy who revived after six days.
anthology: 魯國正在太廟祭祀，傳來大臣襄仲的死訊，第二天卻照常舉行繹祭，只撤去了發聲的籥管，這不合禮。冬天安葬宣公的母親敬嬴，因為大旱沒有麻，只好改用葛繩拉棺；到了葬日又下起雨來，便延到次日中午。這倒是合禮的：占卜葬期總是先挑較遠的日子，免得顯出對死者毫不留戀。
paragraphs:
  - first: 007-124a.2
    last: 007-133a.2
    opening: 八年春公
    kind: annals
    vernacular: 八年春天，宣公從會見的地方回來。夏天六月，公子遂前往齊國，到了黃地就折回。辛巳日，在太廟舉行祭祀，仲遂在垂地去世。壬午日，仍然舉行繹祭。萬舞進場，撤去了籥。戊子日，夫人嬴氏去世。晉軍和白狄攻打秦國。楚國人滅了舒蓼。秋天七月甲子日，發生日食，是日全食。冬天十月己丑日，安葬我國的夫人敬嬴。下雨，沒能下葬。庚寅日，到中午才得以下葬。在平陽築城。楚軍攻打陳國。
    english: In the eighth year, in spring, the duke arrived from the meeting. In summer, in the sixth month, Gongzi Sui went to Qi, but turned back on reaching Huang. On the day xinsi there was a sacrifice in the Grand Temple, and Zhong Sui died at Chui. On the day renwu, the second-day sacrifice was still held. The Wan dancers entered, but without their flutes. On the day wuzi, the consort, Lady Ying, expired. A Jin army and the White Di attacked Qin. The men of Chu extinguished Shuliao. In autumn, in the seventh month, on the day jiazi, the sun was totally eclipsed. In winter, in the tenth month, on the day jichou, we were to bury our lady Jing Ying. It rained, and the burial could not be done. On the day gengyin, at midday, it was done. Pingyang was walled. A Chu army attacked Chen.
    variants:
      - lemma: 嬴
        context: 嬴氏
        kind: textual
        text: 熊
        witness: gongyang
        note:
          zh: 《公羊》經文作「熊氏」，《穀梁》也相同；照此，宣公的母親便不是嬴姓女子。
          en: The Gongyang’s Annals, like the Guliang’s, calls her Lady Xiong, giving Duke Xuan’s mother a different family.
      - lemma: 蓼
        kind: textual
        text: 鄝
        witness: guliang
        note:
          zh: 《穀梁》經文作「舒鄝」，用從邑的專字表示國名。
          en: The Guliang’s Annals has 鄝, with the “town” radical marking the name of a state.
      - lemma: 敬嬴
        kind: textual
        text: 頃熊
        witness: guliang
        note:
          zh: 《穀梁》經文作「頃熊」，《公羊》也相同，諡號與姓都和《左傳》的「敬嬴」不同。
          en: 'The Guliang’s Annals, like the Gongyang’s, has Qing Xiong: both her posthumous name and her surname differ.'
  - first: 007-135a.2
    last: 007-142a.1
    opening: 八年春白
    vernacular: 八年春天，白狄和晉國講和。夏天，白狄會合晉國攻打秦國。晉國人抓到一個秦國間諜，在絳都的街市上殺了他，過了六天他又活了過來。在太廟舉行祭祀，襄仲去世了卻仍舉行繹祭，這是不合乎禮的。楚國因為各舒國背叛，攻打舒蓼，滅了它。楚王劃定它的疆界。到達滑水的彎曲處，和吳國、越國結盟以後才回去。晉國的胥克得了神志昏亂的病，郤缺執政。秋天，免去胥克的職務，讓趙朔做下軍的副帥。冬天，安葬敬嬴，因為天旱，沒有麻，開始用葛做拉棺的繩索。下雨，沒能下葬，這是合乎禮的。依照禮，占卜葬期，先卜較遠的日子，以避免顯得不懷念死者。在平陽築城，《春秋》記載是因為合乎時令。陳國和晉國講和。楚軍攻打陳國，得到和約便回去了。
    english: In the eighth year, in spring, the White Di made peace with Jin. In summer, they joined Jin in attacking Qin. The men of Jin caught a Qin spy and killed him in the marketplace of Jiang; after six days he came back to life. There was a sacrifice in the Grand Temple, and though Xiangzhong had died, the second-day sacrifice was held. This was contrary to ritual. Because the Shu states had rebelled, Chu attacked Shuliao and extinguished it. The Viscount of Chu fixed its boundaries. He went as far as the bend of the Hua, made a covenant with Wu and Yue, and returned. Xu Ke of Jin suffered from a derangement. Xi Que was leading the government, and in autumn he dismissed Xu Ke and made Zhao Shuo second in command of the lower army. In winter, Jing Ying was buried. Because of drought there was no hemp, and coffin ropes of kudzu were used for the first time. It rained, and the burial could not be done. This accorded with ritual. By ritual, in divining for a burial one tries the more distant day first, to avoid seeming not to cherish the dead. The walling of Pingyang is recorded because it was timely. Chen made peace with Jin. A Chu army attacked Chen, obtained a peace, and returned.
    readings:
      - {lemma: 為, context: 為眾, pinyin: wèi}
