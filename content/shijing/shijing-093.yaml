section: shijing-zheng-feng
title: {zh: 出其東門, en: Out by the East Gate}
aliases: [有女如雲, 縞衣綦巾, Chu Qi Dong Men]
translationSource: corpus/shijing/shijing094.txt
introduction:
  zh: 城外美女如雲，詩人心裡卻只有那個衣著樸素的人。《毛詩序》的傳統說法認為鄭國內亂，男女相棄，百姓盼望保全家室。每章先極力寫眾多與繁華，再用「雖則」一轉，落到一件白衣、一條佩巾上。
  en: Outside the gate are women as many as clouds, but the speaker thinks only of one in plain white. The Mao preface traditionally hears men hoping to keep their families together in civil war. Each stanza turns on “although,” from the crowd to a single modest dress.
anthology: 走出東門，遊春的姑娘多得像天上的雲，又像開遍原野的白茅花，一個比一個打扮得鮮亮。他從人群裡穿過去，誰也沒有多看一眼。他惦記的那一位只穿一件素白的衣裳，繫一條暗青的佩巾，一點也不起眼；可是只有同她在一起，他心裡才真正快活。
paragraphs:
  - first: 007-104a.2
    last: 007-105a.1
    opening: 出其東門
    lines:
      - {last: 007-104a.3, translation: 7-8}
      - {last: 007-104a.5, translation: 9-10}
      - {last: 007-105a.1, translation: 11-12}
    vernacular: 走出那東門，姑娘多得像雲。雖然多得像雲，都不是我心中所想的人。只有那穿白衣、繫青巾的人，才能使我快樂。
    readings:
      - {lemma: 樂, pinyin: lè}
      - {lemma: 員, pinyin: yún, reason: {zh: 通「云」, en: 'For 云: a final particle'}}
    variants:
      - lemma: 員
        kind: textual
        text: 魂
        witness: shi-kao
        note:
          zh: 《詩攷》記韓詩作「聊樂我魂」，解為精神；毛詩的「員」是語助詞。
          en: The Shikao gives 魂, “spirit,” for the Han school, where Mao’s 員 is only a particle.
    famousLines:
      - {lemma: 出其東門有女如雲, english: 'I go out by the east gate, where the girls are as many as clouds.'}
  - first: 007-105a.2
    last: 007-106a.1
    opening: 出其闉闍
    lines:
      - {last: 007-105a.3, translation: 16-17}
      - {last: 007-105a.5, translation: 18-19}
      - {last: 007-106a.1, translation: 20-21}
    vernacular: 走出那城門外的曲城，姑娘美得像白茅花。雖然美得像白茅花，都不是我心中嚮往的人。只有那穿白衣、繫紅巾的人，才能同我一起歡樂。
    readings:
      - {lemma: 且, pinyin: cú, reason: {zh: 通「徂」, en: 'For 徂: to go'}}
    variants:
      - lemma: 娛
        kind: textual
        text: 虞
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「虞」。古書常借「虞」為「娛」，仍是歡樂，不是憂慮。
          en: The Shiwen records 虞, a common old loan for “enjoy,” not here meaning “worry.”
