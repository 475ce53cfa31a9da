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
    - { passage: shijing-143, lemma: 人燎兮 }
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
  reading: lài
  zh: 通「賚」，賜予。
  en: To bestow (for 賚).
  usage:
    - { passage: shijing-262, lemma: 釐爾 }
- head: 釐
  reading: lí
  zh: 治理，整飭；人名、地名用字。
  en: To govern, put in order; used in personal and place names.
  usage:
    - { passage: shujing-001, lemma: 允釐百 }
    - { passage: shujing-052, lemma: 保釐東 }
    - { passage: zuo-272, lemma: 郁釐卒 }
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
- head: 簫
  reading: xiāo
  zh: 排簫；弓的末端；「簫韶」，舜樂。
  en: Panpipes; a bow tip; in 簫韶, the music of Shun.
  usage:
    - { passage: shijing-280, lemma: 奏簫管 }
    - { passage: liji-001, lemma: 執簫左 }
    - { passage: shujing-005, lemma: 簫韶 }
- head: 迹
  reading: jì
  zh: 足跡，蹤跡。
  en: Footprints, traces.
  usage:
    - { passage: zuo-181, lemma: 禹迹畫 }
- head: 刈
  reading: yì
  zh: 割。
  en: To cut, reap.
  usage:
    - { passage: shijing-009, lemma: 薪言刈其蔞 }
- head: 忡
  reading: chōng
  zh: 憂慮不安。
  en: Anxious.
  usage:
    - { passage: shijing-014, lemma: 心忡忡 }
- head: 鑒
  reading: jiàn
  zh: 鏡子；借鑒。
  en: A mirror; to take warning from.
  usage:
    - { passage: shijing-026, lemma: 匪鑒不 }
    - { passage: zuo-181, lemma: 鑒于 }
- head: 睆
  reading: huàn
  zh: 明亮，光潤美好。
  en: Bright, glossy.
  usage:
    - { passage: shijing-203, lemma: 睆彼 }
    - { passage: liji-003, lemma: 而睆大 }
- head: 濁
  reading: zhuó
  zh: 渾濁；聲音低沉。
  en: Muddy; low in pitch.
  usage:
    - { passage: shijing-204, lemma: 載濁 }
    - { passage: liji-020, lemma: 清濁迭 }
- head: 褎
  reading: xiù
  zh: 同「袖」。
  en: Sleeve (same as 袖).
  usage:
    - { passage: shijing-120, lemma: 豹褎自 }
- head: 褎
  reading: yòu
  zh: 禾苗漸長；服飾盛美。
  en: Growing tall; finely dressed.
  usage:
    - { passage: shijing-245, lemma: 實褎 }
    - { passage: shijing-037, lemma: 兮褎如 }
- head: 頎
  reading: qí
  zh: 身材修長；人名。
  en: Tall; a personal name.
  usage:
    - { passage: shijing-057, lemma: 其頎衣 }
    - { passage: zuo-300, lemma: 樂頎下 }
- head: 頎
  reading: kěn
  zh: 通「懇」，哀痛懇切。
  en: Heartfelt (for 懇).
  usage:
    - { passage: liji-003, lemma: 拜頎乎 }
- head: 鮪
  reading: wěi
  zh: 鱘魚。
  en: Sturgeon.
  usage:
    - { passage: shijing-281, lemma: 有鮪鰷 }
- head: 咥
  reading: dié
  zh: 咬。
  en: To bite.
  usage:
    - { passage: zhouyi-010, lemma: 不咥人 }
- head: 咥
  reading: xì
  zh: 譏笑貌。
  en: Jeering.
  usage:
    - { passage: shijing-058, lemma: 知咥其 }
- head: 殳
  reading: shū
  zh: 無刃的長杖兵器；人名。
  en: A long battle staff; a personal name.
  usage:
    - { passage: shijing-062, lemma: 執殳為 }
    - { passage: shujing-002, lemma: 于殳斨 }
- head: 爛
  reading: làn
  zh: 燦爛；潰爛。
  en: Brilliant; to fester, rot.
  usage:
    - { passage: shijing-082, lemma: 有爛 }
    - { passage: zuo-289, lemma: 炭爛遂 }
- head: 衿
  reading: jìn
  zh: 繫結。
  en: To tie on.
  usage:
    - { passage: liji-013, lemma: 角衿纓 }
- head: 衿
  reading: jīn
  zh: 衣領；穿著不解。
  en: Collar; to keep fastened on.
  usage:
    - { passage: shijing-091, lemma: 子衿悠 }
    - { passage: zuo-202, lemma: 皆衿甲 }
- head: 晞
  reading: xī
  zh: 乾；破曉。
  en: To dry; daybreak.
  usage:
    - { passage: shijing-174, lemma: 不晞 }
    - { passage: shijing-100, lemma: 未晞顛 }
- head: 鑿
  reading: záo
  zh: 鑿開；「鑿鑿」，鮮明。
  en: To chisel, cut; in 鑿鑿, gleaming.
  usage:
    - { passage: shijing-154, lemma: 日鑿冰 }
- head: 鑿
  reading: zuò
  zh: 把米舂精。
  en: To polish grain.
  usage:
    - { passage: zuo-015, lemma: 不鑿昭 }
- head: 鴥
  reading: yù
  zh: 疾飛。
  en: Swift in flight.
  usage:
    - { passage: shijing-183, lemma: 鴥彼 }
- head: 鯉
  reading: lǐ
  zh: 鯉魚；孔子之子名。
  en: Carp; Li, the son of Confucius.
  usage:
    - { passage: shijing-138, lemma: 之鯉 }
    - { passage: liji-003, lemma: 曰鯉也 }
- head: 邛
  reading: qióng
  zh: 病，憂勞；土丘。
  en: Affliction; a mound.
  usage:
    - { passage: shijing-195, lemma: 之邛 }
    - { passage: shijing-142, lemma: 巢邛有 }
- head: 株
  reading: zhū
  zh: 陳國邑名；樹樁。
  en: A town in Chen; a stump.
  usage:
    - { passage: shijing-144, lemma: 乎株林 }
    - { passage: zhouyi-047, lemma: 于株木 }
- head: 鳲
  reading: shī
  zh: 「鳲鳩」，布穀鳥。
  en: In 鳲鳩, cuckoo.
  usage:
    - { passage: shijing-152, lemma: 鳲鳩 }
- head: 饁
  reading: yè
  zh: 送飯到田間。
  en: To bring food to the fields.
  usage:
    - { passage: shijing-154, lemma: 子饁彼 }
- head: 蒿
  reading: hāo
  zh: 青蒿。
  en: Wormwood.
  usage:
    - { passage: shijing-161, lemma: 之蒿 }
- head: 腓
  reading: féi
  zh: 小腿肚；庇護；枯萎。
  en: The calf of the leg; to shelter; to wither.
  usage:
    - { passage: zhouyi-031, lemma: 其腓凶 }
    - { passage: shijing-245, lemma: 羊腓字 }
- head: 熾
  reading: chì
  zh: 火旺，強盛；燒。
  en: Blazing, strong; to heat.
  usage:
    - { passage: shijing-177, lemma: 孔熾我 }
    - { passage: zuo-252, lemma: 柳熾炭 }
- head: 庖
  reading: páo
  zh: 廚房。
  en: Kitchen.
  usage:
    - { passage: liji-014, lemma: 遠庖廚 }
- head: 雌
  reading: cí
  zh: 雌性。
  en: Female.
  usage:
    - { passage: shijing-197, lemma: 其雌 }
- head: 膴
  reading: wǔ
  zh: 肥美，豐厚；多。
  en: Rich, fertile; many.
  usage:
    - { passage: shijing-237, lemma: 原膴膴 }
    - { passage: shijing-195, lemma: 靡膴或 }
- head: 膴
  reading: hū
  zh: 大塊的魚腹肉。
  en: A large slice of fish belly.
  usage:
    - { passage: liji-018, lemma: 祭膴 }
- head: 項
  reading: xiàng
  zh: 頸；肥大；國名。
  en: Neck; thick; a state name.
  usage:
    - { passage: zuo-171, lemma: 中項伏 }
    - { passage: shijing-191, lemma: 牡項領 }
    - { passage: zuo-087, lemma: 師滅項 }
- head: 菀
  reading: yù
  zh: 茂盛。
  en: Luxuriant.
  usage:
    - { passage: shijing-224, lemma: 有菀者 }
- head: 番
  reading: bō
  zh: 「番番」，勇武，一說白髮貌。
  en: In 番番, valiant, or white-haired.
  usage:
    - { passage: shijing-259, lemma: 伯番番 }
- head: 番
  reading: pó
  zh: 姓氏。
  en: A surname.
  usage:
    - { passage: shijing-193, lemma: 士番維 }
- head: 淠
  reading: pì
  zh: 船行貌；「淠淠」，飄動，又茂盛。
  en: Gliding; in 淠淠, fluttering, or luxuriant.
  usage:
    - { passage: shijing-238, lemma: 淠彼 }
    - { passage: shijing-197, lemma: 葦淠淠 }
- head: 盱
  reading: xū
  zh: 張目仰視；憂愁；人名。
  en: To gaze upward; to grieve; a personal name.
  usage:
    - { passage: zhouyi-016, lemma: 三盱豫 }
    - { passage: shijing-199, lemma: 其盱 }
    - { passage: zuo-307, lemma: 孫盱 }
- head: 匕
  reading: bǐ
  zh: 取食的勺；箭頭。
  en: A ladle; an arrowhead.
  usage:
    - { passage: shijing-203, lemma: 棘匕 }
    - { passage: zuo-275, lemma: 輈匕入 }
- head: 罟
  reading: gǔ
  zh: 網。
  en: A net.
  usage:
    - { passage: zhouyi-066, lemma: 罔罟以 }
- head: 倬
  reading: zhuō
  zh: 廣大，顯明。
  en: Vast, bright.
  usage:
    - { passage: shijing-258, lemma: 倬彼 }
- head: 滯
  reading: zhì
  zh: 積壓，遺留；久不得進用。
  en: Left lying; passed over for office.
  usage:
    - { passage: shijing-212, lemma: 有滯穗 }
    - { passage: zuo-258, lemma: 淹滯禮 }
- head: 冔
  reading: xǔ
  zh: 殷人的禮冠。
  en: The ceremonial cap of the Yin.
  usage:
    - { passage: liji-012, lemma: 殷冔夏 }
- head: 揄
  reading: yáo
  zh: 畫有雉紋的，用於禮服或棺飾。
  en: Painted with pheasants, of robes or coffin drapes.
  usage:
    - { passage: liji-014, lemma: 人揄狄 }
    - { passage: liji-023, lemma: 池揄絞 }
- head: 揄
  reading: yóu
  zh: 從臼中舀出。
  en: To scoop from a mortar.
  usage:
    - { passage: shijing-245, lemma: 或揄或 }
- head: 鷖
  reading: yī
  zh: 鷗。
  en: Gull.
  usage:
    - { passage: shijing-248, lemma: 鳧鷖在 }
- head: 蕘
  reading: ráo
  zh: 柴草；打柴的人。
  en: Firewood; a fuel gatherer.
  usage:
    - { passage: zuo-257, lemma: 芻蕘者 }
    - { passage: shijing-254, lemma: 芻蕘 }
- head: 柷
  reading: zhù
  zh: 木箱形樂器，擊以起樂。
  en: A wooden box struck to start the music.
  usage:
    - { passage: shujing-005, lemma: 止柷敔 }
