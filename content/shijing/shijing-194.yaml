section: shijing-xiao-ya-jie-nan-shan
title: {zh: 雨無正, en: Rain Without Measure}
aliases: [巧言如流, 鼠思泣血, Yu Wu Zheng]
translationSource: corpus/shijing/shijing199.txt
introduction:
  zh: 國家殘破，大臣紛紛離去，一個近侍小臣獨自留在王身邊，責天、責王，也責同僚。《毛詩序》的傳統說法認為是大夫諷刺幽王。篇名三字不見於詩中，來歷不明；從「周宗既滅」看，也有人認為作於西周滅亡之後。
  en: With the state in ruins and the ministers gone, a personal attendant stays by the king and reproaches Heaven, ruler and colleagues. The Mao preface traditionally dates it to King You. The title appears nowhere in the poem, and some place it after the fall of the western capital.
anthology: 戰亂不息，饑荒不止，有罪的沒事，無罪的遭殃。大臣們搬走了，諸侯也不來朝見，只剩我這個伺候起居的小臣，愁得一天比一天憔悴。會說漂亮話的人過得安穩，說真話的人處處得罪。我勸他們搬回王都，他們推說那裡沒有房子。當初你們搬出去的時候，又是誰給你們蓋的房子？
corrections:
  - {segment: 019-42a.2, old: 天。, new: 天，, reason: Verse punctuation.}
  - {segment: 019-42a.3, old: 德？, new: 德。, reason: Verse punctuation.}
  - {segment: 019-42a.7, old: 圖？, new: 圖。, reason: Verse punctuation.}
  - {segment: 019-43a.3, old: 戾？, new: 戾。, reason: Verse punctuation.}
  - {segment: 019-43a.5, old: 勩？, new: 勩。, reason: Verse punctuation.}
  - {segment: 019-43a.6, old: 夫。, new: 夫，, reason: Verse punctuation.}
  - {segment: 019-43a.8, old: 侯。, new: 侯，, reason: Verse punctuation.}
  - {segment: 019-44a.2, old: 天。, new: 天，, reason: Verse punctuation.}
  - {segment: 019-44a.5, old: 臻？, new: 臻。, reason: Verse punctuation.}
  - {segment: 019-44a.6, old: 子。, new: 子，, reason: Verse punctuation.}
  - {segment: 019-45a.2, old: 退？, new: 退，, reason: Verse punctuation.}
  - {segment: 019-45a.3, old: 遂？, new: 遂。, reason: Verse punctuation.}
  - {segment: 019-45a.5, old: 瘁？, new: 瘁。, reason: Verse punctuation.}
  - {segment: 019-45a.6, old: 子。, new: 子，, reason: Verse punctuation.}
  - {segment: 019-46a.2, old: 言。, new: 言，, reason: Verse punctuation.}
  - {segment: 019-46a.5, old: 言。, new: 言，, reason: Verse punctuation.}
  - {segment: 019-47a.2, old: 仕？, new: 仕，, reason: Verse punctuation.}
paragraphs:
  - first: 019-42a.2
    last: 019-42a.11
    opening: 浩浩昊天
    lines:
      - {last: 019-42a.3, translation: 8-9}
      - {last: 019-42a.5, translation: 10-11}
      - {last: 019-42a.7, translation: 12-13}
      - {last: 019-42a.9, translation: 14-15}
      - {last: 019-42a.11, translation: 16-17}
    vernacular: 廣大的蒼天啊，不能長久地施恩。降下死喪和饑荒，殘害四方各國。蒼天暴虐，不思慮，不謀劃。放過那些有罪的人，把他們的罪過都隱瞞了。像這些沒有罪的人，卻一個接一個地受害。
    readings:
      - {lemma: 喪, pinyin: sàng}
      - {lemma: 舍, pinyin: shě}
    variants:
      - lemma: 昊
        context: 國昊
        kind: textual
        text: 旻
        witness: sbck-shijing
        note:
          zh: 《四部叢刊》本作「旻天疾威」，與《小旻》《召旻》的首句相同；《釋文》也認為作「昊天」不對。
          en: The Sibu Congkan edition has 旻天, as in the openings of Songs 195 and 265. The Shiwen too rejects 昊天.
  - first: 019-43a.2
    last: 019-44a.1
    opening: 周宗既滅
    lines:
      - {last: 019-43a.3, translation: 22-23}
      - {last: 019-43a.5, translation: 24-25}
      - {last: 019-43a.7, translation: 26-27}
      - {last: 019-43a.9, translation: 28-29}
      - {last: 019-44a.1, translation: 30-31}
    vernacular: 周的宗室已經破滅，沒有地方可以安身。為首的大夫都離開了，沒有人知道我的勞苦。三公和大夫們，沒有人肯早晚盡職。各國的國君諸侯，沒有人肯朝夕來見。原希望王能改過向善，他反而更加作惡。
  - first: 019-44a.2
    last: 019-45a.1
    opening: 如何昊天
    lines:
      - {last: 019-44a.3, translation: 36-37}
      - {last: 019-44a.5, translation: 38-39}
      - {last: 019-44a.7, translation: 40-41}
      - {last: 019-45a.1, translation: 42-43}
    vernacular: 怎麼辦啊，蒼天，合乎法度的話他不聽信？就像那走遠路的人，不知要走到哪裡。所有在位的君子，各自謹慎你們的言行吧。為什麼不互相敬畏，連上天也不敬畏？
  - first: 019-45a.2
    last: 019-45a.9
    opening: 戎成不退
    lines:
      - {last: 019-45a.3, translation: 48-49}
      - {last: 019-45a.5, translation: 50-51}
      - {last: 019-45a.7, translation: 52-53}
      - {last: 019-45a.9, translation: 54-55}
    vernacular: 戰禍已成，不見消退；饑荒已成，不得安生。只有我這個近侍小臣，憂愁得一天天憔悴。所有在位的君子，沒有人肯去勸告。聽到順耳的話就應答，遇到指責的話就退避。
  - first: 019-46a.2
    last: 019-46a.7
    opening: 哀哉不能
    lines:
      - {last: 019-46a.4, translation: 60-62}
      - {last: 019-46a.7, translation: 63-65}
    vernacular: 可悲啊，那不會說話的人，並不是舌頭笨拙，只是一說就使自己受害。真好啊，那會說話的人，花言巧語像流水，使自己過得安安樂樂。
    variants:
      - lemma: 維
        kind: textual
        text: 唯
        witness: zuo-250
        note:
          zh: 《左傳》引作「唯躬是瘁」，「唯」「維」通用，都是只有的意思。
          en: The Zuo Tradition quotes 唯, interchangeable with 維 in the sense “only.”
  - first: 019-47a.2
    last: 019-47a.7
    opening: 維曰于仕
    lines:
      - {last: 019-47a.3, translation: 70-71}
      - {last: 019-47a.5, translation: 72-73}
      - {last: 019-47a.7, translation: 74-75}
    vernacular: 都說去做官吧，做官實在又艱難又危險。要說這事辦不得，就得罪了天子。要說這事辦得，又招來朋友的怨恨。
  - first: 019-48a.2
    last: 019-49a.1
    opening: 謂爾遷于
    lines:
      - {last: 019-48a.3, translation: 80-81}
      - {last: 019-48a.5, translation: 82-83}
      - {last: 019-49a.1, translation: 84-85}
    vernacular: 我勸你們遷回王都，你們說：「我在那裡還沒有房屋。」我憂思得哭出血來，沒有一句話不招人忌恨。從前你們搬出去住，是誰跟去給你們蓋房子的？
