section: liji-origins
title: {zh: 禮運, en: The Evolution of Ritual}
aliases: [茹毛飲血, 七情, 飲食男女, 天下一家, Li Yun]
translationSource: corpus/liji/liji009.txt
introduction:
  zh: 承接「大同」「小康」之論，孔子回答言偃的追問，講禮從哪裡來、為什麼少不得。禮起於先民的飲食和喪葬，根據在天地，作用在調理人的七情。篇中以耕田比喻治理人情，又說先王沒有的禮也可以依義創制，最後歸結到「大順」的境界。
  en: Continuing from Great Unity, Confucius tells Yan Yan where ritual came from and why it is needed. It began with the simplest food offerings, is grounded in Heaven and Earth, and cultivates the seven emotions as a farmer works a field. Notice the claim that new rites may be created wherever rightness calls for them.
anthology: 人生來就有喜怒哀懼、愛惡和慾望，這些感情好比一塊田地。聖王用禮來翻耕，把義當作種子播下去，靠講學來除草，憑仁愛來收穫，再用音樂讓人安心享用。少了哪一步，都得不到好收成。四肢健壯，是一個人的豐足；父子兄弟夫婦和睦，是一家的豐足；官員守法廉潔，百姓彼此照應，便是國家和天下的豐足。
corrections:
  - {segment: 009-4a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
  - {segment: 009-5a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
  - {segment: 009-6a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
  - {segment: 009-7a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
  - {segment: 009-8a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
  - {segment: 009-8a.8, old: 幂, new: 冪, reason: 'Received reading, as in siku-liji.'}
  - {segment: 009-9a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
  - {segment: 009-10a.1, old: 。, new: 。」, reason: Missing closing quotation mark.}
  - {segment: 009-11a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
  - {segment: 009-12a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
  - {segment: 009-13a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
  - {segment: 009-14a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
  - {segment: 009-15a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
  - {segment: 009-16a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
  - {segment: 009-17a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
  - {segment: 009-18a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
  - {segment: 009-19a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
  - {segment: 009-20a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
  - {segment: 009-21a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
  - {segment: 009-22a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
  - {segment: 009-23a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
  - {segment: 009-24a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
  - {segment: 009-25a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
  - {segment: 009-26a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
  - {segment: 009-27a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
  - {segment: 009-29a.1, old: 「, new: '', reason: Repeated opening mark inside one speech.}
  - {segment: 009-29a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
  - {segment: 009-30a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
  - {segment: 009-31a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
  - {segment: 009-32a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
  - {segment: 009-33a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
  - {segment: 009-34a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
  - {segment: 009-35a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
  - {segment: 009-35a.32, old: 於, new: 以, reason: 'Received reading, as in siku-liji.'}
  - {segment: 009-36a.2, old: 「, new: '', reason: Repeated opening mark inside one speech.}
  - {segment: 009-18a.10, old: 人、其, new: 人，其, reason: 'Topic and comment, not an enumeration.'}
  - {segment: 009-29a.6, old: 廟、所, new: 廟所, reason: 'Subjects and predicates, not an enumeration.'}
  - {segment: 009-29a.7, old: 川、所, new: 川所, reason: 'Subjects and predicates, not an enumeration.'}
  - {segment: 009-29a.8, old: 祀、所, new: 祀所, reason: 'Subjects and predicates, not an enumeration.'}
retained:
  - {segment: 009-7a.8, text: 鍾, reason: 鍾 is an old spelling of 鐘; editions differ.}
translationCorrections:
  - {line: 100, old: '(on, his back)', new: (on his back), reason: Transcription error.}
paragraphs:
  - first: 009-2a.2
    last: 009-3a.1
    opening: 言偃復問
    translation: '10'
    vernacular: 言偃又問道：「禮竟是這樣緊要嗎？」孔子說：「禮，是先王用來承奉天道、治理人情的。所以失去它就會死亡，得到它才能生存。《詩》說：『看那老鼠還有肢體，做人卻沒有禮；做人卻沒有禮，為什麼不快點死！』因此禮一定以天為根本，效法地，取法於鬼神，貫徹到喪葬、祭祀、射箭、駕車、加冠、結婚、朝見、聘問之中。聖人把禮昭示給人民，所以天下國家才能夠治理得端正。」
    readings:
      - {lemma: 夫, context: 曰夫, pinyin: fú}
      - {lemma: 殽, pinyin: xiào, reason: {zh: 通「效」, en: 'For 效: to model on'}}
      - {lemma: 冠, pinyin: guàn}
  - first: 009-3a.2
    last: 009-4a.1
    opening: 言偃復問
    translation: '13'
    vernacular: 言偃又問道：「老師這樣極力地推崇禮，可以詳細講給我聽嗎？」孔子說：「我想考察夏代的制度，所以到杞國去，那裡卻沒有足夠的材料可作證明，我只得到了《夏時》。我想考察殷代的制度，所以到宋國去，那裡也沒有足夠的材料可作證明，我只得到了《坤乾》。《坤乾》的義理，《夏時》的次第，我就憑這些來考察。」
    readings:
      - {lemma: 與, pinyin: yú}
  - first: 009-4a.2
    last: 009-5a.1
    opening: 夫禮之初
    translation: '16'
    vernacular: 「禮的最初，是從飲食開始的。那時人們把黍米和撕開的小豬肉放在石頭上烤，在地上挖坑當酒樽，用手捧著喝，用土塊做鼓槌，敲土做的鼓，似乎也可以向鬼神表達敬意。到有人死了，就登上屋頂呼喊，對他說：『喂！某人回來吧。』然後在他口中放生米，用草包著熟肉為他送葬。所以望著天招魂，在地下埋葬，是因為形體沉降到地下，靈魂飄揚在天上。所以死者頭朝北，活人面向南，都是沿襲最初的做法。」
    readings:
      - {lemma: 夫, pinyin: fú}
      - {lemma: 捭, pinyin: bò, reason: {zh: 通「擘」, en: 'For 擘: to tear apart'}}
      - {lemma: 汙, pinyin: wā}
      - {lemma: 蕢, pinyin: kuài, reason: {zh: 通「塊」, en: 'For 塊: clod'}}
      - {lemma: 號, pinyin: háo}
      - {lemma: 知, pinyin: zhì}
    variants:
      - lemma: 捭
        kind: textual
        text: 擘
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記「捭」又作「擘」，是用手撕開，說明那時還沒有刀俎。
          en: The Shiwen records 擘, “to tear with the hands,” fitting a time before knives and chopping boards.
  - first: 009-5a.2
    last: 009-7a.1
    opening: 昔者先王
    translation: '19'
    vernacular: 「從前先王沒有房屋，冬天住在挖成的洞穴裡，夏天住在柴木搭成的巢裡。不會用火煮食，吃草木的果實和鳥獸的肉，喝牠們的血，連毛也吞下去。沒有麻和絲，就披著鳥羽獸皮。後來有聖人出現，才懂得利用火，用模子鑄造金屬，調和泥土燒製磚瓦，用來建造臺榭、房屋、門窗；用火來裹著燒，架著烤，放在鍋裡煮，串起來炙，又釀製甜酒和酸漿；加工麻和絲，織成布帛。用這些來供養活人，葬送死者，祭祀鬼神和上帝，後世都是沿襲那時開創的做法。」
    readings:
      - {lemma: 衣, pinyin: yì}
      - {lemma: 亨, pinyin: pēng}
    variants:
      - lemma: 橧
        kind: textual
        text: 櫓
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「櫓巢」，指沒有頂蓋的高臺；今本「橧」是堆聚柴木而居。
          en: The Kaowen’s old copy has 櫓, an open platform; the received 橧 is a shelter of piled brushwood.
  - first: 009-7a.2
    last: 009-8a.1
    opening: 故玄酒在
    translation: '22'
    vernacular: 「所以祭祀時，當作酒用的清水放在室內，甜酒和白色的濁酒放在室門邊，紅色的酒放在堂上，澄清的酒放在堂下。陳列犧牲，備好鼎和俎，擺出琴、瑟、管、磬、鐘、鼓，撰好告神的祝辭和神賜福的嘏辭，來迎接天神和祖先降臨。藉此端正君臣的名分，加深父子的感情，使兄弟和睦，使上下齊心，夫婦各有自己的位置。這就叫做承受上天的福佑。」
    readings:
      - {lemma: 粢, pinyin: jì, reason: {zh: 通「齊」, en: 'For 齊: unstrained ale'}}
      - {lemma: 醍, pinyin: tǐ}
  - first: 009-8a.2
    last: 009-10a.1
    opening: 作其祝號
    translation: '25'
    vernacular: 「擬定祝辭中神和祭品的美稱，用清水來祭，進獻犧牲的血和毛，把生肉盛在俎上，把帶骨的肉煮到半熟，鋪上蒲草席，用粗布蓋住酒樽，穿上煮染過的帛做的祭服，獻上甜酒和濁酒，進上烤肉和烤肝。國君和夫人交替進獻，使祖先的魂魄歡悅，這叫做與幽冥相通。然後撤下來合在一起煮熟，把狗、豬、牛、羊按部位分開，裝滿簠、簋、籩、豆，盛好菜羹。祝辭把子孫的孝心告訴祖先，嘏辭把祖先的慈愛告訴子孫，這叫做大吉祥。這就是禮的圓滿完成。」
    readings:
      - {lemma: 殽, pinyin: yáo}
      - {lemma: 越, pinyin: huó}
      - {lemma: 衣, pinyin: yì}
      - {lemma: 亨, pinyin: pēng}
  - first: 009-10a.2
    last: 009-11a.1
    opening: 孔子曰於
    translation: '28'
    vernacular: 孔子說：「唉，可悲啊！我考察周代的制度，幽王、厲王已經把它敗壞了，除了魯國，我還能到哪裡去呢！可是魯國舉行郊祭和禘祭，是不合禮的，周公的傳統大概衰微了！杞國舉行郊祭，是因為禹；宋國舉行郊祭，是因為契。那是天子的後代保守著天子的祭事。所以只有天子才祭天地，諸侯只祭社稷。」
    readings:
      - {lemma: 於, pinyin: wū}
      - {lemma: 舍, pinyin: shě}
      - {lemma: 衰, pinyin: shuāi}
  - first: 009-11a.2
    last: 009-15a.1
    opening: 祝嘏莫敢
    translation: '31'
    vernacular: 「祝辭、嘏辭不敢改變古來的常法，這叫做大福。祝辭、嘏辭收藏在宗伯、太祝、巫、史的私家，不合禮，這叫做昏暗的國家。把先王的醆、斝這樣的酒器用來獻給諸侯的尸，不合禮，這叫做僭越的國君。冕、弁和兵器甲冑收藏在大夫家裡，不合禮，這叫做威脅國君。大夫家裡官職齊備，祭器不必借用，樂器樣樣俱全，不合禮，這叫做混亂的國家。」
    readings:
      - {lemma: 假, context: 假祝, pinyin: gǔ, reason: {zh: 通「嘏」, en: 'For 嘏: blessing'}}
      - {lemma: 說, pinyin: shuō}
  - first: 009-15a.2
    last: 009-16a.1
    opening: 故仕於公
    translation: '34'
    vernacular: 「所以在國君那裡任職的叫臣，在大夫家任職的叫僕。服三年之喪的和新婚的，一年之內不派差事。穿著喪服上朝，或者同家僕混雜相處，不分上下，不合禮，這叫做國君與臣子共有一國。所以天子有田地來安置子孫，諸侯有封國來安置子孫，大夫有采邑來安置子孫，這叫做制度。所以天子到諸侯國去，一定住在諸侯的祖廟裡，如果不依照典冊所載的禮就進去，這叫做天子敗壞法紀。諸侯不是為了探病弔喪而進入臣子的家，這叫做君臣互相戲弄。」
    readings:
      - {lemma: 期, pinyin: jī}
      - {lemma: 采, pinyin: cài}
  - first: 009-16a.2
    last: 009-17a.1
    opening: 是故禮者
    translation: '37'
    vernacular: 「因此，禮是國君手中的大權柄，是用來辨別嫌疑、明察隱微、敬事鬼神、考正制度、分別仁義的，是用來治理政事、安定君位的。所以政事不正，君位就危險；君位危險，大臣就背叛，小臣就盜竊。刑罰嚴厲而風俗敗壞，法令就沒有常規。法令沒有常規，禮就沒有秩序。禮沒有秩序，士就不盡職。刑罰嚴厲而風俗敗壞，人民就不歸附，這叫做有病的國家。」
  - first: 009-17a.2
    last: 009-18a.1
    opening: 故政者君
    translation: '40'
    vernacular: 「所以政治，是國君用來安身的。因此政治一定以天為根本，效法天來發布命令。在社壇發布的命令，叫做效法大地；在祖廟發布的，叫做仁義；在祭山川時發布的，叫做興作；在祭五祀時發布的，叫做制度。這就是聖人安身穩固的原因。」
    readings:
      - {lemma: 殽, context: 殽以, pinyin: xiào, reason: {zh: 通「效」, en: 'For 效: to model on'}}
      - {lemma: 殽, context: 殽地, pinyin: xiào, reason: {zh: 通「效」, en: 'For 效: to model on'}}
  - first: 009-18a.2
    last: 009-19a.1
    opening: 故聖人參
    translation: '43'
    vernacular: 「所以聖人參照天地，比照鬼神，來治理政事。處理好天地鬼神所顯示的道理，禮就有了秩序；體會人民所喜樂的事，人民就得到治理。天產生四時，地出產財物，人由父親生育，由老師教導。這四樣，國君用正道來運用它們，所以做國君的要立身於沒有過錯的境地。」
    readings:
      - {lemma: 樂, pinyin: lè}
    variants:
      - lemma: 正
        kind: textual
        text: 政
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「政」，則是國君通過政事來運用這四者，而非用正道。
          en: 'The Kaowen’s old copy has 政: the ruler uses the four “through government” rather than “correctly.”'
  - first: 009-19a.2
    last: 009-20a.1
    opening: 故君者所
    translation: '46'
    vernacular: 「所以國君是被人效法的，不是效法別人的。國君是被人供養的，不是供養別人的。國君是被人侍奉的，不是侍奉別人的。國君效法別人就會有過錯，供養別人就會力量不足，侍奉別人就會失去地位。所以百姓效法國君來管好自己，供養國君來使自己安定，侍奉國君來使自己顯達。禮通行了，名分就確定了，所以人人都樂於守義而死，而以不義地活著為憂。」
    readings:
      - {lemma: 分, pinyin: fèn}
  - first: 009-20a.2
    last: 009-21a.1
    opening: 故用人之
    translation: '49'
    vernacular: 「所以任用人的智慧，要去掉他的詭詐；任用人的勇敢，要去掉他的暴怒；任用人的仁愛，要去掉他的貪心。」
    readings:
      - {lemma: 知, pinyin: zhì}
  - first: 009-21a.2
    last: 009-22a.1
    opening: 故國有患
    translation: '52'
    vernacular: 「所以國家有禍患，國君為社稷而死，叫做合乎道義；大夫為國君的宗廟而死，叫做合乎正理。」
  - first: 009-22a.2
    last: 009-23a.28
    opening: 故聖人耐
    translation: '55'
    vernacular: 「所以聖人能把天下當作一家，把中原各國當作一個人，並不是憑主觀臆想。他一定要了解人情，通曉人義，明白什麼對人有利，洞悉什麼對人有害，然後才能做到。什麼是人情？喜、怒、哀、懼、愛、惡、欲，這七種不用學就會。什麼是人義？父親慈愛，兒子孝順，兄長和善，弟弟恭敬，丈夫守義，妻子聽從，年長的施惠，年幼的順服，國君仁愛，臣子忠誠，這十種叫做人義。講求誠信，培養和睦，叫做人利。互相爭奪殘殺，叫做人患。所以聖人要調理人的七情，修明十義，講求誠信，培養和睦，崇尚謙讓，消除爭奪，除了禮，還能用什麼來治理呢？」
    readings:
      - {lemma: 耐, pinyin: néng, reason: {zh: 通「能」, en: 'For 能: able'}}
      - {lemma: 辟, pinyin: pì}
      - {lemma: 惡, pinyin: wù}
      - {lemma: 弟, context: 弟夫, pinyin: tì}
      - {lemma: 舍, pinyin: shě}
    famousLines:
      - {lemma: 以天下為一家以中國為一人, english: To treat the world as one family and the central states as one person.}
  - first: 009-23a.29
    last: 009-24a.1
    opening: 飲食男女
    translation: '58'
    vernacular: 「飲食和男女之事，是人最大的慾望所在。死亡和貧苦，是人最大的厭惡所在。所以慾望和厭惡，是人心的兩大頭緒。人把心思藏起來，別人無法測度；好壞都在心裡，不表現在臉色上。想用一種辦法把它徹底弄清，除了禮，還能用什麼呢？」
    readings:
      - {lemma: 惡, context: 惡存, pinyin: wù}
      - {lemma: 惡, context: 惡者, pinyin: wù}
      - {lemma: 度, pinyin: duó}
      - {lemma: 見, pinyin: xiàn}
      - {lemma: 舍, pinyin: shě}
    famousLines:
      - {lemma: 飲食男女人之大欲存焉, english: 'In food and drink, and in man and woman, lie the great human desires.'}
  - first: 009-24a.2
    last: 009-26a.5
    opening: 故人者其
    translation: '61'
    vernacular: 「所以人，是天地的德性、陰陽的交合、鬼神的會聚、五行的靈秀之氣。天秉持陽氣，懸垂日月星辰；地秉持陰氣，以山川為孔竅。把五行分布到四時，運行調和，然後才有月亮的盈虧。因此月亮十五天圓滿，又十五天虧缺。五行的運動，是輪流互相承接的。五行、四時、十二個月，輪流作為主導。五聲、六律、十二支律管，輪流作為宮音。五味、六種調和、十二個月的食物，輪流作為主味。五色、六種花紋、十二個月的衣服，輪流作為主色。所以人是天地的心，是五行的端緒，是品嘗滋味、辨別聲音、穿著彩色而生活的。」
    readings:
      - {lemma: 還, context: 月還, pinyin: xuán}
      - {lemma: 還, context: 管還, pinyin: xuán}
      - {lemma: 還, context: 食還, pinyin: xuán}
      - {lemma: 還, context: 衣還, pinyin: xuán}
      - {lemma: 被, pinyin: pī}
    variants:
      - lemma: 竭
        kind: textual
        text: 揭
        witness: jingdian-shiwen
        note:
          zh: 《釋文》說按文義當作「揭」，是擔負、承載，不是竭盡。
          en: 'The Shiwen gives the sense as 揭, “to carry”: the five phases bear one another along rather than exhaust one another.'
  - first: 009-26a.6
    last: 009-26a.16
    opening: 故聖人作
    translation: '64'
    vernacular: 「所以聖人制作法度，一定以天地為根本，以陰陽為開端，以四時為把柄，以日星為綱紀，以月份為限量，以鬼神為同伴，以五行為材質，以禮義為工具，以人情為田地，以四靈為家畜。」
    readings:
      - {lemma: 量, pinyin: liàng}
      - {lemma: 畜, pinyin: chù}
  - first: 009-26a.17
    last: 009-26a.36
    opening: 以天地為
    translation: '67'
    vernacular: 「以天地為根本，所以萬物都可以包舉。以陰陽為開端，所以情狀可以看清。以四時為把柄，所以可以勉勵人做事。以日星為綱紀，所以事情可以排出次序。以月份為限量，所以工作有了準則。以鬼神為同伴，所以職事有人守護。以五行為材質，所以事情可以周而復始。以禮義為工具，所以做事有成效。以人情為田地，所以人成了主體。以四靈為家畜，所以飲食有了來源。」
    readings:
      - {lemma: 量, pinyin: liàng}
      - {lemma: 畜, pinyin: chù}
  - first: 009-26a.37
    last: 009-27a.1
    opening: 何謂四靈
    translation: '70'
    vernacular: 「什麼是四靈？麒麟、鳳凰、龜、龍，叫做四靈。把龍當作家畜，大小魚類就不會驚散。把鳳凰當作家畜，鳥類就不會驚飛。把麒麟當作家畜，獸類就不會驚逃。把龜當作家畜，用牠占卜，對人情的判斷就不會失誤。」
    readings:
      - {lemma: 畜, context: 畜故魚, pinyin: chù}
      - {lemma: 畜, context: 畜故鳥, pinyin: chù}
      - {lemma: 畜, context: 畜故獸, pinyin: chù}
      - {lemma: 畜, context: 畜故人, pinyin: chù}
  - first: 009-27a.2
    last: 009-28a.1
    opening: 故先王秉
    translation: '73'
    vernacular: 「所以先王拿著蓍草龜甲，安排各種祭祀，埋帛獻神，宣讀祝辭和嘏辭，設立制度，於是國家有禮制，百官有統屬，事務有職掌，禮儀有秩序。」
    readings:
      - {lemma: 說, pinyin: shuō}
  - first: 009-29a.1
    last: 009-30a.1
    opening: 故先王患
    translation: '76'
    vernacular: 「先王擔心禮不能通達到下面。所以在郊外祭上帝，是為了確定天的尊位；在國中祭社神，是為了顯示土地的利益；祭祖廟，是為了以仁愛為本；祭山川，是為了敬事鬼神；祭五祀，是為了追溯各種事務的本源。所以宗伯和太祝在宗廟，三公在朝廷，三老在學校。君王的前面有巫，後面有史，卜筮的人、樂師和勸食的人都在左右，君王居中，心裡無須操勞，只守著最純正的道。」
  - first: 009-30a.2
    last: 009-31a.1
    opening: 故禮行於
    translation: '79'
    vernacular: 「所以在郊外行禮，眾神就各盡職守；在社壇行禮，各種物產就能盡其用；在祖廟行禮，孝順慈愛就得以推行；在五祀行禮，各種法則就得以端正。所以從郊、社、祖廟到山川、五祀，都是義的表現，也是禮的寄託。」
  - first: 009-31a.2
    last: 009-33a.1
    opening: 是故夫禮
    translation: '82'
    vernacular: 「因此禮一定以太一為根本，太一分開成為天地，運轉成為陰陽，變化成為四時，分列成為鬼神。它降到人間叫做命，這是取法於天的。禮一定以天為根本，運動而到達大地，分列而進入各種事務，變化而順應四時，合乎每個月的分限和準則。它在人身上叫做義，實行起來要靠財物、體力和謙讓，表現在飲食、加冠、結婚、喪葬、祭祀、射箭、駕車、朝見、聘問之中。」
    readings:
      - {lemma: 大, pinyin: tài}
      - {lemma: 夫, context: 也夫, pinyin: fú}
      - {lemma: 分, context: 分藝, pinyin: fèn}
      - {lemma: 冠, pinyin: guàn}
  - first: 009-33a.2
    last: 009-34a.4
    opening: 故禮義也
    translation: '85'
    vernacular: 「所以禮義，是做人的根本，是用來講求誠信、培養和睦，並使人像肌膚相連、筋骨相束那樣堅固的。它是用來供養活人、葬送死者、侍奉鬼神的根本，是用來通達天道、順應人情的大通道。所以只有聖人知道禮是不可以廢止的；那些敗亡的國、破落的家、流亡的人，一定是先拋棄了禮。」
    readings:
      - {lemma: 喪, pinyin: sàng}
  - first: 009-34a.5
    last: 009-35a.25
    opening: 故禮之於
    translation: '88'
    vernacular: 「禮對於人，就像釀酒要有酒麴，君子因為它而醇厚，小人缺了它而淡薄。所以聖王把握義的把柄、禮的秩序，來治理人情。人情，就是聖王的田地。修明禮來耕它，陳說義來給它播種，講求學問來給它除草，依據仁來收穫，傳播音樂來使人安於它。所以禮是義的果實。拿義來衡量而能相合，那麼這種禮即使先王不曾有過，也可以依據義來創制。義，是法則的分限，仁的節度。合乎法則，顯明仁愛，做到的人就強大。仁，是義的根本，順的主體，做到的人就受尊敬。」
    readings:
      - {lemma: 種, pinyin: zhòng}
      - {lemma: 分, pinyin: fèn}
  - first: 009-35a.26
    last: 009-35a.40
    opening: 故治國不
    translation: '91'
    vernacular: 「所以治國不用禮，就像沒有耒耜卻要耕田。行禮而不以義為根本，就像耕了田卻不播種。行義而不用學問來講明，就像播了種卻不除草。用學問講明而不歸結到仁，就像除了草卻不收穫。歸結到仁而不用音樂使人安心，就像收穫了卻不吃。用音樂使人安心而不達到和順，就像吃了卻不見豐滿健壯。」
    readings:
      - {lemma: 種, context: 種也, pinyin: zhòng}
      - {lemma: 種, context: 種而, pinyin: zhòng}
  - first: 009-35a.41
    last: 009-35a.60
    opening: 四體既正
    translation: '94'
    vernacular: 「四肢端正，皮膚豐潤，是人的豐滿。父子情深，兄弟和睦，夫婦和諧，是家的豐滿。大臣守法，小臣廉潔，官職井然有序，君臣互相匡正，是國的豐滿。天子把德行當作車，把音樂當作駕車的人，諸侯依禮互相交往，大夫依法排定次序，士憑誠信互相成全，百姓以和睦互相守望，是天下的豐滿。這就叫做大順。」
  - first: 009-35a.61
    last: 009-36a.5
    opening: 大順者所
    translation: '97'
    vernacular: 「大順，是用來供養活人、葬送死者、侍奉鬼神的常道。所以事情大量堆積也不滯塞，同時進行也不錯亂，細小的事也不遺漏。深奧的能夠通達，繁密的留有間隙。互相連接而不牴觸，一起運動而不妨害，這是順的極致。所以明白了順，然後才能在危險中自守。因此禮有貴賤的不同，該少的不增加，該多的不減省，是用來維持人情、調和危局的。」
    readings:
      - {lemma: 苑, pinyin: yùn, reason: {zh: 通「蘊」, en: 'For 蘊: to accumulate'}}
      - {lemma: 繆, pinyin: miù}
      - {lemma: 間, pinyin: jiàn}
      - {lemma: 殺, pinyin: shài}
  - first: 009-36a.6
    last: 009-36a.32
    opening: 故聖王所
    translation: '100'
    vernacular: 「所以聖王用來達到和順的辦法是：不叫住在山裡的人遷到河邊，不叫住在水中小洲的人遷到平原，不使他們困乏。使用水、火、金、木和飲食，一定依照時令。男女婚配，頒授爵位，一定同年齡、德行相當。役使人民一定順應農時。所以沒有水旱蟲害的災禍，人民沒有饑荒和怪異的苦難。於是天不吝惜它的道，地不吝惜它的寶藏，人不吝惜他的真情。於是天降下甘露，地湧出甘泉，山裡出現天然的器物和車，黃河有龍馬馱著圖出來，鳳凰、麒麟都在郊外的草澤，龜和龍都在宮中的池沼；其餘鳥獸的蛋和胎，人們都可以俯身去看，牠們也不受驚。這沒有別的緣故，只因為先王能夠修明禮來表達義，體現誠信來達到和順。這就是順的實際表現。」
    readings:
      - {lemma: 當, pinyin: dàng}
    variants:
      - lemma: 棷
        kind: textual
        text: 藪
        witness: jingdian-shiwen
        note:
          zh: 別本作「藪」，指草木叢生的沼澤，是通行的寫法。
          en: Another copy has 藪, the usual character for an overgrown marsh.
