- head: 屨
  reading: jù
  zh: 鞋；穿在腳上。
  en: Shoes; to wear on the feet.
  usage:
    - { passage: shijing-203, lemma: 葛屨可 }
    - { passage: zhouyi-021, lemma: 曰屨校 }
- head: 結
  reading: jié
  zh: 打結，繫；締結；盤曲。
  en: To tie; to form a bond; to coil.
  usage:
    - { passage: zhouyi-066, lemma: 作結繩 }
    - { passage: shijing-156, lemma: 親結其 }
    - { passage: liji-006, lemma: 蚓結麋 }
- head: 塗
  reading: tú
  zh: 道路；泥；塗抹。
  en: A road; mud; to plaster.
  usage:
    - { passage: zhouyi-066, lemma: 殊塗一 }
    - { passage: shijing-168, lemma: 載塗 }
- head: 逸
  reading: yì
  zh: 安樂；放縱；逃脫，放走。
  en: Ease; indulgence; to escape or let go.
  usage:
    - { passage: liji-019, lemma: 師逸而 }
    - { passage: shujing-004, lemma: 教逸欲 }
    - { passage: zuo-217, lemma: 而逸楚 }
- head: 理
  reading: lǐ
  zh: 條理，道理；治理，劃分田界；獄官。
  en: Pattern, principle; to order, to lay out fields; a judge.
  usage:
    - { passage: liji-020, lemma: 天理滅 }
    - { passage: zuo-154, lemma: 疆理諸 }
    - { passage: zuo-258, lemma: 攝理 }
- head: 屈
  reading: qū
  zh: 彎曲；使屈服；楚國的氏；地名。
  en: To bend; to subdue; a Chu lineage; a place name.
  usage:
    - { passage: zhouyi-066, lemma: 之屈以 }
    - { passage: shijing-299, lemma: 道屈此 }
    - { passage: zuo-199, lemma: 屈蕩 }
- head: 屈
  reading: què
  zh: 「屈狄」，即闕翟，貴婦的禮服。
  en: In quedi, a lady’s robe with pheasant figures.
  usage:
    - { passage: liji-014, lemma: 命屈狄 }
- head: 獄
  reading: yù
  zh: 訟案；監牢。
  en: A lawsuit or criminal case; prison.
  usage:
    - { passage: zhouyi-055, lemma: 折獄致 }
    - { passage: shijing-196, lemma: 宜獄 }
- head: 鹿
  reading: lù
  zh: 鹿；也用於地名。
  en: Deer; also in place names.
  usage:
    - { passage: shijing-161, lemma: 呦鹿鳴 }
- head: 黑
  reading: hēi
  zh: 黑色；也用於人名。
  en: Black; also in personal names.
  usage:
    - { passage: shijing-041, lemma: 莫黑匪 }
    - { passage: zuo-285, lemma: 邾黑肱 }
- head: 髮
  reading: fà
  zh: 頭髮；「黃髮」指老人。
  en: Hair; “yellow hair” means the aged.
  usage:
    - { passage: shijing-225, lemma: 卷髮如 }
    - { passage: shujing-058, lemma: 黃髮則 }
- head: 沃
  reading: wò
  zh: 澆；肥美潤澤；「曲沃」，晉邑。
  en: To pour on; rich and glossy; in Quwo, a city of Jin.
  usage:
    - { passage: liji-013, lemma: 上沃之 }
    - { passage: shijing-148, lemma: 之沃沃 }
    - { passage: zuo-106, lemma: 曲沃 }
- head: 誓
  reading: shì
  zh: 誓言，立誓；告誡軍眾之辭。
  en: An oath; a solemn address to troops.
  usage:
    - { passage: shijing-058, lemma: 信誓旦 }
    - { passage: liji-011, lemma: 而誓之 }
- head: 垂
  reading: chuí
  zh: 下垂；流傳；人名、地名。
  en: To hang down; to hand down; a personal and place name.
  usage:
    - { passage: shijing-105, lemma: 濟垂轡 }
    - { passage: liji-004, lemma: 于垂壬 }
- head: 雞
  reading: jī
  zh: 雞。
  en: A cock or hen.
  usage:
    - { passage: shijing-090, lemma: 晦雞鳴 }
- head: 陶
  reading: yáo
  zh: 「皋陶」，舜臣；「陶陶」，和樂或相隨而行。
  en: In the name Gao Yao; doubled, joyful or following along.
  usage:
    - { passage: shujing-005, lemma: 皋陶方 }
    - { passage: shijing-067, lemma: 子陶陶 }
- head: 陶
  reading: táo
  zh: 製瓦器；掏土為窯穴；「鬱陶」，憂思鬱結；氏名。
  en: To make pottery; to dig a cave dwelling; in yutao, heavy-hearted; a lineage name.
  usage:
    - { passage: liji-023, lemma: 下陶人 }
    - { passage: shijing-237, lemma: 父陶復 }
    - { passage: shujing-008, lemma: 鬱陶乎 }
- head: 陶
  reading: dào
  zh: 「陶陶」，驅馳的樣子。
  en: Doubled, galloping along.
  usage:
    - { passage: shijing-079, lemma: 介陶陶 }
- head: 造
  reading: zào
  zh: 到，前往；創始，製作；成就。
  en: To go to; to create; to succeed.
  usage:
    - { passage: zuo-311, lemma: 載造於 }
    - { passage: zhouyi-003, lemma: 天造草 }
    - { passage: shijing-286, lemma: 不造嬛 }
- head: 蠻
  reading: mán
  zh: 南方的外族；「綿蠻」，小鳥的樣子。
  en: The Man, peoples of the south; in mianman, of a tiny bird.
  usage:
    - { passage: liji-005, lemma: 曰蠻雕 }
    - { passage: shijing-230, lemma: 綿蠻黃 }
- head: 意
  reading: yì
  zh: 心意；料想。
  en: Thought, intention; to expect.
  usage:
    - { passage: liji-043, lemma: 必誠其意 }
    - { passage: shijing-192, lemma: 不意 }
- head: 鄫
  reading: zēng
  zh: 姒姓小國，為莒所滅；鄭地名。
  en: Zeng, a small state extinguished by Ju; a place in Zheng.
  usage:
    - { passage: zuo-183, lemma: 滅鄫鄫 }
- head: 葉
  reading: yè
  zh: 葉子；世代。
  en: A leaf; an age.
  usage:
    - { passage: shijing-228, lemma: 阿其葉有幽 }
- head: 葉
  reading: shè
  zh: 楚邑名，葉公所治。
  en: She, a district of Chu.
  usage:
    - { passage: zuo-262, lemma: 葉在 }
    - { passage: zuo-325, lemma: 葉公曰周 }
- head: 荒
  reading: huāng
  zh: 沉迷，荒廢；荒遠；據有；棺罩。
  en: To indulge, to neglect; wild, remote; to occupy; a pall.
  usage:
    - { passage: shijing-114, lemma: 無荒良 }
    - { passage: shujing-008, lemma: 荒墜 }
    - { passage: liji-023, lemma: 偽荒 }
- head: 蟲
  reading: chóng
  zh: 昆蟲；泛指動物；也用於地名。
  en: Insects; creatures of any kind; also in place names.
  usage:
    - { passage: liji-012, lemma: 昆蟲毋 }
    - { passage: shujing-005, lemma: 華蟲作 }
- head: 曷
  reading: hé
  zh: 何時；何，為何。
  en: When; what, why.
  usage:
    - { passage: shujing-010, lemma: 日曷喪 }
    - { passage: zhouyi-041, lemma: 曷之 }
- head: 曷
  reading: è
  zh: 通「遏」，阻止。
  en: To check, to stop.
  usage:
    - { passage: shijing-304, lemma: 敢曷 }
- head: 並
  reading: bìng
  zh: 一起，並排；都。
  en: Together, side by side; all.
  usage:
    - { passage: shijing-097, lemma: 並驅從兩狼 }
    - { passage: liji-032, lemma: 物並育 }
- head: 徹
  reading: chè
  zh: 撤去；剝取；整治田土以定賦；通達。
  en: To remove; to strip; to assess land for tax; to penetrate.
  usage:
    - { passage: zuo-246, lemma: 請徹加 }
    - { passage: shijing-155, lemma: 雨徹彼 }
    - { passage: shijing-259, lemma: 伯徹申 }
- head: 性
  reading: xìng
  zh: 天生的本性；生命。
  en: Inborn nature; life.
  usage:
    - { passage: liji-032, lemma: 謂性率 }
    - { passage: shijing-252, lemma: 爾性純 }
- head: 羞
  reading: xiū
  zh: 進獻；美食；恥辱。
  en: To present food; delicacies; shame.
  usage:
    - { passage: zuo-278, lemma: 羞者 }
    - { passage: liji-046, lemma: 羞出 }
    - { passage: zhouyi-032, lemma: 之羞貞 }
- head: 井
  reading: jǐng
  zh: 水井；井田；卦名。
  en: A well; a unit of farmland; the hexagram Jing.
  usage:
    - { passage: zuo-129, lemma: 于井 }
    - { passage: shujing-052, lemma: 厥井疆 }
    - { passage: zhouyi-048, lemma: 六井泥 }
- head: 味
  reading: wèi
  zh: 滋味；食物。
  en: Flavor; a dish.
  usage:
    - { passage: liji-043, lemma: 其味 }
- head: 味
  reading: mò
  zh: 通「沫」，器物的光澤。
  en: Luster on a vessel.
  usage:
    - { passage: liji-003, lemma: 成味木 }
- head: 鉏
  reading: chú
  zh: 多用於人名、地名。
  en: Chu, in personal and place names.
  usage:
    - { passage: zuo-210, lemma: 公鉏然 }
    - { passage: zuo-335, lemma: 城鉏與 }
- head: 僑
  reading: qiáo
  zh: 人名，多為子產自稱其名。
  en: Qiao, a personal name, especially Zichan’s.
  usage:
    - { passage: zuo-232, lemma: 僑聞 }
    - { passage: zuo-101, lemma: 之僑先 }
- head: 巢
  reading: cháo
  zh: 鳥窩；築巢；國名、人名。
  en: A nest; to nest; a state and personal name.
  usage:
    - { passage: shijing-012, lemma: 維鵲有巢維鳩盈 }
    - { passage: zuo-225, lemma: 之巢於 }
- head: 瞻
  reading: zhān
  zh: 望，仰視。
  en: To gaze at; to look up to.
  usage:
    - { passage: shijing-028, lemma: 瞻望 }
    - { passage: liji-043, lemma: 爾瞻 }
- head: 璧
  reading: bì
  zh: 中有圓孔的圓形玉器。
  en: A jade disk with a central hole.
  usage:
    - { passage: zuo-024, lemma: 懷璧其 }
- head: 寬
  reading: kuān
  zh: 寬厚；寬緩。
  en: Generous; lenient.
  usage:
    - { passage: shujing-002, lemma: 溫寬而 }
    - { passage: zuo-268, lemma: 寬以 }
- head: 妹
  reading: mèi
  zh: 妹妹，少女；「歸妹」，卦名；殷都附近的地名。
  en: A younger sister, a girl; in the hexagram Guimei; a place near the Yin capital.
  usage:
    - { passage: zuo-280, lemma: 之妹也 }
    - { passage: zhouyi-054, lemma: 歸妹其 }
    - { passage: shujing-038, lemma: 于妹邦 }
- head: 抑
  reading: yì
  zh: 壓抑，克制；不過，還是；發語詞。
  en: To press down, to restrain; but, or else; an opening particle.
  usage:
    - { passage: liji-019, lemma: 弗抑開 }
    - { passage: zuo-220, lemma: 抑武 }
    - { passage: shijing-106, lemma: 抑若 }
- head: 坎
  reading: kǎn
  zh: 坑穴；卦名，象水與險；敲擊聲。
  en: A pit; the trigram and hexagram Kan, water and danger; a thud.
  usage:
    - { passage: liji-023, lemma: 于坎 }
    - { passage: zhouyi-029, lemma: 來之坎坎終 }
    - { passage: shijing-112, lemma: 坎坎伐輪 }
- head: 賁
  reading: bì
  zh: 文飾，光彩；卦名。
  en: Adorned; the hexagram Bi.
  usage:
    - { passage: shujing-012, lemma: 僭賁若 }
    - { passage: zhouyi-022, lemma: 五賁于 }
- head: 賁
  reading: bēn
  zh: 「虎賁」，勇士；「賁賁」，爭鬥的樣子；人名。
  en: In huben, royal guards; doubled, quarrelsome; a personal name.
  usage:
    - { passage: shujing-047, lemma: 虎賁綴 }
    - { passage: liji-033, lemma: 之賁賁 }
    - { passage: liji-003, lemma: 縣賁父曰 }
- head: 賁
  reading: fén
  zh: 大；「賁鼓」，大鼓；「苗賁皇」，人名。
  en: Great, as of a drum; in the name Miao Fenhuang.
  usage:
    - { passage: shijing-242, lemma: 樅賁鼓 }
    - { passage: zuo-150, lemma: 苗賁皇 }
- head: 賁
  reading: fèn
  zh: 通「憤」，氣勢充盈；通「僨」，覆敗。
  en: Swelling with passion; defeated.
  usage:
    - { passage: liji-020, lemma: 廣賁之 }
    - { passage: liji-047, lemma: 曰賁軍 }
- head: 祗
  reading: zhī
  zh: 恭敬。
  en: Reverent; to revere.
  usage:
    - { passage: liji-013, lemma: 子祗事 }
    - { passage: shijing-304, lemma: 是祗帝 }
- head: 祗
  reading: qí
  zh: 大；一說至於。
  en: Great; or, to come to.
  usage:
    - { passage: zhouyi-024, lemma: 无祗悔 }
- head: 祗
  reading: zhǐ
  zh: 只，恰好。
  en: Only, just.
  usage:
    - { passage: shijing-188, lemma: 亦祗以 }
- head: 監
  reading: jiān
  zh: 監察，監督；照看自己，借鑑。
  en: To oversee; to look at one’s reflection.
  usage:
    - { passage: liji-006, lemma: 酋監之 }
- head: 監
  reading: jiàn
  zh: 監管的官；通「鑑」，照，借鑑。
  en: An overseer; to mirror, to take as a lesson.
  usage:
    - { passage: liji-006, lemma: 四監收 }
    - { passage: zuo-277, lemma: 所監夏 }
- head: 忍
  reading: rěn
  zh: 忍受；忍心，殘忍。
  en: To endure; to have the heart to, cruel.
  usage:
    - { passage: shujing-008, lemma: 弗忍距 }
    - { passage: liji-004, lemma: 弗忍虛 }
    - { passage: shijing-257, lemma: 彼忍心 }
- head: 圉
  reading: yǔ
  zh: 養馬的人；邊境；通「敔」，止樂之器；人名。
  en: A groom; a frontier; a clapper that ends music; a personal name.
  usage:
    - { passage: liji-003, lemma: 圉人 }
    - { passage: shijing-280, lemma: 柷圉 }
    - { passage: zuo-084, lemma: 貳圉也 }
- head: 兆
  reading: zhào
  zh: 龜卜的裂紋，徵兆；極多；界域。
  en: A divination crack, an omen; myriads; a boundary.
  usage:
    - { passage: liji-004, lemma: 則兆 }
    - { passage: shujing-048, lemma: 成兆民 }
    - { passage: liji-020, lemma: 綴兆要 }
- head: 辨
  reading: biàn
  zh: 分辨，辨明。
  en: To distinguish.
  usage:
    - { passage: liji-032, lemma: 明辨之 }
    - { passage: zuo-175, lemma: 能辨菽 }
- head: 辨
  reading: biǎn
  zh: 通「貶」，自謙抑。
  en: To lower oneself.
  usage:
    - { passage: liji-014, lemma: 容辨卑 }
- head: 慈
  reading: cí
  zh: 慈愛；「慈母」，撫養自己的庶母。
  en: Loving, kind; of a mother, foster.
  usage:
    - { passage: liji-033, lemma: 孝慈而 }
    - { passage: liji-007, lemma: 喪慈母 }
- head: 尼
  reading: ní
  zh: 「仲尼」，孔子的字。
  en: In Zhongni, the courtesy name of Confucius.
  usage:
    - { passage: zuo-255, lemma: 仲尼曰 }
- head: 禘
  reading: dì
  zh: 祭始祖所自出之帝的大祭；宗廟的時祭或喪畢之祭。
  en: The di sacrifice, a great ancestral offering; also a seasonal or post-mourning offering.
  usage:
    - { passage: liji-007, lemma: 嘗禘郊 }
    - { passage: liji-005, lemma: 不禘禘 }
    - { passage: zuo-066, lemma: 吉禘于 }
- head: 禘
  reading: yuè
  zh: 舊注讀為「禴」，春祭。
  en: Read as yue, the spring sacrifice.
  usage:
    - { passage: liji-012, lemma: 春禘而 }
- head: 洩
  reading: xiè
  zh: 洩漏；氏名、人名。
  en: To leak; a lineage and personal name.
  usage:
    - { passage: liji-032, lemma: 不洩萬 }
    - { passage: zuo-139, lemma: 洩冶諫 }
- head: 洩
  reading: yì
  zh: 「洩洩」，舒暢和樂。
  en: Doubled, free and happy.
  usage:
    - { passage: zuo-001, lemma: 也洩洩 }
- head: 甘
  reading: gān
  zh: 甜美；甘願；地名、氏名。
  en: Sweet; willing; a place and lineage name.
  usage:
    - { passage: shijing-035, lemma: 其甘如 }
    - { passage: shujing-007, lemma: 于甘乃 }
- head: 盧
  reading: lú
  zh: 黑色獵犬；黑色；國名、地名、氏名。
  en: A black hound; black; a state, place and lineage name.
  usage:
    - { passage: shijing-103, lemma: 盧重鋂 }
    - { passage: shujing-030, lemma: 微盧彭 }
- head: 趨
  reading: qū
  zh: 小步快走，表示恭敬；奔赴。
  en: To hurry with short steps, in respect; to hasten to.
  usage:
    - { passage: zuo-254, lemma: 叟趨進 }
    - { passage: shijing-230, lemma: 能趨 }
- head: 趨
  reading: cù
  zh: 通「促」，急促。
  en: Quick, hurried.
  usage:
    - { passage: liji-020, lemma: 音趨數 }
- head: 幽
  reading: yōu
  zh: 深暗；幽冥；囚禁；地名、諡號。
  en: Deep, dark; the unseen; to confine; a place and posthumous name.
  usage:
    - { passage: shijing-165, lemma: 自幽谷 }
    - { passage: zuo-201, lemma: 遂幽其 }
    - { passage: zuo-048, lemma: 于幽鄭 }
- head: 幽
  reading: yǒu
  zh: 通「黝」，黑色。
  en: Black.
  usage:
    - { passage: liji-014, lemma: 韍幽衡 }
- head: 雷
  reading: léi
  zh: 雷，震卦之象。
  en: Thunder, the image of the trigram Zhen.
  usage:
    - { passage: shijing-263, lemma: 如雷如 }
    - { passage: zhouyi-055, lemma: 曰雷電 }
- head: 靖
  reading: jìng
  zh: 安定；圖謀，治理；恭謹。
  en: To pacify; to plan, to manage; quietly attentive.
  usage:
    - { passage: zuo-234, lemma: 安靖己 }
    - { passage: shijing-265, lemma: 實靖夷 }
    - { passage: liji-034, lemma: 云靖共 }
- head: 迪
  reading: dí
  zh: 遵行；引導，進用；道；語助詞。
  en: To follow; to guide, to advance; the right way; a particle.
  usage:
    - { passage: shujing-004, lemma: 允迪厥 }
    - { passage: shijing-257, lemma: 弗迪 }
    - { passage: liji-034, lemma: 不迪 }
- head: 巫
  reading: wū
  zh: 以歌舞降神的人；也用於人名。
  en: A shaman; also in personal names.
  usage:
    - { passage: liji-023, lemma: 右巫止 }
    - { passage: zuo-161, lemma: 巫臣自 }
- head: 末
  reading: mò
  zh: 末梢，末節；最終；無。
  en: The tip, the secondary; in the end; not.
  usage:
    - { passage: zuo-253, lemma: 末大 }
    - { passage: liji-043, lemma: 本末事 }
    - { passage: shujing-040, lemma: 王末有 }
- head: 練
  reading: liàn
  zh: 煮白的絲帛；父母喪滿一年之祭，始戴練冠。
  en: Boiled white silk; the first anniversary of a parent’s death, when a cap of it is worn.
  usage:
    - { passage: zuo-178, lemma: 被練三 }
    - { passage: liji-050, lemma: 而練毀 }
- head: 嬰
  reading: yīng
  zh: 嬰兒；多用於人名，如晏嬰。
  en: An infant; often a personal name, as of Yan Ying.
  usage:
    - { passage: liji-022, lemma: 路嬰兒 }
    - { passage: zuo-223, lemma: 曰嬰之 }
- head: 集
  reading: jí
  zh: 鳥棲止；聚集；成就。
  en: To alight; to gather; to accomplish.
  usage:
    - { passage: shijing-121, lemma: 翼集于 }
    - { passage: liji-006, lemma: 來集遠 }
    - { passage: zuo-154, lemma: 以集事 }
- head: 純
  reading: chún
  zh: 純粹不雜；大；絲。
  en: Pure; great; silk.
  usage:
    - { passage: zhouyi-001, lemma: 正純粹 }
    - { passage: shijing-300, lemma: 公純嘏 }
- head: 純
  reading: zhǔn
  zh: 衣、席、鞋的鑲邊。
  en: The border of a robe, mat or shoe.
  usage:
    - { passage: liji-040, lemma: 子衣純以素 }
- head: 純
  reading: zī
  zh: 通「緇」，黑色的絲帛。
  en: Black silk.
  usage:
    - { passage: liji-022, lemma: 弁純衣 }
- head: 純
  reading: quán
  zh: 計數時兩籌為一純。
  en: A pair of tallies.
  usage:
    - { passage: liji-041, lemma: 為純一 }
- head: 純
  reading: tún
  zh: 包裹；「純留」，地名。
  en: To wrap; in the place name Tunliu.
  usage:
    - { passage: shijing-023, lemma: 茅純束 }
    - { passage: zuo-202, lemma: 于純留 }
