section: zuo-xiang
title: {zh: 七子賦詩言志, en: Seven Ministers Declare Their Minds in Song}
subtitle: {zh: 襄公二十七年, en: 'Duke Xiang, year 27 (546 BCE)'}
aliases: [垂隴之會, 詩以言志, 誰能去兵, 子罕論兵, Qi Zi Fu Shi Yan Zhi]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 弭兵會後，趙武路過鄭國，請七位大夫各賦一詩，從所選的詩句判斷各人的心志與前途，是春秋「賦詩言志」最完整的場面。後半記子罕駁斥向戌請賞，認為武力不可盡廢，為剛結束的和會留下另一種看法。
  en: 'At a banquet seven Zheng ministers each choose a Song, and Zhao Wu reads their characters and futures in the choice: the fullest surviving picture of poetry as diplomatic speech. Then Zihan of Song denies that the peacemaker Xiang Xu deserves a reward, arguing that no one can abolish arms.'
anthology: 向戌促成各國停戰，宋公賞他六十個邑。他把文書拿給子罕看，子罕卻說：小國正因為怕大國的兵威，才上下和睦；武力是用來震懾不法的，誰能廢除？你拿辦不到的事蒙蔽諸侯，還來討賞！說完削去簡上的字，扔在地上。向家的人要去攻打子罕，向戌攔住說：我眼看要滅亡，是他救了我。他就此辭掉了封邑。
corrections:
  - {segment: 009-683a.31, old: 」；, new: 」, reason: Punctuation misdivides or fails to end the sentence.}
