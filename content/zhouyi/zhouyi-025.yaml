section: zhouyi-shang-jing
title: {zh: 无妄, en: 'Wu Wang: Without Falseness'}
aliases: [无妄卦, 無妄, 无妄之災, 無妄之災, 勿藥有喜, Wu Wang]
hexagram: '100111'
translationSource: corpus/yijing/yijing025.txt
introduction:
  zh: 「无妄」是不虛妄、不妄為，一說是出乎意料。雷在天下震動，萬物各依本性而生，沒有造作。此卦並不保證正直的人一定平安：六三寫路人牽走了牛，鄰里卻受連累，「无妄之災」後來便專指平白無故的禍事。
  en: 'The name means freedom from falseness, though it has also been read as “the unexpected.” Things act by their own nature under heaven’s thunder. Innocence is no guarantee of safety: in the third line a passerby takes an ox and the villagers suffer for it, the proverbial undeserved disaster.'
anthology: 有人把一頭牛拴在路邊，過路的人順手牽走了。失主回來，查問的卻是住在附近的人家，他們什麼也沒做，平白受了一場冤枉。世上原有這樣的災，也有無緣無故的病，不亂吃藥，自己倒會好。人能把握的只是不存妄念：該耕田便耕田，不在下種之前就盤算著收成。
corrections:
  - {segment: 025-2a.2, old: 无妄元亨，, new: 无妄：元亨，, reason: Conventional punctuation.}
  - {segment: 025-3a.13, old: 无妄之往何之矣？, new: 无妄之往，何之矣？, reason: Conventional punctuation.}
  - {segment: 025-4a.5, old: 先王以茂對時育萬物。, new: 先王以茂對時，育萬物。, reason: Conventional punctuation.}
  - {segment: 025-7a.3, old: 不耕穫；, new: 不耕穫，, reason: Conventional punctuation.}
  - {segment: 025-7a.4, old: 不菑畬；, new: 不菑畬，, reason: Conventional punctuation.}
translationCorrections:
  - {line: 7, old: correctness; such, new: correctness;' such, reason: Transcription error.}
  - {line: 25, old: and. app, new: and app, reason: Transcription error.}
paragraphs:
  - first: 025-2a.2
    last: 025-2a.5
    opening: 无妄元亨利貞
    translation: '4'
    vernacular: 无妄卦：大為亨通，利於守正。如果不守正道就有災禍，不利於有所前往。
  - first: 025-3a.2
    last: 025-3a.15
    opening: 彖曰无妄剛自
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：无妄，是陽剛從外面來，在內卦做了主宰，行動而剛健，陽剛居中而有應和。大為亨通而又守正，這是天命。「如果不守正道就有災禍，不利於有所前往」，離開了无妄還要前往，能到哪裡去呢？天命不保佑，還能走得通嗎？
  - first: 025-4a.2
    last: 025-4a.5
    opening: 象曰天下雷行
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：雷在天下震動，萬物都被賦予真實无妄的本性。先王因此勉力配合時令，養育萬物。
    variants:
      - lemma: 行
        kind: textual
        text: 往
        witness: qijing-kaowen
        note:
          zh: 《考文》所記古本作「雷往」，說雷向前去；今本「雷行」則是雷在天下運行。
          en: 'The Kaowen’s old copy has 往: the thunder goes forth, where in the received text it moves about under heaven.'
  - first: 025-5a.2
    last: 025-5a.4
    opening: 初九无妄往吉
    translation: '13'
    vernacular: 初九：不妄為，前往吉祥。
  - first: 025-6a.2
    last: 025-6a.6
    opening: 象曰无妄之往
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：不妄為而前往，能實現心願。
  - first: 025-7a.2
    last: 025-7a.5
    opening: 六二不耕穫不
    translation: '19'
    vernacular: 六二：不在耕種時就指望收穫，不在開荒時就指望熟田，這樣就利於有所前往。
  - first: 025-8a.2
    last: 025-8a.4
    opening: 象曰不耕穫未
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：「不在耕種時就指望收穫」，是沒有存心求富。
  - first: 025-9a.2
    last: 025-9a.6
    opening: 六三无妄之災
    translation: '25'
    vernacular: 六三：沒有妄為卻遭到災禍：有人拴了一頭牛，過路的人把牠牽走了，邑中的人卻因此遭殃。
  - first: 025-10a.2
    last: 025-10a.6
    opening: 象曰行人得牛
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：過路的人得了牛，邑中的人遭了殃。
  - first: 025-11a.2
    last: 025-11a.4
    opening: 九四可貞无咎
    translation: '31'
    vernacular: 九四：能夠守正，就沒有過錯。
  - first: 025-12a.2
    last: 025-12a.4
    opening: 象曰可貞无咎
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：「能夠守正，沒有過錯」，是因為牢固地保有它。
  - first: 025-13a.2
    last: 025-13a.4
    opening: 九五无妄之疾
    translation: '37'
    vernacular: 九五：沒有妄為卻得了病，不用吃藥就有痊癒的喜悅。
  - first: 025-14a.2
    last: 025-14a.6
    opening: 象曰无妄之藥
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：沒有妄為而得的病，藥是不可以亂試的。
  - first: 025-15a.2
    last: 025-15a.5
    opening: 上九无妄行有
    translation: '43'
    vernacular: 上九：雖然不虛妄，行動起來卻有災禍，沒有什麼好處。
  - first: 025-16a.2
    last: 025-16a.6
    opening: 象曰无妄之行
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：不虛妄而行動卻有禍，是走到盡頭招來的災難。
