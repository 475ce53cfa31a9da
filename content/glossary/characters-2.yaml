- head: 豈
  reading: qǐ
  zh: 難道，哪裡，表反問；或許。
  en: How could it be, in a rhetorical question; perhaps.
  usage:
    - { passage: shijing-133, lemma: 豈曰 }
    - { passage: zuo-100, lemma: 老豈在 }
- head: 豈
  reading: kǎi
  zh: 通「愷」，和樂；「豈弟」，和樂平易。
  en: Joyful (for 愷); 豈弟, genial and easy.
  usage:
    - { passage: shijing-252, lemma: 豈弟君子四方為綱 }
- head: 衰
  reading: cuī
  zh: 麻布喪服，後作「縗」；等差；人名，如趙衰。
  en: Sackcloth mourning garment; gradation; a personal name, as in Zhao Cui.
  usage:
    - { passage: liji-016, lemma: 斬衰之 }
    - { passage: zuo-115, lemma: 趙衰冬 }
- head: 衰
  reading: shuāi
  zh: 衰退，衰微。
  en: To weaken, decline.
  usage:
    - { passage: zuo-042, lemma: 而衰三 }
    - { passage: zhouyi-066, lemma: 其衰世 }
- head: 群
  reading: qún
  zh: 眾，諸；同類相聚，群體。
  en: All the, the many; a group, to flock together.
  usage:
    - { passage: zuo-223, lemma: 曰群臣 }
    - { passage: zhouyi-065, lemma: 以群分 }
- head: 里
  reading: lǐ
  zh: 長度單位；鄉里，居民聚居處；憂傷；姓氏。
  en: Li, a unit of distance; ward, village; sorrow; a surname.
  usage:
    - { passage: liji-027, lemma: 千里此 }
    - { passage: shujing-059, lemma: 居里成 }
    - { passage: shijing-258, lemma: 何里 }
- head: 姬
  reading: jī
  zh: 周王室及魯、晉、衛等國的姓；姬姓女子的稱呼。
  en: Ji, the clan name of Zhou, Lu, Jin, Wey and others; a lady of that clan.
  usage:
    - { passage: shijing-039, lemma: 諸姬聊 }
    - { passage: zuo-078, lemma: 伯姬卒 }
- head: 臧
  reading: zāng
  zh: 善，好；魯國的臧氏；也用於人名。
  en: Good; the Zang lineage of Lu; also in personal names.
  usage:
    - { passage: shijing-033, lemma: 不臧 }
    - { passage: liji-011, lemma: 曰臧文 }
- head: 產
  reading: chǎn
  zh: 出產，物產；生育；「子產」，鄭國執政公孫僑的字。
  en: Produce; to give birth; in Zichan, the statesman of Zheng.
  usage:
    - { passage: liji-012, lemma: 陸產之 }
    - { passage: zuo-262, lemma: 子產曰 }
- head: 宜
  reading: yí
  zh: 適宜；應當，難怪；使和順；祭社之名；菜餚。
  en: Fitting; ought, no wonder; to bring harmony to; a sacrifice to the soil; a dish.
  usage:
    - { passage: liji-005, lemma: 其宜 }
    - { passage: zuo-162, lemma: 流宜哉 }
    - { passage: shijing-006, lemma: 歸宜其 }
- head: 尸
  reading: shī
  zh: 代死者受祭的人；屍體；陳屍示眾；主持。
  en: The impersonator of the dead; corpse; to expose a corpse; to preside over.
  usage:
    - { passage: liji-012, lemma: 坐尸於 }
    - { passage: zuo-143, lemma: 晉尸以 }
    - { passage: zuo-218, lemma: 穀尸諸 }
- head: 養
  reading: yǎng
  zh: 養育；奉養；修養。
  en: To nourish; to care for parents or elders; to cultivate.
  usage:
    - { passage: shujing-003, lemma: 在養民 }
    - { passage: liji-025, lemma: 能養 }
    - { passage: zhouyi-004, lemma: 以養正 }
- head: 尚
  reading: shàng
  zh: 崇尚；還，尚且；表希望；加在上面；久遠。
  en: To esteem; still, even; may it be that; to place on top; ancient.
  usage:
    - { passage: liji-001, lemma: 禮尚往 }
    - { passage: shijing-256, lemma: 玷尚可 }
    - { passage: zuo-126, lemma: 曰尚無 }
- head: 徒
  reading: tú
  zh: 徒眾，役夫；步兵；步行；僅僅，白白地；「司徒」，掌民政之官。
  en: Followers, laborers; foot soldiers; on foot; merely, in vain; 司徒, minister of the people.
  usage:
    - { passage: shijing-300, lemma: 公徒三 }
    - { passage: zhouyi-022, lemma: 而徒 }
    - { passage: liji-024, lemma: 司徒而 }
- head: 愛
  reading: ài
  zh: 喜愛，仁愛；吝惜；通「薆」，隱蔽。
  en: To love, care for; to begrudge; hidden (for 薆).
  usage:
    - { passage: liji-028, lemma: 政愛人 }
    - { passage: shijing-042, lemma: 愛而 }
- head: 報
  reading: bào
  zh: 報答；報復；回覆，回訪；報恩之祭；與親屬之妻私通。
  en: To repay; to avenge; to reply, return a visit; a thank offering; to have an affair with a kinsman’s wife.
  usage:
    - { passage: shijing-064, lemma: 匪報也 }
    - { passage: zuo-107, lemma: 以報升 }
    - { passage: shujing-051, lemma: 釗報誥 }
- head: 報
  reading: fù
  zh: 通「赴」，急速，不待常期。
  en: Hurried, before the usual time (for 赴).
  usage:
    - { passage: liji-016, lemma: 報葬 }
- head: 報
  reading: bāo
  zh: 鄭玄讀為「褒」，進取，勉力向前。
  en: To press forward; read by Zheng Xuan as 褒.
  usage:
    - { passage: liji-025, lemma: 有報而 }
- head: 合
  reading: hé
  zh: 聚合，結合；符合；和睦；交戰。
  en: To join, gather; to accord with; in harmony; to join battle.
  usage:
    - { passage: liji-045, lemma: 將合二 }
    - { passage: zhouyi-002, lemma: 德合无 }
    - { passage: shijing-164, lemma: 好合如 }
- head: 火
  reading: huǒ
  zh: 火；火災；五行之一；大火星，即心宿二。
  en: Fire; a conflagration; one of the five phases; the Fire Star, Antares.
  usage:
    - { passage: zuo-005, lemma: 猶火也 }
    - { passage: liji-022, lemma: 為火來 }
    - { passage: shijing-154, lemma: 流火九 }
- head: 茲
  reading: zī
  zh: 這，此；現在；通「滋」，更加；也用於人名、地名。
  en: This, here; now; all the more (for 滋); also in names.
  usage:
    - { passage: shujing-014, lemma: 曰茲乃 }
    - { passage: zhouyi-035, lemma: 受茲介 }
- head: 賜
  reading: cì
  zh: 賞賜；恩惠；子貢之名。
  en: To bestow; a favor; Ci, Zigong’s given name.
  usage:
    - { passage: zuo-265, lemma: 徧賜大 }
    - { passage: zuo-234, lemma: 受賜矣 }
    - { passage: liji-003, lemma: 由賜也 }
- head: 鼓
  reading: gǔ
  zh: 鼓；擊鼓進軍；彈奏，敲擊；鼓動；國名。
  en: Drum; to drum an advance; to play an instrument; to rouse; the name of a state.
  usage:
    - { passage: shujing-005, lemma: 鼗鼓合 }
    - { passage: zuo-042, lemma: 一鼓作 }
    - { passage: shijing-164, lemma: 如鼓瑟 }
- head: 私
  reading: sī
  zh: 私人的；偏私；私下；私通；姊妹的丈夫。
  en: Private; partial; in private; to have an affair; a sister’s husband.
  usage:
    - { passage: shijing-212, lemma: 我私 }
    - { passage: liji-030, lemma: 無私覆 }
    - { passage: zuo-290, lemma: 佗私於 }
- head: 節
  reading: jié
  zh: 節制；節度，節操；節拍；時節；符節；高峻；卦名。
  en: To moderate; measure, integrity; rhythm; season; tally; lofty; the hexagram Jie.
  usage:
    - { passage: zhouyi-027, lemma: 語節飲 }
    - { passage: zuo-170, lemma: 達節次 }
    - { passage: liji-020, lemma: 采節奏 }
- head: 弔
  reading: diào
  zh: 弔喪，慰問；憐恤；善。
  en: To condole; to pity; good.
  usage:
    - { passage: liji-004, lemma: 人不越疆而弔人 }
    - { passage: shijing-191, lemma: 不弔昊天亂 }
- head: 弔
  reading: dì
  zh: 至，來到；善。
  en: To arrive; good.
  usage:
    - { passage: shijing-166, lemma: 之弔矣 }
    - { passage: shujing-044, lemma: 弗弔天 }
- head: 慎
  reading: shèn
  zh: 謹慎，慎重；確實。
  en: Careful, to take care over; truly.
  usage:
    - { passage: zhouyi-027, lemma: 以慎言 }
    - { passage: liji-032, lemma: 之慎思 }
- head: 慎
  reading: yǐn
  zh: 通「引」，牽引柩車的繩索等裝飾。
  en: The ropes and trappings of a hearse (for 引).
  usage:
    - { passage: liji-003, lemma: 其慎也 }
- head: 討
  reading: tǎo
  zh: 聲討，懲治；征伐；整治。
  en: To call to account, punish; to campaign against; to put in order.
  usage:
    - { passage: shujing-004, lemma: 天討有 }
    - { passage: zuo-123, lemma: 郛討其 }
- head: 福
  reading: fú
  zh: 福氣；降福；祭過的酒肉。
  en: Blessing; to bless; meat and wine from a sacrifice.
  usage:
    - { passage: shijing-235, lemma: 多福 }
    - { passage: shujing-012, lemma: 道福善 }
- head: 興
  reading: xīng
  zh: 興起，興盛；起身；發動，舉辦。
  en: To rise, flourish; to get up; to start, raise.
  usage:
    - { passage: zuo-064, lemma: 將興聽 }
    - { passage: shijing-196, lemma: 夙興夜 }
    - { passage: liji-020, lemma: 能興禮 }
- head: 興
  reading: xìn
  zh: 通「釁」，以牲血塗新器。
  en: To consecrate with blood (for 釁).
  usage:
    - { passage: liji-008, lemma: 既興器 }
- head: 興
  reading: xìng
  zh: 喜好，對……有興致。
  en: To take pleasure in.
  usage:
    - { passage: liji-019, lemma: 不興其 }
- head: 辰
  reading: chén
  zh: 地支第五位；時辰，時日；日月交會之處，星辰。
  en: The fifth earthly branch; time, season; a conjunction of sun and moon, stars.
  usage:
    - { passage: zuo-263, lemma: 戊辰飲 }
    - { passage: shijing-127, lemma: 時辰牡 }
    - { passage: shujing-001, lemma: 星辰敬 }
- head: 施
  reading: shī
  zh: 施予，恩惠；施行；設置；陳屍；姓氏。
  en: To give, bounty; to apply; to set out; to expose a corpse; a surname.
  usage:
    - { passage: zhouyi-042, lemma: 天施地 }
    - { passage: liji-019, lemma: 雜施而 }
- head: 施
  reading: yì
  zh: 蔓延，延及。
  en: To spread, extend to.
  usage:
    - { passage: shijing-239, lemma: 藟施于 }
    - { passage: zuo-281, lemma: 祉施于 }
- head: 姜
  reading: jiāng
  zh: 齊、許、申、紀等國的姓；姜姓女子的稱呼。
  en: Jiang, the clan name of Qi, Xu, Shen and Ji; a lady of that clan.
  usage:
    - { passage: zuo-001, lemma: 寘姜氏 }
    - { passage: shijing-300, lemma: 赫姜嫄 }
- head: 庚
  reading: gēng
  zh: 天干第七位；「倉庚」，黃鸝；「長庚」，金星；償還；也用於人名。
  en: The seventh heavenly stem; 倉庚, oriole; 長庚, the evening star; to repay; also in names.
  usage:
    - { passage: zuo-251, lemma: 月庚申 }
    - { passage: shijing-156, lemma: 倉庚于 }
    - { passage: shijing-203, lemma: 長庚 }
- head: 辛
  reading: xīn
  zh: 天干第八位；辣味；辛苦；也用於人名。
  en: The eighth heavenly stem; pungent; painful; also in names.
  usage:
    - { passage: zuo-083, lemma: 秋八月辛卯沙鹿崩 }
    - { passage: shujing-032, lemma: 作辛稼 }
- head: 史
  reading: shǐ
  zh: 史官，掌記事、典籍與曆象。
  en: Scribe, in charge of records, books and the calendar.
  usage:
    - { passage: liji-001, lemma: 史載 }
    - { passage: zuo-238, lemma: 大史氏 }
- head: 黃
  reading: huáng
  zh: 黃色；黃馬；老人髮色，指長壽；國名。
  en: Yellow; a bay horse; the faded hair of old age; the name of a state.
  usage:
    - { passage: shijing-131, lemma: 交交黃鳥止于桑 }
    - { passage: shujing-051, lemma: 乘黃朱 }
- head: 姑
  reading: gū
  zh: 姑且；丈夫的母親；父親的姊妹；「姑息」，苟且求安。
  en: For now; husband’s mother; father’s sister; 姑息, indulgence.
  usage:
    - { passage: zuo-001, lemma: 子姑待 }
    - { passage: liji-013, lemma: 於舅姑 }
    - { passage: shijing-039, lemma: 諸姑遂 }
- head: 姓
  reading: xìng
  zh: 標誌同一血統的稱號；子孫；「百姓」，百官或民眾。
  en: Clan name; offspring; 百姓, the noble families or the people.
  usage:
    - { passage: liji-045, lemma: 二姓之 }
    - { passage: shujing-001, lemma: 百姓昭 }
- head: 姓
  reading: shēng
  zh: 人名，蔡國的公孫姓。
  en: In the name Gongsun Sheng of Cai.
  usage:
    - { passage: zuo-307, lemma: 孫姓公 }
- head: 勿
  reading: wù
  zh: 不要；不。
  en: Do not; not.
  usage:
    - { passage: shijing-016, lemma: 棠勿翦 }
    - { passage: shijing-066, lemma: 何勿思 }
- head: 勿
  reading: mò
  zh: 「卹勿」，輕輕搔拂。
  en: In 卹勿, to flick lightly.
  usage:
    - { passage: liji-001, lemma: 卹勿驅 }
- head: 儀
  reading: yí
  zh: 儀容，禮節；法度，效法；匹配；「兩儀」，天地或陰陽。
  en: Bearing, ceremony; standard, to emulate; a mate; 兩儀, the two primal forms.
  usage:
    - { passage: shijing-052, lemma: 無儀 }
    - { passage: zuo-244, lemma: 是儀也 }
    - { passage: zhouyi-065, lemma: 兩儀兩 }
- head: 少
  reading: shào
  zh: 年輕；副的，次一等的；「少牢」，祭用羊、豕。
  en: Young; junior, lesser; 少牢, an offering of a sheep and a pig.
  usage:
    - { passage: zhouyi-067, lemma: 之少男 }
    - { passage: shujing-059, lemma: 師少師 }
    - { passage: liji-005, lemma: 皆少牢 }
- head: 少
  reading: shǎo
  zh: 不多；稍微；一會兒。
  en: Few; slightly; a short while.
  usage:
    - { passage: shijing-026, lemma: 不少 }
    - { passage: zuo-281, lemma: 子少不 }
    - { passage: liji-001, lemma: 曰少間 }
- head: 怨
  reading: yuàn
  zh: 怨恨，責怪；仇怨。
  en: To resent, blame; a grievance.
  usage:
    - { passage: liji-047, lemma: 不怨勝 }
    - { passage: zuo-250, lemma: 故怨遠 }
- head: 享
  reading: xiǎng
  zh: 獻祭；鬼神受祭；設宴款待；進獻；享有。
  en: To offer sacrifice; to accept it; to feast a guest; to present tribute; to enjoy.
  usage:
    - { passage: shijing-283, lemma: 以享 }
    - { passage: zuo-224, lemma: 公享之 }
    - { passage: shujing-043, lemma: 甲之享國三 }
- head: 莊
  reading: zhuāng
  zh: 莊重，嚴肅；諡號；大道。
  en: Grave, dignified; a posthumous name; an avenue.
  usage:
    - { passage: liji-033, lemma: 子莊敬 }
    - { passage: shijing-300, lemma: 孫莊公 }
- head: 州
  reading: zhōu
  zh: 古代的大區域，天下分九州；鄉以下的居民單位；國名、邑名。
  en: Province, one of nine; a local district; the name of a state or town.
  usage:
    - { passage: zuo-181, lemma: 九州經 }
    - { passage: zuo-240, lemma: 女州田 }
- head: 風
  reading: fēng
  zh: 風；風俗，教化；《詩》的國風；牲畜走失；姓。
  en: Wind; custom, influence; the Airs; to stray, of livestock; a clan name.
  usage:
    - { passage: shijing-032, lemma: 凱風自 }
    - { passage: shujing-052, lemma: 餘風未 }
    - { passage: liji-033, lemma: 國風曰心 }
- head: 風
  reading: fěng
  zh: 「風議」，放言議論。
  en: In 風議, to talk freely and criticize.
  usage:
    - { passage: shijing-205, lemma: 入風議 }
- head: 昔
  reading: xī
  zh: 從前；夜。
  en: Formerly, long ago; night.
  usage:
    - { passage: shijing-167, lemma: 昔我 }
    - { passage: liji-049, lemma: 夫昔者 }
- head: 美
  reading: měi
  zh: 美麗；美好；讚美。
  en: Beautiful; excellent; to praise.
  usage:
    - { passage: shijing-057, lemma: 兮美目 }
    - { passage: liji-012, lemma: 之美而 }
- head: 美
  reading: yí
  zh: 鄭玄以為當作「儀」，儀態。
  en: Manner, bearing; read by Zheng Xuan as 儀.
  usage:
    - { passage: liji-018, lemma: 之美穆 }
- head: 河
  reading: hé
  zh: 黃河。
  en: The Yellow River.
  usage:
    - { passage: shijing-061, lemma: 謂河廣 }
    - { passage: zhouyi-065, lemma: 河出 }
- head: 處
  reading: chǔ
  zh: 居住，處在；安置；停留，留守；對待；也用於人名。
  en: To dwell, be in; to place; to stay behind; to deal with; also in names.
  usage:
    - { passage: zuo-237, lemma: 以處大 }
    - { passage: zhouyi-031, lemma: 不處也 }
- head: 勞
  reading: láo
  zh: 勞苦；功勞；憂愁；慰勞。
  en: Toil; merit; to be anxious; to thank for toil.
  usage:
    - { passage: shijing-202, lemma: 劬勞 }
    - { passage: shujing-018, lemma: 爾勞予 }
    - { passage: shijing-143, lemma: 受兮勞心慅 }
- head: 勞
  reading: lào
  zh: 慰勞，迎勞來使；勸勉。
  en: To greet and thank for toil; to encourage.
  usage:
    - { passage: liji-002, lemma: 若勞之 }
    - { passage: zuo-238, lemma: 郊勞辭 }
- head: 穀
  reading: gǔ
  zh: 穀物；善；俸祿；活著，養育；「不穀」，王侯自稱；地名。
  en: Grain; good; stipend; to live, nourish; 不穀, I, of a king; a place name.
  usage:
    - { passage: zhouyi-030, lemma: 百穀草 }
    - { passage: shijing-073, lemma: 穀則 }
    - { passage: zuo-070, lemma: 陽穀謀 }
- head: 穀
  reading: gòu
  zh: 楚語稱哺乳，見於人名鬭穀於菟。
  en: To suckle, in the speech of Chu, as in the name Dou Gouwutu.
  usage:
    - { passage: zuo-134, lemma: 乳穀謂 }
- head: 穀
  reading: gào
  zh: 鄭玄以為當作「告」，報喪。
  en: To announce a death; read by Zheng Xuan as 告.
  usage:
    - { passage: liji-004, lemma: 齊穀王 }
- head: 敝
  reading: bì
  zh: 破舊；疲敝；弊病；謙稱，如「敝邑」。
  en: Worn out; exhausted; a failing; humble, as in 敝邑, our state.
  usage:
    - { passage: shijing-104, lemma: 敝笱在梁其魚唯 }
    - { passage: liji-033, lemma: 之敝蕩 }
    - { passage: zuo-272, lemma: 腆敝邑 }
- head: 冠
  reading: guān
  zh: 帽子，禮帽。
  en: Cap.
  usage:
    - { passage: zuo-323, lemma: 死冠不 }
- head: 冠
  reading: guàn
  zh: 男子成年加冠之禮；戴冠。
  en: The capping ceremony of a young man; to wear a cap.
  usage:
    - { passage: zuo-188, lemma: 衛冠于 }
    - { passage: liji-001, lemma: 疾冠者 }
- head: 奉
  reading: fèng
  zh: 捧持，進獻；奉行；侍奉，擁戴；供給。
  en: To hold up, present; to obey; to serve, escort; to supply.
  usage:
    - { passage: shujing-040, lemma: 恭奉幣 }
    - { passage: zhouyi-001, lemma: 而奉天 }
    - { passage: zuo-040, lemma: 奉公 }
- head: 奉
  reading: pěng
  zh: 同「捧」，雙手托著。
  en: To hold in both hands (same as 捧).
  usage:
    - { passage: liji-041, lemma: 跪奉觴 }
- head: 慶
  reading: qìng
  zh: 福慶；慶賀；獎賞；也作氏名、人名。
  en: Blessing; to congratulate; reward; also a lineage and personal name.
  usage:
    - { passage: zhouyi-002, lemma: 餘慶積 }
    - { passage: zuo-141, lemma: 皆慶寡 }
    - { passage: zuo-065, lemma: 去慶父 }
- head: 慶
  reading: qīng
  zh: 通「卿」；「慶士」即卿士。
  en: Minister (for 卿).
  usage:
    - { passage: liji-026, lemma: 率慶士 }
- head: 比
  reading: bǐ
  zh: 比擬，比較；親附；勾結；排列；卦名。
  en: To compare; to draw close; to be partisan; to line up; the hexagram Bi.
  usage:
    - { passage: liji-049, lemma: 子比德 }
- head: 比
  reading: bì
  zh: 親近，勾結；緊密排列；等到。
  en: To side with; set close together; by the time.
  usage:
    - { passage: zuo-227, lemma: 之比而 }
    - { passage: shijing-291, lemma: 其比如 }
    - { passage: liji-023, lemma: 碑比出 }
- head: 比
  reading: pí
  zh: 「皋比」，虎皮；也用於地名、人名。
  en: In 皋比, tiger skin; also in names.
  usage:
    - { passage: zuo-042, lemma: 皋比而 }
    - { passage: zuo-253, lemma: 蒐于比蒲非 }
- head: 畏
  reading: wèi
  zh: 害怕，敬畏；通「威」；因受威逼而死。
  en: To fear, stand in awe; majesty (for 威); to die under threat.
  usage:
    - { passage: shijing-076, lemma: 多言亦可畏也 }
    - { passage: shujing-004, lemma: 明畏自 }
    - { passage: liji-003, lemma: 三畏厭 }
- head: 容
  reading: róng
  zh: 儀容；修飾；包容，容納。
  en: Bearing, looks; to adorn oneself; to tolerate, contain.
  usage:
    - { passage: liji-034, lemma: 則容敬 }
    - { passage: shijing-062, lemma: 為容 }
    - { passage: shujing-049, lemma: 有容德 }
- head: 役
  reading: yì
  zh: 勞役，兵役；戰役；役使；服役的人。
  en: Labor or military service; campaign; to put to work; laborer.
  usage:
    - { passage: shijing-066, lemma: 于役如 }
    - { passage: zuo-107, lemma: 之役 }
    - { passage: zuo-209, lemma: 役人 }
- head: 懷
  reading: huái
  zh: 思念；懷藏；歸附，安撫；胸懷；包圍。
  en: To long for; to carry in the bosom; to win over, be drawn to; bosom; to engulf.
  usage:
    - { passage: shijing-076, lemma: 仲可懷也人 }
    - { passage: zuo-024, lemma: 罪懷璧 }
    - { passage: zhouyi-007, lemma: 命懷萬 }
- head: 發
  reading: fā
  zh: 射出；發出，興起；打開；啟發，表現；周武王之名。
  en: To shoot; to send out, start; to open; to bring out; Fa, King Wu’s name.
  usage:
    - { passage: liji-047, lemma: 後發發 }
    - { passage: zhouyi-002, lemma: 時發也 }
    - { passage: shujing-031, lemma: 王發將 }
- head: 發
  reading: bō
  zh: 「發發」，疾風聲或魚躍聲；「觱發」，寒風凜冽。
  en: In 發發, gusting or splashing; in 觱發, biting, of wind.
  usage:
    - { passage: shijing-204, lemma: 風發發 }
    - { passage: shijing-154, lemma: 觱發二 }
- head: 石
  reading: shí
  zh: 石頭；石磬；重量單位；也作姓氏。
  en: Stone; stone chimes; a unit of weight; also a surname.
  usage:
    - { passage: shijing-184, lemma: 它山之石可以攻 }
    - { passage: liji-006, lemma: 鈞石角 }
    - { passage: zuo-004, lemma: 石碏 }
- head: 爵
  reading: jué
  zh: 酒器；爵位；授爵。
  en: A wine cup; noble rank; to confer rank.
  usage:
    - { passage: liji-026, lemma: 散爵獻 }
    - { passage: shujing-022, lemma: 爵罔 }
    - { passage: liji-012, lemma: 官爵人 }
