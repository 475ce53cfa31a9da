section: zhouyi-shang-jing
title: {zh: 同人, en: 'Tong Ren: Fellowship'}
aliases: [同人卦, 同人于野, Tong Ren]
hexagram: '101111'
translationSource: corpus/yijing/yijing013.txt
introduction:
  zh: 「同人」是與人和同。火光向上，與天同趨，所以取這個象。全卦用地點的遠近衡量胸襟：在曠野與人相交最亨通，在門外無過，只限於宗族便有憾惜。中間三爻卻都是伏兵和交戰，可見真正的和同來之不易。
  en: 'Fire rises toward heaven, an image of shared purpose. Places measure the breadth of fellowship here: the open country is best, the gate acceptable, the clan too narrow. The ambush, siege and battle in the middle lines show how hard agreement is to reach.'
anthology: 只同自家人親近，圈子終究太小；走出大門，走到曠野上，才談得上志同道合。可是路上並不平靜，有人在草叢裡埋伏兵馬，有人爬上了城牆，想想不合道義，又退了下來。兩個真心相投的人被隔在兩邊，起先放聲大哭，等到衝破阻礙、終於相見，才一起笑了。
corrections:
  - {segment: 013-2a.2, old: 同人同人于野，, new: 同人于野，, reason: The hexagram name is the first word of the judgment and is not repeated in the received text.}
  - {segment: 013-2a.3, old: 亨。利涉大川。, new: 亨。利涉大川，, reason: Conventional punctuation.}
  - {segment: 013-3a.4, old: 乎乾曰同, new: 乎乾，曰同, reason: Conventional punctuation.}
  - {segment: 013-3a.5, old: 同人曰，, new: 同人曰：, reason: Conventional punctuation.}
  - {segment: 013-6a.6, old: 也。, new: 也？, reason: Conventional punctuation.}
  - {segment: 013-10a.4, old: 敵剛也，, new: 敵剛也。, reason: Conventional punctuation.}
  - {segment: 013-13a.3, old: 同人先號咷而後笑，, new: 同人，先號咷而後笑，, reason: Conventional punctuation.}
  - {segment: 013-13a.4, old: 大師克，, new: 大師克, reason: Conventional punctuation.}
  - {segment: 013-14a.5, old: 先, new: 先，, reason: Conventional punctuation.}
translationCorrections:
  - {line: 10, old: 'this),', new: 'this,', reason: Transcription error.}
  - {line: 34, old: 'said),''There', new: 'said), ''There', reason: Transcription error.}
paragraphs:
  - first: 013-2a.2
    last: 013-2a.4
    opening: 同人于野亨利
    translation: '4'
    vernacular: 在曠野與人和同，亨通。利於渡過大河，利於君子守正。
  - first: 013-3a.2
    last: 013-3a.13
    opening: 彖曰同人柔得
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：同人，是陰柔得到正位、居於中位，又與上面的乾相應，所以叫同人。同人卦說「在曠野與人和同，亨通，利於渡過大河」，靠的是乾的剛健力行。文明而又剛健，中正而相應和，這是君子的正道。只有君子才能溝通天下人的心志。
  - first: 013-4a.2
    last: 013-4a.5
    opening: 象曰天與火同
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：天與火相親，這就是同人卦。君子因此按族類區分事物，辨別異同。
  - first: 013-5a.2
    last: 013-5a.4
    opening: 初九同人于門
    translation: '13'
    vernacular: 初九：在門外與人和同，沒有過錯。
  - first: 013-6a.2
    last: 013-6a.6
    opening: 象曰出門同人
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：走出門去與人和同，又有誰會責怪呢？
  - first: 013-7a.2
    last: 013-7a.4
    opening: 六二同人于宗
    translation: '19'
    vernacular: 六二：只在宗族內與人和同，有憾惜。
  - first: 013-8a.2
    last: 013-8a.5
    opening: 象曰同人于宗
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：「只在宗族內與人和同」，是招致憾惜的做法。
  - first: 013-9a.2
    last: 013-9a.5
    opening: 九三伏戎于莽
    translation: '25'
    vernacular: 九三：把軍隊埋伏在草叢裡，登上高岡瞭望，三年都不敢發兵。
  - first: 013-10a.2
    last: 013-10a.6
    opening: 象曰伏戎于莽
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：「把軍隊埋伏在草叢裡」，是因為對手剛強。「三年不敢發兵」，又怎麼能行動呢？
  - first: 013-11a.2
    last: 013-11a.5
    opening: 九四乘其墉弗
    translation: '31'
    vernacular: 九四：登上了城牆，卻不能進攻，吉祥。
  - first: 013-12a.2
    last: 013-12a.8
    opening: 象曰乘其墉義
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：「登上了城牆」，在道義上卻不能進攻。他所以吉祥，是因為陷入困境後能回到正當的準則。
    variants:
      - lemma: 墉
        kind: textual
        text: 庸
        witness: jingdian-shiwen
        note:
          zh: 鄭玄本作「庸」，是「墉」的古字，仍指城牆。
          en: Zheng Xuan writes 庸, an older way of writing the same word for a city wall.
  - first: 013-13a.2
    last: 013-13a.5
    opening: 九五同人先號
    translation: '37'
    vernacular: 九五：與人和同，先號啕大哭，後來歡笑，大軍得勝，終於相會。
    readings:
      - {lemma: 號, pinyin: háo}
      - {lemma: 大, pinyin: dà}
  - first: 013-14a.2
    last: 013-14a.10
    opening: 象曰同人之先
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：與人和同而起先痛哭，是因為內心中正誠直。「大軍相會」，是說已經戰勝了對手。
    readings:
      - {lemma: 大, pinyin: dà}
  - first: 013-15a.2
    last: 013-15a.4
    opening: 上九同人于郊
    translation: '43'
    vernacular: 上九：在郊外與人和同，沒有悔恨。
  - first: 013-16a.2
    last: 013-16a.4
    opening: 象曰同人于郊
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：「在郊外與人和同」，是說志向還沒有實現。
