section: zhouyi-shang-jing
title: {zh: 乾, en: 'Qian: The Creative Power of Heaven'}
aliases: [乾卦, 自強不息, 潛龍勿用, 飛龍在天, 乾文言, Qian]
hexagram: '111111'
translationSource: corpus/yijing/yijing001.txt
introduction:
  zh: 六十四卦的第一卦，六爻全是陽爻，象徵天和剛健不息的力量。爻辭自下而上，寫龍從潛伏、出現到高飛、過極的歷程。《彖》解釋卦辭，《象》解釋卦象和爻辭；《文言》只有乾、坤兩卦才有，把龍的進退講成君子的修養。
  en: Six unbroken lines stand for heaven and tireless strength. Read from the bottom up, they follow a dragon from hiding to flight and overreaching. The Judgment Commentary explains the opening words, the Image explains the figure and its lines, and the Words of the Text turns the dragon’s career into a study of character.
anthology: 一條龍起初潛在深水裡，不急著施展。後來牠出現在田野上，漸漸被人看見。再往上走，便要像君子那樣白天勤奮、夜裡警醒。牠在深淵邊試著騰躍，終於飛上了天。可是飛得太高，只知前進而不知後退，悔恨也就跟著來了。古人從這條龍身上讀出：同樣的才德，在不同的時候，有不同的用法。
corrections:
  - {segment: 001-2a.2, old: 乾元亨，, new: 乾：元亨, reason: Conventional punctuation.}
  - {segment: 001-3a.2, old: 初九，, new: 初九：, reason: Conventional punctuation.}
  - {segment: 001-5a.4, old: 夕惕若厲。, new: 夕惕若，厲，, reason: Conventional punctuation.}
  - {segment: 001-8a.3, old: 亢龍，, new: 亢龍, reason: Conventional punctuation.}
  - {segment: 001-12a.4, old: 者，善之長也，, new: 者，善之長也；, reason: Conventional punctuation.}
  - {segment: 001-12a.6, old: 者，嘉之會也，, new: 者，嘉之會也；, reason: Conventional punctuation.}
  - {segment: 001-12a.8, old: 義之和也，, new: 義之和也；, reason: Conventional punctuation.}
  - {segment: 001-12a.16, old: 故曰, new: 故曰：, reason: Conventional punctuation.}
  - {segment: 001-12a.17, old: 乾，, new: 「乾，, reason: Conventional punctuation.}
  - {segment: 001-12a.18, old: 元，亨，, new: 元亨, reason: Conventional punctuation.}
  - {segment: 001-12a.19, old: 利，貞。, new: 利貞。」, reason: Conventional punctuation.}
  - {segment: 001-13a.2, old: 初九曰，, new: 初九曰：, reason: Conventional punctuation.}
  - {segment: 001-13a.3, old: 潛龍勿用，, new: 「潛龍勿用」，, reason: Conventional punctuation.}
  - {segment: 001-13a.6, old: 龍，, new: 「龍, reason: Conventional punctuation.}
  - {segment: 001-13a.15, old: 潛龍也。, new: 潛龍也。」, reason: Conventional punctuation.}
  - {segment: 001-14a.2, old: 九二曰，, new: 九二曰：, reason: Conventional punctuation.}
  - {segment: 001-14a.3, old: 見龍在田，, new: 「見龍在田，, reason: Conventional punctuation.}
  - {segment: 001-14a.4, old: 利見大人，, new: 利見大人」，, reason: Conventional punctuation.}
  - {segment: 001-14a.7, old: 龍德而正中者也。, new: 「龍德而正中者也。, reason: Conventional punctuation.}
  - {segment: 001-14a.13, old: 《易》曰，, new: 《易》曰：, reason: Conventional punctuation.}
  - {segment: 001-14a.16, old: 君德也。, new: 君德也。」, reason: Conventional punctuation.}
  - {segment: 001-15a.2, old: 九三曰，, new: 九三曰：, reason: Conventional punctuation.}
  - {segment: 001-15a.3, old: 君子終日乾乾，, new: 「君子終日乾乾，, reason: Conventional punctuation.}
  - {segment: 001-15a.5, old: 厲，无咎。, new: 厲，无咎」，, reason: Conventional punctuation.}
  - {segment: 001-15a.8, old: 君子進德脩業，, new: 「君子進德脩業。, reason: Conventional punctuation.}
  - {segment: 001-15a.10, old: 所以進德也，, new: 所以進德也；, reason: Conventional punctuation.}
  - {segment: 001-15a.14, old: 可與幾也，, new: 可與幾也；, reason: Conventional punctuation.}
  - {segment: 001-15a.18, old: 在下位而不憂，, new: 在下位而不憂。, reason: Conventional punctuation.}
  - {segment: 001-15a.20, old: 雖危无咎矣。, new: 雖危无咎矣。」, reason: Conventional punctuation.}
  - {segment: 001-16a.2, old: 九四曰，, new: 九四曰：, reason: Conventional punctuation.}
  - {segment: 001-16a.3, old: 或躍在淵，, new: 「或躍在淵，, reason: Conventional punctuation.}
  - {segment: 001-16a.4, old: 无咎。, new: 无咎」，, reason: Conventional punctuation.}
  - {segment: 001-16a.7, old: 上下无常，, new: 「上下无常，, reason: Conventional punctuation.}
  - {segment: 001-16a.13, old: 故无咎。, new: 故无咎。」, reason: Conventional punctuation.}
  - {segment: 001-17a.2, old: 九五曰，, new: 九五曰：, reason: Conventional punctuation.}
  - {segment: 001-17a.3, old: 飛龍在天，, new: 「飛龍在天，, reason: Conventional punctuation.}
  - {segment: 001-17a.4, old: 利見大人。, new: 利見大人」，, reason: Conventional punctuation.}
  - {segment: 001-17a.7, old: 同聲相應，, new: 「同聲相應，, reason: Conventional punctuation.}
  - {segment: 001-17a.16, old: 則各從其類也。, new: 則各從其類也。」, reason: Conventional punctuation.}
  - {segment: 001-18a.2, old: 上九曰，, new: 上九曰：, reason: Conventional punctuation.}
  - {segment: 001-18a.3, old: 亢龍有悔，, new: 「亢龍有悔」，, reason: Conventional punctuation.}
  - {segment: 001-18a.6, old: 貴而无位，, new: 「貴而无位，, reason: Conventional punctuation.}
  - {segment: 001-18a.9, old: 是以動而有悔也。, new: 是以動而有悔也。」, reason: Conventional punctuation.}
  - {segment: 001-19a.2, old: 潛龍勿用，, new: 「潛龍勿用」，, reason: Conventional punctuation.}
  - {segment: 001-19a.3, old: 下也，, new: 下也。, reason: Conventional punctuation.}
  - {segment: 001-19a.4, old: 見龍在田，, new: 「見龍在田」，, reason: Conventional punctuation.}
  - {segment: 001-19a.5, old: 時舍也，, new: 時舍也。, reason: Conventional punctuation.}
  - {segment: 001-19a.6, old: 終日乾乾，, new: 「終日乾乾」，, reason: Conventional punctuation.}
  - {segment: 001-19a.7, old: 行事也，, new: 行事也。, reason: Conventional punctuation.}
  - {segment: 001-19a.8, old: 或躍在淵，, new: 「或躍在淵」，, reason: Conventional punctuation.}
  - {segment: 001-19a.9, old: 自試也，, new: 自試也。, reason: Conventional punctuation.}
  - {segment: 001-19a.10, old: 飛龍在天，, new: 「飛龍在天」，, reason: Conventional punctuation.}
  - {segment: 001-19a.11, old: 上治也，, new: 上治也。, reason: Conventional punctuation.}
  - {segment: 001-19a.12, old: 亢龍有悔，, new: 「亢龍有悔」，, reason: Conventional punctuation.}
  - {segment: 001-19a.14, old: 乾元, new: 「乾元, reason: Conventional punctuation.}
  - {segment: 001-19a.15, old: 用九，, new: 用九」，, reason: Conventional punctuation.}
  - {segment: 001-20a.2, old: 潛龍勿用，, new: 「潛龍勿用」，, reason: Conventional punctuation.}
  - {segment: 001-20a.4, old: 見龍在田，, new: 「見龍在田」，, reason: Conventional punctuation.}
  - {segment: 001-20a.6, old: 終日乾乾，, new: 「終日乾乾」，, reason: Conventional punctuation.}
  - {segment: 001-20a.8, old: 或躍在淵，, new: 「或躍在淵」，, reason: Conventional punctuation.}
  - {segment: 001-20a.10, old: 飛龍在天，, new: 「飛龍在天」，, reason: Conventional punctuation.}
  - {segment: 001-20a.12, old: 亢龍有悔，, new: 「亢龍有悔」，, reason: Conventional punctuation.}
  - {segment: 001-20a.14, old: 乾元, new: 「乾元, reason: Conventional punctuation.}
  - {segment: 001-20a.15, old: 用九，, new: 用九」，, reason: Conventional punctuation.}
  - {segment: 001-21a.4, old: 亨, new: '', reason: Intruded 亨; absent from sbck-zhouyi.}
  - {segment: 001-22a.7, old: 時乘六龍，, new: 「時乘六龍」，, reason: Conventional punctuation.}
  - {segment: 001-22a.10, old: 也，, new: 也。, reason: Conventional punctuation.}
  - {segment: 001-22a.11, old: 雲行雨施，, new: 「雲行雨施」，, reason: Conventional punctuation.}
  - {segment: 001-23a.7, old: 弗用, new: 弗用也。, reason: Moves the segment boundary to the end of the paragraph.}
  - {segment: 001-23a.8, old: 也。君子學以聚之，, new: 君子學以聚之，, reason: Moves the segment boundary to the end of the paragraph.}
  - {segment: 001-23a.12, old: 《易》曰，, new: 《易》曰：, reason: Conventional punctuation.}
  - {segment: 001-23a.13, old: 見龍在田，, new: 「見龍在田，, reason: Conventional punctuation.}
  - {segment: 001-23a.14, old: 利見大人，, new: 利見大人」，, reason: Conventional punctuation.}
  - {segment: 001-23a.16, old: 九三重剛而不中，, new: 九三，重剛而不中，, reason: Conventional punctuation.}
  - {segment: 001-23a.24, old: 无咎, new: 无咎矣。, reason: Moves the segment boundary to the end of the paragraph.}
  - {segment: 001-23a.25, old: 矣。九四重剛而不中，, new: 九四，重剛而不中，, reason: Moves the segment boundary to the end of the paragraph.}
  - {segment: 001-23a.42, old: 與鬼神合其吉凶，, new: 與鬼神合其吉凶。, reason: Conventional punctuation.}
