section: shijing-zhou-song
title: {zh: 載見, en: First Audience, pinyin: zài xiàn}
aliases: [龍旂陽陽, Zai Xian]
translationSource: corpus/shijing/shijing288.txt
introduction:
  zh: 諸侯初次朝見新王，並隨他到武王廟助祭。《毛詩序》的傳統說法即是諸侯始見於武王廟。前半寫旗幟、鈴聲、轡飾，有聲有色；後半進入廟中，轉為祝禱。「昭考」指武王，因為按宗廟的昭穆次序，他居於昭位。
  en: The lords pay their first visit to the new king, who leads them to King Wu’s temple; so the Mao preface traditionally explains it. The first half is all banners and bells, the second all prayer. “Father on the left” refers to King Wu’s place in the temple order.
anthology: 成王即位，諸侯頭一回來朝見，請求頒給他們典章。龍旗鮮明，車鈴叮噹，馬籠頭上的銅飾閃閃發光。年輕的王領著他們走進父親武王的廟，獻上祭品，祈求長壽。禮成之後，他回頭對諸侯說：這許多福氣是各位幫我得來的，願我們一同把這份光明延續下去。
corrections:
  - {segment: 027-31a.3, old: 章：, new: 章。, reason: Verse punctuation.}
  - {segment: 027-31a.12, old: 祜。, new: 祜，, reason: Verse punctuation.}
  - {segment: 027-31a.13, old: 公，, new: 公。, reason: Verse punctuation.}
translationCorrections:
  - {line: 11, old: dargon, new: dragon, reason: Misspelling.}
  - {line: 16, old: hisi, new: his, reason: Misspelling.}
paragraphs:
  - first: 027-31a.2
    last: 027-32a.1
    opening: 載見辟王
    lines:
      - {last: 027-31a.3, translation: 9-10}
      - {last: 027-31a.5, translation: 11-12}
      - {last: 027-31a.7, translation: 13-14}
      - {last: 027-31a.9, translation: 15-16}
      - {last: 027-31a.11, translation: 17-18}
      - {last: 027-31a.13, translation: 19-20}
      - {last: 027-32a.1, translation: 21-22}
    vernacular: 諸侯初次來朝見君王，來求取那典章法度。蛟龍旗多麼鮮明，車上和旗上的鈴叮噹作響。馬籠頭的銅飾鏘鏘有聲，多麼美好而有光彩。王率領他們拜見先父武王，來盡孝心，來獻祭品。來祈求長壽，永遠保有它。多麼盛大而多福，有功業、有文德的諸侯們。用許多福來安定我，使我在大福之中永保光明。
    readings:
      - {lemma: 見, context: 見辟, pinyin: xiàn}
      - {lemma: 鶬, pinyin: qiāng, reason: {zh: 通「鏘」, en: 'For 鏘: to jingle'}}
      - {lemma: 見, context: 見昭, pinyin: xiàn}
    variants:
      - lemma: 鶬
        kind: textual
        text: 瑲
        witness: shi-kao
        note:
          zh: 《說文》引作「有瑲」，是玉石相碰的聲音；「鶬」本是鳥名，在此借音。
          en: The Shuowen quotes 瑲, the clink of jade. 鶬, properly a bird’s name, is borrowed for its sound.
      - lemma: 鶬
        kind: textual
        text: 鎗
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作金旁的「鎗」，正合轡頭上銅飾作響的意思。
          en: The Shiwen records 鎗, with the metal radical, which suits the jingling bronze fittings.
