section: zuo-xi
title: {zh: 六鷁退飛過宋都, en: Six Herons Fly Backward over the Song Capital}
subtitle: {zh: 僖公十六年, en: 'Duke Xi, year 16 (644 BCE)'}
aliases: [隕石于宋五, 吉凶由人, Liu Yi Tui Fei Guo Song Du]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 五塊隕石落在宋國，六隻水鳥倒退著飛過都城，宋襄公急問吉凶。周內史當面作了預言，背後卻說國君問錯了：這是陰陽變化，「吉凶由人」。傳文解釋異象也只用「隕星也」「風也」幾個字，態度十分清醒。
  en: 'Five meteorites fall in Song and six waterbirds fly backward over its capital. Asked what they portend, a Zhou scribe obliges with a prophecy, then privately calls the question mistaken: these are natural events, and fortune comes from people. The commentary’s own explanations are just as sober: falling stars, and wind.'
anthology: 這年正月，宋國天上掉下五塊石頭，又有六隻水鳥倒退著飛過都城。宋襄公問來訪的內史叔興，這是吉是凶。叔興說：您會得到諸侯擁戴，只是不能長久。出了門，他卻對人說：國君問錯了。石頭是落下的星，鳥是被大風颳的，都是天地間的自然之事，吉凶全在人自己。我只是不敢頂撞他罷了。
paragraphs:
  - first: 005-252a.2
    last: 005-256a.10
    opening: 十有六年
    kind: annals
    vernacular: 十六年春季，周曆正月戊申日，初一，有石頭墜落在宋國，共五塊。這個月，六隻鷁鳥倒退著飛，經過宋國都城。三月壬申日，公子季友去世。夏季四月丙申日，鄫國的季姬去世。秋季七月甲子日，公孫茲去世。冬季十二月，僖公在淮地會見齊侯、宋公、陳侯、衛侯、鄭伯、許男、邢侯、曹伯。
    english: In the sixteenth year, in spring, in the king’s first month, on the day wushen, the first of the month, stones fell in Song, five of them. In the same month, six herons flew backward past the Song capital. In the third month, on the day renshen, Prince Jiyou died. In summer, in the fourth month, on the day bingshen, Ji Ji of Zeng died. In autumn, in the seventh month, on the day jiazi, Gongsun Zi died. In winter, in the twelfth month, the duke met the Marquis of Qi, the Duke of Song, the Marquises of Chen and Wey, the Earl of Zheng, the Baron of Xu, the Marquis of Xing and the Earl of Cao at Huai.
    variants:
      - lemma: 隕
        kind: textual
        text: 霣
        witness: gongyang
        note:
          zh: 《公羊》經文作「霣石」，字從雨，同是從天墜落的意思。
          en: The Gongyang’s Annals has 霣, with the rain radical, for the stones’ fall from the sky.
      - lemma: 鷁
        kind: textual
        text: 鶂
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記或本作「鶂」，同音，是同一種善飛的水鳥。
          en: The Shiwen records 鶂, another writing for the same strong-flying waterbird.
      - lemma: 茲
        kind: textual
        text: 慈
        witness: gongyang
        note:
          zh: 《公羊》經文作「公孫慈」，與「茲」音近，是同一個人。
          en: The Gongyang’s Annals calls him Gongsun Ci, a near homophone for the same man.
  - first: 005-258a.2
    last: 005-259a.1
    opening: 十六年春
    vernacular: 十六年春季，有五塊石頭墜落在宋國，那是隕落的星。六隻鷁鳥倒退著飛過宋國都城，那是因為風大。周朝的內史叔興到宋國聘問，宋襄公問他說：「這是什麼預兆？吉凶應在哪裡？」他回答說：「今年魯國有好幾件大喪事，明年齊國有動亂，您將得到諸侯擁護，卻不能保持到底。」退下後對別人說：「國君問得不對。這是陰陽變化的事，不是吉凶產生的原因。吉凶是由人決定的。我那樣回答，是因為不敢違逆國君。」
    english: 'In the sixteenth year, in spring, five stones fell in Song: they were falling stars. Six herons flew backward past the Song capital: it was the wind. Shuxing, inner scribe of Zhou, was on a friendly mission to Song, and Duke Xiang asked him, “What omens are these? Where will the good or ill fortune fall?” He replied, “This year Lu will have many great funerals, and next year there will be disorder in Qi. You will win the lords but not keep them to the end.” On withdrawing he told someone, “The ruler asked the wrong question. These are matters of yin and yang, not the source of good or ill fortune. Good and ill fortune come from people. I answered only because I dared not cross him.”'
    variants:
      - lemma: 生
        kind: textual
        text: 在
        witness: sbck-zuo
        note:
          zh: 《四部叢刊》本作「非吉凶所在」，正對著襄公「吉凶焉在」的問話；作「生」則強調吉凶的來源。
          en: The Sibu Congkan edition has 在, echoing the duke’s “where?”; 生 stresses where fortune originates.
  - first: 005-259a.2
    last: 005-264a.1
    opening: 夏齊伐厲
    vernacular: 夏季，齊國攻打厲國，沒有攻克，救了徐國就回去了。秋季，狄人侵襲晉國，攻取狐、廚、受鐸，渡過汾水，到達昆都，是趁晉國戰敗的機會。周王把戎人的侵擾告訴齊國。齊國徵召諸侯戍守周都。冬季十一月乙卯日，鄭國殺了太子華。十二月，諸侯在淮地會見，商量救鄫國，並且打算向東用兵。為鄫國築城，服役的人很困苦，有人夜裡登上山丘喊道：「齊國發生動亂了！」諸侯沒有築完城就回去了。
    english: In summer, Qi attacked Li without success, relieved Xú and withdrew. In autumn, the Di invaded Jin, took Hu, Chu and Shouduo, crossed the Fen River and reached Kundu, taking advantage of Jin’s defeat. The king reported his trouble with the Rong to Qi, which called on the lords to garrison Zhou. In winter, in the eleventh month, on the day yimao, Zheng put Zihua to death. In the twelfth month, the meeting at Huai was to plan for Zeng and for operations in the east. They began walling Zeng, but the laborers were exhausted. One night someone climbed a hill and shouted, “There is disorder in Qi!” They went home without finishing the walls.
    readings:
      - {lemma: 難, pinyin: nàn}
