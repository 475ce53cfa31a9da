section: zuo-zhuang
title: {zh: 齊無知弒襄公, en: Wuzhi of Qi Assassinates Duke Xiang}
subtitle: {zh: 莊公八年, en: 'Duke Zhuang, year 8 (686 BCE)'}
aliases: [及瓜而代, 瓜代, 豕人立而啼, Qi Wu Zhi Shi Xiang Gong]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 齊襄公答應戍邊的將領來年瓜熟時換防，到期卻食言，終於招來殺身之禍。打獵撞見野豬、丟鞋鞭打僕人、僕人反而為他拚命，一連串細節寫得陰森緊湊。結尾小白與公子糾分頭出奔，拉開了齊桓公故事的序幕。
  en: Duke Xiang of Qi promises two officers relief at next melon season, breaks his word, and is murdered. A ghostly boar, a lost shoe and a flogged servant who dies defending him make this one of the book’s eeriest narratives. The closing flight of two princes begins the story of Duke Huan.
anthology: 齊襄公打獵時撞見一頭大野豬，隨從都說是冤死的彭生。他一箭射去，野豬竟像人一樣站起來號叫，嚇得他摔下車，傷了腳，丟了鞋。僕人費找不到鞋，被他打得皮開肉綻。當晚叛軍闖宮，費亮出背上的傷騙過他們，搶先進去藏好襄公，再出來戰死。可是門扇底下露出一雙腳，襄公還是沒逃掉。
corrections:
  - {segment: 003-83a.12, old: 『『皋, new: 『皋, reason: Unbalanced or misplaced quotation mark.}
  - {segment: 003-88a.17, old: 於侍人, new: 於徒人, reason: 'Received reading 徒, as in sbck-zuo and siku-zuo.'}
retained:
  - {segment: 003-80a.3, text: 弒, reason: 弒 and 弑 are alternative writings or accepted edition variants here; the sense is unaffected.}
  - {segment: 003-88a.39, text: 弒, reason: 弒 and 弑 are alternative writings or accepted edition variants here; the sense is unaffected.}
