section: shijing-bei-feng
title: {zh: 綠衣, en: The Green Robe}
aliases: [綠衣黃裡, Lü Yi]
translationSource: corpus/shijing/shijing028.txt
introduction:
  zh: 對著一件綠衣思念「古人」。《毛詩序》的傳統說法認為是衛莊姜失位後的自傷，間色在外、正色在裡，比喻妾凌駕於妻。今人多把「古人」解作故人，讀為悼念亡妻之作。留意目光怎樣由衣裳移到一根根絲線。
  en: A green robe stirs grief. The Mao preface traditionally hears Zhuang Jiang of Wey, displaced by a concubine as noble yellow is hidden by green. Many now read it as a widower’s lament, taking “the ancient one” as his late wife, who worked the silk.
anthology: 他從箱子裡翻出那件綠色的上衣，看看面子，又看看黃色的裡子，一絲一線都是她親手做的。她在的時候常常提醒他，使他少犯許多過錯。如今天涼了，他還穿著夏天的葛布衣，風一吹透心地冷。再也沒有一個人，像她那樣合他的心了。
paragraphs:
  - first: 003-11a.2
    last: 003-12a.1
    opening: 綠兮衣兮
    lines:
      - {last: 003-11a.3, translation: 6-7}
      - {last: 003-12a.1, translation: 8-9}
    vernacular: 綠色的衣啊綠色的衣，綠色的面子，黃色的裡子。心裡的憂傷啊，什麼時候才能停止？
  - first: 003-12a.2
    last: 003-13a.1
    opening: 綠兮衣兮
    lines:
      - {last: 003-12a.3, translation: 13-14}
      - {last: 003-13a.1, translation: 15-16}
    vernacular: 綠色的衣啊綠色的衣，綠色的上衣，黃色的下裳。心裡的憂傷啊，什麼時候才能忘記？
  - first: 003-13a.2
    last: 003-14a.1
    opening: 綠兮絲兮
    lines:
      - {last: 003-13a.3, translation: 20-21}
      - {last: 003-14a.1, translation: 22-23}
    vernacular: 綠色的絲啊綠色的絲，是你親手理出來的。我思念那故去的人，是她使我沒有過失啊。
    readings:
      - {lemma: 女, pinyin: rǔ}
    variants:
      - lemma: 訧
        kind: textual
        text: 尤
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「尤」，與「訧」同指過失。
          en: The Shiwen records 尤, which like 訧 means a fault.
  - first: 003-14a.2
    last: 003-15a.1
    opening: 絺兮綌兮
    lines:
      - {last: 003-14a.3, translation: 27-28}
      - {last: 003-15a.1, translation: 29-30}
    vernacular: 細葛布啊粗葛布，穿在身上，風吹來涼颼颼的。我思念那故去的人，她實在最合我的心。
    famousLines:
      - {lemma: 我思古人實獲我心, english: 'I think of one now gone, who truly knew my heart.'}
