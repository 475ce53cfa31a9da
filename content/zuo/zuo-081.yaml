section: zuo-xi
title: {zh: 管仲辭上卿之禮, en: Guan Zhong Declines the Honors of a Senior Minister}
subtitle: {zh: 僖公十二年, en: 'Duke Xi, year 12 (648 BCE)'}
aliases: [讓不忘其上, Guan Zhong Ci Shang Qing Zhi Li]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 管仲是齊國實際的執政，周王要用上卿之禮款待他，他卻說齊國還有天子任命的國、高二卿，自己只受下卿之禮。周王的答辭古奧，是冊命文體的口吻。同年黃國自恃離楚國九百里遠，不肯納貢，結果被滅，齊國並未相救。
  en: Guan Zhong runs Qi, yet when the king offers him a senior minister’s banquet he defers to two hereditary ministers of royal appointment and accepts a junior’s. The king answers in the archaic style of a formal charge. Meanwhile Huang, trusting in distance and in Qi, defies Chu and is destroyed.
anthology: 管仲到周朝調停戎人的事，周王要用上卿的禮節宴請他。管仲辭謝說：我只是個地位低微的辦事官，齊國還有國氏、高氏兩位天子任命的上卿；今天這樣待我，將來他們來朝見，又該用什麼禮節呢？周王再三誇獎，叫他不要推辭，他到底只接受了下卿的禮節。君子說，管家世代有人祭祀，真是應該的。
corrections:
  - {segment: 005-193a.4, old: 臣、, new: 臣，, reason: Enumeration comma used after a topic.}
  - {segment: 005-193a.19, old: 仲卒受, new: 仲受, reason: 卒 is intruded; absent from sbck-zuo and siku-zuo.}
paragraphs:
  - first: 005-184a.2
    last: 005-187a.3
    opening: 十有二年
    kind: annals
    vernacular: 十二年春季，周曆三月庚午日，發生日食。夏季，楚國人滅了黃國。秋季七月。冬季十二月丁丑日，陳侯杵臼去世。
    english: In the twelfth year, in spring, in the king’s third month, on the day gengwu, there was an eclipse of the sun. In summer, the men of Chu extinguished Huang. Autumn, the seventh month. In winter, in the twelfth month, on the day dingchou, Chujiu, Marquis of Chen, died.
    variants:
      - lemma: 杵
        kind: textual
        text: 處
        witness: gongyang
        note:
          zh: 《公羊》把陳宣公的名字寫作「處臼」，「處」「杵」音近。
          en: The Gongyang writes the Marquis of Chen’s name with 處, close in sound to 杵.
  - first: 005-189a.2
    last: 005-192a.1
    opening: 十二年春
    vernacular: 十二年春季，諸侯為衛國的楚丘修築外城，是怕狄人來犯。黃國人依仗諸侯與齊國和睦，不向楚國進貢，說：「從郢都到我國有九百里，怎能危害我們？」夏季，楚國滅了黃國。周王因為戎人作亂的緣故，討伐王子帶。秋季，王子帶逃到齊國。
    english: In the twelfth year, in spring, the lords built an outer wall for Chuqiu in Wey, fearing trouble from the Di. Relying on the lords’ good relations with Qi, the men of Huang did not pay their dues to Chu, saying, “It is nine hundred li from Ying to us. How can they harm us?” In summer, Chu extinguished Huang. Because of the trouble with the Rong, the king moved to punish Prince Dai. In autumn, Prince Dai fled to Qi.
    readings:
      - {lemma: 難, context: 難也, pinyin: nàn}
      - {lemma: 難, context: 難故, pinyin: nàn}
  - first: 005-192a.2
    last: 005-195a.1
    opening: 冬齊侯使
    vernacular: 冬季，齊侯派管夷吾使戎人和周王講和，派隰朋使戎人和晉國講和。周王用上卿的禮節宴請管仲。管仲辭謝說：「臣是個低賤的官員。齊國有天子任命的兩位守臣國氏、高氏在，如果他們按春秋的時節來接受王命，又用什麼禮節對待他們呢？陪臣冒昧辭謝。」周王說：「舅氏！我讚賞你的功勳！領受你的美德，可說是深厚難忘。去履行你的職責吧，不要違背我的命令！」管仲接受了下卿的禮節就回國了。君子說：「管氏世代享有祭祀，是應該的啊！他謙讓而不忘地位在他之上的人。《詩》說：『和樂平易的君子，是神所保佑的。』」
    english: 'In winter, the Marquis of Qi sent Guan Yiwu to make peace between the Rong and the king, and Xi Peng to make peace between the Rong and Jin. The king offered Guan Zhong a banquet with the rites for a senior minister. He declined: “I am a lowly official. There are the Son of Heaven’s two wardens, Guo and Gao. If they come in spring or autumn to receive the king’s commands, with what rites will you treat them? As a subject’s subject, I venture to decline.” The king said, “Uncle! I commend your merit and acknowledge your fine virtue, deep and not to be forgotten. Go and fulfill your office. Do not oppose my command!” Guan Zhong accepted the rites for a junior minister and went home. The gentleman says, “How fitting that the Guan family should have sacrifices for generations! In yielding he did not forget his superiors. The Songs say, ‘The gracious, easy gentleman is one whom the spirits reward.’”'
    readings:
      - {lemma: 應, pinyin: yīng}
      - {lemma: 勞, pinyin: lào}
    variants:
      - lemma: 悌
        kind: textual
        text: 弟
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「弟」，與今本《詩經》「豈弟君子」的寫法一致。
          en: Another copy has 弟, as the received Songs write this word for “gracious.”
