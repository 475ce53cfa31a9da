- head: 之
  reading: zhī
  zh: 代詞，他、它、他們；助詞，的；置於主謂之間，或標示賓語提前；這；往，到。
  en: Him, her, it, them; of, linking a modifier to a noun; joins a subject to its verb in a clause, or marks a fronted object; this; to go to.
  usage:
    - { passage: shijing-064, lemma: 報之以 }
    - { passage: shijing-124, lemma: 夏之日 }
    - { passage: zuo-225, lemma: 子之在 }
- head: 子
  reading: zǐ
  zh: 兒女；男子的尊稱，「子曰」指孔子；您；人，女子；子爵；地支第一位。
  en: Child, son; master, as in “the Master said” (Confucius); you, sir; person, young lady; viscount; the first earthly branch.
  usage:
    - { passage: zuo-004, lemma: 愛子教 }
    - { passage: liji-032, lemma: 子曰好 }
    - { passage: shijing-133, lemma: 與子同 }
- head: 子
  reading: cí
  zh: 通「慈」，慈愛。
  en: Loving, kind (for 慈).
  usage:
    - { passage: liji-025, lemma: 直子諒 }
- head: 不
  reading: bù
  zh: 表示否定，不；沒有。
  en: Not; without.
  usage:
    - { passage: liji-019, lemma: 知不足 }
    - { passage: shijing-058, lemma: 旦不思 }
- head: 不
  reading: pī
  zh: 通「丕」，大；「不顯」即大顯，舊注或讀作反問。
  en: Great, greatly (for 丕); some old commentators read it as a rhetorical “is it not?”
  usage:
    - { passage: shijing-267, lemma: 乎不顯 }
    - { passage: shijing-274, lemma: 不顯 }
- head: 不
  reading: fǒu
  zh: 同「否」，用於句末發問：是不是，有沒有。
  en: Or not, closing a question (same as 否).
  usage:
    - { passage: liji-007, lemma: 且不乎 }
- head: 不
  reading: fū
  zh: 「華不注」，齊國山名。
  en: In Huafuzhu, a mountain in Qi.
  usage:
    - { passage: zuo-154, lemma: 華不注 }
- head: 也
  reading: yě
  zh: 句末語氣詞，表判斷、解釋或肯定，也用於問句；句中表停頓，提起下文。
  en: Final particle marking a definition, explanation or assertion, also used in questions; within a sentence, marks a pause after the topic.
  usage:
    - { passage: zhouyi-069, lemma: 故也鼎 }
    - { passage: zuo-262, lemma: 及也何 }
    - { passage: zuo-225, lemma: 此也猶 }
- head: 以
  reading: yǐ
  zh: 用，拿，憑；因為；來，以便；而；認為；率領；「所以」表緣由或憑藉。
  en: With, by means of; because of; in order to; and so; to regard as; to lead; 所以, the reason or means by which.
  usage:
    - { passage: shijing-064, lemma: 我以木 }
    - { passage: liji-050, lemma: 不以死 }
    - { passage: shujing-012, lemma: 夏以彰 }
- head: 曰
  reading: yuē
  zh: 說，引出話語或引文；叫做，是；句首或句中助詞。
  en: To say, introducing speech or a quotation; to be called; a particle in verse.
  usage:
    - { passage: shujing-029, lemma: 言曰撫 }
    - { passage: zhouyi-066, lemma: 德曰生 }
    - { passage: shijing-236, lemma: 周曰嬪 }
- head: 而
  reading: ér
  zh: 連詞，並且、然後；卻，但是；連接狀語與動詞；如果；你，你的。
  en: And, and then; but, yet; links a manner or time to the verb; if; you, your.
  usage:
    - { passage: shujing-002, lemma: 直而溫 }
    - { passage: liji-043, lemma: 視而不 }
    - { passage: zhouyi-066, lemma: 時而動 }
- head: 其
  reading: qí
  zh: 他的，它的，他們的；那；大概，將要；表期望或命令；難道。
  en: His, her, its, their; that; probably, will; let, may, in a wish or command; surely not, in a rhetorical question.
  usage:
    - { passage: zhouyi-065, lemma: 心其利 }
    - { passage: shijing-093, lemma: 出其東 }
    - { passage: zuo-079, lemma: 罪其無 }
- head: 其
  reading: jì
  zh: 助詞，用於「彼其之子」，無實義。
  en: A particle in 彼其之子, “that person there.”
  usage:
    - { passage: shijing-068, lemma: 彼其之 }
- head: 其
  reading: jī
  zh: 句末助詞，表疑問；通「基」，奠基。
  en: A particle closing a question; to lay a foundation (for 基).
  usage:
    - { passage: shijing-182, lemma: 何其夜 }
    - { passage: liji-030, lemma: 夜其命 }
- head: 人
  reading: rén
  zh: 人；別人，與「己」相對；國名後指該國的人，《春秋》也用來指不書名的君臣。
  en: Person, people; others, as against oneself; after a state’s name, its men, or in the Annals its unnamed leaders.
  usage:
    - { passage: liji-012, lemma: 天人本 }
    - { passage: liji-031, lemma: 貴人而 }
    - { passage: liji-011, lemma: 晉人將 }
- head: 有
  reading: yǒu
  zh: 有，存在；擁有；豐收；詞頭，用於國名、族名或形容詞之前。
  en: There is; to have, possess; a good harvest; a prefix before names of states and peoples or before adjectives.
  usage:
    - { passage: shujing-022, lemma: 其有備 }
    - { passage: shijing-211, lemma: 古有年 }
    - { passage: liji-015, lemma: 有虞氏之旂 }
- head: 有
  reading: yòu
  zh: 通「又」，多用在整數與零數之間。
  en: And, between tens and units in a number; again (for 又).
  usage:
    - { passage: shujing-043, lemma: 十有三 }
- head: 公
  reading: gōng
  zh: 諸侯的通稱，《春秋》單稱指魯君；公爵；王朝最高的大臣；公家，公共；對尊長的敬稱。
  en: Duke, lord, in the Annals the ruler of Lu; the highest noble rank; a king’s highest minister; public, shared; a respectful title for an elder.
  usage:
    - { passage: zuo-334, lemma: 公曰 }
    - { passage: liji-005, lemma: 命三公九卿 }
    - { passage: liji-009, lemma: 為公 }
- head: 于
  reading: yú
  zh: 介詞，在、到、向、從、比；動詞前的助詞；往。
  en: In, at, to, from, than; a particle before a verb; to go.
  usage:
    - { passage: shujing-012, lemma: 災于夏 }
    - { passage: zuo-054, lemma: 皇于飛 }
    - { passage: shijing-066, lemma: 君子于役如 }
- head: 于
  reading: xū
  zh: 通「吁」；「于嗟」，嘆詞。
  en: In 于嗟, “ah!” or “alas!” (for 吁).
  usage:
    - { passage: shijing-058, lemma: 于嗟 }
- head: 于
  reading: yū
  zh: 通「迂」，廣大，使之尊大。
  en: To enlarge, exalt (for 迂).
  usage:
    - { passage: liji-008, lemma: 況于其 }
- head: 君
  reading: jūn
  zh: 國君，主上；統治；對人的尊稱；「君子」指在位者、有德者，或妻稱夫。
  en: Ruler, lord; to rule; you, my lord; 君子, the gentleman, a man of rank or virtue, or a woman’s husband.
  usage:
    - { passage: zuo-213, lemma: 故君為 }
    - { passage: zuo-094, lemma: 辟君三 }
    - { passage: zhouyi-052, lemma: 君子 }
- head: 於
  reading: yú
  zh: 介詞，在、到、從、向；對於；比；被。
  en: In, at, to, from; toward, regarding; than; by, in a passive.
  usage:
    - { passage: shijing-042, lemma: 我於城 }
    - { passage: zuo-064, lemma: 聽於民 }
    - { passage: liji-004, lemma: 猛於虎 }
- head: 於
  reading: wū
  zh: 嘆詞，表讚美或感嘆；「於菟」，楚語稱虎。
  en: Ah! Oh!, in praise or lament; 於菟, the Chu word for tiger.
  usage:
    - { passage: shijing-242, lemma: 沼於牣 }
    - { passage: zuo-090, lemma: 穀於菟 }
- head: 為
  reading: wéi
  zh: 做，施行；是；成為，當作；治理；被；句末表反問。
  en: To do, make; to be; to become, serve as; to govern; marks a passive; closes a rhetorical question.
  usage:
    - { passage: liji-028, lemma: 之為政 }
    - { passage: zuo-143, lemma: 戈為武 }
    - { passage: shijing-129, lemma: 露為霜 }
- head: 為
  reading: wèi
  zh: 為了，替；因為；幫助。
  en: For, on behalf of; because of; to side with.
  usage:
    - { passage: zuo-213, lemma: 君為社 }
    - { passage: zhouyi-002, lemma: 戰為其 }
- head: 為
  reading: wěi
  zh: 通「偽」；「為言」，假話。
  en: False (for 偽), in 為言, lies.
  usage:
    - { passage: shijing-125, lemma: 之為言 }
- head: 大
  reading: dà
  zh: 大，與「小」相對；重要，偉大；大大地；推崇。
  en: Large; great, important; greatly; to magnify.
  usage:
    - { passage: zhouyi-046, lemma: 高大 }
    - { passage: liji-009, lemma: 大道之行也天 }
    - { passage: zuo-007, lemma: 陳大獲 }
- head: 大
  reading: tài
  zh: 同「太」，至高、最尊，多見於「大子」「大廟」「大師」等稱號。
  en: Grand, supreme (same as 太), mostly in titles such as heir, grand temple and grand preceptor.
  usage:
    - { passage: zuo-020, lemma: 大子曰 }
    - { passage: liji-007, lemma: 曰大廟 }
    - { passage: zuo-211, lemma: 之大上 }
- head: 者
  reading: zhě
  zh: ……的人，……的事物；用在主語後表停頓，引出解釋；附於時間詞後。
  en: One who, that which; marks a topic about to be explained; a suffix on time words.
  usage:
    - { passage: shijing-065, lemma: 我者謂 }
    - { passage: liji-028, lemma: 政者正 }
    - { passage: liji-049, lemma: 昔者君 }
- head: 王
  reading: wáng
  zh: 天子，君王，楚、吳、越之君也稱王；朝見天子；尊稱祖輩，如「王父」。
  en: King, a title also taken in Chu, Wu and Yue; to attend the king’s court; grand-, as in 王父, grandfather.
  usage:
    - { passage: shijing-205, lemma: 非王土 }
    - { passage: zuo-055, lemma: 有王王 }
    - { passage: liji-022, lemma: 王父母 }
- head: 王
  reading: wàng
  zh: 稱王，統治天下。
  en: To rule as king.
  usage:
    - { passage: zhouyi-007, lemma: 以王矣 }
    - { passage: shijing-241, lemma: 王此 }
- head: 王
  reading: wǎng
  zh: 通「往」，前往。
  en: To go (for 往).
  usage:
    - { passage: shijing-254, lemma: 出王 }
- head: 無
  reading: wú
  zh: 沒有；不；通「毋」，不要；無論；「無乃」，恐怕。
  en: To lack, there is no; not; do not (for 毋); no matter whether; 無乃, “is it not rather.”
  usage:
    - { passage: shujing-022, lemma: 備無患 }
    - { passage: zuo-334, lemma: 能無肥 }
    - { passage: shujing-043, lemma: 其無逸 }
- head: 侯
  reading: hóu
  zh: 侯爵；「諸侯」泛指列國之君；箭靶；侯服，王畿外的一區；助詞，同「維」。
  en: Marquis; 諸侯, the lords of the states; an archery target; a zone beyond the royal domain; a particle like 維.
  usage:
    - { passage: zuo-154, lemma: 齊侯曰余 }
    - { passage: shujing-051, lemma: 東方諸侯入應門 }
    - { passage: shijing-255, lemma: 侯作 }
- head: 則
  reading: zé
  zh: 就，那麼；卻，表對比；就是；法則；效法。
  en: Then, in that case; as for, marking a contrast; is indeed; a rule, standard; to take as a model.
  usage:
    - { passage: zhouyi-042, lemma: 善則遷 }
    - { passage: shijing-089, lemma: 室則邇 }
    - { passage: shijing-260, lemma: 有則 }
- head: 晉
  reading: jìn
  zh: 國名，姬姓，在今山西；卦名，義為上進。
  en: Jin, a state in present Shanxi; the hexagram Jin, meaning advance.
  usage:
    - { passage: zuo-217, lemma: 材晉實 }
    - { passage: zhouyi-035, lemma: 晉康 }
- head: 夫
  reading: fū
  zh: 成年男子；丈夫；又見於「大夫」「夫人」「夫子」等稱謂。
  en: A man; husband; also in 大夫 (grandee), 夫人 (the lady) and 夫子 (the Master).
  usage:
    - { passage: zuo-024, lemma: 匹夫無 }
    - { passage: zuo-266, lemma: 病夫婦 }
    - { passage: zuo-249, lemma: 大夫曰 }
- head: 夫
  reading: fú
  zh: 句首發語詞，引起議論；那，那人；句末表感嘆。
  en: Now, opening a general statement; that, that man; a final particle of exclamation.
  usage:
    - { passage: zuo-005, lemma: 夫兵 }
    - { passage: shijing-141, lemma: 夫也 }
    - { passage: zhouyi-065, lemma: 德夫 }
- head: 月
  reading: yuè
  zh: 月亮；月份；每月。
  en: The moon; month; monthly.
  usage:
    - { passage: zhouyi-055, lemma: 昃月盈 }
    - { passage: shijing-154, lemma: 七月流 }
    - { passage: shijing-288, lemma: 就月將 }
- head: 天
  reading: tiān
  zh: 天空；上天，萬物的主宰；自然；刺額之刑。
  en: The sky; Heaven, the power over all things; nature; branding of the forehead.
  usage:
    - { passage: liji-030, lemma: 曰天無 }
    - { passage: shijing-303, lemma: 天命 }
    - { passage: zhouyi-038, lemma: 人天且 }
- head: 天
  reading: xiān
  zh: 《緇衣》引文中，鄭玄以為是「先」字之誤。
  en: Formerly; Zheng Xuan takes it as an error for 先 in this quotation.
  usage:
    - { passage: liji-034, lemma: 躬天見 }
- head: 我
  reading: wǒ
  zh: 我，我們；我的；《春秋》中指魯國。
  en: I, me, we; my, our; in the Annals, the state of Lu.
  usage:
    - { passage: shijing-065, lemma: 知我者 }
    - { passage: shujing-028, lemma: 自我民 }
    - { passage: zuo-122, lemma: 伐我南 }
- head: 師
  reading: shī
  zh: 軍隊；老師，效法；官長；樂官；眾人；卦名。
  en: Army; teacher, to take as a model; chief officer; music master; multitude; the hexagram Shi.
  usage:
    - { passage: zuo-025, lemma: 曰師克 }
    - { passage: shujing-017, lemma: 常師主 }
    - { passage: shijing-191, lemma: 赫師尹 }
- head: 齊
  reading: qí
  zh: 國名，姜姓，在今山東；整齊，使一致；同等。
  en: Qi, a state in present Shandong; even, to put in order; equal.
  usage:
    - { passage: zuo-020, lemma: 耦齊大 }
    - { passage: liji-043, lemma: 家齊家 }
    - { passage: liji-005, lemma: 俗齊其 }
- head: 齊
  reading: zhāi
  zh: 同「齋」，祭前潔淨身心；莊敬。
  en: To fast and purify oneself before a sacrifice (same as 齋); solemn.
  usage:
    - { passage: zhouyi-065, lemma: 此齊戒 }
    - { passage: shijing-240, lemma: 思齊大 }
- head: 齊
  reading: zī
  zh: 衣的下襬；「齊衰」，縫邊的麻布喪服；通「粢」，祭祀用的穀物。
  en: Hem; 齊衰, hemmed sackcloth; sacrificial grain (for 粢).
  usage:
    - { passage: liji-004, lemma: 喪齊衰 }
    - { passage: shijing-211, lemma: 我齊明 }
- head: 齊
  reading: jì
  zh: 通「劑」，調和滋味，調味品；祭祀用的濁酒。
  en: To season, seasoning (for 劑); unstrained sacrificial wine.
  usage:
    - { passage: zuo-267, lemma: 之齊之 }
    - { passage: liji-012, lemma: 涗齊貴 }
- head: 齊
  reading: jī
  zh: 通「齏」，切碎的醃菜；通「躋」，上升。
  en: Minced pickles (for 齏); to rise (for 躋).
  usage:
    - { passage: liji-001, lemma: 醬齊 }
    - { passage: liji-020, lemma: 上齊天 }
- head: 齊
  reading: cí
  zh: 「采齊」，樂章名。
  en: In Caici, the name of a piece of music.
  usage:
    - { passage: liji-014, lemma: 采齊行 }
- head: 如
  reading: rú
  zh: 像，如同；往，到；如果；比得上；詞尾，……的樣子；「如何」，怎樣。
  en: Like, as; to go to; if; to be as good as; a suffix of manner; 如何, how.
  usage:
    - { passage: zuo-162, lemma: 善如流 }
    - { passage: zuo-333, lemma: 公如越 }
    - { passage: shijing-164, lemma: 莫如兄 }
- head: 使
  reading: shǐ
  zh: 派遣；讓，致使；役使；出使，使者；假使。
  en: To send; to cause, let; to employ; to go on a mission, envoy; supposing.
  usage:
    - { passage: zuo-139, lemma: 王使來 }
    - { passage: liji-009, lemma: 使老 }
    - { passage: zuo-108, lemma: 季使過 }
- head: 是
  reading: shì
  zh: 這，這樣；複指提前的賓語；對，正確；「是以」「是故」，因此。
  en: This; resumes a fronted object; right, correct; 是以 and 是故, therefore.
  usage:
    - { passage: zuo-244, lemma: 曰是儀 }
    - { passage: shujing-045, lemma: 德是輔 }
    - { passage: liji-019, lemma: 是故學 }
- head: 故
  reading: gù
  zh: 所以；緣故；事故，變故；舊的；故意。
  en: Therefore; reason; incident, trouble; old, former; deliberate.
  usage:
    - { passage: zuo-175, lemma: 麥故不 }
    - { passage: shijing-188, lemma: 昏姻之故言就爾宿 }
    - { passage: zhouyi-069, lemma: 去故也 }
- head: 矣
  reading: yǐ
  zh: 句末語氣詞，表已然或將然，略同「了」；也表感嘆。
  en: Final particle showing that something has come about or now will; also exclamatory.
  usage:
    - { passage: liji-043, lemma: 道矣 }
    - { passage: zuo-225, lemma: 此矣觀 }
- head: 可
  reading: kě
  zh: 可以，能夠；值得；合宜，許可。
  en: Can, may; worthy of; acceptable, to approve.
  usage:
    - { passage: shijing-184, lemma: 之石可以攻 }
    - { passage: shijing-076, lemma: 仲可懷也人 }
    - { passage: liji-022, lemma: 見人可也 }
- head: 諸
  reading: zhū
  zh: 眾，各；「之於」或「之乎」的合音；語氣詞。
  en: The various, all; a fusion of 之於, “it from, it in,” or of 之乎, “it?”; a particle in verse.
  usage:
    - { passage: zuo-090, lemma: 合諸侯 }
    - { passage: liji-003, lemma: 聞諸夫 }
    - { passage: shijing-029, lemma: 月諸出 }
- head: 國
  reading: guó
  zh: 邦國，諸侯的封地；國都；姓氏。
  en: State, domain; capital city; the surname Guo.
  usage:
    - { passage: zuo-013, lemma: 經國家 }
    - { passage: liji-001, lemma: 入國而 }
    - { passage: zuo-256, lemma: 有國高 }
- head: 三
  reading: sān
  zh: 三；第三；多次；卦的第三爻。
  en: Three; third; again and again; the third line of a hexagram.
  usage:
    - { passage: liji-025, lemma: 有三大 }
    - { passage: zuo-301, lemma: 曰三折 }
    - { passage: zhouyi-032, lemma: 九三不 }
- head: 與
  reading: yǔ
  zh: 和，同；給予；贊許，親附；黨與；「與其」，比較取捨。
  en: And, with; to give; to approve, side with; ally; 與其, rather than.
  usage:
    - { passage: zuo-153, lemma: 器與名 }
    - { passage: zuo-165, lemma: 以與之 }
    - { passage: shujing-003, lemma: 重與其 }
- head: 與
  reading: yù
  zh: 參與，在其中。
  en: To take part in.
  usage:
    - { passage: liji-007, lemma: 可以與於祭 }
- head: 與
  reading: yú
  zh: 句末語氣詞，表疑問或感嘆，後作「歟」；也用於人名。
  en: A particle of questioning or exclamation, later written 歟; also in names.
  usage:
    - { passage: liji-039, lemma: 子與則 }
    - { passage: shijing-301, lemma: 猗與那 }
- head: 與
  reading: jǔ
  zh: 通「舉」，推舉。
  en: To promote (for 舉).
  usage:
    - { passage: liji-009, lemma: 賢與能 }
- head: 命
  reading: mìng
  zh: 命令；天命，命運；生命；冊命，爵命的等級；命名；辭命。
  en: To command, an order; mandate, destiny; life; appointment, grade of rank; to name; a formal message.
  usage:
    - { passage: shujing-001, lemma: 乃命羲 }
    - { passage: shijing-235, lemma: 其命維 }
    - { passage: zhouyi-067, lemma: 於命 }
- head: 命
  reading: màn
  zh: 通「慢」，怠慢。
  en: Negligent (for 慢).
  usage:
    - { passage: liji-043, lemma: 先命也 }
- head: 禮
  reading: lǐ
  zh: 規範祭祀、交往與名分的制度和準則；儀式；以禮相待；禮書。
  en: Ritual, ritual propriety, the norms of worship, conduct and rank; a ceremony; to treat with courtesy; the Rites.
  usage:
    - { passage: liji-020, lemma: 也禮者 }
    - { passage: zuo-244, lemma: 謂禮 }
    - { passage: shijing-290, lemma: 百禮 }
