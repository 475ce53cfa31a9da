section: zhouyi-shang-jing
title: {zh: 大畜, en: 'Da Xu: Great Accumulation'}
aliases: [大畜卦, 日新其德, 前言往行, 剛健篤實, Da Xu]
hexagram: '111001'
translationSource: corpus/yijing/yijing026.txt
introduction:
  zh: 天竟藏在山中，可見蓄積之大。「畜」有蓄德、養賢、止健三層意思。下三爻是被留住的剛健者，先停車，再練習駕馭；上三爻用小牛角上的橫木等比喻講及早約束，最後豁然開朗，通向天上的大路。《象傳》則強調向前人學習。
  en: 'Heaven held inside a mountain suggests a vast store: of virtue, of able people and of strength kept in check. The lower lines halt and train; the upper ones restrain a calf and a boar before they can do harm. At the top, the highway of heaven lies open.'
anthology: 一匹好馬急著上路，卻被留了下來。車軸的縛繩解開了，駕車的人天天練習駕馭和防衛。小牛還沒學會頂人，角上先綁好了橫木。君子也在這樣的日子裡，把前人的話、前人的事一件件記在心中，德行日日更新。等到積蓄夠了，眼前忽然是一條四通八達、直上青天的大道。
corrections:
  - {segment: 026-2a.2, old: 大畜利貞。, new: 大畜：利貞，, reason: Conventional punctuation.}
  - {segment: 026-2a.3, old: 不家食吉。, new: 不家食，吉。, reason: Conventional punctuation.}
  - {segment: 026-3a.4, old: 剛健篤實，, new: 剛健篤實, reason: Conventional punctuation.}
  - {segment: 026-3a.5, old: 煇光日新。, new: 輝光，日新, reason: Standard form of the character.}
  - {segment: 026-3a.6, old: 其德剛上而尚賢，, new: 其德。剛上而尚賢，, reason: Conventional punctuation.}
  - {segment: 026-3a.8, old: 大正也，, new: 大正也。, reason: Conventional punctuation.}
  - {segment: 026-3a.10, old: 養賢也，, new: 養賢也。, reason: Conventional punctuation.}
  - {segment: 026-4a.5, old: 往行以畜, new: 往行，以畜, reason: Conventional punctuation.}
  - {segment: 026-5a.4, old: 利己。, new: 利已。, reason: Confusable glyph; sbck-zhouyi and siku-zhouyi read 已.}
  - {segment: 026-6a.3, old: 有厲利己，, new: 有厲利已，, reason: Confusable glyph; sbck-zhouyi and siku-zhouyi read 已.}
translationCorrections:
  - {line: 31, old: fourth six, new: fourth SIX, reason: Small capitals lost in transcription.}
  - {line: 34, old: fourth six, new: fourth SIX, reason: Small capitals lost in transcription.}
  - {line: 37, old: fifth six, new: fifth SIX, reason: Small capitals lost in transcription.}
  - {line: 40, old: fifth six, new: fifth SIX, reason: Small capitals lost in transcription.}
paragraphs:
  - first: 026-2a.2
    last: 026-2a.4
    opening: 大畜利貞不家
    translation: '4'
    vernacular: 大畜卦：利於守正，賢人不在家裡吃閒飯，吉祥。利於渡過大河。
  - first: 026-3a.2
    last: 026-3a.12
    opening: 彖曰大畜剛健
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：大畜，剛健篤實，光輝煥發，德行天天更新。陽剛居上而尊崇賢人，能夠留住剛健者，這是極大的正道。「不在家裡吃閒飯，吉祥」，是說國君供養賢人。「利於渡過大河」，是因為順應天道。
    famousLines:
      - {lemma: 剛健篤實輝光日新其德, english: 'Firm, strong, solid and radiant, he renews his virtue daily.'}
  - first: 026-4a.2
    last: 026-4a.5
    opening: 象曰天在山中
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：天包含在山中，這就是大畜卦。君子因此多多記取前人的言論和事跡，來蓄積自己的德行。
    readings:
      - {lemma: 識, pinyin: zhì}
    variants:
      - lemma: 識
        kind: textual
        text: 志
        witness: jingdian-shiwen
        note:
          zh: 劉表本作「志」，意為記住，可見「多識」重在記取。
          en: Liu Biao has 志, “keep in mind,” which shows that the point is remembering what earlier people said and did.
    famousLines:
      - {lemma: 君子以多識前言往行以畜其德, english: The gentleman stores up the words and deeds of the past to build his virtue.}
  - first: 026-5a.2
    last: 026-5a.4
    opening: 初九有厲利已
    translation: '13'
    vernacular: 初九：有危險，利於停止。
  - first: 026-6a.2
    last: 026-6a.4
    opening: 象曰有厲利已
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：「有危險，利於停止」，是不去冒犯災禍。
  - first: 026-7a.2
    last: 026-7a.3
    opening: 九二輿說輹
    translation: '19'
    vernacular: 九二：車子脫去了縛住車軸的輹。
    readings:
      - {lemma: 說, pinyin: tuō}
  - first: 026-8a.2
    last: 026-8a.4
    opening: 象曰輿說輹中
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：「車子脫去了輹」，是居中而能自止，所以沒有過失。
    readings:
      - {lemma: 說, pinyin: tuō}
  - first: 026-9a.2
    last: 026-9a.6
    opening: 九三良馬逐利
    translation: '25'
    vernacular: 九三：良馬奔馳追逐，利於在艱難中守正；說是要熟練駕車和防衛，才利於有所前往。
    variants:
      - lemma: 逐
        kind: textual
        text: 逐逐
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記鄭玄本疊作「逐逐」，解為兩匹馬一起奔跑。
          en: The Shiwen reports that Zheng Xuan’s text doubled the word, explained as two horses running together.
  - first: 026-10a.2
    last: 026-10a.4
    opening: 象曰利有攸往
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：「利於有所前往」，是因為與上九心志相合。
  - first: 026-11a.2
    last: 026-11a.4
    opening: 六四童牛之牿
    translation: '31'
    vernacular: 六四：給小牛的角綁上橫木，大為吉祥。
    variants:
      - lemma: 牿
        kind: textual
        text: 告
        witness: jingdian-shiwen
        note:
          zh: 九家本作「告」，《說文》引同，解作綁在牛角上、提醒人躲避的橫木。
          en: The Nine Masters’ text has 告, as does the Shuowen, which explains it as a bar on the horns that warns people off.
  - first: 026-12a.2
    last: 026-12a.4
    opening: 象曰六四元吉
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：六四大為吉祥，是說有喜事。
  - first: 026-13a.2
    last: 026-13a.4
    opening: 六五豶豕之牙
    translation: '37'
    vernacular: 六五：閹過的豬，雖有尖牙也不傷人，吉祥。
  - first: 026-14a.2
    last: 026-14a.6
    opening: 象曰六五之吉
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：六五的吉祥，是說有福慶。
  - first: 026-15a.2
    last: 026-15a.4
    opening: 上九何天之衢
    translation: '43'
    vernacular: 上九：多麼暢達的天上大路啊，亨通。
  - first: 026-16a.2
    last: 026-16a.4
    opening: 象曰何天之衢
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：「多麼暢達的天上大路」，是說正道大為通行。
