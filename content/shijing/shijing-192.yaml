section: shijing-xiao-ya-jie-nan-shan
title: {zh: 正月, en: Frost in Summer}
aliases: [跼天蹐地, 瞻烏爰止, 誰知烏之雌雄, Zheng Yue]
translationSource: corpus/shijing/shijing197.txt
introduction:
  zh: 一位孤立的官員面對謠言與亂政，預感周朝將亡。《毛詩序》的傳統說法認為是大夫諷刺幽王。「正月」舊解為夏曆四月，降霜是反常的。十三章接連用烏鴉、林木、載重的車、池中的魚作比，並直指「褒姒烕之」。
  en: An isolated official sees rumor and misrule destroying Zhou. The Mao preface traditionally directs the poem at King You. Unseasonable frost opens a long chain of images, including a crow seeking a roof, an overloaded cart and fish in a shallow pond, and the royal favorite Bao Si is named.
anthology: 初夏竟下了濃霜，謠言滿天飛。父母為什麼偏把我生在這個時候？天那麼高，我不敢不彎腰；地那麼厚，我不敢不小步走。國家像一輛滿載的車，正要過險路，趕車的人卻把護板扔了。赫赫的宗周，就要毀在褒姒手裡。那些人還在喝酒請客，有錢的總過得去，可憐的是孤苦無依的人。
corrections:
  - {segment: 019-15a.7, old: 哀我小心，, new: '', reason: 'Moved to the next segment, where its couplet is.'}
  - {segment: 019-16a.1, old: 癙憂以痒。, new: 哀我小心，癙憂以痒。, reason: Moved from the previous segment to complete the couplet.}
  - {segment: 019-17a.6, old: 斯。, new: 斯，, reason: Verse punctuation.}
  - {segment: 019-18a.8, old: 帝。, new: 帝，, reason: Verse punctuation.}
  - {segment: 019-19a.2, old: 卑？, new: 卑，, reason: Verse punctuation.}
  - {segment: 019-20a.2, old: 高？, new: 高，, reason: Verse punctuation.}
  - {segment: 019-20a.4, old: 厚？, new: 厚，, reason: Verse punctuation.}
  - {segment: 019-20a.8, old: 人。, new: 人，, reason: Verse punctuation.}
  - {segment: 019-23a.1, old: 之？, new: 之。, reason: Verse punctuation.}
  - {segment: 019-25a.1, old: 意？, new: 意。, reason: Verse punctuation.}
translationCorrections:
  - {line: 115, old: asistance, new: assistance, reason: Misspelling.}
  - {line: 114, old: If you do throw away, new: If you do not throw away, reason: Transcription error.}
  - {line: 32, old: My sorrow heart is very, new: My sorrowing heart is very, reason: Transcription error.}
  - {line: 128, old: My sorrow heart is deeply, new: My sorrowing heart is deeply, reason: Transcription error.}
