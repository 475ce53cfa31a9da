section: zuo-ding
title: {zh: 范氏中行氏之亂, en: The Revolt of the Fan and Zhonghang}
subtitle: {zh: 定公十三年, en: 'Duke Ding, year 13 (497 BCE)'}
aliases: [三折肱知為良醫, 三折肱, 富而不驕, Fan Shi Zhong Hang Shi Zhi Luan]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 公元前497年，趙鞅為五百戶人家殺了同族的邯鄲午，引發晉國六卿的內戰。范氏、中行氏本已得勢，卻不聽勸告去攻打國君，反使眾人聯合起來。這場戰爭是三家分晉的先聲。篇末史鰌論富與驕，預示衛國的下一場風波。
  en: In 497 BCE a quarrel over five hundred households sets off war among Jin’s six ministerial families. The Fan and Zhonghang have the upper hand until, against an exile’s hard-won advice, they attack their own ruler. The struggle foreshadows Jin’s partition. A closing conversation in Wey weighs the dangers of wealth.
anthology: 晉國的范氏、中行氏趕走了趙鞅，又打退了另外三家的進攻，便想索性攻打國君。流亡在晉的齊國人高彊勸道：「胳膊斷過幾次，就懂得怎樣做良醫。只有國君是打不得的，百姓不會跟從，我就是因此才流落到這裡。那三家本來不和，你們一打國君，反倒叫他們團結了。」兩家不聽，果然大敗，逃往朝歌。
corrections:
  - {segment: 011-229a.2, old: 晉趙, new: 秋，晉趙, reason: Omitted season; sbck-zuo has it.}
retained:
  - {segment: 011-234a.3, text: 郹, reason: sbck-zuo also has 郹.}