- head: 兒
  reading: ér
  zh: 小孩；人名用字。
  en: A child; used in personal names.
  usage:
    - { passage: liji-022, lemma: 嬰兒失 }
    - { passage: zuo-040, lemma: 諸兒 }
- head: 兒
  reading: ní
  zh: 「兒齒」，老人齒落再生，長壽之徵。
  en: In 兒齒, new teeth in old age, a sign of long life.
  usage:
    - { passage: shijing-300, lemma: 髮兒齒 }
- head: 撻
  reading: tà
  zh: 鞭打；迅猛。
  en: To flog; swift and bold.
  usage:
    - { passage: liji-008, lemma: 則撻伯 }
    - { passage: shijing-305, lemma: 撻彼 }
- head: 昃
  reading: zè
  zh: 太陽偏西。
  en: To decline, of the sun.
  usage:
    - { passage: zhouyi-055, lemma: 則昃月 }
- head: 芼
  reading: mào
  zh: 擇取；羹中的菜，以菜和羹。
  en: To pick out; greens in a stew.
  usage:
    - { passage: shijing-001, lemma: 右芼之 }
    - { passage: liji-045, lemma: 魚芼之 }
- head: 蓁
  reading: zhēn
  zh: 「蓁蓁」，葉茂盛。
  en: In 蓁蓁, thick with leaves.
  usage:
    - { passage: shijing-006, lemma: 葉蓁蓁 }
- head: 泳
  reading: yǒng
  zh: 潛水而游。
  en: To swim.
  usage:
    - { passage: shijing-009, lemma: 可泳思 }
- head: 筥
  reading: jǔ
  zh: 圓形竹筐。
  en: A round basket.
  usage:
    - { passage: shijing-015, lemma: 及筥 }
- head: 釣
  reading: diào
  zh: 釣魚。
  en: To fish with a line.
  usage:
    - { passage: shijing-059, lemma: 以釣于 }
- head: 黽
  reading: mǐn
  zh: 「黽勉」，盡力。
  en: In 黽勉, to strive.
  usage:
    - { passage: shijing-035, lemma: 黽勉 }
- head: 匐
  reading: fú
  zh: 「匍匐」，爬行，竭力趕去。
  en: In 匍匐, to crawl; to hurry with all one’s strength.
  usage:
    - { passage: shijing-245, lemma: 匍匐克 }
    - { passage: shijing-035, lemma: 匍匐救 }
- head: 紕
  reading: pí
  zh: 鑲邊。
  en: Edging; to trim.
  usage:
    - { passage: liji-014, lemma: 素紕既 }
- head: 紕
  reading: pī
  zh: 錯亂。
  en: In error.
  usage:
    - { passage: liji-017, lemma: 物紕繆 }
- head: 諼
  reading: xuān
  zh: 忘記；「諼草」，忘憂草。
  en: To forget; in 諼草, the herb of forgetting.
  usage:
    - { passage: shijing-056, lemma: 弗諼 }
    - { passage: shijing-062, lemma: 得諼草 }
- head: 槃
  reading: pán
  zh: 同「盤」，承水盤；快樂。
  en: A basin (same as 盤); joy.
  usage:
    - { passage: liji-013, lemma: 奉槃長 }
    - { passage: shijing-056, lemma: 考槃在 }
- head: 儺
  reading: nuó
  zh: 行步有節；「猗儺」，柔美。
  en: With measured steps; in 猗儺, supple and graceful.
  usage:
    - { passage: shijing-059, lemma: 之儺 }
    - { passage: shijing-148, lemma: 猗儺其 }
- head: 滸
  reading: hǔ
  zh: 水邊。
  en: Riverbank.
  usage:
    - { passage: shijing-071, lemma: 之滸 }
- head: 摻
  reading: shǎn
  zh: 拉住。
  en: To grasp.
  usage:
    - { passage: shijing-081, lemma: 兮摻執 }
- head: 摻
  reading: xiān
  zh: 「摻摻」，纖細。
  en: In 摻摻, slender.
  usage:
    - { passage: shijing-107, lemma: 摻摻 }
- head: 逅
  reading: hòu
  zh: 「邂逅」，不期而遇。
  en: In 邂逅, to meet by chance.
  usage:
    - { passage: shijing-094, lemma: 邂逅相 }
- head: 儦
  reading: biāo
  zh: 「儦儦」，成群行走。
  en: In 儦儦, moving in throngs.
  usage:
    - { passage: shijing-105, lemma: 人儦儦 }
- head: 栩
  reading: xǔ
  zh: 櫟樹。
  en: Oak.
  usage:
    - { passage: shijing-121, lemma: 苞栩 }
- head: 輶
  reading: yóu
  zh: 輕；輕車。
  en: Light; a light carriage.
  usage:
    - { passage: shijing-260, lemma: 德輶如 }
    - { passage: shijing-127, lemma: 輶車 }
- head: 靷
  reading: yǐn
  zh: 引車的皮帶。
  en: Leather chariot traces.
  usage:
    - { passage: zuo-305, lemma: 兩靷皆 }
- head: 漚
  reading: òu
  zh: 長時間浸泡。
  en: To soak, ret.
  usage:
    - { passage: shijing-139, lemma: 以漚麻 }
- head: 煌
  reading: huáng
  zh: 「煌煌」，明亮。
  en: In 煌煌, brilliant.
  usage:
    - { passage: shijing-140, lemma: 星煌煌 }
- head: 儼
  reading: yǎn
  zh: 莊重。
  en: Grave, dignified.
  usage:
    - { passage: liji-001, lemma: 敬儼若 }
- head: 蜩
  reading: tiáo
  zh: 蟬。
  en: Cicada.
  usage:
    - { passage: shijing-154, lemma: 鳴蜩 }
- head: 樗
  reading: chū
  zh: 臭椿；地名用字。
  en: Ailanthus; used in a place name.
  usage:
    - { passage: shijing-154, lemma: 薪樗食 }
    - { passage: zuo-178, lemma: 長樗 }
- head: 臝
  reading: luǒ
  zh: 同「裸」；「果臝」，栝樓。
  en: Naked (same as 裸); in 果臝, a wild gourd.
  usage:
    - { passage: zuo-310, lemma: 身臝以 }
    - { passage: shijing-156, lemma: 果臝之 }
- head: 韡
  reading: wěi
  zh: 「韡韡」，鮮明。
  en: In 韡韡, radiant.
  usage:
    - { passage: shijing-164, lemma: 不韡韡 }
- head: 儐
  reading: bìn
  zh: 陳列；以賓禮接待。
  en: To set out; to receive as a guest.
  usage:
    - { passage: shijing-164, lemma: 儐爾 }
    - { passage: liji-010, lemma: 以儐鬼 }
- head: 罶
  reading: liǔ
  zh: 捕魚的竹簍。
  en: A fish trap.
  usage:
    - { passage: shijing-170, lemma: 于罶鱨 }
- head: 炰
  reading: páo
  zh: 燒烤，蒸煮；「炰烋」，咆哮。
  en: To roast or steam; in 炰烋, to roar.
  usage:
    - { passage: shijing-177, lemma: 友炰鱉 }
    - { passage: shijing-255, lemma: 女炰烋 }
- head: 饔
  reading: yōng
  zh: 熟食，烹調；贈賓客的已殺之牲。
  en: Cooked food, cooking; slaughtered meat for guests.
  usage:
    - { passage: shijing-185, lemma: 尸饔 }
    - { passage: liji-049, lemma: 致饔餼 }
- head: 毗
  reading: pí
  zh: 輔助；「夸毗」，諂媚；地名。
  en: To assist; in 夸毗, to fawn; a place name.
  usage:
    - { passage: shijing-191, lemma: 是毗俾 }
    - { passage: shijing-254, lemma: 夸毗 }
    - { passage: zuo-308, lemma: 城毗 }
- head: 沓
  reading: tà
  zh: 多言附和；地名。
  en: To chatter; a place name.
  usage:
    - { passage: shijing-193, lemma: 噂沓背 }
    - { passage: zuo-121, lemma: 于沓 }
- head: 訿
  reading: zǐ
  zh: 「訿訿」，詆毀。
  en: In 訿訿, backbiting.
  usage:
    - { passage: shijing-195, lemma: 潝訿訿 }
- head: 荏
  reading: rěn
  zh: 「荏染」，柔韌；「荏菽」，大豆。
  en: In 荏染, supple; in 荏菽, soybeans.
  usage:
    - { passage: shijing-198, lemma: 荏染 }
    - { passage: shijing-245, lemma: 之荏菽 }
- head: 捄
  reading: qiú
  zh: 長而彎曲。
  en: Long and curved.
  usage:
    - { passage: shijing-203, lemma: 有捄棘 }
- head: 捄
  reading: jū
  zh: 盛土入筐。
  en: To load earth into baskets.
  usage:
    - { passage: shijing-237, lemma: 捄之 }
- head: 挹
  reading: yì
  zh: 舀。
  en: To ladle.
  usage:
    - { passage: shijing-203, lemma: 以挹酒 }
- head: 鞞
  reading: bǐng
  zh: 刀鞘。
  en: Scabbard.
  usage:
    - { passage: shijing-213, lemma: 止鞞琫 }
- head: 鞞
  reading: pí
  zh: 同「鼙」，小鼓。
  en: A small drum (same as 鼙).
  usage:
    - { passage: liji-006, lemma: 鞀鞞鼓 }
- head: 弈
  reading: yì
  zh: 下棋；「弈弈」，心神不定。
  en: To play weiqi; in 弈弈, unsettled.
  usage:
    - { passage: zuo-214, lemma: 弈者 }
    - { passage: shijing-217, lemma: 心弈弈 }
- head: 的
  reading: dì
  zh: 靶心；鮮明，白。
  en: Bull’s-eye; conspicuous, white.
  usage:
    - { passage: shijing-220, lemma: 有的以 }
    - { passage: liji-032, lemma: 道的然 }
- head: 波
  reading: bō
  zh: 水波，水流；波及。
  en: Waves, current; to spill over.
  usage:
    - { passage: shijing-232, lemma: 涉波矣 }
    - { passage: zuo-094, lemma: 其波及 }
- head: 伉
  reading: kàng
  zh: 高大；「伉儷」，配偶。
  en: Lofty; in 伉儷, a spouse.
  usage:
    - { passage: shijing-237, lemma: 有伉 }
    - { passage: zuo-165, lemma: 其伉儷 }
- head: 恫
  reading: tōng
  zh: 痛苦，哀痛。
  en: Pain, grief.
  usage:
    - { passage: shijing-257, lemma: 哀恫中 }
- head: 仡
  reading: yì
  zh: 「仡仡」，勇壯，高大。
  en: In 仡仡, stalwart, or towering.
  usage:
    - { passage: shujing-058, lemma: 仡仡 }
    - { passage: shijing-241, lemma: 墉仡仡 }
- head: 廱
  reading: yōng
  zh: 「辟廱」，天子環水的學宮。
  en: In 辟廱, the king’s moated academy.
  usage:
    - { passage: liji-005, lemma: 辟廱諸 }
- head: 泂
  reading: jiǒng
  zh: 遠。
  en: From afar.
  usage:
    - { passage: shijing-251, lemma: 泂酌 }
- head: 藹
  reading: ǎi
  zh: 「藹藹」，眾多。
  en: In 藹藹, thronging.
  usage:
    - { passage: shijing-252, lemma: 藹藹 }
