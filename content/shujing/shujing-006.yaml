section: shujing-xia
title: {zh: 禹貢, en: The Tribute of Yu}
aliases: [九州, 五服, Yu Gong]
introduction:
  zh: 這是中國現存最早的地理專篇之一，託名於大禹，一般認為寫定於戰國。先依次記九州的山川、土壤、田賦、貢品和運道，再記山脈與河流的走向，最後是由近及遠的五服。各州寫法大致相同，可以對照著讀。
  en: 'One of China’s earliest geographies, credited to Yu but probably completed in the Warring States period. It surveys nine provinces in a fixed pattern: waters, soil, grade of land and tax, tribute, and route to the capital. It then traces the mountain ranges and rivers and divides the world into five concentric domains.'
anthology: 洪水退去以後，禹把天下分成九州，一處一處地察看：這裡的土是白的，那裡的土是黑的；這裡宜於養蠶，那裡長滿了竹子。各地有什麼就進貢什麼，青州送鹽，揚州送橘柚，雍州送美玉，裝上船，順著大小河流運往都城。從東邊的大海到西邊的流沙，原本被水隔斷的地方連成了一片。禹這才捧著黑色的玉圭，報告大功告成。
corrections:
  - {segment: 006-2a.5, old: 冀州, new: 冀州：, reason: Punctuation follows the sentence structure.}
  - {segment: 006-2a.6, old: 既載，壺口、, new: 既載壺口，, reason: Punctuation follows the sentence structure.}
  - {segment: 006-2a.17, old: 鳥夷皮服，, new: 島夷皮服，, reason: 'Received reading, as in sbck-shujing.'}
  - {segment: 006-2a.30, old: 厥賦貞。, new: 厥賦貞，, reason: Punctuation follows the sentence structure.}
  - {segment: 006-2a.36, old: 海岱惟青州。, new: 海、岱惟青州。, reason: Punctuation follows the sentence structure.}
  - {segment: 006-2a.49, old: 檿、絲。, new: 檿絲。, reason: Punctuation follows the sentence structure.}
  - {segment: 006-2a.52, old: 海岱及淮惟徐州。, new: 海、岱及淮惟徐州。, reason: Punctuation follows the sentence structure.}
  - {segment: 006-2a.69, old: 淮海惟揚州。, new: 淮、海惟揚州。, reason: Punctuation follows the sentence structure.}
  - {segment: 006-2a.79, old: 厥賦下上、上錯。, new: 厥賦下上上錯。, reason: Punctuation follows the sentence structure.}
  - {segment: 006-2a.93, old: 雲夢土作乂。, new: 雲土夢作乂。, reason: 'Received reading, as in sbck-shujing.'}
  - {segment: 006-2a.125, old: 華陽黑水惟梁州。, new: 華陽、黑水惟梁州。, reason: Punctuation follows the sentence structure.}
  - {segment: 006-2a.141, old: 黑水西河惟雍州：, new: 黑水、西河惟雍州。, reason: Punctuation follows the sentence structure.}
  - {segment: 006-2a.170, old: 大行、恆山, new: 太行、恆山, reason: 'Received reading, as in siku-shujing.'}
  - {segment: 006-2a.249, old: 咸則三壤, new: 咸則三壤，, reason: Punctuation follows the sentence structure.}
  - {segment: 006-2a.250, old: 成賦。, new: 成賦, reason: Punctuation follows the sentence structure.}
  - {segment: 006-2a.251, old: 中邦錫土姓：, new: 中邦。錫土姓：, reason: Punctuation follows the sentence structure.}
  - {segment: 006-2a.275, old: 朔、南暨：聲教, new: 朔南暨聲教，, reason: Punctuation follows the sentence structure.}
