section: zuo-wen
title: {zh: 楚子田于孟諸, en: The Viscount of Chu Hunts at Mengzhu}
subtitle: {zh: 文公十年, en: 'Duke Wen, year 10 (617 BCE)'}
aliases: [當官而行, 剛亦不吐, 厥貉之會, Chu Zi Tian Yu Meng Zhu]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 楚軍壓境，宋國索性先行示弱，請楚王到本國的孟諸澤打獵。宋公誤了號令，楚國的司馬申舟當眾鞭打他的車夫，說是秉公執法；二十二年後他路過宋國，為此送了命。前半追記巫師對楚國三位君臣「強死」的預言，至此全部應驗。
  en: Threatened by Chu, Song submits in advance and offers its marshes for a royal hunt. When its duke misses an order, a Chu marshal has his driver flogged in the name of duty; twenty-two years later this will cost him his life. The first half completes a shaman’s prophecy of three violent deaths.
anthology: 楚王在宋國的孟諸澤打獵，宋、鄭兩國的國君都編在隊伍裡聽候調遣。司馬申舟下令一早套車，帶好火具，宋公卻沒有照辦。申舟不能打國君，就把他的車夫拖出來鞭打，押著遊遍全軍。有人說這樣太傷國君的體面。他答道：我在這個職位上，就辦這份差事，難道因為怕死，就欺軟怕硬嗎？
paragraphs:
  - first: 006-192a.2
    last: 006-198a.3
    opening: 十年春王
    kind: annals
    vernacular: 十年春季，周曆三月辛卯日，臧孫辰去世。夏季，秦國攻打晉國。楚國殺了它的大夫宜申。從正月不下雨，直到秋季七月。魯國和蘇子在女栗結盟。冬季，狄人侵襲宋國。楚王、蔡侯駐紮在厥貉。
    english: In the tenth year, in spring, in the king’s third month, on the day xinmao, Zangsun Chen died. In summer, Qin attacked Jin. Chu put to death its grandee Yishen. It did not rain from the first month until autumn, the seventh month. We made a covenant with Suzi at Ruli. In winter, the Di invaded Song. The Viscount of Chu and the Marquis of Cai encamped at Juemo.
    readings:
      - {lemma: 女, pinyin: rǔ, reason: {zh: 地名, en: A place name}}
    variants:
      - lemma: 厥
        kind: textual
        text: 屈
        witness: gongyang
        note:
          zh: 《公羊》作「屈貉」，「屈」「厥」古音相近，是同一地名。
          en: The Gongyang writes the place with 屈, anciently close in sound to 厥.
  - first: 006-200a.2
    last: 006-202a.1
    opening: 十年春晉
    vernacular: 十年春季，晉國人攻打秦國，奪取少梁。夏季，秦伯攻打晉國，奪取北徵。
    english: In the tenth year, in spring, the men of Jin attacked Qin and took Shaoliang. In summer, the Earl of Qin attacked Jin and took Beicheng.
    readings:
      - {lemma: 徵, pinyin: chéng, reason: {zh: 地名, en: A place name}}
  - first: 006-202a.2
    last: 006-203a.1
    opening: 初楚范巫
    vernacular: 當初，楚國范邑的巫師矞似對成王和子玉、子西說：「三位都將死於非命。」城濮之戰後，成王想起這話，所以派人去阻止子玉說：「不要死。」沒有趕上。又去阻止子西，子西上吊而繩子斷了，成王的使者恰好趕到，就阻止了他，讓他做商邑的長官。他順漢水而下，又溯長江而上，準備進入郢都。成王正在渚宮，下來接見他。他害怕了，辯解說：「臣雖然免於一死，卻又有讒言，說臣要逃走，所以臣回來到司法官那裡領死。」成王讓他做工尹，後來他又和子家圖謀殺害穆王。穆王聽說了，五月，殺了鬭宜申即子西和仲歸即子家。
    english: 'Earlier, Yusi, a shaman of Fan in Chu, had said of King Cheng, Ziyu and Zixi, “All three will die violent deaths.” After Chengpu the king remembered this, and so sent to stop Ziyu, saying, “Do not die.” The messenger was too late. He sent to stop Zixi, who had hanged himself, but the rope broke just as the messenger arrived. So he was stopped, and made lord of Shang. He later went down the Han and up the Yangzi, meaning to enter Ying. The king was at the Islet Palace and came down to see him. In fear he excused himself: “I was spared death, but slanderers say that I mean to flee. I have come back to die at the hands of the minister of justice.” The king made him director of works. Then he plotted with Zijia to assassinate King Mu. The king heard of it, and in the fifth month put to death these two, Dou Yishen and Zhong Gui.'
    readings:
      - {lemma: 矞, pinyin: yù, reason: {zh: 人名, en: A personal name}}
      - {lemma: 縣, pinyin: xuán}
  - first: 006-203a.2
    last: 006-204a.1
    opening: 秋七月及
    vernacular: 秋季七月，魯國和蘇子在女栗結盟，是因為周頃王即位。
    english: In autumn, in the seventh month, we made a covenant with Suzi at Ruli, because King Qing had been established.
    readings:
      - {lemma: 女, pinyin: rǔ, reason: {zh: 地名, en: A place name}}
      - {lemma: 頃, pinyin: qīng, reason: {zh: 人名, en: A personal name}}
  - first: 006-204a.2
    last: 006-207a.1
    opening: 陳侯鄭伯
    vernacular: 陳侯、鄭伯在息地會見楚王。冬季，接著和蔡侯駐紮在厥貉，準備攻打宋國。宋國的華御事說：「楚國想使我們屈服，我們就先表示屈服吧？何必讓他們來逼誘我們？是我們自己沒有能耐，百姓有什麼罪？」於是去迎接楚王，慰勞他，並且表示聽命。接著引導他到孟諸打獵。宋公率領右邊的圓陣，鄭伯率領左邊的圓陣。期思公復遂任右司馬，子朱和文之無畏任左司馬，下令清早套車，帶上取火的器具。宋公違反了命令，無畏鞭打他的車夫，在全軍示眾。有人對子舟即無畏說：「國君是不可以羞辱的。」子舟說：「我按職責辦事，有什麼強橫的？《詩》說：『硬的不吐出來，軟的也不吞下去。』又說：『不要放縱狡詐的人，要約束胡作非為的人。』這也是不避強橫的意思。我怎敢為了愛惜性命而敗壞職守呢？」
    english: The Marquis of Chen and the Earl of Zheng met the Viscount of Chu at Xi. In winter, they went on to encamp with the Marquis of Cai at Juemo, intending to attack Song. Hua Yushi of Song said, “Chu wants to humble us. Shall we humble ourselves first? Why make it goad us? It is we who are incapable. What have the people done?” So they went to meet the viscount, brought him gifts and offered obedience, and then guided him to hunt at Mengzhu. The Duke of Song led the right wing and the Earl of Zheng the left. Fusui, lord of Qisi, was marshal of the right, and Zizhu and Wen Zhi Wuwei marshals of the left. The order was to harness early and carry fire-making tools. The Duke of Song disobeyed, and Wuwei had his driver flogged and paraded. Someone told Wuwei, known as Zizhou, “The ruler of a state must not be humiliated.” He said, “I act as my office requires. What is high-handed in that? The Songs say, ‘He does not spit out the hard, nor swallow the soft,’ and ‘Do not indulge the deceitful, so as to check the lawless.’ That too means not shrinking from the strong. Dare I disorder my office to spare my life?”
    readings:
      - {lemma: 勞, pinyin: lào}
      - {lemma: 道, pinyin: dǎo}
    variants:
      - lemma: 燧
        kind: textual
        text: 㸂
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「㸂」，是取火器具「燧」的異體。
          en: The Shiwen records 㸂, another character for the fire-making tool.
  - first: 006-207a.2
    last: 006-208a.1
    opening: 厥貉之會
    vernacular: 厥貉的會見，麇子逃了回去。
    english: At the meeting at Juemo, the Viscount of Jun slipped away home.
