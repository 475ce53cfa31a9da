section: liji-household
title: {zh: 內則, en: Rules of the Household}
aliases: [下氣怡聲, 八珍, 桑弧蓬矢, Nei Ze]
translationSource: corpus/liji/liji012.txt
introduction:
  zh: 「內則」是家門之內的法則：從雞鳴起身侍奉父母，到男女內外之別，再到生子命名和各個年齡的教育。中間夾著詳細的食單和「八珍」的做法，是研究古代飲食的珍貴材料。篇中對子婦和女子的嚴格要求，須放在宗法家族的背景下理解。
  en: 'These rules follow a household from cockcrow: attending parents, keeping men’s and women’s quarters apart, naming a baby and educating children year by year. Menus and recipes for eight delicacies make it a major source for early Chinese cooking. Its severe demands on wives and daughters belong to the patriarchal lineage it describes.'
anthology: 孩子生下三個月，母親抱著他來見父親。父親握住他的小右手，笑著給他取名。會吃飯了，教他用右手；六歲教數目和方向；八歲教他進門入席都走在長輩後面，從此懂得謙讓。男孩十歲離家從師，學寫字算術，十三歲學音樂和詩，二十歲加冠學禮。這時他學得雖多，還不急著教人，要等到四十歲才出來做事。
corrections:
  - {segment: 012-33a.18, old: 二, new: 貳, reason: 'Received reading, as in siku-liji.'}
  - {segment: 012-27a.5, old: 豚；, new: 豚：, reason: Parallel with 膾 in the preceding line.}
retained:
  - {segment: 012-4a.1, text: 父母舅姑必嘗之而后退, reason: 后 is a regular loan for 後 in this classic.}
  - {segment: 012-26a.1, text: 柤, reason: Edition difference; the sense is the same with 楂.}
