section: zhouyi-yi-zhuan
title: {zh: 繫辭上, en: 'Appended Statements, Part One'}
aliases: [繫辭上傳, 繫辭傳, 易大傳, 一陰一陽之謂道, 形而上, 太極, 大衍之數, 二人同心其利斷金, Xi Ci Shang]
author: {zh: 舊題孔子, en: Traditionally attributed to Confucius}
introduction:
  zh: 《繫辭》是通論《周易》的文章，舊說出於孔子，今多認為成於戰國至漢初。上篇從天地講到乾坤，說明卦、爻、辭的道理，記下用蓍草成卦的方法，並解說若干爻辭。陰陽、太極、道與器等中國哲學的基本概念，在這裡集中出現。
  en: This general essay on the Changes was credited to Confucius but probably took shape between the Warring States and early Han. It explains how figures and words model the world, records the yarrow-stalk procedure and expounds selected lines. Here are the classic statements on yin and yang, the Supreme Ultimate, and the Way and its vessels.
anthology: 文字寫不盡要說的話，話又說不盡心裡的意思，聖人便畫出卦象來表達。他抬頭看天，低頭看地，發現日與月、寒與暑，總是一陰一陽地輪替，萬物由此生生不息。這個道理，仁者看見說是仁，智者看見說是智，百姓天天在用卻不覺得。它本來平易簡單，正因為簡單，才容易親近，才能長久。
corrections:
  - {segment: 065-1a.17, old: 八卦相盪，, new: 八卦相盪。, reason: Conventional punctuation.}
  - {segment: 065-1a.23, old: 坤道成女，, new: 坤道成女。, reason: Conventional punctuation.}
  - {segment: 065-2a.11, old: 失得之象也，, new: 失得之象也；, reason: Conventional punctuation.}
  - {segment: 065-2a.13, old: 憂虞之象也，, new: 憂虞之象也；, reason: Conventional punctuation.}
  - {segment: 065-2a.15, old: 進退之象也，, new: 進退之象也；, reason: Conventional punctuation.}
  - {segment: 065-2a.23, old: 易之序也，, new: 《易》之序也；, reason: Conventional punctuation.}
  - {segment: 065-2a.33, old: 自天祐之，, new: 「自天祐之，, reason: Conventional punctuation.}
  - {segment: 065-2a.34, old: 吉无不利。, new: 吉无不利」。, reason: Conventional punctuation.}
  - {segment: 065-3a.3, old: 言乎象者也，, new: 言乎象者也；, reason: Conventional punctuation.}
  - {segment: 065-3a.5, old: 言乎變者也，, new: 言乎變者也。, reason: Conventional punctuation.}
  - {segment: 065-3a.8, old: 言乎其失得也，, new: 言乎其失得也；, reason: Conventional punctuation.}
  - {segment: 065-3a.10, old: 言乎其小疵也，, new: 言乎其小疵也；, reason: Conventional punctuation.}
  - {segment: 065-3a.26, old: 易與天地準，, new: 《易》與天地準，, reason: Conventional punctuation.}
  - {segment: 065-5a.15, old: 夫易，, new: 夫《易》，, reason: Conventional punctuation.}
  - {segment: 065-5a.16, old: 廣矣大矣，, new: 廣矣大矣！, reason: Conventional punctuation.}
  - {segment: 065-5a.31, old: 變通配四時，, new: 廣大配天地，變通配四時，, reason: 'Omitted phrase, restored from sbck-zhouyi.'}
  - {segment: 065-5a.35, old: 易，, new: 「《易》，, reason: Conventional punctuation.}
  - {segment: 065-5a.37, old: 夫易，, new: 夫《易》，, reason: Conventional punctuation.}
  - {segment: 065-5a.43, old: 而易行乎其中矣。, new: 而《易》行乎其中矣。, reason: Conventional punctuation.}
  - {segment: 065-5a.45, old: 道義之門。, new: 道義之門。」, reason: Conventional punctuation.}
  - {segment: 065-6a.10, old: 是故謂之爻，, new: 是故謂之爻。, reason: Conventional punctuation.}
  - {segment: 065-6a.16, old: 鳴鶴在陰，, new: 「鳴鶴在陰，, reason: Conventional punctuation.}
  - {segment: 065-6a.19, old: 吾與爾靡之。, new: 吾與爾靡之。」, reason: Conventional punctuation.}
  - {segment: 065-6a.21, old: 君子居其室，, new: 「君子居其室，, reason: Conventional punctuation.}
  - {segment: 065-6a.36, old: 榮辱之主也，, new: 榮辱之主也。, reason: Conventional punctuation.}
  - {segment: 065-6a.38, old: 君子之所以動天地也。, new: 君子之所以動天地也，, reason: Conventional punctuation.}
  - {segment: 065-6a.39, old: 可不慎乎！, new: 可不慎乎！」, reason: Conventional punctuation.}
  - {segment: 065-6a.40, old: 同人先號咷而後笑。, new: 「同人先號咷而後笑。」, reason: Conventional punctuation.}
  - {segment: 065-6a.42, old: 君子之道，, new: 「君子之道，, reason: Conventional punctuation.}
  - {segment: 065-6a.48, old: 其臭如蘭。, new: 其臭如蘭。」, reason: Conventional punctuation.}
  - {segment: 065-7a.2, old: 初六：, new: 「初六：, reason: Conventional punctuation.}
  - {segment: 065-7a.4, old: 无咎。, new: 无咎。」, reason: Conventional punctuation.}
  - {segment: 065-7a.6, old: 苟錯諸地而可矣，, new: 「苟錯諸地而可矣，, reason: Conventional punctuation.}
  - {segment: 065-7a.13, old: 其无所失矣。, new: 其无所失矣。」, reason: Conventional punctuation.}
  - {segment: 065-7a.14, old: 勞謙，, new: 「勞謙，, reason: Conventional punctuation.}
  - {segment: 065-7a.16, old: 吉。, new: 吉。」, reason: Conventional punctuation.}
  - {segment: 065-7a.18, old: 勞而不伐，, new: 「勞而不伐，, reason: Conventional punctuation.}
  - {segment: 065-7a.25, old: 致恭以存其位者也。, new: 致恭以存其位者也。」, reason: Conventional punctuation.}
  - {segment: 065-7a.26, old: 亢龍有悔。, new: 「亢龍有悔。」, reason: Conventional punctuation.}
  - {segment: 065-7a.28, old: 貴而无位，, new: 「貴而无位，, reason: Conventional punctuation.}
  - {segment: 065-7a.31, old: 是以動而有悔也。, new: 是以動而有悔也。」, reason: Conventional punctuation.}
  - {segment: 065-7a.32, old: 不出戶庭，, new: 「不出戶庭，, reason: Conventional punctuation.}
  - {segment: 065-7a.33, old: 无咎。, new: 无咎。」, reason: Conventional punctuation.}
  - {segment: 065-7a.35, old: 亂之所生也，, new: 「亂之所生也，, reason: Conventional punctuation.}
  - {segment: 065-7a.40, old: 是以君子慎密而不出也。, new: 是以君子慎密而不出也。」, reason: Conventional punctuation.}
  - {segment: 065-7a.42, old: 作易者，, new: 「作《易》者，, reason: Conventional punctuation.}
  - {segment: 065-7a.48, old: 小人之事也，, new: 小人之事也；, reason: Conventional punctuation.}
  - {segment: 065-7a.59, old: 致寇至。』，, new: 致寇至。』, reason: Conventional punctuation.}
  - {segment: 065-7a.60, old: 盜之招也。, new: 盜之招也。」, reason: Conventional punctuation.}
  - {segment: 065-8a.4, old: 分而為二以象兩。, new: 分而為二以象兩，, reason: Conventional punctuation.}
  - {segment: 065-8a.29, old: 顯道，, new: 顯道, reason: Conventional punctuation.}
  - {segment: 065-9a.3, old: 知變化之道者，, new: 「知變化之道者，, reason: Conventional punctuation.}
  - {segment: 065-9a.4, old: 其知神之所為乎。, new: 其知神之所為乎！」, reason: Conventional punctuation.}
  - {segment: 065-9a.5, old: 易有聖人之道四焉：, new: 《易》有聖人之道四焉：, reason: Conventional punctuation.}
  - {segment: 065-9a.17, old: 其孰能與於此。, new: 其孰能與於此？, reason: Conventional punctuation.}
  - {segment: 065-9a.26, old: 易无思也，, new: 《易》无思也，, reason: Conventional punctuation.}
  - {segment: 065-9a.32, old: 夫易，, new: 夫《易》，, reason: Conventional punctuation.}
  - {segment: 065-9a.42, old: 易有聖人之道四焉, new: 「《易》有聖人之道四焉」, reason: Conventional punctuation.}
  - {segment: 065-10a.2, old: 天一，, new: 天一, reason: Conventional punctuation.}
  - {segment: 065-10a.3, old: 地二；, new: 地二，, reason: Conventional punctuation.}
  - {segment: 065-10a.4, old: 天三，, new: 天三, reason: Conventional punctuation.}
  - {segment: 065-10a.5, old: 地四；, new: 地四，, reason: Conventional punctuation.}
  - {segment: 065-10a.6, old: 天五，, new: 天五, reason: Conventional punctuation.}
  - {segment: 065-10a.7, old: 地六；, new: 地六，, reason: Conventional punctuation.}
  - {segment: 065-10a.8, old: 天七，, new: 天七, reason: Conventional punctuation.}
  - {segment: 065-10a.9, old: 地八；, new: 地八，, reason: Conventional punctuation.}
  - {segment: 065-10a.10, old: 天九，, new: 天九, reason: Conventional punctuation.}
  - {segment: 065-10a.13, old: 夫易，, new: 「夫《易》，, reason: Conventional punctuation.}
  - {segment: 065-10a.15, old: 夫易，, new: 夫《易》，, reason: Conventional punctuation.}
  - {segment: 065-10a.18, old: 如斯而已者也。, new: 如斯而已者也。」, reason: Conventional punctuation.}
  - {segment: 065-10a.40, old: 往來不窮謂之通，, new: 往來不窮謂之通。, reason: Conventional punctuation.}
  - {segment: 065-11a.2, old: 是故易有太極，, new: 是故《易》有太極，, reason: Conventional punctuation.}
  - {segment: 065-11a.3, old: 是生兩儀。, new: 是生兩儀，, reason: Conventional punctuation.}
  - {segment: 065-11a.4, old: 兩儀生四象。, new: 兩儀生四象，, reason: Conventional punctuation.}
  - {segment: 065-11a.5, old: 四象生八卦。, new: 四象生八卦，, reason: Conventional punctuation.}
  - {segment: 065-11a.6, old: 八卦定吉凶。, new: 八卦定吉凶，, reason: Conventional punctuation.}
  - {segment: 065-11a.8, old: 是故法象莫大乎天地。, new: 是故法象莫大乎天地，, reason: Conventional punctuation.}
  - {segment: 065-11a.9, old: 變通莫大乎四時。, new: 變通莫大乎四時，, reason: Conventional punctuation.}
  - {segment: 065-11a.10, old: 縣象著明莫大乎日月。, new: 縣象著明莫大乎日月，, reason: Conventional punctuation.}
  - {segment: 065-11a.13, old: 立功成器，, new: 立成器, reason: Intruded text; absent from sbck-zhouyi.}
  - {segment: 065-11a.20, old: 莫善乎蓍龜。, new: 莫大乎蓍龜。, reason: 'Received reading, as in sbck-zhouyi.'}
  - {segment: 065-11a.31, old: 易有四象，, new: 《易》有四象，, reason: Conventional punctuation.}
  - {segment: 065-11a.38, old: 自天祐之，, new: 「自天祐之，, reason: Conventional punctuation.}
  - {segment: 065-11a.39, old: 吉无不利。, new: 吉无不利。」, reason: Conventional punctuation.}
  - {segment: 065-11a.41, old: 祐者，, new: 「祐者，, reason: Conventional punctuation.}
  - {segment: 065-11a.44, old: 順也，, new: 順也；, reason: Conventional punctuation.}
  - {segment: 065-11a.49, old: 是以自天祐之，, new: 是以『自天祐之，, reason: Conventional punctuation.}
  - {segment: 065-11a.50, old: 吉无不利也。, new: 吉无不利』也。」, reason: Conventional punctuation.}
  - {segment: 065-12a.3, old: 書不盡言，, new: 「書不盡言，, reason: Conventional punctuation.}
  - {segment: 065-12a.4, old: 言不盡意。, new: 言不盡意。」, reason: Conventional punctuation.}
  - {segment: 065-12a.8, old: 聖人立象以盡意，, new: 「聖人立象以盡意，, reason: Conventional punctuation.}
  - {segment: 065-12a.12, old: 鼓之舞之以盡神。, new: 鼓之舞之以盡神。」, reason: Conventional punctuation.}
  - {segment: 065-12a.14, old: 其易之縕邪？, new: 其《易》之縕邪？, reason: Conventional punctuation.}
  - {segment: 065-12a.16, old: 而易立乎其中矣。, new: 而《易》立乎其中矣。, reason: Conventional punctuation.}
  - {segment: 065-12a.18, old: 則无以見易。, new: 則无以見《易》。, reason: Conventional punctuation.}
  - {segment: 065-12a.19, old: 易不可見，, new: 《易》不可見，, reason: Conventional punctuation.}
  - {segment: 065-12a.37, old: 鼓天下之動者存乎辭，, new: 鼓天下之動者存乎辭。, reason: Conventional punctuation.}
  - {segment: 065-12a.40, old: 神而明之存乎其人，, new: 神而明之存乎其人。, reason: Conventional punctuation.}
