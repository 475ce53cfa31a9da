section: shujing-xia
title: {zh: 甘誓, en: The Speech at Gan}
aliases: [恭行天罰, Gan Shi]
introduction:
  zh: 「誓」是開戰前對軍隊的訓令。據《書序》，這是夏啟在甘地討伐有扈氏時所說。全篇不足百字，先宣布敵人的罪狀，再申明戰車上三人的職責，最後定下賞罰。「五行」一詞在《尚書》中首見於此，含義歷來有爭論。
  en: A “speech” is a charge to troops before battle. The preface assigns this one to Qi of Xia, fighting the lord of Hu. In under a hundred characters it names the enemy’s crimes, the duties of a chariot’s three men, and the rewards and penalties. What “five phases” means here is much disputed.
anthology: 大戰就要在甘地打響，夏王把六軍的將領叫到面前。他說有扈氏觸犯了上天，自己只是替天行罰。接著他把話說得很具體：戰車左邊的人管射箭，右邊的人管擊刺，中間的人管駕馬，誰沒做好自己那一份，誰就是抗命。立功的在祖先面前領賞，抗命的在社神面前處死，連兒女也逃不掉。
paragraphs:
  - first: 007-2a.2
    last: 007-2a.10
    opening: 大戰于甘乃
    vernacular: 將要在甘地大戰，夏王於是召集六軍的將領。王說：「啊！六軍的將士們，我向你們宣誓：有扈氏輕慢五行，廢棄天、地、人的正道，上天因此要斷絕他的國運。現在我只是恭敬地執行上天的懲罰。
    english: Before the great battle at Gan, the king summoned his six commanders. He said, “Ah! Men of the six armies, I make this declaration to you. The lord of Hu has violated and scorned the five phases and idly cast aside the three standards. Heaven is therefore cutting off his mandate. Now I am reverently carrying out Heaven’s punishment.
    variants:
      - lemma: 威
        kind: textual
        text: 畏
        witness: qijing-kaowen
        note:
          zh: 《考文》古本作「畏侮」。這裡不是害怕，「畏」當讀作「威」。
          en: The Kaowen’s old copy has 畏, which here cannot mean “fear” and must be read as 威, “treat violently.”
      - lemma: 勦
        kind: textual
        text: 巢
        witness: jingdian-shiwen
        note:
          zh: 馬融本作「巢」，是同音假借，仍取斬斷的意思。
          en: Ma Rong’s text has 巢, a phonetic loan that keeps the sense “cut off.”
  - first: 007-2a.11
    last: 007-2a.19
    opening: 左不攻于左
    vernacular: 戰車左邊的人不做好左邊射箭的事，就是你們不奉行命令；右邊的人不做好右邊擊刺的事，就是你們不奉行命令；駕車的人不按正法駕馭馬匹，就是你們不奉行命令。聽從命令的，在祖先的神主前受賞；不聽從命令的，在社神的神主前處死。我還要連你們的子女一起懲罰。」
    english: If you on the left do not do the work of the left, you disobey my orders. If you on the right do not do the work of the right, you disobey my orders. If you drivers do not handle your horses correctly, you disobey my orders. Those who obey will be rewarded before the ancestors. Those who do not will be put to death before the altar of the soil, and I will punish your children with you.”