translationCorrections:
  - {line: 67, old: receiving guests. must, new: receiving guests must, reason: Transcription error.}
  - {line: 173, old: and steeped. them, new: and steeped them, reason: Transcription error.}
  - {line: 179, old: and laid. them, new: and laid them, reason: Transcription error.}
  - {line: 16, old: should all bang at, new: should all hang at, reason: Transcription error.}
  - {line: 28, old: bang up the, new: hang up the, reason: Transcription error.}
  - {line: 40, old: heat the wafer, new: heat the water, reason: Transcription error.}
  - {line: 7, old: thimble. for, new: thimble for, reason: Transcription error.}
  - {line: 13, old: they Will hand, new: they will hand, reason: Transcription error.}
  - {line: 130, old: of a I fowl, new: of a fowl, reason: Transcription error.}
  - {line: 127, old: 'k? and pears', new: haws and pears, reason: Transcription error.}
  - {line: 43, old: 'nor to, the same', new: nor to the same, reason: Transcription error.}
  - {line: 46, old: 'he should, use', new: he should use, reason: Transcription error.}
  - {line: 130, old: 'tendency to, get', new: tendency to get, reason: Transcription error.}
  - {line: 206, old: 'whole bo?y', new: whole body, reason: Transcription error.}
  - {line: 215, old: 'born:, at', new: 'born, at', reason: Transcription error.}
  - {line: 203, old: 'in such, a month', new: in such a month, reason: Transcription error.}
  - {line: 173, old: a wolfs breast, new: a wolf's breast, reason: Transcription error.}
  - {line: 145, old: one of his friends was free, new: one of his sons was free, reason: Transcription error.}
paragraphs:
  - first: 012-1a.3
    last: 012-2a.1
    opening: 后王命冢
    translation: '4'
    vernacular: 君王命令冢宰，向天下億萬人民頒布德教。
  - first: 012-2a.2
    last: 012-3a.1
    opening: 子事父母
    translation: '7'
    vernacular: 兒子侍奉父母，雞剛叫就都起來洗手、漱口，梳頭，用黑帛裹髮，插上簪子，繫好髮帶，拂去垂髦上的灰塵，戴上冠，繫好冠帶，讓帶端下垂，穿上黑色禮服，繫上蔽膝和大帶，把笏插在帶間。左右佩帶日用的東西：左邊佩抹布和手巾、小刀、磨刀石、解結的小錐、向日取火的銅鏡，右邊佩扳指、護臂、筆管、刀鞘、解結的大錐、鑽木取火的工具。打好綁腿，穿上鞋，繫好鞋帶。
    readings:
      - {lemma: 著, pinyin: zhuó}
  - first: 012-3a.2
    last: 012-3a.13
    opening: 婦事舅姑
    translation: '10'
    vernacular: 媳婦侍奉公婆，要像侍奉父母一樣。雞剛叫就都起來洗手、漱口，梳頭，用黑帛裹髮，插上簪子，繫好髮帶，穿好衣服，束上大帶。左邊佩抹布和手巾、小刀、磨刀石、解結的小錐、取火的銅鏡，右邊佩針、針管、線、絲綿，裝在小囊裡，還有解結的大錐、鑽木取火的工具，繫上香囊，繫好鞋帶。
    readings:
      - {lemma: 衣, pinyin: yì}
      - {lemma: 衿, pinyin: jìn}
  - first: 012-3a.14
    last: 012-4a.1
    opening: 以適父母
    translation: '13'
    vernacular: 然後到父母公婆的住處去。到了那裡，低聲下氣、和顏悅色地問他們衣服是暖是冷，身上有沒有疼痛發癢，恭敬地替他們按摩搔癢。他們出入，就或在前或在後，恭敬地攙扶。送上洗手水時，年少的捧著盤，年長的捧著水，請他們洗手，洗完遞上手巾。問他們想吃什麼，恭敬地送上去，用柔和的臉色來體貼他們。稠粥、稀粥、酒、甜酒、菜、肉羹、豆、麥、麻籽、稻、黍、粱、黏高粱，全隨他們的心意；用棗、栗、飴糖、蜜使食物甘甜，用新鮮的或曬乾的堇菜、荁菜、白榆、榆葉和淘米汁調的芡使食物柔滑，用油脂使食物香潤。一定要等父母公婆嘗過，才退下。
    readings:
      - {lemma: 奉, context: 奉槃, pinyin: pěng}
      - {lemma: 奉, context: 奉水, pinyin: pěng}
      - {lemma: 溫, pinyin: yùn, reason: {zh: 通「蘊」, en: 'For 蘊: to soothe'}}
      - {lemma: 免, pinyin: wèn, reason: {zh: 新鮮的，與乾的「薧」相對, en: 'fresh, as opposed to 薧, dried'}}
      - {lemma: 膏, context: 膏之, pinyin: gào}
    variants:
      - lemma: 奉
        context: 奉槃
        kind: textual
        text: 捧
        witness: jingdian-shiwen
        note:
          zh: 別本作「捧」，是雙手托著的後起專字。
          en: Another copy has 捧, the later character for holding in both hands.
  - first: 012-4a.2
    last: 012-5a.1
    opening: 男女未冠
    translation: '16'
    vernacular: 還沒有加冠、加笄的男孩女孩，雞剛叫就都起來洗手、漱口，梳頭，用黑帛裹髮，拂去垂髦上的灰塵，把頭髮束成兩個角，繫上香囊，都佩帶香料。天剛亮就去問安，問：「吃過喝過什麼了嗎？」如果已經吃過，就退下；如果還沒吃，就幫著兄嫂照看飯食。
    readings:
      - {lemma: 冠, pinyin: guàn}
      - {lemma: 衿, pinyin: jìn}
  - first: 012-5a.2
    last: 012-6a.1
    opening: 凡內外雞
    translation: '19'
    vernacular: 家中裡裡外外的人，雞剛叫就都起來洗手、漱口，穿好衣服，收起枕頭和竹席，灑掃內室、廳堂和庭院，鋪好坐席，各做各的事。
    readings:
      - {lemma: 衣, pinyin: yì}
  - first: 012-6a.2
    last: 012-7a.1
    opening: 孺子蚤寢
    translation: '22'
    vernacular: 小孩子可以早睡晚起，隨他的心意，吃東西也沒有固定的時間。
    readings:
      - {lemma: 蚤, pinyin: zǎo, reason: {zh: 通「早」, en: 'For 早: early'}}
  - first: 012-7a.2
    last: 012-8a.1
    opening: 由命士以
    translation: '25'
    vernacular: 從受過任命的士以上，父子都各住各的院落。兒子天剛亮就去問安，敬獻甘美的食物；太陽出來後退下，各做各的事；太陽落山再去問晚安，又敬獻甘美的食物。
  - first: 012-8a.2
    last: 012-9a.1
    opening: 父母舅姑
    translation: '28'
    vernacular: 父母公婆將要坐下，就捧著坐席請問朝哪個方向鋪。將要躺下，年長的捧著臥席請問腳朝哪邊。起身時，年少的拿著坐榻讓他們坐，侍候的人搬來憑几，收起臥席和竹席，把被子掛起來，把枕頭放進箱子，把竹席捲好裝進套子。
    readings:
      - {lemma: 奉, context: 坐奉, pinyin: pěng}
      - {lemma: 鄉, pinyin: xiàng}
      - {lemma: 奉, context: 者奉, pinyin: pěng}
      - {lemma: 縣, pinyin: xuán}
      - {lemma: 襡, pinyin: dú}
  - first: 012-9a.2
    last: 012-10a.1
    opening: 父母舅姑
    translation: '31'
    vernacular: 父母公婆的衣服、被子、竹席、坐席、枕頭、憑几，不隨便移動；對他們的手杖和鞋，要恭敬，不敢靠近。他們盛飯的敦和牟、盛酒漿的卮和匜，不是吃他們剩下的東西，就不敢使用；他們日常的飲食，不是剩下的，也不敢去吃喝。
    readings:
      - {lemma: 敦, pinyin: duì}
  - first: 012-10a.2
    last: 012-11a.1
    opening: 父母在朝
    translation: '34'
    vernacular: 父母都在，早晚的日常飯食，由兒子和媳婦在旁勸食，並吃剩下的，每次都要吃完。父親去世，母親還在，就由長子陪她吃飯，其餘的兒子媳婦照舊勸食並吃剩下的。那些甘美柔滑的食物，剩下的給小孩子吃。
  - first: 012-11a.2
    last: 012-11a.14
    opening: 在父母舅
    translation: '37'
    vernacular: 在父母公婆那裡，他們有吩咐，要馬上應一聲「唯」，恭敬地回答。進退轉身要謹慎莊重，上下堂階、出入門戶要俯身而行；不敢打呃、打飽嗝、打噴嚏、咳嗽、打呵欠、伸懶腰，不敢歪著站、靠著東西、斜眼看人，不敢吐口水、流鼻涕。冷了不敢當面加衣，癢了不敢去搔；沒有須要袒衣的正事，不敢袒露身體；不涉水就不撩起衣裳；貼身的衣服和被子不露出裡子。
    readings:
      - {lemma: 唯, pinyin: wěi}
      - {lemma: 齊, pinyin: zhāi}
      - {lemma: 噦, pinyin: yuě}
      - {lemma: 噫, pinyin: ài}
      - {lemma: 咳, pinyin: ké}
      - {lemma: 跛, pinyin: bì}
      - {lemma: 見, pinyin: xiàn}
  - first: 012-11a.15
    last: 012-12a.1
    opening: 父母唾洟
    translation: '40'
    vernacular: 父母的口水鼻涕要隨時擦去，不讓人看見。他們的冠帶髒了，就調好草木灰水，請求拿去洗；衣裳髒了，就調好灰水，請求拿去漿洗；衣裳開線破裂了，就穿好針線，請求縫補。每五天燒熱水請他們洗澡，每三天備水請他們洗頭。這期間臉髒了，就熱了淘米水請他們洗臉；腳髒了，就燒熱水請他們洗腳。年少的侍奉年長的，地位低的侍奉地位高的，都照這樣做。
    readings:
      - {lemma: 見, pinyin: xiàn}
      - {lemma: 燂, context: 則燂, pinyin: xún}
      - {lemma: 燂, context: 燂潘, pinyin: xún}
      - {lemma: 燂, context: 垢燂湯, pinyin: xún}
      - {lemma: 共, pinyin: gòng}
  - first: 012-12a.2
    last: 012-12a.16
    opening: 男不言內
    translation: '43'
    vernacular: 男子不過問內室的事，女子不過問外面的事。不是祭祀，不是喪事，男女不互相遞送器物。如果要遞送，女子就用竹筐來接；沒有竹筐，就都跪坐下來，一方把東西放在地上，另一方再去取。內外不共用一口井，不共用浴室，不通用臥席，不互相借東西，男女不混穿衣裳。內室的話不傳出去，外面的話不傳進來。
    readings:
      - {lemma: 共, context: 共井, pinyin: gòng}
      - {lemma: 共, context: 共湢, pinyin: gòng}
  - first: 012-12a.17
    last: 012-12a.27
    opening: 男子入內
    translation: '46'
    vernacular: 男子進入內院，不呼喝，不指指點點，夜裡走動要拿火燭，沒有火燭就不走動。女子出門，一定要遮住臉，夜裡走動要拿火燭，沒有火燭就不走動。在道路上，男子走右邊，女子走左邊。
    readings:
      - {lemma: 嘯, pinyin: chì, reason: {zh: 通「叱」, en: 'For 叱: to shout'}}
  - first: 012-12a.28
    last: 012-12a.42
    opening: 子婦孝者
    translation: '49'
    vernacular: 孝順恭敬的兒子媳婦，對父母公婆的吩咐不違背，不怠慢。如果給他們吃的喝的，即使不喜歡，也一定嘗一嘗，再聽候吩咐；給他們衣服，即使不想穿，也一定穿上，再聽候吩咐；交給他們事情，又叫別人來代做，自己即使不願意，也姑且交給那人，姑且教他去做，然後自己再接回來做。
    readings:
      - {lemma: 飲, pinyin: yìn}
      - {lemma: 食, pinyin: sì}
      - {lemma: 耆, pinyin: shì, reason: {zh: 通「嗜」, en: 'For 嗜: to like'}}
  - first: 012-12a.43
    last: 012-12a.54
    opening: 子婦有勤
    translation: '52'
    vernacular: 兒子媳婦有辛勞的事，父母即使很疼愛他們，也姑且讓他們去做，寧可多叫他們休息幾次。兒子媳婦不孝順、不恭敬，不必痛恨埋怨，姑且教導他們；如果教不好，然後才責罰；責罰也沒有用，就把兒子趕走，把媳婦休回，但也不向外宣揚他們違禮的過錯。
    readings:
      - {lemma: 寧, pinyin: nìng}
      - {lemma: 數, pinyin: shuò}
  - first: 012-12a.55
    last: 012-12a.66
    opening: 父母有過
    translation: '55'
    vernacular: 父母有過錯，要低聲下氣、和顏悅色、語調柔和地勸諫。勸諫如果不被接受，就更加恭敬，更加孝順，等他們高興了再勸。即使他們不高興，與其讓他們得罪鄉里鄰人，寧可反覆懇切地勸諫。父母發怒，不高興，把自己打得流血，也不敢怨恨，而要更加恭敬，更加孝順。
    readings:
      - {lemma: 寧, pinyin: nìng}
  - first: 012-12a.67
    last: 012-12a.70
    opening: 父母有婢
    translation: '58'
    vernacular: 父母有特別疼愛的婢女，或者庶子、庶孫，即使父母去世了，也要終身敬重他們，毫不衰減。
    readings:
      - {lemma: 衰, pinyin: shuāi}
  - first: 012-12a.71
    last: 012-12a.85
    opening: 子有二妾
    translation: '61'
    vernacular: 兒子有兩個妾，父母喜愛一個，兒子喜愛另一個，那麼從衣服飲食到所做的事，兒子所愛的都不敢同父母所愛的相比，即使父母去世了也不改變。兒子同妻子很合得來，父母卻不喜歡她，就要休掉。兒子同妻子合不來，父母卻說：「她很會侍奉我們。」兒子就要以夫婦之禮待她，終身不改變。
    readings:
      - {lemma: 衰, context: 衰子, pinyin: shuāi}
      - {lemma: 衰, context: 身不衰, pinyin: shuāi}
  - first: 012-12a.86
    last: 012-13a.1
    opening: 父母雖沒
    translation: '64'
    vernacular: 父母雖然去世了，自己將要做好事，想到會給父母帶來美名，就一定去做。將要做不好的事，想到會給父母帶來羞辱，就一定不做。
  - first: 012-13a.2
    last: 012-13a.13
    opening: 舅沒則姑
    translation: '67'
    vernacular: 公公去世，婆婆就把家事傳給長媳。長媳料理祭祀、招待賓客，每件事仍然一定要請示婆婆，其他媳婦則請示長媳。公婆差遣長媳，她不可懈怠，也不可對其他媳婦不友愛、不講禮。公婆如果差遣其他媳婦，她們不敢同長媳抗衡，不敢同她並排走，不敢同她一樣發號施令，不敢同她並排坐。
  - first: 012-13a.14
    last: 012-14a.1
    opening: 凡婦不命
    translation: '70'
    vernacular: 凡是媳婦，公婆不叫她回自己的房間，就不敢退下。媳婦要辦什麼事，不論大小，一定要請示公婆。兒子媳婦沒有私有的財物，沒有私有的牲畜，沒有私有的器具，不敢私自借出，不敢私自送人。有人送給媳婦飲食、衣服、布帛、佩巾、香草，她收下後就獻給公婆。公婆接受了，她就高興，像自己剛得到禮物一樣；如果公婆又賜還給她，她要推辭，推辭不掉，就像重新得到賞賜一樣，收藏起來，等公婆缺用的時候再拿出來。媳婦如果有娘家的親人兄弟，想把東西送給他們，就一定要再向公婆說明緣故，公婆賜給她，然後才送去。
    readings:
      - {lemma: 畜, pinyin: chù}
    variants:
      - lemma: 茝
        kind: textual
        text: 芷
        witness: jingdian-shiwen
        note:
          zh: 別本作「芷」，即白芷，與「茝」是同一種香草。
          en: Another copy has 芷, angelica, the same fragrant plant as 茝.
  - first: 012-14a.2
    last: 012-15a.6
    opening: 適子庶子
    translation: '73'
    vernacular: 一家的嫡子、庶子，都要恭敬地侍奉大宗的宗子和宗婦。即使顯貴富有，也不敢擺著富貴的排場進宗子的家；即使車馬隨從很多，也要停在門外，只帶很少的人儉樸地進去。
  - first: 012-15a.7
    last: 012-16a.1
    opening: 子弟猶歸
    translation: '76'
    vernacular: 子弟如果得到賞賜的器物，如衣服、皮裘、被褥、車馬，一定要把上等的獻給宗子，然後才敢使用次等的。如果不是宗子的身分所能用、因而不能獻上的東西，就不敢帶進宗子的門，不敢憑富貴凌駕於父兄宗族之上。如果富有，就備辦兩頭犧牲，把好的一頭獻給宗子，夫婦都齋戒，到宗子家恭敬地助祭，事情完畢，然後才敢回去舉行自家的祭祀。
    readings:
      - {lemma: 齊, pinyin: zhāi}
  - first: 012-16a.2
    last: 012-16a.4
    opening: 飯黍稷稻
    translation: '79'
    vernacular: 飯有：黍、稷、稻、白粱、白黍、黃粱六種，每種又有成熟後收割的和未全熟就收割的分別。
  - first: 012-16a.5
    last: 012-17a.1
    opening: 膳膷臐膮
    translation: '82'
    vernacular: 菜餚有：牛肉羹、羊肉羹、豬肉羹、肉醬、烤牛肉；肉醬、切塊的牛肉、肉醬、細切的牛肉；烤羊肉、切塊的羊肉、肉醬、烤豬肉；肉醬、切塊的豬肉、芥子醬、細切的魚肉；野雞、兔、鵪鶉、鷃雀。
  - first: 012-17a.2
    last: 012-17a.9
    opening: 飲重醴稻
    translation: '85'
    vernacular: 飲料有：成對擺設的甜酒，即稻米釀的清的和帶糟的，黍米釀的清的和帶糟的，粱米釀的清的和帶糟的；有時用稀粥來釀甜酒；還有黍米稀粥、酸漿、水、梅汁和涼粥。
    readings:
      - {lemma: 重, pinyin: chóng}
  - first: 012-19a.1
    last: 012-19a.1
    opening: 酒清白
    translation: '88'
    vernacular: 酒有兩類：清酒和白酒。
  - first: 012-19a.2
    last: 012-20a.1
    opening: 羞糗餌粉
    translation: '91'
    vernacular: 點心有：用炒米粉做的糕餅，和裹著豆粉的稠粥餅。
    readings:
      - {lemma: 酏, pinyin: zhān, reason: {zh: 通「餰」, en: 'For 餰: thick rice cake'}}
  - first: 012-20a.2
    last: 012-20a.11
    opening: 食蝸醢而
    translation: '94'
    vernacular: 飯食的搭配是：螺肉醬配菰米飯和野雞羹；麥飯配乾肉羹、雞羹；淘淨的稻米飯配狗肉羹、兔肉羹。這些羹都用佐料和米屑調和，不加蓼菜。
    readings:
      - {lemma: 食, context: 食蝸, pinyin: sì}
      - {lemma: 蝸, pinyin: luó, reason: {zh: 通「螺」, en: 'For 螺: snail'}}
      - {lemma: 食, context: 食雉, pinyin: sì}
      - {lemma: 食, context: 食脯, pinyin: sì}
  - first: 012-20a.12
    last: 012-20a.19
    opening: 濡豚包苦
    translation: '97'
    vernacular: 煮小豬，用苦菜包起來，肚裡填上蓼菜；煮雞，加肉醬，填上蓼菜；煮魚，加魚子醬，填上蓼菜；煮鱉，加肉醬，填上蓼菜。
    readings:
      - {lemma: 濡, context: 濡豚, pinyin: ér, reason: {zh: 烹煮並用汁調和, en: to stew in sauce}}
      - {lemma: 濡, context: 濡雞, pinyin: ér, reason: {zh: 烹煮並用汁調和, en: to stew in sauce}}
      - {lemma: 濡, context: 濡魚, pinyin: ér, reason: {zh: 烹煮並用汁調和, en: to stew in sauce}}
      - {lemma: 卵, pinyin: kūn, reason: {zh: 通「鯤」, en: 'For 鯤: roe'}}
      - {lemma: 濡, context: 濡鱉, pinyin: ér, reason: {zh: 烹煮並用汁調和, en: to stew in sauce}}
  - first: 012-20a.20
    last: 012-21a.1
    opening: 腶脩蚳醢
    translation: '100'
    vernacular: 加薑桂捶製的乾肉配蟻卵醬，乾肉羹配兔肉醬，熟麋肉片配魚肉醬，細切的魚肉配芥子醬，生麋肉配肉醬和醬，桃乾、梅乾配大顆的鹽。
  - first: 012-21a.2
    last: 012-22a.1
    opening: 凡食齊視
    translation: '103'
    vernacular: 調配飯食，要像春天那樣溫；調配羹湯，要像夏天那樣熱；調配醬類，要像秋天那樣涼；調配飲料，要像冬天那樣冷。
    readings:
      - {lemma: 食, pinyin: sì}
      - {lemma: 齊, context: 食齊, pinyin: jì}
      - {lemma: 齊, context: 羹齊, pinyin: jì}
      - {lemma: 齊, context: 醬齊, pinyin: jì}
      - {lemma: 齊, context: 飲齊, pinyin: jì}
  - first: 012-22a.2
    last: 012-23a.1
    opening: 凡和春多
    translation: '106'
    vernacular: 凡是調味，春天酸味多些，夏天苦味多些，秋天辣味多些，冬天鹹味多些，四季都用柔滑甘甜的佐料來調和。
  - first: 012-23a.2
    last: 012-24a.1
    opening: 牛宜稌羊
    translation: '109'
    vernacular: 牛肉適宜配稻米，羊肉適宜配黍米，豬肉適宜配稷米，狗肉適宜配粱米，鵝肉適宜配麥，魚適宜配菰米。
  - first: 012-24a.2
    last: 012-25a.1
    opening: 春宜羔豚
    translation: '112'
    vernacular: 春天適宜吃羊羔和小豬，用牛油烹調；夏天適宜吃乾野雞和乾魚，用狗油烹調；秋天適宜吃小牛和小鹿，用雞油烹調；冬天適宜吃鮮魚和雁，用羊油烹調。
    readings:
      - {lemma: 鮮, pinyin: xiān}
  - first: 012-25a.2
    last: 012-26a.1
    opening: 牛脩鹿脯
    translation: '115'
    vernacular: 還有牛肉乾、鹿肉乾、野豬肉乾、麋肉乾、獐肉乾；麋、鹿、野豬、獐，又都可以切成大片生吃；野雞和兔，都可以加菜做羹。此外有雀、鷃、蟬、蜂、木耳之類，以及菱角、枳椇、棗、栗、榛子、柿子、瓜、桃、李、梅、杏、山楂、梨、薑、桂。
    readings:
      - {lemma: 軒, pinyin: xiàn}
      - {lemma: 爵, pinyin: què}
  - first: 012-26a.2
    last: 012-27a.1
    opening: 大夫燕食
    translation: '118'
    vernacular: 大夫平常吃飯，有細切的肉就不再有乾肉，有乾肉就不再有細切的肉。士不同時吃羹和切塊的肉，庶人中的老人吃飯不會沒有肉。
  - first: 012-27a.2
    last: 012-28a.1
    opening: 膾春用葱
    translation: '121'
    vernacular: 調細切的肉，春天用葱，秋天用芥子醬。煮小豬，春天用韭菜，秋天用蓼菜。凝固的脂用葱來調，液態的油用薤來調，牛羊豬肉用茱萸，調味用醋，野味用梅子。鵪鶉羹、雞羹和鴽，都摻上切碎的蓼菜。魴魚、鱮魚要蒸，小鳥要烤，野雞則隨宜烹製，這些都加香草，不用蓼菜。
  - first: 012-28a.2
    last: 012-29a.1
    opening: 不食雛鱉
    translation: '124'
    vernacular: 不吃幼鱉。吃狼要去掉腸，吃狗要去掉腎，吃狸要去掉正脊，吃兔要去掉尾骨，吃狐要去掉頭，吃小豬要去掉腦，吃魚要去掉眼旁像「乙」字的骨頭，吃鱉要去掉後竅。
  - first: 012-29a.2
    last: 012-30a.1
    opening: 肉曰脫之
    translation: '127'
    vernacular: 肉要剔去筋膜，叫做「脫」；魚要刮去鱗，叫做「作」；棗要擦得光潔，叫做「新」；栗子要挑揀，叫做「撰」；桃要擦去絨毛，叫做「膽」；山楂和梨要一個個察看蟲眼，叫做「攢」。
    readings:
      - {lemma: 攢, pinyin: zuān, reason: {zh: 通「鑽」，察看果上的蟲孔, en: 'a loan for 鑽, to check fruit for wormholes'}}
  - first: 012-30a.2
    last: 012-31a.1
    opening: 牛夜鳴則
    translation: '130'
    vernacular: 牛夜裡叫，肉就有朽木的臭味；羊毛稀少而細毛糾結，肉就有羶味；狗的後腿內側發紅無毛而又急躁，肉就有臊味；鳥的毛色失去光澤而叫聲沙啞，肉就有腐臭；豬眼向上望而睫毛相交，肉裡就有米粒似的息肉；馬的脊背發黑而前腿有雜斑，肉就有螻蛄的臭味。小鳥的尾巴還不滿一握的，不吃。鵝的尾部，天鵝和貓頭鷹脅側的薄肉，鴨的尾部，雞的肝，雁的腎，鴇的脾胃，鹿的胃，也都不吃。
    readings:
      - {lemma: 漏, pinyin: lóu, reason: {zh: 通「螻」, en: 'For 螻: mole cricket'}}
      - {lemma: 鵠, pinyin: hú}
      - {lemma: 胖, pinyin: pàn}
      - {lemma: 奧, pinyin: yù}
    variants:
      - lemma: 腥
        kind: textual
        text: 星
        witness: jingdian-shiwen
        note:
          zh: 鄭玄認為「腥」當作「星」，指豬肉裡像米粒的息肉，不是腥氣。
          en: Zheng Xuan reads 星, “stars,” the grain-like cysts of measly pork, rather than a rank smell.
  - first: 012-31a.2
    last: 012-32a.1
    opening: 肉腥細者
    translation: '133'
    vernacular: 生肉，切得細的叫「膾」，切成大片的叫「軒」。也有人說：麋、鹿、魚切片醃製叫「菹」，獐肉細切叫「辟雞」，野豬肉切片叫「軒」，兔肉細切叫「宛脾」。切些葱或薤，同肉一起浸在醋裡，使肉變軟。
    readings:
      - {lemma: 軒, context: 軒或, pinyin: xiàn}
      - {lemma: 軒, context: 軒兔, pinyin: xiàn}
      - {lemma: 切, pinyin: qiē}
  - first: 012-32a.2
    last: 012-32a.3
    opening: 羹食自諸
    translation: '136'
    vernacular: 羹和飯是日常的主食，從諸侯以下直到庶人，沒有等級的差別。
    readings:
      - {lemma: 食, pinyin: sì}
  - first: 012-32a.4
    last: 012-33a.1
    opening: 大夫無秩
    translation: '139'
    vernacular: 大夫沒有常備的美食，到七十歲才有存放食物的閣架。天子的閣架，左夾室有五個，右夾室有五個；公、侯、伯在房中有五個；大夫在夾室有三個；士只有一個放食物的土臺。
  - first: 012-33a.2
    last: 012-33a.51
    opening: 凡養老有
    translation: '142'
    vernacular: 養老的禮，有虞氏用飲酒的燕禮，夏后氏用隆重的饗禮，殷人用以飯食為主的食禮，周人加以斟酌，三種兼用。五十歲的在鄉學受奉養，六十歲的在國都的小學受奉養，七十歲的在大學受奉養，從天子到諸侯都這樣實行。八十歲的人拜受國君的賜命，只跪一次，頭兩次觸地，盲人也是這樣；九十歲的人可以讓別人代為接受。五十歲的人吃與壯年人不同的細糧，六十歲有預先備好的肉，七十歲另備一份好菜，八十歲常有珍美的食物，九十歲飲食不離寢室，出遊時可以讓人帶著飯菜飲料跟隨。六十歲預備要一年才能做成的送終器物，七十歲預備要一季做成的，八十歲預備要一個月做成的，九十歲只須天天整修；只有入殮用的束帶、單被、大被和屍套，死後才製作。人到五十歲開始衰老，六十歲沒有肉就吃不飽，七十歲沒有絲綿就不暖和，八十歲沒有人陪睡就不暖和，九十歲即使有人陪睡也不暖和了。五十歲可以在家中拄杖，六十歲可以在鄉里拄杖，七十歲可以在國都拄杖，八十歲可以在朝廷上拄杖；對九十歲的人，天子如果有事要問，就到他家裡去，還要帶上珍美的食物。七十歲上朝不必等到朝事結束，八十歲國君每月派人問候，九十歲國君每天送去定量的膳食。五十歲不服勞役，六十歲不參加兵役，七十歲不參與應酬賓客的事，八十歲連齋戒祭祀和喪事也不必參加了。五十歲受封大夫的爵位，六十歲不再親自入學受業，七十歲交還政事；凡是七十歲以上的人，遇到喪事只須穿上喪服就可以了。
    readings:
      - {lemma: 食, context: 食禮, pinyin: sì}
      - {lemma: 絞, pinyin: xiáo}
      - {lemma: 紟, pinyin: jìn}
      - {lemma: 衰, context: 衰六, pinyin: shuāi}
      - {lemma: 從, context: 從七, pinyin: zòng}
      - {lemma: 與, context: 與服, pinyin: yù}
      - {lemma: 與, context: 與賓, pinyin: yù}
      - {lemma: 齊, pinyin: zhāi}
  - first: 012-33a.52
    last: 012-34a.1
    opening: 凡三王養
    translation: '145'
    vernacular: 夏商周三代的君王養老，都要按戶核定年齡。家有八十歲的人，一個兒子免服徭役；有九十歲的人，全家免服徭役；家有盲人也是這樣。凡是父母還在，兒子即使年老，在他們面前也不坐。有虞氏在上庠奉養告老的卿大夫，在下庠奉養士和庶人中的老人；夏后氏在東序奉養告老的卿大夫，在西序奉養士和庶人中的老人；殷人在右學奉養告老的卿大夫，在左學奉養士和庶人中的老人；周人在東膠奉養告老的卿大夫，在虞庠奉養士和庶人中的老人，虞庠在國都的西郊。有虞氏戴「皇」冠祭祀，穿深衣行養老禮；夏后氏戴「收」冠祭祀，穿燕居的衣服行養老禮；殷人戴「冔」冠祭祀，穿白絹衣行養老禮；周人戴冕祭祀，穿黑色上衣行養老禮。
  - first: 012-34a.2
    last: 012-34a.14
    opening: 曾子曰孝
    translation: '148'
    vernacular: 曾子說：「孝子奉養老人，要使他們心裡快樂，不違背他們的意願，使他們耳目愉悅，起居安適，盡心地用飲食來奉養他們，直到孝子身終。所謂終身，不是到父母去世為止，而是到自己去世為止。所以父母所愛的，自己也愛；父母所敬的，自己也敬。連對他們的狗和馬都是這樣，何況對人呢！」
    readings:
      - {lemma: 樂, context: 也樂, pinyin: lè}
      - {lemma: 樂, context: 志樂, pinyin: lè}
  - first: 012-34a.15
    last: 012-35a.1
    opening: 凡養老五
    translation: '151'
    vernacular: 養老的禮，五帝時重在效法老人的德行，三王時又加上向他們求教。五帝效法老人，只調養他們的精神身體而不求教，他們有善言善行，就記錄下來，成為敦厚的史錄。三王也效法老人，在行過養老禮以後才求教，求教的禮節也很簡略，同樣都有敦厚的史錄。
    readings:
      - {lemma: 有, context: 有乞, pinyin: yòu}
  - first: 012-35a.2
    last: 012-35a.9
    opening: 淳熬煎醢
    translation: '154'
    vernacular: 「淳熬」：把肉醬煎過，加在旱稻米飯上，再澆上油脂，叫做淳熬。「淳毋」：把肉醬煎過，加在黍米飯上，再澆上油脂，叫做淳毋。
    readings:
      - {lemma: 淳, context: 淳熬煎, pinyin: zhūn}
      - {lemma: 淳, context: 曰淳熬, pinyin: zhūn}
      - {lemma: 淳, context: 熬淳, pinyin: zhūn}
      - {lemma: 毋, context: 毋煎, pinyin: mú, reason: {zh: 通「模」, en: 'For 模: modeled on'}}
      - {lemma: 食, pinyin: sì}
      - {lemma: 淳, context: 曰淳毋, pinyin: zhūn}
      - {lemma: 毋, context: 曰淳毋, pinyin: mú, reason: {zh: 通「模」, en: 'For 模: modeled on'}}
  - first: 012-35a.10
    last: 012-36a.1
    opening: 炮取豚若
    translation: '157'
    vernacular: 「炮」：取小豬或公羊，宰殺後剖腹掏空，把棗子填進肚裡，用蘆葦編的簾子包起來，外面塗上摻草的泥，放在火上燒。等泥都乾了，把它掰開，洗淨手去搓摩，除去皮上的薄膜。再用稻米粉加水調成糊，敷在小豬身上，放進油裡煎，油一定要沒過它。然後用大鍋燒水，把切好加了香料的肉放在小鼎裡，擱在鍋中，不要讓水沒過小鼎，三天三夜不斷火，最後用醋和肉醬調味。
    readings:
      - {lemma: 將, pinyin: zāng, reason: {zh: 通「牂」, en: 'For 牂: sheep'}}
      - {lemma: 乾, pinyin: gān}
      - {lemma: 皽, pinyin: zhǎn}
      - {lemma: 溲, pinyin: sǒu}
    variants:
      - lemma: 謹
        kind: textual
        text: 墐
        witness: jingdian-shiwen
        note:
          zh: 鄭玄認為「謹」當作「墐」，是摻了草的泥，不是說小心地塗。
          en: Zheng Xuan reads 墐, clay mixed with straw, rather than plastering “carefully.”
  - first: 012-36a.2
    last: 012-37a.1
    opening: 擣珍取牛
    translation: '161'
    vernacular: 「擣珍」：取牛、羊、麋、鹿、獐的肉，一定要用脊側的嫩肉，每一種都同牛肉一樣多，翻來覆去地捶打，除去筋腱；煮熟後取出，去掉薄膜，再用醬汁把肉調軟。
    readings:
      - {lemma: 皽, pinyin: zhǎn}
  - first: 012-37a.2
    last: 012-38a.1
    opening: 漬取牛肉
    translation: '164'
    vernacular: 「漬」：取牛肉，一定要用剛宰殺的，切成薄片，一定要橫著切斷肉的紋理；浸在美酒裡，過一晝夜，就著肉醬或者醋、梅汁來吃。
    readings:
      - {lemma: 切, pinyin: qiē}
      - {lemma: 湛, pinyin: jiān}
      - {lemma: 期, pinyin: jī}
      - {lemma: 朝, pinyin: zhāo}
  - first: 012-38a.2
    last: 012-39a.1
    opening: 為熬捶之
    translation: '167'
    vernacular: 做「熬」：把牛肉捶打過，去掉薄膜，編好蘆葦簾子，把肉鋪在上面，把桂皮和薑切成碎末撒上去，再用鹽醃，烘乾以後就可以吃。用羊肉也照這樣做，用麋肉、鹿肉、獐肉，都同牛羊肉一樣。想吃濕軟的，就用水泡開，加肉醬煎；想吃乾的，就捶一捶再吃。
    readings:
      - {lemma: 皽, pinyin: zhǎn}
      - {lemma: 鹽, pinyin: yàn}
      - {lemma: 乾, context: 乾而, pinyin: gān}
    variants:
      - lemma: 乾而食之
        kind: textual
        text: 乾
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記一本沒有「而食之」三字，只說把肉烘乾，吃法留到下文才講。
          en: One copy in the Shiwen lacks “and eat it,” leaving the ways of eating the dried meat to the following lines.
  - first: 012-39a.2
    last: 012-40a.1
    opening: 糝取牛羊
    translation: '170'
    vernacular: 「糝」：取牛、羊、豬的肉，三種分量相同，切碎，同稻米粉拌在一起，兩份米配一份肉，合起來做成餅，用油煎熟。
    readings:
      - {lemma: 切, pinyin: qiē}
  - first: 012-40a.2
    last: 012-41a.1
    opening: 肝膋取狗
    translation: '173'
    vernacular: 「肝膋」：取一副狗肝，用牠的網油蒙起來，沾濕了烤，把網油全部烤焦，不加蓼菜。另取稻米粉，加水調和，把狼胸間的脂肪切碎，同稻米一起做成稠粥。
    readings:
      - {lemma: 溲, pinyin: sǒu}
      - {lemma: 切, pinyin: qiē}
      - {lemma: 酏, pinyin: zhān, reason: {zh: 通「餰」, en: 'For 餰: thick gruel'}}
  - first: 012-41a.2
    last: 012-41a.11
    opening: 禮始於謹
    translation: '176'
    vernacular: 禮，從謹慎地對待夫婦關係開始。建造房屋，要分別內外。男子住在外院，女子住在內院，院落要深，門戶要牢，由守門人和內侍看守。男子不隨便進去，女子不隨便出來。
  - first: 012-41a.12
    last: 012-41a.20
    opening: 男女不同
    translation: '179'
    vernacular: 男女不共用衣竿衣架。妻子不敢把衣服掛在丈夫的衣鉤衣竿上，不敢把東西收在丈夫的箱子裡，不敢同他共用浴室。丈夫不在家，就把他的枕頭收進箱子，把竹席和臥席裝進套子，鄭重地收藏起來。年少的侍奉年長的，地位低的侍奉地位高的，都是這樣。
    readings:
      - {lemma: 枷, pinyin: jià, reason: {zh: 通「架」, en: 'For 架: rack'}}
      - {lemma: 縣, pinyin: xuán}
      - {lemma: 共, pinyin: gòng}
      - {lemma: 襡, pinyin: dú}
  - first: 012-41a.21
    last: 012-42a.1
    opening: 夫婦之禮
    translation: '182'
    vernacular: 按夫婦的禮，只有到了七十歲，才同處一室，不再分開。所以妾即使年紀大了，只要不滿五十歲，一定要參加每五天一次的侍寢。將要侍寢的人，要齋戒，漱口洗滌，仔細穿好衣服，梳頭，用黑帛裹髮，插上簪子，束好髮髻，拂去垂髦上的灰塵，繫上香囊，繫好鞋帶。即使是受寵的婢妾，衣服飲食也一定排在年長位尊的人後面。正妻不在家，妾侍寢也不敢佔用正妻的那一夜。
    readings:
      - {lemma: 間, pinyin: jiàn}
      - {lemma: 與, pinyin: yù}
      - {lemma: 齊, pinyin: zhāi}
      - {lemma: 衿, pinyin: jìn}
  - first: 012-42a.2
    last: 012-43a.1
    opening: 妻將生子
    translation: '185'
    vernacular: 妻子將要生孩子，到了臨產的月份，就住到側室去。丈夫每天派人問候兩次，有了陣痛就親自去問。妻子不敢見他，讓女師穿戴整齊出來答話。到孩子生下來，丈夫又每天派人問候兩次；丈夫如果正在齋戒，就不進側室的門。孩子生下來，是男孩就在門的左邊掛一張弓，是女孩就在門的右邊掛一條佩巾。到第三天才抱孩子出來，男孩要行射箭的儀式，女孩不用。
    readings:
      - {lemma: 見, pinyin: xiàn}
      - {lemma: 衣, pinyin: yì}
      - {lemma: 齊, pinyin: zhāi}
  - first: 012-43a.2
    last: 012-44a.1
    opening: 國君世子
    translation: '188'
    vernacular: 國君的太子出生，報告國君，用牛羊豬三牲的禮來迎接他，由掌管膳食的官備辦。第三天，占卜選一位士來抱他。卜得吉兆的人前一天齋戒，穿著朝服在寢門外雙手接過孩子抱著。射人用桑木弓和六支蓬草箭，射向天地四方。然後保母接過去抱著。膳宰向抱孩子的士敬甜酒，賜給他一束帛。再占卜選一位士的妻子或大夫的妾，讓她給孩子餵奶。
    readings:
      - {lemma: 接, pinyin: jié, reason: {zh: 通「捷」, en: 'For 捷: to strengthen'}}
      - {lemma: 齊, pinyin: zhāi}
      - {lemma: 食, pinyin: sì}
  - first: 012-44a.2
    last: 012-45a.1
    opening: 凡接子擇
    translation: '191'
    vernacular: 凡是舉行迎接新生兒的禮，都要選日子。天子的長子用牛羊豬三牲，庶人的用一頭小豬，士的用一頭豬，大夫的用羊和豬，國君的太子用三牲。如果不是長子，就都降低一等。
    readings:
      - {lemma: 接, pinyin: jié, reason: {zh: 通「捷」, en: 'For 捷: to strengthen'}}
  - first: 012-45a.2
    last: 012-45a.11
    opening: 異為孺子
    translation: '194'
    vernacular: 在宮中另外為孩子準備一間屋子，從眾妾和其他合適的人中挑選，一定要找寬厚、慈愛、溫和善良、恭敬、謹慎而少說話的人，讓她做孩子的老師，其次的做慈母，再次的做保母，都住在孩子的屋裡，別的人沒有事不去。
  - first: 012-45a.12
    last: 012-45a.28
    opening: 三月之末
    translation: '197'
    vernacular: 孩子滿三個月時，選日子給他剪髮，留下一部分胎髮：男孩留頭頂兩旁的，像兩隻角；女孩留頭頂縱橫各一道；不然就男孩留左邊，女孩留右邊。這一天，妻子帶著孩子去見父親。卿大夫以上的人家要做新衣服，受過任命的士以下都把衣服洗乾淨。家中男女都早起，沐浴更衣，備辦的飯食比照每月初一。丈夫進門，從東階登堂，站在東階上，面朝西；妻子抱著孩子從房中出來，站在橫梁下面，面朝東。
    readings:
      - {lemma: 見, pinyin: xiàn}
  - first: 012-45a.29
    last: 012-45a.42
    opening: 姆先相曰
    translation: '200'
    vernacular: 女師先上前傳話說：「孩子的母親某氏，謹在今天恭敬地帶孩子來拜見。」丈夫回答說：「要恭敬地教導他遵循正道。」父親握著孩子的右手，含笑逗他，給他取名。妻子回答說：「我會記住，使他有所成就。」於是向左轉身，把孩子交給他的老師。老師把孩子的名字遍告同族的婦女和各位長輩婦女，妻子就回到丈夫的寢室去。
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 見, pinyin: xiàn}
      - {lemma: 還, pinyin: xuán}
  - first: 012-45a.43
    last: 012-46a.1
    opening: 夫告宰名
    translation: '203'
    vernacular: 丈夫把名字告訴家宰，家宰把名字遍告同族的男子，寫下「某年某月某日某人出生」，收藏起來。家宰報告閭裡的史，閭史寫成兩份：一份收藏在閭的府庫，一份上交州史。州史呈給州伯，州伯命人收藏在州的府庫。丈夫進去同妻子吃飯，禮節同新婦初次向公婆進食一樣。
  - first: 012-46a.2
    last: 012-46a.8
    opening: 世子生則
    translation: '206'
    vernacular: 太子出生後行命名禮，國君沐浴，穿上朝服，夫人也是這樣，都站在東階上，面朝西。世婦抱著孩子從西階登堂，國君給他取了名，世婦就下堂。
  - first: 012-46a.9
    last: 012-47a.1
    opening: 適子庶子
    translation: '209'
    vernacular: 太子的同母弟和庶子，在外寢拜見國君。國君撫摸他的頭，含笑逗他，給他取名，禮節同前面一樣，只是沒有那些告誡和對答的話。
    readings:
      - {lemma: 見, pinyin: xiàn}
  - first: 012-47a.2
    last: 012-47a.7
    opening: 凡名子不
    translation: '212'
    vernacular: 凡是給孩子取名，不用日月的名稱，不用國名，不用身體隱處的疾病。大夫、士的兒子，不敢同太子取一樣的名字。
  - first: 012-47a.8
    last: 012-48a.1
    opening: 妾將生子
    translation: '215'
    vernacular: 妾將要生孩子，到了臨產的月份，丈夫每天派人問候一次。孩子生下滿三個月，她漱口洗滌，早早齋戒，在內寢帶孩子拜見。丈夫用她初嫁過來時的禮節對待她：丈夫吃過以後，撤下飯菜，讓她獨自吃剩下的，然後她就進去侍寢。
    readings:
      - {lemma: 齊, pinyin: zhāi}
      - {lemma: 見, pinyin: xiàn}
  - first: 012-48a.2
    last: 012-49a.1
    opening: 公庶子生
    translation: '218'
    vernacular: 國君的庶子出生，生在側室。滿三個月，他的母親沐浴，穿上朝服去見國君，由傳話的人抱著孩子拜見。如果是國君特別有恩賜的妾，就由國君給孩子取名。其餘的孩子就讓主管官員取名。
    readings:
      - {lemma: 見, context: 見於, pinyin: xiàn}
      - {lemma: 見, context: 見君, pinyin: xiàn}
  - first: 012-49a.2
    last: 012-49a.7
    opening: 庶人無側
    translation: '221'
    vernacular: 沒有側室的庶人，到了妻子臨產的月份，丈夫就搬出去住在別的屋子。他問候妻子，以及孩子拜見父親的禮節，同上面說的沒有什麼不同。
    readings:
      - {lemma: 見, pinyin: xiàn}
  - first: 012-49a.8
    last: 012-50a.1
    opening: 凡父在孫
    translation: '224'
    vernacular: 凡是丈夫的父親還在，孫子就去拜見祖父，也由祖父給他取名，禮節同孩子拜見父親一樣，只是沒有告誡和對答的話。
    readings:
      - {lemma: 見, context: 見於, pinyin: xiàn}
      - {lemma: 見, context: 見父, pinyin: xiàn}
  - first: 012-50a.2
    last: 012-51a.1
    opening: 食子者三
    translation: '227'
    vernacular: 給國君的孩子餵奶的人，三年以後出宮，到國君宮中辭行時，會得到慰勞的賞賜。大夫的孩子有乳母，士的妻子自己哺養孩子。
    readings:
      - {lemma: 食, context: 食子, pinyin: sì}
      - {lemma: 見, pinyin: xiàn}
      - {lemma: 食, context: 食母, pinyin: sì}
  - first: 012-51a.2
    last: 012-52a.1
    opening: 由命士以
    translation: '230'
    vernacular: 從受過任命的士以上直到大夫，他們的孩子不分嫡庶，都同樣行拜見的禮。長子在父母吃飯以前拜見，父親一定握著他的右手；其他嫡子和庶子在吃飯以後拜見，父親一定撫摸他的頭。
    readings:
      - {lemma: 旬, pinyin: jūn, reason: {zh: 通「均」, en: 'For 均: equally'}}
      - {lemma: 見, context: 見冢, pinyin: xiàn}
      - {lemma: 見, context: 見必執, pinyin: xiàn}
      - {lemma: 見, context: 見必循, pinyin: xiàn}
  - first: 012-52a.2
    last: 012-52a.7
    opening: 子能食食
    translation: '233'
    vernacular: 孩子能自己吃飯了，就教他用右手。能說話了，教男孩答應「唯」，女孩答應「俞」。佩帶的小囊，男孩用皮革的，女孩用絲的。
    readings:
      - {lemma: 食, context: 食教, pinyin: sì}
      - {lemma: 唯, pinyin: wěi}
  - first: 012-52a.8
    last: 012-52a.18
    opening: 六年教之
    translation: '236'
    vernacular: 六歲，教他數目和方向的名稱。七歲，男女不同坐一席，不在一起吃飯。八歲，出入門戶以及入席吃喝，一定要在長者之後，開始教他謙讓。九歲，教他計算日期。
    readings:
      - {lemma: 共, pinyin: gòng}
      - {lemma: 數, context: 數日, pinyin: shǔ}
  - first: 012-52a.19
    last: 012-52a.26
    opening: 十年出就
    translation: '239'
    vernacular: 十歲，男孩出外跟從老師，住在外面，學習寫字和算術。不穿絲綢的短襖和褲子，禮節仍遵循先前所學的，早晚學習少年應守的儀節，請老師教他簡要而切實的課業。
  - first: 012-52a.27
    last: 012-52a.39
    opening: 十有三年
    translation: '242'
    vernacular: 十三歲，學習音樂，誦讀詩篇，跳《勺》舞。十五歲以上，跳《象》舞，學習射箭和駕車。二十歲行冠禮，開始學習各種禮，可以穿皮裘和絲綢，跳《大夏》舞，切實地奉行孝悌，廣泛學習而不去教人，只管吸收蘊蓄而不發表。
    readings:
      - {lemma: 勺, pinyin: zhuó}
      - {lemma: 冠, pinyin: guàn}
      - {lemma: 衣, pinyin: yì}
      - {lemma: 內, pinyin: nà}
  - first: 012-52a.40
    last: 012-54a.1
    opening: 三十而有
    translation: '245'
    vernacular: 三十歲娶妻成家，開始料理男子應做的事務，廣泛學習而不限於一定的方面，謙遜地對待朋友，觀察他們的志向。四十歲開始做官，針對事情出謀劃策，同君上的主張相合就服從任職，不合就離去。五十歲受命做大夫，主持政事，七十歲交還職事。凡是男子行拜禮，左手在上。
    readings:
      - {lemma: 孫, pinyin: xùn}
  - first: 012-54a.2
    last: 012-54a.10
    opening: 女子十年
    translation: '248'
    vernacular: 女孩到十歲就不出門，由女師教她言語柔婉，容貌和順，聽從長輩；教她績麻，養蠶繅絲，織綢，編絲帶和絲繩，學習婦女的活計，來供給衣服；又讓她觀看祭祀，送上酒漿、籩豆、醃菜和肉醬，依禮幫著擺設祭品。
    readings:
      - {lemma: 娩, pinyin: wǎn}
      - {lemma: 相, pinyin: xiàng}
  - first: 012-54a.11
    last: 012-54a.18
    opening: 十有五年
    translation: '251'
    vernacular: 十五歲行笄禮，二十歲出嫁；如果遇到父母的喪事，就到二十三歲出嫁。依禮聘娶的是妻，不經聘禮而跟從男子的是妾。凡是女子行拜禮，右手在上。
