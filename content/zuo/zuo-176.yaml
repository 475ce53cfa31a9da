section: zuo-xiang
title: {zh: 諸侯圍宋彭城, en: The Lords Besiege Pengcheng}
subtitle: {zh: 襄公元年, en: 'Duke Xiang, year 1 (572 BCE)'}
aliases: [宋志, 繼好結信, Zhu Hou Wei Song Peng Cheng]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 魯襄公即位時還是個幼童。晉悼公率諸侯攻下彭城，替宋國除去楚國安插的叛臣，是他復霸的第一步。彭城當時已不在宋國手中，《春秋》仍寫作「宋彭城」，傳文解釋這是不承認叛臣。篇末說明新君即位時各國朝聘的用意。
  en: Duke Xiang succeeds as a small child. Jin leads the states in retaking Pengcheng from the exiles whom Chu planted there, a first step back to leadership. The commentary explains why the Annals still calls the city Song’s, and closes by stating the purpose of visits to a new ruler.
anthology: 楚國把宋國的五個叛臣安置在彭城，像一根釘子釘在南北往來的大道上。晉國召集九國的軍隊圍城，彭城投降，五個人被押回晉國看管。齊國沒有出兵，受到責問，只得送太子去做人質。史官記這件事時，特意在彭城前面加上一個「宋」字：城雖被人佔了，卻不能算是叛臣的地方。
corrections:
  - {segment: 009-10a.6, old: 討魯石, new: 討魚石, reason: 'Received reading 魚, as in sbck-zuo and siku-zuo.'}
paragraphs:
  - first: 009-2a.2
    last: 009-8a.4
    opening: 元年春王
    kind: annals
    vernacular: 元年春天，周曆正月，襄公即位。仲孫蔑會合晉國的欒黶、宋國的華元、衛國的甯殖、曹國人、莒國人、邾國人、滕國人、薛國人，包圍宋國的彭城。夏天，晉國的韓厥率領軍隊攻打鄭國，仲孫蔑會合齊國的崔杼、曹國人、邾國人、杞國人駐紮在鄫地。秋天，楚國的公子壬夫率領軍隊侵襲宋國。九月辛酉日，周天王去世。邾子來朝見。冬天，衛侯派公孫剽來聘問。晉侯派荀罃來聘問。
    english: In the first year, in spring, in the king’s first month, the duke acceded. Zhongsun Mie joined Luan Yan of Jin, Hua Yuan of Song, Ning Zhi of Wey and men of Cao, Ju, Zhu, Teng and Xue in besieging Pengcheng of Song. In summer Han Jue of Jin led an army and attacked Zheng, and Zhongsun Mie joined Cui Zhu of Qi and men of Cao, Zhu and Qǐ in encamping at Zeng. In autumn Prince Renfu of Chu led an army and invaded Song. In the ninth month, on the day xinyou, the Heavenly King passed away. The Viscount of Zhu paid a court visit. In winter the Marquis of Wey sent Gongsun Piao on a friendly mission, and the Marquis of Jin sent Xun Ying on a friendly mission.
    variants:
      - lemma: 厥
        kind: textual
        text: 屈
        witness: gongyang
        note:
          zh: 《公羊》經文作「韓屈」，「屈」「厥」古音相近，就是韓獻子。
          en: The Gongyang’s Annals has Han Qu. The two names were close in ancient sound, and both mean Han Xianzi.
  - first: 009-10a.2
    last: 009-13a.1
    opening: 元年春己
    vernacular: 元年春天，己亥日，諸侯包圍宋國的彭城。彭城已經不是宋國的地方，這是追溯從前的歸屬來記載的。這次是為宋國討伐魚石，所以稱「宋」，而且不承認叛臣，這叫做體現了宋國的意願。彭城向晉國投降，晉國人把在彭城的五個宋國大夫帶回去，安置在瓠丘。齊國人沒有到彭城會師，晉國人因此問罪。二月，齊國的太子光到晉國做人質。
    english: In the spring of the first year, on the day jihai, they besieged “Pengcheng of Song.” It was no longer Song’s territory; the record looks back to when it was. They were punishing Yu Shi on Song’s behalf, so it says “of Song,” which also refuses recognition to the rebels. This is called expressing Song’s wishes. Pengcheng surrendered to Jin, which took home the five Song grandees who were there and placed them at Huqiu. Qi had not joined the siege, and Jin called it to account. In the second month Guang, heir of Qi, became a hostage in Jin.
    readings:
      - {lemma: 為, context: 為宋, pinyin: wèi}
      - {lemma: 降, pinyin: xiáng}
    variants:
      - lemma: 大
        context: 大子
        kind: textual
        text: 太
        witness: siku-zuo
        note:
          zh: 四庫本作「太子」，是後來通行的寫法；《左傳》舊本作「大子」。
          en: The Siku edition has the later standard spelling of “heir”; older texts of the Zuo write 大子.
  - first: 009-13a.2
    last: 009-17a.1
    opening: 夏五月晉
    vernacular: 夏五月，晉國的韓厥、荀偃率領諸侯的軍隊攻打鄭國，攻入外城，在洧水邊打敗了鄭國的步兵。這時東方諸侯的軍隊駐紮在鄫地，等候晉軍。晉軍從鄭國帶著鄫地的軍隊侵襲楚國的焦地、夷地以及陳國。晉侯、衛侯駐紮在戚地，作為後援。秋天，楚國的子辛救援鄭國，侵襲宋國的呂地、留地。鄭國的子然侵襲宋國，奪取犬丘。九月，邾子來朝見，這是合禮的。冬天，衛國的子叔、晉國的知武子來聘問，這是合禮的。凡是諸侯即位，小國前來朝見，大國派人聘問，用來延續友好、締結信任、商量國事、彌補過失，這是禮中的大事。
    english: In summer, in the fifth month, Han Jue and Xun Yan of Jin led the armies of the lords to attack Zheng, entered its outer wall and defeated its infantry on the Wei River. Meanwhile the armies of the eastern lords camped at Zeng to wait for them. From Zheng the Jin army took those troops and invaded Jiao and Yi in Chu, and also Chen. The marquises of Jin and Wey camped at Qi in support. In autumn Zixin of Chu came to rescue Zheng and invaded Lü and Liu in Song. Ziran of Zheng invaded Song and took Quanqiu. In the ninth month the Viscount of Zhu paid a court visit; this accorded with ritual. In winter Zishu of Wey and Zhi Wuzi of Jin came on friendly missions; this accorded with ritual. Whenever a lord accedes, small states pay court visits and great states send missions, to continue friendship, confirm good faith, plan affairs and repair omissions. This is among the most important of rites.
    readings:
      - {lemma: 知, pinyin: zhì, reason: {zh: 姓氏, en: A surname}}
