section: shijing-chen-feng
title: {zh: 墓門, en: The Gate of the Tombs}
aliases: [夫也不良, Mu Men]
translationSource: corpus/shijing/shijing142.txt
introduction:
  zh: 斥責一個全國都知道他壞、他卻不肯改的人。《毛詩序》的傳統說法認為諷刺陳佗，他殺太子而自立，次年被殺。荊棘該砍，貓頭鷹是惡鳥，都用來比他；結尾警告說，等到跌倒才想起我的話，就太遲了。
  en: Everyone knows this man is bad, and he will not change. The Mao preface traditionally names Chen Tuo, who murdered the heir of Chen and was soon killed himself. Thorns and owls stand for him; the singer warns that he will remember this advice only after his fall.
anthology: 墓門前長了荊棘，拿斧頭就能劈掉；國裡出了壞人，卻沒有誰動得了他。他做的事全城都知道，他也知道大家知道，還是照做不誤，從來如此。如今連貓頭鷹都聚到樹上來了。我編這支歌去勸他，他理也不理。好吧，等他栽了跟頭，自然會想起我來。
paragraphs:
  - first: 012-32a.2
    last: 012-33a.1
    opening: 墓門有棘
    lines:
      - {last: 012-32a.3, translation: 7-8}
      - {last: 012-32a.5, translation: 9-10}
      - {last: 012-33a.1, translation: 11-12}
    vernacular: 墓門前有酸棗樹，用斧頭把它劈掉。那個人不善良，國中的人都知道。大家知道了他也不罷手，從早先就是這樣了。
    readings:
      - {lemma: 夫, pinyin: fú}
  - first: 012-33a.2
    last: 012-33a.7
    opening: 墓門有梅
    lines:
      - {last: 012-33a.3, translation: 16-17}
      - {last: 012-33a.5, translation: 18-19}
      - {last: 012-33a.7, translation: 20-21}
    vernacular: 墓門前有梅樹，有貓頭鷹聚集在上面。那個人不善良，我作歌來勸告他。勸告他，他卻不理睬我，等到跌倒了才會想起我。
    readings:
      - {lemma: 夫, pinyin: fú}
    variants:
      - lemma: 訊
        context: 訊之
        kind: textual
        text: 誶
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「誶」，即責讓、告誡，又與上句的「萃」押韻；「訊」通常指詢問。
          en: The Shiwen records 誶, “to admonish,” which also rhymes with 萃 above. The received 訊 usually means “to question.”
