section: liji-meanings
title: {zh: 鄉飲酒義, en: The Meaning of the District Drinking Ceremony}
aliases: [尊長養老, Xiang Yin Jiu Yi]
translationSource: corpus/liji/liji045.txt
introduction:
  zh: 鄉飲酒是鄉里在學校舉行的宴會，用來禮敬賢能、尊養老人。本篇解釋其中揖讓、洗杯、座位、奏樂的用意，認為不必挨家勸導，一場酒宴就能教人謙讓孝悌；又把賓主的方位比附天地四時。孔子觀禮一段也見於《荀子・樂論》。
  en: At the district school, neighbors gathered to drink in honor of the worthy and the old. This chapter reads lessons in every bow, seat and song, arguing that one such feast teaches more than door-to-door preaching. Confucius’s comments on it also appear in Xunzi’s essay on music.
anthology: 鄉里的酒會上，主人到門外迎賓，三次作揖，三次謙讓，才一同登堂。六十歲的坐著，五十歲的站在一旁伺候；年紀越大，面前的菜越多。酒按長幼一個個傳下去，連洗杯子的人也不漏掉；喝得再高興，也不耽誤早晚的正事。孔子看了說：我這才知道，王道推行起來是很容易的。不必挨家挨戶去說教，百姓在席間就學會了敬老謙讓。
corrections:
  - {segment: 046-2a.3, old: 中, new: 戶, reason: 'Received reading, as in siku-liji.'}
retained:
  - {segment: 046-9a.1, text: 隆殺之義別矣, reason: Edition difference; the sense is the same with 辨.}
