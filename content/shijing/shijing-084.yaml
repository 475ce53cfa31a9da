section: shijing-zheng-feng
title: {zh: 山有扶蘇, en: On the Hill Are Spreading Trees}
aliases: [子都, Shan You Fu Su]
translationSource: corpus/shijing/shijing085.txt
introduction:
  zh: 本想見到美男子，來的卻是個輕狂的傢伙。《毛詩序》的傳統說法認為諷刺鄭昭公忽所賞識的並非好人；今人多讀作女子約會時的笑罵。「山有……隰有……」是《詩經》常見的起興，子都、子充是美男子的代稱。
  en: She hoped for a handsome man and got this rascal instead. The Mao preface traditionally says Duke Zhao of Zheng favored the wrong people; it is now usually heard as a girl’s teasing. Zidu and Zichong are bywords for good looks.
anthology: 山上該有大樹就有大樹，池裡該有荷花就有荷花，樣樣都稱心，只有她等的人遲遲不到。好容易那人嬉皮笑臉地來了，她把臉一板：我等的可是子都那樣的美男子，怎麼來了你這個瘋瘋癲癲的小滑頭？嘴上這樣罵著，腳下卻一步也沒有走開。
translationCorrections:
  - {line: 15, old: polygonum.., new: polygonum., reason: Transcription error.}
paragraphs:
  - first: 007-55a.2
    last: 007-56a.1
    opening: 山有扶蘇
    lines:
      - {last: 007-55a.3, translation: 7-8}
      - {last: 007-56a.1, translation: 9-10}
    vernacular: 山上有枝葉茂盛的樹，低濕的地方有荷花。沒見到子都那樣的美男子，卻見到你這個輕狂的傢伙。
    readings:
      - {lemma: 荷, pinyin: hé}
      - {lemma: 華, pinyin: huā}
      - {lemma: 且, pinyin: jū}
  - first: 007-56a.2
    last: 007-57a.1
    opening: 山有橋松
    lines:
      - {last: 007-56a.3, translation: 14-15}
      - {last: 007-57a.1, translation: 16-17}
    vernacular: 山上有高大的松樹，低濕的地方有蔓生的紅蓼。沒見到子充那樣的好男子，卻見到你這個滑頭的小子。
    variants:
      - lemma: 橋
        kind: textual
        text: 喬
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「喬」，即高大；「橋」是借字。
          en: The Shiwen records 喬, “tall,” for which 橋 is a loan.
      - lemma: 橋
        kind: textual
        text: 槁
        witness: jingdian-shiwen
        note:
          zh: 鄭玄讀作「槁」，高松就成了枯松，用來比喻大臣得不到恩澤。
          en: Zheng Xuan reads 槁, turning the tall pine into a withered one, an image of neglected ministers.
