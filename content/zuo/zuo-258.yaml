section: zuo-zhao
title: {zh: 叔向不隱於親, en: Shuxiang Does Not Shield His Own Brother}
subtitle: {zh: 昭公十四年, en: 'Duke Zhao, year 14 (528 BCE)'}
aliases: [古之遺直, 昏墨賊殺, 貪墨, 邢侯之獄, Shu Xiang Bu Yin Yu Qin]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 叔向的弟弟叔魚代理法官，受賄枉法，被當事人殺死。叔向判定行賄的、受賄的、殺人的三人同罪，連已死的弟弟也要陳屍示眾。孔子稱他為「古之遺直」。後世稱貪官為「貪墨」，出處就在這段判詞。
  en: Shuxiang’s brother, acting as judge, sells a verdict and is killed by the losing party. Asked for a ruling, Shuxiang finds briber, judge and killer equally guilty and has his brother’s corpse exposed. Confucius calls him a survivor of ancient uprightness, an instructive contrast with the Analects on covering for one’s kin.
anthology: 晉國的邢侯和雍子爭田，本來是雍子理虧。雍子把女兒送給代理法官叔魚，叔魚便判邢侯有罪。邢侯大怒，在朝廷上把兩人都殺了。執政問叔魚的哥哥叔向該怎麼判。叔向說：一個花錢買勝訴，一個出賣官司，一個擅自殺人，三人同罪。於是邢侯被處死，雍子和叔魚陳屍街頭。孔子說，叔向有古人正直的遺風。
corrections:
  - {segment: 010-377a.9, old: 由義, new: 曰義, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-376a.26, old: 。, new: 。』, reason: The quotation from the Documents ends here.}
  - {segment: 010-376a.27, old: 。』, new: 。, reason: The attribution to Gao Yao is the speaker’s own.}
