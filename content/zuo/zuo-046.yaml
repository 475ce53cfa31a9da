section: zuo-zhuang
title: {zh: 鄭厲公復國, en: Duke Li of Zheng Regains His State}
subtitle: {zh: 莊公十四年, en: 'Duke Zhuang, year 14 (680 BCE)'}
aliases: [妖由人興, 息媯不言, 息夫人, Zheng Li Gong Fu Guo]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 流亡十七年的鄭厲公復位，先殺了替他開路的傅瑕，又逼死不肯替他開路的原繁。申繻藉兩蛇相鬭的傳聞，說出「妖由人興」的見解。後半寫息媯被楚王擄去，生了兩個兒子卻始終不說話，成為後代詩人反覆吟詠的題材。
  en: Back after seventeen years, Duke Li of Zheng kills the man who betrayed his rival and drives to suicide the man who would not. Asked about a snake omen, Shen Xu says that prodigies arise from people. Then comes Lady Gui of Xi, carried off to Chu, whose silence later poets never tired of.
anthology: 蔡侯為了報復息國，故意在楚王面前誇息夫人美貌。楚王帶著酒食去訪問，席間動手滅了息國，把她帶回宮中。幾年過去，她生了兩個兒子，卻從不主動開口。楚王問她為什麼，她說：我一個女人，事奉了兩個丈夫，既然沒能去死，還有什麼可說的？楚王想起禍由蔡侯而起，便發兵攻進了蔡國。
corrections:
  - {segment: 003-158a.29, old: 非二乎, new: 非貳乎, reason: 'Received reading 貳, as in sbck-zuo and siku-zuo.'}
  - {segment: 003-160a.4, old: 『『惡, new: 『惡, reason: Unbalanced or misplaced quotation mark.}
