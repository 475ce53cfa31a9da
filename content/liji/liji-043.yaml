section: liji-scholar
title: {zh: 大學, en: The Great Learning}
aliases: [格物致知, 修身齊家治國平天下, 絜矩之道, Da Xue]
author: {zh: 曾子, en: Zengzi}
translationSource: corpus/liji/liji042.txt
introduction:
  zh: 本篇提出明明德、親民、止於至善三綱領，和從格物到平天下的八條目，以修身為根本。朱熹認為出自曾子及其門人，重排次序、補寫一章，列為《四書》之首；王陽明則主張恢復舊貌。這裡是《禮記》原有的「古本」次序。
  en: In eight linked steps this essay leads from investigating things to bringing peace to the world, with self-cultivation as the root. Zhu Xi credited it to Zengzi’s school, rearranged it and put it first among the Four Books. This is the older order, which Wang Yangming defended.
anthology: 想讓天下太平，先要治好國；想治好國，先要管好家；想管好家，先要修養自己。從天子到平民，根本都在這裡。修身從不欺騙自己開始：厭惡壞事，要像厭惡臭味那樣真切，一個人獨處時也不例外。再拿自己的心去量別人的心：不喜歡上司怎樣待我，就別那樣待下屬。商湯在浴盆上刻著：今天洗得一新，就要天天新，再更新。
retained:
  - {segment: 043-1a.99, text: 大甲, reason: 大 is the old spelling of 太.}
