section: zuo-zhao
title: {zh: 子大叔論嫠不恤緯, en: Zitaishu on the Widow and Her Weft}
subtitle: {zh: 昭公二十四年, en: 'Duke Zhao, year 24 (518 BCE)'}
aliases: [嫠不恤緯, 同心同德, 缾罄罍恥, Zi Tai Shu Lun Li Bu Xu Wei]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 王室內戰不止，晉國卻遲遲不肯出力。鄭國的子太叔說，連寡婦都不愁織布的緯線不夠，而擔心周朝滅亡，因為禍患會落到自己頭上，一句俗諺說動了晉國。篇末楚平王輕率巡邊，連失兩邑，沈尹戌斷言亡郢由此開始。
  en: 'As civil war drags on in the royal domain, Zheng’s minister shames Jin into acting with a proverb: even a widow forgets her loom to worry about the dynasty, since its fall will reach her too. In the south, a pointless naval parade costs Chu two towns and points toward the loss of its capital.'
anthology: 王子朝和敬王爭位，打了兩年還沒有結果。晉國的范獻子問子太叔該怎麼辦。子太叔說：我連自己的國家都顧不過來，哪敢管王室？不過俗話說，寡婦不愁緯線不夠，卻擔心周朝垮掉，因為禍事會連累到她。小瓶子空了，是大酒罈的恥辱；王室不安寧，是晉國的恥辱。范獻子聽了心驚，隨即約定明年會合諸侯。
corrections:
  - {segment: 010-573a.12, old: 亂十, new: 亂臣十, reason: Omitted text; sbck-zuo and siku-zuo have it.}
  - {segment: 010-575a.5, old: 丌, new: 介, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-577a.1, old: 其將, new: 莫將, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-576a.11, old: 克，, new: 克莫，, reason: jingdian-shiwen marks the clause break after 莫.}
  - {segment: 010-577a.1, old: 莫將, new: 將, reason: jingdian-shiwen marks the clause break after 莫.}
retained:
  - {segment: 010-565a.2, text: 有, reason: Regular form of the year heading in the Annals.}
  - {segment: 010-580a.3, text: 沈, reason: 沈 (to sink an offering) is an edition difference that makes the sense explicit.}
