section: shujing-zhou
title: {zh: 金縢, en: The Metal-Bound Coffer}
aliases: [周公恐懼流言, 多材多藝, Jin Teng]
introduction:
  zh: 這是《尚書》中少有的情節完整的故事。武王病重，周公祈求以自己代死，禱詞封存在金屬捆束的匣中；多年後他遭流言中傷，一場風雷才使真相大白。清華簡中有此篇的戰國抄本。留意周公與祖先講條件的口吻。
  en: A rare complete story in the Documents. The Duke of Zhou secretly offers to die in King Wu’s place, and his prayer is locked away. Years later, when he is under suspicion, a storm brings it to light. A Warring States copy survives on bamboo. Notice how frankly he bargains with the ancestors.
anthology: 武王病重，周公悄悄向祖先禱告，願意替哥哥去死，事後把禱詞鎖進匣子，不許人說。武王去世後，有人散布謠言，說周公要害年幼的成王，成王也起了疑心。那年秋天，狂風吹倒了滿田的莊稼。成王打開匣子準備占卜，卻看到那篇禱詞，捧著它哭了。他親自出城去迎周公，風向忽然轉了，倒下的禾苗又都站了起來。
corrections:
  - {segment: 034-2a.5, old: 「我其為王穆卜？」, new: 「我其為王穆卜。」, reason: Punctuation follows the sentence structure.}
  - {segment: 034-2a.8, old: (貢)公乃自以為功，, new: 公乃自以為功，, reason: 'Editorial insertion, absent from the witnesses.'}
  - {segment: 034-2a.19, old: 寔有丕子之責, new: 是有丕子之責, reason: 'Received reading, as in sbck-shujing and siku-shujing.'}
  - {segment: 034-2a.22, old: 予仁若巧能，, new: 予仁若考能，, reason: 'Received reading, as in sbck-shujing and siku-shujing.'}
  - {segment: 034-2a.22, old: 予仁若考能，, new: 予仁若考，能, reason: Punctuation follows the sentence structure.}
  - {segment: 034-2a.28, old: 敷佑(有)四方，, new: 敷佑四方，, reason: 'Editorial insertion, absent from the witnesses.'}
  - {segment: 034-2a.37, old: 我其以璧與珪, new: 我其以璧與珪，, reason: Punctuation follows the sentence structure.}
  - {segment: 034-2a.38, old: 歸，俟爾命；, new: 歸俟爾命；, reason: Punctuation follows the sentence structure.}
  - {segment: 034-2a.79, old: (貢)自以為功、, new: 自以為功、, reason: 'Editorial insertion, absent from the witnesses.'}
  - {segment: 034-2a.91, old: 親迎惟朕小子其新逆，, new: 惟朕小子其新逆，, reason: 'Editorial insertion, absent from the witnesses.'}
