section: shijing-xiao-ya-gu-feng
title: {zh: 大東, en: The Greater East}
aliases: [南箕北斗, 杼柚其空, 周道如砥, Da Dong]
author: {zh: 譚國大夫（舊說）, en: A grandee of Tan (traditional attribution)}
translationSource: corpus/shijing/shijing208.txt
introduction:
  zh: 東方各國的財物沿著大道被運往西周，詩人替東人訴苦。《毛詩序》的傳統說法認為是譚國大夫所作。前半對比東人與西人，後半忽然仰望星空：織女不織布，牽牛不拉車，箕不能簸，斗不能舀，滿天都是有名無實的東西。
  en: 'The wealth of the east drains away down the straight road to Zhou. The Mao preface traditionally credits a grandee of Tan. Midway the poem looks up: the Weaver weaves nothing, the Ox pulls no cart, the Ladle pours no wine. The sky is full of useless officials.'
anthology: 通往周京的大道平得像磨刀石，東方的布匹糧食就從這條路運走了，織機上空空如也。東人的子弟只管出力，西人的子弟衣服光鮮。詩人抬頭看天：織女整天來回，織不出一寸布；牽牛亮晶晶，不肯拉車；簸箕不能簸米，卻伸著舌頭；北斗不能舀酒，那柄倒握在西邊。
corrections:
  - {segment: 020-18a.2, old: 東。, new: 東，, reason: Verse punctuation.}
  - {segment: 020-20a.3, old: 來？, new: 來。, reason: Verse punctuation.}
  - {segment: 020-20a.7, old: 裘？, new: 裘。, reason: Verse punctuation.}
  - {segment: 020-21a.1, old: 試？, new: 試。, reason: Verse punctuation.}
  - {segment: 020-21a.2, old: 酒；, new: 酒，, reason: Verse punctuation.}
  - {segment: 020-21a.3, old: 漿？, new: 漿。, reason: Verse punctuation.}
  - {segment: 020-21a.4, old: 璲；, new: 璲，, reason: Verse punctuation.}
  - {segment: 020-21a.5, old: 長？, new: 長。, reason: Verse punctuation.}
  - {segment: 020-21a.6, old: 漢。, new: 漢，, reason: Verse punctuation.}
  - {segment: 020-21a.7, old: 光？, new: 光。, reason: Verse punctuation.}
  - {segment: 020-22a.1, old: 襄？, new: 襄。, reason: Verse punctuation.}
  - {segment: 020-22a.3, old: 章？, new: 章。, reason: Verse punctuation.}
  - {segment: 020-22a.5, old: 箱？, new: 箱。, reason: Verse punctuation.}
  - {segment: 020-22a.7, old: 庚？, new: 庚。, reason: Verse punctuation.}
  - {segment: 020-23a.1, old: 行？, new: 行。, reason: Verse punctuation.}
  - {segment: 020-23a.2, old: 箕。, new: 箕，, reason: Verse punctuation.}
  - {segment: 020-23a.3, old: 揚？, new: 揚。, reason: Verse punctuation.}
  - {segment: 020-23a.4, old: 斗。, new: 斗，, reason: Verse punctuation.}
  - {segment: 020-23a.5, old: 漿？, new: 漿。, reason: Verse punctuation.}
  - {segment: 020-23a.6, old: 箕。, new: 箕，, reason: Verse punctuation.}
  - {segment: 020-23a.7, old: 舌？, new: 舌。, reason: Verse punctuation.}
  - {segment: 020-23a.8, old: 斗。, new: 斗，, reason: Verse punctuation.}
  - {segment: 020-24a.1, old: 揭？, new: 揭。, reason: Verse punctuation.}