- head: 爵
  reading: què
  zh: 通「雀」；赤而微黑的顏色。
  en: Sparrow (for 雀); the dark red of a sparrow’s head.
  usage:
    - { passage: liji-006, lemma: 爵入 }
    - { passage: liji-014, lemma: 士爵韋 }
- head: 牛
  reading: niú
  zh: 牛；「牽牛」，星名；也用於人名。
  en: Ox, cattle; 牽牛, the Herd Boy star; also in names.
  usage:
    - { passage: shujing-031, lemma: 放牛于 }
    - { passage: shijing-203, lemma: 牽牛不 }
- head: 祿
  reading: lù
  zh: 福；俸祿；「不祿」，死的諱稱。
  en: Blessing; stipend; 不祿, a polite word for dying.
  usage:
    - { passage: shijing-216, lemma: 福祿綏 }
    - { passage: liji-031, lemma: 後祿也 }
    - { passage: liji-021, lemma: 亦曰吾子之外私寡大夫某不祿使某實 }
- head: 忘
  reading: wàng
  zh: 忘記。
  en: To forget.
  usage:
    - { passage: shijing-228, lemma: 日忘之 }
    - { passage: zhouyi-066, lemma: 不忘危 }
- head: 廢
  reading: fèi
  zh: 廢棄；廢黜；衰敗；殘疾。
  en: To abandon; to depose; to fail; disabled.
  usage:
    - { passage: zuo-220, lemma: 之廢一 }
    - { passage: liji-032, lemma: 則廢 }
    - { passage: liji-009, lemma: 獨廢疾 }
- head: 雨
  reading: yǔ
  zh: 雨。
  en: Rain.
  usage:
    - { passage: zhouyi-040, lemma: 雷雨作 }
- head: 雨
  reading: yù
  zh: 下雨；像雨一樣降下。
  en: To rain; to fall, of snow or hail.
  usage:
    - { passage: shijing-212, lemma: 雨我 }
    - { passage: shijing-041, lemma: 喈雨雪 }
- head: 遇
  reading: yù
  zh: 相遇，遭逢；諸侯臨時會見；對待；占得某卦。
  en: To meet, come upon; an informal meeting of lords; to treat; to obtain a hexagram.
  usage:
    - { passage: zuo-094, lemma: 兵遇於 }
    - { passage: liji-002, lemma: 曰遇相 }
    - { passage: zuo-054, lemma: 遇觀 }
- head: 韓
  reading: hán
  zh: 周代國名；晉國的韓氏；晉地名。
  en: Han, an early Zhou state; the Han lineage of Jin; a place in Jin.
  usage:
    - { passage: shijing-261, lemma: 樂韓土 }
    - { passage: zuo-171, lemma: 韓厥曰 }
- head: 匪
  reading: fěi
  zh: 通「非」，不是；通「彼」，那；通「斐」，有文采。
  en: Is not (for 非); that (for 彼); elegant (for 斐).
  usage:
    - { passage: shijing-026, lemma: 心匪石 }
    - { passage: shijing-055, lemma: 有匪君 }
- head: 匪
  reading: fēi
  zh: 「匪匪」，同「騑騑」，馬行不止。
  en: In 匪匪, moving steadily on, of horses.
  usage:
    - { passage: liji-018, lemma: 美匪匪 }
- head: 虎
  reading: hǔ
  zh: 老虎；比喻勇猛；也用於人名。
  en: Tiger; fierce as a tiger; also in names.
  usage:
    - { passage: liji-004, lemma: 於虎也 }
    - { passage: shijing-263, lemma: 厥虎臣 }
- head: 升
  reading: shēng
  zh: 上升，登上；進獻；成熟；容量單位；布八十縷；卦名。
  en: To rise, go up; to present; to ripen; a measure of volume; eighty threads of cloth; the hexagram Sheng.
  usage:
    - { passage: shujing-016, lemma: 若升高 }
    - { passage: zuo-239, lemma: 四升為 }
- head: 曾
  reading: zēng
  zh: 姓氏，如曾子；「曾孫」，孫之子，也是主祭者自稱；竟然。
  en: The surname Zeng; 曾孫, great-grandson or descendant; actually, even.
  usage:
    - { passage: liji-025, lemma: 曾子 }
    - { passage: shujing-031, lemma: 道曾孫 }
    - { passage: shijing-265, lemma: 訿曾不 }
- head: 兵
  reading: bīng
  zh: 兵器；軍隊；戰爭；用兵器傷人。
  en: Weapons; troops; war; to attack with a weapon.
  usage:
    - { passage: shijing-133, lemma: 甲兵與 }
    - { passage: zuo-094, lemma: 治兵遇 }
    - { passage: liji-006, lemma: 大兵 }
- head: 遷
  reading: qiān
  zh: 遷移；改變；放逐。
  en: To move, relocate; to change; to banish.
  usage:
    - { passage: shijing-165, lemma: 谷遷于 }
    - { passage: zhouyi-042, lemma: 則遷有 }
- head: 介
  reading: jiè
  zh: 賓的副手；大；鎧甲，甲殼；助，求；處於其間；一個；耿介。
  en: A guest’s aide; great; armor, shell; to aid, pray for; to lie between; a single; firm.
  usage:
    - { passage: zuo-245, lemma: 為介 }
    - { passage: shijing-259, lemma: 爾介圭 }
    - { passage: liji-006, lemma: 勝介蟲 }
- head: 度
  reading: dù
  zh: 法度，限度；長度的標準；氣度。
  en: Rule, limit; measure of length; demeanor.
  usage:
    - { passage: zhouyi-060, lemma: 制度不 }
    - { passage: shujing-002, lemma: 律度量 }
- head: 度
  reading: duó
  zh: 揣度，衡量；謀劃；把土填入築板。
  en: To gauge; to plan; to throw earth into a wall frame.
  usage:
    - { passage: shujing-027, lemma: 力度德 }
    - { passage: shijing-237, lemma: 陾度之 }
- head: 客
  reading: kè
  zh: 賓客；外來的人；上賓。
  en: Guest; stranger; guest of honor.
  usage:
    - { passage: liji-001, lemma: 客固 }
    - { passage: zhouyi-066, lemma: 暴客蓋 }
    - { passage: zuo-210, lemma: 為客 }
- head: 患
  reading: huàn
  zh: 禍患；憂慮。
  en: Trouble, disaster; to worry about.
  usage:
    - { passage: shujing-022, lemma: 無患 }
    - { passage: zuo-230, lemma: 菑患不 }
- head: 魚
  reading: yú
  zh: 魚；捕魚；也用於人名。
  en: Fish; to fish; also in names.
  usage:
    - { passage: shijing-239, lemma: 天魚躍 }
- head: 宰
  reading: zǎi
  zh: 總管家務或邑政的人；「冢宰」「大宰」，百官之長；掌膳食者。
  en: Steward; 冢宰, chief minister, and 大宰, grand steward; a cook.
  usage:
    - { passage: zuo-292, lemma: 費宰逆 }
    - { passage: shujing-048, lemma: 冢宰掌 }
    - { passage: shijing-209, lemma: 諸宰君 }
- head: 賦
  reading: fù
  zh: 誦詩或作詩；賦稅，軍賦；頒布，分給。
  en: To recite or compose a poem; tax, military levy; to promulgate, distribute.
  usage:
    - { passage: zuo-073, lemma: 而賦曰 }
    - { passage: shujing-006, lemma: 厥賦中 }
    - { passage: shijing-260, lemma: 賦政 }
- head: 力
  reading: lì
  zh: 力量；盡力；功勞。
  en: Strength; to exert oneself; achievement.
  usage:
    - { passage: shujing-027, lemma: 同力度 }
    - { passage: liji-032, lemma: 知力行 }
    - { passage: zuo-095, lemma: 己力乎 }
- head: 柔
  reading: róu
  zh: 柔軟，柔順；《易》指陰；安撫。
  en: Soft, yielding; in the Zhouyi, the yin quality; to soothe.
  usage:
    - { passage: shijing-057, lemma: 如柔荑 }
    - { passage: zhouyi-067, lemma: 曰柔與 }
    - { passage: shijing-253, lemma: 柔遠 }
- head: 欒
  reading: luán
  zh: 晉國、齊國的欒氏；「欒欒」，瘦瘠。
  en: The Luan lineages of Jin and Qi; 欒欒, gaunt.
  usage:
    - { passage: zuo-206, lemma: 為彼欒氏乃 }
    - { passage: shijing-147, lemma: 人欒欒 }
- head: 期
  reading: qī
  zh: 期限，約定的時間；約會；期望。
  en: Set time; to arrange to meet; to expect.
  usage:
    - { passage: shijing-066, lemma: 其期 }
    - { passage: shijing-048, lemma: 期我乎桑中要我乎上宮送我乎淇之上矣 }
- head: 期
  reading: jī
  zh: 一周年；服喪一年；句末語氣詞。
  en: A full year; one year’s mourning; a final particle.
  usage:
    - { passage: zuo-188, lemma: 之期年 }
    - { passage: liji-050, lemma: 沐期而 }
    - { passage: shijing-217, lemma: 何期 }
- head: 期
  reading: qí
  zh: 百歲之人。
  en: A person of a hundred years.
  usage:
    - { passage: liji-047, lemma: 旄期稱 }
- head: 因
  reading: yīn
  zh: 依靠，憑藉；順應，沿襲；於是，趁機。
  en: To rely on; to follow, continue; thereupon, taking the chance.
  usage:
    - { passage: shujing-008, lemma: 羿因民 }
    - { passage: zhouyi-001, lemma: 乾因其 }
    - { passage: zuo-050, lemma: 人因之 }
- head: 讓
  reading: ràng
  zh: 謙讓；讓給；責備。
  en: To defer; to yield to another; to reprove.
  usage:
    - { passage: liji-031, lemma: 作讓 }
    - { passage: shujing-002, lemma: 稽首讓于殳 }
    - { passage: zuo-212, lemma: 犁讓之 }
- head: 新
  reading: xīn
  zh: 新；更新；新近。
  en: New; to renew; recently.
  usage:
    - { passage: zhouyi-069, lemma: 取新也 }
    - { passage: liji-043, lemma: 日新日 }
    - { passage: zuo-334, lemma: 越新得 }
- head: 襄
  reading: xiāng
  zh: 諡號；成就，輔助；漫上；移動；除去。
  en: A posthumous name; to accomplish, assist; to rise over; to shift; to remove.
  usage:
    - { passage: zuo-041, lemma: 齊襄公 }
    - { passage: shujing-005, lemma: 山襄陵 }
    - { passage: shijing-203, lemma: 七襄不 }
- head: 貳
  reading: èr
  zh: 有二心，兩屬；副的；重複；懷疑。
  en: Disloyal, of two minds; second, deputy; to repeat; to doubt.
  usage:
    - { passage: shujing-008, lemma: 咸貳 }
    - { passage: liji-018, lemma: 乘貳車 }
- head: 路
  reading: lù
  zh: 道路；通「輅」，君主的車；大，正，如「路寢」；「子路」，孔子弟子。
  en: Road; a state carriage (for 輅); grand, main; in Zilu, a disciple of Confucius.
  usage:
    - { passage: zhouyi-067, lemma: 徑路為 }
    - { passage: shijing-259, lemma: 伯路車 }
    - { passage: liji-003, lemma: 子路曰吾聞 }
- head: 前
  reading: qián
  zh: 前面；從前的；上前。
  en: In front; former; to go forward.
  usage:
    - { passage: liji-023, lemma: 于前二 }
    - { passage: zhouyi-026, lemma: 識前言 }
- head: 杞
  reading: qǐ
  zh: 國名，夏禹之後；枸杞或杞柳；姓氏。
  en: Qǐ, the state of Yu’s descendants; wolfberry or willow; a surname.
  usage:
    - { passage: zuo-005, lemma: 伐杞取 }
    - { passage: shijing-174, lemma: 彼杞棘 }
    - { passage: liji-004, lemma: 如杞梁 }
- head: 厲
  reading: lì
  zh: 危險；禍害，惡鬼；嚴厲；磨礪；連衣涉水；垂帶；諡號。
  en: Danger; harm, a vengeful ghost; harsh; to whet; to wade clothed; a sash end; a posthumous name.
  usage:
    - { passage: zhouyi-026, lemma: 曰有厲利已 }
    - { passage: shijing-264, lemma: 維厲之 }
    - { passage: shijing-034, lemma: 則厲淺 }
- head: 益
  reading: yì
  zh: 增加；益處；更加；卦名；舜臣伯益。
  en: To increase; benefit; all the more; the hexagram Yi; Yi, a minister of Shun.
  usage:
    - { passage: shujing-003, lemma: 受益時 }
    - { passage: liji-031, lemma: 怨益亡 }
    - { passage: zhouyi-042, lemma: 凡益之 }
- head: 間
  reading: jiān
  zh: 中間，之間；「間關」，車行聲。
  en: Between, among; 間關, the creak of a carriage.
  usage:
    - { passage: zuo-317, lemma: 之間有 }
    - { passage: shijing-218, lemma: 間關 }
- head: 間
  reading: jiàn
  zh: 空隙，可乘之機；離間，參與；更替；病稍癒。
  en: Gap, opening; to come between; to take the place of; to recover somewhat.
  usage:
    - { passage: liji-010, lemma: 有間 }
    - { passage: shujing-047, lemma: 有間之 }
    - { passage: zuo-124, lemma: 君間 }
- head: 間
  reading: xián
  zh: 同「閒」，空閒；閒置。
  en: Leisure; unassigned (same as 閒).
  usage:
    - { passage: liji-001, lemma: 少間願 }
    - { passage: liji-005, lemma: 庸間田 }
- head: 剛
  reading: gāng
  zh: 剛強；《易》指陽；通「犅」，公牛。
  en: Firm; in the Zhouyi, the yang quality; a bull (for 犅).
  usage:
    - { passage: shujing-002, lemma: 栗剛而 }
    - { passage: zhouyi-026, lemma: 畜剛健 }
    - { passage: shijing-300, lemma: 騂剛犧 }
- head: 午
  reading: wǔ
  zh: 地支第七位；人名；通「忤」，違逆。
  en: The seventh earthly branch; a personal name; to oppose (for 忤).
  usage:
    - { passage: shijing-180, lemma: 庚午既 }
- head: 面
  reading: miàn
  zh: 臉；面向；當面，見面。
  en: Face; to face; in person, to meet.
  usage:
    - { passage: zuo-232, lemma: 其面焉 }
    - { passage: liji-007, lemma: 位北面 }
- head: 郤
  reading: xì
  zh: 晉國的郤氏，楚國也有此氏；通「隙」，兩國之間的空地。
  en: The Xi lineage of Jin, also found in Chu; a gap, border ground (for 隙).
  usage:
    - { passage: zuo-120, lemma: 郤缺 }
    - { passage: liji-002, lemma: 於郤地 }
- head: 考
  reading: kǎo
  zh: 父親，多指亡父；長壽；考察；完成；敲擊。
  en: Father, usually deceased; long life; to examine; to complete; to strike.
  usage:
    - { passage: shujing-037, lemma: 顯考文 }
    - { passage: liji-002, lemma: 壽考曰 }
    - { passage: liji-006, lemma: 以考其 }
- head: 坐
  reading: zuò
  zh: 席地跪坐；跪；對質受審。
  en: To sit on the heels; to kneel; to stand trial.
  usage:
    - { passage: liji-014, lemma: 莊坐如 }
    - { passage: shijing-126, lemma: 子並坐鼓簧 }
- head: 章
  reading: zhāng
  zh: 文采；彰明；法度；詩的一章；標誌。
  en: Pattern, elegance; to display; statute; stanza; emblem.
  usage:
    - { passage: zhouyi-002, lemma: 含章可 }
    - { passage: liji-032, lemma: 日章 }
    - { passage: zuo-096, lemma: 四章曰 }
- head: 稽
  reading: qǐ
  zh: 「稽首」「稽顙」，叩頭至地。
  en: In 稽首 and 稽顙, to bow the head to the ground.
  usage:
    - { passage: shujing-022, lemma: 拜稽首 }
- head: 稽
  reading: jī
  zh: 考察；相合；停留；「會稽」，山名。
  en: To examine; to agree with; to delay; in Kuaiji, a mountain.
  usage:
    - { passage: shujing-004, lemma: 若稽古 }
    - { passage: zuo-304, lemma: 會稽使 }
- head: 荀
  reading: xún
  zh: 晉國的荀氏；國名。
  en: The Xun lineage of Jin; the name of a state.
  usage:
    - { passage: zuo-139, lemma: 晉荀林 }
- head: 害
  reading: hài
  zh: 傷害，妨害；禍害；忌恨。
  en: To harm, hinder; harm; to resent.
  usage:
    - { passage: zhouyi-060, lemma: 不害民 }
    - { passage: liji-032, lemma: 相害道 }
- head: 害
  reading: hé
  zh: 通「曷」，什麼，為何。
  en: Which; why (for 曷).
  usage:
    - { passage: shijing-002, lemma: 害澣 }
    - { passage: shujing-035, lemma: 王害不 }
- head: 違
  reading: wéi
  zh: 違背；避開，離開；相距；邪惡。
  en: To go against; to avoid, leave; to be distant from; perversity.
  usage:
    - { passage: liji-030, lemma: 不違至 }
    - { passage: shujing-015, lemma: 可違自 }
    - { passage: zuo-336, lemma: 舒違穀 }
- head: 燕
  reading: yàn
  zh: 燕子；通「宴」，宴飲；安樂，閒居；輕慢。
  en: Swallow; to feast (for 宴); at ease; overly familiar.
  usage:
    - { passage: zuo-225, lemma: 猶燕之 }
    - { passage: shijing-248, lemma: 公尸燕飲福祿來為 }
    - { passage: zhouyi-061, lemma: 不燕 }
- head: 燕
  reading: yān
  zh: 國名，有姬姓的北燕和姞姓的南燕。
  en: Yan, the name of a northern state and of a smaller southern one.
  usage:
    - { passage: zuo-322, lemma: 北燕 }
    - { passage: zuo-006, lemma: 以燕師 }
- head: 望
  reading: wàng
  zh: 遠看；盼望；所仰望的人；遙祭山川；月圓之日。
  en: To gaze afar; to hope for; one looked up to; sacrifice to distant mountains and rivers; full moon.
  usage:
    - { passage: shijing-028, lemma: 瞻望弗 }
    - { passage: liji-033, lemma: 則望大 }
    - { passage: shujing-002, lemma: 柴望秩 }
- head: 異
  reading: yì
  zh: 不同；別的；奇特；區別。
  en: Different; other; unusual; to distinguish.
  usage:
    - { passage: zuo-158, lemma: 必異 }
    - { passage: shijing-073, lemma: 則異室 }
    - { passage: shujing-033, lemma: 貴異物 }
- head: 嘉
  reading: jiā
  zh: 美，善；讚許；吉慶；人名。
  en: Fine, good; to commend; festive; a personal name.
  usage:
    - { passage: shijing-161, lemma: 我有嘉賓鼓瑟鼓 }
    - { passage: shujing-036, lemma: 予嘉乃 }
- head: 達
  reading: dá
  zh: 通達，到達；明白事理；通行的；顯達。
  en: To reach, get through; to understand fully; universal; eminent.
  usage:
    - { passage: shujing-004, lemma: 達于 }
    - { passage: zuo-170, lemma: 聖達節 }
- head: 達
  reading: tà
  zh: 通「羍」，小羊；「挑達」，往來走動。
  en: A lamb (for 羍); with 挑, to pace to and fro.
  usage:
    - { passage: shijing-245, lemma: 如達 }
    - { passage: shijing-091, lemma: 兮達兮 }
- head: 寢
  reading: qǐn
  zh: 躺臥，睡；寢宮，內室；宗廟的後殿。
  en: To lie down, sleep; living quarters; the rear hall of a temple.
  usage:
    - { passage: shijing-189, lemma: 子載寢之地 }
    - { passage: zuo-107, lemma: 小寢 }
    - { passage: shijing-259, lemma: 城寢廟 }
- head: 斂
  reading: liǎn
  zh: 收聚；徵收；通「殮」，為死者穿衣入棺。
  en: To gather; to levy; to dress and coffin the dead (for 殮).
  usage:
    - { passage: shijing-255, lemma: 國斂怨 }
    - { passage: zuo-277, lemma: 厚斂焉 }
    - { passage: liji-004, lemma: 孝斂手 }
- head: 斂
  reading: lián
  zh: 「斂盂」，衛國地名。
  en: In Lianyu, a place in Wey.
  usage:
    - { passage: zuo-150, lemma: 及斂盂 }
- head: 戌
  reading: xū
  zh: 地支第十一位；人名，如向戌。
  en: The eleventh earthly branch; a personal name, as in Xiang Xu.
  usage:
    - { passage: shujing-057, lemma: 甲戌我 }
    - { passage: zuo-217, lemma: 向戌將 }
- head: 采
  reading: cǎi
  zh: 採摘；彩色；事務；「采采」，繁盛或採了又採；采服。
  en: To pick; color; affairs; 采采, abundant, or picking on and on; a zone of fiefs.
  usage:
    - { passage: shijing-072, lemma: 彼采蕭 }
    - { passage: liji-020, lemma: 文采節 }
- head: 采
  reading: cài
  zh: 卿大夫的封邑；采服。
  en: A grandee’s fief; a zone of the realm.
  usage:
    - { passage: liji-010, lemma: 有采以 }
    - { passage: zuo-199, lemma: 甸采衛 }
- head: 辱
  reading: rǔ
  zh: 恥辱；使受辱；謙詞，承蒙屈尊。
  en: Disgrace; to shame; to deign to, in polite speech.
  usage:
    - { passage: shijing-046, lemma: 之辱也 }
    - { passage: liji-025, lemma: 弗辱其 }
    - { passage: zuo-154, lemma: 所辱命 }
- head: 送
  reading: sòng
  zh: 送行，護送；送葬；送交。
  en: To see off, escort; to attend a burial; to deliver.
  usage:
    - { passage: shijing-048, lemma: 期我乎桑中要我乎上宮送我乎淇之上矣 }
    - { passage: zuo-164, lemma: 公送葬 }
- head: 音
  reading: yīn
  zh: 聲音；樂音，曲調；言語，音訊。
  en: Sound; musical tone, melody; words, tidings.
  usage:
    - { passage: zhouyi-062, lemma: 之音不 }
    - { passage: liji-020, lemma: 凡音之 }
    - { passage: shijing-186, lemma: 爾音而 }
- head: 音
  reading: yìn
  zh: 通「蔭」，庇蔭之處。
  en: Shelter (for 蔭).
  usage:
    - { passage: zuo-125, lemma: 擇音 }
- head: 陰
  reading: yīn
  zh: 陰氣，與「陽」相對；天陰；山北水南；暗中；也作氏名、地名。
  en: Yin, as against yang; overcast; the shaded side; secretly; also in names.
  usage:
    - { passage: zhouyi-065, lemma: 一陰一 }
    - { passage: shijing-155, lemma: 未陰雨 }
    - { passage: zhouyi-061, lemma: 在陰其 }
- head: 陰
  reading: yìn
  zh: 通「蔭」，覆蓋，庇護。
  en: To cover, shelter (for 蔭).
  usage:
    - { passage: liji-025, lemma: 下陰為 }
    - { passage: shijing-257, lemma: 之陰女 }
- head: 陰
  reading: ān
  zh: 「亮陰」，天子居喪，一說指守喪的廬屋。
  en: In 亮陰, a king’s mourning seclusion, or his mourning hut.
  usage:
    - { passage: shujing-021, lemma: 亮陰三 }
- head: 庸
  reading: yōng
  zh: 任用；功勞；平常；豈，難道；通「墉」，城；國名；「附庸」，附屬小國。
  en: To employ; merit; ordinary; how could; wall (for 墉); a state name; 附庸, a dependency.
  usage:
    - { passage: shujing-037, lemma: 寡庸庸 }
    - { passage: zuo-096, lemma: 庸勳 }
    - { passage: zuo-142, lemma: 矣庸可 }
- head: 康
  reading: kāng
  zh: 安康，安樂；使安定；諡號或封號。
  en: At ease, prosperous; to give peace to; a posthumous name or title.
  usage:
    - { passage: shijing-253, lemma: 小康 }
    - { passage: shujing-021, lemma: 以康兆 }
    - { passage: liji-004, lemma: 荊康王 }
- head: 康
  reading: kàng
  zh: 通「亢」，舉；「康圭」，置圭的高臺。
  en: To raise (for 亢), in 康圭, a stand for jade tablets.
  usage:
    - { passage: liji-015, lemma: 坫康圭 }
- head: 叛
  reading: pàn
  zh: 背叛。
  en: To rebel, defect.
  usage:
    - { passage: shujing-059, lemma: 夷叛周 }
    - { passage: zuo-295, lemma: 欲叛晉 }
- head: 夜
  reading: yè
  zh: 夜晚。
  en: Night.
  usage:
    - { passage: shijing-124, lemma: 之夜 }
- head: 久
  reading: jiǔ
  zh: 長久；久留。
  en: For a long time, lasting; to linger.
  usage:
    - { passage: zhouyi-066, lemma: 則久 }
    - { passage: zuo-100, lemma: 在久乎 }
- head: 禍
  reading: huò
  zh: 災禍；降禍，加害。
  en: Calamity; to bring harm on.
  usage:
    - { passage: zuo-210, lemma: 禍福 }
    - { passage: shujing-012, lemma: 善禍淫 }
- head: 承
  reading: chéng
  zh: 承受，奉行；繼承；捧著；輔佐。
  en: To receive, carry out; to succeed to; to hold up; to assist.
  usage:
    - { passage: liji-010, lemma: 以承天 }
    - { passage: zuo-123, lemma: 臣承其 }
    - { passage: zhouyi-054, lemma: 女承筐 }
