section: zuo-zhao
title: {zh: 子產論天道遠, en: Zichan on the Remoteness of Heaven’s Way}
subtitle: {zh: 昭公十八年, en: 'Duke Zhao, year 18 (524 BCE)'}
aliases: [天道遠人道邇, 鄭國救火, 不學將落, Zi Chan Lun Tian Dao Yuan]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 四國果然同日失火，占星家裨竈再次要求用寶玉祭神，子產仍然拒絕，說「天道遠，人道邇」。傳文隨即詳列他救火、安民、防敵的一道道命令，正是「人道」的注腳。篇中閔子馬「不學將落」之語，也是勸學的名言。
  en: 'The predicted fires break out in all four states, yet Zichan still refuses to hand over jades for an averting sacrifice: Heaven’s way is far off, and man’s is near. The detailed list of his emergency orders shows what he means. A short aside warns that without learning a family withers like a plant.'
anthology: 裨竈預言鄭國會有大火，果然應驗。他又說，再不用寶玉祭神，還要起火。大家都勸子產照辦，子產說：天道遙遠，人道切近，他哪裡懂得天道？話說得多了，總有說中的時候。他不給寶玉，卻早已派人搬走神主，守住倉庫，沿著火路撲救，事後又減免災民的賦稅，發給木料。鄭國也沒有再起火。
corrections:
  - {segment: 010-449a.20, old: 𢵧, new: 撊, reason: Standard form inside the BMP.}
