- head: 奮
  reading: fèn
  zh: 振起，發揚；展翅。
  en: To rouse, burst forth; to spread the wings.
  usage:
    - { passage: zhouyi-016, lemma: 地奮豫 }
    - { passage: shijing-026, lemma: 能奮飛 }
- head: 戲
  reading: xì
  zh: 嬉戲，開玩笑。
  en: To play, jest.
  usage:
    - { passage: shijing-055, lemma: 善戲謔 }
- head: 戲
  reading: xī
  zh: 地名、人名用字。
  en: Used in place and personal names.
  usage:
    - { passage: zuo-251, lemma: 于戲陽 }
    - { passage: zuo-239, lemma: 伯戲其 }
- head: 戲
  reading: hū
  zh: 「於戲」，同「嗚呼」，嘆詞。
  en: In 於戲, ah!
  usage:
    - { passage: liji-043, lemma: 於戲 }
- head: 環
  reading: huán
  zh: 玉環，環形物；圍繞；人名。
  en: A jade ring, a ring; to encircle; a personal name.
  usage:
    - { passage: zuo-286, lemma: 一環一 }
    - { passage: zuo-203, lemma: 侯環卒 }
- head: 楊
  reading: yáng
  zh: 楊樹，蒲柳；氏名。
  en: Poplar or willow; a clan name.
  usage:
    - { passage: shijing-167, lemma: 矣楊柳 }
    - { passage: zuo-280, lemma: 及楊食 }
- head: 姒
  reading: sì
  zh: 夏禹後裔的姓，多見於婦女稱號。
  en: Si, the clan name of Yu’s descendants, mostly in women’s names.
  usage:
    - { passage: shijing-240, lemma: 大姒嗣 }
- head: 芮
  reading: ruì
  zh: 姬姓國名。
  en: The state of Rui.
  usage:
    - { passage: shijing-237, lemma: 虞芮質 }
- head: 旬
  reading: xún
  zh: 十天；均等，周遍。
  en: Ten days; equal, even.
  usage:
    - { passage: shujing-008, lemma: 十旬弗 }
    - { passage: zhouyi-055, lemma: 雖旬无 }
- head: 旬
  reading: jūn
  zh: 通「均」，同等。
  en: Equally (for 均).
  usage:
    - { passage: liji-013, lemma: 子旬而 }
- head: 籍
  reading: jí
  zh: 典籍；徵稅；晉國氏名。
  en: Records; to levy tax; a clan name in Jin.
  usage:
    - { passage: liji-010, lemma: 禮籍入 }
    - { passage: shijing-261, lemma: 實籍 }
    - { passage: zuo-259, lemma: 曰籍父 }
- head: 閱
  reading: yuè
  zh: 查核，檢閱；容納。
  en: To examine, review; to find acceptance.
  usage:
    - { passage: shujing-055, lemma: 倍閱實 }
    - { passage: shijing-035, lemma: 不閱遑 }
- head: 組
  reading: zǔ
  zh: 編織的絲帶。
  en: A woven silk band.
  usage:
    - { passage: shijing-038, lemma: 如組 }
- head: 狂
  reading: kuáng
  zh: 瘋狂，狂妄。
  en: Mad, reckless.
  usage:
    - { passage: liji-022, lemma: 若狂賜 }
- head: 巷
  reading: xiàng
  zh: 里中的道路。
  en: A lane.
  usage:
    - { passage: shijing-077, lemma: 田巷無 }
- head: 裼
  reading: xī
  zh: 敞開外衣露出裘上的罩衣；袒露上身。
  en: To open the outer robe and show the one over the furs; to bare the torso.
  usage:
    - { passage: liji-014, lemma: 之裼也 }
    - { passage: shijing-078, lemma: 襢裼暴 }
- head: 裼
  reading: tì
  zh: 嬰兒的包被。
  en: Swaddling clothes.
  usage:
    - { passage: shijing-189, lemma: 之裼載 }
- head: 狼
  reading: láng
  zh: 狼。
  en: Wolf.
  usage:
    - { passage: zuo-134, lemma: 曰狼子 }
- head: 稼
  reading: jià
  zh: 種穀；莊稼。
  en: To sow; crops.
  usage:
    - { passage: shijing-112, lemma: 不稼不 }
    - { passage: liji-006, lemma: 禾稼不 }
- head: 枕
  reading: zhěn
  zh: 枕頭；以頭枕物。
  en: A pillow; to rest the head on.
  usage:
    - { passage: shijing-124, lemma: 角枕粲 }
    - { passage: liji-023, lemma: 苫枕凷 }
- head: 枕
  reading: zhèn
  zh: 把頭靠在物上。
  en: To pillow the head on.
  usage:
    - { passage: zuo-213, lemma: 舍枕轡 }
- head: 櫟
  reading: lì
  zh: 櫟樹；地名。
  en: Oak; a place name.
  usage:
    - { passage: shijing-132, lemma: 苞櫟隰 }
    - { passage: zuo-048, lemma: 及櫟為 }
- head: 憲
  reading: xiàn
  zh: 法度，典範；效法。
  en: Law, model; to take as a model.
  usage:
    - { passage: shijing-177, lemma: 為憲 }
- head: 憲
  reading: xiǎn
  zh: 「憲憲」，同「顯顯」，顯明。
  en: In 憲憲, illustrious.
  usage:
    - { passage: liji-032, lemma: 子憲憲 }
- head: 憲
  reading: xuān
  zh: 通「軒」，抬起。
  en: To raise (for 軒).
  usage:
    - { passage: liji-020, lemma: 右憲左 }
- head: 約
  reading: yuē
  zh: 簡約；窮困；纏束；約定。
  en: Sparing; hardship; to bind; to agree.
  usage:
    - { passage: liji-031, lemma: 子約言 }
    - { passage: zuo-291, lemma: 以約為 }
    - { passage: shijing-178, lemma: 止約軝 }
- head: 曠
  reading: kuàng
  zh: 空闊；荒廢；晉樂師名。
  en: Open, empty; to neglect; Kuang, a music master of Jin.
  usage:
    - { passage: shijing-234, lemma: 彼曠野 }
    - { passage: shujing-004, lemma: 無曠庶 }
    - { passage: zuo-202, lemma: 師曠曰 }
- head: 悖
  reading: bèi
  zh: 違逆，悖亂。
  en: To conflict; perverse.
  usage:
    - { passage: liji-032, lemma: 相悖小 }
    - { passage: zuo-106, lemma: 有悖心 }
- head: 悖
  reading: bó
  zh: 通「勃」，興盛貌。
  en: Vigorously (for 勃).
  usage:
    - { passage: zuo-043, lemma: 也悖焉 }
- head: 朽
  reading: xiǔ
  zh: 腐爛。
  en: To decay.
  usage:
    - { passage: shujing-008, lemma: 若朽索 }
- head: 紂
  reading: zhòu
  zh: 商朝末代君主。
  en: Zhòu, last king of the Shang.
  usage:
    - { passage: liji-011, lemma: 伐紂 }
- head: 駒
  reading: jū
  zh: 少壯的馬；人名。
  en: A colt; a personal name.
  usage:
    - { passage: shijing-186, lemma: 白駒賁 }
    - { passage: zuo-107, lemma: 萊駒為 }
- head: 蔽
  reading: bì
  zh: 遮蔽，屏障；判決；「蔽芾」，枝葉茂密。
  en: To hide, a screen; to judge; in 蔽芾, leafy.
  usage:
    - { passage: shujing-012, lemma: 敢蔽罪 }
    - { passage: shijing-016, lemma: 蔽芾 }
- head: 據
  reading: jù
  zh: 依靠，按著；人名。
  en: To lean on, press on; a personal name.
  usage:
    - { passage: shijing-026, lemma: 以據 }
    - { passage: zuo-297, lemma: 丘據曰 }
- head: 落
  reading: luò
  zh: 凋落；落成，開始；「殂落」，死。
  en: To fall; to inaugurate, begin; in 殂落, to die.
  usage:
    - { passage: shijing-058, lemma: 未落其 }
    - { passage: shujing-002, lemma: 殂落 }
- head: 瓜
  reading: guā
  zh: 瓜；「木瓜」，果名。
  en: Melon; in 木瓜, quince.
  usage:
    - { passage: liji-014, lemma: 核瓜祭 }
    - { passage: shijing-064, lemma: 木瓜報 }
- head: 緇
  reading: zī
  zh: 黑色。
  en: Black.
  usage:
    - { passage: shijing-075, lemma: 緇衣 }
- head: 雜
  reading: zá
  zh: 混合，錯雜。
  en: Mixed, assorted.
  usage:
    - { passage: zhouyi-066, lemma: 相雜故 }
- head: 霜
  reading: shuāng
  zh: 霜。
  en: Frost.
  usage:
    - { passage: shijing-129, lemma: 為霜 }
- head: 苞
  reading: bāo
  zh: 草木叢生；根幹；可編鞋的草。
  en: Growing in clumps; rootstock; a rush for sandals.
  usage:
    - { passage: shijing-153, lemma: 彼苞稂 }
    - { passage: zhouyi-066, lemma: 于苞桑 }
    - { passage: liji-002, lemma: 苞屨 }
- head: 貺
  reading: kuàng
  zh: 賜予，恩惠。
  en: To bestow; a favor.
  usage:
    - { passage: shijing-175, lemma: 心貺之 }
    - { passage: zuo-247, lemma: 受貺矣 }
- head: 迷
  reading: mí
  zh: 迷路；迷亂。
  en: To lose the way; confused.
  usage:
    - { passage: zuo-305, lemma: 宵迷陽 }
    - { passage: shijing-191, lemma: 不迷 }
- head: 誨
  reading: huì
  zh: 教導；誘使。
  en: To instruct; to invite.
  usage:
    - { passage: zuo-228, lemma: 產誨之 }
    - { passage: zhouyi-065, lemma: 藏誨盜 }
- head: 脯
  reading: fǔ
  zh: 乾肉。
  en: Dried meat.
  usage:
    - { passage: liji-011, lemma: 以脯醢 }
- head: 溺
  reading: nì
  zh: 淹沒；沉迷；人名。
  en: To drown; dissolute; a personal name.
  usage:
    - { passage: zuo-329, lemma: 曰溺人 }
    - { passage: liji-020, lemma: 其溺音 }
    - { passage: zuo-035, lemma: 春溺會 }
- head: 瞽
  reading: gǔ
  zh: 盲人，盲樂師；「瞽瞍」，舜父。
  en: A blind man or musician; in 瞽瞍, Shun’s father.
  usage:
    - { passage: shijing-280, lemma: 有瞽有 }
    - { passage: zuo-250, lemma: 于瞽瞍 }
- head: 幹
  reading: gàn
  zh: 主幹，桿；治理，匡正。
  en: Trunk, shaft; to manage, set right.
  usage:
    - { passage: zuo-249, lemma: 之幹也 }
    - { passage: zhouyi-018, lemma: 五幹父 }
- head: 螽
  reading: zhōng
  zh: 蝗類昆蟲；蝗災。
  en: Locust, grasshopper; a locust plague.
  usage:
    - { passage: shijing-005, lemma: 螽斯 }
    - { passage: zuo-317, lemma: 月螽季 }
- head: 條
  reading: tiáo
  zh: 枝條；條理；長；地名。
  en: A branch; order; drawn out; a place name.
  usage:
    - { passage: liji-033, lemma: 于條枚 }
    - { passage: shujing-018, lemma: 有條而 }
    - { passage: shijing-069, lemma: 條其歗矣遇 }
- head: 條
  reading: tiāo
  zh: 修剪、採取枝葉。
  en: To prune, strip branches.
  usage:
    - { passage: shijing-154, lemma: 月條桑 }
- head: 綠
  reading: lǜ
  zh: 綠色。
  en: Green.
  usage:
    - { passage: shijing-027, lemma: 綠兮 }
- head: 綠
  reading: lù
  zh: 通「菉」，藎草，可染黃。
  en: A grass used for yellow dye (for 菉).
  usage:
    - { passage: shijing-226, lemma: 采綠不 }
- head: 綠
  reading: jiǎo
  zh: 舊讀為「角」，棺內的角落。
  en: Traditionally read as 角, a corner of the coffin.
  usage:
    - { passage: liji-023, lemma: 于綠中 }
- head: 淇
  reading: qí
  zh: 衛國水名。
  en: The Qi River in Wey.
  usage:
    - { passage: shijing-059, lemma: 左淇水 }
- head: 彤
  reading: tóng
  zh: 朱紅色。
  en: Vermilion.
  usage:
    - { passage: shijing-175, lemma: 彤弓 }
- head: 縞
  reading: gǎo
  zh: 白色生絹。
  en: Plain white silk.
  usage:
    - { passage: shijing-093, lemma: 縞衣 }
- head: 突
  reading: tū
  zh: 忽然；人名。
  en: Suddenly; a personal name.
  usage:
    - { passage: shijing-102, lemma: 兮突而 }
    - { passage: zuo-067, lemma: 狐突御 }
