section: zhouyi-shang-jing
title: {zh: 蠱, en: 'Gu: Repairing Decay'}
aliases: [蠱卦, 幹父之蠱, 不事王侯, Gu]
hexagram: '011001'
translationSource: corpus/yijing/yijing018.txt
introduction:
  zh: 「蠱」字像器皿中生了蟲，指積久而成的弊壞，也指整治它的事。前五爻都寫兒子料理父母留下的亂局，或剛或柔，得失不同；最後一爻忽然抽身事外，「不事王侯，高尚其事」，成為後世稱道隱士的常用語。
  en: 'The character shows worms in a vessel: things have spoiled through neglect and must be put right. Five lines describe a son dealing, too harshly or too softly or just well enough, with what his parents left. The sixth steps outside public service and became a motto for recluses.'
anthology: 器皿擱置久了會生蟲，家業因循久了會出毛病。兒子接手父親留下的攤子，若一味寬容，弊病只會更深；下手急了些，雖有小小的後悔，倒沒有大錯。事關母親時，又不能太生硬。他動手之前反覆查考緣由，動手之後反覆留意成效，終於補好了過失，也保全了父親的名聲。
corrections:
  - {segment: 018-2a.2, old: 蠱元亨。, new: 蠱：元亨，, reason: Conventional punctuation.}
  - {segment: 018-2a.3, old: 利涉大川，, new: 利涉大川。, reason: Conventional punctuation.}
paragraphs:
  - first: 018-2a.2
    last: 018-2a.5
    opening: 蠱元亨利涉大
    translation: '2'
    vernacular: 蠱卦：大為亨通，利於渡過大河。要在甲日之前三天考慮，在甲日之後三天省察。
  - first: 018-3a.2
    last: 018-3a.15
    opening: 彖曰蠱剛上而
    kind: commentary
    translation: '5'
    vernacular: 《彖傳》說：蠱，是陽剛在上而陰柔在下，在下者順從而在上者靜止，這就是蠱。整治弊亂而大為亨通，天下就太平了。「利於渡過大河」，是說前往有事可做。「甲日之前三天，甲日之後三天」，是說終結之後又有開始，這是天的運行規律。
  - first: 018-4a.2
    last: 018-4a.5
    opening: 象曰山下有風
    kind: commentary
    translation: '8'
    vernacular: 《象傳》說：山下有風，這就是蠱卦。君子因此振作百姓，培育德行。
    variants:
      - lemma: 育
        kind: textual
        text: 毓
        witness: jingdian-shiwen
        note:
          zh: 王肅本作「毓德」，「毓」是「育」的古字，後世「毓德」一詞仍常用。
          en: Wang Su writes 毓, an ancient form of 育, “nurture,” which survives in the expression 毓德.
  - first: 018-5a.2
    last: 018-5a.6
    opening: 初六幹父之蠱
    translation: '11'
    vernacular: 初六：整治父親留下的弊亂，有這樣的兒子，亡父就可以免受責難，雖有危險，最終吉祥。
  - first: 018-6a.2
    last: 018-6a.6
    opening: 象曰幹父之蠱
    kind: commentary
    translation: '14'
    vernacular: 《象傳》說：「整治父親的弊亂」，用意在於繼承亡父的事業。
  - first: 018-7a.2
    last: 018-7a.4
    opening: 九二幹母之蠱
    translation: '17'
    vernacular: 九二：整治母親留下的弊亂，不可過於固執。
  - first: 018-8a.2
    last: 018-8a.4
    opening: 象曰幹母之蠱
    kind: commentary
    translation: '20'
    vernacular: 《象傳》說：「整治母親的弊亂」，做得合乎中道。
  - first: 018-9a.2
    last: 018-9a.5
    opening: 九三幹父之蠱
    translation: '23'
    vernacular: 九三：整治父親留下的弊亂，稍有悔恨，沒有大的過錯。
  - first: 018-10a.2
    last: 018-10a.6
    opening: 象曰幹父之蠱
    kind: commentary
    translation: '26'
    vernacular: 《象傳》說：「整治父親的弊亂」，終究沒有過錯。
  - first: 018-11a.2
    last: 018-11a.4
    opening: 六四裕父之蠱
    translation: '29'
    vernacular: 六四：寬容父親留下的弊亂，這樣下去會遇到憾惜。
  - first: 018-12a.2
    last: 018-12a.4
    opening: 象曰裕父之蠱
    kind: commentary
    translation: '32'
    vernacular: 《象傳》說：「寬容父親的弊亂」，這樣下去不會有所得。
  - first: 018-13a.2
    last: 018-13a.4
    opening: 六五幹父之蠱
    translation: '35'
    vernacular: 六五：整治父親留下的弊亂，因此受到稱譽。
  - first: 018-14a.2
    last: 018-14a.4
    opening: 象曰幹父用譽
    kind: commentary
    translation: '38'
    vernacular: 《象傳》說：「整治父親的弊亂而受稱譽」，是因為用美德來繼承。
  - first: 018-15a.2
    last: 018-15a.4
    opening: 上九不事王侯
    translation: '41'
    vernacular: 上九：不去侍奉王侯，把自己的志業看得很高尚。
    famousLines:
      - {lemma: 不事王侯高尚其事, english: 'He serves neither king nor lord, but sets his own calling higher.'}
  - first: 018-16a.2
    last: 018-16a.4
    opening: 象曰不事王侯
    kind: commentary
    translation: '44'
    vernacular: 《象傳》說：「不去侍奉王侯」，這種志向值得效法。
