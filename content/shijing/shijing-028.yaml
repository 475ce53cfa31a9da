section: shijing-bei-feng
title: {zh: 燕燕, en: The Swallows}
aliases: [燕燕于飛, 泣涕如雨, Yan Yan]
author: {zh: 莊姜（舊說）, en: Zhuang Jiang (traditional attribution)}
translationSource: corpus/shijing/shijing029.txt
introduction:
  zh: 一首送別詩，送行的人一直望到看不見，仍站著流淚。《毛詩序》的傳統說法認為是衛莊姜送歸妾，鄭玄指為戴媯；也有人認為是衛君送妹遠嫁。前三章以雙飛的燕子反襯分離，末章才回想對方的品德與臨別的話。
  en: One who has come far to say goodbye watches until the traveler disappears. The Mao preface traditionally says Zhuang Jiang is sending a fellow consort home; others see a ruler and his sister. Paired swallows frame three stanzas of parting before the last recalls her character.
anthology: 燕子成雙地飛著，一會兒高，一會兒低。我送她出了城，送過郊野，又往南送了一程，終於不能再送了。車子越走越小，直到望不見，我還站在原地，眼淚像雨一樣落下來。她一向溫和厚道，臨別沒有為自己說什麼，只勸我要記著先君。
corrections:
  - {segment: 003-21a.2, old: 只。, new: 只，, reason: Verse punctuation.}
paragraphs:
  - first: 003-18a.2
    last: 003-19a.1
    opening: 燕燕于飛
    lines:
      - {last: 003-18a.3, translation: 7-8}
      - {last: 003-18a.5, translation: 9-10}
      - {last: 003-19a.1, translation: 11-12}
    vernacular: 燕子飛呀飛，翅膀參差不齊地舒展。這個人要回去了，我遠遠地送她到郊野。望到再也望不見，眼淚像雨一樣落下。
    readings:
      - {lemma: 差, pinyin: cī}
    famousLines:
      - {lemma: 瞻望弗及泣涕如雨, english: 'I gaze until I can see her no more, and my tears fall like rain.'}
  - first: 003-19a.2
    last: 003-20a.1
    opening: 燕燕于飛
    lines:
      - {last: 003-19a.3, translation: 16-17}
      - {last: 003-19a.5, translation: 18-19}
      - {last: 003-20a.1, translation: 20-21}
    vernacular: 燕子飛呀飛，忽而向上，忽而向下。這個人要回去了，我遠遠地去送她。望到再也望不見，我久久地站著哭泣。
  - first: 003-20a.2
    last: 003-21a.1
    opening: 燕燕于飛
    lines:
      - {last: 003-20a.3, translation: 25-26}
      - {last: 003-20a.5, translation: 27-28}
      - {last: 003-21a.1, translation: 29-30}
    vernacular: 燕子飛呀飛，叫聲時而在下，時而在上。這個人要回去了，我遠遠地送她往南。望到再也望不見，實在使我心中愁苦。
  - first: 003-21a.2
    last: 003-22a.1
    opening: 仲氏任只
    lines:
      - {last: 003-21a.3, translation: 34-35}
      - {last: 003-21a.5, translation: 36-37}
      - {last: 003-22a.1, translation: 38-39}
    vernacular: 排行第二的她值得信賴啊，她的心地誠實深厚。既溫柔又和順，為人善良而謹慎。她要我時時思念先君，用這話來勉勵我。
    readings:
      - {lemma: 任, pinyin: rén}
    variants:
      - lemma: 勗
        kind: textual
        text: 畜
        witness: liji-031
        note:
          zh: 《禮記·坊記》引作「以畜寡人」，「畜」有奉養、孝順之意；毛詩的「勗」是勉勵。
          en: The Rites quotes the line with 畜, “to care for dutifully,” where Mao has “to encourage.”
