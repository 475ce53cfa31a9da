section: zuo-xiang
title: {zh: 衛獻公出奔, en: Duke Xian of Wey Is Driven Out}
subtitle: {zh: 襄公十四年, en: 'Duke Xiang, year 14 (559 BCE)'}
aliases: [狐裘羔袖, 或輓或推, Wei Xian Gong Chu Ben]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 魯襄公十四年，衛獻公約大臣吃飯卻自去射雁，又讓樂師唱詩譏刺孫文子，終於被逐出國。事變由一連串小小的侮辱積成。逃亡途中，追兵在師恩與軍令之間為難，嫡母定姜則當面數說他的三條罪過。
  en: In 559 BCE a string of petty insults costs Duke Xian of Wey his state. He keeps two ministers waiting for dinner, and a vengeful musician makes sure that a threatening song is understood. Notice the archer torn between his teacher and his orders, and the dowager who will not let the duke tell his ancestors he is innocent.
anthology: 衛獻公約孫文子、甯惠子吃飯，兩人穿著朝服等到天晚，他卻在園中射雁。後來他又命人唱《巧言》譏刺孫家，一個挨過他鞭子的樂師故意把詩句念得清清楚楚。孫文子決定先下手，獻公只得逃往齊國。到了邊境，他要向祖先禱告自己無罪。定姜說：「沒有神，何必禱告？有神，就不能欺騙。只說逃亡，不要說無罪！」
corrections:
  - {segment: 009-320a.7, old: 行請於, new: 行於, reason: 請 is intruded; absent from sbck-zuo and siku-zuo.}
  - {segment: 009-321a.10, old: 射而禮, new: 射為禮, reason: 'Received reading 為, as in sbck-zuo and siku-zuo.'}
  - {segment: 009-322a.14, old: 而暴蔑, new: 而蔑, reason: 暴 is intruded; absent from sbck-zuo and siku-zuo.}
  - {segment: 009-322a.17, old: 而（暴）妾, new: 而暴妾, reason: Editorial parentheses; the word is in sbck-zuo and siku-zuo.}
  - {segment: 009-323a.19, old: 佞, new: 佞，, reason: Punctuation misdivides or fails to end the sentence.}
