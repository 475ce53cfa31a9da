section: shijing-zhou-song
title: {zh: 振鷺, en: Egrets in Flight}
aliases: [以永終譽, Zhen Lu]
translationSource: corpus/shijing/shijing283.txt
introduction:
  zh: 以白鷺比喻前來助祭的客人。《毛詩序》的傳統說法認為客人是夏、商兩朝的後裔，即杞、宋的國君。周人不把他們當臣下，而稱為「客」；讚美儀容之後，又希望他們在本國和在周都不招人厭，客氣之中含著勸勉。
  en: Guests at the sacrifice are as graceful as egrets. The Mao preface traditionally identifies them as heirs of Xia and Shang, whom Zhou treated as visitors rather than subjects. The compliment is followed by a tactful hope that they will keep giving no offense.
anthology: 一群白鷺飛過西邊的水澤，潔白而從容。今天來的客人也有這樣的風度。他們的祖先曾經擁有天下，如今卻來替周人助祭，主人便格外客氣，說：你們在自己的國裡沒有人怨恨，到了這裡也沒有人厭煩，真是難得。但願早晚都這樣勤勉，把這好名聲一直保持下去。
paragraphs:
  - first: 027-11a.2
    last: 027-11a.9
    opening: 振鷺于飛
    lines:
      - {last: 027-11a.3, translation: 8-9}
      - {last: 027-11a.5, translation: 10-11}
      - {last: 027-11a.7, translation: 12-13}
      - {last: 027-11a.9, translation: 14-15}
    vernacular: 成群的白鷺在飛翔，在那西邊的水澤上。我的客人來到了，也有這樣潔白的儀容。在他們那裡沒有人怨恨，在我們這裡沒有人厭煩。希望他們早晚勤勉，來永遠保持這美名。
    readings:
      - {lemma: 惡, pinyin: wù}
    variants:
      - lemma: 斁
        kind: textual
        text: 射
        witness: liji-032
        note:
          zh: 《禮記·中庸》引作「在此無射」，「射」讀yì，與「斁」同是厭倦。
          en: The Doctrine of the Mean quotes 射, read yì, which like 斁 means “to tire of.”
