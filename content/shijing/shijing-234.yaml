section: shijing-xiao-ya-yu-zao
title: {zh: 何草不黃, en: 'What Plant Is Not Yellow?'}
aliases: [匪兕匪虎, 哀我征夫, He Cao Bu Huang]
translationSource: corpus/shijing/shijing239.txt
introduction:
  zh: 《小雅》的末篇，是征夫的控訴。《毛詩序》的傳統說法認為幽王用兵不息，視民如禽獸。開頭一連五個反問，隨後說我們不是野牛、老虎，為什麼總在曠野裡走。《史記》記孔子困於陳蔡時，曾引這兩句問弟子。
  en: The last of the Lesser Odes is a conscript’s protest. The Mao preface traditionally says King You treated his people like animals. After five angry questions comes the famous complaint that we are not wild bulls or tigers, which Confucius quoted when stranded between Chen and Cai.
anthology: 哪一棵草不枯黃？哪一天不在趕路？哪一個人不被拉去當差，撇下妻子像個光棍？難道只有我們當兵的不算人嗎？我們又不是野牛，又不是老虎，卻成天在曠野裡轉，早晚不得歇。毛蓬蓬的狐狸鑽在深草裡，那是牠的家；我們的車走在大路上，卻不知道要到哪裡去。
paragraphs:
  - first: 022-100a.2
    last: 022-101a.1
    opening: 何草不黃
    lines:
      - {last: 022-100a.3, translation: 7-8}
      - {last: 022-101a.1, translation: 9-10}
    vernacular: 哪一棵草不枯黃？哪一天不奔走？哪一個人不被徵發，去四方奔波？
  - first: 022-101a.2
    last: 022-102a.1
    opening: 何草不玄
    lines:
      - {last: 022-101a.3, translation: 14-15}
      - {last: 022-102a.1, translation: 16-17}
    vernacular: 哪一棵草不枯黑？哪一個人不像鰥夫？可憐我們這些出征的人，偏偏不被當人看待。
    readings:
      - {lemma: 矜, pinyin: guān, reason: {zh: 通「鰥」, en: 'For 鰥: wifeless'}}
    variants:
      - lemma: 矜
        kind: textual
        text: 鰥
        witness: shi-kao
        note:
          zh: 《詩攷》錄《韓詩》作「何人不鰥」，可知「矜」即沒有妻子的「鰥」。
          en: The Shikao records 鰥 from the Han text, showing that 矜 here means “wifeless.”
  - first: 022-102a.2
    last: 022-103a.1
    opening: 匪兕匪虎
    lines:
      - {last: 022-102a.3, translation: 21-22}
      - {last: 022-103a.1, translation: 23-24}
    vernacular: 不是野牛，不是老虎，卻沿著那曠野奔走。可憐我們這些出征的人，從早到晚不得空閒。
  - first: 022-103a.2
    last: 022-104a.1
    opening: 有芃者狐
    lines:
      - {last: 022-103a.3, translation: 28-29}
      - {last: 022-104a.1, translation: 30-31}
    vernacular: 那毛蓬蓬的狐狸，在那深草叢中出沒。那高高的役車，走在那大道上。
