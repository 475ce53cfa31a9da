- head: 君子
  reading: jūn zǐ
  zh: 有德之人；在位的貴族；詩中女子稱丈夫或情人。
  en: The gentleman, a man of virtue; a man of rank; in the Songs, a woman’s husband or beloved.
  usage:
    - { passage: zhouyi-066, lemma: 君子藏 }
    - { passage: shijing-152, lemma: 淑人君子其儀不 }
    - { passage: shijing-014, lemma: 見君子憂 }
- head: 小人
  reading: xiǎo rén
  zh: 無德之人；平民；自稱的謙詞。
  en: The petty man; a commoner; “I,” said humbly.
  usage:
    - { passage: liji-033, lemma: 水小人之 }
    - { passage: zhouyi-049, lemma: 變小人革 }
- head: 聖人
  reading: shèng rén
  zh: 德智最高的人，多指古代聖王。
  en: The sage, often a sage king of antiquity.
  usage:
    - { passage: zhouyi-031, lemma: 生聖人感 }
    - { passage: zuo-171, lemma: 非聖人外 }
- head: 社稷
  reading: shè jì
  zh: 土神與穀神及其祭壇；借指國家。
  en: The altars of soil and grain; hence the state.
  usage:
    - { passage: liji-011, lemma: 社稷山 }
    - { passage: zuo-013, lemma: 定社稷序 }
- head: 諸侯
  reading: zhū hóu
  zh: 受天子分封的各國君主。
  en: The lords of the states.
  usage:
    - { passage: zuo-096, lemma: 使諸侯圖 }
    - { passage: liji-012, lemma: 戒諸侯曰 }
- head: 寡人
  reading: guǎ rén
  zh: 諸侯自稱，謙言寡德。
  en: "“I,” said by a ruler: the man of little virtue."
  usage:
    - { passage: zuo-046, lemma: 且寡人出 }
    - { passage: liji-004, lemma: 衛寡人不 }
- head: 寡君
  reading: guǎ jūn
  zh: 臣子對別國謙稱本國君主。
  en: “Our ruler,” said humbly to another state.
  usage:
    - { passage: zuo-107, lemma: 逞寡君之 }
    - { passage: liji-021, lemma: 命曰寡君使某 }
- head: 大夫
  reading: dà fū
  zh: 卿之下、士之上的貴族；也兼指卿。
  en: A grandee, ranking below a minister and above an officer; loosely, ministers too.
  usage:
    - { passage: liji-005, lemma: 七大夫八 }
    - { passage: zuo-249, lemma: 其大夫曰 }
- head: 无咎
  reading: wú jiù
  zh: 占辭：沒有過失災害。
  en: "No blame: a verdict that no fault or harm will follow."
  usage:
    - { passage: zhouyi-022, lemma: 賁无咎 }
- head: 天子
  reading: tiān zǐ
  zh: 受天命治理天下的君王。
  en: The Son of Heaven, the king.
  usage:
    - { passage: zuo-261, lemma: 之天子失 }
    - { passage: liji-015, lemma: 龜天子之 }
- head: 天王
  reading: tiān wáng
  zh: 《春秋》對周天子的稱呼。
  en: The Heavenly King, the Annals’ title for the Zhou king.
  usage:
    - { passage: zuo-109, lemma: 天王使毛 }
- head: 天下
  reading: tiān xià
  zh: 普天之下；天下的人。
  en: The world; all its people.
  usage:
    - { passage: liji-009, lemma: 也天下為 }
    - { passage: zhouyi-031, lemma: 而天下和 }
- head: 天命
  reading: tiān mìng
  zh: 上天的命令，尤指授予王朝的統治權；天所賦予。
  en: The Mandate of Heaven; what Heaven commands or confers.
  usage:
    - { passage: shijing-303, lemma: 天命玄 }
    - { passage: liji-032, lemma: 天命之 }
- head: 上帝
  reading: shàng dì
  zh: 主宰天下的最高天神。
  en: The Lord on High.
  usage:
    - { passage: shujing-013, lemma: 惟上帝不 }
    - { passage: liji-012, lemma: 配上帝也 }
- head: 皇天
  reading: huáng tiān
  zh: 對天的尊稱。
  en: August Heaven.
  usage:
    - { passage: shujing-045, lemma: 皇天無 }
- head: 昊天
  reading: hào tiān
  zh: 廣大的天。
  en: Vast Heaven.
  usage:
    - { passage: shijing-202, lemma: 德昊天罔 }
    - { passage: shujing-001, lemma: 若昊天曆 }
- head: 旻天
  reading: mín tiān
  zh: 上天，多用於訴說災禍時。
  en: High Heaven, usually named in times of calamity.
  usage:
    - { passage: shujing-042, lemma: 弔旻天大 }
    - { passage: shijing-195, lemma: 旻天疾 }
- head: 百姓
  reading: bǎi xìng
  zh: 民眾；古也指百官貴族。
  en: The people; in early use, the noble clans and officials.
  usage:
    - { passage: zhouyi-065, lemma: 知百姓日 }
    - { passage: shujing-001, lemma: 百姓昭 }
- head: 萬民
  reading: wàn mín
  zh: 所有的民眾。
  en: All the people.
  usage:
    - { passage: shujing-043, lemma: 和萬民 }
- head: 庶人
  reading: shù rén
  zh: 沒有官爵的平民。
  en: Commoners.
  usage:
    - { passage: liji-002, lemma: 問庶人之 }
    - { passage: shijing-256, lemma: 庶人之 }
- head: 庶民
  reading: shù mín
  zh: 眾民。
  en: The common people.
  usage:
    - { passage: zuo-239, lemma: 庶民罷 }
- head: 黎民
  reading: lí mín
  zh: 眾民。
  en: The multitudes of the people.
  usage:
    - { passage: shujing-008, lemma: 德黎民咸 }
- head: 國人
  reading: guó rén
  zh: 住在國都、能過問國事的人；一國之人。
  en: The people of the capital, who had a voice in affairs; the people of a state.
  usage:
    - { passage: zuo-248, lemma: 卒國人愈 }
    - { passage: liji-043, lemma: 弟而后可以教國人 }
- head: 夫人
  reading: fū rén
  zh: 諸侯的正妻。
  en: The lady, a ruler’s principal consort.
  usage:
    - { passage: liji-011, lemma: 牲夫人薦 }
- head: 大子
  reading: tài zǐ
  zh: 即太子，君位的繼承人。
  en: The heir of a king or ruler.
  usage:
    - { passage: zuo-020, lemma: 大子曰 }
- head: 世子
  reading: shì zǐ
  zh: 天子、諸侯的嗣子。
  en: The heir of a king or ruler.
  usage:
    - { passage: liji-008, lemma: 於世子也 }
    - { passage: zuo-226, lemma: 蔡世子般 }
- head: 公子
  reading: gōng zǐ
  zh: 諸侯之子，常冠於名前；也指其女。
  en: A ruler’s son, “Prince” before a name; sometimes his daughter.
  usage:
    - { passage: zuo-182, lemma: 夫公子壬 }
    - { passage: shijing-154, lemma: 為公子裘 }
- head: 公孫
  reading: gōng sūn
  zh: 諸侯之孫，常冠於名前。
  en: A ruler’s grandson; Gongsun before a name.
  usage:
    - { passage: zuo-141, lemma: 納公孫寧 }
    - { passage: shijing-160, lemma: 公孫碩膚德 }
- head: 先王
  reading: xiān wáng
  zh: 前代的君王，多指可效法的聖王。
  en: The former kings, usually as models.
  usage:
    - { passage: liji-010, lemma: 雖先王未 }
    - { passage: zuo-225, lemma: 有先王之 }
- head: 先君
  reading: xiān jūn
  zh: 已故的君主。
  en: A former or late ruler.
  usage:
    - { passage: zuo-214, lemma: 我先君武 }
- head: 後世
  reading: hòu shì
  zh: 後代；子孫。
  en: Later generations; descendants.
  usage:
    - { passage: liji-045, lemma: 繼後世也 }
    - { passage: zuo-277, lemma: 後世若 }
- head: 宗廟
  reading: zōng miào
  zh: 祭祀祖先的廟。
  en: The ancestral temple.
  usage:
    - { passage: liji-045, lemma: 事宗廟而 }
    - { passage: shujing-029, lemma: 修宗廟不 }
- head: 鬼神
  reading: guǐ shén
  zh: 祖先之靈與天地眾神。
  en: The spirits, of the dead and of nature.
  usage:
    - { passage: shujing-016, lemma: 鬼神無 }
    - { passage: zhouyi-015, lemma: 謙鬼神害 }
- head: 五行
  reading: wǔ xíng
  zh: 水、火、木、金、土。
  en: "The five phases: water, fire, wood, metal and earth."
  usage:
    - { passage: shujing-032, lemma: 一五行一 }
- head: 陰陽
  reading: yīn yáng
  zh: 相反相成、化生萬物的兩種氣。
  en: Yin and yang, the paired forces that give rise to all things.
  usage:
    - { passage: zhouyi-066, lemma: 陰陽合 }
    - { passage: liji-012, lemma: 偶陰陽之 }
- head: 剛柔
  reading: gāng róu
  zh: 剛強與柔順；《易》中指陽爻與陰爻。
  en: Firm and yielding; in the Zhouyi, solid and broken lines.
  usage:
    - { passage: liji-012, lemma: 女剛柔之 }
    - { passage: zhouyi-063, lemma: 貞剛柔正 }
- head: 四方
  reading: sì fāng
  zh: 東南西北；各地諸侯之國。
  en: The four directions; the states on every side.
  usage:
    - { passage: liji-047, lemma: 地四方者 }
    - { passage: shujing-044, lemma: 于四方若 }
- head: 四海
  reading: sì hǎi
  zh: 四方邊遠之地；指天下。
  en: The four seas; the whole world.
  usage:
    - { passage: liji-020, lemma: 則四海之 }
    - { passage: shujing-048, lemma: 均四海 }
- head: 中國
  reading: zhōng guó
  zh: 中原諸國；京師一帶。
  en: The central states; the royal capital and its lands.
  usage:
    - { passage: liji-010, lemma: 以中國為 }
    - { passage: zuo-101, lemma: 此中國以 }
- head: 四夷
  reading: sì yí
  zh: 四方的外族。
  en: The foreign peoples of the four quarters.
  usage:
    - { passage: zuo-261, lemma: 在四夷猶 }
- head: 九州
  reading: jiǔ zhōu
  zh: 相傳禹所劃分的九個區域；指天下。
  en: The nine provinces marked out by Yu; the realm.
  usage:
    - { passage: zuo-181, lemma: 為九州經 }
    - { passage: shujing-006, lemma: 九州攸 }
- head: 萬物
  reading: wàn wù
  zh: 天地間一切事物。
  en: All things.
  usage:
    - { passage: zhouyi-031, lemma: 而萬物化 }
- head: 萬邦
  reading: wàn bāng
  zh: 天下各國。
  en: All the states.
  usage:
    - { passage: shujing-001, lemma: 和萬邦 }
- head: 京師
  reading: jīng shī
  zh: 天子的都城。
  en: The royal capital.
  usage:
    - { passage: zuo-287, lemma: 諸京師 }
    - { passage: shijing-253, lemma: 此京師以 }
- head: 冢宰
  reading: zhǒng zǎi
  zh: 百官之長。
  en: The chief minister.
  usage:
    - { passage: liji-005, lemma: 子冢宰齊 }
- head: 大宰
  reading: tài zǎi
  zh: 即太宰，總管政務或王家事務的官。
  en: The grand steward.
  usage:
    - { passage: zuo-322, lemma: 使大宰嚭 }
    - { passage: liji-007, lemma: 曰大宰大 }
- head: 司徒
  reading: sī tú
  zh: 掌民眾、教化與徒役的官。
  en: The minister of the people, in charge of instruction and levies.
  usage:
    - { passage: shujing-002, lemma: 作司徒敬 }
- head: 司馬
  reading: sī mǎ
  zh: 掌軍政的官；也用作氏。
  en: The marshal; also the lineage name Sima.
  usage:
    - { passage: zuo-325, lemma: 尹司馬非 }
- head: 司空
  reading: sī kōng
  zh: 掌水土工程的官。
  en: The minister of works.
  usage:
    - { passage: shujing-002, lemma: 作司空 }
- head: 司城
  reading: sī chéng
  zh: 即司空，宋國避武公名而改稱。
  en: The minister of works, so called in Song.
  usage:
    - { passage: zuo-127, lemma: 為司城 }
    - { passage: liji-004, lemma: 死司城子 }
- head: 司寇
  reading: sī kòu
  zh: 掌刑獄的官。
  en: The minister of justice.
  usage:
    - { passage: shujing-048, lemma: 司寇掌 }