- head: 虹
  reading: hóng
  zh: 彩虹。
  en: Rainbow.
  usage:
    - { passage: liji-006, lemma: 鴽虹始 }
- head: 虹
  reading: hòng
  zh: 通「訌」，擾亂。
  en: To confound (for 訌).
  usage:
    - { passage: shijing-256, lemma: 實虹小 }
- head: 詈
  reading: lì
  zh: 責罵。
  en: To revile.
  usage:
    - { passage: shujing-043, lemma: 汝詈汝 }
- head: 贏
  reading: yíng
  zh: 盈利，有餘；鬆懈；接待。
  en: Profit, surplus; to slacken; to receive.
  usage:
    - { passage: zuo-235, lemma: 欲贏而 }
    - { passage: liji-006, lemma: 以贏 }
    - { passage: zuo-230, lemma: 以贏諸 }
- head: 粻
  reading: zhāng
  zh: 糧食。
  en: Provisions.
  usage:
    - { passage: shijing-259, lemma: 其粻式 }
- head: 壑
  reading: hè
  zh: 溝谷；挖護城河。
  en: A ravine, ditch; to dig a moat.
  usage:
    - { passage: liji-012, lemma: 其壑昆 }
    - { passage: shijing-261, lemma: 實壑實 }
- head: 斤
  reading: jīn
  zh: 斧頭；「斤斤」，明察。
  en: An axe; in 斤斤, discerning.
  usage:
    - { passage: zuo-334, lemma: 執斤 }
    - { passage: shijing-274, lemma: 方斤斤 }
- head: 鞉
  reading: táo
  zh: 有柄的搖鼓。
  en: A pellet drum.
  usage:
    - { passage: shijing-301, lemma: 我鞉鼓 }
- head: 畛
  reading: zhěn
  zh: 田間小路；疆界；祝告。
  en: A field path; boundary; to announce to spirits.
  usage:
    - { passage: shijing-290, lemma: 徂畛 }
    - { passage: zuo-326, lemma: 封畛於 }
    - { passage: liji-002, lemma: 侯畛於 }
- head: 咽
  reading: yuān
  zh: 「咽咽」，有節奏的鼓聲。
  en: In 咽咽, the beat of drums.
  usage:
    - { passage: shijing-298, lemma: 鼓咽咽 }
- head: 韶
  reading: sháo
  zh: 舜的樂舞；「韶濩」，湯的樂舞。
  en: The Shao, music of Shun; in 韶濩, the music of Tang.
  usage:
    - { passage: shujing-005, lemma: 簫韶九 }
    - { passage: zuo-225, lemma: 舞韶濩 }
- head: 仞
  reading: rèn
  zh: 七尺或八尺；測深；地名。
  en: Seven or eight feet; to measure depth; a place name.
  usage:
    - { passage: shujing-033, lemma: 九仞功 }
    - { passage: zuo-286, lemma: 薄仞溝 }
    - { passage: zuo-124, lemma: 自仞以 }
- head: 瑜
  reading: yú
  zh: 美玉；玉的光彩。
  en: Fine jade; its luster.
  usage:
    - { passage: zuo-147, lemma: 瑾瑜匿 }
    - { passage: liji-049, lemma: 揜瑜瑜 }
- head: 荇
  reading: xìng
  zh: 荇菜，可食的水草。
  en: Floating heart, an edible water plant.
  usage:
    - { passage: shijing-001, lemma: 差荇菜 }
- head: 赬
  reading: chēng
  zh: 紅色。
  en: Red.
  usage:
    - { passage: shijing-010, lemma: 魚赬尾 }
- head: 裯
  reading: chóu
  zh: 單被，一說床帳；魯昭公名。
  en: A sheet or bed curtain; the name of Duke Zhao of Lu.
  usage:
    - { passage: shijing-021, lemma: 與裯 }
    - { passage: zuo-229, lemma: 子裯 }
- head: 吠
  reading: fèi
  zh: 狗叫。
  en: To bark.
  usage:
    - { passage: shijing-023, lemma: 也吠 }
- head: 漕
  reading: cáo
  zh: 衛邑名。
  en: A town in Wey.
  usage:
    - { passage: shijing-054, lemma: 于漕 }
- head: 畿
  reading: jī
  zh: 王都周圍的土地；門檻。
  en: The royal domain; threshold.
  usage:
    - { passage: shijing-303, lemma: 邦畿千 }
    - { passage: shijing-035, lemma: 我畿 }
- head: 苓
  reading: líng
  zh: 草名，舊說即甘草。
  en: An herb, traditionally licorice.
  usage:
    - { passage: shijing-038, lemma: 有苓 }
- head: 搔
  reading: sāo
  zh: 抓撓。
  en: To scratch.
  usage:
    - { passage: shijing-042, lemma: 見搔首 }
- head: 冓
  reading: gòu
  zh: 「中冓」，內室。
  en: In 中冓, the inner chamber.
  usage:
    - { passage: shijing-046, lemma: 中冓之 }
- head: 瑱
  reading: tiàn
  zh: 垂在耳旁或塞耳的玉。
  en: An ear pendant or plug.
  usage:
    - { passage: shijing-047, lemma: 之瑱也 }
- head: 穉
  reading: zhì
  zh: 幼稚。
  en: Young, childish.
  usage:
    - { passage: zhouyi-068, lemma: 之穉也 }
- head: 磋
  reading: cuō
  zh: 磨治象牙。
  en: To file ivory.
  usage:
    - { passage: shijing-055, lemma: 如磋如 }
- head: 姨
  reading: yí
  zh: 妻的姊妹；母的姊妹。
  en: A wife’s sister; a mother’s sister.
  usage:
    - { passage: shijing-057, lemma: 之姨譚 }
- head: 鑣
  reading: biāo
  zh: 馬嚼子兩端的部件；「鑣鑣」，盛美。
  en: Cheekpieces of a bit; in 鑣鑣, splendid.
  usage:
    - { passage: shijing-127, lemma: 鸞鑣載 }
    - { passage: shijing-057, lemma: 幩鑣鑣 }
- head: 蚩
  reading: chī
  zh: 「蚩蚩」，憨厚貌；「蚩尤」，傳說中始作亂者。
  en: In 蚩蚩, simple-looking; in 蚩尤, Chiyou, the legendary first rebel.
  usage:
    - { passage: shijing-058, lemma: 之蚩蚩 }
    - { passage: shujing-055, lemma: 訓蚩尤 }
- head: 暵
  reading: hàn
  zh: 乾枯。
  en: Parched.
  usage:
    - { passage: shijing-069, lemma: 蓷暵其 }
- head: 啜
  reading: chuò
  zh: 吃，喝；抽泣。
  en: To sup; to sob.
  usage:
    - { passage: liji-004, lemma: 曰啜菽 }
    - { passage: shijing-069, lemma: 離啜其 }
- head: 毳
  reading: cuì
  zh: 獸的細毛；「毳衣」，大夫的禮服。
  en: Fine animal hair; in 毳衣, a grandee’s robe.
  usage:
    - { passage: liji-013, lemma: 而毳羶 }
    - { passage: shijing-073, lemma: 檻毳衣 }
- head: 逍
  reading: xiāo
  zh: 「逍遙」，悠閒漫步。
  en: In 逍遙, to roam at ease.
  usage:
    - { passage: shijing-186, lemma: 焉逍遙 }
- head: 挑
  reading: tiǎo
  zh: 挑動。
  en: To provoke.
  usage:
    - { passage: zuo-143, lemma: 請挑戰 }
- head: 挑
  reading: tāo
  zh: 「挑達」，來回走動。
  en: In 挑達, to pace to and fro.
  usage:
    - { passage: shijing-091, lemma: 挑兮 }
- head: 峱
  reading: náo
  zh: 齊國山名。
  en: A mountain in Qi.
  usage:
    - { passage: shijing-097, lemma: 乎峱之 }
- head: 樞
  reading: shū
  zh: 門軸；關鍵。
  en: A door pivot; the crux.
  usage:
    - { passage: zhouyi-065, lemma: 之樞機 }
- head: 樞
  reading: ōu
  zh: 刺榆。
  en: Thorny elm.
  usage:
    - { passage: shijing-115, lemma: 有樞隰 }
- head: 佽
  reading: cì
  zh: 幫助；排比妥當。
  en: To help; well fitted.
  usage:
    - { passage: shijing-119, lemma: 人無兄弟胡不佽焉 }
    - { passage: shijing-179, lemma: 既佽弓 }
- head: 鋈
  reading: wù
  zh: 鍍上白色金屬。
  en: Plated with white metal.
  usage:
    - { passage: shijing-128, lemma: 合鋈以 }
- head: 洄
  reading: huí
  zh: 「遡洄」，逆流而上。
  en: In 遡洄, to go upstream.
  usage:
    - { passage: shijing-129, lemma: 遡洄從 }
- head: 晤
  reading: wù
  zh: 面對面。
  en: Face to face.
  usage:
    - { passage: shijing-139, lemma: 與晤語 }
- head: 蜉
  reading: fú
  zh: 「蜉蝣」，朝生暮死的小蟲。
  en: In 蜉蝣, mayfly.
  usage:
    - { passage: shijing-150, lemma: 蜉蝣 }
- head: 鵜
  reading: tí
  zh: 鵜鶘。
  en: Pelican.
  usage:
    - { passage: shijing-151, lemma: 維鵜在 }
- head: 觱
  reading: bì
  zh: 「觱沸」，泉湧；「觱發」，寒風凜冽。
  en: In 觱沸, bubbling up; in 觱發, biting, of wind.
  usage:
    - { passage: shijing-222, lemma: 觱沸 }
    - { passage: shijing-154, lemma: 日觱發 }
- head: 畯
  reading: jùn
  zh: 「田畯」，農官。
  en: In 田畯, the field overseer.
  usage:
    - { passage: shijing-154, lemma: 田畯至 }
- head: 穹
  reading: qióng
  zh: 空隙，一說窮盡；「穹蒼」，天。
  en: A gap, or thoroughly; in 穹蒼, the vault of heaven.
  usage:
    - { passage: shijing-154, lemma: 穹窒 }
    - { passage: shijing-257, lemma: 念穹蒼 }
- head: 疐
  reading: zhì
  zh: 絆倒。
  en: To trip.
  usage:
    - { passage: shijing-160, lemma: 載疐其 }
- head: 疐
  reading: dì
  zh: 去掉瓜蒂。
  en: To remove a melon’s stem.
  usage:
    - { passage: liji-001, lemma: 士疐之 }
- head: 鵻
  reading: zhuī
  zh: 斑鳩類的鳥。
  en: A dove.
  usage:
    - { passage: shijing-162, lemma: 者鵻載 }
- head: 嚶
  reading: yīng
  zh: 鳥鳴聲。
  en: Birdsong.
  usage:
    - { passage: shijing-165, lemma: 嚶其 }
- head: 弨
  reading: chāo
  zh: 弓弦鬆弛。
  en: Unstrung.
  usage:
    - { passage: shijing-175, lemma: 弓弨兮 }
- head: 蔥
  reading: cōng
  zh: 青綠色；「蔥靈」，有窗的篷車。
  en: Onion green; in 蔥靈, a covered wagon with windows.
  usage:
    - { passage: shijing-178, lemma: 瑲蔥珩 }
    - { passage: zuo-296, lemma: 載蔥靈 }
- head: 榖
  reading: gǔ
  zh: 楮樹。
  en: Paper mulberry.
  usage:
    - { passage: shijing-187, lemma: 于榖無 }
