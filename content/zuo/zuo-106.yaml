section: zuo-xi
title: {zh: 蹇叔哭師, en: Jian Shu Weeps for the Army}
subtitle: {zh: 僖公三十二年, en: 'Duke Xi, year 32 (628 BCE)'}
aliases: [勞師襲遠, 墓木已拱, 北門鎖鑰, Jian Shu Ku Shi]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 晉文公剛死，秦穆公便想千里偷襲鄭國。老臣蹇叔講道理不成，就到城門外哭送，連兒子將死在哪兩座山之間都說了出來。全篇從棺材裡的怪聲寫起，籠罩著不祥的預感；末句「秦師遂東」只有四個字，下一年的慘敗已無可挽回。
  en: With Duke Wen barely dead, Duke Mu of Qin plans a surprise attack a thousand li away. When reason fails, old Jian Shu weeps at the gate, naming the very spot where his son will die. The passage opens with a sound from a coffin and ends with four bare characters as the army marches east.
anthology: 留在鄭國的秦將送來密信，說北門的鑰匙在他手上。秦穆公要發兵，蹇叔說：行軍千里，誰會不知道？穆公不聽。出兵那天，蹇叔在東門外哭道：我看得見你們出去，看不見你們回來了。穆公叫人罵他：你若早死幾年，墳上的樹都合抱了。他又拉著兒子說：你一定死在殽山的兩座山頭之間，我到那裡給你收屍。
paragraphs:
  - first: 005-549a.2
    last: 005-552a.3
    opening: 三十有二
    kind: annals
    vernacular: 三十二年春季，周曆正月。夏季四月己丑日，鄭伯捷去世。衛國人侵襲狄人。秋季，衛國人和狄人結盟。冬季十二月己卯日，晉侯重耳去世。
    english: The thirty-second year, spring, the king’s first month. In summer, in the fourth month, on the day jichou, Jie, Earl of Zheng, died. The men of Wey invaded the Di. In autumn, the men of Wey made a covenant with the Di. In winter, in the twelfth month, on the day jimao, Chong’er, Marquis of Jin, died.
    variants:
      - lemma: 捷
        kind: textual
        text: 接
        witness: gongyang
        note:
          zh: 《公羊》把鄭文公的名字寫作「接」，與「捷」古通。
          en: The Gongyang writes the Earl of Zheng’s name as 接, anciently interchangeable with 捷.
  - first: 005-554a.2
    last: 005-556a.1
    opening: 三十二年
    vernacular: 三十二年春季，楚國的鬭章向晉國請求講和，晉國的陽處父前去回訪，晉、楚兩國開始往來。夏季，狄人發生內亂，衛國人侵襲狄人，狄人請求講和。秋季，衛國人和狄人結盟。
    english: In the thirty-second year, in spring, Dou Zhang of Chu sought peace with Jin, and Yang Chufu of Jin returned the visit. This was the beginning of relations between Jin and Chu. In summer, there was disorder among the Di. The men of Wey invaded them, and they asked for peace. In autumn, the men of Wey made a covenant with them.
  - first: 005-556a.2
    last: 005-557a.19
    opening: 冬晉文公
    vernacular: 冬季，晉文公去世。庚辰日，準備把靈柩送到曲沃停放。出絳都時，棺材裡發出像牛叫的聲音。卜偃讓大夫們下拜，說：「國君在發布軍事命令：將有西方的軍隊越過我國，攻擊他們，一定大勝。」杞子從鄭國派人告訴秦國說：「鄭國人讓我掌管他們北門的鑰匙，如果偷偷發兵前來，就可以得到鄭國。」穆公向蹇叔徵求意見。蹇叔說：「勞累軍隊去偷襲遠方，我沒有聽說過。軍隊疲勞，力量耗盡，遠方的主人又有防備，恐怕不行吧？軍隊的行動，鄭國一定會知道，辛苦一場卻沒有所得，士兵一定生出怨恨。況且行軍千里，誰會不知道？」
    english: 'In winter, Duke Wen of Jin died. On the day gengchen, he was being taken to lie in state at Quwo. As they left Jiang, a sound like the lowing of an ox came from the coffin. Diviner Yan had the grandees bow, saying, “The ruler is giving orders for war. An army from the west will pass through our land. If we strike it, we shall win a great victory.” Qizi sent word from Zheng to Qin: “The men of Zheng have put me in charge of the key to their north gate. If you come secretly with an army, the state can be taken.” Duke Mu consulted Jian Shu, who said, “I have never heard of wearing out an army to surprise a distant place. The troops will be weary and spent, and the distant ruler prepared. Surely it will not do? Zheng is bound to learn what the army is doing, and men who toil for nothing turn mutinous. Besides, if they march a thousand li, who will not know?”'
    variants:
      - lemma: 之
        context: 之所
        kind: textual
        text: 知
        witness: siku-zuo
        note:
          zh: 《四庫》本作「師知所為」，是說自己的士兵知道要去做什麼，消息就必然洩漏；作「之」則直說軍隊的行動。
          en: 'The Siku edition has 知: once the troops know their mission, Zheng will too. With 之 it is simply “what the army does.”'
  - first: 005-557a.20
    last: 005-558a.1
    opening: 公辭焉召
    vernacular: 穆公不接受他的意見。召見孟明、西乞、白乙，讓他們從東門外出兵。蹇叔哭著送他們，說：「孟明啊！我看著軍隊出去，卻看不到它回來了！」穆公派人對他說：「你知道什麼？如果你只活到中等壽命，你墳上的樹都有兩手合抱那麼粗了。」蹇叔的兒子也在軍中，他哭著送兒子，說：「晉國人一定在殽山阻擊我軍，殽山有兩座山陵。南邊的山陵，是夏王皋的墳墓；北邊的山陵，是周文王避過風雨的地方。你一定會死在這兩座山陵之間，我到那裡去收你的屍骨！」秦軍就向東出發了。
    english: The duke rejected his advice. He summoned Mengming, Xiqi and Baiyi and had them lead the army out beyond the east gate. Jian Shu wept for them, saying, “Mengming! I see the army go out, but I shall not see it come in!” The duke sent a man to tell him, “What do you know? Had you died at a middling age, the trees on your grave would be two hands around.” Jian Shu’s son was with the army, and he saw him off in tears, saying, “The men of Jin will surely meet the army at Xiao. There are two ridges there. The southern holds the tomb of Gao, sovereign of Xia; on the northern King Wen sheltered from wind and rain. You will die between them, and there I shall gather your bones!” The Qin army then marched east.
    readings:
      - {lemma: 與, pinyin: yù}
    variants:
      - lemma: 殽
        context: 於殽
        kind: textual
        text: 崤
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「崤」，加「山」旁，是這座山今天通行的寫法。
          en: The Shiwen records 崤, with the mountain element, the form now standard.
