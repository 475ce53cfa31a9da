section: shijing-bei-feng
title: {zh: 凱風, en: The Warm South Wind}
aliases: [凱風寒泉, Kai Feng]
translationSource: corpus/shijing/shijing033.txt
introduction:
  zh: 七個兒子感念母親的辛勞，自責不能使她寬慰。《毛詩序》的傳統說法認為讚美孝子能盡孝道，使想改嫁的母親安心留下。南風吹大了酸棗樹，比喻養育之恩；後兩章則說泉水、黃鳥尚且有益於人，兒子反而不如。
  en: Seven sons think of their mother’s toil and blame themselves. The Mao preface traditionally praises sons whose devotion kept a restless mother at home. The south wind raises a thorn tree as she raised them; even a spring and an oriole give more comfort than they do.
anthology: 和暖的南風年年吹，把酸棗的嫩芽吹成了能當柴燒的樹；母親也這樣把七個孩子拉扯大，自己卻累壞了。孩子們想：城邊的寒泉還能滋潤一方，枝頭的黃鳥還能唱得叫人高興，我們足足七個人，竟沒有一個成材，沒有一個能讓她寬心。
paragraphs:
  - first: 003-47a.2
    last: 003-48a.1
    opening: 凱風自南
    lines:
      - {last: 003-47a.3, translation: 7-8}
      - {last: 003-48a.1, translation: 9-10}
    vernacular: 和風從南方吹來，吹拂那酸棗樹的嫩芽。嫩芽長得茁壯茂盛，母親卻辛苦勞累。
    variants:
      - lemma: 棘
        context: 心棘
        kind: textual
        text: 㯤
        witness: jingdian-shiwen
        note:
          zh: 《釋文》指出俗寫作「㯤」，所指仍是多刺的酸棗樹。
          en: The Shiwen notes the popular form 㯤; the plant is still the thorny wild jujube.
    famousLines:
      - {lemma: 凱風自南吹彼棘心, english: The warm wind from the south blows on the young shoots of the thorn.}
  - first: 003-48a.2
    last: 003-49a.1
    opening: 凱風自南
    lines:
      - {last: 003-48a.3, translation: 14-15}
      - {last: 003-49a.1, translation: 16-17}
    vernacular: 和風從南方吹來，吹拂那已長成柴的酸棗樹。母親明理又善良，我們卻沒有一個成材的人。
  - first: 003-49a.2
    last: 003-50a.1
    opening: 爰有寒泉
    lines:
      - {last: 003-49a.3, translation: 21-22}
      - {last: 003-50a.1, translation: 23-24}
    vernacular: 有一股清涼的泉水，就在浚邑的城下。雖然有七個兒子，母親仍然勞苦。
  - first: 003-50a.2
    last: 003-51a.1
    opening: 睍睆黃鳥
    lines:
      - {last: 003-50a.3, translation: 28-29}
      - {last: 003-51a.1, translation: 30-31}
    vernacular: 黃鳥的模樣多麼美好，又唱出悅耳的聲音。雖然有七個兒子，卻沒有誰能安慰母親的心。
