section: zuo-zhao
title: {zh: 晏子論禳彗, en: Yanzi on Praying Away a Comet}
subtitle: {zh: 昭公二十六年, en: 'Duke Zhao, year 26 (516 BCE)'}
aliases: [唯禮可以已之, 父慈子孝, 路寢之歎, Yan Zi Lun Rang Hui]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 齊國出現彗星，景公要祭禱消災，晏子說：沒有穢德就不必禳，有了穢德禳也無用。接著君臣閒坐，談到齊國將歸陳氏，晏子認為只有禮能阻止，並列出君臣、父子、兄弟、夫妻、婆媳各自的責任，每一種都是雙向的。
  en: Yanzi tells Duke Jing that praying away a comet is either needless or useless. When the duke wonders who will own his palace after him, Yanzi names the Chens and says that only ritual can stop them. In his list of five relationships, note that the superior has duties as well as the inferior.
anthology: 齊景公坐在宮裡歎氣：多漂亮的房子，將來會歸誰呢？晏子說：大概是陳氏吧。您向百姓收得多，陳氏給百姓的多，人心都到他那裡去了。景公問怎麼辦。晏子說，只有禮能制止：大夫的恩惠不能越過自己的家，君臣、父子、夫妻都各盡本分。景公連聲說好，卻又說：可惜我做不到了。
corrections:
  - {segment: 010-640a.6, old: 衹, new: 祇, reason: Standard form of 祇 (only).}
  - {segment: 010-640a.8, old: 貣, new: 貳, reason: sbck-zuo and siku-zuo agree on this reading.}
  - {segment: 010-641a.41, old: 我不, new: 「善哉！我不, reason: Omitted text; sbck-zuo and siku-zuo have it.}
  - {segment: 010-641a.65, old: 夫禮、, new: '', reason: sbck-zuo and siku-zuo agree on this reading.}