- head: 廷
  reading: tíng
  zh: 朝廷；庭院。
  en: The court; a courtyard.
  usage:
    - { passage: liji-025, lemma: 朝廷同 }
    - { passage: shijing-115, lemma: 有廷內 }
- head: 暇
  reading: xiá
  zh: 空閒。
  en: Leisure.
  usage:
    - { passage: shijing-165, lemma: 我暇矣 }
- head: 瓦
  reading: wǎ
  zh: 陶器，瓦片；紡錘；地名。
  en: Pottery, tile; a spindle whorl; a place name.
  usage:
    - { passage: liji-042, lemma: 而瓦合 }
    - { passage: shijing-189, lemma: 之瓦 }
    - { passage: zuo-295, lemma: 于瓦 }
- head: 仰
  reading: yǎng
  zh: 抬頭向上；仰慕。
  en: To look up; to look up to.
  usage:
    - { passage: zuo-303, lemma: 高仰驕 }
    - { passage: shijing-218, lemma: 山仰止 }
- head: 熙
  reading: xī
  zh: 光明；興盛；和樂。
  en: Bright; to flourish; joyous.
  usage:
    - { passage: shijing-288, lemma: 緝熙于 }
    - { passage: shujing-003, lemma: 惟熙 }
    - { passage: zuo-225, lemma: 哉熙熙 }
- head: 鈞
  reading: jūn
  zh: 通「均」，相等；三十斤。
  en: Equal (for 均); a weight of thirty catties.
  usage:
    - { passage: zuo-237, lemma: 德鈞以 }
    - { passage: shujing-008, lemma: 和鈞王 }
- head: 鞏
  reading: gǒng
  zh: 束緊，鞏固；氏名。
  en: To bind fast, make firm; a clan name.
  usage:
    - { passage: zhouyi-049, lemma: 九鞏用 }
    - { passage: zuo-143, lemma: 使鞏朔 }
- head: 疇
  reading: chóu
  zh: 田地；誰；同類，種類。
  en: Fields; who; companions, a category.
  usage:
    - { passage: zuo-228, lemma: 田疇子 }
    - { passage: shujing-008, lemma: 將疇依 }
    - { passage: zhouyi-012, lemma: 咎疇離 }
- head: 潦
  reading: lǎo
  zh: 雨後的積水、流水。
  en: Standing or running rainwater.
  usage:
    - { passage: liji-006, lemma: 水潦敗 }
    - { passage: shijing-015, lemma: 行潦 }
- head: 閔
  reading: mǐn
  zh: 憂患；憂念；諡號。
  en: Affliction; to grieve for; a posthumous name.
  usage:
    - { passage: shijing-026, lemma: 覯閔既 }
    - { passage: shujing-044, lemma: 用閔于 }
- head: 籥
  reading: yuè
  zh: 舞者所執的管樂器；鎖鑰。
  en: A flute held by dancers; a lock or key.
  usage:
    - { passage: shijing-038, lemma: 執籥右 }
    - { passage: shujing-034, lemma: 啟籥見 }
- head: 膚
  reading: fū
  zh: 皮膚，肉；膚淺；大，美。
  en: Skin, flesh; shallow; great, fine.
  usage:
    - { passage: shijing-057, lemma: 荑膚如 }
    - { passage: shujing-018, lemma: 險膚予 }
- head: 鬯
  reading: chàng
  zh: 祭祀用的香酒；通「韔」，收弓入袋。
  en: Fragrant sacrificial wine; to case a bow (for 韔).
  usage:
    - { passage: liji-012, lemma: 用鬯臭 }
    - { passage: shijing-078, lemma: 抑鬯弓 }
- head: 寺
  reading: sì
  zh: 「寺人」，宮中近侍，宦官。
  en: In 寺人, a palace attendant or eunuch.
  usage:
    - { passage: shijing-126, lemma: 子寺人 }
- head: 肺
  reading: fèi
  zh: 肺臟。
  en: Lungs.
  usage:
    - { passage: liji-006, lemma: 先肺 }
- head: 肺
  reading: pèi
  zh: 「肺肺」，茂盛。
  en: In 肺肺, luxuriant.
  usage:
    - { passage: shijing-140, lemma: 葉肺肺 }
- head: 晝
  reading: zhòu
  zh: 白天。
  en: Daytime.
  usage:
    - { passage: shijing-154, lemma: 晝爾 }
- head: 湛
  reading: zhàn
  zh: 「湛湛」，露水濃重；水名。
  en: In 湛湛, heavy, of dew; a river name.
  usage:
    - { passage: shijing-174, lemma: 湛湛 }
    - { passage: zuo-200, lemma: 于湛阪 }
- head: 湛
  reading: dān
  zh: 歡樂，沉迷。
  en: To delight or indulge in.
  usage:
    - { passage: shijing-220, lemma: 其湛 }
    - { passage: shijing-256, lemma: 荒湛于 }
- head: 湛
  reading: jiān
  zh: 浸泡。
  en: To steep.
  usage:
    - { passage: liji-013, lemma: 理湛諸 }
- head: 誦
  reading: sòng
  zh: 誦讀，吟唱；詩篇。
  en: To recite, chant; a poem.
  usage:
    - { passage: liji-008, lemma: 春誦夏 }
    - { passage: shijing-191, lemma: 作誦以 }
- head: 麋
  reading: mí
  zh: 麋鹿。
  en: Milu deer.
  usage:
    - { passage: zuo-143, lemma: 麋興 }
- head: 麋
  reading: méi
  zh: 通「湄」，水邊。
  en: Water’s edge (for 湄).
  usage:
    - { passage: shijing-198, lemma: 之麋 }
- head: 黼
  reading: fǔ
  zh: 黑白相間的斧形花紋。
  en: A black and white axe pattern.
  usage:
    - { passage: shijing-222, lemma: 及黼 }
- head: 輯
  reading: jí
  zh: 和睦，安定；收斂。
  en: To harmonize, pacify; to gather in.
  usage:
    - { passage: zuo-247, lemma: 以輯寧 }
    - { passage: shujing-002, lemma: 輯五 }
- head: 訪
  reading: fǎng
  zh: 諮詢。
  en: To consult.
  usage:
    - { passage: shujing-032, lemma: 王訪于 }
- head: 遐
  reading: xiá
  zh: 遠；通「何」，怎麼。
  en: Far; how (for 何).
  usage:
    - { passage: shujing-016, lemma: 陟遐必 }
    - { passage: zuo-162, lemma: 子遐不 }
- head: 抱
  reading: bào
  zh: 懷抱。
  en: To hold in the arms.
  usage:
    - { passage: shijing-256, lemma: 既抱子 }
- head: 隅
  reading: yú
  zh: 角落，邊角。
  en: A corner.
  usage:
    - { passage: shijing-042, lemma: 城隅 }
- head: 松
  reading: sōng
  zh: 松樹。
  en: Pine.
  usage:
    - { passage: shijing-305, lemma: 松桷 }
- head: 扶
  reading: fú
  zh: 攙扶；「扶蘇」，樹名。
  en: To support; in 扶蘇, a tree.
  usage:
    - { passage: zuo-214, lemma: 妻扶其 }
    - { passage: shijing-084, lemma: 有扶蘇 }
- head: 扶
  reading: fū
  zh: 四指併排的寬度。
  en: The width of four fingers.
  usage:
    - { passage: liji-041, lemma: 五扶堂 }
- head: 扶
  reading: pú
  zh: 「扶伏」、「扶服」，同「匍匐」。
  en: In 扶伏 and 扶服, to crawl.
  usage:
    - { passage: zuo-269, lemma: 扶伏 }
    - { passage: liji-004, lemma: 喪扶服 }
- head: 閑
  reading: xián
  zh: 熟習；防範；「閑閑」，從容。
  en: Well trained; to restrain; in 閑閑, leisurely.
  usage:
    - { passage: liji-029, lemma: 事閑也 }
    - { passage: shujing-052, lemma: 心閑之 }
    - { passage: shijing-111, lemma: 者閑閑 }
- head: 拔
  reading: bá
  zh: 拔出；急促；箭尾。
  en: To pull out; hurried; an arrow’s nock.
  usage:
    - { passage: zhouyi-012, lemma: 曰拔茅 }
    - { passage: liji-020, lemma: 不拔極 }
    - { passage: shijing-127, lemma: 舍拔則 }
- head: 缺
  reading: quē
  zh: 殘缺；人名。
  en: To chip, be lacking; a personal name.
  usage:
    - { passage: shijing-157, lemma: 又缺我 }
    - { passage: zuo-139, lemma: 郤缺帥 }
- head: 驟
  reading: zhòu
  zh: 屢次；奔馳。
  en: Repeatedly; to gallop.
  usage:
    - { passage: zuo-143, lemma: 師驟勝 }
    - { passage: shijing-162, lemma: 載驟駸 }
- head: 屢
  reading: lǚ
  zh: 多次；通「僂」，牆上隆起處。
  en: Repeatedly; bulges in a wall (for 僂).
  usage:
    - { passage: liji-012, lemma: 子屢歎 }
    - { passage: shijing-237, lemma: 削屢馮 }
- head: 酢
  reading: zuò
  zh: 客回敬主人；回報。
  en: To return a toast; to requite.
  usage:
    - { passage: liji-007, lemma: 之祭也尸入三飯不侑酳不酢而已矣 }
    - { passage: shijing-209, lemma: 攸酢 }
- head: 削
  reading: xuē
  zh: 刮削；侵削。
  en: To pare; to cut away, encroach.
  usage:
    - { passage: shijing-237, lemma: 登削屢 }
    - { passage: zuo-235, lemma: 之削何 }
- head: 削
  reading: xiào
  zh: 小曲刀。
  en: A small curved knife.
  usage:
    - { passage: liji-018, lemma: 削授 }
- head: 肇
  reading: zhào
  zh: 開始。
  en: To begin.
  usage:
    - { passage: shujing-041, lemma: 王肇稱 }
- head: 覲
  reading: jìn
  zh: 朝見，拜見；顯揚。
  en: To have an audience; to display.
  usage:
    - { passage: shijing-261, lemma: 入覲以 }
    - { passage: shujing-047, lemma: 以覲文 }
- head: 廩
  reading: lǐn
  zh: 糧倉；官給的糧食。
  en: Granary; grain rations.
  usage:
    - { passage: shijing-279, lemma: 高廩萬 }
    - { passage: liji-032, lemma: 既廩稱 }
- head: 蟄
  reading: zhé
  zh: 蟲獸冬眠；「蟄蟄」，和集。
  en: To hibernate; in 蟄蟄, clustering.
  usage:
    - { passage: zhouyi-066, lemma: 之蟄以 }
    - { passage: shijing-005, lemma: 孫蟄蟄 }
- head: 覯
  reading: gòu
  zh: 遇見；結成。
  en: To meet; to form.
  usage:
    - { passage: shijing-014, lemma: 既見止亦既覯止我心則夷 }
    - { passage: zuo-160, lemma: 易覯 }
- head: 躍
  reading: yuè
  zh: 跳。
  en: To leap.
  usage:
    - { passage: shijing-239, lemma: 魚躍于 }
- head: 躍
  reading: tì
  zh: 「躍躍」，跳得很快。
  en: In 躍躍, bounding.
  usage:
    - { passage: shijing-198, lemma: 躍躍 }
- head: 泥
  reading: ní
  zh: 泥土；陷滯。
  en: Mud; to be mired.
  usage:
    - { passage: shijing-036, lemma: 乎泥中 }
    - { passage: zhouyi-051, lemma: 遂泥未 }
- head: 泥
  reading: nǐ
  zh: 「泥泥」，濕潤，柔嫩。
  en: In 泥泥, moist, or tender.
  usage:
    - { passage: shijing-173, lemma: 露泥泥 }
    - { passage: shijing-246, lemma: 葉泥泥 }
- head: 蘭
  reading: lán
  zh: 香草名；「芄蘭」，蔓草名。
  en: A fragrant herb, often called orchid; in 芄蘭, a vine.
  usage:
    - { passage: zhouyi-065, lemma: 如蘭 }
    - { passage: shijing-060, lemma: 芄蘭之 }
- head: 渝
  reading: yú
  zh: 改變；背棄。
  en: To change; to break a pledge.
  usage:
    - { passage: shijing-080, lemma: 不渝 }
    - { passage: zuo-166, lemma: 有渝此 }
- head: 茂
  reading: mào
  zh: 茂盛，美好；勉力。
  en: Flourishing, fine; to strive.
  usage:
    - { passage: shijing-097, lemma: 之茂兮 }
    - { passage: zuo-250, lemma: 惠茂不 }
- head: 聿
  reading: yù
  zh: 助詞，於是；一說述。
  en: A particle, then; also read as to carry on.
  usage:
    - { passage: shujing-012, lemma: 聿求 }
    - { passage: zuo-271, lemma: 祖聿脩 }
- head: 盬
  reading: gǔ
  zh: 止息，舊說不堅固；鹽池。
  en: To cease, traditionally to be unsound; a salt pond.
  usage:
    - { passage: shijing-121, lemma: 王事靡盬不能蓺稻 }
    - { passage: zuo-160, lemma: 林盬國 }
