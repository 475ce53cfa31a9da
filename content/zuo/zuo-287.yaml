section: zuo-ding
title: {zh: 諸侯城成周, en: The Lords Wall Chengzhou}
subtitle: {zh: 定公元年, en: 'Duke Ding, year 1 (509 BCE)'}
aliases: [啟寵納侮, 宋仲幾不受功, Zhu Hou Cheng Cheng Zhou]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 魯定公元年，諸侯修築成周，宋國要滕、薛等小國替它服役，薛國援引歷史和盟約力爭。夏天，昭公的靈柩回國，追隨他流亡的子家羈拒絕季孫的挽留；季孫還想在墓地和謚號上羞辱死者，兩次都被勸止。
  en: In 509 BCE, Song and little Xue dispute who must supply labor for the royal walls, one citing the spirits and the other the record. Then Duke Zhao’s coffin comes home. Notice the loyal Zijia Ji, who refuses office, and the two questions that stop Jisun from insulting the dead ruler.
anthology: 魯昭公的靈柩從國外運回。季孫想留下追隨昭公的子家羈一同執政，子家羈說：「國君只知道我出來，不知道我回去，我要走了。」季孫又想挖一條溝，把昭公的墓與祖墳隔開，還想給他一個惡謚。榮鴐鵝說：「生前不能事奉，死後又這樣對他，是要張揚自己的過錯嗎？」季孫這才作罷，卻仍把昭公葬在墓道南邊。
paragraphs:
  - first: 011-2a.2
    last: 011-9a.3
    opening: 元年春王
    kind: annals
    vernacular: 元年春，周曆。三月，晉國人在京師拘捕宋國的仲幾。夏六月癸亥日，昭公的靈柩從乾侯運到。戊辰日，定公即位。秋七月癸巳日，安葬我國國君昭公。九月，舉行大雩祭。建立煬公的廟。冬十月，降霜，凍死了豆類作物。
    english: The first year, spring, the king’s calendar. In the third month the men of Jin seized Zhong Ji of Song in the capital. In summer, in the sixth month, on the day guihai, the duke’s coffin arrived from Ganhou. On the day wuchen the duke took the throne. In autumn, in the seventh month, on the day guisi, we buried our ruler Duke Zhao. In the ninth month there was a great rain sacrifice. A temple to Duke Yang was set up. In winter, in the tenth month, frost fell and killed the beans.
    variants:
      - lemma: 菽
        kind: textual
        text: 叔
        witness: jingdian-shiwen
        note:
          zh: 《釋文》所據本作「殺叔」，並記別本作「菽」；「叔」在這裡指豆類。
          en: The Shiwen’s text has 叔, here meaning beans, and records 菽 in another copy.
  - first: 011-11a.2
    last: 011-12a.8
    opening: 元年春王
    vernacular: 元年春，周曆正月辛巳日，晉國的魏舒在狄泉會合諸侯的大夫，準備修築成周的城牆。魏子主持其事。衛國的彪傒說：「要為天子建城，卻改變自己的位次來發號施令，這不合道義。在大事上違犯道義，一定有大災禍。晉國如果不失去諸侯，魏子恐怕就免不了禍吧！」這一次，魏獻子把工程交給韓簡子和原壽過，自己到大陸澤去打獵，放火燒荒，回來的時候，死在甯地。范獻子撤去他的柏木外棺，因為他還沒有復命就去打獵。孟懿子參加修築成周，庚寅日，立起夾板開工。宋國的仲幾不接受工程任務，說：「滕國、薛國、郳國，是替我們服役的。」
    english: In the first year, in spring, in the king’s first month, on the day xinsi, Wei Shu of Jin assembled the lords’ grandees at Diquan in order to wall Chengzhou. Weizi presided. Biao Xi of Wey said, “To change one’s place and give orders when about to establish the Son of Heaven is not right. One who violates right in a great undertaking is sure to meet great misfortune. If Jin does not lose the lords, Weizi will hardly escape!” On this journey Wei Xianzi handed the work to Han Jianzi and Yuan Shouguo and went hunting in the Dalu marsh, setting fire to the cover. On the way back he died at Ning. Fan Xianzi took away his cypress outer coffin, because he had gone hunting before reporting on his mission. Meng Yizi joined in the walling of Chengzhou, and on the day gengyin the frames were set up. Zhong Ji of Song would not accept his share of the work, saying, “Teng, Xue and Ni serve for us.”
    readings:
      - {lemma: 奸, pinyin: gān}
      - {lemma: 屬, pinyin: zhǔ}
      - {lemma: 過, pinyin: guō, reason: {zh: 人名, en: A personal name}}
    variants:
      - lemma: 奸
        kind: loan
        text: 干
        note:
          zh: 「奸」通「干」，是冒犯、違犯的意思，與奸邪無關。
          en: 奸 is used for 干, “violate”; it does not mean “wicked” here.
  - first: 011-12a.9
    last: 011-12a.41
    opening: 薛宰曰宋
    vernacular: 薛國的宰臣說：「宋國不講道義，斷絕我們小國與周朝的關係，帶著我們去事奉楚國，所以我們常常跟從宋國。晉文公主持踐土的盟會，說：『凡是我們同盟的國家，各自恢復原來的職分。』是遵從踐土的盟約，還是跟從宋國，我們都唯命是聽。」仲幾說：「踐土的盟約本來就是讓你們替宋國服役。」薛國的宰臣說：「薛國的始祖奚仲住在薛地，做夏朝的車正，奚仲遷到邳地，仲虺住在薛地，做商湯的左相。如果恢復原來的職分，我們將承擔天子的官職，為甚麼要替諸侯服役？」仲幾說：「三代的情形各不相同，薛國哪能還有原來的職分？替宋國服役，也就是你們的職分。」士彌牟說：「晉國的執政剛剛上任，您姑且接受任務，我回去以後，查看一下舊檔案。」
    english: The steward of Xue said, “Song acted lawlessly. It cut us small states off from Zhou and took us over to Chu, and so we have usually followed Song. But when Duke Wen of Jin made the covenant of Jiantu, it said, ‘All we who covenant together shall each resume our old duties.’ Whether we are to follow Jiantu or follow Song, we will do as you command.” Zhong Ji said, “Jiantu says just what I say.” The steward said, “Xue’s great ancestor Xi Zhong lived at Xue and was master of carriages to the Xia. He moved to Pi, and Zhonghui lived at Xue and was Tang’s minister of the left. If we resume our old duties, we shall hold office under the king. Why should we serve another lord?” Zhong Ji said, “The three dynasties each had their own arrangements. How can Xue claim its old ones? Serving Song is your duty.” Shi Mimou said, “Jin’s chief minister is new. Accept your share for now, sir, and when I get home I will look in the old archives.”
    readings:
      - {lemma: 相, pinyin: xiàng}
  - first: 011-12a.42
    last: 011-14a.1
    opening: 仲幾曰縱
    vernacular: 仲幾說：「即使您忘了，山川鬼神難道會忘記嗎？」士伯發怒，對韓簡子說：「薛國拿人事作證，宋國拿鬼神作證。宋國的罪過大了。而且他自己無話可說，卻用鬼神來壓我們，這是欺騙我們。『給人寵信，反而招來侮辱』，說的就是這種事了。一定要懲辦仲幾。」於是拘捕仲幾，帶回晉國。三月，把他送回京師。築城三十天完工，便讓諸侯戍守的軍隊回國。齊國的高張來遲了，沒有趕上諸侯。晉國的女叔寬說：「周朝的萇弘、齊國的高張都將免不了禍。萇叔違背天意，高子違背眾人。上天要毀壞的，不能支撐；眾人要做的，不能違犯。」
    english: 'Zhong Ji said, “Even if you have forgotten, will the spirits of the mountains and rivers forget?” Shi Bo was angry and said to Han Jianzi, “Xue calls men to witness, and Song calls ghosts. Song’s offense is great. Having no case, he tries to bear us down with spirits, and that is to cheat us. ‘Open the way with favors and you let in insults’: this is what it means. Zhong Ji must be made an example.” So they seized him and took him home, and in the third month delivered him to the capital. The wall was finished in thirty days, and the lords’ garrisons were sent home. Gao Zhang of Qi came late and did not join the others. Ru Shukuan of Jin said, “Neither Chang Hong of Zhou nor Gao Zhang of Qi will escape. Chang Shu goes against Heaven, and Gaozi against men. What Heaven is pulling down cannot be propped up, and what the many are doing cannot be defied.”'
    readings:
      - {lemma: 奸, pinyin: gān}
  - first: 011-14a.2
    last: 011-14a.18
    opening: 夏叔孫成
    vernacular: 夏天，叔孫成子到乾侯迎接昭公的靈柩。季孫說：「子家子多次與我談話，沒有一次不合我的心意。我想與他一同執政，您一定要留住他，並且聽從他的意見。」子家子不肯見叔孫，改變了哭靈的時間。叔孫請求會見子家子。子家子推辭說：「我羈還沒有機會見到您，就跟隨國君出國了。國君沒有留下命令就去世了，我不敢見您。」
    english: 'In summer Shusun Chengzi went to Ganhou to meet the duke’s coffin. Jisun said, “Zijiazi has often spoken with me, and has never failed to hit on my own thoughts. I want him to share in the government. You must keep him, and be guided by him.” Zijiazi would not see Shusun, and changed the hours at which he wailed. Shusun asked to see him, but he declined: “I, Ji, had not yet met you when I followed the ruler abroad. He died without giving me any order, and I dare not see you.”'
    readings:
      - {lemma: 亟, pinyin: qì}
      - {lemma: 中, pinyin: zhòng}
      - {lemma: 見, context: 見而, pinyin: xiàn}
      - {lemma: 從, context: 從君, pinyin: zòng}
      - {lemma: 見, context: 敢見, pinyin: xiàn}
  - first: 011-14a.19
    last: 011-15a.1
    opening: 叔孫使告
    vernacular: 叔孫派人告訴他說：「實在是公衍、公為使群臣不能事奉國君，如果由公子宋主持社稷，那是群臣的願望。凡是跟隨國君出國的人，誰可以回國，都將聽從您的意見。子家氏還沒有繼承人，季孫願意與您一同執政。這些都是季孫的願望，派我叔孫不敢前來轉告。」子家子回答說：「至於立國君，有卿士、大夫和守龜在，我不敢過問。至於跟隨國君的人，只是表面上跟著出來的，可以回去；與季氏為敵而出來的，可以離開。至於我，國君知道我出來，卻不知道我回去，我準備逃走。」靈柩到達壞隤，公子宋先進入國都，跟隨昭公的人都從壞隤折回，出奔去了。
    english: 'Shusun sent him word: “It was Gongyan and Gongwei who kept the officers from serving the ruler. If Gongzi Song presides over the altars, that is what the officers wish. As to which of those who followed the ruler abroad may come back, we will listen only to you. The Zijia family has no successor, and Jisun wishes you to share in the government. These are all Jisun’s wishes, and he has sent me, Bugan, to tell you.” He replied, “As for installing a ruler, there are the ministers, the grandees and the state tortoise; I dare not concern myself with it. As for the ruler’s followers, those who left for form’s sake may go back, and those who left as enemies may go elsewhere. As for me, the ruler knew of my leaving but did not know of my returning. I shall flee.” When the coffin reached Huaitui, Gongzi Song went on ahead into the capital, and all who had followed the duke turned back from there.'
    readings:
      - {lemma: 從, context: 凡從, pinyin: zòng}
      - {lemma: 從, context: 若從, pinyin: zòng}
      - {lemma: 壞, context: 及壞, pinyin: huái, reason: {zh: 地名, en: A place name}}
      - {lemma: 從, context: 從公, pinyin: zòng}
      - {lemma: 壞, context: 自壞, pinyin: huái, reason: {zh: 地名, en: A place name}}
    variants:
      - lemma: 君
        context: 君出
        kind: textual
        text: 公
        witness: siku-zuo
        note:
          zh: 《四庫》本作「凡從公出」，與下文「從公者」用字一致，同指昭公。
          en: The Siku edition has 公, “the duke,” as in the phrase a few lines below; both refer to Duke Zhao.
  - first: 011-15a.2
    last: 011-16a.1
    opening: 六月癸亥
    vernacular: 六月癸亥日，昭公的靈柩從乾侯運到。戊辰日，定公即位。季孫派役夫到闞地的公室墓地，準備挖溝把昭公的墓隔開。榮鴐鵝說：「生前不能事奉他，死後又把他與祖先隔開，是要表明自己的過錯嗎？即使您忍心這樣做，後代也一定有人以此為恥。」季孫便停止了。季孫問榮鴐鵝說：「我想給國君定個謚號，讓子孫都知道他的過錯。」榮鴐鵝回答說：「生前不能事奉他，死後又給他惡名，是要藉此表白自己嗎？這有甚麼用？」季孫便停止了。
    english: In the sixth month, on the day guihai, the duke’s coffin arrived from Ganhou. On the day wuchen the new duke took the throne. Jisun sent laborers to the ducal cemetery at Kan, intending to cut off the grave with a ditch. Rong Jia’e said, “You could not serve him in life, and now you set him apart in death. Is it to advertise what you did? Even if you can bear to do it, some who come after will surely be ashamed.” So he stopped. Jisun asked Rong Jia’e, “I want to give the ruler a posthumous name that will let our descendants know what he was.” He replied, “You could not serve him in life, and now you vilify him in death. Is it to justify yourself? What use would it be?” So he stopped.
    readings:
      - {lemma: 為, pinyin: wèi}
  - first: 011-16a.2
    last: 011-19a.1
    opening: 秋七月癸
    vernacular: 秋七月癸巳日，把昭公葬在墓道的南邊。孔子做司寇的時候，在外圍挖溝，把它與先君的墓合在一處。因為昭公出奔的緣故，季平子曾向煬公祈禱。九月，建立煬公的廟。周朝的鞏簡公疏遠自己的子弟，喜歡任用關係疏遠的人。
    english: In autumn, in the seventh month, on the day guisi, Duke Zhao was buried south of the cemetery road. When Confucius was minister of justice, he had a ditch dug around it to unite it with the other tombs. Because of Duke Zhao’s departure, Ji Pingzi had prayed to Duke Yang, and in the ninth month he set up a temple to him. Duke Jian of Gong in Zhou set aside his own sons and younger brothers and liked to employ outsiders.
    readings:
      - {lemma: 好, pinyin: hào}
