section: zuo-ding
title: {zh: 子貢觀執玉, en: Zigong Watches Two Rulers Hold the Jade}
subtitle: {zh: 定公十五年, en: 'Duke Ding, year 15 (495 BCE)'}
aliases: [不幸言中, 不幸而言中, Zi Gong Guan Zhi Yu]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 公元前495年，子貢看見邾、魯兩君行禮時一仰一俯，斷言兩人都將敗亡，而魯君在先。當年夏天定公果然去世。《左傳》常從儀容預言禍福，這裡卻加上孔子的一句話：說中了是不幸，只怕使子貢更愛多言。
  en: 'In 495 BCE Zigong reads doom in the way two rulers handle a ceremonial jade, and Duke Ding dies that summer. The Zuo Tradition often treats bearing as a sign of fate, but here it adds Confucius’s dry response: being right was unfortunate, and will only make his disciple talk more.'
anthology: 邾隱公來魯國朝見，子貢在旁觀禮。邾君把玉舉得太高，仰著臉；魯定公接得太低，垂著頭。子貢說：高而仰是驕傲，低而俯是衰頹，驕傲近於作亂，衰頹近於生病，兩位國君都不能長久，只怕我們的國君要先走。五月，定公果然去世。孔子並不誇他，只說：這回不幸被他說中，往後他的話就更多了。
corrections:
  - {segment: 011-292a.1, old: 袝, new: 祔, reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 011-271a.2
    last: 011-284a.3
    opening: 十有五年
    kind: annals
    vernacular: 魯定公十五年春季，周曆正月，邾子前來朝見。鼷鼠咬了準備用於郊祭的牛，牛死了，另行占卜選牛。二月辛丑日，楚王滅了胡國，把胡子豹帶回去。夏季五月辛亥日，舉行郊祭。壬申日，定公在高寢去世。鄭國的罕達率軍攻打宋國。齊侯、衛侯駐紮在渠蒢。邾子前來奔喪。秋季七月壬申日，姒氏去世。八月初一庚辰日，發生日食。九月，滕子前來參加葬禮。丁巳日，安葬我國國君定公，下雨，沒能下葬。戊午日，太陽偏西的時候，才得以下葬。辛巳日，安葬定姒。冬季，在漆地築城。
    english: In the fifteenth year, in spring, in the king’s first month, the Viscount of Zhu came on a court visit. Mice gnawed the bull for the suburban sacrifice; it died, and we divined for another. In the second month, on the day xinchou, the Viscount of Chu extinguished Hu and took Bao, Viscount of Hu, back with him. In summer, in the fifth month, on the day xinhai, we held the suburban sacrifice. On the day renshen the duke expired in the High Chamber. Han Da of Zheng led an army to attack Song. The Marquis of Qi and the Marquis of Wey encamped at Quchu. The Viscount of Zhu hurried here for the mourning. In autumn, in the seventh month, on the day renshen, Lady Si died. In the eighth month, on the day gengchen, the first of the month, there was an eclipse of the sun. In the ninth month the Viscount of Teng came to attend the burial. On the day dingsi we were to bury our ruler, Duke Ding; it rained, and we could not. On the day wuwu, as the sun declined, we completed the burial. On the day xinsi we buried Ding Si. In winter we walled Qi.
    variants:
      - lemma: 姒
        context: 姒氏
        kind: textual
        text: 弋
        witness: guliang
        note:
          zh: 《穀梁》經文作「弋氏」，下文「定姒」也作「定弋」，哀公母親的姓因此有兩種寫法。
          en: The Guliang’s Annals has 弋 here and at her burial, giving a different spelling of the clan name of Duke Ai’s mother.
      - lemma: 昃
        kind: textual
        text: 稷
        witness: guliang
        note:
          zh: 《穀梁》經文作「日下稷」，「稷」借作「昃」，同指太陽西斜。
          en: The Guliang’s Annals has 稷, “millet,” as a loan for 昃, the sun’s decline in the west.
      - lemma: 姒
        context: 姒冬
        kind: textual
        text: 弋
        witness: guliang
        note:
          zh: 《穀梁》經文作「定弋」，夫人的姓與《左傳》的「姒」不同。
          en: The Guliang’s Annals calls the lady Ding Yi, giving her a different clan name from Si.
  - first: 011-286a.2
    last: 011-287a.1
    opening: 十五年春
    vernacular: 十五年春季，邾隱公前來朝見。子貢在一旁觀禮。邾子把玉拿得很高，臉向上仰；定公接玉接得很低，臉向下俯。子貢說：「從禮來看，這兩位國君都有死亡的徵兆。禮是死生存亡的根本，人的左右、周旋、進退、俯仰，都從這裡取得準則；朝會、祭祀、喪事、軍事，都從這裡加以觀察。如今在正月互相朝見，卻都不合法度，他們心裡已經沒有禮了。朝會這樣的吉事不合禮，怎麼能長久？高而仰，是驕傲；低而俯，是衰頹。驕傲近於禍亂，衰頹近於疾病，我們國君是主人，恐怕要先去世吧！」
    english: In the fifteenth year, in spring, Duke Yin of Zhu came on a court visit, and Zigong watched. The Viscount of Zhu held the jade high, with his face turned up; the duke received it low, with his face turned down. Zigong said, “Judged by ritual, both rulers are marked for death or exile. Ritual is the very frame of life and death, survival and ruin. From it we take our moving left and right, our turning, advancing and retiring, bowing and looking up. By it we observe court visits, sacrifices, mourning and war. Now they meet in the first month, and both miss the measure. Their hearts are already lost. If a happy occasion lacks its proper form, how can they last? High and upturned is pride; low and downcast is decline. Pride is close to disorder, and decline to illness. Our ruler is the host. He will be the first to go!”
    readings:
      - {lemma: 夫, pinyin: fú}
  - first: 011-287a.2
    last: 011-294a.1
    opening: 吳之入楚
    vernacular: 吳國攻入楚國的時候，胡子把靠近胡國的楚國城邑的百姓全部擄走。楚國安定以後，胡子豹又不事奉楚國，說：「存亡自有天命，事奉楚國做甚麼？只不過多些花費罷了。」二月，楚國滅了胡國。夏季五月壬申日，定公去世。孔子說：「端木賜不幸說中了，這會使他成為多話的人。」鄭國的罕達在老丘打敗宋軍。齊侯、衛侯駐紮在蘧挐，是為了商量救援宋國。秋季七月壬申日，姒氏去世。《春秋》不稱她為夫人，是因為沒有向諸侯發訃告，而且沒有把神主附祭於祖姑。安葬定公時下雨，沒能辦完葬事，這是合於禮的。安葬定姒，不稱她為小君，是因為沒有按夫人的規格辦喪事。
    english: When Wu entered Chu, the Viscount of Hu had carried off all the people of the Chu towns near him. After Chu recovered, he still would not serve it, saying, “Survival and ruin are fated. Why serve Chu? It would only mean more expense.” In the second month Chu extinguished Hu. In summer, in the fifth month, on the day renshen, the duke expired. Confucius said, “Zigong has been unlucky enough to be right. This will make him talkative.” Han Da of Zheng defeated the Song army at Laoqiu. The Marquises of Qi and Wey encamped at Quru to plan the relief of Song. In autumn, in the seventh month, on the day renshen, Lady Si died. She is not called consort because no notice was sent to the states and her tablet was not placed in the temple. At Duke Ding’s burial it rained, and the work was not completed; this accorded with ritual. At Ding Si’s burial she is not called “our lady,” because the full funeral rites were not performed.
    readings:
      - {lemma: 中, pinyin: zhòng}
    variants:
      - lemma: 蘧挐
        kind: graphic
        text: 渠蒢
        note:
          zh: 傳文的「蘧挐」就是經文的「渠蒢」，是同一地名的不同記音。
          en: The Tradition’s Quru is the Annals’ Quchu, two ways of writing the sound of one place name.
  - first: 011-294a.2
    last: 011-294a.4
    opening: 冬城漆書
    vernacular: 冬季，在漆地築城，《春秋》記載這件事，是因為沒有按時祭告祖廟。
    english: In winter we walled Qi. It is recorded because it was not announced in the temple at the proper time.
