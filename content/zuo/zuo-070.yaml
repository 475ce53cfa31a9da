section: zuo-xi
title: {zh: 蔡姬蕩舟, en: Lady Cai Rocks the Boat}
subtitle: {zh: 僖公三年, en: 'Duke Xi, year 3 (657 BCE)'}
aliases: [Cai Ji Dang Zhou]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 齊桓公正在籌畫伐楚，傳文卻在年末添了一件家務小事：夫人蔡姬在船上開玩笑，被送回娘家，蔡國竟把她改嫁了。這三十來字不是閒筆，它解釋了明年八國聯軍為什麼先打蔡國。大事起於細故，是《左傳》愛寫的題目。
  en: 'While Duke Huan of Qi plans war on Chu, the commentary adds a domestic trifle: his wife teases him in a boat, is sent home, and is remarried by her family. These few words explain why next year’s grand alliance attacks Cai first. The Zuo Tradition loves to trace great events to small causes.'
anthology: 齊桓公和夫人蔡姬在園裡划船。蔡姬生長在水鄉，故意把船晃來晃去。桓公嚇得臉都白了，叫她停手，她偏不停。桓公一怒之下把她送回蔡國，其實只是想教訓她一下，並沒有休妻的意思。不料蔡國也賭起氣來，把她另嫁了別人。第二年春天，桓公率領的八國大軍，第一個就開進了蔡國。
paragraphs:
  - first: 005-35a.2
    last: 005-41a.2
    opening: 三年春王
    kind: annals
    vernacular: 三年春季，周曆正月，沒有下雨。夏季四月，沒有下雨。徐國人攻取舒國。六月，下雨。秋季，齊侯、宋公、江國人、黃國人在陽穀會見。冬季，公子友到齊國參加結盟。楚國人攻打鄭國。
    english: In the third year, in spring, in the king’s first month, it did not rain. In summer, in the fourth month, it did not rain. The men of Xú took Shu. In the sixth month, it rained. In autumn, the Marquis of Qi, the Duke of Song and men of Jiang and Huang met at Yanggu. In winter, Prince You went to Qi to attend a covenant. The men of Chu attacked Zheng.
  - first: 005-43a.2
    last: 005-48a.1
    opening: 三年春不
    vernacular: 三年春季，沒有下雨。夏季六月，下了雨。從去年十月到今年五月一直沒有下雨。經文不說「旱」，是因為沒有成災。秋季，在陽穀會見，商量攻打楚國。齊侯為了陽穀之會，派人來重申舊盟。冬季，公子友到齊國參加結盟。楚國人攻打鄭國，鄭伯想求和。孔叔不同意，說：「齊國正在為我們操勞，背棄恩德，不吉祥。」齊侯和蔡姬在園林裡乘船，蔡姬搖晃船身逗桓公。桓公害怕，臉色都變了；叫她停下，她不聽。桓公發怒，把她送回娘家，但沒有斷絕關係。蔡國人卻把她改嫁了。
    english: 'In the third year, in spring, it did not rain. In summer, in the sixth month, it rained. There had been no rain from the tenth month to the fifth. It is not called a drought, because it caused no disaster. In autumn, the meeting at Yanggu planned an attack on Chu. Following that meeting, the Marquis of Qi sent to renew our covenant. In winter, Prince You went to Qi to attend it. The men of Chu attacked Zheng, and the Earl of Zheng wished to make peace. Kong Shu objected: “Qi is exerting itself for us. To spurn a kindness is unlucky.” The Marquis of Qi was boating with Cai Ji in his park, and she rocked the boat. He was frightened and turned pale. He told her to stop, but she would not. In anger he sent her home, though without divorcing her. The men of Cai married her to someone else.'
    readings:
      - {lemma: 為, context: 為陽, pinyin: wèi}
    variants:
      - lemma: 涖
        kind: graphic
        text: 蒞
        note:
          zh: 「涖」今通作「蒞」，是親臨的意思；到對方國家參加盟誓叫「涖盟」。
          en: 涖, now usually 蒞, means “to attend in person,” used of going to another state to swear a covenant.