paragraphs:
  - first: 043-1a.3
    last: 043-1a.15
    opening: 大學之道
    translation: '4'
    vernacular: 大學的宗旨，在於彰明自己光明的德性，在於親愛百姓，在於達到並安住於最完善的境界。知道應該止於何處，然後志向才能確定；志向確定，然後心才能寧靜；心寧靜，然後才能安穩；安穩，然後才能思慮周詳；思慮周詳，然後才能有所得。萬物都有根本和末梢，萬事都有終結和開端，知道什麼在先、什麼在後，就接近道了。
    famousLines:
      - {lemma: 大學之道在明明德在親民在止於至善, english: 'The way of great learning lies in making bright virtue shine, in caring for the people, and in resting in the highest good.'}
      - {lemma: 物有本末事有終始知所先後則近道矣, english: 'Things have roots and branches, affairs have ends and beginnings; to know what comes first and last is to be near the Way.'}
  - first: 043-1a.16
    last: 043-1a.43
    opening: 古之欲明
    translation: '7'
    vernacular: 古時候想要把光明的德性彰明於天下的人，先治理好自己的國；想要治理好自己的國，先整頓好自己的家；想要整頓好自己的家，先修養自身；想要修養自身，先端正自己的心；想要端正自己的心，先使自己的意念真誠；想要使意念真誠，先充實自己的認識；充實認識，在於推究事物的道理。事物的道理推究明白了，然後認識才透徹；認識透徹，然後意念才真誠；意念真誠，然後心才端正；心端正，然後自身才有修養；自身有修養，然後家才整齊；家整齊，然後國才安定；國安定，然後天下才太平。從天子直到平民，一律都以修身為根本。根本亂了而末節卻能治理好，是不可能的；對該看重的反而輕忽，對該看輕的反而重視，這樣而能成功，從來沒有過！這就叫做知道根本，這就叫做認識到了極點。
    famousLines:
      - {lemma: 身脩而后家齊家齊而后國治國治而后天下平, english: 'When the self is cultivated, the family is in order; when the family is in order, the state is well governed; when the state is well governed, the world is at peace.'}
  - first: 043-1a.44
    last: 043-1a.68
    opening: 所謂誠其
    translation: '10'
    vernacular: 所謂使意念真誠，就是不要欺騙自己，要像厭惡難聞的氣味一樣，像喜愛美麗的容貌一樣，這就叫做自己心安理得，所以君子獨處時一定要謹慎！小人閒居獨處時做壞事，沒有什麼做不出來的，見到君子才躲躲閃閃，掩蓋自己的壞處，顯示自己的好處。可是別人看他，就像看見他的肺和肝一樣，掩蓋又有什麼用呢。這就是說，內心有什麼真實的東西，就會表現在外面，所以君子獨處時一定要謹慎。曾子說：「十隻眼睛看著，十隻手指著，多麼嚴厲啊！」財富能裝點房屋，德行能潤澤自身，心胸寬廣，身體就安舒，所以君子一定要使意念真誠。
    readings:
      - {lemma: 惡, context: 如惡, pinyin: wù}
      - {lemma: 臭, pinyin: chòu}
      - {lemma: 好, context: 如好, pinyin: hào}
      - {lemma: 好, context: 好色, pinyin: hǎo}
      - {lemma: 謙, pinyin: qiè, reason: {zh: 通「慊」, en: 'For 慊: content'}}
      - {lemma: 厭, pinyin: yǎn, reason: {zh: 通「黶」, en: 'For 黶: furtive'}}
    famousLines:
      - {lemma: 富潤屋德潤身心廣體胖, english: 'Wealth adorns a house and virtue adorns a person; when the mind is broad, the body is at ease.'}
  - first: 043-1a.69
    last: 043-1a.96
    opening: 詩云瞻彼
    translation: '13'
    vernacular: 《詩》說：「看那淇水的彎曲處，綠竹多麼茂美。那位有文采的君子，像骨角經過切磋，像玉石經過琢磨。多麼莊重，多麼威武，多麼光明，多麼顯耀。那位有文采的君子，永遠叫人不能忘記！」「像切磋」，說的是求學；「像琢磨」，說的是自我修養；「莊重威武」，是內心戒慎敬畏；「光明顯耀」，是外表有威儀；「有文采的君子永遠叫人不能忘記」，是說他德行盛大，達到至善，百姓不能忘記他。《詩》說：「啊！前代的君王使人不能忘懷！」後世的君子尊重他們所尊重的賢人，親愛他們所親愛的親人；百姓享受他們留下的安樂，得到他們留下的利益，所以他們去世以後，人們仍然不忘。
    readings:
      - {lemma: 澳, pinyin: yù, reason: {zh: 通「隩」, en: 'For 隩: river bend'}}
      - {lemma: 切, context: 子如切, pinyin: qiē}
      - {lemma: 切, context: 兮如切, pinyin: qiē}
      - {lemma: 樂, context: 樂其, pinyin: lè}
      - {lemma: 樂, context: 樂而, pinyin: lè}
    variants:
      - lemma: 澳
        kind: textual
        text: 隩
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「奧」，又作「隩」，都指河岸彎曲的地方。
          en: The Shiwen records 奧 and 隩 in other copies, all meaning a bend in the riverbank.
      - lemma: 斐
        context: 猗有斐
        kind: textual
        text: 匪
        witness: shijing-055
        note:
          zh: 今本《詩經》作「匪」，是借字；這裡的「斐」正表示有文采。
          en: The received Songs has the loan 匪; the 斐 quoted here is the proper graph for “elegant.”
      - lemma: 喧
        context: 喧兮有
        kind: textual
        text: 咺
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「咺」，與今本《詩經》相同，形容威儀顯著。
          en: The Shiwen records 咺, as in the received Songs, describing a commanding presence.
      - lemma: 諠
        context: 諠兮如
        kind: textual
        text: 諼
        witness: jingdian-shiwen
        note:
          zh: 《釋文》指出《詩》作「諼」，意思是忘記，不是喧鬧。
          en: The Shiwen notes that the Songs has 諼, “forget”; the word does not mean noise here.
  - first: 043-1a.97
    last: 043-1a.103
    opening: 康誥曰克
    translation: '16'
    vernacular: 《康誥》說：「能夠彰明德行。」《太甲》說：「時時顧念上天這光明的命令。」《帝典》說：「能夠彰明崇高的德行。」這些都是說要自己彰明德性。
  - first: 043-1a.104
    last: 043-1a.113
    opening: 湯之盤銘
    translation: '19'
    vernacular: 商湯浴盆上的銘文說：「如果有一天能夠自新，就要天天自新，還要一天比一天更新。」《康誥》說：「振作百姓，使他們自新。」《詩》說：「周雖然是古老的邦國，它承受的天命卻是新的。」所以君子無處不竭盡全力，追求至善。
    famousLines:
      - {lemma: 苟日新日日新又日新, english: 'If you can renew yourself for one day, do so every day, and again the next.'}
  - first: 043-1a.114
    last: 043-2a.1
    opening: 詩云邦畿
    translation: '22'
    vernacular: 《詩》說：「王都周圍方圓千里，是百姓居住的地方。」《詩》說：「啾啾鳴叫的黃鳥，停在山丘的一角。」孔子說：「在棲止這件事上，連鳥都知道該停在哪裡，人怎麼可以不如鳥呢！」《詩》說：「端莊的文王，啊，光明而又恭敬地安於所止！」做君主的，要止於仁；做臣子的，要止於敬；做兒子的，要止於孝；做父親的，要止於慈；和國人交往，要止於信。
    readings:
      - {lemma: 緡, pinyin: mián, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 於, context: 於緝, pinyin: wū}
    variants:
      - lemma: 緡
        kind: textual
        text: 緜
        witness: jingdian-shiwen
        note:
          zh: 《釋文》指出《毛詩》作「緜蠻」，毛傳解作小鳥的樣子。
          en: The Shiwen notes that the Mao Songs has 緜蠻, which Mao glosses as describing a small bird.
  - first: 043-2a.2
    last: 043-2a.8
    opening: 子曰聽訟
    translation: '25'
    vernacular: 孔子說：「審理訴訟，我和別人差不多；一定要做的，是使訴訟不發生吧！」要使沒有實情的人不能說盡他的花言巧語。使民心大為敬畏，這就叫做知道根本。
  - first: 043-2a.9
    last: 043-2a.22
    opening: 所謂脩身
    translation: '28'
    vernacular: 所謂修身在於端正自己的心，是因為心裡有憤怒，就不能端正；有恐懼，就不能端正；有偏好，就不能端正；有憂慮，就不能端正。心不在這裡，看了也看不見，聽了也聽不到，吃了也不知道滋味。這就是說，修身在於端正自己的心。
    readings:
      - {lemma: 樂, pinyin: yào}
    famousLines:
      - {lemma: 心不在焉視而不見聽而不聞食而不知其味, english: 'When the mind is elsewhere, we look without seeing, listen without hearing and eat without knowing the taste.'}
  - first: 043-2a.23
    last: 043-2a.35
    opening: 所謂齊其
    translation: '31'
    vernacular: 所謂整頓家在於修養自身，是因為人對於自己親愛的人會有偏向，對於自己鄙視厭惡的人會有偏向，對於自己敬畏的人會有偏向，對於自己憐憫的人會有偏向，對於自己輕視怠慢的人會有偏向。所以喜愛一個人而知道他的缺點，厭惡一個人而知道他的優點，這樣的人天下少有！因此有句諺語說：「沒有人知道自己孩子的壞處，沒有人覺得自己的禾苗夠茁壯。」這就是說，自身沒有修養，就不能整頓好自己的家。
    readings:
      - {lemma: 辟, context: 愛而辟, pinyin: pì}
      - {lemma: 惡, context: 賤惡, pinyin: wù}
      - {lemma: 辟, context: 惡而辟, pinyin: pì}
      - {lemma: 辟, context: 敬而辟, pinyin: pì}
      - {lemma: 辟, context: 矜而辟, pinyin: pì}
      - {lemma: 敖, pinyin: ào, reason: {zh: 通「傲」, en: 'For 傲: arrogant'}}
      - {lemma: 辟, context: 辟焉故, pinyin: pì}
      - {lemma: 好, pinyin: hào}
      - {lemma: 惡, context: 惡而知, pinyin: wù}
  - first: 043-2a.36
    last: 043-2a.73
    opening: 所謂治國
    translation: '34'
    vernacular: 所謂治國一定要先整頓好自己的家，是因為連家人都教不好而能教導別人的，是沒有的。所以君子不出家門，就能在國中完成教化：孝，可以用來事奉君主；悌，可以用來事奉長上；慈，可以用來對待民眾。《康誥》說：「像保護初生的嬰兒一樣。」真心誠意地去體察，即使不能完全合乎他的需要，也相差不遠了。從來沒有先學會養孩子然後才出嫁的！一家仁愛，一國就興起仁愛；一家謙讓，一國就興起謙讓；一個人貪婪暴戾，一國就會作亂；其中的關鍵就是這樣。這就是說，一句話可以敗壞大事，一個人可以安定國家。堯、舜用仁愛率領天下，百姓就跟著仁愛；桀、紂用殘暴率領天下，百姓就跟著殘暴；他們發出的命令和自己的喜好相反，百姓就不聽從。所以君子自己有了某種美德，然後才要求別人；自己沒有某種過錯，然後才責備別人。自己心裡沒有推己及人的恕道，卻能使別人明白道理的，從來沒有過。所以治國在於整頓好自己的家。
    readings:
      - {lemma: 弟, pinyin: tì}
      - {lemma: 中, pinyin: zhòng}
  - first: 043-2a.74
    last: 043-2a.90
    opening: 詩云桃之
    translation: '35'
    vernacular: 《詩》說：「桃樹多麼嬌美，葉子多麼茂盛；這位姑娘出嫁，能使全家和順。」能使全家和順，然後才可以教導國人。《詩》說：「和哥哥和睦，和弟弟和睦。」和兄弟都和睦，然後才可以教導國人。《詩》說：「他的儀容沒有差錯，就能匡正四方各國。」他做父親、做兒子、做哥哥、做弟弟都值得效法，然後百姓才會效法他。這就是說，治國在於整頓好自己的家。
  - first: 043-2a.91
    last: 043-2a.121
    opening: 所謂平天
    translation: '38'
    vernacular: 所謂平定天下在於治理好自己的國，是因為在上的人尊敬老人，百姓就興起孝道；在上的人敬重長輩，百姓就興起悌道；在上的人憐恤孤兒，百姓就不會背棄他們；所以君子有以自己為尺度去衡量別人的方法。厭惡上級怎樣對待自己，就不要那樣對待下級；厭惡下級怎樣對待自己，就不要那樣事奉上級；厭惡前面的人的做法，就不要那樣對待後面的人；厭惡後面的人的做法，就不要那樣對待前面的人；厭惡右邊的人的做法，就不要那樣和左邊的人交往；厭惡左邊的人的做法，就不要那樣和右邊的人交往：這就叫做「絜矩之道」。《詩》說：「和樂的君子，是百姓的父母。」百姓喜愛的他就喜愛，百姓厭惡的他就厭惡，這就叫做百姓的父母。《詩》說：「那高峻的南山，巖石層層疊疊；顯赫的太師尹氏，百姓都看著你。」擁有國家的人不可以不謹慎，一旦偏邪，就要被天下人誅戮了。
    readings:
      - {lemma: 弟, pinyin: tì}
      - {lemma: 絜, context: 有絜, pinyin: xié}
      - {lemma: 絜, context: 謂絜, pinyin: xié}
      - {lemma: 辟, pinyin: pì}
  - first: 043-2a.122
    last: 043-2a.153
    opening: 詩云殷之
    translation: '41'
    vernacular: 《詩》說：「殷朝沒有喪失民心的時候，能夠配得上上帝；應當以殷為借鑑，保持天命並不容易。」這是說得到民眾就得到國家，失去民眾就失去國家。所以君子首先在德行上謹慎。有德行才有人民，有人民才有土地，有土地才有財富，有財富才有用度。德行是根本，財富是末節；疏遠根本而看重末節，就是使百姓相爭，教他們搶奪。所以財富聚在上面，百姓就離散；財富散到下面，百姓就聚攏。所以話不合情理地說出去，也會不合情理地回敬過來；財貨不合情理地收進來，也會不合情理地散出去。《康誥》說：「天命不是固定不變的！」這是說行善就得到天命，不行善就失去天命。《楚書》說：「楚國沒有什麼可以當作寶的，只把善人當作寶。」舅犯說：「流亡的人沒有什麼可以當作寶的，只把愛親人當作寶。」
    readings:
      - {lemma: 監, pinyin: jiàn}
    variants:
      - lemma: 儀
        kind: textual
        text: 宜
        witness: shijing-235
        note:
          zh: 今本《詩經》作「宜鑒于殷」，是應當以殷為鑑；「儀」通「宜」。
          en: The received Songs has 宜, “one should” take Yin as a mirror; 儀 stands for it.
  - first: 043-2a.154
    last: 043-2a.191
    opening: 秦誓曰若
    translation: '44'
    vernacular: 《秦誓》說：「如果有這樣一位臣子，誠懇老實，沒有別的本領，他的心胸寬廣，能夠容人。別人有本領，就像他自己有一樣；別人賢良明智，他從心裡喜愛，不只是像嘴上說的那樣；他確實能夠容人，用他就能保護我的子孫和百姓，而且還大有好處啊！別人有本領，就嫉妒而厭惡他；別人賢良明智，就壓制他，使他不能上達；這樣的人確實不能容人，用他就不能保護我的子孫和百姓，那也真是危險啊！」只有仁人才會流放這種人，把他驅逐到四方邊遠的地方，不和他同住在中原。這就是說，只有仁人才能真正愛人，才能真正憎惡人。見到賢人卻不能舉用，舉用了卻不能儘早重用，這是怠慢；見到不好的人卻不能斥退，斥退了卻不能使他遠離，這是過錯。喜愛眾人所厭惡的，厭惡眾人所喜愛的，這叫做違背人的本性，災禍必定落到他的身上。所以君子治國有一條大道，一定靠忠誠信實才能得到它，驕傲放縱就會失去它。
    readings:
      - {lemma: 迸, pinyin: bǐng, reason: {zh: 通「屏」, en: 'For 屏: to expel'}}
      - {lemma: 惡, context: 能惡, pinyin: wù}
      - {lemma: 命, pinyin: màn, reason: {zh: 通「慢」, en: 'For 慢: negligent'}}
      - {lemma: 遠, pinyin: yuàn}
      - {lemma: 好, context: 好人, pinyin: hào}
      - {lemma: 惡, context: 惡人之, pinyin: wù}
      - {lemma: 菑, pinyin: zāi, reason: {zh: 通「災」, en: 'For 災: disaster'}}
      - {lemma: 夫, pinyin: fú}
    variants:
      - lemma: 兮
        kind: textual
        text: 猗
        witness: shujing-058
        note:
          zh: 今本《尚書・秦誓》作「斷斷猗」，「猗」和「兮」都是語氣詞。
          en: The received Documents has 猗 for 兮; both are exclamatory particles.
  - first: 043-2a.192
    last: 043-2a.205
    opening: 生財有大
    translation: '47'
    vernacular: 增加財富有一條大道：生產的人多，消耗的人少，做事的人勤快，使用的人節省，財富就經常充足了。仁者用財富來成就自身，不仁的人用自身去換取財富。沒有在上的人愛好仁，而在下的人不愛好義的；沒有愛好義，而事情辦不到底的；也沒有府庫裡的財物，到頭來不歸他所有的。
    readings:
      - {lemma: 好, context: 不好, pinyin: hào}
      - {lemma: 好, context: 有好, pinyin: hào}
  - first: 043-2a.206
    last: 043-2a.226
    opening: 孟獻子曰
    translation: '50'
    vernacular: 孟獻子說：「養得起四匹馬拉車的人家，不計較養雞養豬的小利；喪祭能夠用冰的卿大夫家，不養牛羊來牟利；有一百輛兵車的人家，不養搜刮百姓的家臣；與其有搜刮百姓的家臣，寧可有偷盜自家財物的家臣。」這就是說，國家不應把財利當作利，而應把道義當作利。掌管國家而一心聚斂財物的，一定是從任用小人開始的。他還以為小人很好；讓小人來治理國家，天災人禍就會一起到來。那時即使有賢能的人，也沒有辦法了！這就是說，國家不應把財利當作利，而應把道義當作利。
    readings:
      - {lemma: 乘, context: 乘不, pinyin: shèng}
      - {lemma: 寧, pinyin: nìng}
      - {lemma: 菑, pinyin: zāi, reason: {zh: 通「災」, en: 'For 災: disaster'}}
