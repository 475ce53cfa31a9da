section: zuo-xi
title: {zh: 燭之武退秦師, en: Zhu Zhiwu Turns Back the Army of Qin}
subtitle: {zh: 僖公三十年, en: 'Duke Xi, year 30 (630 BCE)'}
aliases:
- 僖公三十年
- 東道主
author: {zh: 左丘明（舊說）, en: Zuo Qiuming (traditional)}
introduction:
  zh: 魯僖公三十年，秦、晉兩國包圍鄭國，老臣燭之武連夜去見秦穆公，說服他撤兵。這裡節選說辭的核心，他不替鄭國求情，句句都從秦國的利害著想。「東道主」一詞出自這裡。
  en: In 630 BCE Qin and Jin besieged Zheng, and the aged Zhu Zhiwu talked Qin into leaving. In this core of his speech he never pleads for Zheng and argues only from the interests of Qin.
anthology: 鄭國被兩支大軍圍住，燭之武趁夜用繩子墜下城牆，去見秦穆公。他說：滅了鄭國，得好處的是您的鄰居晉國；鄰居強了，您就弱了。不如留下鄭國，做您東邊路上的主人，招待往來的使者。穆公聽了很高興，便同鄭國結了盟。
paragraphs:
- first: 104-1
  last: 104-1
  opening: 夜縋而出
  vernacular: 燭之武夜裡用繩子墜出城，見到秦伯，說：「鄰國實力雄厚，您的實力就薄弱了。如果放過鄭國，讓它做東方道路上的主人，使者往來時供給他們缺少的東西，對您也沒有害處。」秦伯很高興，和鄭國人結了盟。
  english: At night he was let down the wall by a rope. He met the Earl of Qin and said, “Your neighbor’s gain is your loss. If you spare Zheng to be your host on the eastern road, supplying your envoys’ needs as they come and go, it will do you no harm.” The Earl of Qin was pleased and made a covenant with Zheng.
  readings:
  - {lemma: 舍, pinyin: shě}
  - {lemma: 共, pinyin: gōng}
  variants:
  - lemma: 說
    kind: loan
    text: 悅
    note:
      zh: 「說」通「悅」，意思是高興。
      en: 說 stands for 悅, “pleased”.
