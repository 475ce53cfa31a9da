- head: 燎
  reading: liào
  zh: 祭祀時焚燒的柴火；照明的火炬。
  en: Wood burned at a sacrifice; a torch for light.
  usage:
    - { passage: liji-006, lemma: 之薪燎 }
    - { passage: liji-021, lemma: 終夜燎 }
- head: 犧
  reading: suō
  zh: 「犧尊」，有雕飾的酒器，也單稱「犧」。
  en: In 犧尊, an ornamented wine vessel, also called simply 犧.
  usage:
    - { passage: shijing-300, lemma: 犧尊將 }
    - { passage: zuo-297, lemma: 犧象不 }
