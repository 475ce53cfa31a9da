section: zhouyi-yi-zhuan
title: {zh: 雜卦, en: Hexagrams in Mixed Order}
aliases: [雜卦傳, 革故鼎新, 乾剛坤柔, Za Gua]
author: {zh: 舊題孔子, en: Traditionally attributed to Confucius}
introduction:
  zh: 十翼中最短的一篇。它打亂通行的卦序，把卦形顛倒或陰陽相反的兩卦配成一對，各用一兩個字點出特性，意思往往正好相對。全篇押韻，像一首便於背誦的口訣。末尾八卦不再成對，有人疑為錯簡；最後以君子道長的夬卦收束。
  en: The shortest Wing abandons the usual order and takes the hexagrams in inverted or opposite pairs, giving each a word or two, usually in contrast. It rhymes throughout, like a memory verse. The last eight are no longer paired, perhaps through disordered strips, and the whole ends with the gentleman’s way prevailing.
anthology: 把一個卦倒過來，或者把它的陰陽全換掉，常常就得到相反的意思。乾剛強，坤柔順；親附使人快樂，打仗使人憂愁；震是起動，艮是停止；革是除去舊的，鼎是取得新的。減損也許是興盛的開頭，增益倒可能是衰落的起點。六十四卦這樣兩兩對照著看，每一卦的面目都清楚了。
corrections:
  - {segment: 069-1a.3, old: 乾剛坤柔。, new: 乾剛坤柔，, reason: Conventional punctuation.}
  - {segment: 069-1a.5, old: 臨觀之義，, new: 臨、觀之義，, reason: Conventional punctuation.}
  - {segment: 069-1a.7, old: 屯見而不失其居。, new: 屯見而不失其居，, reason: Conventional punctuation.}
  - {segment: 069-1a.10, old: 起也。, new: 起也；, reason: Conventional punctuation.}
  - {segment: 069-1a.13, old: 損益，, new: 損、益，, reason: Conventional punctuation.}
  - {segment: 069-1a.16, old: 時也。, new: 時也；, reason: Conventional punctuation.}
  - {segment: 069-1a.22, old: 食也。, new: 食也；, reason: Conventional punctuation.}
  - {segment: 069-1a.27, old: 无故也。, new: 无故也；, reason: Conventional punctuation.}
  - {segment: 069-1a.30, old: 爛也。, new: 爛也；, reason: Conventional punctuation.}
  - {segment: 069-1a.34, old: 晝也。, new: 晝也；, reason: Conventional punctuation.}
  - {segment: 069-1a.39, old: 速也。, new: 速也；, reason: Conventional punctuation.}
  - {segment: 069-1a.43, old: 離也。, new: 離也；, reason: Conventional punctuation.}
  - {segment: 069-1a.47, old: 緩也。, new: 緩也；, reason: Conventional punctuation.}
  - {segment: 069-1a.51, old: 外也。, new: 外也；, reason: Conventional punctuation.}
  - {segment: 069-1a.54, old: 否泰，, new: 否、泰，, reason: Conventional punctuation.}
  - {segment: 069-1a.59, old: 眾也。, new: 眾也；, reason: Conventional punctuation.}
  - {segment: 069-1a.63, old: 去故也。, new: 去故也；, reason: Conventional punctuation.}
  - {segment: 069-1a.67, old: 過也。, new: 過也；, reason: Conventional punctuation.}
  - {segment: 069-1a.71, old: 多故也。, new: 多故也；, reason: Conventional punctuation.}
  - {segment: 069-1a.72, old: 親寡旅也。, new: 親寡，旅也。, reason: Conventional punctuation.}
  - {segment: 069-1a.75, old: 寡也。, new: 寡也；, reason: Conventional punctuation.}
  - {segment: 069-1a.79, old: 不進也。, new: 不進也；, reason: Conventional punctuation.}
  - {segment: 069-1a.99, old: 剛決柔也。, new: 剛決柔也，, reason: Conventional punctuation.}
