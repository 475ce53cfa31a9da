section: zuo-zhuang
title: {zh: 鬻拳兵諫, en: Yu Quan Remonstrates at Sword Point}
subtitle: {zh: 莊公十九年, en: 'Duke Zhuang, year 19 (675 BCE)'}
aliases: [兵諫, 王子穨之亂, Yu Quan Bing Jian]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 鬻拳曾拿兵器逼楚文王聽諫，事後自斷雙足請罪；做了守門官，又不讓打了敗仗的文王進城。文王死在歸途，他也自殺相從。「兵諫」一詞由此而來，君子稱他愛君，後儒卻多有爭議。後半記周惠王奪人田產，激起五大夫之亂。
  en: Yu Quan once forced his king to listen at sword point, then cut off his own feet in penance. As gatekeeper he shuts out the same king for losing a battle. The gentleman calls this love, a verdict later scholars disputed. In Zhou, the king’s land seizures provoke a rebellion.
anthology: 鬻拳勸楚文王，文王不聽，他竟拔出兵器相逼。文王依了，他卻說威脅國君罪大惡極，自己砍去雙腳，從此看守城門。多年後文王兵敗回來，他閉門不納。文王只好轉頭去打黃國，贏了一仗，卻病死在歸途。鬻拳安葬了國君，隨即自殺，葬在墓門前面，死後仍舊替他守門。
paragraphs:
  - first: 003-206a.2
    last: 003-210a.5
    opening: 十有九年
    kind: annals
    vernacular: 十九年春季，周曆正月。夏季四月。秋季，公子結送魯女去給陳國人的新婦作陪嫁，到了鄄地，就和齊侯、宋公結盟。夫人姜氏到莒國去。冬季，齊國人、宋國人、陳國人攻打我國西部邊境。
    english: The nineteenth year, spring, the king’s first month. Summer, the fourth month. In autumn, Prince Jie escorted a secondary bride for a man of Chen as far as Juan, and there made a covenant with the Marquis of Qi and the Duke of Song. The consort Lady Jiang went to Ju. In winter, the men of Qi, Song and Chen attacked our western border.
  - first: 003-212a.2
    last: 003-215a.1
    opening: 十九年春
    vernacular: 十九年春季，楚文王抵禦巴軍，在津地大敗。回來時，鬻拳不讓他進城，他便去攻打黃國。在踖陵打敗了黃軍。回國途中，到達湫地，得了病。夏季六月庚申日，去世。鬻拳把他安葬在夕室。自己也自殺了，葬在墓前的門闕旁。當初，鬻拳極力勸諫楚王。楚王不聽。他拿兵器對著楚王，楚王害怕，才聽從了。鬻拳說：「我用兵器恐嚇國君，沒有比這更大的罪了。」於是砍去自己的腳。楚國人讓他做守城門的長官，稱他為太伯。讓他的後代執掌這個職務。君子說：「鬻拳可以說是愛國君了：為了勸諫而使自己受刑，受了刑還不忘使國君歸於善道。」
    english: In the nineteenth year, in spring, the Viscount of Chu resisted them and was badly defeated at Jin. When he returned, Yu Quan would not let him in, so he went to attack Huang and defeated its army at Jiling. On his way back he fell ill at Jiao. In summer, in the sixth month, on the day gengshen, he died. Yu Quan buried him at Xishi, then killed himself and was buried at the gateway of the tomb. Earlier, Yu Quan had remonstrated forcefully with the viscount, who would not listen. He threatened him with a weapon, and the viscount yielded in fear. Yu Quan said, “I have frightened my ruler with a weapon. There is no greater crime.” And he cut off his own feet. The people of Chu made him chief gatekeeper and called him Taibo, and had his descendants hold the post. The gentleman says, “Yu Quan may be said to have loved his ruler. By remonstrating he brought punishment on himself, and though punished he never forgot to bring his ruler to goodness.”
    readings:
      - {lemma: 強, pinyin: qiǎng}
  - first: 003-215a.2
    last: 003-216a.1
    opening: 初王姚嬖
    vernacular: 當初，王姚受周莊王寵愛，生了子穨。子穨得寵，蒍國做他的師傅。到惠王即位，奪取蒍國的菜園作為獸苑。邊伯的住宅靠近王宮，惠王也占了去。惠王又奪取子禽祝跪和詹父的田地，收回膳夫石速的俸祿，所以蒍國、邊伯、石速、詹父、子禽祝跪發動叛亂，依靠蘇氏。秋季，五位大夫擁戴子穨攻打惠王，沒有取勝，逃到溫地。蘇子侍奉子穨逃到衛國。衛軍、燕軍攻打周都。冬季，立子穨為王。
    english: Earlier, Wang Yao had been a favorite of King Zhuang and had borne Zitui. Zitui was indulged, and Wei Guo was his tutor. When King Hui acceded, he took Wei Guo’s garden for a park. Bian Bo’s mansion was near the palace, and the king took that. He seized the fields of Ziqin Zhugui and Zhanfu and withdrew the salary of his master cook, Shi Su. So Wei Guo, Bian Bo, Shi Su, Zhanfu and Ziqin Zhugui rebelled, relying on the Su family. In autumn, the five grandees attacked the king in Zitui’s name, failed, and fled to Wen. The lord of Su took Zitui and fled to Wey. The armies of Wey and Yan attacked Zhou. In winter, they established Zitui.
    readings:
      - {lemma: 父, context: 父田, pinyin: fǔ}
      - {lemma: 父, context: 父子, pinyin: fǔ}
      - {lemma: 燕, pinyin: yān}
    variants:
      - lemma: 穨
        context: 穨子
        kind: graphic
        text: 頹
        note:
          zh: 王子的名字「穨」，通行的寫法是「頹」。
          en: The prince’s name, 穨, is more commonly written 頹.
