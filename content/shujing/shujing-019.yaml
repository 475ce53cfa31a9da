section: shujing-shang
title: {zh: 盤庚中, en: 'Pangeng, Part Two: Before Crossing the River'}
aliases: [Pan Geng Zhong]
introduction:
  zh: 渡過黃河以前，盤庚召集不願遷徙的民眾講話，所以不少學者認為這一篇在時間上最早。他先說遷都是為大家著想，再搬出先王和眾人祖先的神靈，最後以滅族相威脅。從中可以看到商人相信死去的君臣仍在天上管事。
  en: Before crossing the Yellow River, Pangeng addresses those who refuse to move; many scholars therefore place this speech first in time. He persuades, then invokes the ancestors, then threatens extermination. Notice the Shang belief that dead kings and their dead subjects still form a court, with power over the living.
anthology: 渡河的日子近了，還有人不肯走。盤庚對他們說：大家已經坐在一條船上，你們不肯過河，船上的東西只會爛掉，最後一起沉下去。我若讓你們留在這裡受苦，先王在天上要責問我；你們若不跟我同心，你們的祖先也會向先王告狀，不再保護你們。話說到最嚴厲處，他又緩和下來：走吧，到那邊好好過日子。
corrections:
  - {segment: 019-1a.3, old: 盤庚作惟涉河，, new: 盤庚作，惟涉河, reason: Punctuation follows the sentence structure.}
  - {segment: 019-1a.6, old: 誕告用亶, new: 誕告用亶。, reason: Punctuation follows the sentence structure.}
  - {segment: 019-1a.7, old: 其有眾，咸造, new: 其有眾咸造，, reason: Punctuation follows the sentence structure.}
  - {segment: 019-1a.8, old: 忽褻在王庭，, new: 勿褻在王庭，, reason: 'Received reading, as in sbck-shujing and siku-shujing.'}
  - {segment: 019-1a.8, old: 勿褻在王庭，, new: 勿褻在王庭。, reason: Punctuation follows the sentence structure.}
  - {segment: 019-1a.9, old: 盤庚乃登進厥民。, new: 盤庚乃登進厥民，, reason: Punctuation follows the sentence structure.}
  - {segment: 019-1a.32, old: 欽念以忱；動予一人。, new: 欽念以忱動予一人。, reason: Punctuation follows the sentence structure.}
  - {segment: 019-1a.74, old: 汝有戕，則在乃心，, new: 汝有戕則在乃心，, reason: Punctuation follows the sentence structure.}
  - {segment: 019-1a.81, old: 乃祖先父, new: 乃祖乃父, reason: 'Received reading, as in sbck-shujing and siku-shujing.'}
