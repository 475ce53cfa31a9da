section: liji-household
title: {zh: 內則}
translationSource: corpus/liji/liji012.txt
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
  - first: 012-12a.2
    last: 012-12a.16
    opening: 男不言內
    translation: '43'
    vernacular: 男子不過問內室的事，女子不過問外面的事。不是祭祀，不是喪事，男女不互相遞送器物。如果要遞送，女子就用竹筐來接；沒有竹筐，就都跪坐下來，一方把東西放在地上，另一方再去取。內外不共用一口井，不共用浴室，不通用臥席，不互相借東西，男女不混穿衣裳。內室的話不傳出去，外面的話不傳進來。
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
      - {lemma: 數, pinyin: shuò}
  - first: 012-12a.55
    last: 012-12a.66
    opening: 父母有過
    translation: '55'
    vernacular: 父母有過錯，要低聲下氣、和顏悅色、語調柔和地勸諫。勸諫如果不被接受，就更加恭敬，更加孝順，等他們高興了再勸。即使他們不高興，與其讓他們得罪鄉里鄰人，寧可反覆懇切地勸諫。父母發怒，不高興，把自己打得流血，也不敢怨恨，而要更加恭敬，更加孝順。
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
  - first: 012-30a.2
    last: 012-31a.1
    opening: 牛夜鳴則
    translation: '130'
    vernacular: 牛夜裡叫，肉就有朽木的臭味；羊毛稀少而細毛糾結，肉就有羶味；狗的後腿內側發紅無毛而又急躁，肉就有臊味；鳥的毛色失去光澤而叫聲沙啞，肉就有腐臭；豬眼向上望而睫毛相交，肉裡就有米粒似的息肉；馬的脊背發黑而前腿有雜斑，肉就有螻蛄的臭味。小鳥的尾巴還不滿一握的，不吃。鵝的尾部，天鵝和貓頭鷹脅側的薄肉，鴨的尾部，雞的肝，雁的腎，鴇的脾胃，鹿的胃，也都不吃。
    readings:
      - {lemma: 漏, pinyin: lóu, reason: {zh: 通「螻」, en: 'For 螻: mole cricket'}}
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
  - first: 012-34a.2
    last: 012-34a.14
    opening: 曾子曰孝
    translation: '148'
  - first: 012-34a.15
    last: 012-35a.1
    opening: 凡養老五
    translation: '151'
  - first: 012-35a.2
    last: 012-35a.9
    opening: 淳熬煎醢
    translation: '154'
  - first: 012-35a.10
    last: 012-36a.1
    opening: 炮取豚若
    translation: '157'
  - first: 012-36a.2
    last: 012-37a.1
    opening: 擣珍取牛
    translation: '161'
  - first: 012-37a.2
    last: 012-38a.1
    opening: 漬取牛肉
    translation: '164'
  - first: 012-38a.2
    last: 012-39a.1
    opening: 為熬捶之
    translation: '167'
  - first: 012-39a.2
    last: 012-40a.1
    opening: 糝取牛羊
    translation: '170'
  - first: 012-40a.2
    last: 012-41a.1
    opening: 肝膋取狗
    translation: '173'
  - first: 012-41a.2
    last: 012-41a.11
    opening: 禮始於謹
    translation: '176'
  - first: 012-41a.12
    last: 012-41a.20
    opening: 男女不同
    translation: '179'
  - first: 012-41a.21
    last: 012-42a.1
    opening: 夫婦之禮
    translation: '182'
  - first: 012-42a.2
    last: 012-43a.1
    opening: 妻將生子
    translation: '185'
  - first: 012-43a.2
    last: 012-44a.1
    opening: 國君世子
    translation: '188'
  - first: 012-44a.2
    last: 012-45a.1
    opening: 凡接子擇
    translation: '191'
  - first: 012-45a.2
    last: 012-45a.11
    opening: 異為孺子
    translation: '194'
  - first: 012-45a.12
    last: 012-45a.28
    opening: 三月之末
    translation: '197'
  - first: 012-45a.29
    last: 012-45a.42
    opening: 姆先相曰
    translation: '200'
  - first: 012-45a.43
    last: 012-46a.1
    opening: 夫告宰名
    translation: '203'
  - first: 012-46a.2
    last: 012-46a.8
    opening: 世子生則
    translation: '206'
  - first: 012-46a.9
    last: 012-47a.1
    opening: 適子庶子
    translation: '209'
  - first: 012-47a.2
    last: 012-47a.7
    opening: 凡名子不
    translation: '212'
  - first: 012-47a.8
    last: 012-48a.1
    opening: 妾將生子
    translation: '215'
  - first: 012-48a.2
    last: 012-49a.1
    opening: 公庶子生
    translation: '218'
  - first: 012-49a.2
    last: 012-49a.7
    opening: 庶人無側
    translation: '221'
  - first: 012-49a.8
    last: 012-50a.1
    opening: 凡父在孫
    translation: '224'
  - first: 012-50a.2
    last: 012-51a.1
    opening: 食子者三
    translation: '227'
  - first: 012-51a.2
    last: 012-52a.1
    opening: 由命士以
    translation: '230'
  - first: 012-52a.2
    last: 012-52a.7
    opening: 子能食食
    translation: '233'
  - first: 012-52a.8
    last: 012-52a.18
    opening: 六年教之
    translation: '236'
  - first: 012-52a.19
    last: 012-52a.26
    opening: 十年出就
    translation: '239'
  - first: 012-52a.27
    last: 012-52a.39
    opening: 十有三年
    translation: '242'
  - first: 012-52a.40
    last: 012-54a.1
    opening: 三十而有
    translation: '245'
  - first: 012-54a.2
    last: 012-54a.10
    opening: 女子十年
    translation: '248'
  - first: 012-54a.11
    last: 012-54a.18
    opening: 十有五年
    translation: '251'