- head: 圭
  reading: guī
  zh: 上尖下方的玉製禮器。
  en: A pointed jade tablet of rank.
  usage:
    - { passage: shijing-256, lemma: 白圭之 }
    - { passage: liji-022, lemma: 曰圭公 }
- head: 咨
  reading: zī
  zh: 詢問，商量；歎詞；歎息。
  en: To consult; ah!; to sigh.
  usage:
    - { passage: zuo-236, lemma: 產咨於 }
    - { passage: shujing-002, lemma: 咨十 }
    - { passage: zhouyi-045, lemma: 曰齎咨涕洟 }
- head: 帛
  reading: bó
  zh: 絲織品，常用作禮物。
  en: Silk cloth, often a ritual gift.
  usage:
    - { passage: zuo-172, lemma: 衣帛馬 }
    - { passage: zhouyi-022, lemma: 束帛戔 }
- head: 諱
  reading: huì
  zh: 隱諱不言；須避稱的死者之名。
  en: To conceal, to avoid mentioning; the tabooed name of the dead.
  usage:
    - { passage: zuo-227, lemma: 夫諱之 }
    - { passage: liji-001, lemma: 問諱 }
- head: 棺
  reading: guān
  zh: 棺材，內棺。
  en: A coffin, the inner coffin.
  usage:
    - { passage: zhouyi-066, lemma: 以棺椁 }
- head: 棺
  reading: guàn
  zh: 裝入棺中。
  en: To put in a coffin.
  usage:
    - { passage: zuo-100, lemma: 者棺而 }
- head: 參
  reading: sān
  zh: 通「三」，三個，三分。
  en: Three; into three parts.
  usage:
    - { passage: liji-014, lemma: 曰參分 }
    - { passage: zuo-015, lemma: 自參以 }
- head: 參
  reading: cān
  zh: 參與，並列；交錯比驗；人名。
  en: To join with; to interweave and compare; a personal name.
  usage:
    - { passage: liji-010, lemma: 人參於 }
    - { passage: zhouyi-065, lemma: 參伍 }
    - { passage: zuo-286, lemma: 國參曹 }
- head: 參
  reading: shēn
  zh: 星宿名；曾子之名。
  en: The constellation Shen, in Orion; Zengzi’s name.
  usage:
    - { passage: shijing-021, lemma: 維參與 }
- head: 參
  reading: cēn
  zh: 「參差」，長短不齊。
  en: In cenci, of uneven length.
  usage:
    - { passage: shijing-001, lemma: 參差荇菜左右采 }
- head: 笑
  reading: xiào
  zh: 笑；譏笑。
  en: To smile, to laugh; to mock.
  usage:
    - { passage: shijing-057, lemma: 巧笑倩 }
- head: 折
  reading: zhé
  zh: 折斷；裁斷；夭折。
  en: To break; to decide a case; to die young.
  usage:
    - { passage: shijing-076, lemma: 園無折我樹 }
    - { passage: zhouyi-055, lemma: 以折獄 }
    - { passage: liji-002, lemma: 短折曰 }
- head: 折
  reading: tí
  zh: 「折折」，安舒從容。
  en: Doubled, calm and unhurried.
  usage:
    - { passage: liji-003, lemma: 其折折 }
- head: 懿
  reading: yì
  zh: 美好；使美好；諡號。
  en: Admirable; to refine; a posthumous name.
  usage:
    - { passage: shijing-273, lemma: 求懿德 }
    - { passage: zhouyi-009, lemma: 以懿文 }
- head: 懿
  reading: yī
  zh: 通「噫」，歎聲。
  en: Alas!
  usage:
    - { passage: shijing-264, lemma: 懿厥 }
- head: 果
  reading: guǒ
  zh: 果實；果決；果然，終於做到。
  en: Fruit; resolute; as expected, to carry through.
  usage:
    - { passage: zhouyi-023, lemma: 碩果不 }
    - { passage: shujing-048, lemma: 克果斷 }
    - { passage: liji-013, lemma: 不果 }
- head: 阼
  reading: zuò
  zh: 堂前東階，主人之位。
  en: The eastern steps, the host’s place.
  usage:
    - { passage: liji-001, lemma: 由阼階 }
- head: 悠
  reading: yōu
  zh: 長久，遙遠；思念深長。
  en: Long, distant; full of longing.
  usage:
    - { passage: liji-032, lemma: 天悠久 }
    - { passage: shijing-001, lemma: 悠哉 }
- head: 踰
  reading: yú
  zh: 越過；超過。
  en: To climb over; to exceed.
  usage:
    - { passage: shijing-076, lemma: 兮無踰我園 }
    - { passage: liji-005, lemma: 相踰 }
- head: 恃
  reading: shì
  zh: 依靠，倚仗。
  en: To rely on.
  usage:
    - { passage: shijing-202, lemma: 何恃 }
    - { passage: zuo-140, lemma: 人恃晉 }
- head: 廬
  reading: lú
  zh: 簡陋的屋舍，守喪的小屋；寄居；人名。
  en: A hut, a mourning shed; to lodge; a personal name.
  usage:
    - { passage: liji-004, lemma: 敝廬在 }
    - { passage: shijing-250, lemma: 時廬旅 }
    - { passage: zuo-264, lemma: 侯廬卒 }
- head: 怠
  reading: dài
  zh: 懈怠；使鬆懈。
  en: Idle, slack; to put off guard.
  usage:
    - { passage: shujing-003, lemma: 無怠無 }
    - { passage: zuo-022, lemma: 而怠寇 }
- head: 迎
  reading: yíng
  zh: 迎接。
  en: To go to meet, to welcome.
  usage:
    - { passage: liji-001, lemma: 出迎客 }
- head: 迎
  reading: yìng
  zh: 新郎親往迎娶。
  en: Of a groom, to fetch the bride.
  usage:
    - { passage: liji-028, lemma: 親迎不 }
- head: 半
  reading: bàn
  zh: 一半。
  en: Half.
  usage:
    - { passage: zhouyi-066, lemma: 過半矣 }
- head: 端
  reading: duān
  zh: 端正；開端，頭緒；玄端禮服。
  en: Upright; a beginning or end; the square-cut formal robe.
  usage:
    - { passage: liji-014, lemma: 容端口 }
    - { passage: shujing-051, lemma: 用端命 }
    - { passage: zuo-252, lemma: 仲端委 }
- head: 端
  reading: miǎn
  zh: 舊注讀為「冕」，禮冠。
  en: Read as mian, the ceremonial crown.
  usage:
    - { passage: liji-014, lemma: 玄端以 }
- head: 寸
  reading: cùn
  zh: 長度單位，十分之一尺。
  en: An inch, a tenth of a chi.
  usage:
    - { passage: liji-041, lemma: 七寸腹 }
- head: 薳
  reading: wěi
  zh: 楚國的氏，也作「蒍」。
  en: Wei, a lineage of Chu.
  usage:
    - { passage: zuo-023, lemma: 使薳章 }
- head: 鳩
  reading: jiū
  zh: 鳩類的鳥；聚集，安定；「舒鳩」，國名。
  en: A dove or similar bird; to gather, to settle; in the state name Shujiu.
  usage:
    - { passage: liji-006, lemma: 為鳩 }
    - { passage: shujing-001, lemma: 方鳩僝 }
    - { passage: zuo-213, lemma: 舒鳩 }
- head: 泣
  reading: qì
  zh: 無聲或低聲地哭；眼淚。
  en: To weep quietly; tears.
  usage:
    - { passage: shijing-028, lemma: 及泣涕 }
    - { passage: shujing-034, lemma: 以泣曰 }
- head: 遲
  reading: chí
  zh: 緩慢，晚；「棲遲」，遊息；人名。
  en: Slow, late; in qichi, to rest at leisure; a personal name.
  usage:
    - { passage: liji-039, lemma: 愈遲三 }
    - { passage: shijing-138, lemma: 棲遲 }
    - { passage: zuo-314, lemma: 樊遲曰 }
- head: 赫
  reading: hè
  zh: 顯赫威嚴；盛怒；火紅。
  en: Glorious, awesome; blazing with anger; fiery red.
  usage:
    - { passage: shijing-241, lemma: 有赫 }
    - { passage: shijing-241, lemma: 王赫斯 }
- head: 艱
  reading: jiān
  zh: 艱難；險惡。
  en: Difficult, hardship; treacherous.
  usage:
    - { passage: shujing-022, lemma: 之艱行 }
    - { passage: shijing-199, lemma: 孔艱 }
- head: 樹
  reading: shù
  zh: 種植，樹立；樹木；門屏。
  en: To plant, to set up; a tree; a gate screen.
  usage:
    - { passage: shujing-029, lemma: 樹德 }
    - { passage: shijing-076, lemma: 我樹杞 }
- head: 投
  reading: tóu
  zh: 投擲，拋棄；投贈。
  en: To throw, to cast away; to toss as a gift.
  usage:
    - { passage: zuo-244, lemma: 而投之 }
    - { passage: shijing-064, lemma: 投我 }
- head: 甫
  reading: fǔ
  zh: 男子美稱；大；國名，即呂。
  en: An honorific in men’s names; large; the state of Fu, or Lü.
  usage:
    - { passage: shijing-260, lemma: 山甫之 }
    - { passage: shijing-102, lemma: 無田甫田維莠桀 }
    - { passage: liji-033, lemma: 甫刑曰德 }
- head: 蕭
  reading: xiāo
  zh: 香蒿，祭祀時焚燒；宋的附庸國。
  en: Southernwood, burned at sacrifices; a dependency of Song.
  usage:
    - { passage: shijing-072, lemma: 采蕭兮 }
    - { passage: liji-025, lemma: 以蕭光 }
    - { passage: zuo-144, lemma: 伐蕭宋 }
- head: 傅
  reading: fù
  zh: 師傅，輔導；附著；「傅巖」，地名。
  en: A tutor, to tutor; to attach to; in the place name Fuyan.
  usage:
    - { passage: liji-008, lemma: 大傅少 }
    - { passage: zuo-083, lemma: 安傅 }
    - { passage: shujing-021, lemma: 築傅巖 }
- head: 配
  reading: pèi
  zh: 相配，相稱；配享；婚配。
  en: To match; to share in a sacrifice; to marry.
  usage:
    - { passage: shijing-235, lemma: 言配命 }
    - { passage: liji-012, lemma: 以配上 }
    - { passage: zuo-214, lemma: 姬配胡 }
- head: 省
  reading: xǐng
  zh: 察看；反省。
  en: To inspect; to examine oneself.
  usage:
    - { passage: shijing-263, lemma: 浦省此 }
    - { passage: zhouyi-051, lemma: 脩省 }
- head: 省
  reading: shěng
  zh: 減少，節省。
  en: To reduce, to economize.
  usage:
    - { passage: zuo-091, lemma: 食省用 }
- head: 省
  reading: xiǎn
  zh: 通「獮」，秋獵。
  en: The autumn hunt.
  usage:
    - { passage: liji-014, lemma: 誓省大 }
- head: 句
  reading: gōu
  zh: 彎曲；「句芒」，春神；用於人名、地名。
  en: Bent; in Goumang, spirit of spring; in other names.
  usage:
    - { passage: liji-006, lemma: 乙其帝大皞其神句芒 }
    - { passage: zuo-304, lemma: 句踐 }
- head: 句
  reading: qú
  zh: 「須句」，小國名；也用於人名。
  en: In Xuqu, a small state; also in personal names.
  usage:
    - { passage: zuo-115, lemma: 須句 }
- head: 句
  reading: jù
  zh: 「僂句」，寶龜之名。
  en: In Louju, the name of a prized tortoise.
  usage:
    - { passage: zuo-274, lemma: 僂句以 }
- head: 句
  reading: gòu
  zh: 通「彀」，張滿弓。
  en: To draw a bow fully.
  usage:
    - { passage: shijing-246, lemma: 既句既 }
- head: 牟
  reading: móu
  zh: 大麥；食器名；多用於地名、人名。
  en: Barley; a food vessel; often in names.
  usage:
    - { passage: shijing-276, lemma: 來牟將 }
    - { passage: liji-013, lemma: 敦牟卮 }
    - { passage: zuo-308, lemma: 中牟 }
- head: 乂
  reading: yì
  zh: 治理，安定；有才德的人。
  en: To govern, well ordered; a person of talent.
  usage:
    - { passage: shujing-003, lemma: 乃乂黎 }
    - { passage: shujing-006, lemma: 作乂 }
- head: 府
  reading: fǔ
  zh: 收藏財物或文書的處所。
  en: A treasury or archive.
  usage:
    - { passage: shujing-008, lemma: 王府則 }
    - { passage: liji-013, lemma: 州府 }
- head: 盍
  reading: hé
  zh: 何不；聚合。
  en: Why not; to come together.
  usage:
    - { passage: zuo-171, lemma: 憂盍釋 }
    - { passage: zhouyi-016, lemma: 朋盍簪 }
- head: 琴
  reading: qín
  zh: 弦樂器名。
  en: The qin, a small zither.
  usage:
    - { passage: zuo-197, lemma: 之琴師 }
- head: 揖
  reading: yī
  zh: 拱手行禮。
  en: To bow with hands joined.
  usage:
    - { passage: liji-001, lemma: 揖人 }
- head: 揖
  reading: jí
  zh: 「揖揖」，群聚；人名。
  en: Doubled, swarming; a personal name.
  usage:
    - { passage: shijing-005, lemma: 羽揖揖 }
    - { passage: zuo-162, lemma: 子揖初 }
- head: 仇
  reading: chóu
  zh: 仇敵；「仇仇」，傲慢怠慢；人名。
  en: An enemy; doubled, disdainful; a personal name.
  usage:
    - { passage: liji-003, lemma: 之仇如 }
    - { passage: zuo-305, lemma: 巳叔孫州仇仲孫何忌 }
- head: 仇
  reading: qiú
  zh: 匹偶，同伴；氏名。
  en: A mate, a companion; a lineage name.
  usage:
    - { passage: shijing-007, lemma: 好仇 }
    - { passage: zuo-044, lemma: 遇仇牧 }
- head: 漢
  reading: hàn
  zh: 漢水；銀河。
  en: The Han River; the Milky Way.
  usage:
    - { passage: shijing-009, lemma: 漢有 }
    - { passage: shijing-203, lemma: 有漢監 }
- head: 靜
  reading: jìng
  zh: 靜止；安寧，嫻靜。
  en: Still; peaceful, quiet.
  usage:
    - { passage: zhouyi-052, lemma: 動靜不 }
    - { passage: shijing-082, lemma: 不靜好 }
- head: 冰
  reading: bīng
  zh: 冰；箭筒的蓋。
  en: Ice; a quiver lid.
  usage:
    - { passage: shijing-195, lemma: 薄冰 }
    - { passage: zuo-274, lemma: 執冰而 }
- head: 驕
  reading: jiāo
  zh: 驕傲；馬高大健壯。
  en: Proud, arrogant; of horses, tall and strong.
  usage:
    - { passage: shujing-048, lemma: 期驕祿 }
- head: 驕
  reading: xiāo
  zh: 「歇驕」，短嘴獵犬。
  en: In xiexiao, a short-muzzled hound.
  usage:
    - { passage: shijing-127, lemma: 歇驕 }
- head: 飾
  reading: shì
  zh: 裝飾，文飾。
  en: To adorn; an ornament.
  usage:
    - { passage: shijing-080, lemma: 豹飾孔 }
    - { passage: liji-001, lemma: 飾羔 }
- head: 闕
  reading: quē
  zh: 虧缺；過失。
  en: To wane, to be lacking; a fault.
  usage:
    - { passage: liji-010, lemma: 而闕 }
    - { passage: shijing-260, lemma: 有闕維 }
- head: 闕
  reading: què
  zh: 門兩旁的高臺樓觀；用於地名。
  en: A gate tower; also in place names.
  usage:
    - { passage: shijing-091, lemma: 城闕兮 }
    - { passage: zuo-295, lemma: 伊闕也 }
- head: 闕
  reading: jué
  zh: 通「掘」，挖；削損。
  en: To dig; to cut down.
  usage:
    - { passage: zuo-001, lemma: 若闕地 }
    - { passage: zuo-168, lemma: 欲闕翦 }
- head: 畝
  reading: mǔ
  zh: 田壟，田地；面積單位。
  en: A field ridge, fields; the mu, a measure of land.
  usage:
    - { passage: liji-029, lemma: 畎畝之 }
    - { passage: shijing-111, lemma: 十畝之外 }
- head: 防
  reading: fáng
  zh: 防備；堤；魯邑名。
  en: To guard against; a dike; a town in Lu.
  usage:
    - { passage: zhouyi-063, lemma: 豫防之 }
    - { passage: shijing-142, lemma: 防有 }
    - { passage: zuo-210, lemma: 如防使 }
- head: 築
  reading: zhù
  zh: 搗土，建造。
  en: To ram earth; to build.
  usage:
    - { passage: shujing-021, lemma: 說築傅 }
    - { passage: shijing-195, lemma: 彼築室 }
- head: 醴
  reading: lǐ
  zh: 甜酒。
  en: Sweet new wine.
  usage:
    - { passage: liji-033, lemma: 如醴 }
- head: 馮
  reading: píng
  zh: 通「憑」，依靠，伏在上面；徒步涉水；人名。
  en: To lean on; to cross a river without a boat; a personal name.
  usage:
    - { passage: liji-023, lemma: 凡馮尸 }
    - { passage: zhouyi-011, lemma: 用馮河 }
    - { passage: zuo-034, lemma: 公馮卒 }
- head: 馮
  reading: féng
  zh: 邑名；氏名。
  en: Feng, a town and lineage name.
  usage:
    - { passage: zuo-293, lemma: 伐馮滑 }
    - { passage: zuo-230, lemma: 之馮簡 }
- head: 附
  reading: fù
  zh: 依附，歸附；通「祔」，附祭於祖。
  en: To attach oneself to; to enshrine with an ancestor.
  usage:
    - { passage: shijing-241, lemma: 是附四 }
    - { passage: liji-021, lemma: 附於殤 }
- head: 量
  reading: liàng
  zh: 量器；限度；估量。
  en: A measure of volume; a limit; to reckon.
  usage:
    - { passage: shujing-002, lemma: 度量衡 }
    - { passage: liji-006, lemma: 有量必 }
    - { passage: liji-005, lemma: 用量入 }
- head: 量
  reading: liáng
  zh: 衡量，估計。
  en: To measure, to gauge.
  usage:
    - { passage: zuo-259, lemma: 退量力 }
- head: 材
  reading: cái
  zh: 材料；才能，人才。
  en: Timber, material; talent.
  usage:
    - { passage: liji-006, lemma: 納材葦 }
    - { passage: zuo-217, lemma: 有材晉 }
- head: 禁
  reading: jìn
  zh: 禁止；禁令；承酒器的矮案。
  en: To forbid; a prohibition; a low stand for wine jars.
  usage:
    - { passage: zhouyi-066, lemma: 辭禁民 }
    - { passage: liji-001, lemma: 問禁入 }
- head: 訟
  reading: sòng
  zh: 爭辯，訴訟；卦名。
  en: To dispute, a lawsuit; the hexagram Song.
  usage:
    - { passage: liji-043, lemma: 聽訟吾 }
    - { passage: zhouyi-068, lemma: 有訟故 }
- head: 池
  reading: chí
  zh: 池塘，護城河；棺飾；用於地名。
  en: A pond, a moat; a coffin ornament; in place names.
  usage:
    - { passage: shijing-139, lemma: 東門之池可以漚紵 }
    - { passage: liji-023, lemma: 一池揄 }
    - { passage: zuo-318, lemma: 差于黃池 }
- head: 池
  reading: chè
  zh: 「填池」，舊注讀為「奠徹」，撤去祭品。
  en: Read as che, to clear away offerings.
  usage:
    - { passage: liji-003, lemma: 填池推 }
- head: 池
  reading: tuó
  zh: 「惡池」，即滹沱河。
  en: In a name of the Hutuo River.
  usage:
    - { passage: liji-011, lemma: 惡池 }
- head: 愆
  reading: qiān
  zh: 過失；超過，耽誤。
  en: A fault; to exceed, to overrun.
  usage:
    - { passage: shijing-209, lemma: 莫愆 }
    - { passage: zhouyi-054, lemma: 妹愆期 }
- head: 醉
  reading: zuì
  zh: 酒醉，喝足。
  en: Drunk; to drink one’s fill.
  usage:
    - { passage: liji-031, lemma: 既醉以 }
- head: 秩
  reading: zhì
  zh: 次序，依次排定；官職俸祿；常。
  en: Order, to rank; office and salary; regular.
  usage:
    - { passage: shujing-002, lemma: 望秩于 }
    - { passage: zuo-210, lemma: 曰秩焉 }
    - { passage: liji-008, lemma: 興秩節 }
- head: 捷
  reading: jié
  zh: 戰勝，戰利品；敏捷；人名。
  en: Victory, spoils; quick; a personal name.
  usage:
    - { passage: zuo-100, lemma: 而捷必 }
    - { passage: shijing-260, lemma: 夫捷捷 }
    - { passage: zuo-106, lemma: 伯捷卒 }
- head: 涖
  reading: lì
  zh: 親臨；治理。
  en: To attend in person; to govern.
  usage:
    - { passage: zuo-311, lemma: 齊涖盟 }
    - { passage: liji-031, lemma: 以涖百 }
- head: 血
  reading: xuè
  zh: 血。
  en: Blood.
  usage:
    - { passage: shijing-210, lemma: 其血膋 }
- head: 敷
  reading: fū
  zh: 散布，施行；陳述；普遍。
  en: To spread; to set forth; widely.
  usage:
    - { passage: shujing-052, lemma: 王敷大 }
    - { passage: shujing-032, lemma: 民極之敷言是訓 }
    - { passage: shijing-256, lemma: 罔敷求 }
- head: 識
  reading: shí
  zh: 知道，認識。
  en: To know, to recognize.
  usage:
    - { passage: shijing-241, lemma: 不識不 }
    - { passage: liji-003, lemma: 所識其 }
- head: 識
  reading: zhì
  zh: 記住；標記。
  en: To remember; to mark.
  usage:
    - { passage: liji-004, lemma: 子識之 }
    - { passage: liji-004, lemma: 旗識之 }
