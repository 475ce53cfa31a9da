section: shijing-qi-feng
title: {zh: 雞鳴, en: The Cock Has Crowed}
aliases: [雞鳴戒旦, 蟲飛薨薨, Ji Ming]
translationSource: corpus/shijing/shijing097.txt
introduction:
  zh: 《齊風》的首篇，全由床頭的對話組成：妻子催丈夫上朝，丈夫一再推託。《毛詩序》的傳統說法認為齊哀公荒淫怠慢，詩人因而稱述賢妃的警戒。他把雞叫說成蒼蠅聲，把天亮說成月光，賴床的神態如在眼前。
  en: A wife urges her husband to get up for court, and he insists that the cock is a fly and the dawn is moonlight. The Mao preface traditionally holds up a good consort’s vigilance against the idle Duke Ai of Qi. The whole poem is pillow talk.
anthology: 妻子推推他：雞叫了，上朝的人都到齊了。他閉著眼說：哪裡是雞，是蒼蠅。過一會兒她又推：東方亮了，朝堂上都站滿了。他翻個身：那是月光。她只好軟下聲音說：蟲子嗡嗡地飛，我也情願陪你再做個夢；可是人家等不到你就要散了，別讓大家因為我而怨你。
corrections:
  - {segment: 008-3a.3, old: 矣？, new: 矣。, reason: Verse punctuation.}
  - {segment: 008-3a.4, old: 「, new: '', reason: Verse punctuation.}
  - {segment: 008-3a.5, old: 。」, new: 。, reason: Verse punctuation.}
  - {segment: 008-4a.2, old: 「, new: '', reason: Verse punctuation.}
  - {segment: 008-4a.3, old: 矣？, new: 矣。, reason: Verse punctuation.}
  - {segment: 008-4a.4, old: 「, new: '', reason: Verse punctuation.}
  - {segment: 008-4a.5, old: 。」, new: 。, reason: Verse punctuation.}
  - {segment: 008-5a.2, old: 「, new: '', reason: Verse punctuation.}
  - {segment: 008-5a.3, old: 夢？, new: 夢。, reason: Verse punctuation.}
  - {segment: 008-6a.1, old: 憎？」, new: 憎。, reason: Verse punctuation.}
paragraphs:
  - first: 008-3a.2
    last: 008-3a.5
    opening: 雞既鳴矣
    lines:
      - {last: 008-3a.3, translation: 7-8}
      - {last: 008-3a.5, translation: 9-10}
    vernacular: 「雞已經叫了，朝堂上已經站滿人了。」「那不是雞在叫，是蒼蠅的聲音。」
  - first: 008-4a.2
    last: 008-4a.5
    opening: 東方明矣
    lines:
      - {last: 008-4a.3, translation: 14-15}
      - {last: 008-4a.5, translation: 16-17}
    vernacular: 「東方已經亮了，朝堂上已經很熱鬧了。」「那不是東方亮了，是月亮出來的光。」
    variants:
      - lemma: 明
        context: 明矣
        kind: textual
        text: 昌
        witness: shi-kao
        note:
          zh: 《詩攷》補遺錄有「東方昌矣」，「昌」指日光明盛，與下句「朝既昌矣」用字相重。
          en: The Shikao’s supplement has 昌, “radiant,” for “bright,” repeating the word that ends the next phrase.
      - lemma: 匪
        kind: loan
        text: 非
        note:
          zh: 「匪」通「非」，丈夫兩次都用這個字開口否認。
          en: 匪 stands for 非, “it is not.” Both of the husband’s excuses begin with it.
  - first: 008-5a.2
    last: 008-6a.1
    opening: 蟲飛薨薨
    lines:
      - {last: 008-5a.3, translation: 21-22}
      - {last: 008-6a.1, translation: 23-24}
    vernacular: 「蟲子嗡嗡地飛，我也樂意同你一起做夢。可是朝會的人就要散去了，但願不要因為我而使人憎惡你。」
