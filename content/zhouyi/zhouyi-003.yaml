section: zhouyi-shang-jing
title: {zh: 屯, en: 'Zhun: Difficult Beginnings'}
aliases: [屯卦, 天造草昧, Zhun]
hexagram: '100010'
translationSource: corpus/yijing/yijing003.txt
introduction:
  zh: 「屯」像草芽艱難地鑽出地面。乾坤之後，陰陽初次相交，下卦震是動，上卦坎是險，合起來就是在危險中起步。爻辭多用徘徊的車馬、求婚的隊伍和林中追鹿作比，三次出現的「乘馬班如」寫盡了欲進不進的情狀。
  en: Zhun pictures a shoot struggling through the soil. Thunder below and water above mean movement within danger, the first meeting of heaven and earth. Its lines show a wedding party and a hunt that cannot get under way; three times the horses wheel about without advancing.
anthology: 天地初開，雲聚雷動，雨卻還沒有落透，什麼事都剛起頭，什麼事都不容易。一個獵人望見野鹿，身邊沒有熟悉山林的嚮導，再追下去只會迷失在密林裡，他看清情勢，停住了腳步。創業的人也懂得這一點：先站穩，尋找幫手，像整理亂絲那樣，一縷一縷理出頭緒。
corrections:
  - {segment: 003-2a.2, old: 屯元亨，, new: 屯：元亨，, reason: Conventional punctuation.}
  - {segment: 003-2a.4, old: 勿用有攸往。, new: 勿用有攸往，, reason: Conventional punctuation.}
  - {segment: 003-5a.3, old: 磐桓。, new: 磐桓，, reason: Conventional punctuation.}
  - {segment: 003-5a.4, old: 利居貞。, new: 利居貞，, reason: Conventional punctuation.}
  - {segment: 003-7a.5, old: 匪寇，, new: 匪寇, reason: Conventional punctuation.}
  - {segment: 003-7a.6, old: 婚媾。, new: 婚媾，, reason: Conventional punctuation.}
  - {segment: 003-8a.4, old: 乘剛也，, new: 乘剛也。, reason: Conventional punctuation.}
  - {segment: 003-9a.5, old: 君子幾不如舍，, new: 君子幾，不如舍，, reason: Conventional punctuation.}
  - {segment: 003-10a.3, old: 即鹿无虞, new: 即鹿无虞，, reason: Conventional punctuation.}
  - {segment: 003-10a.7, old: 往吝, new: 往吝，, reason: Conventional punctuation.}
translationCorrections:
  - {line: 21, old: 'from, its', new: from its, reason: Transcription error.}
  - {line: 21, old: second six, new: second SIX, reason: Small capitals lost in transcription.}