- head: 承
  reading: zèng
  zh: 通「贈」，送給死者的財物。
  en: Gifts for the dead (for 贈).
  usage:
    - { passage: liji-008, lemma: 賻承含 }
- head: 圖
  reading: tú
  zh: 謀劃，考慮；謀取；圖象。
  en: To plan, consider; to plot against; chart.
  usage:
    - { passage: shujing-049, lemma: 圖厥 }
    - { passage: zuo-234, lemma: 以圖之 }
    - { passage: zhouyi-065, lemma: 出圖洛 }
- head: 攸
  reading: yōu
  zh: 所；處所；於是，助詞。
  en: That which, where (like 所); a place; a linking particle.
  usage:
    - { passage: zhouyi-028, lemma: 利有攸往乃 }
    - { passage: shijing-261, lemma: 相攸莫 }
    - { passage: shijing-189, lemma: 子攸寧 }
- head: 率
  reading: shuài
  zh: 遵循，沿著；率領；大都；句首助詞。
  en: To follow, go along; to lead; generally; an opening particle.
  usage:
    - { passage: liji-032, lemma: 性率性 }
    - { passage: shujing-049, lemma: 以率其 }
- head: 率
  reading: lǜ
  zh: 通「繂」，緝邊的帶或佩巾；大致，通例；人名。
  en: A hemmed sash or kerchief (for 繂); as a rule; a personal name.
  usage:
    - { passage: liji-021, lemma: 率帶 }
    - { passage: liji-025, lemma: 其率用 }
- head: 氣
  reading: qì
  zh: 天地陰陽之氣；氣息；血氣，士氣；節氣。
  en: Vital energy; breath; spirit, morale; seasonal force.
  usage:
    - { passage: zhouyi-001, lemma: 同氣相 }
    - { passage: liji-023, lemma: 絕氣 }
    - { passage: zuo-042, lemma: 作氣再 }
- head: 丁
  reading: dīng
  zh: 天干第四位；遭逢；用於人名、諡號。
  en: The fourth heavenly stem; to meet with; in names.
  usage:
    - { passage: zuo-157, lemma: 晉丁未 }
    - { passage: shijing-303, lemma: 武丁孫 }
- head: 丁
  reading: zhēng
  zh: 「丁丁」，伐木或敲樁聲。
  en: In 丁丁, the sound of chopping or hammering.
  usage:
    - { passage: shijing-165, lemma: 木丁丁 }
- head: 旅
  reading: lǚ
  zh: 軍旅；眾，一同；寄居，旅客；陳列；祭名；依次勸酒；卦名。
  en: Troops; many, together; traveler; to set out; a sacrifice; toasting in turn; the hexagram Lü.
  usage:
    - { passage: shijing-263, lemma: 師旅 }
    - { passage: liji-020, lemma: 進旅退 }
    - { passage: zhouyi-024, lemma: 商旅不 }
- head: 歌
  reading: gē
  zh: 歌唱；歌曲。
  en: To sing; song.
  usage:
    - { passage: liji-003, lemma: 門歌曰 }
    - { passage: shujing-002, lemma: 志歌永 }
- head: 餘
  reading: yú
  zh: 剩餘，多出的；其他的；也用於人名。
  en: Left over, surplus; the rest; also in names.
  usage:
    - { passage: zhouyi-002, lemma: 有餘慶 }
    - { passage: liji-011, lemma: 其餘無 }
- head: 屬
  reading: shǔ
  zh: 類；部屬，親屬；隸屬。
  en: Kind; subordinates, kin; to belong to.
  usage:
    - { passage: zhouyi-067, lemma: 之屬 }
    - { passage: shujing-048, lemma: 其屬以 }
- head: 屬
  reading: zhǔ
  zh: 託付；連接；附著；注目；恰好。
  en: To entrust; to join; to attach; to fix the eyes on; just then.
  usage:
    - { passage: zuo-087, lemma: 仲屬孝 }
    - { passage: liji-027, lemma: 屬辭比事而 }
    - { passage: zuo-302, lemma: 師屬之 }
- head: 呼
  reading: hū
  zh: 呼喊；「嗚呼」，嘆詞。
  en: To call out; 嗚呼, ah! alas!
  usage:
    - { passage: liji-001, lemma: 不呼 }
    - { passage: zuo-324, lemma: 嗚呼哀 }
- head: 呼
  reading: xū
  zh: 虛弱時發出的驚嘆聲。
  en: A weak gasp of surprise.
  usage:
    - { passage: liji-003, lemma: 曰呼 }
- head: 友
  reading: yǒu
  zh: 朋友；友愛兄弟；親善；人名。
  en: Friend; brotherly; to befriend; a personal name.
  usage:
    - { passage: zhouyi-058, lemma: 朋友講 }
    - { passage: shijing-165, lemma: 其友聲 }
- head: 梁
  reading: liáng
  zh: 橋；捕魚的堰；屋梁；國名、州名、山名。
  en: Bridge; fish weir; roof beam; the name of a state, province and mountain.
  usage:
    - { passage: shijing-236, lemma: 為梁不 }
    - { passage: shijing-104, lemma: 敝笱在梁其魚唯 }
    - { passage: liji-003, lemma: 乎梁木 }
- head: 起
  reading: qǐ
  zh: 起身；興起，產生；發動；扶起；人名。
  en: To get up; to arise; to mobilize; to raise; a personal name.
  usage:
    - { passage: liji-020, lemma: 之起由 }
    - { passage: zuo-325, lemma: 未起師 }
    - { passage: shujing-034, lemma: 盡起而 }
- head: 淫
  reading: yín
  zh: 過度，放縱；淫亂；邪惡；雨久不止。
  en: Excessive; licentious; wicked; prolonged, of rain.
  usage:
    - { passage: liji-002, lemma: 曰淫祀 }
    - { passage: zhouyi-065, lemma: 誨淫 }
    - { passage: zuo-043, lemma: 作淫雨 }
- head: 祝
  reading: zhù
  zh: 祭祀時向神致辭的官；祝告；斷絕；也用於名號。
  en: Invocator; to pray; to cut off; also in names.
  usage:
    - { passage: shijing-209, lemma: 祝祭 }
    - { passage: shujing-029, lemma: 順祝降 }
- head: 祝
  reading: zhòu
  zh: 通「咒」，詛咒。
  en: To curse (for 咒).
  usage:
    - { passage: shujing-043, lemma: 詛祝 }
- head: 亥
  reading: hài
  zh: 地支第十二位；人名。
  en: The twelfth earthly branch; a personal name.
  usage:
    - { passage: shujing-046, lemma: 丁亥王 }
    - { passage: zuo-256, lemma: 尹申亥以王 }
- head: 某
  reading: mǒu
  zh: 代替不明說的名字；自稱時代替己名。
  en: So-and-so; stands for one’s own name in a set formula.
  usage:
    - { passage: zuo-227, lemma: 曰某人 }
    - { passage: liji-041, lemma: 曰某有 }
- head: 悔
  reading: huǐ
  zh: 後悔；過失，小的災咎；卦的上體。
  en: To regret; fault, trouble; the upper trigram.
  usage:
    - { passage: zuo-024, lemma: 而悔之 }
    - { passage: zhouyi-031, lemma: 吉悔亡 }
- head: 臨
  reading: lín
  zh: 從高處往下看；面對；治理；來到；攻城的高車；卦名。
  en: To look down on; to face; to oversee; to arrive; a siege tower; the hexagram Lin.
  usage:
    - { passage: shijing-195, lemma: 如臨深 }
    - { passage: liji-001, lemma: 臨財 }
    - { passage: zuo-247, lemma: 照臨楚 }
- head: 臨
  reading: lìn
  zh: 聚眾哭弔。
  en: To gather and wail.
  usage:
    - { passage: zuo-142, lemma: 大臨守 }
- head: 舊
  reading: jiù
  zh: 舊的，原有的；故交，舊臣；長久。
  en: Old, former; old friends or servants; long-standing.
  usage:
    - { passage: shijing-235, lemma: 雖舊邦 }
    - { passage: zuo-168, lemma: 忘舊德 }
- head: 鬼
  reading: guǐ
  zh: 人死後的魂靈；「鬼神」，泛指神靈；「鬼方」，商代方國。
  en: Ghost, ancestral spirit; 鬼神, the spirits; Guifang, a people of Shang times.
  usage:
    - { passage: zuo-134, lemma: 曰鬼猶 }
    - { passage: shujing-016, lemma: 鬼神 }
    - { passage: zhouyi-063, lemma: 伐鬼方 }
- head: 分
  reading: fēn
  zh: 分開，分配；一半；春分、秋分；等份。
  en: To divide, share out; half; equinox; a fraction.
  usage:
    - { passage: zhouyi-065, lemma: 群分吉 }
    - { passage: zuo-100, lemma: 伯分曹 }
    - { passage: liji-006, lemma: 夜分則 }
- head: 分
  reading: fèn
  zh: 名分，職分；分得的一份。
  en: Allotted role; a share.
  usage:
    - { passage: liji-010, lemma: 之分仁 }
    - { passage: zuo-255, lemma: 為分王 }
- head: 癸
  reading: guǐ
  zh: 天干第十位；人名。
  en: The tenth heavenly stem; a personal name.
  usage:
    - { passage: liji-006, lemma: 壬癸 }
- head: 游
  reading: yóu
  zh: 游水；通「遊」，出遊；浮而不實；鄭國的游氏；「子游」，孔子弟子。
  en: To swim; to roam (for 遊); idle; the You lineage of Zheng; in Ziyou, a disciple of Confucius.
  usage:
    - { passage: shujing-044, lemma: 若游大 }
    - { passage: shijing-009, lemma: 有游女 }
    - { passage: liji-003, lemma: 子游曰其 }
- head: 游
  reading: liú
  zh: 通「旒」，旌旗的飄帶。
  en: Streamers on a banner (for 旒).
  usage:
    - { passage: zuo-015, lemma: 厲游纓 }
- head: 胡
  reading: hú
  zh: 為什麼，什麼；長壽；獸頷下的垂肉；國名、人名。
  en: Why, what; long-lived; dewlap; a state and personal name.
  usage:
    - { passage: shijing-036, lemma: 微胡不 }
    - { passage: shijing-292, lemma: 敖胡考 }
- head: 離
  reading: lí
  zh: 分離；通「罹」，遭受；附著；兩人相並；卦名，象火。
  en: To part; to fall into (for 罹); to cling; in pairs; Li, the trigram and hexagram of fire.
  usage:
    - { passage: zuo-272, lemma: 有離德 }
    - { passage: shijing-070, lemma: 爰雉離于罦 }
    - { passage: zhouyi-067, lemma: 離再 }
- head: 離
  reading: lì
  zh: 通「麗」，附著，靠近。
  en: To attach to, draw near (for 麗).
  usage:
    - { passage: shijing-232, lemma: 月離于 }
- head: 鄉
  reading: xiāng
  zh: 鄉里，基層的行政區；家鄉；地方。
  en: District; home country; region.
  usage:
    - { passage: liji-020, lemma: 長鄉里 }
    - { passage: zuo-311, lemma: 廢鄉 }
    - { passage: shijing-305, lemma: 南鄉 }
- head: 鄉
  reading: xiàng
  zh: 通「向」，朝向，趨近；先前。
  en: To face, approach (for 向); earlier.
  usage:
    - { passage: zuo-218, lemma: 不鄉衛 }
    - { passage: shijing-182, lemma: 夜鄉晨 }
    - { passage: liji-003, lemma: 予鄉者 }
- head: 歲
  reading: suì
  zh: 年；收成；歲星，即木星。
  en: Year; harvest; the Year Star, Jupiter.
  usage:
    - { passage: shijing-154, lemma: 卒歲 }
    - { passage: zuo-325, lemma: 望歲焉 }
- head: 龍
  reading: lóng
  zh: 龍；東方蒼龍星宿；畫龍為飾的；舜臣名。
  en: Dragon; the Dragon constellation; dragon-patterned; Long, a minister of Shun.
  usage:
    - { passage: zhouyi-001, lemma: 亢龍有悔窮 }
    - { passage: zuo-074, lemma: 晨龍尾 }
    - { passage: shijing-303, lemma: 龍旂 }
- head: 龍
  reading: chǒng
  zh: 通「寵」，恩寵，榮耀。
  en: Favor, honor (for 寵).
  usage:
    - { passage: shijing-173, lemma: 為龍為 }
- head: 亨
  reading: hēng
  zh: 通達，順利。
  en: Success; going smoothly.
  usage:
    - { passage: zhouyi-002, lemma: 元亨利 }
    - { passage: zuo-187, lemma: 謂亨 }
- head: 亨
  reading: pēng
  zh: 同「烹」，煮。
  en: To boil, cook (same as 烹).
  usage:
    - { passage: shijing-149, lemma: 能亨魚 }
- head: 亨
  reading: xiǎng
  zh: 通「享」，獻祭，進獻。
  en: To make an offering (for 享).
  usage:
    - { passage: zhouyi-046, lemma: 用亨于 }
- head: 本
  reading: běn
  zh: 樹根；根本；源於，依據。
  en: Root; foundation; to originate in, be based on.
  usage:
    - { passage: zuo-154, lemma: 桑本焉 }
    - { passage: shujing-008, lemma: 邦本本 }
    - { passage: liji-012, lemma: 物本乎 }
- head: 加
  reading: jiā
  zh: 加上，放在上面；施加；超過；欺凌；更加。
  en: To add, put on; to impose; to surpass; to bully; more.
  usage:
    - { passage: liji-018, lemma: 之加夫 }
    - { passage: zuo-079, lemma: 欲加之 }
    - { passage: zuo-225, lemma: 以加於 }
- head: 澤
  reading: zé
  zh: 沼澤，湖澤；潤澤，恩澤；汗衣；兌卦之象。
  en: Marsh, lake; moisture, bounty; undershirt; the image of the trigram Dui.
  usage:
    - { passage: shijing-181, lemma: 中澤 }
    - { passage: zhouyi-049, lemma: 曰澤中 }
- head: 澤
  reading: shì
  zh: 「澤澤」，土塊鬆散的樣子。
  en: In 澤澤, crumbling, of plowed soil.
  usage:
    - { passage: shijing-290, lemma: 耕澤澤 }
- head: 澤
  reading: yì
  zh: 通「醳」；「舊澤」，陳年醇酒。
  en: Aged wine (for 醳).
  usage:
    - { passage: liji-012, lemma: 舊澤之 }
- head: 厚
  reading: hòu
  zh: 厚；深厚，敦厚；優待，加重。
  en: Thick; generous; to treat well, increase.
  usage:
    - { passage: shijing-198, lemma: 之厚矣 }
    - { passage: zhouyi-002, lemma: 以厚德 }
    - { passage: liji-031, lemma: 以厚敬 }
- head: 簡
  reading: jiǎn
  zh: 簡易；簡慢；挑選，檢閱；竹簡；核實；大；諡號。
  en: Simple; offhand; to select, review; bamboo slip; to verify; great; a posthumous name.
  usage:
    - { passage: zhouyi-066, lemma: 人簡矣 }
    - { passage: liji-005, lemma: 鄉簡不 }
    - { passage: shijing-168, lemma: 此簡書 }
- head: 登
  reading: dēng
  zh: 登上；進用，進獻；成，穀熟；盛羹的瓦器。
  en: To climb; to promote, present; to complete, ripen; an earthen offering bowl.
  usage:
    - { passage: zuo-073, lemma: 遂登觀 }
    - { passage: shujing-001, lemma: 時登庸 }
- head: 速
  reading: sù
  zh: 快；招致；邀請。
  en: Quick; to bring on; to invite.
  usage:
    - { passage: zuo-235, lemma: 必速 }
    - { passage: shujing-046, lemma: 自速辜 }
    - { passage: shijing-165, lemma: 以速諸 }
- head: 野
  reading: yě
  zh: 郊外，原野；粗野，不馴。
  en: Open country; rustic, wild.
  usage:
    - { passage: shijing-161, lemma: 食野之 }
    - { passage: zuo-134, lemma: 子野心 }
- head: 極
  reading: jí
  zh: 盡頭，極點；窮盡；中正的準則；至；通「殛」，誅罰。
  en: Limit, utmost; to take to the extreme; the central standard; to reach; to punish (for 殛).
  usage:
    - { passage: shijing-202, lemma: 罔極 }
    - { passage: liji-001, lemma: 可極 }
    - { passage: shujing-032, lemma: 之極 }
- head: 變
  reading: biàn
  zh: 變化，改變；變故。
  en: To change; an upheaval.
  usage:
    - { passage: zhouyi-066, lemma: 則變變 }
    - { passage: zuo-197, lemma: 不變何 }
- head: 甚
  reading: shèn
  zh: 很；厲害，過分。
  en: Very; severe, extreme.
  usage:
    - { passage: shijing-089, lemma: 人甚遠 }
    - { passage: liji-039, lemma: 痛甚者 }
- head: 勝
  reading: shèng
  zh: 戰勝；勝過；人名。
  en: To defeat; to surpass; a personal name.
  usage:
    - { passage: shujing-059, lemma: 既勝夏 }
    - { passage: liji-047, lemma: 怨勝己 }
- head: 勝
  reading: shēng
  zh: 承受得起；盡。
  en: To be equal to, bear; fully.
  usage:
    - { passage: zhouyi-066, lemma: 不勝其 }
    - { passage: liji-033, lemma: 不勝其 }
- head: 范
  reading: fàn
  zh: 晉國的范氏；用模子鑄造；車軾前的板；蜂。
  en: The Fan lineage of Jin; to cast in a mold; a carriage’s front board; a bee.
  usage:
    - { passage: zuo-200, lemma: 見范宣 }
    - { passage: liji-010, lemma: 利范金 }
    - { passage: liji-018, lemma: 軌范乃 }
- head: 昏
  reading: hūn
  zh: 黃昏；同「婚」；昏亂，糊塗。
  en: Dusk; marriage (same as 婚); benighted, confused.
  usage:
    - { passage: liji-006, lemma: 奎昏弧 }
    - { passage: liji-045, lemma: 昏禮 }
    - { passage: shujing-011, lemma: 覆昏暴 }
- head: 靡
  reading: mǐ
  zh: 無，沒有；倒下；奢侈；「靡靡」，遲緩或隨順。
  en: No, none; to topple; extravagant; 靡靡, slow or pliant.
  usage:
    - { passage: shijing-255, lemma: 靡不 }
    - { passage: shujing-017, lemma: 命靡常 }
- head: 靡
  reading: mí
  zh: 共享；耗損；「胥靡」，地名。
  en: To share; to wear out; in Xumi, a place.
  usage:
    - { passage: zhouyi-061, lemma: 爾靡之 }
    - { passage: liji-018, lemma: 家靡敝 }
    - { passage: zuo-293, lemma: 胥靡負 }
- head: 通
  reading: tōng
  zh: 通達，貫通；往來；通行的；私通。
  en: To pass through, be unblocked; to have dealings; general; to have an affair.
  usage:
    - { passage: zhouyi-066, lemma: 則通通 }
    - { passage: zuo-170, lemma: 始通吳 }
    - { passage: zuo-311, lemma: 侯通焉 }
- head: 乾
  reading: qián
  zh: 卦名，純陽，象天；「乾乾」，勤勉不息。
  en: Qian, the all-yang trigram and hexagram of Heaven; 乾乾, tireless.
  usage:
    - { passage: zhouyi-066, lemma: 夫乾天 }
    - { passage: zhouyi-001, lemma: 曰君子終日乾乾夕惕若厲 }
- head: 乾
  reading: gān
  zh: 乾燥，乾枯；也用於地名，如乾侯。
  en: Dry, dried; also in place names such as Ganhou.
  usage:
    - { passage: shijing-069, lemma: 其乾矣 }
    - { passage: zuo-287, lemma: 自乾侯 }
- head: 授
  reading: shòu
  zh: 交給，授予。
  en: To hand over, give.
  usage:
    - { passage: shijing-154, lemma: 月授衣 }
    - { passage: liji-006, lemma: 老授几 }
- head: 壬
  reading: rén
  zh: 天干第九位；盛大；奸佞。
  en: The ninth heavenly stem; grand; glib.
  usage:
    - { passage: shujing-052, lemma: 日壬申 }
    - { passage: shijing-220, lemma: 有壬有 }
- head: 征
  reading: zhēng
  zh: 出行，前往；征伐；徵稅。
  en: To set out; to go on a punitive campaign; to tax.
  usage:
    - { passage: zhouyi-049, lemma: 面征凶 }
    - { passage: shijing-157, lemma: 周公東征四國是吪 }
- head: 堂
  reading: táng
  zh: 房屋前部高起的正廳；山間寬平處。
  en: The raised main hall of a house; a level place on a hill.
  usage:
    - { passage: liji-031, lemma: 故堂上 }
    - { passage: shijing-154, lemma: 公堂稱 }
- head: 啟
  reading: qǐ
  zh: 打開；開拓；開導；跪坐；出殯前開殯；禹之子名。
  en: To open; to open up land; to guide; to kneel at rest; to uncover a coffin for burial; Qi, son of Yu.
  usage:
    - { passage: liji-006, lemma: 動啟戶 }
    - { passage: shijing-300, lemma: 大啟爾 }
    - { passage: shujing-014, lemma: 彥啟迪 }
- head: 戊
  reading: wù
  zh: 天干第五位。
  en: The fifth heavenly stem.
  usage:
    - { passage: shijing-180, lemma: 維戊既 }
- head: 災
  reading: zāi
  zh: 災禍；火災。
  en: Disaster; a fire.
  usage:
    - { passage: shujing-012, lemma: 降災于 }
    - { passage: zuo-028, lemma: 秋八月壬申御廩災 }
- head: 忠
  reading: zhōng
  zh: 盡心竭誠，忠誠。
  en: Loyalty; doing one’s honest best for others.
  usage:
    - { passage: zhouyi-001, lemma: 忠信 }
    - { passage: zuo-172, lemma: 謂忠乎 }
- head: 寵
  reading: chǒng
  zh: 寵愛；恩寵，尊榮。
  en: Favor; honor.
  usage:
    - { passage: zuo-051, lemma: 有寵蒍 }
    - { passage: zhouyi-007, lemma: 天寵也 }
- head: 交
  reading: jiāo
  zh: 相交，交往；互相；交接之際；「交交」，鳥鳴或飛來飛去。
  en: To meet, associate; mutually; a juncture; 交交, chirping or flitting.
  usage:
    - { passage: zhouyi-011, lemma: 地交泰 }
    - { passage: zhouyi-037, lemma: 家交相 }
    - { passage: shijing-215, lemma: 交交桑扈有鶯其領 }
- head: 嘗
  reading: cháng
  zh: 品嘗；試探；曾經；秋祭。
  en: To taste; to try; once, ever; the autumn sacrifice.
  usage:
    - { passage: shijing-231, lemma: 言嘗之 }
    - { passage: zhouyi-066, lemma: 未嘗不 }
    - { passage: liji-007, lemma: 王嘗禘 }
- head: 川
  reading: chuān
  zh: 河流。
  en: River.
  usage:
    - { passage: liji-032, lemma: 德川流 }
    - { passage: zuo-089, lemma: 山川不 }
- head: 賤
  reading: jiàn
  zh: 地位低；輕視；價廉。
  en: Lowly; to hold cheap; inexpensive.
  usage:
    - { passage: zuo-006, lemma: 貴賤辨 }
    - { passage: shujing-033, lemma: 物賤用 }
    - { passage: zuo-239, lemma: 貴屨賤 }
- head: 林
  reading: lín
  zh: 樹林；眾多；也用於人名、地名。
  en: Forest; numerous; also in names.
  usage:
    - { passage: liji-006, lemma: 焚山林 }
    - { passage: shijing-220, lemma: 有林 }
- head: 白
  reading: bái
  zh: 白色；明白；也用於名號。
  en: White; clear; also in names.
  usage:
    - { passage: shijing-256, lemma: 白圭 }
    - { passage: zhouyi-065, lemma: 用白茅 }
- head: 嗣
  reading: sì
  zh: 繼承；繼承人，後代；接下來的。
  en: To succeed to; heir, posterity; next.
  usage:
    - { passage: shujing-054, lemma: 德嗣先 }
    - { passage: zuo-013, lemma: 後嗣者 }
    - { passage: shijing-245, lemma: 興嗣歲 }
- head: 陵
  reading: líng
  zh: 大土山；侵凌；登上；也用於地名。
  en: Hill; to encroach on; to scale; also in place names.
  usage:
    - { passage: shijing-193, lemma: 為陵 }
    - { passage: liji-049, lemma: 相陵而 }
    - { passage: zuo-153, lemma: 士陵城 }
- head: 朔
  reading: shuò
  zh: 每月初一；北方；起始。
  en: First day of the month; north; beginning.
  usage:
    - { passage: shijing-193, lemma: 交朔月 }
    - { passage: shujing-028, lemma: 河朔群 }
- head: 寅
  reading: yín
  zh: 地支第三位；恭敬；人名。
  en: The third earthly branch; reverent; a personal name.
  usage:
    - { passage: shujing-040, lemma: 甲寅位 }
    - { passage: shujing-002, lemma: 惟寅直 }
- head: 手
  reading: shǒu
  zh: 手；親手；「拜手」，跪而俯首至手。
  en: Hand; by one’s own hand; 拜手, to bow the head to the hands.
  usage:
    - { passage: shijing-057, lemma: 手如 }
    - { passage: shujing-015, lemma: 拜手稽 }
- head: 式
  reading: shì
  zh: 法式，效法；句首助詞；用；通「軾」，扶車前橫木致敬。
  en: Model, to emulate; an opening particle; to use; to bow on a carriage’s crossbar (for 軾).
  usage:
    - { passage: shujing-036, lemma: 作式 }
    - { passage: shijing-036, lemma: 式微 }
    - { passage: liji-018, lemma: 則式佐 }