paragraphs:
  - first: 003-76a.2
    last: 003-80a.3
    opening: 八年春王
    kind: annals
    vernacular: 八年春季，周曆正月，魯軍駐紮在郎地，等候陳國人、蔡國人。甲午日，整頓軍隊，分發兵器。夏季，魯軍和齊軍包圍郕國。郕國向齊軍投降。秋季，魯軍回國。冬季十一月癸未日，齊國的無知殺了他的國君諸兒。
    english: In the eighth year, in spring, in the king’s first month, our army encamped at Lang to await the men of Chen and Cai. On the day jiawu, we marshaled the troops. In summer, our army and Qi’s besieged Cheng. Cheng surrendered to the Qi army. In autumn, our army returned. In winter, in the eleventh month, on the day guiwei, Wuzhi of Qi assassinated his ruler Zhu’er.
    readings:
      - {lemma: 降, pinyin: xiáng}
  - first: 003-82a.2
    last: 003-85a.1
    opening: 八年春治
    vernacular: 八年春季，在太廟整頓軍隊，分發兵器，這是合禮的。夏季，魯軍和齊軍包圍郕國。郕國單獨向齊軍投降。仲慶父請求攻打齊軍。莊公說：「不行。實在是我沒有德行，齊軍有什麼罪？罪過由我而來。《夏書》說：『皋陶努力培植德行，有了德行，別人就會降服。』姑且致力修養德行，等待時機吧！」秋季，魯軍回國。君子因此讚許魯莊公。
    english: In the eighth year, in spring, we marshaled the troops at the temple. This accorded with ritual. In summer, our army and Qi’s besieged Cheng, and Cheng surrendered to the Qi army. Zhong Qingfu asked to attack the Qi army. The duke said, “No. It is I who lack virtue. What fault has the Qi army? The fault comes from me. The Documents of Xia say, ‘Gao Yao strove to sow virtue; where there is virtue, others submit.’ For now let us work at cultivating virtue and await our time.” In autumn, the army returned. For this the gentleman commends Duke Zhuang of Lu.
    readings:
      - {lemma: 降, context: 降于, pinyin: xiáng}
      - {lemma: 種, pinyin: zhòng}
      - {lemma: 降, context: 降姑, pinyin: xiáng}
  - first: 003-85a.2
    last: 003-88a.1
    opening: 齊侯使連
    vernacular: 齊侯派連稱、管至父戍守葵丘，兩人在瓜熟時前往，齊侯說：「到明年瓜熟時派人接替。」戍守滿了一年，齊侯的音信沒有來。他們請求派人接替，齊侯不答應。所以他們謀劃作亂。齊僖公的同母弟叫夷仲年，生了公孫無知，無知受僖公寵愛，服飾和待遇都和嫡子一樣。襄公降低了他的待遇。兩人就依靠他來作亂。連稱有個堂妹在襄公宮中，不受寵，便讓她窺探襄公的行動。無知說：「事情成功，我立你做夫人。」
    english: The Marquis of Qi sent Lian Cheng and Guan Zhifu to garrison Kuiqiu. They went at melon season, and he said, “When the melons are ripe again, you will be relieved.” They served the full year, but no word came from him. They asked for relief, and he refused. So they plotted rebellion. Duke Xi’s full brother, Yi Zhongnian, had a son, Gongsun Wuzhi, whom Duke Xi had favored with the same dress and privileges as the heir. Duke Xiang had reduced them. The two men made use of him for their rebellion. Lian Cheng had a cousin in the duke’s harem who was out of favor, and she was set to spy on the duke. Wuzhi told her, “If we succeed, I will make you my consort.”
    readings:
      - {lemma: 父, pinyin: fǔ}
      - {lemma: 期, pinyin: jī}
      - {lemma: 適, pinyin: dí}
      - {lemma: 間, pinyin: jiàn}
      - {lemma: 女, pinyin: rǔ}
    variants:
      - lemma: 期
        kind: textual
        text: 朞
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「朞」，專指一整年，可知這裡不讀日期的「期」。
          en: Another copy has 朞, the specific character for a full year, confirming the reading jī.
  - first: 003-88a.2
    last: 003-88a.27
    opening: 冬十二月
    vernacular: 冬季十二月，齊侯在姑棼遊玩，接著到貝丘打獵。看見一頭大野豬。隨從說：「這是公子彭生。」襄公發怒，說：「彭生竟敢現形！」用箭射牠。野豬像人一樣站起來啼叫。襄公害怕，從車上摔下來。傷了腳，丟了鞋。回去以後，責令侍從費去找鞋。沒有找到，就鞭打他，打得出血。費跑出去，在宮門口遇到叛賊。叛賊劫持他，把他捆起來。費說：「我哪會抵抗你們呢？」脫下衣服讓他們看背上的傷。叛賊相信了他。
    english: 'In winter, in the twelfth month, the marquis took an outing to Gufen and went on to hunt at Beiqiu. They saw a huge boar. His attendants said, “It is Prince Pengsheng.” The duke was furious: “Pengsheng dares to show himself!” He shot at it. The boar stood up like a man and wailed. Terrified, the duke fell from his chariot, hurt his foot and lost a shoe. On returning, he demanded the shoe from the footman Bi. When it could not be found, he whipped him until he bled. Bi ran out and met the rebels at the gate. They seized and bound him. He said, “Why would I resist you?” He bared his back and showed them, and they believed him.'
    readings:
      - {lemma: 見, context: 見射, pinyin: xiàn}
      - {lemma: 喪, pinyin: sàng}
      - {lemma: 費, context: 費弗, pinyin: bì}
      - {lemma: 費, context: 費曰, pinyin: bì}
  - first: 003-88a.28
    last: 003-90a.1
    opening: 費請先入
    vernacular: 費請求先進宮去。他把襄公藏好再出來，與叛賊搏鬥，死在門裡。石之紛如死在臺階下。叛賊於是進去，在床上殺了冒充襄公的孟陽。他們說：「這不是國君，不像。」看見襄公的腳露在門扇下，就殺了他，立無知為君。當初，襄公即位後，政令反覆無常。鮑叔牙說：「國君役使百姓這樣輕慢，禍亂就要發生了。」便侍奉公子小白逃到莒國。禍亂發生後，管夷吾、召忽侍奉公子糾逃來魯國。
    english: Bi asked to go in first. He hid the duke, came out, fought, and died in the gateway. Shi Zhi Fenru died at the foot of the steps. The rebels went in and killed Meng Yang on the bed. They said, “This is not the ruler. It does not look like him.” Seeing the duke’s feet beneath a door, they assassinated him and established Wuzhi. Earlier, when Duke Xiang came to power, his conduct had been erratic. Bao Shuya said, “The ruler treats the people with contempt. Disorder is coming.” He fled to Ju in attendance on Prince Xiaobai. When the disorder broke out, Guan Yiwu and Shao Hu fled to us in attendance on Prince Jiu.
    readings:
      - {lemma: 費, pinyin: bì}
  - first: 003-90a.2
    last: 003-90a.3
    opening: 初公孫無
    vernacular: 當初，公孫無知曾經虐待過雍廩。
    english: Earlier, Gongsun Wuzhi had mistreated Yong Lin.