- head: 楚
  reading: chǔ
  zh: 國名，羋姓，在江漢一帶；荊條，也用作責具；「楚楚」，鮮明。
  en: Chu, a state on the Yangzi and Han; a thorny shrub, a rod of it; 楚楚, bright and neat.
  usage:
    - { passage: zuo-217, lemma: 雖楚有 }
    - { passage: shijing-068, lemma: 束楚 }
    - { passage: shijing-150, lemma: 裳楚楚 }
- head: 將
  reading: jiāng
  zh: 將要；打算；扶持，奉行；送；進；大；又，且。
  en: About to, will; to intend; to support, carry out; to escort; to advance; great; both … and.
  usage:
    - { passage: zuo-246, lemma: 國將亡 }
    - { passage: shijing-288, lemma: 月將學 }
    - { passage: shijing-201, lemma: 將恐將懼寘 }
- head: 將
  reading: jiàng
  zh: 率領軍隊；將帥。
  en: To command an army; commander.
  usage:
    - { passage: zuo-171, lemma: 馬將中 }
    - { passage: liji-020, lemma: 思將帥 }
- head: 將
  reading: qiāng
  zh: 請，願；「將將」，形容聲音或高大盛美。
  en: Please, I pray; 將將, ringing or stately.
  usage:
    - { passage: shijing-058, lemma: 將子 }
    - { passage: shijing-192, lemma: 載將伯 }
- head: 將
  reading: zāng
  zh: 通「牂」，羊。
  en: A sheep (for 牂).
  usage:
    - { passage: liji-013, lemma: 若將刲 }
- head: 焉
  reading: yān
  zh: 於此，於之；哪裡，怎麼；句末語氣詞；詞尾，……的樣子；於是。
  en: In it, to it, than it; where, how; a final particle; a suffix of manner; thereupon.
  usage:
    - { passage: liji-010, lemma: 存焉 }
    - { passage: zuo-208, lemma: 將焉入 }
    - { passage: zuo-043, lemma: 悖焉 }
- head: 乎
  reading: hū
  zh: 句末表疑問、反問或感嘆；介詞，同「於」；形容詞詞尾。
  en: Final particle of a question or exclamation; in, at, from (like 於); a suffix on descriptive words.
  usage:
    - { passage: zuo-172, lemma: 忠乎 }
    - { passage: liji-012, lemma: 本乎天 }
- head: 民
  reading: mín
  zh: 人民，百姓；泛指人。
  en: The people; human beings.
  usage:
    - { passage: shujing-008, lemma: 民惟 }
    - { passage: shijing-260, lemma: 烝民有 }
- head: 鄭
  reading: zhèng
  zh: 國名，姬姓，在今河南新鄭一帶。
  en: Zheng, a state in central Henan.
  usage:
    - { passage: zuo-104, lemma: 舍鄭以 }
    - { passage: liji-020, lemma: 鄭衛 }
- head: 何
  reading: hé
  zh: 什麼；為什麼，怎麼；哪裡；多麼。
  en: What; why, how; where; how very.
  usage:
    - { passage: shijing-118, lemma: 夕何夕 }
    - { passage: zuo-262, lemma: 也何以 }
    - { passage: liji-010, lemma: 魯何適 }
- head: 何
  reading: hè
  zh: 同「荷」，背負，承受。
  en: To carry, bear, receive (same as 荷).
  usage:
    - { passage: shijing-190, lemma: 思何蓑 }
    - { passage: shijing-304, lemma: 旒何天 }
- head: 行
  reading: xíng
  zh: 行走，運行；做，施行；離去；道路；行為；將要；「行人」，使者。
  en: To walk, move; to do, practice; to depart; road; conduct; about to; 行人, envoy.
  usage:
    - { passage: zuo-214, lemma: 文行而 }
    - { passage: shujing-022, lemma: 艱行之 }
    - { passage: zhouyi-026, lemma: 往行以 }
- head: 行
  reading: háng
  zh: 行列，軍隊的編列；道路；「太行」，山名。
  en: Row, rank of troops; road; in Taihang, a mountain range.
  usage:
    - { passage: liji-005, lemma: 鴈行朋 }
    - { passage: shijing-218, lemma: 景行行 }
    - { passage: shujing-006, lemma: 太行恆 }
- head: 事
  reading: shì
  zh: 事情，職事；侍奉；從事；特指祭祀或戰事。
  en: Affair, task; to serve; to work at; in particular a sacrifice or campaign.
  usage:
    - { passage: liji-032, lemma: 凡事豫 }
    - { passage: zhouyi-018, lemma: 不事王 }
    - { passage: zuo-167, lemma: 大事在 }
- head: 所
  reading: suǒ
  zh: 置於動詞前，指動作的對象；處所；「所以」表憑藉或緣由；誓詞中表假設。
  en: That which, before a verb; place; 所以, the means or reason by which; if, in oaths.
  usage:
    - { passage: zuo-210, lemma: 人所召 }
    - { passage: liji-023, lemma: 當君所 }
    - { passage: zhouyi-001, lemma: 信所以 }
- head: 伯
  reading: bó
  zh: 兄弟中最長者，常用於字；伯爵；一方諸侯之長；女子稱丈夫。
  en: Eldest brother, common in names; earl; chief of a region’s lords; a wife’s word for her husband.
  usage:
    - { passage: shijing-037, lemma: 叔兮伯兮靡 }
    - { passage: zuo-095, lemma: 秦伯納 }
    - { passage: shujing-020, lemma: 邦伯師 }
- head: 伯
  reading: bà
  zh: 通「霸」，諸侯的盟主；稱霸。
  en: Overlord; to be overlord (for 霸).
  usage:
    - { passage: zuo-260, lemma: 無伯害 }
    - { passage: zuo-172, lemma: 以伯諸 }
- head: 乃
  reading: nǎi
  zh: 於是，才；就是；卻，竟；你，你的；「無乃」，恐怕。
  en: Thereupon, only then; is in fact; yet, instead; you, your; 無乃, “is it not rather.”
  usage:
    - { passage: shujing-001, lemma: 乃命 }
    - { passage: shijing-084, lemma: 都乃見 }
    - { passage: shujing-014, lemma: 率乃祖 }
- head: 在
  reading: zài
  zh: 處在，存在；在於，取決於；察看；慰問。
  en: To be at or in, be present; to lie in, depend on; to examine; to ask after.
  usage:
    - { passage: shijing-129, lemma: 人在水 }
    - { passage: zuo-025, lemma: 克在和 }
    - { passage: liji-013, lemma: 母在子 }
- head: 及
  reading: jí
  zh: 到，趕上；等到；和，與；比得上；遭禍。
  en: To reach, catch up with; by the time; and, with; to equal; to meet disaster.
  usage:
    - { passage: zuo-147, lemma: 不及馬 }
    - { passage: zuo-249, lemma: 及其 }
    - { passage: zuo-100, lemma: 侯及鄭 }
- head: 十
  reading: shí
  zh: 十；第十；十倍。
  en: Ten; tenth; tenfold.
  usage:
    - { passage: zuo-304, lemma: 越十年 }
    - { passage: shijing-154, lemma: 棗十月 }
    - { passage: liji-032, lemma: 人十能 }
- head: 二
  reading: èr
  zh: 二；第二；兩樣，不專一；卦的第二爻。
  en: Two; second; divided, double; the second line of a hexagram.
  usage:
    - { passage: zhouyi-065, lemma: 二人 }
    - { passage: zuo-034, lemma: 二年 }
    - { passage: zhouyi-061, lemma: 九二鳴 }
- head: 言
  reading: yán
  zh: 說；話，言辭；一字或一句；《詩》中的助詞，舊注多訓「我」。
  en: To speak; words, a saying; a single word or phrase; a particle in the Songs, often glossed “I” of old.
  usage:
    - { passage: shujing-002, lemma: 詩言志 }
    - { passage: zhouyi-065, lemma: 盡言言 }
    - { passage: shijing-128, lemma: 言念 }
- head: 言
  reading: yín
  zh: 「言言」，同「誾誾」，和悅恭敬。
  en: In 言言, affable and respectful.
  usage:
    - { passage: liji-014, lemma: 而言言 }
- head: 自
  reading: zì
  zh: 從，由；自己，親自；「自非」，若不是。
  en: From; oneself, in person; 自非, unless.
  usage:
    - { passage: shujing-016, lemma: 必自下 }
    - { passage: shijing-235, lemma: 命自求 }
    - { passage: zuo-171, lemma: 自非 }
- head: 下
  reading: xià
  zh: 下面，低處；在下位的人；次等；下降；謙讓居下。
  en: Below, lower; subordinates; inferior; to go down; to defer to.
  usage:
    - { passage: shijing-138, lemma: 之下可 }
    - { passage: liji-034, lemma: 曰下之 }
    - { passage: zuo-170, lemma: 節下失 }
- head: 必
  reading: bì
  zh: 一定，必然；必須；果真。
  en: Certainly; must; if indeed.
  usage:
    - { passage: zhouyi-002, lemma: 家必有 }
    - { passage: liji-043, lemma: 子必誠 }
- head: 伐
  reading: fá
  zh: 攻打，鳴鐘鼓而進兵；砍；擊；功勞；自誇。
  en: To attack openly; to cut down; to strike; merit; to boast.
  usage:
    - { passage: zuo-163, lemma: 陳伐莒 }
    - { passage: shijing-016, lemma: 勿伐 }
    - { passage: shujing-030, lemma: 四伐五 }
- head: 從
  reading: cóng
  zh: 跟隨；聽從，順從；追逐；從事；自，由。
  en: To follow; to heed, comply; to pursue; to engage in; from.
  usage:
    - { passage: zuo-073, lemma: 適從 }
    - { passage: zuo-162, lemma: 曰從善 }
    - { passage: shijing-097, lemma: 並驅從兩狼 }
- head: 從
  reading: zòng
  zh: 隨從，隨行；同宗的堂房親屬；通「縱」，放縱，又指南北向。
  en: Attendant, to attend; collateral kin; to indulge, or lengthwise (for 縱).
  usage:
    - { passage: zuo-236, lemma: 其從兄 }
    - { passage: liji-001, lemma: 可從志 }
    - { passage: shijing-101, lemma: 衡從其 }
- head: 從
  reading: zǒng
  zh: 「從從」，髮髻過高的樣子。
  en: In 從從, piled too high, of a hair knot.
  usage:
    - { passage: liji-003, lemma: 毋從從 }
- head: 謂
  reading: wèi
  zh: 對……說；叫做；認為；指的是。
  en: To say to; to call; to think; to refer to, mean.
  usage:
    - { passage: zuo-279, lemma: 又謂子 }
    - { passage: zhouyi-065, lemma: 之謂道 }
    - { passage: liji-027, lemma: 里此之謂也 }
- head: 成
  reading: chéng
  zh: 完成，成就；成為；講和；成年；樂曲一終；諡號，如成王。
  en: To complete, achieve; to become; peace, to make peace; grown; one movement of music; a posthumous name, as in King Cheng.
  usage:
    - { passage: liji-019, lemma: 不成器 }
    - { passage: zuo-021, lemma: 求成于 }
    - { passage: shujing-005, lemma: 九成鳳 }
- head: 能
  reading: néng
  zh: 能夠；才能，有才能的人；親善，和睦。
  en: Can; ability, the able; to get on with.
  usage:
    - { passage: liji-032, lemma: 一能之 }
    - { passage: liji-009, lemma: 與能講 }
    - { passage: shijing-253, lemma: 遠能邇 }
- head: 德
  reading: dé
  zh: 德行，品德；恩惠；感激；事物的性能。
  en: Virtue, character; kindness; to be grateful; inherent power.
  usage:
    - { passage: shujing-045, lemma: 惟德是 }
    - { passage: shijing-202, lemma: 之德昊 }
    - { passage: zuo-096, lemma: 王德狄 }
- head: 孫
  reading: sūn
  zh: 孫子，後代；也用於「公孫」「叔孫」等氏名。
  en: Grandson, descendant; also in lineage names such as Gongsun and Shusun.
  usage:
    - { passage: shijing-024, lemma: 子平王之孫 }
    - { passage: zuo-119, lemma: 叔孫得 }
- head: 孫
  reading: xùn
  zh: 通「遜」，謙順，循序；出奔的諱稱。
  en: Modest, in due order (for 遜); to withdraw, a polite word for fleeing.
  usage:
    - { passage: liji-019, lemma: 不孫則 }
    - { passage: zuo-066, lemma: 氏孫于 }
- head: 年
  reading: nián
  zh: 年；年齡，壽命；收成。
  en: Year; age, span of life; harvest.
  usage:
    - { passage: zuo-304, lemma: 十年生 }
    - { passage: liji-022, lemma: 嫁年二 }
    - { passage: shijing-211, lemma: 有年 }
- head: 上
  reading: shàng
  zh: 上面，高處；在上位的人；上等；登上；卦的最上一爻；通「尚」，崇尚。
  en: Above, upper; superiors; best; to go up; the top line of a hexagram; to esteem (for 尚).
  usage:
    - { passage: zuo-225, lemma: 幕上 }
    - { passage: liji-034, lemma: 事上也 }
    - { passage: zhouyi-018, lemma: 上九 }
- head: 若
  reading: ruò
  zh: 如果；像；順從；你；或者；如此；詞尾，……的樣子；「若何」，怎麼辦。
  en: If; like; to accord with; you; or; such; a suffix of manner; 若何, what about.
  usage:
    - { passage: zuo-267, lemma: 若以 }
    - { passage: liji-027, lemma: 差若豪 }
    - { passage: shujing-001, lemma: 欽若昊 }
- head: 叔
  reading: shū
  zh: 兄弟中排行較幼者，常用於字；父之弟，夫之弟；衰末；拾取。
  en: Younger brother, common in names; father’s or husband’s younger brother; late, declining; to gather.
  usage:
    - { passage: shijing-078, lemma: 叔于田乘乘鴇 }
    - { passage: liji-035, lemma: 嫂叔及 }
- head: 氏
  reading: shì
  zh: 氏族，家族；附於姓後稱婦人；附於朝代、官名或親屬稱謂之後。
  en: Lineage, house; Lady, after a woman’s clan name; a suffix on names of dynasties, offices and kin.
  usage:
    - { passage: zhouyi-066, lemma: 顏氏之 }
    - { passage: zuo-001, lemma: 姜氏于 }
    - { passage: liji-015, lemma: 有虞氏之旂 }
- head: 至
  reading: zhì
  zh: 到，來到；極，最；冬至或夏至；「至自」，從某地返國。
  en: To arrive, reach; utmost; solstice; 至自, returned from.
  usage:
    - { passage: zuo-230, lemma: 賓至如 }
    - { passage: liji-043, lemma: 於至善 }
    - { passage: zhouyi-024, lemma: 以至日 }
- head: 先
  reading: xiān
  zh: 在前，首先；放在前面；已故的，前代的。
  en: First, before; to put first; late, former.
  usage:
    - { passage: liji-043, lemma: 所先後 }
    - { passage: liji-031, lemma: 己先人 }
    - { passage: shijing-254, lemma: 先民 }
- head: 出
  reading: chū
  zh: 出去，出來；發出；出奔，逐出；超出；支出。
  en: To go or come out; to issue; to flee or expel; to go beyond; expenditure.
  usage:
    - { passage: shijing-165, lemma: 出自 }
    - { passage: liji-025, lemma: 壹出言而不敢忘父母是 }
    - { passage: zhouyi-052, lemma: 不出其 }
- head: 夏
  reading: xià
  zh: 夏季；夏朝；中原諸國；大；樂名。
  en: Summer; the Xia dynasty; the central states; large; a name of music.
  usage:
    - { passage: shijing-124, lemma: 夏之 }
    - { passage: shijing-255, lemma: 在夏后 }
    - { passage: zuo-297, lemma: 謀夏夷 }
- head: 夏
  reading: jiǎ
  zh: 通「檟」，楸木做的教鞭。
  en: A teacher’s rod of catalpa wood (for 檟).
  usage:
    - { passage: liji-019, lemma: 也夏楚 }
- head: 日
  reading: rì
  zh: 太陽；白天，一天；日子；天天；往日。
  en: The sun; daytime, day; date; daily; formerly.
  usage:
    - { passage: zhouyi-055, lemma: 日中則 }
    - { passage: shijing-124, lemma: 之日冬 }
    - { passage: zhouyi-026, lemma: 光日新 }
- head: 衛
  reading: wèi
  zh: 國名，姬姓，在今河南北部；守衛；衛服；水名。
  en: Wey, a state in northern Henan; to guard; one of the outer zones; a river name.
  usage:
    - { passage: shijing-057, lemma: 子衛侯 }
    - { passage: zhouyi-026, lemma: 輿衛利 }
    - { passage: shujing-051, lemma: 男衛惟 }
- head: 五
  reading: wǔ
  zh: 五；第五；卦的第五爻。
  en: Five; fifth; the fifth line of a hexagram.
  usage:
    - { passage: zuo-220, lemma: 生五材 }
    - { passage: zhouyi-049, lemma: 九五大 }
- head: 宋
  reading: sòng
  zh: 國名，子姓，殷商之後，都商丘。
  en: Song, the state of the Shang kings’ descendants, centered on Shangqiu.
  usage:
    - { passage: liji-020, lemma: 於宋 }
    - { passage: liji-003, lemma: 及宋人 }
- head: 父
  reading: fù
  zh: 父親；父輩或祖輩的男性親屬。
  en: Father; a kinsman of the father’s or an earlier generation.
  usage:
    - { passage: shijing-202, lemma: 父兮 }
    - { passage: liji-022, lemma: 王父母 }
- head: 父
  reading: fǔ
  zh: 同「甫」，男子的美稱，多用於字。
  en: An honorific ending in men’s names (same as 甫).
  usage:
    - { passage: zuo-065, lemma: 慶父魯 }
    - { passage: shijing-193, lemma: 皇父孔 }
- head: 用
  reading: yòng
  zh: 使用，任用；施行；財用；因此；以；殺以供祭。
  en: To use, employ; to put into effect; resources; therefore; by, so as to; to use as a victim.
  usage:
    - { passage: zuo-217, lemma: 實用之 }
    - { passage: liji-005, lemma: 國用量 }
    - { passage: liji-009, lemma: 謀用是 }
- head: 知
  reading: zhī
  zh: 知道，懂得；知識；賞識，相知；主持。
  en: To know, understand; knowledge; to appreciate a person; to take charge of.
  usage:
    - { passage: liji-019, lemma: 後知不 }
    - { passage: shijing-065, lemma: 知我 }
- head: 知
  reading: zhì
  zh: 同「智」，智慧；晉國的知氏。
  en: Wisdom, wise (same as 智); the Zhi lineage of Jin.
  usage:
    - { passage: zhouyi-065, lemma: 仁知者 }
    - { passage: zuo-336, lemma: 知伯貪 }
- head: 歸
  reading: guī
  zh: 返回；歸還；歸向，歸附；女子出嫁。
  en: To go home; to give back; to turn to, converge on; to marry, of a woman.
  usage:
    - { passage: shijing-036, lemma: 不歸 }
    - { passage: zhouyi-066, lemma: 同歸而 }
    - { passage: shijing-006, lemma: 于歸宜 }
- head: 歸
  reading: kuì
  zh: 通「饋」，贈送。
  en: To send as a gift (for 饋).
  usage:
    - { passage: zuo-292, lemma: 夏歸粟於 }
    - { passage: shijing-042, lemma: 牧歸荑 }
- head: 來
  reading: lái
  zh: 來，《春秋》中指來魯國；招來；將來；助詞；小麥。
  en: To come, in the Annals to Lu; to attract; future; a particle; wheat.
  usage:
    - { passage: liji-001, lemma: 往來往 }
    - { passage: zuo-183, lemma: 夏宋華弱來奔 }
    - { passage: shijing-276, lemma: 皇來牟 }
- head: 來
  reading: lài
  zh: 慰勞。
  en: To comfort and reward for toil.
  usage:
    - { passage: shijing-203, lemma: 不來 }
- head: 臣
  reading: chén
  zh: 臣子；對君主的自稱；男奴；臣服。
  en: Subject, minister; I, your servant; male slave; to serve as a subject.
  usage:
    - { passage: liji-026, lemma: 明君臣之義 }
    - { passage: zuo-056, lemma: 曰臣聞 }
    - { passage: zhouyi-033, lemma: 畜臣妾 }
- head: 吾
  reading: wú
  zh: 我，我們，我的；「吾子」，對人的親敬之稱；也用於名號。
  en: I, we, my; 吾子, you, good sir; also in names.
  usage:
    - { passage: zuo-064, lemma: 吾聞 }
    - { passage: zuo-260, lemma: 吾子得 }
- head: 吾
  reading: yú
  zh: 用於人名「西鉏吾」。
  en: In the name Xi Chuyu.
  usage:
    - { passage: zuo-175, lemma: 鉏吾曰 }
- head: 入
  reading: rù
  zh: 進入；攻入國都；回國；納入；收入。
  en: To enter; to enter a capital by force; to return to one’s state; to bring in; income.
  usage:
    - { passage: liji-001, lemma: 入竟 }
    - { passage: zuo-066, lemma: 狄入衛 }
    - { passage: liji-005, lemma: 量入以 }
- head: 一
  reading: yī
  zh: 一；同一，專一；全；一旦。
  en: One; the same, single-minded; whole; once.
  usage:
    - { passage: shujing-033, lemma: 虧一簣 }
    - { passage: shujing-003, lemma: 惟一允 }
    - { passage: liji-010, lemma: 為一家 }
- head: 四
  reading: sì
  zh: 四；第四；卦的第四爻。
  en: Four; fourth; the fourth line of a hexagram.
  usage:
    - { passage: liji-047, lemma: 天地四方者 }
    - { passage: zuo-096, lemma: 其四章 }
    - { passage: zhouyi-003, lemma: 六四乘 }
- head: 中
  reading: zhōng
  zh: 中間，裡面；內心；中正，不偏不倚；一半；《易》指二、五爻位。
  en: Middle, inside; the heart; the mean, without bias; half; in the Zhouyi, the second and fifth places.
  usage:
    - { passage: zhouyi-055, lemma: 日中則 }
    - { passage: zuo-003, lemma: 由中質 }
    - { passage: shujing-003, lemma: 厥中 }
- head: 中
  reading: zhòng
  zh: 射中；符合，恰當。
  en: To hit the mark; to match, fit.
  usage:
    - { passage: liji-047, lemma: 而不中則不 }
    - { passage: liji-006, lemma: 律中黃 }
