section: shijing-zhou-song
title: {zh: 烈文, en: Brilliant and Accomplished Lords}
aliases: [無競維人, 前王不忘, Lie Wen]
translationSource: corpus/shijing/shijing274.txt
introduction:
  zh: 周王在祭祀時對助祭諸侯所說的話。《毛詩序》的傳統說法認為用於成王即政之時。先感謝，再告誡他們不要在封國內貪婪奢侈，又勉勵他們用人修德；最後以一聲「前王不忘」收住，把君臣都置於先王的注視之下。
  en: The king addresses the lords who have helped at his sacrifice; the Mao preface traditionally dates it to King Cheng’s taking power. Thanks lead to a warning against greed and then to encouragement. A final sigh for the former kings places speaker and hearers under the same gaze.
anthology: 祭禮結束，年輕的王轉向各位諸侯，說：今天的福，是你們幫我求來的，願子孫永遠保住。回到自己的封國，不要聚斂，不要奢侈，我自會敬重你們，讓你們的後代繼續興旺。國家最強的是人才，最光彩的是德行。說到這裡，他望著神位嘆道：先王的榜樣，不能忘啊。
corrections:
  - {segment: 026-15a.2, old: 公。, new: 公，, reason: Verse punctuation.}
  - {segment: 026-15a.10, old: 人？, new: 人，, reason: Verse punctuation.}
translationCorrections:
  - {line: 10, old: accomplished princess, new: accomplished princes, reason: Transcription error.}
paragraphs:
  - first: 026-15a.2
    last: 026-16a.1
    opening: 烈文辟公
    lines:
      - {last: 026-15a.3, translation: 10-11}
      - {last: 026-15a.5, translation: 12-13}
      - {last: 026-15a.7, translation: 14-15}
      - {last: 026-15a.9, translation: 16-17}
      - {last: 026-15a.11, translation: 18-19}
      - {last: 026-15a.13, translation: 20-21}
      - {last: 026-16a.1, translation: '22'}
    vernacular: 有功業、有文德的諸侯們，是你們帶來這樣的福祉。給我的恩惠沒有止境，子孫要永遠保住它。不要在你們的封國裡貪財奢侈，王就會尊崇你們。想到你們這些大功，會讓你們的子孫繼承而且光大。最強的莫過於得到賢人，四方都會以他為法。最顯耀的莫過於德行，各國諸侯都會效法他。啊，先王是不可忘記的！
    readings:
      - {lemma: 不, context: 不顯, pinyin: pī, reason: {zh: 通「丕」, en: 'For 丕: greatly'}}
    variants:
      - lemma: 訓
        kind: textual
        text: 順
        witness: zuo-335
        note:
          zh: 《左傳》引作「四方其順之」，是四方歸順；今本的「訓」是以他為法。
          en: 'The Zuo Tradition quotes 順: the four quarters obey him. The received 訓 has them take him as a model.'
      - lemma: 維
        context: 維德
        kind: textual
        text: 惟
        witness: liji-032
        note:
          zh: 《禮記·中庸》引作「不顯惟德」，並把「不顯」理解為不顯露，用來說明君子篤恭而天下平。
          en: The Doctrine of the Mean quotes it with 惟, and takes the phrase as virtue that makes no display.
