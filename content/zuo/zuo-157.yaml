section: zuo-cheng
title: {zh: 楚歸晉知罃, en: Chu Releases Zhi Ying}
subtitle: {zh: 成公三年, en: 'Duke Cheng, year 3 (588 BCE)'}
aliases: [知罃對楚王問, 無怨無德, 死且不朽, 晉作六軍, Chu Gui Jin Zhi Ying]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 知罃在邲之戰被俘，九年後因交換而獲釋。楚王送行時連問他怨不怨、感不感激、怎樣報答，他句句把私人恩怨歸到兩國的公事上，最後竟說戰場相見將拚死一戰，就是報答。這番不卑不亢的對話是《左傳》的名篇。
  en: Captured at Bi, Zhi Ying is exchanged nine years later. The Chu king asks whether he is resentful, whether he is grateful, and how he will repay the favor. Each answer turns the personal into the public, and the last is a promise to fight Chu to the death. The year closes with a merchant who refuses unearned thanks.
anthology: 楚王送別被囚多年的知罃，問他：你怨我嗎？他說，是自己無能才被俘，怨不得誰。那麼感激我嗎？他說，兩國為百姓講和，與他個人無關。楚王追問他怎樣報答。知罃說：我若能活著繼承父職，將來帶兵遇上您的軍隊，一定竭力死戰，絕不躲避，這就是報答。楚王感歎晉國不可與爭，用隆重的禮節送他回去。
corrections:
  - {segment: 008-80a.8, old: 「仲行, new: 「中行, reason: 'Received reading 中, as in siku-zuo.'}
