section: shijing-da-ya-wen-wang
title: {zh: 大明, en: Great Brightness}
aliases:
- Da Ming
- 牧野之戰
translationSource: shijing-english.txt
introduction:
  zh: 周人的開國史詩之一，從王季、文王一直講到武王伐商。《毛詩序》的傳統說法認為它說明文王有明德，所以天命歸於武王。這裡節選末章，寫牧野決戰的場面。
  en: One of the Zhou founding epics, running from King Wen’s parents to the conquest of Shang. The traditional Mao preface says that Wen’s virtue won the mandate for Wu. This last stanza is the battle of Muye.
anthology: 牧野的原野一望無邊，周人的檀木戰車閃閃發亮，每輛車前四匹紅身白腹的馬都很強壯。太師尚父像雄鷹一樣衝在前面，輔佐武王向強大的商朝發起猛攻。這一仗只打了一個早晨，天下就從此變得清明了。
paragraphs:
- first: 236-1
  last: 236-3
  opening: 牧野洋洋
  lines:
  - {last: 236-1, translation: 92-94}
  - {last: 236-2, translation: 95-96}
  - {last: 236-3, translation: 97-99}
  vernacular: 牧野廣闊無邊，檀木戰車鮮明，四匹紅身白腹的馬多麼強壯。太師尚父，像雄鷹一樣飛揚。他輔佐武王，猛攻大商，一個早晨就天下清明。
  readings:
  - {lemma: 彭彭, pinyin: bāng bāng, reason: {zh: 強壯的樣子, en: Strong and vigorous}}
  - {lemma: 父, pinyin: fǔ}
  - {lemma: 涼, pinyin: liàng, reason: {zh: 輔佐, en: To assist}}
  - {lemma: 朝, pinyin: zhāo}
  variants:
  - lemma: 涼
    kind: loan
    text: 亮
    note:
      zh: 「涼」通「亮」，意思是輔佐。
      en: 涼 stands for 亮, “to assist”.
