section: zuo-zhuang
title: {zh: 陳公子完奔齊, en: Prince Wan of Chen Flees to Qi}
subtitle: {zh: 莊公二十二年, en: 'Duke Zhuang, year 22 (672 BCE)'}
aliases: [鳳皇于飛, 五世其昌, 卜晝卜夜, 觀國之光, 陳敬仲, Chen Gong Zi Wan Ben Qi]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 陳國公子完逃到齊國，辭去卿位，又婉拒桓公夜飲，處處知所節制。他就是後來取代姜齊的田氏的始祖。傳文追記一卜一筮，都預言他的後代將在別國昌盛。這是《左傳》第一次用《周易》占筮，可藉此看古人如何由卦象推說。
  en: A refugee prince declines high office and a night’s drinking. He is the founder of the Tian family, which will one day take over Qi, as two divinations here foretell. This is the Zuo Tradition’s first use of the Zhouyi, and shows how early diviners reasoned from trigram images.
anthology: 陳國內亂，公子完逃到齊國。齊桓公要他做卿，他說寄居的人能被收留已是萬幸，只肯做個管工匠的官。桓公到他家喝酒，喝得高興，叫人點燈接著喝，他說：我只占卜過白天請您，沒占卜過夜晚。早年有人為他占卜，說他的子孫會在姜姓的國家興旺，八代以後無人能比。後來齊國果真歸了他的後人。
corrections:
  - {segment: 003-247a.10, old: 》䷓之, new: 》之, reason: 'Hexagram symbol, not part of the text.'}
  - {segment: 003-247a.11, old: ䷋，, new: ，, reason: 'Hexagram symbol, not part of the text.'}
  - {segment: 003-247a.21, old: 光、, new: 光，, reason: Enumeration comma used after a topic.}
  - {segment: 003-247a.29, old: 天；於, new: 天於, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 003-247a.48, old: 姜、, new: 姜，, reason: Enumeration comma used after a topic.}
retained:
  - {segment: 003-236a.2, text: 有, reason: False lead from misalignment; the text is the received reading.}
