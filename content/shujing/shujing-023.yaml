section: shujing-shang
title: {zh: 說命下, en: 'The Charge to Yue, Part Three: On Learning'}
aliases: [鹽梅和羹, 斅學半, Yue Ming Xia]
introduction:
  zh: 武丁自述早年求學未成，請傅說教導，傅說便談起為學之道：虛心，勤勉，取法古訓，並說教人也是學習的一半。本篇屬晚出古文，論學的幾句見於《禮記·學記》所引。後世以「鹽梅」稱宰相，即出於此。
  en: 'Wuding confesses that his early studies came to little, and Yue explains how to learn: humbly, steadily, from the ancients, and by teaching. This late Old Text chapter shares those lines with the Record of Learning in the Rites. Its “salt and plums” became a byword for a good chief minister.'
anthology: 武丁說，自己小時候跟甘盤讀過書，後來流落民間，學業就荒廢了。他請傅說做釀酒的酒麴，做調湯的鹽和梅子。傅說告訴他，求學要把心放低，時時用功，日子久了，長進連自己也察覺不到。武丁又提起伊尹：只要有一個人沒過上好日子，伊尹就當成自己的罪過。他希望傅說別讓伊尹獨佔這份美名。
corrections:
  - {segment: 023-1a.4, old: 來汝說！, new: 來，汝說！, reason: Punctuation follows the sentence structure.}
  - {segment: 023-1a.4, old: 來，汝說！, new: 「來，汝說！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 023-1a.12, old: 爾惟麴糱；, new: 爾惟麴糵；, reason: 'Received reading, as in sbck-shujing and siku-shujing.'}
  - {segment: 023-1a.13, old: 「若作和羹，, new: 若作和羹，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 023-1a.14, old: 爾惟鹽梅。」, new: 爾惟鹽梅。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 023-1a.15, old: 「爾交修予，, new: 爾交修予，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 023-1a.16, old: 罔予棄。」, new: 罔予棄。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 023-1a.17, old: 予惟克邁乃訓。, new: 予惟克邁乃訓。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 023-1a.19, old: 王！, new: 「王！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 023-1a.26, old: 「惟學, new: 惟學, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 023-1a.28, old: 厥修乃來。」, new: 厥修乃來。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 023-1a.32, old: 「斅學半」，, new: 斅學半，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 023-1a.33, old: 「念終始典于學」，, new: 念終始典于學，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 023-1a.39, old: 列于庶位。, new: 列于庶位。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 023-1a.41, old: 嗚呼！, new: 「嗚呼！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 023-1a.50, old: 予弗克俾厥后惟堯舜，, new: 『予弗克俾厥后惟堯舜，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 023-1a.52, old: 若撻于市。, new: 若撻于市。』, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 023-1a.54, old: 則曰時予之辜。, new: 則曰：『時予之辜。』, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 023-1a.62, old: 永綏民。, new: 永綏民。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 023-1a.64, old: 敢對揚天子之休命。, new: 「敢對揚天子之休命。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
paragraphs:
  - first: 023-1a.3
    last: 023-1a.17
    opening: 王曰來汝說
    vernacular: 王說：「來，傅說！我這小子從前向甘盤學習，後來退避到荒野，又住到黃河邊，再從黃河邊前往亳都。直到最後，學業也沒有顯著的成就。你要教導我立志，好比釀造甜酒，你就是酒麴；好比調製羹湯，你就是鹽和梅。你要多方面培養我，不要拋棄我。我一定能實行你的教導。」
    english: The king said, “Come, Yue! I, a little child, once studied with Gan Pan. Then I withdrew to the wilds, went to live by the Yellow River, and from there went to Bo. In the end I achieved nothing of note. Instruct my purpose. If I am making sweet wine, be the yeast and malt. If I am seasoning soup, be the salt and plums. Cultivate me in every way and do not abandon me. I will be able to carry out your teaching.”
    variants:
      - lemma: 梅
        kind: textual
        text: 楳
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記此字也作「楳」，同指古人用來調酸味的梅子。
          en: The Shiwen records 楳, another spelling for the plums with which soup was made sour.
  - first: 023-1a.18
    last: 023-1a.39
    opening: 說曰王人求
    vernacular: 傅說說：「王啊！人追求見聞廣博，是為了建立事業。學習古人的教訓，才會有收穫。做事不效法古人而能世代長久，這不是我所聽說過的。學習要心志謙遜，務必時刻勤勉，學問才會增長。真心記住這些，道就會在自己身上積累起來。教人是學習的一半，自始至終念念不忘學習，德行就會在不知不覺中完善。借鑒先王既定的法度，就永遠不會有過失。我因此能恭敬地承奉您的意旨，廣招傑出的人才，安排在各種職位上。」
    english: Yue said, “O king! People seek wide knowledge in order to accomplish things. Study the ancient teachings and you will gain by it. That one could last for generations without taking antiquity as a teacher is something I have never heard. In learning, keep a humble mind and strive to be always diligent, and improvement will come. Truly cherish this, and the Way will accumulate in your person. Teaching is half of learning. Keep your thoughts on learning from first to last, and your virtue will grow without your noticing. Look to the established laws of the former kings, and you will never err. Then I can reverently carry out your will, calling in able men from every side and placing them in the various offices.”
    readings:
      - {lemma: 監, pinyin: jiàn}
    variants:
      - lemma: 俊
        kind: textual
        text: 畯
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「畯」。此字通常指田官，這裡借作才俊的「俊」。
          en: The Shiwen records 畯, usually a field overseer, here borrowed for “outstanding men.”
    famousLines:
      - {lemma: 惟斅學半念終始典于學, english: Teaching is half of learning; keep your thoughts on learning from first to last.}
  - first: 023-1a.40
    last: 023-1a.64
    opening: 王曰嗚呼說
    vernacular: 王說：「啊！傅說！四海之內都仰慕我的德行，這是你的教化所致。有腿有臂才成為人，有良臣才成為聖君。從前的賢臣保衡伊尹使我們的先王興起。他說：『我不能使我的君主成為堯舜，心裡就慚愧羞恥，好像在街市上挨鞭打。』有一個人不得其所，他就說：『這是我的罪過。』他輔佐我功業顯赫的祖先，功德上達於天。希望你努力扶持我，不要讓阿衡伊尹在商朝獨享美名。君主沒有賢人就不能治國，賢人沒有君主就得不到俸祿。願你能使你的君主繼承先王，永遠安定人民。」傅說跪拜叩頭說：「我願報答並宣揚天子美好的命令。」
    english: The king said, “Ah! Yue! If all within the four seas look up to my virtue, it is through your influence. Legs and arms make a man; good ministers make a sage. Of old the minister Baoheng raised up our former king. He said, ‘If I cannot make my ruler a Yao or a Shun, my heart is as ashamed as if I were flogged in the market.’ If one man was not provided for, he said, ‘This is my fault.’ So he helped my illustrious ancestor to reach august Heaven. May you wisely support me, and not let Eheng alone have the glory in Shang. Without worthy men a ruler cannot govern; without a ruler worthy men have no living. May you enable your sovereign to continue the former kings and give the people lasting peace.” Yue bowed his head to the ground and said, “I will venture to answer and proclaim the Son of Heaven’s excellent charge.”