paragraphs:
  - first: 009-318a.2
    last: 009-319a.1
    opening: 衛獻公戒
    vernacular: 衛獻公約孫文子、甯惠子吃飯，兩人都穿著朝服在朝廷上等候，天色已晚還不見召請，獻公卻在園林裡射大雁。兩人跟到園裡，獻公不脫下打獵的皮帽就與他們說話。兩人很生氣。孫文子去了戚邑，派孫蒯入朝請命。獻公請孫蒯喝酒，讓太師唱《巧言》的最後一章。太師推辭。師曹請求由他來唱。當初，獻公有個寵妾，讓師曹教她彈琴，師曹鞭打了她。獻公發怒，打了師曹三百鞭。所以師曹想唱這章詩，來激怒孫文子，報復獻公。獻公讓他歌唱，他卻把詩句朗誦出來。孫蒯害怕，告訴了文子。文子說：「國君忌恨我了，不先下手，一定會死。」
    english: Duke Xian of Wey invited Sun Wenzi and Ning Huizi to a meal. Both came to court in formal dress, but the day grew late and he did not summon them; he was shooting wild geese in the park. They went to him there, and he spoke to them without taking off his leather hunting cap. They were angry. Sun Wenzi went to Qi, his fief, and his son Sun Kuai came to court on his behalf. The duke gave him wine and told the grand music master to sing the last stanza of “Clever Words.” The master declined, and Music Master Cao asked to do it. Earlier the duke had had Cao teach a favorite concubine the zither, and Cao had whipped her. The duke in anger gave Cao three hundred lashes. So Cao wanted to sing the stanza in order to enrage Sunzi and take revenge on the duke. Told to sing it, he went on to speak the words aloud. Kuai was frightened and told Wenzi, who said, “The ruler hates me. If I do not strike first, I shall surely die.”
  - first: 009-319a.2
    last: 009-321a.1
    opening: 并帑於戚
    vernacular: 孫文子把家眷集中到戚邑，然後進入國都，遇見蘧伯玉，說：「國君的暴虐，是您所知道的。我非常擔心社稷傾覆，該怎麼辦？」蘧伯玉回答說：「國君掌管他的國家，臣下怎敢冒犯他？即使冒犯了他，怎麼知道新君就會更好呢？」於是出走，從最近的關口出了國。獻公派子蟜、子伯、子皮與孫文子在丘宮結盟，孫文子把他們都殺了。四月己未日，子展逃奔齊國，獻公前往鄄地。他派子行去向孫文子求和，孫文子又殺了子行。獻公逃奔齊國，孫家的人追趕他，在阿澤打敗了獻公的親兵，鄄地人抓住了這些敗兵。
    english: He gathered his household at Qi and entered the capital. Meeting Qu Boyu, he said, “You know how violent and cruel the ruler is. I greatly fear that the altars will be overthrown. What is to be done?” Qu replied, “The ruler governs his state. Would a subject dare encroach on him? And if one did, how do you know that another would be better?” He then left, going out by the nearest border pass. The duke sent Zijiao, Zibo and Zipi to make a covenant with Sunzi at Qiugong, and Sunzi killed them all. In the fourth month, on the day jiwei, Zizhan fled to the state of Qi, and the duke went to Juan. He sent Zihang to Sunzi, who killed him too. The duke fled toward the state of Qi. The Sun family pursued him and defeated his guards at the E marsh, and the people of Juan seized them.
    readings:
      - {lemma: 奸, context: 敢奸, pinyin: gān}
      - {lemma: 奸, context: 雖奸, pinyin: gān}
      - {lemma: 行, context: 行於, pinyin: háng, reason: {zh: 人名, en: A personal name}}
  - first: 009-321a.2
    last: 009-322a.4
    opening: 初尹公佗
    vernacular: 當初，尹公佗向庾公差學射箭，庾公差向公孫丁學射箭。這兩人追趕獻公，公孫丁正給獻公駕車。子魚說：「射，是背棄老師；不射，要被處死；還是按禮的樣子射吧？」他射中車軛兩邊的曲木就回去了。尹公佗說：「您是為了老師，我和他的關係就遠了。」於是回車再追。公孫丁把韁繩交給獻公，向尹公佗射去，射穿了他的手臂。子鮮跟隨著獻公。到了邊境，獻公讓祝宗向祖先報告逃亡，並且報告自己沒有罪。
    english: Earlier, Yingong Tuo had learned archery from Yugong Cha, and Yugong Cha had learned it from Gongsun Ding. The two were pursuing the duke, and Gongsun Ding was his driver. Ziyu, that is Yugong Cha, said, “To shoot is to betray my teacher; not to shoot is to be executed. Shall I shoot as in a ceremony?” He hit the two ends of the yoke and turned back. Yingong Tuo said, “He is your teacher, but he is further from me,” and went after them again. Gongsun Ding handed the duke the reins and shot him through the arm. Zixian accompanied the duke. At the border the duke had the invocator announce his flight to the ancestors, and also announce that he was guiltless.
    readings:
      - {lemma: 為, context: 為師, pinyin: wèi}
      - {lemma: 鮮, pinyin: xiān, reason: {zh: 人名, en: A personal name}}
  - first: 009-322a.5
    last: 009-323a.16
    opening: 定姜曰無
    vernacular: 定姜說：「如果沒有神，報告甚麼？如果有，就不能欺騙。明明有罪，怎麼能報告說沒有？撇開大臣而與小臣謀劃，是第一條罪。先君留下正卿做你的師保，你卻輕視他們，是第二條罪。我拿著手巾梳子侍奉過先君，你卻像對婢妾一樣粗暴地使喚我，是第三條罪。報告逃亡就行了，不要報告沒有罪！」襄公派厚成叔到衛國慰問，說：「我們國君派我瘠前來，聽說貴國國君不再治理社稷，流亡到別國境內，怎麼能不來慰問？因為是同盟的緣故，派我冒昧地私下對執事說：『國君不善，臣下不明達；國君不肯寬恕，臣下也不盡職守，積怨日久而發洩出來，該怎麼辦呢？』」
    english: 'Ding Jiang said, “If there are no spirits, why announce anything? If there are, they cannot be deceived. You are guilty; how can you announce that you are not? You set aside great ministers and took counsel with petty ones: that is one offense. The late ruler had chief ministers to be your tutors and guardians, and you slighted them: that is the second. I served the late ruler with towel and comb, and you have treated me as roughly as a maid: that is the third. Announce your flight and no more. Do not announce that you are guiltless!” Our duke sent Hou Chengshu to Wey with condolences. He said, “Our ruler has sent me, Ji. He has heard that your ruler no longer tends the altars and has crossed into another land. How could he not condole? Because we are allies, he has sent me to venture a private word to your officers: ‘There was a ruler who was not kind and subjects who were not prudent. The ruler would not forgive, and the subjects did not keep to their duty. It built up until it burst out. What is to be done?’”'
    readings:
      - {lemma: 舍, pinyin: shě}
    variants:
      - lemma: 厚
        kind: textual
        text: 郈
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「郈成叔」，「厚」「郈」同音，是同一個氏的兩種寫法。
          en: The Shiwen records 郈 in another copy; 厚 and 郈 are homophones and spell the same lineage name.
      - lemma: 弔于衛
        kind: textual
        text: 弔于衛侯
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本多一個「侯」字，並斷為衍文：受慰問的是衛國群臣，不是出奔的衛侯。
          en: 'The Shiwen records a copy that adds 侯 and rejects it: the condolences go to Wey’s officers, not to the exiled marquis.'
  - first: 009-323a.17
    last: 009-325a.4
    opening: 衛人使大
    vernacular: 衛國人派太叔儀回答，說：「群臣沒有才能，得罪了我們國君。我們國君不把我們依法治罪，反而遠遠地拋棄了我們，給貴國國君帶來憂慮。貴國國君不忘先君的友好，屈尊來慰問群臣，又再加以憐憫。謹拜謝國君屈尊下達的命令，再拜謝這份厚賜。」厚孫回國復命，對臧武仲說：「衛君大概一定會回國吧！有太叔儀留守，有同母弟鱄隨他出亡。有人安撫國內，有人在國外經營，能不回國嗎！」齊國人把郲地給衛侯寄居。到他復位的時候，還把郲地的糧食帶了回去。右宰穀跟隨獻公出亡，又逃了回來，衛國人要殺他。
    english: 'Wey had Taishu Yi reply: “We officers, having no ability, gave offense to our ruler. He did not bring us to punishment, but went far away and abandoned us, causing your ruler concern. Your ruler has not forgotten the friendship of our former rulers; he has deigned to condole with us and has shown us pity besides. We bow to the honor of his message, and bow again for his great kindness.” Housun returned and reported, and said to Zang Wuzhong, “The ruler of Wey will surely return! He has Taishu Yi to keep the state and his full brother Zhuan with him in exile. With one to soothe those within and one to manage things abroad, how could he not return?” Qi lodged the Marquis of Wey at Lai, and when he was restored he took Lai’s grain home with him. Gu, the steward of the right, had followed him but then fled back, and the men of Wey were going to kill him.'
    readings:
      - {lemma: 好, pinyin: hào}
      - {lemma: 重, context: 重恤, pinyin: chóng}
      - {lemma: 重, context: 重拜, pinyin: chóng}
      - {lemma: 語, pinyin: yù}
  - first: 009-325a.5
    last: 009-328a.1
    opening: 辭曰余不
    vernacular: 他辯解說：「我當初就不樂意跟他走。我好比狐皮袍子配了羊羔皮的袖子，只有一點小毛病。」於是赦免了他。衛國人立公孫剽為君，孫林父、甯殖輔佐他，以聽取諸侯的命令。衛侯住在郲地，臧紇到齊國去慰問衛侯。衛侯與他談話，言辭粗暴。臧紇退出來告訴他的隨從說：「衛侯大概不能回國了。他的話如同糞土。逃亡在外還不改變，憑甚麼復國？」子展、子鮮聽說了，去見臧紇，與他談話，句句合乎道理。臧孫很高興，對他的隨從說：「衛君一定能回國。這兩個人，一個在前面拉他，一個在後面推他，想不回國，辦得到嗎？」
    english: He pleaded, “I was unwilling from the start. I am a fox-fur robe with only the sleeves of lambskin.” So they pardoned him. The men of Wey installed Gongsun Piao, with Sun Linfu and Ning Zhi as his ministers, and awaited the lords’ commands. While the Marquis of Wey was at Lai, Zang He went to Qi to console him. The marquis talked with him brutally. Zang withdrew and told his men, “The Marquis of Wey will hardly get back. His words are dung. If exile has not changed him, how can he regain his state?” Zizhan and Zixian heard of this and went to see Zang He, and what they said accorded with the Way. Zangsun was pleased and told his men, “The ruler of Wey is sure to return. With those two, one pulling and one pushing, could he stay out even if he wanted to?”
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 鮮, pinyin: xiān, reason: {zh: 人名, en: A personal name}}
      - {lemma: 夫, pinyin: fú}
    variants:
      - lemma: 袖
        kind: textual
        text: 褎
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「褎」，是「袖」的古字。
          en: The Shiwen records 褎 in another copy, the older character for “sleeve.”
  - first: 009-328a.2
    last: 009-330a.1
    opening: 師歸自伐
    vernacular: 軍隊攻打秦國回來。晉侯撤銷新軍，這是合於禮的。大國的軍隊不超過天子軍隊的一半。周朝有六軍，諸侯中的大國，有三軍就可以了。當時知朔生下知盈就死了，知盈出生六年，知武子去世，彘裘也還年幼，都不能立為卿。新軍沒有統帥，所以撤銷了它。
    english: When the army returned from the attack on Qin, the Marquis of Jin disbanded the new army. This accorded with ritual. A full-sized state has no more than half the armies of the Son of Heaven. Zhou has six, so three are enough for the greatest of the lords. At this time Zhi Shuo had died after fathering Ying, and Ying was six when Wuzi died; Zhi Qiu was also a child, so neither could be appointed. The new army had no commander, and so it was disbanded.
    readings:
      - {lemma: 舍, context: 舍新, pinyin: shě}
      - {lemma: 知, pinyin: zhì, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 舍, context: 舍之, pinyin: shě}
