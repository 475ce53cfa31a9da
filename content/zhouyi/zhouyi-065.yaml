section: zhouyi-yi-zhuan
title:
  zh: 繫辭上
aliases:
- 繫辭上傳
- 繫辭傳
corrections:
- {segment: 065-1a.17, old: 八卦相盪，, new: 八卦相盪。, reason: Conventional punctuation.}
- {segment: 065-1a.23, old: 坤道成女，, new: 坤道成女。, reason: Conventional punctuation.}
- {segment: 065-2a.11, old: 失得之象也，, new: 失得之象也；, reason: Conventional punctuation.}
- {segment: 065-2a.13, old: 憂虞之象也，, new: 憂虞之象也；, reason: Conventional punctuation.}
- {segment: 065-2a.15, old: 進退之象也，, new: 進退之象也；, reason: Conventional punctuation.}
- {segment: 065-2a.23, old: 易之序也，, new: 《易》之序也；, reason: Conventional punctuation.}
- {segment: 065-2a.33, old: 自天祐之，, new: 「自天祐之，, reason: Conventional punctuation.}
- {segment: 065-2a.34, old: 吉无不利。, new: 吉无不利」。, reason: Conventional punctuation.}
- {segment: 065-3a.3, old: 言乎象者也，, new: 言乎象者也；, reason: Conventional punctuation.}
- {segment: 065-3a.5, old: 言乎變者也，, new: 言乎變者也。, reason: Conventional punctuation.}
- {segment: 065-3a.8, old: 言乎其失得也，, new: 言乎其失得也；, reason: Conventional punctuation.}
- {segment: 065-3a.10, old: 言乎其小疵也，, new: 言乎其小疵也；, reason: Conventional punctuation.}
- {segment: 065-3a.26, old: 易與天地準，, new: 《易》與天地準，, reason: Conventional punctuation.}
- {segment: 065-5a.15, old: 夫易，, new: 夫《易》，, reason: Conventional punctuation.}
- {segment: 065-5a.16, old: 廣矣大矣，, new: 廣矣大矣！, reason: Conventional punctuation.}
- {segment: 065-5a.31, old: 變通配四時，, new: 廣大配天地，變通配四時，, reason: 'Omitted phrase, restored from sbck-zhouyi.'}
- {segment: 065-5a.35, old: 易，, new: 「《易》，, reason: Conventional punctuation.}
- {segment: 065-5a.37, old: 夫易，, new: 夫《易》，, reason: Conventional punctuation.}
- {segment: 065-5a.43, old: 而易行乎其中矣。, new: 而《易》行乎其中矣。, reason: Conventional punctuation.}
- {segment: 065-5a.45, old: 道義之門。, new: 道義之門。」, reason: Conventional punctuation.}
- {segment: 065-6a.10, old: 是故謂之爻，, new: 是故謂之爻。, reason: Conventional punctuation.}
- {segment: 065-6a.16, old: 鳴鶴在陰，, new: 「鳴鶴在陰，, reason: Conventional punctuation.}
- {segment: 065-6a.19, old: 吾與爾靡之。, new: 吾與爾靡之。」, reason: Conventional punctuation.}
- {segment: 065-6a.21, old: 君子居其室，, new: 「君子居其室，, reason: Conventional punctuation.}
- {segment: 065-6a.36, old: 榮辱之主也，, new: 榮辱之主也。, reason: Conventional punctuation.}
- {segment: 065-6a.38, old: 君子之所以動天地也。, new: 君子之所以動天地也，, reason: Conventional punctuation.}
- {segment: 065-6a.39, old: 可不慎乎！, new: 可不慎乎！」, reason: Conventional punctuation.}
- {segment: 065-6a.40, old: 同人先號咷而後笑。, new: 「同人先號咷而後笑。」, reason: Conventional punctuation.}
- {segment: 065-6a.42, old: 君子之道，, new: 「君子之道，, reason: Conventional punctuation.}
- {segment: 065-6a.48, old: 其臭如蘭。, new: 其臭如蘭。」, reason: Conventional punctuation.}
- {segment: 065-7a.2, old: 初六：, new: 「初六：, reason: Conventional punctuation.}
- {segment: 065-7a.4, old: 无咎。, new: 无咎。」, reason: Conventional punctuation.}
- {segment: 065-7a.6, old: 苟錯諸地而可矣，, new: 「苟錯諸地而可矣，, reason: Conventional punctuation.}
- {segment: 065-7a.13, old: 其无所失矣。, new: 其无所失矣。」, reason: Conventional punctuation.}
- {segment: 065-7a.14, old: 勞謙，, new: 「勞謙，, reason: Conventional punctuation.}
- {segment: 065-7a.16, old: 吉。, new: 吉。」, reason: Conventional punctuation.}
- {segment: 065-7a.18, old: 勞而不伐，, new: 「勞而不伐，, reason: Conventional punctuation.}
- {segment: 065-7a.25, old: 致恭以存其位者也。, new: 致恭以存其位者也。」, reason: Conventional punctuation.}
- {segment: 065-7a.26, old: 亢龍有悔。, new: 「亢龍有悔。」, reason: Conventional punctuation.}
- {segment: 065-7a.28, old: 貴而无位，, new: 「貴而无位，, reason: Conventional punctuation.}
- {segment: 065-7a.31, old: 是以動而有悔也。, new: 是以動而有悔也。」, reason: Conventional punctuation.}
- {segment: 065-7a.32, old: 不出戶庭，, new: 「不出戶庭，, reason: Conventional punctuation.}
- {segment: 065-7a.33, old: 无咎。, new: 无咎。」, reason: Conventional punctuation.}
- {segment: 065-7a.35, old: 亂之所生也，, new: 「亂之所生也，, reason: Conventional punctuation.}
- {segment: 065-7a.40, old: 是以君子慎密而不出也。, new: 是以君子慎密而不出也。」, reason: Conventional punctuation.}
- {segment: 065-7a.42, old: 作易者，, new: 「作《易》者，, reason: Conventional punctuation.}
- {segment: 065-7a.48, old: 小人之事也，, new: 小人之事也；, reason: Conventional punctuation.}
- {segment: 065-7a.59, old: 致寇至。』，, new: 致寇至。』, reason: Conventional punctuation.}
- {segment: 065-7a.60, old: 盜之招也。, new: 盜之招也。」, reason: Conventional punctuation.}
- {segment: 065-8a.4, old: 分而為二以象兩。, new: 分而為二以象兩，, reason: Conventional punctuation.}
- {segment: 065-8a.29, old: 顯道，, new: 顯道, reason: Conventional punctuation.}
- {segment: 065-9a.3, old: 知變化之道者，, new: 「知變化之道者，, reason: Conventional punctuation.}
- {segment: 065-9a.4, old: 其知神之所為乎。, new: 其知神之所為乎！」, reason: Conventional punctuation.}
- {segment: 065-9a.5, old: 易有聖人之道四焉：, new: 《易》有聖人之道四焉：, reason: Conventional punctuation.}
- {segment: 065-9a.17, old: 其孰能與於此。, new: 其孰能與於此？, reason: Conventional punctuation.}
- {segment: 065-9a.26, old: 易无思也，, new: 《易》无思也，, reason: Conventional punctuation.}
- {segment: 065-9a.32, old: 夫易，, new: 夫《易》，, reason: Conventional punctuation.}
- {segment: 065-9a.42, old: 易有聖人之道四焉, new: 「《易》有聖人之道四焉」, reason: Conventional punctuation.}
- {segment: 065-10a.2, old: 天一，, new: 天一, reason: Conventional punctuation.}
- {segment: 065-10a.3, old: 地二；, new: 地二，, reason: Conventional punctuation.}
- {segment: 065-10a.4, old: 天三，, new: 天三, reason: Conventional punctuation.}
- {segment: 065-10a.5, old: 地四；, new: 地四，, reason: Conventional punctuation.}
- {segment: 065-10a.6, old: 天五，, new: 天五, reason: Conventional punctuation.}
- {segment: 065-10a.7, old: 地六；, new: 地六，, reason: Conventional punctuation.}
- {segment: 065-10a.8, old: 天七，, new: 天七, reason: Conventional punctuation.}
- {segment: 065-10a.9, old: 地八；, new: 地八，, reason: Conventional punctuation.}
- {segment: 065-10a.10, old: 天九，, new: 天九, reason: Conventional punctuation.}
- {segment: 065-10a.13, old: 夫易，, new: 「夫《易》，, reason: Conventional punctuation.}
- {segment: 065-10a.15, old: 夫易，, new: 夫《易》，, reason: Conventional punctuation.}
- {segment: 065-10a.18, old: 如斯而已者也。, new: 如斯而已者也。」, reason: Conventional punctuation.}
- {segment: 065-10a.40, old: 往來不窮謂之通，, new: 往來不窮謂之通。, reason: Conventional punctuation.}
- {segment: 065-11a.2, old: 是故易有太極，, new: 是故《易》有太極，, reason: Conventional punctuation.}
- {segment: 065-11a.3, old: 是生兩儀。, new: 是生兩儀，, reason: Conventional punctuation.}
- {segment: 065-11a.4, old: 兩儀生四象。, new: 兩儀生四象，, reason: Conventional punctuation.}
- {segment: 065-11a.5, old: 四象生八卦。, new: 四象生八卦，, reason: Conventional punctuation.}
- {segment: 065-11a.6, old: 八卦定吉凶。, new: 八卦定吉凶，, reason: Conventional punctuation.}
- {segment: 065-11a.8, old: 是故法象莫大乎天地。, new: 是故法象莫大乎天地，, reason: Conventional punctuation.}
- {segment: 065-11a.9, old: 變通莫大乎四時。, new: 變通莫大乎四時，, reason: Conventional punctuation.}
- {segment: 065-11a.10, old: 縣象著明莫大乎日月。, new: 縣象著明莫大乎日月，, reason: Conventional punctuation.}
- {segment: 065-11a.13, old: 立功成器，, new: 立成器, reason: Intruded text; absent from sbck-zhouyi.}
- {segment: 065-11a.20, old: 莫善乎蓍龜。, new: 莫大乎蓍龜。, reason: 'Received reading, as in sbck-zhouyi.'}
- {segment: 065-11a.31, old: 易有四象，, new: 《易》有四象，, reason: Conventional punctuation.}
- {segment: 065-11a.38, old: 自天祐之，, new: 「自天祐之，, reason: Conventional punctuation.}
- {segment: 065-11a.39, old: 吉无不利。, new: 吉无不利。」, reason: Conventional punctuation.}
- {segment: 065-11a.41, old: 祐者，, new: 「祐者，, reason: Conventional punctuation.}
- {segment: 065-11a.44, old: 順也，, new: 順也；, reason: Conventional punctuation.}
- {segment: 065-11a.49, old: 是以自天祐之，, new: 是以『自天祐之，, reason: Conventional punctuation.}
- {segment: 065-11a.50, old: 吉无不利也。, new: 吉无不利』也。」, reason: Conventional punctuation.}
- {segment: 065-12a.3, old: 書不盡言，, new: 「書不盡言，, reason: Conventional punctuation.}
- {segment: 065-12a.4, old: 言不盡意。, new: 言不盡意。」, reason: Conventional punctuation.}
- {segment: 065-12a.8, old: 聖人立象以盡意，, new: 「聖人立象以盡意，, reason: Conventional punctuation.}
- {segment: 065-12a.12, old: 鼓之舞之以盡神。, new: 鼓之舞之以盡神。」, reason: Conventional punctuation.}
- {segment: 065-12a.14, old: 其易之縕邪？, new: 其《易》之縕邪？, reason: Conventional punctuation.}
- {segment: 065-12a.16, old: 而易立乎其中矣。, new: 而《易》立乎其中矣。, reason: Conventional punctuation.}
- {segment: 065-12a.18, old: 則无以見易。, new: 則无以見《易》。, reason: Conventional punctuation.}
- {segment: 065-12a.19, old: 易不可見，, new: 《易》不可見，, reason: Conventional punctuation.}
- {segment: 065-12a.37, old: 鼓天下之動者存乎辭，, new: 鼓天下之動者存乎辭。, reason: Conventional punctuation.}
- {segment: 065-12a.40, old: 神而明之存乎其人，, new: 神而明之存乎其人。, reason: Conventional punctuation.}
retained:
- {segment: 065-12a.10, text: 繫辭焉以盡其言, reason: sbck-zhouyi has 焉.}
paragraphs:
- first: 065-1a.3
  last: 065-1a.21
  opening: 天尊地卑乾坤