- head: 大師
  reading: tài shī
  zh: 即太師，三公之首；樂官之長。
  en: The grand preceptor; the grand music master.
  usage:
    - { passage: shijing-191, lemma: 氏大師維 }
    - { passage: liji-004, lemma: 也大師也 }
- head: 大傅
  reading: tài fù
  zh: 即太傅，輔導君主或太子的官。
  en: The grand tutor of a ruler or heir.
  usage:
    - { passage: liji-008, lemma: 立大傅少 }
- head: 令尹
  reading: lìng yǐn
  zh: 楚國的最高執政官。
  en: The prime minister of Chu.
  usage:
    - { passage: zuo-257, lemma: 來令尹子 }
- head: 莫敖
  reading: mò áo
  zh: 楚國高官，早期掌軍政。
  en: The mo’ao, a high officer of Chu who at first led its armies.
  usage:
    - { passage: zuo-027, lemma: 莫敖狃 }
    - { passage: zuo-214, lemma: 為莫敖 }
- head: 大史
  reading: tài shǐ
  zh: 即太史，掌記事、典籍、曆法的官。
  en: The grand scribe, keeper of records and the calendar.
  usage:
    - { passage: zuo-238, lemma: 於大史氏 }
- head: 行人
  reading: xíng rén
  zh: 使者，掌外交的官；行路的人。
  en: An envoy; a traveler.
  usage:
    - { passage: zuo-215, lemma: 行人子朱 }
    - { passage: shijing-105, lemma: 滔行人儦 }
- head: 有司
  reading: yǒu sī
  zh: 主管其事的官吏。
  en: The official in charge.
  usage:
    - { passage: liji-007, lemma: 位有司弗 }
- head: 執事
  reading: zhí shì
  zh: 辦事的官員；敬稱對方，表示不敢直指；辦事。
  en: Functionaries; “your officers,” a polite way to say “you”; to perform duties.
  usage:
    - { passage: shujing-020, lemma: 百執事之 }
    - { passage: zuo-230, lemma: 請執事將 }
- head: 卿士
  reading: qīng shì
  zh: 王朝的執政大臣。
  en: A chief minister at the royal court.
  usage:
    - { passage: zuo-214, lemma: 桓卿士 }
    - { passage: shujing-048, lemma: 爾卿士功 }
- head: 四岳
  reading: sì yuè
  zh: 堯舜時四方諸侯之長；四方的名山。
  en: The Four Peaks, chiefs of the lords under Yao and Shun; the mountains of the four quarters.
  usage:
    - { passage: shujing-002, lemma: 于四岳闢 }
    - { passage: shujing-048, lemma: 于四岳諸 }
- head: 盟主
  reading: méng zhǔ
  zh: 主持諸侯盟會的國君。
  en: The leader of the covenant.
  usage:
    - { passage: zuo-283, lemma: 為盟主 }
- head: 中軍
  reading: zhōng jūn
  zh: 三軍中主帥所在的一軍；軍中。
  en: The central army; amid the army.
  usage:
    - { passage: zuo-114, lemma: 易中軍 }
    - { passage: shijing-079, lemma: 抽中軍作 }
- head: 三軍
  reading: sān jūn
  zh: 大國的上、中、下三軍；全軍。
  en: The three armies of a great state; the whole army.
  usage:
    - { passage: zuo-197, lemma: 者三軍可 }
    - { passage: zuo-144, lemma: 巡三軍拊 }
- head: 敝邑
  reading: bì yì
  zh: 謙稱自己的國家。
  en: “Our humble state.”
  usage:
    - { passage: zuo-230, lemma: 亦敝邑之 }
- head: 不穀
  reading: bù gǔ
  zh: 王者謙稱自己，意為不善；不好，不得安養。
  en: “I, the unworthy,” said by a king; not to fare well.
  usage:
    - { passage: zuo-276, lemma: 茲不穀震 }
    - { passage: shijing-197, lemma: 莫不穀我 }
- head: 予一人
  reading: yú yī rén
  zh: 天子自稱。
  en: “I, the One Man,” said by the king.
  usage:
    - { passage: liji-002, lemma: 曰予一人 }
    - { passage: shujing-056, lemma: 績予一人永 }
- head: 小子
  reading: xiǎo zǐ
  zh: 年輕人，長者對晚輩的稱呼；君王的謙稱。
  en: Young man, said to a junior; “the little child,” said by a king of himself.
  usage:
    - { passage: liji-004, lemma: 曰小子識 }
    - { passage: shujing-029, lemma: 予小子無 }
- head: 孺子
  reading: rú zǐ
  zh: 幼童；年少的君主或繼承人。
  en: A child; a young ruler or heir.
  usage:
    - { passage: shujing-047, lemma: 告孺子王 }
    - { passage: zuo-321, lemma: 孺子怒 }
- head: 吾子
  reading: wú zǐ
  zh: 對人親切的敬稱；我的兒子。
  en: “You, sir”; my son.
  usage:
    - { passage: liji-020, lemma: 而吾子自 }
    - { passage: zuo-204, lemma: 則吾子也 }
- head: 二三子
  reading: èr sān zǐ
  zh: 諸位，你們幾位。
  en: “You gentlemen”; several men together.
  usage:
    - { passage: zuo-310, lemma: 曰二三子以 }
- head: 夫子
  reading: fū zǐ
  zh: 對大夫或師長的敬稱，常指孔子。
  en: That gentleman; the Master, often Confucius.
  usage:
    - { passage: zuo-225, lemma: 夫子之 }
    - { passage: liji-004, lemma: 夫子曰小 }
- head: 陪臣
  reading: péi chén
  zh: 臣子的臣子，如諸侯的大夫對天子自稱。
  en: A subject’s subject, as a lord’s grandee is to the king.
  usage:
    - { passage: liji-002, lemma: 曰陪臣某 }
    - { passage: zuo-329, lemma: 使陪臣隆 }
- head: 小君
  reading: xiǎo jūn
  zh: 國君夫人的稱號。
  en: A title of the ruler’s consort.
  usage:
    - { passage: zuo-317, lemma: 葬小君 }
- head: 稽首
  reading: qǐ shǒu
  zh: 跪拜叩頭至地，最恭敬的拜禮。
  en: To bow the head to the ground, the deepest obeisance.
  usage:
    - { passage: zuo-130, lemma: 稽首而 }
- head: 再拜
  reading: zài bài
  zh: 連拜兩次以示敬。
  en: To bow twice.
  usage:
    - { passage: zuo-238, lemma: 再拜稽 }
- head: 即位
  reading: jí wèi
  zh: 登上君位；就位。
  en: To accede; to take one’s place.
  usage:
    - { passage: zuo-001, lemma: 書即位攝 }
    - { passage: liji-023, lemma: 入即位于 }
- head: 敗績
  reading: bài jì
  zh: 軍隊大敗；兵車翻覆。
  en: To be routed; of a chariot, to overturn.
  usage:
    - { passage: zuo-066, lemma: 師敗績遂 }
    - { passage: liji-003, lemma: 不敗績而 }
- head: 出奔
  reading: chū bēn
  zh: 逃亡國外。
  en: To flee to another state.
  usage:
    - { passage: zuo-269, lemma: 朱出奔楚 }
- head: 來朝
  reading: lái cháo
  zh: 前來朝見。
  en: To come on a court visit.
  usage:
    - { passage: zuo-037, lemma: 年秋郳犁來來朝 }
    - { passage: shijing-222, lemma: 子來朝何 }
- head: 來聘
  reading: lái pìn
  zh: 別國派使者前來通問修好。
  en: To come on a friendly mission.
  usage:
    - { passage: zuo-162, lemma: 元來聘聘 }
- head: 正月
  reading: zhēng yuè
  zh: 一年的第一個月。
  en: The first month of the year.
  usage:
    - { passage: zuo-247, lemma: 七年春王正月暨齊平齊 }
    - { passage: shujing-002, lemma: 正月上 }
- head: 元年
  reading: yuán nián
  zh: 君主在位的第一年。
  en: The first year of a reign.
  usage:
    - { passage: zuo-128, lemma: 元年春王正月公子 }
- head: 日有食之
  reading: rì yǒu shí zhī
  zh: 發生日食。
  en: There was an eclipse of the sun.
  usage:
    - { passage: zuo-150, lemma: 卯日有食之 }
    - { passage: shijing-193, lemma: 日有食之亦 }
- head: 元亨
  reading: yuán hēng
  zh: 占辭：大為亨通。
  en: Great success.
  usage:
    - { passage: zhouyi-025, lemma: 妄元亨利 }
- head: 利貞
  reading: lì zhēn
  zh: 占辭：利於守正。
  en: It is beneficial to be steadfast.
  usage:
    - { passage: zhouyi-063, lemma: 小利貞 }
- head: 元吉
  reading: yuán jí
  zh: 占辭：大吉。
  en: Great good fortune.
  usage:
    - { passage: zhouyi-059, lemma: 群元吉 }
- head: 貞吉
  reading: zhēn jí
  zh: 占辭：守正則吉。
  en: Steadfastness brings good fortune.
  usage:
    - { passage: zhouyi-031, lemma: 曰貞吉悔 }
- head: 悔亡
  reading: huǐ wáng
  zh: 占辭：悔恨消失。
  en: Regret vanishes.
  usage:
    - { passage: zhouyi-035, lemma: 允悔亡 }
- head: 有孚
  reading: yǒu fú
  zh: 有誠信，為人所信。
  en: There is trust.
  usage:
    - { passage: zhouyi-042, lemma: 曰有孚惠 }
    - { passage: zhouyi-064, lemma: 九有孚于 }
- head: 利涉大川
  reading: lì shè dà chuān
  zh: 占辭：利於渡大河，喻可以冒險行事。
  en: "It is beneficial to cross the great river: a risk may be taken."
  usage:
    - { passage: zhouyi-027, lemma: 吉利涉大川 }
- head: 攸往
  reading: yōu wǎng
  zh: 所往，要去的地方。
  en: Somewhere to go; an undertaking.
  usage:
    - { passage: zhouyi-057, lemma: 以小亨利有攸往利見大人 }
- head: 大人
  reading: dà rén
  zh: 德高或位尊的人。
  en: The great man, in virtue or in rank.
  usage:
    - { passage: zhouyi-057, lemma: 以小亨利有攸往利見大人 }
    - { passage: zuo-262, lemma: 大人患 }
- head: 八卦
  reading: bā guà
  zh: 乾、坤、震、巽、坎、離、艮、兌八個三畫卦。
  en: "The eight trigrams: Qian, Kun, Zhen, Xun, Kan, Li, Gen and Dui."
  usage:
    - { passage: zhouyi-066, lemma: 八卦成 }
- head: 太極
  reading: tài jí
  zh: 陰陽未分的本原。
  en: The Supreme Ultimate, the origin before yin and yang divide.
  usage:
    - { passage: zhouyi-065, lemma: 有太極是 }
- head: 初九
  reading: chū jiǔ
  zh: 爻題：最下一爻為陽爻。
  en: "Nine at the beginning: a solid bottom line."
  usage:
    - { passage: zhouyi-003, lemma: 初九磐 }
- head: 初六
  reading: chū liù
  zh: 爻題：最下一爻為陰爻。
  en: "Six at the beginning: a broken bottom line."
  usage:
    - { passage: zhouyi-002, lemma: 初六履 }
- head: 九二
  reading: jiǔ èr
  zh: 爻題：自下數第二爻為陽爻。
  en: "Nine in the second place: a solid second line from the bottom."
  usage:
    - { passage: zhouyi-061, lemma: 九二鳴 }
- head: 六二
  reading: liù èr
  zh: 爻題：第二爻為陰爻，居中得正。
  en: "Six in the second place: a broken line, central and correctly placed."
  usage:
    - { passage: zhouyi-055, lemma: 六二豐 }
- head: 九三
  reading: jiǔ sān
  zh: 爻題：第三爻為陽爻，居下卦之頂。
  en: "Nine in the third place: a solid line atop the lower trigram."
  usage:
    - { passage: zhouyi-011, lemma: 九三无 }
- head: 六三
  reading: liù sān
  zh: 爻題：第三爻為陰爻，居下卦之頂。
  en: "Six in the third place: a broken line atop the lower trigram."
  usage:
    - { passage: zhouyi-054, lemma: 六三歸 }
- head: 九四
  reading: jiǔ sì
  zh: 爻題：第四爻為陽爻，居上卦之底。
  en: "Nine in the fourth place: a solid line at the foot of the upper trigram."
  usage:
    - { passage: zhouyi-062, lemma: 九四无 }
