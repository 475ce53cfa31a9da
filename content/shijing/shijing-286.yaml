section: shijing-zhou-song
title: {zh: 閔予小子, en: 'Pity Me, a Little Child'}
aliases: [嬛嬛在疚, Min Yu Xiao Zi]
translationSource: corpus/shijing/shijing291.txt
introduction:
  zh: 這是新王居喪期間告廟的詩。《毛詩序》的傳統說法是「嗣王朝於廟」，鄭玄認為嗣王即成王。它與隨後的《訪落》《敬之》《小毖》常被看作一組。詩從孤苦的自訴起頭，由父親想到祖父，最後歸到繼承先業的誓言。
  en: A newly orphaned king speaks in the ancestral temple. The Mao preface traditionally calls it the successor’s visit to the shrine, and Zheng Xuan identifies him as King Cheng. It is often grouped with the next three hymns. Notice how grief turns, through memories of father and grandfather, into a vow.
anthology: 父親去世了，年幼的王獨自走進宗廟，說自己命苦，家中遭了變故，如今孤零零地沒有依靠。他想起父親一生孝順，總惦記著祖父，彷彿祖父的神靈還在庭中上下往來。於是他也向兩位先王許諾：我雖然年紀小，一定從早到晚恭敬謹慎，把你們的事業接下去，永不忘記。
corrections:
  - {segment: 028-3a.2, old: 子。, new: 子，, reason: Verse punctuation.}
  - {segment: 028-3a.5, old: 考。, new: 考，, reason: Verse punctuation.}
  - {segment: 028-3a.7, old: 祖。, new: 祖，, reason: Verse punctuation.}
  - {segment: 028-3a.9, old: 子。, new: 子，, reason: Verse punctuation.}
  - {segment: 028-3a.11, old: 王。, new: 王，, reason: Verse punctuation.}
paragraphs:
  - first: 028-3a.2
    last: 028-4a.1
    opening: 閔予小子
    lines:
      - {last: 028-3a.4, translation: 10-12}
      - {last: 028-3a.6, translation: 13-14}
      - {last: 028-3a.8, translation: 15-16}
      - {last: 028-3a.10, translation: 17-18}
      - {last: 028-4a.1, translation: 19-20}
    vernacular: 可憐我這年幼的孩子，遭逢家門不幸，孤孤單單地處在哀痛之中。啊，偉大的先父，您終身都能盡孝。您思念著偉大的祖父，彷彿見他的神靈在庭中上下往來。我這年幼的孩子，一定從早到晚恭敬謹慎。啊，偉大的先王，我要繼承你們的事業，時刻不忘。
    readings:
      - {lemma: 嬛嬛, pinyin: qióng qióng, reason: {zh: 通「煢」, en: 'For 煢: solitary'}}
    variants:
      - lemma: 嬛
        context: 造嬛
        kind: textual
        text: 煢
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記崔靈恩本作「煢」，是表示孤獨無依的常用字，可知「嬛」在此應讀如「煢」。
          en: The Shiwen reports 煢 in Cui Ling’en’s text. This is the usual character for “solitary,” and shows how 嬛 is to be read here.
      - lemma: 疚
        kind: textual
        text: 㝌
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「㝌」，訓為病；「在疚」指身在居喪的憂苦之中。
          en: 'The Shiwen records 㝌 in another copy and glosses it “affliction”: the speaker is in the distress of mourning.'
      - lemma: 庭
        kind: textual
        text: 廷
        witness: shi-kao
        note:
          zh: 《詩攷》所錄漢人引文作「陟降廷止」。毛傳把「庭」解作正直，作「廷」則容易理解為神靈降臨朝廷。
          en: A Han quotation in the Shikao has 廷, “court.” Mao glosses 庭 as “upright”; 廷 suggests instead a spirit visiting the court.
