section: shijing-qi-feng
title: {zh: 盧令, en: The Hound’s Bells, pinyin: lú líng}
aliases: [Lu Ling]
translationSource: corpus/shijing/shijing104.txt
introduction:
  zh: 全篇只有六句，每章一句寫獵犬，一句寫獵人。《毛詩序》的傳統說法認為齊襄公沉迷田獵，百姓受苦，所以稱述古代的仁君來諷諫。先聞環聲，再見項圈，然後才看到主人；讚語由仁厚說到勇壯、多才。
  en: In six phrases a black hound jingles past and its master is admired. The Mao preface traditionally says the good hunter of old is meant to shame Duke Xiang of Qi. We hear the collar before we see it, and the dog before the man.
anthology: 先是一陣叮叮噹噹的聲音，接著跑出一條黑色的獵犬，脖子上大環套著小環，亮閃閃的。跟在後面的是牠的主人。看的人本來在誇那條狗，誇著誇著就誇到了人身上：長得好看，待人又厚道，身子又壯，本事又大，真是樣樣都好。
paragraphs:
  - first: 008-45a.2
    last: 008-45a.3
    opening: 盧令令其
    lines:
      - {last: 008-45a.3, translation: 7-8}
    vernacular: 黑獵犬頸下的環叮噹響，那個人俊美又仁厚。
    readings:
      - {lemma: 令令, pinyin: líng líng, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
    variants:
      - lemma: 令令
        kind: loan
        text: 鈴鈴
        note:
          zh: 「令令」讀líng，如同「鈴鈴」，摹寫犬頸上環的響聲，與命令無關。
          en: 令令, read líng like 鈴鈴, imitates the jingling collar and has nothing to do with commands.
  - first: 008-46a.2
    last: 008-46a.3
    opening: 盧重環其
    lines:
      - {last: 008-46a.3, translation: 12-13}
    vernacular: 黑獵犬戴著大環套小環的項圈，那個人俊美又勇壯。
    readings:
      - {lemma: 重, pinyin: chóng}
  - first: 008-47a.2
    last: 008-47a.3
    opening: 盧重鋂其
    lines:
      - {last: 008-47a.3, translation: 17-18}
    vernacular: 黑獵犬戴著一環套兩環的項圈，那個人俊美又多才。
    readings:
      - {lemma: 重, pinyin: chóng}
