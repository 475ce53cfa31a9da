section: shijing-xiao-ya-lu-ming
title: {zh: 鹿鳴, en: The Deer Call}
aliases: [呦呦鹿鳴, 我有嘉賓, 鹿鳴宴, Lu Ming]
translationSource: corpus/shijing/shijing162.txt
introduction:
  zh: 《小雅》的首篇，是宴會上主人歡迎賓客的樂歌。《毛詩序》的傳統說法認為君王宴饗群臣嘉賓，使他們得以盡心。鹿見到好草便呼喚同伴；主人獻上音樂、禮物和美酒，所求的則是客人指示正道。後世科舉的鹿鳴宴由此得名。
  en: The first of the Lesser Odes welcomes guests to a feast, as deer call one another to good grazing. The Mao preface traditionally sees a ruler entertaining his ministers. He offers music, gifts and wine, and asks in return to be shown the right road.
anthology: 鹿在原野上找到了好草，便呦呦地叫同伴來一起吃。主人有了好酒，也把敬重的客人都請了來。琴瑟彈起，笙簧吹起，一筐筐禮物捧到席前。他舉杯說：各位品德高尚，是百姓的榜樣；你們既然愛護我，就請指點我該走的大道。這一席酒，要讓大家從心裡快樂。
corrections:
  - {segment: 016-3a.6, old: 簧？, new: 簧，, reason: Verse punctuation.}
  - {segment: 016-5a.5, old: 琴，, new: 琴。, reason: Verse punctuation.}
  - {segment: 016-5a.6, old: 琴？, new: 琴，, reason: Verse punctuation.}
paragraphs:
  - first: 016-3a.2
    last: 016-4a.1
    opening: 呦呦鹿鳴
    lines:
      - {last: 016-3a.3, translation: 4-5}
      - {last: 016-3a.5, translation: 6-7}
      - {last: 016-3a.7, translation: 8-9}
      - {last: 016-4a.1, translation: 10-11}
    vernacular: 鹿兒呦呦地鳴叫，吃著原野上的艾蒿。我有美好的賓客，為他們彈瑟吹笙。吹起笙，振動簧片，捧著筐把禮物獻上。客人這樣愛護我，指示我治國的大道。
    readings:
      - {lemma: 好, pinyin: hào}
    variants:
      - lemma: 示
        kind: textual
        text: 寘
        witness: jingdian-shiwen
        note:
          zh: 鄭玄認為「示」當作「寘」，句意成了把賢人安置在周的官位上；毛傳則解為指示大道。
          en: Zheng Xuan emends to 寘, making the line about placing good men in Zhou’s ranks. Mao understands “show me the great road.”
    famousLines:
      - {lemma: 呦呦鹿鳴食野之苹我有嘉賓鼓瑟吹笙, english: The deer call as they graze in the fields. I have fine guests; strike the zither and blow the pipes.}
  - first: 016-4a.2
    last: 016-5a.1
    opening: 呦呦鹿鳴
    lines:
      - {last: 016-4a.3, translation: 16-17}
      - {last: 016-4a.5, translation: 18-19}
      - {last: 016-4a.7, translation: 20-21}
      - {last: 016-5a.1, translation: 22-23}
    vernacular: 鹿兒呦呦地鳴叫，吃著原野上的青蒿。我有美好的賓客，他們的好名聲十分顯著。給百姓示範，不輕薄，君子都拿他們作準則、作榜樣。我有甜美的酒，請賓客暢飲遊樂。
    variants:
      - lemma: 恌
        kind: textual
        text: 佻
        witness: shi-kao
        note:
          zh: 《說文》《左傳》引作「佻」，即輕佻，與「恌」同義。
          en: The Shuowen and the Zuo Tradition quote 佻, “frivolous,” the same word as 恌.
  - first: 016-5a.2
    last: 016-6a.1
    opening: 呦呦鹿鳴
    lines:
      - {last: 016-5a.3, translation: 28-29}
      - {last: 016-5a.5, translation: 30-31}
      - {last: 016-5a.7, translation: 32-33}
      - {last: 016-6a.1, translation: 34-35}
    vernacular: 鹿兒呦呦地鳴叫，吃著原野上的芩草。我有美好的賓客，為他們彈瑟彈琴。彈瑟又彈琴，大家和樂而盡興。我有甜美的酒，用來使賓客心中安樂。
    readings:
      - {lemma: 湛, pinyin: dān}
