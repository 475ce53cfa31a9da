section: liji-meanings
title: {zh: 昏義, en: The Meaning of the Marriage Ceremony}
aliases: [婚義, 合二姓之好, 合卺, Hun Yi]
translationSource: corpus/liji/liji044.txt
introduction:
  zh: 古人在黃昏迎親，所以叫「昏禮」。本篇解釋從納采到親迎、合卺、拜見公婆各項儀節的意義，把婚姻看作兩個家族的結合和一切禮的根本。文中強調的「婦順」和婦德、婦言、婦容、婦功，反映古代的性別秩序，影響深遠。
  en: From the proposal to the shared cup and the bride’s meeting with her new parents, this chapter explains marriage as a union of two families and the root of all ritual. Its stress on a wife’s obedience and her four accomplishments shaped gender expectations in China for centuries.
anthology: 迎親那天，父親先敬兒子一杯酒，叫他去把新娘接來。新郎捧著雁走進女家，從她父母手中把她接過，親手遞上登車的繩子，替她駕車，讓車輪轉過三圈。到了家，兩人同吃一份肉，又把一個葫蘆剖成兩半，各拿一半飲酒，表示從此合為一體，尊卑相同。古人這樣鄭重，是因為有了夫婦，才有父子，才有其他一切人倫。
corrections:
  - {segment: 045-7a.3, old: 禰, new: 廟, reason: 'Received reading, as in siku-liji.'}
  - {segment: 045-7a.5, old: 禰, new: 廟, reason: 'Received reading, as in siku-liji.'}
retained:
  - {segment: 045-5a.5, text: 贊見婦於舅姑, reason: Edition difference; the text is complete as it stands.}
  - {segment: 045-6a.13, text: 內和理而后家可長久也, reason: 后 is a regular loan for 後 in this classic.}