- head: 積
  reading: jī
  zh: 積累；積聚的糧草。
  en: To accumulate; stores.
  usage:
    - { passage: zhouyi-066, lemma: 不積不 }
    - { passage: zuo-272, lemma: 將積聚 }
- head: 尋
  reading: xún
  zh: 重溫舊盟；八尺；使用。
  en: To renew a covenant; a length of eight chi; to employ.
  usage:
    - { passage: zuo-317, lemma: 請尋盟 }
    - { passage: shijing-300, lemma: 是尋是 }
- head: 放
  reading: fàng
  zh: 放逐；放開，放縱。
  en: To banish; to let loose.
  usage:
    - { passage: liji-011, lemma: 湯放桀 }
    - { passage: shujing-031, lemma: 陽放牛 }
- head: 放
  reading: fǎng
  zh: 依據，仿效；至。
  en: To rely on, to imitate; to reach.
  usage:
    - { passage: liji-003, lemma: 安放 }
    - { passage: liji-025, lemma: 而放諸 }
- head: 協
  reading: xié
  zh: 和合；相符。
  en: To harmonize; to agree.
  usage:
    - { passage: shujing-001, lemma: 明協和 }
    - { passage: zuo-249, lemma: 夢協 }
- head: 巽
  reading: xùn
  zh: 卦名，象風與木；謙順；讓。
  en: The trigram and hexagram Xun, wind and wood; compliant; to cede.
  usage:
    - { passage: zuo-054, lemma: 也巽風 }
    - { passage: zhouyi-009, lemma: 而巽剛 }
    - { passage: shujing-001, lemma: 命巽朕 }
- head: 班
  reading: bān
  zh: 分發，頒布；位次；回轉，盤旋。
  en: To distribute, to proclaim; rank; to turn back.
  usage:
    - { passage: shujing-059, lemma: 侯班宗 }
    - { passage: zuo-215, lemma: 曰班爵 }
    - { passage: zhouyi-003, lemma: 馬班如 }
- head: 娶
  reading: qǔ
  zh: 娶妻。
  en: To take a wife.
  usage:
    - { passage: zuo-317, lemma: 公娶于 }
- head: 誥
  reading: gào
  zh: 告誡；《尚書》的一種文體。
  en: To proclaim; an announcement, a genre in the Documents.
  usage:
    - { passage: shujing-016, lemma: 申誥于 }
    - { passage: liji-043, lemma: 康誥曰惟 }
- head: 殤
  reading: shāng
  zh: 未成年而死；諡號。
  en: To die before adulthood; a posthumous name.
  usage:
    - { passage: liji-024, lemma: 祭殤五 }
    - { passage: zuo-005, lemma: 宋殤公 }
- head: 匄
  reading: gài
  zh: 人名，多指晉卿士匄；乞求。
  en: Gai, a name, chiefly of Shi Gai of Jin; to beg.
  usage:
    - { passage: zuo-175, lemma: 士匄來 }
- head: 谷
  reading: gǔ
  zh: 山谷。
  en: A valley.
  usage:
    - { passage: shijing-165, lemma: 幽谷遷 }
- head: 誘
  reading: yòu
  zh: 引誘；引導。
  en: To lure; to guide.
  usage:
    - { passage: zuo-096, lemma: 盜誘之 }
    - { passage: zuo-168, lemma: 天誘其 }
- head: 隰
  reading: xí
  zh: 低濕之地；地名、氏名。
  en: Low, damp ground; a place and lineage name.
  usage:
    - { passage: shujing-006, lemma: 原隰厎 }
    - { passage: zuo-097, lemma: 于隰城 }
- head: 青
  reading: qīng
  zh: 藍綠色，東方與春之色；州名、人名。
  en: Blue-green, the color of east and spring; a province and personal name.
  usage:
    - { passage: liji-006, lemma: 載青旂 }
    - { passage: zuo-265, lemma: 於青之 }
- head: 青
  reading: jīng
  zh: 通「菁」，「青青」，茂盛。
  en: Doubled, luxuriant.
  usage:
    - { passage: shijing-055, lemma: 竹青青 }
- head: 苗
  reading: miáo
  zh: 禾苗；古部族名；夏獵；氏名。
  en: Sprouting grain; the Miao people; the summer hunt; a lineage name.
  usage:
    - { passage: shijing-153, lemma: 黍苗陰 }
    - { passage: shujing-003, lemma: 旬苗民 }
    - { passage: zuo-217, lemma: 則苗賁 }
- head: 孺
  reading: rú
  zh: 幼童；相親。
  en: A child; affectionate.
  usage:
    - { passage: liji-013, lemma: 見孺子 }
    - { passage: shijing-164, lemma: 且孺 }
- head: 依
  reading: yī
  zh: 依靠，依循；「依依」，輕柔披拂。
  en: To rely on, to follow; doubled, softly swaying.
  usage:
    - { passage: zuo-074, lemma: 相依脣 }
    - { passage: shijing-167, lemma: 柳依依 }
- head: 依
  reading: yǐ
  zh: 通「扆」，天子座後的屏風；譬喻。
  en: The screen behind the throne; a figure of speech.
  usage:
    - { passage: liji-002, lemma: 當依而 }
    - { passage: liji-019, lemma: 博依不 }
- head: 讒
  reading: chán
  zh: 說人壞話；進讒言的人。
  en: Slander; a slanderer.
  usage:
    - { passage: shijing-197, lemma: 信讒如 }
    - { passage: liji-032, lemma: 去讒遠 }
- head: 密
  reading: mì
  zh: 慎密；安靜；稠密；國名。
  en: Discreet; quiet; dense; a state name.
  usage:
    - { passage: zhouyi-065, lemma: 慎密而 }
    - { passage: shijing-271, lemma: 宥密 }
    - { passage: zuo-259, lemma: 密須 }
- head: 尺
  reading: chǐ
  zh: 長度單位，十寸。
  en: The chi, a foot of ten inches.
  usage:
    - { passage: zuo-010, lemma: 地尺為 }
- head: 巡
  reading: xún
  zh: 巡行視察。
  en: To tour and inspect.
  usage:
    - { passage: shujing-002, lemma: 西巡守 }
    - { passage: zuo-304, lemma: 親巡孤 }
- head: 戴
  reading: dài
  zh: 頂在頭上；擁戴；氏名、諡號。
  en: To have overhead; to uphold; a lineage and posthumous name.
  usage:
    - { passage: liji-001, lemma: 共戴天 }
    - { passage: shujing-011, lemma: 之戴商 }
    - { passage: zuo-296, lemma: 利戴氏 }
- head: 雩
  reading: yú
  zh: 求雨之祭。
  en: The rain sacrifice.
  usage:
    - { passage: zuo-018, lemma: 而雩始 }
- head: 坤
  reading: kūn
  zh: 卦名，純陰，象地，其德柔順。
  en: "The trigram and hexagram Kun: pure yin, earth, yielding."
  usage:
    - { passage: zhouyi-002, lemma: 勢坤君 }
    - { passage: zhouyi-069, lemma: 剛坤柔 }
- head: 屋
  reading: wū
  zh: 房屋；屋頂。
  en: A house; a roof.
  usage:
    - { passage: liji-043, lemma: 潤屋德 }
    - { passage: zuo-271, lemma: 牆屋去 }
- head: 茅
  reading: máo
  zh: 茅草，用以蓋屋、包物、濾酒；地名。
  en: Cogon grass, used to thatch, wrap and strain wine; a place name.
  usage:
    - { passage: shijing-154, lemma: 于茅宵 }
    - { passage: liji-012, lemma: 用茅明 }
    - { passage: zuo-310, lemma: 以茅叛 }
- head: 束
  reading: shù
  zh: 捆紮；一捆。
  en: To bind; a bundle.
  usage:
    - { passage: shijing-068, lemma: 流束薪 }
    - { passage: liji-011, lemma: 束帛 }
- head: 碩
  reading: shuò
  zh: 大。
  en: Large, stately.
  usage:
    - { passage: shijing-113, lemma: 碩鼠 }
    - { passage: zhouyi-023, lemma: 九碩果 }
- head: 驅
  reading: qū
  zh: 趕馬疾行；驅趕。
  en: To drive fast; to drive off.
  usage:
    - { passage: zuo-301, lemma: 乘驅之 }
    - { passage: liji-006, lemma: 也驅獸 }
- head: 賄
  reading: huì
  zh: 財物；贈送財物。
  en: Goods, wealth; to give gifts.
  usage:
    - { passage: shijing-058, lemma: 我賄遷 }
    - { passage: shujing-059, lemma: 作賄肅 }
- head: 舜
  reading: shùn
  zh: 虞舜，繼堯的聖王；木槿。
  en: Shun, the sage who succeeded Yao; hibiscus.
  usage:
    - { passage: shujing-001, lemma: 虞舜 }
    - { passage: shijing-083, lemma: 如舜英 }
- head: 饋
  reading: kuì
  zh: 進獻或贈送食物；飲食之事。
  en: To serve or send food; the preparing of meals.
  usage:
    - { passage: liji-001, lemma: 親饋則 }
    - { passage: zhouyi-037, lemma: 中饋貞 }
- head: 侈
  reading: chǐ
  zh: 奢侈，驕縱；張大。
  en: Extravagant, overweening; wide.
  usage:
    - { passage: zuo-056, lemma: 也侈惡 }
    - { passage: shijing-200, lemma: 兮侈兮 }
- head: 律
  reading: lǜ
  zh: 音律；法度，紀律。
  en: Pitch pipes, pitch; law, discipline.
  usage:
    - { passage: shujing-002, lemma: 永律和 }
    - { passage: zhouyi-007, lemma: 以律失 }
- head: 淮
  reading: huái
  zh: 淮水。
  en: The Huai River.
  usage:
    - { passage: shujing-006, lemma: 于淮泗 }
- head: 格
  reading: gé
  zh: 來，至；感通；糾正；法式。
  en: To come, to reach; to move the spirits; to correct; a standard.
  usage:
    - { passage: shijing-256, lemma: 之格思 }
    - { passage: shujing-054, lemma: 謬格其 }
    - { passage: liji-034, lemma: 有格也 }
- head: 旱
  reading: hàn
  zh: 乾旱；山名。
  en: Drought; a mountain name.
  usage:
    - { passage: shijing-258, lemma: 旱既太 }
    - { passage: shijing-239, lemma: 彼旱麓 }
- head: 賴
  reading: lài
  zh: 依靠；得利；國名、地名。
  en: To depend on; to profit from; a state and place name.
  usage:
    - { passage: liji-034, lemma: 民賴之 }
    - { passage: zuo-127, lemma: 名賴姦 }
    - { passage: zuo-242, lemma: 罷賴之 }
- head: 形
  reading: xíng
  zh: 形體，形狀；顯現。
  en: Form, body; to become visible.
  usage:
    - { passage: zhouyi-065, lemma: 故形而 }
    - { passage: liji-004, lemma: 足形還 }
- head: 察
  reading: chá
  zh: 細看，考察；明晰。
  en: To examine; clear.
  usage:
    - { passage: zhouyi-022, lemma: 以察時 }
    - { passage: liji-011, lemma: 獻察七 }
- head: 俘
  reading: fú
  zh: 俘虜，戰利品；擄獲。
  en: A captive, booty; to capture.
  usage:
    - { passage: zuo-063, lemma: 遺俘 }
    - { passage: shujing-059, lemma: 朡俘厥 }
- head: 偪
  reading: bī
  zh: 同「逼」，逼迫，侵迫；綁腿。
  en: To press, to encroach on; leggings.
  usage:
    - { passage: zuo-298, lemma: 此偪魯 }
    - { passage: liji-013, lemma: 燧偪屨 }
- head: 蒯
  reading: kuǎi
  zh: 可編席的草；人名，如蒯聵。
  en: A sedge used for mats; a name, as in Kuaikui.
  usage:
    - { passage: liji-014, lemma: 履蒯席 }
    - { passage: zuo-305, lemma: 蒯聵不 }
- head: 瑟
  reading: sè
  zh: 多弦的大型弦樂器；莊重或鮮潔的樣子。
  en: The se, a large zither; dignified or bright.
  usage:
    - { passage: shijing-164, lemma: 鼓瑟琴 }
- head: 陟
  reading: zhì
  zh: 登上；升進。
  en: To climb; to promote.
  usage:
    - { passage: shijing-003, lemma: 陟彼砠 }
    - { passage: shujing-002, lemma: 黜陟幽 }
- head: 宴
  reading: yàn
  zh: 宴飲；安樂。
  en: A feast; ease, to enjoy.
  usage:
    - { passage: zuo-238, lemma: 享宴于 }
    - { passage: shijing-035, lemma: 宴爾新昏以 }
- head: 房
  reading: fáng
  zh: 正室兩旁的房間；星宿名；「大房」，俎名；地名。
  en: A side chamber; the constellation Fang; a meat stand; a place name.
  usage:
    - { passage: liji-046, lemma: 東房主 }
    - { passage: shujing-009, lemma: 于房瞽 }
    - { passage: shijing-300, lemma: 大房 }
- head: 昆
  reading: kūn
  zh: 兄；後嗣；眾；用於國名、地名。
  en: An elder brother; descendants; numerous; in state and place names.
  usage:
    - { passage: shujing-059, lemma: 邦昆弟 }
    - { passage: liji-012, lemma: 壑昆蟲 }
    - { passage: shijing-304, lemma: 伐昆吾 }
- head: 踐
  reading: jiàn
  zh: 踩；登位，履行；排列整齊。
  en: To tread; to take a throne, to fulfill; set in rows.
  usage:
    - { passage: liji-001, lemma: 毋踐屨 }
    - { passage: shujing-059, lemma: 仲踐諸 }
    - { passage: shijing-165, lemma: 有踐兄 }
- head: 踐
  reading: jiǎn
  zh: 通「翦」，殺。
  en: To kill.
  usage:
    - { passage: liji-014, lemma: 身踐也 }
- head: 號
  reading: háo
  zh: 呼喊；大聲哭。
  en: To shout; to wail.
  usage:
    - { passage: zuo-203, lemma: 上號之 }
    - { passage: zhouyi-065, lemma: 先號咷 }
- head: 號
  reading: hào
  zh: 號令；名號。
  en: A command; a title.
  usage:
    - { passage: shujing-054, lemma: 發號施 }
- head: 閉
  reading: bì
  zh: 關閉，閉塞。
  en: To shut; closed off.
  usage:
    - { passage: zuo-323, lemma: 已閉矣 }
    - { passage: zhouyi-002, lemma: 地閉賢 }
- head: 哲
  reading: zhé
  zh: 明智；明智的人。
  en: Wise; a wise person.
  usage:
    - { passage: shijing-260, lemma: 且哲以 }
    - { passage: liji-003, lemma: 乎哲人 }
- head: 弘
  reading: hóng
  zh: 大，擴大；人名。
  en: Vast, to enlarge; a personal name.
  usage:
    - { passage: zhouyi-002, lemma: 含弘光 }
    - { passage: zuo-306, lemma: 殺萇弘 }
- head: 競
  reading: jìng
  zh: 強盛；爭逐。
  en: Strong; to contend.
  usage:
    - { passage: zuo-207, lemma: 猶競而 }
    - { passage: shijing-257, lemma: 無競 }
- head: 犬
  reading: quǎn
  zh: 狗。
  en: A dog.
  usage:
    - { passage: shijing-198, lemma: 遇犬獲 }
- head: 箕
  reading: jī
  zh: 簸箕；星宿名；地名；「箕子」，人名。
  en: A winnowing basket or dustpan; the constellation Ji; a place name; in Jizi.
  usage:
    - { passage: liji-001, lemma: 以箕自 }
    - { passage: shijing-203, lemma: 有箕載 }
    - { passage: zuo-108, lemma: 自箕襄 }
- head: 俎
  reading: zǔ
  zh: 祭祀宴饗時盛牲肉的案。
  en: A stand for meat at offerings and feasts.
  usage:
    - { passage: shijing-209, lemma: 為俎孔 }
- head: 豕
  reading: shǐ
  zh: 豬。
  en: A pig.
  usage:
    - { passage: shujing-040, lemma: 一豕一 }
- head: 羹
  reading: gēng
  zh: 帶汁的肉食或菜食。
  en: Stew, broth.
  usage:
    - { passage: shujing-023, lemma: 和羹爾 }
- head: 羹
  reading: láng
  zh: 「不羹」，楚地名。
  en: In Bulang, a place in Chu.
  usage:
    - { passage: zuo-253, lemma: 不羹 }
- head: 卦
  reading: guà
  zh: 由陰陽爻組成的占筮符號。
  en: A hexagram or trigram.
  usage:
    - { passage: zhouyi-065, lemma: 設卦觀 }
- head: 罷
  reading: pí
  zh: 通「疲」，疲困；人名。
  en: Weary, to wear out; a personal name.
  usage:
    - { passage: zuo-161, lemma: 爾罷於 }
    - { passage: zuo-226, lemma: 子使薳罷來聘通 }
- head: 罷
  reading: bà
  zh: 停止；遣散，免除。
  en: To stop; to disband, to dismiss.
  usage:
    - { passage: zhouyi-061, lemma: 或罷位 }
    - { passage: liji-006, lemma: 以罷官 }
- head: 伍
  reading: wǔ
  zh: 五人的編制，行伍；交錯；楚國的氏。
  en: A squad of five; to interweave; a lineage of Chu.
  usage:
    - { passage: liji-025, lemma: 什伍同 }
    - { passage: zhouyi-065, lemma: 參伍以 }
    - { passage: zuo-217, lemma: 伍舉娶 }
- head: 酌
  reading: zhuó
  zh: 斟酒；斟酌採取。
  en: To pour wine; to weigh and adopt.
  usage:
    - { passage: liji-004, lemma: 焉酌而 }
    - { passage: zuo-160, lemma: 將酌於 }
- head: 委
  reading: wěi
  zh: 放下，交付；捨棄；禮冠名。
  en: To lay down, to hand over; to abandon; a formal cap.
  usage:
    - { passage: liji-021, lemma: 坐委於 }
    - { passage: zuo-093, lemma: 名委質 }
    - { passage: zuo-252, lemma: 端委立 }
- head: 委
  reading: wēi
  zh: 「委蛇」「委委」，從容自得。
  en: In weiyi or doubled, easy and self-possessed.
  usage:
    - { passage: shijing-018, lemma: 委蛇委蛇退 }
    - { passage: shijing-047, lemma: 委委 }
- head: 委
  reading: wèi
  zh: 「委積」，儲備的糧草。
  en: Stored provisions.
  usage:
    - { passage: liji-045, lemma: 守委積 }
- head: 塞
  reading: sè
  zh: 堵塞；充實，篤實。
  en: To block; full, sincere.
  usage:
    - { passage: zuo-171, lemma: 將塞井 }
    - { passage: shijing-050, lemma: 心塞淵 }
- head: 塞
  reading: sài
  zh: 邊境險要之處。
  en: A frontier or pass.
  usage:
    - { passage: zuo-121, lemma: 之塞 }
- head: 邪
  reading: xié
  zh: 不正，邪惡。
  en: Crooked, depraved.
  usage:
    - { passage: shijing-297, lemma: 無邪思 }
    - { passage: zuo-004, lemma: 於邪 }
- head: 邪
  reading: yé
  zh: 句末疑問語氣詞。
  en: A final particle marking a question.
  usage:
    - { passage: zhouyi-066, lemma: 事邪 }
- head: 邪
  reading: xú
  zh: 通「徐」，遲緩。
  en: Slow.
  usage:
    - { passage: shijing-041, lemma: 其虛其邪既亟只且 }
- head: 顏
  reading: yán
  zh: 面容，臉色；姓氏。
  en: The face, its expression; a surname.
  usage:
    - { passage: shijing-198, lemma: 簧顏之 }
    - { passage: zhouyi-066, lemma: 曰顏氏 }
- head: 徂
  reading: cú
  zh: 往；過去，逝去。
  en: To go; to pass away.
  usage:
    - { passage: shijing-156, lemma: 我徂東 }
    - { passage: shujing-059, lemma: 命徂后 }
- head: 篤
  reading: dǔ
  zh: 厚實，專誠；加厚。
  en: Solid, earnest; to make ample.
  usage:
    - { passage: liji-032, lemma: 之篤行 }
    - { passage: shijing-241, lemma: 則篤其 }
- head: 潛
  reading: qián
  zh: 潛藏，暗中；水名、地名。
  en: To lie submerged, secretly; a river and place name.
  usage:
    - { passage: shijing-192, lemma: 潛雖 }
    - { passage: shujing-006, lemma: 沱潛既 }
- head: 饑
  reading: jī
  zh: 穀物不熟，饑荒。
  en: Crop failure, famine.
  usage:
    - { passage: shijing-265, lemma: 我饑饉 }
- head: 醢
  reading: hǎi
  zh: 肉醬；剁成肉醬。
  en: Pickled minced meat; to mince a body as punishment.
  usage:
    - { passage: shijing-246, lemma: 醓醢以 }
    - { passage: zuo-199, lemma: 人醢之 }
- head: 損
  reading: sǔn
  zh: 減少，損害；卦名。
  en: To decrease, to harm; the hexagram Sun.
  usage:
    - { passage: shujing-003, lemma: 招損謙 }
    - { passage: zhouyi-068, lemma: 損而 }
- head: 偽
  reading: wěi
  zh: 虛假；假裝。
  en: False; to pretend.
  usage:
    - { passage: shujing-048, lemma: 作偽心 }
    - { passage: zuo-305, lemma: 絰偽自 }
- head: 偽
  reading: wéi
  zh: 舊注讀為「帷」，柩車的帷幔。
  en: Read as wei, the curtain of a hearse.
  usage:
    - { passage: liji-023, lemma: 加偽荒 }
- head: 逞
  reading: chěng
  zh: 滿足心願，快意。
  en: To have one’s way, to gratify.
  usage:
    - { passage: zuo-273, lemma: 得逞其 }
- head: 關
  reading: guān
  zh: 關卡；「關關」，鳥鳴聲。
  en: A frontier gate or toll barrier; doubled, a bird’s call.
  usage:
    - { passage: liji-005, lemma: 關執 }
    - { passage: shijing-001, lemma: 關關 }
