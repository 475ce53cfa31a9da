section: zhouyi-shang-jing
title: {zh: 師, en: 'Shi: The Army'}
aliases: [師卦, 師出以律, 開國承家, Shi]
hexagram: '010000'
translationSource: corpus/yijing/yijing007.txt
introduction:
  zh: 地中蓄著水，正如民眾之中藏著軍隊。全卦只有九二一個陽爻，是統率眾陰的主帥。六爻依次講出兵的紀律、將帥的任用、進退和戰後封賞，像一篇簡短的兵法；《彖傳》用「毒」字形容戰爭，可見對用兵的戒慎。
  en: Water stored within the earth suggests an army latent in the people. The single unbroken line is its general. The lines cover a whole campaign, from marching discipline to retreat and rewards, while the Judgment Commentary frankly calls even a just war an affliction.
anthology: 軍隊出發，第一件事是紀律。主帥要選老成持重的人，君王信任他，一再頒令嘉獎；如果又派些年輕人去分權，就只能用車載著屍首回來。形勢不利時退後紮營，並不丟臉。等到戰事結束，論功行賞，有的封國，有的立家，唯獨不能把權柄交給小人，否則新的禍亂又要開始。
corrections:
  - {segment: 007-2a.2, old: 師貞丈人吉，, new: 師：貞，丈人吉，, reason: Conventional punctuation.}
  - {segment: 007-3a.4, old: 眾也，, new: 眾也。, reason: Conventional punctuation.}
  - {segment: 007-3a.12, old: 吉，, new: 吉, reason: Conventional punctuation.}
  - {segment: 007-8a.4, old: 承天寵也，, new: 承天寵也。, reason: Conventional punctuation.}
  - {segment: 007-13a.3, old: 田有禽。, new: 田有禽，, reason: Conventional punctuation.}
  - {segment: 007-14a.4, old: 以中行也，, new: 以中行也。, reason: Conventional punctuation.}
  - {segment: 007-16a.4, old: 以正功也，, new: 以正功也。, reason: Conventional punctuation.}
translationCorrections:
  - {line: 46, old: The great ruler, new: '''The great ruler', reason: Transcription error.}
paragraphs:
  - first: 007-2a.2
    last: 007-2a.3
    opening: 師貞丈人吉无
    translation: '4'
    vernacular: 師卦：堅守正道，由老成持重的人統兵才吉祥，沒有過錯。
  - first: 007-3a.2
    last: 007-3a.13
    opening: 彖曰師眾也貞
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：師，是部眾的意思。貞，是端正的意思。能率領眾人走正道，就可以稱王天下了。剛健居中而有人應和，做危險的事而順乎人心，這樣即使讓天下受戰爭之苦，百姓也願意跟從，自然吉祥，又有什麼過錯呢？
    readings:
      - {lemma: 王, pinyin: wàng}
  - first: 007-4a.2
    last: 007-4a.5
    opening: 象曰地中有水
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：地中蓄藏著水，這就是師卦。君子因此容納百姓，蓄養民眾。
  - first: 007-5a.2
    last: 007-5a.4
    opening: 初六師出以律
    translation: '13'
    vernacular: 初六：軍隊出動要依靠紀律，紀律不好就有凶險。
    readings:
      - {lemma: 否, pinyin: pǐ}
  - first: 007-6a.2
    last: 007-6a.6
    opening: 象曰師出以律
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：「軍隊出動要依靠紀律」，是說喪失紀律就有凶險。
  - first: 007-7a.2
    last: 007-7a.5
    opening: 九二在師中吉
    translation: '19'
    vernacular: 九二：主帥身在軍中而持守中道，吉祥，沒有過錯，君王三次頒令嘉獎。
    variants:
      - lemma: 錫
        kind: textual
        text: 賜
        witness: jingdian-shiwen
        note:
          zh: 鄭玄本直接作「賜」；「錫」在這裡正是賜予的意思。
          en: Zheng Xuan writes 賜, “bestow,” the word for which 錫 stands here.
  - first: 007-8a.2
    last: 007-8a.6
    opening: 象曰在師中吉
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：「身在軍中而吉祥」，是因為承受了上天的恩寵。「君王三次頒令嘉獎」，是為了安撫萬國。
    variants:
      - lemma: 寵
        kind: textual
        text: 龍
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記王肅本作「龍」，仍解為恩寵；鄭玄解「寵」為光耀。
          en: The Shiwen reports Wang Su’s 龍, still understood as “favor”; Zheng Xuan glosses 寵 as “glory.”
  - first: 007-9a.2
    last: 007-9a.4
    opening: 六三師或輿尸
    translation: '25'
    vernacular: 六三：軍隊或許要用車載著屍首回來，凶險。
  - first: 007-10a.2
    last: 007-10a.4
    opening: 象曰師或輿尸
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：「軍隊或許載屍而回」，是說完全沒有戰功。
  - first: 007-11a.2
    last: 007-11a.4
    opening: 六四師左次无
    translation: '31'
    vernacular: 六四：軍隊退後駐紮，沒有過錯。
  - first: 007-12a.2
    last: 007-12a.4
    opening: 象曰左次无咎
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：「退後駐紮，沒有過錯」，是因為沒有違背用兵的常法。
  - first: 007-13a.2
    last: 007-13a.8
    opening: 六五田有禽利
    translation: '37'
    vernacular: 六五：田裡有禽獸為害，利於仗義執言去討伐，沒有過錯。讓長子統率軍隊，又讓年輕子弟插手以致載屍而回，即使守正也凶險。
    variants:
      - lemma: 禽
        kind: textual
        text: 擒
        witness: jingdian-shiwen
        note:
          zh: 徐邈本作「擒」，田中的禽獸便成了田獵有所擒獲。
          en: Xu Miao’s copy has 擒, “capture,” so that the hunt takes a catch instead of there being game in the fields.
  - first: 007-14a.2
    last: 007-14a.6
    opening: 象曰長子帥師
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：「長子統率軍隊」，是因為他依中道行事。「年輕子弟載屍而回」，是因為用人不當。
    readings:
      - {lemma: 當, pinyin: dàng}
  - first: 007-15a.2
    last: 007-15a.5
    opening: 上六大君有命
    translation: '43'
    vernacular: 上六：天子頒下命令，封功臣建立侯國，或承受大夫的家業，小人不可任用。
  - first: 007-16a.2
    last: 007-16a.6
    opening: 象曰大君有命
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：「天子頒下命令」，是為了公正地評定功勞。「小人不可任用」，是因為他們必定擾亂國家。
