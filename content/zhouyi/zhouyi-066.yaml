section: zhouyi-yi-zhuan
title: {zh: 繫辭下, en: 'Appended Statements, Part Two'}
aliases: [繫辭下傳, 窮則變變則通, 殊途同歸, 安不忘危, 見幾而作, 觀象制器, 三陳九卦, Xi Ci Xia]
author: {zh: 舊題孔子, en: Traditionally attributed to Confucius}
introduction:
  zh: 下篇先把文明史講成一連串取法卦象的發明，從伏羲的漁網一直到文字；再記孔子對十一條爻辭的解說；又推測《易》興起於殷周之際，作者心懷憂患，並舉九卦說明修德。「窮則變」「安而不忘危」等名句都在此篇。
  en: The second part retells civilization as a series of inventions suggested by hexagrams, from Fuxi’s nets to writing. It then gives the Master’s comments on eleven lines, traces the book to the anxious last years of the Shang, and draws a course in virtue from nine hexagrams. It closes on how speech betrays character.
anthology: 上古的伏羲仰觀天象，俯察大地，畫出八卦，又教人結網捕魚。神農接著削木為犁，開設集市。到了黃帝、堯、舜，人們有了衣裳，挖空樹幹做成船，駕起牛馬運送重物。再後來，洞穴換成了房屋，繩結換成了文字。每逢老辦法走到盡頭，就有人想出新辦法：走不通便改變，改變了便通達，通達了才能長久。
corrections:
  - {segment: 066-1a.12, old: 生乎動者也，, new: 生乎動者也。, reason: Conventional punctuation.}
  - {segment: 066-1a.14, old: 立本者也，, new: 立本者也；, reason: Conventional punctuation.}
  - {segment: 066-1a.16, old: 趣時者也，, new: 趣時者也。, reason: Conventional punctuation.}
  - {segment: 066-1a.22, old: 貞明者也，, new: 貞明者也。, reason: Conventional punctuation.}
  - {segment: 066-1a.26, old: 確然示人易矣，, new: 確然示人易矣；, reason: Conventional punctuation.}
  - {segment: 066-1a.30, old: 效此者也，, new: 效此者也；, reason: Conventional punctuation.}
  - {segment: 066-1a.39, old: 何以守位曰仁，, new: 何以守位？曰仁。, reason: Conventional punctuation.}
  - {segment: 066-1a.40, old: 何以聚人曰財，, new: 何以聚人？曰財。, reason: Conventional punctuation.}
  - {segment: 066-2a.28, old: 黃帝，, new: 黃帝、, reason: Conventional punctuation.}
  - {segment: 066-2a.29, old: 堯，舜氏作，, new: 堯、舜氏作，, reason: Conventional punctuation.}
  - {segment: 066-2a.34, old: 易，, new: 易, reason: Conventional punctuation.}
  - {segment: 066-2a.38, old: 是以自天祐之，, new: 是以「自天祐之，, reason: Conventional punctuation.}
  - {segment: 066-2a.39, old: 吉无不利。, new: 吉无不利」。, reason: Conventional punctuation.}
  - {segment: 066-2a.40, old: 黃帝，, new: 黃帝、, reason: Conventional punctuation.}
  - {segment: 066-2a.41, old: 堯，舜垂衣裳而天下治，, new: 堯、舜垂衣裳而天下治，, reason: Conventional punctuation.}
  - {segment: 066-2a.42, old: 蓋取諸乾坤。, new: 蓋取諸乾、坤。, reason: Conventional punctuation.}
  - {segment: 066-2a.58, old: 臼，杵之利，, new: 臼杵之利，, reason: Conventional punctuation.}
  - {segment: 066-2a.63, old: 弧，矢之利，, new: 弧矢之利，, reason: Conventional punctuation.}
  - {segment: 066-3a.2, old: 是故易者，, new: 是故《易》者，, reason: Conventional punctuation.}
  - {segment: 066-3a.3, old: 象也，, new: 象也；, reason: Conventional punctuation.}
  - {segment: 066-3a.7, old: 材也，, new: 材也；, reason: Conventional punctuation.}
  - {segment: 066-3a.17, old: 陽，一君而二民，, new: 陽一君而二民，, reason: Conventional punctuation.}
  - {segment: 066-3a.19, old: 陰，二君而一民，, new: 陰二君而一民，, reason: Conventional punctuation.}
  - {segment: 066-3a.22, old: 憧憧往來，, new: 「憧憧往來，, reason: Conventional punctuation.}
  - {segment: 066-3a.23, old: 朋從爾思。, new: 朋從爾思。」, reason: Conventional punctuation.}
  - {segment: 066-3a.25, old: 天下何思何慮？, new: 「天下何思何慮？, reason: Conventional punctuation.}
  - {segment: 066-3a.37, old: 屈，信相感而利生焉。, new: 屈信相感而利生焉。, reason: Conventional punctuation.}
  - {segment: 066-3a.49, old: 德之盛也。, new: 德之盛也。」, reason: Conventional punctuation.}
  - {segment: 066-4a.3, old: 困于石，, new: 「困于石，, reason: Conventional punctuation.}
  - {segment: 066-4a.7, old: 凶。, new: 凶。」, reason: Conventional punctuation.}
  - {segment: 066-4a.9, old: 非所困而困焉，, new: 「非所困而困焉，, reason: Conventional punctuation.}
  - {segment: 066-4a.15, old: 妻其可得見耶！, new: 妻其可得見耶！」, reason: Conventional punctuation.}
  - {segment: 066-4a.17, old: 公用射隼于高墉之上，, new: 「公用射隼于高墉之上，, reason: Conventional punctuation.}
  - {segment: 066-4a.19, old: 无不利。, new: 无不利。」, reason: Conventional punctuation.}
  - {segment: 066-4a.21, old: 隼者，, new: 「隼者，, reason: Conventional punctuation.}
  - {segment: 066-4a.22, old: 禽也，, new: 禽也；, reason: Conventional punctuation.}
  - {segment: 066-4a.24, old: 器也，, new: 器也；, reason: Conventional punctuation.}
  - {segment: 066-4a.32, old: 語成器而動者也。, new: 語成器而動者也。」, reason: Conventional punctuation.}
  - {segment: 066-4a.34, old: 小人不恥不仁，, new: 「小人不恥不仁，, reason: Conventional punctuation.}
  - {segment: 066-4a.43, old: 此之謂也。, new: 此之謂也。」, reason: Conventional punctuation.}
  - {segment: 066-4a.44, old: 善不積不足以成名，, new: 「善不積不足以成名，, reason: Conventional punctuation.}
  - {segment: 066-4a.52, old: 凶。』, new: 凶。』」, reason: Conventional punctuation.}
  - {segment: 066-4a.54, old: 危者，, new: 「危者，, reason: Conventional punctuation.}
  - {segment: 066-4a.55, old: 安其位者也，, new: 安其位者也；, reason: Conventional punctuation.}
  - {segment: 066-4a.57, old: 保其存者也，, new: 保其存者也；, reason: Conventional punctuation.}
  - {segment: 066-4a.66, old: 繫于苞桑。』, new: 繫于苞桑。』」, reason: Conventional punctuation.}
  - {segment: 066-4a.68, old: 德薄而位尊，, new: 「德薄而位尊，, reason: Conventional punctuation.}
  - {segment: 066-4a.77, old: 言不勝其任也。, new: 言不勝其任也。」, reason: Conventional punctuation.}
  - {segment: 066-4a.79, old: 知幾其神乎！, new: 「知幾其神乎！, reason: Conventional punctuation.}
  - {segment: 066-4a.86, old: 君子見幾而作。, new: 君子見幾而作，, reason: Conventional punctuation.}
  - {segment: 066-4a.97, old: 萬夫之望。, new: 萬夫之望。」, reason: Conventional punctuation.}
  - {segment: 066-4a.99, old: 顏氏之子，, new: 「顏氏之子，, reason: Conventional punctuation.}
  - {segment: 066-4a.105, old: 无衹悔，, new: 无祗悔，, reason: Wrong radical; the received text has 祗.}
  - {segment: 066-4a.106, old: 元吉。』, new: 元吉。』」, reason: Conventional punctuation.}
  - {segment: 066-4a.112, old: 『三人行則損一人，, new: 「三人行則損一人，, reason: Conventional punctuation.}
  - {segment: 066-4a.113, old: 一人行則得其友。』, new: 一人行則得其友。」, reason: Conventional punctuation.}
  - {segment: 066-4a.116, old: 君子安其身而後動，, new: 「君子安其身而後動，, reason: Conventional punctuation.}
  - {segment: 066-4a.133, old: 凶。』, new: 凶。』」, reason: Conventional punctuation.}
  - {segment: 066-5a.3, old: 乾坤，, new: 「乾坤，, reason: Conventional punctuation.}
  - {segment: 066-5a.4, old: 其易之門邪？, new: 其《易》之門邪？」, reason: Conventional punctuation.}
  - {segment: 066-5a.5, old: 乾，陽物也，, new: 乾，陽物也；, reason: Conventional punctuation.}
  - {segment: 066-5a.15, old: 夫易，, new: 夫《易》，, reason: Conventional punctuation.}
  - {segment: 066-5a.17, old: 而微顯，, new: 而微顯, reason: Conventional punctuation.}
  - {segment: 066-5a.18, old: 闡幽，, new: 闡幽。, reason: Conventional punctuation.}
  - {segment: 066-5a.19, old: 開而當名，, new: 開而當名, reason: Conventional punctuation.}
  - {segment: 066-5a.20, old: 辯物正言，, new: 辨物，正言, reason: 'Received reading, as in sbck-zhouyi.'}
  - {segment: 066-5a.21, old: 斷辭則備矣。, new: 斷辭，則備矣。, reason: Conventional punctuation.}
  - {segment: 066-6a.2, old: 易之興也，, new: 《易》之興也，, reason: Conventional punctuation.}
  - {segment: 066-6a.4, old: 作易者，, new: 作《易》者，, reason: Conventional punctuation.}
  - {segment: 066-6a.7, old: 德之基也，, new: 德之基也；, reason: Conventional punctuation.}
  - {segment: 066-6a.9, old: 德之柄也，, new: 德之柄也；, reason: Conventional punctuation.}
  - {segment: 066-6a.11, old: 德之本也，, new: 德之本也。, reason: Conventional punctuation.}
  - {segment: 066-6a.13, old: 德之固也，, new: 德之固也；, reason: Conventional punctuation.}
  - {segment: 066-6a.15, old: 德之脩也，, new: 德之脩也；, reason: Conventional punctuation.}
  - {segment: 066-6a.17, old: 德之裕也，, new: 德之裕也。, reason: Conventional punctuation.}
  - {segment: 066-6a.19, old: 德之辯也，, new: 德之辯也；, reason: Conventional punctuation.}
  - {segment: 066-6a.21, old: 德之地也，, new: 德之地也；, reason: Conventional punctuation.}
  - {segment: 066-6a.23, old: 德之制也，, new: 德之制也。, reason: Conventional punctuation.}
  - {segment: 066-6a.24, old: 履，, new: 履, reason: Conventional punctuation.}
  - {segment: 066-6a.26, old: 謙，, new: 謙, reason: Conventional punctuation.}
  - {segment: 066-6a.28, old: 復，, new: 復, reason: Conventional punctuation.}
  - {segment: 066-6a.29, old: 小而辨於物，, new: 小而辨於物。, reason: Conventional punctuation.}
  - {segment: 066-6a.30, old: 恆，, new: 恆, reason: Conventional punctuation.}
  - {segment: 066-6a.32, old: 損，, new: 損, reason: Conventional punctuation.}
  - {segment: 066-6a.34, old: 益，, new: 益, reason: Conventional punctuation.}
  - {segment: 066-6a.35, old: 長裕而不設，, new: 長裕而不設。, reason: Conventional punctuation.}
  - {segment: 066-6a.36, old: 困，, new: 困, reason: Conventional punctuation.}
  - {segment: 066-6a.38, old: 井，, new: 井, reason: Conventional punctuation.}
  - {segment: 066-6a.40, old: 巽，, new: 巽, reason: Conventional punctuation.}
  - {segment: 066-6a.44, old: 復以自知，, new: 復以自知。, reason: Conventional punctuation.}
  - {segment: 066-6a.47, old: 益以興利，, new: 益以興利。, reason: Conventional punctuation.}
  - {segment: 066-7a.2, old: 易之為書也不可遠，, new: 《易》之為書也不可遠，, reason: Conventional punctuation.}
  - {segment: 066-7a.3, old: 為道也屢遷，, new: 為道也屢遷。, reason: Conventional punctuation.}
  - {segment: 066-7a.10, old: 其出入以度外內，, new: 其出入以度，外內, reason: Conventional punctuation.}
  - {segment: 066-7a.11, old: 使知懼。, new: 使知懼，, reason: Conventional punctuation.}
  - {segment: 066-7a.19, old: 易之為書也，, new: 《易》之為書也，, reason: Conventional punctuation.}
  - {segment: 066-7a.32, old: 噫亦要存亡吉凶，, new: 噫！亦要存亡吉凶，, reason: Conventional punctuation.}
  - {segment: 066-8a.7, old: 柔之為道不利遠者。, new: 柔之為道，不利遠者，, reason: Conventional punctuation.}
  - {segment: 066-8a.16, old: 易之為書也，, new: 《易》之為書也，, reason: Conventional punctuation.}
  - {segment: 066-8a.33, old: 易之興也，, new: 《易》之興也，, reason: Conventional punctuation.}
  - {segment: 066-8a.44, old: 此之謂易之道也。, new: 此之謂《易》之道也。, reason: Conventional punctuation.}
  - {segment: 066-9a.29, old: 凡易之情，, new: 凡《易》之情，, reason: Conventional punctuation.}
