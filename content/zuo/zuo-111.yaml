section: zuo-wen
title: {zh: 秦穆公濟河焚舟, en: Duke Mu of Qin Crosses the River and Burns His Boats}
subtitle: {zh: 文公三年, en: 'Duke Wen, year 3 (624 BCE)'}
aliases: [濟河焚舟, 封殽尸, 秦霸西戎, Qin Mu Gong Ji He Fen Zhou]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 孟明連敗兩次，秦穆公仍然用他，第三次出兵，渡河燒船，晉國不敢應戰，秦軍在殽山收葬了三年前陣亡的將士。君子引三句詩，分別稱讚用人不疑的國君、知恥不懈的敗將和當初舉薦他的人。後半寫晉國設宴賦詩，補償去年的失禮。
  en: Twice defeated, Mengming is trusted a third time. Qin crosses the river and burns its boats; Jin will not come out, and the dead of Xiao are at last buried. Three quotations praise the ruler, the general and the man who first recommended him. Then Jin makes amends to Lu with a banquet and songs.
anthology: 孟明在殽山全軍覆沒，在彭衙又吃了敗仗，秦穆公卻始終沒有換掉他。第三次出兵，秦軍一過黃河就把船燒了，表示不勝不回。晉國人見了這股氣勢，閉城不出。秦軍攻下王官，繞到殽山，把三年來暴露在山谷裡的屍骨一一收埋，堆土作了標記，這才回國。此後秦國便稱霸於西戎。
corrections:
  - {segment: 006-62a.12, old: 曰，, new: 曰：, reason: Punctuation misdivides or fails to end the sentence.}
retained:
  - {segment: 006-62a.3, text: 秦穆之為君也, reason: 'Edition difference, not a copying error: a witness adds 公.'}