- head: 六四
  reading: liù sì
  zh: 爻題：第四爻為陰爻，居上卦之底。
  en: "Six in the fourth place: a broken line at the foot of the upper trigram."
  usage:
    - { passage: zhouyi-019, lemma: 六四至 }
- head: 九五
  reading: jiǔ wǔ
  zh: 爻題：第五爻為陽爻，中正而居君位。
  en: "Nine in the fifth place: a solid line, central and correct, in the ruler’s place."
  usage:
    - { passage: zhouyi-061, lemma: 九五有 }
- head: 六五
  reading: liù wǔ
  zh: 爻題：第五爻為陰爻，以柔居君位。
  en: "Six in the fifth place: a broken line in the ruler’s place."
  usage:
    - { passage: zhouyi-056, lemma: 六五射 }
- head: 上九
  reading: shàng jiǔ
  zh: 爻題：最上一爻為陽爻。
  en: "Nine at the top: a solid top line."
  usage:
    - { passage: zhouyi-018, lemma: 上九不 }
- head: 上六
  reading: shàng liù
  zh: 爻題：最上一爻為陰爻。
  en: "Six at the top: a broken top line."
  usage:
    - { passage: zhouyi-049, lemma: 上六君 }
- head: 斬衰
  reading: zhǎn cuī
  zh: 最重的喪服，粗麻不縫邊，為父、君服三年。
  en: Unhemmed sackcloth, the heaviest mourning, worn three years for a father or ruler.
  usage:
    - { passage: liji-050, lemma: 亦斬衰三 }
- head: 齊衰
  reading: zī cuī
  zh: 次重的喪服，粗麻縫邊。
  en: Hemmed sackcloth, the second grade of mourning.
  usage:
    - { passage: liji-004, lemma: 妾齊衰禮 }
- head: 大功
  reading: dà gōng
  zh: 第三等喪服，服九個月；大功勞。
  en: The third grade of mourning, worn nine months; great merit.
  usage:
    - { passage: liji-022, lemma: 之大功踊 }
    - { passage: zuo-093, lemma: 有大功而 }
- head: 小功
  reading: xiǎo gōng
  zh: 第四等喪服，服五個月。
  en: The fourth grade of mourning, worn five months.
  usage:
    - { passage: liji-039, lemma: 緦小功以 }
- head: 緦麻
  reading: sī má
  zh: 最輕的喪服，用細麻布，服三個月。
  en: Fine hemp, the lightest mourning, worn three months.
  usage:
    - { passage: liji-038, lemma: 功緦麻哀 }
- head: 小斂
  reading: xiǎo liǎn
  zh: 為死者穿衣裹衾之禮。
  en: The first dressing of the corpse.
  usage:
    - { passage: zuo-001, lemma: 與小斂故 }
- head: 大斂
  reading: dà liǎn
  zh: 再加衣衾、移屍入棺之禮。
  en: The final dressing and coffining of the corpse.
  usage:
    - { passage: liji-023, lemma: 妻為之賜大斂焉 }
- head: 大牢
  reading: tài láo
  zh: 即太牢，牛、羊、豕三牲俱備。
  en: "The greater offering: ox, sheep and pig."
  usage:
    - { passage: liji-005, lemma: 皆大牢諸 }
- head: 少牢
  reading: shào láo
  zh: 用羊、豕二牲的祭品。
  en: "The lesser offering: sheep and pig."
  usage:
    - { passage: zuo-207, lemma: 以少牢足 }
- head: 昭穆
  reading: zhāo mù
  zh: 宗廟中父子各代左右相間的位次。
  en: The order of the ancestral temple, generations alternating left and right.
  usage:
    - { passage: liji-032, lemma: 序昭穆也 }
- head: 明堂
  reading: míng táng
  zh: 天子朝會、祭祀、布政的殿堂。
  en: The Bright Hall, where the king held court and sacrificed.
  usage:
    - { passage: liji-020, lemma: 乎明堂而 }
- head: 犧牲
  reading: xī shēng
  zh: 祭祀用的牲畜。
  en: Sacrificial animals.
  usage:
    - { passage: zuo-185, lemma: 犧牲玉 }
- head: 粢盛
  reading: zī chéng
  zh: 盛在祭器中的穀物。
  en: Grain offered in sacrificial vessels.
  usage:
    - { passage: zuo-043, lemma: 於粢盛若 }
- head: 籩豆
  reading: biān dòu
  zh: 祭祀宴饗的食器，籩用竹，豆用木。
  en: Bamboo and wooden stands for food at offerings and feasts.
  usage:
    - { passage: zuo-235, lemma: 之籩豆於 }
- head: 玄酒
  reading: xuán jiǔ
  zh: 祭禮中當酒用的清水。
  en: "“Dark wine”: plain water used in ritual."
  usage:
    - { passage: liji-046, lemma: 有玄酒貴 }
- head: 玄端
  reading: xuán duān
  zh: 黑色的禮服。
  en: The dark, square-cut formal robe.
  usage:
    - { passage: liji-014, lemma: 朝玄端夕 }
- head: 皮弁
  reading: pí biàn
  zh: 白鹿皮製的禮冠。
  en: A ceremonial cap of white deerskin.
  usage:
    - { passage: liji-012, lemma: 王皮弁以 }
- head: 深衣
  reading: shēn yī
  zh: 上衣下裳相連的長衣。
  en: The long robe, with top and skirt joined.
  usage:
    - { passage: liji-014, lemma: 深衣三 }
- head: 朝服
  reading: cháo fú
  zh: 上朝穿的禮服。
  en: Court dress.
  usage:
    - { passage: liji-022, lemma: 期朝服 }
- head: 庶子
  reading: shù zǐ
  zh: 嫡長子以外的兒子，多指妾所生；掌教貴族子弟的官。
  en: A son other than the heir, especially a concubine’s; an officer over the nobles’ sons.
  usage:
    - { passage: liji-016, lemma: 庶子在 }
    - { passage: zuo-130, lemma: 其庶子為 }
- head: 適子
  reading: dí zǐ
  zh: 即嫡子，正妻所生的繼承人。
  en: The heir born of the principal wife.
  usage:
    - { passage: zuo-210, lemma: 無適子公 }
- head: 宗子
  reading: zōng zǐ
  zh: 承嗣宗族、主持祭祀的嫡長子；同宗子弟。
  en: The head of a lineage in the senior line; sons of the ruling house.
  usage:
    - { passage: liji-016, lemma: 唯宗子 }
    - { passage: zuo-073, lemma: 固宗子何 }
- head: 嘉賓
  reading: jiā bīn
  zh: 貴客。
  en: An honored guest.
  usage:
    - { passage: shijing-175, lemma: 我有嘉賓中心好 }
- head: 威儀
  reading: wēi yí
  zh: 莊重合禮的儀容舉止。
  en: Dignified bearing; ceremonial deportment.
  usage:
    - { passage: zuo-238, lemma: 慎威儀以 }
    - { passage: shijing-220, lemma: 止威儀幡 }
- head: 禮樂
  reading: lǐ yuè
  zh: 禮儀與音樂，治國教化的兩大憑藉。
  en: Ritual and music, the twin means of ordering a people.
  usage:
    - { passage: liji-025, lemma: 其禮樂備 }
- head: 中庸
  reading: zhōng yōng
  zh: 不偏不倚、恆常可行之道。
  en: "The Mean: the balanced and constant way."
  usage:
    - { passage: liji-032, lemma: 道中庸溫 }
- head: 大同
  reading: dà tóng
  zh: 天下為公的理想之世；意見完全一致。
  en: Great Unity, the age when the world belonged to all; complete agreement.
  usage:
    - { passage: liji-009, lemma: 謂大同 }
    - { passage: shujing-032, lemma: 謂大同 }
- head: 小康
  reading: xiǎo kāng
  zh: 以禮義維持安定、次於大同之世；稍得安寧。
  en: Lesser Prosperity, the age kept in order by ritual; a little ease.
  usage:
    - { passage: liji-009, lemma: 謂小康 }
    - { passage: shijing-253, lemma: 可小康 }
- head: 大學
  reading: tài xué
  zh: 即太學，國家的最高學府。
  en: The royal or state academy.
  usage:
    - { passage: liji-005, lemma: 左大學在 }
- head: 大學
  reading: dà xué
  zh: 修己治人的高深學問；高等的學校教育。
  en: The great learning, of governing self and others; higher education.
  usage:
    - { passage: liji-043, lemma: 大學之 }
- head: 明德
  reading: míng dé
  zh: 光明的德行；彰明德行。
  en: Bright virtue; to make virtue shine.
  usage:
    - { passage: liji-043, lemma: 明明德在 }
    - { passage: shujing-037, lemma: 克明德慎 }
- head: 五刑
  reading: wǔ xíng
  zh: 墨、劓、剕、宮、大辟五種刑罰。
  en: "The five punishments: tattooing, cutting off the nose or feet, castration and death."
  usage:
    - { passage: shujing-055, lemma: 敬五刑以 }
- head: 五典
  reading: wǔ diǎn
  zh: 父義、母慈、兄友、弟恭、子孝五種常道；古書名。
  en: The five norms of family life; the title of an ancient book.
  usage:
    - { passage: shujing-048, lemma: 敷五典擾 }
    - { passage: zuo-255, lemma: 墳五典八 }
- head: 五服
  reading: wǔ fú
  zh: 王畿向外的五等地域；五等喪服；五等禮服。
  en: The five zones of the realm; the five grades of mourning, or of official dress.
  usage:
    - { passage: shujing-005, lemma: 成五服至 }
    - { passage: liji-019, lemma: 於五服五 }
- head: 五聲
  reading: wǔ shēng
  zh: 宮、商、角、徵、羽五個音級。
  en: The five notes of the scale.
  usage:
    - { passage: liji-010, lemma: 五聲六 }
- head: 八音
  reading: bā yīn
  zh: 金、石、絲、竹、匏、土、革、木八類樂器。
  en: "The eight kinds of instrument: metal, stone, silk, bamboo, gourd, clay, hide and wood."
  usage:
    - { passage: shujing-002, lemma: 密八音 }
- head: 六律
  reading: liù lǜ
  zh: 十二律中屬陽的六個音高。
  en: The six yang pitches among the twelve.
  usage:
    - { passage: liji-010, lemma: 聲六律十 }
- head: 五味
  reading: wǔ wèi
  zh: 酸、苦、甘、辛、鹹。
  en: "The five flavors: sour, bitter, sweet, pungent and salty."
  usage:
    - { passage: liji-010, lemma: 五味六 }
- head: 干戈
  reading: gān gē
  zh: 盾與戈；泛指兵器。
  en: Shield and dagger-axe; arms.
  usage:
    - { passage: zuo-314, lemma: 執干戈以 }
- head: 甲兵
  reading: jiǎ bīng
  zh: 鎧甲與兵器。
  en: Armor and weapons.
  usage:
    - { passage: shijing-133, lemma: 我甲兵與 }
- head: 卜筮
  reading: bǔ shì
  zh: 用龜甲與蓍草占問吉凶。
  en: Divination by tortoise shell and yarrow stalks.
  usage:
    - { passage: shijing-169, lemma: 卜筮偕 }
- head: 昏姻
  reading: hūn yīn
  zh: 即婚姻；姻親。
  en: Marriage; kin by marriage.
  usage:
    - { passage: zuo-168, lemma: 以昏姻 }
    - { passage: shijing-192, lemma: 鄰昏姻孔 }
- head: 鰥寡
  reading: guān guǎ
  zh: 無妻與無夫的老人；泛指無依靠者。
  en: Widowers and widows; the helpless.
  usage:
    - { passage: shujing-037, lemma: 侮鰥寡庸 }
- head: 股肱
  reading: gǔ gōng
  zh: 大腿與手臂；喻輔佐之臣；輔佐。
  en: Legs and arms; a ruler’s chief helpers; to support.
  usage:
    - { passage: shujing-038, lemma: 爾股肱純 }
    - { passage: zuo-115, lemma: 皆股肱也 }
    - { passage: zuo-098, lemma: 公股肱周 }
- head: 左右
  reading: zuǒ yòu
  zh: 左邊和右邊；身邊的侍臣；輔助。
  en: Left and right; attendants; to assist.
  usage:
    - { passage: liji-022, lemma: 上左右各 }
    - { passage: zuo-259, lemma: 左右曰 }
- head: 春秋
  reading: chūn qiū
  zh: 春與秋，也指四時；魯國編年史之名。
  en: Spring and autumn, the seasons; the Annals of Lu.
  usage:
    - { passage: liji-030, lemma: 時春秋冬 }
    - { passage: zuo-238, lemma: 魯春秋曰 }