retained:
  - {segment: 065-12a.10, text: 繫辭焉以盡其言, reason: sbck-zhouyi has 焉.}
paragraphs:
  - first: 065-1a.3
    last: 065-1a.21
    opening: 天尊地卑乾坤
    vernacular: 天高而尊，地低而卑，乾坤的位置就確定了。低的高的排列出來，貴賤就各有其位了。動與靜有一定的常規，剛與柔就判然分明了。事情按類別聚合，萬物按群體區分，吉凶就產生了。在天上成為日月星辰的景象，在地上成為山川草木的形體，變化就顯現了。因此剛與柔互相摩擦，八卦互相推盪。用雷霆來鼓動，用風雨來滋潤。日月運行，一寒一暑交替而來。
    english: Heaven is high and earth is low, and so Qian and Kun are fixed. Low and high are laid out, and noble and humble have their places. Movement and rest have their constants, and firm and yielding are distinguished. Tendencies gather by kind and things divide into groups, and good fortune and misfortune arise. Images form in heaven and shapes on earth, and change appears. Thus firm and yielding rub together, and the eight trigrams stir one another. Things are roused by thunder and moistened by wind and rain. Sun and moon run their courses, and it is now cold, now hot.
    readings:
      - {lemma: 見, pinyin: xiàn}
    famousLines:
      - {lemma: 方以類聚物以群分, english: 'Tendencies gather by kind, and things divide into groups.'}
  - first: 065-1a.22
    last: 065-1a.39
    opening: 乾道成男坤道
    vernacular: 乾道生成男性，坤道生成女性。乾主管最初的創始，坤造就萬物的形體。乾以平易來主管，坤以簡約顯功能。平易就容易了解，簡約就容易遵從。容易了解就有人親近，容易遵從就能有功效。有人親近就可以長久，有功效就可以壯大。可以長久，是賢人的德行；可以壯大，是賢人的事業。懂得平易簡約，就掌握了天下的道理。掌握了天下的道理，就能在天地之間確立自己的位置了。
    english: The way of Qian makes the male, and the way of Kun the female. Qian presides over the great beginning; Kun brings things to completion. Qian presides through ease; Kun is capable through simplicity. What is easy is easily known, and what is simple is easily followed. The easily known wins affection, and the easily followed achieves results. With affection it can last, and with results it can grow great. To last is the virtue of the worthy; to grow great is their work. Through ease and simplicity the principles of the world are grasped, and once they are grasped, one’s place is established in their midst.
    readings:
      - {lemma: 大, context: 大始, pinyin: tài}
  - first: 065-2a.2
    last: 065-2a.34
    opening: 聖人設卦觀象
    vernacular: 聖人設立卦形，觀察物象，在下面附上文辭來說明吉凶。剛爻與柔爻互相推移，就產生變化。所以，吉和凶，是失和得的象徵；悔和吝，是憂愁顧慮的象徵；變和化，是前進後退的象徵；剛和柔，是白天黑夜的象徵。六爻的變動，體現天、地、人三方面的道理。所以君子平時安然自處的依據，是《易》的次序；喜愛而反覆玩味的，是各爻的文辭。因此君子閒居時就觀察卦象，玩味文辭；行動時就觀察變化，玩味占斷，所以能「得到上天的保佑，吉祥而沒有不利」。
    english: 'The sages set out the hexagrams, observed their images and appended statements to make good fortune and misfortune clear. Firm and yielding displace each other and produce change. Thus good fortune and misfortune are images of gain and loss; regret and distress, of worry and concern; change and transformation, of advance and retreat; firm and yielding, of day and night. The movement of the six lines is the way of the three ultimates: heaven, earth and humanity. So the gentleman rests content in the order of the Changes, and what he enjoys pondering is the statements on its lines. At rest he observes the images and ponders the words; in action he observes the changes and ponders the prognostications. Thus “Heaven helps him; good fortune, and nothing that is not beneficial.”'
    readings:
      - {lemma: 樂, pinyin: lè}
  - first: 065-3a.2
    last: 065-3a.25
    opening: 彖者言乎象者
    vernacular: 彖辭，是說明全卦之象的；爻辭，是說明各爻變化的。吉凶，是說事情的失和得；悔吝，是說有小毛病；无咎，是說善於補救過失。所以排列貴賤，在於爻位；分定小大，在於卦體；辨別吉凶，在於文辭；憂慮悔吝，在於留意細微之處；有所震動而能无咎，在於悔改。因此卦有小有大，文辭有險惡有平易。文辭，是各自指出所趨向的方向的。
    english: The judgments speak of the images, and the lines speak of the changes. “Good fortune” and “misfortune” speak of gain and loss; “regret” and “distress” speak of small flaws; “no blame” means being good at mending faults. Thus the ranking of noble and humble lies in the positions, the sorting of small and great in the hexagrams, and the telling of good fortune from misfortune in the statements. Concern over regret and distress lies in noticing the slightest signs, and being stirred to blamelessness lies in repentance. So hexagrams are small or great, and statements harsh or easy. Each statement points to where things are heading.
  - first: 065-3a.26
    last: 065-4a.25
    opening: 易與天地準故
    vernacular: 《易》以天地為準則，所以能包羅貫通天地的道理。抬頭觀看天文，低頭考察地理，因此知道幽暗與顯明的緣故。推原開始，反求終結，因此知道死與生的道理。精氣凝聚成為物體，魂魄遊散造成變化，因此知道鬼神的情狀。與天地相似，所以不違背天地。智慧遍及萬物，而道德足以救助天下，所以沒有過失。廣泛地行事而不流於放縱，樂於天道，知曉天命，所以不憂愁。安於所處的地方，厚行仁德，所以能愛人。規範天地的化育而不使過度，周到地成就萬物而沒有遺漏，通曉晝夜交替的道理而有智慧，所以神妙沒有固定的方所，變易沒有固定的形體。
    english: The Changes matches heaven and earth, and so can encompass their Way. Looking up to observe the patterns of heaven and down to examine the contours of earth, one knows the causes of the hidden and the manifest. Tracing beginnings and returning to ends, one knows the account of death and life. Vital energy forms things and the wandering soul brings change; from this one knows the condition of the spirits. Resembling heaven and earth, the sage does not go against them. His wisdom reaches all things and his Way aids the world, so he does not err. He acts widely without drifting, delights in Heaven and knows its decree, so he does not worry. Content where he is and generous in benevolence, he is able to love. He gives bounds to the transformations of heaven and earth so that none overruns, completes all things in every detail so that none is missed, and understands by penetrating the way of day and night. Thus the spirit has no fixed place, and change no fixed form.
    readings:
      - {lemma: 說, pinyin: shuō}
      - {lemma: 知, context: 知周, pinyin: zhì}
    variants:
      - lemma: 反
        kind: textual
        text: 及
        witness: jingdian-shiwen
        note:
          zh: 鄭玄、虞翻本作「及終」，是由開始推到終結；今本「反終」多一層回返的意思。
          en: Zheng Xuan and Yu Fan have “reach the end.” The received 反 adds the idea of turning back.
      - lemma: 範圍
        kind: textual
        text: 犯違
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記馬融、王肅、張璠本作「犯違」，張璠解為裁成；鄭玄解「範」為法。
          en: The Shiwen reports 犯違 from Ma Rong, Wang Su and Zhang Fan, who explains it as shaping; Zheng Xuan glosses 範 as “to model on.”
    famousLines:
      - {lemma: 樂天知命故不憂, english: 'He delights in Heaven and knows its decree, so he does not worry.'}
  - first: 065-4a.26
    last: 065-4a.32
    opening: 一陰一陽之謂
    vernacular: 一陰一陽的交替就叫做道，承繼它的是善，成就它的是性。仁者見到它就稱它為仁，智者見到它就稱它為智，百姓天天運用它卻不知道，所以懂得君子之道的人就很少了。
    english: The alternation of yin and yang is called the Way. What continues it is goodness; what completes it is our nature. The benevolent see it and call it benevolence; the wise see it and call it wisdom. The people use it every day without knowing it. That is why the Way of the gentleman is rare.
    readings:
      - {lemma: 知, context: 知者, pinyin: zhì}
      - {lemma: 知, context: 知百, pinyin: zhì}
    famousLines:
      - {lemma: 一陰一陽之謂道, english: The alternation of yin and yang is called the Way.}
      - {lemma: 仁者見之謂之仁知者見之謂之知, english: The benevolent see it and call it benevolence; the wise see it and call it wisdom.}
  - first: 065-5a.2
    last: 065-5a.14
    opening: 顯諸仁藏諸用
    vernacular: 道顯現在仁愛之中，隱藏在功用裡面，鼓動萬物卻不像聖人那樣憂慮，它的盛德大業真是到了極點啊！無所不有叫做大業，天天更新叫做盛德。生而又生叫做易，形成天象叫做乾，仿效而成法式叫做坤，窮究蓍數來預知未來叫做占，通曉變化叫做事，陰陽變化不可測度叫做神。
    english: It shows itself in benevolence and hides in its workings. It rouses all things without sharing the sage’s anxieties. How perfect are its abundant virtue and great work! To possess everything is called the great work; to be renewed daily is called abundant virtue. Life giving birth to life is called change. Forming images is called Qian; following the pattern is called Kun. Working out the numbers to know what is coming is called divination; carrying change through is called affairs. What cannot be fathomed in yin and yang is called spirit.
    famousLines:
      - {lemma: 富有之謂大業日新之謂盛德, english: To possess everything is the great work; to be renewed daily is abundant virtue.}
  - first: 065-5a.15
    last: 065-5a.33
    opening: 夫易廣矣大矣
    vernacular: 《易》真是寬廣啊，真是宏大啊！從遠處說，它沒有止境；從近處說，它寧靜而端正；從天地之間說，它無所不備。乾，靜止時專一，運動時剛直，所以產生了宏大。坤，靜止時閉合，運動時張開，所以產生了寬廣。寬廣宏大與天地相配，變化流通與四季相配，陰陽的意義與日月相配，平易簡約的美善與最高的德行相配。
    english: How broad the Changes is, and how great! Speak of the far, and nothing stops it; speak of the near, and it is still and correct; speak of all between heaven and earth, and it is complete. Qian is concentrated at rest and straight in motion, and so greatness is born of it. Kun is closed at rest and open in motion, and so breadth is born of it. Its breadth and greatness match heaven and earth; its change and continuity match the four seasons; its principle of yin and yang matches the sun and moon; the goodness of its ease and simplicity matches the highest virtue.
    readings:
      - {lemma: 夫, context: 夫易, pinyin: fú}
      - {lemma: 夫, context: 夫乾, pinyin: fú}
      - {lemma: 夫, context: 夫坤, pinyin: fú}
  - first: 065-5a.34
    last: 065-5a.45
    opening: 子曰易其至矣
    vernacular: 孔子說：「《易》的道理，大概到了極致吧！《易》，是聖人用來提高德行、擴大事業的。智慧要崇高，禮節要謙卑，崇高是效法天，謙卑是效法地。天地確立了位置，《易》的道理就在其間運行了。成就了的本性，要保存了再保存，這是通向道義的門。」
    english: The Master said, “Is the Changes not supreme? It is the means by which the sages raised their virtue and broadened their work. Wisdom is lofty and ritual is humble; the lofty imitates heaven, and the humble follows earth. Heaven and earth take their places, and change moves between them. To keep and keep again one’s completed nature is the gate to the Way and to rightness.”
    readings:
      - {lemma: 夫, pinyin: fú}
      - {lemma: 知, pinyin: zhì}
  - first: 065-6a.2
    last: 065-6a.15
    opening: 聖人有以見天
    vernacular: 聖人能看到天下幽深繁雜的道理，把它比擬成具體的形貌，象徵事物所宜有的樣子，所以叫做象。聖人能看到天下的運動，觀察其中的會合貫通，來推行典章禮法，又附上文辭來判斷吉凶，所以叫做爻。它講的是天下最繁雜的事，卻不能使人厭煩；講的是天下最多變的事，卻不會混亂。先比擬然後說話，先審議然後行動，通過比擬和審議來成就變化。
    english: The sages were able to see the world’s complexity. They found likenesses for its forms and represented what suits each thing; hence the term “images.” They were able to see the world’s movements, observed where these meet and connect so as to put rules and rites into practice, and appended statements to judge good fortune and misfortune; hence the term “lines.” These speak of the most complex things in the world, yet cannot be found tiresome, and of the most changeable, yet cannot be confused. One compares before speaking and deliberates before acting, and by comparing and deliberating brings change to completion.
    readings:
      - {lemma: 惡, pinyin: wù}
    variants:
      - lemma: 議
        context: 議之
        kind: textual
        text: 儀
        witness: jingdian-shiwen
        note:
          zh: 陸績、姚信等本作「儀之」，是效法之後再行動，與上句的「擬」意思更近。
          en: Lu Ji, Yao Xin and others have 儀, “take as a model,” closer in sense to the preceding “compare” than “deliberate” is.
  - first: 065-6a.16
    last: 065-6a.39
    opening: 鳴鶴在陰其子
    vernacular: 「鶴在山陰鳴叫，牠的小鶴應和著。我有一杯好酒，我和你一同分享。」孔子說：「君子住在自己家裡，說出的話是好的，千里之外的人都會響應，何況近處的人呢？住在自己家裡，說出的話不好，千里之外的人都會反對，何況近處的人呢？話從自己口中說出，影響到百姓；行為在近處發生，顯現在遠方。言論和行為，是君子的門軸和弩機。門軸、弩機一發動，就決定了榮辱。言論和行為，是君子用來感動天地的，能不謹慎嗎！」
    english: “A crane calls in the shade, and its young one answers. I have a fine cup; I will share it with you.” The Master said, “The gentleman stays in his room. If the words he utters are good, people a thousand li away respond; how much more those nearby! He stays in his room, and if his words are not good, people a thousand li away turn against him; how much more those nearby! Words go out from oneself and act on the people; deeds begin near at hand and are seen far off. Words and deeds are the gentleman’s hinge and trigger, and their release decides honor or disgrace. They are the means by which he moves heaven and earth. Can he fail to be careful?”
    readings:
      - {lemma: 和, pinyin: hè}
      - {lemma: 靡, pinyin: mí}
      - {lemma: 見, pinyin: xiàn}
  - first: 065-6a.40
    last: 065-6a.48
    opening: 同人先號咷而
    vernacular: 「與人和同，先號啕大哭，後來歡笑。」孔子說：「君子的處世之道，有的出來做官，有的隱居在家，有的沉默，有的發言。只要兩人同心，那鋒利就能切斷金屬。同心的人說出的話，氣味就像蘭草一樣芬芳。」
    english: “In fellowship, first they wail and afterward they laugh.” The Master said, “It is the way of gentlemen that one goes out to serve and another stays at home, one is silent and another speaks. But when two people are of one heart, their keenness cuts through metal, and the words of those of one heart are as fragrant as orchids.”
    readings:
      - {lemma: 號, pinyin: háo}
    famousLines:
      - {lemma: 二人同心其利斷金, english: 'When two people are of one heart, their keenness cuts through metal.'}
  - first: 065-7a.2
    last: 065-7a.13
    opening: 初六藉用白茅
    vernacular: 「初六：用潔白的茅草墊著祭品，沒有過錯。」孔子說：「就是直接放在地上也可以了，還用茅草墊著，哪會有什麼過錯呢？這是謹慎到了極點。茅草這種東西很微薄，用處卻可以很重大。謹慎地照這個方法做下去，大概就不會有過失了。」
    english: '“Six at the beginning: he spreads white rushes underneath; no blame.” The Master said, “It would do simply to set the offering on the ground. If he spreads rushes under it, what blame can there be? This is the height of care. Rushes are slight things, yet their use can be weighty. One who goes on with such care will lose nothing.”'
    readings:
      - {lemma: 錯, pinyin: cù}
      - {lemma: 夫, pinyin: fú}
  - first: 065-7a.14
    last: 065-7a.25
    opening: 勞謙君子有終
    vernacular: 「有功勞而謙虛，君子能有好的結局，吉祥。」孔子說：「勞苦而不誇耀，有功而不自認為有恩德，這是厚道到了極點。說的是有功勞卻能甘居人下的人。德行講究盛大，禮節講究恭敬。所謂謙，就是盡力恭敬來保持自己地位的。」
    english: “Toiling and modest, the gentleman has a good end; good fortune.” The Master said, “To toil without boasting, and to have merit without claiming credit, is the height of generosity. This speaks of one who, for all his merit, puts himself below others. In virtue what counts is fullness, and in ritual, respect. Modesty is keeping one’s place by showing the utmost respect.”
    variants:
      - lemma: 德
        context: 德厚
        kind: textual
        text: 置
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記鄭玄、陸績、蜀才本作「置」，但鄭玄認為應當作「德」。
          en: The Shiwen reports 置 in the texts of Zheng Xuan, Lu Ji and Shu Cai, though Zheng held that it should be 德.
  - first: 065-7a.26
    last: 065-7a.31
    opening: 亢龍有悔子曰
    vernacular: 「龍飛得過高，將有悔恨。」孔子說：「身分尊貴卻沒有實位，高高在上卻沒有百姓，賢人都在下位而無人來輔佐他，所以一有舉動就有悔恨。」
    english: “The dragon that flies too high has regret.” The Master said, “He is noble but has no position, and high but has no people. The worthy are in low places and give him no support. So whenever he moves he has regret.”
  - first: 065-7a.32
    last: 065-7a.40
    opening: 不出戶庭无咎
    vernacular: 「不走出房門外的庭院，沒有過錯。」孔子說：「禍亂的產生，是以言語為階梯的。君主不保密就會失去臣子，臣子不保密就會喪失性命，機要的事不保密就會妨害成功。所以君子謹慎守密，不隨便說出去。」
    english: “He does not go out of the inner courtyard; no blame.” The Master said, “When disorder arises, words are its stairway. A ruler who is not discreet loses his ministers; a minister who is not discreet loses his life; and a delicate matter not kept secret is spoiled before it is done. So the gentleman is careful and discreet, and lets nothing out.”
    variants:
      - lemma: 階
        kind: textual
        text: 機
        witness: siku-zhouyi
        note:
          zh: 此本所附《釋文》記姚信本作「機」，言語便是禍亂的機關，而不是階梯。
          en: The Shiwen note in this edition reports Yao Xin’s 機, making speech the trigger of disorder rather than its stairway.
  - first: 065-7a.41
    last: 065-7a.60
    opening: 子曰作易者其
    vernacular: 孔子說：「作《易》的人，大概很了解盜賊吧？《易》說：『背著東西卻又坐在車上，把強盜招來了。』背東西，是小民的事；所坐的車，是君子的器具。小民卻坐著君子的車，盜賊就想搶奪他了。在上的人輕慢，在下的人橫暴，盜賊就想攻打他們了。財物收藏不慎，等於教人偷盜；容貌打扮妖豔，等於教人淫亂。《易》說：『背著東西卻又坐在車上，把強盜招來了。』是說盜賊是自己招來的。」
    english: The Master said, “Did the makers of the Changes not understand thieves? The Changes says, ‘He carries a load, yet rides; this brings robbers.’ Carrying is a petty man’s work, and a carriage is a gentleman’s equipment. When a petty man rides in a gentleman’s carriage, thieves think of taking it. When those above are careless and those below are violent, thieves think of attacking. Careless storage teaches theft, and seductive adornment teaches lust. When the Changes says, ‘He carries a load, yet rides; this brings robbers,’ it means that thieves are invited.”
    variants:
      - lemma: 冶
        kind: textual
        text: 野
        witness: jingdian-shiwen
        note:
          zh: 鄭玄、虞翻、王肅等本作「野容」，解作妖野的儀容。
          en: Zheng Xuan, Yu Fan, Wang Su and others have 野, explained as a wanton appearance.
  - first: 065-8a.2
    last: 065-8a.9
    opening: 大衍之數五十
    vernacular: 廣泛推演所用的蓍草數是五十，實際使用四十九根。把它們分成兩份，象徵天地；取出一根掛在指間，象徵天、地、人三才；四根一組地數，象徵四季；把餘下的夾在手指間，象徵閏月。五年有兩次閏月，所以兩次夾起餘數，然後再掛。
    english: The number of the great expansion is fifty, of which forty-nine stalks are used. They are divided in two to represent the pair, heaven and earth. One is set aside to represent the three powers. They are counted off by fours to represent the four seasons, and the remainder is put between the fingers to represent the intercalary month. There are two intercalations in five years, so remainders are taken twice before a stalk is set aside again.
    readings:
      - {lemma: 奇, pinyin: jī}
  - first: 065-8a.10
    last: 065-8a.16
    opening: 天數五地數五
    vernacular: 天的數有五個，地的數也有五個。五個數彼此搭配而各有所合，天數加起來是二十五，地數加起來是三十，天地之數總共五十五，這就是用來成就變化、運行鬼神的。
    english: Heaven has five numbers and earth has five. The five of each are paired, and each has its match. The numbers of heaven total twenty-five and those of earth thirty, so that together they make fifty-five. It is by these that change is accomplished and the spirits are set in motion.
  - first: 065-8a.17
    last: 065-8a.22
    opening: 乾之策二百一
    vernacular: 乾卦的蓍草數是二百一十六，坤卦的蓍草數是一百四十四，共三百六十，相當於一年的天數。上下兩篇的蓍草數是一萬一千五百二十，相當於萬物的數目。
    english: The stalks for Qian number 216 and those for Kun 144, making 360, which corresponds to the days of a year. The stalks for the two parts of the book number 11,520, which corresponds to the number of the myriad things.
    readings:
      - {lemma: 有, context: 百有, pinyin: yòu}
      - {lemma: 期, pinyin: jī}
      - {lemma: 有, context: 有一, pinyin: yòu}
  - first: 065-8a.23
    last: 065-8a.32
    opening: 是故四營而成
    vernacular: 所以經過四道步驟完成一變，十八變形成一卦，八卦是初步的完成。把它引申開來，遇到同類的就加以擴充，天下所能有的事就都包括盡了。它能彰顯大道，使德行神妙，因此可以用來應對人事，可以用來輔助神明的化育了。
    english: Thus four operations make one change, eighteen changes make a hexagram, and the eight trigrams are the lesser completion. Draw them out and extend them, enlarge them by analogy, and all that can happen in the world is covered. They reveal the Way and give spirit to virtuous conduct, so that with them one can respond to every occasion and assist the spirits.
  - first: 065-9a.2
    last: 065-9a.17
    opening: 子曰知變化之
    vernacular: 孔子說：「懂得變化之道的人，大概就懂得神妙的作為了吧！」《易》包含聖人之道四項：用來發言的人看重它的文辭，用來行動的人看重它的變化，用來製造器物的人看重它的卦象，用來卜筮的人看重它的占斷。所以君子將要有所作為、有所行動時，就用言語向它詢問。它接受詢問，像回聲一樣應答。不論遠近幽深，都能由此知道未來的事。如果不是天下最精深的，誰能做到這樣呢？
    english: The Master said, “One who knows the way of change surely knows the workings of spirit!” The Changes contains the Way of the sages in four respects. For speech, one values its statements; for action, its changes; for making implements, its images; for divination, its prognostications. So when the gentleman is about to do something or go somewhere, he puts his question to it in words. It takes his charge and answers like an echo. Far or near, hidden or deep, he thereby learns what is to come. If it were not the most refined thing in the world, how could it do this?
    readings:
      - {lemma: 與, pinyin: yù}
  - first: 065-9a.18
    last: 065-9a.31
    opening: 參伍以變錯綜
    vernacular: 或三或五地反覆變化，交錯綜合它的數目。通曉它的變化，就形成天下的文采；窮究它的數目，就確定天下的物象。如果不是天下最善於變化的，誰能做到這樣呢？《易》沒有思慮，沒有作為，寂靜不動，一受感應就能貫通天下的事理。如果不是天下最神妙的，誰能做到這樣呢？
    english: It changes by threes and fives, and its numbers interweave. Follow its changes through, and the patterns of the world are formed; work its numbers out, and the images of the world are fixed. If it were not the most changeable thing in the world, how could it do this? The Changes is without thought and without action, silent and unmoving; yet when stirred it penetrates every matter in the world. If it were not the most spiritlike thing in the world, how could it do this?
    readings:
      - {lemma: 與, context: 與於此易, pinyin: yù}
      - {lemma: 與, context: 神其孰能與, pinyin: yù}
  - first: 065-9a.32
    last: 065-9a.43
    opening: 夫易聖人之所
    vernacular: 《易》，是聖人用來窮究深理、研求先兆的。正因為深，所以能溝通天下人的心志；正因為察見先兆，所以能成就天下的事務；正因為神妙，所以不急促卻很迅速，不行走卻能到達。孔子說「《易》包含聖人之道四項」，說的就是這個意思。
    english: The Changes is the means by which the sages reached the depths and studied the first stirrings. Being deep, it can penetrate the purposes of the world. Catching the first stirrings, it can accomplish the tasks of the world. Being spiritlike, it is swift without hurrying and arrives without traveling. This is what the Master meant in saying, “The Changes contains the Way of the sages in four respects.”
    readings:
      - {lemma: 夫, pinyin: fú}
  - first: 065-10a.2
    last: 065-10a.21
    opening: 天一地二天三
    vernacular: 天數一，地數二；天數三，地數四；天數五，地數六；天數七，地數八；天數九，地數十。孔子說：「《易》是做什麼的呢？《易》，開啟萬物的道理，成就天下的事務，涵蓋天下的法則，如此而已。」所以聖人用它來溝通天下人的心志，奠定天下的事業，決斷天下的疑難。
    english: Heaven is one, earth two; heaven three, earth four; heaven five, earth six; heaven seven, earth eight; heaven nine, earth ten. The Master said, “What does the Changes do? It opens up things, accomplishes tasks and covers the ways of the world. That is all.” So the sages used it to penetrate the purposes of the world, to settle its undertakings and to resolve its doubts.
    readings:
      - {lemma: 夫, context: 曰夫, pinyin: fú}
      - {lemma: 夫, context: 也夫, pinyin: fú}
  - first: 065-10a.22
    last: 065-10a.36
    opening: 是故蓍之德圓
    vernacular: 所以蓍草的性質圓轉而神妙，卦的性質方正而明智，六爻的意義通過變易來告知人。聖人用它洗滌心靈，退而藏身於隱密之處，在吉凶的事上與百姓同憂患。神妙足以預知未來，明智足以蘊藏過去，誰能做到這樣呢！大概只有古代聰明睿智、神武而不濫殺的人吧！因此他們明白天道，洞察民情，於是創制這神妙的東西，引導百姓使用。聖人用它來齋戒警惕，使自己的德行神妙光明。
    english: Thus the virtue of the yarrow stalks is round and spiritlike, that of the hexagrams is square and wise, and the meaning of the six lines is conveyed through change. With these the sages cleansed their hearts, withdrew into secrecy and shared the people’s concern over good fortune and misfortune. By spirit they knew the future, and by wisdom they stored the past. Who could do this? Only those of old who were keen of ear and eye, farsighted and wise, of godlike might and yet not given to killing! Understanding the way of Heaven and discerning the people’s circumstances, they brought forth these spiritlike things to guide the people’s use. With them the sages fasted and kept watch over themselves, to make their virtue spiritlike and bright.
    readings:
      - {lemma: 知, context: 知六, pinyin: zhì}
      - {lemma: 知, context: 知以, pinyin: zhì}
      - {lemma: 與, context: 與此, pinyin: yù}
      - {lemma: 知, context: 知神, pinyin: zhì}
      - {lemma: 夫, context: 夫是, pinyin: fú}
      - {lemma: 夫, context: 德夫, pinyin: fú}
    variants:
      - lemma: 貢
        kind: textual
        text: 工
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記京房、陸績、虞翻本作「工」，荀爽作「功」；「貢」解為告知。
          en: The Shiwen reports 工 from Jing Fang, Lu Ji and Yu Fan, and 功 from Xun Shuang; 貢 is glossed as “to inform.”
      - lemma: 洗
        kind: textual
        text: 先
        witness: jingdian-shiwen
        note:
          zh: 京房、荀爽、虞翻等本及石經作「先心」，是說聖人先於人心而知，不是洗滌心靈。
          en: 'Jing Fang, Xun Shuang, Yu Fan and the Stone Classics have 先: the sage knows in advance, rather than cleansing his heart.'
  - first: 065-10a.37
    last: 065-10a.45
    opening: 是故闔戶謂之
    vernacular: 所以關上門叫做坤，打開門叫做乾，一關一開叫做變，來來往往沒有窮盡叫做通。顯現出來就叫做象，具有形體就叫做器，制定出來供人使用叫做法，利用它出出入入，百姓都在使用，就叫做神。
    english: Thus shutting a door is called Kun, and opening it is called Qian. Shutting and opening in turn is called change; endless coming and going is called continuity. What appears is called an image; what takes shape is called a vessel. What is fashioned for use is called a model. When it serves in every going out and coming in, and all the people use it, it is called spiritlike.
    readings:
      - {lemma: 見, pinyin: xiàn}
  - first: 065-11a.2
    last: 065-11a.20
    opening: 是故易有太極
    vernacular: 所以《易》有太極，太極生出陰陽兩儀，兩儀生出四象，四象生出八卦，八卦判定吉凶，吉凶產生偉大的事業。因此可供效法的形象，沒有大過天地的；變化流通，沒有大過四季的；高懸的形象顯著光明，沒有大過日月的；地位崇高，沒有大過富貴的。備辦萬物供人使用，創製器具來便利天下，沒有大過聖人的。探求繁雜，搜索隱微，鉤取深處的，招致遠方的，來判定天下的吉凶，促成天下人勤勉不懈的，沒有大過蓍草和龜甲的。
    english: Thus in change there is the Supreme Ultimate. It gives birth to the two modes, the two modes to the four images, and the four images to the eight trigrams. The trigrams determine good fortune and misfortune, and these give birth to the great work. So of models none is greater than heaven and earth; of change and continuity none greater than the four seasons; of images hung shining above none greater than the sun and moon; of eminence none greater than wealth and rank. In providing things for use and making implements to benefit the world, none is greater than the sage. In probing the complex, searching the hidden, drawing up the deep and reaching the distant, so as to settle the world’s fortunes and bring its untiring efforts to success, nothing is greater than the yarrow and the tortoise.
    readings:
      - {lemma: 縣, pinyin: xuán}
  - first: 065-11a.21
    last: 065-11a.36
    opening: 是故天生神物
    vernacular: 所以天生出神妙的蓍草和龜，聖人取法它們。天地有種種變化，聖人仿效它們。天垂示景象，顯現吉凶，聖人模擬它們。黃河出現了圖，洛水出現了書，聖人取法它們。《易》有四象，是用來顯示的。附上文辭，是用來告知的。用吉凶加以判定，是用來決斷的。
    english: Thus Heaven produced the spiritlike things, and the sages took them as their rule. Heaven and earth change, and the sages imitated them. Heaven hangs out images that show good fortune and misfortune, and the sages represented them. The Yellow River brought forth the Chart and the Luo River the Writing, and the sages took them as their rule. The Changes has four images in order to show; statements are appended in order to tell; and they are fixed as fortunate or unfortunate in order to decide.
    readings:
      - {lemma: 見, pinyin: xiàn}
  - first: 065-11a.37
    last: 065-11a.50
    opening: 易曰自天祐之
    vernacular: 《易》說：「得到來自上天的保佑，吉祥，沒有什麼不利。」孔子說：「祐，是幫助的意思。天所幫助的，是順應正道的人；人所幫助的，是講誠信的人。履行誠信，時時想著順應正道，又能尊崇賢人。所以『得到上天的保佑，吉祥，沒有什麼不利』。」
    english: The Changes says, “Heaven helps him; good fortune, and nothing that is not beneficial.” The Master said, “To bless is to help. Heaven helps those who comply with it, and people help those who keep faith. He walks in good faith, is mindful of complying and also honors the worthy. That is why ‘Heaven helps him; good fortune, and nothing that is not beneficial.’”
  - first: 065-12a.2
    last: 065-12a.12
    opening: 子曰書不盡言
    vernacular: 孔子說：「文字不能完全寫出言語，言語不能完全表達心意。」那麼聖人的心意，難道就無法見到了嗎？孔子說：「聖人創立象來充分表達心意，設置卦來充分顯示真假，附上文辭來充分說出要說的話。使它變化流通來充分發揮利益，鼓動它、激勵它來充分顯出神妙。」
    english: The Master said, “Writing does not exhaust speech, and speech does not exhaust meaning.” Can the meaning of the sages, then, not be seen? The Master said, “The sages set up images to give their meaning in full, laid out hexagrams to show the true and the false in full, and appended statements to say in full what they had to say. They made them change and connect to bring out all their benefit, and drummed and danced them into motion to bring out all their spirit.”
    famousLines:
      - {lemma: 書不盡言言不盡意, english: 'Writing does not exhaust speech, and speech does not exhaust meaning.'}
  - first: 065-12a.13
    last: 065-12a.25
    opening: 乾坤其易之縕
    vernacular: 乾坤，大概就是《易》的精蘊吧？乾坤排列成位，《易》就確立在其中了。乾坤毀滅，就無從見到《易》。《易》不能見到，乾坤的作用也就幾乎止息了。所以在形體之上的叫做道，在形體之下的叫做器。使它轉化並加以裁制叫做變，把它推廣實行叫做通，拿來施用於天下的百姓叫做事業。
    english: Are Qian and Kun not the inner store of the Changes? When they are ranged in order, change is established between them. If they were destroyed, there would be no way to see change; and if change could not be seen, Qian and Kun would all but cease. Thus what is above form is called the Way, and what is within form is called the vessel. To transform things and cut them to measure is called change; to extend this and carry it out is called continuity; to take it up and apply it to the people of the world is called the work.
    readings:
      - {lemma: 邪, pinyin: yé}
      - {lemma: 錯, pinyin: cù}
    famousLines:
      - {lemma: 形而上者謂之道形而下者謂之器, english: What is above form is called the Way; what is within form is called the vessel.}
  - first: 065-12a.26
    last: 065-12a.43
    opening: 是故夫象聖人
    vernacular: 所以所謂象，是聖人能看到天下幽深繁雜的道理，把它比擬成具體的形貌，象徵事物所宜有的樣子，因此叫做象。聖人能看到天下的運動，觀察其中的會合貫通，來推行典章禮法，又附上文辭來判斷吉凶，因此叫做爻。窮盡天下繁雜道理的，在於卦；鼓舞天下行動的，在於辭。轉化而加以裁制，在於變；推廣而加以實行，在於通；領會它的神妙而使它彰明，在於運用的人。默默地成就它，不說話而使人信服，在於德行。
    english: 'As for the images, then: the sages were able to see the world’s complexity, found likenesses for its forms and represented what suits each thing; hence the term “images.” They were able to see the world’s movements, observed where these meet and connect so as to put rules and rites into practice, and appended statements to judge good fortune and misfortune; hence the term “lines.” Exhausting the world’s complexity lies in the hexagrams; rousing its movements lies in the statements. Transforming and cutting to measure lie in change; extending and carrying out lie in continuity. Grasping its spirit and making it clear depend on the person. Accomplishing it in silence, and being trusted without a word, depend on virtuous conduct.'
