section: zuo-zhao
title: {zh: 晏子諫誅祝史, en: Yanzi Opposes Executing the Invocator and Scribe}
subtitle: {zh: 昭公二十年, en: 'Duke Zhao, year 20 (522 BCE)'}
aliases: [祝有益詛亦有損, 守道不如守官, 虞人不進, Yan Zi Jian Zhu Zhu Shi]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 齊景公久病不癒，寵臣歸咎於祝官、史官，要殺他們。晏子順著信神的邏輯反推：國君無德，祝史說真話是告狀，說假話是欺神；何況一個人的祝禱，怎敵得過億兆人的詛咒。一場求神問鬼的事，被他引到了寬政減稅上。
  en: 'When Duke Jing’s illness drags on, his favorites blame the priests. Yanzi follows their logic to its end: a bad ruler’s priests must either denounce him to the spirits or lie, and no prayer can outweigh the curses of a whole people. A proposed execution turns into a program of tax relief.'
anthology: 齊景公病了一年多，有人說是祝官不會禱告，該殺。晏子說：國君有德，祝官說的都是真話，神才降福；如今山林湖海都被公家霸佔，關卡橫徵暴斂，百姓夫婦都在咒罵。禱告如果有用，詛咒也就有害。一個人再會禱告，怎麼敵得過億萬人的詛咒？景公聽了，下令撤關卡、除禁令、減賦稅、免舊債。
corrections:
  - {segment: 010-492a.95, old: 尒, new: 介, reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 010-492a.2
    last: 010-492a.32
    opening: 齊侯疥遂
    vernacular: 齊侯生了疥瘡，接著又患瘧疾，一年都沒有好。各國派來問病的賓客有很多在齊國。梁丘據和裔款對齊侯說：「我們事奉鬼神很豐厚，比先君還有增加。現在國君病重，使諸侯擔憂，這是祝官、史官的罪過。諸侯不瞭解，恐怕會說我們對鬼神不恭敬，國君何不殺了祝固、史嚚，來向賓客解釋？」齊侯很贊同，告訴了晏子。晏子說：「從前在宋國結盟時，屈建向趙武問起范會的德行。趙武說：『那位先生的家事治理得好；在晉國說話，盡情而沒有私心。他的祝官、史官祭祀時，陳說實情而不慚愧；他的家事沒有可猜疑的，他的祝官、史官也不必向鬼神祈求什麼。』屈建把這話告訴楚康王。康王說：『神和人都沒有怨恨，難怪那位先生能光榮地輔佐五位國君做諸侯的盟主。』」
    english: The Marquis of Qi had scabies, and then malaria, and after a year had not recovered. Many envoys from the states had come to inquire after him. Liangqiu Ju and Yi Kuan told him, “We serve the spirits lavishly, more so than our former rulers. That you are now so ill and a worry to the lords is the fault of the invocator and scribe. The lords do not know this and will say that we are irreverent. Why not execute the invocator Gu and the scribe Yin, as an explanation to our guests?” The marquis was pleased and told Yanzi. Yanzi said, “At the covenant in Song, Qu Jian asked Zhao Wu about the virtue of Fan Hui. Zhao Wu said, ‘His household was well ordered. When he spoke in Jin, he said all that he thought, with no private motive. His invocators and scribes told the truth at sacrifices without shame. There was nothing suspect in his household, and they had nothing to pray for.’ Jian told King Kang, who said, ‘Neither spirits nor men had any grievance. No wonder he gloriously helped five rulers to lead the states.’”
    readings:
      - {lemma: 期, pinyin: jī}
      - {lemma: 語, pinyin: yù}
    variants:
      - lemma: 疥
        kind: textual
        text: 痎
        witness: jingdian-shiwen
        note:
          zh: 《釋文》引梁元帝之說，認為本字應作「痎」，是隔日發作的瘧疾；若作「疥」，則是皮膚病。
          en: The Shiwen cites Emperor Yuan of Liang for 痎, a fever recurring every other day; 疥 would be a skin disease.
  - first: 010-492a.33
    last: 010-492a.56
    opening: 公曰據與
    vernacular: 齊侯說：「梁丘據和裔款說寡人能夠事奉鬼神，所以要懲罰祝官、史官，您舉出這些話，是什麼緣故？」晏子回答說：「如果是有德行的國君，國事家事都不荒廢，上下都沒有怨恨，舉動沒有違禮的事，他的祝官、史官陳說實情，心裡就沒有慚愧。因此鬼神享用祭品，國家得到福祿，祝官、史官也有份。他們之所以多福長壽，是因為替誠信的國君辦事，對鬼神說的話忠實可信。如果正好遇上荒淫的國君，內外都偏邪不正，上下都怨恨憎惡，舉動邪僻違禮，放縱欲望，滿足私心，修高臺，挖深池，敲著鐘，讓女子跳舞。
    english: The marquis said, “Ju and Kuan say that I serve the spirits well, and so want the invocator and scribe punished. Why do you cite these words?” He replied, “With a virtuous ruler, nothing is neglected outside or in, there is no grievance above or below, and his actions go against nothing. His invocators and scribes present the truth with no shame in their hearts. So the spirits accept the offerings, the state receives their blessing, and the invocators and scribes share in it. They are prosperous and long-lived because they serve a truthful ruler, and their words to the spirits are loyal and true. But they may happen to have a dissolute ruler. Outside and in, all is crooked; above and below, all are resentful. His actions are perverse. He indulges his desires and sates himself, with high terraces and deep pools, ringing bells and dancing girls.
    readings:
      - {lemma: 與, context: 與焉, pinyin: yù}
      - {lemma: 為, pinyin: wèi}
      - {lemma: 辟, pinyin: pì}
      - {lemma: 從, pinyin: zòng}
  - first: 010-492a.57
    last: 010-492a.79
    opening: 斬刈民力
    vernacular: 「他像割草一樣耗用民力，掠奪百姓的積蓄，來成就自己的過錯，不顧念後人。暴虐放縱，肆意做不合法度的事，無所顧忌，不考慮怨言，不畏懼鬼神。神靈發怒，百姓痛恨，他心裡還不悔改。他的祝官、史官陳說實情，那是數說他的罪過；掩蓋過失、列舉好事，那是作假欺騙。左右都沒有話可說，只好用空話來討好。因此鬼神不享用他國家的祭品，還降下災禍，祝官、史官也有份。他們之所以夭折患病，是因為替暴虐的國君辦事，對鬼神說的話虛假輕慢。」
    english: “He mows down the people’s strength and plunders their stores to complete his transgressions, with no care for posterity. Violent and dissolute, he does as he likes against all measure, with no scruples. He gives no thought to complaints and has no fear of the spirits. The spirits are angry and the people in pain, but there is no repentance in his heart. If his invocators and scribes present the truth, they are reporting his crimes. If they cover up his faults and list his merits, they are lying. With nothing to say either way, they seek favor with empty words. So the spirits reject his state’s offerings and send it disaster, and the invocators and scribes share in it. They die young, or are left bereft and sick, because they serve a violent ruler, and their words to the spirits are false and insulting.”
    readings:
      - {lemma: 從, pinyin: zòng}
      - {lemma: 數, pinyin: shǔ}
      - {lemma: 與, pinyin: yù}
      - {lemma: 為, pinyin: wèi}
  - first: 010-492a.80
    last: 010-493a.1
    opening: 公曰然則
    vernacular: 齊侯問：「那麼該怎麼辦？」晏子回答說：「沒有辦法了：山林裡的樹木，有衡鹿看守；沼澤裡的蘆葦蒲草，有舟鮫看守；草野裡的柴草，有虞候看守；海裡的鹽和蛤蜊，有祈望看守。邊遠地方的人，要進城來服役；靠近國都的關卡，又橫暴地徵收他們的私人財物；世襲的大夫，強行收買他們的貨物。發布政令沒有準則，徵收賦稅沒有限度；宮室天天翻新，荒淫作樂不肯停止。宮內受寵的姬妾，在市場上肆意搶奪；宮外受寵的臣子，在邊邑假傳命令。私欲不斷滋長，供應不上就治罪。百姓痛苦困乏，男男女女都在詛咒。祝禱如果有益，詛咒也就有害。聊地、攝地以東，姑水、尤水以西，人口多得很。即使祝官善於祝禱，難道能勝過億萬人的詛咒？國君如果想懲罰祝官、史官，先修明德行才可以。」齊侯很高興，讓官吏放寬政令，撤除關卡，廢除禁令，減輕賦稅，免去積欠的債務。
    english: The marquis said, “Then what is to be done?” He replied, “Nothing can be done. The trees of the mountain forests are guarded by foresters, the reeds of the marshes by boat wardens, the firewood of the thickets by rangers, and the salt and shellfish of the sea by shore watchers. People from the outlying districts come in to do their service, and the barriers near the capital brutally tax their belongings. Hereditary grandees force them to sell their goods. Decrees follow no standard, and levies have no limit. Palaces are rebuilt daily, and dissolute pleasures never let up. Favorite concubines within snatch what they like in the market; favorite officers without issue false orders in the borderlands. Private desires are fed, and whoever does not supply them is punished. The people are in misery, and every man and wife curses. If prayers do good, curses also do harm. East of Liao and She and west of the Gu and You Rivers there are a great many people. However well the invocator prays, can he prevail over the curses of millions? If you want to punish the invocator and scribe, you may do so after cultivating your virtue.” The marquis was pleased. He had his officials relax their government, pull down the barriers, lift the prohibitions, lighten the levies, and cancel debts.
    readings:
      - {lemma: 強, pinyin: qiǎng}
      - {lemma: 樂, pinyin: lè}
      - {lemma: 責, pinyin: zhài, reason: {zh: 通「債」, en: 'For 債: debt'}}
  - first: 010-493a.2
    last: 010-494a.1
    opening: 十二月齊
    vernacular: 十二月，齊侯在沛地打獵，用弓召喚管山澤的虞人，虞人不上前。齊侯派人把他抓起來。他解釋說：「從前我們先君打獵的時候，用紅旗召喚大夫，用弓召喚士，用皮帽召喚虞人。臣沒有看見皮帽，所以不敢上前。」齊侯就放了他。孔子說：「遵守一般的道理，不如遵守本職的規定。」君子認為這話說得對。
    english: In the twelfth month the Marquis of Qi was hunting at Pei and beckoned a gamekeeper with a bow. The man did not come forward, and the marquis had him seized. He explained, “When our former rulers hunted, they beckoned a grandee with a banner, an officer with a bow, and a gamekeeper with a fur cap. I did not see a fur cap, so I dared not come forward.” He was released. Confucius said, “Keeping to the general Way is not as good as keeping to one’s office.” The gentleman approves of this.
    readings:
      - {lemma: 舍, pinyin: shě}