- head: 周公
  reading: zhōu gōng
  zh: 武王之弟姬旦，輔成王，相傳制禮作樂；也指後世襲此號的王臣。
  en: The Duke of Zhou, King Wu’s brother and regent for King Cheng; also later holders of the title.
  usage:
    - { passage: shujing-049, lemma: 昔周公師 }
    - { passage: zuo-166, lemma: 以周公之 }
- head: 文王
  reading: wén wáng
  zh: 周文王姬昌，奠定周朝基業；也指楚文王。
  en: King Wen, who laid the foundations of Zhou; also King Wen of Chu.
  usage:
    - { passage: shujing-037, lemma: 考文王克 }
- head: 武王
  reading: wǔ wáng
  zh: 周武王姬發，滅商建周；也指楚武王；《商頌》中指湯。
  en: King Wu of Zhou, conqueror of Shang; also King Wu of Chu; in the Shang Hymns, Tang.
  usage:
    - { passage: shujing-059, lemma: 年武王伐 }
- head: 成王
  reading: chéng wáng
  zh: 周成王姬誦，武王之子；也指楚成王。
  en: King Cheng of Zhou, son of King Wu; also King Cheng of Chu.
  usage:
    - { passage: shujing-059, lemma: 成王在 }
- head: 孔子
  reading: kǒng zǐ
  zh: 孔丘，字仲尼，魯國人，儒家的開創者。
  en: Confucius of Lu (551–479 BCE).
  usage:
    - { passage: liji-028, lemma: 孔子對曰古 }
- head: 仲尼
  reading: zhòng ní
  zh: 孔子的字。
  en: Confucius, by his courtesy name.
  usage:
    - { passage: zuo-255, lemma: 仲尼曰 }
- head: 后稷
  reading: hòu jì
  zh: 周人始祖，名棄，教民耕種；也是農官之名。
  en: Hou Ji, Lord Millet, ancestor of Zhou and teacher of farming; also his office.
  usage:
    - { passage: shijing-275, lemma: 文后稷克 }
- head: 皋陶
  reading: gāo yáo
  zh: 舜時掌刑法的大臣。
  en: Gao Yao, Shun’s minister of justice.
  usage:
    - { passage: shujing-004, lemma: 皋陶曰朕 }
- head: 伊尹
  reading: yī yǐn
  zh: 輔湯滅夏、教導太甲的大臣。
  en: Yi Yin, minister to Tang and mentor of Tai Jia.
  usage:
    - { passage: zuo-206, lemma: 興伊尹放 }
- head: 成湯
  reading: chéng tāng
  zh: 商朝的開國君主。
  en: Tang the Accomplished, founder of Shang.
  usage:
    - { passage: shijing-305, lemma: 有成湯自 }
- head: 召公
  reading: shào gōng
  zh: 周初大臣姬奭；也指其襲號的後人。
  en: The Duke of Shao, statesman of early Zhou; also later holders of the title.
  usage:
    - { passage: zuo-238, lemma: 及召公 }
- head: 召伯
  reading: shào bó
  zh: 召地之君，詩中指召公奭或召穆公虎。
  en: The Earl of Shao; in the Songs, Shi of early Zhou or his descendant Hu.
  usage:
    - { passage: shijing-227, lemma: 師召伯成 }
- head: 管仲
  reading: guǎn zhòng
  zh: 輔佐齊桓公稱霸的大臣，名夷吾。
  en: Guan Zhong, the minister who made Duke Huan of Qi overlord.
  usage:
    - { passage: zuo-081, lemma: 饗管仲 }
- head: 子產
  reading: zǐ chǎn
  zh: 鄭國執政公孫僑的字。
  en: Zichan (Gongsun Qiao), chief minister of Zheng.
  usage:
    - { passage: zuo-262, lemma: 子產曰 }
- head: 叔向
  reading: shū xiàng
  zh: 晉國大夫羊舌肸的字。
  en: Shuxiang (Yangshe Xi), a learned grandee of Jin.
  usage:
    - { passage: zuo-245, lemma: 女叔向為 }
- head: 曾子
  reading: zēng zǐ
  zh: 孔子弟子曾參，以孝著稱。
  en: Zengzi, a disciple of Confucius known for filial devotion.
  usage:
    - { passage: liji-025, lemma: 曾子曰 }
- head: 子路
  reading: zǐ lù
  zh: 孔子弟子仲由，以勇著稱。
  en: Zilu (Zhong You), a disciple of Confucius known for courage.
  usage:
    - { passage: zuo-323, lemma: 子路曰 }
- head: 子貢
  reading: zǐ gòng
  zh: 孔子弟子端木賜，善於辭令。
  en: Zigong (Duanmu Ci), an eloquent disciple of Confucius.
  usage:
    - { passage: zuo-317, lemma: 使子貢對 }
- head: 子夏
  reading: zǐ xià
  zh: 孔子弟子卜商，長於《詩》。
  en: Zixia (Bu Shang), a disciple of Confucius versed in the Songs.
  usage:
    - { passage: liji-030, lemma: 子夏曰言 }
- head: 晏子
  reading: yàn zǐ
  zh: 齊國大夫晏嬰，以節儉直諫著稱；也指其父晏弱。
  en: Yanzi (Yan Ying) of Qi, known for thrift and frank advice; also his father Yan Ruo.
  usage:
    - { passage: zuo-277, lemma: 晏子曰 }
- head: 重耳
  reading: chóng ěr
  zh: 晉文公之名，流亡十九年後即位稱霸。
  en: Chong’er, who after nineteen years of exile became Duke Wen of Jin.
  usage:
    - { passage: zuo-093, lemma: 從重耳在 }
- head: 盤庚
  reading: pán gēng
  zh: 遷都於殷的商王。
  en: Pan Geng, the Shang king who moved the capital to Yin.
  usage:
    - { passage: shujing-019, lemma: 盤庚乃 }
- head: 箕子
  reading: jī zǐ
  zh: 商末賢臣，相傳向武王陳述《洪範》。
  en: Jizi, a Shang noble said to have taught King Wu the Great Plan.
  usage:
    - { passage: zhouyi-036, lemma: 志箕子以 }
- head: 窈窕
  reading: yǎo tiǎo
  zh: 文靜美好。
  en: Graceful and demure.
  usage:
    - { passage: shijing-001, lemma: 窈窕淑 }
- head: 湯湯
  reading: shāng shāng
  zh: 水勢浩大。
  en: Of water, surging in full flood.
  usage:
    - { passage: shujing-001, lemma: 岳湯湯洪 }
    - { passage: shijing-208, lemma: 水湯湯憂 }
- head: 雎鳩
  reading: jū jiū
  zh: 水鳥名，舊說即魚鷹，雌雄有定偶。
  en: A water bird, traditionally the osprey, said to keep to one mate.
  usage:
    - { passage: shijing-001, lemma: 關雎鳩在 }
- head: 參差
  reading: cēn cī
  zh: 長短不齊。
  en: Of uneven length.
  usage:
    - { passage: shijing-001, lemma: 參差荇菜左右采 }
- head: 蒹葭
  reading: jiān jiā
  zh: 荻與蘆葦。
  en: Rushes and reeds.
  usage:
    - { passage: shijing-129, lemma: 蒹葭蒼 }
- head: 夭夭
  reading: yāo yāo
  zh: 幼嫩而茂盛。
  en: Young and flourishing.
  usage:
    - { passage: shijing-006, lemma: 之夭夭灼 }
- head: 關關
  reading: guān guān
  zh: 雌雄鳥相和的鳴聲。
  en: The sound of paired birds calling to each other.
  usage:
    - { passage: shijing-001, lemma: 關關雎 }
- head: 荇菜
  reading: xìng cài
  zh: 葉浮水面的水草，可食。
  en: Floating heart, an edible water plant.
  usage:
    - { passage: shijing-001, lemma: 參差荇菜左右采 }
- head: 寤寐
  reading: wù mèi
  zh: 醒著與睡著；日夜。
  en: Waking and sleeping.
  usage:
    - { passage: shijing-145, lemma: 寤寐無 }
- head: 輾轉
  reading: zhǎn zhuǎn
  zh: 翻來覆去，不能入睡。
  en: To toss and turn.
  usage:
    - { passage: shijing-001, lemma: 哉輾轉反 }
- head: 淑女
  reading: shū nǚ
  zh: 賢善的女子。
  en: A good and gentle young woman.
  usage:
    - { passage: shijing-001, lemma: 窕淑女君 }
- head: 琴瑟
  reading: qín sè
  zh: 兩種弦樂器，合奏常喻夫婦和諧。
  en: The small and large zithers, often an image of married harmony.
  usage:
    - { passage: shijing-082, lemma: 琴瑟在 }
- head: 鐘鼓
  reading: zhōng gǔ
  zh: 鐘與鼓，典禮所用的樂器。
  en: Bells and drums, the music of ceremony.
  usage:
    - { passage: shijing-209, lemma: 備鐘鼓既 }
- head: 萋萋
  reading: qī qī
  zh: 草木茂盛；雲層濃密。
  en: Lush; of clouds, massing.
  usage:
    - { passage: shijing-168, lemma: 木萋萋 }
    - { passage: shijing-212, lemma: 渰萋萋興 }
- head: 喈喈
  reading: jiē jiē
  zh: 鳥鳴或鐘鈴和諧的聲音。
  en: The tuneful sound of birds or bells.
  usage:
    - { passage: shijing-168, lemma: 庚喈喈采 }
    - { passage: shijing-208, lemma: 鐘喈喈淮 }
- head: 歸寧
  reading: guī níng
  zh: 已嫁女子回家問候父母。
  en: Of a wife, to visit her parents.
  usage:
    - { passage: shijing-002, lemma: 否歸寧父 }
    - { passage: zuo-059, lemma: 來歸寧也 }
- head: 卷耳
  reading: juǎn ěr
  zh: 野菜名，舊說即蒼耳。
  en: A wild herb, traditionally the cocklebur.
  usage:
    - { passage: shijing-003, lemma: 采卷耳不 }
- head: 周行
  reading: zhōu háng
  zh: 大路；引申為正道。
  en: The highway; the right way.
  usage:
    - { passage: shijing-203, lemma: 彼周行 }
    - { passage: liji-034, lemma: 我周行 }
- head: 崔嵬
  reading: cuī wéi
  zh: 多石的高山；山巔。
  en: A rocky height.
  usage:
    - { passage: shijing-003, lemma: 彼崔嵬我 }
    - { passage: shijing-201, lemma: 山崔嵬 }
- head: 虺隤
  reading: huī tuí
  zh: 馬疲病。
  en: Of a horse, worn out.
  usage:
    - { passage: shijing-003, lemma: 馬虺隤 }
- head: 兕觥
  reading: sì gōng
  zh: 兕角製或形如兕角的酒器。
  en: A drinking vessel of wild ox horn, or shaped like one.
  usage:
    - { passage: shijing-154, lemma: 彼兕觥萬 }
- head: 葛藟
  reading: gé lěi
  zh: 蔓生的葛藤。
  en: Creeping vines.
  usage:
    - { passage: shijing-239, lemma: 莫葛藟施 }
- head: 螽斯
  reading: zhōng sī
  zh: 蝗類昆蟲，多子，喻子孫眾多。
  en: A kind of locust, an image of many offspring.
  usage:
    - { passage: shijing-005, lemma: 螽斯羽薨 }
- head: 振振
  reading: zhēn zhēn
  zh: 仁厚；眾多盛大。
  en: Noble and kind; numerous and splendid.
  usage:
    - { passage: shijing-011, lemma: 角振振公 }
    - { passage: zuo-074, lemma: 服振振取 }
- head: 灼灼
  reading: zhuó zhuó
  zh: 花色鮮明。
  en: Of blossoms, blazing bright.
  usage:
    - { passage: shijing-006, lemma: 夭灼灼其 }
- head: 蓁蓁
  reading: zhēn zhēn
  zh: 葉子茂密。
  en: Thick with leaves.
  usage:
    - { passage: shijing-006, lemma: 葉蓁蓁 }
- head: 于歸
  reading: yú guī
  zh: 女子出嫁。
  en: Of a bride, to go to her new home.
  usage:
    - { passage: shijing-006, lemma: 子于歸宜 }
- head: 室家
  reading: shì jiā
  zh: 夫婦，家庭；房舍。
  en: Husband and wife, a household; a house.
  usage:
    - { passage: shijing-006, lemma: 其室家 }
    - { passage: liji-032, lemma: 爾室家樂 }
- head: 肅肅
  reading: sù sù
  zh: 恭敬嚴整；急速；振羽聲。
  en: Solemn and orderly; hurrying; the whir of wings.
  usage:
    - { passage: shijing-240, lemma: 宮肅肅在 }
    - { passage: shijing-021, lemma: 肅肅宵征抱 }
    - { passage: shijing-121, lemma: 肅肅鴇翼 }
