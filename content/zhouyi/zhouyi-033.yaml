section: zhouyi-xia-jing
title: {zh: 遯, en: 'Dun: Retreat'}
aliases: [遯卦, 遁卦, 肥遯, 不惡而嚴, Dun]
hexagram: '001111'
translationSource: corpus/yijing/yijing033.txt
introduction:
  zh: 「遯」同「遁」，是退避。兩個陰爻從下面長起，小人漸漸得勢，君子便及時引退，所以退也可以亨通。爻位越高，走得越從容：落在末尾的危險，有所牽繫的疲憊，到了「嘉遯」「肥遯」，已毫無掛礙。
  en: 'Two yielding lines are advancing from below, and the gentleman withdraws in time, so that retreat is itself a success. The higher the line, the freer the departure: the straggler is in danger and the entangled man exhausted, while the last leaves with nothing holding him back.'
anthology: 山再高，天總在它上面退得遠遠的，不必發怒，山也搆不著。君子對待小人也是這樣，不說難聽的話，只是莊重得使人不敢靠近。到了該離開的時候，有人動身太遲，落在隊尾；有人捨不得家業，拖得身心俱疲；也有人割捨了所愛，走得正是時候，從此海闊天空，心裡沒有一點遲疑。
corrections:
  - {segment: 033-2a.2, old: 遯亨。, new: 遯：亨，, reason: Conventional punctuation.}
  - {segment: 033-7a.4, old: 莫之勝，, new: 莫之勝, reason: Conventional punctuation.}
  - {segment: 033-10a.6, old: 有疾憊也，, new: 有疾憊也。, reason: Conventional punctuation.}
translationCorrections:
  - {line: 10, old: own. dig, new: own dig, reason: Transcription error.}
  - {line: 22, old: as; by, new: as by, reason: Transcription error.}
paragraphs:
  - first: 033-2a.2
    last: 033-2a.3
    opening: 遯亨小利貞
    translation: '4'
    vernacular: 遯卦：亨通，柔小者利於守正。
  - first: 033-3a.2
    last: 033-3a.10
    opening: 彖曰遯亨遯而
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：遯卦亨通，是說退避才能亨通。陽剛位置得當而有應和，是順著時勢行動。「柔小者利於守正」，是因為陰氣正漸漸增長。遯卦所含的時勢和意義真大啊！
  - first: 033-4a.2
    last: 033-4a.6
    opening: 象曰天下有山
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：天的下面有山，這就是遯卦。君子因此遠離小人，不露憎惡的神色，卻自有威嚴。
    readings:
      - {lemma: 惡, pinyin: wù}
  - first: 033-5a.2
    last: 033-5a.4
    opening: 初六遯尾厲勿
    translation: '13'
    vernacular: 初六：退避時落在末尾，有危險，不宜有所前往。
  - first: 033-6a.2
    last: 033-6a.6
    opening: 象曰遯尾之厲
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：落在末尾雖有危險，不前往又有什麼災禍呢？
  - first: 033-7a.2
    last: 033-7a.5
    opening: 六二執之用黃
    translation: '19'
    vernacular: 六二：用黃牛皮做的繩子捆住，沒有人能解脫。
    readings:
      - {lemma: 勝, pinyin: shēng}
      - {lemma: 說, pinyin: tuō}
  - first: 033-8a.2
    last: 033-8a.4
    opening: 象曰執用黃牛
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：「用黃牛皮捆住」，是說意志堅固。
  - first: 033-9a.2
    last: 033-9a.5
    opening: 九三係遯有疾
    translation: '25'
    vernacular: 九三：想退避卻有所牽繫，像有疾病一樣危險；用這種態度畜養奴僕侍妾，倒是吉祥的。
  - first: 033-10a.2
    last: 033-10a.8
    opening: 象曰係遯之厲
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：退避受牽繫的危險，是像生病一樣疲憊。「畜養奴僕侍妾吉祥」，是說不可以擔當大事。
    variants:
      - lemma: 憊
        kind: textual
        text: 斃
        witness: jingdian-shiwen
        note:
          zh: 王肅本作「斃」，是困頓到倒下，比「憊」的疲乏更重。
          en: Wang Su has 斃, “collapse,” a graver result than the exhaustion of the received text.
  - first: 033-11a.2
    last: 033-11a.5
    opening: 九四好遯君子
    translation: '31'
    vernacular: 九四：雖有所愛卻能退避，君子吉祥，小人做不到。
    readings:
      - {lemma: 好, pinyin: hào}
  - first: 033-12a.2
    last: 033-12a.5
    opening: 象曰君子好遯
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：君子雖有所愛卻能退避，小人是做不到的。
    readings:
      - {lemma: 好, pinyin: hào}
  - first: 033-13a.2
    last: 033-13a.4
    opening: 九五嘉遯貞吉
    translation: '37'
    vernacular: 九五：美好而合時的退避，守正吉祥。
  - first: 033-14a.2
    last: 033-14a.4
    opening: 象曰嘉遯貞吉
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：「美好的退避，守正吉祥」，是因為心志端正。
  - first: 033-15a.2
    last: 033-15a.4
    opening: 上九肥遯无不
    translation: '43'
    vernacular: 上九：寬裕從容地退避，沒有什麼不利。
  - first: 033-16a.2
    last: 033-16a.4
    opening: 象曰肥遯无不
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：「從容退避，沒有不利」，是因為心中沒有疑慮。
