section: liji-funerals
title: {zh: 雜記上, en: 'Miscellaneous Records on Mourning, Part One'}
aliases: [Za Ji Shang]
translationSource: corpus/liji/liji020.txt
introduction:
  zh: 本篇雜記諸侯以至士的喪禮細節，補《儀禮》所未備：死在旅途如何招魂，訃告如何措辭，神主附於何人，冠帶與隨葬器物有何等差。篇末詳記鄰國使者弔、含、襚、賵、臨的全套儀節，連賓主的對答也保存下來。
  en: 'These notes fill gaps in the mourning rules: how to call back the soul of someone who dies on a journey, how to word an announcement, where a spirit tablet belongs. The closing section records a foreign embassy of condolence, gift by gift and speech by speech.'
anthology: 鄰國的國君去世，使者奉命前來弔唁。他站在門外，等相禮的人傳話，才登上西階，說：「敝國國君聽到噩耗，派我前來，怎麼會遭遇這樣的不幸！」隨員依次獻上玉璧、衣服和車馬，嗣君每次都叩頭拜謝。最後使者要親自哭弔，主人三次辭謝，他三次表示不敢以賓客自居，終於從命，與嗣君輪流頓足痛哭。
corrections:
  - {segment: 020-13a.2, old: 𢄔, new: 帶, reason: 'Received reading, as in siku-liji.'}
  - {segment: 020-21a.61, old: 再, new: 子, reason: 'Received reading, as in siku-liji.'}
retained:
  - {segment: 020-5a.25, text: 內子以鞠衣, reason: 'Received order of the text, as in siku-liji; the lead follows a commentator’s rearrangement.'}
  - {segment: 020-5a.34, text: 稅素沙, reason: 'Received order of the text, as in siku-liji; the lead follows a commentator’s rearrangement.'}
  - {segment: 020-21a.69, text: 宰夫朝服, reason: Edition difference; the text is complete as it stands.}
