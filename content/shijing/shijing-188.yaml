section: shijing-xiao-ya-hong-yan
title: {zh: 我行其野, en: I Walk Through the Wilds}
aliases: [Wo Xing Qi Ye]
translationSource: corpus/shijing/shijing193.txt
introduction:
  zh: 因婚姻而投奔對方的人遭到拋棄，獨自走在回鄉的路上。《毛詩序》的傳統說法認為諷刺宣王時風俗敗壞。沿途所見的臭椿、羊蹄、葍菜都是惡木劣菜；末兩句說並非為了錢財，只是變了心，《論語·顏淵》曾經引用。
  en: Someone who came for a marriage and was rejected walks home through rank weeds. The Mao preface traditionally treats it as criticism of King Xuan’s time. The last couplet, quoted in the Analects, says that it was not even for money, only for a change.
anthology: 她一個人走在荒野上，路邊只有臭椿，餓了只能採些難吃的野菜。當初為了這門親事，她老遠地來同他過日子；如今他不肯養她，她只好回自己的國家去。一路上她想明白了：他忘了舊人去找新人，其實那一位也並不比她有錢，只不過是他想換一個罷了。
corrections:
  - {segment: 018-45a.6, old: 畜？, new: 畜，, reason: Verse punctuation.}
  - {segment: 018-46a.6, old: 畜？, new: 畜，, reason: Verse punctuation.}
paragraphs:
  - first: 018-45a.2
    last: 018-46a.1
    opening: 我行其野
    lines:
      - {last: 018-45a.3, translation: 7-8}
      - {last: 018-45a.5, translation: 9-10}
      - {last: 018-46a.1, translation: 11-12}
    vernacular: 我走在那荒野上，臭椿長得枝葉茂密。因為婚姻的緣故，我來同你一起住。你不肯養我，我就回我的故國老家。
  - first: 018-46a.2
    last: 018-47a.1
    opening: 我行其野
    lines:
      - {last: 018-46a.3, translation: 16-17}
      - {last: 018-46a.5, translation: 18-19}
      - {last: 018-47a.1, translation: 20-21}
    vernacular: 我走在那荒野上，採那裡的羊蹄菜。因為婚姻的緣故，我來同你一起歇宿。你不肯養我，我就轉身回去。
  - first: 018-47a.2
    last: 018-48a.1
    opening: 我行其野
    lines:
      - {last: 018-47a.3, translation: 25-26}
      - {last: 018-47a.5, translation: 27-28}
      - {last: 018-48a.1, translation: 29-30}
    vernacular: 我走在那荒野上，採那裡的葍菜。你不念舊日的婚姻，去追求你的新配偶。實在不是因為她富有，也只是因為你變了心。
    readings:
      - {lemma: 祗, pinyin: zhǐ, reason: {zh: 通「衹」, en: 'For 衹: only'}}
    variants:
      - lemma: 成
        kind: textual
        text: 誠
        witness: shi-kao
        note:
          zh: 《論語》引作「誠不以富」，「誠」即確實；毛詩的「成」是借字。
          en: The Analects quotes 誠, “truly,” for which Mao’s 成 is a loan.
