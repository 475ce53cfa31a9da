section: shijing-yong-feng
title: {zh: 定之方中, en: The Building Star at Its Height}
aliases: [秉心塞淵, Ding Zhi Fang Zhong]
translationSource: corpus/shijing/shijing051.txt
introduction:
  zh: 衛國被狄人攻滅後，文公遷到楚丘重建國家。《毛詩序》的傳統說法認為此詩讚美他營建得時，使國家富足。「定」是營室星，初冬黃昏位於正南，正宜動土。詩先寫建造，再追敘勘察，最後寫勸農，處處是長遠的打算。
  en: After the Di destroyed Wey, Duke Wen rebuilt it at Chuqiu. The Mao preface traditionally praises him for restoring prosperity. The poem shows him building by the stars, surveying the site and visiting the fields; he even plants trees that will one day make zithers.
anthology: 亡國之後，衛文公登上舊城的廢墟，望山勢，看桑田，又占了卜，才選定楚丘。農閒時他帶人測日影、起宮室，還種下榛栗桐漆，說將來好做琴瑟。一場好雨剛停，天上還有星星，他已催人駕車下田去了。這樣踏實地過了些年，衛國的馬竟有了三千匹。
corrections:
  - {segment: 004-33a.3, old: 人：, new: 人。, reason: Verse punctuation.}
translationCorrections:
  - {line: 18, old: thense, new: thence, reason: Misspelling.}
  - {line: 11, old: chesnut, new: chestnut, reason: Transcription error.}
paragraphs:
  - first: 004-31a.2
    last: 004-31a.8
    opening: 定之方中
    lines:
      - {last: 004-31a.3, translation: 7-8}
      - {last: 004-31a.5, translation: 9-10}
      - {last: 004-31a.8, translation: 11-13}
    vernacular: 定星黃昏時正在天中，開始在楚丘興建宗廟。依照日影測定方位，在楚丘興建居室。種下榛樹和栗樹，還有椅、桐、梓、漆，將來砍伐了好做琴瑟。
    variants:
      - lemma: 于
        context: 于楚宮
        kind: textual
        text: 為
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「作為楚宮」，即建造楚宮；今本的「于」也有人照「為」字來解。
          en: The Kaowen’s old copy has 為, simply “built the Chu palace.” Some commentators give the received 于 the same sense.
  - first: 004-32a.2
    last: 004-32a.8
    opening: 升彼虛矣
    lines:
      - {last: 004-32a.3, translation: 17-18}
      - {last: 004-32a.6, translation: 19-21}
      - {last: 004-32a.8, translation: 22-23}
    vernacular: 登上那舊城的廢墟，來眺望楚丘。望見楚丘和堂邑，還有大山和高岡，又走下來察看桑田。占卜的結果是吉利，後來果然很好。
  - first: 004-33a.2
    last: 004-34a.1
    opening: 靈雨既零
    lines:
      - {last: 004-33a.3, translation: 27-28}
      - {last: 004-33a.5, translation: 29-30}
      - {last: 004-34a.1, translation: 31-33}
    vernacular: 好雨已經落過，他吩咐那駕車的小臣。趁著星光一早駕車，到桑田裡停下勸農。他不只是對百姓盡心，居心又誠實深遠，高大的馬和母馬多到三千匹。
    readings:
      - {lemma: 說, pinyin: shuì}
