section: shijing-zhou-song
title: {zh: 有瞽, en: The Blind Musicians}
aliases: [肅雝和鳴, You Gu]
translationSource: corpus/shijing/shijing285.txt
introduction:
  zh: 寫宗廟裡的一場大合奏。《毛詩序》的傳統說法認為是樂制初成，合奏給祖先聽。周代的樂官多由盲人擔任。詩先一件件陳列樂架、鼓、磬和起止用的柷圉，然後才讓聲音響起；聽眾有兩種，一是先祖，一是客人。
  en: Blind musicians give a full performance in the temple court. The Mao preface traditionally says the newly composed music was being presented to the ancestors. The instruments are set out one by one before any sound is heard, and there are two audiences, the dead and the guests.
anthology: 盲樂師們被人扶著，在宗廟的庭中坐好。樂架支起來了，上面插著五彩的羽毛；大鼓小鼓掛好了，搖鼓、石磬也各就各位。一聲柷響，排簫和管一齊吹起，聲音洪亮，又莊重又和諧。祖先在上面靜靜地聽，遠來的客人也一動不動，一直聽到最後一個音。
corrections:
  - {segment: 027-19a.2, old: 瞽。, new: 瞽，, reason: Verse punctuation.}
paragraphs:
  - first: 027-19a.2
    last: 027-20a.1
    opening: 有瞽有瞽
    lines:
      - {last: 027-19a.3, translation: 9-10}
      - {last: 027-19a.5, translation: 11-12}
      - {last: 027-19a.7, translation: 13-14}
      - {last: 027-19a.9, translation: 15-16}
      - {last: 027-19a.12, translation: 17-19}
      - {last: 027-20a.1, translation: 20-21}
    vernacular: 盲樂師啊盲樂師，在周朝宗廟的庭中。架起橫板，立起支柱，上面有鋸齒般的崇牙，插著羽毛。有小鼓、大鼓和懸掛的鼓，有搖鼓、石磬，還有起樂的柷和止樂的圉。已經齊備，於是演奏，排簫和管一齊吹起。那聲音洪亮動聽，莊重和諧地共鳴，先祖都來聆聽。我的客人來到了，久久地觀賞到樂曲終了。
    readings:
      - {lemma: 縣, pinyin: xuán}
    variants:
      - lemma: 鞉
        kind: textual
        text: 鼗
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「鼗」，即有柄、兩旁繫小槌的搖鼓。
          en: The Shiwen records 鼗, the pellet drum twirled on a handle.
      - lemma: 雝
        kind: textual
        text: 雍
        witness: liji-020
        note:
          zh: 《禮記·樂記》引作「肅雍和鳴」，並解釋說「肅」是敬，「雍」是和。
          en: The Record of Music quotes 雍 and explains the pair of words as reverence and harmony.
