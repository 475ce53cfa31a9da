section: shijing-xiao-ya-jie-nan-shan
title: {zh: 節南山, en: Lofty Is the Southern Hill}
aliases: [赫赫師尹, 民具爾瞻, Jie Nan Shan]
author: {zh: 家父, en: Jiafu}
translationSource: corpus/shijing/shijing196.txt
introduction:
  zh: 家父指名斥責執政的太師尹氏不公、任用姻親，使百姓受苦。《毛詩序》的傳統說法認為是諷刺幽王。詩由責人到怨天，又說到四方雖大而無處可去；末章作者自報姓名，並點明真正要追究的是王，這在當時需要很大的勇氣。
  en: Jiafu denounces Grand Preceptor Yin for injustice and nepotism. The Mao preface traditionally directs the poem at King You. Blame passes from the minister to Heaven and at last to the king, and the author takes the rare step of signing his name.
anthology: 南山高高在上，太師尹氏也高高在上，全國的人都看著他。他手握國家的權柄，卻不親自理事，只把肥缺分給親戚。禍亂一月比一月多，百姓心裡像火燒，連玩笑都不敢開。我駕好了馬，望望四方，竟沒有一處可去。所以我，家父，作了這首詩：但願王能回心轉意，養育天下。
corrections:
  - {segment: 019-5a.2, old: 師。, new: 師，, reason: Verse punctuation.}
  - {segment: 019-5a.5, old: 維，, new: 維。, reason: Verse punctuation.}
  - {segment: 019-5a.8, old: 天。, new: 天，, reason: Verse punctuation.}
  - {segment: 019-6a.3, old: 信？, new: 信。, reason: Verse punctuation.}
  - {segment: 019-6a.5, old: 子？, new: 子。, reason: Verse punctuation.}
  - {segment: 019-6a.7, old: 殆？, new: 殆。, reason: Verse punctuation.}
  - {segment: 019-7a.1, old: 仕？, new: 仕。, reason: Verse punctuation.}
  - {segment: 019-7a.2, old: 傭。, new: 傭，, reason: Verse punctuation.}
  - {segment: 019-7a.4, old: 惠。, new: 惠，, reason: Verse punctuation.}
  - {segment: 019-8a.2, old: 天。, new: 天，, reason: Verse punctuation.}
  - {segment: 019-10a.6, old: 平。, new: 平，, reason: Verse punctuation.}
