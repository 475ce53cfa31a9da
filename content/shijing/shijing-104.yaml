section: shijing-qi-feng
title: {zh: 敝笱, en: The Broken Fish Trap}
aliases: [其從如雲, Bi Gou]
translationSource: corpus/shijing/shijing105.txt
introduction:
  zh: 破魚簍攔不住大魚，齊國的女兒帶著如雲的隨從回娘家。《毛詩序》的傳統說法認為諷刺文姜，也怪魯桓公軟弱，不能約束她。詩裡沒有一句責罵，只把破簍與盛大的排場並列；雲、雨、水三個比喻一路傾瀉而下。
  en: 'A broken trap holds no fish, and the daughter of Qi travels home with a vast retinue. The Mao preface traditionally targets Wen Jiang and the husband too weak to restrain her. There is no word of blame, only the pairing of images: cloud, rain, running water.'
anthology: 魚梁上擱著一只破簍子，大魚小魚從窟窿裡游進游出，自在得很。這時候大路上塵土飛揚，是魯國的夫人文姜又回齊國來了，隨從多得像雲，密得像雨，長得像一條流不完的河。路邊的人看看車隊，又看看那只簍子，彼此笑笑，什麼也沒有說。
paragraphs:
  - first: 008-51a.2
    last: 008-52a.1
    opening: 敝笱在梁
    lines:
      - {last: 008-51a.3, translation: 7-8}
      - {last: 008-52a.1, translation: 9-10}
    vernacular: 破魚簍擱在魚梁上，那裡的魚是魴魚和鰥魚。齊國的女兒回來了，她的隨從多得像雲。
  - first: 008-52a.2
    last: 008-53a.1
    opening: 敝笱在梁
    lines:
      - {last: 008-52a.3, translation: 14-15}
      - {last: 008-53a.1, translation: 16-17}
    vernacular: 破魚簍擱在魚梁上，那裡的魚是魴魚和鰱魚。齊國的女兒回來了，她的隨從多得像雨。
  - first: 008-53a.2
    last: 008-54a.1
    opening: 敝笱在梁
    lines:
      - {last: 008-53a.3, translation: 21-22}
      - {last: 008-54a.1, translation: 23-24}
    vernacular: 破魚簍擱在魚梁上，那些魚自由地游進游出。齊國的女兒回來了，她的隨從多得像流水。
    readings:
      - {lemma: 唯唯, pinyin: wěi wěi, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
    variants:
      - lemma: 唯唯
        kind: textual
        text: 遺遺
        witness: jingdian-shiwen
        note:
          zh: 《韓詩》作「遺遺」，解作不能制止，與毛傳「出入不制」的意思相同。
          en: The Han text has 遺遺, “uncontrollable,” agreeing with Mao’s gloss that the fish pass in and out unchecked.
