section: shijing-zheng-feng
title: {zh: 風雨, en: Wind and Rain}
aliases: [風雨如晦, 雞鳴不已, Feng Yu]
translationSource: corpus/shijing/shijing091.txt
introduction:
  zh: 風雨交加、雞聲四起的時候，終於見到了所盼的人。《毛詩序》的傳統說法認為亂世思念不改常度的君子，「風雨如晦，雞鳴不已」因此成為在黑暗中堅守的象徵。景色一章比一章昏暗，心情卻一章比一章明朗。
  en: In a storm, with the cocks crowing, the longed-for person arrives. The Mao preface traditionally finds a longing for men who stay constant in disordered times, and the last stanza became a motto for perseverance. As the weather darkens, the speaker’s mood brightens.
anthology: 風冷雨急，天黑得像夜裡一樣，只有雞還照著時辰一遍一遍地叫。她一個人聽著，心裡亂得像生了病。就在這時候，門開了，那個日思夜想的人站在面前。外面的風雨一點也沒有小，她的心卻一下子定了，病也好了，還有什麼不歡喜的呢？
corrections:
  - {segment: 007-88a.1, old: 夷。, new: 夷？, reason: Verse punctuation.}
  - {segment: 007-89a.1, old: 瘳。, new: 瘳？, reason: Verse punctuation.}
  - {segment: 007-90a.1, old: 喜。, new: 喜？, reason: Verse punctuation.}
paragraphs:
  - first: 007-87a.2
    last: 007-88a.1
    opening: 風雨淒淒
    lines:
      - {last: 007-87a.2, translation: 7-8}
      - {last: 007-88a.1, translation: 9-10}
    vernacular: 風雨淒冷，雞喈喈地叫。已經見到了君子，心裡怎麼會不平靜？
  - first: 007-88a.2
    last: 007-89a.1
    opening: 風雨瀟瀟
    lines:
      - {last: 007-88a.3, translation: 14-15}
      - {last: 007-89a.1, translation: 16-17}
    vernacular: 風雨急驟，雞膠膠地叫。已經見到了君子，心病怎麼會不痊癒？
    variants:
      - lemma: 膠膠
        kind: loan
        text: 嘐嘐
        note:
          zh: 「膠膠」是借音摹寫雞叫，也寫作「嘐嘐」，與膠黏無關。
          en: 膠膠 is borrowed for the sound of crowing, also written 嘐嘐. It has nothing to do with glue.
  - first: 007-89a.2
    last: 007-90a.1
    opening: 風雨如晦
    lines:
      - {last: 007-89a.3, translation: 21-22}
      - {last: 007-90a.1, translation: 23-24}
    vernacular: 風雨交加，天色昏暗得像夜晚，雞叫個不停。已經見到了君子，心裡怎麼會不歡喜？
    famousLines:
      - {lemma: 風雨如晦雞鳴不已, english: 'Wind and rain make the day like night, yet the cocks never stop crowing.'}
      - {lemma: 既見君子云胡不喜, english: 'Now that I have seen my lord, how could I not be glad?'}