- head: 赳赳
  reading: jiū jiū
  zh: 威武雄壯。
  en: Stalwart.
  usage:
    - { passage: shijing-007, lemma: 赳赳武夫公侯腹 }
- head: 干城
  reading: gān chéng
  zh: 盾與城牆，喻捍衛者。
  en: "Shield and wall: a defender."
  usage:
    - { passage: shijing-007, lemma: 侯干城 }
- head: 芣苢
  reading: fú yǐ
  zh: 車前草，舊說宜於生子。
  en: Plantain, a herb thought to help childbearing.
  usage:
    - { passage: shijing-008, lemma: 采采芣苢薄言掇 }
- head: 薄言
  reading: bó yán
  zh: 動詞前的語助詞，略含「且」「於是」之意。
  en: Particles before a verb, roughly “now” or “and so.”
  usage:
    - { passage: shijing-008, lemma: 苢薄言襭 }
- head: 翹翹
  reading: qiáo qiáo
  zh: 高出；高遠；高而危。
  en: Rising high; far off; precarious.
  usage:
    - { passage: shijing-009, lemma: 翹翹錯 }
    - { passage: zuo-054, lemma: 云翹翹車 }
- head: 于嗟
  reading: xū jiē
  zh: 感歎或讚歎之詞。
  en: Ah! Alas!
  usage:
    - { passage: shijing-031, lemma: 于嗟洵 }
    - { passage: shijing-025, lemma: 于嗟乎 }
- head: 祁祁
  reading: qí qí
  zh: 眾多；舒緩。
  en: In throngs; gentle and unhurried.
  usage:
    - { passage: shijing-168, lemma: 蘩祁祁 }
    - { passage: shijing-212, lemma: 雨祁祁 }
- head: 夙夜
  reading: sù yè
  zh: 早晚，從早到晚。
  en: Early and late.
  usage:
    - { passage: zuo-111, lemma: 夙夜匪 }
- head: 喓喓
  reading: yāo yāo
  zh: 蟲鳴聲。
  en: The chirring of insects.
  usage:
    - { passage: shijing-168, lemma: 喓喓草 }
- head: 忡忡
  reading: chōng chōng
  zh: 憂慮不安。
  en: Agitated with worry.
  usage:
    - { passage: shijing-014, lemma: 心忡忡 }
- head: 蔽芾
  reading: bì fèi
  zh: 枝葉茂盛；一說幼小。
  en: Leafy and shady; or, small and young.
  usage:
    - { passage: shijing-016, lemma: 蔽芾甘 }
- head: 甘棠
  reading: gān táng
  zh: 棠梨樹，相傳召伯曾歇於其下。
  en: The sweet pear tree, under which the Earl of Shao rested.
  usage:
    - { passage: shijing-016, lemma: 芾甘棠勿 }
- head: 委蛇
  reading: wēi yí
  zh: 從容自得。
  en: Easy and self-possessed.
  usage:
    - { passage: shijing-018, lemma: 委蛇委蛇退 }
- head: 騶虞
  reading: zōu yú
  zh: 舊說為仁獸，一說為掌鳥獸的官；詩篇及射禮樂章名。
  en: Zouyu, a gentle mythical beast or a royal gamekeeper; a song played at archery.
  usage:
    - { passage: shijing-025, lemma: 乎騶虞 }
    - { passage: liji-020, lemma: 射騶虞而 }
- head: 耿耿
  reading: gěng gěng
  zh: 心中不安。
  en: Restless and troubled.
  usage:
    - { passage: shijing-026, lemma: 耿耿不 }
- head: 悄悄
  reading: qiǎo qiǎo
  zh: 憂愁的樣子。
  en: Sorrowful.
  usage:
    - { passage: shijing-026, lemma: 心悄悄慍 }
- head: 燕燕
  reading: yàn yàn
  zh: 燕子；安閒。
  en: Swallows; at ease.
  usage:
    - { passage: shijing-028, lemma: 燕燕于飛下 }
    - { passage: zuo-249, lemma: 或燕燕居 }
- head: 差池
  reading: cī chí
  zh: 參差不齊；有差異。
  en: Uneven; to differ.
  usage:
    - { passage: shijing-028, lemma: 飛差池其 }
    - { passage: zuo-207, lemma: 敢差池 }
- head: 悠悠
  reading: yōu yōu
  zh: 思念深長；遙遠；悠閒飄動。
  en: Long and lingering; far away; drifting gently.
  usage:
    - { passage: shijing-091, lemma: 衿悠悠我 }
    - { passage: shijing-065, lemma: 悠悠蒼 }
    - { passage: shijing-179, lemma: 鳴悠悠旆 }
- head: 契闊
  reading: qiè kuò
  zh: 離合聚散；舊說勤苦。
  en: Together or apart; traditionally, in toil and hardship.
  usage:
    - { passage: shijing-031, lemma: 生契闊與 }
- head: 凱風
  reading: kǎi fēng
  zh: 和暖的南風。
  en: The mild south wind.
  usage:
    - { passage: shijing-032, lemma: 凱風自 }
- head: 劬勞
  reading: qú láo
  zh: 辛苦勞累。
  en: Toil and pains.
  usage:
    - { passage: shijing-202, lemma: 我劬勞 }
- head: 泄泄
  reading: yì yì
  zh: 舒緩閒散；多言。
  en: Leisurely; chattering.
  usage:
    - { passage: shijing-111, lemma: 者泄泄兮 }
    - { passage: shijing-254, lemma: 然泄泄 }
- head: 黽勉
  reading: mǐn miǎn
  zh: 努力，盡力。
  en: To strive hard.
  usage:
    - { passage: shijing-035, lemma: 黽勉同 }
- head: 式微
  reading: shì wēi
  zh: 衰微；一說天色昏暗。
  en: To decline; or, to grow dark.
  usage:
    - { passage: shijing-036, lemma: 式微式 }
- head: 踟躕
  reading: chí chú
  zh: 徘徊不前。
  en: To pace and linger.
  usage:
    - { passage: shijing-042, lemma: 首踟躕 }
- head: 燕婉
  reading: yàn wǎn
  zh: 安和美好。
  en: Gentle and handsome.
  usage:
    - { passage: shijing-043, lemma: 燕婉之求籧篨不殄 }
- head: 籧篨
  reading: qú chú
  zh: 身體臃腫不能俯的人；一說蟾蜍。
  en: A bloated man who cannot stoop; or, a toad.
  usage:
    - { passage: shijing-043, lemma: 之求籧篨不殄 }
- head: 蝃蝀
  reading: dì dōng
  zh: 虹。
  en: The rainbow.
  usage:
    - { passage: shijing-051, lemma: 蝃蝀在 }
- head: 猗猗
  reading: yī yī
  zh: 美盛的樣子。
  en: Fresh and luxuriant.
  usage:
    - { passage: shijing-055, lemma: 竹猗猗 }
- head: 考槃
  reading: kǎo pán
  zh: 成就隱居之樂；一說敲盤而歌。
  en: To find joy in seclusion; or, to beat time on a basin.
  usage:
    - { passage: shijing-056, lemma: 考槃在阿 }
- head: 碩人
  reading: shuò rén
  zh: 高大俊美的人；賢德的人。
  en: A tall, stately person; a person of worth.
  usage:
    - { passage: shijing-229, lemma: 彼碩人 }
    - { passage: shijing-056, lemma: 阿碩人之 }
- head: 蝤蠐
  reading: qiú qí
  zh: 天牛的幼蟲，白而長，喻頸項之美。
  en: A long white beetle grub, an image of a lovely neck.
  usage:
    - { passage: shijing-057, lemma: 如蝤蠐齒 }
- head: 蛾眉
  reading: é méi
  zh: 細長彎曲如蛾鬚的眉。
  en: Eyebrows curved like a moth’s feelers.
  usage:
    - { passage: shijing-057, lemma: 首蛾眉 }
- head: 洋洋
  reading: yáng yáng
  zh: 盛大，廣闊，充滿。
  en: Vast; grand and abundant.
  usage:
    - { passage: liji-032, lemma: 道洋洋乎 }
    - { passage: shijing-300, lemma: 舞洋洋孝 }
- head: 蚩蚩
  reading: chī chī
  zh: 敦厚的樣子；一說笑嘻嘻。
  en: Simple-looking; or, all smiles.
  usage:
    - { passage: shijing-058, lemma: 之蚩蚩抱 }
- head: 旦旦
  reading: dàn dàn
  zh: 誠懇的樣子。
  en: Earnest.
  usage:
    - { passage: shijing-058, lemma: 誓旦旦不 }
- head: 總角
  reading: zǒng jiǎo
  zh: 兒童束髮成兩角；指童年。
  en: A child’s hair tied in two tufts; childhood.
  usage:
    - { passage: shijing-102, lemma: 兮總角丱 }
    - { passage: shijing-058, lemma: 總角之 }
- head: 木瓜
  reading: mù guā
  zh: 一種黃而香的果實，非今之番木瓜。
  en: The quince.
  usage:
    - { passage: shijing-064, lemma: 以木瓜報 }
- head: 瓊琚
  reading: qióng jū
  zh: 美麗的佩玉。
  en: A fine jade pendant.
  usage:
    - { passage: shijing-064, lemma: 以瓊琚 }
- head: 離離
  reading: lí lí
  zh: 繁茂下垂；一說成行。
  en: Hanging thick; or, standing in rows.
  usage:
    - { passage: shijing-174, lemma: 實離離 }
    - { passage: shijing-065, lemma: 黍離離彼 }
- head: 靡靡
  reading: mǐ mǐ
  zh: 腳步遲緩；隨順成風。
  en: With dragging steps; drifting with the fashion.
  usage:
    - { passage: shijing-065, lemma: 邁靡靡中 }
    - { passage: shujing-052, lemma: 俗靡靡利 }
- head: 搖搖
  reading: yáo yáo
  zh: 心神不定。
  en: Shaken at heart.
  usage:
    - { passage: shijing-065, lemma: 心搖搖 }
- head: 蒼天
  reading: cāng tiān
  zh: 青天，上天。
  en: Blue Heaven.
  usage:
    - { passage: shijing-065, lemma: 悠蒼天此 }
- head: 陽陽
  reading: yáng yáng
  zh: 快樂自得；色彩鮮明。
  en: Elated; brightly colored.
  usage:
    - { passage: shijing-067, lemma: 子陽陽左 }
    - { passage: shijing-283, lemma: 旂陽陽和 }
- head: 綿綿
  reading: mián mián
  zh: 連續不絕。
  en: Stretching on unbroken.
  usage:
    - { passage: shijing-237, lemma: 綿綿瓜 }
- head: 翱翔
  reading: áo xiáng
  zh: 自在遊逛；鳥盤旋而飛。
  en: To roam freely; to soar.
  usage:
    - { passage: shijing-105, lemma: 子翱翔 }
- head: 逍遙
  reading: xiāo yáo
  zh: 悠閒自在地遊息。
  en: To wander at ease.
  usage:
    - { passage: shijing-186, lemma: 焉逍遙 }
- head: 淒淒
  reading: qī qī
  zh: 寒涼。
  en: Chill and bleak.
  usage:
    - { passage: shijing-090, lemma: 雨淒淒雞 }
- head: 瀟瀟
  reading: xiāo xiāo
  zh: 風雨急驟。
  en: Of wind and rain, driving hard.
  usage:
    - { passage: shijing-090, lemma: 雨瀟瀟雞 }
- head: 青青
  reading: jīng jīng
  zh: 通「菁菁」，茂盛。
  en: Luxuriant.
  usage:
    - { passage: shijing-055, lemma: 竹青青 }
- head: 青青
  reading: qīng qīng
  zh: 青色的。
  en: Deep blue-green.
  usage:
    - { passage: shijing-091, lemma: 青青子 }
- head: 邂逅
  reading: xiè hòu
  zh: 不期而遇；喜悅相會。
  en: To meet by chance; a happy meeting.
  usage:
    - { passage: shijing-094, lemma: 邂逅相 }
    - { passage: shijing-118, lemma: 此邂逅何 }
- head: 勺藥
  reading: sháo yào
  zh: 即芍藥，男女相贈以結情的香草。
  en: The peony, given as a love token.
  usage:
    - { passage: shijing-095, lemma: 以勺藥 }
- head: 滔滔
  reading: tāo tāo
  zh: 水流盛大；人眾浩蕩。
  en: Rolling on in flood, of rivers or troops.
  usage:
    - { passage: shijing-204, lemma: 滔滔江 }
    - { passage: shijing-262, lemma: 夫滔滔 }
