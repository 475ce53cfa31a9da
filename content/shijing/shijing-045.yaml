section: shijing-yong-feng
title: {zh: 柏舟, en: The Cypress Boat in Midstream}
aliases: [之死靡它, 柏舟之誓, Bai Zhou]
author: {zh: 共姜（舊說）, en: Gong Jiang (traditional attribution)}
translationSource: corpus/shijing/shijing046.txt
introduction:
  zh: 《鄘風》的首篇，女子認定了一個人，至死不肯改變，向母親和上天呼告。《毛詩序》的傳統說法認為是衛世子共伯早死，其妻共姜拒絕改嫁的誓詞；今人多讀作少女爭取婚姻自主。「兩髦」是年輕男子的髮式。
  en: A woman swears she will have one man and no other, and cries out to her mother and Heaven. The Mao preface traditionally hears the widow Gong Jiang refusing to remarry; many now hear a girl defending her choice. The two locks of hair mark him as young.
anthology: 柏木船在河心漂著，又漂到河邊，她的心卻一點也不動搖。那個額前垂著兩綹頭髮的少年，才是她認定的人。母親偏要她另嫁，勸了又逼。她把話說絕了：我到死也不會有二心。說完忍不住哭喊起來：娘啊，天啊，你們怎麼就不能體諒我呢？
corrections:
  - {segment: 004-4a.7, old: 只。, new: 只，, reason: Verse punctuation.}
paragraphs:
  - first: 004-3a.2
    last: 004-4a.1
    opening: 汎彼柏舟
    lines:
      - {last: 004-3a.3, translation: 6-7}
      - {last: 004-3a.5, translation: 8-9}
      - {last: 004-3a.6, translation: '10'}
      - {last: 004-4a.1, translation: 11-12}
    vernacular: 那柏木船漂漂蕩蕩，漂在黃河的中央。那垂著兩綹頭髮的人，才真是我的配偶。我發誓到死也沒有二心。母親啊，天啊，怎麼不體諒人啊！
    famousLines:
      - {lemma: 之死矢靡它, english: 'Until death, I swear, there will be no other.'}
  - first: 004-4a.2
    last: 004-5a.1
    opening: 汎彼柏舟
    lines:
      - {last: 004-4a.3, translation: 16-17}
      - {last: 004-4a.5, translation: 18-19}
      - {last: 004-4a.6, translation: '20'}
      - {last: 004-5a.1, translation: 21-22}
    vernacular: 那柏木船漂漂蕩蕩，漂在黃河的岸邊。那垂著兩綹頭髮的人，才真是我的伴侶。我發誓到死也不會變心。母親啊，天啊，怎麼不體諒人啊！
    variants:
      - lemma: 特
        kind: textual
        text: 直
        witness: jingdian-shiwen
        note:
          zh: 《韓詩》作「直」，解作彼此相當；毛傳把「特」解作匹配，意思相近。
          en: The Han text has 直, “an equal.” Mao explains 特 as “a match,” much the same idea.
