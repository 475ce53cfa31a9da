section: zuo-zhao
title: {zh: 楚靈王會諸侯于申, en: King Ling of Chu Assembles the Lords at Shen}
subtitle: {zh: 昭公四年, en: 'Duke Zhao, year 4 (538 BCE)'}
aliases: [申之會, 苟利社稷死生以之, 子產作丘賦, 慶封之死, Chu Ling Wang Hui Zhu Hou Yu Shen]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 楚靈王首次大會諸侯，口稱效法齊桓公，卻處處炫耀驕奢。他押著慶封示眾，反被當場揭出自己弒君的老底。同年子產推行丘賦，遭人咒罵，他以「苟利社稷，死生以之」作答，傳文同時也記下了反對者的警告。
  en: At his first great assembly King Ling claims to follow Duke Huan of Qi but displays only arrogance. His attempt to parade Qing Feng as a regicide backfires. In Zheng, Zichan answers abuse of his new levy with a famous declaration of duty, though the text gives his critic the last word.
anthology: 楚靈王抓到了流亡的齊國權臣慶封，要拿他示眾。椒舉勸道：自己沒有毛病，才能懲罰別人。靈王不聽，讓慶封背著大斧在各國軍前遊行，逼他喊：不要像齊國的慶封，殺害國君，欺負幼主！慶封卻高聲喊道：不要像楚共王的庶子圍，殺了做國君的親姪子，自己取而代之！靈王趕緊叫人把他殺了。
corrections:
  - {segment: 010-104a.7, old: 吾所未, new: 吾未, reason: siku-zuo lacks 所.}
  - {segment: 010-107a.27, old: －－, new: '', reason: Redundant dash after a punctuation mark.}
  - {segment: 010-113a.9, old: 啟疆城, new: 啟彊城, reason: The name is written 彊 in every other passage of this text.}