paragraphs:
  - first: 010-640a.2
    last: 010-641a.1
    opening: 齊有彗星
    vernacular: 齊國出現彗星，齊侯派人祭禱消災。晏子說：「沒有用處，只是自欺欺人。天道不可懷疑，不會改變它的命令，怎麼能祭禱消除？況且天上有彗星，是用來掃除污穢的。國君沒有污穢的德行，又祭禱什麼？如果德行污穢，祭禱又能減輕什麼？《詩》說：『這位文王，小心翼翼。光明地事奉上帝，招來許多福祿。他的德行不邪僻，因此得到四方各國的歸附。』國君沒有違背道德，四方各國都會來歸附，何必擔心彗星？《詩》說：『我沒有別的借鑑，只有夏朝和商朝。由於政事混亂，百姓終於流亡。』如果德行邪僻混亂，百姓將要流亡，祝官、史官所做的事，是不能補救的。」齊侯很高興，就停止了祭禱。
    english: A comet appeared in Qi, and the marquis ordered a rite to avert it. Yanzi said, “It is useless. You will only be deceiving yourself. The Way of Heaven is not in doubt, and it does not alter its decrees. How can you pray them away? Besides, Heaven has its broom stars to sweep away filth. If your virtue is not filthy, what is there to avert? If it is, how will a rite lessen it? The Songs say, ‘This King Wen was careful and reverent. Brightly he served the Lord on High and won many blessings. His virtue did not swerve, and so he received the states on every side.’ If you do not go against virtue, the states on every side will come to you. Why worry about a comet? A Song says, ‘I have no other mirror than Xia and Shang. Because of their disorder, the people were scattered in the end.’ If your virtue is crooked and disordered, the people will scatter, and nothing the invocators and scribes do can mend it.” The marquis was pleased and called it off.
    readings:
      - {lemma: 祇, pinyin: zhǐ, reason: {zh: 副詞，只是、僅僅。, en: 'An adverb: only, merely.'}}
      - {lemma: 監, pinyin: jiàn}
    variants:
      - lemma: 謟
        kind: textual
        text: 慆
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「慆」，與「謟」同是懷疑的意思。
          en: The Shiwen records 慆; like 謟, it means “to be in doubt.”
  - first: 010-641a.2
    last: 010-641a.27
    opening: 齊侯與晏
    vernacular: 齊侯和晏子坐在正殿裡。齊侯歎息說：「多漂亮的屋子啊！將來誰會擁有它呢？」晏子說：「請問，這是什麼意思？」齊侯說：「我認為將歸有德的人。」晏子回答說：「照國君所說，大概是陳氏吧！陳氏雖然沒有大的德行，卻對百姓有所施捨。豆、區、釜、鍾的容量，他從公田收稅時用小的，借給百姓時用大的。國君徵收得多，陳氏施捨得多，百姓就歸向他了。《詩》說：『雖然沒有美德給你，也要唱歌跳舞。』陳氏的施捨，百姓已經為它唱歌跳舞了。您的後代如果稍有懈怠，陳氏又沒有滅亡，那麼這個國家就是他的了。」
    english: The Marquis of Qi was sitting with Yanzi in the main hall. He sighed and said, “How beautiful this house is! Who will have it?” Yanzi said, “May I ask what you mean?” The marquis said, “I think it depends on virtue.” He replied, “If it is as you say, it will be the Chens! They have no great virtue, but they give to the people. With their dou, ou, fu and zhong measures they take little from the public levy and give much to the people. You tax heavily and the Chens give generously, and the people have turned to them. The Songs say, ‘Though I have no virtue to offer you, let us sing and dance.’ The people already sing and dance over the Chens’ gifts. If your descendants are a little slack and the Chens have not perished, the state will be theirs.”
    readings:
      - {lemma: 區, pinyin: ōu}
      - {lemma: 女, pinyin: rǔ}
      - {lemma: 少, pinyin: shǎo}
  - first: 010-641a.28
    last: 010-642a.1
    opening: 公曰善哉
    vernacular: 齊侯說：「說得好啊！這該怎麼辦？」晏子回答說：「只有禮可以制止它。按照禮，大夫家的施捨不能擴大到全國，百姓不遷徙，農夫不改業，工匠商人不改行，士不失職，官不怠慢，大夫不佔取公家的利益。」齊侯說：「說得好啊！我做不到了。我從今以後才知道禮可以用來治國。」回答說：「禮可以用來治國已經很久了，和天地一樣長久。國君發令，臣子恭敬；父親慈愛，兒子孝順；哥哥仁愛，弟弟敬重；丈夫和藹，妻子溫柔；婆婆慈祥，媳婦聽從，這就是禮。國君發令而不違背道理，臣子恭敬而沒有二心；父親慈愛而能教導，兒子孝順而能規勸；哥哥仁愛而友善，弟弟敬重而順從；丈夫和藹而合乎道義，妻子溫柔而正派；婆婆慈祥而肯聽勸，媳婦聽從而能委婉陳辭，這是禮當中的好事。」齊侯說：「說得好啊，寡人從今以後才知道禮應當這樣受到尊崇！」回答說：「先王從天地那裡承受了禮，用來治理百姓，所以先王尊崇它。」
    english: The marquis said, “Well said! What can be done about it?” He replied, “Only ritual can stop it. Under ritual, a family’s giving does not extend to the state. The people do not move, farmers do not shift, artisans and merchants do not change trades, officers do not overstep, officials are not negligent, and grandees do not take the ruler’s profits.” The marquis said, “Well said! I cannot do it. Only now do I know that ritual can govern a state.” He replied, “Ritual has long been able to govern states. It is as old as heaven and earth. The ruler commands and the subject is respectful; the father is kind and the son filial; the elder brother is loving and the younger reverent; the husband is mild and the wife gentle; the mother-in-law is kind and the daughter-in-law obedient. That is ritual. The ruler commands but does no wrong, and the subject is respectful and undivided. The father is kind but teaches, and the son is filial but admonishes. The elder brother is loving and friendly, the younger reverent and compliant. The husband is mild and just, the wife gentle and upright. The mother-in-law is kind and takes advice, the daughter-in-law obedient and tactful. These are the good things in ritual.” The marquis said, “Well said! Only now have I heard why ritual is so exalted.” He replied, “It is what the former kings received from heaven and earth to govern their people. That is why they exalted it.”
    readings:
      - {lemma: 賈, pinyin: gǔ}
    variants:
      - lemma: 工
        kind: textual
        text: 商
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記別本作「商賈」，那就只說商人，不包括工匠。
          en: The Shiwen records 商賈, “merchants,” leaving out the artisans.
