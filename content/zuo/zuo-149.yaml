section: zuo-xuan
title: {zh: 士會為政晉盜奔秦, en: Shi Hui Governs and the Thieves Flee}
subtitle: {zh: 宣公十六年, en: 'Duke Xuan, year 16 (593 BCE)'}
aliases: [善人在上, 民之多幸國之不幸, 士會講求典禮, Shi Hui Wei Zheng Jin Dao Ben Qin]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 士會滅狄之後執掌晉國，盜賊竟自動逃往秦國。羊舌職解釋說，好人在上位，百姓就不存僥倖之心。後半寫他在周王的宴席上不懂一道菜的禮數，私下請教，回國便研究典禮、修訂法度，可見這位名臣好學的一面。
  en: 'When Shi Hui takes charge of Jin, its thieves leave for Qin: under a good man, no one counts on getting away with things. Later, puzzled by how the meat is served at a royal feast, he quietly asks why, and goes home to study ritual and revise Jin’s laws.'
anthology: 士會當上晉國的中軍主帥，還沒有抓一個人，國內的盜賊就紛紛逃到秦國去了，因為他們知道再也無法僥倖。這年冬天他去調解王室的糾紛，周王設宴，端上來的肉是切開的。他不明白，悄悄向人打聽。周王聽見了，親自告訴他：招待諸侯用半隻牲，招待卿才切成塊。士會回國後，便認真鑽研起禮制來。
corrections:
  - {segment: 007-303a.3, old: 月。, new: 月，, reason: Punctuation misdivides or fails to end the sentence.}
  - {segment: 007-309a.1, old: 吁鐸, new: 吁、鐸, reason: Punctuation misdivides or fails to end the sentence.}
retained:
  - {segment: 007-313a.7, text: 季, reason: 'Edition difference, not a copying error: a witness has 子 for 季.'}
paragraphs:
  - first: 007-303a.2
    last: 007-306a.3
    opening: 十有六年
    kind: annals
    vernacular: 十六年春天，周曆正月，晉國人滅掉赤狄的甲氏和留吁。夏天，成周的宣榭失火。秋天，郯伯姬被休回魯國。冬天，大豐收。
    english: In the sixteenth year, in spring, in the king’s first month, the men of Jin extinguished the Jia tribe of the Red Di, and the Liuxu. In summer there was a fire in the Xuan Pavilion at Chengzhou. In autumn, Bo Ji of Tan came home. In winter there was a great harvest.
    variants:
      - lemma: 榭
        kind: textual
        text: 謝
        witness: jingdian-shiwen
        note:
          zh: 《釋文》所據本把失火的宣榭寫作「宣謝」。
          en: The Shiwen’s base text writes the hall that burned as 宣謝, without the wood radical.
      - lemma: 火
        kind: textual
        text: 災
        witness: guliang
        note:
          zh: 《穀梁》經文作「災」。《左傳》特意區分人為的「火」與天降的「災」，兩字的出入正關係到失火的原因。
          en: The Guliang’s Annals has “calamity.” Since the Zuo distinguishes a set “fire” from a heaven-sent “calamity,” the word decides the cause.
  - first: 007-308a.2
    last: 007-310a.1
    opening: 十六年春
    vernacular: 十六年春天，晉國的士會率領軍隊滅掉赤狄的甲氏以及留吁、鐸辰。三月，進獻狄人俘虜。晉侯向周王請求，戊申日，賜給士會禮服禮冠，任命他統率中軍，並且擔任太傅。這時晉國的盜賊都逃到秦國去了。羊舌職說：「我聽說，『禹提拔好人，不好的人就遠遠離開』，說的就是這種情形吧。《詩》說：『戰戰兢兢，好像面臨深淵，好像踩著薄冰』，這是因為好人在上位。好人在上位，國家就沒有心存僥倖的百姓。俗話說：『百姓多存僥倖，是國家的不幸』，說的就是沒有好人在上位。」
    english: 'In the spring of the sixteenth year, Shi Hui of Jin led an army and extinguished the Jia tribe of the Red Di, with the Liuxu and the Duochen. In the third month the Di captives were presented. At the Marquis of Jin’s request to the king, on the day wushen Shi Hui was invested with robe and cap as commander of the central army, and also made grand tutor. Thereupon the thieves of Jin fled to Qin. Yangshe Zhi said, “I have heard that ‘Yu raised up good men, and the bad went far away.’ This is what it means. The Songs says, ‘Trembling and wary, as if at the edge of an abyss, as if treading on thin ice’: so it is when a good man is above. With a good man above, no one in the state trusts to luck. The proverb says, ‘Much luck for the people is ill luck for the state.’ That describes having no good men.”'
  - first: 007-310a.2
    last: 007-312a.1
    opening: 夏成周宣
    vernacular: 夏天，成周的宣榭失火，是人放的火。凡是火，人為的叫做「火」，天降的叫做「災」。秋天，郯伯姬回到魯國，是被夫家休棄了。
    english: 'The fire in the Xuan Pavilion at Chengzhou that summer was set by someone. In all cases of fire, one caused by people is called a “fire,” and one sent by Heaven a “calamity.” In autumn Bo Ji of Tan came home: she had been divorced.'
  - first: 007-312a.2
    last: 007-314a.1
    opening: 為毛召之
    vernacular: 由於毛氏、召氏那場禍難，王室又發生動亂，王孫蘇逃到晉國。晉國人送他回去復位。冬天，晉侯派士會去調解王室的糾紛，周定王設宴招待他。原襄公擔任贊禮。端上來的是切開的帶骨肉。士會私下打聽其中的緣故。周王聽到了，把他叫來說：「季氏！你沒聽說過嗎？天子設享禮，用半隻牲體；設宴禮，用切開放在俎上的肉。諸侯應當用享禮，卿應當用宴禮。這是王室的禮制。」士會回國後就研究典章禮儀，用來修訂晉國的法度。
    english: Because of the troubles of the Mao and Shao houses, the royal house fell into disorder again, and Wangsun Su fled to Jin. The men of Jin restored him. In winter the Marquis of Jin sent Shi Hui to make peace in the royal house, and King Ding entertained him, with Duke Xiang of Yuan directing the ceremony. The meat was served cut up on the bone. Shi Hui privately asked the reason. The king heard of it, summoned him and said, “Ji! Have you not heard? At a royal banquet a half carcass is presented, and at a feast the meat is cut up on stands. A lord is due a banquet, and a minister a feast. This is the ritual of the royal house.” Shi Hui went home and studied the canons of ritual in order to revise the laws of Jin.
    readings:
      - {lemma: 為, pinyin: wèi}
      - {lemma: 召, context: 召之, pinyin: shào}
      - {lemma: 殽, pinyin: yáo}
    variants:
      - lemma: 季
        context: 季私
        kind: textual
        text: 子
        witness: sbck-zuo
        note:
          zh: 四部叢刊本作「武子」，與下文一致；「武季」是把士會的諡號和字連稱。
          en: The Sibu congkan edition has Wuzi, as below. The received Wuji joins Shi Hui’s posthumous name to his courtesy name.
