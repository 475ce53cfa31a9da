section: zuo-huan
title: {zh: 鬭廉敗鄖于蒲騷, en: Dou Lian Defeats Yun at Pusao}
subtitle: {zh: 桓公十一年, en: 'Duke Huan, year 11 (701 BCE)'}
aliases: [師克在和, 卜以決疑, 宋人執祭仲, Dou Lian Bai Yun Yu Pu Sao]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 面對五國聯兵，楚國主帥屈瑕先想求援，再想占卜，鬭廉用「師克在和，不在眾」「不疑，何卜」兩句話打消了他的猶豫。後半記鄭莊公去世，宋國扣押祭仲，逼他改立厲公；太子忽當年辭婚的代價，到這時才顯出來。
  en: Facing five states, Chu’s commander wants reinforcements, then a divination. Dou Lian dismisses both with two memorable maxims. In the second half Duke Zhuang of Zheng dies, and Song kidnaps the minister Zhai Zhong to force a change of ruler. Hu now pays for having refused a marriage alliance with Qi.
anthology: 鄖國約了四個國家來攻楚軍，主帥屈瑕很擔心。鬭廉說：鄖人在自家門口紮營，天天盼著援兵，一定不加防備，我帶精兵夜襲就行。屈瑕問要不要請楚王增兵，他說打勝仗靠齊心，不靠人多；又問要不要占卜，他說占卜是為了解決疑惑，沒有疑惑，卜什麼？當夜出擊，果然得勝。
corrections:
  - {segment: 002-169a.5, old: 曰；, new: 曰：, reason: Punctuation misdivides or fails to end the sentence.}
