section: zuo-ai
title: {zh: 吳齊艾陵之戰, en: The Battle of Ailing}
subtitle: {zh: 哀公十一年, en: 'Duke Ai, year 11 (484 BCE)'}
aliases: [艾陵之戰, 虞殯, 具含玉, Wu Qi Ai Ling Zhi Zhan]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 公元前484年，吳、魯聯軍在艾陵大敗齊軍，這是夫差北上爭霸的頂點。傳文寫交戰只有一句，筆墨多用在戰前：齊國將領唱輓歌，備含玉，與朋友訣別，人人自知必死；而陳僖子盤算的，卻是弟弟一死，自家便可得志。
  en: Wu’s victory over Qi at Ailing in 484 BCE marks the height of Fuchai’s power. The fighting takes one sentence. The account lingers instead on Qi’s officers as they sing a dirge, prepare their burial jades and say farewell, while the head of the Chen family calculates what his brother’s death will gain him.
anthology: 艾陵開戰之前，齊國的將領都知道回不去了。公孫夏叫部下唱起送葬的歌，陳子行叫部下備好死後含在口裡的玉。東郭書說，打三次仗必定要死，這已是第三次，便託人送一張琴給朋友作別。陳書說，這一回我只聽進軍的鼓，聽不到收兵的鑼了。那一天齊軍大敗，損失兵車八百輛，主帥國書的頭被裝在新箱子裡送了回去。
paragraphs:
  - first: 012-188a.2
    last: 012-189a.1
    opening: 為郊戰故
    vernacular: 因為郊外那一仗的緣故，哀公會合吳王攻打齊國。五月，攻下博地。壬申日，到達嬴地。吳國的中軍跟隨吳王，胥門巢率領上軍，王子姑曹率領下軍，展如率領右軍。齊國的國書率領中軍，高無丕率領上軍，宗樓率領下軍。陳僖子對他的弟弟陳書說：「你戰死了，我一定能得志。」宗子陽和閭丘明互相勉勵。桑掩胥為國書駕車。公孫夏說：「這兩位一定會戰死。」將要交戰，公孫夏命令部下唱送葬的《虞殯》。陳子行命令部下準備好死後含在口中的玉。公孫揮命令部下說：「每人帶一根八尺長的繩子，吳國人的頭髮短，首級不好拴。」東郭書說：「打三次仗必定會死，到這一次是第三次了。」他派人送一張琴給弦多，說：「我不能再見到您了。」陳書說：「這一次，我只會聽到進軍的鼓聲，聽不到收兵的金聲了。」
    english: Because of the battle in the suburbs, the duke joined the Viscount of Wu in attacking Qi. In the fifth month they took Bo, and on the day renshen they reached Ying. Wu’s central army followed the king; Xumen Chao commanded the upper army, Prince Gucao the lower, and Zhan Ru the right. For Qi, Guo Shu commanded the central army, Gao Wupi the upper, and Zong Lou the lower. Chen Xizi told his younger brother Shu, “If you die, I am sure to get what I want.” Zong Lou and Lüqiu Ming urged each other on. Sang Yanxu drove for Guo Shu. Gongsun Xia said, “Those two are sure to die.” As battle approached, Gongsun Xia ordered his men to sing the funeral song “Yu Bin.” Chen Zixing ordered his to prepare the jades placed in the mouths of the dead. Gongsun Hui ordered his, “Each man bring eight feet of cord. Wu wears its hair short.” Dongguo Shu said, “In three battles a man is sure to die, and this is my third.” He sent Xian Duo a zither with the message, “I shall not see you again.” Chen Shu said, “This time I shall hear only the drum for the advance, and not the gong for retreat.”
    readings:
      - {lemma: 為, pinyin: wèi}
      - {lemma: 行, context: 行命, pinyin: háng, reason: {zh: 人名, en: A personal name}}
      - {lemma: 含, pinyin: hàn, reason: {zh: 《釋文》音戶暗反，指放在死者口中的玉，同「琀」。, en: 'The Shiwen reads hàn, the jade placed in the mouth of the dead, also written 琀.'}}
    variants:
      - lemma: 含
        kind: textual
        text: 唅
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「唅」，專指入殮時放進死者口中的東西。
          en: The Shiwen records 唅, a character specifically for what is placed in a corpse’s mouth.
  - first: 012-189a.2
    last: 012-192a.1
    opening: 甲戌戰于
    vernacular: 甲戌日，兩軍在艾陵交戰。展如打敗高無丕，國書打敗胥門巢，吳王的親兵前去援助，大敗齊軍，斬獲國書、公孫夏、閭丘明、陳書、東郭書，繳獲兵車八百輛，甲士首級三千個，把這些都獻給哀公。將要交戰的時候，吳王叫來叔孫州仇，說：「你擔任甚麼職務？」叔孫回答說：「充任司馬。」吳王賜給他鎧甲和長劍，說：「辦好你的國君交給的事，要恭敬，不要荒廢命令！」叔孫不知道怎樣回答。衛國人端木賜上前說：「州仇敬受鎧甲，跟隨國君。」叔孫這才下拜。哀公派太史固送還國書的頭顱，把它放在新的箱子裡，下面墊著黑色和淺紅色的絲綢，再加上絲帶。上面放了一封信，寫道：「上天如果不知道你們不善，怎麼會讓我們這小國得勝？」
    english: On the day jiaxu they fought at Ailing. Zhan Ru defeated Gao Wupi, and Guo Shu defeated Xumen Chao. The king’s own troops came to his aid and routed the Qi army. They took Guo Shu, Gongsun Xia, Lüqiu Ming, Chen Shu and Dongguo Shu, with eight hundred war chariots and three thousand armored heads, and presented them to the duke. Before the battle the Viscount of Wu had called Shusun over and asked, “What is your post?” He answered, “I serve as marshal.” The king gave him armor and a long sword and said, “Attend to your ruler’s business. Be reverent, and do not neglect his commands!” Shusun could find no reply. Zigong of Wey stepped forward and said, “Zhouchou accepts the armor and will follow the ruler.” And Shusun bowed. The duke had the grand scribe Gu return Guo Shu’s head. It was placed in a new box, cushioned with black and crimson silk, and tied with a braided cord. On top was a letter that said, “If Heaven had not known your wrongdoing, why would it have used our lowly state?”
    variants:
      - lemma: 纁
        kind: textual
        text: 勲
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「勲」，是同音借字；「纁」指淺紅色的絲織品。
          en: The Shiwen records 勲, “merit,” in another copy. It is only a loan for the homophone 纁, crimson silk.