- head: 燎
  reading: liáo
  zh: 火炬；焚燒。
  en: A torch; to burn.
  usage:
    - { passage: shijing-182, lemma: 庭燎晣 }
    - { passage: zuo-046, lemma: 之燎于 }
- head: 燎
  reading: liǎo
  zh: 焚燒；明麗。
  en: To blaze; radiant.
  usage:
    - { passage: shujing-018, lemma: 之燎于 }
    - { passage: shijing-143, lemma: 人燎兮 }
- head: 燎
  reading: liào
  zh: 燒柴祭祀；照明的火炬。
  en: A burnt offering; a torch.
  usage:
    - { passage: liji-012, lemma: 燔燎升 }
    - { passage: liji-012, lemma: 庭燎之 }
- head: 蠶
  reading: cán
  zh: 蠶；養蠶。
  en: Silkworm; to raise silkworms.
  usage:
    - { passage: liji-006, lemma: 蠶事畢 }
    - { passage: shujing-006, lemma: 既蠶是 }
- head: 帑
  reading: nú
  zh: 通「孥」，子女，家眷。
  en: Children, family (for 孥).
  usage:
    - { passage: shijing-164, lemma: 妻帑 }
- head: 悉
  reading: xī
  zh: 全部；竭盡。
  en: All; to use to the full.
  usage:
    - { passage: shujing-018, lemma: 眾悉至 }
    - { passage: liji-005, lemma: 悉其 }
- head: 遁
  reading: dùn
  zh: 逃走；隱退。
  en: To flee; to withdraw.
  usage:
    - { passage: zuo-202, lemma: 烏齊師其遁 }
    - { passage: shijing-186, lemma: 爾遁思 }
- head: 輸
  reading: shū
  zh: 運送，獻納；掉落；氏名、地名用字。
  en: To convey, submit; to spill; used in names.
  usage:
    - { passage: shujing-055, lemma: 孚輸而 }
    - { passage: shijing-192, lemma: 載輸爾 }
    - { passage: liji-004, lemma: 公輸若 }
- head: 貝
  reading: bèi
  zh: 貝殼；貝紋的錦。
  en: Cowrie; shell-patterned brocade.
  usage:
    - { passage: liji-004, lemma: 米貝弗 }
    - { passage: shijing-200, lemma: 是貝錦 }
- head: 拂
  reading: fú
  zh: 拂拭，抖動；違逆。
  en: To brush, shake; to oppose.
  usage:
    - { passage: zuo-215, lemma: 拂衣 }
    - { passage: shijing-241, lemma: 無拂 }
- head: 嶽
  reading: yuè
  zh: 高大的名山；齊都里名。
  en: A great mountain; a ward in the Qi capital.
  usage:
    - { passage: shijing-259, lemma: 維嶽駿 }
    - { passage: zuo-223, lemma: 于嶽請 }
- head: 醫
  reading: yī
  zh: 醫生。
  en: Physician.
  usage:
    - { passage: liji-002, lemma: 醫不 }
- head: 萋
  reading: qī
  zh: 草木或雲氣盛；文采交錯。
  en: Luxuriant, billowing; richly patterned.
  usage:
    - { passage: shijing-252, lemma: 菶萋萋 }
    - { passage: shijing-200, lemma: 萋兮 }
- head: 李
  reading: lǐ
  zh: 李子；「行李」，使者；姓氏。
  en: Plum; in 行李, an envoy; a surname.
  usage:
    - { passage: shijing-256, lemma: 以李 }
    - { passage: zuo-104, lemma: 行李之 }
    - { passage: liji-004, lemma: 曠李調 }
- head: 軌
  reading: guǐ
  zh: 車轍，輪距，軸頭；法度；通「宄」，作亂。
  en: Track, gauge, axle end; norms; treachery (for 宄).
  usage:
    - { passage: liji-032, lemma: 同軌書 }
    - { passage: zuo-220, lemma: 不軌而 }
    - { passage: zuo-174, lemma: 姦軌並 }
- head: 埽
  reading: sǎo
  zh: 同「掃」。
  en: To sweep (same as 掃).
  usage:
    - { passage: shijing-046, lemma: 可埽也 }
- head: 梓
  reading: zǐ
  zh: 梓樹；木工；姓氏。
  en: Catalpa; woodworker; a surname.
  usage:
    - { passage: shijing-197, lemma: 與梓必 }
    - { passage: shujing-059, lemma: 誥梓材 }
    - { passage: zuo-262, lemma: 梓慎 }
- head: 洋
  reading: yáng
  zh: 「洋洋」，盛大，廣闊。
  en: In 洋洋, vast, abundant.
  usage:
    - { passage: liji-032, lemma: 道洋洋 }
- head: 英
  reading: yīng
  zh: 花，精華；矛上的羽飾；國名。
  en: Flower, finest part; a spear tassel; a state name.
  usage:
    - { passage: shijing-108, lemma: 如英殊 }
    - { passage: shijing-079, lemma: 重英河 }
    - { passage: zuo-087, lemma: 徐伐英氏以 }
- head: 遭
  reading: zāo
  zh: 遇到。
  en: To meet with.
  usage:
    - { passage: shijing-097, lemma: 兮遭我 }
- head: 晨
  reading: chén
  zh: 清早；報曉；「晨風」，鸇鳥。
  en: Dawn; to crow at dawn; in 晨風, a falcon.
  usage:
    - { passage: liji-001, lemma: 而晨省 }
    - { passage: shujing-030, lemma: 之晨惟 }
    - { passage: shijing-132, lemma: 彼晨風 }
- head: 驚
  reading: jīng
  zh: 受驚，驚動。
  en: To be startled; to alarm.
  usage:
    - { passage: liji-003, lemma: 馬驚敗 }
    - { passage: zhouyi-051, lemma: 震驚百里驚 }
- head: 璋
  reading: zhāng
  zh: 形如半圭的玉器。
  en: A jade shaped like half a gui tablet.
  usage:
    - { passage: shijing-189, lemma: 之璋 }
- head: 絜
  reading: jié
  zh: 同「潔」，潔淨。
  en: Clean, to purify (same as 潔).
  usage:
    - { passage: shijing-209, lemma: 蹌絜爾 }
- head: 絜
  reading: xié
  zh: 度量；「絜矩」，以己度人。
  en: To measure; in 絜矩, to gauge others by oneself.
  usage:
    - { passage: liji-043, lemma: 有絜矩 }
- head: 炙
  reading: zhì
  zh: 烤；烤肉。
  en: To broil; broiled meat.
  usage:
    - { passage: shijing-209, lemma: 或炙 }
    - { passage: liji-001, lemma: 膾炙處 }
- head: 紓
  reading: shū
  zh: 緩解；怠緩。
  en: To relieve; to be slack.
  usage:
    - { passage: zuo-185, lemma: 以紓吾 }
    - { passage: shijing-222, lemma: 匪紓天 }
- head: 亹
  reading: wěi
  zh: 「亹亹」，勤勉不倦；人名。
  en: In 亹亹, untiring; a personal name.
  usage:
    - { passage: shijing-235, lemma: 亹亹 }
    - { passage: zuo-031, lemma: 子亹 }
- head: 亹
  reading: mén
  zh: 兩岸對峙如門的水峽。
  en: A river gorge.
  usage:
    - { passage: shijing-248, lemma: 在亹公 }
- head: 曼
  reading: màn
  zh: 長；姓，人名。
  en: Long; a clan or personal name.
  usage:
    - { passage: shijing-300, lemma: 孔曼且 }
    - { passage: zuo-025, lemma: 鄧曼生 }
- head: 曼
  reading: wàn
  zh: 人名用字。
  en: Used in personal names.
  usage:
    - { passage: zuo-136, lemma: 子曼滿 }
- head: 痛
  reading: tòng
  zh: 疼痛；悲痛。
  en: Pain; grief.
  usage:
    - { passage: zhouyi-067, lemma: 耳痛為 }
    - { passage: zuo-185, lemma: 愁痛不 }
- head: 絺
  reading: chī
  zh: 細葛布；邑名。
  en: Fine kudzu cloth; a town name.
  usage:
    - { passage: shijing-002, lemma: 為絺為 }
    - { passage: zuo-013, lemma: 原絺樊 }
- head: 絺
  reading: zhǐ
  zh: 通「黹」，刺繡。
  en: To embroider (for 黹).
  usage:
    - { passage: shujing-005, lemma: 黻絺繡 }
- head: 墉
  reading: yōng
  zh: 牆，城牆。
  en: A wall.
  usage:
    - { passage: shijing-017, lemma: 我墉 }
- head: 詒
  reading: yí
  zh: 給予；遺留。
  en: To send, give; to bequeath.
  usage:
    - { passage: zuo-246, lemma: 使詒子 }
    - { passage: liji-033, lemma: 仕詒厥 }
- head: 零
  reading: líng
  zh: 雨露降落；凋落。
  en: To fall, of rain or dew; to wither.
  usage:
    - { passage: shijing-050, lemma: 既零命 }
    - { passage: liji-005, lemma: 木零落 }
- head: 穴
  reading: xué
  zh: 洞穴；墓穴；挖洞。
  en: A cave; a grave; to dig through.
  usage:
    - { passage: liji-005, lemma: 毛穴居 }
    - { passage: shijing-073, lemma: 同穴 }
    - { passage: zuo-325, lemma: 陽穴宮 }
- head: 慆
  reading: tāo
  zh: 怠慢；掩藏；可疑；「慆慆」，長久。
  en: Dissolute; to hide; in doubt; in 慆慆, for a long time.
  usage:
    - { passage: shujing-012, lemma: 即慆淫 }
    - { passage: zuo-239, lemma: 樂慆憂 }
    - { passage: shijing-156, lemma: 山慆慆 }
- head: 忒
  reading: tè
  zh: 差錯，變更。
  en: To err, deviate.
  usage:
    - { passage: shijing-152, lemma: 不忒 }
- head: 鬻
  reading: yù
  zh: 賣；通「育」，生養；人名。
  en: To sell; to rear (for 育); a personal name.
  usage:
    - { passage: zuo-239, lemma: 有鬻踊 }
    - { passage: shijing-155, lemma: 斯鬻子 }
    - { passage: zuo-098, lemma: 與鬻熊 }
- head: 鬻
  reading: zhōu
  zh: 同「粥」。
  en: Gruel (same as 粥).
  usage:
    - { passage: zuo-201, lemma: 食鬻居 }
- head: 焦
  reading: jiāo
  zh: 燒焦；地名。
  en: Scorched; a place name.
  usage:
    - { passage: zuo-296, lemma: 龜焦 }
    - { passage: zuo-093, lemma: 取焦夷 }
- head: 亞
  reading: yà
  zh: 次一等；姊妹之夫互稱。
  en: Second in rank; husbands of sisters.
  usage:
    - { passage: zuo-244, lemma: 子亞卿 }
    - { passage: shijing-191, lemma: 姻亞則 }
- head: 程
  reading: chéng
  zh: 法度，效法；估量；氏名。
  en: A standard, to follow; to gauge; a clan name.
  usage:
    - { passage: shijing-195, lemma: 是程匪 }
    - { passage: zuo-214, lemma: 晉程鄭 }
- head: 筵
  reading: yán
  zh: 鋪地的竹席；設席。
  en: A floor mat; to spread mats.
  usage:
    - { passage: shijing-220, lemma: 初筵左 }
    - { passage: liji-045, lemma: 迎主人筵几於廟 }
- head: 詐
  reading: zhà
  zh: 欺騙。
  en: To deceive.
  usage:
    - { passage: zuo-147, lemma: 爾詐爾 }
- head: 斁
  reading: yì
  zh: 厭倦；盛大。
  en: To tire of; grand.
  usage:
    - { passage: liji-017, lemma: 無斁於 }
    - { passage: shijing-301, lemma: 有斁萬 }
- head: 斁
  reading: dù
  zh: 敗壞。
  en: To ruin.
  usage:
    - { passage: shujing-032, lemma: 攸斁 }
- head: 遵
  reading: zūn
  zh: 沿著，遵循。
  en: To follow.
  usage:
    - { passage: shijing-159, lemma: 飛遵陸 }
    - { passage: shujing-032, lemma: 陂遵王 }
- head: 頡
  reading: xié
  zh: 鳥向上飛；人名。
  en: To fly upward; a personal name.
  usage:
    - { passage: shijing-028, lemma: 飛頡之 }
    - { passage: zuo-216, lemma: 皇頡歸 }
- head: 旄
  reading: máo
  zh: 犛牛尾飾的旗；「旄丘」，前高後低的山丘。
  en: A yak-tail banner; in 旄丘, a hill high in front.
  usage:
    - { passage: shujing-030, lemma: 白旄以 }
    - { passage: shijing-037, lemma: 旄丘 }
- head: 旄
  reading: mào
  zh: 通「耄」，八九十歲。
  en: Eighty or ninety years old (for 耄).
  usage:
    - { passage: liji-047, lemma: 變旄期 }