- head: 弗
  reading: fú
  zh: 不，其後的動詞常省去賓語「之」。
  en: Not, often with “it” understood as the verb’s object.
  usage:
    - { passage: liji-019, lemma: 而弗牽 }
    - { passage: shijing-028, lemma: 望弗及 }
- head: 惟
  reading: wéi
  zh: 句首或句中助詞；是；只有；與；思量。
  en: An opening or emphatic particle; to be; only; and; to ponder.
  usage:
    - { passage: shujing-013, lemma: 惟上 }
    - { passage: shujing-008, lemma: 民惟邦 }
    - { passage: shujing-045, lemma: 親惟德 }
- head: 既
  reading: jì
  zh: 已經；……之後；既……又……；盡，日全食；「既而」，不久。
  en: Already; after; both … and; to finish, total (of an eclipse); 既而, soon afterward.
  usage:
    - { passage: shijing-090, lemma: 既見君子云胡不喜 }
    - { passage: shijing-260, lemma: 既明 }
    - { passage: zuo-024, lemma: 既而 }
- head: 既
  reading: xì
  zh: 通「餼」；「既廩」，官府發給的糧食。
  en: Rations (for 餼).
  usage:
    - { passage: liji-032, lemma: 試既廩 }
- head: 亦
  reading: yì
  zh: 也；加強語氣的助詞；「不亦……乎」，不是……嗎。
  en: Also, too; indeed; 不亦……乎, “is it not … ?”
  usage:
    - { passage: liji-001, lemma: 往亦非 }
    - { passage: shijing-253, lemma: 民亦勞 }
    - { passage: zuo-336, lemma: 不亦難 }
- head: 士
  reading: shì
  zh: 位在大夫之下的貴族；男子；武士；獄官；通「事」；晉國的士氏。
  en: Officer, ranking below a grandee; man; warrior; judge; task (for 事); the Shi lineage of Jin.
  usage:
    - { passage: liji-014, lemma: 退士待 }
    - { passage: shijing-058, lemma: 士之 }
    - { passage: zuo-182, lemma: 士魴 }
- head: 死
  reading: sǐ
  zh: 死亡；為……而死；死者。
  en: To die, death; to die for; the dead.
  usage:
    - { passage: shijing-031, lemma: 死生 }
    - { passage: zuo-213, lemma: 稷死則 }
- head: 小
  reading: xiǎo
  zh: 小；年幼；低微；輕視；「小人」，平民或無德之人。
  en: Small; young; lowly; to belittle; 小人, a commoner or the petty man.
  usage:
    - { passage: zhouyi-046, lemma: 積小以 }
    - { passage: liji-004, lemma: 曰小子 }
    - { passage: zhouyi-049, lemma: 變小人 }
- head: 見
  reading: jiàn
  zh: 看見；會見；被，受到。
  en: To see; to meet; marks a passive.
  usage:
    - { passage: liji-043, lemma: 不見聽 }
    - { passage: zuo-001, lemma: 相見也 }
- head: 見
  reading: xiàn
  zh: 顯現；進見尊長；引見。
  en: To appear; to have an audience; to present someone.
  usage:
    - { passage: zhouyi-065, lemma: 邇見乎 }
    - { passage: zuo-214, lemma: 而見再 }
    - { passage: zuo-075, lemma: 以見楚 }
- head: 敢
  reading: gǎn
  zh: 敢於；謙詞，冒昧地；豈敢。
  en: To dare; to venture to, in polite speech; how dare one.
  usage:
    - { passage: shijing-193, lemma: 不敢休 }
    - { passage: liji-020, lemma: 曰敢問 }
    - { passage: zuo-260, lemma: 也敢不 }
- head: 文
  reading: wén
  zh: 文采，紋理；禮樂儀制；文德，與「武」相對；文字，文辭；諡號，如文王。
  en: Pattern, ornament; cultural forms; civil, as against martial; script, wording; a posthumous name, as in King Wen.
  usage:
    - { passage: zhouyi-022, lemma: 天文以 }
    - { passage: shujing-031, lemma: 修文歸 }
    - { passage: shijing-235, lemma: 文王 }
- head: 喪
  reading: sāng
  zh: 喪事，喪禮；服喪；靈柩；死亡禍亂。
  en: Funeral, mourning; to mourn; the body in its coffin; death and disaster.
  usage:
    - { passage: liji-003, lemma: 子喪禮 }
    - { passage: zuo-032, lemma: 之喪至 }
- head: 喪
  reading: sàng
  zh: 失去；滅亡；失位流亡。
  en: To lose; to perish; to lose office and go into exile.
  usage:
    - { passage: shujing-033, lemma: 人喪德 }
    - { passage: liji-003, lemma: 矣喪欲 }
- head: 六
  reading: liù
  zh: 六；第六；《易》稱陰爻；國名。
  en: Six; sixth; in the Zhouyi, a yin line; the name of a small state.
  usage:
    - { passage: shijing-127, lemma: 阜六轡 }
    - { passage: zhouyi-002, lemma: 初六履 }
    - { passage: zuo-113, lemma: 師滅六 }
- head: 服
  reading: fú
  zh: 衣服，穿戴；喪服，服喪；服從；從事；王畿外的區域；駕轅的馬；箭袋。
  en: Clothes, to wear; mourning dress; to submit; to work at; a zone of the realm; shaft horses; quiver.
  usage:
    - { passage: liji-006, lemma: 衣服有 }
    - { passage: zhouyi-015, lemma: 民服也 }
    - { passage: shujing-018, lemma: 農服田 }
- head: 樂
  reading: yuè
  zh: 音樂，兼指歌舞；樂器，樂工；姓氏。
  en: Music, including song and dance; instruments, musicians; the surname Yue.
  usage:
    - { passage: liji-020, lemma: 樂者天 }
    - { passage: zuo-206, lemma: 樂王鮒謂 }
- head: 樂
  reading: lè
  zh: 快樂；樂於；安樂。
  en: Joy; to delight in; happy.
  usage:
    - { passage: liji-001, lemma: 滿樂不 }
    - { passage: zhouyi-065, lemma: 流樂天 }
    - { passage: shijing-113, lemma: 彼樂土 }
- head: 樂
  reading: yào
  zh: 喜好。
  en: To be fond of.
  usage:
    - { passage: liji-025, lemma: 所樂思 }
- head: 陳
  reading: chén
  zh: 國名，媯姓，在今河南淮陽；陳列；陳述；陳舊；氏名。
  en: Chen, a state in eastern Henan; to set out; to state; stale; a lineage name.
  usage:
    - { passage: zuo-018, lemma: 是陳亂 }
    - { passage: liji-006, lemma: 功陳祭 }
- head: 陳
  reading: zhèn
  zh: 同「陣」，軍陣；列陣。
  en: Battle line; to form ranks (same as 陣).
  usage:
    - { passage: liji-025, lemma: 戰陳無 }
    - { passage: zuo-214, lemma: 師陳以 }
- head: 道
  reading: dào
  zh: 道路；道理，正道；方法；述說。
  en: Road; the Way, principle; method; to speak of.
  usage:
    - { passage: shijing-101, lemma: 魯道有 }
    - { passage: zhouyi-065, lemma: 之道形 }
    - { passage: liji-043, lemma: 之道在 }
- head: 道
  reading: dǎo
  zh: 同「導」，引導；疏導。
  en: To guide; to channel (same as 導).
  usage:
    - { passage: liji-019, lemma: 也道而 }
    - { passage: zuo-154, lemma: 且道之 }
- head: 後
  reading: hòu
  zh: 以後，後面；放在後面，遲到；後代，繼承人。
  en: After, behind; to put last, be late; descendants, heir.
  usage:
    - { passage: liji-043, lemma: 先後則 }
    - { passage: liji-031, lemma: 而後己 }
    - { passage: zuo-013, lemma: 利後嗣 }
- head: 盟
  reading: méng
  zh: 殺牲歃血，對神立誓結約；盟約。
  en: To make a covenant, sworn before the spirits with a victim’s blood; a covenant.
  usage:
    - { passage: liji-002, lemma: 曰盟 }
    - { passage: zuo-100, lemma: 伯盟于 }
- head: 盟
  reading: mèng
  zh: 周的邑名，在今河南孟州一帶。
  en: Meng, a town in the Zhou domain.
  usage:
    - { passage: zuo-021, lemma: 伐盟向 }
- head: 請
  reading: qǐng
  zh: 請求；請允許我；請問。
  en: To request; allow me to; to ask.
  usage:
    - { passage: zuo-001, lemma: 請京 }
    - { passage: zuo-154, lemma: 許請收 }
- head: 告
  reading: gào
  zh: 告訴，報告；祭告；請求。
  en: To tell, report; to announce to the spirits; to appeal.
  usage:
    - { passage: zuo-304, lemma: 而告人 }
    - { passage: liji-007, lemma: 祝史告于五 }
- head: 告
  reading: jū
  zh: 通「鞫」，審問定罪。
  en: To try and sentence (for 鞫).
  usage:
    - { passage: liji-008, lemma: 亦告于 }
- head: 食
  reading: shí
  zh: 吃；食物；俸祿；通「蝕」，日月虧蝕；「食言」，失信。
  en: To eat; food; stipend; eclipse (for 蝕); 食言, to break one’s word.
  usage:
    - { passage: liji-043, lemma: 聞食而 }
    - { passage: zhouyi-055, lemma: 則食天 }
    - { passage: zuo-334, lemma: 是食言 }
- head: 食
  reading: sì
  zh: 給人吃，供養；飯；以飯待賓的食禮。
  en: To feed; cooked grain; a formal meal for a guest.
  usage:
    - { passage: zuo-133, lemma: 及食大 }
    - { passage: liji-001, lemma: 食饗 }
- head: 此
  reading: cǐ
  zh: 這，這個；這裡；這樣。
  en: This; here; such.
  usage:
    - { passage: shijing-118, lemma: 見此良 }
    - { passage: zuo-225, lemma: 在此也 }
- head: 周
  reading: zhōu
  zh: 周朝，周王室及其地；周遍，周密；環繞；忠信；救濟。
  en: The Zhou dynasty, court or domain; all-embracing, thorough; to circle; faithful; to relieve.
  usage:
    - { passage: shijing-235, lemma: 周雖 }
    - { passage: zhouyi-065, lemma: 知周乎 }
    - { passage: zuo-154, lemma: 三周華 }
- head: 未
  reading: wèi
  zh: 還沒有；不；地支第八位。
  en: Not yet; not; the eighth earthly branch.
  usage:
    - { passage: shijing-014, lemma: 未見 }
    - { passage: shujing-034, lemma: 曰未可 }
- head: 殺
  reading: shā
  zh: 殺死，處死；宰殺；草木枯死。
  en: To kill, put to death; to slaughter; to blight.
  usage:
    - { passage: liji-042, lemma: 可殺而 }
    - { passage: shijing-291, lemma: 殺時 }
- head: 殺
  reading: shài
  zh: 減少，降等；套屍體下半身的布袋。
  en: To reduce by degrees; the lower half of a shroud.
  usage:
    - { passage: zuo-215, lemma: 降殺以 }
    - { passage: liji-050, lemma: 因殺以 }
- head: 殺
  reading: shì
  zh: 通「弒」，臣殺君。
  en: To assassinate one’s ruler (for 弒).
  usage:
    - { passage: liji-031, lemma: 曰殺其 }
- head: 會
  reading: huì
  zh: 會合；諸侯的盟會；時機；恰逢。
  en: To meet, assemble; a meeting of lords; occasion; to happen just then.
  usage:
    - { passage: shujing-028, lemma: 畢會 }
    - { passage: zuo-071, lemma: 朝會加 }
- head: 會
  reading: kuài
  zh: 總計，「司會」掌財計；皮弁的縫；「會稽」，山名。
  en: Accounts; the seams of a cap; in Kuaiji, a mountain.
  usage:
    - { passage: liji-005, lemma: 司會以 }
    - { passage: shijing-055, lemma: 瑩會弁 }
    - { passage: zuo-304, lemma: 于會稽 }
- head: 明
  reading: míng
  zh: 光明；明察；彰明；次（日、年）；神明；視力。
  en: Bright; discerning; to make clear; next (day or year); the spirits; eyesight.
  usage:
    - { passage: zhouyi-052, lemma: 光明 }
    - { passage: liji-043, lemma: 在明明 }
    - { passage: zuo-311, lemma: 明日 }
- head: 爾
  reading: ěr
  zh: 你，你們，你的；如此；而已；詞尾；通「邇」，近。
  en: You, your; so, thus; merely; a suffix of manner; near (for 邇).
  usage:
    - { passage: zuo-147, lemma: 無爾詐 }
    - { passage: shijing-247, lemma: 錫爾類 }
- head: 爾
  reading: nǐ
  zh: 通「薾」，花繁盛。
  en: In full bloom (for 薾).
  usage:
    - { passage: shijing-167, lemma: 彼爾維 }
- head: 得
  reading: dé
  zh: 得到；捕獲；能夠，得以；得當。
  en: To get; to capture; to be able or allowed to; fitting.
  usage:
    - { passage: liji-001, lemma: 苟得臨 }
    - { passage: zuo-119, lemma: 孫得臣 }
    - { passage: liji-032, lemma: 可得而 }
- head: 立
  reading: lì
  zh: 站立；建立；立為君或繼承人，即位。
  en: To stand; to establish; to install as ruler or heir, take the throne.
  usage:
    - { passage: shujing-050, lemma: 瞿立于 }
    - { passage: zuo-211, lemma: 有立德 }
    - { passage: zuo-175, lemma: 可立 }
- head: 卒
  reading: zú
  zh: 死，《春秋》用於他國之君及大夫；終了，終於；步兵，兵隊。
  en: To die, in the Annals of other states’ rulers and of grandees; to end, finally; foot soldiers, a company.
  usage:
    - { passage: zuo-140, lemma: 元卒 }
    - { passage: zhouyi-066, lemma: 之卒成 }
    - { passage: zuo-018, lemma: 王卒可 }
- head: 卒
  reading: cuì
  zh: 通「瘁」，勞病；通「倅」，副貳，指未仕的貴族子弟。
  en: Worn out (for 瘁); cadets, nobles’ sons not yet in office (for 倅).
  usage:
    - { passage: shijing-155, lemma: 口卒瘏 }
    - { passage: liji-048, lemma: 游卒使 }
- head: 象
  reading: xiàng
  zh: 形象，徵象；《易》的卦象及《象傳》；象徵，效法；大象，象牙。
  en: Image, sign; the Image in the Zhouyi; to represent, imitate; elephant, ivory.
  usage:
    - { passage: zhouyi-002, lemma: 象曰 }
    - { passage: liji-046, lemma: 主象天 }
    - { passage: shijing-047, lemma: 也象之 }
- head: 春
  reading: chūn
  zh: 春季；「春秋」，又指魯國的編年史。
  en: Spring; 春秋, also the Annals of Lu.
  usage:
    - { passage: shijing-154, lemma: 春日 }
    - { passage: zuo-238, lemma: 魯春秋 }
- head: 秋
  reading: qiū
  zh: 秋季；收成。
  en: Autumn; harvest.
  usage:
    - { passage: shujing-001, lemma: 仲秋 }
    - { passage: shujing-018, lemma: 有秋 }
- head: 心
  reading: xīn
  zh: 心，心思，情意；中心；心臟；星宿名。
  en: Heart, mind; center; the heart as an organ; the Heart constellation.
  usage:
    - { passage: liji-043, lemma: 心不 }
    - { passage: zhouyi-065, lemma: 同心其 }
    - { passage: zhouyi-024, lemma: 之心乎 }
- head: 朝
  reading: cháo
  zh: 朝見；朝廷；君主聽政；召集群臣。
  en: To pay a court visit; the court; to hold court; to assemble.
  usage:
    - { passage: shijing-222, lemma: 來朝何 }
    - { passage: zuo-260, lemma: 於朝無 }
    - { passage: liji-011, lemma: 視朝大 }
- head: 朝
  reading: zhāo
  zh: 早晨；也用於人名、地名。
  en: Morning; also in names of people and places.
  usage:
    - { passage: shijing-194, lemma: 肯朝夕 }
    - { passage: zuo-154, lemma: 而朝食 }
- head: 九
  reading: jiǔ
  zh: 九；第九；泛指多；《易》稱陽爻。
  en: Nine; ninth; many; in the Zhouyi, a yang line.
  usage:
    - { passage: zuo-181, lemma: 為九州 }
    - { passage: shijing-184, lemma: 鶴鳴于九皋聲聞于天 }
    - { passage: zhouyi-061, lemma: 九二 }
- head: 皆
  reading: jiē
  zh: 都，全；普遍。
  en: All, in every case; everywhere.
  usage:
    - { passage: liji-009, lemma: 者皆有 }
    - { passage: shijing-279, lemma: 孔皆 }
- head: 生
  reading: shēng
  zh: 生育，出生；產生，生長；活著；生命，生計。
  en: To bear, be born; to arise, grow; to live; life, livelihood.
  usage:
    - { passage: shijing-202, lemma: 母生我 }
    - { passage: liji-020, lemma: 心生也 }
    - { passage: shijing-031, lemma: 死生契 }
- head: 正
  reading: zhèng
  zh: 端正，正當；糾正；官長；嫡長；《易》指爻當其位。
  en: Upright, correct; to set right; chief officer; principal; in the Zhouyi, a line in its proper place.
  usage:
    - { passage: liji-028, lemma: 者正也 }
    - { passage: liji-047, lemma: 求正諸 }
    - { passage: zuo-186, lemma: 具正徒 }
- head: 正
  reading: zhēng
  zh: 「正月」，一年的首月；箭靶的中心；通「征」，賦役。
  en: 正月, the first month; the center of a target; a levy (for 征).
  usage:
    - { passage: zuo-124, lemma: 王正月 }
    - { passage: liji-047, lemma: 失正鵠 }
- head: 非
  reading: fēi
  zh: 不是；若不是；過錯；責難。
  en: Is not; unless; wrong; to blame.
  usage:
    - { passage: zuo-158, lemma: 曰非我 }
    - { passage: zuo-169, lemma: 善非聖 }
- head: 遂
  reading: suì
  zh: 於是，接著；實現，順遂；生長；郊外的地區；國名。
  en: Thereupon, went on to; to fulfill; to grow; an outlying district; the name of a state.
  usage:
    - { passage: zuo-001, lemma: 遂寘 }
    - { passage: zhouyi-047, lemma: 命遂志 }
    - { passage: shujing-057, lemma: 三遂峙 }
- head: 聞
  reading: wén
  zh: 聽見，聽說；見聞；上達，使人知道；嗅到。
  en: To hear, hear of; learning; to be heard, report; to smell.
  usage:
    - { passage: liji-043, lemma: 不聞食 }
    - { passage: liji-019, lemma: 寡聞燕 }
    - { passage: shijing-184, lemma: 皋聲聞于天 }
- head: 聞
  reading: wèn
  zh: 名聲；聞名，聲音傳到。
  en: Reputation; to be known or heard.
  usage:
    - { passage: liji-030, lemma: 令聞詩 }
- head: 祭
  reading: jì
  zh: 祭祀；飲食前取少許敬神。
  en: To sacrifice, a sacrifice; to offer a morsel before eating.
  usage:
    - { passage: liji-026, lemma: 於祭 }
    - { passage: liji-001, lemma: 客祭祭 }
- head: 祭
  reading: zhài
  zh: 周畿內國名，又為鄭邑名、氏名；也用於人名。
  en: Zhai, a Zhou fief, also a town and lineage of Zheng; also in personal names.
  usage:
    - { passage: zuo-001, lemma: 祭仲 }
    - { passage: zuo-025, lemma: 初祭封 }
- head: 冬
  reading: dōng
  zh: 冬季。
  en: Winter.
  usage:
    - { passage: shijing-124, lemma: 日冬之 }
    - { passage: shujing-032, lemma: 有冬有 }
- head: 作
  reading: zuò
  zh: 做，製作，創作；興起，振作；擔任，成為；開始。
  en: To do, make, compose; to arise, rouse; to act as; to begin.
  usage:
    - { passage: shujing-013, lemma: 常作善 }
    - { passage: zuo-042, lemma: 鼓作氣 }
    - { passage: shujing-027, lemma: 明作元 }
- head: 作
  reading: zǔ
  zh: 通「詛」，詛咒。
  en: To curse (for 詛).
  usage:
    - { passage: shijing-255, lemma: 侯作侯 }
- head: 又
  reading: yòu
  zh: 再，又；而且，更。
  en: Again; moreover.
  usage:
    - { passage: liji-043, lemma: 新又日 }
    - { passage: zuo-154, lemma: 子又不 }
- head: 門
  reading: mén
  zh: 門；家門，家族；攻打或守衛城門。
  en: Gate, door; household; to attack or guard a gate.
  usage:
    - { passage: shijing-093, lemma: 東門有 }
    - { passage: zuo-210, lemma: 無門唯 }
    - { passage: zuo-100, lemma: 曹門焉 }
- head: 主
  reading: zhǔ
  zh: 主人，與「賓」相對；君主，家主；主持，主祭者；以……為主；神主。
  en: Host; lord, master; to preside, one who presides; to put first; spirit tablet.
  usage:
    - { passage: liji-001, lemma: 主人延 }
    - { passage: zuo-019, lemma: 之主也 }
    - { passage: shujing-017, lemma: 師主善 }
- head: 相
  reading: xiāng
  zh: 互相；表示動作施於對方；質地。
  en: Each other; marks an act directed at another; substance.
  usage:
    - { passage: zhouyi-001, lemma: 聲相應 }
    - { passage: zuo-001, lemma: 無相見 }
- head: 相
  reading: xiàng
  zh: 看，察看；輔助；輔政大臣；贊禮，贊禮者；舂米時的號子。
  en: To look at; to assist; chief minister; to direct a ceremony, one who does so; a pounding chant.
  usage:
    - { passage: shijing-052, lemma: 相鼠 }
    - { passage: zuo-247, lemma: 能相儀 }
    - { passage: liji-003, lemma: 不相里 }
- head: 相
  reading: ráng
  zh: 「相近」，鄭玄讀為「禳祈」，祭以除災求福。
  en: In 相近, read by Zheng Xuan as 禳祈, to avert harm and pray.
  usage:
    - { passage: liji-024, lemma: 也相近 }
