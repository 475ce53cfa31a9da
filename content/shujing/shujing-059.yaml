section: shujing-xu
title: {zh: 書序}
corrections:
- {segment: 002-1a.3, old: 虞舜側微。, new: 虞舜側微，, reason: Punctuation follows the sentence structure.}
- {segment: 002-1a.4, old: 堯聞之聰明。, new: 堯聞之聰明，, reason: Punctuation follows the sentence structure.}
- {segment: 002-1a.5, old: 將使嗣位。, new: 將使嗣位，, reason: Punctuation follows the sentence structure.}
- {segment: 002-1a.6, old: 歷試諸難。, new: 歷試諸難，, reason: Punctuation follows the sentence structure.}
- {segment: 002-3a.6, old: 《九共》九篇。, new: 《九共》九篇、, reason: Punctuation follows the sentence structure.}
- {segment: 003-1a.5, old: 帝舜申之。, new: 帝舜申之，, reason: Punctuation follows the sentence structure.}
- {segment: 006-1a.3, old: 禹別九州, new: 禹別九州，, reason: Punctuation follows the sentence structure.}
- {segment: 006-1a.4, old: 隨山濬川。, new: 隨山濬川，, reason: Punctuation follows the sentence structure.}
- {segment: 006-1a.5, old: 任土作《貢》。, new: 任土作貢。, reason: Punctuation follows the sentence structure.}
- {segment: 007-1a.3, old: 啟與有扈戰于甘之野。, new: 啟與有扈戰于甘之野，, reason: Punctuation follows the sentence structure.}
- {segment: 008-1a.4, old: 昆弟五人須于洛汭。, new: 昆弟五人須于洛汭，, reason: Punctuation follows the sentence structure.}
- {segment: 009-1a.5, old: 胤往征之。, new: 胤往征之，, reason: Punctuation follows the sentence structure.}
- {segment: 009-3a.4, old: 從先王居。, new: 從先王居，, reason: Punctuation follows the sentence structure.}
- {segment: 009-4a.4, old: 湯始征之。, new: 湯始征之，, reason: Punctuation follows the sentence structure.}
- {segment: 009-5a.6, old: 乃遇汝鳩汝方。, new: 乃遇汝鳩汝方，, reason: Punctuation follows the sentence structure.}
- {segment: 010-3a.2, old: 湯既勝夏。, new: 湯既勝夏，, reason: Punctuation follows the sentence structure.}
- {segment: 010-3a.3, old: 欲遷其社不可。, new: 欲遷其社，不可，, reason: Punctuation follows the sentence structure.}
- {segment: 011-1a.5, old: 仲虺作《誥》。, new: 仲虺作誥。, reason: Punctuation follows the sentence structure.}
- {segment: 012-1a.4, old: 復歸于亳。, new: 復歸于亳，, reason: Punctuation follows the sentence structure.}
- {segment: 012-3a.2, old: 咎單。, new: 咎單, reason: Punctuation follows the sentence structure.}
- {segment: 013-1a.4, old: 太甲元年, new: 太甲元年，, reason: Punctuation follows the sentence structure.}
- {segment: 014-1a.6, old: 三年復歸于亳, new: 三年復歸于亳，, reason: Punctuation follows the sentence structure.}
- {segment: 017-4a.3, old: 亳有祥桑榖共生于朝，, new: 亳有祥，桑榖共生于朝，, reason: Punctuation follows the sentence structure.}
- {segment: 018-1a.5, old: 民咨胥怨。, new: 民咨胥怨，, reason: Punctuation follows the sentence structure.}
- {segment: 021-1a.5, old: 得諸傅巖。, new: 得諸傅巖，, reason: Punctuation follows the sentence structure.}
- {segment: 024-1a.5, old: 祖己訓諸王。, new: 祖己訓諸王，, reason: Punctuation follows the sentence structure.}
- {segment: 025-1a.6, old: 奔告于受。, new: 奔告于受，, reason: Punctuation follows the sentence structure.}
- {segment: 026-1a.3, old: 殷既錯天命。, new: 殷既錯天命，, reason: Punctuation follows the sentence structure.}
- {segment: 027-1a.3, old: 惟十有一年, new: 惟十有一年，, reason: Punctuation follows the sentence structure.}
- {segment: 027-1a.5, old: 一月戊午, new: 一月戊午，, reason: Punctuation follows the sentence structure.}
- {segment: 027-1a.6, old: 師渡孟津。, new: 師渡孟津，, reason: Punctuation follows the sentence structure.}
- {segment: 030-1a.5, old: 與受戰于牧野。, new: 與受戰于牧野，, reason: Punctuation follows the sentence structure.}
- {segment: 031-1a.3, old: 武王伐殷。, new: 武王伐殷，, reason: Punctuation follows the sentence structure.}
- {segment: 031-1a.4, old: 往伐。歸獸, new: 往伐歸獸，, reason: Punctuation follows the sentence structure.}
- {segment: 031-1a.5, old: 識其政事。, new: 識其政事，, reason: Punctuation follows the sentence structure.}
- {segment: 032-1a.6, old: 以箕子歸。, new: 以箕子歸，, reason: Punctuation follows the sentence structure.}
- {segment: 033-1a.3, old: 西旅獻獒。, new: 西旅獻獒，, reason: Punctuation follows the sentence structure.}
- {segment: 034-1a.3, old: 武王有疾。, new: 武王有疾，, reason: Punctuation follows the sentence structure.}
- {segment: 035-1a.6, old: 將黜殷。, new: 將黜殷，, reason: Punctuation follows the sentence structure.}
- {segment: 036-1a.5, old: 命微子啟代殷後。, new: 命微子啟代殷後，, reason: Punctuation follows the sentence structure.}
- {segment: 036-3a.5, old: 王命唐叔歸周公于東。, new: 王命唐叔歸周公于東，, reason: Punctuation follows the sentence structure.}
- {segment: 036-4a.3, old: 旅天子之命。, new: 旅天子之命，, reason: Punctuation follows the sentence structure.}
- {segment: 037-1a.4, old: 以殷餘民封康叔。, new: 以殷餘民封康叔，, reason: Punctuation follows the sentence structure.}
- {segment: 040-1a.5, old: 使召公先相宅。, new: 使召公先相宅，, reason: Punctuation follows the sentence structure.}
- {segment: 041-1a.5, old: 使來告卜。, new: 使來告卜，, reason: Punctuation follows the sentence structure.}
- {segment: 045-1a.5, old: 踐諸侯位。, new: 踐諸侯位，, reason: Punctuation follows the sentence structure.}
- {segment: 046-1a.5, old: 誥庶邦。, new: 誥庶邦，, reason: Punctuation follows the sentence structure.}
- {segment: 048-1a.5, old: 還歸在豐。, new: 還歸在豐，, reason: Punctuation follows the sentence structure.}
- {segment: 048-4a.7, old: 告周公。, new: 告周公，, reason: Punctuation follows the sentence structure.}
- {segment: 049-1a.4, old: 命君陳分正東郊成周。, new: 命君陳分正東郊成周，, reason: Punctuation follows the sentence structure.}
- {segment: 050-1a.4, old: 命召公畢公率諸侯相康王。, new: 命召公、畢公率諸侯相康王，, reason: Punctuation follows the sentence structure.}
- {segment: 051-1a.3, old: 康王既尸天子。, new: 康王既尸天子，, reason: Punctuation follows the sentence structure.}
- {segment: 051-1a.4, old: 遂誥諸侯。, new: 遂誥諸侯，, reason: Punctuation follows the sentence structure.}
- {segment: 052-1a.5, old: 成周郊。, new: 成周郊，, reason: Punctuation follows the sentence structure.}
- {segment: 053-1a.4, old: 為周大司徒。, new: 為周大司徒，, reason: Punctuation follows the sentence structure.}
- {segment: 054-1a.4, old: 為周太僕正。, new: 為周太僕正，, reason: Punctuation follows the sentence structure.}
- {segment: 055-1a.3, old: 呂命，穆王訓夏贖刑。, new: 呂命，穆王訓夏贖刑，, reason: Punctuation follows the sentence structure.}
- {segment: 056-1a.3, old: 平王錫晉文侯秬鬯圭瓚。, new: 平王錫晉文侯秬鬯圭瓚，, reason: Punctuation follows the sentence structure.}
- {segment: 058-1a.3, old: 秦穆公伐鄭。, new: 秦穆公伐鄭，, reason: Punctuation follows the sentence structure.}
- {segment: 058-1a.4, old: 晉襄公帥師敗諸崤。, new: 晉襄公帥師敗諸崤，, reason: Punctuation follows the sentence structure.}
- {segment: 058-1a.5, old: 還歸。, new: 還歸，, reason: Punctuation follows the sentence structure.}
retained:
- {segment: 017-8a.2, text: 圮于, reason: 圮 (ruin) is correct; 圯 is a transcription error in the witness.}
paragraphs:
- first: 001-1a.3
  last: 001-1a.8
  opening: 昔在帝堯聰
