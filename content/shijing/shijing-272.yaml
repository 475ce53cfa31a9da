section: shijing-zhou-song
title: {zh: 我將, en: We Bring Our Offerings}
aliases: [畏天之威, Wo Jiang]
translationSource: corpus/shijing/shijing277.txt
introduction:
  zh: 獻上牛羊，祭祀上天並以文王配享。《毛詩序》的傳統說法認為是在明堂祭文王的樂歌。全詩由獻祭說到效法，再說到敬畏；對上天只敢說「其右之」，是祈求的口氣，對文王則說「既右饗之」，顯得親近而有把握。
  en: 'A ram and a bull are offered to Heaven, with King Wen beside it. The Mao preface traditionally places the rite in the Bright Hall. Notice the difference in tone: the king can only hope that Heaven will accept, but is sure that his ancestor has.'
anthology: 王親手獻上一隻羊、一頭牛，心裡沒有把握，只能說：但願上天肯收下。他能做的，是照著文王的法度，一天一天把四方治理好。想到文王，他踏實了些，覺得這位先人已經來享用了。最後他立下誓言：我要從早到晚敬畏上天的威嚴，只有這樣，才保得住所得的一切。
corrections:
  - {segment: 026-27a.7, old: 王。, new: 王，, reason: Verse punctuation.}
  - {segment: 026-27a.10, old: 威。, new: 威，, reason: Verse punctuation.}
translationCorrections:
  - {line: 14, old: hte, new: the, reason: Misspelling.}
paragraphs:
  - first: 026-27a.2
    last: 026-28a.1
    opening: 我將我享
    lines:
      - {last: 026-27a.4, translation: 10-12}
      - {last: 026-27a.6, translation: 13-14}
      - {last: 026-27a.8, translation: 15-16}
      - {last: 026-28a.1, translation: 17-19}
    vernacular: 我奉上，我進獻，有羊，有牛，願上天保佑我們。我效法文王的典章，天天致力於安定四方。偉大的文王，已經來保佑我們，享用祭品。我要從早到晚，敬畏上天的威嚴，這樣來保住天命。
    variants:
      - lemma: 右
        context: 右之
        kind: textual
        text: 佑
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「佑」，即保佑；朱熹則照「右」字解作神降臨在祭品的右邊。
          en: 'The Shiwen records 佑, “to bless.” Zhu Xi, followed by Legge, takes 右 literally: the spirit descends on the right.'
      - lemma: 典
        kind: textual
        text: 德
        witness: zuo-246
        note:
          zh: 《左傳》引作「文王之德」，效法的是他的德行；今本的「典」是典章。
          en: 'The Zuo Tradition quotes 德: the model is King Wen’s virtue rather than his statutes.'
