section: shujing-zhou
title: {zh: 康王之誥, en: The Announcement of King Kang}
aliases: [張皇六師, Kang Wang Zhi Gao]
introduction:
  zh: 本篇緊接《顧命》，今文本原是一篇。康王受命後出來接見諸侯，召公等人進獻戒辭，他作了即位後的第一次講話。留意雙方都不說頌揚新王的話，而是追念先王、互相勉勵；最後一句寫他脫下禮服，重新穿上喪服。
  en: In the New Text this continues the Testamentary Charge without a break. The new king receives the lords, hears the senior ministers’ warning, and gives his first address. Neither side flatters; both recall the founders and their obligations. The last sentence quietly returns him from royal robes to mourning for his father.
anthology: 典禮結束，康王走到應門裡，東西兩方的諸侯牽著紅鬃的黃馬，分列左右。召公代表大家說，先王把基業傳了下來，請王謹慎，整頓好軍隊，別讓它毀在自己手裡。康王回答，各位伯父雖然身在外地，心要常在王室，別讓我這個孩子蒙羞。眾人退下以後，他摘下王冠，換回了為父親守孝的喪服。
corrections:
  - {segment: 051-2a.12, old: 王義嗣德答, new: 王義嗣德，答, reason: Punctuation follows the sentence structure.}
  - {segment: 051-2a.27, old: 張皇六師。, new: 張皇六師，, reason: Punctuation follows the sentence structure.}
  - {segment: 051-2a.32, old: 昔君文武丕平富，, new: 昔君文、武丕平富，, reason: Punctuation follows the sentence structure.}
  - {segment: 051-2a.41, old: 付畀四方，, new: 付畀四方。, reason: Punctuation follows the sentence structure.}
paragraphs:
  - first: 051-2a.2
    last: 051-2a.28
    opening: 王出在應門
    vernacular: 王出來，站在應門裡面，太保率領西方的諸侯進應門，站在左邊，畢公率領東方的諸侯進應門，站在右邊，都陳列四匹紅鬃的黃馬。諸侯舉起所捧的圭和禮物說：「我們這幾個守衛四方的臣子，冒昧獻上本地的土產。」都拜了兩拜，叩頭。王按照繼承先王之德者應有的禮，回拜。太保和芮伯一同上前，互相作揖，都拜了兩拜，叩頭說：「我們冒昧地敬告天子：上天改變了大國殷的天命，我們周的文王、武王承受天命，順道而行，能夠憂念西方的人民。新近升天的王，賞罰完全得當，能夠奠定功業，因而給後人普遍留下福澤。現在王要謹慎啊。要整頓擴充六軍，不要毀壞我們高祖難得的大命。」
    english: The king came out and stood inside the Ying Gate. The grand protector led the western lords in on the left of the gate, and the Duke of Bi led the eastern lords in on the right, all presenting teams of four tawny horses with red manes. The guests raised their jade tablets and gifts and said, “We, your few subjects and defenders, venture to offer the produce of our lands.” All bowed twice with their heads to the ground. The king, as rightful heir to his forebears’ virtue, bowed in return. The grand protector and the Earl of Rui came forward together, saluted each other, bowed twice to the ground, and said, “We venture respectfully to address the Son of Heaven. August Heaven changed the mandate of the great state of Yin, and Wen and Wu of Zhou received it, followed its guidance, and cared for the western lands. The king who has newly ascended on high was just in all rewards and punishments and secured their achievement, leaving abundant blessings to his successors. Now, O king, be reverent. Keep the six armies strong, and do not ruin the rare mandate of our high ancestors.”
    readings:
      - {lemma: 遺, pinyin: wèi}
    variants:
      - lemma: 皆再拜
        context: 揖皆再拜
        kind: textual
        text: 並再拜
        witness: qijing-kaowen
        note:
          zh: 《考文》古本在「相揖」之下作「並」，同樣是說二人一起行禮。
          en: After the mutual salute, the Kaowen’s old copy has 並, “side by side,” for the two ministers’ bow.
  - first: 051-2a.29
    last: 051-2a.53
    opening: 王若曰庶邦
    vernacular: 王這樣說：「侯、甸、男、衛各國的諸侯們，我姬釗答覆你們。從前的君主文王、武王十分公平，使人民富足，不專事懲罰，做到極其公正誠信，因而光照天下。他們也有像熊羆一樣的勇士、忠貞不二的臣子，保衛治理王室，因而從上帝那裡得到正命。上天因此順應他們的治道，把四方交給他們。先王於是分封諸侯，樹立屏障，為的是顧念我們後人。現在希望我的各位伯父互相照顧，像你們的先公臣服於先王那樣安守本分。雖然你們身在外地，你們的心卻要無時不在王室。要擔憂並做好你們該做的事，不要給我這孩子留下羞辱。」眾位公卿都聽完了命令，互相作揖，快步退出。王脫下冕服，重新穿上喪服。
    english: 'The king spoke thus: “Lords of the hou, dian, nan and wei domains, I, the One Man, Zhao, make this announcement in reply. Our former rulers Wen and Wu were most fair and enriched the people, and were not intent on finding fault. They attained perfect justice and good faith, and so shone throughout the world. They also had warriors like bears and ministers of undivided heart, who protected and governed the royal house, and so they received the true mandate from the Lord on High. August Heaven approved their way and gave them the four quarters. They then appointed lords and set up screens, for the sake of us, their successors. Now, my uncles, may you look after one another and continue your ancestors’ service to the former kings. Though your persons are far away, let your hearts never be absent from the royal house. Take care to do what is fitting, and leave no shame on me, a child.” When all the dukes had heard the charge, they saluted one another and hurried out. The king took off his crown and returned to his mourning clothes.'
    variants:
      - lemma: 昔
        kind: textual
        text: 其
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「其君文武」，沒有表示追述往事的「昔」字。
          en: The Kaowen’s old copy has 其, losing the word “formerly” that marks the king’s look back.
      - lemma: 不
        context: 不二
        kind: textual
        text: 弗
        witness: qijing-kaowen
        note:
          zh: 《考文》古本作「弗二心」，否定詞不同，仍指忠貞不二。
          en: The Kaowen’s old copy uses the negative 弗 in the phrase for ministers of undivided loyalty.