paragraphs:
  - first: 020-17a.2
    last: 020-18a.1
    opening: 有饛簋飧
    lines:
      - {last: 020-17a.3, translation: 8-9}
      - {last: 020-17a.5, translation: 10-11}
      - {last: 020-17a.7, translation: 12-13}
      - {last: 020-18a.1, translation: 14-15}
    vernacular: 簋裡盛著滿滿的熟飯，酸棗木的勺子又彎又長。通往周京的大道平得像磨刀石，直得像箭桿。那是貴人們行走的，小民只能在一旁看著。我回過頭來望它，不禁潸然落淚。
    readings:
      - {lemma: 捄, pinyin: qiú}
    variants:
      - lemma: 砥
        kind: textual
        text: 底
        witness: shi-kao
        note:
          zh: 《詩攷》記《孟子》引作「周道如底」，仍是說大路平得像磨刀石。
          en: The Shikao records 底 from the Mencius; the road is still as level as a whetstone.
  - first: 020-18a.2
    last: 020-19a.1
    opening: 小東大東
    lines:
      - {last: 020-18a.3, translation: 20-21}
      - {last: 020-18a.5, translation: 22-23}
      - {last: 020-18a.7, translation: 24-25}
      - {last: 020-19a.1, translation: 26-27}
    vernacular: 東方大大小小的國家，織機上的布都被搜刮一空。纏纏繞繞的葛草鞋，怎麼能用來踩霜？那些輕佻的公子，走在那大道上。他們去了又來，使我心裡痛苦。
    readings:
      - {lemma: 柚, pinyin: zhú, reason: {zh: 通「軸」, en: 'For 軸: loom roller'}}
    variants:
      - lemma: 柚
        kind: textual
        text: 軸
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「軸」，是織機上捲經線的軸；「柚」在此不是水果。
          en: The Shiwen records 軸, the roller of a loom. 柚 is not the pomelo here.
      - lemma: 佻佻
        kind: textual
        text: 嬥嬥
        witness: jingdian-shiwen
        note:
          zh: 《韓詩》作「嬥嬥」，形容來來往往；毛傳把「佻佻」解作獨行的樣子。
          en: The Han text has 嬥嬥, “coming and going.” Mao explains 佻佻 as walking alone.
  - first: 020-19a.2
    last: 020-20a.1
    opening: 有洌氿泉
    lines:
      - {last: 020-19a.3, translation: 32-33}
      - {last: 020-19a.5, translation: 34-35}
      - {last: 020-19a.7, translation: 36-37}
      - {last: 020-20a.1, translation: 38-39}
    vernacular: 旁邊湧出的寒泉，不要浸濕砍下的柴。我憂愁得睡不著，連聲嘆息，可憐我們這些勞苦的人。要把這砍下的柴當柴燒，還可以用車運走。可憐我們這些勞苦的人，也該讓我們歇一歇啊。
  - first: 020-20a.2
    last: 020-21a.1
    opening: 東人之子
    lines:
      - {last: 020-20a.3, translation: 44-45}
      - {last: 020-20a.5, translation: 46-47}
      - {last: 020-20a.7, translation: 48-49}
      - {last: 020-21a.1, translation: 50-51}
    vernacular: 東方人的子弟，專做苦工卻沒有人慰勞。西方人的子弟，衣服鮮明華麗。那些船夫的子弟，穿著熊羆皮的袍子。那些家臣的子弟，各種官職都能去做。
    readings:
      - {lemma: 來, pinyin: lài}
  - first: 020-21a.2
    last: 020-22a.1
    opening: 或以其酒
    lines:
      - {last: 020-21a.3, translation: 56-57}
      - {last: 020-21a.5, translation: 58-59}
      - {last: 020-21a.7, translation: 60-61}
      - {last: 020-22a.1, translation: 62-63}
    vernacular: 有人喝著美酒，有人連薄漿也喝不上。有人佩著長長的瑞玉，卻不是因為有什麼長處。天上有銀河，往下照著也有光亮。那三星鼎立的織女，一整天移動七次位置。
    readings:
      - {lemma: 長, pinyin: cháng}
      - {lemma: 監, pinyin: jiàn}
      - {lemma: 跂, pinyin: qí, reason: {zh: 通「歧」, en: 'For 歧: forked'}}
  - first: 020-22a.2
    last: 020-23a.1
    opening: 雖則七襄
    lines:
      - {last: 020-22a.3, translation: 68-69}
      - {last: 020-22a.5, translation: 70-71}
      - {last: 020-22a.7, translation: 72-73}
      - {last: 020-23a.1, translation: 74-75}
    vernacular: 雖然移動七次，卻織不成往復的花紋。那明亮的牽牛星，不能用來拉車。東方有啟明星，西方有長庚星。那長柄彎彎的天畢星，也只是擺在行列裡。
    readings:
      - {lemma: 長, pinyin: cháng}
      - {lemma: 捄, pinyin: qiú}
      - {lemma: 行, pinyin: háng}
  - first: 020-23a.2
    last: 020-24a.1
    opening: 維南有箕
    lines:
      - {last: 020-23a.3, translation: 80-81}
      - {last: 020-23a.5, translation: 82-83}
      - {last: 020-23a.7, translation: 84-85}
      - {last: 020-24a.1, translation: 86-87}
    vernacular: 南方有箕星，不能用來簸揚穀糠。北方有斗星，不能用來舀酒漿。南方有箕星，縮著舌頭像要吞噬。北方有斗星，斗柄高高地翹向西方。
    readings:
      - {lemma: 揭, pinyin: jiē}
