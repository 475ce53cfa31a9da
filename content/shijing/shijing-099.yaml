section: shijing-qi-feng
title: {zh: 東方之日, en: The Sun in the East}
aliases: [Dong Fang Zhi Ri]
translationSource: corpus/shijing/shijing100.txt
introduction:
  zh: 一位美麗的女子來到詩人的屋裡，與他相隨不離。《毛詩序》的傳統說法認為諷刺君臣失道，男女私奔。東方的日月既點出早晚，也比喻她的容光；「在我室兮」接連說了兩遍，像是不敢相信這份歡喜。
  en: A lovely girl is in the speaker’s room, following his steps. The Mao preface traditionally treats such meetings as a symptom of Qi’s decline. Sun and moon mark the hours and suggest her radiance; he says “in my room” twice, as though hardly believing it.
anthology: 她一進門，屋裡就亮了，像太陽從東方升起來。他在心裡說了一遍又一遍：她在我屋裡，她真的在我屋裡。他走到哪裡，她就踩著他的腳印跟到哪裡。到了月亮上來的時候，她站在門邊，又像那月亮一樣皎潔，仍舊一步一步地跟著他。
corrections:
  - {segment: 008-21a.2, old: 兮。, new: 兮，, reason: Verse punctuation.}
  - {segment: 008-21a.5, old: 兮。, new: 兮，, reason: Verse punctuation.}
  - {segment: 008-22a.2, old: 兮。, new: 兮，, reason: Verse punctuation.}
  - {segment: 008-22a.5, old: 兮。, new: 兮，, reason: Verse punctuation.}
paragraphs:
  - first: 008-21a.2
    last: 008-21a.6
    opening: 東方之日
    lines:
      - {last: 008-21a.4, translation: 7-9}
      - {last: 008-21a.6, translation: 10-11}
    vernacular: 東方的太陽啊，那位美麗的姑娘，就在我的屋裡啊。就在我的屋裡啊，踩著我的腳步來親近我啊。
    variants:
      - lemma: 履
        kind: loan
        text: 禮
        note:
          zh: 毛傳把「履」讀作「禮」，說她依禮而來；朱熹則照字面解作踩著足跡。
          en: Mao reads 履 as 禮, so that she comes with due ritual. Zhu Xi takes it literally as treading in his steps.
  - first: 008-22a.2
    last: 008-22a.6
    opening: 東方之月
    lines:
      - {last: 008-22a.4, translation: 15-17}
      - {last: 008-22a.6, translation: 18-19}
    vernacular: 東方的月亮啊，那位美麗的姑娘，就在我的門內啊。就在我的門內啊，踩著我的腳步一起走啊。
