- head: 趾
  reading: zhǐ
  zh: 腳；器物的足。
  en: Foot; leg of a vessel.
  usage:
    - { passage: shijing-011, lemma: 之趾振 }
    - { passage: zhouyi-050, lemma: 顛趾未 }
- head: 轡
  reading: pèi
  zh: 韁繩。
  en: Reins.
  usage:
    - { passage: shijing-163, lemma: 六轡如 }
- head: 昧
  reading: mèi
  zh: 昏暗；「昧旦」，天將亮時。
  en: Dark; in 昧旦, just before dawn.
  usage:
    - { passage: shijing-082, lemma: 曰昧旦 }
- head: 禾
  reading: hé
  zh: 穀子，泛指莊稼。
  en: Millet; grain crops.
  usage:
    - { passage: shijing-112, lemma: 取禾三 }
- head: 冥
  reading: míng
  zh: 幽暗；「玄冥」，水官，冬神。
  en: Dark; in 玄冥, the officer of water and spirit of winter.
  usage:
    - { passage: shijing-189, lemma: 其冥君 }
    - { passage: liji-006, lemma: 其帝顓頊其神玄冥 }
- head: 掌
  reading: zhǎng
  zh: 主管；手掌。
  en: To be in charge of; the palm.
  usage:
    - { passage: shujing-048, lemma: 馬掌邦 }
    - { passage: liji-032, lemma: 諸掌乎 }
- head: 連
  reading: lián
  zh: 相連；「連尹」，楚官名。
  en: To link; in 連尹, an office in Chu.
  usage:
    - { passage: liji-010, lemma: 連而 }
    - { passage: zuo-143, lemma: 射連尹 }
- head: 連
  reading: liàn
  zh: 沖洗。
  en: To rinse.
  usage:
    - { passage: liji-014, lemma: 席連用 }
- head: 連
  reading: liǎn
  zh: 通「璉」，盛黍稷的祭器。
  en: A ritual grain vessel (for 璉).
  usage:
    - { passage: liji-015, lemma: 四連殷 }
- head: 完
  reading: wán
  zh: 修築完固；人名。
  en: To build up, make sound; a personal name.
  usage:
    - { passage: liji-006, lemma: 斂完隄 }
    - { passage: zuo-005, lemma: 君完 }
- head: 開
  reading: kāi
  zh: 打開；啟發。
  en: To open; to open the mind.
  usage:
    - { passage: zuo-335, lemma: 申開守 }
    - { passage: liji-019, lemma: 抑開而 }
- head: 充
  reading: chōng
  zh: 充滿，塞；「充耳」，冠旁垂耳的玉。
  en: To fill, stop up; in 充耳, ear pendants.
  usage:
    - { passage: zuo-230, lemma: 盜充斥 }
    - { passage: shijing-037, lemma: 如充耳 }
- head: 遄
  reading: chuán
  zh: 迅速。
  en: Quickly.
  usage:
    - { passage: liji-010, lemma: 不遄死 }
- head: 猗
  reading: yī
  zh: 「猗猗」，美盛；語氣詞。
  en: In 猗猗, lush; an exclamatory particle.
  usage:
    - { passage: shijing-055, lemma: 竹猗猗 }
    - { passage: shujing-058, lemma: 斷猗無 }
- head: 猗
  reading: yǐ
  zh: 通「倚」，依靠，偏斜；牽引。
  en: To lean on or to one side (for 倚); to pull down.
  usage:
    - { passage: shijing-055, lemma: 兮猗重 }
    - { passage: shijing-154, lemma: 揚猗彼 }
- head: 猗
  reading: ē
  zh: 「猗儺」，柔美。
  en: In 猗儺, supple and graceful.
  usage:
    - { passage: shijing-148, lemma: 楚猗儺 }
- head: 狩
  reading: shòu
  zh: 打獵，特指冬獵；天子巡行。
  en: To hunt, especially in winter; a royal tour.
  usage:
    - { passage: shijing-179, lemma: 行狩 }
    - { passage: zuo-101, lemma: 王狩于 }
- head: 渙
  reading: huàn
  zh: 離散，卦名；「渙渙」，水盛。
  en: To disperse, a hexagram name; in 渙渙, in full flood.
  usage:
    - { passage: zhouyi-059, lemma: 象曰渙其群 }
    - { passage: shijing-095, lemma: 方渙渙 }
- head: 貫
  reading: guàn
  zh: 穿透；貫通。
  en: To pierce; to run through.
  usage:
    - { passage: zuo-154, lemma: 矢貫余 }
    - { passage: liji-011, lemma: 故貫四 }
- head: 芻
  reading: chú
  zh: 草料；割草。
  en: Fodder; to cut grass.
  usage:
    - { passage: shujing-057, lemma: 乃芻茭 }
    - { passage: shijing-254, lemma: 于芻蕘 }
- head: 媚
  reading: mèi
  zh: 愛；討好。
  en: To love; to curry favor.
  usage:
    - { passage: shijing-252, lemma: 命媚于 }
    - { passage: zuo-155, lemma: 求媚於 }
- head: 整
  reading: zhěng
  zh: 整頓；嚴整。
  en: To put in order; well ordered.
  usage:
    - { passage: zuo-318, lemma: 鼓整列 }
    - { passage: zuo-302, lemma: 之整也 }
- head: 試
  reading: shì
  zh: 試用；考查。
  en: To try out; to examine.
  usage:
    - { passage: shujing-001, lemma: 其試哉 }
    - { passage: liji-032, lemma: 月試既 }
- head: 似
  reading: sì
  zh: 像；通「嗣」，繼承。
  en: To resemble; to succeed to (for 嗣).
  usage:
    - { passage: zuo-291, lemma: 期似王 }
    - { passage: shijing-291, lemma: 以似以 }
- head: 濯
  reading: zhuó
  zh: 洗；「濯濯」，光亮。
  en: To wash; in 濯濯, gleaming.
  usage:
    - { passage: zuo-230, lemma: 濯以 }
    - { passage: shijing-259, lemma: 膺濯濯 }
- head: 補
  reading: bǔ
  zh: 修補；補救。
  en: To mend; to make good.
  usage:
    - { passage: liji-006, lemma: 垣補城 }
    - { passage: zhouyi-065, lemma: 善補過 }
- head: 講
  reading: jiǎng
  zh: 研習；講求。
  en: To study and discuss; to cultivate.
  usage:
    - { passage: zhouyi-058, lemma: 友講習 }
    - { passage: liji-009, lemma: 能講信 }
- head: 寤
  reading: wù
  zh: 睡醒；「寤生」，鄭莊公名。
  en: To be awake; in 寤生, the name of Duke Zhuang of Zheng.
  usage:
    - { passage: shijing-056, lemma: 寐寤言 }
    - { passage: zuo-025, lemma: 伯寤生 }
- head: 阜
  reading: fù
  zh: 土山；盛大；「阜螽」，蚱蜢；「曲阜」，魯都。
  en: A mound; abundant; in 阜螽, grasshopper; in 曲阜, the capital of Lu.
  usage:
    - { passage: shijing-168, lemma: 趯阜螽 }
    - { passage: shujing-059, lemma: 曲阜徐 }
- head: 棠
  reading: táng
  zh: 棠梨樹；地名。
  en: Wild pear tree; a place name.
  usage:
    - { passage: shijing-016, lemma: 甘棠勿 }
    - { passage: zuo-006, lemma: 于棠非 }
- head: 徧
  reading: biàn
  zh: 周遍，全都。
  en: Everywhere; all.
  usage:
    - { passage: shujing-002, lemma: 川徧于 }
- head: 桀
  reading: jié
  zh: 夏朝末代君主；通「傑」，傑出的人。
  en: Jie, last king of Xia; a hero (for 傑).
  usage:
    - { passage: liji-011, lemma: 放桀武 }
    - { passage: shijing-062, lemma: 之桀兮 }
- head: 蒼
  reading: cāng
  zh: 深青色。
  en: Deep blue or green.
  usage:
    - { passage: shijing-065, lemma: 悠蒼天 }
- head: 旁
  reading: páng
  zh: 廣泛；旁邊。
  en: Widely; beside.
  usage:
    - { passage: shujing-023, lemma: 承旁招 }
    - { passage: zuo-252, lemma: 之旁邑 }
- head: 旁
  reading: bēng
  zh: 「旁旁」，馬奔馳不息。
  en: In 旁旁, galloping tirelessly.
  usage:
    - { passage: shijing-079, lemma: 介旁旁 }
- head: 樊
  reading: fán
  zh: 籬笆，圍籬；地名，人名。
  en: A fence, to fence; a place or personal name.
  usage:
    - { passage: shijing-219, lemma: 于樊 }
    - { passage: zuo-062, lemma: 入樊執 }
- head: 衍
  reading: yǎn
  zh: 繁多，寬綽；推演。
  en: Abundant, ample; to work out.
  usage:
    - { passage: shijing-117, lemma: 蕃衍盈 }
    - { passage: shujing-032, lemma: 二衍忒 }
- head: 萃
  reading: cuì
  zh: 聚集；卦名。
  en: To gather; a hexagram name.
  usage:
    - { passage: zuo-018, lemma: 而萃於 }
    - { passage: zhouyi-045, lemma: 曰萃有 }
- head: 議
  reading: yì
  zh: 商議，審度。
  en: To discuss, deliberate.
  usage:
    - { passage: zhouyi-061, lemma: 以議獄 }
- head: 愈
  reading: yù
  zh: 更加；勝過。
  en: All the more; to be better.
  usage:
    - { passage: liji-039, lemma: 其愈遲 }
    - { passage: zuo-224, lemma: 猶愈乎 }
- head: 迺
  reading: nǎi
  zh: 同「乃」，於是。
  en: Then (same as 乃).
  usage:
    - { passage: shijing-250, lemma: 迺陟 }
- head: 傾
  reading: qīng
  zh: 傾覆；歪斜。
  en: To topple; to tilt.
  usage:
    - { passage: shijing-255, lemma: 以傾 }
    - { passage: liji-002, lemma: 憂傾則 }
- head: 隆
  reading: lóng
  zh: 高起，盛；尊崇。
  en: High, intense; to exalt.
  usage:
    - { passage: zhouyi-028, lemma: 棟隆之 }
    - { passage: liji-027, lemma: 王隆之 }
- head: 矯
  reading: jiǎo
  zh: 勇武；使曲變直；假託。
  en: Strong, valiant; to straighten; to feign.
  usage:
    - { passage: shijing-299, lemma: 矯矯 }
    - { passage: zhouyi-067, lemma: 為矯輮 }
- head: 幕
  reading: mù
  zh: 帳幕；覆蓋。
  en: A tent or curtain; to cover.
  usage:
    - { passage: zuo-225, lemma: 於幕上 }
    - { passage: zhouyi-048, lemma: 勿幕有 }
- head: 兔
  reading: tù
  zh: 兔子。
  en: Hare.
  usage:
    - { passage: shijing-070, lemma: 有兔爰爰雉離于罿 }
- head: 遑
  reading: huáng
  zh: 閒暇。
  en: To have leisure.
  usage:
    - { passage: shijing-162, lemma: 不遑將 }
- head: 照
  reading: zhào
  zh: 照耀。
  en: To shine on.
  usage:
    - { passage: shijing-029, lemma: 諸照臨 }
- head: 雪
  reading: xuě
  zh: 雪。
  en: Snow.
  usage:
    - { passage: shijing-210, lemma: 雨雪雰 }
- head: 晳
  reading: xī
  zh: 膚色白；人名。
  en: Fair-skinned; a personal name.
  usage:
    - { passage: shijing-047, lemma: 之晳也 }
    - { passage: zuo-236, lemma: 子晳信 }
- head: 斧
  reading: fǔ
  zh: 斧頭。
  en: Axe.
  usage:
    - { passage: shijing-157, lemma: 既破我斧又缺我銶 }
- head: 沮
  reading: jǔ
  zh: 終止，阻止；沮喪。
  en: To stop, deter; to lose heart.
  usage:
    - { passage: shijing-195, lemma: 斯沮 }
    - { passage: liji-042, lemma: 不沮同 }
- head: 沮
  reading: jū
  zh: 水名。
  en: The Ju River.
  usage:
    - { passage: shijing-281, lemma: 漆沮潛 }
- head: 沮
  reading: jù
  zh: 低濕之地。
  en: Marshy ground.
  usage:
    - { passage: shijing-108, lemma: 汾沮洳 }
- head: 飽
  reading: bǎo
  zh: 吃足。
  en: To eat one’s fill.
  usage:
    - { passage: shijing-135, lemma: 不飽 }
- head: 愚
  reading: yú
  zh: 愚笨；愚弄。
  en: Foolish; to fool.
  usage:
    - { passage: shijing-257, lemma: 彼愚人 }
    - { passage: zuo-181, lemma: 外愚弄 }
- head: 暑
  reading: shǔ
  zh: 炎熱。
  en: Summer heat.
  usage:
    - { passage: zhouyi-066, lemma: 則暑來 }
- head: 謝
  reading: xiè
  zh: 辭去；道歉；邑名，申伯所封。
  en: To resign; to apologize; Xie, seat of the Earl of Shen.
  usage:
    - { passage: liji-001, lemma: 得謝則 }
    - { passage: zuo-247, lemma: 以謝罪 }
    - { passage: shijing-259, lemma: 南謝于 }
- head: 摯
  reading: zhì
  zh: 見面禮；通「鷙」，兇猛；至；國名，人名。
  en: A gift of introduction; fierce (for 鷙); to arrive; a state or personal name.
  usage:
    - { passage: liji-001, lemma: 有摯獸 }
    - { passage: shujing-025, lemma: 不摯 }
    - { passage: shijing-236, lemma: 摯仲 }
- head: 台
  reading: yí
  zh: 我；「如台」，如何。
  en: I, my; in 如台, what of it.
  usage:
    - { passage: shujing-021, lemma: 輔台德 }
    - { passage: shujing-018, lemma: 如台 }
- head: 台
  reading: tái
  zh: 「台背」，長壽老人；魯邑名。
  en: In 台背, very aged; a town in Lu.
  usage:
    - { passage: shijing-246, lemma: 耇台背 }
    - { passage: zuo-193, lemma: 圍台 }
- head: 濫
  reading: làn
  zh: 過度，無節制；邑名。
  en: Excessive; a town name.
  usage:
    - { passage: shijing-305, lemma: 不濫不 }
    - { passage: zuo-285, lemma: 邾黑肱以濫來奔 }
- head: 濫
  reading: lǎn
  zh: 聚攏。
  en: Drawing together.
  usage:
    - { passage: liji-020, lemma: 聲濫濫 }
- head: 頃
  reading: qīng
  zh: 「頃筐」，斜口淺筐；諡號。
  en: In 頃筐, a shallow slanting basket; a posthumous name.
  usage:
    - { passage: shijing-003, lemma: 盈頃筐 }
    - { passage: zuo-249, lemma: 襄頃之 }
- head: 頃
  reading: qǐng
  zh: 片刻；諡號。
  en: A moment; a posthumous name.
  usage:
    - { passage: liji-039, lemma: 之頃焉 }
- head: 頃
  reading: kuǐ
  zh: 通「跬」，半步。
  en: A half pace (for 跬).
  usage:
    - { passage: liji-025, lemma: 子頃步 }
- head: 錡
  reading: qí
  zh: 三足釜；鑿類工具；人名。
  en: A three-legged pot; a chisel; a personal name.
  usage:
    - { passage: shijing-015, lemma: 維錡及 }
    - { passage: shijing-157, lemma: 我錡 }
    - { passage: zuo-171, lemma: 呂錡夢 }
- head: 涕
  reading: tì
  zh: 眼淚。
  en: Tears.
  usage:
    - { passage: shijing-028, lemma: 泣涕如 }
- head: 阿
  reading: ē
  zh: 大山丘；偏袒；「阿衡」，伊尹的稱號。
  en: A large hill; to be partial; in 阿衡, the title of Yi Yin.
  usage:
    - { passage: liji-006, lemma: 察阿黨 }
    - { passage: shijing-304, lemma: 維阿衡 }
- head: 巧
  reading: qiǎo
  zh: 美好，靈巧；虛浮不實。
  en: Charming, skillful; glib.
  usage:
    - { passage: shijing-057, lemma: 巧笑 }
    - { passage: shujing-004, lemma: 乎巧言 }
- head: 噬
  reading: shì
  zh: 咬；「噬嗑」，卦名；句首助詞。
  en: To bite; in 噬嗑, a hexagram name; an opening particle.
  usage:
    - { passage: zhouyi-021, lemma: 五噬乾 }
    - { passage: zhouyi-021, lemma: 電噬嗑 }
    - { passage: shijing-123, lemma: 兮噬肯 }
- head: 簋
  reading: guǐ
  zh: 盛黍稷的圓形食器。
  en: A round vessel for cooked grain.
  usage:
    - { passage: shijing-135, lemma: 四簋今 }
- head: 穫
  reading: huò
  zh: 收割。
  en: To reap.
  usage:
    - { passage: zhouyi-025, lemma: 耕穫不 }
- head: 穫
  reading: hù
  zh: 「焦穫」，地名。
  en: In 焦穫, a place name.
  usage:
    - { passage: shijing-177, lemma: 焦穫 }
- head: 蚤
  reading: zǎo
  zh: 通「早」。
  en: Early (for 早).
  usage:
    - { passage: liji-003, lemma: 子蚤作 }
- head: 蚤
  reading: zhǎo
  zh: 通「爪」，剪指甲。
  en: To trim the nails (for 爪).
  usage:
    - { passage: liji-002, lemma: 不蚤鬋 }
- head: 旆
  reading: pèi
  zh: 旗末的垂帶；大旗。
  en: A streamer; a great banner.
  usage:
    - { passage: shijing-179, lemma: 悠旆旌 }
    - { passage: zuo-100, lemma: 二旆而 }
- head: 翰
  reading: hàn
  zh: 高飛；通「幹」，支柱；白馬。
  en: To fly high; a mainstay (for 幹); a white horse.
  usage:
    - { passage: zhouyi-061, lemma: 曰翰音 }
    - { passage: shijing-259, lemma: 之翰 }
    - { passage: liji-003, lemma: 乘翰牲 }
- head: 祇
  reading: zhǐ
  zh: 只，僅僅。
  en: Only, merely.
  usage:
    - { passage: zuo-277, lemma: 也祇取 }
- head: 祇
  reading: qí
  zh: 地神；安心，一說病。
  en: Earth spirit; at ease, or by another reading, ill.
  usage:
    - { passage: liji-005, lemma: 神祇有 }
    - { passage: shijing-199, lemma: 我祇也 }
- head: 匱
  reading: kuì
  zh: 缺乏，窮盡。
  en: To run short.
  usage:
    - { passage: zuo-143, lemma: 不匱 }
- head: 匱
  reading: guì
  zh: 櫃子。
  en: A coffer.
  usage:
    - { passage: shujing-034, lemma: 之匱中 }
- head: 遣
  reading: qiǎn
  zh: 送走，派遣；「遣車」，送葬載牲的車。
  en: To send off; in 遣車, a cart for funeral offerings.
  usage:
    - { passage: shijing-259, lemma: 王遣申 }
    - { passage: liji-004, lemma: 五个遣車五 }
- head: 筐
  reading: kuāng
  zh: 方形竹器。
  en: A square basket.
  usage:
    - { passage: shijing-003, lemma: 頃筐 }
- head: 梅
  reading: méi
  zh: 梅樹，梅子。
  en: Plum.
  usage:
    - { passage: shijing-020, lemma: 有梅頃 }
- head: 卬
  reading: áng
  zh: 我；人名。
  en: I; a personal name.
  usage:
    - { passage: shijing-034, lemma: 涉卬否 }
    - { passage: zuo-115, lemma: 子卬 }
- head: 卬
  reading: yǎng
  zh: 通「仰」，仰望。
  en: To look up (for 仰).
  usage:
    - { passage: shijing-264, lemma: 瞻卬昊 }
- head: 旋
  reading: xuán
  zh: 返回；轉身；小便。
  en: To return; to turn; to urinate.
  usage:
    - { passage: shijing-187, lemma: 言旋言歸復我諸父 }
    - { passage: liji-013, lemma: 周旋慎 }
    - { passage: zuo-289, lemma: 姑旋焉 }
- head: 刀
  reading: dāo
  zh: 刀；通「舠」，小船。
  en: Knife; a small boat (for 舠).
  usage:
    - { passage: liji-012, lemma: 割刀之 }
    - { passage: shijing-061, lemma: 容刀 }
- head: 藥
  reading: yào
  zh: 藥物；「勺藥」，香草名。
  en: Medicine; in 勺藥, a fragrant plant, the peony.
  usage:
    - { passage: liji-002, lemma: 飲藥子 }
    - { passage: shijing-095, lemma: 勺藥 }
- head: 獵
  reading: liè
  zh: 打獵。
  en: To hunt.
  usage:
    - { passage: shijing-112, lemma: 不獵胡 }
- head: 惕
  reading: tì
  zh: 警懼，憂懼。
  en: Wary, fearful.
  usage:
    - { passage: shujing-054, lemma: 怵惕惟 }
- head: 柯
  reading: kē
  zh: 斧柄；樹枝；地名。
  en: Axe handle; branch; a place name.
  usage:
    - { passage: shijing-158, lemma: 伐柯伐 }
    - { passage: zuo-203, lemma: 子于柯 }
- head: 禱
  reading: dǎo
  zh: 向神祈求。
  en: To pray.
  usage:
    - { passage: zuo-287, lemma: 子禱于 }
- head: 燔
  reading: fán
  zh: 焚燒；烤肉。
  en: To burn; to roast.
  usage:
    - { passage: liji-011, lemma: 燔柴 }
    - { passage: shijing-246, lemma: 或燔或 }
- head: 替
  reading: tì
  zh: 廢棄，衰落。
  en: To abandon; to decline.
  usage:
    - { passage: shijing-209, lemma: 勿替引 }
    - { passage: zuo-303, lemma: 俯替也 }
- head: 忽
  reading: hū
  zh: 輕忽；滅絕；人名。
  en: To neglect; to wipe out; a personal name.
  usage:
    - { passage: shujing-048, lemma: 怠忽荒 }
    - { passage: shijing-241, lemma: 是忽四 }
    - { passage: zuo-024, lemma: 子忽有 }
- head: 洗
  reading: xǐ
  zh: 洗滌；盥洗時承水的器皿。
  en: To wash; a washbasin.
  usage:
    - { passage: shijing-246, lemma: 酢洗爵 }
    - { passage: liji-046, lemma: 洗之 }
- head: 洗
  reading: xiǎn
  zh: 潔淨；「姑洗」，十二律之一。
  en: Pure; in 姑洗, one of the twelve pitches.
  usage:
    - { passage: shujing-038, lemma: 自洗腆 }
    - { passage: liji-006, lemma: 姑洗 }
- head: 娣
  reading: dì
  zh: 隨姊同嫁的妹妹。
  en: A younger sister who joins the bride as a secondary wife.
  usage:
    - { passage: shijing-261, lemma: 諸娣從 }
- head: 虺
  reading: huǐ
  zh: 毒蛇；「虺虺」，雷聲；人名。
  en: Viper; in 虺虺, rumbling; a personal name.
  usage:
    - { passage: shijing-030, lemma: 陰虺虺 }
    - { passage: shujing-011, lemma: 仲虺乃 }
- head: 虺
  reading: huī
  zh: 「虺隤」，疲病。
  en: In 虺隤, worn out.
  usage:
    - { passage: shijing-003, lemma: 馬虺隤 }
- head: 飢
  reading: jī
  zh: 餓。
  en: Hungry.
  usage:
    - { passage: zuo-243, lemma: 之飢渴 }
- head: 藻
  reading: zǎo
  zh: 水草；彩繩，彩飾。
  en: Waterweed; colored cords or ornament.
  usage:
    - { passage: shijing-221, lemma: 在在藻有莘 }
    - { passage: liji-014, lemma: 玉藻十 }
- head: 阻
  reading: zǔ
  zh: 險阻，阻隔；困厄。
  en: An obstacle, to block; to be in distress.
  usage:
    - { passage: zuo-092, lemma: 以阻隘 }
    - { passage: shujing-002, lemma: 民阻飢 }
- head: 婉
  reading: wǎn
  zh: 柔美；和順，委婉。
  en: Lovely; gentle, tactful.
  usage:
    - { passage: shijing-094, lemma: 揚婉兮 }
    - { passage: zuo-169, lemma: 晦婉而 }
