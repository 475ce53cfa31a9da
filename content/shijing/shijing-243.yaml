section: shijing-da-ya-wen-wang
title: {zh: 下武, en: In Their Footsteps}
aliases: [繩其祖武, 永言孝思, Xia Wu]
translationSource: corpus/shijing/shijing248.txt
introduction:
  zh: 讚美周王能繼承先人的事業。《毛詩序》的傳統說法認為寫武王繼承文王；也有人認為「成王」是王號，詩作於康王以後。「武」是足跡，「三后」指太王、王季、文王。各章首尾相銜，形式本身就像一代接著一代。
  en: Zhou has wise kings in every generation because each walks in the steps of the last. The Mao preface traditionally applies this to King Wu. Most stanzas begin with the words that ended the one before, so that the form itself enacts succession.
anthology: 周朝的長處，在於總有人接得上。太王、王季、文王已經在天上了，如今的王在鎬京，配得起他們。他時時想著先人，這份孝心便成了天下的榜樣，大家也就愛戴他、信任他。後來的人只要也踩著祖先的腳印走，千年萬年，上天都會賜福，四方都會來賀。
corrections:
  - {segment: 023-83a.2, old: 許。, new: 許，, reason: Verse punctuation.}
  - {segment: 023-83a.4, old: 年。, new: 年，, reason: Verse punctuation.}
  - {segment: 023-84a.4, old: 年。, new: 年，, reason: Verse punctuation.}
  - {segment: 023-85a.1, old: 佐？, new: 佐。, reason: Verse punctuation.}
paragraphs:
  - first: 023-79a.2
    last: 023-79a.5
    opening: 下武維周
    lines:
      - {last: 023-79a.3, translation: 7-8}
      - {last: 023-79a.5, translation: 9-10}
    vernacular: 能夠繼承先人的是周朝，世世代代都有明智的王。三位先王在天上，武王在鎬京與他們相配。
  - first: 023-80a.2
    last: 023-80a.5
    opening: 王配于京
    lines:
      - {last: 023-80a.3, translation: 14-15}
      - {last: 023-80a.5, translation: 16-17}
    vernacular: 武王在鎬京與他們相配，努力追求世代相傳的德行。永遠與天命相配，成就了做王的信譽。
  - first: 023-81a.2
    last: 023-81a.5
    opening: 成王之孚
    lines:
      - {last: 023-81a.3, translation: 21-22}
      - {last: 023-81a.5, translation: 23-24}
    vernacular: 成就了做王的信譽，是天下人的榜樣。永遠懷著孝心，這孝心就是法則。
  - first: 023-82a.2
    last: 023-83a.1
    opening: 媚茲一人
    lines:
      - {last: 023-82a.3, translation: 28-29}
      - {last: 023-83a.1, translation: 30-31}
    vernacular: 大家愛戴這位天子，用和順的德行來響應。永遠懷著孝心，多麼光明啊，他繼承了先人的事業。
    readings:
      - {lemma: 應, pinyin: yīng}
    variants:
      - lemma: 順
        kind: textual
        text: 愼
        witness: shi-kao
        note:
          zh: 《孔子家語》《淮南子》引作「愼德」，是謹慎修德；毛詩的「順德」是和順的德行。
          en: The Kongzi jiayu and the Huainanzi quote 愼, “careful” virtue, where Mao has “compliant” virtue.
  - first: 023-83a.2
    last: 023-83a.5
    opening: 昭茲來許
    lines:
      - {last: 023-83a.3, translation: 35-36}
      - {last: 023-83a.5, translation: 37-38}
    vernacular: 多麼光明啊，後來的人，繼續踩著祖先的足跡。啊，千秋萬年，承受上天的福佑。
    readings:
      - {lemma: 於, pinyin: wū}
  - first: 023-84a.2
    last: 023-85a.1
    opening: 受天之祜
    lines:
      - {last: 023-84a.3, translation: 42-43}
      - {last: 023-85a.1, translation: 44-45}
    vernacular: 承受上天的福佑，四方都來朝賀。啊，千秋萬年，怎麼會沒有輔佐的人？
    readings:
      - {lemma: 於, pinyin: wū}
