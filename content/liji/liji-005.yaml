section: liji-institutions
title: {zh: 王制, en: The Royal Regulations}
aliases: [量入為出, 鰥寡孤獨, Wang Zhi]
translationSource: corpus/liji/liji005.txt
introduction:
  zh: 這是一份理想國家的制度藍圖，從爵祿、封國、巡守，講到財政、學校、刑獄和養老。東漢盧植說它是漢文帝命博士所作，其中的數字整齊劃一，不宜當作周代的實錄。值得留意的是量入為出、疑獄從赦和供養孤寡等主張。
  en: This blueprint for an ideal kingdom covers ranks, fiefs, royal tours, budgets, schools, trials and old age. Lu Zhi attributed it to scholars of Emperor Wen of Han, and its tidy figures are a plan rather than a record. Notice the grain reserves, the pardon in doubtful cases and the allowances for people without family.
anthology: 一個治理得好的國家，年終先算清收成，再決定明年的用度；耕種三年，要存下一年的糧。審案的人要設身處地，有疑問就同眾人商量，大家都拿不準便赦免，因為刑罰一旦施行就無法挽回。孤兒和無依的老人按時領到口糧，殘疾的人各有能做的事。走在路上，年輕人接過重擔，頭髮花白的人不必再提著東西。
corrections:
  - {segment: 005-20a.1, old: 欲, new: 故, reason: 'Received reading, as in siku-liji.'}
  - {segment: 005-29a.7, old: 秏, new: 耗, reason: 'Received reading, as in siku-liji.'}
  - {segment: 005-42a.51, old: 公, new: '', reason: Intrusion; absent from siku-liji.}
  - {segment: 005-55a.16, old: 近, new: 盡, reason: 'Received reading, as in siku-liji.'}
retained:
  - {segment: 005-44a.74, text: 果實未孰, reason: Edition difference; the sense is the same with 熟.}
  - {segment: 005-52a.11, text: 班白不提挈, reason: Edition difference; the sense is the same with 斑.}
  - {segment: 005-52a.11, text: 班白不提挈, reason: Edition difference; the text is complete as it stands.}
translationCorrections:
  - {line: 143, old: be was not (ag, new: he was not (ag, reason: Transcription error.}
  - {line: 245, old: 'of a: state', new: of a state, reason: Transcription error.}
  - {line: 227, old: space Of 3000, new: space of 3000, reason: Transcription error.}
  - {line: 236, old: states Of 70, new: states of 70, reason: Transcription error.}
  - {line: 38, old: criminals off. hence, new: criminals off. Hence, reason: Transcription error.}
  - {line: 7, old: marquis to 500 li, new: marquis to 100 li, reason: Transcription error.}
  - {line: 7, old: earl to 79 li, new: earl to 70 li, reason: Transcription error.}
  - {line: 50, old: 'In the seventh month, (the son of Heaven) continued', new: 'In the fifth month, (the son of Heaven) continued', reason: Transcription error.}
  - {line: 19, old: 'within, the four', new: within the four, reason: Transcription error.}
  - {line: 19, old: each.; 60, new: each; 60, reason: Transcription error.}
  - {line: 38, old: about; him, new: about him, reason: Transcription error.}
  - {line: 38, old: of)a clan, new: of) a clan, reason: Transcription error.}
  - {line: 25, old: 'five, Great', new: five Great, reason: Transcription error.}
  - {line: 119, old: joy fully, new: joyfully, reason: Transcription error.}
  - {line: 104, old: 'private, clothes', new: private clothes, reason: Transcription error.}
  - {line: 68, old: the Za in, new: the Zao in, reason: Transcription error.}
  - {line: 134, old: cast but to, new: cast out to, reason: Transcription error.}
  - {line: 191, old: (all officer), new: (an officer), reason: Transcription error.}
  - {line: 206, old: the tipper and, new: the upper and, reason: Transcription error.}
  - {line: 209, old: for around year, new: for a round year, reason: Transcription error.}
  - {line: 224, old: '9,000,999', new: '9,000,000', reason: Transcription error.}
  - {line: 230, old: 'suburbs., houses', new: 'suburbs, houses', reason: Transcription error.}
  - {line: 251, old: 'were:-food', new: 'were: food', reason: Transcription error.}