- head: 聊
  reading: liáo
  zh: 姑且；齊邑名。
  en: For the moment; a town in Qi.
  usage:
    - { passage: zuo-206, lemma: 哉聊以 }
    - { passage: zuo-266, lemma: 聊攝 }
- head: 讀
  reading: dú
  zh: 誦讀；宣揚。
  en: To read; to tell abroad.
  usage:
    - { passage: zuo-255, lemma: 能讀三 }
    - { passage: shijing-046, lemma: 可讀也 }
- head: 垣
  reading: yuán
  zh: 牆。
  en: A wall.
  usage:
    - { passage: shijing-058, lemma: 垝垣以 }
- head: 矛
  reading: máo
  zh: 長柄的刺擊兵器。
  en: Spear.
  usage:
    - { passage: shujing-057, lemma: 戈矛礪 }
- head: 蔓
  reading: màn
  zh: 蔓延；楚氏名。
  en: To creep, spread; a clan name in Chu.
  usage:
    - { passage: shijing-094, lemma: 有蔓草 }
    - { passage: zuo-256, lemma: 蔓成 }
- head: 瞿
  reading: jù
  zh: 驚視，警惕。
  en: Startled, watchful.
  usage:
    - { passage: liji-022, lemma: 目瞿聞 }
    - { passage: shijing-114, lemma: 士瞿瞿 }
- head: 瞿
  reading: qú
  zh: 戟類兵器。
  en: A kind of halberd.
  usage:
    - { passage: shujing-050, lemma: 執瞿立 }
- head: 輪
  reading: lún
  zh: 車輪；高大；南北的長度。
  en: Wheel; lofty; length from north to south.
  usage:
    - { passage: shijing-112, lemma: 伐輪兮 }
- head: 菁
  reading: jīng
  zh: 「菁菁」，茂盛；「菁茅」，濾酒的香茅。
  en: In 菁菁, lush; in 菁茅, grass for straining wine.
  usage:
    - { passage: shijing-176, lemma: 菁菁者莪在彼中陵 }
    - { passage: shujing-006, lemma: 匭菁茅 }
- head: 鬷
  reading: zōng
  zh: 聚集；「鬷假」，進而感通神明；氏名。
  en: To gather; in 鬷假, to draw the spirits near; a clan name.
  usage:
    - { passage: shijing-137, lemma: 以鬷邁 }
    - { passage: shijing-302, lemma: 鬷假 }
    - { passage: zuo-274, lemma: 鬷戾曰 }
- head: 陂
  reading: bēi
  zh: 池塘；堤岸，築堤。
  en: A pond; a bank, to embank.
  usage:
    - { passage: liji-006, lemma: 漉陂池 }
    - { passage: shijing-145, lemma: 之陂有 }
- head: 陂
  reading: bì
  zh: 傾斜，不正。
  en: Sloping, biased.
  usage:
    - { passage: zhouyi-011, lemma: 不陂无 }
    - { passage: shujing-032, lemma: 無陂遵 }
- head: 詢
  reading: xún
  zh: 徵求意見。
  en: To consult.
  usage:
    - { passage: shijing-254, lemma: 言詢于 }
- head: 增
  reading: zēng
  zh: 增加；「增增」，眾多。
  en: To increase; in 增增, numerous.
  usage:
    - { passage: shijing-166, lemma: 不增 }
- head: 軒
  reading: xuān
  zh: 大夫所乘的車；車前高後低。
  en: A grandee’s carriage; rising in front.
  usage:
    - { passage: zuo-066, lemma: 乘軒者 }
    - { passage: shijing-177, lemma: 如軒 }
- head: 軒
  reading: xiàn
  zh: 切成大片的肉。
  en: Meat cut in large slices.
  usage:
    - { passage: liji-013, lemma: 為軒或 }
- head: 搏
  reading: bó
  zh: 搏鬥，捕捉；拍擊。
  en: To grapple, catch; to strike.
  usage:
    - { passage: zuo-143, lemma: 蕩搏之 }
    - { passage: shujing-005, lemma: 球搏拊 }
- head: 殪
  reading: yì
  zh: 殺死，射死。
  en: To kill, shoot dead.
  usage:
    - { passage: shijing-180, lemma: 豝殪此 }
- head: 答
  reading: dá
  zh: 回答，回禮。
  en: To answer; to return a courtesy.
  usage:
    - { passage: shijing-194, lemma: 則答譖 }
- head: 柄
  reading: bǐng
  zh: 把柄；權柄。
  en: A handle; a means of control.
  usage:
    - { passage: shijing-203, lemma: 西柄之 }
    - { passage: zhouyi-066, lemma: 之柄也 }
- head: 廄
  reading: jiù
  zh: 馬房。
  en: A stable.
  usage:
    - { passage: shijing-216, lemma: 在廄摧 }
- head: 蠆
  reading: chài
  zh: 蠍子；人名。
  en: Scorpion; a personal name.
  usage:
    - { passage: zuo-092, lemma: 蠭蠆有 }
    - { passage: zuo-203, lemma: 孫蠆卒 }
- head: 胤
  reading: yìn
  zh: 後代；國名。
  en: Descendants; a state name.
  usage:
    - { passage: shijing-247, lemma: 祚胤 }
    - { passage: shujing-059, lemma: 日胤往 }
- head: 虧
  reading: kuī
  zh: 欠缺，減損。
  en: To fall short; to diminish.
  usage:
    - { passage: shujing-033, lemma: 功虧一 }
    - { passage: zhouyi-015, lemma: 道虧盈 }
- head: 殃
  reading: yāng
  zh: 災禍；降禍。
  en: Calamity; to afflict.
  usage:
    - { passage: zhouyi-002, lemma: 餘殃 }
    - { passage: zuo-223, lemma: 其殃之 }
- head: 畫
  reading: huà
  zh: 劃分；彩繪；卦的筆畫。
  en: To mark off; to paint; a line of a hexagram.
  usage:
    - { passage: zuo-181, lemma: 迹畫為 }
    - { passage: liji-023, lemma: 黻翣二畫翣二皆戴綏 }
    - { passage: zhouyi-067, lemma: 六畫而 }
- head: 纍
  reading: léi
  zh: 捆縛；纏繞；「纍纍」，疲憊，又連貫。
  en: To bind; to twine; in 纍纍, weary, or strung together.
  usage:
    - { passage: zuo-157, lemma: 釋纍囚 }
    - { passage: shijing-004, lemma: 藟纍之 }
    - { passage: liji-014, lemma: 容纍纍 }
- head: 枚
  reading: méi
  zh: 樹幹；逐一；「枚卜」，逐一或不明言而卜；「枚枚」，細密。
  en: Stem; one by one; in 枚卜, to divine in turn or without stating the question; in 枚枚, finely built.
  usage:
    - { passage: liji-033, lemma: 條枚凱 }
    - { passage: shujing-003, lemma: 曰枚卜 }
    - { passage: shijing-300, lemma: 實枚枚 }
- head: 麟
  reading: lín
  zh: 麒麟，祥瑞之獸。
  en: The unicorn, a beast of good omen.
  usage:
    - { passage: zuo-319, lemma: 曰麟也 }
- head: 棣
  reading: dì
  zh: 「常棣」、「唐棣」，花樹名，前者喻兄弟。
  en: In 常棣 and 唐棣, flowering trees, the first an image of brothers.
  usage:
    - { passage: shijing-164, lemma: 常棣之 }
    - { passage: shijing-024, lemma: 唐棣之 }
- head: 茹
  reading: rú
  zh: 吃；容納，一說揣度；根相牽連。
  en: To eat; to take in, or to gauge; tangled roots.
  usage:
    - { passage: zuo-291, lemma: 不茹剛 }
    - { passage: shijing-026, lemma: 以茹 }
    - { passage: zhouyi-011, lemma: 茅茹以 }
- head: 述
  reading: shù
  zh: 遵循，傳承；陳述。
  en: To follow, carry on; to report.
  usage:
    - { passage: liji-032, lemma: 子述之 }
    - { passage: zuo-245, lemma: 有述職 }
- head: 泮
  reading: pàn
  zh: 魯國泮水、泮宮；冰融化。
  en: The Pan waters and hall in Lu; to thaw.
  usage:
    - { passage: shijing-299, lemma: 在泮獻 }
    - { passage: shijing-034, lemma: 未泮 }
- head: 它
  reading: tā
  zh: 別的。
  en: Other.
  usage:
    - { passage: shijing-184, lemma: 它山之石可以攻 }
- head: 奧
  reading: yù
  zh: 水岸彎曲處；通「燠」，暖；鳥的脾胃。
  en: A river bend; warm (for 燠); gizzard.
  usage:
    - { passage: shijing-055, lemma: 淇奧綠 }
    - { passage: shijing-207, lemma: 方奧 }
    - { passage: liji-013, lemma: 鴇奧鹿 }
- head: 奧
  reading: ào
  zh: 室內西南角，尊者之位；深處。
  en: The southwest corner, a room’s seat of honor; innermost.
  usage:
    - { passage: liji-001, lemma: 主奧坐 }
    - { passage: zuo-256, lemma: 有奧主 }
- head: 奧
  reading: cuàn
  zh: 舊讀為「爨」，灶神之祭。
  en: Traditionally read as 爨, the stove sacrifice.
  usage:
    - { passage: liji-011, lemma: 於奧夫 }
- head: 孽
  reading: niè
  zh: 災禍；庶子；「孽孽」，盛飾。
  en: Calamity; a concubine’s son; in 孽孽, richly adorned.
  usage:
    - { passage: shujing-015, lemma: 作孽猶 }
    - { passage: shijing-057, lemma: 姜孽孽 }
- head: 墠
  reading: shàn
  zh: 清掃整平的場地，供祭祀行禮。
  en: Ground cleared for rites.
  usage:
    - { passage: liji-024, lemma: 祖為壇去壇為墠 }
- head: 鞠
  reading: jū
  zh: 養育；幼小；窮極；通「菊」，黃色；告誡。
  en: To rear; young; extreme; chrysanthemum yellow (for 菊); to address.
  usage:
    - { passage: shijing-202, lemma: 兮鞠我 }
    - { passage: shujing-051, lemma: 遺鞠子 }
    - { passage: liji-006, lemma: 薦鞠衣 }
- head: 鞠
  reading: qiōng
  zh: 「山鞠窮」，川芎，可禦濕。
  en: In 山鞠窮, lovage, a remedy for damp.
  usage:
    - { passage: zuo-144, lemma: 山鞠窮 }
- head: 提
  reading: tí
  zh: 提起，手提；姓氏。
  en: To lift, carry; a surname.
  usage:
    - { passage: shijing-256, lemma: 言提其 }
    - { passage: zuo-130, lemma: 右提彌 }
- head: 提
  reading: shí
  zh: 「提提」，群飛安閒。
  en: In 提提, flocking at ease.
  usage:
    - { passage: shijing-197, lemma: 飛提提 }
- head: 提
  reading: dǐ
  zh: 切斷。
  en: To sever.
  usage:
    - { passage: liji-018, lemma: 不提心 }
- head: 殊
  reading: shū
  zh: 不同，區別；很。
  en: Different, to set apart; very.
  usage:
    - { passage: zhouyi-066, lemma: 而殊塗 }
    - { passage: shijing-108, lemma: 度殊異 }
- head: 曳
  reading: yè
  zh: 拖，拉。
  en: To drag, trail.
  usage:
    - { passage: liji-003, lemma: 手曳杖 }
- head: 膺
  reading: yīng
  zh: 胸；馬胸帶；承受；打擊。
  en: Chest; a horse’s breast strap; to receive; to strike.
  usage:
    - { passage: zuo-269, lemma: 搏膺而 }
    - { passage: shijing-128, lemma: 鏤膺交 }
    - { passage: shujing-052, lemma: 永膺多 }
- head: 鬱
  reading: yù
  zh: 茂密；鬱結；鬱金香草；「鬱攸」，火氣。
  en: Dense; pent up; an herb for scenting wine; in 鬱攸, the heat of a fire.
  usage:
    - { passage: shijing-132, lemma: 風鬱彼 }
    - { passage: shujing-008, lemma: 鬱陶 }
    - { passage: liji-012, lemma: 目鬱氣 }
- head: 葵
  reading: kuí
  zh: 冬葵菜；通「揆」，度量；「葵丘」，地名。
  en: Mallow; to appraise (for 揆); in 葵丘, a place name.
  usage:
    - { passage: shijing-154, lemma: 亨葵及 }
    - { passage: shijing-222, lemma: 子葵之 }
    - { passage: zuo-078, lemma: 會于葵丘尋 }
- head: 弭
  reading: mǐ
  zh: 止息；弓的末梢。
  en: To stop; the tip of a bow.
  usage:
    - { passage: zuo-219, lemma: 或弭之 }
    - { passage: shijing-167, lemma: 象弭魚 }
