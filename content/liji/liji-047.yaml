section: liji-meanings
title: {zh: 射義, en: The Meaning of the Archery Ceremony}
aliases: [反求諸己, 桑弧蓬矢, 觀者如堵, She Yi]
translationSource: corpus/liji/liji046.txt
introduction:
  zh: 射箭本是武藝，射禮卻用來觀察德行：心正，身直，動作合禮，發箭合樂，才射得中。本篇說明天子怎樣借此選拔人才，又記孔子在矍相之圃習射的故事。「發而不中，反求諸己」是全篇的要旨，也是儒家常用的比喻。
  en: 'In ritual archery a man had to shoot in time with music, with mind and body straight, so his shooting revealed his character. This chapter tells how kings used it to select officers, and how Confucius thinned a crowd of onlookers. Its lesson: if you miss, look to yourself.'
anthology: 孔子在菜園裡習射，圍觀的人多得像一堵牆。他讓子路宣佈：打過敗仗的將軍、亡了國的大夫，請不要進來，人就走了一半。弟子又問誰能孝悌好禮、至死不變，再走一半；問到誰能好學不倦、到老不亂，留下的已經沒有幾個。原來射箭比的是做人：先站正自己再放箭，射不中，不埋怨贏了自己的人，只回頭在自己身上找原因。
corrections:
  - {segment: 047-3a.6, old: 繁, new: 蘩, reason: 'Received reading, as in siku-liji.'}
  - {segment: 047-3a.13, old: 繁, new: 蘩, reason: 'Received reading, as in siku-liji.'}