paragraphs:
  - first: 010-363a.2
    last: 010-368a.3
    opening: 十有四年
    kind: annals
    vernacular: 十四年春季，季孫意如從晉國回國。三月，曹伯滕去世。夏季四月。秋季，安葬曹武公。八月，莒子去疾去世。冬季，莒國殺了它的公子意恢。
    english: In the fourteenth year, in spring, Yiru returned from Jin. In the third month Teng, Earl of Cao, died. Summer, the fourth month. In autumn Duke Wu of Cao was buried. In the eighth month Quji, Viscount of Ju, died. In winter Ju put to death its Prince Yihui.
    variants:
      - lemma: 意
        context: 意如
        kind: textual
        text: 隱
        witness: gongyang
        note:
          zh: 《公羊》經文一貫把「意如」寫作「隱如」。
          en: The Gongyang’s Annals consistently writes Yiru’s name as Yinru.
  - first: 010-370a.2
    last: 010-371a.1
    opening: 十四年春
    vernacular: 十四年春季，《春秋》記「意如至自晉」而不稱他的氏，是尊重晉國、歸罪於自己。尊重晉國、歸罪於自己，是合於禮的。
    english: In the spring of the fourteenth year, “Yiru returned from Jin.” His lineage name is omitted to honor Jin and blame ourselves. To honor Jin and blame ourselves accorded with ritual.
  - first: 010-371a.2
    last: 010-372a.1
    opening: 南蒯之將
    vernacular: 南蒯將要叛變時，和費邑人盟誓。司徒老祁、慮癸假裝得了重病，派人向南蒯請求說：「臣願意接受盟約，卻發了病。如果託您的福不死，請等病好些再盟誓。」南蒯答應了。兩人趁著百姓想背叛南蒯，請求召集眾人來盟誓。於是劫持南蒯說：「群臣沒有忘記自己的主人，只是害怕您，才到了今天，聽從您的命令已經三年了。您如果不另作打算，費邑人不忍心背棄主人，將不再怕您了。您到哪裡不能滿足願望？請讓我們送您走。」南蒯請求寬限五天。隨後逃到齊國。他陪齊景公喝酒。景公說：「叛徒！」他回答說：「臣是想加強公室。」子韓皙說：「做家臣卻想加強公室，沒有比這更大的罪了。」司徒老祁、慮癸前來把費邑歸還魯國，齊侯也派鮑文子來交還。
    english: When Nan Kuai was about to revolt, he bound the people of Bi by a covenant. Situ Laoqi and Lü Gui feigned serious illness and sent to ask him, “We wish to accept the covenant but have fallen ill. If by your blessing we do not die, let us swear when we are better.” He agreed. When the people were ready to turn against him, the two asked to assemble them for the covenant. They then seized Nan Kuai and said, “We retainers have not forgotten our lord. For fear of you we have obeyed your orders these three years. If you do not make other plans, the people of Bi, who cannot bear to wrong their lord, will no longer be able to fear you. Where could you not satisfy your desires? Allow us to see you off.” He asked for five days and then fled to Qi. Once when he was attending Duke Jing at wine, the duke said, “Rebel!” He replied, “I wanted to strengthen the ducal house.” Zihan Xi said, “For a family’s retainer to want to strengthen the ducal house is the greatest of crimes.” Situ Laoqi and Lü Gui came to give back Bi, and the Marquis of Qi sent Bao Wenzi to hand it over.
    readings:
      - {lemma: 間, pinyin: jiàn}
      - {lemma: 費, context: 費齊, pinyin: bì}
    variants:
      - lemma: 弗
        kind: textual
        text: 不
        witness: siku-zuo
        note:
          zh: 《四庫》本作「子若不圖」，用「不」而不用「弗」。
          en: The Siku edition has the negative 不 in place of 弗.
      - lemma: 皙
        kind: textual
        text: 晳
        witness: sbck-zuo
        note:
          zh: 《四部叢刊》本把這位齊國大夫的名字寫作「子韓晳」。
          en: The Sibu congkan edition spells this Qi grandee’s name with 晳.
  - first: 010-372a.2
    last: 010-373a.1
    opening: 夏楚子使
    vernacular: 夏季，楚王派然丹在宗丘檢閱西部地區的軍隊，同時安撫那裡的百姓。分財物給貧苦的人，救濟困窘的人；撫育年幼的孤兒，奉養年老有病的人；收容單身的人，救助受災的人；寬免孤兒寡婦的賦稅，赦免有罪的人；追究奸邪，舉用被埋沒的人才；禮待新來的人，按次序任用舊人；給有功的人俸祿，使親族和睦；任用賢良，量才授官。又派屈罷在召陵檢閱東部地區的軍隊，也照這樣做。同邊境的鄰國友好。讓百姓休養五年，然後才用兵，這是合於禮的。
    english: In summer the Viscount of Chu sent Ran Dan to inspect the troops of the western regions at Zongqiu and to care for the people there. He gave to the poor and relieved the destitute, raised young orphans and supported the old and sick, took in the solitary and aided victims of disaster, exempted orphans and widows and pardoned offenders. He investigated wrongdoing and promoted the overlooked, welcomed newcomers and gave old servants their due place, rewarded merit and united kin, employed the good and fitted men to offices. He sent Qu Pi to inspect the troops of the eastern regions at Shaoling and do likewise. He kept on good terms along the borders. He rested the people for five years and only then used his army. This accorded with ritual.
    readings:
      - {lemma: 罷, pinyin: pí, reason: {zh: 人名, en: A personal name}}
      - {lemma: 好, pinyin: hào}
  - first: 010-373a.2
    last: 010-374a.1
    opening: 秋八月莒
    vernacular: 秋季八月，莒國的著丘公去世，兒子郊公不悲傷，國都的人不服從他，想立著丘公的弟弟庚輿。蒲餘侯厭惡公子意恢，而和庚輿要好；郊公厭惡公子鐸，而和意恢要好。公子鐸就依靠蒲餘侯，和他商量說：「你殺掉意恢，我趕走國君，迎回庚輿。」蒲餘侯答應了。
    english: In autumn, in the eighth month, Duke Zhuqiu of Ju died. His son Duke Jiao did not grieve, and the people of the capital would not follow him. They wanted to establish Duke Zhuqiu’s younger brother Gengyu. Puyu Hou hated Prince Yihui and was friendly with Gengyu. Duke Jiao hated Prince Duo and was friendly with Yihui. Prince Duo approached Puyu Hou and plotted with him, saying, “You kill Yihui, and I will expel the ruler and install Gengyu.” He agreed.
    readings:
      - {lemma: 惡, context: 侯惡, pinyin: wù}
      - {lemma: 惡, context: 公惡, pinyin: wù}
  - first: 010-374a.2
    last: 010-376a.1
    opening: 楚令尹子
    vernacular: 楚國的令尹子旗對楚王有擁立的功勞，卻不知道節制，和養氏勾結，貪求沒有滿足的時候。楚王為此憂慮。九月甲午日，楚王殺了鬭成然，滅了養氏一族。讓他的兒子鬭辛住在鄖地，表示不忘他家舊日的功勳。冬季十二月，蒲餘侯茲夫殺了莒國的公子意恢。郊公逃到齊國。公子鐸到齊國迎接庚輿，齊國的隰黨、公子鉏護送他，莒國送給齊國田地作為酬謝。
    english: Ziqi, prime minister of Chu, had done the king a service and knew no limits. He allied himself with the Yang family and was insatiable in his demands. The king was troubled. In the ninth month, on the day jiawu, he killed Dou Chengran, that is, Ziqi, and wiped out the Yang clan. He settled his son Dou Xin at Yun, so as not to forget old merits. In winter, in the twelfth month, Zifu, the Puyu Hou, killed Prince Yihui of Ju. Duke Jiao fled to Qi. Prince Duo fetched Gengyu from Qi. Xi Dang and Prince Chu of Qi escorted him, and Qi was rewarded with land.
    readings:
      - {lemma: 比, pinyin: bì}
    variants:
      - lemma: 厭
        kind: textual
        text: 饜
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「無饜」，「饜」是表示滿足的「厭」的後起字。
          en: The Shiwen records 饜, the later character for 厭 in the sense “to be sated.”
  - first: 010-376a.2
    last: 010-377a.1
    opening: 晉邢侯與
    vernacular: 晉國的邢侯和雍子爭奪鄐地的田，很久沒有結果。士景伯到楚國去了，叔魚代理法官。韓宣子命令他審理積壓的案件，罪在雍子。雍子把女兒送給叔魚，叔魚就判邢侯有罪。邢侯發怒，在朝廷上殺了叔魚和雍子。宣子問叔向該怎樣定罪。叔向說：「三個人罪過相同，活著的處死，死了的陳屍就可以了。雍子明知自己有罪，卻行賄來買勝訴；羊舌鮒出賣官司；邢侯擅自殺人，他們的罪是一樣的。自己有惡行卻掠取美名叫作昏，貪婪而敗壞職守叫作墨，殺人而無所顧忌叫作賊。《夏書》說：『昏、墨、賊，處死。』這是皋陶的刑法。請照著辦。」於是處死邢侯，把雍子和叔魚的屍體陳列在街市上。
    english: Xing Hou of Jin and Yongzi had long disputed the lands of Chù without a settlement. Shi Jingbo went to Chu, and Shuyu acted as judge. Han Xuanzi ordered him to decide the old cases, and the fault lay with Yongzi. Yongzi gave his daughter to Shuyu, who then found against Xing Hou. Enraged, Xing Hou killed Shuyu and Yongzi at court. Xuanzi asked Shuxiang about their guilt. Shuxiang said, “The three are equally guilty. Execute the living and expose the dead. Yongzi knew that he was in the wrong and bought a verdict with a bribe. Fu sold the case. Xing Hou killed on his own authority. Their guilt is the same. To be bad and snatch a good name is called darkness. To corrupt an office through greed is called blackness. To kill without scruple is called villainy. The Documents of Xia say, ‘For darkness, blackness and villainy, death.’ That was Gao Yao’s law. Let us follow it.” So they executed Xing Hou and exposed the corpses of Yongzi and Shuyu in the market.
  - first: 010-377a.2
    last: 010-378a.1
    opening: 仲尼曰叔
    vernacular: 孔子說：「叔向，是有古人遺風的正直的人。治理國家，執行刑法，不包庇親人。三次指出叔魚的罪惡，不替他減輕。這是合於道義的吧，可以說是正直了！平丘之會，指出他貪財，從而寬免了衛國，晉國因此不算殘暴。送魯國的季孫回國，說出他的欺詐，從而寬免了魯國，晉國因此不算凌虐。邢侯的案子，說出他的貪婪，從而維護了刑法，晉國因此不算偏頗。三次說話，除去三種惡，增加三種利。處置了親人而名聲更加顯著，這也是由於道義吧！」
    english: Confucius said, “Shuxiang was a survivor of ancient uprightness. In governing the state and applying punishments, he did not shield his kin. Three times he enumerated Shuyu’s wrongs, without making them any lighter. Was that not rightness? He may be called upright! At the Pingqiu meeting he pointed out his greed, and so relieved Wey, and Jin did not act violently. In sending Jisun home to Lu he cited his deceitfulness, and so relieved Lu, and Jin did not act cruelly. In Xing Hou’s case he spoke of his corruption, and so upheld the penal code, and Jin did not act unfairly. By speaking three times he removed three evils and added three benefits. He put his kinsman to death and gained in honor. Was that not because of rightness?”
    readings:
      - {lemma: 數, context: 數叔, pinyin: shǔ}
      - {lemma: 為, context: 為末, pinyin: wèi}
      - {lemma: 數, context: 數其, pinyin: shǔ}
    famousLines:
      - {lemma: 治國制刑不隱於親, english: 'In governing the state and applying punishments, he did not shield his kin.'}
