section: zuo-huan
title: {zh: 臧哀伯諫納郜鼎, en: Zang Aibo Protests the Cauldron of Gao}
subtitle: {zh: 桓公二年, en: 'Duke Huan, year 2 (710 BCE)'}
aliases: [昭德塞違, 華督弒殤公, 師服論名, 本大末小, Zang Ai Bo Jian Na Gao Ding]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 宋國華督弒君，用郜國的大鼎收買魯桓公，桓公竟把它供進太廟。臧哀伯連用七個「昭」字，說明禮器本為彰顯德行，如今卻在展示賄賂。後半轉到晉國，師服從兩位公子的名字和封邑的大小，預見了曲沃奪權的長期內亂。
  en: A regicide in Song buys off Duke Huan with a bronze cauldron, which the duke installs in his ancestral temple. Zang Aibo lists seven things that ritual objects display, then asks what a bribe displays. The second half turns to Jin, where Shifu foresees civil war in two princes’ names and an oversized fief.
anthology: 宋國的華督殺了國君，怕各國問罪，四處送禮，魯國分到一座郜國大鼎。桓公把它擺進太廟。臧哀伯勸道：國君的房屋、車馬、衣冠，樣樣都是做給百官看的。如今把賄賂供在最莊嚴的地方，百官跟著學，您還能責罰誰？國家敗壞，正是從官吏受賄開始的。桓公不聽。
corrections:
  - {segment: 002-28a.35, old: 德、, new: 德，, reason: Enumeration comma used after a topic.}
  - {segment: 002-29a.3, old: 曰；, new: 曰：, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 002-41a.4, old: 而立桓, new: 而納桓, reason: 'Received reading 納, as in sbck-zuo and siku-zuo.'}
