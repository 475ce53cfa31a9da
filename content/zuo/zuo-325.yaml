section: zuo-ai
title:
  zh: 楚白公之亂
subtitle:
  zh: 哀公十六年
  en: Duke Ai, year 16 (479 BCE)
corrections:
  - {segment: 012-296a.38, old: －－, new: '', reason: Redundant dash after a punctuation mark.}
  - {segment: 012-296a.41, old: 處竟, new: 處吳竟, reason: Omitted text; sbck-zuo and siku-zuo have it.}
  - {segment: 012-301a.42, old: 事也克, new: 事克, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 012-304a.15, old: 公曰：, new: 公曰：「其盟免三死。」, reason: Omitted phrase; sbck-zuo has it.}
retained:
  - {segment: 012-298a.21, text: 弒, reason: sbck-zuo also has 弒.}
paragraphs:
  - first: 012-296a.2
    last: 012-296a.27
    opening: 楚大子建
  - first: 012-296a.28
    last: 012-296a.54
    opening: 葉公曰周
  - first: 012-296a.55
    last: 012-297a.23
    opening: 勝怒曰鄭
  - first: 012-297a.24
    last: 012-298a.18
    opening: 子西不悛
  - first: 012-298a.19
    last: 012-301a.1
    opening: 白公曰不
  - first: 012-301a.2
    last: 012-301a.34
    opening: 葉公亦至
  - first: 012-301a.35
    last: 012-303a.1
    opening: 生拘石乞
  - first: 012-303a.2
    last: 012-304a.1
    opening: 衛侯占夢
  - first: 012-304a.2
    last: 012-305a.1
    opening: 衛侯謂渾
