section: zuo-zhao
title: {zh: 鄭人鑄刑書, en: Zheng Casts Its Penal Code in Bronze}
subtitle: {zh: 昭公六年, en: 'Duke Zhao, year 6 (536 BCE)'}
aliases: [鑄刑書, 叔向詒子產書, 國將亡必多制, Zheng Ren Zhu Xing Shu]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 子產把刑法鑄在鼎上，是中國公布成文法的最早記載。叔向來信痛加反對，擔心百姓從此拋開禮義，只按條文爭訟；子產的回信只有幾句，說自己是為了「救世」。這場禮治與法治之爭，此後延續了兩千多年。
  en: In 536 BCE Zichan has Zheng’s penal laws cast in bronze, the first recorded publication of a code in China. His friend Shuxiang protests that people will now abandon ritual and argue from the text. Zichan’s brief reply, that he is trying to save the present age, opens a debate of two millennia.
anthology: 子產把刑法鑄在鼎上，讓人人都看得見。晉國的叔向寫信說：我原先對你抱著希望，現在完了。百姓一旦知道有條文，就不再敬畏長上，連針尖大的事也要爭個不休，國家將亡，法令才多。子產回信說：您說得是，只是我沒有才能，顧不到子孫後代，我是要救眼前這個世道。雖不能從命，卻不敢忘記您的好意。
corrections:
  - {segment: 010-163a.2, old: 「, new: '', reason: Repeated opening mark inside a continuing quotation.}
  - {segment: 010-163a.34, old: 「, new: '', reason: Unbalanced quotation mark.}
