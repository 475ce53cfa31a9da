section: shujing-zhou
title: {zh: 洛誥}
corrections:
- {segment: 041-2a.16, old: 伻來以圖、及獻卜。」, new: 伻來以圖及獻卜。」, reason: Punctuation follows the sentence structure.}
- {segment: 041-2a.18, old: 「公，不敢不敬天之休，, new: 「公不敢不敬天之休，, reason: Punctuation follows the sentence structure.}
- {segment: 041-2a.40, old: 『汝受命篤，弼丕，, new: 『汝受命篤弼，丕, reason: Punctuation follows the sentence structure.}
- {segment: 041-2a.48, old: 厥若彝及撫事。如予, new: 厥若彝及撫事如予，, reason: Punctuation follows the sentence structure.}
- {segment: 041-2a.49, old: 惟以在周工，往新邑。, new: 惟以在周工往新邑。, reason: Punctuation follows the sentence structure.}
- {segment: 041-2a.65, old: 乃惟孺子頒, new: 乃惟孺子，頒, reason: Punctuation follows the sentence structure.}
- {segment: 041-2a.66, old: 朕不暇。, new: 朕不暇，, reason: Punctuation follows the sentence structure.}
- {segment: 041-2a.75, old: 彼裕，我民, new: 彼裕我民，, reason: Punctuation follows the sentence structure.}
- {segment: 041-2a.125, old: 作周、恭先。, new: 作周恭先。, reason: Punctuation follows the sentence structure.}
- {segment: 041-2a.132, old: 作周、孚先。, new: 作周孚先。, reason: Punctuation follows the sentence structure.}
- {segment: 041-2a.135, old: 伻來毖殷, new: 伻來毖殷，, reason: Punctuation follows the sentence structure.}
- {segment: 041-2a.136, old: 乃命寧，予以秬鬯二卣，, new: 乃命寧予以秬鬯二卣，, reason: Punctuation follows the sentence structure.}
- {segment: 041-2a.144, old: 萬年猒乃德，, new: 萬年厭于乃德，, reason: 'Received reading, as in sbck-shujing and siku-shujing.'}
- {segment: 041-2a.149, old: 祭歲。文王騂牛一，, new: 祭歲，文王騂牛一，, reason: Punctuation follows the sentence structure.}
- {segment: 041-2a.151, old: 王命作冊。, new: 王命作冊，, reason: Punctuation follows the sentence structure.}
- {segment: 041-2a.154, old: 王賓，殺、禋，咸格，, new: 王賓殺禋咸格，, reason: Punctuation follows the sentence structure.}
- {segment: 041-2a.159, old: 惟周公誕保文武受命、, new: 惟周公誕保文武受命，, reason: Punctuation follows the sentence structure.}
paragraphs:
- first: 041-2a.2
  last: 041-2a.16
  opening: 周公拜手稽
- first: 041-2a.17
  last: 041-2a.27
  opening: 王拜手稽首
- first: 041-2a.28
  last: 041-2a.53
  opening: 周公曰王肇
- first: 041-2a.54
  last: 041-2a.76
  opening: 公曰已汝惟
- first: 041-2a.77
  last: 041-2a.96
  opening: 王若曰公明
- first: 041-2a.97
  last: 041-2a.115
  opening: 王曰公予小
- first: 041-2a.116
  last: 041-2a.134
  opening: 周公拜手稽
- first: 041-2a.135
  last: 041-2a.147
  opening: 伻來毖殷乃
- first: 041-2a.148
  last: 041-2a.160
  opening: 戊辰王在新
