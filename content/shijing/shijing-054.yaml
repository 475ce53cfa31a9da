section: shijing-yong-feng
title: {zh: 載馳, en: Galloping On}
aliases: [Zai Chi]
author: {zh: 許穆夫人, en: Lady Mu of Xu}
translationSource: corpus/shijing/shijing055.txt
introduction:
  zh: 公元前六六〇年狄人滅衛，嫁在許國的衛女要回去慰問，遭到許國大夫攔阻。《左傳》記此詩為許穆夫人所賦，《毛詩序》的傳統說法也相同。她不只訴說悲傷，還提出向大國求援，末句對群臣的回答尤其果決。
  en: 'When the Di destroyed Wey in 660 BCE, a daughter of its house, married in Xu, tried to go to her brother. The Zuo Tradition and the traditional Mao preface both name her as the author. She answers the officials who oppose her with a plan: appeal to a great state.'
anthology: 聽說祖國亡了，許穆夫人立刻驅車趕往漕邑。許國的大夫翻山涉水追上來，都說她不該去。她回答：你們不贊成，我的心也不會回頭；別以為女人只會多愁善感，我有我的道理。她望著田裡茂盛的麥子，盤算該向哪個大國求救：你們想一百個主意，也不如我親自走一趟。
corrections:
  - {segment: 004-55a.5, old: 漕：, new: 漕。, reason: Verse punctuation.}
  - {segment: 004-56a.3, old: 反？, new: 反。, reason: Verse punctuation.}
  - {segment: 004-56a.7, old: 濟？, new: 濟。, reason: Verse punctuation.}
paragraphs:
  - first: 004-55a.2
    last: 004-55a.7
    opening: 載馳載驅
    lines:
      - {last: 004-55a.3, translation: 7-8}
      - {last: 004-55a.5, translation: 9-10}
      - {last: 004-55a.7, translation: 11-12}
    vernacular: 車馬快快奔馳，我要回去慰問衛侯。趕著馬走過漫長的路，要到漕邑去。許國的大夫跋山涉水追來，我的心裡充滿憂愁。
  - first: 004-56a.2
    last: 004-57a.1
    opening: 既不我嘉
    lines:
      - {last: 004-56a.3, translation: 17-18}
      - {last: 004-56a.5, translation: 19-20}
      - {last: 004-56a.7, translation: 21-22}
      - {last: 004-57a.1, translation: 23-24}
    vernacular: 你們都不贊成我，我也不能就此轉身回去。比起你們不高明的主張，我的考慮難道不深遠？你們都不贊成我，我也不能就此渡河回去。比起你們不高明的主張，我的思念是止不住的。
  - first: 004-57a.2
    last: 004-57a.7
    opening: 陟彼阿丘
    lines:
      - {last: 004-57a.3, translation: 28-29}
      - {last: 004-57a.5, translation: 30-31}
      - {last: 004-57a.7, translation: 32-33}
    vernacular: 登上那偏高的山丘，去採解憂的貝母。女子雖然多愁善感，也各有自己的道理。許國的人責怪我，真是又幼稚又狂妄。
    readings:
      - {lemma: 行, pinyin: háng}
    variants:
      - lemma: 尤
        kind: textual
        text: 訧
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「訧」，與「尤」同音，都是歸罪、責怪。
          en: The Shiwen records the homophone 訧; both mean “to find fault.”
  - first: 004-58a.2
    last: 004-59a.1
    opening: 我行其野
    lines:
      - {last: 004-58a.3, translation: 37-38}
      - {last: 004-58a.5, translation: 39-40}
      - {last: 004-58a.7, translation: 41-42}
      - {last: 004-59a.1, translation: 43-44}
    vernacular: 我走在故國的原野上，麥子長得多麼茂盛。我要向大國求告，誰可以依靠，誰會來救援？各位大夫君子，不要責怪我。你們想出的上百個主意，都不如我親自去一趟。
    famousLines:
      - {lemma: 百爾所思不如我所之, english: All your hundred plans are not worth my going there.}