- head: 翔
  reading: xiáng
  zh: 盤旋而飛；「翱翔」，遨遊。
  en: To soar; in 翱翔, to roam.
  usage:
    - { passage: zuo-244, lemma: 不翔垂 }
    - { passage: shijing-079, lemma: 翱翔 }
- head: 員
  reading: yún
  zh: 人名；語助詞；增益。
  en: A personal name; a particle; to reinforce.
  usage:
    - { passage: zuo-291, lemma: 伍員與 }
    - { passage: shijing-093, lemma: 我員 }
    - { passage: shijing-192, lemma: 輔員于 }
- head: 員
  reading: yuán
  zh: 周圍；人名。
  en: Circuit, extent; a personal name.
  usage:
    - { passage: shijing-303, lemma: 景員維 }
    - { passage: zuo-269, lemma: 州員 }
- head: 驪
  reading: lí
  zh: 黑馬；「驪姬」，晉獻公夫人。
  en: A black horse; in 驪姬, the consort of Duke Xian of Jin.
  usage:
    - { passage: shijing-105, lemma: 四驪濟 }
    - { passage: zuo-072, lemma: 以驪姬 }
- head: 蹶
  reading: guì
  zh: 急起，敏捷；人名，氏名。
  en: Springing up, alert; a personal or clan name.
  usage:
    - { passage: liji-030, lemma: 夏蹶然 }
    - { passage: shijing-261, lemma: 蹶父孔 }
- head: 蹶
  reading: jué
  zh: 拔倒。
  en: To uproot.
  usage:
    - { passage: zuo-203, lemma: 謂蹶其 }
- head: 粱
  reading: liáng
  zh: 精美的小米。
  en: Fine millet.
  usage:
    - { passage: shijing-121, lemma: 稻粱父 }
- head: 萇
  reading: cháng
  zh: 「萇楚」，羊桃；姓氏。
  en: In 萇楚, a wild fruiting vine; a surname.
  usage:
    - { passage: shijing-148, lemma: 有萇楚 }
    - { passage: liji-020, lemma: 諸萇弘 }
- head: 菽
  reading: shū
  zh: 豆類。
  en: Beans.
  usage:
    - { passage: zuo-175, lemma: 辨菽麥 }
- head: 祉
  reading: zhǐ
  zh: 福。
  en: Blessing.
  usage:
    - { passage: shijing-177, lemma: 受祉 }
- head: 縶
  reading: zhí
  zh: 拴住馬足；人名。
  en: To hobble, tether; a personal name.
  usage:
    - { passage: shijing-186, lemma: 縶之 }
    - { passage: zuo-249, lemma: 孟縶之 }
- head: 兢
  reading: jīng
  zh: 「兢兢」，小心戒懼。
  en: In 兢兢, fearful and cautious.
  usage:
    - { passage: shijing-195, lemma: 戰兢兢 }
- head: 鋪
  reading: pū
  zh: 鋪開，布陳；通「痡」，受苦。
  en: To spread out; to suffer (for 痡).
  usage:
    - { passage: liji-021, lemma: 臣鋪席 }
    - { passage: shijing-194, lemma: 以鋪 }
- head: 遏
  reading: è
  zh: 阻止，斷絕。
  en: To check, stop.
  usage:
    - { passage: zhouyi-014, lemma: 以遏惡 }
- head: 陪
  reading: péi
  zh: 輔佐；「陪臣」，臣子的臣子。
  en: To assist; in 陪臣, a subject’s subject.
  usage:
    - { passage: shijing-255, lemma: 無陪無 }
    - { passage: zuo-329, lemma: 使陪臣 }
- head: 鞭
  reading: biān
  zh: 鞭子；鞭打。
  en: A whip; to flog.
  usage:
    - { passage: zuo-147, lemma: 雖鞭之 }
    - { passage: zuo-040, lemma: 得鞭之 }
- head: 劫
  reading: jié
  zh: 脅迫，劫持。
  en: To coerce, seize by force.
  usage:
    - { passage: zuo-174, lemma: 甲劫欒 }
- head: 灌
  reading: guàn
  zh: 澆酒於地以降神；樹木叢生。
  en: To pour a libation; growing in thickets.
  usage:
    - { passage: liji-012, lemma: 臭灌用 }
    - { passage: shijing-002, lemma: 于灌木 }
- head: 契
  reading: qì
  zh: 符契，文書；刻；「契契」，憂苦。
  en: A tally or record; to notch; in 契契, sorrowful.
  usage:
    - { passage: liji-001, lemma: 右契獻 }
    - { passage: zuo-305, lemma: 爰契我 }
    - { passage: shijing-203, lemma: 契契 }
- head: 契
  reading: xiè
  zh: 商的始祖。
  en: Xie, ancestor of the Shang.
  usage:
    - { passage: liji-024, lemma: 契為 }
- head: 契
  reading: qiè
  zh: 「契闊」，離合，一說勞苦。
  en: In 契闊, together or apart; also read as hardship.
  usage:
    - { passage: shijing-031, lemma: 生契闊 }
- head: 荼
  reading: tú
  zh: 苦菜；「荼毒」，殘害；人名。
  en: Sow thistle; in 荼毒, bitter cruelty; a personal name.
  usage:
    - { passage: shijing-035, lemma: 謂荼苦 }
    - { passage: shujing-012, lemma: 忍荼毒 }
    - { passage: zuo-309, lemma: 君荼 }
- head: 荼
  reading: shū
  zh: 諸侯所執的笏，上端圓。
  en: The round-topped tablet of a lord.
  usage:
    - { passage: liji-014, lemma: 侯荼前 }
- head: 笄
  reading: jī
  zh: 簪子；女子成年加簪之禮。
  en: Hairpin; a girl’s coming-of-age pinning.
  usage:
    - { passage: shijing-047, lemma: 副笄六 }
    - { passage: liji-022, lemma: 而笄禮 }
- head: 咺
  reading: xuǎn
  zh: 人名；威儀顯著。
  en: A personal name; imposing.
  usage:
    - { passage: shijing-055, lemma: 兮咺兮 }
- head: 綿
  reading: mián
  zh: 「綿綿」，連續不絕；「綿蠻」，小鳥貌。
  en: In 綿綿, unbroken; 綿蠻 describes a little bird.
  usage:
    - { passage: shijing-237, lemma: 綿綿 }
    - { passage: shijing-230, lemma: 綿蠻黃鳥止于丘隅 }
- head: 抽
  reading: chōu
  zh: 拔出；拔除。
  en: To draw out; to pull up.
  usage:
    - { passage: zuo-320, lemma: 行抽劍 }
    - { passage: shijing-209, lemma: 言抽其 }
- head: 汶
  reading: wèn
  zh: 水名，在齊魯之間。
  en: The Wen River, between Qi and Lu.
  usage:
    - { passage: shijing-105, lemma: 汶水 }
- head: 苴
  reading: jū
  zh: 結子的麻；喪服所用粗黑的麻、竹。
  en: Seed hemp; coarse, dark hemp or bamboo used in mourning.
  usage:
    - { passage: shijing-154, lemma: 叔苴采 }
    - { passage: liji-036, lemma: 父苴杖 }
- head: 苴
  reading: chá
  zh: 枯草，浮草。
  en: Withered or drifting grass.
  usage:
    - { passage: shijing-265, lemma: 棲苴 }
- head: 楹
  reading: yíng
  zh: 堂前的柱子。
  en: A pillar of a hall.
  usage:
    - { passage: liji-003, lemma: 奠於兩楹之間 }
- head: 譬
  reading: pì
  zh: 比方。
  en: To liken to.
  usage:
    - { passage: liji-029, lemma: 譬如 }
- head: 祊
  reading: bēng
  zh: 廟門，廟門旁之祭；邑名。
  en: The temple gate, or a sacrifice there; a town name.
  usage:
    - { passage: shijing-209, lemma: 于祊祀 }
    - { passage: zuo-009, lemma: 歸祊不 }
- head: 騂
  reading: xīng
  zh: 赤色的牛馬。
  en: Red, of oxen or horses.
  usage:
    - { passage: shijing-210, lemma: 以騂牡 }
- head: 詹
  reading: zhān
  zh: 人名；至；通「瞻」，仰望。
  en: A personal name; to arrive; to look up to (for 瞻).
  usage:
    - { passage: zuo-092, lemma: 叔詹曰 }
    - { passage: shijing-226, lemma: 不詹 }
    - { passage: shijing-300, lemma: 所詹 }
- head: 茷
  reading: fá
  zh: 人名。
  en: A personal name.
  usage:
    - { passage: zuo-164, lemma: 糴茷如 }
- head: 茷
  reading: pèi
  zh: 通「旆」，旗；「茷茷」，旗飄揚。
  en: A banner (for 旆); in 茷茷, fluttering.
  usage:
    - { passage: zuo-290, lemma: 綪茷旃 }
    - { passage: shijing-299, lemma: 旂茷茷 }
- head: 揜
  reading: yǎn
  zh: 同「掩」，遮蔽。
  en: To cover, hide (same as 掩).
  usage:
    - { passage: liji-049, lemma: 不揜瑜 }
- head: 健
  reading: jiàn
  zh: 剛強有力。
  en: Strong, vigorous.
  usage:
    - { passage: zhouyi-001, lemma: 行健君 }
- head: 牖
  reading: yǒu
  zh: 窗。
  en: Window.
  usage:
    - { passage: shijing-155, lemma: 繆牖戶 }
- head: 雝
  reading: yōng
  zh: 和諧；水澤。
  en: Harmonious; a marsh or moat.
  usage:
    - { passage: shijing-280, lemma: 肅雝和 }
    - { passage: shijing-278, lemma: 西雝 }
- head: 瑣
  reading: suǒ
  zh: 細小；地名，人名。
  en: Small, petty; a place or personal name.
  usage:
    - { passage: zhouyi-056, lemma: 旅瑣瑣 }
    - { passage: zuo-166, lemma: 于瑣澤 }
- head: 瓊
  reading: qióng
  zh: 美玉。
  en: Fine jade.
  usage:
    - { passage: shijing-064, lemma: 以瓊琚 }
- head: 阪
  reading: bǎn
  zh: 山坡。
  en: A slope.
  usage:
    - { passage: shijing-089, lemma: 在阪 }
- head: 黻
  reading: fú
  zh: 禮服上黑青相間的花紋；蔽膝。
  en: A black and blue emblem on robes; a ceremonial apron.
  usage:
    - { passage: shijing-130, lemma: 止黻衣 }
- head: 沖
  reading: chōng
  zh: 年幼；「沖沖」，鑿冰聲，又下垂貌。
  en: Young; in 沖沖, the sound of cutting ice, or dangling.
  usage:
    - { passage: shujing-041, lemma: 惟沖子 }
    - { passage: shijing-154, lemma: 冰沖沖 }
    - { passage: shijing-173, lemma: 革沖沖 }
- head: 笙
  reading: shēng
  zh: 有簧的管樂器；地名。
  en: Reed mouth organ; a place name.
  usage:
    - { passage: shijing-161, lemma: 吹笙 }
    - { passage: zuo-151, lemma: 及笙壇 }
- head: 堵
  reading: dǔ
  zh: 牆，牆的單位；氏名。
  en: A wall or section of wall; a clan name.
  usage:
    - { passage: shijing-181, lemma: 百堵皆 }
    - { passage: zuo-076, lemma: 詹堵叔 }
- head: 并
  reading: bìng
  zh: 合併，一起。
  en: To combine; together.
  usage:
    - { passage: zuo-154, lemma: 左并轡 }
- head: 詛
  reading: zǔ
  zh: 詛咒；立誓求神降禍於背約者。
  en: To curse; to swear with a curse on oath breakers.
  usage:
    - { passage: zuo-266, lemma: 也詛亦 }
    - { passage: zuo-191, lemma: 閎詛諸 }
- head: 忱
  reading: chén
  zh: 信賴；真誠。
  en: To trust; sincere.
  usage:
    - { passage: shijing-236, lemma: 難忱斯 }
    - { passage: shujing-019, lemma: 爾忱不 }
- head: 喈
  reading: jiē
  zh: 「喈喈」，鳥聲或鈴聲和諧。
  en: In 喈喈, the sweet sound of birds or bells.
  usage:
    - { passage: shijing-090, lemma: 鳴喈喈 }
- head: 岡
  reading: gāng
  zh: 山脊。
  en: A ridge.
  usage:
    - { passage: shijing-003, lemma: 高岡我 }
- head: 汎
  reading: fàn
  zh: 漂浮。
  en: To float, drift.
  usage:
    - { passage: shijing-045, lemma: 汎彼 }
- head: 雄
  reading: xióng
  zh: 雄性；勇者。
  en: Male; a champion.
  usage:
    - { passage: shijing-033, lemma: 雄雉 }
    - { passage: zuo-206, lemma: 之雄也 }
- head: 毖
  reading: bì
  zh: 謹慎，告誡；泉水湧流。
  en: To be careful, to caution; gushing.
  usage:
    - { passage: shijing-289, lemma: 而毖後 }
    - { passage: shijing-039, lemma: 毖彼 }
- head: 髦
  reading: máo
  zh: 垂至眉的髮飾，子事父母所戴；俊傑。
  en: Hair tufts worn while one’s parents live; outstanding men.
  usage:
    - { passage: shijing-045, lemma: 兩髦實 }
- head: 鶉
  reading: chún
  zh: 鵪鶉；「鶉火」，星次名。
  en: Quail; in 鶉火, the Quail Fire sector of the sky.
  usage:
    - { passage: shijing-049, lemma: 鶉之 }
    - { passage: zuo-186, lemma: 為鶉火 }
- head: 鶉
  reading: tuán
  zh: 雕。
  en: Eagle.
  usage:
    - { passage: shijing-204, lemma: 匪鶉匪 }
- head: 狃
  reading: niǔ
  zh: 習以為常；人名。
  en: To make a habit of; a personal name.
  usage:
    - { passage: shijing-078, lemma: 無狃戒 }
    - { passage: zuo-311, lemma: 不狃 }
- head: 巾
  reading: jīn
  zh: 佩巾，手巾；用巾覆蓋。
  en: Kerchief, towel; to cover with a cloth.
  usage:
    - { passage: liji-014, lemma: 二巾上 }
    - { passage: liji-001, lemma: 華之巾以綌 }
- head: 勺
  reading: sháo
  zh: 舀酒器；「勺藥」，香草名。
  en: A ladle; in 勺藥, a fragrant plant, the peony.
  usage:
    - { passage: liji-015, lemma: 其勺夏 }
    - { passage: shijing-095, lemma: 以勺藥 }
- head: 勺
  reading: zhuó
  zh: 周代樂舞名。
  en: The Zhuo, a Zhou dance.
  usage:
    - { passage: liji-013, lemma: 舞勺成 }
- head: 鰥
  reading: guān
  zh: 老而無妻；大魚名。
  en: A widower; a large fish.
  usage:
    - { passage: shujing-037, lemma: 侮鰥寡 }
    - { passage: shijing-104, lemma: 魴鰥 }
- head: 繆
  reading: miù
  zh: 通「謬」，錯誤。
  en: To err (for 謬).
  usage:
    - { passage: liji-027, lemma: 氂繆以 }
- head: 繆
  reading: móu
  zh: 「綢繆」，緊緊纏縛。
  en: In 綢繆, to bind tightly.
  usage:
    - { passage: shijing-118, lemma: 綢繆束 }
- head: 繆
  reading: mù
  zh: 通「穆」，用於諡號及昭穆。
  en: For 穆, in posthumous names and the order of ancestors.
  usage:
    - { passage: liji-003, lemma: 哭繆公 }
    - { passage: liji-017, lemma: 昭繆別 }
- head: 繆
  reading: jiū
  zh: 絞結。
  en: To twist.
  usage:
    - { passage: liji-004, lemma: 而繆絰 }
- head: 怙
  reading: hù
  zh: 依靠，仗恃。
  en: To rely on.
  usage:
    - { passage: shijing-121, lemma: 何怙 }
- head: 紹
  reading: shào
  zh: 接續；輔助傳話；「夭紹」，體態柔美。
  en: To continue; to relay; in 夭紹, graceful.
  usage:
    - { passage: shujing-040, lemma: 來紹上 }
    - { passage: liji-049, lemma: 介紹而 }
    - { passage: shijing-143, lemma: 夭紹兮 }
- head: 貍
  reading: lí
  zh: 野貓；「貍首」，射禮所奏詩篇。
  en: Wildcat; in 貍首, a song played at archery.
  usage:
    - { passage: shijing-154, lemma: 狐貍為 }
    - { passage: liji-041, lemma: 奏貍首 }
- head: 亶
  reading: dǎn
  zh: 誠然；「亶父」，周太王名。
  en: Truly; in 亶父, Danfu, grandfather of King Wen.
  usage:
    - { passage: shijing-164, lemma: 圖亶其 }
    - { passage: liji-017, lemma: 王亶父 }
- head: 疚
  reading: jiù
  zh: 病苦；內愧。
  en: Distress; remorse.
  usage:
    - { passage: shijing-167, lemma: 孔疚我 }
    - { passage: liji-032, lemma: 不疚無 }
- head: 囂
  reading: xiāo
  zh: 喧鬧。
  en: Noisy.
  usage:
    - { passage: zuo-171, lemma: 甚囂且 }
- head: 囂
  reading: áo
  zh: 「囂囂」，眾聲嘈雜，又傲慢不聽。
  en: In 囂囂, clamorous, or scornfully unheeding.
  usage:
    - { passage: shijing-193, lemma: 口囂囂 }
    - { passage: shijing-254, lemma: 我囂囂 }
- head: 柴
  reading: chái
  zh: 燒柴祭天；人名。
  en: To burn wood in sacrifice to Heaven; a personal name.
  usage:
    - { passage: shujing-002, lemma: 宗柴望 }
    - { passage: zuo-326, lemma: 高柴曰 }
- head: 柴
  reading: zì
  zh: 堆積的獵物。
  en: A pile of game.
  usage:
    - { passage: shijing-179, lemma: 舉柴 }
- head: 憖
  reading: yìn
  zh: 願，肯；人名，地名。
  en: To be willing; a personal or place name.
  usage:
    - { passage: shijing-193, lemma: 不憖遺 }
    - { passage: zuo-254, lemma: 子憖出 }
- head: 斗
  reading: dǒu
  zh: 星名，北斗或南斗；酒勺，量器。
  en: The Northern or Southern Dipper; a ladle or measure.
  usage:
    - { passage: shijing-203, lemma: 有斗不 }
- head: 埸
  reading: yì
  zh: 田界；邊境。
  en: Field boundary; frontier.
  usage:
    - { passage: shijing-210, lemma: 疆埸有 }
    - { passage: zuo-279, lemma: 疆埸日 }
- head: 暱
  reading: nì
  zh: 親近。
  en: To be close to.
  usage:
    - { passage: zuo-177, lemma: 誰暱我 }
- head: 融
  reading: róng
  zh: 大明，長遠；「祝融」，火官，夏神。
  en: Fully bright, lasting; in 祝融, the officer of fire and spirit of summer.
  usage:
    - { passage: zuo-244, lemma: 未融故 }
    - { passage: liji-006, lemma: 其帝炎帝其神祝融 }
- head: 藩
  reading: fān
  zh: 籬笆；屏障。
  en: A fence; a protective screen.
  usage:
    - { passage: zhouyi-034, lemma: 曰藩決 }
    - { passage: shijing-254, lemma: 維藩大 }
- head: 洪
  reading: hóng
  zh: 大。
  en: Great, vast.
  usage:
    - { passage: shijing-304, lemma: 洪水 }
- head: 忿
  reading: fèn
  zh: 憤怒。
  en: Anger.
  usage:
    - { passage: zhouyi-041, lemma: 懲忿窒 }
- head: 轉
  reading: zhuǎn
  zh: 轉動；轉變。
  en: To turn, roll; to change into.
  usage:
    - { passage: shijing-026, lemma: 可轉也 }
    - { passage: liji-010, lemma: 地轉而 }
- head: 轉
  reading: zhuàn
  zh: 車上的衣包。
  en: A clothes bundle in a chariot.
  usage:
    - { passage: zuo-212, lemma: 踞轉而 }
- head: 墳
  reading: fén
  zh: 墳墓；堤岸；大；「三墳」，古書名。
  en: A grave mound; a dike; large; in 三墳, ancient books.
  usage:
    - { passage: liji-002, lemma: 去墳墓 }
    - { passage: shijing-010, lemma: 汝墳伐 }
    - { passage: shijing-233, lemma: 羊墳首 }
- head: 墳
  reading: fèn
  zh: 土質肥鬆；隆起。
  en: Rich and loose, of soil; to swell up.
  usage:
    - { passage: shujing-006, lemma: 黑墳厥 }
    - { passage: zuo-072, lemma: 地墳 }
- head: 肄
  reading: yì
  zh: 練習；勞苦；再生的嫩枝。
  en: To practice; toil; new shoots from a stump.
  usage:
    - { passage: zuo-112, lemma: 為肄業 }
    - { passage: shijing-010, lemma: 條肄 }
- head: 薇
  reading: wēi
  zh: 野豌豆。
  en: Wild vetch.
  usage:
    - { passage: shijing-167, lemma: 采薇采薇薇亦柔 }
- head: 緡
  reading: mín
  zh: 釣絲；安上弦；國名，邑名。
  en: Fishing line; to string; a state or town name.
  usage:
    - { passage: shijing-024, lemma: 伊緡 }
    - { passage: shijing-256, lemma: 言緡之 }
    - { passage: zuo-098, lemma: 圍緡 }
- head: 緡
  reading: mián
  zh: 「緡蠻」，同「綿蠻」，小鳥貌。
  en: 緡蠻, like 綿蠻, describes a little bird.
  usage:
    - { passage: liji-043, lemma: 云緡蠻 }
- head: 裏
  reading: lǐ
  zh: 衣服的襯裡；內部。
  en: Lining; inside.
  usage:
    - { passage: shijing-027, lemma: 黃裏 }
    - { passage: zuo-100, lemma: 表裏山 }
- head: 泄
  reading: yì
  zh: 「泄泄」，舒緩，又多言；消散。
  en: In 泄泄, leisurely, or chattering; to dispel.
  usage:
    - { passage: shijing-033, lemma: 飛泄泄 }
    - { passage: shijing-254, lemma: 然泄泄 }
    - { passage: shijing-253, lemma: 憂泄 }
- head: 泄
  reading: xiè
  zh: 洩漏。
  en: To leak out.
  usage:
    - { passage: zuo-195, lemma: 漏泄則 }
- head: 渭
  reading: wèi
  zh: 水名，黃河支流。
  en: The Wei River, a tributary of the Yellow River.
  usage:
    - { passage: shijing-035, lemma: 以渭濁 }
- head: 唁
  reading: yàn
  zh: 慰問失國或遭難的人。
  en: To condole with one who has lost a state or met disaster.
  usage:
    - { passage: shijing-054, lemma: 歸唁衛 }
- head: 切
  reading: qiè
  zh: 迫近。
  en: Close, pressing.
  usage:
    - { passage: zhouyi-023, lemma: 膚切近 }
- head: 切
  reading: qiē
  zh: 切割；切削骨器。
  en: To slice; to cut bone into shape.
  usage:
    - { passage: shijing-055, lemma: 如切如 }
- head: 檀
  reading: tán
  zh: 檀樹，木堅可造車；人名。
  en: A hardwood tree used for carts; a personal name.
  usage:
    - { passage: shijing-076, lemma: 樹檀 }
    - { passage: liji-003, lemma: 子檀弓 }
- head: 倒
  reading: dǎo
  zh: 顛倒，倒轉。
  en: To turn upside down or backward.
  usage:
    - { passage: shijing-100, lemma: 倒之顛 }
    - { passage: shujing-031, lemma: 徒倒戈 }
- head: 倒
  reading: dào
  zh: 倒轉方向。
  en: Reversed.
  usage:
    - { passage: liji-020, lemma: 倒載 }
- head: 簟
  reading: diàn
  zh: 竹席。
  en: Bamboo mat.
  usage:
    - { passage: liji-023, lemma: 以簟席 }
- head: 汾
  reading: fén
  zh: 水名，在晉；楚地名。
  en: The Fen River in Jin; a place in Chu.
  usage:
    - { passage: shijing-108, lemma: 彼汾沮 }
    - { passage: zuo-202, lemma: 於汾 }
