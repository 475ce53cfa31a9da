section: shijing-zhou-nan
title: {zh: 卷耳, en: Gathering Cocklebur}
aliases: [嗟我懷人, Juan Er]
translationSource: corpus/shijing/shijing004.txt
introduction:
  zh: 採卷耳的女子因懷人而放下淺筐，後三章忽然轉到山路上的病馬與酒杯，多被理解為她設想遠行人的情形。《毛詩序》的傳統說法認為寫后妃輔佐君子、體念臣下勤勞的心志。留意詩中的「我」如何換了人。
  en: A woman sets down her basket, too distracted to fill it; the scene then shifts to a traveler with failing horses, perhaps as she imagines him. The Mao preface traditionally reads it as a queen’s concern for her lord’s hard-worked officers. Notice how the “I” changes.
anthology: 那只筐本來很淺，她採了半天卷耳卻總裝不滿，索性把它擱在大路旁，望著遠方出神。她彷彿看見他正在翻山：馬腿軟了，僕人也病倒了，前面還是一重又一重的山岡。他停下來斟一杯酒，想把想家的念頭壓下去，到頭來只剩一聲長嘆。
corrections:
  - {segment: 001-18a.3, old: 矣，, new: 矣。, reason: Verse punctuation.}
  - {segment: 001-19a.1, old: 矣。, new: 矣！, reason: Verse punctuation.}
paragraphs:
  - first: 001-15a.2
    last: 001-15a.5
    opening: 采采卷耳
    lines:
      - {last: 001-15a.3, translation: 7-8}
      - {last: 001-15a.5, translation: 9-10}
    vernacular: 採了又採那卷耳，總裝不滿一只淺筐。可嘆我心裡想著那個人，把筐放在了大路旁。
    readings:
      - {lemma: 頃, pinyin: qīng}
  - first: 001-16a.2
    last: 001-17a.1
    opening: 陟彼崔嵬
    lines:
      - {last: 001-16a.3, translation: 14-15}
      - {last: 001-17a.1, translation: 16-17}
    vernacular: 登上那高峻的土石山，我的馬累得腿軟。我姑且斟滿那青銅酒罍，好讓自己不要長久地思念。
    variants:
      - lemma: 隤
        kind: textual
        text: 頽
        witness: jingdian-shiwen
        note:
          zh: 《釋文》說《說文》作「頽」。「虺隤」是連綿詞，形容馬疲病，用字不固定。
          en: The Shiwen reports 頽 from the Shuowen. The two-syllable word for an exhausted horse had no fixed spelling.
      - lemma: 姑
        kind: textual
        text: 夃
        witness: jingdian-shiwen
        note:
          zh: 《釋文》說《說文》引作「夃」，本指買賣多得；毛詩的「姑」是姑且。
          en: The Shiwen notes that the Shuowen has 夃, a word for getting extra in trade. Mao’s 姑 means “for the moment.”
  - first: 001-17a.2
    last: 001-18a.1
    opening: 陟彼高岡
    lines:
      - {last: 001-17a.3, translation: 21-22}
      - {last: 001-18a.1, translation: 23-24}
    vernacular: 登上那高高的山岡，我的馬病得毛色焦黃。我姑且斟滿那犀角酒杯，好讓自己不要長久地悲傷。
  - first: 001-18a.2
    last: 001-19a.1
    opening: 陟彼砠矣
    lines:
      - {last: 001-18a.3, translation: 28-29}
      - {last: 001-19a.1, translation: 30-31}
    vernacular: 登上那覆著土的石山啊，我的馬病倒了，我的僕人也走不動了，這是何等的憂愁啊！