- head: 糾糾
  reading: jiū jiū
  zh: 纏繞交結。
  en: Twisted and plaited.
  usage:
    - { passage: shijing-107, lemma: 糾糾葛 }
- head: 坎坎
  reading: kǎn kǎn
  zh: 伐木或擊鼓聲；險而又險。
  en: The thud of axe or drum; pit upon pit.
  usage:
    - { passage: shijing-112, lemma: 坎坎伐輪 }
    - { passage: zhouyi-029, lemma: 之坎坎終 }
- head: 素餐
  reading: sù cān
  zh: 不勞而食。
  en: To eat without earning it.
  usage:
    - { passage: shijing-112, lemma: 不素餐兮 }
- head: 碩鼠
  reading: shuò shǔ
  zh: 大老鼠，喻貪婪的在位者。
  en: A big rat, an image of grasping rulers.
  usage:
    - { passage: shijing-113, lemma: 碩鼠碩 }
- head: 蟋蟀
  reading: xī shuài
  zh: 秋蟲名，入屋表示歲暮。
  en: The cricket, whose coming indoors marks the year’s end.
  usage:
    - { passage: shijing-114, lemma: 蟋蟀在堂役 }
- head: 綢繆
  reading: chóu móu
  zh: 緊緊纏縛。
  en: To bind round and round.
  usage:
    - { passage: shijing-118, lemma: 綢繆束 }
    - { passage: shijing-155, lemma: 土綢繆牖 }
- head: 蒼蒼
  reading: cāng cāng
  zh: 茂盛而色深青。
  en: Thick and dark green.
  usage:
    - { passage: shijing-129, lemma: 葭蒼蒼白 }
- head: 采采
  reading: cǎi cǎi
  zh: 採了又採，一說茂盛；華美；種種事務。
  en: Picking and picking, or abundant; splendid; deed after deed.
  usage:
    - { passage: shijing-008, lemma: 采采芣苢薄言襭 }
    - { passage: shijing-150, lemma: 翼采采衣 }
    - { passage: shujing-004, lemma: 載采采 }
- head: 交交
  reading: jiāo jiāo
  zh: 鳥鳴聲；一說小而往來飛動。
  en: Twittering; or, small and flitting.
  usage:
    - { passage: shijing-131, lemma: 交交黃鳥止于楚 }
- head: 黃鳥
  reading: huáng niǎo
  zh: 黃雀或黃鸝。
  en: The yellow bird, a siskin or oriole.
  usage:
    - { passage: shijing-131, lemma: 交交黃鳥止于楚 }
- head: 婆娑
  reading: pó suō
  zh: 盤旋起舞。
  en: To whirl in dance.
  usage:
    - { passage: shijing-137, lemma: 子婆娑其 }
- head: 窈糾
  reading: yǎo jiǎo
  zh: 體態舒緩柔美。
  en: Slow and graceful in movement.
  usage:
    - { passage: shijing-143, lemma: 舒窈糾兮 }
- head: 滂沱
  reading: pāng tuó
  zh: 雨大或淚多。
  en: Pouring, of rain or tears.
  usage:
    - { passage: shijing-232, lemma: 俾滂沱矣 }
    - { passage: shijing-145, lemma: 泗滂沱 }
- head: 菡萏
  reading: hàn dàn
  zh: 荷花。
  en: Lotus blossom.
  usage:
    - { passage: shijing-145, lemma: 蒲菡萏 }
- head: 萇楚
  reading: cháng chǔ
  zh: 羊桃，即獼猴桃。
  en: The wild kiwi vine.
  usage:
    - { passage: shijing-148, lemma: 隰有萇楚猗儺其華 }
- head: 猗儺
  reading: ē nuó
  zh: 柔美多姿。
  en: Supple and graceful.
  usage:
    - { passage: shijing-148, lemma: 萇楚猗儺其華 }
- head: 蜉蝣
  reading: fú yóu
  zh: 朝生暮死的小蟲。
  en: The mayfly.
  usage:
    - { passage: shijing-150, lemma: 蜉蝣之 }
- head: 楚楚
  reading: chǔ chǔ
  zh: 鮮明整潔；叢生茂密。
  en: Bright and neat; growing thick.
  usage:
    - { passage: shijing-150, lemma: 裳楚楚 }
    - { passage: shijing-209, lemma: 楚楚者 }
- head: 鳲鳩
  reading: shī jiū
  zh: 布穀鳥，舊說餵雛平均如一。
  en: The cuckoo, said to feed all its young alike.
  usage:
    - { passage: shijing-152, lemma: 鳲鳩在桑其子在棘 }
- head: 觱發
  reading: bì bō
  zh: 寒風呼嘯。
  en: Of wind, bitterly blowing.
  usage:
    - { passage: shijing-154, lemma: 日觱發二 }
- head: 栗烈
  reading: lì liè
  zh: 寒氣凜冽。
  en: Piercingly cold.
  usage:
    - { passage: shijing-154, lemma: 日栗烈 }
- head: 倉庚
  reading: cāng gēng
  zh: 黃鸝。
  en: The oriole.
  usage:
    - { passage: shijing-154, lemma: 鳴倉庚 }
- head: 遲遲
  reading: chí chí
  zh: 緩慢；長久。
  en: Slow; long and lingering.
  usage:
    - { passage: shijing-168, lemma: 日遲遲卉 }
    - { passage: liji-030, lemma: 假遲遲上 }
- head: 鴟鴞
  reading: chī xiāo
  zh: 貓頭鷹一類的鳥。
  en: The owl.
  usage:
    - { passage: shijing-155, lemma: 鴟鴞鴟 }
- head: 拮据
  reading: jié jū
  zh: 手因勞作而疲病。
  en: Of hands, cramped with toil.
  usage:
    - { passage: shijing-155, lemma: 手拮据予 }
- head: 熠燿
  reading: yì yào
  zh: 閃閃發光；舊說也指螢火。
  en: Gleaming; traditionally also fireflies.
  usage:
    - { passage: shijing-156, lemma: 飛熠燿其 }
    - { passage: shijing-156, lemma: 場熠燿宵 }
- head: 呦呦
  reading: yōu yōu
  zh: 鹿鳴聲。
  en: The call of deer.
  usage:
    - { passage: shijing-161, lemma: 呦呦鹿 }
- head: 騑騑
  reading: fēi fēi
  zh: 馬不停地奔走。
  en: Of horses, running on and on.
  usage:
    - { passage: shijing-162, lemma: 牡騑騑嘽 }
- head: 靡盬
  reading: mǐ gǔ
  zh: 沒有止息；舊說不可不堅固。
  en: Never ending; traditionally, not to be done slackly.
  usage:
    - { passage: shijing-169, lemma: 事靡盬繼 }
- head: 皇皇
  reading: huáng huáng
  zh: 光明盛美；通「惶惶」，彷徨不安。
  en: Brilliant and grand; anxious and at a loss.
  usage:
    - { passage: zuo-180, lemma: 皇皇者 }
    - { passage: liji-004, lemma: 死皇皇焉 }
- head: 常棣
  reading: cháng dì
  zh: 即棠棣，花朵相依，喻兄弟。
  en: The wild cherry, whose clustered flowers stand for brothers.
  usage:
    - { passage: shijing-164, lemma: 常棣之 }
- head: 脊令
  reading: jí líng
  zh: 即鶺鴒，喻兄弟急難相助。
  en: The wagtail, an image of brothers helping in trouble.
  usage:
    - { passage: shijing-164, lemma: 脊令在 }
- head: 丁丁
  reading: zhēng zhēng
  zh: 伐木或打樁聲。
  en: The ring of axe or mallet.
  usage:
    - { passage: shijing-165, lemma: 木丁丁鳥 }
    - { passage: shijing-007, lemma: 之丁丁 }
- head: 嚶嚶
  reading: yīng yīng
  zh: 鳥相呼的鳴聲。
  en: The sound of birds calling to each other.
  usage:
    - { passage: shijing-165, lemma: 鳴嚶嚶 }
- head: 玁狁
  reading: xiǎn yǔn
  zh: 西周時西北方的外族。
  en: The Xianyun, northwestern enemies of Western Zhou.
  usage:
    - { passage: shijing-177, lemma: 伐玁狁以 }
- head: 依依
  reading: yī yī
  zh: 枝條柔弱披拂。
  en: Softly swaying.
  usage:
    - { passage: shijing-167, lemma: 柳依依 }
- head: 霏霏
  reading: fēi fēi
  zh: 雪下得很密。
  en: Of snow, falling thick.
  usage:
    - { passage: shijing-167, lemma: 雪霏霏 }
- head: 烈烈
  reading: liè liè
  zh: 猛烈，形容火、寒或憂；威武。
  en: Fierce, of fire, cold or grief; martial.
  usage:
    - { passage: shijing-204, lemma: 日烈烈飄 }
    - { passage: shijing-227, lemma: 烈烈征 }
- head: 業業
  reading: yè yè
  zh: 危懼；高大強壯。
  en: Fearful; tall and strong.
  usage:
    - { passage: shujing-004, lemma: 兢業業一 }
    - { passage: shijing-260, lemma: 牡業業 }
- head: 翼翼
  reading: yì yì
  zh: 恭敬謹慎；整齊有序；繁盛。
  en: Reverently careful; in good order; flourishing.
  usage:
    - { passage: zuo-277, lemma: 心翼翼 }
    - { passage: shijing-167, lemma: 牡翼翼象 }
- head: 彭彭
  reading: bāng bāng
  zh: 強壯眾多；奔走不息。
  en: Strong and many; ever on the move.
  usage:
    - { passage: shijing-297, lemma: 車彭彭 }
- head: 赫赫
  reading: hè hè
  zh: 顯耀盛大；炎熱。
  en: Glorious and awesome; blazing.
  usage:
    - { passage: shijing-168, lemma: 赫赫南仲玁狁于夷 }
- head: 厭厭
  reading: yān yān
  zh: 安閒和樂。
  en: Tranquil and contented.
  usage:
    - { passage: shijing-174, lemma: 厭厭夜 }
- head: 菁菁
  reading: jīng jīng
  zh: 草木茂盛。
  en: Luxuriant.
  usage:
    - { passage: shijing-176, lemma: 菁菁者莪在彼中沚 }
- head: 蕭蕭
  reading: xiāo xiāo
  zh: 馬鳴聲。
  en: The neighing of horses.
  usage:
    - { passage: shijing-179, lemma: 蕭蕭馬 }
- head: 嗸嗸
  reading: áo áo
  zh: 哀鳴聲。
  en: The sound of mournful cries.
  usage:
    - { passage: shijing-181, lemma: 鳴嗸嗸 }
- head: 庭燎
  reading: tíng liáo
  zh: 宮庭中照明的大火炬。
  en: Great torches in a palace courtyard.
  usage:
    - { passage: shijing-182, lemma: 央庭燎之 }
- head: 將將
  reading: qiāng qiāng
  zh: 鐘、玉等的響聲；高大盛美。
  en: Clanging or tinkling; stately.
  usage:
    - { passage: shijing-208, lemma: 鐘將將淮 }
    - { passage: shijing-300, lemma: 尊將將 }
- head: 皎皎
  reading: jiǎo jiǎo
  zh: 潔白。
  en: Shining white.
  usage:
    - { passage: shijing-186, lemma: 皎皎白駒在 }
- head: 秩秩
  reading: zhì zhì
  zh: 有條有理；明智；水清而流。
  en: Orderly; wise; of water, flowing clear.
  usage:
    - { passage: shijing-220, lemma: 右秩秩 }
    - { passage: shijing-198, lemma: 秩秩大 }
- head: 戰戰兢兢
  reading: zhàn zhàn jīng jīng
  zh: 恐懼而戒慎。
  en: Trembling and wary.
  usage:
    - { passage: shijing-195, lemma: 戰戰兢兢如 }
- head: 螟蛉
  reading: míng líng
  zh: 桑樹上的小青蟲。
  en: The mulberry caterpillar.
  usage:
    - { passage: shijing-196, lemma: 螟蛉有 }
- head: 蜾蠃
  reading: guǒ luǒ
  zh: 細腰蜂，古人以為牠收養螟蛉為子。
  en: The potter wasp, once thought to adopt caterpillars.
  usage:
    - { passage: shijing-196, lemma: 子蜾蠃負 }
- head: 蓼蓼
  reading: lù lù
  zh: 長得高大。
  en: Growing tall.
  usage:
    - { passage: shijing-202, lemma: 蓼蓼者 }
- head: 罔極
  reading: wǎng jí
  zh: 無窮無盡；沒有準則。
  en: Boundless; knowing no limits in conduct.
  usage:
    - { passage: shijing-202, lemma: 天罔極 }
    - { passage: zuo-276, lemma: 其罔極 }