- head: 飧
  reading: sūn
  zh: 熟食；以水泡飯。
  en: A cooked meal; to moisten rice with water.
  usage:
    - { passage: zuo-094, lemma: 盤飧寘 }
    - { passage: liji-022, lemma: 吾飧作 }
- head: 續
  reading: xù
  zh: 接續；繫車帶的環。
  en: To continue; a ring joining chariot traces.
  usage:
    - { passage: shujing-019, lemma: 迓續乃 }
    - { passage: shijing-128, lemma: 鋈續文 }
- head: 央
  reading: yāng
  zh: 中心；盡；「央央」，鈴聲和諧。
  en: Center; to end; in 央央, jingling.
  usage:
    - { passage: shijing-129, lemma: 中央 }
    - { passage: shijing-283, lemma: 鈴央央 }
- head: 央
  reading: yīng
  zh: 「央央」，鮮明。
  en: In 央央, bright.
  usage:
    - { passage: shijing-177, lemma: 旆央央 }
- head: 訊
  reading: xùn
  zh: 審問；待審的俘虜；告誡。
  en: To question; a captive for questioning; to admonish.
  usage:
    - { passage: zuo-269, lemma: 而訊之 }
    - { passage: liji-005, lemma: 以訊馘 }
    - { passage: shijing-141, lemma: 以訊之 }
- head: 嘽
  reading: tān
  zh: 「嘽嘽」，眾盛，又喘息。
  en: In 嘽嘽, numerous, or panting.
  usage:
    - { passage: shijing-263, lemma: 旅嘽嘽 }
    - { passage: shijing-162, lemma: 騑嘽嘽 }
- head: 嘽
  reading: chǎn
  zh: 寬舒。
  en: Relaxed.
  usage:
    - { passage: liji-020, lemma: 聲嘽以 }
- head: 鱉
  reading: biē
  zh: 甲魚。
  en: Soft-shelled turtle.
  usage:
    - { passage: shijing-177, lemma: 炰鱉膾 }
- head: 戕
  reading: qiāng
  zh: 殘害，殺害。
  en: To injure, kill.
  usage:
    - { passage: shujing-039, lemma: 胥戕無 }
    - { passage: zuo-151, lemma: 秋邾人戕鄫子于 }
- head: 漿
  reading: jiāng
  zh: 帶酸味的飲料。
  en: A sour drink.
  usage:
    - { passage: shijing-203, lemma: 其漿 }
- head: 戢
  reading: jí
  zh: 收藏，收斂。
  en: To put away, restrain.
  usage:
    - { passage: shijing-273, lemma: 載戢干 }
- head: 幅
  reading: fú
  zh: 布帛的寬度；「邪幅」，綁腿。
  en: A width of cloth; in 邪幅, leggings.
  usage:
    - { passage: zuo-223, lemma: 有幅焉 }
    - { passage: shijing-222, lemma: 邪幅在 }
- head: 幅
  reading: bī
  zh: 綁腿。
  en: Leggings.
  usage:
    - { passage: zuo-015, lemma: 裳幅舄 }
- head: 隘
  reading: ài
  zh: 狹窄；險要之處。
  en: Narrow; a defile.
  usage:
    - { passage: shijing-245, lemma: 之隘巷 }
    - { passage: zuo-202, lemma: 於隘以 }
- head: 糧
  reading: liáng
  zh: 糧食，行路的乾糧。
  en: Provisions.
  usage:
    - { passage: shijing-250, lemma: 餱糧于 }
- head: 櫛
  reading: zhì
  zh: 梳篦；梳頭。
  en: A comb; to comb.
  usage:
    - { passage: shijing-291, lemma: 如櫛以 }
    - { passage: liji-013, lemma: 盥漱櫛縰拂 }
- head: 雒
  reading: luò
  zh: 同「洛」，水名；白鬣黑馬。
  en: The Luo River; a black horse with a white mane.
  usage:
    - { passage: zuo-131, lemma: 於雒觀 }
    - { passage: shijing-297, lemma: 有雒以 }
- head: 細
  reading: xì
  zh: 微小，低微。
  en: Small, petty.
  usage:
    - { passage: shujing-033, lemma: 矜細行 }
- head: 藟
  reading: lěi
  zh: 藤蔓。
  en: A creeping vine.
  usage:
    - { passage: shijing-239, lemma: 葛藟施 }
- head: 尨
  reading: máng
  zh: 多毛的狗；雜色；人名。
  en: A shaggy dog; motley; a personal name.
  usage:
    - { passage: shijing-023, lemma: 使尨也 }
    - { passage: zuo-067, lemma: 而尨命 }
    - { passage: zuo-117, lemma: 子尨及 }
- head: 尨
  reading: méng
  zh: 「尨茸」，蓬亂。
  en: In 尨茸, shaggy and disordered.
  usage:
    - { passage: zuo-073, lemma: 裘尨茸 }
- head: 翟
  reading: dí
  zh: 長尾雉，雉羽；樂吏；姓氏。
  en: A pheasant or its plumes; a minor music officer; a surname.
  usage:
    - { passage: shijing-038, lemma: 秉翟 }
    - { passage: liji-026, lemma: 胞翟閽 }
    - { passage: zuo-269, lemma: 翟僂 }
- head: 茀
  reading: fú
  zh: 車蔽；福；通「紼」，引棺繩。
  en: A carriage screen; blessing; a coffin rope (for 紼).
  usage:
    - { passage: shijing-261, lemma: 簟茀錯 }
    - { passage: shijing-252, lemma: 矣茀祿 }
    - { passage: zuo-138, lemma: 葛茀 }
- head: 瑤
  reading: yáo
  zh: 美玉；人名。
  en: A fine gem; a personal name.
  usage:
    - { passage: shijing-064, lemma: 瓊瑤 }
    - { passage: zuo-336, lemma: 荀瑤帥 }
- head: 憎
  reading: zēng
  zh: 厭惡。
  en: To hate.
  usage:
    - { passage: liji-001, lemma: 惡憎而 }
- head: 刺
  reading: cì
  zh: 刺殺，處死；諷刺。
  en: To stab, put to death; to criticize.
  usage:
    - { passage: zuo-100, lemma: 戍刺之 }
    - { passage: shijing-107, lemma: 為刺 }
- head: 袞
  reading: gǔn
  zh: 王公繡龍的禮服。
  en: The dragon robe of a king or duke.
  usage:
    - { passage: liji-012, lemma: 被袞以 }
- head: 衎
  reading: kàn
  zh: 和樂；衛獻公名。
  en: Joyful; the name of Duke Xian of Wey.
  usage:
    - { passage: shijing-171, lemma: 以衎 }
    - { passage: zuo-215, lemma: 侯衎復 }
- head: 奭
  reading: shì
  zh: 召公名；赤色。
  en: Shi, the Duke of Shao; red.
  usage:
    - { passage: shujing-044, lemma: 保奭 }
    - { passage: shijing-178, lemma: 有奭簟 }
- head: 妣
  reading: bǐ
  zh: 亡母；女性祖先。
  en: Deceased mother; ancestress.
  usage:
    - { passage: liji-002, lemma: 曰妣曰 }
    - { passage: zhouyi-062, lemma: 其妣 }
- head: 拳
  reading: quán
  zh: 勇力；「拳拳」，牢牢奉持；人名。
  en: Strength; in 拳拳, holding fast; a personal name.
  usage:
    - { passage: shijing-198, lemma: 無拳無 }
    - { passage: liji-032, lemma: 則拳拳 }
    - { passage: zuo-334, lemma: 盟拳彌 }
- head: 攘
  reading: rǎng
  zh: 竊取，奪取；除去；通「禳」，祭以除災。
  en: To steal, take; to remove; to avert by sacrifice (for 禳).
  usage:
    - { passage: shujing-057, lemma: 寇攘踰 }
    - { passage: liji-006, lemma: 磔攘以 }
- head: 莘
  reading: shēn
  zh: 國名，地名；長貌。
  en: A state or place name; long.
  usage:
    - { passage: zuo-064, lemma: 于莘 }
    - { passage: shijing-221, lemma: 有莘其 }
- head: 秬
  reading: jù
  zh: 黑黍，可釀祭酒。
  en: Black millet, used for sacrificial wine.
  usage:
    - { passage: liji-033, lemma: 盛秬鬯 }
- head: 鳳
  reading: fèng
  zh: 鳳凰，祥瑞之鳥。
  en: The phoenix, a bird of good omen.
  usage:
    - { passage: shijing-252, lemma: 鳳皇鳴 }
- head: 滿
  reading: mǎn
  zh: 充滿；自滿；人名。
  en: Full; complacent; a personal name.
  usage:
    - { passage: zhouyi-003, lemma: 動滿盈 }
    - { passage: shujing-003, lemma: 滿招 }
    - { passage: zuo-131, lemma: 孫滿勞 }
- head: 兕
  reading: sì
  zh: 野牛，一說犀類；「兕觥」，角形酒器。
  en: Wild buffalo or rhinoceros; in 兕觥, a horn cup.
  usage:
    - { passage: liji-003, lemma: 水兕革 }
    - { passage: shijing-154, lemma: 彼兕觥 }
- head: 鵲
  reading: què
  zh: 喜鵲。
  en: Magpie.
  usage:
    - { passage: liji-006, lemma: 鄉鵲始 }
- head: 濱
  reading: bīn
  zh: 水邊，邊際。
  en: Shore, edge.
  usage:
    - { passage: shijing-015, lemma: 之濱 }
- head: 縫
  reading: féng
  zh: 縫紉，縫合之處；「彌縫」，補救。
  en: To sew, a seam; in 彌縫, to patch up.
  usage:
    - { passage: shijing-107, lemma: 以縫裳 }
    - { passage: zuo-238, lemma: 彌縫敝 }
- head: 縫
  reading: fèng
  zh: 衣縫。
  en: A seam.
  usage:
    - { passage: liji-040, lemma: 要縫半 }
- head: 洵
  reading: xún
  zh: 確實。
  en: Truly.
  usage:
    - { passage: shijing-083, lemma: 姜洵美 }
- head: 洵
  reading: xuàn
  zh: 遙遠。
  en: Far apart.
  usage:
    - { passage: shijing-031, lemma: 嗟洵兮 }
- head: 涇
  reading: jīng
  zh: 水名，渭水支流。
  en: The Jing River, a tributary of the Wei.
  usage:
    - { passage: shujing-006, lemma: 西涇屬 }
- head: 貽
  reading: yí
  zh: 贈給；遺留。
  en: To give; to bring upon, leave to.
  usage:
    - { passage: shijing-137, lemma: 荍貽我 }
    - { passage: liji-013, lemma: 思貽父 }
- head: 揆
  reading: kuí
  zh: 測度；「百揆」，總理百事之官，各種政務。
  en: To measure; in 百揆, the general administrator or all affairs of state.
  usage:
    - { passage: shijing-050, lemma: 揆之 }
    - { passage: zuo-127, lemma: 百揆百 }
- head: 眉
  reading: méi
  zh: 眉毛；「眉壽」，長壽。
  en: Eyebrow; in 眉壽, long life.
  usage:
    - { passage: zuo-295, lemma: 中眉退 }
    - { passage: shijing-302, lemma: 我眉壽 }
- head: 覺
  reading: jué
  zh: 醒，察覺；正直高大。
  en: To wake, notice; upright and great.
  usage:
    - { passage: shijing-070, lemma: 無覺 }
    - { passage: zuo-206, lemma: 有覺德 }
- head: 覺
  reading: jiào
  zh: 睡醒。
  en: To wake up.
  usage:
    - { passage: zuo-164, lemma: 公覺召 }
- head: 園
  reading: yuán
  zh: 種果木的園地。
  en: Garden, orchard.
  usage:
    - { passage: zhouyi-022, lemma: 丘園束 }
- head: 洧
  reading: wěi
  zh: 鄭國水名。
  en: The Wei River of Zheng.
  usage:
    - { passage: shijing-087, lemma: 涉洧 }
- head: 緌
  reading: ruí
  zh: 帽帶下垂的部分。
  en: The hanging ends of cap strings.
  usage:
    - { passage: liji-014, lemma: 垂緌五 }
- head: 苑
  reading: yuān
  zh: 齊國姓氏。
  en: A surname in Qi.
  usage:
    - { passage: zuo-265, lemma: 苑何 }
- head: 苑
  reading: yuàn
  zh: 有文采。
  en: Patterned.
  usage:
    - { passage: shijing-128, lemma: 有苑 }
- head: 苑
  reading: yù
  zh: 鬱結。
  en: Pent up.
  usage:
    - { passage: shijing-225, lemma: 心苑結 }
- head: 苑
  reading: yùn
  zh: 積滯。
  en: Congested.
  usage:
    - { passage: liji-010, lemma: 不苑並 }
- head: 菅
  reading: jiān
  zh: 茅類，可編繩、鞋；宋地名。
  en: A grass for ropes and sandals; a place in Song.
  usage:
    - { passage: shijing-139, lemma: 漚菅 }
- head: 候
  reading: hòu
  zh: 守望，偵察；迎送賓客的官。
  en: To keep watch, scout; an officer who escorts guests.
  usage:
    - { passage: zuo-192, lemma: 斥候禁 }
    - { passage: shijing-151, lemma: 彼候人 }
- head: 棗
  reading: zǎo
  zh: 棗子。
  en: Jujube.
  usage:
    - { passage: shijing-154, lemma: 剝棗十 }
- head: 騑
  reading: fēi
  zh: 「騑騑」，馬行不止；人名。
  en: In 騑騑, running on and on; a personal name.
  usage:
    - { passage: shijing-162, lemma: 牡騑騑 }
    - { passage: zuo-185, lemma: 楚騑也 }
- head: 玁
  reading: xiǎn
  zh: 「玁狁」，周代北方部族。
  en: In 玁狁, the Xianyun, a northern people.
  usage:
    - { passage: shijing-177, lemma: 伐玁狁 }
- head: 旐
  reading: zhào
  zh: 畫龜蛇的旗。
  en: A banner with turtle and snake.
  usage:
    - { passage: shijing-257, lemma: 旟旐有 }
- head: 櫜
  reading: gāo
  zh: 弓箭、鎧甲的套子；收入套中。
  en: A case for bows or armor; to put in a case.
  usage:
    - { passage: zuo-234, lemma: 垂櫜而 }
    - { passage: shijing-175, lemma: 言櫜之 }
- head: 膾
  reading: kuài
  zh: 細切的魚、肉。
  en: Finely sliced fish or meat.
  usage:
    - { passage: shijing-177, lemma: 鱉膾鯉 }
- head: 羆
  reading: pí
  zh: 棕熊。
  en: Brown bear.
  usage:
    - { passage: shijing-261, lemma: 有羆有 }
- head: 緝
  reading: qī
  zh: 「緝熙」，光明，持續發揚。
  en: In 緝熙, continuously bright.
  usage:
    - { passage: shijing-288, lemma: 有緝熙 }
- head: 塵
  reading: chén
  zh: 塵土。
  en: Dust.
  usage:
    - { passage: zuo-171, lemma: 且塵上 }
- head: 堇
  reading: jǐn
  zh: 野菜名；「木堇」，木槿；人名。
  en: A wild herb; in 木堇, hibiscus; a personal name.
  usage:
    - { passage: shijing-237, lemma: 膴堇荼 }
    - { passage: liji-006, lemma: 木堇榮 }
    - { passage: zuo-189, lemma: 布堇父 }
- head: 歆
  reading: xīn
  zh: 神靈享用祭品；羨慕。
  en: To enjoy offerings, of spirits; to covet.
  usage:
    - { passage: zuo-235, lemma: 不歆其 }
    - { passage: shijing-241, lemma: 然歆羨 }
- head: 汔
  reading: qì
  zh: 幾乎，庶幾。
  en: Almost; perhaps.
  usage:
    - { passage: zhouyi-064, lemma: 小狐汔濟未 }
    - { passage: shijing-253, lemma: 止汔可 }
- head: 話
  reading: huà
  zh: 言語，善言；告諭。
  en: Words, good counsel; to address.
  usage:
    - { passage: liji-034, lemma: 出話敬 }
    - { passage: shujing-019, lemma: 乃話民 }
- head: 泯
  reading: mǐn
  zh: 滅亡；「泯泯」，紛亂。
  en: To perish; in 泯泯, in disorder.
  usage:
    - { passage: shijing-257, lemma: 不泯 }
    - { passage: shujing-055, lemma: 漸泯泯 }
- head: 弛
  reading: chí
  zh: 放鬆弓弦；解除。
  en: To unstring a bow; to relieve.
  usage:
    - { passage: liji-022, lemma: 一弛文 }
    - { passage: zuo-286, lemma: 業弛周 }
- head: 弛
  reading: shī
  zh: 通「施」，施行。
  en: To spread abroad (for 施).
  usage:
    - { passage: liji-030, lemma: 弛其 }
- head: 澣
  reading: huàn
  zh: 洗衣。
  en: To wash clothes.
  usage:
    - { passage: shijing-002, lemma: 薄澣我 }
- head: 翹
  reading: qiáo
  zh: 「翹翹」，高出，高危；啟發。
  en: In 翹翹, tall or precarious; to prompt.
  usage:
    - { passage: shijing-009, lemma: 翹翹 }
    - { passage: shijing-155, lemma: 室翹翹 }
    - { passage: liji-042, lemma: 而翹之 }
- head: 調
  reading: tiáo
  zh: 調和；人名。
  en: To blend, adjust; a personal name.
  usage:
    - { passage: liji-013, lemma: 鹹調以 }
    - { passage: liji-004, lemma: 李調侍 }
- head: 調
  reading: zhōu
  zh: 通「朝」，早晨。
  en: Morning (for 朝).
  usage:
    - { passage: shijing-010, lemma: 如調飢 }
- head: 嘒
  reading: huì
  zh: 「嘒嘒」，蟬、鈴、管之聲；星光微小。
  en: In 嘒嘒, the sound of cicadas, bells or pipes; faintly twinkling.
  usage:
    - { passage: shijing-197, lemma: 蜩嘒嘒 }
    - { passage: shijing-021, lemma: 嘒彼 }
- head: 慍
  reading: yùn
  zh: 怨怒。
  en: Resentful, angry.
  usage:
    - { passage: shijing-026, lemma: 悄慍于 }
- head: 吹
  reading: chuī
  zh: 風吹；吹奏。
  en: To blow; to play a wind instrument.
  usage:
    - { passage: shijing-032, lemma: 南吹彼 }
    - { passage: shijing-161, lemma: 瑟吹笙 }
- head: 弋
  reading: yì
  zh: 用繫繩的箭射；取。
  en: To shoot with a corded arrow; to take.
  usage:
    - { passage: shijing-082, lemma: 翔弋鳧 }
    - { passage: shujing-042, lemma: 敢弋殷 }
- head: 譚
  reading: tán
  zh: 國名，為齊所滅。
  en: Tan, a state extinguished by Qi.
  usage:
    - { passage: zuo-042, lemma: 滅譚譚 }
- head: 藪
  reading: sǒu
  zh: 多草木的湖澤。
  en: An overgrown marsh.
  usage:
    - { passage: shijing-078, lemma: 在藪火 }
- head: 瘳
  reading: chōu
  zh: 病癒；減損。
  en: To recover from illness; to lessen.
  usage:
    - { passage: shijing-090, lemma: 不瘳 }
    - { passage: zuo-257, lemma: 何瘳於 }
- head: 蹌
  reading: qiāng
  zh: 步趨有節；起舞貌。
  en: Moving with measured steps; dancing.
  usage:
    - { passage: shijing-106, lemma: 趨蹌兮 }
    - { passage: shujing-005, lemma: 獸蹌蹌 }
- head: 脅
  reading: xié
  zh: 逼迫；肋部。
  en: To coerce; ribs, flank.
  usage:
    - { passage: liji-020, lemma: 者脅弱 }
    - { passage: zuo-094, lemma: 駢脅欲 }
- head: 殲
  reading: jiān
  zh: 殺盡。
  en: To wipe out.
  usage:
    - { passage: shijing-131, lemma: 天殲我 }
- head: 泗
  reading: sì
  zh: 水名，流經魯國；鼻涕。
  en: The Si River in Lu; snivel.
  usage:
    - { passage: shujing-006, lemma: 于泗沂 }
    - { passage: shijing-145, lemma: 涕泗滂 }
- head: 萑
  reading: huán
  zh: 荻；「萑苻」，鄭國澤名。
  en: A kind of reed; in 萑苻, a marsh in Zheng.
  usage:
    - { passage: shijing-154, lemma: 月萑葦 }
    - { passage: zuo-268, lemma: 於萑苻 }
- head: 莪
  reading: é
  zh: 莪蒿，嫩時可食。
  en: An edible artemisia.
  usage:
    - { passage: shijing-202, lemma: 者莪匪 }
- head: 蠢
  reading: chǔn
  zh: 蠕動，騷動；愚妄。
  en: To stir, be restless; foolishly unruly.
  usage:
    - { passage: liji-046, lemma: 言蠢也 }
    - { passage: shijing-178, lemma: 蠢爾 }
- head: 巖
  reading: yán
  zh: 高峻，險要；「傅巖」，地名。
  en: Lofty, steep; in 傅巖, a place name.
  usage:
    - { passage: shijing-191, lemma: 石巖巖 }
    - { passage: shujing-021, lemma: 傅巖之 }
- head: 騁
  reading: chěng
  zh: 縱馬奔馳。
  en: To gallop.
  usage:
    - { passage: shijing-191, lemma: 所騁 }
- head: 浩
  reading: hào
  zh: 廣大；有餘。
  en: Vast; lavish.
  usage:
    - { passage: shujing-005, lemma: 天浩浩 }
    - { passage: liji-005, lemma: 曰浩 }
- head: 遹
  reading: yù
  zh: 句首助詞；遵循；「回遹」，邪僻。
  en: An opening particle; to follow; in 回遹, perverse.
  usage:
    - { passage: shijing-244, lemma: 聲遹駿 }
    - { passage: shujing-037, lemma: 祗遹乃 }
    - { passage: shijing-265, lemma: 回遹實 }
- head: 祜
  reading: hù
  zh: 福。
  en: Blessing.
  usage:
    - { passage: liji-010, lemma: 之祜 }
- head: 瓚
  reading: zàn
  zh: 以玉為柄的灌酒勺。
  en: A libation ladle with a jade handle.
  usage:
    - { passage: liji-026, lemma: 圭瓚祼 }
- head: 脾
  reading: pí
  zh: 脾臟，一說牛胃；「脾洩」，楚地名。
  en: Spleen, or tripe; in 脾洩, a place in Chu.
  usage:
    - { passage: shijing-246, lemma: 殽脾臄 }
    - { passage: zuo-292, lemma: 于脾洩 }
- head: 藐
  reading: miǎo
  zh: 幼小；「藐藐」，高遠，又輕忽。
  en: Small; in 藐藐, remote, or heedless.
  usage:
    - { passage: zuo-078, lemma: 是藐諸 }
    - { passage: shijing-264, lemma: 藐藐 }
    - { passage: shijing-256, lemma: 我藐藐 }
- head: 姞
  reading: jí
  zh: 姓。
  en: Ji, a clan name.
  usage:
    - { passage: zuo-132, lemma: 姬姞耦 }
- head: 闞
  reading: kàn
  zh: 姓氏；魯地名。
  en: A surname; a place in Lu.
  usage:
    - { passage: zuo-320, lemma: 也闞止 }
    - { passage: zuo-274, lemma: 如闞公 }
- head: 闞
  reading: hǎn
  zh: 虎怒貌。
  en: Raging like a tiger.
  usage:
    - { passage: shijing-263, lemma: 臣闞如 }
- head: 溢
  reading: yì
  zh: 水滿外流，過度；量名，約一把米。
  en: To overflow, exceed; a measure, about a handful of rice.
  usage:
    - { passage: shujing-006, lemma: 河溢為 }
    - { passage: liji-038, lemma: 一溢米 }
- head: 恪
  reading: kè
  zh: 恭敬謹慎。
  en: Reverent, scrupulous.
  usage:
    - { passage: shijing-301, lemma: 有恪 }
- head: 窕
  reading: tiǎo
  zh: 「窈窕」，文靜美好；聲音細弱。
  en: In 窈窕, demure and lovely; thin, of sound.
  usage:
    - { passage: shijing-001, lemma: 窈窕淑 }
    - { passage: zuo-269, lemma: 不窕大 }
- head: 窕
  reading: tiāo
  zh: 通「佻」，輕躁。
  en: Rash (for 佻).
  usage:
    - { passage: zuo-171, lemma: 輕窕固 }
