section: shijing-xiao-ya-gu-feng
title: {zh: 無將大車, en: Do Not Push the Big Cart}
aliases: [無思百憂, Wu Jiang Da Che]
translationSource: corpus/shijing/shijing211.txt
introduction:
  zh: 別去推那大車，只會弄得滿身塵土；別去想那些煩惱，只會把自己想病。《毛詩序》的傳統說法認為大夫後悔舉薦了小人，朱熹則讀作行役者的憂思。話說得像是看開了，可是連勸自己三遍，正見得放不下。
  en: Push a heavy cart and you only get dusty; brood on your troubles and you only fall ill. The Mao preface traditionally hears a grandee who regrets promoting unworthy men. The advice sounds calm, but a man who must give it to himself three times is not taking it.
anthology: 跟在牛車後面使勁推，車不見得快多少，揚起的塵土倒先落了自己一身，迷了眼，連路也看不清。心裡那一百件愁事也是這樣，你越去想，它越壓得你喘不過氣，一件也解決不了，白白害一場病。他一路走，一路這樣開導自己，說完一遍，又從頭再說一遍。
corrections:
  - {segment: 020-47a.2, old: 車。, new: 車，, reason: Verse punctuation.}
  - {segment: 020-47a.4, old: 憂。, new: 憂，, reason: Verse punctuation.}
  - {segment: 020-48a.2, old: 車。, new: 車，, reason: Verse punctuation.}
  - {segment: 020-48a.4, old: 憂。, new: 憂，, reason: Verse punctuation.}
  - {segment: 020-49a.2, old: 車。, new: 車，, reason: Verse punctuation.}
  - {segment: 020-49a.4, old: 憂。, new: 憂，, reason: Verse punctuation.}
paragraphs:
  - first: 020-47a.2
    last: 020-47a.5
    opening: 無將大車
    lines:
      - {last: 020-47a.3, translation: 7-8}
      - {last: 020-47a.5, translation: 9-10}
    vernacular: 不要去推那大車，只會使自己蒙上塵土。不要去想種種憂愁，只會使自己生病。
    readings:
      - {lemma: 祇, context: 車祇, pinyin: zhǐ, reason: {zh: 通「衹」, en: 'For 衹: only'}}
      - {lemma: 祇, context: 憂祇, pinyin: zhǐ, reason: {zh: 通「衹」, en: 'For 衹: only'}}
  - first: 020-48a.2
    last: 020-48a.5
    opening: 無將大車
    lines:
      - {last: 020-48a.3, translation: 14-15}
      - {last: 020-48a.5, translation: 16-17}
    vernacular: 不要去推那大車，揚起的塵土一片昏暗。不要去想種種憂愁，那樣就走不出煩悶不安。
  - first: 020-49a.2
    last: 020-49a.5
    opening: 無將大車
    lines:
      - {last: 020-49a.3, translation: 21-22}
      - {last: 020-49a.5, translation: 23-24}
    vernacular: 不要去推那大車，揚起的塵土會遮住眼睛。不要去想種種憂愁，只會使自己更加沉重。
    readings:
      - {lemma: 祇, pinyin: zhǐ, reason: {zh: 通「衹」, en: 'For 衹: only'}}
    variants:
      - lemma: 雍
        kind: textual
        text: 壅
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「壅」，即遮蔽；「雍」在這裡不是和諧。
          en: The Shiwen records 壅, “to block.” 雍 does not mean “harmonious” here.