paragraphs:
  - first: 002-14a.2
    last: 002-22a.3
    opening: 二年春王
    kind: annals
    vernacular: 二年春季，周曆正月戊申日，宋國的督殺了他的國君與夷和大夫孔父。滕子來朝見。三月，桓公在稷地會見齊侯、陳侯、鄭伯，承認宋國變亂的結果。夏季四月，從宋國取得郜國的大鼎。戊申日，把它放進太廟。秋季七月，杞侯來朝見。蔡侯、鄭伯在鄧地會見。九月，魯軍攻入杞國。桓公和戎人在唐地結盟。冬季，桓公從唐地回國。
    english: In the second year, in spring, in the king’s first month, on the day wushen, Du of Song assassinated his ruler Yuyi and the grandee Kongfu. The Viscount of Teng came on a court visit. In the third month, the duke met the Marquises of Qi and Chen and the Earl of Zheng at Ji to settle the disorder in Song. In summer, in the fourth month, we took the great cauldron of Gao from Song. On the day wushen, it was placed in the grand temple. In autumn, in the seventh month, the Marquis of Qǐ came on a court visit. The Marquis of Cai and the Earl of Zheng met at Deng. In the ninth month, we entered Qǐ. The duke made a covenant with the Rong at Tang. In winter, the duke returned from Tang.
    variants:
      - lemma: 杞
        context: 杞侯
        kind: textual
        text: 紀
        witness: gongyang
        note:
          zh: 《公羊》作「紀侯」，來朝的便成了紀國國君；《左傳》作「杞」，才與九月入杞相呼應。
          en: The Gongyang makes the visitor the Marquis of Ji. The Zuo’s Qǐ links the visit to the invasion two months later.
  - first: 002-24a.2
    last: 002-28a.1
    opening: 二年春宋
    vernacular: 二年春季，宋國的華督攻打孔氏，殺了孔父，奪了他的妻子，殤公發怒，華督害怕，便殺了殤公。君子認為華督先有目無國君的心，然後才做出惡事，所以《春秋》先記他弒君。諸侯在稷地會見，承認宋國變亂的結果，是因為收了賄賂，扶立了華氏。宋殤公即位後，十年打了十一次仗，百姓受不了。孔父嘉任司馬，華督任太宰，華督便利用百姓受不了的情緒，事先揚言說：「都是司馬造成的。」殺了孔父和殤公以後，他從鄭國召回莊公，立為國君，以親近鄭國。又用郜國的大鼎賄賂桓公，齊、陳、鄭三國也都得了賄賂，所以他就做了宋公的輔相。
    english: In the second year, in spring, Du of Song attacked the Kong family, killed Kongfu and took his wife. The ruler was angry; Du grew afraid and assassinated Duke Shang. The gentleman holds that Du first had a heart that acknowledged no ruler and only then did evil, so the assassination is recorded first. The meeting at Ji to settle Song’s disorder confirmed the Hua family in power, because of bribes. In the ten years since his accession, Duke Shang had fought eleven wars, and the people could not bear his demands. Kongfu Jia was marshal and Du grand steward. Exploiting the people’s exhaustion, Du first spread the word, “It is the marshal’s doing.” Having killed Kongfu and assassinated Duke Shang, he summoned Duke Zhuang from Zheng and established him, to win Zheng’s friendship. He bribed our duke with the great cauldron of Gao, and Qi, Chen and Zheng all received bribes. So he became the Duke of Song’s chief minister.
    readings:
      - {lemma: 為, context: 為賂, pinyin: wèi}
      - {lemma: 相, pinyin: xiàng}
  - first: 002-28a.2
    last: 002-28a.34
    opening: 夏四月取
    vernacular: 夏季四月，從宋國取得郜國的大鼎。戊申日，把它放進太廟，這是不合禮的。臧哀伯勸諫說：「做國君的，要彰顯德行、堵塞邪惡，給百官作榜樣，還怕有所缺失，所以彰顯美德給子孫看：因此太廟用茅草蓋頂，祭天的大車鋪蒲草席，祭祀的肉汁不加調味，黍稷飯不用精米，這是顯示節儉。禮服、禮冠、蔽膝、玉笏，大帶、下裳、綁腿、複底鞋，冠上的橫簪、懸瑱的絲繩、繫冠的帶子、冠頂的覆板，這是顯示制度。墊玉的彩墊、佩巾、刀鞘、刀飾，革帶、帶穗、旗上的飄帶、馬頸的革纓，這是顯示等級的數目。衣上的火、龍、黼、黻花紋，這是顯示文采。用五色描繪各種形象，這是顯示物色。馬額的鍚、馬銜的鸞、車上的和、旗上的鈴，這是顯示聲音。旗幟上畫著日、月、星，這是顯示光明。
    english: 'In summer, in the fourth month, we took the great cauldron of Gao from Song. On the day wushen, it was placed in the grand temple. This was contrary to ritual. Zang Aibo remonstrated: “A ruler of men should display virtue and block wrongdoing so as to shine upon his officials. Still fearing that he may fail, he displays fine virtue for his descendants to see. Thus the pure temple has a thatched roof, the great carriage has rush mats, the great broth is unseasoned and the offering grain unpolished: these display his frugality. Robe, crown, apron and jade tablet; sash, skirt, leggings and shoes; hatpin, pendant cords, chin strap and crown board: these display his measure. Jade cushion, kerchief, scabbard and its ornament; belt, sash ends, streamers and martingale: these display his proper numbers. Flames, dragons, axes and paired bows display his patterns. Images in the five colors display his emblems. The bells on the horse’s forehead, bit, carriage and banner display his sounds. Banners bearing sun, moon and stars display his brightness.'
    readings:
      - {lemma: 越, pinyin: huó}
      - {lemma: 食, pinyin: sì}
      - {lemma: 鑿, pinyin: zuò}
      - {lemma: 幅, pinyin: bī}
      - {lemma: 率, pinyin: lǜ}
      - {lemma: 游, pinyin: liú, reason: {zh: 通「旒」, en: 'For 旒: streamer'}}
    variants:
      - lemma: 鑿
        kind: textual
        text: 毇
        witness: jingdian-shiwen
        note:
          zh: 《釋文》引《字林》作「毇」，指舂過的精米，「不鑿」即不把米舂得太精。
          en: 'The Shiwen cites the Zilin’s 毇, “polished grain”: the offering is left coarsely milled.'
  - first: 002-28a.35
    last: 002-30a.1
    opening: 夫德儉而
    vernacular: 所謂德，就是節儉而有制度，增減都有定數，用文采和物色來標記，用聲音和光明來發揚，以此昭示百官。百官這才警戒畏懼，不敢輕視綱紀法律。現在您毀棄德行、扶立邪惡，把他行賄的器物放在太廟，公然給百官看。百官照著學，又能懲罰誰呢？國家的衰敗，是由於官吏邪惡。官吏喪失德行，是由於恃寵受賄公然盛行。郜鼎擺在太廟，還有什麼比這更公然的？武王戰勝商朝，把九鼎遷到雒邑，義士尚且有人非議他，何況把表明邪惡叛亂的賄賂器物擺在太廟，這怎麼可以呢？」桓公不聽。周朝的內史聽說後，說：「臧孫達在魯國大概會後代昌盛吧！國君違禮，他不忘用道德來勸諫。」
    english: Virtue is frugal and measured, with fixed numbers for increase and decrease. It is marked by patterns and emblems and proclaimed by sound and brightness, to shine upon the officials. They are then cautious and fearful and dare not slight the rules. Now you have extinguished virtue, established a wrongdoer and put his bribe in the grand temple for all the officials to see. If they imitate this, whom can you punish? The ruin of a state comes from the corruption of its officials. Officials lose their virtue when favoritism and bribery are flaunted. What could flaunt them more than the Gao cauldron in the temple? When King Wu conquered Shang and moved the nine cauldrons to Luoyi, some men of principle still condemned him. What then can be said of displaying in the grand temple a bribe born of wrong and rebellion?” The duke did not listen. The inner scribe of Zhou heard of it and said, “Zangsun Da will surely have posterity in Lu! When his ruler went astray, he did not forget to admonish him with virtue.”
    readings:
      - {lemma: 夫, pinyin: fú}
    variants:
      - lemma: 雒
        kind: textual
        text: 洛
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「洛」，是同一地名後來通行的寫法。
          en: The Shiwen records 洛, the now usual writing of the city’s name.
    famousLines:
      - {lemma: 國家之敗由官邪也, english: The ruin of a state comes from the corruption of its officials.}
  - first: 002-30a.2
    last: 002-37a.1
    opening: 秋七月杞
    vernacular: 秋季七月，杞侯來朝見，態度不恭敬。杞侯回國後，魯國就謀劃討伐他。蔡侯、鄭伯在鄧地會見，是因為開始害怕楚國。九月，攻入杞國，是討伐它的不敬。桓公和戎人在唐地結盟，是重修舊好。冬季，桓公從唐地回國，記下來是因為告祭了宗廟。凡是國君出行，要告祭宗廟；回來後，在宗廟宴飲、設爵飲酒、把功勞記在簡冊上，這是禮制。兩國單獨會見，無論前往還是對方前來，都只記地點，因為彼此謙讓不作主人。三國以上，前往就記地點，對方前來就記會見，因為已有主人而成了會。
    english: In autumn, in the seventh month, the Marquis of Qǐ came on a court visit and was disrespectful. After he left, plans were made to attack him. The Marquis of Cai and the Earl of Zheng met at Deng because they had begun to fear Chu. In the ninth month, we entered Qǐ to punish its disrespect. The duke made a covenant with the Rong at Tang to renew the old friendship. In winter, he returned from Tang and reported it in the temple. Whenever the duke travels, he reports to the ancestral temple. On returning, he drinks there to mark his arrival, sets out the cups and records the merits earned. This accords with ritual. When only two meet, the place is named whether he goes or the other comes, since each defers to the other. With three or more, the place is named when he goes and the meeting is named when they come, since the affair is formally constituted.
    readings:
      - {lemma: 參, pinyin: sān}
  - first: 002-37a.2
    last: 002-40a.1
    opening: 初晉穆侯
    vernacular: 當初，晉穆侯的夫人姜氏在條地戰役時生下太子，給他取名叫仇。他的弟弟在千畝之戰時出生，取名叫成師。師服說：「奇怪啊，國君這樣給兒子取名！名稱用來確定道義，道義產生禮，禮是政治的骨幹，政治用來端正百姓，因此政治成功而百姓服從。違反這個就會生亂。美好的配偶叫『妃』，結怨的配偶叫『仇』，這是古來的稱呼。現在國君給太子取名叫仇，弟弟叫成師，已經預示禍亂了。哥哥恐怕要衰敗吧！」魯惠公二十四年，晉國開始動亂，所以把桓叔成師封在曲沃。由靖侯的孫子欒賓輔佐他。
    english: 'Earlier, Lady Jiang, consort of Marquis Mu of Jin, bore the heir at the time of the Tiao campaign, and he was named Chou, “Enemy.” His younger brother, born at the time of the battle of Qianmu, was named Chengshi, “Successful Army.” Shifu said, “How strangely our ruler names his sons! Names define what is right, rightness gives rise to ritual, ritual embodies government, and government corrects the people. So government succeeds and the people obey. Change this, and disorder arises. A happy mate is called a consort and a resentful mate an enemy: such is the ancient naming. In calling the heir Enemy and his brother Successful Army, our ruler has given the first omen of disorder. The elder will surely decline!” In the twenty-fourth year of Duke Hui of Lu, disorder began in Jin, and so Chengshi, known as Huan Shu, was enfeoffed at Quwo. Luan Bin, grandson of Marquis Jing, was his adviser.'
    readings:
      - {lemma: 仇, context: 仇其, pinyin: qiú, reason: {zh: 人名, en: A personal name}}
      - {lemma: 夫, context: 夫名, pinyin: fú}
      - {lemma: 妃, pinyin: pèi, reason: {zh: 通「配」, en: 'For 配: mate'}}
      - {lemma: 仇, context: 仇古, pinyin: qiú}
      - {lemma: 仇, context: 仇弟, pinyin: qiú}
  - first: 002-40a.2
    last: 002-42a.1
    opening: 師服曰吾
    vernacular: 師服說：「我聽說國家的建立，根本大而枝末小，因此才能穩固。所以天子封建諸侯國，諸侯設立卿大夫的家，卿設置側室，大夫有貳宗，士有供役使的子弟，庶人、工匠、商人各有親疏之分，都有等級差別。因此百姓事奉在上的人，在下的人沒有非分之想。現在晉國不過是甸服的諸侯，卻另外建國。根本已經削弱了，還能長久嗎？」魯惠公三十年，晉國的潘父殺了昭侯，要迎桓叔入都，沒有成功。晉國人立了孝侯。魯惠公四十五年，曲沃莊伯攻打翼城，殺了孝侯。翼城人立他的弟弟鄂侯。鄂侯生了哀侯。哀侯侵占陘庭的田地。陘庭南部邊境的人便引導曲沃攻打翼城。
    english: Shifu said, “I have heard that a state stands firm because its root is large and its branches small. Thus the Son of Heaven founds states, lords establish houses, ministers set up collateral branches, grandees have secondary lines, officers have sons and brothers in their service, and commoners, artisans and merchants each have degrees of kinship, all in descending ranks. So the people serve their superiors, and those below covet nothing beyond their place. Now Jin, a lordship of the royal domain, is founding a state. With its root already weakened, can it last?” In Duke Hui’s thirtieth year, Panfu of Jin assassinated Marquis Zhao and tried to install Huan Shu, but failed. The people of Jin established Marquis Xiao. In Duke Hui’s forty-fifth year, Earl Zhuang of Quwo attacked Yi and assassinated Marquis Xiao. The people of Yi established his younger brother, the Marquis of E, who fathered Marquis Ai. Marquis Ai encroached on the fields of Xingting, and the people of its southern border led Quwo to attack Yi.
    readings:
      - {lemma: 父, pinyin: fǔ}
