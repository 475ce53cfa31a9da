section: shijing-wang-feng
title: {zh: 大車, en: The Great Carriage}
aliases: [死則同穴, 有如皦日, Da Che]
translationSource: corpus/shijing/shijing074.txt
introduction:
  zh: 想與所愛的人私奔而有所顧忌，於是指著太陽立誓。《毛詩序》的傳統說法認為追述古時大夫威嚴，使男女不敢淫奔，藉以諷刺當世。「畏子不敢」或解作怕那位大夫，或解作怕你不敢，譯文取後一說。
  en: Lovers who cannot live together swear to share a grave. The Mao preface traditionally recalls stern magistrates whose passing carriages deterred elopement. Legge follows that view; the same words can also mean “I am afraid you do not dare,” as the vernacular takes them.
anthology: 大車隆隆地駛過，車上的人穿著鮮亮的毛織衣裳。她望著他，心裡說：你以為我不想你嗎？我是怕你沒有膽量帶我走。也罷，活著不能住在一間屋裡，死了也要埋在一個墓穴。你要是不信我的話，就抬頭看看，天上這輪明晃晃的太陽可以作證。
corrections:
  - {segment: 006-51a.4, old: 信？, new: 信，, reason: Verse punctuation.}
paragraphs:
  - first: 006-49a.2
    last: 006-50a.1
    opening: 大車檻檻
    lines:
      - {last: 006-49a.3, translation: 7-8}
      - {last: 006-50a.1, translation: 9-10}
    vernacular: 大車行駛，聲音隆隆，你的毛織衣裳青得像初生的荻草。難道我不想念你？只怕你不敢。
    readings:
      - {lemma: 檻檻, pinyin: kǎn kǎn, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
  - first: 006-50a.2
    last: 006-50a.5
    opening: 大車啍啍
    lines:
      - {last: 006-50a.3, translation: 14-15}
      - {last: 006-50a.5, translation: 16-17}
    vernacular: 大車行駛，沉重緩慢，你的毛織衣裳紅得像赤玉。難道我不想念你？只怕你不肯同我私奔。
  - first: 006-51a.2
    last: 006-52a.1
    opening: 穀則異室
    lines:
      - {last: 006-51a.3, translation: 21-22}
      - {last: 006-52a.1, translation: 23-24}
    vernacular: 活著不能同住一室，死後也要同葬一穴。你若說我的話不可信，有這明亮的太陽作證。
    variants:
      - lemma: 皦
        kind: textual
        text: 皎
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「皎」，與「皦」同是潔白明亮。
          en: The Shiwen records 皎, which like 皦 means “shining white.”
    famousLines:
      - {lemma: 穀則異室死則同穴, english: 'Living, we have separate rooms; dead, we shall share one grave.'}
