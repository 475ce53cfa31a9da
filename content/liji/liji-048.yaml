section: liji-meanings
title: {zh: 燕義, en: The Meaning of the Banquet Ceremony}
aliases: [燕禮, Yan Yi]
translationSource: corpus/liji/liji047.txt
introduction:
  zh: 「燕」同「宴」，是國君在閒暇時宴請群臣的禮。本篇從席位、敬酒和答拜說明君臣之義：臣子盡力，國君必定回報，「禮無不答」。開頭講庶子官的一段與《周禮・諸子》幾乎相同，大概是為篇末的「獻庶子」作注解。
  en: 'A ruler’s banquet for his officers displays both rank and reciprocity: he stands alone in the host’s place, yet returns every bow, since those above must not take without giving. The opening account of the officer in charge of noble sons closely matches the Rites of Zhou.'
anthology: 國君宴請群臣，自己獨自站在主位上，卻讓管膳食的官替他敬酒，因為沒有哪個臣子敢和他對等行禮。臣子接了酒，下堂叩拜，國君也一定答拜。這一拜說的是：上面不會白白從下面拿東西。臣子盡力立功，國君就用爵祿回報；先引導百姓有了收成，才取十分之一。於是上面夠用，下面不缺，彼此和睦，沒有怨言。
paragraphs:
  - first: 048-1a.3
    last: 048-2a.1
    opening: 古者周天
    translation: '4'
    vernacular: 古時候周天子的官員中，有一種庶子官。庶子官主管諸侯、卿、大夫、士的那些將要接替父親的兒子，掌管對他們的戒令，以及他們的教育和管理，區別他們的等級，排定他們的位次。國家有大事，就率領這些貴族子弟到太子那裡去，聽憑太子差遣。如果有戰事，就發給他們兵車和鎧甲，把他們編成隊伍，設置軍官，按軍法管理，司馬不再徵調他們。凡是國家一般的徭役事務，這些子弟都列在沒有職務的人當中，讓他們修養品德，學習道藝；春天把他們集合在太學，秋天把他們集合在射宮，考核他們的技藝，決定升降。
    readings:
      - {lemma: 卒, context: 卒掌, pinyin: cuì, reason: {zh: 通「倅」, en: 'For 倅: deputy'}}
      - {lemma: 正, context: 正凡, pinyin: zhēng, reason: {zh: 通「征」, en: 'For 征: to levy'}}
      - {lemma: 卒, context: 卒使, pinyin: cuì, reason: {zh: 通「倅」, en: 'For 倅: deputy'}}
  - first: 048-2a.2
    last: 048-3a.1
    opening: 諸侯燕禮
    translation: '7'
    vernacular: 諸侯燕禮的意義是：國君站在東階的東南方，面向南，招呼卿大夫近前，大家都稍稍上前，這是確定各人的位置；國君的坐席設在東階之上，是處在主位；國君獨自登堂站在席上，面向西單獨站立，是表示沒有人敢和他匹敵。
    readings:
      - {lemma: 少, pinyin: shǎo}
      - {lemma: 適, pinyin: dí, reason: {zh: 通「敵」, en: 'For 敵: equal'}}
    variants:
      - lemma: 適
        kind: textual
        text: 敵
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「敵」，是匹敵的意思；「適」是借字。
          en: The Shiwen records 敵, “be a match for,” for which 適 is a loan.
  - first: 048-3a.2
    last: 048-4a.1
    opening: 設賓主飲
    translation: '10'
    vernacular: 設立賓和主，是飲酒的禮節；讓宰夫代做獻酒的主人，是因為臣子沒有人敢和國君對等行禮；不讓公卿做賓，而讓大夫做賓，是因為公卿的地位和國君太接近，這是表明避嫌的意思；賓進到庭院中央，國君走下一級臺階向他作揖，是對他表示禮敬。
    readings:
      - {lemma: 為, context: 為疑, pinyin: wèi}
  - first: 048-4a.2
    last: 048-5a.1
    opening: 君舉旅於
    translation: '13'
    vernacular: 國君向賓舉杯，開始依次勸酒，以及國君特別賜酒的時候，受酒的人都要下堂，拜兩拜，叩頭至地，再登堂完成拜禮，這是表明做臣子的禮；國君向他們答拜，凡是行禮沒有不回答的，這是表明做君上的禮。臣下竭盡力量和才能為國立功，國君必定用爵位俸祿來回報，所以臣下都力求竭盡力量和才能去立功，因此國家安定，國君安寧。行禮沒有不回答的，是說在上者不白白地從下面取得什麼。在上者一定要闡明正道來引導百姓，百姓依照著去做而有了成果，然後才收取其中的十分之一，所以上面用度充足，下面也不匱乏；因此上下和睦親近，不互相怨恨。和睦安寧，是禮的功用；這是君臣上下的大義。所以說：「燕禮，是用來表明君臣大義的。」
    readings:
      - {lemma: 道, context: 道民, pinyin: dǎo}
      - {lemma: 道, context: 道之, pinyin: dǎo}
    variants:
      - lemma: 稽
        kind: textual
        text: 䭫
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記徐邈本作「䭫」，是叩頭至地的本字。
          en: The Shiwen says Xu Miao’s text had 䭫, the original graph for bowing the head to the ground.
  - first: 048-5a.2
    last: 048-5a.17
    opening: 席小卿次
    translation: '16'
    vernacular: 坐席的次序：小卿排在上卿之後，大夫排在小卿之後，士和庶子依次在堂下就位。先向國君獻酒，國君舉杯向眾人依次勸酒；然後向卿獻酒，卿舉杯依次勸酒；然後向大夫獻酒，大夫舉杯依次勸酒；然後向士獻酒，士舉杯依次勸酒；最後向庶子獻酒。俎、豆、牲肉的部位、乾肉肉醬和各種菜餚，都有等級的差別，這是用來表明貴賤的。
    readings:
      - {lemma: 差, pinyin: cī}
