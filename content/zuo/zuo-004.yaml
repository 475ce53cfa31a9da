section: zuo-yin
title: {zh: 石碏諫寵州吁, en: Shi Que Warns Against Indulging Zhouxu}
subtitle: {zh: 隱公三年, en: 'Duke Yin, year 3 (720 BCE)'}
aliases: [教之以義方, 六逆六順, Shi Que Jian Chong Zhou Xu]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 衛莊公縱容庶子州吁，老臣石碏進諫，說愛孩子就該教他走正路，並列出「六逆」「六順」。這一段是下一年州吁弒君的伏筆。結尾幾句看似閒筆，交代石碏之子與州吁交遊，其實已埋下「大義滅親」的因由。
  en: Duke Zhuang of Wey indulges Zhouxu, a concubine’s son. The old minister Shi Que warns that love means teaching a child what is right, and lists six reversals and six proper relations. The passage prepares for next year’s regicide; notice the quiet closing mention of Shi Que’s own son.
anthology: 衛莊公寵愛小兒子州吁，任憑他舞刀弄槍。石碏勸道：真愛孩子，就要教他規矩；驕縱放蕩，都是寵出來的。得寵而不驕傲、受了委屈還能克制的人，世上沒有幾個。莊公聽不進去。更讓石碏憂心的是，自己的兒子石厚也整天跟著州吁，怎麼攔也攔不住。新君即位，他便告老回家了。
paragraphs:
  - first: 001-69a.2
    last: 001-70a.1
    opening: 衛莊公娶
    vernacular: 衛莊公娶了齊國太子得臣的妹妹，名叫莊姜，她容貌美麗卻沒有兒子，衛國人就是為她作了《碩人》這首詩。莊公又從陳國娶妻，名叫厲媯，生了孝伯，很早就死了。她陪嫁的妹妹戴媯生了桓公，莊姜把他當作自己的兒子。
    english: Duke Zhuang of Wey married the younger sister of Dechen, heir of Qi. She was called Zhuang Jiang, and was beautiful but had no son; it was for her that the people of Wey composed “The Stately Lady.” He also took a wife from Chen, called Li Gui, who bore Xiaobo; the boy died young. Her younger sister Dai Gui bore Duke Huan, whom Zhuang Jiang took as her own son.
    readings:
      - {lemma: 為, context: 為賦, pinyin: wèi}
  - first: 001-70a.2
    last: 001-71a.1
    opening: 公子州吁
    vernacular: 公子州吁是莊公寵妾的兒子。他受寵愛又喜好武事，莊公不加禁止。莊姜厭惡他。石碏勸諫說：「我聽說疼愛兒子，要用正道教導他，不讓他走上邪路。驕傲、奢侈、放縱、逸樂，是走上邪路的根由。這四樣的產生，是由於寵愛和賞賜過分。如果要立州吁，就定下來；如果還沒有定，那就是給他搭了作亂的階梯。受寵而不驕傲，驕傲而能屈居人下，屈居人下而不怨恨，怨恨而能克制的人，是很少的。況且卑賤的妨害尊貴的，年少的欺凌年長的，疏遠的離間親近的，新來的離間故舊，弱小的凌駕強大的，淫邪破壞道義，這叫作六逆；國君合宜，臣下奉行，父親慈愛，兒子孝順，兄長友愛，弟弟恭敬，這叫作六順。拋開順的去效法逆的，是招來禍患的做法。做國君的應當盡力除去禍患，如今反而招它來，恐怕不可以吧？」莊公不聽。石碏的兒子石厚和州吁交遊，石碏禁止他，沒有用。桓公即位後，石碏就告老退休了。
    english: 'Prince Zhouxu was the son of a favorite concubine. He was indulged and fond of arms, and the duke did not restrain him. Zhuang Jiang hated him. Shi Que remonstrated: “I have heard that one who loves a son teaches him the right way and does not let him fall into evil. Pride, extravagance, license and idleness are where evil begins, and these four come from excessive favor and reward. If you mean to establish Zhouxu, settle it. If you have not decided, you are building him a stairway to disaster. Few can be favored without pride, proud yet able to step down, lowered without resentment, or resentful yet self-controlled. Moreover, when the lowly obstruct the noble, the young bully their elders, the distant come between the close, the new come between the old, the small override the great, and license destroys rightness, these are called the six reversals. When the ruler is right and the subject acts on it, the father kind and the son filial, the elder brother loving and the younger respectful, these are called the six proper relations. To abandon the proper and imitate the reversed is to hasten disaster. A ruler should strive to remove disaster. Surely it will not do to hasten it?” The duke did not listen. Shi Que’s son Hou kept company with Zhouxu; his father forbade it, to no effect. When Duke Huan was established, Shi Que retired.'
    readings:
      - {lemma: 好, pinyin: hào}
      - {lemma: 夫, context: 夫寵, pinyin: fú}
      - {lemma: 間, context: 間親, pinyin: jiàn}
      - {lemma: 間, context: 間舊, pinyin: jiàn}
    variants:
      - lemma: 憾
        context: 不憾
        kind: textual
        text: 感
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「感」，讀音與「憾」相同，仍是怨恨的意思，不是感動。
          en: 'The Shiwen records 感, to be read like 憾: it still means “resent,” not “be moved.”'
    famousLines:
      - {lemma: 愛子教之以義方弗納於邪, english: One who loves a son teaches him the right way and does not let him fall into evil.}
