section: shijing-da-ya-dang
title: {zh: 瞻卬, en: I Look Up to Heaven, pinyin: zhān yǎng}
aliases: [哲婦傾城, 長舌, 人之云亡, 邦國殄瘁, Zhan Yang]
author: {zh: 凡伯（舊說）, en: The Earl of Fan (traditional attribution)}
translationSource: corpus/shijing/shijing269.txt
introduction:
  zh: 痛斥幽王寵信褒姒、顛倒是非，使賢人離去、國家將亡。《毛詩序》的傳統說法認為是凡伯所作。詩把禍亂歸咎於婦人干政，「哲婦傾城」「長舌」由此流傳，反映了當時對女性的偏見；結尾仍勸王為子孫著想，及時挽救。
  en: The poet sees property seized, the innocent jailed and good men gone. The Mao preface traditionally credits the Earl of Fan, attacking King You. It lays the blame on a clever woman, Bao Si, in lines that fed a long misogynist tradition, yet ends by telling the king he can still change.
anthology: 別人的田地，你奪過來；沒罪的人，你抓起來；有罪的人，你倒放了。外敵當前你不管，只忌恨我這個說真話的。詩人把這一切都怪到王寵愛的那個女人頭上，說她舌頭太長。眼看好人一個個離開，他的憂愁像泉水一樣深。但他最後還是說：別辱沒祖先，救救你的子孫吧。
corrections:
  - {segment: 025-108a.2, old: 天。, new: 天，, reason: Verse punctuation.}
  - {segment: 025-108a.3, old: 惠？, new: 惠。, reason: Verse punctuation.}
  - {segment: 025-110a.4, old: 婦。, new: 婦，, reason: Verse punctuation.}
  - {segment: 025-111a.7, old: 識；, new: 識。, reason: Verse punctuation.}
  - {segment: 025-112a.1, old: 織？, new: 織。, reason: Verse punctuation.}
  - {segment: 025-112a.5, old: 忌？, new: 忌。, reason: Verse punctuation.}
  - {segment: 025-113a.3, old: 矣？, new: 矣。, reason: Verse punctuation.}
  - {segment: 025-113a.7, old: 矣？, new: 矣。, reason: Verse punctuation.}
  - {segment: 025-114a.3, old: 矣？, new: 矣。, reason: Verse punctuation.}
  - {segment: 025-114a.5, old: 矣：, new: 矣？, reason: Verse punctuation.}
