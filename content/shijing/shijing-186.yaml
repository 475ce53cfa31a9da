section: shijing-xiao-ya-hong-yan
title: {zh: 白駒, en: The White Colt}
aliases: [空谷白駒, 其人如玉, 生芻一束, Bai Ju]
translationSource: corpus/shijing/shijing191.txt
introduction:
  zh: 主人拴住客人的白馬，想多留他一刻，客人終究去了空谷。《毛詩序》的傳統說法認為大夫諷刺宣王留不住賢人；也可以讀作惜別朋友。前三章是挽留，末章是遙想，只剩下別吝惜音信這一個請求。
  en: A host tethers his guest’s white colt to keep him a little longer, but the man leaves for an empty valley. The Mao preface traditionally faults King Xuan for losing good men. After three stanzas of persuasion, the last asks only that he send word.
anthology: 你的白馬吃了我園裡的豆苗，正好，我就把牠絆住、拴牢，好讓你多留一個早上，再多留一個晚上。以你的才德，封公封侯也不難，何必一心想著隱居？可是你到底走了。如今那匹馬該在空谷裡嚼著一束青草，你還是像玉一樣。只求你別把音信看得像金玉，同我疏遠了。
corrections:
  - {segment: 018-34a.6, old: 游？, new: 游，, reason: Verse punctuation.}
paragraphs:
  - first: 018-32a.2
    last: 018-33a.1
    opening: 皎皎白駒
    lines:
      - {last: 018-32a.3, translation: 7-8}
      - {last: 018-32a.5, translation: 9-10}
      - {last: 018-33a.1, translation: 11-12}
    vernacular: 潔白的馬駒，吃我園中的豆苗。絆住牠，拴住牠，來延長今天這個早晨。我所說的那個人，就在這裡逍遙吧。
    readings:
      - {lemma: 場, pinyin: cháng}
      - {lemma: 朝, pinyin: zhāo}
  - first: 018-33a.2
    last: 018-34a.1
    opening: 皎皎白駒
    lines:
      - {last: 018-33a.3, translation: 16-17}
      - {last: 018-33a.5, translation: 18-19}
      - {last: 018-34a.1, translation: 20-21}
    vernacular: 潔白的馬駒，吃我園中的豆葉。絆住牠，拴住牠，來延長今天這個夜晚。我所說的那個人，就在這裡做嘉賓吧。
    readings:
      - {lemma: 場, pinyin: cháng}
  - first: 018-34a.2
    last: 018-35a.1
    opening: 皎皎白駒
    lines:
      - {last: 018-34a.3, translation: 25-26}
      - {last: 018-34a.5, translation: 27-28}
      - {last: 018-35a.1, translation: 29-30}
    vernacular: 潔白的馬駒，光彩煥發地來到。你可以做公，你可以做侯，安樂沒有盡期。不要過分貪圖悠閒，打消你隱遁的念頭吧。
  - first: 018-35a.2
    last: 018-36a.1
    opening: 皎皎白駒
    lines:
      - {last: 018-35a.3, translation: 34-35}
      - {last: 018-35a.5, translation: 36-37}
      - {last: 018-36a.1, translation: 38-39}
    vernacular: 潔白的馬駒，在那空曠的山谷。一束新鮮的青草，那個人像玉一樣美好。不要把你的音信看得像金玉般貴重，而有疏遠我的心。
    variants:
      - lemma: 空
        kind: textual
        text: 穹
        witness: shi-kao
        note:
          zh: 《韓詩》作「穹谷」，薛君解作深谷；毛詩的「空谷」則使人想到空寂無人。
          en: The Han text has 穹, explained by Master Xue as a deep valley. Mao’s 空 suggests an empty one.