- head: 今
  reading: jīn
  zh: 現在，如今；假如。
  en: Now, the present; suppose now.
  usage:
    - { passage: shijing-118, lemma: 今夕 }
    - { passage: liji-001, lemma: 今人 }
- head: 時
  reading: shí
  zh: 季節；時候，時機；合時，按時；通「是」，這；善。
  en: Season; time, the right moment; timely; this (for 是); good.
  usage:
    - { passage: zhouyi-049, lemma: 四時成 }
    - { passage: zhouyi-052, lemma: 時止 }
    - { passage: shujing-003, lemma: 益時乃 }
- head: 女
  reading: nǚ
  zh: 女子；女兒；星宿名。
  en: Woman, girl; daughter; the Girl constellation.
  usage:
    - { passage: shijing-001, lemma: 淑女君 }
    - { passage: zuo-334, lemma: 之女嬖 }
- head: 女
  reading: rǔ
  zh: 通「汝」，你。
  en: You (for 汝).
  usage:
    - { passage: shijing-113, lemma: 去女適 }
    - { passage: zuo-245, lemma: 曰女卜 }
- head: 女
  reading: nǜ
  zh: 把女兒嫁給人。
  en: To give a daughter in marriage.
  usage:
    - { passage: zuo-025, lemma: 氏女於 }
- head: 武
  reading: wǔ
  zh: 武力，勇武；足跡；周的樂舞名；諡號，如武王。
  en: Martial, valiant; footprint; a Zhou dance; a posthumous name, as in King Wu.
  usage:
    - { passage: zuo-143, lemma: 為武 }
    - { passage: liji-020, lemma: 夫武始 }
    - { passage: shujing-047, lemma: 揚武王 }
- head: 武
  reading: wú
  zh: 通「無」；「武方」，沒有固定的方位。
  en: Without (for 無), in 武方, with no fixed place.
  usage:
    - { passage: liji-011, lemma: 侑武方 }
- head: 方
  reading: fāng
  zh: 方向，地方，方國；方形，方正；道理，方法；正當，正在；並列；四方之祭。
  en: Direction, region; square, upright; principle, method; just now; side by side; sacrifice to the quarters.
  usage:
    - { passage: shijing-129, lemma: 一方 }
    - { passage: zhouyi-002, lemma: 以方外 }
    - { passage: shijing-207, lemma: 月方除 }
- head: 方
  reading: páng
  zh: 「方羊」，同「彷徉」，徘徊不安。
  en: In 方羊, to drift restlessly.
  usage:
    - { passage: zuo-326, lemma: 而方羊 }
- head: 執
  reading: zhí
  zh: 拿著；捉拿；持守；掌管，從事。
  en: To hold; to seize; to hold fast to; to manage.
  usage:
    - { passage: shijing-031, lemma: 執子 }
    - { passage: zuo-091, lemma: 楚執宋 }
    - { passage: shujing-003, lemma: 允執厥 }
- head: 克
  reading: kè
  zh: 能夠；戰勝，攻下；克制；好勝。
  en: To be able; to conquer; to restrain; to crave victory.
  usage:
    - { passage: shijing-255, lemma: 鮮克有 }
    - { passage: zhouyi-063, lemma: 年克之 }
    - { passage: zuo-255, lemma: 志克己 }
- head: 欲
  reading: yù
  zh: 想要；慾望；將要。
  en: To want; desire; to be about to.
  usage:
    - { passage: zuo-079, lemma: 欲加 }
    - { passage: liji-001, lemma: 長欲不 }
- head: 百
  reading: bǎi
  zh: 一百；眾多，所有；百倍。
  en: Hundred; many, all; a hundredfold.
  usage:
    - { passage: shijing-112, lemma: 三百廛 }
    - { passage: shujing-001, lemma: 百姓昭 }
    - { passage: liji-032, lemma: 己百之 }
- head: 百
  reading: mò
  zh: 通「勱」，勉力；一說指跳躍的次數。
  en: An effort (for 勱); on another view, a count of leaps.
  usage:
    - { passage: zuo-100, lemma: 三百曲 }
- head: 且
  reading: qiě
  zh: 而且，又；況且；將要；姑且；尚且。
  en: And, also; moreover; about to; for now; even.
  usage:
    - { passage: shijing-260, lemma: 明且哲 }
    - { passage: zuo-223, lemma: 且夫 }
    - { passage: liji-006, lemma: 歲且更 }
- head: 且
  reading: jū
  zh: 句末語氣詞；「次且」，行走不前；盛多；也用於名號。
  en: A final particle; 次且, to falter; plentiful; also in names.
  usage:
    - { passage: shijing-117, lemma: 椒聊且遠條且 }
    - { passage: zhouyi-044, lemma: 次且厲 }
- head: 且
  reading: cú
  zh: 通「徂」，往；一說思念所在。
  en: To go (for 徂); on another view, where one’s thoughts rest.
  usage:
    - { passage: shijing-095, lemma: 既且 }
    - { passage: shijing-093, lemma: 思且 }
- head: 司
  reading: sī
  zh: 掌管；官吏，多見於「有司」「司徒」「司馬」等官稱。
  en: To be in charge of; an official, mostly in titles such as 司馬, marshal.
  usage:
    - { passage: zuo-153, lemma: 所司也 }
    - { passage: shujing-048, lemma: 司徒 }
- head: 對
  reading: duì
  zh: 回答，多用於下對上；配合；報答。
  en: To reply, usually to a superior; to match; to respond to a favor.
  usage:
    - { passage: liji-028, lemma: 子對曰 }
    - { passage: zhouyi-025, lemma: 茂對時 }
    - { passage: shujing-053, lemma: 對揚 }
- head: 受
  reading: shòu
  zh: 接受；遭受；承接；商王紂的名。
  en: To receive; to suffer; to follow on; Shou, the name of King Zhòu of Shang.
  usage:
    - { passage: shujing-003, lemma: 謙受益 }
    - { passage: zuo-256, lemma: 猶受禍 }
    - { passage: zhouyi-068, lemma: 禮故受之以 }
- head: 敬
  reading: jìng
  zh: 恭敬，嚴肅謹慎；尊重；通「儆」，警戒。
  en: Reverence, careful attention; to respect; to be on guard (for 儆).
  usage:
    - { passage: zhouyi-002, lemma: 子敬以 }
    - { passage: shijing-197, lemma: 恭敬止 }
- head: 吉
  reading: jí
  zh: 吉利，與「凶」相對；善，美；「吉禮」指祭祀；朔日；人名。
  en: Good fortune; good, fine; festive, of sacrifices as against mourning; the month’s first day; a personal name.
  usage:
    - { passage: zhouyi-065, lemma: 分吉凶 }
    - { passage: shijing-122, lemma: 且吉兮 }
    - { passage: zuo-273, lemma: 曰吉也 }
- head: 吉
  reading: gào
  zh: 「尹吉」，鄭玄以為當作「尹告」，即伊尹之誥。
  en: In 尹吉, taken by Zheng Xuan as 尹告, the Announcement of Yi Yin.
  usage:
    - { passage: liji-034, lemma: 尹吉曰惟尹躬天 }
- head: 季
  reading: jì
  zh: 排行最幼的；一季的末月；末世；魯國的季氏。
  en: Youngest; last month of a season; a declining age; the Ji lineage of Lu.
  usage:
    - { passage: shijing-218, lemma: 孌季女 }
    - { passage: liji-012, lemma: 季春 }
    - { passage: zuo-286, lemma: 失季氏 }
- head: 取
  reading: qǔ
  zh: 拿，取得；攻取；選取；通「娶」。
  en: To take; to capture a place; to choose; to take a wife (for 娶).
  usage:
    - { passage: shijing-112, lemma: 胡取禾 }
    - { passage: zuo-223, lemma: 余取所 }
    - { passage: zhouyi-044, lemma: 勿用取女不 }
- head: 位
  reading: wèi
  zh: 位置，席位；職位，君位；爻位；就哭位。
  en: Place, station; office, throne; the place of a line; to take one’s place for wailing.
  usage:
    - { passage: liji-031, lemma: 同位以 }
    - { passage: zuo-320, lemma: 即位使 }
    - { passage: zhouyi-021, lemma: 當位利 }
- head: 奔
  reading: bēn
  zh: 奔跑，趕赴；逃亡；敗逃；女子不依禮而從人。
  en: To run, hurry to; to flee abroad; to be routed; to elope.
  usage:
    - { passage: shijing-197, lemma: 之奔維 }
    - { passage: zuo-183, lemma: 夏宋華弱來奔 }
- head: 然
  reading: rán
  zh: 這樣；對，是的；然而；詞尾，……的樣子；「然後」，這才。
  en: So, thus; correct; however; a suffix of manner; 然後, only then.
  usage:
    - { passage: liji-021, lemma: 亦然 }
    - { passage: shijing-107, lemma: 宛然左 }
    - { passage: liji-019, lemma: 學然後 }
- head: 問
  reading: wèn
  zh: 詢問；問候，聘問；饋贈；責問；通「聞」，聲譽。
  en: To ask; to ask after, visit; to send a gift; to call to account; repute (for 聞).
  usage:
    - { passage: liji-032, lemma: 審問之 }
    - { passage: liji-027, lemma: 聘問之 }
    - { passage: shijing-235, lemma: 義問有 }
- head: 親
  reading: qīn
  zh: 父母，親屬；親近，親愛；親自；《大學》「親民」一說讀為「新」。
  en: Parents, kin; to be close to, love; in person; in 親民, read by some as 新, to renew.
  usage:
    - { passage: liji-025, lemma: 尊親其 }
    - { passage: zuo-007, lemma: 曰親仁 }
    - { passage: shijing-261, lemma: 王親命 }
- head: 吳
  reading: wú
  zh: 國名，姬姓，在長江下游；人名；喧嘩。
  en: Wu, a state on the lower Yangzi; a personal name; to clamor.
  usage:
    - { passage: zuo-170, lemma: 月會吳于鍾 }
    - { passage: shijing-292, lemma: 不吳不 }
- head: 同
  reading: tóng
  zh: 相同；共同；統一；會合；酒器名；方百里之地。
  en: Same; together, to share; to unify; to assemble; a ritual cup; a hundred li square.
  usage:
    - { passage: zhouyi-065, lemma: 人同心 }
    - { passage: shijing-133, lemma: 子同袍 }
    - { passage: shujing-002, lemma: 日同律 }
- head: 厥
  reading: jué
  zh: 其，他的，那個；於是；助詞；也用於人名。
  en: His, its, their, that (an older 其); then; a particle; also in names.
  usage:
    - { passage: shujing-003, lemma: 執厥中 }
    - { passage: zuo-271, lemma: 脩厥德 }
- head: 馬
  reading: mǎ
  zh: 馬；「司馬」，掌軍政的官；投壺計勝的籌。
  en: Horse; 司馬, marshal; a score counter in pitch-pot.
  usage:
    - { passage: shujing-031, lemma: 歸馬于 }
    - { passage: zuo-171, lemma: 司馬將 }
- head: 地
  reading: dì
  zh: 大地，與「天」相對；土地，領土；地面，地點。
  en: Earth, as against Heaven; land, territory; ground, place.
  usage:
    - { passage: zhouyi-002, lemma: 曰地勢 }
    - { passage: liji-005, lemma: 量地以 }
    - { passage: shijing-189, lemma: 之地 }
- head: 亂
  reading: luàn
  zh: 混亂，叛亂；擾亂；治理；樂曲的末章。
  en: Disorder, rebellion; to disrupt; to govern well; the finale of a piece of music.
  usage:
    - { passage: zhouyi-066, lemma: 忘亂是 }
    - { passage: zuo-297, lemma: 不亂華 }
    - { passage: zuo-272, lemma: 有亂臣 }
- head: 罪
  reading: zuì
  zh: 罪過；刑罰；怪罪，治罪。
  en: Crime, fault; punishment; to blame, condemn.
  usage:
    - { passage: zuo-079, lemma: 之罪其 }
    - { passage: shujing-003, lemma: 小罪疑 }
    - { passage: zuo-043, lemma: 湯罪己 }
- head: 復
  reading: fù
  zh: 返回；恢復；再；回報，報復；招魂；免役；卦名。
  en: To return; to restore; again; to report back, repay; to call back the soul; to exempt; the hexagram Fu.
  usage:
    - { passage: zhouyi-011, lemma: 不復 }
    - { passage: zuo-255, lemma: 己復禮 }
    - { passage: liji-021, lemma: 死於道則升其乘車之左轂以其綏復 }
- head: 利
  reading: lì
  zh: 利益；有利，適宜；使得利；貪求；鋒利。
  en: Profit; beneficial; to benefit; to covet; sharp.
  usage:
    - { passage: zhouyi-066, lemma: 不利之 }
    - { passage: liji-042, lemma: 苟利國 }
    - { passage: zhouyi-065, lemma: 其利斷 }
- head: 東
  reading: dōng
  zh: 東方；向東。
  en: East; to go east.
  usage:
    - { passage: shijing-093, lemma: 其東門 }
    - { passage: liji-021, lemma: 夫人東面坐 }
- head: 書
  reading: shū
  zh: 書寫，記載；文書，書信；《尚書》；文字。
  en: To write, record; document, letter; the Documents; writing.
  usage:
    - { passage: zuo-055, lemma: 必書書 }
    - { passage: shijing-168, lemma: 簡書 }
    - { passage: zuo-192, lemma: 書曰居 }
- head: 辭
  reading: cí
  zh: 言辭，文辭；推辭，辭謝；理由，藉口；訟辭；卦爻辭。
  en: Words, phrasing; to decline; a case, pretext; a plea in court; a hexagram or line statement.
  usage:
    - { passage: zhouyi-001, lemma: 脩辭立 }
    - { passage: zuo-170, lemma: 臧辭曰 }
    - { passage: zuo-079, lemma: 無辭乎 }
- head: 城
  reading: chéng
  zh: 城牆；城邑；築城。
  en: City wall; walled town; to wall.
  usage:
    - { passage: zhouyi-011, lemma: 六城復 }
    - { passage: zuo-259, lemma: 獲城何 }
    - { passage: zuo-177, lemma: 遂城虎 }
- head: 寡
  reading: guǎ
  zh: 少；喪夫的婦人；謙稱，如「寡人」「寡君」。
  en: Few; widow; a humble word in 寡人, I (a ruler), and 寡君, our ruler.
  usage:
    - { passage: liji-019, lemma: 而寡聞 }
    - { passage: liji-009, lemma: 矜寡孤 }
    - { passage: zuo-322, lemma: 對曰寡君之 }
- head: 反
  reading: fǎn
  zh: 同「返」，返回，歸還；翻轉；違反；反而；反省。
  en: To return, give back; to turn over; to go against; on the contrary; to turn inward.
  usage:
    - { passage: liji-012, lemma: 土反其 }
    - { passage: shijing-001, lemma: 轉反側 }
    - { passage: zhouyi-039, lemma: 以反身 }
- head: 反
  reading: jí
  zh: 「反商」，鄭玄以為當作「及商」，到達商都。
  en: To reach; Zheng Xuan takes it here as an error for 及.
  usage:
    - { passage: liji-020, lemma: 殷反商 }
- head: 母
  reading: mǔ
  zh: 母親；女性尊長。
  en: Mother; an elder kinswoman.
  usage:
    - { passage: shijing-202, lemma: 父母生 }
    - { passage: zuo-001, lemma: 有母遺 }
- head: 止
  reading: zhǐ
  zh: 停止；居止；阻止，扣留；容止；《詩》中句末語氣詞。
  en: To stop; to rest in; to prevent, detain; bearing; a final particle in the Songs.
  usage:
    - { passage: zhouyi-052, lemma: 時止則 }
    - { passage: liji-043, lemma: 在止於 }
    - { passage: shijing-218, lemma: 仰止景 }
- head: 仲
  reading: zhòng
  zh: 排行第二，常用於字；一季的第二個月。
  en: Second-born, common in names; the middle month of a season.
  usage:
    - { passage: zuo-255, lemma: 仲尼 }
    - { passage: shujing-001, lemma: 殷仲秋 }
- head: 許
  reading: xǔ
  zh: 答應，允許；許嫁；國名，姜姓，在今河南許昌。
  en: To agree, allow; to betroth; Xu, a state in central Henan.
  usage:
    - { passage: zuo-154, lemma: 不許請 }
    - { passage: liji-022, lemma: 未許嫁 }
    - { passage: shijing-054, lemma: 許人 }
- head: 許
  reading: hǔ
  zh: 「許許」，伐木聲，一說眾人用力的呼聲。
  en: In 許許, the sound of felling trees or of men heaving together.
  usage:
    - { passage: shijing-165, lemma: 木許許 }
- head: 彼
  reading: bǐ
  zh: 那，那個；他，他們，對方。
  en: That, those; he, they, the other side.
  usage:
    - { passage: shijing-113, lemma: 適彼樂 }
    - { passage: liji-003, lemma: 如彼君 }
- head: 七
  reading: qī
  zh: 七；第七。
  en: Seven; seventh.
  usage:
    - { passage: zhouyi-063, lemma: 曰七日 }
    - { passage: shijing-154, lemma: 七月 }
- head: 葬
  reading: zàng
  zh: 埋葬；葬禮。
  en: To bury; burial.
  usage:
    - { passage: zhouyi-066, lemma: 之葬者 }
- head: 亡
  reading: wáng
  zh: 滅亡；逃亡；失去，消失；死。
  en: To perish; to flee into exile; to lose, vanish; to die.
  usage:
    - { passage: zuo-064, lemma: 將亡聽 }
    - { passage: zhouyi-057, lemma: 悔亡田 }
- head: 亡
  reading: wú
  zh: 通「無」，沒有。
  en: To lack; there is none (for 無).
  usage:
    - { passage: liji-003, lemma: 有亡惡 }
    - { passage: liji-016, lemma: 亡則中 }
- head: 義
  reading: yì
  zh: 合宜的道理，正當；道義，本分；意義。
  en: Rightness, what is fitting; duty; meaning.
  usage:
    - { passage: zuo-001, lemma: 不義必 }
    - { passage: liji-026, lemma: 臣之義也 }
- head: 孔
  reading: kǒng
  zh: 很，甚；大；姓氏，如孔子。
  en: Very; great; the surname Kong, as in Confucius.
  usage:
    - { passage: shijing-169, lemma: 心孔疚 }
    - { passage: liji-028, lemma: 孔子對 }
- head: 外
  reading: wài
  zh: 外面，外部；國外；疏遠；母族或妻族的。
  en: Outside, outer; abroad; to keep at a distance; related through mother or wife.
  usage:
    - { passage: zhouyi-002, lemma: 方外敬 }
    - { passage: zuo-171, lemma: 人外寧 }
- head: 政
  reading: zhèng
  zh: 政事，政令；政權；通「征」，賦役。
  en: Government, policy; political power; a levy (for 征).
  usage:
    - { passage: liji-028, lemma: 曰政者 }
    - { passage: zuo-320, lemma: 為政 }
    - { passage: liji-005, lemma: 月不從政 }
- head: 居
  reading: jū
  zh: 居住；處於；坐；平時；安置；積蓄。
  en: To dwell; to be in, occupy; to sit; ordinarily; to settle; to store up.
  usage:
    - { passage: shujing-034, lemma: 公居東 }
    - { passage: zuo-192, lemma: 曰居安 }
    - { passage: liji-005, lemma: 凡居民量 }
- head: 居
  reading: jī
  zh: 語氣詞，表疑問或感嘆。
  en: A particle of questioning or exclamation.
  usage:
    - { passage: liji-003, lemma: 何居 }
    - { passage: shijing-029, lemma: 日居月諸出 }
- head: 多
  reading: duō
  zh: 多，與「少」相對；稱許；只，適足以。
  en: Many, much; to praise; merely.
  usage:
    - { passage: zuo-001, lemma: 曰多行 }
    - { passage: shijing-235, lemma: 求多福 }
- head: 長
  reading: zhǎng
  zh: 年長；首領；生長，助長；養育。
  en: Elder; chief; to grow, foster; to rear.
  usage:
    - { passage: zuo-325, lemma: 而長者 }
    - { passage: shujing-037, lemma: 惟長不 }
    - { passage: liji-001, lemma: 可長欲 }
- head: 長
  reading: cháng
  zh: 長，與「短」相對；長久；長處。
  en: Long; lasting; a strong point.
  usage:
    - { passage: zuo-147, lemma: 之長不 }
    - { passage: zhouyi-003, lemma: 可長也 }
- head: 求
  reading: qiú
  zh: 尋求；請求；責求。
  en: To seek; to ask for; to demand.
  usage:
    - { passage: shijing-235, lemma: 自求多 }
    - { passage: zuo-021, lemma: 向求成 }
    - { passage: shujing-013, lemma: 不求備 }
- head: 予
  reading: yú
  zh: 我，我的。
  en: I, me, my.
  usage:
    - { passage: liji-004, lemma: 曰予唯 }
    - { passage: shujing-023, lemma: 時予之 }
- head: 予
  reading: yǔ
  zh: 給予。
  en: To give.
  usage:
    - { passage: shijing-053, lemma: 以予之 }
- head: 室
  reading: shì
  zh: 房屋，堂後的內室；家，家族；妻；家產；墓穴；星宿名。
  en: House, inner room; household, ruling house; wife; family property; grave; the House constellation.
  usage:
    - { passage: shijing-089, lemma: 其室則 }
    - { passage: shujing-036, lemma: 王室 }
    - { passage: zuo-243, lemma: 其室而 }
- head: 敗
  reading: bài
  zh: 戰敗；打敗；毀壞，衰敗；「敗績」，大敗。
  en: To be defeated; to defeat; to ruin, decay; 敗績, to be routed.
  usage:
    - { passage: shujing-059, lemma: 師敗績 }
    - { passage: zuo-066, lemma: 又敗諸 }
    - { passage: zuo-015, lemma: 之敗由 }
- head: 哉
  reading: zāi
  zh: 語氣詞，表感嘆、反問或勸勉；通「才」，始。
  en: A particle of exclamation, rhetorical question or urging; to begin (for 才).
  usage:
    - { passage: zhouyi-002, lemma: 至哉坤 }
    - { passage: shijing-065, lemma: 人哉 }
    - { passage: shujing-037, lemma: 常汝念哉 }
