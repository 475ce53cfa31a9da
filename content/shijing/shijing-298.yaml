section: shijing-lu-song
title: {zh: 有駜, en: Well-Fed Horses}
aliases: [You Bi]
introduction:
  zh: 這是魯國君臣公餘宴飲的詩。《毛詩序》的傳統說法是頌揚僖公「君臣之有道」。三章都從肥壯的馬起興，接著寫勤於公事，再寫鷺羽舞、鼓聲和醉意，末章轉為祝願。三字句輕快跳躍，情調近於《國風》。
  en: A ruler of Lu feasts with his officers after their work. The Mao preface traditionally praises the right relations between Duke Xi and his ministers. The egrets may be dancers carrying plumes. Short phrases and a refrain give this hymn the lilt of an Air, until it closes with a blessing.
anthology: 四匹肥壯的馬拉著車，把大臣們送到公所。他們從早忙到晚，公事辦完，國君便留大家喝酒。鼓聲咚咚響起，舞者手中的白羽忽起忽落，像一群白鷺。有人醉了，起身跟著跳舞；有人醉了，盡興回家。臨別時大家祝願：從今以後年年豐收，願國君把福澤留給子孫。這一天，人人都很快樂。
corrections:
  - {segment: 029-10a.2, old: 駜。, new: 駜，, reason: Verse punctuation.}
  - {segment: 029-10a.6, old: 鷺。, new: 鷺，, reason: Verse punctuation.}
  - {segment: 029-11a.2, old: 駜。, new: 駜，, reason: Verse punctuation.}
  - {segment: 029-11a.6, old: 鷺。, new: 鷺，, reason: Verse punctuation.}
  - {segment: 029-12a.2, old: 駜。, new: 駜，, reason: Verse punctuation.}
paragraphs:
  - first: 029-10a.2
    last: 029-11a.1
    opening: 有駜有駜
    lines:
      - {last: 029-10a.3}
      - {last: 029-10a.5}
      - {last: 029-10a.7}
      - {last: 029-10a.9}
      - {last: 029-11a.1}
    vernacular: 真肥壯啊，真肥壯，那四匹駕車的黃馬真肥壯。大臣們從早到晚都在公所，在公所勤勉辦事。白鷺成群飛舞，白鷺翩翩落下。鼓聲咚咚有節奏，喝醉了就起身跳舞。啊，大家都多麼快樂！
    english: Well fed, well fed, well fed is that team of bays. From dawn to night the officers are at court, hard at work at court. The egrets come in a flock; the egrets alight. The drums roll deep; drunk, the men dance. Oh, how happy they all are!
    readings:
      - {lemma: 咽咽, pinyin: yuān yuān, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 樂, pinyin: lè}
  - first: 029-11a.2
    last: 029-12a.1
    opening: 有駜有駜
    lines:
      - {last: 029-11a.3}
      - {last: 029-11a.5}
      - {last: 029-11a.7}
      - {last: 029-11a.9}
      - {last: 029-12a.1}
    vernacular: 真肥壯啊，真肥壯，那四匹駕車的公馬真肥壯。大臣們從早到晚都在公所，在公所一同飲酒。白鷺成群飛舞，白鷺翩翩飛起。鼓聲咚咚有節奏，喝醉了就起身回家。啊，大家都多麼快樂！
    english: Well fed, well fed, well fed is that team of stallions. From dawn to night the officers are at court, drinking wine at court. The egrets come in a flock; the egrets take wing. The drums roll deep; drunk, the men go home. Oh, how happy they all are!
    readings:
      - {lemma: 乘, pinyin: shèng}
      - {lemma: 咽咽, pinyin: yuān yuān, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 樂, pinyin: lè}
    variants:
      - lemma: 咽
        context: 鼓咽
        kind: textual
        text: 鼝
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「鼝」，從鼓，表明「咽咽」是鼓聲，不是嗚咽。
          en: The Shiwen records 鼝, with the drum radical, showing that 咽咽 is the sound of drumming, not sobbing.
  - first: 029-12a.2
    last: 029-13a.1
    opening: 有駜有駜
    lines:
      - {last: 029-12a.3}
      - {last: 029-12a.5}
      - {last: 029-12a.7}
      - {last: 029-12a.9}
      - {last: 029-13a.1}
    vernacular: 真肥壯啊，真肥壯，那四匹駕車的鐵青馬真肥壯。大臣們從早到晚都在公所，在公所參加宴會。從今年開始，願年年都有好收成。願國君享有福祿，把它留傳給子孫。啊，大家都多麼快樂！
    english: Well fed, well fed, well fed is that team of iron grays. From dawn to night the officers are at court, feasting at court. From this time on, may every year be plentiful. May our lord have blessings to hand down to his sons and grandsons. Oh, how happy they all are!
    readings:
      - {lemma: 乘, pinyin: shèng}
      - {lemma: 樂, pinyin: lè}
    variants:
      - lemma: 歲其有
        kind: textual
        text: 歲其有年
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記有的本子句末多「年」字或「矣」字，都斷為衍文；「有」本身已指豐收。
          en: 'The Shiwen reports copies that add 年 or 矣 and judges them intrusive: 有 alone already means a good harvest.'
      - lemma: 詒孫子
        kind: textual
        text: 詒厥孫子
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記有的本子作「詒厥孫子」，補足了四字句，陸德明認為是後人妄加。
          en: Some copies add 厥, “his,” filling out a four-character phrase. The Shiwen rejects it as an unwarranted addition.
