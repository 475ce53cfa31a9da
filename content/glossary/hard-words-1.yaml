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
    - { passage: zuo-163, lemma: 齊頃公 }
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
  reading: xuān
  zh: 人名；威儀顯著。
  en: A personal name; imposing.
  usage:
    - { passage: zuo-100, lemma: 元咺自 }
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
  zh: 切割，治骨器；迫近。
  en: To cut, to work bone; close.
  usage:
    - { passage: liji-043, lemma: 如切如 }
    - { passage: zhouyi-023, lemma: 膚切近 }
- head: 切
  reading: qiē
  zh: 切削骨器。
  en: To cut bone into shape.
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