paragraphs:
  - first: 019-15a.2
    last: 019-16a.1
    opening: 正月繁霜
    lines:
      - {last: 019-15a.3, translation: 8-9}
      - {last: 019-15a.5, translation: 10-11}
      - {last: 019-15a.7, translation: 12-13}
      - {last: 019-16a.1, translation: 14-15}
    vernacular: 初夏的月份降下濃霜，我的心裡憂傷。民間的謠言，也傳得十分厲害。想到我孤單一人，憂愁的心無法排解。可憐我小心謹慎，鬱悶憂愁得生了病。
    readings:
      - {lemma: 痒, pinyin: yáng, reason: {zh: 病, en: Illness; to be harmed}}
  - first: 019-16a.2
    last: 019-17a.1
    opening: 父母生我
    lines:
      - {last: 019-16a.3, translation: 20-21}
      - {last: 019-16a.5, translation: 22-23}
      - {last: 019-16a.7, translation: 24-25}
      - {last: 019-17a.1, translation: 26-27}
    vernacular: 父母生下我，為什麼使我受這樣的痛苦？禍亂不在我以前，也不在我以後。好話從他們口裡說出，壞話也從他們口裡說出。我的憂愁越來越深，因此反受人欺侮。
  - first: 019-17a.2
    last: 019-18a.1
    opening: 憂心惸惸
    lines:
      - {last: 019-17a.3, translation: 32-33}
      - {last: 019-17a.5, translation: 34-35}
      - {last: 019-17a.7, translation: 36-37}
      - {last: 019-18a.1, translation: 38-39}
    vernacular: 我憂心忡忡，想到自己沒有福分。人民本來沒有罪，也要一起淪為奴僕。可憐我們這些人，到哪裡去求得生計？看那烏鴉就要落下，會落在誰家的屋頂？
  - first: 019-18a.2
    last: 019-19a.1
    opening: 瞻彼中林
    lines:
      - {last: 019-18a.3, translation: 44-45}
      - {last: 019-18a.5, translation: 46-47}
      - {last: 019-18a.7, translation: 48-49}
      - {last: 019-19a.1, translation: 50-51}
    vernacular: 看那樹林之中，只剩下粗柴和細柴。人民如今正處在危險裡，看上天卻昏昏沉沉。等到上天有了決定，沒有誰是它勝不過的。偉大的上帝啊，你究竟憎恨誰？
    readings:
      - {lemma: 夢, context: 天夢, pinyin: méng}
      - {lemma: 夢, context: 夢既, pinyin: méng}
      - {lemma: 勝, pinyin: shēng}
  - first: 019-19a.2
    last: 019-20a.1
    opening: 謂山蓋卑
    lines:
      - {last: 019-19a.3, translation: 56-57}
      - {last: 019-19a.5, translation: 58-59}
      - {last: 019-19a.7, translation: 60-61}
      - {last: 019-20a.1, translation: 62-63}
    vernacular: 有人說山是多麼低，其實它是高岡大陵。民間的謠言，怎麼沒有人制止？召來那些元老，又詢問占夢的官。他們都說自己聖明，誰分得清烏鴉的雌雄？
  - first: 019-20a.2
    last: 019-21a.1
    opening: 謂天蓋高
    lines:
      - {last: 019-20a.3, translation: 68-69}
      - {last: 019-20a.5, translation: 70-71}
      - {last: 019-20a.7, translation: 72-73}
      - {last: 019-21a.1, translation: 74-75}
    vernacular: 說天是多麼高，我卻不敢不彎著腰。說地是多麼厚，我卻不敢不小步走。喊出這樣的話，是有道理有根據的。可嘆如今的人，為什麼像毒蛇和蜥蜴一樣？
    readings:
      - {lemma: 號, pinyin: háo}
      - {lemma: 為, pinyin: wéi}
    variants:
      - lemma: 局
        kind: textual
        text: 跼
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「跼」，即彎著身子；成語「跼天蹐地」用的就是這個字。
          en: The Shiwen records 跼, “to stoop,” the form used in the later idiom.
  - first: 019-21a.2
    last: 019-22a.1
    opening: 瞻彼阪田
    lines:
      - {last: 019-21a.3, translation: 80-81}
      - {last: 019-21a.5, translation: 82-83}
      - {last: 019-21a.7, translation: 84-85}
      - {last: 019-22a.1, translation: 86-87}
    vernacular: 看那山坡上的田，有一株禾苗長得特別茂盛。上天搖撼我，好像唯恐不能壓倒我。他們當初求我的時候，好像唯恐得不到我。得到了我又傲慢地對待，也不讓我出力。
    readings:
      - {lemma: 仇, context: 我仇, pinyin: qiú}
      - {lemma: 仇, context: 仇亦, pinyin: qiú}
  - first: 019-22a.2
    last: 019-23a.1
    opening: 心之憂矣
    lines:
      - {last: 019-22a.3, translation: 92-93}
      - {last: 019-22a.5, translation: 94-95}
      - {last: 019-22a.7, translation: 96-97}
      - {last: 019-23a.1, translation: 98-99}
    vernacular: 心裡的憂愁啊，像有人打了個結。如今的政治，為什麼這樣暴虐？野火正燒得旺，難道有人能撲滅它？那興盛顯赫的宗周，褒姒卻要滅掉它。
    readings:
      - {lemma: 燎, pinyin: liǎo}
    variants:
      - lemma: 寧
        kind: textual
        text: 能
        witness: shi-kao
        note:
          zh: 《詩攷》記《漢書》引作「能或滅之」，問的是誰能把它撲滅。
          en: 'The Shikao records 能, “can,” from the Han History: can anyone put out the blaze?'
      - lemma: 烕
        kind: textual
        text: 滅
        witness: zuo-235
        note:
          zh: 《左傳》引作「褒姒滅之」。「烕」是「滅」的古字，與威嚴的「威」形近而不同。
          en: The Zuo Tradition quotes 滅. The received 烕 is its old form, easily confused with 威, “might.”
  - first: 019-23a.2
    last: 019-24a.1
    opening: 終其永懷
    lines:
      - {last: 019-23a.3, translation: 104-105}
      - {last: 019-23a.5, translation: 106-107}
      - {last: 019-24a.1, translation: 108-109}
    vernacular: 我既懷著長久的憂傷，又被陰雨所困。那車已經裝滿了貨，你卻丟掉了車旁的護板。等到貨物掉落下來，才喊：「請大哥來幫幫我。」
    readings:
      - {lemma: 將, pinyin: qiāng}
  - first: 019-24a.2
    last: 019-25a.1
    opening: 無棄爾輔
    lines:
      - {last: 019-24a.3, translation: 114-115}
      - {last: 019-24a.5, translation: 116-117}
      - {last: 019-25a.1, translation: 118-119}
    vernacular: 不要丟掉你的護板，還要加固你的車輻。常常照看你的車夫，就不會掉落你的貨物。這樣終能越過最險的地方，你卻從不把這放在心上。
    readings:
      - {lemma: 員, pinyin: yún, reason: {zh: 義為增益、加固。, en: 'Means “to add to, reinforce.”'}}
  - first: 019-25a.2
    last: 019-26a.1
    opening: 魚在于沼
    lines:
      - {last: 019-25a.3, translation: 124-125}
      - {last: 019-25a.5, translation: 126-127}
      - {last: 019-26a.1, translation: 128-129}
    vernacular: 魚在池沼裡，也不能快樂。雖然潛伏在水底，還是被看得清清楚楚。我心中憂愁悽慘，想著國家施行的暴政。
    readings:
      - {lemma: 樂, pinyin: lè}
      - {lemma: 炤, pinyin: zhuó, reason: {zh: 通「灼」, en: 'For 灼: clear'}}
  - first: 019-26a.2
    last: 019-27a.1
    opening: 彼有旨酒
    lines:
      - {last: 019-26a.3, translation: 134-135}
      - {last: 019-26a.5, translation: 136-137}
      - {last: 019-27a.1, translation: 138-139}
    vernacular: 他們有美酒，又有佳餚。同鄰里結交親近，同姻親周旋往來。想到我孤單一人，憂愁的心十分痛苦。
    readings:
      - {lemma: 殽, pinyin: yáo}
      - {lemma: 比, pinyin: bì}
  - first: 019-27a.2
    last: 019-28a.1
    opening: 佌佌彼有
    lines:
      - {last: 019-27a.3, translation: 144-145}
      - {last: 019-27a.5, translation: 146-147}
      - {last: 019-28a.1, translation: 148-149}
    vernacular: 那些卑小的人有了房屋，那些鄙陋的人正享著俸祿。人民如今沒有生計，還受天災的摧殘打擊。富人還過得去，可憐這些孤獨無依的人。
