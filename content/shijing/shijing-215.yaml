section: shijing-xiao-ya-fu-tian
title: {zh: 桑扈, en: The Hawfinch}
aliases: [君子樂胥, Sang Hu]
translationSource: corpus/shijing/shijing220.txt
introduction:
  zh: 宴會上稱頌諸侯是萬國的屏障，並勉勵他們謙和守禮。《毛詩序》的傳統說法認為幽王君臣舉動沒有禮文，詩人藉此諷刺。前兩章是祝福，後兩章在祝福中寓有告誡：不驕傲，福才會自己找上門來。
  en: 'The lords are toasted as the shield of every state. The Mao preface traditionally contrasts their manners with those of King You’s court. The blessing carries a condition: it is to the man without arrogance that good fortune comes of its own accord.'
anthology: 桑扈鳥的羽毛有花紋，脖頸也有花紋；席上的諸侯，個個也有文采。天子舉起彎彎的犀角杯，酒味又美又柔，他說：各位是萬國的屏風，是築牆的立柱，大家都拿你們作榜樣。只要肯收斂，肯謹慎，與人交往不傲慢，就用不著去求福，萬般福氣自會來找你們。
corrections:
  - {segment: 021-32a.4, old: 難？, new: 難，, reason: Verse punctuation.}
  - {segment: 021-33a.4, old: 敖？, new: 敖，, reason: Verse punctuation.}
paragraphs:
  - first: 021-30a.2
    last: 021-30a.5
    opening: 交交桑扈
    lines:
      - {last: 021-30a.3, translation: 7-8}
      - {last: 021-30a.5, translation: 9-10}
    vernacular: 桑扈鳥飛來飛去，牠的羽毛有美麗的花紋。君子多麼快樂，承受上天的福佑。
  - first: 021-31a.2
    last: 021-31a.5
    opening: 交交桑扈
    lines:
      - {last: 021-31a.3, translation: 14-15}
      - {last: 021-31a.5, translation: 16-17}
    vernacular: 桑扈鳥飛來飛去，牠的頸項有美麗的花紋。君子多麼快樂，是萬國的屏障。
  - first: 021-32a.2
    last: 021-33a.1
    opening: 之屏之翰
    lines:
      - {last: 021-32a.3, translation: 21-22}
      - {last: 021-33a.1, translation: 23-24}
    vernacular: 是屏障，是支柱，各國諸侯都以他為榜樣。難道不收斂？難道不謹慎？所受的福難道不多？
  - first: 021-33a.2
    last: 021-34a.1
    opening: 兕觥其觩
    lines:
      - {last: 021-33a.3, translation: 28-29}
      - {last: 021-34a.1, translation: 30-31}
    vernacular: 犀角杯彎彎的，美酒多麼柔和。他與人交往不傲慢，萬般福祿都來聚集。
    readings:
      - {lemma: 敖, pinyin: ào}
    variants:
      - lemma: 彼
        kind: textual
        text: 匪
        witness: shi-kao
        note:
          zh: 《左傳》引作「匪交匪敖」，兩個否定並列，可解作不輕侮、不傲慢。
          en: 'The Zuo Tradition quotes 匪 for 彼, giving two parallel negatives: neither rude nor proud.'
      - lemma: 敖
        kind: textual
        text: 傲
        witness: zuo-169
        note:
          zh: 《左傳》另一處引作「匪傲」，直接寫出傲慢的「傲」。
          en: Another quotation in the Zuo Tradition spells the word out as 傲, “arrogant.”
