section: zhouyi-yi-zhuan
title:
  zh: 繫辭下
aliases:
- 繫辭下傳
corrections:
- {segment: 066-1a.12, old: 生乎動者也，, new: 生乎動者也。, reason: Conventional punctuation.}
- {segment: 066-1a.14, old: 立本者也，, new: 立本者也；, reason: Conventional punctuation.}
- {segment: 066-1a.16, old: 趣時者也，, new: 趣時者也。, reason: Conventional punctuation.}
- {segment: 066-1a.22, old: 貞明者也，, new: 貞明者也。, reason: Conventional punctuation.}
- {segment: 066-1a.26, old: 確然示人易矣，, new: 確然示人易矣；, reason: Conventional punctuation.}
- {segment: 066-1a.30, old: 效此者也，, new: 效此者也；, reason: Conventional punctuation.}
- {segment: 066-1a.39, old: 何以守位曰仁，, new: 何以守位？曰仁。, reason: Conventional punctuation.}
- {segment: 066-1a.40, old: 何以聚人曰財，, new: 何以聚人？曰財。, reason: Conventional punctuation.}
- {segment: 066-2a.28, old: 黃帝，, new: 黃帝、, reason: Conventional punctuation.}
- {segment: 066-2a.29, old: 堯，舜氏作，, new: 堯、舜氏作，, reason: Conventional punctuation.}
- {segment: 066-2a.34, old: 易，, new: 易, reason: Conventional punctuation.}
- {segment: 066-2a.38, old: 是以自天祐之，, new: 是以「自天祐之，, reason: Conventional punctuation.}
- {segment: 066-2a.39, old: 吉无不利。, new: 吉无不利」。, reason: Conventional punctuation.}
- {segment: 066-2a.40, old: 黃帝，, new: 黃帝、, reason: Conventional punctuation.}
- {segment: 066-2a.41, old: 堯，舜垂衣裳而天下治，, new: 堯、舜垂衣裳而天下治，, reason: Conventional punctuation.}
- {segment: 066-2a.42, old: 蓋取諸乾坤。, new: 蓋取諸乾、坤。, reason: Conventional punctuation.}
- {segment: 066-2a.58, old: 臼，杵之利，, new: 臼杵之利，, reason: Conventional punctuation.}
- {segment: 066-2a.63, old: 弧，矢之利，, new: 弧矢之利，, reason: Conventional punctuation.}
- {segment: 066-3a.2, old: 是故易者，, new: 是故《易》者，, reason: Conventional punctuation.}
- {segment: 066-3a.3, old: 象也，, new: 象也；, reason: Conventional punctuation.}
- {segment: 066-3a.7, old: 材也，, new: 材也；, reason: Conventional punctuation.}
- {segment: 066-3a.17, old: 陽，一君而二民，, new: 陽一君而二民，, reason: Conventional punctuation.}
- {segment: 066-3a.19, old: 陰，二君而一民，, new: 陰二君而一民，, reason: Conventional punctuation.}
- {segment: 066-3a.22, old: 憧憧往來，, new: 「憧憧往來，, reason: Conventional punctuation.}
- {segment: 066-3a.23, old: 朋從爾思。, new: 朋從爾思。」, reason: Conventional punctuation.}
- {segment: 066-3a.25, old: 天下何思何慮？, new: 「天下何思何慮？, reason: Conventional punctuation.}
- {segment: 066-3a.37, old: 屈，信相感而利生焉。, new: 屈信相感而利生焉。, reason: Conventional punctuation.}
- {segment: 066-3a.49, old: 德之盛也。, new: 德之盛也。」, reason: Conventional punctuation.}
- {segment: 066-4a.3, old: 困于石，, new: 「困于石，, reason: Conventional punctuation.}
- {segment: 066-4a.7, old: 凶。, new: 凶。」, reason: Conventional punctuation.}
- {segment: 066-4a.9, old: 非所困而困焉，, new: 「非所困而困焉，, reason: Conventional punctuation.}
- {segment: 066-4a.15, old: 妻其可得見耶！, new: 妻其可得見耶！」, reason: Conventional punctuation.}
- {segment: 066-4a.17, old: 公用射隼于高墉之上，, new: 「公用射隼于高墉之上，, reason: Conventional punctuation.}
- {segment: 066-4a.19, old: 无不利。, new: 无不利。」, reason: Conventional punctuation.}
- {segment: 066-4a.21, old: 隼者，, new: 「隼者，, reason: Conventional punctuation.}
- {segment: 066-4a.22, old: 禽也，, new: 禽也；, reason: Conventional punctuation.}
- {segment: 066-4a.24, old: 器也，, new: 器也；, reason: Conventional punctuation.}
- {segment: 066-4a.32, old: 語成器而動者也。, new: 語成器而動者也。」, reason: Conventional punctuation.}
- {segment: 066-4a.34, old: 小人不恥不仁，, new: 「小人不恥不仁，, reason: Conventional punctuation.}
- {segment: 066-4a.43, old: 此之謂也。, new: 此之謂也。」, reason: Conventional punctuation.}
- {segment: 066-4a.44, old: 善不積不足以成名，, new: 「善不積不足以成名，, reason: Conventional punctuation.}
- {segment: 066-4a.52, old: 凶。』, new: 凶。』」, reason: Conventional punctuation.}
- {segment: 066-4a.54, old: 危者，, new: 「危者，, reason: Conventional punctuation.}
- {segment: 066-4a.55, old: 安其位者也，, new: 安其位者也；, reason: Conventional punctuation.}
- {segment: 066-4a.57, old: 保其存者也，, new: 保其存者也；, reason: Conventional punctuation.}
- {segment: 066-4a.66, old: 繫于苞桑。』, new: 繫于苞桑。』」, reason: Conventional punctuation.}
- {segment: 066-4a.68, old: 德薄而位尊，, new: 「德薄而位尊，, reason: Conventional punctuation.}
- {segment: 066-4a.77, old: 言不勝其任也。, new: 言不勝其任也。」, reason: Conventional punctuation.}
- {segment: 066-4a.79, old: 知幾其神乎！, new: 「知幾其神乎！, reason: Conventional punctuation.}
- {segment: 066-4a.86, old: 君子見幾而作。, new: 君子見幾而作，, reason: Conventional punctuation.}
- {segment: 066-4a.97, old: 萬夫之望。, new: 萬夫之望。」, reason: Conventional punctuation.}
- {segment: 066-4a.99, old: 顏氏之子，, new: 「顏氏之子，, reason: Conventional punctuation.}
- {segment: 066-4a.105, old: 无衹悔，, new: 无祗悔，, reason: Wrong radical; the received text has 祗.}
- {segment: 066-4a.106, old: 元吉。』, new: 元吉。』」, reason: Conventional punctuation.}
- {segment: 066-4a.112, old: 『三人行則損一人，, new: 「三人行則損一人，, reason: Conventional punctuation.}
- {segment: 066-4a.113, old: 一人行則得其友。』, new: 一人行則得其友。」, reason: Conventional punctuation.}
- {segment: 066-4a.116, old: 君子安其身而後動，, new: 「君子安其身而後動，, reason: Conventional punctuation.}
- {segment: 066-4a.133, old: 凶。』, new: 凶。』」, reason: Conventional punctuation.}
- {segment: 066-5a.3, old: 乾坤，, new: 「乾坤，, reason: Conventional punctuation.}
- {segment: 066-5a.4, old: 其易之門邪？, new: 其《易》之門邪？」, reason: Conventional punctuation.}
- {segment: 066-5a.5, old: 乾，陽物也，, new: 乾，陽物也；, reason: Conventional punctuation.}
- {segment: 066-5a.15, old: 夫易，, new: 夫《易》，, reason: Conventional punctuation.}
- {segment: 066-5a.17, old: 而微顯，, new: 而微顯, reason: Conventional punctuation.}
- {segment: 066-5a.18, old: 闡幽，, new: 闡幽。, reason: Conventional punctuation.}
- {segment: 066-5a.19, old: 開而當名，, new: 開而當名, reason: Conventional punctuation.}
- {segment: 066-5a.20, old: 辯物正言，, new: 辨物，正言, reason: 'Received reading, as in sbck-zhouyi.'}
- {segment: 066-5a.21, old: 斷辭則備矣。, new: 斷辭，則備矣。, reason: Conventional punctuation.}
- {segment: 066-6a.2, old: 易之興也，, new: 《易》之興也，, reason: Conventional punctuation.}
- {segment: 066-6a.4, old: 作易者，, new: 作《易》者，, reason: Conventional punctuation.}
- {segment: 066-6a.7, old: 德之基也，, new: 德之基也；, reason: Conventional punctuation.}
- {segment: 066-6a.9, old: 德之柄也，, new: 德之柄也；, reason: Conventional punctuation.}
- {segment: 066-6a.11, old: 德之本也，, new: 德之本也。, reason: Conventional punctuation.}
- {segment: 066-6a.13, old: 德之固也，, new: 德之固也；, reason: Conventional punctuation.}
- {segment: 066-6a.15, old: 德之脩也，, new: 德之脩也；, reason: Conventional punctuation.}
- {segment: 066-6a.17, old: 德之裕也，, new: 德之裕也。, reason: Conventional punctuation.}
- {segment: 066-6a.19, old: 德之辯也，, new: 德之辯也；, reason: Conventional punctuation.}
- {segment: 066-6a.21, old: 德之地也，, new: 德之地也；, reason: Conventional punctuation.}
- {segment: 066-6a.23, old: 德之制也，, new: 德之制也。, reason: Conventional punctuation.}
- {segment: 066-6a.24, old: 履，, new: 履, reason: Conventional punctuation.}
- {segment: 066-6a.26, old: 謙，, new: 謙, reason: Conventional punctuation.}
- {segment: 066-6a.28, old: 復，, new: 復, reason: Conventional punctuation.}
- {segment: 066-6a.29, old: 小而辨於物，, new: 小而辨於物。, reason: Conventional punctuation.}
- {segment: 066-6a.30, old: 恆，, new: 恆, reason: Conventional punctuation.}
- {segment: 066-6a.32, old: 損，, new: 損, reason: Conventional punctuation.}
- {segment: 066-6a.34, old: 益，, new: 益, reason: Conventional punctuation.}
- {segment: 066-6a.35, old: 長裕而不設，, new: 長裕而不設。, reason: Conventional punctuation.}
- {segment: 066-6a.36, old: 困，, new: 困, reason: Conventional punctuation.}
- {segment: 066-6a.38, old: 井，, new: 井, reason: Conventional punctuation.}
- {segment: 066-6a.40, old: 巽，, new: 巽, reason: Conventional punctuation.}
- {segment: 066-6a.44, old: 復以自知，, new: 復以自知。, reason: Conventional punctuation.}
- {segment: 066-6a.47, old: 益以興利，, new: 益以興利。, reason: Conventional punctuation.}
- {segment: 066-7a.2, old: 易之為書也不可遠，, new: 《易》之為書也不可遠，, reason: Conventional punctuation.}
- {segment: 066-7a.3, old: 為道也屢遷，, new: 為道也屢遷。, reason: Conventional punctuation.}
- {segment: 066-7a.10, old: 其出入以度外內，, new: 其出入以度，外內, reason: Conventional punctuation.}
- {segment: 066-7a.11, old: 使知懼。, new: 使知懼，, reason: Conventional punctuation.}
- {segment: 066-7a.19, old: 易之為書也，, new: 《易》之為書也，, reason: Conventional punctuation.}
- {segment: 066-7a.32, old: 噫亦要存亡吉凶，, new: 噫！亦要存亡吉凶，, reason: Conventional punctuation.}
- {segment: 066-8a.7, old: 柔之為道不利遠者。, new: 柔之為道，不利遠者，, reason: Conventional punctuation.}
- {segment: 066-8a.16, old: 易之為書也，, new: 《易》之為書也，, reason: Conventional punctuation.}
- {segment: 066-8a.33, old: 易之興也，, new: 《易》之興也，, reason: Conventional punctuation.}
- {segment: 066-8a.44, old: 此之謂易之道也。, new: 此之謂《易》之道也。, reason: Conventional punctuation.}
- {segment: 066-9a.29, old: 凡易之情，, new: 凡《易》之情，, reason: Conventional punctuation.}
paragraphs:
- first: 066-1a.3
  last: 066-1a.24
  opening: 八卦成列象在
