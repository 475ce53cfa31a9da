section: liji-discourses
title: {zh: 中庸, en: The Doctrine of the Mean}
aliases: [中庸之道, 慎獨, 哀公問政, Zhong Yong]
author: {zh: 子思, en: Zisi}
translationSource: corpus/liji/liji031.txt
introduction:
  zh: 相傳為孔子之孫子思所作，宋代朱熹把它列入《四書》。「中」是不偏不倚，「庸」是平常而不變。前半論中和與日常人倫，後半以「誠」貫通天道與人道。這裡的分段依《禮記》的傳本，與朱熹的三十三章略有不同。
  en: Traditionally ascribed to Confucius’s grandson Zisi, this chapter became one of the Four Books. Its first half finds the Way in balanced feeling and ordinary relationships; its second makes sincerity the link between human beings and Heaven. The paragraphs here differ slightly from Zhu Xi’s thirty-three sections.
anthology: 道並不遙遠，就在每天的生活裡：喜怒哀樂恰到好處，沒人看見時也一樣謹慎，自己不願承受的就不加給別人。這聽來平常，卻比踩著刀刃走還難。要做到，靠的是一個「誠」字：廣泛地學，仔細地問，慎重地想，清楚地分辨，切實地去做。別人一遍就會，我用一百遍；真能這樣，再笨的人也會聰明，再弱的人也會堅強。
corrections:
  - {segment: 032-7a.28, old: 『, new: 「, reason: Quotation mark of the wrong nesting level.}
  - {segment: 032-7a.29, old: 』, new: 」, reason: Quotation mark of the wrong nesting level.}
  - {segment: 032-9a.10, old: 『, new: 「, reason: Quotation mark of the wrong nesting level.}
  - {segment: 032-9a.15, old: 』, new: 」, reason: Quotation mark of the wrong nesting level.}
  - {segment: 032-14a.44, old: ）, new: '', reason: Editorial mark removed.}
  - {segment: 032-14a.44, old: （, new: '', reason: Editorial mark removed.}
  - {segment: 032-23a.37, old: 貣, new: 貳, reason: 'Received reading, as in siku-liji.'}
  - {segment: 032-24a.14, old: 拳, new: 卷, reason: 'Received reading, as in siku-liji.'}
  - {segment: 032-24a.25, old: 『, new: 「, reason: Quotation mark of the wrong nesting level.}
  - {segment: 032-24a.26, old: 』, new: 」, reason: Quotation mark of the wrong nesting level.}
  - {segment: 032-24a.28, old: 『, new: 「, reason: Quotation mark of the wrong nesting level.}
  - {segment: 032-24a.29, old: 』, new: 」, reason: Quotation mark of the wrong nesting level.}
  - {segment: 032-25a.9, old: 然, new: 而, reason: 'Received reading, as in siku-liji.'}
  - {segment: 032-27a.7, old: 『, new: 「, reason: Quotation mark of the wrong nesting level.}
  - {segment: 032-27a.8, old: ，, new: 。, reason: Punctuation.}
  - {segment: 032-27a.8, old: 』, new: 」, reason: Quotation mark of the wrong nesting level.}
  - {segment: 032-29a.36, old: 『, new: 「, reason: Quotation mark of the wrong nesting level.}
  - {segment: 032-29a.39, old: 』, new: 」, reason: Quotation mark of the wrong nesting level.}
  - {segment: 032-30a.55, old: 絅, new: 絅』, reason: Punctuation.}
  - {segment: 032-30a.55, old: 』, new: 」, reason: Quotation mark of the wrong nesting level.}
  - {segment: 032-30a.55, old: 『, new: 「, reason: Quotation mark of the wrong nesting level.}
  - {segment: 032-30a.56, old: 』, new: '', reason: Punctuation.}
  - {segment: 032-30a.70, old: 『, new: 「, reason: Quotation mark of the wrong nesting level.}
  - {segment: 032-30a.71, old: 』, new: 」, reason: Quotation mark of the wrong nesting level.}
  - {segment: 032-30a.77, old: 『, new: 「, reason: Quotation mark of the wrong nesting level.}
  - {segment: 032-30a.78, old: ，, new: 。, reason: Punctuation.}
  - {segment: 032-30a.78, old: 』, new: 」, reason: Quotation mark of the wrong nesting level.}
  - {segment: 032-30a.82, old: 『, new: 「, reason: Quotation mark of the wrong nesting level.}
  - {segment: 032-30a.83, old: ，, new: 。, reason: Punctuation.}
  - {segment: 032-30a.83, old: 』, new: 」, reason: Quotation mark of the wrong nesting level.}
  - {segment: 032-30a.87, old: 『, new: 「, reason: Quotation mark of the wrong nesting level.}
  - {segment: 032-30a.88, old: 』, new: 」, reason: Quotation mark of the wrong nesting level.}
  - {segment: 032-30a.91, old: 『, new: 「, reason: Quotation mark of the wrong nesting level.}
  - {segment: 032-31a.1, old: 』, new: 」, reason: Quotation mark of the wrong nesting level.}
  - {segment: 032-31a.6, old: 』, new: 」, reason: Quotation mark of the wrong nesting level.}
  - {segment: 032-31a.6, old: 『, new: 「, reason: Quotation mark of the wrong nesting level.}
  - {segment: 032-31a.8, old: 『, new: 「, reason: Quotation mark of the wrong nesting level.}
  - {segment: 032-31a.9, old: 』, new: '', reason: Punctuation.}
  - {segment: 032-31a.9, old: 臭, new: 臭』, reason: Punctuation.}
  - {segment: 032-31a.9, old: 』, new: 」, reason: Quotation mark of the wrong nesting level.}
