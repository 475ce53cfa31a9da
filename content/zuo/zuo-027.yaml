section: zuo-huan
title: {zh: 屈瑕伐羅, en: Qu Xia Attacks Luo}
subtitle: {zh: 桓公十三年, en: 'Duke Huan, year 13 (699 BCE)'}
aliases: [趾高氣揚, 舉趾高, Qu Xia Fa Luo]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 連勝兩仗的屈瑕出征時把腳抬得老高，鬭伯比一看便知他必敗，卻只對楚王說「必濟師」。楚王沒聽懂，夫人鄧曼聽懂了：要增加的不是兵力，而是對主帥的約束。成語「趾高氣揚」源出於此，鄧曼也是書中最早的智慧女性之一。
  en: Twice victorious, Qu Xia struts off to war, and Dou Bobi knows from his gait that he will lose. Yet he tells the king only to send reinforcements. The king misses the hint; his consort Deng Man sees that what is needed is restraint on the commander. The warning comes too late.
anthology: 屈瑕帶兵去打羅國，走起路來腳抬得高高的。鬭伯比看了，對楚王說一定要增兵，楚王莫名其妙。夫人鄧曼說：他哪會不知道兵已派完？他是要您管住屈瑕，別讓他輕敵。楚王忙派人去追，已經來不及。屈瑕不許部下進諫，渡河不成隊形，又毫無防備，被打得大敗，自縊在荒谷。楚王說：是我的錯。
paragraphs:
  - first: 002-191a.2
    last: 002-195a.2
    opening: 十有三年
    kind: annals
    vernacular: 十三年春季二月，桓公會合紀侯、鄭伯。己巳日，和齊侯、宋公、衛侯、燕國人交戰。齊軍、宋軍、衛軍、燕軍大敗。三月，安葬衛宣公。夏季，發大水。秋季七月。冬季十月。
    english: In the thirteenth year, in spring, in the second month, the duke joined the Marquis of Ji and the Earl of Zheng. On the day jisi, they fought the Marquis of Qi, the Duke of Song, the Marquis of Wey and the men of Yan. The armies of Qi, Song, Wey and Yan were routed. In the third month, Duke Xuan of Wey was buried. In summer, there was a great flood. Autumn, the seventh month. Winter, the tenth month.
    readings:
      - {lemma: 燕, context: 燕師, pinyin: yān}
  - first: 002-197a.2
    last: 002-197a.14
    opening: 十三年春
    vernacular: 十三年春季，楚國的屈瑕攻打羅國，鬭伯比為他送行。回來時，對自己的車夫說：「莫敖一定失敗。他走路把腳抬得很高，心思不穩了。」於是進見楚王，說：「一定要增派軍隊！」楚王拒絕了。他回宮告訴夫人鄧曼。
    english: In the thirteenth year, in spring, Qu Xia of Chu set out to attack Luo, and Dou Bobi saw him off. On the way back he told his driver, “The mo’ao is sure to be defeated. He lifts his feet high; his mind is not steady.” He went to see the Viscount of Chu and said, “You must reinforce the army!” The viscount refused, then went in and told his consort Deng Man.
    readings:
      - {lemma: 見, pinyin: xiàn}
  - first: 002-197a.15
    last: 002-199a.1
    opening: 鄧曼曰大
    vernacular: 鄧曼說：「大夫說的恐怕不是人數，而是說您要用誠信安撫百姓，用道德訓誡官吏，用刑法使莫敖有所畏懼。莫敖因蒲騷那一仗而習以為常，將會自以為是，一定小看羅國。您如果不加約束，他恐怕不會設防吧！那位大夫本是說您要訓誡大眾，好好安撫他們，召集官吏，用美德勉勵他們，召見莫敖，告訴他上天不會寬容輕慢。不然，他難道不知道楚軍已經全部出發了嗎？」楚王派賴國人去追，沒有追上。莫敖派人在軍中宣令說：「進諫的人要受刑！」到了鄢水，渡河時次序混亂，從此便沒有了隊形。而且不設防備。到了羅國，羅國和盧戎從兩面夾攻，把楚軍打得大敗。莫敖在荒谷上吊自殺。將領們把自己囚禁在冶父，聽候處罰。楚王說：「這是我的罪過。」把他們都赦免了。
    english: Deng Man said, “The grandee surely does not mean numbers. He means that you should reassure the common people with good faith, instruct the officials with virtue, and awe the mo’ao with punishments. Complacent after Pusao, the mo’ao will follow his own ideas and belittle Luo. Unless you restrain him, he will take no precautions! What the grandee really means is that you should instruct the troops and take care to steady them, summon the officials and encourage them with fine virtue, and see the mo’ao and tell him that Heaven grants no indulgence. Otherwise, how could he not know that the whole Chu army has already gone?” The viscount sent a man of Lai after Qu Xia, but he did not catch up. The mo’ao had it proclaimed through the army, “Anyone who remonstrates will be punished!” At the Yan River they crossed in disorder, and thereafter kept no order. Nor did they take precautions. When they reached Luo, Luo and the Lu Rong attacked from both sides and defeated them utterly. The mo’ao hanged himself at Huanggu. The other commanders confined themselves at Yefu to await punishment. The viscount said, “The fault is mine,” and pardoned them all.
    readings:
      - {lemma: 夫, context: 夫固, pinyin: fú}
      - {lemma: 好, pinyin: hào}
      - {lemma: 夫, context: 夫豈, pinyin: fú}
      - {lemma: 父, pinyin: fǔ}
    variants:
      - lemma: 以濟
        kind: textual
        text: 以濟其水
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「亂次以濟其水」，補明楚軍渡的是鄢水。
          en: Another copy in the Shiwen adds 其水, specifying that the army crossed the river at Yan in disorder.
      - lemma: 荒
        kind: textual
        text: 巟
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記或本作「巟」，與「荒」同音，是同一地名的另一寫法。
          en: The Shiwen records 巟, a homophone, in the name of the valley where Qu Xia died.
  - first: 002-199a.2
    last: 002-201a.1
    opening: 宋多責賂
    vernacular: 宋國向鄭國大量索取財物。鄭國受不了，所以率領紀、魯兩國，和齊國以及宋、衛、燕交戰。經文不記交戰的地點，是因為桓公到得晚了。鄭國人來請求重修友好。
    english: Song kept demanding bribes from Zheng. Unable to bear it, Zheng, with Ji and Lu, fought Qi together with Song, Wey and Yan. The place of battle is not recorded because the duke arrived late. Men of Zheng came to ask for a renewal of friendship.
    readings:
      - {lemma: 燕, pinyin: yān}