paragraphs:
  - first: 011-225a.2
    last: 011-232a.2
    opening: 十有三年
    kind: annals
    vernacular: 魯定公十三年春季，齊侯、衛侯駐紮在垂葭。夏季，修築蛇淵的園囿。在比蒲舉行大閱兵。衛國的公孟彄率軍攻打曹國。秋季，晉國的趙鞅進入晉陽，據以叛亂。冬季，晉國的荀寅、士吉射進入朝歌，據以叛亂。晉國的趙鞅回到晉都。薛國殺了它的國君比。
    english: In the thirteenth year, in spring, the Marquis of Qi and the Marquis of Wey encamped at Chuijia. In summer we built the park at Sheyuan. There was a great muster at Pipu. Gongmeng Kou of Wey led an army to attack Cao. In autumn Zhao Yang of Jin entered Jinyang and held it in revolt. In winter Xun Yin and Shi Jiyi of Jin entered Zhaoge and held it in revolt. Zhao Yang of Jin returned to Jin. Xue assassinated its ruler, Bi.
    readings:
      - {lemma: 比, context: 比蒲, pinyin: pí, reason: {zh: 地名, en: A place name}}
      - {lemma: 射, pinyin: yì, reason: {zh: 人名, en: A personal name}}
    variants:
      - lemma: 齊侯衛侯
        kind: textual
        text: 齊侯
        witness: guliang
        note:
          zh: 《穀梁》經文沒有「衛侯」，駐軍垂葭的只有齊侯。
          en: The Guliang’s Annals omits the Marquis of Wey, leaving the Marquis of Qi alone at Chuijia.
      - lemma: 葭
        kind: textual
        text: 瑕
        witness: gongyang
        note:
          zh: 《公羊》經文作「垂瑕」，「瑕」「葭」同從叚聲，指同一地點。
          en: The Gongyang’s Annals has 垂瑕 for the same place; the two characters share a phonetic element.
      - lemma: 荀寅
        kind: textual
        text: 荀寅及
        witness: gongyang
        note:
          zh: 《公羊》經文在荀寅與士吉射之間多一個「及」字，使兩人有了主從之別。
          en: The Gongyang’s Annals joins Xun Yin to Shi Jishe with 及, which ranks the first as the principal.
  - first: 011-234a.2
    last: 011-237a.1
    opening: 十三年春
    vernacular: 十三年春季，齊侯、衛侯駐紮在垂葭，也就是郹氏。他們派軍隊攻打晉國。將要渡黃河時，大夫們都說不行，邴意茲說：「可以。用精兵攻打河內，傳遞消息的驛車一定要好幾天才能到絳都。絳都的軍隊沒有三個月到不了黃河，那時我們早已渡河回來了。」於是攻打河內。齊侯把大夫們的軒車都收了回來，只有邴意茲可以乘坐軒車。齊侯想和衛侯同乘一輛車，就同他宴飲，事先套好戰車，裝上鎧甲。又叫人來報告說：「晉軍到了！」齊侯說：「在您的車套好以前，請讓寡人暫且代您駕車。」於是披上鎧甲，和衛侯同乘一車，驅車前進。有人報告說：「沒有晉軍。」這才停下。
    english: In the thirteenth year, in spring, the Marquises of Qi and Wey encamped at Chuijia, that is, Jushi, and sent an army against Jin. As it was about to cross the Yellow River, the grandees all objected, but Bing Yizi said, “It can be done. If picked troops attack Henei, the couriers will need several days to reach Jiang. Jiang cannot get an army to the river in less than three months, and by then we will have crossed back.” So they attacked Henei. The Marquis of Qi took away all the grandees’ carriages of rank, and only Bing Yizi rode in one. Wishing to share a chariot with the Marquis of Wey, he feasted with him while a war chariot stood harnessed and loaded with armor. He had someone announce, “The Jin army is here!” and said, “Until your own chariot is ready, allow me to stand in as driver.” He put on armor, mounted with him, and drove off at speed. Someone reported, “There is no Jin army,” and they stopped.
    readings:
      - {lemma: 傳, pinyin: zhuàn}
      - {lemma: 乘, context: 乘與, pinyin: shèng}
      - {lemma: 乘, context: 乘廣, pinyin: shèng}
      - {lemma: 廣, pinyin: guàng, reason: {zh: 《釋文》音古曠反，「乘廣」是一種戰車。, en: The Shiwen reads guàng; a shengguang is a kind of war chariot.}}
      - {lemma: 比, pinyin: bì}
      - {lemma: 乘, context: 乘驅, pinyin: shèng}
  - first: 011-237a.2
    last: 011-237a.24
    opening: 晉趙鞅謂
    vernacular: 晉國的趙鞅對邯鄲午說：「把衛國進貢的五百戶還給我，我要把他們安置在晉陽。」邯鄲午答應了。他回去告訴族中的父兄。父兄都說：「不行。衛國正是因為這些人才幫助邯鄲的，把他們遷到晉陽，就斷絕了同衛國往來的路。不如先侵襲齊國，再藉機想辦法。」於是照這樣做了，然後才把五百戶送到晉陽。趙鞅發怒，召來邯鄲午，把他囚禁在晉陽，叫他的隨從解下佩劍再進來，涉賓不肯。趙鞅就派人告訴邯鄲人說：「我以家族的名義懲罰午，各位想立誰就立誰。」於是殺了邯鄲午。趙稷、涉賓佔據邯鄲叛亂。
    english: 'Zhao Yang of Jin said to Wu of Handan, “Give me back the five hundred households that Wey presented. I will settle them at Jinyang.” Wu agreed, went home, and told his elders. They all said, “No. It is because of them that Wey supports Handan. To move them to Jinyang is to cut our road to Wey. Better to raid Qi and find a pretext that way.” They did so, and only then sent the households to Jinyang. Zhao Yang was furious. He summoned Wu and imprisoned him at Jinyang, ordering his followers to remove their swords before entering. She Bin refused. Zhao Yang then sent word to Handan: “I am punishing Wu as a family matter. Set up whomever you wish.” And he killed Wu. Zhao Ji and She Bin held Handan in revolt.'
    readings:
      - {lemma: 為, pinyin: wèi}
      - {lemma: 從, pinyin: zòng}
      - {lemma: 說, pinyin: tuō, reason: {zh: 通「脫」, en: 'For 脫: to take off'}}
  - first: 011-237a.25
    last: 011-237a.45
    opening: 夏六月上
    vernacular: 夏季六月，上軍司馬籍秦包圍邯鄲。邯鄲午是荀寅的外甥，荀寅是范吉射的親家，彼此和睦，所以兩家不參加包圍邯鄲，準備作亂。董安于聽說了，告訴趙鞅，說：「先做好準備吧？」趙鞅說：「晉國有法令，首先挑起禍亂的人處死，我們後動手就可以了。」董安于說：「與其危害百姓，寧可我一個人去死。請拿我來作交代。」趙鞅不同意。
    english: In summer, in the sixth month, Ji Qin, marshal of the upper army, besieged Handan. Wu of Handan was the son of Xun Yin’s sister, and Xun Yin was related by marriage to Fan Jiyi. They were on close terms, so the two took no part in the siege and prepared to revolt. Dong Anyu heard of it and asked Zhao Yang, “Shall we prepare first?” Zhao Yang said, “Jin has a decree that whoever starts trouble dies. We had better move second.” Anyu said, “Rather than let the people be harmed, I would die alone. Use me as your excuse.” Zhao Yang refused.
    readings:
      - {lemma: 射, pinyin: yì, reason: {zh: 人名, en: A personal name}}
      - {lemma: 與, context: 與圍, pinyin: yù}
      - {lemma: 寧, pinyin: nìng}
      - {lemma: 說, pinyin: shuō}
  - first: 011-237a.46
    last: 011-238a.20
    opening: 秋七月范
    vernacular: 秋季七月，范氏、中行氏攻打趙氏的府第，趙鞅逃往晉陽，晉國人包圍了那裡。范皋夷不受范吉射的寵信，想在范氏族中作亂。梁嬰父受知文子寵愛，文子想讓他做卿。韓簡子同中行文子互相憎惡，魏襄子也同范昭子互相憎惡。所以這五個人商量，準備驅逐荀寅，用梁嬰父代替他；驅逐范吉射，用范皋夷代替他。荀躒對晉侯說：「您命令大臣們，首先挑起禍亂的人處死，盟書還沉在黃河裡。如今三位大臣挑起禍亂，卻只驅逐趙鞅，刑罰已經不公平了。請把他們都驅逐出去。」
    english: In autumn, in the seventh month, the Fan and Zhonghang families attacked the Zhao residence. Zhao Yang fled to Jinyang, and the men of Jin besieged it. Fan Gaoyi, out of favor with Fan Jiyi, wanted to stir up revolt within the Fan family. Liang Yingfu was a favorite of Zhi Wenzi, who wanted him made a minister. Han Jianzi and Zhonghang Wenzi hated each other, as did Wei Xiangzi and Fan Zhaozi. So these five plotted to expel Xun Yin and replace him with Liang Yingfu, and to expel Fan Jiyi and replace him with Fan Gaoyi. Xun Li said to the Marquis of Jin, “You decreed to your ministers that whoever starts trouble dies, and the covenant lies in the Yellow River. Now three ministers have started trouble, and only Zhao Yang is expelled. The punishment is unequal. Please expel them all.”
    readings:
      - {lemma: 射, context: 射而欲, pinyin: yì, reason: {zh: 人名, en: A personal name}}
      - {lemma: 父, context: 父嬖, pinyin: fǔ}
      - {lemma: 知, pinyin: zhì, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 惡, context: 惡魏, pinyin: wù}
      - {lemma: 惡, context: 惡故, pinyin: wù}
      - {lemma: 父, context: 父代, pinyin: fǔ}
      - {lemma: 射, context: 射而以, pinyin: yì, reason: {zh: 人名, en: A personal name}}
  - first: 011-238a.21
    last: 011-241a.1
    opening: 冬十一月
    vernacular: 冬季十一月，荀躒、韓不信、魏曼多擁奉晉侯去攻打范氏、中行氏，沒有取勝。范吉射、荀寅準備攻打晉侯。齊國的高彊說：「多次折斷胳膊，就懂得怎樣做良醫。只有攻打國君是不可以的，百姓不會贊成。我就是因為攻打國君才流落到這裡的。那三家還不和睦，可以把他們全部打敗。打敗了他們，國君還能依靠誰？如果先攻打國君，這就是促使他們和睦。」兩人不聽，於是攻打晉侯。國都的人幫助晉侯，兩人戰敗，三家跟著進攻他們。丁未日，荀寅、士吉射逃往朝歌。韓氏、魏氏替趙氏求情。十二月辛未日，趙鞅進入絳都，在公宮盟誓。
    english: In winter, in the eleventh month, Xun Li, Han Buxin and Wei Manduo attacked the Fan and Zhonghang in the marquis’s name, without success. The two then prepared to attack the marquis. Gao Qiang of Qi said, “Break your arm three times and you know how to be a good doctor. The one thing you must not do is attack the ruler; the people will not go along. I am here because I attacked mine. The three families are not yet united, and you can defeat them all. Once you have, whom will the ruler side with? If you attack him first, you will unite them.” They did not listen and attacked the marquis. The people of the capital helped him, the two were beaten, and the others followed up the attack. On the day dingwei Xun Yin and Shi Jiyi fled to Zhaoge. Han and Wei interceded for the Zhao family. In the twelfth month, on the day xinwei, Zhao Yang entered Jiang and made a covenant in the ruler’s palace.
    readings:
      - {lemma: 射, pinyin: yì, reason: {zh: 人名, en: A personal name}}
    famousLines:
      - {lemma: 三折肱知為良醫, english: Break your arm three times and you know how to be a good doctor.}
  - first: 011-241a.2
    last: 011-242a.1
    opening: 初衛公叔
    vernacular: 當初，衛國的公叔文子上朝，請求設宴款待靈公。退朝以後，他見到史鰌，把這件事告訴了他。史鰌說：「您一定要招禍了！您富有而國君貪婪，禍患恐怕要落到您身上吧！」文子說：「是啊。我沒有先告訴您，這是我的過錯。國君已經答應我了，該怎麼辦？」史鰌說：「不要緊。您謹守臣道，可以免禍。富有而能守臣道，一定能免於禍難。無論地位高低都是這樣。您的兒子戍很驕傲，恐怕要逃亡吧！富有而不驕傲的人很少，我只見到您一個。驕傲而不敗亡的人，從來沒有過。戍一定是其中的一個。」等到文子去世，衛侯開始厭惡公叔戍，因為他富有。公叔戍又打算除掉夫人的黨羽，夫人控告他說：「戍將要作亂。」
    english: 'Earlier, Gongshu Wenzi of Wey had gone to court and invited Duke Ling to a banquet. On leaving he met Scribe Qiu and told him. Scribe Qiu said, “You are sure to meet disaster! You are rich and the ruler is greedy. It will come down on you!” Wenzi said, “True. It was my fault not to tell you first. But the ruler has accepted. What can I do?” Scribe Qiu said, “No harm will come. You behave as a subject, and so you can escape. A rich man who can be a subject will always escape trouble, and that holds for high and low alike. But your son Shu is proud. He will end in exile! Few are rich without pride; you are the only one I have seen. No one has ever been proud and escaped ruin, and Shu will be among them.” When Wenzi died, the Marquis of Wey began to hate Gongshu Shu for his wealth. Shu also planned to remove the consort’s faction, and she accused him: “Shu is going to revolt.”'
    readings:
      - {lemma: 與, pinyin: yù}
      - {lemma: 惡, pinyin: wù}
    variants:
      - lemma: 戍
        context: 戍以
        kind: textual
        text: 戌
        witness: siku-zuo
        note:
          zh: 《四庫》本把公叔戍的名字寫作「戌」。兩字只差一筆，讀音卻不同，在古書人名中常相混。
          en: The Siku edition writes Gongshu Shu’s name as 戌, Xu. The two characters differ by one stroke and are often confused in names.
