section: shijing-xiao-ya-jie-nan-shan
title: {zh: 何人斯, en: 'What Man Is That?'}
aliases: [壎篪相和, 為鬼為蜮, 鬼蜮, He Ren Si]
author: {zh: 蘇公（舊說）, en: The Duke of Su (traditional attribution)}
translationSource: corpus/shijing/shijing204.txt
introduction:
  zh: 昔日親如兄弟的人，如今過門不入，行蹤詭祕。《毛詩序》的傳統說法認為暴公讒害蘇公，蘇公作詩與他絕交。全篇疑問接著疑問，怨恨中仍盼對方來一次；「壎篪」比喻兄弟和睦，「鬼蜮」比喻暗中害人，都出於此。
  en: A former close friend passes the gate and will not come in. The Mao preface traditionally says the Duke of Su is breaking with the Duke of Bao, who slandered him. Question follows question, and through the anger runs a wish that the man would visit just once.
anthology: 我出事以後，那個人從我的魚梁邊走過，從我的堂前走過，我聽得見他的聲音，就是見不到他的人。說他忙，他有工夫給車上油；說他閒，他沒工夫進來坐一坐。從前我吹壎，他吹篪，好得像串在一根繩上。你要是鬼，我自然捉摸不到；可你明明有一張人臉，怎麼能這樣反覆無常？
corrections:
  - {segment: 019-90a.2, old: 斯。, new: 斯？, reason: Verse punctuation.}
  - {segment: 019-90a.3, old: 艱？, new: 艱。, reason: Verse punctuation.}
  - {segment: 019-90a.6, old: 從，, new: 從？, reason: Verse punctuation.}
  - {segment: 019-91a.1, old: 云？, new: 云。, reason: Verse punctuation.}
  - {segment: 019-91a.6, old: 今：, new: 今，, reason: Verse punctuation.}
  - {segment: 019-92a.2, old: 斯。, new: 斯？, reason: Verse punctuation.}
  - {segment: 019-92a.3, old: 陳，, new: 陳？, reason: Verse punctuation.}
  - {segment: 019-93a.2, old: 斯。, new: 斯？, reason: Verse punctuation.}
  - {segment: 019-93a.3, old: 風？, new: 風。, reason: Verse punctuation.}
  - {segment: 019-95a.1, old: 盱。, new: 盱？, reason: Verse punctuation.}
  - {segment: 019-96a.5, old: 知？, new: 知。, reason: Verse punctuation.}
  - {segment: 019-97a.5, old: 極？, new: 極。, reason: Verse punctuation.}
paragraphs:
  - first: 019-90a.2
    last: 019-91a.1
    opening: 彼何人斯
    lines:
      - {last: 019-90a.3, translation: 7-8}
      - {last: 019-90a.5, translation: 9-10}
      - {last: 019-91a.1, translation: 11-12}
    vernacular: 那是個什麼人？他的心思很難測。為什麼走過我的魚梁，卻不進我的門？他跟從的是誰？他只聽暴公的話。
  - first: 019-91a.2
    last: 019-92a.1
    opening: 二人從行
    lines:
      - {last: 019-91a.3, translation: 16-17}
      - {last: 019-91a.5, translation: 18-19}
      - {last: 019-92a.1, translation: 20-21}
    vernacular: 兩個人相隨同行，是誰造成了這場禍？為什麼走過我的魚梁，卻不進來慰問我？當初可不像現在，如今竟說我不好。
  - first: 019-92a.2
    last: 019-92a.7
    opening: 彼何人斯
    lines:
      - {last: 019-92a.3, translation: 25-26}
      - {last: 019-92a.5, translation: 27-28}
      - {last: 019-92a.7, translation: 29-30}
    vernacular: 那是個什麼人？為什麼走過我堂前的路？我聽見了他的聲音，卻看不見他的身影。他對人不知慚愧，對天不知畏懼。
  - first: 019-93a.2
    last: 019-94a.1
    opening: 彼何人斯
    lines:
      - {last: 019-93a.3, translation: 34-35}
      - {last: 019-93a.5, translation: 36-37}
      - {last: 019-94a.1, translation: 38-39}
    vernacular: 那是個什麼人？他就像一陣旋風。為什麼不從北邊來，為什麼不從南邊來？為什麼偏走過我的魚梁，只是攪亂我的心？
    readings:
      - {lemma: 祇, pinyin: zhǐ, reason: {zh: 通「衹」, en: 'For 衹: only'}}
  - first: 019-94a.2
    last: 019-95a.1
    opening: 爾之安行
    lines:
      - {last: 019-94a.3, translation: 43-44}
      - {last: 019-94a.5, translation: 45-46}
      - {last: 019-95a.1, translation: 47-48}
    vernacular: 你慢慢走的時候，也沒有工夫停一停。你急急走的時候，倒有工夫給車上油？只要你來這一次，我又何至於這樣盼得發愁？
  - first: 019-95a.2
    last: 019-96a.1
    opening: 爾還而入
    lines:
      - {last: 019-95a.3, translation: 52-53}
      - {last: 019-95a.5, translation: 54-55}
      - {last: 019-96a.1, translation: 56-57}
    vernacular: 你回來時進我的門，我的心就平和了。回來時不進我的門，你的用意就難以明白了。只要你來這一次，就能使我安心了。
    readings:
      - {lemma: 還, context: 爾還, pinyin: xuán, reason: {zh: 通「旋」, en: 'For 旋: to return'}}
      - {lemma: 還, context: 也還, pinyin: xuán, reason: {zh: 通「旋」, en: 'For 旋: to return'}}
    variants:
      - lemma: 易
        kind: textual
        text: 施
        witness: jingdian-shiwen
        note:
          zh: 《韓詩》作「施」，解作善；毛詩的「易」是平和喜悅。
          en: The Han text has 施, glossed “well.” Mao’s 易 means “at ease.”
  - first: 019-96a.2
    last: 019-97a.1
    opening: 伯氏吹壎
    lines:
      - {last: 019-96a.3, translation: 61-62}
      - {last: 019-96a.5, translation: 63-64}
      - {last: 019-97a.1, translation: 65-66}
    vernacular: 哥哥吹壎，弟弟吹篪。我同你像串在一根繩上，你竟真的不了解我。擺出豬、狗、雞這三樣祭物，我來同你對神發誓。
  - first: 019-97a.2
    last: 019-98a.1
    opening: 為鬼為蜮
    lines:
      - {last: 019-97a.3, translation: 70-71}
      - {last: 019-97a.5, translation: 72-73}
      - {last: 019-98a.1, translation: 74-75}
    vernacular: 你若是鬼，是含沙射人的蜮，那就無法捉摸。你卻明明有一副人的面目，給人看到的竟是這樣沒有準則。我作這首好歌，來追究你的反覆無常。
    readings:
      - {lemma: 靦, pinyin: tiǎn}
