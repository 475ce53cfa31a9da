section: shijing-zhou-nan
title: {zh: 關雎, en: The Ospreys Cry}
aliases: [窈窕淑女, 君子好逑, 輾轉反側, Guan Ju]
translationSource: corpus/shijing/shijing002.txt
introduction:
  zh: 《詩經》的第一篇，寫君子思慕一位採荇菜的女子，從求之不得到想像以琴瑟鐘鼓迎娶她。《毛詩序》的傳統說法認為它歌頌后妃之德。留意開頭以鳥鳴起興，以及「流」「采」「芼」三字的層層推進。
  en: The first of the Songs follows a man’s longing, from sleepless nights to the music with which he hopes to welcome his bride. The Mao preface traditionally reads it as praise of a queen’s virtue. Notice how the birds’ call introduces the human theme.
anthology: 河中的沙洲上，雎鳩一聲一聲地應和。一位青年望見在水邊採荇菜的姑娘，從此再也放不下她。他白天想，夢裡也想，長夜裡翻來覆去，總是睡不著。於是他在心中描畫將來：要彈起琴瑟，慢慢與她親近；還要敲響鐘鼓，讓她歡歡喜喜地走進家門。
corrections:
  - {segment: 001-4a.8, old: 哉。, new: 哉，, reason: Verse punctuation.}
paragraphs:
  - first: 001-3a.2
    last: 001-4a.1
    opening: 關關雎鳩
    lines:
      - {last: 001-3a.3, translation: 15-16}
      - {last: 001-4a.1, translation: 17-18}
    vernacular: 雎鳩關關地相對鳴叫，棲息在河中的沙洲上。文靜美好的姑娘，是君子的好配偶。
    variants:
      - lemma: 洲
        kind: textual
        text: 州
        witness: shi-kao
        note:
          zh: 《詩攷》記《說文》引作「在河之州」；「州」本義就是水中陸地，水旁是後加的。
          en: The Shikao records the Shuowen’s 州, which itself first meant an islet; the water radical was added later.
      - lemma: 逑
        kind: textual
        text: 仇
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「仇」。毛傳解作配偶，鄭玄則解作「怨耦」。
          en: The Shiwen records 仇 in another copy. Mao understands “mate,” while Zheng Xuan understands a resentful partner.
    famousLines:
      - {lemma: 關關雎鳩在河之洲, english: '“Guan, guan,” cry the ospreys on the islet in the river.'}
      - {lemma: 窈窕淑女君子好逑, english: 'A gentle, lovely lady is a fine match for a gentleman.'}
  - first: 001-4a.2
    last: 001-4a.9
    opening: 參差荇菜
    lines:
      - {last: 001-4a.3, translation: 22-23}
      - {last: 001-4a.5, translation: 24-25}
      - {last: 001-4a.7, translation: 26-27}
      - {last: 001-4a.9, translation: 28-29}
    vernacular: 長短不齊的荇菜，忽左忽右地順著水流撈取。文靜美好的姑娘，君子醒著睡著都想追求她。追求她卻得不到，醒著睡著都在思念。思念綿綿不斷啊，翻來覆去難以成眠。
    variants:
      - lemma: 輾
        kind: textual
        text: 展
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「展」，並說從車旁的寫法出自呂忱；兩者都指翻身。
          en: The Shiwen records 展 and traces the form with the carriage radical to Lü Chen. Both mean turning over in bed.
    famousLines:
      - {lemma: 悠哉悠哉輾轉反側, english: On and on the longing goes; he tosses and turns.}
  - first: 001-5a.2
    last: 001-5a.9
    opening: 參差荇菜
    lines:
      - {last: 001-5a.3, translation: 33-34}
      - {last: 001-5a.5, translation: 35-36}
      - {last: 001-5a.7, translation: 37-38}
      - {last: 001-5a.9, translation: 39-40}
    vernacular: 長短不齊的荇菜，左一把右一把地採摘。文靜美好的姑娘，要彈琴鼓瑟來親近她。長短不齊的荇菜，左一把右一把地挑選。文靜美好的姑娘，要敲鐘擊鼓使她快樂。
    readings:
      - {lemma: 樂, pinyin: lè}