paragraphs:
  - first: 003-150a.2
    last: 003-153a.6
    opening: 十有四年
    kind: annals
    vernacular: 十四年春季，齊國人、陳國人、曹國人攻打宋國。夏季，單伯會同他們攻打宋國。秋季七月，楚國攻入蔡國。冬季，單伯在鄄地會見齊侯、宋公、衛侯、鄭伯。
    english: In the fourteenth year, in spring, the men of Qi, Chen and Cao attacked Song. In summer, the Earl of Shan joined the attack on Song. In autumn, in the seventh month, Jing entered Cai. In winter, the Earl of Shan met the Marquis of Qi, the Duke of Song, the Marquis of Wey and the Earl of Zheng at Juan.
  - first: 003-155a.2
    last: 003-156a.1
    opening: 十四年春
    vernacular: 十四年春季，諸侯攻打宋國。齊國請求周王出兵。夏季，單伯前來會合。與宋國講和後回去。
    english: In the fourteenth year, in spring, the lords attacked Song. Qi asked Zhou for troops. In summer, the Earl of Shan joined them. They obtained Song’s submission and withdrew.
  - first: 003-156a.2
    last: 003-158a.1
    opening: 鄭厲公自
    vernacular: 鄭厲公從櫟邑進攻鄭國都城，到達大陵，俘虜了傅瑕。傅瑕說：「如果放了我，我願意設法讓您回國。」厲公和他盟誓後放了他。六月甲子日，傅瑕殺了鄭子和他的兩個兒子，接厲公回國。當初，城內的蛇和城外的蛇在鄭國南門中相鬥，城內的蛇死了。過了六年，厲公就回國了。魯莊公聽說這事，問申繻說：「難道真有妖異嗎？」申繻回答說：「人所畏忌的事，是他自己的氣焰招來的。妖異是由人引起的。人沒有過失，妖異不會自己發生。人拋棄常道，妖異就興起，所以才有妖異。」
    english: Duke Li of Zheng invaded from Li. Reaching Daling, he captured Fu Xia, who said, “If you release me, I will bring you back in.” The duke made a covenant with him and let him go. In the sixth month, on the day jiazi, Fu Xia killed Zhengzi and his two sons and admitted Duke Li. Earlier, a snake from inside the city had fought one from outside in Zheng’s south gate, and the inside snake had died. Six years later Duke Li entered. Hearing of it, our duke asked Shen Xu, “Are there really prodigies?” He replied, “What a man dreads is drawn to him by the flaring of his own breath. Prodigies arise from people. Where people have no flaw, prodigies do not start of themselves. When people abandon the constant way, prodigies arise. That is why there are prodigies.”
    readings:
      - {lemma: 舍, pinyin: shě}
  - first: 003-158a.2
    last: 003-159a.1
    opening: 厲公入遂
    vernacular: 厲公進城後，就殺了傅瑕。他派人對原繁說：「傅瑕對國君有二心，周朝有固定的刑罰，他已經伏罪了。接納我而沒有二心的人，我都答應給他們上大夫的職位，我願意和伯父商量這件事。況且我出奔在外，伯父沒有給我通過消息。我回來以後，又不把我放在心上，我對此很遺憾。」原繁回答說：「先君桓公命令我的先人掌管宗廟藏神主的石室。國家有君主，心卻向著外面，還有什麼二心比得上這個？只要主持國家，國內的百姓，誰不是他的臣子？臣子沒有二心，是上天的規定。子儀在位已經十四年了；那些謀劃召您回來的人，難道不是有二心嗎？莊公的兒子還有八個，如果都用官爵行賄、勸人背叛而能夠成事，您又怎麼辦？臣聽到命令了。」於是上吊而死。
    english: 'Once inside, Duke Li killed Fu Xia. He sent word to Yuan Fan: “Fu Xia was disloyal. Zhou has a regular punishment for that, and he has paid for his crime. To all who welcomed me with undivided hearts I have promised posts as senior grandees, and I should like to discuss this with you, uncle. Yet while I was away you sent me no word from within, and since my return you have given me no thought. I resent it.” He replied, “Our former ruler Duke Huan charged my forebears with keeping the stone chests of the ancestral tablets. When the altars have a master, what disloyalty could equal setting one’s heart on someone outside? Whoever is master of the altars, who in the state is not his subject? That a subject should not have two hearts is Heaven’s rule. Ziyi reigned for fourteen years. Were not those who plotted to summon you disloyal? Eight sons of Duke Zhuang remain. If each could succeed by bribing men to disloyalty with offices and titles, what would you do? I have heard your command.” And he hanged himself.'
  - first: 003-159a.2
    last: 003-161a.1
    opening: 蔡哀侯為
    vernacular: 蔡哀侯因為莘地那一仗的緣故，在楚王面前稱讚息媯的美貌。楚王到息國去，帶著酒食進城設宴，乘機滅了息國。他把息媯帶回去，生下堵敖和成王。息媯從不主動說話。楚王問她緣故。她回答說：「我一個女人，卻事奉兩個丈夫，即使不能去死，又還能說什麼？」楚王因為是蔡侯使他滅了息國，便攻打蔡國。秋季七月，楚軍攻入蔡國。君子說：「《商書》所說的『惡的蔓延，如同大火在原野上燃燒，不能面對和靠近，難道還能撲滅嗎』，大概就像蔡哀侯這樣吧！」
    english: Because of his defeat at Shen, Marquis Ai of Cai praised Xi Gui to the Viscount of Chu. The viscount went to Xi, brought in food as for a feast, and extinguished the state. He took Xi Gui home, and she bore Du’ao and King Cheng. She never spoke. He asked her why. She replied, “I am one woman and have served two husbands. Even if I could not die, what have I to say?” Since it was because of the Marquis of Cai that he had extinguished Xi, the viscount attacked Cai. In autumn, in the seventh month, Chu entered Cai. The gentleman says, “The Documents of Shang say, ‘Wrong spreads like fire blazing over a plain. It cannot be faced or approached; how can it be put out?’ Surely that fits Marquis Ai of Cai!”
    readings:
      - {lemma: 為, pinyin: wèi}
      - {lemma: 語, pinyin: yù}
      - {lemma: 食, pinyin: sì}
      - {lemma: 惡, pinyin: è}
      - {lemma: 鄉, pinyin: xiàng}
    variants:
      - lemma: 堵
        kind: textual
        text: 杜
        witness: jingdian-shiwen
        note:
          zh: 《釋文》指出《史記》作「杜敖」，是同一位早死的楚君。
          en: The Shiwen notes that the Shiji writes 杜敖 for this short-lived Chu ruler.
      - lemma: 鄉
        kind: textual
        text: 嚮
        witness: shujing-018
        note:
          zh: 今本《尚書·盤庚》作「嚮」，是「鄉」表示面向時的後起字。
          en: The received Pan Geng chapter has 嚮, the later character for 鄉 in the sense “to face.”
  - first: 003-161a.2
    last: 003-162a.1
    opening: 冬會于鄄
    vernacular: 冬季，諸侯在鄄地會見，是因為宋國已經順服。
    english: In winter, there was a meeting at Juan, because Song had submitted.
