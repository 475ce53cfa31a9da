section: zuo-ai
title: {zh: 趙孟使楚隆問吳王, en: Zhao Meng Sends Word to the Besieged King of Wu}
subtitle: {zh: 哀公二十年, en: 'Duke Ai, year 20 (475 BCE)'}
aliases: [溺人必笑, Zhao Meng Shi Chu Long Wen Wu Wang]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 越軍圍困吳都。晉國的趙襄子正為父親守喪，想到父親曾與吳王立誓同好共惡，自己卻無力相救，便把飲食減得更薄，並派楚隆穿過越軍去致歉。夫差自比「溺人必笑」，臨了還問起曾預言吳亡的史黯，讀來格外淒涼。
  en: 'With Yue besieging his capital in 475 BCE, King Fuchai of Wu receives a visitor: Jin’s chief minister has sent to apologize for being unable to honor his father’s oath. The king, likening himself to a drowning man who laughs, asks about the scribe who foretold Wu’s fall.'
anthology: 吳國被越軍團團圍住。晉國的趙襄子記得父親和吳王有過盟誓，卻無力援救，只能把守喪的飯食減得更少。家臣楚隆替他穿過越軍的營壘，進城向吳王道歉。夫差下拜，送他一小盒珍珠，說：句踐要讓我活著受罪，我想好好死也不能了。又說：快淹死的人總會發笑，我還想問一句，你們的史黯憑什麼被稱為君子？
paragraphs:
  - first: 012-327a.2
    last: 012-329a.1
    opening: 二十年春
    vernacular: 二十年春天，齊國人來召集盟會。夏天，在廩丘會見，是為了鄭國的緣故，商量攻打晉國。鄭國人向諸侯辭謝。秋天，軍隊回國。吳國的公子慶忌屢次勸諫吳王，說：「不改變做法，一定會亡國。」吳王不聽。慶忌離開都城住到艾地，接著去了楚國。他聽說越國將要攻打吳國，冬天，請求回國和越國講和，就回去了。他想除掉不忠的人來向越國解釋。吳國人殺了他。
    english: In the twentieth year, in spring, men of Qi came to summon us to a meeting. In summer, the meeting was held at Linqiu to plan an attack on Jin for the sake of Zheng. Zheng declined the help of the lords, and in autumn the armies returned. Prince Qingji of Wu had repeatedly remonstrated with the Viscount of Wu, saying, “If you do not change, you are sure to perish.” He was not heeded. He left to live at Ai and then went to Chu. Hearing that Yue was about to attack Wu, he asked in winter to go home and make peace with Yue, and went back. He wished to remove the disloyal in order to satisfy Yue. The men of Wu killed him.
    readings:
      - {lemma: 為, pinyin: wèi}
      - {lemma: 說, pinyin: shuō}
  - first: 012-329a.2
    last: 012-329a.18
    opening: 十一月越
    vernacular: 十一月，越國包圍吳國，趙孟把飲食減得比守喪時還要差。楚隆說：「三年之喪，已是對至親的最高禮節，您又再減損，恐怕另有緣故吧？」趙孟說：「黃池那一次盟會，先父和吳王有過盟約，說：『喜好和憎惡都要一致。』現在越國包圍吳國，我作為繼承人，想不廢棄過去的盟約而去對抗越國，卻不是晉國的力量所能做到的，我因此減損飲食。」
    english: 'In the eleventh month, Yue besieged Wu, and Zhao Meng reduced his food even below the fare of mourning. Chu Long said, “The three years’ mourning is the utmost one does for one’s nearest kin, yet you reduce it further. Is there some reason?” Zhao Meng said, “At the Huangchi meeting, our late master made a pledge with the King of Wu: ‘We will share our loves and hates.’ Now Yue is besieging Wu. As his heir I would keep the old commitment and oppose Yue, but that is beyond Jin’s power. This is why I eat less.”'
    readings:
      - {lemma: 為, pinyin: wèi}
  - first: 012-329a.19
    last: 012-329a.48
    opening: 楚隆曰若
    vernacular: 楚隆說：「如果讓吳王知道您的心意，怎麼樣？」趙孟說：「辦得到嗎？」楚隆說：「請讓我試一試。」於是前去，先到越軍那裡，說：「吳國冒犯中原各國已經很多次了，聽說君王親自討伐它，中原的人沒有不歡喜的，只怕君王的心願不能實現，請讓我進城去看看。」越王答應了。楚隆告訴吳王說：「敝國國君的老臣無恤，派陪臣隆前來，冒昧地為他的不恭敬謝罪：黃池那一次盟會，君王的先臣志父得以參加盟誓，說『喜好和憎惡都要一致』。如今君王處在危難之中，無恤不敢害怕勞苦，但這不是晉國的力量所能做到的，特派陪臣冒昧地向您說明。」吳王下拜叩頭說：「寡人沒有才能，不能事奉越國，讓大夫憂慮，謹拜謝他屈尊賜命。」
    english: 'Chu Long said, “What if we let the King of Wu know of it?” Zhao Meng said, “Can it be done?” Long said, “Let me try.” So he went. He first called at the Yue camp and said, “Wu has often offended the central states. Hearing that you are punishing it in person, everyone there is delighted and fears only that you will not have your wish. Allow me to go in and see how things stand.” He was given leave. He told the King of Wu: “Wuxu, our ruler’s senior minister, has sent me, his servant Long, to venture an apology for his want of respect. At the Huangchi meeting your late servant Zhifu had the honor of joining the covenant, which said, ‘We will share our loves and hates.’ Now you are in distress. Wuxu would not dare shrink from the toil, but it is beyond Jin’s power, and he has sent me to lay this before you.” The king bowed with his head to the ground and said, “Having no ability, I could not serve Yue, and have caused the grandee this worry. I bow in thanks for the honor of his message.”'
    readings:
      - {lemma: 間, pinyin: jiàn}
      - {lemma: 父, pinyin: fǔ}
      - {lemma: 齊, pinyin: zhāi}
      - {lemma: 難, pinyin: nàn}
    variants:
      - lemma: 共
        kind: loan
        text: 恭
        note:
          zh: 「共」通「恭」，「不共」是說沒有恭敬地履行盟約；《釋文》注明讀作「恭」。
          en: '共 stands for 恭, as the Shiwen’s reading shows: the apology is for failing in respect toward the covenant.'
  - first: 012-329a.49
    last: 012-330a.1
    opening: 與之一簞
    vernacular: 吳王給楚隆一小盒珍珠，讓他送給趙孟，說：「句踐要讓寡人活著受苦，寡人是得不到好死了。」吳王又說：「快淹死的人必定會笑，我還有一件事要問。史黯憑什麼能成為君子？」楚隆回答說：「史黯做官時不被人厭惡，退下來也沒有人毀謗。」吳王說：「真是應該的啊！」
    english: He gave him a small basket of pearls to present to Zhao Meng, saying, “Goujian means to make me suffer alive. I shall not be allowed a proper death.” The king went on, “A drowning man is sure to laugh, and I have a question for you. How did the scribe An come to be called a gentleman?” He replied, “In office An was not disliked, and out of office no one spoke ill of him.” The king said, “It is only fitting!”
    readings:
      - {lemma: 惡, pinyin: wù}