- head: 蒸
  reading: zhēng
  zh: 細柴。
  en: Kindling.
  usage:
    - { passage: shijing-192, lemma: 侯蒸 }
- head: 訩
  reading: xiōng
  zh: 禍亂；爭訟。
  en: Turmoil; dispute.
  usage:
    - { passage: shijing-191, lemma: 鞠訩 }
    - { passage: shijing-299, lemma: 于訩在 }
- head: 惸
  reading: qióng
  zh: 孤獨；「惸惸」，憂愁。
  en: Alone; in 惸惸, sorrowful.
  usage:
    - { passage: shijing-192, lemma: 此惸獨 }
    - { passage: shijing-192, lemma: 心惸惸 }
- head: 哿
  reading: gě
  zh: 可，稱心。
  en: To be well off.
  usage:
    - { passage: shijing-192, lemma: 哿矣 }
- head: 題
  reading: tí
  zh: 額頭；標識。
  en: Forehead; to mark.
  usage:
    - { passage: liji-005, lemma: 雕題交 }
    - { passage: zuo-189, lemma: 師題以 }
- head: 題
  reading: dì
  zh: 通「睇」，看。
  en: To look at (for 睇).
  usage:
    - { passage: shijing-196, lemma: 題彼 }
- head: 篪
  reading: chí
  zh: 橫吹的竹管樂器。
  en: A bamboo flute.
  usage:
    - { passage: shijing-199, lemma: 吹篪 }
- head: 萎
  reading: wěi
  zh: 枯萎，衰亡。
  en: To wither.
  usage:
    - { passage: shijing-201, lemma: 不萎 }
- head: 睠
  reading: juàn
  zh: 回頭眷戀。
  en: To look back with longing.
  usage:
    - { passage: shijing-203, lemma: 睠言 }
- head: 叫
  reading: jiào
  zh: 呼喊。
  en: To cry out.
  usage:
    - { passage: zuo-226, lemma: 或叫于 }
- head: 霑
  reading: zhān
  zh: 沾濕。
  en: To soak.
  usage:
    - { passage: shijing-210, lemma: 既霑既 }
- head: 芸
  reading: yún
  zh: 花色深黃；香草名。
  en: Deep yellow; a fragrant herb.
  usage:
    - { passage: shijing-233, lemma: 華芸其 }
    - { passage: liji-006, lemma: 芸始 }
- head: 鴦
  reading: yāng
  zh: 「鴛鴦」，成對而居的水鳥。
  en: In 鴛鴦, mandarin ducks.
  usage:
    - { passage: shijing-216, lemma: 鴛鴦于 }
- head: 愒
  reading: qì
  zh: 休息。
  en: To rest.
  usage:
    - { passage: shijing-253, lemma: 小愒 }
- head: 愒
  reading: kài
  zh: 貪戀，苟且度日。
  en: To cling idly to the days.
  usage:
    - { passage: zuo-236, lemma: 而愒日 }
- head: 柘
  reading: zhè
  zh: 柘樹，葉可飼蠶。
  en: Silkworm thorn tree.
  usage:
    - { passage: liji-006, lemma: 桑柘 }
- head: 矇
  reading: méng
  zh: 盲人，盲樂師。
  en: A blind man or musician.
  usage:
    - { passage: shijing-242, lemma: 逢矇瞍 }
- head: 坼
  reading: chè
  zh: 裂開。
  en: To split open.
  usage:
    - { passage: liji-006, lemma: 始坼 }
- head: 幪
  reading: méng
  zh: 覆蓋；「幪幪」，茂密。
  en: To cover; in 幪幪, dense.
  usage:
    - { passage: liji-013, lemma: 一幪之 }
    - { passage: shijing-245, lemma: 麥幪幪 }
- head: 舂
  reading: chōng
  zh: 搗穀去殼。
  en: To pound grain.
  usage:
    - { passage: shijing-245, lemma: 或舂或 }
- head: 鍭
  reading: hóu
  zh: 金屬鏃的箭。
  en: A metal-tipped arrow.
  usage:
    - { passage: shijing-246, lemma: 四鍭既 }
- head: 酋
  reading: qiú
  zh: 「大酋」，酒官之長；完成。
  en: In 大酋, the chief brewer; to complete.
  usage:
    - { passage: liji-006, lemma: 大酋秫 }
    - { passage: shijing-252, lemma: 公酋矣 }
- head: 腸
  reading: cháng
  zh: 腸；心腸。
  en: Intestines; inner feelings.
  usage:
    - { passage: liji-013, lemma: 去腸狗 }
    - { passage: shijing-257, lemma: 肺腸俾 }
- head: 郿
  reading: méi
  zh: 周地名；魯邑名。
  en: A place in Zhou; a town in Lu.
  usage:
    - { passage: shijing-259, lemma: 于郿 }
    - { passage: zuo-060, lemma: 築郿 }
- head: 畬
  reading: yú
  zh: 開墾二三年的熟田。
  en: A field in its second or third year.
  usage:
    - { passage: shijing-276, lemma: 新畬 }
- head: 稌
  reading: tú
  zh: 稻。
  en: Rice.
  usage:
    - { passage: shijing-279, lemma: 多稌亦 }
- head: 拚
  reading: fèn
  zh: 掃除席前。
  en: To sweep before the mats.
  usage:
    - { passage: liji-018, lemma: 曰拚拚 }
- head: 拚
  reading: fān
  zh: 通「翻」，飛動。
  en: To take wing (for 翻).
  usage:
    - { passage: shijing-289, lemma: 蟲拚飛 }
- head: 驛
  reading: yì
  zh: 「驛驛」，接連生出；龜兆斷續之象。
  en: In 驛驛, sprouting in succession; a broken pattern of divination cracks.
  usage:
    - { passage: shijing-290, lemma: 驛驛 }
    - { passage: shujing-032, lemma: 曰驛曰 }
- head: 胄
  reading: zhòu
  zh: 後裔，嫡子；頭盔。
  en: Descendant, heir; helmet.
  usage:
    - { passage: shujing-002, lemma: 教胄子 }
    - { passage: shijing-300, lemma: 貝胄朱 }
- head: 勢
  reading: shì
  zh: 形勢；權勢。
  en: Lay of the land; power.
  usage:
    - { passage: zhouyi-002, lemma: 地勢坤 }
    - { passage: shujing-049, lemma: 依勢作 }
- head: 鉅
  reading: jù
  zh: 大；「鉅橋」，紂的糧倉。
  en: Great; in 鉅橋, the granary of Zhòu.
  usage:
    - { passage: liji-039, lemma: 創鉅者 }
    - { passage: shujing-031, lemma: 發鉅橋 }
- head: 脣
  reading: chún
  zh: 嘴唇。
  en: Lips.
  usage:
    - { passage: zuo-074, lemma: 依脣亡 }
- head: 輾
  reading: zhǎn
  zh: 「輾轉」，翻來覆去。
  en: In 輾轉, to toss and turn.
  usage:
    - { passage: shijing-001, lemma: 哉輾轉 }
- head: 嵬
  reading: wéi
  zh: 「崔嵬」，高峻的山。
  en: In 崔嵬, a craggy height.
  usage:
    - { passage: shijing-003, lemma: 崔嵬我 }
- head: 痡
  reading: pū
  zh: 疲病；使受苦。
  en: Exhausted; to afflict.
  usage:
    - { passage: shijing-003, lemma: 僕痡矣 }
    - { passage: shujing-029, lemma: 毒痡四 }
- head: 蕡
  reading: fén
  zh: 果實肥大；麻子。
  en: Plump, of fruit; hemp seed.
  usage:
    - { passage: shijing-006, lemma: 有蕡其 }
    - { passage: liji-013, lemma: 麥蕡稻 }
- head: 蔞
  reading: lóu
  zh: 蔞蒿。
  en: Water mugwort.
  usage:
    - { passage: shijing-009, lemma: 其蔞 }
- head: 蔞
  reading: liǔ
  zh: 通「柳」，柩車的帷飾。
  en: A hearse canopy (for 柳).
  usage:
    - { passage: liji-004, lemma: 設蔞翣 }
- head: 蕨
  reading: jué
  zh: 蕨菜。
  en: Bracken.
  usage:
    - { passage: shijing-014, lemma: 其蕨 }
- head: 茇
  reading: bá
  zh: 在草野中住宿。
  en: To camp in the open.
  usage:
    - { passage: shijing-016, lemma: 所茇 }
- head: 襛
  reading: nóng
  zh: 繁盛豔麗。
  en: Gorgeous.
  usage:
    - { passage: shijing-024, lemma: 彼襛矣 }
- head: 豝
  reading: bā
  zh: 母豬。
  en: A sow.
  usage:
    - { passage: shijing-025, lemma: 五豝 }
- head: 浪
  reading: làng
  zh: 放蕩。
  en: Wanton.
  usage:
    - { passage: shijing-030, lemma: 謔浪笑 }
- head: 浪
  reading: láng
  zh: 「滄浪」，漢水的一段。
  en: In 滄浪, a stretch of the Han River.
  usage:
    - { passage: shujing-006, lemma: 滄浪之 }
- head: 忮
  reading: zhì
  zh: 嫉恨，傷害。
  en: To be spiteful.
  usage:
    - { passage: shijing-033, lemma: 不忮不 }
- head: 俁
  reading: yǔ
  zh: 「俁俁」，魁梧。
  en: In 俁俁, tall and strong.
  usage:
    - { passage: shijing-038, lemma: 人俁俁 }
- head: 舝
  reading: xiá
  zh: 同「轄」，車軸端的鍵。
  en: Linchpin (same as 轄).
  usage:
    - { passage: shijing-218, lemma: 之舝兮 }
- head: 埤
  reading: pí
  zh: 增加。
  en: To heap on.
  usage:
    - { passage: shijing-040, lemma: 一埤益 }
- head: 躕
  reading: chú
  zh: 「踟躕」，徘徊。
  en: In 踟躕, to pace hesitantly.
  usage:
    - { passage: shijing-042, lemma: 踟躕 }
- head: 篨
  reading: chú
  zh: 「籧篨」，不能俯身的人，一說蟾蜍。
  en: In 籧篨, one who cannot bend, or a toad.
  usage:
    - { passage: shijing-043, lemma: 籧篨不 }
- head: 網
  reading: wǎng
  zh: 網。
  en: A net.
  usage:
    - { passage: shijing-043, lemma: 魚網之 }
- head: 玼
  reading: cǐ
  zh: 鮮豔。
  en: Resplendent.
  usage:
    - { passage: shijing-047, lemma: 玼兮 }
- head: 揥
  reading: tì
  zh: 搔頭的簪。
  en: A hairpin.
  usage:
    - { passage: shijing-107, lemma: 象揥 }
- head: 琇
  reading: xiù
  zh: 似玉的美石。
  en: A jadelike stone.
  usage:
    - { passage: shijing-055, lemma: 耳琇瑩 }
- head: 濊
  reading: huò
  zh: 「濊濊」，撒網入水聲。
  en: In 濊濊, the splash of nets.
  usage:
    - { passage: shijing-057, lemma: 罛濊濊 }
- head: 朅
  reading: qiè
  zh: 威武健壯。
  en: Martial.
  usage:
    - { passage: shijing-062, lemma: 兮朅兮 }
- head: 竿
  reading: gān
  zh: 竹竿。
  en: A bamboo pole.
  usage:
    - { passage: shijing-059, lemma: 竹竿以 }