- head: 鞅掌
  reading: yāng zhǎng
  zh: 事多忙亂。
  en: Harried with work.
  usage:
    - { passage: shijing-205, lemma: 事鞅掌 }
- head: 濟濟
  reading: jǐ jǐ
  zh: 眾多；儀容莊敬整齊。
  en: Numerous; stately and well ordered.
  usage:
    - { passage: shijing-239, lemma: 楛濟濟 }
    - { passage: shijing-209, lemma: 濟濟蹌 }
- head: 蹌蹌
  reading: qiāng qiāng
  zh: 步趨有節；起舞的樣子。
  en: Moving with measured steps; dancing.
  usage:
    - { passage: shijing-209, lemma: 濟蹌蹌絜 }
    - { passage: shujing-005, lemma: 獸蹌蹌 }
- head: 景行
  reading: jǐng háng
  zh: 大路；喻高尚的德行。
  en: The great road; noble conduct.
  usage:
    - { passage: shijing-218, lemma: 止景行行 }
- head: 營營
  reading: yíng yíng
  zh: 蒼蠅往來飛鳴。
  en: Buzzing to and fro.
  usage:
    - { passage: shijing-219, lemma: 營營青蠅止于棘 }
- head: 穆穆
  reading: mù mù
  zh: 莊嚴和美。
  en: Solemn and majestic.
  usage:
    - { passage: liji-043, lemma: 云穆穆文 }
    - { passage: zuo-127, lemma: 門穆穆 }
- head: 亹亹
  reading: wěi wěi
  zh: 勤勉不倦。
  en: Untiring.
  usage:
    - { passage: shijing-235, lemma: 亹亹文 }
- head: 蕩蕩
  reading: dàng dàng
  zh: 廣大平坦；水勢浩大；放縱無法度。
  en: Broad and level; overwhelming; lawless.
  usage:
    - { passage: shujing-032, lemma: 道蕩蕩無 }
    - { passage: shujing-001, lemma: 割蕩蕩懷 }
- head: 板板
  reading: bǎn bǎn
  zh: 反常乖戾。
  en: Perverse; contrary to the norm.
  usage:
    - { passage: shijing-254, lemma: 帝板板下 }
- head: 豈弟
  reading: kǎi tì
  zh: 同「愷悌」，和樂平易。
  en: Joyous and easy to approach.
  usage:
    - { passage: shijing-251, lemma: 豈弟君子民之攸 }
- head: 愷悌
  reading: kǎi tì
  zh: 和樂平易。
  en: Joyous and easy to approach.
  usage:
    - { passage: zuo-162, lemma: 曰愷悌君 }
- head: 眉壽
  reading: méi shòu
  zh: 長壽，舊說老人眉長故稱。
  en: Long life, traditionally from the long eyebrows of the old.
  usage:
    - { passage: shijing-283, lemma: 介眉壽永 }
- head: 萬壽
  reading: wàn shòu
  zh: 萬年之壽，祝頌之詞。
  en: Ten thousand years of life, a blessing.
  usage:
    - { passage: shijing-154, lemma: 觥萬壽無 }
- head: 無疆
  reading: wú jiāng
  zh: 沒有止境。
  en: Without limit.
  usage:
    - { passage: shijing-154, lemma: 壽無疆 }
    - { passage: shujing-040, lemma: 命無疆惟 }
- head: 景福
  reading: jǐng fú
  zh: 大福。
  en: Great blessings.
  usage:
    - { passage: shijing-239, lemma: 介景福 }
- head: 緝熙
  reading: qī xī
  zh: 持續光明。
  en: Ever bright.
  usage:
    - { passage: liji-043, lemma: 於緝熙敬 }
    - { passage: shijing-288, lemma: 有緝熙于 }
- head: 辟廱
  reading: bì yōng
  zh: 天子的學宮，四面環水。
  en: The royal academy, ringed by water.
  usage:
    - { passage: liji-005, lemma: 曰辟廱諸 }
    - { passage: shijing-242, lemma: 樂辟廱 }
- head: 鳳皇
  reading: fèng huáng
  zh: 即鳳凰，象徵太平的神鳥。
  en: The phoenix, an omen of good rule.
  usage:
    - { passage: shujing-005, lemma: 成鳳皇來 }
    - { passage: shijing-252, lemma: 鳳皇鳴 }
- head: 梧桐
  reading: wú tóng
  zh: 樹名，相傳為鳳凰所棲。
  en: The parasol tree, perch of the phoenix.
  usage:
    - { passage: shijing-252, lemma: 梧桐生 }
- head: 雝雝
  reading: yōng yōng
  zh: 和睦；鳴聲和諧。
  en: Harmonious, in manner or in sound.
  usage:
    - { passage: shijing-240, lemma: 雝雝在 }
    - { passage: shijing-252, lemma: 萋雝雝喈 }
- head: 嘽嘽
  reading: tān tān
  zh: 眾多盛大；馬喘息。
  en: In great numbers; of horses, panting.
  usage:
    - { passage: shijing-263, lemma: 旅嘽嘽如 }
    - { passage: shijing-162, lemma: 騑嘽嘽駱 }
- head: 洸洸
  reading: guāng guāng
  zh: 威武。
  en: Bold and martial.
  usage:
    - { passage: shijing-262, lemma: 夫洸洸 }
- head: 芃芃
  reading: péng péng
  zh: 草木茂盛。
  en: Growing thick.
  usage:
    - { passage: shijing-054, lemma: 野芃芃其 }
- head: 優游
  reading: yōu yóu
  zh: 從容閒適；寬和。
  en: At ease; mild and tolerant.
  usage:
    - { passage: shijing-252, lemma: 矣優游爾 }
    - { passage: liji-042, lemma: 優游之 }
- head: 匍匐
  reading: pú fú
  zh: 伏地爬行；喻竭力。
  en: To crawl; to go to any lengths.
  usage:
    - { passage: shijing-035, lemma: 喪匍匐救 }
- head: 秬鬯
  reading: jù chàng
  zh: 黑黍加香草釀成的祭酒。
  en: Fragrant sacrificial wine of black millet.
  usage:
    - { passage: shijing-262, lemma: 瓚秬鬯一 }
- head: 曾孫
  reading: zēng sūn
  zh: 孫之子；主祭者對祖先神靈的自稱。
  en: Great-grandson; the descendant who presides at a sacrifice.
  usage:
    - { passage: shujing-031, lemma: 道曾孫周 }
    - { passage: shijing-211, lemma: 曾孫之 }
- head: 田畯
  reading: tián jùn
  zh: 督導農事的官。
  en: The overseer of the fields.
  usage:
    - { passage: shijing-154, lemma: 畝田畯至 }
- head: 南畝
  reading: nán mǔ
  zh: 向陽的田地；泛指農田。
  en: The south-facing fields; farmland.
  usage:
    - { passage: shijing-212, lemma: 載南畝 }
- head: 稼穡
  reading: jià sè
  zh: 播種與收穫；農事。
  en: Sowing and reaping; farming.
  usage:
    - { passage: shujing-043, lemma: 知稼穡之 }
- head: 黍稷
  reading: shǔ jì
  zh: 黏與不黏的兩種穀；泛指莊稼或祭祀的穀物。
  en: The two millets; crops or grain offerings.
  usage:
    - { passage: shijing-168, lemma: 矣黍稷方 }
    - { passage: shujing-049, lemma: 黍稷非 }
- head: 德音
  reading: dé yīn
  zh: 美好的聲譽；善言；合於德的音樂。
  en: Good repute; kind words; virtuous music.
  usage:
    - { passage: shijing-161, lemma: 賓德音孔 }
    - { passage: zuo-255, lemma: 昭德音 }
- head: 嗚呼
  reading: wū hū
  zh: 歎詞，表哀傷或鄭重告誡。
  en: Alas! Ah!
  usage:
    - { passage: zuo-324, lemma: 嗚呼哀 }
    - { passage: shujing-025, lemma: 反曰嗚呼 }
- head: 於乎
  reading: wū hū
  zh: 同「嗚呼」，讚歎或哀歎之詞。
  en: Oh! A cry of awe or grief.
  usage:
    - { passage: shijing-286, lemma: 於乎皇 }
- head: 玄鳥
  reading: xuán niǎo
  zh: 燕子，相傳商的始祖由牠而生。
  en: The dark bird, the swallow, from which the Shang traced their birth.
  usage:
    - { passage: shijing-303, lemma: 命玄鳥降 }
    - { passage: liji-006, lemma: 來玄鳥歸 }
- head: 泮水
  reading: pàn shuǐ
  zh: 魯國泮宮旁的水。
  en: The water beside the Pan Palace of Lu.
  usage:
    - { passage: shijing-299, lemma: 思樂泮水薄采其藻 }
- head: 駉駉
  reading: jiōng jiōng
  zh: 馬肥壯。
  en: Of horses, sleek and sturdy.
  usage:
    - { passage: shijing-297, lemma: 駉駉牡馬在坰之野 }
- head: 瞻卬
  reading: zhān yǎng
  zh: 同「瞻仰」，抬頭仰望。
  en: To look up to.
  usage:
    - { passage: shijing-264, lemma: 瞻卬昊 }
- head: 烝民
  reading: zhēng mín
  zh: 眾民。
  en: The multitudes of the people.
  usage:
    - { passage: shijing-260, lemma: 生烝民有 }
- head: 厲階
  reading: lì jiē
  zh: 禍患的由來。
  en: The stairway to ruin; a source of evil.
  usage:
    - { passage: shijing-257, lemma: 生厲階至 }
- head: 小心
  reading: xiǎo xīn
  zh: 恭敬謹慎。
  en: Careful and reverent.
  usage:
    - { passage: shijing-260, lemma: 色小心翼 }
- head: 殷殷
  reading: yīn yīn
  zh: 憂傷深重。
  en: Deeply grieved.
  usage:
    - { passage: shijing-040, lemma: 心殷殷 }
- head: 溫溫
  reading: wēn wēn
  zh: 溫和柔順。
  en: Mild and gentle.
  usage:
    - { passage: shijing-256, lemma: 溫溫恭 }
- head: 抑抑
  reading: yì yì
  zh: 舉止審慎周密。
  en: Careful and composed.
  usage:
    - { passage: shijing-256, lemma: 抑抑威 }
- head: 浩浩
  reading: hào hào
  zh: 廣大無邊。
  en: Immense.
  usage:
    - { passage: shijing-194, lemma: 浩浩昊 }
- head: 兢兢
  reading: jīng jīng
  zh: 小心戒懼。
  en: Wary and cautious.
  usage:
    - { passage: shujing-004, lemma: 邦兢兢業 }
- head: 孜孜
  reading: zī zī
  zh: 勤勉不懈。
  en: Diligent.
  usage:
    - { passage: shujing-049, lemma: 日孜孜無 }
- head: 謙謙
  reading: qiān qiān
  zh: 謙而又謙。
  en: Modest through and through.
  usage:
    - { passage: zhouyi-015, lemma: 六謙謙君 }
- head: 乾乾
  reading: qián qián
  zh: 自強不息。
  en: Ceaselessly striving.
  usage:
    - { passage: zhouyi-001, lemma: 故乾乾因 }
- head: 卒哭
  reading: zú kū
  zh: 葬後之祭，自此停止不定時的哭泣。
  en: The rite after burial that ends continual wailing.
  usage:
    - { passage: zuo-108, lemma: 薨卒哭而 }
- head: 三年之喪
  reading: sān nián zhī sāng
  zh: 為父母或君主所服最長的喪期。
  en: The three years’ mourning, for a parent or ruler.
  usage:
    - { passage: zuo-259, lemma: 三年之喪雖 }
- head: 衰絰
  reading: cuī dié
  zh: 麻布喪服與繫在頭、腰的麻帶。
  en: "Sackcloth and hempen bands: mourning dress."
  usage:
    - { passage: zuo-252, lemma: 在衰絰之 }
- head: 稽顙
  reading: qǐ sǎng
  zh: 以額觸地，居喪或請罪的拜禮。
  en: To touch the forehead to the ground, in mourning or submission.
  usage:
    - { passage: liji-023, lemma: 拜稽顙于 }
    - { passage: zuo-250, lemma: 子稽顙曰 }
- head: 齊戒
  reading: zhāi jiè
  zh: 即齋戒，祭祀前潔淨身心。
  en: To fast and purify oneself before a rite.
  usage:
    - { passage: liji-006, lemma: 妃齊戒親 }
- head: 同盟
  reading: tóng méng
  zh: 共同結盟；結盟的國家。
  en: To make a covenant together; covenant allies.
  usage:
    - { passage: zuo-142, lemma: 人同盟于 }
