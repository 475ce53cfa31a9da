section: shujing-xia
title: {zh: 五子之歌, en: The Songs of the Five Brothers}
aliases: [民惟邦本, 本固邦寧, Wu Zi Zhi Ge]
introduction:
  zh: 夏王太康出獵百日不歸，被后羿擋在黃河邊，他的五個弟弟各作一歌，追述大禹的告誡。本篇屬晚出古文，部分歌辭取自《左傳》《國語》所引的《夏書》。五首歌由陳述祖訓漸漸轉為悲嘆，第一首最為有名。
  en: King Taikang of Xia hunts for a hundred days and finds his way home barred by Yi the archer. His five brothers each sing of their grandfather Yu’s warnings. This late Old Text chapter draws on earlier quotations. The songs move from precept to lament; the first calls the people the root of the state.
anthology: 太康做了夏王，卻只顧打獵，一去就是一百天。等他想回來，后羿已經守在黃河邊，不讓他過去了。五個弟弟陪著母親在洛水邊等他，等來的只是失國的消息。他們想起祖父大禹的話：百姓是國家的根，治理百姓，要像用爛繩子駕六匹馬那樣小心。如今話還記得，家卻回不去了。
corrections:
  - {segment: 008-2a.2, old: 太康尸位, new: 太康尸位，, reason: Punctuation follows the sentence structure.}
  - {segment: 008-2a.8, old: 「有窮后羿」，因民弗忍，, new: 有窮后羿，因民弗忍，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 008-2a.8, old: 有窮后羿，因民弗忍，, new: 有窮后羿因民弗忍，, reason: Punctuation follows the sentence structure.}
  - {segment: 008-2a.15, old: 皇祖有訓。, new: 皇祖有訓：, reason: Punctuation follows the sentence structure.}
  - {segment: 008-2a.15, old: 皇祖有訓：, new: 「皇祖有訓：, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 008-2a.20, old: 予視天下。, new: 予視天下，, reason: Punctuation follows the sentence structure.}
  - {segment: 008-2a.21, old: 愚夫愚婦，, new: 愚夫愚婦, reason: Punctuation follows the sentence structure.}
  - {segment: 008-2a.23, old: 「一人三失，, new: 一人三失，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 008-2a.25, old: 不見是圖。」, new: 不見是圖。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 008-2a.29, old: 奈何不敬！其二曰：, new: 奈何不敬！」其二曰：, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 008-2a.30, old: 訓有之，, new: 訓有之：, reason: Punctuation follows the sentence structure.}
  - {segment: 008-2a.30, old: 訓有之：, new: 「訓有之：, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 008-2a.31, old: 「內作色荒。, new: 內作色荒。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 008-2a.31, old: 內作色荒。, new: 內作色荒，, reason: Punctuation follows the sentence structure.}
  - {segment: 008-2a.32, old: 外作禽荒。」, new: 外作禽荒。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 008-2a.32, old: 外作禽荒。, new: 外作禽荒，, reason: Punctuation follows the sentence structure.}
  - {segment: 008-2a.36, old: 未或不亡。, new: 未或不亡。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 008-2a.44, old: 明明我祖，, new: 「明明我祖，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 008-2a.48, old: 「關石和鈞，, new: 關石和鈞，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 008-2a.49, old: 王府則有。」, new: 王府則有。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 008-2a.51, old: 覆宗絕祀。, new: 覆宗絕祀。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 008-2a.53, old: 嗚呼曷歸！, new: 「嗚呼曷歸！, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 008-2a.57, old: 「鬱陶乎予心，, new: 鬱陶乎予心，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 008-2a.58, old: 顏厚有忸怩。」, new: 顏厚有忸怩。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 008-2a.60, old: 雖悔可追。, new: 雖悔可追？, reason: Punctuation follows the sentence structure.}
  - {segment: 008-2a.60, old: 雖悔可追？, new: 雖悔可追？」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
paragraphs:
  - first: 008-2a.2
    last: 008-2a.13
    opening: 太康尸位以
    vernacular: 太康空佔著王位，因為貪圖安逸享樂而喪失了德行，百姓都有了二心。他卻遊樂沒有節制，到洛水的南面打獵，一百天還不回來。有窮國的君主羿趁著百姓不能忍受，在黃河邊攔住了他。太康的五個弟弟侍奉母親跟隨在後，在洛水的彎曲處等候他。五個人都心懷怨恨，追述大禹的告誡，作成歌辭。
    english: Taikang sat on the throne without doing its work. He destroyed his virtue in ease and pleasure, and the people all wavered in their loyalty. Still he amused himself without restraint, hunting beyond the Luo and not returning for a hundred days. Yi, lord of Qiong, seeing that the people could bear no more, blocked him at the Yellow River. His five younger brothers had followed, attending their mother, and waited for him at the bend of the Luo. All five were bitter, and they recalled the warnings of the Great Yu in songs.
    variants:
      - lemma: 逸
        kind: textual
        text: 佾
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「佾」，是同音借字，並非指舞蹈的行列。
          en: The Shiwen records 佾, a homophone borrowed for “ease,” not meant in its usual sense of a row of dancers.
      - lemma: 盤
        kind: textual
        text: 槃
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「槃」，兩字都可以表示遊樂。
          en: The Shiwen records 槃; either character can write the word “to enjoy oneself.”
  - first: 008-2a.14
    last: 008-2a.36
    opening: 其一曰皇祖
    vernacular: 第一首說：「偉大的祖先有訓誡：人民只可親近，不可輕賤。人民是國家的根本，根本穩固，國家才安寧。我看天下的人，即使是愚昧的男女，也都能勝過我。一個人屢次犯錯，怨恨難道要等到顯露才算數？在還看不見的時候就該設法。我治理億萬人民，戒懼得像用腐朽的繩索駕馭六匹馬。做人民君長的，怎麼能不謹慎！」第二首說：「祖訓有這樣的話：在內沉迷女色，在外沉迷打獵，貪杯飲酒，嗜好音樂，修高大的屋宇，裝飾牆壁；這些只要有一樣，就沒有不滅亡的。」
    english: 'The first said, “Our great ancestor taught this: the people should be kept close, not looked down on. The people are the root of the state; when the root is firm, the state is at peace. When I look at the world, any simple man or woman can surpass me. When one man errs again and again, must resentment be in the open? Deal with it before it is seen. Presiding over the millions, I am as fearful as if driving six horses with rotten reins. How can one who is above others fail to be reverent?” The second said, “The teaching has it: to be wild for women at home and wild for the hunt abroad, to relish wine and crave music, to build lofty roofs and decorate walls—no one who did even one of these has escaped ruin.”'
    readings:
      - {lemma: 見, pinyin: xiàn}
    famousLines:
      - {lemma: 民惟邦本本固邦寧, english: 'The people are the root of the state; when the root is firm, the state is at peace.'}
  - first: 008-2a.37
    last: 008-2a.60
    opening: 其三曰惟彼
    vernacular: 第三首說：「那陶唐氏帝堯，擁有這冀州地方。如今背棄了他的正道，擾亂了他的法紀，於是招致滅亡。」第四首說：「我們聖明的祖先，是萬邦的君主。他有典章，有法則，留給他的子孫。衡量的石和鈞通行而公平，王家的府庫就充足。如今荒廢了他的事業，使宗族覆滅，祭祀斷絕。」第五首說：「唉，回到哪裡去呢！我心裡多麼悲傷。萬民都仇恨我們，我們將依靠誰？我心中憂悶，臉上羞慚，內心愧疚。當初不慎守德行，如今即使後悔，還來得及嗎？」
    english: The third said, “Yao of Taotang held this land of Ji. Now we have lost his Way and tangled his rules, and so brought on destruction.” The fourth said, “Brilliant was our ancestor, ruler of all the states. He had statutes and standards to leave to his descendants. With weights that were uniform and fair, the royal treasury was full. Now his legacy is let fall, the lineage overturned and the sacrifices cut off.” The fifth said, “Alas, where can we go? My heart is full of grief. All the people hate us; on whom can we rely? My heart is heavy, my face thick with shame. We were careless of our virtue. Though we repent, can we undo it?”
