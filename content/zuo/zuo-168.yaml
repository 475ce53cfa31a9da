section: zuo-cheng
title: {zh: 呂相絕秦, pinyin: lǚ xiàng jué qín, en: Lü Xiang Breaks Off Relations with Qin}
subtitle: {zh: 成公十三年, en: 'Duke Cheng, year 13 (578 BCE)'}
aliases: [絕秦書, 勠力同心, 痛心疾首, 唯利是視, 麻隧之戰, Lü Xiang Jue Qin]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 這是《左傳》中最長的一篇外交辭令，常被看作後世檄文的先聲。呂相歷數秦、晉八十年的恩怨，把秦國的好處說小，把晉國的過失說成被迫，排比連下，氣勢逼人。對照前文的記事，可以看出其中不少是歪曲，讀時須分清雄辯與事實。
  en: 'The longest diplomatic speech in the Zuo is the ancestor of later declarations of war. Lü Xiang reviews eighty years of dealings with Qin, shrinking its favors and making each Jin attack a reluctant response. Checked against the earlier narrative, much of it is distortion: it is a study in eloquence as distinct from truth.'
anthology: 晉國要打秦國，先派呂相去宣布絕交。他從兩國結親說起：你們幫過我們，可我們早已報答；此後你們趁喪來犯，侵我城邑，毀我莊稼，我們每一次出兵都是不得已。如今你們一面約我們打狄人，一面又向狄人告密，還對楚國說自己只看利益。諸侯聽了無不痛恨。是和是戰，請你們自己斟酌。一個月後，秦軍在麻隧大敗。
corrections:
  - {segment: 008-284a.2, old: 「及, new: 及, reason: Unbalanced or misplaced quotation mark.}
  - {segment: 008-284a.39, old: 我：, new: 我，, reason: Unbalanced or misplaced quotation mark.}
  - {segment: 008-284a.40, old: 「昭, new: 昭, reason: Unbalanced or misplaced quotation mark.}
  - {segment: 008-284a.43, old: 『余, new: 「余, reason: Unbalanced or misplaced quotation mark.}
  - {segment: 008-284a.44, old: 。』, new: 。」, reason: Unbalanced or misplaced quotation mark.}
  - {segment: 008-284a.47, old: 。」, new: 。』, reason: Unbalanced or misplaced quotation mark.}
  - {segment: 008-285a.1, old: 。』」, new: 。」, reason: Unbalanced or misplaced quotation mark.}
  - {segment: 008-286a.1, old: 訝晉, new: 迓晉, reason: 'Received reading 迓, as in sbck-zuo.'}
retained:
  - {segment: 008-283a.6, text: 勠, reason: 勠 and 戮 are alternative writings or accepted edition variants here; the sense is unaffected.}
