section: zuo-xuan
title: {zh: 魏顆結草之報, en: The Old Man Who Knotted the Grass}
subtitle: {zh: 宣公十五年, en: 'Duke Xuan, year 15 (594 BCE)'}
aliases: [結草報恩, 結草銜環, 輔氏之役, 晉滅潞氏, 初稅畝, 天奪之魄, Wei Ke Jie Cao Zhi Bao]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 這一年晉國滅了赤狄潞氏，又在輔氏打敗秦軍。伯宗列舉狄人五罪，說明才幹不能代替德行；魏顆不讓父親的侍妾殉葬，戰場上得到老人結草相助，是著名的報恩故事。篇末「初稅畝」短短一句，記下了魯國賦稅制度的重大改變。
  en: 'Jin destroys a Di state and defeats Qin. Bozong argues that talent is no substitute for virtue, and Wei Ke, who spared his father’s concubine from burial alive, is repaid on the battlefield by her father’s ghost. A brief closing entry records a landmark: Lu’s first tax on land by area.'
anthology: 魏武子剛生病時，囑咐兒子魏顆把自己的愛妾改嫁；病危時又改口，要她殉葬。父親死後，魏顆讓她嫁了人，說自己聽的是父親清醒時的話。後來他與秦國的大力士杜回交戰，忽見一位老人把地上的草打成結，將杜回絆倒。當夜老人來到他的夢裡，說：我就是那個女子的父親，特來報答你。
paragraphs:
  - first: 007-294a.2
    last: 007-294a.10
    opening: 潞子嬰兒
    vernacular: 潞子嬰兒的夫人，是晉景公的姐姐。酆舒執政，殺了她，又弄傷了潞子的眼睛。晉侯準備討伐他。大夫們都說：「不行。酆舒有三項出眾的才能，不如等他的後任上臺再說。」
    english: The consort of Ying’er, Viscount of Lù, was the elder sister of Duke Jing of Jin. Feng Shu, who held the government, killed her and also injured the viscount’s eye. The Marquis of Jin was going to attack him, but the grandees all said, “You must not. Feng Shu has three outstanding talents. It is better to wait for his successor.”
  - first: 007-294a.11
    last: 007-295a.1
    opening: 伯宗曰必
    vernacular: 伯宗說：「一定要討伐。狄人有五條罪狀，出眾的才能雖多，又有什麼補益？不祭祀，是第一條。嗜好喝酒，是第二條。廢棄賢人仲章，奪取黎氏的土地，是第三條。殘害我們的伯姬，是第四條。弄傷他們國君的眼睛，是第五條。依仗自己出眾的才能，而不用美德，這就更加重了罪過。他的後任也許會恭敬地奉行德義，事奉神明和百姓，鞏固國家的命運，那還怎麼等？不討伐有罪的人，卻說『要等後任』，後任有理了再去討伐，恐怕不行吧？依仗才能和人多，是亡國的道路。商紂走了這條路，所以滅亡。天違反時令就成為災，地違反物性就成為妖，人違反道德就成為亂。有了亂，妖和災就產生。所以在文字上，『正』字反過來就是『乏』字。這些全都出在狄人那裡了。」晉侯聽從了他。六月癸卯日，晉國的荀林父在曲梁打敗赤狄，辛亥日，滅了潞國。酆舒逃到衛國，衛國人把他送交晉國，晉國人殺了他。
    english: 'Bozong said, “We must attack. The Di have five crimes; however many their talents, what good will those do? They do not sacrifice: that is the first. They are given to drink: the second. They cast off Zhong Zhang and seized the land of the Li: the third. They murdered our Bo Ji: the fourth. They injured their ruler’s eye: the fifth. He relies on his talents rather than on abundant virtue, which only adds to his guilt. His successor may reverently uphold virtue and rightness in serving spirits and people, and so secure their mandate. How can we wait for that? Not to punish the guilty, saying ‘We will wait for the next,’ and then to punish the next when he has right on his side: surely that will not do? Relying on talent and numbers is the road to ruin. Zhòu of Shang took it and was destroyed. When heaven reverses the seasons there are disasters; when earth reverses the nature of things there are prodigies; when people reverse virtue there is disorder. From disorder, prodigies and disasters arise. That is why in writing, the character ‘correct’ reversed makes ‘lacking.’ All this is to be found among the Di.” The Marquis of Jin followed his advice. In the sixth month, on the day guimao, Xun Linfu of Jin defeated the Red Di at Quliang, and on the day xinhai he extinguished Lù. Feng Shu fled to Wey, which handed him over to Jin, and the men of Jin killed him.'
    readings:
      - {lemma: 耆, pinyin: shì, reason: {zh: 通「嗜」, en: 'For 嗜: to crave'}}
      - {lemma: 夫, pinyin: fú}
    variants:
      - lemma: 耆
        kind: loan
        text: 嗜
        note:
          zh: 「耆酒」就是嗜酒，「耆」在這裡不是年老的意思。
          en: 耆 stands for 嗜, “crave”; it does not mean “aged” here.
  - first: 007-295a.2
    last: 007-296a.1
    opening: 王孫蘇與
    vernacular: 王孫蘇與召氏、毛氏爭奪政權，指使王子捷殺了召戴公和毛伯衛，最後立了召襄。
    english: Wangsun Su contended for power with the Shao and Mao houses. He had Prince Jie kill Duke Dai of Shao and Wei, Earl of Mao, and in the end he installed Shao Xiang.
    readings:
      - {lemma: 召, context: 召氏, pinyin: shào}
      - {lemma: 召, context: 召戴, pinyin: shào}
      - {lemma: 召, context: 召襄, pinyin: shào}
  - first: 007-296a.2
    last: 007-298a.1
    opening: 秋七月秦
    vernacular: 秋七月，秦桓公攻打晉國，駐紮在輔氏。壬午日，晉侯在稷地練兵，趁勢佔取狄人的土地，立了黎侯然後回國。到達雒地時，魏顆在輔氏打敗秦軍，俘獲了杜回，他是秦國的大力士。當初，魏武子有個寵妾，沒有兒子。魏武子生病時，吩咐魏顆說：「一定要把她嫁出去。」病重時卻說：「一定要讓她殉葬！」等到魏武子去世，魏顆把她嫁了出去，說：「人病重就神志昏亂，我聽從他清醒時的話。」到了輔氏這一戰，魏顆看見一個老人把草打成結來攔阻杜回。杜回絆倒在地，所以被俘。夜裡，魏顆夢見老人說：「我是你所嫁出的那個婦人的父親。你遵從了你先父清醒時的命令，我因此來報答你。」
    english: In autumn, in the seventh month, Duke Huan of Qin attacked Jin and encamped at Fushi. On the day renwu the Marquis of Jin drilled his troops at Ji in order to occupy the Di lands, installed the Marquis of Li and turned back. When he reached Luo, Wei Ke defeated the Qin army at Fushi and captured Du Hui, a strongman of Qin. Earlier, Wei Wuzi had had a favorite concubine with no son. When he fell ill he instructed Ke, “Be sure to find her a husband.” When the illness grew grave he said, “Be sure to bury her with me!” After he died, Ke gave her in marriage, saying, “Grave illness confuses the mind. I follow what he said when he was clear.” At the battle of Fushi, Ke saw an old man knotting the grass to block Du Hui, who stumbled and fell and so was captured. That night Ke dreamed that the old man said, “I am the father of the woman you gave in marriage. You obeyed the command your father gave when his mind was clear, and this is how I repay you.”
  - first: 007-298a.2
    last: 007-299a.1
    opening: 晉侯賞桓
    vernacular: 晉侯把一千家狄人奴隸賞給桓子，也把瓜衍縣賞給士伯，說：「我得到狄人的土地，是您的功勞。如果沒有您，我就失去伯氏了。」羊舌職對這次賞賜感到高興，說：「《周書》所說的『任用可用的人，尊敬可敬的人』，說的就是這類事吧。士伯認為中行伯可用，國君相信他，也任用士伯，這就叫做彰明德行了。文王用來創建周朝的，也不過如此。所以《詩》說『廣布恩賜，開創周朝』，是說他能夠施予。遵循這個道理，還有什麼不能成功？」
    english: 'The Marquis of Jin rewarded Huanzi with a thousand households of Di servants. He also rewarded Shibo with the district of Guayan, saying, “That I have gained the Di lands is your achievement. But for you I would have lost Xun Linfu.” Yangshe Zhi was pleased with these rewards and said, “When the Documents of Zhou speaks of ‘employing the employable and respecting the respectable,’ it means this sort of thing. Shibo thought Zhonghang Bo fit to employ; the ruler believed him and employed Shibo as well. This is called making virtue shine. King Wen did no more than this in founding Zhou. Thus the Songs says, ‘He spread his gifts and established Zhou’: he knew how to give. Following this way, what could fail?”'
    readings:
      - {lemma: 喪, pinyin: sàng}
  - first: 007-299a.2
    last: 007-302a.1
    opening: 晉侯使趙
    vernacular: 晉侯派趙同向周王進獻狄人俘虜，趙同態度不恭敬。劉康公說：「不出十年，原叔必定有大禍。上天已經奪走他的魂魄了。」魯國開始按田畝徵稅，這是不合禮的。過去徵收的穀物不超過借民力耕種公田的所得，是為了使財用豐足。冬天，蝗的幼蟲滋生，發生饑荒。記下這件事，是慶幸蟲子生在冬天，沒有成災。
    english: The Marquis of Jin sent Zhao Tong to present Di captives to Zhou, and he was disrespectful. Duke Kang of Liu said, “Within ten years Yuanshu is sure to meet with great disaster. Heaven has taken away his soul.” Taxing land by the acre for the first time was contrary to ritual. The grain levied should not exceed what the people’s labor yields on the common fields, so that wealth may be plentiful. In winter young locusts hatched, and there was famine. The record counts it lucky that they came so late.
    variants:
      - lemma: 不敬
        kind: textual
        text: 而敖
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記一本作「而敖」，直說趙同傲慢，比「不敬」更重。
          en: The Shiwen records a copy that says outright that Zhao Tong “was arrogant,” stronger than “disrespectful.”