paragraphs:
  - first: 019-3a.2
    last: 019-4a.1
    opening: 節彼南山
    lines:
      - {last: 019-3a.3, translation: 8-9}
      - {last: 019-3a.5, translation: 10-11}
      - {last: 019-3a.7, translation: 12-13}
      - {last: 019-4a.1, translation: 14-15}
    vernacular: 那南山多麼高峻，岩石層層堆積。權勢顯赫的太師尹氏，人民都在看著你。大家憂心如焚，連玩笑話也不敢說。國運眼看就要斷絕，你為什麼不察看？
    variants:
      - lemma: 惔
        kind: textual
        text: 炎
        witness: jingdian-shiwen
        note:
          zh: 《韓詩》作「如炎」，與「惔」同是火燒，形容憂心如焚。
          en: The Han text has 炎, “flames,” the same image of a burning heart.
  - first: 019-4a.2
    last: 019-5a.1
    opening: 節彼南山
    lines:
      - {last: 019-4a.3, translation: 20-21}
      - {last: 019-4a.5, translation: 22-23}
      - {last: 019-4a.7, translation: 24-25}
      - {last: 019-5a.1, translation: 26-27}
    vernacular: 那南山多麼高峻，山坡上長滿了草木。權勢顯赫的太師尹氏，辦事不公平，還有什麼可說？上天正接連降下災疫，死喪禍亂又大又多。人民沒有一句好話，你竟不知警戒嘆息。
  - first: 019-5a.2
    last: 019-5a.9
    opening: 尹氏大師
    lines:
      - {last: 019-5a.3, translation: 32-33}
      - {last: 019-5a.5, translation: 34-35}
      - {last: 019-5a.7, translation: 36-37}
      - {last: 019-5a.9, translation: 38-39}
    vernacular: 尹氏身為太師，是周朝的根本。你掌握國家的權柄，四方靠你維繫。天子靠你輔佐，要使人民不迷失方向。不肯憐憫的蒼天啊，不該讓我們大眾陷於窮困。
    readings:
      - {lemma: 氐, pinyin: dǐ, reason: {zh: 通「柢」, en: 'For 柢: root'}}
      - {lemma: 空, pinyin: kòng}
    variants:
      - lemma: 均
        kind: textual
        text: 鈞
        witness: shi-kao
        note:
          zh: 《漢書》引作「秉國之鈞」。「鈞」是製陶的轉輪，比喻政權；「均」則兼有公平之意。
          en: The Hanshu quotes 鈞, the potter’s wheel, a figure for power. 均 also suggests fairness.
  - first: 019-6a.2
    last: 019-7a.1
    opening: 弗躬弗親
    lines:
      - {last: 019-6a.3, translation: 44-45}
      - {last: 019-6a.5, translation: 46-47}
      - {last: 019-6a.7, translation: 48-49}
      - {last: 019-7a.1, translation: 50-51}
    vernacular: 你不親身辦理政事，百姓就不信任你。你不詢問，不考察，不要這樣欺蒙君子。要公平，要制止壞事，不要讓小人危害國家。那些猥瑣的姻親，就不要給他們高官厚祿。
  - first: 019-7a.2
    last: 019-7a.9
    opening: 昊天不傭
    lines:
      - {last: 019-7a.3, translation: 56-57}
      - {last: 019-7a.5, translation: 58-59}
      - {last: 019-7a.7, translation: 60-61}
      - {last: 019-7a.9, translation: 62-63}
    vernacular: 蒼天不公平，降下這樣大的禍亂。蒼天不仁愛，降下這樣大的災難。君子如果盡心理政，就能使民心平息。君子如果辦事公平，怨恨和憤怒就會消除。
    readings:
      - {lemma: 惡, pinyin: wù}
  - first: 019-8a.2
    last: 019-9a.1
    opening: 不弔昊天
    lines:
      - {last: 019-8a.3, translation: 68-69}
      - {last: 019-8a.5, translation: 70-71}
      - {last: 019-8a.7, translation: 72-73}
      - {last: 019-9a.1, translation: 74-75}
    vernacular: 不肯憐憫的蒼天啊，禍亂沒有平定的時候。每個月都在發生，使人民不得安寧。我心中憂愁像害了酒病，是誰掌管國家的法度？自己不親理政事，結果使百姓勞苦。
    variants:
      - lemma: 政
        kind: textual
        text: 正
        witness: shi-kao
        note:
          zh: 《詩攷》記《禮記》引作「不自為正」，可以解作自己不端正。
          en: The Shikao records 正 from the Rites, which can mean that he is not upright himself, rather than that he does not govern.
  - first: 019-9a.2
    last: 019-10a.1
    opening: 駕彼四牡
    lines:
      - {last: 019-9a.3, translation: 79-80}
      - {last: 019-10a.1, translation: 81-82}
    vernacular: 駕起那四匹公馬，四匹公馬脖頸肥大。我望望四方，處處侷促，沒有可以馳騁的地方。
  - first: 019-10a.2
    last: 019-10a.5
    opening: 方茂爾惡
    lines:
      - {last: 019-10a.3, translation: 86-87}
      - {last: 019-10a.5, translation: 88-89}
    vernacular: 當你們的惡意正盛，就盯著你們的矛要動武。等到氣平了，高興了，又像賓主互相敬酒。
    readings:
      - {lemma: 相, context: 相爾, pinyin: xiàng}
  - first: 019-10a.6
    last: 019-10a.9
    opening: 昊天不平
    lines:
      - {last: 019-10a.7, translation: 93-94}
      - {last: 019-10a.9, translation: 95-96}
    vernacular: 蒼天不公平，使我們的王不得安寧。他不警戒自己的心，反而怨恨糾正他的人。
  - first: 019-11a.2
    last: 019-12a.1
    opening: 家父作誦
    lines:
      - {last: 019-11a.3, translation: 100-101}
      - {last: 019-12a.1, translation: 102-103}
    vernacular: 家父作了這首詩，來追究王朝禍亂的根源。但願你改變心意，來養育天下萬國。