- first: 065-1a.22
  last: 065-1a.39
  opening: 乾道成男坤道
- first: 065-2a.2
  last: 065-2a.34
  opening: 聖人設卦觀象
- first: 065-3a.2
  last: 065-3a.25
  opening: 彖者言乎象者
- first: 065-3a.26
  last: 065-4a.25
  opening: 易與天地準故
- first: 065-4a.26
  last: 065-4a.32
  opening: 一陰一陽之謂
- first: 065-5a.2
  last: 065-5a.14
  opening: 顯諸仁藏諸用
- first: 065-5a.15
  last: 065-5a.33
  opening: 夫易廣矣大矣
- first: 065-5a.34
  last: 065-5a.45
  opening: 子曰易其至矣
- first: 065-6a.2
  last: 065-6a.15
  opening: 聖人有以見天
- first: 065-6a.16
  last: 065-6a.39
  opening: 鳴鶴在陰其子
- first: 065-6a.40
  last: 065-6a.48
  opening: 同人先號咷而
- first: 065-7a.2
  last: 065-7a.13
  opening: 初六藉用白茅
- first: 065-7a.14
  last: 065-7a.25
  opening: 勞謙君子有終
- first: 065-7a.26
  last: 065-7a.31
  opening: 亢龍有悔子曰
