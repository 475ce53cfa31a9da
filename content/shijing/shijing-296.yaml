section: shijing-zhou-song
title: {zh: 般, en: The Royal Progress, pinyin: pán}
aliases: [Pan]
translationSource: corpus/shijing/shijing301.txt
introduction:
  zh: 《周頌》的最後一篇。「般」讀如「盤」，鄭玄解作歡樂。《毛詩序》的傳統說法是天子巡守、祭祀四嶽河海的樂歌。詩從登高起筆，群山與大河盡收眼底，再由山川的會合說到天下同歸周室。
  en: The last of the Zhou Hymns is traditionally, in the Mao preface, sung when the king tours his realm and sacrifices to mountains, rivers and seas. Zheng Xuan explains its title as “joy.” From a summit the eye takes in ridges and converging waters, an image of the world gathered under Zhou.
anthology: 周王巡行天下，登上一座高山。放眼望去，狹長的小山連著高峻的大嶽，一條條水流順著地勢，匯進黃河。他不禁讚歎：多麼壯美啊，我們的周邦！普天之下的山川神靈，都聚到這裡一同受祭，各方的人也都前來應答。這一切，正是上天交給周的使命。
corrections:
  - {segment: 028-43a.2, old: 周。, new: 周，, reason: Verse punctuation.}
  - {segment: 028-43a.4, old: 嶽；, new: 嶽，, reason: Verse punctuation.}
paragraphs:
  - first: 028-43a.2
    last: 028-44a.1
    opening: 於皇時周
    lines:
      - {last: 028-43a.5, translation: 8-11}
      - {last: 028-44a.1, translation: 12-14}
    vernacular: 啊，壯美的周邦！登上它的高山，望見狹長的小山和高峻的大嶽，眾水順著地勢匯入黃河。普天之下的山川神靈，都聚集在這裡配享祭祀，這就是周所承受的天命。
    variants:
      - lemma: 時
        context: 皇時
        kind: textual
        text: 明
        witness: shi-kao
        note:
          zh: 《詩攷》據《白虎通》錄作「於皇明周」，把「這個周邦」變成了「光明的周邦」。
          en: The Shikao cites 明 from the Baihu tong, turning “this Zhou” into “radiant Zhou.”
      - lemma: 嶞
        kind: textual
        text: 堕
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記此字又作「墮」的俗體；這裡指狹長的山，與墜落無關。
          en: The Shiwen records a form of 墮 in another copy. The word here means a long, narrow hill and has nothing to do with falling.
      - lemma: 敷
        kind: textual
        text: 溥
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「溥天之下」，與《北山》的名句相同；「敷」「溥」都是普遍的意思。
          en: The Kaowen’s old copy has 溥, matching the famous phrase in Song 205. Both characters mean “everywhere.”