- head: 設
  reading: shè
  zh: 設置，陳設；建立。
  en: To set out; to establish.
  usage:
    - { passage: shijing-246, lemma: 筵設席 }
    - { passage: zhouyi-020, lemma: 道設教 }
- head: 苟
  reading: gǒu
  zh: 如果，只要；苟且，隨便。
  en: If, if only; carelessly, by any means.
  usage:
    - { passage: zuo-242, lemma: 苟利 }
    - { passage: liji-001, lemma: 毋苟得 }
- head: 盈
  reading: yíng
  zh: 充滿；月圓；自滿。
  en: Full; to wax; complacent.
  usage:
    - { passage: liji-018, lemma: 執盈入 }
    - { passage: zhouyi-055, lemma: 月盈則 }
    - { passage: zhouyi-015, lemma: 虧盈而 }
- head: 永
  reading: yǒng
  zh: 長，永遠；通「詠」，長聲歌唱。
  en: Long, forever; to draw out in song (for 詠).
  usage:
    - { passage: shijing-064, lemma: 也永以 }
    - { passage: shujing-002, lemma: 歌永言 }
- head: 席
  reading: xí
  zh: 坐臥用的席；席位；憑藉。
  en: Mat; seat; to rely on.
  usage:
    - { passage: shijing-246, lemma: 設席授 }
    - { passage: liji-001, lemma: 餘席 }
    - { passage: shujing-052, lemma: 士席寵 }
- head: 恤
  reading: xù
  zh: 憂慮；體恤，救濟。
  en: To worry, care; to take pity on, relieve.
  usage:
    - { passage: zhouyi-046, lemma: 勿恤南 }
    - { passage: zuo-253, lemma: 不恤喪 }
- head: 除
  reading: chú
  zh: 除去；脫去喪服；清掃，修治。
  en: To remove; to put off mourning; to clear, put in order.
  usage:
    - { passage: shujing-029, lemma: 滋除惡 }
    - { passage: liji-038, lemma: 除服 }
    - { passage: zhouyi-045, lemma: 以除戎 }
- head: 除
  reading: zhù
  zh: 過去，舊歲更新；施予。
  en: To pass, of the old year; to grant.
  usage:
    - { passage: shijing-114, lemma: 其除 }
    - { passage: shijing-166, lemma: 不除 }
- head: 賢
  reading: xián
  zh: 有德有才；賢人；勝過；多勞。
  en: Worthy; a worthy; to be better than; hard-worked.
  usage:
    - { passage: liji-009, lemma: 選賢與 }
    - { passage: zuo-096, lemma: 尊賢德 }
- head: 寇
  reading: kòu
  zh: 盜匪，來犯之敵；劫掠；「司寇」，掌刑獄之官。
  en: Bandit, invader; to plunder; 司寇, minister of justice.
  usage:
    - { passage: zhouyi-053, lemma: 禦寇順 }
    - { passage: shujing-055, lemma: 不寇賊 }
    - { passage: liji-005, lemma: 司寇以 }
- head: 再
  reading: zài
  zh: 兩次，第二次。
  en: Twice; a second time.
  usage:
    - { passage: liji-026, lemma: 再拜 }
    - { passage: zuo-042, lemma: 氣再而 }
- head: 乙
  reading: yǐ
  zh: 天干第二位；用於商王名；魚的腮骨。
  en: The second heavenly stem; in names of Shang kings; a bone in a fish’s head.
  usage:
    - { passage: liji-006, lemma: 甲乙其 }
    - { passage: zhouyi-011, lemma: 帝乙歸 }
- head: 靈
  reading: líng
  zh: 神靈，靈驗；威靈，福佑；善；諡號。
  en: Spirit, numinous; power, blessing; good; a posthumous name.
  usage:
    - { passage: shujing-027, lemma: 之靈亶 }
    - { passage: zuo-333, lemma: 乞靈於 }
    - { passage: zuo-142, lemma: 陳靈公 }
- head: 示
  reading: shì
  zh: 給人看，表明。
  en: To show.
  usage:
    - { passage: shujing-031, lemma: 野示天 }
    - { passage: liji-031, lemma: 下示民 }
- head: 佐
  reading: zuǒ
  zh: 輔助；副將，任副將；人名。
  en: To assist; to be second in command; a personal name.
  usage:
    - { passage: shijing-220, lemma: 或佐之 }
    - { passage: zuo-120, lemma: 甲佐之 }
- head: 色
  reading: sè
  zh: 臉色，神情；顏色；女色。
  en: Facial expression; color; sexual allure.
  usage:
    - { passage: liji-014, lemma: 德色容 }
    - { passage: zuo-273, lemma: 五色章 }
- head: 具
  reading: jù
  zh: 具備，備辦；器具；通「俱」，都。
  en: Complete, to prepare; equipment; all (for 俱).
  usage:
    - { passage: shijing-190, lemma: 則具 }
    - { passage: zuo-188, lemma: 冠具 }
    - { passage: shijing-191, lemma: 民具爾 }
- head: 喜
  reading: xǐ
  zh: 高興；喜愛；喜事；人名。
  en: Glad; to like; a happy event; a personal name.
  usage:
    - { passage: shijing-090, lemma: 不喜 }
    - { passage: zhouyi-058, lemma: 之喜有 }
- head: 光
  reading: guāng
  zh: 光明，光輝；廣大；人名。
  en: Light, glory; broad; a personal name.
  usage:
    - { passage: shijing-288, lemma: 于光明 }
    - { passage: shujing-032, lemma: 之光 }
- head: 近
  reading: jìn
  zh: 近；接近，親近。
  en: Near; to approach, be close to.
  usage:
    - { passage: zhouyi-065, lemma: 遠近幽 }
    - { passage: liji-032, lemma: 學近乎 }
- head: 近
  reading: jì
  zh: 語氣詞，用於「往近王舅」。
  en: A particle in 往近王舅, “go now, royal uncle.”
  usage:
    - { passage: shijing-259, lemma: 往近王 }
- head: 近
  reading: qí
  zh: 「相近」，鄭玄讀為「禳祈」；祈求。
  en: To pray; Zheng Xuan reads 相近 as 禳祈.
  usage:
    - { passage: liji-024, lemma: 相近於 }
- head: 原
  reading: yuán
  zh: 平原；推究本源；再；邑名、氏名。
  en: A plain; to trace to the source; again; a town and lineage name.
  usage:
    - { passage: shujing-018, lemma: 于原不 }
    - { passage: zhouyi-065, lemma: 原始 }
    - { passage: zhouyi-008, lemma: 原筮 }
- head: 序
  reading: xù
  zh: 次序；排列；堂的東西牆；學校；通「緒」，功業。
  en: Order; to arrange; a hall’s side wall; school; inherited work (for 緒).
  usage:
    - { passage: liji-020, lemma: 之序也 }
    - { passage: zuo-013, lemma: 稷序民 }
    - { passage: shujing-050, lemma: 西序東 }
- head: 干
  reading: gān
  zh: 盾；冒犯，干預；求；岸；通「竿」；也用於人名。
  en: Shield; to violate, interfere; to seek; riverbank; pole (for 竿); also in names.
  usage:
    - { passage: shijing-273, lemma: 戢干戈 }
    - { passage: zuo-297, lemma: 不干盟 }
    - { passage: shijing-053, lemma: 孑干旌 }
- head: 息
  reading: xī
  zh: 停止，休息；呼吸；生長；國名。
  en: To cease, rest; to breathe; to grow; the name of a state.
  usage:
    - { passage: zhouyi-001, lemma: 不息 }
    - { passage: zhouyi-055, lemma: 消息 }
    - { passage: zuo-097, lemma: 儀息公 }
- head: 踊
  reading: yǒng
  zh: 跳躍；喪禮中頓足跳躍以示哀痛；受刖刑者的鞋。
  en: To leap; to stamp in grief at a funeral; a shoe for an amputee.
  usage:
    - { passage: shijing-031, lemma: 鏜踊躍 }
    - { passage: liji-023, lemma: 哭踊 }
    - { passage: zuo-239, lemma: 鬻踊者 }
- head: 弓
  reading: gōng
  zh: 弓；也用於人名。
  en: Bow; also in names.
  usage:
    - { passage: liji-047, lemma: 持弓矢審固然 }
- head: 紀
  reading: jì
  zh: 綱紀，治理；十二年；日月交會；記載；國名，姜姓。
  en: Guiding thread, to order; twelve years; a conjunction; to record; the state of Ji.
  usage:
    - { passage: shujing-008, lemma: 其紀綱 }
    - { passage: liji-006, lemma: 于紀星 }
    - { passage: zuo-033, lemma: 遷紀郱 }
- head: 疆
  reading: jiāng
  zh: 邊界，疆土；止境；劃定田界。
  en: Border, territory; limit; to mark boundaries.
  usage:
    - { passage: liji-004, lemma: 越疆而 }
    - { passage: shijing-154, lemma: 無疆 }
- head: 耳
  reading: ěr
  zh: 耳朵；器物的耳；而已；「耳耳」，盛美；也用於人名。
  en: Ear; handle; merely; 耳耳, splendid; also in names.
  usage:
    - { passage: shujing-005, lemma: 肱耳目 }
    - { passage: zhouyi-050, lemma: 曰鼎耳革失 }
    - { passage: liji-007, lemma: 功耳 }
- head: 咸
  reading: xián
  zh: 都，全；卦名，義為感應；和。
  en: All; the hexagram Xian, meaning mutual feeling; in harmony.
  usage:
    - { passage: shujing-041, lemma: 邦咸休 }
    - { passage: zhouyi-031, lemma: 曰咸其 }
- head: 咸
  reading: jiān
  zh: 通「緘」，束棺的繩。
  en: Cords binding a coffin (for 緘).
  usage:
    - { passage: liji-023, lemma: 以咸 }
- head: 犯
  reading: fàn
  zh: 侵犯，觸犯；冒著；「子犯」，晉臣狐偃的字。
  en: To attack, offend; to brave; in Zifan, Hu Yan of Jin.
  usage:
    - { passage: shujing-003, lemma: 不犯于 }
    - { passage: zhouyi-005, lemma: 不犯難 }
    - { passage: zuo-100, lemma: 子犯曰師 }
- head: 逐
  reading: zhú
  zh: 驅逐；追趕。
  en: To expel; to chase.
  usage:
    - { passage: zuo-252, lemma: 必逐我 }
    - { passage: zuo-143, lemma: 以逐趙 }
- head: 職
  reading: zhí
  zh: 職務；掌管；貢賦；主要，只是。
  en: Duty, office; to be in charge of; tribute; chiefly.
  usage:
    - { passage: shujing-048, lemma: 分職各 }
    - { passage: zuo-098, lemma: 師職之 }
    - { passage: shijing-257, lemma: 戾職盜 }
- head: 語
  reading: yǔ
  zh: 說話，談論；言語；俗語。
  en: To talk; speech; a saying.
  usage:
    - { passage: shijing-189, lemma: 爰語 }
    - { passage: zhouyi-027, lemma: 言語節 }
- head: 語
  reading: yù
  zh: 告訴。
  en: To tell.
  usage:
    - { passage: liji-029, lemma: 人者吾語女禮猶 }
- head: 饗
  reading: xiǎng
  zh: 以盛禮宴請賓客；祭獻；鬼神享用祭品。
  en: To feast a guest; to offer sacrifice; to enjoy an offering.
  usage:
    - { passage: zuo-169, lemma: 侯饗苦 }
    - { passage: liji-006, lemma: 大饗帝 }
    - { passage: shijing-300, lemma: 是饗是 }
- head: 牲
  reading: shēng
  zh: 供祭祀、盟誓或宴享的牲畜。
  en: A sacrificial animal.
  usage:
    - { passage: shujing-040, lemma: 用牲于 }
- head: 胥
  reading: xū
  zh: 互相；都；察看；小吏，樂官；語氣詞；姓氏。
  en: Mutually; all; to survey; a clerk or music officer; a particle; a surname.
  usage:
    - { passage: shijing-223, lemma: 無胥遠 }
    - { passage: liji-008, lemma: 大胥贊 }
    - { passage: zuo-120, lemma: 軍胥甲 }
- head: 胥
  reading: zhù
  zh: 鄭玄以為當作「祝」，祝官。
  en: Invocator; read by Zheng Xuan as 祝.
  usage:
    - { passage: liji-023, lemma: 大胥是 }
- head: 爭
  reading: zhēng
  zh: 爭奪，爭執；通「諍」，力諫。
  en: To contend; to remonstrate (for 諍).
  usage:
    - { passage: liji-031, lemma: 不爭善 }
    - { passage: shujing-003, lemma: 汝爭能 }
- head: 流
  reading: liú
  zh: 流動，水流；流放；流傳；放縱；星向西下行；擇取。
  en: To flow, stream; to banish; to spread; to drift into excess; to sink westward; to pick.
  usage:
    - { passage: zuo-162, lemma: 如流宜 }
    - { passage: zhouyi-065, lemma: 不流樂 }
    - { passage: shijing-154, lemma: 月流火 }
- head: 遺
  reading: yí
  zh: 留下；遺漏，遺棄；剩餘。
  en: To leave behind; to omit, abandon; remnant.
  usage:
    - { passage: zuo-306, lemma: 有遺言 }
    - { passage: zuo-172, lemma: 不遺德 }
    - { passage: shijing-258, lemma: 孑遺 }
- head: 遺
  reading: wèi
  zh: 贈送，送交；加給。
  en: To send, give; to heap upon.
  usage:
    - { passage: zuo-161, lemma: 晉遺二 }
    - { passage: shijing-040, lemma: 埤遺我 }
- head: 情
  reading: qíng
  zh: 情感；實情；本性。
  en: Feeling; the real facts; nature.
  usage:
    - { passage: liji-039, lemma: 者稱情而立 }
    - { passage: zuo-311, lemma: 無情伐 }
    - { passage: zhouyi-032, lemma: 之情可 }
- head: 富
  reading: fù
  zh: 富有；財富；通「福」；氏名。
  en: Rich; wealth; blessing (for 福); a lineage name.
  usage:
    - { passage: zuo-225, lemma: 皆富政 }
    - { passage: liji-042, lemma: 求富貴 }
- head: 否
  reading: fǒu
  zh: 不，不然；是否。
  en: No, not so; or not.
  usage:
    - { passage: zuo-098, lemma: 則否 }
    - { passage: shijing-211, lemma: 旨否 }
- head: 否
  reading: pǐ
  zh: 閉塞，卦名；壞，與「臧」相對。
  en: Obstruction, the hexagram Pi; bad, as against 臧.
  usage:
    - { passage: zuo-054, lemma: 之否曰 }
    - { passage: shijing-256, lemma: 臧否 }
- head: 直
  reading: zhí
  zh: 不彎曲；正直；有理；只是；當值。
  en: Straight; upright; in the right; merely; to be on duty.
  usage:
    - { passage: shujing-032, lemma: 曲直金 }
    - { passage: shujing-002, lemma: 直而 }
    - { passage: zuo-100, lemma: 師直為 }
- head: 改
  reading: gǎi
  zh: 改變，改正；重新，另行。
  en: To change, correct; anew.
  usage:
    - { passage: zuo-130, lemma: 能改善 }
    - { passage: zuo-256, lemma: 乃改葬 }
- head: 戒
  reading: jiè
  zh: 警戒，防備；告誡；準備；齋戒。
  en: To guard against; to warn; to prepare; to abstain before a rite.
  usage:
    - { passage: shijing-256, lemma: 用戒不 }
    - { passage: shujing-048, lemma: 戒爾 }
    - { passage: zhouyi-065, lemma: 齊戒以 }
- head: 祥
  reading: xiáng
  zh: 吉祥；吉凶的徵兆；喪滿一年、兩年的祭禮。
  en: Good fortune; omen; the sacrifices one and two years after a death.
  usage:
    - { passage: shujing-013, lemma: 百祥作 }
    - { passage: shijing-304, lemma: 其祥 }
    - { passage: liji-021, lemma: 練祥皆 }
- head: 隨
  reading: suí
  zh: 跟隨；國名，姬姓；卦名；晉邑名。
  en: To follow; the state of Sui; the hexagram Sui; a town of Jin.
  usage:
    - { passage: liji-002, lemma: 而隨之 }
    - { passage: zuo-022, lemma: 謂隨侯 }
    - { passage: zhouyi-017, lemma: 曰隨有 }
- head: 杖
  reading: zhàng
  zh: 手杖；喪杖；拄杖，手持。
  en: Staff; mourning staff; to lean on, hold.
  usage:
    - { passage: liji-003, lemma: 曳杖消 }
    - { passage: liji-016, lemma: 后杖拜 }
    - { passage: shujing-030, lemma: 左杖黃 }
- head: 玄
  reading: xuán
  zh: 黑中帶紅；幽深；「玄鳥」，燕子；「玄酒」，祭祀用的水。
  en: Reddish black; profound; 玄鳥, swallow; 玄酒, water as an offering.
  usage:
    - { passage: liji-014, lemma: 玄冠 }
    - { passage: shujing-002, lemma: 玄德 }
    - { passage: shijing-303, lemma: 命玄鳥 }
- head: 傷
  reading: shāng
  zh: 創傷，傷害；悲傷。
  en: To wound, harm; to grieve.
  usage:
    - { passage: zhouyi-060, lemma: 不傷財 }
    - { passage: shijing-146, lemma: 憂傷 }
- head: 羽
  reading: yǔ
  zh: 羽毛，翅膀；舞者所執的雉羽；鳥類；五音之一。
  en: Feather, wing; a dancer’s plume; birds; the fifth note of the scale.
  usage:
    - { passage: shijing-150, lemma: 之羽衣 }
    - { passage: shujing-003, lemma: 干羽于 }
    - { passage: liji-006, lemma: 音羽律 }
- head: 俾
  reading: bǐ
  zh: 使；順從。
  en: To cause, enable; to follow.
  usage:
    - { passage: shijing-237, lemma: 徒俾立 }
    - { passage: shujing-054, lemma: 心俾克 }
- head: 質
  reading: zhì
  zh: 人質，抵押；質樸；本體；對證，評斷；箭靶。
  en: Hostage, pledge; plain; substance; to verify, settle; target.
  usage:
    - { passage: zuo-003, lemma: 中質無 }
    - { passage: liji-012, lemma: 貴其質也 }
    - { passage: zhouyi-066, lemma: 為質也 }
- head: 工
  reading: gōng
  zh: 工匠；樂工；官吏；通「功」，事。
  en: Artisan; musician; official; work (for 功).
  usage:
    - { passage: liji-006, lemma: 勒工名 }
    - { passage: shujing-005, lemma: 工以 }
    - { passage: shijing-276, lemma: 臣工敬 }
- head: 休
  reading: xiū
  zh: 美善，福慶；休息，停止；喜悅。
  en: Good, blessing; to rest, stop; glad.
  usage:
    - { passage: shujing-040, lemma: 惟休亦 }
    - { passage: liji-006, lemma: 毋休于 }
    - { passage: shijing-176, lemma: 則休 }
- head: 帶
  reading: dài
  zh: 腰帶；喪服的腰絰；佩帶；人名。
  en: Sash; a mourner’s hemp belt; to wear at the waist; a personal name.
  usage:
    - { passage: shijing-152, lemma: 其帶伊絲其 }
    - { passage: liji-038, lemma: 重帶 }
- head: 勤
  reading: qín
  zh: 勤勞，盡力；勞苦；為……效力。
  en: Diligent; toil; to exert oneself for.
  usage:
    - { passage: zuo-143, lemma: 在勤勤 }
    - { passage: shijing-295, lemma: 既勤止 }
    - { passage: liji-024, lemma: 冥勤其 }
- head: 丙
  reading: bǐng
  zh: 天干第三位。
  en: The third heavenly stem.
  usage:
    - { passage: liji-006, lemma: 日丙丁 }
- head: 病
  reading: bìng
  zh: 病重；困苦，疲憊；憂慮；羞辱。
  en: Gravely ill; distressed, exhausted; to worry over; to insult.
  usage:
    - { passage: zuo-335, lemma: 疾病請 }
    - { passage: zuo-266, lemma: 苦病夫 }
    - { passage: liji-042, lemma: 詬病 }
- head: 鳥
  reading: niǎo
  zh: 鳥；南方朱鳥星宿。
  en: Bird; the Bird constellation.
  usage:
    - { passage: shijing-303, lemma: 玄鳥降 }
- head: 體
  reading: tǐ
  zh: 身體，四肢；形體，體制；體現，體察；卜兆；牲體。
  en: Body, limbs; form; to embody; a divination sign; a cut of a victim.
  usage:
    - { passage: zuo-206, lemma: 四體唯 }
    - { passage: zhouyi-066, lemma: 以體天 }
    - { passage: shijing-058, lemma: 筮體無 }
- head: 他
  reading: tā
  zh: 別的，其他的；二心。
  en: Other; other intentions.
  usage:
    - { passage: liji-002, lemma: 君他日 }
    - { passage: zuo-264, lemma: 有他志 }
- head: 罰
  reading: fá
  zh: 懲罰；罰金。
  en: To punish, penalty; a fine.
  usage:
    - { passage: shujing-037, lemma: 慎罰不 }
    - { passage: shujing-055, lemma: 其罰六 }
- head: 弒
  reading: shì
  zh: 臣殺君，子殺父。
  en: To assassinate one’s ruler or father.
  usage:
    - { passage: zhouyi-002, lemma: 臣弒其 }
- head: 千
  reading: qiān
  zh: 一千；極多。
  en: Thousand; very many.
  usage:
    - { passage: shujing-055, lemma: 屬千劓 }
    - { passage: liji-027, lemma: 以千里 }
- head: 逃
  reading: táo
  zh: 逃走；逃避；擅自離去。
  en: To flee; to evade; to slip away.
  usage:
    - { passage: shujing-057, lemma: 逋逃勿 }
    - { passage: zuo-323, lemma: 而逃其 }
- head: 羊
  reading: yáng
  zh: 羊；也用於氏名，如羊舌。
  en: Sheep, goat; also in lineage names such as Yangshe.
  usage:
    - { passage: shijing-066, lemma: 之夕矣羊牛下括 }
    - { passage: zuo-178, lemma: 是羊舌 }
- head: 矢
  reading: shǐ
  zh: 箭，投壺的籌；發誓；陳列，陳述；通「屎」。
  en: Arrow, pitch-pot dart; to vow; to set forth; dung (for 屎).
  usage:
    - { passage: shujing-057, lemma: 弓矢鍛 }
    - { passage: shijing-045, lemma: 死矢靡 }
    - { passage: shijing-252, lemma: 矢詩 }
- head: 巳
  reading: sì
  zh: 地支第六位。
  en: The sixth earthly branch.
  usage:
    - { passage: shujing-040, lemma: 丁巳用 }
- head: 鄙
  reading: bǐ
  zh: 邊邑；當作邊邑；鄙陋；輕視。
  en: Borderland; to make a dependency of; shallow; to despise.
  usage:
    - { passage: zuo-199, lemma: 南鄙 }
    - { passage: zuo-042, lemma: 者鄙未 }
- head: 薄
  reading: bó
  zh: 薄，少；迫近；《詩》中的助詞；簾。
  en: Thin, slight; to press close; a particle in the Songs; a screen.
  usage:
    - { passage: shijing-195, lemma: 履薄冰 }
    - { passage: zuo-043, lemma: 而薄之 }
    - { passage: shijing-168, lemma: 仲薄伐 }
- head: 薄
  reading: pò
  zh: 「薄薄」，車馬疾馳聲。
  en: In 薄薄, the clatter of a racing carriage.
  usage:
    - { passage: shijing-105, lemma: 驅薄薄 }
- head: 建
  reading: jiàn
  zh: 建立，封立；豎起；星名；人名。
  en: To establish; to raise upright; a constellation; a personal name.
  usage:
    - { passage: zhouyi-008, lemma: 以建萬 }
    - { passage: shijing-179, lemma: 建旐 }
- head: 張
  reading: zhāng
  zh: 拉開或上緊弓弦；張設；壯大；也作姓氏、人名。
  en: To draw or string a bow; to spread; large; also in names.
  usage:
    - { passage: liji-022, lemma: 一張一 }
    - { passage: shijing-261, lemma: 且張 }
- head: 張
  reading: zhàng
  zh: 通「脹」，膨脹；自大。
  en: Swollen (for 脹); arrogant.
  usage:
    - { passage: zuo-164, lemma: 食張如 }
    - { passage: zuo-019, lemma: 隨張必 }
- head: 訓
  reading: xùn
  zh: 教導；訓誡，準則；順從。
  en: To instruct; teaching, precept; to follow.
  usage:
    - { passage: zuo-304, lemma: 教訓二 }
    - { passage: shujing-055, lemma: 有訓蚩 }
- head: 朕
  reading: zhèn
  zh: 我，我的，上古不限於帝王。
  en: I, my; not yet reserved for the sovereign.
  usage:
    - { passage: shujing-042, lemma: 朕不 }
    - { passage: shijing-261, lemma: 位朕命 }
- head: 幣
  reading: bì
  zh: 用作禮物或祭品的絲帛，泛指玉帛等禮物。
  en: Silk, or other valuables, given as a gift or offering.
  usage:
    - { passage: shujing-040, lemma: 奉幣用 }
    - { passage: zuo-110, lemma: 納幣 }
- head: 兩
  reading: liǎng
  zh: 二，成雙的；雙方；布帛一匹。
  en: Two, a pair; both; a bolt of cloth.
  usage:
    - { passage: liji-001, lemma: 兩手摳 }
    - { passage: zuo-275, lemma: 二兩縳 }
