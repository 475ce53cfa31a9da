section: shijing-tang-feng
title: {zh: 山有樞, en: Thorn Elms on the Hill, pinyin: shān yǒu ōu}
aliases: [Shan You Ou]
translationSource: corpus/shijing/shijing116.txt
introduction:
  zh: 有衣不穿，有車不坐，一旦死去，全歸別人。《毛詩序》的傳統說法認為諷刺晉昭公有財不能用，不知鄰國正圖謀他。此篇與《蟋蟀》相鄰，一個勸節制，一個笑吝嗇；三章結尾由享用、佔有說到登堂入室，一句比一句刺耳。
  en: You have clothes you do not wear and horses you do not drive; when you die, someone else will. The Mao preface traditionally aims this at Duke Zhao of Jin. It makes a sharp companion to the cautious Cricket, ending with a stranger walking into the dead man’s room.
anthology: 有個人家產豐厚，卻什麼都捨不得用。好衣裳壓在箱底，車馬關在棚裡，鐘鼓落滿了灰，連院子都懶得打掃。朋友實在看不下去，對他說：你有酒有菜，為什麼不天天彈彈瑟，讓日子過得長一些？等你兩腿一伸，走進這間屋子來享福的，可就是別人了。
paragraphs:
  - first: 010-9a.2
    last: 010-10a.1
    opening: 山有樞隰
    lines:
      - {last: 010-9a.3, translation: 7-8}
      - {last: 010-9a.5, translation: 9-10}
      - {last: 010-9a.7, translation: 11-12}
      - {last: 010-10a.1, translation: 13-14}
    vernacular: 山上有刺榆，低濕的地方有白榆。你有上衣下裳，卻不穿不用。你有車有馬，卻不駕不乘。等你枯萎死去，就讓別人來享樂了。
    readings:
      - {lemma: 樞, pinyin: ōu, reason: {zh: 通「蓲」, en: 'For 蓲: thorn elm'}}
      - {lemma: 婁, pinyin: lǘ, reason: {zh: 通「摟」, en: 'For 摟: to trail'}}
    variants:
      - lemma: 樞
        kind: textual
        text: 蓲
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「蓲」，指刺榆；漢石經的魯詩也作此字。
          en: The Shiwen records 蓲, the thorny elm, in another copy; the Han stone text of the Lu school has the same word.
      - lemma: 愉
        kind: textual
        text: 偷
        witness: jingdian-shiwen
        note:
          zh: 鄭玄把「愉」讀作「偷」，解為取走；毛傳則解作享樂。
          en: Zheng Xuan reads 偷, “to take”; Mao understands 愉 as “to enjoy.”
  - first: 010-10a.2
    last: 010-11a.1
    opening: 山有栲隰
    lines:
      - {last: 010-10a.3, translation: 18-19}
      - {last: 010-10a.5, translation: 20-21}
      - {last: 010-10a.7, translation: 22-23}
      - {last: 010-11a.1, translation: 24-25}
    vernacular: 山上有栲樹，低濕的地方有杻樹。你有庭院和內室，卻不灑水不打掃。你有鐘有鼓，卻不打不敲。等你枯萎死去，就讓別人來佔有了。
    variants:
      - lemma: 弗鼓
        kind: textual
        text: 弗擊
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記有本子作「弗擊」，並指為誤；「鼓」在這裡本就是動詞。
          en: The Shiwen rejects a copy with 擊, “strike.” The second 鼓 is already a verb.
  - first: 010-11a.2
    last: 010-12a.1
    opening: 山有漆隰
    lines:
      - {last: 010-11a.3, translation: 29-30}
      - {last: 010-11a.5, translation: 31-32}
      - {last: 010-11a.7, translation: 33-34}
      - {last: 010-12a.1, translation: 35-36}
    vernacular: 山上有漆樹，低濕的地方有栗樹。你有酒有食，為什麼不天天彈瑟？姑且用它來取樂，姑且用它來消磨長日。等你枯萎死去，別人就要住進你的屋子了。