paragraphs:
  - first: 047-1a.3
    last: 047-2a.1
    opening: 古者諸侯
    translation: '4'
    vernacular: 古時候諸侯舉行射禮，一定先舉行燕禮；卿、大夫、士舉行射禮，一定先舉行鄉飲酒禮。燕禮，是用來表明君臣大義的；鄉飲酒禮，是用來表明長幼次序的。
  - first: 047-2a.2
    last: 047-3a.1
    opening: 故射者進
    translation: '7'
    vernacular: 所以射箭的人，前進、後退、轉身都一定要合乎禮，內心的意志端正，外面的身體挺直，然後拿弓箭才能瞄得準、握得穩；瞄得準、握得穩，然後才談得上射中，從這裡就可以觀察一個人的德行了。
    readings:
      - {lemma: 還, pinyin: xuán}
      - {lemma: 中, context: 中禮, pinyin: zhòng}
      - {lemma: 中, context: 中此, pinyin: zhòng}
  - first: 047-3a.2
    last: 047-4a.1
    opening: 其節天子
    translation: '10'
    vernacular: 射箭的節拍：天子用《騶虞》作節拍；諸侯用《貍首》作節拍；卿大夫用《采蘋》作節拍；士用《采蘩》作節拍。《騶虞》，是為百官齊備而歡樂；《貍首》，是為按時朝會而歡樂；《采蘋》，是為遵循法度而歡樂；《采蘩》，是為不失職守而歡樂。所以天子以百官齊備為節度；諸侯以按時朝會天子為節度；卿大夫以遵循法度為節度；士以不失職守為節度。所以明白各自節拍的用意，從而不荒廢自己的職事，就能成就功業，樹立德行；德行樹立，就沒有暴亂的禍患了。功業成就，國家就安定。所以說：「射箭，是用來觀察盛大的德行的。」
    readings:
      - {lemma: 樂, context: 樂官, pinyin: lè}
      - {lemma: 樂, context: 樂會, pinyin: lè}
      - {lemma: 樂, context: 樂循, pinyin: lè}
      - {lemma: 樂, context: 樂不, pinyin: lè}
  - first: 047-4a.2
    last: 047-5a.1
    opening: 是故古者
    translation: '13'
    vernacular: 所以古時候天子用射箭來選拔諸侯、卿、大夫、士。射箭是男子的事，因而用禮樂來加以文飾。所以各種事情之中，能充分體現禮樂，又可以經常進行，用來樹立德行的，沒有比得上射箭的，因此聖王致力於此。
    readings:
      - {lemma: 數, pinyin: shuò}
  - first: 047-5a.2
    last: 047-6a.1
    opening: 是故古者
    translation: '16'
    vernacular: 所以古時候天子的制度是：諸侯每年向天子進獻貢品，舉薦士人，天子在射宮考核他們。儀容體態合乎禮，節奏合乎樂，而且射中得多的，可以參加祭祀。儀容體態不合乎禮，節奏不合乎樂，而且射中得少的，不能參加祭祀。所舉薦的士多次參加祭祀，他的國君就受到獎賞；多次不能參加祭祀，他的國君就受到責備。多次受獎，就增加封地；多次受責，就削減封地。所以說：「射箭，是為做諸侯而射。」因此諸侯君臣都盡心於射箭，借此練習禮樂。君臣都練習禮樂卻因此流亡的，從來沒有過。
    readings:
      - {lemma: 中, context: 中多, pinyin: zhòng}
      - {lemma: 與, context: 者得與, pinyin: yù}
      - {lemma: 中, context: 中少, pinyin: zhòng}
      - {lemma: 少, pinyin: shǎo}
      - {lemma: 與, context: 不得與, pinyin: yù}
      - {lemma: 數, context: 數與, pinyin: shuò}
      - {lemma: 與, context: 數與, pinyin: yù}
      - {lemma: 數, context: 數不, pinyin: shuò}
      - {lemma: 與, context: 不與, pinyin: yù}
      - {lemma: 數, context: 讓數, pinyin: shuò}
      - {lemma: 數, context: 地數, pinyin: shuò}
      - {lemma: 夫, pinyin: fú}
  - first: 047-6a.2
    last: 047-7a.1
    opening: 故詩曰曾
    translation: '19'
    vernacular: 所以《詩》說：「身為先王後裔的諸侯，四次正式的獻酒都已舉行；大夫君子，連同眾士，不論官職大小都不留在自己的官署，都到國君那裡侍奉，先宴飲，後射箭，既安樂，又有美譽。」這是說君臣一同盡心於射箭，借此練習禮樂，就既安樂又有美譽。因此天子制定射禮，諸侯都致力於此。這就是天子用來教養諸侯，不必動用武力，而諸侯自己就歸於正道的工具。
  - first: 047-7a.2
    last: 047-8a.1
    opening: 孔子射於
    translation: '22'
    vernacular: 孔子在矍相的菜園裡舉行射禮，圍觀的人多得像一堵牆。進行到設立司馬、將要射箭的時候，孔子讓子路拿著弓箭出來邀請想射的人，說：「打了敗仗的將領，亡了國的大夫，強要做別人後嗣的人，不得進來，其餘的都請進來。」大約走了一半，進來一半。又讓公罔之裘和序點舉起酒杯對大家講話。公罔之裘舉杯說：「幼年壯年時孝順父母、敬愛兄長，到六七十歲仍然愛好禮，不隨從流俗，修養自身直到老死，有這樣的人嗎？請留在這個位置上。」大約又走了一半，留下一半。序點又舉杯說：「愛好學習而不厭倦，愛好禮而不改變，到八九十歲、一百歲，言行仍合乎正道而不糊塗，有這樣的人嗎？請留在這個位置上。」大約只有很少的人留下來了。
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 賁, pinyin: fèn, reason: {zh: 通「僨」, en: 'For 僨: defeated'}}
      - {lemma: 將, pinyin: jiàng}
      - {lemma: 與, pinyin: yù}
      - {lemma: 不, context: 死者不, pinyin: fǒu}
      - {lemma: 旄, pinyin: mào, reason: {zh: 通「耄」, en: 'For 耄: very old'}}
      - {lemma: 期, pinyin: qí}
      - {lemma: 不, context: 亂者不, pinyin: fǒu}
      - {lemma: 㢙, pinyin: jǐn, reason: {zh: 通「僅」, en: 'For 僅: barely'}}
    variants:
      - lemma: 旄
        kind: textual
        text: 耄
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「耄」，指八九十歲的老人；「旄」是借字。
          en: The Shiwen records 耄, a person of eighty or ninety, for which 旄 is a loan.
      - lemma: 期
        kind: textual
        text: 旗
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「旗」，與「期」同音；這裡指百歲。
          en: The Shiwen records the homophone 旗; the word here means a centenarian.
  - first: 047-8a.2
    last: 047-9a.1
    opening: 射之為言
    translation: '25'
    vernacular: 「射」的意思是陳述，也有人說是安處。所謂陳述，是各人陳述自己的志向。所以內心平和，身體端正，拿弓箭就瞄得準、握得穩；瞄得準、握得穩，就射中了。所以說：「做父親的，把靶心當作做父親的目標；做兒子的，把它當作做兒子的目標；做君主的，把它當作做君主的目標；做臣子的，把它當作做臣子的目標。」所以射箭的人，各自射自己的目標。因此天子的大射叫做「射侯」；射侯，就是為做諸侯而射。射中了就配做諸侯；射不中就不配做諸侯。
    readings:
      - {lemma: 中, context: 中矣, pinyin: zhòng}
      - {lemma: 中, context: 中則得, pinyin: zhòng}
      - {lemma: 中, context: 不中, pinyin: zhòng}
  - first: 047-9a.2
    last: 047-10a.1
    opening: 天子將祭
    translation: '28'
    vernacular: 天子將要祭祀，一定先在澤宮練習射箭。「澤」，就是用來選擇士的地方。在澤宮射過以後，再到射宮去射。射中的人可以參加祭祀；射不中的不能參加祭祀。不能參加祭祀的，舉薦他的諸侯要受責備，削減封地；可以參加祭祀的，舉薦他的諸侯得到獎賞，增加封地。所謂晉升爵位、削減封地，就是這個意思。
    readings:
      - {lemma: 中, context: 射中, pinyin: zhòng}
      - {lemma: 與, context: 者得與, pinyin: yù}
      - {lemma: 中, context: 不中, pinyin: zhòng}
      - {lemma: 與, context: 者不得與, pinyin: yù}
      - {lemma: 與, context: 祭不得與, pinyin: yù}
      - {lemma: 與, context: 地得與, pinyin: yù}
  - first: 047-10a.2
    last: 047-11a.1
    opening: 故男子生
    translation: '31'
    vernacular: 所以男孩出生，要用桑木做的弓、六枝蓬草做的箭，射向天、地和四方。天地四方，是男子要有所作為的地方。所以一定要先對自己該做的事立下志向，然後才敢享用穀物。這裡說的就是給孩子餵食。
    readings:
      - {lemma: 食, pinyin: sì}
    famousLines:
      - {lemma: 天地四方者男子之所有事也, english: 'Heaven, Earth and the four quarters are where a man’s work lies.'}
  - first: 047-11a.2
    last: 047-12a.1
    opening: 射者仁之
    translation: '34'
    vernacular: 射箭，體現著仁的道理。射箭先要求自己端正，自己端正了然後才發箭；發了箭卻沒有射中，不埋怨勝過自己的人，只是回過頭來在自己身上找原因罷了。孔子說：「君子沒有什麼可爭的，如果有，那一定是射箭吧！作揖謙讓而登堂，射完下堂再喝酒，這種競爭也是君子式的。」
    readings:
      - {lemma: 中, pinyin: zhòng}
    famousLines:
      - {lemma: 發而不中則不怨勝己者反求諸己而已矣, english: 'If he shoots and misses, he does not resent the one who beat him; he simply looks for the cause in himself.'}
  - first: 047-12a.2
    last: 047-12a.8
    opening: 孔子曰射
    translation: '37'
    vernacular: 孔子說：「射箭的人怎樣射？怎樣聽音樂？依照樂聲的節拍發箭，發出去又不偏離靶心的，大概只有賢者吧！至於不賢的人，他怎麼能射中呢。」
    readings:
      - {lemma: 正, pinyin: zhēng}
      - {lemma: 中, pinyin: zhòng}
  - first: 047-12a.9
    last: 047-12a.19
    opening: 詩云發彼
    translation: '40'
    vernacular: 《詩》說：「對準那靶心射去，以求讓你喝這杯酒。」「祈」就是求；求射中，是為了辭謝那杯酒。酒，是用來養老的，是用來養病的；求射中來辭謝那杯酒，就是辭謝別人的奉養。
    readings:
      - {lemma: 中, context: 求也求中, pinyin: zhòng}
      - {lemma: 中, context: 病也求中, pinyin: zhòng}
