section: shijing-zhou-song
title: {zh: 訪落, en: Seeking Counsel at the Start}
aliases: [Fang Luo]
translationSource: corpus/shijing/shijing292.txt
introduction:
  zh: 「訪」是諮詢，「落」是開始。《毛詩序》的傳統說法是「嗣王謀於廟」，即成王初掌政事，在宗廟向群臣問計。詩中坦承自己閱歷不足，追不上父親；前半對臣下說話，末尾轉而向先父的神靈祈求保佑。
  en: The title means “to consult at the beginning.” The Mao preface traditionally sets it in the temple, where the new king takes counsel with his ministers. He admits that he lacks experience and cannot match his father. At the end he turns from the living to ask the dead king’s protection.
anthology: 新王剛剛接手政事，便在宗廟裡向大臣們請教。他想照著父親的路走，可是那條路太深遠，自己又沒有經歷過甚麼，即使有人扶著，只怕仍會走散走偏。國家偏偏多難，年輕的肩膀實在擔不起。他只好仰頭祈求：願父親的神靈常在庭院和家中往來，保護我，讓我明白事理。
corrections:
  - {segment: 028-7a.2, old: 止：, new: 止，, reason: Verse punctuation.}
  - {segment: 028-7a.4, old: 哉。, new: 哉，, reason: Verse punctuation.}
  - {segment: 028-7a.8, old: 子。, new: 子，, reason: Verse punctuation.}
  - {segment: 028-7a.11, old: 家：, new: 家。, reason: Verse punctuation.}
  - {segment: 028-7a.12, old: 考。, new: 考，, reason: Verse punctuation.}
paragraphs:
  - first: 028-7a.2
    last: 028-7a.13
    opening: 訪予落止
    lines:
      - {last: 028-7a.3, translation: 10-11}
      - {last: 028-7a.5, translation: 12-13}
      - {last: 028-7a.7, translation: 14-15}
      - {last: 028-7a.9, translation: 16-17}
      - {last: 028-7a.11, translation: 18-19}
      - {last: 028-7a.13, translation: 20-21}
    vernacular: 我在執政之初向大家徵詢，想遵循這位英明先父的道路。啊，他的道路多麼深遠，我還沒有那樣的閱歷。請扶助我向它靠近，我繼承他的謀略，仍怕散亂失當。我這年幼的孩子，承受不了國家這麼多的災難。願先父的神靈不斷在庭中上下，往來於他的家室。美好啊，偉大的先父，請保佑我，使我明達。
    variants:
      - lemma: 猶
        kind: loan
        text: 猷
        note:
          zh: 「猶」通「猷」，指謀略；「繼猶」即繼承先王的謀劃。
          en: '猶 stands for 猷, “plans”: the king is trying to carry on his father’s designs.'
      - lemma: 休
        kind: textual
        text: 烋
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「烋」，是「休」表示美善時的另一寫法，不作休息解。
          en: The Kaowen’s old copy has 烋, a spelling of 休 in its sense “excellent” rather than “to rest.”
