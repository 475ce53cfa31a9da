section: shijing-xiao-ya-yu-zao
title: {zh: 瓠葉, en: Gourd Leaves}
aliases: [有兔斯首, Hu Ye]
translationSource: corpus/shijing/shijing236.txt
introduction:
  zh: 只有葫蘆葉和一隻兔子，主人仍依禮待客。《毛詩序》的傳統說法認為幽王備有牲牢卻不肯行禮，詩人因而思念不因菲薄而廢禮的古人。四章末尾的嘗、獻、酢、醻，正好是飲酒禮一個完整的回合。
  en: 'With only gourd leaves and a single rabbit, a host still observes the forms. The Mao preface traditionally contrasts him with King You, who had plenty and did not. The four closing verbs make one full round of the drinking rite: taste, offer, return, pledge.'
anthology: 家裡沒有什麼好東西，主人到架上摘了幾片葫蘆葉煮上，又把僅有的一隻兔子烤了。菜雖然寒酸，酒卻喝得一點不馬虎：他先自己嘗一口，知道味道不錯，才斟了獻給客人；客人斟滿回敬；他再飲一杯，又勸客人。一來一往，情意全在裡頭了。
corrections:
  - {segment: 022-81a.3, old: 之？, new: 之。, reason: Verse punctuation.}
  - {segment: 022-82a.3, old: 之？, new: 之。, reason: Verse punctuation.}
  - {segment: 022-83a.3, old: 之？, new: 之。, reason: Verse punctuation.}
  - {segment: 022-84a.3, old: 之？, new: 之。, reason: Verse punctuation.}
paragraphs:
  - first: 022-81a.2
    last: 022-81a.5
    opening: 幡幡瓠葉
    lines:
      - {last: 022-81a.3, translation: 7-8}
      - {last: 022-81a.5, translation: 9-10}
    vernacular: 隨風翻動的葫蘆葉，把它採來，把它煮熟。主人備有酒，斟一杯先嘗一嘗。
    readings:
      - {lemma: 亨, pinyin: pēng}
    variants:
      - lemma: 亨
        kind: textual
        text: 烹
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「烹」；「亨」是它的古字。
          en: The Kaowen’s old copy has 烹, “to boil,” of which 亨 is the older form.
  - first: 022-82a.2
    last: 022-82a.5
    opening: 有兔斯首
    lines:
      - {last: 022-82a.3, translation: 14-15}
      - {last: 022-82a.5, translation: 16-17}
    vernacular: 有這麼一隻兔子，裹泥煨牠，用火燒牠。主人備有酒，斟一杯獻給客人。
    variants:
      - lemma: 斯
        kind: textual
        text: 鮮
        witness: jingdian-shiwen
        note:
          zh: 鄭玄把「斯」讀作「鮮」，解為白，說是白頭的小兔；毛傳一派解作「此」。
          en: Zheng Xuan reads 鮮, “white,” making it a white-headed young rabbit. Mao’s school takes 斯 as “this.”
  - first: 022-83a.2
    last: 022-83a.5
    opening: 有兔斯首
    lines:
      - {last: 022-83a.3, translation: 21-22}
      - {last: 022-83a.5, translation: 23-24}
    vernacular: 有這麼一隻兔子，用火燒牠，串起來烤牠。主人備有酒，客人斟一杯回敬他。
  - first: 022-84a.2
    last: 022-84a.5
    opening: 有兔斯首
    lines:
      - {last: 022-84a.3, translation: 28-29}
      - {last: 022-84a.5, translation: 30-31}
    vernacular: 有這麼一隻兔子，用火燒牠，裹泥煨牠。主人備有酒，再斟一杯勸客人。
