section: shijing-wang-feng
title: {zh: 君子于役, en: My Husband Is on Service}
aliases: [日之夕矣, Jun Zi Yu Yi]
translationSource: corpus/shijing/shijing067.txt
introduction:
  zh: 黃昏時雞進窩、牛羊下山，服役的丈夫卻沒有歸期。《毛詩序》的傳統說法認為諷刺周平王使人行役無度。中間三句純是農家晚景，不加一字議論；結尾從盼他回來退到只求他不飢不渴，情意更深。
  en: At dusk the fowls roost and the flocks come down, but one man does not come home. The Mao preface traditionally blames King Ping’s endless levies. A plain farmyard scene sits at the center of each stanza; at the end she asks only that he not go hungry.
anthology: 一天裡最難過的是傍晚。太陽落到山邊，雞一隻隻鑽進牆洞裡的窩，羊和牛也從坡上慢慢下來，該回家的都回家了，只差他一個。他走了多少日子，已經數不清；什麼時候回來，也沒有人知道。她關上柵欄，心想：回不來也罷，只要他在外面別餓著，別渴著。
corrections:
  - {segment: 006-9a.3, old: 期；, new: 期。, reason: Verse punctuation.}
  - {segment: 006-9a.5, old: 塒；, new: 塒。, reason: Verse punctuation.}
  - {segment: 006-10a.3, old: 月；, new: 月。, reason: Verse punctuation.}
  - {segment: 006-10a.5, old: 桀；, new: 桀。, reason: Verse punctuation.}
paragraphs:
  - first: 006-9a.2
    last: 006-10a.1
    opening: 君子于役
    lines:
      - {last: 006-9a.3, translation: 7-8}
      - {last: 006-9a.5, translation: 9-10}
      - {last: 006-9a.7, translation: 11-12}
      - {last: 006-10a.1, translation: 13-14}
    vernacular: 丈夫在外服役，不知道他的期限。什麼時候才回來呢？雞已經進了牆上的窩。太陽落山了，羊和牛從山坡上下來。丈夫在外服役，叫我怎麼能不想他？
    variants:
      - lemma: 塒
        kind: textual
        text: 時
        witness: jingdian-shiwen
        note:
          zh: 《釋文》的底本作「時」，別本才作「塒」，都指鑿牆做成的雞窩。
          en: The Shiwen’s own text has 時 and reports 塒 from another copy. Both mean a roost cut into a wall.
    famousLines:
      - {lemma: 君子于役如之何勿思, english: 'My husband is away on service; how can I not think of him?'}
  - first: 006-10a.2
    last: 006-11a.1
    opening: 君子于役
    lines:
      - {last: 006-10a.3, translation: 18-19}
      - {last: 006-10a.5, translation: 20-21}
      - {last: 006-10a.7, translation: 22-23}
      - {last: 006-11a.1, translation: 24-25}
    vernacular: 丈夫在外服役，沒法用日用月來計算。什麼時候才能相會？雞已經歇在木架上。太陽落山了，羊和牛下山聚到一處。丈夫在外服役，但願他不會挨餓受渴。
    variants:
      - lemma: 括
        kind: loan
        text: 佸
        note:
          zh: 「括」與上句的「佸」音義相近，指來到、會合，不是包括。
          en: '括 is akin in sound and sense to 佸 in the line before: “to arrive, come together,” not “to include.”'
