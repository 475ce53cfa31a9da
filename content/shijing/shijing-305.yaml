section: shijing-shang-song
title: {zh: 殷武, en: The Might of Yin}
aliases: [不僭不濫, Yin Wu]
translationSource: 9394-0.txt
introduction:
  zh: 《詩經》的最後一篇。《毛詩序》的傳統說法是祭祀高宗武丁，頌揚他討伐荊楚、使諸侯來朝；也有人認為是宋國人讚美宋襄公之作。末章寫伐木建廟，與《魯頌．閟宮》的結尾十分相似，全書就在新廟的安寧中結束。
  en: The Mao preface traditionally dedicates the last of the Songs to King Wuding, who subdued Chu and brought the lords to court; others connect it with Duke Xiang of Song. Like the final Hymn of Lu, it ends with timber cut for a temple, so the collection closes on the word “peace.”
anthology: 殷王武丁率軍深入南方的險地，打敗了荊楚，告訴他們：從前成湯在位，連遠方的氐人、羌人也不敢不來朝見。從此諸侯年年前來，報告自己沒有荒廢農事。武丁賞罰都不過分，也從不敢偷閒，商都成了四方的榜樣。後人登上景山，砍下挺直的松柏，削成長椽大柱，為他建起一座廟，讓他的神靈在那裡安息。
corrections:
  - {segment: 030-25a.4, old: 冞, new: 罙, reason: Wrong character; sbck-shijing and siku-shijing agree on the correction.}
  - {segment: 030-25a.2, old: 武。, new: 武，, reason: Verse punctuation.}
  - {segment: 030-26a.2, old: 楚。, new: 楚，, reason: Verse punctuation.}
  - {segment: 030-26a.4, old: 湯：, new: 湯，, reason: Verse punctuation.}
  - {segment: 030-26a.5, old: 羌，, new: 羌。, reason: Verse punctuation.}
  - {segment: 030-27a.3, old: 績：, new: 績。, reason: Verse punctuation.}
  - {segment: 030-27a.5, old: 適。, new: 適，, reason: Verse punctuation.}
translationCorrections:
  - {line: 1420, old: 'King-Khû [3]', new: King-Khû, reason: Footnote marker.}
  - {line: 1446, old: 'Tî[1]', new: Tî, reason: Footnote marker.}
  - {line: 1447, old: 'acknowledgment[2]', new: acknowledgment, reason: Footnote marker.}
  - {line: 1451, old: 'capitals,', new: capitals, reason: Scanning error.}
  - {line: 1452, old: 'king[3]', new: king, reason: Footnote marker.}
  - {line: 1478, old: 'King[1]', new: King, reason: Footnote marker.}
