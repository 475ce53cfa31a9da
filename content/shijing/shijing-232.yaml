section: shijing-xiao-ya-yu-zao
title: {zh: 漸漸之石, en: Towering Rocks}
aliases: [月離于畢, 山川悠遠, Chan Chan Zhi Shi]
translationSource: corpus/shijing/shijing237.txt
introduction:
  zh: 東征的將士跋涉於高山大川之間。《毛詩序》的傳統說法認為幽王時戎狄、荊舒叛離，久役在外，下國作詩諷刺。末章的白蹄豬涉水、月亮靠近畢星，都是古人所說的大雨之兆；路已難走，雨又將來，什麼也顧不上了。
  en: Soldiers march east over endless mountains and rivers. The Mao preface traditionally blames King You’s long campaigns. Pigs wading and the moon near the Hyades were both signs of heavy rain, so the last stanza promises that things will get worse.
anthology: 山石又高又險，翻過一座還有一座，渡過一條河又是一條河。東征的隊伍天天趕路，連一個早上的空閒也沒有，只知道越走越深，誰也顧不上想怎麼出去。這天看見一群白蹄的豬蹚著水過河，夜裡月亮又挨近了畢星。老兵嘆口氣：大雨要來了。可是除了往前走，還能怎樣？
corrections:
  - {segment: 022-89a.5, old: 矣。, new: 矣？, reason: Verse punctuation.}
translationCorrections:
  - {line: 21, old: wll, new: will, reason: Misspelling.}
paragraphs:
  - first: 022-88a.2
    last: 022-88a.7
    opening: 漸漸之石
    lines:
      - {last: 022-88a.3, translation: 7-8}
      - {last: 022-88a.5, translation: 9-10}
      - {last: 022-88a.7, translation: 11-12}
    vernacular: 險峻的山石，是那樣高啊。山川遙遠，是那樣勞苦啊。將士向東出征，沒有一個早上的空閒啊。
    readings:
      - {lemma: 朝, pinyin: zhāo}
  - first: 022-89a.2
    last: 022-89a.7
    opening: 漸漸之石
    lines:
      - {last: 022-89a.3, translation: 16-17}
      - {last: 022-89a.5, translation: 18-19}
      - {last: 022-89a.7, translation: 20-21}
    vernacular: 險峻的山石，是那樣陡啊。山川遙遠，什麼時候才能走完啊？將士向東出征，顧不上想怎樣出去啊。
    variants:
      - lemma: 皇
        kind: textual
        text: 遑
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「不遑」，即沒有閒暇；「皇」是借字。
          en: The Kaowen’s old copy has 遑, “leisure,” for which 皇 is a loan.
  - first: 022-90a.2
    last: 022-90a.7
    opening: 有豕白蹢
    lines:
      - {last: 022-90a.3, translation: 25-26}
      - {last: 022-90a.5, translation: 27-28}
      - {last: 022-90a.7, translation: 29-30}
    vernacular: 有一群白蹄的豬，紛紛蹚水過河啊。月亮靠近了畢星，就要大雨滂沱啊。將士向東出征，顧不上別的事啊。
    readings:
      - {lemma: 離, pinyin: lì, reason: {zh: 通「麗」, en: 'For 麗: to adjoin'}}