paragraphs:
  - first: 003-2a.2
    last: 003-2a.5
    opening: 屯元亨利貞勿
    translation: '3'
    vernacular: 屯卦：大為亨通，利於守正。不宜有所前往，利於封建諸侯。
  - first: 003-3a.2
    last: 003-3a.12
    opening: 彖曰屯剛柔始
    kind: commentary
    translation: '6'
    vernacular: 《彖傳》說：屯，是陽剛與陰柔開始相交，艱難隨之產生。在危險中行動，要大為亨通，必須守正。雷雨發作，充滿天地，正是上天草創萬物、一片蒙昧的時候。這時適宜封建諸侯，而不可貪圖安寧。
    readings:
      - {lemma: 難, pinyin: nàn}
  - first: 003-4a.2
    last: 003-4a.4
    opening: 象曰雲雷屯君
    kind: commentary
    translation: '9'
    vernacular: 《象傳》說：上面是雲，下面是雷，這就是屯卦。君子因此像整理絲線那樣籌劃天下大事。
  - first: 003-5a.2
    last: 003-5a.5
    opening: 初九磐桓利居
    translation: '12'
    vernacular: 初九：徘徊不前，利於安居守正，利於封建諸侯。
  - first: 003-6a.2
    last: 003-6a.7
    opening: 象曰雖磐桓志
    kind: commentary
    translation: '15'
    vernacular: 《象傳》說：雖然徘徊不前，心志和行為卻是端正的。身分尊貴而能謙居卑賤者之下，所以大得民心。
  - first: 003-7a.2
    last: 003-7a.8
    opening: 六二屯如邅如
    translation: '18'
    vernacular: 六二：艱難啊，遲疑啊，騎著馬原地打轉。來的不是強盜，而是求婚的人；女子守正不肯許嫁，十年以後才許嫁。
    variants:
      - lemma: 班
        kind: textual
        text: 般
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記鄭玄本作「般」，有盤旋之意；《子夏傳》解「班如」為相牽不進。
          en: The Shiwen reports Zheng Xuan’s 般, “circling”; the Zixia commentary explains 班 as horses holding one another back.
  - first: 003-8a.2
    last: 003-8a.6
    opening: 象曰六二之難
    kind: commentary
    translation: '21'
    vernacular: 《象傳》說：六二的艱難，是因為凌駕在陽剛之上。「十年以後才許嫁」，是說終於回到了常道。
    readings:
      - {lemma: 難, pinyin: nàn}
  - first: 003-9a.2
    last: 003-9a.6
    opening: 六三即鹿无虞
    translation: '24'
    vernacular: 六三：追逐野鹿卻沒有掌管山林的虞人引路，只會陷進密林裡；君子看出苗頭，覺得不如放棄，再往前就會有憾惜。
    readings:
      - {lemma: 舍, pinyin: shě}
    variants:
      - lemma: 鹿
        kind: textual
        text: 麓
        witness: jingdian-shiwen
        note:
          zh: 王肅本作「麓」，指山腳；追鹿便成了走近山麓而無人引路。
          en: 'Wang Su reads 麓, “foot of a mountain”: the traveler approaches the hills without a guide, and there is no deer.'
      - lemma: 幾
        kind: textual
        text: 機
        witness: jingdian-shiwen
        note:
          zh: 鄭玄本作「機」，解作弩上的機栝，君子便成了張弩待發的獵人。
          en: Zheng Xuan reads 機, the trigger of a crossbow, so that the gentleman stands ready to shoot rather than reading the signs.
  - first: 003-10a.2
    last: 003-10a.8
    opening: 象曰即鹿无虞
    kind: commentary
    translation: '27'
    vernacular: 《象傳》說：「追鹿而沒有虞人引路」，是因為一心貪逐獵物。君子放棄它，是因為再往前會有憾惜，走入困境。
    readings:
      - {lemma: 舍, pinyin: shě}
  - first: 003-11a.2
    last: 003-11a.6
    opening: 六四乘馬班如
    translation: '30'
    vernacular: 六四：騎著馬原地打轉，要去求婚。前往就吉祥，沒有什麼不利。
  - first: 003-12a.2
    last: 003-12a.6
    opening: 象曰求而往明
    kind: commentary
    translation: '33'
    vernacular: 《象傳》說：有所求而後前往，這是明智的。
  - first: 003-13a.2
    last: 003-13a.5
    opening: 九五屯其膏小
    translation: '36'
    vernacular: 九五：恩澤積滯著施不出去，在小事上守正吉祥，在大事上固守則有凶險。
  - first: 003-14a.2
    last: 003-14a.4
    opening: 象曰屯其膏施
    kind: commentary
    translation: '39'
    vernacular: 《象傳》說：「恩澤積滯」，是說他的施予還不廣大。
  - first: 003-15a.2
    last: 003-15a.4
    opening: 上六乘馬班如
    translation: '42'
    vernacular: 上六：騎著馬原地打轉，哭得血淚漣漣。
  - first: 003-16a.2
    last: 003-16a.4
    opening: 象曰泣血漣如
    kind: commentary
    translation: '45'
    vernacular: 《象傳》說：「哭得血淚漣漣」，這樣怎能長久呢？
    readings:
      - {lemma: 長, pinyin: cháng}
