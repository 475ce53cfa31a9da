section: liji-funerals
title: {zh: 喪大記, en: The Greater Record of Mourning}
aliases: [屬纊, Sang Da Ji]
translationSource: corpus/liji/liji022.txt
introduction:
  zh: 本篇按時間先後，記國君、大夫、士從病危、招魂、沐浴、小斂、大斂直到停殯、下葬的全部過程，兼及居喪的飲食與住處。幾乎每一步都分三個等級來說，是了解先秦喪葬器物和身分差別最有系統的材料之一。
  en: 'This chapter follows a death from the sickroom to the grave: calling back the soul, washing and dressing the body, coffining and burial. Nearly every step is given three times, for a ruler, a grandee and an officer, so that the few things common to all stand out.'
anthology: 病人垂危，家人打掃屋子，收起樂器，替他換上新衣，把一縷絲綿放在口鼻前，看是否還有氣息。氣絕之後，有人拿著他的禮服爬上屋頂，朝北方呼喊三聲，盼他的魂回來。喚不回來，才開始辦喪事。孝子從此住進靠牆搭的草棚，睡草墊，枕土塊，早晚只喝一點稀粥；滿一年才吃蔬果，滿兩年才重新吃肉。
corrections:
  - {segment: 022-9a.1, old: 而, new: 則, reason: 'Received reading, as in siku-liji.'}
  - {segment: 022-13a.5, old: 大夫, new: 夫人, reason: 'Received reading, as in siku-liji.'}
  - {segment: 022-20a.4, old: 而, new: 之, reason: 'Received reading, as in siku-liji.'}
  - {segment: 022-21a.10, old: 枕, new: 枕席, reason: Omission; supplied from siku-liji.}
  - {segment: 022-21a.10, old: 席, new: 席，, reason: Punctuation.}
  - {segment: 022-25a.4, old: 公子, new: 公子、眾士, reason: Omission; supplied from siku-liji.}
  - {segment: 023-7a.3, old: 共, new: 其, reason: 'Received reading, as in siku-liji.'}
  - {segment: 023-38a.8, old: 黼, new: 黻, reason: 'Received reading, as in siku-liji.'}
  - {segment: 023-42a.3, old: 祝, new: 柷, reason: 'Received reading, as in siku-liji.'}
retained:
  - {segment: 022-5a.13, text: 捲衣投于前, reason: Edition difference; the sense is the same with 卷.}