- head: 罍
  reading: léi
  zh: 大酒罈。
  en: A large wine jar.
  usage:
    - { passage: shijing-202, lemma: 維罍之 }
- head: 沼
  reading: zhǎo
  zh: 水池。
  en: A pond.
  usage:
    - { passage: shijing-192, lemma: 于沼亦 }
- head: 塈
  reading: xì
  zh: 休息；取。
  en: To rest; to gather up.
  usage:
    - { passage: shijing-249, lemma: 攸塈 }
    - { passage: shijing-020, lemma: 筐塈之 }
- head: 塈
  reading: jì
  zh: 塗抹屋牆。
  en: To plaster.
  usage:
    - { passage: shujing-039, lemma: 塗塈茨 }
- head: 渚
  reading: zhǔ
  zh: 水中小洲。
  en: An islet.
  usage:
    - { passage: shijing-159, lemma: 遵渚公 }
- head: 耿
  reading: gěng
  zh: 光明；「耿耿」，不安；國名，地名。
  en: Bright; in 耿耿, restless; a state or place name.
  usage:
    - { passage: shujing-047, lemma: 之耿光 }
    - { passage: shijing-026, lemma: 耿耿 }
    - { passage: zuo-065, lemma: 滅耿滅 }
- head: 匏
  reading: páo
  zh: 葫蘆；葫蘆製的酒器、樂器。
  en: A gourd; a gourd cup or instrument.
  usage:
    - { passage: zuo-196, lemma: 賦匏有 }
    - { passage: shijing-250, lemma: 用匏 }
- head: 鞫
  reading: jū
  zh: 窮困；盡；人名，地名。
  en: In extremity; entirely; a personal or place name.
  usage:
    - { passage: shijing-258, lemma: 鞫哉 }
    - { passage: shijing-197, lemma: 道鞫為 }
    - { passage: zuo-110, lemma: 狐鞫居 }
- head: 寫
  reading: xiè
  zh: 宣洩，舒暢；倒入另一器皿。
  en: To pour out, be relieved; to transfer into another vessel.
  usage:
    - { passage: shijing-039, lemma: 以寫我 }
- head: 洒
  reading: sǎ
  zh: 灑水，撒。
  en: To sprinkle.
  usage:
    - { passage: shijing-115, lemma: 弗洒弗 }
- head: 洒
  reading: cuǐ
  zh: 高峻。
  en: Lofty.
  usage:
    - { passage: shijing-043, lemma: 有洒河 }
- head: 洒
  reading: xiǎn
  zh: 肅敬貌。
  en: Solemn.
  usage:
    - { passage: liji-014, lemma: 色洒如 }
- head: 洒
  reading: xǐ
  zh: 同「洗」。
  en: To wash (same as 洗).
  usage:
    - { passage: zuo-205, lemma: 者洒濯 }
- head: 琢
  reading: zhuó
  zh: 雕刻玉石。
  en: To carve jade.
  usage:
    - { passage: liji-019, lemma: 不琢不 }
- head: 琢
  reading: zhuàn
  zh: 通「瑑」，在玉上刻紋。
  en: To engrave jade (for 瑑).
  usage:
    - { passage: liji-012, lemma: 不琢美 }
- head: 搖
  reading: yáo
  zh: 動搖；「消搖」，同「逍遙」；「招搖」，星名。
  en: To shake; in 消搖, to stroll; in 招搖, a star.
  usage:
    - { passage: shijing-065, lemma: 心搖搖 }
    - { passage: liji-003, lemma: 消搖於 }
    - { passage: liji-001, lemma: 招搖在 }
- head: 遙
  reading: yáo
  zh: 遠；「逍遙」，悠閒漫步。
  en: Far; in 逍遙, to roam at ease.
  usage:
    - { passage: zuo-273, lemma: 哉遙遙 }
    - { passage: shijing-186, lemma: 逍遙 }
- head: 鳧
  reading: fú
  zh: 野鴨；山名。
  en: Wild duck; a mountain name.
  usage:
    - { passage: shijing-248, lemma: 鳧鷖 }
    - { passage: shijing-300, lemma: 有鳧繹 }
- head: 繡
  reading: xiù
  zh: 五彩刺繡。
  en: Embroidery in five colors.
  usage:
    - { passage: shijing-159, lemma: 衣繡裳 }
- head: 繡
  reading: xiāo
  zh: 通「綃」，絲綢。
  en: Silk (for 綃).
  usage:
    - { passage: liji-012, lemma: 坫繡黼 }
- head: 轂
  reading: gǔ
  zh: 車輪中心插軸處。
  en: Wheel hub.
  usage:
    - { passage: shijing-128, lemma: 暢轂駕 }
- head: 躋
  reading: jī
  zh: 登上，提升。
  en: To ascend, raise.
  usage:
    - { passage: shijing-154, lemma: 躋彼 }
    - { passage: zuo-110, lemma: 于大廟躋僖公逆 }
- head: 浸
  reading: jìn
  zh: 浸泡；逐漸。
  en: To soak; gradually.
  usage:
    - { passage: shijing-153, lemma: 彼下泉浸彼苞蕭 }
    - { passage: zhouyi-019, lemma: 剛浸而 }
- head: 滌
  reading: dí
  zh: 洗淨，掃除；「滌濫」，樂音放蕩。
  en: To cleanse, clear; in 滌濫, unrestrained, of music.
  usage:
    - { passage: shijing-154, lemma: 月滌場 }
    - { passage: liji-020, lemma: 成滌濫 }
- head: 祠
  reading: cí
  zh: 祭祀；春祭。
  en: To sacrifice; the spring sacrifice.
  usage:
    - { passage: shujing-013, lemma: 尹祠于 }
    - { passage: shijing-166, lemma: 禴祠烝 }
- head: 鎬
  reading: hào
  zh: 西周都城；北方地名。
  en: Hao, the Western Zhou capital; a place in the north.
  usage:
    - { passage: shijing-244, lemma: 是鎬京 }
    - { passage: shijing-177, lemma: 自鎬我 }
- head: 拾
  reading: jié
  zh: 輪流。
  en: In turn.
  usage:
    - { passage: liji-041, lemma: 請拾投 }
- head: 拾
  reading: shí
  zh: 射箭的皮護臂；撿取。
  en: An archer’s armguard; to pick up.
  usage:
    - { passage: shijing-179, lemma: 決拾既 }
    - { passage: zuo-306, lemma: 猶拾瀋 }
- head: 拾
  reading: shè
  zh: 「拾級」，逐級登階。
  en: In 拾級, to climb step by step.
  usage:
    - { passage: liji-001, lemma: 之拾級 }
- head: 憯
  reading: cǎn
  zh: 竟然；憂傷。
  en: Yet, even so; sorrowful.
  usage:
    - { passage: shijing-253, lemma: 虐憯不 }
    - { passage: liji-033, lemma: 心憯怛 }
- head: 殘
  reading: cán
  zh: 傷害。
  en: To harm.
  usage:
    - { passage: shujing-027, lemma: 以殘害 }
- head: 賚
  reading: lài
  zh: 賜予。
  en: To bestow.
  usage:
    - { passage: shujing-021, lemma: 帝賚予 }
- head: 柞
  reading: zuò
  zh: 櫟樹；地名。
  en: Oak; a place name.
  usage:
    - { passage: shijing-222, lemma: 維柞之 }
    - { passage: zuo-247, lemma: 萊柞 }
- head: 柞
  reading: zé
  zh: 砍除樹木。
  en: To clear trees.
  usage:
    - { passage: shijing-290, lemma: 載柞其 }
- head: 嬪
  reading: pín
  zh: 出嫁為婦；宮中女官；亡妻之稱。
  en: To become a wife; a palace lady; a deceased wife.
  usage:
    - { passage: shujing-001, lemma: 汭嬪于 }
    - { passage: zuo-304, lemma: 嬙嬪御 }
    - { passage: liji-002, lemma: 曰嬪 }
- head: 畔
  reading: pàn
  zh: 通「叛」；田界；「畔援」，跋扈。
  en: To rebel (for 叛); field boundary; in 畔援, overbearing.
  usage:
    - { passage: liji-005, lemma: 為畔畔 }
    - { passage: zuo-214, lemma: 有畔其 }
    - { passage: shijing-241, lemma: 然畔援 }
- head: 衝
  reading: chōng
  zh: 攻城車；交叉路口；「衝牙」，佩玉的部件。
  en: A siege ram; crossroads; in 衝牙, a piece of a jade pendant.
  usage:
    - { passage: shijing-241, lemma: 臨衝閑 }
    - { passage: zuo-262, lemma: 及衝使 }
    - { passage: liji-014, lemma: 有衝牙 }
- head: 裹
  reading: guǒ
  zh: 包紮。
  en: To wrap.
  usage:
    - { passage: shijing-250, lemma: 迺裹餱 }
- head: 湎
  reading: miǎn
  zh: 沉迷於酒。
  en: To be sunk in drink.
  usage:
    - { passage: shijing-255, lemma: 不湎爾 }
- head: 熱
  reading: rè
  zh: 熱。
  en: Hot; heat.
  usage:
    - { passage: shijing-257, lemma: 執熱逝 }
- head: 桷
  reading: jué
  zh: 方椽；平直的樹枝。
  en: A square rafter; a level branch.
  usage:
    - { passage: zuo-056, lemma: 其桷皆 }
    - { passage: zhouyi-053, lemma: 其桷順 }
- head: 覃
  reading: tán
  zh: 延伸，長；「覃懷」，地名。
  en: To spread, long; in 覃懷, a place name.
  usage:
    - { passage: shijing-255, lemma: 國覃及 }
    - { passage: shujing-006, lemma: 陽覃懷 }
- head: 覃
  reading: yǎn
  zh: 通「剡」，鋒利。
  en: Sharp (for 剡).
  usage:
    - { passage: shijing-212, lemma: 我覃耜 }
- head: 蘋
  reading: pín
  zh: 水草名，可供祭祀。
  en: Water clover, used in offerings.
  usage:
    - { passage: shijing-015, lemma: 采蘋南 }
- head: 葭
  reading: jiā
  zh: 初生的蘆葦；「垂葭」，地名。
  en: Young reeds; in 垂葭, a place name.
  usage:
    - { passage: shijing-129, lemma: 蒹葭蒼 }
    - { passage: zuo-301, lemma: 垂葭實 }
- head: 劬
  reading: qú
  zh: 勞苦；慰勞。
  en: To toil; to reward for toil.
  usage:
    - { passage: shijing-202, lemma: 我劬勞 }
    - { passage: liji-013, lemma: 則劬 }
- head: 屑
  reading: xiè
  zh: 碎末，瑣細；「不屑」，認為不值得。
  en: To crumble, trifling; with 不, to disdain.
  usage:
    - { passage: liji-013, lemma: 焉屑桂 }
    - { passage: shijing-035, lemma: 我屑以 }
- head: 副
  reading: fù
  zh: 貴婦編髮而成的首飾。
  en: A noblewoman’s headdress of braided hair.
  usage:
    - { passage: shijing-047, lemma: 老副笄 }
- head: 副
  reading: pì
  zh: 剖開，裂開。
  en: To split.
  usage:
    - { passage: liji-001, lemma: 者副之 }
- head: 旟
  reading: yú
  zh: 畫鳥隼的旗。
  en: A falcon banner.
  usage:
    - { passage: shijing-262, lemma: 我旟 }
- head: 凝
  reading: níng
  zh: 凝結；成就，穩固。
  en: To congeal; to accomplish, make firm.
  usage:
    - { passage: shijing-057, lemma: 如凝脂 }
    - { passage: zhouyi-050, lemma: 位凝命 }
- head: 棲
  reading: qī
  zh: 棲息；「棲棲」，忙碌不安。
  en: To roost, rest; in 棲棲, bustling.
  usage:
    - { passage: shijing-066, lemma: 雞棲于 }
- head: 簧
  reading: huáng
  zh: 笙中發聲的薄片，也指笙。
  en: The reed of a mouth organ; the instrument itself.
  usage:
    - { passage: shijing-161, lemma: 鼓簧承 }
- head: 橋
  reading: qiáo
  zh: 通「喬」，高；地名，人名。
  en: Tall (for 喬); a place or personal name.
  usage:
    - { passage: shijing-084, lemma: 有橋松 }
    - { passage: zuo-156, lemma: 陽橋之 }
- head: 怛
  reading: dá
  zh: 憂傷。
  en: Grieved.
  usage:
    - { passage: shijing-149, lemma: 心怛兮 }
- head: 綢
  reading: chóu
  zh: 「綢繆」，緊緊纏縛；通「稠」，密。
  en: In 綢繆, to bind tightly; thick (for 稠).
  usage:
    - { passage: shijing-118, lemma: 綢繆 }
    - { passage: shijing-225, lemma: 女綢直 }
- head: 綢
  reading: tāo
  zh: 纏裹旗竿。
  en: To wrap a flagpole.
  usage:
    - { passage: liji-003, lemma: 也綢練 }
- head: 騏
  reading: qí
  zh: 青黑花紋的馬；青黑色。
  en: A dark dappled horse; dark gray.
  usage:
    - { passage: shijing-163, lemma: 維騏六 }
    - { passage: shijing-152, lemma: 伊騏 }
- head: 慄
  reading: lì
  zh: 戰慄，敬畏。
  en: To tremble, be in awe.
  usage:
    - { passage: shijing-131, lemma: 臨其穴惴惴其慄 }
- head: 鷺
  reading: lù
  zh: 白鷺。
  en: Egret.
  usage:
    - { passage: shijing-278, lemma: 振鷺于 }
- head: 牂
  reading: zāng
  zh: 母羊；「牂牂」，茂盛；人名。
  en: A ewe; in 牂牂, luxuriant; a personal name.
  usage:
    - { passage: shijing-233, lemma: 牂羊 }
    - { passage: shijing-140, lemma: 葉牂牂 }
    - { passage: zuo-302, lemma: 子牂欲 }
- head: 愾
  reading: kài
  zh: 嘆息；憤恨。
  en: To sigh; to be angry at.
  usage:
    - { passage: shijing-153, lemma: 愾我 }
    - { passage: zuo-112, lemma: 所愾而 }
- head: 愾
  reading: xì
  zh: 至，遍及。
  en: To reach throughout.
  usage:
    - { passage: liji-028, lemma: 則愾乎 }
- head: 噦
  reading: huì
  zh: 「噦噦」，鈴聲有節，又深廣貌。
  en: In 噦噦, tinkling, or deep and spacious.
  usage:
    - { passage: shijing-182, lemma: 聲噦噦 }
    - { passage: shijing-189, lemma: 正噦噦 }
- head: 噦
  reading: yuě
  zh: 打嗝，乾嘔。
  en: To hiccup or retch.
  usage:
    - { passage: liji-013, lemma: 敢噦噫 }
- head: 騰
  reading: téng
  zh: 翻湧，跳躍；牡畜發情。
  en: To surge, leap; in rut.
  usage:
    - { passage: shijing-193, lemma: 沸騰山 }
    - { passage: liji-006, lemma: 牛騰馬 }
- head: 頹
  reading: tuí
  zh: 崩塌；暴風；人名。
  en: To collapse; a whirlwind; a personal name.
  usage:
    - { passage: liji-003, lemma: 其頹乎 }
    - { passage: shijing-201, lemma: 及頹 }
    - { passage: zuo-096, lemma: 頹叔桃子曰 }
- head: 抗
  reading: kàng
  zh: 舉起，張設。
  en: To raise, hold up.
  usage:
    - { passage: shijing-220, lemma: 既抗弓 }
- head: 綸
  reading: lún
  zh: 絲繩，搓繩；「彌綸」，包羅統括；邑名。
  en: A cord, to twist cord; in 彌綸, to encompass; a town name.
  usage:
    - { passage: liji-034, lemma: 如綸王 }
    - { passage: zhouyi-065, lemma: 彌綸天 }
    - { passage: zuo-304, lemma: 諸綸有 }
- head: 祼
  reading: guàn
  zh: 以香酒灌地降神。
  en: To pour a libation of fragrant wine.
  usage:
    - { passage: shujing-041, lemma: 室祼 }
- head: 斝
  reading: jiǎ
  zh: 酒器名，殷人所用。
  en: A wine vessel of the Yin.
  usage:
    - { passage: liji-015, lemma: 以斝周 }
- head: 欣
  reading: xīn
  zh: 喜悅。
  en: Glad.
  usage:
    - { passage: liji-006, lemma: 不欣說 }
- head: 玷
  reading: diàn
  zh: 玉上的斑點，缺失。
  en: A flaw in jade; a fault.
  usage:
    - { passage: shijing-256, lemma: 之玷尚 }
- head: 梗
  reading: gěng
  zh: 禍害；「梗陽」，晉邑。
  en: Affliction; in 梗陽, a town in Jin.
  usage:
    - { passage: shijing-257, lemma: 為梗 }
    - { passage: zuo-281, lemma: 為梗陽 }
- head: 鏘
  reading: qiāng
  zh: 鈴、玉或鳳鳴之聲。
  en: The ringing of bells, jade or birdsong.
  usage:
    - { passage: shijing-260, lemma: 鸞鏘鏘 }
- head: 嘻
  reading: xī
  zh: 嘆詞；「嘻嘻」，嬉笑。
  en: Ah!; in 嘻嘻, giggling.
  usage:
    - { passage: liji-003, lemma: 曰嘻 }
    - { passage: zhouyi-037, lemma: 子嘻嘻 }
- head: 旒
  reading: liú
  zh: 旗上的飄帶；冕前的玉串。
  en: Banner streamers; strings of jade on a crown.
  usage:
    - { passage: liji-020, lemma: 九旒天 }
    - { passage: liji-014, lemma: 二旒前 }
- head: 陋
  reading: lòu
  zh: 偏僻，卑微；見識淺。
  en: Remote, lowly; ignorant.
  usage:
    - { passage: zuo-162, lemma: 辟陋在 }
    - { passage: liji-019, lemma: 孤陋而 }
- head: 諂
  reading: chǎn
  zh: 奉承。
  en: To flatter.
  usage:
    - { passage: zhouyi-066, lemma: 不諂下 }
- head: 椓
  reading: zhuó
  zh: 敲擊，傷害；宮刑；進讒。
  en: To strike, harm; castration; to slander.
  usage:
    - { passage: shijing-192, lemma: 是椓 }
    - { passage: shujing-055, lemma: 刵椓黥 }
    - { passage: zuo-326, lemma: 使椓之 }
- head: 芣
  reading: fú
  zh: 「芣苢」，車前草。
  en: In 芣苢, plantain.
  usage:
    - { passage: shijing-008, lemma: 采芣苢 }
- head: 燬
  reading: huǐ
  zh: 烈火；衛文公名。
  en: Blazing fire; the name of Duke Wen of Wey.
  usage:
    - { passage: shijing-010, lemma: 如燬 }
    - { passage: zuo-097, lemma: 侯燬滅 }
- head: 雀
  reading: què
  zh: 麻雀，小鳥；赤黑色。
  en: Sparrow, small bird; dark red.
  usage:
    - { passage: shijing-017, lemma: 謂雀無 }
    - { passage: shujing-050, lemma: 人雀弁 }
- head: 迨
  reading: dài
  zh: 趁著。
  en: While there is time.
  usage:
    - { passage: shijing-155, lemma: 迨天 }
- head: 淒
  reading: qī
  zh: 寒涼。
  en: Chilly.
  usage:
    - { passage: shijing-090, lemma: 雨淒淒 }
- head: 凱
  reading: kǎi
  zh: 和樂；「凱風」，南風。
  en: Gentle, joyous; in 凱風, the south wind.
  usage:
    - { passage: liji-033, lemma: 枚凱弟 }
    - { passage: shijing-032, lemma: 凱風 }
- head: 雁
  reading: yàn
  zh: 大雁。
  en: Wild goose.
  usage:
    - { passage: shijing-034, lemma: 鳴雁旭 }
- head: 渥
  reading: wò
  zh: 沾濕，濃潤。
  en: Soaked, richly moist.
  usage:
    - { passage: shijing-210, lemma: 既渥 }
- head: 摧
  reading: cuī
  zh: 挫折，排擠；毀滅。
  en: To thwart, press hard; to ruin.
  usage:
    - { passage: shijing-040, lemma: 徧摧我 }
    - { passage: shijing-258, lemma: 于摧 }
- head: 摧
  reading: cuò
  zh: 通「莝」，鍘草餵馬。
  en: To feed with chopped hay (for 莝).
  usage:
    - { passage: shijing-216, lemma: 廄摧之 }
- head: 詳
  reading: xiáng
  zh: 審慎；細說；通「祥」，善。
  en: Careful; to tell in full; auspicious (for 祥).
  usage:
    - { passage: shujing-045, lemma: 詳乃 }
    - { passage: shijing-046, lemma: 可詳也 }
    - { passage: zuo-171, lemma: 刑詳義 }
- head: 磨
  reading: mó
  zh: 磨治玉石。
  en: To grind, polish.
  usage:
    - { passage: shijing-055, lemma: 如磨 }
- head: 犀
  reading: xī
  zh: 犀牛；「瓠犀」，葫蘆子。
  en: Rhinoceros; in 瓠犀, gourd seeds.
  usage:
    - { passage: zuo-129, lemma: 皮犀兕 }
    - { passage: shijing-057, lemma: 瓠犀螓 }
- head: 耽
  reading: dān
  zh: 沉溺於歡樂。
  en: To indulge in pleasure.
  usage:
    - { passage: shijing-058, lemma: 之耽兮 }
- head: 罹
  reading: lí
  zh: 憂患；遭受。
  en: Sorrow; to suffer.
  usage:
    - { passage: shijing-070, lemma: 百罹尚 }
    - { passage: shujing-032, lemma: 不罹于 }
- head: 翱
  reading: áo
  zh: 「翱翔」，飛翔，遨遊。
  en: In 翱翔, to soar or roam.
  usage:
    - { passage: shijing-083, lemma: 將翱將 }
- head: 膠
  reading: jiāo
  zh: 膠，牢固；「膠膠」，雞鳴聲；周代學校名。
  en: Glue, firm; in 膠膠, crowing; a Zhou school.
  usage:
    - { passage: liji-006, lemma: 脂膠丹 }
    - { passage: shijing-090, lemma: 鳴膠膠 }
    - { passage: liji-005, lemma: 東膠養 }
- head: 訏
  reading: xū
  zh: 大，寬廣。
  en: Great, wide.
  usage:
    - { passage: shijing-256, lemma: 訏謨 }
- head: 忉
  reading: dāo
  zh: 「忉忉」，憂愁。
  en: In 忉忉, sorrowful.
  usage:
    - { passage: shijing-102, lemma: 心忉忉 }
- head: 淪
  reading: lún
  zh: 沉沒；「淪胥」，相率陷入。
  en: To sink; in 淪胥, to sink together.
  usage:
    - { passage: shujing-026, lemma: 其淪喪 }
    - { passage: shijing-195, lemma: 無淪胥 }
- head: 蟀
  reading: shuài
  zh: 「蟋蟀」，秋鳴的蟲。
  en: In 蟋蟀, cricket.
  usage:
    - { passage: shijing-114, lemma: 蟋蟀在 }
- head: 杕
  reading: dì
  zh: 樹木孤生。
  en: Standing alone, of a tree.
  usage:
    - { passage: shijing-123, lemma: 有杕之 }
- head: 輈
  reading: zhōu
  zh: 車的獨轅。
  en: Chariot pole.
  usage:
    - { passage: shijing-128, lemma: 梁輈游 }
- head: 贖
  reading: shú
  zh: 用財物換回人或抵罪。
  en: To ransom, redeem.
  usage:
    - { passage: shijing-131, lemma: 可贖兮 }
- head: 鴞
  reading: xiāo
  zh: 貓頭鷹。
  en: Owl.
  usage:
    - { passage: shijing-141, lemma: 有鴞萃 }
- head: 蓍
  reading: shī
  zh: 蓍草，莖用於占筮。
  en: Yarrow, whose stalks are used in divination.
  usage:
    - { passage: zhouyi-065, lemma: 故蓍之 }
- head: 貉
  reading: mò
  zh: 北方部族；「厥貉」，地名；人名。
  en: A northern people; in 厥貉, a place name; a personal name.
  usage:
    - { passage: zuo-118, lemma: 厥貉 }
    - { passage: zuo-280, lemma: 子貉之 }
