section: zhouyi-shang-jing
title: {zh: 大過, en: 'Da Guo: Great Excess'}
aliases: [大過卦, 獨立不懼, 枯楊生稊, 滅頂之災, Da Guo]
hexagram: '011110'
translationSource: corpus/yijing/yijing028.txt
introduction:
  zh: 四個陽爻擠在中間，兩端都是陰爻，好像中段沉重、兩頭單薄的屋梁，已經壓彎了。這是非常時期，需要非常的作為。爻辭上下對稱：棟梁一彎一隆，枯楊一生芽一開花；開頭是墊白茅的極度謹慎，結尾是涉水滅頂的犧牲。
  en: 'Four firm lines between two weak ends resemble a ridgepole sagging under its load. Such times call for extraordinary action. The lines come in mirrored pairs: a beam that bends and one that holds, a withered poplar that sprouts and one that flowers, extreme caution and a fatal crossing.'
anthology: 屋梁中間太重，兩頭太弱，眼看著彎了下來；湖水漲起，連樹梢都淹沒了。在這樣的年頭，有人放一件祭器也要先墊上白茅，小心到了極點；也有人明知水深，仍然走下河去，直到水沒過頭頂。結局雖然不幸，卻沒有人能責備他。君子即使孤身一人也不害怕，不被世人知道也不煩悶。
corrections:
  - {segment: 028-2a.2, old: 大過棟橈，, new: 大過：棟橈，, reason: Conventional punctuation.}
  - {segment: 028-3a.8, old: 巽而說，, new: 巽而說, reason: Conventional punctuation.}
  - {segment: 028-3a.9, old: 行。, new: 行，, reason: Conventional punctuation.}
  - {segment: 028-3a.10, old: 利有攸往, new: 利有攸往，, reason: Conventional punctuation.}
  - {segment: 028-14a.4, old: 何可久也，, new: 何可久也？, reason: Conventional punctuation.}
  - {segment: 028-15a.4, old: 凶。无咎。, new: 凶，无咎。, reason: Conventional punctuation.}
translationCorrections:
  - {line: 7, old: success. ' Great, new: success.' Great, reason: Transcription error.}
  - {line: 13, old: 'm?o', new: mao, reason: Unencoded letter; the name is given in pinyin.}
  - {line: 16, old: 'm?o', new: mao, reason: Unencoded letter; the name is given in pinyin.}
paragraphs:
  - first: 028-2a.2
    last: 028-2a.4
    opening: 大過棟橈利有
    translation: '4'
    vernacular: 大過卦：棟梁彎曲了，利於有所前往，亨通。
  - first: 028-3a.2
    last: 028-3a.13
    opening: 彖曰大過大者
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：大過，是剛大的一方過了頭。「棟梁彎曲」，是因為首尾兩端太弱。陽剛過盛卻居於中位，謙遜而和悅地行事，利於有所前往，於是亨通。大過的時勢真重大啊！
    variants:
      - lemma: 弱
        kind: textual
        text: 溺
        witness: jingdian-shiwen
        note:
          zh: 別本作「本末溺」，《釋文》說仍照「弱」的意思讀；字面則與澤水滅木相映。
          en: Another copy writes 溺, “drown,” for “weak,” a form that happens to echo the flooded trees of the Image.
  - first: 028-4a.2
    last: 028-4a.6
    opening: 象曰澤滅木大
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：澤水淹沒了樹木，這就是大過卦。君子因此獨自挺立而不畏懼，避世隱居而不苦悶。
    famousLines:
      - {lemma: 君子以獨立不懼遯世无悶, english: The gentleman stands alone without fear and leaves the world without sorrow.}
  - first: 028-5a.2
    last: 028-5a.4
    opening: 初六藉用白茅
    translation: '13'
    vernacular: 初六：用潔白的茅草墊著祭品，沒有過錯。
  - first: 028-6a.2
    last: 028-6a.4
    opening: 象曰藉用白茅
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：「用白茅墊著」，是因為柔順而處在下位。
  - first: 028-7a.2
    last: 028-7a.5
    opening: 九二枯楊生稊
    translation: '19'
    vernacular: 九二：枯楊樹長出嫩芽，老漢娶到年輕的妻子，沒有什麼不利。
    variants:
      - lemma: 稊
        kind: textual
        text: 荑
        witness: jingdian-shiwen
        note:
          zh: 鄭玄本作「荑」，解作樹木重新生長，並認為說的是山榆。
          en: Zheng Xuan has 荑, new growth on a tree, and identifies the tree as a mountain elm.
  - first: 028-8a.2
    last: 028-8a.4
    opening: 象曰老夫女妻
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：「老漢配少妻」，是超過常規而相結合。
  - first: 028-9a.2
    last: 028-9a.4
    opening: 九三棟橈凶
    translation: '25'
    vernacular: 九三：棟梁彎曲，凶險。
  - first: 028-10a.2
    last: 028-10a.6
    opening: 象曰棟橈之凶
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：棟梁彎曲的凶險，是因為無法再加以輔助。
  - first: 028-11a.2
    last: 028-11a.5
    opening: 九四棟隆吉有
    translation: '31'
    vernacular: 九四：棟梁向上隆起，吉祥。若另有所圖，就有憾惜。
  - first: 028-12a.2
    last: 028-12a.6
    opening: 象曰棟隆之吉
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：棟梁隆起的吉祥，是因為不再向下彎曲。
  - first: 028-13a.2
    last: 028-13a.5
    opening: 九五枯楊生華
    translation: '37'
    vernacular: 九五：枯楊樹開了花，老婦人嫁得年輕的丈夫，沒有過錯，也沒有讚譽。
    readings:
      - {lemma: 華, pinyin: huā}
  - first: 028-14a.2
    last: 028-14a.6
    opening: 象曰枯楊生華
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：「枯楊樹開花」，怎麼能長久呢？「老婦配少夫」，也是可羞的事。
    readings:
      - {lemma: 華, pinyin: huā}
  - first: 028-15a.2
    last: 028-15a.4
    opening: 上六過涉滅頂
    translation: '43'
    vernacular: 上六：涉水過深，淹沒了頭頂，凶險，卻沒有過錯。
  - first: 028-16a.2
    last: 028-16a.6
    opening: 象曰過涉之凶
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：涉水過深而遭凶險，是不可以責備的。
