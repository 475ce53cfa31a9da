section: liji-scholar
title: {zh: 投壺, en: Pitch-Pot}
aliases: [Tou Hu]
translationSource: corpus/liji/liji040.txt
introduction:
  zh: 投壺是宴席上把箭投進壺口的遊戲，由射禮簡化而來。本篇記賓主如何邀請辭讓，如何計分、罰酒、慶賀，以及壺和箭的尺寸。篇末原有魯、薛兩地用圓圈和方框記下的鼓譜，是極早的樂譜，這裡的正文只存文字。
  en: Pitch-pot, a banquet game derived from archery, had players toss arrows into a narrow jar. This chapter gives the courtesies, scoring, forfeits and equipment. It ends with drum patterns from Lu and Xue, among the earliest musical notation; their circles and squares are not reproduced in this text.
anthology: 酒過幾巡，主人捧出一把箭，客氣地說：我有些歪箭和一隻歪嘴壺，請您玩玩。客人推辭兩次才答應。壺放在離席兩箭半遠的地方，裡面裝著小豆，免得箭彈出來。琴聲響起，雙方輪流投擲，箭頭朝下進壺才算數。輸的人跪著捧杯說「承蒙賜酒」，贏的人也跪著說「敬請享用」。旁觀的少年要是吵鬧無禮，也得罰酒。
corrections:
  - {segment: 041-2a.7, old: 盤, new: 般, reason: 'Received reading, as in siku-liji.'}
  - {segment: 041-13a.2, old: 〓#, new: '', reason: Editorial mark removed.}
  - {segment: 041-13a.14, old: 半, new: 半。, reason: Punctuation.}
retained:
  - {segment: 041-8a.13, text: 均則曰, reason: Edition difference; the sense is the same with 鈞.}
  - {segment: 041-13a.3, text: 半魯鼓, reason: Labels of the drum notation; its circles and squares are not text.}
  - {segment: 041-13a.4, text: 半薛鼓, reason: Labels of the drum notation; its circles and squares are not text.}
  - {segment: 041-13a.13, text: 魯鼓, reason: Labels of the drum notation; its circles and squares are not text.}
translationCorrections:
  - {line: 19, old: the regular (penal) cap, new: the regular (penal) cup, reason: Transcription error.}
paragraphs:
  - first: 041-1a.3
    last: 041-3a.1
    opening: 投壺之禮
    translation: '4'
    vernacular: 投壺的禮節：主人捧著箭，司射捧著盛算籌的「中」，再派一個人拿著壺。主人邀請說：「我有些不直的箭和一隻口不正的壺，請用它們來讓賓客娛樂。」賓客說：「您有美酒佳餚，我已經領受了，又再加上娛樂，實在不敢當。」主人說：「不直的箭，口不正的壺，不值得推辭，我堅持請您參加。」賓客說：「我已經領受了酒食，又再加上娛樂，我還是要推辭。」主人說：「不直的箭，口不正的壺，不值得推辭，我堅持請您參加。」賓客說：「我一再推辭都得不到允許，怎敢不恭敬地聽從。」賓客拜兩拜，準備接箭，主人轉身退避，說：「不敢當。」主人在東階上下拜送箭，賓客也轉身退避，說：「不敢當。」
    readings:
      - {lemma: 奉, context: 奉矢, pinyin: pěng}
      - {lemma: 奉, context: 奉中, pinyin: pěng}
      - {lemma: 哨, context: 哨壺請, pinyin: qiào, reason: {zh: 歪斜不正, en: Crooked}}
      - {lemma: 樂, context: 樂賓, pinyin: lè}
      - {lemma: 重, context: 重以樂敢辭, pinyin: chóng}
      - {lemma: 樂, context: 樂敢辭, pinyin: lè}
      - {lemma: 哨, occurrence: 2, pinyin: qiào, reason: {zh: 歪斜不正, en: Crooked}}
      - {lemma: 重, context: 重以樂敢固, pinyin: chóng}
      - {lemma: 樂, context: 樂敢固, pinyin: lè}
      - {lemma: 哨, occurrence: 3, pinyin: qiào, reason: {zh: 歪斜不正, en: Crooked}}
      - {lemma: 般, context: 人般, pinyin: pán, reason: {zh: 通「盤」, en: 'For 盤: to turn'}}
      - {lemma: 還, context: 人般還, pinyin: xuán}
      - {lemma: 般, context: 賓般, pinyin: pán, reason: {zh: 通「盤」, en: 'For 盤: to turn'}}
      - {lemma: 還, context: 賓般還, pinyin: xuán}
  - first: 041-3a.2
    last: 041-7a.1
    opening: 已拜受矢
    translation: '7'
    vernacular: 拜過以後，主人自己接過箭，上前到兩根楹柱之間察看，再退回原位，向賓客作揖，請他入席。司射上前測量放壺的位置，離席兩枝半箭的距離，然後回到原位，放好「中」，面向東，拿著八根算籌站起來。他告訴賓客說：「箭頭朝前投進去才算投中；一個人連著投，投中也不計算；勝的請敗的喝酒；罰酒喝過以後，就為勝的一方立一個『馬』作標記；只得一馬的要併給得兩馬的；三個馬都立起來，就請為馬多的一方慶賀。」告訴主人也是這樣說。又吩咐彈瑟的人說：「請演奏《貍首》，節拍的間隔要始終一致。」樂官之長說：「是。」
    readings:
      - {lemma: 度, pinyin: duó}
      - {lemma: 間, context: 間以, pinyin: jiàn}
      - {lemma: 比, pinyin: bì}
      - {lemma: 飲, pinyin: yìn}
      - {lemma: 為, context: 為勝, pinyin: wèi}
      - {lemma: 間, context: 間若, pinyin: jiàn}
  - first: 041-7a.2
    last: 041-9a.1
    opening: 左右告矢
    translation: '10'
    vernacular: 司射向左右雙方報告箭已備齊，請他們輪流投。有投中的，司射就跪下，在地上放一根算籌。賓客一方的放在右邊，主人一方的放在左邊。投完以後，司射拿著剩下的算籌說：「左右雙方都投完了，請計數。」兩根算籌叫一「純」，一純一純地取來數，剩下單獨的一根叫「奇」。於是拿著多出來的算籌報告說：「某方勝過某方若干純。」有單數就再說「奇」，雙方相等就說「左右相等」。
    readings:
      - {lemma: 拾, pinyin: jié}
      - {lemma: 數, pinyin: shǔ}
      - {lemma: 純, context: 純一, pinyin: quán, reason: {zh: 通「全」, en: 'For 全: a pair'}}
      - {lemma: 純, context: 純以, pinyin: quán, reason: {zh: 通「全」, en: 'For 全: a pair'}}
      - {lemma: 奇, context: 奇遂, pinyin: jī}
      - {lemma: 奇, context: 奇筭, pinyin: jī}
      - {lemma: 純, context: 純奇, pinyin: quán, reason: {zh: 通「全」, en: 'For 全: a pair'}}
      - {lemma: 奇, context: 奇則, pinyin: jī}
      - {lemma: 奇, context: 奇均, pinyin: jī}
    variants:
      - lemma: 均
        kind: textual
        text: 鈞
        witness: siku-liji
        note:
          zh: 《四庫》本作「鈞」，與下文「左右鈞」用字一致，都是相等的意思。
          en: The Siku edition has 鈞, matching the announcement that follows; both graphs mean “equal.”
  - first: 041-9a.2
    last: 041-11a.1
    opening: 命酌曰請
    translation: '13'
    vernacular: 司射吩咐斟酒的人說：「請斟罰酒。」斟酒的人說：「是。」該喝酒的人都跪下捧著酒杯，說：「承蒙賜酒。」勝的一方也跪下說：「敬請享用。」罰酒喝過以後，司射請求立馬。馬各自立在勝方的算籌前面。只得一馬的併給得兩馬的，用來慶賀。慶賀的時候說：「三個馬已經齊備，請為馬多的一方慶賀。」賓客和主人都說：「好。」慶賀的酒喝過以後，司射請求撤去馬。
    readings:
      - {lemma: 奉, pinyin: pěng}
  - first: 041-11a.2
    last: 041-12a.1
    opening: 筭多少視
    translation: '16'
    vernacular: 算籌準備多少，要看在座的人數。箭的長度，在室內用五扶的，在堂上用七扶的，在庭中用九扶的，一扶是四指寬。算籌長一尺二寸。壺的頸長七寸，腹長五寸，口徑二寸半，容量一斗五升。壺裡裝上小豆，因為怕箭投進去又跳出來。壺離坐席兩枝半箭的距離。箭用柘木或酸棗木做，不要剝掉樹皮。
    readings:
      - {lemma: 扶, context: 扶堂, pinyin: fū, reason: {zh: 通「膚」, en: 'For 膚: four fingers’ breadth'}}
      - {lemma: 扶, context: 扶庭, pinyin: fū, reason: {zh: 通「膚」, en: 'For 膚: four fingers’ breadth'}}
      - {lemma: 扶, context: 扶筭, pinyin: fū, reason: {zh: 通「膚」, en: 'For 膚: four fingers’ breadth'}}
      - {lemma: 長, pinyin: cháng}
      - {lemma: 為, pinyin: wèi}
  - first: 041-12a.2
    last: 041-13a.1
    opening: 魯令弟子
    translation: '19'
    vernacular: 魯國告誡在場年輕人的話是：「不要怠慢，不要傲慢，不要背轉身站著，不要隔著人遠遠地說話；背轉身站著、隔著人說話，照例要罰酒。」薛國告誡年輕人的話是：「不要怠慢，不要傲慢，不要背轉身站著，不要隔著人遠遠地說話；像這樣的要罰酒。」
    readings:
      - {lemma: 敖, occurrence: 1, pinyin: ào, reason: {zh: 通「傲」, en: 'For 傲: arrogant'}}
      - {lemma: 敖, occurrence: 2, pinyin: ào, reason: {zh: 通「傲」, en: 'For 傲: arrogant'}}
  - first: 041-13a.2
    last: 041-13a.6
    opening: 鼓半魯鼓
    translation: {lines: '22', supplied: 'The first pattern is the drumming of Lu, the second that of Xue. The part from the half onwards is used for pitch-pot, and the whole for archery.'}
    vernacular: 擊鼓的節奏：一種是魯國的鼓譜，中間標有「半」；一種是薛國的鼓譜，中間也標有「半」。取「半」以下的部分用於投壺禮，全部用上就是射禮的鼓譜。
  - first: 041-13a.7
    last: 041-13a.16
    opening: 司射庭長
    translation: {lines: '25', supplied: 'The drumming of Lu, and its half; the drumming of Xue, and its half.'}
    vernacular: 司射、維持秩序的庭長，以及站著觀看的成年士人，都屬於賓客一方；樂工以及供差遣的人、兒童，都屬於主人一方。另記魯國的鼓譜，中間標有「半」。又記薛國的鼓譜，中間標有「半」。
    readings:
      - {lemma: 冠, pinyin: guàn}
