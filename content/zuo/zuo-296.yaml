section: zuo-ding
title: {zh: 陽虎奔齊適晉, en: Yang Hu Flees to Qi and Then to Jin}
subtitle: {zh: 定公九年, en: 'Duke Ding, year 9 (501 BCE)'}
aliases: [鄧析竹刑, 親富不親仁, 如驂之靳, Yang Hu Ben Qi Shi Jin]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 公元前501年，陽虎逃到齊國，鼓動伐魯，被鮑文子識破，兩度脫逃後投奔晉國趙氏。同年鄭國殺了鄧析，卻採用他的《竹刑》，傳文借「君子」之口加以批評。篇末的夷儀之戰，寫齊國勇士先爭功、後讓賞，十分生動。
  en: In 501 BCE Yang Hu urges Qi to attack Lu, is seen through, and escapes twice to join the Zhao family of Jin. Zheng executes Deng Xi yet adopts his law code, drawing a rebuke from “the gentleman.” The storming of Yiyi shows Qi’s warriors first competing for credit, then yielding it.
anthology: 陽虎逃到齊國，勸齊侯攻打魯國。老臣鮑文子說，這個人只愛財富，不愛仁義，連寵信他的主人都要殺，怎麼能收留？齊侯便抓了他，要送往東部。陽虎故意說正想去東邊，結果被關到西境，正合他的心意。他借遍當地人的車，把車軸一一刻壞，再躺進一輛衣車逃走。被捉回後，他又逃了一次，終於到了晉國。
corrections:
  - {segment: 011-170a.1, old: 之有靳, new: 之靳, reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 011-157a.2
    last: 011-163a.3
    opening: 九年春王
    kind: annals
    vernacular: 魯定公九年春季，周曆正月。夏季四月戊申日，鄭伯蠆去世。得到寶玉和大弓。六月，安葬鄭獻公。秋季，齊侯、衛侯駐紮在五氏。秦伯去世。冬季，安葬秦哀公。
    english: The ninth year, spring, the king’s first month. In summer, in the fourth month, on the day wushen, Chai, Earl of Zheng, died. We obtained the precious jade and the great bow. In the sixth month Duke Xian of Zheng was buried. In autumn the Marquis of Qi and the Marquis of Wey encamped at Wushi. The Earl of Qin died. In winter Duke Ai of Qin was buried.
    variants:
      - lemma: 蠆
        kind: textual
        text: 囆
        witness: gongyang
        note:
          zh: 《公羊》經文把鄭獻公的名字寫作「囆」，比「蠆」多一個口旁。
          en: The Gongyang’s Annals writes the name of Duke Xian of Zheng as 囆, adding the mouth radical.
  - first: 011-165a.2
    last: 011-166a.1
    opening: 九年春宋
    vernacular: 九年春季，宋公派樂大心到晉國結盟，並且迎回樂祁的遺體。樂大心推辭，假裝有病；宋公就派向巢到晉國結盟，並且迎回樂祁的遺體。樂祁的兒子子明叫桐門右師樂大心出去迎喪，說：「我還穿著喪服，您卻敲鐘作樂，這是為甚麼？」右師說：「因為靈柩不在這裡。」事後他對別人說：「他自己穿著喪服還生了孩子，我為甚麼要停止敲鐘？」子明聽到了，很生氣，對宋公說：「右師將要危害戴氏。他不肯去晉國，是打算作亂。不然的話，為甚麼沒有病卻說有病？」於是驅逐了桐門右師。
    english: In the ninth year, in spring, the Duke of Song ordered Yue Daxin to make a covenant with Jin and bring back Yue Qi’s body. He declined, feigning illness, so Xiang Chao was sent to make the covenant and bring back the body. Yue Qi’s son Ziming told Daxin, the commander of the right from the Tong Gate, to go out and meet it, saying, “I am still in sackcloth, and you are playing the bells. Why?” He said, “Because the coffin is not here.” Afterward he told others, “He fathered a child while in sackcloth himself. Why should I give up my bells?” Ziming heard of it and was furious. He told the duke, “The commander of the right means harm to the house of Dai. He would not go to Jin because he plans a revolt. Why else, when he was not ill?” So the commander was expelled.
    readings:
      - {lemma: 舍, pinyin: shě}
  - first: 011-166a.2
    last: 011-167a.1
    opening: 鄭駟歂殺
    vernacular: 鄭國的駟歂殺了鄧析，卻採用他寫在竹簡上的《竹刑》。君子評論駟歂說：「他在這件事上不忠。一個人如果有對國家有益的地方，就可以不追究他的過錯。《靜女》這三章詩，取的是其中的彤管。《竿旄》說『拿甚麼來告訴他』，取的是它的忠誠。所以採用了一個人的主張，就不拋棄這個人。《詩》說：『茂盛的甘棠樹，不要剪它，不要砍它，召伯曾在樹下歇宿。』思念那個人，尚且愛惜他歇過的樹，何況採用了他的主張，怎能不顧惜他本人呢！駟歂沒有辦法勉勵有才能的人了。」
    english: Si Chuan of Zheng put Deng Xi to death but adopted his Bamboo Code. The gentleman says of him, “In this he was not loyal. If a man has something to contribute to the state, his faults may be overlooked. The three stanzas of ‘The Quiet Girl’ are valued for the red tube. ‘Pole Banners,’ with its ‘What shall I tell him?’ is valued for its loyalty. So when you use a man’s ideas, you do not discard the man. The Songs say, ‘Leafy is the sweet pear. Do not trim it, do not fell it; the Earl of Shao lodged there.’ People who remembered the man cherished even his tree. How then can one use a man’s ideas and care nothing for him? Si Chuan has no way left to encourage the able.”
  - first: 011-167a.2
    last: 011-168a.23
    opening: 夏陽虎歸
    vernacular: 夏季，陽虎歸還寶玉和大弓，《春秋》記作「得」，因為它們是器物。凡是獲得器物叫作「得」，用器物捕得活物叫作「獲」。六月，魯軍攻打陽關。陽虎派人焚燒萊門。魯軍受驚，陽虎趁機突圍而出，逃往齊國，請求出兵攻打魯國，說：「進攻三次，一定能拿下它。」齊侯準備答應他。鮑文子勸諫說：「下臣曾經在魯國的施氏那裡做過家臣，魯國是不能攻取的。它上下還協調，百姓還和睦，能夠事奉大國，又沒有天災，怎麼能攻取它？陽虎是想使齊軍勞苦，齊軍疲憊了，大臣一定死傷很多，他自己就可以施展詭計了。
    english: 'In summer Yang Hu returned the precious jade and the great bow. The Annals says “obtained” because they were implements. In general, getting an implement is called “obtaining,” and getting something by using one is called “capturing.” In the sixth month Lu attacked Yangguan. Yang Hu had the Lai Gate set on fire, and while the army was in alarm he broke through and fled to Qi. There he asked for troops to attack Lu, saying, “Three assaults, and you are sure to take it.” The Marquis of Qi was about to agree, but Bao Wenzi objected: “I was once a servant of the Shi family there. Lu cannot yet be taken. High and low are still in harmony, and the people still at peace with one another. It knows how to serve a great state and has had no disaster from Heaven. How could you take it? Yang Hu wants to wear out Qi’s army. When it is exhausted, many great ministers will be dead, and then he can give his schemes free rein.'
    readings:
      - {lemma: 菑, pinyin: zāi, reason: {zh: 通「災」, en: 'For 災: disaster'}}
      - {lemma: 罷, pinyin: pí, reason: {zh: 通「疲」, en: 'For 疲: exhausted'}}
  - first: 011-168a.24
    last: 011-169a.1
    opening: 夫陽虎有
    vernacular: 陽虎受到季氏的寵信，卻要殺季孫，危害魯國，來討好我們以求容身。他親近財富而不親近仁義，您哪裡用得著他？您比季氏富有，齊國比魯國強大，這正是陽虎想要顛覆的。魯國免除了這個禍患，您卻又收留他，恐怕有害吧？」齊侯拘捕了陽虎，準備把他送到東部。陽虎表示願意去東部，齊侯就把他囚禁在西部邊境。他把當地人的車全部借來，在車軸上刻出深痕，用麻纏好再還回去。他在一輛有帷蔽的車上裝滿衣物，躺在裡面逃走。齊國人追上去捉住他，把他囚禁在齊都。他又用這種車逃走，逃到宋國，接著逃到晉國，投靠趙氏。孔子說：「趙氏恐怕世世代代都要有禍亂了吧！」
    english: “Yang Hu was favored by the Ji family, yet he tried to kill Jisun, and he would harm Lu to win a place here. He loves wealth and not benevolence. What use is he to you? You are richer than the Ji family, and your state is greater than Lu. That is just what Yang Hu would like to overturn. Lu is rid of its disease, and you take it in. Will that not do harm?” The marquis seized Yang Hu and meant to send him east. Yang Hu said he would like to go east, so he was confined on the western border. He borrowed all the townspeople’s carts, notched the axles, wrapped them in hemp, and returned them. Then he loaded a covered baggage wagon, lay down inside, and fled. He was caught and imprisoned in the Qi capital. He escaped in a baggage wagon again and fled to Song, and then to Jin, where he joined the Zhao family. Confucius said, “The Zhao will have turmoil for generations!”
    readings:
      - {lemma: 夫, pinyin: fú}
  - first: 011-169a.2
    last: 011-170a.1
    opening: 秋齊侯伐
    vernacular: 秋季，齊侯攻打晉國的夷儀。敝無存的父親要給他娶妻，他推辭了，把親事讓給弟弟，說：「這一仗如果不死，回來以後，我一定要娶高家或國家的女兒。」他搶先登上城牆，又想從城門衝出來，戰死在門簷下。東郭書搶著登城，犂彌跟著他，說：「您上去後往左讓，我往右讓，等登城的人都上來了再下去。」東郭書往左去了，犂彌卻先下了城。戰後東郭書和犂彌，也就是王猛，一起休息。王猛說：「是我先登城的。」東郭書收拾鎧甲，說：「剛才你為難我，現在又要為難我！」王猛笑著說：「我跟著您，就像驂馬跟著服馬一樣。」
    english: In autumn the Marquis of Qi attacked Yiyi in Jin. Bi Wucun’s father had been about to find him a wife, but he declined in favor of his younger brother, saying, “If I survive this campaign, I will come back and marry into the Gao or the Guo.” He was first up the wall, tried to get out through the gate, and died under its eaves. Dongguo Shu pushed ahead to climb, and Li Mi followed, saying, “You move to the left and I to the right, and we will go down when all the climbers are up.” Shu went left, and Mi went down first. Later Shu was resting with him. Mi, also called Wang Meng, said, “I was first up.” Shu gathered up his armor and said, “You made trouble for me before, and now you do it again!” Meng laughed and said, “I follow you as the trace horse follows the yoke horse.”
    readings:
      - {lemma: 難, context: 難焉, pinyin: nàn}
    variants:
      - lemma: 如驂之靳
        kind: textual
        text: 如驂之有靳
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記有的本子多一個「有」字，並斷為錯誤。
          en: The Shiwen reports copies with an extra 有, “as the trace horse has its yoke horse,” and rejects the reading.
  - first: 011-170a.2
    last: 011-171a.7
    opening: 晉車千乘
    vernacular: 晉國有一千輛兵車駐在中牟，衛侯要到五氏去，為路過中牟而占卜，龜甲燒焦了。衛侯說：「可以走！衛國的兵車抵得上他們的一半，寡人抵得上他們的另一半，這就相當了。」於是經過中牟。中牟的人想攻擊他們。衛國的褚師圃流亡在中牟，說：「衛國雖然小，但他們的國君在軍中，是不能戰勝的。齊軍攻下城邑而驕傲，他們的主將地位又低，兩軍相遇，一定能打敗他們，不如去迎擊齊軍。」於是攻打齊軍，把他們打敗了。齊侯把禚、媚、杏三邑送給衛國。齊侯賞賜犂彌，犂彌推辭，說：「有人先登城，下臣是跟著他的；那人膚色白淨，牙齒整齊，披著貍皮斗篷。」
    english: 'A thousand Jin chariots were at Zhongmou. The Marquis of Wey, bound for Wushi, divined about passing it, and the tortoise shell was scorched. He said, “It will do! Wey’s chariots are a match for half of them, and I am a match for the other half. That makes us equal.” So he passed Zhongmou. The men there wanted to attack, but Chushi Pu of Wey, in exile at Zhongmou, said, “Wey is small, but its ruler is present, and it cannot be beaten. The Qi army is proud of taking a city, and its commander is of low rank. Meet it and you will surely win. Better go after Qi.” So they attacked the Qi army and defeated it. The Marquis of Qi gave Zhuo, Mei and Xing to Wey. When he offered Li Mi a reward, Mi declined: “Someone climbed first, and I followed him. He was fair-skinned, with even teeth, and wore a wildcat cloak.”'
    readings:
      - {lemma: 褚, pinyin: zhǔ, reason: {zh: 姓氏, en: A surname}}
      - {lemma: 衣, pinyin: yì}
    variants:
      - lemma: 幘
        kind: textual
        text: 䶦
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記《說文》作「䶦」，指上下牙齒整齊相對；若照「幘」的本義，則是頭巾。
          en: The Shiwen notes 䶦, “with teeth that meet evenly,” in the Shuowen. Taken at face value, 幘 would be a headcloth.
  - first: 011-171a.8
    last: 011-173a.1
    opening: 公使視東
    vernacular: 齊侯讓他去看是不是東郭書，他說：「正是這位先生。我把賞賜讓給您。」齊侯賞賜東郭書，東郭書推辭，說：「他是從別國來的客人。」於是賞賜了犂彌。齊軍在夷儀的時候，齊侯對夷儀人說：「找到敝無存的人，賞給五戶，免除勞役。」於是找到了他的遺體。齊侯三次給他穿衣入殮，賜給他犀皮裝飾的軒車和長柄車蓋，先把他送回國去。齊侯讓拉靈車的人跪下，率領全軍為他哭泣，又親自推車三次。
    english: 'The marquis had him look at Dongguo Shu, and he said, “This is the gentleman. I pass the reward to you.” The marquis offered it to Dongguo Shu, who declined: “He is a guest from abroad.” So Li Mi was rewarded. While the Qi army was at Yiyi, the marquis told the inhabitants, “Whoever finds Bi Wucun shall have five households and be free of service.” So the body was found. The marquis had it dressed three times, gave it a carriage trimmed with rhinoceros hide and a tall canopy, and sent it home ahead. He had the men at the ropes kneel, led the army in wailing, and three times pushed the carriage himself.'
