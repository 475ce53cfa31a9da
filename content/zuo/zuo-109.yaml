section: zuo-wen
title: {zh: 楚商臣弒成王, en: Shangchen of Chu Assassinates King Cheng}
subtitle: {zh: 文公元年, en: 'Duke Wen, year 1 (626 BCE)'}
aliases: [蠭目豺聲, 熊蹯不熟, 履端於始, 謚之曰成乃瞑, Chu Shang Chen Shi Cheng Wang]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 楚成王不聽勸告立了商臣，後來又想廢他。商臣用激將法從姑母口中探得實情，師傅連問三句，他答了兩個「不能」、一個「能」。成王求吃熊掌以拖延時間，死後又為謚號不肯閉眼。短短一段，對話與細節都是《左傳》的上乘之筆。
  en: King Cheng of Chu names a cruel son heir, then thinks better of it. The son goads the truth from his aunt, and his tutor’s three questions get two noes and a yes. The king begs for a slow-cooking bear’s paw, and in death will not close his eyes until given a better name.
anthology: 太子商臣聽說父王要廢掉自己，師傅潘崇教他宴請姑母，故意怠慢。姑母果然破口大罵：難怪大王要殺你，另立你弟弟！潘崇便問：能給弟弟做臣子嗎？不能。能逃亡嗎？不能。能幹大事嗎？能。於是商臣帶兵圍宮。成王請求吃一隻難煮的熊掌再死，想等救兵，商臣不准，他只好上吊了。
corrections:
  - {segment: 006-21a.29, old: 欲廢女, new: 欲殺女, reason: 'Received reading 殺, as in sbck-zuo and siku-zuo.'}
  - {segment: 006-24a.12, old: 忠、, new: 忠，, reason: Enumeration comma used after a topic.}
  - {segment: 006-24a.14, old: 信、, new: 信，, reason: Enumeration comma used after a topic.}
  - {segment: 006-24a.16, old: 讓、, new: 讓，, reason: Enumeration comma used after a topic.}
retained:
  - {segment: 006-17a.2, text: 賜, reason: 賜 and 錫 are alternative writings or accepted edition variants here; the sense is unaffected.}