paragraphs:
  - first: 069-1a.3
    last: 069-1a.20
    opening: 乾剛坤柔比樂
    vernacular: 乾卦剛健，坤卦柔順；比卦快樂，師卦憂愁。臨卦和觀卦的意義，一個是給予，一個是求取。屯卦生機顯現而不失去本位，蒙卦雖然雜亂卻漸趨顯明。震卦是起動，艮卦是停止。損卦和益卦，是盛與衰的開端。大畜卦講把握時機，无妄卦講意外的災禍。萃卦是聚集，而升卦是上去不再回來。謙卦看輕自己，而豫卦安樂懈怠。
    english: Qian is firm and Kun is yielding. Bi, Holding Together, is joy and Shi is sorrow. The meaning of Lin and Guan is that one gives and the other seeks. Zhun appears without losing its place; Meng is confused, yet comes to light. Zhen is starting and Gen is stopping. Sun and Yi are the beginnings of flourishing and decline. Da Xu is timeliness and Wu Wang is calamity. Cui gathers, and Sheng does not come back. Qian, Modesty, makes light of itself, and Yu is idle.
    readings:
      - {lemma: 樂, pinyin: lè}
      - {lemma: 見, pinyin: xiàn}
    variants:
      - lemma: 怠
        kind: textual
        text: 怡
        witness: jingdian-shiwen
        note:
          zh: 虞翻本作「怡」，是和悅，對豫卦並無貶意；今本「怠」則指安樂生出的懈怠。
          en: Yu Fan has 怡, “contented,” with no criticism implied. The received 怠 is the idleness that pleasure breeds.
  - first: 069-1a.21
    last: 069-1a.37
    opening: 噬嗑食也賁无
    vernacular: 噬嗑卦是吃東西，賁卦是不加顏色。兌卦顯露在外，而巽卦潛伏在內。隨卦是沒有成見，蠱卦則是整治。剝卦是朽爛，復卦是返回。晉卦是白晝，明夷卦是光明受到誅傷。井卦通暢，而困卦是遇上阻礙。
    english: Shi He is eating, and Bi, Adornment, is without color. Dui is seen and Xun lies hidden. Sui has no fixed purpose, while Gu puts things in order. Bo is rotting and Fu is turning back. Jin is daylight and Ming Yi is light struck down. Jing flows freely, while Kun, Exhaustion, runs up against things.
    readings:
      - {lemma: 見, pinyin: xiàn}
    variants:
      - lemma: 飭
        kind: textual
        text: 飾
        witness: jingdian-shiwen
        note:
          zh: 鄭玄、王肅本作「飾」；今本的「飭」是整治，更切合蠱卦救弊的意思。
          en: Zheng Xuan and Wang Su have 飾, “adorn.” The received 飭, “put in order,” better suits a hexagram about repair.
  - first: 069-1a.38
    last: 069-1a.61
    opening: 咸速也恆久也
    vernacular: 咸卦是感應迅速，恆卦是保持長久。渙卦是離散，節卦是制止。解卦是鬆緩，蹇卦是艱難。睽卦是疏遠在外，家人卦是親近在內。否卦和泰卦，性質正好相反。大壯卦是強盛而知道停止，遯卦則是退避。大有卦是所有眾多，同人卦是彼此親近。
    english: Xian is swift and Heng is lasting. Huan is separating and Jie is holding back. Xie is relaxing and Jian is hardship. Kui is the outside and Jia Ren the inside. Pi and Tai are opposite in kind. Da Zhuang stops, and Dun retreats. Da You is having many, and Tong Ren is being close.
    readings:
      - {lemma: 解, pinyin: xiè}
      - {lemma: 難, pinyin: nàn}
      - {lemma: 否, pinyin: pǐ}
  - first: 069-1a.62
    last: 069-1a.81
    opening: 革去故也鼎取
    vernacular: 革卦是除去舊的，鼎卦是取得新的。小過卦是有所過越，中孚卦是誠信。豐卦是事務繁多；親人稀少的，是旅卦。離卦的火向上，而坎卦的水向下。小畜卦是蓄積得少，履卦是不停留。需卦是不前進，訟卦是不親近。
    english: Ge removes the old, and Ding takes up the new. Xiao Guo is going beyond, and Zhong Fu is good faith. Feng has many affairs; to have few kin is Lü, the Traveler. Li goes up and Kan goes down. Xiao Xu is having little, and Lü, Treading, does not stay put. Xu does not advance, and Song does not draw close.
    famousLines:
      - {lemma: 革去故也鼎取新也, english: Revolution removes the old; the Cauldron takes up the new.}
  - first: 069-1a.82
    last: 069-1a.101
    opening: 大過顛也姤遇
    vernacular: 大過卦是顛覆。姤卦是相遇，是陰柔遇上陽剛。漸卦是女子出嫁，等待男方來迎才動身。頤卦是涵養正道。既濟卦是已經安定。歸妹卦是女子的歸宿。未濟卦是男子的困窮。夬卦是決斷，是陽剛決去陰柔，君子之道增長，小人之道就憂愁了。
    english: 'Da Guo is toppling. Gou is an encounter, the yielding meeting the firm. Jian, Gradual Progress, is the bride who waits for the man before setting out. Yi is nourishing what is right. Ji Ji is being settled. Gui Mei is the woman’s destination. Wei Ji is the man’s impasse. Guai is breaking through, the firm cutting off the yielding: the way of the gentleman grows, and the way of the petty man comes to grief.'
