section: shijing-zheng-feng
title: {zh: 有女同車, en: The Lady in My Carriage}
aliases: [顏如舜華, You Nü Tong Che]
translationSource: corpus/shijing/shijing084.txt
introduction:
  zh: 讚美同車的女子容貌如木槿花，舉止輕盈，品德令人難忘。《毛詩序》的傳統說法認為諷刺鄭太子忽拒絕齊國的婚事，以致失去大國的援助。詩由面容寫到步態，又由佩玉的光寫到佩玉的聲，最後歸到「德音」。
  en: A fellow traveler has a face like hibiscus and moves as if about to fly. The Mao preface traditionally regrets that Prince Hu of Zheng refused a bride from Qi and lost an ally. The praise passes from her looks to the sound of her jade, and then to her good name.
anthology: 同他坐在一輛車上的，是姜家的大姑娘，臉色像清晨剛開的木槿花。下了車一同走路，她的步子輕得像要飛起來，腰間的佩玉跟著叮噹作響。木槿花只開一天，他卻一直記得那一天：記得她的美麗和文雅，更記得她說話做人的那份好。
translationCorrections:
  - {line: 8, old: ephermeral, new: ephemeral, reason: Misspelling.}
  - {line: 17, old: ephermeral, new: ephemeral, reason: Misspelling.}
paragraphs:
  - first: 007-50a.2
    last: 007-51a.1
    opening: 有女同車
    lines:
      - {last: 007-50a.3, translation: 7-8}
      - {last: 007-50a.5, translation: 9-10}
      - {last: 007-51a.1, translation: 11-12}
    vernacular: 有位姑娘與我同車，容顏像木槿花一樣。她步履輕盈像要飛翔，身上佩著美麗的玉。那美麗的姜家大姑娘，實在漂亮又文雅。
    readings:
      - {lemma: 華, pinyin: huā}
    variants:
      - lemma: 舜
        kind: textual
        text: 蕣
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「蕣」，加草頭，明指木槿，與帝舜無關。
          en: 'The Kaowen’s old copy has 蕣, with the grass radical: the hibiscus, not Emperor Shun.'
  - first: 007-51a.2
    last: 007-52a.1
    opening: 有女同行
    lines:
      - {last: 007-51a.3, translation: 16-17}
      - {last: 007-51a.5, translation: 18-19}
      - {last: 007-52a.1, translation: 20-21}
    vernacular: 有位姑娘與我同行，容顏像木槿花一樣。她步履輕盈像要飛翔，身上的佩玉鏘鏘作響。那美麗的姜家大姑娘，美好的聲譽叫人難忘。
