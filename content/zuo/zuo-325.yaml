section: zuo-ai
title: {zh: 楚白公之亂, en: The Revolt of the Lord of Bai}
subtitle: {zh: 哀公十六年, en: 'Duke Ai, year 16 (479 BCE)'}
aliases: [白公勝, 葉公免冑, 石乞, Chu Bai Gong Zhi Luan]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 楚太子建死在鄭國，兒子白公勝要報父仇，見令尹子西反而救鄭，就在朝廷上殺了子西、子期，劫持惠王，最後被葉公平定。篇中人物個個鮮明：不受脅迫的熊宜僚，寧死不做王的子閭，甘受烹刑的石乞，以及戴上又摘下頭盔的葉公。
  en: Denied revenge on Zheng for his father’s death, Sheng, Lord of Bai, kills Chu’s chief ministers and seizes the king in 479 BCE, until the Lord of She restores order. Notice the many who refuse to bend, on both sides, and the two opposite pleas about a helmet.
anthology: 白公作亂，葉公趕回國都。到了北門，有人說：百姓盼您像盼父母，萬一中了箭怎麼辦，您怎麼不戴頭盔？他就戴上。走不多遠，又有人說：百姓盼您像盼收成，看見您的臉才能安心，您怎麼把臉遮住？他又摘下。國人果然跟著他打敗了白公。白公的死士石乞被捉，寧可被烹，也不肯說出主人葬在哪裡。
corrections:
  - {segment: 012-296a.38, old: －－, new: '', reason: Redundant dash after a punctuation mark.}
  - {segment: 012-296a.41, old: 處竟, new: 處吳竟, reason: Omitted text; sbck-zuo and siku-zuo have it.}
  - {segment: 012-301a.42, old: 事也克, new: 事克, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 012-304a.15, old: 公曰：, new: 公曰：「其盟免三死。」, reason: Omitted phrase; sbck-zuo has it.}
retained:
  - {segment: 012-298a.21, text: 弒, reason: sbck-zuo also has 弒.}
