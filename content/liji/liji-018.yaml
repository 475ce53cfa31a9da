section: liji-household
title: {zh: 少儀, en: Lesser Courtesies}
aliases: [執虛如執盈, 入虛如有人, Shao Yi]
translationSource: corpus/liji/liji017.txt
introduction:
  zh: 「少儀」指細小的儀節，一說是年少者應學的禮。內容與《曲禮》相近：求見和送禮時怎樣措辭，陪尊長坐談、射箭、吃飯時怎樣舉動，遞刀上魚該朝哪個方向。瑣細的規矩之間，夾著「執虛如執盈，入虛如有人」這樣的格言。
  en: 'These small courtesies resemble those of the opening chapters: what to say when calling or sending a gift, how to sit, shoot and dine with an elder, which way to hand over a knife or serve a fish. Among the particulars are maxims of self-discipline, such as entering an empty room as if someone were there.'
anthology: 端著空的器皿，要像它盛得滿滿的；走進沒有人的屋子，要像裡面有人。不偷看別人的隱私，不翻人家的舊帳，不估量人家的東西值多少錢。路上遇見長輩，上前問好，卻不追問他到哪裡去。把刀遞給別人，刀刃要避開對方；端著飯菜回話，要把臉側過去。這些事都很小，一個人有沒有教養，卻正是從這裡看出來的。
corrections:
  - {segment: 017-7a.5, old: ？, new: ？」, reason: Punctuation.}
  - {segment: 017-10a.6, old: 扡, new: 拖, reason: 'Received reading, as in siku-liji.'}
  - {segment: 017-25a.1, old: 以, new: 於, reason: 'Received reading, as in siku-liji.'}
  - {segment: 017-4a.7, old: 不，, new: 不, reason: The negative belongs to 以襚進.}
retained:
  - {segment: 017-20a.46, text: 熲, reason: Edition difference; the sense is the same with 穎.}
translationCorrections:
  - {line: 115, old: them to. his, new: them to his, reason: Transcription error.}
  - {line: 10, old: the hearer of the contribution, new: the bearer of the contribution, reason: Transcription error.}
  - {line: 22, old: 'asked, about were', new: asked about were, reason: Transcription error.}
  - {line: 40, old: inferiors; avoided, new: inferiors avoided, reason: Transcription error.}
  - {line: 46, old: 'or to, fathom', new: or to fathom, reason: Transcription error.}
  - {line: 115, old: divided-into, new: divided into, reason: Transcription error.}
  - {line: 109, old: who bid him, new: who led him, reason: Transcription error.}
  - {line: 82, old: holding the on the right, new: 'holding the reins in his left hand, he received the cup with his right, offered a little at the ends of the axle and cross-bar on the right', reason: Transcription error.}
