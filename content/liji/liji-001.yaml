section: liji-conduct
title: {zh: 曲禮上, en: 'Rules of Everyday Conduct, Part One'}
aliases: [毋不敬, 禮尚往來, 入鄉問俗, 不共戴天, 昏定晨省, Qu Li Shang]
translationSource: corpus/liji/liji001.txt
introduction:
  zh: 《禮記》的首篇。「曲禮」指細小周詳的禮節：開頭先講禮的精神在於敬，隨後逐條記下事親、從師、作客、飲食、弔喪、乘車的規矩。條文短小，多有韻語，便於童蒙記誦；讀時可以想想每個動作是在體諒誰。
  en: 'The Rites opens with reverence and then turns to its smallest applications: serving parents, following a teacher, visiting, eating, mourning and riding in a carriage. The rules are short and often rhymed, suited to a child’s memory. Ask of each one whose comfort or dignity it protects.'
anthology: 到別人家去，上堂之前先出聲，讓屋裡的人有個準備。看見門外擺著兩雙鞋，聽不到說話聲，就不要進去，人家也許正在密談。進門時目光放低，不東張西望；門原來開著就讓它開著，後面還有人就別關嚴。長輩打起呵欠、看看天色，便該告辭了。這些小事說的是同一個道理：把自己放低一些，心裡時時有別人。
corrections:
  - {segment: 001-4a.2, old: 夫，, new: 夫, reason: Punctuation.}
  - {segment: 001-6a.10, old: 、, new: '', reason: Punctuation.}
  - {segment: 001-6a.12, old: 、, new: '', reason: Punctuation.}
  - {segment: 001-6a.13, old: 、, new: '', reason: Punctuation.}
  - {segment: 001-6a.18, old: 、, new: '', reason: Punctuation.}
  - {segment: 001-6a.19, old: 撙、, new: 撙, reason: Punctuation.}
  - {segment: 001-6a.20, old: 退、, new: 退, reason: Punctuation.}
  - {segment: 001-6a.31, old: 以, new: 故, reason: 'Received reading, as in siku-liji.'}
  - {segment: 001-6a.31, old: 作, new: 作，, reason: Punctuation.}
  - {segment: 001-6a.32, old: 。, new: ，, reason: Punctuation.}
  - {segment: 001-37a.9, old: 載, new: 載飛, reason: Omission; supplied from siku-liji.}
retained:
  - {segment: 001-37a.15, text: 前朱雀, reason: Edition difference; the sense is the same with 鳥.}
translationCorrections:
  - {line: 74, old: callout, new: call out, reason: Transcription error.}
  - {line: 237, old: It he trample, new: If he trample, reason: Transcription error.}
  - {line: 65, old: never he allowed, new: never be allowed, reason: Transcription error.}
  - {line: 83, old: on the cast, new: on the east, reason: Transcription error.}
  - {line: 195, old: the hail by, new: the hall by, reason: Transcription error.}
  - {line: 201, old: rites in band, new: rites in hand, reason: Transcription error.}
  - {line: 207, old: lays bold, new: lays hold, reason: Transcription error.}
  - {line: 146, old: the-teeth, new: the teeth, reason: Transcription error.}
  - {line: 41, old: 'he will, style', new: he will style, reason: Transcription error.}
  - {line: 65, old: 'bent, down', new: bent down, reason: Transcription error.}
  - {line: 210, old: 'his, subordinates', new: his subordinates, reason: Transcription error.}
