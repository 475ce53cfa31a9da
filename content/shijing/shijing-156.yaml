section: shijing-bin-feng
title: {zh: 東山, en: The Eastern Hills}
aliases: [我徂東山, 零雨其濛, Dong Shan]
translationSource: corpus/shijing/shijing157.txt
introduction:
  zh: 東征三年的士兵在細雨中回鄉，一路想像家園與妻子。《毛詩序》的傳統說法認為周公東征歸來，慰勞將士，大夫作詩讚美。四章開頭都是同樣的雨，接著分寫露宿、荒宅、妻子的等待和當年的婚禮，到結尾人還沒有進門。
  en: After three years in the east, a soldier walks home through drizzle. The Mao preface traditionally connects it with the Duke of Zhou’s campaign. Each stanza opens in the same rain, then turns to bivouacs, a ruined house, a waiting wife and their wedding. He never quite arrives.
anthology: 仗打了三年，總算可以回家了，一路下著濛濛細雨。他夜裡蜷在車底下，想家裡大概早已荒了，門上結著蛛網，田邊盡是鹿的蹄印；就算這樣，他還是想。妻子也許正在打掃屋子，那個苦瓜還掛在柴堆上吧。當年她嫁過來，黃鶯在飛，多麼好看。隔了這麼久，如今她會是什麼樣子呢？
corrections:
  - {segment: 015-21a.7, old: 悲：, new: 悲。, reason: Verse punctuation.}
  - {segment: 015-21a.11, old: 野；, new: 野。, reason: Verse punctuation.}
  - {segment: 015-22a.7, old: 宇？, new: 宇。, reason: Verse punctuation.}
  - {segment: 015-22a.9, old: 戶？, new: 戶。, reason: Verse punctuation.}
  - {segment: 015-22a.11, old: 行？, new: 行。, reason: Verse punctuation.}
  - {segment: 015-23a.7, old: 室：, new: 室。, reason: Verse punctuation.}
  - {segment: 015-23a.8, old: 「, new: '', reason: Verse punctuation.}
  - {segment: 015-24a.1, old: 。」, new: 。, reason: Verse punctuation.}
  - {segment: 015-24a.7, old: 羽？, new: 羽。, reason: Verse punctuation.}
  - {segment: 015-25a.1, old: 何。, new: 何？, reason: Verse punctuation.}
paragraphs:
  - first: 015-21a.2
    last: 015-21a.13
    opening: 我徂東山
    lines:
      - {last: 015-21a.3, translation: 8-9}
      - {last: 015-21a.5, translation: 10-11}
      - {last: 015-21a.7, translation: 12-13}
      - {last: 015-21a.9, translation: 14-15}
      - {last: 015-21a.11, translation: 16-17}
      - {last: 015-21a.13, translation: 18-19}
    vernacular: 我出征到東山，久久不能回家。如今我從東方回來，細雨迷迷濛濛。我在東方剛說要回去，心就向著西方悲傷。縫一身家常的衣裳，再不用銜枚行軍。那蠕動的野蠶，長久地待在野外的桑樹上。我蜷成一團獨自過夜，也就睡在兵車底下。
    readings:
      - {lemma: 行, pinyin: háng}
      - {lemma: 敦, pinyin: duī, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
    famousLines:
      - {lemma: 我徂東山慆慆不歸我來自東零雨其濛, english: 'I went to the eastern hills and was long away; I come from the east in a fine, misty rain.'}
  - first: 015-22a.2
    last: 015-23a.1
    opening: 我徂東山
    lines:
      - {last: 015-22a.3, translation: 24-25}
      - {last: 015-22a.5, translation: 26-27}
      - {last: 015-22a.7, translation: 28-29}
      - {last: 015-22a.9, translation: 30-31}
      - {last: 015-22a.11, translation: 32-33}
      - {last: 015-23a.1, translation: 34-35}
    vernacular: 我出征到東山，久久不能回家。如今我從東方回來，細雨迷迷濛濛。栝樓結的果實，該已蔓延到屋簷下。土鱉在屋裡爬，長腳蜘蛛在門上結網。屋旁的空地成了野鹿的場地，夜裡螢火閃閃飛動。這並不可怕啊，反倒叫人懷念。
    readings:
      - {lemma: 施, pinyin: yì}
      - {lemma: 場, pinyin: cháng}
    variants:
      - lemma: 室
        kind: textual
        text: 堂
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記有本子作「在堂」，並指為誤；「室」是內室，與上句「宇」、下句「戶」相配。
          en: The Shiwen rejects a copy with 堂, “hall.” The received 室 is the inner room, set between eaves and door.
  - first: 015-23a.2
    last: 015-24a.1
    opening: 我徂東山
    lines:
      - {last: 015-23a.3, translation: 40-41}
      - {last: 015-23a.5, translation: 42-43}
      - {last: 015-23a.7, translation: 44-45}
      - {last: 015-23a.9, translation: 46-47}
      - {last: 015-23a.11, translation: 48-49}
      - {last: 015-24a.1, translation: 50-51}
    vernacular: 我出征到東山，久久不能回家。如今我從東方回來，細雨迷迷濛濛。鸛鳥在土堆上鳴叫，妻子在屋裡嘆息。她灑水掃地，堵好牆洞，我這出征的人就要到了。那圓圓的苦瓜，長久地擱在栗木柴堆上。自從我見不到它，到如今已經三年。
    readings:
      - {lemma: 敦, pinyin: tuán, reason: {zh: 通「團」, en: 'For 團: round'}}
    variants:
      - lemma: 栗
        kind: textual
        text: 蓼
        witness: jingdian-shiwen
        note:
          zh: 《韓詩》作「蓼薪」，解作堆聚的柴；毛詩的「栗薪」照字面是栗木柴。
          en: The Han text has 蓼, explained as piled-up firewood. Mao’s 栗 is literally chestnut wood.
  - first: 015-24a.2
    last: 015-25a.1
    opening: 我徂東山
    lines:
      - {last: 015-24a.3, translation: 56-57}
      - {last: 015-24a.5, translation: 58-59}
      - {last: 015-24a.7, translation: 60-61}
      - {last: 015-24a.9, translation: 62-63}
      - {last: 015-24a.11, translation: 64-65}
      - {last: 015-25a.1, translation: 66-67}
    vernacular: 我出征到東山，久久不能回家。如今我從東方回來，細雨迷迷濛濛。當年黃鶯飛翔，羽毛閃閃發光。這個姑娘出嫁，駕車的馬有黃白的，有紅白的。母親給她繫上佩巾，儀式有九樣十樣那麼多。她新婚時非常美好，久別之後又會怎麼樣呢？
