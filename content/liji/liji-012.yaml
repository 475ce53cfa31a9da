section: liji-origins
title: {zh: 郊特牲, en: The Single Victim at the Suburban Sacrifice}
aliases: [報本反始, 蜡辭, 伊耆氏蜡辭, Jiao Te Sheng]
translationSource: corpus/liji/liji011.txt
introduction:
  zh: 篇名取自開頭三字：祭天最隆重，卻只用一頭小牛。全篇解釋郊、社、蜡等祭禮和冠禮、婚禮的用意，反覆強調誠與質樸，以及「報本反始」。其中保存的蜡祭祝辭，常被視為最古老的歌謠之一；婦人「三從」之說也見於此，反映當時的觀念。
  en: The greatest sacrifice, to Heaven, uses just one calf. From that paradox the chapter explains the sacrifices to Heaven, the soil and the year’s end, then capping and marriage, stressing sincerity and gratitude to one’s origins. It preserves an ancient farmers’ incantation, and also the period’s doctrine of a woman’s three obediences.
anthology: 一年的農事結束，古人要把幫過忙的一一找來道謝。先謝發明耕種的人，再謝管田的官，謝堤防，謝水溝。連貓也要請來，因為牠吃了田鼠；連老虎也要請來，因為牠吃了野豬。大家一同祝禱：泥土回到原處，水流進溝壑，害蟲不要生，雜草長到沼澤裡去。祭過以後便讓農夫休息。用了誰的力，就一定要報答誰。
corrections:
  - {segment: 011-23a.57, old: ，, new: 。, reason: Punctuation.}
  - {segment: 011-8a.2, old: 覲。, new: 覲，, reason: The phrase sets the scene for the following clause.}
retained:
  - {segment: 011-20a.36, text: 氾埽反道, reason: 氾 (fàn) is correct; 汜 is a different word.}
  - {segment: 011-27a.23, text: 然後爇蕭合羶, reason: Edition difference; the sense is the same with 焫.}
translationCorrections:
  - {line: 97, old: is Most pure, new: is most pure, reason: Transcription error.}
  - {line: 85, old: Alt the harvest, new: All the harvest, reason: Transcription error.}
  - {line: 61, old: 'hand., If', new: hand. If, reason: Transcription error.}
  - {line: 145, old: 'lungs,, the', new: 'lungs, the', reason: Transcription error.}
  - {line: 94, old: In. maintaining, new: In maintaining, reason: Transcription error.}
  - {line: 127, old: 'ate, together', new: ate together, reason: Transcription error.}
  - {line: 79, old: by Yin Qi, new: by Yi Qi, reason: Transcription error.}
  - {line: 79, old: The great ji sacrifice, new: The great zha sacrifice, reason: Transcription error.}
  - {line: 79, old: (The word) ji expresses, new: (The word) zha expresses, reason: Transcription error.}
  - {line: 79, old: In the ji sacrifice, new: In the zha sacrifice, reason: Transcription error.}
  - {line: 79, old: In the ji were, new: In the zha were, reason: Transcription error.}
