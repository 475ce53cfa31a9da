section: shujing-shang
title: {zh: 盤庚下, en: 'Pangeng, Part Three: In the New Capital'}
aliases: [心腹腎腸, 蕩析離居, Pan Geng Xia]
introduction:
  zh: 遷都完成以後，盤庚安頓居處，再向百官講話。語氣比前兩篇緩和得多：他表示不追究舊事，重新解釋為什麼非遷不可，並宣布今後任用的標準。留意結尾把聚斂財寶與為民謀生對舉，點出了這場爭執的一個根源。
  en: The move accomplished, Pangeng speaks to his officials in a much gentler voice. He promises no reprisals, explains once more why the people had to leave, and says whom he will now employ. The closing contrast between hoarding treasure and securing livelihoods hints at what the quarrel had been about.
anthology: 新都的房屋和宗廟都安排好了，盤庚對百官說，今天要把心裡話全掏出來。過去的事，他不再怪罪誰，也請大家別再記恨。舊都的百姓流離失所，沒有一處可以安身，他才不得不驚動萬民。從今以後，貪財的人他不用，肯替百姓謀生計、讓百姓住得安穩的人，他一定敬重。
corrections:
  - {segment: 020-1a.6, old: 綏爰有眾。, new: 綏爰有眾，, reason: Punctuation follows the sentence structure.}
  - {segment: 020-1a.21, old: 爾謂朕, new: 爾謂朕：, reason: Punctuation follows the sentence structure.}
  - {segment: 020-1a.22, old: 『曷震動萬民以遷』，, new: 『曷震動萬民以遷？』, reason: Punctuation follows the sentence structure.}
  - {segment: 020-1a.30, old: 各(格), new: '', reason: 'Received reading, as in sbck-shujing.'}
  - {segment: 020-1a.31, old: 弔由靈。非敢違卜，, new: 弔由靈。各非敢違卜，, reason: 'Received reading, as in sbck-shujing.'}
  - {segment: 020-1a.39, old: 敢恭生生、, new: 敢恭生生，, reason: Punctuation follows the sentence structure.}
  - {segment: 020-1a.40, old: 鞠人、謀人之保居，, new: 鞠人謀人之保居，, reason: Punctuation follows the sentence structure.}
paragraphs:
  - first: 020-1a.3
    last: 020-1a.18
    opening: 盤庚既遷奠
    vernacular: 盤庚遷都以後，安定了大家的住處。於是辨正宗廟朝廷的方位，安撫眾人，說：「不要嬉戲懈怠，要努力建立國家的大命。現在我要披露肺腑，把我的心意一一告訴你們百官。我不怪罪你們眾人，你們也不要一起發怒，串通起來說我的壞話。從前我們的先王，想要超過前人的功業，遷往山地；因此減少了我們的災禍，為我們的國家建立了美好的功績。
    english: When Pangeng had moved, he settled the people in their dwellings. He fixed the proper sites and then reassured the multitude, saying, “Do not play or be idle; strive to establish the great mandate. Now I will lay open my heart and bowels and tell you officials all that is in my mind. I will not hold you guilty, and you must not join in anger and combine to slander me, the One Man. Of old our former king, wishing to surpass earlier achievements, went to the hills. So he lessened our misfortunes and did fine work for our state.
    readings:
      - {lemma: 共, pinyin: gòng}
      - {lemma: 比, pinyin: bì}
  - first: 020-1a.19
    last: 020-1a.32
    opening: 今我民用蕩
    vernacular: 近來我們的人民動盪離散，沒有安定的住所。你們問我：『為什麼驚動萬民來遷徙？』這是因為上帝要恢復我們高祖的德業，治理好我們的國家。我和忠厚恭敬的臣子，恭謹地保全人民的生命，要永久定居在這新都。所以我這年輕人，並不是廢棄大家的謀議，而是要採用其中最好的。大家都不敢違背占卜，以此光大這宏偉的事業。
    english: Of late our people were swept apart and driven from their homes, with no settled place. You ask me, ‘Why disturb the myriad people by moving?’ It is because the Lord on High is about to restore the virtue of our high ancestor and bring order to our house. With those who are sincere and reverent, I respectfully take charge of the people’s lives, to settle for good in the new city. So I, a young man, did not reject your counsels, but followed the best of them. None of us dared to go against the oracle, and so we enlarge this great work.
    readings:
      - {lemma: 弔, pinyin: dì}
      - {lemma: 賁, pinyin: fén}
  - first: 020-1a.33
    last: 020-1a.47
    opening: 嗚呼邦伯師
    vernacular: 啊！各位諸侯、各位長官、全體辦事的官員，希望你們都好好思量。我將盡力考察選用你們，看誰顧念敬重我的民眾。我不任用貪財的人；敢於認真為民謀生，能養育人民、為人民謀求安居的，我都依次敬重任用。現在我已經把心意告訴你們，不論你們贊同與否，都不可不敬從。不要聚斂財寶，要為民謀生而自建功勞。要對人民廣施恩德，永遠保持同一條心。」
    english: Ah! Lords of the states, heads of offices and all who have duties, may you all reflect on this. I will diligently examine and choose among you, to see who is mindful and respectful of my people. I will not employ those who love wealth. Those who earnestly foster livelihoods, who nourish people and plan for their secure dwelling, I will rank and honor. Now that I have set my mind before you, whether you agree or not, let none fail to respect it. Do not gather goods and treasure; make yourselves useful by fostering livelihoods. Spread kindness among the people, and always keep one heart.”
    readings:
      - {lemma: 相, pinyin: xiàng}
      - {lemma: 好, pinyin: hào}
    variants:
      - lemma: 不
        kind: textual
        text: 弗
        witness: qijing-kaowen
        note:
          zh: 《考文》古本作「弗肩」，否定詞不同，仍是不任用貪財者的意思。
          en: The Kaowen’s old copy uses the negative 弗; the king still refuses to employ the greedy.