paragraphs:
  - first: 010-103a.2
    last: 010-103a.31
    opening: 夏諸侯如
    vernacular: 夏季，諸侯到楚國去，魯、衛、曹、邾四國沒有赴會。曹國、邾國用國內有難來推辭，昭公用正逢祭祀來推辭，衛侯用生病來推辭。鄭伯先在申地等候。六月丙午日，楚王在申地會合諸侯。椒舉對楚王說：「臣聽說諸侯沒有一定的歸向，只歸向有禮的人。如今君王剛剛得到諸侯，對禮要慎重啊。霸業成功與否，就在這次盟會了。夏啟有鈞臺的宴享，商湯有景亳的命令，周武王有孟津的誓師，成王有岐陽的閱兵，康王有酆宮的朝會，穆王有塗山的盟會，齊桓公有召陵的會師，晉文公有踐土的盟約。君王打算採用哪一種？宋國的向戌、鄭國的公孫僑都在這裡，他們是諸侯中的賢良，請君王挑選。」楚王說：「我用齊桓公的。」
    english: In summer the lords went to Chu. Lu, Wey, Cao and Zhu did not attend. Cao and Zhu pleaded troubles, the duke a seasonal sacrifice, and the Marquis of Wey illness. The Earl of Zheng had gone ahead and waited at Shen. In the sixth month, on the day bingwu, the Viscount of Chu assembled the lords at Shen. Jiao Ju told him, “I have heard that the states have no fixed allegiance; they turn to where ritual is. Now that you have first won them, be careful about ritual. Whether your overlordship succeeds depends on this meeting. Qi of Xia had his feast at Juntai, Tang of Shang his command at Jingbo, Wu of Zhou his oath at Mengjin, Cheng his muster at Qiyang, Kang his audience in the Feng Palace, Mu his meeting at Mount Tu, Huan of Qi his host at Shaoling, and Wen of Jin his covenant at Jiantu. Which will you follow? Xiang Xu of Song and Gongsun Qiao of Zheng are here, the best men in the states. Choose with their help.” The king said, “I will follow Huan of Qi.”
    readings:
      - {lemma: 難, pinyin: nàn}
  - first: 010-103a.32
    last: 010-106a.2
    opening: 王使問禮
    vernacular: 楚王派人向左師向戌和子產詢問禮儀。左師說：「小國學習它，大國使用它，怎敢不進獻所聽到的？」他獻上公爵會合諸侯的禮儀六項。子產說：「小國供奉職事，怎敢不進獻所奉行的？」他獻上伯、子、男會見公爵的禮儀六項。君子認為左師善於保持前代的禮儀，子產善於輔佐小國。楚王讓椒舉侍立在身後糾正差錯，直到結束，他也沒有糾正什麼。楚王問他緣故，他回答說：「這些禮，我沒有見過的就有六項，又拿什麼來糾正。」宋國的太子佐遲到了，楚王在武城打獵，很久不接見他。椒舉請楚王加以解釋。楚王派人去說：「正好在武城有宗廟的祭事，我們國君要去獻上祭品，謹為遲遲不能接見而致歉。」徐子是吳國女子所生，楚王認為他有二心，所以在申地拘捕了他。楚王向諸侯顯示出驕縱。
    english: The king sent to ask the preceptor of the left and Zichan about the rites. The preceptor said, “Small states study them, and great states use them. How dare I not offer what I have heard?” He presented six rites for a duke assembling the lords. Zichan said, “Small states perform their duties. How dare I not offer what we observe?” He presented six rites for earls, viscounts and barons meeting a duke. The gentleman says that the preceptor, lord of He, was good at preserving the ways of former ages, and Zichan at guiding a small state. The king had Jiao Ju stand behind him to correct mistakes, but to the end he corrected nothing. Asked why, he replied, “Six of these rites I have never seen. How could I correct them?” Zuo, heir of Song, arrived late. The king was hunting at Wucheng and for a long time did not receive him. Jiao Ju asked that an explanation be given. The king sent a man to say, “It happens that there is a service for the ancestral temple at Wucheng, and our ruler is about to present his offerings. We apologize for the delay in seeing you.” The Viscount of Xú was born of a woman of Wu and was thought disloyal, so he was seized at Shen. The Viscount of Chu showed the lords his extravagance.
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 屬, pinyin: zhǔ}
  - first: 010-106a.3
    last: 010-107a.1
    opening: 椒舉曰夫
    vernacular: 椒舉說：「六位天子、兩位霸主所做的事，都是用來向諸侯顯示禮的，諸侯因此聽從命令。夏桀舉行仍地的盟會，有緡背叛了他。商紂舉行黎地的閱兵，東夷背叛了他；周幽王舉行太室的盟會，戎狄背叛了他，這都是向諸侯顯示驕縱，諸侯因此拋棄命令。如今君王太驕縱了，恐怕不能成功吧！」楚王不聽。子產見到左師說：「我不擔心楚國了。驕縱而固執拒諫，不會超過十年。」左師說：「是的。不驕縱十年，他的惡名傳不遠。惡名傳遠了，然後就被拋棄。行善也是這樣，德行傳遠了，然後就興盛。」
    english: 'Jiao Ju said, “What the six kings and two dukes did was all to show the lords ritual, and that is why the lords obeyed. Jie of Xia held the meeting at Reng, and Youmin revolted. Zhòu of Shang held the muster at Li, and the eastern Yi revolted. You of Zhou held the covenant at Taishi, and the Rong and Di revolted. All these showed the lords arrogance, and that is why the lords cast off their commands. Now you are too arrogant. Surely you will not succeed!” The king would not listen. Zichan saw the preceptor of the left and said, “I am no longer worried about Chu. Arrogant and deaf to advice, he will not last more than ten years.” The preceptor said, “Yes. Without ten years of extravagance, his wickedness will not reach far. When it has reached far, he will be abandoned. It is the same with goodness: when virtue has reached far, one rises.”'
    readings:
      - {lemma: 夫, pinyin: fú}
  - first: 010-107a.2
    last: 010-107a.28
    opening: 秋七月楚
    vernacular: 秋季七月，楚王率領諸侯攻打吳國，宋國太子和鄭伯先回國，宋國的華費遂和鄭國的大夫隨軍。楚王派屈申包圍朱方，八月甲申日攻下，抓住齊國的慶封，把他的族人全部殺光。將要處死慶封時，椒舉說：「臣聽說，自己沒有缺點的人才可以誅戮別人。慶封正因為違抗君命，才在這裡，他肯乖乖地受刑嗎？把醜事傳揚到諸侯中去，何必呢？」楚王不聽，讓慶封背著大斧，在各國軍中遊行示眾，要他說：「不要有人像齊國的慶封那樣殺害他的國君，欺凌幼主，和大夫們結盟！」慶封卻說：「不要有人像楚共王的庶子圍那樣，殺害他的國君、哥哥的兒子麇而取代他，來和諸侯結盟！」
    english: In autumn, in the seventh month, the Viscount of Chu led the lords to attack Wu. The heir of Song and the Earl of Zheng went home first, while Hua Feisui of Song and a Zheng grandee went along. He had Qu Shen besiege Zhufang. In the eighth month, on the day jiashen, they took it, seized Qing Feng of Qi, and wiped out his clan. As he was about to execute Qing Feng, Jiao Ju said, “I have heard that only the unblemished may execute others. Qing Feng is here precisely because he defied orders. Will he go quietly to his death? What is the use of having things spread among the lords?” The king would not listen. He had him paraded before the lords with an axe on his back and ordered him to say, “Let none be like Qing Feng of Qi, who assassinated his ruler, weakened the orphan, and made a covenant with the grandees!” Qing Feng said, “Let none be like Wei, a concubine’s son of King Gong of Chu, who assassinated his ruler Jun, his elder brother’s son, took his place, and made a covenant with the lords!”
    readings:
      - {lemma: 從, context: 從使, pinyin: zòng}
    variants:
      - lemma: 惟
        kind: textual
        text: 唯
        witness: sbck-zuo
        note:
          zh: 《四部叢刊》本作「唯逆命」，「唯」「惟」通用，表示正因為。
          en: The Sibu congkan edition has 唯, interchangeable with 惟, “precisely because.”
  - first: 010-108a.1
    last: 010-111a.1
    opening: 王使速殺
    vernacular: 楚王叫人趕快殺了他。接著率領諸侯滅了賴國。賴子雙手反綁，嘴裡銜著玉璧，士人光著上身，抬著棺材跟在後面，來到中軍。楚王問椒舉該怎麼辦，椒舉回答說：「成王攻下許國時，許僖公就是這樣。成王親手解開他的繩索，接受他的玉璧，燒掉他的棺材。」楚王照辦了。把賴國遷到鄢地。楚王想把許國遷到賴地，派鬭韋龜和公子棄疾在那裡築城，然後回國。申無宇說：「楚國禍患的開端就在這裡了。召集諸侯，諸侯就來；攻打別國，就能攻下；在邊境築城，沒有人抗爭，君王的心意沒有不如願的，百姓還能安居嗎？百姓不能安居，誰受得了？受不了君王的命令，就是禍亂。」
    english: The king had him killed at once. He then led the lords to extinguish Lai. The Viscount of Lai came to the central army with his hands bound behind him and a jade disk in his mouth, followed by bare-shouldered officers carrying a coffin. The king asked Jiao Ju about it. He replied, “When King Cheng conquered Xu, Duke Xi of Xu did this. The king untied him with his own hands, accepted the disk, and burned the coffin.” The king did likewise and moved Lai to Yan. Wishing to move Xu to Lai, he had Dou Weigui and Prince Qiji wall it, and went home. Shen Wuyu said, “Chu’s disaster will begin here. He summons the lords and they come; he attacks a state and conquers it; he walls the frontier and no one objects. When nothing crosses the king’s will, can the people live in peace? If they cannot, who will bear it? When the king’s commands are unbearable, there is disaster and revolt.”
  - first: 010-111a.2
    last: 010-112a.1
    opening: 九月取鄫
    vernacular: 九月，魯國「取」鄫邑，這是說得來容易。莒國發生動亂，著丘公即位後不安撫鄫邑，鄫邑背叛莒國來歸附，所以說「取」。凡是得到城邑，不動用軍隊的叫作「取」。
    english: 'In the ninth month we “took” Zeng: the word indicates that it was easy. Ju was in disorder, and when Duke Zhuqiu acceded he did not look after Zeng, which revolted and came over to us. Hence “took.” Whenever a town is won without using troops, it is said to be taken.'
  - first: 010-112a.2
    last: 010-113a.1
    opening: 鄭子產作
    vernacular: 鄭國的子產制定按丘徵收軍賦的制度，國都的人咒罵他說：「他父親死在路上，他自己又做蠍子的尾巴，這樣在國內發號施令，國家將怎麼辦？」子寬把這話告訴子產。子產說：「有什麼妨害？如果對國家有利，不論生死都要去做。況且我聽說做好事的人不改變他的法度，所以能夠成功。百姓不可以放縱，法度不可以更改。《詩》說：『在禮義上沒有過錯，何必擔心別人的話？』我不改變了。」子寬說：「國氏大概要先滅亡吧！君子制定法令從輕徵收，它的流弊尚且是貪婪。從貪婪出發制定法令，流弊將會怎樣？姬姓的各國，蔡國和曹國、滕國大概先滅亡吧！因為受大國逼迫而沒有禮。鄭國會比衛國先滅亡，因為受大國逼迫而沒有法度。政令不遵循法度，而由個人的心意決定。百姓各有各的心意，哪裡還會有上級？」
    english: 'Zichan of Zheng instituted the levy by qiu districts. The people of the capital reviled him: “His father died in the road, and he himself is a scorpion’s tail. With him giving orders, what will become of the state?” Zikuan told him. Zichan said, “What harm is there? If it benefits the altars of soil and grain, I will do it, live or die. Besides, I have heard that one who does good does not change his measures, and so can succeed. The people cannot be indulged, and the measures cannot be changed. A Song says, ‘If I do not err in ritual and rightness, why care what people say?’ I will not shift.” Hun Han, that is, Zikuan, said, “The Guos will be the first to perish! When a gentleman makes laws with a light hand, they still degenerate into greed. If he makes them in greed, what will they degenerate into? Among the Ji states, Cai, Cao and Teng will perish first, being hard pressed and without ritual. Zheng will perish before Wey, being hard pressed and without law. Its government does not follow law but is shaped by one man’s mind. The people each have a mind too. What regard will they have for superiors?”'
    famousLines:
      - {lemma: 苟利社稷死生以之, english: 'If it benefits the state, I will do it, live or die.'}
  - first: 010-113a.2
    last: 010-114a.1
    opening: 冬吳伐楚
    vernacular: 冬季，吳國攻打楚國，進入棘、櫟、麻三地，以報復朱方那次戰役。楚國的沈尹射奉命趕到夏汭，葴尹宜咎在鍾離築城，薳啟彊在巢地築城，然丹在州來築城。東部地區發大水，不能築城。彭生撤回了在賴地的軍隊。
    english: In winter Wu attacked Chu and entered Ji, Li and Ma to avenge the campaign of Zhufang. Ye, governor of Shen, rushed under orders to the bend of the Xia River. The remonstrance officer Yijiu walled Zhongli, Wei Qiqiang walled Chao, and Ran Dan walled Zhoulai. The eastern regions were flooded, and the walling could not be done. Peng Sheng withdrew the troops from Lai.
    readings:
      - {lemma: 射, pinyin: yè, reason: {zh: 人名, en: A personal name}}
    variants:
      - lemma: 葴
        kind: textual
        text: 箴
        witness: sbck-zuo
        note:
          zh: 《四部叢刊》本作「箴尹」，是楚國這一官名較常見的寫法。
          en: The Sibu congkan edition has 箴尹, the more usual spelling of this Chu office.
