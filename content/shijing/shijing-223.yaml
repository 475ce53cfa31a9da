section: shijing-xiao-ya-yu-zao
title: {zh: 角弓, en: The Horn Bow}
aliases: [綽綽有裕, 教猱升木, Jiao Gong]
translationSource: corpus/shijing/shijing228.txt
introduction:
  zh: 勸君王不要疏遠兄弟親戚。《毛詩序》的傳統說法認為是宗族父兄諷刺幽王親近讒佞，使骨肉相怨。角弓一鬆弦就向外反彈，比喻親人一疏遠就離心。後半連用老馬、猴子、泥塗、雪見日等比喻，說明上行下效。
  en: A bow springs outward when unstrung, and so do kinsmen kept at a distance. The Mao preface traditionally hears the royal family warning King You. A run of homely images, including teaching a monkey to climb, argues that people copy whatever their ruler does.
anthology: 角弓繃緊了，兩頭就靠攏；一鬆弦，便向外翻去。兄弟親戚也是這樣，疏遠不得。你疏遠自家人，百姓都會跟著學。猴子本來就會爬樹，哪裡還用你教？在泥上再抹泥，只會越黏越厚。其實雪下得再大，太陽一出也就化了，只要在上的人肯做個好樣子。可惜你不肯，我因此發愁。
corrections:
  - {segment: 022-21a.3, old: 後：, new: 後。, reason: Verse punctuation.}
translationCorrections:
  - {line: 59, old: what make me, new: what makes me, reason: Transcription error.}
paragraphs:
  - first: 022-17a.2
    last: 022-17a.5
    opening: 騂騂角弓
    lines:
      - {last: 022-17a.3, translation: 7-8}
      - {last: 022-17a.5, translation: 9-10}
    vernacular: 調理得很好的角弓，一鬆弦就向外反彈。兄弟和姻親，不要互相疏遠。
  - first: 022-18a.2
    last: 022-18a.5
    opening: 爾之遠矣
    lines:
      - {last: 022-18a.3, translation: 14-15}
      - {last: 022-18a.5, translation: 16-17}
    vernacular: 你疏遠親人，百姓就都會這樣。你這樣教導，百姓就都會仿效。
    variants:
      - lemma: 傚
        kind: textual
        text: 效
        witness: zuo-246
        note:
          zh: 《左傳》引作「效」，是「傚」的通行寫法，指仿效。
          en: The Zuo Tradition quotes 效, the usual form of the word “imitate.”
  - first: 022-19a.2
    last: 022-19a.5
    opening: 此令兄弟
    lines:
      - {last: 022-19a.3, translation: 21-22}
      - {last: 022-19a.5, translation: 23-24}
    vernacular: 這些和善的兄弟，彼此寬厚有餘。那些不和善的兄弟，互相傷害。
  - first: 022-20a.2
    last: 022-21a.1
    opening: 民之無良
    lines:
      - {last: 022-20a.3, translation: 28-29}
      - {last: 022-21a.1, translation: 30-31}
    vernacular: 人們心地不好，就只從一方面互相埋怨。接受爵位時不肯謙讓，輪到自己就把道理忘了。
  - first: 022-21a.2
    last: 022-21a.5
    opening: 老馬反為
    lines:
      - {last: 022-21a.3, translation: 35-36}
      - {last: 022-21a.5, translation: 37-38}
    vernacular: 老馬反被當作馬駒使喚，不顧牠以後會怎樣。好比請人吃飯應該讓他吃飽，好比給人斟酒應該讓他多取。
    readings:
      - {lemma: 食, pinyin: sì}
  - first: 022-22a.2
    last: 022-22a.5
    opening: 毋教猱升
    lines:
      - {last: 022-22a.3, translation: 42-43}
      - {last: 022-22a.5, translation: 44-45}
    vernacular: 不要教猴子爬樹，那就像在泥上再塗泥。君子有美好的辦法，小民就會來依附。
    readings:
      - {lemma: 屬, pinyin: zhǔ}
  - first: 022-23a.2
    last: 022-23a.5
    opening: 雨雪瀌瀌
    lines:
      - {last: 022-23a.3, translation: 49-50}
      - {last: 022-23a.5, translation: 51-52}
    vernacular: 大雪紛紛地下，一見太陽的熱氣就消融。那些人不肯謙下待人，總是以驕傲自居。
    readings:
      - {lemma: 婁, pinyin: lǚ, reason: {zh: 通「屢」, en: 'For 屢: repeatedly'}}
    variants:
      - lemma: 曰
        kind: textual
        text: 聿
        witness: jingdian-shiwen
        note:
          zh: 《韓詩》作「聿消」，可見「曰」是語助詞，不是說話。
          en: The Han text has 聿, showing that 曰 is a particle here, not “say.”
      - lemma: 遺
        kind: textual
        text: 隧
        witness: shi-kao
        note:
          zh: 《詩攷》記《荀子》引作「莫肯下隧」，注家讀「隧」為「隨」，即不肯謙下隨人。
          en: 'The Shikao records 隧 from the Xunzi, whose commentator reads it as 隨: none will humbly follow others.'
  - first: 022-24a.2
    last: 022-25a.1
    opening: 雨雪浮浮
    lines:
      - {last: 022-24a.3, translation: 56-57}
      - {last: 022-25a.1, translation: 58-59}
    vernacular: 大雪飄飄地下，一見太陽的熱氣就化成水流。他們像蠻人、髦人一樣無禮，我因此而憂愁。
