section: zuo-ai
title: {zh: 哀公誄孔子, en: Duke Ai Mourns Confucius}
subtitle: {zh: 哀公十六年, en: 'Duke Ai, year 16 (479 BCE)'}
aliases: [孔丘卒, 旻天不弔, Ai Gong Lei Kong Zi]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 公元前四七九年孔子去世，《左傳》所附的經文到此為止。魯哀公致辭哀悼，這是現存最早的誄文之一；子貢卻批評他活著不能任用，死了才來哀悼，又錯用了天子的自稱。前後穿插衛莊公得到周王承認、逐走孔悝的事。
  en: Confucius died in 479 BCE, and the Annals attached to the Zuo Tradition end with that entry. Duke Ai’s lament is among the earliest surviving eulogies, but Zigong finds it both too late and presumptuous. Around it, Wey’s new ruler wins royal recognition and expels the man who enthroned him.
anthology: 孔子去世了，魯哀公為他致悼詞：「上天不肯憐憫，不願暫且留下這位老人，讓他保護我一人在位，剩下我孤零零地傷痛。唉，尼父啊，我再沒有可以效法的人了！」話說得很動情，子貢聽了卻不以為然：老師活著的時候你不用他，死了才來哀悼，這不合禮；你只是諸侯，卻像天子那樣自稱「一人」，這不合名分。兩樣都錯了。
paragraphs:
  - first: 012-287a.2
    last: 012-289a.3
    opening: 十有六年
    kind: annals
    vernacular: 十六年春天，周曆正月己卯日，衛國的世子蒯聵從戚地進入衛國都城，衛侯輒逃奔到魯國來。二月，衛國的子還成出逃到宋國。夏天四月己丑日，孔丘去世。
    english: In the sixteenth year, in spring, in the king’s first month, on the day jimao, Kuaikui, the heir of Wey, entered Wey from Qi, and Zhe, the Marquis of Wey, fled to us. In the second month, Zixuan Cheng of Wey fled to Song. In summer, in the fourth month, on the day jichou, Kong Qiu died.
    readings:
      - {lemma: 還, pinyin: xuán, reason: {zh: 人名, en: A personal name}}
  - first: 012-291a.2
    last: 012-292a.1
    opening: 十六年春
    vernacular: 十六年春天，衛國的瞞成和褚師比出逃到宋國。
    english: In the sixteenth year, in spring, Man Cheng and Chushi Bi fled to Song.
    readings:
      - {lemma: 褚, pinyin: zhǔ, reason: {zh: 姓氏, en: A surname}}
  - first: 012-292a.2
    last: 012-293a.1
    opening: 衛侯使鄢
    vernacular: 衛侯派鄢武子向周王室報告說：「蒯聵得罪了父君和母后，逃亡到晉國。晉國看在王室的份上，不拋棄同姓兄弟，把我安置在黃河邊上。上天開導了人心，使我得以繼位守護封土，特派下臣肸冒昧地稟告執事。」周王派單平公回答說：「肸帶著好消息來告訴我，你回去對叔父說：我讚許你繼承先世，恢復你的祿位。要恭敬啊！這樣才能保有上天的福佑。不恭敬就得不到福佑，到時後悔哪裡來得及？」
    english: 'The Marquis of Wey sent Yan Wuzi to report to Zhou: “Kuaikui offended his lord father and lady mother and fled to Jin. For the sake of the royal house, Jin did not abandon a kinsman and settled him on the Yellow River. Heaven has moved men’s hearts, and he has succeeded to the keeping of his domain. He sends his humble servant Xi to venture to inform your officers.” The king had Duke Ping of Shan reply: “Xi has brought good news to me, the One Man. Go and tell my uncle: I approve your succession and restore your stipend and rank. Be reverent! So you will keep Heaven’s blessing. Without reverence there is no blessing, and what good will regret do then?”'
  - first: 012-293a.2
    last: 012-295a.1
    opening: 夏四月己
    vernacular: 夏天四月己丑日，孔丘去世。哀公為他致悼詞說：「上天不肯憐憫，不願暫且留下這一位老人，讓他保護我一人安居君位，使我孤零零地憂傷成病。唉，悲哀啊，尼父！我沒有可以用來約束自己的榜樣了。」子貢說：「國君恐怕不能在魯國善終吧！老師說過：『喪失了禮就昏亂，喪失了名分就有過錯。』喪失心志就是昏亂，喪失身分就是過錯。活著不能任用，死了卻來哀悼，這不合禮；自稱『一人』，這不合名分。國君兩樣都喪失了。」
    english: 'In summer, in the fourth month, on the day jichou, Kong Qiu died. The duke eulogized him: “High Heaven has no pity. It would not spare this one old man to shield me, the One Man, on my throne. All alone, I am sick with grief. Alas, Father Ni! I have no one to measure myself by.” Zigong said: “Our ruler will probably not end his days in Lu! The Master said, ‘When ritual is lost there is confusion; when names are lost there is error.’ To lose one’s purpose is confusion, and to lose one’s place is error. To be unable to employ a man while he lives and then eulogize him when he dies is contrary to ritual. To call himself the One Man is not his proper name. Our ruler has failed in both.”'
    readings:
      - {lemma: 屏, pinyin: bǐng}
    variants:
      - lemma: 嗚
        kind: textual
        text: 烏
        witness: qijing-kaowen
        note:
          zh: 《考文》所記足利本作「烏呼」，是「嗚呼」較古的寫法。
          en: The Ashikaga copy in the Kaowen has 烏呼, the older spelling of this cry of grief.
  - first: 012-295a.2
    last: 012-296a.1
    opening: 六月衛侯
    vernacular: 六月，衛侯在平陽請孔悝喝酒，重重地酬謝他。大夫們都有禮物贈送。等他喝醉了就送他走，半夜裡把他打發出去。孔悝用車載著母親孔姬從平陽出發，到了西門，派副車回西圃去取盛放神主的石匣。子伯季子起初是孔氏的家臣，新近被提升為衛侯的臣子，請求去追趕孔悝，路上遇見運石匣的人，就殺了他，坐上他的車。許公為回去接應石匣，遇見了子伯季子，說：「和不仁的人爭高下，沒有不勝的。」一定要讓對方先射；子伯季子射了三箭，都離許公為很遠。許公為射他，一箭就射死了。有人駕著他的車跟上來，在袋子裡找到了石匣。孔悝出逃到宋國。
    english: In the sixth month, the Marquis of Wey entertained Kong Kui with wine at Pingyang and rewarded him richly. All the grandees made him presents. When he was drunk they saw him off, sending him away at midnight. He took his mother in his carriage from Pingyang and set out, and at the west gate sent his second carriage back to the western garden for the stone case of the ancestral tablets. Zibo Jizi, once a retainer of the Kongs and newly promoted to the duke’s service, asked to pursue him. He met the man carrying the case, killed him and took his carriage. Xu Gongwei, going back for the case, met him and said, “In a contest with a man who lacks benevolence, one cannot fail to win.” He insisted that Zibo shoot first. Zibo shot three arrows, all far wide of Xu. Xu shot and killed him. Someone followed with his carriage and found the case in a sack. Kong Kui fled to Song.
    readings:
      - {lemma: 飲, pinyin: yìn}
      - {lemma: 遠, pinyin: yuàn}
      - {lemma: 從, pinyin: zòng}
