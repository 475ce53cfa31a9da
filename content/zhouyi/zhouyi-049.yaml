section: zhouyi-xia-jing
title: {zh: 革, en: 'Ge: Revolution'}
aliases: [革卦, 湯武革命, 順天應人, 君子豹變, 洗心革面, 大人虎變, Ge]
hexagram: '101110'
translationSource: corpus/yijing/yijing049.txt
introduction:
  zh: 「革」本是去毛的獸皮，引申為變革。水火相剋，勢必生變。《彖傳》以四季更替和湯、武改朝換代為例，「革命」一詞即出於此。爻辭極為慎重：起初不可妄動，要等時機、再三商議，取得信任後才改；「孚」字因此反覆出現。
  en: 'The name means a stripped hide, and so radical change. The commentary compares the turning seasons with the overthrow of two dynasties, giving Chinese its word for revolution. The lines are cautious: wait, deliberate three times, win trust. Only then do the tiger and leopard show their new coats.'
anthology: 夏桀無道，商湯起來取代了他；商紂暴虐，周武王又取代了商。這就像寒暑交替，上合天時，下順人心。不過變革急不得：時候未到，要像被牛皮捆住一樣按捺著；時候到了，還得再三商量，讓人信服。變成之後，大人的功業像虎紋一樣鮮明，君子像豹紋一樣煥然，一般人也換了面貌。
corrections:
  - {segment: 049-2a.2, old: 革巳日乃孚。, new: 革：已日乃孚。, reason: Confusable glyph; siku-zhouyi and the Wang Bi commentary read 已.}
  - {segment: 049-3a.6, old: 其志不相得曰革。, new: 其志不相得，曰革。, reason: Conventional punctuation.}
  - {segment: 049-3a.7, old: 巳日乃孚，, new: 已日乃孚，, reason: Confusable glyph; siku-zhouyi and the Wang Bi commentary read 已.}
  - {segment: 049-4a.5, old: 君子以治厤明時。, new: 君子以治歷明時。, reason: 'Received reading, as in sbck-zhouyi.'}
  - {segment: 049-7a.3, old: 巳日乃革之，, new: 已日乃革之，, reason: Confusable glyph; siku-zhouyi and the Wang Bi commentary read 已.}
  - {segment: 049-8a.3, old: 巳日革之，, new: 已日革之，, reason: Confusable glyph; siku-zhouyi and the Wang Bi commentary read 已.}
  - {segment: 049-9a.3, old: 征凶。, new: 征凶，, reason: Conventional punctuation.}
  - {segment: 049-9a.5, old: 革言三就有孚。, new: 革言三就，有孚。, reason: Conventional punctuation.}
  - {segment: 049-10a.4, old: 又何之矣。, new: 又何之矣？, reason: Conventional punctuation.}
  - {segment: 049-11a.3, old: 悔亡。, new: 悔亡，, reason: Conventional punctuation.}
  - {segment: 049-11a.4, old: 有孚改命吉。, new: 有孚改命，吉。, reason: Conventional punctuation.}
  - {segment: 049-16a.4, old: 其文蔚也，, new: 其文蔚也。, reason: Conventional punctuation.}
translationCorrections:
  - {line: 7, old: 'Hsi?', new: Xia, reason: Unencoded letter; the name is given in pinyin.}
  - {line: 7, old: Thang, new: Tang, reason: Transcription error.}
  - {line: 16, old: should in his, new: should not in his, reason: The negative of 不可以有為 is missing.}
paragraphs:
  - first: 049-2a.2
    last: 049-2a.5
    opening: 革已日乃孚元
    translation: '4'
    vernacular: 革卦：到了變革完成的日子，才能取信於人。大為亨通，利於守正，悔恨消失。
  - first: 049-3a.2
    last: 049-3a.21
    opening: 彖曰革水火相
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：革，是水與火互相熄滅，又像兩個女子住在一起，心志不能相合，這就叫革。「到了完成的日子才取信於人」，是變革之後人們才相信它。文明而使人喜悅，大為亨通而又守正。變革得當，悔恨才會消失。天地變革而形成四季，商湯、周武王革去前朝的天命，上順天意，下應人心。變革的時勢真重大啊！
    readings:
      - {lemma: 當, pinyin: dàng}
    variants:
      - lemma: 息
        kind: textual
        text: 熄
        witness: jingdian-shiwen
        note:
          zh: 《說文》作「熄」，明指水火互相熄滅；「息」字另有生長一義，王弼便解作生變。
          en: The Shuowen has 熄, “extinguish.” The received 息 can also mean “generate,” and Wang Bi takes it as producing change.
    famousLines:
      - {lemma: 湯武革命順乎天而應乎人, english: Tang and Wu changed the Mandate in obedience to Heaven and in answer to the people.}
  - first: 049-4a.2
    last: 049-4a.5
    opening: 象曰澤中有火
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：澤中有火，這就是革卦。君子因此修治曆法，明確時令。
  - first: 049-5a.2
    last: 049-5a.3
    opening: 初九鞏用黃牛
    translation: '13'
    vernacular: 初九：用黃牛皮牢牢地捆住。
  - first: 049-6a.2
    last: 049-6a.4
    opening: 象曰鞏用黃牛
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：「用黃牛皮捆牢」，是說這時不可以有所作為。
  - first: 049-7a.2
    last: 049-7a.5
    opening: 六二已日乃革
    translation: '19'
    vernacular: 六二：到了時機成熟的日子才變革，前進吉祥，沒有過錯。
  - first: 049-8a.2
    last: 049-8a.4
    opening: 象曰已日革之
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：「時機成熟才變革」，行動就會有好的結果。
  - first: 049-9a.2
    last: 049-9a.5
    opening: 九三征凶貞厲
    translation: '25'
    vernacular: 九三：急進有凶險，固守也有危險。變革的主張經過再三商議而成熟，才能取信於人。
  - first: 049-10a.2
    last: 049-10a.4
    opening: 象曰革言三就
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：「變革的主張已再三議定」，又還要往哪裡去呢？
  - first: 049-11a.2
    last: 049-11a.4
    opening: 九四悔亡有孚
    translation: '31'
    vernacular: 九四：悔恨消失，取得信任而改換天命，吉祥。
  - first: 049-12a.2
    last: 049-12a.6
    opening: 象曰改命之吉
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：改換天命而吉祥，是因為人們相信他的心志。
  - first: 049-13a.2
    last: 049-13a.4
    opening: 九五大人虎變
    translation: '37'
    vernacular: 九五：大人的變革像老虎換毛，不用占問就已經取信於人。
  - first: 049-14a.2
    last: 049-14a.4
    opening: 象曰大人虎變
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：「大人的變革像老虎換毛」，是說他的文采鮮明耀眼。
  - first: 049-15a.2
    last: 049-15a.6
    opening: 上六君子豹變
    translation: '43'
    vernacular: 上六：君子的變化像豹子換毛，小民也改變了面貌；再往前進有凶險，安居守正就吉祥。
    famousLines:
      - {lemma: 君子豹變小人革面, english: The gentleman changes like a leopard; the petty man changes his face.}
  - first: 049-16a.2
    last: 049-16a.6
    opening: 象曰君子豹變
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：「君子的變化像豹子換毛」，是說他的文采細密華美。「小民改變了面貌」，是說他們順從了君主。
    variants:
      - lemma: 蔚
        kind: textual
        text: 斐
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記《說文》引作「斐」，指文彩分明；「蔚」是茂盛。
          en: The Shiwen notes that the Shuowen quotes 斐, “distinctly patterned”; 蔚 means luxuriant.
