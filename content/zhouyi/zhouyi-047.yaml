section: zhouyi-xia-jing
title: {zh: 困, en: 'Kun: Exhaustion'}
aliases: [困卦, 致命遂志, 困於石據於蒺藜, Kun]
hexagram: '010110'
translationSource: corpus/yijing/yijing047.txt
introduction:
  zh: 水漏到了湖底之下，湖便乾涸，這就是「困」。六爻各有困住人的東西：樹樁、酒食、石頭、金車、官服、葛藤，可見富貴也能困人。卦辭卻以「亨」開頭，《彖傳》解釋說，身困而心不失其通達，只有君子做得到；此時多說話也無用。
  en: 'The water has drained from the lake. Each line is trapped by something different: a stump, a feast, a rock, a carriage, robes of office, vines. Rank can confine as much as want. Yet the judgment begins with success, which the commentary finds in those who stay true when words no longer persuade.'
anthology: 湖水漏乾了。一個人坐在光禿的樹樁上，走進深谷，三年不見天日；另一個前有巨石，手抓蒺藜，回到家裡，妻子也不見了。落到這步田地，再怎麼辯白也沒有人相信。君子便不多說，寧可捨出性命也要守住志向。他的處境是窄的，心卻仍然寬闊，困境也就慢慢鬆開了。
corrections:
  - {segment: 047-2a.2, old: 困亨。, new: 困：亨，, reason: Conventional punctuation.}
  - {segment: 047-2a.3, old: 貞大人吉，, new: 貞，大人吉，, reason: Conventional punctuation.}
  - {segment: 047-3a.6, old: 困而不失其所，, new: 困而不失其所, reason: Conventional punctuation.}
  - {segment: 047-3a.8, old: 其唯君子乎。, new: 其唯君子乎！, reason: Conventional punctuation.}
  - {segment: 047-3a.10, old: 以剛中也，, new: 以剛中也。, reason: Conventional punctuation.}
  - {segment: 047-6a.4, old: 幽，不明也。, new: 幽不明也。, reason: Conventional punctuation.}
  - {segment: 047-7a.4, old: 朱紱方來。, new: 朱紱方來，, reason: Conventional punctuation.}
  - {segment: 047-7a.6, old: 征凶无咎。, new: 征凶，无咎。, reason: Conventional punctuation.}
  - {segment: 047-10a.4, old: 乘剛也，, new: 乘剛也。, reason: Conventional punctuation.}
  - {segment: 047-10a.5, old: 入于其宮不見其妻，, new: 入于其宮，不見其妻，, reason: Conventional punctuation.}
  - {segment: 047-14a.4, old: 志未得也，, new: 志未得也。, reason: Conventional punctuation.}
  - {segment: 047-14a.6, old: 以中直也，, new: 以中直也。, reason: Conventional punctuation.}
  - {segment: 047-16a.4, old: 未當也，, new: 未當也。, reason: Conventional punctuation.}
translationCorrections:
  - {line: 43, old: or n a, new: or in a, reason: Transcription error.}
  - {line: 46, old: 'creepers: (his', new: 'creepers:'' - (his', reason: Transcription error.}
paragraphs:
  - first: 047-2a.2
    last: 047-2a.5
    opening: 困亨貞大人吉
    translation: '4'
    vernacular: 困卦：亨通；守正，大人吉祥，沒有過錯。這時說話沒有人相信。
  - first: 047-3a.2
    last: 047-3a.12
    opening: 彖曰困剛揜也
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：困，是陽剛被陰柔掩蔽。身在險中而心情和悅，困窮而不失去內心的通達，大概只有君子才能這樣吧！「守正，大人吉祥」，是因為陽剛居中。「說話沒有人相信」，是說崇尚口舌只會更加困窮。
    variants:
      - lemma: 揜
        kind: textual
        text: 弇
        witness: jingdian-shiwen
        note:
          zh: 虞翻本作「弇」，與「揜」同是遮蔽的意思，指陽爻被陰爻掩住。
          en: 'Yu Fan writes 弇, likewise “cover”: the firm lines are hidden by the yielding ones.'
  - first: 047-4a.2
    last: 047-4a.4
    opening: 象曰澤无水困
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：澤中沒有水，這就是困卦。君子因此寧可捨棄生命，也要實現志向。
    famousLines:
      - {lemma: 君子以致命遂志, english: The gentleman will give his life to fulfill his purpose.}
  - first: 047-5a.2
    last: 047-5a.5
    opening: 初六臀困于株
    translation: '13'
    vernacular: 初六：臀部困坐在樹樁上，走進幽暗的山谷，三年不與人相見。
  - first: 047-6a.2
    last: 047-6a.4
    opening: 象曰入于幽谷
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：「走進幽暗的山谷」，是說昏暗不明。
  - first: 047-7a.2
    last: 047-7a.6
    opening: 九二困于酒食
    translation: '19'
    vernacular: 九二：被酒食所困，朱紅的蔽膝正要送來，利於舉行祭祀。前進有凶險，卻沒有過錯。
  - first: 047-8a.2
    last: 047-8a.4
    opening: 象曰困于酒食
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：「被酒食所困」，是說守中就會有福慶。
  - first: 047-9a.2
    last: 047-9a.7
    opening: 六三困于石據
    translation: '25'
    vernacular: 六三：被石頭困住，又靠在蒺藜上，回到自己的屋裡，見不到妻子，凶險。
  - first: 047-10a.2
    last: 047-10a.6
    opening: 象曰據于蒺藜
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：「靠在蒺藜上」，是因為凌駕在陽剛之上。「回到屋裡，見不到妻子」，是不祥的。
  - first: 047-11a.2
    last: 047-11a.5
    opening: 九四來徐徐困
    translation: '31'
    vernacular: 九四：慢慢地前來，被銅飾的車子困住，有憾惜，卻有好的結局。
    variants:
      - lemma: 車
        kind: textual
        text: 輿
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「金輿」，同指以銅裝飾的車。
          en: The Shiwen records 輿 in another copy, another word for the metal-fitted carriage.
  - first: 047-12a.2
    last: 047-12a.6
    opening: 象曰來徐徐志
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：「慢慢地前來」，是因為心志在下面的初六。雖然位置不當，卻有相助的人。
  - first: 047-13a.2
    last: 047-13a.6
    opening: 九五劓刖困于
    translation: '37'
    vernacular: 九五：像被割鼻斷足一樣，被紅色的蔽膝所困，後來漸漸有了喜悅，利於舉行祭祀。
  - first: 047-14a.2
    last: 047-14a.8
    opening: 象曰劓刖志未
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：「割鼻斷足」，是志向還沒有實現。「漸漸有了喜悅」，是因為居中而正直。「利於舉行祭祀」，是說可以受福。
    variants:
      - lemma: 祭
        kind: textual
        text: 享
        witness: jingdian-shiwen
        note:
          zh: 別本作「享祀」，與九二用語相同；舊說或以祭天神、享人鬼來區別二者。
          en: Another copy has 享祀, as in the second line. Some commentators distinguish the two as sacrifice to Heaven and offerings to ancestors.
  - first: 047-15a.2
    last: 047-15a.6
    opening: 上六困于葛藟
    translation: '43'
    vernacular: 上六：被葛藤纏住，處在搖搖欲墜的地方，心想一動就會後悔；能夠悔悟，前進就吉祥。
  - first: 047-16a.2
    last: 047-16a.7
    opening: 象曰困于葛藟
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：「被葛藤纏住」，是因為所處不當。「一動就後悔而能悔悟」，這樣前行就吉祥。