paragraphs:
  - first: 006-2a.2
    last: 006-12a.2
    opening: 元年春王
    kind: annals
    vernacular: 元年春季，周曆正月，文公即位。二月癸亥日，發生日食。周天子派叔服來參加葬禮。夏季四月丁巳日，安葬我國國君僖公。周天子派毛伯來賜給文公策命。晉侯攻打衛國。叔孫得臣到京師去。衛國人攻打晉國。秋季，公孫敖在戚地會見晉侯。冬季十月丁未日，楚國世子商臣殺了他的國君頵。公孫敖到齊國去。
    english: In the first year, in spring, in the king’s first month, the duke acceded. In the second month, on the day guihai, there was an eclipse of the sun. The Heavenly King sent Shufu to attend the burial. In summer, in the fourth month, on the day dingsi, we buried our ruler, Duke Xi. The Heavenly King sent the Earl of Mao to bestow a charge on the duke. The Marquis of Jin attacked Wey. Shusun Dechen went to the capital. The men of Wey attacked Jin. In autumn, Gongsun Ao met the Marquis of Jin at Qi. In winter, in the tenth month, on the day dingwei, Shangchen, heir of Chu, assassinated his ruler Yun. Gongsun Ao went to Qi.
    variants:
      - lemma: 頵
        kind: textual
        text: 髡
        witness: guliang
        note:
          zh: 《穀梁》把楚成王的名字寫作「髡」，與「頵」古音相近。
          en: The Guliang gives King Cheng’s name as 髡, anciently close in sound to 頵.
  - first: 006-14a.2
    last: 006-18a.1
    opening: 元年春王
    vernacular: 元年春季，周王派內史叔服來參加葬禮。公孫敖聽說他能給人看相，就讓自己的兩個兒子出來見他。叔服說：「穀可以供養您，難可以為您送終。穀的下巴豐滿，一定在魯國後代昌盛。」這一年在三月置閏，這是不合禮的。先王校正時令，年曆的推算從冬至開始，用中氣來確定月份，把多餘的日子歸到年終。從冬至開始，四季的次序就不會錯；用中氣確定月份，百姓就不會迷惑；把多餘的日子歸到年終，事情就不會混亂。夏季四月丁巳日，安葬僖公。周王派毛伯衛來賜給文公策命。叔孫得臣到周朝拜謝。
    english: In the first year, in spring, the king sent Shufu, the inner scribe, to attend the burial. Hearing that he could read faces, Gongsun Ao presented his two sons. Shufu said, “Gu will feed you, and Nuo will bury you. Gu is full in the jaw and will surely have posterity in Lu.” That year the intercalary month followed the third month. This was contrary to ritual. In regulating the seasons, the former kings took their first step from the beginning, set the months right by their midpoints, and put the remainder at the end. With the first step at the beginning, the sequence does not slip; with the months set by their midpoints, the people are not confused; with the remainder at the end, affairs are not disturbed. In summer, in the fourth month, on the day dingsi, Duke Xi was buried. The king sent Wei, Earl of Mao, to bestow a charge on the duke, and Shusun Dechen went to Zhou to give thanks.
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 見, pinyin: xiàn}
      - {lemma: 食, pinyin: sì}
      - {lemma: 難, pinyin: nuó, reason: {zh: 人名, en: A personal name}}
  - first: 006-18a.2
    last: 006-20a.1
    opening: 晉文公之
    vernacular: 晉文公晚年，諸侯都朝見晉國，衛成公不去朝見，還派孔達侵襲鄭國，攻打緜、訾和匡地。晉襄公舉行周年祭以後，派人通告諸侯而攻打衛國，到達南陽。先且居說：「仿效別人的過錯，會招來禍患。請您去朝見周王，臣跟隨軍隊。」晉侯在溫地朝見周王。先且居、胥臣攻打衛國。五月辛酉日，初一，晉軍包圍戚邑。六月戊戌日，攻取了它，俘獲孫昭子。衛國人派人告訴陳國。陳共公說：「你們轉過去攻打晉國，我去替你們說情。」衛國的孔達率軍攻打晉國。君子認為這是古時的做法。古時候，是到別的國家去商量對策的。
    english: In Duke Wen of Jin’s last years, the lords attended his court, but Duke Cheng of Wey did not, and sent Kong Da to invade Zheng, attacking Mian, Zi and Kuang. After the first anniversary of mourning, Duke Xiang of Jin notified the lords and attacked Wey, reaching Nanyang. Xian Juju said, “To copy another’s fault brings disaster. Please attend on the king, and I will go with the army.” The marquis attended the king at Wen, while Xian Juju and Xu Chen attacked Wey. In the fifth month, on the day xinyou, the first of the month, the Jin army besieged Qi town. In the sixth month, on the day wuxu, it took the place and captured Sun Zhaozi. Wey informed Chen, and Duke Gong of Chen said, “Attack them in return, and I will plead for you.” Kong Da of Wey led an army against Jin. The gentleman considers this old-fashioned. In the old days, one went beyond one’s own state for counsel.
    readings:
      - {lemma: 且, context: 且居曰, pinyin: jū, reason: {zh: 人名, en: A personal name}}
      - {lemma: 且, context: 且居胥, pinyin: jū, reason: {zh: 人名, en: A personal name}}
  - first: 006-20a.2
    last: 006-21a.1
    opening: 秋晉侯疆
    vernacular: 秋季，晉侯劃定戚邑田地的疆界，所以公孫敖去會見他。
    english: In autumn, the Marquis of Jin was fixing the boundaries of the lands of Qi town, so Gongsun Ao met him there.
  - first: 006-21a.2
    last: 006-22a.1
    opening: 初楚子將
    vernacular: 當初，楚王準備立商臣為太子，向令尹子上徵求意見。子上說：「您的年紀還不大，寵愛的人又多，立了再廢，就會生亂。楚國立太子，常常立年少的。而且這個人，眼睛像胡蜂，聲音像豺狼，是個殘忍的人，不可以立。」楚王不聽。立了以後，又想立王子職而廢掉太子商臣。商臣聽到風聲，但還沒有弄清楚，告訴他的師傅潘崇說：「怎樣才能弄清楚？」潘崇說：「宴請江羋，故意對她不恭敬。」商臣照辦了。江羋發怒說：「呸！賤東西！難怪君王要殺掉你而立職。」商臣告訴潘崇說：「是真的了。」潘崇說：「你能事奉他嗎？」說：「不能。」「能逃走嗎？」說：「不能。」「能幹大事嗎？」說：「能。」
    english: Earlier, the Viscount of Chu, about to make Shangchen his heir, had consulted the prime minister, Zishang. He said, “You are not yet old and have many favorites. To depose him later would cause disorder. In Chu the choice has always fallen on the younger. Besides, this man has a wasp’s eyes and a jackal’s voice. He is cruel and must not be established.” The king did not listen. Later he wished to establish Prince Zhi and depose Shangchen. Shangchen heard of it but was not sure, and asked his tutor Pan Chong, “How can I find out?” Pan Chong said, “Give Jiang Mi a banquet and be disrespectful to her.” He did so. Jiang Mi said angrily, “Bah! You menial! No wonder the king wants to kill you and establish Zhi.” He told Pan Chong, “It is true.” Pan Chong said, “Can you serve him?” “I cannot.” “Can you leave?” “I cannot.” “Can you do the great deed?” “I can.”
    readings:
      - {lemma: 女, pinyin: rǔ}
    variants:
      - lemma: 蠭
        kind: textual
        text: 蜂
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「蜂目」，「蠭」是「蜂」的古體。
          en: The Shiwen records 蜂, the modern form of “wasp.”
  - first: 006-22a.2
    last: 006-24a.1
    opening: 冬十月以
    vernacular: 冬季十月，商臣率領東宮的甲士包圍成王。成王請求吃了熊掌再死。商臣不答應。丁未日，成王上吊自殺。給他定謚號為「靈」，他不閉眼；改為「成」，才閉上眼睛。穆王即位，把自己做太子時的家產給了潘崇，讓他做太師，並且擔任掌管宮廷警衛的長官。
    english: In winter, in the tenth month, he surrounded King Cheng with his palace guards. The king asked to eat a bear’s paw before dying. He refused. On the day dingwei, the king hanged himself. Given the posthumous name Ling, “Disorderly,” he would not close his eyes; given Cheng, “Accomplished,” he closed them. Established as King Mu, Shangchen gave Pan Chong the household he had held as heir, made him grand preceptor and put him in command of the palace guard.
  - first: 006-24a.2
    last: 006-25a.1
    opening: 穆伯如齊
    vernacular: 穆伯到齊國去，這是新君即位後開始聘問，是合禮的。凡是國君即位，卿要出國普遍聘問，延續舊日的友好，結交外援，善待鄰國，以保衛國家，這是忠、信、謙讓之道。忠，是德行的正路；信，是德行的保障；謙讓，是德行的基礎。
    english: Mubo went to Qi on the first friendly mission of the reign. This accorded with ritual. When a ruler accedes, his ministers go out on missions everywhere, to renew old friendships, secure outside support and cultivate neighbors, so as to protect the altars. This is the way of loyalty, good faith and humility. Loyalty is the rightness of virtue, good faith its firmness, and humility its foundation.
    readings:
      - {lemma: 要, pinyin: yāo}
      - {lemma: 好, context: 好事, pinyin: hào}
  - first: 006-25a.2
    last: 006-26a.1
    opening: 殽之役晉
    vernacular: 殽山那一仗，晉國人放回秦國的主將以後，秦國的大夫和秦伯身邊的人都對秦伯說：「這次失敗，是孟明的罪過，一定要殺了他。」秦伯說：「這是我的罪過。周朝芮良夫的詩說：『大風吹來有它的路，貪心的人敗壞同類。順耳的話就應答，勸誡的話就裝醉。不任用賢良的人，反而使我做出悖謬的事。』這是由於貪心，說的就是我了。實在是我貪心而害了那一位，他有什麼罪？」仍舊讓孟明執政。
    english: After the battle of Xiao, when Jin had sent back the commanders, the grandees and attendants of Qin all told the earl, “This defeat was Mengming’s fault. You must kill him.” He said, “The fault was mine. Rui Liangfu of Zhou says in his song, ‘The great wind has its path; the greedy man ruins his kind. He answers words that please him, but at good counsel he acts drunk. He does not use the good, and instead makes us go astray.’ It came of greed, and that describes me. It was my greed that brought disaster on that gentleman. What has he done wrong?” He put him in charge of the government again.
    variants:
      - lemma: 俾
        kind: textual
        text: 卑
        witness: jingdian-shiwen
        note:
          zh: 《釋文》所據本作「卑」，讀同「俾」，是「使」的意思，不是卑下。
          en: The Shiwen’s base text has 卑, read like 俾, “cause,” and not meaning “lowly.”