paragraphs:
  - first: 025-108a.2
    last: 025-109a.1
    opening: 瞻卬昊天
    lines:
      - {last: 025-108a.3, translation: 9-10}
      - {last: 025-108a.5, translation: 11-12}
      - {last: 025-108a.7, translation: 13-14}
      - {last: 025-108a.9, translation: 15-16}
      - {last: 025-109a.1, translation: 17-18}
    vernacular: 仰望蒼天，它卻不肯施恩給我們。很久不得安寧，降下這樣的大禍。國家沒有安定的時候，士人和百姓都受苦。像害蟲殘害莊稼，沒有平息，沒有盡頭。治罪的法網不收起，苦難就沒有好轉的一天。
    readings:
      - {lemma: 卬, pinyin: yǎng, reason: {zh: 通「仰」, en: 'For 仰: to look up'}}
      - {lemma: 填, pinyin: chén, reason: {zh: 通「塵」, en: 'For 塵: long-lasting'}}
  - first: 025-109a.2
    last: 025-109a.9
    opening: 人有土田
    lines:
      - {last: 025-109a.3, translation: 23-24}
      - {last: 025-109a.5, translation: 25-26}
      - {last: 025-109a.7, translation: 27-28}
      - {last: 025-109a.9, translation: 29-30}
    vernacular: 人家有田地，你反而佔有它。人家有人口，你反而奪走他們。這個人本該無罪，你反而拘捕他。那個人本該有罪，你反而開脫他。
    readings:
      - {lemma: 女, context: 田女, pinyin: rǔ}
      - {lemma: 女, context: 人女, pinyin: rǔ}
      - {lemma: 女, context: 女反收, pinyin: rǔ}
      - {lemma: 女, context: 女覆說, pinyin: rǔ}
      - {lemma: 說, pinyin: tuō}
  - first: 025-110a.2
    last: 025-111a.1
    opening: 哲夫成城
    lines:
      - {last: 025-110a.3, translation: 36-37}
      - {last: 025-110a.5, translation: 38-39}
      - {last: 025-110a.7, translation: 40-41}
      - {last: 025-110a.9, translation: 42-43}
      - {last: 025-111a.1, translation: 44-45}
    vernacular: 聰明的男子建成城邦，聰明的婦人傾覆城邦。唉，那個聰明的婦人，是梟，是貓頭鷹。婦人有長舌頭，是禍亂的階梯。禍亂不是從天上降下的，是從婦人那裡生出的。沒法教導、沒法勸誨的，就是這婦人和宦官。
    readings:
      - {lemma: 懿, pinyin: yī, reason: {zh: 通「噫」, en: 'For 噫: alas'}}
      - {lemma: 長, pinyin: cháng}
  - first: 025-111a.2
    last: 025-112a.1
    opening: 鞫人忮忒
    lines:
      - {last: 025-111a.3, translation: 50-51}
      - {last: 025-111a.5, translation: 52-53}
      - {last: 025-111a.7, translation: 54-55}
      - {last: 025-112a.1, translation: 56-57}
    vernacular: 她們窮究別人，害人而多變，起初進讒言，最後又背棄。難道說還不夠壞？她們卻說這算什麼罪惡。好比商人獲利三倍的事，君子竟去過問。婦人本沒有朝廷的職事，卻停下了她的養蠶和紡織。
    readings:
      - {lemma: 為, pinyin: wéi}
      - {lemma: 賈, pinyin: gǔ}
    variants:
      - lemma: 譖
        kind: textual
        text: 僭
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「僭」，解作不誠信；「譖」則是進讒言。
          en: The Shiwen records 僭, “untruthful,” where 譖 is “to slander.”
  - first: 025-112a.2
    last: 025-113a.1
    opening: 天何以刺
    lines:
      - {last: 025-112a.3, translation: 62-63}
      - {last: 025-112a.5, translation: 64-65}
      - {last: 025-112a.7, translation: 66-67}
      - {last: 025-113a.1, translation: 68-69}
    vernacular: 上天為什麼責罰你？神為什麼不賜福給你？你放著強大的夷狄不管，只是忌恨我。你不憂慮不祥的災異，儀態也不成樣子。賢人都離去了，國家就要困頓衰敗。
    readings:
      - {lemma: 舍, pinyin: shě}
    variants:
      - lemma: 狄
        kind: textual
        text: 逖
        witness: shi-kao
        note:
          zh: 《說文》引作「介逖」，「逖」是遠，與毛傳相合，指長遠的謀慮；鄭玄則解「狄」為夷狄。
          en: 'The Shuowen quotes 逖, “far,” as Mao understands: long-range concerns. Zheng Xuan takes 狄 as the Di tribes.'
      - lemma: 瘁
        kind: textual
        text: 顇
        witness: shi-kao
        note:
          zh: 《漢書》引作「殄顇」，「顇」同「瘁」，指困病。
          en: The Hanshu quotes 顇, another form of 瘁, “worn out.”
  - first: 025-113a.2
    last: 025-114a.1
    opening: 天之降罔
    lines:
      - {last: 025-113a.3, translation: 74-75}
      - {last: 025-113a.5, translation: 76-77}
      - {last: 025-113a.7, translation: 78-79}
      - {last: 025-114a.1, translation: 80-81}
    vernacular: 上天降下羅網，是那樣寬大啊。賢人都離去了，我心裡憂愁啊。上天降下羅網，是那樣逼近啊。賢人都離去了，我心裡悲傷啊。
  - first: 025-114a.2
    last: 025-115a.1
    opening: 觱沸檻泉
    lines:
      - {last: 025-114a.3, translation: 87-88}
      - {last: 025-114a.5, translation: 89-90}
      - {last: 025-114a.7, translation: 91-92}
      - {last: 025-114a.9, translation: 93-94}
      - {last: 025-115a.1, translation: 95-96}
    vernacular: 泉水翻騰著湧出，是那樣深啊。心裡的憂愁，難道是從今天才開始？禍亂不在我以前，也不在我以後。高遠的蒼天，沒有什麼不能使它鞏固。不要辱沒偉大的祖先，救救你的後代吧。
    readings:
      - {lemma: 沸, pinyin: fú, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
