section: zuo-xi
title: {zh: 陰飴甥對秦伯, en: Yin Yisheng Answers the Earl of Qin}
subtitle: {zh: 僖公十五年, en: 'Duke Xi, year 15 (645 BCE)'}
aliases: [王城之盟, 君子小人之對, Yin Yi Sheng Dui Qin Bo]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 國君被俘，戰敗國的使者還能怎樣談判？陰飴甥出人意料地承認晉國「不和」，再借「小人」之口示威，借「君子」之口戴高帽，軟硬都說了，卻沒有一句是自己的請求。這是歷來傳誦的辭令名篇，也收入《古文觀止》。
  en: How does the envoy of a defeated state negotiate for its captured ruler? Yin Yisheng admits that Jin is divided, then voices threats as the opinion of the petty men and flattery as that of the gentlemen, never making a request of his own. It is a classic of diplomatic speech.
anthology: 秦穆公問晉國的使者：你們國內和睦嗎？陰飴甥說：不和睦。小人死了親人，嚷著寧可投靠戎狄也要報仇；君子知道是自己理虧，只想報答秦國。穆公又問他們怎麼看國君的下場。他說：小人認定回不來了，君子卻說秦國一定會放人，抓了又放，恩威並立，正好稱霸。穆公說：這正是我的意思。
paragraphs:
  - first: 005-246a.2
    last: 005-247a.20
    opening: 十月晉陰
    vernacular: 十月，晉國的陰飴甥會見秦伯，在王城結盟。秦伯說：「晉國內部和睦嗎？」他回答說：「不和睦。小人為失去國君感到恥辱，為死去親人感到悲痛，不怕徵稅整軍，要立圉為君，說：『一定要報仇，寧可去事奉戎狄。』君子愛護國君，也知道他的罪過，不怕徵稅整軍，來等候秦國的命令，說：『一定要報答恩德，死也沒有二心。』因此不和睦。」
    english: In the tenth month, Yin Yisheng of Jin met the Earl of Qin and made a covenant at Wangcheng. The earl said, “Is Jin in harmony?” He replied, “It is not. The petty men are ashamed at losing their ruler and grieve for their dead kin. They do not shrink from levies and rearming in order to establish Yu, and say, ‘We must have revenge, even if it means serving the Rong and Di.’ The gentlemen love their ruler but know his faults. They do not shrink from levies and rearming while they await Qin’s command, and say, ‘We must repay its kindness, and will die before we waver.’ So there is no harmony.”
    readings:
      - {lemma: 喪, pinyin: sàng}
      - {lemma: 寧, pinyin: nìng}
  - first: 005-247a.21
    last: 005-248a.10
    opening: 秦伯曰國
    vernacular: 秦伯說：「國內認為國君會怎麼樣？」回答說：「小人憂愁，認為他免不了一死；君子將心比心，認為他一定會回來。小人說：『我們傷害了秦國，秦國怎麼會放國君回來？』君子說：『我們已經認罪了，秦國一定會放國君回來。有二心就捉住他，服了罪就放掉他，沒有比這更寬厚的恩德，沒有比這更威嚴的刑罰。順服的人感念恩德，有二心的人畏懼刑罰，憑這一件事，秦國就可以稱霸。送他回國卻不使他安定，廢了他卻不另立新君，把恩德變成怨恨，秦國不會這樣做的。』」秦伯說：「這正是我的心意。」便給晉侯換了賓館，送去牛、羊、豬各七頭。蛾析對慶鄭說：「何不逃走呢？」慶鄭回答說：「使國君陷於失敗，失敗了不去死，又讓他不能施行刑罰，這不是做臣子的樣子。身為臣子而不守臣道，逃走又能到哪裡去？」
    english: 'The earl said, “What does the state think will become of its ruler?” He replied, “The petty men despair and say he will not escape. The gentlemen judge your heart by their own and think he will surely return. The petty men say, ‘We have injured Qin. Why would Qin return our ruler?’ The gentlemen say, ‘We have acknowledged our fault, and Qin will surely return him. To seize him when he was disloyal and release him when he submits: no kindness could be greater, no punishment more awesome. The submissive will cherish the kindness, and the disloyal fear the punishment. By this one act Qin can become overlord. To install him and not secure him, to depose him and establish no one, turning kindness into resentment: Qin will not do that.’” The earl said, “That is my own mind.” He moved the Marquis of Jin to a guest lodge and sent him seven sets of ox, sheep and pig. Yi Xi said to Qing Zheng, “Why not leave?” He replied, “I plunged my ruler into defeat and did not die in it. To cheat him of the punishment as well would be no act for a subject. If I am a subject and do not act as one, where could I go?”'
    readings:
      - {lemma: 舍, pinyin: shě}
    variants:
      - lemma: 蛾
        kind: textual
        text: 蟻
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記或本作「蟻」。「蛾」是「蟻」的古字，所以這個姓讀如「蟻」。
          en: The Shiwen records 蟻; 蛾 is its old form, which is why the name is read Yi.
  - first: 005-248a.11
    last: 005-251a.1
    opening: 十一月晉
    vernacular: 十一月，晉侯回國。丁丑日，殺了慶鄭，然後進入國都。這一年，晉國又發生饑荒，秦伯又送給它糧食，說：「我怨恨它的國君，卻憐憫它的百姓。而且我聽說唐叔受封的時候，箕子說：『他的後代一定昌大。』晉國難道是可以圖謀的嗎？姑且在那裡樹立恩德，等待有才能的人。」從這時起，秦國開始在晉國的河東徵收賦稅，設置官吏。
    english: In the eleventh month, the Marquis of Jin returned. On the day dingchou, he put Qing Zheng to death and then entered the capital. That year Jin had another famine, and the Earl of Qin again sent grain, saying, “I resent its ruler but pity its people. Besides, I have heard that when Tang Shu was enfeoffed there, Jizi said, ‘His descendants will surely be great.’ How can one hope to have Jin? For now I will plant kindness there and wait for an able man.” It was then that Qin first levied taxes in Jin’s lands east of the Yellow River and placed officials there.