- head: 兩
  reading: liàng
  zh: 同「輛」，車一乘。
  en: A counter for carriages (same as 輛).
  usage:
    - { passage: shijing-012, lemma: 百兩御 }
- head: 伊
  reading: yī
  zh: 那，這；是，助詞；伊水；姓氏，如伊尹。
  en: That, this; is, or a particle; the Yi River; a surname, as in Yi Yin.
  usage:
    - { passage: shijing-129, lemma: 謂伊人 }
    - { passage: shijing-152, lemma: 其帶伊絲其 }
    - { passage: shujing-014, lemma: 伊尹曰 }
- head: 揚
  reading: yáng
  zh: 舉起；顯揚；激揚；眉目清秀；大斧；州名。
  en: To raise; to make known; to dash, of water; fine-browed; a battle-ax; a province name.
  usage:
    - { passage: liji-004, lemma: 揚其 }
    - { passage: zhouyi-014, lemma: 惡揚善 }
    - { passage: shijing-094, lemma: 清揚婉 }
- head: 幾
  reading: jī
  zh: 細微的徵兆；事務；幾乎；危殆；查察；「庶幾」，差不多，但願。
  en: First subtle sign; affairs; almost; peril; to inspect; 庶幾, nearly or hopefully.
  usage:
    - { passage: zhouyi-066, lemma: 見幾而 }
    - { passage: shujing-004, lemma: 萬幾 }
    - { passage: shijing-217, lemma: 庶幾有 }
- head: 幾
  reading: jǐ
  zh: 多少；「未幾」，不久。
  en: How many; 未幾, before long.
  usage:
    - { passage: liji-007, lemma: 成禮廢者幾 }
    - { passage: shijing-102, lemma: 未幾見 }
- head: 幾
  reading: qí
  zh: 器物上凹凸的紋飾。
  en: Raised ornamental ridges.
  usage:
    - { passage: liji-012, lemma: 雕幾之 }
- head: 幾
  reading: jì
  zh: 通「冀」，希望。
  en: To hope for (for 冀).
  usage:
    - { passage: zuo-325, lemma: 以幾若 }
- head: 縣
  reading: xuán
  zh: 同「懸」，懸掛；懸掛的鐘磬；秤錘。
  en: To hang (same as 懸); suspended bells and chimes; a scale weight.
  usage:
    - { passage: shijing-112, lemma: 有縣鶉 }
    - { passage: liji-029, lemma: 而縣興 }
- head: 縣
  reading: xiàn
  zh: 縣邑；王畿；設為縣。
  en: County; the royal domain; to annex as a county.
  usage:
    - { passage: zuo-141, lemma: 侯縣公 }
    - { passage: liji-005, lemma: 子之縣內諸 }
- head: 階
  reading: jiē
  zh: 臺階；由來，導致。
  en: Steps; the way to, to lead to.
  usage:
    - { passage: liji-004, lemma: 歷階而 }
    - { passage: shijing-264, lemma: 之階 }
- head: 偃
  reading: yǎn
  zh: 倒伏，仰臥；停息；人名。
  en: To lie down, bend flat; to put to rest; a personal name.
  usage:
    - { passage: shijing-205, lemma: 遲偃仰 }
    - { passage: shujing-031, lemma: 乃偃武 }
    - { passage: liji-009, lemma: 言偃在 }
- head: 皮
  reading: pí
  zh: 皮，獸皮；皮製的；也用於人名。
  en: Skin, hide; of leather; also in names.
  usage:
    - { passage: zuo-083, lemma: 曰皮之 }
    - { passage: liji-012, lemma: 王皮弁 }
- head: 鮮
  reading: xiǎn
  zh: 少；孤寡；不得善終。
  en: Few, rarely; bereft; dying before one’s time.
  usage:
    - { passage: shijing-255, lemma: 初鮮克 }
    - { passage: zhouyi-065, lemma: 道鮮矣 }
- head: 鮮
  reading: xiān
  zh: 新鮮，新殺的魚獸；鮮明，美好；「鮮虞」，國名。
  en: Fresh, fresh game; bright, fine; Xianyu, a northern state.
  usage:
    - { passage: shijing-261, lemma: 鱉鮮魚 }
    - { passage: zhouyi-067, lemma: 蕃鮮 }
    - { passage: zuo-290, lemma: 伐鮮虞 }
- head: 鮮
  reading: xiàn
  zh: 通「獻」，進獻。
  en: To offer (for 獻).
  usage:
    - { passage: liji-006, lemma: 乃鮮羔 }
- head: 攻
  reading: gōng
  zh: 攻打；加工，營造；治療；堅固。
  en: To attack; to work, build; to treat illness; sturdy.
  usage:
    - { passage: zhouyi-013, lemma: 克攻吉 }
    - { passage: shijing-184, lemma: 以攻玉 }
    - { passage: zuo-164, lemma: 下攻之 }
- head: 龜
  reading: guī
  zh: 龜；占卜用的龜甲；山名。
  en: Tortoise; its shell, used in divination; a mountain name.
  usage:
    - { passage: shujing-003, lemma: 元龜 }
    - { passage: shijing-300, lemma: 有龜蒙 }
- head: 孚
  reading: fú
  zh: 誠信；使人信服；「孚尹」，玉的光彩。
  en: Trust; to win trust; 孚尹, the luster of jade.
  usage:
    - { passage: zhouyi-041, lemma: 而有孚元吉 }
    - { passage: zuo-042, lemma: 未孚神 }
    - { passage: liji-049, lemma: 也孚尹 }
- head: 典
  reading: diǎn
  zh: 典籍；常法；掌管；恆常從事。
  en: Canon, records; statute; to be in charge of; to keep constantly to.
  usage:
    - { passage: zuo-259, lemma: 數典而 }
    - { passage: shijing-272, lemma: 之典日 }
    - { passage: shujing-002, lemma: 汝典樂 }
- head: 法
  reading: fǎ
  zh: 法度，刑法；合乎法度；效法。
  en: Law, norm; lawful; to model on.
  usage:
    - { passage: liji-002, lemma: 之法 }
    - { passage: zuo-055, lemma: 不法後 }
- head: 肉
  reading: ròu
  zh: 肉；「肉袒」，脫衣露體；聲音豐潤。
  en: Meat, flesh; 肉袒, to bare the torso; rich, of sound.
  usage:
    - { passage: zuo-042, lemma: 劌曰肉食者 }
    - { passage: liji-012, lemma: 首肉袒 }
- head: 魏
  reading: wèi
  zh: 國名，後為晉國魏氏的封邑；「象魏」，宮門外懸法令的闕。
  en: Wei, a state and later a lineage of Jin; 象魏, the gate towers where laws were posted.
  usage:
    - { passage: zuo-286, lemma: 謂魏獻 }
    - { passage: zuo-306, lemma: 象魏曰 }
- head: 狐
  reading: hú
  zh: 狐狸；晉國的狐氏。
  en: Fox; the Hu lineage of Jin.
  usage:
    - { passage: shijing-101, lemma: 雄狐綏 }
    - { passage: zuo-097, lemma: 狐偃 }
- head: 夕
  reading: xī
  zh: 傍晚，夜；傍晚朝見。
  en: Evening, night; to attend court in the evening.
  usage:
    - { passage: shijing-118, lemma: 今夕何 }
    - { passage: zuo-240, lemma: 朝夕辱 }
- head: 豐
  reading: fēng
  zh: 豐盛，大；文王的都邑；水名；卦名。
  en: Abundant, large; Feng, King Wen’s capital; a river; the hexagram Feng.
  usage:
    - { passage: shijing-302, lemma: 康豐年 }
    - { passage: shujing-059, lemma: 在豐將 }
    - { passage: zhouyi-055, lemma: 象曰豐其屋 }
- head: 假
  reading: jiǎ
  zh: 借；憑藉；大；寬容；「假寐」，和衣而睡。
  en: To borrow, lend; to make use of; great; to be lenient; 假寐, to doze fully dressed.
  usage:
    - { passage: zuo-153, lemma: 以假人 }
    - { passage: liji-005, lemma: 假於 }
    - { passage: shijing-235, lemma: 假哉 }
- head: 假
  reading: gé
  zh: 通「格」，到，神靈降臨。
  en: To come, of spirits to draw near (for 格).
  usage:
    - { passage: liji-011, lemma: 龍假 }
    - { passage: shijing-304, lemma: 昭假遲 }
- head: 假
  reading: xià
  zh: 通「嘉」，美好。
  en: Admirable (for 嘉).
  usage:
    - { passage: shijing-249, lemma: 假樂 }
- head: 假
  reading: gǔ
  zh: 通「嘏」，尸向主人致福；福。
  en: The blessing pronounced at a sacrifice (for 嘏).
  usage:
    - { passage: liji-007, lemma: 不假不 }
- head: 假
  reading: xiá
  zh: 通「遐」；「登假」，天子去世的諱稱。
  en: In 登假, “gone far aloft,” said of a king’s death.
  usage:
    - { passage: liji-002, lemma: 登假 }
- head: 嗚
  reading: wū
  zh: 「嗚呼」，表感嘆或哀傷。
  en: In 嗚呼, ah! alas!
  usage:
    - { passage: zuo-324, lemma: 嗚呼 }
- head: 丑
  reading: chǒu
  zh: 地支第二位；也用於人名。
  en: The second earthly branch; also in names.
  usage:
    - { passage: shujing-050, lemma: 乙丑王 }
- head: 布
  reading: bù
  zh: 麻布，葛布；陳列，散布；宣告；錢幣。
  en: Hemp cloth; to lay out, spread; to declare; money.
  usage:
    - { passage: shijing-058, lemma: 抱布貿 }
    - { passage: zuo-236, lemma: 入布幣 }
    - { passage: shujing-013, lemma: 王布昭 }
- head: 蒲
  reading: pú
  zh: 香蒲；蒲柳；地名。
  en: Cattail; a willow; a place name.
  usage:
    - { passage: shijing-261, lemma: 及蒲 }
    - { passage: zuo-334, lemma: 適蒲彌 }
- head: 繼
  reading: jì
  zh: 繼續，繼承；接著。
  en: To continue, succeed to; next.
  usage:
    - { passage: liji-045, lemma: 以繼後 }
    - { passage: zuo-238, lemma: 來繼舊 }
- head: 鞅
  reading: yāng
  zh: 人名，如趙鞅；馬頸上的皮帶；「鞅掌」，事務繁忙。
  en: A personal name, as in Zhao Yang; a horse’s neck strap; 鞅掌, harried.
  usage:
    - { passage: zuo-308, lemma: 趙鞅伐 }
    - { passage: shijing-205, lemma: 事鞅掌 }
- head: 弱
  reading: ruò
  zh: 弱小；削弱；年少；水名、人名。
  en: Weak; to weaken; young; a river and personal name.
  usage:
    - { passage: liji-020, lemma: 脅弱眾 }
    - { passage: liji-015, lemma: 幼弱周 }
- head: 各
  reading: gè
  zh: 各自，每個。
  en: Each.
  usage:
    - { passage: zuo-020, lemma: 人各有 }
    - { passage: shijing-196, lemma: 各敬 }
- head: 麻
  reading: má
  zh: 大麻；麻布；喪服的麻帶。
  en: Hemp; hempen cloth; hemp mourning bands.
  usage:
    - { passage: shijing-137, lemma: 其麻市 }
    - { passage: shijing-150, lemma: 閱麻衣 }
    - { passage: liji-035, lemma: 者麻 }
- head: 幼
  reading: yòu
  zh: 年幼；孩童。
  en: Young; children.
  usage:
    - { passage: shujing-035, lemma: 我幼沖 }
    - { passage: liji-009, lemma: 用幼有 }
- head: 滕
  reading: téng
  zh: 國名，姬姓，在今山東滕州；通「騰」，張口放言。
  en: Teng, a small state south of Lu; to pour out talk (for 騰).
  usage:
    - { passage: zuo-008, lemma: 春滕侯 }
    - { passage: zhouyi-031, lemma: 舌滕口 }
- head: 革
  reading: gé
  zh: 去毛的獸皮，甲冑；變革，除去；卦名；鳥張翅。
  en: Leather, armor; to change, abolish; the hexagram Ge; to spread the wings.
  usage:
    - { passage: zuo-044, lemma: 犀革裹 }
    - { passage: zhouyi-049, lemma: 地革而 }
- head: 革
  reading: jí
  zh: 通「亟」，危急，急迫。
  en: Critical, urgent (for 亟).
  usage:
    - { passage: liji-003, lemma: 之病革矣如 }
- head: 展
  reading: zhǎn
  zh: 確實；展開，陳述；省視；魯國的展氏；也用於人名。
  en: Truly; to extend, set forth; to inspect; the Zhan lineage of Lu; also in names.
  usage:
    - { passage: shijing-179, lemma: 子展也 }
    - { passage: shujing-033, lemma: 庸展親 }
- head: 念
  reading: niàn
  zh: 思念；記在心上，考慮。
  en: To think of; to keep in mind.
  usage:
    - { passage: shijing-128, lemma: 言念君 }
    - { passage: shujing-046, lemma: 罔念作 }
- head: 藏
  reading: cáng
  zh: 收藏；隱藏。
  en: To store; to hide.
  usage:
    - { passage: zhouyi-066, lemma: 子藏器 }
    - { passage: zuo-234, lemma: 包藏禍 }
- head: 藏
  reading: zàng
  zh: 府庫，儲藏的財物。
  en: Storehouse; stored wealth.
  usage:
    - { passage: zuo-095, lemma: 守藏者 }
    - { passage: shijing-193, lemma: 多藏 }
- head: 畢
  reading: bì
  zh: 完畢；全部；長柄的網；星宿名；國名、地名。
  en: To finish; all; a long-handled net; the Net constellation; a state and place name.
  usage:
    - { passage: zuo-252, lemma: 未畢 }
    - { passage: shujing-028, lemma: 師畢會 }
    - { passage: shijing-216, lemma: 飛畢之 }
- head: 劉
  reading: liú
  zh: 周的劉氏及其邑；「公劉」，周的先祖；殺；斧類兵器。
  en: The Liu lineage and fief of Zhou; Gong Liu, a Zhou ancestor; to kill; a kind of ax.
  usage:
    - { passage: zuo-275, lemma: 巳劉子 }
    - { passage: shijing-250, lemma: 公劉逝 }
    - { passage: shujing-044, lemma: 咸劉厥 }
- head: 殯
  reading: bìn
  zh: 入棺後停柩待葬；停放的靈柩。
  en: To lay in a coffin to await burial; the coffin so kept.
  usage:
    - { passage: liji-005, lemma: 而殯五 }
    - { passage: liji-007, lemma: 于殯東 }
- head: 敖
  reading: áo
  zh: 遊玩；「敖敖」，身材高；「莫敖」，楚官名；也用於人名、地名。
  en: To roam for pleasure; 敖敖, tall; 莫敖, mo’ao, an office in Chu; also in names.
  usage:
    - { passage: shijing-105, lemma: 遊敖 }
    - { passage: shijing-057, lemma: 人敖敖 }
    - { passage: zuo-027, lemma: 莫敖必 }
- head: 敖
  reading: ào
  zh: 通「傲」，傲慢。
  en: Arrogant (for 傲).
  usage:
    - { passage: liji-001, lemma: 敖不 }
- head: 蓋
  reading: gài
  zh: 大概，原來是；遮蓋；車蓋，器蓋。
  en: Presumably, in fact; to cover; canopy, lid.
  usage:
    - { passage: zhouyi-002, lemma: 至蓋言 }
    - { passage: shujing-045, lemma: 尚蓋前 }
- head: 蓋
  reading: hé
  zh: 通「盍」，何不。
  en: Why not (for 盍).
  usage:
    - { passage: liji-003, lemma: 則蓋行 }
- head: 恆
  reading: héng
  zh: 恆久，經常；卦名；恆山；人名。
  en: Constant, lasting; the hexagram Heng; Mount Heng; a personal name.
  usage:
    - { passage: zhouyi-032, lemma: 不恆其 }
    - { passage: shujing-006, lemma: 行恆山 }
    - { passage: zuo-320, lemma: 陳恆執 }
- head: 恆
  reading: gèng
  zh: 月上弦漸滿；通「亙」，遍。
  en: Waxing, of the moon; everywhere (for 亙).
  usage:
    - { passage: shijing-166, lemma: 之恆如 }
    - { passage: shijing-245, lemma: 恆之 }
- head: 別
  reading: bié
  zh: 區別；分開；另外的。
  en: To distinguish; to branch off; separate.
  usage:
    - { passage: zuo-056, lemma: 無別也 }
    - { passage: shujing-006, lemma: 東別為 }
- head: 崔
  reading: cuī
  zh: 齊國的崔氏；「崔嵬」「崔崔」，山高峻。
  en: The Cui lineage of Qi; 崔嵬 and 崔崔, towering.
  usage:
    - { passage: zuo-213, lemma: 崔子稱 }
    - { passage: shijing-003, lemma: 彼崔嵬 }
- head: 任
  reading: rèn
  zh: 擔負；責任；任用；行李。
  en: To bear; responsibility; to employ; a load.
  usage:
    - { passage: shijing-245, lemma: 是任是 }
    - { passage: zhouyi-066, lemma: 其任也 }
    - { passage: liji-002, lemma: 政任功 }
- head: 任
  reading: rén
  zh: 姓；奸佞；勝任；南方的樂名。
  en: The clan name Ren; glib; to be equal to; a southern music.
  usage:
    - { passage: shijing-236, lemma: 氏任自 }
    - { passage: shujing-002, lemma: 難任人 }
- head: 賈
  reading: jiǎ
  zh: 國名；姓氏；人名。
  en: Jia, a state, surname and personal name.
  usage:
    - { passage: zuo-114, lemma: 賈季亦 }
    - { passage: liji-020, lemma: 牟賈侍 }
- head: 賈
  reading: gǔ
  zh: 買賣；商人；招致。
  en: To buy or sell; merchant; to invite trouble.
  usage:
    - { passage: zuo-154, lemma: 者賈余 }
    - { passage: liji-018, lemma: 於賈人 }
- head: 賈
  reading: jià
  zh: 同「價」，價錢。
  en: Price (same as 價).
  usage:
    - { passage: liji-005, lemma: 納賈以 }
- head: 庭
  reading: tíng
  zh: 堂前的院子；朝廷；來朝；挺直。
  en: Courtyard; court; to come to court; straight.
  usage:
    - { passage: liji-003, lemma: 中庭 }
    - { passage: zuo-207, lemma: 在庭何 }
    - { passage: shijing-212, lemma: 既庭且 }
- head: 輿
  reading: yú
  zh: 車廂，車；載運，抬；眾人；「權輿」，起始。
  en: Carriage; to carry; the multitude; 權輿, beginning.
  usage:
    - { passage: zhouyi-026, lemma: 曰輿說 }
    - { passage: liji-007, lemma: 遂輿機 }
    - { passage: shijing-135, lemma: 于嗟乎不承權輿 }
- head: 徐
  reading: xú
  zh: 緩慢；國名，在淮水下游；州名。
  en: Slowly; Xú, a state on the lower Huai; a province name.
  usage:
    - { passage: zhouyi-047, lemma: 曰來徐徐志 }
    - { passage: shijing-263, lemma: 塞徐方 }
    - { passage: shujing-006, lemma: 惟徐州 }
- head: 鳴
  reading: míng
  zh: 鳥獸蟲叫；發出聲響，使發聲。
  en: To cry, call; to sound.
  usage:
    - { passage: zhouyi-061, lemma: 二鳴鶴 }
    - { passage: shujing-005, lemma: 擊鳴球 }
- head: 願
  reading: yuàn
  zh: 願意，希望；心願；思念；羨慕。
  en: To wish; a wish; to long for; to envy.
  usage:
    - { passage: zuo-287, lemma: 孫願與 }
    - { passage: shijing-094, lemma: 我願兮 }
- head: 筮
  reading: shì
  zh: 用蓍草占卦。
  en: To divine with yarrow stalks.
  usage:
    - { passage: shujing-032, lemma: 龜筮共 }
    - { passage: zuo-326, lemma: 親筮之 }
- head: 存
  reading: cún
  zh: 存在，保存；在於；慰問；思念所在。
  en: To exist, preserve; to lie in; to ask after; to dwell on.
  usage:
    - { passage: zuo-083, lemma: 不存毛 }
    - { passage: liji-010, lemma: 欲存焉 }
    - { passage: liji-013, lemma: 告存九 }
- head: 翼
  reading: yì
  zh: 翅膀；輔助；「翼翼」，恭敬或整齊；通「翌」；星宿名；晉邑名。
  en: Wing; to assist; 翼翼, reverent or orderly; next (for 翌); a constellation; a city of Jin.
  usage:
    - { passage: shijing-216, lemma: 左翼 }
    - { passage: shujing-005, lemma: 汝翼 }
    - { passage: shujing-050, lemma: 越翼日 }
- head: 顯
  reading: xiǎn
  zh: 光明，顯赫；顯示；明顯。
  en: Illustrious; to make manifest; evident.
  usage:
    - { passage: shujing-037, lemma: 丕顯考 }
    - { passage: zuo-257, lemma: 以顯昭 }
    - { passage: zuo-169, lemma: 而顯志 }
- head: 肆
  reading: sì
  zh: 放縱；陳設；於是，所以；陳屍；赦免；店鋪；樂鐘一列。
  en: Unrestrained; to set out; therefore; to expose a corpse; to pardon; shop; a rack of bells.
  usage:
    - { passage: liji-033, lemma: 安肆日 }
    - { passage: shijing-246, lemma: 肆筵 }
    - { passage: shujing-029, lemma: 肆予 }
- head: 肆
  reading: gāi
  zh: 此處「肆夏」，鄭玄以為當作「陔夏」，送賓之樂。
  en: Read here by Zheng Xuan as 陔, in Gaixia, music for departing guests.
  usage:
    - { passage: liji-011, lemma: 也肆夏 }
- head: 肆
  reading: tì
  zh: 通「剔」，分解牲體。
  en: To cut up a victim (for 剔).
  usage:
    - { passage: liji-012, lemma: 腥肆爓 }
- head: 肆
  reading: yì
  zh: 通「肄」，剩餘，指束帶垂下的部分。
  en: The loose end of a tie (for 肄).
  usage:
    - { passage: liji-014, lemma: 肆束 }
- head: 諫
  reading: jiàn
  zh: 直言規勸君主或尊長。
  en: To remonstrate with a ruler or elder.
  usage:
    - { passage: shujing-021, lemma: 從諫則 }
    - { passage: liji-002, lemma: 也三諫而不 }
- head: 孤
  reading: gū
  zh: 幼而無父；孤單；諸侯居喪或遇凶事時的自稱；位次三公的官。
  en: Orphan; alone; I, of a lord in mourning or misfortune; an office below the three dukes.
  usage:
    - { passage: shujing-018, lemma: 弱孤有 }
    - { passage: zhouyi-002, lemma: 不孤 }
    - { passage: zuo-252, lemma: 命孤 }
- head: 敵
  reading: dí
  zh: 敵人；對抗；匹敵，地位相等。
  en: Enemy; to oppose; a match, an equal.
  usage:
    - { passage: shujing-044, lemma: 厥敵 }
    - { passage: zuo-025, lemma: 不敵君 }
    - { passage: liji-018, lemma: 人敵者 }
- head: 黨
  reading: dǎng
  zh: 黨羽；親族；偏袒；五百家為黨；處所。
  en: Faction; kin; partial; a unit of five hundred households; place.
  usage:
    - { passage: zuo-079, lemma: 之黨也 }
    - { passage: liji-022, lemma: 之黨雖 }
    - { passage: shujing-032, lemma: 無黨王 }
- head: 黨
  reading: zhǎng
  zh: 魯國的黨氏。
  en: The Zhang family of Lu.
  usage:
    - { passage: zuo-064, lemma: 臨黨氏 }
- head: 草
  reading: cǎo
  zh: 草；在草野；「草草」，憂勞；「草昧」，初創未明。
  en: Grass, plants; in the open; 草草, careworn; 草昧, primal confusion.
  usage:
    - { passage: shijing-094, lemma: 蔓草零 }
    - { passage: zuo-222, lemma: 子草舍 }
- head: 獨
  reading: dú
  zh: 單獨；只，偏偏；老而無子；難道。
  en: Alone; only; old and childless; can it be that.
  usage:
    - { passage: zhouyi-028, lemma: 以獨立 }
    - { passage: liji-009, lemma: 不獨親 }
    - { passage: liji-009, lemma: 孤獨廢 }
- head: 窮
  reading: qióng
  zh: 到盡頭；困窘；窮究；「有窮」，后羿之國。
  en: To reach the end; destitute; to probe fully; Youqiong, the state of Archer Yi.
  usage:
    - { passage: zhouyi-066, lemma: 易窮則 }
    - { passage: shujing-003, lemma: 困窮天 }
    - { passage: zhouyi-067, lemma: 義窮理 }
- head: 桑
  reading: sāng
  zh: 桑樹；採桑；也用於地名。
  en: Mulberry; to pick mulberry leaves; also in place names.
  usage:
    - { passage: shijing-197, lemma: 維桑與 }
    - { passage: liji-006, lemma: 躬桑 }
- head: 忌
  reading: jì
  zh: 顧忌，畏懼；忌恨；忌日；語氣詞；也用於人名。
  en: To fear, avoid; to resent; a death anniversary; a particle; also in names.
  usage:
    - { passage: shijing-257, lemma: 畏忌 }
    - { passage: shijing-078, lemma: 掤忌抑 }
- head: 況
  reading: kuàng
  zh: 何況；更加；通「貺」，賜。
  en: How much more, let alone; increasingly; to bestow (for 貺).
  usage:
    - { passage: zuo-095, lemma: 盜況貪 }
    - { passage: shijing-257, lemma: 亂況斯 }
