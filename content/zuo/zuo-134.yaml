section: zuo-xuan
title: {zh: 楚滅若敖氏, en: Chu Destroys the Ruo’ao Lineage}
subtitle: {zh: 宣公四年, en: 'Duke Xuan, year 4 (605 BCE)'}
aliases: [狼子野心, 若敖鬼餒, 鬭穀於菟, Chu Mie Ruo Ao Shi]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 令尹子文從嬰兒越椒的相貌和聲音，預言他會毀掉若敖氏。多年後越椒果然起兵，楚莊王在陣前穩住軍心，滅了這個大族。傳文又回敘子文被棄、母虎哺乳的身世，並以其孫克黃不逃君命作結，「狼子野心」即出於此。
  en: Ziwen predicts from an infant’s looks and cry that he will ruin their house, and years later the child rebels against King Zhuang. After the battle, the narrative goes back to Ziwen’s own infancy, when a tigress nursed him, and forward to the grandson whose loyalty keeps his line alive.
anthology: 越椒剛出生，伯父子文就說：「這孩子樣子像熊虎，聲音像豺狼。狼崽子的心是野的，留著他，若敖氏必定滅亡。」越椒長大做了令尹，果然起兵攻打楚莊王，兩箭都險些射中，嚇得王軍後退。莊王派人傳話：「這種箭他只偷到兩支，已經用完了。」隨即擊鼓進軍，滅了若敖氏，只赦免了回國請罪的子文之孫。
corrections:
  - {segment: 007-83a.18, old: 曰穀, new: 曰鬭穀, reason: 鬭 is omitted; restored from sbck-zuo and siku-zuo.}
  - {segment: 007-84a.10, old: 君、, new: 君，, reason: Enumeration comma used after a topic.}