- head: 信
  reading: xìn
  zh: 誠信；相信；確實；憑證；連住兩夜。
  en: Good faith; to believe; truly; a token; to stay two nights.
  usage:
    - { passage: zuo-003, lemma: 曰信不 }
    - { passage: shujing-010, lemma: 不信朕 }
    - { passage: zuo-261, lemma: 猶信 }
- head: 信
  reading: shēn
  zh: 通「伸」，伸展。
  en: To stretch out (for 伸).
  usage:
    - { passage: zhouyi-066, lemma: 求信也 }
    - { passage: liji-042, lemma: 竟信其 }
- head: 后
  reading: hòu
  zh: 君主；王后；通「後」；「后土」，土神。
  en: Sovereign; queen; after (for 後); 后土, the god of the soil.
  usage:
    - { passage: shujing-029, lemma: 則后虐 }
    - { passage: zuo-096, lemma: 為后 }
    - { passage: liji-043, lemma: 而后家 }
- head: 右
  reading: yòu
  zh: 右邊；車右，戰車右側的武士；右軍；通「佑」，幫助。
  en: Right side; spearman on the right; army of the right; to help (for 佑).
  usage:
    - { passage: liji-013, lemma: 尚右手 }
    - { passage: liji-003, lemma: 為右 }
    - { passage: shijing-236, lemma: 保右命 }
- head: 車
  reading: chē
  zh: 車，多指馬車、戰車；牙床。
  en: Carriage, chariot, cart; jawbone.
  usage:
    - { passage: liji-031, lemma: 及車馬 }
    - { passage: zuo-074, lemma: 輔車相 }
- head: 車
  reading: jū
  zh: 「車」的舊讀，用於人名「子車」等。
  en: An older reading of 車, kept in names such as Ziju.
  usage:
    - { passage: zuo-275, lemma: 子車曰眾 }
- head: 弟
  reading: dì
  zh: 弟弟；年少者，子弟。
  en: Younger brother; the young.
  usage:
    - { passage: shijing-164, lemma: 兄弟 }
    - { passage: zuo-228, lemma: 子弟子 }
- head: 弟
  reading: tì
  zh: 同「悌」，敬順兄長；「豈弟」，和樂平易。
  en: Respectful to elders (same as 悌); 豈弟, genial and easy.
  usage:
    - { passage: liji-025, lemma: 而弟達 }
    - { passage: shijing-174, lemma: 豈弟君 }
- head: 帥
  reading: shuài
  zh: 率領；主將；遵循。
  en: To lead; commander; to follow.
  usage:
    - { passage: zuo-122, lemma: 生帥師 }
    - { passage: liji-008, lemma: 王帥而 }
- head: 終
  reading: zhōng
  zh: 終了，結局；終究；整個；壽終；既。
  en: End, to finish; in the end; the whole of; to die; both, already.
  usage:
    - { passage: shijing-255, lemma: 有終 }
    - { passage: zhouyi-066, lemma: 俟終日 }
    - { passage: liji-008, lemma: 乃終武 }
- head: 秦
  reading: qín
  zh: 國名，嬴姓，在今陝西；也作姓氏、地名。
  en: Qin, a state in present Shaanxi; also a surname and place name.
  usage:
    - { passage: shujing-059, lemma: 秦穆 }
    - { passage: zuo-107, lemma: 月秦人 }
- head: 南
  reading: nán
  zh: 南方；向南；南方的樂歌，如《周南》《召南》。
  en: South; southward; the music of the south, as in the first two groups of Airs.
  usage:
    - { passage: shijing-032, lemma: 自南吹 }
    - { passage: shijing-172, lemma: 南山 }
- head: 猶
  reading: yóu
  zh: 還，尚且；如同；通「猷」，謀略；「猶與」，猶豫。
  en: Still, even; to be like; a plan (for 猷); 猶與, to hesitate.
  usage:
    - { passage: zuo-291, lemma: 獸猶鬭 }
    - { passage: zuo-005, lemma: 兵猶火 }
    - { passage: shijing-178, lemma: 其猶 }
- head: 猶
  reading: yáo
  zh: 通「搖」，身體搖動。
  en: To sway (for 搖).
  usage:
    - { passage: liji-004, lemma: 斯猶猶 }
- head: 兮
  reading: xī
  zh: 詩歌中的語氣詞，舒緩聲調，略同「啊」。
  en: A sung particle in verse, like “ah” or “oh.”
  usage:
    - { passage: shijing-057, lemma: 倩兮美 }
    - { passage: shijing-072, lemma: 蕭兮一 }
- head: 家
  reading: jiā
  zh: 家庭，住所；卿大夫的家族與采邑；王室，國家；成家。
  en: Family, home; a grandee’s house and estate; the ruling house; to marry.
  usage:
    - { passage: zhouyi-002, lemma: 之家必 }
    - { passage: liji-012, lemma: 私家非 }
    - { passage: zuo-013, lemma: 國家定 }
- head: 獻
  reading: xiàn
  zh: 進獻；敬酒；賢者；諡號。
  en: To present; to offer wine; a worthy man; a posthumous name.
  usage:
    - { passage: shijing-299, lemma: 來獻其 }
    - { passage: zuo-171, lemma: 豎獻飲 }
    - { passage: liji-004, lemma: 晉獻公 }
- head: 獻
  reading: suō
  zh: 刻有疏紋的；「汁獻」，摩挲鬱金取汁的香酒。
  en: Openly carved; in 汁獻, wine scented with crushed herbs.
  usage:
    - { passage: liji-015, lemma: 周獻豆 }
    - { passage: liji-012, lemma: 汁獻涗 }
- head: 西
  reading: xī
  zh: 西方；向西。
  en: West; westward.
  usage:
    - { passage: shijing-203, lemma: 明西有 }
    - { passage: zuo-168, lemma: 領西望 }
- head: 宗
  reading: zōng
  zh: 宗廟，祖先；宗族，嫡系；尊崇；朝見；掌禮之官。
  en: Ancestral temple, ancestor; lineage, its main line; to honor; to attend court; ritual officer.
  usage:
    - { passage: liji-045, lemma: 事宗廟 }
    - { passage: zuo-056, lemma: 夫宗婦 }
    - { passage: shujing-006, lemma: 朝宗于 }
- head: 宗
  reading: yǒng
  zh: 通「禜」，祭星或禳除水旱的祭壇。
  en: An altar for the stars or for averting flood and drought (for 禜).
  usage:
    - { passage: liji-024, lemma: 幽宗祭 }
- head: 物
  reading: wù
  zh: 萬物，事物；事實，內容；種類；毛色，旗色；典章。
  en: Things, creatures; substance; kind; distinguishing color; institutions.
  usage:
    - { passage: liji-012, lemma: 萬物本 }
    - { passage: zhouyi-037, lemma: 有物而 }
    - { passage: zhouyi-013, lemma: 辨物 }
- head: 功
  reading: gōng
  zh: 功績，成效；工作；「大功」「小功」，喪服名。
  en: Merit, achievement; work; 大功 and 小功, grades of mourning dress.
  usage:
    - { passage: zuo-211, lemma: 立功其 }
    - { passage: shijing-154, lemma: 宮功 }
    - { passage: liji-005, lemma: 大功之 }
- head: 失
  reading: shī
  zh: 失去；錯過；違背；過失。
  en: To lose; to miss; to fail in; a fault.
  usage:
    - { passage: liji-043, lemma: 國失眾 }
    - { passage: zhouyi-052, lemma: 不失其 }
    - { passage: liji-019, lemma: 其失者 }
- head: 失
  reading: yì
  zh: 通「佚」，安逸放縱。
  en: Ease, indulgence (for 佚).
  usage:
    - { passage: zuo-286, lemma: 其失季 }
- head: 乘
  reading: shèng
  zh: 四馬一車為一乘；兵車；四個一組。
  en: A chariot and four, as a unit; a war chariot; a set of four.
  usage:
    - { passage: zuo-250, lemma: 千乘 }
    - { passage: shijing-222, lemma: 車乘馬 }
- head: 乘
  reading: chéng
  zh: 乘坐，駕；登上；趁；凌駕，《易》指陰爻在陽爻之上。
  en: To ride, drive; to mount; to take advantage of; to override, of a yin line above a yang.
  usage:
    - { passage: shijing-214, lemma: 子乘其 }
    - { passage: zhouyi-054, lemma: 柔乘剛 }
- head: 婦
  reading: fù
  zh: 已婚女子，妻；兒媳。
  en: Married woman, wife; daughter-in-law.
  usage:
    - { passage: zuo-266, lemma: 夫婦皆 }
    - { passage: zuo-165, lemma: 氏婦以 }
- head: 往
  reading: wǎng
  zh: 去，前往；過去的；以後。
  en: To go; past; onward.
  usage:
    - { passage: liji-001, lemma: 尚往來 }
    - { passage: zhouyi-026, lemma: 言往行 }
- head: 莫
  reading: mò
  zh: 沒有誰，沒有什麼；不，不要；安定；「莫敖」，楚官名。
  en: No one, nothing; not, do not; settled; 莫敖, mo’ao, an office in Chu.
  usage:
    - { passage: shijing-164, lemma: 人莫如 }
    - { passage: zuo-130, lemma: 善莫大 }
- head: 莫
  reading: mù
  zh: 同「暮」，傍晚，時節將盡；野菜名。
  en: Evening, late in the year (same as 暮); a wild vegetable.
  usage:
    - { passage: liji-046, lemma: 朝莫不 }
    - { passage: shijing-207, lemma: 云莫采 }
- head: 已
  reading: yǐ
  zh: 停止；已經；太，過分；隨後；「而已」，罷了。
  en: To stop; already; too much; afterward; 而已, and that is all.
  usage:
    - { passage: shijing-090, lemma: 不已 }
    - { passage: shijing-257, lemma: 友已譖 }
    - { passage: liji-036, lemma: 情而已矣 }
- head: 令
  reading: lìng
  zh: 命令，政令；使；美好；時令；「令尹」，楚國執政。
  en: Order, to command; to cause; good, fine; seasonal ordinance; 令尹, prime minister of Chu.
  usage:
    - { passage: liji-034, lemma: 所令從 }
    - { passage: shijing-223, lemma: 此令兄 }
    - { passage: liji-006, lemma: 春行秋令則其國 }
- head: 令
  reading: líng
  zh: 「令狐」，地名；「脊令」，鳥名；「令令」，鈴環聲。
  en: In Linghu, a place; 脊令, wagtail; 令令, jingling.
  usage:
    - { passage: zuo-095, lemma: 圍令狐 }
    - { passage: shijing-164, lemma: 脊令在 }
    - { passage: shijing-103, lemma: 盧令令 }
- head: 重
  reading: zhòng
  zh: 沉重；重要，貴重；看重；莊重；加重。
  en: Heavy; important; to value; grave; to add to.
  usage:
    - { passage: shujing-003, lemma: 惟重與 }
    - { passage: liji-026, lemma: 莫重於 }
    - { passage: liji-014, lemma: 容重手 }
- head: 重
  reading: chóng
  zh: 再次，重疊；層；初喪時依神的木架；也用於人名。
  en: Again, doubled; layer; a temporary stand for the spirit of the dead; also in names.
  usage:
    - { passage: zuo-092, lemma: 不重傷 }
    - { passage: shujing-050, lemma: 敷重豐 }
    - { passage: liji-004, lemma: 公子重耳對 }
- head: 重
  reading: tóng
  zh: 通「穜」，早種晚熟的穀；通「童」，兒童。
  en: Late-ripening grain (for 穜); a boy (for 童).
  usage:
    - { passage: shijing-154, lemma: 稷重穋 }
    - { passage: liji-004, lemma: 殤重汪 }
- head: 疾
  reading: jí
  zh: 疾病；痛恨，嫉妒；急速；暴虐。
  en: Illness; to hate, envy; swift; harsh.
  usage:
    - { passage: zuo-164, lemma: 曰疾不 }
    - { passage: shujing-058, lemma: 冒疾以 }
    - { passage: shijing-255, lemma: 疾威 }
- head: 實
  reading: shí
  zh: 確實，正是；充實；實情，實惠；果實；裝入。
  en: Really, it is … that; solid, full; fact, substance; fruit; to fill.
  usage:
    - { passage: zuo-217, lemma: 晉實用 }
    - { passage: zhouyi-026, lemma: 篤實輝 }
    - { passage: liji-033, lemma: 而實不 }
- head: 實
  reading: zhì
  zh: 通「至」，來到，指前來報喪。
  en: To come, here with news of a death (for 至).
  usage:
    - { passage: liji-021, lemma: 亦曰吾子之外私寡大夫某不祿使某實 }
- head: 雖
  reading: suī
  zh: 雖然；即使。
  en: Although; even if.
  usage:
    - { passage: shijing-235, lemma: 周雖舊 }
    - { passage: liji-013, lemma: 子雖老 }
- head: 八
  reading: bā
  zh: 八；第八。
  en: Eight; eighth.
  usage:
    - { passage: zhouyi-065, lemma: 摩八卦 }
    - { passage: shijing-154, lemma: 瓜八月 }
- head: 左
  reading: zuǒ
  zh: 左邊；車左；左軍；通「佐」，輔助；「左右」，近臣，又指支配。
  en: Left side; archer on the left; army of the left; to assist (for 佐); 左右, attendants, or to control.
  usage:
    - { passage: liji-013, lemma: 門左女 }
    - { passage: zhouyi-011, lemma: 以左右 }
    - { passage: shujing-054, lemma: 賴左右 }
- head: 神
  reading: shén
  zh: 神靈；神妙莫測；精神。
  en: Spirit, god; wondrous, unfathomable; the vital spirit.
  usage:
    - { passage: zuo-019, lemma: 民神之 }
    - { passage: zhouyi-065, lemma: 知神武 }
- head: 過
  reading: guò
  zh: 過錯；經過，探訪；超過，過度；責備；卦名有「大過」「小過」。
  en: Fault; to pass by, visit; to exceed; to blame; in the hexagrams Daguo and Xiaoguo.
  usage:
    - { passage: zuo-130, lemma: 無過過 }
    - { passage: zuo-108, lemma: 使過冀 }
    - { passage: liji-001, lemma: 不過三 }
- head: 過
  reading: guō
  zh: 古國名；澗名；人名。
  en: Guo, an ancient state; also a stream and a personal name.
  usage:
    - { passage: zuo-181, lemma: 于過處 }
    - { passage: shijing-250, lemma: 其過澗 }
- head: 惡
  reading: wù
  zh: 厭惡，憎恨；毀謗；忌諱。
  en: To hate, dislike; to slander; to dread.
  usage:
    - { passage: liji-043, lemma: 能惡人 }
    - { passage: zuo-001, lemma: 遂惡之 }
- head: 惡
  reading: è
  zh: 邪惡，罪惡；壞，粗劣；醜陋。
  en: Evil; bad, poor; ugly.
  usage:
    - { passage: zhouyi-014, lemma: 遏惡揚 }
    - { passage: zuo-163, lemma: 亦惡庚 }
- head: 惡
  reading: wū
  zh: 哪裡，怎麼。
  en: Where; how.
  usage:
    - { passage: liji-003, lemma: 吾惡乎 }
    - { passage: zuo-030, lemma: 命惡用 }
- head: 惡
  reading: hū
  zh: 「惡池」，即滹沱河。
  en: In 惡池, the Hutuo River.
  usage:
    - { passage: liji-011, lemma: 於惡池 }
- head: 无
  reading: wú
  zh: 同「無」，沒有，《周易》用此字形。
  en: No, without; the form of 無 used in the Zhouyi.
  usage:
    - { passage: zhouyi-011, lemma: 三无平 }
    - { passage: zhouyi-028, lemma: 世无悶 }
- head: 眾
  reading: zhòng
  zh: 眾人，民眾；軍隊；眾多。
  en: The multitude; troops; many.
  usage:
    - { passage: liji-043, lemma: 得眾則 }
    - { passage: zuo-025, lemma: 在眾 }
- head: 陽
  reading: yáng
  zh: 陽氣，與「陰」相對；山南水北；太陽，溫暖；鮮明；假裝。
  en: Yang, as against yin; south of a hill or north of a river; sun, warmth; bright; to feign.
  usage:
    - { passage: zhouyi-065, lemma: 一陽之 }
    - { passage: shujing-031, lemma: 之陽放 }
    - { passage: shijing-154, lemma: 載陽有 }
- head: 善
  reading: shàn
  zh: 好，善良；善事，善人；擅長；親善；稱許。
  en: Good; good deeds or people; skilled at; to be on good terms; to approve.
  usage:
    - { passage: liji-043, lemma: 至善 }
    - { passage: zuo-007, lemma: 仁善鄰 }
    - { passage: zuo-260, lemma: 曰善哉 }
- head: 世
  reading: shì
  zh: 世代；時代，世間；世世相承；「世子」，嗣君。
  en: Generation; age, the world; hereditary; 世子, heir.
  usage:
    - { passage: liji-045, lemma: 後世也 }
    - { passage: zhouyi-028, lemma: 遯世无 }
    - { passage: zuo-263, lemma: 許世子 }
- head: 蔡
  reading: cài
  zh: 國名，姬姓，在今河南上蔡一帶；占卜用的大龜；《禹貢》要服的外區。
  en: Cai, a state in southern Henan; a great divining tortoise; an outer band of Yu’s realm.
  usage:
    - { passage: zuo-304, lemma: 圍蔡報 }
    - { passage: shujing-006, lemma: 里蔡 }
- head: 蔡
  reading: sà
  zh: 流放。
  en: To banish.
  usage:
    - { passage: zuo-236, lemma: 而蔡蔡 }
- head: 難
  reading: nàn
  zh: 災難，禍亂；仇怨；拒斥，責難。
  en: Calamity, strife; enmity; to repel, challenge.
  usage:
    - { passage: zuo-065, lemma: 魯難未 }
    - { passage: shujing-002, lemma: 而難任 }
- head: 難
  reading: nán
  zh: 困難，不容易；感到為難。
  en: Difficult; to find hard.
  usage:
    - { passage: shujing-043, lemma: 艱難乃 }
    - { passage: zuo-336, lemma: 亦難乎 }
- head: 難
  reading: nuó
  zh: 通「儺」，驅除疫鬼的儀式；茂盛的樣子；人名。
  en: A rite to drive out pestilence (for 儺); luxuriant; a personal name.
  usage:
    - { passage: liji-006, lemma: 乃難以 }
    - { passage: shijing-228, lemma: 有難 }
- head: 難
  reading: nǎn
  zh: 通「戁」，敬畏。
  en: Reverent, in awe (for 戁).
  usage:
    - { passage: liji-042, lemma: 齊難其 }
- head: 志
  reading: zhì
  zh: 心意，志向；記載，古書；記住；標的。
  en: Intent, aspiration; a record, old book; to remember; a mark.
  usage:
    - { passage: shujing-002, lemma: 言志歌 }
    - { passage: zuo-170, lemma: 前志有 }
    - { passage: shujing-018, lemma: 有志 }
- head: 哭
  reading: kū
  zh: 放聲哭，多指喪禮中的哭弔。
  en: To wail, especially as a rite of mourning.
  usage:
    - { passage: zuo-213, lemma: 而哭 }
    - { passage: liji-004, lemma: 而往哭之 }
- head: 或
  reading: huò
  zh: 有人，有的；有時，或許；或者；加強否定的助詞；通「惑」。
  en: Someone, some; sometimes, perhaps; or; at all, after a negative; confused (for 惑).
  usage:
    - { passage: liji-003, lemma: 或曰君 }
    - { passage: zhouyi-032, lemma: 德或承 }
    - { passage: liji-024, lemma: 祀或立 }
- head: 拜
  reading: bài
  zh: 跪地拱手俯首行禮；拜謝；屈折。
  en: To bow, kneeling with joined hands; to give thanks; to bend.
  usage:
    - { passage: shujing-022, lemma: 說拜稽 }
    - { passage: liji-014, lemma: 夫拜賜 }
- head: 始
  reading: shǐ
  zh: 開始，起初；才，第一次。
  en: To begin, beginning; for the first time.
  usage:
    - { passage: liji-043, lemma: 終始知 }
    - { passage: zuo-170, lemma: 離始通 }
- head: 帝
  reading: dì
  zh: 上帝；五方之神；堯、舜等上古君主。
  en: The Lord on High; the god of a quarter; an early emperor such as Yao or Shun.
  usage:
    - { passage: shujing-013, lemma: 上帝不 }
    - { passage: shujing-002, lemma: 載帝乃 }
- head: 田
  reading: tián
  zh: 田地；打獵；耕種；一種大鼓。
  en: Field; to hunt; to farm; a large drum.
  usage:
    - { passage: shujing-018, lemma: 服田力 }
    - { passage: zuo-130, lemma: 子田於 }
- head: 田
  reading: diàn
  zh: 通「佃」，耕種。
  en: To till (for 佃).
  usage:
    - { passage: shijing-102, lemma: 無田甫 }
- head: 易
  reading: yì
  zh: 改變，交換；容易；平易；輕視；整治；《周易》。
  en: To change, exchange; easy; easygoing; to slight; to tend; the Changes.
  usage:
    - { passage: liji-005, lemma: 不易其 }
    - { passage: shijing-288, lemma: 不易哉 }
    - { passage: liji-027, lemma: 易曰 }
- head: 山
  reading: shān
  zh: 山；《易》中艮卦之象。
  en: Mountain, hill; the image of the trigram Gen.
  usage:
    - { passage: shujing-033, lemma: 為山九 }
    - { passage: zhouyi-056, lemma: 曰山上 }
- head: 軍
  reading: jūn
  zh: 軍隊；最大的編制單位；駐紮。
  en: Army; the largest unit of troops; to encamp.
  usage:
    - { passage: liji-025, lemma: 軍旅 }
    - { passage: zuo-244, lemma: 中軍卑 }
    - { passage: zuo-026, lemma: 絞軍其 }
- head: 平
  reading: píng
  zh: 平坦；太平，平定；公平；講和；諡號。
  en: Level; at peace, to pacify; fair; to make peace; a posthumous name.
  usage:
    - { passage: zhouyi-011, lemma: 无平不 }
    - { passage: liji-043, lemma: 下平 }
    - { passage: zuo-124, lemma: 齊平 }
