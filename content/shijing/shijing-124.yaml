section: shijing-tang-feng
title: {zh: 葛生, en: The Kudzu Grows}
aliases: [予美亡此, 百歲之後, Ge Sheng]
translationSource: corpus/shijing/shijing125.txt
introduction:
  zh: 獨自留下的人思念所愛，只盼死後同穴，常被看作悼亡詩的源頭。《毛詩序》的傳統說法認為晉獻公好戰，國人多喪。前三章由墓地的蔓草寫到枕衾；末兩章只把夏日、冬夜顛倒一下，便寫出了年復一年的漫長。
  en: A survivor mourns and waits to share the grave. The Mao preface traditionally blames the deaths on Duke Xian of Jin’s wars. After the overgrown ground and the bright pillow, the last stanzas simply reverse summer days and winter nights, and the years go round.
anthology: 葛藤蓋住了荊棘，野草爬滿了墳地，我愛的人就躺在這裡。入殮時的角枕還那麼亮，錦被還那麼新，可是有誰陪著他呢？他一個人等天亮，我也一個人等天亮。夏天的白晝那麼長，冬天的黑夜那麼長，一年一年熬過去吧，等我百年之後，就到他那間屋裡去。
corrections:
  - {segment: 010-61a.2, old: 日。, new: 日，, reason: Verse punctuation.}
  - {segment: 010-62a.2, old: 夜。, new: 夜，, reason: Verse punctuation.}
paragraphs:
  - first: 010-58a.2
    last: 010-59a.1
    opening: 葛生蒙楚
    lines:
      - {last: 010-58a.3, translation: 7-8}
      - {last: 010-59a.1, translation: 9-10}
    vernacular: 葛藤生長，覆蓋了荊樹，蘞草蔓延在荒野。我所愛的人離開了這裡，有誰相伴？只有獨自居處。
    variants:
      - lemma: 亡
        kind: loan
        text: 無
        note:
          zh: 鄭玄把「亡」解作「無」，是說所愛的人不在這裡，未必已死；後人多照字面讀作死亡。
          en: 'Zheng Xuan takes 亡 as 無: the beloved is absent, not necessarily dead. Later readers mostly understand death.'
  - first: 010-59a.2
    last: 010-60a.1
    opening: 葛生蒙棘
    lines:
      - {last: 010-59a.3, translation: 14-15}
      - {last: 010-60a.1, translation: 16-17}
    vernacular: 葛藤生長，覆蓋了酸棗樹，蘞草蔓延在墓地。我所愛的人離開了這裡，有誰相伴？只有獨自安息。
  - first: 010-60a.2
    last: 010-61a.1
    opening: 角枕粲兮
    lines:
      - {last: 010-60a.3, translation: 21-22}
      - {last: 010-61a.1, translation: 23-24}
    vernacular: 角飾的枕頭多麼鮮明，錦緞的被子多麼燦爛。我所愛的人離開了這裡，有誰相伴？只有獨自捱到天亮。
  - first: 010-61a.2
    last: 010-62a.1
    opening: 夏之日冬
    lines:
      - {last: 010-61a.3, translation: 28-29}
      - {last: 010-62a.1, translation: 30-31}
    vernacular: 夏天漫長的白晝，冬天漫長的黑夜。等到百年以後，我就回到他的住處。
    famousLines:
      - {lemma: 夏之日冬之夜百歲之後歸于其居, english: 'Summer days, winter nights; when a hundred years are over, I shall go home to where he lies.'}
  - first: 010-62a.2
    last: 010-63a.1
    opening: 冬之夜夏
    lines:
      - {last: 010-62a.3, translation: 35-36}
      - {last: 010-63a.1, translation: 37-38}
    vernacular: 冬天漫長的黑夜，夏天漫長的白晝。等到百年以後，我就回到他的墓室。