paragraphs:
  - first: 034-2a.2
    last: 034-2a.14
    opening: 既克商二年
    vernacular: 戰勝商以後的第二年，武王生了病，身體不適。太公、召公說：「我們為王恭敬地占卜吧。」周公說：「不可以因此讓我們的先王憂愁。」周公於是把這件事作為自己的責任，在同一片清掃過的場地上築了三座壇。又在南邊築了一座壇，面向北方，周公站在上面。他安放好璧，手拿著珪，向太王、王季、文王禱告。
    english: Two years after the conquest of Shang, the king fell ill and was in distress. The two dukes said, “Let us reverently divine for the king.” The Duke of Zhou said, “We must not trouble our former kings in that way.” He then took the matter on himself. He made three altars on one cleared ground, and another to the south, facing north, where he took his stand. Setting out the jade disks and holding a jade tablet, he addressed King Tai, Wang Ji and King Wen.
    readings:
      - {lemma: 為, context: 為王, pinyin: wèi}
    variants:
      - lemma: 弗豫
        kind: textual
        text: 不豫
        witness: jingdian-shiwen
        note:
          zh: 馬融本作「有疾不豫」。「不豫」後來成為帝王生病的專用說法。
          en: Ma Rong’s text has 不豫, which later became the standard expression for a sovereign’s illness.
      - lemma: 豫
        kind: textual
        text: 忬
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「忬」，是喜悅安適的意思，「弗忬」即身體不適。
          en: Another copy in the Shiwen has 忬, “glad, at ease”; to be “not at ease” is to be ill.
  - first: 034-2a.15
    last: 034-2a.40
    opening: 史乃冊祝曰
    vernacular: 史官於是宣讀冊書上的祝詞說：「你們的長孫某，得了凶險的重病。如果你們三位先王在天上負有保護子孫的責任，就用我旦來代替他吧。我仁厚而順從祖考，多才多藝，能事奉鬼神。你們的長孫不如我多才多藝，不能事奉鬼神。他在上帝的庭中受命，廣泛保有四方，因而能在人間安定你們的子孫；四方的人民沒有不敬畏的。啊！不要喪失上天降下的寶貴使命，我們的先王也就永遠有所歸依。現在我就向大龜聽取命令，你們答應我，我就把璧和珪獻上，回去等候你們的命令；你們不答應我，我就把璧和珪收起來。」
    english: 'The scribe read the prayer from the tablets: “Your eldest descendant, So-and-so, has met with a dangerous and cruel illness. If you three kings are answerable to Heaven for your great son, take me, Dan, in his place. I am kind and obedient to my forebears. I have many talents and skills and can serve the spirits. Your eldest descendant has fewer talents and skills than I and cannot serve the spirits. He was appointed in the Lord’s court to extend protection to the four quarters, and so he can establish your descendants on the earth below. The people of the four quarters all stand in awe of him. Ah! Do not let fall the precious mandate that Heaven has sent down, and our former kings too will always have a home. I will now seek your command from the great tortoise. If you grant my request, I will offer the disks and the tablet and go home to await your command. If you do not, I will put the disks and the tablet away.”'
    readings:
      - {lemma: 屏, pinyin: bǐng}
  - first: 034-2a.41
    last: 034-2a.56
    opening: 乃卜三龜一
    vernacular: 於是用三隻龜占卜，一致都是吉兆。打開鎖查看占書，也都是吉。周公說：「看這兆象！王不會有危險了。我這小子剛從三位先王那裡得到命令，只須謀求國運長久。現在所等待的，是先王能顧念我們的天子。」周公回去，把冊書放進用金屬捆束的匣子裡。第二天，王的病就好了。
    english: He divined with three tortoises, and all alike were favorable. He opened the lock and looked at the oracle texts, and these too were favorable. The duke said, “By these signs, the king will come to no harm. I, a little child, have a new command from the three kings, to plan for a lasting future. What I now await is that they will be mindful of our One Man.” The duke went home and put the tablets in a metal-bound coffer. The next day the king recovered.
    readings:
      - {lemma: 匱, pinyin: guì, reason: {zh: 通「櫃」, en: 'For 櫃: coffer'}}
  - first: 034-2a.57
    last: 034-2a.69
    opening: 武王既喪管
    vernacular: 武王去世以後，管叔和他的幾個弟弟在國內散布謠言，說：「周公將要對年幼的王不利。」周公於是告訴太公、召公說：「我如果不依法懲辦他們，就無法向我們的先王交代。」周公在東方住了兩年，罪人都被捕獲。後來，周公作了一首詩送給成王，題名叫《鴟鴞》。成王也沒有敢責備周公。
    english: 'After King Wu died, Guan Shu and his younger brothers spread a rumor in the state: “The duke means harm to the child.” The Duke of Zhou told the two dukes, “If I do not bring them to justice, I shall have no way to report to our former kings.” He stayed in the east for two years, and the guilty were caught. Afterward he made a poem and sent it to the king, calling it “The Owl.” The king for his part did not dare to reproach him.'
    readings:
      - {lemma: 喪, pinyin: sàng}
    variants:
      - lemma: 辟
        kind: loan
        text: 避
        note:
          zh: 舊注把「辟」解作依法懲治；馬融、鄭玄讀作「避」，認為周公是避居東都，而非東征。
          en: The old commentary takes 辟 as “apply the law.” Ma Rong and Zheng Xuan read 避, “withdraw,” so that the duke retires to the east instead of campaigning there.
  - first: 034-2a.70
    last: 034-2a.84
    opening: 秋大熟未穫
    vernacular: 秋天，莊稼大熟，還沒有收割，天上忽然雷電大作，又颳起大風；莊稼全都倒伏，大樹也被拔起。國人非常恐慌，成王和大夫們都戴上禮冠，打開金屬捆束的匣子查看冊書，於是得到周公把禱告作為自己的責任、請求代替武王的祝詞。太公、召公和成王就詢問史官和眾辦事官員，他們回答說：「確有此事。唉！周公命令我們不許說出去。」
    english: In autumn there was a great crop, not yet harvested, when Heaven sent a mighty storm of thunder, lightning and wind. All the grain was flattened and great trees were uprooted. The people were terrified. The king and the grandees all put on their ceremonial caps to open the writings in the metal-bound coffer, and they found the words with which the Duke of Zhou had taken it on himself to die in King Wu’s place. The two dukes and the king questioned the scribes and attendants. They answered, “It is true. Alas! The duke ordered us not to dare speak of it.”
    readings:
      - {lemma: 說, pinyin: shuō}
    variants:
      - lemma: 噫
        kind: textual
        text: 懿
        witness: jingdian-shiwen
        note:
          zh: 馬融本作「懿」，仍當作嘆詞，不是美好的意思。
          en: Ma Rong’s text has 懿, here a sigh and not the usual word “admirable.”
  - first: 034-2a.85
    last: 034-2a.99
    opening: 王執書以泣
    vernacular: 成王捧著冊書哭泣，說：「不必再恭敬地占卜了。從前周公為王室辛勞，只是我這年幼的人來不及知道。現在上天發威來表彰周公的德行，我這小子要親自去迎接他，按我們國家的禮也應當這樣。」成王走到郊外，天就下起雨來，風向反轉，莊稼全都立了起來。太公、召公命令國人，凡是被大樹壓倒的莊稼，都扶起來培好土。這一年於是大獲豐收。
    english: The king held the writing and wept. He said, “There is no need to divine. In the past the duke toiled for the royal house, and I, a child, did not know it. Now Heaven has shown its terrors to make his virtue plain. I, a little child, will go in person to meet him, as the ritual of our state also requires.” When the king went out to the suburbs, Heaven sent rain and turned the wind around, and all the grain stood up. The two dukes ordered the people to raise whatever the great trees had flattened and firm the earth around it. That year there was a great harvest.
    variants:
      - lemma: 新逆
        kind: textual
        text: 親迎
        witness: jingdian-shiwen
        note:
          zh: 馬融本作「親迎」，明說成王親自去迎接；照「新」字講，則是改過自新而後迎接。
          en: Ma Rong has “meet in person.” Taken literally, the received 新 has the king making a fresh start in going to meet the duke.
