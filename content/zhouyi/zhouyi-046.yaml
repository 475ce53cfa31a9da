section: zhouyi-xia-jing
title: {zh: 升, en: 'Sheng: Growing Upward'}
aliases: [升卦, 積小以高大, Sheng]
hexagram: '011000'
translationSource: corpus/yijing/yijing046.txt
introduction:
  zh: 樹木從地裡長出，看不見它在長，卻一天比一天高，這就是「升」。與晉卦的旭日不同，此卦強調柔順、漸進和積累。爻辭一路順利，從受人信任到步上臺階，其間提到周人發祥的岐山；只有上六昏昧地升個不停，轉向消耗。
  en: A tree rises from the soil too slowly to be seen. Unlike the sunrise of Jin, this ascent comes by small accumulations. The lines go smoothly from winning trust to mounting the steps, with a sacrifice at Mount Qi, the Zhou homeland. Only the last keeps climbing in the dark.
anthology: 一粒種子在土裡發了芽，遇到石頭就繞過去，每天只長一點點，多年以後竟成了大樹。人的上進也是這樣：先取得別人的信任，再憑誠意一步步往前，像登臺階，一級也不跳過。等到天色已黑還只顧往上爬，就要耗盡所有了；那股不肯停歇的勁頭，只有用在修養自己上才合適。
corrections:
  - {segment: 046-2a.2, old: 升元亨。, new: 升：元亨，, reason: Conventional punctuation.}
  - {segment: 046-2a.4, old: 勿恤。, new: 勿恤，, reason: Conventional punctuation.}
  - {segment: 046-3a.9, old: 有慶也，, new: 有慶也。, reason: Conventional punctuation.}
translationCorrections:
  - {line: 31, old: 'Kh?', new: Qi, reason: Unencoded letter; the name is given in pinyin.}
  - {line: 34, old: 'Kh?', new: Qi, reason: Unencoded letter; the name is given in pinyin.}
  - {line: 34, old: to prevent, new: to present, reason: Transcription error.}
  - {line: 37, old: fifth six, new: fifth SIX, reason: Small capitals lost in transcription.}
  - {line: 43, old: sixth six, new: sixth SIX, reason: Small capitals lost in transcription.}
paragraphs:
  - first: 046-2a.2
    last: 046-2a.5
    opening: 升元亨用見大
    translation: '4'
    vernacular: 升卦：大為亨通，可以去見大人，不必憂慮，向南方進發吉祥。
    variants:
      - lemma: 用
        kind: textual
        text: 利
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「利見大人」，與其他各卦常見的說法相同。
          en: The Shiwen records 利 in another copy, giving the usual formula, “it is beneficial to see the great man.”
  - first: 046-3a.2
    last: 046-3a.11
    opening: 彖曰柔以時升
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：陰柔依時上升，謙遜而又柔順，陽剛居中而有應和，所以大為亨通。「可以去見大人，不必憂慮」，是說將有福慶。「向南方進發吉祥」，是說志向得以實行。
  - first: 046-4a.2
    last: 046-4a.5
    opening: 象曰地中生木
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：地中生長出樹木，這就是升卦。君子因此順著德性修養，從微小處積累，成就高大。
    variants:
      - lemma: 順
        kind: textual
        text: 愼
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「慎德」，是謹慎地修德，而不是順著德行。
          en: 'The Shiwen records 慎 in another copy: the gentleman is careful of his virtue, rather than compliant with it.'
      - lemma: 德
        kind: textual
        text: 得
        witness: jingdian-shiwen
        note:
          zh: 姚信本「德」作「得」。《釋文》又記「順」別本作「慎」，後來朱熹便按「慎德」解釋。
          en: Yao Xin has 得, “gain,” for “virtue.” The Shiwen also records 慎, “careful of,” for 順, the sense later adopted by Zhu Xi.
    famousLines:
      - {lemma: 積小以高大, english: He builds up the small until it is high and great.}
  - first: 046-5a.2
    last: 046-5a.4
    opening: 初六允升大吉
    translation: '13'
    vernacular: 初六：得到信任而上升，大為吉祥。
  - first: 046-6a.2
    last: 046-6a.4
    opening: 象曰允升大吉
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：「得到信任而上升，大為吉祥」，是因為與在上者心志相合。
  - first: 046-7a.2
    last: 046-7a.4
    opening: 九二孚乃利用
    translation: '19'
    vernacular: 九二：只要心誠，即使用微薄的禴祭也有利，沒有過錯。
  - first: 046-8a.2
    last: 046-8a.6
    opening: 象曰九二之孚
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：九二的誠信，會帶來喜事。
  - first: 046-9a.2
    last: 046-9a.3
    opening: 九三升虛邑
    translation: '25'
    vernacular: 九三：上升順利，像進入一座空城。
  - first: 046-10a.2
    last: 046-10a.4
    opening: 象曰升虛邑无
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：「像進入空城」，是說沒有什麼疑阻。
  - first: 046-11a.2
    last: 046-11a.4
    opening: 六四王用亨于
    translation: '31'
    vernacular: 六四：君王在岐山祭祀，吉祥，沒有過錯。
    readings:
      - {lemma: 亨, pinyin: xiǎng}
  - first: 046-12a.2
    last: 046-12a.4
    opening: 象曰王用亨于
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：「君王在岐山祭祀」，是順著事理行事。
    readings:
      - {lemma: 亨, pinyin: xiǎng}
  - first: 046-13a.2
    last: 046-13a.4
    opening: 六五貞吉升階
    translation: '37'
    vernacular: 六五：守正吉祥，沿著臺階一級級上升。
  - first: 046-14a.2
    last: 046-14a.4
    opening: 象曰貞吉升階
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：「守正吉祥，沿階上升」，是大大實現了志向。
  - first: 046-15a.2
    last: 046-15a.4
    opening: 上六冥升利于
    translation: '43'
    vernacular: 上六：昏昧地一味上升，只利於不停息地守正。
  - first: 046-16a.2
    last: 046-16a.5
    opening: 象曰冥升在上
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：昏昧地上升而居於最上，將要消損，不再富足。
