section: zhouyi-xia-jing
title: {zh: 艮, en: 'Gen: Keeping Still'}
aliases: [艮卦, 思不出其位, 時止則止, 言有序, Gen]
hexagram: '001001'
translationSource: corpus/yijing/yijing052.txt
introduction:
  zh: 兩座山相疊，「艮」就是止。背是全身最不動的部位，所以卦辭從背說起。爻辭與咸卦相似，也從腳趾一路寫到口部，只是講靜止而不講感應。《彖傳》特別說明，止不是一味不動，該行時行、該止時止，才是真正的止。
  en: 'Mountain upon mountain means stopping. The judgment begins with the back, the stillest part of the body, and the lines climb from toes to jaw as they do in Xian. The commentary insists that stillness is not mere inaction: it is stopping and moving each at the right time.'
anthology: 一個人背對著紛擾，心靜得彷彿忘了自己；走過庭院，也像沒看見院裡的人。這樣的安靜不是硬壓出來的。若把腰死死定住，脊背就像要裂開，心裡反而像火燻一般。能在邁步之前收住腳，在開口之前管住嘴，說出話來便有條理。該停就停，該走就走，像山那樣安於自己的位置。
corrections:
  - {segment: 052-3a.14, old: 行其庭不見其人，, new: 行其庭，不見其人，, reason: Conventional punctuation.}
  - {segment: 052-5a.4, old: 无咎。, new: 无咎，, reason: Conventional punctuation.}
retained:
  - {segment: 052-2a.2, text: 艮其背, reason: The hexagram name is the first word of the judgment; the lead is the heading.}
translationCorrections:
  - {line: 22, old: 'follows:''(', new: 'follows:'' - (', reason: Missing dash.}
  - {line: 28, old: 'glowing, heat', new: glowing heat, reason: Transcription error.}
  - {line: 37, old: S. The, new: The, reason: Transcription error.}
paragraphs:
  - first: 052-2a.2
    last: 052-2a.6
    opening: 艮其背不獲其
    translation: '4'
    vernacular: 止在背上，就感覺不到自己的身體；走在庭院裡，也看不見那裡的人，沒有過錯。
  - first: 052-3a.2
    last: 052-3a.15
    opening: 彖曰艮止也時
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：艮，是停止的意思。該停的時候就停，該行的時候就行，動與靜都不錯過時機，他的道路就光明。止於該止之處，就是停在恰當的地方。上下各爻都同性相敵，互不交往。所以說「感覺不到自己的身體，走在庭院裡也看不見那裡的人，沒有過錯」。
    famousLines:
      - {lemma: 時止則止時行則行, english: 'When it is time to stop, stop; when it is time to go, go.'}
  - first: 052-4a.2
    last: 052-4a.5
    opening: 象曰兼山艮君
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：兩座山重疊，這就是艮卦。君子因此思慮不超出自己的本位。
    famousLines:
      - {lemma: 君子以思不出其位, english: The gentleman’s thoughts do not stray beyond his place.}
  - first: 052-5a.2
    last: 052-5a.5
    opening: 初六艮其趾无
    translation: '13'
    vernacular: 初六：止住腳趾，沒有過錯，利於長久守正。
  - first: 052-6a.2
    last: 052-6a.4
    opening: 象曰艮其趾未
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：「止住腳趾」，是還沒有偏離正道。
  - first: 052-7a.2
    last: 052-7a.5
    opening: 六二艮其腓不
    translation: '19'
    vernacular: 六二：止住小腿，卻不能挽救它所跟隨的人，心裡不痛快。
  - first: 052-8a.2
    last: 052-8a.4
    opening: 象曰不拯其隨
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：「不能挽救所跟隨的人」，是因為對方不肯退回來聽從。
  - first: 052-9a.2
    last: 052-9a.5
    opening: 九三艮其限列
    translation: '25'
    vernacular: 九三：止住腰部，撕裂了脊背的肉，危險像火一樣燻灼著心。
    variants:
      - lemma: 夤
        kind: textual
        text: 腎
        witness: jingdian-shiwen
        note:
          zh: 荀爽本作「腎」，受傷的是腎；今本的「夤」，馬融解作夾脊的肉。
          en: Xun Shuang has 腎, “kidneys.” Ma Rong explains the received 夤 as the flesh along the spine.
  - first: 052-10a.2
    last: 052-10a.6
    opening: 象曰艮其限危
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：「止住腰部」，危險就像火一樣燻灼著心。
  - first: 052-11a.2
    last: 052-11a.4
    opening: 六四艮其身无
    translation: '31'
    vernacular: 六四：止住上身，沒有過錯。
  - first: 052-12a.2
    last: 052-12a.4
    opening: 象曰艮其身止
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：「止住上身」，是能夠約束自身。
  - first: 052-13a.2
    last: 052-13a.5
    opening: 六五艮其輔言
    translation: '37'
    vernacular: 六五：止住口頰，說話有條理，悔恨消失。
  - first: 052-14a.2
    last: 052-14a.4
    opening: 象曰艮其輔以
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：「止住口頰」，是因為守中而端正。
  - first: 052-15a.2
    last: 052-15a.4
    opening: 上九敦艮吉
    translation: '43'
    vernacular: 上九：敦厚地安於靜止，吉祥。
  - first: 052-16a.2
    last: 052-16a.6
    opening: 象曰敦艮之吉
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：敦厚安止的吉祥，是因為能把厚重保持到最後。
