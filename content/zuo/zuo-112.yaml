section: zuo-wen
title: {zh: 甯武子不答賦, en: Ning Wuzi Does Not Answer the Songs}
subtitle: {zh: 文公四年, en: 'Duke Wen, year 4 (623 BCE)'}
aliases: [敵王所愾, 同仇敵愾, 秦伯哀江, Ning Wu Zi Bu Da Fu]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 魯文公宴請衛國使者，點了兩首天子宴諸侯時才用的詩。甯武子既不辭謝，也不回應，被問起時只說以為樂工在練習。這是春秋賦詩禮節的好例子：糾正主人的僭越，又給他留了臺階。同年秦穆公為盟國江的滅亡舉哀，藉以自警。
  en: At a banquet Lu performs two Songs reserved for the king’s feasts. The guest makes no response, and when asked says that he thought the musicians were rehearsing, correcting his host while sparing his face. Meanwhile Duke Mu of Qin mourns a fallen ally beyond what custom requires, as a warning to himself.
anthology: 衛國的甯武子來訪，魯文公在宴會上叫人唱《湛露》和《彤弓》。照規矩客人該回敬一首，他卻像沒聽見一樣。文公派人悄悄去問，他說：我還以為是樂工練習，碰巧唱到這兩首呢。那是天子宴請諸侯、賞賜功臣時用的詩，我只是個小國的使臣，哪敢冒領這樣的大禮，自討罪過？
corrections:
  - {segment: 006-82a.3, old: 云，, new: 云：, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 006-83a.6, old: 不荅賦, new: 不答賦, reason: Rare graphic form of 答.}