paragraphs:
  - first: 046-1a.3
    last: 046-1a.16
    opening: 鄉飲酒之
    translation: '4'
    vernacular: 鄉飲酒禮的意義是這樣的：主人在鄉學的門外拜迎賓客，進門以後，三次作揖然後走到階前，三次謙讓然後登堂，這是為了表達尊重和謙讓。洗手、洗杯、舉起酒杯，是為了表達潔淨。賓客到來要拜，洗杯要拜，接酒要拜，送酒要拜，乾杯要拜，是為了表達恭敬。
  - first: 046-1a.17
    last: 046-2a.1
    opening: 尊讓絜敬
    translation: '7'
    vernacular: 尊重謙讓、潔淨、恭敬，是君子互相交往的原則。君子尊重謙讓就不會相爭，潔淨恭敬就不會怠慢；不怠慢，不相爭，就遠離了打鬥和爭辯；不打鬥爭辯，就沒有暴亂的禍患了。這是君子免遭人為禍害的辦法，所以聖人依照這個道理制定了禮。
    readings:
      - {lemma: 遠, pinyin: yuàn}
  - first: 046-2a.2
    last: 046-3a.1
    opening: 鄉人士君
    translation: '10'
    vernacular: 鄉大夫、州里的士和卿大夫舉行這種禮，把酒樽放在東房和室門之間，表示賓主共同享用。樽中有一個盛著清水，是看重它的質樸。菜餚從東房端出來，表示是主人供給的。洗手洗杯的盆設在正對東邊屋簷的地方，是主人用來潔淨自己，以事奉賓客的。
    readings:
      - {lemma: 共, context: 主共, pinyin: gòng}
  - first: 046-3a.2
    last: 046-3a.8
    opening: 賓主象天
    translation: '13'
    vernacular: 賓和主象徵天和地；陪賓的介和輔佐主人的僎，象徵陰和陽；三位眾賓之長，象徵天上的三大星；謙讓三次，象徵月亮到初三才現出微光；四面的座位，象徵四季。
    variants:
      - lemma: 魄
        kind: textual
        text: 霸
        witness: jingdian-shiwen
        note:
          zh: 《釋文》指出《說文》作「霸」，是表示月初微光的本字，銅器銘文也這樣寫。
          en: The Shiwen notes that the Shuowen has 霸, the proper graph for the new moon’s glimmer, as in bronze inscriptions.
  - first: 046-3a.9
    last: 046-3a.29
    opening: 天地嚴凝
    translation: '16'
    vernacular: 天地間嚴肅寒凝的氣，從西南方開始，到西北方最盛，這是天地間尊貴威嚴的氣，是天地間的義氣。天地間溫和寬厚的氣，從東北方開始，到東南方最盛，這是天地間盛德的氣，是天地間的仁氣。主人尊敬賓客，所以請賓坐在西北方，請介坐在西南方來輔助賓；賓是用義來待人的，所以坐在西北方。主人是用仁厚的德來待人的，所以坐在東南方。又請僎坐在東北方，來輔助主人。
  - first: 046-3a.30
    last: 046-4a.1
    opening: 仁義接賓
    translation: '19'
    vernacular: 仁和義相交接，賓主各有該做的事，俎和豆各有一定的數目，這叫做通明；通明確立了，再用恭敬來奉行，叫做禮；用禮來體現長幼的次序，叫做德。德，就是在自己身上有所得。所以說：「古時候學習道藝的人，是要使自身有所得。因此聖人致力於此。」
  - first: 046-4a.2
    last: 046-5a.1
    opening: 祭薦祭酒
    translation: '22'
    vernacular: 賓用乾肉、肉醬行祭，又用酒行祭，是敬重主人的禮。嘗一點肺，是領受主人的禮。抿一口酒，是成全主人的禮。抿酒要移到坐席的末端，是說這坐席的正中，不是專為吃喝而設，而是為行禮而設的，這是看重禮而看輕財物。乾杯要到西階上去，是說這坐席之上，不是專為吃喝的，這是把禮放在前面、把財物放在後面的意思。禮在前而財物在後，百姓就興起恭敬謙讓的風氣，不再相爭了。
    readings:
      - {lemma: 為, context: 正非專為, pinyin: wèi}
      - {lemma: 為, context: 為行, pinyin: wèi}
      - {lemma: 為, context: 上非專為, pinyin: wèi}
  - first: 046-5a.2
    last: 046-6a.1
    opening: 鄉飲酒之
    translation: '25'
    vernacular: 鄉飲酒的禮，六十歲的人坐著，五十歲的人站著陪侍，聽候差遣，這是表明尊敬長者。六十歲的人面前有三盤菜，七十歲的四盤，八十歲的五盤，九十歲的六盤，這是表明奉養老人。百姓懂得尊敬長者、奉養老人，然後才能在家孝順父母、敬愛兄長。百姓在家孝悌，出外尊長養老，然後教化才成功；教化成功，然後國家才可以安定。君子所說的孝，並不是挨家挨戶、天天見面去教的；在鄉射時把人們集合起來，教他們鄉飲酒的禮，孝悌的德行就樹立起來了。
  - first: 046-6a.2
    last: 046-7a.1
    opening: 孔子曰吾
    translation: '28'
    vernacular: 孔子說：「我觀看了鄉飲酒禮，就知道王者的教化是很容易推行的。」
  - first: 046-7a.2
    last: 046-8a.1
    opening: 主人親速
    translation: '31'
    vernacular: 主人親自去邀請賓和介，其餘的眾賓就自己跟著來。到了門外，主人向賓和介下拜，眾賓就自己進去；貴賤的分別就清楚了。
  - first: 046-8a.2
    last: 046-9a.1
    opening: 三揖至于
    translation: '34'
    vernacular: 主人和賓三次作揖走到階前，三次謙讓然後引賓登堂，拜謝賓的到來，獻酒，勸酒，推辭謙讓的禮節很繁多。輪到介，禮節就簡省了。至於眾賓，只是登堂接酒，跪著行祭，站著喝完，不回敬主人就下堂；禮的隆重和減省就分別清楚了。
    readings:
      - {lemma: 省, pinyin: shěng}
      - {lemma: 殺, pinyin: shài}
  - first: 046-9a.2
    last: 046-10a.1
    opening: 工入升歌
    translation: '37'
    vernacular: 樂工進來，登堂唱完三首歌，主人向他們獻酒；吹笙的人進來，在堂下吹完三首曲子，主人向他們獻酒；堂上唱歌和堂下吹笙輪流進行，各三首；再一起合奏三首，樂工報告樂歌已經演完，就退下。主人的一個屬吏舉起酒杯，於是設立監察酒儀的司正，由此可知大家能和樂而不放縱。
    readings:
      - {lemma: 間, pinyin: jiàn}
  - first: 046-10a.2
    last: 046-11a.1
    opening: 賓酬主人
    translation: '40'
    vernacular: 賓向主人勸酒，主人向介勸酒，介向眾賓勸酒，按照年齡的長幼依次下去，直到澆水洗手、洗杯的人為止。由此可知大家能敬長愛幼而沒有遺漏。
    readings:
      - {lemma: 弟, pinyin: tì}
  - first: 046-11a.2
    last: 046-12a.1
    opening: 降說屨升
    translation: '43'
    vernacular: 大家下堂，脫掉鞋子，再登堂就座，互相勸酒，不計杯數。飲酒的限度，是早上不耽誤早朝，傍晚不耽誤晚間的事。賓客離去，主人拜送，禮節到最後都完整無缺。由此可知大家能安樂而不混亂。
    readings:
      - {lemma: 說, pinyin: tuō}
      - {lemma: 朝, context: 朝不, pinyin: zhāo}
      - {lemma: 莫, pinyin: mù}
  - first: 046-12a.2
    last: 046-13a.1
    opening: 貴賤明隆
    translation: '46'
    vernacular: 貴賤分明，隆重和減省有區別，和樂而不放縱，敬長愛幼而沒有遺漏，安樂而不混亂，這五種德行，足以端正自身、安定國家了。國家安定，天下就安定。所以說：「我觀看了鄉飲酒禮，就知道王者的教化是很容易推行的。」
    readings:
      - {lemma: 殺, pinyin: shài}
      - {lemma: 弟, pinyin: tì}
  - first: 046-13a.2
    last: 046-14a.1
    opening: 鄉飲酒之
    translation: '49'
    vernacular: 鄉飲酒禮的意義：設立賓來象徵天，設立主人來象徵地，設立介和僎來象徵日月，設立三位眾賓之長來象徵三大星。古人制定禮，以天地為綱，以日月為紀，再配合三大星，這是政治教化的根本。
    readings:
      - {lemma: 參, pinyin: sān}
  - first: 046-14a.2
    last: 046-15a.1
    opening: 亨狗於東
    translation: '52'
    vernacular: 在堂的東邊煮狗肉，是效法陽氣從東方發生。洗盆設在東階下，水放在洗盆的東邊，是效法天地把大海放在東方。酒樽中有一個盛著清水，是教百姓不要忘本。
    readings:
      - {lemma: 亨, pinyin: pēng}
  - first: 046-15a.2
    last: 046-15a.19
    opening: 賓必南鄉
    translation: '55'
    vernacular: 賓一定面向南。東方是春，「春」的意思是蠢動萌生，能生出萬物的是聖。南方是夏，「夏」的意思是大，養育萬物，使它生長，使它壯大，這是仁。西方是秋，「秋」的意思是收斂，按時節收斂，明察嚴正，這是守義。北方是冬，「冬」的意思是在裡面，在裡面就是收藏。所以天子站立的時候，左邊是聖，面向著仁，右邊是義，背靠著收藏。
    readings:
      - {lemma: 愁, context: 愁也, pinyin: jiū, reason: {zh: 通「揫」, en: 'For 揫: to gather in'}}
      - {lemma: 愁, context: 愁之, pinyin: jiū, reason: {zh: 通「揫」, en: 'For 揫: to gather in'}}
      - {lemma: 鄉, context: 鄉仁, pinyin: xiàng}
    variants:
      - lemma: 愁
        context: 愁也
        kind: loan
        text: 揫
        note:
          zh: 鄭玄讀「愁」為「揫」，是收斂的意思，用同音字解釋「秋」，與憂愁無關。
          en: Zheng Xuan reads 愁 as 揫, “gather in.” It is a pun on the word for autumn and has nothing to do with sorrow.
  - first: 046-15a.20
    last: 046-15a.27
    opening: 介必東鄉
    translation: '58'
    vernacular: 介一定面向東，因為他處在賓和主人之間。主人一定坐在東方，東方是春，「春」的意思是蠢動萌生，是生出萬物的；主人備辦了這一切，也是生出萬物的。
  - first: 046-15a.28
    last: 046-15a.34
    opening: 月者三日
    translation: '61'
    vernacular: 月亮過三天就現出微光，三個月就成為一季，所以禮有三次謙讓，建立國家一定設立三位卿。設立三位眾賓之長，是政治教化的根本，是禮取法於「三」的大端。
    readings:
      - {lemma: 參, pinyin: sān}