- head: 平
  reading: pián
  zh: 「平平」，治理得井然有序。
  en: In 平平, well ordered.
  usage:
    - { passage: shujing-032, lemma: 道平平 }
    - { passage: shijing-222, lemma: 平平 }
- head: 魯
  reading: lǔ
  zh: 國名，姬姓，周公之後，都曲阜。
  en: Lu, the state of the Duke of Zhou’s descendants, centered on Qufu.
  usage:
    - { passage: zuo-238, lemma: 與魯春 }
    - { passage: shijing-300, lemma: 保魯 }
- head: 宮
  reading: gōng
  zh: 房屋，宮室；宗廟；五音之首；宮刑。
  en: House, palace; temple; the first note of the scale; castration.
  usage:
    - { passage: zhouyi-047, lemma: 入于其宮不見其妻不 }
    - { passage: zuo-183, lemma: 襄宮 }
    - { passage: liji-020, lemma: 宮亂 }
- head: 趙
  reading: zhào
  zh: 晉國的趙氏；鋤地，鋒利。
  en: The Zhao lineage of Jin; to cut into the soil.
  usage:
    - { passage: zuo-115, lemma: 對曰趙衰冬 }
    - { passage: shijing-291, lemma: 斯趙以 }
- head: 孟
  reading: mèng
  zh: 排行最長；一季的首月；魯國的孟氏；也用於地名。
  en: Eldest; first month of a season; the Meng lineage of Lu; also in place names.
  usage:
    - { passage: shijing-083, lemma: 彼美孟姜德 }
    - { passage: liji-006, lemma: 孟夏行 }
    - { passage: liji-004, lemma: 曰孟氏 }
- head: 好
  reading: hào
  zh: 喜愛；友好，邦交。
  en: To love, be fond of; friendship, good relations.
  usage:
    - { passage: liji-032, lemma: 曰好學 }
    - { passage: liji-045, lemma: 之好上 }
- head: 好
  reading: hǎo
  zh: 美好；善。
  en: Good; beautiful.
  usage:
    - { passage: shijing-001, lemma: 子好逑 }
    - { passage: zhouyi-061, lemma: 有好爵 }
- head: 衣
  reading: yī
  zh: 衣服；上衣，與「裳」相對。
  en: Clothes; upper garment, as against the skirt.
  usage:
    - { passage: shijing-154, lemma: 授衣 }
    - { passage: shijing-150, lemma: 羽衣裳 }
- head: 衣
  reading: yì
  zh: 穿；給人穿；覆蓋。
  en: To wear; to clothe; to cover.
  usage:
    - { passage: zuo-172, lemma: 不衣帛 }
    - { passage: shijing-189, lemma: 載衣之裼 }
    - { passage: zhouyi-066, lemma: 厚衣之 }
- head: 衣
  reading: zī
  zh: 「衣衰」，鄭玄以為當作「齊衰」。
  en: In 衣衰, read by Zheng Xuan as 齊衰, hemmed sackcloth.
  usage:
    - { passage: liji-004, lemma: 也衣衰 }
- head: 庶
  reading: shù
  zh: 眾多；平民；非嫡出的；但願，或許；「庶幾」，差不多。
  en: Numerous; commoner; born of a concubine; one may hope; 庶幾, almost.
  usage:
    - { passage: zhouyi-022, lemma: 明庶政 }
    - { passage: liji-016, lemma: 主庶子 }
    - { passage: zuo-019, lemma: 國庶免 }
- head: 邑
  reading: yì
  zh: 城邑；采邑；國都；「敝邑」，謙稱本國。
  en: Town; fief; capital; 敝邑, our humble state.
  usage:
    - { passage: liji-005, lemma: 制邑度 }
    - { passage: zuo-207, lemma: 其邑將 }
    - { passage: zuo-270, lemma: 敝邑無 }
- head: 邾
  reading: zhū
  zh: 國名，曹姓，在今山東鄒城，又稱邾婁。
  en: Zhu, a small state south of Lu, also called Zhulou.
  usage:
    - { passage: zuo-029, lemma: 邾人 }
    - { passage: liji-004, lemma: 邾婁定 }
- head: 廟
  reading: miào
  zh: 供奉祖先的宗廟。
  en: Ancestral temple.
  usage:
    - { passage: liji-045, lemma: 宗廟而 }
    - { passage: shijing-266, lemma: 清廟肅 }
- head: 內
  reading: nèi
  zh: 裡面；內心；國內；家中，內室；妻妾。
  en: Inside; inward; within the state; the inner quarters; wives and concubines.
  usage:
    - { passage: shujing-050, lemma: 之內 }
    - { passage: zhouyi-002, lemma: 直內義 }
    - { passage: zuo-171, lemma: 有內憂 }
- head: 內
  reading: nà
  zh: 同「納」，接納，放入，進獻。
  en: To admit, bring in, present (same as 納).
  usage:
    - { passage: liji-004, lemma: 弗內也 }
    - { passage: liji-011, lemma: 內金 }
- head: 聽
  reading: tīng
  zh: 聽；聽從；治理，審理；任憑。
  en: To listen; to obey; to attend to affairs, hear a case; to allow.
  usage:
    - { passage: liji-043, lemma: 見聽而 }
    - { passage: zuo-147, lemma: 必聽命 }
    - { passage: shujing-055, lemma: 師聽五 }
- head: 初
  reading: chū
  zh: 開始；當初，《左傳》用以追敘；首次；卦的最下一爻。
  en: Beginning; earlier, opening a flashback in the Zuo Tradition; for the first time; the bottom line of a hexagram.
  usage:
    - { passage: shijing-255, lemma: 有初鮮 }
    - { passage: zuo-108, lemma: 初臼 }
    - { passage: zhouyi-002, lemma: 初六 }
- head: 尹
  reading: yǐn
  zh: 官長，如「令尹」；治理；姓氏，又指伊尹。
  en: Chief official, as in 令尹; to govern; a surname, also Yi Yin.
  usage:
    - { passage: zuo-134, lemma: 令尹子 }
    - { passage: shujing-049, lemma: 汝尹茲 }
    - { passage: shujing-014, lemma: 伊尹曰 }
- head: 尹
  reading: yún
  zh: 通「筠」；「孚尹」，玉的光彩。
  en: In 孚尹, the luster of jade.
  usage:
    - { passage: liji-049, lemma: 孚尹旁 }
- head: 申
  reading: shēn
  zh: 重複，再三；申明；地支第九位；國名，姜姓；氏名。
  en: To repeat, reinforce; to declare; the ninth earthly branch; the state or lineage Shen.
  usage:
    - { passage: zuo-168, lemma: 心申之 }
    - { passage: zuo-072, lemma: 戊申縊 }
    - { passage: shijing-259, lemma: 申伯番 }
- head: 卿
  reading: qīng
  zh: 天子、諸侯的執政大臣，位在大夫之上。
  en: Minister, ranking above a grandee.
  usage:
    - { passage: liji-005, lemma: 九卿大 }
    - { passage: zuo-335, lemma: 上卿盟 }
- head: 維
  reading: wéi
  zh: 句首或句中助詞；是；只有；繫住，維繫；角隅。
  en: An opening or emphatic particle; to be; only; to tie, hold together; a corner.
  usage:
    - { passage: shijing-197, lemma: 維桑 }
    - { passage: shijing-235, lemma: 命維新 }
- head: 北
  reading: běi
  zh: 北方；向北；敗逃。
  en: North; northward; to flee in defeat.
  usage:
    - { passage: liji-003, lemma: 南北之 }
    - { passage: shijing-229, lemma: 池北流 }
- head: 北
  reading: bèi
  zh: 通「背」，分開。
  en: To separate (for 背).
  usage:
    - { passage: shujing-002, lemma: 分北三 }
- head: 還
  reading: huán
  zh: 返回；歸還；退避；環繞。
  en: To return; to give back; to draw back; to circle.
  usage:
    - { passage: zuo-250, lemma: 而還游 }
- head: 還
  reading: xuán
  zh: 通「旋」，轉身，回轉；隨即；輕捷。
  en: To turn, turn back (for 旋); at once; nimble.
  usage:
    - { passage: zuo-219, lemma: 左還入 }
    - { passage: liji-004, lemma: 形還葬 }
- head: 官
  reading: guān
  zh: 官職，官吏；任官；職分；官府。
  en: Office, official; to appoint; function; government building.
  usage:
    - { passage: shujing-022, lemma: 百官乃 }
    - { passage: shujing-004, lemma: 能官人 }
    - { passage: liji-020, lemma: 地官矣 }
- head: 謀
  reading: móu
  zh: 謀劃，商議；計策；圖謀。
  en: To plan, consult; a plan; to plot against.
  usage:
    - { passage: zhouyi-006, lemma: 事謀始 }
    - { passage: shujing-048, lemma: 敗謀怠 }
    - { passage: zuo-297, lemma: 不謀夏 }
- head: 和
  reading: hé
  zh: 和諧，和睦；調和；溫和；車鈴；掌曆的和氏。
  en: Harmony; to blend; mild; a carriage bell; the He family of astronomers.
  usage:
    - { passage: zuo-025, lemma: 在和不 }
    - { passage: zuo-267, lemma: 夫和之 }
    - { passage: shujing-001, lemma: 羲和欽 }
- head: 和
  reading: hè
  zh: 應和，跟著唱。
  en: To answer in song, respond.
  usage:
    - { passage: zhouyi-061, lemma: 子和之 }
    - { passage: shijing-085, lemma: 予和女 }
- head: 唯
  reading: wéi
  zh: 只，只有；因為；聽憑；句首助詞。
  en: Only; just because; as one pleases; an opening particle.
  usage:
    - { passage: zhouyi-001, lemma: 者其唯聖人 }
    - { passage: liji-004, lemma: 予唯不 }
    - { passage: zuo-210, lemma: 門唯人 }
- head: 唯
  reading: wěi
  zh: 恭敬的應答聲；「唯唯」，魚相隨出入的樣子。
  en: A prompt, respectful “yes”; 唯唯, swimming freely one after another.
  usage:
    - { passage: zuo-302, lemma: 曰唯 }
    - { passage: shijing-104, lemma: 魚唯唯 }
- head: 唯
  reading: suī
  zh: 通「雖」，即使。
  en: Even (for 雖).
  usage:
    - { passage: liji-033, lemma: 曰唯天 }
- head: 思
  reading: sī
  zh: 思考；思念；心思；《詩》中的語氣詞。
  en: To think; to long for; thoughts; a particle in the Songs.
  usage:
    - { passage: liji-032, lemma: 慎思之 }
    - { passage: shijing-066, lemma: 勿思 }
    - { passage: shijing-009, lemma: 求思 }
- head: 思
  reading: sāi
  zh: 「于思」，鬍鬚多的樣子。
  en: In 于思, bushy-bearded.
  usage:
    - { passage: zuo-129, lemma: 于思于 }
- head: 降
  reading: jiàng
  zh: 下來，走下；降下，賜予；降低，減等。
  en: To descend; to send down; to lower in rank.
  usage:
    - { passage: zuo-111, lemma: 公降拜 }
    - { passage: shujing-013, lemma: 善降之 }
    - { passage: zuo-096, lemma: 服降名 }
- head: 降
  reading: xiáng
  zh: 投降，降服；心中安定。
  en: To surrender; to grow calm.
  usage:
    - { passage: zuo-233, lemma: 而降為 }
    - { passage: shijing-168, lemma: 則降 }
- head: 凡
  reading: fán
  zh: 凡是，所有，常用來提出通例；總共；國名。
  en: All, in general, often opening a rule; in total; the name of a state.
  usage:
    - { passage: liji-032, lemma: 凡事 }
    - { passage: liji-005, lemma: 三凡九 }
- head: 甲
  reading: jiǎ
  zh: 天干第一位；鎧甲，甲士；種子的外殼；用於商王名。
  en: The first heavenly stem; armor, armored men; seed husk; in names of Shang kings.
  usage:
    - { passage: zuo-171, lemma: 甲午晦楚 }
    - { passage: shijing-133, lemma: 我甲兵 }
    - { passage: zhouyi-040, lemma: 皆甲坼 }
- head: 甲
  reading: xiá
  zh: 通「狎」，親近，習慣。
  en: To be familiar with (for 狎).
  usage:
    - { passage: shijing-060, lemma: 我甲 }
- head: 戎
  reading: róng
  zh: 戎族，多指西方各部；戰爭，軍隊；兵車；大；你。
  en: The Rong peoples; war, arms; war chariot; great; you.
  usage:
    - { passage: zuo-024, lemma: 北戎病 }
    - { passage: zuo-167, lemma: 與戎 }
    - { passage: shijing-259, lemma: 喜戎有 }
- head: 己
  reading: jǐ
  zh: 自己；天干第六位。
  en: Oneself; the sixth heavenly stem.
  usage:
    - { passage: liji-031, lemma: 賤己先 }
    - { passage: zuo-140, lemma: 己巳 }
- head: 己
  reading: jì
  zh: 助詞，「彼己之子」即「彼其之子」。
  en: A particle in 彼己之子, “that person there.”
  usage:
    - { passage: zuo-096, lemma: 彼己之 }
- head: 曹
  reading: cáo
  zh: 國名，姬姓，在今山東定陶；姓氏；群。
  en: Cao, a state in western Shandong; a surname; a herd, group.
  usage:
    - { passage: zuo-100, lemma: 圍曹門 }
    - { passage: shijing-250, lemma: 其曹執 }
- head: 詩
  reading: shī
  zh: 詩歌；《詩經》。
  en: Poem, song; the Songs.
  usage:
    - { passage: shujing-002, lemma: 詩言 }
    - { passage: liji-032, lemma: 詩曰德 }
- head: 懼
  reading: jù
  zh: 害怕，戒懼；使害怕。
  en: To fear, be wary; to frighten.
  usage:
    - { passage: zhouyi-028, lemma: 不懼遯 }
    - { passage: zuo-257, lemma: 人懼對 }
- head: 飲
  reading: yǐn
  zh: 喝，飲酒；飲料。
  en: To drink; a drink.
  usage:
    - { passage: liji-004, lemma: 菽飲水 }
    - { passage: liji-010, lemma: 飲食男 }
- head: 飲
  reading: yìn
  zh: 給人或牲畜喝，請人飲酒。
  en: To give drink to, entertain with wine.
  usage:
    - { passage: liji-004, lemma: 而飲寡 }
    - { passage: zuo-324, lemma: 侯飲孔 }
- head: 刑
  reading: xíng
  zh: 刑罰，刑法；處刑；通「型」，典範，效法。
  en: Punishment, penal law; to punish; a model, to emulate (for 型).
  usage:
    - { passage: zuo-258, lemma: 制刑不 }
    - { passage: liji-005, lemma: 刑人 }
    - { passage: shijing-269, lemma: 其刑之 }
- head: 去
  reading: qù
  zh: 離開；除去；相距。
  en: To leave; to remove; to be distant from.
  usage:
    - { passage: shijing-113, lemma: 將去女 }
    - { passage: zuo-065, lemma: 不去慶 }
- head: 去
  reading: qū
  zh: 通「驅」，驅進；一說退卻。
  en: To charge (for 驅); on another view, to fall back.
  usage:
    - { passage: zuo-084, lemma: 三去三 }
- head: 去
  reading: jǔ
  zh: 通「弆」，收藏。
  en: To store away (for 弆).
  usage:
    - { passage: zuo-263, lemma: 而去之 }
- head: 酒
  reading: jiǔ
  zh: 用穀物釀成的酒。
  en: Wine, brewed from grain.
  usage:
    - { passage: shijing-231, lemma: 有酒酌 }
    - { passage: shujing-038, lemma: 茲酒 }
- head: 獲
  reading: huò
  zh: 得到；俘獲，獵獲；得到信任。
  en: To obtain; to capture, catch; to win the trust of.
  usage:
    - { passage: shijing-027, lemma: 實獲我 }
    - { passage: zuo-007, lemma: 大獲 }
    - { passage: liji-032, lemma: 不獲乎 }
- head: 夷
  reading: yí
  zh: 夷族，多指東方各部；平坦，平和；創傷；鏟平；同輩；平常。
  en: The Yi peoples; level, calm; to wound; to raze; peers; ordinary.
  usage:
    - { passage: zuo-297, lemma: 夏夷不 }
    - { passage: shijing-270, lemma: 有夷之 }
    - { passage: zhouyi-059, lemma: 匪夷所 }
- head: 水
  reading: shuǐ
  zh: 水；河流；水災；五行之一；坎卦之象。
  en: Water; river; flood; one of the five phases; the image of the trigram Kan.
  usage:
    - { passage: shujing-032, lemma: 水曰 }
    - { passage: shijing-129, lemma: 在水一 }
    - { passage: zuo-263, lemma: 大水龍 }
- head: 致
  reading: zhì
  zh: 送達，獻出；招致；盡，推到極處；歸趨；「致師」，挑戰。
  en: To deliver, give up; to bring on; to carry to the utmost; goal; 致師, to provoke battle.
  usage:
    - { passage: zhouyi-047, lemma: 以致命 }
    - { passage: zhouyi-040, lemma: 我致戎 }
    - { passage: zuo-019, lemma: 後致力 }
- head: 御
  reading: yù
  zh: 駕車，駕車人；治理；侍奉，侍妾；進用；通「禦」，抵擋。
  en: To drive, driver; to govern; to attend, attendant; to be in use; to ward off (for 禦).
  usage:
    - { passage: liji-003, lemma: 父御卜 }
    - { passage: shujing-056, lemma: 我御事 }
    - { passage: liji-001, lemma: 御食 }
- head: 御
  reading: yà
  zh: 通「迓」，迎接。
  en: To go to meet (for 迓).
  usage:
    - { passage: shijing-012, lemma: 兩御之 }
- head: 辟
  reading: bì
  zh: 通「避」，躲避；君主；法度，刑罰；「辟廱」，天子的學宮。
  en: To avoid (for 避); ruler; law, penalty; 辟廱, the royal academy.
  usage:
    - { passage: zuo-094, lemma: 其辟君 }
    - { passage: shijing-249, lemma: 百辟卿 }
    - { passage: liji-005, lemma: 曰辟廱 }
- head: 辟
  reading: pì
  zh: 通「僻」，邪僻，偏僻；通「闢」，開；通「譬」，比方。
  en: Perverse, secluded (for 僻); to open (for 闢); to compare (for 譬).
  usage:
    - { passage: shijing-255, lemma: 多辟 }
    - { passage: liji-014, lemma: 隱辟而 }
- head: 辟
  reading: pí
  zh: 通「紕」，衣帶的鑲邊。
  en: Edging on a sash (for 紕).
  usage:
    - { passage: liji-014, lemma: 裏終辟 }
- head: 辟
  reading: mǐ
  zh: 通「弭」，消除災禍。
  en: To avert harm (for 弭).
  usage:
    - { passage: liji-012, lemma: 由辟焉 }
- head: 辟
  reading: bò
  zh: 通「擘」，撕開。
  en: To split (for 擘).
  usage:
    - { passage: liji-023, lemma: 不辟紟 }
- head: 元
  reading: yuán
  zh: 開始，第一；大；善；為首的；頭；人名。
  en: First, origin; great; good; chief; the head; a personal name.
  usage:
    - { passage: shujing-059, lemma: 甲元年 }
    - { passage: zhouyi-002, lemma: 坤元亨 }
    - { passage: shujing-027, lemma: 作元后 }
- head: 昭
  reading: zhāo
  zh: 光明；彰顯；宗廟中居左的一輩，與「穆」相對；諡號。
  en: Bright; to display; the left row of ancestors, alternating with 穆; a posthumous name.
  usage:
    - { passage: shujing-001, lemma: 姓昭明 }
    - { passage: zhouyi-035, lemma: 自昭明 }
    - { passage: liji-005, lemma: 二昭二 }
- head: 遠
  reading: yuǎn
  zh: 遙遠，久遠；深遠；遠方的人；遠離。
  en: Far, long ago; far-reaching; distant peoples; to keep away from.
  usage:
    - { passage: shijing-255, lemma: 不遠在 }
    - { passage: zuo-042, lemma: 能遠謀 }
    - { passage: zhouyi-033, lemma: 以遠小 }
- head: 遠
  reading: yuàn
  zh: 疏遠，避開。
  en: To keep at a distance.
  usage:
    - { passage: shujing-013, lemma: 直遠耆 }
    - { passage: zuo-292, lemma: 子遠丈 }
- head: 祀
  reading: sì
  zh: 祭祀；商代稱年。
  en: Sacrifice, to sacrifice to; year, in Shang usage.
  usage:
    - { passage: zuo-167, lemma: 在祀與 }
    - { passage: zuo-131, lemma: 載祀六 }
- head: 退
  reading: tuì
  zh: 後退；退下，回去；辭退；謙讓。
  en: To retreat; to withdraw; to dismiss; to be modest.
  usage:
    - { passage: zhouyi-020, lemma: 進退 }
    - { passage: zuo-304, lemma: 退而 }
- head: 身
  reading: shēn
  zh: 身體；自身；一生；親自；懷孕。
  en: Body; oneself; one’s life; in person; pregnancy.
  usage:
    - { passage: liji-043, lemma: 潤身心 }
    - { passage: shujing-013, lemma: 檢身若 }
- head: 盡
  reading: jìn
  zh: 竭盡，窮盡；完；全都。
  en: To exhaust, do to the full; to run out; all.
  usage:
    - { passage: zhouyi-065, lemma: 不盡言 }
    - { passage: zuo-238, lemma: 禮盡在 }
- head: 賓
  reading: bīn
  zh: 賓客；以客禮相待；歸服。
  en: Guest; to receive as a guest; to submit.
  usage:
    - { passage: zuo-230, lemma: 賓至如 }
    - { passage: zuo-108, lemma: 如賓 }
- head: 賓
  reading: bìn
  zh: 通「儐」，引導賓客、贊禮的人。
  en: An usher (for 儐).
  usage:
    - { passage: liji-014, lemma: 為賓也 }
- head: 安
  reading: ān
  zh: 安定，安全；使安定；安逸，安於；哪裡，怎麼。
  en: Secure, at peace; to settle; ease, content with; where, how.
  usage:
    - { passage: zuo-192, lemma: 居安思 }
    - { passage: shujing-004, lemma: 人安民 }
    - { passage: zuo-083, lemma: 將安傅 }
