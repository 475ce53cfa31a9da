section: shujing-shang
title: {zh: 盤庚上}
corrections:
- {segment: 018-2a.5, old: 慼出矢言。, new: 慼，出矢言，, reason: Punctuation follows the sentence structure.}
- {segment: 018-2a.34, old: 格汝眾。, new: 「格汝眾，, reason: Punctuation follows the sentence structure.}
- {segment: 018-2a.35, old: 予告汝訓。汝, new: 予告汝訓：汝, reason: Punctuation follows the sentence structure.}
- {segment: 018-2a.75, old: (相時憸民), new: 相時憸民, reason: Editorial doublet; the received 憸 replaces the non-BMP form.}
- {segment: 018-2a.76, old: 相時𢘁民，, new: ，, reason: Editorial doublet; the received 憸 replaces the non-BMP form.}
- {segment: 018-2a.83, old: 惡之易也若火, new: 若火, reason: Phrase intruded from the quotation in the Zuo Tradition; absent from siku-shujing.}
retained:
- {segment: 018-2a.104, text: 老侮, reason: 'Edition difference: sbck-shujing has 侮老.'}
paragraphs:
- first: 018-2a.2
  last: 018-2a.25
  opening: 盤庚遷于殷
- first: 018-2a.26
  last: 018-2a.47
  opening: 盤庚斅于民
- first: 018-2a.48
  last: 018-2a.67
  opening: 非予自荒茲
- first: 018-2a.68
  last: 018-2a.88
  opening: 汝不和吉言
- first: 018-2a.89
  last: 018-2a.108
  opening: 遲任有言曰
- first: 018-2a.109
  last: 018-2a.121
  opening: 無有遠邇用