paragraphs:
  - first: 007-81a.2
    last: 007-82a.16
    opening: 初楚司馬
    vernacular: 當初，楚國的司馬子良生了子越椒。子文說：「一定要殺掉他！這個孩子，有熊虎的樣子，豺狼的聲音；不殺他，必定會使若敖氏滅亡。諺語說：『狼崽子有野性的心。』這孩子就是一條狼，難道可以養著嗎？」子良不肯。子文把這當作很大的憂患。到他臨死的時候，召集族人，說：「越椒一旦執政，你們就趕快走，不要遭到禍難。」又哭著說：「鬼如果還要求吃的，若敖氏的鬼不是要挨餓了嗎！」等到令尹子文去世，鬭般做令尹，子越做司馬。蒍賈做工正，誣陷子揚而殺了他，子越做了令尹，他自己做了司馬。子越又厭惡蒍賈，就率領若敖氏的族人，把伯嬴囚禁在轑陽並殺了他，隨後駐紮在烝野，準備攻打楚王。楚王拿三位先王的子孫給他做人質，他不接受。楚王便在漳水邊集結軍隊。
    english: Earlier, Ziliang, marshal of Chu, had a son, Ziyue Jiao. Ziwen said, “You must kill him! This child has the look of a bear or tiger and the voice of a jackal or wolf. If he is not killed, he is sure to destroy the Ruo’ao lineage. The proverb says, ‘A wolf cub has a wild heart.’ This is a wolf. How can we rear it?” Ziliang refused, and Ziwen was deeply troubled. When he was dying, he gathered his kinsmen and said, “If Jiao takes charge of the government, leave at once, before disaster reaches you.” Weeping, he added, “If ghosts still seek food, will not the ghosts of the Ruo’ao go hungry!” After Chief Minister Ziwen died, Dou Ban became chief minister and Ziyue marshal. Wei Jia, the director of works, slandered Dou Ban, or Ziyang, and had him killed. Ziyue became chief minister, and Wei Jia himself marshal. Ziyue came to hate him in turn. With the men of the Ruo’ao he imprisoned Wei Jia, or Boying, at Liaoyang and killed him, then took up a position at Zhengye, intending to attack the king. The king offered descendants of three former kings as hostages, but he would not accept them. The king mustered his army on the bank of the Zhang.
    readings:
      - {lemma: 轑, pinyin: liáo, reason: {zh: 地名, en: A place name}}
    famousLines:
      - {lemma: 狼子野心, english: A wolf cub has a wild heart.}
  - first: 007-82a.17
    last: 007-83a.9
    opening: 秋七月戊
    vernacular: 秋天七月戊戌日，楚王和若敖氏在皋滸交戰。伯棼用箭射楚王，箭飛過車轅，穿過鼓架，釘在銅鉦上。又射一箭，飛過車轅，穿透了車蓋的頂軸。士兵害怕，往後退。楚王派人巡行軍中說：「我們的先君文王攻克息國，得到三支利箭，伯棼偷走了其中兩支，到這裡已經用完了。」於是擊鼓進軍，滅了若敖氏。當初，若敖從䢵國娶妻，生了鬭伯比。若敖去世，伯比跟隨母親寄養在䢵國，和䢵子的女兒私通，生了子文。䢵夫人派人把孩子扔在雲夢澤裡。
    english: 'In autumn, in the seventh month, on the day wuxu, the Viscount of Chu fought the Ruo’ao at Gaohu. Ziyue, or Bofen, shot at the king. The arrow skimmed the chariot pole, passed through the drum stand and struck the gong. He shot again; the arrow skimmed the pole and pierced the hub of the canopy. The troops fell back in fear. The king sent word around the army: “When our former ruler King Wen conquered Xi, he obtained three arrows. Bofen stole two of them, and now he has used them up.” He beat the drum, advanced, and destroyed the Ruo’ao lineage. Earlier, Ruo’ao had taken a wife from Yun, who bore Dou Bobi. When Ruo’ao died, the boy went with his mother and was raised in Yun. There he had an affair with the daughter of the Viscount of Yun, and she bore Ziwen. The lady of Yun had the child abandoned in the Meng marshes.'
    readings:
      - {lemma: 著, pinyin: zhuó}
      - {lemma: 夢, pinyin: méng, reason: {zh: 地名, en: A place name}}
    variants:
      - lemma: 䢵
        context: 䢵生
        kind: textual
        text: 鄖
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「鄖」，是這個國名後來通行的寫法。
          en: The Shiwen records 鄖 in another copy, the spelling of this state that later became usual.
  - first: 007-83a.10
    last: 007-85a.1
    opening: 虎乳之䢵
    vernacular: 有老虎給他餵奶。䢵子打獵，看見這情景，害怕地回去了。夫人把實情告訴他，他就派人收養了孩子。楚國人把餵奶叫作「穀」，把老虎叫作「於菟」，所以給他取名叫鬭穀於菟。䢵子把女兒嫁給了伯比。這個孩子就是令尹子文。他的孫子箴尹克黃出使齊國，回來走到宋國，聽說國內叛亂。他的隨從說：「不能回國了。」箴尹說：「背棄國君的命令，還有誰肯接納我？國君就是天，天難道可以逃避嗎？」於是回國，覆命之後，自己到司敗那裡請求囚禁。楚王想到子文治理楚國的功勞，說：「子文如果沒有後代，拿什麼來勸人行善？」就讓他恢復原來的官職，給他改名叫「生」。
    english: A tigress suckled him. The Viscount of Yun saw this while hunting and went home in fear. His wife told him the truth, and he had the child taken in. The people of Chu call suckling “gou” and a tiger “wutu,” so he was named Dou Gouwutu. The viscount gave his daughter to Bobi in marriage. The child became Chief Minister Ziwen. His grandson Kehuang, the officer of admonition, was on a mission to Qi and had reached Song on his way back when he heard of the revolt. His men said, “You cannot go back.” He said, “If I abandon my ruler’s command, who would receive me? The ruler is Heaven. Can one flee from Heaven?” He returned, reported on his mission, and gave himself up to the minister of justice. Remembering how Ziwen had governed Chu, the king said, “If Ziwen has no posterity, how shall I encourage goodness?” He restored him to his post and changed his name to Sheng, “Alive.”
    readings:
      - {lemma: 穀, context: 穀謂, pinyin: gòu, reason: {zh: 楚語稱哺乳為「穀」，舊讀奴口反，今讀 gòu。, en: 'A Chu word for suckling, conventionally read gòu.'}}
      - {lemma: 穀, context: 穀於, pinyin: gòu, reason: {zh: 楚語稱哺乳為「穀」，舊讀奴口反，今讀 gòu。, en: 'A Chu word for suckling, conventionally read gòu.'}}
      - {lemma: 妻, pinyin: qì}
    variants:
      - lemma: 謂
        context: 謂乳
        kind: textual
        text: 為
        witness: siku-zuo
        note:
          zh: 四庫本作「為」，與「謂」音近通用；下句「謂虎」仍作「謂」。
          en: The Siku edition has 為, a near homophone used for 謂, “to call”; the next clause keeps 謂.
  - first: 007-85a.2
    last: 007-86a.1
    opening: 冬楚子伐
    vernacular: 冬天，楚王攻打鄭國，是因為鄭國還沒有順服。
    english: In winter, the Viscount of Chu attacked Zheng because it had not yet submitted.
