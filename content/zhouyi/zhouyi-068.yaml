section: zhouyi-yi-zhuan
title: {zh: 序卦, en: Sequence of the Hexagrams}
aliases: [序卦傳, 六十四卦卦序, 物不可窮, Xu Gua]
author: {zh: 舊題孔子, en: Traditionally attributed to Confucius}
introduction:
  zh: 此篇解釋六十四卦為什麼這樣排列。它只憑卦名的字義，把前後兩卦連成因果：有的順勢發展，有的物極必反。上半從天地生萬物說起，下半從男女夫婦說起，分別對應上經和下經。說法有時牽強，卻便於記誦卦序。
  en: Why are the hexagrams in this order? Working only from their names, this Wing links each to the next, either as its natural result or as the reversal of an extreme. One half begins with heaven and earth, the other with husband and wife. The logic is sometimes strained, but it makes the sequence memorable.
anthology: 有了天地，萬物便生長起來。初生的東西幼小，需要餵養；為了吃喝，起了爭執；爭執鬧大，就要興兵；人多了得互相親附，有了積蓄才講禮節，於是天下太平。可是通暢不會永遠通暢，閉塞也不會永遠閉塞。事情就這樣一件引出一件，好不容易全都辦成了，最後一卦卻說還沒有完，因為萬物是沒有盡頭的。
corrections:
  - {segment: 068-1a.8, old: 盈也。, new: 盈也；, reason: Conventional punctuation.}
  - {segment: 068-1a.15, old: 物之稺也。, new: 物之穉也。, reason: 'Received reading, as in sbck-zhouyi.'}
  - {segment: 068-1a.16, old: 物稺不可不養也，, new: 物穉不可不養也，, reason: 'Received reading, as in sbck-zhouyi.'}
  - {segment: 068-1a.34, old: 履者，, new: '', reason: Intruded text; absent from sbck-zhouyi.}
  - {segment: 068-1a.35, old: 禮也。, new: '', reason: Intruded text; absent from sbck-zhouyi.}
  - {segment: 068-1a.75, old: 物不可以終盡剝，, new: 物不可以終盡，剝, reason: Conventional punctuation.}
  - {segment: 068-1a.80, old: 有无妄，, new: 有无妄, reason: Conventional punctuation.}
  - {segment: 068-1a.81, old: 物然後可畜，, new: 然後可畜，, reason: Intruded text; absent from sbck-zhouyi.}