paragraphs:
  - first: 045-1a.3
    last: 045-2a.1
    opening: 昏禮者將
    translation: '4'
    vernacular: 婚禮，是要結合兩姓的情誼，對上用來奉事宗廟，對下用來延續後代的。所以君子重視它。因此婚禮中的納采、問名、納吉、納徵、請期，每一次女方的主人都在宗廟裡鋪席設几，到門外拜迎男方的使者，進門後作揖謙讓而登堂，在廟裡聽取使者傳達的話，這是為了使婚禮恭敬、謹慎、隆重而端正。
    readings:
      - {lemma: 好, pinyin: hào}
    famousLines:
      - {lemma: 昏禮者將合二姓之好上以事宗廟而下以繼後世也, english: 'Marriage joins two families in friendship, to serve the ancestors above and to continue the line below.'}
  - first: 045-2a.2
    last: 045-3a.1
    opening: 父親醮子
    translation: '7'
    vernacular: 父親親自向兒子敬酒，命他去迎親，這是表示男方要先於女方。兒子奉命去迎親，女方的主人在宗廟裡鋪席設几，到門外拜迎。女婿捧著雁進門，作揖謙讓而登堂，拜兩拜，把雁放下，這表示是親自從女方父母手中接過新娘。下堂出門，女婿為新娘駕車，把登車的拉繩遞給她，駕著車讓車輪轉三圈。然後自己先回去在門外等候；新娘到了，新郎向她作揖，請她進門，兩人同吃一份牲肉，各用一個葫蘆剖成的半邊瓢飲酒，這是表示合為一體，尊卑相同，彼此親愛。
    readings:
      - {lemma: 迎, context: 迎男, pinyin: yìng}
      - {lemma: 迎, context: 迎主, pinyin: yìng}
      - {lemma: 共, pinyin: gòng}
    variants:
      - lemma: 壻
        context: 壻執
        kind: textual
        text: 聟
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記此字又作「聟」，是「壻」的俗寫。
          en: The Shiwen records 聟, a popular spelling of “son-in-law.”
  - first: 045-3a.2
    last: 045-4a.1
    opening: 敬慎重正
    translation: '10'
    vernacular: 經過恭敬、謹慎、隆重、端正的儀式，然後才彼此親愛，這是禮的大原則，是用來成就男女的分別，建立夫婦的道義的。男女有分別，然後夫婦才有道義；夫婦有道義，然後父子才有親情；父子有親情，然後君臣才有正道。所以說：「婚禮是禮的根本。」
  - first: 045-4a.2
    last: 045-5a.1
    opening: 夫禮始於
    translation: '13'
    vernacular: 禮，以冠禮為開端，以婚禮為根本，以喪禮、祭禮為最隆重，以朝禮、聘禮為最尊嚴，以射禮、鄉飲酒禮為最和睦，這就是禮的大綱。
    readings:
      - {lemma: 夫, pinyin: fú}
      - {lemma: 冠, pinyin: guàn}
  - first: 045-5a.2
    last: 045-6a.1
    opening: 夙興婦沐
    translation: '16'
    vernacular: 第二天一早起來，新婦洗頭洗身，等候拜見；天剛亮，贊禮的人引新婦去見公婆，新婦捧著竹器，裡面盛著棗子、栗子和加了薑桂的乾肉作為見面禮；贊禮的人代公婆賜給新婦甜酒，新婦用乾肉、肉醬行祭，又用甜酒行祭，這就完成了做媳婦的禮。公婆進入室內，新婦獻上一隻小豬請他們進食，表明做媳婦的孝順。第二天，公婆一同用「一獻」的禮節款待新婦，新婦接過最後勸飲的酒，放下不喝。公婆先從西階下堂，新婦從主人的東階下堂，表明她將接替婆婆主持家務。
    readings:
      - {lemma: 見, context: 見質, pinyin: xiàn}
      - {lemma: 見, context: 見婦, pinyin: xiàn}
      - {lemma: 見, context: 見贊, pinyin: xiàn}
      - {lemma: 共, pinyin: gòng}
    variants:
      - lemma: 段
        kind: textual
        text: 腶
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「腶」，指加薑桂捶製的乾肉，「段」是它的省寫。
          en: The Shiwen records 腶, dried meat pounded with ginger and cinnamon; 段 is its shorter spelling.
  - first: 045-6a.2
    last: 045-7a.1
    opening: 成婦禮明
    translation: '19'
    vernacular: 完成了做媳婦的禮，表明了媳婦的孝順，又進一步表明她將接替婆婆，這都是為了鄭重地要求她做到婦順。所謂婦順，就是順從公婆，和家裡的人和睦；然後才能和丈夫相稱，來完成紡絲績麻、織造布帛的事，來謹慎地保管家中積蓄儲藏的財物。所以婦順具備了，然後家庭內部才和諧有序；內部和諧有序，然後家道才能長久；因此聖王重視它。
    readings:
      - {lemma: 當, pinyin: dàng}
      - {lemma: 委, pinyin: wèi}
      - {lemma: 藏, pinyin: zàng}
  - first: 045-7a.2
    last: 045-8a.1
    opening: 是以古者
    translation: '22'
    vernacular: 所以古時候女子出嫁前三個月，如果和國君還同在一位未遷廟的祖先之下，就在國君的宗廟裡受教；如果那位祖先的廟已經遷毀，就在大宗的家裡受教；教她做媳婦的品德、言辭、儀容和手藝。學成以後祭告祖先，用魚作祭牲，用蘋和藻做羹菜，這是為了養成她的婦順。
  - first: 045-8a.2
    last: 045-9a.1
    opening: 古者天子
    translation: '25'
    vernacular: 古時候天子的王后設立六宮，有三位夫人、九位嬪、二十七位世婦、八十一位御妻，來掌管天下的內務，來彰明婦女的順德；所以天下家庭內部和睦，家家治理得好。天子設立六官，有三公、九卿、二十七位大夫、八十一位元士，來掌管天下的外務，來彰明天下男子的教化；所以外面和諧，國家治理得好。所以說：「天子掌管男子的教化，王后掌管婦女的順德；天子治理陽剛之道，王后治理陰柔之德；天子掌管外面的政事，王后掌管內部的職事。教化和順德成為風俗，內外和順，國和家都治理得有條理，這就叫做盛德。」
  - first: 045-9a.2
    last: 045-9a.28
    opening: 是故男教
    translation: {lines: '28', supplied: 'The Son of Heaven cultivates the lessons for men, which is the way of a father; the queen cultivates the obedience of women, which is the way of a mother. Hence it is said, ''The Son of Heaven and the queen are like father and mother.'' Therefore unhemmed sackcloth is worn for the king, on the principle of mourning for a father, and hemmed sackcloth for the queen, on the principle of mourning for a mother.'}
    vernacular: 所以男子的教化不修明，屬陽的事務不得當，上天就顯出譴責，太陽因此發生日食；婦女的順德不修明，屬陰的事務不得當，上天就顯出譴責，月亮因此發生月食。因此發生日食，天子就穿上素服，整頓六官的職事，清除天下陽事中的弊病；發生月食，王后就穿上素服，整頓六宮的職事，清除天下陰事中的弊病。所以天子和王后，就像太陽和月亮，陰和陽，是互相依靠然後才能成功的。天子修明男子的教化，是做父親的道理；王后修明婦女的順德，是做母親的道理。所以說：「天子和王后，就像父親和母親。」因此為天子服斬衰，是取為父親服喪的意義；為王后服齊衰，是取為母親服喪的意義。
    readings:
      - {lemma: 適, context: 適見於天日, pinyin: zhé, reason: {zh: 通「謫」, en: 'For 謫: reproach'}}
      - {lemma: 見, context: 見於天日, pinyin: xiàn}
      - {lemma: 為, context: 日為, pinyin: wèi}
      - {lemma: 適, context: 適見於天月, pinyin: zhé, reason: {zh: 通「謫」, en: 'For 謫: reproach'}}
      - {lemma: 見, context: 見於天月, pinyin: xiàn}
      - {lemma: 為, context: 月為, pinyin: wèi}
      - {lemma: 為, context: 為天, pinyin: wèi}
      - {lemma: 為, context: 為后, pinyin: wèi}
    variants:
      - lemma: 資
        kind: textual
        text: 齊
        witness: jingdian-shiwen
        note:
          zh: 《釋文》依鄭注作「齊」，「資衰」就是為母親所服的齊衰。
          en: 'The Shiwen follows Zheng Xuan in reading 齊: this is the hemmed sackcloth worn for a mother.'
