section: zhouyi-xia-jing
title: {zh: 損, en: 'Sun: Decrease'}
aliases: [損卦, 懲忿窒欲, 損益盈虛, Sun]
hexagram: '110001'
translationSource: corpus/yijing/yijing041.txt
introduction:
  zh: 山下的澤越深，山就顯得越高，這是減損下面來增益上面。減損未必是壞事：只要心誠，兩簋飯也可以祭祀；用在修身上，該減的便是怒氣和貪欲。各爻反覆斟酌損多少、何時不該損，與下一卦益互為表裡。
  en: 'The deeper the lake, the higher the mountain: what is below gives to what is above. Loss need not be bad. Two bowls of grain suffice for a sincere sacrifice, and anger and desire are better reduced. The lines weigh how much to give up, and when to give up nothing.'
anthology: 年成不好，祭桌上只擺得出兩碗飯，可是心意誠懇，神明照樣接受。該省的時候就省，並不丟人。一個人放下手邊的事趕去幫助朋友，也要掂量自己出得起多少；有時不必虧損自己，守住本分就是幫了對方。真正越少越好的，是心裡的怒氣和貪念，把它們減掉，就像除去了一場病。
corrections:
  - {segment: 041-2a.2, old: 損有孚，, new: 損：有孚，, reason: Conventional punctuation.}
  - {segment: 041-2a.4, old: 无咎可貞。, new: 无咎，可貞，, reason: Conventional punctuation.}
  - {segment: 041-2a.6, old: 曷之用，, new: 曷之用？, reason: Conventional punctuation.}
  - {segment: 041-3a.11, old: 利有攸往，, new: 利有攸往。, reason: Conventional punctuation.}
  - {segment: 041-3a.12, old: 曷之用二簋，, new: 曷之用？二簋, reason: Conventional punctuation.}
  - {segment: 041-3a.13, old: 可用享，, new: 可用享。, reason: Conventional punctuation.}
  - {segment: 041-3a.14, old: 二簋應有時。, new: 二簋應有時，, reason: Conventional punctuation.}
  - {segment: 041-3a.15, old: 損剛益柔有時，, new: 損剛益柔有時。, reason: Conventional punctuation.}
  - {segment: 041-5a.4, old: 无咎。, new: 无咎，, reason: Conventional punctuation.}
  - {segment: 041-7a.3, old: 利貞。, new: 利貞，, reason: Conventional punctuation.}
translationCorrections:
  - {line: 7, old: ': -these', new: ': - these', reason: Transcription error.}
  - {line: 19, old: ut taking from himself, new: ut taking from himself., reason: Missing period.}
  - {line: 40, old: fifth six, new: fifth SIX, reason: Small capitals lost in transcription.}
paragraphs:
  - first: 041-2a.2
    last: 041-2a.7
    opening: 損有孚元吉无
    translation: '4'
    vernacular: 損卦：心懷誠信，就大為吉祥，沒有過錯，可以守正，利於有所前往。用什麼來表示呢？兩簋飯就可以用來祭祀。
    variants:
      - lemma: 簋
        kind: textual
        text: 軌
        witness: jingdian-shiwen
        note:
          zh: 蜀才本作「軌」，是「簋」的同音借字，仍指盛黍稷的祭器。
          en: Shucai writes 軌, a homophone borrowed for the same sacrificial grain vessel.
  - first: 041-3a.2
    last: 041-3a.17
    opening: 彖曰損損下益
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：損，是減損下面來增益上面，它的方向是往上的。減損而有誠信，就「大為吉祥，沒有過錯，可以守正，利於有所前往」。「用什麼來表示呢？兩簋飯就可以祭祀」。只用兩簋應當合乎時宜，減損陽剛、增益陰柔也要合乎時宜。減損與增益，盈滿與虧虛，都隨著時勢一同進行。
  - first: 041-4a.2
    last: 041-4a.5
    opening: 象曰山下有澤
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：山下有澤，這就是損卦。君子因此克制憤怒，堵塞貪欲。
    variants:
      - lemma: 窒
        kind: textual
        text: 懫
        witness: jingdian-shiwen
        note:
          zh: 鄭玄、劉表本作「懫欲」，解作制止欲望；今本的「窒」取堵塞為喻。
          en: Zheng Xuan and Liu Biao have 懫, “stop.” The received 窒 pictures desire as something to be plugged up.
    famousLines:
      - {lemma: 君子以懲忿窒欲, english: The gentleman curbs his anger and stops up his desires.}
  - first: 041-5a.2
    last: 041-5a.5
    opening: 初九已事遄往
    translation: '13'
    vernacular: 初九：放下自己的事趕快前往，沒有過錯，但要斟酌著減損自己。
    variants:
      - lemma: 已
        kind: textual
        text: 祀
        witness: siku-zhouyi
        note:
          zh: 此本所附《釋文》記虞翻本作「祀事」，是祭祀的事；別本又作「以」。
          en: The Shiwen note in this edition reports Yu Fan’s 祀, making the business a sacrifice; another copy has 以.
  - first: 041-6a.2
    last: 041-6a.4
    opening: 象曰已事遄往
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：「放下自己的事趕快前往」，是因為與在上者心志相合。
  - first: 041-7a.2
    last: 041-7a.6
    opening: 九二利貞征凶
    translation: '19'
    vernacular: 九二：利於守正，貿然前進有凶險；不減損自己，反而能使對方得益。
  - first: 041-8a.2
    last: 041-8a.4
    opening: 象曰九二利貞
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：「九二利於守正」，是把守中當作自己的志向。
  - first: 041-9a.2
    last: 041-9a.4
    opening: 六三三人行則
    translation: '25'
    vernacular: 六三：三個人同行，就會減少一個人；一個人獨行，就會得到朋友。
  - first: 041-10a.2
    last: 041-10a.5
    opening: 象曰一人行三
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：一個人獨行可以得友，三個人就會彼此猜疑。
  - first: 041-11a.2
    last: 041-11a.5
    opening: 六四損其疾使
    translation: '31'
    vernacular: 六四：減損自己的毛病，使它迅速好轉而有喜，沒有過錯。
  - first: 041-12a.2
    last: 041-12a.6
    opening: 象曰損其疾亦
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：「減損自己的毛病」，也是可喜的事。
  - first: 041-13a.2
    last: 041-13a.5
    opening: 六五或益之十
    translation: '37'
    vernacular: 六五：有人送給他價值十朋的寶龜，推辭不掉，大為吉祥。
  - first: 041-14a.2
    last: 041-14a.5
    opening: 象曰六五元吉
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：「六五大為吉祥」，是來自上天的保佑。
  - first: 041-15a.2
    last: 041-15a.8
    opening: 上九弗損益之
    translation: '43'
    vernacular: 上九：不減損別人，反而增益他們，沒有過錯，守正吉祥，利於有所前往，得到臣民的歸附而不限於一家。
  - first: 041-16a.2
    last: 041-16a.5
    opening: 象曰弗損益之
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：「不減損別人，反而增益他們」，是大大實現了志向。