paragraphs:
  - first: 003-236a.2
    last: 003-241a.3
    opening: 二十有二
    kind: annals
    vernacular: 二十二年春季，周曆正月，大赦有罪的人。癸丑日，安葬我國夫人文姜。陳國人殺了他們的公子御寇。夏季五月。秋季七月丙申日，魯國和齊國的高傒在防地結盟。冬季，莊公到齊國送訂婚的聘禮。
    english: In the twenty-second year, in spring, in the king’s first month, there was a general pardon. On the day guichou, we buried our lady, Wen Jiang. The men of Chen killed their prince Yukou. Summer, the fifth month. In autumn, in the seventh month, on the day bingshen, we made a covenant with Gao Xi of Qi at Fang. In winter, the duke went to Qi to present betrothal gifts.
    variants:
      - lemma: 眚
        kind: textual
        text: 省
        witness: gongyang
        note:
          zh: 《公羊》作「肆大省」，並照「省」字另作解釋；《左傳》的「眚」是過失，全句指大赦。
          en: The Gongyang has 省 and explains it differently; the Zuo’s 眚 means offenses, making this a general pardon.
  - first: 003-243a.2
    last: 003-245a.9
    opening: 二十二年
    vernacular: 二十二年春季，陳國人殺了他們的太子御寇。陳國的公子完和顓孫逃到齊國。顓孫又從齊國逃來魯國。齊侯要讓敬仲即公子完做卿。他推辭說：「寄居在外的臣子，如果有幸得到寬恕，遇上寬厚的政治，赦免我不熟悉教訓的過失，使我免於罪責，放下負擔，這就是您的恩惠了。我得到的已經很多，怎敢辱沒高位，招來對官員不稱職的指責？我冒死向您稟告。《詩》說：『高高的車子遠遠駛來，用弓來召喚我。難道我不想去？只怕朋友們責備。』」齊侯便讓他做掌管百工的工正。他請桓公喝酒，桓公很高興。桓公說：「點上燈燭接著喝。」他推辭說：「臣只占卜了白天，沒有占卜夜晚，不敢從命。」
    english: 'In the twenty-second year, in spring, the men of Chen killed their heir, Yukou. Prince Wan of Chen fled to Qi with Zhuansun, who then fled from Qi to us. The Marquis of Qi wanted to make Wan, known as Jingzhong, a minister. He declined: “If a stranger like me is fortunate enough to be pardoned, to live under your lenient rule, to be forgiven his want of training, spared punishment and allowed to lay down his burden, that is your kindness. I have received much already. Dare I disgrace a high position and invite criticism of your appointments? I say so at the risk of death. The Songs say, ‘From his tall carriage he summons me with a bow. Do I not wish to go? But I fear my friends.’” He was made director of artisans. He entertained Duke Huan with wine, and they were merry. The duke said, “Bring lights and let us continue.” He declined: “I divined about the day, but not about the night. I dare not.”'
    readings:
      - {lemma: 飲, pinyin: yìn}
      - {lemma: 樂, pinyin: lè}
    variants:
      - lemma: 御
        kind: textual
        text: 禦
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「禦寇」，名字取抵禦盜寇之義，「御」與「禦」通。
          en: Another copy writes the heir’s name with 禦, showing that it means “repelling raiders.”
  - first: 003-245a.10
    last: 003-247a.20
    opening: 君子曰酒
    vernacular: 君子說：「用酒來完成禮儀，不接著放縱，這是義；和國君一起完成了禮儀，不使他陷於放縱，這是仁。」當初，懿氏為把女兒嫁給敬仲而占卜。他的妻子察看兆象，說：「吉利。這叫作『鳳凰雙雙飛翔，應和的鳴聲清脆響亮。媯氏的後代，將在姜姓的國家生長。第五代就要昌盛，官位和正卿一樣。第八代以後，沒有誰能和他比強。』」陳厲公是蔡國女子所生，所以蔡國人殺了五父而立他為君。他生了敬仲。敬仲年幼的時候，有位周朝的史官帶著《周易》來見陳侯，陳侯讓他占筮，得到《觀》卦變為《否》卦，他說：「這叫作『觀看王國的光輝，利於做君王的賓客』。這孩子大概要代替陳國享有國家吧？不在這裡，而在別的國家；不在他本人，而在他的子孫。
    english: The gentleman says, “To complete the rites with wine and not go on to excess is rightness. To complete the rites with one’s ruler and not lead him into excess is benevolence.” Earlier, the head of the Yi family had divined about marrying his daughter to Jingzhong. His wife read the cracks and said, “Auspicious. This means, ‘The phoenix pair take flight, their answering cries ring clear. The offspring of Gui will be reared among the Jiang. In five generations they will flourish, equal to the chief ministers. After eight generations, none will be as great.’” Duke Li of Chen was born of a Cai mother, so the men of Cai killed Wufu and established him. He fathered Jingzhong. When the boy was young, a Zhou scribe presented himself to the Marquis of Chen with the Zhouyi. The marquis had him divine with the stalks, and he obtained Guan changing to Pi. He said, “This means, ‘Behold the light of the state; it is beneficial to be the king’s guest.’ Will this child not possess a state in place of Chen? Not here, but in another state; not in his own person, but in his descendants.
    readings:
      - {lemma: 妻, context: 妻敬, pinyin: qì}
      - {lemma: 父, pinyin: fǔ}
      - {lemma: 觀, context: 觀之, pinyin: guàn}
      - {lemma: 否, pinyin: pǐ}
    famousLines:
      - {lemma: 鳳皇于飛和鳴鏘鏘, english: 'The phoenix pair take flight, their answering cries ring clear.'}
  - first: 003-247a.21
    last: 003-249a.1
    opening: 光遠而自
    vernacular: 光，是從遠處別的地方照耀過來的。《坤》是土；《巽》是風；《乾》是天；風變為天而在土的上面，就是山。有山上的物產，又有天光照耀，這樣居於土地之上，所以說『觀看王國的光輝，利於做君王的賓客』。庭中陳列上百件禮物，再獻上玉帛，天地間美好的東西都齊備了，所以說『利於做君王的賓客』。還有觀看等待的意思，所以說大概在他的後代吧！風吹行而落在土上，所以說大概在別的國家吧！如果在別的國家，一定是姜姓之國。姜姓是太嶽的後代。山嶽高大，可以與天相配。事物不能兩個同時強大。陳國衰亡時，他這一支大概就昌盛了吧！」到陳國第一次滅亡時，陳桓子開始在齊國壯大；到陳國後來再次滅亡時，陳成子就掌握了齊國的政權。
    english: Light is something that shines from elsewhere, far away. Kun is earth, Xun is wind, and Qian is heaven. Wind becoming heaven above the earth makes a mountain. It has the mountain’s resources, is lit by heaven’s light, and stands upon the earth; hence ‘Behold the light of the state; it is beneficial to be the king’s guest.’ A hundred gifts are arrayed in the courtyard, with jade and silk presented besides, and all the fine things of heaven and earth are there; hence ‘it is beneficial to be the king’s guest.’ There is still the matter of beholding, so I say it will come in his descendants. The wind travels and settles on the earth, so I say it will be in another state. If so, it must be one of the Jiang clan, for the Jiang descend from the Great Peak, and mountain peaks are the counterpart of heaven. No two things can both be great. When Chen declines, this line will flourish!” When Chen first perished, Chen Huanzi began to be great in Qi. When it perished again, Chengzi gained control of the government.
    readings:
      - {lemma: 觀, context: 觀焉, pinyin: guàn}
      - {lemma: 著, pinyin: zhuó}
      - {lemma: 大, context: 大嶽, pinyin: tài}
      - {lemma: 衰, pinyin: shuāi}