paragraphs:
  - first: 008-283a.2
    last: 008-283a.27
    opening: 夏四月戊
    vernacular: 夏四月戊午日，晉侯派呂相去與秦國絕交，說：「從前我們獻公和你們穆公互相友好，合力同心，用盟誓加以申明，又用婚姻加深關係。上天降禍給晉國，文公逃到齊國，惠公逃到秦國。不幸，獻公去世。穆公不忘舊日的情誼，使我們惠公能夠在晉國主持祭祀。卻又不能成就這件大功，而發動了韓原之戰。後來他心裡也後悔了，因而成全了我們文公，這是穆公的功勞。文公親自披甲戴盔，跋山涉水，越過險阻，征討東方的諸侯，使虞、夏、商、周的後代都來朝見秦國，那也就已經報答舊日的恩德了。
    english: In summer, in the fourth month, on the day wuwu, the Marquis of Jin sent Lü Xiang to break off relations with Qin. He said, “In former days our Duke Xian and your Duke Mu were friends. They joined their strength with one heart, declared it in covenants and doubled it by marriage. Heaven brought disaster on Jin; Duke Wen went to Qi and Duke Hui to Qin. Unhappily, Duke Xian died. Duke Mu did not forget old kindness and enabled our Duke Hui to carry on the sacrifices in Jin. Yet he could not complete this great service, and made war at Han. Then he regretted it in his heart and so brought success to our Duke Wen. That was Duke Mu’s achievement. Duke Wen put on armor and helmet himself, tramped over mountains and rivers, crossed dangerous passes and campaigned against the eastern lords, bringing the descendants of Yu, Xia, Shang and Zhou to pay court to Qin. With that, the old kindness was repaid.
    readings:
      - {lemma: 相, context: 相絕, pinyin: xiàng}
      - {lemma: 好, pinyin: hào}
      - {lemma: 重, pinyin: chóng}
    variants:
      - lemma: 勠
        kind: textual
        text: 戮
        witness: sbck-zuo
        note:
          zh: 四部叢刊本作「戮力」，是後世通行的寫法；「勠」專指合力，「戮」是借字。
          en: The Sibu congkan edition has 戮, the spelling common later. The character for joining strength is properly 勠.
    famousLines:
      - {lemma: 勠力同心, english: They joined their strength with one heart.}
  - first: 008-283a.28
    last: 008-283a.60
    opening: 鄭人怒君
    vernacular: 鄭國人侵犯您的邊境，我們文公率領諸侯和秦國一起包圍鄭國。秦國的大夫不同我們國君商量，擅自與鄭國結盟。諸侯痛恨這件事，要同秦國拚命。文公擔心，安撫諸侯，秦軍才得以平安回國，這就是我們對西方的秦國有大恩了。不幸，文公去世，穆公不懷好意，蔑視我們故去的國君，欺負我們襄公孤弱，侵襲我們的殽地，斷絕與我們的友好，攻打我們的城堡，滅掉我們的滑國，離散我們的兄弟，擾亂我們的同盟，顛覆我們的國家。我們襄公沒有忘記貴國舊日的功勞，卻害怕國家滅亡，所以才有殽之戰。事後還希望得到穆公的諒解。穆公不聽，反而親近楚國來算計我們。上天顯示了它的心意，楚成王喪命，穆公因此不能對我們稱心如意。穆公、襄公去世，康公、靈公即位。
    english: '“When the men of Zheng provoked your borders, our Duke Wen led the lords to join Qin in besieging Zheng. The grandees of Qin, without consulting our ruler, took it on themselves to make a covenant with Zheng. The lords resented this and were ready to fight Qin to the death. Duke Wen, in alarm, calmed them, and the Qin army was able to go home unharmed. Thus we did a great service to the west. Unhappily, Duke Wen died. Duke Mu was unkind. He scorned our dead ruler, treated our Duke Xiang as helpless, raided our land of Xiao, broke off our friendship, attacked our fortresses, wiped out our Hua with its city of Bi, scattered our brothers, threw our alliance into confusion and sought to overturn our state. Our Duke Xiang had not forgotten your ruler’s former service, but he feared the fall of the altars, and so there was the campaign at Xiao. Even then he hoped for Duke Mu’s pardon. Duke Mu would not listen, and went to Chu to plot against us. Heaven made its will known: King Cheng lost his life, and so Duke Mu could not have his way with us. Dukes Mu and Xiang died, and Dukes Kang and Ling acceded.'
    readings:
      - {lemma: 奸, pinyin: gān}
      - {lemma: 好, pinyin: hào}
  - first: 008-283a.61
    last: 008-284a.17
    opening: 康公我之
    vernacular: 康公是我們晉國的外甥，卻又想削弱我們的公室，顛覆我們的社稷，帶著我國的內奸，來動搖我們的邊疆，我們因此才有令狐之戰。康公還不悔改，進入我們的河曲，攻打我們的涑川，擄掠我們的王官，割取我們的羈馬，我們因此才有河曲之戰。秦國往東的道路不通，就是因為康公斷絕了與我們的友好。等到您繼位，我們國君景公伸長脖子望著西方說：『也許會來安撫我們吧！』您也不肯賜恩結盟，趁我們有狄人的禍難，進入我們沿河的縣邑，焚燒我們的箕地、郜地，割毀我們的莊稼，屠殺我們邊境的百姓，我們因此才在輔氏聚兵抵抗。您也後悔戰禍蔓延，想向先君獻公、穆公求福，派伯車來吩咐我們景公說：『我和你重歸於好，拋棄怨恨，恢復舊日的情誼，來追念前人的功勳。』
    english: '“Duke Kang was born of a daughter of ours, yet he too wished to cut down our ducal house and overturn our altars. He came leading a pest of our own to shake our borders, and so we fought at Linghu. Still Kang did not mend. He entered our Hequ, attacked our Su River, plundered our Wangguan and cut off our Jima, and so we fought at Hequ. If the road east is closed, it is because Duke Kang broke off our friendship. When you succeeded, our Duke Jing craned his neck and gazed west, saying, ‘Perhaps he will be good to us!’ But you were not so kind as to propose a covenant. You took advantage of our trouble with the Di, entered our districts on the Yellow River, burned our Ji and Gao, mowed down our crops and slaughtered our border people, and so we mustered at Fushi. Then you too regretted that the harm was spreading, and wished to seek blessings from our former rulers Xian and Mu. You sent Boju with this command to our Duke Jing: ‘You and I will be friends and put away enmity, renewing the old kindness in memory of past services.’'
    readings:
      - {lemma: 闕, pinyin: jué}
      - {lemma: 好, context: 好也, pinyin: hào}
      - {lemma: 難, pinyin: nàn}
      - {lemma: 車, pinyin: jū, reason: {zh: 人名, en: A personal name}}
      - {lemma: 女, pinyin: rǔ}
  - first: 008-284a.18
    last: 008-284a.47
    opening: 言誓未就
    vernacular: 盟誓還沒有完成，景公去世，我們國君因此才有令狐的會盟。您又不懷好意，背棄了盟誓。白狄和您同在一州，是您的仇敵，卻是我們的姻親。您派人來命令說：『我和你一起攻打狄人。』我們國君不敢顧念姻親，畏懼您的威嚴，便向官吏下達了命令。您卻對狄人另有一番心思，說：『晉國要攻打你們。』狄人表面答應，心裡憎惡，因此告訴了我們。楚國人厭惡您反覆無常，也來告訴我們說：『秦國背棄了令狐的盟約，來向我們求盟，對著皇天上帝、秦國的三位先公、楚國的三位先王明白地宣告說：「我雖然與晉國往來，我只看有沒有利益。」我厭惡他沒有固定的德行，因此把這話公布出來，懲戒不專一的人。』
    english: “Before the oath was sworn Duke Jing died, and so our ruler held the meeting at Linghu. Again you meant ill, and broke the covenant. The White Di share a province with you; they are your enemies, but our kin by marriage. You sent us the command, ‘You and I will attack the Di.’ Our ruler did not dare consider the marriage tie. In awe of your might, he passed the order to his officers. But you played a double game with the Di and told them, ‘Jin is going to attack you.’ The Di assented but loathed you for it, and so they told us. The men of Chu, disgusted at your fickleness, also came and told us, ‘Qin has broken the covenant of Linghu and come to seek one with us. It declared before the Lord on High in great Heaven, the three dukes of Qin and the three kings of Chu, “Although I have dealings with Jin, I look only to my advantage.” I detest its lack of settled virtue, and so I make this known, to chastise the inconstant.’
    readings:
      - {lemma: 女, context: 女伐, pinyin: rǔ}
      - {lemma: 女, context: 女狄, pinyin: rǔ}
      - {lemma: 惡, context: 惡君, pinyin: wù}
      - {lemma: 惡, context: 惡其, pinyin: wù}
  - first: 008-284a.48
    last: 008-285a.6
    opening: 諸侯備聞
    vernacular: 諸侯全都聽到了這些話，因此痛心疾首，都來親近寡人。寡人率領他們來聽候您的命令，只求友好。您如果肯顧念諸侯，憐憫寡人，賜給我們盟約，那是寡人的願望，寡人將安定諸侯而退兵，哪敢自求禍亂？您如果不肯施大恩，寡人沒有才能，恐怕就不能帶著諸侯退兵了。冒昧地把這些全部告訴您的手下，請他們好好考慮怎樣才有利。」秦桓公已經與晉厲公訂了令狐之盟，卻又召來狄人和楚國，想引導他們攻打晉國，諸侯因此都與晉國和睦。
    english: “The lords have all heard these words. With aching hearts and throbbing heads, they have drawn close to me. I lead them here to await your command, seeking only friendship. If you will kindly consider the lords, take pity on me and grant us a covenant, that is my wish. I will quiet the lords and withdraw; how would I dare court disorder? If you will not grant this great kindness, then, lacking talent as I do, I fear I cannot make the lords withdraw. I venture to lay all this before your officers, so that they may consider where the advantage lies.” Duke Huan of Qin had made the covenant of Linghu with Duke Li of Jin and then called on the Di and Chu, meaning to lead them against Jin. That is why the lords sided with Jin.
    readings:
      - {lemma: 好, pinyin: hào}
      - {lemma: 道, pinyin: dǎo}
  - first: 008-285a.7
    last: 008-287a.1
    opening: 晉欒書將
    vernacular: 晉國的欒書統率中軍，荀庚輔佐他；士燮統率上軍，郤錡輔佐他；韓厥統率下軍，荀罃輔佐他；趙旃統率新軍，郤至輔佐他。郤毅為晉侯駕車，欒鍼做車右。孟獻子說：「晉國的將帥和士兵齊心，這次出兵必定立大功。」五月丁亥日，晉軍率領諸侯的軍隊與秦軍在麻隧交戰。秦軍大敗，晉軍俘獲了秦國的成差和不更女父。曹宣公在軍中去世。軍隊於是渡過涇水，到達侯麗才回師。在新楚迎接晉侯。成肅公在瑕地去世。
    english: Luan Shu of Jin commanded the central army, with Xun Geng as second; Shi Xie the upper army, with Xi Qi as second; Han Jue the lower army, with Xun Ying as second; and Zhao Zhan the new army, with Xi Zhi as second. Xi Yi drove the ruler’s chariot, and Luan Qian was spearman on the right. Meng Xianzi said, “Jin’s commanders and men are in harmony. The army is sure to win a great success.” In the fifth month, on the day dinghai, the Jin army with the armies of the lords fought the Qin army at Masui. Qin was routed, and Cheng Chai and the officer Rufu were captured. Duke Xuan of Cao died with the army. The army then crossed the Jing and went as far as Houli before turning back. It met the Marquis of Jin at Xinchu. Duke Su of Cheng died at Xia.
    readings:
      - {lemma: 鍼, pinyin: qián}
      - {lemma: 乘, pinyin: shèng}
      - {lemma: 差, pinyin: chāi, reason: {zh: 人名, en: A personal name}}
      - {lemma: 女, pinyin: rǔ}
      - {lemma: 父, pinyin: fǔ}
      - {lemma: 麗, pinyin: lí, reason: {zh: 地名, en: A place name}}
    variants:
      - lemma: 迓
        kind: textual
        text: 訝
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「訝」，古時也是迎接的意思，不是驚訝。
          en: Another copy in the Shiwen has 訝, in its old sense “to go to meet,” not “to be surprised.”
  - first: 008-287a.2
    last: 008-288a.1
    opening: 六月丁卯
    vernacular: 六月丁卯日夜裡，鄭國的公子班從訾地回來，想進入祖廟，沒有成功，就殺了子印、子羽，回頭駐紮在街市上。己巳日，子駟率領國人在祖廟盟誓，接著追上去把他們的駐地全部燒掉，殺了公子班、子駹、孫叔、孫知。
    english: In the sixth month, on the night of dingmao, Prince Ban of Zheng came from Zi and tried to enter the ancestral temple. Failing, he killed Ziyin and Ziyu and drew his troops back to the market. On the day jisi, Zisi led the people of the capital in a covenant at the temple, then went after them and burned everything, killing Prince Ban, Zimang, Sunshu and Sunzhi.
  - first: 008-288a.2
    last: 008-289a.1
    opening: 曹人使公
    vernacular: 曹國人派公子負芻留守，派公子欣時去迎接曹伯的靈柩。秋天，負芻殺了太子，自立為君。諸侯於是請求討伐他。晉國人因為這次戰役已很勞苦，請等到以後再說。冬天，安葬曹宣公。安葬以後，公子欣時準備出走，國人都要跟隨他。曹成公負芻這才害怕，承認罪過，並且請他留下。欣時於是回來，卻交還了自己的封邑。
    english: The men of Cao had Prince Fuchu guard the state and sent Prince Xinshi to meet the earl’s coffin. In autumn Fuchu killed the heir and made himself ruler. The lords asked to punish him, but Jin, weary from the campaign, asked them to wait for another year. In winter Duke Xuan of Cao was buried. Afterward Xinshi prepared to go into exile, and all the people of the capital were going to follow him. Fuchu, now Duke Cheng, took fright, confessed his guilt and begged him to stay. He came back, but gave up his fief.
    variants:
      - lemma: 欣
        kind: textual
        text: 喜
        witness: jingdian-shiwen
        note:
          zh: 《釋文》指出《公羊傳》作「喜時」；「欣」「喜」義近，都指曹國的子臧。
          en: The Shiwen notes that the Gongyang calls him Xishi. The two first characters are near synonyms, and both name Zizang of Cao.
      - lemma: 欣時
        kind: textual
        text: 喜時
        witness: jingdian-shiwen
        note:
          zh: 《釋文》指出《公羊傳》把曹國這位公子的名字寫作「喜時」。
          en: The Shiwen notes that the Gongyang Commentary calls this prince of Cao Xishi.