- first: 002-1a.3
  last: 002-1a.7
  opening: 虞舜側微堯
- first: 002-3a.2
  last: 002-3a.7
  opening: 帝釐下土方
- first: 003-1a.3
  last: 003-1a.7
  opening: 皋陶矢厥謨
- first: 006-1a.3
  last: 006-1a.5
  opening: 禹別九州隨
- first: 007-1a.3
  last: 007-1a.4
  opening: 啟與有扈戰
- first: 008-1a.3
  last: 008-1a.5
  opening: 太康失邦昆
- first: 009-1a.3
  last: 009-1a.6
  opening: 羲和湎淫廢
- first: 009-3a.2
  last: 009-3a.5
  opening: 自契至于成
- first: 009-4a.2
  last: 009-4a.5
  opening: 湯征諸侯葛
- first: 009-5a.2
  last: 009-5a.7
  opening: 伊尹去亳適
- first: 010-1a.3
  last: 010-1a.7
  opening: 伊尹相湯伐
- first: 010-3a.2
  last: 010-3a.6
  opening: 湯既勝夏欲
- first: 010-4a.2
  last: 010-4a.7
  opening: 夏師敗績湯
- first: 011-1a.3
  last: 011-1a.5
  opening: 湯歸自夏至
- first: 012-1a.3
  last: 012-1a.5
  opening: 湯既黜夏命