paragraphs:
  - first: 030-25a.2
    last: 030-26a.1
    opening: 撻彼殷武
    lines:
      - {last: 030-25a.3, translation: 1419-1420}
      - {last: 030-25a.5, translation: {lines: 1440-1441, endsBefore: Till the}}
      - {last: 030-26a.1, translation: {lines: 1441-1442, startsAt: Till the}}
    vernacular: 那殷王的武力多麼迅猛，奮起討伐荊楚。他深入那裡的險阻，俘獲了荊楚的大批軍隊。所到之處全部平定，這是成湯子孫的功業。
    variants:
      - lemma: 罙
        kind: textual
        text: 䍘
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記《說文》作「䍘」，訓為冒，與鄭玄所說的冒險進入相合；毛傳則把「罙」解作深。
          en: The Shiwen notes 䍘, “to brave,” in the Shuowen, matching Zheng Xuan’s sense of forcing the passes. Mao glosses 罙 as “deep.”
  - first: 030-26a.2
    last: 030-27a.1
    opening: 維女荊楚
    lines:
      - {last: 030-26a.3, translation: {lines: 1444-1445, endsBefore: 'Formerly, in'}}
      - {last: 030-26a.5, translation: {lines: 1445-1446, startsAt: 'Formerly, in', endsBefore: They dared}}
      - {last: 030-27a.1, translation: {lines: 1446-1448, startsAt: They dared}}
    vernacular: 「你們荊楚，住在我國的南方。從前成湯在位的時候，就連那遠方的氐人、羌人，也沒有誰敢不來進貢，沒有誰敢不來朝見，都說尊奉商是不變的常規。」
    readings:
      - {lemma: 女, pinyin: rǔ}
      - {lemma: 鄉, pinyin: xiāng}
  - first: 030-27a.2
    last: 030-28a.1
    opening: 天命多辟
    lines:
      - {last: 030-27a.3, translation: {lines: 1450-1451, endsBefore: For}}
      - {last: 030-28a.1, translation: {lines: 1451-1453, startsAt: For the}}
    vernacular: 上天命令眾位諸侯，在大禹治理過的土地上建立都城。他們每年按時前來朝見，說：「請不要降罪責備我們，我們對耕種收穫從不懈怠。」
    readings:
      - {lemma: 適, pinyin: zhé, reason: {zh: 通「謫」, en: 'For 謫: to reprove'}}
    variants:
      - lemma: 事
        kind: textual
        text: 時
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「歲時來辟」，著重按時來朝；今本「歲事」指每年朝見之事。
          en: The Kaowen’s old copy has 時, stressing that the lords come in due season. The received 事 refers to their annual duty.
  - first: 030-28a.2
    last: 030-28a.7
    opening: 天命降監
    lines:
      - {last: 030-28a.3, translation: {lines: 1455-1456, endsBefore: (Our king)}}
      - {last: 030-28a.5, translation: {lines: 1456-1457, startsAt: (Our king), endsBefore: So}}
      - {last: 030-28a.7, translation: {lines: '1457-1458,1472', startsAt: So was}}
    vernacular: 上天降下命令，察看人間，天下的百姓是可敬畏的。殷王行賞不越分，用刑不過度，不敢懈怠偷閒。上天便命他統治各國，大大地建立他的福業。
    variants:
      - lemma: 遑
        kind: textual
        text: 皇
        witness: zuo-217
        note:
          zh: 《左傳》襄公二十六年聲子引作「不敢怠皇」，用來論賞不過分、刑不濫施；「皇」通「遑」，指閒暇。
          en: Shengzi quotes the line with 皇, a loan for 遑, “leisure,” in the Zuo Tradition, arguing against excess in rewards and punishments.
  - first: 030-29a.2
    last: 030-30a.1
    opening: 商邑翼翼
    lines:
      - {last: 030-29a.3, translation: {lines: 1474-1475, endsBefore: Glorious was}}
      - {last: 030-29a.5, translation: {lines: '1475', startsAt: Glorious was, endsBefore: Long}}
      - {last: 030-30a.1, translation: {lines: 1475-1476, startsAt: Long lived}}
    vernacular: 商的都城嚴整壯麗，是四方的準則。他的名聲顯赫，他的威靈光明。他長壽而且安寧，保佑著我們這些後代。
    variants:
      - lemma: 商邑
        kind: textual
        text: 京師
        witness: shi-kao
        note:
          zh: 《詩攷》記《後漢書》引韓詩作「京師翼翼，四方是則」，不點出商的名號。
          en: The Shikao gives the Han school’s line as “the capital is well ordered, a model for the four quarters,” without naming Shang.
  - first: 030-30a.2
    last: 030-30a.8
    opening: 陟彼景山
    lines:
      - {last: 030-30a.3, translation: {lines: 1478-1479, endsBefore: We cut}}
      - {last: 030-30a.5, translation: {lines: 1479-1480, startsAt: We cut, endsBefore: Long are}}
      - {last: 030-30a.8, translation: {lines: 1480-1482, startsAt: Long are}}
    vernacular: 登上那座景山，松樹柏樹又圓又直。把它們砍斷，把它們運回，再加以砍削，加以修整。松木的方椽長長的，成排的柱子十分粗大，寢廟建成了，神靈在這裡非常安寧。