paragraphs:
  - first: 019-1a.3
    last: 019-1a.27
    opening: 盤庚作惟涉
    vernacular: 盤庚起來，打算渡過黃河，帶領人民遷徙。於是召集那些不肯聽從的人，誠懇地鄭重勸告。眾人都來了，在王庭上不敢輕慢。盤庚便叫他們上前，說：「仔細聽我的話，不要輕忽我的命令。啊！從前我們的先王，沒有不顧念保護人民的。人民也擁護君主，彼此分憂，所以很少不能順應天時。從前上天給殷降下大災，先王並不留戀舊居；他們的作為，都是看人民的利益而遷徙。你們為什麼不想想所聽到的先王的事？我保護你們，使你們遷徙，是樂於和你們共享安康；並不是你們有罪，把這當作懲罰。我這樣呼籲你們到新都安居，也是為了你們的緣故，是大大順從你們的心願。
    english: Pangeng rose to cross the Yellow River and move the people. He gathered those who would not follow and addressed them with great earnestness. They all came and stood without disrespect in the royal court. Pangeng called them forward and said, “Listen well to my words and do not neglect my orders. Ah! Of old our former rulers never failed to care for the people, and the people protected them and shared their troubles, so that they seldom failed to ride out the seasons of Heaven. When great calamities came down on Yin, the former kings did not cling to their homes. In what they did, they looked to the people’s benefit and moved. Why do you not think of what you have heard of our old rulers? I care for you and direct you because I delight in sharing peace with you, not because you are at fault and this is a kind of punishment. When I call you to settle in the new city, it is for your sake, to follow your own deeper wishes.
    readings:
      - {lemma: 共, pinyin: gòng}
      - {lemma: 比, pinyin: bì}
    variants:
      - lemma: 亶
        kind: textual
        text: 單
        witness: jingdian-shiwen
        note:
          zh: 馬融本作「單」，讀音與「亶」相同，是借字。
          en: Ma Rong’s text has 單, a loan read the same as 亶, “earnestly.”
  - first: 019-1a.28
    last: 019-1a.45
    opening: 今予將試以
    vernacular: 現在我要帶你們遷徙，使國家安定。你們不體諒我內心的困苦，竟然都不肯表明心意，不肯恭敬地用誠心來打動我。你們只是自尋窮困，自找苦吃；就像乘船，你們不肯渡過去，只會讓船上的貨物腐臭。你們的誠心不與我相連，就只有一起沉沒。不去考察這個道理，只是自己生氣，又怎能好轉？你們不作長遠打算，不想想將來的災禍，這是大大助長憂患。現在這樣有今天沒有明天，你們還怎麼在這片土地上活下去？
    english: 'Now I am going to move you, to give the state stability. You feel no concern for what troubles my heart. None of you will open your minds or try, with respectful thought and sincerity, to move me, the One Man. You only bring want and suffering on yourselves. It is like being in a boat: if you do not cross, the cargo rots. If your sincerity is not joined to mine, we shall all sink together. If you will not consider this, how will your anger cure anything? You make no long plans and give no thought to your calamity; you greatly encourage your own grief. You have a today but no tomorrow. How will you live on this earth?'
    readings:
      - {lemma: 臭, pinyin: chòu}
      - {lemma: 屬, pinyin: zhǔ}
      - {lemma: 沈, pinyin: chén}
      - {lemma: 稽, pinyin: jī}
      - {lemma: 長, pinyin: cháng}
  - first: 019-1a.46
    last: 019-1a.70
    opening: 今予命汝一
    vernacular: 現在我命令你們專一心志，不要翻起髒東西來弄臭自己，恐怕有人會使你們身子歪斜，心思邪曲。我是向上天迎接延續你們的生命，哪裡是威脅你們？是為了養育你們眾人。我想到我神聖的先王曾使你們的祖先辛勞，所以我才這樣進用你們，來表示對你們的關懷。如果政事有失，長久停留在這裡，先王就會重重降下罪責疾苦，說：『為什麼虐待我的人民！』你們萬民如果不去謀生，不與我同心謀劃，先王就會給你們降下罪責疾苦，說：『為什麼不同我的幼孫親近！』所以德行有了差錯，先王會從天上懲罰你們，你們無路可逃。
    english: Now I order you to be of one mind. Do not stir up filth and make yourselves stink; I fear that others will bend your bodies and twist your hearts. I am asking Heaven to prolong your lives. How could I be threatening you? It is to support and nourish you all. I remember how my divine predecessors made your forebears toil, and so I advance you, out of care for you. If I failed in government and lingered here, the High Ruler would heap guilt and sickness on me, saying, ‘Why do you oppress my people?’ If you, the myriad people, do not seek your livelihood and plan with me in one mind, the former rulers will send down guilt and sickness on you, saying, ‘Why do you not side with our young grandson?’ So if your virtue fails, they will punish you from above, and you will have no way out.
    readings:
      - {lemma: 臭, pinyin: chòu}
      - {lemma: 比, pinyin: bì}
    variants:
      - lemma: 威
        kind: textual
        text: 畏
        witness: qijing-kaowen
        note:
          zh: 《考文》古本作「畏」，須讀作「威」；照字面便成了「我難道怕你們」。
          en: The Kaowen’s old copy has 畏, to be read as “threaten.” Taken literally it would say, “Am I afraid of you?”
  - first: 019-1a.71
    last: 019-1a.85
    opening: 古我先后既
    vernacular: 從前我的先王已經使你們的祖輩父輩辛勞，你們都是我所養育的人民。你們心裡如果藏著害人的念頭，我的先王就會告訴你們的祖輩父輩；你們的祖輩父輩就會斷然拋棄你們，不救你們的死。現在我有些共同執政的大臣，只顧聚斂貝玉；你們的祖輩父輩就會稟告我的先王說：『對我的子孫用大刑吧！』於是促使先王重重降下災殃。
    english: Of old my predecessors had the service of your grandfathers and fathers, and you are all the people I nourish. If you have harm in your hearts, my predecessors will tell your grandfathers and fathers, and they will cut you off and abandon you, and will not save you from death. Now I have men who share in my government and only hoard cowries and jade. Your grandfathers and fathers will tell my High Ruler, ‘Inflict great punishment on our descendants!’ They will lead him to heap misfortune on you.
    readings:
      - {lemma: 共, pinyin: gòng}
  - first: 019-1a.86
    last: 019-1a.99
    opening: 嗚呼今予告
    vernacular: 啊！現在我告訴你們，這件事不會改變，要永遠重視這大憂患，不要互相疏遠；你們要同心謀劃，彼此相從，各自把心放正。如果有人不善良，不走正道，狂悖違法，不恭不敬，欺詐作亂，我就要把他們斬盡殺絕，不留後代，不讓他們在這新都延續種族！去吧，好好謀生！現在我要帶你們遷徙，永久建立你們的家園。」
    english: Ah! I tell you now that this will not be changed. Always take this great concern seriously, and do not be estranged from one another. Share your plans and thoughts and follow together, each setting what is right in his heart. If any are wicked and wayward, lawless and disrespectful, deceitful and treacherous, I will cut them off and destroy them, leaving no offspring, and will not let them spread their seed in the new city! Go, and make your living! Now I am going to move you and establish your homes forever.”
    readings:
      - {lemma: 遠, pinyin: yuàn}
