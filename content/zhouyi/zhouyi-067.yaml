section: zhouyi-yi-zhuan
title: {zh: 說卦, en: Explaining the Trigrams}
aliases: [說卦傳, 窮理盡性, 三才, 八卦取象, 帝出乎震, Shuo Gua]
author: {zh: 舊題孔子, en: Traditionally attributed to Confucius}
introduction:
  zh: 此篇專講八個三畫卦。開頭說明聖人作《易》的用意和天、地、人三才之道，接著把八卦配上方位與時令，後半逐一列出各卦所代表的性質、動物、身體部位、家庭成員和種種雜物。讀《彖》《象》時遇到的取象，大多可以在這裡查到。
  en: 'This Wing is about the eight three-line figures. After explaining why the sages made the Changes, it assigns the trigrams to directions and seasons, then lists what each stands for: qualities, animals, parts of the body, family members and much else. It is the key to the imagery of the other commentaries.'
anthology: 八卦好比一家人：乾是父親，坤是母親，震、坎、艮是三個兒子，巽、離、兌是三個女兒。他們又輪流照管一年。春雷在東方喚醒萬物，和風把它們吹得整整齊齊，夏日照得它們彼此相見，大地供給養分；秋天人人歡喜，隨後寒氣與暖氣交戰，萬物疲倦歸藏，最後在東北的山下結束，也從那裡重新開始。
corrections:
  - {segment: 067-1a.3, old: 昔者聖人之作易也，, new: 昔者聖人之作《易》也，, reason: Conventional punctuation.}
  - {segment: 067-1a.5, old: 參天兩地而倚數，, new: 參天兩地而倚數。, reason: Conventional punctuation.}
  - {segment: 067-2a.2, old: 昔者聖人之作易也，, new: 昔者聖人之作《易》也，, reason: Conventional punctuation.}
  - {segment: 067-2a.3, old: 將以順性命之理，, new: 將以順性命之理。, reason: Conventional punctuation.}
  - {segment: 067-2a.8, old: 故易六畫而成卦。, new: 故《易》六畫而成卦。, reason: Conventional punctuation.}
  - {segment: 067-2a.11, old: 故易六位而成章。, new: 故《易》六位而成章。, reason: Conventional punctuation.}
  - {segment: 067-3a.6, old: 八封相錯。, new: 八卦相錯。, reason: 'Received reading, as in sbck-zhouyi.'}
  - {segment: 067-3a.9, old: 是故易逆數也。, new: 是故《易》逆數也。, reason: Conventional punctuation.}
  - {segment: 067-4a.5, old: 日以烜之，, new: 日以烜之。, reason: Conventional punctuation.}
  - {segment: 067-4a.19, old: 震東方也。, new: 震，東方也。, reason: Conventional punctuation.}
  - {segment: 067-4a.21, old: 巽東南也，, new: 巽，東南也；, reason: Conventional punctuation.}
  - {segment: 067-4a.34, old: 故曰：, new: 故曰, reason: Conventional punctuation.}
  - {segment: 067-4a.38, old: 故曰：, new: 故曰, reason: Conventional punctuation.}
  - {segment: 067-4a.48, old: 故曰：, new: 故曰, reason: Conventional punctuation.}
  - {segment: 067-4a.50, old: 艮，東北之卦也。, new: 艮，東北之卦也，, reason: Conventional punctuation.}
  - {segment: 067-4a.51, old: 萬物之所成終而所成始也。, new: 萬物之所成終而所成始也，, reason: Conventional punctuation.}
  - {segment: 067-4a.52, old: 故曰：, new: 故曰, reason: Conventional punctuation.}
  - {segment: 067-5a.9, old: 終萬物，, new: 終萬物, reason: Conventional punctuation.}
  - {segment: 067-5a.10, old: 始萬物者，, new: 始萬物者, reason: Conventional punctuation.}
  - {segment: 067-6a.3, old: 健也，, new: 健也；, reason: Conventional punctuation.}
  - {segment: 067-6a.4, old: 坤，順也，, new: 坤，順也。, reason: Conventional punctuation.}
  - {segment: 067-6a.5, old: 震，動也，, new: 震，動也；, reason: Conventional punctuation.}
  - {segment: 067-6a.6, old: 巽，入也，, new: 巽，入也。, reason: Conventional punctuation.}
  - {segment: 067-6a.7, old: 坎，陷也，, new: 坎，陷也；, reason: Conventional punctuation.}
  - {segment: 067-6a.8, old: 離，麗也，, new: 離，麗也。, reason: Conventional punctuation.}
  - {segment: 067-6a.9, old: 艮，止也，, new: 艮，止也；, reason: Conventional punctuation.}
  - {segment: 067-7a.2, old: 乾為馬。, new: 乾為馬，, reason: Conventional punctuation.}
  - {segment: 067-7a.3, old: 坤為牛。, new: 坤為牛，, reason: Conventional punctuation.}
  - {segment: 067-7a.4, old: 震為龍。, new: 震為龍，, reason: Conventional punctuation.}
  - {segment: 067-7a.5, old: 巽為雞。, new: 巽為雞，, reason: Conventional punctuation.}
  - {segment: 067-7a.6, old: 坎為豕。, new: 坎為豕，, reason: Conventional punctuation.}
  - {segment: 067-7a.7, old: 離為雉。, new: 離為雉，, reason: Conventional punctuation.}
  - {segment: 067-7a.8, old: 艮為狗。, new: 艮為狗，, reason: Conventional punctuation.}
  - {segment: 067-8a.2, old: 乾為首。, new: 乾為首，, reason: Conventional punctuation.}
  - {segment: 067-8a.3, old: 坤為腹。, new: 坤為腹，, reason: Conventional punctuation.}
  - {segment: 067-8a.4, old: 震為足。, new: 震為足，, reason: Conventional punctuation.}
  - {segment: 067-8a.5, old: 巽為股。, new: 巽為股，, reason: Conventional punctuation.}
  - {segment: 067-8a.6, old: 坎為耳。, new: 坎為耳，, reason: Conventional punctuation.}
  - {segment: 067-8a.7, old: 離為目。, new: 離為目，, reason: Conventional punctuation.}
  - {segment: 067-8a.8, old: 艮為手。, new: 艮為手，, reason: Conventional punctuation.}
  - {segment: 067-11a.12, old: 為柄，, new: 為柄。, reason: Conventional punctuation.}
  - {segment: 067-13a.14, old: 為宣髮，, new: 為寡髮，, reason: 'Received reading, as in sbck-zhouyi.'}
  - {segment: 067-13a.17, old: 為近利市三倍，, new: 為近利市三倍。, reason: Conventional punctuation.}
