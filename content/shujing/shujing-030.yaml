section: shujing-zhou
title: {zh: 牧誓, en: The Speech at Muye}
aliases: [牝雞司晨, 牧野之戰, Mu Shi]
introduction:
  zh: 甲子日黎明，周武王在商都郊外的牧野作戰前動員，這一天的戰事也見於西周青銅器利簋的銘文。他指責紂聽信婦人、廢棄祭祀、疏遠親族，又嚴令隊伍保持整齊。「牝雞無晨」反映了當時排斥婦女參政的觀念。
  en: At dawn on the day jiazi, a date confirmed by an early Zhou bronze, King Wu addresses his army outside the Shang capital. He accuses Shou of heeding a woman and neglecting sacrifices and kinsmen, then orders close ranks. The proverb of the crowing hen reflects the period’s hostility to women in government.
anthology: 天剛蒙蒙亮，武王左手拄著黃銅大斧，右手揮動白旄旗，對遠道而來的將士說：辛苦了，舉起你們的戈和盾。他數說紂不祭祖先，不用自家兄弟，反而重用各地逃來的罪犯。接著下達軍令：每前進六七步，就停下來整隊；每刺殺幾個回合，也要整隊。要像猛虎一樣作戰，但跑來投降的人，不許殺害。
corrections:
  - {segment: 030-2a.8, old: 「逖矣西土之人！」, new: 「逖矣，西土之人！」, reason: Punctuation follows the sentence structure.}
  - {segment: 030-2a.11, old: 御事：司徒、, new: 御事、司徒、, reason: Punctuation follows the sentence structure.}
  - {segment: 030-2a.13, old: 亞、旅、師氏，, new: 亞旅、師氏，, reason: Punctuation follows the sentence structure.}
  - {segment: 030-2a.36, old: 今予發惟共行天之罰。, new: 今予發惟恭行天之罰。, reason: 'Received reading, as in sbck-shujing and siku-shujing.'}
retained:
  - {segment: 030-2a.40, text: 夫子勗哉, reason: The proposed transposition has no agreeing witness.}
paragraphs:
  - first: 030-2a.2
    last: 030-2a.19
    opening: 時甲子昧爽
    vernacular: 甲子日天剛亮，王一早來到商都郊外的牧野，舉行誓師。王左手拄著黃色的大斧，右手拿著飾有白旄牛尾的旗來指揮，說：「遠道辛苦了，西方來的人們！」王說：「啊！我友邦的大君們，辦事的大臣司徒、司馬、司空，亞旅、師氏，千夫長、百夫長，以及庸、蜀、羌、髳、微、盧、彭、濮各族的人們。舉起你們的戈，排好你們的盾，豎起你們的矛，我要宣誓了。」
    english: At first light on the day jiazi, the king came early to Muye, outside the Shang capital, and made his declaration. He leaned on a yellow battle-axe with his left hand and waved a white yak-tail banner in his right. He said, “You have come far, men of the western lands!” The king said, “Ah! Great lords of my allied states; my officials, the minister of the people, the marshal and the minister of works; subordinate commanders and captains of the guard; leaders of thousands and of hundreds; and men of Yong, Shu, Qiang, Mao, Wei, Lu, Peng and Pu! Raise your dagger-axes, join your shields, and stand your spears upright. I will make my declaration.”
    readings:
      - {lemma: 朝, pinyin: zhāo}
      - {lemma: 比, pinyin: bì}
    variants:
      - lemma: 鉞
        kind: textual
        text: 戉
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「戉」，是大斧的象形本字，金旁是後加的。
          en: The Shiwen records 戉, the original picture of a battle-axe, before the metal radical was added.
  - first: 030-2a.20
    last: 030-2a.35
    opening: 王曰古人有
    vernacular: 王說：「古人說過：『母雞不在早晨報曉。母雞如果報曉，這一家就要敗落。』現在商王受只聽信婦人的話。他昏亂地廢棄應當舉行的祭祀，不報答神恩；昏亂地拋棄先王留下的同祖同母的兄弟，不加任用。反而對四方罪惡多端的逃亡者，又推崇，又尊敬，又信任，又使用，讓他們做大夫、卿士；使他們殘害百姓，在商的都城為非作歹。
    english: 'The king said, “The ancients had a saying: ‘The hen does not announce the dawn. When the hen announces the dawn, the house is finished.’ Now Shou, king of Shang, follows only a woman’s words. He blindly abandons the sacrifices and makes no return to the spirits. He blindly abandons the surviving brothers and cousins of the royal house and does not employ them. Instead it is criminals and fugitives from all quarters that he honors and exalts, trusts and employs, making them grandees and ministers, so that they oppress the people and work treachery in the city of Shang.'
    famousLines:
      - {lemma: 牝雞之晨惟家之索, english: 'When the hen announces the dawn, the house is finished.'}
  - first: 030-2a.36
    last: 030-2a.57
    opening: 今予發惟恭
    vernacular: 現在我姬發恭敬地執行上天的懲罰。今天的戰事，前進不超過六步、七步，就要停下來整齊隊伍。將士們，努力啊！刺殺不超過四次、五次、六次、七次，就要停下來整齊隊伍。努力啊，將士們！希望你們威武雄壯，像虎，像貔，像熊，像羆，在商都的郊外作戰。不要迎擊能跑來投降的人，好讓他們為我們西方效力。努力啊，將士們！你們如果不努力，自身就要被處死！」
    english: Now I, Fa, am reverently carrying out Heaven’s punishment. In today’s action, go no more than six or seven paces before you halt and straighten your ranks. Strive, men! Strike no more than four, five, six or seven blows before you halt and straighten your ranks. Strive, men! Be fierce as tigers, as panthers, as black bears and brown bears, here outside Shang. Do not attack those who come running over to us, so that they may serve the western lands. Strive, men! If you do not, you will bring death on yourselves!”
    variants:
      - lemma: 迓
        kind: textual
        text: 禦
        witness: jingdian-shiwen
        note:
          zh: 馬融本作「禦」，解作禁止，意思是不要阻攔前來投奔的人。
          en: 'Ma Rong has 禦, “prevent”: the troops are not to stop those who come over.'
