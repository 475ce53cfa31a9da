section: liji-sacrifices
title: {zh: 祭統, en: The Principles of Sacrifice}
aliases: [十倫, 孔悝鼎銘, Ji Tong]
translationSource: corpus/liji/liji025.txt
introduction:
  zh: 「統」是根本的意思。本篇認為祭祀發自內心，不為求福，又是教化的起點：從齋戒、獻酒到分食祭餘，處處顯出君臣、父子、貴賤等十種倫理。後段談鼎銘稱美不稱惡，並錄下衛國孔悝鼎銘，可與出土金文對讀。
  en: Sacrifice springs from the heart and asks for nothing, this essay argues, yet it teaches a whole social order. Ten relationships appear in its details, down to the sharing of leftovers. A closing discussion of bronze inscriptions quotes one in full, that of Kong Kui of Wey.
anthology: 祭祀結束，剩下的食物怎麼辦？扮作祖先的尸吃過了，國君和卿接著吃；然後輪到大夫，再輪到士，最後是堂下的百官，每換一批，人數就多一些。連製甲的、殺牲的、教舞的、看門的，也各有一份。古人說，從這件小事就看得出政治：上面有了恩澤，只是先得一步，終究要流到下面，不能上頭堆積如山，百姓卻挨餓受凍。
corrections:
  - {segment: 026-15a.8, old: ，。, new: ，皆以齒。, reason: Omission; supplied from siku-liji.}
  - {segment: 026-18a.7, old: 受, new: 授, reason: 'Received reading, as in siku-liji.'}
  - {segment: 026-22a.29, old: 艾, new: '', reason: Intrusion; absent from siku-liji.}
translationCorrections:
  - {line: 25, old: halfmace, new: half-mace, reason: Transcription error.}
  - {line: 31, old: the hall. above, new: the hall above, reason: Transcription error.}
  - {line: 79, old: 'the, foundation', new: the foundation, reason: Transcription error.}
  - {line: 82, old: in person. if, new: in person. If, reason: Transcription error.}