paragraphs:
  - first: 020-1a.3
    last: 020-2a.1
    opening: 諸侯行而
    translation: '4'
    vernacular: 諸侯出行而死在別國的館舍裡，為他招魂的儀式和死在本國一樣。如果死在路上，招魂的人就登上他所乘車子的左輪軸頭，用車上旗竿頂端的旄飾來招魂。載屍的車上有頂篷，篷的四周有垂邊，用黑布做圍帷，裡面用白錦做成小屋罩住，然後上路。到了殯宮門前，不拆除圍帷，就直接進去，來到停殯的地方，只有頂篷要卸在門外。
    readings:
      - {lemma: 乘, pinyin: shèng}
      - {lemma: 綏, pinyin: ruí}
      - {lemma: 說, pinyin: tuō}
    variants:
      - lemma: 綏
        kind: textual
        text: 緌
        witness: jingdian-shiwen
        note:
          zh: 鄭玄認為「綏」當作「緌」，《釋文》依注讀；指旗竿頂端的旄飾，不是登車的拉繩。
          en: The Shiwen follows Zheng Xuan in reading 緌, the tassel on a flagstaff, instead of 綏, the cord for mounting a carriage.
      - lemma: 說
        kind: textual
        text: 脫
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「脫」，直接寫出卸下的意思。
          en: The Shiwen records a copy with 脫, which spells out the sense “remove.”
  - first: 020-2a.2
    last: 020-3a.1
    opening: 大夫士死
    translation: '7'
    vernacular: 大夫、士死在路上，招魂的人就登上他所乘車子的左輪軸頭，用旗竿頂端的旄飾招魂。如果死在館舍裡，招魂的儀式就和死在家中一樣。大夫用布做載屍車的頂篷，然後上路，到家後卸下頂篷，改用輪子低矮的輲車載著，從大門進去，到東階下撤去車子，從東階抬上堂，送到停殯的地方。士的載屍車，用葦席做小屋，用蒲席做圍帷。
    readings:
      - {lemma: 乘, pinyin: shèng}
      - {lemma: 綏, pinyin: ruí}
      - {lemma: 說, context: 說輤, pinyin: tuō}
      - {lemma: 說, context: 說車, pinyin: tuō}
  - first: 020-3a.2
    last: 020-3a.17
    opening: 凡訃於其
    translation: '10'
    vernacular: 凡是向自己的國君報喪，說：「您的臣子某人死了。」死的若是臣子的父母、妻子或長子，就說：「您的臣子某人的某親屬死了。」國君去世，向別國國君報喪，說：「敝國國君不祿，謹向您的辦事人員稟告。」夫人去世，說：「敝國小君不祿。」太子去世，說：「敝國國君的嫡子某人死了。」
  - first: 020-3a.18
    last: 020-3a.51
    opening: 大夫訃於
    translation: '14'
    vernacular: 大夫去世，在本國報喪：對地位相當的人，說「某人不祿」；向士報喪，也說：「某人不祿。」向別國國君報喪，說：「您的外臣、敝國大夫某人死了。」向別國地位相當的人報喪，說：「您在國外的私交、敝國大夫某人不祿，派我前來稟告。」向別國的士報喪，也說：「您在國外的私交、敝國大夫某人不祿，派我前來稟告。」士去世，在本國報喪，對大夫說：「某人死了。」向士報喪，也說：「某人死了。」向別國國君報喪，說：「您的外臣某人死了。」向別國大夫報喪，說：「您在國外的私交某人死了。」向別國的士報喪，也說：「您在國外的私交某人死了。」
    readings:
      - {lemma: 適, context: 國適, pinyin: dí, reason: {zh: 通「敵」, en: 'For 敵: equal'}}
      - {lemma: 適, context: 於適, pinyin: dí, reason: {zh: 通「敵」, en: 'For 敵: equal'}}
      - {lemma: 實, context: 實訃, pinyin: zhì, reason: {zh: 通「至」, en: 'For 至: to arrive'}}
      - {lemma: 實, context: 實士, pinyin: zhì, reason: {zh: 通「至」, en: 'For 至: to arrive'}}
  - first: 020-3a.52
    last: 020-3a.56
    opening: 大夫次於
    translation: '17'
    vernacular: 為國君守喪，大夫住在公家的館舍裡直到喪期結束，治理外邑的士到週年練祭之後就回去。在朝的士也留住在公家的館舍；大夫住倚廬，士住不加塗飾的堊室。
  - first: 020-3a.57
    last: 020-5a.1
    opening: 大夫為其
    translation: '20'
    vernacular: 大夫為沒有做過大夫的父母、兄弟服喪，喪服和士的一樣。士為做了大夫的父母、兄弟服喪，喪服也和士的一樣。大夫的嫡子，可以穿大夫的喪服。大夫的庶子自己做了大夫，就可以為父母穿大夫的喪服；但他的哭位，仍和沒有做大夫的兄弟按年齡排列。
    readings:
      - {lemma: 為, context: 夫為, pinyin: wèi}
      - {lemma: 為, context: 士為, pinyin: wèi}
      - {lemma: 為, context: 則為, pinyin: wèi}
  - first: 020-5a.2
    last: 020-5a.6
    opening: 士之子為
    translation: '23'
    vernacular: 士的兒子做了大夫，他死後，父母不能為他主喪，要讓他的兒子來主持。如果他沒有兒子，就替他立一個後嗣。
    readings:
      - {lemma: 為, context: 為之, pinyin: wèi}
  - first: 020-5a.7
    last: 020-5a.14
    opening: 大夫卜宅
    translation: '26'
    vernacular: 大夫死後，用龜甲占卜墓地和下葬的日期，主事的人穿白布深衣，胸前綴著布衰，繫布帶，仍穿喪鞋，戴沒有垂纓的黑布冠，占卜的人戴皮弁。如果用蓍草，筮史就戴練冠、穿素邊的長衣來占筮。判斷吉凶的人穿朝服。
    readings:
      - {lemma: 長, pinyin: cháng}
  - first: 020-5a.15
    last: 020-5a.20
    opening: 大夫之喪
    translation: '29'
    vernacular: 大夫的喪禮，出葬前把駕車的馬牽進廟門之後，牽馬的人號哭頓足，然後出去，這時才把遣奠的牲肉包起來，並宣讀賓客贈物的清單。
  - first: 020-5a.21
    last: 020-5a.24
    opening: 大夫之喪
    translation: '32'
    vernacular: 大夫的喪禮，由大宗人協助主人行禮，小宗人把要卜問的事告訴靈龜，卜人用火灼龜甲。
    readings:
      - {lemma: 大, context: 大宗, pinyin: tài}
      - {lemma: 相, pinyin: xiàng}
  - first: 020-5a.25
    last: 020-5a.35
    opening: 內子以鞠
    translation: '35'
    vernacular: 為卿的嫡妻招魂，用鞠衣和受賜的衣服，都用白紗做裡子。為下大夫的妻子招魂用襢衣，其餘和士的妻子相同。為諸侯招魂，用天子賞賜的衣服、冕服和爵弁服。為諸侯夫人招魂，用黑色的稅衣和畫著雉鳥的揄狄，揄狄和稅衣都用白紗做裡子。招魂的人不止一個時，以西邊為上位。
    readings:
      - {lemma: 稅, context: 稅衣, pinyin: tuàn, reason: {zh: 通「褖」, en: 'For 褖: black robe'}}
      - {lemma: 稅, context: 稅素, pinyin: tuàn, reason: {zh: 通「褖」, en: 'For 褖: black robe'}}
  - first: 020-5a.36
    last: 020-5a.37
    opening: 大夫不揄
    translation: '38'
    vernacular: 大夫的柩車，不把畫有雉鳥的青黃色絲帛繫在竹製的承霤下面。
    readings:
      - {lemma: 揄, pinyin: yáo}
      - {lemma: 絞, pinyin: xiáo}
      - {lemma: 屬, pinyin: zhǔ}
  - first: 020-5a.38
    last: 020-5a.44
    opening: 大夫附於
    translation: '41'
    vernacular: 大夫死後，神主可以附祭於做士的祖父；士卻不能附祭於做大夫的祖父，只能附祭於祖父那些做士的兄弟。祖父沒有這樣的兄弟，就按昭穆的次序往上附祭於高祖一輩。即使祖父母還在世，也是這樣辦。
  - first: 020-5a.45
    last: 020-5a.50
    opening: 婦附於其
    translation: '44'
    vernacular: 媳婦的神主，附祭於丈夫所附那位祖先的配偶；沒有這位配偶，也按昭穆的次序往上附祭於高祖的配偶。妾附祭於丈夫祖父的妾；祖父沒有妾，也按昭穆的次序附祭於高祖的妾。
  - first: 020-5a.51
    last: 020-6a.1
    opening: 男子附於
    translation: '47'
    vernacular: 男子附祭於祖父時，要連祖母一起祭；未嫁的女子附祭於祖母時，就不連祖父一起祭。國君的庶子，附祭於祖輩中同為國君庶子的人。
  - first: 020-6a.2
    last: 020-7a.1
    opening: 君薨大子
    translation: '50'
    vernacular: 國君去世的當年，太子只稱作「子」，但別國對待他仍像對待國君一樣。
  - first: 020-7a.2
    last: 020-7a.4
    opening: 有三年之
    translation: '53'
    vernacular: 服三年之喪已經戴上練冠，又遇到大功之喪，就換上大功的麻絰麻帶；只有喪杖和喪鞋不換。
  - first: 020-7a.5
    last: 020-8a.1
    opening: 有父母之
    translation: '56'
    vernacular: 正為父母服喪，身上還穿著練祭後的功衰，這時為未成年而死的兄弟舉行附祭，就戴練冠。附祭未成年而死的人，祝辭稱他「陽童某甫」，不叫他的名，因為已把他當作神靈。
  - first: 020-8a.2
    last: 020-9a.1
    opening: 凡異居始
    translation: '59'
    vernacular: 凡是分居兩地，剛聽到兄弟的死訊，只用哭來回答報喪的人，是可以的。開始繫麻的時候，腰絰的末端散垂著。還沒有繫麻就去奔喪，趕上主人尚未束好絰帶成服：關係疏遠的，就和主人一同成服；關係親近的，要自己繫滿散垂麻帶的天數才成服。
    readings:
      - {lemma: 散, pinyin: sǎn}
  - first: 020-9a.2
    last: 020-9a.6
    opening: 主妾之喪
    translation: '62'
    vernacular: 代理主婦的妾死了，丈夫親自主持她的附祭，到了小祥、大祥，都讓她的兒子主持。她的停殯和祭祀，都不在正室舉行。
  - first: 020-10a.1
    last: 020-10a.1
    opening: 君不撫僕
    translation: '65'
    vernacular: 主君不撫摸僕人和賤妾的屍體而哭。
  - first: 020-10a.2
    last: 020-10a.5
    opening: 女君死則
    translation: '68'
    vernacular: 嫡妻死了，妾仍然為嫡妻的娘家親屬服喪。如果這個妾已代理嫡妻的地位，就不再為已故嫡妻的娘家親屬服喪。
    readings:
      - {lemma: 為, context: 為女, pinyin: wèi}
      - {lemma: 為, context: 為先, pinyin: wèi}
  - first: 020-10a.6
    last: 020-11a.1
    opening: 聞兄弟之
    translation: '71'
    vernacular: 聽到兄弟的死訊去奔喪，凡是大功以上的親屬，望見死者所住的地方就要哭。去給兄弟送葬而沒有趕上，在路上遇見葬畢歸來的主人，自己仍要到墓地去。凡是替兄弟主持喪事，即使關係疏遠，也要為他辦完虞祭。
  - first: 020-11a.2
    last: 020-11a.4
    opening: 凡喪服未
    translation: '74'
    vernacular: 凡是喪期還沒有滿，有人來弔唁，就要站到哭位上號哭，拜謝賓客，並且頓足。
  - first: 020-11a.5
    last: 020-12a.1
    opening: 大夫之哭
    translation: '77'
    vernacular: 大夫去哭弔大夫，戴皮弁並加麻絰；大夫參加大夫的入殯儀式，也戴皮弁加麻絰。大夫為妻兒服喪，已經換上葛絰，這時遇到遠房兄弟的輕喪，也戴皮弁加麻絰去弔唁。
    readings:
      - {lemma: 與, pinyin: yù}
  - first: 020-12a.2
    last: 020-12a.11
    opening: 為長子杖
    translation: '80'
    vernacular: 父親為長子持喪杖，長子的兒子就不能拿著喪杖就位。為妻子服喪，父母還在世，就不持喪杖，拜賓時也不叩頭觸地。只有母親在世，拜賓也不叩頭觸地。要叩頭觸地，只在拜謝贈送財物的人時才這樣。
    readings:
      - {lemma: 為, context: 為長, pinyin: wèi}
      - {lemma: 為, context: 為妻, pinyin: wèi}
  - first: 020-12a.12
    last: 020-12a.15
    opening: 違諸侯之
    translation: '83'
    vernacular: 離開諸侯而去做大夫的家臣，不再回去為舊君服喪。離開大夫而去做諸侯的臣子，也不再回去為舊主服喪。
  - first: 020-12a.16
    last: 020-12a.23
    opening: 喪冠條屬
    translation: '86'
    vernacular: 喪冠用一條繩子繞成冠圈，再垂下來做冠纓，以此區別吉冠和凶冠。三年之喪小祥後戴的練冠，也是圈纓相連，冠梁的褶縫向右；小功以下的喪冠，褶縫向左。緦麻的喪冠，用漂洗過的麻布做纓。大功以上的喪服，起初腰絰的末端散垂著。
    readings:
      - {lemma: 屬, context: 屬以, pinyin: zhǔ}
      - {lemma: 屬, context: 屬右, pinyin: zhǔ}
      - {lemma: 繰, pinyin: zǎo, reason: {zh: 通「澡」, en: 'For 澡: to rinse'}}
      - {lemma: 散, pinyin: sǎn}
  - first: 020-12a.24
    last: 020-12a.27
    opening: 朝服十五
    translation: '89'
    vernacular: 朝服用十五升的細布，把經線抽去一半，就是緦麻布；再加灰捶洗使它光滑，就是錫衰用的布。
  - first: 020-12a.28
    last: 020-12a.31
    opening: 諸侯相襚
    translation: '92'
    vernacular: 諸侯之間贈送助喪的車服，用副車和次等的冕服。自己的正車和天子賞賜的衣服，不拿來贈給死者。
  - first: 020-12a.32
    last: 020-12a.40
    opening: 遣車視牢
    translation: '95'
    vernacular: 送葬的遣車有幾輛，要看包起來的牲肉有幾份。車用粗布做頂篷，四面有遮蔽，放在外棺的四角。有人在車上裝載穀糧，有子說：「這不合禮。喪事的祭奠，只用乾肉和肉醬罷了。」
    variants:
      - lemma: 章
        kind: textual
        text: 障
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「障」，可見「章」指四面的遮蔽，不是花紋。
          en: The Kaowen’s old copy has 障, showing that screens are meant, not ornamental patterns.
  - first: 020-12a.41
    last: 020-12a.42
    opening: 祭稱孝子
    translation: '98'
    vernacular: 卒哭以後的吉祭，主人自稱「孝子」、「孝孫」。在此以前的喪祭，自稱「哀子」、「哀孫」。
  - first: 020-12a.43
    last: 020-12a.45
    opening: 端衰喪車
    translation: '101'
    vernacular: 孝子穿的正幅喪服和乘坐的喪車，都沒有貴賤等級的分別。
  - first: 020-12a.46
    last: 020-12a.49
    opening: 大白冠緇
    translation: '104'
    vernacular: 上古的白布冠和黑布冠，都沒有下垂的纓飾。有了冠圈的玄冠和縞冠，才有下垂的纓飾。
    readings:
      - {lemma: 大, pinyin: tài}
  - first: 020-12a.50
    last: 020-12a.56
    opening: 大夫冕而
    translation: '107'
    vernacular: 大夫戴冕參加國君的祭祀，戴弁祭祀自己的祖先。士戴弁參加國君的祭祀，戴玄冠祭祀自己的祖先。士既然可以戴弁去迎娶新娘，那麼士戴弁祭祀自己的祖先也是可以的。
    readings:
      - {lemma: 迎, pinyin: yìng}
  - first: 020-12a.57
    last: 020-13a.1
    opening: 暢臼以椈
    translation: '110'
    vernacular: 搗鬱金香草，臼用柏木做，杵用梧桐木做。撈取牲肉的大匙用桑木做，長三尺；有人說長五尺。叉肉的木叉也用桑木做，長三尺，柄和末端都要削過。
    readings:
      - {lemma: 枇, pinyin: bǐ, reason: {zh: 通「匕」, en: 'For 匕: ladle'}}
      - {lemma: 長, context: 以桑長, pinyin: cháng}
      - {lemma: 長, context: 用桑長, pinyin: cháng}
    variants:
      - lemma: 枇
        kind: textual
        text: 朼
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「朼」，即撈取牲肉的大匙，與枇杷無關。
          en: The Shiwen records 朼, the large spoon used to lift meat from a cauldron.
  - first: 020-13a.2
    last: 020-14a.1
    opening: 率帶諸侯
    translation: '113'
    vernacular: 給死者束的不加針線的帛帶，諸侯和大夫都用五種顏色裝飾；士用兩種顏色。
    readings:
      - {lemma: 率, pinyin: lǜ}
  - first: 020-14a.2
    last: 020-15a.1
    opening: 醴者稻醴
    translation: '116'
    vernacular: 隨葬的甜酒，是用稻米釀的。盛醬的甕、盛酒的甒、盛黍稷的竹筲和擱放它們的木架，都填放在棺飾與外棺之間，然後把承席的木架放進墓穴。
    readings:
      - {lemma: 衡, pinyin: háng, reason: {zh: 通「桁」, en: 'For 桁: rack'}}
  - first: 020-15a.2
    last: 020-16a.1
    opening: 重既虞而
    translation: '119'
    vernacular: 初死時立在庭中依附神靈的重木，虞祭以後就埋掉。
    readings:
      - {lemma: 重, pinyin: chóng}
  - first: 020-16a.2
    last: 020-16a.3
    opening: 凡婦人從
    translation: '122'
    vernacular: 凡是婦人的喪禮，都依照她丈夫的爵位來辦。
  - first: 020-16a.4
    last: 020-17a.1
    opening: 小斂大斂
    translation: '125'
    vernacular: 小斂、大斂和啟殯完畢之後，主人都要一一拜謝來賓。
    readings:
      - {lemma: 辯, pinyin: biàn, reason: {zh: 通「遍」, en: 'For 遍: all around'}}
  - first: 020-17a.2
    last: 020-18a.1
    opening: 朝夕哭不
    translation: '128'
    vernacular: 早晚哭奠的時候，要揭起殯前的帷幕。靈柩已經下葬，就不再設帷幕。
  - first: 020-18a.2
    last: 020-19a.1
    opening: 君若載而
    translation: '131'
    vernacular: 國君如果在靈柩裝上車以後才來弔唁，主人就面向東拜謝，再到門的右邊面向北頓足。然後出門等候送君，國君命他回去，他才回來設奠。
  - first: 020-19a.2
    last: 020-20a.1
    opening: 子羔之襲
    translation: '134'
    vernacular: 子羔死後穿的衣服：絲綿衣裳配上鑲著淺紅下邊的黑色稅衣算一套，素端一套，皮弁服一套，爵弁服一套，玄冕服一套。曾子說：「不該給他穿那種鑲紅邊的婦人衣服。」
    readings:
      - {lemma: 稅, pinyin: tuàn, reason: {zh: 通「褖」, en: 'For 褖: black robe'}}
  - first: 020-20a.2
    last: 020-21a.1
    opening: 為君使而
    translation: '137'
    vernacular: 為國君出使而死在外面，死在公館就招魂；死在私館就不招魂。所謂公館，是指國君的宮室和國君所建的館舍。所謂私館，是指卿大夫以下的私人住宅。
    readings:
      - {lemma: 為, context: 為君, pinyin: wèi}
    variants:
      - lemma: 館
        context: 館者公
        kind: textual
        text: 觀
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「觀」，與「館」同音，仍指客舍。
          en: The Shiwen records 觀, read like 館 and still meaning a lodging.
  - first: 020-21a.2
    last: 020-21a.6
    opening: 公七踊大
    translation: '140'
    vernacular: 從初死到入殯，國君的喪禮頓足七次，大夫的五次，婦人頓足排在主人之後、賓客之前；士的喪禮頓足三次，婦人也都排在主人和賓客中間。
  - first: 020-21a.7
    last: 020-21a.17
    opening: 公襲卷衣
    translation: '143'
    vernacular: 國君死後穿的衣服：袞衣一套，玄端一套，朝服一套，配白色褶裙的皮弁服一套，配淺紅下裳的冕服一套，爵弁服兩套，玄冕服一套，天子賞賜的衣服一套。束上朱綠兩色的帶子，再在上面加一條大帶。
    readings:
      - {lemma: 卷, pinyin: gǔn, reason: {zh: 通「袞」, en: 'For 袞: dragon robe'}}
  - first: 020-21a.18
    last: 020-21a.19
    opening: 小斂環絰
    translation: '146'
    vernacular: 小斂時主人頭上戴單股的環形麻絰，國君、大夫、士都是一樣的。
  - first: 020-21a.20
    last: 020-21a.23
    opening: 公視大斂
    translation: '149'
    vernacular: 國君親臨臣子的大斂，等國君登堂，商祝才鋪設斂席，然後開始大斂。
  - first: 020-21a.24
    last: 020-21a.27
    opening: 魯人之贈
    translation: '152'
    vernacular: 魯國人送給死者入墓的帛，是三塊黑色的、兩塊淺紅色的，每塊只有一尺寬，長度也只有一幅。
    readings:
      - {lemma: 長, pinyin: cháng}
  - first: 020-21a.28
    last: 020-21a.52
    opening: 弔者即位
    translation: '155'
    vernacular: 鄰國來弔唁的使者在大門西邊就位，面向東；他的隨員在他的東南方，面向北，以西邊為上位，都站在門的西側。主喪的嗣君面向西。相禮的人接受嗣君的命令，出來說：「孤某派我來請問您有什麼事。」客人說：「敝國國君派我來致意，怎麼會遭遇這樣的不幸。」相禮的人進去稟告，出來說：「孤某已在恭候了。」弔唁的使者進門，主人登堂，面向西。使者從西階登堂，面向東，傳達國君的話說：「敝國國君聽到貴國國君的噩耗，派我前來，怎麼會遭遇這樣的不幸！」嗣君下拜，叩頭觸地，使者下堂，回到門外原位。
    readings:
      - {lemma: 相, context: 面相, pinyin: xiàng}
      - {lemma: 相, context: 淑相, pinyin: xiàng}
  - first: 020-21a.53
    last: 020-21a.73
    opening: 含者執璧
    translation: '158'
    vernacular: 贈送含玉的人捧著玉璧傳達君命，說：「敝國國君派我來獻含玉。」相禮的人進去稟告，出來說：「孤某已在恭候了。」獻含玉的人進門，登堂，傳達君命。嗣君下拜，叩頭觸地。獻含玉的人跪下，把玉璧放在殯的東南方，那裡鋪有葦席；如果已經下葬，就鋪蒲席。然後下堂，出門，回到原位。宰夫穿著朝服，換上喪鞋，從西階登堂，面向西，跪下拿起玉璧，再從西階下來，捧到東邊收藏。
    readings:
      - {lemma: 含, context: 含者執, pinyin: hàn}
      - {lemma: 含, context: 含相, pinyin: hàn}
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 含, context: 矣含, pinyin: hàn}
      - {lemma: 含, context: 顙含, pinyin: hàn}
  - first: 020-21a.74
    last: 020-21a.103
    opening: 襚者曰寡
    translation: '161'
    vernacular: 贈送衣服的人說：「敝國國君派我來獻衣服。」相禮的人進去稟告，出來說：「孤某已在恭候了。」獻衣的人捧著冕服，左手拿衣領，右手拿衣腰，進門，登堂傳達君命說：「敝國國君派我來獻衣服。」嗣君下拜，叩頭觸地。獻衣的人把衣服放在殯的東邊。他下堂，在門內屋簷下接過爵弁服，上堂傳達君命，嗣君下拜叩頭，和起初一樣。又在庭院中央接過皮弁服，在西階接過朝服，在堂上接過玄端，每次都傳達君命，嗣君下拜叩頭，都和起初一樣。獻衣的人下堂，出門，回到原位。五名宰夫捧起衣服送到東邊。他們從西階下堂。捧起衣服的時候也是面向西。
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 要, pinyin: yāo}
  - first: 020-21a.104
    last: 020-21a.119
    opening: 上介賵執
    translation: '164'
    vernacular: 首席副使贈送車馬，捧著圭傳達君命，說：「敝國國君派我來獻車馬。」相禮的人進去稟告，回來傳話說：「孤某已在恭候了。」於是把四匹黃馬和一輛大車陳列在庭院中央，車轅朝北。副使捧著圭上堂傳達君命。隨從牽著馬，站在車的西邊。嗣君下拜，叩頭觸地，副使跪下，把圭放在殯的東南角。宰捧起圭送到東邊。
    readings:
      - {lemma: 相, pinyin: xiàng}
  - first: 020-21a.120
    last: 020-21a.132
    opening: 凡將命鄉
    translation: '167'
    vernacular: 凡是傳達君命，都要朝著殯傳達，嗣君下拜，叩頭觸地。使者再面向西跪下，把禮物放好。宰捧走璧和圭，宰夫捧走衣服，都從西階登堂，面向西跪下拿起，再從西階下堂。獻車馬的人出去，回到門外的原位。
    readings:
      - {lemma: 鄉, pinyin: xiàng}
  - first: 020-21a.133
    last: 020-21a.170
    opening: 上客臨曰
    translation: '170'
    vernacular: 正使要親自哭弔，說：「敝國國君有宗廟的事務，不能親來幫忙，派我這一個老臣某來幫著拉柩車的繩索。」相禮的人稟告後回來傳話，說：「孤某已在恭候了。」哭弔的正使從門的右邊進去，隨員都跟著他，站在他的左邊，以東邊為上位。宗人把客人迎進來，登堂，接受嗣君的命令；下堂說：「孤不敢當您這樣屈尊，請您回到賓客的位置。」客人回答說：「敝國國君吩咐過，我不敢以賓客自居，請允許我辭謝。」宗人稟告後回來傳話說：「孤實在不敢當您這樣屈尊，請您回到賓客的位置。」客人回答說：「敝國國君吩咐過，我不敢以賓客自居，請允許我再次辭謝。」宗人又回來傳話說：「孤實在不敢當您這樣屈尊，請您回到賓客的位置。」客人回答說：「敝國國君吩咐過，使臣某不敢以賓客自居，所以才一再辭謝。一再辭謝都得不到允許，怎敢不恭敬地聽從。」
    readings:
      - {lemma: 臨, context: 臨曰, pinyin: lìn}
      - {lemma: 相, context: 相執, pinyin: xiàng}
      - {lemma: 相, context: 相者, pinyin: xiàng}
      - {lemma: 臨, context: 臨者, pinyin: lìn}
  - first: 020-21a.171
    last: 020-22a.1
    opening: 客立于門
    translation: '173'
    vernacular: 客人於是站到門的西邊，隨員站在他的左邊，以東邊為上位。嗣君從東階下來，向客人行拜禮，然後登堂，號哭，和客人輪流頓足三次。客人出去，嗣君送到門外，下拜，叩頭觸地。
    readings:
      - {lemma: 拾, pinyin: jié}
  - first: 020-22a.2
    last: 020-23a.1
    opening: 其國有君
    translation: '176'
    vernacular: 本國正有國君的喪事，臣子即使自己也有親喪，也不敢接受別國賓客的弔唁。
  - first: 020-23a.2
    last: 020-23a.11
    opening: 外宗房中
    translation: '179'
    vernacular: 大斂時，國君的異姓女眷在房中面向南站著，小臣鋪好席子，商祝鋪上束屍的布帶、單被和大被，士在盤的北邊洗手，把遺體抬到鋪好的斂衣上；斂畢，宰向嗣君報告，嗣君伏在遺體上哭，起來頓足。夫人面向東跪著，也伏在遺體上哭，然後起身頓足。
    readings:
      - {lemma: 絞, pinyin: xiáo}
      - {lemma: 紟, pinyin: jìn}
      - {lemma: 馮, context: 子馮, pinyin: píng}
      - {lemma: 馮, context: 坐馮, pinyin: píng}
  - first: 020-23a.12
    last: 020-23a.15
    opening: 士喪有與
    translation: '182'
    vernacular: 士的喪禮有三處和天子相同：遷柩那一夜通宵點著火炬，柩車用人來拉，出葬時獨佔道路前行。
    readings:
      - {lemma: 燎, pinyin: liào}
      - {lemma: 乘, pinyin: shèng}