- head: 檜
  reading: guì
  zh: 圓柏；棺上的裝飾。
  en: Juniper; a coffin ornament.
  usage:
    - { passage: shijing-059, lemma: 滺檜楫 }
    - { passage: zuo-155, lemma: 翰檜 }
- head: 悸
  reading: jì
  zh: 衣帶下垂擺動。
  en: Swaying, of a sash.
  usage:
    - { passage: shijing-060, lemma: 容兮遂兮垂帶悸兮 }
- head: 杲
  reading: gǎo
  zh: 「杲杲」，日光明亮。
  en: In 杲杲, shining brightly.
  usage:
    - { passage: shijing-062, lemma: 雨杲杲 }
- head: 琚
  reading: jū
  zh: 佩玉名。
  en: A pendant jade.
  usage:
    - { passage: shijing-064, lemma: 瓊琚 }
- head: 穗
  reading: suì
  zh: 穀穗。
  en: An ear of grain.
  usage:
    - { passage: shijing-065, lemma: 之穗 }
- head: 嘅
  reading: kǎi
  zh: 嘆息貌。
  en: Sighing.
  usage:
    - { passage: shijing-069, lemma: 離嘅其 }
- head: 吪
  reading: é
  zh: 動；感化。
  en: To stir; to transform.
  usage:
    - { passage: shijing-070, lemma: 無吪 }
    - { passage: shijing-157, lemma: 是吪 }
- head: 啍
  reading: tūn
  zh: 「啍啍」，車行沉重緩慢。
  en: In 啍啍, lumbering.
  usage:
    - { passage: shijing-073, lemma: 車啍啍 }
- head: 餐
  reading: cān
  zh: 吃飯。
  en: To eat.
  usage:
    - { passage: shijing-112, lemma: 素餐兮 }
- head: 瀟
  reading: xiāo
  zh: 「瀟瀟」，風雨急驟。
  en: In 瀟瀟, driving, of wind and rain.
  usage:
    - { passage: shijing-090, lemma: 雨瀟瀟 }
- head: 闥
  reading: tà
  zh: 門內。
  en: The space inside a door.
  usage:
    - { passage: shijing-099, lemma: 我闥兮 }
- head: 鞹
  reading: kuò
  zh: 去毛的獸皮。
  en: Hide with the hair removed.
  usage:
    - { passage: shijing-105, lemma: 朱鞹 }
- head: 廛
  reading: chán
  zh: 一戶的田宅，一說禾束；市中貨棧。
  en: A household’s plot, or a sheaf; a market stall.
  usage:
    - { passage: shijing-112, lemma: 百廛兮 }
    - { passage: liji-005, lemma: 市廛而 }
- head: 栲
  reading: kǎo
  zh: 山樗。
  en: Mountain ailanthus.
  usage:
    - { passage: shijing-115, lemma: 有栲隰 }
- head: 粼
  reading: lín
  zh: 「粼粼」，清澈。
  en: In 粼粼, clear and sparkling.
  usage:
    - { passage: shijing-116, lemma: 石粼粼 }
- head: 踽
  reading: jǔ
  zh: 「踽踽」，孤獨行走。
  en: In 踽踽, walking alone.
  usage:
    - { passage: shijing-119, lemma: 行踽踽 }
- head: 蘞
  reading: liǎn
  zh: 蔓生的野草。
  en: A wild creeper.
  usage:
    - { passage: shijing-124, lemma: 楚蘞蔓 }
- head: 茵
  reading: yīn
  zh: 坐墊。
  en: A cushion.
  usage:
    - { passage: shijing-128, lemma: 文茵暢 }
- head: 值
  reading: zhí
  zh: 持。
  en: To hold.
  usage:
    - { passage: shijing-136, lemma: 夏值其 }
- head: 婆
  reading: pó
  zh: 「婆娑」，盤旋起舞。
  en: In 婆娑, to whirl in dance.
  usage:
    - { passage: shijing-137, lemma: 子婆娑 }
- head: 侜
  reading: zhōu
  zh: 欺騙。
  en: To deceive.
  usage:
    - { passage: shijing-142, lemma: 誰侜予 }
- head: 悁
  reading: yuān
  zh: 「悁悁」，憂悶。
  en: In 悁悁, dejected.
  usage:
    - { passage: shijing-145, lemma: 心悁悁 }
- head: 慱
  reading: tuán
  zh: 「慱慱」，憂苦。
  en: In 慱慱, grieving.
  usage:
    - { passage: shijing-147, lemma: 心慱慱 }
- head: 稂
  reading: láng
  zh: 害禾的雜草。
  en: A weed among grain.
  usage:
    - { passage: shijing-212, lemma: 不稂不 }
- head: 租
  reading: zū
  zh: 墊巢的茅草，一說積聚；徵稅。
  en: Nest straw, or to gather; to tax.
  usage:
    - { passage: shijing-155, lemma: 蓄租予 }
    - { passage: liji-014, lemma: 不租山 }
- head: 翛
  reading: xiāo
  zh: 「翛翛」，羽毛枯敝。
  en: In 翛翛, bedraggled.
  usage:
    - { passage: shijing-155, lemma: 尾翛翛 }
- head: 蜎
  reading: yuān
  zh: 「蜎蜎」，蟲蠕動。
  en: In 蜎蜎, wriggling.
  usage:
    - { passage: shijing-156, lemma: 蜎蜎 }
- head: 熠
  reading: yì
  zh: 「熠燿」，閃光，螢火。
  en: In 熠燿, glimmering, or fireflies.
  usage:
    - { passage: shijing-156, lemma: 飛熠燿 }
    - { passage: shijing-156, lemma: 場熠燿 }
- head: 駁
  reading: bó
  zh: 馬毛色不純。
  en: Piebald.
  usage:
    - { passage: shijing-156, lemma: 皇駁其 }
- head: 諗
  reading: shěn
  zh: 思念，告知；規諫。
  en: To think of, tell; to admonish.
  usage:
    - { passage: shijing-162, lemma: 來諗 }
    - { passage: zuo-067, lemma: 伯諗周 }
- head: 諏
  reading: zōu
  zh: 諮詢。
  en: To consult.
  usage:
    - { passage: shijing-163, lemma: 咨諏 }
- head: 鬩
  reading: xì
  zh: 爭吵。
  en: To quarrel.
  usage:
    - { passage: shijing-164, lemma: 弟鬩于 }
- head: 酤
  reading: gū
  zh: 酒，一夜釀成的酒；一說買酒。
  en: Wine, overnight brew; also read as to buy wine.
  usage:
    - { passage: shijing-302, lemma: 清酤賚 }
    - { passage: shijing-165, lemma: 酒酤我 }
- head: 騫
  reading: qiān
  zh: 虧損。
  en: To be impaired.
  usage:
    - { passage: shijing-166, lemma: 不騫不 }
- head: 痯
  reading: guǎn
  zh: 「痯痯」，疲憊。
  en: In 痯痯, weary.
  usage:
    - { passage: shijing-169, lemma: 牡痯痯 }
- head: 鰋
  reading: yǎn
  zh: 鯰魚。
  en: Catfish.
  usage:
    - { passage: shijing-170, lemma: 罶鰋鯉 }
- head: 汕
  reading: shàn
  zh: 用抄網捕魚；「汕汕」，一說魚游貌。
  en: To fish with a scoop net; 汕汕 is also read as swimming.
  usage:
    - { passage: shijing-171, lemma: 然汕汕 }
- head: 佶
  reading: jí
  zh: 健壯整齊。
  en: Strong and well matched.
  usage:
    - { passage: shijing-177, lemma: 既佶既 }
- head: 闐
  reading: tián
  zh: 「闐闐」，鼓聲，軍勢盛大。
  en: In 闐闐, thundering.
  usage:
    - { passage: shijing-178, lemma: 旅闐闐 }
- head: 麌
  reading: yǔ
  zh: 「麌麌」，鹿成群。
  en: In 麌麌, thronging, of deer.
  usage:
    - { passage: shijing-180, lemma: 鹿麌麌 }
- head: 晣
  reading: zhé
  zh: 「晣晣」，明亮。
  en: In 晣晣, bright.
  usage:
    - { passage: shijing-182, lemma: 燎晣晣 }
- head: 犉
  reading: rún
  zh: 黑唇黃牛。
  en: A tawny ox with black lips.
  usage:
    - { passage: shijing-291, lemma: 時犉牡 }
- head: 惔
  reading: tán
  zh: 火燒。
  en: To burn.
  usage:
    - { passage: shijing-191, lemma: 如惔不 }
- head: 痒
  reading: yáng
  zh: 病，受害。
  en: Sick, blighted.
  usage:
    - { passage: shijing-257, lemma: 卒痒 }
- head: 佌
  reading: cǐ
  zh: 「佌佌」，卑小。
  en: In 佌佌, petty.
  usage:
    - { passage: shijing-192, lemma: 佌佌 }
- head: 羨
  reading: xiàn
  zh: 貪慕；富餘。
  en: To covet; surplus.
  usage:
    - { passage: shijing-241, lemma: 歆羨誕 }
    - { passage: shijing-193, lemma: 有羨我 }
- head: 蠃
  reading: luǒ
  zh: 螺；「蜾蠃」，細腰蜂。
  en: Snail; in 蜾蠃, potter wasp.
  usage:
    - { passage: shijing-196, lemma: 蜾蠃負 }
- head: 擣
  reading: dǎo
  zh: 捶搗。
  en: To pound.
  usage:
    - { passage: liji-013, lemma: 擣珍 }
- head: 掎
  reading: jǐ
  zh: 從旁或從後拉住。
  en: To pull from the side or behind.
  usage:
    - { passage: zuo-195, lemma: 戎掎之 }
- head: 餤
  reading: tán
  zh: 增進。
  en: To be fed, grow.
  usage:
    - { passage: shijing-198, lemma: 用餤 }
- head: 鞙
  reading: xuàn
  zh: 「鞙鞙」，佩玉長垂貌。
  en: In 鞙鞙, dangling, of pendants.
  usage:
    - { passage: shijing-203, lemma: 鞙鞙 }
- head: 簸
  reading: bǒ
  zh: 揚去穀糠。
  en: To winnow.
  usage:
    - { passage: shijing-203, lemma: 以簸揚 }
- head: 疧
  reading: qí
  zh: 憂病。
  en: Ill with grief.
  usage:
    - { passage: shijing-229, lemma: 我疧兮 }
- head: 湝
  reading: jiē
  zh: 「湝湝」，水流盛。
  en: In 湝湝, flowing strongly.
  usage:
    - { passage: shijing-208, lemma: 水湝湝 }
- head: 妥
  reading: tuǒ
  zh: 使安坐。
  en: To seat at ease.
  usage:
    - { passage: shijing-209, lemma: 以妥以 }
- head: 畇
  reading: yún
  zh: 「畇畇」，田地墾闢平整。
  en: In 畇畇, cleared and level.
  usage:
    - { passage: shijing-210, lemma: 畇畇 }
- head: 彧
  reading: yù
  zh: 「彧彧」，茂盛。
  en: In 彧彧, luxuriant.
  usage:
    - { passage: shijing-210, lemma: 稷彧彧 }
- head: 薿
  reading: nǐ
  zh: 「薿薿」，茂盛。
  en: In 薿薿, thriving.
  usage:
    - { passage: shijing-211, lemma: 稷薿薿 }
- head: 穧
  reading: jì
  zh: 割下未收的禾把。
  en: Cut sheaves left in the field.
  usage:
    - { passage: shijing-212, lemma: 斂穧 }