- head: 咎
  reading: jiù
  zh: 過失；災禍；責怪；「无咎」，沒有禍害。
  en: Fault; calamity; to blame; 无咎, no blame.
  usage:
    - { passage: zuo-180, lemma: 其咎 }
    - { passage: shujing-055, lemma: 降咎于 }
    - { passage: zhouyi-060, lemma: 若无咎 }
- head: 咎
  reading: gāo
  zh: 「廧咎如」，赤狄的一支。
  en: In Qianggaoru, a branch of the Red Di.
  usage:
    - { passage: zuo-094, lemma: 廧咎如 }
- head: 名
  reading: míng
  zh: 名字，名稱；名分；名聲；命名，稱名；眉目之間。
  en: Name; title; reputation; to name; the brow.
  usage:
    - { passage: liji-006, lemma: 工名以 }
    - { passage: zuo-153, lemma: 與名不 }
    - { passage: zhouyi-066, lemma: 成名惡 }
- head: 宣
  reading: xuān
  zh: 宣布，發揚；周遍；疏通；諡號。
  en: To proclaim, display; all around; to let flow; a posthumous name.
  usage:
    - { passage: shujing-004, lemma: 日宣三 }
    - { passage: shijing-257, lemma: 心宣猶 }
    - { passage: zuo-260, lemma: 宣子曰善 }
- head: 載
  reading: zài
  zh: 裝載，承載；記載，盟書；助詞，則、又；事；開始。
  en: To carry, bear; to record, a covenant text; a particle, “now … now”; task; to begin.
  usage:
    - { passage: zhouyi-002, lemma: 德載物 }
    - { passage: shijing-204, lemma: 水載清 }
- head: 載
  reading: zǎi
  zh: 年。
  en: Year.
  usage:
    - { passage: shujing-002, lemma: 三載考 }
- head: 祖
  reading: zǔ
  zh: 祖先；祖父；祖廟；效法；出行或出殯前的祭奠。
  en: Ancestor; grandfather; ancestral shrine; to follow as a model; an offering before a journey or burial.
  usage:
    - { passage: liji-012, lemma: 乎祖此 }
    - { passage: liji-016, lemma: 祖父 }
    - { passage: shujing-002, lemma: 藝祖用 }
- head: 惠
  reading: huì
  zh: 恩惠，仁愛；順從；敬詞，承蒙；諡號。
  en: Kindness, favor; to comply; graciously; a posthumous name.
  usage:
    - { passage: zuo-230, lemma: 之惠也 }
    - { passage: shujing-046, lemma: 不惠王 }
    - { passage: zuo-142, lemma: 若惠顧 }
- head: 高
  reading: gāo
  zh: 高；高尚，尊貴；姓氏。
  en: High; lofty, noble; the surname Gao.
  usage:
    - { passage: shujing-016, lemma: 升高必 }
    - { passage: zhouyi-018, lemma: 侯高尚 }
    - { passage: zuo-301, lemma: 齊高彊 }
- head: 戰
  reading: zhàn
  zh: 交戰，戰爭；「戰戰」，恐懼發抖。
  en: To fight, battle; 戰戰, trembling.
  usage:
    - { passage: liji-011, lemma: 我戰則 }
    - { passage: shijing-195, lemma: 戰戰 }
- head: 老
  reading: lǎo
  zh: 年老，老人；敬老；告老；大臣或家臣之長；軍隊疲憊。
  en: Old, the aged; to honor the old; to retire; senior officer; worn out, of troops.
  usage:
    - { passage: shijing-031, lemma: 偕老 }
    - { passage: shijing-178, lemma: 元老克 }
    - { passage: zuo-100, lemma: 為老豈 }
- head: 侵
  reading: qīn
  zh: 不鳴鐘鼓而進兵；侵犯，侵奪。
  en: To invade, without bells and drums; to encroach.
  usage:
    - { passage: zuo-061, lemma: 曰侵輕 }
    - { passage: liji-049, lemma: 相侵陵 }
- head: 棄
  reading: qì
  zh: 拋棄，背棄；后稷之名；也用於人名。
  en: To abandon, discard; Qi, the name of Hou Ji; also in other names.
  usage:
    - { passage: shujing-025, lemma: 天棄我 }
    - { passage: zuo-046, lemma: 人棄常 }
- head: 教
  reading: jiào
  zh: 教導；教化，政教；使。
  en: To teach; instruction, moral influence; to cause.
  usage:
    - { passage: liji-019, lemma: 足教然 }
    - { passage: liji-005, lemma: 其教不 }
- head: 憂
  reading: yōu
  zh: 憂愁，擔心；憂患；父母之喪。
  en: To grieve, worry; trouble; mourning for a parent.
  usage:
    - { passage: shijing-065, lemma: 心憂 }
    - { passage: zuo-171, lemma: 內憂盍 }
    - { passage: shujing-021, lemma: 宅憂亮 }
- head: 足
  reading: zú
  zh: 足夠；值得；腳。
  en: Enough; worthy of; foot.
  usage:
    - { passage: liji-019, lemma: 不足教 }
    - { passage: zhouyi-066, lemma: 不足以 }
    - { passage: liji-025, lemma: 其足數 }
- head: 召
  reading: zhào
  zh: 召喚；招致。
  en: To summon; to bring on.
  usage:
    - { passage: liji-001, lemma: 命召雖 }
    - { passage: shujing-026, lemma: 斂召敵 }
- head: 召
  reading: shào
  zh: 周的采邑名、氏名，如召公、召伯。
  en: Shao, a Zhou fief and lineage, as in the Duke of Shao.
  usage:
    - { passage: liji-007, lemma: 召公言 }
    - { passage: shijing-262, lemma: 王命召虎來 }
- head: 殷
  reading: yīn
  zh: 商朝的別稱；盛大，眾多；正，定；深切。
  en: Yin, the Shang dynasty; grand, abundant; to fix; deep, of grief.
  usage:
    - { passage: shijing-255, lemma: 殷鑒 }
    - { passage: zhouyi-016, lemma: 德殷薦 }
    - { passage: shujing-001, lemma: 虛以殷仲秋 }
- head: 殷
  reading: yǐn
  zh: 形容雷聲等沉重的響聲。
  en: Rumbling, as of thunder.
  usage:
    - { passage: shijing-019, lemma: 殷其 }
- head: 殷
  reading: yān
  zh: 黑紅色。
  en: Dark red.
  usage:
    - { passage: zuo-154, lemma: 朱殷豈 }
- head: 土
  reading: tǔ
  zh: 泥土；土地，國土；五行之一；土神。
  en: Soil; land, territory; earth, one of the five phases; the god of the soil.
  usage:
    - { passage: liji-012, lemma: 曰土反 }
    - { passage: shijing-205, lemma: 王土 }
- head: 土
  reading: dù
  zh: 通「杜」，樹根。
  en: Root (for 杜).
  usage:
    - { passage: shijing-155, lemma: 桑土綢 }
- head: 穆
  reading: mù
  zh: 莊敬，和美；宗廟中居右的一輩，與「昭」相對；諡號。
  en: Solemn, serene; the right row of ancestors, alternating with 昭; a posthumous name.
  usage:
    - { passage: shijing-299, lemma: 穆穆 }
    - { passage: liji-005, lemma: 二穆與 }
    - { passage: shujing-059, lemma: 穆王命伯 }
- head: 華
  reading: huà
  zh: 華山；宋國的華氏；也用於地名。
  en: Mount Hua; the Hua lineage of Song; also in place names.
  usage:
    - { passage: shujing-031, lemma: 于華山 }
    - { passage: zuo-264, lemma: 宋華亥 }
- head: 華
  reading: huá
  zh: 華夏；光彩，華美；從中剖開。
  en: The central states; splendor; to cut in half.
  usage:
    - { passage: zuo-297, lemma: 亂華俘 }
    - { passage: shijing-098, lemma: 瓊華乎 }
    - { passage: liji-001, lemma: 者華之 }
- head: 華
  reading: huā
  zh: 同「花」；開花。
  en: Flower; to blossom (same as 花).
  usage:
    - { passage: shijing-006, lemma: 其華 }
- head: 萬
  reading: wàn
  zh: 一萬；極多，一切；一種大型的舞。
  en: Ten thousand; myriad, all; the Wan dance.
  usage:
    - { passage: zhouyi-065, lemma: 策萬有 }
    - { passage: liji-012, lemma: 萬物本 }
    - { passage: zuo-006, lemma: 將萬焉 }
- head: 守
  reading: shǒu
  zh: 防守；保持，遵守；職守。
  en: To guard; to keep, observe; a duty.
  usage:
    - { passage: shujing-003, lemma: 與守邦 }
    - { passage: zuo-170, lemma: 次守節 }
    - { passage: liji-010, lemma: 事守也 }
- head: 守
  reading: shòu
  zh: 同「狩」；「巡守」，天子巡視諸侯；留守的人。
  en: In 巡守, a royal tour of inspection; those left on guard.
  usage:
    - { passage: zuo-055, lemma: 巡守以 }
- head: 兄
  reading: xiōng
  zh: 哥哥；「兄弟」也指同姓或姻親。
  en: Elder brother; 兄弟 also covers kinsmen and related states.
  usage:
    - { passage: shijing-164, lemma: 如兄弟 }
    - { passage: zuo-175, lemma: 有兄而 }
- head: 兄
  reading: kuàng
  zh: 通「況」，更加；「倉兄」，悲愴失意。
  en: Increasingly (for 況); 倉兄, sick at heart.
  usage:
    - { passage: shijing-265, lemma: 職兄斯 }
    - { passage: shijing-257, lemma: 倉兄填 }
- head: 圍
  reading: wéi
  zh: 包圍，圍獵；區域；周長；人名。
  en: To besiege, surround; region; girth; a personal name.
  usage:
    - { passage: zuo-099, lemma: 侯圍宋 }
    - { passage: shijing-304, lemma: 九圍 }
- head: 說
  reading: yuè
  zh: 同「悅」，喜悅，喜愛；人名，傅說。
  en: Pleased, to like (same as 悅); Yue, the minister Fu Yue.
  usage:
    - { passage: zuo-161, lemma: 夢說之 }
    - { passage: shujing-021, lemma: 說復 }
- head: 說
  reading: shuō
  zh: 述說，解釋；言論，學說；約言。
  en: To speak, explain; talk, doctrine; a pledge.
  usage:
    - { passage: zhouyi-065, lemma: 之說 }
    - { passage: shujing-002, lemma: 讒說殄 }
    - { passage: shijing-031, lemma: 成說 }
- head: 說
  reading: tuō
  zh: 通「脫」，解脫，脫下，脫落。
  en: To get free, take off, come loose (for 脫).
  usage:
    - { passage: shijing-058, lemma: 可說也 }
    - { passage: zhouyi-004, lemma: 用說桎 }
- head: 說
  reading: shuì
  zh: 通「稅」，停車歇息。
  en: To halt and rest (for 稅).
  usage:
    - { passage: shijing-144, lemma: 馬說于 }
    - { passage: zuo-143, lemma: 而說左 }
- head: 免
  reading: miǎn
  zh: 免除，幸免；脫去；赦免；除喪。
  en: To escape, avoid; to take off; to release; to end mourning.
  usage:
    - { passage: liji-001, lemma: 苟免 }
    - { passage: zuo-323, lemma: 不免 }
    - { passage: shujing-021, lemma: 既免喪 }
- head: 免
  reading: wèn
  zh: 喪禮中去冠，以布束髮；人名。
  en: To replace the cap with a mourning headband; a personal name.
  usage:
    - { passage: liji-016, lemma: 哭則免 }
    - { passage: zuo-214, lemma: 侯免擁 }
- head: 觀
  reading: guān
  zh: 觀看，觀察；顯示；卦名。
  en: To look at, observe; to display; the hexagram Guan.
  usage:
    - { passage: zhouyi-022, lemma: 觀乎 }
    - { passage: liji-011, lemma: 故觀其 }
- head: 觀
  reading: guàn
  zh: 宮門兩側的高臺；示人；容飾；卦名；姓氏。
  en: Gate tower; to show; adornment; the hexagram Guan; a surname.
  usage:
    - { passage: zhouyi-066, lemma: 貞觀者 }
    - { passage: liji-006, lemma: 毋觀省 }
    - { passage: zuo-208, lemma: 轘觀起 }
- head: 越
  reading: yuè
  zh: 國名，在今浙江；越過；墜落；及，與；到了；發揚；句首助詞。
  en: Yue, a state in present Zhejiang; to overstep; to fall; and; after, of days; to spread; an opening particle.
  usage:
    - { passage: zuo-304, lemma: 曰越十 }
    - { passage: zhouyi-066, lemma: 不越 }
    - { passage: shujing-031, lemma: 越三 }
- head: 越
  reading: huó
  zh: 蒲草編的席；瑟底的孔。
  en: Woven rush matting; the sound hole under a zither.
  usage:
    - { passage: zuo-015, lemma: 路越席 }
    - { passage: liji-020, lemma: 疏越壹 }
- head: 貞
  reading: zhēn
  zh: 正，堅守正道；卜問；擔當；卦的下體；諡號。
  en: Steadfast, correct; to inquire by divination; to undertake; the lower trigram; a posthumous name.
  usage:
    - { passage: zhouyi-002, lemma: 之貞 }
    - { passage: shujing-016, lemma: 以貞 }
    - { passage: shujing-041, lemma: 共貞 }
- head: 舉
  reading: jǔ
  zh: 舉起；推舉；舉動，舉行；殺牲盛饌；全部。
  en: To lift; to promote; to act, undertake; to dine in state; all.
  usage:
    - { passage: shijing-154, lemma: 日舉趾 }
    - { passage: zuo-178, lemma: 比舉其 }
    - { passage: zuo-055, lemma: 君舉必 }
- head: 社
  reading: shè
  zh: 土地神及其祭壇、祭禮；「社稷」代指國家；二十五家為社。
  en: The god of the soil, its altar or sacrifice; 社稷 stands for the state; a unit of twenty-five households.
  usage:
    - { passage: liji-007, lemma: 郊社尊 }
    - { passage: zuo-242, lemma: 利社稷 }
- head: 虞
  reading: yú
  zh: 舜的朝代；國名；料想，防備；憂慮；欺騙；掌山澤之官；葬後安神之祭。
  en: Yu, Shun’s dynasty or a later state; to foresee; to worry; to deceive; forester; the sacrifice of repose after burial.
  usage:
    - { passage: liji-004, lemma: 有虞氏 }
    - { passage: shijing-256, lemma: 不虞 }
    - { passage: zuo-147, lemma: 我虞 }
- head: 毋
  reading: wú
  zh: 不要；不；通「無」。
  en: Do not; not; without (for 無).
  usage:
    - { passage: liji-001, lemma: 財毋苟 }
    - { passage: shijing-196, lemma: 寐毋忝 }
- head: 毋
  reading: mú
  zh: 「淳毋」，肉醬澆黍飯，八珍之一。
  en: In 淳毋, millet topped with meat sauce, one of the eight delicacies.
  usage:
    - { passage: liji-013, lemma: 淳毋煎 }
- head: 毋
  reading: móu
  zh: 「毋追」，夏代的冠名。
  en: In 毋追, a cap of the Xia dynasty.
  usage:
    - { passage: liji-012, lemma: 毋追 }
- head: 射
  reading: shè
  zh: 射箭；射禮；也用於人名。
  en: To shoot; the archery ceremony; also in names.
  usage:
    - { passage: zhouyi-066, lemma: 也射之 }
    - { passage: liji-047, lemma: 射求 }
- head: 射
  reading: yì
  zh: 通「斁」，厭倦；「無射」，律名；也用於人名。
  en: To tire of (for 斁); in 無射, a pitch pipe; also in names.
  usage:
    - { passage: shijing-218, lemma: 無射 }
    - { passage: zuo-305, lemma: 吉射逆 }
- head: 射
  reading: yè
  zh: 用於人名，如狐射姑、薳射。
  en: In personal names such as Hu Yegu and Wei Ye.
  usage:
    - { passage: zuo-114, lemma: 使狐射姑將 }
    - { passage: zuo-245, lemma: 薳射以 }
- head: 順
  reading: shùn
  zh: 順從，依循；和順；合乎事理；次序。
  en: To follow, comply with; gentle; in accord with what is right; due order.
  usage:
    - { passage: zhouyi-014, lemma: 善順天 }
    - { passage: zhouyi-067, lemma: 和順於 }
    - { passage: zuo-263, lemma: 不順弗 }
- head: 共
  reading: gōng
  zh: 通「恭」，恭敬；通「供」，供給；用於諡號、地名及「共工」。
  en: Respectful (for 恭); to supply (for 供); in names, such as Gonggong.
  usage:
    - { passage: zuo-166, lemma: 共儉以 }
    - { passage: zuo-104, lemma: 來共其 }
    - { passage: shujing-001, lemma: 共工 }
- head: 共
  reading: gòng
  zh: 共同，一起；一說通「洪」，大。
  en: Together, shared; on one view, great (for 洪).
  usage:
    - { passage: shujing-032, lemma: 筮共違 }
    - { passage: zuo-056, lemma: 之共也 }
- head: 共
  reading: gǒng
  zh: 通「拱」，執守。
  en: To hold to (for 拱).
  usage:
    - { passage: shijing-256, lemma: 克共明 }
- head: 治
  reading: zhì
  zh: 治理，整治；安定，與「亂」相對；「治兵」，練兵。
  en: To govern, work on; well ordered; 治兵, to drill troops.
  usage:
    - { passage: zuo-258, lemma: 治國 }
    - { passage: zhouyi-066, lemma: 亡治而 }
    - { passage: zuo-094, lemma: 楚治兵 }
- head: 丘
  reading: qiū
  zh: 土山，常用於地名；墳；田地、軍賦的單位；孔子之名。
  en: Hill, common in place names; grave mound; a unit of land and levy; Qiu, Confucius’s given name.
  usage:
    - { passage: shijing-230, lemma: 于丘隅 }
    - { passage: zuo-303, lemma: 老丘 }
    - { passage: liji-003, lemma: 今丘也 }
- head: 備
  reading: bèi
  zh: 準備，防備；齊全，完備；充任。
  en: To prepare, guard against; complete; to fill a post.
  usage:
    - { passage: shujing-022, lemma: 有備有 }
    - { passage: shujing-013, lemma: 求備檢 }
- head: 哀
  reading: āi
  zh: 悲哀；憐憫；諡號。
  en: Grief; to pity; a posthumous name.
  usage:
    - { passage: liji-003, lemma: 其哀不 }
    - { passage: shijing-202, lemma: 哀哀 }
    - { passage: liji-007, lemma: 弔哀公 }
- head: 適
  reading: shì
  zh: 往，到；適合；恰好；女子出嫁。
  en: To go to; to suit; just then; to marry, of a woman.
  usage:
    - { passage: shijing-113, lemma: 女適彼 }
    - { passage: shijing-094, lemma: 遇適我 }
- head: 適
  reading: dí
  zh: 通「嫡」，正妻及其子；專主；通「敵」，對等。
  en: Principal wife or her son (for 嫡); to hold to as chief; equal (for 敵).
  usage:
    - { passage: liji-024, lemma: 適士 }
    - { passage: zuo-073, lemma: 誰適從 }
- head: 適
  reading: zhé
  zh: 通「謫」，譴責。
  en: Reproach (for 謫).
  usage:
    - { passage: liji-045, lemma: 得適見 }
- head: 云
  reading: yún
  zh: 說，多引出引文；助詞；如此；周旋。
  en: To say, often before a quotation; a particle; thus; to associate with.
  usage:
    - { passage: zuo-178, lemma: 詩云惟 }
    - { passage: shijing-090, lemma: 見君子云胡不喜 }
    - { passage: zuo-224, lemma: 孔云 }
- head: 莒
  reading: jǔ
  zh: 國名，在今山東莒縣。
  en: Ju, a state in southeastern Shandong.
  usage:
    - { passage: zuo-066, lemma: 奔莒 }
    - { passage: liji-004, lemma: 襲莒于 }
- head: 斯
  reading: sī
  zh: 這，這裡；就，於是；助詞；劈開。
  en: This, here; then; a particle in verse; to split.
  usage:
    - { passage: liji-004, lemma: 至於斯也 }
    - { passage: zuo-311, lemma: 來斯與 }
    - { passage: shijing-197, lemma: 鹿斯之 }
- head: 斯
  reading: xǐ
  zh: 「雞斯」，讀為「笄纚」，髮簪與裹髮的帛。
  en: In 雞斯, read as 笄纚, hairpin and hair wrap.
  usage:
    - { passage: liji-036, lemma: 雞斯徒 }
- head: 由
  reading: yóu
  zh: 從，自；由於；經由，遵循；用；子路之名。
  en: From; because of; to go by, follow; to use; You, Zilu’s given name.
  usage:
    - { passage: liji-020, lemma: 起由人 }
    - { passage: zuo-015, lemma: 敗由官 }
    - { passage: liji-011, lemma: 謂由也 }
- head: 聲
  reading: shēng
  zh: 聲音；樂音；名聲；聲張；諡號。
  en: Sound, voice; musical note; fame; to proclaim; a posthumous name.
  usage:
    - { passage: zhouyi-001, lemma: 同聲相 }
    - { passage: shujing-002, lemma: 言聲依 }
    - { passage: shijing-305, lemma: 厥聲濯 }
- head: 稷
  reading: jì
  zh: 穀物名，粟類；穀神；農官，周的始祖后稷。
  en: Millet; the god of grain; the officer of farming, Hou Ji, ancestor of Zhou.
  usage:
    - { passage: shujing-049, lemma: 黍稷非 }
    - { passage: zuo-013, lemma: 社稷序 }
    - { passage: shijing-258, lemma: 后稷不 }
- head: 孝
  reading: xiào
  zh: 善事父母，追敬祖先；祭祀時的自稱；諡號。
  en: Filial devotion to parents and ancestors; a sacrificer’s word for himself; a posthumous name.
  usage:
    - { passage: liji-025, lemma: 曰孝有 }
    - { passage: zhouyi-045, lemma: 致孝享 }
    - { passage: shijing-282, lemma: 予孝子 }
