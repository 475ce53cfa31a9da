section: zhouyi-shang-jing
title: {zh: 隨, en: 'Sui: Following'}
aliases: [隨卦, 隨時之義, Sui]
hexagram: '100110'
translationSource: corpus/yijing/yijing017.txt
introduction:
  zh: 下卦震剛，甘居柔和的兌之下，一方行動而一方喜悅，所以叫「隨」。此卦討論跟從誰、怎樣跟從：六二與六三在「小子」和「丈夫」之間各有取捨，不能兼得。《象傳》則把隨時落實到日常，天黑了便回屋休息。
  en: 'Strong thunder places itself beneath the gentle lake, and movement meets with pleasure. The question is whom to follow: the second and third lines choose differently between a youth and a grown man, and neither can have both. The Image gives the simplest case of following the time, resting at nightfall.'
anthology: 雷聲到了秋天便沉入大澤，君子到了傍晚便回屋歇息，這都是跟著時候走。跟隨人卻難一些。前面有個少年，又有個成年的男子，牽住這一個，就得放開那一個。被人跟隨也有難處，追隨的人太多，難免招來猜疑。只有心存誠信，走在正路上，把事情做得明明白白，才站得住。
corrections:
  - {segment: 017-2a.2, old: 隨元亨，, new: 隨：元亨，, reason: Conventional punctuation.}
  - {segment: 017-3a.8, old: 亨，, new: 亨, reason: Conventional punctuation.}
  - {segment: 017-3a.9, old: 貞，无咎, new: 貞，无咎，, reason: Conventional punctuation.}
  - {segment: 017-3a.10, old: 而天下隨之，, new: 而天下隨時。隨時之, reason: 'Omitted phrase, restored from sbck-zhouyi.'}
  - {segment: 017-3a.11, old: 隨之時義大矣哉！, new: 義大矣哉！, reason: Intruded text; absent from sbck-zhouyi.}
  - {segment: 017-6a.6, old: 也，, new: 也。, reason: Conventional punctuation.}
  - {segment: 017-9a.5, old: 隨有求，, new: 隨有求, reason: Conventional punctuation.}
  - {segment: 017-9a.6, old: 得。利居貞。, new: 得，利居貞。, reason: Conventional punctuation.}
  - {segment: 017-11a.5, old: 有孚在道，, new: 有孚在道, reason: Conventional punctuation.}
  - {segment: 017-12a.6, old: 也，, new: 也。, reason: Conventional punctuation.}
  - {segment: 017-15a.3, old: 拘係之乃從，, new: 拘係之，乃從, reason: Conventional punctuation.}
  - {segment: 017-15a.4, old: 維之，, new: 維之。, reason: Conventional punctuation.}
translationCorrections:
  - {line: 13, old: will he good, new: will be good, reason: Transcription error.}
  - {line: 25, old: go. the, new: go the, reason: Transcription error.}
paragraphs:
  - first: 017-2a.2
    last: 017-2a.4
    opening: 隨元亨利貞无
    translation: '4'
    vernacular: 隨卦：大為亨通，利於守正，沒有過錯。
  - first: 017-3a.2
    last: 017-3a.11
    opening: 彖曰隨剛來而
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：隨，是陽剛來到陰柔之下，有所行動而使人喜悅，這就是隨。大為亨通而守正，沒有過錯，天下萬物都隨時而動。隨時而動的意義真大啊！
    variants:
      - lemma: 時
        context: 時隨
        kind: textual
        text: 之
        witness: siku-zhouyi
        note:
          zh: 此本所附《釋文》記王肅本作「隨之」，是天下人跟隨他，而不是順隨時勢。
          en: 'The Shiwen note in this edition reports Wang Su’s 之: the world follows him, rather than follows the times.'
  - first: 017-4a.2
    last: 017-4a.5
    opening: 象曰澤中有雷
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：澤中潛伏著雷，這就是隨卦。君子因此在天色將晚時回到屋裡安歇。
  - first: 017-5a.2
    last: 017-5a.5
    opening: 初九官有渝貞
    translation: '13'
    vernacular: 初九：所主守的有了改變，守正吉祥，出門與人交往會有成效。
  - first: 017-6a.2
    last: 017-6a.8
    opening: 象曰官有渝從
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：「所主守的有了改變」，跟從正道就吉祥。「出門交往有成效」，是因為沒有過失。
    variants:
      - lemma: 官
        kind: textual
        text: 館
        witness: jingdian-shiwen
        note:
          zh: 蜀才本作「館」，發生變故的便是館舍，與下文「出門」相連。
          en: 'Shucai reads 館, “lodging”: the change occurs at an inn, which suits the following “going out of the gate.”'
  - first: 017-7a.2
    last: 017-7a.4
    opening: 六二係小子失
    translation: '19'
    vernacular: 六二：繫戀著少年，就失去了成年的男子。
  - first: 017-8a.2
    last: 017-8a.4
    opening: 象曰係小子弗
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：「繫戀著少年」，是說不能同時與兩方相好。
  - first: 017-9a.2
    last: 017-9a.6
    opening: 六三係丈夫失
    translation: '25'
    vernacular: 六三：繫戀著成年的男子，就失去了少年；跟隨他，有所求就能得到，利於安居守正。
  - first: 017-10a.2
    last: 017-10a.4
    opening: 象曰係丈夫志
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：「繫戀著成年的男子」，是決心捨棄在下的人。
    readings:
      - {lemma: 舍, pinyin: shě}
  - first: 017-11a.2
    last: 017-11a.7
    opening: 九四隨有獲貞
    translation: '31'
    vernacular: 九四：被人追隨而有所收穫，即使守正也有凶險。若心懷誠信，合乎正道，光明磊落，又有什麼過錯？
  - first: 017-12a.2
    last: 017-12a.9
    opening: 象曰隨有獲其
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：「被人追隨而有收穫」，按道理是有凶險的。「心懷誠信，合乎正道」，是明察的功效。
  - first: 017-13a.2
    last: 017-13a.4
    opening: 九五孚于嘉吉
    translation: '37'
    vernacular: 九五：對美善的人和事懷有誠信，吉祥。
  - first: 017-14a.2
    last: 017-14a.4
    opening: 象曰孚于嘉吉
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：「對美善懷有誠信而吉祥」，是因為位置端正居中。
  - first: 017-15a.2
    last: 017-15a.5
    opening: 上六拘係之乃
    translation: '43'
    vernacular: 上六：拘留住他，又進而緊緊地維繫他。君王憑這樣的誠心在西山祭祀。
    readings:
      - {lemma: 亨, pinyin: xiǎng}
  - first: 017-16a.2
    last: 017-16a.4
    opening: 象曰拘係之上
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：「拘留住他」，是因為處在最上，隨從之道已到盡頭。