- head: 關
  reading: wān
  zh: 通「彎」，拉弓。
  en: To draw a bow.
  usage:
    - { passage: zuo-269, lemma: 則關矣 }
- head: 薪
  reading: xīn
  zh: 柴；砍柴。
  en: Firewood; to cut it.
  usage:
    - { passage: zuo-248, lemma: 析薪其 }
    - { passage: shijing-238, lemma: 樸薪之 }
- head: 牆
  reading: qiáng
  zh: 牆壁；柩車的圍飾。
  en: A wall; the screen around a hearse.
  usage:
    - { passage: shijing-164, lemma: 于牆外 }
- head: 欽
  reading: qīn
  zh: 恭敬；「欽欽」，鐘聲或憂思的樣子。
  en: Reverent; doubled, ringing or anxious.
  usage:
    - { passage: shujing-001, lemma: 和欽若 }
    - { passage: shijing-208, lemma: 鐘欽欽 }
- head: 壯
  reading: zhuàng
  zh: 強壯；壯年；「大壯」，卦名。
  en: Strong; in the prime of life; in the hexagram Dazhuang.
  usage:
    - { passage: zuo-100, lemma: 為壯曲 }
    - { passage: liji-009, lemma: 終壯有 }
- head: 祈
  reading: qí
  zh: 祈禱，求。
  en: To pray for, to seek.
  usage:
    - { passage: shujing-040, lemma: 用祈天 }
    - { passage: liji-042, lemma: 不祈土 }
- head: 壞
  reading: huài
  zh: 毀壞，倒塌。
  en: To ruin; to collapse.
  usage:
    - { passage: shijing-254, lemma: 城壞無 }
- head: 壞
  reading: huái
  zh: 「壞隤」，魯地名。
  en: In Huaitui, a place in Lu.
  usage:
    - { passage: zuo-287, lemma: 及壞隤 }
- head: 引
  reading: yǐn
  zh: 牽引，引導；延長；拉柩車的繩。
  en: To pull, to lead; to prolong; a hearse rope.
  usage:
    - { passage: shijing-252, lemma: 以引以 }
    - { passage: shujing-037, lemma: 乃引惡 }
    - { passage: liji-023, lemma: 負引君 }
- head: 散
  reading: sàn
  zh: 分散，離散。
  en: To scatter.
  usage:
    - { passage: zuo-018, lemma: 分散故 }
- head: 散
  reading: sǎn
  zh: 鬆散不束；酒器名；氏名。
  en: Hanging loose; a kind of wine cup; a lineage name.
  usage:
    - { passage: liji-021, lemma: 麻散帶 }
    - { passage: liji-026, lemma: 以散爵 }
    - { passage: shujing-044, lemma: 若散宜 }
- head: 吏
  reading: lì
  zh: 官吏。
  en: An official.
  usage:
    - { passage: zuo-333, lemma: 軍吏令 }
- head: 更
  reading: gēng
  zh: 改換；輪流；「五更」，受尊養的老人。
  en: To change; in turn; in wugeng, an honored elder.
  usage:
    - { passage: zuo-266, lemma: 日更淫 }
    - { passage: zuo-109, lemma: 曰更伐 }
    - { passage: liji-025, lemma: 食三老五更於大學天 }
- head: 絳
  reading: jiàng
  zh: 晉國都城；人名，如魏絳。
  en: Jiang, the capital of Jin; a name, as of Wei Jiang.
  usage:
    - { passage: zuo-301, lemma: 于絳盟 }
    - { passage: zuo-181, lemma: 魏絳盟 }
- head: 只
  reading: zhǐ
  zh: 句中或句末語氣詞。
  en: An exclamatory particle.
  usage:
    - { passage: shijing-004, lemma: 樂只君子福履成 }
- head: 桃
  reading: táo
  zh: 桃樹，桃子；用於地名、人名。
  en: The peach; also in names.
  usage:
    - { passage: shijing-006, lemma: 桃之 }
    - { passage: shujing-031, lemma: 于桃林 }
- head: 羔
  reading: gāo
  zh: 小羊；「子羔」，孔子弟子。
  en: A lamb; in Zigao, a disciple of Confucius.
  usage:
    - { passage: shijing-146, lemma: 羔裘如 }
    - { passage: zuo-323, lemma: 子羔遂 }
- head: 絲
  reading: sī
  zh: 蠶絲；弦樂器。
  en: Silk thread; stringed instruments.
  usage:
    - { passage: shijing-018, lemma: 縫素絲五總 }
- head: 侮
  reading: wǔ
  zh: 輕慢，欺侮。
  en: To insult, to bully.
  usage:
    - { passage: shujing-037, lemma: 敢侮鰥 }
    - { passage: zuo-096, lemma: 其侮 }
- head: 苦
  reading: kǔ
  zh: 味苦；痛苦；苦菜。
  en: Bitter; to suffer; a bitter herb.
  usage:
    - { passage: shijing-035, lemma: 荼苦其 }
    - { passage: zuo-266, lemma: 人苦病 }
    - { passage: liji-013, lemma: 包苦實 }
- head: 誕
  reading: dàn
  zh: 發語詞；大；放肆虛妄。
  en: An opening particle; greatly; wild, reckless.
  usage:
    - { passage: shijing-245, lemma: 誕彌 }
    - { passage: shujing-044, lemma: 王誕將 }
    - { passage: zuo-234, lemma: 背誕也 }
- head: 歎
  reading: tàn
  zh: 歎息；讚歎。
  en: To sigh, in grief or admiration.
  usage:
    - { passage: shijing-164, lemma: 永歎 }
    - { passage: liji-012, lemma: 屢歎之 }
- head: 析
  reading: xī
  zh: 劈開，分開；人名、地名。
  en: To split; a personal and place name.
  usage:
    - { passage: shijing-218, lemma: 岡析其 }
    - { passage: zuo-296, lemma: 鄧析而 }
- head: 殽
  reading: xiáo
  zh: 殽山；帶骨的肉。
  en: Mount Xiao; meat on the bone.
  usage:
    - { passage: zuo-107, lemma: 于殽 }
- head: 殽
  reading: yáo
  zh: 通「肴」，菜肴；食用。
  en: Dishes of food; to eat.
  usage:
    - { passage: shijing-248, lemma: 爾殽既 }
    - { passage: shijing-109, lemma: 之殽 }
- head: 殽
  reading: xiào
  zh: 通「效」，效法。
  en: To take as a model.
  usage:
    - { passage: liji-010, lemma: 天殽於 }
- head: 急
  reading: jí
  zh: 緊急，迫切；急躁。
  en: Urgent, hard pressed; hasty.
  usage:
    - { passage: zuo-182, lemma: 夕急能 }
    - { passage: shujing-032, lemma: 曰急恆 }
- head: 萊
  reading: lái
  zh: 野草，田地荒蕪；東方國名。
  en: Weeds, overgrown; Lai, an eastern state.
  usage:
    - { passage: shijing-193, lemma: 汙萊 }
    - { passage: shujing-006, lemma: 萊夷 }
- head: 厎
  reading: zhǐ
  zh: 致，達到；定，止。
  en: To bring about, to reach; to settle.
  usage:
    - { passage: shujing-002, lemma: 言厎可 }
    - { passage: zuo-276, lemma: 攸厎 }
- head: 占
  reading: zhān
  zh: 察看徵兆以斷吉凶；審度。
  en: To divine, to interpret an omen; to consider.
  usage:
    - { passage: zuo-065, lemma: 廖占之 }
    - { passage: shujing-055, lemma: 胥占咸 }
- head: 回
  reading: huí
  zh: 邪僻；迴轉；人名。
  en: Crooked; to turn; a personal name.
  usage:
    - { passage: shijing-236, lemma: 不回以 }
    - { passage: zuo-148, lemma: 亢杜回 }
- head: 犧
  reading: xī
  zh: 毛色純一的祭牲。
  en: A sacrificial animal of one color.
  usage:
    - { passage: shujing-027, lemma: 犧牲 }
- head: 攝
  reading: shè
  zh: 代理；輔助；整飭。
  en: To act in another’s place; to assist; to keep in order.
  usage:
    - { passage: zuo-258, lemma: 魚攝理 }
    - { passage: shijing-247, lemma: 攸攝攝 }
- head: 倍
  reading: bèi
  zh: 加倍；通「背」，背叛。
  en: Double; to turn against.
  usage:
    - { passage: shujing-055, lemma: 惟倍閱 }
    - { passage: liji-010, lemma: 臣倍小 }
- head: 謙
  reading: qiān
  zh: 謙虛；卦名。
  en: Modest; the hexagram Qian.
  usage:
    - { passage: shujing-003, lemma: 損謙受 }
    - { passage: zuo-244, lemma: 之謙明 }
- head: 謙
  reading: qiè
  zh: 通「慊」，滿足。
  en: Content with oneself.
  usage:
    - { passage: liji-043, lemma: 自謙故 }
- head: 幸
  reading: xìng
  zh: 幸運，僥倖；受寵。
  en: Lucky, by luck; favored.
  usage:
    - { passage: zuo-132, lemma: 才幸而 }
    - { passage: liji-032, lemma: 徼幸 }
- head: 祔
  reading: fù
  zh: 新死者附祭於祖廟；合葬。
  en: To enshrine the newly dead with an ancestor; to bury together.
  usage:
    - { passage: zuo-003, lemma: 不祔于 }
    - { passage: liji-016, lemma: 祔葬 }
- head: 祔
  reading: bèi
  zh: 舊注讀為「備」，完備。
  en: Read as bei, complete.
  usage:
    - { passage: liji-007, lemma: 不祔祭 }
- head: 露
  reading: lù
  zh: 露水；暴露。
  en: Dew; exposed.
  usage:
    - { passage: shijing-129, lemma: 白露為 }
- head: 顛
  reading: diān
  zh: 跌倒，傾覆；顛倒；頭頂。
  en: To fall; upside down; the crown of the head.
  usage:
    - { passage: zuo-295, lemma: 偽顛 }
    - { passage: shijing-100, lemma: 明顛倒 }
- head: 顛
  reading: tián
  zh: 「顛顛」，憂思的樣子；通「闐」，充滿。
  en: Doubled, careworn; to fill.
  usage:
    - { passage: liji-014, lemma: 容顛顛 }
    - { passage: liji-014, lemma: 氣顛實 }
- head: 錦
  reading: jǐn
  zh: 有彩色花紋的絲織品。
  en: Brocade.
  usage:
    - { passage: liji-032, lemma: 衣錦尚 }
- head: 沐
  reading: mù
  zh: 洗頭；洗髮用的米汁。
  en: To wash the hair; rice water used for it.
  usage:
    - { passage: zuo-095, lemma: 曰沐則 }
    - { passage: shijing-062, lemma: 膏沐誰 }
- head: 甥
  reading: shēng
  zh: 姊妹之子；女婿；也用於人名。
  en: A sister’s son; a son-in-law; also in names.
  usage:
    - { passage: shijing-217, lemma: 弟甥舅 }
    - { passage: zuo-095, lemma: 瑕甥郤 }
- head: 基
  reading: jī
  zh: 根基；開始，奠基。
  en: A foundation; to begin, to found.
  usage:
    - { passage: shijing-256, lemma: 之基 }
    - { passage: shijing-271, lemma: 夜基命 }
- head: 奏
  reading: zòu
  zh: 演奏；進獻，成就。
  en: To play music; to present, to achieve.
  usage:
    - { passage: zuo-023, lemma: 樂奏而 }
    - { passage: shujing-005, lemma: 播奏庶 }
    - { passage: shijing-177, lemma: 以奏膚 }
- head: 荊
  reading: jīng
  zh: 楚國的別稱；州名、山名；荊條。
  en: Jing, another name for Chu; a province and mountain; a thorny shrub.
  usage:
    - { passage: zuo-042, lemma: 月荊敗 }
    - { passage: shujing-006, lemma: 至于荊山內 }
- head: 空
  reading: kōng
  zh: 空虛；「司空」，掌工程的官。
  en: Empty; in sikong, minister of works.
  usage:
    - { passage: shijing-203, lemma: 其空 }
    - { passage: liji-005, lemma: 司空執 }
- head: 空
  reading: kòng
  zh: 使窮困。
  en: To impoverish.
  usage:
    - { passage: shijing-191, lemma: 宜空我 }
- head: 殖
  reading: zhí
  zh: 生長，增殖；扶植；「殖殖」，平正。
  en: To grow, to increase; to foster; doubled, level.
  usage:
    - { passage: zuo-228, lemma: 產殖之 }
    - { passage: shujing-011, lemma: 殖有 }
    - { passage: shijing-189, lemma: 殖殖 }
- head: 辜
  reading: gū
  zh: 罪。
  en: Guilt, a crime.
  usage:
    - { passage: shujing-003, lemma: 不辜寧 }
- head: 膳
  reading: shàn
  zh: 飯食，多指肉食；進食。
  en: A meal, especially of meat; to serve it.
  usage:
    - { passage: zuo-223, lemma: 公膳日 }
    - { passage: liji-011, lemma: 侯膳以 }
- head: 步
  reading: bù
  zh: 行走；步，六尺；「國步」，國運。
  en: To walk; a pace; the course of a state’s fortunes.
  usage:
    - { passage: liji-001, lemma: 步路 }
    - { passage: shujing-030, lemma: 六步七 }
    - { passage: shijing-257, lemma: 國步斯 }
- head: 堪
  reading: kān
  zh: 承受，勝任。
  en: To bear; to be equal to.
  usage:
    - { passage: zuo-089, lemma: 弗堪則 }
    - { passage: shijing-289, lemma: 未堪家 }
- head: 奚
  reading: xī
  zh: 何，為何；用於人名。
  en: What, why; also in personal names.
  usage:
    - { passage: shujing-011, lemma: 曰奚獨 }
    - { passage: zuo-078, lemma: 傅奚齊 }
- head: 吝
  reading: lìn
  zh: 占辭：困窘，有憾；吝惜。
  en: Distress, as a verdict; to begrudge.
  usage:
    - { passage: zhouyi-032, lemma: 貞吝 }
    - { passage: shujing-011, lemma: 不吝克 }
- head: 劍
  reading: jiàn
  zh: 劍；把小孩挾在脅下。
  en: A sword; to carry a child at one’s side.
  usage:
    - { passage: zuo-325, lemma: 厲劍子 }
    - { passage: liji-001, lemma: 負劍辟 }
- head: 浴
  reading: yù
  zh: 洗身。
  en: To bathe.
  usage:
    - { passage: zuo-126, lemma: 人浴于 }
- head: 旗
  reading: qí
  zh: 旗幟，標誌；用於人名。
  en: A banner, an emblem; also in names.
  usage:
    - { passage: liji-004, lemma: 其旗識 }
    - { passage: zuo-250, lemma: 子旗曰 }
- head: 感
  reading: gǎn
  zh: 感應，感動。
  en: To affect, to be moved.
  usage:
    - { passage: zhouyi-031, lemma: 地感而 }
    - { passage: shujing-049, lemma: 香感于 }
- head: 感
  reading: hàn
  zh: 通「憾」，怨恨；通「撼」，搖動。
  en: To resent; to shake.
  usage:
    - { passage: zuo-253, lemma: 於感 }
    - { passage: shijing-023, lemma: 無感我 }
- head: 勉
  reading: miǎn
  zh: 努力；勸勉。
  en: To strive; to encourage.
  usage:
    - { passage: zuo-264, lemma: 其勉之 }
    - { passage: zuo-144, lemma: 而勉之 }
- head: 潰
  reading: kuì
  zh: 潰散；達成；亂。
  en: To scatter in rout; to reach completion; disordered.
  usage:
    - { passage: zuo-100, lemma: 師潰 }
    - { passage: shijing-195, lemma: 不潰于 }
    - { passage: shijing-265, lemma: 不潰止 }
- head: 敦
  reading: dūn
  zh: 厚，篤厚；督促。
  en: Generous, solid; to press upon.
  usage:
    - { passage: zhouyi-019, lemma: 曰敦臨 }
    - { passage: shijing-040, lemma: 事敦我 }
- head: 敦
  reading: duī
  zh: 治理，雕治；獨自蜷縮的樣子。
  en: To manage, to carve; huddled alone.
  usage:
    - { passage: shijing-284, lemma: 且敦琢 }
    - { passage: shijing-156, lemma: 敦彼 }
- head: 敦
  reading: tuán
  zh: 聚集成團的樣子。
  en: Clustered.
  usage:
    - { passage: shijing-246, lemma: 敦彼 }
- head: 敦
  reading: diāo
  zh: 通「雕」，有彩飾的。
  en: Painted, ornamented.
  usage:
    - { passage: shijing-246, lemma: 敦弓 }
- head: 敦
  reading: duì
  zh: 盛黍稷的器皿。
  en: A round vessel for grain.
  usage:
    - { passage: liji-015, lemma: 兩敦夏 }
- head: 敦
  reading: tún
  zh: 通「屯」，屯駐。
  en: To mass troops.
  usage:
    - { passage: shijing-263, lemma: 鋪敦淮 }
- head: 麥
  reading: mài
  zh: 麥子。
  en: Wheat or barley.
  usage:
    - { passage: shijing-054, lemma: 其麥 }
- head: 漆
  reading: qī
  zh: 漆，塗漆；水名、邑名。
  en: Lacquer, to lacquer; a river and town name.
  usage:
    - { passage: liji-003, lemma: 壹漆之 }
    - { passage: shijing-281, lemma: 與漆沮 }
- head: 漆
  reading: qiè
  zh: 「漆漆」，儀容矜持修整。
  en: Doubled, studied and formal in bearing.
  usage:
    - { passage: liji-025, lemma: 也漆漆 }
- head: 隕
  reading: yǔn
  zh: 墜落；死亡。
  en: To fall; to perish.
  usage:
    - { passage: shijing-154, lemma: 月隕蘀 }
    - { passage: zuo-168, lemma: 王隕命 }
- head: 隕
  reading: yuán
  zh: 「幅隕」，即幅員，疆域。
  en: In fuyuan, the extent of a territory.
  usage:
    - { passage: shijing-304, lemma: 幅隕既 }
- head: 縱
  reading: zòng
  zh: 即使；放縱；放開。
  en: Even if; to indulge; to let fly.
  usage:
    - { passage: shijing-091, lemma: 縱我 }
    - { passage: shujing-015, lemma: 度縱敗 }
    - { passage: shijing-078, lemma: 抑縱送 }
- head: 縱
  reading: zǒng
  zh: 「縱縱」，急忙趨事。
  en: Doubled, prompt and brisk.
  usage:
    - { passage: liji-003, lemma: 其縱縱 }
- head: 股
  reading: gǔ
  zh: 大腿。
  en: The thigh.
  usage:
    - { passage: shijing-222, lemma: 在股邪 }
- head: 冢
  reading: zhǒng
  zh: 大，居首的；山頂。
  en: Great, chief, eldest; a summit.
  usage:
    - { passage: shujing-031, lemma: 邦冢君 }
    - { passage: liji-013, lemma: 日冢子 }
- head: 僭
  reading: jiàn
  zh: 超越本分；差錯，不信。
  en: To usurp a superior’s rights; to err, to be false.
  usage:
    - { passage: liji-010, lemma: 謂僭君 }
    - { passage: shujing-017, lemma: 不僭在 }
- head: 僭
  reading: zèn
  zh: 通「譖」，讒言。
  en: Slander.
  usage:
    - { passage: shijing-198, lemma: 生僭始 }
- head: 屏
  reading: píng
  zh: 屏障，捍衛；門內外的小牆；氏名。
  en: A screen, to shield; a gate wall; a lineage name.
  usage:
    - { passage: shijing-215, lemma: 之屏 }
    - { passage: zuo-096, lemma: 蕃屏周 }
    - { passage: zuo-209, lemma: 原屏之 }
- head: 屏
  reading: bǐng
  zh: 排除，放逐；退避。
  en: To cast out; to withdraw.
  usage:
    - { passage: shujing-029, lemma: 屏棄 }
    - { passage: liji-001, lemma: 之屏於 }
- head: 嫁
  reading: jià
  zh: 女子出嫁；嫁女。
  en: To marry, of a woman; to give in marriage.
  usage:
    - { passage: shijing-236, lemma: 來嫁于 }
    - { passage: liji-022, lemma: 以嫁子 }
- head: 兌
  reading: duì
  zh: 卦名，象澤，義為喜悅；通達，挺直。
  en: The trigram and hexagram Dui, lake and joy; open, straight.
  usage:
    - { passage: zhouyi-068, lemma: 以兌 }
    - { passage: shijing-241, lemma: 斯兌 }
- head: 兌
  reading: yuè
  zh: 通「說」，《兌命》即《說命》。
  en: For Yue, in the title Charge to Yue.
  usage:
    - { passage: liji-019, lemma: 兌命曰學 }
- head: 匹
  reading: pǐ
  zh: 匹配，同類；單獨，「匹夫」指平民。
  en: A match, a peer; single, as in pifu, a common man.
  usage:
    - { passage: shijing-249, lemma: 群匹 }
    - { passage: zuo-024, lemma: 之匹夫 }
- head: 匹
  reading: mù
  zh: 舊注讀為「鶩」，家鴨。
  en: Read as mu, a duck.
  usage:
    - { passage: liji-002, lemma: 摯匹童 }
- head: 推
  reading: tuī
  zh: 推動，推移；排除；推舉。
  en: To push, to shift; to push away; to put forward.
  usage:
    - { passage: zhouyi-065, lemma: 相推而 }
    - { passage: shijing-258, lemma: 可推 }
- head: 博
  reading: bó
  zh: 廣博，寬大。
  en: Broad, extensive.
  usage:
    - { passage: liji-032, lemma: 博學 }
    - { passage: zhouyi-001, lemma: 德博而 }
- head: 榮
  reading: róng
  zh: 榮耀；開花；屋簷兩端翹起處；氏名。
  en: Honor; to flower; the upturned end of the eaves; a lineage name.
  usage:
    - { passage: zhouyi-065, lemma: 發榮辱 }
    - { passage: liji-046, lemma: 東榮主 }
- head: 顙
  reading: sǎng
  zh: 額頭；「稽顙」，以額觸地的拜禮。
  en: The forehead, touched to the ground in mourning or submission.
  usage:
    - { passage: zhouyi-067, lemma: 的顙 }
    - { passage: liji-021, lemma: 稽顙者 }