paragraphs:
  - first: 005-1a.3
    last: 005-1a.9
    opening: 王者之制
    translation: '4'
    vernacular: 君王制定俸祿和爵位，有公、侯、伯、子、男，一共五等。諸侯的臣屬，有上大夫即卿、下大夫、上士、中士、下士，一共也是五等。
  - first: 005-1a.10
    last: 005-2a.1
    opening: 天子之田
    translation: '7'
    vernacular: 天子的田地方圓一千里，公、侯的田地方圓一百里，伯七十里，子、男五十里。不足五十里的，不直接朝會天子，而附屬於諸侯，叫做附庸。天子的三公的田地比照公、侯，天子的卿比照伯，天子的大夫比照子、男，天子的上士比照附庸。
  - first: 005-2a.2
    last: 005-2a.11
    opening: 制農田百
    translation: '10'
    vernacular: 制度規定：每戶農民受田一百畝。一百畝田按肥瘠分等：上等田的農夫能養活九口人，次一等的養八口，再次的養七口，再次的養六口；下等田的農夫養五口。在官府當差的平民，他們的俸祿也按這個分出等差。
    readings:
      - {lemma: 分, pinyin: fèn}
      - {lemma: 食, context: 食九, pinyin: sì}
      - {lemma: 食, context: 食八, pinyin: sì}
      - {lemma: 食, context: 食七, pinyin: sì}
      - {lemma: 食, context: 食六, pinyin: sì}
      - {lemma: 食, context: 食五, pinyin: sì}
      - {lemma: 差, pinyin: cī}
  - first: 005-2a.12
    last: 005-3a.1
    opening: 諸侯之下
    translation: '13'
    vernacular: 諸侯的下士，比照上等田的農夫，俸祿足以代替他耕田的收入。中士的俸祿是下士的兩倍，上士是中士的兩倍，下大夫是上士的兩倍；大國的卿是大夫的四倍，國君是卿的十倍。中等國的卿是大夫的三倍，國君是卿的十倍。小國的卿是大夫的兩倍，國君是卿的十倍。
  - first: 005-3a.2
    last: 005-4a.1
    opening: 次國之上
    translation: '16'
    vernacular: 中等國的上卿，地位相當於大國的中卿，中卿相當於大國的下卿，下卿相當於大國的上大夫。小國的上卿，地位相當於大國的下卿，中卿相當於大國的上大夫，下卿相當於大國的下大夫。至於中士、下士，人數各是上一級的三倍。
  - first: 005-4a.2
    last: 005-7a.1
    opening: 凡四海之
    translation: '19'
    vernacular: 四海之內共有九州，每州方圓一千里。每州建立方百里的國三十個，方七十里的國六十個，方五十里的國一百二十個，共二百一十國；名山大澤不用來分封，其餘的土地作為附庸和未封的閒田。這樣的州有八個，每州二百一十國。天子的王畿之內，有方百里的國九個，方七十里的國二十一個，方五十里的國六十三個，共九十三國；名山大澤不用來頒賜，其餘的土地用作士的俸祿，或者作為閒田。九州合計一千七百七十三國。天子的上士和諸侯的附庸不計算在內。
    readings:
      - {lemma: 有, context: 有二, pinyin: yòu}
      - {lemma: 間, context: 庸間, pinyin: xián}
      - {lemma: 間, context: 為間, pinyin: xián}
      - {lemma: 與, pinyin: yù}
  - first: 005-7a.2
    last: 005-10a.1
    opening: 天子百里
    translation: '22'
    vernacular: 天子都城百里以內的賦稅供官府開支，千里以內的賦稅供天子使用。千里以外，設置一方的首領。五國為一屬，屬有屬長。十國為一連，連有連帥。三十國為一卒，卒有卒正。二百一十國為一州，州有州伯。八州共有八個州伯，五十六個卒正，一百六十八個連帥，三百三十六個屬長。八個州伯各自帶領部屬，隸屬於天子的兩位上公；這兩人把天下分為左右兩部來掌管，叫做二伯。千里以內叫做甸，千里以外近的叫做采，遠的叫做流。
    readings:
      - {lemma: 屬, context: 屬於, pinyin: zhǔ}
      - {lemma: 采, pinyin: cài}
  - first: 005-10a.2
    last: 005-14a.1
    opening: 天子三公
    translation: '25'
    vernacular: 天子設三公、九卿、二十七個大夫、八十一個上士。大國設三個卿，都由天子任命；下大夫五人，上士二十七人。中等國設三個卿，兩個由天子任命，一個由本國國君任命；下大夫五人，上士二十七人。小國設兩個卿，都由本國國君任命；下大夫五人，上士二十七人。
  - first: 005-14a.2
    last: 005-14a.4
    opening: 天子使其
    translation: '28'
    vernacular: 天子派自己的大夫擔任三監，去監察各州伯的國家，每國派三人。
    readings:
      - {lemma: 監, context: 三監, pinyin: jiàn}
  - first: 005-14a.5
    last: 005-16a.1
    opening: 天子之縣
    translation: '32'
    vernacular: 天子王畿以內的諸侯，封地只是俸祿；王畿以外的諸侯，封地可以世襲。
  - first: 005-16a.2
    last: 005-18a.1
    opening: 制三公一
    translation: '35'
    vernacular: 制度規定：三公已是八命，再加一命就可以穿袞服；如果還有增加，那是特別的恩賜。最高不超過九命。中等國的國君，不超過七命；小國的國君，不超過五命。大國的卿，不超過三命；下卿二命，小國的卿和下大夫一命。
    readings:
      - {lemma: 卷, pinyin: gǔn, reason: {zh: 通「袞」, en: 'For 袞: dragon robe'}}
  - first: 005-18a.2
    last: 005-20a.1
    opening: 凡官民材
    translation: '38'
    vernacular: 凡是從民間選拔人才做官，一定先考察他。考察清楚了然後試用，能勝任職事然後授予爵位，爵位確定了然後給予俸祿。在朝廷上授人爵位，是同眾士一起推舉他。在集市上對人行刑，是同眾人一起拋棄他。所以公家不收留受過刑的人，大夫不供養他，士在路上遇見他也不同他說話；把他放逐到四方，隨他到哪裡去，不向他徵派賦役，也不特意去養活他。
    readings:
      - {lemma: 共, pinyin: gòng}
      - {lemma: 屏, pinyin: bǐng}
  - first: 005-20a.2
    last: 005-21a.1
    opening: 諸侯之於
    translation: '41'
    vernacular: 諸侯對於天子，每年派大夫作一次小聘，三年派卿作一次大聘，五年親自朝見一次。
  - first: 005-22a.1
    last: 005-22a.15
    opening: 天子五年
    translation: '44'
    vernacular: 天子每五年巡視一次。那一年的二月，巡視東方，到達泰山，燒柴祭天，並遙祭山川；接見諸侯；詢問有沒有百歲老人，親自去看望。命太師陳獻各地的詩歌，藉以觀察民間的風俗；命管理市場的官員呈報物價，藉以觀察人民喜好什麼、厭惡什麼。民心放縱，喜好的東西就不正。命掌禮的官員校核四時和月份，確定日期，統一音律，把禮樂、制度、衣服都加以訂正。
    readings:
      - {lemma: 守, context: 守歲, pinyin: shòu}
      - {lemma: 守, context: 守至, pinyin: shòu}
      - {lemma: 賈, pinyin: jià}
      - {lemma: 惡, pinyin: wù}
      - {lemma: 好, context: 好辟, pinyin: hào}
      - {lemma: 辟, pinyin: pì}
    variants:
      - lemma: 東巡守
        kind: textual
        text: 東巡狩
        witness: jingdian-shiwen
        note:
          zh: 別本「巡守」作「巡狩」。寫作「守」，是說天子巡視諸侯所守的土地。
          en: Another copy writes 巡狩, with the character for hunting. With 守, the king tours the lands that his lords guard.
  - first: 005-22a.16
    last: 005-22a.34
    opening: 山川神祇
    translation: '47'
    vernacular: 對山川神靈有不按時祭祀的，就是不敬；不敬的，削減國君的封地。宗廟裡有不合昭穆次序的，就是不孝；不孝的，貶低國君的爵位。改變禮樂的，就是不服從；不服從的，流放國君。變革制度和衣服的，就是反叛；反叛的，討伐國君。對人民有功德的，增加封地，提升等級。
  - first: 005-22a.35
    last: 005-23a.1
    opening: 五月南巡
    translation: '50'
    vernacular: 五月，巡視南方，到達南嶽，禮節同巡視東方一樣。八月，巡視西方，到達西嶽，禮節同巡視南方一樣。十一月，巡視北方，到達北嶽，禮節同巡視西方一樣。回來以後到祖廟、父廟祭告，各用一頭牛。
    readings:
      - {lemma: 守, context: 守至于南, pinyin: shòu}
      - {lemma: 守, context: 東巡守, pinyin: shòu}
      - {lemma: 守, context: 守至于西, pinyin: shòu}
      - {lemma: 守, context: 守之禮十, pinyin: shòu}
      - {lemma: 守, context: 北巡守, pinyin: shòu}
      - {lemma: 守, context: 守之禮歸, pinyin: shòu}
      - {lemma: 假, pinyin: gé}
  - first: 005-23a.2
    last: 005-24a.1
    opening: 天子將出
    translation: '53'
    vernacular: 天子將要出行，向上帝行類祭，向社神行宜祭，到父廟行造祭。諸侯將要出行，向社神行宜祭，到父廟行造祭。
  - first: 005-24a.2
    last: 005-24a.4
    opening: 天子無事
    translation: '56'
    vernacular: 天子在沒有戰事喪事的時候同諸侯相見，叫做朝。朝見時考校禮儀，訂正刑法，統一道德，以表示尊奉天子。
  - first: 005-24a.5
    last: 005-25a.1
    opening: 天子賜諸
    translation: '59'
    vernacular: 天子把樂器賜給公、侯，使者就拿著柷來傳達命令；把樂器賜給伯、子、男，使者就拿著搖鼓來傳達命令。
  - first: 005-25a.2
    last: 005-26a.1
    opening: 諸侯賜弓
    translation: '62'
    vernacular: 諸侯得到天子賜給的弓箭，才可以征伐；得到賜給的斧鉞，才可以誅殺；得到賜給的玉柄酒勺，才可以自己釀造祭祀用的香酒。沒有得到玉柄酒勺的，就向天子求取香酒。
  - first: 005-26a.2
    last: 005-27a.1
    opening: 天子命之
    translation: '65'
    vernacular: 天子命令諸侯興辦教育，諸侯才設立學校。小學在國君宮室南面的左側，大學在郊外。天子的大學叫辟廱，諸侯的大學叫頖宮。
    readings:
      - {lemma: 大, pinyin: tài}
  - first: 005-27a.2
    last: 005-28a.1
    opening: 天子將出
    translation: '68'
    vernacular: 天子將要出征，向上帝行類祭，向社神行宜祭，到父廟行造祭，在所征討的地方行禡祭。在祖廟接受命令，在大學裡確定謀略。出征捉住了有罪的人，回來後在大學擺設祭品，報告俘虜和斬獲的數目。
  - first: 005-28a.2
    last: 005-28a.18
    opening: 天子諸侯
    translation: '71'
    vernacular: 天子、諸侯沒有戰事喪事，每年打獵三次。一是為了製作祭祀用的乾肉，二是為了款待賓客，三是為了充實國君的廚房。沒有大事卻不打獵，叫做不敬；打獵而不依禮，叫做殘害天生的萬物。天子打獵不四面合圍，諸侯不捕盡整群野獸。天子獵獲以後就放下大旗，諸侯獵獲以後就放下小旗，大夫獵獲以後就停下驅趕野獸的副車。副車停了，百姓就可以打獵。
    readings:
      - {lemma: 為, context: 為乾, pinyin: wèi}
      - {lemma: 為, context: 為賓, pinyin: wèi}
      - {lemma: 為, context: 為充, pinyin: wèi}
      - {lemma: 綏, context: 綏諸, pinyin: ruí}
      - {lemma: 綏, context: 綏大, pinyin: ruí}
  - first: 005-28a.19
    last: 005-29a.1
    opening: 獺祭魚然
    translation: '74'
    vernacular: 到水獺捕魚陳列如祭的時節，管理川澤的虞人才下湖築壩捕魚。到豺捕獸陳列如祭的時節，才開始打獵。到鳩變為鷹的時節，才張設捕鳥的網。草木凋落以後，才進山林砍伐。昆蟲還沒有蟄伏，不放火圍獵。不捕幼獸，不取鳥蛋，不殺懷胎的母獸，不殺還沒長成的禽獸，不搗翻鳥巢。
    readings:
      - {lemma: 夭, pinyin: ǎo}
    variants:
      - lemma: 麛
        kind: textual
        text: 麑
        witness: jingdian-shiwen
        note:
          zh: 別本作「麑」，是幼鹿；這裡與「麛」同樣泛指幼獸。
          en: Another copy has 麑, “fawn,” which like 麛 stands here for any young animal.
  - first: 005-29a.2
    last: 005-29a.21
    opening: 冢宰制國
    translation: '77'
    vernacular: 冢宰制定國家的開支，一定在年終，等五穀都收進來以後再制定。要根據土地的大小，看年成的豐歉。按三十年收成的平均數制定國家開支，衡量收入來安排支出，祭祀用去全年經費的十分之一。遇到父母的喪事，三年不祭祀，只有祭天地社稷可以不受喪事的限制而照常舉行。喪事用去三年經費的十分之一。喪事和祭祀，花得經費不夠用叫做「暴」，用後有餘叫做「浩」。祭祀在豐年不奢侈，在荒年也不簡省。
    readings:
      - {lemma: 量, pinyin: liàng}
    famousLines:
      - {lemma: 量入以為出, english: Measure what comes in to decide what goes out.}
  - first: 005-29a.22
    last: 005-29a.36
    opening: 國無九年
    translation: '80'
    vernacular: 國家沒有九年的積蓄，叫做不充足；沒有六年的積蓄，叫做危急；沒有三年的積蓄，就可以說國家不成其為國家了。耕種三年，一定要餘下一年的糧食；耕種九年，一定要餘下三年的糧食。這樣通算三十年，即使有旱災水災，人民也不會面有飢色。然後天子用膳，才可以每天殺牲奏樂。
  - first: 005-29a.37
    last: 005-30a.1
    opening: 天子七日
    translation: '83'
    vernacular: 天子死後七天停殯，七個月下葬。諸侯五天停殯，五個月下葬。大夫、士、庶人三天停殯，三個月下葬。為父母服喪三年，從天子以下都是一樣的。庶人用繩子懸棺下葬，下葬不因下雨而停止，不堆墳，不種樹。服喪期間不做別的事，從天子直到庶人都如此。喪禮的規格依照死者的身分，祭禮的規格依照生者的身分。庶子不主持祭祀。
    readings:
      - {lemma: 縣, pinyin: xuán}
      - {lemma: 封, context: 封葬, pinyin: biǎn, reason: {zh: 通「窆」, en: 'For 窆: to lower a coffin'}}
      - {lemma: 為, pinyin: wèi}
  - first: 005-30a.2
    last: 005-31a.1
    opening: 天子七廟
    translation: '86'
    vernacular: 天子有七座廟：三座昭廟，三座穆廟，加上太祖的廟，共七座。諸侯有五座廟：兩昭兩穆，加上太祖的廟，共五座。大夫有三座廟：一昭一穆，加上太祖的廟，共三座。士有一座廟，庶人就在正寢裡祭祖。
  - first: 005-31a.2
    last: 005-31a.6
    opening: 天子諸侯
    translation: '89'
    vernacular: 天子、諸侯宗廟的祭祀，春天的叫礿，夏天的叫禘，秋天的叫嘗，冬天的叫烝。
  - first: 005-31a.7
    last: 005-32a.1
    opening: 天子祭天
    translation: '92'
    vernacular: 天子祭天地，諸侯祭社稷，大夫祭五祀。天子祭天下的名山大川：祭五嶽的規格比照三公，祭四條大河的規格比照諸侯。諸侯只祭在自己境內的名山大川。
  - first: 005-33a.1
    last: 005-33a.1
    opening: 天子諸侯
    translation: '95'
    vernacular: 天子、諸侯要祭祀那些故地在自己境內、卻已沒有後代主祭的古國先君。
  - first: 005-33a.2
    last: 005-34a.1
    opening: 天子犆礿
    translation: '98'
    vernacular: 天子春天的礿祭在各廟分別舉行，夏天的禘祭、秋天的嘗祭、冬天的烝祭都是合祭。諸侯每年因朝見而少祭一次：舉行了礿祭就不舉行禘祭，舉行了禘祭就不舉行嘗祭，舉行了嘗祭就不舉行烝祭，舉行了烝祭就不舉行礿祭。諸侯的礿祭是分祭；禘祭一年分祭，一年合祭；嘗祭是合祭；烝祭也是合祭。
  - first: 005-34a.2
    last: 005-34a.14
    opening: 天子社稷
    translation: '101'
    vernacular: 天子祭社稷都用牛、羊、豬三牲，諸侯祭社稷都用羊、豬二牲。大夫、士祭宗廟，有田祿的舉行正祭，沒有田祿的只進獻時鮮。庶人春天獻韭菜，夏天獻麥，秋天獻黍，冬天獻稻。韭菜配蛋，麥配魚，黍配小豬，稻配鵝。
  - first: 005-34a.15
    last: 005-36a.1
    opening: 祭天地之
    translation: '104'
    vernacular: 祭天地用的牛，角才像蠶繭、栗子那麼大；祭宗廟用的牛，角有一握長；款待賓客用的牛，角有一尺長。諸侯沒有祭祀宴饗不殺牛，大夫沒有這類事不殺羊，士沒有這類事不殺狗和豬，庶人沒有這類事不吃珍美的食物。日常的菜餚不超過祭祀的犧牲，平時的衣服不好過祭服，住房不好過宗廟。
  - first: 005-36a.2
    last: 005-39a.1
    opening: 古者公田
    translation: '107'
    vernacular: 古時候，借助民力耕種公田，而不向私田徵稅。集市只收店鋪的租，而不徵貨物稅。關卡只稽查，而不徵稅。山林川澤，按規定的時節進去，就不加禁止。供祭祀用的圭田不徵稅。徵用民力，一年不超過三天。分得的田地住宅不得出賣，墓地不得額外請求。
    readings:
      - {lemma: 夫, pinyin: fú}
      - {lemma: 粥, pinyin: yù}
    variants:
      - lemma: 征
        context: 征林
        kind: textual
        text: 正
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「正」，讀音相同，仍是徵稅的意思。
          en: The Shiwen records 正 in another copy, read alike and still meaning “to levy tolls.”
  - first: 005-39a.2
    last: 005-40a.1
    opening: 司空執度
    translation: '110'
    vernacular: 司空拿著尺度丈量土地，安置人民，考察山川沼澤，觀測四季的氣候。測量土地的遠近，然後興辦工程，分派勞力。凡是役使人民，只讓他承擔老年人的工作量，卻給他壯年人的口糧。
    readings:
      - {lemma: 度, context: 度地, pinyin: duó}
      - {lemma: 沮, pinyin: jù}
      - {lemma: 食, context: 食壯, pinyin: sì}
  - first: 005-40a.2
    last: 005-40a.14
    opening: 凡居民材
    translation: '113'
    vernacular: 凡是安置人民、儲備物資，一定要依據氣候的冷暖、土地的乾濕，寬谷和大河地帶的形制各不相同。生長在其中的人民風俗不同：性情的剛柔、輕重、快慢不同，五味的調和不同，器械的形制不同，適宜的衣服也不同。要修明對他們的教化，而不改變他們的風俗；統一他們的政令，而不改變適合他們的生活方式。
    readings:
      - {lemma: 齊, context: 齊五, pinyin: jì}
    famousLines:
      - {lemma: 脩其教不易其俗齊其政不易其宜, english: Improve their teaching without changing their customs; unify their government without changing what suits them.}
  - first: 005-40a.15
    last: 005-41a.1
    opening: 中國戎夷
    translation: '116'
    vernacular: 中原和四周的戎夷，五方的人民各有習性，不能勉強改變。東方的叫夷，披散頭髮，身上刺花紋，有不吃熟食的。南方的叫蠻，額上刺花紋，兩腳腳趾相向，有不吃熟食的。西方的叫戎，披散頭髮，穿獸皮，有不吃穀物的。北方的叫狄，穿羽毛，住洞穴，有不吃穀物的。中原和夷、蠻、戎、狄，都各有安適的住處、可口的味道、合宜的衣服、便利的用品、完備的器具。五方的人民，語言不通，嗜好不同。傳達他們的心意、溝通他們的需求的人，在東方叫寄，在南方叫象，在西方叫狄鞮，在北方叫譯。
    readings:
      - {lemma: 衣, context: 衣皮, pinyin: yì}
      - {lemma: 衣, context: 衣羽, pinyin: yì}
  - first: 005-41a.2
    last: 005-42a.1
    opening: 凡居民量
    translation: '119'
    vernacular: 凡是安置人民，要測量土地來規劃城邑，估算土地來安排居民。土地、城邑、居民，三者一定要相稱。沒有荒廢的土地，沒有游蕩的人民，飲食有節制，勞作合時令，人民都安於所居，樂於做事，努力立功，尊敬國君，親近長上，然後興辦學校。
    readings:
      - {lemma: 度, pinyin: duó}
      - {lemma: 參, pinyin: sān}
      - {lemma: 樂, pinyin: lè}
  - first: 005-42a.2
    last: 005-42a.9
    opening: 司徒脩六
    translation: '122'
    vernacular: 司徒修明六禮來節制人民的性情，闡明七教來振興人民的德行，整齊八政來防止放縱，統一道德來使風俗一致，奉養老人來倡導孝道，撫恤孤兒和無子的老人來照顧匱乏的人，尊尚賢人來推崇德行，挑出不肖的人來貶斥邪惡。
  - first: 005-42a.10
    last: 005-42a.32
    opening: 命鄉簡不
    translation: '125'
    vernacular: 司徒命令各鄉挑出不遵從教導的人上報。鄉裡的老人都會集到鄉學，選定吉日，演習射禮，射中多的居上；演習鄉飲酒禮，年紀大的居上。大司徒率領國中的優秀學子參加，擔任各項事務。那些人如果不悔改，就命令國都右邊的鄉挑出不遵從教導的人遷到左邊的鄉，命令左邊的鄉挑出不遵從教導的人遷到右邊的鄉，像先前一樣行禮感化他們。還不悔改，就遷到郊區，仍像先前一樣行禮。還不悔改，就遷到更遠的遂，仍像先前一樣行禮。還不悔改，就放逐到遠方，終身不再錄用。
    readings:
      - {lemma: 與, pinyin: yù}
      - {lemma: 屏, pinyin: bǐng}
  - first: 005-42a.33
    last: 005-42a.43
    opening: 命鄉論秀
    translation: '128'
    vernacular: 命令各鄉考評出優秀的人，推舉給司徒，叫做選士。司徒考評選士中的優秀者，推舉到大學，叫做俊士。被推舉給司徒的，免除鄉裡的徭役；被推舉到大學的，免除司徒徵派的徭役，叫做造士。
  - first: 005-42a.44
    last: 005-42a.54
    opening: 樂正崇四
    translation: '131'
    vernacular: 樂正尊崇四種學問，設立四門課程，依照先王傳下的《詩》《書》《禮》《樂》來造就人才。春秋兩季教《禮》《樂》，冬夏兩季教《詩》《書》。天子的太子和其他王子，各國諸侯的太子，卿、大夫、上士的嫡子，以及國中的俊士、選士，都來就學。凡是入學，都按年齡排次序。
  - first: 005-42a.55
    last: 005-42a.70
    opening: 將出學小
    translation: '134'
    vernacular: 學業將要結束時，小胥、大胥、小樂正挑出不遵從教導的人，報告大樂正。大樂正報告天子。天子命令三公、九卿、大夫、上士都到學校去行禮感化他們。如果不悔改，天子就親自到學校視察。還不悔改，天子三天用膳不殺牲奏樂，然後把他們放逐到遠方。放逐到西方叫做「棘」，放逐到東方叫做「寄」，終身不再錄用。
    readings:
      - {lemma: 屏, pinyin: bǐng}
      - {lemma: 棘, pinyin: bó, reason: {zh: 通「僰」, en: 'For 僰: banishment to the west'}}
    variants:
      - lemma: 棘
        kind: textual
        text: 僰
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「僰」，鄭玄正讀為此字，解作逼迫。
          en: The Shiwen records 僰 in another copy, the word that Zheng Xuan reads here and explains as “to drive out.”
  - first: 005-42a.71
    last: 005-42a.74
    opening: 大樂正論
    translation: '137'
    vernacular: 大樂正考評出造士中的優秀者，報告天子，並推舉給司馬，叫做進士。
  - first: 005-42a.75
    last: 005-42a.81
    opening: 司馬辨論
    translation: '140'
    vernacular: 司馬辨別考評他們做官的才能，評出進士中的賢能者報告天子，由天子作出定論。評定以後才授予官職，能勝任官職然後授予爵位，爵位確定了然後給予俸祿。
  - first: 005-42a.82
    last: 005-42a.84
    opening: 大夫廢其
    translation: '143'
    vernacular: 大夫荒廢了職事，就終身不能再做官，死後用士的禮節安葬。
  - first: 005-42a.85
    last: 005-42a.86
    opening: 有發則命
    translation: '146'
    vernacular: 有徵發軍隊的事，就命令大司徒教士人駕兵車、穿甲冑。
  - first: 005-42a.87
    last: 005-43a.1
    opening: 凡執技論
    translation: '149'
    vernacular: 凡是靠技藝任職的人，只考較他們的體力本領，派往四方時，讓他們裸露臂腿，比試射箭駕車。靠技藝事奉君上的，有祝、史、射手、車夫、醫生、卜人和各種工匠。凡是靠技藝事奉君上的人，不兼做別的事，不改換職務，離開本鄉就不能同士按年齡排次序。在大夫家裡任職的，離開本鄉也不能同士按年齡排次序。
  - first: 005-43a.2
    last: 005-44a.1
    opening: 司寇正刑
    translation: '152'
    vernacular: 司寇審定刑律，申明罪名，來審理訴訟。定罪一定要向群臣、群吏、百姓三方面徵詢。只有犯罪的意圖而沒有確實的行為，不予受理。量刑可輕可重的從輕，赦免則連罪重的也予以考慮。
    readings:
      - {lemma: 辟, pinyin: pì}
  - first: 005-44a.2
    last: 005-44a.16
    opening: 凡制五刑
    translation: '155'
    vernacular: 凡是判處五刑，一定要合乎天理，處罰要同事實相符。凡是審理涉及五刑的案件，一定要體察父子的親情，確立君臣的道義，來加以權衡。要用心考慮罪行輕重的等次，謹慎測度用意深淺的程度，來加以區別。要用盡自己的聰明，拿出忠厚仁愛的心，來徹底查明案情。有疑問的案件，廣泛地同眾人商議；眾人也覺得可疑，就赦免他。一定要考察大小案件的成例，再作出判決。
    readings:
      - {lemma: 論, context: 論郵, pinyin: lún}
      - {lemma: 量, pinyin: liàng}
      - {lemma: 共, pinyin: gòng}
  - first: 005-44a.17
    last: 005-44a.26
    opening: 成獄辭史
    translation: '158'
    vernacular: 判詞擬定以後，掌文書的史把結果報告給獄官之長，由他複審。獄官之長把結果報告大司寇，大司寇在外朝的棘樹下複審。大司寇把結果報告天子，天子命令三公會同審理。三公把結果報告天子，天子再按三種可以寬宥的情形加以考慮，然後才定刑。
  - first: 005-44a.27
    last: 005-44a.32
    opening: 凡作刑罰
    translation: '161'
    vernacular: 凡是已經判定的刑罰，即使很輕也不赦免。「刑」就是「侀」，「侀」就是成形，一旦成形就不能改變，所以君子對它竭盡心力。
  - first: 005-44a.33
    last: 005-44a.49
    opening: 析言破律
    translation: '164'
    vernacular: 割裂文辭來破壞法律，混淆名目來擅改制度，用邪門歪道來擾亂政事的，處死。製作淫靡的音樂、怪異的服裝、奇巧的技藝、奇特的器物來迷惑民眾的，處死。行為詐偽而頑固，言論虛假而善辯，所學不正而廣博，附和錯誤又加以潤飾，以此迷惑民眾的，處死。假託鬼神、時日吉凶和卜筮來迷惑民眾的，處死。這四種該殺的人，不必再審理。
    variants:
      - lemma: 亂
        context: 亂名
        kind: textual
        text: 循
        witness: jingdian-shiwen
        note:
          zh: 王肅本作「循名」，是借著既有的名目來改作；今本「亂名」則是混淆名目。
          en: Wang Su reads 循名, making changes under cover of established terms; the received text speaks of confusing the terms.
  - first: 005-44a.50
    last: 005-45a.1
    opening: 凡執禁以
    translation: '167'
    vernacular: 凡是執行禁令來整齊民眾，即使是過失違犯也不赦免。圭璧、金璋，不准在集市出售。國君所賜的衣服和車，不准在集市出售。宗廟的器物，不准在集市出售。祭祀用的牲畜，不准在集市出售。兵器，不准在集市出售。日用器具不合規格，不准在集市出售。兵車不合規格，不准在集市出售。布帛的精粗不合縷數，幅面的寬窄不合尺寸，不准在集市出售。用雜色混亂正色的東西，不准在集市出售。有花紋的錦緞、珠玉製成的器物，不准在集市出售。現成的衣服和飲食，不准在集市出售。不到時令的五穀，沒有成熟的果實，不准在集市出售。不到可砍伐大小的樹木，不准在集市出售；不到可捕殺大小的禽獸魚鱉，不准在集市出售。關卡執行禁令進行稽查，禁止奇裝異服，辨識異地的語言。
    readings:
      - {lemma: 粥, context: 璋不粥, pinyin: yù}
      - {lemma: 粥, context: 車不粥, pinyin: yù}
      - {lemma: 粥, context: 粥於市犧, pinyin: yù}
      - {lemma: 粥, context: 牲不粥, pinyin: yù}
      - {lemma: 粥, context: 粥於市用, pinyin: yù}
      - {lemma: 中, context: 器不中, pinyin: zhòng}
      - {lemma: 粥, context: 粥於市兵, pinyin: yù}
      - {lemma: 中, context: 車不中, pinyin: zhòng}
      - {lemma: 粥, context: 粥於市布, pinyin: yù}
      - {lemma: 中, context: 中數, pinyin: zhòng}
      - {lemma: 中, context: 中量, pinyin: zhòng}
      - {lemma: 量, pinyin: liàng}
      - {lemma: 粥, context: 量不粥, pinyin: yù}
      - {lemma: 粥, context: 色不粥, pinyin: yù}
      - {lemma: 粥, context: 粥於市衣, pinyin: yù}
      - {lemma: 粥, context: 食不粥, pinyin: yù}
      - {lemma: 粥, context: 孰不粥, pinyin: yù}
      - {lemma: 中, context: 中伐, pinyin: zhòng}
      - {lemma: 粥, context: 伐不粥, pinyin: yù}
      - {lemma: 中, context: 中殺, pinyin: zhòng}
      - {lemma: 粥, context: 殺不粥, pinyin: yù}
  - first: 005-45a.2
    last: 005-46a.2
    opening: 大史典禮
    translation: '170'
    vernacular: 太史掌管禮儀，拿著簡冊記載，向天子報告應當避諱的名字和禁忌的日子。天子齋戒以後接受勸諫。
    readings:
      - {lemma: 惡, pinyin: wù}
  - first: 005-46a.3
    last: 005-47a.1
    opening: 司會以歲
    translation: '173'
    vernacular: 司會把全年的統計呈請天子評定，冢宰齋戒後協助受理。大樂正、大司寇和管理市場的官，這三官也隨著把各自的統計呈請天子評定。大司徒、大司馬、大司空齋戒後受理考核，百官各自把統計交給這三官評定。大司徒、大司馬、大司空再把百官的統計呈請天子評定，百官齋戒後聽取評定的結果。然後讓老人休養，慰勞農夫，了結一年的事務，制定來年的國家開支。
    readings:
      - {lemma: 會, pinyin: kuài}
      - {lemma: 勞, pinyin: lào}
  - first: 005-47a.2
    last: 005-47a.6
    opening: 凡養老有
    translation: '176'
    vernacular: 養老的禮，有虞氏用飲酒的燕禮，夏后氏用隆重的饗禮，殷人用以飯食為主的食禮，周人加以斟酌，三種兼用。
    readings:
      - {lemma: 食, pinyin: sì}
  - first: 005-47a.7
    last: 005-48a.5
    opening: 五十養於
    translation: '179'
    vernacular: 五十歲的在鄉學受奉養，六十歲的在國都的小學受奉養，七十歲的在大學受奉養，從天子到諸侯都這樣實行。八十歲的人拜受國君的賜命，只跪一次，頭兩次觸地，盲人也是這樣。九十歲的人可以讓別人代為接受。
  - first: 005-48a.6
    last: 005-48a.12
    opening: 五十異粻
    translation: '182'
    vernacular: 五十歲的人吃與壯年人不同的細糧，六十歲的人有預先備好的肉，七十歲的人另備一份好菜，八十歲的人常有珍美的食物；九十歲的人，飲食不離寢室，出遊時可以讓人帶著飯菜飲料跟隨。
  - first: 005-48a.13
    last: 005-48a.18
    opening: 六十歲制
    translation: '185'
    vernacular: 六十歲，預備要一年才能做成的送終器物；七十歲，預備要一季做成的；八十歲，預備要一個月做成的；九十歲，只須天天加以整修。只有入殮用的束帶、單被、大被和屍套，死後才製作。
    readings:
      - {lemma: 絞, pinyin: xiáo}
      - {lemma: 紟, pinyin: jìn}
  - first: 005-48a.19
    last: 005-48a.24
    opening: 五十始衰
    translation: '188'
    vernacular: 人到五十歲開始衰老，六十歲沒有肉就吃不飽，七十歲沒有絲綿就不暖和，八十歲沒有人陪睡就不暖和，九十歲即使有人陪睡也不暖和了。
    readings:
      - {lemma: 衰, pinyin: shuāi}
  - first: 005-48a.25
    last: 005-48a.32
    opening: 五十杖於
    translation: '191'
    vernacular: 五十歲可以在家中拄杖，六十歲可以在鄉里拄杖，七十歲可以在國都拄杖，八十歲可以在朝廷上拄杖。對九十歲的人，天子如果有事要問，就到他家裡去，還要帶上珍美的食物。
    readings:
      - {lemma: 從, pinyin: zòng}
  - first: 005-48a.33
    last: 005-48a.35
    opening: 七十不俟
    translation: '194'
    vernacular: 七十歲的人上朝，不必等到朝事結束；八十歲的人，國君每月派人問候；九十歲的人，國君每天都送去定量的膳食。
  - first: 005-48a.36
    last: 005-48a.39
    opening: 五十不從
    translation: '197'
    vernacular: 五十歲不服勞役，六十歲不參加兵役，七十歲不參與應酬賓客的事，八十歲連齋戒祭祀和喪事也不必參加了。
    readings:
      - {lemma: 與, context: 與服, pinyin: yù}
      - {lemma: 與, context: 與賓, pinyin: yù}
      - {lemma: 齊, pinyin: zhāi}
    variants:
      - lemma: 政
        kind: textual
        text: 征
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「力征」，可見這裡的「政」指徵發勞役，不是政事。
          en: The Kaowen’s old copy has 征, “levy,” showing that 政 here means forced labor and not government.
  - first: 005-48a.40
    last: 005-49a.1
    opening: 五十而爵
    translation: '200'
    vernacular: 五十歲受封大夫的爵位，六十歲不再親自入學受業，七十歲交還政事。這時遇到喪事，只須穿上喪服就可以了。
  - first: 005-49a.2
    last: 005-49a.10
    opening: 有虞氏養
    translation: '203'
    vernacular: 有虞氏在上庠奉養告老的卿大夫，在下庠奉養士和庶人中的老人。夏后氏在東序奉養告老的卿大夫，在西序奉養士和庶人中的老人。殷人在右學奉養告老的卿大夫，在左學奉養士和庶人中的老人。周人在東膠奉養告老的卿大夫，在虞庠奉養士和庶人中的老人；虞庠在國都的西郊。
  - first: 005-49a.11
    last: 005-49a.18
    opening: 有虞氏皇
    translation: '206'
    vernacular: 有虞氏戴畫著羽飾的「皇」冠祭祀，穿深衣行養老禮。夏后氏戴「收」冠祭祀，穿燕居的衣服行養老禮。殷人戴「冔」冠祭祀，穿白絹衣行養老禮。周人戴冕祭祀，穿黑色上衣行養老禮。
  - first: 005-49a.19
    last: 005-50a.1
    opening: 凡三王養
    translation: '209'
    vernacular: 夏商周三代的君王養老，都要按戶核定年齡。家有八十歲的人，一個兒子免服徭役；有九十歲的人，全家免服徭役；有殘疾患病、沒人照料就不能生活的，一個人免服徭役。為父母服喪，三年免服徭役。服齊衰、大功之喪，三個月免服徭役。將要遷往別的諸侯國的，三個月免服徭役。從別的諸侯國遷來安家的，一年免服徭役。
    readings:
      - {lemma: 期, pinyin: jī}
  - first: 005-50a.2
    last: 005-51a.1
    opening: 少而無父
    translation: '212'
    vernacular: 年幼而沒有父親的叫做孤，年老而沒有兒子的叫做獨，年老而沒有妻子的叫做鰥，年老而沒有丈夫的叫做寡。這四種人，是天下人民中困苦而無處求告的，都有固定的口糧供給。
    readings:
      - {lemma: 矜, pinyin: guān}
    variants:
      - lemma: 矜
        kind: textual
        text: 鰥
        witness: jingdian-shiwen
        note:
          zh: 別本作「鰥」，是今天通行的字；「矜」在這裡與它同音同義。
          en: Another copy has 鰥, now the usual character for “widower”; 矜 here has the same sound and sense.
  - first: 005-51a.2
    last: 005-52a.1
    opening: 瘖聾跛躃
    translation: '215'
    vernacular: 啞的、聾的、瘸的、不能行走的、肢體殘缺的、身材矮小的，以及各種工匠，都按各自的才能做事，得到供養。
    readings:
      - {lemma: 食, pinyin: sì}
  - first: 005-52a.2
    last: 005-53a.1
    opening: 道路男子
    translation: '218'
    vernacular: 在道路上，男子走右邊，婦人走左邊，車輛走中間。遇到與父親年紀相當的人，就跟在後面走；遇到與兄長年紀相當的人，就像雁陣那樣斜著稍後走；朋友同行，不互相搶先。老少都挑著輕擔，就併給年輕人挑；都是重擔，年輕人就多分擔一些；頭髮花白的人不用提著東西走路。做官的人老了，出門不徒步；庶人老了，吃飯不會沒有肉。
    readings:
      - {lemma: 行, context: 行朋, pinyin: háng}
  - first: 005-53a.2
    last: 005-54a.1
    opening: 大夫祭器
    translation: '221'
    vernacular: 大夫的祭器不向別人借。祭器沒有做好，就不製作日常用的器具。
  - first: 005-54a.2
    last: 005-55a.1
    opening: 方一里者
    translation: '224'
    vernacular: 一里見方的土地，合田九百畝。十里見方，是一百個一里見方，合田九萬畝。百里見方，是一百個十里見方，合田九十億畝，這裡的「億」指十萬。千里見方，是一百個百里見方，合田九萬億畝。
  - first: 005-55a.2
    last: 005-55a.21
    opening: 自恆山至
    translation: '227'
    vernacular: 從恆山到南面的黃河，將近一千里。從南面的黃河到長江，將近一千里。從長江到衡山，一千里有餘。從東面的黃河到東海，一千里有餘。從東面的黃河到西面的黃河，將近一千里；從西面的黃河到沙漠，一千里有餘。西邊不包括沙漠的盡頭，南邊不包括衡山的盡頭，東邊不包括東海的盡頭，北邊不包括恆山的盡頭。四海之內，截長補短，共三千里見方，合田八十一萬億畝。
  - first: 005-55a.22
    last: 005-56a.1
    opening: 方百里者
    translation: '230'
    vernacular: 百里見方的土地，合田九十億畝。其中山陵、林麓、河湖、溝渠、城郭、房屋、道路街巷，佔去三分之一，還剩下六十億畝。
  - first: 005-56a.2
    last: 005-57a.1
    opening: 古者以周
    translation: '233'
    vernacular: 古時以周尺八尺為一步，如今以周尺六尺四寸為一步。古時的一百畝，相當於如今東方田畝的一百四十六畝三十步。古時的一百里，相當於如今的一百二十一里六十步四尺二寸二分。
  - first: 005-57a.2
    last: 005-57a.21
    opening: 方千里者
    translation: '236'
    vernacular: 千里見方的一州，是一百個百里見方。分封三十個百里見方的國，還剩七十個百里見方。再分封六十個七十里見方的國，合二十九個百里見方又四十個十里見方。還剩四十個百里見方又六十個十里見方。再分封一百二十個五十里見方的國，合三十個百里見方，還剩十個百里見方又六十個十里見方。名山大澤不用來分封，其餘的作為附庸和閒田。諸侯有功的，從閒田中撥地賞給他；被削減的封地，就歸入閒田。
  - first: 005-57a.22
    last: 005-58a.1
    opening: 天子之縣
    translation: '239'
    vernacular: 天子的王畿千里見方，是一百個百里見方。分封九個百里見方的國，還剩九十一個百里見方。再分封二十一個七十里見方的國，合十個百里見方又二十九個十里見方，還剩八十個百里見方又七十一個十里見方。再分封六十三個五十里見方的國，合十五個百里見方又七十五個十里見方，還剩六十四個百里見方又九十六個十里見方。
  - first: 005-58a.2
    last: 005-58a.14
    opening: 諸侯之下
    translation: '242'
    vernacular: 諸侯的下士，俸祿可以養活九個人，中士可以養活十八人，上士可以養活三十六人。下大夫可以養活七十二人，大國的卿可以養活二百八十八人。國君可以養活二千八百八十人。中等國的卿可以養活二百一十六人，國君可以養活二千一百六十人。小國的卿可以養活一百四十四人，國君可以養活一千四百四十人。中等國的卿，如果是由本國國君任命的，俸祿就同小國的卿一樣。
    readings:
      - {lemma: 食, context: 食九, pinyin: sì}
      - {lemma: 食, context: 食十, pinyin: sì}
      - {lemma: 食, context: 食三, pinyin: sì}
      - {lemma: 食, context: 食七, pinyin: sì}
      - {lemma: 食, context: 人卿食, pinyin: sì}
      - {lemma: 食, context: 食二千八, pinyin: sì}
      - {lemma: 食, context: 食二百一, pinyin: sì}
      - {lemma: 食, context: 食二千一, pinyin: sì}
      - {lemma: 食, context: 食百, pinyin: sì}
      - {lemma: 食, context: 食千, pinyin: sì}
  - first: 005-58a.15
    last: 005-58a.22
    opening: 天子之大
    translation: {lines: '245', supplied: 'For their visits to the court of the Son of Heaven, the chiefs of regions each had a town within his domain to provide for their bathing and lodging, equal to the holding of one of his officers of the first grade.'}
    vernacular: 天子的大夫擔任三監，到諸侯國去監察的，俸祿比照諸侯的卿，爵位比照中等國的國君，俸祿從州伯的土地上支取。州伯為了朝見天子，在王畿之內都有一處供齋戒沐浴的封邑，大小比照天子的上士。
    readings:
      - {lemma: 監, context: 三監, pinyin: jiàn}
      - {lemma: 為, context: 為朝, pinyin: wèi}
  - first: 005-58a.23
    last: 005-59a.1
    opening: 諸侯世子
    translation: '248'
    vernacular: 諸侯的太子世襲封國，天子的大夫不世襲爵位。任用大夫憑德行，授予爵位憑功勞。繼位的諸侯還沒有得到天子賜爵時，以比照天子上士的身分治理本國。諸侯的大夫，爵位和俸祿都不世襲。
  - first: 005-59a.2
    last: 005-59a.11
    opening: 六禮冠昏
    translation: '251'
    vernacular: 六禮是：冠禮、婚禮、喪禮、祭禮、鄉飲酒和鄉射禮、相見禮。七教是關於父子、兄弟、夫婦、君臣、長幼、朋友、賓客這七種關係的教導。八政是：飲食、衣服、百工技藝、各地器用的差別、長度、容量、計數、布帛的規格。
    readings:
      - {lemma: 冠, pinyin: guàn}
      - {lemma: 量, pinyin: liàng}
