section: zuo-xiang
title: {zh: 魏絳論和戎, en: Wei Jiang Argues for Peace with the Rong}
subtitle: {zh: 襄公四年, en: 'Duke Xiang, year 4 (569 BCE)'}
aliases: [魏絳和戎, 和戎五利, 后羿代夏, 少康中興, 虞人之箴, 芒芒禹迹, Wei Jiang Lun He Rong]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 晉悼公想攻打求和的戎人，魏絳卻忽然講起后羿的故事，原來是借古事勸戒愛打獵的國君。這段話保存了夏朝失國與少康中興最完整的早期記載，以及一篇古老的《虞人之箴》。他提出和戎的五項好處，使晉國得以專心對付楚國。
  en: Duke Dao wants to attack the Rong who come suing for peace. Wei Jiang digresses into the story of Archer Yi, who lost a kingdom through hunting, as the duke is apt to do. The speech is our fullest early account of the Xia interregnum. It ends with five advantages of peace, which Jin adopts.
anthology: 后羿憑著一手好箭法奪了夏朝的天下，從此只顧打獵，趕走賢臣，把國事交給善於奉承的寒浞。寒浞一面哄他出遊，一面收買人心。有一天后羿打獵回來，竟被自己的家眾殺死。魏絳把這個故事講給愛打獵的晉悼公聽，又勸他同戎人講和。悼公聽懂了，派他去訂盟，自己從此也只在農閒時才出獵。
corrections:
  - {segment: 009-84a.38, old: 浞、, new: 浞，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 009-84a.2
    last: 009-84a.26
    opening: 無終子嘉
    vernacular: 無終國君嘉父派孟樂到晉國，通過魏絳獻上虎豹的皮，請求晉國與各部戎人講和。晉侯說：「戎狄不講親情而又貪婪，不如攻打他們。」魏絳說：「諸侯剛剛順服，陳國剛來講和，都在觀察我們。我們有德，他們就親近；否則，就會離心。讓軍隊勞累在戎人那裡，楚國攻打陳國，我們必定不能救援，這就是拋棄陳國。中原各國必定背叛。戎人，如同禽獸。得到戎人，失去中原，恐怕不行吧！《夏訓》上有這樣的話：『有窮國的后羿……』」
    english: Jiafu, Viscount of Wuzhong, sent Meng Yue to Jin and, through Wei Jiang, presented tiger and leopard skins to ask for peace with the Rong tribes. The Marquis of Jin said, “The Rong and Di know no affection and are greedy. It is better to attack them.” Wei Jiang said, “The lords have only just submitted, and Chen has only just come to terms. They will be watching us. If we are virtuous they will be friendly; if not, they will drift away. If we tire our army against the Rong and Chu attacks Chen, we shall certainly be unable to help, which is to abandon Chen. The central states are then sure to revolt. The Rong are birds and beasts. To gain them and lose the central states will surely not do! The Instructions of Xia says, ‘Lord Yi of Youqiong …’”
    readings:
      - {lemma: 父, pinyin: fǔ}
  - first: 009-84a.27
    last: 009-84a.65
    opening: 公曰后羿
    vernacular: 晉侯說：「后羿怎麼樣？」魏絳回答說：「從前夏朝正衰落的時候，后羿從鉏地遷到窮石，依靠夏朝的百姓取代了夏朝的政權。他仗著自己善射，不治理民事，沉溺於獵取原野的禽獸，拋棄了武羅、伯因、熊髡、尨圉，而任用寒浞。寒浞，是伯明氏家一個愛進讒言的子弟，寒國國君伯明拋棄了他，后羿收留了他，信任並且使用他，讓他做自己的輔相。寒浞在宮內獻媚，在宮外行賄，愚弄百姓，又讓后羿以打獵為樂。他培植奸詐邪惡的勢力，來奪取后羿的國家，內外都順從了他。后羿還不悔改，正要從獵場回來，家眾把他殺死煮熟，拿給他的兒子吃，他的兒子不忍心吃，被殺死在窮國的城門。夏朝的舊臣靡逃到有鬲氏。寒浞佔有了后羿的妻妾，生下澆和豷；他仗著自己的讒邪奸詐，不對百姓施德，派澆帶兵，滅了斟灌氏和斟尋氏。讓澆住在過地，讓豷住在戈地。
    english: The duke said, “What about Lord Yi?” He replied, “Long ago, when Xia was in decline, Lord Yi moved from Chu to Qiongshi and, with the help of Xia’s people, took over its government. Trusting in his archery, he neglected the people’s affairs and gave himself up to the beasts of the plain. He cast off Wu Luo, Bo Yin, Xiong Kun and Mang Yu, and employed Han Zhuo. Zhuo was a slanderous younger son of the Boming clan. Boming, lord of Han, had cast him off, but Yi took him in, trusted him, used him and made him his chief minister. Zhuo flattered within the palace and spread bribes outside it, fooled the people and kept Yi amused with hunting. He planted deceit and wickedness in order to take the state, and all within and without submitted to him. Still Yi did not mend. As he was about to return from a hunt, his own men killed him, boiled him and gave him to his son to eat. The son could not bear to, and died at the gate of Qiong. Mi fled to the Youge clan. Zhuo took over Yi’s wives and fathered Ao and Yi. Relying on slander and fraud, he showed the people no kindness. He sent Ao with an army to destroy the Zhenguan and Zhenxun clans, and settled Ao at Guo and his brother at Ge.
    readings:
      - {lemma: 衰, pinyin: shuāi}
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 亨, pinyin: pēng}
      - {lemma: 食, context: 食其, pinyin: sì}
      - {lemma: 澆, context: 澆及, pinyin: ào, reason: {zh: 人名, en: A personal name}}
      - {lemma: 澆, context: 澆用, pinyin: ào, reason: {zh: 人名, en: A personal name}}
      - {lemma: 澆, context: 澆于, pinyin: ào, reason: {zh: 人名, en: A personal name}}
      - {lemma: 過, pinyin: guō, reason: {zh: 地名, en: A place name}}
    variants:
      - lemma: 虞
        kind: loan
        text: 娛
        note:
          zh: 「虞羿于田」的「虞」通「娛」，是說用打獵使后羿快樂。
          en: '虞 stands for 娛, “amuse”: Zhuo keeps Yi entertained with hunting.'
  - first: 009-84a.66
    last: 009-85a.1
    opening: 靡自有鬲
    vernacular: 靡在有鬲氏那裡，收集兩國的遺民，滅了寒浞，立少康為王。少康在過地滅了澆，后杼在戈地滅了豷，有窮國從此滅亡，這是失去賢人的緣故。從前周朝的辛甲做太史，命令百官，每人都寫箴言規勸天子的過失。《虞人之箴》裡說：『大禹的足跡多麼遼遠，他把天下劃為九州，開闢了許多道路。百姓有住房和宗廟，野獸有茂盛的草；各有各的住處，因此互不侵擾。到了后羿做君主，貪戀原野的禽獸，忘記國家的憂患，只想著母鹿和公獸。田獵不可以過多，他因此不能光大夏朝的基業。掌管野獸的小臣主管原野，冒昧地報告君王的僕人。』《虞箴》是這樣說的，能不引以為戒嗎？」當時晉侯喜歡打獵，所以魏絳說到這件事。
    english: “From among the Youge, Mi gathered the survivors of the two states, destroyed Zhuo and set up Shaokang. Shaokang destroyed Ao at Guo, and his son Lord Zhu destroyed the brother at Ge. So Youqiong perished, because it had lost its good men. In the past, when Xin Jia was grand scribe of Zhou, he ordered every official to write an admonition on the king’s failings. The Forester’s Admonition says, ‘Far and wide are the tracks of Yu. He marked out the nine provinces and opened the nine roads. The people had their houses and temples, the beasts their thick grass. Each had its place, and so there was no disturbance. When Yi was sovereign, he coveted the beasts of the plain. He forgot the cares of state and thought of does and stags. The chase must not be overdone; by it he failed to enlarge the house of Xia. Your servant of the beasts, who keeps the plain, ventures to tell this to your groom.’ Such is the Forester’s Admonition. Should we not take warning?” At the time the marquis was fond of hunting, which is why Wei Jiang brought it up.
    readings:
      - {lemma: 澆, pinyin: ào, reason: {zh: 人名, en: A personal name}}
      - {lemma: 過, pinyin: guō, reason: {zh: 地名, en: A place name}}
      - {lemma: 重, pinyin: chóng}
      - {lemma: 好, pinyin: hào}
    famousLines:
      - {lemma: 芒芒禹迹畫為九州, english: Far and wide are the tracks of Yu; he marked out the nine provinces.}
  - first: 009-85a.2
    last: 009-87a.1
    opening: 公曰然則
    vernacular: 晉侯說：「那麼沒有比同戎人講和更好的了？」魏絳回答說：「同戎人講和有五項好處：戎狄逐水草而居，看重財貨，輕視土地，可以買下他們的土地，這是第一。邊境不再驚恐，百姓安心在田野勞作，農夫能有收成，這是第二。戎狄事奉晉國，四鄰受到震動，諸侯畏威懷德，這是第三。用德來安撫戎人，軍隊不勞苦，鎧甲兵器不損壞，這是第四。以后羿為鑒戒，採用道德和法度，遠方的前來，近處的安定，這是第五。請您考慮吧！」晉侯很高興，派魏絳與各部戎人結盟。自己也治理民事，按時令打獵。
    english: The duke said, “Then nothing is better than peace with the Rong?” He replied, “It has five advantages. The Rong and Di move with the pastures; they value goods and think little of land, so their land can be bought. That is the first. The borders will not be alarmed, the people will feel at home in their fields, and the farmers will get their harvests in. That is the second. When the Rong and Di serve Jin, our neighbors on every side will be shaken, and the lords will be awed and won over. That is the third. If we pacify the Rong by virtue, our troops will not be wearied or our arms worn out. That is the fourth. If we take warning from Lord Yi and rely on virtue and law, the distant will come and the near be at peace. That is the fifth. Please consider it!” The duke was pleased and sent Wei Jiang to make a covenant with the Rong tribes. He attended to the people’s affairs and hunted only in season.
    readings:
      - {lemma: 賈, pinyin: gǔ}
  - first: 009-87a.2
    last: 009-88a.1
    opening: 冬十月邾
    vernacular: 冬十月，邾國人、莒國人攻打鄫國，臧紇救援鄫國，侵襲邾國，在狐駘戰敗。國都中迎接陣亡者的人都用麻束髮，魯國從這時開始有了這種喪髻。國人編了歌謠說：「臧孫穿著狐皮袍，害我們敗在狐駘。我們國君是小孩子，竟派一個矮子。矮子啊矮子，害我們敗給了邾。」
    english: In winter, in the tenth month, men of Zhu and Ju attacked Zeng. Zang He went to its rescue, invaded Zhu and was defeated at Hutai. The people of the capital who went to meet the dead all tied up their hair with hemp, and that is when the custom began in Lu. They chanted, “Zang in his fox fur got us beaten at Hutai. Our ruler is a child, and he sent a dwarf. O dwarf, O dwarf, you got us beaten by Zhu!”
    variants:
      - lemma: 朱儒
        context: 朱儒朱
        kind: textual
        text: 侏儒
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「侏儒」，即身材矮小的人，是國人對臧紇的譏諷。
          en: Another copy in the Shiwen has 侏儒, the usual spelling of “dwarf,” the people’s taunt at Zang He.