- head: 代
  reading: dài
  zh: 代替；交替；朝代。
  en: To replace; in turn; dynasty.
  usage:
    - { passage: zuo-018, lemma: 而代之 }
    - { passage: liji-030, lemma: 三代之 }
- head: 徵
  reading: zhēng
  zh: 證驗；徵兆；徵召，徵收；人名。
  en: Evidence; sign; to summon, levy; a personal name.
  usage:
    - { passage: zuo-250, lemma: 有徵故 }
    - { passage: shujing-032, lemma: 庶徵曰 }
    - { passage: zuo-139, lemma: 來徵聘 }
- head: 徵
  reading: zhǐ
  zh: 五音的第四音，配夏、配事。
  en: The fourth note of the scale, matched with summer and with affairs.
  usage:
    - { passage: liji-006, lemma: 其音徵律中林 }
    - { passage: liji-020, lemma: 徵亂 }
- head: 徵
  reading: chéng
  zh: 「北徵」，晉國地名。
  en: In Beicheng, a place in Jin.
  usage:
    - { passage: zuo-118, lemma: 北徵 }
- head: 列
  reading: liè
  zh: 行列，位次；排列；眾，各；通「裂」。
  en: Row, rank; to arrange; the various; to split (for 裂).
  usage:
    - { passage: liji-012, lemma: 前列先 }
    - { passage: zuo-219, lemma: 我列國 }
    - { passage: zhouyi-052, lemma: 限列其 }
- head: 強
  reading: qiáng
  zh: 強壯，強大；堅強。
  en: Strong; firm.
  usage:
    - { passage: liji-033, lemma: 日強安 }
    - { passage: zhouyi-001, lemma: 自強不 }
- head: 強
  reading: qiǎng
  zh: 勉力；勉強，強求。
  en: To strive; to force, insist.
  usage:
    - { passage: liji-019, lemma: 牽強而 }
    - { passage: zuo-236, lemma: 黑強與 }
- head: 僕
  reading: pú
  zh: 駕車的人，駕車；僕從，侍御之官；附著。
  en: Driver, to drive; servant, attendant; to attach.
  usage:
    - { passage: zuo-305, lemma: 南僕 }
    - { passage: shujing-054, lemma: 群僕侍 }
- head: 綏
  reading: suí
  zh: 安撫；登車時拉的繩；退軍；「綏綏」，緩行相隨。
  en: To pacify; a carriage’s mounting cord; to withdraw troops; 綏綏, prowling slowly.
  usage:
    - { passage: shijing-253, lemma: 師以綏四國 }
    - { passage: liji-012, lemma: 授綏親 }
    - { passage: shijing-101, lemma: 狐綏綏 }
- head: 綏
  reading: ruí
  zh: 通「緌」，旗竿上的旄飾。
  en: A yak-tail pennant (for 緌).
  usage:
    - { passage: liji-015, lemma: 之綏殷 }
- head: 綏
  reading: tuǒ
  zh: 通「妥」，略向下，低於面部或心口。
  en: Lowered a little (for 妥).
  usage:
    - { passage: liji-002, lemma: 則綏之 }
- head: 綏
  reading: huī
  zh: 通「墮」；「綏祭」，尸食前取少許祭品致祭。
  en: In 綏祭, a preliminary offering of morsels.
  usage:
    - { passage: liji-007, lemma: 不綏祭 }
- head: 卑
  reading: bēi
  zh: 低，卑下；謙卑；輕視，使衰微。
  en: Low; humble; to belittle, weaken.
  usage:
    - { passage: liji-015, lemma: 尊卑也 }
    - { passage: zhouyi-015, lemma: 子卑以 }
    - { passage: zuo-273, lemma: 語卑宋 }
- head: 震
  reading: zhèn
  zh: 雷，雷擊；震動，驚懼；威嚴；卦名。
  en: Thunder; to shake, alarm; awesome; the trigram and hexagram Zhen.
  usage:
    - { passage: zhouyi-051, lemma: 九震來 }
    - { passage: zuo-271, lemma: 地震 }
    - { passage: shujing-032, lemma: 乃震怒 }
- head: 震
  reading: shēn
  zh: 通「娠」，懷孕。
  en: Pregnant (for 娠).
  usage:
    - { passage: zuo-237, lemma: 方震大 }
- head: 應
  reading: yìng
  zh: 回應，應和；《易》指上下爻相應；小鼓；「應門」，王宮正門。
  en: To respond; in the Zhouyi, to correspond, of lines; a small drum; 應門, the main palace gate.
  usage:
    - { passage: zhouyi-049, lemma: 而應乎 }
    - { passage: zuo-208, lemma: 弗應而 }
    - { passage: shijing-280, lemma: 應田 }
- head: 應
  reading: yīng
  zh: 承當；國名，武王之後。
  en: To take on; Ying, a state of King Wu’s line.
  usage:
    - { passage: shijing-295, lemma: 我應受 }
    - { passage: zuo-096, lemma: 晉應韓 }
- head: 薨
  reading: hōng
  zh: 諸侯或夫人死；「薨薨」，蟲群飛或填土的聲音。
  en: To expire, of a lord or his lady; 薨薨, droning or thudding.
  usage:
    - { passage: zuo-253, lemma: 氏薨 }
    - { passage: shijing-237, lemma: 之薨薨 }
- head: 盛
  reading: shèng
  zh: 盛大，興盛；豐美。
  en: Great, flourishing; splendid.
  usage:
    - { passage: zhouyi-065, lemma: 謂盛德 }
    - { passage: liji-020, lemma: 謂盛矣 }
- head: 盛
  reading: chéng
  zh: 裝入器中；「粢盛」，盛在器中的祭穀。
  en: To put in a vessel; 粢盛, sacrificial grain.
  usage:
    - { passage: shijing-015, lemma: 以盛之 }
    - { passage: zuo-043, lemma: 粢盛若 }
- head: 彊
  reading: qiáng
  zh: 同「強」，強大，強橫；人名。
  en: Strong, overbearing (same as 強); a personal name.
  usage:
    - { passage: zuo-235, lemma: 而彊其 }
    - { passage: shijing-260, lemma: 畏彊禦 }
- head: 彊
  reading: jiāng
  zh: 「彊彊」，鳥雌雄相隨而飛。
  en: In 彊彊, flying in pairs.
  usage:
    - { passage: shijing-049, lemma: 鵲之彊彊鶉 }
- head: 彊
  reading: qiǎng
  zh: 「土彊」，堅硬的土壤。
  en: In 土彊, hard soil.
  usage:
    - { passage: liji-006, lemma: 土彊 }
- head: 朱
  reading: zhū
  zh: 大紅色；人名。
  en: Vermilion; a personal name.
  usage:
    - { passage: shijing-154, lemma: 我朱孔 }
    - { passage: zuo-169, lemma: 子朱卒 }
- head: 素
  reading: sù
  zh: 白色生絹；白色；質樸；空，白白地；平素；預定。
  en: Undyed silk; white; plain; for nothing; usual; planned in advance.
  usage:
    - { passage: liji-004, lemma: 則素服 }
    - { passage: zhouyi-010, lemma: 九素履 }
    - { passage: zuo-304, lemma: 之素 }
- head: 素
  reading: suǒ
  zh: 朱熹以為當作「索」，探求。
  en: To search out; read by Zhu Xi as 索.
  usage:
    - { passage: liji-032, lemma: 曰素隱 }
- head: 涉
  reading: shè
  zh: 蹚水，渡河；進入，經歷。
  en: To wade, cross a river; to enter.
  usage:
    - { passage: zhouyi-061, lemma: 利涉大川乘 }
    - { passage: zuo-071, lemma: 之涉吾 }
- head: 清
  reading: qīng
  zh: 清澈；清明，清靜；眼睛明亮；清酒；地名。
  en: Clear; pure; bright-eyed; clear wine; a place name.
  usage:
    - { passage: shijing-204, lemma: 載清載 }
    - { passage: shujing-002, lemma: 惟清 }
    - { passage: shijing-094, lemma: 人清揚 }
- head: 曲
  reading: qū
  zh: 彎曲；理虧；細小，周詳；曲折處；也用於地名。
  en: Bent; in the wrong; detailed; a bend; also in place names.
  usage:
    - { passage: shujing-032, lemma: 曰曲直 }
    - { passage: zuo-100, lemma: 壯曲為 }
    - { passage: liji-011, lemma: 百曲禮 }
- head: 單
  reading: shàn
  zh: 周的單氏及其邑；也用於人名。
  en: The Shan lineage and fief of Zhou; also in personal names.
  usage:
    - { passage: zuo-033, lemma: 夏單伯 }
    - { passage: shujing-059, lemma: 咎單遂 }
- head: 單
  reading: dān
  zh: 通「殫」，盡；單一；通「亶」，誠厚。
  en: Entirely (for 殫); single; sincere (for 亶).
  usage:
    - { passage: liji-012, lemma: 事單出 }
    - { passage: shijing-166, lemma: 爾單厚 }
- head: 單
  reading: dǎn
  zh: 通「亶」，誠厚；一說竭盡。
  en: To make sincere (for 亶); on another view, to exert fully.
  usage:
    - { passage: shijing-271, lemma: 熙單厥 }
- head: 海
  reading: hǎi
  zh: 海；「四海」，天下或四方邊遠之地。
  en: Sea; 四海, the four seas, the whole world.
  usage:
    - { passage: shujing-006, lemma: 于海九 }
    - { passage: shijing-303, lemma: 四海 }
- head: 絕
  reading: jué
  zh: 斷絕；終止；橫渡；極。
  en: To cut off; to end; to cross; extreme.
  usage:
    - { passage: zuo-301, lemma: 陽絕衛 }
    - { passage: liji-023, lemma: 俟絕氣 }
    - { passage: shijing-192, lemma: 踰絕險 }
- head: 賞
  reading: shǎng
  zh: 獎賞。
  en: To reward; a reward.
  usage:
    - { passage: liji-020, lemma: 也以賞諸侯 }
    - { passage: zuo-273, lemma: 福賞罰 }
- head: 奠
  reading: diàn
  zh: 放置；葬前向死者供獻酒食；奠定。
  en: To set down; an offering to the unburied dead; to settle.
  usage:
    - { passage: liji-007, lemma: 升奠幣 }
    - { passage: liji-003, lemma: 之奠在 }
    - { passage: shujing-020, lemma: 遷奠厥 }
- head: 微
  reading: wēi
  zh: 細微，隱微；衰微；如果沒有；不是；國名。
  en: Slight, subtle; to decline; but for; not; the name of a state.
  usage:
    - { passage: shujing-003, lemma: 惟微惟 }
    - { passage: shijing-036, lemma: 式微式 }
    - { passage: zuo-235, lemma: 微禹 }
- head: 顧
  reading: gù
  zh: 回頭看；顧念；反而；國名。
  en: To look back; to care about; on the contrary; the name of a state.
  usage:
    - { passage: zuo-143, lemma: 顧曰 }
    - { passage: liji-004, lemma: 不顧其 }
- head: 駟
  reading: sì
  zh: 駕一車的四匹馬；四人同車；鄭國的駟氏；也用於人名。
  en: A team of four horses; four in one chariot; the Si lineage of Zheng; also in names.
  usage:
    - { passage: shijing-128, lemma: 俴駟孔 }
    - { passage: zuo-171, lemma: 子駟從 }
- head: 薦
  reading: jiàn
  zh: 進獻；所獻的食品；屢次；草。
  en: To present, offer; food offerings; repeatedly; pasture.
  usage:
    - { passage: zhouyi-016, lemma: 殷薦之 }
    - { passage: liji-011, lemma: 之薦 }
    - { passage: shijing-258, lemma: 饉薦臻 }
- head: 雍
  reading: yōng
  zh: 和諧；州名；頌詩篇名；通「壅」，遮蔽；姓氏。
  en: Harmonious; a province; a hymn; to smother (for 壅); a surname.
  usage:
    - { passage: liji-020, lemma: 肅雍和 }
    - { passage: shujing-006, lemma: 惟雍州 }
    - { passage: shijing-206, lemma: 塵雍兮 }
- head: 類
  reading: lèi
  zh: 種類，同類；相似；善；法則；因事祭天。
  en: Kind; to resemble; good; a norm; a special sacrifice to Heaven.
  usage:
    - { passage: zhouyi-065, lemma: 以類聚 }
    - { passage: zuo-158, lemma: 族類其 }
    - { passage: shijing-247, lemma: 爾類 }
- head: 廣
  reading: guǎng
  zh: 寬廣；擴大；寬度。
  en: Wide; to broaden; width.
  usage:
    - { passage: shijing-061, lemma: 河廣一 }
    - { passage: shujing-048, lemma: 業廣惟 }
    - { passage: zuo-304, lemma: 栽廣丈 }
- head: 廣
  reading: guàng
  zh: 楚王的親兵車隊，分左右；兵車名。
  en: A squadron of the Chu king’s chariots; a kind of war chariot.
  usage:
    - { passage: zuo-143, lemma: 乘廣三 }
    - { passage: zuo-301, lemma: 乘廣載 }
- head: 祁
  reading: qí
  zh: 大，盛；「祁祁」，眾多或舒緩；晉國的祁氏。
  en: Great, intense; 祁祁, many or leisurely; the Qi lineage of Jin.
  usage:
    - { passage: shujing-053, lemma: 冬祁寒 }
    - { passage: zuo-162, lemma: 與祁奚 }
- head: 宿
  reading: sù
  zh: 過夜；隔年的，舊的；預先齋戒；徐徐前進；國名、人名。
  en: To stay the night; last year’s; to prepare by fasting; to advance slowly; a state and personal name.
  usage:
    - { passage: shijing-056, lemma: 寤宿永 }
    - { passage: liji-003, lemma: 有宿草 }
    - { passage: shujing-050, lemma: 三宿三 }
- head: 虐
  reading: nüè
  zh: 殘暴；虐待；災害。
  en: Cruel; to oppress; affliction.
  usage:
    - { passage: shujing-002, lemma: 無虐簡 }
    - { passage: shujing-029, lemma: 后虐我 }
- head: 撫
  reading: fǔ
  zh: 安撫；撫摸，按住；據有；順應。
  en: To care for, pacify; to lay a hand on; to hold; to follow.
  usage:
    - { passage: shujing-029, lemma: 曰撫我 }
    - { passage: liji-001, lemma: 則撫僕 }
- head: 畜
  reading: xù
  zh: 養育，容留；積蓄；卦名有「大畜」「小畜」。
  en: To rear, shelter; to store up; in the hexagrams Daxu and Xiaoxu.
  usage:
    - { passage: shijing-188, lemma: 我畜言 }
    - { passage: zhouyi-026, lemma: 以畜其 }
- head: 畜
  reading: chù
  zh: 家畜。
  en: Livestock.
  usage:
    - { passage: zuo-273, lemma: 六畜五 }
- head: 讎
  reading: chóu
  zh: 仇敵，仇恨；應答，回報。
  en: Enemy, enmity; to answer, requite.
  usage:
    - { passage: zuo-178, lemma: 其讎不 }
    - { passage: shijing-256, lemma: 不讎無 }
- head: 景
  reading: jǐng
  zh: 大；諡號；山名。
  en: Great; a posthumous name; a mountain name.
  usage:
    - { passage: shijing-218, lemma: 止景行 }
    - { passage: zuo-226, lemma: 蔡景公 }
- head: 景
  reading: yǐng
  zh: 同「影」，影子；測日影。
  en: Shadow, reflection (same as 影); to measure by the sun’s shadow.
  usage:
    - { passage: shijing-044, lemma: 其景 }
    - { passage: shijing-250, lemma: 既景迺 }
- head: 京
  reading: jīng
  zh: 國都；高丘；大；鄭國邑名。
  en: Capital; high hill; great; Jing, a town of Zheng.
  usage:
    - { passage: shijing-253, lemma: 此京師 }
    - { passage: zuo-001, lemma: 伐京 }
- head: 京
  reading: yuán
  zh: 「九京」，即九原，晉國卿大夫的墓地。
  en: In 九京, read as Jiuyuan, the burial ground of Jin’s nobles.
  usage:
    - { passage: liji-004, lemma: 九京也 }
- head: 崇
  reading: chóng
  zh: 高；尊崇；積聚；終；國名。
  en: High; to exalt; to pile up; the whole of; the state of Chong.
  usage:
    - { passage: shujing-048, lemma: 功崇惟 }
    - { passage: liji-032, lemma: 以崇禮 }
    - { passage: shijing-241, lemma: 茀崇墉 }
- head: 館
  reading: guǎn
  zh: 客舍；住宿，安排住處。
  en: Guest house; to lodge.
  usage:
    - { passage: liji-021, lemma: 公館者 }
    - { passage: shijing-250, lemma: 斯館 }
- head: 恭
  reading: gōng
  zh: 恭敬，謙遜；敬謹奉行。
  en: Respectful; to carry out reverently.
  usage:
    - { passage: shijing-197, lemma: 必恭敬 }
    - { passage: shujing-029, lemma: 人恭行 }
- head: 囚
  reading: qiú
  zh: 拘禁；囚犯，俘虜。
  en: To imprison; prisoner, captive.
  usage:
    - { passage: zuo-069, lemma: 章囚鄭 }
    - { passage: shijing-299, lemma: 獻囚 }
- head: 賂
  reading: lù
  zh: 贈送財物，行賄；所送的財物。
  en: To give gifts, bribe; a gift or bribe.
  usage:
    - { passage: zuo-103, lemma: 使賂周 }
    - { passage: zuo-108, lemma: 晉賂而 }
- head: 襲
  reading: xí
  zh: 偷襲；加穿外衣，為死者穿衣；重複；沿襲。
  en: To make a surprise attack; to cover with an outer robe, dress the dead; to repeat; to inherit.
  usage:
    - { passage: zuo-001, lemma: 將襲鄭 }
    - { passage: liji-023, lemma: 位襲帶 }
    - { passage: liji-020, lemma: 相襲禮 }
- head: 金
  reading: jīn
  zh: 金屬，多指銅；黃金；鐘、鉦等樂器；五行之一。
  en: Metal, usually bronze; gold; bells and gongs; one of the five phases.
  usage:
    - { passage: zhouyi-065, lemma: 斷金 }
    - { passage: liji-042, lemma: 寶金玉 }
    - { passage: shujing-032, lemma: 直金曰 }
- head: 戚
  reading: qī
  zh: 憂傷；親近，親屬；斧；衛國邑名。
  en: Grief; close, kin; a battle-ax; Qi, a town of Wey.
  usage:
    - { passage: shujing-034, lemma: 以戚我 }
    - { passage: shijing-246, lemma: 戚戚 }
    - { passage: liji-020, lemma: 干戚之 }
- head: 齒
  reading: chǐ
  zh: 牙齒；象牙；年齡；按年齡排序，並列。
  en: Tooth; ivory; age; to rank by age or alongside.
  usage:
    - { passage: zuo-074, lemma: 亡齒寒 }
    - { passage: shujing-006, lemma: 毛齒革 }
    - { passage: liji-026, lemma: 以齒 }
- head: 湯
  reading: tāng
  zh: 商朝的開國君主；熱水。
  en: Tang, founder of the Shang dynasty; hot water.
  usage:
    - { passage: zhouyi-049, lemma: 成湯武 }
- head: 湯
  reading: shāng
  zh: 「湯湯」，水勢浩大。
  en: In 湯湯, surging, of water.
  usage:
    - { passage: shijing-058, lemma: 水湯湯 }
- head: 湯
  reading: dàng
  zh: 通「蕩」，放蕩，一說舞姿搖擺。
  en: Wanton, or swaying in the dance (for 蕩).
  usage:
    - { passage: shijing-136, lemma: 之湯兮 }
- head: 禦
  reading: yù
  zh: 抵擋，阻止；「彊禦」，強暴。
  en: To ward off, resist; 彊禦, the violent.
  usage:
    - { passage: zuo-096, lemma: 外禦其 }
    - { passage: shijing-260, lemma: 彊禦 }
- head: 卯
  reading: mǎo
  zh: 地支第四位。
  en: The fourth earthly branch.
  usage:
    - { passage: shijing-193, lemma: 辛卯 }
- head: 疑
  reading: yí
  zh: 懷疑；疑難；通「擬」，比擬，相匹敵。
  en: To doubt; doubtful; to liken to, rival (for 擬).
  usage:
    - { passage: zuo-236, lemma: 何疑焉 }
    - { passage: shujing-003, lemma: 罪疑惟 }
    - { passage: liji-003, lemma: 民疑女 }
- head: 絰
  reading: dié
  zh: 服喪時繫在頭上或腰間的麻帶。
  en: A hemp mourning band for the head or waist.
  usage:
    - { passage: liji-021, lemma: 環絰公 }
    - { passage: zuo-250, lemma: 加絰於 }
- head: 舟
  reading: zhōu
  zh: 船；通「周」，佩帶；也用於人名。
  en: Boat; to wear at the belt (for 周); also in names.
  usage:
    - { passage: zuo-070, lemma: 乘舟于 }
    - { passage: shijing-236, lemma: 造舟為 }
- head: 壽
  reading: shòu
  zh: 長壽；壽命；祝壽；也用於人名。
  en: Long life; span of life; to wish long life; also in names.
  usage:
    - { passage: shijing-154, lemma: 萬壽無 }
    - { passage: zuo-106, lemma: 中壽爾 }
- head: 務
  reading: wù
  zh: 致力於；事務。
  en: To work at; task.
  usage:
    - { passage: shujing-029, lemma: 德務滋 }
    - { passage: zhouyi-065, lemma: 成務冒 }
- head: 務
  reading: wǔ
  zh: 通「侮」，欺侮。
  en: Insult, attack (for 侮).
  usage:
    - { passage: shijing-164, lemma: 其務 }
- head: 輕
  reading: qīng
  zh: 輕；輕率；輕視。
  en: Light; rash; to make light of.
  usage:
    - { passage: shujing-003, lemma: 惟輕功 }
    - { passage: zuo-171, lemma: 師輕窕 }
- head: 丕
  reading: pī
  zh: 大；於是，助詞；奉；也用於人名。
  en: Great, greatly; then, a particle; to uphold; also in names.
  usage:
    - { passage: shujing-037, lemma: 乃丕顯 }
    - { passage: shujing-037, lemma: 時丕蔽 }
- head: 聚
  reading: jù
  zh: 聚集，積聚。
  en: To gather, accumulate.
  usage:
    - { passage: zhouyi-065, lemma: 類聚物 }
    - { passage: zhouyi-001, lemma: 以聚之 }
- head: 履
  reading: lǚ
  zh: 踩，行走；實行；鞋；福祿；卦名；商湯之名。
  en: To tread; to practice; shoe; blessing; the hexagram Lü; Tang’s given name.
  usage:
    - { passage: shijing-195, lemma: 如履薄 }
    - { passage: liji-029, lemma: 而履之 }
- head: 肅
  reading: sù
  zh: 恭敬，嚴肅；揖請；肅殺；「肅肅」，嚴整，疾速，或振羽聲。
  en: Solemn; to bow a guest in; withering; 肅肅, orderly, swift or whirring.
  usage:
    - { passage: liji-014, lemma: 容肅立 }
    - { passage: liji-001, lemma: 人肅客 }
    - { passage: shijing-007, lemma: 肅肅兔罝施于中林 }
- head: 溫
  reading: wēn
  zh: 溫暖，溫和；溫習；邑名。
  en: Warm, gentle; to review; Wen, a town.
  usage:
    - { passage: shijing-128, lemma: 子溫其 }
    - { passage: liji-032, lemma: 庸溫故 }
    - { passage: zuo-305, lemma: 獲溫大 }
- head: 溫
  reading: yùn
  zh: 通「蘊」，含蓄寬和，體貼承順。
  en: To cushion with gentleness (for 蘊).
  usage:
    - { passage: liji-013, lemma: 以溫之 }
- head: 績
  reading: jì
  zh: 功業；把麻搓成線；「敗績」，軍隊潰敗。
  en: Achievement; to spin hemp; 敗績, to be routed.
  usage:
    - { passage: shijing-244, lemma: 之績 }
    - { passage: shijing-137, lemma: 不績其 }
    - { passage: zuo-027, lemma: 敗績 }
- head: 烝
  reading: zhēng
  zh: 眾多；冬祭；進獻；蒸；與母輩私通；美盛。
  en: Multitudinous; the winter sacrifice; to present; to steam; to lie with a father’s wife; splendid.
  usage:
    - { passage: shijing-260, lemma: 生烝民 }
    - { passage: liji-005, lemma: 不烝烝 }
    - { passage: zuo-030, lemma: 公烝於 }
- head: 盜
  reading: dào
  zh: 盜賊；偷竊；《春秋》稱不具名的刺客。
  en: Thief, bandit; to steal; in the Annals, an unnamed assassin.
  usage:
    - { passage: zuo-230, lemma: 寇盜而 }
    - { passage: zuo-095, lemma: 之盜況 }
    - { passage: zuo-132, lemma: 使盜殺 }
- head: 戮
  reading: lù
  zh: 殺，刑罰；羞辱；通「勠」，合力。
  en: To execute, punish; to disgrace; to join forces (for 勠).
  usage:
    - { passage: shujing-029, lemma: 顯戮 }
    - { passage: zuo-179, lemma: 為戮何 }
- head: 酉
  reading: yǒu
  zh: 地支第十位。
  en: The tenth earthly branch.
  usage:
    - { passage: zuo-122, lemma: 癸酉同 }
- head: 豹
  reading: bào
  zh: 豹；人名，如叔孫豹。
  en: Leopard; a personal name, as in Shusun Bao.
  usage:
    - { passage: liji-012, lemma: 虎豹之 }
    - { passage: zuo-211, lemma: 豹聞 }
