section: shujing-zhou
title: {zh: 多士, en: To the Many Officers of Yin}
aliases: [有冊有典, Duo Shi]
author: {zh: 周公, en: The Duke of Zhou}
introduction:
  zh: 洛邑建成後，殷的舊臣被遷到這裡，周公以王命向他們訓話。他用「殷革夏命」的先例說明周代殷同樣出於天意，又許以土地，警以刑罰。「惟殷先人有冊有典」一句，常被引為商代已有簡冊文獻的證據。
  en: The officers of fallen Yin have been deported to Luo, and the Duke of Zhou addresses them in the king’s name. Their own records, he says, show Yin replacing Xia just as Zhou has replaced Yin. Notice the mixture of argument, promise and threat, and the early mention of Shang books.
anthology: 被遷到洛邑的殷朝舊臣滿腹怨氣。周公對他們說：不是我們小小的周國敢奪你們的天下。你們的祖先留有典冊，上面明明記著商怎樣取代了夏，如今不過是同樣的事又發生了一次。你們說當年夏的舊臣還能在商朝做官，可我只用有德的人。安心住下吧，田地仍是你們的；若不安分，失去的就不只是田地了。
corrections:
  - {segment: 042-2a.10, old: 敕殷命，, new: 敕殷命, reason: Punctuation follows the sentence structure.}
  - {segment: 042-2a.111, old: 王曰。又曰：, new: 王曰：, reason: Punctuation follows the sentence structure.}
  - {segment: 042-2a.112, old: 「時予。乃或言爾攸居。」, new: 「又曰時予，乃或言爾攸居。」, reason: Punctuation follows the sentence structure.}
