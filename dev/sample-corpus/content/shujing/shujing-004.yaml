section: shujing-yu
title: {zh: 皋陶謨, en: The Counsels of Gao Yao}
aliases:
- Gao Yao Mo
- 知人安民
introduction:
  zh: 記舜的大臣皋陶與禹討論怎樣治國，是《虞書》中的一篇。這裡節選他提出的兩件要事，以及篇末論天意與民意的名句，後來的民本思想常常追溯到這裡。
  en: Gao Yao, Shun’s minister of justice, discusses government with Yu. These excerpts give his two priorities and his saying that Heaven perceives through the people, a source of later political thought.
anthology: 皋陶對禹說，治理天下其實只有兩件大事：一是看得準人，二是讓百姓過得安穩。他又說，上天並沒有另外一副耳目，天聽見的、看見的，就是百姓聽見的、看見的；天要獎賞誰、懲罰誰，也依著百姓的意思。當政的人不能不謹慎。
paragraphs:
- first: 004-1
  last: 004-1
  opening: 皋陶曰都
  vernacular: 皋陶說：「啊！關鍵在於了解人，在於安定百姓。」
  english: Gao Yao said, “Ah! It lies in knowing men and in giving the people peace.”
- first: 004-2
  last: 004-2
  opening: 天聰明自
  vernacular: 上天的聽聞和觀察，來自我們百姓的聽聞和觀察。上天的獎賞和懲罰，來自我們百姓的獎賞和懲罰。
  english: Heaven hears and sees as our people hear and see. Heaven honors and overawes as our people honor and overawe.
  variants:
  - lemma: 畏
    kind: loan
    text: 威
    note:
      zh: 「畏」通「威」，指懲罰。
      en: 畏 stands for 威, the awe of punishment.