paragraphs:
  - first: 026-1a.3
    last: 026-2a.1
    opening: 凡治人之
    translation: '4'
    vernacular: 治理百姓的方法，沒有比禮更緊要的。禮有吉、凶、賓、軍、嘉五大類，沒有比祭祀更重要的。祭祀不是從外面加到人身上的事，而是從裡面出來，產生於內心的；心中有所觸動，就用禮把它表達出來。所以只有賢者才能完全體現祭祀的意義。
    readings:
      - {lemma: 夫, pinyin: fú}
    famousLines:
      - {lemma: 禮有五經莫重於祭, english: 'Ritual has five kinds, and none weighs more than sacrifice.'}
  - first: 026-2a.2
    last: 026-2a.33
    opening: 賢者之祭
    translation: '7'
    vernacular: 賢者祭祀，必定得到福。但這不是世俗所說的福。福就是完備；完備是事事都順的名稱。沒有一處不順，就叫做完備。這是說對內竭盡自己的心，對外順應道理。忠臣這樣事奉君主，孝子這樣事奉父母，根本是一樣的。對上順從鬼神，對外順從君主和長上，對內孝敬父母。這樣才叫做完備。只有賢者能做到完備，做到完備才能祭祀。所以賢者祭祀，竭盡自己的誠信和忠敬，用祭品來奉獻，用禮來引導，用樂來安神，又配合著時令。只是潔淨地進獻罷了，並不為自己祈求什麼。這就是孝子的心。
    readings:
      - {lemma: 道, context: 道之, pinyin: dǎo}
      - {lemma: 為, pinyin: wèi}
  - first: 026-2a.34
    last: 026-4a.1
    opening: 祭者所以
    translation: '10'
    vernacular: 祭祀，是用來追補奉養、延續孝心的。孝，就是積蓄的意思。順應道理，不違背人倫，這就叫做積蓄。所以孝子事奉父母有三個方面：活著就奉養，去世就服喪，喪期結束就祭祀。奉養時看他是否順從，服喪時看他是否哀痛，祭祀時看他是否恭敬而按時。這三方面都做到，才是孝子的德行。
  - first: 026-4a.2
    last: 026-5a.9
    opening: 既內自盡
    translation: '13'
    vernacular: 自己已經盡了心，還要向外尋求幫助，婚禮就是為此而設的。所以國君娶夫人時的辭令說：「請把您的淑女嫁給我，和我共同擁有敝國，一起奉事宗廟、社稷。」這就是尋求幫助的本意。祭祀一定要夫婦親自參加，為的是使內外的職事齊備；職事齊備，祭品就齊備。水中菜蔬做的醃菜，陸上物產做的肉醬，細小的祭品就齊備了；盛牛羊豬的俎，八隻簋中的飯食，美好的祭品就齊備了；各種奇異的昆蟲，草木的果實，陰陽之氣所生的物品就齊備了。凡是天所生、地所長的，只要可以進獻，沒有不擺上的，這表示竭盡了物品。外面竭盡物品，內心竭盡誠意，這就是祭祀的用心。
    readings:
      - {lemma: 共, pinyin: gòng}
      - {lemma: 夫, context: 夫祭, pinyin: fú}
  - first: 026-5a.10
    last: 026-6a.1
    opening: 是故天子
    translation: '16'
    vernacular: 所以天子親自在南郊耕種，來供給祭祀的飯食；王后在北郊養蠶，來供給絲製的祭服。諸侯在東郊耕種，也用來供給祭祀的飯食；夫人在北郊養蠶，來供給祭祀的冕服。天子、諸侯並不是沒有人替他們耕田，王后、夫人並不是沒有人替她們養蠶，而是要親身表達誠信；有誠信才叫做盡心，盡心才叫做恭敬，恭敬盡心，然後才可以事奉神明，這就是祭祀的道理。
    readings:
      - {lemma: 純, pinyin: zī}
    variants:
      - lemma: 齊
        context: 齊盛王
        kind: textual
        text: 齍
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「齍」，與「粢」相同，指祭祀用的穀物。
          en: The Shiwen records 齍, equivalent to 粢, the grain offered in sacrifice.
  - first: 026-6a.2
    last: 026-6a.23
    opening: 及時將祭
    translation: '19'
    vernacular: 到了將要祭祀的時候，君子就齋戒。「齋」的意思是整齊。把不整齊的身心整頓齊一，來達到齋戒的目的。所以君子沒有祭祀大事，沒有需要恭敬的場合，就不齋戒。不齋戒的時候，對外物不必防範，對嗜好欲望也不必禁止。到了將要齋戒時，就要防範邪僻的事物，斷絕嗜好欲望，耳朵不聽音樂。所以古書上說：「齋戒的人不奏樂。」是說不敢分散自己的心志。心裡不隨便思慮，一定依從正道；手腳不隨便舉動，一定依從禮節。所以君子齋戒，是要專心達到精誠清明的境地。
    readings:
      - {lemma: 齊, context: 乃齊, pinyin: zhāi}
      - {lemma: 齊, context: 齊之, pinyin: zhāi}
      - {lemma: 齊, context: 不齊不, pinyin: zhāi}
      - {lemma: 齊, context: 齊則, pinyin: zhāi}
      - {lemma: 齊, context: 將齊, pinyin: zhāi}
      - {lemma: 齊, context: 曰齊, pinyin: zhāi}
      - {lemma: 齊, context: 之齊, pinyin: zhāi}
    variants:
      - lemma: 齊
        context: 乃齊
        kind: textual
        text: 齋
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「齋」。下文正是用整齊的「齊」來解釋齋戒的「齊」。
          en: The Shiwen records 齋, “fast.” The next sentence plays on the shared graph, explaining fasting as making even.
  - first: 026-6a.24
    last: 026-6a.37
    opening: 故散齊七
    translation: '22'
    vernacular: 所以先用七天散齋來安定心志，再用三天致齋來整齊心志。把心志安定下來就叫做齋。齋戒是精誠清明的極致，這樣以後才可以和神明交通。因此在祭期前十一天，宮宰就鄭重地通知夫人，夫人也散齋七天，致齋三天。國君在外面的正寢致齋，夫人在裡面的正寢致齋，然後在太廟會合。
    readings:
      - {lemma: 散, context: 故散, pinyin: sǎn}
      - {lemma: 齊, context: 謂齊, pinyin: zhāi}
      - {lemma: 齊, context: 齊者, pinyin: zhāi}
      - {lemma: 有, pinyin: yòu}
      - {lemma: 散, context: 亦散, pinyin: sǎn}
  - first: 026-6a.38
    last: 026-7a.1
    opening: 君純冕立
    translation: '25'
    vernacular: 國君穿著絲製的冕服站在東階上，夫人戴著首飾、穿著褘衣站在東房。國君拿著以圭為柄的玉勺向尸獻香酒，大宗伯拿著以璋為柄的玉勺第二次獻香酒。到迎接犧牲的時候，國君拉著牛繩，卿大夫跟在後面，士拿著墊牲用的禾稈。同宗的婦人捧著白酒跟隨，夫人進獻濾清的酒和明水。國君拿著帶鈴的刀，割下供尸品嘗的肺來進獻，夫人進上盛菜的豆，這就叫做「夫婦親自參加」。
    readings:
      - {lemma: 純, pinyin: zī}
      - {lemma: 大, context: 大宗, pinyin: tài}
      - {lemma: 從, context: 從士, pinyin: zòng}
      - {lemma: 從, context: 從夫, pinyin: zòng}
  - first: 026-7a.2
    last: 026-8a.1
    opening: 及入舞君
    translation: '28'
    vernacular: 到了入場起舞的時候，國君拿著盾和斧走上舞位，站在東邊的上位，戴著冕，握著盾，率領群臣來使尊貴的尸歡樂。所以天子的祭祀，是和天下的人同樂；諸侯的祭祀，是和國境內的人同樂。戴著冕，握著盾，率領群臣來使尊貴的尸歡樂，這就是和國境內的人同樂的意思。
    readings:
      - {lemma: 樂, context: 樂皇尸是, pinyin: lè}
      - {lemma: 樂, context: 下樂, pinyin: lè}
      - {lemma: 樂, context: 樂之冕, pinyin: lè}
      - {lemma: 樂, context: 樂皇尸此, pinyin: lè}
      - {lemma: 樂, context: 樂之之, pinyin: lè}
  - first: 026-8a.2
    last: 026-9a.1
    opening: 夫祭有三
    translation: '31'
    vernacular: 祭祀有三件最重要的事：獻酒一類，沒有比獻香酒降神更重要的；聲樂，沒有比樂工登堂歌唱更重要的；舞蹈，沒有比《武宿夜》更重要的；這是周代的規矩。這三件事，都是借助外物來增強君子的心志，所以隨著心志而升降：心志輕忽，它們也就輕；心志莊重，它們也就重。自己的心志輕忽，卻要求外在的儀式顯得莊重，即使聖人也辦不到。所以君子祭祀，一定要親自盡心，以此表明鄭重。用禮來引導，奉行這三件重要的事，進獻給尊貴的尸，這是聖人的做法。
    readings:
      - {lemma: 夫, pinyin: fú}
      - {lemma: 道, context: 道之, pinyin: dǎo}
  - first: 026-9a.2
    last: 026-9a.29
    opening: 夫祭有餕
    translation: '34'
    vernacular: 祭祀有吃祭餘的儀節；吃祭餘是祭祀的末尾，但不可不懂得它的意義。所以古人有句話說：「善於收尾的人，像開頭一樣認真。」吃祭餘就是這樣。所以古代的君子說：「尸吃的也是鬼神剩下的。」這是施予恩惠的方法，從中可以看出政治。所以尸起身以後，國君和卿共四人吃他剩下的。國君起身，六位大夫接著吃。這是臣子吃國君剩下的。大夫起身，八位士接著吃。這是地位低的吃地位高的剩下的。士起身，各自端著食器出來，陳列在堂下，眾執事上前吃完，再撤去，這是下級吃上級剩下的。
    readings:
      - {lemma: 夫, context: 夫祭, pinyin: fú}
      - {lemma: 進, pinyin: jùn, reason: {zh: 通「餕」, en: 'For 餕: to eat what is left'}}
  - first: 026-9a.30
    last: 026-10a.1
    opening: 凡餕之道
    translation: '37'
    vernacular: 吃祭餘的規矩，每換一批，人數就增多，用來區別貴賤的等級，並且顯出恩惠越施越廣的景象。所以只用四簋黍飯，就顯示出恩惠遍行於廟中。廟中，就是整個國境的象徵。祭祀，是最大的恩澤。所以在上者有了大恩澤，好處必定達到下面，只不過上面先得、下面後得罷了。並不是上面財物堆積，下面卻有挨凍受餓的百姓。所以在上者有了大恩澤，百姓就人人在下游等著，知道恩惠必定會到來，這從吃祭餘就看得出了。所以說：「從中可以看出政治。」
    readings:
      - {lemma: 見, context: 見其, pinyin: xiàn}
      - {lemma: 重, pinyin: chóng}
      - {lemma: 夫, pinyin: fú}
    variants:
      - lemma: 脩
        kind: textual
        text: 徧
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記一本作「徧」，明說恩惠遍及廟中，與上文「每變以眾」相應。
          en: 'One copy in the Shiwen has 徧: the favor reaches everyone in the temple, which fits the widening circles just described.'
  - first: 026-10a.2
    last: 026-10a.17
    opening: 夫祭之為
    translation: '40'
    vernacular: 祭祀作為一件事，是很重大的了；它所進獻的物品，是很完備的了。順乎道理而又完備，這大概就是教化的根本吧？所以君子的教化，對外教人尊敬君主和長上，對內教人孝順父母。因此英明的君主在上，眾臣就服從；尊崇奉事宗廟、社稷，子孫就孝順。盡到祭祀的道理，端正其中的大義，教化就產生了。
    readings:
      - {lemma: 夫, pinyin: fú}
      - {lemma: 與, pinyin: yú}
  - first: 026-10a.18
    last: 026-11a.1
    opening: 是故君子
    translation: '43'
    vernacular: 所以君子事奉君主，一定要身體力行：上級的做法使自己不安的，就不拿來對待下級；下級的做法使自己厭惡的，就不拿來事奉上級；指責別人那樣做，自己卻那樣做，這不是教化的方法。所以君子的教化，一定從根本做起，這是最順乎情理的，祭祀大概就是這樣吧？所以說：「祭祀是教化的根本。」
    readings:
      - {lemma: 與, pinyin: yú}
  - first: 026-11a.2
    last: 026-12a.1
    opening: 夫祭有十
    translation: '46'
    vernacular: 祭祀包含十種倫理：可以看到事奉鬼神的方法，看到君臣的大義，看到父子的倫常，看到貴賤的等級，看到親疏的差別，看到爵位賞賜的施行，看到夫婦的分別，看到政事的均平，看到長幼的次序，看到上下的聯繫。這就叫做十種倫理。
    readings:
      - {lemma: 夫, context: 夫祭, pinyin: fú}
      - {lemma: 見, context: 見事, pinyin: xiàn}
      - {lemma: 見, context: 見君, pinyin: xiàn}
      - {lemma: 見, context: 見父, pinyin: xiàn}
      - {lemma: 見, context: 見貴, pinyin: xiàn}
      - {lemma: 見, context: 見親, pinyin: xiàn}
      - {lemma: 殺, pinyin: shài}
      - {lemma: 見, context: 見爵, pinyin: xiàn}
      - {lemma: 見, context: 見夫, pinyin: xiàn}
      - {lemma: 見, context: 見政, pinyin: xiàn}
      - {lemma: 見, context: 見長, pinyin: xiàn}
      - {lemma: 見, context: 見上, pinyin: xiàn}
  - first: 026-12a.2
    last: 026-13a.1
    opening: 鋪筵設同
    translation: '49'
    vernacular: 鋪上席子，為受祭的夫婦合設一張几，是為了讓神有所依憑；祝在室中向神禱告，又出到廟門旁去求神，這是和神明交通的方法。
    readings:
      - {lemma: 為, pinyin: wèi}
  - first: 026-13a.2
    last: 026-14a.1
    opening: 君迎牲而
    translation: '52'
    vernacular: 國君出門迎接犧牲，卻不出門迎接尸，是為了避免名分混淆。尸在廟門外，還像是臣子，進了廟就完全是君父的身分；國君在廟門外，還像是君主，進了廟門就完全是臣子、完全是兒子的身分。所以不出門迎尸，是為了表明君臣的大義。
  - first: 026-14a.2
    last: 026-15a.1
    opening: 夫祭之道
    translation: '55'
    vernacular: 祭祀的規矩，由孫子充當祖父的尸。被派做尸的人，對主祭者來說是兒子一輩；做父親的卻面向北事奉他，這是用來表明兒子事奉父親的道理。這就是父子的倫常。
    readings:
      - {lemma: 夫, pinyin: fú}
      - {lemma: 行, pinyin: háng}
  - first: 026-15a.2
    last: 026-16a.1
    opening: 尸飲五君
    translation: '58'
    vernacular: 尸飲過五次酒，國君洗淨玉爵向卿獻酒；尸飲過七次，用瑤爵向大夫獻酒；尸飲過九次，用散爵向士和眾執事獻酒，同一等級都按年齡排先後。這是表明尊卑的等級。
    readings:
      - {lemma: 散, pinyin: sǎn}
  - first: 026-16a.2
    last: 026-17a.1
    opening: 夫祭有昭
    translation: '61'
    vernacular: 祭祀有昭穆的排列，昭穆是用來區別父子、遠近、長幼、親疏的次序，使它們不致混亂的。所以在太廟舉行祭祀，所有昭輩、穆輩的子孫都到場，而不亂了輩分。這就叫做親疏的差別。
    readings:
      - {lemma: 夫, pinyin: fú}
      - {lemma: 殺, pinyin: shài}
  - first: 026-17a.2
    last: 026-18a.1
    opening: 古者明君
    translation: '64'
    vernacular: 古時候英明的君主，把爵位授給有德的人，把俸祿授給有功的人，一定在太廟裡頒賜，表示不敢自作主張。所以祭祀那天，向尸獻過一次酒，國君就下堂站在東階的南邊，面向南。受命的人面向北，史官在國君右邊拿著策書宣佈任命。受命的人拜兩拜，叩頭至地，接過策書回去，在自己的家廟裡設奠稟告。這就是爵位賞賜的施行。
    readings:
      - {lemma: 舍, pinyin: shì, reason: {zh: 通「釋」, en: 'For 釋: to set out'}}
  - first: 026-18a.2
    last: 026-19a.1
    opening: 君卷冕立
    translation: '67'
    vernacular: 國君穿袞服、戴冕站在東階上，夫人戴著首飾、穿著褘衣站在東房。夫人進獻豆的時候握著豆的中柱，捧甜酒的人把豆交給她時托著豆的底座。尸回敬夫人時握著爵的柄，夫人和尸交接酒爵時握著爵的足。夫婦之間互相授受，不握對方握過的地方，回敬時一定另換一隻爵。這是表明夫婦的分別。
    readings:
      - {lemma: 卷, pinyin: gǔn, reason: {zh: 通「袞」, en: 'For 袞: dragon robe'}}
      - {lemma: 校, pinyin: xiào}
    variants:
      - lemma: 授
        context: 授尸
        kind: textual
        text: 受
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本、宋板作「受」，夫人便是從尸手中接爵，正合上句尸回敬夫人。
          en: 'The Kaowen’s old and Song copies have 受: the lady receives the cup from the impersonator, as his toast to her requires.'
  - first: 026-19a.2
    last: 026-20a.1
    opening: 凡為俎者
    translation: '70'
    vernacular: 凡是往俎上分盛牲肉，都以骨為主。骨有貴賤之分；殷人以大腿骨為貴，周人以肩骨為貴，大體上前面的比後面的貴重。分俎，是用來表明祭祀必定有恩惠的。所以地位高的得到貴重的骨，地位低的得到次等的骨。地位高的不得雙份，地位低的也不落空，這表示均平。恩惠均平，政令就能推行；政令推行，事情就能辦成；事情辦成，功業就能建立。功業建立的原因，是不可不知道的。分俎，就是用來表明恩惠必須均平的。善於治理政事的人就是這樣，所以說：「可以看到政事的均平。」
    readings:
      - {lemma: 重, pinyin: chóng}
      - {lemma: 見, pinyin: xiàn}
  - first: 026-20a.2
    last: 026-21a.1
    opening: 凡賜爵昭
    translation: '73'
    vernacular: 凡是賜酒給助祭的人，昭輩排成一列，穆輩排成一列。昭輩和昭輩按年齡排，穆輩和穆輩按年齡排，所有的執事也都按年齡排，這就叫做長幼有次序。
  - first: 026-21a.2
    last: 026-22a.1
    opening: 夫祭有畀
    translation: '76'
    vernacular: 祭祀時有把祭餘分給煇、胞、翟、閽的做法，這是施惠於下人的方式。只有有德的君主才能這樣做，他的明智足以看到這些人，他的仁愛足以分給他們。「畀」的意思是給予，就是能把自己剩餘的給予下面的人。煇，是製甲的小吏中最低賤的；胞，是管肉的小吏中最低賤的；翟，是管樂舞的小吏中最低賤的；閽，是守門的人中最低賤的。古時候不讓受過刑的人守門，這四種職守，是小吏中最低賤的。尸又是最尊貴的；以最尊貴的身分，在祭祀的末尾不忘最低賤的人，把剩餘的分給他們。所以英明的君主在上，國境內的百姓就沒有挨凍受餓的了，這就叫做上下的聯繫。
    readings:
      - {lemma: 夫, pinyin: fú}
      - {lemma: 煇, context: 煇胞, pinyin: yùn, reason: {zh: 通「韗」, en: 'For 韗: leatherworker'}}
      - {lemma: 胞, context: 胞翟, pinyin: páo, reason: {zh: 通「庖」, en: 'For 庖: butcher'}}
      - {lemma: 煇, context: 煇者, pinyin: yùn, reason: {zh: 通「韗」, en: 'For 韗: leatherworker'}}
      - {lemma: 胞, context: 胞者, pinyin: páo, reason: {zh: 通「庖」, en: 'For 庖: butcher'}}
    variants:
      - lemma: 煇
        context: 煇胞
        kind: textual
        text: 韗
        witness: jingdian-shiwen
        note:
          zh: 《釋文》依鄭注作「韗」，指製皮甲、蒙鼓的工匠，與光輝無關。
          en: The Shiwen follows Zheng Xuan in reading 韗, a worker in hides, not the word for radiance.
  - first: 026-22a.2
    last: 026-22a.41
    opening: 凡祭有四
    translation: '79'
    vernacular: 祭祀分四季舉行：春祭叫礿，夏祭叫禘，秋祭叫嘗，冬祭叫烝。礿和禘，取陽的意義；嘗和烝，取陰的意義。禘在陽氣最盛的時候，嘗在陰氣最盛的時候。所以說：「沒有比禘和嘗更重要的。」古時候在禘祭時，頒發爵位，賞賜車服，這是順應陽的意義；在嘗祭時，分出田地采邑，發佈秋季的刑政，這是順應陰的意義。所以古書上說：「嘗祭那天，拿出公室的財物，表示行賞。」到了割草的時候，就可以施行墨刑；秋季的政令還沒有發佈，百姓就不敢割草。所以說：「禘和嘗的意義很重大。這是治國的根本，不可不知道。」明白它的意義，是君主的事；能辦好它的事務，是臣子的事。不明白它的意義，做君主就有欠缺；不能辦好它的事務，做臣子就有欠缺。
    readings:
      - {lemma: 艾, pinyin: yì}
    variants:
      - lemma: 礿
        context: 礿夏
        kind: textual
        text: 禴
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記此字又作「禴」，是同一祭名的另一寫法。
          en: The Shiwen records 禴, the spelling of this sacrifice’s name found in the Songs and the Zhouyi.
  - first: 026-22a.42
    last: 026-23a.1
    opening: 夫義者所
    translation: '82'
    vernacular: 明白意義，是用來成就心志的，是各種德行的表現。所以德行盛大的人心志篤厚，心志篤厚的人對意義就明白，對意義明白的人祭祀就恭敬。祭祀恭敬，國境內做子孫的就沒有敢不恭敬的了。所以君子祭祀，一定親自到場；有特殊的緣故，派人代替也可以。雖然派人代替，君主仍不失祭祀的意義，這是因為君主明白其中意義的緣故。德行淺薄的人心志輕浮，對祭祀的意義心存懷疑而去祭祀，要他一定恭敬，是辦不到的。祭祀而不恭敬，憑什麼做百姓的父母呢？
    readings:
      - {lemma: 夫, pinyin: fú}
  - first: 026-23a.2
    last: 026-23a.14
    opening: 夫鼎有銘
    translation: '85'
    vernacular: 鼎上有銘文，作銘就是自己留名。自己留名，來稱揚祖先的美德，使它明白地顯揚於後世。做祖先的，沒有誰沒有長處，也沒有誰沒有短處；銘文的原則，是稱述長處而不稱述短處，這是孝子孝孫的心意。只有賢者才能做到。
    readings:
      - {lemma: 夫, pinyin: fú}
  - first: 026-23a.15
    last: 026-23a.27
    opening: 銘者論譔
    translation: '88'
    vernacular: 銘文，是論述撰錄祖先的美德善行，以及他們顯揚於天下的功業、勳勞、所受的獎賞和聲名，斟酌著刻在祭器上，同時附上自己的名字，用來祭祀祖先的。顯揚祖先，是用來推崇孝道的。把自己的名字附在後面，是順。明白地昭示後世，是教。
  - first: 026-23a.28
    last: 026-23a.39
    opening: 夫銘者壹
    translation: '91'
    vernacular: 銘文這東西，一次稱揚，就使上面的祖先和下面的子孫都有所得。所以君子觀看銘文，既讚美它所稱揚的人，又讚美作銘這件事。作銘的人，明智足以看到祖先的長處，仁愛足以使國君准許他作銘，智慧足以使自己和後人得益，可以說是賢了。賢而不自誇，可以說是謙恭了。
    readings:
      - {lemma: 夫, pinyin: fú}
      - {lemma: 知, pinyin: zhì}
  - first: 026-23a.40
    last: 026-23a.70
    opening: 故衛孔悝
    translation: '94'
    vernacular: 所以衛國孔悝的鼎銘說：「六月丁亥日，衛公來到太廟。」衛公說：「叔舅！你的祖先莊叔，輔佐成公。成公於是命莊叔跟隨他到漢水北岸避難，又跟隨他住進周都的囚室，莊叔往來奔走，從不厭倦。他的德行又開導、幫助了獻公。獻公於是命成叔繼承你祖先的職事。你的父親文叔，振興先人的志願，奮起帶領眾卿士，親身為衛國憂勞，他為公室盡力，早晚不懈，百姓都說：真好啊！」衛公又說：「叔舅！我賜給你這篇銘文，你要繼承你父親的職事。」孔悝下拜叩頭說：「我要報答、宣揚君命，使它顯明，殷勤奉行這重大的命令，把它刻在冬祭的彝鼎上。」這就是衛國孔悝的鼎銘。
    readings:
      - {lemma: 假, pinyin: gé, reason: {zh: 通「格」, en: 'For 格: to arrive'}}
      - {lemma: 難, pinyin: nàn}
      - {lemma: 耆, pinyin: shì, reason: {zh: 通「嗜」, en: 'For 嗜: desire'}}
      - {lemma: 慶, pinyin: qīng, reason: {zh: 通「卿」, en: 'For 卿: minister'}}
      - {lemma: 解, pinyin: xiè, reason: {zh: 通「懈」, en: 'For 懈: to slacken'}}
      - {lemma: 予, pinyin: yǔ}
      - {lemma: 女, pinyin: rǔ}
  - first: 026-23a.71
    last: 026-24a.1
    opening: 古之君子
    translation: '97'
    vernacular: 古代的君子，論述撰錄祖先的美德，使它明白地顯揚於後世。他們就是這樣附上自己的名字，這樣使自己的國家受到尊重。守護宗廟、社稷的子孫，祖先沒有美德卻加以稱揚，是欺騙；有善行卻不知道，是不明；知道了卻不使它流傳，是不仁。這三樣，都是君子認為可恥的。
  - first: 026-24a.2
    last: 026-24a.26
    opening: 昔者周公
    translation: '100'
    vernacular: 從前周公旦對天下有大功勞。周公去世以後，成王、康王追念周公的功勞，想要尊崇魯國，所以賜給它最隆重的祭禮。在外面的祭祀，就是郊祭和社祭；在宗廟裡的祭祀，就是大嘗和大禘。大嘗、大禘的時候，樂工登堂唱《清廟》，堂下用管吹奏《象》；拿著紅色的盾、玉飾的斧，跳《大武》舞；用八列舞隊跳《大夏》舞；這些是天子的樂舞。為了褒揚周公，所以把它們賜給魯國。子孫繼承下來，直到今天沒有廢止，這是用來彰明周公的德行，又用來使他的國家受到尊重的。
    readings:
      - {lemma: 夫, pinyin: fú}
