section: shijing-zhou-song
title: {zh: 時邁, en: The Royal Progress}
aliases: [載戢干戈, 懷柔百神, Shi Mai]
translationSource: corpus/shijing/shijing278.txt
introduction:
  zh: 周王克商後巡視各國，祭祀山川的樂歌。《毛詩序》的傳統說法認為用於巡守時告祭上天；《左傳》說是武王克商後所作。前半寫威震天下、安撫百神，後半宣布收起兵器、追求美德，楚莊王曾引它說明「止戈為武」。
  en: The new king tours the states and sacrifices to rivers and mountains, as the Mao preface traditionally explains; the Zuo Tradition dates it to King Wu’s conquest. After a show of force he puts the weapons away. King Zhuang of Chu quoted it to argue that true prowess stops war.
anthology: 打下天下以後，武王按時到各國巡視，心裡問：上天肯把我當作兒子嗎？他稍一顯示威力，沒有誰不震動；他祭祀黃河和高山，眾神也都安寧。看來天意確實在周。於是他排定諸侯的位次，下令把盾和戈收進庫房，把弓箭裝進袋子，說：從今以後，我要尋求的是美德。
paragraphs:
  - first: 026-31a.2
    last: 026-32a.1
    opening: 時邁其邦
    lines:
      - {last: 026-31a.4, translation: 13-15}
      - {last: 026-31a.6, translation: 16-17}
      - {last: 026-31a.9, translation: 18-20}
      - {last: 026-31a.11, translation: 21-22}
      - {last: 026-31a.13, translation: 23-24}
      - {last: 026-32a.1, translation: 25-27}
    vernacular: 按時巡行各個邦國，蒼天把我當作兒子，實在保佑周朝，使它依次承位。稍稍顯示威力，沒有誰不震動畏懼。安撫眾神，以及黃河和高山，王確實是天下的君主。光明顯赫的周朝，依次安排在位的諸侯。於是收起盾和戈，於是把弓箭裝進袋裡。我尋求美好的德行，施行於這華夏各地，王確實能保住天命。
    variants:
      - lemma: 右
        kind: textual
        text: 佐
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「佐」，與「右」（佑）同是幫助的意思。
          en: The Kaowen’s old copy has 佐, which like 右 here means “to assist.”
      - lemma: 震之
        kind: textual
        text: 振之
        witness: shi-kao
        note:
          zh: 《韓詩》作「薄言振之」，解「振」為奮起；毛詩的「震」是使人震動。
          en: The Han text has 振, “to rouse himself.” Mao’s 震 is to make others tremble.