paragraphs:
  - first: 006-50a.2
    last: 006-56a.2
    opening: 三年春王
    kind: annals
    vernacular: 三年春季，周曆正月，叔孫得臣會同晉國人、宋國人、陳國人、衛國人、鄭國人攻打沈國。沈國潰散。夏季五月，王子虎去世。秦國人攻打晉國。秋季，楚國人包圍江國。宋國天上落下蝗蟲。冬季，文公到晉國去。十二月己巳日，文公和晉侯結盟。晉國的陽處父率軍攻打楚國，來救援江國。
    english: In the third year, in spring, in the king’s first month, Shusun Dechen joined the men of Jin, Song, Chen, Wey and Zheng in attacking Shen. Shen collapsed. In summer, in the fifth month, Prince Hu died. The men of Qin attacked Jin. In autumn, the men of Chu besieged Jiang. It rained locusts in Song. In winter, the duke went to Jin. In the twelfth month, on the day jisi, he made a covenant with the Marquis of Jin. Yang Chufu of Jin led an army to attack Chu in order to relieve Jiang.
    variants:
      - lemma: 伐楚以救江
        kind: textual
        text: 伐楚救江
        witness: gongyang
        note:
          zh: 《公羊》沒有「以」字；有了它，才明說攻楚是救江的手段。
          en: The Gongyang lacks 以, “in order to,” which spells out that attacking Chu was the means of relief.
  - first: 006-58a.2
    last: 006-61a.1
    opening: 三年春莊
    vernacular: 三年春季，莊叔會同諸侯的軍隊攻打沈國，因為它歸服楚國。沈國潰散。凡是百姓逃離他們的長上叫「潰」，在上的人逃走叫「逃」。衛侯到陳國去，拜謝它促成衛國與晉國講和。夏季四月乙亥日，王叔文公去世，發來訃告，魯國像對同盟國那樣去弔唁，這是合禮的。
    english: In the third year, in spring, Zhuangshu joined the lords’ armies in attacking Shen, because it had submitted to Chu. Shen collapsed. When the people flee from their superiors it is called a collapse; when those above flee it is called flight. The Marquis of Wey went to Chen to give thanks for the peace with Jin. In summer, in the fourth month, on the day yihai, Duke Wen of the Wangshu line died. A notice came, and we sent condolences as for a covenant partner. This accorded with ritual.
  - first: 006-61a.2
    last: 006-63a.1
    opening: 秦伯伐晉
    vernacular: 秦伯攻打晉國，渡過黃河就燒掉船隻，攻取王官和郊地，晉國人不出來應戰。秦軍便從茅津渡河，為殽山陣亡將士的屍骨堆土作標記，然後回國。從此稱霸於西戎，這是任用孟明的結果。君子因此知道：「秦穆公作為國君，舉用人才考慮周全，信任人始終如一；孟明作為臣子，不懈怠，能夠戒懼反思；子桑的忠誠，在於了解人，能夠舉薦賢才。《詩》說：『到哪裡去採白蒿？到池沼，到小洲。在哪裡用它？在公侯的祭祀裡』，秦穆公就是這樣。『早晚不懈怠，來事奉一個人』，孟明就是這樣。『給子孫留下謀略，來安定、輔助他們』，子桑就是這樣。」
    english: 'The Earl of Qin attacked Jin. He crossed the Yellow River, burned his boats and took Wangguan and Jiao. The men of Jin did not come out. He then crossed at Maojin, raised a mound over the dead at Xiao and went home. So he became overlord of the Western Rong, because he had employed Mengming. From this the gentleman knows: “As a ruler, Duke Mu of Qin was thorough in choosing men and constant in backing them. As a subject, Mengming never slackened and was able to fear and reflect. Zisang was loyal: he knew men and could recommend the good. The Songs say, ‘Where does she gather artemisia? By ponds and on islets. Where is it used? In the lord’s sacrifices.’ That was Duke Mu. ‘Never slack by day or night in serving the One Man.’ That was Mengming. ‘He left plans for his descendants, to give his sons peace and support.’ That was Zisang.”'
    readings:
      - {lemma: 解, context: 解也, pinyin: xiè}
    variants:
      - lemma: 解
        context: 解以
        kind: textual
        text: 懈
        witness: qijing-kaowen
        note:
          zh: 《考文》記足利本《左傳》引這句詩作「匪懈」，用的是表示鬆懈的後起字。
          en: The Kaowen reports that the Ashikaga copy of the Zuo quotes this line with 懈, the later character for “slacken.”
  - first: 006-63a.2
    last: 006-66a.1
    opening: 秋雨螽于
    vernacular: 秋季，宋國天上落下蝗蟲，是掉下來就死了的。楚軍包圍江國，晉國的先僕攻打楚國來救江國。冬季，晉國把江國的事報告周王，王叔桓公、晉國的陽處父攻打楚國來救江國，進攻方城的關門，遇到息公子朱就撤回了。
    english: In autumn, it rained locusts in Song; they fell and died. The Chu army besieged Jiang, and Xian Pu of Jin attacked Chu to relieve it. In winter, Jin reported Jiang’s plight to Zhou. Duke Huan of the Wangshu line and Yang Chufu of Jin attacked Chu to relieve Jiang. They assaulted the gate at Fangcheng, encountered Zizhu, lord of Xi, and withdrew.
  - first: 006-66a.2
    last: 006-67a.1
    opening: 晉人懼其
    vernacular: 晉國人為曾對文公無禮而不安，請求重新結盟。文公到晉國去，和晉侯結盟。晉侯宴請文公，賦《菁菁者莪》。莊叔讓文公走下臺階，下拜。他說：「小國接受大國的命令，怎敢不謹慎於禮儀？您賜給我們隆重的禮遇，還有什麼比這更快樂？小國的快樂，正是大國的恩惠。」晉侯走下臺階辭謝。兩人登上廳堂，完成拜禮。文公賦《嘉樂》。
    english: Uneasy about their discourtesy to our duke, the men of Jin asked to make the covenant anew. He went to Jin and made it with the marquis, who feasted him and recited “Lush Is the Aster.” Zhuangshu had the duke descend and bow, and said, “When a small state receives a great state’s commands, how dare it not be careful of its conduct? You have favored us with great ceremony. What joy could equal this? A small state’s joy is a great state’s kindness.” The marquis descended and declined the honor. They went up and completed their bows. The duke recited “Admirable and Happy.”
    readings:
      - {lemma: 樂, context: 樂如, pinyin: lè}
      - {lemma: 樂, context: 樂大, pinyin: lè}
      - {lemma: 樂, context: 嘉樂, pinyin: lè}