paragraphs:
  - first: 042-2a.2
    last: 042-2a.21
    opening: 惟三月周公
    vernacular: 三月，周公初次在新都洛邑，告誡商王的舊臣。王這樣說：「你們這些殷遺留下來的眾臣，不幸啊，上天給殷降下了滅亡的大禍。我們周國佑助天命，奉行上天顯明的威嚴，執行王者的懲罰，宣告殷的天命已被上帝終止。所以你們眾臣要知道，不是我們小國敢奪取殷的天命。是上天不把天命給那誣罔而又一味作亂的人，才來輔助我們。我們哪裡敢謀求王位？是上帝不給你們。我們下民的所作所為，正顯示著上天的顯明可畏。
    english: 'In the third month the Duke of Zhou, for the first time in the new city of Luo, made an announcement to the officers of the Shang king. The king spoke thus: “You many officers who remain from Yin! Unpitying, high Heaven sent great ruin on Yin. We of Zhou, assisting its mandate and bearing its manifest terrors, carried out the royal punishment and declared the mandate of Yin ended by the Lord. So, you officers, it was not that our small state dared to aim at Yin’s mandate. Heaven would not give it to those who were false and obstinately disorderly, and it helped us. Would we have dared to seek the throne? The Lord would not give it to you. In what our lowly people hold to and do, Heaven’s bright terror is shown.'
    readings:
      - {lemma: 弔, pinyin: dì}
      - {lemma: 喪, pinyin: sàng}
    variants:
      - lemma: 弋
        kind: textual
        text: 翼
        witness: jingdian-shiwen
        note:
          zh: 馬融本作「翼」，《釋文》說意思相同，都是奪取；也有人照「翼」字解作輔助。
          en: Ma Rong has 翼. The Shiwen says that the sense, “seize,” is the same, though some interpreters take it literally as “assist.”
  - first: 042-2a.22
    last: 042-2a.50
    opening: 我聞曰上帝
    vernacular: 我聽說：『上帝節制人的逸樂。』夏王不節制逸樂，上帝就降下警告，勸導這夏王。他不能聽從上帝，大肆放縱，還有種種說辭。因此上天不再顧念他，不再聽他，廢除了夏的大命，降下懲罰。於是命令你們的先祖成湯革除夏命，任用傑出的人治理四方。從成湯到帝乙，沒有不彰明德行、慎重祭祀的，上天也就大力扶立、保護、安定殷國。殷王也不敢違失上帝的意旨，沒有不配合上天而施予恩澤的。到了近來那位繼位的王，全不明白天意，更何況說能聽取、顧念先王為國家辛勞的事呢？他大肆放縱享樂，不顧天道的顯明和人民的可敬。因此上帝不再保佑，降下這樣的滅亡大禍。上天不把天命給不彰明德行的人。凡是四方大小國家的滅亡，沒有不是有罪狀而受罰的。」
    english: I have heard it said, ‘The Lord on High restrains indulgence.’ Xia would not keep its indulgence within bounds, so the Lord sent down warnings to guide it. Its ruler could not heed the Lord, gave himself to great excess, and made excuses. So Heaven no longer considered or heard him, but annulled the great mandate and sent down punishment. It then commanded your ancestor Tang the Victorious to remove Xia and govern the four quarters with outstanding men. From Tang to Di Yi, all made virtue bright and cared for the sacrifices, and Heaven firmly established, protected and ordered Yin. The kings of Yin did not dare to fail the Lord, and all matched Heaven in their bounty. But their last successor had no understanding of Heaven; how much less would he heed or consider the former kings’ toil for their house? He was greatly dissolute and had no regard for Heaven’s clear law or the respect due to the people. So the Lord on High did not protect him, and sent down this great ruin. Heaven does not give to those who do not make their virtue bright. Whenever a state in the four quarters, small or great, is destroyed, there are always grounds for its punishment.”
    readings:
      - {lemma: 喪, context: 喪惟, pinyin: sàng}
      - {lemma: 喪, context: 喪罔, pinyin: sàng}
    variants:
      - lemma: 泆
        context: 泆有
        kind: textual
        text: 屑
        witness: jingdian-shiwen
        note:
          zh: 馬融本作「屑」，解作過分，與《多方》的「屑有辭」用字相同。
          en: Ma Rong has 屑, glossed “excess,” the word used in a parallel phrase of the Many Regions chapter.
      - lemma: 泆
        context: 泆罔
        kind: textual
        text: 洪
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「洪」，是大的意思；今本「泆」指放縱，與上文「大淫泆」相應。
          en: The Kaowen’s old copy has 洪, “vast.” The received 泆, “indulgence,” echoes the charge against Xia above.
  - first: 042-2a.51
    last: 042-2a.64
    opening: 王若曰爾殷
    vernacular: 王這樣說：「你們殷的眾臣，現在我們周王很好地承奉上帝的事，得到命令說：『滅掉殷。』我們已把執行的結果稟告上帝。我們做事並不另找敵人，只以你們的王室為敵。我要說：『是你們太不守法度，我們沒有驚動你們，亂子是從你們的城邑裡起來的。』我也想到上天已經給殷降下大禍，所以不再治你們的罪。」
    english: 'The king spoke thus: “You many officers of Yin, our kings of Zhou have served the Lord’s business well. There came a command, ‘Cut off Yin,’ and we reported its execution to the Lord. In our work we had no second enemy; only your royal house was our enemy. I will say, ‘You were utterly lawless. We did not disturb you; it came from your own city.’ I also consider that Heaven has already brought great calamity on Yin, and so I do not punish you.”'
    readings:
      - {lemma: 適, context: 適惟, pinyin: dí, reason: {zh: 通「敵」, en: 'For 敵: enemy'}}
      - {lemma: 適, context: 適予, pinyin: dí, reason: {zh: 通「敵」, en: 'For 敵: enemy'}}
  - first: 042-2a.65
    last: 042-2a.82
    opening: 王曰猷告爾
    vernacular: 王說：「啊，告訴你們眾臣。我因此把你們遷到西邊來居住。不是我生性不讓人安寧，這是天命，不可違抗。我不敢拖延，不要怨恨我。你們知道，殷的先人有簡冊，有典籍，記載著殷革除夏命的事。現在你們又說：『夏的舊臣被選用在殷的朝廷，在百官中擔任職務。』我只聽從並任用有德的人，所以我才敢到大邑商去尋求你們。我只是寬赦憐憫你們，這不是我的過錯，這是天命。」
    english: The king said, “Ah! I tell you, officers, this is why I have moved you west. It is not that I, the One Man, am restless by nature. It is the Mandate of Heaven; do not oppose it. I dare not delay; do not resent me. You know that your forebears of Yin had documents and records telling how Yin removed the mandate of Xia. Now you also say, ‘Men of Xia were chosen for the royal court and held posts among the officials.’ I, the One Man, listen to and employ only the virtuous, and that is why I ventured to seek you out in the heavenly city of Shang. I am simply pardoning and pitying you. It is no fault of mine; it is the Mandate of Heaven.”
  - first: 042-2a.83
    last: 042-2a.97
    opening: 王曰多士昔
    vernacular: 王說：「眾臣們，從前我從奄地回來，對你們四國的人民大加寬赦，保全了你們的性命。我於是公開執行上天的懲罰，把你們遷到遠方，讓你們就近臣服我們周室，多多恭順。」王說：「告訴你們殷的眾臣，現在我不殺你們，我只是重申這個命令。現在我在這洛水邊建造大城，是因為四方諸侯沒有朝貢的地方，也是為了你們眾臣有地方效力，奔走臣服於我們，多多恭順。
    english: The king said, “Officers, when I came back from Yan, I greatly eased the sentence on the people of your four states. I then openly carried out Heaven’s punishment by moving you far away, to be close to our house and serve it with much obedience.” The king said, “I tell you, officers of Yin, I am not going to kill you now; I only repeat that command. I have built a great city here on the Luo because the four quarters had no place to come as guests, and also as a place for you officers to serve, hastening about as our subjects with much obedience.
    readings:
      - {lemma: 比, pinyin: bì}
  - first: 042-2a.98
    last: 042-2a.112
    opening: 爾乃尚有爾
    vernacular: 你們還可以擁有你們的土地，你們還可以安心地勞作和休息。你們能夠恭敬，上天就會賜福憐憫你們。你們不能恭敬，就不只是不能擁有土地，我還要把上天的懲罰加到你們身上。現在你們要住在你們的城邑裡，繼續你們的生業，在這洛地就會有事可做，有豐收的年成。你們的子孫也會興旺起來，這都從你們遷居開始。」王說：「我再說一遍，要順從我，才談得上你們長久安居。」
    english: 'You may still have your lands, and you may still work and rest in peace. If you can be reverent, Heaven will be generous and pity you. If you cannot, not only will you not have your lands, but I will bring Heaven’s punishment on your persons. Now live in your city and carry on your occupations, and you will have work and good years here on the Luo. Your children will prosper, and it will date from your removal.” The king said, “I say again: follow me, and then we may speak of your dwelling here for good.”'
    variants:
      - lemma: 啻
        kind: textual
        text: 翅
        witness: jingdian-shiwen
        note:
          zh: 徐邈本作「不翅」，與「不啻」同音同義，即不止、不但。
          en: Xu Miao’s text has 翅, a homophone spelling of the same expression, “not only.”
