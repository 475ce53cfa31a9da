section: shijing-yong-feng
title: {zh: 干旄, en: The Oxtail Pennants}
aliases: [Gan Mao]
translationSource: corpus/shijing/shijing054.txt
introduction:
  zh: 一隊插著旗幟的車馬來到浚邑，去拜訪一位美好的人。《毛詩序》的傳統說法認為衛文公的臣子好善，賢者樂於把善道告訴他們。車隊由郊外到近邑再到城下，馬由四匹增到六匹，越走越近，禮意也越來越重。
  en: A bannered procession approaches Jun to call on an admirable person. The Mao preface traditionally praises Duke Wen’s officers for seeking good advice. With each stanza the party comes nearer and the horses grow more numerous, while the question of what to offer remains open.
anthology: 浚邑的人先是遠遠望見郊外豎著一桿犛牛尾的旗，過一會兒，畫著鷹隼的旗到了近處，再過一會兒，插著羽毛的旗已在城下。白絲的帶子，四匹、五匹、六匹的好馬，原來是大夫來訪求賢人。大家都在猜：人家這樣誠心，那位賢人要拿什麼話來回報呢？
corrections:
  - {segment: 004-50a.1, old: 之。, new: 之？, reason: Verse punctuation.}
  - {segment: 004-51a.1, old: 之。, new: 之？, reason: Verse punctuation.}
  - {segment: 004-52a.1, old: 之。, new: 之？, reason: Verse punctuation.}
translationCorrections:
  - {line: 7, old: Conspiciously, new: Conspicuously, reason: Misspelling.}
  - {line: 16, old: Conspiciously, new: Conspicuously, reason: Misspelling.}
  - {line: 25, old: Conspiciously, new: Conspicuously, reason: Misspelling.}
paragraphs:
  - first: 004-49a.2
    last: 004-50a.1
    opening: 孑孑干旄
    lines:
      - {last: 004-49a.3, translation: 7-8}
      - {last: 004-49a.5, translation: 9-10}
      - {last: 004-50a.1, translation: 11-12}
    vernacular: 犛牛尾裝飾的旗高高豎起，在浚邑的郊外。用白絲給旗鑲邊，好馬有四匹。那位美好的人，拿什麼來給他？
  - first: 004-50a.2
    last: 004-51a.1
    opening: 孑孑干旟
    lines:
      - {last: 004-50a.3, translation: 16-17}
      - {last: 004-50a.5, translation: 18-19}
      - {last: 004-51a.1, translation: 20-21}
    vernacular: 畫著鳥隼的旗高高豎起，在浚邑的近郊。用白絲編成旗帶，好馬有五匹。那位美好的人，拿什麼來贈他？
    readings:
      - {lemma: 予, pinyin: yǔ}
    variants:
      - lemma: 予
        kind: textual
        text: 與
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「與」，可證「予」在此是給予，不是「我」。
          en: The Kaowen’s old copy has 與, confirming that 予 here means “give,” not “I.”
  - first: 004-51a.2
    last: 004-52a.1
    opening: 孑孑干旌
    lines:
      - {last: 004-51a.3, translation: 25-26}
      - {last: 004-51a.5, translation: 27-28}
      - {last: 004-52a.1, translation: 29-30}
    vernacular: 五色羽毛裝飾的旗高高豎起，在浚邑的城下。用白絲織成旗飾，好馬有六匹。那位美好的人，拿什麼話來告訴他？
    variants:
      - lemma: 祝
        kind: textual
        text: 屬
        witness: jingdian-shiwen
        note:
          zh: 鄭玄認為「祝」當作「屬」，意為連綴；毛傳則解作編織。
          en: Zheng Xuan emends to 屬, “to attach”; Mao explains 祝 as “to weave.”
