section: zuo-cheng
title: {zh: 仲尼論器與名, en: Confucius on Insignia and Titles}
subtitle: {zh: 成公二年, en: 'Duke Cheng, year 2 (589 BCE)'}
aliases: [唯器與名不可以假人, 新築之戰, 曲縣繁纓, Zhong Ni Lun Qi Yu Ming]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 這是鞌之戰的前奏：齊國先攻下魯國的龍邑，又在新築打敗衛軍。衛國的仲叔于奚救了主帥，不要封邑，只求使用諸侯的樂器和馬飾。孔子認為寧可多給土地，也不能把名分借人。文中「夏，有」之下有脫文，交戰的經過已經缺失。
  en: In the prelude to the battle of An, Qi takes a town from Lu and defeats Wey. A man who saves Wey’s general asks for a lord’s musical instruments and harness instead of land, and Confucius explains why land would have cost less. The text breaks off after “In summer there was,” and the battle itself is lost.
anthology: 衛軍在新築吃了敗仗，當地人仲叔于奚救出了主帥。衛國要賞他城邑，他不要，只求能像諸侯那樣三面懸掛樂器，用華麗的馬飾駕車上朝。衛君覺得不費什麼，就答應了。孔子後來聽說，連叫可惜：還不如多給他幾座城。禮器和名號是國君治國的憑藉，把它們給了人，等於把政權也給了人。
paragraphs:
  - first: 008-16a.2
    last: 008-18a.9
    opening: 二年春齊
    kind: annals
    vernacular: 二年春天，齊侯攻打我國北部邊境。夏四月丙戌日，衛國的孫良夫率領軍隊與齊軍在新築交戰，衛軍大敗。六月癸酉日，季孫行父、臧孫許、叔孫僑如、公孫嬰齊率領軍隊，會合晉國的郤克、衛國的孫良夫、曹國的公子首，與齊侯在鞌地交戰，齊軍大敗。
    english: In the second year, in spring, the Marquis of Qi attacked our northern border. In summer, in the fourth month, on the day bingxu, Sun Liangfu of Wey led an army and fought the Qi army at Xinzhu, and the Wey army was routed. In the sixth month, on the day guiyou, Jisun Xingfu, Zangsun Xu, Shusun Qiaoru and Gongsun Yingqi led an army, joined Xi Ke of Jin, Sun Liangfu of Wey and Prince Shou of Cao, and fought the Marquis of Qi at An. The Qi army was routed.
    variants:
      - lemma: 首
        kind: textual
        text: 手
        witness: gongyang
        note:
          zh: 《公羊》經文作「公子手」，《穀梁》也相同；「手」「首」同音，是同一個人。
          en: The Gongyang’s Annals, like the Guliang’s, writes the prince’s name with the homophone 手.
  - first: 008-19a.2
    last: 008-25a.13
    opening: 秋七月齊
    kind: annals
    vernacular: 秋七月，齊侯派國佐到軍中。己酉日，與國佐在袁婁結盟。八月壬午日，宋公鮑去世。庚寅日，衛侯速去世。收回汶水以北的田地。冬天，楚軍、鄭軍侵犯衛國。十一月，成公在蜀地會見楚國的公子嬰齊。丙申日，成公與楚國人、秦國人、宋國人、陳國人、衛國人、鄭國人、齊國人、曹國人、邾國人、薛國人、鄫國人在蜀地結盟。
    english: In autumn, in the seventh month, the Marquis of Qi sent Guo Zuo to the armies. On the day jiyou a covenant was made with Guo Zuo at Yuanlou. In the eighth month, on the day renwu, Bao, Duke of Song, died. On the day gengyin, Su, Marquis of Wey, died. We took the fields north of the Wen. In winter the armies of Chu and Zheng invaded Wey. In the eleventh month the duke met Prince Yingqi of Chu at Shu. On the day bingshen the duke made a covenant at Shu with men of Chu, Qin, Song, Chen, Wey, Zheng, Qi, Cao, Zhu, Xue and Zeng.
    variants:
      - lemma: 袁
        kind: textual
        text: 爰
        witness: guliang
        note:
          zh: 《穀梁》經文作「爰婁」，與「袁婁」是同一地名的不同寫法。
          en: The Guliang’s Annals has 爰婁, another spelling of the same place.
      - lemma: 速
        kind: textual
        text: 遬
        witness: gongyang
        note:
          zh: 《公羊》經文把衛穆公的名字寫作「遬」，與「速」同音。
          en: The Gongyang’s Annals writes the name of Duke Mu of Wey with the homophone 遬.
  - first: 008-27a.2
    last: 008-28a.1
    opening: 二年春齊
    vernacular: 二年春天，齊侯攻打我國北部邊境，包圍了龍邑。齊頃公的寵臣盧蒲就魁攻打城門。龍邑的人把他抓住關了起來。齊侯說：「不要殺他，我同你們盟誓，不進入你們的境內。」龍邑的人不聽，殺了他，把屍體暴露在城上。齊侯親自擊鼓，士兵爬上城牆。三天，攻下了龍邑。於是向南侵犯，到達巢丘。
    english: In the spring of the second year, the Marquis of Qi attacked our northern border and besieged Long. Duke Qing’s favorite, Lupu Jiukui, assaulted the gate, and the people of Long took him prisoner. The Marquis of Qi said, “Do not kill him, and I will swear to you not to enter your territory.” They would not listen, but killed him and exposed his body on the wall. The marquis beat the drum himself, and his soldiers scaled the walls. In three days he took Long. He then pushed south as far as Chaoqiu.
    readings:
      - {lemma: 頃, pinyin: qīng}
  - first: 008-28a.2
    last: 008-30a.17
    opening: 衛侯使孫
    vernacular: 衛侯派孫良夫、石稷、甯相、向禽率軍侵襲齊國，與齊軍相遇。石稷想退回去。孫良夫說：「不行。帶著軍隊去攻打別人，遇到對方的軍隊就回去，怎麼向國君交代？如果早知道打不過，就不如不出兵。現在既然遇上了，不如打一仗。」夏天，有……（原文有脫漏。）石稷說：「軍隊敗了，您如果不稍稍停留抵擋一下，恐怕要全軍覆沒。您喪失了軍隊，拿什麼回去覆命？」大家都不回答。他又說：「您是國家的卿。損失了您，是國家的恥辱。您帶著眾人撤退，我留在這裡。」並且通告軍中，說援軍的戰車來了很多。
    english: 'The Marquis of Wey sent Sun Liangfu, Shi Ji, Ning Xiang and Xiang Qin to invade Qi, and they met the Qi army. Shi Ji wanted to turn back. Sun Liangfu said, “We cannot. If we take an army to attack others and turn back on meeting theirs, what shall we tell our ruler? If we knew we were no match for them, we should not have set out. Now that we have met, it is better to fight.” In summer there was … [the text is defective]. Shi Ji said, “The army is beaten. Unless you hold on a little, I fear the whole force will be lost. If you lose the troops, how will you make your report?” No one answered. He spoke again: “You are a minister of the state, and to lose you would be a disgrace. Withdraw with the men, and I will stand here.” He also spread word that a great many chariots were coming.'
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 將, context: 將侵, pinyin: jiàng}
      - {lemma: 少, pinyin: shǎo}
  - first: 008-30a.18
    last: 008-33a.1
    opening: 齊師乃止
    vernacular: 齊軍於是停止前進，駐紮在鞫居。新築人仲叔于奚救了孫良夫，孫良夫因此得以脫險。事後，衛國人賞給他城邑，他推辭了，請求能用諸侯那樣三面懸掛的樂器，用繁纓裝飾馬匹去朝見。衛君答應了。孔子聽說這件事，說：「可惜啊，不如多給他一些城邑。只有禮器和名號，不可以借給別人，這是國君所掌管的。名號用來產生威信，威信用來保守禮器，禮器用來體現禮制，禮制用來推行道義，道義用來產生利益，利益用來治理百姓，這是政治的關鍵。如果把它們借給別人，就是把政權給了別人。政權喪失了，國家也就跟著滅亡，無法阻止了。」
    english: The Qi army then halted and encamped at Juju. Zhongshu Yuxi, a man of Xinzhu, came to Sun Liangfu’s rescue, and so he escaped. Afterward Wey offered to reward the man with a town. He declined, asking instead to have bells and chimes hung on three sides and to come to court with a lord’s ornamented harness. This was granted. When Confucius heard of it he said, “What a pity! It would have been better to give him many towns. Insignia and titles alone must not be lent to others; they are in the ruler’s charge. Titles produce trust, trust guards the insignia, insignia embody ritual, ritual carries out rightness, rightness brings benefit, and benefit keeps the people at peace. These are the great joints of government. To lend them to others is to hand others the government. When the government is lost, the state follows, and nothing can stop it.”
    readings:
      - {lemma: 縣, pinyin: xuán}
      - {lemma: 繁, pinyin: pán, reason: {zh: 「繁纓」是諸侯所用的馬腹帶和頸飾，「繁」通「鞶」。, en: 'In 繁纓, a lord’s girth and breast ornament for horses, 繁 stands for 鞶.'}}
    famousLines:
      - {lemma: 唯器與名不可以假人, english: Insignia and titles alone must not be lent to others.}
