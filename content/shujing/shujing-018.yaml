section: shujing-shang
title: {zh: 盤庚上, en: 'Pangeng, Part One: A Warning to the Nobles'}
aliases: [有條不紊, 洞若觀火, 人惟求舊, Pan Geng Shang]
introduction:
  zh: 商王盤庚把都城遷到殷，臣民多不情願，《盤庚》三篇就是他前後的講話。上篇主要責備散布浮言的世家舊臣。文字古奧，韓愈所謂「佶屈聱牙」即指此類，比喻卻很生動：觀火、網綱、耕田、燎原，都成了後世的成語。
  en: 'King Pangeng moved the Shang capital to Yin against strong resistance. In the first of three addresses he rebukes the old families for stirring up the people. The language is famously hard, but its images became proverbs: watching a fire, a net on its rope, a farmer’s harvest, a blaze on the plain.'
anthology: 百姓不肯在新都安居，盤庚看出是貴族在背後煽動，便把他們都叫到王庭。他說：你們的心思，我像看火一樣清楚。有話不來告訴我，卻拿謠言嚇唬百姓，等野火燒遍原野，還撲得滅嗎？他也念舊，說你們的祖先和我的祖先同過甘苦，我不會隨便處罰誰；但從今以後，各人做好本分，管住自己的嘴。
corrections:
  - {segment: 018-2a.5, old: 慼出矢言。, new: 慼，出矢言，, reason: Punctuation follows the sentence structure.}
  - {segment: 018-2a.34, old: 格汝眾。, new: 「格汝眾，, reason: Punctuation follows the sentence structure.}
  - {segment: 018-2a.35, old: 予告汝訓。汝, new: 予告汝訓：汝, reason: Punctuation follows the sentence structure.}
  - {segment: 018-2a.75, old: (相時憸民), new: 相時憸民, reason: Editorial doublet; the received 憸 replaces the non-BMP form.}
  - {segment: 018-2a.76, old: 相時𢘁民，, new: ，, reason: Editorial doublet; the received 憸 replaces the non-BMP form.}
  - {segment: 018-2a.83, old: 惡之易也若火, new: 若火, reason: Phrase intruded from the quotation in the Zuo Tradition; absent from siku-shujing.}
retained:
  - {segment: 018-2a.104, text: 老侮, reason: 'Edition difference: sbck-shujing has 侮老.'}