paragraphs:
  - first: 011-1a.3
    last: 011-1a.11
    opening: 郊特牲而
    translation: '4'
    vernacular: 在郊外祭天只用一頭牛，祭社稷卻用牛羊豬三牲。天子到諸侯國，諸侯用一頭小牛供膳；諸侯來見天子，天子卻賜給他三牲的禮。這是以誠樸為貴的意思。所以懷孕的牲畜天子不吃，祭上帝也不用。
  - first: 011-1a.12
    last: 011-2a.1
    opening: 大路繁纓
    translation: '7'
    vernacular: 祭天的大車，馬的腹帶頸帶只有一圈彩飾，次一等的先路有三圈，再次的次路有五圈。祭天用血，合祭先王用生肉，獻三次酒的祭祀用半熟的肉，獻一次酒的用熟肉；最恭敬的祭祀不重滋味，而以氣味為貴。諸侯來做賓客，用鬱金香酒敬他。敬這種酒，取的是它的香氣；大宴的時候，也只是把加薑桂捶製的乾肉放在首位罷了。
    readings:
      - {lemma: 繁, pinyin: pán}
    variants:
      - lemma: 灌
        context: 鬯灌
        kind: textual
        text: 祼
        witness: jingdian-shiwen
        note:
          zh: 別本作「祼」，是酌香酒灌地或敬賓之禮的專字。
          en: Another copy has 祼, the technical character for the libation of fragrant ale.
  - first: 011-2a.2
    last: 011-3a.1
    opening: 大饗君三
    translation: '10'
    vernacular: 諸侯之間舉行大宴，國君坐在三層席上接受回敬的酒。對於只受三獻之禮的別國大夫的副使，國君就坐在單層席上接受回敬。這是降低自己的尊貴來遷就地位低的人。
  - first: 011-3a.2
    last: 011-4a.1
    opening: 饗禘有樂
    translation: '13'
    vernacular: 春天的饗禮和禴祭（「禘」當作「禴」）有音樂，秋天的食禮和嘗祭沒有音樂，這是陰陽的道理。凡是飲酒，是養陽氣的；凡是吃飯，是養陰氣的。所以春天行禴祭，秋天行嘗祭；春天用酒宴請為國捐軀者的遺孤，秋天用飯食款待老人，道理是一樣的。而食禮和嘗祭沒有音樂。飲酒是養陽氣的，所以有音樂；吃飯是養陰氣的，所以沒有樂聲。凡是樂聲，都屬於陽。
    readings:
      - {lemma: 禘, context: 禘有, pinyin: yuè, reason: {zh: 通「礿」, en: 'For 礿: spring sacrifice'}}
      - {lemma: 食, context: 樂而食, pinyin: sì}
      - {lemma: 禘, context: 禘而, pinyin: yuè, reason: {zh: 通「礿」, en: 'For 礿: spring sacrifice'}}
      - {lemma: 食, context: 食耆, pinyin: sì}
      - {lemma: 食, context: 也而食, pinyin: sì}
  - first: 011-4a.2
    last: 011-5a.1
    opening: 鼎俎奇而
    translation: '16'
    vernacular: 鼎和俎用單數，籩和豆用雙數，這是陰陽的道理。籩豆裡盛的，是水中和陸上的各種出產。不敢用日常的美味，而以種類多為貴，這是用來同神明交接的意思。
    readings:
      - {lemma: 奇, pinyin: jī}
  - first: 011-5a.2
    last: 011-6a.1
    opening: 賓入大門
    translation: '19'
    vernacular: 賓客進大門時奏《肆夏》，表示和悅而恭敬。喝完一爵酒，樂曲正好終了，孔子多次讚歎這個安排。放下回敬的酒，樂工就登堂歌唱，是為了頌揚賓主的德行。唱歌的在堂上，吹笙管的在堂下，是以人聲為貴。樂是從陽產生的，禮是從陰興起的，陰陽調和，萬物就各得其所。
  - first: 011-6a.2
    last: 011-7a.1
    opening: 旅幣無方
    translation: '22'
    vernacular: 各國進貢的物品沒有一定的種類，這是為了區別各地適宜的出產，並按遠近規定來朝的日期。龜放在最前列，因為它能預知；鐘放在其次，因為它聲音和諧，所以置於眾物之間。虎豹的皮，表示能制服兇猛。束帛上加放玉璧，表示歸向有德的人。
  - first: 011-7a.2
    last: 011-8a.1
    opening: 庭燎之百
    translation: '25'
    vernacular: 諸侯在庭中點燃一百支火炬，是從齊桓公開始的。大夫迎賓奏《肆夏》，是從趙文子開始的。
  - first: 011-8a.2
    last: 011-9a.1
    opening: 朝覲大夫
    translation: '28'
    vernacular: 在國君朝見別國國君的時候，隨行的大夫以私人身分去見對方國君，是不合禮的。大夫拿著圭奉命出使，私下進見是為了表明誠信；隨國君出行而不敢私下進見，是為了對自己的國君表示恭敬。那麼，在別國諸侯的庭中陳列禮物私下進見，算是做什麼呢？做臣子的沒有對外的私交，是不敢對國君有二心。
  - first: 011-9a.2
    last: 011-10a.1
    opening: 大夫而饗
    translation: '31'
    vernacular: 大夫宴請國君，是不合禮的。大夫強橫而國君殺掉他，是合乎道義的；這是從魯國的三桓開始的。天子沒有做客的禮，因為沒有人敢做他的主人。國君到臣子家裡，從主人用的東階登堂，因為臣子不敢把房屋當作自己私有的。按照覲禮，天子不下堂接見諸侯。下堂接見諸侯，是天子失禮，從周夷王以後才這樣。
  - first: 011-10a.2
    last: 011-11a.1
    opening: 諸侯之宮
    translation: '34'
    vernacular: 諸侯在四面懸掛鐘磬，祭祀用白色的公牛，敲玉磬，用背面飾金的朱紅盾牌，戴著冕跳《大武》舞，乘坐大輅，這是諸侯僭用天子的禮。門上建樓臺，當路立屏風，堂上設放還酒爵的土臺，中衣的領子用綃做成，飾有斧紋，用朱紅鑲邊，這是大夫僭用諸侯的禮。所以天子衰微，諸侯就僭越；大夫強橫，諸侯就受脅迫。於是他們以同等的身分互相抬高，帶著財貨互相拜見，用私利互相賄賂，天下的禮就亂了。諸侯不敢為天子立祖廟，大夫不敢為諸侯立祖廟。把國君的廟設在大夫家裡，是不合禮的，這是從三桓開始的。
    readings:
      - {lemma: 繡, pinyin: xiāo, reason: {zh: 通「綃」, en: 'For 綃: raw silk'}}
    variants:
      - lemma: 繡
        kind: textual
        text: 綃
        witness: jingdian-shiwen
        note:
          zh: 鄭玄把「繡」讀為「綃」，《釋文》記有的注本即作「綃」，指絲織品而非刺繡。
          en: 'Zheng Xuan reads 繡 as 綃, and the Shiwen records that spelling: a kind of silk rather than embroidery.'
  - first: 011-11a.2
    last: 011-11a.4
    opening: 天子存二
    translation: '37'
    vernacular: 天子保存前兩個朝代的後裔，還是尊重賢者的意思。這樣尊重賢者，不超過兩個朝代。
  - first: 011-11a.5
    last: 011-12a.1
    opening: 諸侯不臣
    translation: '40'
    vernacular: 諸侯不把失國寄居的國君當作臣子。所以古時寄居的國君，他的這種身分不傳給下一代。
  - first: 011-12a.2
    last: 011-13a.1
    opening: 君之南鄉
    translation: '43'
    vernacular: 國君面朝南，是對著陽氣的意思。臣子面朝北，是對著國君。
  - first: 011-13a.2
    last: 011-13a.4
    opening: 大夫之臣
    translation: '46'
    vernacular: 大夫的家臣對大夫不行叩頭至地的禮，並不是尊重家臣，而是為了避開對國君的禮。
  - first: 011-13a.5
    last: 011-14a.1
    opening: 大夫有獻
    translation: '49'
    vernacular: 大夫有東西獻給國君，不親自送去；國君有所賞賜，不當面拜謝，是因為怕國君向自己答禮。
    readings:
      - {lemma: 為, pinyin: wèi}
  - first: 011-14a.2
    last: 011-15a.1
    opening: 鄉人禓孔
    translation: '52'
    vernacular: 鄉里的人舉行驅逐惡鬼的祭祀，孔子穿著朝服站在東階上，是為了使家中的神靈安定。
  - first: 011-15a.2
    last: 011-15a.5
    opening: 孔子曰射
    translation: '55'
    vernacular: 孔子說：「射箭要配合音樂，他是怎樣一邊聽著節拍，一邊射中的呢？真不容易。」
  - first: 011-15a.6
    last: 011-15a.11
    opening: 孔子曰士
    translation: '58'
    vernacular: 孔子說：「作為士，叫他射箭，他如果不會，就要以有病推辭。因為男孩出生時門左就掛著弓，射箭是他的本分。」
    readings:
      - {lemma: 縣, pinyin: xuán}
  - first: 011-15a.12
    last: 011-16a.1
    opening: 孔子曰三
    translation: '61'
    vernacular: 孔子說：「齋戒三天，只為了用在一天的祭祀上，還怕不夠恭敬；如今第二天就擊起鼓來，這是為什麼呢？」
    readings:
      - {lemma: 齊, pinyin: zhāi}
      - {lemma: 居, pinyin: jī}
  - first: 011-16a.2
    last: 011-17a.1
    opening: 孔子曰繹
    translation: '64'
    vernacular: 孔子說：「在庫門裡面舉行正祭次日的繹祭，在東邊舉行求神的祊祭，把早市設在西邊，都弄錯了。」
    readings:
      - {lemma: 朝, pinyin: zhāo}
  - first: 011-17a.2
    last: 011-18a.1
    opening: 社祭土而
    translation: '67'
    vernacular: 社祭是祭土神的，以陰氣為主。國君在社壇的北牆下面朝南，是對著陰氣的意思。日子選用甲日，是取十干的開頭。天子的大社，一定要露天承受霜露風雨，來使天地之氣相通。所以亡國的社要蓋上屋頂，不讓它承受天上的陽氣。殷人留下的亳社只在北面開窗，讓陰氣透進去。立社，是尊大地為神的做法。地承載萬物，天垂示星象。人從地取得財物，從天取得法則，所以尊敬天而親近地，因此教人民好好地報答。一家以中霤為主祭的土神，一國以社為主，是表示不忘根本。只有為了社祭的事，全里的人都要出來。只有為了社祭而打獵，國中的人全都參加。只有社祭，由各地按丘、乘供應祭祀的穀物，這是為了報答根本，追念起始。
    readings:
      - {lemma: 大, pinyin: tài}
      - {lemma: 喪, pinyin: sàng}
      - {lemma: 為, context: 為社事, pinyin: wèi}
      - {lemma: 單, pinyin: dān}
      - {lemma: 為, context: 為社田, pinyin: wèi}
      - {lemma: 乘, pinyin: shèng}
    variants:
      - lemma: 薄
        kind: textual
        text: 亳
        witness: jingdian-shiwen
        note:
          zh: 別本作「亳社」，即殷人故都亳的社；「薄」是同音借字，不是厚薄的薄。
          en: Another copy has 亳, the old Yin capital Bo. The received 薄 is a homophone and does not mean “thin.”
  - first: 011-18a.2
    last: 011-19a.1
    opening: 季春出火
    translation: '70'
    vernacular: 季春時節取火出來，是為了焚燒野草。然後檢閱戰車兵馬，清點士卒的隊伍，國君親自在社壇誓師，來操練軍隊。命令他們向左、向右，坐下、起立，來看他們是否熟習各種變化；又把禽獸趕出來給他們看，用利益引誘他們，來看他們是否不違犯命令。這是要求他們心志服從，不貪圖獵獲，所以用他們作戰就能取勝，用獵物祭祀就能得福。
    readings:
      - {lemma: 為, pinyin: wèi}
      - {lemma: 鹽, pinyin: yàn, reason: {zh: 通「豔」, en: 'For 豔: to entice'}}
  - first: 011-19a.2
    last: 011-20a.30
    opening: 天子適四
    translation: '73'
    vernacular: 天子巡視四方，先燒柴祭天。郊祭，是迎接白天變長的日子到來，隆重地報答上天，而以太陽為主。在南郊劃定祭場，是就著陽的方位。掃淨地面就祭，是取它的質樸。器皿用陶器和葫蘆，來象徵天地自然的本性。在郊外舉行，所以叫做郊。犧牲用紅色的，是因為崇尚紅色。用小牛，是以誠樸為貴。郊祭選用辛日，是因為周代初次郊祭，那天正是冬至。占卜郊祭的日期，先到太祖廟領受命令，再到父廟灼龜，是尊敬始祖、親近先父的意思。占卜那天，天子站在澤宮，親自聽取有關祭祀的誓戒，是接受教導勸諫的意思。在庫門之內發布命令，是告誡百官。在太廟發布命令，是告誡同族的親屬。
    readings:
      - {lemma: 長, pinyin: cháng}
  - first: 011-20a.31
    last: 011-21a.1
    opening: 祭之日王
    translation: '76'
    vernacular: 祭祀那天，天子戴著皮弁聽取祭事準備的報告，是向人民表示要敬畏在上者。有喪事的人不哭，不敢穿喪服；人們灑掃道路，把路面的土翻新，各鄉在田頭點起火炬。不用下命令，人民就聽從在上者。祭祀那天，天子穿著袞服來象徵天，戴著冕，垂下十二串玉，是效法天的數。乘坐沒有裝飾的車，是看重它的質樸。旗上有十二條飄帶，畫著龍，又畫上日月，來象徵天。天垂示星象，聖人效法它。郊祭是用來彰明天道的。祭上帝的牛如果不吉，就改作祭后稷的牛。祭上帝的牛一定要在潔淨的牛舍裡養三個月，祭后稷的牛只要形體完好就可以。這是用來區別侍奉天神和侍奉人鬼的。萬物的根本是天，人的根本是祖先，這就是用始祖配享上帝的原因。郊祭，是隆重地報答根本，追念起始。
    readings:
      - {lemma: 被, pinyin: pī}
    famousLines:
      - {lemma: 萬物本乎天人本乎祖, english: All things have their root in Heaven; people have theirs in their ancestors.}
  - first: 011-21a.2
    last: 011-22a.1
    opening: 天子大蜡
    translation: '79'
    vernacular: 天子年終的大蜡祭，祭八種神。伊耆氏最早舉行蜡祭，「蜡」就是尋求的意思。每年十二月，聚集萬物的神靈，把它們一一找來享受祭品。蜡祭，以始創農耕的先嗇為主，又祭主管農事的司嗇。祭百穀的種子，來報答收成。還祭田官，祭田間的亭舍和界路，祭禽獸，真是仁至義盡了。古代的君子，使用過誰就一定報答誰。迎請貓，因為牠吃田鼠；迎請虎，因為牠吃野豬，所以迎來祭祀牠們。祭堤防和水溝，因為它們對農事有功。祝辭說：「泥土回到它的原處，水流歸入它的溝壑，昆蟲不要發生，野草雜樹回到沼澤裡去。」戴著皮弁、穿著白衣來祭。穿白衣，是為萬物送終。繫葛帶，拄榛木杖，是比喪禮減輕一等。蜡祭，真是仁至義盡了。穿黃衣、戴黃冠來參加祭祀的，是得到休息的農夫。鄉野的人戴黃冠；黃冠，是草做的服飾。
    readings:
      - {lemma: 為, context: 貓為, pinyin: wèi}
      - {lemma: 為, context: 虎為, pinyin: wèi}
      - {lemma: 殺, pinyin: shài}
    variants:
      - lemma: 郵
        kind: textual
        text: 尤
        witness: jingdian-shiwen
        note:
          zh: 別本作「尤」，與「郵」同音通用，指田間督耕的亭舍。
          en: Another copy has the homophone 尤 for 郵, the field hut from which farming was supervised.
    famousLines:
      - {lemma: 土反其宅水歸其壑昆蟲毋作草木歸其澤, english: 'Soil, go back to your place; water, return to your channels; insects, do not stir; weeds, go back to the marsh.'}
  - first: 011-22a.2
    last: 011-22a.13
    opening: 大羅氏天
    translation: '82'
    vernacular: 大羅氏，是替天子掌管鳥獸的官，諸侯進貢的鳥獸都歸他管。進貢的使者戴著草笠前來，是尊重鄉野人的服裝。羅氏把鹿和女子帶到使者面前，囑咐他們回去轉告，用來告誡諸侯說：「喜好打獵、喜好女色的，會亡掉他的國家。天子只種瓜果，不種可以收藏囤積的東西，不與人民爭利。」
    readings:
      - {lemma: 好, context: 好田, pinyin: hào}
      - {lemma: 好, context: 好女, pinyin: hào}
      - {lemma: 華, pinyin: huā}
  - first: 011-22a.14
    last: 011-23a.1
    opening: 八蜡以記
    translation: '85'
    vernacular: 八神的蜡祭，用來記錄四方的年成。哪一方年成不好，就不舉行蜡祭，為的是節省人民的財物。年成好的地方，才舉行蜡祭，讓人民盡情寬鬆一下。蜡祭以後把收成藏好，人民就休息了。所以蜡祭以後，君子不再興辦工程。
    readings:
      - {lemma: 移, pinyin: yì, reason: {zh: 通「羨」, en: 'For 羨: ease and plenty'}}
  - first: 011-23a.2
    last: 011-23a.15
    opening: 恆豆之菹
    translation: '88'
    vernacular: 常設的豆裡的醃菜，是得四時和氣的水草；配它的肉醬，是陸上出產的東西。加設的豆裡，是陸上的出產；配它的肉醬，是水中的東西。籩豆裡進獻的，是水中陸上的各種出產，不敢用日常的美味，而以種類多為貴，這是用來同神明交接的意思，不是講求口味的做法。
  - first: 011-23a.16
    last: 011-23a.30
    opening: 先王之薦
    translation: '91'
    vernacular: 獻給先王的祭品，可以吃，卻不能當作嗜好。袞服、冕和大輅，可以陳列，卻不能當作玩好。《武》舞雄壯，卻不能用來取樂。宗廟威嚴，卻不能用來安居。宗廟的器物，可以使用，卻不能求它便利。這是說，用來同神明交接的東西，不可以同於人們所安適享樂的東西。
    readings:
      - {lemma: 耆, pinyin: shì, reason: {zh: 通「嗜」, en: 'For 嗜: to relish'}}
      - {lemma: 卷, pinyin: gǔn, reason: {zh: 通「袞」, en: 'For 袞: dragon robe'}}
      - {lemma: 好, pinyin: hào}
      - {lemma: 樂, context: 樂也, pinyin: lè}
  - first: 011-23a.31
    last: 011-23a.50
    opening: 酒醴之美
    translation: '94'
    vernacular: 酒和甜酒味美，祭祀卻以清水和月下取得的露水為上，是看重五味的本源。黼黻刺繡華美，祭祀卻以粗布為上，是追溯女工的起始。蒲席竹席舒適，祭祀卻以粗蒲草和禾稈編的席為上，是表明神與人不同。祭祀的肉汁不調味，是看重它的本質。大圭不加雕刻，是讚美它的本質。塗紅漆、雕花紋的車華美，祭天卻乘沒有裝飾的車，是尊崇它的樸素。這些都不過是看重質樸罷了。用來同神明交接的東西，不可以同於人們極其安適親暱的東西。這樣才合適。
    readings:
      - {lemma: 越, pinyin: huó}
      - {lemma: 琢, pinyin: zhuàn, reason: {zh: 通「瑑」, en: 'For 瑑: to carve in relief'}}
      - {lemma: 幾, pinyin: qí}
      - {lemma: 乘, pinyin: shèng}
  - first: 011-23a.51
    last: 011-23a.57
    opening: 鼎俎奇而
    translation: '97'
    vernacular: 鼎和俎用單數，籩和豆用雙數，這是陰陽的道理。刻著金黃眼睛的酒樽，是盛鬱金香酒的上等酒樽。黃，是中央的顏色；眼睛，是精氣最清明的地方。這是說從中酌酒，清明就顯現在外。
    readings:
      - {lemma: 奇, pinyin: jī}
  - first: 011-23a.58
    last: 011-24a.1
    opening: 祭天掃地
    translation: '100'
    vernacular: 祭天，掃淨地面就祭，不過是取它的質樸罷了。醋和肉醬味美，祭祀卻以煎煉的鹽為上，是看重天然的產物。平時使用快刀，祭祀卻以帶鈴的刀為貴，是看重它的含義：先有和諧的鈴聲，然後才割斷。
  - first: 011-24a.2
    last: 011-24a.10
    opening: 冠義始冠
    translation: '103'
    vernacular: 冠禮的意義是這樣的：第一次加的冠，是黑布做的冠。上古用白布做冠，齋戒時就把它染黑。至於冠帶下垂的裝飾，孔子說：「我沒有聽說過。這種冠行過禮就丟棄，也是可以的。」
    readings:
      - {lemma: 冠, context: 冠之, pinyin: guàn}
      - {lemma: 齊, pinyin: zhāi}
      - {lemma: 冠, context: 冠而, pinyin: guàn}
    variants:
      - lemma: 敝
        kind: textual
        text: 弊
        witness: jingdian-shiwen
        note:
          zh: 別本作「弊」；這裡是丟棄的意思，指緇布冠行過禮便不再戴。
          en: 'Another copy has 弊. The sense is “discard”: the black cloth cap is not worn after the ceremony.'
  - first: 011-24a.11
    last: 011-24a.18
    opening: 適子冠於
    translation: '106'
    vernacular: 嫡子在主人的東階上加冠，是表明他將要接替父親。在客位上向他敬酒，是嘉許他已經成人。三次加冠，一次比一次尊貴，是曉諭他要有更大的志向。加冠以後給他取字，是尊重父母所起的名。
    readings:
      - {lemma: 冠, context: 冠於, pinyin: guàn}
      - {lemma: 冠, context: 冠而, pinyin: guàn}
  - first: 011-24a.19
    last: 011-24a.28
    opening: 委貌周道
    translation: '109'
    vernacular: 委貌，是周代常戴的冠。章甫，是殷代常戴的冠。毋追，是夏代常戴的冠。祭祀時，周代戴弁，殷代戴冔，夏代戴收。三代都用皮弁，配腰間打褶的白色下裳。
    readings:
      - {lemma: 毋, pinyin: móu, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 共, pinyin: gòng}
  - first: 011-24a.29
    last: 011-24a.35
    opening: 無大夫冠
    translation: '112'
    vernacular: 沒有大夫的冠禮，卻有大夫的婚禮。古時候，五十歲以後才受大夫的爵位，哪裡會有大夫的冠禮？諸侯有自己的冠禮，是夏代末年才興起的。
  - first: 011-24a.36
    last: 011-24a.46
    opening: 天子之元
    translation: '115'
    vernacular: 天子的長子，行冠禮也只用士的禮。天下沒有生下來就尊貴的人。讓子孫繼承為諸侯，是因為他能效法先人的賢德。授人官爵，是按德行的高低分出等差。人死了都加謚號，是如今的做法；古時候生前沒有爵位，死後就沒有謚號。
    readings:
      - {lemma: 殺, pinyin: shài}
  - first: 011-24a.47
    last: 011-25a.1
    opening: 禮之所尊
    translation: '118'
    vernacular: 禮所以可貴，貴在它的意義。失去了意義，只陳列儀節的數目，那是祝和史的事。所以儀節是容易陳列的，意義卻難以懂得。懂得它的意義而恭敬地遵守，這是天子用來治理天下的。
  - first: 011-25a.2
    last: 011-25a.16
    opening: 天地合而
    translation: '121'
    vernacular: 天地相合，然後萬物興起。婚禮，是子孫萬代的開端。娶異姓的女子，是為了聯結疏遠的家族，嚴格同姓的分別。聘禮一定要實在，致辭不說「禮物不豐厚」這類客套話。要用正直誠信來告誡新娘；誠信，是用來侍奉人的；誠信，是婦人的德行。一旦同丈夫共食成禮，就終身不改。所以丈夫死了不再嫁。
    readings:
      - {lemma: 夫, context: 夫昏, pinyin: fú}
      - {lemma: 夫, context: 夫死, pinyin: fū}
  - first: 011-25a.17
    last: 011-25a.53
    opening: 男子親迎
    translation: '124'
    vernacular: 男子親自去迎娶，男的比女的主動，是剛先於柔的意思。天先於地，君先於臣，道理是一樣的。帶著見面禮相見，是恭敬地表明男女有別。男女有別，然後父子相親。父子相親，然後產生道義。道義產生，然後禮興起。禮興起，然後萬物安定。沒有分別，沒有道義，那是禽獸的行徑。新郎親自駕車，把登車的繩子遞給新娘，是表示親愛她。親愛她，是要她也親愛自己。恭敬而又親愛，這正是先王得到天下的原因。出了大門，男的走在前面，男的領著女的，女的跟著男的，夫婦的道義從此開始。婦人，是跟從別人的：幼年跟從父兄，出嫁跟從丈夫，丈夫死後跟從兒子。「夫」就是丈夫；所謂丈夫，是用智慧來帶領別人的人。
    readings:
      - {lemma: 迎, pinyin: yìng}
      - {lemma: 知, pinyin: zhì}
  - first: 011-25a.54
    last: 011-25a.63
    opening: 玄冕齋戒
    translation: '127'
    vernacular: 穿戴祭服，齋戒以後去迎親，是像侍奉鬼神那樣對待陰陽的結合。妻子將要一同做社稷的祭主，為祖先延續後代，怎麼可以不表示恭敬呢？夫婦同吃一牲的肉，表示尊卑相同。所以婦人沒有爵位，隨著丈夫的爵位，座次也按丈夫的年齡排列。
    readings:
      - {lemma: 共, pinyin: gòng}
  - first: 011-25a.64
    last: 011-25a.74
    opening: 器用陶匏
    translation: '130'
    vernacular: 婚禮的器皿用陶器和葫蘆，上古的禮就是這樣。三代的君王制定同牲共食的禮，仍用陶器和葫蘆。第二天早上，新婦洗手向公婆進食；公婆吃完，新婦吃剩下的，這是表示對她的偏愛。公婆從西階下堂，新婦從主人的東階下堂，這是把家事交給她了。
  - first: 011-25a.75
    last: 011-26a.1
    opening: 昏禮不用
    translation: '133'
    vernacular: 婚禮不用音樂，是取幽靜屬陰的意思。音樂，是屬於陽氣的。婚禮不道賀，因為這是人生一代接替一代的事。
  - first: 011-26a.2
    last: 011-27a.31
    opening: 有虞氏之
    translation: '136'
    vernacular: 有虞氏的祭祀，崇尚用氣味。用血、生肉和半熟的肉來祭，就是用它們的氣味。殷人崇尚聲音。犧牲還沒有宰殺，氣味還沒有發出，就先讓樂聲傳揚。音樂奏過三遍，然後出去迎接犧牲。樂聲的呼喚，是用來向天地之間的神靈宣告的。周人崇尚香氣，灌地降神用香酒的氣味。把鬱金草調和在黑黍酒裡，香氣向下直達深泉。灌酒用圭、璋做柄的勺，是用玉的潤氣。灌酒以後，才去迎接犧牲，是先向陰處求神。用香蒿和著黍稷焚燒，香氣向上直達牆壁屋頂。所以放下酒爵以後，就焚燒香蒿，和著油脂黍稷的馨香。凡是祭祀，對這些都很慎重。人死後魂氣歸於天，形魄歸於地。所以祭祀，有向陰陽兩方求神的意思。殷人先向陽處求，周人先向陰處求。
    readings:
      - {lemma: 羶, pinyin: xīn, reason: {zh: 通「馨」, en: 'For 馨: fragrance'}}
  - first: 011-27a.32
    last: 011-27a.44
    opening: 詔祝於室
    translation: '139'
    vernacular: 在室中由祝告神，請尸坐在堂上，在庭中宰殺犧牲，把牲頭送到室中。正祭時，向神主祝告；求神的祭，在廟門旁祝告。不知道神在哪裡，在那裡嗎？在這裡嗎？或者在遠離人的地方嗎？在廟門旁祭，大概可以說是到遠處去尋求吧？
    readings:
      - {lemma: 與, pinyin: yú}
  - first: 011-27a.45
    last: 011-27a.56
    opening: 祊之為言
    translation: '142'
    vernacular: 「祊」的意思是遠求，「肵」的意思是恭敬。嘏辭中的「富」，就是福。進獻牲頭，取的是正直。「相」，是勸尸享用。「嘏」，是長久、廣大。「尸」，是陳列，表示神的形象。
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 長, pinyin: cháng}
  - first: 011-27a.57
    last: 011-27a.64
    opening: 毛血告幽
    translation: '145'
    vernacular: 進獻毛和血，是稟告犧牲內外都完好。稟告犧牲內外完好，是以純粹為貴的道理。用血來祭，是取它旺盛的生氣。用肺、肝、心來祭，是看重它們是生氣的主宰。
  - first: 011-27a.65
    last: 011-27a.70
    opening: 祭黍稷加
    translation: '148'
    vernacular: 用黍稷祭時加上肺，用各種酒祭時加上月下取得的露水，是報答陰。取腸間的脂肪焚燒，把牲頭送上去，是報答陽。
    readings:
      - {lemma: 齊, pinyin: jì}
      - {lemma: 燎, pinyin: liào}
  - first: 011-27a.71
    last: 011-27a.76
    opening: 明水涗齊
    translation: '151'
    vernacular: 用露水和濾清的酒，是以新鮮為貴。凡是過濾，都是使它新鮮。它所以叫做明水，是因為主人的潔淨從這水中顯明出來。
    readings:
      - {lemma: 齊, pinyin: jì}
  - first: 011-27a.77
    last: 011-27a.87
    opening: 君再拜稽
    translation: '154'
    vernacular: 國君再拜叩頭，袒露手臂親自割牲，是恭敬到了極點。恭敬到了極點，就是順服。下拜，是順服；叩頭至地，是十分順服；袒露手臂，是完全順服。
  - first: 011-27a.88
    last: 011-27a.95
    opening: 祭稱孝孫
    translation: '157'
    vernacular: 祭祀時自稱「孝孫」「孝子」，是按對祖父、父親的名分來稱呼；自稱「曾孫某」，是就有國有家的諸侯、大夫而言。祭祀中的贊禮者不向尸行謙讓的禮，因為主人是自己表達恭敬，盡獻美物，沒有什麼可謙讓的。
    readings:
      - {lemma: 相, pinyin: xiàng}
  - first: 011-27a.96
    last: 011-27a.98
    opening: 腥肆爓腍
    translation: '160'
    vernacular: 用生肉、剖開的肉、半熟的肉、熟肉來祭，哪裡知道神享用的是哪一種呢？不過是主人自己竭盡恭敬罷了。
    readings:
      - {lemma: 肆, pinyin: tì, reason: {zh: 通「剔」, en: 'For 剔: to cut up'}}
  - first: 011-27a.99
    last: 011-27a.107
    opening: 舉斝角詔
    translation: '163'
    vernacular: 尸舉起斝或角的時候，祝就告訴主人請尸安坐。古時候，尸沒有事就站著，有飲食的事才坐下。尸，是神的形象。祝，是傳達話語的人。
  - first: 011-27a.108
    last: 011-27a.112
    opening: 縮酌用茅
    translation: '166'
    vernacular: 濾濁酒用茅草，還要摻上清明的酒。白色的濁酒用清酒沖淡過濾，揉出汁液的鬱金香酒用白色的濁酒沖淡過濾；這就像如今用陳年的醇酒來沖調明酌、清酒和白色的濁酒一樣。
    readings:
      - {lemma: 獻, pinyin: suō, reason: {zh: 通「莎」, en: 'For 莎: to rub out juice'}}
      - {lemma: 澤, pinyin: yì, reason: {zh: 通「醳」, en: 'For 醳: aged ale'}}
  - first: 011-27a.113
    last: 011-27a.115
    opening: 祭有祈焉
    translation: '169'
    vernacular: 祭祀，有的是為了祈求，有的是為了報答，有的是用來消除災禍。
    readings:
      - {lemma: 辟, pinyin: mǐ, reason: {zh: 通「弭」, en: 'For 弭: to avert'}}
  - first: 011-27a.116
    last: 011-27a.119
    opening: 齊之玄也
    translation: '172'
    vernacular: 齋戒時穿戴黑色的衣冠，是為了在幽暗中靜思。所以君子齋戒三天，一定會彷彿見到他所要祭祀的人。
    readings:
      - {lemma: 齊, context: 齊之, pinyin: zhāi}
      - {lemma: 齊, context: 齊必, pinyin: zhāi}
