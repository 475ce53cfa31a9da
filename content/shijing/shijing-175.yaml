section: shijing-xiao-ya-nan-you-jia-yu
title: {zh: 彤弓, en: The Red Bow}
aliases: [中心貺之, Tong Gong]
translationSource: corpus/shijing/shijing180.txt
introduction:
  zh: 天子把朱紅的弓賜給有功的諸侯，並設宴款待，《毛詩序》的傳統說法即是如此。彤弓象徵征伐之權，晉文公在城濮戰後便曾受賜。三章都強調出自「中心」，禮物的貴重在於誠意；饗、右、醻則是宴禮的先後次序。
  en: The king presents a red bow to a lord who has served him well; so the Mao preface traditionally explains it. Such a bow conferred the right to make war, and Duke Wen of Jin received one. Each stanza insists that the gift comes from the heart.
anthology: 朱紅的弓鬆了弦，被鄭重地捧出來。立了功的諸侯雙手接過，放上車，裝進弓袋，要帶回去傳給子孫。天子說：這不是照例的賞賜，是我從心裡要給你，從心裡喜歡你。鐘鼓早已架好，整整一個上午，主人獻酒，勸酒，又回敬，把這位嘉賓留在席上。
paragraphs:
  - first: 017-35a.2
    last: 017-35a.7
    opening: 彤弓弨兮
    lines:
      - {last: 017-35a.3, translation: 7-8}
      - {last: 017-35a.5, translation: 9-10}
      - {last: 017-35a.7, translation: 11-12}
    vernacular: 朱紅的弓鬆著弦，請接受它，把它珍藏。我有美好的賓客，從心裡要賜給他。鐘鼓已經架設好，整個早上設宴款待他。
    readings:
      - {lemma: 朝, pinyin: zhāo}
  - first: 017-36a.2
    last: 017-36a.7
    opening: 彤弓弨兮
    lines:
      - {last: 017-36a.3, translation: 16-17}
      - {last: 017-36a.5, translation: 18-19}
      - {last: 017-36a.7, translation: 20-21}
    vernacular: 朱紅的弓鬆著弦，請接受它，把它裝上車。我有美好的賓客，從心裡喜歡他。鐘鼓已經架設好，整個早上向他勸酒。
    readings:
      - {lemma: 朝, pinyin: zhāo}
  - first: 017-37a.2
    last: 017-37a.7
    opening: 彤弓弨兮
    lines:
      - {last: 017-37a.3, translation: 25-26}
      - {last: 017-37a.5, translation: 27-28}
      - {last: 017-37a.7, translation: 29-30}
    vernacular: 朱紅的弓鬆著弦，請接受它，把它收進弓袋。我有美好的賓客，從心裡喜愛他。鐘鼓已經架設好，整個早上向他回敬。
    readings:
      - {lemma: 朝, pinyin: zhāo}
    variants:
      - lemma: 醻
        kind: textual
        text: 酬
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「酬」，指主人再次向客人敬酒，是「醻」的通行寫法。
          en: The Shiwen records 酬, the usual form of 醻, the host’s second pledge to his guest.