- head: 彖
  reading: tuàn
  zh: 斷定一卦之義的卦辭；解釋卦辭的《彖傳》。
  en: The judgment on a hexagram; the Judgment Commentary that explains it.
  usage:
    - { passage: zhouyi-026, lemma: 彖曰 }
- head: 星
  reading: xīng
  zh: 星；星宿名，即七星。
  en: Star; the Seven Stars constellation.
  usage:
    - { passage: shujing-001, lemma: 月星辰 }
    - { passage: liji-006, lemma: 旦七星中 }
- head: 覆
  reading: fù
  zh: 覆蓋；傾覆，毀滅；反而；伏兵；審察。
  en: To cover; to overturn; on the contrary; ambush; to inspect.
  usage:
    - { passage: liji-030, lemma: 私覆地 }
    - { passage: zuo-209, lemma: 而覆 }
    - { passage: shijing-264, lemma: 女覆奪 }
- head: 禹
  reading: yǔ
  zh: 治平洪水、開創夏朝的君主。
  en: Yu, who tamed the flood and founded the Xia dynasty.
  usage:
    - { passage: zuo-181, lemma: 芒禹迹 }
    - { passage: shijing-244, lemma: 維禹之 }
- head: 禽
  reading: qín
  zh: 鳥獸，獵物；鳥類；通「擒」；也用於人名。
  en: Game, animals; birds; to capture (for 擒); also in names.
  usage:
    - { passage: zhouyi-003, lemma: 從禽也 }
    - { passage: liji-012, lemma: 義禽獸 }
    - { passage: zuo-092, lemma: 不禽二 }
- head: 飛
  reading: fēi
  zh: 飛。
  en: To fly.
  usage:
    - { passage: shijing-239, lemma: 鳶飛戾 }
- head: 厭
  reading: yàn
  zh: 滿足；厭倦；「厭厭」，苗齊而盛；不用尸的祭。
  en: Sated; weary of; 厭厭, lush; an offering without an impersonator.
  usage:
    - { passage: zuo-256, lemma: 不厭 }
    - { passage: liji-034, lemma: 既厭不 }
    - { passage: shijing-290, lemma: 厭厭 }
- head: 厭
  reading: yān
  zh: 滿足；「厭厭」，安詳和悅。
  en: Satisfied; 厭厭, tranquil.
  usage:
    - { passage: shijing-174, lemma: 厭厭 }
- head: 厭
  reading: yā
  zh: 通「壓」，壓住，壓制；「厭冠」，低伏的喪冠。
  en: To press on, suppress (for 壓); 厭冠, a flat mourning cap.
  usage:
    - { passage: zuo-256, lemma: 皆厭紐 }
    - { passage: liji-002, lemma: 衽厭冠 }
- head: 厭
  reading: yè
  zh: 「厭浥」，露水潮濕。
  en: In 厭浥, wet with dew.
  usage:
    - { passage: shijing-017, lemma: 厭浥 }
- head: 厭
  reading: yǎn
  zh: 「厭然」，遮掩躲藏的樣子。
  en: In 厭然, furtively.
  usage:
    - { passage: liji-043, lemma: 后厭然 }
- head: 舒
  reading: shū
  zh: 舒緩，舒展；國名；也用於人名、地名。
  en: Relaxed, unhurried; the state of Shu; also in names.
  usage:
    - { passage: liji-034, lemma: 體舒心 }
    - { passage: shijing-143, lemma: 舒懮 }
- head: 赤
  reading: chì
  zh: 紅色；「赤子」，嬰兒；也用於名號。
  en: Red; 赤子, an infant; also in names.
  usage:
    - { passage: shijing-160, lemma: 膚赤舄 }
    - { passage: zuo-309, lemma: 眾赤鳥 }
- head: 管
  reading: guǎn
  zh: 竹製吹奏樂器；管狀物；鎖鑰；掌管；國名、姓氏。
  en: Pipe, flute; tube; key; to manage; a state and surname.
  usage:
    - { passage: shijing-280, lemma: 簫管備 }
    - { passage: zuo-236, lemma: 殺管叔 }
- head: 允
  reading: yǔn
  zh: 誠信；確實；得當。
  en: Faithful; truly; fitting.
  usage:
    - { passage: shujing-003, lemma: 一允執 }
    - { passage: shijing-179, lemma: 允矣 }
    - { passage: zuo-100, lemma: 曰允當 }
- head: 戈
  reading: gē
  zh: 橫刃長柄的兵器；古國名。
  en: Dagger-ax; the name of an ancient state.
  usage:
    - { passage: shujing-030, lemma: 爾戈比 }
    - { passage: zuo-181, lemma: 于戈 }
- head: 舅
  reading: jiù
  zh: 母親的兄弟；丈夫的父親；妻父；天子對異姓諸侯的稱呼。
  en: Mother’s brother; father-in-law; a king’s address to lords of other clans.
  usage:
    - { passage: shijing-259, lemma: 元舅文 }
    - { passage: liji-013, lemma: 於舅姑 }
- head: 沈
  reading: shěn
  zh: 國名；楚國的沈尹氏；通「瀋」，汁。
  en: The state of Shen; in the Chu title and lineage Shenyin; sap (for 瀋).
  usage:
    - { passage: zuo-291, lemma: 為沈故 }
    - { passage: zuo-212, lemma: 使沈尹 }
    - { passage: liji-004, lemma: 榆沈故 }
- head: 沈
  reading: chén
  zh: 同「沉」，沉沒；沉溺；深沉。
  en: To sink (same as 沉); to be steeped in; deep.
  usage:
    - { passage: shijing-176, lemma: 載沈載 }
    - { passage: liji-006, lemma: 多沈陰 }
- head: 宅
  reading: zhái
  zh: 住所；居住；居官；墓地。
  en: Dwelling; to dwell; to occupy an office; grave site.
  usage:
    - { passage: zuo-239, lemma: 非宅是 }
    - { passage: shijing-303, lemma: 商宅殷 }
- head: 恥
  reading: chǐ
  zh: 羞恥；以為羞恥；羞辱。
  en: Shame; to be ashamed of; to humiliate.
  usage:
    - { passage: liji-032, lemma: 知恥近 }
    - { passage: shujing-022, lemma: 無恥過 }
- head: 財
  reading: cái
  zh: 財物；通「裁」，裁度；通「材」。
  en: Wealth; to shape (for 裁); material (for 材).
  usage:
    - { passage: liji-001, lemma: 臨財毋 }
    - { passage: zhouyi-011, lemma: 以財成 }
- head: 虢
  reading: guó
  zh: 國名，文王之弟所封，有東虢、西虢。
  en: Guo, the name of states granted to King Wen’s brothers.
  usage:
    - { passage: zuo-074, lemma: 虞虢之 }
    - { passage: shujing-044, lemma: 若虢叔 }
- head: 暴
  reading: bào
  zh: 凶暴；欺凌；急驟；徒手搏擊。
  en: Violent; to bully; sudden; to fight bare-handed.
  usage:
    - { passage: shujing-047, lemma: 惟暴德 }
    - { passage: liji-020, lemma: 者暴寡 }
    - { passage: shijing-078, lemma: 裼暴虎 }
- head: 暴
  reading: pù
  zh: 同「曝」，曬，暴露。
  en: To expose, as to the sun (same as 曝).
  usage:
    - { passage: liji-006, lemma: 毋暴布 }
    - { passage: zuo-215, lemma: 軍暴骨 }
- head: 就
  reading: jiù
  zh: 走向，靠近；成就；彩飾一匝。
  en: To go to; to accomplish; one round of colored trim.
  usage:
    - { passage: liji-007, lemma: 柩就道 }
    - { passage: shijing-288, lemma: 日就月 }
- head: 朋
  reading: péng
  zh: 朋友，同類；結黨；貝幣的單位；兩樽酒。
  en: Friend, peer; to form a faction; a string of cowries; a pair of wine jars.
  usage:
    - { passage: zhouyi-058, lemma: 以朋友 }
    - { passage: shijing-154, lemma: 朋酒 }
- head: 毀
  reading: huǐ
  zh: 毀壞；居喪哀痛而消瘦；毀謗。
  en: To destroy; to waste away in mourning; to slander.
  usage:
    - { passage: shijing-155, lemma: 無毀我 }
    - { passage: liji-050, lemma: 練毀不 }
- head: 勇
  reading: yǒng
  zh: 勇敢，勇氣。
  en: Brave; courage.
  usage:
    - { passage: liji-032, lemma: 乎勇 }
    - { passage: zuo-154, lemma: 欲勇者 }
- head: 奪
  reading: duó
  zh: 強取；使喪失，使改變。
  en: To seize; to deprive of.
  usage:
    - { passage: zuo-335, lemma: 而奪之 }
    - { passage: liji-034, lemma: 可奪志 }
- head: 奪
  reading: duì
  zh: 通「隧」，狹路，一說地名。
  en: A defile (for 隧), or a place name.
  usage:
    - { passage: liji-004, lemma: 于奪杞 }
- head: 鼎
  reading: dǐng
  zh: 烹煮盛肉的禮器，象徵權位；卦名。
  en: Cauldron, a ritual vessel and emblem of rule; the hexagram Ding.
  usage:
    - { passage: zuo-131, lemma: 在鼎 }
    - { passage: zhouyi-069, lemma: 也鼎取 }
- head: 貢
  reading: gòng
  zh: 進貢，貢品；告知；「子貢」，孔子弟子。
  en: Tribute, to present it; to tell; in Zigong, a disciple of Confucius.
  usage:
    - { passage: shujing-059, lemma: 作貢 }
    - { passage: zhouyi-065, lemma: 以貢 }
    - { passage: liji-003, lemma: 子貢聞 }
- head: 裳
  reading: cháng
  zh: 下衣，男女皆穿的裙；「裳裳」，鮮明。
  en: Skirt, the lower garment of both sexes; 裳裳, splendid.
  usage:
    - { passage: shujing-050, lemma: 黼裳由 }
    - { passage: shijing-150, lemma: 衣裳楚 }
- head: 背
  reading: bèi
  zh: 脊背；背對；違背；北堂。
  en: The back; with one’s back to; to betray; the north hall.
  usage:
    - { passage: zhouyi-052, lemma: 其背不 }
    - { passage: zuo-154, lemma: 燼背城 }
    - { passage: shujing-015, lemma: 往背師 }
- head: 口
  reading: kǒu
  zh: 嘴；言語。
  en: Mouth; talk.
  usage:
    - { passage: zuo-336, lemma: 其口而 }
    - { passage: liji-033, lemma: 曰口惠 }
- head: 鬭
  reading: dòu
  zh: 爭鬥，搏鬥；楚國的鬭氏。
  en: To fight; the Dou lineage of Chu.
  usage:
    - { passage: zuo-291, lemma: 猶鬭況 }
    - { passage: zuo-069, lemma: 鄭鬭章 }
- head: 角
  reading: jiǎo
  zh: 獸角；角飾的；「總角」，兒童的髮髻；星宿名。
  en: Horn; horn-fitted; 總角, a child’s hair tufts; the Horn constellation.
  usage:
    - { passage: liji-006, lemma: 鹿角解 }
    - { passage: shijing-299, lemma: 角弓 }
    - { passage: shijing-058, lemma: 總角之 }
- head: 角
  reading: jué
  zh: 五音的第三音；較量，校正；酒器；人名。
  en: The third note of the scale; to contest, check; a wine cup; a personal name.
  usage:
    - { passage: liji-014, lemma: 徵角左 }
    - { passage: liji-006, lemma: 御角力 }
- head: 爰
  reading: yuán
  zh: 於是，在這裡；何處；句首助詞；改換；「爰爰」，舒緩。
  en: Thereupon, here; where; an opening particle; to exchange; 爰爰, unhurried.
  usage:
    - { passage: shijing-113, lemma: 土爰得 }
    - { passage: shijing-163, lemma: 驅周爰咨詢 }
    - { passage: shijing-070, lemma: 有兔爰爰雉離于罦 }
- head: 舞
  reading: wǔ
  zh: 舞蹈；鼓舞。
  en: To dance, a dance; to inspire.
  usage:
    - { passage: shijing-220, lemma: 屢舞傞 }
    - { passage: zhouyi-065, lemma: 之舞之 }
- head: 瑕
  reading: xiá
  zh: 玉的斑點，過失；通「遐」，遠，何；人名、地名。
  en: A flaw in jade, fault; far, or why (for 遐); also in names.
  usage:
    - { passage: liji-049, lemma: 瑕不 }
    - { passage: shijing-160, lemma: 不瑕 }
- head: 駕
  reading: jià
  zh: 套車，駕車；出兵；凌駕。
  en: To harness, drive; to take the field; to outdo.
  usage:
    - { passage: shijing-167, lemma: 駕彼 }
    - { passage: zuo-233, lemma: 再駕而 }
- head: 釋
  reading: shì
  zh: 放下，解開；釋放；捨棄；陳設祭品；淘米。
  en: To put down, undo; to release; to let be; to set out offerings; to wash rice.
  usage:
    - { passage: liji-004, lemma: 不釋服 }
    - { passage: shujing-031, lemma: 釋箕 }
    - { passage: zuo-171, lemma: 盍釋楚 }
- head: 擊
  reading: jī
  zh: 敲打；攻擊。
  en: To strike; to attack.
  usage:
    - { passage: shijing-136, lemma: 其擊缶 }
    - { passage: zhouyi-004, lemma: 九擊蒙 }
- head: 習
  reading: xí
  zh: 練習，熟習；習慣；重複；「習習」，風吹的樣子。
  en: To practice; habit; repeated; 習習, blowing steadily.
  usage:
    - { passage: zhouyi-058, lemma: 講習 }
    - { passage: shujing-014, lemma: 義習與 }
    - { passage: shijing-201, lemma: 習習谷風維風及頹 }
- head: 裘
  reading: qiú
  zh: 毛皮衣。
  en: A fur robe.
  usage:
    - { passage: shijing-080, lemma: 羔裘豹 }
    - { passage: zuo-073, lemma: 狐裘尨 }
- head: 都
  reading: dū
  zh: 有宗廟的大邑，都城；美好；嘆詞。
  en: A major city, capital; elegant; an exclamation of approval.
  usage:
    - { passage: zuo-060, lemma: 曰都無 }
    - { passage: shijing-305, lemma: 設都于 }
- head: 夢
  reading: mèng
  zh: 夢，做夢；楚地的大澤；也用於人名。
  en: Dream; a great marsh in Chu; also in names.
  usage:
    - { passage: liji-003, lemma: 夜夢坐 }
    - { passage: shujing-006, lemma: 土夢作 }
- head: 夢
  reading: méng
  zh: 「夢夢」，昏亂不明。
  en: In 夢夢, muddled.
  usage:
    - { passage: shijing-256, lemma: 爾夢夢 }
- head: 蕩
  reading: dàng
  zh: 平坦；「蕩蕩」，廣大；動搖；放縱；滌除；宋國的蕩氏。
  en: Level; 蕩蕩, vast; to rock; dissolute; to cleanse; the Dang lineage of Song.
  usage:
    - { passage: shijing-105, lemma: 有蕩齊 }
    - { passage: shujing-032, lemma: 道蕩蕩 }
    - { passage: zuo-070, lemma: 囿蕩公 }
- head: 收
  reading: shōu
  zh: 收取，收聚；拘捕；約束；車箱前後的橫木；夏代冠名。
  en: To collect; to arrest; to rein in; a carriage’s end board; a Xia cap.
  usage:
    - { passage: zuo-154, lemma: 請收合 }
    - { passage: shijing-264, lemma: 反收之 }
    - { passage: shujing-052, lemma: 雖收放 }
- head: 負
  reading: fù
  zh: 背負；背靠；依仗；辜負。
  en: To carry on the back; to have at one’s back; to rely on; to betray.
  usage:
    - { passage: zuo-325, lemma: 宮負王 }
    - { passage: liji-003, lemma: 作負手 }
- head: 毛
  reading: máo
  zh: 毛髮；毛色；草木；國名；「二毛」，頭髮花白的人。
  en: Hair, fur; coat color; vegetation; a state name; 二毛, the gray-haired.
  usage:
    - { passage: zuo-083, lemma: 存毛將 }
    - { passage: liji-025, lemma: 其毛而 }
    - { passage: zuo-092, lemma: 二毛 }
- head: 追
  reading: zhuī
  zh: 追趕；追念，追補；追送。
  en: To pursue; to recall, carry on for the dead; to see off.
  usage:
    - { passage: zuo-328, lemma: 寬追越 }
    - { passage: liji-026, lemma: 以追養 }
- head: 追
  reading: duī
  zh: 雕刻；「毋追」，夏代冠名。
  en: To engrave; in 毋追, a cap of the Xia dynasty.
  usage:
    - { passage: shijing-238, lemma: 追琢 }
    - { passage: liji-012, lemma: 毋追夏 }
- head: 勸
  reading: quàn
  zh: 勉勵；受到鼓勵而努力。
  en: To encourage; to be spurred on.
  usage:
    - { passage: zuo-169, lemma: 而勸善 }
    - { passage: liji-032, lemma: 民勸不 }
- head: 費
  reading: bì
  zh: 魯國邑名，季氏的封邑。
  en: Bi, a town of Lu, the Ji family’s stronghold.
  usage:
    - { passage: zuo-256, lemma: 之費人 }
- head: 費
  reading: fèi
  zh: 花費，耗費；言辭煩多；用途廣大；姓氏。
  en: Expense; wordy; wide-reaching; a surname.
  usage:
    - { passage: liji-001, lemma: 所費 }
    - { passage: liji-001, lemma: 辭費 }
- head: 甯
  reading: nìng
  zh: 衛國的甯氏；邑名。
  en: The Ning lineage of Wey; a town name.
  usage:
    - { passage: zuo-215, lemma: 甯喜告 }
- head: 葛
  reading: gé
  zh: 藤本植物，纖維可織布；葛製的喪帶；國名。
  en: Kudzu, a vine used for cloth; mourning bands of it; a state name.
  usage:
    - { passage: shijing-072, lemma: 采葛兮 }
    - { passage: liji-016, lemma: 之葛與 }
    - { passage: zuo-029, lemma: 人葛人 }
- head: 邇
  reading: ěr
  zh: 近；接近。
  en: Near; to approach.
  usage:
    - { passage: shijing-089, lemma: 則邇其 }
    - { passage: zuo-259, lemma: 而邇姦 }
- head: 棘
  reading: jí
  zh: 酸棗樹，泛指多刺灌木；通「急」；瘦瘠；地名。
  en: Wild jujube, thorns; urgent (for 急); lean; a place name.
  usage:
    - { passage: shijing-032, lemma: 彼棘心 }
    - { passage: shijing-168, lemma: 其棘矣 }
    - { passage: shijing-147, lemma: 兮棘人 }
- head: 棘
  reading: bó
  zh: 通「僰」，放逐到西方之稱。
  en: The term for banishment to the west (for 僰).
  usage:
    - { passage: liji-005, lemma: 曰棘東 }
- head: 棘
  reading: jǐ
  zh: 通「戟」，兵器。
  en: A halberd (for 戟).
  usage:
    - { passage: zuo-012, lemma: 拔棘以 }
- head: 須
  reading: xū
  zh: 等待；需要；同「鬚」；「斯須」，片刻；也用於名號。
  en: To wait; to need; beard (same as 鬚); 斯須, a moment; also in names.
  usage:
    - { passage: zhouyi-022, lemma: 其須與 }
    - { passage: liji-025, lemma: 斯須去 }
- head: 須
  reading: bān
  zh: 「魚須」，飾笏的鮫魚皮，舊讀「須」為「班」。
  en: In 魚須, mottled sharkskin trimming a tablet.
  usage:
    - { passage: liji-014, lemma: 魚須文 }
- head: 佩
  reading: pèi
  zh: 佩帶；繫在衣帶上的玉飾。
  en: To wear at the belt; a pendant.
  usage:
    - { passage: shijing-060, lemma: 則佩觿 }
    - { passage: zuo-289, lemma: 獻佩于 }
- head: 斷
  reading: duàn
  zh: 截斷；決斷；「斷斷」，誠懇專一。
  en: To cut; to decide; 斷斷, sincere and steady.
  usage:
    - { passage: zhouyi-065, lemma: 利斷金 }
    - { passage: shujing-048, lemma: 果斷乃 }
    - { passage: shujing-058, lemma: 臣斷斷 }
- head: 助
  reading: zhù
  zh: 幫助。
  en: To help.
  usage:
    - { passage: shijing-258, lemma: 我助 }
    - { passage: liji-007, lemma: 何助於 }
- head: 皋
  reading: gāo
  zh: 水邊的沼澤地；招魂的長呼；「皋陶」，舜的刑官；「皋門」，王宮外門。
  en: Marsh; the long cry to a departed soul; in Gao Yao, Shun’s judge; 皋門, the outer palace gate.
  usage:
    - { passage: shijing-184, lemma: 鶴鳴于九皋聲聞于天 }
    - { passage: shujing-002, lemma: 暨皋陶 }
- head: 彌
  reading: mí
  zh: 更加；滿，終；彌補；長久；也用於人名。
  en: All the more; to complete; to mend; prolonged; also in names.
  usage:
    - { passage: liji-012, lemma: 加彌尊 }
    - { passage: shijing-252, lemma: 子俾爾彌爾性百 }
- head: 牢
  reading: láo
  zh: 祭祀宴享用的牲，牛羊豕俱全為「大牢」；畜欄。
  en: A set of victims, 大牢 being an ox, sheep and pig; a pen.
  usage:
    - { passage: liji-006, lemma: 大牢祠 }
    - { passage: shijing-250, lemma: 于牢酌 }
- head: 睦
  reading: mù
  zh: 和睦，親善。
  en: Harmonious; on good terms.
  usage:
    - { passage: liji-009, lemma: 脩睦故 }
    - { passage: zuo-224, lemma: 而睦於 }
- head: 危
  reading: wēi
  zh: 危險；危害；高；屋脊；星宿名。
  en: Danger; to endanger; high; roof ridge; the Rooftop constellation.
  usage:
    - { passage: zuo-192, lemma: 思危 }
    - { passage: liji-034, lemma: 不危行 }
    - { passage: liji-006, lemma: 昏危中 }
- head: 妾
  reading: qiè
  zh: 側室；女奴；婦人謙稱。
  en: Concubine; female slave; a woman’s humble “I.”
  usage:
    - { passage: zuo-172, lemma: 妾不 }
    - { passage: shujing-057, lemma: 臣妾逋 }
- head: 側
  reading: cè
  zh: 旁邊；傾斜，偏邪；「反側」，翻來覆去；「側室」，旁室或庶子。
  en: Side; tilted; 反側, to toss and turn; 側室, a side room or junior line.
  usage:
    - { passage: liji-009, lemma: 在側曰 }
    - { passage: shijing-220, lemma: 側弁 }
    - { passage: shijing-001, lemma: 反側 }
- head: 深
  reading: shēn
  zh: 深；深切，深遠。
  en: Deep; profound.
  usage:
    - { passage: shijing-193, lemma: 谷深谷 }
    - { passage: liji-025, lemma: 有深愛 }
- head: 晏
  reading: yàn
  zh: 齊國的晏氏；晚；安定；鮮盛；「晏晏」，和悅。
  en: The Yan lineage of Qi; late; calm; splendid; 晏晏, cheerful.
  usage:
    - { passage: zuo-209, lemma: 晏平 }
    - { passage: shijing-058, lemma: 笑晏晏 }
- head: 戍
  reading: shù
  zh: 駐守；守兵；人名。
  en: To garrison; a garrison; a personal name.
  usage:
    - { passage: shijing-068, lemma: 我戍許 }
    - { passage: zuo-140, lemma: 師戍鄭 }
- head: 業
  reading: yè
  zh: 事業；學業；懸鐘磬的大版；「業業」，危懼或壯盛。
  en: Work, achievement; course of study; the board of a bell stand; 業業, fearful or sturdy.
  usage:
    - { passage: zhouyi-001, lemma: 居業也 }
    - { passage: liji-019, lemma: 正業退 }
    - { passage: shujing-004, lemma: 兢業業 }
- head: 專
  reading: zhuān
  zh: 專一；獨佔；擅自。
  en: Concentrated; to monopolize; to act on one’s own authority.
  usage:
    - { passage: liji-026, lemma: 也專致 }
    - { passage: shujing-023, lemma: 衡專美 }
    - { passage: zuo-175, lemma: 命專殺 }
- head: 侍
  reading: shì
  zh: 在尊長身旁陪從；侍者。
  en: To attend on; attendant.
  usage:
    - { passage: liji-029, lemma: 游侍縱 }
    - { passage: zuo-213, lemma: 侍人賈舉止 }
- head: 壹
  reading: yī
  zh: 同「一」，一次；專一；一概，全然。
  en: One, once (same as 一); single-minded; wholly.
  usage:
    - { passage: liji-025, lemma: 壹出言而不敢忘父母是 }
    - { passage: liji-032, lemma: 緒壹戎 }
- head: 悼
  reading: dào
  zh: 哀傷；諡號；七歲的幼童。
  en: To grieve; a posthumous name; a child of seven.
  usage:
    - { passage: shijing-146, lemma: 是悼 }
    - { passage: liji-004, lemma: 悼公之 }
- head: 困
  reading: kùn
  zh: 困窘，被困；困惑；卦名。
  en: Hard-pressed, trapped; perplexed; the hexagram Kun.
  usage:
    - { passage: zuo-291, lemma: 曰困獸 }
    - { passage: liji-019, lemma: 知困 }
    - { passage: zhouyi-047, lemma: 徐困于 }
- head: 乞
  reading: qǐ
  zh: 求，討；人名。
  en: To beg, ask for; a personal name.
  usage:
    - { passage: zuo-167, lemma: 來乞師 }
    - { passage: zuo-333, lemma: 願乞靈 }
