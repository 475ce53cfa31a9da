section: shijing-xiao-ya-yu-zao
title: {zh: 綿蠻, en: The Little Oriole}
aliases: [飲之食之, 教之誨之, Mian Man]
translationSource: corpus/shijing/shijing235.txt
introduction:
  zh: 走不動的小臣望著歇在山坡上的黃鳥，盼望有人照顧。《毛詩序》的傳統說法認為大臣遺忘微賤的人，不肯飲食教載。每章前四句是訴苦，後四句一字不改，可以看作他心裡的願望，也可以看作另一個人的回答。
  en: An exhausted underling envies a bird at rest and wishes someone would feed him and give him a ride. The Mao preface traditionally faults great officers for forgetting the lowly. The unchanging second half of each stanza may be his daydream or a kind superior’s reply.
anthology: 小小的黃鳥飛累了，還能在山坳裡歇一歇。他跟在大人的車隊後面，路卻長得沒有盡頭。他不是怕走路，是怕跟不上，怕走不到。走著走著，他彷彿聽見前面車上有人吩咐：給他點水喝，給他點飯吃，有不懂的就教教他；叫後面那輛車停一下，把他捎上吧。
corrections:
  - {segment: 022-75a.2, old: 鳥。, new: 鳥，, reason: Verse punctuation.}
  - {segment: 022-76a.5, old: 飲之食之，, new: '', reason: 'Moved to the next segment, where its couplet is.'}
  - {segment: 022-76a.6, old: 教之誨之。, new: 飲之食之，教之誨之。, reason: Moved from the previous segment to complete the couplet.}
  - {segment: 022-76a.2, old: 鳥。, new: 鳥，, reason: Verse punctuation.}
  - {segment: 022-77a.2, old: 鳥。, new: 鳥，, reason: Verse punctuation.}
paragraphs:
  - first: 022-75a.2
    last: 022-75a.9
    opening: 綿蠻黃鳥
    lines:
      - {last: 022-75a.3, translation: 8-9}
      - {last: 022-75a.5, translation: 10-11}
      - {last: 022-75a.7, translation: 12-13}
      - {last: 022-75a.9, translation: 14-15}
    vernacular: 小小的黃鳥，停在山丘的彎曲處。道路是那樣遙遠，我是多麼勞累！給他水喝，給他飯吃，教導他，開導他。吩咐那後面的車，叫它載上他。
    readings:
      - {lemma: 飲, pinyin: yìn}
      - {lemma: 食, pinyin: sì}
    variants:
      - lemma: 綿
        kind: graphic
        text: 緜
        note:
          zh: 「綿」古本多寫作「緜」。「綿蠻」或解作小鳥的樣子，或解作鳥鳴聲。
          en: Old editions write 綿 as 緜. The word 綿蠻 is explained either as the bird’s small size or as its song.
  - first: 022-76a.2
    last: 022-76a.8
    opening: 綿蠻黃鳥
    lines:
      - {last: 022-76a.3, translation: 20-21}
      - {last: 022-76a.5, translation: 22-23}
      - {last: 022-76a.6, translation: 24-25}
      - {last: 022-76a.8, translation: 26-27}
    vernacular: 小小的黃鳥，停在山丘的角落。哪裡敢怕走路？只怕不能快走。給他水喝，給他飯吃，教導他，開導他。吩咐那後面的車，叫它載上他。
    readings:
      - {lemma: 飲, pinyin: yìn}
      - {lemma: 食, pinyin: sì}
    variants:
      - lemma: 綿
        kind: textual
        text: 緡
        witness: liji-043
        note:
          zh: 《大學》引作「緡蠻黃鳥」，借黃鳥知道棲止之處，說人應當止於至善。
          en: The Great Learning quotes the line with 緡 and uses the bird that knows where to rest to teach resting in the highest good.
  - first: 022-77a.2
    last: 022-77a.9
    opening: 綿蠻黃鳥
    lines:
      - {last: 022-77a.3, translation: 32-33}
      - {last: 022-77a.5, translation: 34-35}
      - {last: 022-77a.7, translation: 36-37}
      - {last: 022-77a.9, translation: 38-39}
    vernacular: 小小的黃鳥，停在山丘的旁邊。哪裡敢怕走路？只怕不能走到。給他水喝，給他飯吃，教導他，開導他。吩咐那後面的車，叫它載上他。
    readings:
      - {lemma: 飲, pinyin: yìn}
      - {lemma: 食, pinyin: sì}