paragraphs:
  - first: 001-1a.3
    last: 001-2a.1
    opening: 曲禮曰毋
    translation: '4'
    vernacular: 《曲禮》說：凡事不可不恭敬，神態要端莊得像在沉思，說話要從容而確定。這樣就能使人民安定了！
  - first: 001-2a.2
    last: 001-3a.1
    opening: 敖不可長
    translation: '7'
    vernacular: 傲氣不可滋長，慾望不可放縱，心志不可自滿，享樂不可過度。
    readings:
      - {lemma: 敖, pinyin: ào, reason: {zh: 通「傲」, en: 'For 傲: pride'}}
      - {lemma: 從, pinyin: zòng}
      - {lemma: 樂, pinyin: lè}
    famousLines:
      - {lemma: 敖不可長欲不可從志不可滿樂不可極, english: 'Do not let pride grow, desire run loose, ambition be sated or pleasure go to the extreme.'}
  - first: 001-3a.2
    last: 001-4a.1
    opening: 賢者狎而
    translation: '11'
    vernacular: 對賢能的人，要親近而又尊敬他，敬畏而又愛慕他。對喜愛的人，要知道他的短處；對憎惡的人，要知道他的長處。能積聚財物，也能分散給人；能安於安定的處境，也能適時改變。面對財物，不要苟且取得；面對危難，不要苟且逃避。與人爭執，不要一味求勝；分配東西，不要只求多得。有疑問的事不要妄下定論，意見正確也不要自以為是。
    readings:
      - {lemma: 難, pinyin: nàn}
      - {lemma: 分, pinyin: fèn}
    famousLines:
      - {lemma: 臨財毋苟得臨難毋苟免, english: 'Faced with wealth, do not gain it dishonorably; faced with danger, do not escape it dishonorably.'}
  - first: 001-4a.2
    last: 001-4a.3
    opening: 若夫坐如
    translation: '14'
    vernacular: 至於坐，要像祭祀中代表神靈的尸那樣端正；站，要像齋戒時那樣恭敬。
    readings:
      - {lemma: 齊, pinyin: zhāi}
  - first: 001-4a.4
    last: 001-5a.1
    opening: 禮從宜使
    translation: '17'
    vernacular: 行禮要順應時宜，出使要尊重當地的風俗。
  - first: 001-5a.2
    last: 001-5a.6
    opening: 夫禮者所
    translation: '20'
    vernacular: 禮，是用來確定親疏、判斷嫌疑、分別同異、辨明是非的。
    readings:
      - {lemma: 夫, pinyin: fú}
  - first: 001-5a.7
    last: 001-6a.1
    opening: 禮不妄說
    translation: '23'
    vernacular: 依禮，不隨便討好人，不說做不到的空話。依禮，不超越節度，不侵犯侮慢別人，不喜歡輕佻親暱。修養自身，實踐諾言，叫做好的品行。品行端正，說話合乎道理，這是禮的本質。依禮，只聽說被人取法，沒聽說硬要別人來取法自己。依禮，只聽說學生前來求學，沒聽說老師上門去教。
    readings:
      - {lemma: 好, pinyin: hào}
  - first: 001-6a.2
    last: 001-6a.21
    opening: 道德仁義
    translation: '26'
    vernacular: 道德仁義，沒有禮就不能實現；教導人民、端正風俗，沒有禮就不能完備。分辨爭執和訴訟，沒有禮就不能裁決。君臣上下、父子兄弟的名分，沒有禮就不能確定。學做官、學道藝而侍奉老師，沒有禮就不能親近。排列朝班、整治軍隊，就任官職、執行法令，沒有禮就樹立不起威嚴。祈禱酬神、舉行祭祀，供奉鬼神，沒有禮就不虔誠、不莊重。所以君子用恭敬、克制、退讓的態度來彰明禮。
  - first: 001-6a.22
    last: 001-7a.1
    opening: 鸚鵡能言
    translation: '29'
    vernacular: 鸚鵡能說話，終究還是飛鳥。猩猩能說話，終究還是禽獸。如今作為人卻沒有禮，雖然能說話，不也是禽獸的心嗎？正因為禽獸沒有禮，所以父子共有一頭雌獸。因此聖人興起，制定禮來教導人，使人因為有禮，而知道把自己同禽獸區別開來。
    readings:
      - {lemma: 夫, pinyin: fú}
    variants:
      - lemma: 禽
        context: 唯禽
        kind: textual
        text: 走
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記盧植本作「走獸」，與上句「飛鳥」正好相對；所指應是「猩猩能言」下的「禽獸」。
          en: The Shiwen notes that Lu Zhi’s text has 走獸, “running beasts.” The note best fits the sentence on the ape, where it balances “flying birds.”
  - first: 001-7a.2
    last: 001-7a.12
    opening: 大上貴德
    translation: '32'
    vernacular: 上古時代崇尚德行，後來才講究施與和回報。禮崇尚有來有往：施給人家而人家不回報，不合於禮；人家施給自己而自己不回報，也不合於禮。人有禮就平安，沒有禮就危險。所以說，禮是不可以不學的。
    readings:
      - {lemma: 大, pinyin: tài}
    famousLines:
      - {lemma: 禮尚往來往而不來非禮也來而不往亦非禮也, english: Ritual prizes reciprocity. To give without return is not ritual; to receive without returning is not ritual either.}
  - first: 001-7a.13
    last: 001-8a.1
    opening: 夫禮者自
    translation: '35'
    vernacular: 禮，就是自己謙卑而尊重別人。即使是挑擔做買賣的人，也一定有值得尊重的地方，何況富貴的人呢？富貴而懂得喜好禮，就不會驕傲，不會放縱；貧賤而懂得喜好禮，心志就不會怯懦。
    readings:
      - {lemma: 夫, pinyin: fú}
  - first: 001-8a.2
    last: 001-8a.21
    opening: 人生十年
    translation: '38'
    vernacular: 人到十歲叫做「幼」，開始求學。二十歲叫做「弱」，舉行冠禮。三十歲叫做「壯」，娶妻成家。四十歲叫做「強」，出來做官。五十歲叫做「艾」，主持政事。六十歲叫做「耆」，可以指派別人做事。七十歲叫做「老」，把家事傳給子孫。八九十歲叫做「耄」，七歲叫做「悼」；幼童和耄年的老人，即使有罪，也不施加刑罰。一百歲叫做「期」，由人奉養。
    readings:
      - {lemma: 冠, pinyin: guàn}
  - first: 001-8a.22
    last: 001-9a.1
    opening: 大夫七十
    translation: '41'
    vernacular: 大夫到了七十歲就交還職事。如果辭職得不到允許，國君就一定賜給他憑几和手杖，外出辦事可以帶婦人隨行照料。出使四方，乘坐可以安坐的小車。他可以自稱「老夫」，但在本國仍然稱名；別國的人前來請教，一定把本國的典章制度告訴他們。
  - first: 001-9a.2
    last: 001-10a.1
    opening: 謀於長者
    translation: '44'
    vernacular: 到長者那裡商量事情，一定要帶著憑几和手杖前去。長者問話，不先謙讓就回答，是不合禮的。
  - first: 001-10a.2
    last: 001-11a.1
    opening: 凡為人子
    translation: '47'
    vernacular: 做兒子的禮是：冬天使父母溫暖，夏天使父母涼爽，晚上替他們鋪好床席，早晨向他們問安，在同輩當中不與人爭鬥。
  - first: 001-11a.2
    last: 001-12a.1
    opening: 夫為人子
    translation: '50'
    vernacular: 做兒子的，即使受到三命的封賜，也不敢接受車馬。因此州閭鄉黨的人稱讚他孝順，兄弟親戚稱讚他慈愛，同僚稱讚他恭順，志同道合的朋友稱讚他仁厚，一般交往的人稱讚他誠信。見到父親的好友，不叫他上前就不敢上前，不叫他退下就不敢退下；不問他，就不敢開口。這是孝子的品行。
    readings:
      - {lemma: 夫, pinyin: fú}
      - {lemma: 弟, context: 弟也, pinyin: tì}
  - first: 001-12a.2
    last: 001-13a.1
    opening: 夫為人子
    translation: '53'
    vernacular: 做兒子的，出門一定稟告父母，回來一定當面問安，出遊一定有固定的去處，學習一定有正當的課業。平常說話不自稱老。對年紀比自己大一倍的人，就像對父親一樣侍奉；大十歲的，就像對兄長一樣侍奉；大五歲的，可以並肩走而稍稍靠後。五個人同在一處，年紀最大的一定另坐一席。
    readings:
      - {lemma: 夫, pinyin: fú}
  - first: 001-13a.2
    last: 001-13a.14
    opening: 為人子者
    translation: '56'
    vernacular: 做兒子的，起居不佔室內西南角的尊位，不坐在席的正中，不走在路的正中，不站在門的正中。宴請賓客時不擅自決定飯菜的多少，祭祀時不充當尸。父母還沒有出聲，就像聽到了吩咐；還沒有表示，就像看到了心意。不攀登高處，不靠近深淵。不隨便詆毀人，不隨便嬉笑。
    readings:
      - {lemma: 食, pinyin: sì}
      - {lemma: 訾, pinyin: zǐ}
  - first: 001-13a.15
    last: 001-14a.1
    opening: 孝子不服
    translation: '59'
    vernacular: 孝子不在暗中做事，不登上危險的地方，是怕使父母蒙受恥辱。父母在世，不答應為朋友去死。也不私自積存錢財。
  - first: 001-14a.2
    last: 001-15a.1
    opening: 為人子者
    translation: '62'
    vernacular: 做兒子的，父母在世，帽子和衣服不鑲白邊。喪父而主持家事的嫡子，帽子和衣服不鑲彩色的邊。
    readings:
      - {lemma: 純, context: 純素, pinyin: zhǔn}
      - {lemma: 純, context: 純采, pinyin: zhǔn}
  - first: 001-15a.2
    last: 001-16a.1
    opening: 幼子常視
    translation: '65'
    vernacular: 對幼兒要經常作出不欺騙的榜樣。兒童不穿皮裘和下裳。站立一定要朝向端正。不歪著頭聽人說話。長者牽著他走，就用雙手捧著長者的手。長者把他背在背上或挾在脅下，側過頭在耳邊對他說話，他就要掩著口回答。
    readings:
      - {lemma: 衣, pinyin: yì}
      - {lemma: 奉, pinyin: pěng}
      - {lemma: 辟, pinyin: pì}
  - first: 001-16a.2
    last: 001-16a.8
    opening: 從於先生
    translation: '68'
    vernacular: 跟隨老師走路，不跑到路的另一邊去和別人說話。在路上遇見老師，要快步上前，端正地站著拱手。老師同他說話就回答，不同他說話就快步退下。
  - first: 001-16a.9
    last: 001-16a.10
    opening: 從長者而
    translation: '71'
    vernacular: 跟隨長者登上丘陵，一定要面向長者所看的方向。
    readings:
      - {lemma: 鄉, pinyin: xiàng}
  - first: 001-16a.11
    last: 001-16a.12
    opening: 登城不指
    translation: '74'
    vernacular: 登上城牆不用手指點，在城上不大聲呼喊。
  - first: 001-16a.13
    last: 001-16a.31
    opening: 將適舍求
    translation: '77'
    vernacular: 將要到別人的館舍去住，索求東西不要像在家那樣非有不可。將要上堂，一定要提高聲音。門外有兩雙鞋，聽得見說話聲就進去，聽不見說話聲就不進去。將要進門，目光一定向下。進門時雙手像捧著門閂，不回頭四處張望；門原來開著就仍讓它開著，原來關著就仍把它關上；後面還有人要進來，就輕掩而不關嚴。不要踩別人的鞋，不要從坐席前面跨上去，要提起衣裳快步走到席角入座。應答一定要謹慎。
    readings:
      - {lemma: 奉, pinyin: pěng}
      - {lemma: 唯, pinyin: wěi}
    variants:
      - lemma: 趨
        kind: textual
        text: 走
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「走隅」，同是走向席角；陸德明解此字為「向」。
          en: The Shiwen records 走 in another copy. Lu Deming glosses the word as “to head for” the corner of the mat.
  - first: 001-16a.32
    last: 001-17a.1
    opening: 大夫士出
    translation: '80'
    vernacular: 大夫和士進出國君的門，要從門中央短木的右邊走，不踩門檻。
  - first: 001-17a.2
    last: 001-18a.1
    opening: 凡與客入
    translation: '83'
    vernacular: 凡是同客人一起進門，每到一道門都讓客人先進。客人到了寢門，主人就請求先進去鋪設坐席，然後出來迎接客人。客人再次推辭，主人便恭敬地引客人進去。主人進門向右，客人進門向左。主人走向東階，客人走向西階；客人如果地位較低，就走向主人的臺階。主人再次推辭，然後客人才回到西階。主人和客人謙讓著登階，主人先登，客人跟著，每登一級就把兩腳併攏，一步接一步地上去。從東階上，先邁右腳；從西階上，先邁左腳。
    readings:
      - {lemma: 拾, pinyin: shè, reason: {zh: 通「涉」, en: 'For 涉: to step'}}
  - first: 001-18a.2
    last: 001-19a.1
    opening: 帷薄之外
    translation: '86'
    vernacular: 在帷幔簾子外面不必快步走，在堂上不快步走，拿著玉不快步走。在堂上用腳印相接的小步，在堂下可以邁開步子。在室內不張開兩臂走路，與人並坐不橫伸胳膊。把東西交給站著的人不必跪下，交給坐著的人不要站著。
  - first: 001-19a.2
    last: 001-19a.14
    opening: 凡為長者
    translation: '89'
    vernacular: 為長者掃除的禮是：一定把掃帚放在簸箕上捧去，用衣袖遮擋著，邊掃邊退。不讓灰塵揚到長者身上，把簸箕口朝著自己來收垃圾。捧席子要像井上桔槔的橫木那樣一頭高一頭低。鋪坐席要請問面朝哪邊，鋪臥席要請問腳朝哪邊。席子朝南或朝北，以西方為上位；朝東或朝西，以南方為上位。
    readings:
      - {lemma: 為, context: 為長, pinyin: wèi}
      - {lemma: 拘, pinyin: gōu, reason: {zh: 遮擋, en: to screen}}
      - {lemma: 鄉, context: 鄉而, pinyin: xiàng}
      - {lemma: 扱, pinyin: xī, reason: {zh: 通「吸」, en: 'For 吸: to gather in'}}
      - {lemma: 奉, pinyin: pěng}
      - {lemma: 鄉, context: 鄉請, pinyin: xiàng}
  - first: 001-19a.15
    last: 001-19a.25
    opening: 若非飲食
    translation: '92'
    vernacular: 如果不是來飲酒吃飯的客人，鋪席時，兩席之間要留一丈的距離。主人跪下為客人擺正坐席，客人要跪下按著席子辭謝。客人要撤去加鋪的一層席，主人要再三勸阻。客人踏上席子，主人才坐下。主人不發問，客人不先開口。
    variants:
      - lemma: 丈
        kind: textual
        text: 杖
        witness: jingdian-shiwen
        note:
          zh: 王肅本作「杖」，則兩席之間是容得下一根手杖，而不是相距一丈。
          en: 'Wang Su reads 杖: the space between the mats holds a staff, rather than measuring ten feet.'
  - first: 001-19a.26
    last: 001-19a.46
    opening: 將即席容
    translation: '95'
    vernacular: 將要入席，臉色不要侷促不安。兩手提起衣裳，使下襬離地一尺。衣服不要掀動，腳步不要慌亂。老師的書冊琴瑟擺在前面，要跪下把它們移開，切不可跨過去。閒坐時盡量靠後，吃飯時盡量靠前。坐一定要安穩，保持你的神色。長者沒有提到的事，不要插嘴。端正你的儀容，聽講一定要恭敬。不要把別人的見解說成自己的，不要隨聲附和。說話一定以古代為依據，稱引先王的教導。
    readings:
      - {lemma: 齊, pinyin: zī}
      - {lemma: 儳, pinyin: chàn}
      - {lemma: 勦, pinyin: chāo}
      - {lemma: 說, pinyin: shuō}
  - first: 001-19a.47
    last: 001-19a.54
    opening: 侍坐於先
    translation: '98'
    vernacular: 陪老師坐著，老師發問，要等他問完再回答。請教課業要起身，請求再多講一些也要起身。父親呼喚，不要慢聲答「諾」；老師呼喚，也不要慢聲答「諾」，要應一聲「唯」就立即起身。
    readings:
      - {lemma: 唯, pinyin: wěi}
  - first: 001-19a.55
    last: 001-20a.1
    opening: 侍坐於所
    translation: '101'
    vernacular: 陪所尊敬的人坐著，要盡量靠近，席端不留空位。見到同輩進來不必起身。火燭送來要起身，飯食送來要起身，貴客到來要起身。火燭不要燒到露出根部才換。在尊貴的客人面前不呵斥狗。辭讓食物時不吐口水。
    readings:
      - {lemma: 見, context: 見跋, pinyin: xiàn}
  - first: 001-20a.2
    last: 001-21a.1
    opening: 侍坐於君
    translation: '104'
    vernacular: 陪君子坐著，君子打呵欠、伸懶腰，拿起手杖和鞋子，看天色的早晚，陪坐的人就該請求告退了。陪君子坐著，君子換了話題發問，就要起身回答。陪君子坐著，如果有人來說：「等您稍有空閒，有事想要稟報。」左右的人就應退避等候。
    readings:
      - {lemma: 蚤, pinyin: zǎo, reason: {zh: 通「早」, en: 'For 早: early'}}
      - {lemma: 莫, pinyin: mù}
      - {lemma: 少, pinyin: shǎo}
      - {lemma: 間, pinyin: xián}
      - {lemma: 屏, pinyin: bǐng}
  - first: 001-21a.2
    last: 001-22a.1
    opening: 毋側聽毋
    translation: '107'
    vernacular: 不要側耳偷聽，不要高聲喊叫著答應，不要轉著眼睛斜看，不要懶散懈怠。走路不要傲慢，站立不要偏倚在一隻腳上，坐著不要像簸箕那樣叉開兩腿，睡覺不要趴著。頭髮要束好，不要披垂；帽子不要隨便摘下；勞作時不要袒露身體；暑天也不要撩起下裳。
    readings:
      - {lemma: 跛, pinyin: bì}
  - first: 001-22a.2
    last: 001-23a.1
    opening: 侍坐於長
    translation: '110'
    vernacular: 陪長者坐，不能穿著鞋上堂，脫鞋也不敢正對著臺階。去穿鞋時，要跪下把鞋拿起來，退到一旁再穿。如果面向長者穿鞋，就先跪下把鞋移開，再俯身穿上。
    readings:
      - {lemma: 屏, pinyin: bǐng}
      - {lemma: 鄉, pinyin: xiàng}
  - first: 001-23a.2
    last: 001-24a.1
    opening: 離坐離立
    translation: '113'
    vernacular: 有兩個人並坐或並立，不要插進去。有兩個人並立，不要從他們中間穿過。
    readings:
      - {lemma: 參, pinyin: sān}
  - first: 001-24a.2
    last: 001-24a.9
    opening: 男女不雜
    translation: '116'
    vernacular: 男女不混雜著坐。不共用衣竿和衣架。不共用面巾和梳篦，不親手遞交東西。嫂子和小叔不互相問候，不讓庶母洗自己的下裳。外面的事不傳進內室的門檻，內室的事不傳出門檻。
    readings:
      - {lemma: 枷, pinyin: jià, reason: {zh: 通「架」, en: 'For 架: rack'}}
    variants:
      - lemma: 梱
        context: 梱內
        kind: textual
        text: 閫
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「閫」，即門檻；後世稱婦女居處為「閫內」，用的是這個字。
          en: The Shiwen records 閫, “threshold,” the form that later became the usual word for the women’s quarters.
  - first: 001-24a.10
    last: 001-24a.19
    opening: 女子許嫁
    translation: '119'
    vernacular: 女子許嫁以後，就繫上彩帶；沒有重大的變故，別人不進她的房門。姑母、姐妹、女兒，出嫁以後回到娘家，兄弟不和她們同席而坐，不和她們用同一個食器吃飯。父子不同坐一席。
  - first: 001-24a.20
    last: 001-24a.27
    opening: 男女非有
    translation: '122'
    vernacular: 男女之間沒有媒人往來，就不互相知道名字。沒有接受聘禮，就不交往、不親近。所以要把婚期報告國君，齋戒後稟告祖先，備辦酒食邀請鄉鄰、同僚和朋友，以此表示對男女之別的重視。
  - first: 001-24a.28
    last: 001-25a.1
    opening: 取妻不取
    translation: '125'
    vernacular: 娶妻不娶同姓的女子。所以買妾而不知道她的姓，就要占卜來決定。寡婦的兒子，如果沒有出眾的才德，就不和他交朋友，以避嫌疑。
    readings:
      - {lemma: 見, pinyin: xiàn}
  - first: 001-25a.2
    last: 001-26a.1
    opening: 賀取妻者
    translation: '128'
    vernacular: 祝賀別人娶妻，使者要說：「某先生派我來，聽說您有客人，派我送些菜餚。」
  - first: 001-26a.2
    last: 001-27a.1
    opening: 貧者不以
    translation: '131'
    vernacular: 貧窮的人不必以財物來行禮，年老的人不必以耗費體力的動作來行禮。
  - first: 001-27a.2
    last: 001-29a.1
    opening: 名子者不
    translation: '134'
    vernacular: 給孩子取名，不用國名，不用日月的名稱，不用身體隱處的疾病，不用山川的名稱。男孩和女孩分別排行。男子二十歲，行冠禮並且取字。在父親面前，兒子都稱名；在國君面前，臣子都稱名。女子許嫁以後，行笄禮並且取字。
    readings:
      - {lemma: 冠, pinyin: guàn}
  - first: 001-29a.2
    last: 001-29a.11
    opening: 凡進食之
    translation: '137'
    vernacular: 進獻飯食的禮是：帶骨的熟肉放在左邊，切塊的純肉放在右邊；飯放在人的左邊，羹放在人的右邊。細切的肉和烤肉放在外側，醋和醬放在內側，蒸葱放在末端，酒和漿放在右邊。如果擺上乾肉，就把彎曲的部分朝左，末端朝右。
    readings:
      - {lemma: 食, context: 食之, pinyin: sì}
      - {lemma: 殽, pinyin: yáo}
      - {lemma: 食, context: 食居, pinyin: sì}
      - {lemma: 渫, pinyin: yì, reason: {zh: 蒸蔥, en: Steamed scallions}}
  - first: 001-29a.12
    last: 001-29a.25
    opening: 客若降等
    translation: '140'
    vernacular: 客人如果地位較低，要端著飯起身辭謝，主人也起身勸止客人，然後客人才坐下。主人引導客人行食前的祭禮：祭飯食，從先端上來的祭起。再按菜餚的次序，一一祭遍。吃過三口飯，主人請客人吃切塊的肉，然後遍嘗各種菜餚。主人還沒有吃遍，客人不飲酒漱口。
    readings:
      - {lemma: 食, context: 食興, pinyin: sì}
      - {lemma: 殽, context: 殽之, pinyin: yáo}
      - {lemma: 殽, context: 殽主, pinyin: yáo}
  - first: 001-29a.26
    last: 001-29a.31
    opening: 侍食於長
    translation: '143'
    vernacular: 陪長者吃飯，主人親自送上食物，就拜謝以後再吃。主人不親自送上，就不必拜謝，自己取食。與人同吃，不要只顧自己吃飽；與人同器吃飯，不要搓手。
    readings:
      - {lemma: 共, context: 共食, pinyin: gòng}
      - {lemma: 共, context: 共飯, pinyin: gòng}
  - first: 001-29a.32
    last: 001-29a.57
    opening: 毋摶飯毋
    translation: '146'
    vernacular: 不要把飯捏成團，不要把手裡的剩飯放回食器，不要大口不停地喝湯，不要吃得咂嘴作響，不要啃骨頭，不要把拿過的魚肉放回去，不要把骨頭扔給狗。不要專佔或爭搶一樣食物，不要揚去飯的熱氣。吃黍米飯不要用筷子。不要連菜不嚼就吞下羹，不要自己給羹調味，不要剔牙，不要喝肉醬。客人給羹調味，主人要道歉說不善烹調；客人喝肉醬，主人要道歉說家貧菜薄。濕軟的肉可以用牙咬斷，乾肉不用牙咬斷。不要一大口吞下烤肉。吃完以後，客人在席前跪下，撤下飯和醬菜交給侍候的人，主人起身勸止客人，然後客人坐下。
    readings:
      - {lemma: 絮, context: 毋絮, pinyin: chù, reason: {zh: 在羹裡加調料調味, en: to season soup afresh in the bowl}}
      - {lemma: 絮, context: 客絮, pinyin: chù, reason: {zh: 在羹裡加調料調味, en: to season soup afresh in the bowl}}
      - {lemma: 亨, pinyin: pēng}
      - {lemma: 齊, pinyin: jī}
      - {lemma: 相, pinyin: xiàng}
  - first: 001-29a.58
    last: 001-29a.65
    opening: 侍飲於長
    translation: '149'
    vernacular: 陪長者飲酒，酒送上來就要起身，到放酒樽的地方拜謝接受。長者勸止，年少的才回到席上飲酒。長者舉杯還沒有喝乾，年少的不敢喝。
  - first: 001-29a.66
    last: 001-29a.73
    opening: 長者賜少
    translation: '152'
    vernacular: 長者有所賞賜，年少的和地位低的不敢推辭。在國君面前得到賞賜的水果，有核的要把核藏在懷裡。侍候國君吃飯，國君把剩下的食物賜給他，盛在可以洗滌的器皿裡的，不必倒出來，其餘的都要倒進別的器皿再吃。
  - first: 001-29a.74
    last: 001-29a.76
    opening: 餕餘不祭
    translation: '155'
    vernacular: 吃剩的食物不用來祭祀。即使是父親祭兒子，丈夫祭妻子，也不用它。
  - first: 001-29a.77
    last: 001-29a.79
    opening: 御同於長
    translation: '158'
    vernacular: 陪侍長者一同用餐，即使給自己也上了雙份菜餚，也不推辭；作為陪客同坐，也不推辭。
  - first: 001-29a.80
    last: 001-29a.81
    opening: 羹之有菜
    translation: '161'
    vernacular: 羹裡有菜的用筷子，沒有菜的不用筷子。
  - first: 001-29a.82
    last: 001-29a.88
    opening: 為天子削
    translation: '165'
    vernacular: 為天子削瓜，要切成四瓣再橫切，用細葛布蓋上。為國君削瓜，要從中剖開再橫切，用粗葛布蓋上。為大夫削瓜，不用布蓋；士只去掉瓜蒂再橫切；庶人去蒂後就咬著吃。
    readings:
      - {lemma: 為, context: 為天, pinyin: wèi}
      - {lemma: 副, pinyin: pì}
      - {lemma: 為, context: 為國, pinyin: wèi}
      - {lemma: 為, context: 為大, pinyin: wèi}
      - {lemma: 累, pinyin: luǒ, reason: {zh: 通「倮」, en: 'For 倮: uncovered'}}
      - {lemma: 疐, pinyin: dì, reason: {zh: 通「蒂」, en: 'For 蒂: stem'}}
  - first: 001-29a.89
    last: 001-29a.98
    opening: 父母有疾
    translation: '168'
    vernacular: 父母有病，成年的兒子顧不上梳頭，走路不張臂擺姿態，不說戲謔的話，不彈琴瑟；吃肉不多到口味改變，飲酒不多到臉色改變，笑不至於露出牙齦，發怒不至於罵人。父母病好了，才恢復常態。
    variants:
      - lemma: 矧
        kind: textual
        text: 哂
        witness: jingdian-shiwen
        note:
          zh: 別本作「哂」。「矧」指牙齦，「哂」指笑而露齒，都是說不可大笑。
          en: Another copy has 哂, a laugh that shows the teeth. The received 矧 names the gums that such a laugh exposes.
  - first: 001-29a.99
    last: 001-30a.1
    opening: 有憂者側
    translation: '171'
    vernacular: 有憂患的人獨自設一席而坐，服喪的人只坐單層的席。
  - first: 001-30a.2
    last: 001-30a.13
    opening: 水潦降不
    translation: '174'
    vernacular: 雨水多的時節，不獻魚鱉。獻野鳥要把牠的頭扭轉過去，獻家禽就不必扭轉。獻車馬的，拿著馬鞭和登車的繩子呈上；獻鎧甲的，拿著頭盔呈上；獻手杖的，自己握著末端。獻俘虜的，抓著他的右袖。獻穀子的，拿著符契的右半；獻米的，拿著量器。獻熟食的，拿著醬和切碎的醃菜。獻田地房宅的，拿著契據。
    readings:
      - {lemma: 佛, context: 佛其, pinyin: fú, reason: {zh: 通「拂」, en: 'For 拂: to twist'}}
      - {lemma: 佛, context: 佛也, pinyin: fú, reason: {zh: 通「拂」, en: 'For 拂: to twist'}}
      - {lemma: 契, pinyin: qì}
      - {lemma: 量, pinyin: liàng}
      - {lemma: 齊, pinyin: jī}
  - first: 001-30a.14
    last: 001-30a.27
    opening: 凡遺人弓
    translation: '177'
    vernacular: 凡是送弓給人，上了弦的弓要讓弓弦朝上，沒上弦的弓要讓弓背朝上。右手拿著弓的末梢，左手托著弓把。雙方不論尊卑，都彎腰到佩巾垂下。如果主人下拜，客人就轉身退讓，避開他的拜。主人親自接受，要從客人的左邊，在客人手的下方托住弓把；和客人朝同一方向並立，然後接過來。
    readings:
      - {lemma: 遺, pinyin: wèi}
      - {lemma: 還, pinyin: xuán}
      - {lemma: 辟, context: 還辟, pinyin: pì}
      - {lemma: 鄉, pinyin: xiàng}
  - first: 001-30a.28
    last: 001-31a.1
    opening: 進劍者左
    translation: '180'
    vernacular: 遞劍給人，劍柄朝左。遞戈給人，把柄端的鐏朝前，把刃朝後。遞矛戟給人，把柄端的鐓朝前。送上憑几和手杖，要先擦拭乾淨。獻馬獻羊用右手牽，獻狗用左手牽。拿著禽鳥，讓鳥頭朝左。送羊羔和雁，要用有彩畫的布裝飾。接受珠玉，要用雙手捧著。接受弓劍，要用衣袖承接。用玉爵飲酒，不要揮甩殘酒。凡是奉命拿弓劍、包裹的魚肉、竹器盛的食物去送人，要捧著東西聽取吩咐，儀容就像正式出使一樣。
  - first: 001-31a.2
    last: 001-32a.1
    opening: 凡為君使
    translation: '183'
    vernacular: 凡是為國君出使，接受命令以後，就不能帶著君命在家過夜。國君的命令傳到，主人要出門拜謝君命屈尊下達；使者回去，一定要到門外拜送。如果派人到國君那裡去，一定要穿上朝服來吩咐他；使者回來，一定要下堂接受國君的回音。
    readings:
      - {lemma: 為, pinyin: wèi}
  - first: 001-32a.2
    last: 001-32a.7
    opening: 博聞強識
    translation: '186'
    vernacular: 見聞廣博、記憶力強而能謙讓，努力行善而不懈怠，這樣的人叫做君子。君子不要求別人把好意全都給自己，不要求別人為自己竭盡忠心，這樣才能保全交情。
    readings:
      - {lemma: 識, pinyin: zhì}
  - first: 001-32a.8
    last: 001-32a.18
    opening: 禮曰君子
    translation: '189'
    vernacular: 《禮》說：「君子抱孫子，不抱兒子。」這是說孫子可以充當祭祖父時的尸，兒子不可以充當祭父親時的尸。為先君充當尸的人，大夫和士見到他，就要下車。國君知道某人將充當尸，也要親自下車，尸一定要扶軾答禮。尸登車時一定用几墊腳。
  - first: 001-33a.1
    last: 001-33a.1
    opening: 齊者不樂
    translation: '192'
    vernacular: 正在齋戒的人，不聽音樂，不去弔喪。
    readings:
      - {lemma: 齊, pinyin: zhāi}
  - first: 001-33a.2
    last: 001-34a.13
    opening: 居喪之禮
    translation: '195'
    vernacular: 居喪的禮是：哀傷消瘦不可到露出骨頭，視力聽力不可因此衰退。上下堂不走主人用的東階，進出不走門正中的路。居喪的禮是：頭上生瘡就洗頭，身上長瘡就洗澡，有病就飲酒吃肉，病好了再恢復原樣。如果身體垮了，承擔不了喪事，就等於不慈不孝。五十歲的人不可極度哀毀，六十歲的人不可因哀傷損害身體，七十歲的人只須身穿喪服，照常飲酒吃肉，住在室內。
    readings:
      - {lemma: 衰, context: 衰升, pinyin: shuāi}
      - {lemma: 創, pinyin: chuāng}
      - {lemma: 勝, pinyin: shēng}
  - first: 001-34a.14
    last: 001-34a.21
    opening: 生與來日
    translation: '198'
    vernacular: 生者服喪，從人死的第二天算起；死者殮殯，從死的當天算起。認識死者親屬的，去慰問；認識死者的，去哀悼。認識親屬而不認識死者，只致慰問辭而不致悼辭；認識死者而不認識親屬，只致悼辭而不致慰問辭。
  - first: 001-34a.22
    last: 001-35a.1
    opening: 弔喪弗能
    translation: '201'
    vernacular: 弔喪而不能出錢相助，就不要問花費多少。探病而不能有所饋贈，就不要問病人想要什麼。見到旅人而不能留宿，就不要問他住在哪裡。賞賜東西給人，不要說「來拿」。送東西給人，不要問他想不想要。
    readings:
      - {lemma: 遺, pinyin: wèi}
  - first: 001-35a.2
    last: 001-35a.23
    opening: 適墓不登
    translation: '204'
    vernacular: 到墓地去，不登上墳頭；參加送葬，一定要拉柩車的繩子。到有喪事的地方不笑。向人作揖，一定要離開原位。望見靈柩不唱歌。進去哭弔，不張臂走路。面對飯食不歎氣。鄰家有喪事，舂米時不唱號子。同里有人停柩未葬，不在巷中唱歌。到墓地去不唱歌。哭弔的當天不唱歌。送喪不抄小路，送葬不避泥濘積水。參加喪禮一定要有哀傷的神色，拉柩車的繩子時不笑，在歡樂的場合不歎氣；披甲戴盔，就要有不可侵犯的神色。所以君子小心謹慎，不在人前失態。
    readings:
      - {lemma: 臨, context: 臨不, pinyin: lìn}
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 樂, pinyin: lè}
  - first: 001-35a.24
    last: 001-36a.1
    opening: 國君撫式
    translation: '207'
    vernacular: 國君扶軾致敬時，大夫就要下車。大夫扶軾致敬時，士就要下車。禮不向下苛求於庶人，刑不向上施加於大夫。受過刑的人不能留在國君身邊。
  - first: 001-36a.2
    last: 001-38a.1
    opening: 兵車不式
    translation: '210'
    vernacular: 在兵車上不行扶軾的禮。兵車上的旌旗要舒展，不用於征戰的車，旌旗要收束。史官帶著書寫的用具，士帶著盟會的文辭。前面有水，就豎起畫著青雀的旗。前面有塵土，就豎起畫著鳴鳶的旗。前面有車馬，就豎起畫著飛雁的旗。前面有軍隊，就掛起虎皮。前面有猛獸，就豎起貔貅旗。行軍的陣列：前面是朱雀，後面是玄武，左邊是青龍，右邊是白虎。畫著北斗招搖星的旗高舉在上，用來激勵士氣。前進後退都有法度，左右各有分隊，將領各自掌管自己的分隊。
    readings:
      - {lemma: 綏, pinyin: ruí}
      - {lemma: 騎, pinyin: jì}
      - {lemma: 繕, pinyin: jìng, reason: {zh: 鄭玄讀為「勁」，使堅強, en: 'Zheng Xuan reads it as 勁, “to strengthen”'}}
    variants:
      - lemma: 載
        context: 載青
        kind: textual
        text: 戴
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「戴」，是把旗幟高舉在上，不是用車裝載。
          en: 'The Shiwen records 戴 in another copy: the banner is held aloft, not loaded on a cart.'
  - first: 001-38a.2
    last: 001-39a.1
    opening: 父之讎弗
    translation: '213'
    vernacular: 對殺父的仇人，不和他同活在一個天底下。對殺兄弟的仇人，隨身帶著兵器，遇見了不必回家去取。對殺朋友的仇人，不和他同住一國。
    readings:
      - {lemma: 共, pinyin: gòng}
  - first: 001-39a.2
    last: 001-40a.1
    opening: 四郊多壘
    translation: '216'
    vernacular: 國都四郊築滿了營壘，這是卿大夫的恥辱。土地廣大，卻荒廢而不整治，這也是士的恥辱。
  - first: 001-40a.2
    last: 001-41a.1
    opening: 臨祭不惰
    translation: '219'
    vernacular: 參加祭祀不可怠慢。祭服破了就燒掉，祭器壞了就埋掉，占卜的龜甲蓍草壞了就埋掉，祭祀用的牲畜死了就埋掉。凡是士到國君那裡助祭，一定要自己撤下所分得的祭肉。
  - first: 001-41a.2
    last: 001-42a.1
    opening: 卒哭乃諱
    translation: '222'
    vernacular: 行過卒哭祭，才開始避諱死者的名。依禮，不避同音的字。兩個字的名，不必每個字都避。趕得上侍奉父母的，就避祖父母的名；沒趕上侍奉父母的，就不避祖父母的名。在國君那裡不避自己的家諱，在大夫那裡要避國君的諱。誦讀《詩》《書》不避諱，寫文章不避諱。在宗廟裡祝告不避諱。國君夫人的家諱，即使當著國君的面對答，臣子也不必避；婦人的家諱不出宮門。對服大功、小功的親屬不避諱。進入國境要問禁令，進入國都要問風俗，進入人家要問避諱。
    famousLines:
      - {lemma: 入竟而問禁入國而問俗入門而問諱, english: 'Crossing a border, ask what is forbidden; entering a capital, ask its customs; entering a house, ask what names to avoid.'}
  - first: 001-42a.2
    last: 001-43a.1
    opening: 外事以剛
    translation: '225'
    vernacular: 外面的事選在單數的剛日，宗廟裡的事選在雙數的柔日。凡是用卜筮選日子，十天以外的叫「遠某日」，十天以內的叫「近某日」。喪事先卜遠日，吉事先卜近日。祝辭說：「為了選日子，借助你這靈驗有常的大龜，借助你這靈驗有常的大蓍。」卜或筮都不超過三次，卜和筮不接連重複使用。用龜甲叫卜，用蓍草叫筮。卜筮，是古代聖王用來使人民信守時日、敬奉鬼神、畏懼法令的；是用來使人民判斷嫌疑、不再猶豫的。所以說：「有疑問而占筮了，就不要再否定它；選定了日子辦事，就一定要實行。」
    readings:
      - {lemma: 與, pinyin: yù}
  - first: 001-43a.2
    last: 001-43a.19
    opening: 君車將駕
    translation: '228'
    vernacular: 國君的車將要套馬，駕車的人拿著鞭子站在馬前。套好以後，他察看車軸兩端，報告車已備好，抖去衣上的灰塵，從右邊上車，拉的是副繩；跪在車上，拿著鞭子，分握韁繩，趕馬試走五步，然後停住站起。國君出來上車，他就把韁繩併在一隻手裡，用另一隻手遞上登車的繩子。左右的人退避，車子前進，隨從快步跟上。到了大門，國君按住駕車人的手，回頭命令車右上車；經過城門、里門和溝渠，車右一定下車步行。
    readings:
      - {lemma: 辟, pinyin: pì}
      - {lemma: 騶, pinyin: zhòu, reason: {zh: 通「驟」, en: 'For 驟: to hasten'}}
  - first: 001-43a.20
    last: 001-43a.32
    opening: 凡僕人之
    translation: '231'
    vernacular: 凡是為人駕車的禮，一定要把登車的繩子遞給乘車的人。如果駕車的人地位較低，乘車的人就接過來；否則就不直接去接。如果駕車的人地位較低，接時要先按一下他的手表示謙讓；否則就從他手的下方取過繩子。客人的車不駛進主人的大門。婦人不站著乘車。送人的狗和馬不牽上堂。
    readings:
      - {lemma: 拘, pinyin: gōu, reason: {zh: 從下方勾取, en: to take from underneath}}
  - first: 001-43a.33
    last: 001-43a.51
    opening: 故君子式
    translation: '234'
    vernacular: 所以國君乘車遇見黃髮老人要扶軾致敬，經過卿的朝位要下車；進入國都不奔馳，進入里巷一定扶軾。國君派人來召，即使來人地位低賤，大夫和士也一定親自迎接。穿鎧甲的人不下拜，因為他拜起來蹲屈不成樣子。送葬時載死者魂靈的祥車，左邊的位子空著，所以乘國君的車不敢空著左位；站在左位，就一定要扶軾。為婦人駕車，左手在前，右手在後；為國君駕車，右手在前，左手在後，並且微微俯身。
    readings:
      - {lemma: 御, context: 御之, pinyin: yà, reason: {zh: 通「迓」, en: 'For 迓: to meet'}}
      - {lemma: 為, pinyin: wèi}
      - {lemma: 乘, context: 乘車, pinyin: shèng}
    variants:
      - lemma: 蓌
        kind: textual
        text: 蹲
        witness: jingdian-shiwen
        note:
          zh: 盧植本作「蹲」，直接說出披甲下拜時蹲屈的樣子。
          en: Lu Zhi’s text has 蹲, “to squat,” describing plainly how a man in armor would look if he bowed.
  - first: 001-43a.52
    last: 001-43a.75
    opening: 國君不乘
    translation: '237'
    vernacular: 國君不乘式樣不正的車。在車上不大聲咳嗽，不胡亂指點。站著時看前方車輪轉五圈那麼遠，扶軾時看馬尾，回頭看不超過車轂。在國都裡只用鞭梢輕輕搔馬，不讓牠快跑。揚起的塵土不飛出車轍。國君見到祭祀用的牛要下車，經過宗廟要扶軾。大夫和士經過國君的門要下車，見到國君的馬要扶軾。駕乘國君的馬一定要穿朝服，鞭子放在車上不用，不敢讓人遞登車的繩子，站在左位一定要扶軾。牽著國君的馬遛行，一定走在路中間。用腳踢國君的馬的草料，要受責罰。估量國君的馬的年齡，也要受責罰。
    readings:
      - {lemma: 奇, pinyin: jī}
      - {lemma: 雟, pinyin: guī, reason: {zh: 通「規」, en: 'For 規: one turn of a wheel'}}
      - {lemma: 卹, pinyin: sū, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 勿, pinyin: mò, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 齊, pinyin: zhāi}
    variants:
      - lemma: 蹙
        kind: textual
        text: 蹴
        witness: jingdian-shiwen
        note:
          zh: 別本作「蹴」，是踢、踏的本字，可見這裡的「蹙」不作緊迫解。
          en: Another copy has 蹴, the usual word for kicking, which shows that 蹙 here does not mean “pressed.”
