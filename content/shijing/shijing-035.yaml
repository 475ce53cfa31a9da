section: shijing-bei-feng
title: {zh: 谷風, en: The Valley Wind}
aliases: [宴爾新婚, 涇渭分明, 葑菲之采, Gu Feng]
translationSource: corpus/shijing/shijing036.txt
introduction:
  zh: 一位與丈夫共過貧苦的妻子，在他另娶時被趕出家門，一路訴說。《毛詩序》的傳統說法認為諷刺衛人迷戀新婚、拋棄舊妻。她的比喻都取自菜園、魚梁和渡口；「宴爾新昏」三次出現，原是最刺痛她的話。
  en: A wife who shared her husband’s poverty is turned out when he remarries. The Mao preface traditionally condemns the men of Wey for such desertions. Her images come from garden, fish weir and ferry; three times she returns to his pleasure in the new bride.
anthology: 窮的時候，家裡缺什麼她就去張羅什麼，鄰居有難她也爬著去幫。日子好了，丈夫卻娶了新人，送她只送到門檻。她走得很慢，還惦記著別讓人動她的魚簍，轉念又想：自己都容不下了，還管以後做什麼？原來自己只是一罈過冬的醃菜，春天一到就沒人要了。
corrections:
  - {segment: 003-70a.3, old: 其止, new: 其沚, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
  - {segment: 003-68a.2, old: 風。, new: 風，, reason: Verse punctuation.}
  - {segment: 003-71a.1, old: 後。, new: 後？, reason: Verse punctuation.}
paragraphs:
  - first: 003-68a.2
    last: 003-69a.1
    opening: 習習谷風
    lines:
      - {last: 003-68a.3, translation: 8-9}
      - {last: 003-68a.5, translation: 10-11}
      - {last: 003-68a.7, translation: 12-13}
      - {last: 003-69a.1, translation: 14-15}
    vernacular: 山谷的風呼呼地吹，又是陰天又是下雨。夫妻應當努力同心，不該動不動發怒。採蔓菁，採蘿蔔，不要因為根不好就連葉丟棄。從前的好話不要違背，你說過要同我生死與共。
    variants:
      - lemma: 體
        kind: textual
        text: 禮
        witness: shi-kao
        note:
          zh: 《韓詩外傳》引作「無以下禮」。「體」指菜的根莖，作「禮」則字面上轉到了禮數。
          en: The Hanshi waizhuan quotes 禮, “ritual,” in place of 體, the root of the vegetable, changing the literal image.
  - first: 003-69a.2
    last: 003-70a.1
    opening: 行道遲遲
    lines:
      - {last: 003-69a.3, translation: 20-21}
      - {last: 003-69a.5, translation: 22-23}
      - {last: 003-69a.7, translation: 24-25}
      - {last: 003-70a.1, translation: 26-27}
    vernacular: 我在路上慢慢地走，心裡實在不願離開。你不肯遠送，只送幾步，勉強送我到門檻。誰說荼菜味苦？比起我的苦，它甜得像薺菜。你們新婚多快樂，親熱得像兄弟一樣。
    variants:
      - lemma: 宴
        kind: textual
        text: 燕
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「燕」，同指安樂；後世賀人「新婚燕爾」即用此字。
          en: The Shiwen records 燕, likewise “at ease.” The modern wedding greeting uses this spelling.
    famousLines:
      - {lemma: 誰謂荼苦其甘如薺, english: 'Who says the sow thistle is bitter? It is sweet as shepherd’s purse.'}
  - first: 003-70a.2
    last: 003-71a.1
    opening: 涇以渭濁
    lines:
      - {last: 003-70a.3, translation: 32-33}
      - {last: 003-70a.5, translation: 34-35}
      - {last: 003-70a.7, translation: 36-37}
      - {last: 003-71a.1, translation: 38-39}
    vernacular: 涇水因為渭水才顯得渾濁，它在小洲邊也是清澈的。你們新婚多快樂，不屑再同我在一起。不要到我的魚梁上去，不要打開我的魚簍。我自身尚且不被容納，哪有工夫顧念我走後的事？
  - first: 003-71a.2
    last: 003-71a.9
    opening: 就其深矣
    lines:
      - {last: 003-71a.3, translation: 44-45}
      - {last: 003-71a.5, translation: 46-47}
      - {last: 003-71a.7, translation: 48-49}
      - {last: 003-71a.9, translation: 50-51}
    vernacular: 遇到水深的地方，就乘筏乘船渡過去。遇到水淺的地方，就潛水浮水游過去。家裡有什麼、缺什麼，我都盡力去置辦。凡是鄰人有了災禍，我爬著也要去救助。
  - first: 003-72a.2
    last: 003-73a.1
    opening: 不我能慉
    lines:
      - {last: 003-72a.3, translation: 56-57}
      - {last: 003-72a.5, translation: 58-59}
      - {last: 003-72a.7, translation: 60-61}
      - {last: 003-73a.1, translation: 62-63}
    vernacular: 你不能愛惜我，反而把我當作仇人。你拒絕了我的好意，我就像賣不出去的貨物。從前過日子總怕陷入窮困，我同你一起經歷艱難。如今生計已經寬裕，你卻把我比作毒物。
    readings:
      - {lemma: 賈, pinyin: gǔ}
  - first: 003-73a.2
    last: 003-74a.1
    opening: 我有旨蓄
    lines:
      - {last: 003-73a.3, translation: 68-69}
      - {last: 003-73a.5, translation: 70-71}
      - {last: 003-73a.7, translation: 72-73}
      - {last: 003-74a.1, translation: 74-75}
    vernacular: 我儲存了美味的乾菜，是用來度過冬天的。你們新婚多快樂，原來只是拿我來抵擋貧窮。你對我又粗暴又惱怒，把勞苦的活全推給我。你全不想想從前，那時你只愛我一個。
    readings:
      - {lemma: 塈, pinyin: xì}