- first: 066-1a.25
  last: 066-1a.42
  opening: 夫乾確然示人
- first: 066-2a.2
  last: 066-2a.13
  opening: 古者包犧氏之
- first: 066-2a.14
  last: 066-2a.26
  opening: 包犧氏沒神農
- first: 066-2a.27
  last: 066-2a.42
  opening: 神農氏沒黃帝
- first: 066-2a.43
  last: 066-2a.65
  opening: 刳木為舟剡木
- first: 066-2a.66
  last: 066-2a.82
  opening: 上古穴居而野
- first: 066-3a.2
  last: 066-3a.10
  opening: 是故易者象也
- first: 066-3a.11
  last: 066-3a.20
  opening: 陽卦多陰陰卦
- first: 066-3a.21
  last: 066-3a.49
  opening: 易曰憧憧往來
- first: 066-4a.2
  last: 066-4a.15
  opening: 易曰困于石據
- first: 066-4a.16
  last: 066-4a.32
  opening: 易曰公用射隼
- first: 066-4a.33
  last: 066-4a.43
  opening: 子曰小人不恥
- first: 066-4a.44
  last: 066-4a.52
  opening: 善不積不足以
- first: 066-4a.53
  last: 066-4a.66
  opening: 子曰危者安其
- first: 066-4a.67
  last: 066-4a.77
  opening: 子曰德薄而位