- first: 065-7a.32
  last: 065-7a.40
  opening: 不出戶庭无咎
- first: 065-7a.41
  last: 065-7a.60
  opening: 子曰作易者其
- first: 065-8a.2
  last: 065-8a.9
  opening: 大衍之數五十
- first: 065-8a.10
  last: 065-8a.16
  opening: 天數五地數五
- first: 065-8a.17
  last: 065-8a.22
  opening: 乾之策二百一
- first: 065-8a.23
  last: 065-8a.32
  opening: 是故四營而成
- first: 065-9a.2
  last: 065-9a.17
  opening: 子曰知變化之
- first: 065-9a.18
  last: 065-9a.31
  opening: 參伍以變錯綜
- first: 065-9a.32
  last: 065-9a.43
  opening: 夫易聖人之所
- first: 065-10a.2
  last: 065-10a.21
  opening: 天一地二天三
- first: 065-10a.22
  last: 065-10a.36
  opening: 是故蓍之德圓
- first: 065-10a.37
  last: 065-10a.45
  opening: 是故闔戶謂之
- first: 065-11a.2
  last: 065-11a.20
  opening: 是故易有太極
- first: 065-11a.21
  last: 065-11a.36
  opening: 是故天生神物
- first: 065-11a.37
  last: 065-11a.50
  opening: 易曰自天祐之
- first: 065-12a.2
  last: 065-12a.12
  opening: 子曰書不盡言
- first: 065-12a.13
  last: 065-12a.25
  opening: 乾坤其易之縕
- first: 065-12a.26
  last: 065-12a.43
  opening: 是故夫象聖人
