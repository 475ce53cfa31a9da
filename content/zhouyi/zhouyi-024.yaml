section: zhouyi-shang-jing
title: {zh: 復, en: 'Fu: Return'}
aliases: [復卦, 一陽來復, 七日來復, 天地之心, Fu]
hexagram: '100000'
translationSource: corpus/yijing/yijing024.txt
introduction:
  zh: 剝卦頂上僅存的陽爻，到這裡從最下面重新生出。古人把復卦配冬至，認為最冷最暗的時候已有生機萌動，《彖傳》由此說可以見到「天地之心」。爻辭把回復講成改過：走得不遠就回頭最好，迷而不返最凶。
  en: 'A single firm line reappears at the bottom. Tradition links it with the winter solstice, when life stirs at the darkest point of the year, and the commentary sees in it the heart of heaven and earth. The lines treat return as correcting a fault: best when prompt, worst when never made.'
anthology: 冬至這一天，先王關閉城關，商旅不上路，君主也不出巡，大家靜靜守護著地底剛剛生出的一點陽氣。人心裡的善念也這樣微小。有人才走錯幾步就回頭，有人錯了又改、改了又錯，有人離開同行的夥伴獨自折返，總算都回來了。只有那迷了路還不肯轉身的，越走越遠。
corrections:
  - {segment: 024-2a.2, old: 復亨。, new: 復：亨。, reason: Conventional punctuation.}
  - {segment: 024-2a.3, old: 出入无疾。, new: 出入无疾，, reason: Conventional punctuation.}
  - {segment: 024-3a.4, old: 亨。, new: 亨，, reason: Conventional punctuation.}
  - {segment: 024-3a.5, old: 剛反動而以順行。, new: 剛反。動而以順行，, reason: Conventional punctuation.}
  - {segment: 024-3a.15, old: 其見天地之心乎。, new: 其見天地之心乎！, reason: Conventional punctuation.}
translationCorrections:
  - {line: 4, old: committed ., new: committed., reason: Transcription error.}
  - {line: 7, old: 'is made: -', new: 'is made:'' -', reason: Transcription error.}
  - {line: 10, old: day. of, new: day of, reason: Transcription error.}
paragraphs:
  - first: 024-2a.2
    last: 024-2a.7
    opening: 復亨出入无疾
    translation: '4'
    vernacular: 復卦：亨通。出入都沒有疾患，朋友前來也沒有過錯。沿著自己的道路往返，七天就回來一次。利於有所前往。
  - first: 024-3a.2
    last: 024-3a.15
    opening: 彖曰復亨剛反
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：復卦亨通，是因為陽剛返回了。它一動就順著規律運行，所以「出入沒有疾患，朋友前來沒有過錯」。「沿著道路往返，七天回來一次」，這是天的運行規律。「利於有所前往」，是因為陽剛在增長。從復卦中，大概可以見到天地的用心吧！
    famousLines:
      - {lemma: 復其見天地之心乎, english: 'In Return do we not see the heart of heaven and earth?'}
  - first: 024-4a.2
    last: 024-4a.7
    opening: 象曰雷在地中
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：雷藏在地中，這就是復卦。先王因此在冬至那天關閉關口，商人旅客不出行，君主也不巡視四方。
  - first: 024-5a.2
    last: 024-5a.5
    opening: 初九不遠復无
    translation: '13'
    vernacular: 初九：走得不遠就回頭，不至於有大的悔恨，大為吉祥。
    readings:
      - {lemma: 祗, pinyin: qí}
    variants:
      - lemma: 祗
        kind: textual
        text: 禔
        witness: jingdian-shiwen
        note:
          zh: 王肅本作「禔」，陸績解作安；韓康伯則把今本的字解作大。
          en: Wang Su has 禔, which Lu Ji explains as “ease.” Han Kangbo takes the received word as “great.”
  - first: 024-6a.2
    last: 024-6a.6
    opening: 象曰不遠之復
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：走得不遠就回頭，是為了修養自身。
  - first: 024-7a.2
    last: 024-7a.4
    opening: 六二休復吉
    translation: '19'
    vernacular: 六二：美好的回復，吉祥。
  - first: 024-8a.2
    last: 024-8a.6
    opening: 象曰休復之吉
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：美好回復的吉祥，是因為能屈己親近仁人。
  - first: 024-9a.2
    last: 024-9a.4
    opening: 六三頻復厲无
    translation: '25'
    vernacular: 六三：屢次犯錯又屢次回頭，有危險，卻沒有過錯。
  - first: 024-10a.2
    last: 024-10a.8
    opening: 象曰頻復之厲
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：屢次回頭雖有危險，按道理卻沒有過錯。
    variants:
      - lemma: 頻
        kind: textual
        text: 顰
        witness: jingdian-shiwen
        note:
          zh: 鄭玄本作「顰」，是皺著眉頭勉強回頭；照「頻」字也可解作屢次。
          en: 'Zheng Xuan has 顰, “frowning”: he turns back reluctantly. The received 頻 can also mean “repeatedly.”'
  - first: 024-11a.2
    last: 024-11a.3
    opening: 六四中行獨復
    translation: '31'
    vernacular: 六四：走在眾人中間，獨自回頭。
  - first: 024-12a.2
    last: 024-12a.4
    opening: 象曰中行獨復
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：「走在眾人中間而獨自回頭」，是為了追隨正道。
  - first: 024-13a.2
    last: 024-13a.4
    opening: 六五敦復无悔
    translation: '37'
    vernacular: 六五：敦厚誠懇地回復，沒有悔恨。
  - first: 024-14a.2
    last: 024-14a.4
    opening: 象曰敦復无悔
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：「敦厚地回復，沒有悔恨」，是因為居中而能自我省察。
  - first: 024-15a.2
    last: 024-15a.8
    opening: 上六迷復凶有
    translation: '43'
    vernacular: 上六：迷了路不知回頭，凶險，有天災人禍。這時出兵，終將大敗，連累國君遭遇凶險，以至十年都不能再出征。
  - first: 024-16a.2
    last: 024-16a.6
    opening: 象曰迷復之凶
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：迷而不返的凶險，是因為違背了為君之道。
