section: shijing-wey-feng
title: {zh: 有狐, en: The Lone Fox}
aliases: [You Hu]
translationSource: corpus/shijing/shijing064.txt
introduction:
  zh: 看見狐狸在淇水邊獨行，便擔心那個人沒有衣裳穿。《毛詩序》的傳統說法認為衛國男女錯過婚期、失去配偶；今人多讀作妻子掛念在外的丈夫。憂心的事只是下裳、衣帶這樣的細處，關切卻因此顯得真實。
  en: A fox prowling by the Qi makes the speaker worry that a man lacks clothes. The Mao preface traditionally says that men and women in Wey were left without mates; many now hear a wife whose husband is away. Her concern shows in small, practical things.
anthology: 天冷了，一隻狐狸慢吞吞地走過淇水上的石梁，又走過淺灘，沿著岸邊去了。牠身上好歹有一層厚毛。她看著看著就發起愁來：那個人孤零零地在外頭，下裳破了有誰補？衣帶斷了有誰接？眼看冬天就到，他怕是連一件像樣的衣服都沒有。
corrections:
  - {segment: 005-56a.3, old: 有彼, new: 在彼, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
paragraphs:
  - first: 005-55a.2
    last: 005-56a.1
    opening: 有狐綏綏
    lines:
      - {last: 005-55a.3, translation: 7-8}
      - {last: 005-56a.1, translation: 9-10}
    vernacular: 有隻狐狸慢慢地獨行，在那淇水的石梁上。我心裡憂愁啊，那個人沒有下裳。
  - first: 005-56a.2
    last: 005-57a.1
    opening: 有狐綏綏
    lines:
      - {last: 005-56a.3, translation: 14-15}
      - {last: 005-57a.1, translation: 16-17}
    vernacular: 有隻狐狸慢慢地獨行，在那淇水的渡水處。我心裡憂愁啊，那個人沒有衣帶。
    variants:
      - lemma: 厲
        kind: loan
        text: 瀨
        note:
          zh: 毛傳把「厲」解作可涉的深水處；一說通「瀨」，指水邊的淺灘。
          en: Mao takes 厲 as a deep place that can be waded. Others read it as a loan for 瀨, “shallows.”
  - first: 005-57a.2
    last: 005-58a.1
    opening: 有狐綏綏
    lines:
      - {last: 005-57a.3, translation: 21-22}
      - {last: 005-58a.1, translation: 23-24}
    vernacular: 有隻狐狸慢慢地獨行，在那淇水的岸邊。我心裡憂愁啊，那個人沒有衣服。
