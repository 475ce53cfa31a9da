section: shijing-zhou-song
title: {zh: 豐年, en: A Year of Plenty}
aliases: [多黍多稌, Feng Nian]
translationSource: corpus/shijing/shijing284.txt
introduction:
  zh: 豐收之後，用新糧釀酒祭祀祖先。《毛詩序》的傳統說法認為是秋冬報答神明的樂歌，與春天祈穀的《噫嘻》相對。「萬億及秭」極言糧食之多；全詩由田到倉，由倉到酒，由酒到祭，最後又回到神所降的福。
  en: After a rich harvest, new wine is offered to the ancestors. The Mao preface traditionally calls it the autumn and winter thanksgiving, answering the spring prayer of Song 277. Grain passes from field to barn to jar to altar, and returns as blessing.
anthology: 今年收成真好，黍子多，稻子也多，高高的糧倉都裝滿了，數到萬，數到億，還數不完。人們沒有先顧著自己吃，而是拿新糧釀成清酒和甜酒，捧到祖父祖母的神位前。有了這些糧食，一年裡各種典禮都辦得起了；祖先降下的福，也就家家都有一份。
corrections:
  - {segment: 027-15a.2, old: 稌。, new: 稌，, reason: Verse punctuation.}
translationCorrections:
  - {line: 13, old: all out ceremonies, new: all our ceremonies, reason: Transcription error.}
paragraphs:
  - first: 027-15a.2
    last: 027-16a.1
    opening: 豐年多黍
    lines:
      - {last: 027-15a.4, translation: 8-10}
      - {last: 027-15a.6, translation: 11-12}
      - {last: 027-16a.1, translation: 13-14}
    vernacular: 豐收的年頭，黍子多，稻子多，又有高大的糧倉，糧食成萬成億，多得數不清。釀成清酒，釀成甜酒，進獻給先祖先妣。用來配合各種禮儀，神降下的福十分普遍。
    variants:
      - lemma: 洽
        kind: textual
        text: 祫
        witness: sbck-shijing
        note:
          zh: 此本所附《釋文》記別本作「祫」，本是合祭的名稱，與「洽」同取會合之義。
          en: The Shiwen note in this edition records 祫, the name of a joint sacrifice, which shares with 洽 the sense of bringing together.
      - lemma: 皆
        kind: loan
        text: 偕
        note:
          zh: 「皆」毛傳解作普遍，字也可寫作「偕」；一說與「嘉」義近，指美好。
          en: Mao explains 皆, also written 偕, as “reaching everyone.” Others take it as “excellent.”
