section: shijing-bei-feng
title: {zh: 簡兮, en: The Grand Dance}
aliases: [西方美人, Jian Xi]
translationSource: corpus/shijing/shijing039.txt
introduction:
  zh: 寫一位高大的舞師在公庭表演萬舞，先武後文。《毛詩序》的傳統說法認為諷刺衛國不用賢才，讓他們屈居伶官；今人也讀作觀舞女子的愛慕之辭。前三章熱鬧雄壯，末章忽然轉為低迴的思念。
  en: A tall dancer performs the martial and civil parts of the Wan dance at court. The Mao preface traditionally laments that Wey wasted able men as entertainers; others hear an admiring spectator. After three vigorous stanzas, the last falls suddenly into longing.
anthology: 正午，盛大的萬舞開場了。領舞的人身材魁梧，站在最前面，演駕車時力大如虎，韁繩在手裡卻柔得像絲帶；轉眼又一手持籥，一手舉著雉羽，跳得滿面通紅，國君連聲叫人賜酒。人群裡有一雙眼睛始終跟著他，從此心裡只有這個從西方來的人。
corrections:
  - {segment: 003-89a.2, old: 兮。, new: 兮，, reason: Verse punctuation.}
  - {segment: 003-89a.3, old: 將《萬舞》, new: 將萬舞, reason: Verse punctuation.}
  - {segment: 003-90a.3, old: 庭《萬舞》, new: 庭萬舞, reason: Verse punctuation.}
translationCorrections:
  - {line: 10, old: conspicious, new: conspicuous, reason: Misspelling.}
paragraphs:
  - first: 003-89a.2
    last: 003-89a.5
    opening: 簡兮簡兮
    lines:
      - {last: 003-89a.3, translation: 7-8}
      - {last: 003-89a.5, translation: 9-10}
    vernacular: 多麼盛大啊，多麼盛大，萬舞就要開場。太陽正當頭頂，他站在最前列的位置。
  - first: 003-90a.2
    last: 003-90a.5
    opening: 碩人俁俁
    lines:
      - {last: 003-90a.3, translation: 14-15}
      - {last: 003-90a.5, translation: 16-17}
    vernacular: 那高大的人身材魁梧，在公庭上跳起萬舞。他力大如猛虎，手握韁繩像握著柔軟的絲帶。
    variants:
      - lemma: 俁俁
        kind: textual
        text: 扈扈
        witness: jingdian-shiwen
        note:
          zh: 《韓詩》作「扈扈」，形容美好；毛詩的「俁俁」著重身材高大。
          en: The Han text has 扈扈, “handsome,” where Mao’s word stresses the dancer’s size.
  - first: 003-91a.2
    last: 003-91a.5
    opening: 左手執籥
    lines:
      - {last: 003-91a.3, translation: 21-22}
      - {last: 003-91a.5, translation: 23-24}
    vernacular: 他左手拿著籥管，右手舉著雉尾。臉色紅得像塗了厚厚的赭石，國君吩咐賜他一杯酒。
  - first: 003-92a.2
    last: 003-93a.1
    opening: 山有榛隰
    lines:
      - {last: 003-92a.3, translation: 28-29}
      - {last: 003-92a.5, translation: 30-31}
      - {last: 003-93a.1, translation: 32-33}
    vernacular: 山上有榛樹，低濕的地方有苓草。我心裡想的是誰？是西方的美男子。那位美男子啊，是從西方來的人啊。
