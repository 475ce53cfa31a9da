section: liji-origins
title: {zh: 禮運·大同, en: The Great Unity}
aliases:
- Da Tong
- 天下為公
translationSource: liji-english.txt
introduction:
  zh: 《禮運》開頭，孔子向弟子言偃描述大道通行的時代，稱為「大同」。這裡節選其中最有名的幾句：權位屬於公眾，關愛不限於自家，弱者都有人供養。近代改革者常常引用它。
  en: At the opening of the Evolution of Ritual, Confucius describes the age of Great Unity to a disciple. In this excerpt office belongs to all, care reaches beyond the family, and the helpless are provided for.
anthology: 孔子心中有一個最好的時代。那時天下是大家的，誰有德有才就推舉誰，人人講信用、求和睦。人們照顧自己的父母兒女，也照顧別人的父母兒女。老人安度晚年，壯年人有事可做，孩子平安長大，孤苦殘疾的人都有依靠。
paragraphs:
- first: 009-1
  last: 009-1
  opening: 大道之行
  translation: 6
  vernacular: 大道通行的時候，天下是公共的。選拔賢能的人，講求信用，增進和睦。所以人們不只敬愛自己的父母，不只疼愛自己的子女，使老人能終養天年，壯年人能發揮作用，幼兒能得到撫育，鰥夫、寡婦、孤兒、獨老和殘疾的人都得到供養。
  readings:
  - {lemma: 矜, pinyin: guān, reason: {zh: 同「鰥」, en: 'For 鰥, widower'}}
  variants:
  - lemma: 矜
    kind: loan
    text: 鰥
    note:
      zh: 「矜」通「鰥」，指年老無妻的人。
      en: 矜 stands for 鰥, an old man without a wife.
  famousLines:
  - {lemma: 大道之行也，天下為公, english: 'When the great Way prevailed, the world belonged to all.'}
