section: shijing-xiao-ya-yu-zao
title: {zh: 采菽, en: Gathering Beans}
aliases: [優哉游哉, Cai Shu]
translationSource: corpus/shijing/shijing227.txt
introduction:
  zh: 諸侯來朝，天子賜給車馬禮服，並稱讚他們。《毛詩序》的傳統說法認為幽王侮慢諸侯，君子因而思古。第二章由旗影、鈴聲寫到車馬抵達，由遠而近；送了厚禮還說沒有什麼可送，正是主人情意深厚的口吻。
  en: The lords come to court and the king gives them carriages and robes. The Mao preface traditionally contrasts this with King You’s insults to his vassals. We see their banners, hear their bells and then meet them; the king calls his lavish gifts nothing much.
anthology: 諸侯要來朝見了，天子早早就盤算送什麼：實在沒有好東西，就一輛大車、四匹馬吧，再添一套繡龍的禮服。遠處旗幟飄動，鈴聲漸近，人到了，繫著紅蔽膝，打著綁腿，不急躁也不怠慢。天子看了滿意，說他們像柞樹的濃蔭護著王國，又像纜繩繫住的船，從容安穩。
corrections:
  - {segment: 022-9a.8, old: 之，, new: 之？, reason: Verse punctuation.}
  - {segment: 022-11a.6, old: 子。, new: 子，, reason: Verse punctuation.}
  - {segment: 022-11a.8, old: 子。, new: 子，, reason: Verse punctuation.}
  - {segment: 022-12a.4, old: 子。, new: 子，, reason: Verse punctuation.}
  - {segment: 022-12a.6, old: 子。, new: 子，, reason: Verse punctuation.}
  - {segment: 022-13a.4, old: 子。, new: 子，, reason: Verse punctuation.}
  - {segment: 022-13a.6, old: 子。, new: 子，, reason: Verse punctuation.}
  - {segment: 022-13a.8, old: 哉。, new: 哉，, reason: Verse punctuation.}
paragraphs:
  - first: 022-9a.2
    last: 022-9a.9
    opening: 采菽采菽
    lines:
      - {last: 022-9a.3, translation: 8-9}
      - {last: 022-9a.5, translation: 10-11}
      - {last: 022-9a.7, translation: 12-13}
      - {last: 022-9a.9, translation: 14-16}
    vernacular: 採大豆啊採大豆，用方筐圓筥來盛它。諸侯來朝見，拿什麼賜給他？雖然沒有什麼可給他，也有大車和四匹馬。還拿什麼給他？黑色的龍袍和繡著斧紋的下裳。
    readings:
      - {lemma: 予, context: 錫予, pinyin: yǔ}
      - {lemma: 予, context: 無予, pinyin: yǔ}
      - {lemma: 予, context: 何予, pinyin: yǔ}
  - first: 022-10a.2
    last: 022-10a.9
    opening: 觱沸檻泉
    lines:
      - {last: 022-10a.3, translation: 21-22}
      - {last: 022-10a.5, translation: 23-24}
      - {last: 022-10a.7, translation: 25-26}
      - {last: 022-10a.9, translation: 27-28}
    vernacular: 泉水翻騰著湧出，我在那裡採水芹。諸侯來朝見，我望見他的旗幟。他的旗幟隨風飄動，鸞鈴的聲音清脆有節。駕著三匹馬，駕著四匹馬，諸侯來到了。
    readings:
      - {lemma: 沸, pinyin: fú, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 淠, context: 旂淠, pinyin: pèi, reason: {zh: 旗幟飄動的樣子, en: 'Fluttering, of banners'}}
      - {lemma: 淠, context: 淠鸞, pinyin: pèi, reason: {zh: 旗幟飄動的樣子, en: 'Fluttering, of banners'}}
    variants:
      - lemma: 檻
        kind: textual
        text: 濫
        witness: shi-kao
        note:
          zh: 《詩攷》記《說文》引作「觱沸濫泉」，「濫泉」是向上湧出的泉水，「檻」是借字。
          en: The Shikao records the Shuowen’s 濫, a spring that wells straight up, for which 檻 is a loan.
  - first: 022-11a.2
    last: 022-11a.9
    opening: 赤芾在股
    lines:
      - {last: 022-11a.3, translation: 33-34}
      - {last: 022-11a.5, translation: 35-36}
      - {last: 022-11a.7, translation: 37-38}
      - {last: 022-11a.9, translation: 39-40}
    vernacular: 紅色的蔽膝垂在腿前，斜纏的綁腿在下面。他與人交往不怠慢，這是天子所讚許的。快樂的君子啊，天子給他冊命。快樂的君子啊，福祿一再加給他。
    readings:
      - {lemma: 予, pinyin: yǔ}
  - first: 022-12a.2
    last: 022-12a.9
    opening: 維柞之枝
    lines:
      - {last: 022-12a.3, translation: 45-46}
      - {last: 022-12a.5, translation: 47-48}
      - {last: 022-12a.7, translation: 49-50}
      - {last: 022-12a.9, translation: 51-52}
    vernacular: 那柞樹的枝條，葉子多麼茂盛。快樂的君子啊，鎮守天子的邦國。快樂的君子啊，萬般福祿都聚集在他身上。他左右的人嫻雅幹練，也都跟隨著前來。
    readings:
      - {lemma: 平平, pinyin: pián pián, reason: {zh: 通「便」, en: 'For 便: adept'}}
    variants:
      - lemma: 萬
        kind: textual
        text: 福
        witness: zuo-192
        note:
          zh: 《左傳》引作「福祿攸同」，與今本的「萬福攸同」略異。
          en: The Zuo Tradition quotes “blessings and rewards” in place of “ten thousand blessings.”
      - lemma: 平平
        kind: textual
        text: 便便
        witness: jingdian-shiwen
        note:
          zh: 《韓詩》作「便便」，形容嫻雅；毛傳把「平平」解作善於治理。
          en: The Han text has 便便, “graceful.” Mao explains 平平 as “capable in governing.”
  - first: 022-13a.2
    last: 022-13a.9
    opening: 汎汎楊舟
    lines:
      - {last: 022-13a.3, translation: 57-58}
      - {last: 022-13a.5, translation: 59-60}
      - {last: 022-13a.7, translation: 61-62}
      - {last: 022-13a.9, translation: 63-64}
    vernacular: 楊木船漂漂蕩蕩，用大繩把它繫住。快樂的君子啊，天子衡量他的功德。快樂的君子啊，福祿厚厚地加給他。多麼從容，多麼自得，也就這樣安定了。
    readings:
      - {lemma: 纚, pinyin: lí, reason: {zh: 通「縭」, en: 'For 縭: a rope'}}