- head: 琫
  reading: běng
  zh: 刀鞘上端的飾物。
  en: The upper ornament of a scabbard.
  usage:
    - { passage: shijing-213, lemma: 鞞琫有 }
- head: 蔦
  reading: niǎo
  zh: 寄生在樹上的植物。
  en: Mistletoe.
  usage:
    - { passage: shijing-217, lemma: 蔦與 }
- head: 怲
  reading: bǐng
  zh: 「怲怲」，憂愁深重。
  en: In 怲怲, deeply anxious.
  usage:
    - { passage: shijing-217, lemma: 心怲怲 }
- head: 怭
  reading: bì
  zh: 「怭怭」，輕慢。
  en: In 怭怭, indecorous.
  usage:
    - { passage: shijing-220, lemma: 儀怭怭 }
- head: 傞
  reading: suō
  zh: 「傞傞」，醉舞不止。
  en: In 傞傞, dancing on drunkenly.
  usage:
    - { passage: shijing-220, lemma: 舞傞傞 }
- head: 瀌
  reading: biāo
  zh: 「瀌瀌」，雪大。
  en: In 瀌瀌, falling thickly.
  usage:
    - { passage: shijing-223, lemma: 雪瀌瀌 }
- head: 瘵
  reading: zhài
  zh: 病，禍害。
  en: To suffer; harm.
  usage:
    - { passage: shijing-264, lemma: 其瘵 }
- head: 懆
  reading: cǎo
  zh: 「懆懆」，憂愁不安。
  en: In 懆懆, troubled.
  usage:
    - { passage: shijing-229, lemma: 子懆懆 }
- head: 騵
  reading: yuán
  zh: 白腹的紅馬。
  en: A bay horse with a white belly.
  usage:
    - { passage: shijing-236, lemma: 駟騵彭 }
- head: 版
  reading: bǎn
  zh: 築牆的夾板。
  en: Boards for ramming earth walls.
  usage:
    - { passage: shijing-237, lemma: 縮版以 }
- head: 峨
  reading: é
  zh: 「峨峨」，莊嚴盛大。
  en: In 峨峨, stately.
  usage:
    - { passage: shijing-238, lemma: 璋峨峨 }
- head: 廓
  reading: kuò
  zh: 廣大；空虛。
  en: Wide; empty.
  usage:
    - { passage: shijing-241, lemma: 式廓 }
    - { passage: liji-003, lemma: 而廓然 }
- head: 剔
  reading: tī
  zh: 剪除；剖割。
  en: To prune away; to cut open.
  usage:
    - { passage: shijing-241, lemma: 之剔之 }
    - { passage: shujing-027, lemma: 刳剔孕 }
- head: 阮
  reading: ruǎn
  zh: 古國名。
  en: An ancient state.
  usage:
    - { passage: shijing-241, lemma: 侵阮徂 }
- head: 禡
  reading: mà
  zh: 軍隊在駐地舉行的祭祀。
  en: A sacrifice by an army on campaign.
  usage:
    - { passage: liji-005, lemma: 禰禡於 }
- head: 鏞
  reading: yōng
  zh: 大鐘。
  en: A great bell.
  usage:
    - { passage: shijing-242, lemma: 維鏞 }
- head: 穟
  reading: suì
  zh: 「穟穟」，禾穗美盛。
  en: In 穟穟, rich in ears.
  usage:
    - { passage: shijing-245, lemma: 役穟穟 }
- head: 秠
  reading: pī
  zh: 一殼二米的黑黍。
  en: Black millet with two grains to a husk.
  usage:
    - { passage: shijing-245, lemma: 維秠維 }
- head: 鍛
  reading: duàn
  zh: 錘打；砧石。
  en: To forge; an anvil stone.
  usage:
    - { passage: shujing-057, lemma: 矢鍛乃 }
    - { passage: shijing-250, lemma: 取鍛 }
- head: 繾
  reading: qiǎn
  zh: 「繾綣」，緊隨不離，糾纏。
  en: In 繾綣, clinging closely.
  usage:
    - { passage: zuo-274, lemma: 無繾綣 }
- head: 熇
  reading: hè
  zh: 「熇熇」，火勢熾盛。
  en: In 熇熇, blazing.
  usage:
    - { passage: shijing-254, lemma: 將熇熇 }
- head: 逷
  reading: tì
  zh: 遠；驅逐使遠。
  en: Distant; to drive away.
  usage:
    - { passage: zuo-195, lemma: 離逷 }
    - { passage: shijing-256, lemma: 用逷蠻 }
- head: 荓
  reading: píng
  zh: 使；「荓蜂」，牽引，一說招惹蜂。
  en: To cause; in 荓蜂, to lead astray, or to provoke wasps.
  usage:
    - { passage: shijing-257, lemma: 心荓云 }
    - { passage: shijing-289, lemma: 予荓蜂 }
- head: 瘨
  reading: diān
  zh: 降災，使病苦。
  en: To afflict.
  usage:
    - { passage: shijing-258, lemma: 寧瘨我 }
- head: 喉
  reading: hóu
  zh: 咽喉。
  en: Throat.
  usage:
    - { passage: shijing-260, lemma: 之喉舌 }
- head: 到
  reading: dào
  zh: 到達；人名。
  en: To reach; a personal name.
  usage:
    - { passage: shijing-261, lemma: 不到 }
    - { passage: zuo-199, lemma: 屈到為 }
- head: 貓
  reading: māo
  zh: 貓，山貓。
  en: Cat, wildcat.
  usage:
    - { passage: liji-012, lemma: 迎貓為 }
    - { passage: shijing-261, lemma: 有貓有 }
- head: 貶
  reading: biǎn
  zh: 減損；降黜。
  en: To reduce; to demote.
  usage:
    - { passage: zuo-091, lemma: 郭貶食 }
    - { passage: shijing-265, lemma: 孔貶 }
- head: 銍
  reading: zhì
  zh: 短鐮；割下的禾穗。
  en: A sickle; cut ears of grain.
  usage:
    - { passage: shijing-276, lemma: 觀銍艾 }
    - { passage: shujing-006, lemma: 納銍三 }
- head: 鈴
  reading: líng
  zh: 旗上的鈴。
  en: A small bell on a banner.
  usage:
    - { passage: shijing-283, lemma: 和鈴央 }
- head: 判
  reading: pàn
  zh: 分開，分散。
  en: To divide, scatter.
  usage:
    - { passage: zuo-035, lemma: 始判 }
- head: 挃
  reading: zhì
  zh: 「挃挃」，割禾聲。
  en: In 挃挃, the swish of reaping.
  usage:
    - { passage: shijing-291, lemma: 之挃挃 }
- head: 鑠
  reading: shuò
  zh: 輝煌。
  en: Glorious.
  usage:
    - { passage: shijing-293, lemma: 於鑠王 }
- head: 搜
  reading: sōu
  zh: 箭眾多，一說疾飛聲；「渠搜」，西方部族。
  en: Many or whizzing, of arrows; in 渠搜, a western people.
  usage:
    - { passage: shijing-299, lemma: 其搜 }
    - { passage: shujing-006, lemma: 渠搜西 }
- head: 蘖
  reading: niè
  zh: 樹樁上生的新芽。
  en: A shoot from a stump.
  usage:
    - { passage: shujing-018, lemma: 由蘖天 }
- head: 曆
  reading: lì
  zh: 推算日月運行；曆法。
  en: To calculate celestial motions; the calendar.
  usage:
    - { passage: shujing-001, lemma: 天曆象 }
    - { passage: shujing-032, lemma: 曰曆數 }
- head: 逭
  reading: huàn
  zh: 逃避。
  en: To escape.
  usage:
    - { passage: shujing-015, lemma: 可逭 }
- head: 胖
  reading: pàn
  zh: 脅側的薄肉。
  en: Flank meat.
  usage:
    - { passage: liji-013, lemma: 鴞胖舒 }
- head: 胖
  reading: pán
  zh: 安舒。
  en: At ease.
  usage:
    - { passage: liji-043, lemma: 體胖故 }
- head: 掉
  reading: diào
  zh: 擺動；整理。
  en: To wag; to adjust.
  usage:
    - { passage: zuo-253, lemma: 不掉君 }
    - { passage: zuo-143, lemma: 馬掉鞅 }
- head: 棋
  reading: qí
  zh: 棋子。
  en: A game piece.
  usage:
    - { passage: zuo-214, lemma: 舉棋不 }
- head: 砠
  reading: jū
  zh: 有土的石山。
  en: A rocky hill topped with earth.
  usage:
    - { passage: shijing-003, lemma: 彼砠矣 }
- head: 袺
  reading: jié
  zh: 提起衣襟兜物。
  en: To carry in a held-up skirt.
  usage:
    - { passage: shijing-008, lemma: 言袺之 }
- head: 湘
  reading: xiāng
  zh: 烹煮。
  en: To boil.
  usage:
    - { passage: shijing-015, lemma: 以湘之 }
- head: 浥
  reading: yì
  zh: 「厭浥」，濕潤。
  en: In 厭浥, soaking wet.
  usage:
    - { passage: shijing-017, lemma: 厭浥行 }
- head: 緎
  reading: yù
  zh: 皮裘的縫，一說絲數。
  en: A seam in furs, or a count of threads.
  usage:
    - { passage: shijing-018, lemma: 五緎 }
- head: 麕
  reading: jūn
  zh: 獐子。
  en: Water deer.
  usage:
    - { passage: shijing-023, lemma: 死麕白 }
- head: 訧
  reading: yóu
  zh: 過失。
  en: A fault.
  usage:
    - { passage: shijing-027, lemma: 無訧兮 }
- head: 佇
  reading: zhù
  zh: 久立。
  en: To stand for a long time.
  usage:
    - { passage: shijing-028, lemma: 及佇立 }
- head: 鏜
  reading: tāng
  zh: 鼓聲。
  en: The boom of a drum.
  usage:
    - { passage: shijing-031, lemma: 其鏜踊 }
- head: 鷕
  reading: yǎo
  zh: 雌雉的叫聲。
  en: The call of a hen pheasant.
  usage:
    - { passage: shijing-034, lemma: 有鷕雉 }
- head: 薺
  reading: jì
  zh: 薺菜。
  en: Shepherd’s purse.
  usage:
    - { passage: shijing-035, lemma: 如薺 }
- head: 售
  reading: shòu
  zh: 賣出。
  en: To be sold.
  usage:
    - { passage: shijing-035, lemma: 不售 }
- head: 讁
  reading: zhé
  zh: 責備。
  en: To reproach.
  usage:
    - { passage: shijing-040, lemma: 徧讁我 }
- head: 煒
  reading: wěi
  zh: 紅而有光。
  en: Glowing red.
  usage:
    - { passage: shijing-042, lemma: 有煒說 }
- head: 珈
  reading: jiā
  zh: 簪上的玉飾。
  en: Jade ornaments on a hairpin.
  usage:
    - { passage: shijing-047, lemma: 六珈 }
- head: 紲
  reading: xiè
  zh: 「紲袢」，暑天的貼身衣。
  en: In 紲袢, a summer undergarment.
  usage:
    - { passage: shijing-047, lemma: 是紲袢 }
- head: 媛
  reading: yuàn
  zh: 美女。
  en: A beauty.
  usage:
    - { passage: shijing-047, lemma: 之媛也 }
- head: 騋
  reading: lái
  zh: 七尺以上的馬。
  en: A horse over seven feet tall.
  usage:
    - { passage: shijing-050, lemma: 淵騋牝 }