- head: 蒍
  reading: wěi
  zh: 氏名，楚國的也作「薳」；人名。
  en: Wei, a lineage name, chiefly in Chu; a personal name.
  usage:
    - { passage: zuo-214, lemma: 楚蒍掩 }
    - { passage: zuo-058, lemma: 士蒍為 }
- head: 錯
  reading: cuò
  zh: 交錯，雜亂；磨玉石；通「措」，施行。
  en: Interlaced, mixed; a grindstone; to apply.
  usage:
    - { passage: shijing-009, lemma: 翹翹錯薪言刈其蔞 }
    - { passage: shujing-006, lemma: 磬錯 }
- head: 錯
  reading: cù
  zh: 通「措」，放置，施行。
  en: To place, to apply.
  usage:
    - { passage: zhouyi-065, lemma: 苟錯諸 }
    - { passage: zhouyi-065, lemma: 而錯之 }
- head: 秉
  reading: bǐng
  zh: 執持，掌握；一把禾。
  en: To hold, to wield; a sheaf.
  usage:
    - { passage: shijing-260, lemma: 之秉彝 }
    - { passage: zuo-279, lemma: 一秉秆 }
- head: 慝
  reading: tè
  zh: 邪惡；陰氣。
  en: Evil; the noxious yin force.
  usage:
    - { passage: shujing-052, lemma: 淑慝表 }
    - { passage: zuo-261, lemma: 朔慝未 }
- head: 佗
  reading: tuó
  zh: 人名；「佗佗」，雍容自得。
  en: Tuo, a personal name; doubled, stately and at ease.
  usage:
    - { passage: zuo-297, lemma: 涉佗亦 }
    - { passage: shijing-047, lemma: 委佗佗 }
- head: 佗
  reading: tuò
  zh: 加，加於其身。
  en: To lay upon.
  usage:
    - { passage: shijing-197, lemma: 之佗矣 }
- head: 佗
  reading: tuō
  zh: 同「他」，別的。
  en: Other.
  usage:
    - { passage: zuo-001, lemma: 佗邑 }
- head: 畀
  reading: bì
  zh: 給予。
  en: To give.
  usage:
    - { passage: zuo-201, lemma: 曰畀余 }
    - { passage: shijing-200, lemma: 投畀豺 }
- head: 椒
  reading: jiāo
  zh: 花椒；芳香；人名。
  en: The pepper plant; fragrant; a personal name.
  usage:
    - { passage: shijing-117, lemma: 椒聊且 }
    - { passage: shijing-290, lemma: 有椒其 }
    - { passage: zuo-240, lemma: 服椒為 }
- head: 每
  reading: měi
  zh: 每次，每個；雖然。
  en: Each, every time; although.
  usage:
    - { passage: shijing-135, lemma: 乎每食 }
    - { passage: shijing-164, lemma: 每有 }
- head: 宇
  reading: yǔ
  zh: 屋簷；居處，疆土。
  en: Eaves; a dwelling, territory.
  usage:
    - { passage: zhouyi-066, lemma: 下宇以 }
    - { passage: zuo-241, lemma: 守宇若 }
- head: 肱
  reading: gōng
  zh: 手臂；也用於人名。
  en: The arm; also in personal names.
  usage:
    - { passage: zuo-301, lemma: 折肱知 }
- head: 昊
  reading: hào
  zh: 廣大，形容天。
  en: Vast, said of Heaven.
  usage:
    - { passage: shijing-202, lemma: 德昊天 }
- head: 慮
  reading: lǜ
  zh: 思慮，謀劃。
  en: To think ahead, to plan.
  usage:
    - { passage: shijing-194, lemma: 弗慮弗 }
    - { passage: zhouyi-066, lemma: 百慮 }
- head: 舌
  reading: shé
  zh: 舌頭；「羊舌」，晉國的氏。
  en: The tongue; in Yangshe, a lineage of Jin.
  usage:
    - { passage: shijing-256, lemma: 朕舌言 }
    - { passage: zuo-200, lemma: 羊舌肸 }
- head: 扈
  reading: hù
  zh: 鄭地名；古國名；「桑扈」，鳥名；「扈扈」，寬大。
  en: A place in Zheng; an ancient state; in sanghu, a hawfinch; doubled, broad.
  usage:
    - { passage: zuo-116, lemma: 以扈之 }
    - { passage: shujing-059, lemma: 有扈戰 }
    - { passage: shijing-215, lemma: 桑扈有 }
- head: 甸
  reading: diàn
  zh: 王畿外圍之地；治理；「甸人」，掌公田的官。
  en: The outer royal domain; to put in order; in dianren, keeper of the ruler’s fields.
  usage:
    - { passage: shijing-261, lemma: 禹甸之 }
    - { passage: zuo-164, lemma: 使甸人 }
- head: 甸
  reading: tián
  zh: 通「田」，田獵。
  en: Hunting.
  usage:
    - { passage: liji-025, lemma: 為甸徒 }
- head: 甸
  reading: shèng
  zh: 「衷甸」，卿所乘的車。
  en: In zhongsheng, a minister’s carriage.
  usage:
    - { passage: zuo-326, lemma: 衷甸兩 }
- head: 臭
  reading: xiù
  zh: 氣味。
  en: A smell, a scent.
  usage:
    - { passage: zhouyi-065, lemma: 其臭如 }
- head: 臭
  reading: chòu
  zh: 惡臭；腐敗。
  en: A stench; to rot.
  usage:
    - { passage: zuo-072, lemma: 有臭 }
    - { passage: shujing-019, lemma: 濟臭厥 }
- head: 夾
  reading: jiā
  zh: 在兩旁；輔佐；「夾室」，堂旁的小室。
  en: To flank; to assist; of a room, at the side.
  usage:
    - { passage: zuo-295, lemma: 盾夾之 }
    - { passage: zuo-098, lemma: 室夾輔 }
    - { passage: liji-022, lemma: 門夾室 }
- head: 壇
  reading: tán
  zh: 祭祀盟會用的土臺。
  en: An earthen altar or platform.
  usage:
    - { passage: shujing-034, lemma: 為壇於 }
- head: 壇
  reading: shàn
  zh: 通「墠」，清掃出的平地。
  en: To clear level ground for a rite.
  usage:
    - { passage: liji-002, lemma: 為壇位 }
- head: 效
  reading: xiào
  zh: 仿效；呈獻；盡力。
  en: To imitate; to present; to exert oneself.
  usage:
    - { passage: zuo-206, lemma: 而效之 }
    - { passage: liji-001, lemma: 效馬 }
- head: 飯
  reading: fàn
  zh: 飯食；吃飯；把米貝放入死者口中。
  en: Cooked grain; to eat; to fill the mouth of the dead.
  usage:
    - { passage: liji-014, lemma: 執飯與 }
    - { passage: liji-008, lemma: 一飯亦 }
    - { passage: liji-022, lemma: 子飯九 }
- head: 粥
  reading: yù
  zh: 通「鬻」，賣。
  en: To sell.
  usage:
    - { passage: liji-005, lemma: 車不中度不粥於市 }
- head: 粥
  reading: zhōu
  zh: 稀飯。
  en: Gruel.
  usage:
    - { passage: liji-023, lemma: 食粥羹 }
- head: 緦
  reading: sī
  zh: 細麻布，最輕的喪服，服三個月。
  en: Fine hemp, the lightest mourning, worn three months.
  usage:
    - { passage: liji-017, lemma: 而緦服 }
- head: 絞
  reading: xiáo
  zh: 斂屍的束帶；蒼黃色。
  en: Bands for binding a corpse; greenish yellow.
  usage:
    - { passage: liji-023, lemma: 布絞縮 }
    - { passage: liji-023, lemma: 揄絞 }
- head: 絞
  reading: jiǎo
  zh: 絞扭，勒死；急切；國名、邑名。
  en: To twist, to strangle; harsh; a state and town name.
  usage:
    - { passage: liji-035, lemma: 東絞帶 }
    - { passage: zuo-305, lemma: 罪絞縊 }
    - { passage: zuo-305, lemma: 伐絞 }
- head: 豎
  reading: shù
  zh: 供役使的少年，宮中小臣。
  en: A page, a young servant.
  usage:
    - { passage: zuo-274, lemma: 使豎勿 }
- head: 滑
  reading: huá
  zh: 柔滑；國名、地名。
  en: Smooth, slippery; a state and place name.
  usage:
    - { passage: liji-013, lemma: 柔滑孺 }
    - { passage: zuo-107, lemma: 及滑鄭 }
- head: 麇
  reading: jūn
  zh: 獐子；國名、人名。
  en: The water deer; a state and personal name.
  usage:
    - { passage: liji-013, lemma: 施麇皆 }
    - { passage: zuo-124, lemma: 夫麇與 }
- head: 麇
  reading: qǔn
  zh: 捆綁。
  en: To tie up.
  usage:
    - { passage: zuo-305, lemma: 勇麇之 }
- head: 麇
  reading: qún
  zh: 成群。
  en: In a crowd.
  usage:
    - { passage: zuo-245, lemma: 而麇至 }
- head: 鄧
  reading: dèng
  zh: 曼姓國，為楚所滅；地名、氏名。
  en: Deng, a state extinguished by Chu; a place and lineage name.
  usage:
    - { passage: zuo-023, lemma: 與鄧為 }
    - { passage: zuo-015, lemma: 于鄧 }
- head: 鄆
  reading: yùn
  zh: 魯邑名，有東西二鄆。
  en: Yun, the name of two towns of Lu.
  usage:
    - { passage: zuo-235, lemma: 爭鄆為 }
- head: 郈
  reading: hòu
  zh: 魯叔孫氏的封邑；魯國的氏。
  en: Hou, the Shusun stronghold in Lu; a lineage of Lu.
  usage:
    - { passage: zuo-300, lemma: 氏墮郈 }
- head: 淑
  reading: shū
  zh: 善，美好。
  en: Good, virtuous.
  usage:
    - { passage: shijing-001, lemma: 窕淑女 }
    - { passage: liji-034, lemma: 詩云淑人君子其儀一 }
- head: 夭
  reading: yāo
  zh: 幼嫩茂盛；早死，摧折。
  en: Young and lush; to die young, to cut short.
  usage:
    - { passage: shijing-006, lemma: 之夭夭 }
    - { passage: zuo-309, lemma: 其夭諸 }
- head: 夭
  reading: ǎo
  zh: 初生的鳥獸。
  en: A newborn animal.
  usage:
    - { passage: liji-006, lemma: 胎夭飛 }
- head: 夭
  reading: yǎo
  zh: 「曾夭」，人名。
  en: In the name Zeng Yao.
  usage:
    - { passage: zuo-235, lemma: 曾夭御 }
- head: 魴
  reading: fáng
  zh: 鯿魚；人名。
  en: Bream; a personal name.
  usage:
    - { passage: shijing-104, lemma: 魚魴鰥 }
    - { passage: zuo-175, lemma: 士魴來 }
- head: 冒
  reading: mào
  zh: 覆蓋；冒犯；貪；通「媢」，嫉妒；套屍的布袋。
  en: To cover; to encroach; greedy; envious; a body sheath.
  usage:
    - { passage: shijing-029, lemma: 是冒 }
    - { passage: zuo-171, lemma: 官冒也 }
    - { passage: shujing-058, lemma: 技冒疾 }
- head: 旨
  reading: zhǐ
  zh: 味美；意旨。
  en: Delicious; meaning.
  usage:
    - { passage: zuo-318, lemma: 旨酒 }
    - { passage: zhouyi-066, lemma: 其旨遠 }
- head: 姊
  reading: zǐ
  zh: 姐姐。
  en: An elder sister.
  usage:
    - { passage: shijing-039, lemma: 伯姊 }
- head: 姻
  reading: yīn
  zh: 婚姻；姻親。
  en: Marriage; kin by marriage.
  usage:
    - { passage: liji-027, lemma: 昏姻之 }
    - { passage: shijing-192, lemma: 昏姻孔 }
- head: 聰
  reading: cōng
  zh: 聽覺敏銳，明察；聽見。
  en: Keen of hearing, perceptive; to hear.
  usage:
    - { passage: shujing-004, lemma: 天聰明 }
    - { passage: shijing-070, lemma: 無聰 }
- head: 蘇
  reading: sū
  zh: 復甦；「蘇蘇」，不安；「扶蘇」，樹名；氏名。
  en: To revive; doubled, uneasy; in fusu, a tree; a lineage name.
  usage:
    - { passage: shujing-011, lemma: 其蘇 }
    - { passage: zhouyi-051, lemma: 曰震蘇蘇位 }
    - { passage: shijing-084, lemma: 扶蘇隰 }
- head: 柳
  reading: liǔ
  zh: 柳樹；星宿名；人名。
  en: The willow; a constellation; a personal name.
  usage:
    - { passage: shijing-167, lemma: 楊柳依 }
    - { passage: liji-004, lemma: 曰柳莊 }
- head: 宛
  reading: wǎn
  zh: 彷彿；屈曲；用於地名、人名。
  en: As if; bent; in place and personal names.
  usage:
    - { passage: shijing-137, lemma: 枌宛丘 }
    - { passage: zuo-278, lemma: 郤宛工 }
- head: 宛
  reading: yuān
  zh: 氏名，如楚大夫宛春。
  en: Yuan, a lineage name, as of Yuan Chun of Chu.
  usage:
    - { passage: zuo-100, lemma: 使宛春 }
- head: 宛
  reading: yuǎn
  zh: 「宛濮」，衛地名。
  en: In Yuanpu, a place in Wey.
  usage:
    - { passage: zuo-335, lemma: 為宛濮 }
- head: 床
  reading: chuáng
  zh: 坐臥之具。
  en: A bed or couch.
  usage:
    - { passage: shijing-189, lemma: 之床 }
- head: 旂
  reading: qí
  zh: 畫交龍、繫鈴的旗。
  en: A banner with dragons and bells.
  usage:
    - { passage: shijing-303, lemma: 龍旂十 }
- head: 麗
  reading: lì
  zh: 附著；數目；華麗。
  en: To cling to; number; splendid.
  usage:
    - { passage: zhouyi-030, lemma: 柔麗乎 }
    - { passage: shijing-235, lemma: 其麗不 }
    - { passage: shujing-052, lemma: 奢麗萬 }
- head: 麗
  reading: lí
  zh: 通「罹」，落入；施加；用於地名。
  en: To be caught in; to apply; in place names.
  usage:
    - { passage: shijing-170, lemma: 魚麗于 }
    - { passage: shujing-050, lemma: 奠麗陳 }
    - { passage: zuo-168, lemma: 侯麗而 }
- head: 懲
  reading: chéng
  zh: 懲戒；引以為戒，克制。
  en: To chastise; to take warning, to restrain.
  usage:
    - { passage: zuo-169, lemma: 汙懲惡 }
    - { passage: shijing-289, lemma: 其懲而 }
- head: 諾
  reading: nuò
  zh: 答應的聲音；應允。
  en: “Yes”; to agree.
  usage:
    - { passage: liji-008, lemma: 曰諾然 }
    - { passage: zuo-204, lemma: 許諾惠 }
- head: 置
  reading: zhì
  zh: 安放；設立。
  en: To place; to set up.
  usage:
    - { passage: shujing-021, lemma: 王置諸 }
    - { passage: zuo-214, lemma: 況置君 }
- head: 暨
  reading: jì
  zh: 與，及；「暨暨」，果毅。
  en: And, with; doubled, resolute.
  usage:
    - { passage: zuo-297, lemma: 辰暨仲 }
    - { passage: liji-014, lemma: 容暨暨 }
- head: 修
  reading: xiū
  zh: 修養，整治。
  en: To cultivate, to put in order.
  usage:
    - { passage: zhouyi-039, lemma: 身修德 }
    - { passage: zuo-019, lemma: 而修政 }
- head: 瀆
  reading: dú
  zh: 輕慢，褻瀆；溝渠，大川。
  en: To treat with disrespect; a ditch or great river.
  usage:
    - { passage: zhouyi-004, lemma: 再三瀆瀆則不告瀆 }
- head: 瀆
  reading: dòu
  zh: 「句瀆」，地名。
  en: In the place name Goudou.
  usage:
    - { passage: zuo-026, lemma: 句瀆之 }
- head: 儒
  reading: rú
  zh: 有道藝的學者；「朱儒」，矮人。
  en: A scholar; in zhuru, a dwarf.
  usage:
    - { passage: liji-042, lemma: 儒有可 }
    - { passage: zuo-181, lemma: 朱儒朱 }
- head: 艮
  reading: gèn
  zh: 卦名，象山，義為止。
  en: "The trigram and hexagram Gen: mountain, keeping still."
  usage:
    - { passage: zhouyi-069, lemma: 也艮止 }
    - { passage: zuo-244, lemma: 也艮山 }
- head: 蒐
  reading: sōu
  zh: 春獵；檢閱軍隊。
  en: The spring hunt; a military review.
  usage:
    - { passage: zuo-290, lemma: 東蒐 }
    - { passage: zuo-262, lemma: 大蒐將 }
- head: 鼠
  reading: shǔ
  zh: 老鼠；「鳥鼠」，山名。
  en: A rat; in the mountain name Niaoshu.
  usage:
    - { passage: shijing-052, lemma: 相鼠有 }
    - { passage: shujing-006, lemma: 鳥鼠 }
- head: 包
  reading: bāo
  zh: 包裹，包容；通「庖」，廚房。
  en: To wrap, to contain; a kitchen.
  usage:
    - { passage: shijing-023, lemma: 茅包之 }
    - { passage: zhouyi-044, lemma: 曰包有 }
- head: 雉
  reading: zhì
  zh: 野雞；城牆長三丈高一丈。
  en: A pheasant; a unit of wall, thirty feet by ten.
  usage:
    - { passage: shijing-033, lemma: 雄雉于飛下 }
- head: 濡
  reading: rú
  zh: 沾濕；潤澤；水名。
  en: To wet; glossy; a river name.
  usage:
    - { passage: liji-033, lemma: 不濡其 }
    - { passage: shijing-080, lemma: 如濡洵 }
    - { passage: zuo-247, lemma: 于濡上 }
- head: 濡
  reading: ér
  zh: 用汁烹煮。
  en: To braise.
  usage:
    - { passage: liji-013, lemma: 濡豚 }
- head: 尤
  reading: yóu
  zh: 過失；責怪；特異。
  en: A fault; to blame; exceptional.
  usage:
    - { passage: zhouyi-050, lemma: 无尤也 }
    - { passage: shijing-054, lemma: 有尤 }
    - { passage: zuo-280, lemma: 有尤物 }
- head: 帷
  reading: wéi
  zh: 圍在四旁的帳幔；張掛帳幔。
  en: A curtain; to curtain off.
  usage:
    - { passage: shijing-058, lemma: 車帷裳 }
    - { passage: liji-004, lemma: 帷殯 }
- head: 艾
  reading: ài
  zh: 艾草；五十歲，年老；地名。
  en: Mugwort; fifty years old, aged; a place name.
  usage:
    - { passage: liji-001, lemma: 曰艾服 }
    - { passage: zuo-029, lemma: 于艾謀 }
- head: 艾
  reading: yì
  zh: 通「刈」，割；止息；通「乂」，治。
  en: To mow; to end; well ordered.
  usage:
    - { passage: liji-006, lemma: 毋艾藍 }
    - { passage: zuo-236, lemma: 未艾也 }
    - { passage: shijing-195, lemma: 或艾 }
- head: 慢
  reading: màn
  zh: 怠慢，輕侮。
  en: Negligent; disrespectful.
  usage:
    - { passage: zhouyi-065, lemma: 慢藏 }
    - { passage: shujing-003, lemma: 侮慢自 }
- head: 奄
  reading: yǎn
  zh: 覆蓋，全部；忽然；宦官；國名。
  en: To cover, entirely; suddenly; a eunuch; an ancient state.
  usage:
    - { passage: shujing-047, lemma: 命奄甸 }
    - { passage: shujing-059, lemma: 自奄在 }
- head: 僚
  reading: liáo
  zh: 官員，同官；人名。
  en: An official, a colleague; a personal name.
  usage:
    - { passage: shijing-254, lemma: 同僚 }
    - { passage: zuo-281, lemma: 夫僚安 }
- head: 僚
  reading: liǎo
  zh: 美好。
  en: Lovely.
  usage:
    - { passage: shijing-143, lemma: 人僚兮 }
- head: 剝
  reading: bō
  zh: 剝開，剝落；卦名。
  en: To strip, to split; the hexagram Bo.
  usage:
    - { passage: shijing-210, lemma: 是剝是 }
    - { passage: zhouyi-023, lemma: 曰剝床 }
- head: 剝
  reading: pū
  zh: 通「撲」，打落。
  en: To knock down.
  usage:
    - { passage: shijing-154, lemma: 月剝棗 }
- head: 索
  reading: suǒ
  zh: 搜求；繩索；盡；「索索」，不安。
  en: To search; a rope; exhausted; doubled, trembling.
  usage:
    - { passage: liji-006, lemma: 毋索 }
    - { passage: shujing-030, lemma: 之索 }
    - { passage: zhouyi-051, lemma: 曰震索索中 }
- head: 繹
  reading: yì
  zh: 尋繹，陳述；連續；次日再祭；地名。
  en: To draw out, to set forth; unbroken; a second-day sacrifice; a place name.
  usage:
    - { passage: shujing-049, lemma: 則繹 }
    - { passage: liji-004, lemma: 猶繹萬 }
    - { passage: zuo-305, lemma: 句繹 }
- head: 矜
  reading: jīn
  zh: 憐憫；自誇；窮苦。
  en: To pity; to be vain; wretched.
  usage:
    - { passage: shujing-027, lemma: 天矜于 }
    - { passage: liji-033, lemma: 不矜而 }
    - { passage: shijing-181, lemma: 及矜人 }
- head: 矜
  reading: guān
  zh: 通「鰥」，老而無妻。
  en: A widower; wifeless.
  usage:
    - { passage: liji-009, lemma: 長矜寡 }
- head: 仕
  reading: shì
  zh: 做官，任職。
  en: To hold office.
  usage:
    - { passage: liji-005, lemma: 不仕死 }
