section: liji-meanings
title: {zh: 冠義, en: The Meaning of the Capping Ceremony}
aliases: [冠禮, 成人禮, Guan Yi]
translationSource: corpus/liji/liji043.txt
introduction:
  zh: 男子二十歲行冠禮，從此算作成人。本篇解釋《儀禮・士冠禮》的用意：為什麼在東階加冠，為什麼連加三次，為什麼母親也要向他行禮。重點在「責」字：被當作成人，就要負起做兒子、弟弟、臣子和晚輩的責任。
  en: 'At twenty a young man was capped and given an adult name. This is the first of several chapters that explain ceremonies described in the Yili. Its point is responsibility: to be treated as an adult is to be held to an adult’s duties.'
anthology: 到了二十歲，家裡鄭重地占定日子，請來貴賓，在祖廟裡為他加冠。冠一共加三次，一次比一次尊貴，然後給他取一個字。他去見母親，母親向他行禮；去見兄弟，兄弟也向他行禮，因為他已經不是孩子了。這份尊重同時也是要求：從今天起，他要做個像樣的兒子、弟弟、臣子和晚輩，先學會做人，才談得上管理別人。
paragraphs:
  - first: 044-1a.3
    last: 044-2a.1
    opening: 凡人之所
    translation: '4'
    vernacular: 人之所以成為人，是因為有禮義。禮義的開端，在於端正儀容體態，整肅臉色，使言辭和順。儀容體態端正，臉色整肅，言辭和順，然後禮義才算具備。用它來端正君臣的名分，使父子親愛，使長幼和睦。君臣名分端正，父子親愛，長幼和睦，然後禮義才算確立。所以加冠以後服裝才齊備，服裝齊備以後，儀容體態才端正，臉色才整肅，言辭才和順。所以說：「冠禮是禮的開端。」因此古代的聖王重視冠禮。
    readings:
      - {lemma: 冠, context: 冠而, pinyin: guàn}
      - {lemma: 冠, context: 重冠, pinyin: guàn}
    famousLines:
      - {lemma: 凡人之所以為人者禮義也, english: What makes human beings human is ritual and rightness.}
  - first: 044-2a.2
    last: 044-4a.1
    opening: 古者冠禮
    translation: '7'
    vernacular: 古時候舉行冠禮，要用蓍草占定日期、占定主持加冠的貴賓，這是為了敬重加冠的事；敬重加冠的事，是為了重視禮；重視禮，是因為它是國家的根本。所以在主人的東階上加冠，表明他將要接替父親；在賓客的位置上向他敬酒，三次加冠，一次比一次尊貴，是勉勵他日益有所成就；加冠以後給他取字，這是對待成人的方式。他去見母親，母親向他答拜；去見兄弟，兄弟向他答拜；因為他已是成人，所以和他行禮。他戴著玄冠，穿著玄端，把見面禮放在國君面前，接著帶著見面禮去拜見鄉大夫和退休的鄉中長老；這是以成人的身分去拜見。
    readings:
      - {lemma: 冠, context: 冠事敬, pinyin: guàn}
      - {lemma: 冠, context: 冠事所, pinyin: guàn}
      - {lemma: 冠, context: 冠於, pinyin: guàn}
      - {lemma: 冠, context: 冠而, pinyin: guàn}
      - {lemma: 見, context: 也見, pinyin: xiàn}
      - {lemma: 見, context: 之見, pinyin: xiàn}
      - {lemma: 見, context: 摯見, pinyin: xiàn}
      - {lemma: 見, context: 見也, pinyin: xiàn}
    variants:
      - lemma: 摯
        context: 摯於
        kind: textual
        text: 贄
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「贄」，是見面禮的專用字。
          en: The Shiwen records 贄, the specialized graph for a gift of introduction.
  - first: 044-4a.2
    last: 044-5a.1
    opening: 成人之者
    translation: '10'
    vernacular: 把他當作成人，就是將要求他遵行成人的禮。要求他遵行成人的禮，就是將要求他做到為人子、為人弟、為人臣、為人晚輩的禮。將要求一個人做到這四方面的德行，這個禮怎麼可以不隆重呢？
    readings:
      - {lemma: 與, pinyin: yú}
  - first: 044-5a.2
    last: 044-5a.17
    opening: 故孝弟忠
    translation: {lines: '13', supplied: 'So the ancients gave weight to capping, and because they gave it weight they performed it in the ancestral temple. They performed it there to honour a weighty matter; honouring it, they did not dare to act in it on their own authority; and by not daring to do so they humbled themselves and honoured their ancestors.'}
    vernacular: 所以孝、悌、忠、順的德行樹立了，然後才可以做人；可以做人，然後才可以治理別人。所以聖王重視禮。所以說：「冠禮是禮的開端，是嘉禮中重要的一項。」因此古人重視冠禮；重視冠禮，所以在宗廟裡舉行；在宗廟裡舉行，是為了尊崇這件大事；尊崇大事，就不敢擅自作主；不敢擅自作主，是為了自處謙卑而尊崇祖先。
    readings:
      - {lemma: 弟, pinyin: tì}
      - {lemma: 冠, context: 冠重, pinyin: guàn}
      - {lemma: 冠, context: 冠故, pinyin: guàn}