- head: 泉
  reading: quán
  zh: 泉水；「黃泉」，地下，死者所在。
  en: Spring of water; 黃泉, the Yellow Springs of the dead.
  usage:
    - { passage: zhouyi-048, lemma: 寒泉之 }
    - { passage: zuo-001, lemma: 黃泉無 }
- head: 弁
  reading: biàn
  zh: 皮或布製的禮冠；戴弁；急躁。
  en: A ceremonial cap of leather or cloth; to wear one; hasty.
  usage:
    - { passage: liji-012, lemma: 皮弁以 }
    - { passage: shujing-050, lemma: 雀弁執 }
- head: 弁
  reading: pán
  zh: 快樂的樣子，一說鼓翼。
  en: Joyful; on another view, flapping.
  usage:
    - { passage: shijing-197, lemma: 弁彼 }
- head: 市
  reading: shì
  zh: 市場；買賣。
  en: Market; to trade.
  usage:
    - { passage: liji-006, lemma: 關市來 }
    - { passage: zhouyi-067, lemma: 利市三 }
- head: 豫
  reading: yù
  zh: 預先；安樂；卦名；州名；人名。
  en: In advance; ease, pleasure; the hexagram Yu; a province and personal name.
  usage:
    - { passage: liji-032, lemma: 事豫則 }
    - { passage: shujing-049, lemma: 逸豫 }
- head: 誠
  reading: chéng
  zh: 真誠，真實無妄；使真誠；確實。
  en: Sincerity; to make sincere; truly.
  usage:
    - { passage: zhouyi-001, lemma: 其誠所 }
    - { passage: liji-043, lemma: 必誠其 }
    - { passage: shijing-259, lemma: 于誠歸 }
- head: 竟
  reading: jìng
  zh: 通「境」，邊境，國境；終了，終究。
  en: Border, territory (for 境); to finish, in the end.
  usage:
    - { passage: liji-001, lemma: 入竟而 }
    - { passage: shijing-264, lemma: 始竟背 }
- head: 化
  reading: huà
  zh: 變化；化育；教化；死。
  en: To transform; to bring to life; to civilize; to die.
  usage:
    - { passage: liji-006, lemma: 鷹化為 }
    - { passage: zhouyi-031, lemma: 物化生 }
    - { passage: shujing-052, lemma: 式化厥 }
- head: 鍾
  reading: zhōng
  zh: 通「鐘」，樂器；量器名；聚集；用於律名、地名、姓氏。
  en: Bell (for 鐘); a large grain measure; to concentrate; in names of pitches, places and people.
  usage:
    - { passage: liji-020, lemma: 鍾聲 }
    - { passage: zuo-239, lemma: 釜鍾 }
    - { passage: liji-006, lemma: 林鍾 }
- head: 崩
  reading: bēng
  zh: 天子死；崩塌，崩壞。
  en: To pass away, of a king; to collapse.
  usage:
    - { passage: liji-015, lemma: 王崩成 }
    - { passage: shijing-193, lemma: 崒崩 }
- head: 輔
  reading: fǔ
  zh: 輔助，輔臣；面頰；車旁的夾木。
  en: To assist, a helper; cheek; a cart’s side prop.
  usage:
    - { passage: shujing-045, lemma: 是輔 }
    - { passage: zhouyi-052, lemma: 其輔以 }
    - { passage: zuo-074, lemma: 謂輔車 }
- head: 寶
  reading: bǎo
  zh: 珍寶；珍視。
  en: Treasure; to treasure.
  usage:
    - { passage: zuo-007, lemma: 之寶也 }
    - { passage: liji-042, lemma: 不寶金 }
- head: 貪
  reading: tān
  zh: 貪婪；貪圖。
  en: Greedy; to covet.
  usage:
    - { passage: zuo-161, lemma: 慝貪惏 }
    - { passage: zuo-095, lemma: 況貪天 }
- head: 冕
  reading: miǎn
  zh: 大夫以上的禮冠，頂有平版；戴冕。
  en: The flat-topped ceremonial crown of grandees and above; to wear it.
  usage:
    - { passage: liji-020, lemma: 裨冕搢 }
    - { passage: shujing-050, lemma: 一人冕執鉞 }
- head: 夙
  reading: sù
  zh: 早晨，早；通「肅」，敬慎。
  en: Early morning, early; reverent (for 肅).
  usage:
    - { passage: liji-045, lemma: 夙興 }
    - { passage: shujing-002, lemma: 夙夜 }
- head: 隱
  reading: yǐn
  zh: 隱藏，隱瞞；隱微；傷痛；審度；諡號。
  en: To hide; obscure; pained; to consider; a posthumous name.
  usage:
    - { passage: zuo-258, lemma: 不隱於 }
    - { passage: zhouyi-066, lemma: 而隱 }
    - { passage: shijing-026, lemma: 有隱憂 }
- head: 隱
  reading: yìn
  zh: 憑靠，以手按著。
  en: To lean a hand on.
  usage:
    - { passage: liji-004, lemma: 可隱也 }
- head: 寒
  reading: hán
  zh: 寒冷；使冷卻，背棄盟約；古國名。
  en: Cold; to let a covenant lapse; an ancient state.
  usage:
    - { passage: zuo-074, lemma: 齒寒者 }
    - { passage: shijing-245, lemma: 之寒冰 }
- head: 躬
  reading: gōng
  zh: 身體，自身；親自。
  en: One’s own person; in person.
  usage:
    - { passage: shijing-260, lemma: 王躬是 }
    - { passage: liji-006, lemma: 鄉躬桑 }
- head: 虛
  reading: xū
  zh: 空，空虛；通「墟」，大丘，故城；星宿名；舒緩。
  en: Empty; mound, old site (for 墟); the Void constellation; slow.
  usage:
    - { passage: liji-018, lemma: 執虛如 }
    - { passage: zuo-290, lemma: 夏虛啟 }
    - { passage: shujing-001, lemma: 星虛以 }
- head: 目
  reading: mù
  zh: 眼睛；注視，使眼色；條目；木的節疤。
  en: Eye; to eye; item; a knot in wood.
  usage:
    - { passage: shijing-057, lemma: 美目盼 }
    - { passage: liji-004, lemma: 其目而 }
- head: 童
  reading: tóng
  zh: 未成年的人；無知；未長角的；童僕。
  en: Child, youth; foolish; hornless; servant boy.
  usage:
    - { passage: liji-001, lemma: 誑童子 }
    - { passage: shijing-084, lemma: 狡童 }
- head: 衡
  reading: héng
  zh: 秤桿；平；通「橫」；車轅前的橫木；佩玉的橫件；山名。
  en: Balance beam; level; crosswise (for 橫); yoke bar; a pendant’s top piece; Mount Heng.
  usage:
    - { passage: shujing-002, lemma: 量衡 }
    - { passage: shijing-138, lemma: 衡門 }
    - { passage: shijing-261, lemma: 錯衡 }
- head: 衡
  reading: háng
  zh: 通「桁」，墓中放置明器的木架。
  en: A rack for grave goods (for 桁).
  usage:
    - { passage: liji-021, lemma: 筲衡實 }
- head: 戶
  reading: hù
  zh: 單扇的門，室門；住戶；五祀之一的戶神。
  en: Door; household; the spirit of the door.
  usage:
    - { passage: liji-003, lemma: 當戶而 }
    - { passage: zhouyi-006, lemma: 百戶无 }
    - { passage: liji-024, lemma: 立戶或 }
- head: 經
  reading: jīng
  zh: 常道，綱領；治理，經營；度量；縱線；自縊。
  en: Constant norm; to order, plan; to measure out; warp; to hang oneself.
  usage:
    - { passage: liji-026, lemma: 五經莫 }
    - { passage: zuo-013, lemma: 禮經國 }
    - { passage: shijing-234, lemma: 將經營 }
- head: 疏
  reading: shū
  zh: 疏遠；疏通；稀疏；粗；刻鏤；通「蔬」。
  en: Distant; to open up; sparse; coarse; to carve; vegetables (for 蔬).
  usage:
    - { passage: liji-001, lemma: 親疏決 }
    - { passage: liji-027, lemma: 也疏通 }
    - { passage: liji-022, lemma: 曰疏食 }
- head: 太
  reading: tài
  zh: 過於；至高，最大，多用於稱號，如「太保」「太極」。
  en: Too; grand, supreme, as in 太保, grand protector, and 太極, the Supreme Ultimate.
  usage:
    - { passage: shijing-258, lemma: 旱既太甚滌 }
    - { passage: zhouyi-065, lemma: 有太極 }
- head: 袒
  reading: tǎn
  zh: 脫袖露臂，用於喪禮、行禮或請罪。
  en: To bare the arm or shoulder, in mourning, ceremony or submission.
  usage:
    - { passage: liji-035, lemma: 髮袒成 }
    - { passage: liji-012, lemma: 肉袒親 }
- head: 薛
  reading: xuē
  zh: 國名，任姓，在今山東滕州南。
  en: Xue, a small state south of Lu.
  usage:
    - { passage: zuo-012, lemma: 薛侯許 }
- head: 嗟
  reading: jiē
  zh: 嘆詞，表感嘆或呼喚；嘆息。
  en: Ah! Hey!; to sigh.
  usage:
    - { passage: shijing-058, lemma: 于嗟女 }
    - { passage: liji-004, lemma: 食嗟來 }
    - { passage: zhouyi-060, lemma: 則嗟若 }
- head: 淵
  reading: yuān
  zh: 深潭；深沉；「淵淵」，鼓聲；也用於人名、地名。
  en: A deep pool; profound; 淵淵, booming; also in names.
  usage:
    - { passage: shijing-195, lemma: 深淵如 }
    - { passage: liji-032, lemma: 博淵泉 }
- head: 蒙
  reading: méng
  zh: 蒙昧，卦名；覆蓋；遭受；欺瞞；山名、地名。
  en: Youthful ignorance, the hexagram Meng; to cover; to suffer; to deceive; a mountain and place name.
  usage:
    - { passage: zhouyi-004, lemma: 蒙以 }
    - { passage: shijing-124, lemma: 生蒙楚 }
    - { passage: zhouyi-036, lemma: 以蒙大 }
- head: 要
  reading: yāo
  zh: 邀約；攔截，要挾；同「腰」；探求；要服，邊遠的區域。
  en: To invite; to waylay, coerce; waist (same as 腰); to seek; an outer zone.
  usage:
    - { passage: shijing-048, lemma: 期我乎桑中要我乎上宮送我乎淇之上矣 }
    - { passage: zuo-274, lemma: 將要余 }
    - { passage: liji-014, lemma: 倍要衽 }
- head: 要
  reading: yào
  zh: 要點，關鍵；簿書，獄辭的定案。
  en: The essential, key point; a summary account or verdict.
  usage:
    - { passage: shujing-052, lemma: 體要不 }
    - { passage: liji-006, lemma: 完要塞 }
- head: 邢
  reading: xíng
  zh: 國名，周公之後，在今河北邢臺；晉邑名。
  en: Xing, a state in southern Hebei; also a town of Jin.
  usage:
    - { passage: zuo-068, lemma: 月邢遷 }
- head: 農
  reading: nóng
  zh: 農事；農夫；勤勉。
  en: Farming; farmer; diligent.
  usage:
    - { passage: shujing-018, lemma: 若農服 }
    - { passage: shijing-154, lemma: 嗟我農夫我 }
- head: 墓
  reading: mù
  zh: 墳墓。
  en: Grave.
  usage:
    - { passage: liji-003, lemma: 之墓有 }
- head: 戾
  reading: lì
  zh: 到達；罪過；安定；乖張，暴虐。
  en: To reach; offense; to settle; perverse.
  usage:
    - { passage: shijing-239, lemma: 飛戾天 }
    - { passage: shujing-035, lemma: 降戾于 }
    - { passage: shijing-194, lemma: 止戾 }
- head: 擇
  reading: zé
  zh: 選擇；「擇言」，可挑剔的話，敗言。
  en: To choose; 擇言, objectionable words.
  usage:
    - { passage: liji-013, lemma: 子擇日 }
    - { passage: liji-033, lemma: 有擇言 }
- head: 沒
  reading: mò
  zh: 死；終，盡；沉沒；貪取。
  en: To die; to come to an end; to sink; to covet.
  usage:
    - { passage: shujing-059, lemma: 既沒王 }
    - { passage: shijing-232, lemma: 其沒矣 }
- head: 走
  reading: zǒu
  zh: 跑；逃跑；奔赴；驅馳。
  en: To run; to flee; to hurry to; to gallop.
  usage:
    - { passage: liji-014, lemma: 之走則 }
    - { passage: shijing-237, lemma: 朝走馬 }
- head: 蔑
  reading: miè
  zh: 無，沒有；輕視；削滅；人名、地名。
  en: There is no; to scorn; to destroy; a personal and place name.
  usage:
    - { passage: zuo-225, lemma: 其蔑以 }
    - { passage: zhouyi-023, lemma: 足蔑貞 }
- head: 焚
  reading: fén
  zh: 燒。
  en: To burn.
  usage:
    - { passage: shujing-009, lemma: 俱焚 }
    - { passage: liji-006, lemma: 毋焚山 }
- head: 嬖
  reading: bì
  zh: 寵幸；受寵的人；「嬖大夫」，下大夫。
  en: To be a favorite; a favorite; 嬖大夫, a junior grandee.
  usage:
    - { passage: zuo-051, lemma: 姚嬖于 }
    - { passage: liji-034, lemma: 以嬖御 }
- head: 寘
  reading: zhì
  zh: 同「置」，放置，安置；棄置。
  en: To put, place (same as 置); to set aside.
  usage:
    - { passage: shijing-112, lemma: 輻兮寘之河 }
    - { passage: zuo-001, lemma: 遂寘姜 }
- head: 振
  reading: zhèn
  zh: 振動；振作；整頓；救濟；群飛的樣子；收納。
  en: To shake; to rouse; to marshal; to relieve; flocking in flight; to contain.
  usage:
    - { passage: liji-015, lemma: 振木 }
    - { passage: shijing-278, lemma: 振鷺 }
    - { passage: liji-032, lemma: 重振河 }
- head: 振
  reading: zhēn
  zh: 「振振」，仁厚或盛多的樣子。
  en: In 振振, noble and kind, or in great array.
  usage:
    - { passage: shijing-011, lemma: 趾振振 }
    - { passage: zuo-074, lemma: 服振振 }
- head: 振
  reading: zhěn
  zh: 通「袗」，單衣。
  en: An unlined garment (for 袗).
  usage:
    - { passage: liji-014, lemma: 門振絺 }
- head: 唐
  reading: táng
  zh: 堯的國號；晉的舊稱；國名、地名；庭中的路；菟絲草。
  en: Tang, Yao’s realm; the old name of Jin; other places; a courtyard path; dodder.
  usage:
    - { passage: shujing-008, lemma: 陶唐有 }
    - { passage: zuo-290, lemma: 以唐誥 }
    - { passage: shijing-142, lemma: 中唐有 }
- head: 牡
  reading: mǔ
  zh: 雄性的獸；「四牡」，駕車的四匹公馬；「牡麻」，不結子的麻。
  en: A male animal; 四牡, a team of four stallions; 牡麻, male hemp.
  usage:
    - { passage: shujing-012, lemma: 玄牡敢 }
    - { passage: shijing-167, lemma: 四牡四 }
    - { passage: liji-003, lemma: 衰牡麻 }
- head: 俟
  reading: sì
  zh: 等待；「俟俟」，獸緩行的樣子。
  en: To wait for; 俟俟, ambling.
  usage:
    - { passage: shijing-088, lemma: 兮俟我 }
    - { passage: liji-032, lemma: 以俟命 }
- head: 豆
  reading: dòu
  zh: 盛肉醬等食物的高腳器；量器，四升為豆。
  en: A stemmed dish for food; a measure of four sheng.
  usage:
    - { passage: liji-026, lemma: 薦豆此 }
    - { passage: zuo-239, lemma: 為豆各 }
- head: 斬
  reading: zhǎn
  zh: 砍，斬首；斷絕；「斬衰」，不縫邊的最重喪服。
  en: To cut down, behead; to cut off; 斬衰, unhemmed sackcloth.
  usage:
    - { passage: zuo-154, lemma: 既斬之 }
    - { passage: shijing-191, lemma: 卒斬何 }
    - { passage: liji-007, lemma: 喪斬衰 }
- head: 賊
  reading: zéi
  zh: 殺害，傷害；刺客，作亂的人；禍害；吃苗節的蟲。
  en: To murder, harm; assassin, rebel; bane; a crop pest.
  usage:
    - { passage: zuo-064, lemma: 犖賊子 }
    - { passage: liji-006, lemma: 盜賊邊 }
    - { passage: zuo-320, lemma: 之賊也 }
- head: 貨
  reading: huò
  zh: 財物，貨物；賄賂。
  en: Goods, wealth; to bribe.
  usage:
    - { passage: zhouyi-066, lemma: 之貨交 }
    - { passage: zuo-271, lemma: 行貨 }
- head: 郭
  reading: guō
  zh: 外城；也用於氏名、地名。
  en: Outer city wall; also in names.
  usage:
    - { passage: liji-006, lemma: 城郭 }
    - { passage: zuo-202, lemma: 綽郭最 }
- head: 僖
  reading: xī
  zh: 諡號，如魯僖公。
  en: A posthumous name, as in Duke Xi of Lu.
  usage:
    - { passage: zuo-117, lemma: 歸僖公 }
- head: 旦
  reading: dàn
  zh: 天明，早晨；周公之名；「旦旦」，誠懇。
  en: Dawn; Dan, the Duke of Zhou’s name; 旦旦, earnest.
  usage:
    - { passage: shujing-014, lemma: 待旦旁 }
    - { passage: shujing-047, lemma: 予旦已 }
    - { passage: shijing-058, lemma: 誓旦旦 }
- head: 牧
  reading: mù
  zh: 放牧，牧人；州的長官；修養；郊外；「牧野」，地名。
  en: To herd, herdsman; regional governor; to discipline; outlying pasture; in Muye, a battlefield.
  usage:
    - { passage: shijing-190, lemma: 爾牧來 }
    - { passage: shujing-002, lemma: 二牧曰 }
    - { passage: zhouyi-015, lemma: 自牧也 }
- head: 黍
  reading: shǔ
  zh: 黃米，有黏性，可做飯釀酒。
  en: Glutinous millet, used for food and wine.
  usage:
    - { passage: shijing-113, lemma: 我黍 }
    - { passage: shujing-049, lemma: 黍稷 }
- head: 罕
  reading: hǎn
  zh: 稀少；鄭國的罕氏；也用於人名，如子罕。
  en: Seldom; the Han lineage of Zheng; also in names such as Zihan.
  usage:
    - { passage: shijing-078, lemma: 發罕忌 }
    - { passage: zuo-199, lemma: 子罕曰 }
- head: 彭
  reading: péng
  zh: 用於國名、地名、人名，如彭城、彭蠡。
  en: In names of places and people, such as Pengcheng and Lake Pengli.
  usage:
    - { passage: zuo-175, lemma: 救彭城 }
    - { passage: shujing-006, lemma: 為彭蠡 }
- head: 彭
  reading: bāng
  zh: 「彭彭」，盛多、強壯或奔走不息；盛大。
  en: 彭彭, numerous, strong or rushing on; grandeur.
  usage:
    - { passage: shijing-261, lemma: 兩彭彭 }
    - { passage: zhouyi-014, lemma: 其彭无 }
- head: 鄰
  reading: lín
  zh: 鄰居，鄰國；近臣。
  en: Neighbor, neighboring state; close minister.
  usage:
    - { passage: zuo-239, lemma: 唯鄰是 }
    - { passage: zuo-007, lemma: 善鄰國 }
- head: 伏
  reading: fú
  zh: 趴下；隱藏，埋伏；受罪責。
  en: To lie prone; to hide, lie in ambush; to suffer due punishment.
  usage:
    - { passage: zuo-305, lemma: 而伏 }
    - { passage: zhouyi-013, lemma: 曰伏戎 }
    - { passage: shijing-194, lemma: 既伏其 }
- head: 伏
  reading: fù
  zh: 鳥孵卵。
  en: To brood eggs.
  usage:
    - { passage: liji-020, lemma: 嫗伏毛 }
- head: 獸
  reading: shòu
  zh: 野獸。
  en: Wild beast.
  usage:
    - { passage: zuo-291, lemma: 困獸猶 }
- head: 解
  reading: xiè
  zh: 通「懈」，懈怠；卦名，義為緩解；姓氏、地名。
  en: To slacken (for 懈); the hexagram Xie, release; a surname and place name.
  usage:
    - { passage: shijing-261, lemma: 匪解虔 }
    - { passage: zhouyi-069, lemma: 解緩 }
- head: 解
  reading: jiě
  zh: 解開，解除；分解，脫落。
  en: To untie, release; to come apart, be shed.
  usage:
    - { passage: liji-001, lemma: 堂解屨 }
    - { passage: liji-006, lemma: 角解蟬 }
- head: 等
  reading: děng
  zh: 等級；臺階的級；同等。
  en: Grade; a step; equal.
  usage:
    - { passage: zuo-247, lemma: 十等 }
    - { passage: liji-008, lemma: 之等焉 }
- head: 孰
  reading: shú
  zh: 誰，哪一個；同「熟」，煮熟，成熟，仔細。
  en: Who, which; cooked, ripe, thorough (same as 熟).
  usage:
    - { passage: zhouyi-065, lemma: 其孰能 }
    - { passage: zuo-274, lemma: 我孰利 }
    - { passage: liji-001, lemma: 獻孰食 }
- head: 鮑
  reading: bào
  zh: 齊國的鮑氏；人名。
  en: The Bao lineage of Qi; a personal name.
  usage:
    - { passage: zuo-040, lemma: 鮑叔 }
- head: 江
  reading: jiāng
  zh: 長江；國名，嬴姓。
  en: The Yangzi; the small state of Jiang.
  usage:
    - { passage: shujing-006, lemma: 江漢 }
    - { passage: zuo-111, lemma: 救江 }
- head: 臺
  reading: tái
  zh: 高而平的建築；最低一等的僕役；莎草。
  en: Terrace, tower; the lowest class of servant; sedge.
  usage:
    - { passage: zuo-064, lemma: 築臺臨 }
    - { passage: shijing-172, lemma: 有臺北 }
- head: 臺
  reading: hú
  zh: 「臺鮐」，即狐駘，邾國地名。
  en: In Hutai, a place in Zhu, also written 狐駘.
  usage:
    - { passage: liji-003, lemma: 於臺鮐 }
- head: 著
  reading: zhù
  zh: 顯明；門與屏之間；朝位；無足的酒尊；地名。
  en: Manifest; the space between gate and screen; a place at court; a footless wine jar; a place name.
  usage:
    - { passage: liji-008, lemma: 道著矣 }
    - { passage: shijing-098, lemma: 於著乎 }
- head: 著
  reading: zhuó
  zh: 附著；繫上。
  en: To adhere, lodge in; to fasten on.
  usage:
    - { passage: zuo-054, lemma: 而著於 }
    - { passage: liji-013, lemma: 屨著綦 }
- head: 險
  reading: xiǎn
  zh: 險阻；危險；邪惡；坎卦的卦德。
  en: Steep, a defile; danger; treacherous; the quality of the trigram Kan.
  usage:
    - { passage: zuo-154, lemma: 有險余 }
    - { passage: zhouyi-006, lemma: 下險險 }
- head: 險
  reading: jiǎn
  zh: 通「儉」，節約。
  en: Frugal (for 儉).
  usage:
    - { passage: zuo-225, lemma: 婉險而 }
- head: 姦
  reading: jiān
  zh: 邪惡，詐偽；作亂的人。
  en: Wicked, treacherous; an evildoer.
  usage:
    - { passage: zuo-131, lemma: 其姦回 }
    - { passage: shujing-048, lemma: 詰姦慝 }
- head: 赦
  reading: shè
  zh: 赦免。
  en: To pardon.
  usage:
    - { passage: zhouyi-040, lemma: 以赦過 }
    - { passage: liji-005, lemma: 疑赦之 }
- head: 尾
  reading: wěi
  zh: 尾巴，末端；鳥獸交配；星宿名。
  en: Tail, end; to mate; the Tail constellation.
  usage:
    - { passage: zuo-253, lemma: 折尾大 }
    - { passage: shujing-001, lemma: 孳尾 }
    - { passage: liji-006, lemma: 在尾昏 }
- head: 恐
  reading: kǒng
  zh: 害怕；恐怕。
  en: To be afraid; lest.
  usage:
    - { passage: zhouyi-051, lemma: 以恐懼 }
    - { passage: shujing-018, lemma: 恐沈 }
- head: 錫
  reading: xī
  zh: 金屬名；賜給；加灰整治的細麻布。
  en: Tin; to bestow; fine hemp cloth smoothed with ash.
  usage:
    - { passage: shijing-055, lemma: 如錫如 }
    - { passage: zuo-109, lemma: 來錫公 }
    - { passage: liji-021, lemma: 灰錫也 }
- head: 括
  reading: kuò
  zh: 束紮；箭的末端；到來，會合；人名。
  en: To tie up; an arrow’s nock; to arrive, meet; a personal name.
  usage:
    - { passage: liji-016, lemma: 喪括髮 }
    - { passage: shujing-014, lemma: 省括于 }
    - { passage: shijing-066, lemma: 下括 }
- head: 烈
  reading: liè
  zh: 火勢猛；功業；光明顯赫；燒烤；「烈烈」，寒冷、威武或憂甚。
  en: Blazing; achievement; glorious; to roast; 烈烈, bitter, fierce or intense.
  usage:
    - { passage: shijing-078, lemma: 藪火烈具阜 }
    - { passage: shujing-047, lemma: 大烈 }
    - { passage: shijing-204, lemma: 日烈烈 }