- head: 奕
  reading: yì
  zh: 高大，盛美。
  en: Grand, splendid.
  usage:
    - { passage: shijing-261, lemma: 奕奕 }
- head: 愧
  reading: kuì
  zh: 慚愧。
  en: Ashamed.
  usage:
    - { passage: shijing-199, lemma: 不愧于 }
- head: 禋
  reading: yīn
  zh: 潔誠的祭祀，升煙祭天。
  en: A pure sacrifice; a smoke offering.
  usage:
    - { passage: shijing-212, lemma: 方禋祀 }
- head: 嘏
  reading: gǔ
  zh: 福；代尸致福之辭；大，一說通「假」，至。
  en: Blessing; the blessing spoken for the dead; great, or to arrive (for 假).
  usage:
    - { passage: shijing-220, lemma: 純嘏子 }
    - { passage: liji-010, lemma: 祝嘏辭 }
    - { passage: zuo-267, lemma: 鬷嘏無 }
- head: 岐
  reading: qí
  zh: 岐山，周人興起之地。
  en: Mount Qi, where the Zhou rose.
  usage:
    - { passage: shijing-237, lemma: 于岐下 }
- head: 釐
  reading: xī
  zh: 治理；福。
  en: To regulate; blessing.
  usage:
    - { passage: shujing-001, lemma: 允釐百 }
- head: 釐
  reading: lài
  zh: 通「賚」，賜予。
  en: To bestow (for 賚).
  usage:
    - { passage: shijing-262, lemma: 釐爾 }
- head: 釐
  reading: lí
  zh: 人名、地名用字。
  en: Used in personal and place names.
  usage:
    - { passage: zuo-272, lemma: 郁釐卒 }
    - { passage: zuo-174, lemma: 圍釐虺 }
- head: 仍
  reading: réng
  zh: 依舊，因襲；接連；氏名。
  en: To leave as before; repeatedly; a clan name.
  usage:
    - { passage: shujing-050, lemma: 雕玉仍几 }
    - { passage: shijing-263, lemma: 濆仍執 }
    - { passage: zuo-018, lemma: 仍叔之子弱 }
- head: 駉
  reading: jiōng
  zh: 馬肥壯。
  en: Sturdy, of horses.
  usage:
    - { passage: shijing-297, lemma: 駉駉牡馬在坰之野 }
- head: 韋
  reading: wéi
  zh: 熟皮；古國名；「豕韋」，國名，又星次名。
  en: Soft leather; an ancient state; in 豕韋, a state or a sector of the sky.
  usage:
    - { passage: liji-014, lemma: 爵韋 }
    - { passage: shijing-304, lemma: 截韋顧 }
    - { passage: zuo-253, lemma: 豕韋弗 }
- head: 裔
  reading: yì
  zh: 後代；邊遠之地。
  en: Descendants; the far frontier.
  usage:
    - { passage: shujing-036, lemma: 後裔 }
    - { passage: zuo-297, lemma: 裔不 }
- head: 蘩
  reading: fán
  zh: 白蒿。
  en: White artemisia.
  usage:
    - { passage: shijing-168, lemma: 采蘩祁 }
- head: 蓄
  reading: xù
  zh: 積聚，儲藏。
  en: To store up.
  usage:
    - { passage: liji-005, lemma: 之蓄曰 }
- head: 懌
  reading: yì
  zh: 喜悅；「不懌」，也指有病。
  en: Pleased; 不懌 can also mean unwell.
  usage:
    - { passage: shujing-037, lemma: 以懌 }
    - { passage: shujing-050, lemma: 不懌 }
- head: 葦
  reading: wěi
  zh: 蘆葦。
  en: Reed.
  usage:
    - { passage: shijing-061, lemma: 一葦杭 }
- head: 狡
  reading: jiǎo
  zh: 狡猾，一說俊美；人名。
  en: Sly, or handsome; a personal name.
  usage:
    - { passage: shijing-086, lemma: 彼狡童 }
    - { passage: zuo-190, lemma: 史狡以 }
- head: 滔
  reading: tāo
  zh: 大水瀰漫；怠慢。
  en: Flooding, surging; negligent.
  usage:
    - { passage: shujing-005, lemma: 水滔天 }
    - { passage: zuo-277, lemma: 不滔大 }
- head: 究
  reading: jiū
  zh: 窮盡，終極；探求。
  en: An end, ultimately; to investigate.
  usage:
    - { passage: shijing-255, lemma: 靡究 }
    - { passage: shijing-241, lemma: 爰究爰 }
- head: 瘁
  reading: cuì
  zh: 勞病，困頓。
  en: Worn out, afflicted.
  usage:
    - { passage: shijing-205, lemma: 盡瘁事 }
- head: 織
  reading: zhī
  zh: 紡織。
  en: To weave.
  usage:
    - { passage: liji-013, lemma: 繭織紝 }
- head: 織
  reading: zhì
  zh: 染絲織成的綢；通「幟」，旗徽。
  en: Cloth of dyed silk; an emblem (for 幟).
  usage:
    - { passage: liji-014, lemma: 衣織無 }
    - { passage: shijing-177, lemma: 織文 }
- head: 鉤
  reading: gōu
  zh: 鉤子，帶鉤；鉤取；彎曲。
  en: A hook, buckle; to hook out; curved.
  usage:
    - { passage: zuo-095, lemma: 射鉤而 }
    - { passage: zhouyi-065, lemma: 隱鉤深 }
    - { passage: liji-015, lemma: 鉤車 }
- head: 洽
  reading: qià
  zh: 融合，周遍。
  en: To bring together; to pervade.
  usage:
    - { passage: shijing-290, lemma: 以洽百 }
    - { passage: shujing-003, lemma: 德洽于 }
- head: 洽
  reading: hé
  zh: 水名。
  en: The He River.
  usage:
    - { passage: shijing-236, lemma: 在洽之 }
- head: 拊
  reading: fǔ
  zh: 拍擊；撫慰。
  en: To pat, strike; to comfort.
  usage:
    - { passage: shujing-005, lemma: 石拊石 }
    - { passage: zuo-144, lemma: 軍拊而 }
- head: 炎
  reading: yán
  zh: 火焰升騰；「炎帝」，上古帝王，夏季之帝。
  en: To blaze; in 炎帝, the Flame Emperor, lord of summer.
  usage:
    - { passage: shujing-009, lemma: 火炎崑 }
    - { passage: liji-006, lemma: 其帝炎帝其神祝融 }
- head: 囿
  reading: yòu
  zh: 畜養禽獸的園林。
  en: A game park.
  usage:
    - { passage: shijing-242, lemma: 靈囿麀 }
- head: 馨
  reading: xīn
  zh: 遠聞的香氣。
  en: Far-reaching fragrance.
  usage:
    - { passage: shujing-049, lemma: 非馨明 }
- head: 芒
  reading: máng
  zh: 「芒芒」，廣大；「句芒」，木官，春神。
  en: In 芒芒, vast; in 句芒, the officer of wood and spirit of spring.
  usage:
    - { passage: shijing-303, lemma: 土芒芒 }
    - { passage: liji-006, lemma: 乙其帝大皞其神句芒 }
- head: 潤
  reading: rùn
  zh: 滋潤，潤澤。
  en: To moisten; to give luster.
  usage:
    - { passage: zhouyi-065, lemma: 霆潤之 }
    - { passage: liji-043, lemma: 富潤屋 }
- head: 赳
  reading: jiū
  zh: 「赳赳」，威武。
  en: In 赳赳, stalwart.
  usage:
    - { passage: shijing-007, lemma: 赳赳 }
- head: 趯
  reading: tì
  zh: 「趯趯」，跳躍；人名。
  en: In 趯趯, hopping; a personal name.
  usage:
    - { passage: shijing-168, lemma: 蟲趯趯 }
    - { passage: zuo-239, lemma: 張趯曰 }
- head: 芾
  reading: fèi
  zh: 「蔽芾」，枝葉茂密，一說幼小。
  en: In 蔽芾, leafy, or young.
  usage:
    - { passage: shijing-016, lemma: 蔽芾甘 }
- head: 芾
  reading: fú
  zh: 禮服的蔽膝。
  en: A ceremonial apron.
  usage:
    - { passage: shijing-179, lemma: 赤芾金 }
- head: 騶
  reading: zōu
  zh: 掌車馬的人；「騶虞」，仁獸，一說獵官，又詩篇名。
  en: A groom; in 騶虞, a gentle beast or a gamekeeper, and a song title.
  usage:
    - { passage: zuo-175, lemma: 六騶屬 }
    - { passage: shijing-025, lemma: 于嗟乎騶虞 }
- head: 騶
  reading: zhòu
  zh: 通「驟」，快跑。
  en: To run fast (for 驟).
  usage:
    - { passage: liji-001, lemma: 而騶 }
- head: 浚
  reading: jùn
  zh: 深；榨取；衛邑名。
  en: Deep; to extract from; a town in Wey.
  usage:
    - { passage: zhouyi-032, lemma: 六浚恆 }
    - { passage: zuo-212, lemma: 子浚我 }
    - { passage: shijing-053, lemma: 旌在浚之城 }
- head: 榛
  reading: zhēn
  zh: 榛樹，榛子。
  en: Hazel, hazelnut.
  usage:
    - { passage: shijing-219, lemma: 于榛 }
- head: 諒
  reading: liàng
  zh: 誠信，確實；體諒；「諒闇」，天子居喪。
  en: Sincere, truly; to trust; in 諒闇, a king’s mourning seclusion.
  usage:
    - { passage: liji-025, lemma: 子諒之 }
    - { passage: shijing-045, lemma: 不諒人 }
    - { passage: liji-050, lemma: 宗諒闇 }
- head: 牝
  reading: pìn
  zh: 雌性禽獸。
  en: Female, of animals.
  usage:
    - { passage: zhouyi-002, lemma: 利牝馬 }
- head: 嘆
  reading: tàn
  zh: 嘆息。
  en: To sigh.
  usage:
    - { passage: liji-009, lemma: 之嘆蓋 }
- head: 粲
  reading: càn
  zh: 鮮明，美好。
  en: Bright, beautiful.
  usage:
    - { passage: shijing-124, lemma: 枕粲兮 }
- head: 消
  reading: xiāo
  zh: 消退；「消搖」，同「逍遙」；鄭地名。
  en: To wane; in 消搖, to stroll; a place in Zheng.
  usage:
    - { passage: zhouyi-055, lemma: 時消息 }
    - { passage: liji-003, lemma: 杖消搖 }
    - { passage: shijing-079, lemma: 在消駟 }
- head: 綦
  reading: qí
  zh: 青黑色；鞋帶；「綦毋」，複姓。
  en: Dark gray; shoelaces; in 綦毋, a surname.
  usage:
    - { passage: shijing-093, lemma: 衣綦巾 }
    - { passage: zuo-154, lemma: 綦毋 }
- head: 莠
  reading: yǒu
  zh: 狗尾草。
  en: Foxtail weed.
  usage:
    - { passage: shujing-011, lemma: 有莠若 }
- head: 鏤
  reading: lòu
  zh: 雕刻；剛鐵；「屬鏤」，劍名。
  en: To engrave; hard iron; in 屬鏤, a sword’s name.
  usage:
    - { passage: liji-028, lemma: 雕鏤文 }
    - { passage: shujing-006, lemma: 銀鏤砮 }
    - { passage: zuo-316, lemma: 屬鏤以 }
- head: 慘
  reading: cǎn
  zh: 憂愁；通「憯」，竟然。
  en: Sorrowful; yet (for 憯).
  usage:
    - { passage: shijing-205, lemma: 或慘慘 }
    - { passage: zuo-268, lemma: 虐慘不 }
- head: 纘
  reading: zuǎn
  zh: 繼承。
  en: To carry on.
  usage:
    - { passage: shijing-300, lemma: 武纘大 }
- head: 恩
  reading: ēn
  zh: 恩情，慈愛。
  en: Affection, kindness.
  usage:
    - { passage: liji-050, lemma: 治恩揜 }
- head: 駱
  reading: luò
  zh: 黑鬣白馬。
  en: A white horse with a black mane.
  usage:
    - { passage: liji-015, lemma: 氏駱馬 }
- head: 狁
  reading: yǔn
  zh: 「玁狁」，周代北方部族。
  en: In 玁狁, the Xianyun, a northern people.
  usage:
    - { passage: shijing-177, lemma: 玁狁以 }
- head: 耇
  reading: gǒu
  zh: 年老，長壽。
  en: Aged.
  usage:
    - { passage: shijing-302, lemma: 黃耇無 }
- head: 飭
  reading: chì
  zh: 整治。
  en: To put in order.
  usage:
    - { passage: shijing-177, lemma: 既飭 }
- head: 橐
  reading: tuó
  zh: 袋子；「橐橐」，夯土聲；「橐皋」，地名。
  en: A sack; in 橐橐, thudding; in 橐皋, a place name.
  usage:
    - { passage: shijing-250, lemma: 于橐于 }
    - { passage: shijing-189, lemma: 之橐橐 }
    - { passage: zuo-317, lemma: 于橐皋 }