- head: 譖
  reading: zèn
  zh: 誣陷，說人壞話。
  en: To slander.
  usage:
    - { passage: shijing-200, lemma: 彼譖人 }
- head: 敏
  reading: mǐn
  zh: 敏捷，聰敏；勤勉。
  en: Quick, clever; diligent.
  usage:
    - { passage: zuo-260, lemma: 不敏敢 }
    - { passage: shujing-023, lemma: 時敏厥 }
- head: 燮
  reading: xiè
  zh: 和順，調和；人名。
  en: Harmonious, to harmonize; a personal name.
  usage:
    - { passage: shujing-032, lemma: 克燮友 }
    - { passage: zuo-155, lemma: 曰燮之 }
- head: 耆
  reading: qí
  zh: 六十歲，年老；強橫；憎惡。
  en: Sixty years old, aged; overbearing; to detest.
  usage:
    - { passage: shujing-013, lemma: 遠耆德 }
    - { passage: zuo-271, lemma: 不耆完 }
    - { passage: shijing-241, lemma: 帝耆之 }
- head: 耆
  reading: shì
  zh: 通「嗜」，愛好。
  en: To crave.
  usage:
    - { passage: zuo-148, lemma: 耆酒 }
- head: 耆
  reading: zhǐ
  zh: 致，達成。
  en: To bring about.
  usage:
    - { passage: shijing-285, lemma: 劉耆定 }
- head: 才
  reading: cái
  zh: 才能；「三才」，天、地、人。
  en: Ability; the three powers, Heaven, earth and man.
  usage:
    - { passage: zuo-238, lemma: 若才君 }
    - { passage: zhouyi-067, lemma: 三才而 }
- head: 煩
  reading: fán
  zh: 繁多，煩亂；煩勞。
  en: Excessive, vexing; to trouble.
  usage:
    - { passage: shujing-022, lemma: 禮煩則 }
    - { passage: zuo-327, lemma: 不煩卜 }
- head: 濮
  reading: pú
  zh: 水名，在衛地；南方部族名。
  en: The Pu River in Wey; a southern people.
  usage:
    - { passage: liji-020, lemma: 間濮上 }
    - { passage: zuo-124, lemma: 百濮謂 }
- head: 赴
  reading: fù
  zh: 通「訃」，報喪，通告；奔向。
  en: To announce a death or event; to hasten to.
  usage:
    - { passage: liji-003, lemma: 衛赴於 }
    - { passage: zuo-273, lemma: 以赴禮 }
- head: 蠱
  reading: gǔ
  zh: 惑亂；積弊之事；卦名。
  en: Delusion; decay needing repair; the hexagram Gu.
  usage:
    - { passage: zuo-237, lemma: 謂蠱 }
    - { passage: zhouyi-018, lemma: 之蠱往 }
    - { passage: zuo-237, lemma: 之蠱 }
- head: 鐘
  reading: zhōng
  zh: 青銅敲擊樂器。
  en: A bronze bell.
  usage:
    - { passage: shijing-220, lemma: 鐘鼓 }
- head: 遊
  reading: yóu
  zh: 出遊，遊樂；遊蕩。
  en: To roam, to take pleasure; to drift.
  usage:
    - { passage: shijing-039, lemma: 出遊以 }
    - { passage: zhouyi-065, lemma: 物遊魂 }
- head: 招
  reading: zhāo
  zh: 招手，召喚；招致；「招搖」，星名。
  en: To beckon; to bring on; in the star name Zhaoyao.
  usage:
    - { passage: zuo-266, lemma: 沛招虞 }
    - { passage: shujing-003, lemma: 滿招損 }
    - { passage: liji-001, lemma: 招搖 }
- head: 招
  reading: sháo
  zh: 人名，如陳公子招。
  en: Shao, a name, as of a prince of Chen.
  usage:
    - { passage: zuo-250, lemma: 子招歸 }
- head: 特
  reading: tè
  zh: 一頭牲；單獨；大獸；配偶；傑出者。
  en: A single victim; alone; a grown beast; a mate; an outstanding man.
  usage:
    - { passage: zuo-207, lemma: 以特羊 }
    - { passage: shijing-112, lemma: 縣特兮 }
    - { passage: shijing-131, lemma: 之特 }
- head: 雲
  reading: yún
  zh: 雲；楚澤名。
  en: Cloud; a marsh in Chu.
  usage:
    - { passage: liji-030, lemma: 出雲 }
    - { passage: zuo-292, lemma: 於雲中 }
- head: 圃
  reading: pǔ
  zh: 菜園，園地；人名。
  en: A garden; a personal name.
  usage:
    - { passage: shijing-154, lemma: 場圃十 }
    - { passage: zuo-327, lemma: 石圃逐 }
- head: 婁
  reading: lóu
  zh: 星宿名；多用於地名。
  en: The constellation Lou; often in place names.
  usage:
    - { passage: liji-006, lemma: 昏婁中 }
    - { passage: zuo-245, lemma: 牟婁及 }
- head: 婁
  reading: lǘ
  zh: 拖曳衣裳；「邾婁」，即邾國。
  en: To trail a robe; in Zhulü, the state of Zhu.
  usage:
    - { passage: shijing-115, lemma: 弗婁 }
    - { passage: liji-003, lemma: 邾婁復 }
- head: 婁
  reading: lǚ
  zh: 通「屢」，屢次。
  en: Again and again.
  usage:
    - { passage: shijing-294, lemma: 邦婁豐 }
- head: 婁
  reading: lǒu
  zh: 「部婁」，小土山。
  en: In poulou, a hillock.
  usage:
    - { passage: zuo-212, lemma: 部婁無 }
- head: 杜
  reading: dù
  zh: 棠梨樹；堵塞；氏名。
  en: The wild pear; to block; a lineage name.
  usage:
    - { passage: shijing-119, lemma: 有杕之杜其葉菁 }
    - { passage: shujing-057, lemma: 杜乃 }
    - { passage: liji-004, lemma: 杜蕢洗 }
- head: 盾
  reading: dùn
  zh: 盾牌；晉卿趙盾之名。
  en: A shield; the name of Zhao Dun of Jin.
  usage:
    - { passage: shijing-128, lemma: 龍盾之 }
    - { passage: zuo-128, lemma: 趙盾帥 }
- head: 壺
  reading: hú
  zh: 盛酒水的器，也用於投壺；通「瓠」，葫蘆。
  en: A jar, also the target in pitch-pot; a gourd.
  usage:
    - { passage: shijing-261, lemma: 百壺 }
    - { passage: liji-041, lemma: 哨壺請 }
- head: 几
  reading: jī
  zh: 坐時憑靠的小桌。
  en: An armrest or low table.
  usage:
    - { passage: shijing-246, lemma: 授几有 }
- head: 几
  reading: jǐ
  zh: 「几几」，安穩莊重；一說鞋飾華美。
  en: Doubled, stately; or, of shoes, ornate.
  usage:
    - { passage: shijing-160, lemma: 舄几几 }
- head: 蓼
  reading: liǎo
  zh: 味辛的水草；國名。
  en: Smartweed; a state name.
  usage:
    - { passage: shijing-291, lemma: 荼蓼朽 }
    - { passage: zuo-113, lemma: 滅蓼 }
- head: 蓼
  reading: lù
  zh: 長得高大。
  en: Growing tall.
  usage:
    - { passage: shijing-173, lemma: 蓼彼蕭斯零露濃 }
- head: 浮
  reading: fú
  zh: 漂浮，行船；超過。
  en: To float, to go by boat; to exceed.
  usage:
    - { passage: shijing-176, lemma: 載浮 }
    - { passage: liji-033, lemma: 行之浮於名 }
- head: 雅
  reading: yǎ
  zh: 《詩》的一類，周王畿的正樂；用於人名。
  en: The Odes, court songs of Zhou; also in names.
  usage:
    - { passage: zuo-225, lemma: 大雅曰 }
    - { passage: zuo-240, lemma: 子雅放 }
- head: 雅
  reading: yá
  zh: 《君雅》，即《尚書》的《君牙》。
  en: In Jun Ya, a chapter of the Documents.
  usage:
    - { passage: liji-034, lemma: 君雅曰 }
- head: 賀
  reading: hè
  zh: 慶賀。
  en: To congratulate.
  usage:
    - { passage: shijing-243, lemma: 來賀 }
- head: 兼
  reading: jiān
  zh: 同時具有；兼併。
  en: To combine; to annex.
  usage:
    - { passage: zhouyi-066, lemma: 兼三 }
    - { passage: zuo-250, lemma: 欲兼我 }
- head: 掩
  reading: yǎn
  zh: 遮蓋，掩藏；人名。
  en: To cover, to conceal; a personal name.
  usage:
    - { passage: liji-001, lemma: 則掩口 }
    - { passage: shujing-018, lemma: 不掩爾 }
- head: 審
  reading: shěn
  zh: 詳察；審慎，確實。
  en: To examine closely; careful, sure.
  usage:
    - { passage: shujing-055, lemma: 罰其審克之 }
    - { passage: liji-032, lemma: 之審問 }
- head: 閭
  reading: lǘ
  zh: 里巷的門；二十五家的居里；用於人名、地名。
  en: A ward gate; a ward of twenty-five households; also in names.
  usage:
    - { passage: shujing-031, lemma: 容閭 }
    - { passage: liji-001, lemma: 州閭鄉 }
    - { passage: zuo-325, lemma: 子閭為 }
- head: 貌
  reading: mào
  zh: 容貌，儀態。
  en: Appearance, demeanor.
  usage:
    - { passage: shujing-032, lemma: 貌曰 }
- head: 偏
  reading: piān
  zh: 偏頗，片面；副手；戰車的編隊。
  en: Partial, one-sided; a deputy; a chariot unit.
  usage:
    - { passage: shujing-032, lemma: 無偏無黨 }
    - { passage: zuo-178, lemma: 其偏不 }
- head: 早
  reading: zǎo
  zh: 早，及早。
  en: Early; in good time.
  usage:
    - { passage: zhouyi-002, lemma: 不早辯 }
- head: 呂
  reading: lǚ
  zh: 國名、地名、氏名；屬陰的音律。
  en: Lü, a state, place and lineage name; a yin pitch.
  usage:
    - { passage: shujing-055, lemma: 惟呂命 }
    - { passage: liji-006, lemma: 大呂 }
- head: 策
  reading: cè
  zh: 簡策，策命；馬鞭，鞭打；蓍草。
  en: A bamboo document of appointment; a whip, to whip; a yarrow stalk.
  usage:
    - { passage: zuo-228, lemma: 受策入 }
    - { passage: liji-001, lemma: 執策綏 }
    - { passage: zhouyi-065, lemma: 之策萬 }
- head: 妃
  reading: fēi
  zh: 配偶，多指君主的妻妾。
  en: A consort.
  usage:
    - { passage: liji-006, lemma: 后妃齊 }
- head: 妃
  reading: pèi
  zh: 通「配」，匹配，婚配。
  en: To match, to marry.
  usage:
    - { passage: zuo-251, lemma: 妃以 }
    - { passage: zuo-122, lemma: 姬妃齊 }
- head: 斃
  reading: bì
  zh: 倒下；死。
  en: To fall down; to die.
  usage:
    - { passage: zuo-001, lemma: 自斃子 }
    - { passage: liji-003, lemma: 而斃焉 }
- head: 坊
  reading: fáng
  zh: 通「防」，堤防；防範。
  en: A dike; to guard against wrongdoing.
  usage:
    - { passage: liji-031, lemma: 微以為民坊者也 }
    - { passage: liji-031, lemma: 以此坊民民猶淫 }
- head: 蹇
  reading: jiǎn
  zh: 行走艱難；卦名；「偃蹇」，驕傲；氏名。
  en: Halting, obstructed; the hexagram Jian; in yanjian, haughty; a lineage name.
  usage:
    - { passage: zhouyi-039, lemma: 四往蹇來連 }
    - { passage: zuo-309, lemma: 偃蹇將 }
    - { passage: zuo-106, lemma: 蹇叔哭 }
- head: 差
  reading: chāi
  zh: 選擇；「夫差」，吳王之名。
  en: To choose; in Fuchai, king of Wu.
  usage:
    - { passage: shijing-137, lemma: 于差南 }
    - { passage: zuo-304, lemma: 夫差敗 }
- head: 差
  reading: chā
  zh: 差錯；差別；人名。
  en: An error; a difference; a personal name.
  usage:
    - { passage: liji-027, lemma: 始差若 }
    - { passage: shujing-055, lemma: 罔差有 }
    - { passage: zuo-197, lemma: 公差庾 }
- head: 差
  reading: cī
  zh: 不齊；等級。
  en: Uneven; a gradation.
  usage:
    - { passage: shijing-028, lemma: 飛差池 }
    - { passage: liji-048, lemma: 等差所 }
- head: 差
  reading: cuō
  zh: 淘米。
  en: To rinse grain.
  usage:
    - { passage: liji-023, lemma: 者差沐 }
- head: 肥
  reading: féi
  zh: 肥壯；充裕；國名、人名。
  en: Fat; thriving; a state and personal name.
  usage:
    - { passage: shijing-165, lemma: 有肥羜 }
    - { passage: liji-010, lemma: 國之肥也 }
- head: 貧
  reading: pín
  zh: 貧窮。
  en: Poor; poverty.
  usage:
    - { passage: liji-004, lemma: 哉貧也 }
- head: 馳
  reading: chí
  zh: 驅馬快跑；奔走。
  en: To gallop; to rush.
  usage:
    - { passage: shijing-115, lemma: 弗馳弗 }
    - { passage: shujing-009, lemma: 夫馳庶 }
- head: 矧
  reading: shěn
  zh: 何況；也，又；齒根。
  en: How much more, or less; also; the gums.
  usage:
    - { passage: shujing-035, lemma: 播矧肯 }
    - { passage: shijing-220, lemma: 識矧敢 }
- head: 譽
  reading: yù
  zh: 聲譽，稱讚；通「豫」，安樂。
  en: Renown, praise; ease.
  usage:
    - { passage: liji-032, lemma: 有譽於 }
    - { passage: shijing-214, lemma: 有譽處 }
- head: 匡
  reading: kuāng
  zh: 糾正，救助；端正；通「恇」，恐懼；地名。
  en: To correct, to aid; upright; afraid; a place name.
  usage:
    - { passage: shujing-054, lemma: 匡其 }
    - { passage: shijing-209, lemma: 既匡既 }
    - { passage: liji-011, lemma: 不匡懼 }
- head: 嚴
  reading: yán
  zh: 威嚴；尊敬，畏懼。
  en: Stern, majestic; to hold in awe.
  usage:
    - { passage: zhouyi-037, lemma: 有嚴君 }
    - { passage: liji-012, lemma: 民嚴上 }
- head: 決
  reading: jué
  zh: 決斷；衝開；射箭的扳指。
  en: To decide; to break open; an archer’s thumb ring.
  usage:
    - { passage: zuo-025, lemma: 以決疑 }
    - { passage: zhouyi-034, lemma: 藩決不 }
    - { passage: shijing-179, lemma: 決拾 }
- head: 熊
  reading: xióng
  zh: 熊；楚君的氏。
  en: A bear; the lineage name of Chu’s rulers.
  usage:
    - { passage: shijing-189, lemma: 之維熊維羆 }
    - { passage: zuo-098, lemma: 鬻熊楚 }
- head: 援
  reading: yuán
  zh: 援助；牽引，引薦。
  en: Aid; to pull, to bring forward.
  usage:
    - { passage: zuo-306, lemma: 求援于 }
    - { passage: liji-042, lemma: 賢援能 }
- head: 隧
  reading: suì
  zh: 道路；地道，墓道；用於地名。
  en: A path; a tunnel, a tomb passage; in place names.
  usage:
    - { passage: liji-001, lemma: 門隧 }
    - { passage: zuo-001, lemma: 泉隧而 }
    - { passage: zuo-260, lemma: 蒲隧徐 }
- head: 彝
  reading: yí
  zh: 常，常道；宗廟禮器。
  en: Constant, a norm; a temple vessel.
  usage:
    - { passage: shijing-260, lemma: 秉彝好 }
    - { passage: zuo-259, lemma: 彝器之 }
- head: 宥
  reading: yòu
  zh: 寬恕；寬厚；通「侑」，勸酒助歡。
  en: To pardon; magnanimous; to encourage a guest with gifts.
  usage:
    - { passage: zhouyi-040, lemma: 過宥罪 }
    - { passage: liji-030, lemma: 命宥密 }
- head: 猛
  reading: měng
  zh: 兇猛；嚴厲；人名。
  en: Fierce; severe; a personal name.
  usage:
    - { passage: liji-004, lemma: 政猛於 }
    - { passage: zuo-268, lemma: 濟猛猛 }
- head: 藉
  reading: jiè
  zh: 襯墊；憑藉；借民力耕公田。
  en: A mat or pad; to rely on; to farm by borrowed labor.
  usage:
    - { passage: zhouyi-028, lemma: 六藉用 }
    - { passage: zuo-154, lemma: 以藉口 }
    - { passage: liji-005, lemma: 田藉而 }
- head: 藉
  reading: jí
  zh: 藉田，君主親耕之田；「藉圃」，園名。
  en: The field plowed by the ruler; in Jipu, a garden.
  usage:
    - { passage: liji-025, lemma: 為藉千 }
    - { passage: zuo-326, lemma: 於藉圃 }
- head: 惑
  reading: huò
  zh: 迷惑，疑惑。
  en: Confused, in doubt.
  usage:
    - { passage: liji-032, lemma: 不惑知 }
    - { passage: liji-020, lemma: 則惑而 }
- head: 緩
  reading: huǎn
  zh: 延緩；舒緩；人名。
  en: To delay; slow and easy; a personal name.
  usage:
    - { passage: zhouyi-061, lemma: 獄緩死 }
    - { passage: liji-020, lemma: 以緩 }
    - { passage: zuo-327, lemma: 皇緩為 }
- head: 段
  reading: duàn
  zh: 人名，如共叔段；通「腶」，捶製的乾肉。
  en: Duan, a personal name; pounded dried meat.
  usage:
    - { passage: zuo-001, lemma: 克段于 }
    - { passage: liji-045, lemma: 栗段脩 }
- head: 犨
  reading: chōu
  zh: 人名，如晉郤犨；楚邑名。
  en: Chou, a name, as of Xi Chou of Jin; a town of Chu.
  usage:
    - { passage: zuo-171, lemma: 郤犨如 }
    - { passage: zuo-256, lemma: 以犨櫟 }
- head: 柏
  reading: bǎi
  zh: 柏樹；用於地名。
  en: The cypress; also in place names.
  usage:
    - { passage: shijing-045, lemma: 彼柏舟 }
    - { passage: zuo-291, lemma: 于柏舉 }
- head: 肯
  reading: kěn
  zh: 願意。
  en: To be willing.
  usage:
    - { passage: zuo-296, lemma: 不肯適 }
- head: 偕
  reading: xié
  zh: 一同。
  en: Together.
  usage:
    - { passage: shijing-031, lemma: 子偕老 }
- head: 育
  reading: yù
  zh: 生長，養育。
  en: To grow; to nurture.
  usage:
    - { passage: liji-032, lemma: 並育而 }
    - { passage: zhouyi-025, lemma: 時育萬 }
- head: 禰
  reading: nǐ
  zh: 父廟，奉入宗廟的亡父；地名。
  en: A father’s shrine, or the late father honored there; Ni, a place name.
  usage:
    - { passage: shijing-039, lemma: 于禰 }
- head: 亟
  reading: jí
  zh: 急，趕快。
  en: Urgent; quickly.
  usage:
    - { passage: shijing-041, lemma: 既亟只 }
    - { passage: shijing-154, lemma: 亟其 }
- head: 亟
  reading: qì
  zh: 屢次。
  en: Repeatedly.
  usage:
    - { passage: zuo-099, lemma: 臣亟聞 }
- head: 栗
  reading: lì
  zh: 栗樹，栗子；莊敬；通「慄」，戰慄。
  en: The chestnut; grave and firm; to tremble.
  usage:
    - { passage: shijing-089, lemma: 之栗有 }
    - { passage: shujing-002, lemma: 而栗剛 }
- head: 昌
  reading: chāng
  zh: 昌盛；美善；周文王之名。
  en: Flourishing; fine; King Wen’s name.
  usage:
    - { passage: shujing-032, lemma: 其昌 }
    - { passage: shujing-003, lemma: 拜昌言 }
- head: 鍼
  reading: qián
  zh: 人名、氏名，如秦的鍼虎。
  en: Qian, a personal and lineage name, as in Qianhu of Qin.
  usage:
    - { passage: shijing-131, lemma: 車鍼虎 }
    - { passage: zuo-211, lemma: 陳鍼宜 }
- head: 鍼
  reading: zhēn
  zh: 人名，如欒鍼；「鍼尹」，楚官名。
  en: A name, as of Luan Zhen; in zhenyin, an officer of Chu.
  usage:
    - { passage: zuo-291, lemma: 鍼尹 }
- head: 枝
  reading: zhī
  zh: 樹枝，分支；枝蔓不一。
  en: A branch; rambling.
  usage:
    - { passage: shijing-197, lemma: 無枝 }
    - { passage: zhouyi-066, lemma: 辭枝吉 }
- head: 菑
  reading: zāi
  zh: 同「災」，災害。
  en: Calamity.
  usage:
    - { passage: shijing-245, lemma: 無菑無 }
- head: 菑
  reading: zī
  zh: 開荒，初耕一年的田；人名。
  en: To break ground, a first-year field; a personal name.
  usage:
    - { passage: zhouyi-025, lemma: 不菑畬 }
    - { passage: zuo-122, lemma: 捷菑于 }
- head: 繁
  reading: fán
  zh: 多，繁盛。
  en: Many, abundant.
  usage:
    - { passage: shijing-192, lemma: 月繁霜 }
- head: 繁
  reading: pán
  zh: 通「鞶」，馬腹帶；「繁纓」，馬飾。
  en: A horse’s girth; in panying, ornamental harness.
  usage:
    - { passage: zuo-153, lemma: 縣繁纓 }
- head: 繁
  reading: pó
  zh: 殷民七族之一。
  en: Po, one of seven Yin clans.
  usage:
    - { passage: zuo-290, lemma: 氏繁氏 }
