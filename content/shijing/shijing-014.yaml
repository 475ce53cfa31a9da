section: shijing-shao-nan
title: {zh: 草蟲, en: Insects in the Grass}
aliases: [憂心忡忡, Cao Chong]
translationSource: corpus/shijing/shijing015.txt
introduction:
  zh: 女子聽見秋蟲鳴叫，又在春天登山採蕨，始終惦念著遠方的丈夫。《毛詩序》的傳統說法認為寫大夫之妻能以禮自守。每章把「未見」的憂愁與「既見」的安樂對舉，相見的情景也可能只是她的想像。
  en: From autumn insects to spring ferns, a woman goes on missing her husband. The Mao preface traditionally sees a grandee’s wife who guards herself by ritual propriety. Each stanza sets the pain of not seeing him against the relief of a meeting that may be only imagined.
anthology: 秋天，草蟲叫著，蚱蜢跳著，她的心也跟著七上八下。轉眼到了春天，她上南山採蕨菜，又去採薇菜，朝路上望了一回又一回，那個人還是沒有回來。她想，其實什麼都不必多，只要見上一面，只要他站在眼前，這顆懸著的心就能放下了。
paragraphs:
  - first: 002-15a.2
    last: 002-16a.1
    opening: 喓喓草蟲
    lines:
      - {last: 002-15a.3, translation: 6-7}
      - {last: 002-15a.5, translation: 8-9}
      - {last: 002-16a.1, translation: 10-12}
    vernacular: 草蟲喓喓地叫，蚱蜢蹦蹦地跳。見不到我的丈夫，心裡憂愁不安。等到見著了他，等到與他相會，我的心才放得下。
    readings:
      - {lemma: 降, pinyin: xiáng}
    variants:
      - lemma: 蟲
        kind: textual
        text: 虫
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記有本子作「虫」，並指為錯字：古時「虫」讀huǐ，是另一個字。
          en: 'The Shiwen records 虫 and rejects it: in early usage that was a different character, read huǐ.'
    famousLines:
      - {lemma: 未見君子憂心忡忡, english: 'While I do not see my lord, my heart beats with worry.'}
  - first: 002-16a.2
    last: 002-17a.1
    opening: 陟彼南山
    lines:
      - {last: 002-16a.3, translation: 16-17}
      - {last: 002-16a.5, translation: 18-19}
      - {last: 002-17a.1, translation: 20-22}
    vernacular: 登上那南山，去採山上的蕨菜。見不到我的丈夫，心裡憂愁不斷。等到見著了他，等到與他相會，我的心才會歡喜。
  - first: 002-17a.2
    last: 002-18a.1
    opening: 陟彼南山
    lines:
      - {last: 002-17a.3, translation: 26-27}
      - {last: 002-17a.5, translation: 28-29}
      - {last: 002-18a.1, translation: 30-32}
    vernacular: 登上那南山，去採山上的薇菜。見不到我的丈夫，我的心裡悲傷。等到見著了他，等到與他相會，我的心才會平靜。
