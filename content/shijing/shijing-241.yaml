section: shijing-da-ya-wen-wang
title: {zh: 皇矣, en: How Great Is the Lord on High}
aliases: [不識不知, 順帝之則, 王赫斯怒, Huang Yi]
translationSource: corpus/shijing/shijing246.txt
introduction:
  zh: 周人的開國史詩之一，寫上帝捨棄夏商、眷顧西土，歷敘太王開山、王季承位、文王伐密伐崇。《毛詩序》的傳統說法認為讚美周世世修德，而以文王為最。上帝三次直接對文王說話，在《詩經》中十分特別；末章的攻城場面尤其有力。
  en: The Lord on High looks for a worthy people and settles on Zhou. This epic covers three rulers, ending with King Wen’s wars on Mi and Chong; the Mao preface traditionally praises their inherited virtue. Unusually for the Songs, the deity speaks, addressing King Wen three times.
anthology: 上帝察看四方，對夏、商都失望了，便回頭望向西邊。太王在岐山砍樹開路，太伯把位子讓給弟弟王季，王季又傳給文王。密國來犯，文王大怒出兵，不許敵人佔一座山、喝一口泉。上帝說：我喜歡你不張揚，只照著法則去做。於是他推著攻城的車打下崇國，四方再沒有人敢違抗。
corrections:
  - {segment: 023-62a.12, old: 天子, new: 天立, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
  - {segment: 023-61a.2, old: 帝。, new: 帝，, reason: Verse punctuation.}
  - {segment: 023-61a.6, old: 國。, new: 國，, reason: Verse punctuation.}
  - {segment: 023-61a.8, old: 國。, new: 國，, reason: Verse punctuation.}
  - {segment: 023-61a.9, old: 度？, new: 度。, reason: Verse punctuation.}
  - {segment: 023-63a.2, old: 山：, new: 山，, reason: Verse punctuation.}
  - {segment: 023-63a.7, old: 季。, new: 季，, reason: Verse punctuation.}
  - {segment: 023-64a.2, old: 季。, new: 季，, reason: Verse punctuation.}
  - {segment: 023-64a.6, old: 類；, new: 類，, reason: Verse punctuation.}
  - {segment: 023-64a.7, old: 君，, new: 君。, reason: Verse punctuation.}
  - {segment: 023-65a.2, old: 王：, new: 王。, reason: Verse punctuation.}
  - {segment: 023-66a.3, old: 疆。, new: 疆，, reason: Verse punctuation.}
  - {segment: 023-66a.4, old: 岡：, new: 岡。, reason: Verse punctuation.}
  - {segment: 023-66a.5, old: 陵。, new: 陵，, reason: Verse punctuation.}
  - {segment: 023-66a.7, old: 泉。, new: 泉，, reason: Verse punctuation.}
  - {segment: 023-67a.2, old: 王：, new: 王，, reason: Verse punctuation.}
  - {segment: 023-67a.3, old: 德，, new: 德。, reason: Verse punctuation.}
  - {segment: 023-67a.8, old: 王：, new: 王，, reason: Verse punctuation.}
  - {segment: 023-65a.2, old: 王。, new: 王：, reason: The clause introduces direct speech.}
translationCorrections:
  - {line: 48, old: king Ju, new: king Ji, reason: Transcription error.}
paragraphs:
  - first: 023-61a.2
    last: 023-61a.13
    opening: 皇矣上帝
    lines:
      - {last: 023-61a.3, translation: 9-10}
      - {last: 023-61a.5, translation: 11-12}
      - {last: 023-61a.7, translation: 13-14}
      - {last: 023-61a.9, translation: 15-16}
      - {last: 023-61a.11, translation: 17-18}
      - {last: 023-61a.13, translation: 19-20}
    vernacular: 偉大啊上帝，俯視人間，威嚴明察。他觀察四方，尋求人民的安定。那夏、商兩國，它們的政治不得人心。那四方的國家，他便推究，便衡量。上帝考察它們，憎惡它們的驕橫擴張。於是回頭眷顧西方，把這地方給周人居住。
    readings:
      - {lemma: 度, pinyin: duó}
    variants:
      - lemma: 莫
        kind: textual
        text: 瘼
        witness: shi-kao
        note:
          zh: 《漢書》引作「求民之瘼」，是訪求人民的疾苦；毛傳把「莫」解作安定。
          en: 'The Hanshu quotes 瘼: he seeks out the people’s sufferings. Mao explains 莫 as “settled peace.”'
      - lemma: 與
        kind: textual
        text: 予
        witness: shi-kao
        note:
          zh: 《詩攷》記匡衡引作「此維予宅」，解為上天把文王的都邑當作自己的居所。
          en: 'The Shikao records Kuang Heng’s 予, “my”: Heaven takes King Wen’s capital as its own dwelling.'
  - first: 023-62a.2
    last: 023-62a.13
    opening: 作之屏之
    lines:
      - {last: 023-62a.3, translation: 26-27}
      - {last: 023-62a.5, translation: 28-29}
      - {last: 023-62a.7, translation: 30-31}
      - {last: 023-62a.9, translation: 32-33}
      - {last: 023-62a.11, translation: 34-35}
      - {last: 023-62a.13, translation: 36-37}
    vernacular: 砍掉它，除去它，那些枯立的樹和倒下的樹。修剪它，整平它，那些灌木和叢生的小樹。開發它，開闢它，那些河柳和椐樹。排除它，剔除它，那些山桑和柘樹。上帝把天命移給有明德的人，串夷便一路敗逃。上天為他立了配偶，他承受的天命已經穩固。
    readings:
      - {lemma: 辟, pinyin: pì}
      - {lemma: 串, pinyin: guàn, reason: {zh: 國名、族名, en: The name of a state or people}}
  - first: 023-63a.2
    last: 023-63a.13
    opening: 帝省其山
    lines:
      - {last: 023-63a.4, translation: 44-46}
      - {last: 023-63a.6, translation: 47-48}
      - {last: 023-63a.9, translation: 49-51}
      - {last: 023-63a.11, translation: 52-53}
      - {last: 023-63a.13, translation: 54-55}
    vernacular: 上帝察看那岐山，柞樹棫樹已經拔除，松樹柏樹挺拔成行。上帝建立周邦，又立了相配的君主，從太伯、王季開始。就是這位王季，本著內心而友愛，友愛他的兄長。於是增厚了周的福慶，上天賜給他榮光。他承受福祿，永不喪失，後來擁有了四方。
    readings:
      - {lemma: 喪, pinyin: sàng}
  - first: 023-64a.2
    last: 023-64a.13
    opening: 維此王季
    lines:
      - {last: 023-64a.4, translation: 61-63}
      - {last: 023-64a.7, translation: 64-66}
      - {last: 023-64a.9, translation: 67-68}
      - {last: 023-64a.11, translation: 69-70}
      - {last: 023-64a.13, translation: 71-72}
    vernacular: 就是這位王季，上帝使他的心有準則，使他的美名清靜遠播。他的德行能明察是非，能明察，能分辨善惡，能做師長，能做君主。他統治這個大國，能使人順從，能使人親附。到了文王，他的德行沒有可遺憾的。既已承受上帝的福，又延續到子孫。
    readings:
      - {lemma: 度, pinyin: duó}
      - {lemma: 王, context: 王此, pinyin: wàng}
      - {lemma: 施, pinyin: yì}
    variants:
      - lemma: 王季
        kind: textual
        text: 文王
        witness: zuo-281
        note:
          zh: 《左傳》引作「唯此文王」，這一章讚美的便是文王，而不是他的父親王季。
          en: The Zuo Tradition quotes the line with King Wen, making the stanza about him and not his father.
  - first: 023-65a.2
    last: 023-65a.13
    opening: 帝謂文王
    lines:
      - {last: 023-65a.2, translation: '78'}
      - {last: 023-65a.5, translation: 79-81}
      - {last: 023-65a.8, translation: 82-84}
      - {last: 023-65a.11, translation: 85-87}
      - {last: 023-65a.13, translation: 88-89}
    vernacular: 上帝對文王說：「不要這樣專橫跋扈，不要這樣貪求羨慕，要先登上高岸。」密國人不恭順，竟敢抗拒大國，侵犯阮國，直到共地。文王勃然大怒，於是整頓他的軍隊，去阻止前來的敵軍。以此增厚周的福祉，以此回應天下的期望。
    variants:
      - lemma: 按
        kind: textual
        text: 遏
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「遏」，並說兩字都是阻止的意思；《孟子》所引也作「遏」。
          en: The Shiwen records 遏 in another copy and says that both words mean “to halt”; the Mencius quotes it with 遏.
  - first: 023-66a.2
    last: 023-67a.1
    opening: 依其在京
    lines:
      - {last: 023-66a.4, translation: 95-97}
      - {last: 023-66a.6, translation: 98-99}
      - {last: 023-66a.8, translation: 100-101}
      - {last: 023-66a.11, translation: 102-104}
      - {last: 023-67a.1, translation: 105-106}
    vernacular: 文王安然在京城，軍隊從阮國的邊境進擊，登上我們的高岡。「不許在我們的山陵陳兵，那是我們的山陵，我們的山坡。不許喝我們的泉水，那是我們的泉，我們的池。」於是測量那美好的平原，定居在岐山的南面，在渭水的旁邊。他是萬國的榜樣，是天下人民的君王。
    readings:
      - {lemma: 度, pinyin: duó}
  - first: 023-67a.2
    last: 023-67a.13
    opening: 帝謂文王
    lines:
      - {last: 023-67a.3, translation: 111-112}
      - {last: 023-67a.5, translation: 113-114}
      - {last: 023-67a.7, translation: 115-116}
      - {last: 023-67a.10, translation: 117-119}
      - {last: 023-67a.13, translation: 120-122}
    vernacular: 上帝對文王說：「我眷念你光明的德行。你不張揚聲威和臉色，不依仗刑杖和鞭子。不自作聰明，只順從上帝的法則。」上帝對文王說：「同你的友邦商議，會合你的兄弟之國。用你爬城的鉤梯，和你的臨車、衝車，去攻打崇國的城牆。」
    readings:
      - {lemma: 仇, pinyin: qiú}
  - first: 023-68a.2
    last: 023-69a.1
    opening: 臨衝閑閑
    lines:
      - {last: 023-68a.3, translation: 128-129}
      - {last: 023-68a.5, translation: 130-131}
      - {last: 023-68a.8, translation: 132-134}
      - {last: 023-68a.10, translation: 135-136}
      - {last: 023-69a.1, translation: 137-139}
    vernacular: 臨車、衝車緩緩推進，崇國的城牆又高又大。捉來審問的俘虜接連不斷，割取敵人的左耳從容不迫。於是祭天，於是祭軍神，招致他們，安撫他們，四方因此不敢來欺侮。臨車、衝車多麼強盛，崇國的城牆高高聳立。於是攻打，於是突擊，斷絕它，消滅它，四方因此不敢來違抗。
