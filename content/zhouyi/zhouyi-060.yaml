section: zhouyi-xia-jing
title: {zh: 節, en: 'Jie: Limits'}
aliases: [節卦, 節以制度, 苦節, 甘節, Jie]
hexagram: '110010'
translationSource: corpus/yijing/yijing060.txt
introduction:
  zh: 澤的容量有限，水多了就要溢出，所以需要節制。卦辭同時指出，節制過了頭便成「苦節」，不能持久。初九與九二同樣不出門，一個无咎，一個凶，差別只在時機；後三爻的「安」「甘」「苦」則比較了三種節制的滋味。
  en: A lake holds only so much, and so there must be limits; but the judgment warns that bitter limits cannot last. The first two lines both stay indoors, one rightly and one wrongly, depending on the time. The last three compare restraint that is easy, sweet and bitter.
anthology: 天地有節，才分得出四季；國家有制度，才不浪費錢財，不傷害百姓。路不通的時候留在家裡，是明白；路已經通了還不肯出門，就誤了事。一點不知節制的人，到頭來只能歎氣，怨不得誰；可是把規矩定得太苦，人也受不了。最好的節制是甘甜的，自己安心，別人也樂意跟從。
corrections:
  - {segment: 060-2a.2, old: 節亨。, new: 節：亨，, reason: Conventional punctuation.}
  - {segment: 060-2a.3, old: 苦節，, new: 苦節, reason: Conventional punctuation.}
  - {segment: 060-10a.8, old: 也。, new: 也？, reason: Conventional punctuation.}
  - {segment: 060-11a.3, old: 安節。, new: 安節，, reason: Conventional punctuation.}
  - {segment: 060-15a.4, old: 貞凶。, new: 貞凶，, reason: Conventional punctuation.}
paragraphs:
  - first: 060-2a.2
    last: 060-2a.4
    opening: 節亨苦節不可
    translation: '4'
    vernacular: 節卦：亨通，但過分苦澀的節制不可以固守。
  - first: 060-3a.2
    last: 060-3a.14
    opening: 彖曰節亨剛柔
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：節卦亨通。陽剛與陰柔均分，而陽剛得居中位。「苦澀的節制不可固守」，是因為那條路走不通。和悅地經歷險阻，處在恰當的位置實行節制，居中守正而得以通達。天地有節度，四季才能形成。用制度來節制，就不會浪費財物，不會傷害百姓。
    variants:
      - lemma: 說
        kind: loan
        text: 悅
        note:
          zh: 「說以行險」的「說」即後來的「悅」，指下卦兌的和悅；「險」指上卦坎。
          en: 說 writes the later 悅, “joy,” the quality of the lower trigram; the danger is the upper one.
    famousLines:
      - {lemma: 節以制度不傷財不害民, english: Limits set by rule neither waste wealth nor harm the people.}
  - first: 060-4a.2
    last: 060-4a.6
    opening: 象曰澤上有水
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：澤上有水，這就是節卦。君子因此制定禮數和法度，評議人的德行。
    variants:
      - lemma: 上
        kind: textual
        text: 中
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「澤中有水」，但不採用；水在澤上，才有滿溢而須節制的意思。
          en: The Shiwen records and rejects “in the lake.” Only water above the lake suggests the overflow that calls for limits.
  - first: 060-5a.2
    last: 060-5a.4
    opening: 初九不出戶庭
    translation: '13'
    vernacular: 初九：不走出房門外的庭院，沒有過錯。
  - first: 060-6a.2
    last: 060-6a.4
    opening: 象曰不出戶庭
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：「不走出房門外的庭院」，是因為懂得什麼時候通暢，什麼時候阻塞。
  - first: 060-7a.2
    last: 060-7a.4
    opening: 九二不出門庭
    translation: '19'
    vernacular: 九二：不走出大門內的庭院，凶險。
  - first: 060-8a.2
    last: 060-8a.4
    opening: 象曰不出門庭
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：「不走出大門內的庭院，凶險」，是因為完全錯過了時機。
  - first: 060-9a.2
    last: 060-9a.5
    opening: 六三不節若則
    translation: '25'
    vernacular: 六三：不能節制，就只有歎息，沒有誰可以責怪。
  - first: 060-10a.2
    last: 060-10a.8
    opening: 象曰不節之嗟
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：因不節制而歎息，又能怪誰呢？
  - first: 060-11a.2
    last: 060-11a.4
    opening: 六四安節亨
    translation: '31'
    vernacular: 六四：安然地節制，亨通。
  - first: 060-12a.2
    last: 060-12a.6
    opening: 象曰安節之亨
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：安然節制而亨通，是因為順承在上者的正道。
  - first: 060-13a.2
    last: 060-13a.4
    opening: 九五甘節吉往
    translation: '37'
    vernacular: 九五：甘美適度地節制，吉祥，前往會受到崇尚。
  - first: 060-14a.2
    last: 060-14a.6
    opening: 象曰甘節之吉
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：甘美節制的吉祥，是因為所居的位置適中。
  - first: 060-15a.2
    last: 060-15a.5
    opening: 上六苦節貞凶
    translation: '43'
    vernacular: 上六：苦澀地節制，固守下去有凶險，但悔恨可以消失。
  - first: 060-16a.2
    last: 060-16a.4
    opening: 象曰苦節貞凶
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：「苦澀地節制，固守有凶險」，是因為那條路走不通。