paragraphs:
  - first: 010-150a.2
    last: 010-158a.2
    opening: 六年春王
    kind: annals
    vernacular: 六年春季，周曆正月，杞伯益姑去世。安葬秦景公。夏季，季孫宿到晉國去。安葬杞文公。宋國的華合比出逃到衛國。秋季九月，舉行盛大的求雨祭。楚國的薳罷率軍攻打吳國。冬季，叔弓到楚國去。齊侯攻打北燕。
    english: In the sixth year, in spring, in the king’s first month, Yigu, Earl of Qǐ, died. Duke Jing of Qin was buried. In summer Jisun Su went to Jin. Duke Wen of Qǐ was buried. Hua Hebi of Song fled to Wey. In autumn, in the ninth month, there was a great rain sacrifice. Wei Pi of Chu led an army to attack Wu. In winter Shu Gong went to Chu. The Marquis of Qi attacked Northern Yan.
    readings:
      - {lemma: 罷, pinyin: pí, reason: {zh: 人名, en: A personal name}}
  - first: 010-160a.2
    last: 010-162a.1
    opening: 六年春王
    vernacular: 六年春季，周曆正月，杞文公去世。魯國像對同盟國那樣去弔唁，這是合於禮的。魯國的大夫到秦國參加秦景公的葬禮，這是合於禮的。
    english: In the spring of the sixth year, in the king’s first month, Duke Wen of Qǐ died. We offered condolences as for a covenant ally. This accorded with ritual. A grandee went to Qin for the burial of Duke Jing. This accorded with ritual.
  - first: 010-162a.2
    last: 010-162a.20
    opening: 三月鄭人
    vernacular: 三月，鄭國人把刑法鑄在鼎上。叔向派人給子產送信，說：「起初我對您抱有希望，現在完了。從前先王衡量事情的輕重來斷罪，不制定刑法，是怕百姓有爭訟之心。這樣還是不能禁止犯罪，所以用道義來防範，用政令來約束，用禮來推行，用信用來保持，用仁愛來奉養；制定俸祿爵位，來勉勵順從的人；嚴厲地判處刑罰，來威懾放縱的人。
    english: 'In the third month Zheng cast its penal code in bronze. Shuxiang sent Zichan a letter: “At first I had hopes of you, but now they are over. The former kings decided cases by weighing the facts and made no penal code, for fear that the people would grow contentious. Even so they could not prevent crime. So they fenced the people in with rightness, bound them with government, led them with ritual, kept them with good faith, and sustained them with benevolence. They instituted salaries and ranks to encourage obedience, and pronounced strict punishments to overawe excess.'
    readings:
      - {lemma: 辟, pinyin: pì}
  - first: 010-162a.21
    last: 010-163a.16
    opening: 懼其未也
    vernacular: 「還怕不夠，所以用忠誠來教誨他們，用好的品行來勸勉他們，用當務之事來教導他們，和悅地役使他們，嚴肅地面對他們，威嚴地管理他們，剛正地裁斷他們；還要尋求聖明的卿相、明察的官員、忠信的鄉長、慈惠的老師，百姓這才可以任用，而不發生禍亂。百姓知道有刑法，就對上面沒有敬畏。人人都有爭訟之心，拿刑書作依據，僥倖求得成功，那就沒法治理了。夏朝政事混亂，制定了《禹刑》；商朝政事混亂，制定了《湯刑》；周朝政事混亂，制定了《九刑》：這三種刑法的產生，都在衰世。如今您輔佐鄭國，劃定田界溝渠，設立招人咒罵的政令，仿效那三種刑法，鑄造刑書，想用這些來安定百姓，不是很難嗎？
    english: “Fearing that this was not enough, they taught them loyalty, spurred them with good conduct, and instructed them in their tasks. They employed them with mildness, faced them with reverence, oversaw them with strength, and judged them with firmness. They still sought sage superiors, discerning officials, loyal and trustworthy elders, and kind teachers. Only then could the people be employed without disaster and disorder. When the people know that there is a code, they lose their awe of superiors. They all grow contentious, appeal to the text, and try their luck at winning. They cannot be governed. When Xia’s government was in disorder, it made the Code of Yu. When Shang’s was in disorder, it made the Code of Tang. When Zhou’s was in disorder, it made the Nine Punishments. All three codes arose in ages of decline. Now, as Zheng’s chief minister, you have laid out boundaries and ditches, set up a policy that is reviled, modeled laws on those three, and cast a penal code. Will it not be hard to settle the people by these means?
    readings:
      - {lemma: 辟, context: 辟則, pinyin: pì}
      - {lemma: 徼, pinyin: jiǎo}
      - {lemma: 辟, context: 辟之, pinyin: pì}
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 參, pinyin: sān}
      - {lemma: 辟, context: 辟鑄, pinyin: pì}
  - first: 010-163a.17
    last: 010-166a.1
    opening: 詩曰儀式
    vernacular: 「《詩》說：『效法文王的德行，天天安定四方。』又說：『效法文王，萬國都會信服。』像這樣，哪裡用得著刑法？百姓知道了爭訟的依據，將會拋棄禮而援引刑書，錐尖刀刃那樣細小的事，都要爭個明白。紛亂的案件越來越多，賄賂到處通行。到您這一代結束時，鄭國恐怕要衰敗吧？我聽說：『國家將要滅亡，必定多訂法令』，說的就是這個吧！」子產回信說：「正如您所說的，我沒有才能，不能顧及子孫後代，我是用它來挽救當世的。既然不能接受您的指教，又怎敢忘記您的大恩！」士文伯說：「大火星出現時，鄭國恐怕要發生火災吧！大火星還沒有出現，就用火來鑄造刑鼎，裡面藏著引起爭訟的法律。大火星如果和它相感應，不發生火災還會怎樣？」
    english: “The Songs say, ‘Take King Wen’s virtue as your pattern, and daily bring peace to the four quarters.’ They also say, ‘Take King Wen as your pattern, and all the states will trust you.’ In that case, what need is there for a code? Once the people know the grounds for dispute, they will abandon ritual and appeal to the text. They will fight over every point as fine as an awl or a knife tip. Tangled lawsuits will multiply, and bribes will circulate everywhere. By the end of your time, will Zheng not be ruined? I have heard, ‘When a state is about to perish, it is sure to have many regulations.’ Is this not what it means?” Zichan wrote back, “It is as you say, sir. I lack ability and cannot provide for our descendants. I did it to save the present age. Though I cannot follow your advice, how dare I forget your great kindness?” Shi Wenbo said, “When the Fire Star appears, Zheng will surely have a fire! Before the star has come out, they have made fire to cast a penal vessel, storing in it laws that breed contention. If the star answers to its like, what can there be but fire?”
    readings:
      - {lemma: 辟, context: 辟之, pinyin: pì}
      - {lemma: 見, pinyin: xiàn}
      - {lemma: 辟, context: 辟焉, pinyin: pì}
    variants:
      - lemma: 德
        kind: textual
        text: 典
        witness: shijing-272
        note:
          zh: 今本《詩經·我將》作「文王之典」，指典章；叔向所引作「德」，正合他重德輕刑的主張。
          en: The received Song has 典, King Wen’s “statutes.” Shuxiang’s 德, “virtue,” suits his case against written law.
    famousLines:
      - {lemma: 國將亡必多制, english: 'When a state is about to perish, it is sure to have many regulations.'}
  - first: 010-166a.2
    last: 010-167a.1
    opening: 夏季孫宿
    vernacular: 夏季，季孫宿到晉國去，拜謝晉國沒有追究魯國佔取莒國土地的事。晉侯設宴招待他，增加了盛食物的籩。季武子退出來，派外交官去說：「小國事奉大國，只要能免於討伐就好，不敢求得賞賜。得到賞賜也不超過獻酒三次。現在菜餚有所增加，下臣承受不起，這恐怕是罪過吧？」韓宣子說：「我們國君是想讓您高興。」回答說：「我們國君尚且不敢當，何況下臣是國君的僕役，怎敢聽到額外的賞賜？」他堅決請求撤去增加的菜餚，然後才完成宴禮。晉國人認為他懂得禮，送給他很重的禮物。
    english: In summer Jisun Su went to Jin to give thanks over the Ju lands. The Marquis of Jin feasted him with extra dishes. Wuzi withdrew and had an envoy say, “When a small state serves a great one, it is enough to escape punishment; it dares not seek gifts. If it receives them, they do not exceed three presentations of wine. Now there are extra dishes, and I am not equal to it. Would it not be an offense?” Han Xuanzi said, “Our ruler meant to give you pleasure.” He replied, “Even our ruler would not dare accept. How much less dare I, your ruler’s menial, hear of extra gifts?” He insisted that the extras be removed, and only then completed the ceremony. Jin considered that he knew ritual and gave him rich presents.
    readings:
      - {lemma: 好, pinyin: hào}
  - first: 010-167a.2
    last: 010-168a.1
    opening: 宋寺人柳
    vernacular: 宋國的宦官柳受到寵信，太子佐厭惡他。華合比說：「我去殺了他。」柳聽說了，就挖坑、殺牲、埋下盟書，然後報告宋平公說：「合比要把流亡在外的人接回來，已經在北城結盟了。」平公派人去看，果然有這些東西，就驅逐華合比。合比逃到衛國。當時華亥想取代合比做右師，就和宦官柳勾結，跟著為他作證，說：「這事早就聽說了。」平公讓他接替了合比。他去拜見左師向戌，左師說：「你這個人一定會逃亡。你毀掉自己的宗族，對別人又會怎樣？別人對你又會怎樣？《詩》說：『嫡長子就是城牆，不要讓城牆毀壞，不要孤立而擔驚受怕。』你該害怕啊！」
    english: 'The eunuch Liu of Song was a favorite, and the heir Zuo hated him. Hua Hebi said, “I will kill him.” Hearing of it, Liu dug a pit, killed a victim, buried a document, and told the duke, “Hebi is going to bring back the exiles’ clan. They have already made a covenant at the north wall.” The duke sent men to look, and there it was. So he expelled Hua Hebi, who fled to Wey. Hua Hai wanted to replace him as preceptor of the right, so he had joined with the eunuch Liu and testified for him: “I have long heard of it.” The duke gave him the post. He called on the preceptor of the left, who said, “A fellow like you is sure to end in exile. You have destroyed the head of your own lineage. What will others be to you, and what will you be to others? The Songs say, ‘The heir of the lineage is a wall. Do not let the wall decay; do not be left alone and afraid.’ You should be afraid!”'
    readings:
      - {lemma: 比, context: 比從, pinyin: bì}
      - {lemma: 為, pinyin: wèi}
      - {lemma: 見, pinyin: xiàn}
      - {lemma: 女, context: 女夫, pinyin: rǔ}
      - {lemma: 女, context: 女喪, pinyin: rǔ}
      - {lemma: 喪, pinyin: sàng}
      - {lemma: 女, context: 女何, pinyin: rǔ}
      - {lemma: 女, context: 女其, pinyin: rǔ}
    variants:
      - lemma: 寺
        context: 宋寺
        kind: textual
        text: 侍
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「侍人」，「寺」「侍」相通，都指宮中的近侍。
          en: The Shiwen records 侍人, “attendant,” an equivalent term for a palace eunuch.
      - lemma: 毋
        context: 毋俾
        kind: textual
        text: 無
        witness: shijing-254
        note:
          zh: 今本《詩經·板》作「無俾城壞」，「毋」「無」都表示禁止。
          en: 'The received Song “Ban” writes the prohibition with 無: do not let the wall decay.'
  - first: 010-168a.2
    last: 010-169a.1
    opening: 六月丙戌
    vernacular: 六月丙戌日，鄭國發生火災。
    english: In the sixth month, on the day bingxu, there was a fire in Zheng.
  - first: 010-169a.2
    last: 010-169a.21
    opening: 楚公子棄
    vernacular: 楚國的公子棄疾到晉國去，是回報韓宣子送親。經過鄭國，鄭國的罕虎、公孫僑、游吉跟隨鄭伯到柤地慰勞他，他辭謝說不敢相見。鄭伯堅決請求，他才進見。進見時像進見楚王一樣。用駕車的馬八匹作為私人的見面禮。見子皮像見楚國的上卿一樣，送馬六匹；見子產送馬四匹；見子太叔送馬二匹。他禁止隨從割草放牧、採摘砍柴，不進農田，不砍樹木，不摘蔬菜瓜果，不拆房屋，不強行索討。
    english: Prince Qiji of Chu went to Jin to return Master Han’s visit. As he passed through Zheng, Han Hu, Gongsun Qiao and You Ji accompanied the Earl of Zheng to greet him at Zha. He declined, not presuming to meet the earl. When they insisted, he did so, behaving as he would before his king, and gave eight of his carriage horses as a personal gift. He met Zipi as he would a senior minister, with six horses; Zichan, with four; and Zitaishu, with two. He forbade his men to cut fodder, graze animals or gather firewood. They were not to enter fields, fell trees, pick crops, pull down buildings or make forcible demands.
    readings:
      - {lemma: 勞, pinyin: lào}
      - {lemma: 見, context: 見固, pinyin: xiàn}
      - {lemma: 見, context: 見之, pinyin: xiàn}
      - {lemma: 見, context: 見如, pinyin: xiàn}
      - {lemma: 見, context: 見王, pinyin: xiàn}
      - {lemma: 乘, pinyin: shèng}
      - {lemma: 見, context: 面見, pinyin: xiàn}
      - {lemma: 見, context: 見子產, pinyin: xiàn}
      - {lemma: 見, context: 見子大, pinyin: xiàn}
      - {lemma: 強, pinyin: qiǎng}
  - first: 010-169a.22
    last: 010-171a.1
    opening: 誓曰有犯
    vernacular: 他告誡說：「有違犯命令的，官員撤職，僕役降等！」住宿時不做暴虐的事，主人不為賓客煩惱。去和回都是這樣，鄭國的三位卿都知道他將要做楚王了。韓宣子到楚國時，楚國人沒有出來迎接。公子棄疾到了晉國邊境，晉侯也打算不去迎接。叔向說：「楚國邪僻，我們正直，為什麼要效法邪僻？《詩》說：『你怎樣教導，百姓都會仿效。』照我們自己的做就是了，哪裡用得著效法別人的邪僻？《書》說：『聖人作出準則。』寧可以善人為準則，難道要以別人的邪僻為準則嗎？普通人做好事，百姓尚且效法他，何況國君呢？」晉侯很高興，就派人去迎接。
    english: He proclaimed, “Whoever violates this order will be dismissed if a gentleman and demoted if a commoner!” Where he lodged there was no violence, and hosts were not troubled by their guests. It was the same going and coming, and Zheng’s three ministers all knew that he would be king. When Han Xuanzi went to Chu, Chu had not sent to meet him. When Prince Qiji reached the Jin border, the Marquis of Jin meant to do likewise. Shuxiang said, “Chu is crooked, and we are straight. Why imitate crookedness? The Songs say, ‘What you teach, the people all imitate.’ Let us simply follow our own way. What use is it to imitate others’ crookedness? The Documents say, ‘The sage sets the pattern.’ Should we not take good men as our pattern, rather than others’ crookedness? When a common man does good, people take him as a pattern. How much more the ruler of a state!” The marquis was pleased and sent to meet him.
    readings:
      - {lemma: 辟, context: 辟我, pinyin: pì}
      - {lemma: 辟, context: 辟詩, pinyin: pì}
      - {lemma: 辟, context: 辟書, pinyin: pì}
      - {lemma: 寧, pinyin: nìng}
      - {lemma: 辟, context: 辟乎, pinyin: pì}
    variants:
      - lemma: 效
        context: 效矣
        kind: textual
        text: 傚
        witness: shijing-223
        note:
          zh: 今本《詩經·角弓》作「民胥傚矣」，「傚」專指仿效。
          en: The received Song “Jiao gong” has 傚, the character specifically for imitating.
  - first: 010-171a.2
    last: 010-174a.1
    opening: 秋九月大
    vernacular: 秋季九月，舉行盛大的求雨祭，是因為天旱。徐國的儀楚到楚國聘問，楚王拘捕了他，他逃回國去。楚王怕徐國背叛，派薳洩攻打徐國。吳國人去救援。令尹子蕩率軍攻打吳國，從豫章出兵，駐紮在乾谿。吳國人在房鍾打敗他的軍隊，俘虜了宮廄尹棄疾。子蕩把罪過推給薳洩，殺了他。冬季，叔弓到楚國聘問，同時慰問戰敗。
    english: In autumn, in the ninth month, there was a great rain sacrifice because of drought. Yichu of Xú came to Chu on a friendly mission. The Viscount of Chu seized him, but he escaped home. Fearing that Xú would revolt, Chu sent Wei Xie to attack it, and Wu came to its aid. The prime minister Zidang led an army against Wu, mustering at Yuzhang and encamping at Ganxi. Wu defeated his army at Fangzhong and captured Qiji, governor of the palace stables. Zidang put the blame on Wei Xie and killed him. In winter Shu Gong went to Chu on a friendly mission, and also to offer condolences on the defeat.
  - first: 010-174a.2
    last: 010-175a.1
    opening: 十一月齊
    vernacular: 十一月，齊侯到晉國去，請求攻打北燕。士匄輔佐士鞅到黃河邊迎接，這是合於禮的。晉侯答應了。十二月，齊侯就攻打北燕，準備送燕簡公回國。晏子說：「送不進去。燕國已經有國君了，百姓沒有二心。我們國君貪財，左右的人阿諛奉承，辦大事不憑信用，從來是辦不成的。」
    english: In the eleventh month the Marquis of Qi went to Jin to ask leave to attack Northern Yan. Shi Gai assisted Shi Yang in meeting him at the Yellow River. This accorded with ritual. The Marquis of Jin consented. In the twelfth month the Marquis of Qi attacked Northern Yan, meaning to restore Duke Jian. Yanzi said, “He will not get in. Yan has a ruler, and its people are not divided. Our lord is greedy, and his attendants flatter him. Great undertakings without good faith have never succeeded.”
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 燕, context: 燕有, pinyin: yān}
    variants:
      - lemma: 士匄
        kind: textual
        text: 王正
        witness: jingdian-shiwen
        note:
          zh: 《釋文》說古本或作「王正」，董遇、王肅本相同。學者以為士匄是士鞅父親的名字，不應出現在這裡。
          en: The Shiwen says some old copies, like Dong Yu’s and Wang Su’s, had Wang Zheng; scholars doubted “Shi Gai” because that was the name of Shi Yang’s father.