paragraphs:
  - first: 012-296a.2
    last: 012-296a.27
    opening: 楚大子建
    vernacular: 楚國太子建遭到誣陷的時候，從城父逃到宋國；又到鄭國躲避宋國的華氏之亂。鄭國人待他很好。他又到晉國去，和晉國人謀劃襲擊鄭國，為此要求再回鄭國。鄭國人讓他回去，待他和當初一樣。晉國人派間諜到太子建那裡，間諜請求回去，並和他約定了日期。太子建在自己的封邑裡很暴虐，邑中的人告發了他。鄭國人來查問，捉到了晉國的間諜，就殺了太子建。他的兒子名叫勝，住在吳國，子西想召他回來。葉公說：「我聽說勝狡詐而好作亂，恐怕會有禍害吧？」子西說：「我聽說勝守信而勇敢，不會做不利的事。把他安置在邊境上，讓他保衛邊疆。」
    english: When Jian, the heir of Chu, was slandered, he fled from Chengfu to Song, and then went to Zheng to escape the disorder of the Hua family. The people of Zheng treated him very well. He went on to Jin, plotted with the men of Jin to make a surprise attack on Zheng, and so asked to return there. Zheng took him back on the same terms as before. Jin sent a spy to Jian, and the spy, on asking to leave, fixed a date with him. Jian was brutal in his own town, and the townspeople accused him. The men of Zheng investigated, caught the Jin spy, and put Jian to death. His son, named Sheng, was in Wu, and Zixi wished to recall him. The Lord of She said, “I hear that Sheng is deceitful and unruly. Will he not do harm?” Zixi said, “I hear that Sheng is trustworthy and brave, and does nothing harmful. I will place him on the border and have him guard the frontier.”
    readings:
      - {lemma: 父, pinyin: fǔ}
  - first: 012-296a.28
    last: 012-296a.54
    opening: 葉公曰周
    vernacular: 葉公說：「合乎仁才叫做信，遵循義才叫做勇。我聽說勝喜歡說了就一定要兌現，又到處尋求敢死的人，恐怕是有私心吧！一味兌現自己的話，不是信；一心求死，不是勇。您一定會後悔的。」子西不聽。他把勝召回來，讓他住在和吳國交界的地方，稱為白公。白公請求攻打鄭國，子西說：「楚國還沒有走上正軌。不然的話，我是不會忘記的。」過了些日子，白公又請求，子西答應了，但還沒有出兵。這時晉國人攻打鄭國，楚國卻去救鄭國，還和它結了盟。
    english: 'The Lord of She said: “Keeping close to benevolence is called good faith, and following rightness is called courage. I hear that Sheng likes to make good whatever he has said, and seeks out men willing to die. He must have some private aim! Merely making good one’s words is not good faith, and being set on death is not courage. You will surely regret it.” Zixi did not listen. He recalled Sheng and stationed him on the border with Wu as Lord of Bai. Sheng asked to attack Zheng. Zixi said, “Chu is not yet in good order. Were it otherwise, I would not have forgotten.” Another day he asked again, and Zixi agreed. Before the army was raised, Jin attacked Zheng, and Chu went to its aid and made a covenant with it.'
    readings:
      - {lemma: 好, pinyin: hào}
  - first: 012-296a.55
    last: 012-297a.23
    opening: 勝怒曰鄭
    vernacular: 白公勝發怒，說：「鄭國人就在這裡，仇人離得不遠了。」勝親自磨劍，子期的兒子平看見了，說：「王孫為什麼親自磨劍？」他說：「我以直爽出名，不告訴你，還算得上直爽嗎？我要用它殺你的父親。」平把這話告訴子西。子西說：「勝就像一個蛋，是我用翅膀護著他長大的。在楚國，按次序，我死以後，做令尹、司馬的，不是勝還是誰？」勝聽到這話，說：「令尹真是狂妄！他要是能得好死，我就不是我。」
    english: Sheng was furious and said, “The men of Zheng are right here. My enemy is not far away.” He was sharpening his sword himself when Ziqi’s son Ping saw him and asked, “Why are you sharpening it yourself, royal grandson?” He said, “I am known for being straightforward. If I did not tell you, how would I be straightforward? I am going to kill your father with it.” Ping told Zixi. Zixi said, “Sheng is like an egg that I have sheltered under my wing and reared. In the order of things in Chu, when I die, who but Sheng will be prime minister or marshal?” Sheng heard of this and said, “The prime minister is mad! If he dies a natural death, I am not myself.”
    readings:
      - {lemma: 女, pinyin: rǔ}
  - first: 012-297a.24
    last: 012-298a.18
    opening: 子西不悛
    vernacular: 子西仍然不醒悟。勝對石乞說：「君王和兩位卿士，一共用五百個人對付，就可以了。」石乞說：「這麼多人找不到。」又說：「市場南邊有個叫熊宜僚的，如果得到他，可以抵得上五百個人。」於是跟著白公去見他。和他交談，很高興。把事情告訴他，他拒絕了。用劍抵住他，他一動也不動。勝說：「這是不為利益而諂媚、不因威脅而害怕、不洩漏別人的話去討好的人，我們走吧。」吳國人攻打慎地，白公打敗了他們。他請求帶著武器裝備進都城獻捷，得到允許，就趁機作亂。秋天七月，在朝廷上殺了子西、子期，並劫持了惠王。子西用衣袖遮著臉死去。子期說：「從前我憑勇力事奉君王，不可以有始無終。」他拔起一棵樟樹，打死了人，然後才死。石乞說：「燒掉府庫，殺死君王。不這樣，事情不能成功。」
    english: Zixi still took no warning. Sheng said to Shi Qi, “For the king and his two ministers, five hundred men in all will be enough.” Qi said, “They cannot be had.” Then he said, “South of the market is one Xiong Yiliao. If you can get him, he will be worth five hundred men.” So he went with the Lord of Bai to see him. They talked with him and were pleased. They told him their purpose, and he declined. They put a sword to his throat, and he did not move. Sheng said, “This is a man who will not fawn for profit, will not flinch at threats, and will not leak another’s words to win favor. Let us leave him.” The men of Wu attacked Shen, and the Lord of Bai defeated them. He asked to present the spoils with his troops under arms, was given leave, and so began his revolt. In autumn, in the seventh month, he killed Zixi and Ziqi at court and seized King Hui. Zixi covered his face with his sleeve as he died. Ziqi said, “In the past I served my ruler with my strength, and I must not fail to do so to the end.” He tore up a camphor tree and killed men with it before he died. Shi Qi said, “Burn the storehouses and assassinate the king. Otherwise we will not succeed.”
    readings:
      - {lemma: 為, context: 為利, pinyin: wèi}
      - {lemma: 為, context: 為威, pinyin: wèi}
  - first: 012-298a.19
    last: 012-301a.1
    opening: 白公曰不
    vernacular: 白公說：「不行。殺死君王，不吉祥；燒掉府庫，就沒有積蓄，將來靠什麼守住？」石乞說：「有了楚國，治理它的百姓，恭敬地事奉神靈，就可以得到吉祥，而且也會有積蓄，還擔心什麼？」白公不聽。葉公住在蔡地，方城山以外的人都說：「可以進都城了。」葉公說：「我聽說，靠冒險求僥倖的人，他的欲望不會滿足；辦事偏重不公，眾人必定離心。」聽說白公殺了齊國來的管脩，然後才進都城。白公想立子閭為王，子閭不答應，就用兵器脅迫他。子閭說：「王孫如果能安定楚國，匡正王室，然後庇護我，這是我的願望，怎敢不聽從？如果要獨佔利益，傾覆王室，不顧楚國，我寧死也不能答應。」白公就殺了他，帶著惠王到高府去。石乞守著門。圉公陽在宮牆上挖了個洞，背著惠王到了昭夫人的宮裡。
    english: The Lord of Bai said, “No. To assassinate the king is ill-omened, and if we burn the storehouses we will have no supplies. How would we hold out?” Qi said, “If you possess Chu, govern its people and serve the spirits with reverence, you can have good omens, and supplies as well. What is there to worry about?” He did not listen. The Lord of She was in Cai, and everyone beyond Fangcheng said, “It is time to go in.” He said, “I have heard that one who seeks luck by taking risks is never satisfied, and when he tips the balance, people are sure to leave him.” Only when he heard that Sheng had killed Guan Xiu of Qi did he go in. The Lord of Bai wished to make Zilü king. Zilü refused, and was threatened with weapons. He said, “If you, royal grandson, will bring peace to Chu and set the royal house right, and then shelter me, that is my wish, and how would I dare disobey? But if you mean to take all the profit and topple the royal house with no regard for Chu, I would die before I did it.” So Sheng killed him and took the king to the High Treasury. Shi Qi guarded the door. Yu Gongyang dug through the wall and carried the king on his back to the palace of King Zhao’s consort.
    readings:
      - {lemma: 徼, pinyin: jiǎo}
    variants:
      - lemma: 弒
        kind: textual
        text: 殺
        witness: siku-zuo
        note:
          zh: 《四庫》本作「殺王」，不用專指以下犯上的「弒」字。
          en: The Siku edition has plain 殺, “kill,” instead of the word reserved for killing a superior.
  - first: 012-301a.2
    last: 012-301a.34
    opening: 葉公亦至
    vernacular: 葉公也到了，走到北門，有人遇見他，說：「您為什麼不戴頭盔？國人盼望您，就像盼望慈愛的父母，盜賊的箭如果傷了您，這就斷絕了百姓的希望，怎麼能不戴頭盔？」葉公就戴上頭盔前進。又遇見一個人，說：「您為什麼戴頭盔？國人盼望您，就像盼望一年的收成，天天都在等待，如果見到您的臉，就能安心了。百姓知道不會死，就人人都有奮戰的心，還要打著您的旗號在都城裡巡行；您卻遮住臉來斷絕百姓的希望，不是太過分了嗎！」葉公就脫下頭盔前進。遇見箴尹固率領他的部下，正要去幫助白公。葉公說：「如果沒有子西、子期兩位，楚國就不成其為國家了。拋棄有德的人去跟從叛賊，難道能保全自己嗎？」箴尹固就跟從了葉公。葉公派他和國人一起攻打白公，白公逃到山裡上吊死了。他的部下把屍體藏了起來。
    english: The Lord of She arrived too. At the north gate someone met him and said, “Why are you not wearing a helmet? The people of the capital look to you as to a loving parent. If a rebel’s arrow should wound you, it would cut off their hope. How can you go without a helmet?” So he put on his helmet and went on. He met another man, who said, “Why are you wearing a helmet? The people look to you as they look for the harvest, hoping day after day. If they see your face, they will be at ease. Once they know they are not going to die, every one of them will have the heart to fight, and they will carry your name like a banner through the city. And yet you cover your face and cut off their hope. Is that not too much?” So he took off his helmet and went on. He met Gu, the remonstrance officer, leading his men to join the Lord of Bai. The Lord of She said, “But for those two ministers, Chu would no longer be a state. If you abandon the virtuous and follow a rebel, can you be safe?” So Gu followed the Lord of She, who sent him with the people of the capital to attack the Lord of Bai. The Lord of Bai fled to the hills and hanged himself, and his followers hid the body.
    readings:
      - {lemma: 幾, pinyin: jì, reason: {zh: 通「冀」, en: 'For 冀: to hope'}}
      - {lemma: 艾, pinyin: yì}
    variants:
      - lemma: 幾
        kind: textual
        text: 冀
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「冀」，可見「幾」是盼望的意思。
          en: The Shiwen records 冀, showing that 幾 here means “hope.”
  - first: 012-301a.35
    last: 012-303a.1
    opening: 生拘石乞
    vernacular: 葉公活捉了石乞，向他追問白公的屍體在哪裡。石乞回答說：「我知道他屍體所在的地方，但是主人叫我不要說。」葉公說：「不說，就烹了你。」石乞說：「這種事，成功了就做卿，不成功就被烹，本來就該是這樣的結果，有什麼關係？」於是烹了石乞。王孫燕逃奔到頯黃氏。葉公沈諸梁兼任令尹、司馬兩個職務，國家安定以後，就讓子西的兒子寧做令尹，讓子期的兒子寬做司馬，自己回到葉地養老。
    english: They took Shi Qi alive and asked him where the Lord of Bai’s body was. He replied, “I know where it lies, but my master told me not to say.” They said, “If you do not say, you will be boiled.” Qi said, “In this business, one who succeeds becomes a minister and one who fails is boiled. That is only as it should be. What does it matter?” So they boiled Shi Qi. Wangsun Yan fled to Kuihuangshi. Shen Zhuliang, the Lord of She, held both offices. When the state was at peace, he made Ning prime minister and Kuan marshal, and retired to She.
    readings:
      - {lemma: 燕, pinyin: yān}
      - {lemma: 葉, pinyin: shè}
  - first: 012-303a.2
    last: 012-304a.1
    opening: 衛侯占夢
    vernacular: 衛侯讓人占夢。他的寵臣曾向太叔僖子要酒，沒有要到，就和占卜的人勾結，告訴衛侯說：「您有個大臣住在西南角，不除掉他，恐怕有禍害。」於是驅逐了太叔遺。太叔遺逃奔到晉國。
    english: The Marquis of Wey had a dream interpreted. A favorite of his had asked Taishu Xizi for wine and not got it, so he conspired with the diviner and told the duke, “You have a great minister in the southwest corner. If you do not remove him, I fear harm.” So the duke expelled Taishu Yi, who fled to Jin.
    readings:
      - {lemma: 比, pinyin: bì}
  - first: 012-304a.2
    last: 012-305a.1
    opening: 衛侯謂渾
    vernacular: 衛侯對渾良夫說：「我繼承了先君，卻沒有得到他的寶器，怎麼辦？」渾良夫接過別人手裡的火燭，讓那人退下，然後說：「太子疾和逃亡的國君，都是您的兒子，把他召回來，在兩人中挑選有才能的就可以了。如果他沒有才能，寶器也就到手了。」小僕把這話告訴了太子。太子派五個人抬著公豬跟著自己，劫持衛侯，強迫他立盟，並且請求殺死渾良夫。衛侯說：「我和他的盟約是赦免他三次死罪。」太子說：「請在三次以後，再有罪就殺他。」衛侯說：「好吧！」
    english: The Marquis of Wey said to Hun Liangfu, “I have succeeded the former ruler but have not got his treasures. What shall I do?” Liangfu took the torchbearer’s place so as to speak in private, and said, “Ji and the exiled ruler are both your sons. You could recall him and choose whichever is abler. If he proves unfit, you will have the treasures.” A servant told the heir. The heir had five men follow him carrying a boar, seized the duke and forced a covenant on him, and asked that Liangfu be killed. The duke said, “His covenant excuses him three capital crimes.” The heir said, “Then after three, let him be killed for the next offense.” The duke said, “Agreed!”
    readings:
      - {lemma: 強, pinyin: qiǎng}
    variants:
      - lemma: 君
        context: 君皆
        kind: textual
        text: 者
        witness: siku-zuo
        note:
          zh: 《四庫》本作「亡者」，只說逃亡的人，不稱出公輒為君。
          en: The Siku edition has “the exile,” so that Liangfu avoids calling the deposed Zhe a ruler.
