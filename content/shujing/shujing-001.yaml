section: shujing-yu
title: {zh: 堯典, en: The Canon of Yao}
aliases: [協和萬邦, 敬授人時, Yao Dian]
introduction:
  zh: 《尚書》的首篇，是後世史官對帝堯事蹟的追述。全篇先寫堯的德行由家族推及天下，再寫觀測星象、制定曆法，最後寫訪求繼承人。留意堯與群臣的問答：他不肯任用自己的兒子，卻願意試用出身卑微的舜。
  en: The Documents opens with a later scribe’s portrait of Emperor Yao. His virtue spreads from his family to the world; he has the stars observed and a calendar made; then he looks for a successor. Notice how he rejects his own son in council, yet is willing to test the humble Shun.
anthology: 堯在位七十年，想把天下交給別人。他早已看出兒子丹朱說話不老實，又愛爭吵，便問四岳肯不肯接任。四岳都說自己不配。堯說，那就到民間去找，地位低微也不要緊。大家推舉了舜：他父親糊塗，後母不慈，弟弟傲慢，他卻能把這個家維持得和和睦睦。堯決定試一試他，把兩個女兒嫁過去，先看他怎樣治家。
corrections:
  - {segment: 001-2a.3, old: 稽古：, new: 稽古, reason: Punctuation follows the sentence structure.}
  - {segment: 001-2a.4, old: 帝堯曰放勳。, new: 帝堯，曰放勳，, reason: Punctuation follows the sentence structure.}
  - {segment: 001-2a.6, old: 文、思、安安，, new: 欽明文思安安，, reason: 'Omitted phrase, supplied from sbck-shujing.'}
  - {segment: 001-2a.13, old: 平章, new: 平章百姓。, reason: 'Omitted repetition, supplied from sbck-shujing.'}
  - {segment: 001-2a.16, old: 黎民於變飫蕃, new: 黎民於變, reason: 'Editorial insertion, absent from the witnesses.'}
  - {segment: 001-2a.19, old: 欽若昊天；, new: 欽若昊天，, reason: Punctuation follows the sentence structure.}
  - {segment: 001-2a.27, old: 日中、星鳥，, new: 日中星鳥，, reason: Punctuation follows the sentence structure.}
  - {segment: 001-2a.29, old: 厥民析；, new: 厥民析，, reason: Punctuation follows the sentence structure.}
  - {segment: 001-2a.32, old: 宅南，曰大交。, new: 宅南交。, reason: 'Received reading, as in sbck-shujing.'}
  - {segment: 001-2a.33, old: 平秩南訛。, new: 平秩南訛，, reason: Punctuation follows the sentence structure.}
  - {segment: 001-2a.35, old: 日永、星火，, new: 日永星火，, reason: Punctuation follows the sentence structure.}
  - {segment: 001-2a.37, old: 厥民因；, new: 厥民因，, reason: Punctuation follows the sentence structure.}
  - {segment: 001-2a.43, old: 宵中、星虛，, new: 宵中星虛，, reason: Punctuation follows the sentence structure.}
  - {segment: 001-2a.51, old: 日短、星昴，, new: 日短星昴，, reason: Punctuation follows the sentence structure.}
  - {segment: 001-2a.53, old: 厥民隩；, new: 厥民隩，, reason: Punctuation follows the sentence structure.}
  - {segment: 001-2a.56, old: 「咨！汝羲暨和。, new: 「咨！汝羲暨和，, reason: Punctuation follows the sentence structure.}
  - {segment: 001-2a.63, old: 「疇咨若時，登庸？」, new: 「疇咨若時登庸？」, reason: Punctuation follows the sentence structure.}
  - {segment: 001-2a.88, old: 「異哉。, new: 「异哉。, reason: 'Received reading, as in sbck-shujing and siku-shujing.'}
  - {segment: 001-2a.102, old: 帝位曰：, new: '', reason: Dittography of the preceding sentence.}
  - {segment: 001-2a.103, old: 「明明揚側陋」, new: '', reason: Dittography of the preceding sentence.}
retained:
  - {segment: 001-2a.57, text: 期三百, reason: 期 is the standard form of 朞 in this sense.}