- head: 杼
  reading: zhù
  zh: 織布的梭；齊卿崔杼之名。
  en: A shuttle; the name of Cui Zhu of Qi.
  usage:
    - { passage: shijing-203, lemma: 東杼柚 }
    - { passage: zuo-203, lemma: 崔杼微 }
- head: 營
  reading: yíng
  zh: 營建，經營；「營室」，星宿名。
  en: To lay out, to manage; in the constellation name Yingshi.
  usage:
    - { passage: zuo-013, lemma: 使營菟 }
    - { passage: shijing-234, lemma: 經營四 }
    - { passage: liji-006, lemma: 在營室 }
- head: 囊
  reading: náng
  zh: 袋子；用於楚人名。
  en: A sack; also in Chu names.
  usage:
    - { passage: shijing-250, lemma: 于囊思 }
    - { passage: zuo-271, lemma: 楚囊瓦 }
- head: 逮
  reading: dài
  zh: 及，趕上。
  en: To reach, to be equal to.
  usage:
    - { passage: zuo-264, lemma: 不逮我 }
    - { passage: liji-020, lemma: 不逮事 }
- head: 逮
  reading: dì
  zh: 「逮逮」，同「棣棣」，安和嫻雅。
  en: Doubled, poised and graceful.
  usage:
    - { passage: liji-030, lemma: 儀逮逮 }
- head: 泰
  reading: tài
  zh: 通暢安泰；卦名；驕縱；泰山。
  en: At peace; the hexagram Tai; arrogant; Mount Tai.
  usage:
    - { passage: zhouyi-068, lemma: 而泰然 }
    - { passage: shijing-300, lemma: 泰山 }
- head: 勳
  reading: xūn
  zh: 功勳。
  en: Merit, great service.
  usage:
    - { passage: liji-026, lemma: 有勳勞 }
- head: 表
  reading: biǎo
  zh: 外面，外衣；標明；表率。
  en: The outside, an outer garment; to mark out; a model.
  usage:
    - { passage: liji-023, lemma: 有表不 }
    - { passage: shujing-052, lemma: 慝表厥 }
    - { passage: zuo-225, lemma: 表東 }
- head: 俞
  reading: yú
  zh: 表示同意的應答聲；人名。
  en: “Yes”; a personal name.
  usage:
    - { passage: shujing-003, lemma: 言曰俞 }
    - { passage: zuo-103, lemma: 甯俞貨 }
- head: 藝
  reading: yì
  zh: 技藝；種植；準則，限度。
  en: A skill; to plant; a standard, a limit.
  usage:
    - { passage: shujing-034, lemma: 多藝不 }
    - { passage: shujing-006, lemma: 其藝 }
    - { passage: zuo-260, lemma: 無藝鄭 }
- head: 贊
  reading: zàn
  zh: 輔助；助行禮儀；進言。
  en: To assist; to help in a rite; to advise.
  usage:
    - { passage: liji-008, lemma: 胥贊之 }
    - { passage: liji-018, lemma: 贊幣 }
    - { passage: shujing-003, lemma: 益贊于 }
- head: 接
  reading: jiē
  zh: 交接，接待；連續。
  en: To meet, to deal with; to join.
  usage:
    - { passage: liji-033, lemma: 之接如 }
    - { passage: shujing-015, lemma: 孝接下 }
- head: 接
  reading: jié
  zh: 舊注讀為「捷」，子生後設饌之禮。
  en: Read as jie, the feast that follows a birth.
  usage:
    - { passage: liji-013, lemma: 君接以 }
- head: 含
  reading: hán
  zh: 含在口中，蘊含；「含桃」，櫻桃。
  en: To hold in the mouth, to contain; in hantao, the cherry.
  usage:
    - { passage: zhouyi-044, lemma: 瓜含章 }
    - { passage: liji-006, lemma: 以含桃 }
- head: 含
  reading: hàn
  zh: 放入死者口中的珠玉；致送此物。
  en: Jade placed in the mouth of the dead; to present it.
  usage:
    - { passage: zuo-113, lemma: 歸含且 }
    - { passage: liji-021, lemma: 含者坐 }
- head: 傳
  reading: chuán
  zh: 傳授，傳遞。
  en: To hand down, to pass on.
  usage:
    - { passage: liji-020, lemma: 其傳則 }
    - { passage: liji-001, lemma: 而傳 }
- head: 傳
  reading: zhuàn
  zh: 驛車；古書的記載。
  en: A relay carriage; a written tradition.
  usage:
    - { passage: zuo-159, lemma: 以傳召 }
    - { passage: liji-037, lemma: 傳曰君 }
- head: 嬴
  reading: yíng
  zh: 秦、徐等國的姓；齊邑名。
  en: Ying, the clan name of Qin and other states; a town in Qi.
  usage:
    - { passage: zuo-138, lemma: 敬嬴旱 }
    - { passage: zuo-016, lemma: 于嬴 }
- head: 罃
  reading: yīng
  zh: 人名，多指晉卿荀罃，即知罃。
  en: Ying, a name, chiefly of Xun Ying (Zhi Ying) of Jin.
  usage:
    - { passage: zuo-189, lemma: 荀罃伐 }
- head: 魋
  reading: tuí
  zh: 人名，多指宋的向魋，即桓魋。
  en: Tui, a name, chiefly of Xiang Tui (Huan Tui) of Song.
  usage:
    - { passage: zuo-318, lemma: 向魋救 }
- head: 寐
  reading: mèi
  zh: 睡著。
  en: To sleep.
  usage:
    - { passage: zuo-217, lemma: 夜寐朝 }
- head: 總
  reading: zǒng
  zh: 束紮；聚合，統領；束髮的帶。
  en: To tie together; to gather, to command; a hair band.
  usage:
    - { passage: shijing-058, lemma: 總角 }
    - { passage: shujing-020, lemma: 無總于 }
- head: 宵
  reading: xiāo
  zh: 夜；通「小」，《宵雅》即《小雅》。
  en: Night; “lesser,” in a title of the Lesser Odes.
  usage:
    - { passage: shijing-021, lemma: 肅肅宵征抱 }
    - { passage: liji-019, lemma: 也宵雅 }
- head: 衾
  reading: qīn
  zh: 被子；覆屍的被。
  en: A quilt; a shroud.
  usage:
    - { passage: shijing-124, lemma: 錦衾爛 }
    - { passage: liji-021, lemma: 紟衾 }
- head: 選
  reading: xuǎn
  zh: 挑選；計數。
  en: To choose; to count.
  usage:
    - { passage: liji-009, lemma: 選賢 }
    - { passage: shujing-018, lemma: 世選爾 }
- head: 攜
  reading: xié
  zh: 提，牽；離心。
  en: To lead by the hand; disaffected.
  usage:
    - { passage: shijing-256, lemma: 手攜之 }
    - { passage: zuo-065, lemma: 間攜貳 }
- head: 桐
  reading: tóng
  zh: 桐樹；用於地名。
  en: The paulownia; also in place names.
  usage:
    - { passage: shijing-174, lemma: 其桐其 }
    - { passage: shujing-006, lemma: 自桐柏 }
- head: 旌
  reading: jīng
  zh: 飾羽毛的旗；表彰，標明。
  en: A feathered banner; to mark out.
  usage:
    - { passage: shijing-053, lemma: 干旌在 }
    - { passage: shujing-052, lemma: 旌別 }
- head: 陸
  reading: lù
  zh: 高平之地，陸地；「陸渾」，戎的一支。
  en: High or dry land; in Luhun, a Rong people.
  usage:
    - { passage: zhouyi-053, lemma: 于陸其 }
    - { passage: zuo-261, lemma: 陸渾子 }
- head: 羅
  reading: luó
  zh: 捕鳥的網；國名、人名。
  en: A bird net; a state and personal name.
  usage:
    - { passage: shijing-070, lemma: 于羅 }
    - { passage: zuo-305, lemma: 趙羅宋 }
- head: 肩
  reading: jiān
  zh: 肩膀；擔負；通「豜」，三歲的獸。
  en: The shoulder; to bear; a three-year-old beast.
  usage:
    - { passage: liji-026, lemma: 貴肩凡 }
    - { passage: shujing-020, lemma: 永肩一 }
    - { passage: shijing-097, lemma: 兩肩兮 }
- head: 糾
  reading: jiū
  zh: 糾正；集合；纏結；人名。
  en: To correct; to rally; twisted; a personal name.
  usage:
    - { passage: shujing-054, lemma: 愆糾謬 }
    - { passage: shijing-107, lemma: 糾糾 }
    - { passage: zuo-041, lemma: 子糾 }
- head: 糾
  reading: jiǎo
  zh: 「窈糾」，體態舒緩柔美。
  en: In yaojiao, slow and graceful.
  usage:
    - { passage: shijing-143, lemma: 窈糾兮 }
- head: 旃
  reading: zhān
  zh: 「之焉」的合音；純赤色的旗；人名。
  en: “It,” a fusion of zhi and yan; a plain red banner; a personal name.
  usage:
    - { passage: shijing-125, lemma: 舍旃舍旃苟亦無然 }
    - { passage: zuo-290, lemma: 茷旃旌 }
    - { passage: zuo-143, lemma: 趙旃棄 }
- head: 蕃
  reading: fán
  zh: 繁殖，茂盛。
  en: To multiply, to flourish.
  usage:
    - { passage: zhouyi-002, lemma: 木蕃天 }
- head: 蕃
  reading: fān
  zh: 通「藩」，屏障，捍衛。
  en: A fence; to shield.
  usage:
    - { passage: zuo-096, lemma: 以蕃屏 }
- head: 丹
  reading: dān
  zh: 朱砂；紅色；人名。
  en: Cinnabar; red; a personal name.
  usage:
    - { passage: shujing-006, lemma: 砮丹 }
    - { passage: liji-014, lemma: 冠丹組 }
    - { passage: zuo-258, lemma: 然丹簡 }
- head: 粟
  reading: sù
  zh: 穀子；泛指糧食。
  en: Millet; grain.
  usage:
    - { passage: shujing-011, lemma: 若粟之 }
    - { passage: zuo-172, lemma: 食粟可 }
- head: 猷
  reading: yóu
  zh: 謀略；道；發語詞。
  en: A plan; the Way; an opening exclamation.
  usage:
    - { passage: liji-031, lemma: 嘉猷入 }
    - { passage: shujing-048, lemma: 大猷制 }
- head: 憚
  reading: dàn
  zh: 畏懼；通「癉」，勞苦。
  en: To dread; worn with toil.
  usage:
    - { passage: zuo-320, lemma: 吾憚其 }
    - { passage: shijing-203, lemma: 哀我憚人亦 }
- head: 牽
  reading: qiān
  zh: 牽引，牽制；「牽牛」，星名；人名。
  en: To lead, to drag; in the star name Oxherd; a personal name.
  usage:
    - { passage: liji-019, lemma: 弗牽強 }
    - { passage: shijing-203, lemma: 彼牽牛 }
    - { passage: zuo-173, lemma: 鮑牽而 }
- head: 洛
  reading: luò
  zh: 洛水；洛邑，周的東都。
  en: The Luo River; Luo, the eastern capital of Zhou.
  usage:
    - { passage: zhouyi-065, lemma: 圖洛出 }
    - { passage: shujing-059, lemma: 宅洛邑 }
- head: 資
  reading: zī
  zh: 財物；憑藉，取用。
  en: Goods, means; to draw on.
  usage:
    - { passage: zuo-099, lemma: 易資者 }
    - { passage: liji-015, lemma: 下資禮 }
- head: 遯
  reading: dùn
  zh: 退避，隱遁；卦名。
  en: To withdraw, to flee; the hexagram Dun.
  usage:
    - { passage: zhouyi-028, lemma: 懼遯世 }
    - { passage: shujing-026, lemma: 行遯 }
- head: 耕
  reading: gēng
  zh: 犁田，耕種。
  en: To plow.
  usage:
    - { passage: shijing-277, lemma: 爾耕十 }
- head: 耦
  reading: ǒu
  zh: 二人並耕；配偶，對手；偶數。
  en: To plow in pairs; a mate or opponent; an even number.
  usage:
    - { passage: liji-006, lemma: 計耦耕 }
    - { passage: zuo-214, lemma: 其耦而 }
    - { passage: zhouyi-066, lemma: 卦耦 }
- head: 儉
  reading: jiǎn
  zh: 節儉，自我約束。
  en: Frugal, restrained.
  usage:
    - { passage: zuo-056, lemma: 之儉德 }
- head: 衷
  reading: zhōng
  zh: 內心；中正，善；穿在裡面。
  en: The inner heart; balance, goodness; to wear underneath.
  usage:
    - { passage: zuo-168, lemma: 其衷成 }
    - { passage: shujing-012, lemma: 降衷于 }
- head: 亳
  reading: bó
  zh: 商湯的都城；「亳社」，殷人之社。
  en: Bo, Tang’s capital; the Bo altar was the Yin altar of soil.
  usage:
    - { passage: shujing-059, lemma: 于亳咎 }
    - { passage: zuo-252, lemma: 於亳社 }
- head: 滋
  reading: zī
  zh: 滋長；更加。
  en: To grow; all the more.
  usage:
    - { passage: shujing-029, lemma: 務滋除 }
    - { passage: zuo-275, lemma: 吾滋不 }
- head: 燭
  reading: zhú
  zh: 火炬；氏名、人名。
  en: A torch; a lineage and personal name.
  usage:
    - { passage: liji-001, lemma: 燭至 }
    - { passage: zuo-125, lemma: 月燭之 }
- head: 庫
  reading: kù
  zh: 藏兵車器物的屋；「庫門」，宮的外門。
  en: An arsenal or storehouse; the Ku gate, an outer palace gate.
  usage:
    - { passage: zuo-325, lemma: 焚庫無 }
    - { passage: liji-012, lemma: 命庫門 }
- head: 亢
  reading: kàng
  zh: 過高；抵擋，對等；庇護。
  en: Too high; to resist, to match; to protect.
  usage:
    - { passage: zhouyi-001, lemma: 亢龍有悔與 }
    - { passage: zuo-195, lemma: 戎亢其 }
    - { passage: liji-048, lemma: 君亢禮 }
- head: 亢
  reading: gāng
  zh: 星宿名；人名。
  en: The constellation Gang; a personal name.
  usage:
    - { passage: liji-006, lemma: 昏亢中 }
    - { passage: liji-004, lemma: 子亢曰 }
- head: 般
  reading: bān
  zh: 人名，如公輸般。
  en: Ban, a name, as of Gongshu Ban.
  usage:
    - { passage: liji-004, lemma: 般爾 }
- head: 般
  reading: pán
  zh: 「般還」，轉身退避以示謙讓。
  en: In panxuan, to turn aside in deference.
  usage:
    - { passage: liji-041, lemma: 人般還 }
- head: 釁
  reading: xìn
  zh: 殺牲以血塗器；嫌隙，可乘之機。
  en: To consecrate with blood; a rift, an opening.
  usage:
    - { passage: liji-022, lemma: 成則釁之以 }
    - { passage: zuo-157, lemma: 以釁鼓 }
- head: 郢
  reading: yǐng
  zh: 楚國都城；人名。
  en: Ying, the capital of Chu; a personal name.
  usage:
    - { passage: zuo-271, lemma: 城郢 }
    - { passage: zuo-305, lemma: 子郢為 }
- head: 吁
  reading: xū
  zh: 驚歎聲；憂歎；「州吁」，衛公子。
  en: Oh!; to sigh; in Zhouxu, a prince of Wey.
  usage:
    - { passage: shujing-004, lemma: 曰吁 }
    - { passage: shijing-003, lemma: 何吁矣 }
    - { passage: zuo-004, lemma: 州吁乃 }
- head: 繩
  reading: shéng
  zh: 繩子，墨線；糾正；「繩繩」，綿延不絕。
  en: A cord, a carpenter’s line; to correct; doubled, unbroken.
  usage:
    - { passage: shujing-021, lemma: 從繩則 }
    - { passage: shujing-054, lemma: 及繩愆 }
    - { passage: shijing-005, lemma: 孫繩繩 }
- head: 被
  reading: pī
  zh: 通「披」，披著，披散；披肩。
  en: To wear, to let hang loose; a cape.
  usage:
    - { passage: shujing-050, lemma: 相被冕 }
    - { passage: liji-005, lemma: 戎被髮 }
    - { passage: zuo-255, lemma: 翠被豹 }
- head: 被
  reading: bèi
  zh: 覆蓋，遍及；加於。
  en: To cover, to extend to; to bestow.
  usage:
    - { passage: liji-040, lemma: 毋被土 }
    - { passage: shijing-247, lemma: 天被爾 }
- head: 被
  reading: bì
  zh: 通「髲」，假髮編的首飾。
  en: A headdress of false hair.
  usage:
    - { passage: shijing-013, lemma: 被之 }
- head: 牙
  reading: yá
  zh: 牙齒；牙形的飾物；人名。
  en: A tooth or tusk; a tooth-shaped ornament; a personal name.
  usage:
    - { passage: zhouyi-026, lemma: 之牙吉 }
    - { passage: liji-014, lemma: 衝牙君 }
    - { passage: shujing-059, lemma: 君牙為 }
- head: 逢
  reading: féng
  zh: 遇到；大，昌盛。
  en: To meet with; large, flourishing.
  usage:
    - { passage: shijing-070, lemma: 生之後逢此百凶 }
    - { passage: shujing-032, lemma: 其逢吉 }
- head: 逢
  reading: páng
  zh: 氏名，如齊的逢丑父。
  en: Pang, a lineage name, as of Pang Choufu of Qi.
  usage:
    - { passage: zuo-154, lemma: 逢丑父與 }
- head: 逢
  reading: péng
  zh: 「逢逢」，鼓聲。
  en: Doubled, the boom of drums.
  usage:
    - { passage: shijing-242, lemma: 鼓逢逢 }
- head: 毒
  reading: dú
  zh: 毒，下毒；禍害；憎恨。
  en: Poison, to poison; harm; to hate.
  usage:
    - { passage: zuo-196, lemma: 人毒涇 }
    - { passage: shujing-018, lemma: 生毒 }
    - { passage: liji-034, lemma: 人毒其 }
- head: 醜
  reading: chǒu
  zh: 醜惡，憎惡；眾，同類；人名。
  en: Ugly, to loathe; a crowd, a kind; a personal name.
  usage:
    - { passage: shujing-059, lemma: 既醜有 }
    - { passage: zhouyi-030, lemma: 其醜无 }
    - { passage: zuo-074, lemma: 公醜奔 }
- head: 頓
  reading: dùn
  zh: 國名；「頓丘」，地名；叩地；毀壞。
  en: The state of Dun; in the place name Dunqiu; to knock on the ground; to ruin.
  usage:
    - { passage: zuo-302, lemma: 頓子牂欲 }
    - { passage: shijing-058, lemma: 于頓丘 }
- head: 爽
  reading: shuǎng
  zh: 差錯；明亮，「昧爽」即黎明。
  en: To err; bright, as in meishuang, daybreak.
  usage:
    - { passage: shijing-058, lemma: 不爽士 }
    - { passage: liji-013, lemma: 昧爽而 }
- head: 留
  reading: liú
  zh: 停留，留下；地名、氏名。
  en: To stay, to keep; a place and lineage name.
  usage:
    - { passage: shujing-050, lemma: 彌留恐 }
    - { passage: shijing-074, lemma: 彼留之子貽 }
- head: 億
  reading: yì
  zh: 十萬，極言其多；安；揣度。
  en: A hundred thousand, countless; at rest; to surmise.
  usage:
    - { passage: shijing-279, lemma: 萬億及 }
    - { passage: zhouyi-051, lemma: 厲億无 }
- head: 鸞
  reading: luán
  zh: 車馬或刀上的鈴。
  en: A small bell on harness or a knife.
  usage:
    - { passage: shijing-299, lemma: 茷鸞聲 }
    - { passage: shijing-210, lemma: 其鸞刀 }
- head: 殆
  reading: dài
  zh: 危險；大概，恐怕。
  en: In danger; probably.
  usage:
    - { passage: zuo-240, lemma: 免殆哉 }
    - { passage: shujing-050, lemma: 疾殆弗 }
- head: 播
  reading: bō
  zh: 播種；散布；流離。
  en: To sow; to spread; to be driven abroad.
  usage:
    - { passage: shijing-154, lemma: 始播百 }
    - { passage: liji-034, lemma: 曰播刑 }
    - { passage: zuo-214, lemma: 公播蕩 }
- head: 倫
  reading: lún
  zh: 條理，次序；人倫；同類。
  en: Order, reason; human relations; a class.
  usage:
    - { passage: shijing-192, lemma: 有倫有 }
    - { passage: liji-026, lemma: 之倫也 }
- head: 殿
  reading: diàn
  zh: 行軍居後；鎮撫；「殿屎」，呻吟。
  en: To bring up the rear; to secure; in dianxi, to groan.
  usage:
    - { passage: zuo-314, lemma: 為殿抽 }
    - { passage: shijing-222, lemma: 子殿天 }
    - { passage: shijing-254, lemma: 方殿屎 }
- head: 沙
  reading: shā
  zh: 沙，沙灘；通「紗」；用於地名。
  en: Sand, a sandbank; gauze; in place names.
  usage:
    - { passage: shijing-248, lemma: 在沙公 }
    - { passage: liji-021, lemma: 稅素沙 }
    - { passage: zuo-083, lemma: 卯沙鹿 }
- head: 懋
  reading: mào
  zh: 勉力；盛大；通「貿」，交易。
  en: To strive; great; to trade.
  usage:
    - { passage: shujing-016, lemma: 時懋敬 }
    - { passage: shujing-005, lemma: 懋遷 }
- head: 黜
  reading: chù
  zh: 貶退，廢除。
  en: To demote, to depose.
  usage:
    - { passage: zuo-282, lemma: 乃黜之 }
    - { passage: shujing-059, lemma: 成王既黜殷命滅 }
- head: 延
  reading: yán
  zh: 引進；延長；用於地名、人名。
  en: To usher in; to extend; in names.
  usage:
    - { passage: shujing-050, lemma: 延入 }
    - { passage: liji-004, lemma: 曰延陵 }