- head: 附庸
  reading: fù yōng
  zh: 附屬於諸侯的小國。
  en: A small dependent state.
  usage:
    - { passage: liji-005, lemma: 為附庸間 }
- head: 宗伯
  reading: zōng bó
  zh: 掌禮儀祭祀的官。
  en: The minister of rites.
  usage:
    - { passage: shujing-048, lemma: 宗伯掌 }
- head: 虎賁
  reading: hǔ bēn
  zh: 護衛君王的勇士。
  en: The royal guards.
  usage:
    - { passage: liji-020, lemma: 而虎賁之 }
- head: 三公
  reading: sān gōng
  zh: 天子最高的三位輔臣，即太師、太傅、太保。
  en: "The king’s three highest ministers: grand preceptor, grand tutor and grand protector."
  usage:
    - { passage: liji-006, lemma: 推三公五 }
- head: 九族
  reading: jiǔ zú
  zh: 自高祖至玄孫的親屬；泛指親族。
  en: Kin of nine generations; the whole clan.
  usage:
    - { passage: shujing-001, lemma: 親九族九 }
- head: 兆民
  reading: zhào mín
  zh: 天子治下的億萬民眾。
  en: The myriad people of the realm.
  usage:
    - { passage: liji-006, lemma: 及兆民 }
- head: 匹夫
  reading: pǐ fū
  zh: 平民男子。
  en: A common man.
  usage:
    - { passage: zuo-024, lemma: 之匹夫無 }
- head: 百工
  reading: bǎi gōng
  zh: 百官；各種工匠。
  en: All the officials; artisans of every craft.
  usage:
    - { passage: shujing-041, lemma: 齊百工伻 }
    - { passage: liji-005, lemma: 儒百工各 }
- head: 世婦
  reading: shì fù
  zh: 位次於夫人的宮中女官；大夫之妻。
  en: A palace lady ranking below the consorts; a grandee’s wife.
  usage:
    - { passage: liji-002, lemma: 有世婦有 }
- head: 舅姑
  reading: jiù gū
  zh: 丈夫的父母。
  en: A husband’s parents.
  usage:
    - { passage: liji-045, lemma: 舅姑入 }
- head: 昆弟
  reading: kūn dì
  zh: 兄弟。
  en: Brothers.
  usage:
    - { passage: shujing-059, lemma: 邦昆弟五 }
- head: 征夫
  reading: zhēng fū
  zh: 遠行服役或出使的人。
  en: A man away on campaign or a mission.
  usage:
    - { passage: shijing-234, lemma: 我征夫朝 }
- head: 伊人
  reading: yī rén
  zh: 那個人，指所思念者。
  en: That person, the one longed for.
  usage:
    - { passage: shijing-129, lemma: 謂伊人在 }
- head: 良人
  reading: liáng rén
  zh: 好人，賢良的人；女子稱丈夫。
  en: A good person; a woman’s husband.
  usage:
    - { passage: shijing-131, lemma: 我良人 }
    - { passage: shijing-118, lemma: 此良人 }
- head: 棲遲
  reading: qī chí
  zh: 遊息，閒居。
  en: To rest at leisure.
  usage:
    - { passage: shijing-138, lemma: 以棲遲 }
- head: 經營
  reading: jīng yíng
  zh: 測量營建；奔走治理。
  en: To survey and build; to work at putting in order.
  usage:
    - { passage: shujing-040, lemma: 則經營 }
    - { passage: shijing-205, lemma: 剛經營四 }
- head: 權輿
  reading: quán yú
  zh: 起初。
  en: The beginning.
  usage:
    - { passage: shijing-135, lemma: 于嗟乎不承權輿 }
- head: 綿蠻
  reading: mián mán
  zh: 小鳥的樣子；一說鳥鳴聲。
  en: Tiny; or, twittering.
  usage:
    - { passage: shijing-230, lemma: 綿蠻黃鳥止于丘隅 }
- head: 桑扈
  reading: sāng hù
  zh: 鳥名，即青雀。
  en: The hawfinch.
  usage:
    - { passage: shijing-196, lemma: 交桑扈率 }
- head: 鴛鴦
  reading: yuān yāng
  zh: 雌雄成對的水鳥。
  en: Mandarin ducks, which keep in pairs.
  usage:
    - { passage: shijing-216, lemma: 鴛鴦于 }
- head: 羔裘
  reading: gāo qiú
  zh: 羔羊皮袍，大夫的朝服。
  en: A lambskin robe, a grandee’s court dress.
  usage:
    - { passage: shijing-146, lemma: 羔裘逍 }
- head: 四牡
  reading: sì mǔ
  zh: 駕一車的四匹公馬。
  en: A chariot team of four stallions.
  usage:
    - { passage: shijing-177, lemma: 四牡既 }
- head: 旨酒
  reading: zhǐ jiǔ
  zh: 美酒。
  en: Fine wine.
  usage:
    - { passage: shijing-299, lemma: 飲旨酒永 }
- head: 純嘏
  reading: chún gǔ
  zh: 大福。
  en: Abundant blessing.
  usage:
    - { passage: shijing-300, lemma: 公純嘏眉 }
- head: 黃耇
  reading: huáng gǒu
  zh: 年老長壽；老人。
  en: Ripe old age; the aged.
  usage:
    - { passage: shijing-302, lemma: 壽黃耇無 }
    - { passage: shijing-246, lemma: 祈黃耇 }
- head: 皇考
  reading: huáng kǎo
  zh: 對亡父的尊稱；也指曾祖或先祖。
  en: “August father,” said of the dead; also an earlier ancestor.
  usage:
    - { passage: liji-002, lemma: 曰皇考母 }
    - { passage: shijing-287, lemma: 矣皇考以 }
- head: 陟降
  reading: zhì jiàng
  zh: 升降，多指神靈往來於天人之間。
  en: To ascend and descend, as spirits do.
  usage:
    - { passage: zuo-227, lemma: 王陟降在 }
- head: 疾威
  reading: jí wēi
  zh: 暴虐可畏。
  en: Fierce and terrible.
  usage:
    - { passage: shijing-265, lemma: 天疾威天 }
- head: 饑饉
  reading: jī jǐn
  zh: 穀菜歉收，荒年。
  en: Famine.
  usage:
    - { passage: zuo-234, lemma: 有饑饉必 }
- head: 殄瘁
  reading: tiǎn cuì
  zh: 困病凋敝。
  en: Stricken and wasted.
  usage:
    - { passage: shijing-264, lemma: 國殄瘁 }
- head: 不弔
  reading: bù diào
  zh: 不憐恤，不善；不去弔唁。
  en: Pitiless, unkind; not to condole.
  usage:
    - { passage: shijing-191, lemma: 不弔昊 }
    - { passage: zuo-276, lemma: 天不弔周 }
- head: 無乃
  reading: wú nǎi
  zh: 恐怕是，豈不是，表委婉推測。
  en: “Is it not rather…?”, a polite way to object.
  usage:
    - { passage: liji-003, lemma: 館無乃已 }
- head: 庶幾
  reading: shù jī
  zh: 差不多；或許可以，表希望。
  en: Almost there; it may be hoped.
  usage:
    - { passage: zhouyi-066, lemma: 殆庶幾乎 }
    - { passage: zuo-240, lemma: 吉庶幾焉 }
- head: 是以
  reading: shì yǐ
  zh: 因此。
  en: Therefore.
  usage:
    - { passage: zuo-268, lemma: 政是以和 }
- head: 若之何
  reading: ruò zhī hé
  zh: 怎麼辦；怎麼能。
  en: What is to be done? How could one?
  usage:
    - { passage: zuo-257, lemma: 盟若之何 }
    - { passage: zuo-043, lemma: 盛若之何不 }
- head: 昧爽
  reading: mèi shuǎng
  zh: 天將亮的時候。
  en: Daybreak.
  usage:
    - { passage: shujing-030, lemma: 子昧爽王 }
- head: 洪範
  reading: hóng fàn
  zh: 治國的大法，共九類；《尚書》篇名。
  en: The Great Plan, in nine divisions; a chapter of the Documents.
  usage:
    - { passage: shujing-032, lemma: 禹洪範九 }
    - { passage: shujing-059, lemma: 作洪範 }
- head: 皇極
  reading: huáng jí
  zh: 君王所立大中至正的準則。
  en: The sovereign standard set by the king.
  usage:
    - { passage: shujing-032, lemma: 用皇極 }
- head: 稽古
  reading: jī gǔ
  zh: 考察古事。
  en: To examine antiquity.
  usage:
    - { passage: shujing-003, lemma: 若稽古大 }
- head: 慎其獨
  reading: shèn qí dú
  zh: 在獨處、無人知曉時也謹慎。
  en: To be watchful over oneself when alone.
  usage:
    - { passage: liji-043, lemma: 外故君子必慎其獨也 }
- head: 格物
  reading: gé wù
  zh: 推究事物之理；鄭玄解為招來事物。
  en: To investigate things; for Zheng Xuan, to draw things to oneself.
  usage:
    - { passage: liji-043, lemma: 在格物 }
- head: 致知
  reading: zhì zhī
  zh: 推極自己的知識。
  en: To extend one’s knowledge.
  usage:
    - { passage: liji-043, lemma: 知致知在 }
- head: 中和
  reading: zhōng hé
  zh: 情感未發為中，發而合度為和。
  en: Balance before feelings arise and harmony when they do.
  usage:
    - { passage: liji-032, lemma: 致中和天 }
- head: 兩儀
  reading: liǎng yí
  zh: 太極所生的陰陽或天地。
  en: "The two modes: yin and yang, or Heaven and earth."
  usage:
    - { passage: zhouyi-065, lemma: 生兩儀兩 }
- head: 四象
  reading: sì xiàng
  zh: 兩儀所生的太陽、少陰、少陽、太陰；一說四時。
  en: "The four images: greater and lesser yang and yin, or the four seasons."
  usage:
    - { passage: zhouyi-065, lemma: 生四象四 }
- head: 既濟
  reading: jì jì
  zh: 第六十三卦，象事已成；已經渡河。
  en: Hexagram 63, Already Across; having crossed a river.
  usage:
    - { passage: zhouyi-068, lemma: 以既濟 }
    - { passage: zuo-092, lemma: 未既濟也 }
- head: 未濟
  reading: wèi jì
  zh: 第六十四卦，象事未成。
  en: Hexagram 64, Not Yet Across.
  usage:
    - { passage: zhouyi-069, lemma: 未濟男 }
- head: 无妄
  reading: wú wàng
  zh: 第二十五卦，義為不虛妄；也指意料之外。
  en: Hexagram 25, freedom from falseness; also the unexpected.
  usage:
    - { passage: zhouyi-025, lemma: 无妄元 }
    - { passage: zhouyi-069, lemma: 也无妄災 }
- head: 明夷
  reading: míng yí
  zh: 第三十六卦，象光明受傷。
  en: Hexagram 36, light wounded.
  usage:
    - { passage: zhouyi-036, lemma: 獲明夷之 }
- head: 歸妹
  reading: guī mèi
  zh: 嫁出少女；第五十四卦。
  en: To marry off a younger sister; hexagram 54.
  usage:
    - { passage: zhouyi-054, lemma: 乙歸妹其 }
- head: 噬嗑
  reading: shì hé
  zh: 第二十一卦，義為咬合，象用刑除梗。
  en: Hexagram 21, biting through, an image of punishment.
  usage:
    - { passage: zhouyi-021, lemma: 電噬嗑 }
- head: 中孚
  reading: zhōng fú
  zh: 第六十一卦，義為心中誠信。
  en: Hexagram 61, inner trust.
  usage:
    - { passage: zhouyi-061, lemma: 風中孚 }
- head: 大壯
  reading: dà zhuàng
  zh: 第三十四卦，象陽剛盛壯。
  en: Hexagram 34, great strength.
  usage:
    - { passage: zhouyi-034, lemma: 上大壯 }
- head: 黃帝
  reading: huáng dì
  zh: 傳說中的上古帝王。
  en: The Yellow Emperor, a legendary ruler.
  usage:
    - { passage: zhouyi-066, lemma: 黃帝堯舜垂 }
- head: 夫差
  reading: fū chāi
  zh: 吳國末代君主，敗越而終為越所滅。
  en: Fuchai, the last king of Wu, who defeated Yue and was destroyed by it.
  usage:
    - { passage: zuo-304, lemma: 王夫差敗 }
- head: 句踐
  reading: gōu jiàn
  zh: 越王，忍辱圖強而滅吳。
  en: Goujian, the king of Yue who destroyed Wu.
  usage:
    - { passage: zuo-302, lemma: 子句踐禦 }
