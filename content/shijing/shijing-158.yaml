section: shijing-bin-feng
title: {zh: 伐柯, en: Cutting an Axe Handle}
aliases: [其則不遠, 作伐, Fa Ke]
translationSource: corpus/shijing/shijing159.txt
introduction:
  zh: 砍斧柄要用斧，娶妻要有媒人，而斧柄的樣子就在自己手中。《毛詩序》的傳統說法認為讚美周公，諷刺朝廷不知迎他回來。後世稱做媒為「作伐」即出於此；《中庸》引第二章，說明做人的準則並不遠。
  en: 'You need an axe to cut an axe handle, and a matchmaker to take a wife. The Mao preface traditionally applies this to recalling the Duke of Zhou. The Doctrine of the Mean borrows its best thought: the pattern for the new handle is already in your hand.'
anthology: 想砍一根斧柄，手裡先得有把斧頭；想娶一位妻子，先得請個媒人。斧柄該多長多粗，也不必到處去問，低頭看看手裡握著的這一根就是了。凡事都有現成的規矩可循。他照著規矩一步步辦下來，終於見到了那位姑娘，席上的竹籩木豆擺得整整齊齊。
corrections:
  - {segment: 015-35a.2, old: 柯。, new: 柯，, reason: Verse punctuation.}
paragraphs:
  - first: 015-34a.2
    last: 015-34a.5
    opening: 伐柯如何
    lines:
      - {last: 015-34a.3, translation: 7-8}
      - {last: 015-34a.5, translation: 9-10}
    vernacular: 砍斧柄該怎麼辦？沒有斧頭就不行。娶妻該怎麼辦？沒有媒人就娶不成。
    variants:
      - lemma: 取
        kind: textual
        text: 娶
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「娶」；「取」是它的古字，加女旁後專指娶妻。
          en: The Shiwen records 娶, the later form of 取 specialized for taking a wife.
  - first: 015-35a.2
    last: 015-35a.5
    opening: 伐柯伐柯
    lines:
      - {last: 015-35a.3, translation: 14-15}
      - {last: 015-35a.5, translation: 16-17}
    vernacular: 砍斧柄啊砍斧柄，它的樣子就在手邊不遠。我見到了這個人，竹籩木豆擺得整整齊齊。
    famousLines:
      - {lemma: 伐柯伐柯其則不遠, english: 'Cutting an axe handle, cutting an axe handle: the pattern is not far away.'}
