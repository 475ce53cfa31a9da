section: shijing-zhou-nan
title: {zh: 關雎, en: The Ospreys Call}
aliases:
- Guan Ju
- 窈窕淑女
translationSource: shijing-english.txt
introduction:
  zh: 《詩經》的第一篇。詩從河洲上雎鳩的和鳴起興，寫一位君子思慕淑女，由輾轉難眠，到盼望以琴瑟鐘鼓迎娶。《毛詩序》的傳統說法認為它歌頌后妃之德。全詩五章。
  en: The first of the Songs. Ospreys calling on an islet lead to a young man’s longing, his sleepless nights and the music with which he hopes to welcome his bride. The traditional Mao preface reads it as praise of a queen’s virtue.
anthology: 黃河的沙洲上，雎鳩一聲聲地應和。有位年輕人想起那個文靜美好的姑娘，醒著想，睡著也想，長夜裡翻來覆去。水中的荇菜左一把右一把地採，他的心意也越來越分明：要彈琴鼓瑟去親近她，要敲鐘擊鼓讓她歡喜。
paragraphs:
- first: 001-1
  last: 001-2
  opening: 關關雎鳩
  lines:
  - {last: 001-1, translation: 1-2}
  - {last: 001-2, translation: 3-4}
  vernacular: 雎鳩關關地和鳴，在黃河的沙洲上。文靜美好的姑娘，是君子的好配偶。
  variants:
  - lemma: 逑
    kind: textual
    text: 仇
    witness: jingdian-shiwen
    note:
      zh: 「逑」有的本子作「仇」，同音，都指配偶。
      en: Some copies write 仇 for 逑; both mean “mate” here.
  famousLines:
  - {lemma: 窈窕淑女，君子好逑, english: 'A graceful, gentle girl is a good match for a gentleman.'}
- first: 001-3
  last: 001-4
  opening: 參差荇菜
  lines:
  - {last: 001-3, translation: 5-6}
  - {last: 001-4, translation: 7-8}
  vernacular: 長短不齊的荇菜，順著水左右尋找。文靜美好的姑娘，醒著睡著都想追求。
- first: 001-5
  last: 001-6
  opening: 求之不得
  lines:
  - {last: 001-5, translation: 9-10}
  - {last: 001-6, translation: 11-12}
  vernacular: 追求她卻得不到，醒著睡著都在想念。思念綿綿不斷，翻來覆去難以入眠。
- first: 001-7
  last: 001-8
  opening: 參差荇菜
  lines:
  - {last: 001-7, translation: 13-14}
  - {last: 001-8, translation: 15-16}
  vernacular: 長短不齊的荇菜，左邊右邊去採摘。文靜美好的姑娘，彈琴鼓瑟親近她。
- first: 001-9
  last: 001-10
  opening: 參差荇菜
  lines:
  - {last: 001-9, translation: 17-18}
  - {last: 001-10, translation: 19-20}
  vernacular: 長短不齊的荇菜，左邊右邊去挑選。文靜美好的姑娘，敲鐘擊鼓使她快樂。
  readings:
  - {lemma: 樂, pinyin: lè}
