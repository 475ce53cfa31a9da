section: zuo-xuan
title: {zh: 申舟過宋不假道, en: Shen Zhou Crosses Song Without Leave}
subtitle: {zh: 宣公十四年, en: 'Duke Xuan, year 14 (595 BCE)'}
aliases: [投袂而起, 劍及屨及, 鄭昭宋聾, Shen Zhou Guo Song Bu Jia Dao]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 使者路過別國，按禮必須借道。楚莊王故意不讓申舟向宋國借道，等於把宋國當作自己的邊邑；華元寧可挨打也要殺他，圍宋之役由此而起。寫莊王聞訊的幾句，只說鞋、劍、車在哪裡追上了他，急怒之態便如在眼前。
  en: An envoy crossing another state had to ask passage. King Zhuang of Chu forbids his to ask Song, and Song kills the man rather than be treated as a province. Notice how the king’s fury is shown only through the places where his shoes, sword and carriage catch up with him.
anthology: 楚莊王派申舟出使齊國，吩咐他經過宋國時不必借道。申舟知道自己必死，把兒子託給莊王才上路。宋國的華元說：不打招呼就過境，是當我們已經亡國；殺了他招來討伐，也不過是亡國。於是殺了申舟。莊王聽說，一甩袖子就往外衝，侍從追到院子才送上鞋，追到門外才遞上劍，車子直到街市才趕上他。
paragraphs:
  - first: 007-266a.2
    last: 007-271a.3
    opening: 十有四年
    kind: annals
    vernacular: 十四年春天，衛國殺了它的大夫孔達。夏五月壬申日，曹伯壽去世。晉侯攻打鄭國。秋九月，楚子包圍宋國。安葬曹文公。冬天，公孫歸父在穀地會見齊侯。
    english: In the fourteenth year, in spring, Wey put to death its grandee Kong Da. In summer, in the fifth month, on the day renshen, Shou, Earl of Cao, died. The Marquis of Jin attacked Zheng. In autumn, in the ninth month, the Viscount of Chu besieged Song. Duke Wen of Cao was buried. In winter, Gongsun Guifu met the Marquis of Qi at Gu.
  - first: 007-273a.2
    last: 007-274a.1
    opening: 十四年春
    vernacular: 十四年春天，孔達上吊而死，衛國人以此向晉國解說，才免於被討伐。於是通告諸侯說：「我們國君有個不好的臣子孔達，挑撥敝國與大國的關係，現在已經伏罪了。謹此通告。」衛國人認為孔達有安定國家的功勞，又把公室的女子嫁給他的兒子，讓他接替父親的官位。
    english: In the spring of the fourteenth year, Kong Da hanged himself. Wey offered this as its explanation to Jin and so escaped attack. It then announced to the lords, “Our ruler had a bad minister, Da, who set our humble state at odds with a great one. He has paid for his crime. We venture to inform you.” The people of Wey, considering that he had done real service, gave his son a wife and restored him to his father’s post.
    readings:
      - {lemma: 說, pinyin: shuō}
  - first: 007-274a.2
    last: 007-275a.1
    opening: 夏晉侯伐
    vernacular: 夏天，晉侯攻打鄭國，是為了邲之戰的緣故。通告諸侯，檢閱了軍隊就回國了。這是中行桓子的計謀，他說：「讓他們看看我們軍容嚴整，使他們自己商量著來歸服。」鄭國人害怕，派子張到楚國替換子良做人質。鄭伯前往楚國，是為了商量對付晉國。鄭國認為子良有禮，所以把他召回來。
    english: In summer the Marquis of Jin attacked Zheng on account of the battle of Bi. He notified the lords, reviewed his troops there and went home. This was the plan of Zhonghang Huanzi, who said, “Show them our good order, and let them decide for themselves to come over.” The men of Zheng were afraid and sent Zizhang to replace Ziliang as hostage in Chu. The Earl of Zheng went to Chu to take counsel about Jin. Zheng recalled Ziliang because it held him to be a man of ritual propriety.
    readings:
      - {lemma: 為, context: 為邲, pinyin: wèi}
  - first: 007-275a.2
    last: 007-276a.1
    opening: 楚子使申
    vernacular: 楚子派申舟到齊國聘問，說：「不要向宋國借道。」又派公子馮到晉國聘問，也不向鄭國借道。申舟因為在孟諸打獵時得罪過宋國，就說：「鄭國人明白，宋國人糊塗，去晉國的使者不會受害，我卻必死無疑。」楚王說：「殺了你，我就去攻打它。」申舟把兒子申犀引見給楚王，然後出發。到了宋國，宋國人扣留了他。華元說：「經過我國卻不借道，是把我國當作它的邊邑。把我國當作邊邑，就是亡國。殺了它的使者，它必定攻打我們。攻打我們，也是亡國。反正一樣是亡國。」於是殺了申舟。楚子聽到消息，一甩袖子站起來就走。侍從追到前庭才送上鞋，追到寢宮門外才送上劍，追到蒲胥的街市才讓他坐上車。秋九月，楚子包圍了宋國。
    english: The Viscount of Chu sent Shen Zhou on a friendly mission to Qi, saying, “Do not ask passage from Song.” He also sent Prince Ping to Jin, and he was not to ask passage from Zheng. Shen Zhou had offended Song during the hunt at Mengzhu. He said, “Zheng is clear-sighted, but Song is deaf. The envoy to Jin will come to no harm, but I am sure to die.” The king said, “If they kill you, I will attack them.” Shen Zhou presented his son Xi to the king and set out. When he reached Song, its men stopped him. Hua Yuan said, “To pass through without asking is to treat us as a border district. If we are a border district, we have perished. If we kill their envoy they will surely attack, and if they attack we perish too. It is ruin either way.” So they killed him. When the Viscount of Chu heard, he flung out his sleeves and rose. His shoes caught up with him in the forecourt, his sword outside the palace gate, and his carriage in the market of Puxu. In autumn, in the ninth month, he besieged Song.
    readings:
      - {lemma: 馮, pinyin: píng}
      - {lemma: 惡, pinyin: wù}
      - {lemma: 女, pinyin: rǔ}
      - {lemma: 見, pinyin: xiàn}
    variants:
      - lemma: 女
        kind: loan
        text: 汝
        note:
          zh: 「殺女」的「女」通「汝」，是楚王稱呼申舟，不是女子。
          en: 女 stands for 汝, “you.” The king is addressing Shen Zhou.
  - first: 007-276a.2
    last: 007-277a.1
    opening: 冬公孫歸
    vernacular: 冬天，公孫歸父在穀地會見齊侯，見到晏桓子，同他談起魯國，顯得很得意。晏桓子告訴高宣子說：「子家恐怕要逃亡了吧！他太留戀在魯國的寵位了。留戀就必定貪婪，貪婪就必定算計別人。算計別人，別人也會算計他。全國的人都算計他，怎麼能不逃亡？」
    english: In winter Gongsun Guifu met the Marquis of Qi at Gu. He saw Yan Huanzi and talked with him about Lu, with evident pleasure. Huanzi told Gao Xuanzi, “Zijia is going to end in exile! He is too attached to what he has in Lu. Attachment breeds greed, and greed leads to scheming against others. Scheme against others and they will scheme against you. With a whole state scheming against him, how can he escape exile?”
    readings:
      - {lemma: 樂, pinyin: lè}
  - first: 007-277a.2
    last: 007-278a.1
    opening: 孟獻子言
    vernacular: 孟獻子對宣公說：「臣聽說小國能免於被大國問罪，是靠前去聘問並進獻禮物，於是有擺滿庭院的上百種物品；前去朝見並進獻治績，於是有華美的服飾文采，有好東西又有額外的財貨，這都是怕不能免罪而作的打算。等到受了責罰再進獻財物，就來不及了。現在楚王正在宋國，請您考慮吧！」宣公聽了很高興。
    english: Meng Xianzi said to the duke, “I have heard how a small state escapes the anger of a great one. It sends missions and presents goods, so that gifts are set out by the hundred in the courtyard. It pays court and reports its achievements, so that there are handsome ornaments and colors, fine things and extra presents besides. All this is planned for fear of not escaping. To offer gifts once punishment has come is too late. Chu is now in Song. Please consider it, my lord!” The duke was pleased.