- head: 貉
  reading: hé
  zh: 似狐的野獸。
  en: Raccoon dog.
  usage:
    - { passage: shijing-154, lemma: 于貉取 }
- head: 場
  reading: cháng
  zh: 打穀場；場圃，空地。
  en: Threshing floor; garden plot, open ground.
  usage:
    - { passage: shijing-154, lemma: 築場圃 }
    - { passage: shijing-186, lemma: 我場苗 }
- head: 遒
  reading: qiú
  zh: 聚集；安定；「遒人」，宣令之官。
  en: To gather; to make secure; in 遒人, a herald.
  usage:
    - { passage: shijing-304, lemma: 是遒 }
    - { passage: shijing-157, lemma: 是遒 }
    - { passage: shujing-009, lemma: 春遒人 }
- head: 呦
  reading: yōu
  zh: 「呦呦」，鹿鳴聲。
  en: In 呦呦, the call of deer.
  usage:
    - { passage: shijing-161, lemma: 呦呦 }
- head: 脊
  reading: jǐ
  zh: 脊背；條理。
  en: Spine; reason, order.
  usage:
    - { passage: zhouyi-067, lemma: 美脊為 }
    - { passage: shijing-192, lemma: 有脊 }
- head: 脊
  reading: jí
  zh: 「脊令」，鶺鴒鳥。
  en: In 脊令, wagtail.
  usage:
    - { passage: shijing-164, lemma: 脊令 }
- head: 餱
  reading: hóu
  zh: 乾糧。
  en: Dried provisions.
  usage:
    - { passage: shijing-250, lemma: 裹餱糧 }
- head: 芑
  reading: qǐ
  zh: 野菜名；白苗的穀子。
  en: A wild vegetable; white millet.
  usage:
    - { passage: shijing-178, lemma: 采芑于 }
    - { passage: shijing-245, lemma: 維芑 }
- head: 煇
  reading: huī
  zh: 光輝。
  en: Radiance.
  usage:
    - { passage: shijing-182, lemma: 有煇 }
- head: 煇
  reading: yùn
  zh: 製皮甲的小吏。
  en: A lowly armor maker.
  usage:
    - { passage: liji-026, lemma: 煇者 }
- head: 爪
  reading: zhǎo
  zh: 爪，指甲；剪指甲。
  en: Claws, nails; to trim the nails.
  usage:
    - { passage: shijing-185, lemma: 之爪牙 }
    - { passage: liji-023, lemma: 臣爪足 }
- head: 芋
  reading: yù
  zh: 「芋尹」，楚、陳官名；居住，一說大。
  en: In 芋尹, an office in Chu and Chen; to dwell, or to be grand.
  usage:
    - { passage: zuo-256, lemma: 于芋尹 }
- head: 喤
  reading: huáng
  zh: 「喤喤」，聲音洪亮。
  en: In 喤喤, resounding.
  usage:
    - { passage: shijing-274, lemma: 鼓喤喤 }
- head: 旻
  reading: mín
  zh: 「旻天」，上天。
  en: In 旻天, Heaven above.
  usage:
    - { passage: shijing-195, lemma: 旻天 }
- head: 疢
  reading: chèn
  zh: 熱病，疾病。
  en: Fever; illness.
  usage:
    - { passage: shijing-197, lemma: 矣疢如 }
- head: 斐
  reading: fěi
  zh: 有文采；姓氏。
  en: Elegant, patterned; a surname.
  usage:
    - { passage: liji-043, lemma: 有斐君子終 }
    - { passage: zuo-209, lemma: 初斐豹 }
- head: 庾
  reading: yǔ
  zh: 露天的穀堆；姓氏。
  en: An outdoor grain stack; a surname.
  usage:
    - { passage: shijing-209, lemma: 我庾維 }
    - { passage: zuo-197, lemma: 於庾公 }
- head: 爨
  reading: cuàn
  zh: 燒火做飯；灶。
  en: To cook over a fire; a stove.
  usage:
    - { passage: zuo-311, lemma: 而爨猶 }
    - { passage: shijing-209, lemma: 執爨踖 }
- head: 菹
  reading: zū
  zh: 醃菜，醃漬。
  en: Pickles; to pickle.
  usage:
    - { passage: shijing-210, lemma: 是菹獻 }
- head: 俶
  reading: chù
  zh: 開始；營造。
  en: To begin; to build.
  usage:
    - { passage: shijing-290, lemma: 耜俶載 }
    - { passage: shijing-259, lemma: 有俶其 }
- head: 郵
  reading: yóu
  zh: 通「尤」，過失；田間廬舍；地名用字。
  en: A fault (for 尤); a field hut; used in names.
  usage:
    - { passage: shijing-220, lemma: 其郵 }
    - { passage: liji-012, lemma: 及郵表 }
    - { passage: zuo-202, lemma: 走郵棠 }
- head: 炮
  reading: páo
  zh: 裹燒，燒烤。
  en: To roast in a wrapping; to burn.
  usage:
    - { passage: shijing-231, lemma: 首炮之 }
    - { passage: zuo-279, lemma: 尹炮之 }
- head: 麓
  reading: lù
  zh: 山腳。
  en: The foot of a mountain.
  usage:
    - { passage: shijing-239, lemma: 旱麓榛 }
- head: 奐
  reading: huàn
  zh: 華美；「伴奐」，閒適；人名。
  en: Splendid; in 伴奐, at leisure; a personal name.
  usage:
    - { passage: liji-004, lemma: 哉奐焉 }
    - { passage: shijing-252, lemma: 伴奐爾 }
    - { passage: zuo-219, lemma: 孔奐蔡 }
- head: 漏
  reading: lòu
  zh: 滲漏，洩露；「屋漏」，室內西北角。
  en: To leak; in 屋漏, the northwest corner of a room.
  usage:
    - { passage: zhouyi-048, lemma: 敝漏 }
    - { passage: shijing-256, lemma: 屋漏 }
- head: 漏
  reading: lóu
  zh: 通「螻」，肉有螻蛄般的臭味。
  en: Smelling of mole crickets, of meat (for 螻).
  usage:
    - { passage: liji-013, lemma: 臂漏雛 }
- head: 吐
  reading: tǔ
  zh: 吐出。
  en: To spit out.
  usage:
    - { passage: shijing-260, lemma: 則吐之 }
- head: 騷
  reading: sāo
  zh: 擾動，急迫；「蒲騷」，地名。
  en: Agitated, hasty; in 蒲騷, a place name.
  usage:
    - { passage: shijing-263, lemma: 繹騷 }
    - { passage: zuo-025, lemma: 蒲騷將 }
- head: 噫
  reading: yī
  zh: 嘆詞。
  en: Ah!
  usage:
    - { passage: liji-004, lemma: 曰噫 }
- head: 噫
  reading: ài
  zh: 飽後打嗝。
  en: To belch.
  usage:
    - { passage: liji-013, lemma: 噦噫嚏 }
- head: 球
  reading: qiú
  zh: 美玉；玉磬。
  en: Fine jade; a jade chime.
  usage:
    - { passage: shujing-006, lemma: 惟球琳 }
    - { passage: shujing-005, lemma: 鳴球搏 }
- head: 窈
  reading: yǎo
  zh: 「窈窕」，文靜美好；「窈糾」，體態舒緩。
  en: In 窈窕, demure and lovely; in 窈糾, graceful.
  usage:
    - { passage: shijing-001, lemma: 窈窕 }
    - { passage: shijing-143, lemma: 舒窈糾 }
- head: 觥
  reading: gōng
  zh: 角形酒器。
  en: A horn cup.
  usage:
    - { passage: shijing-003, lemma: 兕觥維 }
- head: 樸
  reading: pǔ
  zh: 質樸，未加工；叢生的樹。
  en: Plain, unworked; trees in a thicket.
  usage:
    - { passage: liji-012, lemma: 其樸也 }
- head: 樸
  reading: pú
  zh: 「樸樕」，小樹。
  en: In 樸樕, scrub.
  usage:
    - { passage: shijing-023, lemma: 有樸樕 }
- head: 悄
  reading: qiǎo
  zh: 憂愁。
  en: Sorrowful.
  usage:
    - { passage: shijing-026, lemma: 心悄悄 }
- head: 揭
  reading: jiē
  zh: 高舉，翹起；「揭揭」，修長。
  en: Raised, tilted up; in 揭揭, tall.
  usage:
    - { passage: shijing-203, lemma: 之揭 }
    - { passage: shijing-057, lemma: 菼揭揭 }
- head: 揭
  reading: qì
  zh: 提起衣裳涉水。
  en: To lift one’s skirts to wade.
  usage:
    - { passage: shijing-034, lemma: 則揭 }
- head: 笱
  reading: gǒu
  zh: 捕魚的竹簍。
  en: A wicker fish trap.
  usage:
    - { passage: shijing-035, lemma: 我笱 }
- head: 臻
  reading: zhēn
  zh: 到達。
  en: To arrive.
  usage:
    - { passage: shijing-039, lemma: 遄臻于 }
- head: 褧
  reading: jiǒng
  zh: 麻布單罩衣。
  en: An unlined hemp overgarment.
  usage:
    - { passage: shijing-057, lemma: 錦褧衣 }
- head: 漣
  reading: lián
  zh: 淚流不止；水波。
  en: Streaming, of tears; ripples.
  usage:
    - { passage: shijing-058, lemma: 涕漣漣 }
    - { passage: shijing-112, lemma: 且漣猗 }
- head: 楫
  reading: jí
  zh: 船槳；划船。
  en: An oar; to row.
  usage:
    - { passage: shijing-059, lemma: 檜楫松 }
    - { passage: shijing-238, lemma: 徒楫之 }
- head: 鴇
  reading: bǎo
  zh: 似雁的大鳥；黑白雜毛的馬。
  en: Bustard; a black and white horse.
  usage:
    - { passage: shijing-121, lemma: 肅鴇翼 }
    - { passage: shijing-078, lemma: 乘鴇 }
- head: 褰
  reading: qiān
  zh: 提起衣裳；套褲。
  en: To lift one’s skirts; trousers.
  usage:
    - { passage: shijing-087, lemma: 我褰裳 }
    - { passage: zuo-273, lemma: 徵褰與 }
- head: 蠅
  reading: yíng
  zh: 蒼蠅。
  en: A fly.
  usage:
    - { passage: shijing-219, lemma: 營營青蠅止于棘 }
- head: 鱮
  reading: xù
  zh: 鰱魚。
  en: Silver carp.
  usage:
    - { passage: shijing-104, lemma: 魴鱮 }
- head: 韔
  reading: chàng
  zh: 弓袋；把弓收入袋中。
  en: A bow case; to case a bow.
  usage:
    - { passage: shijing-128, lemma: 虎韔鏤 }
    - { passage: shijing-226, lemma: 言韔其 }
- head: 瑰
  reading: guī
  zh: 似玉的美石。
  en: A jadelike gem.
  usage:
    - { passage: shijing-134, lemma: 瓊瑰玉 }
- head: 晢
  reading: zhé
  zh: 明亮；明智。
  en: Bright; discerning.
  usage:
    - { passage: shijing-140, lemma: 星晢晢 }
    - { passage: shujing-032, lemma: 作晢聰 }
- head: 苕
  reading: tiáo
  zh: 凌霄花；一種蔓生野豆；地名用字。
  en: Trumpet vine; a vetch; used in a place name.
  usage:
    - { passage: shijing-233, lemma: 苕之華其 }
    - { passage: shijing-142, lemma: 旨苕 }
    - { passage: zuo-172, lemma: 于苕丘 }
- head: 掘
  reading: jué
  zh: 挖。
  en: To dig.
  usage:
    - { passage: zhouyi-066, lemma: 杵掘地 }
- head: 洌
  reading: liè
  zh: 寒冷；清澈。
  en: Cold; clear.
  usage:
    - { passage: shijing-153, lemma: 洌彼 }
    - { passage: zhouyi-048, lemma: 井洌寒 }
- head: 韭
  reading: jiǔ
  zh: 韭菜。
  en: Garlic chives.
  usage:
    - { passage: shijing-154, lemma: 祭韭 }
- head: 禴
  reading: yuè
  zh: 祭名，夏祭，祭品儉薄。
  en: The summer sacrifice, a modest offering.
  usage:
    - { passage: shijing-166, lemma: 禴祠 }
    - { passage: liji-031, lemma: 之禴祭 }
- head: 卉
  reading: huì
  zh: 草的總稱。
  en: Grasses, plants.
  usage:
    - { passage: shijing-168, lemma: 遲卉木 }
- head: 顒
  reading: yóng
  zh: 莊敬；頭大貌。
  en: Solemn; large-headed.
  usage:
    - { passage: zhouyi-020, lemma: 孚顒若 }
    - { passage: shijing-177, lemma: 有顒 }
- head: 弄
  reading: nòng
  zh: 玩耍，把玩。
  en: To play, play with.
  usage:
    - { passage: shijing-189, lemma: 載弄之 }
- head: 麾
  reading: huī
  zh: 揮手或揮旗指揮；快。
  en: To signal with hand or flag; to hasten.
  usage:
    - { passage: shujing-030, lemma: 以麾 }
    - { passage: liji-011, lemma: 不麾蚤 }
- head: 闋
  reading: què
  zh: 樂曲終止；平息。
  en: To end, of music; to subside.
  usage:
    - { passage: liji-012, lemma: 樂闋孔 }
    - { passage: shijing-191, lemma: 心闋 }
- head: 局
  reading: jú
  zh: 彎曲；部署，職位。
  en: Bent, curled; a unit or post.
  usage:
    - { passage: shijing-192, lemma: 不局 }
    - { passage: liji-001, lemma: 有局各 }
- head: 沸
  reading: fèi
  zh: 沸騰。
  en: To boil, seethe.
  usage:
    - { passage: shijing-193, lemma: 川沸騰 }
- head: 沸
  reading: fú
  zh: 「觱沸」，泉水湧出。
  en: In 觱沸, bubbling up.
  usage:
    - { passage: shijing-222, lemma: 觱沸檻 }
- head: 填
  reading: chén
  zh: 長久。
  en: For a long time.
  usage:
    - { passage: shijing-264, lemma: 孔填不 }
- head: 填
  reading: tiǎn
  zh: 窮困，病苦。
  en: Destitute, afflicted.
  usage:
    - { passage: shijing-196, lemma: 我填寡 }
- head: 填
  reading: diàn
  zh: 「填池」，舊讀為「奠徹」，撤奠設奠。
  en: 填池 is traditionally read as 奠徹, to change the funeral offerings.
  usage:
    - { passage: liji-003, lemma: 祖填池 }
- head: 幠
  reading: hū
  zh: 大；覆蓋；傲慢。
  en: Great; to cover; arrogant.
  usage:
    - { passage: shijing-198, lemma: 此幠 }
    - { passage: liji-023, lemma: 床幠用 }
    - { passage: liji-041, lemma: 毋幠毋 }
- head: 銜
  reading: xián
  zh: 口含；懷著，奉。
  en: To hold in the mouth; to bear.
  usage:
    - { passage: zuo-075, lemma: 縛銜璧 }
    - { passage: shijing-202, lemma: 則銜恤 }
- head: 鳶
  reading: yuān
  zh: 老鷹。
  en: A kite, a bird of prey.
  usage:
    - { passage: shijing-239, lemma: 鳶飛 }
- head: 芬
  reading: fēn
  zh: 芳香。
  en: Fragrant.
  usage:
    - { passage: shijing-210, lemma: 苾芬芬 }
- head: 蟊
  reading: máo
  zh: 吃苗根的害蟲。
  en: A pest that eats crop roots.
  usage:
    - { passage: shijing-212, lemma: 其蟊賊 }
- head: 頒
  reading: bān
  zh: 分發，頒布。
  en: To distribute, promulgate.
  usage:
    - { passage: liji-015, lemma: 樂頒度 }
- head: 頒
  reading: fén
  zh: 頭大貌。
  en: Large-headed.
  usage:
    - { passage: shijing-221, lemma: 有頒其 }
- head: 貊
  reading: mò
  zh: 北方部族；清靜。
  en: A northern people; serene.
  usage:
    - { passage: shijing-300, lemma: 蠻貊 }
    - { passage: shijing-241, lemma: 心貊其 }
- head: 叟
  reading: sǒu
  zh: 老人；人名。
  en: Old man; a personal name.
  usage:
    - { passage: zuo-143, lemma: 趙叟在 }
    - { passage: zuo-305, lemma: 傅叟曰 }
- head: 叟
  reading: sōu
  zh: 「叟叟」，淘米聲。
  en: In 叟叟, the sound of rinsing grain.
  usage:
    - { passage: shijing-245, lemma: 之叟叟 }
- head: 癉
  reading: dàn
  zh: 病苦；憎惡。
  en: To suffer, be ill; to condemn.
  usage:
    - { passage: shijing-254, lemma: 卒癉 }
    - { passage: shujing-052, lemma: 善癉惡 }
- head: 浦
  reading: pǔ
  zh: 水邊。
  en: Riverbank.
  usage:
    - { passage: shijing-263, lemma: 淮浦省 }
- head: 坰
  reading: jiōng
  zh: 遠郊；地名用字。
  en: Distant outskirts; used in a place name.
  usage:
    - { passage: shijing-297, lemma: 駉駉牡馬在坰之野 }
    - { passage: shujing-059, lemma: 大坰 }
- head: 濬
  reading: jùn
  zh: 疏通河道；深。
  en: To dredge; profound.
  usage:
    - { passage: shujing-002, lemma: 山濬川 }
    - { passage: shijing-304, lemma: 濬哲 }
- head: 創
  reading: chuāng
  zh: 創傷。
  en: A wound.
  usage:
    - { passage: liji-039, lemma: 創鉅 }
- head: 創
  reading: chuàng
  zh: 引以為戒。
  en: To take warning from.
  usage:
    - { passage: shujing-005, lemma: 予創若 }
- head: 迫
  reading: pò
  zh: 逼迫；擠住。
  en: To force; to be hemmed in.
  usage:
    - { passage: liji-042, lemma: 可迫也 }
    - { passage: zuo-202, lemma: 驂迫還 }
- head: 樛
  reading: jiū
  zh: 樹枝向下彎曲。
  en: With drooping boughs.
  usage:
    - { passage: shijing-004, lemma: 有樛木 }
- head: 罝
  reading: jū
  zh: 捕兔的網。
  en: A hare net.
  usage:
    - { passage: shijing-007, lemma: 兔罝椓 }
- head: 喓
  reading: yāo
  zh: 「喓喓」，蟲鳴聲。
  en: In 喓喓, the chirping of insects.
  usage:
    - { passage: shijing-168, lemma: 喓喓 }
- head: 靁
  reading: léi
  zh: 同「雷」。
  en: Thunder (same as 雷).
  usage:
    - { passage: shijing-019, lemma: 其靁在 }
- head: 曀
  reading: yì
  zh: 天陰有風。
  en: Overcast and windy.
  usage:
    - { passage: shijing-030, lemma: 且曀不 }
- head: 匍
  reading: pú
  zh: 「匍匐」，爬行，竭力趕去。
  en: In 匍匐, to crawl; to hurry with all one’s strength.
  usage:
    - { passage: shijing-245, lemma: 實匍匐 }
    - { passage: shijing-035, lemma: 喪匍匐 }
- head: 沬
  reading: mèi
  zh: 衛邑名；小星，一說昏暗。
  en: A town in Wey; small stars, or dimness.
  usage:
    - { passage: shijing-048, lemma: 矣沬之 }
    - { passage: zhouyi-055, lemma: 見沬折 }
- head: 僩
  reading: xiàn
  zh: 威嚴，一說寬大。
  en: Dignified, or magnanimous.
  usage:
    - { passage: shijing-055, lemma: 兮僩兮 }
- head: 簀
  reading: zé
  zh: 竹床席；通「積」，茂密。
  en: A bamboo bed mat; dense (for 積).
  usage:
    - { passage: liji-003, lemma: 易簀 }
    - { passage: shijing-055, lemma: 如簀 }
- head: 貿
  reading: mào
  zh: 交換；「貿貿」，眼目昏花。
  en: To barter; in 貿貿, bleary-eyed.
  usage:
    - { passage: shijing-058, lemma: 布貿絲 }
    - { passage: liji-004, lemma: 屨貿貿 }
- head: 跂
  reading: qǐ
  zh: 踮起腳。
  en: To stand on tiptoe.
  usage:
    - { passage: shijing-061, lemma: 遠跂予 }
- head: 跂
  reading: qí
  zh: 三星成角之貌。
  en: Set in a triangle, of stars.
  usage:
    - { passage: shijing-203, lemma: 跂彼 }
- head: 跂
  reading: qì
  zh: 踮腳以求達到。
  en: To stretch up to reach.
  usage:
    - { passage: liji-003, lemma: 者跂而 }
- head: 檻
  reading: kǎn
  zh: 「檻檻」，車行聲。
  en: In 檻檻, the rumble of a carriage.
  usage:
    - { passage: shijing-073, lemma: 車檻檻 }
- head: 檻
  reading: jiàn
  zh: 「檻泉」，向上湧出的泉。
  en: In 檻泉, an upwelling spring.
  usage:
    - { passage: shijing-222, lemma: 沸檻泉 }
- head: 邂
  reading: xiè
  zh: 「邂逅」，不期而遇。
  en: In 邂逅, to meet by chance.
  usage:
    - { passage: shijing-094, lemma: 邂逅 }
- head: 瀼
  reading: ráng
  zh: 「瀼瀼」，露水濃。
  en: In 瀼瀼, heavy with dew.
  usage:
    - { passage: shijing-094, lemma: 露瀼瀼 }
- head: 謠
  reading: yáo
  zh: 無伴奏而唱；歌謠。
  en: To sing unaccompanied; a ditty.
  usage:
    - { passage: shijing-109, lemma: 且謠 }
    - { passage: zuo-074, lemma: 童謠云 }
- head: 耋
  reading: dié
  zh: 年老，七八十歲。
  en: Old age, seventy or eighty.
  usage:
    - { passage: shijing-126, lemma: 其耋 }
- head: 歇
  reading: xiē
  zh: 止息；「歇驕」，短嘴獵犬。
  en: To cease; in 歇驕, a short-muzzled hound.
  usage:
    - { passage: zuo-225, lemma: 未歇也 }
    - { passage: shijing-127, lemma: 獫歇驕 }
- head: 坻
  reading: chí
  zh: 水中小洲；「坻伏」，隱伏。
  en: An islet; in 坻伏, to lie hidden.
  usage:
    - { passage: shijing-129, lemma: 中坻 }
- head: 紵
  reading: zhù
  zh: 苧麻，苧麻布。
  en: Ramie, ramie cloth.
  usage:
    - { passage: shijing-139, lemma: 漚紵 }
- head: 佼
  reading: jiǎo
  zh: 美好；健壯。
  en: Beautiful; robust.
  usage:
    - { passage: shijing-143, lemma: 兮佼人 }
    - { passage: liji-006, lemma: 壯佼 }
- head: 咮
  reading: zhòu
  zh: 鳥嘴；星名，即柳宿。
  en: Beak; the Beak constellation.
  usage:
    - { passage: shijing-151, lemma: 其咮 }
    - { passage: zuo-186, lemma: 故咮為 }
- head: 熏
  reading: xūn
  zh: 煙熏，灼燒；「熏熏」，和悅。
  en: To smoke out, scorch; in 熏熏, contented.
  usage:
    - { passage: shijing-154, lemma: 窒熏鼠 }
    - { passage: shijing-248, lemma: 止熏熏 }
- head: 濛
  reading: méng
  zh: 細雨迷濛。
  en: Drizzling.
  usage:
    - { passage: shijing-156, lemma: 我來自東零雨其濛 }
- head: 燿
  reading: yào
  zh: 照耀，炫示；「熠燿」，閃光，螢火。
  en: To shine, display; in 熠燿, glimmering, or fireflies.
  usage:
    - { passage: zuo-332, lemma: 敢燿武 }
    - { passage: shijing-156, lemma: 熠燿宵 }
- head: 裒
  reading: póu
  zh: 聚集；減取。
  en: To gather; to take from.
  usage:
    - { passage: shijing-164, lemma: 隰裒矣 }
    - { passage: zhouyi-015, lemma: 以裒多 }
- head: 罄
  reading: qìng
  zh: 空，盡；通「磬」。
  en: Empty, entirely; a stone chime (for 磬).
  usage:
    - { passage: shijing-202, lemma: 之罄矣 }
    - { passage: zuo-098, lemma: 縣罄野 }
