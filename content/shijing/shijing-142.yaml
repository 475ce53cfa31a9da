section: shijing-chen-feng
title: {zh: 防有鵲巢, en: Magpie Nests on the Dike}
aliases: [Fang You Que Chao]
translationSource: corpus/shijing/shijing143.txt
introduction:
  zh: 擔心有人用謊話欺騙自己所愛的人。《毛詩序》的傳統說法認為陳宣公多信讒言，君子為此憂懼。開頭的景物，舊說比喻讒言逐漸累積；今人則多認為鵲巢不該在堤上、水草不該在丘上，都是不可信的事。
  en: Who has been telling lies to the one I love? The Mao preface traditionally worries about slanderers around Duke Xuan of Chen. Old commentators saw the opening images as things that build up gradually; many modern readers see things out of place, as implausible as the lies.
anthology: 有人說喜鵲把巢築在了河堤上，有人說長在水邊的草爬上了土丘，還有人說屋瓦鋪到了院子的路上。這樣的話也有人信嗎？可是近來，我心愛的人看我的眼神變了。一定是誰在背後說了什麼。我不知道是誰，也不知道說了什麼，只是整天提心吊膽。
corrections:
  - {segment: 012-37a.4, old: 美，, new: 美？, reason: Verse punctuation.}
  - {segment: 012-38a.2, old: 甓？, new: 甓，, reason: Verse punctuation.}
  - {segment: 012-38a.3, old: 鷊？, new: 鷊。, reason: Verse punctuation.}
  - {segment: 012-38a.4, old: 美，, new: 美？, reason: Verse punctuation.}
paragraphs:
  - first: 012-37a.2
    last: 012-37a.5
    opening: 防有鵲巢
    lines:
      - {last: 012-37a.3, translation: 7-8}
      - {last: 012-37a.5, translation: 9-10}
    vernacular: 堤壩上竟有喜鵲的巢，土丘上竟有甜美的苕草。是誰在欺騙我心愛的人？我心裡憂愁不安。
    variants:
      - lemma: 美
        kind: textual
        text: 娓
        witness: jingdian-shiwen
        note:
          zh: 《韓詩》作「娓」，音尾，也解作美，指所愛的人。
          en: The Han text has 娓, also glossed “lovely,” for the beloved.
  - first: 012-38a.2
    last: 012-39a.1
    opening: 中唐有甓
    lines:
      - {last: 012-38a.3, translation: 14-15}
      - {last: 012-39a.1, translation: 16-17}
    vernacular: 庭中的路上竟鋪著磚瓦，土丘上竟有美麗的綬草。是誰在欺騙我心愛的人？我心裡擔驚受怕。
