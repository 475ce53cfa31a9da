section: shijing-zhou-song
title: {zh: 執競, en: Mighty King Wu}
aliases: [降福穰穰, 鐘鼓喤喤, Zhi Jing]
translationSource: corpus/shijing/shijing279.txt
introduction:
  zh: 頌揚武王的功業，並寫祭祀時鐘鼓齊鳴、神靈降福。《毛詩序》的傳統說法認為是祭武王；朱熹把「成康」看作成王、康王，認為是合祭三王，白話從之。與多數《周頌》不同，此篇押韻，又連用疊字，聲調格外響亮。
  en: The hymn praises King Wu, and the Mao preface traditionally assigns it to his sacrifice; Zhu Xi and Legge find Kings Cheng and Kang here too. Unlike most Zhou Hymns it rhymes, and its doubled words imitate the bells, drums and pipes.
anthology: 武王自強不息，他的功業沒有人比得上；接著是成王和康王，上帝也讚許他們，從那時起周就擁有了四方。今天祭祀三位先王，鐘鼓洪亮，磬管清脆。在樂聲裡，福氣好像一陣陣落下來，又多又大。行禮的人始終端端正正，等到神靈吃飽喝足，又把福祿回報給他們。
corrections:
  - {segment: 026-35a.2, old: 王。, new: 王，, reason: Verse punctuation.}
translationCorrections:
  - {line: 10, old: Irresistable, new: Irresistible, reason: Misspelling.}
paragraphs:
  - first: 026-35a.2
    last: 026-36a.1
    opening: 執競武王
    lines:
      - {last: 026-35a.3, translation: 9-10}
      - {last: 026-35a.5, translation: 11-12}
      - {last: 026-35a.8, translation: 13-15}
      - {last: 026-35a.11, translation: 16-18}
      - {last: 026-35a.13, translation: 19-20}
      - {last: 026-36a.1, translation: 21-22}
    vernacular: 自強不息的武王，他的功業沒有人能比。多麼顯耀的成王、康王，上帝讚美他們。從那成王、康王起，擁有了四方，他們的明察無所不到。鐘鼓的聲音洪亮和諧，磬和管的聲音鏘鏘交響，降下的福又多又豐。降下的福又大又廣，行禮的儀態莊重謹慎。神靈已經喝醉，已經吃飽，用福祿來回報。
    readings:
      - {lemma: 不, pinyin: pī, reason: {zh: 通「丕」, en: 'For 丕: greatly'}}
    variants:
      - lemma: 筦
        kind: textual
        text: 管
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「管」，「筦」是它的異體，指竹製的管樂器。
          en: The Shiwen records 管, the usual form of 筦, a bamboo pipe.
      - lemma: 將將
        kind: textual
        text: 蹡蹡
        witness: jingdian-shiwen
        note:
          zh: 《說文》作「蹡蹡」，解作行走的樣子；毛詩的「將將」則形容樂聲會集。
          en: The Shuowen has 蹡蹡, describing movement. Mao’s word describes the massed sound.
      - lemma: 福
        context: 福簡
        kind: textual
        text: 禄
        witness: qijing-kaowen
        note:
          zh: 《考文》所據古本作「降禄簡簡」，與上句的「降福」不重複。
          en: The Kaowen’s old copy has 禄, “rewards,” avoiding the repetition of 福.