- head: 鞗
  reading: tiáo
  zh: 「鞗革」，有飾的馬轡。
  en: In 鞗革, an ornamented bridle and reins.
  usage:
    - { passage: shijing-173, lemma: 子鞗革 }
- head: 焞
  reading: tuī
  zh: 「焞焞」，聲勢盛大。
  en: In 焞焞, in great force.
  usage:
    - { passage: shijing-178, lemma: 嘽焞焞 }
- head: 焞
  reading: tūn
  zh: 「焞焞」，星光暗淡。
  en: In 焞焞, dim.
  usage:
    - { passage: zuo-074, lemma: 策焞焞 }
- head: 啄
  reading: zhuó
  zh: 鳥用嘴取食。
  en: To peck.
  usage:
    - { passage: shijing-187, lemma: 無啄我 }
- head: 慇
  reading: yīn
  zh: 「慇慇」，憂傷深切。
  en: In 慇慇, deeply grieved.
  usage:
    - { passage: shijing-192, lemma: 心慇慇 }
- head: 饉
  reading: jǐn
  zh: 菜蔬歉收；「饑饉」，荒年。
  en: Failure of vegetables; in 饑饉, famine.
  usage:
    - { passage: shijing-194, lemma: 饑饉斬 }
- head: 雊
  reading: gòu
  zh: 野雞鳴叫。
  en: To crow, of a pheasant.
  usage:
    - { passage: shijing-197, lemma: 朝雊尚 }
- head: 缾
  reading: píng
  zh: 同「瓶」，盛酒水的小器。
  en: A pitcher (same as 瓶).
  usage:
    - { passage: shijing-202, lemma: 缾之 }
- head: 佻
  reading: tiāo
  zh: 輕薄；「佻佻」，獨行貌。
  en: Frivolous; in 佻佻, walking alone.
  usage:
    - { passage: zuo-252, lemma: 不佻 }
    - { passage: shijing-203, lemma: 佻佻 }
- head: 踖
  reading: jí
  zh: 踐踏；「踖踖」，恭敬敏捷；地名用字。
  en: To tread on; in 踖踖, reverent and quick; used in a place name.
  usage:
    - { passage: liji-001, lemma: 毋踖席 }
    - { passage: shijing-209, lemma: 爨踖踖 }
    - { passage: zuo-051, lemma: 于踖陵 }
- head: 觩
  reading: qiú
  zh: 彎曲貌。
  en: Curved.
  usage:
    - { passage: shijing-215, lemma: 其觩旨 }
- head: 核
  reading: hé
  zh: 果核；有核的果品。
  en: A fruit stone; stone fruit.
  usage:
    - { passage: liji-001, lemma: 有核者 }
    - { passage: shijing-220, lemma: 殽核維 }
- head: 樵
  reading: qiáo
  zh: 打柴；柴。
  en: To cut firewood; firewood.
  usage:
    - { passage: shijing-229, lemma: 樵彼 }
    - { passage: zuo-026, lemma: 采樵者 }
- head: 飴
  reading: yí
  zh: 麥芽糖；人名用字。
  en: Malt syrup; used in a personal name.
  usage:
    - { passage: shijing-237, lemma: 如飴 }
    - { passage: zuo-085, lemma: 陰飴甥 }
- head: 喙
  reading: huì
  zh: 鳥獸的嘴；喘息困頓。
  en: Beak, snout; to pant.
  usage:
    - { passage: zuo-243, lemma: 豭喙號 }
    - { passage: shijing-237, lemma: 其喙矣 }
- head: 翳
  reading: yì
  zh: 遮蔽物；倒地的枯木；「翳桑」，地名。
  en: A hunter’s blind; fallen trees; in 翳桑, a place name.
  usage:
    - { passage: liji-006, lemma: 畢翳餧 }
    - { passage: shijing-241, lemma: 其翳 }
    - { passage: zuo-130, lemma: 于翳桑 }
- head: 虡
  reading: jù
  zh: 鐘磬架的立柱。
  en: The upright of a bell or chime frame.
  usage:
    - { passage: shijing-280, lemma: 設虡崇 }
- head: 迄
  reading: qì
  zh: 到；終於。
  en: Up to; at last.
  usage:
    - { passage: shijing-245, lemma: 以迄于 }
    - { passage: shijing-268, lemma: 迄用 }
- head: 翽
  reading: huì
  zh: 「翽翽」，振翅聲。
  en: In 翽翽, the whir of wings.
  usage:
    - { passage: shijing-252, lemma: 飛翽翽 }
- head: 沛
  reading: pèi
  zh: 草澤；幔幕；「顛沛」，倒下。
  en: A marsh; a curtain; in 顛沛, to topple.
  usage:
    - { passage: zuo-266, lemma: 于沛招 }
    - { passage: zhouyi-055, lemma: 其沛日 }
    - { passage: shijing-255, lemma: 顛沛之 }
- head: 諄
  reading: zhūn
  zh: 「諄諄」，反覆叮嚀，絮叨。
  en: In 諄諄, earnestly repeating, or rambling.
  usage:
    - { passage: shijing-256, lemma: 爾諄諄 }
    - { passage: zuo-229, lemma: 而諄諄 }
- head: 耗
  reading: hào
  zh: 虧損，歉收。
  en: To waste away; a poor harvest.
  usage:
    - { passage: zuo-222, lemma: 民耗不 }
    - { passage: liji-005, lemma: 豐耗 }
- head: 峙
  reading: zhì
  zh: 儲備。
  en: To stock up.
  usage:
    - { passage: shujing-057, lemma: 峙乃 }
- head: 榦
  reading: gàn
  zh: 築牆的夾板支柱；匡正；柘木。
  en: Side supports for ramming walls; to set right; wood for bows.
  usage:
    - { passage: shujing-057, lemma: 楨榦甲 }
    - { passage: shijing-261, lemma: 榦不 }
    - { passage: shujing-006, lemma: 杶榦栝 }
- head: 卣
  reading: yǒu
  zh: 盛香酒的器皿。
  en: A vessel for fragrant wine.
  usage:
    - { passage: shijing-262, lemma: 一卣告 }
- head: 穰
  reading: ráng
  zh: 「穰穰」，豐盛眾多。
  en: In 穰穰, abundant.
  usage:
    - { passage: shijing-302, lemma: 年穰穰 }
- head: 佛
  reading: fú
  zh: 通「拂」，違逆；扭轉。
  en: Contrary (for 拂); to twist aside.
  usage:
    - { passage: liji-019, lemma: 也佛 }
    - { passage: liji-001, lemma: 者佛其 }
- head: 佛
  reading: bì
  zh: 通「弼」，輔助。
  en: To assist (for 弼).
  usage:
    - { passage: shijing-288, lemma: 佛時 }
- head: 騅
  reading: zhuī
  zh: 蒼白雜毛的馬；人名。
  en: A gray and white horse; a personal name.
  usage:
    - { passage: shijing-297, lemma: 有騅有 }
    - { passage: zuo-157, lemma: 荀騅趙 }
- head: 厖
  reading: máng
  zh: 厚大；雜亂。
  en: Ample; disordered.
  usage:
    - { passage: zuo-171, lemma: 敦厖和 }
    - { passage: shujing-048, lemma: 政厖 }
- head: 俱
  reading: jù
  zh: 一同，都。
  en: Together; both.
  usage:
    - { passage: shujing-009, lemma: 石俱焚 }
- head: 苛
  reading: kē
  zh: 苛刻，煩擾；疥瘡。
  en: Harsh, vexatious; an itch.
  usage:
    - { passage: liji-004, lemma: 之苛政 }
    - { passage: liji-013, lemma: 痛苛癢 }
- head: 洲
  reading: zhōu
  zh: 水中的陸地。
  en: An island in a river.
  usage:
    - { passage: shijing-001, lemma: 之洲 }
- head: 捋
  reading: luō
  zh: 順著莖枝採取。
  en: To strip from a stem.
  usage:
    - { passage: shijing-008, lemma: 言捋之 }
- head: 僮
  reading: tóng
  zh: 少年；「僮僮」，髮飾高聳，一說恭敬。
  en: A boy; in 僮僮, piled high, or reverent.
  usage:
    - { passage: zuo-314, lemma: 嬖僮汪 }
    - { passage: shijing-013, lemma: 之僮僮 }
- head: 嘯
  reading: xiào
  zh: 撮口長呼。
  en: To whistle, wail.
  usage:
    - { passage: shijing-229, lemma: 嘯歌 }
- head: 嘯
  reading: chì
  zh: 通「叱」，呼喝。
  en: To shout (for 叱).
  usage:
    - { passage: liji-013, lemma: 不嘯不 }
- head: 嚏
  reading: tì
  zh: 打噴嚏。
  en: To sneeze.
  usage:
    - { passage: shijing-030, lemma: 則嚏 }
- head: 瀰
  reading: mǐ
  zh: 水滿。
  en: Brimming.
  usage:
    - { passage: shijing-043, lemma: 水瀰瀰 }
- head: 洸
  reading: guāng
  zh: 威武；粗暴。
  en: Martial; violent.
  usage:
    - { passage: shijing-262, lemma: 夫洸洸 }
    - { passage: shijing-035, lemma: 有洸有 }
- head: 霏
  reading: fēi
  zh: 雪紛飛。
  en: Falling thickly, of snow.
  usage:
    - { passage: shijing-167, lemma: 雪霏霏 }
- head: 籧
  reading: qú
  zh: 「籧篨」，不能俯身的人，一說蟾蜍。
  en: In 籧篨, one who cannot bend, or a toad.
  usage:
    - { passage: shijing-043, lemma: 求籧篨 }
- head: 籧
  reading: jǔ
  zh: 通「筥」，養蠶的圓筐。
  en: A round silkworm basket (for 筥).
  usage:
    - { passage: liji-006, lemma: 植籧筐 }
- head: 髢
  reading: dì
  zh: 假髮。
  en: A hairpiece.
  usage:
    - { passage: shijing-047, lemma: 屑髢也 }
- head: 瑳
  reading: cuō
  zh: 鮮白如玉。
  en: Gleaming white.
  usage:
    - { passage: shijing-059, lemma: 之瑳佩 }
- head: 控
  reading: kòng
  zh: 勒馬；赴告。
  en: To rein in; to appeal to.
  usage:
    - { passage: shijing-078, lemma: 磬控忌 }
    - { passage: shijing-054, lemma: 控于 }
- head: 軸
  reading: zhóu
  zh: 車軸；鄭地名；徘徊。
  en: Axle; a place in Zheng; to linger.
  usage:
    - { passage: zuo-296, lemma: 其軸麻 }
    - { passage: shijing-079, lemma: 在軸駟 }
    - { passage: shijing-056, lemma: 之軸 }
- head: 蛾
  reading: yǐ
  zh: 同「蟻」；姓氏。
  en: Ant (same as 蟻); a surname.
  usage:
    - { passage: liji-019, lemma: 曰蛾子 }
    - { passage: zuo-085, lemma: 蛾析 }
- head: 蛾
  reading: é
  zh: 蠶蛾；「蛾眉」，細長的眉。
  en: Moth; in 蛾眉, slender curved eyebrows.
  usage:
    - { passage: shijing-057, lemma: 首蛾眉 }
- head: 鱣
  reading: zhān
  zh: 鰉魚，一說大鯉。
  en: Sturgeon, or a large carp.
  usage:
    - { passage: shijing-057, lemma: 濊鱣鮪 }
- head: 蓷
  reading: tuī
  zh: 益母草。
  en: Motherwort.
  usage:
    - { passage: shijing-069, lemma: 有蓷暵 }
- head: 仳
  reading: pǐ
  zh: 「仳離」，被棄而離別。
  en: In 仳離, cast off by a husband.
  usage:
    - { passage: shijing-069, lemma: 女仳離 }
- head: 涘
  reading: sì
  zh: 水邊。
  en: Water’s edge.
  usage:
    - { passage: shijing-129, lemma: 之涘 }
- head: 麃
  reading: biāo
  zh: 耘草；「麃麃」，威武。
  en: To weed; in 麃麃, martial.
  usage:
    - { passage: shijing-290, lemma: 其麃 }
    - { passage: shijing-079, lemma: 介麃麃 }
- head: 漂
  reading: piāo
  zh: 漂浮；吹動。
  en: To float; to blow about.
  usage:
    - { passage: shujing-031, lemma: 流漂杵 }
    - { passage: shijing-085, lemma: 其漂女 }
- head: 闉
  reading: yīn
  zh: 城門外的曲城；姓氏。
  en: The outer wall of a gate; a surname.
  usage:
    - { passage: shijing-093, lemma: 其闉闍 }
    - { passage: zuo-292, lemma: 囚闉輿 }
- head: 輻
  reading: fú
  zh: 車輪的輻條。
  en: Wheel spoke.
  usage:
    - { passage: shijing-112, lemma: 伐輻兮 }
- head: 皓
  reading: hào
  zh: 潔白明亮。
  en: Gleaming white.
  usage:
    - { passage: shijing-143, lemma: 出皓兮 }
- head: 域
  reading: yù
  zh: 疆域；墓地。
  en: Territory; a burial ground.
  usage:
    - { passage: shijing-303, lemma: 正域彼 }
    - { passage: shijing-124, lemma: 于域 }
- head: 蒹
  reading: jiān
  zh: 未抽穗的荻。
  en: Reeds not yet in flower.
  usage:
    - { passage: shijing-129, lemma: 蒹葭 }
- head: 袍
  reading: páo
  zh: 絮有舊綿的長衣。
  en: A long padded robe.
  usage:
    - { passage: shijing-133, lemma: 同袍 }
- head: 溉
  reading: gài
  zh: 洗滌。
  en: To rinse.
  usage:
    - { passage: shijing-149, lemma: 魚溉之 }
- head: 蝣
  reading: yóu
  zh: 「蜉蝣」，朝生暮死的小蟲。
  en: In 蜉蝣, mayfly.
  usage:
    - { passage: shijing-150, lemma: 蜉蝣之 }
- head: 蔚
  reading: wèi
  zh: 牡蒿；文采盛；雲氣興起。
  en: A wormwood; richly patterned; billowing.
  usage:
    - { passage: shijing-202, lemma: 伊蔚 }
    - { passage: zhouyi-049, lemma: 文蔚也 }
    - { passage: shijing-151, lemma: 兮蔚兮 }
- head: 褐
  reading: hè
  zh: 粗布衣。
  en: Coarse clothing.
  usage:
    - { passage: shijing-154, lemma: 無褐何 }
- head: 斨
  reading: qiāng
  zh: 方孔的斧；人名。
  en: An axe with a square socket; a personal name.
  usage:
    - { passage: shijing-157, lemma: 我斨 }
    - { passage: shujing-002, lemma: 殳斨暨 }
- head: 墐
  reading: jìn
  zh: 用泥塗塞；掩埋。
  en: To seal with mud; to bury.
  usage:
    - { passage: shijing-154, lemma: 向墐戶 }
    - { passage: shijing-197, lemma: 或墐之 }
- head: 傚
  reading: xiào
  zh: 同「效」，仿效。
  en: To imitate (same as 效).
  usage:
    - { passage: shijing-223, lemma: 胥傚矣 }
- head: 飫
  reading: yù
  zh: 飽足；私宴。
  en: To have one’s fill; a private feast.
  usage:
    - { passage: zuo-217, lemma: 則飫賜 }
    - { passage: shijing-164, lemma: 之飫 }
- head: 蹲
  reading: cún
  zh: 「蹲蹲」，起舞貌。
  en: In 蹲蹲, dancing.
  usage:
    - { passage: shijing-165, lemma: 我蹲蹲 }
- head: 蹲
  reading: cǔn
  zh: 疊聚。
  en: To stack.
  usage:
    - { passage: zuo-171, lemma: 基蹲甲 }
- head: 瑲
  reading: qiāng
  zh: 玉聲，鈴聲。
  en: The tinkling of jade or bells.
  usage:
    - { passage: shijing-178, lemma: 有瑲蔥 }
- head: 沔
  reading: miǎn
  zh: 水流滿；水名，漢水上游。
  en: In full flow; the upper Han River.
  usage:
    - { passage: shijing-183, lemma: 沔彼 }
    - { passage: shujing-006, lemma: 于沔入 }
- head: 莞
  reading: guān
  zh: 蒲草席。
  en: A rush mat.
  usage:
    - { passage: shijing-189, lemma: 下莞上 }
- head: 氐
  reading: dī
  zh: 西方部族；星宿名。
  en: The Di, a western people; the Root constellation.
  usage:
    - { passage: shijing-305, lemma: 彼氐羌 }
    - { passage: liji-006, lemma: 旦氐中 }
- head: 氐
  reading: dǐ
  zh: 根本。
  en: Foundation.
  usage:
    - { passage: shijing-191, lemma: 之氐 }
- head: 瘉
  reading: yù
  zh: 病苦，傷害。
  en: To suffer; harm.
  usage:
    - { passage: shijing-192, lemma: 我瘉 }
- head: 蔌
  reading: sù
  zh: 蔬菜；「蔌蔌」，鄙陋。
  en: Vegetables; in 蔌蔌, base.
  usage:
    - { passage: shijing-261, lemma: 其蔌維 }
    - { passage: shijing-192, lemma: 屋蔌蔌 }
- head: 豔
  reading: yàn
  zh: 容色美麗。
  en: Strikingly beautiful.
  usage:
    - { passage: zuo-014, lemma: 而豔 }
- head: 壎
  reading: xūn
  zh: 陶製的吹奏樂器。
  en: A clay ocarina.
  usage:
    - { passage: shijing-199, lemma: 吹壎仲 }
- head: 蜮
  reading: yù
  zh: 傳說含沙射人的水蟲。
  en: A water creature said to spit sand at people.
  usage:
    - { passage: shijing-199, lemma: 為蜮則 }
- head: 砥
  reading: dǐ
  zh: 磨刀石；磨礪。
  en: Whetstone; to hone.
  usage:
    - { passage: shijing-203, lemma: 如砥其 }
    - { passage: liji-042, lemma: 章砥厲 }
- head: 瘼
  reading: mò
  zh: 病苦。
  en: Affliction.
  usage:
    - { passage: shijing-204, lemma: 離瘼矣 }
- head: 苾
  reading: bì
  zh: 芳香。
  en: Fragrant.
  usage:
    - { passage: shijing-210, lemma: 享苾苾 }
- head: 稺
  reading: zhì
  zh: 幼禾；晚種的穀。
  en: Young grain; grain sown late.
  usage:
    - { passage: shijing-212, lemma: 田稺 }
    - { passage: shijing-300, lemma: 稙稺菽 }
- head: 鴛
  reading: yuān
  zh: 「鴛鴦」，成對而居的水鳥。
  en: In 鴛鴦, mandarin ducks.
  usage:
    - { passage: shijing-216, lemma: 鴛鴦 }
- head: 頍
  reading: kuǐ
  zh: 皮弁高戴貌。
  en: Standing high, of a cap.
  usage:
    - { passage: shijing-217, lemma: 有頍者 }
- head: 蹢
  reading: dí
  zh: 蹄；「蹢躅」，徘徊。
  en: Hoof; in 蹢躅, to pace about.
  usage:
    - { passage: shijing-232, lemma: 白蹢烝 }
- head: 蹢
  reading: zhí
  zh: 「蹢躅」，徘徊不前。
  en: In 蹢躅, to pace about.
  usage:
    - { passage: liji-039, lemma: 焉蹢躅 }
- head: 鼉
  reading: tuó
  zh: 揚子鱷，皮可蒙鼓。
  en: Alligator, whose hide covers drums.
  usage:
    - { passage: shijing-242, lemma: 鼉鼓 }
- head: 瞍
  reading: sǒu
  zh: 盲人，盲樂師；「瞽瞍」，舜父。
  en: A blind musician; in 瞽瞍, Shun’s father.
  usage:
    - { passage: shijing-242, lemma: 矇瞍奏 }
    - { passage: shujing-003, lemma: 瞽瞍夔 }
- head: 呱
  reading: gū
  zh: 嬰兒哭聲。
  en: A baby’s cry.
  usage:
    - { passage: shijing-245, lemma: 稷呱矣 }
- head: 穎
  reading: yǐng
  zh: 禾穗；刀環。
  en: An ear of grain; the ring of a knife.
  usage:
    - { passage: shujing-059, lemma: 同穎獻 }
    - { passage: liji-018, lemma: 授穎 }
- head: 羝
  reading: dī
  zh: 公羊。
  en: A ram.
  usage:
    - { passage: zhouyi-034, lemma: 羝羊 }
- head: 豳
  reading: bīn
  zh: 周先祖公劉所居之地；國風之一。
  en: Bin, home of the Zhou ancestor Gong Liu; a section of the Airs.
  usage:
    - { passage: shijing-250, lemma: 于豳斯 }
    - { passage: zuo-225, lemma: 歌豳曰 }
- head: 燼
  reading: jìn
  zh: 灰燼；殘餘。
  en: Ashes; remnants.
  usage:
    - { passage: shijing-257, lemma: 以燼 }
    - { passage: zuo-154, lemma: 餘燼背 }
- head: 瘞
  reading: yì
  zh: 埋祭品以祭地。
  en: To bury offerings to the earth.
  usage:
    - { passage: liji-024, lemma: 也瘞埋 }
- head: 貔
  reading: pí
  zh: 豹類猛獸。
  en: A leopardlike beast.
  usage:
    - { passage: shujing-030, lemma: 如貔如 }
- head: 鎛
  reading: bó
  zh: 鋤；大鐘。
  en: A hoe; a large bell.
  usage:
    - { passage: shijing-291, lemma: 其鎛斯 }
    - { passage: zuo-192, lemma: 其鎛磬 }
- head: 鶬
  reading: qiāng
  zh: 鈴聲；金飾華美貌。
  en: Jingling; glittering.
  usage:
    - { passage: shijing-302, lemma: 鸞鶬鶬 }
    - { passage: shijing-283, lemma: 有鶬休 }
- head: 芟
  reading: shān
  zh: 除草。
  en: To mow, clear weeds.
  usage:
    - { passage: shijing-290, lemma: 載芟載 }
- head: 伾
  reading: pī
  zh: 「伾伾」，有力；「大伾」，山名。
  en: In 伾伾, powerful; in 大伾, a mountain.
  usage:
    - { passage: shijing-297, lemma: 車伾伾 }
    - { passage: shujing-006, lemma: 大伾北 }
- head: 丸
  reading: wán
  zh: 彈丸；「丸丸」，挺直。
  en: A pellet; in 丸丸, straight and smooth.
  usage:
    - { passage: zuo-130, lemma: 辟丸也 }
    - { passage: shijing-305, lemma: 柏丸丸 }
- head: 勠
  reading: lù
  zh: 合力。
  en: To join forces.
  usage:
    - { passage: zuo-168, lemma: 勠力 }
- head: 悶
  reading: mèn
  zh: 煩悶。
  en: Dejected.
  usage:
    - { passage: zhouyi-028, lemma: 无悶 }
- head: 逑
  reading: qiú
  zh: 配偶；聚合。
  en: A mate; to gather.
  usage:
    - { passage: shijing-001, lemma: 好逑 }
    - { passage: shijing-253, lemma: 民逑 }
- head: 濩
  reading: huò
  zh: 煮；商湯的樂舞。
  en: To boil; the dance of Tang of Shang.
  usage:
    - { passage: shijing-002, lemma: 是濩為 }
    - { passage: zuo-225, lemma: 韶濩者 }
- head: 瘏
  reading: tú
  zh: 疲病。
  en: Worn out, ill.
  usage:
    - { passage: shijing-003, lemma: 馬瘏矣 }
- head: 詵
  reading: shēn
  zh: 「詵詵」，眾多。
  en: In 詵詵, swarming.
  usage:
    - { passage: shijing-005, lemma: 羽詵詵 }
- head: 掇
  reading: duō
  zh: 拾取。
  en: To pick up.
  usage:
    - { passage: shijing-008, lemma: 言掇之 }
- head: 惄
  reading: nì
  zh: 憂思。
  en: Aching with longing or grief.
  usage:
    - { passage: shijing-010, lemma: 子惄如 }
- head: 惙
  reading: chuò
  zh: 「惙惙」，憂愁。
  en: In 惙惙, sorrowful.
  usage:
    - { passage: shijing-014, lemma: 心惙惙 }
- head: 昴
  reading: mǎo
  zh: 星宿名。
  en: The Pleiades.
  usage:
    - { passage: shijing-021, lemma: 與昴 }
