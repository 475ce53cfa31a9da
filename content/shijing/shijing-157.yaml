section: shijing-bin-feng
title: {zh: 破斧, en: Broken Axes}
aliases: [破斧缺斨, 周公東征, Po Fu]
translationSource: corpus/shijing/shijing158.txt
introduction:
  zh: 隨周公東征的士兵，唱著斧破斨缺的艱苦與亂事平定的結果。《毛詩序》的傳統說法認為讚美周公，憎惡作亂的四國。「哀我人斯」兩句，舊解為周公憐憫百姓，恩德很大；也有人解作可憐我們這些人，能活著就是大幸。
  en: Veterans of the Duke of Zhou’s eastern campaign count their broken tools. The Mao preface traditionally reads it as praise of the duke and hatred of the rebels. The refrain can mean that his pity for them was great, or that they are lucky to be alive.
anthology: 這一仗打得真久，斧頭砍破了，鑿子崩了口，手裡的傢伙沒有一件是完好的。可是跟著周公往東走了這一趟，作亂的幾個國家到底安定下來了。回來的人摸著缺口說：他不是愛打仗，是可憐我們這些老百姓，不願讓天下再亂下去，這份心意實在了不起。
paragraphs:
  - first: 015-28a.2
    last: 015-29a.1
    opening: 既破我斧
    lines:
      - {last: 015-28a.3, translation: 7-8}
      - {last: 015-28a.5, translation: 9-10}
      - {last: 015-29a.1, translation: 11-12}
    vernacular: 已經用破了我的圓孔斧，又砍缺了我的方孔斧。周公向東征討，四方的國家得到匡正。他哀憐我們這些人，恩德真是很大。
    variants:
      - lemma: 皇
        kind: textual
        text: 匡
        witness: shi-kao
        note:
          zh: 《詩攷》記《齊詩》作「四國是匡」，即匡正；毛傳也把「皇」解作匡。
          en: The Shikao records 匡, “to set right,” from the Qi text. Mao explains 皇 in the same way.
  - first: 015-29a.2
    last: 015-30a.1
    opening: 既破我斧
    lines:
      - {last: 015-29a.3, translation: 16-17}
      - {last: 015-29a.5, translation: 18-19}
      - {last: 015-30a.1, translation: 20-21}
    vernacular: 已經用破了我的斧，又用缺了我的鑿。周公向東征討，四方的國家受到感化。他哀憐我們這些人，恩德真是很好。
    variants:
      - lemma: 吪
        kind: textual
        text: 訛
        witness: shi-kao
        note:
          zh: 《詩攷》據《爾雅》注引作「訛」，在此與「吪」同是感化，不是錯誤。
          en: The Shikao cites 訛 from the Erya commentary, here “to transform,” like 吪, and not “error.”
  - first: 015-30a.2
    last: 015-31a.1
    opening: 既破我斧
    lines:
      - {last: 015-30a.3, translation: 25-26}
      - {last: 015-30a.5, translation: 27-28}
      - {last: 015-31a.1, translation: 29-30}
    vernacular: 已經用破了我的斧，又用缺了我的鍬。周公向東征討，四方的國家得到安定。他哀憐我們這些人，恩德真是很美。
