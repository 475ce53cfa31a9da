section: zhouyi-xia-jing
title: {zh: 豐, en: 'Feng: Abundance'}
aliases: [豐卦, 日中則昃, 月盈則食, 豐屋蔀家, Feng]
hexagram: '101100'
translationSource: corpus/yijing/yijing055.txt
introduction:
  zh: 雷電齊至，聲光俱盛，「豐」是盛大到了正午。奇怪的是爻辭滿是黑暗：遮蔽越來越厚，白天竟看見星斗，近人多認為寫的是日食。《彖傳》點出其中的道理，太陽到了中天就要偏西；上六屋宇高大而寂無一人，是盛極的下場。
  en: Thunder and lightning together mark the height of abundance, like noon. Yet the lines are full of darkness, with stars visible at midday, which many modern readers take for an eclipse. The commentary explains that the sun declines from its zenith. The last line shows a great house standing empty.
anthology: 正午的太陽最亮，也正是開始偏西的時候。這天日頭當空，卻被什麼一層層遮住，暗得連北斗都看見了。有個富貴人家，把屋子蓋得高入雲天，又用簾幕把自己嚴嚴實實地圍起來。過了些日子，有人從門縫往裡看，靜悄悄的沒有一點聲息，一連三年，都不見有人出來。
corrections:
  - {segment: 055-2a.2, old: 豐亨，, new: 豐：亨，, reason: Conventional punctuation.}
  - {segment: 055-3a.14, old: 與時消息，, new: 與時消息。, reason: Conventional punctuation.}
  - {segment: 055-3a.15, old: 而況於人乎，, new: 而況於人乎？, reason: Conventional punctuation.}
  - {segment: 055-7a.6, old: 有孚，, new: 有孚, reason: Conventional punctuation.}
  - {segment: 055-7a.7, old: 發若吉。, new: 發若，吉。, reason: Conventional punctuation.}
  - {segment: 055-10a.4, old: 不可大事也，, new: 不可大事也。, reason: Conventional punctuation.}
  - {segment: 055-12a.6, old: 幽不明也，, new: 幽不明也。, reason: Conventional punctuation.}
translationCorrections:
  - {line: 40, old: ',''is', new: ','' is', reason: Transcription error.}
  - {line: 40, old: fifth six, new: fifth SIX, reason: Small capitals lost in transcription.}
paragraphs:
  - first: 055-2a.2
    last: 055-2a.5
    opening: 豐亨王假之勿
    translation: '4'
    vernacular: 豐卦：亨通，君王能達到這樣的盛大。不必憂慮，應當像正午的太陽那樣。
    readings:
      - {lemma: 假, pinyin: gé}
  - first: 055-3a.2
    last: 055-3a.16
    opening: 彖曰豐大也明
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：豐，是盛大的意思。明察而後行動，所以盛大。「君王能達到」，是因為他崇尚宏大。「不必憂慮，應當像正午的太陽」，是說應當普照天下。太陽到了正中就要偏西，月亮圓滿了就要虧缺，天地有盈有虛，隨著時間消長。何況人呢？何況鬼神呢？
    readings:
      - {lemma: 假, pinyin: gé}
    famousLines:
      - {lemma: 日中則昃月盈則食, english: The sun at noon begins to sink; the moon at the full begins to wane.}
  - first: 055-4a.2
    last: 055-4a.5
    opening: 象曰雷電皆至
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：雷和電一齊到來，這就是豐卦。君子因此判決案件，施行刑罰。
  - first: 055-5a.2
    last: 055-5a.5
    opening: 初九遇其配主
    translation: '13'
    vernacular: 初九：遇到與自己相配的主人，雖然彼此均等，卻沒有過錯，前往會受到崇尚。
    variants:
      - lemma: 配
        kind: textual
        text: 妃
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記鄭玄本作「妃」，解為美好的配偶。
          en: The Shiwen reports Zheng Xuan’s 妃, which he explains as a good match.
  - first: 055-6a.2
    last: 055-6a.4
    opening: 象曰雖旬无咎
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：「雖然均等，沒有過錯」，若超過均等就有災禍。
    variants:
      - lemma: 旬
        context: 旬无
        kind: textual
        text: 均
        witness: jingdian-shiwen
        note:
          zh: 荀爽本作「均」，可證「旬」在這裡可解作均等，不一定指十天。
          en: Xun Shuang has 均, “equal,” supporting that sense for 旬 rather than its usual “ten days.”
  - first: 055-7a.2
    last: 055-7a.7
    opening: 六二豐其蔀日
    translation: '19'
    vernacular: 六二：遮蔽的草蓆很大，正午竟能看見北斗。前往會遭到猜忌，用誠信去啟發對方，就吉祥。
  - first: 055-8a.2
    last: 055-8a.4
    opening: 象曰有孚發若
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：「用誠信去啟發」，是以自己的誠信感發對方的心志。
  - first: 055-9a.2
    last: 055-9a.6
    opening: 九三豐其沛日
    translation: '25'
    vernacular: 九三：遮蔽的幔帳很大，正午竟能看見小星，折斷了右臂，沒有過錯。
  - first: 055-10a.2
    last: 055-10a.6
    opening: 象曰豐其沛不
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：「幔帳很大」，不可以做大事。「折斷了右臂」，終究不能被任用。
  - first: 055-11a.2
    last: 055-11a.6
    opening: 九四豐其蔀日
    translation: '31'
    vernacular: 九四：遮蔽的草蓆很大，正午竟能看見北斗，遇到與自己相當的主人，吉祥。
  - first: 055-12a.2
    last: 055-12a.9
    opening: 象曰豐其蔀位
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：「草蓆很大」，是因為位置不當。「正午看見北斗」，是說昏暗不明。「遇到相當的主人」，這樣前行就吉祥。
  - first: 055-13a.2
    last: 055-13a.5
    opening: 六五來章有慶
    translation: '37'
    vernacular: 六五：招來有文采的賢人，得到福慶和讚譽，吉祥。
  - first: 055-14a.2
    last: 055-14a.6
    opening: 象曰六五之吉
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：六五的吉祥，是說有福慶。
  - first: 055-15a.2
    last: 055-15a.8
    opening: 上六豐其屋蔀
    translation: '43'
    vernacular: 上六：房屋蓋得高大，又把家遮蔽起來，從門縫往裡看，寂靜無人，三年都見不到他，凶險。
  - first: 055-16a.2
    last: 055-16a.7
    opening: 象曰豐其屋天
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：「房屋蓋得高大」，像是飛到了天邊。「從門縫往裡看，寂靜無人」，是他把自己藏了起來。
    variants:
      - lemma: 翔
        kind: textual
        text: 祥
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記鄭玄、王肅本作「祥」，指吉凶的徵兆，不是飛翔。
          en: The Shiwen reports 祥, “portent,” from Zheng Xuan and Wang Su, in place of “soaring.”
      - lemma: 藏
        kind: textual
        text: 戕
        witness: jingdian-shiwen
        note:
          zh: 《釋文》說眾家作「自戕」，是自己殘害自己，比「自藏」嚴重得多。
          en: 'The Shiwen says most schools read 戕: he destroys himself, which is far worse than hiding himself.'