paragraphs:
  - first: 002-159a.2
    last: 002-165a.3
    opening: 十有一年
    kind: annals
    vernacular: 十一年春季正月，齊國人、衛國人、鄭國人在惡曹結盟。夏季五月癸未日，鄭伯寤生去世。秋季七月，安葬鄭莊公。九月，宋國人捉住鄭國的祭仲。突回到鄭國。鄭國的忽逃到衛國。柔會見宋公、陳侯、蔡叔，在折地結盟。桓公在夫鍾會見宋公。冬季十二月，桓公在闞地會見宋公。
    english: In the eleventh year, in spring, in the first month, the men of Qi, Wey and Zheng made a covenant at Ecao. In summer, in the fifth month, on the day guiwei, Wusheng, Earl of Zheng, died. In autumn, in the seventh month, Duke Zhuang of Zheng was buried. In the ninth month, the men of Song seized Zhai Zhong of Zheng. Tu returned to Zheng. Hu of Zheng fled to Wey. Rou met the Duke of Song, the Marquis of Chen and Cai Shu and made a covenant at Zhe. The duke met the Duke of Song at Fuzhong. In winter, in the twelfth month, he met the Duke of Song at Kan.
    readings:
      - {lemma: 夫, pinyin: fú, reason: {zh: 地名, en: A place name}}
    variants:
      - lemma: 鍾
        kind: textual
        text: 童
        witness: gongyang
        note:
          zh: 《公羊》作「夫童」，「童」「鍾」古音相近，是同一地點。
          en: The Gongyang has Futong; 童 and 鍾 were once close in sound, and the place is the same.
  - first: 002-167a.2
    last: 002-168a.1
    opening: 十一年春
    vernacular: 十一年春季，齊、衛、鄭、宋四國在惡曹結盟。
    english: In the eleventh year, in spring, Qi, Wey, Zheng and Song made a covenant at Ecao.
  - first: 002-168a.2
    last: 002-169a.1
    opening: 楚屈瑕將
    vernacular: 楚國的屈瑕準備和貳、軫兩國結盟。鄖國人駐軍在蒲騷，打算和隨、絞、州、蓼四國一起攻打楚軍。莫敖屈瑕為此擔憂。鬭廉說：「鄖國人駐紮在自己的郊外，一定不加警戒。而且天天盼望四國的軍隊到來。您駐紮在郊郢，抵禦四國，我率精銳部隊夜襲鄖軍。鄖國人有指望援兵的心思，又依仗自己的城池，沒有人有鬥志。如果打敗鄖軍，四國一定離散。」莫敖說：「何不向君王請求增兵？」鬭廉回答說：「軍隊取勝在於齊心，不在於人多。商朝敵不過周朝，這是您聽說過的。已經整軍出征，又何必增兵呢？」莫敖說：「占卜一下吧？」鬭廉回答說：「占卜是用來決斷疑惑的。沒有疑惑，何必占卜？」於是在蒲騷打敗鄖軍，終於結盟而回。
    english: Qu Xia of Chu was about to make a covenant with Er and Zhen. The men of Yun camped at Pusao, intending to attack the Chu army together with Sui, Jiao, Zhou and Liao. Qu Xia, the mo’ao, was worried. Dou Lian said, “Camped in their own outskirts, the men of Yun will not be on guard. Besides, they daily expect the other four to arrive. Camp at Jiaoying to block those four, and I will fall on Yun by night with picked troops. Counting on help and relying on their walls, they have no will to fight. If we defeat them, the four will disperse.” The mo’ao said, “Why not ask the king for reinforcements?” He replied, “An army wins by harmony, not by numbers. You have heard how Shang was no match for Zhou. We set out with a complete army; why reinforce it?” The mo’ao said, “Shall we divine?” He replied, “Divination is for resolving doubt. With no doubt, why divine?” So they defeated the Yun army at Pusao, completed the covenant and went home.
    variants:
      - lemma: 蓼
        kind: textual
        text: 鄝
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記或本作「鄝」，加上「邑」旁，標明是國名而非草名。
          en: Another copy has 鄝, with the “town” element marking it as a state rather than the smartweed plant.
    famousLines:
      - {lemma: 師克在和不在眾, english: 'An army wins by harmony, not by numbers.'}
  - first: 002-169a.2
    last: 002-173a.1
    opening: 鄭昭公之
    vernacular: 鄭昭公打敗北戎的時候，齊國人要把女兒嫁給他。昭公推辭了。祭仲說：「一定要娶她。國君寵愛的姬妾很多，您沒有強大的外援，將不能繼位。另外三位公子都可能做國君。」昭公不聽。夏季，鄭莊公去世。當初，祭地管理疆界的官仲足受莊公寵信，莊公讓他做了卿。他替莊公娶了鄧曼，生下昭公。所以祭仲立昭公為君。宋國的雍氏把女兒嫁給鄭莊公，名叫雍姞，生下厲公。雍氏是望族，受宋莊公寵信，所以誘騙祭仲前來，把他捉住，說：「不立突為君，就要你死。」他們也捉住厲公，向他索取財物。祭仲和宋國人盟誓，帶厲公回國，立他為君。秋季九月丁亥日，昭公逃到衛國。己亥日，厲公即位。
    english: When the future Duke Zhao of Zheng defeated the Northern Rong, Qi had offered him a wife, and he declined. Zhai Zhong said, “You must take her. Our ruler has many favorites, and without strong support you will not be established. The three other princes are all possible rulers.” He did not listen. In summer, Duke Zhuang of Zheng died. Earlier, Zhongzu, border warden of Zhai, had won Duke Zhuang’s favor and been made a minister. He had arranged the duke’s marriage to Deng Man, who bore Duke Zhao. So Zhai Zhong established him. The Yong family of Song had also given Duke Zhuang a daughter, Yong Ji, who bore Duke Li. The Yong were a respected house, favored by Duke Zhuang of Song, so they lured Zhai Zhong there and seized him, saying, “Establish Tu, or you die.” They also seized Tu, the future Duke Li, and demanded bribes. Zhai Zhong made a covenant with the men of Song, took him home and established him. In autumn, in the ninth month, on the day dinghai, Duke Zhao fled to Wey. On the day jihai, Duke Li was established.
    readings:
      - {lemma: 祭, context: 祭封, pinyin: zhài}
      - {lemma: 為, context: 為公, pinyin: wèi}
      - {lemma: 女, pinyin: nǜ}