- head: 茁
  reading: zhuó
  zh: 草初生旺盛。
  en: Sprouting.
  usage:
    - { passage: shijing-025, lemma: 彼茁者 }
- head: 豵
  reading: zōng
  zh: 一歲的小豬，小獸。
  en: A yearling pig; small game.
  usage:
    - { passage: shijing-154, lemma: 其豵獻 }
- head: 闊
  reading: kuò
  zh: 遠離。
  en: Far apart.
  usage:
    - { passage: shijing-031, lemma: 嗟闊兮 }
- head: 湜
  reading: shí
  zh: 「湜湜」，水清見底。
  en: In 湜湜, limpid.
  usage:
    - { passage: shijing-035, lemma: 濁湜湜 }
- head: 赭
  reading: zhě
  zh: 紅土。
  en: Red ocher.
  usage:
    - { passage: shijing-038, lemma: 渥赭公 }
- head: 窶
  reading: jù
  zh: 貧寒，無力備禮。
  en: Too poor to observe ritual.
  usage:
    - { passage: shijing-040, lemma: 終窶且 }
- head: 踟
  reading: chí
  zh: 「踟躕」，徘徊。
  en: In 踟躕, to pace hesitantly.
  usage:
    - { passage: shijing-042, lemma: 首踟躕 }
- head: 荑
  reading: tí
  zh: 初生的白茅芽。
  en: A tender white grass shoot.
  usage:
    - { passage: shijing-057, lemma: 柔荑膚 }
- head: 浼
  reading: měi
  zh: 「浼浼」，水滿而平。
  en: In 浼浼, full and smooth.
  usage:
    - { passage: shijing-043, lemma: 水浼浼 }
- head: 髧
  reading: dàn
  zh: 頭髮下垂。
  en: Hanging down, of hair.
  usage:
    - { passage: shijing-045, lemma: 髧彼 }
- head: 鬒
  reading: zhěn
  zh: 毛髮黑而密。
  en: Thick and black, of hair.
  usage:
    - { passage: shijing-047, lemma: 鬒髮 }
- head: 椅
  reading: yī
  zh: 山桐子，桐類樹木。
  en: The idesia tree.
  usage:
    - { passage: shijing-050, lemma: 栗椅桐 }
- head: 瑩
  reading: yíng
  zh: 似玉的美石。
  en: A lustrous gem.
  usage:
    - { passage: shijing-055, lemma: 琇瑩會 }
- head: 菼
  reading: tǎn
  zh: 初生的荻。
  en: Young reeds.
  usage:
    - { passage: shijing-057, lemma: 葭菼揭 }
- head: 籊
  reading: tì
  zh: 「籊籊」，細長。
  en: In 籊籊, long and tapering.
  usage:
    - { passage: shijing-059, lemma: 籊籊 }
- head: 滺
  reading: yōu
  zh: 「滺滺」，水流貌。
  en: In 滺滺, flowing on.
  usage:
    - { passage: shijing-059, lemma: 水滺滺 }
- head: 芄
  reading: wán
  zh: 「芄蘭」，蔓草名，即蘿藦。
  en: In 芄蘭, a milkweed vine.
  usage:
    - { passage: shijing-060, lemma: 芄蘭 }
- head: 韘
  reading: shè
  zh: 射箭用的扳指。
  en: An archer’s thumb ring.
  usage:
    - { passage: shijing-060, lemma: 佩韘 }
- head: 痗
  reading: mèi
  zh: 憂病。
  en: Sick with grief.
  usage:
    - { passage: shijing-062, lemma: 心痗 }
- head: 玖
  reading: jiǔ
  zh: 似玉的黑石。
  en: A black gemstone.
  usage:
    - { passage: shijing-064, lemma: 瓊玖 }
- head: 翿
  reading: dào
  zh: 舞者所持的羽旄。
  en: A dancer’s feather staff.
  usage:
    - { passage: shijing-067, lemma: 執翿右 }
- head: 歗
  reading: xiào
  zh: 同「嘯」，長聲悲呼。
  en: To wail (same as 嘯).
  usage:
    - { passage: shijing-069, lemma: 其歗矣 }
- head: 漘
  reading: chún
  zh: 水邊。
  en: Riverbank.
  usage:
    - { passage: shijing-071, lemma: 之漘 }
- head: 寁
  reading: zǎn
  zh: 驟然棄絕。
  en: To break off abruptly.
  usage:
    - { passage: shijing-081, lemma: 不寁故 }
- head: 藘
  reading: lǘ
  zh: 「茹藘」，茜草，可染紅。
  en: In 茹藘, madder, a red dye plant.
  usage:
    - { passage: shijing-089, lemma: 茹藘在 }
- head: 蕳
  reading: jiān
  zh: 蘭草。
  en: Fragrant thoroughwort.
  usage:
    - { passage: shijing-095, lemma: 秉蕳兮 }
- head: 鬈
  reading: quán
  zh: 髮美，美好；分髮結髻。
  en: Handsome, with fine hair; to wear hair in knots.
  usage:
    - { passage: shijing-103, lemma: 且鬈 }
    - { passage: liji-022, lemma: 則鬈首 }
- head: 濔
  reading: nǐ
  zh: 「濔濔」，眾多，一說柔軟。
  en: In 濔濔, numerous, or supple.
  usage:
    - { passage: shijing-105, lemma: 轡濔濔 }
- head: 囷
  reading: qūn
  zh: 圓形穀倉。
  en: A round granary.
  usage:
    - { passage: shijing-112, lemma: 百囷兮 }
- head: 杻
  reading: niǔ
  zh: 檍樹，可製弓。
  en: A tree whose wood makes bows.
  usage:
    - { passage: shijing-115, lemma: 有杻 }
- head: 匊
  reading: jū
  zh: 兩手一捧。
  en: A double handful.
  usage:
    - { passage: shijing-117, lemma: 盈匊 }
- head: 睘
  reading: qióng
  zh: 「睘睘」，孤獨無依。
  en: In 睘睘, all alone.
  usage:
    - { passage: shijing-119, lemma: 行睘睘 }
- head: 俴
  reading: jiàn
  zh: 淺；馬披薄甲。
  en: Shallow; lightly armored.
  usage:
    - { passage: shijing-128, lemma: 戎俴收 }
    - { passage: shijing-128, lemma: 俴駟 }
- head: 馵
  reading: zhù
  zh: 左後足白的馬。
  en: A horse with a white left hind foot.
  usage:
    - { passage: shijing-128, lemma: 騏馵 }
- head: 枌
  reading: fén
  zh: 白榆。
  en: White elm.
  usage:
    - { passage: shijing-137, lemma: 之枌宛 }
- head: 娑
  reading: suō
  zh: 「婆娑」，盤旋起舞。
  en: In 婆娑, to whirl in dance.
  usage:
    - { passage: shijing-137, lemma: 婆娑其 }
- head: 滂
  reading: pāng
  zh: 「滂沱」，雨或淚傾注。
  en: In 滂沱, pouring down.
  usage:
    - { passage: shijing-232, lemma: 俾滂沱 }
- head: 曜
  reading: yào
  zh: 光耀。
  en: To shine, flash.
  usage:
    - { passage: shijing-146, lemma: 有曜 }
- head: 蘊
  reading: yùn
  zh: 鬱積；悶熱。
  en: Pent up; sultry.
  usage:
    - { passage: shijing-147, lemma: 心蘊結 }
    - { passage: shijing-258, lemma: 甚蘊隆 }
- head: 穋
  reading: lù
  zh: 後種先熟的穀。
  en: Grain sown late that ripens early.
  usage:
    - { passage: shijing-154, lemma: 重穋禾 }
- head: 譙
  reading: qiáo
  zh: 「譙譙」，羽毛殘敝。
  en: In 譙譙, frayed.
  usage:
    - { passage: shijing-155, lemma: 羽譙譙 }
- head: 嘵
  reading: xiāo
  zh: 「嘵嘵」，驚恐的叫聲。
  en: In 嘵嘵, cries of fear.
  usage:
    - { passage: shijing-155, lemma: 音嘵嘵 }
- head: 町
  reading: tǐng
  zh: 「町畽」，舍旁空地；劃分小塊田地。
  en: In 町畽, open ground by a house; to divide into plots.
  usage:
    - { passage: shijing-156, lemma: 町畽 }
    - { passage: zuo-214, lemma: 町原 }
- head: 鸛
  reading: guàn
  zh: 水鳥名；軍陣名。
  en: Stork; a battle formation.
  usage:
    - { passage: shijing-156, lemma: 鸛鳴 }
    - { passage: zuo-269, lemma: 為鸛其 }
- head: 駸
  reading: qīn
  zh: 「駸駸」，馬疾馳。
  en: In 駸駸, galloping.
  usage:
    - { passage: shijing-162, lemma: 驟駸駸 }
- head: 駪
  reading: shēn
  zh: 「駪駪」，眾多而匆忙。
  en: In 駪駪, many and hurrying.
  usage:
    - { passage: shijing-163, lemma: 駪駪 }
- head: 駰
  reading: yīn
  zh: 淺黑雜白的馬。
  en: A gray roan horse.
  usage:
    - { passage: shijing-163, lemma: 維駰六 }
- head: 釃
  reading: shī
  zh: 濾酒。
  en: To strain wine.
  usage:
    - { passage: shijing-165, lemma: 許釃酒 }
- head: 饎
  reading: chì
  zh: 酒食。
  en: Food and wine.
  usage:
    - { passage: shijing-166, lemma: 為饎是 }
- head: 幝
  reading: chǎn
  zh: 「幝幝」，破舊。
  en: In 幝幝, worn out.
  usage:
    - { passage: shijing-169, lemma: 車幝幝 }
- head: 鱨
  reading: cháng
  zh: 黃頰魚。
  en: Yellow catfish.
  usage:
    - { passage: shijing-170, lemma: 罶鱨鯊 }
- head: 罩
  reading: zhào
  zh: 用竹籠捕魚；「罩罩」，一說魚群游貌。
  en: To fish with a basket; 罩罩 is also read as swimming in shoals.
  usage:
    - { passage: shijing-171, lemma: 然罩罩 }
- head: 濃
  reading: nóng
  zh: 露水厚重。
  en: Thick, of dew.
  usage:
    - { passage: shijing-173, lemma: 露濃濃 }
- head: 軝
  reading: qí
  zh: 車轂纏革的部分。
  en: The leather-bound end of a hub.
  usage:
    - { passage: shijing-178, lemma: 約軝錯 }
- head: 龐
  reading: lóng
  zh: 「龐龐」，強壯。
  en: In 龐龐, sturdy.
  usage:
    - { passage: shijing-179, lemma: 牡龐龐 }
- head: 嗸
  reading: áo
  zh: 「嗸嗸」，哀鳴聲。
  en: In 嗸嗸, mournful cries.
  usage:
    - { passage: shijing-181, lemma: 鳴嗸嗸 }
- head: 噲
  reading: kuài
  zh: 「噲噲」，寬敞明亮。
  en: In 噲噲, airy and bright.
  usage:
    - { passage: shijing-189, lemma: 噲噲 }
- head: 濈
  reading: jí
  zh: 「濈濈」，和順聚集。
  en: In 濈濈, crowding peaceably.
  usage:
    - { passage: shijing-190, lemma: 角濈濈 }
- head: 瘥
  reading: cuó
  zh: 疫病。
  en: Pestilence.
  usage:
    - { passage: shijing-191, lemma: 薦瘥喪 }
- head: 褒
  reading: bāo
  zh: 國名；「褒姒」，周幽王的寵妃。
  en: A state; in 褒姒, Bao Si, favorite of King You of Zhou.
  usage:
    - { passage: shijing-192, lemma: 周褒姒 }
- head: 爗
  reading: yè
  zh: 「爗爗」，電光閃耀。
  en: In 爗爗, flashing.
  usage:
    - { passage: shijing-193, lemma: 爗爗 }
- head: 潝
  reading: xì
  zh: 「潝潝」，互相附和。
  en: In 潝潝, chiming in together.
  usage:
    - { passage: shijing-195, lemma: 潝潝 }
- head: 踧
  reading: dí
  zh: 「踧踧」，平坦。
  en: In 踧踧, level.
  usage:
    - { passage: shijing-197, lemma: 踧踧 }
- head: 伎
  reading: qí
  zh: 「伎伎」，步履舒展。
  en: In 伎伎, with an easy stride.
  usage:
    - { passage: shijing-197, lemma: 足伎伎 }
- head: 杝
  reading: chǐ
  zh: 順著紋理劈開。
  en: To split along the grain.
  usage:
    - { passage: shijing-197, lemma: 薪杝矣 }
- head: 杝
  reading: yí
  zh: 椴木。
  en: Linden wood.
  usage:
    - { passage: liji-003, lemma: 寸杝棺 }
- head: 柚
  reading: zhú
  zh: 通「軸」，織機捲經線的軸。
  en: The warp beam of a loom (for 軸).
  usage:
    - { passage: shijing-203, lemma: 杼柚其 }
- head: 柚
  reading: yòu
  zh: 柚子。
  en: Pomelo.
  usage:
    - { passage: shujing-006, lemma: 橘柚錫 }
- head: 箱
  reading: xiāng
  zh: 車廂。
  en: The body of a cart.
  usage:
    - { passage: shijing-211, lemma: 斯箱 }
- head: 傍
  reading: bēng
  zh: 「傍傍」，忙碌不息。
  en: In 傍傍, unrelenting.
  usage:
    - { passage: shijing-205, lemma: 事傍傍 }
- head: 熲
  reading: jiǒng
  zh: 光明，一說憂悶；警枕。
  en: Light, or anxiety; a pillow that keeps sleep light.
  usage:
    - { passage: shijing-206, lemma: 于熲 }
    - { passage: liji-018, lemma: 几熲杖 }
- head: 鼛
  reading: gāo
  zh: 大鼓。
  en: A great drum.
  usage:
    - { passage: shijing-208, lemma: 伐鼛淮 }
- head: 熯
  reading: rǎn
  zh: 恭敬。
  en: Reverent.
  usage:
    - { passage: shijing-209, lemma: 孔熯矣 }
- head: 熯
  reading: hàn
  zh: 烘乾。
  en: Drying.
  usage:
    - { passage: zhouyi-067, lemma: 莫熯乎 }
- head: 雰
  reading: fēn
  zh: 「雰雰」，雪紛飛。
  en: In 雰雰, swirling, of snow.
  usage:
    - { passage: shijing-210, lemma: 雪雰雰 }
- head: 耘
  reading: yún
  zh: 除草。
  en: To weed.
  usage:
    - { passage: shijing-211, lemma: 或耘或 }
- head: 螣
  reading: tè
  zh: 吃苗葉的害蟲。
  en: A pest that eats leaves.
  usage:
    - { passage: shijing-212, lemma: 螟螣及 }
- head: 韎
  reading: mèi
  zh: 茜草染成的赤黃色。
  en: Dyed red with madder.
  usage:
    - { passage: shijing-213, lemma: 韎韐 }
- head: 鶯
  reading: yīng
  zh: 羽毛有文采。
  en: Brightly patterned, of plumage.
  usage:
    - { passage: shijing-215, lemma: 有鶯其 }
- head: 蘿
  reading: luó
  zh: 「女蘿」，攀附樹木的松蘿。
  en: In 女蘿, a plant that hangs on trees.
  usage:
    - { passage: shijing-217, lemma: 女蘿施 }
- head: 僊
  reading: xiān
  zh: 「僊僊」，舞姿輕舉。
  en: In 僊僊, capering.
  usage:
    - { passage: shijing-220, lemma: 舞僊僊 }
- head: 僛
  reading: qī
  zh: 「僛僛」，醉舞歪斜。
  en: In 僛僛, reeling.
  usage:
    - { passage: shijing-220, lemma: 舞僛僛 }
- head: 芹
  reading: qín
  zh: 水芹。
  en: Water celery.
  usage:
    - { passage: shijing-299, lemma: 其芹 }
- head: 晛
  reading: xiàn
  zh: 日光的暖氣。
  en: The sun’s warmth.
  usage:
    - { passage: shijing-223, lemma: 見晛曰 }
- head: 撮
  reading: cuō
  zh: 束髮的小帽；一小把。
  en: A small cap for the topknot; a pinch.
  usage:
    - { passage: shijing-225, lemma: 緇撮 }
    - { passage: liji-032, lemma: 一撮土 }
- head: 楨
  reading: zhēn
  zh: 築牆時兩端的木柱；骨幹。
  en: End posts for ramming walls; a mainstay.
  usage:
    - { passage: shujing-057, lemma: 乃楨榦 }
    - { passage: shijing-235, lemma: 之楨 }
- head: 瓞
  reading: dié
  zh: 小瓜。
  en: A small melon.
  usage:
    - { passage: shijing-237, lemma: 瓜瓞民 }
- head: 陾
  reading: réng
  zh: 「陾陾」，人眾多，一說裝土聲。
  en: In 陾陾, in crowds, or the sound of loading earth.
  usage:
    - { passage: shijing-237, lemma: 之陾陾 }
- head: 楛
  reading: hù
  zh: 似荊的樹，可作箭桿。
  en: A shrub used for arrow shafts.
  usage:
    - { passage: shujing-006, lemma: 簬楛三 }
- head: 檉
  reading: chēng
  zh: 河柳；宋地名。
  en: Tamarisk; a place in Song.
  usage:
    - { passage: shijing-241, lemma: 其檉其 }
    - { passage: zuo-068, lemma: 于檉 }
- head: 檿
  reading: yǎn
  zh: 山桑。
  en: Wild mulberry.
  usage:
    - { passage: shijing-241, lemma: 其檿其 }
- head: 按
  reading: àn
  zh: 查驗；遏止。
  en: To check; to halt.
  usage:
    - { passage: liji-006, lemma: 器按度 }
    - { passage: shijing-241, lemma: 以按徂 }
- head: 翯
  reading: hè
  zh: 「翯翯」，潔白肥澤。
  en: In 翯翯, glossy white.
  usage:
    - { passage: shijing-242, lemma: 鳥翯翯 }
- head: 嫄
  reading: yuán
  zh: 「姜嫄」，后稷之母。
  en: In 姜嫄, Jiang Yuan, mother of Hou Ji.
  usage:
    - { passage: shijing-245, lemma: 姜嫄 }
- head: 唪
  reading: běng
  zh: 「唪唪」，果實纍纍。
  en: In 唪唪, heavy with fruit.
  usage:
    - { passage: shijing-245, lemma: 瓞唪唪 }
- head: 穈
  reading: mén
  zh: 赤苗的穀子。
  en: Red millet.
  usage:
    - { passage: shijing-245, lemma: 維穈維 }
- head: 菶
  reading: běng
  zh: 「菶菶」，茂盛。
  en: In 菶菶, luxuriant.
  usage:
    - { passage: shijing-252, lemma: 菶菶 }
- head: 綣
  reading: quǎn
  zh: 「繾綣」，緊隨不離，糾纏。
  en: In 繾綣, clinging closely.
  usage:
    - { passage: zuo-274, lemma: 繾綣從 }
- head: 懟
  reading: duì
  zh: 怨恨。
  en: To resent.
  usage:
    - { passage: zuo-095, lemma: 誰懟 }
- head: 僾
  reading: ài
  zh: 彷彿；氣噎。
  en: Dimly, as if; to gasp.
  usage:
    - { passage: liji-025, lemma: 室僾然 }
    - { passage: shijing-257, lemma: 之僾 }
- head: 甡
  reading: shēn
  zh: 「甡甡」，成群。
  en: In 甡甡, in herds.
  usage:
    - { passage: shijing-257, lemma: 林甡甡 }
- head: 揉
  reading: róu
  zh: 使木彎曲；安撫。
  en: To bend wood; to pacify.
  usage:
    - { passage: zhouyi-066, lemma: 耜揉木 }
    - { passage: shijing-259, lemma: 揉此 }
- head: 筍
  reading: sǔn
  zh: 竹筍；竹的青皮。
  en: Bamboo shoots; bamboo rind.
  usage:
    - { passage: shijing-261, lemma: 維筍及 }
    - { passage: shujing-050, lemma: 重筍席 }
- head: 噳
  reading: yǔ
  zh: 「噳噳」，鹿成群。
  en: In 噳噳, thronging, of deer.
  usage:
    - { passage: shijing-261, lemma: 鹿噳噳 }
- head: 虜
  reading: lǔ
  zh: 俘虜。
  en: A captive.
  usage:
    - { passage: shijing-263, lemma: 醜虜 }
- head: 禎
  reading: zhēn
  zh: 吉祥。
  en: A good omen.
  usage:
    - { passage: liji-032, lemma: 有禎祥 }
- head: 秭
  reading: zǐ
  zh: 大於億的數目。
  en: A vast number, greater than 億.
  usage:
    - { passage: shijing-279, lemma: 及秭 }
- head: 嬛
  reading: qióng
  zh: 「嬛嬛」，孤獨無依。
  en: In 嬛嬛, all alone.
  usage:
    - { passage: shijing-286, lemma: 造嬛嬛 }
- head: 畟
  reading: cè
  zh: 「畟畟」，耜鋒利。
  en: In 畟畟, sharp.
  usage:
    - { passage: shijing-291, lemma: 畟畟 }
- head: 俅
  reading: qiú
  zh: 「俅俅」，恭順。
  en: In 俅俅, respectful.
  usage:
    - { passage: shijing-292, lemma: 弁俅俅 }
- head: 祛
  reading: qū
  zh: 「祛祛」，強健。
  en: In 祛祛, sturdy.
  usage:
    - { passage: shijing-297, lemma: 車祛祛 }
- head: 絿
  reading: qiú
  zh: 急躁。
  en: Hasty.
  usage:
    - { passage: shijing-304, lemma: 不絿不 }
- head: 羌
  reading: qiāng
  zh: 西方部族。
  en: The Qiang, a western people.
  usage:
    - { passage: shijing-305, lemma: 氐羌 }
- head: 崑
  reading: kūn
  zh: 崑崙，產玉的山，也指西方部族。
  en: Kunlun, a mountain yielding jade; a western people.
  usage:
    - { passage: shujing-009, lemma: 炎崑岡 }
    - { passage: shujing-006, lemma: 皮崑崙 }
- head: 斅
  reading: xiào
  zh: 教導。
  en: To teach.
  usage:
    - { passage: shujing-023, lemma: 惟斅學 }
- head: 氂
  reading: lí
  zh: 通「釐」，極小的長度；人名。
  en: A tiny unit of length (for 釐); a personal name.
  usage:
    - { passage: liji-027, lemma: 豪氂繆 }
    - { passage: zuo-209, lemma: 晏氂 }
- head: 肓
  reading: huāng
  zh: 心臟下方的膈膜處。
  en: The diaphragm region below the heart.
  usage:
    - { passage: zuo-164, lemma: 在肓之 }
- head: 雎
  reading: jū
  zh: 「雎鳩」，水鳥名，舊說即魚鷹。
  en: In 雎鳩, a water bird, traditionally the osprey.
  usage:
    - { passage: shijing-001, lemma: 關雎鳩 }
- head: 縈
  reading: yíng
  zh: 纏繞。
  en: To twine around.
  usage:
    - { passage: shijing-004, lemma: 藟縈之 }
- head: 襭
  reading: xié
  zh: 把衣襟掖在帶上兜物。
  en: To carry in a skirt tucked into the belt.
  usage:
    - { passage: shijing-008, lemma: 言襭之 }
- head: 憩
  reading: qì
  zh: 休息。
  en: To rest.
  usage:
    - { passage: shijing-016, lemma: 所憩 }
- head: 紽
  reading: tuó
  zh: 絲線的計數單位，一說衣縫。
  en: A count of silk threads, or a seam.
  usage:
    - { passage: shijing-018, lemma: 五紽 }
- head: 汜
  reading: sì
  zh: 分出後又流回的支流。
  en: A branch that rejoins its river.
  usage:
    - { passage: shijing-022, lemma: 有汜之 }
- head: 樕
  reading: sù
  zh: 「樸樕」，小樹。
  en: In 樸樕, scrub.
  usage:
    - { passage: shijing-023, lemma: 樸樕野 }
- head: 頏
  reading: háng
  zh: 鳥向下飛。
  en: To swoop down.
  usage:
    - { passage: shijing-028, lemma: 之頏之 }
- head: 霾
  reading: mái
  zh: 風捲塵土。
  en: A dust storm.
  usage:
    - { passage: shijing-030, lemma: 且霾惠 }
