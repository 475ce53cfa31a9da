section: shijing-qin-feng
title: {zh: 晨風, en: The Falcon}
aliases: [憂心如醉, Chen Feng]
translationSource: corpus/shijing/shijing133.txt
introduction:
  zh: 鷹尚且飛回樹林，所思的人卻把我忘了。《毛詩序》的傳統說法認為諷刺秦康公忘記穆公的事業，拋棄賢臣；朱熹讀作妻子念夫。「晨風」是鸇一類的猛禽，不是早晨的風；「如何如何」的疊問，是全詩最動人處。
  en: The falcon flies back to its wood, but the one awaited has forgotten. The Mao preface traditionally says Duke Kang of Qin abandoned his father’s good ministers; Zhu Xi hears a wife. The title, literally “morning wind,” is the name of a bird of prey.
anthology: 一隻鷂鷹箭一般地掠過，鑽進北邊黑沉沉的樹林裡，牠是回家去了。山上的櫟樹，窪地的梨樹，也都各有各的地方。只有她等的人一直沒有消息。她起先是掛念，後來做什麼都不快活，最後整天昏昏沉沉像喝醉了酒，只會反覆地問：怎麼回事，怎麼就把我忘得這樣乾淨？
paragraphs:
  - first: 011-38a.2
    last: 011-39a.1
    opening: 鴥彼晨風
    lines:
      - {last: 011-38a.3, translation: 7-8}
      - {last: 011-38a.5, translation: 9-10}
      - {last: 011-39a.1, translation: 11-12}
    vernacular: 那鸇鷹疾速地飛，飛進北邊茂密的樹林。見不到君子，我憂心忡忡難以忘懷。怎麼回事啊，怎麼回事？他把我忘得太乾淨了。
    variants:
      - lemma: 鴥
        kind: textual
        text: 鷸
        witness: shi-kao
        note:
          zh: 《韓詩外傳》引作「鷸」，與「鴥」同音，形容疾飛，不是指鷸鳥。
          en: The Hanshi waizhuan has the homophone 鷸, here describing swift flight and not naming the snipe.
      - lemma: 鬱
        kind: textual
        text: 宛
        witness: shi-kao
        note:
          zh: 《詩攷》據《周禮》注引作「宛」。「宛」與「鬱」古音相近，都形容林木茂密。
          en: The Shikao cites 宛 from the Zhouli commentary. It sounded like 鬱 and likewise describes dense woods.
  - first: 011-39a.2
    last: 011-40a.1
    opening: 山有苞櫟
    lines:
      - {last: 011-39a.3, translation: 16-17}
      - {last: 011-39a.5, translation: 18-19}
      - {last: 011-40a.1, translation: 20-21}
    vernacular: 山上有叢生的櫟樹，低濕的地方有許多梓榆。見不到君子，我心中憂愁，沒有一點快樂。怎麼回事啊，怎麼回事？他把我忘得太乾淨了。
    readings:
      - {lemma: 樂, pinyin: lè}
  - first: 011-40a.2
    last: 011-41a.1
    opening: 山有苞棣
    lines:
      - {last: 011-40a.3, translation: 25-26}
      - {last: 011-40a.5, translation: 27-28}
      - {last: 011-41a.1, translation: 29-30}
    vernacular: 山上有叢生的唐棣，低濕的地方有挺立的山梨。見不到君子，我心中憂愁，像喝醉了一樣。怎麼回事啊，怎麼回事？他把我忘得太乾淨了。