paragraphs:
  - first: 006-2a.2
    last: 006-2a.19
    opening: 禹敷土隨山
    vernacular: 禹劃分土地，沿著山勢砍樹開路，確定高山大川作為疆界。冀州：從壺口開始施工，接著治理梁山和岐山。太原修治好了，一直修到太岳山的南面；覃懷一帶取得成效，又到了橫流的漳水。這裡的土是白色的柔土，賦稅是第一等，間或出第二等，田地是第五等。恆水、衛水已經順流，大陸澤一帶已經可以耕作。海島的夷人進貢皮衣，船從右邊繞過碣石山，進入黃河。
    english: Yu divided the land. He followed the mountains, cutting through the trees, and fixed the high mountains and great rivers as boundaries. In Ji Province he began at Hukou, then dealt with Mounts Liang and Qi. Having restored Taiyuan, he went on to the south of Mount Yue. He achieved success at Tanhuai and reached the cross-flowing Zhang. The soil is white and crumbly. The tax is of the first grade, with some of the second; the fields are of the fifth. The Heng and Wey rivers kept their courses, and Dalu could be farmed. The island Yi bring fur garments, keeping Jieshi on their right as they enter the Yellow River.
  - first: 006-2a.20
    last: 006-2a.35
    opening: 濟河惟兗州
    vernacular: 濟水與黃河之間是兗州。黃河下游的九條河道已經疏通，雷夏已經匯成湖澤，灉水、沮水在這裡會合。宜於種桑的土地已經養蠶，人們於是從山丘下到平地居住。這裡的土是黑色的肥土，草長得茂盛，樹長得修長。田地是第六等，賦稅與它的情形相當，定為最低，耕作十三年以後才與別的州相同。貢品是漆和絲，用竹筐裝的是有花紋的織物。進貢的船行經濟水、漯水，到達黃河。
    english: Between the Ji and the Yellow River is Yan Province. The nine channels were led in their courses, Leixia became a lake, and the Yong and Ju met in it. Silkworms were raised on the mulberry lands, and people came down from the hills to live on the plain. The soil is black and rich, the grass luxuriant and the trees tall. The fields are of the sixth grade, and the tax is set at what is just, the lowest; only after thirteen years of cultivation was it made like the others. The tribute is lacquer and silk, with patterned fabrics in baskets. Boats go by the Ji and Ta to the Yellow River.
    readings:
      - {lemma: 濟, context: 濟河, pinyin: jǐ}
      - {lemma: 沮, pinyin: jū, reason: {zh: 地名, en: A place name}}
      - {lemma: 墳, pinyin: fèn, reason: {zh: 土質肥沃而隆起。, en: 'Of soil: rich and swelling.'}}
      - {lemma: 繇, pinyin: yáo, reason: {zh: 草木茂盛的樣子。, en: 'Luxuriant, of plants.'}}
      - {lemma: 載, pinyin: zǎi}
      - {lemma: 濟, context: 濟漯, pinyin: jǐ}
    variants:
      - lemma: 載
        kind: textual
        text: 年
        witness: jingdian-shiwen
        note:
          zh: 馬融、鄭玄本作「年」，與「載」同義。
          en: The texts of Ma Rong and Zheng Xuan use 年, the ordinary word for “year.”
  - first: 006-2a.36
    last: 006-2a.51
    opening: 海岱惟青州
    vernacular: 大海與泰山之間是青州。嵎夷已經治理好，濰水、淄水已經疏通。這裡的土是白色的肥土，海邊有廣闊的鹽鹼地。田地是第三等，賦稅是第四等。貢品是鹽、細葛布、各種海產，以及泰山山谷的絲、麻、鉛、松木和奇石。萊夷一帶可以放牧了。用竹筐裝的是山桑蠶絲。進貢的船行經汶水，到達濟水。
    english: Between the sea and Mount Tai is Qing Province. The land of the Yu Yi was put in order, and the Wei and Zi were led in their courses. The soil is white and rich, with broad salt flats along the shore. The fields are of the third grade and the tax of the fourth. The tribute is salt, fine kudzu cloth and assorted products of the sea, with silk, hemp, lead, pine and curious stones from the valleys of Mount Tai. The Lai Yi took up herding. The baskets hold wild mulberry silk. Boats go by the Wen to the Ji.
    readings:
      - {lemma: 墳, pinyin: fèn, reason: {zh: 土質肥沃而隆起。, en: 'Of soil: rich and swelling.'}}
      - {lemma: 濟, pinyin: jǐ}
    variants:
      - lemma: 濰
        kind: textual
        text: 維
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「維」，又作「惟」，水名都不加水旁。
          en: 'The Shiwen records 維 and 惟 in other copies: the river’s name without the water radical.'
  - first: 006-2a.52
    last: 006-2a.68
    opening: 海岱及淮惟
    vernacular: 大海、泰山與淮河之間是徐州。淮河、沂水已經治理好，蒙山、羽山一帶可以種植了。大野澤已經蓄住了水，東原得以平整。這裡的土是紅色的，又黏又肥。草木逐漸滋長叢生。田地是第二等，賦稅是第五等。貢品是五色土、羽山山谷的五彩雉羽、嶧山南面特產的桐木、泗水邊浮露的磬石、淮夷的蚌珠和魚；用竹筐裝的是黑色的細綢和白絹。進貢的船行經淮河、泗水，到達黃河。
    english: The sea, Mount Tai and the Huai bound Xú Province. The Huai and Yi were controlled, and Mounts Meng and Yu could be planted. Daye held its waters, and the Eastern Plain was made level. The soil is red, clayey and rich, and plants and trees grow ever thicker. The fields are of the second grade and the tax of the fifth. The tribute is earth of five colors, bright pheasant plumes from the valleys of Mount Yu, solitary paulownias from the south of Mount Yi, chime stones that show above the water by the Si, and pearls and fish from the Huai Yi. The baskets hold fine silks, black and white. Boats go by the Huai and Si to the Yellow River.
    readings:
      - {lemma: 墳, pinyin: fèn, reason: {zh: 土質肥沃而隆起。, en: 'Of soil: rich and swelling.'}}
    variants:
      - lemma: 豬
        kind: loan
        text: 瀦
        note:
          zh: 「豬」通「瀦」，指水停聚成湖，與家畜無關。
          en: 豬, normally “pig,” stands for 瀦, water collecting in a lake.
      - lemma: 埴
        kind: textual
        text: 戠
        witness: jingdian-shiwen
        note:
          zh: 鄭玄本作「戠」，讀作「熾」，指土色火紅；作「埴」則指土質黏。
          en: Zheng Xuan’s text has 戠, read as 熾, of fiery red soil. The received 埴 describes its texture, clay.
      - lemma: 漸
        kind: textual
        text: 蔪
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「蔪」，指草木互相包裹，就不是「逐漸」的意思了。
          en: Another copy in the Shiwen has 蔪, said of tangled plants, which removes the sense “gradually.”
      - lemma: 包
        kind: textual
        text: 苞
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「苞」，指草木叢生；馬融則把「包」解作互相包裹。
          en: Another copy in the Shiwen has 苞, “growing in clumps.” Ma Rong takes 包 as plants enfolding one another.
      - lemma: 河
        kind: textual
        text: 菏
        witness: jingdian-shiwen
        note:
          zh: 《說文》引作「菏」。泗水不直通黃河，若作「菏」，貢道便是先進入菏水。
          en: The Shuowen quotes 菏. The Si did not run directly to the Yellow River; with this reading the route leads to the He River instead.
  - first: 006-2a.69
    last: 006-2a.88
    opening: 淮海惟揚州
    vernacular: 淮河與大海之間是揚州。彭蠡澤已經蓄住了水，成了候鳥棲息的地方。三條江已經入海，震澤得以安定。小竹和大竹遍地生長，草長得繁盛，樹長得高大。這裡的土是潮濕的泥土。田地是第九等，賦稅是第七等，間或出第六等。貢品是三種金屬、美玉、美石、小竹、大竹、象牙、犀皮、鳥羽、旄牛尾和木材。海島的夷人進貢草織的衣服。用竹筐裝的是貝紋的錦，包裹著的橘子、柚子，要等有命令才進貢。進貢的船沿著長江、大海，到達淮河、泗水。
    english: Between the Huai and the sea is Yang Province. Pengli held its waters, and the birds that follow the sun settled there. The three rivers entered the sea, and Lake Zhen was stilled. Small and large bamboos spread; the grass is lush and the trees lofty. The soil is wet mud. The fields are of the ninth grade and the tax of the seventh, with some of the sixth. The tribute is three kinds of metal, jade and fine stones, small and large bamboos, ivory, hides, feathers, hair and timber. The island Yi bring garments of grass. The baskets hold shell-patterned fabric, and the bundles oranges and pomelos, sent when ordered. Boats follow the Yangzi and the sea to the Huai and Si.
    variants:
      - lemma: 琨
        kind: textual
        text: 瑻
        witness: jingdian-shiwen
        note:
          zh: 馬融本作「瑻」，韋昭讀如「貫」，是這種美石的另一個名稱。
          en: Ma Rong’s text calls this fine stone 瑻, which Wei Zhao read guan.
  - first: 006-2a.89
    last: 006-2a.109
    opening: 荊及衡陽惟
    vernacular: 荊山到衡山南面是荊州。長江、漢水像諸侯朝見天子一樣奔向大海，九江的水勢十分平正，沱水、潛水已經疏通，雲澤露出了土地，夢澤一帶可以耕作了。這裡的土是潮濕的泥土，田地是第八等，賦稅是第三等。貢品是鳥羽、旄牛尾、象牙、犀皮和三種金屬，椿木、柘木、檜木、柏木，粗磨石、細磨石、做箭鏃的石頭和丹砂；還有箘竹、簬竹和楛木，由三個邦國進貢其中有名的；裹好裝匣的菁茅；用竹筐裝的是黑色、淺紅色的綢和穿珠的絲帶；九江奉命獻納大龜。進貢的船行經長江、沱水、潛水、漢水，再經陸路轉入洛水，到達南河。
    english: From Mount Jing to the south of Mount Heng is Jing Province. The Yangzi and Han went to the sea like lords to court. The Nine Rivers were well regulated, the Tuo and Qian were led in their courses, land appeared in the Yun marsh, and the Meng marsh could be farmed. The soil is wet mud, the fields of the eighth grade and the tax of the third. The tribute is feathers, hair, ivory, hides and three kinds of metal; cedrela, bow wood, juniper and cypress; coarse and fine whetstones, arrowhead stone and cinnabar; jun and lu bamboo and hu wood, of which three states send their best; and ribbed reeds, wrapped and boxed. The baskets hold black and crimson silks and strings of pearls. The Nine Rivers present great tortoises when ordered. Boats go by the Yangzi, Tuo, Qian and Han; the goods cross overland to the Luo and reach the southern stretch of the Yellow River.
    famousLines:
      - {lemma: 江漢朝宗于海, english: The Yangzi and Han go to the sea like lords to court.}
  - first: 006-2a.110
    last: 006-2a.124
    opening: 荊河惟豫州
    vernacular: 荊山與黃河之間是豫州。伊水、洛水、瀍水、澗水都已流入黃河。滎波澤已經蓄住了水。又疏導菏澤，水大時漫入孟豬澤。這裡的土是柔土，低處是肥沃的黑色硬土。田地是第四等，賦稅是第二等，間或出第一等。貢品是漆、麻、細葛布、苧麻，用竹筐裝的是細綢和絲綿，有命令時還進貢治磬的磨石。進貢的船行經洛水，到達黃河。
    english: Between Mount Jing and the Yellow River is Yu Province. The Yi, Luo, Chan and Jian entered the Yellow River, and Xingbo held its waters. The He marsh was drained, its overflow spreading to Mengzhu. The soil is crumbly, and in the lowlands rich, dark and firm. The fields are of the fourth grade and the tax of the second, with some of the first. The tribute is lacquer, hemp, fine kudzu cloth and ramie. The baskets hold fine silk and floss, and stones for polishing chimes are sent when ordered. Boats go by the Luo to the Yellow River.
    readings:
      - {lemma: 墳, pinyin: fèn, reason: {zh: 土質肥沃而隆起。, en: 'Of soil: rich and swelling.'}}
    variants:
      - lemma: 波
        kind: textual
        text: 播
        witness: jingdian-shiwen
        note:
          zh: 馬融本作「播」，把「滎播」看成一個湖澤的名字。
          en: Ma Rong has 播 and takes Xingbo as the name of a single marsh.
  - first: 006-2a.125
    last: 006-2a.140
    opening: 華陽黑水惟
    vernacular: 華山南面與黑水之間是梁州。岷山、嶓冢山一帶已經可以種植，沱水、潛水已經疏通，蔡山、蒙山治理完畢，舉行了旅祭，和夷一帶取得成效。這裡的土是青黑色的。田地是第七等，賦稅是第八等，也雜出第七、第九等。貢品是美玉、鐵、銀、鋼、做箭鏃的石頭、磬石，以及熊、羆、狐、貍的毛織品和皮裘。西傾山的貢物順著桓水運來，船行經潛水，經陸路轉入沔水，進入渭水，再橫渡黃河。
    english: Between the south of Mount Hua and the Black River is Liang Province. Mounts Min and Bo could be planted, the Tuo and Qian were led in their courses, sacrifices marked the finished work at Mounts Cai and Meng, and success was achieved among the He Yi. The soil is blue-black. The fields are of the seventh grade and the tax of the eighth, varying over three grades. The tribute is fine jade, iron, silver, steel, arrowhead stone and chime stone, with felts and furs of black bear, brown bear, fox and wildcat. From Xiqing it comes along the Huan. Boats go by the Qian; the goods cross overland to the Mian, enter the Wei, and are ferried over the Yellow River.
  - first: 006-2a.141
    last: 006-2a.162
    opening: 黑水西河惟
    vernacular: 黑水與西河之間是雍州。弱水已經向西流去，涇水在渭水的彎曲處與它相連。漆水、沮水已經順流，灃水也一同匯入。荊山、岐山已經舉行了旅祭，終南山、惇物山直到鳥鼠山都治理好了。高原和窪地都取得成效，一直到豬野澤。三危山一帶已經可以居住，三苗也大為安順。這裡的土是黃色的柔土。田地是第一等，賦稅是第六等。貢品是美玉、美石和像珠子的琅玕。進貢的船從積石山出發，到達龍門一帶的西河，在渭水入河處會合。進貢毛織品和皮裘的有崑崙、析支、渠搜，西戎都安順了。
    english: Between the Black River and the western stretch of the Yellow River is Yong Province. The Ruo was led west, and the Jing joined the bend of the Wei. The Qi and Ju kept their courses, and the Feng flowed in with them. Sacrifices were made at Mounts Jing and Qi, and the work went on from Zhongnan and Dunwu to Niaoshu. Success was achieved on plateau and lowland as far as Zhuye. Sanwei was made habitable, and the Three Miao became very orderly. The soil is yellow and crumbly. The fields are of the first grade and the tax of the sixth. The tribute is qiu and lin jades and langgan stones. Boats go from Jishi to the western Yellow River at Longmen and gather at the mouth of the Wei. Felts and furs come from Kunlun, Xizhi and Qusou; the western Rong submitted to order.
    readings:
      - {lemma: 屬, pinyin: zhǔ}
      - {lemma: 沮, pinyin: jū, reason: {zh: 地名, en: A place name}}
  - first: 006-2a.163
    last: 006-2a.183
    opening: 導岍及岐至
    vernacular: 禹開通岍山和岐山，到達荊山，越過黃河；從壺口山、雷首山到達太岳山；從厎柱山、析城山到達王屋山；從太行山、恆山到達碣石山，山勢伸入大海；從西傾山、朱圉山、鳥鼠山到達太華山；從熊耳山、外方山、桐柏山到達陪尾山。又開通嶓冢山，到達南方的荊山；從內方山到達大別山。從岷山的南面到達衡山，過了九江，到達敷淺原。
    english: He traced the way from Mounts Qian and Qi to Mount Jing and crossed the Yellow River; from Hukou and Leishou to Taiyue; from Dizhu and Xicheng to Wangwu; from Taihang and Mount Heng to Jieshi, where the range enters the sea; from Xiqing, Zhuyu and Niaoshu to Mount Hua; and from Xiong’er, Waifang and Tongbai to Peiwei. He traced the way from Bozhong to the southern Mount Jing, and from Neifang to Dabie. From the south of Mount Min he went to the southern Mount Heng, passed the Nine Rivers, and reached Fuqianyuan.
    readings:
      - {lemma: 行, pinyin: háng}
      - {lemma: 華, pinyin: huà}
    variants:
      - lemma: 岍
        kind: textual
        text: 汧
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記山名又作「汧」，馬融本則作「開」；此山又叫吳岳。
          en: The Shiwen records 汧 for this mountain, also known as Wuyue; Ma Rong’s text had 開.
  - first: 006-2a.184
    last: 006-2a.200
    opening: 導弱水至于
    vernacular: 禹疏導弱水到合黎山，下游的餘水流入沙漠。疏導黑水到三危山，流入南海。疏導黃河，從積石山開始，到達龍門，向南到華山北面，向東到厎柱山，又向東到孟津；再向東經過洛水入河處，到達大伾山；向北經過降水，到達大陸澤；又向北分為九條河道，再合成一條迎受海潮的逆河，流入大海。
    english: He led the Ruo to Heli, its remaining waters entering the shifting sands. He led the Black River to Sanwei and into the southern sea. He led the Yellow River from Jishi to Longmen, south to the north side of Mount Hua, east to Dizhu, and east again to Mengjin; east past the mouth of the Luo to Dapi; north past the Jiang to Dalu; and north again, where it spread into nine channels, united as the tidal river, and entered the sea.
    readings:
      - {lemma: 華, pinyin: huà}
    variants:
      - lemma: 弱
        kind: textual
        text: 溺
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「溺水」。「溺」本是這條河的專名，後來才多用作沉溺的意思。
          en: Another copy in the Shiwen has 溺, originally this river’s own name and only later the usual word for drowning.
  - first: 006-2a.201
    last: 006-2a.217
    opening: 嶓冢導漾東
    vernacular: 從嶓冢山疏導漾水，向東流成為漢水，又向東成為滄浪水，經過三澨，到達大別山，向南流入長江；再向東匯聚成彭蠡澤，向東成為北江，流入大海。從岷山疏導長江，向東分出支流沱水，又向東到達澧水；經過九江，到達東陵，再向東斜行偏北，與彭蠡的水會合，向東成為中江，流入大海。
    english: From Bozhong he led the Yang, which flowed east to become the Han, and farther east the Canglang. It passed Sanshi, reached Dabie, and went south into the Yangzi. To the east it pooled as Pengli, then went east as the Northern River and entered the sea. From Mount Min he led the Yangzi, which branched to the east as the Tuo and went on east to the Li. It passed the Nine Rivers, reached Dongling, slanted northeast to meet the pooled waters, went east as the Middle River, and entered the sea.
    readings:
      - {lemma: 浪, pinyin: láng, reason: {zh: 地名, en: A place name}}
  - first: 006-2a.218
    last: 006-2a.239
    opening: 導沇水東流
    vernacular: 疏導沇水，向東流成為濟水，流入黃河，又溢出成為滎澤，再向東從陶丘的北面流出，又向東到達菏澤，又向東北與汶水會合，再向北轉東流入大海。從桐柏山疏導淮河，向東與泗水、沂水會合，向東流入大海。從鳥鼠同穴山疏導渭水，向東與灃水會合，又向東與涇水會合，又向東經過漆水、沮水，流入黃河。從熊耳山疏導洛水，向東北與澗水、瀍水會合，又向東與伊水會合，又向東北流入黃河。
    english: He led the Yan, which flowed east to become the Ji, entered the Yellow River, and overflowed as the Xing marsh. It came out to the east, north of Taoqiu, went on east to the He marsh, met the Wen to the northeast, and turned north and east into the sea. He led the Huai from Tongbai, east to meet the Si and Yi, and east into the sea. He led the Wei from Niaoshu Tongxue, east to meet the Feng, east again to meet the Jing, and east past the Qi and Ju into the Yellow River. He led the Luo from Xiong’er, northeast to meet the Jian and Chan, east to meet the Yi, and northeast into the Yellow River.
    readings:
      - {lemma: 濟, pinyin: jǐ}
      - {lemma: 沮, pinyin: jū, reason: {zh: 地名, en: A place name}}
  - first: 006-2a.240
    last: 006-2a.253
    opening: 九州攸同四
    vernacular: 九州於是統一，四方的土地都可以居住了。九州的山都開通道路，舉行了旅祭，九州的河都疏通了源頭，九州的湖澤都築起了堤防。四海之內的人都來會聚。水、火、金、木、土、穀六府都治理得很好。各地的土壤都相互比較定出等級，謹慎地徵收財賦，一律以上中下三等土壤為準則，在中國之內定出賦稅。又賜給諸侯土地和姓氏，說：「要把敬重我的德行放在首位，不要違背我的作為。」
    english: So the nine provinces were made one, and the land in all four quarters became habitable. Their mountains were cleared and given sacrifices, their rivers cleaned to the source, and their marshes banked. All within the four seas came together. The six storehouses were in excellent order. All the lands were compared and graded, and revenues carefully fixed; taking the three classes of soil as the standard throughout, he settled the taxes of the central states. He granted lands and surnames, saying, “Put reverence for my virtue first, and do not oppose what I do.”
  - first: 006-2a.254
    last: 006-2a.272
    opening: 五百里甸服
    vernacular: 王城四周五百里是甸服：一百里以內繳納連稈的整捆莊稼，二百里以內繳納禾穗，三百里以內繳納禾稈並服勞役，四百里以內繳納帶殼的穀，五百里以內繳納米。往外五百里是侯服：最近的一百里是卿大夫的采邑，第二個一百里是男爵的小國，其餘三百里是諸侯的封國。再往外五百里是綏服：裡面三百里酌情推行文教，外面二百里奮揚武力，擔任守衛。再往外五百里是要服：裡面三百里住著夷人，外面二百里安置放逐的人。再往外五百里是荒服：裡面三百里住著蠻人，外面二百里安置流放的人。
    english: 'The first five hundred li are the royal domain. Within one hundred li the tax is whole sheaves; within two hundred, cut ears; within three hundred, straw and labor; within four hundred, unhusked grain; within five hundred, husked grain. The next five hundred li are the domain of the lords: one hundred for officials’ estates, the second hundred for barons’ states, and three hundred for the lords of the states. The next five hundred are the domain of pacification: three hundred for civil teaching and two hundred for vigorous defense. The next five hundred are the domain of restraint: three hundred for the Yi and two hundred for lesser exiles. The last five hundred are the wild domain: three hundred for the Man and two hundred for the banished.'
    readings:
      - {lemma: 采, pinyin: cài}
      - {lemma: 要, pinyin: yāo}
  - first: 006-2a.273
    last: 006-2a.278
    opening: 東漸于海西
    vernacular: 東邊直入大海，西邊覆蓋到沙漠，北方和南方也都受到聲威教化，遍及四海。禹於是獻上黑色的玉圭，報告他的事業已經完成。
    english: East to the edge of the sea, west to the shifting sands, and to north and south, his fame and teaching reached all within the four seas. Yu presented a dark jade tablet and announced that his work was complete.
    readings:
      - {lemma: 漸, pinyin: jiān}
