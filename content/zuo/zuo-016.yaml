section: zuo-huan
title: {zh: 齊侯送姜氏于讙, en: The Marquis of Qi Escorts His Daughter to Huan}
subtitle: {zh: 桓公三年, en: 'Duke Huan, year 3 (709 BCE)'}
aliases: [Qi Hou Song Jiang Shi Yu Huan]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 魯桓公迎娶文姜，經文接連記了好幾筆。齊僖公親自把女兒送進魯境，傳文判為「非禮」，並依對方國家的大小，列出該由誰送親。這樁婚事日後要了桓公的性命。同年曲沃武公擒獲晉哀侯，晉國的小宗又逼近了一步。
  en: The Annals follows Duke Huan’s marriage to Wen Jiang step by step. Her father escorts her in person, which the commentary calls improper, explaining who should escort a bride to each rank of state. The marriage will cost the duke his life. In Jin, the Quwo branch captures the reigning marquis.
anthology: 魯桓公要娶齊國的文姜，派公子翬前去迎親。齊僖公捨不得女兒，一路親自送到魯國的讙地。照規矩，諸侯嫁女，派一位卿去送就夠了；即使是嫁給天子，也不過讓眾卿同行，國君從不自己出馬。到了冬天，僖公又派弟弟來魯國探望。疼愛是真疼愛，史家卻記下一句：不合禮。
paragraphs:
  - first: 002-43a.2
    last: 002-52a.2
    opening: 三年春正
    kind: annals
    vernacular: 三年春季正月，桓公在嬴地會見齊侯。夏季，齊侯、衛侯在蒲地口頭互相約定。六月，桓公在郕地會見杞侯。秋季七月壬辰日，初一，發生日食，是全食。公子翬到齊國迎親。九月，齊侯送姜氏到讙地。桓公在讙地會見齊侯。夫人姜氏從齊國來到。冬季，齊侯派他的弟弟年來聘問。這年五穀豐收。
    english: In the third year, in spring, in the first month, the duke met the Marquis of Qi at Ying. In summer, the Marquises of Qi and Wey exchanged pledges at Pu. In the sixth month, the duke met the Marquis of Qǐ at Cheng. In autumn, in the seventh month, on the day renchen, the first of the month, there was a total eclipse of the sun. Prince Hui went to Qi to fetch the bride. In the ninth month, the Marquis of Qi escorted Lady Jiang to Huan. The duke met him at Huan. The consort Lady Jiang arrived from Qi. In winter, the Marquis of Qi sent his younger brother Nian on a friendly mission. There was a good harvest.
  - first: 002-54a.2
    last: 002-59a.1
    opening: 三年春曲
    vernacular: 三年春季，曲沃武公攻打翼城，駐紮在陘庭。韓萬駕戰車，梁弘任車右。他們在汾水邊的低地追趕翼侯，驂馬被樹木絆住而停下，夜裡俘獲了翼侯和欒共叔。在嬴地會見，是和齊國訂婚。夏季，齊侯、衛侯在蒲地口頭約定，沒有歃血結盟。桓公在郕地會見杞侯，是因為杞國求和。秋季，公子翬到齊國迎親。他此行重修先君的友好，所以經文稱他「公子」。
    english: In the third year, in spring, Duke Wu of Quwo attacked Yi and encamped at Xingting. Han Wan drove his chariot, and Liang Hong was spearman on the right. They pursued the Marquis of Yi into the lowlands of the Fen River, where an outer horse became entangled and halted. That night they captured him, along with Luan Gongshu. The meeting at Ying concluded the marriage agreement with Qi. In summer, the Marquises of Qi and Wey exchanged pledges at Pu without a covenant. The duke met the Marquis of Qǐ at Cheng because Qǐ sought peace. In autumn, Prince Hui went to Qi to fetch the bride. He was renewing the friendship of the former rulers, so he is called “Prince.”
    readings:
      - {lemma: 好, pinyin: hào}
    variants:
      - lemma: 昏
        kind: loan
        text: 婚
        note:
          zh: 「成昏」就是訂婚，「昏」是「婚」的古字。
          en: 成昏 means to conclude a marriage agreement; 昏 is the old writing of 婚.
  - first: 002-59a.2
    last: 002-62a.1
    opening: 齊侯送姜
    vernacular: 齊侯送姜氏到讙地，這是不合禮的。凡是公室的女子嫁到對等的國家，如果是國君的姊妹，就由上卿送親，以表示對先君的尊敬；如果是國君的女兒，就由下卿送親。嫁到大國，即使是國君的女兒，也由上卿送親。嫁給天子，就由眾卿一同前往，國君不親自送。嫁到小國，就由上大夫送親。冬季，齊國的仲年來聘問，是為探問新嫁的夫人。芮伯萬的母親芮姜厭惡芮伯寵姬太多，所以趕走了他，他出國住在魏國。
    english: The Marquis of Qi escorted Lady Jiang to Huan. This was contrary to ritual. Whenever a woman of the ruling house marries into an equal state, a senior minister escorts her if she is the ruler’s sister, in respect for the former ruler; a junior minister escorts her if she is his daughter. To a great state, a senior minister escorts even a daughter. If she goes to the Son of Heaven, all the ministers go, but the ruler does not escort her himself. To a small state, a senior grandee escorts her. In winter, Zhongnian of Qi came on a friendly mission to complete the presentation of the consort. Rui Jiang, mother of Wan, Earl of Rui, hated his keeping so many favorites and drove him out. He went to live in Wei.
    readings:
      - {lemma: 惡, pinyin: wù}