- head: 忝
  reading: tiǎn
  zh: 辱沒。
  en: To disgrace.
  usage:
    - { passage: shijing-196, lemma: 毋忝爾 }
- head: 豺
  reading: chái
  zh: 似狼的野獸。
  en: Dhole, a wild dog.
  usage:
    - { passage: shijing-200, lemma: 畀豺虎 }
- head: 嗜
  reading: shì
  zh: 喜好，貪愛。
  en: To relish, crave.
  usage:
    - { passage: shijing-209, lemma: 神嗜飲 }
    - { passage: shujing-008, lemma: 酒嗜音 }
- head: 綱
  reading: gāng
  zh: 網的總繩；綱紀。
  en: The main rope of a net; a guiding rule.
  usage:
    - { passage: shujing-018, lemma: 在綱有 }
    - { passage: shijing-252, lemma: 為綱 }
- head: 香
  reading: xiāng
  zh: 芳香。
  en: Fragrance.
  usage:
    - { passage: shijing-245, lemma: 其香始 }
- head: 詭
  reading: guǐ
  zh: 「詭隨」，詭詐盲從；人名用字。
  en: In 詭隨, deceitful and fawning; used in personal names.
  usage:
    - { passage: shijing-253, lemma: 縱詭隨 }
    - { passage: zuo-048, lemma: 殺夷詭諸 }
- head: 蹻
  reading: jiǎo
  zh: 「蹻蹻」，強壯勇武。
  en: In 蹻蹻, strong and martial.
  usage:
    - { passage: shijing-299, lemma: 馬蹻蹻 }
- head: 蹻
  reading: jué
  zh: 「蹻蹻」，驕傲，又強壯。
  en: In 蹻蹻, arrogant, or sturdy.
  usage:
    - { passage: shijing-254, lemma: 子蹻蹻 }
    - { passage: shijing-259, lemma: 牡蹻蹻 }
- head: 嚮
  reading: xiàng
  zh: 朝向；接近。
  en: To face; to approach.
  usage:
    - { passage: zhouyi-067, lemma: 下嚮明 }
    - { passage: shujing-018, lemma: 可嚮邇 }
- head: 偷
  reading: tōu
  zh: 苟且；輕視。
  en: To be lax, live for the moment; to slight.
  usage:
    - { passage: liji-033, lemma: 日偷 }
    - { passage: zuo-260, lemma: 可偷也 }
- head: 隤
  reading: tuí
  zh: 柔順；「虺隤」，疲病；「壞隤」，地名。
  en: Yielding; in 虺隤, worn out; in 壞隤, a place name.
  usage:
    - { passage: zhouyi-066, lemma: 坤隤然 }
    - { passage: shijing-003, lemma: 虺隤 }
    - { passage: zuo-171, lemma: 壞隤申 }
- head: 秣
  reading: mò
  zh: 用穀餵馬。
  en: To feed grain to horses.
  usage:
    - { passage: shijing-216, lemma: 廄秣之 }
- head: 澗
  reading: jiàn
  zh: 山間溪流；水名。
  en: A mountain stream; a river name.
  usage:
    - { passage: shijing-015, lemma: 南澗之 }
    - { passage: shujing-041, lemma: 卜澗水 }
- head: 蓬
  reading: péng
  zh: 蓬草，枯後隨風飛轉；「蓬蓬」，茂盛。
  en: Tumbleweed; in 蓬蓬, luxuriant.
  usage:
    - { passage: shijing-062, lemma: 飛蓬 }
- head: 勗
  reading: xù
  zh: 勉勵，努力。
  en: To encourage; to strive.
  usage:
    - { passage: shijing-028, lemma: 以勗寡 }
    - { passage: shujing-030, lemma: 弗勗其 }
- head: 脂
  reading: zhī
  zh: 油脂；塗油。
  en: Fat; to grease.
  usage:
    - { passage: shijing-057, lemma: 凝脂 }
    - { passage: zuo-230, lemma: 車脂轄 }
- head: 芃
  reading: péng
  zh: 茂盛；毛蓬鬆。
  en: Luxuriant; bushy.
  usage:
    - { passage: shijing-227, lemma: 芃芃 }
    - { passage: shijing-234, lemma: 有芃者 }
- head: 支
  reading: zhī
  zh: 枝；旁支；支撐；名號用字。
  en: A branch; a junior line; to support; used in names.
  usage:
    - { passage: shijing-060, lemma: 之支童 }
    - { passage: liji-002, lemma: 支子 }
    - { passage: zuo-195, lemma: 駒支范 }
- head: 倡
  reading: chàng
  zh: 領唱；倡導。
  en: To lead in song; to lead.
  usage:
    - { passage: shijing-085, lemma: 兮倡予 }
    - { passage: shujing-048, lemma: 以倡九 }
- head: 蓺
  reading: yì
  zh: 種植。
  en: To plant.
  usage:
    - { passage: shijing-209, lemma: 我蓺黍 }
- head: 鵠
  reading: gǔ
  zh: 箭靶的中心。
  en: The center of a target.
  usage:
    - { passage: liji-047, lemma: 之鵠 }
- head: 鵠
  reading: hú
  zh: 曲沃的邑名。
  en: A town of Quwo.
  usage:
    - { passage: shijing-116, lemma: 于鵠 }
- head: 板
  reading: bǎn
  zh: 木板，築牆夾板；「板板」，反常。
  en: A board, a wall form; in 板板, perverse.
  usage:
    - { passage: shijing-128, lemma: 其板屋 }
    - { passage: liji-034, lemma: 帝板板 }
- head: 皎
  reading: jiǎo
  zh: 潔白明亮。
  en: Bright white.
  usage:
    - { passage: shijing-143, lemma: 出皎兮 }
- head: 媾
  reading: gòu
  zh: 婚姻；厚愛。
  en: Marriage; favor.
  usage:
    - { passage: zhouyi-038, lemma: 婚媾往 }
    - { passage: shijing-151, lemma: 其媾 }
- head: 秀
  reading: xiù
  zh: 抽穗開花；秀美。
  en: To flower or come into ear; refined.
  usage:
    - { passage: liji-006, lemma: 菜秀 }
    - { passage: zuo-230, lemma: 美秀而 }
- head: 隼
  reading: sǔn
  zh: 鷹類猛禽。
  en: Falcon.
  usage:
    - { passage: shijing-183, lemma: 飛隼率 }
- head: 鶴
  reading: hè
  zh: 鶴。
  en: Crane.
  usage:
    - { passage: shijing-184, lemma: 鶴鳴于九皋聲聞于天 }
- head: 談
  reading: tán
  zh: 談論；人名。
  en: To talk; a personal name.
  usage:
    - { passage: shijing-191, lemma: 戲談 }
    - { passage: zuo-259, lemma: 籍談歸 }
- head: 電
  reading: diàn
  zh: 閃電。
  en: Lightning.
  usage:
    - { passage: shijing-193, lemma: 震電不 }
- head: 駿
  reading: jùn
  zh: 大，高；迅速。
  en: Great, lofty; swiftly.
  usage:
    - { passage: shijing-267, lemma: 駿惠 }
    - { passage: shujing-031, lemma: 衛駿奔 }
- head: 溥
  reading: pǔ
  zh: 廣大，普遍。
  en: Vast; all.
  usage:
    - { passage: liji-032, lemma: 溥博如 }
    - { passage: shijing-205, lemma: 溥天 }
- head: 徽
  reading: huī
  zh: 美善；繩索。
  en: Fine, to make fine; a rope.
  usage:
    - { passage: shijing-223, lemma: 有徽猷 }
    - { passage: zhouyi-029, lemma: 用徽纆 }
- head: 注
  reading: zhù
  zh: 灌注，流入；搭箭上弦。
  en: To pour, flow into; to nock an arrow.
  usage:
    - { passage: shijing-251, lemma: 彼行潦挹彼注茲可以濯溉 }
    - { passage: zuo-269, lemma: 將注豹 }
- head: 耄
  reading: mào
  zh: 八九十歲；年老昏亂。
  en: Eighty or ninety years old; senile.
  usage:
    - { passage: liji-001, lemma: 曰耄七 }
    - { passage: zuo-005, lemma: 夫耄矣 }
- head: 虔
  reading: qián
  zh: 恭敬；殺戮，強取。
  en: Reverent; to slaughter, plunder.
  usage:
    - { passage: shijing-261, lemma: 解虔共 }
    - { passage: zuo-168, lemma: 功虔劉 }
- head: 緒
  reading: xù
  zh: 前人留下的事業。
  en: An inherited undertaking.
  usage:
    - { passage: liji-032, lemma: 之緒壹 }
- head: 測
  reading: cè
  zh: 測度。
  en: To fathom.
  usage:
    - { passage: zuo-042, lemma: 難測也 }
- head: 駜
  reading: bì
  zh: 馬肥壯。
  en: Stout, of horses.
  usage:
    - { passage: shijing-298, lemma: 有駜有 }
- head: 鉞
  reading: yuè
  zh: 大斧。
  en: A battle-axe.
  usage:
    - { passage: shujing-030, lemma: 黃鉞右 }
- head: 綌
  reading: xì
  zh: 粗葛布。
  en: Coarse kudzu cloth.
  usage:
    - { passage: shijing-002, lemma: 為綌服 }
- head: 喬
  reading: qiáo
  zh: 高。
  en: Tall.
  usage:
    - { passage: shijing-165, lemma: 于喬木 }
- head: 喬
  reading: jiāo
  zh: 通「驕」。
  en: Arrogant (for 驕).
  usage:
    - { passage: liji-033, lemma: 愚喬而 }
- head: 釜
  reading: fǔ
  zh: 鍋；量名，六斗四升。
  en: A cooking pot; a measure of 64 sheng.
  usage:
    - { passage: shijing-149, lemma: 之釜鬵 }
    - { passage: zuo-277, lemma: 區釜鍾 }
- head: 寔
  reading: shí
  zh: 同「實」，確實；是，這。
  en: Truly (same as 實); this.
  usage:
    - { passage: liji-031, lemma: 祭寔受 }
    - { passage: shijing-021, lemma: 寔命不猶 }
- head: 沱
  reading: tuó
  zh: 長江的支流；淚雨傾流貌。
  en: A branch of the Yangzi; streaming.
  usage:
    - { passage: shujing-006, lemma: 為沱又 }
    - { passage: zhouyi-030, lemma: 涕沱若 }
- head: 謔
  reading: xuè
  zh: 開玩笑。
  en: To tease, jest.
  usage:
    - { passage: shijing-095, lemma: 相謔贈 }
- head: 淺
  reading: qiǎn
  zh: 不深；淺薄。
  en: Shallow.
  usage:
    - { passage: shijing-034, lemma: 厲淺則 }
- head: 餞
  reading: jiàn
  zh: 設酒送行；送。
  en: To give a farewell feast; to see off.
  usage:
    - { passage: shijing-261, lemma: 父餞之 }
    - { passage: shujing-001, lemma: 寅餞納 }
- head: 涼
  reading: liáng
  zh: 寒涼；薄。
  en: Cool, cold; meager.
  usage:
    - { passage: shijing-041, lemma: 其涼雨 }
    - { passage: zuo-242, lemma: 於涼其 }
- head: 涼
  reading: liàng
  zh: 輔佐。
  en: To assist.
  usage:
    - { passage: shijing-236, lemma: 揚涼彼 }
- head: 孑
  reading: jié
  zh: 單獨；「孑孑」，高聳；戟。
  en: Single; in 孑孑, standing high; a halberd.
  usage:
    - { passage: shijing-258, lemma: 有孑遺 }
    - { passage: shijing-053, lemma: 孑孑 }
    - { passage: zuo-036, lemma: 師孑焉 }
- head: 岸
  reading: àn
  zh: 水邊高地；通「犴」，牢獄。
  en: A high bank; jail (for 犴).
  usage:
    - { passage: shijing-193, lemma: 高岸為 }
- head: 濕
  reading: shī
  zh: 潮濕。
  en: Wet.
  usage:
    - { passage: zhouyi-001, lemma: 流濕火 }
- head: 袪
  reading: qū
  zh: 袖口。
  en: Cuff, sleeve.
  usage:
    - { passage: shijing-081, lemma: 之袪兮 }
- head: 溱
  reading: zhēn
  zh: 鄭國水名；「溱溱」，眾多；人名。
  en: The Zhen River in Zheng; in 溱溱, numerous; a personal name.
  usage:
    - { passage: shijing-095, lemma: 溱與洧瀏 }
    - { passage: shijing-190, lemma: 家溱溱 }
    - { passage: zuo-099, lemma: 郤溱佐 }
- head: 湑
  reading: xǔ
  zh: 濾清的酒；露濃，葉盛。
  en: Strained wine; abundant, of dew or leaves.
  usage:
    - { passage: shijing-165, lemma: 此湑矣 }
    - { passage: shijing-173, lemma: 露湑兮 }
