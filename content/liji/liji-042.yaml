section: liji-scholar
title: {zh: 儒行, en: The Conduct of the Scholar}
aliases: [可殺不可辱, 特立獨行, 澡身浴德, 更僕難數, Ru Xing]
translationSource: corpus/liji/liji041.txt
introduction:
  zh: 魯哀公問孔子穿的是不是儒服，語帶輕慢；孔子轉而列舉儒者的十幾種品行，從自立、剛毅說到交友、尊讓。這裡的儒者貧而不諂，可殺而不可辱，氣概比《論語》更為激昂，因此宋代有學者懷疑它不是孔子的話。
  en: 'When Duke Ai asks about his clothes, Confucius answers with a long portrait of the true scholar: poor but unbending, loyal to friends, mindful of the people even in danger. Its defiant tone has inspired many readers and led others to doubt that Confucius spoke it.'
anthology: 魯哀公打量著孔子，問他穿的是不是儒者的服裝。孔子說：我不知道什麼儒服，只知道儒者的品行。儒者不把金玉當寶，只把忠信當寶；可以親近卻不可以脅迫，可以殺死卻不可以侮辱；住在蓬門破屋裡也不討好權貴，自己身處危難，還惦記著百姓的疾苦。哀公聽完說：我這一輩子，再也不敢拿儒者開玩笑了。
corrections:
  - {segment: 042-1a.30, old: 「, new: '', reason: Repeated opening mark inside one speech.}
  - {segment: 042-1a.39, old: 「, new: '', reason: Repeated opening mark inside one speech.}
  - {segment: 042-1a.48, old: 「, new: '', reason: Repeated opening mark inside one speech.}
  - {segment: 042-1a.63, old: 「, new: '', reason: Repeated opening mark inside one speech.}
  - {segment: 042-1a.69, old: 其勇, new: 勇者, reason: 'Received reading, as in siku-liji.'}
retained:
  - {segment: 042-6a.9, text: 舉賢而容眾, reason: Edition difference; both 舉 and 慕 give good sense.}
