section: shijing-xiao-ya-jie-nan-shan
title: {zh: 巧言, en: Clever Words}
aliases: [巧言如簧, 厚顏, 他人有心, Qiao Yan]
translationSource: corpus/shijing/shijing203.txt
introduction:
  zh: 追究禍亂的根源：有人進讒，更因為有人愛聽。《毛詩序》的傳統說法認為大夫被讒言所傷，作詩諷刺幽王。前三章責君，後三章轉而痛罵讒人，越罵越具體，連他住在河邊、腿上生瘡都說了出來；孟子書中曾引「他人有心」兩句。
  en: Disorder begins when a ruler first listens to a lie. The Mao preface traditionally hears a slandered grandee addressing King You. Three stanzas blame the listener and three the talker, who is described down to his riverside house and swollen legs.
anthology: 禍亂是怎麼起來的？就從第一句假話被聽進去開始。君王如果當場發怒，禍亂早就止住了；可是讒言太甜，他越聽越愛聽。那個人的心思，我一猜就中，狡兔再會跳，也躲不過獵狗。他說起話來像吹笙一樣動聽，臉皮真厚。其實他有什麼本事？又沒力氣又沒膽量，跟著他的又能有幾個？
corrections:
  - {segment: 019-81a.2, old: 天。, new: 天，, reason: Verse punctuation.}
  - {segment: 019-81a.4, old: 辜。, new: 辜，, reason: Verse punctuation.}
  - {segment: 019-81a.6, old: 威。, new: 威，, reason: Verse punctuation.}
  - {segment: 019-81a.8, old: 幠。, new: 幠，, reason: Verse punctuation.}
retained:
  - {segment: 019-84a.1, text: 邛, reason: 卭 in the witnesses is a graphic variant of the standard form.}
  - {segment: 019-81a.5, text: 幠, reason: 幠 "great" is the received form; 憮 is an edition difference.}
  - {segment: 019-81a.8, text: 幠, reason: 幠 "great" is the received form; 憮 is an edition difference.}
translationCorrections:
  - {line: 70, old: strenghth, new: strength, reason: Misspelling.}
paragraphs:
  - first: 019-81a.2
    last: 019-81a.9
    opening: 悠悠昊天
    lines:
      - {last: 019-81a.3, translation: 8-9}
      - {last: 019-81a.5, translation: 10-11}
      - {last: 019-81a.7, translation: 12-13}
      - {last: 019-81a.9, translation: 14-15}
    vernacular: 高遠的蒼天啊，人們說你像父母。我沒有罪，沒有過錯，卻遭到這樣大的禍亂。蒼天太威嚴了，我實在沒有罪。蒼天太傲慢了，我實在沒有過錯。
    readings:
      - {lemma: 且, pinyin: jū}
      - {lemma: 大, pinyin: tài}
  - first: 019-82a.2
    last: 019-82a.9
    opening: 亂之初生
    lines:
      - {last: 019-82a.3, translation: 20-21}
      - {last: 019-82a.5, translation: 22-23}
      - {last: 019-82a.7, translation: 24-25}
      - {last: 019-82a.9, translation: 26-27}
    vernacular: 禍亂起初發生，是因為讒言一開始就被容納。禍亂再次發生，是因為君子相信讒言。君子如果怒斥讒人，禍亂也許很快就會止住。君子如果喜用賢人，禍亂也許很快就會平息。
    readings:
      - {lemma: 僭, pinyin: zèn, reason: {zh: 通「譖」, en: 'For 譖: slander'}}
    variants:
      - lemma: 涵
        kind: textual
        text: 減
        witness: siku-shijing
        note:
          zh: 此本所附《釋文》記韓詩作「減」，解為少；毛傳解「涵」為容納。
          en: The Shiwen note in this edition gives 減, “slight,” for the Han school; Mao glosses 涵 as “to admit.”
  - first: 019-83a.2
    last: 019-84a.1
    opening: 君子屢盟
    lines:
      - {last: 019-83a.3, translation: 32-33}
      - {last: 019-83a.5, translation: 34-35}
      - {last: 019-83a.7, translation: 36-37}
      - {last: 019-84a.1, translation: 38-39}
    vernacular: 君子屢次訂盟，禍亂因此增長。君子相信盜賊般的小人，禍亂因此猛烈。小人的話非常甜，禍亂因此加劇。他們不盡自己的職責，只會給君王造成禍害。
    readings:
      - {lemma: 餤, pinyin: tán}
  - first: 019-84a.2
    last: 019-85a.1
    opening: 奕奕寢廟
    lines:
      - {last: 019-84a.3, translation: 44-45}
      - {last: 019-84a.5, translation: 46-47}
      - {last: 019-84a.7, translation: 48-49}
      - {last: 019-85a.1, translation: 50-51}
    vernacular: 高大的宮室宗廟，是君子建造的。明智的治國大計，是聖人謀劃的。別人有什麼心思，我能揣測出來。蹦蹦跳跳的狡兔，遇上獵犬就被捉住。
    readings:
      - {lemma: 度, pinyin: duó}
      - {lemma: 躍躍, pinyin: tì tì, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
    variants:
      - lemma: 莫
        kind: textual
        text: 謨
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記一本作「謨」，即謀劃；可見「莫」在這裡不是否定詞。
          en: The Shiwen records 謨, “to plan,” showing that 莫 is not the negative here.
      - lemma: 躍躍
        kind: textual
        text: 趯趯
        witness: shi-kao
        note:
          zh: 《詩攷》記韓詩作「趯趯毚兔」，解為狡兔來回奔跑，藏匿蹤跡。
          en: The Shikao gives 趯趯 for the Han school, explained as a hare running back and forth to hide its tracks.
  - first: 019-85a.2
    last: 019-86a.1
    opening: 荏染柔木
    lines:
      - {last: 019-85a.3, translation: 56-57}
      - {last: 019-85a.5, translation: 58-59}
      - {last: 019-85a.7, translation: 60-61}
      - {last: 019-86a.1, translation: 62-63}
    vernacular: 柔韌的好樹，是君子栽種的。傳來傳去的流言，心裡能夠分辨。那淺薄誇張的大話，從他嘴裡說出來了。花言巧語像吹笙簧，臉皮真是厚啊。
    readings:
      - {lemma: 數, pinyin: shǔ}
    famousLines:
      - {lemma: 巧言如簧顏之厚矣, english: 'Clever words like the reeds of a pipe: how thick his face is!'}
  - first: 019-86a.2
    last: 019-87a.1
    opening: 彼何人斯
    lines:
      - {last: 019-86a.3, translation: 68-69}
      - {last: 019-86a.5, translation: 70-71}
      - {last: 019-86a.7, translation: 72-73}
      - {last: 019-87a.1, translation: 74-75}
    vernacular: 那是個什麼人？住在黃河的水邊。沒有力氣，沒有勇氣，專門做禍亂的階梯。小腿生瘡，腳又浮腫，你的勇氣在哪裡？你的詭計又大又多，你的黨羽能有幾個？
    readings:
      - {lemma: 麋, pinyin: méi, reason: {zh: 通「湄」, en: 'For 湄: riverbank'}}
    variants:
      - lemma: 麋
        kind: textual
        text: 湄
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「湄」，指水草相接的岸邊；「麋」只是借音。
          en: The Shiwen records 湄, “water’s edge.” 麋, “elk,” is borrowed for its sound.
