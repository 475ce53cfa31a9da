section: zhouyi-shang-jing
title: {zh: 臨, en: 'Lin: Approach'}
aliases: [臨卦, 教思无窮, Lin]
hexagram: '110000'
translationSource: corpus/yijing/yijing019.txt
introduction:
  zh: 兩個陽爻從下面漸漸長起，大地又高臨澤水，「臨」因此兼有逼近和居上治下的意思。爻辭列出感化、甜言、親近、明智、敦厚幾種治民的態度。卦辭在陽氣方盛時就說「至于八月有凶」，預先想到了消退。
  en: 'Two firm lines are growing from below, and the land looks down on a lake: Lin means both drawing near and overseeing. The lines compare ways of governing, from sweet talk to wisdom and generosity. At the very start of growth, the judgment already foresees decline in the eighth month.'
anthology: 站在岸上俯看湖水，岸與水貼得那樣近，治理百姓的人也該如此。有人靠甜言蜜語討好，終究沒有用處；有人親自走到百姓中間；有人懂得任用賢能，不事事自己動手；有人始終寬厚。眼下陽氣一天天增長，正是好時候，明白的人卻記得，到了八月，天氣又會轉涼。
corrections:
  - {segment: 019-2a.2, old: 臨元亨，, new: 臨：元亨，, reason: Conventional punctuation.}
  - {segment: 019-7a.3, old: 咸臨吉，, new: 咸臨，吉，, reason: Conventional punctuation.}
  - {segment: 019-10a.4, old: 位不當也，, new: 位不當也。, reason: Conventional punctuation.}
  - {segment: 019-15a.3, old: 敦臨吉，, new: 敦臨，吉，, reason: Conventional punctuation.}
paragraphs:
  - first: 019-2a.2
    last: 019-2a.4
    opening: 臨元亨利貞至
    translation: '4'
    vernacular: 臨卦：大為亨通，利於守正。到了八月會有凶險。
  - first: 019-3a.2
    last: 019-3a.12
    opening: 彖曰臨剛浸而
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：臨，是陽剛逐漸增長，和悅而柔順，陽剛居中而有應和。大為亨通而又守正，這是天的規律。「到了八月會有凶險」，是因為陽氣不久就要消退。
  - first: 019-4a.2
    last: 019-4a.6
    opening: 象曰澤上有地
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：澤的上面有地，這就是臨卦。君子因此教導百姓、關心百姓沒有窮盡，包容百姓、保護百姓沒有止境。
  - first: 019-5a.2
    last: 019-5a.4
    opening: 初九咸臨貞吉
    translation: '13'
    vernacular: 初九：用感化的方式治民，守正吉祥。
  - first: 019-6a.2
    last: 019-6a.4
    opening: 象曰咸臨貞吉
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：「用感化治民，守正吉祥」，是因為心志和行為端正。
  - first: 019-7a.2
    last: 019-7a.4
    opening: 九二咸臨吉无
    translation: '19'
    vernacular: 九二：用感化的方式治民，吉祥，沒有什麼不利。
  - first: 019-8a.2
    last: 019-8a.4
    opening: 象曰咸臨吉无
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：「用感化治民，吉祥而沒有不利」，是因為他並不一味順從上命。
  - first: 019-9a.2
    last: 019-9a.6
    opening: 六三甘臨无攸
    translation: '25'
    vernacular: 六三：靠甜言蜜語治民，沒有什麼好處；既然已為此憂懼，就沒有過錯。
  - first: 019-10a.2
    last: 019-10a.7
    opening: 象曰甘臨位不
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：「靠甜言蜜語治民」，是因為位置不當。「已為此憂懼」，過錯就不會長久。
    readings:
      - {lemma: 長, pinyin: cháng}
  - first: 019-11a.2
    last: 019-11a.4
    opening: 六四至臨无咎
    translation: '31'
    vernacular: 六四：極其親近地治民，沒有過錯。
  - first: 019-12a.2
    last: 019-12a.4
    opening: 象曰至臨无咎
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：「親近地治民，沒有過錯」，是因為位置恰當。
  - first: 019-13a.2
    last: 019-13a.5
    opening: 六五知臨大君
    translation: '37'
    vernacular: 六五：用智慧治民，這是大君應有的做法，吉祥。
    readings:
      - {lemma: 知, pinyin: zhì}
    variants:
      - lemma: 知
        kind: loan
        text: 智
        note:
          zh: 《釋文》首音讀「知」為「智」，「知臨」即以智慧治民；也可照本字解作知人。
          en: The Shiwen’s first reading takes 知 as 智, “wisdom.” It also allows the ordinary reading, “knowing.”
  - first: 019-14a.2
    last: 019-14a.4
    opening: 象曰大君之宜
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：「大君應有的做法」，說的就是奉行中道。
  - first: 019-15a.2
    last: 019-15a.4
    opening: 上六敦臨吉无
    translation: '43'
    vernacular: 上六：敦厚地治民，吉祥，沒有過錯。
  - first: 019-16a.2
    last: 019-16a.6
    opening: 象曰敦臨之吉
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：敦厚治民的吉祥，是因為心志向著內卦的陽剛。