paragraphs:
  - first: 001-2a.2
    last: 001-2a.17
    opening: 曰若稽古帝
    vernacular: 考察古代的帝堯，他名叫放勳，處事恭敬，明察事理，文雅而善於思慮，溫和安詳。他確實謙恭，又能禮讓，光輝照耀四方，達到天上地下。他能發揚崇高的德行，使九族親近；九族和睦以後，又辨明百官族姓的職分。百官族姓的職分明確了，又使天下各邦協調和睦。百姓於是都變得友善和樂。
    english: Examining antiquity, we find Emperor Yao, named Fangxun. He was reverent, discerning, cultivated and thoughtful, and always at ease. Truly courteous and able to yield, he shed his light to the four ends of the earth, and it reached heaven above and earth below. He made his great virtue shine and so drew his nine branches of kin close. When they were in accord, he set the official clans in clear order. When those clans were enlightened, he brought the myriad states into harmony. The common people were transformed and lived in concord.
    readings:
      - {lemma: 於, pinyin: wū}
    famousLines:
      - {lemma: 百姓昭明協和萬邦, english: 'With the clans enlightened, he brought the myriad states into harmony.'}
  - first: 001-2a.18
    last: 001-2a.38
    opening: 乃命羲和欽
    vernacular: 於是堯命令羲氏與和氏，恭敬地遵循上天，推算觀測日月星辰的運行，鄭重地把時令頒授給人民。他分派羲仲住在嵎夷，那地方叫暘谷，恭敬地迎接日出，安排春耕的次序。晝夜等長、鳥星黃昏出現在正南的時候，就定為仲春。這時人們分散到田野，鳥獸交配繁殖。又命令羲叔住在南方的交地，安排夏季作物生長的農事，恭敬地測量日影。白晝最長、火星黃昏出現在正南的時候，就定為仲夏。這時人們相繼下田，鳥獸的羽毛變得稀疏。
    english: Then he commanded the Xi and the He to follow vast Heaven with reverence, to calculate and chart the sun, moon and stars, and respectfully to give the people the seasons. He assigned Xi Zhong to live among the Yu Yi, at the place called Sunrise Valley, to receive the rising sun as a guest and arrange the work of spring. When the day was of middle length and the star was the Bird, he was to fix mid-spring. The people then disperse, and birds and beasts mate. He further commanded Xi Shu to live at Jiao in the south, to arrange the growth of summer and reverently mark the solstice. When the day was longest and the star was the Fire, he was to fix midsummer. The people then follow one another to the fields, and the coats of birds and beasts grow thin.
    variants:
      - lemma: 人
        kind: textual
        text: 民
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「民時」。今本的「人」一般認為是唐人避太宗諱所改。
          en: The Kaowen’s old copy has 民, “the people.” The received 人 is usually explained as a Tang avoidance of Emperor Taizong’s name.
      - lemma: 嵎
        kind: textual
        text: 禺
        witness: jingdian-shiwen
        note:
          zh: 《釋文》說《尚書考靈耀》和《史記》把「嵎夷」寫作「禺銕」，是同一個東方地名的不同記音。
          en: The Shiwen says that the Kaolingyao and the Shiji spell this eastern place 禺銕, another transcription of the same name.
      - lemma: 平
        context: 日平
        kind: textual
        text: 苹
        witness: jingdian-shiwen
        note:
          zh: 馬融本作「苹」，解作「使」，句意便成了派人依次從事春耕。
          en: Ma Rong’s text has 苹, glossed “cause,” so that the officer has others carry out the spring work in order.
    famousLines:
      - {lemma: 曆象日月星辰敬授人時, english: 'Chart the sun, moon and stars, and respectfully give the people the seasons.'}
  - first: 001-2a.39
    last: 001-2a.54
    opening: 分命和仲宅
    vernacular: 堯分派和仲住在西方，那地方叫昧谷，恭敬地送別落日，安排秋收的次序。夜與晝等長、虛星黃昏出現在正南的時候，就定為仲秋。這時人們安適平和，鳥獸長出整齊的新毛。又命令和叔住在北方，那地方叫幽都，審察歲末更替時的事務。白晝最短、昴星黃昏出現在正南的時候，就定為仲冬。這時人們躲進屋裡取暖，鳥獸長出細密的絨毛。
    english: He assigned He Zhong to live in the west, at the place called Dusk Valley, to see off the setting sun with reverence and arrange the harvest of autumn. When the night was of middle length and the star was the Void, he was to fix mid-autumn. The people are then at ease, and birds and beasts grow sleek. He further commanded He Shu to live in the north, at the place called the Dark Capital, to oversee the turning of the year. When the day was shortest and the star was the Pleiades, he was to fix midwinter. The people then keep indoors, and birds and beasts have thick down.
  - first: 001-2a.55
    last: 001-2a.61
    opening: 帝曰咨汝羲
    vernacular: 帝堯說：「啊！你們羲氏與和氏，一周年有三百六十六天，要用設置閏月的辦法來確定四季，構成一年。照此切實地督理百官，各項事業就都會興盛。」
    english: The emperor said, “Ah! You Xi and He, a full year has three hundred and sixty-six days. Use an intercalary month to fix the four seasons and complete the year. Regulate the officials faithfully by it, and all their works will flourish.”
    readings:
      - {lemma: 釐, pinyin: lí}
  - first: 001-2a.62
    last: 001-2a.74
    opening: 帝曰疇咨若
    vernacular: 帝堯說：「誰能順應天時，可以提拔任用？」放齊說：「您的嗣子丹朱通達明白。」帝堯說：「唉！他說話不老實，又好爭辯，行嗎？」帝堯說：「誰能辦好我的政事？」驩兜說：「啊！共工正在廣聚人力，已經顯出功效。」帝堯說：「唉！他說得好聽，做起來卻相反，外表恭敬，心裡連上天也敢輕慢。」
    english: The emperor said, “Who can follow the seasons, so that I may raise and employ him?” Fangqi said, “Your heir Zhu is intelligent.” The emperor said, “Alas! He is untruthful and quarrelsome. Will he do?” The emperor said, “Who can carry out my business?” Huandou said, “Ah! Gonggong is gathering workers and showing results.” The emperor said, “Alas! He speaks well but acts otherwise. He looks respectful, yet his arrogance rises to Heaven.”
    variants:
      - lemma: 訟
        kind: textual
        text: 庸
        witness: jingdian-shiwen
        note:
          zh: 馬融本作「庸」，批評丹朱的話就不再有好爭辯的意思。
          en: Ma Rong’s text has 庸, which removes the charge that Zhu is quarrelsome.
  - first: 001-2a.75
    last: 001-2a.93
    opening: 帝曰咨四岳
    vernacular: 帝堯說：「啊！四岳，滾滾洪水正在為害，廣闊的水勢包圍了高山，漫上了丘陵，浩浩蕩蕩，直逼天際，百姓都在嘆息。有誰能派去治理呢？」大家都說：「啊！鯀吧！」帝堯說：「唉！他太乖戾了！違抗命令，又傷害同族。」四岳說：「還是起用他吧。試試行不行，不行再罷免。」帝堯說：「去吧，要謹慎啊！」過了九年，鯀的治水沒有成功。
    english: The emperor said, “Ah! Four Peaks, the surging flood is doing harm everywhere. Far and wide it enfolds the mountains and overtops the hills; in its vastness it rises to the sky, and the people below are groaning. Is there anyone I can set to control it?” All said, “Ah! Gun!” The emperor said, “Alas! He is perverse! He defies orders and ruins his kin.” The Peaks said, “Raise him up. Try whether he will do, and dismiss him only then.” The emperor said, “Go, and be reverent!” After nine years the work was not accomplished.
    readings:
      - {lemma: 於, pinyin: wū}
  - first: 001-2a.94
    last: 001-2a.125
    opening: 帝曰咨四岳
    vernacular: 帝堯說：「啊！四岳。我在位七十年了，你們能奉行天命，來接替我的帝位吧。」四岳說：「我們德行淺陋，會辱沒帝位。」帝堯說：「那就明察賢明的人，連地位卑微的也可以推舉。」眾人向帝堯進言說：「民間有個沒有妻室的人，名叫虞舜。」帝堯說：「是啊！我聽說過。他怎麼樣？」四岳說：「他是盲人的兒子，父親愚頑，母親說話不老實，弟弟象傲慢。他卻能憑孝行與他們和諧相處，使他們漸漸向善，不至於作惡。」帝堯說：「我就試試他吧！」於是要把女兒嫁給舜，從兩個女兒那裡觀察他治家的法度。他命兩個女兒下嫁到媯水的彎曲處，做虞家的媳婦。帝堯說：「要恭敬啊！」
    english: The emperor said, “Ah! Four Peaks, I have been on the throne seventy years. You can carry out the mandate; take over my place.” The Peaks said, “We lack the virtue and would disgrace the throne.” He said, “Then bring the worthy to light, even from among the lowly and obscure.” All told the emperor, “There is an unmarried man among the people, called Shun of Yu.” The emperor said, “Yes! I have heard of him. What is he like?” The Peaks said, “He is a blind man’s son. His father is obstinate, his mother untruthful, and his brother Xiang arrogant. Yet by filial devotion he has kept harmony with them, steadily bringing them to order so that they do not fall into wickedness.” The emperor said, “I will test him!” He resolved to give him his two daughters as wives and observe his conduct toward them. He sent the two down to the bend of the Gui River to be brides in the house of Yu. The emperor said, “Be reverent!”
    readings:
      - {lemma: 載, pinyin: zǎi}
      - {lemma: 否, pinyin: pǐ}
      - {lemma: 女, context: 哉女, pinyin: nǜ}
      - {lemma: 釐, pinyin: lí}