- first: 066-4a.78
  last: 066-4a.97
  opening: 子曰知幾其神
- first: 066-4a.98
  last: 066-4a.106
  opening: 子曰顏氏之子
- first: 066-4a.107
  last: 066-4a.114
  opening: 天地絪縕萬物
- first: 066-4a.115
  last: 066-4a.133
  opening: 子曰君子安其
- first: 066-5a.2
  last: 066-5a.14
  opening: 子曰乾坤其易
- first: 066-5a.15
  last: 066-5a.29
  opening: 夫易彰往而察
- first: 066-6a.2
  last: 066-6a.23
  opening: 易之興也其於
- first: 066-6a.24
  last: 066-6a.41
  opening: 履和而至謙尊
- first: 066-6a.42
  last: 066-6a.50
  opening: 履以和行謙以
- first: 066-7a.2
  last: 066-7a.18
  opening: 易之為書也不
- first: 066-7a.19
  last: 066-7a.35
  opening: 易之為書也原
- first: 066-8a.2
  last: 066-8a.15
  opening: 二與四同功而
- first: 066-8a.16
  last: 066-8a.32
  opening: 易之為書也廣
- first: 066-8a.33
  last: 066-8a.44
  opening: 易之興也其當
- first: 066-9a.2
  last: 066-9a.19
  opening: 夫乾天下之至
- first: 066-9a.20
  last: 066-9a.32
  opening: 八卦以象告爻
- first: 066-9a.33
  last: 066-9a.38
  opening: 將叛者其辭慚