- head: 遡
  reading: sù
  zh: 逆流而上，「遡游」則順流；面向。
  en: To go upstream, but in 遡游, downstream; to face.
  usage:
    - { passage: shijing-129, lemma: 遡游 }
    - { passage: shijing-250, lemma: 澗遡其 }
- head: 惴
  reading: zhuì
  zh: 「惴惴」，恐懼。
  en: In 惴惴, fearful.
  usage:
    - { passage: shijing-196, lemma: 惴惴 }
- head: 耜
  reading: sì
  zh: 翻土的農具。
  en: Plowshare.
  usage:
    - { passage: zhouyi-066, lemma: 為耜揉 }
- head: 蠲
  reading: juān
  zh: 潔淨，認為潔淨；人名。
  en: Pure, to deem pure; a personal name.
  usage:
    - { passage: shijing-166, lemma: 吉蠲為 }
    - { passage: zuo-192, lemma: 師蠲 }
- head: 騤
  reading: kuí
  zh: 「騤騤」，馬強壯。
  en: In 騤騤, powerful, of horses.
  usage:
    - { passage: shijing-167, lemma: 牡騤騤 }
- head: 霆
  reading: tíng
  zh: 疾雷。
  en: Thunderclap.
  usage:
    - { passage: shijing-263, lemma: 如霆徐 }
- head: 挾
  reading: xié
  zh: 夾持；擁有。
  en: To hold, clasp; to possess.
  usage:
    - { passage: shijing-180, lemma: 既挾我 }
    - { passage: shijing-236, lemma: 不挾四 }
- head: 蹙
  reading: cù
  zh: 緊迫，縮小；通「蹴」，踩踢。
  en: Hard pressed, to shrink; to kick (for 蹴).
  usage:
    - { passage: shijing-265, lemma: 日蹙國 }
    - { passage: liji-001, lemma: 足蹙路 }
- head: 構
  reading: gòu
  zh: 架屋；交合；挑撥陷害。
  en: To build; to join; to set at odds, slander.
  usage:
    - { passage: shujing-035, lemma: 肯構 }
    - { passage: zhouyi-066, lemma: 女構精 }
    - { passage: shijing-219, lemma: 極構我 }
- head: 泱
  reading: yāng
  zh: 「泱泱」，深廣，宏大。
  en: In 泱泱, deep and wide, grand.
  usage:
    - { passage: shijing-213, lemma: 水泱泱 }
- head: 蹈
  reading: dǎo
  zh: 踩踏；變動無常。
  en: To tread, stamp; changeable.
  usage:
    - { passage: shujing-053, lemma: 若蹈虎 }
    - { passage: shijing-224, lemma: 上帝甚蹈無自瘵 }
- head: 鷹
  reading: yīng
  zh: 鷹。
  en: Hawk.
  usage:
    - { passage: shijing-236, lemma: 維鷹揚 }
- head: 距
  reading: jù
  zh: 抗拒；到達；雞爪後的尖刺。
  en: To resist; to reach; a cock’s spur.
  usage:
    - { passage: shijing-241, lemma: 敢距大 }
    - { passage: zuo-274, lemma: 金距 }
- head: 馘
  reading: guó
  zh: 割取敵屍左耳以計功；所割之耳。
  en: To cut off a slain enemy’s left ear; the ear as a trophy.
  usage:
    - { passage: shijing-299, lemma: 獻馘 }
- head: 梧
  reading: wú
  zh: 梧桐樹；地名用字。
  en: Parasol tree; used in place names.
  usage:
    - { passage: shijing-252, lemma: 梧桐 }
    - { passage: liji-003, lemma: 蒼梧之 }
- head: 謨
  reading: mó
  zh: 謀略。
  en: Counsel, plan.
  usage:
    - { passage: shijing-256, lemma: 訏謨定 }
- head: 函
  reading: hán
  zh: 包含，容納；地名用字。
  en: To contain, leave room for; used in place names.
  usage:
    - { passage: shijing-291, lemma: 實函斯 }
    - { passage: zuo-104, lemma: 軍函陵 }
- head: 玩
  reading: wán
  zh: 玩弄，賞玩；玩味。
  en: To toy with; to ponder.
  usage:
    - { passage: shujing-033, lemma: 玩人 }
    - { passage: zhouyi-065, lemma: 而玩者 }
- head: 汙
  reading: wū
  zh: 汙穢；洗去汙垢；積水。
  en: Filth; to wash out dirt; stagnant water.
  usage:
    - { passage: shujing-009, lemma: 染汙俗 }
    - { passage: shijing-002, lemma: 薄汙我 }
    - { passage: zuo-003, lemma: 潢汙行 }
- head: 汙
  reading: wā
  zh: 掘地成坑。
  en: To hollow out the ground.
  usage:
    - { passage: liji-010, lemma: 豚汙尊 }
- head: 汙
  reading: yū
  zh: 通「紆」，曲折。
  en: To distort (for 紆).
  usage:
    - { passage: zuo-169, lemma: 不汙懲 }
- head: 脫
  reading: tuō
  zh: 脫去；逃脫；輕率。
  en: To remove; to slip away; careless.
  usage:
    - { passage: zuo-143, lemma: 之脫扃 }
    - { passage: zuo-202, lemma: 乃脫歸 }
    - { passage: zuo-107, lemma: 而脫又 }
- head: 脫
  reading: tuì
  zh: 「脫脫」，舒緩。
  en: In 脫脫, slowly and gently.
  usage:
    - { passage: shijing-023, lemma: 而脫脫 }
- head: 迭
  reading: dié
  zh: 交替。
  en: In turn.
  usage:
    - { passage: zhouyi-067, lemma: 陽迭用 }
- head: 菲
  reading: fěi
  zh: 蘿蔔類的菜；微薄。
  en: A kind of radish; meager.
  usage:
    - { passage: shijing-035, lemma: 采菲無 }
    - { passage: liji-031, lemma: 以菲廢 }
- head: 菲
  reading: fèi
  zh: 通「屝」，喪用草鞋。
  en: Straw mourning sandals (for 屝).
  usage:
    - { passage: liji-007, lemma: 衰菲杖 }
- head: 茨
  reading: cí
  zh: 蒺藜；用茅草蓋屋。
  en: Caltrop; thatch.
  usage:
    - { passage: shijing-046, lemma: 牆有茨不可束 }
    - { passage: shujing-039, lemma: 塈茨若 }
- head: 隮
  reading: jī
  zh: 登上；虹，升起的雲氣；墜落。
  en: To ascend; a rainbow or rising mist; to fall.
  usage:
    - { passage: shujing-050, lemma: 阼階隮 }
    - { passage: shijing-051, lemma: 朝隮于 }
    - { passage: shujing-026, lemma: 乃顛隮 }
- head: 跋
  reading: bá
  zh: 踩；翻山而行；火炬的根部。
  en: To step on; to cross hills; the stub of a torch.
  usage:
    - { passage: shijing-160, lemma: 載跋其 }
    - { passage: shijing-054, lemma: 夫跋涉 }
    - { passage: liji-001, lemma: 見跋 }
- head: 觿
  reading: xī
  zh: 解結的骨錐；「觜觿」，星宿名。
  en: A bodkin for undoing knots; in 觜觿, a constellation.
  usage:
    - { passage: shijing-060, lemma: 佩觿 }
    - { passage: liji-006, lemma: 觜觿中 }
- head: 渴
  reading: kě
  zh: 口渴。
  en: Thirsty.
  usage:
    - { passage: shijing-218, lemma: 匪渴德 }
- head: 彥
  reading: yàn
  zh: 才德出眾的人。
  en: A man of talent.
  usage:
    - { passage: shijing-080, lemma: 之彥兮 }
- head: 蘀
  reading: tuò
  zh: 落葉。
  en: Fallen leaves.
  usage:
    - { passage: shijing-085, lemma: 蘀兮 }
- head: 愉
  reading: yú
  zh: 和悅，享樂。
  en: Cheerful; to enjoy.
  usage:
    - { passage: liji-025, lemma: 有愉色 }
    - { passage: shijing-115, lemma: 是愉 }
- head: 暢
  reading: chàng
  zh: 通達；長；通「鬯」，香酒。
  en: To flow freely; long; fragrant wine (for 鬯).
  usage:
    - { passage: zhouyi-002, lemma: 而暢於 }
    - { passage: shijing-128, lemma: 茵暢轂 }
    - { passage: liji-021, lemma: 暢臼 }
- head: 駵
  reading: liú
  zh: 黑鬣的紅馬。
  en: A bay horse with a black mane.
  usage:
    - { passage: shijing-128, lemma: 騏駵是 }
- head: 戟
  reading: jǐ
  zh: 戈矛合一的兵器；屈肘指人。
  en: Halberd; to point with bent arm.
  usage:
    - { passage: shijing-133, lemma: 矛戟與 }
    - { passage: zuo-334, lemma: 公戟其 }
- head: 握
  reading: wò
  zh: 握持；一把。
  en: To grasp; a handful.
  usage:
    - { passage: zuo-116, lemma: 馬握節 }
    - { passage: shijing-137, lemma: 我握椒 }
- head: 韠
  reading: bì
  zh: 皮製的蔽膝。
  en: A leather ceremonial apron.
  usage:
    - { passage: liji-014, lemma: 韠君 }
- head: 破
  reading: pò
  zh: 破裂，破壞。
  en: To break.
  usage:
    - { passage: shijing-157, lemma: 既破我斧又缺我銶 }
- head: 屆
  reading: jiè
  zh: 到達，終極；通「殛」，誅罰。
  en: To reach, a limit; punishment (for 殛).
  usage:
    - { passage: shujing-003, lemma: 弗屆 }
    - { passage: shijing-300, lemma: 之屆于 }
- head: 趣
  reading: cǒu
  zh: 「趣馬」，掌馬的官。
  en: In 趣馬, master of the horse.
  usage:
    - { passage: shijing-193, lemma: 維趣馬 }
- head: 趣
  reading: qū
  zh: 通「趨」，奔赴，順應。
  en: To hasten toward, keep pace with (for 趨).
  usage:
    - { passage: shijing-238, lemma: 右趣之 }
    - { passage: zhouyi-066, lemma: 者趣時 }
- head: 趣
  reading: cù
  zh: 通「促」，催促。
  en: To urge, expedite (for 促).
  usage:
    - { passage: liji-006, lemma: 司趣民 }
- head: 皁
  reading: zào
  zh: 低級役吏；穀粒初結未堅。
  en: A menial; in the milk, of grain.
  usage:
    - { passage: zuo-247, lemma: 臣皁皁 }
    - { passage: shijing-212, lemma: 既皁既 }
- head: 紼
  reading: fú
  zh: 引棺的繩；大繩。
  en: A hearse rope; a thick rope.
  usage:
    - { passage: liji-004, lemma: 執紼 }
    - { passage: shijing-222, lemma: 舟紼纚 }
- head: 輦
  reading: niǎn
  zh: 人拉的車；拉車。
  en: A handcart; to pull a cart.
  usage:
    - { passage: shijing-227, lemma: 我輦我 }
    - { passage: zuo-189, lemma: 父輦重 }
- head: 縮
  reading: suō
  zh: 直，縱；捆束；濾酒。
  en: Lengthwise; to bind; to strain wine.
  usage:
    - { passage: liji-003, lemma: 束縮二 }
    - { passage: shijing-237, lemma: 直縮版 }
    - { passage: zuo-071, lemma: 以縮酒 }
- head: 祚
  reading: zuò
  zh: 福；賜福。
  en: Blessing; to bless.
  usage:
    - { passage: shijing-247, lemma: 錫祚胤 }
    - { passage: zuo-131, lemma: 天祚明 }
- head: 諶
  reading: chén
  zh: 信賴；人名。
  en: To rely on; a personal name.
  usage:
    - { passage: shujing-017, lemma: 難諶命 }
    - { passage: zuo-225, lemma: 裨諶曰 }
- head: 借
  reading: jiè
  zh: 借用；假使。
  en: To borrow; even if.
  usage:
    - { passage: zuo-296, lemma: 盡借邑 }
    - { passage: shijing-256, lemma: 借曰 }
- head: 垢
  reading: gòu
  zh: 汙垢；恥辱。
  en: Dirt; disgrace.
  usage:
    - { passage: liji-013, lemma: 面垢燂 }
    - { passage: zuo-147, lemma: 含垢天 }
- head: 鍚
  reading: yáng
  zh: 馬額或盾背的金屬飾；地名。
  en: A metal boss on a horse’s brow or a shield; a place name.
  usage:
    - { passage: shijing-261, lemma: 鏤鍚 }
    - { passage: zuo-317, lemma: 取鍚殺 }
- head: 胾
  reading: zì
  zh: 切塊的肉。
  en: Cut meat.
  usage:
    - { passage: liji-013, lemma: 牛胾醢 }
- head: 斲
  reading: zhuó
  zh: 砍削。
  en: To hew.
  usage:
    - { passage: zhouyi-066, lemma: 作斲木 }
- head: 歡
  reading: huān
  zh: 歡樂；交好。
  en: Joy; goodwill.
  usage:
    - { passage: liji-004, lemma: 其歡斯 }
    - { passage: zuo-241, lemma: 之歡不 }