paragraphs:
  - first: 010-434a.2
    last: 010-438a.3
    opening: 十有八年
    kind: annals
    vernacular: 十八年春季，周曆三月，曹伯須去世。夏季五月壬午日，宋、衛、陳、鄭四國發生火災。六月，邾國人攻入鄅國。秋季，安葬曹平公。冬季，許國遷到白羽。
    english: In the eighteenth year, in spring, in the king’s third month, Xu, Earl of Cao, died. In summer, in the fifth month, on the day renwu, there were fires in Song, Wey, Chen and Zheng. In the sixth month the men of Zhu entered Yu. In autumn Duke Ping of Cao was buried. In winter Xu moved to Baiyu.
  - first: 010-440a.2
    last: 010-442a.1
    opening: 十八年春
    vernacular: 十八年春季，周曆二月乙卯日，周王室的毛得殺了毛伯過，取代了他。萇弘說：「毛得一定會逃亡。這一天正是昆吾惡貫滿盈而滅亡的日子，那是由於驕橫的緣故。毛得卻在王都靠驕橫成事，不逃亡，還等什麼？」三月，曹平公去世。
    english: In the spring of the eighteenth year, in the king’s second month, on the day yimao, Mao De of Zhou killed Guo, Earl of Mao, and took his place. Chang Hong said, “Mao De is sure to be driven out. This is the day on which Kunwu’s wickedness ripened, and it was because of arrogance. Mao De has used it to carry out his arrogance in the royal capital. What can await him but ruin?” In the third month Duke Ping of Cao died.
    readings:
      - {lemma: 過, pinyin: guō, reason: {zh: 人名, en: A personal name}}
  - first: 010-442a.2
    last: 010-444a.10
    opening: 夏五月火
    vernacular: 夏季五月，大火星開始在黃昏出現。丙子日，颳風。梓慎說：「這叫作融風，是火災的開端；過七天，火災大概就要發生吧！」戊寅日，風更大。壬午日，風大極了。宋、衛、陳、鄭都起了火。梓慎登上大庭氏的庫房眺望，說：「是宋、衛、陳、鄭。」幾天以後，四國都來報告火災。裨竈說：「不聽我的話，鄭國還要起火。」鄭國人請求照他的話做，子產不同意。子太叔說：「寶物是用來保護百姓的，如果再有火災，國家差不多就要滅亡。可以挽救滅亡，您有什麼捨不得？」子產說：「天道遙遠，人道切近，兩者互不相及，憑什麼知道呢？裨竈哪裡懂得天道？這個人話說得多了，難道不會偶爾說中？」於是不給。鄭國也沒有再起火。鄭國還沒有發生火災的時候，里析告訴子產說：「將有大的變異，百姓震動，國家幾乎滅亡。那時我已經死了，趕不上了。遷都，可以嗎？」
    english: In summer, in the fifth month, the Fire Star first appeared at dusk. On the day bingzi there was a wind. Zi Shen said, “This is called the melting wind, the beginning of fire. In seven days the fires will surely break out!” On the day wuyin the wind was strong, and on renwu very strong. Song, Wey, Chen and Zheng all burned. Zi Shen climbed the Dating storehouse to look and said, “It is Song, Wey, Chen and Zheng.” Within days all four sent to report fires. Pi Zao said, “If my advice is not taken, Zheng will burn again.” The people of Zheng asked that it be taken, but Zichan refused. Zitaishu said, “Treasures are for protecting the people. If there is another fire, the state will be all but destroyed. If they can save it, why grudge them?” Zichan said, “The Way of Heaven is far off, and the way of man is near. We cannot reach it; how can we know it? What does Zao know of Heaven’s Way? The man talks a great deal. How could he not sometimes be right?” He did not give them, and there was no further fire. Before the fire, Li Xi had told Zichan, “There will be a great portent. The people will be shaken and the state nearly destroyed. I shall be gone and will not live to see it. Could the capital be moved?”
    readings:
      - {lemma: 見, pinyin: xiàn}
      - {lemma: 大, context: 大甚, pinyin: tài}
    variants:
      - lemma: 大甚
        kind: textual
        text: 火甚
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「火甚」，說的就不是風勢，而是火勢。
          en: The Shiwen records 火甚, which makes it the fire, not the wind, that was fierce.
      - lemma: 大祥
        kind: textual
        text: 火祥
        witness: jingdian-shiwen
        note:
          zh: 《釋文》說有的本子作「火祥」，並判定不對；里析只預言有大變，沒有說是火。
          en: The Shiwen notes and rejects 火祥, “a portent of fire”; Li Xi foretells only some great event.
    famousLines:
      - {lemma: 天道遠人道邇, english: 'The Way of Heaven is far off, and the way of man is near.'}
  - first: 010-444a.11
    last: 010-445a.14
    opening: 子產曰雖
    vernacular: 子產說：「即使可以，我也不足以決定遷都。」到火災發生時，里析已經死了，還沒有安葬，子產派三十個役夫搬走他的棺柩。火起以後，子產在東門辭謝晉國的公子、公孫，不讓他們進城，派司寇把新來的賓客送出去，禁止久住的賓客走出住所。派子寬、子上巡視各處祭祀的場所，直到太廟。派公孫登搬走占卜用的大龜，派祝官、史官把裝神主的石匣搬到周廟，向先君報告。派管府庫的人各自警戒職守。商成公告誡管理宮室的人，把先君的宮女遷出，安置在火燒不到的地方。
    english: Zichan had said, “Even if it could, I am not the one to decide on a move.” By the time of the fire Li Xi had died but was not yet buried, and Zichan sent thirty porters to move his coffin. When the fire broke out, Zichan turned back the Jin princes and their sons at the east gate. He had the minister of justice send newly arrived visitors out and forbid longtime ones to leave their lodgings. He had Zikuan and Zishang patrol all the places of sacrifice as far as the Grand Temple. He had Gongsun Deng move the great tortoise, and the invocators and scribes move the stone cases of the ancestral tablets to the Zhou temple and inform the former rulers. He had the keepers of treasuries and arsenals each stand to their posts. Shang Chenggong alerted the palace stewards, who brought out the women of former rulers and put them where the fire could not reach.
    readings:
      - {lemma: 屏, pinyin: bǐng}
  - first: 010-445a.15
    last: 010-446a.1
    opening: 司馬司寇
    vernacular: 司馬、司寇排列在火勢蔓延的路上，到火燒著的地方巡行撲救。城下的人排成隊列登上城牆。第二天，派郊野的司寇各自管好所徵發的役夫，郊區的人幫助祝官、史官在國都北面清出場地，向水神玄冥、火神回祿祈求消除火災，又在四面城牆上祈禱。登記被燒的人家，減免他們的賦稅，發給他們木材。號哭三天，國都停止集市。派外交官通告諸侯。宋國、衛國也都這樣做。陳國不救火，許國不慰問受災的國家，君子因此知道陳國、許國將先滅亡。
    english: The marshal and the minister of justice lined their men along the fire’s path and patrolled where it burned. Those living below the walls formed ranks and manned them. Next day he had the rural ministers of justice each keep their conscripts together. People of the outskirts helped the invocators and scribes clear a site north of the city, sacrifice to Xuanming and Huilu to avert fire, and pray at the four walls. He registered the burned houses, remitted their taxes, and gave them timber. There were three days of wailing, and no market was held in the capital. He sent envoys to inform the states. Song and Wey both did likewise. Chen did not fight its fire, and Xu offered no condolences. From this the gentleman knows that Chen and Xu would be the first to perish.
  - first: 010-446a.2
    last: 010-447a.1
    opening: 六月鄅人
    vernacular: 六月，鄅國國君出城巡視稻田，邾國人襲擊鄅國。鄅國人正要關城門，邾國人羊羅砍下關門人的頭提在手裡，於是攻了進去，把人全部俘虜回國。鄅子說：「我沒有地方可回了。」就跟隨妻兒到了邾國，邾莊公歸還了鄅國夫人，卻留下他的女兒。
    english: In the sixth month the ruler of Yu was out inspecting the rice fields when Zhu made a surprise attack. As a man of Yu was shutting the gate, Yang Luo of Zhu took off his head. They then entered and carried everyone home captive. The Viscount of Yu said, “I have nowhere to return to,” and followed his family to Zhu. Duke Zhuang of Zhu gave back his consort but kept his daughter.
    readings:
      - {lemma: 藉, pinyin: jí}
      - {lemma: 舍, pinyin: shě}
  - first: 010-447a.2
    last: 010-448a.1
    opening: 秋葬曹平
    vernacular: 秋季，安葬曹平公。去參加葬禮的人在那裡見到周王室的原伯魯，和他交談，發現他不喜歡學習。回來告訴閔子馬。閔子馬說：「周王室恐怕要亂了吧！一定是很多人有這種說法，然後才影響到在位的大人。大人擔心失去官位而不明事理，又說：『可以不學習，不學習沒有害處。』認為沒有害處就不學習，就會得過且過，於是在下的侵凌，在上的廢弛，能不亂嗎？學習，就像種植。不學習，就會像草木一樣凋落，原氏大概要滅亡了吧！」
    english: In autumn Duke Ping of Cao was buried. The man who attended met Lu, Earl of Yuan in Zhou, talked with him, and found that he took no pleasure in learning. On returning he told Min Zima, who said, “Zhou is going to fall into disorder! Such talk must be widespread before it reaches the great men. The great men worry about losing their places and are confused, and say in turn, ‘One can do without learning. Lack of learning does no harm.’ Seeing no harm, they do not learn, and then anything will do. So inferiors encroach and superiors decay. Can there fail to be disorder? Learning is like planting. Without it the leaves will fall. The Yuan family will surely perish!”
    readings:
      - {lemma: 語, context: 語閔, pinyin: yù}
      - {lemma: 夫, context: 夫必, pinyin: fú}
      - {lemma: 說, context: 說而, pinyin: shuō}
      - {lemma: 夫, context: 夫學, pinyin: fú}
  - first: 010-448a.2
    last: 010-449a.11
    opening: 七月鄭子
    vernacular: 七月，鄭國的子產因為火災的緣故，大規模修築社壇，向四方之神祈求消災，救治火災的損害，這是合於禮的。於是挑選士兵，舉行大閱兵，要為此清出場地。子太叔的家廟在路南，住宅在路北，庭院很小，拆除的期限過了三天，他讓清場的役夫排列在路南廟北，說：「子產經過你們這裡，命令趕快拆除，你們就朝著面對的方向拆。」子產上朝，經過時發了怒。役夫就往南拆廟。子產走到十字路口，派隨從去制止，說：「往北邊拆。」火災發生時，子產分發兵器，派人登上城牆。子太叔說：「晉國恐怕要來責問吧？」子產說：「我聽說，小國忘記守備就危險，何況有了災害呢？國家不能被人小看，就因為有防備。」
    english: In the seventh month, because of the fire, Zichan of Zheng built a great altar of soil and made exorcisms to the four quarters, to repair and drive away the disaster. This accorded with ritual. He then picked troops for a great muster and had ground cleared for it. Zitaishu’s temple was south of the road and his house north of it, and his courtyard was small. Three days after the deadline he lined up the laborers south of the road and north of the temple, saying, “When Zichan passes and orders you to clear it quickly, demolish what you are facing.” Zichan passed on his way to court and was angry with them. The laborers began demolishing to the south. On reaching the crossroads, Zichan sent an attendant to stop them, saying, “Demolish to the north.” When the fire broke out, Zichan had issued weapons and manned the parapets. Zitaishu said, “Will Jin not call us to account?” Zichan said, “I have heard that a small state is in danger when it forgets its defenses. How much more when it has a disaster! A state cannot be belittled when it is prepared.”
    readings:
      - {lemma: 為, context: 為火, pinyin: wèi}
      - {lemma: 為, context: 為蒐, pinyin: wèi}
      - {lemma: 女, pinyin: rǔ}
      - {lemma: 鄉, pinyin: xiàng}
      - {lemma: 從, pinyin: zòng}
    variants:
      - lemma: 鄉
        kind: textual
        text: 向
        witness: sbck-zuo
        note:
          zh: 《四部叢刊》本作「而向」，可知「鄉」在這裡指面對的方向。
          en: The Sibu congkan edition has 向, showing that 鄉 here is the direction one faces.
  - first: 010-449a.12
    last: 010-450a.1
    opening: 既晉之邊
    vernacular: 事後，晉國的邊境官吏責備鄭國說：「鄭國有了火災，晉國的國君和大夫不敢安居，占卜求筮，奔走祭祀山川，不吝惜犧牲玉帛。鄭國有災，是我們國君的憂慮。現在執事卻氣勢洶洶地分發兵器登上城牆，是要向誰問罪？邊境的人很害怕，不敢不來報告。」子產回答說：「正如您所說的，敝國的災害，是貴國國君的憂慮。敝國政事有失，上天降下災禍，又怕奸邪的人乘機打主意，引動貪婪的人，再次對敝國不利，加重貴國國君的憂慮。僥倖沒有滅亡，還可以解釋；不幸而滅亡了，貴國國君即使憂慮，也來不及了。鄭國還有別的邊境，所仰望投奔的只有晉國。既然事奉晉國了，怎敢有二心？」
    english: 'Afterward a Jin border official reproached Zheng: “When Zheng had its fire, Jin’s ruler and grandees dared not rest. They divined by shell and stalks and hurried to the mountains and rivers, sparing neither victims nor jade. Zheng’s disaster is our ruler’s sorrow. Now your officers have fiercely issued weapons and manned the parapets. Whom do you mean to accuse? We on the border are frightened and dare not fail to tell you.” Zichan replied, “As you say, our disaster is your ruler’s sorrow. Our government was at fault, and Heaven sent down a disaster. We also feared that slanderers and evil men would seize the chance to plot against us and stir up the greedy, doing us further harm and adding to your ruler’s sorrow. If we were lucky and survived, we could still explain. If we were unlucky and perished, his sorrow would come too late. Zheng has other borders, and it is to Jin that it looks and runs. Since we serve Jin, how dare we be disloyal?”'
    readings:
      - {lemma: 間, pinyin: jiàn}
      - {lemma: 說, pinyin: shuō}
  - first: 010-450a.2
    last: 010-451a.1
    opening: 楚左尹王
    vernacular: 楚國的左尹王子勝對楚王說：「許國對鄭國來說是仇敵，卻住在楚國的土地上，因而對鄭國無禮。晉、鄭兩國正和睦，鄭國如果攻打許國，晉國又幫助它，楚國就要喪失土地了。君王何不把許國遷走。許國不專屬於楚國，鄭國正有好的政治，許國說：『那裡是我的舊都。』鄭國說：『那裡是我俘獲的城邑。』葉地對楚國來說，是方城山外的屏障。土地不可以輕視，鄭國不可以小看，許國不可以被俘，仇怨不可以挑起，請君王考慮！」楚王很贊同。冬季，楚王派王子勝把許國遷到析地，也就是白羽。
    english: Prince Sheng, Chu’s governor of the left, told the Viscount of Chu, “Xu is Zheng’s enemy, and because it lives on Chu’s land it is discourteous to Zheng. Jin and Zheng are now friendly. If Zheng attacks Xu and Jin helps, Chu will lose territory. Why not move Xu? Xu is not wholly Chu’s, and Zheng is now well governed. Xu says of its old home, ‘It is my ancient capital.’ Zheng says, ‘It is a town I captured.’ For Chu, the district of She is the screen outside Fangcheng. The land cannot be taken lightly, Zheng cannot be belittled, Xu cannot be allowed to be captured, and a feud must not be opened. Consider it!” The viscount was pleased. In winter he had Prince Sheng move Xu to Xi, that is, Baiyu.
    readings:
      - {lemma: 喪, pinyin: sàng}
      - {lemma: 葉, pinyin: shè}