paragraphs:
  - first: 018-2a.2
    last: 018-2a.25
    opening: 盤庚遷于殷
    vernacular: 盤庚遷都到殷，臣民不喜歡這個住處，他便召集眾多親近的大臣，出去傳達誓言，說：「我們的王遷來，已經在這裡安家；這是看重我們的人民，不讓大家都受害而死。大家不能互相救助而生存，就算去占卜考問，又能怎麼樣呢？先王有規矩，恭謹地對待天命；即使這樣還不能長久安寧，不能常住一個都邑，到現在已經換了五處國都。如今若不繼承古例，就不知道上天將斷絕我們的國運，更何況說能繼續先王的功業呢？就像倒下的樹又長出新芽，上天將使我們的國運在這新都延續下去，繼續復興先王的大業，安定四方。」
    english: 'Pangeng moved to Yin, and the people were not content with their dwelling. He called his many kinsmen to go out with a solemn declaration: “Our king has come and made his home here. He values our people and would not have them all destroyed. If you cannot help one another to live, what use is it to consult the oracle? The former kings had their practice and reverently heeded the Mandate of Heaven. Even so they had no lasting rest and no lasting city; by now there have been five capitals. If we do not follow the old example, we fail to see that Heaven will cut off our mandate. How then could we carry on the former kings’ achievements? As a fallen tree puts out shoots, Heaven will prolong our mandate in this new city, so that we continue and restore their great work and bring peace to the four quarters.”'
    readings:
      - {lemma: 稽, pinyin: jī}
    variants:
      - lemma: 蘖
        kind: textual
        text: 枿
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「枿」，馬融解作樹倒之後再生的枝條。
          en: Another copy in the Shiwen has 枿, which Ma Rong explains as the new growth of a fallen tree.
  - first: 018-2a.26
    last: 018-2a.47
    opening: 盤庚斅于民
    vernacular: 盤庚開導人民，先從在位的大臣做起，用舊有的規矩來整頓法度。他說：「誰也不准隱瞞小民的規勸！」王命令眾人都到王庭來。王這樣說：「來吧，你們各位，我要告誡你們：你們要設法去掉私心，不要傲慢，不要貪圖安逸。從前我們的先王，也總想任用世家舊臣共同理政。先王發布政令，他們不隱瞞其中的旨意，先王因此很敬重他們。他們沒有不當的言論，人民因此大為改變。現在你們吵吵嚷嚷，編造些邪惡浮淺的話要人相信，我不知道你們在爭辯什麼！
    english: 'To instruct the people, Pangeng began with those in office, using long-standing practice to set the rules right. He said, “Let none dare to suppress the complaints of the common people!” The king ordered them all to come to the court. The king spoke thus: “Come, all of you. I have instruction for you. Set about putting away your selfish thoughts; do not be proud or pursue your comfort. Of old our former kings also sought to employ men of the old families to share in government. When the king issued his orders, they did not conceal his intent, and so he greatly respected them. They spoke no reckless words, and so the people were greatly changed. Now you clamor and win belief for dangerous, shallow talk. I do not know what you are disputing!'
    readings:
      - {lemma: 共, pinyin: gòng}
    variants:
      - lemma: 人
        context: 人之
        kind: textual
        text: 民
        witness: qijing-kaowen
        note:
          zh: 《考文》古本作「小民」，明指平民；這裡的「小人」也沒有貶義。
          en: The Kaowen’s old copy has 小民, “common people.” The received 小人 has no moral sense here either.
  - first: 018-2a.48
    last: 018-2a.67
    opening: 非予自荒茲
    vernacular: 不是我自己廢棄了這種德行，是你們藏起我的好意，不敬畏我。我看這情形就像看火一樣清楚。也是我謀劃不周，才造成你們的放縱。就像網結在綱繩上，才有條理而不紊亂；就像農夫在田裡努力耕種，才會有秋收。你們能去掉私心，把實在的好處施給人民，以至於親戚朋友，那才可以大膽地說，你們積有德行！如果你們不怕遠近將有大害，像懶惰的農夫貪圖安逸，不努力勞作，不耕種田地，那就不會有黍稷可收。
    english: It is not I who have abandoned this virtue. You conceal my goodwill and do not fear me, the One Man. I see it as clearly as one watches a fire. Yet my own poor planning has allowed your excesses. It is like a net on its main rope, orderly and untangled. It is like a farmer who works hard in his fields and so has a harvest. If you can put away your selfish thoughts and do real good to the people, as well as to your relatives and friends, then you may boldly say that you have stored up virtue! But if you do not fear great harm far and near, you are lazy farmers at their ease, who will not toil or work the land and so will have no millet.
    variants:
      - lemma: 昏
        kind: textual
        text: 暋
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「暋」，意思是勉力，可見這裡的「昏」不是昏暗。
          en: The Shiwen records 暋, “to exert oneself,” showing that 昏 here does not mean “dark.”
      - lemma: 越
        kind: textual
        text: 粤
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「粵」，可見「越」在這裡是虛詞，不是越過的意思。
          en: The Shiwen records the particle 粵 in another copy, showing that 越 does not mean “go beyond” here.
    famousLines:
      - {lemma: 若網在綱有條而不紊, english: 'Like a net on its main rope, orderly and untangled.'}
  - first: 018-2a.68
    last: 018-2a.88
    opening: 汝不和吉言
    vernacular: 你們不把好話向百姓宣講，是你們自己種下禍害。你們做出敗壞、禍亂、奸邪的事，害了自身。你們既然帶領人民做壞事，就要承受那痛苦，到時後悔又怎麼來得及！看看這些小民，他們還顧及規勸的話，怕嘴裡說出錯話，何況我掌握著你們的生死！你們為什麼不來告訴我，卻用沒有根據的話互相鼓動？你們恐嚇迷惑民眾，就像大火在原野上燃燒，連靠近都不能，還能撲滅嗎？那就是你們自己造成不安，不是我有過錯！
    english: 'By not spreading good words among the people, you breed poison for yourselves. You work ruin and treachery and bring disaster on your own persons. Having led the people into wrong, you will bear the pain, and what use will regret be then? Look at these humble people. Even they heed words of warning, for fear that a wrong word may escape them. How much more should you, when I decide whether your lives are short or long! Why not tell me, instead of stirring one another up with idle talk? You frighten and mislead the multitude. It is like a fire blazing on the plain: if it cannot be approached, can it still be put out? Then it will be you who made the trouble, and no fault of mine!'
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 長, pinyin: cháng}
      - {lemma: 沈, pinyin: chén}
    variants:
      - lemma: 嚮
        kind: textual
        text: 鄉
        witness: zuo-007
        note:
          zh: 《左傳》引作「鄉邇」，「鄉」同「嚮」；所引句子前面還多出「惡之易也」四字。
          en: The Zuo Tradition quotes the line with 鄉 for “face toward,” and prefaces it with “the spread of evil.”
    famousLines:
      - {lemma: 若火之燎于原不可嚮邇, english: 'Like a fire blazing on the plain, which cannot be approached.'}
  - first: 018-2a.89
    last: 018-2a.108
    opening: 遲任有言曰
    vernacular: 遲任說過：『用人要找舊的，器物卻不找舊的，而要新的。』從前我們的先王，同你們的祖輩父輩共享安樂，共擔辛勞；我怎敢對你們動用不當的刑罰？世世代代都記著你們的功勞，我不會掩蓋你們的好處。現在我隆重地祭祀先王，你們的祖先也跟著一同受祭。是降福還是降災，我也不敢動用不合德義的賞罰。我把艱難的事告訴你們，要像射箭有靶子一樣不可偏離。你們不要欺侮年老的人，不要輕視孤弱年幼的人。各自在住處作長久打算，努力使出你們的力量，聽從我的謀劃。
    english: 'Chi Ren had a saying: ‘In men seek the old; in vessels seek not the old but the new.’ Of old our former kings shared ease and toil with your grandfathers and fathers. Would I dare to punish you unjustly? Your services have been counted for generations, and I will not hide your merits. When I make the great offering to the former kings, your ancestors join them in receiving it. They send blessing or disaster, and I dare not reward you unjustly either. I tell you of the difficult task; keep to it as an archer to his mark. Do not scorn the aged, or treat the orphaned and young as weak. Let each of you settle for good in his dwelling, put forth his strength, and follow the plans that I make.'
    readings:
      - {lemma: 任, pinyin: rén, reason: {zh: 人名, en: A personal name}}
      - {lemma: 與, pinyin: yù}
      - {lemma: 長, pinyin: cháng}
    variants:
      - lemma: 掩
        kind: textual
        text: 弇
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「弇」，同樣是遮蓋的意思。
          en: Another copy in the Shiwen has 弇, a rarer word for covering something up.
  - first: 018-2a.109
    last: 018-2a.121
    opening: 無有遠邇用
    vernacular: 不論親疏遠近，我都用刑罰懲治該死的罪行，用賞賜表彰善行。國家治理得好，是你們眾人的功勞；國家治理得不好，是我一人有過失，應當受罰。你們所有的人，要把我的話傳達下去：從今以後，各自恭敬地做好你們的事，整肅你們的職位，管住你們的嘴。等到懲罰落到你們身上，後悔就來不及了。」
    english: 'Whether you are distant or near, I will punish deadly crimes and honor good deeds with rewards. If the state fares well, it is due to you all. If it fares ill, it is because I, the One Man, have erred and deserve the penalty. All of you, pass on this announcement: from now on, let each attend respectfully to his business, keep order in his post, and control his mouth. When punishment reaches you, it will be too late for regret.”'