translationCorrections:
  - {line: 37, old: the step's and, new: the steps and, reason: Transcription error.}
  - {line: 112, old: who received. the, new: who received the, reason: Transcription error.}
  - {line: 208, old: with their. backs, new: with their backs, reason: Transcription error.}
  - {line: 208, old: a drum. in, new: a drum in, reason: Transcription error.}
  - {line: 55, old: and wag a man, new: and was a man, reason: Transcription error.}
paragraphs:
  - first: 022-1a.3
    last: 022-3a.1
    opening: 疾病外內
    translation: '4'
    vernacular: 病情危重時，屋子內外都要打掃乾淨。國君、大夫撤去懸掛的鐘磬，士收起琴瑟。病人頭朝東，躺在室內北牆下。撤去床，把他放到地上。脫下他貼身的舊衣，換上新衣，四肢各由一人扶著。家中男女都改換服裝。把新絲綿放在他的口鼻上，等著看是否斷氣。男子不死在婦人的手裡，婦人不死在男子的手裡。
    readings:
      - {lemma: 縣, pinyin: xuán}
      - {lemma: 屬, pinyin: zhǔ}
  - first: 022-3a.2
    last: 022-4a.1
    opening: 君夫人卒
    translation: '7'
    vernacular: 國君和夫人應死在正寢，大夫和他的正妻也死在正寢；卿的妻子如果還沒有受冊命，就死在內室，然後把遺體移到正寢。士和士的妻子都死在正寢。
    readings:
      - {lemma: 適, pinyin: dí}
  - first: 022-4a.2
    last: 022-5a.20
    opening: 復有林麓
    translation: '10'
    vernacular: 為國君招魂，境內有山林，就由管山林的虞人架梯子；沒有山林，就由管樂器架的狄人架梯子。由近侍小臣招魂，招魂的人穿朝服。招魂用的衣服，國君用袞服，夫人用屈狄；大夫用黑衣紅裳，大夫的妻子用襢衣；士用爵弁服，士的妻子用稅衣。招魂的人都從東邊的屋翼上去，走到屋頂正中，踩著屋脊，面向北呼喊三聲，把衣服捲起來投到屋前，由管衣服的人接住，自己從西北邊的屋翼下來。如果是在別國作客而死，住在公館就招魂，住在私人家裡就不招魂；如果死在野外，就登上他所乘車子的左輪軸頭招魂。
    readings:
      - {lemma: 卷, pinyin: gǔn, reason: {zh: 通「袞」, en: 'For 袞: dragon robe'}}
      - {lemma: 屈, pinyin: què, reason: {zh: 通「闕」, en: 'For 闕: cut-out'}}
      - {lemma: 稅, pinyin: tuàn, reason: {zh: 通「褖」, en: 'For 褖: black robe'}}
      - {lemma: 號, pinyin: háo}
      - {lemma: 捲, pinyin: juǎn}
      - {lemma: 乘, pinyin: shèng}
    variants:
      - lemma: 卷
        kind: textual
        text: 衮
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「衮」，直接寫出天子、上公的龍紋禮服。
          en: The Shiwen records 衮, the ordinary graph for the dragon robe.
  - first: 022-5a.21
    last: 022-6a.1
    opening: 復衣不以
    translation: '13'
    vernacular: 招魂用過的衣服，不拿來給死者穿，也不用來入斂。為婦人招魂，不用她出嫁時的禮服。凡是招魂，男子喊他的名，婦人喊她的字。只有哭是在招魂之前，招過魂以後才辦理喪事。
    readings:
      - {lemma: 衣, context: 衣尸, pinyin: yì}
  - first: 022-6a.2
    last: 022-6a.5
    opening: 始卒主人
    translation: '16'
    vernacular: 人剛斷氣的時候，孝子嗚咽悲啼，兄弟放聲痛哭，婦人一邊哭一邊頓足。
  - first: 022-6a.6
    last: 022-7a.1
    opening: 既正尸子
    translation: '19'
    vernacular: 國君的遺體安放端正以後，嗣子坐在東邊，卿、大夫、伯叔父、兄弟和眾子孫站在東邊，辦事的官員和眾士在堂下哭，面向北；夫人坐在西邊，宮內受過冊命的婦人、姑母、姊妹和女兒孫女站在西邊，卿大夫的妻子率領異姓的女眷在堂上哭，面向北。
  - first: 022-7a.2
    last: 022-8a.1
    opening: 大夫之喪
    translation: '22'
    vernacular: 大夫的喪禮，主人坐在東邊，主婦坐在西邊，親屬中受過爵命的男女就坐著，沒有爵命的都站著。士的喪禮，主人、伯叔父、兄弟和眾子孫都坐在東邊，主婦、姑母、姊妹和女兒孫女都坐在西邊。凡是在室內對著遺體哭，主人都用雙手捧著蓋屍的被子哭。
  - first: 022-8a.2
    last: 022-9a.1
    opening: 君之喪未
    translation: '25'
    vernacular: 國君的喪禮，還沒有小斂時，主人要為寄居本國的失國之君和別國來的貴賓出來迎接；大夫的喪禮，還沒有小斂時，要為國君派來的使者出來迎接；士的喪禮，大夫來弔唁，只要不是正在小斂，就出來迎接。
    readings:
      - {lemma: 為, context: 為寄, pinyin: wèi}
      - {lemma: 為, context: 為君, pinyin: wèi}
  - first: 022-9a.2
    last: 022-10a.1
    opening: 凡主人之
    translation: '28'
    vernacular: 凡是主人出來迎賓，都光著腳，把衣襟下襬掖在腰帶裡，捶著胸口，從西階下堂。嗣君向寄居的國君和別國的貴賓，就著他們所站的位置拜謝；大夫對於國君的使者，要到寢門外迎接，使者登堂傳達君命，主人在堂下拜謝；士對於親自來弔唁的大夫，就和他一同哭，但不到門外迎接。
  - first: 022-10a.2
    last: 022-11a.1
    opening: 夫人為寄
    translation: '31'
    vernacular: 國君的夫人要為寄居之君的夫人出房迎接，大夫的妻子要為國君夫人的使者出房迎接，士的妻子只要不是正在小斂，就要為大夫的妻子出房迎接。
    readings:
      - {lemma: 為, context: 為寄, pinyin: wèi}
      - {lemma: 為, context: 為夫, pinyin: wèi}
      - {lemma: 為, context: 為命, pinyin: wèi}
  - first: 022-11a.2
    last: 022-12a.1
    opening: 小斂主人
    translation: '34'
    vernacular: 小斂時，主人在室門內就位，主婦面向東，於是開始給死者裹衣。斂畢，主人伏在遺體上哭，起來頓足，主婦也是這樣。主人袒露左臂，除去事親時戴的垂髮，用麻束起頭髮；婦人在房中梳成喪髻，繫上麻帶。
    readings:
      - {lemma: 馮, pinyin: píng}
      - {lemma: 說, pinyin: tuō}
  - first: 022-12a.2
    last: 022-13a.1
    opening: 徹帷男女
    translation: '37'
    vernacular: 撤去帷幕，男女親屬捧著遺體，安放到堂上，然後主人下堂拜謝賓客。
    readings:
      - {lemma: 奉, pinyin: pěng}
    variants:
      - lemma: 夷
        kind: textual
        text: 侇
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「侇」，是陳放遺體的專字；又有一本沒有這個字。
          en: The Shiwen records 侇, a special graph for laying out a corpse, and another copy that omits the word.
  - first: 022-13a.2
    last: 022-13a.9
    opening: 君拜寄公
    translation: '40'
    vernacular: 嗣君拜謝寄居的國君和別國的貴賓；大夫、士對來弔的卿大夫，到各人的位置前一一拜謝，對士則朝著他們總共拜三次；夫人也在堂上拜謝寄居之君的夫人；卿大夫的妻子、士的妻子，在堂上對受過冊命的婦人一一拜謝，對其餘女賓只總拜一下。
  - first: 022-13a.10
    last: 022-14a.1
    opening: 主人即位
    translation: '43'
    vernacular: 主人回到東階下的位置，穿好衣袖，繫上腰絰，戴上首絰，然後頓足。如果是母親的喪事，就位時改用布巾束髮，然後設奠。來弔唁的人掩好皮裘外面的上衣，在冠圈上加麻絰，腰間也繫麻帶，和主人輪流頓足。
    readings:
      - {lemma: 免, pinyin: wèn}
      - {lemma: 拾, pinyin: jié}
  - first: 022-14a.2
    last: 022-15a.1
    opening: 君喪虞人
    translation: '46'
    vernacular: 國君的喪禮，虞人提供木柴和舀水的角勺，狄人提供漏壺，雍人提供燒水的鼎，司馬把漏壺懸掛起來計時，於是官員們按時輪班號哭；大夫的喪禮，由屬官輪班號哭，但不掛漏壺；士的喪禮，由親屬輪班號哭，不用屬官。國君的堂上點兩支火炬，堂下兩支；大夫堂上一支，堂下兩支；士堂上一支，堂下一支。
    readings:
      - {lemma: 縣, context: 縣之, pinyin: xuán}
      - {lemma: 縣, context: 縣壺, pinyin: xuán}
  - first: 022-16a.1
    last: 022-16a.1
    opening: 賓出徹帷
    translation: '49'
    vernacular: 賓客出去以後，就撤去堂上的帷幕。
  - first: 022-16a.2
    last: 022-17a.1
    opening: 哭尸于堂
    translation: '52'
    vernacular: 在堂上對著遺體哭的時候，主人在東邊，從外地奔喪回來的人在西邊，婦人們就移到北邊，面向南。
    variants:
      - lemma: 西
        kind: textual
        text: 南
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「南」，奔喪者的位置便在南邊，不與主人東西相對。
          en: The Kaowen’s old copy has 南, placing those who arrive from afar on the south instead of opposite the chief mourner.
  - first: 022-17a.2
    last: 022-18a.1
    opening: 婦人迎客
    translation: '55'
    vernacular: 婦人迎送客人不下堂，即使下堂也不哭；男子走出寢門見人時不哭。如果沒有女主人，就由男主人在寢門內拜謝女賓；如果沒有男主人，就由女主人在東階下拜謝男賓。孝子年幼，就讓人用喪服裹著抱住他，替他拜謝；繼承人不在家，他若有爵位，代理的人就向賓客說明原因，他若沒有爵位，就由別人替他拜謝。他在國境之內，就等他回來；在國境之外，先入殯、下葬也是可以的。喪事可以沒有繼承人，卻不能沒有主持的人。
    readings:
      - {lemma: 為, context: 之人為, pinyin: wèi}
      - {lemma: 為, context: 者人為, pinyin: wèi}
  - first: 022-18a.2
    last: 022-19a.1
    opening: 君之喪三
    translation: '58'
    vernacular: 國君的喪禮：死後第三天，嗣子和夫人開始持喪杖；第五天入殯以後，把喪杖授給大夫和世婦。嗣子和大夫在寢門之外拄杖，進了寢門就提起來不讓它著地；夫人和世婦在自己守喪的地方拄杖，到堂上就位時就讓別人拿著。嗣子接受天子的命令時要放下喪杖，接受別國國君的命令時提起喪杖，聽取占卜和祭祀時向尸行禮，也要放下喪杖。大夫在嗣君面前要提起喪杖，和其他大夫在一起就可以拄杖。
  - first: 022-19a.2
    last: 022-20a.1
    opening: 大夫之喪
    translation: '61'
    vernacular: 大夫的喪禮：第三天早晨入殯以後，主人、主婦和家臣之長都持喪杖。繼位的大夫接受國君的命令時要放下喪杖，接受別的大夫的命令時提起喪杖；卿大夫的妻子接受國君夫人的命令時要放下喪杖，接受世婦的命令時把喪杖交給別人拿著。
    readings:
      - {lemma: 朝, pinyin: zhāo}
      - {lemma: 為, context: 為夫, pinyin: wèi}
      - {lemma: 為, context: 為世, pinyin: wèi}
  - first: 022-20a.2
    last: 022-20a.8
    opening: 士之喪二
    translation: '64'
    vernacular: 士的喪禮：死後過兩天入殯，第三天早晨，主人持喪杖，婦人也都持喪杖。接受國君和夫人的命令時，禮節和大夫一樣；接受大夫和世婦的命令時，禮節也和大夫一樣。
    readings:
      - {lemma: 朝, pinyin: zhāo}
  - first: 022-20a.9
    last: 022-21a.1
    opening: 子皆杖不
    translation: '67'
    vernacular: 眾庶子都持喪杖，但不拿著它就哭位。大夫、士在停殯期間哭，可以拄杖；啟殯後對著靈柩哭，就提起喪杖。除喪時丟棄喪杖，要把它折斷，扔在隱蔽的地方。
  - first: 022-21a.2
    last: 022-22a.1
    opening: 君設大盤
    translation: '79'
    vernacular: 為國君設大盤，裡面放上冰；為大夫設夷盤，裡面放上冰；士用兩個瓦盤並排，不放冰。盤上架床，露出竹編的床板，床上有枕頭。飯含用一張床，穿衣用一張床，把遺體移到堂上又用一張床，都有枕頭和席子，這在國君、大夫、士是一樣的。
    readings:
      - {lemma: 襢, pinyin: tǎn, reason: {zh: 通「袒」, en: 'For 袒: bare'}}
      - {lemma: 含, pinyin: hàn}
  - first: 022-22a.2
    last: 022-23a.1
    opening: 始死遷尸
    translation: '70'
    vernacular: 人剛死，就把遺體移到床上，用大斂的被子蓋住，脫去死時穿的衣服，小臣用角質的匙撐開他的牙齒，用平日憑靠的小几固定他的雙腳，這在國君、大夫、士是一樣的。
  - first: 022-23a.2
    last: 022-24a.1
    opening: 管人汲不
    translation: '73'
    vernacular: 管館舍的人打水，不解下井繩，把它盤繞在手上，走到臺階頂端而不上堂，把水交給侍者；侍者進去給死者洗身：四名小臣舉起被子遮著，兩名侍者擦洗，用盆盛水，用勺澆水，用細葛巾擦洗，用浴衣拭乾，和生前一樣；小臣替他剪腳趾甲，洗剩的水倒進階下挖好的坑裡。如果是母親去世，就由女侍舉起被子，給她洗身。
    readings:
      - {lemma: 說, pinyin: tuō}
    variants:
      - lemma: 絺
        kind: textual
        text: 綌
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記一本作「綌」，洗身用的就成了粗葛巾，而不是細葛巾。
          en: One copy in the Shiwen has 綌, making the washcloth coarse kudzu instead of fine.
  - first: 022-24a.2
    last: 022-25a.1
    opening: 管人汲授
    translation: '76'
    vernacular: 管館舍的人打水，交給侍者，侍者在堂上淘米，取米水來洗頭。國君用淘粱的水，大夫用淘稷的水，士也用淘粱的水。甸人在西牆下壘起土灶，陶人拿出掛在重木上的瓦鬲，管館舍的人接過米水，就放上去燒，甸人取來從正寢西北角隱蔽處拆下的木料，用來燒火。管館舍的人把熱米水交給侍者，於是給死者洗頭；洗頭用瓦盤，拭乾用布巾，和生前一樣，小臣替他剪手指甲、修鬍鬚，洗過的髒水倒進坑裡。
    readings:
      - {lemma: 差, pinyin: cuō, reason: {zh: 通「搓」, en: 'For 搓: to rub clean'}}
      - {lemma: 重, pinyin: chóng}
      - {lemma: 鬲, pinyin: lì}
      - {lemma: 濡, pinyin: nuán, reason: {zh: 洗髮用過的水, en: Water used for washing the hair}}
      - {lemma: 濯, pinyin: zhào, reason: {zh: 洗浴用過的水, en: Water used for washing}}
    variants:
      - lemma: 厞
        kind: textual
        text: 扉
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記舊本作「扉」，拆來燒火的就是門扇，而不是屋角隱蔽處的木料。
          en: The Shiwen says older copies had 扉, so that the firewood comes from a door leaf instead of a hidden corner of the roof.
  - first: 022-25a.2
    last: 022-26a.1
    opening: 君之喪子
    translation: '82'
    vernacular: 國君的喪禮，嗣子、大夫、眾公子和眾士都三天不吃東西。三天以後，嗣子、大夫、眾公子和眾士喝粥，供給的米糧是早上一把米，傍晚一把米，想吃就吃，不限頓數；士可以吃粗飯、喝清水，不限頓數；夫人、世婦和眾妾都吃粗飯、喝清水，不限頓數。
    readings:
      - {lemma: 朝, pinyin: zhāo}
      - {lemma: 莫, pinyin: mù}
  - first: 022-26a.2
    last: 022-27a.1
    opening: 大夫之喪
    translation: '85'
    vernacular: 大夫的喪禮，主人、家臣之長和眾子孫都喝粥；其餘家臣吃粗飯、喝清水；妻妾也吃粗飯、喝清水。士的喪禮也是這樣。
  - first: 022-27a.2
    last: 022-29a.1
    opening: 既葬主人
    translation: '88'
    vernacular: 下葬以後，主人吃粗飯、喝清水，不吃蔬菜水果；婦人也是這樣，這在國君、大夫、士是一樣的。小祥以後才吃蔬菜水果，大祥以後才吃肉。用碗喝粥，不必洗手；從竹筐裡抓飯吃，就要洗手。吃蔬菜可以用醋和醬；開始吃肉時，先吃乾肉；開始喝酒時，先喝甜酒。
    readings:
      - {lemma: 盛, pinyin: chéng}
    variants:
      - lemma: 篹
        kind: textual
        text: 匴
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「匴」，指盛飯的竹筐。
          en: The Shiwen records 匴, a bamboo basket for rice.
  - first: 022-29a.2
    last: 022-30a.1
    opening: 期之喪三
    translation: '91'
    vernacular: 服一年之喪，起初三頓不吃；以後的飲食是吃粗飯、喝清水，不吃蔬菜水果，三個月下葬以後，可以吃肉喝酒。一年之喪而直到喪期結束都不吃肉、不喝酒的，是父親在世時為母親服喪，以及為妻子服喪。服九個月的喪，飲食和一年之喪相同，葬後吃肉喝酒，但不和別人一起作樂。
    readings:
      - {lemma: 期, context: 期終, pinyin: jī}
      - {lemma: 為, context: 為母, pinyin: wèi}
      - {lemma: 為, context: 為妻, pinyin: wèi}
      - {lemma: 樂, pinyin: lè}
  - first: 022-30a.2
    last: 022-31a.1
    opening: 五月三月
    translation: '94'
    vernacular: 服五個月、三個月的喪，起初一頓不吃或兩頓不吃就可以了。到下葬之前，可以吃肉喝酒，但不和別人一起作樂。為叔母、伯母、舊日的主君和宗子服喪，可以吃肉喝酒。喝不下粥的人，配些菜羹是可以的；有病的人，吃肉喝酒也是可以的。五十歲的人不必做足居喪的禮節，七十歲的人只要把喪服穿在身上就行了。
    readings:
      - {lemma: 比, pinyin: bì}
      - {lemma: 樂, pinyin: lè}
  - first: 022-31a.2
    last: 022-32a.1
    opening: 既葬若君
    translation: '97'
    vernacular: 下葬以後，如果國君賜給食物，就吃；大夫或父親的朋友給食物，也就吃了。不必避開精米和肉，但如果有酒或甜酒，就要推辭。
    readings:
      - {lemma: 食, context: 君食, pinyin: sì}
      - {lemma: 食, context: 友食, pinyin: sì}
  - first: 022-32a.2
    last: 022-33a.14
    opening: 小斂於戶
    translation: '100'
    vernacular: 小斂在室門內進行，大斂在東階上進行。國君用細竹席，大夫用蒲席，士用葦席。小斂用來捆束的布帶，直的一條，橫的三條。國君用錦被，大夫用白絹被，士用黑布被，都是一條。衣服用十九套，國君的陳列在東牆以東；大夫、士的陳列在房中；都是衣領朝西，以北邊為上位，布帶和單被不算在套數之內。
    readings:
      - {lemma: 絞, context: 絞縮, pinyin: xiáo}
      - {lemma: 稱, pinyin: chèn}
      - {lemma: 絞, context: 絞紟, pinyin: xiáo}
      - {lemma: 紟, pinyin: jìn}
  - first: 023-1a.3
    last: 023-2a.1
    opening: 大斂布絞
    translation: '103'
    vernacular: 大斂用來捆束的布帶，直的三條，橫的五條，還有一條布單被、兩條被子，這在國君、大夫、士是一樣的。國君的斂衣陳列在庭中，共一百套，衣領朝北，以西邊為上位；大夫的陳列在東牆以東，共五十套，衣領朝西，以南邊為上位；士的也陳列在東牆以東，共三十套，衣領朝西，以南邊為上位。布帶和單被用的布和朝服一樣細，布帶是一幅布分成三條，末端不再撕開；單被用五幅布縫成，沒有標示被頭的絲帶。
    readings:
      - {lemma: 絞, context: 絞縮, pinyin: xiáo}
      - {lemma: 紟, context: 紟二, pinyin: jìn}
      - {lemma: 稱, context: 稱北, pinyin: chèn}
      - {lemma: 稱, context: 五十稱, pinyin: chèn}
      - {lemma: 稱, context: 三十稱, pinyin: chèn}
      - {lemma: 絞, context: 絞紟, pinyin: xiáo}
      - {lemma: 紟, context: 紟如, pinyin: jìn}
      - {lemma: 絞, context: 絞一, pinyin: xiáo}
      - {lemma: 辟, pinyin: bò, reason: {zh: 通「擘」, en: 'For 擘: to split'}}
      - {lemma: 紟, context: 紟五, pinyin: jìn}
  - first: 023-2a.2
    last: 023-3a.1
    opening: 小斂之衣
    translation: '106'
    vernacular: 小斂所用的衣服，其中祭服不能倒著放。國君小斂不用別人贈送的衣服，大夫、士要先把自家的祭服用完；親戚送的衣服，收下來，但不拿去陳列。小斂，國君、大夫、士都用絮了絲綿的衣服和被子；大斂，國君、大夫、士所用的祭服不限數目，國君用夾衣、夾被，大夫、士仍和小斂一樣。
    readings:
      - {lemma: 褶, context: 褶衣, pinyin: dié}
      - {lemma: 褶, context: 褶衾, pinyin: dié}
  - first: 023-3a.2
    last: 023-4a.1
    opening: 袍必有表
    translation: '109'
    vernacular: 袍子外面一定要有罩衣，不能單用；有上衣一定要有下裳，這才叫做一套。
    readings:
      - {lemma: 稱, pinyin: chèn}
  - first: 023-4a.2
    last: 023-5a.1
    opening: 凡陳衣者
    translation: '112'
    vernacular: 凡是陳列斂衣，都裝在箱子裡，取衣服也用箱子，上下堂都走西階。凡是陳列的衣服，都要展開而不捲折，不是正色的衣服不列入，細葛、粗葛和苧麻做的衣服也不列入。
  - first: 023-5a.2
    last: 023-6a.1
    opening: 凡斂者袒
    translation: '115'
    vernacular: 凡是給死者裹衣的人都袒露左臂，搬移遺體的人則把衣服穿好。國君的喪禮，由大祝動手裝斂，眾祝協助他；大夫的喪禮，大祝在旁監臨，眾祝動手裝斂；士的喪禮，祝在旁監臨，由士動手裝斂。
    readings:
      - {lemma: 大, context: 大胥是, pinyin: tài}
      - {lemma: 胥, context: 大胥是, pinyin: zhù, reason: {zh: 通「祝」, en: 'For 祝: invocator'}}
      - {lemma: 胥, context: 胥佐, pinyin: zhù, reason: {zh: 通「祝」, en: 'For 祝: invocator'}}
      - {lemma: 大, context: 大胥侍, pinyin: tài}
      - {lemma: 胥, context: 胥侍, pinyin: zhù, reason: {zh: 通「祝」, en: 'For 祝: invocator'}}
      - {lemma: 胥, context: 眾胥是, pinyin: zhù, reason: {zh: 通「祝」, en: 'For 祝: invocator'}}
      - {lemma: 胥, context: 胥為, pinyin: zhù, reason: {zh: 通「祝」, en: 'For 祝: invocator'}}
  - first: 023-6a.2
    last: 023-7a.1
    opening: 小斂大斂
    translation: '118'
    vernacular: 小斂、大斂，祭服都不能倒著放，衣襟都向左掩，捆束的布帶打死結，不打活扣。
    readings:
      - {lemma: 絞, pinyin: xiáo}
  - first: 023-7a.2
    last: 023-8a.1
    opening: 斂者既斂
    translation: '121'
    vernacular: 裝斂的人斂完以後一定要哭。士曾和死者共事的，就參加裝斂，參加了裝斂，就要為他停食一頓。裝斂的人一共是六個。
    readings:
      - {lemma: 與, pinyin: yù}
      - {lemma: 為, pinyin: wèi}
  - first: 023-8a.2
    last: 023-9a.1
    opening: 君錦冒黼
    translation: '124'
    vernacular: 套屍的袋子，國君的上半截用織錦，下半截畫斧形花紋，旁邊綴七對帶子；大夫的上半截用黑帛，下半截畫斧形花紋，旁邊綴五對帶子；士的上半截用黑布，下半截用紅色，旁邊綴三對帶子。凡是套屍袋，上半截的長度與手相齊，下半截長三尺；從小斂以後改用夷衾覆蓋，夷衾也分上下兩截，裁製的式樣和套屍袋一樣。
    readings:
      - {lemma: 殺, context: 殺綴旁七, pinyin: shài}
      - {lemma: 殺, context: 殺綴旁五, pinyin: shài}
      - {lemma: 殺, context: 赬殺, pinyin: shài}
      - {lemma: 長, pinyin: cháng}
      - {lemma: 殺, context: 殺三, pinyin: shài}
      - {lemma: 殺, context: 殺之, pinyin: shài}
  - first: 023-9a.2
    last: 023-10a.1
    opening: 君將大斂
    translation: '127'
    vernacular: 國君將要大斂時，嗣子戴著加麻絰的弁，在東牆南端就位；卿大夫在堂的南沿、楹柱以西就位，面向北，以東邊為上位；伯叔父和兄弟在堂下，面向北；夫人和受過冊命的婦人在遺體西邊，面向東；異姓的女眷在房中，面向南。小臣鋪好席子，商祝鋪上布帶、單被、被子和衣服，士在盤上洗手，然後把遺體抬到鋪好的斂衣上。斂畢，宰向嗣子報告，嗣子伏在遺體上哭，起來頓足，夫人面向東，也是這樣。
    readings:
      - {lemma: 絞, pinyin: xiáo}
      - {lemma: 紟, pinyin: jìn}
      - {lemma: 馮, pinyin: píng}
  - first: 023-10a.2
    last: 023-11a.1
    opening: 大夫之喪
    translation: '130'
    vernacular: 大夫的喪禮，將要大斂，已經鋪好布帶、單被、被子和衣服，國君來了，主人出去迎接，先進門站在右邊；隨行的巫停在門外，國君用菜祭門神，祝先進門登堂；國君在東牆南端就位，卿大夫在堂的南沿、楹柱以西就位，面向北，以東邊為上位；主人在房外面向南，主婦在遺體西邊面向東。把遺體移上斂衣，斂畢，宰報告，主人下堂，在堂下面向北站著；國君撫摸遺體，主人下拜，叩頭觸地；國君下堂，讓主人登堂伏屍而哭，又命主婦伏屍而哭。
    readings:
      - {lemma: 絞, pinyin: xiáo}
      - {lemma: 紟, pinyin: jìn}
      - {lemma: 馮, context: 人馮, pinyin: píng}
      - {lemma: 馮, context: 婦馮, pinyin: píng}
  - first: 023-11a.2
    last: 023-12a.1
    opening: 士之喪將
    translation: '133'
    vernacular: 士的喪禮，將要大斂時，國君不到場，其餘的禮節和大夫一樣。
  - first: 023-12a.2
    last: 023-13a.1
    opening: 鋪絞紟踊
    translation: '136'
    vernacular: 鋪布帶和單被時，孝子要頓足；鋪被子時頓足，鋪衣服時頓足，搬移遺體時頓足，裹上衣服時頓足，裹上被子時頓足，包上單被、捆緊布帶時也頓足。
    readings:
      - {lemma: 絞, context: 鋪絞, pinyin: xiáo}
      - {lemma: 紟, context: 紟踊鋪, pinyin: jìn}
      - {lemma: 絞, context: 斂絞, pinyin: xiáo}
      - {lemma: 紟, context: 斂絞紟, pinyin: jìn}
  - first: 023-13a.2
    last: 023-14a.1
    opening: 君撫大夫
    translation: '139'
    vernacular: 國君撫摸大夫的遺體，也撫摸宮內命婦的遺體；大夫撫摸家臣之長的遺體，也撫摸隨妻陪嫁的姪女和妹妹的遺體。國君、大夫對父、母、妻子、長子，要伏屍而哭，對庶子不這樣；士對父、母、妻子、長子、庶子，都伏屍而哭；庶子自己有兒子的，父母就不伏在他的遺體上哭。凡是伏屍而哭，死者的父母在先，妻子兒女在後。國君對臣子是用手撫按，父母對兒子是抓住他的衣服，兒子對父母是伏在胸前，媳婦對公婆是捧著衣服，公婆對媳婦是用手撫按，妻子對丈夫是輕輕牽住衣服，丈夫對妻子、對兄弟是抓住衣服。伏屍的時候，要避開國君撫摸過的地方。凡是伏屍而哭，起身後一定要頓足。
    readings:
      - {lemma: 馮, context: 夫馮, pinyin: píng}
      - {lemma: 馮, context: 馮庶, pinyin: píng}
      - {lemma: 馮, context: 士馮, pinyin: píng}
      - {lemma: 馮, context: 馮其, pinyin: píng}
      - {lemma: 馮, context: 馮尸者, pinyin: píng}
      - {lemma: 馮, context: 馮之, pinyin: píng}
      - {lemma: 奉, pinyin: pěng}
      - {lemma: 馮, context: 之馮, pinyin: píng}
      - {lemma: 馮, context: 馮尸興, pinyin: píng}
  - first: 023-14a.2
    last: 023-17a.1
    opening: 父母之喪
    translation: '142'
    vernacular: 為父母守喪，住在靠牆斜搭的草棚裡，棚上不塗泥，睡草墊，枕土塊，和喪事無關的話不說。國君的草棚，外面用帷幕圍起來，大夫、士的就敞露著。下葬以後，把棚簷用柱子撐高，在不顯眼的裡面塗上泥。這時國君、大夫、士的草棚都可以圍起來。凡不是嫡子的人，從下葬以前起，就在隱蔽的地方搭草棚。
    readings:
      - {lemma: 枕, pinyin: zhèn}
      - {lemma: 襢, pinyin: tǎn, reason: {zh: 通「袒」, en: 'For 袒: bare'}}
      - {lemma: 柱, pinyin: zhǔ, reason: {zh: 通「拄」, en: 'For 拄: to prop up'}}
  - first: 023-17a.2
    last: 023-18a.1
    opening: 既葬與人
    translation: '145'
    vernacular: 下葬以後，和別人站在一起時：國君可以談天子的事，不談本國的事；大夫、士可以談國君的事，不談自家的事。
  - first: 023-18a.2
    last: 023-19a.1
    opening: 君既葬王
    translation: '148'
    vernacular: 國君下葬以後，天子的政令就可以下達到這個國家，卒哭以後，嗣君就要為天子辦事；大夫、士下葬以後，國君的政令就可以下達到他家，卒哭以後，就戴著加麻絰的弁，繫著喪帶，遇到征戰的事也不能逃避。
  - first: 023-19a.2
    last: 023-20a.3
    opening: 既練居堊
    translation: '151'
    vernacular: 小祥以後，搬進不加塗飾的堊室，不和別人同住。這時國君可以謀劃國政，大夫、士可以謀劃家事。大祥以後，把地面整治成黑色，把牆壁塗白。大祥以後，中門之外就沒有哭的人了；禫祭以後，門內也沒有哭的人了，因為已經可以奏樂。禫祭以後可以讓妻妾侍寢，吉祭以後才回到平日的寢室。
  - first: 023-20a.4
    last: 023-21a.1
    opening: 期居廬終
    translation: '154'
    vernacular: 服一年之喪而住草棚，整個喪期都不和妻妾同房的，是父親在世時為母親服喪，以及為妻子服喪；其他服齊衰一年的，服大功九個月的，都是三個月不和妻妾同房。婦人守喪不住草棚，不睡草墊。已嫁的女子為父母守喪，小祥以後回夫家；為娘家親屬服一年或九個月的喪，下葬以後就回夫家。
    readings:
      - {lemma: 期, context: 期居, pinyin: jī}
      - {lemma: 為, context: 為母, pinyin: wèi}
      - {lemma: 為, context: 為妻, pinyin: wèi}
      - {lemma: 期, context: 期者, pinyin: jī}
      - {lemma: 期, context: 期九, pinyin: jī}
  - first: 023-21a.2
    last: 023-22a.1
    opening: 公之喪大
    translation: '157'
    vernacular: 為有封地的主君守喪，他屬下的大夫要等到小祥才回家，士在卒哭以後就回家。
  - first: 023-22a.2
    last: 023-23a.1
    opening: 大夫士父
    translation: '160'
    vernacular: 身為庶子的大夫、士，為父母守喪，小祥以後就回自己家。每逢初一和忌日，再回到嫡長子家裡去哭。為伯叔父、兄弟守喪，卒哭以後就回家。
  - first: 023-23a.2
    last: 023-24a.1
    opening: 父不次於
    translation: '163'
    vernacular: 父親不在兒子家裡設守喪的住處，哥哥不在弟弟家裡設守喪的住處。
  - first: 023-24a.2
    last: 023-25a.16
    opening: 君於大夫
    translation: '166'
    vernacular: 國君對於大夫和世婦，在大斂時親臨；如果特加恩賜，就在小斂時親臨。對於大夫的妻子，棺材加蓋以後國君才到。對於士，入殯以後才去；如果特加恩賜，就在大斂時親臨。夫人對於世婦，在大斂時親臨；如果特加恩賜，就在小斂時親臨。對於眾妾，特加恩賜，才在大斂時親臨。對於大夫和大夫的妻子，入殯以後才去。
    readings:
      - {lemma: 為, context: 為之賜則, pinyin: wèi}
      - {lemma: 為, context: 往為, pinyin: wèi}
      - {lemma: 為, context: 為之賜小, pinyin: wèi}
      - {lemma: 為, context: 妻為, pinyin: wèi}
  - first: 023-25a.17
    last: 023-26a.1
    opening: 大夫士既
    translation: '169'
    vernacular: 大夫、士已經入殯，國君要去弔唁，先派人通知，主人就備好豐盛的奠品，在門外等候。望見國君的馬頭，就先進門站在右邊；巫停在門外，由祝代替他在前引導，國君在門內用菜祭門神。祝先從東階登堂，背靠著牆，面向南。國君在東階上就位。兩名小臣持戈站在他前面，兩名站在後面。贊禮的人上前，主人下拜，叩頭觸地。國君說了慰問的話，看著祝的示意頓足，主人也跟著頓足。
  - first: 023-26a.2
    last: 023-26a.10
    opening: 大夫則奠
    translation: '172'
    vernacular: 如果喪家是大夫，這時就可以設奠；如果是士，就要先出去在門外等候，國君命他回去設奠，他才回去設奠。奠畢，主人先到門外等候，國君離去，主人在門外相送，下拜，叩頭觸地。
  - first: 023-26a.11
    last: 023-28a.1
    opening: 君於大夫
    translation: '175'
    vernacular: 國君對於大夫，生病時探問三次；停殯期間，去弔唁三次；士生病，探問一次；停殯期間，去弔唁一次。國君來弔唁時，主人要重新換上入殯時尚未成服的裝束。
  - first: 023-28a.2
    last: 023-29a.1
    opening: 夫人弔於
    translation: '178'
    vernacular: 國君的夫人到大夫、士家弔唁，主人到門外迎接，望見馬頭，就先進門站在右邊。夫人進門，登堂就位。主婦從西階下來，在堂下下拜，叩頭觸地。夫人看著太子的示意頓足。設奠和國君來弔時的禮節一樣。夫人離去，主婦送到門內，下拜，叩頭觸地；主人送到大門之外，不下拜。
  - first: 023-29a.2
    last: 023-30a.1
    opening: 大夫君不
    translation: '181'
    vernacular: 大夫以主君的身分來弔唁家臣，主人不到門外迎接。大夫進門，在堂下就位。主人面向北，其餘的兄弟面向南；婦人在房中就位。這時如果有國君的使者、其他大夫或命婦的使者，或者四鄰各國的賓客到來，這位主君就讓主人站在自己身後，由他先行拜謝。
  - first: 023-30a.2
    last: 023-32a.1
    opening: 君弔見尸
    translation: '184'
    vernacular: 國君來弔唁，見到遺體或靈柩以後才頓足。大夫、士的喪事，如果國君沒有預先通知就來了，來不及備好豐盛的奠品，那麼國君離去以後一定要設奠。
  - first: 023-32a.2
    last: 023-35a.1
    opening: 君大棺八
    translation: '187'
    vernacular: 國君最外層的大棺厚八寸，中層的屬棺厚六寸，貼身的椑棺厚四寸；上大夫的大棺厚八寸，屬棺厚六寸；下大夫的大棺厚六寸，屬棺厚四寸；士的棺厚六寸。國君的棺，裡面襯朱色和綠色的帛，用各色金屬釘釘住；大夫的棺，裡面襯黑色和綠色的帛，用牛骨釘釘住；士的棺不襯綠色。國君的棺蓋用漆合縫，每邊三個榫，捆三道皮帶；大夫的棺蓋用漆合縫，每邊兩個榫，捆兩道皮帶；士的棺蓋不用漆，每邊兩個榫，捆兩道皮帶。
    readings:
      - {lemma: 屬, context: 屬六寸椑, pinyin: zhǔ}
      - {lemma: 屬, context: 屬六寸下, pinyin: zhǔ}
      - {lemma: 屬, context: 屬四, pinyin: zhǔ}
  - first: 023-35a.2
    last: 023-37a.1
    opening: 君大夫鬊
    translation: '190'
    vernacular: 國君、大夫梳落的頭髮和剪下的指甲，裝起來放在棺內的角落裡；士的就埋掉。國君停殯，把棺放在輴車上，四周堆聚木料直到棺頂，做成屋形，全部塗上泥；大夫停殯，用棺衣罩住，靠著西牆堆聚木料，塗泥不碰到棺；士停殯，把棺放進坑裡，露出合蓋的榫，在上面蓋木塗泥。殯的外面都用帷幕圍起來。
    readings:
      - {lemma: 綠, pinyin: jiǎo, reason: {zh: 通「角」, en: 'For 角: corner'}}
      - {lemma: 見, pinyin: xiàn}
  - first: 023-37a.2
    last: 023-38a.1
    opening: 熬君四種
    translation: '193'
    vernacular: 放在棺旁的炒熟的穀物，國君用四種，裝八筐；大夫用三種，裝六筐；士用兩種，裝四筐；還要加上乾魚和乾肉。
  - first: 023-38a.2
    last: 023-38a.20
    opening: 飾棺君龍
    translation: '196'
    vernacular: 出葬時棺的裝飾，國君用畫龍的帷幔，三面有竹編的承霤，下面掛著飄動的彩帛。頂蓋邊緣畫斧紋，中間畫三行火紋、三行兩弓相背的花紋。先用白錦做棺罩，外面再加帷幔和頂蓋。用六條淺紅色的紐帶把兩者連起來。頂上的圓蓋用五色彩帛，掛五串貝殼。畫斧紋的障扇兩把，畫兩弓相背花紋的兩把，畫雲氣的兩把，扇角都飾有圭。銅魚掛在承霤下，車一動就跳躍著拂過承霤。國君用六條淺紅色的帶子把棺繫在車架上，另有六條淺紅色的帶子伸出來讓人牽持。
    readings:
      - {lemma: 褚, pinyin: zhǔ}
      - {lemma: 偽, pinyin: wéi, reason: {zh: 通「帷」, en: 'For 帷: curtain'}}
      - {lemma: 披, pinyin: bì}
  - first: 023-38a.21
    last: 023-38a.35
    opening: 大夫畫帷
    translation: '199'
    vernacular: 大夫用畫雲氣的帷幔，兩面有承霤，不掛飄動的彩帛。頂蓋邊緣畫雲氣，中間畫三行火紋、三行兩弓相背的花紋。用白錦做棺罩。紐帶淺紅色的兩條，黑色的兩條。頂上的圓蓋用三色彩帛，掛三串貝殼。畫兩弓相背花紋的障扇兩把，畫雲氣的兩把，扇角都飾有羽毛。銅魚跳躍著拂過承霤。大夫繫棺的帶子，前面用淺紅色，後面用黑色，讓人牽持的帶子也是這樣。
    readings:
      - {lemma: 褚, pinyin: zhǔ}
      - {lemma: 綏, pinyin: ruí}
      - {lemma: 披, pinyin: bì}
  - first: 023-38a.36
    last: 023-39a.1
    opening: 士布帷布
    translation: '202'
    vernacular: 士用白布帷幔、白布頂蓋，只有前面有承霤，掛著畫有雉鳥的青黃色帛。紐帶淺紅色的兩條，黑色的兩條。頂上的圓蓋用三色彩帛，掛一串貝殼。畫雲氣的障扇兩把，扇角都飾有羽毛。士繫棺的帶子，前面用淺紅色，後面用黑色，讓人牽持的帶子每邊兩條，用淺紅色。
    readings:
      - {lemma: 揄, pinyin: yáo}
      - {lemma: 絞, pinyin: xiáo}
      - {lemma: 綏, pinyin: ruí}
      - {lemma: 披, pinyin: bì}
  - first: 023-39a.2
    last: 023-40a.1
    opening: 君葬用輴
    translation: '205'
    vernacular: 國君出葬用低輪的柩車，下棺用四根大繩、兩座碑，用羽葆指揮柩車。大夫出葬用低輪的柩車，用兩根大繩、兩座碑，用白茅指揮柩車。士出葬也用低輪的柩車，用兩根大繩，不立碑，到出門的時候，用一幅大功布指揮柩車。
    readings:
      - {lemma: 比, pinyin: bì}
  - first: 023-40a.2
    last: 023-41a.1
    opening: 凡封用綍
    translation: '208'
    vernacular: 凡是下棺入穴，把大繩繞在碑上，拉繩的人背對著碑，一面拉住一面慢慢放；國君下棺，用橫木穿過棺上的皮帶來繫繩，大夫、士就直接繫在皮帶上。國君下棺，下令不許喧嘩，按著鼓聲往下放；大夫下棺，下令不要哭；士下棺，哭的人互相勸止。
    readings:
      - {lemma: 封, context: 封用, pinyin: biǎn, reason: {zh: 通「窆」, en: 'For 窆: to lower a coffin'}}
      - {lemma: 封, context: 封以, pinyin: biǎn, reason: {zh: 通「窆」, en: 'For 窆: to lower a coffin'}}
      - {lemma: 咸, pinyin: jiān, reason: {zh: 通「緘」, en: 'For 緘: coffin strap'}}
      - {lemma: 封, context: 封大, pinyin: biǎn, reason: {zh: 通「窆」, en: 'For 窆: to lower a coffin'}}
    variants:
      - lemma: 封
        context: 封用
        kind: textual
        text: 窆
        witness: jingdian-shiwen
        note:
          zh: 《釋文》依鄭注讀作「窆」，指把棺放入墓穴，不是堆土成墳。
          en: The Shiwen follows Zheng Xuan in reading 窆, lowering the coffin, instead of raising a mound.
  - first: 023-41a.2
    last: 023-43a.4
    opening: 君松椁大
    translation: '211'
    vernacular: 國君用松木做外槨，大夫用柏木做外槨，士用雜木做外槨。棺和槨之間的空隙，國君的容得下一個柷，大夫的容得下一個壺，士的容得下一個酒甒。國君的槨有內襯，還有叫「虞筐」的設置；大夫的槨沒有內襯，士沒有「虞筐」。