- first: 012-3a.2
  last: 012-3a.3
  opening: 咎單作明居
- first: 013-1a.3
  last: 013-1a.6
  opening: 成湯既沒太
- first: 014-1a.3
  last: 014-1a.8
  opening: 太甲既立不
- first: 017-1a.3
  last: 017-1a.3
  opening: 伊尹作咸有
- first: 017-3a.2
  last: 017-3a.5
  opening: 沃丁既葬伊
- first: 017-4a.2
  last: 017-4a.5
  opening: 伊陟相大戊
- first: 017-5a.2
  last: 017-5a.4
  opening: 太戊贊于伊
- first: 017-6a.2
  last: 017-6a.3
  opening: 仲丁遷于囂
- first: 017-7a.2
  last: 017-7a.3
  opening: 河亶甲居相
- first: 017-8a.1
  last: 017-8a.3
  opening: 祖乙圮于耿
- first: 018-1a.3
  last: 018-1a.6
  opening: 盤庚五遷將
- first: 021-1a.3
  last: 021-1a.6
  opening: 高宗夢得說
- first: 024-1a.3
  last: 024-1a.6
  opening: 高宗祭成湯
- first: 025-1a.3
  last: 025-1a.7
  opening: 殷始咎周周
- first: 026-1a.3
  last: 026-1a.4
  opening: 殷既錯天命
- first: 027-1a.3
  last: 027-1a.7
  opening: 惟十有一年
- first: 030-1a.3
  last: 030-1a.6
  opening: 武王戎車三
- first: 031-1a.3
  last: 031-1a.6
  opening: 武王伐殷往
- first: 032-1a.3
  last: 032-1a.7
  opening: 武王勝殷殺
- first: 032-3a.2
  last: 032-3a.5
  opening: 武王既勝殷
- first: 033-1a.3
  last: 033-1a.4
  opening: 西旅獻獒太
- first: 033-3a.2
  last: 033-3a.3
  opening: 巢伯來朝芮
- first: 034-1a.3
  last: 034-1a.4
  opening: 武王有疾周
- first: 035-1a.3
  last: 035-1a.7
  opening: 武王崩三監
- first: 036-1a.3
  last: 036-1a.6
  opening: 成王既黜殷
- first: 036-3a.2
  last: 036-3a.6
  opening: 唐叔得禾異
- first: 036-4a.2
  last: 036-4a.4
  opening: 周公既得命
- first: 037-1a.3
  last: 037-1a.6
  opening: 成王既伐管
- first: 040-1a.3
  last: 040-1a.6
  opening: 成王在豐欲
- first: 041-1a.3
  last: 041-1a.6
  opening: 召公既相宅
- first: 042-1a.3
  last: 042-1a.6
  opening: 成周既成遷
- first: 043-1a.3
  last: 043-1a.3
  opening: 周公作無逸
- first: 044-1a.3
  last: 044-1a.7
  opening: 召公為保周
- first: 045-1a.3
  last: 045-1a.6
  opening: 蔡叔既沒王
- first: 045-3a.2
  last: 045-3a.4
  opening: 成王東伐淮
- first: 045-4a.2
  last: 045-4a.5
  opening: 成王既踐奄
- first: 046-1a.3
  last: 046-1a.6
  opening: 成王歸自奄
- first: 047-1a.3
  last: 047-1a.3
  opening: 周公作立政
- first: 048-1a.3
  last: 048-1a.6
  opening: 成王既黜殷
- first: 048-3a.2
  last: 048-3a.4
  opening: 成王既伐東
- first: 048-4a.2
  last: 048-4a.8
  opening: 周公在豐將
- first: 049-1a.3
  last: 049-1a.5
  opening: 周公既沒命
- first: 050-1a.3
  last: 050-1a.5
  opening: 成王將崩命
- first: 051-1a.3
  last: 051-1a.5
  opening: 康王既尸天
- first: 052-1a.3
  last: 052-1a.6
  opening: 康王命作冊
- first: 053-1a.3
  last: 053-1a.5
  opening: 穆王命君牙
- first: 054-1a.3
  last: 054-1a.5
  opening: 穆王命伯冏
- first: 055-1a.3
  last: 055-1a.4
  opening: 呂命穆王訓
- first: 056-1a.3
  last: 056-1a.4
  opening: 平王錫晉文
- first: 057-1a.3
  last: 057-1a.6
  opening: 魯侯伯禽宅
- first: 058-1a.3
  last: 058-1a.6
  opening: 秦穆公伐鄭
