section: liji-mourning
title: {zh: 服問, en: Questions about Mourning Dress}
aliases: [Fu Wen]
translationSource: corpus/liji/liji036.txt
introduction:
  zh: 本篇引用舊有的「傳」文，再舉例說明喪服中的疑難：跟著別人服喪，為什麼有時更重、有時更輕？舊喪未滿又遇新喪，頭上腰間該換哪一樣？末句以五刑比五服，點出繁多的情況都要歸入有限的等級。
  en: 'Quoting older commentary, this chapter works through hard cases of mourning dress: mourning that one owes only through a spouse, and which band or sash to change when a second death interrupts the first. It ends by comparing the five grades of mourning with the five punishments.'
anthology: 親屬的關係千差萬別，喪服卻只有五等，正如罪行多種多樣，刑罰只有五類，只能比照著往上或往下歸。母親被休了，就為繼母的娘家服喪；母親是去世的，就仍為自己的外家服喪，兩邊不能兼顧。服著重喪的人，見誰都不必摘下頭上的麻絰，朝見國君也一樣，因為君子不剝奪別人的哀思，也不讓自己的哀思被剝奪。
paragraphs:
  - first: 037-1a.3
    last: 037-1a.11
    opening: 傳曰有從
    translation: '4'
    vernacular: 《傳》說：「有跟著服輕喪的人，自己反而服重喪的」，例如國君庶子的妻子為丈夫的生母服喪。「有跟著服重喪的人，自己卻服輕喪的」，例如丈夫為妻子的父母服喪。「有跟著不服喪的人，自己卻要服喪的」，例如國君庶子的妻子為丈夫外家的親屬服喪。「有跟著服喪的人，自己卻不服喪的」，例如國君的庶子對他妻子的父母。
    readings:
      - {lemma: 傳, pinyin: zhuàn}
      - {lemma: 為, context: 為其皇, pinyin: wèi}
      - {lemma: 為, context: 為妻, pinyin: wèi}
      - {lemma: 為, context: 為公, pinyin: wèi}
      - {lemma: 為, context: 子為, pinyin: wèi}
  - first: 037-1a.12
    last: 037-2a.1
    opening: 傳曰母出
    translation: '7'
    vernacular: 《傳》說：「母親被休棄，兒子就為繼母的娘家人服喪；母親是去世的，就為自己母親的娘家人服喪。」為自己母親的娘家人服喪，就不再為繼母的娘家人服喪。
    readings:
      - {lemma: 傳, pinyin: zhuàn}
      - {lemma: 為, context: 則為繼, pinyin: wèi}
      - {lemma: 為, context: 則為其, pinyin: wèi}
      - {lemma: 為, context: 服為, pinyin: wèi}
      - {lemma: 為, context: 不為, pinyin: wèi}
  - first: 037-2a.2
    last: 037-3a.3
    opening: 三年之喪
    translation: '10'
    vernacular: 服三年之喪，已經過了小祥，又有一年之喪，而且已經下葬，這時腰間仍繫原來的葛帶，頭上戴一年之喪的葛絰，身上穿小祥後的功衰。又遇到大功之喪，也是這樣。遇到小功之喪，就不作改變。只有大功以上帶著根部的麻絰，才可以替換三年之喪的葛絰。
    readings:
      - {lemma: 期, context: 絰期, pinyin: jī}
  - first: 037-3a.4
    last: 037-4a.1
    opening: 既練遇麻
    translation: '13'
    vernacular: 小祥以後，遇到小功以下用去根麻絰的喪事，在需要束喪巾的時候，就為它戴上麻絰；用過喪巾以後，就除去麻絰。每逢應當戴絰的時候一定要戴；戴過以後，就把它除去。
    readings:
      - {lemma: 免, context: 免絰, pinyin: wèn}
      - {lemma: 免, context: 免去, pinyin: wèn}
  - first: 037-4a.2
    last: 037-5a.1
    opening: 小功不易
    translation: '16'
    vernacular: 遇到小功之喪，不改換原來喪事的練冠；如果需要束喪巾，就戴上緦麻或小功的首絰，腰間仍繫原先的葛帶。緦麻之喪的麻絰，不替換小功的葛絰；小功之喪的麻絰，不替換大功的葛絰。只有帶著根部的麻絰，才可以用來替換。
    readings:
      - {lemma: 免, pinyin: wèn}
      - {lemma: 稅, pinyin: tuì}
  - first: 037-5a.2
    last: 037-6a.1
    opening: 殤長中變
    translation: '19'
    vernacular: 為未成年而死的人服喪，長殤和中殤，可以替換三年之喪的葛絰。服滿為他規定的月數，再換回三年之喪的葛絰。這不是看重他的麻絰，而是因為這種喪服沒有卒哭以後改麻為葛的變化。如果是下殤，就不這樣。
    readings:
      - {lemma: 為, pinyin: wèi}
      - {lemma: 稅, pinyin: tuì}
  - first: 037-6a.2
    last: 037-6a.4
    opening: 君為天子
    translation: '22'
    vernacular: 諸侯為天子服喪三年，諸侯的夫人為天子服喪，就像國君的異姓女眷為國君服喪一樣。諸侯的太子不為天子服喪。
    readings:
      - {lemma: 為, context: 君為, pinyin: wèi}
      - {lemma: 為, context: 為君, pinyin: wèi}
      - {lemma: 為, context: 不為, pinyin: wèi}
  - first: 037-6a.5
    last: 037-6a.6
    opening: 君所主夫
    translation: '25'
    vernacular: 國君親自主持喪事的，是作為正妻的夫人、太子和太子的嫡妻。
  - first: 037-6a.7
    last: 037-7a.1
    opening: 大夫之適
    translation: '28'
    vernacular: 大夫的嫡子為國君、夫人、太子服喪，和士的喪服一樣。
    readings:
      - {lemma: 為, pinyin: wèi}
  - first: 037-7a.2
    last: 037-7a.7
    opening: 君之母非
    translation: '31'
    vernacular: 國君的生母如果不是先君的夫人，群臣就不為她服喪。只有近臣以及駕車的、陪乘的跟著服喪，國君穿什麼喪服，他們就穿什麼。
  - first: 037-7a.8
    last: 037-8a.1
    opening: 公為卿大
    translation: '34'
    vernacular: 國君為去世的卿大夫穿錫衰，在宮中是這樣，出門也是這樣。遇到親臨殯葬的場合，就戴皮弁加麻絰。大夫之間互相服喪，也是這樣。為他們的妻子，前去弔唁時才穿，為別的事出門就不穿。
    readings:
      - {lemma: 為, context: 為卿, pinyin: wèi}
      - {lemma: 為, context: 為亦, pinyin: wèi}
      - {lemma: 為, context: 為其, pinyin: wèi}
  - first: 037-8a.2
    last: 037-8a.13
    opening: 凡見人無
    translation: '37'
    vernacular: 服喪的人，凡是去見人都不摘下首絰，即使朝見國君也不摘。只有進國君的宮門，服齊衰的才要脫下喪衣。《傳》說：「君子不剝奪別人守喪的哀情，也不容自己守喪的哀情被剝奪。」《傳》說：「罪行很多而刑罰只有五種，喪事很多而喪服只有五等，重的往上歸，輕的往下歸，各按等類比照。」
    readings:
      - {lemma: 稅, pinyin: tuō, reason: {zh: 通「脫」, en: 'For 脫: to take off'}}
      - {lemma: 傳, context: 衰傳, pinyin: zhuàn}
      - {lemma: 傳, context: 也傳, pinyin: zhuàn}
    variants:
      - lemma: 罪
        kind: textual
        text: 臯
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「臯」，說這才是本字，秦始皇嫌它像「皇」而改用「罪」；所指的古字通常寫作「辠」。
          en: The Shiwen records an older graph for “crime,” normally written 辠, and says the First Emperor replaced it because it resembled 皇, “emperor.”
      - lemma: 列
        kind: textual
        text: 例
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「例」，即按等類比照的意思。
          en: The Shiwen records 例, making plain the sense of classing by analogy.
