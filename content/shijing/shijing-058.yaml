section: shijing-wey-feng
title: {zh: 氓, en: The Silk Trader}
aliases: [信誓旦旦, 二三其德, 夙興夜寐, 言笑晏晏, Meng]
translationSource: corpus/shijing/shijing059.txt
introduction:
  zh: 一位女子自述從戀愛、出嫁到受虐被棄的經過，是《國風》中最完整的敘事詩之一。《毛詩序》的傳統說法認為諷刺衛宣公時禮義消亡。留意桑葉由潤澤到枯黃，以及三次出現的淇水；結尾不是哀求，而是決絕。
  en: A woman tells how she was courted, married, worked and cast off. The Mao preface traditionally blames the moral decay of Duke Xuan’s Wey. Watch the mulberry leaves turn from glossy to yellow, and the Qi River appear three times. She ends by letting go.
anthology: 他笑嘻嘻地抱著布來換絲，其實是來求親。她送他過淇水，約定秋天成婚，天天爬上破牆盼他。嫁過去以後，她起早睡晚，熬了幾年窮日子，家業剛有起色，他卻變得粗暴。她再一次渡過淇水，這回是被送回娘家，兄弟還笑她。想起當年那些誓言，她說：你既然不念，那就算了吧。
corrections:
  - {segment: 005-25a.9, old: 貣, new: 貳, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
  - {segment: 005-23a.9, old: 言？, new: 言。, reason: Verse punctuation.}
  - {segment: 005-27a.2, old: 老。, new: 老，, reason: Verse punctuation.}
  - {segment: 005-27a.3, old: 怨？, new: 怨。, reason: Verse punctuation.}
  - {segment: 005-28a.1, old: 哉。, new: 哉！, reason: Verse punctuation.}
translationCorrections:
  - {line: 29, old: Fuquan, new: Fuguan, reason: Transcription error.}
paragraphs:
  - first: 005-22a.2
    last: 005-22a.11
    opening: 氓之蚩蚩
    lines:
      - {last: 005-22a.3, translation: 12-13}
      - {last: 005-22a.5, translation: 14-15}
      - {last: 005-22a.7, translation: 16-17}
      - {last: 005-22a.9, translation: 18-19}
      - {last: 005-22a.11, translation: 20-21}
    vernacular: 那個漢子一臉憨笑，抱著布來換絲。他不是真來換絲，是來找我商量婚事。我送你渡過淇水，一直送到頓丘。不是我要拖延婚期，是你沒有請好媒人。請你不要生氣，就把秋天定作婚期。
    readings:
      - {lemma: 將, pinyin: qiāng}
  - first: 005-23a.2
    last: 005-23a.11
    opening: 乘彼垝垣
    lines:
      - {last: 005-23a.3, translation: 25-26}
      - {last: 005-23a.5, translation: 27-28}
      - {last: 005-23a.7, translation: 29-30}
      - {last: 005-23a.9, translation: 31-32}
      - {last: 005-23a.11, translation: 33-34}
    vernacular: 我登上那殘破的牆，遠望你住的復關。望不見復關的人，眼淚流個不停。見到了復關的人，就又是笑又是說。你用龜甲占卜，用蓍草占筮，卦象沒有不吉利的話。你就駕著車來，把我的嫁妝搬走。
    variants:
      - lemma: 體
        kind: textual
        text: 履
        witness: jingdian-shiwen
        note:
          zh: 《韓詩》作「履」，解作「幸」，即幸而沒有凶辭；毛詩的「體」指卜筮的兆象。
          en: The Han text has 履, glossed “fortunately.” Mao’s 體 is the pattern obtained by divination.
  - first: 005-24a.2
    last: 005-24a.11
    opening: 桑之未落
    lines:
      - {last: 005-24a.3, translation: 38-39}
      - {last: 005-24a.5, translation: 40-41}
      - {last: 005-24a.7, translation: 42-43}
      - {last: 005-24a.9, translation: 44-45}
      - {last: 005-24a.11, translation: 46-47}
    vernacular: 桑樹還沒落葉的時候，葉子多麼潤澤。唉，斑鳩啊，不要貪吃桑葚。唉，女子啊，不要同男子沉溺於愛情。男子沉溺於愛情，還可以脫身。女子沉溺於愛情，就無法脫身了。
    readings:
      - {lemma: 說, context: 說也女, pinyin: tuō}
      - {lemma: 說, context: 不可說, pinyin: tuō}
    famousLines:
      - {lemma: 士之耽兮猶可說也女之耽兮不可說也, english: A man who loses himself in love can still get free; a woman who does so never can.}
  - first: 005-25a.2
    last: 005-26a.1
    opening: 桑之落矣
    lines:
      - {last: 005-25a.3, translation: 51-52}
      - {last: 005-25a.5, translation: 53-54}
      - {last: 005-25a.7, translation: 55-56}
      - {last: 005-25a.9, translation: 57-58}
      - {last: 005-26a.1, translation: 59-60}
    vernacular: 桑樹落葉的時候，葉子枯黃飄墜。自從我嫁到你家，多年來過著貧苦的日子。淇水浩浩蕩蕩，濺濕了我車上的帷幔。做妻子的沒有差錯，做丈夫的行為卻前後不一。男人真是沒有準則，三心二意，反覆無常。
    readings:
      - {lemma: 漸, pinyin: jiān}
    variants:
      - lemma: 帷
        kind: textual
        text: 幃
        witness: shi-kao
        note:
          zh: 《詩攷》記《儀禮疏》引作「漸車幃裳」，同指婦人車子四周的布幔。
          en: The Shikao records 幃 from the Yili subcommentary, likewise the curtain around a woman’s carriage.
  - first: 005-26a.2
    last: 005-26a.11
    opening: 三歲為婦
    lines:
      - {last: 005-26a.3, translation: 64-65}
      - {last: 005-26a.5, translation: 66-67}
      - {last: 005-26a.7, translation: 68-69}
      - {last: 005-26a.9, translation: 70-71}
      - {last: 005-26a.11, translation: 72-73}
    vernacular: 做了多年的媳婦，從不把家務當作勞苦。早起晚睡，沒有一天不是這樣。你的心願已經滿足，竟對我粗暴起來。兄弟們不知內情，還哈哈地笑我。靜下來想這些事，只能自己為自己傷心。
    readings:
      - {lemma: 朝, pinyin: zhāo}
      - {lemma: 咥, pinyin: xì}
  - first: 005-27a.2
    last: 005-28a.1
    opening: 及爾偕老
    lines:
      - {last: 005-27a.3, translation: 77-78}
      - {last: 005-27a.5, translation: 79-80}
      - {last: 005-27a.7, translation: 81-82}
      - {last: 005-27a.9, translation: 83-84}
      - {last: 005-28a.1, translation: 85-86}
    vernacular: 本想同你一起到老，這樣到老只會使我怨恨。淇水總還有岸，窪地總還有邊。年少時在一起多麼快樂，說說笑笑，溫溫和和。你的誓言說得誠誠懇懇，想不到你竟會違背。違背了誓言全不念舊，那也就算了吧！
    variants:
      - lemma: 宴
        kind: textual
        text: 丱
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記有本子作「總角之丱」，形容兩個髮髻的樣子，並指為誤；「宴」是歡樂。
          en: The Shiwen rejects a copy with 丱, which describes a child’s two tufts of hair, in place of “happiness.”
    famousLines:
      - {lemma: 信誓旦旦不思其反, english: You swore so earnestly; I never thought you would go back on it.}