paragraphs:
  - first: 042-1a.3
    last: 042-1a.14
    opening: 魯哀公問
    translation: '4'
    vernacular: 魯哀公問孔子說：「先生穿的衣服，大概是儒者的服裝吧？」孔子回答說：「我小時候住在魯國，穿袖子寬大的衣服；長大後住在宋國，戴章甫冠。我聽說：君子的學問要廣博，衣服卻隨鄉土的習俗；我不知道什麼是儒者的服裝。」
    readings:
      - {lemma: 與, pinyin: yú}
      - {lemma: 衣, context: 衣逢, pinyin: yì}
      - {lemma: 冠, context: 冠章, pinyin: guàn}
  - first: 042-1a.15
    last: 042-1a.22
    opening: 哀公曰敢
    translation: '7'
    vernacular: 哀公說：「請問儒者的品行。」孔子回答說：「匆匆地列舉，不能把這些事說完；一一細說，就要停留很久，到僕人換班也說不完。」哀公就命人鋪設坐席。
    readings:
      - {lemma: 數, context: 遽數, pinyin: shǔ}
      - {lemma: 數, context: 悉數, pinyin: shǔ}
  - first: 042-1a.23
    last: 042-1a.29
    opening: 孔子侍曰
    translation: '10'
    vernacular: 孔子陪坐，說：「儒者像席上的珍寶，等待著聘用；早晚努力學習，等待著別人請教；懷著忠信，等待著舉薦；盡力實踐，等待著錄用。他立身就是這樣的。
    readings:
      - {lemma: 強, pinyin: qiǎng}
  - first: 042-1a.30
    last: 042-1a.38
    opening: 儒有衣冠
    translation: '13'
    vernacular: 儒者衣冠適中，動作謹慎；他推讓大的利益時，直率得好像傲慢，推讓小的東西時，客氣得好像虛偽；處理大事好像有所畏懼，處理小事好像有所慚愧；他難於進取而容易退讓，謙卑柔弱得好像沒有能力。他的容貌就是這樣的。
    readings:
      - {lemma: 粥, context: 也粥, pinyin: yù, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 粥, context: 粥若, pinyin: yù, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
  - first: 042-1a.39
    last: 042-1a.47
    opening: 儒有居處
    translation: '16'
    vernacular: 儒者日常起居莊重而戒懼，或坐或起都很恭敬，說話必定先講信用，行為必定中正；在路上不和人爭好走的地方，冬天夏天不和人爭暖和涼快的位置；愛惜生命是因為有所等待，保養身體是為了有所作為。他預先防備就是這樣的。
    readings:
      - {lemma: 齊, pinyin: zhāi}
      - {lemma: 難, pinyin: nǎn, reason: {zh: 通「戁」, en: 'For 戁: fearful'}}
  - first: 042-1a.48
    last: 042-1a.62
    opening: 儒有不寶
    translation: '19'
    vernacular: 儒者不把金玉當作寶，而把忠信當作寶；不祈求土地，而把樹立道義當作土地；不祈求多積財物，而把多有學問當作富有。他難以得到，卻容易供給俸祿；容易供給俸祿，卻難以留住。不是適當的時候就不出來，不是難以得到嗎？不合道義就不合作，不是難以留住嗎？先效力然後才受祿，不是容易供給俸祿嗎？他和人接近就是這樣的。
    readings:
      - {lemma: 見, pinyin: xiàn}
    famousLines:
      - {lemma: 不寶金玉而忠信以為寶, english: He does not treasure gold and jade; loyalty and good faith are his treasure.}
  - first: 042-1a.63
    last: 042-2a.1
    opening: 儒有委之
    translation: '22'
    vernacular: 儒者，把財貨送給他，用玩樂嗜好浸染他，他見到利益也不損害道義；用眾人來脅迫他，用兵器來恐嚇他，他面對死亡也不改變操守；遇到猛禽猛獸就上前搏鬥，不先估量自己的勇氣；要舉重鼎就去舉，不先估量自己的力氣；過去的事不追悔，未來的事不預先憂慮；錯話不說第二次，流言不去追究；始終保持威嚴，遇事不必反覆謀算。他卓然自立就是這樣的。」
    readings:
      - {lemma: 樂, pinyin: yào}
      - {lemma: 好, pinyin: hào}
  - first: 042-2a.2
    last: 042-3a.1
    opening: 儒有可親
    translation: '25'
    vernacular: 「儒者可以親近而不可以脅迫；可以接近而不可以逼迫；可以殺死而不可以侮辱。他的住處不奢華，他的飲食不豐厚；他的過失可以委婉地指出，而不可以當面數落。他剛強堅毅就是這樣的。」
    readings:
      - {lemma: 數, pinyin: shǔ}
    famousLines:
      - {lemma: 可親而不可劫也可近而不可迫也可殺而不可辱也, english: 'He can be befriended but not coerced, approached but not pressed, killed but not humiliated.'}
  - first: 042-3a.2
    last: 042-4a.1
    opening: 儒有忠信
    translation: '28'
    vernacular: 「儒者把忠信當作鎧甲頭盔，把禮義當作大小盾牌；頭頂著仁行走，懷抱著義居處；即使遇到暴政，也不改變自己的立場。他自立就是這樣的。」
  - first: 042-4a.2
    last: 042-5a.1
    opening: 儒有一畝
    translation: '31'
    vernacular: 「儒者只有一畝大的宅院，四面各一丈寬的小屋，用荊條竹枝編成院門，在牆上挖出上尖下方的小門，用蓬草做房門，用破甕做窗戶；一家人要輪換衣服才能出門，兩天只吃一天的飯；君上採納他的話，他不敢遲疑；君上不理會他，他也不敢諂媚。他做官就是這樣的。」
    variants:
      - lemma: 窬
        kind: textual
        text: 竇
        witness: jingdian-shiwen
        note:
          zh: 《釋文》指出《左傳》作「圭竇」，同指在牆上挖出的上尖下方的小門。
          en: The Shiwen notes that the Zuo Tradition has 竇 in this phrase for a small pointed doorway cut in a wall.
      - lemma: 諂
        kind: textual
        text: 讇
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「讇」，是「諂」的古寫。
          en: The Shiwen records 讇, an older spelling of “flatter.”
  - first: 042-5a.2
    last: 042-6a.1
    opening: 儒有今人
    translation: '34'
    vernacular: 「儒者和今天的人住在一起，卻和古人的心意相合；他在當世的行為，後世拿來作為楷模；如果正好沒有遇上好時代，上面沒有人提拔，下面沒有人推舉，進讒獻媚的人又結成一黨來危害他，他的身體可以受危害，他的志向卻不可以改變；雖然處境危險，一舉一動終究要伸展自己的志向，仍然不忘記百姓的疾苦。他憂慮深思就是這樣的。」
    readings:
      - {lemma: 稽, pinyin: jī}
      - {lemma: 比, pinyin: bì}
      - {lemma: 信, pinyin: shēn, reason: {zh: 通「伸」, en: 'For 伸: to extend'}}
  - first: 042-6a.2
    last: 042-7a.1
    opening: 儒有博學
    translation: '37'
    vernacular: 「儒者廣泛學習而沒有止境，切實實行而不知疲倦；隱居獨處而不放縱，通達於君上而不窘迫；行禮以和為貴，以忠信為美；效法從容和柔的態度，推舉賢人而包容眾人，磨去自己的稜角，像瓦片一樣和人相合。他寬厚大度就是這樣的。」
  - first: 042-7a.2
    last: 042-8a.1
    opening: 儒有內稱
    translation: '40'
    vernacular: 「儒者推薦自家的人不迴避親屬，推舉外面的人不迴避仇人；考核功績，積累事實，推舉賢人而使他得到任用，不指望他的回報；只求君主能實現心願，只要對國家有利，自己不求富貴。他舉薦賢人、引進能人就是這樣的。」
    famousLines:
      - {lemma: 苟利國家不求富貴, english: 'If only he can benefit the state, he seeks no wealth or rank.'}
  - first: 042-8a.2
    last: 042-9a.1
    opening: 儒有聞善
    translation: '43'
    vernacular: 「儒者聽到好的道理就告訴朋友，見到好的行為就指給朋友看；有了爵位互相推讓，遇到患難爭著效死；朋友久居下位，就等著他一同升進；朋友遠在他方，就設法招他前來。他信任、舉薦朋友就是這樣的。」
  - first: 042-9a.2
    last: 042-10a.1
    opening: 儒有澡身
    translation: '46'
    vernacular: 「儒者潔淨自身，沐浴在道德之中；陳述了意見就伏地聽命，靜靜地加以匡正，君上並不覺察；君上不明白，就略加啟發，又不操之過急；不站在低下的人面前顯示自己高，不把一點點成績誇大成很多；世道太平時不看輕自己，世道混亂時不灰心喪志；不和意見相同的人結黨，不對意見不同的人詆毀。他特立獨行就是這樣的。」
    readings:
      - {lemma: 少, pinyin: shǎo}
    variants:
      - lemma: 靜
        kind: textual
        text: 諍
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記徐邈本作「諍」，便是直言規勸，而不是靜靜地匡正。
          en: 'The Shiwen says Xu Miao’s text had 諍: the scholar corrects his ruler by remonstrating, not quietly.'
  - first: 042-10a.2
    last: 042-11a.1
    opening: 儒有上不
    translation: '49'
    vernacular: 「儒者有的上不做天子的臣，下不事奉諸侯；謹慎沉靜而崇尚寬厚，剛強堅毅地和人交往，廣泛學習而知道該服膺什麼；親近文章，磨礪自己方正的品格；即使把國家分給他，也看得像錙銖一樣輕微，不肯稱臣，不肯做官。他規範自己的行為就是這樣的。」
  - first: 042-11a.2
    last: 042-12a.1
    opening: 儒有合志
    translation: '52'
    vernacular: 「儒者和朋友志向相合，方向相同，研求道藝，方法一致；和朋友地位相當就很快樂，地位在朋友之下也不厭煩；很久不見面，聽到關於朋友的流言也不相信；他的行為以方正為本，以道義立身，志同道合就進一步交往，不同就退開。他交朋友就是這樣的。」
    readings:
      - {lemma: 樂, pinyin: lè}
  - first: 042-12a.2
    last: 042-13a.1
    opening: 溫良者仁
    translation: '55'
    vernacular: 「溫和善良，是仁的根本；恭敬謹慎，是仁的土壤；寬厚大度，是仁的興發；謙遜待人，是仁的功能；禮節，是仁的外貌；言談，是仁的文采；歌唱音樂，是仁的和諧；分散財物，是仁的施與。儒者兼有這一切，尚且不敢說自己做到了仁。他恭敬謙讓就是這樣的。」
    readings:
      - {lemma: 孫, pinyin: xùn, reason: {zh: 通「遜」, en: 'For 遜: modest'}}
  - first: 042-13a.2
    last: 042-13a.9
    opening: 儒有不隕
    translation: '58'
    vernacular: 「儒者不因貧賤而困頓喪志，不因富貴而得意失節；不因君王的侮辱、長上的牽制、官吏的刁難而違背正道，所以叫做儒。如今眾人稱人為儒，名不副實，常常拿『儒』這個字來互相譏笑辱罵。」
    readings:
      - {lemma: 累, pinyin: lèi}
    variants:
      - lemma: 閔
        kind: textual
        text: 愍
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「愍」，解作困苦，指不被官吏所困。
          en: 'The Shiwen records 愍, glossed as “distress”: officials cannot wear him down.'
  - first: 042-13a.10
    last: 042-13a.16
    opening: 孔子至舍
    translation: '61'
    vernacular: 孔子回到魯國的住處，哀公安排館舍款待他；聽了這番話，哀公說話更加守信，行為更加合義，說：「我這一輩子，再也不敢拿儒者開玩笑了。」