paragraphs:
  - first: 017-1a.3
    last: 017-3a.1
    opening: 聞始見君
    translation: '4'
    vernacular: 聽說初次求見君子，要這樣措辭：「某很希望把名字通報給傳話的人。」不能直接指名要見主人。地位相等的，就說「某很希望見面」。難得見面的，說「希望通報名字」。常常見面的，說「希望早晚通報」。盲人說「希望通報名字」。到有喪事的人家去，說「來同執事的人一起效勞」。兒童說「來聽候差遣」。到公卿家參加喪事，就說「來聽候司徒的役使」。
    readings:
      - {lemma: 見, context: 見君, pinyin: xiàn}
      - {lemma: 見, context: 見罕, pinyin: xiàn}
      - {lemma: 見, context: 罕見, pinyin: xiàn}
      - {lemma: 亟, pinyin: qì}
      - {lemma: 見, context: 亟見, pinyin: xiàn}
  - first: 017-3a.2
    last: 017-4a.12
    opening: 君將適他
    translation: '7'
    vernacular: 國君將要到別處去，臣子如果向國君贈送金玉財貨，就說：「送些養馬的費用給主管的人。」送給地位相等的人，就說：「送給您的隨從。」臣子向去世的國君贈送殮衣，就說：「送些不用的衣服給管物品的人。」送給地位相等的人，就直說：「送殮衣。」親近的兄弟送殮衣，不必通過傳話的人正式進獻。臣子為國君的喪事獻上財貨，就說：「把田裡的出產交給主管的人。」
    readings:
      - {lemma: 從, pinyin: zòng}
      - {lemma: 賈, pinyin: gǔ}
      - {lemma: 為, pinyin: wèi}
  - first: 017-4a.13
    last: 017-6a.1
    opening: 賵馬入廟
    translation: '10'
    vernacular: 送給死者助葬的馬，可以進廟門；送給喪家助喪的馬和禮物，以及插大白旗的兵車，不進廟門。送助喪財物的人說明來意以後，跪下把東西放在地上，由接待的人拿起來。主人不親手接受。
  - first: 017-6a.2
    last: 017-7a.1
    opening: 受立授立
    translation: '13'
    vernacular: 對方站著，無論接受還是交給東西，都不必跪下。只有身材高的人，才有跪下的情形。賓客剛進門，該謙讓時，接待的人就提醒主人說：「請謙讓。」到入席時，就說：「可以坐了。」推開門、把鞋脫在室內的，只限最尊的一個人。已經有尊長在室內，後來的人就不能這樣。
    readings:
      - {lemma: 說, pinyin: tuō}
  - first: 017-7a.2
    last: 017-7a.10
    opening: 問品味曰
    translation: '16'
    vernacular: 問人家的口味，要說：「您常吃某種東西嗎？」問人家的學問技藝，要說：「您研習某一門嗎？」「您擅長某一樣嗎？」不使自己的言行招人懷疑，不估量別人家的器物，不羨慕富貴的人家，不打聽貴重器物的價值。
    readings:
      - {lemma: 亟, pinyin: qì}
      - {lemma: 度, pinyin: duó}
  - first: 017-7a.11
    last: 017-8a.1
    opening: 氾埽曰埽
    translation: '19'
    vernacular: 到處都掃叫做「埽」，只掃坐席前面叫做「拚」；清掃坐席不用掃地的笤帚。拿簸箕時，要把箕口朝著自己的胸前。
    variants:
      - lemma: 擖
        kind: textual
        text: 葉
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「葉」，指簸箕前端像葉片的箕舌。
          en: The Kaowen’s old copy has 葉, “leaf,” for the flat lip of the dustpan.
  - first: 017-8a.2
    last: 017-9a.1
    opening: 不貳問問
    translation: '22'
    vernacular: 同一件事不占問兩次。問卜筮的時候，要想想：「是為了正當的事呢，還是為了私心呢？」正當的事就可以問，為了私心就不可以。
    readings:
      - {lemma: 與, context: 與志, pinyin: yú}
      - {lemma: 與, context: 與義, pinyin: yú}
  - first: 017-9a.2
    last: 017-9a.14
    opening: 尊長於己
    translation: '25'
    vernacular: 尊長的輩分比自己高，不敢問他的年齡。私下去見他，不用人傳話。在路上遇到，他看見了自己，就上前見面，但不問他到哪裡去。他家有喪事，要等到早晚哭奠的時候去，不單獨去弔唁。陪他坐著，他不吩咐就不拿琴瑟，不在地上亂畫，不擺弄手，不搖扇子。他躺著，就跪下來傳話。
    readings:
      - {lemma: 見, context: 見不, pinyin: xiàn}
  - first: 017-9a.15
    last: 017-10a.1
    opening: 侍射則約
    translation: '28'
    vernacular: 陪尊長射箭，要把自己的四支箭一次取完；陪尊長投壺，要把箭都抱在手裡。自己贏了，就洗淨酒杯，請他飲酒；對客人也是這樣。不用罰酒的大角杯，也不取走他計勝的籌碼來湊成自己的勝數。
    readings:
      - {lemma: 角, pinyin: jué}
  - first: 017-10a.2
    last: 017-11a.1
    opening: 執君之乘
    translation: '31'
    vernacular: 替國君執轡而車還沒有走的時候，要跪坐著。駕車的人把劍佩在右邊，把國君登車用的繩子從背後搭過來，伸到面前，搭在車軾的覆皮上；自己拉著副繩上車，握好韁繩，然後讓馬起步。
    readings:
      - {lemma: 乘, pinyin: shèng}
      - {lemma: 散, pinyin: sǎn}
  - first: 017-11a.2
    last: 017-12a.1
    opening: 請見不請
    translation: '34'
    vernacular: 對尊長，可以請求進見，不可以主動請求退下。從朝廷下來叫「退」，宴飲遊玩回來叫「歸」，從軍服役回來叫「罷」。
    readings:
      - {lemma: 見, pinyin: xiàn}
      - {lemma: 罷, pinyin: pí}
  - first: 017-12a.2
    last: 017-13a.1
    opening: 侍坐於君
    translation: '37'
    vernacular: 陪君子坐著，君子打呵欠、伸懶腰，轉動笏板，摩弄劍柄，把鞋子轉過來，問天色的早晚，這時就是請求告退也可以了。
    readings:
      - {lemma: 還, pinyin: xuán}
      - {lemma: 蚤, pinyin: zǎo, reason: {zh: 通「早」, en: 'For 早: early'}}
      - {lemma: 莫, pinyin: mù}
  - first: 017-13a.2
    last: 017-14a.1
    opening: 事君者量
    translation: '40'
    vernacular: 事奉國君的人，要先衡量，然後再去任職，不要任了職才去衡量；凡是向人求借，替人辦事，也是這樣。這樣，在上的沒有怨恨，在下的也遠離罪過。不窺探別人的隱祕，不隨便同人親暱，不揭別人過去的事，不露出嬉笑輕慢的神色。
    readings:
      - {lemma: 量, context: 量而, pinyin: liàng}
      - {lemma: 量, context: 量凡, pinyin: liàng}
      - {lemma: 為, pinyin: wèi}
      - {lemma: 遠, pinyin: yuàn}
  - first: 017-14a.2
    last: 017-15a.1
    opening: 為人臣下
    translation: '43'
    vernacular: 做臣下的，可以當面勸諫，不可以背後譏謗；可以離去，不可以懷恨。稱頌而不諂媚，勸諫而不驕傲。國君懈怠，就鼓勵他、幫助他；政事廢弛，就掃除積弊，加以更新。這叫做為社稷效力。
    readings:
      - {lemma: 相, pinyin: xiàng}
  - first: 017-15a.2
    last: 017-16a.1
    opening: 毋拔來毋
    translation: '46'
    vernacular: 不要猛然而來，不要匆匆而去，不要褻瀆神靈，不要沿著錯的路走下去，不要揣測還沒有到來的事。士以德行為依據，優游於六藝；工匠以規矩為依據，鑽研其中的道理。不要挑剔別人做好的衣服器物，不要親自去證實沒有把握的傳言。說話的儀態，要溫和而正大；在朝廷的儀態，要莊重而安詳；祭祀的儀態，要恭敬而嚮往；車馬的儀態，要行進不止而整齊；車鈴的聲音，要肅穆而和諧。
    readings:
      - {lemma: 報, pinyin: fù, reason: {zh: 通「赴」, en: 'For 赴: to rush'}}
      - {lemma: 說, pinyin: shuō}
      - {lemma: 美, context: 美穆, pinyin: yí, reason: {zh: 通「儀」, en: 'For 儀: bearing'}}
      - {lemma: 美, context: 美濟, pinyin: yí, reason: {zh: 通「儀」, en: 'For 儀: bearing'}}
      - {lemma: 美, context: 美齊, pinyin: yí, reason: {zh: 通「儀」, en: 'For 儀: bearing'}}
      - {lemma: 皇, context: 齊皇, pinyin: wǎng, reason: {zh: 通「往」, en: 'For 往: yearning'}}
      - {lemma: 皇, context: 皇車, pinyin: wǎng, reason: {zh: 通「往」, en: 'For 往: yearning'}}
      - {lemma: 美, context: 美匪, pinyin: yí, reason: {zh: 通「儀」, en: 'For 儀: bearing'}}
      - {lemma: 匪, context: 美匪, pinyin: fēi, reason: {zh: 通「騑」, en: 'For 騑: stepping on'}}
      - {lemma: 匪, context: 匪翼, pinyin: fēi, reason: {zh: 通「騑」, en: 'For 騑: stepping on'}}
      - {lemma: 美, context: 美肅, pinyin: yí, reason: {zh: 通「儀」, en: 'For 儀: bearing'}}
    variants:
      - lemma: 拔
        kind: textual
        text: 挍
        witness: jingdian-shiwen
        note:
          zh: 王肅本作「挍」；今本的「拔」是急速的意思，與下句「報往」相對。
          en: Wang Su’s text has 挍. The received 拔 means “abruptly,” balancing the hasty departure of the next clause.
  - first: 017-16a.2
    last: 017-17a.1
    opening: 問國君之
    translation: '49'
    vernacular: 有人問國君的兒子多大了，已長大就說「能參與社稷的事了」；還小就說「能做些事了」或「還不能做事」。問大夫的兒子多大了，已長大就說「能參與樂官所教的事了」；還小就說「能接受樂官的指正了」或「還不能接受樂官的指正」。問士的兒子多大了，已長大就說「能耕田了」；還小就說「能背柴了」或「還不能背柴」。
  - first: 017-17a.2
    last: 017-17a.6
    opening: 執玉執龜
    translation: '52'
    vernacular: 拿著玉、拿著龜甲蓍草時不快步走，在堂上不快步走，在城牆上不快步走。在兵車上不扶軾致敬，穿鎧甲的人不下拜。
  - first: 017-17a.7
    last: 017-17a.14
    opening: 婦人吉事
    translation: '55'
    vernacular: 婦人在吉禮中，即使是得到國君的賞賜，也只行低頭垂手的肅拜。充當尸而坐著，不行手至地、頭至手的手拜，只行肅拜；做喪主，也不行手拜，而以額觸地。卒哭以後，頭上改用葛絰，腰間仍繫麻帶。
  - first: 017-18a.1
    last: 017-19a.1
    opening: 取俎進俎
    translation: '58'
    vernacular: 從俎上取肉，把肉放到俎上，都不跪下。拿著空的器皿，要像拿著盛滿的；走進空的房間，要像裡面有人。凡是祭祀，在室中和堂上都不脫鞋，宴飲時才有脫鞋的。還沒有向宗廟獻過新，就不吃當季的新穀。
    famousLines:
      - {lemma: 執虛如執盈入虛如有人, english: Carry an empty vessel as if it were full; enter an empty room as if someone were there.}
  - first: 017-19a.2
    last: 017-20a.12
    opening: 僕於君子
    translation: '61'
    vernacular: 為君子駕車，君子上車、下車，都要把繩子遞給他；自己剛上車而君子還沒來，就扶軾等候；君子下車走了，才把車掉過頭來，站著等候。乘朝會祭祀的副車要扶軾行禮，乘行軍打獵的副車就不必。副車的數目，諸侯七輛，上大夫五輛，下大夫三輛。對有副車的人的馬和車，不議論老少新舊。看君子的衣服、佩劍、車馬，不估量價錢。
    readings:
      - {lemma: 還, pinyin: xuán}
      - {lemma: 乘, context: 乘上, pinyin: shèng}
      - {lemma: 乘, context: 乘下, pinyin: shèng}
      - {lemma: 乘, context: 乘有, pinyin: shèng}
      - {lemma: 乘, context: 之乘, pinyin: shèng}
      - {lemma: 乘, context: 劍乘, pinyin: shèng}
      - {lemma: 賈, pinyin: jià}
  - first: 017-20a.13
    last: 017-20a.35
    opening: 其以乘壺
    translation: '64'
    vernacular: 如果用四壺酒、一束乾肉、一條狗賞賜人，或者獻給人，就把酒放在門外，拿著乾肉進去傳話，但也要說：「送來四壺酒、一束乾肉、一條狗。」如果送的是已經切好可以下鼎的肉，就拿著肉去傳話。送的禽鳥多於一雙，就拿著一雙去傳話，其餘的放在門外。送狗要牽著繩子；看家狗、獵狗，就交給接待的人，對方接過以後，要問狗的名字。送牛要牽著鼻繩，送馬要牽著韁繩，都用右手。送俘虜就用左手抓著他。
    readings:
      - {lemma: 乘, context: 以乘, pinyin: shèng}
      - {lemma: 乘, context: 曰乘, pinyin: shèng}
  - first: 017-20a.36
    last: 017-20a.45
    opening: 車則說綏
    translation: '67'
    vernacular: 送車，就解下登車的繩子，拿著它去傳話。送鎧甲，如果有別的禮物先送，就拿著那禮物去傳話；沒有先送的，就打開甲套，捧著頭盔。送器皿，就拿著蓋子。送弓，就用左手把弓套折起，連同弓把一起握住。送劍，就打開劍匣，把蓋子合在匣底，再把劍套和劍放在上面。
    readings:
      - {lemma: 說, pinyin: tuō}
      - {lemma: 奉, pinyin: pěng}
      - {lemma: 夫, pinyin: fú}
  - first: 017-20a.46
    last: 017-20a.51
    opening: 笏書脩苞
    translation: '70'
    vernacular: 笏、書、乾肉、包裹的魚肉、弓、褥子、席、枕頭、憑几、警枕、手杖、琴、瑟、裝在匣裡的有刃的戈、蓍草、籥，拿這些東西送人，都是左手在上。遞刀，要把刀刃朝後，把刀環遞給人。遞削竹木的小刀，要把柄遞給人。凡是有尖有刃的東西，交給人時都要讓鋒刃避開對方。
    readings:
      - {lemma: 削, pinyin: xiào}
      - {lemma: 辟, pinyin: pì}
  - first: 017-20a.52
    last: 017-20a.56
    opening: 乘兵車出
    translation: '73'
    vernacular: 乘兵車，出城時兵刃朝前，進城時兵刃朝後。軍中將領以左為上，士卒以右為上。
  - first: 017-20a.57
    last: 017-21a.1
    opening: 賓客主恭
    translation: '76'
    vernacular: 接待賓客以謙恭為主，祭祀以誠敬為主，喪事以悲哀為主，諸侯會盟以言辭敏捷有氣勢為主。行軍要想到險阻，隱藏自己的實情，揣度敵方的動向。
  - first: 017-21a.2
    last: 017-22a.1
    opening: 燕侍食於
    translation: '79'
    vernacular: 平時陪君子吃飯，要先嘗飯，而後吃完；不要把手裡的剩飯放回食器，不要大口不停地喝湯；要小口吃，快些嚥下；要多嚼幾下，不要鼓腮咂嘴。客人要自己撤下食具，主人勸阻，就停下。
    readings:
      - {lemma: 數, pinyin: shuò}
    variants:
      - lemma: 噍
        kind: textual
        text: 嚼
        witness: jingdian-shiwen
        note:
          zh: 別本作「嚼」，是今天通行的字。
          en: Another copy has 嚼, now the usual character for chewing.
  - first: 017-22a.2
    last: 017-27a.1
    opening: 客爵居左
    translation: '82'
    vernacular: 主人酬謝客人的酒杯放在左邊，客人要喝的放在右邊；給副賓的酒杯、回敬主人的酒杯、給來觀禮的鄉大夫的酒杯，都放在右邊。進獻帶汁的魚，要把魚尾朝前；冬天魚腹朝右，夏天魚脊朝右；用魚腹的大塊肉行食前的祭禮。凡是調味，用右手拿佐料，把要調的食物放在左邊。替國君接受禮物，從他的左邊；替國君傳達話語，從他的右邊。給尸的車夫斟酒，同給國君的車夫一樣。車夫在車上，就左手握韁繩，右手接酒杯，先祭左右的車軸頭和車軾的前方，然後才喝。
    readings:
      - {lemma: 膴, pinyin: hū}
      - {lemma: 齊, pinyin: jì}
  - first: 017-27a.2
    last: 017-27a.3
    opening: 凡羞有俎
    translation: '85'
    vernacular: 凡是菜餚盛在俎上的，就在俎內行食前的祭禮。
  - first: 017-27a.4
    last: 017-27a.4
    opening: 君子不食
    translation: '88'
    vernacular: 君子不吃豬狗的腸子。
    readings:
      - {lemma: 圂, pinyin: huàn, reason: {zh: 通「豢」, en: 'For 豢: grain-fed animal'}}
  - first: 017-27a.5
    last: 017-27a.11
    opening: 小子走而
    translation: '91'
    vernacular: 年少的子弟供役使時，要跑，而不行快步的禮；舉杯時跪著祭，站著喝。凡是洗杯，一定先洗手。牛羊的肺，切開而不割斷中間相連的部分。凡是帶汁的菜餚，不再加佐料調和。
    readings:
      - {lemma: 提, pinyin: dǐ}
      - {lemma: 齊, pinyin: jì}
  - first: 017-27a.12
    last: 017-27a.13
    opening: 為君子擇
    translation: '94'
    vernacular: 為君子擇葱和薤，要把根和梢都掐掉。
    readings:
      - {lemma: 為, pinyin: wèi}
  - first: 017-27a.14
    last: 017-27a.15
    opening: 羞首者進
    translation: '97'
    vernacular: 進獻牲畜的頭，要把嘴朝前，用耳朵行食前的祭禮。
  - first: 017-27a.16
    last: 017-28a.1
    opening: 尊者以酌
    translation: '100'
    vernacular: 擺酒樽的人，以斟酒人的左邊為上樽的位置。擺樽和壺，要讓有鼻的一面朝著尊者。平常飲酒、洗頭後飲酒、冠禮受酒，如果擺有盛著切開的牲體的俎，就不坐著喝。還沒有開始依次傳杯，就不吃菜餚。
  - first: 017-28a.2
    last: 017-29a.7
    opening: 牛與羊魚
    translation: '103'
    vernacular: 牛、羊和魚的生肉，先切成薄片，再細切，叫做「膾」。麋和鹿的肉做成「菹」，野豬肉做成「軒」，都只切片而不細切。獐肉做成「辟雞」，兔肉做成「宛脾」，都是切片以後再細切。切些葱或薤，同肉一起浸在醋裡，使肉變軟。如果有盛著切開的牲體的俎，取肺來祭，再放回去，都不跪坐；取烤肉也是這樣。尸就要坐著。
    readings:
      - {lemma: 聶, context: 腥聶, pinyin: zhé, reason: {zh: 通「牒」, en: 'For 牒: to slice thin'}}
      - {lemma: 切, context: 切之為, pinyin: qiē}
      - {lemma: 軒, pinyin: xiàn}
      - {lemma: 聶, context: 聶而不, pinyin: zhé, reason: {zh: 通「牒」, en: 'For 牒: to slice thin'}}
      - {lemma: 切, context: 切麇, pinyin: qiē}
      - {lemma: 聶, context: 脾皆聶, pinyin: zhé, reason: {zh: 通「牒」, en: 'For 牒: to slice thin'}}
      - {lemma: 切, context: 皆聶而切, pinyin: qiē}
      - {lemma: 切, context: 切葱, pinyin: qiē}
  - first: 017-30a.2
    last: 017-31a.1
    opening: 衣服在躬
    translation: '106'
    vernacular: 衣服穿在身上，卻不知道它的名稱和意義，就是無知。
  - first: 017-31a.2
    last: 017-31a.11
    opening: 其未有燭
    translation: '109'
    vernacular: 天黑還沒有點火燭，而有人後到，就把已經在座的人告訴他。引導盲人也是這樣。凡是飲酒，做主人的拿著點燃的火燭，抱著還沒點的火把；客人起身辭謝，然後才交給別人。拿著火燭的時候，不謙讓，不辭謝，不唱歌。
    readings:
      - {lemma: 道, pinyin: dǎo}
      - {lemma: 燋, pinyin: zhuó}
  - first: 017-31a.12
    last: 017-32a.1
    opening: 洗盥執食
    translation: '112'
    vernacular: 為尊長洗杯、倒水洗手、端飲食的人，不要把氣呼到上面；尊長有所詢問，就側過頭回答。
    readings:
      - {lemma: 辟, pinyin: pì}
  - first: 017-32a.2
    last: 017-33a.7
    opening: 為人祭曰
    translation: {lines: '115', supplied: 'When the state was worn down and impoverished, carriages were not carved or fluted, armour was not laced with silk cords, and food vessels were not engraved; men of rank did not wear silk shoes, and horses were not regularly fed on grain.'}
    vernacular: 替別人主祭，把祭肉送人時說「致福」；自己祭祀，把祭肉送給君子時說「膳」；附廟和練祭的祭肉，說「告」。凡是向君子致送祭肉，主人先要查看，在東階的南邊交給使者，面朝南，再拜叩頭送行；使者回來覆命，主人又再拜叩頭。所送的禮：祭祀用牛羊豬三牲的，就把牛的左肩、前腿上下部切成九段；用羊和豬的，就把羊的左肩切成七段；只用一頭豬的，就把豬的左肩切成五段。國家凋敝的時候，車不雕刻花紋，鎧甲不用絲帶裝飾，食器不刻鏤，君子不穿絲鞋，馬不經常餵穀物。
    readings:
      - {lemma: 為, context: 為人, pinyin: wèi, reason: {zh: 替，為了, en: 'for, on behalf of'}}
      - {lemma: 為, context: 為己, pinyin: wèi, reason: {zh: 替，為了, en: 'for, on behalf of'}}
      - {lemma: 靡, pinyin: mí}
      - {lemma: 幾, pinyin: qí}
    variants:
      - lemma: 常
        kind: textual
        text: 嘗
        witness: jingdian-shiwen
        note:
          zh: 別本作「嘗」，便成了馬從不餵穀物；今本「常」只是不經常餵。
          en: Another copy has 嘗, so that the horses are never fed grain; with 常 they are merely not fed it regularly.
