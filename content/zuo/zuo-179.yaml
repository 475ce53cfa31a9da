section: zuo-xiang
title: {zh: 魏絳戮揚干之僕, en: Wei Jiang Punishes the Ruler’s Brother}
subtitle: {zh: 襄公三年, en: 'Duke Xiang, year 3 (570 BCE)'}
aliases: [揚干亂行, 魏絳執法, 公跣而出, Wei Jiang Lu Yang Gan Zhi Pu]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 晉悼公的弟弟在諸侯盟會時擾亂軍列，司馬魏絳依法殺了他的車夫。年輕的國君大怒，要殺魏絳；讀了他的請罪書，卻光著腳跑出來認錯，還提拔了他。短短一段，同時寫出了執法不避權貴的臣子和勇於改過的君主。
  en: When the duke’s brother disrupts the ranks at a great assembly, the marshal Wei Jiang executes his driver. The young ruler orders his death, reads his letter, and runs out barefoot to apologize. The short episode portrays both an officer who spares no one and a ruler able to admit a fault.
anthology: 晉侯的弟弟駕車衝亂了隊列，魏絳殺了他的車夫。晉侯覺得丟盡臉面，下令一定要殺魏絳。話剛說完，魏絳自己來了，遞上一封信，就要拔劍自刎。信上說：軍隊不守紀律，是我最大的罪；事先沒教導好，以致動用刑罰，請把我交給法官。晉侯看完，鞋也來不及穿就跑出來說：是我沒有教好弟弟，請你不要加重我的過錯。
corrections:
  - {segment: 009-62a.1, old: 為侯奄, new: 為候奄, reason: 'Received reading 候, as in sbck-zuo.'}
paragraphs:
  - first: 009-60a.2
    last: 009-60a.44
    opening: 晉侯之弟
    vernacular: 晉侯的弟弟揚干在曲梁擾亂了軍隊的行列，魏絳殺了他的車夫。晉侯發怒，對羊舌赤說：「會合諸侯，是把它當作光榮的事。現在揚干受到懲罰，還有什麼比這更大的侮辱？一定要殺了魏絳，不要讓他跑了！」羊舌赤回答說：「魏絳沒有二心，事奉國君不躲避危難，有罪不逃避刑罰，他大概會自己來說明的，何必勞您下命令呢？」話剛說完，魏絳就到了，把一封信交給傳事的官員，就要拔劍自殺。士魴、張老攔住了他。晉侯讀他的信，信上說：「從前您缺少人手，讓臣擔任這個司馬。臣聽說『軍隊以服從為威武，執行軍務寧死不犯軍紀為恭敬』。您會合諸侯，臣怎敢不恭敬？您的軍隊不威武，辦事的人不恭敬，沒有比這更大的罪了。臣害怕犯這死罪，以致連累到揚干，罪責無可逃避。臣不能事先教導，以至於動用了斧鉞，臣的罪很重，怎敢不服罪而使您生氣？請讓我回去，到司寇那裡領死。」
    english: 'Yanggan, younger brother of the Marquis of Jin, threw the ranks into disorder at Quliang, and Wei Jiang executed his driver. The marquis said angrily to Yangshe Chi, “I assembled the lords for the glory of it. What disgrace could match Yanggan’s being punished? Wei Jiang must be killed. Do not let him get away!” He replied, “Jiang is single-minded. In serving his ruler he does not avoid danger, and if guilty he will not flee punishment. He will come to explain himself. Why trouble to give orders?” As he finished, Wei Jiang arrived, handed a letter to an attendant and made to fall on his sword. Shi Fang and Zhang Lao stopped him. The duke read the letter: “Some time ago, being short of men, you made me marshal. I have heard that ‘for troops, obedience is valor; in military service, to die rather than break the rules is reverence.’ When you assembled the lords, dared I not be reverent? If your army lacks valor and your officers reverence, no guilt is greater. Fearing that capital offense, I let the matter touch Yanggan, and I cannot escape my guilt. I failed to give proper instruction and so had to use the axe. My guilt is heavy. Dare I resist and anger you further? Let me go back to the minister of justice and die.”'
    readings:
      - {lemma: 行, pinyin: háng}
      - {lemma: 難, pinyin: nàn}
    variants:
      - lemma: 辟
        kind: loan
        text: 避
        note:
          zh: 「不辟難」的「辟」就是後來的「避」，是說魏絳不躲避危難。
          en: '辟 writes the later 避, “avoid”: Wei Jiang does not shrink from danger.'
  - first: 009-60a.45
    last: 009-62a.1
    opening: 公跣而出
    vernacular: 晉侯光著腳跑出來，說：「寡人的話，是出於對親人的愛；您的懲罰，是依照軍法。寡人有弟弟，卻不能教導，使他觸犯了軍令，這是寡人的過錯。請您不要加重寡人的過錯，謹以此相求。」晉侯認為魏絳能夠用刑罰來治理百姓，從盟會回國後，在祖廟設宴款待他，讓他輔佐新軍。張老任中軍司馬，士富任候奄。
    english: The duke came out barefoot and said, “I spoke from love of my kin; you punished according to military rule. I have a younger brother and failed to teach him, so that he broke a solemn order. The fault is mine. Do not double my fault, I beg of you.” The marquis concluded that Wei Jiang knew how to use punishments for the people’s good. On returning from the expedition he gave him a ceremonial meal and made him second in the new army. Zhang Lao became marshal of the central army, and Shi Fu chief of scouts.
    readings:
      - {lemma: 食, pinyin: sì}
  - first: 009-62a.2
    last: 009-64a.1
    opening: 楚司馬公
    vernacular: 楚國的司馬公子何忌侵襲陳國，是因為陳國背叛了楚國。許靈公事奉楚國，沒有到雞澤參加盟會。冬天，晉國的知武子率領軍隊攻打許國。
    english: Prince Heji, marshal of Chu, invaded Chen because it had revolted. Duke Ling of Xu served Chu and did not attend the meeting at Jize. In winter Zhi Wuzi of Jin led an army and attacked Xu.
    readings:
      - {lemma: 知, pinyin: zhì, reason: {zh: 姓氏, en: A surname}}