paragraphs:
  - first: 067-1a.3
    last: 067-1a.9
    opening: 昔者聖人之作
    vernacular: 從前聖人創作《易》的時候，暗中得到神明的贊助而發明了用蓍草占筮，以三為天數、以二為地數而建立起數目。觀察陰陽的變化而設立卦，發揮剛柔的作用而產生爻，和順於道德而合乎義理，窮究事理，充分發揮本性，以至於通達天命。
    english: In the past, when the sages made the Changes, they were mysteriously aided by the spirits and produced the yarrow stalks. They assigned three to heaven and two to earth, and on these based the numbers. They observed the changes of yin and yang and set up the hexagrams; they brought firm and yielding into play and produced the lines. They accorded with the Way and virtue and put rightness in order. They traced principle to its end and fulfilled their nature, and so arrived at destiny.
    readings:
      - {lemma: 參, pinyin: sān}
    famousLines:
      - {lemma: 窮理盡性以至於命, english: 'They traced principle to its end and fulfilled their nature, and so arrived at destiny.'}
  - first: 067-2a.2
    last: 067-2a.11
    opening: 昔者聖人之作
    vernacular: 從前聖人創作《易》，是要用它來順應本性和天命的道理。所以確立天的道，叫做陰與陽；確立地的道，叫做柔與剛；確立人的道，叫做仁與義。兼有三才而各用兩畫表示，所以《易》六畫成為一卦。分出陰位和陽位，交替使用柔爻和剛爻，所以《易》六個爻位構成完整的文理。
    english: In the past, when the sages made the Changes, they meant it to follow the principles of nature and destiny. So they established the Way of heaven, called yin and yang; the Way of earth, called yielding and firm; and the Way of humanity, called benevolence and rightness. They took the three powers and doubled them, so that six strokes make a hexagram. They divided yin from yang and used yielding and firm in turn, so that six positions make a complete pattern.
    famousLines:
      - {lemma: 立人之道曰仁與義, english: 'They established the Way of humanity, called benevolence and rightness.'}
  - first: 067-3a.2
    last: 067-3a.9
    opening: 天地定位山澤
    vernacular: 天與地確定上下的位置，山與澤氣息相通，雷與風互相激盪，水與火不相厭棄，八卦就這樣彼此交錯。推算過去是順著數，預知未來是逆著推，所以《易》是逆推的數術。
    english: Heaven and earth fix their positions, mountain and lake exchange their breath, thunder and wind press on each other, and water and fire do not repel each other. So the eight trigrams interweave. To count the past is to go with the current, and to know the future is to go against it. Thus the Changes counts against the current.
    readings:
      - {lemma: 射, pinyin: yì}
      - {lemma: 數, context: 數往, pinyin: shǔ}
  - first: 067-4a.2
    last: 067-4a.9
    opening: 雷以動之風以
    vernacular: 雷用來鼓動萬物，風用來散布萬物，雨用來滋潤萬物，太陽用來曬乾萬物。艮使萬物停止，兌使萬物喜悅，乾主宰萬物，坤收藏萬物。
    english: Thunder moves things, wind scatters them, rain moistens them, and the sun dries them. Gen stops them, Dui gladdens them, Qian rules them, and Kun stores them.
  - first: 067-4a.10
    last: 067-4a.30
    opening: 帝出乎震齊乎
    vernacular: 天帝使萬物在震位生出，在巽位長齊，在離位彼此相見，在坤位得到養育，在兌位欣喜，在乾位交戰，在坎位勞倦，在艮位完成。萬物在震位生出，震是東方。在巽位長齊，巽是東南方；所謂齊，是說萬物潔淨整齊。離，是光明，萬物都彼此相見，它是南方的卦。聖人面向南方聽取天下的政事，朝著光明來治理，大概就是取法於此。
    english: The Lord comes forth in Zhen, sets things in order in Xun, lets them see one another in Li, has them served in Kun, gladdens them in Dui, battles in Qian, toils in Kan and completes them in Gen. All things come forth in Zhen, which is the east. They are set in order in Xun, which is the southeast; “in order” means that all things are fresh and even. Li is brightness, in which all things see one another; it is the trigram of the south. The sages faced south to hear the affairs of the world, turning toward the light to govern, and probably took the idea from this.
  - first: 067-4a.31
    last: 067-4a.53
    opening: 坤也者地也萬
    vernacular: 坤，是大地，萬物都從它得到養育，所以說在坤位得到養育。兌，正當秋天，是萬物欣喜的時候，所以說在兌位欣喜。在乾位交戰，乾是西北方的卦，是說陰陽在這裡互相逼迫。坎，是水，是正北方的卦，是勞倦的卦，是萬物歸藏的地方，所以說在坎位勞倦。艮，是東北方的卦，是萬物完成終結又形成開端的地方，所以說在艮位完成。
    english: Kun is the earth, from which all things draw nourishment; hence “has them served in Kun.” Dui is mid-autumn, in which all things rejoice; hence “gladdens them in Dui.” “Battles in Qian” means that Qian is the trigram of the northwest, where yin and yang press on each other. Kan is water, the trigram of due north and of toil, to which all things return; hence “toils in Kan.” Gen is the trigram of the northeast, where all things come to their end and make their beginning; hence “completes them in Gen.”
  - first: 067-5a.2
    last: 067-5a.16
    opening: 神也者妙萬物
    vernacular: 所謂神，是就它奇妙地化育萬物而說的。鼓動萬物，沒有比雷更迅猛的；吹彎萬物，沒有比風更急速的；使萬物乾燥，沒有比火更熾熱的；使萬物喜悅，沒有比澤更和悅的；滋潤萬物，沒有比水更濕潤的；終結萬物又開始萬物，沒有比艮更盛大的。所以水與火互相接濟，雷與風不相違背，山與澤氣息相通，然後才能變化，完全生成萬物。
    english: “Spirit” is a word for what works wondrously in all things. For moving things, nothing is swifter than thunder. For bending them, nothing is swifter than wind. For drying them, nothing is hotter than fire. For gladdening them, nothing is more pleasing than the lake. For moistening them, nothing is wetter than water. For ending and beginning them, nothing is greater than Gen. So water and fire reach each other, thunder and wind do not conflict, and mountain and lake exchange their breath. Only then can there be change, and all things be completed.
  - first: 067-6a.2
    last: 067-6a.10
    opening: 乾健也坤順也
    vernacular: 乾，是剛健；坤，是柔順。震，是發動；巽，是進入。坎，是陷落；離，是附著。艮，是停止；兌，是喜悅。
    english: Qian is strength and Kun is compliance. Zhen is movement and Xun is entering. Kan is sinking and Li is clinging. Gen is stopping and Dui is joy.
  - first: 067-7a.2
    last: 067-7a.9
    opening: 乾為馬坤為牛
    vernacular: 乾象徵馬，坤象徵牛，震象徵龍，巽象徵雞，坎象徵豬，離象徵野雞，艮象徵狗，兌象徵羊。
    english: Qian is the horse, Kun the ox, Zhen the dragon, Xun the chicken, Kan the pig, Li the pheasant, Gen the dog, and Dui the sheep.
  - first: 067-8a.2
    last: 067-8a.9
    opening: 乾為首坤為腹
    vernacular: 乾象徵頭，坤象徵肚子，震象徵腳，巽象徵大腿，坎象徵耳朵，離象徵眼睛，艮象徵手，兌象徵嘴。
    english: Qian is the head, Kun the belly, Zhen the foot, Xun the thigh, Kan the ear, Li the eye, Gen the hand, and Dui the mouth.
  - first: 067-9a.2
    last: 067-9a.18
    opening: 乾天也故稱乎
    vernacular: 乾是天，所以稱作父親。坤是地，所以稱作母親。震是第一次求合而得到的男孩，所以叫做長男。巽是第一次求合而得到的女孩，所以叫做長女。坎是第二次求合而得到的男孩，所以叫做中男。離是第二次求合而得到的女孩，所以叫做中女。艮是第三次求合而得到的男孩，所以叫做少男。兌是第三次求合而得到的女孩，所以叫做少女。
    english: Qian is heaven and so is called the father. Kun is earth and so is called the mother. Zhen is the son gained at the first seeking, and so is called the eldest son. Xun is the daughter gained at the first seeking, and so is called the eldest daughter. Kan is the son gained at the second seeking, the middle son. Li is the daughter gained at the second seeking, the middle daughter. Gen is the son gained at the third seeking, the youngest son. Dui is the daughter gained at the third seeking, the youngest daughter.
  - first: 067-10a.2
    last: 067-10a.15
    opening: 乾為天為圜為
    vernacular: 乾象徵天，象徵圓形，象徵君主和父親，象徵玉和金屬，象徵寒冷和冰，象徵大紅色，象徵好馬、老馬、瘦馬、毛色斑駁的馬，又象徵樹上的果實。
    english: Qian is heaven, the round, the ruler, the father, jade, metal, cold, ice and deep red. It is a fine horse, an old horse, a lean horse and a piebald horse, and the fruit of trees.
    variants:
      - lemma: 瘠
        kind: textual
        text: 柴
        witness: jingdian-shiwen
        note:
          zh: 京房、荀爽本作「柴馬」，解作筋骨突出的馬，與「瘠馬」意思相近。
          en: Jing Fang and Xun Shuang have 柴, a sinewy, bony horse, close in sense to the received “lean.”
  - first: 067-11a.2
    last: 067-11a.13
    opening: 坤為地為母為
    vernacular: 坤象徵地，象徵母親，象徵布和鍋，象徵吝嗇，象徵平均，象徵帶著小牛的母牛，象徵大車，象徵文采，象徵民眾，象徵把柄。就土地來說，它象徵黑色的土壤。
    english: Kun is the earth, the mother, cloth, a cooking pot, thrift, evenness, a cow with her calf, a large wagon, pattern, the multitude and a handle. Among soils it is the black.
  - first: 067-12a.2
    last: 067-12a.19
    opening: 震為雷為龍為
    vernacular: 震象徵雷，象徵龍，象徵青黑與黃相雜的顏色，象徵花朵開放，象徵大路，象徵長子，象徵果決急躁，象徵青嫩的竹子，象徵荻和蘆葦。就馬來說，它象徵善於嘶鳴的、左後腳白色的、揚蹄騰躍的、額頭白色的。就莊稼來說，它象徵頂著種殼倒著長出的。它發展到極點就是剛健，是茂盛鮮明。
    english: Zhen is thunder, the dragon, dark blue and yellow, blossoming, a highway, the eldest son, decisiveness and haste, young green bamboo, and reeds and rushes. Among horses it is those that neigh well, those with a white left hind foot, those that prance and those with a white forehead. Among crops it is those that sprout upside down. At its utmost it is strength, and lush freshness.
    readings:
      - {lemma: 鮮, pinyin: xiān}
  - first: 067-13a.2
    last: 067-13a.18
    opening: 巽為木為風為
    vernacular: 巽象徵木，象徵風，象徵長女，象徵拉直的墨繩，象徵工匠，象徵白色，象徵長，象徵高，象徵或進或退，象徵不果斷，象徵氣味。就人來說，它象徵頭髮稀少的、額頭寬闊的、眼白多的、追逐利益而在買賣中獲利三倍的。它發展到極點就成為急躁的卦。
    english: Xun is wood, wind, the eldest daughter, the straight marking line, the artisan, white, the long, the high, advance and retreat, indecision and odor. Among people it is those with thin hair, those with broad foreheads, those whose eyes show much white, and those who pursue profit and get threefold in the market. At its utmost it is the trigram of haste.
    readings:
      - {lemma: 長, context: 長為, pinyin: cháng}
    variants:
      - lemma: 寡
        kind: textual
        text: 宣
        witness: jingdian-shiwen
        note:
          zh: 別本作「宣髮」，指黑白相雜的頭髮；今本「寡髮」是頭髮稀少。
          en: Another copy has 宣髮, graying hair, where the received text has thin hair.
  - first: 067-14a.2
    last: 067-14a.25
    opening: 坎為水為溝瀆
    vernacular: 坎象徵水，象徵溝渠，象徵隱伏，象徵矯直和揉彎，象徵弓和車輪。就人來說，它象徵憂慮加重、心病、耳痛，它是血的卦，象徵紅色。就馬來說，它象徵脊背漂亮的、性子急的、低著頭的、蹄子薄的、拖著腳走的。就車來說，它象徵多出毛病的；又象徵通達，象徵月亮，象徵盜賊。就樹木來說，它象徵堅硬而木心多的。
    english: Kan is water, ditches, lying hidden, straightening and bending, and the bow and wheel. Among people it is added worry, sickness of heart and earache. It is the trigram of blood, and red. Among horses it is those with fine backs, those with eager hearts, those that hang their heads, those with thin hooves and those that drag their feet. Among carriages it is those with many faults. It is getting through, the moon and the thief. Among trees it is those that are hard, with much heartwood.
  - first: 067-15a.2
    last: 067-15a.17
    opening: 離為火為日為
    vernacular: 離象徵火，象徵太陽，象徵閃電，象徵中女，象徵鎧甲和頭盔，象徵戈矛等兵器。就人來說，它象徵肚子大的。它是乾燥的卦，象徵鱉、螃蟹、螺、蚌、龜。就樹木來說，它象徵中間空了而上部枯槁的。
    english: Li is fire, the sun, lightning, the middle daughter, armor and helmets, and spears and weapons. Among people it is those with large bellies. It is the trigram of dryness, and it is the soft-shelled turtle, the crab, the snail, the mussel and the tortoise. Among trees it is those that are hollow and withered at the top.
    readings:
      - {lemma: 乾, pinyin: gān}
      - {lemma: 蠃, pinyin: luó, reason: {zh: 通「螺」, en: 'For 螺: snail'}}
    variants:
      - lemma: 蠃
        kind: textual
        text: 螺
        witness: jingdian-shiwen
        note:
          zh: 京房本作「螺」，是通行的寫法；離卦外剛內柔，所以象徵各種帶殼的動物。
          en: Jing Fang has 螺, the usual character for “snail.” Li is hard outside and soft within, hence its list of shelled creatures.
  - first: 067-16a.2
    last: 067-16a.13
    opening: 艮為山為徑路
    vernacular: 艮象徵山，象徵小路，象徵小石頭，象徵門樓，象徵樹上和藤上的果實，象徵守門人和宮中的侍者，象徵手指，象徵狗和老鼠，象徵黑嘴的禽獸一類。就樹木來說，它象徵堅硬而多節的。
    english: Gen is the mountain, a footpath, small stones, gate towers, fruits and gourds, gatekeepers and palace attendants, the finger, the dog, the rat and the black-muzzled creatures. Among trees it is those that are hard, with many knots.
    readings:
      - {lemma: 闕, pinyin: què}
  - first: 067-17a.2
    last: 067-17a.11
    opening: 兌為澤為少女
    vernacular: 兌象徵澤，象徵少女，象徵巫師，象徵口舌，象徵毀壞折斷，象徵附著的東西脫落。就土地來說，它象徵堅硬的鹽鹼地。又象徵妾，象徵羊。
    english: Dui is the lake, the youngest daughter, the shaman, the mouth and tongue, breaking and snapping, and the falling away of what was attached. Among soils it is the hard and salty. It is the concubine and the sheep.
