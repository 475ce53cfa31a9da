section: shijing-zheng-feng
title: {zh: 子衿, en: Your Blue Collar}
aliases:
- Zi Jin
- 青青子衿
translationSource: shijing-english.txt
introduction:
  zh: 在城樓上等人的歌，思念裡帶著埋怨。青衿是學子的服裝，所以《毛詩序》的傳統說法認為它諷刺學校荒廢。全詩三章，末章的「一日不見，如三月兮」最為人熟知。
  en: A song of waiting on the gate tower, half longing and half reproach. Students wore blue collars, so the traditional Mao preface reads it as a lament for neglected schools. Its last couplet is the best known.
anthology: 她記得他青色的衣領，也記得他繫佩玉的青色絲帶。她在心裡埋怨：就算我沒有去找你，你難道不能捎個信，不能自己來嗎？她在城樓上走過來又走過去，望了又望。其實才一天沒有見面，卻像已經過了三個月。
paragraphs:
- first: 091-1
  last: 091-2
  opening: 青青子衿
  lines:
  - {last: 091-1, translation: 66-67}
  - {last: 091-2, translation: 68-69}
  vernacular: 青青的是你的衣領，悠悠的是我的思念。縱然我沒有去，你難道不能捎個音信？
  variants:
  - lemma: 衿
    kind: textual
    text: 襟
    witness: jingdian-shiwen
    note:
      zh: 「衿」有的本子作「襟」，都指衣領。
      en: Some copies write 襟; both mean the collar.
  famousLines:
  - {lemma: 青青子衿，悠悠我心, english: 'Blue, blue is your collar; long, long is my yearning.'}
- first: 091-3
  last: 091-4
  opening: 青青子佩
  lines:
  - {last: 091-3, translation: 70-71}
  - {last: 091-4, translation: 72-73}
  vernacular: 青青的是你的佩帶，悠悠的是我的情思。縱然我沒有去，你難道不能自己來？
- first: 091-5
  last: 091-6
  opening: 挑兮達兮
  lines:
  - {last: 091-5, translation: 74-75}
  - {last: 091-6, translation: 76-77}
  vernacular: 我走來又走去，在那城樓上。一天見不到你，就像過了三個月。
  readings:
  - {lemma: 挑兮達, pinyin: tāo xī tà, reason: {zh: 「挑達」是來回走動, en: 挑達 is “to pace to and fro”}}