paragraphs:
  - first: 068-1a.3
    last: 068-1a.21
    opening: 有天地然後萬
    vernacular: 有了天地，然後萬物才產生。充滿天地之間的只有萬物，所以乾坤之後接著是屯卦。屯，是充滿的意思；屯，又是萬物剛剛產生的意思。萬物初生必定蒙昧，所以接著是蒙卦。蒙，就是蒙昧，是萬物幼小的狀態。萬物幼小不可以不養育，所以接著是需卦。需，講的是飲食的道理。有飲食就必定有爭訟，所以接著是訟卦。
    english: There are heaven and earth, and then all things are born. It is these things that fill the space between heaven and earth, so Zhun follows. Zhun means fullness; it is also the first birth of things. Newborn things are always ignorant, so Meng follows. Meng means ignorance, the infancy of things. Infants must be fed, so Xu follows. Xu is the way of food and drink. Food and drink always bring disputes, so Song follows.
  - first: 068-1a.22
    last: 068-1a.37
    opening: 訟必有眾起故
    vernacular: 爭訟必定引起眾人興起，所以接著是師卦。師，是眾人的意思。眾人必定有所親附，所以接著是比卦。比，就是親附。親附必定有所蓄積，所以接著是小畜卦。財物有了蓄積然後才有禮，所以接著是履卦。依禮而行以至通泰，然後才安定，所以接著是泰卦。
    english: Disputes always rouse a multitude, so Shi follows. Shi means a multitude. A multitude must have something to hold to, so Bi follows. Bi means holding together. Those who hold together are sure to lay something by, so Xiao Xu follows. When goods are laid by there can be ritual, so Lü, Treading, follows. To tread rightly and be at ease brings security, so Tai follows.
    variants:
      - lemma: 畜
        context: 畜故
        kind: textual
        text: 蓄
        witness: jingdian-shiwen
        note:
          zh: 別本作「蓄」，可見「畜」在這裡指積蓄，不是牲畜。
          en: Another copy has 蓄, showing that 畜 here means storing up, not livestock.
  - first: 068-1a.38
    last: 068-1a.52
    opening: 泰者通也物不
    vernacular: 泰，是通暢的意思。事物不可能始終通暢，所以接著是否卦。事物不可能始終閉塞，所以接著是同人卦。能與人和同的，眾物必定歸附他，所以接著是大有卦。擁有盛大的人不可以自滿，所以接著是謙卦。擁有盛大而能謙虛必定安樂，所以接著是豫卦。安樂必定有人跟隨，所以接著是隨卦。
    english: Tai means free passage. Things cannot pass freely forever, so Pi follows. They cannot be obstructed forever, so Tong Ren follows. Things always come to one who is in fellowship with others, so Da You follows. One who has much must not be full of himself, so Qian, Modesty, follows. To have much and be modest is sure to bring delight, so Yu follows. Delight always finds followers, so Sui comes next.
    readings:
      - {lemma: 否, context: 否物, pinyin: pǐ}
      - {lemma: 否, context: 否故, pinyin: pǐ}
  - first: 068-1a.53
    last: 068-1a.77
    opening: 以喜隨人者必
    vernacular: 因喜悅而跟隨別人的，必定會生出事來，所以接著是蠱卦。蠱，是有事的意思。有事然後才能壯大，所以接著是臨卦。臨，是壯大的意思。事物壯大然後才可觀，所以接著是觀卦。可觀然後才有人來相合，所以接著是噬嗑卦。嗑，是相合的意思。事物不可以苟且相合就算了，所以接著是賁卦。賁，是文飾的意思。文飾到了極點，亨通也就到了盡頭，所以接著是剝卦。剝，就是剝落。事物不可能徹底消盡，剝落到了最上面就返回下面，所以接著是復卦。
    english: 'Those who gladly follow others are sure to have matters to deal with, so Gu follows. Gu means matters to be dealt with. Through dealing with them one can become great, so Lin follows. Lin means greatness. What is great is worth contemplating, so Guan follows. What is worth contemplating draws others to unite with it, so Shi He follows. He means uniting. Things should not simply be united anyhow, so Bi, Adornment, follows. Bi means ornament. When ornament is carried to the limit, success is used up, so Bo follows. Bo means stripping away. Things cannot be used up forever: when the stripping reaches the top, there is a return below, so Fu follows.'
  - first: 068-1a.78
    last: 068-1a.96
    opening: 復則不妄矣故
    vernacular: 回到正道就不會虛妄了，所以接著是无妄卦。有了不虛妄的德性然後才可以蓄積，所以接著是大畜卦。財物蓄積然後才可以養人，所以接著是頤卦。頤，是養的意思。不養就不能有所行動，所以接著是大過卦。事物不可能始終過度，所以接著是坎卦。坎，是陷落的意思。陷落必定要有所攀附，所以接著是離卦。離，是附著的意思。
    english: To return is to be free of falseness, so Wu Wang follows. Only without falseness can one accumulate, so Da Xu follows. Once things are accumulated they can nourish, so Yi, Nourishment, follows. Yi means nourishing. Without nourishment one cannot act, so Da Guo follows. Things cannot be in excess forever, so Kan follows. Kan means sinking. One who sinks must have something to cling to, so Li follows. Li means clinging.
  - first: 068-2a.2
    last: 068-2a.26
    opening: 有天地然後有
    vernacular: 有了天地然後有萬物，有了萬物然後有男女，有了男女然後有夫婦，有了夫婦然後有父子，有了父子然後有君臣，有了君臣然後有上下，有了上下然後禮義才有地方施行。夫婦之道不可以不長久，所以咸卦之後接著是恆卦。恆，是長久的意思。事物不可能長久停在一處，所以接著是遯卦。遯，是退避的意思。事物不可能始終退避，所以接著是大壯卦。事物不可能始終只是強壯，所以接著是晉卦。晉，是前進的意思。前進必定會受到傷害，所以接著是明夷卦。夷，是傷害的意思。
    english: There are heaven and earth, and then all things; all things, and then male and female; male and female, and then husband and wife; husband and wife, and then father and son; father and son, and then ruler and minister; ruler and minister, and then high and low. With high and low, ritual and rightness have somewhere to apply. The way of husband and wife must be lasting, so Heng follows. Heng means lasting. Things cannot stay long in one place, so Dun follows. Dun means retreating. Things cannot retreat forever, so Da Zhuang follows. They cannot merely stay strong forever, so Jin follows. Jin means advancing. Advancing always brings wounds, so Ming Yi follows. Yi means wounding.
    readings:
      - {lemma: 錯, pinyin: cù}
  - first: 068-2a.27
    last: 068-2a.42
    opening: 傷於外者必反
    vernacular: 在外面受了傷的人必定返回家中，所以接著是家人卦。家道衰敗必定彼此乖離，所以接著是睽卦。睽，是乖離的意思。乖離必定有患難，所以接著是蹇卦。蹇，是患難的意思。事物不可能始終在患難中，所以接著是解卦。解，是鬆緩的意思。鬆緩必定有所損失，所以接著是損卦。
    english: One who is wounded abroad always returns home, so Jia Ren follows. When a family’s way gives out, its members are sure to diverge, so Kui follows. Kui means diverging. Divergence always brings hardship, so Jian, Hardship, follows. Jian means hardship. Things cannot be hard forever, so Xie follows. Xie means relaxing. Relaxing always brings some loss, so Sun follows.
    readings:
      - {lemma: 難, context: 有難, pinyin: nàn}
      - {lemma: 難, context: 難也, pinyin: nàn}
      - {lemma: 難, context: 終難, pinyin: nàn}
      - {lemma: 解, context: 以解, pinyin: xiè}
      - {lemma: 解, context: 解者, pinyin: xiè}
  - first: 068-2a.43
    last: 068-2a.60
    opening: 損而不已必益
    vernacular: 減損不止必定轉為增益，所以接著是益卦。增益不止必定潰決，所以接著是夬卦。夬，是決開的意思。決開之後必定有所遇合，所以接著是姤卦。姤，是相遇的意思。事物相遇然後聚集，所以接著是萃卦。萃，是聚集的意思。聚集而向上叫做升，所以接著是升卦。上升不止必定困窮，所以接著是困卦。
    english: Decrease that does not stop must turn to increase, so Yi, Increase, follows. Increase that does not stop must burst its banks, so Guai follows. Guai means breaking through. A breakthrough always leads to an encounter, so Gou follows. Gou means encountering. Things meet and then gather, so Cui follows. Cui means gathering. To gather and go upward is called rising, so Sheng follows. Rising that does not stop must end in exhaustion, so Kun, Exhaustion, follows.
  - first: 068-2a.61
    last: 068-2a.77
    opening: 困乎上者必反
    vernacular: 在上面受困的必定返回下面，所以接著是井卦。井用久了不可以不革新，所以接著是革卦。變革東西沒有比得上鼎的，所以接著是鼎卦。掌管鼎器沒有比長子更合適的，所以接著是震卦。震，是動的意思。事物不可能始終在動，要使它停下，所以接著是艮卦。艮，是停止的意思。事物不可能始終停止，所以接著是漸卦。
    english: What is exhausted above always returns below, so Jing follows. A well has to be renewed, so Ge follows. Nothing transforms things like a cauldron, so Ding follows. No one is fitter to take charge of the vessels than the eldest son, so Zhen follows. Zhen means movement. Things cannot move forever; they are brought to a stop, so Gen follows. Gen means stopping. Things cannot stop forever, so Jian, Gradual Progress, follows.
  - first: 068-2a.78
    last: 068-2a.87
    opening: 漸者進也進必
    vernacular: 漸，是前進的意思。前進必定有所歸宿，所以接著是歸妹卦。得到歸宿的必定盛大，所以接著是豐卦。豐，是盛大的意思。盛大到了極點的必定失去居所，所以接著是旅卦。
    english: Jian means advancing. Every advance must have a home to come to, so Gui Mei follows. Whatever finds its home is sure to grow great, so Feng follows. Feng means greatness. One who pushes greatness to the limit is sure to lose his dwelling, so Lü, the Traveler, follows.
    variants:
      - lemma: 居
        kind: textual
        text: 君
        witness: qijing-kaowen
        note:
          zh: 《考文》所記的本子作「失其君」，失去的是君主或君位；今本「失其居」與下面的旅卦銜接得更緊。
          en: 'A copy reported in the Kaowen has 君: he loses his lord or his rule. The received “dwelling” leads more naturally to the Traveler.'
  - first: 068-2a.88
    last: 068-2a.110
    opening: 旅而无所容故
    vernacular: 旅居在外而無處容身，所以接著是巽卦。巽，是進入的意思。進入安身之處然後喜悅，所以接著是兌卦。兌，是喜悅的意思。喜悅然後舒散，所以接著是渙卦。渙，是離散的意思。事物不可能始終離散，所以接著是節卦。有了節制就能取信於人，所以接著是中孚卦。有誠信的人必定去實行，所以接著是小過卦。有過人之處的必定成功，所以接著是既濟卦。事物是不可能窮盡的，所以接著是未濟卦，到這裡結束。
    english: The traveler has nowhere to be taken in, so Xun follows. Xun means entering. Having entered he is glad, so Dui follows. Dui means gladness. Gladness then spreads out, so Huan follows. Huan means separating. Things cannot be separated forever, so Jie follows. Where there are limits there is trust, so Zhong Fu follows. One who has good faith is sure to act on it, so Xiao Guo follows. One who surpasses others is sure to get across, so Ji Ji follows. But things can never be exhausted, so Wei Ji follows, and there the sequence ends.