- head: 誣
  reading: wū
  zh: 欺騙，虛妄；誣陷。
  en: To deceive, false; to accuse falsely.
  usage:
    - { passage: zuo-095, lemma: 亦誣乎 }
    - { passage: zhouyi-066, lemma: 多誣善 }
- head: 冑
  reading: zhòu
  zh: 頭盔。
  en: A helmet.
  usage:
    - { passage: zuo-092, lemma: 公冑縣 }
- head: 詔
  reading: zhào
  zh: 告知，教導；傳辭。
  en: To tell, to instruct; to convey a message.
  usage:
    - { passage: zuo-155, lemma: 之詔也 }
    - { passage: liji-018, lemma: 左詔辭 }
- head: 柩
  reading: jiù
  zh: 裝有屍體的棺。
  en: A coffin with the body in it.
  usage:
    - { passage: liji-023, lemma: 尸柩而 }
- head: 稅
  reading: shuì
  zh: 徵稅；以財物贈人。
  en: To tax; to make a gift.
  usage:
    - { passage: zuo-148, lemma: 初稅畝 }
    - { passage: liji-003, lemma: 敢稅人 }
- head: 稅
  reading: tuì
  zh: 喪期已過才聞訊而追服；改換喪服。
  en: To mourn belatedly; to change mourning dress.
  usage:
    - { passage: liji-016, lemma: 則稅之 }
    - { passage: liji-037, lemma: 之稅 }
- head: 稅
  reading: tuàn
  zh: 通「褖」，「稅衣」，黑色的禮衣。
  en: In tuanyi, a black formal robe.
  usage:
    - { passage: liji-023, lemma: 以稅衣 }
- head: 稅
  reading: tuō
  zh: 通「脫」，脫下，釋放。
  en: To take off; to release.
  usage:
    - { passage: zuo-223, lemma: 歸稅服 }
    - { passage: zuo-163, lemma: 使稅之 }
- head: 稅
  reading: suì
  zh: 通「繐」，細而疏的喪服布。
  en: Fine, open-weave mourning cloth.
  usage:
    - { passage: zuo-218, lemma: 如稅服 }
- head: 羈
  reading: jī
  zh: 馬籠頭；寄居在外；女童的髮式；人名。
  en: A halter; living abroad; a girl’s hairstyle; a personal name.
  usage:
    - { passage: liji-004, lemma: 執羈靮 }
    - { passage: zuo-253, lemma: 外羈不 }
    - { passage: liji-013, lemma: 女羈否 }
- head: 霸
  reading: bà
  zh: 諸侯之長；稱霸。
  en: An overlord; to lead the states.
  usage:
    - { passage: liji-027, lemma: 仁霸王 }
    - { passage: zuo-317, lemma: 以霸乎 }
- head: 徼
  reading: yāo
  zh: 求取，招致；攔截。
  en: To seek, to invite; to intercept.
  usage:
    - { passage: zuo-333, lemma: 欲徼福 }
    - { passage: zuo-200, lemma: 速徼之 }
- head: 徼
  reading: jiǎo
  zh: 「徼幸」，希求意外之得。
  en: In jiaoxing, to trust to luck.
  usage:
    - { passage: liji-032, lemma: 以徼幸 }
- head: 菜
  reading: cài
  zh: 蔬菜；「釋菜」，以菜祭先師。
  en: Greens; also as an offering to past teachers.
  usage:
    - { passage: liji-023, lemma: 而食菜果祥 }
    - { passage: liji-006, lemma: 釋菜 }
- head: 腹
  reading: fù
  zh: 肚子；懷抱；厚。
  en: The belly; to carry in one’s arms; thick.
  usage:
    - { passage: zuo-147, lemma: 馬腹 }
    - { passage: liji-006, lemma: 澤腹堅 }
- head: 悲
  reading: bēi
  zh: 悲傷。
  en: Sad; grief.
  usage:
    - { passage: shijing-162, lemma: 傷悲 }
- head: 翦
  reading: jiǎn
  zh: 剪斷；消滅。
  en: To clip; to wipe out.
  usage:
    - { passage: shijing-016, lemma: 勿翦勿 }
    - { passage: zuo-154, lemma: 姑翦滅 }
- head: 穿
  reading: chuān
  zh: 鑿通，挖掘；人名。
  en: To pierce, to dig; a personal name.
  usage:
    - { passage: shijing-017, lemma: 以穿我 }
    - { passage: zuo-128, lemma: 趙穿曰 }
- head: 蛇
  reading: shé
  zh: 蛇。
  en: A snake.
  usage:
    - { passage: zhouyi-066, lemma: 龍蛇之 }
- head: 蛇
  reading: yí
  zh: 「委蛇」，從容自得；「蛇蛇」，浮誇。
  en: In weiyi, self-possessed; doubled, glib.
  usage:
    - { passage: shijing-018, lemma: 委蛇委蛇退 }
    - { passage: shijing-198, lemma: 蛇蛇 }
- head: 愬
  reading: sù
  zh: 同「訴」，訴說，控告。
  en: To complain, to accuse.
  usage:
    - { passage: shijing-026, lemma: 往愬 }
    - { passage: zuo-245, lemma: 人愬于 }
- head: 愬
  reading: sè
  zh: 「愬愬」，恐懼。
  en: Doubled, fearful.
  usage:
    - { passage: zhouyi-010, lemma: 尾愬愬 }
- head: 逝
  reading: shì
  zh: 往，離去；發語詞，一說通「誓」。
  en: To go, to pass; an opening particle, or “I vow.”
  usage:
    - { passage: shujing-035, lemma: 其逝 }
    - { passage: shijing-113, lemma: 逝將 }
- head: 邁
  reading: mài
  zh: 遠行；時光流逝；勉力。
  en: To travel far; to pass by; to strive.
  usage:
    - { passage: shijing-065, lemma: 行邁靡 }
    - { passage: shujing-058, lemma: 逾邁若 }
    - { passage: shujing-003, lemma: 陶邁種 }
- head: 殄
  reading: tiǎn
  zh: 滅絕，盡；病困；通「腆」，善。
  en: To destroy; stricken; good.
  usage:
    - { passage: shujing-029, lemma: 士殄殲 }
    - { passage: shijing-264, lemma: 國殄瘁 }
    - { passage: shijing-043, lemma: 不殄 }
- head: 鴻
  reading: hóng
  zh: 大雁；通「洪」，大。
  en: The wild goose; vast.
  usage:
    - { passage: shijing-181, lemma: 鴻雁于飛哀 }
    - { passage: liji-024, lemma: 鄣鴻水 }
- head: 指
  reading: zhǐ
  zh: 手指；指向，指示；意旨。
  en: A finger; to point; intent.
  usage:
    - { passage: shijing-051, lemma: 敢指 }
    - { passage: zhouyi-065, lemma: 各指其 }
    - { passage: shujing-018, lemma: 厥指王 }
- head: 竹
  reading: zhú
  zh: 竹子；竹製的管樂器。
  en: Bamboo; bamboo wind instruments.
  usage:
    - { passage: shijing-189, lemma: 如竹苞 }
- head: 綽
  reading: chuò
  zh: 寬裕，舒緩；人名。
  en: Ample, easy; a personal name.
  usage:
    - { passage: liji-031, lemma: 弟綽綽 }
    - { passage: zuo-206, lemma: 殖綽郭 }
- head: 膏
  reading: gāo
  zh: 油脂；恩澤；心下的部位。
  en: Fat, ointment; bounty; the region below the heart.
  usage:
    - { passage: shijing-062, lemma: 無膏沐 }
    - { passage: zhouyi-003, lemma: 其膏小 }
    - { passage: zuo-164, lemma: 肓之上膏之下攻 }
- head: 膏
  reading: gào
  zh: 滋潤；加油脂。
  en: To moisten; to enrich with fat.
  usage:
    - { passage: shijing-227, lemma: 雨膏之 }
    - { passage: liji-013, lemma: 以膏之 }
- head: 磬
  reading: qìng
  zh: 石或玉製的敲擊樂器；縱馬奔馳。
  en: A stone chime; to give a horse its head.
  usage:
    - { passage: liji-020, lemma: 管磬羽 }
    - { passage: shijing-078, lemma: 抑磬控 }
- head: 籩
  reading: biān
  zh: 盛果脯的竹製高腳禮器。
  en: A bamboo stand for fruit and dried meat.
  usage:
    - { passage: shijing-247, lemma: 何籩豆 }
- head: 翩
  reading: piān
  zh: 輕快飛動；人名。
  en: Fluttering; a personal name.
  usage:
    - { passage: shijing-257, lemma: 有翩 }
    - { passage: zuo-307, lemma: 先翩射 }
- head: 均
  reading: jūn
  zh: 平均，相同；調和。
  en: Equal, fair; well balanced.
  usage:
    - { passage: zuo-194, lemma: 不均我 }
    - { passage: shijing-163, lemma: 既均 }
- head: 黎
  reading: lí
  zh: 眾；黑色；國名、氏名。
  en: The multitude; black; a state and lineage name.
  usage:
    - { passage: shijing-166, lemma: 群黎百 }
    - { passage: shujing-006, lemma: 青黎 }
    - { passage: zuo-148, lemma: 奪黎氏 }
- head: 種
  reading: zhǒng
  zh: 種子，選種；種族，後代。
  en: Seed, to select seed; stock, offspring.
  usage:
    - { passage: liji-006, lemma: 五種 }
    - { passage: shujing-019, lemma: 易種于 }
- head: 種
  reading: zhòng
  zh: 種植；散布。
  en: To plant; to spread.
  usage:
    - { passage: shijing-245, lemma: 草種之 }
    - { passage: shujing-003, lemma: 邁種德 }
- head: 堅
  reading: jiān
  zh: 堅硬，堅實；人名。
  en: Hard, firm; a personal name.
  usage:
    - { passage: zhouyi-002, lemma: 霜堅冰 }
    - { passage: shijing-212, lemma: 既堅既 }
- head: 論
  reading: lùn
  zh: 議論；考量，評定。
  en: To discuss; to assess.
  usage:
    - { passage: zuo-231, lemma: 以論執 }
    - { passage: liji-005, lemma: 意論輕 }
- head: 論
  reading: lún
  zh: 通「倫」，有條理，倫理。
  en: Well ordered; right order.
  usage:
    - { passage: shijing-242, lemma: 於論鼓鐘於樂辟廱 }
    - { passage: liji-005, lemma: 天論郵 }
- head: 字
  reading: zì
  zh: 成年時取的表字；愛養；生育，一說許嫁。
  en: A courtesy name; to care for; to bear children, or be betrothed.
  usage:
    - { passage: liji-012, lemma: 而字之 }
    - { passage: zuo-284, lemma: 大字小 }
    - { passage: zhouyi-003, lemma: 不字十 }
- head: 謹
  reading: jǐn
  zh: 謹慎；嚴防。
  en: Careful; to guard against.
  usage:
    - { passage: liji-020, lemma: 者謹其 }
    - { passage: zuo-118, lemma: 以謹罔 }
- head: 竭
  reading: jié
  zh: 用盡；乾涸。
  en: To exhaust; to dry up.
  usage:
    - { passage: zuo-042, lemma: 而竭 }
    - { passage: shijing-265, lemma: 之竭矣 }
- head: 略
  reading: lüè
  zh: 法度；經略，疆界；大略；鋒利。
  en: A design; to mark boundaries; in outline; sharp.
  usage:
    - { passage: zuo-290, lemma: 之略而 }
    - { passage: liji-030, lemma: 得略而 }
    - { passage: shijing-290, lemma: 有略其 }
- head: 綴
  reading: zhuì
  zh: 連結；綴飾；舞者的位置。
  en: To join; a trimming; a dancer’s position.
  usage:
    - { passage: liji-004, lemma: 主綴重 }
    - { passage: shujing-050, lemma: 席綴純 }
    - { passage: liji-020, lemma: 其綴兆 }
- head: 綴
  reading: chuò
  zh: 通「輟」，止。
  en: To stop.
  usage:
    - { passage: liji-020, lemma: 以綴淫 }
- head: 歷
  reading: lì
  zh: 經過，逐一；通「曆」，曆法。
  en: To pass through, one by one; the calendar.
  usage:
    - { passage: shujing-052, lemma: 既歷三 }
    - { passage: zhouyi-049, lemma: 治歷明 }
- head: 精
  reading: jīng
  zh: 精微，精純；精氣。
  en: Refined, pure; vital essence.
  usage:
    - { passage: shujing-003, lemma: 惟精惟 }
    - { passage: zhouyi-065, lemma: 精氣 }
- head: 誅
  reading: zhū
  zh: 懲罰，討伐；責求。
  en: To punish; to demand of.
  usage:
    - { passage: shujing-027, lemma: 命誅之 }
    - { passage: zuo-015, lemma: 何誅焉 }
- head: 俗
  reading: sú
  zh: 風俗。
  en: Custom.
  usage:
    - { passage: liji-001, lemma: 問俗入 }
- head: 辯
  reading: biàn
  zh: 辯說；通「辨」，分辨；通「徧」，遍。
  en: To argue; to distinguish; all round.
  usage:
    - { passage: zuo-072, lemma: 必辯焉 }
    - { passage: zhouyi-001, lemma: 以辯之 }
    - { passage: liji-001, lemma: 後辯殽 }
- head: 盥
  reading: guàn
  zh: 洗手。
  en: To wash the hands.
  usage:
    - { passage: zuo-094, lemma: 沃盥既 }
- head: 餕
  reading: jùn
  zh: 吃尊者或祭祀剩下的食物。
  en: To eat what a superior or a sacrifice leaves.
  usage:
    - { passage: liji-026, lemma: 有餕餕 }
- head: 椁
  reading: guǒ
  zh: 套在棺外的外棺。
  en: The outer coffin.
  usage:
    - { passage: zhouyi-066, lemma: 棺椁蓋 }
- head: 隊
  reading: zhuì
  zh: 同「墜」，墜落，喪失。
  en: To fall; to lose.
  usage:
    - { passage: zuo-326, lemma: 而隊折 }
    - { passage: zuo-322, lemma: 隕隊絕 }
- head: 隊
  reading: duì
  zh: 軍隊的分隊。
  en: A body of troops.
  usage:
    - { passage: zuo-209, lemma: 二隊入 }
- head: 酬
  reading: chóu
  zh: 主人再敬酒；酬報，贈禮；應對。
  en: To pledge a guest in return; to reward; to respond.
  usage:
    - { passage: liji-048, lemma: 行酬而 }
    - { passage: zuo-324, lemma: 重酬之 }
    - { passage: zhouyi-065, lemma: 與酬酢 }
- head: 紇
  reading: hé
  zh: 人名，多指魯大夫臧孫紇。
  en: He, a name, chiefly of Zangsun He of Lu.
  usage:
    - { passage: zuo-209, lemma: 孫紇出 }
- head: 卷
  reading: quán
  zh: 彎曲；柔美；地名。
  en: Curved; soft and graceful; a place name.
  usage:
    - { passage: shijing-252, lemma: 有卷者 }
    - { passage: liji-004, lemma: 之卷然 }
    - { passage: zuo-274, lemma: 郭卷 }
- head: 卷
  reading: gǔn
  zh: 通「袞」，繡龍的禮服。
  en: The dragon robe.
  usage:
    - { passage: liji-015, lemma: 君卷冕 }
- head: 卷
  reading: juǎn
  zh: 捲起；「卷耳」，野菜名；人名。
  en: To roll up; in juan’er, a wild herb; a personal name.
  usage:
    - { passage: liji-022, lemma: 饗卷三 }
    - { passage: shijing-003, lemma: 采卷耳 }
    - { passage: zuo-228, lemma: 豐卷將 }
- head: 烏
  reading: wū
  zh: 烏鴉；用於人名。
  en: A crow; also in personal names.
  usage:
    - { passage: shijing-041, lemma: 匪烏 }
    - { passage: zuo-218, lemma: 使烏餘 }
- head: 領
  reading: lǐng
  zh: 脖子；衣領；統領。
  en: The neck; a collar; to lead.
  usage:
    - { passage: shijing-057, lemma: 領如 }
    - { passage: liji-025, lemma: 以領天 }
- head: 漸
  reading: jiàn
  zh: 逐漸前進；卦名。
  en: To advance by degrees; the hexagram Jian.
  usage:
    - { passage: zhouyi-053, lemma: 四鴻漸于木 }
    - { passage: zhouyi-053, lemma: 木漸 }
- head: 漸
  reading: chán
  zh: 「漸漸」，山石高峻。
  en: Doubled, craggy.
  usage:
    - { passage: shijing-232, lemma: 漸漸 }
- head: 漸
  reading: jiān
  zh: 浸濕；流入。
  en: To soak; to reach into.
  usage:
    - { passage: shijing-058, lemma: 湯漸車 }
    - { passage: shujing-006, lemma: 東漸于 }
- head: 漸
  reading: qián
  zh: 通「潛」，深沉。
  en: Deep, reserved.
  usage:
    - { passage: zuo-113, lemma: 沈漸剛 }
- head: 驂
  reading: cān
  zh: 車兩旁的馬；陪乘。
  en: An outer horse of a team; to ride as escort.
  usage:
    - { passage: zuo-154, lemma: 泉驂絓 }
    - { passage: zuo-265, lemma: 楚驂乘 }
- head: 贈
  reading: zèng
  zh: 贈送；送財物給死者。
  en: To present; to give gifts for the dead.
  usage:
    - { passage: shijing-259, lemma: 以贈申 }
    - { passage: liji-021, lemma: 其贈也 }
- head: 晦
  reading: huì
  zh: 昏暗；夜；每月最後一天。
  en: Dark; night; the last day of the month.
  usage:
    - { passage: shijing-090, lemma: 如晦雞 }
    - { passage: zuo-237, lemma: 而晦時 }
    - { passage: zuo-202, lemma: 寅晦齊 }
- head: 穡
  reading: sè
  zh: 收穫穀物；農事。
  en: To reap; farming.
  usage:
    - { passage: shijing-112, lemma: 不穡胡 }
    - { passage: shujing-018, lemma: 力穡乃 }
- head: 稻
  reading: dào
  zh: 稻子。
  en: Rice.
  usage:
    - { passage: shijing-121, lemma: 蓺稻粱 }
- head: 渠
  reading: qú
  zh: 水溝；「渠渠」，高大深廣；用於人名、地名。
  en: A ditch; doubled, spacious; in names.
  usage:
    - { passage: liji-001, lemma: 溝渠必 }
    - { passage: shijing-135, lemma: 屋渠渠 }
    - { passage: zuo-265, lemma: 殺渠子 }
- head: 權
  reading: quán
  zh: 秤錘；權力；權變；「權輿」，起初。
  en: A weight; power; adapting to circumstance; in quanyu, the beginning.
  usage:
    - { passage: liji-006, lemma: 正權概 }
    - { passage: zuo-209, lemma: 利權又 }
    - { passage: zhouyi-066, lemma: 行權 }
- head: 倉
  reading: cāng
  zh: 穀倉；通「蒼」，青色；「倉庚」，黃鸝。
  en: A granary; blue-green; in canggeng, the oriole.
  usage:
    - { passage: shijing-250, lemma: 迺倉 }
    - { passage: liji-006, lemma: 駕倉龍 }
    - { passage: shijing-154, lemma: 鳴倉庚 }
- head: 倉
  reading: chuàng
  zh: 「倉兄」，同「愴怳」，悲傷失意。
  en: In chuanghuang, desolate.
  usage:
    - { passage: shijing-257, lemma: 憂倉兄 }
- head: 優
  reading: yōu
  zh: 寬和；充裕；俳優。
  en: Mild, at ease; ample; an entertainer.
  usage:
    - { passage: shijing-304, lemma: 政優優 }
    - { passage: zuo-334, lemma: 使優狡 }
- head: 裕
  reading: yù
  zh: 寬裕，寬容。
  en: Ample; tolerant.
  usage:
    - { passage: shujing-011, lemma: 則裕自 }
    - { passage: liji-032, lemma: 寬裕溫 }
- head: 盤
  reading: pán
  zh: 盛水或食物的淺器；遊樂；「盤庚」，商王。
  en: A basin or dish; to take pleasure; in Pan Geng, a Shang king.
  usage:
    - { passage: liji-043, lemma: 之盤銘 }
    - { passage: shujing-058, lemma: 多盤 }
    - { passage: shujing-020, lemma: 盤庚 }
- head: 竊
  reading: qiè
  zh: 偷盜；私下，謙詞。
  en: To steal; privately, said humbly.
  usage:
    - { passage: zuo-095, lemma: 竊人 }
- head: 頤
  reading: yí
  zh: 下巴，面頰；養；卦名。
  en: The jaws; to nourish; the hexagram Yi.
  usage:
    - { passage: zhouyi-027, lemma: 觀頤自 }
    - { passage: liji-001, lemma: 期頤 }
    - { passage: zuo-222, lemma: 之頤曰 }
- head: 闔
  reading: hé
  zh: 關閉；門扇。
  en: To shut; a door leaf.
  usage:
    - { passage: zuo-326, lemma: 公闔門 }
    - { passage: liji-018, lemma: 排闔說 }
- head: 骨
  reading: gǔ
  zh: 骨頭；屍骨。
  en: Bone; remains.
  usage:
    - { passage: liji-026, lemma: 以骨為 }
    - { passage: zuo-304, lemma: 暴骨如 }
- head: 荅
  reading: dá
  zh: 同「答」，回應，回禮。
  en: To answer, to return a courtesy.
  usage:
    - { passage: liji-014, lemma: 弗荅拜 }
    - { passage: zuo-247, lemma: 能荅郊 }
- head: 豚
  reading: tún
  zh: 小豬。
  en: A piglet.
  usage:
    - { passage: liji-045, lemma: 特豚饋 }
- head: 竈
  reading: zào
  zh: 爐灶；灶神；人名。
  en: A stove; its spirit; a personal name.
  usage:
    - { passage: zuo-171, lemma: 夷竈而 }
    - { passage: liji-006, lemma: 祀竈祭 }
    - { passage: zuo-262, lemma: 裨竈曰 }
- head: 潘
  reading: pān
  zh: 淘米水；氏名。
  en: Water from rinsing rice; a lineage name.
  usage:
    - { passage: liji-013, lemma: 燂潘請 }
    - { passage: zuo-143, lemma: 潘黨曰 }