translationCorrections:
  - {line: 65, old: large emolument. and, new: 'large emolument, and', reason: Transcription error.}
paragraphs:
  - first: 032-1a.3
    last: 032-2a.1
    opening: 天命之謂
    translation: '4'
    vernacular: 上天賦予人的叫做性，順著本性而行叫做道，把道加以修明推廣叫做教。道，是片刻也不能離開的；可以離開的就不是道。所以君子在沒有人看見的地方也警戒謹慎，在沒有人聽見的地方也惶恐小心。沒有比隱蔽之處更容易顯露的，沒有比細微之事更明顯的，所以君子獨處時特別謹慎。喜怒哀樂還沒有發出來，叫做中。發出來而都合乎節度，叫做和。中，是天下的大根本。和，是天下通行的道路。達到了中和，天地就各安其位，萬物就生長繁育。
    readings:
      - {lemma: 見, pinyin: xiàn}
      - {lemma: 中, context: 中節, pinyin: zhòng}
    famousLines:
      - {lemma: 天命之謂性率性之謂道修道之謂教, english: What Heaven ordains is called nature; following nature is called the Way; cultivating the Way is called teaching.}
  - first: 032-2a.2
    last: 032-2a.8
    opening: 仲尼曰君
    translation: '7'
    vernacular: 仲尼說：「君子遵循中庸，小人違反中庸。君子的中庸，是因為他是君子，能隨時做到適中；小人自以為的中庸，是因為他是小人，做事無所顧忌畏懼。」
    variants:
      - lemma: 小人之中庸也
        kind: textual
        text: 小人之反中庸也
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記王肅本多一「反」字，與上句「小人反中庸」一致；程頤、朱熹都採用這個讀法。
          en: The Shiwen says Wang Su’s text added 反, “opposes,” matching the previous sentence. Cheng Yi and Zhu Xi adopted it.
  - first: 032-2a.9
    last: 032-2a.11
    opening: 子曰中庸
    translation: '10'
    vernacular: 孔子說：「中庸大概是最高的德行了吧！很少有人能做到，已經很久了！」
    variants:
      - lemma: 中庸其
        kind: textual
        text: 中庸之爲德其
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記一本作「中庸之為德，其至矣乎」，與《論語·雍也》的文字相近。
          en: The Shiwen records a copy with “the Mean as a virtue,” close to the wording of the Analects.
  - first: 032-2a.12
    last: 032-2a.22
    opening: 子曰道之
    translation: '13'
    vernacular: 孔子說：「道不能實行，我知道原因了。聰明的人做過了頭，愚笨的人又達不到。道不能彰明，我知道原因了。賢能的人做過了頭，不賢的人又達不到。人沒有不吃不喝的，卻很少有人能真正品出滋味。」
    readings:
      - {lemma: 知, context: 知者, pinyin: zhì}
  - first: 032-2a.23
    last: 032-3a.1
    opening: 子曰道其
    translation: '16'
    vernacular: 孔子說：「這個道恐怕是不能實行了吧！」
  - first: 032-3a.2
    last: 032-4a.1
    opening: 子曰舜其
    translation: '19'
    vernacular: 孔子說：「舜真是有大智慧的人吧！舜喜歡向人請教，又喜歡體察淺近的話，替人隱藏壞處而宣揚好處。他把握過與不及兩端，取其中道用於百姓，這大概就是舜之所以成為舜的原因吧！」
    readings:
      - {lemma: 知, pinyin: zhì}
      - {lemma: 與, pinyin: yú}
      - {lemma: 好, context: 好問, pinyin: hào}
      - {lemma: 好, context: 好察, pinyin: hào}
  - first: 032-4a.2
    last: 032-5a.1
    opening: 子曰人皆
    translation: '22'
    vernacular: 孔子說：「人人都說『我聰明』；可是被趕進羅網、木籠、陷阱裡，卻沒有人知道躲避。人人都說『我聰明』；可是選擇了中庸，卻連一個月也不能堅持。」
    readings:
      - {lemma: 知, context: 知驅, pinyin: zhì}
      - {lemma: 知, context: 知擇, pinyin: zhì}
  - first: 032-5a.2
    last: 032-5a.7
    opening: 子曰回之
    translation: '25'
    vernacular: 孔子說：「顏回的為人，選擇了中庸，得到一點好的道理，就牢牢地記在心上，再也不把它丟掉。」
  - first: 032-5a.8
    last: 032-6a.1
    opening: 子曰天下
    translation: '28'
    vernacular: 孔子說：「天下國家可以治理得公平，爵位俸祿可以推辭不要，雪亮的刀刃可以踩上去，中庸卻不容易做到。」
  - first: 032-6a.2
    last: 032-7a.1
    opening: 子路問強
    translation: '31'
    vernacular: 子路問什麼是強。孔子說：「你問的是南方的強呢？是北方的強呢？還是你自己該有的強呢？用寬厚柔和來教導人，對蠻橫無理的人不加報復，這是南方的強；君子具有這種強。拿兵器鎧甲當臥席，戰死也不後悔，這是北方的強；強悍的人具有這種強。所以君子和順而不隨波逐流，這才真是強啊；立在正中而不偏倚，這才真是強啊；國家政治清明，不改變困窮時的操守，這才真是強啊；國家政治黑暗，到死也不改變志節，這才真是強啊！」
    readings:
      - {lemma: 與, context: 與北, pinyin: yú}
      - {lemma: 與, context: 與抑, pinyin: yú}
      - {lemma: 與, context: 與寬, pinyin: yú}
  - first: 032-7a.2
    last: 032-7a.11
    opening: 子曰素隱
    translation: '34'
    vernacular: 孔子說：「探求隱僻的道理，做出怪異的行為，後世也會有人稱述；我是不做這種事的。有的君子遵循正道去做，卻半途而廢；我是不能停下來的。君子依照中庸而行，即使隱居避世、不被人知道也不後悔，這只有聖人才能做到。」
    readings:
      - {lemma: 素, pinyin: suǒ, reason: {zh: 通「索」, en: 'For 索: to seek out'}}
    variants:
      - lemma: 素
        kind: textual
        text: 索
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「索隱」，是探求隱僻之理；《漢書》引文也作「索」，朱熹據此解說。
          en: The Kaowen’s old copy has 索, “seek out the obscure.” The History of the Han quotes it that way, and Zhu Xi followed it.
  - first: 032-7a.12
    last: 032-8a.1
    opening: 君子之道
    translation: '37'
    vernacular: 君子的道，用處廣大而又精微難見。普通男女雖然愚昧，也可以懂得一些；至於它的最高境界，即使聖人也有不懂的地方。普通男女雖然不賢，也可以實行一些；至於它的最高境界，即使聖人也有做不到的地方。天地這樣廣大，人們對它還有不滿意的地方。所以君子說到道的大處，天下沒有什麼能承載它；說到道的小處，天下沒有什麼能再剖分它。《詩》說：「老鷹飛上高天，魚兒躍在深淵。」是說道在上下都顯明可見。君子的道，從普通男女的生活開始；到了它的最高境界，就顯明於天地之間。
    variants:
      - lemma: 費
        kind: textual
        text: 拂
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「拂」，鄭玄解作世道乖違則隱居；朱熹照「費」字解作用途廣大。
          en: 'The Shiwen records 拂: for Zheng Xuan, the gentleman hides when the times go awry. Zhu Xi took 費 as “wide in use.”'
      - lemma: 憾
        kind: textual
        text: 感
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「感」，仍讀如「憾」，解為怨恨不滿。
          en: The Shiwen records 感 in another copy, still read hàn and understood as dissatisfaction.
  - first: 032-8a.2
    last: 032-8a.38
    opening: 子曰道不
    translation: '41'
    vernacular: 孔子說：「道並不遠離人；有人修道卻遠離了人，那就不可以算是道。《詩》說：『砍斧柄啊砍斧柄，樣式就在眼前。』握著斧柄去砍斧柄，斜著眼睛比量，還覺得相差很遠。所以君子用人本有的道理來治理人，他改正了就停止。做到忠和恕，離道就不遠了：加在自己身上而不願意的事，也不要加在別人身上。君子的道有四項，我孔丘一項也沒有做到：要求兒子做的，我沒能用來事奉父親；要求臣子做的，我沒能用來事奉君主；要求弟弟做的，我沒能用來事奉兄長；要求朋友做的，我沒能先對朋友做到。平常的德行要實踐，平常的言語要謹慎；做得不夠的，不敢不努力；話有多餘，不敢說盡。說話要顧到行為，行為要顧到說過的話，君子怎麼能不忠厚篤實呢！」
  - first: 032-8a.39
    last: 032-9a.1
    opening: 君子素其
    translation: '44'
    vernacular: 君子就著自己現在的地位行事，不羨慕本分以外的東西。處在富貴之中，就做富貴時該做的事。處在貧賤之中，就做貧賤時該做的事。處在夷狄之中，就做在夷狄該做的事。處在患難之中，就做患難時該做的事。君子無論到什麼境地，沒有不安然自得的。在上位，不欺凌下面的人；在下位，不攀附上面的人。端正自己而不苛求別人，就沒有怨恨；上不埋怨天，下不責怪人。所以君子安處平易的境地來等待天命，小人卻冒險去求取僥倖。
    readings:
      - {lemma: 徼, pinyin: jiǎo}
  - first: 032-9a.2
    last: 032-10a.1
    opening: 子曰射有
    translation: '47'
    vernacular: 孔子說：「射箭有些像君子的做法；沒有射中靶心，就回過頭來在自己身上找原因。」君子的道，好比走遠路，一定從近處出發；好比登高山，一定從低處開始。《詩》說：「和妻子兒女感情和好，就像彈奏琴瑟。兄弟都很融洽，和樂而又情深。使你的家庭和順，使你的妻兒快樂。」孔子說：「這樣，父母大概就順心了吧！」
    readings:
      - {lemma: 正, pinyin: zhēng}
      - {lemma: 辟, context: 道辟, pinyin: pì}
      - {lemma: 辟, context: 邇辟, pinyin: pì}
      - {lemma: 好, pinyin: hào}
      - {lemma: 樂, context: 樂爾, pinyin: lè}
    variants:
      - lemma: 耽
        kind: textual
        text: 湛
        witness: shijing-164
        note:
          zh: 今本《詩經》作「湛」，與「耽」同指深長的歡樂。
          en: The received Songs has 湛, which like 耽 describes deep and lasting joy.
  - first: 032-10a.2
    last: 032-11a.1
    opening: 子曰鬼神
    translation: '50'
    vernacular: 孔子說：「鬼神的功德真是盛大啊！看它看不見，聽它聽不到，卻體現在萬物之中，沒有一樣能離開它。它使天下的人齋戒潔淨、穿上盛裝來奉行祭祀，浩浩蕩蕩，好像就在人們的頭上，好像就在人們的左右。《詩》說：『神的降臨，不可測度，怎麼可以厭倦不敬呢！』隱微的會顯現出來，真實的不可掩蓋，就是這樣啊！」
    readings:
      - {lemma: 齊, pinyin: zhāi}
      - {lemma: 度, pinyin: duó}
      - {lemma: 射, pinyin: yì}
      - {lemma: 夫, context: 夫微, pinyin: fú}
      - {lemma: 夫, context: 此夫, pinyin: fú}
  - first: 032-11a.2
    last: 032-12a.1
    opening: 子曰舜其
    translation: '53'
    vernacular: 孔子說：「舜真是大孝的人吧！論德行是聖人，論尊貴是天子，論財富擁有四海之內，宗廟祭享他，子孫保持他的功業。所以有大德的人必定得到他的地位，必定得到他的俸祿，必定得到他的名聲，必定得到他的長壽。所以上天生養萬物，必定依照它們的資質而加厚。能栽種成活的就培育它，要傾倒的就讓它倒下。《詩》說：『美好和樂的君子，有顯著的美德。使百姓安寧，使百官稱職，從上天承受福祿。上天保佑他，任命他，又一再地賜福給他。』所以有大德的人必定承受天命。」
    readings:
      - {lemma: 與, pinyin: yú}
      - {lemma: 樂, pinyin: lè}
      - {lemma: 憲, context: 子憲, pinyin: xiǎn, reason: {zh: 通「顯」, en: 'For 顯: illustrious'}}
      - {lemma: 憲, context: 憲令, pinyin: xiǎn, reason: {zh: 通「顯」, en: 'For 顯: illustrious'}}
    variants:
      - lemma: 佑
        kind: textual
        text: 右
        witness: shijing-249
        note:
          zh: 《大雅·假樂》作「保右」，「右」就是佑助的「佑」的古字。
          en: The ode itself has 右, the older way of writing 佑, “to aid.”
  - first: 032-12a.2
    last: 032-13a.1
    opening: 子曰無憂
    translation: '56'
    vernacular: 孔子說：「沒有憂愁的人，大概只有文王吧！有王季做父親，有武王做兒子；父親開創了基業，兒子繼承了它。武王接續太王、王季、文王的事業，一穿上戰衣就得到了天下，自身沒有失去顯揚天下的美名，論尊貴是天子，論財富擁有四海之內，宗廟祭享他，子孫保持他的功業。武王晚年才承受天命，周公完成了文王、武王的德業，追尊太王、王季為王，又用天子的禮祭祀更早的祖先。這種禮，一直通行到諸侯、大夫以及士和平民。父親是大夫，兒子是士，就用大夫的禮安葬，用士的禮祭祀；父親是士，兒子是大夫，就用士的禮安葬，用大夫的禮祭祀。為旁系親屬服一年的喪，只通行到大夫為止。三年的喪，一直通行到天子。為父母服喪，不論貴賤都是一樣的。」
    readings:
      - {lemma: 王, context: 王大, pinyin: wàng}
    variants:
      - lemma: 衣
        kind: textual
        text: 殷
        witness: jingdian-shiwen
        note:
          zh: 鄭玄讀「衣」為「殷」，《釋文》從之，全句便是一用兵就滅了殷，而不是一穿上戰衣。
          en: 'The Shiwen follows Zheng Xuan in reading 殷: King Wu attacked Yin once, instead of putting on armor once.'
  - first: 032-13a.2
    last: 032-14a.1
    opening: 子曰武王
    translation: '59'
    vernacular: 孔子說：「武王、周公真是天下公認的孝子吧！所謂孝，就是善於繼承先人的志向，善於傳續先人的事業。春秋時節修整祖廟，陳列祖傳的器物，擺出先人的衣裳，進獻應時的食物。宗廟的禮，是用來排定昭穆次序的。按爵位排列，是用來分辨貴賤的。分派職事，是用來分辨才能的。眾人依次勸酒時，晚輩先向長輩舉杯，是為了讓地位低的人也有份。宴飲時按頭髮的黑白就座，是用來排定年齡次序的。站在先人站過的位置，行先人行過的禮，奏先人奏過的樂，敬重他所尊敬的，愛護他所親近的；事奉死者如同事奉生者，事奉亡故的如同事奉在世的，這是孝的極致。郊祭、社祭的禮，是用來事奉上帝的。宗廟的禮，是用來祭祀祖先的。明白了郊祭、社祭的禮和禘祭、嘗祭的意義，治理國家大概就像看自己的手掌那樣容易吧。」
    readings:
      - {lemma: 夫, pinyin: fú}
      - {lemma: 為, pinyin: wèi}
  - first: 032-14a.2
    last: 032-15a.1
    opening: 哀公問政
    translation: '62'
    vernacular: 魯哀公問怎樣為政。孔子說：「文王、武王的政令，都記載在木板和竹簡上。有那樣的人在，那些政令就能施行。那樣的人不在了，那些政令就停息了。人的本性能使政治很快見效，正如土地的本性能使樹木很快生長。政治，就像蒲葦一樣容易長成。所以為政在於得到人才，選取人才要靠自身，修養自身要靠道，修道要靠仁。仁，就是愛人；以親愛親人為最重要。義，就是合宜；以尊重賢人為最重要。親愛親人有遠近的差別，尊重賢人有高下的等級，禮就由此產生。在下位的人得不到上級的信任，就不可能治理好百姓。所以君子不可以不修養自身；想要修養自身，不可以不事奉父母；想要事奉父母，不可以不了解人；想要了解人，不可以不了解天。天下通行的道有五項，用來實行它們的德有三種。君臣、父子、夫婦、兄弟、朋友的交往，這五項是天下通行的道。智、仁、勇，這三種是天下通行的德。用來實行它們的，歸結起來只有一個。有的人生來就知道，有的人學了才知道，有的人遇到困難才去求知，等到知道了，都是一樣的。有的人安然自得地去做，有的人看到好處才去做，有的人勉強自己去做，等到成功了，都是一樣的。」
    readings:
      - {lemma: 夫, context: 夫政, pinyin: fú}
      - {lemma: 殺, pinyin: shài}
      - {lemma: 知, context: 知仁, pinyin: zhì}
      - {lemma: 強, pinyin: qiǎng}
  - first: 032-15a.2
    last: 032-17a.3
    opening: 子曰好學
    translation: '65'
    vernacular: 孔子說：「愛好學習就接近智，努力實行就接近仁，知道羞恥就接近勇。懂得這三點，就知道怎樣修養自身；知道怎樣修養自身，就知道怎樣治理別人；知道怎樣治理別人，就知道怎樣治理天下國家了。」凡是治理天下國家，有九條不變的原則，就是：修養自身，尊重賢人，親愛親人，敬重大臣，體恤群臣，愛民如子，招徠各種工匠，善待遠方來的人，安撫諸侯。修養自身，道就能確立；尊重賢人，就不會迷惑；親愛親人，伯叔兄弟就不會怨恨；敬重大臣，遇事就不會迷亂；體恤群臣，士人的回報就厚重；愛民如子，百姓就互相勉勵；招徠工匠，財物用品就充足；善待遠方來的人，四方就來歸附；安撫諸侯，天下就都敬畏。齋戒潔淨，衣冠整齊，不合禮的事不做，這是修養自身的方法。摒除讒言，遠離女色，看輕財物而看重德行，這是勉勵賢人的方法。提高他們的地位，加厚他們的俸祿，和他們好惡一致，這是勉勵人親愛親人的方法。多設屬官，足供差遣，這是勉勵大臣的方法。真誠信任，俸祿優厚，這是勉勵士人的方法。按農時役使，減輕賦稅，這是勉勵百姓的方法。每天察看，每月考核，發給的口糧和工作相稱，這是勉勵工匠的方法。去的歡送，來的迎接，嘉獎有才能的，同情能力不足的，這是善待遠方來人的方法。延續斷絕的世系，恢復滅亡的國家，平定禍亂，扶持危局，按時朝見聘問，賞賜豐厚而收貢微薄，這是安撫諸侯的方法。凡是治理天下國家有九條原則，用來實行它們的，歸結起來只有一個。
    readings:
      - {lemma: 知, context: 知力, pinyin: zhì}
      - {lemma: 齊, pinyin: zhāi}
      - {lemma: 遠, context: 遠色, pinyin: yuàn}
      - {lemma: 既, pinyin: xì, reason: {zh: 通「餼」, en: 'For 餼: rations'}}
      - {lemma: 稱, pinyin: chèn}
    famousLines:
      - {lemma: 好學近乎知力行近乎仁知恥近乎勇, english: 'Love of learning is close to wisdom, earnest practice is close to benevolence, and a sense of shame is close to courage.'}
  - first: 032-17a.4
    last: 032-20a.1
    opening: 凡事豫則
    translation: '68'
    vernacular: 凡事預先準備就能成功，不預先準備就會失敗。說話事先想定，就不會說不下去；做事事先想定，就不會陷入困境；行動事先想定，就不會內疚；道理事先想定，就不會行不通。在下位的人得不到上級的信任，就不可能治理好百姓。得到上級的信任有方法：不被朋友信任，就得不到上級的信任。被朋友信任有方法：不能使父母順心，就不會被朋友信任。使父母順心有方法：反省自己而不真誠，就不能使父母順心。使自己真誠有方法：不明白什麼是善，就不能使自己真誠。誠，是天的道。努力做到誠，是人的道。天生至誠的人，不用勉強就合宜，不用思考就明白，從從容容就合乎道，這是聖人。努力做到誠的人，是選定了善而牢牢把握住的人。要廣泛地學習，詳細地請教，慎重地思考，清楚地辨別，切實地實行。要麼不學，學了沒有學會就不放下；要麼不問，問了沒有明白就不放下；要麼不想，想了沒有心得就不放下；要麼不辨別，辨別了還不清楚就不放下；要麼不做，做了還不切實就不放下。別人一次就能做到的，自己做一百次；別人十次能做到的，自己做一千次。果真能照這個方法去做，即使愚笨也必定變得聰明，即使柔弱也必定變得剛強。
    readings:
      - {lemma: 中, context: 中不, pinyin: zhòng}
      - {lemma: 中, context: 中道, pinyin: zhòng}
    famousLines:
      - {lemma: 凡事豫則立不豫則廢, english: 'In all things, preparation brings success and lack of it brings failure.'}
      - {lemma: 博學之審問之慎思之明辨之篤行之, english: 'Study it broadly, question it closely, ponder it carefully, discern it clearly, practice it earnestly.'}
      - {lemma: 人一能之己百之人十能之己千之, english: 'If others can do it in one try, I will take a hundred; if they can in ten, I will take a thousand.'}
  - first: 032-20a.2
    last: 032-21a.1
    opening: 自誠明謂
    translation: '72'
    vernacular: 由真誠而明白道理，叫做天性。由明白道理而達到真誠，叫做教化。真誠就會明白；明白就會真誠。只有天下至誠的人，才能充分發揮自己的本性；能充分發揮自己的本性，就能充分發揮別人的本性；能充分發揮別人的本性，就能充分發揮萬物的本性；能充分發揮萬物的本性，就可以幫助天地化育萬物；可以幫助天地化育萬物，就可以和天地並列為三了。
    readings:
      - {lemma: 參, pinyin: sān}
  - first: 032-21a.2
    last: 032-22a.1
    opening: 其次致曲
    translation: '75'
    vernacular: 次一等的人，從某一方面的善下功夫，在一個方面也能達到真誠；真誠就會表現出來，表現出來就會顯著，顯著就會光明，光明就能感動人，感動人就能使人改變，改變久了就能使人完全轉化；只有天下至誠的人才能感化人。
  - first: 032-22a.2
    last: 032-23a.1
    opening: 至誠之道
    translation: '78'
    vernacular: 達到至誠的境界，可以預先知道未來。國家將要興盛，必定有吉祥的徵兆；國家將要滅亡，必定有反常的怪事。這些顯現在蓍草和龜甲上，表現在人的舉動上。禍福將要來臨時，是好事，必定預先知道；是壞事，也必定預先知道。所以至誠就像神明一樣。
    readings:
      - {lemma: 見, pinyin: xiàn}
  - first: 032-23a.2
    last: 032-23a.34
    opening: 誠者自成
    translation: '81'
    vernacular: 誠，是自己成就自己。道，是自己引導自己。誠貫穿萬物的始終；沒有誠就沒有萬物。所以君子把做到誠看得最可貴。誠，並不是只成就自己就算了，還要用來成就萬物。成就自己，是仁；成就萬物，是智；這是本性固有的德，是把外物和內心合而為一的道，所以隨時施行都合宜。因此至誠是不停息的，不停息就能持久，持久就有效驗，有效驗就悠遠，悠遠就廣博深厚，廣博深厚就高大光明。廣博深厚，可以承載萬物。高大光明，可以覆蓋萬物。悠遠長久，可以成就萬物。廣博深厚與地相配，高大光明與天相配，悠遠長久沒有止境。像這樣，不必表現就自然彰明，不必行動就自然改變，不必作為就自然成功。
    readings:
      - {lemma: 道, context: 自道, pinyin: dǎo}
      - {lemma: 知, pinyin: zhì}
      - {lemma: 見, pinyin: xiàn}
  - first: 032-23a.35
    last: 032-25a.1
    opening: 天地之道
    translation: '84'
    vernacular: 天地的道，可以用一句話說盡：「它自身專一不二，所以它化生萬物不可測度。」天地的道，是廣博，是深厚，是高大，是光明，是悠遠，是長久。就說天吧，不過是這麼一點點光亮的積累，說到它的無窮無盡，日月星辰都懸繫在上面，萬物都被它覆蓋。就說地吧，不過是一撮撮泥土的積累，說到它的廣闊深厚，承載華山而不覺得重，容納河海而不會洩漏，萬物都由它承載。就說山吧，不過是一塊塊拳頭大的石頭的積累，說到它的廣大，草木在上面生長，禽獸在裡面居住，寶藏從中開發出來。就說水吧，不過是一勺勺水的積累，說到它的深不可測，黿、鼉、蛟龍、魚、鱉都生活在裡面，財貨從中增殖。《詩》說：「上天的運行，啊，深遠而永不停息。」這大概是說天之所以成為天的道理。「啊，多麼光明，文王的德行這樣純一。」這大概是說文王之所以稱為「文」的道理。純一，也就是永不停息。
    readings:
      - {lemma: 華, pinyin: huà}
      - {lemma: 卷, pinyin: quán, reason: {zh: 通「拳」, en: 'For 拳: fist'}}
      - {lemma: 藏, pinyin: zàng}
    variants:
      - lemma: 華
        kind: textual
        text: 山
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「山嶽」，泛指群山，不專指華山。
          en: The Shiwen records 山嶽, mountains in general instead of Mount Hua.
  - first: 032-25a.2
    last: 032-28a.1
    opening: 大哉聖人
    translation: '87'
    vernacular: 偉大啊，聖人的道！浩浩蕩蕩，生養萬物，崇高得上達於天。多麼充裕廣大啊！大的禮儀有三百條，細的儀節有三千條，要等到合適的人才能實行。所以說：如果沒有最高的德行，最高的道就不能實現。因此君子尊崇天賦的德性，又從事請教和學習；達到廣大的境界，又窮盡精微的道理；極其高明，又遵循中庸；溫習舊的知識，從而得到新的體會；為人敦厚，而崇尚禮儀。所以身居上位不驕傲，身在下位不背叛。國家政治清明，他的言論足以使國家興盛；國家政治黑暗，他的沉默足以使自己容身。《詩》說：「既明達又有智慧，因而保全自身。」說的就是這個吧！
    readings:
      - {lemma: 與, pinyin: yú}
    variants:
      - lemma: 凝
        kind: textual
        text: 疑
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「疑」，仍讀如「凝」，解為成就，不是懷疑。
          en: The Shiwen records 疑 in another copy, still read níng and glossed “to be realized,” not “to doubt.”
      - lemma: 哲
        kind: textual
        text: 知
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記徐邈本作「知」，讀為「智」，與「哲」同義。
          en: The Shiwen reports Xu Miao’s 知, read zhì, a synonym of 哲, “wise.”
  - first: 032-28a.2
    last: 032-29a.1
    opening: 子曰愚而
    translation: '90'
    vernacular: 孔子說：「愚昧卻喜歡自以為是，卑賤卻喜歡獨斷專行，生在當今的時代，卻要回到古代的做法；像這樣的人，災禍就要落到他身上了。」不是天子，就不議定禮儀，不制定法度，不考定文字。如今天下車轍的寬度相同，書寫的文字相同，行為的準則相同。即使有天子的地位，如果沒有相應的德行，也不敢制禮作樂；即使有那樣的德行，如果沒有天子的地位，也不敢制禮作樂。
    readings:
      - {lemma: 好, context: 好自用, pinyin: hào}
      - {lemma: 好, context: 好自專, pinyin: hào}
  - first: 032-29a.2
    last: 032-30a.1
    opening: 子曰吾說
    translation: '93'
    vernacular: 孔子說：「我講述夏代的禮，它的後代杞國卻不足以作證。我學習殷代的禮，還有宋國保存著。我學習周代的禮，如今正在使用，所以我遵從周禮。」統治天下的人做好了議禮、制度、考文這三件大事，大概就很少有過失了吧！前代的禮，雖然好卻無從驗證；無從驗證就不能使人相信；不相信，百姓就不遵從。在下位的人，主張雖然好卻地位不尊；地位不尊就不能使人相信；不相信，百姓就不遵從。所以君子的道，以自身為根本，在百姓中得到驗證，拿三代聖王來考核而沒有差錯，樹立在天地之間而不違背自然，向鬼神質詢而沒有疑問，等到百代以後的聖人出來也不會疑惑。向鬼神質詢而沒有疑問，是懂得天。等到百代以後的聖人也不會疑惑，是懂得人。所以君子的舉動世世代代成為天下的常道，行為世世代代成為天下的法度，言語世世代代成為天下的準則；離他遠的人仰望他，離他近的人不厭倦他。《詩》說：「在那裡沒有人憎惡，在這裡沒有人厭倦。但願日夜勤勉，永遠保持美譽。」君子沒有不這樣做，而能早早地在天下享有聲譽的。
    readings:
      - {lemma: 說, pinyin: shuō}
      - {lemma: 王, context: 王天, pinyin: wàng}
      - {lemma: 繆, pinyin: miù}
      - {lemma: 惡, pinyin: wù}
      - {lemma: 蚤, pinyin: zǎo, reason: {zh: 通「早」, en: 'For 早: early'}}
    variants:
      - lemma: 射
        kind: textual
        text: 斁
        witness: shijing-278
        note:
          zh: 今本《詩經》作「斁」，是厭倦的本字；「射」是借字。
          en: The received Songs has 斁, “weary of,” for which 射 is a loan.
  - first: 032-30a.2
    last: 032-30a.14
    opening: 仲尼祖述
    translation: '96'
    vernacular: 仲尼遠承堯、舜的傳統，效法文王、武王的典章，上遵循天時，下順應水土；好比天地那樣，沒有什麼不承載，沒有什麼不覆蓋。好比四季交替運行，好比日月輪流照耀。萬物一同生長而不互相妨害，各種道理一同運行而不互相違背；小的德行像河川分流，大的德行敦厚地化育萬物，這就是天地之所以偉大的原因。
    readings:
      - {lemma: 辟, context: 土辟, pinyin: pì}
      - {lemma: 辟, context: 幬辟, pinyin: pì}
    famousLines:
      - {lemma: 萬物並育而不相害道並行而不相悖, english: All things grow together without harming one another; all ways run together without conflict.}
  - first: 032-30a.15
    last: 032-30a.43
    opening: 唯天下至
    translation: '99'
    vernacular: 只有天下最聖明的人，才能聰明睿智，足以居上臨下。他寬厚溫和，足以包容一切。他奮發剛毅，足以堅持決斷。他莊重中正，足以使人敬重。他有條理而又細密明察，足以辨別是非。他的德行廣博深沉，而隨時表現出來。廣博像天空，深沉像淵潭。他一出現，百姓沒有不尊敬的；他一說話，百姓沒有不相信的；他一行動，百姓沒有不喜悅的。因此他的名聲充滿中原，傳到南蠻北貊；凡是車船能到的地方，人力能通的地方，天所覆蓋的，地所承載的，日月所照耀的，霜露所降落的地方，一切有血氣的人，沒有不尊敬他、親近他的；所以說他與天相配。
    readings:
      - {lemma: 知, pinyin: zhì}
      - {lemma: 齊, pinyin: zhāi}
      - {lemma: 見, pinyin: xiàn}
      - {lemma: 施, pinyin: yì}
  - first: 032-30a.44
    last: 032-30a.53
    opening: 唯天下至
    translation: '102'
    vernacular: 只有天下至誠的人，才能理清天下的大綱，樹立天下的根本，懂得天地的化育，他哪裡有什麼別的依靠呢？他的仁心那樣懇切，他的思慮像淵潭那樣深沉，他的德行像天空那樣浩大。如果不是確實聰明聖智、通達天德的人，誰能了解他呢？
    readings:
      - {lemma: 夫, pinyin: fú}
      - {lemma: 知, context: 知達, pinyin: zhì}
  - first: 032-30a.54
    last: 032-30a.68
    opening: 詩曰衣錦
    translation: '105'
    vernacular: 《詩》說：「穿著錦衣，外面再罩一件單衫。」這是嫌錦衣的花紋太顯眼。所以君子的道，看似暗淡卻一天天彰明。小人的道，看似鮮明卻一天天消亡。君子的道，平淡而不使人厭倦，簡約而有文采，溫和而有條理；知道遠是從近開始的，知道風是從哪裡來的，知道隱微的必會顯露，這樣的人就可以和他一起進入道德的境界了。
    readings:
      - {lemma: 衣, pinyin: yì}
      - {lemma: 惡, pinyin: wù}
    variants:
      - lemma: 絅
        kind: textual
        text: 褧
        witness: jingdian-shiwen
        note:
          zh: 《釋文》指出《詩》作「褧」，指罩在錦衣外的麻布單衣。
          en: The Shiwen notes that the Songs writes 褧 for this plain hemp overgarment.
  - first: 032-30a.69
    last: 032-30a.75
    opening: 詩云潛雖
    translation: '108'
    vernacular: 《詩》說：「魚雖然潛伏在深處，也看得非常清楚。」所以君子反省內心而沒有愧疚，沒有什麼對不起自己心志的。君子使人比不上的地方，大概就在別人看不見的地方吧！
    readings:
      - {lemma: 惡, pinyin: wù}
  - first: 032-30a.76
    last: 032-30a.80
    opening: 詩云相在
    translation: '111'
    vernacular: 《詩》說：「看你獨自在屋裡，在最幽暗的角落也該無愧於心。」所以君子不必行動就懷著恭敬，不必說話就存著誠信。
    readings:
      - {lemma: 相, pinyin: xiàng}
  - first: 032-30a.81
    last: 032-30a.85
    opening: 詩曰奏假
    translation: '114'
    vernacular: 《詩》說：「進獻祭品、感通神明，默默無言，這時沒有人爭吵。」所以君子不用賞賜，百姓就受到勉勵；不用發怒，百姓就比見到斧鉞還要敬畏。
    readings:
      - {lemma: 假, pinyin: gé, reason: {zh: 通「格」, en: 'For 格: to reach the spirits'}}
  - first: 032-30a.86
    last: 032-30a.89
    opening: 詩曰不顯
    translation: '117'
    vernacular: 《詩》說：「不必顯揚的是德行，諸侯都來效法它！」所以君子篤實恭敬，天下就太平了。
  - first: 032-30a.90
    last: 032-31a.10
    opening: 詩曰予懷
    translation: '120'
    vernacular: 《詩》說：「我懷念那光明的德行，它不靠疾言厲色。」孔子說：「用疾言厲色來感化百姓，是最末等的。」《詩》說：「德輕得像羽毛。」可是羽毛還有東西可以比擬。「上天化育萬物，沒有聲音，沒有氣味」，這才是最高的境界啊！
