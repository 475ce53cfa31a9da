section: zhouyi-shang-jing
title: {zh: 頤, en: 'Yi: Nourishment'}
aliases: [頤卦, 虎視眈眈, 大快朵頤, 慎言語節飲食, Yi]
hexagram: '100001'
translationSource: corpus/yijing/yijing027.txt
introduction:
  zh: 上下兩個陽爻夾著四個陰爻，像張開的嘴，「頤」是面頰，引申為養。全卦要看一個人養什麼、怎樣養自己。下三爻只求口腹，都凶；上三爻為養人而求助，都吉。「朵頤」「虎視眈眈」兩個詞都出自這裡。
  en: Two firm lines around four broken ones form an open mouth. The hexagram asks whom a person feeds and how he feeds himself. The lower three lines, intent on their own appetite, all end badly; the upper three, which provide for others, end well. The Image adds care in speech.
anthology: 話從嘴裡出去，食物從嘴裡進來，所以君子對這張嘴格外留心。有個人自己養著一隻靈龜，牠不吃不喝也能長壽，他卻丟在一旁，眼巴巴望著別人鼓動腮幫大嚼。另有一個人像老虎盯著獵物那樣專注地求取，卻沒有人責怪他，因為他尋求的是賢才，要養活的是天下的百姓。
corrections:
  - {segment: 027-2a.2, old: 頤貞吉。, new: 頤：貞吉。, reason: Conventional punctuation.}
  - {segment: 027-3a.7, old: 觀其所養也，, new: 觀其所養也。, reason: Conventional punctuation.}
  - {segment: 027-7a.4, old: 拂經于丘，, new: 拂經，于丘, reason: Conventional punctuation.}
  - {segment: 027-9a.3, old: 拂頤貞，, new: 拂頤，貞, reason: Conventional punctuation.}
  - {segment: 027-9a.4, old: 凶，十年勿用，, new: 凶。十年勿用，, reason: Conventional punctuation.}
  - {segment: 027-13a.4, old: 居貞，, new: 居貞, reason: Conventional punctuation.}
  - {segment: 027-15a.4, old: 厲，吉。, new: 厲吉，, reason: Conventional punctuation.}
paragraphs:
  - first: 027-2a.2
    last: 027-2a.4
    opening: 頤貞吉觀頤自
    translation: '4'
    vernacular: 頤卦：守正吉祥。要觀察他養的是什麼，以及他怎樣自己謀求口中的食物。
  - first: 027-3a.2
    last: 027-3a.12
    opening: 彖曰頤貞吉養
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：頤卦「守正吉祥」，是說用正道來養就吉祥。「觀察頤養」，是看他所養的是誰。「自己謀求口中的食物」，是看他怎樣養自己。天地養育萬物，聖人供養賢人，進而養及萬民，頤養的時勢真重大啊！
  - first: 027-4a.2
    last: 027-4a.6
    opening: 象曰山下有雷
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：山下有雷，這就是頤卦。君子因此謹慎說話，節制飲食。
    famousLines:
      - {lemma: 君子以慎言語節飲食, english: The gentleman is careful in speech and moderate in food and drink.}
  - first: 027-5a.2
    last: 027-5a.5
    opening: 初九舍爾靈龜
    translation: '13'
    vernacular: 初九：丟開你的靈龜，卻看著我鼓動腮幫吃東西，凶險。
    readings:
      - {lemma: 舍, pinyin: shě}
  - first: 027-6a.2
    last: 027-6a.4
    opening: 象曰觀我朵頤
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：「看著我鼓腮吃東西」，也就不值得看重了。
  - first: 027-7a.2
    last: 027-7a.5
    opening: 六二顛頤拂經
    translation: '19'
    vernacular: 六二：顛倒過來向下求養，違背常理；又向高丘上求養，前往有凶險。
  - first: 027-8a.2
    last: 027-8a.4
    opening: 象曰六二征凶
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：六二前往有凶險，是因為前行會失去同類。
  - first: 027-9a.2
    last: 027-9a.5
    opening: 六三拂頤貞凶
    translation: '25'
    vernacular: 六三：違背頤養的正道，固執下去有凶險。十年都不可有所作為，沒有什麼好處。
    variants:
      - lemma: 拂
        kind: textual
        text: 弗
        witness: jingdian-shiwen
        note:
          zh: 《子夏易傳》作「弗」，解作輔弼，與今本「違背」的意思幾乎相反。
          en: The Zixia commentary has 弗, explained as “assist,” nearly the opposite of the received “go against.”
  - first: 027-10a.2
    last: 027-10a.4
    opening: 象曰十年勿用
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：「十年不可有所作為」，是因為與正道大相違背。
  - first: 027-11a.2
    last: 027-11a.6
    opening: 六四顛頤吉虎
    translation: '31'
    vernacular: 六四：顛倒過來向下求養，吉祥。像老虎那樣緊緊注視，求取之心接連不斷，沒有過錯。
    variants:
      - lemma: 逐逐
        kind: textual
        text: 悠悠
        witness: jingdian-shiwen
        note:
          zh: 荀爽本作「悠悠」，形容欲望深遠，而不是接連追逐。
          en: 'Xun Shuang has 悠悠: the desire is far-reaching rather than in constant pursuit.'
  - first: 027-12a.2
    last: 027-12a.6
    opening: 象曰顛頤之吉
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：向下求養而吉祥，是因為居上位者的施予廣大。
  - first: 027-13a.2
    last: 027-13a.5
    opening: 六五拂經居貞
    translation: '37'
    vernacular: 六五：違背常理，安居守正就吉祥，不可渡過大河。
  - first: 027-14a.2
    last: 027-14a.6
    opening: 象曰居貞之吉
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：安居守正的吉祥，是因為柔順地依從上九。
  - first: 027-15a.2
    last: 027-15a.5
    opening: 上九由頤厲吉
    translation: '43'
    vernacular: 上九：天下由他得到養育，心知危險就吉祥，利於渡過大河。
  - first: 027-16a.2
    last: 027-16a.4
    opening: 象曰由頤厲吉
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：「由他得到養育，知危則吉」，是大有福慶。
