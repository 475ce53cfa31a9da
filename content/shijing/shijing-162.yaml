section: shijing-xiao-ya-lu-ming
title: {zh: 四牡, en: Four Stallions}
aliases: [豈不懷歸, 不遑啟處, Si Mu]
translationSource: corpus/shijing/shijing163.txt
introduction:
  zh: 奉命出使的人奔走不停，想回家奉養父母而不能。《毛詩序》的傳統說法認為這是君王慰勞使臣的樂歌，替他說出辛苦。馬在跑，鳥卻能落下歇息；公事與私情兩不相讓，結尾說明作歌只是為了想念母親。
  en: An envoy drives on and on, unable to go home and care for his parents. The Mao preface traditionally says the king had it sung to show returning envoys that he understood. Doves may settle, but the horses cannot; the song is made, he says, for his mother.
anthology: 四匹馬跑得直喘氣，大路還彎彎曲曲望不到頭。他難道不想回家？只是王家的事沒有辦完，連坐下歇一歇都不能。路旁的鵓鴣飛一陣，還能落到樹上停一停，他卻連給父母端一碗飯的工夫也沒有。他揚鞭繼續趕路，嘴裡編著一支歌，唱的全是想念母親。
paragraphs:
  - first: 016-9a.2
    last: 016-10a.1
    opening: 四牡騑騑
    lines:
      - {last: 016-9a.2, translation: 7-8}
      - {last: 016-10a.1, translation: 9-11}
    vernacular: 四匹公馬不停地奔跑，大路迂迴遙遠。難道不想回家？王家的差事沒有止息，我的心裡悲傷。
    variants:
      - lemma: 遲
        kind: textual
        text: 夷
        witness: shi-kao
        note:
          zh: 《韓詩》作「倭夷」，與「倭遲」是同一個連綿詞，形容道路曲折遙遠。
          en: The Han text has 倭夷, another form of the same two-syllable word for a long, winding road.
  - first: 016-10a.2
    last: 016-11a.1
    opening: 四牡騑騑
    lines:
      - {last: 016-10a.3, translation: 15-16}
      - {last: 016-11a.1, translation: 17-19}
    vernacular: 四匹公馬不停地奔跑，黑鬃的白馬氣喘吁吁。難道不想回家？王家的差事沒有止息，沒有工夫安坐休息。
    variants:
      - lemma: 遑
        kind: textual
        text: 皇
        witness: zuo-224
        note:
          zh: 《左傳》引作「不皇」，「皇」借作「遑」，指閒暇。
          en: The Zuo Tradition quotes 皇, a loan for 遑, “leisure.”
  - first: 016-11a.2
    last: 016-12a.1
    opening: 翩翩者鵻
    lines:
      - {last: 016-11a.4, translation: 23-25}
      - {last: 016-12a.1, translation: 26-27}
    vernacular: 翩翩飛翔的是鵓鴣，時而飛起，時而落下，停在叢生的柞樹上。王家的差事沒有止息，沒有工夫奉養父親。
  - first: 016-12a.2
    last: 016-13a.1
    opening: 翩翩者鵻
    lines:
      - {last: 016-12a.4, translation: 31-33}
      - {last: 016-13a.1, translation: 34-35}
    vernacular: 翩翩飛翔的是鵓鴣，時而飛起，時而停歇，停在叢生的枸杞上。王家的差事沒有止息，沒有工夫奉養母親。
  - first: 016-13a.2
    last: 016-14a.1
    opening: 駕彼四駱
    lines:
      - {last: 016-13a.3, translation: 39-40}
      - {last: 016-14a.1, translation: 41-43}
    vernacular: 駕起那四匹黑鬃的白馬，飛快地奔馳。難道不想回家？因此作了這首歌，訴說想奉養母親的心意。