translationCorrections:
  - {line: 20, old: great man, new: great man., reason: Transcription error.}
  - {line: 30, old: correct and firm. (The sage), new: correct and firm.' (The sage), reason: Transcription error.}
  - {line: 62, old: 'said: There', new: 'said: ''There', reason: Transcription error.}
  - {line: 65, old: great man." refers, new: 'great man," refers', reason: Transcription error.}
  - {line: 68, old: 'NINE,'' The', new: 'NINE, ''The', reason: Transcription error.}
  - {line: 74, old: 'tiger:(so)', new: 'tiger: - (so)', reason: Transcription error.}
  - {line: 94, old: sky this, new: 'sky:''--this', reason: Transcription error.}
  - {line: 110, old: is a twofold, new: is (a twofold, reason: Transcription error.}
  - {line: 110, old: and. though, new: 'and, though', reason: Transcription error.}
  - {line: 113, old: what. should, new: what should, reason: Transcription error.}
  - {line: 116, old: sea-sons, new: seasons, reason: Transcription error.}
  - {line: 119, old: perish to get, new: perish; to get, reason: Transcription error.}
paragraphs:
  - first: 001-2a.2
    last: 001-2a.3
    opening: 乾元亨利貞
    translation: '3'
    vernacular: 乾卦：具有創始、通達、和宜、正固四種德性。
  - first: 001-3a.2
    last: 001-3a.3
    opening: 初九潛龍勿用
    translation: '6'
    vernacular: 初九：龍潛伏在水中，還不是施展的時候。
  - first: 001-4a.2
    last: 001-4a.4
    opening: 九二見龍在田
    translation: '9'
    vernacular: 九二：龍出現在田野上，利於見到有德的大人。
  - first: 001-5a.2
    last: 001-5a.5
    opening: 九三君子終日
    translation: '14'
    vernacular: 九三：君子整天勤奮不懈，到夜裡仍然警惕，處境雖然危險，卻沒有過錯。
  - first: 001-6a.2
    last: 001-6a.4
    opening: 九四或躍在淵
    translation: '17'
    vernacular: 九四：龍有時騰躍而起，有時仍留在深淵，沒有過錯。
  - first: 001-7a.2
    last: 001-7a.4
    opening: 九五飛龍在天
    translation: '20'
    vernacular: 九五：龍高飛在天上，利於見到有德的大人。
  - first: 001-8a.2
    last: 001-8a.4
    opening: 上九亢龍有悔
    translation: '23'
    vernacular: 上九：龍飛得過高，將有悔恨。
  - first: 001-9a.2
    last: 001-9a.4
    opening: 用九見群龍无
    translation: '26'
    vernacular: 用九：看見一群龍，沒有哪一條自居首領，吉祥。
  - first: 001-10a.2
    last: 001-10a.18
    opening: 彖曰大哉乾元
    kind: commentary
    translation: '30'
    vernacular: 《彖傳》說：偉大啊，乾的創始之力！萬物靠它開始，它統領著整個天道。雲氣流動，雨水降下，各類事物流布而成形。光輝的太陽周而復始，六個爻位依時序形成。陽氣按時乘著六條龍，駕御天的運行。天道變化，使萬物各自得到應有的本性和壽命。保全聚合那最完滿的和諧，於是和宜而正固。乾道居於萬物之首，天下各國都得到安寧。
    readings:
      - {lemma: 大, context: 大和, pinyin: tài}
  - first: 001-11a.2
    last: 001-11a.4
    opening: 象曰天行健君
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：天的運行剛健不止，君子因此自己發憤圖強，永不停息。
    famousLines:
      - {lemma: 天行健君子以自強不息, english: Heaven moves with vigor; so the gentleman strengthens himself without ceasing.}
  - first: 001-11a.5
    last: 001-11a.6
    opening: 潛龍勿用陽在
    kind: commentary
    translation: '37'
    vernacular: 「龍潛伏著，不作施展」，是因為陽氣還處在最下面。
  - first: 001-11a.7
    last: 001-11a.8
    opening: 見龍在田德施
    kind: commentary
    translation: '40'
    vernacular: 「龍出現在田野上」，是說德澤已經普遍施予。
  - first: 001-11a.9
    last: 001-11a.10
    opening: 終日乾乾反復
    kind: commentary
    translation: '43'
    vernacular: 「整天勤奮不懈」，是說來來回回都走在正道上。
  - first: 001-11a.11
    last: 001-11a.14
    opening: 或躍在淵進无
    kind: commentary
    translation: '46'
    vernacular: 「有時騰躍，有時留在深淵」，是說這時前進沒有過錯。
  - first: 001-11a.15
    last: 001-11a.17
    opening: 飛龍在天大人
    kind: commentary
    translation: '49'
    vernacular: 「龍高飛在天上」，是說大人奮起，大有作為。
    variants:
      - lemma: 造
        kind: textual
        text: 聚
        witness: jingdian-shiwen
        note:
          zh: 劉歆父子作「聚」，意思由大人奮起變為大人會聚。
          en: 'Liu Xin and his father read 聚: great men gather, rather than rise to act.'
  - first: 001-11a.18
    last: 001-11a.19
    opening: 亢龍有悔盈不
    kind: commentary
    translation: '52'
    vernacular: 「龍飛得過高而有悔恨」，是說盈滿的狀態不能長久。
  - first: 001-11a.20
    last: 001-11a.21
    opening: 用九天德不可
    kind: commentary
    translation: '55'
    vernacular: 「用九」，是說天的德性雖然剛健，卻不可自居首位。
  - first: 001-12a.2
    last: 001-12a.19
    opening: 文言曰元者善
    kind: commentary
    translation: '59'
    vernacular: 《文言》說：元，是眾善之首；亨，是美好事物的會聚；利，是各得其宜的和諧；貞，是辦事的根幹。君子以仁為本，就足以做眾人的尊長；會聚美好的事物，就足以合乎禮；使萬物得利，就足以與義相應；堅守正道，就足以辦成事情。君子是實行這四種德性的人，所以說：「乾，元亨利貞。」
  - first: 001-13a.2
    last: 001-13a.15
    opening: 初九曰潛龍勿
    kind: commentary
    translation: '62'
    vernacular: 初九說「龍潛伏著，不作施展」，是什麼意思呢？孔子說：「這是指有龍一樣的德性而隱居的人。他不因世俗改變自己，不求成就名聲，避世隱居不覺苦悶，不被人認可也不覺苦悶。樂意的事就去做，憂心的事就避開，意志堅定得不可動搖，這就是潛龍。」
    readings:
      - {lemma: 樂, pinyin: lè}
  - first: 001-14a.2
    last: 001-14a.16
    opening: 九二曰見龍在
    kind: commentary
    translation: '65'
    vernacular: 九二說「龍出現在田野上，利於見到大人」，是什麼意思呢？孔子說：「這是指有龍一樣的德性而立身中正的人。他平常說話守信，平常做事謹慎，防止邪念而保持真誠，造福世人而不誇耀，德行廣博而能感化別人。《易》說『龍出現在田野上，利於見到大人』，講的是君主的德性。」
  - first: 001-15a.2
    last: 001-15a.20
    opening: 九三曰君子終
    kind: commentary
    translation: '68'
    vernacular: 九三說「君子整天勤奮不懈，夜裡仍然警惕，雖有危險，沒有過錯」，是什麼意思呢？孔子說：「君子要增進德行，修治功業。忠誠守信，是增進德行的途徑；講究言辭而以真誠為本，是保有功業的途徑。知道該到哪裡就努力到達，這樣的人可以同他探討事情的先兆；知道該在哪裡結束就適時結束，這樣的人可以同他保全道義。因此他身居高位不驕傲，身處低位不憂愁。所以勤奮不懈，隨時警惕，即使危險也沒有過錯了。」
    famousLines:
      - {lemma: 脩辭立其誠, english: He refines his words and grounds them in sincerity.}
  - first: 001-16a.2
    last: 001-16a.13
    opening: 九四曰或躍在
    kind: commentary
    translation: '71'
    vernacular: 九四說「有時騰躍，有時留在深淵，沒有過錯」，是什麼意思呢？孔子說：「或上或下沒有一定，並不是要做邪僻的事。或進或退沒有常規，並不是要脫離同伴。君子增進德行，修治功業，是想把握時機，所以沒有過錯。」
  - first: 001-17a.2
    last: 001-17a.16
    opening: 九五曰飛龍在
    kind: commentary
    translation: '74'
    vernacular: 九五說「龍高飛在天上，利於見到大人」，是什麼意思呢？孔子說：「相同的聲音彼此應和，相同的氣息彼此吸引。水往潮濕處流，火向乾燥處燒，雲隨著龍湧起，風跟著虎生出，聖人興起，萬物都來瞻仰。根源在天的親近上方，根源在地的親近下方，都是各自依從同類。」
    variants:
      - lemma: 作
        kind: textual
        text: 起
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記馬融本作「起」；鄭玄本仍作「作」，也解為興起。
          en: The Shiwen reports Ma Rong’s 起, “to arise,” which is also how Zheng Xuan glosses the received 作.
    famousLines:
      - {lemma: 同聲相應同氣相求, english: Like sounds answer each other; like natures seek each other.}
  - first: 001-18a.2
    last: 001-18a.9
    opening: 上九曰亢龍有
    kind: commentary
    translation: '77'
    vernacular: 上九說「龍飛得過高，將有悔恨」，是什麼意思呢？孔子說：「身分尊貴卻沒有實位，高高在上卻沒有百姓，賢人都在下位而無人來輔佐他，所以一有舉動就有悔恨。」
  - first: 001-19a.2
    last: 001-19a.16
    opening: 潛龍勿用下也
    kind: commentary
    translation: 80-86
    vernacular: 「龍潛伏著，不作施展」，是因為地位低下。「龍出現在田野上」，是順著時勢暫且安處。「整天勤奮不懈」，是正在做事。「有時騰躍，有時留在深淵」，是在試驗自己。「龍高飛在天上」，是居於上位治理天下。「龍飛得過高而有悔恨」，是走到盡頭招來的災禍。「乾元用九」，是說天下太平。
  - first: 001-20a.2
    last: 001-20a.16
    opening: 潛龍勿用陽氣
    kind: commentary
    translation: 90-96
    vernacular: 「龍潛伏著，不作施展」，是陽氣還潛藏著。「龍出現在田野上」，是天下有了文采和光明。「整天勤奮不懈」，是隨著時光一同前進。「有時騰躍，有時留在深淵」，是天道到此發生變革。「龍高飛在天上」，是處在與天德相稱的位置。「龍飛得過高而有悔恨」，是隨著時勢一同到了極點。「乾元用九」，便顯現出天的法則。
    readings:
      - {lemma: 見, context: 見天, pinyin: xiàn}
  - first: 001-21a.2
    last: 001-21a.10
    opening: 乾元者始而亨
    kind: commentary
    translation: {lines: '99-100,104', endsBefore: How great is (what is emblemed}
    vernacular: 乾的「元」，是說它開創萬物並使之通達。「利貞」，是說它的本性和實情。乾一開始就能用美好的利益造福天下，卻不說自己給了什麼好處，真偉大啊！
  - first: 001-22a.2
    last: 001-22a.12
    opening: 大哉乾乎剛健
    kind: commentary
    translation: {lines: '104', startsAt: How great is (what is emblemed, endsBefore: In the superior man his conduct}
    vernacular: 偉大啊，乾！剛強勁健，居中守正，純粹到了極致。六爻展開變化，廣泛地貫通萬物的情理。「按時乘著六條龍」，是用來駕御天的運行。「雲氣流動，雨水降下」，是說天下太平。
    variants:
      - lemma: 揮
        kind: textual
        text: 輝
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「輝」，取光輝之義；王肅解「揮」為散布。
          en: The Shiwen records 輝, “radiance,” in another copy; Wang Su glosses 揮 as “to spread out.”
  - first: 001-22a.13
    last: 001-23a.7
    opening: 君子以成德為
    kind: commentary
    translation: {lines: '104', startsAt: In the superior man his conduct}
    vernacular: 君子把成就德業當作行動的目標，這是每天都看得見的行為。「潛」的意思，是隱藏著還沒有顯露，行動還沒有成就，所以君子暫不施展。
    readings:
      - {lemma: 見, context: 見行, pinyin: xiàn}
  - first: 001-23a.8
    last: 001-23a.15
    opening: 君子學以聚之
    kind: commentary
    translation: {supplied: 'The superior man studies to gather knowledge, asks questions to make it clear, holds it with a generous mind, and puts it into practice with benevolence. The Yi says, ''The dragon appears in the field; it will be advantageous to see the great man.'' This is the virtue of a ruler.'}
    vernacular: 君子靠學習積累知識，靠發問辨明道理，以寬厚的心胸守住它，以仁愛的心去實行它。《易》說「龍出現在田野上，利於見到大人」，講的是君主的德性。
    famousLines:
      - {lemma: 君子學以聚之問以辯之, english: The gentleman studies to gather knowledge and questions to make it clear.}
  - first: 001-23a.16
    last: 001-23a.24
    opening: 九三重剛而不
    kind: commentary
    translation: '110'
    vernacular: 九三處在陽剛重疊的地方，又不居中，向上不在天位，向下不在田野，所以勤奮不懈，隨時警惕，即使危險也沒有過錯了。
    readings:
      - {lemma: 重, pinyin: chóng}
  - first: 001-23a.25
    last: 001-23a.36
    opening: 九四重剛而不
    kind: commentary
    translation: '113'
    vernacular: 九四處在陽剛重疊的地方，又不居中，向上不在天位，向下不在田野，在中間又不在人的位置，所以用了一個「或」字。用「或」字，表示還在遲疑審度，所以沒有過錯。
    readings:
      - {lemma: 重, pinyin: chóng}
  - first: 001-23a.37
    last: 001-23a.47
    opening: 夫大人者與天
    kind: commentary
    translation: '116'
    vernacular: 所謂大人，德性與天地相合，光明與日月相合，行事的次序與四季相合，示人的吉凶與鬼神相合。他先於天時行動，天不違背他；他後於天時行動，也遵循天的時序。天尚且不違背他，何況人呢？何況鬼神呢？
    readings:
      - {lemma: 夫, pinyin: fú}
  - first: 001-23a.48
    last: 001-23a.55
    opening: 亢之為言也知
    kind: commentary
    translation: '119'
    vernacular: 「亢」的意思，是只知道前進而不知道後退，只知道生存而不知道滅亡，只知道獲得而不知道喪失。大概只有聖人才明白吧！懂得進退存亡的道理而不偏離正道的，大概只有聖人吧！
    readings:
      - {lemma: 喪, pinyin: sàng}
    variants:
      - lemma: 聖人
        context: 聖人乎知
        kind: textual
        text: 愚人
        witness: jingdian-shiwen
        note:
          zh: 王肅本前一句作「愚人」，末句才作「聖人」，以不知進退的愚人與聖人對比。
          en: Wang Su’s text has “fool” here and “sage” only at the close, contrasting the man who cannot retreat with the one who can.