- head: 灼
  reading: zhuó
  zh: 鮮明，明白；燒。
  en: Bright, clear; to burn.
  usage:
    - { passage: shijing-006, lemma: 夭灼灼 }
    - { passage: shujing-041, lemma: 攸灼敘 }
- head: 逵
  reading: kuí
  zh: 四通八達的大路。
  en: A great thoroughfare.
  usage:
    - { passage: shijing-007, lemma: 中逵 }
- head: 苢
  reading: yǐ
  zh: 「芣苢」，車前草。
  en: In 芣苢, plantain.
  usage:
    - { passage: shijing-008, lemma: 芣苢薄 }
- head: 沚
  reading: zhǐ
  zh: 水中小洲。
  en: An islet.
  usage:
    - { passage: shijing-129, lemma: 中沚 }
- head: 摽
  reading: biào
  zh: 落下；捶，擊。
  en: To drop; to beat, strike.
  usage:
    - { passage: shijing-020, lemma: 摽有梅頃 }
    - { passage: shijing-026, lemma: 有摽 }
- head: 帨
  reading: shuì
  zh: 佩巾。
  en: A kerchief worn at the belt.
  usage:
    - { passage: shijing-023, lemma: 我帨兮 }
- head: 活
  reading: huó
  zh: 生存；使活命。
  en: To live; to spare.
  usage:
    - { passage: shijing-291, lemma: 斯活 }
    - { passage: zuo-326, lemma: 曰活我 }
- head: 活
  reading: guō
  zh: 「活活」，水流聲。
  en: In 活活, gurgling.
  usage:
    - { passage: shijing-057, lemma: 流活活 }
- head: 慰
  reading: wèi
  zh: 安慰；安居。
  en: To comfort; to settle.
  usage:
    - { passage: shijing-260, lemma: 以慰其 }
    - { passage: shijing-237, lemma: 迺慰迺 }
- head: 葑
  reading: fēng
  zh: 蔓菁。
  en: Turnip.
  usage:
    - { passage: shijing-035, lemma: 采葑采 }
- head: 孌
  reading: luán
  zh: 美好。
  en: Lovely.
  usage:
    - { passage: shijing-039, lemma: 孌彼 }
- head: 姝
  reading: shū
  zh: 美麗。
  en: Beautiful.
  usage:
    - { passage: shijing-042, lemma: 其姝俟 }
- head: 閟
  reading: bì
  zh: 關閉，止息；幽深；慎重。
  en: To shut, stop; secluded; with care.
  usage:
    - { passage: shijing-054, lemma: 不閟 }
    - { passage: shijing-300, lemma: 閟宮 }
    - { passage: shujing-035, lemma: 天閟毖 }
- head: 瓠
  reading: hù
  zh: 葫蘆。
  en: Gourd.
  usage:
    - { passage: shijing-231, lemma: 幡瓠葉 }
- head: 媒
  reading: méi
  zh: 媒人。
  en: Matchmaker.
  usage:
    - { passage: shijing-158, lemma: 匪媒不 }
- head: 源
  reading: yuán
  zh: 水源。
  en: The source of a stream.
  usage:
    - { passage: liji-019, lemma: 或源也 }
- head: 襢
  reading: tǎn
  zh: 同「袒」，裸露。
  en: To bare (same as 袒).
  usage:
    - { passage: shijing-078, lemma: 襢裼 }
- head: 襢
  reading: zhàn
  zh: 「襢衣」，命婦的白色禮服。
  en: In 襢衣, a noblewoman’s white robe.
  usage:
    - { passage: liji-014, lemma: 命襢衣 }
- head: 荷
  reading: hè
  zh: 扛；承受。
  en: To shoulder; to receive.
  usage:
    - { passage: zuo-248, lemma: 負荷 }
    - { passage: zuo-003, lemma: 是荷 }
- head: 荷
  reading: hé
  zh: 荷花。
  en: Lotus.
  usage:
    - { passage: shijing-145, lemma: 與荷 }
- head: 迋
  reading: guàng
  zh: 通「誑」，欺騙；恐嚇。
  en: To deceive (for 誑); to frighten.
  usage:
    - { passage: shijing-092, lemma: 實迋女 }
    - { passage: zuo-269, lemma: 我迋不 }
- head: 迋
  reading: wàng
  zh: 前往。
  en: To go to.
  usage:
    - { passage: zuo-230, lemma: 段迋勞 }
- head: 雙
  reading: shuāng
  zh: 一對。
  en: A pair.
  usage:
    - { passage: liji-018, lemma: 一雙則 }
- head: 褊
  reading: biǎn
  zh: 狹小。
  en: Narrow.
  usage:
    - { passage: zuo-230, lemma: 邑褊小 }
- head: 蟋
  reading: xī
  zh: 「蟋蟀」，秋鳴的蟲。
  en: In 蟋蟀, cricket.
  usage:
    - { passage: shijing-114, lemma: 蟋蟀 }
- head: 榆
  reading: yú
  zh: 榆樹；地名用字。
  en: Elm; used in place names.
  usage:
    - { passage: shijing-115, lemma: 有榆 }
    - { passage: zuo-209, lemma: 雍榆 }
- head: 燠
  reading: yù
  zh: 溫暖；「燠休」，撫慰。
  en: Warm; in 燠休, to soothe.
  usage:
    - { passage: shijing-122, lemma: 且燠兮 }
    - { passage: zuo-239, lemma: 或燠休 }
- head: 縢
  reading: téng
  zh: 捆束，封緘；繩帶。
  en: To bind, seal; a cord.
  usage:
    - { passage: shujing-034, lemma: 金縢之 }
    - { passage: liji-018, lemma: 組縢食 }
- head: 缶
  reading: fǒu
  zh: 瓦罐，也可敲擊為樂。
  en: An earthen jar, also beaten as an instrument.
  usage:
    - { passage: zhouyi-008, lemma: 盈缶終 }
    - { passage: shijing-136, lemma: 擊缶宛 }
- head: 飄
  reading: piāo
  zh: 旋風，疾風。
  en: A whirlwind, gust.
  usage:
    - { passage: shijing-202, lemma: 烈飄風 }
- head: 郇
  reading: xún
  zh: 姬姓國名，後為晉地。
  en: Xun, a state later part of Jin.
  usage:
    - { passage: zuo-096, lemma: 酆郇文 }
- head: 窒
  reading: zhì
  zh: 堵塞，抑止；「窒皇」，寢門前的通道。
  en: To block, curb; in 窒皇, the passage at the inner gate.
  usage:
    - { passage: zhouyi-041, lemma: 忿窒欲 }
    - { passage: zuo-146, lemma: 於窒皇 }
- head: 鴟
  reading: chī
  zh: 鷂鷹；「鴟鴞」，貓頭鷹。
  en: A bird of prey; in 鴟鴞, owl.
  usage:
    - { passage: shijing-155, lemma: 鴟鴞 }
- head: 舄
  reading: xì
  zh: 複底的禮鞋；大貌。
  en: Double-soled ceremonial shoes; large.
  usage:
    - { passage: shijing-261, lemma: 赤舄鉤 }
    - { passage: shijing-300, lemma: 有舄路 }
- head: 鄂
  reading: è
  zh: 通「萼」，花萼；晉地名。
  en: Calyx (for 萼); a place in Jin.
  usage:
    - { passage: shijing-164, lemma: 華鄂不 }
    - { passage: zuo-015, lemma: 弟鄂侯 }
- head: 翕
  reading: xī
  zh: 聚合，收斂。
  en: To unite; to close.
  usage:
    - { passage: liji-032, lemma: 既翕和 }
    - { passage: zhouyi-065, lemma: 也翕其 }
- head: 醻
  reading: chóu
  zh: 同「酬」，主人再向客敬酒。
  en: To offer a further toast (same as 酬).
  usage:
    - { passage: shijing-231, lemma: 言醻之 }
- head: 麀
  reading: yōu
  zh: 母鹿，母獸。
  en: A doe; a female animal.
  usage:
    - { passage: shijing-242, lemma: 麀鹿濯 }
- head: 訛
  reading: é
  zh: 虛假；變化，感化；動。
  en: False; to change; to stir.
  usage:
    - { passage: shijing-192, lemma: 之訛言 }
    - { passage: shijing-191, lemma: 式訛爾 }
- head: 閣
  reading: gé
  zh: 放食物的架；「閣閣」，捆紮牢固。
  en: A food shelf; in 閣閣, tightly lashed.
  usage:
    - { passage: liji-013, lemma: 有閣天 }
    - { passage: shijing-189, lemma: 之閣閣 }
- head: 翬
  reading: huī
  zh: 五彩野雞；魯公子名。
  en: A many-colored pheasant; a prince of Lu.
  usage:
    - { passage: shijing-189, lemma: 如翬斯 }
    - { passage: zuo-016, lemma: 秋公子翬如齊逆 }
- head: 笠
  reading: lì
  zh: 斗笠；「笠澤」，水名。
  en: A bamboo hat; in 笠澤, a river.
  usage:
    - { passage: shijing-190, lemma: 何笠或 }
    - { passage: zuo-326, lemma: 之笠澤 }
- head: 螟
  reading: míng
  zh: 蛀苗心的害蟲；「螟蛉」，桑蟲。
  en: A stem borer; in 螟蛉, a mulberry caterpillar.
  usage:
    - { passage: shijing-212, lemma: 其螟螣 }
    - { passage: shijing-196, lemma: 螟蛉 }
- head: 染
  reading: rǎn
  zh: 染色，沾染；「荏染」，柔韌。
  en: To dye, dip; in 荏染, supple.
  usage:
    - { passage: liji-006, lemma: 以染毋 }
    - { passage: shijing-198, lemma: 荏染柔 }
- head: 幡
  reading: fān
  zh: 「幡幡」，翻動，輕率反覆。
  en: In 幡幡, fluttering, or flighty.
  usage:
    - { passage: shijing-231, lemma: 幡幡 }
    - { passage: shijing-220, lemma: 儀幡幡 }
- head: 侑
  reading: yòu
  zh: 勸食，陪侍。
  en: To urge to eat; to attend.
  usage:
    - { passage: shijing-209, lemma: 以侑以 }
    - { passage: liji-010, lemma: 瞽侑皆 }
- head: 敕
  reading: chì
  zh: 整飭，戒慎；告誡。
  en: To order, be careful; to admonish.
  usage:
    - { passage: shijing-209, lemma: 既敕 }
    - { passage: shujing-005, lemma: 曰敕天 }
- head: 膋
  reading: liáo
  zh: 腸間的脂肪。
  en: Intestinal fat.
  usage:
    - { passage: shijing-210, lemma: 血膋 }
- head: 那
  reading: nuó
  zh: 多，美盛；奈何；「那處」，楚地名。
  en: Abundant, splendid; what of it; in 那處, a place in Chu.
  usage:
    - { passage: shijing-215, lemma: 不那 }
    - { passage: zuo-050, lemma: 於那處 }
- head: 藍
  reading: lán
  zh: 蓼藍，可染青；「藍縷」，破衣。
  en: Indigo plant; in 藍縷, rags.
  usage:
    - { passage: shijing-226, lemma: 采藍不 }
    - { passage: zuo-143, lemma: 路藍縷 }
- head: 棫
  reading: yù
  zh: 叢生有刺的小樹；「棫林」，地名。
  en: A thorny shrub; in 棫林, a place name.
  usage:
    - { passage: shijing-239, lemma: 柞棫民 }
    - { passage: zuo-200, lemma: 于棫林 }
- head: 眷
  reading: juàn
  zh: 回顧，眷愛。
  en: To look on with favor.
  usage:
    - { passage: shijing-241, lemma: 乃眷西 }
- head: 撥
  reading: bō
  zh: 掀動；斷絕；治理；引柩車的繩。
  en: To lift; to be severed; to govern; a hearse rope.
  usage:
    - { passage: liji-001, lemma: 毋撥足 }
    - { passage: shijing-255, lemma: 先撥 }
    - { passage: shijing-304, lemma: 桓撥受 }
- head: 頻
  reading: pín
  zh: 屢次，一說皺眉；危急。
  en: Repeatedly, or frowning; critical.
  usage:
    - { passage: zhouyi-024, lemma: 三頻復 }
    - { passage: shijing-257, lemma: 斯頻 }
- head: 頻
  reading: bīn
  zh: 通「濱」，水邊。
  en: Shore (for 濱).
  usage:
    - { passage: shijing-265, lemma: 自頻 }
- head: 屠
  reading: tú
  zh: 姓氏；地名。
  en: A surname; a place name.
  usage:
    - { passage: zuo-251, lemma: 宰屠蒯 }
    - { passage: shijing-261, lemma: 于屠 }
- head: 截
  reading: jié
  zh: 整齊，平服；「截截」，巧言貌。
  en: Brought to order; in 截截, glib.
  usage:
    - { passage: shijing-304, lemma: 有截韋 }
    - { passage: shujing-058, lemma: 惟截截 }
