section: shijing-bei-feng
title: {zh: 旄丘, en: The Sloping Hill}
aliases: [充耳不聞, Mao Qiu]
translationSource: corpus/shijing/shijing038.txt
introduction:
  zh: 流亡的人久等援兵不到，由盼望轉為怨責。《毛詩序》的傳統說法認為狄人逐走黎侯，衛國不肯相救，黎國臣子因而作詩。葛藤的節長了，狐裘也破了，都在計算時間；第二章還替對方找理由，末章才徹底失望。
  en: Refugees wait for help that never comes. The Mao preface traditionally says the officers of Li, driven out by the Di, are reproaching Wey. Lengthening vines and worn furs measure the delay; the speakers first invent excuses for their hosts, then give up.
anthology: 他們逃到衛國的時候，山坡上的葛藤才剛發芽，如今藤節已經拉得老長。他們起初還安慰自己：遲遲不發兵，一定是在等盟國，一定有緣故。等到身上的狐裘都磨得蓬亂，才明白人家根本不同自己一條心，只是衣冠楚楚地笑著，裝作什麼也沒聽見。
paragraphs:
  - first: 003-82a.2
    last: 003-83a.1
    opening: 旄丘之葛
    lines:
      - {last: 003-82a.3, translation: 7-8}
      - {last: 003-83a.1, translation: 9-10}
    vernacular: 那前高後低的山丘上的葛藤啊，藤節為什麼長得這樣長？叔啊伯啊，為什麼拖了這麼多日子？
  - first: 003-83a.2
    last: 003-83a.5
    opening: 何其處也
    lines:
      - {last: 003-83a.3, translation: 14-15}
      - {last: 003-83a.5, translation: 16-17}
    vernacular: 為什麼安坐不動？一定是在等同盟的人。為什麼拖延這樣久？一定有它的緣故。
  - first: 003-84a.2
    last: 003-84a.5
    opening: 狐裘蒙戎
    lines:
      - {last: 003-84a.3, translation: 21-22}
      - {last: 003-84a.5, translation: 23-24}
    vernacular: 狐皮袍已經破舊蓬亂，並不是我們的車沒有往東來求救。叔啊伯啊，沒有人肯同我們一條心。
  - first: 003-85a.2
    last: 003-86a.1
    opening: 瑣兮尾兮
    lines:
      - {last: 003-85a.3, translation: 28-29}
      - {last: 003-86a.1, translation: 30-31}
    vernacular: 渺小啊，卑微啊，我們這些流離失所的人。叔啊伯啊，你們服飾華美，卻像塞住了耳朵。
    variants:
      - lemma: 流
        kind: textual
        text: 鶹
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「鶹」。舊注把「流離」當作幼時美、長大醜的鳥，不解作流亡。
          en: The Shiwen records 鶹. Old commentators took 流離 for a bird, pretty when young and ugly when grown, not for “homeless.”
