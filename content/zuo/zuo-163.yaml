section: zuo-cheng
title: {zh: 楚囚鍾儀, en: 'Zhong Yi, the Prisoner in the Southern Cap'}
subtitle: {zh: 成公九年, en: 'Duke Cheng, year 9 (582 BCE)'}
aliases: [南冠楚囚, 鍾儀操南音, 樂操土風, 莒恃陋不備, Chu Qiu Zhong Yi]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 楚國樂官鍾儀被囚兩年，仍戴著南方的帽子，彈的也是故鄉的曲調。范文子從他幾句平常的答話裡看出仁、信、忠、敏，建議放他回去促成和議。「南冠」「楚囚」從此成為不忘故國的典故。後半以莒國連失三城，說明不可無備。
  en: After two years in a Jin storehouse, the musician Zhong Yi still wears his southern cap and plays the tunes of Chu. Fan Wenzi reads four virtues in his modest answers and has him sent home as a peacemaker. The southern cap became an emblem of the loyal exile. Ju, meanwhile, pays for neglecting its walls.
anthology: 晉侯視察軍庫，看見一個戴著南方帽子的囚犯，便叫人給他鬆綁。問他家世，他說世代是樂官；給他一張琴，彈出來的是楚地的曲調；問他楚王怎樣，他只說些楚王做太子時求學的事。范文子聽說後感歎：這是個君子，不忘本，不忘舊，又沒有私心。晉侯於是厚禮送他回國，請他促成兩國講和。
corrections:
  - {segment: 008-222a.32, old: 囚、, new: 囚，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 008-197a.2
    last: 008-210a.2
    opening: 九年春王
    kind: annals
    vernacular: 九年春天，周曆正月，杞伯來迎接叔姬的靈柩回國。成公會合晉侯、齊侯、宋公、衛侯、鄭伯、曹伯、莒子、杞伯，在蒲地共同結盟。成公從盟會回國。二月，伯姬嫁到宋國。夏天，季孫行父到宋國慰問出嫁的伯姬。晉國人送女子來陪嫁。秋七月丙子日，齊侯無野去世。晉國人逮捕了鄭伯。晉國的欒書率領軍隊攻打鄭國。冬十一月，安葬齊頃公。楚國的公子嬰齊率領軍隊攻打莒國。庚申日，莒國潰散。楚國人攻入鄆地。秦國人、白狄攻打晉國。鄭國人包圍許國。修築內城。
    english: In the ninth year, in spring, in the king’s first month, the Earl of Qǐ came to receive Shu Ji’s coffin and took it home. The duke met the Marquis of Jin, the Marquis of Qi, the Duke of Song, the Marquis of Wey, the Earl of Zheng, the Earl of Cao, the Viscount of Ju and the Earl of Qǐ, and they made a covenant together at Pu. The duke returned from the meeting. In the second month Bo Ji went in marriage to Song. In summer Jisun Xingfu went to Song to confirm the marriage. Men of Jin brought a companion bride. In autumn, in the seventh month, on the day bingzi, Wuye, Marquis of Qi, died. The men of Jin seized the Earl of Zheng. Luan Shu of Jin led an army and attacked Zheng. In winter, in the eleventh month, Duke Qing of Qi was buried. Prince Yingqi of Chu led an army and attacked Ju. On the day gengshen, Ju collapsed. The men of Chu entered Yun. Men of Qin and the White Di attacked Jin. The men of Zheng besieged Xu. We walled the inner city.
    readings:
      - {lemma: 頃, pinyin: qīng}
    variants:
      - lemma: 鄆
        kind: textual
        text: 運
        witness: gongyang
        note:
          zh: 《公羊》經文作「運」，是「鄆」的同音寫法。
          en: The Gongyang’s Annals writes Yun with the homophone 運.
  - first: 008-212a.2
    last: 008-213a.1
    opening: 九年春杞
    vernacular: 九年春天，杞桓公來迎接叔姬的靈柩，是出於魯國的請求。杞叔姬去世，是因為被杞國休棄的緣故。迎接叔姬，則是為了我國的緣故。
    english: In the spring of the ninth year, Duke Huan of Qǐ came to receive Shu Ji’s coffin because Lu had asked him to. Her death was on account of Qǐ; her being received was on account of us.
    readings:
      - {lemma: 為, context: 為杞, pinyin: wèi}
      - {lemma: 為, context: 為我, pinyin: wèi}
  - first: 008-213a.2
    last: 008-217a.1
    opening: 為歸汶陽
    vernacular: 由於晉國命令把汶水以北的田地歸還齊國，諸侯對晉國有了二心。晉國人害怕，在蒲地召集盟會，重溫馬陵的盟約。季文子對范文子說：「德行已經不強，重溫舊盟有什麼用？」范文子說：「殷勤地安撫他們，寬厚地對待他們，堅強地駕御他們，請神明來約束他們，懷柔順服的，討伐有二心的，這也算次一等的德行了。」這次盟會，本打算第一次與吳國相會，吳國人沒有來。二月，伯姬嫁到宋國。楚國人用厚禮拉攏鄭國，鄭伯在鄧地會見了楚國的公子成。
    english: 'Because of the return of the fields north of the Wen, the lords wavered in their loyalty to Jin. Alarmed, Jin held a meeting at Pu to renew the covenant of Maling. Ji Wenzi said to Fan Wenzi, “When your virtue is not strong, what use is renewing covenants?” Fan Wenzi said, “To care for them diligently, treat them generously, control them firmly, bind them before the bright spirits, be gentle with the obedient and attack the disloyal: that is the next best thing to virtue.” This was to have been the first meeting with Wu, but its men did not come. In the second month Bo Ji went in marriage to Song. Chu courted Zheng with rich gifts, and the Earl of Zheng met Prince Cheng of Chu at Deng.'
    readings:
      - {lemma: 為, context: 為歸, pinyin: wèi}
      - {lemma: 要, pinyin: yāo}
  - first: 008-217a.2
    last: 008-222a.1
    opening: 夏季文子
    vernacular: 夏天，季文子到宋國慰問伯姬，回國覆命，成公設宴招待他。他吟誦了《韓奕》的第五章。穆姜從房裡出來，拜了兩拜，說：「大夫辛勞了，不忘記先君，又顧及繼位的國君，還惠及我這個未亡人，先君當年就是這樣期望您的。謹拜謝大夫加倍的辛勞。」又吟誦了《綠衣》的最後一章，才進去。晉國人送女子來陪嫁，這是合禮的。秋天，鄭伯前往晉國，晉國人懲罰他私通楚國，在銅鞮逮捕了他。欒書攻打鄭國，鄭國人派伯蠲求和，晉國人殺了他，這是不合禮的。兩國交兵，使者是可以在其間往來的。楚國的子重侵襲陳國來救援鄭國。
    english: 'In summer Ji Wenzi went to Song to confirm the marriage. When he made his report, the duke gave him a banquet, and he recited the fifth stanza of “Han Is Great.” The bride’s mother, Mu Jiang, came out of the side chamber, bowed twice and said, “You have taken great trouble. You have not forgotten our late ruler, and your care extends to his heir and even to me, his widow. This is what he hoped of you. I venture to thank you for your redoubled pains.” She recited the last stanza of “The Green Robe” and went in. Men of Jin brought a companion bride; this accorded with ritual. In autumn the Earl of Zheng went to Jin, which seized him at Tongdi to punish his leaning toward Chu. Luan Shu attacked Zheng. Zheng sent Bojuan to sue for peace, and the men of Jin killed him. This was contrary to ritual: when armies are engaged, envoys may pass between them. Zichong of Chu invaded Chen to relieve Zheng.'
    readings:
      - {lemma: 施, pinyin: yì}
      - {lemma: 重, context: 重侵, pinyin: chóng, reason: {zh: 人名, en: A personal name}}
  - first: 008-222a.2
    last: 008-222a.29
    opening: 晉侯觀于
    vernacular: 晉侯視察軍用庫房，見到鍾儀。問道：「那個戴著南方的帽子被捆著的人，是誰？」主管的官吏回答說：「是鄭國人獻來的楚國俘虜。」晉侯叫人給他鬆綁。把他召來慰問。他拜了兩拜，叩頭。問他的家世。他回答說：「是樂官。」晉侯說：「能奏樂嗎？」回答說：「這是先父的職務，哪敢做別的事？」叫人給他琴，他彈的是南方的曲調。晉侯說：「你們的君王怎麼樣？」回答說：「這不是小人所能知道的。」晉侯再三追問。他回答說：「他做太子的時候，師保侍奉著他，早晨向嬰齊請教，晚上向側請教。別的就不知道了。」
    english: Inspecting the arsenal, the Marquis of Jin saw Zhong Yi. “Who is that in the southern cap, tied up?” he asked. The officer in charge replied, “The Chu prisoner presented by Zheng.” He had him untied, called him over and spoke kindly to him. Zhong Yi bowed twice with his head to the ground. Asked about his family, he replied, “We are musicians.” The duke said, “Can you play?” He replied, “It was my late father’s office. Would I dare follow any other?” He was given a zither, and he played a southern air. The duke said, “What is your king like?” He replied, “That is not for a petty man to know.” When pressed he replied, “When he was heir, his tutors and guardians attended him, and he called on Yingqi in the morning and on Ce in the evening. I know nothing else.”
    readings:
      - {lemma: 稅, pinyin: tuō}
    variants:
      - lemma: 泠
        kind: textual
        text: 伶
        witness: jingdian-shiwen
        note:
          zh: 《釋文》說「泠」依字應當作「伶」；「伶人」就是樂官，後來泛指演員。
          en: The Shiwen notes that the proper character is 伶, “musician,” later a general word for a performer.
      - lemma: 父
        kind: textual
        text: 人
        witness: sbck-zuo
        note:
          zh: 四部叢刊本作「先人」，泛指祖先；今本「先父」則專指亡父。
          en: The Sibu congkan edition has “my forebears” where the received text has “my late father.”
  - first: 008-222a.30
    last: 008-223a.1
    opening: 公語范文
    vernacular: 晉侯把這些告訴范文子。范文子說：「這個楚國俘虜是位君子。說話先稱舉先人的職務，是不背棄根本；奏樂彈的是家鄉的曲調，是不忘記故舊；只說國君做太子時的事，是沒有私心；直呼兩位卿的名字，是尊重您。不背棄根本，是仁；不忘記故舊，是信；沒有私心，是忠；尊重國君，是敏。用仁來處理事情，用信來堅守它，用忠來完成它，用敏來推行它。事情即使再大，也必定成功。您何不放他回去，讓他促成晉、楚的和好？」晉侯聽從了，對他隆重地以禮相待，讓他回國求和。
    english: The duke told Fan Wenzi, who said, “This Chu prisoner is a gentleman. He spoke of his father’s office, so he does not turn his back on his roots. He played the airs of his own land, so he does not forget old ties. He spoke only of the time when his king was heir, so he is not partial. He called the two ministers by their personal names, out of respect for you. Not turning one’s back on one’s roots is benevolence; not forgetting old ties is good faith; impartiality is loyalty; respect for a ruler is good sense. If a task is taken up with benevolence, kept to with good faith, completed with loyalty and carried out with good sense, then however great it is, it will succeed. Why not send him home to bring about peace between Jin and Chu?” The duke agreed, treated him with great ceremony and sent him home to seek peace.
    readings:
      - {lemma: 語, pinyin: yù}
  - first: 008-223a.2
    last: 008-225a.1
    opening: 冬十一月
    vernacular: 冬十一月，楚國的子重從陳國去攻打莒國，包圍渠丘。渠丘的城牆破敗，民眾潰散，逃往莒都。戊申日，楚軍進入渠丘。莒國人俘虜了楚國的公子平。楚國人說：「不要殺他，我們歸還你們的俘虜。」莒國人殺了他，楚軍便包圍莒都。莒都的城牆也破敗，庚申日，莒都潰散。楚軍接著進入鄆地，這是莒國沒有防備的緣故。君子說：「仗著地方偏僻而不設防，是最大的罪過；預先防備意外，是最大的好事。莒國仗著自己偏僻，不修城郭，十二天之內，楚國就攻下它三座城，正是因為沒有防備啊！《詩》說：『雖然有絲麻，不要丟棄菅草和蒯草；雖然有姬、姜那樣的美女，不要拋棄憔悴的人；所有的君子，沒有誰不會遇上缺東少西的時候。』說的是防備不可以停止。」
    english: In winter, in the eleventh month, Zichong of Chu went on from Chen to attack Ju and besieged Quqiu. Its walls were bad, and its people scattered and fled to the capital. On the day wushen, Chu entered Quqiu. The men of Ju took Prince Ping of Chu prisoner. Chu said, “Do not kill him, and we will return your captives.” They killed him, and the Chu army besieged the capital. Its walls were bad too, and on the day gengshen it collapsed. Chu then entered Yun, all because Ju had made no preparations. The gentleman says, “To rely on being remote and not prepare is the greatest of faults; to prepare against the unforeseen is the greatest of merits. Ju relied on its remoteness and did not repair its walls, and within twelve days Chu took three of its cities. That is what comes of not preparing! A Song says, ‘Though you have silk and hemp, do not throw away sedge and rushes. Though you have a Ji or a Jiang, do not cast off the plain and worn. Of all gentlemen, there is none who does not in his turn run short.’ It means that preparation must never stop.”
    readings:
      - {lemma: 重, pinyin: chóng, reason: {zh: 人名, en: A personal name}}
      - {lemma: 蕉, pinyin: qiáo, reason: {zh: 通「憔」, en: 'For 憔: haggard'}}
  - first: 008-225a.2
    last: 008-229a.1
    opening: 秦人白狄
    vernacular: 秦國人、白狄攻打晉國，是因為諸侯對晉國有了二心。鄭國人包圍許國，是向晉國表示並不急於救回國君。這是公孫申出的主意，他說：「我們出兵包圍許國，裝作要另立國君的樣子，同時暫緩派使者去晉國，晉國必定會放國君回來。」修築內城，記載它是因為合乎時令。十二月，楚子派公子辰前往晉國，回報鍾儀的出使，請求重修舊好，締結和約。
    english: Qin and the White Di attacked Jin because the lords were wavering. Zheng besieged Xu to show Jin that it was in no hurry to get its ruler back. This was the plan of Gongsun Shen, who said, “If we send an army to besiege Xu, act as though we were about to set up another ruler, and put off sending envoys to Jin, it is sure to send our ruler home.” The walling of the inner city is recorded because it was timely. In the twelfth month the Viscount of Chu sent Prince Chen to Jin in answer to Zhong Yi’s mission, asking to restore friendship and conclude a peace.