- head: 蝀
  reading: dōng
  zh: 「蝃蝀」，虹。
  en: In 蝃蝀, rainbow.
  usage:
    - { passage: shijing-051, lemma: 蝃蝀在 }
- head: 較
  reading: jué
  zh: 車廂兩旁的扶手。
  en: The side rails of a chariot.
  usage:
    - { passage: shijing-055, lemma: 重較兮 }
- head: 蝤
  reading: qiú
  zh: 「蝤蠐」，白而長的天牛幼蟲。
  en: In 蝤蠐, a long white tree grub.
  usage:
    - { passage: shijing-057, lemma: 如蝤蠐 }
- head: 螓
  reading: qín
  zh: 額頭方廣的小蟬。
  en: A small cicada with a broad forehead.
  usage:
    - { passage: shijing-057, lemma: 犀螓首 }
- head: 盼
  reading: pàn
  zh: 眼睛黑白分明。
  en: Clear, of eyes with distinct black and white.
  usage:
    - { passage: shijing-057, lemma: 目盼兮 }
- head: 罛
  reading: gū
  zh: 大魚網。
  en: A large fishnet.
  usage:
    - { passage: shijing-057, lemma: 施罛濊 }
- head: 垝
  reading: guǐ
  zh: 毀壞。
  en: Ruined.
  usage:
    - { passage: shijing-058, lemma: 彼垝垣 }
- head: 杭
  reading: háng
  zh: 通「航」，渡。
  en: To cross by water (for 航).
  usage:
    - { passage: shijing-061, lemma: 葦杭之 }
- head: 塒
  reading: shí
  zh: 牆上鑿出的雞窩。
  en: A roost cut in a wall.
  usage:
    - { passage: shijing-066, lemma: 于塒 }
- head: 罦
  reading: fú
  zh: 有機關的捕鳥網。
  en: A spring net for birds.
  usage:
    - { passage: shijing-070, lemma: 于罦 }
- head: 璊
  reading: mén
  zh: 紅色的玉。
  en: Red jade.
  usage:
    - { passage: shijing-073, lemma: 如璊 }
- head: 蓆
  reading: xí
  zh: 寬大。
  en: Ample.
  usage:
    - { passage: shijing-075, lemma: 之蓆兮 }
- head: 魗
  reading: chǒu
  zh: 嫌棄。
  en: To spurn.
  usage:
    - { passage: shijing-081, lemma: 我魗兮 }
- head: 闍
  reading: dū
  zh: 城門上的臺。
  en: A gate tower.
  usage:
    - { passage: shijing-093, lemma: 闉闍有 }
- head: 漙
  reading: tuán
  zh: 露水多。
  en: Heavy, of dew.
  usage:
    - { passage: shijing-094, lemma: 露漙兮 }
- head: 儇
  reading: xuān
  zh: 敏捷。
  en: Nimble.
  usage:
    - { passage: shijing-097, lemma: 我儇兮 }
- head: 鋂
  reading: méi
  zh: 一大環套兩小環。
  en: A large ring holding two small ones.
  usage:
    - { passage: shijing-103, lemma: 重鋂其 }
- head: 襋
  reading: jí
  zh: 衣領。
  en: Collar.
  usage:
    - { passage: shijing-107, lemma: 之襋之 }
- head: 藚
  reading: xù
  zh: 澤瀉。
  en: Water plantain.
  usage:
    - { passage: shijing-108, lemma: 其藚 }
- head: 屺
  reading: qǐ
  zh: 無草木的山，一說有草木。
  en: A bare hill; also read as a wooded one.
  usage:
    - { passage: shijing-110, lemma: 彼屺兮 }
- head: 襮
  reading: bó
  zh: 繡花衣領。
  en: An embroidered collar.
  usage:
    - { passage: shijing-116, lemma: 朱襮從 }
- head: 驖
  reading: tiě
  zh: 赤黑色的馬。
  en: An iron-black horse.
  usage:
    - { passage: shijing-127, lemma: 駟驖孔 }
- head: 楘
  reading: mù
  zh: 纏在車轅上的皮飾。
  en: Leather bands on a chariot pole.
  usage:
    - { passage: shijing-128, lemma: 五楘梁 }
- head: 觼
  reading: jué
  zh: 繫韁繩的有舌環。
  en: A buckle for reins.
  usage:
    - { passage: shijing-128, lemma: 以觼軜 }
- head: 厹
  reading: qiú
  zh: 「厹矛」，三棱矛。
  en: In 厹矛, a three-edged spear.
  usage:
    - { passage: shijing-128, lemma: 群厹矛 }
- head: 緄
  reading: gǔn
  zh: 繩。
  en: Cord.
  usage:
    - { passage: shijing-128, lemma: 閉緄縢 }
- head: 駮
  reading: bó
  zh: 樹皮斑駁的梓榆，舊說為猛獸。
  en: An elm with mottled bark; traditionally a fierce beast.
  usage:
    - { passage: shijing-132, lemma: 六駮 }
- head: 荍
  reading: qiáo
  zh: 錦葵。
  en: Mallow flower.
  usage:
    - { passage: shijing-137, lemma: 如荍貽 }
- head: 甓
  reading: pì
  zh: 磚。
  en: Brick.
  usage:
    - { passage: shijing-142, lemma: 有甓邛 }
- head: 懰
  reading: liǔ
  zh: 美好。
  en: Lovely.
  usage:
    - { passage: shijing-143, lemma: 人懰兮 }
- head: 慅
  reading: cǎo
  zh: 憂愁不安。
  en: Troubled.
  usage:
    - { passage: shijing-143, lemma: 心慅兮 }
- head: 萏
  reading: dàn
  zh: 「菡萏」，荷花。
  en: In 菡萏, lotus flower.
  usage:
    - { passage: shijing-145, lemma: 菡萏 }
- head: 嘌
  reading: piāo
  zh: 疾行顛簸。
  en: Jolting along.
  usage:
    - { passage: shijing-149, lemma: 車嘌兮 }
- head: 祋
  reading: duì
  zh: 殳，杖類兵器。
  en: A battle staff.
  usage:
    - { passage: shijing-151, lemma: 與祋 }
- head: 鵙
  reading: jú
  zh: 伯勞鳥。
  en: Shrike.
  usage:
    - { passage: shijing-154, lemma: 鳴鵙八 }
- head: 豜
  reading: jiān
  zh: 三歲的大豬，大獸。
  en: A three-year-old boar; large game.
  usage:
    - { passage: shijing-154, lemma: 獻豜于 }
- head: 薁
  reading: yù
  zh: 野葡萄。
  en: Wild grape.
  usage:
    - { passage: shijing-154, lemma: 及薁七 }
- head: 凌
  reading: líng
  zh: 冰；「凌陰」，冰窖。
  en: Ice; in 凌陰, an icehouse.
  usage:
    - { passage: shijing-154, lemma: 于凌陰 }
- head: 据
  reading: jū
  zh: 「拮据」，手操勞而僵。
  en: In 拮据, cramped with toil.
  usage:
    - { passage: shijing-155, lemma: 拮据予 }
- head: 蠨
  reading: xiāo
  zh: 「蠨蛸」，長腳蜘蛛。
  en: In 蠨蛸, a long-legged spider.
  usage:
    - { passage: shijing-156, lemma: 室蠨蛸 }
- head: 畽
  reading: tuǎn
  zh: 「町畽」，舍旁有獸跡的空地。
  en: In 町畽, open ground by a house, tracked by deer.
  usage:
    - { passage: shijing-156, lemma: 町畽鹿 }
- head: 縭
  reading: lí
  zh: 新娘的佩巾。
  en: A bride’s sash.
  usage:
    - { passage: shijing-156, lemma: 其縭九 }
- head: 罭
  reading: yù
  zh: 「九罭」，細眼魚網。
  en: In 九罭, a fine-meshed net.
  usage:
    - { passage: shijing-159, lemma: 九罭之 }
- head: 苹
  reading: píng
  zh: 藾蒿。
  en: A kind of artemisia.
  usage:
    - { passage: shijing-161, lemma: 之苹 }
- head: 芩
  reading: qín
  zh: 蒿類野草。
  en: A wild herb grazed by deer.
  usage:
    - { passage: shijing-161, lemma: 之芩 }
- head: 藇
  reading: xù
  zh: 酒味美。
  en: Fine, of wine.
  usage:
    - { passage: shijing-165, lemma: 有藇 }
- head: 戩
  reading: jiǎn
  zh: 福。
  en: Blessing.
  usage:
    - { passage: shijing-166, lemma: 爾戩穀 }
- head: 鱧
  reading: lǐ
  zh: 黑魚。
  en: Snakehead fish.
  usage:
    - { passage: shijing-170, lemma: 魴鱧 }
- head: 楰
  reading: yú
  zh: 苦楸。
  en: A kind of catalpa.
  usage:
    - { passage: shijing-172, lemma: 有楰 }
- head: 珩
  reading: héng
  zh: 佩玉頂端的橫玉。
  en: The top bar of a jade pendant.
  usage:
    - { passage: shijing-178, lemma: 蔥珩 }
- head: 蹟
  reading: jì
  zh: 遵循正道。
  en: To keep to the right path.
  usage:
    - { passage: shijing-183, lemma: 不蹟載 }
- head: 蓫
  reading: zhú
  zh: 羊蹄菜。
  en: Dock, a wild vegetable.
  usage:
    - { passage: shijing-188, lemma: 其蓫 }
- head: 蓑
  reading: suō
  zh: 草編的雨衣。
  en: A straw rain cape.
  usage:
    - { passage: shijing-190, lemma: 何蓑何 }
- head: 酲
  reading: chéng
  zh: 酒後的病態。
  en: A hangover.
  usage:
    - { passage: shijing-191, lemma: 如酲誰 }
- head: 蹐
  reading: jí
  zh: 小步輕走。
  en: To take tiny steps.
  usage:
    - { passage: shijing-192, lemma: 不蹐 }
- head: 扤
  reading: wù
  zh: 搖動，摧折。
  en: To shake.
  usage:
    - { passage: shijing-192, lemma: 之扤我 }
- head: 窘
  reading: jiǒng
  zh: 困迫。
  en: To be beset.
  usage:
    - { passage: shijing-192, lemma: 又窘陰 }
- head: 崒
  reading: zú
  zh: 高峻，一說猝然。
  en: Towering, or suddenly.
  usage:
    - { passage: shijing-193, lemma: 冢崒崩 }
- head: 楀
  reading: jǔ
  zh: 姓氏。
  en: A surname.
  usage:
    - { passage: shijing-193, lemma: 楀維 }
- head: 噂
  reading: zǔn
  zh: 「噂沓」，當面聚談附和。
  en: In 噂沓, to chat agreeably.
  usage:
    - { passage: shijing-193, lemma: 噂沓 }
- head: 暬
  reading: xiè
  zh: 「暬御」，近侍。
  en: In 暬御, a personal attendant.
  usage:
    - { passage: shijing-194, lemma: 我暬御 }
- head: 蜾
  reading: guǒ
  zh: 「蜾蠃」，細腰蜂。
  en: In 蜾蠃, potter wasp.
  usage:
    - { passage: shijing-196, lemma: 子蜾蠃 }
- head: 漼
  reading: cuǐ
  zh: 水深。
  en: Deep.
  usage:
    - { passage: shijing-197, lemma: 有漼者 }
- head: 忖
  reading: cǔn
  zh: 揣度。
  en: To surmise.
  usage:
    - { passage: shijing-198, lemma: 予忖度 }
