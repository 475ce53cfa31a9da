section: zhouyi-xia-jing
title: {zh: 震, en: 'Zhen: Thunder'}
aliases: [震卦, 不喪匕鬯, 恐懼修省, 震驚百里, Zhen]
hexagram: '100100'
translationSource: corpus/yijing/yijing051.txt
introduction:
  zh: 上下都是震，雷聲一陣接著一陣。此卦的看法是恐懼可以帶來福分：先知道害怕，然後才能談笑自若。震又代表長子，卦辭便寫主祭的人在驚雷中不失手。六爻用「虩虩」「蘇蘇」「索索」「矍矍」等疊字，描摹各種受驚的神態。
  en: Thunder follows thunder, and fear, rightly used, leads to composure. Zhen is also the eldest son, so the judgment shows the heir at a sacrifice who spills nothing when the crash comes. Listen for the doubled words in the lines, each catching a different kind of fright.
anthology: 祭祀正在進行，忽然一聲霹靂，百里之內人人變色。主祭的長子手裡拿著匕和香酒，一滴也沒有灑出來。他並不是不知道怕，只因平日早已戒慎恐懼，反省過自己，這時才穩得住。雷聲過去，大家又說又笑，心裡也都明白了：宗廟和國家，可以交給這個人。
corrections:
  - {segment: 051-2a.2, old: 震亨。, new: 震：亨。, reason: Conventional punctuation.}
  - {segment: 051-3a.3, old: 震, new: 震，, reason: Conventional punctuation.}
  - {segment: 051-3a.6, old: 恐致福也，, new: 恐致福也。, reason: Conventional punctuation.}
  - {segment: 051-3a.8, old: 後有則也，, new: 後有則也。, reason: Conventional punctuation.}
  - {segment: 051-6a.4, old: 恐致福也，, new: 恐致福也。, reason: Conventional punctuation.}
  - {segment: 051-13a.4, old: 意无喪有事。, new: 億无喪，有事。, reason: 'Received reading, as in sbck-zhouyi.'}
  - {segment: 051-14a.4, old: 危行也，, new: 危行也。, reason: Conventional punctuation.}
  - {segment: 051-16a.4, old: 中未得也，, new: 中未得也。, reason: Conventional punctuation.}
retained:
  - {segment: 051-3a.11, text: 不喪匕鬯, reason: 'Absent from the Tuan in sbck-zhouyi; the note in siku-zhouyi implies it, and Legge translates it.'}
translationCorrections:
  - {line: 4, old: hundred Li, new: hundred li, reason: Transcription error.}
  - {line: 7, old: hundred Lu, new: hundred li, reason: Transcription error.}
  - {line: 25, old: third six, new: third SIX, reason: Small capitals lost in transcription.}
paragraphs:
  - first: 051-2a.2
    last: 051-2a.6
    opening: 震亨震來虩虩
    translation: '4'
    vernacular: 震卦：亨通。雷聲傳來時恐懼不安，過後便談笑自如；雷聲震驚百里，主祭的人卻沒有失落手中的匕和香酒。
    readings:
      - {lemma: 喪, pinyin: sàng}
  - first: 051-3a.2
    last: 051-3a.13
    opening: 彖曰震亨震來
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：震，能夠亨通。「雷聲傳來時恐懼不安」，是說恐懼能帶來福分。「談笑自如」，是說此後行事有了法則。「雷聲震驚百里」，是使遠處的人震驚，近處的人畏懼。「沒有失落匕和香酒」，這樣的人出來可以守護宗廟社稷，做祭祀的主持者。
    readings:
      - {lemma: 喪, pinyin: sàng}
  - first: 051-4a.2
    last: 051-4a.5
    opening: 象曰洊雷震君
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：雷聲接連而來，這就是震卦。君子因此心存恐懼，修身反省。
    famousLines:
      - {lemma: 君子以恐懼脩省, english: In fear and awe the gentleman examines and corrects himself.}
  - first: 051-5a.2
    last: 051-5a.6
    opening: 初九震來虩虩
    translation: '13'
    vernacular: 初九：雷聲傳來時恐懼不安，過後談笑自如，吉祥。
  - first: 051-6a.2
    last: 051-6a.7
    opening: 象曰震來虩虩
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：「雷聲傳來時恐懼不安」，是說恐懼能帶來福分。「談笑自如」，是說此後行事有了法則。
  - first: 051-7a.2
    last: 051-7a.7
    opening: 六二震來厲億
    translation: '19'
    vernacular: 六二：雷聲傳來，有危險，料想會丟失財貨，便登上高高的山陵；不必追尋，七天後自會得到。
    readings:
      - {lemma: 喪, pinyin: sàng}
    variants:
      - lemma: 億
        kind: textual
        text: 噫
        witness: jingdian-shiwen
        note:
          zh: 別本作「噫」，只是歎詞。「億」也有人解作料想，鄭玄則當作數目，指十萬。
          en: Another copy has 噫, a mere sigh. The received 億 is also read as “surmise,” or by Zheng Xuan as a hundred thousand.
  - first: 051-8a.2
    last: 051-8a.4
    opening: 象曰震來厲乘
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：「雷聲傳來，有危險」，是因為凌駕在陽剛之上。
  - first: 051-9a.2
    last: 051-9a.4
    opening: 六三震蘇蘇震
    translation: '25'
    vernacular: 六三：雷聲使人惶惶不安，因震驚而謹慎前行，就沒有災禍。
  - first: 051-10a.2
    last: 051-10a.4
    opening: 象曰震蘇蘇位
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：「雷聲使人惶惶不安」，是因為位置不當。
  - first: 051-11a.2
    last: 051-11a.3
    opening: 九四震遂泥
    translation: '31'
    vernacular: 九四：受到震驚，以致陷進泥裡。
  - first: 051-12a.2
    last: 051-12a.4
    opening: 象曰震遂泥未
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：「受驚而陷進泥裡」，是說陽剛之德還沒有光大。
    variants:
      - lemma: 遂
        kind: textual
        text: 隊
        witness: jingdian-shiwen
        note:
          zh: 荀爽本作「隊」，即古「墜」字，明說墜入泥中。
          en: Xun Shuang has 隊, the old form of “fall,” so that he plainly drops into the mud.
  - first: 051-13a.2
    last: 051-13a.4
    opening: 六五震往來厲
    translation: '37'
    vernacular: 六五：雷聲來來往往，都有危險，料想不會有損失，仍可以主持祭祀的事。
    readings:
      - {lemma: 喪, pinyin: sàng}
  - first: 051-14a.2
    last: 051-14a.8
    opening: 象曰震往來厲
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：「雷聲往來，都有危險」，是在危險中行動。他處事守著中道，所以完全沒有損失。
    readings:
      - {lemma: 喪, pinyin: sàng}
  - first: 051-15a.2
    last: 051-15a.9
    opening: 上六震索索視
    translation: '43'
    vernacular: 上六：雷聲使人畏縮，兩眼驚惶四顧，前進有凶險。雷還沒有打到自己身上，只打到鄰家時就知道戒備，便沒有過錯。姻親會有閒話。
  - first: 051-16a.2
    last: 051-16a.8
    opening: 象曰震索索中
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：「雷聲使人畏縮」，是因為沒有得到中道。雖有凶險卻沒有過錯，是因為看到鄰家的遭遇而知道畏懼戒備。
