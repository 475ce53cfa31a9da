section: shujing-zhou
title: {zh: 梓材, en: The Catalpa Timber}
aliases: [塗丹雘, Zi Cai]
author: {zh: 周公, en: The Duke of Zhou}
introduction:
  zh: 這是告誡康叔的第三篇，講溝通上下、寬待罪人、照顧孤寡。篇名取自其中的比喻：上等木料砍削成形以後，還要塗上顏色，意思是創業之後仍須經營。末段的口氣像臣子對王說話，宋儒因此懷疑是別篇的文字混入。
  en: 'The third address to Kang Shu urges leniency and care for the helpless. Its title comes from one of three images of finishing what has been begun: fine timber, once shaped, must still be painted. The last paragraph sounds like a subject speaking to the king, and may belong to another document.'
anthology: 天下打下來了，事情卻只做了一半。周公對康叔打了三個比方：荒地開出來了，還要修田界、挖水溝；牆砌起來了，還要抹泥、蓋頂；好木料砍削成器了，還要塗上紅漆。治國剩下的那一半，就是不讓人們互相殘害，連寡婦和地位最低的女子都有人照顧，使還在迷惘中的殷人心悅誠服。
corrections:
  - {segment: 039-1a.5, old: 厥臣、達大家；, new: 厥臣達大家；, reason: Punctuation follows the sentence structure.}
  - {segment: 039-1a.8, old: 汝若恆越曰：, new: 汝若恆，越曰：, reason: Punctuation follows the sentence structure.}
  - {segment: 039-1a.28, old: 自古王，若茲, new: 自古王若茲, reason: Punctuation follows the sentence structure.}
  - {segment: 039-1a.29, old: 監罔攸辟。, new: 監，罔攸辟。, reason: Punctuation follows the sentence structure.}
  - {segment: 039-1a.50, old: 皇天既付中國民，, new: 皇天既付中國民, reason: Punctuation follows the sentence structure.}
  - {segment: 039-1a.53, old: 和懌先後迷民。, new: 和懌先後迷民，, reason: Punctuation follows the sentence structure.}
paragraphs:
  - first: 039-1a.3
    last: 039-1a.17
    opening: 王曰封以厥
    vernacular: 王說：「封！把眾民和臣下的心意通達到卿大夫之家，把臣下的心意通達到王，這是國君的職責。你要經常這樣說：『我有眾多可以效法的官長：司徒、司馬、司空、各部長官和眾士。我告訴他們：我不會濫殺無罪的人。做君主的先敬重慰勞人民，他們也就會去敬重慰勞人民。對於過去的事，作亂的、殺人的、受牽連的，都加以寬恕，他們見到君主這樣行事，對傷害過別人的也就會寬恕。』」
    english: 'The king said, “Feng! To connect the common people and the officials with the great houses, and the officials with the king, is the task of a state’s ruler. Constantly say, ‘I have many officers to set an example: the minister of the people, the marshal, the minister of works, the heads of offices and their staffs. I tell them that I will not kill the innocent. When the ruler is first to respect and encourage the people, they too will go and respect and encourage them. If for past acts he pardons the treacherous, the killers and those implicated, they will see how their ruler acts and pardon those who have injured others.’”'
    readings:
      - {lemma: 勞, context: 勞肆徂, pinyin: lào}
      - {lemma: 勞, context: 勞肆往, pinyin: lào}
    variants:
      - lemma: 民
        kind: textual
        text: 人
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「庶人」，今本作「庶民」，都指平民。
          en: The Kaowen’s old copy calls the commoners 庶人 rather than 庶民.
  - first: 039-1a.18
    last: 039-1a.41
    opening: 王啟監厥亂
    vernacular: 王設立諸侯來監國，他們施政都是為了人民。王說：不要互相殘害，不要互相虐待，以至於要尊重鰥寡，以至於要體恤低微的婦女，都同樣加以寬容。王教導國君和辦事的官員，他的命令是什麼呢？是要長久地養育人民，長久地使人民安寧，自古以來的王都這樣監國，沒有必要動用刑罰。就是說：好比種田，既已辛勤地開墾，就要修整田地，做好田界和水溝；好比蓋房，既已辛勤地築起牆壁，就要塗泥蓋草；好比用上等木料做器具，既已辛勤地去皮砍削，就要塗上朱紅的顏料。
    english: 'The king sets up overseers, and their government is for the people’s sake. He says: Do not injure one another or oppress one another. Respect even widows, care even for lowly women, and treat them all alike with forbearance. When the king instructs the rulers of states and the officials, what is his charge? It is to lead the people to sustenance and to peace. Kings have overseen in this way from of old, with no need for punishments. It is like working a field: having toiled to break the ground, you must put it in order and make its borders and ditches. It is like building a house: having toiled at the walls, you must plaster and thatch it. It is like working catalpa timber: having toiled to trim and carve it, you must paint it red.'
    readings:
      - {lemma: 監, context: 監厥, pinyin: jiàn}
      - {lemma: 為, context: 為民, pinyin: wèi}
      - {lemma: 屬, pinyin: zhǔ}
      - {lemma: 監, context: 監罔, pinyin: jiàn}
      - {lemma: 稽, pinyin: jī}
  - first: 039-1a.42
    last: 039-1a.57
    opening: 今王惟曰先
    vernacular: 現在王要想到：先王已經努力施行光明的德政，使遠方的人歸附而親近；各國都來進貢，成為兄弟之邦，從四方前來，也是因為施行了光明的德政。後王以此為常法，安撫各國，各國就都會來進貢。上天既已把中國的人民和疆土交給先王，現在王只有用德來使先後受迷惑的人民和悅，以此告慰承受天命的先王。唉！就這樣來監國吧。就是說：希望直到萬年，王的子子孫孫永遠保有人民。
    english: 'Now let the king reflect: the former kings diligently used bright virtue to draw others close. The many states brought offerings and became brothers, coming from every side, because of that bright virtue. If their successor takes it as his rule and brings the states together, they will all bring offerings. Since august Heaven has entrusted the people of the central states and their territories to the former kings, the king should use only virtue to reconcile and gladden the misled people, early and late, and so gladden the former kings who received the mandate. Yes! Oversee in this way. It is to say: may the king’s sons and grandsons protect the people forever, for ten thousand years.'
    readings:
      - {lemma: 監, pinyin: jiàn}
    variants:
      - lemma: 付
        kind: textual
        text: 附
        witness: jingdian-shiwen
        note:
          zh: 馬融本作「附」，有使人民歸附的意思；「付」則是上天把人民交付給先王。
          en: Ma Rong has 附, suggesting that Heaven attached the people to the kings, rather than entrusting them.
      - lemma: 用懌
        kind: textual
        text: 用斁
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記此字又作「斁」。有學者據此解作完成先王所受的天命。
          en: The Shiwen records 斁, which some scholars understand as “bring to completion” the mandate that the former kings received.