- head: 尰
  reading: zhǒng
  zh: 腳腫。
  en: With swollen feet.
  usage:
    - { passage: shijing-198, lemma: 且尰爾 }
- head: 靦
  reading: tiǎn
  zh: 面目儼然可見。
  en: Plain to see, of a face.
  usage:
    - { passage: shijing-199, lemma: 有靦面 }
- head: 饛
  reading: méng
  zh: 食物盛滿。
  en: Heaped with food.
  usage:
    - { passage: shijing-203, lemma: 有饛簋 }
- head: 氿
  reading: guǐ
  zh: 「氿泉」，側出的泉。
  en: In 氿泉, a spring issuing sideways.
  usage:
    - { passage: shijing-203, lemma: 洌氿泉 }
- head: 桋
  reading: yí
  zh: 赤楝，木堅可作車轂。
  en: A hardwood tree used for wheel hubs.
  usage:
    - { passage: shijing-204, lemma: 杞桋 }
- head: 譴
  reading: qiǎn
  zh: 責備。
  en: To rebuke.
  usage:
    - { passage: shijing-207, lemma: 此譴怒 }
- head: 霡
  reading: mài
  zh: 「霡霂」，小雨。
  en: In 霡霂, drizzle.
  usage:
    - { passage: shijing-210, lemma: 以霡霂 }
- head: 耔
  reading: zǐ
  zh: 給苗根培土。
  en: To bank earth around roots.
  usage:
    - { passage: shijing-211, lemma: 或耔黍 }
- head: 韐
  reading: gé
  zh: 「韎韐」，赤色皮蔽膝。
  en: In 韎韐, a red leather apron.
  usage:
    - { passage: shijing-213, lemma: 韎韐有 }
- head: 霰
  reading: xiàn
  zh: 雪珠。
  en: Sleet.
  usage:
    - { passage: shijing-217, lemma: 維霰 }
- head: 呶
  reading: náo
  zh: 喧嘩。
  en: To brawl noisily.
  usage:
    - { passage: shijing-220, lemma: 載呶 }
- head: 羖
  reading: gǔ
  zh: 公羊。
  en: A ram.
  usage:
    - { passage: shijing-220, lemma: 童羖 }
- head: 膍
  reading: pí
  zh: 厚賜。
  en: To enrich.
  usage:
    - { passage: shijing-222, lemma: 祿膍之 }
- head: 猱
  reading: náo
  zh: 猿猴。
  en: Monkey.
  usage:
    - { passage: shijing-223, lemma: 教猱升 }
- head: 滮
  reading: biāo
  zh: 「滮池」，水名，一說水流貌。
  en: In 滮池, a stream name, or flowing pools.
  usage:
    - { passage: shijing-229, lemma: 滮池 }
- head: 煁
  reading: chén
  zh: 可移動的爐灶。
  en: A portable stove.
  usage:
    - { passage: shijing-229, lemma: 于煁 }
- head: 扁
  reading: biǎn
  zh: 低平。
  en: Low and flat.
  usage:
    - { passage: shijing-229, lemma: 有扁斯 }
- head: 藎
  reading: jìn
  zh: 「藎臣」，進用的忠臣。
  en: In 藎臣, loyal ministers raised to office.
  usage:
    - { passage: shijing-235, lemma: 之藎臣 }
- head: 混
  reading: kūn
  zh: 「混夷」，西方部族。
  en: In 混夷, the Kunyi, a western people.
  usage:
    - { passage: shijing-237, lemma: 混夷 }
- head: 槱
  reading: yǒu
  zh: 堆柴以備焚祭。
  en: To stack wood for a burnt offering.
  usage:
    - { passage: shijing-238, lemma: 之槱之 }
- head: 椐
  reading: jū
  zh: 靈壽木，可作手杖。
  en: A knotty tree used for staffs.
  usage:
    - { passage: shijing-241, lemma: 其椐 }
- head: 牣
  reading: rèn
  zh: 充滿。
  en: Full.
  usage:
    - { passage: shijing-242, lemma: 於牣魚 }
- head: 淢
  reading: xù
  zh: 通「洫」，護城河。
  en: A moat (for 洫).
  usage:
    - { passage: shijing-244, lemma: 伊淢作 }
- head: 邰
  reading: tái
  zh: 后稷的封地。
  en: Tai, the domain of Hou Ji.
  usage:
    - { passage: shijing-245, lemma: 有邰家 }
- head: 軷
  reading: bá
  zh: 祭路神。
  en: To sacrifice to the spirit of the road.
  usage:
    - { passage: shijing-245, lemma: 以軷 }
- head: 臄
  reading: jué
  zh: 牲畜的舌或口邊肉。
  en: Tongue or cheek meat.
  usage:
    - { passage: shijing-246, lemma: 脾臄或 }
- head: 醹
  reading: rú
  zh: 酒味醇厚。
  en: Rich, of wine.
  usage:
    - { passage: shijing-246, lemma: 維醹 }
- head: 朗
  reading: lǎng
  zh: 明亮。
  en: Bright.
  usage:
    - { passage: shijing-247, lemma: 高朗令 }
- head: 潀
  reading: cóng
  zh: 眾水會合處。
  en: A confluence.
  usage:
    - { passage: shijing-248, lemma: 在潀公 }
- head: 餴
  reading: fēn
  zh: 蒸飯。
  en: To steam grain.
  usage:
    - { passage: shijing-251, lemma: 以餴饎 }
- head: 昄
  reading: bǎn
  zh: 廣大。
  en: Vast.
  usage:
    - { passage: shijing-252, lemma: 宇昄章 }
- head: 怓
  reading: náo
  zh: 「惽怓」，喧鬧作亂。
  en: In 惽怓, rowdy.
  usage:
    - { passage: shijing-253, lemma: 惽怓 }
- head: 夸
  reading: kuā
  zh: 「夸毗」，諂媚。
  en: In 夸毗, to fawn.
  usage:
    - { passage: shijing-254, lemma: 為夸毗 }
- head: 价
  reading: jiè
  zh: 善，一說披甲。
  en: Good; also read as armored.
  usage:
    - { passage: shijing-254, lemma: 价人 }
- head: 烋
  reading: xiāo
  zh: 「炰烋」，咆哮。
  en: In 炰烋, to roar.
  usage:
    - { passage: shijing-255, lemma: 炰烋于 }
- head: 奰
  reading: bì
  zh: 憤怒。
  en: Wrath.
  usage:
    - { passage: shijing-255, lemma: 內奰于 }
- head: 僤
  reading: dàn
  zh: 盛大。
  en: Intense.
  usage:
    - { passage: shijing-257, lemma: 天僤怒 }
- head: 贅
  reading: zhuì
  zh: 接連。
  en: One after another.
  usage:
    - { passage: shijing-257, lemma: 具贅卒 }
- head: 崧
  reading: sōng
  zh: 山高大。
  en: Lofty.
  usage:
    - { passage: shijing-259, lemma: 崧高 }
- head: 幭
  reading: miè
  zh: 車軾上的覆皮。
  en: A hide cover for a chariot rail.
  usage:
    - { passage: shijing-261, lemma: 淺幭鞗 }
- head: 虓
  reading: xiāo
  zh: 虎怒吼。
  en: Roaring, of a tiger.
  usage:
    - { passage: shijing-263, lemma: 如虓虎 }
- head: 梟
  reading: xiāo
  zh: 貓頭鷹，古以為惡鳥。
  en: An owl, held to be an evil bird.
  usage:
    - { passage: shijing-264, lemma: 為梟為 }
- head: 粺
  reading: bài
  zh: 精米。
  en: Polished grain.
  usage:
    - { passage: shijing-265, lemma: 斯粺胡 }
- head: 筦
  reading: guǎn
  zh: 同「管」，管樂器。
  en: Pipes (same as 管).
  usage:
    - { passage: shijing-274, lemma: 磬筦將 }
- head: 庤
  reading: zhì
  zh: 備好。
  en: To make ready.
  usage:
    - { passage: shijing-276, lemma: 人庤乃 }
- head: 鰷
  reading: tiáo
  zh: 白鰷魚。
  en: A slender silvery fish.
  usage:
    - { passage: shijing-281, lemma: 鮪鰷鱨 }
- head: 蜂
  reading: fēng
  zh: 蜂；「荓蜂」，一說牽引。
  en: Wasp; 荓蜂 is also read as to lead astray.
  usage:
    - { passage: shijing-289, lemma: 荓蜂自 }
- head: 嗿
  reading: tǎn
  zh: 眾人吃飯的聲音。
  en: The noise of many people eating.
  usage:
    - { passage: shijing-290, lemma: 有嗿其 }
- head: 飶
  reading: bì
  zh: 食物芳香。
  en: Fragrant, of food.
  usage:
    - { passage: shijing-290, lemma: 有飶其 }
- head: 薅
  reading: hāo
  zh: 拔除田草。
  en: To weed.
  usage:
    - { passage: shijing-291, lemma: 以薅荼 }
- head: 鼐
  reading: nài
  zh: 大鼎。
  en: A great cauldron.
  usage:
    - { passage: shijing-292, lemma: 牛鼐鼎 }
- head: 嶞
  reading: duò
  zh: 狹長的小山。
  en: A long narrow hill.
  usage:
    - { passage: shijing-296, lemma: 山嶞山 }
- head: 駓
  reading: pī
  zh: 黃白雜毛的馬。
  en: A yellow and white horse.
  usage:
    - { passage: shijing-297, lemma: 有駓 }
- head: 騢
  reading: xiá
  zh: 赤白雜毛的馬。
  en: A red roan horse.
  usage:
    - { passage: shijing-297, lemma: 有騢 }
- head: 駽
  reading: xuān
  zh: 青黑色的馬。
  en: An iron-gray horse.
  usage:
    - { passage: shijing-298, lemma: 乘駽 }
- head: 黮
  reading: shèn
  zh: 通「葚」，桑葚。
  en: Mulberries (for 葚).
  usage:
    - { passage: shijing-299, lemma: 桑黮懷 }
- head: 琛
  reading: chēn
  zh: 珍寶。
  en: Treasure.
  usage:
    - { passage: shijing-299, lemma: 其琛 }
- head: 稙
  reading: zhí
  zh: 早種的穀。
  en: Grain sown early.
  usage:
    - { passage: shijing-300, lemma: 穋稙稺 }
- head: 綅
  reading: qīn
  zh: 線。
  en: Thread.
  usage:
    - { passage: shijing-300, lemma: 朱綅烝 }
- head: 娀
  reading: sōng
  zh: 「有娀」，契母的母國。
  en: In 有娀, the home state of Xie’s mother.
  usage:
    - { passage: shijing-304, lemma: 有娀方 }
- head: 竦
  reading: sǒng
  zh: 恐懼。
  en: Fearful.
  usage:
    - { passage: shijing-304, lemma: 不竦百 }
- head: 梴
  reading: chān
  zh: 木材長。
  en: Long, of timber.
  usage:
    - { passage: shijing-305, lemma: 有梴旅 }
- head: 紊
  reading: wěn
  zh: 紛亂。
  en: Tangled.
  usage:
    - { passage: shujing-018, lemma: 不紊若 }
- head: 勒
  reading: lè
  zh: 刻。
  en: To inscribe.
  usage:
    - { passage: liji-006, lemma: 物勒工 }
- head: 輝
  reading: huī
  zh: 光輝。
  en: Radiance.
  usage:
    - { passage: zhouyi-026, lemma: 實輝光 }