paragraphs:
  - first: 008-57a.2
    last: 008-72a.2
    opening: 三年春王
    kind: annals
    vernacular: 三年春天，周曆正月，成公會合晉侯、宋公、衛侯、曹伯攻打鄭國。辛亥日，安葬衛穆公。二月，成公從攻打鄭國的戰役回國。甲子日，宣公的新廟發生火災。哭了三天。乙亥日，安葬宋文公。夏天，成公前往晉國。鄭國的公子去疾率領軍隊攻打許國。成公從晉國回來。秋天，叔孫僑如率領軍隊包圍棘邑。舉行盛大的求雨祭祀。晉國的郤克、衛國的孫良夫攻打廧咎如。冬十一月，晉侯派荀庚來聘問。衛侯派孫良夫來聘問。丙午日，與荀庚結盟。丁未日，與孫良夫結盟。鄭國攻打許國。
    english: In the third year, in spring, in the king’s first month, the duke joined the Marquis of Jin, the Duke of Song, the Marquis of Wey and the Earl of Cao in attacking Zheng. On the day xinhai, Duke Mu of Wey was buried. In the second month the duke returned from the attack on Zheng. On the day jiazi the new temple burned, and there was wailing for three days. On the day yihai, Duke Wen of Song was buried. In summer the duke went to Jin. Prince Quji of Zheng led an army and attacked Xu. The duke returned from Jin. In autumn Shusun Qiaoru led an army and besieged Ji. There was a great rain sacrifice. Xi Ke of Jin and Sun Liangfu of Wey attacked the Qianggaoru. In winter, in the eleventh month, the Marquis of Jin sent Xun Geng on a friendly mission, and the Marquis of Wey sent Sun Liangfu on a friendly mission. On the day bingwu a covenant was made with Xun Geng, and on the day dingwei with Sun Liangfu. Zheng attacked Xu.
    variants:
      - lemma: 穆
        kind: textual
        text: 繆
        witness: gongyang
        note:
          zh: 《公羊》經文作「繆公」；用作諡號時，「繆」與「穆」相通，讀音也相同。
          en: The Gongyang’s Annals has 繆, which as a posthumous name is interchangeable with 穆 and read the same.
      - lemma: 廧
        kind: textual
        text: 將
        witness: gongyang
        note:
          zh: 《公羊》經文作「將咎如」，是這支赤狄名稱的另一種音譯。
          en: The Gongyang’s Annals has 將, another transcription of this Red Di tribe’s name.
      - lemma: 廧
        kind: textual
        text: 牆
        witness: guliang
        note:
          zh: 《穀梁》經文把這支赤狄寫作「牆咎如」。
          en: The Guliang’s Annals writes the name of this Red Di people with 牆.
  - first: 008-74a.2
    last: 008-77a.1
    opening: 三年春諸
    vernacular: 三年春天，諸侯攻打鄭國，駐紮在伯牛，是為了討伐鄭國在邲之戰中的二心。接著向東侵襲鄭國。鄭國的公子偃率領軍隊抵禦，命令東部邊邑的軍隊埋伏在鄤地，在丘輿打敗了他們。皇戌到楚國進獻戰利品。夏天，成公前往晉國，拜謝收回汶水以北的田地。許國依仗楚國而不事奉鄭國，鄭國的子良便攻打許國。
    english: In the spring of the third year the lords attacked Zheng and encamped at Boniu, to punish its conduct in the campaign of Bi. They then pushed east into Zheng. Prince Yan of Zheng led an army to resist them, had the eastern border troops lay an ambush at Man, and defeated them at Qiuyu. Huang Xu went to Chu to present the spoils. In summer the duke went to Jin to give thanks for the fields north of the Wen. Xu, relying on Chu, would not serve Zheng, and Ziliang of Zheng attacked it.
  - first: 008-77a.2
    last: 008-77a.31
    opening: 晉人歸楚
    vernacular: 晉國人把楚國的公子穀臣和連尹襄老的屍首歸還楚國，來換取知罃。這時知罃的父親荀首已經是中軍佐，所以楚國人答應了。楚王送別知罃，說：「您大概怨恨我吧？」知罃回答說：「兩國交戰，臣沒有才能，不能勝任，做了俘虜。您的手下沒有用我的血來塗鼓，讓我回國去受刑，這是您的恩惠。臣實在沒有才能，又敢怨恨誰呢？」楚王說：「那麼感激我嗎？」回答說：「兩國為自己的社稷打算，想讓百姓得到喘息，各自克制怒氣，互相諒解。雙方釋放被囚的俘虜，來促成友好。兩國友好，臣並沒有參與，又敢感激誰呢？」
    english: Jin offered to return Prince Guchen and the body of the court officer Xiang Lao to Chu in exchange for Zhi Ying. By then his father Xun Shou was second in the central army, so Chu agreed. Seeing Zhi Ying off, the king said, “I suppose you resent me?” He replied, “Our two states took up arms, and being without talent I was unequal to my task and became a captive. Your officers did not smear the drums with my blood, and are sending me home to be punished. That is your kindness. The want of talent was my own; whom would I dare resent?” The king said, “Then are you grateful to me?” He replied, “Our two states, thinking of their altars and seeking relief for their people, have each curbed their anger and forgiven the other. Both are freeing prisoners to seal their friendship. Their friendship is no doing of mine; to whom would I dare be grateful?”
    readings:
      - {lemma: 知, context: 求知, pinyin: zhì, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 知, context: 送知, pinyin: zhì, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 勝, pinyin: shēng}
      - {lemma: 好, context: 好二, pinyin: hào}
      - {lemma: 好, context: 好臣, pinyin: hào}
      - {lemma: 與, context: 與及, pinyin: yù}
  - first: 008-77a.32
    last: 008-78a.1
    opening: 王曰子歸
    vernacular: 楚王說：「您回去以後，用什麼報答我？」回答說：「臣談不上有怨恨，您也談不上有恩德，沒有怨恨也沒有恩德，不知道要報答什麼。」楚王說：「即使這樣，也一定要告訴我。」回答說：「託您的福，被囚的臣能把這把骨頭帶回晉國，我們國君如果殺了我，我死了也不朽。如果託您的恩惠而赦免我，把我交給您的外臣荀首，荀首向我們國君請求，在宗廟裡殺了我，我死了也不朽。如果國君不准殺我，而讓我繼承宗族的職位，輪到我擔任軍職，率領一支軍隊去守衛邊疆。那時即使遇上您的部下，也不敢迴避，只有竭盡全力，拚死作戰，沒有二心，來盡臣子的禮，這就是我用來報答您的。」楚王說：「晉國是不能同它相爭的。」於是對他隆重地以禮相待，送他回國。
    english: The king said, “When you are home, how will you repay me?” He replied, “I have no grounds for resentment, and you have no claim to gratitude. With neither resentment nor gratitude, I do not know what there is to repay.” The king said, “Even so, you must tell me.” He replied, “If by your grace this prisoner can bring his bones back to Jin, and our ruler puts me to death, I shall die but not decay. If, following your kindness, he spares me and gives me to your foreign servant Shou, and Shou with our ruler’s leave puts me to death in our ancestral temple, then too I shall die but not decay. If leave is refused, and I am made to succeed to my family’s office, and in my turn take command of some small force to guard the frontier, then even if I meet your officers I will not dare to avoid them. I will give all my strength and fight to the death with an undivided heart, to do my whole duty as a subject. That is how I will repay you.” The king said, “We cannot yet contend with Jin.” He treated him with great ceremony and sent him home.
  - first: 008-78a.2
    last: 008-80a.1
    opening: 秋叔孫僑
    vernacular: 秋天，叔孫僑如包圍棘邑，是為了收取汶水以北的田地。棘邑不肯服從，所以包圍它。晉國的郤克、衛國的孫良夫攻打廧咎如，是討伐赤狄的殘餘。廧咎如潰散了，這是因為在上的人失去了民心。
    english: In autumn Shusun Qiaoru besieged Ji in the course of taking over the fields north of the Wen. Ji would not submit, and so he besieged it. Xi Ke of Jin and Sun Liangfu of Wey attacked the Qianggaoru to chastise the remnant of the Red Di. The Qianggaoru scattered, for their leaders had lost the people.
  - first: 008-80a.2
    last: 008-81a.1
    opening: 冬十一月
    vernacular: 冬十一月，晉侯派荀庚來聘問，並且重溫舊盟。衛侯派孫良夫來聘問，也重溫舊盟。成公問臧宣叔說：「中行伯在晉國，位次排第三；孫子在衛國，位居上卿，該讓誰在先？」臧宣叔回答說：「次等國家的上卿，相當於大國的中卿，中卿相當於大國的下卿，下卿相當於大國的上大夫。小國的上卿，相當於大國的下卿，中卿相當於大國的上大夫，下卿相當於大國的下大夫。高低這樣排，是古代的制度。衛國對晉國來說，算不上次等國家。晉國是盟主，應當讓晉國在先。」丙午日，與晉國結盟；丁未日，與衛國結盟，這是合禮的。
    english: In winter, in the eleventh month, the Marquis of Jin sent Xun Geng on a friendly mission and to renew the covenant, and the Marquis of Wey sent Sun Liangfu to do the same. The duke asked Zang Xuanshu, “Zhonghang Bo ranks third in Jin, while Master Sun is the senior minister in Wey. Which should come first?” He replied, “The senior minister of a second-rank state equals the middle minister of a great one; its middle minister equals the junior, and its junior a senior grandee. The senior minister of a small state equals the junior minister of a great one; its middle minister equals a senior grandee, and its junior a junior grandee. Such is the ancient rule of precedence. Beside Jin, Wey cannot count as a second-rank state. And Jin is leader of the covenant, so it should come first.” The covenant with Jin was made on the day bingwu and that with Wey on the day dingwei. This accorded with ritual.
  - first: 008-81a.2
    last: 008-82a.1
    opening: 十二月甲
    vernacular: 十二月甲戌日，晉國編成六個軍。韓厥、趙括、鞏朔、韓穿、荀騅、趙旃都做了卿，這是獎賞他們在鞌之戰中的功勞。
    english: In the twelfth month, on the day jiaxu, Jin formed six armies. Han Jue, Zhao Kuo, Gong Shuo, Han Chuan, Xun Zhui and Zhao Zhan all became ministers, as a reward for their service at An.
  - first: 008-82a.2
    last: 008-84a.1
    opening: 齊侯朝于
    vernacular: 齊侯到晉國朝見，正要舉行授玉的儀式。郤克快步上前說：「這一趟，您是因為婦人的那一笑才屈尊前來的，我們國君不敢當。」晉侯設宴招待齊侯。齊侯注視著韓厥。韓厥說：「您認得我嗎？」齊侯說：「服裝換了。」韓厥登上堂，舉起酒杯說：「臣當初不敢惜命，正是為了兩位國君今天能同在這座堂上。」
    english: The Marquis of Qi paid a court visit to Jin. As he was about to present his jade, Xi Ke hurried forward and said, “You have been put to this journey by a woman’s laughter. Our ruler does not presume to take the honor.” The Marquis of Jin gave a banquet for him, and he stared at Han Jue. Han Jue said, “Do you know me, my lord?” The Marquis of Qi said, “Your clothes are different.” Han Jue went up, raised his cup and said, “When I did not dare to spare my life, it was so that our two rulers might be in this hall together.”
    readings:
      - {lemma: 為, context: 為婦, pinyin: wèi}
      - {lemma: 為, context: 為兩, pinyin: wèi}
  - first: 008-84a.2
    last: 008-85a.1
    opening: 荀罃之在
    vernacular: 知罃在楚國的時候，有個鄭國商人打算把他藏在裝衣物的大口袋裡帶出去。已經商量好了，還沒動身，楚國人就放他回國了。後來商人到了晉國，知罃好好地款待他，就像他真的救出了自己一樣。商人說：「我沒有那份功勞，怎敢享受那樣的報答？我是個小人，不可以這樣過分地欺騙君子。」於是到齊國去了。
    english: While Zhi Ying was in Chu, a merchant of Zheng had planned to smuggle him out in a clothes sack. The plan was made but not yet carried out when Chu sent him home. Later the merchant went to Jin, and Zhi Ying treated him as well as if he had really got him out. The merchant said, “I did not do the deed; dare I take the reward? I am a petty man, and must not so grossly deceive a gentleman.” And he went on to Qi.
    readings:
      - {lemma: 賈, context: 鄭賈, pinyin: gǔ}
      - {lemma: 褚, pinyin: zhǔ, reason: {zh: 裝衣物的囊, en: A bag for clothing}}
      - {lemma: 賈, context: 之賈, pinyin: gǔ}
      - {lemma: 賈, context: 己賈, pinyin: gǔ}
