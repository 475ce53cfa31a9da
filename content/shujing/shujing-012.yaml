section: shujing-shang
title: {zh: 湯誥, en: The Announcement of Tang}
aliases: [福善禍淫, 萬方有罪, Tang Gao]
introduction:
  zh: 湯滅夏後回到亳都，向各方諸侯說明伐桀的理由，並與他們約定各守法度。本篇屬晚出古文，與《史記》所錄的《湯誥》全然不同。開頭「降衷」「恆性」之說為後儒論人性所重，結尾則把天下的罪責攬在君主一人身上。
  en: Back in his capital, Tang explains to the lords why he overthrew Xia. This late Old Text chapter differs wholly from the announcement that Sima Qian records. Its opening, on the moral nature given to everyone, mattered to later philosophers; its close lays the faults of the whole realm on the ruler.
anthology: 湯回到亳都，各方諸侯都來聽他講話。他說，夏王虐待百姓，百姓向天地喊冤，自己才不得不出兵。如今天下交到他手上，他卻害怕得像站在深淵邊上。他向眾人許諾：你們做了好事，我不埋沒；我犯了過錯，不替自己開脫。天下人有罪，算在我身上；我有罪，決不連累天下人。
corrections:
  - {segment: 012-2a.6, old: 嗟！爾萬方有眾，, new: 「嗟！爾萬方有眾，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 012-2a.8, old: 惟皇上帝，降衷于下民，, new: 惟皇上帝，降衷于下民。, reason: Punctuation follows the sentence structure.}
  - {segment: 012-2a.17, old: 「天道福善禍淫」，, new: 天道福善禍淫，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 012-2a.23, old: 「敢用玄牡，, new: 敢用玄牡，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 012-2a.24, old: 敢昭告于上天神后。」, new: 敢昭告于上天神后。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 012-2a.24, old: 敢昭告于上天神后。, new: 敢昭告于上天神后，, reason: Punctuation follows the sentence structure.}
  - {segment: 012-2a.25, old: 請罪有夏，, new: 請罪有夏。, reason: Punctuation follows the sentence structure.}
  - {segment: 012-2a.26, old: 「聿求元聖，, new: 聿求元聖，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 012-2a.27, old: 與之勠力。」, new: 與之勠力。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 012-2a.27, old: 與之勠力。, new: 與之勠力，, reason: Punctuation follows the sentence structure.}
  - {segment: 012-2a.31, old: 「天命弗僭」。, new: 天命弗僭。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 012-2a.31, old: 天命弗僭。, new: 天命弗僭，, reason: Punctuation follows the sentence structure.}
  - {segment: 012-2a.35, old: 茲朕「未知獲戾于上下」，, new: 茲朕未知獲戾于上下，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 012-2a.38, old: 「凡我造邦，, new: 凡我造邦，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 012-2a.42, old: 以承天休。」, new: 以承天休。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 012-2a.43, old: 「爾有善，, new: 爾有善，, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 012-2a.51, old: 無以爾萬方。」, new: 無以爾萬方。, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
  - {segment: 012-2a.54, old: 乃亦有終。, new: 乃亦有終。」, reason: 'Quotation marks enclose speech, not phrases quoted by other books.'}
paragraphs:
  - first: 012-2a.2
    last: 012-2a.10
    opening: 王歸自克夏
    vernacular: 王戰勝夏桀回來，到了亳都，向天下四方鄭重宣告。王說：「啊！你們四方的民眾，仔細聽我的誥命。偉大的上帝，把中正的善性降給下民。順著人民恆常的本性，能使他們安於正道的，就是君主。
    english: The king returned from conquering Xia, came to Bo, and made a great announcement to all the regions. The king said, “Ah! People of all the regions, listen well to the announcement of the One Man. The great Lord on High has sent down a sense of right to the people below. To follow their constant nature and keep them securely on its path is the task of the ruler.
  - first: 012-2a.11
    last: 012-2a.33
    opening: 夏王滅德作
    vernacular: 夏王喪盡德行，濫施威刑，對你們四方百姓施行暴虐；你們四方百姓遭受他的殘害，不能忍受這種苦毒，一齊向天地神靈申訴自己無罪。天道賜福給善人，降禍給邪惡的人，所以給夏降下災禍，來顯明它的罪惡。因此我這小子奉行天命，彰明天威，不敢赦免他。我冒昧地用黑色公牛作祭品，明白地稟告上天和后土，請求懲治夏王的罪。於是求得大聖人，與他合力，為你們眾人請求保全性命。上天確實保佑下民，罪人被廢黜而屈服。天命沒有差錯，天下煥然如草木繁榮，億萬人民真正得以生息。
    english: The king of Xia extinguished his virtue and ruled by terror, spreading cruelty among you, the people of all the regions. You suffered his violence and could not bear the bitter poison, and together you declared your innocence to the spirits above and below. The Way of Heaven blesses the good and ruins the dissolute; it sent calamity on Xia to make its guilt plain. So I, a little child, bearing Heaven’s mandate and its manifest majesty, dared not pardon him. I ventured to offer a black bull and to announce it openly to high Heaven and the sovereign spirit, asking that Xia be condemned. Then I sought out the great sage and joined my strength with his, to plead for your lives. Heaven truly protects the people below, and the criminal has been cast down. The Mandate of Heaven does not err. All is bright as the plants and trees, and the millions truly thrive.
    variants:
      - lemma: 威
        context: 威以
        kind: textual
        text: 畏
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「作畏」，下文「天命明威」也用「畏」字，意思是使人畏懼。
          en: The Kaowen’s old copy has 畏, “caused fear,” and uses the same word below for Heaven’s terror.
      - lemma: 罹
        kind: textual
        text: 羅
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「羅」，本指羅網，引申為遭受。
          en: The Shiwen records 羅, literally “net,” hence to be caught in misfortune.
      - lemma: 害
        kind: textual
        text: 虐
        witness: qijing-kaowen
        note:
          zh: 《考文》古本作「凶虐」，與上句的「敷虐」重複用字，著重夏王的殘暴。
          en: The Kaowen’s old copy has 虐, “cruelty,” repeating the word from the previous clause instead of “harm.”
    famousLines:
      - {lemma: 天道福善禍淫, english: The Way of Heaven blesses the good and ruins the dissolute.}
  - first: 012-2a.34
    last: 012-2a.54
    opening: 俾予一人輯
    vernacular: 上天使我來安定你們的國和家。如今我不知道是否得罪了天地，戰戰兢兢，心懷危懼，好像就要墜入深淵。凡是我新建王朝的各邦，不要遵從不合常法的事，不要趨向怠慢放縱，各自遵守你們的典章，來承受上天的福澤。你們有善行，我不敢掩蓋；罪過在我身上，我不敢自己寬恕。這一切都由上帝的心來鑒察。你們四方有罪，責任在我一人；我一人有罪，不要連累你們四方。啊！希望能做到這樣真誠，才會有好的結局。」
    english: It has been given to me, the One Man, to bring harmony and peace to your states and houses. I do not know whether I have offended the powers above and below, and I tremble with fear, as if about to fall into a deep gulf. In all the states of our new realm, follow nothing lawless and approach nothing insolent or dissolute. Let each keep his statutes and so receive Heaven’s blessing. If you do good, I dare not hide it; if guilt falls on me, I dare not pardon myself. All is examined in the mind of the Lord on High. If you of the regions are guilty, let it rest on me; if I am guilty, let it not involve you. Ah! If we can be sincere in this, we shall come to a good end.”
