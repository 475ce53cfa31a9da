section: shujing-zhou
title: {zh: 武成, en: The War Completed}
aliases: [偃武修文, 歸馬放牛, 血流漂杵, 垂拱而治, Wu Cheng]
introduction:
  zh: 本篇記武王克商以後收兵、祭告祖先和安定天下的經過，屬晚出古文。敘事先寫凱旋，再追述出征，次序跳躍，宋儒曾多次改排。孟子讀到古本《武成》的「血流漂杵」，不肯相信，說出了「盡信書，則不如無書」。
  en: King Wu returns victorious, frees his warhorses and sets the realm in order; the battle is told afterward, in a sequence that Song scholars tried to rearrange. This is a late Old Text chapter. The original’s claim that blood floated pestles led Mencius to say that believing everything in the Documents was worse than having none.
anthology: 牧野一戰，紂的軍隊多得像樹林，前排的士兵卻掉轉兵器向後殺去，商朝就這樣垮了。武王放出被囚的箕子，給比干的墳添土，把鹿臺的錢財和鉅橋的糧食分給百姓。回到豐邑，他又把戰馬放到華山南面，把拉車的牛放到桃林的原野，讓天下人都看見：仗打完了，這些牲口再也用不著了。
corrections:
  - {segment: 031-2a.2, old: 「惟一月壬辰，, new: 惟一月壬辰，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 031-2a.6, old: 于征伐商。」, new: 于征伐商。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 031-2a.12, old: 「歸馬于華山之陽，, new: 歸馬于華山之陽，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 031-2a.14, old: 示天下弗服。」, new: 示天下弗服。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 031-2a.28, old: 嗚呼！, new: 「嗚呼！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 031-2a.37, old: 「大邦畏其力，, new: 大邦畏其力，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 031-2a.38, old: 小邦懷其德。」, new: 小邦懷其德。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 031-2a.41, old: 予小子其承厥志，, new: 予小子其承厥志。, reason: Punctuation follows the sentence structure.}
  - {segment: 031-2a.45, old: 惟有道曾孫周王發，, new: 『惟有道曾孫周王發，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 031-2a.50, old: 「為天下逋逃主，, new: 為天下逋逃主，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 031-2a.51, old: 萃淵藪。」, new: 萃淵藪。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 031-2a.56, old: 罔不率俾，, new: 罔不率俾。, reason: Punctuation follows the sentence structure.}
  - {segment: 031-2a.58, old: 「肆予東征，, new: 肆予東征，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 031-2a.64, old: 用附我大邑周。」, new: 用附我大邑周。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 031-2a.67, old: 無作神羞。, new: 無作神羞。』」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 031-2a.68, old: 「既戊午，師逾孟津。」, new: 既戊午，師逾孟津。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 031-2a.72, old: 受率「其旅若林，, new: 受率其旅若林，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 031-2a.73, old: 會于牧野。」, new: 會于牧野。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 031-2a.74, old: 罔有敵于我師。, new: 罔有敵于我師，, reason: Punctuation follows the sentence structure.}
  - {segment: 031-2a.76, old: 攻于後以北。, new: 攻于後以北，, reason: Punctuation follows the sentence structure.}
  - {segment: 031-2a.77, old: 「血流漂杵」，, new: 血流漂杵，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 031-2a.77, old: 血流漂杵，, new: 血流漂杵。, reason: Punctuation follows the sentence structure.}
  - {segment: 031-2a.78, old: 「一戎衣，, new: 一戎衣，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 031-2a.79, old: 天下大定。」, new: 天下大定。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
paragraphs:
  - first: 031-2a.2
    last: 031-2a.26
    opening: 惟一月壬辰
    vernacular: 一月壬辰日，月亮將近無光的時候，到第二天癸巳日，王一早從周都出發，前去征伐商。四月月亮開始發光的時候，王從商回來，到達豐邑。於是停止武備，修明文教，把馬放歸華山的南面，把牛放到桃林的原野，向天下表示不再役使牠們。丁未日，在周的祖廟祭祀，邦、甸、侯、衛各服的諸侯都急忙奔走，手捧豆和籩助祭。過了三天是庚戌日，燒柴祭天，望祭山川，隆重宣告武功完成。月圓以後，各國的大君和百官都從周接受任命。
    english: In the first month, the day renchen was next to the dark of the moon. On the following day, guisi, the king set out from Zhou in the morning to attack Shang. In the fourth month, when the moon first shone, he came from Shang to Feng. He laid aside war and cultivated the arts of peace. He sent the horses back to the south of Mount Hua and released the oxen on the plain of Taolin, showing the world that they would not be harnessed again. On the day dingwei he sacrificed in the temple of Zhou, and the lords of the several domains hurried about carrying the vessels. On the third day after, gengxu, he burned an offering to Heaven, sacrificed to the mountains and rivers, and solemnly announced the completion of the war. After the full moon, the great lords of the states and all the officials received their appointments from Zhou.
    readings:
      - {lemma: 旁, pinyin: páng}
      - {lemma: 朝, pinyin: zhāo}
    variants:
      - lemma: 魄
        context: 魄越
        kind: textual
        text: 霸
        witness: jingdian-shiwen
        note:
          zh: 《說文》作「霸」，指月初生時的微光；西周金文記月相也用「霸」字。
          en: The Shuowen has 霸, the faint light of the new moon. Western Zhou bronzes also use this character for lunar phases.
      - lemma: 翼
        kind: textual
        text: 翌
        witness: qijing-kaowen
        note:
          zh: 《考文》古本作「翌日」，是「第二天」的通行寫法。
          en: The Kaowen’s old copy has 翌, the usual spelling for “the next day.”
      - lemma: 豆
        kind: textual
        text: 梪
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「梪」，加木旁，表明這是木製的禮器，不是豆類。
          en: Another copy in the Shiwen has 梪, marking this as a wooden offering stand rather than beans.
    famousLines:
      - {lemma: 乃偃武修文歸馬于華山之陽放牛于桃林之野, english: 'He laid aside war for the arts of peace, sent the horses back to the south of Mount Hua, and released the oxen on the plain of Taolin.'}
  - first: 031-2a.27
    last: 031-2a.41
    opening: 王若曰嗚呼
    vernacular: 王這樣說：「啊！各位諸侯！先王后稷建立邦國，開闢疆土，公劉能增厚前人的功業，到了太王，開始奠定王業的基礎，王季為王家辛勤操勞。我的先父文王能夠成就他們的功勳，承受天命，安撫四方和中原。大國畏懼他的力量，小國懷念他的恩德。過了九年，統一的大業還沒有完成。我這小子要繼承他的遺志。
    english: 'The king spoke thus: “Ah! Lords! Our first king founded the state and opened its lands. Gong Liu added to his achievements. King Tai laid the foundation of kingship, and Wang Ji toiled for the royal house. My late father, King Wen, completed their work and received the Mandate of Heaven, to comfort the regions and the central states. Great states feared his strength, and small states cherished his kindness. After nine years the great unification was still not achieved. I, a little child, have taken up his purpose.'
    variants:
      - lemma: 小邦
        kind: textual
        text: 小國
        witness: zuo-233
        note:
          zh: 《左傳》引《周書》作「大國」「小國」，用「國」而不用「邦」。
          en: The Zuo Tradition quotes the sentence with 國 for “state” instead of 邦.
  - first: 031-2a.42
    last: 031-2a.67
    opening: 厎商之罪告
    vernacular: 我列舉商的罪行，稟告皇天后土以及所經過的名山大川，說：『有道者的曾孫周王發，將要對商大加征討。現在商王受無道，糟蹋滅絕天生的萬物，殘害眾民，成了天下逃犯的窩主，罪人聚到他那裡，像魚聚深淵、獸聚草澤。我這小子已經得到仁人，敢於恭敬地承奉上帝，來遏止亂謀。華夏和蠻貊，沒有不順從的。我敬奉上天已定的命令，所以向東征伐，安撫那裡的男女。那裡的男女用竹筐裝著黑色黃色的絲帛，來彰顯我周王，是上天的美意感動了他們，因而歸附我們大周。希望你們眾神能幫助我，來救助億萬人民，不要使神明蒙羞。』」
    english: I set out the crimes of Shang and reported them to august Heaven and sovereign Earth, and to the famous mountains and great rivers that I passed, saying, ‘Fa, king of Zhou, descendant of those who had the Way, is about to bring a great correction on Shang. Shou, king of Shang, is without the Way. He wantonly destroys what Heaven has made and harms the people. He is host to all the world’s fugitives, who gather to him like fish to a pool or beasts to a marsh. I, a little child, have found benevolent men, and dare reverently to serve the Lord on High by stopping his lawless designs. The central states and the Man and Mo all follow me. Obeying Heaven’s settled mandate, I march east to give peace to the men and women there. They bring baskets of dark and yellow silk to honor the king of our Zhou; stirred by Heaven’s favor, they attach themselves to our great city. May you spirits help me to save the millions, and not bring shame on yourselves.’”
    readings:
      - {lemma: 相, pinyin: xiàng}
  - first: 031-2a.68
    last: 031-2a.97
    opening: 既戊午師逾
    vernacular: 到了戊午日，軍隊渡過孟津。癸亥日，在商都郊外列陣，等待上天美好的命令。甲子日天剛亮，受率領他多得像樹林的軍隊，在牧野會戰。他們沒有誰與我軍為敵，前面的士兵掉轉戈矛，攻打後面的人，因而敗逃，流的血把舂杵都漂了起來。武王一穿上戎裝，天下就完全平定了。於是改變商紂的政令，依照商先王的舊政。釋放被囚的箕子，給比干的墳墓添土，經過商容的里門時扶軾致敬。散發鹿臺的錢財，發放鉅橋的糧食，廣賜天下，萬民心悅誠服。爵位列為五等，封地分為三級，設官只用賢人，任事只用能人。重視對人民的五常教化，以及糧食、喪禮和祭祀。崇尚誠信，顯明道義，尊崇有德的，酬報有功的，於是垂衣拱手，天下就治理好了。
    english: On the day wuwu the army crossed at Mengjin. On guihai it drew up outside Shang to await Heaven’s favorable command. At first light on jiazi, Shou led out his troops, thick as a forest, to meet it at Muye. None would oppose our army. Those in front turned their weapons and attacked those behind, who fled, and the blood that flowed floated pestles. The king put on armor once, and the whole world was settled. He reversed the policies of Shang and governed by its older ways. He freed Jizi from prison, raised a mound on Bigan’s grave, and bowed from his chariot at Shang Rong’s gate. He distributed the wealth of the Deer Terrace and the grain of Juqiao, giving generously to all within the four seas, and the people gladly submitted. He set five ranks of nobility and three sizes of fief. He gave offices only to the worthy and tasks only to the able. He gave weight to the five teachings for the people, and to food, mourning and sacrifice. He strengthened good faith and made rightness clear, honored virtue and rewarded merit. Then he let his robes hang and folded his hands, and the world was well governed.
    readings:
      - {lemma: 陳, pinyin: zhèn}