paragraphs:
  - first: 010-565a.2
    last: 010-571a.2
    opening: 二十有四
    kind: annals
    vernacular: 二十四年春季，周曆二月丙戌日，仲孫貜去世。叔孫婼從晉國回國。夏季五月初一乙未日，發生日食。秋季八月，舉行盛大的求雨祭。丁酉日，杞伯郁釐去世。冬季，吳國滅了巢邑。安葬杞平公。
    english: In the twenty-fourth year, in spring, in the king’s second month, on the day bingxu, Zhongsun Jue died. Chuo returned from Jin. In summer, in the fifth month, on yiwei, the first day, there was an eclipse of the sun. In autumn, in the eighth month, there was a great rain sacrifice. On the day dingyou, Yuli, Earl of Qǐ, died. In winter Wu extinguished Chao. Duke Ping of Qǐ was buried.
    readings:
      - {lemma: 釐, pinyin: lí, reason: {zh: 人名, en: A personal name}}
    variants:
      - lemma: 郁
        kind: textual
        text: 鬱
        witness: gongyang
        note:
          zh: 《公羊》經文把杞平公的名字寫作「鬱釐」。
          en: The Gongyang’s Annals spells the name of Duke Ping of Qǐ with 鬱.
  - first: 010-573a.2
    last: 010-574a.1
    opening: 二十四年
    vernacular: 二十四年春季，周曆正月辛丑日，召簡公、南宮嚚帶著甘桓公去進見王子朝。劉子對萇弘說：「甘氏又到那邊去了。」萇弘回答說：「有什麼妨害？同心同德，在於合乎道義。《泰誓》說：『紂有億萬平民，卻離心離德；我有治國的賢臣十人，同心同德』，這是周朝興起的原因。您還是致力於德行，不要擔心沒有人。」戊午日，王子朝進入鄔地。
    english: In the spring of the twenty-fourth year, in the king’s first month, on the day xinchou, Duke Jian of Shao and Nangong Yin presented Duke Huan of Gan to Prince Zhao. The Viscount of Liu told Chang Hong, “Now the Gans have gone over too.” He replied, “What harm is there? Unity of purpose depends on what is right. The Great Oath says, ‘Zhòu has millions of common men, but they are divided in purpose. I have ten able ministers, of one heart and one purpose.’ That is why Zhou rose. Strive for virtue, and do not worry about lacking men.” On the day wuwu, Prince Zhao entered Wu.
    readings:
      - {lemma: 召, pinyin: shào}
      - {lemma: 見, pinyin: xiàn}
      - {lemma: 朝, context: 朝劉, pinyin: zhāo, reason: {zh: 人名, en: A personal name}}
      - {lemma: 度, pinyin: duó}
      - {lemma: 大, pinyin: tài}
      - {lemma: 朝, context: 朝入, pinyin: zhāo, reason: {zh: 人名, en: A personal name}}
    variants:
      - lemma: 余
        kind: textual
        text: 予
        witness: shujing-028
        note:
          zh: 今本《尚書·泰誓》作「予有亂臣十人」，上句也作「受有億兆夷人，離心離德」，措辭與此不同。
          en: The received “Great Oath” has 予 for “I,” and words the preceding clause differently, calling Zhòu by the name Shou.
    famousLines:
      - {lemma: 同心同德, english: Of one heart and one purpose.}
  - first: 010-574a.2
    last: 010-575a.1
    opening: 晉士彌牟
    vernacular: 晉國的士彌牟到箕邑去接叔孫。叔孫讓梁其踁在門內等著，說：「我向左看並且咳嗽，就殺了他。向右看並且笑，就不要動手。」叔孫接見士彌牟。士彌牟說：「我們國君因為做盟主的緣故，才把您留了這麼久。敝國一份不豐厚的禮物，將要送給您的隨從，派我來迎接您。」叔孫接受了禮物回國。二月，《春秋》記「婼至自晉」而不稱他的氏，是為了尊重晉國。
    english: Shi Mimou of Jin went to fetch Shusun from Ji. Shusun had Liang Qijing wait inside the gate, saying, “If I look to the left and cough, kill him. If I look to the right and smile, do nothing.” Shusun received Shi Bo, who said, “Because our ruler leads the covenant, he has kept you a long time. He has some poor gifts from our state to present to your followers, and has sent me to fetch you.” Shusun accepted the gifts and went home. In the second month, “Chuo returned from Jin.” His lineage name is omitted to honor Jin.
    readings:
      - {lemma: 從, pinyin: zòng}
  - first: 010-575a.2
    last: 010-578a.1
    opening: 三月庚戌
    vernacular: 三月庚戌日，晉侯派士景伯到王都去查問王室的事。士景伯站在乾祭門，向大眾詢問。晉國人於是拒絕了王子朝，不接納他的使者。夏季五月初一乙未日，發生日食。梓慎說：「將要發大水。」昭子說：「是旱災。太陽過了春分，陽氣還不能勝過陰氣，一旦勝過，一定很猛烈，能不旱嗎？陽氣遲遲不能得勝，是正在積聚。」六月壬申日，王子朝的軍隊攻打瑕地和杏地，兩地的人都潰散了。
    english: In the third month, on the day gengxu, the Marquis of Jin sent Shi Jingbo to inquire into affairs in Zhou. Shi Bo stood at the Ganzhai Gate and questioned the assembled people. Jin then rejected Prince Zhao and would not receive his envoys. In summer, in the fifth month, on yiwei, the first day, there was an eclipse of the sun. Zi Shen said, “There will be floods.” Zhaozi said, “There will be drought. The sun has passed the equinox, and the yang still has not prevailed. When it does, it is sure to be extreme. How can there not be drought? When the yang lies still and does not prevail, it is building up.” In the sixth month, on the day renshen, Prince Zhao’s army attacked Xia and Xing, and the people of both scattered.
    readings:
      - {lemma: 乾, pinyin: gān, reason: {zh: 地名, en: A place name}}
      - {lemma: 祭, pinyin: zhài, reason: {zh: 地名, en: A place name}}
      - {lemma: 朝, context: 朝不, pinyin: zhāo, reason: {zh: 人名, en: A personal name}}
      - {lemma: 朝, context: 朝之, pinyin: zhāo, reason: {zh: 人名, en: A personal name}}
  - first: 010-578a.2
    last: 010-579a.1
    opening: 鄭伯如晉
    vernacular: 鄭伯到晉國去，子太叔做贊禮，去見范獻子。獻子問：「對王室該怎麼辦？」子太叔回答說：「我這老頭子連自己的國家都顧不過來，哪敢過問王室？不過人們也有句話說：『寡婦不擔心織布的緯線，卻憂慮宗周的覆亡，因為禍患會落到她身上。』如今王室動盪不安，我們小國很害怕；然而這是大國的憂慮，我們這些人知道什麼？您還是早作打算！《詩》說：『小瓶子空了，是大酒罈的恥辱。』王室不安寧，是晉國的恥辱。」獻子害怕了，和韓宣子商量。於是召集諸侯會盟，時間定在明年。
    english: 'The Earl of Zheng went to Jin, assisted by Zitaishu, who called on Fan Xianzi. Xianzi asked, “What is to be done about the royal house?” He replied, “This old man cannot look after his own state. How dare he concern himself with the royal house? Yet people have a saying: ‘The widow does not fret about her weft, but worries about the fall of Zhou, because it will reach her.’ Now the royal house is in turmoil, and we small states are afraid. But it is the great state’s worry. What do the likes of us know? You had better plan for it soon! The Songs say, ‘When the jug is empty, it is the jar’s shame.’ That the royal house is not at peace is Jin’s shame.” Xianzi was alarmed and consulted Xuanzi. They summoned the states to a meeting, set for the next year.'
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 為, pinyin: wèi}
    variants:
      - lemma: 嫠不
        kind: textual
        text: 釐不
        witness: jingdian-shiwen
        note:
          zh: 《釋文》所據本作「釐」，是寡婦義的「嫠」的借字。
          en: The Shiwen’s own text has 釐, a loan for 嫠, “widow.”
      - lemma: 惟
        kind: textual
        text: 維
        witness: shijing-202
        note:
          zh: 今本《詩經·蓼莪》作「維罍之恥」，虛詞的寫法不同。
          en: The received Song spells the particle 維.
  - first: 010-579a.2
    last: 010-581a.1
    opening: 秋八月大
    vernacular: 秋季八月，舉行盛大的求雨祭，是因為天旱。冬季十月癸酉日，王子朝把成周的寶圭沉入黃河來祈福。甲戌日，擺渡的人在河邊得到了它。陰不佞帶著溫地的人向南侵襲，抓住得到玉的人，拿走了玉。他要賣掉它，玉卻變成了石頭。敬王的地位穩定以後，他把玉獻上，敬王把東訾賜給他。
    english: In autumn, in the eighth month, there was a great rain sacrifice because of drought. In winter, in the tenth month, on the day guiyou, Prince Zhao sank the precious jade tablet of Chengzhou in the Yellow River as an offering. On the day jiaxu a ferryman found it on the bank. Yin Buning, raiding southward with the men of Wen, arrested the finder and took the jade. When he tried to sell it, it turned to stone. After the king was secure he presented it, and was given Dongzi.
    readings:
      - {lemma: 朝, pinyin: zhāo, reason: {zh: 人名, en: A personal name}}
      - {lemma: 沈, pinyin: chén}
    variants:
      - lemma: 珪沈于河
        kind: textual
        text: 珪于河
        witness: sbck-zuo
        note:
          zh: 《四部叢刊》本沒有「沈」字，只說把寶圭用於黃河；《釋文》記別本有這個字。
          en: The Sibu congkan edition lacks 沈, “sank,” saying only that he used the tablet at the river; the Shiwen knows both readings.
  - first: 010-581a.2
    last: 010-584a.1
    opening: 楚子為舟
    vernacular: 楚王組織水軍去巡行吳國的邊界。沈尹戌說：「這一趟，楚國一定會丟掉城邑。不安撫百姓而使他們勞累，吳國沒有動靜卻去招惹它，吳軍緊跟在楚軍後面，邊境又沒有防備，城邑能不丟嗎？」越國的大夫胥犴在豫章的江灣慰勞楚王，越國的公子倉送給楚王一條座船。公子倉和壽夢率軍跟隨楚王，楚王到了圉陽就回去了。吳國人緊跟著楚軍，邊境的人沒有防備，吳國就滅了巢邑和鍾離，然後回國。沈尹戌說：「丟掉郢都的開端就在這裡了。君王一次行動就失去兩邑的守將，像這樣再來幾次，還能不輪到郢都？《詩》說：『是誰造成了禍端？到今天還在為害』，說的就是君王吧！」
    english: The Viscount of Chu formed a fleet to tour the Wu frontier. Xu, governor of Shen, said, “On this expedition Chu is sure to lose towns. We weary the people instead of comforting them, and provoke Wu when it has not stirred. If Wu follows on our heels while the borders are unprepared, can we fail to lose towns?” The Yue grandee Xu An greeted the king at the river bend in Yuzhang, and Prince Cang of Yue presented him with a ship. Cang and Shoumeng followed him with troops. The king reached Yuyang and turned back. Wu followed on Chu’s heels, found the border people unprepared, extinguished Chao and Zhongli, and went home. Xu said, “The loss of Ying begins here. With one move the king has lost the commanders of two towns. How many more like this before it reaches Ying? The Songs say, ‘Who made the steps to disaster, which afflicts us to this day?’ Does this not describe the king?”
    readings:
      - {lemma: 勞, context: 勞王, pinyin: lào}
      - {lemma: 歸, pinyin: kuì, reason: {zh: 通「饋」, en: 'For 饋: to present'}}
      - {lemma: 乘, pinyin: shèng}
      - {lemma: 幾, pinyin: jǐ}
