section: liji-conduct
title: {zh: 曲禮下, en: 'Rules of Everyday Conduct, Part Two'}
aliases: [負薪之憂, 淫祀無福, Qu Li Xia]
translationSource: corpus/liji/liji002.txt
introduction:
  zh: 下篇從日常儀節轉向朝廷與邦國，記捧持器物、離開故國、相見答拜的規矩，又羅列天子以至庶人的種種稱謂。同是死亡，有崩、薨、卒、不祿之別；同是祭品，各有美稱。這些用語，是閱讀《春秋》《左傳》的一把鑰匙。
  en: 'The second part moves from the household to the court: how to carry a lord’s vessels, leave one’s state and return a bow. Much of it is a vocabulary of rank, with different words for the wife, wealth and death of each class. These terms recur throughout the Annals and the Zuo Tradition.'
anthology: 古人答話，很少直來直去。有人問起孩子多大了，大夫家說「會駕車了」，士家說「會替客人傳話了」，平民家說「背得動柴了」，不報歲數，只說他能擔當什麼。國君叫一位士去射箭，他不會射，也不說不會，只說自己背柴累出了病。話說得委婉，既守住了各自的身分，也替彼此留下了餘地。
corrections:
  - {segment: 002-4a.8, old: 循, new: 脩, reason: 'Received reading, as in siku-liji.'}
retained:
  - {segment: 002-16a.51, text: 使自稱曰, reason: Edition difference; the text is complete as it stands.}