paragraphs:
  - first: 009-683a.2
    last: 009-683a.21
    opening: 鄭伯享趙
    vernacular: 鄭伯在垂隴設宴招待趙孟，子展、伯有、子西、子產、子太叔和兩位子石隨從。趙孟說：「七位大夫跟隨國君前來，是給我榮耀。請各位都吟誦一首詩，來成全國君的恩賜，我也可以藉此看看七位的心志。」子展吟誦《草蟲》。趙孟說：「好啊，真是百姓的主人！只是我不足以承當。」伯有吟誦《鶉之賁賁》。趙孟說：「床笫之間的話不能傳出門檻，何況是在野外呢？這不是使者所應當聽到的。」
    english: The Earl of Zheng feasted Zhao Meng at Chuilong, attended by Zizhan, Boyou, Zixi, Zichan, Zitaishu and the two Zishis. Zhao Meng said, “Seven gentlemen attend their ruler to do me honor. Please each recite a Song to complete his bounty, and so that I may see the mind of each.” Zizhan recited “The Grasshopper.” Zhao Meng said, “Excellent! A true master of the people. But I am not worthy of it.” Boyou recited “The Quails Are Ardent.” Zhao Meng said, “Words of the bedchamber should not cross the threshold, much less be spoken in the open country. This is not for an envoy to hear.”
    readings:
      - {lemma: 從, context: 從趙, pinyin: zòng}
      - {lemma: 賁, context: 之賁, pinyin: bēn, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 賁, context: 賁趙, pinyin: bēn, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
  - first: 009-683a.22
    last: 009-684a.1
    opening: 子西賦黍
    vernacular: 子西吟誦《黍苗》的第四章。趙孟說：「有我們國君在，我哪有什麼能力？」子產吟誦《隰桑》。趙孟說：「請讓我接受它的最後一章。」子太叔吟誦《野有蔓草》。趙孟說：「這是您的恩惠。」印段吟誦《蟋蟀》。趙孟說：「好啊，真是能保住家族的主人！我有指望了。」公孫段吟誦《桑扈》。趙孟說：「『不急躁，不傲慢』，福祿還能跑到哪裡去？如果守住這句話，就是想推辭福祿，辦得到嗎？」
    english: 'Zixi recited the fourth stanza of “Millet Shoots.” Zhao Meng said, “There is our ruler; what could I accomplish?” Zichan recited “Mulberries in the Lowland.” Zhao Meng said, “Let me accept its last stanza.” Zitaishu recited “Creepers in the Wilds.” Zhao Meng said, “That is kind of you, sir.” Yin Duan recited “The Cricket.” Zhao Meng said, “Excellent! A master who will preserve his house. I have hope.” Gongsun Duan recited “The Hawfinch.” Zhao Meng said, “‘Neither overbearing nor proud’: where else could blessings go? If you hold to these words, could you refuse blessings even if you wished?”'
    readings:
      - {lemma: 敖, pinyin: ào}
  - first: 009-684a.2
    last: 009-685a.1
    opening: 卒享文子
    vernacular: 宴會結束，趙文子告訴叔向說：「伯有將要被殺了。詩是用來表達心志的，他存心誣蔑自己的國君，又公然怨恨他，拿這個來討好賓客，還能長久嗎？能先逃亡就算僥倖了。」叔向說：「是的，他太驕縱了，所謂活不過五年，說的就是這個人。」文子說：「其餘幾位都是可以傳好幾代的大夫。子展大概是最後衰亡的，身居上位而不忘謙抑。印氏是其次，歡樂而不荒唐。用歡樂來安定百姓，役使他們又不過度，衰亡在後，不也是應該的嗎！」
    english: 'After the feast Wenzi told Shuxiang, “Boyou is going to be put to death. Poetry expresses intent. His intent is to malign his ruler, and he airs his resentment publicly as a compliment to a guest. Can he last long? He will be lucky if his end is put off by exile.” Shuxiang said, “Yes, he is too arrogant. ‘Will not see five harvests’ describes that gentleman.” Wenzi said, “The rest will all head houses lasting several generations. Zizhan’s will be the last to fall: in high position he does not forget to be humble. The Yins come next: he is joyful but not dissolute. To give the people peace through joy and not use them to excess: is it not right that such a house should fall late?”'
    readings:
      - {lemma: 樂, context: 樂而, pinyin: lè}
      - {lemma: 樂, context: 樂以, pinyin: lè}
  - first: 009-685a.2
    last: 009-685a.36
    opening: 宋左師請
    vernacular: 宋國的左師向戌請求賞賜，說：「請賜給我免於一死的封邑。」宋公給他六十個邑，他把文書拿給子罕看。子罕說：「凡是諸侯中的小國，晉、楚用武力威懾它們，它們害怕，然後才上下慈愛和睦，慈愛和睦然後才能安定國家，來事奉大國，這是它們生存的原因。沒有威懾就會驕縱，驕縱就會發生禍亂，禍亂發生就必定滅亡，這是它們滅亡的原因。上天生出金、木、水、火、土五種材料，百姓全都要用，廢掉一種都不行，誰能去掉兵器？兵器的設置已經很久了，是用來威懾不法、彰顯文德的。聖人靠它興起，作亂的人因它敗亡。衰敗與興盛、生存與滅亡、昏暗與清明的道理，都是由武力而來，您卻想去掉它，不是騙人嗎！用騙人的辦法蒙蔽諸侯，沒有比這更大的罪了。縱然沒有受到嚴厲的懲罰，卻還要求賞，真是太不知滿足了。」
    english: 'Song’s preceptor of the left asked for a reward: “I request towns for having escaped death in this undertaking.” The duke gave him sixty settlements, and he showed the grant to Zihan. Zihan said, “Jin and Chu overawe the small states with arms. Only in fear are high and low kind and harmonious, and only then can they keep their states at peace and serve the great ones. That is how they survive. With nothing to awe them they grow proud; pride breeds disorder, and disorder brings sure destruction. That is how they perish. Heaven produced the five materials, and the people use them all. Not one can be dispensed with. Who can do away with arms? Arms have long been established, to overawe the lawless and make civil virtue shine. Sages rise by them, and the disorderly fall by them. Fall and rise, survival and ruin, darkness and light all proceed from arms, and you seek to do away with them. Is that not a fraud? No offense is greater than blinding the states with a fraud. You have been spared severe punishment, and you ask for a reward as well. That is greed in the extreme.”'
    variants:
      - lemma: 蔽
        kind: textual
        text: 弊
        witness: jingdian-shiwen
        note:
          zh: 《釋文》說服虔、王肅、董遇的本子都作「弊」，解作使人仆倒；作「蔽」則是蒙蔽。
          en: The Shiwen says Fu Qian, Wang Su and Dong Yu all read 弊, “to bring down,” rather than 蔽, “to blind.”
    famousLines:
      - {lemma: 天生五材民並用之廢一不可誰能去兵, english: 'Heaven produced the five materials, and the people use them all. Not one can be dispensed with. Who can do away with arms?'}
  - first: 009-685a.37
    last: 009-687a.1
    opening: 削而投之
    vernacular: 子罕把簡上的字削掉，扔在地上。左師便辭去了封邑。向氏族人想攻打司城子罕。左師說：「我將要滅亡，是那位先生保全了我，沒有比這更大的恩德了。難道還可以攻打他嗎？」君子說：「『那樣的一個人，是國家主持正直的人。』說的就是樂喜吧！『你拿什麼來關懷我，我都願意接受。』說的就是向戌吧！」
    english: He scraped the writing off and threw the slips down. The preceptor declined the towns. The Xiangs wanted to attack Zihan, the minister of works, but the preceptor said, “I was about to perish, and he preserved me. There is no greater kindness. How could we attack him?” The gentleman says, “‘That man there is the state’s guardian of right.’ Does this not describe Yue Xi? ‘However you show your care for me, I will accept it.’ Does this not describe Xiang Xu?”
    readings:
      - {lemma: 己, pinyin: jì, reason: {zh: 語助詞，今本《詩經》作「其」。, en: 'A particle, written 其 in the received Songs.'}}
    variants:
      - lemma: 己
        kind: textual
        text: 其
        witness: shijing-080
        note:
          zh: 今本《詩經·羔裘》作「彼其之子」，「己」「其」都是語助詞。
          en: The received Song “Lamb’s Fur” has 其; both it and 己 serve as a particle.
      - lemma: 恤
        kind: textual
        text: 溢
        witness: shijing-267
        note:
          zh: 今本《詩經·維天之命》作「假以溢我」，與傳文所引的「何以恤我」字異而音近。
          en: The received Song reads 假以溢我, similar in sound but quite different in wording from the line quoted here.
