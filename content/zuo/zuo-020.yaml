section: zuo-huan
title: {zh: 鄭大子忽辭婚, en: 'Hu, Heir of Zheng, Declines a Marriage'}
subtitle: {zh: 桓公六年, en: 'Duke Huan, year 6 (706 BCE)'}
aliases: [齊大非耦, 齊大非偶, 申繻論名, 自求多福, Zheng Tai Zi Hu Ci Hun]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 鄭國太子忽兩次謝絕齊國的婚事，留下成語「齊大非偶」；他保全了自尊，日後爭位時卻少了外援。後半記魯莊公出生，申繻講解取名的五種方式和六項禁忌，是了解古代命名與避諱制度的基本材料。
  en: Hu, heir of Zheng, twice declines a bride from Qi, giving Chinese its idiom for a match above one’s station. He keeps his pride but loses a powerful ally. Then Lu’s future Duke Zhuang is born, and Shen Xu explains five kinds of names and six things never to name a child after.
anthology: 齊侯想把女兒文姜嫁給鄭國太子忽。太子忽說：人各有合適的配偶，齊國太大，不是我配得上的；福氣要靠自己求。後來他帶兵替齊國打退北戎，齊侯又來提親。他推得更堅決：沒幫過忙的時候我尚且不敢，如今奉命來救急，卻帶個妻子回去，豈不是拿軍隊換婚事？百姓會怎麼說我？
corrections:
  - {segment: 002-106a.11, old: 『『自, new: 『自, reason: Unbalanced or misplaced quotation mark.}