paragraphs:
  - first: 006-68a.2
    last: 006-74a.3
    opening: 四年春公
    kind: annals
    vernacular: 四年春季，文公從晉國回來。夏季，到齊國迎娶姜氏。狄人侵襲齊國。秋季，楚國人滅了江國。晉侯攻打秦國。衛侯派甯俞來聘問。冬季十一月壬寅日，夫人風氏去世。
    english: In the fourth year, in spring, the duke returned from Jin. In summer, the bride Jiang was fetched from Qi. The Di invaded Qi. In autumn, the men of Chu extinguished Jiang. The Marquis of Jin attacked Qin. The Marquis of Wey sent Ning Yu on a friendly mission. In winter, in the eleventh month, on the day renyin, the consort Lady Feng expired.
  - first: 006-76a.2
    last: 006-79a.1
    opening: 四年春晉
    vernacular: 四年春季，晉國人把孔達送回衛國，認為他是衛國的賢臣，所以赦免了他。夏季，衛侯到晉國拜謝。曹伯到晉國商定貢賦的數額。
    english: In the fourth year, in spring, Jin sent Kong Da back to Wey, sparing him as one of Wey’s best men. In summer, the Marquis of Wey went to Jin to give thanks. The Earl of Cao went to Jin to settle his contributions.
    readings:
      - {lemma: 正, pinyin: zhēng}
  - first: 006-79a.2
    last: 006-81a.1
    opening: 逆婦姜于
    vernacular: 到齊國迎娶姜氏，卿沒有前去，這是不合禮的。君子因此知道出姜在魯國不會得到敬重，說：「用高貴的人去下聘，卻用低微的人去迎娶，她是國君的夫人卻輕視她，立了她又等於廢棄她，背棄信用而損害內宮之主，這樣的事在國家一定引起動亂，在家族一定導致滅亡。得不到敬重是當然的！《詩》說：『敬畏上天的威嚴，因此保有福祿』，說的就是要敬重主人。」秋季，晉侯攻打秦國，包圍邧邑、新城，以報復王官那一仗。
    english: The bride Jiang was fetched from Qi, but no minister went. This was contrary to ritual. From this the gentleman knew that she, later called the Departed Jiang, would not be respected in Lu. He said, “She was betrothed through a noble and fetched by a lowly man, made the lady and belittled, established and set aside. To break faith and undermine the mistress of the house brings disorder to a state and ruin to a family. No wonder she was not respected! The Songs say, ‘Fear the majesty of Heaven, and so keep its blessing.’ That means revering the one who presides.” In autumn, the Marquis of Jin attacked Qin and besieged Yuan and Xincheng, to avenge the Wangguan campaign.
  - first: 006-81a.2
    last: 006-83a.1
    opening: 楚人滅江
    vernacular: 楚國人滅了江國，秦伯為此改穿素服，搬出正寢居住，撤去盛饌和音樂，超過了應有的禮數。大夫勸諫。穆公說：「同盟國滅亡，雖然不能救它，怎敢不哀憐？我是藉此警惕自己。」君子說：「《詩》說：『那夏、商兩國，政事不得人心；四方的各國，於是探究，於是思量』，說的就是秦穆公了。」
    english: When Chu extinguished Jiang, the Earl of Qin put on plain clothes for it, moved out of his chambers and gave up feasting and music, beyond the prescribed measure. His grandees remonstrated. He said, “An ally has been extinguished. Though I could not save it, how dare I not grieve? I am warning myself.” The gentleman says, “The Songs say, ‘Those two kingdoms failed in their government, and so these four quarters searched and pondered.’ That describes Duke Mu of Qin.”
    readings:
      - {lemma: 為, pinyin: wèi}
      - {lemma: 度, pinyin: duó}
    variants:
      - lemma: 惟彼
        kind: textual
        text: 維此
        witness: shijing-241
        note:
          zh: 今本《詩經·皇矣》作「維此二國」，下文作「維彼四國」，「彼」「此」與這裡所引恰好互換。
          en: The received Song “Huang yi” has “these two states” and “those four states,” the reverse of the quotation here.
      - lemma: 惟彼二國
        kind: textual
        text: 維此二國
        witness: shijing-241
        note:
          zh: 今本《詩經·皇矣》作「維此二國」「維彼四國」，「彼」「此」與《左傳》所引正好對調。
          en: The received Song has “these two kingdoms” and “those four,” exactly reversing the Zuo’s “those” and “these.”
  - first: 006-83a.2
    last: 006-84a.1
    opening: 衛甯武子
    vernacular: 衛國的甯武子來聘問，文公和他宴飲，為他賦《湛露》和《彤弓》。他不辭謝，也不賦詩回答。文公派外交官私下問他。他回答說：「臣以為是樂工練習，恰好奏到這兩首。從前諸侯正月朝見天子，天子設宴奏樂，在這時賦《湛露》，表示天子像太陽一樣臨照，諸侯聽命效力。諸侯把天子所痛恨的人當作敵人，並且獻上戰功，天子在這時賜給他紅弓一張、紅箭一百支、黑弓十張和黑箭一千支，用宴樂來表彰和報答他的功勞。現在陪臣前來延續舊日的友好，承蒙國君賜宴，怎敢冒犯大禮而自取罪過？」
    english: 'Ning Wuzi of Wey came on a friendly mission. The duke feasted with him and had “Heavy Dew” and “The Red Bow” performed for him. He neither declined the honor nor recited in reply. The duke had an envoy ask him privately. He replied, “I supposed that the musicians had come to those in the course of practice. In former times, when the lords attended the king’s New Year court, he entertained them, and then ‘Heavy Dew’ was performed: the Son of Heaven stood for the sun, and the lords obeyed his commands. When lords fought those whom the king hated and presented their spoils, he gave them a red bow, a hundred red arrows, and black bows with a thousand arrows, marking the reward with a feast. I am a subject’s subject, come to continue an old friendship, and your ruler has condescended to entertain me. How would I dare encroach on such great rites and bring guilt on myself?”'
    readings:
      - {lemma: 為, context: 為賦, pinyin: wèi}
      - {lemma: 正, pinyin: zhēng}
      - {lemma: 樂, pinyin: lè}
  - first: 006-84a.2
    last: 006-85a.1
    opening: 冬成風薨
    vernacular: 冬季，成風去世。
    english: In winter, Cheng Feng expired.
