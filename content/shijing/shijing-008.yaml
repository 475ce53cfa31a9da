section: shijing-zhou-nan
title: {zh: 芣苢, en: Gathering Plantain}
aliases: [Fu Yi]
translationSource: corpus/shijing/shijing009.txt
introduction:
  zh: 婦女採車前子時唱的歌，全篇只換了六個動詞，便寫出從動手採摘到滿載而歸的過程。《毛詩序》的傳統說法認為天下和平，婦人樂於有子，因為古人相信這種草有助生育。反覆誦讀，最能體會它的節奏。
  en: Women sing as they gather plantain seed. Only six verbs change, tracing the work from the first picking to skirts full of seed. The Mao preface traditionally hears women glad to bear children in a time of peace, since the plant was thought to aid childbirth.
anthology: 天氣晴好，婦女們三三兩兩來到野地裡採車前子，一邊採一邊唱。起初是一棵一棵地找，接著彎腰去拾，後來乾脆順著莖成把地捋。手裡拿不下了，就提起衣襟兜著；還嫌不夠，又把衣襟掖進腰帶，騰出兩隻手再採。歌聲始終是那一個調子。
translationCorrections:
  - {line: 25, old: tuck out skirts, new: tuck our skirts, reason: Transcription error.}
paragraphs:
  - first: 001-46a.1
    last: 001-46a.4
    opening: 采采芣苢
    lines:
      - {last: 001-46a.2, translation: 8-9}
      - {last: 001-46a.4, translation: 10-11}
    vernacular: 採呀採呀車前子，快來把它採下。採呀採呀車前子，快來把它收起。
  - first: 001-47a.2
    last: 001-47a.5
    opening: 采采芣苢
    lines:
      - {last: 001-47a.3, translation: 15-16}
      - {last: 001-47a.5, translation: 17-18}
    vernacular: 採呀採呀車前子，快來把它拾起。採呀採呀車前子，快來把它成把捋下。
    variants:
      - lemma: 苢
        context: 苢薄言掇
        kind: textual
        text: 苡
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「苡」，讀音相同，並說這種草又名車前。
          en: The Shiwen records 苡, with the same sound, and identifies the plant as plantain.
  - first: 001-48a.2
    last: 001-48a.5
    opening: 采采芣苢
    lines:
      - {last: 001-48a.3, translation: 22-23}
      - {last: 001-48a.5, translation: 24-25}
    vernacular: 採呀採呀車前子，提起衣襟兜著它。採呀採呀車前子，把衣襟掖在腰帶上裝著它。