paragraphs:
  - first: 066-1a.3
    last: 066-1a.24
    opening: 八卦成列象在
    vernacular: 八卦排成行列，萬物的象就在其中了。進而把它們兩兩重疊，各爻就在其中了。剛爻柔爻互相推移，變化就在其中了。附上文辭加以說明，行動的道理就在其中了。吉凶悔吝，是從行動中產生的。剛與柔，是建立根本的；變與通，是趨向時宜的。吉與凶，以守正取勝。天地之道，以守正示人。日月之道，以守正而光明。天下的一切運動，都要正於一個道理。
    english: When the eight trigrams are ranged in order, the images are in them. When they are doubled, the lines are in them. When firm and yielding displace each other, change is in them. When statements are appended to give them their charge, action is in them. Good fortune and misfortune, regret and distress arise from action. Firm and yielding lay the foundation; change and continuity follow the time. In good fortune and misfortune, steadfastness prevails. The way of heaven and earth is steadfast in what it shows; the way of sun and moon is steadfast in shining. All the world’s movements are steadfast to one principle.
    readings:
      - {lemma: 重, pinyin: chóng}
      - {lemma: 觀, pinyin: guàn}
      - {lemma: 夫, pinyin: fú}
    variants:
      - lemma: 命
        kind: textual
        text: 明
        witness: jingdian-shiwen
        note:
          zh: 孟喜本作「明之」，是用文辭說明；今本「命之」則有告示的意思。
          en: 'Meng Xi has 明: the statements make things clear. The received 命 means that they give a charge.'
  - first: 066-1a.25
    last: 066-1a.42
    opening: 夫乾確然示人
    vernacular: 乾，剛健地向人顯示平易；坤，柔順地向人顯示簡約。爻，就是仿效這個的；象，就是模擬這個的。爻和象在卦內變動，吉凶就在外面顯現，功業從變化中顯現，聖人的情意從文辭中顯現。天地最大的德是生養，聖人最大的寶是權位。用什麼守住權位？用仁愛。用什麼聚集民眾？用財物。管理財物，端正言辭，禁止百姓做壞事，就叫做義。
    english: Qian, in its firmness, shows people ease; Kun, in its softness, shows them simplicity. The lines imitate this, and the images resemble it. Lines and images move within, and good fortune and misfortune appear without. Achievement appears in the changes, and the sages’ feelings appear in the statements. The great virtue of heaven and earth is giving life; the great treasure of the sage is his position. How does he keep his position? By benevolence. How does he gather people? By wealth. To manage wealth, make language correct and keep the people from doing wrong is called rightness.
    readings:
      - {lemma: 夫, context: 夫乾, pinyin: fú}
      - {lemma: 夫, context: 夫坤, pinyin: fú}
      - {lemma: 見, context: 凶見, pinyin: xiàn}
      - {lemma: 見, context: 業見, pinyin: xiàn}
      - {lemma: 見, context: 情見, pinyin: xiàn}
    variants:
      - lemma: 隤
        kind: textual
        text: 退
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記孟喜本作「退」，陸績等作「妥」；馬融解「隤」為柔順的樣子。
          en: The Shiwen reports Meng Xi’s 退, “retiring,” and 妥 from Lu Ji and others; Ma Rong glosses 隤 as “yielding.”
      - lemma: 寶
        kind: textual
        text: 保
        witness: jingdian-shiwen
        note:
          zh: 孟喜本作「大保」，權位便是聖人所要保守的，而不是他的珍寶。
          en: 'Meng Xi has 保: position is what the sage guards, rather than his treasure.'
    famousLines:
      - {lemma: 天地之大德曰生, english: The great virtue of heaven and earth is giving life.}
  - first: 066-2a.2
    last: 066-2a.13
    opening: 古者包犧氏之
    vernacular: 古時候伏羲氏治理天下，抬頭觀察天上的景象，低頭觀察大地的法則，觀察鳥獸的花紋和土地所宜生長的東西，近的取法於自身，遠的取法於萬物，於是開始創作八卦，用來貫通神明的德性，用來歸類萬物的情狀。他編結繩子做成羅網，用來打獵捕魚，大概是取法於離卦。
    english: In ancient times, when Fuxi ruled the world, he looked up to observe the images in heaven and down to observe the models on earth. He observed the markings of birds and beasts and what suited each soil. Near at hand he drew on his own body, and farther off on other things. Then he first made the eight trigrams, to reach the virtue of the spirits and to classify the conditions of all things. He knotted cords into nets for hunting and fishing, probably taking the idea from Li.
    readings:
      - {lemma: 王, pinyin: wàng}
    variants:
      - lemma: 包
        kind: textual
        text: 伏
        witness: jingdian-shiwen
        note:
          zh: 孟喜、京房本作「伏」，即通行的「伏羲」；今本的「包犧」是同一名號的另一寫法。
          en: Meng Xi and Jing Fang have 伏, as in the familiar Fuxi. The received 包犧 is another spelling of the name.
  - first: 066-2a.14
    last: 066-2a.26
    opening: 包犧氏沒神農
    vernacular: 伏羲氏死後，神農氏興起，砍削木頭做成犁頭，揉彎木頭做成犁柄，把耕田除草的好處教給天下人，大概是取法於益卦。規定中午開設集市，招來天下的百姓，聚集天下的貨物，交換以後散去，各自得到需要的東西，大概是取法於噬嗑卦。
    english: When Fuxi died, Shennong arose. He cut wood for a plowshare and bent wood for its handle, and taught the world the benefits of plowing and weeding, probably taking the idea from Yi, Increase. He held markets at noon, bringing together the people and goods of the world; they traded and went home, each with what he needed. He probably took this from Shi He.
  - first: 066-2a.27
    last: 066-2a.42
    opening: 神農氏沒黃帝
    vernacular: 神農氏死後，黃帝、堯、舜興起，他們貫通前代的變化，使百姓不厭倦，又神妙地加以改造，使百姓覺得適宜。易的道理是，到了盡頭就要變化，變化了就能通達，通達了就能長久。所以「得到上天的保佑，吉祥，沒有什麼不利」。黃帝、堯、舜垂著衣裳，天下就治理好了，大概是取法於乾、坤兩卦。
    english: When Shennong died, the Yellow Emperor, Yao and Shun arose. They carried changes through so that the people did not grow weary, and transformed things with spiritlike skill so that the people found them fitting. In the Changes, what reaches its limit changes, what changes gets through, and what gets through endures. Thus “Heaven helps him; good fortune, and nothing that is not beneficial.” The Yellow Emperor, Yao and Shun let their robes hang down, and the world was in order. They probably took this from Qian and Kun.
    famousLines:
      - {lemma: 窮則變變則通通則久, english: What reaches its limit changes; what changes gets through; what gets through endures.}
  - first: 066-2a.43
    last: 066-2a.65
    opening: 刳木為舟剡木
    vernacular: 挖空樹木做成船，削製木頭做成槳，船和槳的好處，是能渡過不通的水域，到達遠方，便利天下，大概是取法於渙卦。用牛拉車，用馬駕車，運載重物到達遠方，便利天下，大概是取法於隨卦。設置重重的門，敲著梆子巡夜，來防備強盜，大概是取法於豫卦。截斷木頭做成杵，在地上挖坑做成臼，杵臼的好處，使萬民得到接濟，大概是取法於小過卦。在木條上繃弦做成弓，削尖木條做成箭，弓箭的好處，是能威懾天下，大概是取法於睽卦。
    english: They hollowed trees for boats and shaved wood for oars. With boats and oars they crossed where there had been no way and reached distant places, benefiting the world; this they probably took from Huan. They yoked oxen and harnessed horses to haul heavy loads far, benefiting the world; this they probably took from Sui. They doubled the gates and beat watchmen’s clappers against marauders; this they probably took from Yu. They cut wood for pestles and dug the ground for mortars, from which all the people gained; this they probably took from Xiao Guo. They strung wood for bows and sharpened wood for arrows, with which they awed the world; this they probably took from Kui.
  - first: 066-2a.66
    last: 066-2a.82
    opening: 上古穴居而野
    vernacular: 上古的人住在洞穴裡，露宿在野外，後世的聖人改用房屋，上有棟梁，下有屋簷，用來防備風雨，大概是取法於大壯卦。古時埋葬死者，用柴草厚厚地裹起來，葬在荒野中，不堆墳，不種樹，服喪也沒有一定的期限。後世的聖人改用內棺外槨，大概是取法於大過卦。上古靠結繩記事來治理，後世的聖人改用文字和契刻，百官靠它辦理政事，萬民靠它明察事理，大概是取法於夬卦。
    english: In high antiquity people lived in caves and stayed in the open. Later sages replaced these with houses, with a ridgepole above and eaves below against wind and rain, probably taking the idea from Da Zhuang. In ancient burials the dead were thickly wrapped in brushwood and laid in the wilds, with no mound or trees and no fixed term of mourning. Later sages replaced this with inner and outer coffins, probably taking the idea from Da Guo. In high antiquity government relied on knotted cords. Later sages replaced them with writing and tallies, by which officials governed and the people were kept informed, probably taking the idea from Guai.
    readings:
      - {lemma: 衣, pinyin: yì}
      - {lemma: 契, pinyin: qì}
  - first: 066-3a.2
    last: 066-3a.10
    opening: 是故易者象也
    vernacular: 所以《易》就是象；象，就是模擬。彖辭，是總說一卦材質的；爻，是仿效天下各種變動的。因此吉凶就產生了，悔吝就顯明了。
    english: Thus the Changes consists of images, and an image is a likeness. The judgments give the substance of a hexagram, and the lines imitate the movements of the world. So good fortune and misfortune arise, and regret and distress become plain.
  - first: 066-3a.11
    last: 066-3a.20
    opening: 陽卦多陰陰卦
    vernacular: 陽卦裡陰爻多，陰卦裡陽爻多，這是什麼緣故呢？因為陽卦以奇數為主，陰卦以偶數為主。它們的德行怎樣呢？陽卦是一個君主兩個百姓，這是君子之道；陰卦是兩個君主一個百姓，這是小人之道。
    english: Yang trigrams have more yin lines, and yin trigrams more yang lines. Why? Because yang trigrams are odd and yin trigrams even. What is their character? A yang trigram has one ruler and two subjects, which is the way of the gentleman. A yin trigram has two rulers and one subject, which is the way of the petty man.
    readings:
      - {lemma: 奇, pinyin: jī}
  - first: 066-3a.21
    last: 066-3a.49
    opening: 易曰憧憧往來
    vernacular: 《易》說：「心神不定地來來往往，只有朋友順從你的心思。」孔子說：「天下的事何必苦思，何必多慮？天下人歸向同一處，走的路卻不同；達到同一個目標，想法卻有百種。天下的事何必苦思，何必多慮？太陽去了月亮就來，月亮去了太陽就來，日月互相推移就產生光明。寒冷去了暑熱就來，暑熱去了寒冷就來，寒暑互相推移就形成年歲。去是收縮，來是伸展，收縮與伸展互相感應就產生利益。尺蠖彎曲身體，是為了向前伸展。龍蛇蟄伏，是為了保全自身。精研義理達到神妙的地步，是為了付諸實用。善於運用而安頓自身，是為了提高德行。超過這一步再往上，就沒有人能知道了。窮究神妙，通曉變化，是德行最盛的境界。」
    english: The Changes says, “Restless, you go and come; only friends follow your thoughts.” The Master said, “What need has the world of thinking and worrying? All return to the same place by different roads; there is one goal and a hundred plans. What need has the world of thinking and worrying? The sun goes and the moon comes, the moon goes and the sun comes; they displace each other, and light is born. Cold goes and heat comes, heat goes and cold comes; they displace each other, and the year is complete. Going is contracting and coming is stretching out, and from their interplay benefit arises. The inchworm contracts in order to stretch. Dragons and snakes hibernate in order to survive. We refine our understanding to the point of spirit in order to put it to use; we use it well and make ourselves secure in order to raise our virtue. What lies beyond this, no one knows. To fathom spirit and understand transformation is the fullness of virtue.”
    readings:
      - {lemma: 信, context: 者信, pinyin: shēn}
      - {lemma: 信, context: 信相, pinyin: shēn}
      - {lemma: 信, context: 求信, pinyin: shēn}
    variants:
      - lemma: 信
        context: 者信
        kind: textual
        text: 伸
        witness: jingdian-shiwen
        note:
          zh: 別本直接作「伸」；「信」在這裡與「屈」相對，是「伸」的借字。
          en: Another copy writes 伸, “stretch,” the word for which 信 is borrowed here as the opposite of “contract.”
    famousLines:
      - {lemma: 天下同歸而殊塗一致而百慮, english: All return to the same place by different roads; there is one goal and a hundred plans.}
      - {lemma: 尺蠖之屈以求信也, english: The inchworm contracts in order to stretch.}
  - first: 066-4a.2
    last: 066-4a.15
    opening: 易曰困于石據
    vernacular: 《易》說：「被石頭困住，又靠在蒺藜上，回到自己的屋裡，見不到妻子，凶險。」孔子說：「在不該受困的地方受困，名聲必定受辱。去依靠不該依靠的東西，自身必定危險。既受辱又危險，死期就要到了，妻子哪裡還能見得到呢！」
    english: The Changes says, “Trapped by rocks, he leans on thorns. He enters his house and does not see his wife; misfortune.” The Master said, “If he is trapped where he need not be, his name is sure to be disgraced. If he leans on what he should not, his person is sure to be in danger. Disgraced and in danger, with the day of his death approaching, how could he see his wife?”
  - first: 066-4a.16
    last: 066-4a.32
    opening: 易曰公用射隼
    vernacular: 《易》說：「王公射高牆上的鷹隼，把牠射獲了，沒有什麼不利。」孔子說：「隼，是飛禽；弓箭，是器具；射牠的，是人。君子把利器藏在身上，等待時機行動，哪會有什麼不利呢？行動起來毫無阻滯，所以一出手就有收穫，說的是先備好器具然後行動的人。」
    english: The Changes says, “The duke shoots a hawk on the high wall and gets it; nothing that is not beneficial.” The Master said, “The hawk is the game, the bow and arrow are the tools, and the shooter is the man. The gentleman keeps his tools hidden on his person and waits for the time to act. How could it not be beneficial? He moves without hindrance, and so when he goes out he makes a catch. This speaks of one who acts with his tools ready.”
    famousLines:
      - {lemma: 君子藏器於身待時而動, english: The gentleman keeps his tools hidden on his person and waits for the time to act.}
  - first: 066-4a.33
    last: 066-4a.43
    opening: 子曰小人不恥
    vernacular: 孔子說：「小人不以不仁為恥，不怕做不義的事，不見到利益就不努力，不受到威嚇就不知警戒。受到小的懲罰而在大事上知道戒慎，這是小人的福氣。《易》說：『腳上套著木枷，遮沒了腳趾，沒有過錯。』說的就是這個意思。」
    english: The Master said, “The petty man is not ashamed of lacking benevolence and not afraid of doing wrong. Unless he sees profit he makes no effort, and unless he is threatened he takes no warning. To be punished for something small and so grow careful in great things is his good luck. This is what the Changes means by ‘His feet are in fetters that hide his toes; no blame.’”
  - first: 066-4a.44
    last: 066-4a.52
    opening: 善不積不足以
    vernacular: 「善行不積累，不足以成就名聲；惡行不積累，不足以毀滅自身。小人認為小善沒有好處就不去做，認為小惡沒有害處就不去改，所以惡行積累到無法掩蓋，罪過大到無法解脫。《易》說：『肩上扛著木枷，遮沒了耳朵，凶險。』」
    english: “Unless good accumulates, it is not enough to make a name; unless evil accumulates, it is not enough to destroy a person. The petty man thinks a small good is of no use and does not do it; he thinks a small evil does no harm and does not give it up. So his evil mounts until it cannot be hidden, and his guilt grows until it cannot be undone. The Changes says, ‘He bears a cangue that hides his ears; misfortune.’”
    readings:
      - {lemma: 何, pinyin: hè}
    famousLines:
      - {lemma: 善不積不足以成名, english: 'Unless good accumulates, it is not enough to make a name.'}
  - first: 066-4a.53
    last: 066-4a.66
    opening: 子曰危者安其
    vernacular: 孔子說：「陷入危險的，是那些自以為地位安穩的人；走向滅亡的，是那些自以為能夠長存的人；發生禍亂的，是那些自以為已經太平的人。所以君子安定時不忘記危險，生存時不忘記滅亡，太平時不忘記禍亂，因此自身安全，國家也可以保全。《易》說：『時時想著要滅亡了，要滅亡了，就像繫在叢生的桑樹上那樣穩固。』」
    english: The Master said, “Danger comes to those who feel safe in their place, ruin to those who are sure of surviving, and disorder to those who take order for granted. So in safety the gentleman does not forget danger, in survival he does not forget ruin, and in order he does not forget disorder. Thus he is safe and his state can be preserved. The Changes says, ‘It may perish, it may perish! So it is tied to a clump of mulberry.’”
    famousLines:
      - {lemma: 安而不忘危存而不忘亡治而不忘亂, english: 'In safety he does not forget danger, in survival ruin, or in order disorder.'}
  - first: 066-4a.67
    last: 066-4a.77
    opening: 子曰德薄而位
    vernacular: 孔子說：「德行淺薄而地位尊貴，智慧短小而圖謀遠大，力量微弱而擔子沉重，很少有不遭禍的。《易》說：『鼎足折斷，打翻了王公的美食，鼎身沾得濕漉漉的，凶險。』說的是不能勝任。」
    english: The Master said, “When virtue is thin and position high, wisdom small and plans large, strength slight and the load heavy, few escape disaster. The Changes says, ‘The cauldron breaks a leg and spills the duke’s stew; its body is soaked; misfortune.’ This speaks of being unequal to one’s task.”
    readings:
      - {lemma: 知, pinyin: zhì}
      - {lemma: 少, pinyin: shǎo}
      - {lemma: 勝, pinyin: shēng}
  - first: 066-4a.78
    last: 066-4a.97
    opening: 子曰知幾其神
    vernacular: 孔子說：「能察知先兆，真是神妙啊！君子與上面的人交往不諂媚，與下面的人交往不輕慢，可以說是察知先兆了吧？先兆，是變動的微小苗頭，是吉凶預先的顯現。君子見到先兆就行動，不等一天過完。《易》說：『耿介得像石頭，不等一天過完，守正吉祥。』既然耿介得像石頭，哪裡用得著一整天，當下就能斷然看清了。君子知道隱微也知道顯著，知道柔也知道剛，是萬人所仰望的。」
    english: 'The Master said, “To know the first stirrings: is that not spiritlike? The gentleman does not flatter those above him or slight those below. Does he not know the first stirrings? They are the faint beginnings of movement, where good fortune first shows itself. The gentleman sees them and acts, without waiting for the day to end. The Changes says, ‘Firm as a rock, he does not take the whole day; steadfastness brings good fortune.’ Being firm as a rock, why would he need the whole day? He knows at once and for certain. The gentleman knows the faint and the obvious, the yielding and the firm, and multitudes look up to him.”'
    readings:
      - {lemma: 見, context: 見者, pinyin: xiàn}
    famousLines:
      - {lemma: 君子見幾而作不俟終日, english: 'The gentleman sees the first signs and acts, without waiting for the day to end.'}
  - first: 066-4a.98
    last: 066-4a.106
    opening: 子曰顏氏之子
    vernacular: 孔子說：「顏家的那個孩子顏回，大概差不多了吧？有了過失沒有不察覺的，察覺以後從不再犯。《易》說：『走得不遠就回頭，不至於有大的悔恨，大為吉祥。』」
    english: The Master said, “Has the son of the Yan family not come close? When he had a fault he never failed to know it, and once he knew it he never repeated it. The Changes says, ‘He returns before going far, with no great regret; great good fortune.’”
    readings:
      - {lemma: 祗, pinyin: qí}
  - first: 066-4a.107
    last: 066-4a.114
    opening: 天地絪縕萬物
    vernacular: 天地二氣交融，萬物化育而醇厚。雌雄兩性交合，萬物化育而生長。《易》說：「三個人同行，就會減少一個人；一個人獨行，就會得到朋友。」說的是要達到專一。
    english: Heaven and earth mingle their vapors, and all things ripen. Male and female join their essences, and all things are born. The Changes says, “When three travel together they lose one; when one travels alone he finds a friend.” This speaks of becoming one.
    readings:
      - {lemma: 縕, pinyin: yūn}
  - first: 066-4a.115
    last: 066-4a.133
    opening: 子曰君子安其
    vernacular: 孔子說：「君子先安定自身然後行動，先平和心氣然後說話，先確立交情然後求助。君子做好這三件事，所以能夠周全。自身危險而行動，百姓就不跟從。心懷恐懼而說話，百姓就不響應。沒有交情而求助，百姓就不給予。沒有人幫助他，傷害他的人就來了。《易》說：『沒有人增益他，反而有人攻擊他；居心不能恆常，凶險。』」
    english: The Master said, “The gentleman makes himself secure before he acts, calms his mind before he speaks, and establishes a relationship before he asks. By attending to these three he stays whole. If he acts from a precarious place, people will not join him. If he speaks from fear, they will not respond. If he asks with no relationship, they will not give. And when no one is with him, those who would harm him arrive. The Changes says, ‘No one increases him, and someone strikes him. His heart is not constant; misfortune.’”
  - first: 066-5a.2
    last: 066-5a.14
    opening: 子曰乾坤其易
    vernacular: 孔子說：「乾坤，大概是《易》的門戶吧？」乾，代表陽性的事物；坤，代表陰性的事物。陰陽的德性相結合，剛柔就有了形體。用它來體現天地的造作，貫通神明的德性。《易》所稱舉的名物，繁雜而不越出條理。考察它所說的事類，大概有衰亂時代的意味吧？
    english: The Master said, “Are Qian and Kun not the gate of the Changes?” Qian is the yang thing and Kun the yin thing. When yin and yang join their virtues, firm and yielding take form. Through them the works of heaven and earth are embodied, and the virtue of the spirits is reached. The names that the book uses are various but do not stray. When we examine what kinds they are, do they not suggest an age in decline?
    readings:
      - {lemma: 邪, context: 邪乾, pinyin: yé}
      - {lemma: 稽, pinyin: jī}
      - {lemma: 衰, pinyin: shuāi}
      - {lemma: 邪, context: 意邪, pinyin: yé}
  - first: 066-5a.15
    last: 066-5a.29
    opening: 夫易彰往而察
    vernacular: 《易》，彰明過去而察知未來，顯示細微，闡發幽隱。展開來看，名稱恰當，物類分明，言語端正，斷語明確，就很完備了。它所稱舉的名物很小，所比類的事情卻很大。它的意旨深遠，它的辭句有文采，它的話委婉而中肯，它講的事直白而含意隱微。它就著人們的疑惑來幫助他們行動，說明得失的報應。
    english: The Changes makes the past clear and examines the future, reveals the subtle and opens up the hidden. When it is unfolded, its names fit, things are distinguished, its words are correct and its statements decisive, so that it is complete. The names it uses are small, but the classes they stand for are large. Its meaning reaches far and its language is patterned. Its words are indirect yet hit the mark; its matters are plainly set out yet hold secrets. It meets people in their doubts to help them act, and shows how loss and gain are repaid.
    readings:
      - {lemma: 夫, pinyin: fú}
      - {lemma: 當, pinyin: dàng}
      - {lemma: 中, pinyin: zhòng}
  - first: 066-6a.2
    last: 066-6a.23
    opening: 易之興也其於
    vernacular: 《易》的興起，大概在中古時代吧？作《易》的人，大概心懷憂患吧？所以履卦，是德的基礎；謙卦，是德的把柄；復卦，是德的根本。恆卦，是德的鞏固；損卦，是德的修養；益卦，是德的充裕。困卦，是德的檢驗；井卦，是德的處所；巽卦，是德的裁斷。
    english: Did the Changes not arise in middle antiquity? Did its makers not know sorrow and trouble? Thus Treading is the foundation of virtue, Modesty its handle, and Return its root. Constancy is the firmness of virtue, Decrease its cultivation, and Increase its abundance. Exhaustion is the test of virtue, the Well its ground, and the Gentle Wind its judgment.
  - first: 066-6a.24
    last: 066-6a.41
    opening: 履和而至謙尊
    vernacular: 履卦和順而能到達，謙卦尊貴而有光彩，復卦在微小時就能辨別事物。恆卦處在紛雜中而不厭倦，損卦起先艱難而後來容易，益卦增長充裕而不造作。困卦身處窮困而能通達，井卦安居原處而澤惠遠播，巽卦權衡得宜而不顯露。
    english: Treading is harmonious and reaches its goal. Modesty is honored and shines. Return is small, yet discerns things. Constancy meets with confusion but does not tire. Decrease is hard at first and easy later. Increase grows abundant without contrivance. Exhaustion is at its limit, yet gets through. The Well stays in its place, yet its benefit travels. The Gentle Wind weighs things and stays hidden.
    readings:
      - {lemma: 稱, pinyin: chèn}
  - first: 066-6a.42
    last: 066-6a.50
    opening: 履以和行謙以
    vernacular: 履卦用來使行為和順，謙卦用來節制禮儀，復卦用來認識自己。恆卦用來使德行專一，損卦用來遠離禍害，益卦用來興辦福利。困卦用來減少怨恨，井卦用來辨明道義，巽卦用來實行權變。
    english: Treading serves to make conduct harmonious, Modesty to regulate ritual, and Return to know oneself. Constancy serves to make virtue single, Decrease to keep harm away, and Increase to promote benefit. Exhaustion serves to lessen resentment, the Well to discern what is right, and the Gentle Wind to act as circumstances require.
  - first: 066-7a.2
    last: 066-7a.18
    opening: 易之為書也不
    vernacular: 《易》這部書不可以遠離，它所講的道理屢屢變遷。變動而不停留，在六個爻位間周遍流轉，或上或下沒有一定，剛與柔互相變換，不可以當作固定的準則，只隨著變化而趨向適宜。它的出入都有法度，使人在內在外都知道戒懼，又使人明白憂患和它的緣故。即使沒有師長保護教導，也像面對著父母一樣。起初遵循它的文辭，揣度它的方向，便有了常規。但如果沒有合適的人，這道理不會憑空實行。
    english: The Changes is a book that cannot be kept at a distance, and its Way is always shifting. It changes and moves without resting, flowing through the six empty places, rising and falling with no constancy, firm and yielding trading places. It cannot be made into a fixed code; it goes only where change leads. Its goings and comings have their measure, teaching caution abroad and at home, and it sheds light on trouble and its causes. Though you have no teacher or guardian, it is as if your parents were present. Begin by following its words and gauging their direction, and there is a constant rule after all. But without the right person, the Way does not work by itself.
  - first: 066-7a.19
    last: 066-7a.35
    opening: 易之為書也原
    vernacular: 《易》這部書，以推原開始、探求終結作為一卦的本質。六爻互相錯雜，只是表現特定時機下的事物。初爻難以了解，上爻容易了解，因為一個是根本，一個是末梢。初爻的文辭比擬開端，上爻便完成它的結局。至於錯綜各種事物，陳述它們的德性，辨別是與非，那麼沒有中間四爻就不完備。啊！要探求存亡吉凶，那麼安坐著就可以知道了。明智的人只要看看卦辭，就能領會一大半了。
    english: The Changes is a book whose substance lies in tracing beginnings and seeking out ends. The six lines mingle, each simply a thing in its time. The first is hard to understand and the top one easy, for they are root and tip. The first statement suggests a matter, and the last brings it to its end. But for mingling things, setting out their qualities and telling right from wrong, nothing is complete without the middle lines. Ah! If one seeks to know survival and ruin, good fortune and misfortune, one can know them sitting still. When the wise look at the judgment, they have already thought more than halfway.
    readings:
      - {lemma: 要, context: 要終, pinyin: yāo}
      - {lemma: 要, context: 要存, pinyin: yāo}
      - {lemma: 知, context: 知者, pinyin: zhì}
    variants:
      - lemma: 撰
        kind: textual
        text: 算
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記鄭玄本作「算」，解為計數，即逐一列舉各爻的德性。
          en: The Shiwen reports Zheng Xuan’s 算, “to count,” that is, to enumerate the qualities of the lines.
  - first: 066-8a.2
    last: 066-8a.15
    opening: 二與四同功而
    vernacular: 第二爻與第四爻同屬陰位，功用相同而位置不同，好處也就不同：第二爻多得讚譽，第四爻多有恐懼，因為它靠近君位。陰柔的道理，本不利於處在遠處，它的要旨在於沒有過錯，它的功用在於柔順守中。第三爻與第五爻同屬陽位，功用相同而位置不同：第三爻多有凶險，第五爻多有功績，這是貴賤的等級造成的。大概陰柔處在這兩個位置就危險，陽剛就能勝任吧？
    english: The second and fourth places have the same function but different positions, and their merits differ. The second is often praised and the fourth often afraid, because it is near the ruler. It is not the way of the yielding to benefit from being far off, but its chief concern is to be without blame, and it works by being yielding and central. The third and fifth have the same function but different positions. The third often has misfortune and the fifth often has merit, because of their difference in rank. In these places, is the yielding not in danger, and the firm not equal to the task?
    readings:
      - {lemma: 邪, pinyin: yé}
  - first: 066-8a.16
    last: 066-8a.32
    opening: 易之為書也廣
    vernacular: 《易》這部書，寬廣宏大，無所不備。其中有天道，有人道，有地道。兼有天、地、人三才，各用兩爻表示，所以有六爻。六爻不是別的，就是三才的道理。道有變動，所以叫做爻。爻有等次，所以叫做物。物互相錯雜，所以叫做文。文有恰當不恰當，吉凶就產生了。
    english: The Changes is a book broad, great and complete. It has the Way of heaven, the Way of humanity and the Way of earth. It takes these three powers and doubles them, so there are six lines. The six are nothing other than the Ways of the three powers. The Way has change and movement, so we speak of lines. The lines have ranks, so we speak of things. Things mingle, so we speak of pattern. Patterns may not fit, and so good fortune and misfortune arise.
    readings:
      - {lemma: 當, pinyin: dàng}
  - first: 066-8a.33
    last: 066-8a.44
    opening: 易之興也其當
    vernacular: 《易》的興起，大概正當殷朝末年、周人德業興盛的時候吧？正當周文王與商紂之間那段事情的時候吧？所以它的文辭充滿危懼。知道危懼的能得到平安，掉以輕心的就會傾覆。它的道理非常廣大，各種事物都不遺棄。自始至終保持戒懼，要旨在於沒有過錯，這就叫做《易》的道理。
    english: 'Did the Changes not arise in the last age of Yin, when the virtue of Zhou was at its height? Was it not at the time of the affair of King Wen and Zhòu? That is why its statements are full of danger. Those who sense danger it brings to peace, and those who take things lightly it lets fall. Its Way is very great and leaves nothing out. To be apprehensive from beginning to end, aiming to be without blame: this is called the Way of the Changes.'
    readings:
      - {lemma: 邪, context: 邪當, pinyin: yé}
      - {lemma: 邪, context: 邪是, pinyin: yé}
  - first: 066-9a.2
    last: 066-9a.19
    opening: 夫乾天下之至
    vernacular: 乾，是天下最剛健的，它的德行恆常平易，而能知道艱險。坤，是天下最柔順的，它的德行恆常簡約，而能知道阻礙。這道理能使人心喜悅，能精研諸侯的思慮，判定天下的吉凶，促成天下人勤勉不懈。所以在變化和言行之中，吉利的事總有先兆。模擬事物，就知道怎樣製器；占問事情，就知道未來。天地確立了位置，聖人成就它們的功能。既與人謀議，又向鬼神謀議，連百姓也能參與這種功能。
    english: Qian is the strongest thing in the world; its conduct is always easy, and by this it knows danger. Kun is the most compliant thing in the world; its conduct is always simple, and by this it knows obstacles. They can delight the heart, refine the deliberations of the lords, settle the world’s fortunes and bring its untiring efforts to success. Thus amid change, speech and action, fortunate events have their signs. By making images of things one understands implements, and by divining about things one knows what is to come. Heaven and earth set the positions, and the sages complete their powers. Counsel is taken with people and with spirits, and the common people share in these powers.
    readings:
      - {lemma: 夫, context: 夫乾, pinyin: fú}
      - {lemma: 夫, context: 夫坤, pinyin: fú}
      - {lemma: 與, pinyin: yù}
  - first: 066-9a.20
    last: 066-9a.32
    opening: 八卦以象告爻
    vernacular: 八卦用象來告知，爻辭和卦辭按實情來述說，剛爻柔爻交錯相處，吉凶就可以看出來了。變動是就利害來說的，吉凶是隨著情況而轉移的。所以喜愛與憎惡互相衝突，就產生吉凶；遠的與近的互相求取，就產生悔吝；真誠與虛偽互相感應，就產生利害。大凡《易》中的情形，彼此靠近卻不相合就有凶險，或者受到傷害，以致悔恨而且憾惜。
    english: The eight trigrams inform by images, and the lines and judgments speak of actual conditions. Firm and yielding dwell intermingled, and good fortune and misfortune can be seen. Changes are described in terms of benefit, and fortunes shift with conditions. Thus love and hatred clash, and good fortune and misfortune arise; far and near seek each other, and regret and distress arise; truth and falsehood act on each other, and benefit and harm arise. In every situation in the Changes, to be close and yet not in accord means misfortune, or else harm, with regret and distress.
    readings:
      - {lemma: 惡, pinyin: wù}
  - first: 066-9a.33
    last: 066-9a.38
    opening: 將叛者其辭慚
    vernacular: 將要背叛的人，說話帶著羞愧；心中疑惑的人，說話枝蔓散亂；善良的人話少，浮躁的人話多；誣陷好人的人，說話游移不定；喪失操守的人，說話理屈氣短。
    english: One who is about to rebel speaks with shame. One who doubts at heart speaks in branching words. The good person’s words are few, and the restless person’s many. One who slanders the good speaks evasively, and one who has lost his integrity speaks cringingly.
