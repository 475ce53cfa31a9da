section: zuo-xi
title: {zh: 子魚論戰, en: Ziyu on Warfare}
subtitle: {zh: 僖公二十二年, en: 'Duke Xi, year 22 (638 BCE)'}
aliases: [泓之戰, 宋襄之仁, 不禽二毛, 蠭蠆有毒, 不鼓不成列, Zi Yu Lun Zhan]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 泓水之戰，宋襄公堅持等敵人渡完河、列好陣才開打，結果大敗。他搬出「不重傷，不禽二毛」的古禮，子魚逐句駁回。《公羊傳》卻盛讚襄公，可見這是新舊戰爭觀念交替的一刻。同年魯僖公因輕敵敗給小小的邾國，正好相映。
  en: At the Hong River, Duke Xiang of Song waits for the enemy to cross and form ranks, and is routed. He cites the old code of war, and Ziyu demolishes it clause by clause. The Gongyang praises the same conduct, so two ideas of warfare meet here. Lu, meanwhile, loses to a tiny neighbor through contempt.
anthology: 楚軍正在渡河，宋國的司馬請求出擊，宋襄公說不行；楚軍上了岸還沒列陣，他仍說不行。等人家擺好陣勢再打，宋軍大敗，他自己也傷了腿。國人埋怨，他卻說君子不傷害已受傷的人，不捉頭髮花白的人。子魚說：您不懂打仗。捨不得再傷他，當初就別傷；可憐他年老，不如乾脆投降。
paragraphs:
  - first: 005-336a.2
    last: 005-339a.4
    opening: 二十有二
    kind: annals
    vernacular: 二十二年春季，僖公攻打邾國，奪取須句。夏季，宋公、衛侯、許男、滕子攻打鄭國。秋季八月丁未日，魯軍和邾國人在升陘交戰。冬季十一月己巳日，初一，宋公和楚國人在泓水交戰，宋軍大敗。
    english: In the twenty-second year, in spring, the duke attacked Zhu and took Xuqu. In summer, the Duke of Song, the Marquis of Wey, the Baron of Xu and the Viscount of Teng attacked Zheng. In autumn, in the eighth month, on the day dingwei, we fought the men of Zhu at Shengxing. In winter, in the eleventh month, on the day jisi, the first of the month, the Duke of Song fought the men of Chu at the Hong River. The Song army was routed.
  - first: 005-341a.2
    last: 005-345a.1
    opening: 二十二年
    vernacular: 二十二年春季，攻打邾國，奪取須句，把它的國君送回去，這是合禮的。三月，鄭伯到楚國去。夏季，宋公攻打鄭國。子魚說：「我所說的禍患就在這裡了。」當初，周平王東遷的時候，辛有到伊川去，看見有人披散著頭髮在野外祭祀，說：「不到一百年，這裡恐怕就是戎人的地方了！它的禮已經先消亡了。」這年秋季，秦國、晉國把陸渾的戎人遷到伊川。
    english: In the twenty-second year, in spring, we attacked Zhu, took Xuqu and restored its ruler. This accorded with ritual. In the third month, the Earl of Zheng went to Chu. In summer, the Duke of Song attacked Zheng. Ziyu said, “Here is the calamity I spoke of.” Long before, when King Ping moved east, Xin You had gone to the Yi River valley and seen someone with unbound hair sacrificing in the fields. He said, “Within a hundred years this will belong to the Rong! Its ritual has already perished.” In autumn, Qin and Jin moved the Rong of Luhun to the Yi River valley.
  - first: 005-345a.2
    last: 005-346a.1
    opening: 晉大子圉
    vernacular: 晉國太子圉在秦國作人質，準備逃回去，對妻子嬴氏說：「和你一起回去好嗎？」她回答說：「您是晉國的太子，卻屈居在秦國。您想回去，不是應該的嗎？敝國國君讓我拿著手巾梳子侍候您，是為了讓您安心留下。跟您回去，就是背棄國君的命令。我不敢跟從，也不敢洩露。」太子圉便逃了回去。
    english: Yu, heir of Jin, was a hostage in Qin. About to escape home, he asked Lady Ying, “Shall I take you with me?” She replied, “You are the heir of Jin and are humiliated in Qin. Is it not right that you should want to go home? But our ruler sent me to attend you with towel and comb in order to keep you here. To follow you home would be to reject his command. I dare not follow, nor dare I tell.” So he escaped home.
  - first: 005-346a.2
    last: 005-347a.1
    opening: 富辰言於
    vernacular: 富辰對周王說：「請把太叔召回來。《詩》說：『和近鄰融洽親密，姻親就非常友好。』我們兄弟之間都不融洽，怎能埋怨諸侯不和睦？」周王很高興。王子帶從齊國重新回到京師，是周王召他回來的。
    english: Fu Chen told the king, “Please recall Taishu. The Songs say, ‘In harmony with his neighbors, he is on the best of terms with his kin by marriage.’ If we brothers are not in harmony, how can we complain that the lords are unfriendly?” The king was pleased. Prince Dai returned from Qi to the capital at the king’s summons.
    readings:
      - {lemma: 比, pinyin: bì}
  - first: 005-347a.2
    last: 005-349a.1
    opening: 邾人以須
    vernacular: 邾國人因為須句的緣故出兵。僖公輕視邾國，不作準備就去抵禦。臧文仲說：「國家無所謂小，不可以輕視。沒有準備，即使人多，也靠不住。《詩》說：『戰戰兢兢，好像面臨深淵，好像踩著薄冰。』又說：『謹慎啊謹慎！上天明察一切，保有天命不容易啊！』以先王那樣光明的德行，尚且沒有一件事不覺得艱難，沒有一件事不戒懼，何況我們小國呢！您不要認為邾國小，黃蜂和蠍子都有毒，何況一個國家呢！」僖公不聽。八月丁未日，僖公和邾軍在升陘交戰，我軍大敗。邾國人繳獲了僖公的頭盔，掛在魚門上。
    english: The men of Zhu sent out an army because of Xuqu. The duke despised Zhu and went to meet it without preparation. Zang Wenzhong said, “No state is so small that it can be taken lightly. Without preparation, even numbers cannot be relied on. The Songs say, ‘Trembling and cautious, as if overlooking a deep pool, as if treading thin ice.’ And again, ‘Be reverent, be reverent! Heaven sees clearly, and its mandate is not easy to keep!’ Even the former kings, with their bright virtue, found everything difficult and were afraid of everything. How much more should our small state be! Do not call Zhu small. Wasps and scorpions have venom; how much more a state!” He did not listen. In the eighth month, on the day dingwei, he fought the Zhu army at Shengxing, and our army was routed. The men of Zhu captured his helmet and hung it on their Fish Gate.
    readings:
      - {lemma: 縣, pinyin: xuán}
    variants:
      - lemma: 惟
        kind: textual
        text: 維
        witness: shijing-288
        note:
          zh: 今本《詩經·敬之》作「維」，與「惟」同是語助詞。
          en: The received Song has 維, another writing of the same particle.
      - lemma: 蠭
        kind: textual
        text: 蜂
        witness: jingdian-shiwen
        note:
          zh: 《釋文》說俗寫作「蜂」，就是今天通行的字。
          en: The Shiwen notes the popular form 蜂, “wasp,” which is now standard.
  - first: 005-349a.2
    last: 005-351a.2
    opening: 楚人伐宋
    vernacular: 楚國人攻打宋國來救鄭國。宋公準備迎戰，大司馬固勸諫說：「上天拋棄商朝已經很久了，您想復興它，這是不能得到赦免的。」宋公不聽。冬季十一月己巳日，初一，宋公和楚國人在泓水交戰。宋軍已經排好隊列，楚軍還沒有全部渡河。司馬說：「他們人多，我們人少，趁他們還沒有全部渡河，請下令攻擊。」宋公說：「不行。」楚軍渡完了河，還沒有排好隊列，司馬又來請求。宋公說：「還不行。」等楚軍擺好陣勢才進攻，宋軍大敗。宋公大腿受傷。他的近衛全部戰死。國都的人都責怪宋公。
    english: 'The men of Chu attacked Song to relieve Zheng. The duke was about to give battle when Gu, the grand marshal, remonstrated: “Heaven abandoned Shang long ago. If you try to raise it again, you will not be forgiven.” He did not listen. In winter, in the eleventh month, on the day jisi, the first of the month, he fought the men of Chu at the Hong River. The men of Song had formed ranks, and those of Chu had not finished crossing. The marshal said, “They are many and we are few. Let us strike before they are all across.” The duke said, “No.” When they had crossed but not yet formed ranks, the marshal asked again. The duke said, “Not yet.” He struck only after they were in formation, and the Song army was routed. The duke was wounded in the thigh, and his guards were wiped out. The people of the capital all blamed him.'
    readings:
      - {lemma: 陳, pinyin: zhèn}
  - first: 005-351a.3
    last: 005-352a.1
    opening: 公曰君子
    vernacular: 宋公說：「君子不再傷害已經受傷的人，不俘虜頭髮花白的人。古代用兵，不靠險要的地形取勝。我雖然是已亡的商朝的後代，也不擊鼓進攻沒有列好陣的敵人。」子魚說：「您不懂得作戰。強大的敵人，被地形所阻而沒有列陣，這是上天幫助我們；乘他們受阻而進攻，不是很好嗎？即使這樣還怕不能取勝呢。況且現在那些強悍的人，都是我們的敵人。即使遇到老年人，捉到了就抓回來，管他什麼頭髮花白？使士兵明白恥辱，教他們作戰，就是為了殺敵。敵人受了傷還沒有死，為什麼不再傷他？如果不忍心再傷他，就不如起初不傷他；憐惜頭髮花白的敵人，就不如向他們投降。軍隊要在有利的時候使用，金鼓是用聲音來鼓舞士氣的。有利就使用，在險要處阻擊是可以的；鼓聲洪大，激起鬥志，進攻隊伍不整的敵人也是可以的。」
    english: The duke said, “A gentleman does not wound a man twice or capture the gray-haired. In the warfare of old, they did not take advantage of narrow places. Though I am but the remnant of a fallen dynasty, I do not drum the attack against those who have not formed ranks.” Ziyu said, “You do not understand war. When a strong enemy is hemmed in and not in ranks, Heaven is helping us. Why not block him and drum the attack? Even then there is reason to fear. Besides, those strong men are all our enemies. Even if they are very old, we take them when we catch them. What is gray hair to us? We teach men shame and train them to fight in order to kill the enemy. If a wound has not killed, why not wound again? If you shrink from a second wound, better not to wound at all. If you pity their gray hair, better to surrender. Armies are used when there is an advantage, and gongs and drums rouse the spirit by their sound. Since we use them for advantage, we may block a narrow place. Since a great sound stirs the will, we may drum the attack on a disordered foe.”
    readings:
      - {lemma: 重, context: 不重, pinyin: chóng}
      - {lemma: 重, context: 重若, pinyin: chóng}
      - {lemma: 重, context: 愛重, pinyin: chóng}
    famousLines:
      - {lemma: 君子不重傷不禽二毛, english: A gentleman does not wound a man twice or capture the gray-haired.}
  - first: 005-352a.2
    last: 005-354a.1
    opening: 丙子晨鄭
    vernacular: 丙子日早晨，鄭文公的夫人羋氏、姜氏在柯澤慰勞楚王。楚王派師縉給她們看俘虜和割下的敵人左耳。君子說：「這不合禮。婦人送客迎客不出房門，和兄弟相見不跨過門檻，軍事不接近婦女的用具。」丁丑日，楚王進入鄭國都城接受宴請，主人敬酒九次，庭中陳列上百件禮物，另加六種用籩豆盛的食品。宴會結束，夜裡出城，文羋送他到軍營。楚王帶了鄭國的兩個女子回去。叔詹說：「楚王恐怕不得善終吧！行禮卻以男女無別收場。男女無別，不能叫作禮。他靠什麼得到善終？」諸侯因此知道他不能完成霸業。
    english: On the morning of the day bingzi, Lady Mi and Lady Jiang, consorts of Duke Wen of Zheng, went to Ke Marsh to congratulate the Viscount of Chu. He had Master Jin show them the captives and the severed ears. The gentleman says, “This was contrary to ritual. A woman does not go beyond her door to greet or see off, nor cross the threshold to meet her brothers, and women’s things are kept away from affairs of war.” On the day dingchou, the viscount entered Zheng to be feasted, with nine offerings of wine, a hundred gifts arrayed in the courtyard, and six extra dishes. After the banquet he left by night, and Lady Mi escorted him to his camp. He took two daughters of Zheng home with him. Shu Zhan said, “The King of Chu will surely not die a natural death! He began with ritual and ended by ignoring the separation of the sexes. That cannot be called ritual. How can he come to a good end?” From this the lords knew that he would not succeed in becoming overlord.
    readings:
      - {lemma: 勞, pinyin: lào}
    variants:
      - lemma: 饗
        context: 饗于
        kind: textual
        text: 享
        witness: qijing-kaowen
        note:
          zh: 《考文》所據足利本作「入享于鄭」，指鄭伯設宴款待楚王。
          en: The Ashikaga text in the Kaowen writes 享 for the banquet that Zheng gave the king of Chu.
      - lemma: 百
        kind: textual
        text: 伯
        witness: qijing-kaowen
        note:
          zh: 《考文》所據足利本作「旅伯」；今本「旅百」是說庭中陳列的禮物數以百計。
          en: The Ashikaga text in the Kaowen has 伯. The received 百 counts the gifts in the courtyard by the hundred.