translationCorrections:
  - {line: 55, old: should bow. if, new: should bow. If, reason: Transcription error.}
  - {line: 121, old: pre-siding, new: presiding, reason: Transcription error.}
  - {line: 22, old: of-his, new: of his, reason: Transcription error.}
  - {line: 16, old: 'being, ill', new: being ill, reason: Transcription error.}
  - {line: 31, old: 'man,. though', new: 'man, though', reason: Transcription error.}
  - {line: 100, old: officer any of, new: officer of any of, reason: Transcription error.}
  - {line: 100, old: the son Heaven, new: the son of Heaven, reason: Transcription error.}
  - {line: 100, old: such-and-such state)', new: 'such-and-such (a state),''', reason: Transcription error.}
  - {line: 94, old: man ' 'the, new: 'man, ''the', reason: Transcription error.}
paragraphs:
  - first: 002-1a.3
    last: 002-1a.8
    opening: 凡奉者當
    translation: '4'
    vernacular: 凡是捧東西，要與心口齊平；提東西，要與腰帶齊平。拿天子的器物要高過心口，拿國君的要與心口平，拿大夫的要低於心口，拿士的提著就可以。
    readings:
      - {lemma: 奉, pinyin: pěng}
      - {lemma: 綏, pinyin: tuǒ, reason: {zh: 通「妥」, en: 'For 妥: to lower'}}
    variants:
      - lemma: 奉
        kind: textual
        text: 捧
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「捧」，可見這裡是雙手托物，與下句的「提」相對。
          en: The Shiwen records 捧, showing that the verb means holding in both hands, as against carrying in one.
  - first: 002-1a.9
    last: 002-1a.15
    opening: 凡執主器
    translation: '7'
    vernacular: 凡是拿主君的器物，即使很輕，也要像拿不動似的。拿主君的器物，或捧著幣帛、圭、璧，要左手在上，走路不抬腳，腳跟像車輪一樣貼著地面移動。
  - first: 002-1a.16
    last: 002-2a.1
    opening: 立則磬折
    translation: '10'
    vernacular: 站立時要像磬那樣彎著腰，讓佩玉懸垂。主君直立，佩玉貼身，臣子就要彎腰使佩玉懸垂。主君彎腰使佩玉懸垂，臣子就要俯身使佩玉垂到地上。拿玉行禮，玉有墊子的，就敞開外衣露出裼衣；沒有墊子的，就掩好外衣。
  - first: 002-2a.2
    last: 002-3a.1
    opening: 國君不名
    translation: '13'
    vernacular: 國君不直呼上卿和世婦的名，大夫不直呼父親留下的老臣以及隨嫁的妻的姪女、妹妹的名，士不直呼管家和生了兒子的妾的名。有封地的天子大夫，他的兒子不敢自稱「余小子」；諸侯的大夫和士，他們的兒子不敢自稱「嗣子某」，也不敢和國君的太子同名。
    readings:
      - {lemma: 相, pinyin: xiàng}
  - first: 002-3a.2
    last: 002-3a.6
    opening: 君使士射
    translation: '16'
    vernacular: 國君叫士射箭，士如果不會，就以有病推辭，說：「我背柴累出了病。」
    variants:
      - lemma: 以疾
        kind: textual
        text: 有疾
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「辭有疾」，是推說自己有病。
          en: 'The Shiwen records 有 in another copy: he pleads that he has an illness.'
  - first: 002-3a.7
    last: 002-4a.1
    opening: 侍於君子
    translation: '19'
    vernacular: 陪侍君子，被問到時不先看看旁人就搶著回答，是不合禮的。
  - first: 002-4a.2
    last: 002-5a.1
    opening: 君子行禮
    translation: '22'
    vernacular: 君子在別國行禮，不求改變故國的禮俗。祭祀的禮節、居喪的服制、哭泣的位次，都依照故國的舊例，謹慎地遵循那些法度，認真地實行。離開故國已經三代，族中還有人在故國朝廷有爵祿，出入往來還向故國通報，或者兄弟宗族還住在那裡，遇有大事就要回去告知宗子；離開故國已經三代，族中無人在故國朝廷有爵祿，出入往來也不再向故國通報，那也要到被起用為卿大夫的那天，才遵從新國的法度。
  - first: 002-5a.2
    last: 002-6a.1
    opening: 君子已孤
    translation: '25'
    vernacular: 君子在父親死後不改名。父親死後自己驟然顯貴，也不為父親追定謚號。居喪期間，下葬以前讀喪禮，下葬以後讀祭禮；喪期結束，生活恢復正常，才讀樂歌。居喪不談音樂，祭祀不談凶事，在辦公的地方不談婦女。
    readings:
      - {lemma: 為, pinyin: wèi}
  - first: 002-6a.2
    last: 002-7a.1
    opening: 振書端書
    translation: '28'
    vernacular: 到了國君面前才拂拭文書、整理文書，要受責罰。在國君面前把蓍草弄顛倒、把龜甲弄翻側，要受責罰。帶著龜甲蓍草、憑几手杖、喪車的席和蓋，穿一身白色衣裳，或只穿單層葛衣，都不能進國君的門。穿著服喪的草鞋，把衣襟掖在腰帶裡，戴著喪冠，不能進國君的門。記錄送葬物品的木版、喪服、喪葬器具，不事先報告，不能進國君的門。公事不在私下議論。
    readings:
      - {lemma: 重, pinyin: chóng}
      - {lemma: 厭, pinyin: yā}
  - first: 002-7a.2
    last: 002-8a.15
    opening: 君子將營
    translation: '31'
    vernacular: 君子將要營建房屋，先建宗廟，其次是馬廄和倉庫，最後才是居室。大夫家置辦器物，先辦祭器，其次徵收祭牲，最後才是日常飲食的器具。沒有田祿的人不置辦祭器；有田祿的人先做祭服。君子即使貧窮，也不賣祭器；即使寒冷，也不穿祭服禦寒；建造房屋，不砍墓地上的樹。
    readings:
      - {lemma: 粥, pinyin: yù}
      - {lemma: 衣, pinyin: yì}
  - first: 002-8a.16
    last: 002-8a.34
    opening: 大夫士去
    translation: '34'
    vernacular: 大夫、士離開本國，祭器不帶出國境。大夫把祭器寄存在別的大夫家，士把祭器寄存在別的士家。大夫、士離開本國，過了國境，要清出一塊場地設位，向著故國哭泣。穿白衣、白裳，戴白冠，拆去衣服的鑲邊，穿沒有鞋頭裝飾的皮鞋，車軾蓋上白狗皮，駕不修剪鬃毛的馬，不剪指甲和鬚髮，飯前不行祭禮，不向人辯說自己無罪，不讓婦人侍寢。過三個月才恢復平常的服飾。
    readings:
      - {lemma: 壇, pinyin: shàn, reason: {zh: 通「墠」, en: 'For 墠: cleared ground'}}
      - {lemma: 鄉, pinyin: xiàng}
      - {lemma: 緣, pinyin: yuàn}
      - {lemma: 蚤, pinyin: zhǎo, reason: {zh: 通「爪」, en: 'For 爪: to pare the nails'}}
      - {lemma: 說, pinyin: shuō}
  - first: 002-8a.35
    last: 002-8a.50
    opening: 大夫士見
    translation: '37'
    vernacular: 大夫、士進見別國國君，國君如果慰勞他，他就轉身退避，再拜叩頭。國君如果迎接並且下拜，他就轉身退避，不敢答拜。大夫和士相見，即使貴賤不相等，主人尊敬客人，就先拜客人；客人尊敬主人，就先拜主人。只要不是弔喪，不是進見國君，受了拜沒有不答拜的。
    readings:
      - {lemma: 見, context: 見於, pinyin: xiàn}
      - {lemma: 勞, pinyin: lào}
      - {lemma: 還, context: 還辟再, pinyin: xuán}
      - {lemma: 辟, context: 辟再, pinyin: pì}
      - {lemma: 還, context: 還辟不, pinyin: xuán}
      - {lemma: 辟, context: 辟不, pinyin: pì}
      - {lemma: 見, context: 見國, pinyin: xiàn}
  - first: 002-8a.51
    last: 002-9a.1
    opening: 大夫見於
    translation: '40'
    vernacular: 大夫進見別國國君，國君要拜謝他屈尊前來。士進見別國大夫，大夫要拜謝他屈尊前來。同國的人初次相見，主人要拜謝客人屈尊前來。國君對士不答拜；如果不是自己的臣子，就要答拜。大夫對自己的家臣，即使他地位低賤，也一定答拜。男女之間也互相答拜。
    readings:
      - {lemma: 見, context: 夫見, pinyin: xiàn}
      - {lemma: 見, context: 士見, pinyin: xiàn}
    variants:
      - lemma: 相荅拜
        kind: textual
        text: 不相荅拜
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記一本作「不相荅拜」，意思正好相反；皇侃認為「不」字是後人加的。
          en: One copy in the Shiwen says that men and women do not return each other’s bows. Huang Kan held that the negative was a later addition.
  - first: 002-9a.2
    last: 002-10a.1
    opening: 國君春田
    translation: '43'
    vernacular: 春天打獵，國君不包圍整片澤地，大夫不捕盡整群野獸，士不捕幼獸、不取鳥蛋。
  - first: 002-10a.2
    last: 002-10a.9
    opening: 歲凶年穀
    translation: '46'
    vernacular: 遇到荒年，穀物歉收，國君用膳不殺牲取肺來祭，馬不餵穀物，國君行車的大道不修整，祭祀不懸掛鐘磬奏樂。大夫不加吃精美的粱米，士飲酒不奏樂。
    readings:
      - {lemma: 縣, pinyin: xuán}
  - first: 002-10a.10
    last: 002-10a.14
    opening: 君無故玉
    translation: '49'
    vernacular: 國君沒有災病喪事，佩玉不離身；大夫沒有這類變故，不撤去懸掛的鐘磬；士沒有這類變故，不撤去琴瑟。
    readings:
      - {lemma: 縣, pinyin: xuán}
  - first: 002-10a.15
    last: 002-10a.19
    opening: 士有獻於
    translation: '52'
    vernacular: 士獻了東西給國君，過些日子國君問他：「你是從哪裡得到那東西的？」士要再拜叩頭，然後回答。
  - first: 002-10a.20
    last: 002-12a.1
    opening: 大夫私行
    translation: '55'
    vernacular: 大夫因私事出境，一定要請示。回來，一定要有禮物獻上。士因私事出境，一定要請示。回來，一定要報告。國君慰勞他，就拜謝；問起他的行程，先下拜再回答。國君要離開本國，勸阻他說：「怎麼能拋下社稷呢！」對大夫，就說：「怎麼能拋下宗廟呢！」對士，就說：「怎麼能拋下祖墳呢！」國君應為社稷而死，大夫應與所率的軍隊共存亡，士應為所奉的命令而死。
    readings:
      - {lemma: 勞, pinyin: lào}
  - first: 002-12a.2
    last: 002-13a.1
    opening: 君天下曰
    translation: '58'
    vernacular: 君臨天下的人稱為「天子」。他接受諸侯朝見，分派官職、授予政事、委任事功時，自稱「予一人」。登上主位主持祭祀，祭宗廟時稱「孝王某」，祭天地等外神時稱「嗣王某」。巡視諸侯國，向當地的鬼神致祭，稱「有天王某甫」。他去世，稱「天王崩」。為他招魂，喊「天子回來吧」。發訃告，稱「天王升天遠去了」。把他供入宗廟，立了神主，稱為「帝」。繼位的天子還沒有除喪，自稱「予小子」。他在喪期中活著這樣稱呼，死了也這樣稱呼。
    readings:
      - {lemma: 假, pinyin: xiá, reason: {zh: 通「遐」, en: 'For 遐: far'}}
  - first: 002-13a.2
    last: 002-13a.7
    opening: 天子有后
    translation: '61'
    vernacular: 天子的內宮有王后，有夫人，有世婦，有嬪，有妻，有妾。
  - first: 002-13a.8
    last: 002-13a.16
    opening: 天子建天
    translation: '64'
    vernacular: 天子設立天官，先設六個以「大」為名的官，就是太宰、太宗、太史、太祝、太士、太卜，掌管六類法典。
    readings:
      - {lemma: 大, context: 大曰, pinyin: tài}
      - {lemma: 大, context: 大宗, pinyin: tài}
      - {lemma: 大, context: 大祝, pinyin: tài}
      - {lemma: 大, context: 大士, pinyin: tài}
      - {lemma: 大, context: 大卜, pinyin: tài}
  - first: 002-13a.17
    last: 002-13a.23
    opening: 天子之五
    translation: '67'
    vernacular: 天子的五官，是司徒、司馬、司空、司士、司寇，掌管五個部門的屬吏。
  - first: 002-13a.24
    last: 002-13a.31
    opening: 天子之六
    translation: '70'
    vernacular: 天子的六府，是司土、司木、司水、司草、司器、司貨，掌管六類物產的徵收。
  - first: 002-13a.32
    last: 002-14a.1
    opening: 天子之六
    translation: '73'
    vernacular: 天子的六工，是土工、金工、石工、木工、皮革工、草工，負責用六種材料製作器物。五官在年終呈報成績，叫做「享」。
  - first: 002-14a.2
    last: 002-14a.13
    opening: 五官之長
    translation: '76'
    vernacular: 五官之長叫做「伯」，是主管一方的人。儐相替他向天子通報時，稱「天子之吏」。他與天子同姓，天子稱他「伯父」；異姓，就稱他「伯舅」。他對諸侯自稱「天子之老」；在封國以外，人們稱他「公」；在他的國內，稱他「君」。
  - first: 002-14a.14
    last: 002-14a.30
    opening: 九州之長
    translation: '79'
    vernacular: 九州各州的諸侯之長，進入天子的王畿稱「牧」。與天子同姓，天子稱他「叔父」，異姓就稱他「叔舅」；在封國以外稱「侯」，在他的國內稱「君」。那些在東夷、北狄、西戎、南蠻的，國土再大也只稱「子」。在國內自稱「不穀」，對外自稱「王老」。各方邊遠的小諸侯，進入天子的王畿稱「某國人」，在封國以外稱「子」，自稱「孤」。
  - first: 002-14a.31
    last: 002-15a.1
    opening: 天子當依
    translation: '82'
    vernacular: 天子背靠屏風站立，諸侯面朝北進見天子，叫做「覲」。天子站在門和屏之間，諸公面朝東，諸侯面朝西，叫做「朝」。
    readings:
      - {lemma: 依, pinyin: yǐ, reason: {zh: 通「扆」, en: 'For 扆: screen'}}
      - {lemma: 見, pinyin: xiàn}
    variants:
      - lemma: 依
        kind: textual
        text: 扆
        witness: jingdian-shiwen
        note:
          zh: 別本作「扆」，是畫有斧紋的屏風；今本的「依」是借字。
          en: Another copy has 扆, the screen painted with axes; the received 依 is a loan for it.
  - first: 002-15a.2
    last: 002-16a.1
    opening: 諸侯未及
    translation: '85'
    vernacular: 諸侯沒到約定的日期就相見，叫做「遇」；在兩國之間的空地相見，叫做「會」。諸侯派大夫去問候別的諸侯，叫做「聘」；用言辭約定互相信守，叫做「誓」；殺牲在神前立約，叫做「盟」。
  - first: 002-16a.2
    last: 002-16a.18
    opening: 諸侯見天
    translation: '88'
    vernacular: 諸侯進見天子，稱「臣某侯某」；同人民說話，自稱「寡人」。在服喪期間，稱「嫡子孤」。主持祭祀，祭宗廟時稱「孝子某侯某」，祭外神時稱「曾孫某侯某」。去世稱「薨」，招魂時喊「某甫回來吧」。下葬以後，嗣君進見天子，叫做「類見」。為先君請求謚號，叫做「類」。諸侯派人出使別的諸侯國，使者自稱「寡君之老」。
    readings:
      - {lemma: 見, context: 侯見, pinyin: xiàn}
      - {lemma: 見, context: 葬見, pinyin: xiàn}
      - {lemma: 見, context: 見言, pinyin: xiàn}
  - first: 002-16a.19
    last: 002-16a.23
    opening: 天子穆穆
    translation: '91'
    vernacular: 天子的儀容深沉肅穆，諸侯的儀容莊重盛大，大夫的儀容整齊有節，士的儀容從容舒展，庶人則步履匆促，不講究容儀。
  - first: 002-16a.24
    last: 002-16a.28
    opening: 天子之妃
    translation: '94'
    vernacular: 天子的配偶叫「后」，諸侯的叫「夫人」，大夫的叫「孺人」，士的叫「婦人」，庶人的叫「妻」。
  - first: 002-16a.29
    last: 002-16a.44
    opening: 公侯有夫
    translation: '97'
    vernacular: 公、侯的內宮有夫人，有世婦，有妻，有妾。夫人在天子面前自稱「老婦」，在別國諸侯面前自稱「寡小君」，在自己的國君面前自稱「小童」。從世婦以下，都自稱「婢子」。子女在父母面前，就稱自己的名。
    variants:
      - lemma: 童
        kind: textual
        text: 僮
        witness: jingdian-shiwen
        note:
          zh: 別本作「僮」，也指年幼無知的人，是夫人的謙稱。
          en: Another copy has 僮, likewise an ignorant child, as the consort’s modest name for herself.
  - first: 002-16a.45
    last: 002-17a.1
    opening: 列國之大
    translation: '100'
    vernacular: 各國的大夫進入天子的王畿，被稱為「某國的士」，自稱「陪臣某」。在別國被稱為「子」，本國的人對外稱他「寡君之老」。出使時自稱名「某」。
    variants:
      - lemma: 使自稱
        kind: textual
        text: 使者自稱
        witness: jingdian-shiwen
        note:
          zh: 別本多一「者」字，主語便是「使者」，而不是說大夫出使的時候。
          en: Another copy adds 者, making the subject “an envoy” rather than a grandee when on a mission.
  - first: 002-17a.2
    last: 002-17a.8
    opening: 天子不言
    translation: '103'
    vernacular: 史書記天子不用「出」字，記諸侯不在他生前稱名。但君子不袒護有惡行的人：諸侯丟失國土，就記他的名；滅掉同姓的國家，也記他的名。
  - first: 002-17a.9
    last: 002-18a.1
    opening: 為人臣之
    translation: '106'
    vernacular: 做臣子的禮是：不當眾揭露國君的過錯來勸諫。勸諫三次仍不聽，就離開他。兒子侍奉父母，勸諫三次仍不聽，就哭泣著跟隨他們。
    readings:
      - {lemma: 號, pinyin: háo}
  - first: 002-18a.2
    last: 002-18a.9
    opening: 君有疾飲
    translation: '109'
    vernacular: 國君有病要服藥，臣子先嘗。父母有病要服藥，兒子先嘗。行醫沒有傳到三代的，不服用他的藥。
  - first: 002-19a.1
    last: 002-19a.1
    opening: 儗人必於
    translation: '112'
    vernacular: 拿人來作比較，一定要在同類的人當中比。
  - first: 002-19a.2
    last: 002-20a.1
    opening: 問天子之
    translation: '115'
    vernacular: 有人問天子的年齡，回答說：「聽說開始穿多少尺長的衣服了。」問國君的年齡，如果已長大，就說「能主持宗廟、社稷的祭事了」；如果還小，就說「還不能主持宗廟、社稷的祭事」。問大夫的兒子，已長大就說「能駕車了」，還小就說「還不能駕車」。問士的兒子，已長大就說「能替賓客傳話了」，還小就說「還不能替賓客傳話」。問庶人的兒子，已長大就說「能背柴了」，還小就說「還不能背柴」。
  - first: 002-20a.2
    last: 002-21a.1
    opening: 問國君之
    translation: '118'
    vernacular: 問國君的財富，就列舉土地以及山林川澤的出產來回答。問大夫的財富，就說：「有邑宰，靠百姓的賦稅生活，祭器和祭服不必向人借。」問士的財富，用車的數目來回答。問庶人的財富，數一數牲畜來回答。
    readings:
      - {lemma: 數, context: 數地, pinyin: shǔ}
      - {lemma: 數, context: 數畜, pinyin: shǔ}
      - {lemma: 畜, pinyin: chù}
  - first: 002-21a.2
    last: 002-22a.1
    opening: 天子祭天
    translation: '121'
    vernacular: 天子祭天地，祭四方，祭山川，祭戶、灶、中霤、門、行五祀，一年之內祭遍。諸侯祭本國所在一方的神。又祭山川，祭五祀，一年之內祭遍。大夫祭五祀，一年之內祭遍。士祭自己的祖先。
  - first: 002-22a.2
    last: 002-24a.1
    opening: 凡祭有其
    translation: '124'
    vernacular: 凡是祭祀，已經廢止的，不敢再舉行；已經舉行的，不敢廢止。不該自己祭的卻去祭，叫做「淫祀」。這種越分的祭祀得不到福佑。天子用毛色純一的牛，諸侯用特別餵肥的牛，大夫用臨時挑選的牛，士用羊和豬。庶子不主持祭祀，要祭一定先稟告宗子。
  - first: 002-24a.2
    last: 002-25a.1
    opening: 凡祭宗廟
    translation: '127'
    vernacular: 祭宗廟的禮，祭品各有美稱：牛叫「一元大武」，即一頭大腳印的牲；豬叫「剛鬣」，即硬鬃；小豬叫「腯肥」，即肥壯；羊叫「柔毛」；雞叫「翰音」，即長鳴；狗叫「羹獻」；野雞叫「疏趾」，即腳趾張開；兔叫「明視」；乾肉叫「尹祭」，即切得方正；乾魚叫「商祭」，即乾濕適度；鮮魚叫「脡祭」，即魚身挺直；水叫「清滌」，酒叫「清酌」，黍叫「薌合」，粱叫「薌萁」，稷叫「明粢」，稻叫「嘉蔬」，韭菜叫「豐本」，鹽叫「鹹鹺」，玉叫「嘉玉」，帛叫「量幣」。
    readings:
      - {lemma: 鮮, pinyin: xiān}
      - {lemma: 萁, pinyin: jī, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 量, pinyin: liàng}
    variants:
      - lemma: 腯
        kind: textual
        text: 豚
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「豚肥」；「腯」是肥壯，作「豚」便與牲名重複。
          en: The Shiwen records 豚 in another copy, which repeats the animal’s name; 腯 means plump.
  - first: 002-25a.2
    last: 002-25a.16
    opening: 天子死曰
    translation: '130'
    vernacular: 天子死叫「崩」，諸侯死叫「薨」，大夫死叫「卒」，士死叫「不祿」，庶人死就叫「死」。死者還在床上叫「尸」，已入棺叫「柩」。飛鳥死叫「降」，四足的獸死叫「漬」。死於敵寇叫「兵」。
  - first: 002-25a.17
    last: 002-26a.1
    opening: 祭王父曰
    translation: '133'
    vernacular: 祭祖父稱「皇祖考」，祭祖母稱「皇祖妣」。祭父親稱「皇考」，祭母親稱「皇妣」。祭丈夫稱「皇辟」。活著稱父、稱母、稱妻，死後稱考、稱妣、稱嬪。高壽而死叫「卒」，短命夭折叫「不祿」。
  - first: 002-26a.2
    last: 002-27a.1
    opening: 天子視不
    translation: '136'
    vernacular: 看天子，目光上不高過衣領，下不低過腰帶；看國君，目光稍低於臉面；看大夫，可以平視；看士，可以看到他左右五步以內。凡是看人，目光高過對方的臉就顯得傲慢，低過腰帶就顯得憂愁，歪著頭斜看就顯得心術不正。
    readings:
      - {lemma: 綏, pinyin: tuǒ, reason: {zh: 通「妥」, en: 'For 妥: to lower'}}
      - {lemma: 敖, pinyin: ào, reason: {zh: 通「傲」, en: 'For 傲: pride'}}
  - first: 002-27a.2
    last: 002-27a.7
    opening: 君命大夫
    translation: '139'
    vernacular: 國君有命令，大夫和士就要研習辦理。在官署就談官署的事，在財庫就談財庫的事，在兵庫就談兵庫的事，在朝廷就談朝廷的事。
  - first: 002-27a.8
    last: 002-27a.16
    opening: 朝言不及
    translation: '142'
    vernacular: 在朝廷上說話，不涉及犬馬玩樂。中止朝事而左顧右盼，不是有別的事，就一定是有別的念頭。所以中止朝事而左顧右盼，君子稱之為鄙陋。在朝廷上說話要合禮，發問要合禮，回答也要依禮。
  - first: 002-27a.17
    last: 002-28a.1
    opening: 大饗不問
    translation: '145'
    vernacular: 舉行大饗的祭禮，不必占卜，祭品也不在定數之外求豐盛。
  - first: 002-28a.2
    last: 002-29a.1
    opening: 凡摯天子
    translation: '148'
    vernacular: 凡是見面禮，天子用香酒，諸侯用圭，卿用羊羔，大夫用雁，士用野雞，庶人用家鴨；兒童把禮物放在地上就退開。在野外或軍中沒有這些禮物，用馬頸下的革帶、射箭的護臂或箭，也可以。婦人的見面禮，是枳椇、榛子、肉乾、加薑桂的乾肉、棗子、栗子。
    readings:
      - {lemma: 匹, pinyin: mù, reason: {zh: 通「鶩」, en: 'For 鶩: duck'}}
    variants:
      - lemma: 摯
        context: 摯天
        kind: textual
        text: 贄
        witness: jingdian-shiwen
        note:
          zh: 別本作「贄」，是見面禮的專用字，今天通行。
          en: Another copy has 贄, the specialized character for a gift of introduction that is usual today.
  - first: 002-29a.2
    last: 002-29a.8
    opening: 納女於天
    translation: '151'
    vernacular: 把女兒嫁給天子，說是「充數為您多生子嗣」；嫁給國君，說是「充數為您備辦酒漿」；嫁給大夫，說是「充數為您灑水掃地」。
