section: zuo-cheng
title: {zh: 季文子諫叛晉, en: Ji Wenzi Warns Against Leaving Jin}
subtitle: {zh: 成公四年, en: 'Duke Cheng, year 4 (587 BCE)'}
aliases: [非我族類其心必異, Ji Wen Zi Jian Pan Jin]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 魯成公在晉國受了冷遇，回來便想改投楚國。季文子雖然也斷言晉侯不得善終，卻從國力、地理和血緣幾方面勸阻。他引用的「非我族類，其心必異」，原指不同宗族，後世常被用於民族之別。末句記趙家的私情，為日後的大禍埋下伏筆。
  en: Slighted in Jin, the duke wants to go over to Chu. Ji Wenzi dissuades him on grounds of strength, distance and kinship, quoting a line about those “not of our kind” that meant lineage and was later applied to whole peoples. A final sentence notes the affair that will ruin the Zhao family.
anthology: 魯成公去朝見晉侯，受了一肚子怠慢，回國就嚷著要同楚國和好。季文子說：晉國雖然無禮，到底國大臣和，離我們又近，諸侯都聽它的，還不到背叛的時候。楚國再大，和我們不是同一個祖宗，難道會真心愛護我們嗎？成公想了想，只好把這口氣嚥了下去。
paragraphs:
  - first: 008-86a.2
    last: 008-94a.2
    opening: 四年春宋
    kind: annals
    vernacular: 四年春天，宋公派華元來聘問。三月壬申日，鄭伯堅去世。杞伯來朝見。夏四月甲寅日，臧孫許去世。成公前往晉國。安葬鄭襄公。秋天，成公從晉國回來。冬天，在鄆地築城。鄭伯攻打許國。
    english: In the fourth year, in spring, the Duke of Song sent Hua Yuan on a friendly mission. In the third month, on the day renshen, Jian, Earl of Zheng, died. The Earl of Qǐ paid a court visit. In summer, in the fourth month, on the day jiayin, Zangsun Xu died. The duke went to Jin. Duke Xiang of Zheng was buried. In autumn the duke returned from Jin. In winter we walled Yun. The Earl of Zheng attacked Xu.
  - first: 008-96a.2
    last: 008-99a.1
    opening: 四年春宋
    vernacular: 四年春天，宋國的華元來聘問，是為新即位的國君通好。杞伯來朝見，是因為要休棄叔姬。夏天，成公前往晉國。晉侯會見成公時，態度不恭敬。季文子說：「晉侯一定不能免於禍患。《詩》說：『要恭敬啊，要恭敬！上天是明察的，天命不容易保持啊！』晉侯的命運取決於諸侯，怎麼可以不恭敬呢！」
    english: In the spring of the fourth year, Hua Yuan of Song came on a friendly mission to open relations for its new ruler. The Earl of Qǐ paid a court visit because he meant to send Shu Ji home. In summer the duke went to Jin, and the Marquis of Jin received him without respect. Ji Wenzi said, “The Marquis of Jin will surely not escape disaster. The Songs says, ‘Be reverent, be reverent! Heaven sees clearly, and its Mandate is not easy to keep!’ His mandate rests with the lords. How can he fail to respect them?”
    readings:
      - {lemma: 夫, pinyin: fú}
    variants:
      - lemma: 惟
        kind: textual
        text: 維
        witness: shijing-288
        note:
          zh: 《詩經》的《敬之》作「天維顯思」；「惟」「維」都是語助詞，古書常通用。
          en: The Song quoted here has 維. Both characters write the same particle and are often interchanged.
  - first: 008-99a.2
    last: 008-100a.1
    opening: 秋公至自
    vernacular: 秋天，成公從晉國回來，想向楚國求和而背叛晉國。季文子說：「不行。晉國雖然無道，還不可以背叛。它國家大，群臣和睦，又靠近我們，諸侯都聽從它，不可以有二心。《史佚之志》上有這樣的話：『不是我們的同族，他的心必定不同。』楚國雖然大，卻不是我們的同族，難道肯愛護我們嗎？」成公於是作罷。
    english: In autumn, on returning from Jin, the duke wanted to seek terms with Chu and break with Jin. Ji Wenzi said, “You must not. Jin may lack the Way, but we cannot yet break with it. It is large, its ministers are in harmony, it is near us, and the lords obey it. We cannot be disloyal. The Record of Scribe Yi says, ‘If they are not of our kind, their hearts are sure to differ.’ Great as Chu is, it is not of our kin. Would it be willing to cherish us?” So the duke desisted.
    famousLines:
      - {lemma: 非我族類其心必異, english: 'If they are not of our kind, their hearts are sure to differ.'}
  - first: 008-100a.2
    last: 008-103a.1
    opening: 冬十一月
    vernacular: 冬十一月，鄭國的公孫申率領軍隊去劃定所佔許國田地的疆界。許國人在展陂打敗了他。鄭伯攻打許國，奪取了鉏任、泠敦的田地。晉國的欒書統率中軍，荀首輔佐他，士燮輔佐上軍，去救援許國，攻打鄭國，奪取了氾地和祭地。楚國的子反救援鄭國，鄭伯與許男在他面前爭訟，皇戌代替鄭伯申辯。子反不能判決，說：「兩位如果肯屈尊去見我們國君，我們國君和幾位大臣一起聽取兩位的要求，是非大概就可以弄清了。不然的話，我公子側沒有能力判斷兩國的是非。」
    english: In winter, in the eleventh month, Gongsun Shen of Zheng led an army to mark out the fields taken from Xu, and the men of Xu defeated him at Zhanbei. The Earl of Zheng attacked Xu and took the fields of Churen and Lingdun. Luan Shu of Jin, commanding the central army with Xun Shou as his second and Shi Xie as second in the upper army, attacked Zheng to rescue Xu and took Fan and Zhai. Zifan of Chu came to rescue Zheng, and the Earl of Zheng and the Baron of Xu argued their cases before him, with Huang Xu speaking for the earl. Zifan could not decide, and said, “If you will deign to visit our ruler, he and some of his ministers will hear together what you both want, and a settlement may be found. Otherwise, I am not competent to judge between your two states.”
    readings:
      - {lemma: 任, pinyin: rén, reason: {zh: 地名, en: A place name}}
      - {lemma: 氾, pinyin: fán, reason: {zh: 地名, en: A place name}}
      - {lemma: 祭, pinyin: zhài, reason: {zh: 地名, en: A place name}}
      - {lemma: 共, pinyin: gòng}
    variants:
      - lemma: 氾
        kind: textual
        text: 汜
        witness: sbck-zuo
        note:
          zh: 四部叢刊本作「汜」。兩字形近而地不同，《釋文》也並存「凡」「祀」兩個讀音。
          en: The Sibu congkan edition has 汜, Si. The look-alike characters name different places, and the Shiwen records both readings.
  - first: 008-103a.2
    last: 008-104a.1
    opening: 晉趙嬰通
    vernacular: 晉國的趙嬰與姪媳趙莊姬私通。
    english: Zhao Ying of Jin had an affair with Zhao Zhuang Ji.