paragraphs:
  - first: 002-104a.2
    last: 002-107a.1
    opening: 北戎伐齊
    vernacular: 北戎攻打齊國，齊侯派人向鄭國求援兵。鄭國太子忽率軍救齊。六月，大敗戎軍，俘獲他們的兩個主帥大良、少良，斬下甲士的首級三百，獻給齊國。這時諸侯的大夫在齊國戍守，齊國人贈送他們牲畜糧草，請魯國排定先後次序。魯國把鄭國排在後面。鄭太子忽自認有功，很生氣，所以後來有郎地的戰事。桓公還沒有和齊國訂婚的時候，齊侯想把文姜嫁給鄭太子忽。太子忽推辭了。有人問他緣故。太子說：「人各有相配的對象，齊國強大，不是我的配偶。《詩》說：『靠自己求得多福。』全在我自己罷了，要大國做什麼？」君子說：「他善於為自己打算。」等到他打敗戎軍，齊侯又請求把別的女兒嫁給他。他堅決推辭。有人問他緣故。太子說：「沒有為齊國做什麼事的時候，我尚且不敢。現在奉國君的命令趕來解救齊國的危急，卻娶了妻子回去，這是利用軍隊來成婚。百姓會怎麼說我呢？」於是用鄭伯的名義謝絕了。
    english: The Northern Rong attacked Qi, and the Marquis of Qi asked Zheng for troops. Hu, heir of Zheng, led an army to the rescue. In the sixth month, he routed the Rong, captured their two commanders, Da Liang and Shao Liang, took three hundred heads of armored men, and presented them to Qi. The lords’ grandees were then garrisoning Qi. Qi gave them provisions and asked Lu to set their order of precedence. Lu put Zheng last. Hu, who had earned the merit, was angry; hence the later campaign at Lang. Before our duke’s marriage with Qi, the marquis had wished to give Wen Jiang to Hu. Hu declined. Asked why, he said, “Everyone has his match. Qi is great, and no match for me. The Songs say, ‘Seek many blessings for yourself.’ It rests with me alone. What has a great state to do with it?” The gentleman says, “He was good at planning for himself.” After he defeated the Rong, the marquis again offered him a wife. He firmly declined. Asked why, he said, “When I had done nothing for Qi, I still did not dare. Now I have hurried to Qi’s aid at my ruler’s command. To take a wife home would be using the army to get married. What would the people say of me?” So he declined in the name of the Earl of Zheng.
    readings:
      - {lemma: 妻, context: 妻鄭, pinyin: qì}
    famousLines:
      - {lemma: 人各有耦齊大非吾耦也, english: 'Everyone has his match. Qi is great, and no match for me.'}
  - first: 002-107a.2
    last: 002-108a.1
    opening: 秋大閱簡
    vernacular: 秋季，舉行大閱兵，是檢閱戰車和馬匹。
    english: In autumn, there was a great review, to inspect the chariots and horses.
  - first: 002-108a.2
    last: 002-110a.1
    opening: 九月丁卯
    vernacular: 九月丁卯日，子同出生。按太子出生的禮儀來辦：父親用牛羊豕三牲的禮接見他，占卜選一位士來抱他，由士的妻子哺乳，桓公和文姜、同宗的婦人為他命名。桓公向申繻詢問取名的事。申繻回答說：「名有五種，有信，有義，有象，有假，有類。用出生時的特徵取名是信，用表示德行的字取名是義，用相像的東西取名是象，借用事物的名稱是假，取自與父親有關的事是類。不用國名，不用官名，不用山川名，不用疾病名，不用牲畜名，不用禮器玉帛的名稱。周人用避諱來事奉神靈，一個人的名，死後是要避諱的。所以用國名就得廢掉人名，用官名就得改掉官職，用山川名就得改掉山川的神名，用牲畜名就會妨礙祭祀，用禮器玉帛名就會妨礙禮儀。晉國因為僖侯而廢了司徒的官名，宋國因為武公而廢了司空的官名，我們的先君獻公、武公使兩座山改了名，因此重大的事物不可以用來命名。」桓公說：「這孩子出生，和我同一個干支。就給他取名叫同。」
    english: 'In the ninth month, on the day dingmao, the duke’s son Tong was born. He was received with the rites for the birth of an heir: he was welcomed with an ox, a sheep and a pig; an officer chosen by divination carried him; an officer’s wife nursed him; and the duke named him with Wen Jiang and the women of the lineage. The duke asked Shen Xu about names. He replied, “There are five kinds: the true, the auspicious, the figurative, the borrowed and the related. A name from a sign at birth is true; one from a virtue is auspicious; one from a resemblance is figurative; one taken from an object is borrowed; one taken from the father is related. Do not use the state, an office, a mountain or river, an ailment, a domestic animal, or a ritual vessel or gift. The Zhou serve the spirits by avoiding their names, and a name will be avoided after death. So using the state’s name does away with the personal name; using an office does away with the post; using a mountain or river does away with its spirit’s title; using an animal does away with a sacrifice; using a vessel or gift does away with a rite. Jin abolished the title minister of the people because of Marquis Xi, Song abolished its title for the minister of works because of Duke Wu, and our former rulers Xian and Wu cost two mountains their names. So great things must not be used in naming.” The duke said, “His birth falls on the same day sign as mine. Name him Tong, ‘Same.’”'
    readings:
      - {lemma: 食, pinyin: sì}
      - {lemma: 畜, context: 畜牲不, pinyin: chù}
      - {lemma: 畜, context: 畜牲則, pinyin: chù}
    variants:
      - lemma: 接
        kind: textual
        text: 捷
        witness: jingdian-shiwen
        note:
          zh: 《釋文》說鄭玄注《禮記》把這個字讀作「捷」，取強健取勝之義；照本字則是接見新生兒。
          en: The Shiwen notes that Zheng Xuan read this word in the Rites as 捷, suggesting vigor; as written, it means receiving the newborn.
  - first: 002-110a.2
    last: 002-111a.1
    opening: 冬紀侯來
    vernacular: 冬季，紀侯來朝見，請魯國代求周王的命令，以便同齊國講和。桓公告訴他辦不到。
    english: In winter, the Marquis of Ji came on a court visit and asked for help in obtaining a royal command to make peace with Qi. The duke told him he could not do it.