- head: 尊
  reading: zūn
  zh: 尊貴；尊敬；盛酒的禮器，設酒尊。
  en: Exalted; to honor; a ritual wine vessel, to set one out.
  usage:
    - { passage: liji-007, lemma: 社尊無 }
    - { passage: zuo-096, lemma: 近尊賢 }
    - { passage: shijing-300, lemma: 犧尊將 }
- head: 玉
  reading: yù
  zh: 玉石，玉製的禮器、佩飾；珍美；珍愛。
  en: Jade, jade ritual objects or pendants; precious; to treasure.
  usage:
    - { passage: liji-019, lemma: 玉不 }
    - { passage: shujing-032, lemma: 作威玉食其 }
    - { passage: shijing-186, lemma: 金玉爾 }
- head: 舍
  reading: shě
  zh: 同「捨」，放棄，放過；發箭；止息；施予。
  en: To give up, spare; to loose an arrow; to rest; to bestow.
  usage:
    - { passage: zuo-104, lemma: 若舍鄭 }
    - { passage: shijing-246, lemma: 舍矢 }
    - { passage: liji-006, lemma: 少舍 }
- head: 舍
  reading: shè
  zh: 房舍；住宿，駐紮；行軍三十里為一舍。
  en: Lodging; to lodge, camp; a day’s march of thirty li.
  usage:
    - { passage: liji-001, lemma: 適舍求 }
    - { passage: zuo-130, lemma: 山舍于 }
    - { passage: zuo-094, lemma: 三舍 }
- head: 舍
  reading: shì
  zh: 通「釋」，放置祭品。
  en: To set out offerings (for 釋).
  usage:
    - { passage: liji-026, lemma: 而舍奠 }
- head: 救
  reading: jiù
  zh: 援救；補救，制止。
  en: To rescue; to remedy, stop.
  usage:
    - { passage: zuo-175, lemma: 重救彭 }
    - { passage: liji-019, lemma: 而救其 }
- head: 卜
  reading: bǔ
  zh: 灼龜甲以問吉凶；卜官；賜予；姓氏。
  en: To divine by tortoise shell; diviner; to bestow; a surname.
  usage:
    - { passage: shijing-058, lemma: 爾卜爾 }
    - { passage: zuo-239, lemma: 是卜唯 }
    - { passage: liji-003, lemma: 御卜國 }
- head: 卜
  reading: pú
  zh: 「卜人」，鄭玄以為當作「僕人」，近侍之官。
  en: In 卜人, read by Zheng Xuan as 僕人, a personal attendant.
  usage:
    - { passage: liji-003, lemma: 君卜人 }
- head: 逆
  reading: nì
  zh: 迎接，迎娶；違背，不順；迎戰；預先。
  en: To go to meet, fetch a bride; to go against; to meet in battle; in advance.
  usage:
    - { passage: zuo-022, lemma: 遂逆王 }
    - { passage: zhouyi-062, lemma: 上逆而 }
- head: 定
  reading: dìng
  zh: 安定；決定；晚間為父母安席；星名，即營室；諡號。
  en: To settle; to decide; to settle parents for the night; the House constellation; a posthumous name.
  usage:
    - { passage: zuo-013, lemma: 家定社 }
    - { passage: zuo-214, lemma: 不定不 }
- head: 首
  reading: shǒu
  zh: 頭；首領；開端；頭朝向；「稽首」，叩頭至地。
  en: Head; leader; first; to lie facing; 稽首, to bow the head to the ground.
  usage:
    - { passage: shijing-042, lemma: 搔首踟 }
    - { passage: zhouyi-001, lemma: 首出 }
    - { passage: shujing-022, lemma: 稽首曰 }
- head: 濟
  reading: jì
  zh: 渡河；成功；救助；調劑，增益；卦名有「既濟」「未濟」。
  en: To cross a river; to succeed; to aid; to temper, add to; in the hexagrams Jiji and Weiji.
  usage:
    - { passage: shujing-019, lemma: 弗濟臭 }
    - { passage: zhouyi-065, lemma: 道濟天 }
    - { passage: zuo-267, lemma: 水濟水 }
- head: 濟
  reading: jǐ
  zh: 濟水；「濟濟」，眾多而有威儀。
  en: The Ji River; 濟濟, numerous and stately.
  usage:
    - { passage: zuo-202, lemma: 魯濟尋 }
    - { passage: shijing-235, lemma: 濟濟 }
- head: 視
  reading: shì
  zh: 看；察看，治理；看待；比照；通「示」。
  en: To look; to inspect, attend to; to regard; to rank with; to show (for 示).
  usage:
    - { passage: liji-043, lemma: 焉視而 }
    - { passage: liji-011, lemma: 侯視朝 }
- head: 古
  reading: gǔ
  zh: 古代，從前。
  en: Antiquity; ancient.
  usage:
    - { passage: shujing-029, lemma: 古人 }
    - { passage: liji-028, lemma: 曰古之 }
- head: 即
  reading: jí
  zh: 走近，就；「即位」，就位或登君位；就是；如果。
  en: To approach, go to; 即位, to accede or take one’s place; namely; if.
  usage:
    - { passage: zuo-157, lemma: 歸即戮 }
    - { passage: zuo-320, lemma: 及即位 }
- head: 器
  reading: qì
  zh: 器具；禮器，兵器；才能；有形之物。
  en: Vessel, tool; ritual object, weapon; talent; concrete things.
  usage:
    - { passage: liji-019, lemma: 成器人 }
    - { passage: zuo-153, lemma: 唯器與 }
    - { passage: zhouyi-065, lemma: 者謂之器 }
- head: 誰
  reading: shuí
  zh: 誰，什麼人。
  en: Who, whom.
  usage:
    - { passage: shijing-061, lemma: 誰謂 }
    - { passage: zuo-130, lemma: 人誰無 }
- head: 脩
  reading: xiū
  zh: 同「修」，修養，整治；乾肉；長；乾枯。
  en: To cultivate, repair (same as 修); dried meat; long; withered.
  usage:
    - { passage: zhouyi-001, lemma: 也脩辭 }
    - { passage: zuo-230, lemma: 幣脩垣 }
- head: 聘
  reading: pìn
  zh: 諸侯遣使互訪；問候；以禮求娶或延請。
  en: To go on a friendly mission; to ask after; to seek a bride or adviser with gifts.
  usage:
    - { passage: zuo-248, lemma: 產聘于 }
    - { passage: shijing-167, lemma: 歸聘 }
- head: 向
  reading: xiàng
  zh: 國名、邑名；宋國的向氏；人名，如叔向；朝北的窗。
  en: Xiang, a state, town or lineage; in names such as Shuxiang; a north window.
  usage:
    - { passage: shijing-193, lemma: 于向 }
    - { passage: zuo-203, lemma: 叔向曰 }
    - { passage: shijing-154, lemma: 塞向墐 }
- head: 皇
  reading: huáng
  zh: 大，輝煌；君；對先人的敬稱；通「凰」；通「遑」，閒暇；匡正。
  en: August, splendid; sovereign; an honorific for ancestors; hen phoenix (for 凰); leisure (for 遑); to correct.
  usage:
    - { passage: shujing-045, lemma: 皇天 }
    - { passage: liji-002, lemma: 曰皇祖 }
    - { passage: shijing-252, lemma: 鳳皇鳴 }
- head: 皇
  reading: wǎng
  zh: 「皇皇」，讀為「往往」，心有所嚮往。
  en: In 皇皇, read as 往往, full of yearning.
  usage:
    - { passage: liji-018, lemma: 齊皇皇 }
- head: 桓
  reading: huán
  zh: 諡號，如齊桓公；「桓桓」，威武；「磐桓」，徘徊；水名。
  en: A posthumous name, as in Duke Huan; 桓桓, martial; 磐桓, to linger; a river name.
  usage:
    - { passage: zuo-032, lemma: 於桓王 }
    - { passage: shijing-299, lemma: 桓桓 }
    - { passage: zhouyi-003, lemma: 磐桓利 }
- head: 桓
  reading: xuān
  zh: 「曹桓公」，鄭玄以為當作曹宣公。
  en: In Duke Huan of Cao, taken by Zheng Xuan as an error for Xuan.
  usage:
    - { passage: liji-004, lemma: 曹桓公 }
- head: 貴
  reading: guì
  zh: 地位高；看重；價高。
  en: Noble; to value; costly.
  usage:
    - { passage: zuo-283, lemma: 貴賤無 }
    - { passage: liji-031, lemma: 子貴人 }
    - { passage: zuo-239, lemma: 踊貴屨 }
- head: 稱
  reading: chēng
  zh: 稱呼，稱說；稱讚；舉起，舉用；稱量。
  en: To call, cite; to praise; to raise; to weigh.
  usage:
    - { passage: liji-002, lemma: 自稱曰 }
    - { passage: zuo-178, lemma: 稱其 }
    - { passage: shijing-154, lemma: 堂稱彼 }
- head: 稱
  reading: chèn
  zh: 相稱，適合；衣服一套。
  en: To match, befit; a suit of clothes.
  usage:
    - { passage: shijing-151, lemma: 不稱其 }
    - { passage: liji-011, lemma: 之稱次 }
- head: 汝
  reading: rǔ
  zh: 你；汝水，淮河的支流。
  en: You; the Ru River, a tributary of the Huai.
  usage:
    - { passage: shujing-037, lemma: 常汝念 }
    - { passage: shijing-010, lemma: 彼汝墳 }
- head: 凶
  reading: xiōng
  zh: 不吉，災禍；凶惡；荒年；喪事。
  en: Misfortune; wicked; famine; to do with death and mourning.
  usage:
    - { passage: zhouyi-065, lemma: 吉凶生 }
    - { passage: zuo-127, lemma: 為凶德 }
    - { passage: liji-011, lemma: 故凶事 }
- head: 次
  reading: cì
  zh: 其次，次序；駐紮；住處，喪次；日月星辰所在的位次。
  en: Next, order; to encamp; lodging, mourning hut; a station in the sky.
  usage:
    - { passage: zuo-211, lemma: 其次有 }
    - { passage: shujing-028, lemma: 王次于 }
    - { passage: zhouyi-056, lemma: 其次亦 }
- head: 次
  reading: zī
  zh: 「次且」，同「趑趄」，行走不前。
  en: In 次且, to falter.
  usage:
    - { passage: zhouyi-043, lemma: 行次且 }
- head: 怒
  reading: nù
  zh: 發怒；氣勢強盛。
  en: To be angry; fierce.
  usage:
    - { passage: zuo-020, lemma: 也怒故 }
    - { passage: shujing-027, lemma: 震怒命 }
- head: 封
  reading: fēng
  zh: 分封；疆界；堆土為墳；大；康叔之名。
  en: To enfeoff; boundary; to raise a mound; great; Feng, the name of Kangshu.
  usage:
    - { passage: zuo-257, lemma: 既封陳 }
    - { passage: liji-006, lemma: 脩封疆 }
    - { passage: zhouyi-066, lemma: 不封不 }
- head: 封
  reading: biǎn
  zh: 通「窆」，下棺入穴。
  en: To lower the coffin into the grave (for 窆).
  usage:
    - { passage: liji-007, lemma: 既封而 }
- head: 當
  reading: dāng
  zh: 處在，正值；面對，抵擋；承當；相當；應當。
  en: To be at, just when; to face, withstand; to bear; to match; should.
  usage:
    - { passage: liji-007, lemma: 曰當祭 }
    - { passage: zuo-213, lemma: 可當也 }
    - { passage: shujing-038, lemma: 監當於 }
- head: 當
  reading: dàng
  zh: 恰當，合宜。
  en: Fitting, apt.
  usage:
    - { passage: zhouyi-049, lemma: 而當其 }
    - { passage: zhouyi-021, lemma: 得當也 }
- head: 納
  reading: nà
  zh: 使進入，收入；接受；進獻；送人回國即位；穿鞋。
  en: To bring in; to accept; to present; to install a ruler from abroad; to put on shoes.
  usage:
    - { passage: shijing-154, lemma: 日納于 }
    - { passage: zuo-095, lemma: 伯納之 }
    - { passage: liji-001, lemma: 而納屨 }
- head: 狄
  reading: dí
  zh: 狄族，多指北方各部；掌樂的小吏；通「翟」，雉羽及繪雉的禮服。
  en: The Di peoples of the north; a minor music official; pheasant plumes or robe (for 翟).
  usage:
    - { passage: liji-005, lemma: 曰狄衣 }
    - { passage: shujing-050, lemma: 狄設 }
- head: 狄
  reading: tì
  zh: 通「剔」，剪除；樂聲疾速。
  en: To clear away (for 剔); hurried, of music.
  usage:
    - { passage: shijing-299, lemma: 征狄彼 }
    - { passage: liji-020, lemma: 散狄成 }
- head: 邦
  reading: bāng
  zh: 國，諸侯的封國；分封。
  en: State, country; to enfeoff.
  usage:
    - { passage: shujing-008, lemma: 惟邦本 }
    - { passage: shujing-001, lemma: 萬邦 }
- head: 滅
  reading: miè
  zh: 滅亡，消滅；熄滅；淹沒，遮沒。
  en: To extinguish a state, destroy; to put out; to submerge, cover.
  usage:
    - { passage: zuo-154, lemma: 翦滅此 }
    - { passage: shujing-018, lemma: 撲滅 }
    - { passage: zhouyi-021, lemma: 校滅耳 }
- head: 男
  reading: nán
  zh: 男子；兒子；男爵；男服，王畿外的一區。
  en: Man; son; baron; a zone beyond the royal domain.
  usage:
    - { passage: liji-010, lemma: 食男女 }
    - { passage: zuo-087, lemma: 一男一 }
    - { passage: zuo-092, lemma: 許男滕 }
- head: 仁
  reading: rén
  zh: 仁愛，待人親厚之德；仁人。
  en: Benevolence; a benevolent person.
  usage:
    - { passage: zuo-255, lemma: 禮仁也 }
    - { passage: zuo-007, lemma: 親仁善 }
- head: 良
  reading: liáng
  zh: 善良，優良；賢才；「良人」，稱丈夫或好人；也用於人名。
  en: Good, fine; a worthy; 良人, husband or good man; also in names.
  usage:
    - { passage: zuo-301, lemma: 為良醫 }
    - { passage: shujing-055, lemma: 惟良折 }
    - { passage: shijing-118, lemma: 此良人 }
- head: 郊
  reading: jiāo
  zh: 國都城外之地；在郊外祭天。
  en: The outskirts of a capital; the suburban sacrifice to Heaven.
  usage:
    - { passage: shujing-034, lemma: 出郊天 }
    - { passage: liji-010, lemma: 之郊禘 }
- head: 罔
  reading: wǎng
  zh: 無，不；欺騙；迷惘；通「網」；「罔兩」，山川精怪。
  en: No, not; to deceive; confused; net (for 網); 罔兩, a sprite.
  usage:
    - { passage: shijing-202, lemma: 天罔極 }
    - { passage: liji-018, lemma: 為罔 }
    - { passage: zuo-131, lemma: 魅罔兩 }
- head: 保
  reading: bǎo
  zh: 保全，守護；安撫，養育；師保之官；依恃；通「堡」，小城。
  en: To preserve, protect; to nurture; guardian, protector; to rely on; a fort (for 堡).
  usage:
    - { passage: shijing-260, lemma: 以保其 }
    - { passage: shujing-043, lemma: 懷保小 }
    - { passage: shujing-040, lemma: 太保乃以庶邦 }
- head: 進
  reading: jìn
  zh: 前進；進獻；進用；增進。
  en: To advance; to present; to promote; to improve.
  usage:
    - { passage: zuo-143, lemma: 能進楚 }
    - { passage: liji-001, lemma: 先進 }
    - { passage: zhouyi-001, lemma: 以進德 }
- head: 進
  reading: jùn
  zh: 通「餕」，吃祭祀剩下的食物。
  en: To eat what remains of a sacrifice (for 餕).
  usage:
    - { passage: liji-026, lemma: 官進徹 }
- head: 學
  reading: xué
  zh: 學習；學問；學校。
  en: To learn; learning; school.
  usage:
    - { passage: liji-032, lemma: 博學之 }
    - { passage: zuo-261, lemma: 官學在 }
    - { passage: liji-005, lemma: 小學在 }
- head: 學
  reading: xiào
  zh: 同「斅」，教。
  en: To teach (same as 斅).
  usage:
    - { passage: liji-019, lemma: 曰學學 }
    - { passage: liji-004, lemma: 皮學子 }
- head: 固
  reading: gù
  zh: 堅固，鞏固；堅決；本來；固陋，固執。
  en: Firm, to secure; insistently; from the start, of course; narrow, stubborn.
  usage:
    - { passage: shujing-008, lemma: 本固邦 }
    - { passage: liji-001, lemma: 客固辭 }
    - { passage: zhouyi-025, lemma: 咎固有 }
- head: 妻
  reading: qī
  zh: 妻子，正室。
  en: Wife.
  usage:
    - { passage: shijing-164, lemma: 妻子 }
    - { passage: zuo-108, lemma: 其妻饁 }
- head: 妻
  reading: qì
  zh: 把女子嫁給人。
  en: To give as a wife.
  usage:
    - { passage: zuo-020, lemma: 姜妻鄭 }
- head: 動
  reading: dòng
  zh: 行動，變動；感動；震動。
  en: To move, act; to stir; to shake.
  usage:
    - { passage: zhouyi-066, lemma: 而動何 }
    - { passage: liji-020, lemma: 光動四 }
    - { passage: shijing-304, lemma: 不動 }
- head: 商
  reading: shāng
  zh: 商朝，也指宋國；商人；五音之一；子夏之名。
  en: The Shang dynasty, also its heir Song; merchant; the second note of the scale; Zixia’s given name.
  usage:
    - { passage: shijing-303, lemma: 生商宅 }
    - { passage: zhouyi-024, lemma: 關商旅 }
    - { passage: liji-006, lemma: 音商律 }
- head: 待
  reading: dài
  zh: 等待；對待；防備。
  en: To wait for; to treat; to be ready for.
  usage:
    - { passage: zhouyi-066, lemma: 身待時 }
    - { passage: zuo-108, lemma: 相待如 }
    - { passage: zuo-214, lemma: 以待我 }
- head: 木
  reading: mù
  zh: 樹木；木材；棺木；五行之一；木製樂器；也用於人名。
  en: Tree; timber; coffin; wood, one of the five phases; wooden instruments; also in names.
  usage:
    - { passage: shijing-165, lemma: 喬木 }
    - { passage: shujing-021, lemma: 惟木從 }
    - { passage: shujing-032, lemma: 上木曰 }
- head: 木
  reading: shù
  zh: 「公叔木」，衛國人，即《春秋》的公叔戍。
  en: In Gongshu Shu, a man of Wey, written 戍 in the Annals.
  usage:
    - { passage: liji-003, lemma: 叔木有 }
- head: 寧
  reading: níng
  zh: 安寧；女子回家省親；寧可；難道，竟。
  en: Peaceful, to calm; to visit one’s parents, of a wife; rather; how could.
  usage:
    - { passage: shujing-008, lemma: 邦寧 }
    - { passage: shijing-258, lemma: 卒寧莫 }
- head: 寧
  reading: nìng
  zh: 寧可。
  en: Would rather.
  usage:
    - { passage: zuo-085, lemma: 讎寧事 }
- head: 威
  reading: wēi
  zh: 威嚴，威力；懲罰；通「畏」；「威儀」，莊重的儀容。
  en: Majesty, might; to punish; to fear (for 畏); 威儀, dignified bearing.
  usage:
    - { passage: zhouyi-014, lemma: 如威如 }
    - { passage: shujing-027, lemma: 天威大 }
    - { passage: shijing-220, lemma: 醉止威儀抑 }
- head: 制
  reading: zhì
  zh: 制度，法度；制定；節制；裁製；鄭國邑名。
  en: Rule, institution; to regulate; to control; to tailor; Zhi, a town of Zheng.
  usage:
    - { passage: zuo-246, lemma: 多制其 }
    - { passage: liji-005, lemma: 通制國 }
    - { passage: shijing-156, lemma: 制彼 }
- head: 聖
  reading: shèng
  zh: 通達明智；德智最高的人。
  en: Sagely, all-understanding; the sage.
  usage:
    - { passage: shujing-046, lemma: 惟聖罔 }
    - { passage: zhouyi-031, lemma: 生聖人 }
- head: 族
  reading: zú
  zh: 宗族，氏族；種類；滅族。
  en: Clan, kin; kind; to wipe out a family.
  usage:
    - { passage: zuo-158, lemma: 我族類 }
    - { passage: zhouyi-013, lemma: 類族辨 }
- head: 余
  reading: yú
  zh: 我，我的。
  en: I, me, my.
  usage:
    - { passage: zuo-154, lemma: 賈余餘 }
    - { passage: zuo-272, lemma: 德余有 }
- head: 常
  reading: cháng
  zh: 恆久，固定；常法；畫日月的旗；十六尺；「常棣」，樹名；地名。
  en: Constant; a norm; the sun-and-moon banner; sixteen feet; 常棣, a wild cherry; a place name.
  usage:
    - { passage: shujing-017, lemma: 無常師 }
    - { passage: zuo-046, lemma: 棄常則 }
    - { passage: shijing-167, lemma: 維常之 }
- head: 數
  reading: shù
  zh: 數目；幾個；曆數，氣數；禮數；方法。
  en: Number; several; ordained sequence; ritual gradations; technique.
  usage:
    - { passage: zhouyi-065, lemma: 天數五 }
    - { passage: zuo-236, lemma: 不數世 }
    - { passage: shujing-003, lemma: 歷數在 }
- head: 數
  reading: shǔ
  zh: 計算，列舉；數說罪過。
  en: To count, list; to reprove.
  usage:
    - { passage: zuo-259, lemma: 數典 }
    - { passage: zuo-258, lemma: 會數其 }
- head: 數
  reading: shuò
  zh: 屢次，頻繁。
  en: Often, repeatedly.
  usage:
    - { passage: liji-006, lemma: 雨數來 }
    - { passage: zuo-143, lemma: 之數奔 }
- head: 數
  reading: sù
  zh: 通「速」，急促。
  en: Quick (for 速).
  usage:
    - { passage: liji-020, lemma: 趨數煩 }
