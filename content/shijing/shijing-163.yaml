section: shijing-xiao-ya-lu-ming
title: {zh: 皇皇者華, en: Brilliant Are the Flowers, pinyin: huáng huáng zhě huā}
aliases: [皇華, 周爰咨諏, Huang Huang Zhe Hua]
translationSource: corpus/shijing/shijing164.txt
introduction:
  zh: 使臣驅車出行，一路訪問，唯恐有所遺漏。《毛詩序》的傳統說法認為是君王派遣使臣時所奏的樂歌，後世因此以「皇華」稱使者。後四章只換馬的毛色和末尾一字，諏、謀、度、詢，《左傳》曾逐一解釋它們的分別。
  en: An envoy hurries through flowering country, asking advice everywhere and afraid of missing something. The Mao preface traditionally says it was played when the king sent envoys out. Four stanzas vary only the horses, the reins and the verb for consulting.
anthology: 高原上，窪地裡，到處開著耀眼的花，使者的車隊卻沒有工夫停下來看。他心裡總覺得還有什麼沒有辦到。馬是好馬，韁繩柔韌順手，他一站一站地趕，每到一處就去拜訪當地有見識的人，問事情，問難處，問禮法，要把四方的實情都帶回去告訴君王。
paragraphs:
  - first: 016-17a.2
    last: 016-18a.1
    opening: 皇皇者華
    lines:
      - {last: 016-17a.3, translation: 7-8}
      - {last: 016-18a.1, translation: 9-10}
    vernacular: 光彩鮮明的花朵，開在那高原和窪地。匆匆趕路的使者，常常擔心有辦不到的事。
    readings:
      - {lemma: 華, pinyin: huā}
  - first: 016-18a.2
    last: 016-18a.5
    opening: 我馬維駒
    lines:
      - {last: 016-18a.3, translation: 14-15}
      - {last: 016-18a.5, translation: 16-17}
    vernacular: 我的馬是少壯的駒，六條韁繩潤澤有光。趕著車馬快跑，到處去訪問商議。
    variants:
      - lemma: 駒
        kind: textual
        text: 驕
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「驕」，指六尺高的馬；「駒」則是少壯的馬。
          en: The Shiwen records 驕, a horse six feet tall, where 駒 is a young horse.
  - first: 016-19a.2
    last: 016-19a.5
    opening: 我馬維騏
    lines:
      - {last: 016-19a.3, translation: 21-22}
      - {last: 016-19a.5, translation: 23-24}
    vernacular: 我的馬是青黑花紋的騏，六條韁繩像絲一樣柔韌。趕著車馬快跑，到處去訪問謀劃。
  - first: 016-20a.2
    last: 016-20a.5
    opening: 我馬維駱
    lines:
      - {last: 016-20a.3, translation: 28-29}
      - {last: 016-20a.5, translation: 30-31}
    vernacular: 我的馬是黑鬃的白馬，六條韁繩光亮柔潤。趕著車馬快跑，到處去訪問斟酌。
    readings:
      - {lemma: 度, pinyin: duó}
  - first: 016-21a.2
    last: 016-21a.5
    opening: 我馬維駰
    lines:
      - {last: 016-21a.3, translation: 35-36}
      - {last: 016-21a.5, translation: 37-38}
    vernacular: 我的馬是灰白雜毛的駰，六條韁繩十分勻稱。趕著車馬快跑，到處去訪問請教。