- head: 睍
  reading: xiàn
  zh: 「睍睆」，美好，一說鳴聲婉轉。
  en: In 睍睆, lovely to see or hear.
  usage:
    - { passage: shijing-032, lemma: 睍睆 }
- head: 旭
  reading: xù
  zh: 太陽初升。
  en: Rising, of the sun.
  usage:
    - { passage: shijing-034, lemma: 雁旭日 }
- head: 慉
  reading: xù
  zh: 愛惜，養。
  en: To cherish.
  usage:
    - { passage: shijing-035, lemma: 能慉反 }
- head: 泲
  reading: jǐ
  zh: 地名。
  en: A place name.
  usage:
    - { passage: shijing-039, lemma: 于泲飲 }
- head: 雱
  reading: pāng
  zh: 雪大貌。
  en: Falling heavily, of snow.
  usage:
    - { passage: shijing-041, lemma: 其雱 }
- head: 泚
  reading: cǐ
  zh: 鮮明。
  en: Bright and new.
  usage:
    - { passage: shijing-043, lemma: 有泚河 }
- head: 縐
  reading: zhòu
  zh: 有皺紋的細葛布。
  en: Fine crinkled kudzu cloth.
  usage:
    - { passage: shijing-047, lemma: 彼縐絺 }
- head: 袢
  reading: fán
  zh: 「紲袢」，暑天的貼身衣。
  en: In 紲袢, a summer undergarment.
  usage:
    - { passage: shijing-047, lemma: 紲袢也 }
- head: 倌
  reading: guān
  zh: 「倌人」，駕車的小臣。
  en: In 倌人, a groom.
  usage:
    - { passage: shijing-050, lemma: 彼倌人 }
- head: 蝃
  reading: dì
  zh: 「蝃蝀」，虹。
  en: In 蝃蝀, rainbow.
  usage:
    - { passage: shijing-051, lemma: 蝃蝀 }
- head: 蝱
  reading: méng
  zh: 貝母，藥草。
  en: Fritillary, a medicinal herb.
  usage:
    - { passage: shijing-054, lemma: 其蝱 }
- head: 薖
  reading: kē
  zh: 寬和。
  en: At ease, generous.
  usage:
    - { passage: shijing-056, lemma: 之薖 }
- head: 蠐
  reading: qí
  zh: 「蝤蠐」，白而長的天牛幼蟲。
  en: In 蝤蠐, a long white tree grub.
  usage:
    - { passage: shijing-057, lemma: 蝤蠐齒 }
- head: 倩
  reading: qiàn
  zh: 笑時面頰美好。
  en: Dimpling prettily.
  usage:
    - { passage: shijing-057, lemma: 笑倩兮 }
- head: 幩
  reading: fén
  zh: 馬嚼兩旁的綢飾。
  en: Ribbons on a horse’s bit.
  usage:
    - { passage: shijing-057, lemma: 朱幩鑣 }
- head: 氓
  reading: méng
  zh: 民，男子。
  en: A man of the people.
  usage:
    - { passage: shijing-058, lemma: 氓之 }
- head: 葚
  reading: shèn
  zh: 桑樹的果實。
  en: Mulberries.
  usage:
    - { passage: shijing-058, lemma: 桑葚 }
- head: 噎
  reading: yē
  zh: 咽喉堵塞。
  en: To choke.
  usage:
    - { passage: shijing-065, lemma: 如噎 }
- head: 佸
  reading: huó
  zh: 相會。
  en: To be reunited.
  usage:
    - { passage: shijing-066, lemma: 有佸雞 }
- head: 罿
  reading: chōng
  zh: 捕鳥的網。
  en: A bird net.
  usage:
    - { passage: shijing-070, lemma: 于罿 }
- head: 皦
  reading: jiǎo
  zh: 明亮。
  en: Bright.
  usage:
    - { passage: shijing-073, lemma: 如皦日 }
- head: 掤
  reading: bīng
  zh: 箭筒蓋。
  en: A quiver lid.
  usage:
    - { passage: shijing-078, lemma: 釋掤忌 }
- head: 丰
  reading: fēng
  zh: 容貌豐美。
  en: Handsome and well built.
  usage:
    - { passage: shijing-088, lemma: 之丰兮 }
- head: 娛
  reading: yú
  zh: 歡樂。
  en: To enjoy oneself.
  usage:
    - { passage: shijing-093, lemma: 與娛 }
- head: 瀏
  reading: liú
  zh: 水深而清。
  en: Deep and clear.
  usage:
    - { passage: shijing-095, lemma: 洧瀏其 }
- head: 丱
  reading: guàn
  zh: 兒童束髮成兩角。
  en: With hair in two childhood tufts.
  usage:
    - { passage: shijing-102, lemma: 角丱兮 }
- head: 偲
  reading: cāi
  zh: 多才，一說多鬚。
  en: Able, or full-bearded.
  usage:
    - { passage: shijing-103, lemma: 且偲 }
- head: 洳
  reading: rù
  zh: 「沮洳」，低濕之地。
  en: In 沮洳, marshy ground.
  usage:
    - { passage: shijing-108, lemma: 沮洳言 }
- head: 岵
  reading: hù
  zh: 有草木的山，一說無草木。
  en: A wooded hill; also read as a bare one.
  usage:
    - { passage: shijing-110, lemma: 彼岵兮 }
- head: 貆
  reading: huán
  zh: 幼貉，一說獾。
  en: A young raccoon dog, or a badger.
  usage:
    - { passage: shijing-112, lemma: 縣貆兮 }
- head: 巔
  reading: diān
  zh: 山頂。
  en: Summit.
  usage:
    - { passage: shijing-125, lemma: 之巔 }
- head: 獫
  reading: xiǎn
  zh: 長嘴獵犬。
  en: A long-muzzled hound.
  usage:
    - { passage: shijing-127, lemma: 載獫歇 }
- head: 騧
  reading: guā
  zh: 黑嘴的黃馬。
  en: A yellow horse with a black muzzle.
  usage:
    - { passage: shijing-128, lemma: 中騧驪 }
- head: 軜
  reading: nà
  zh: 驂馬內側的韁繩。
  en: The inner reins of the outer horses.
  usage:
    - { passage: shijing-128, lemma: 觼軜 }
- head: 錞
  reading: duì
  zh: 矛柄末端的金屬套。
  en: The butt cap of a spear.
  usage:
    - { passage: shijing-128, lemma: 鋈錞蒙 }
- head: 湄
  reading: méi
  zh: 水草相接的岸邊。
  en: The grassy edge of a river.
  usage:
    - { passage: shijing-129, lemma: 之湄 }
- head: 檖
  reading: suì
  zh: 山梨。
  en: Wild pear.
  usage:
    - { passage: shijing-132, lemma: 樹檖 }
- head: 泌
  reading: bì
  zh: 泉水。
  en: A flowing spring.
  usage:
    - { passage: shijing-138, lemma: 泌之 }
- head: 鷊
  reading: yì
  zh: 綬草。
  en: Lady’s tresses, a small orchid.
  usage:
    - { passage: shijing-142, lemma: 旨鷊 }
- head: 懮
  reading: yǒu
  zh: 「懮受」，體態舒緩。
  en: In 懮受, gentle and graceful.
  usage:
    - { passage: shijing-143, lemma: 舒懮受 }
- head: 菡
  reading: hàn
  zh: 「菡萏」，荷花。
  en: In 菡萏, lotus flower.
  usage:
    - { passage: shijing-145, lemma: 蒲菡萏 }
- head: 偈
  reading: jié
  zh: 疾馳。
  en: Speeding.
  usage:
    - { passage: shijing-149, lemma: 車偈兮 }
- head: 鬵
  reading: xín
  zh: 大鍋。
  en: A large pot.
  usage:
    - { passage: shijing-149, lemma: 釜鬵 }
- head: 薈
  reading: huì
  zh: 雲氣聚集。
  en: Massing, of clouds.
  usage:
    - { passage: shijing-151, lemma: 薈兮 }
- head: 葽
  reading: yāo
  zh: 草名，一說即遠志。
  en: A plant, perhaps milkwort.
  usage:
    - { passage: shijing-154, lemma: 秀葽五 }
- head: 莎
  reading: shā
  zh: 「莎雞」，紡織娘。
  en: In 莎雞, katydid.
  usage:
    - { passage: shijing-154, lemma: 月莎雞 }
- head: 綯
  reading: táo
  zh: 繩索。
  en: Rope.
  usage:
    - { passage: shijing-154, lemma: 索綯 }
- head: 拮
  reading: jié
  zh: 「拮据」，手操勞而僵。
  en: In 拮据, cramped with toil.
  usage:
    - { passage: shijing-155, lemma: 手拮据 }
- head: 蠋
  reading: zhú
  zh: 似蠶的桑蟲。
  en: A mulberry caterpillar.
  usage:
    - { passage: shijing-156, lemma: 者蠋烝 }
- head: 蛸
  reading: shāo
  zh: 「蠨蛸」，長腳蜘蛛。
  en: In 蠨蛸, a long-legged spider.
  usage:
    - { passage: shijing-156, lemma: 蠨蛸在 }
- head: 垤
  reading: dié
  zh: 蟻穴外的土堆。
  en: Anthill.
  usage:
    - { passage: shijing-156, lemma: 于垤婦 }
- head: 銶
  reading: qiú
  zh: 鑿類工具。
  en: A kind of chisel.
  usage:
    - { passage: shijing-157, lemma: 我銶 }
- head: 鱒
  reading: zūn
  zh: 赤眼鱒。
  en: Red-eyed carp.
  usage:
    - { passage: shijing-159, lemma: 魚鱒魴 }
- head: 恌
  reading: tiāo
  zh: 輕薄。
  en: Frivolous.
  usage:
    - { passage: shijing-161, lemma: 不恌君 }
- head: 倭
  reading: wēi
  zh: 「倭遲」，迂迴遙遠。
  en: In 倭遲, long and winding.
  usage:
    - { passage: shijing-162, lemma: 道倭遲 }
- head: 羜
  reading: zhù
  zh: 小羊。
  en: Lamb.
  usage:
    - { passage: shijing-165, lemma: 肥羜以 }
- head: 鯊
  reading: shā
  zh: 吹沙小魚。
  en: Sand goby.
  usage:
    - { passage: shijing-170, lemma: 鱨鯊 }
- head: 枸
  reading: jǔ
  zh: 枳椇樹。
  en: Raisin tree.
  usage:
    - { passage: shijing-172, lemma: 有枸北 }
- head: 輊
  reading: zhì
  zh: 車前低後高。
  en: Dipping in front, of a carriage.
  usage:
    - { passage: shijing-177, lemma: 如輊如 }
- head: 鉦
  reading: zhēng
  zh: 行軍用的有柄銅鐘。
  en: A military handbell.
  usage:
    - { passage: shijing-178, lemma: 止鉦人 }
- head: 藿
  reading: huò
  zh: 豆葉。
  en: Bean leaves.
  usage:
    - { passage: shijing-186, lemma: 場藿 }
- head: 葍
  reading: fú
  zh: 蔓生野菜，根可食。
  en: Bindweed with edible roots.
  usage:
    - { passage: shijing-188, lemma: 其葍 }
- head: 傭
  reading: chōng
  zh: 公平。
  en: Fair.
  usage:
    - { passage: shijing-191, lemma: 不傭降 }
- head: 癙
  reading: shǔ
  zh: 憂悶成病。
  en: Sick with worry.
  usage:
    - { passage: shijing-192, lemma: 心癙憂 }
- head: 蜴
  reading: yì
  zh: 蜥蜴。
  en: Lizard.
  usage:
    - { passage: shijing-192, lemma: 虺蜴 }
- head: 烕
  reading: miè
  zh: 同「滅」。
  en: To destroy (same as 滅).
  usage:
    - { passage: shijing-192, lemma: 姒烕之 }
- head: 炤
  reading: zhuó
  zh: 明顯。
  en: Plain to see.
  usage:
    - { passage: shijing-192, lemma: 之炤 }
- head: 棸
  reading: zōu
  zh: 姓氏。
  en: A surname.
  usage:
    - { passage: shijing-193, lemma: 棸子 }
- head: 煽
  reading: shān
  zh: 氣焰熾盛。
  en: Blazing with power.
  usage:
    - { passage: shijing-193, lemma: 妻煽方 }
- head: 勩
  reading: yì
  zh: 勞苦。
  en: Toil.
  usage:
    - { passage: shijing-194, lemma: 我勩 }
- head: 蛉
  reading: líng
  zh: 「螟蛉」，桑上的青蟲。
  en: In 螟蛉, a mulberry caterpillar.
  usage:
    - { passage: shijing-196, lemma: 螟蛉有 }
- head: 鸒
  reading: yù
  zh: 寒鴉。
  en: Jackdaw.
  usage:
    - { passage: shijing-197, lemma: 彼鸒斯 }
- head: 涵
  reading: hán
  zh: 容納。
  en: To admit, tolerate.
  usage:
    - { passage: shijing-198, lemma: 既涵 }
- head: 毚
  reading: chán
  zh: 狡猾。
  en: Wily.
  usage:
    - { passage: shijing-198, lemma: 躍毚兔 }
- head: 攪
  reading: jiǎo
  zh: 擾亂。
  en: To disturb.
  usage:
    - { passage: shijing-199, lemma: 祇攪我 }
- head: 哆
  reading: chǐ
  zh: 張大口。
  en: Gaping.
  usage:
    - { passage: shijing-200, lemma: 哆兮 }
- head: 潸
  reading: shān
  zh: 流淚貌。
  en: Tearfully.
  usage:
    - { passage: shijing-203, lemma: 之潸焉 }
- head: 璲
  reading: suì
  zh: 佩帶的瑞玉。
  en: A jade pendant.
  usage:
    - { passage: shijing-203, lemma: 佩璲不 }
- head: 艽
  reading: qiú
  zh: 荒遠。
  en: Remote and wild.
  usage:
    - { passage: shijing-207, lemma: 于艽野 }
- head: 妯
  reading: chōu
  zh: 心動不安。
  en: Agitated.
  usage:
    - { passage: shijing-208, lemma: 且妯 }
- head: 霂
  reading: mù
  zh: 「霡霂」，小雨。
  en: In 霡霂, drizzle.
  usage:
    - { passage: shijing-210, lemma: 霡霂既 }
- head: 渰
  reading: yǎn
  zh: 雲興起。
  en: Gathering, of clouds.
  usage:
    - { passage: shijing-212, lemma: 有渰萋 }
- head: 珌
  reading: bì
  zh: 刀鞘末端的玉飾。
  en: The jade tip of a scabbard.
  usage:
    - { passage: shijing-213, lemma: 有珌 }
- head: 鷮
  reading: jiāo
  zh: 長尾野雞。
  en: A long-tailed pheasant.
  usage:
    - { passage: shijing-218, lemma: 維鷮 }
- head: 俄
  reading: é
  zh: 傾斜。
  en: Askew.
  usage:
    - { passage: shijing-220, lemma: 之俄屢 }
- head: 纚
  reading: lí
  zh: 繫船的繩索。
  en: A mooring rope.
  usage:
    - { passage: shijing-222, lemma: 紼纚維 }
- head: 饇
  reading: yù
  zh: 飽。
  en: Sated.
  usage:
    - { passage: shijing-223, lemma: 宜饇如 }
- head: 襜
  reading: chān
  zh: 圍裙。
  en: Apron.
  usage:
    - { passage: shijing-226, lemma: 一襜 }
- head: 烘
  reading: hōng
  zh: 燒火。
  en: To burn.
  usage:
    - { passage: shijing-229, lemma: 卬烘于 }
- head: 鶖
  reading: qiū
  zh: 禿鶖，大水鳥。
  en: Adjutant stork.
  usage:
    - { passage: shijing-229, lemma: 有鶖在 }
- head: 棧
  reading: zhàn
  zh: 簡陋的役車，一說車高貌。
  en: A rough work cart; also read as tall.
  usage:
    - { passage: shijing-234, lemma: 有棧之 }
- head: 俔
  reading: qiàn
  zh: 好比。
  en: To be like.
  usage:
    - { passage: shijing-236, lemma: 子俔天 }
- head: 駾
  reading: tuì
  zh: 驚慌奔逃。
  en: To bolt.
  usage:
    - { passage: shijing-237, lemma: 夷駾矣 }
- head: 栵
  reading: liè
  zh: 叢生小樹，一說小栗。
  en: Scrub, or dwarf chestnut.
  usage:
    - { passage: shijing-241, lemma: 其栵 }
- head: 串
  reading: guàn
  zh: 「串夷」，西方部族，即混夷。
  en: In 串夷, a western people, also called 混夷.
  usage:
    - { passage: shijing-241, lemma: 德串夷 }
- head: 樅
  reading: cōng
  zh: 鐘架上的崇牙。
  en: Toothed pegs on a bell frame.
  usage:
    - { passage: shijing-242, lemma: 維樅賁 }
- head: 嶷
  reading: nì
  zh: 幼而有識。
  en: Discerning, of a child.
  usage:
    - { passage: shijing-245, lemma: 克嶷以 }
- head: 蹂
  reading: róu
  zh: 踩搓穀粒。
  en: To tread or rub grain.
  usage:
    - { passage: shijing-245, lemma: 或蹂 }
- head: 醓
  reading: tǎn
  zh: 多汁的肉醬。
  en: Juicy meat sauce.
  usage:
    - { passage: shijing-246, lemma: 醓醢 }
- head: 咢
  reading: è
  zh: 只擊鼓而不唱。
  en: To drum without singing.
  usage:
    - { passage: shijing-246, lemma: 或咢 }
- head: 祺
  reading: qí
  zh: 吉祥。
  en: Good fortune.
  usage:
    - { passage: shijing-246, lemma: 維祺以 }
- head: 壼
  reading: kǔn
  zh: 宮中巷道，引申為廣大、齊整。
  en: A palace lane; hence broad or orderly.
  usage:
    - { passage: shijing-247, lemma: 之壼 }
- head: 巘
  reading: yǎn
  zh: 小山。
  en: A hill.
  usage:
    - { passage: shijing-250, lemma: 在巘復 }
- head: 伴
  reading: pàn
  zh: 「伴奐」，閒適。
  en: In 伴奐, at leisure.
  usage:
    - { passage: shijing-252, lemma: 伴奐 }
- head: 惽
  reading: hūn
  zh: 「惽怓」，喧鬧作亂。
  en: In 惽怓, rowdy.
  usage:
    - { passage: shijing-253, lemma: 謹惽怓 }
- head: 懠
  reading: qí
  zh: 憤怒。
  en: Angry.
  usage:
    - { passage: shijing-254, lemma: 方懠無 }
- head: 屎
  reading: xī
  zh: 「殿屎」，呻吟。
  en: In 殿屎, to groan.
  usage:
    - { passage: shijing-254, lemma: 殿屎則 }
- head: 掊
  reading: póu
  zh: 「掊克」，搜刮，一說自誇好勝。
  en: In 掊克, extortionate, or boastful.
  usage:
    - { passage: shijing-255, lemma: 是掊克 }
- head: 螗
  reading: táng
  zh: 蟬的一種。
  en: A kind of cicada.
  usage:
    - { passage: shijing-255, lemma: 如螗如 }
- head: 捫
  reading: mén
  zh: 按住。
  en: To hold.
  usage:
    - { passage: shijing-256, lemma: 莫捫朕 }
- head: 痻
  reading: mín
  zh: 病苦。
  en: Affliction.
  usage:
    - { passage: shijing-257, lemma: 覯痻孔 }
- head: 魃
  reading: bá
  zh: 旱神。
  en: The drought demon.
  usage:
    - { passage: shijing-258, lemma: 旱魃為 }
- head: 鞃
  reading: hóng
  zh: 車軾中段裹的皮革。
  en: Leather binding on a chariot rail.
  usage:
    - { passage: shijing-261, lemma: 鞹鞃淺 }
- head: 厄
  reading: è
  zh: 通「軛」，馬頸上的駕具。
  en: Yoke (for 軛).
  usage:
    - { passage: shijing-261, lemma: 金厄 }
- head: 濆
  reading: fén
  zh: 水邊高地。
  en: A high riverbank.
  usage:
    - { passage: shijing-263, lemma: 淮濆仍 }
- head: 訌
  reading: hòng
  zh: 爭鬥潰亂。
  en: Strife.
  usage:
    - { passage: shijing-265, lemma: 內訌 }
- head: 疊
  reading: dié
  zh: 通「慴」，畏懼。
  en: To fear (for 慴).
  usage:
    - { passage: shijing-273, lemma: 震疊 }
- head: 界
  reading: jiè
  zh: 疆界。
  en: Boundary.
  usage:
    - { passage: shijing-275, lemma: 爾界陳 }
- head: 錢
  reading: jiǎn
  zh: 鏟類農具。
  en: A spade.
  usage:
    - { passage: shijing-276, lemma: 乃錢鎛 }
- head: 仔
  reading: zī
  zh: 「仔肩」，所負的責任。
  en: In 仔肩, a burden of duty.
  usage:
    - { passage: shijing-288, lemma: 時仔肩 }
- head: 螫
  reading: shì
  zh: 毒蟲刺人。
  en: To sting.
  usage:
    - { passage: shijing-289, lemma: 辛螫 }
- head: 傑
  reading: jié
  zh: 先長出的壯苗。
  en: The tallest seedlings.
  usage:
    - { passage: shijing-290, lemma: 其傑 }
- head: 饟
  reading: xiǎng
  zh: 同「餉」，送到田間的飯。
  en: Food brought to the fields (same as 餉).
  usage:
    - { passage: shijing-291, lemma: 其饟伊 }
- head: 紑
  reading: fóu
  zh: 衣服潔淨鮮明。
  en: Spotless, of clothes.
  usage:
    - { passage: shijing-292, lemma: 其紑載 }
- head: 鼒
  reading: zī
  zh: 小鼎。
  en: A small cauldron.
  usage:
    - { passage: shijing-292, lemma: 及鼒 }
- head: 驈
  reading: yù
  zh: 胯間白的黑馬。
  en: A black horse white between the thighs.
  usage:
    - { passage: shijing-297, lemma: 有驈有 }
- head: 驒
  reading: tuó
  zh: 有鱗狀斑紋的青黑馬。
  en: A dark horse with scalelike dapples.
  usage:
    - { passage: shijing-297, lemma: 有驒有 }
- head: 驔
  reading: diàn
  zh: 小腿有長白毛的馬。
  en: A horse with long white hair on its shins.
  usage:
    - { passage: shijing-297, lemma: 有驔有 }
- head: 茆
  reading: mǎo
  zh: 蓴菜。
  en: Water shield, an edible plant.
  usage:
    - { passage: shijing-299, lemma: 其茆 }
- head: 憬
  reading: jǐng
  zh: 遠行貌，一說覺悟。
  en: From afar, or coming to one’s senses.
  usage:
    - { passage: shijing-299, lemma: 憬彼 }
- head: 侐
  reading: xù
  zh: 清靜。
  en: Still.
  usage:
    - { passage: shijing-300, lemma: 有侐實 }
- head: 楅
  reading: bī
  zh: 「楅衡」，縛在牛角上的橫木。
  en: In 楅衡, a bar tied across a bull’s horns.
  usage:
    - { passage: shijing-300, lemma: 而楅衡 }
- head: 糦
  reading: chì
  zh: 祭祀用的黍稷。
  en: Sacrificial grain.
  usage:
    - { passage: shijing-303, lemma: 大糦是 }
- head: 戁
  reading: nǎn
  zh: 恐懼。
  en: Afraid.
  usage:
    - { passage: shijing-304, lemma: 不戁不 }
- head: 罙
  reading: mí
  zh: 深入。
  en: Deeply.
  usage:
    - { passage: shijing-305, lemma: 罙入 }
- head: 檢
  reading: jiǎn
  zh: 約束。
  en: To discipline.
  usage:
    - { passage: shujing-013, lemma: 備檢身 }
- head: 簣
  reading: kuì
  zh: 盛土的竹筐。
  en: A basket for earth.
  usage:
    - { passage: shujing-033, lemma: 一簣 }
- head: 豪
  reading: háo
  zh: 通「毫」，極小的長度。
  en: A hair’s breadth (for 毫).
  usage:
    - { passage: liji-027, lemma: 若豪氂 }
- head: 蠖
  reading: huò
  zh: 「尺蠖」，屈伸而行的蟲。
  en: In 尺蠖, inchworm.
  usage:
    - { passage: zhouyi-066, lemma: 尺蠖之 }
