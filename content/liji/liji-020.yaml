section: liji-learning-and-music
title: {zh: 樂記, en: Record of Music}
aliases: [移風易俗, 亡國之音, 魏文侯問樂, 手舞足蹈, 桑間濮上, Yue Ji]
translationSource: corpus/liji/liji019.txt
introduction:
  zh: 這是儒家音樂理論的總匯，相傳由十一篇合成。它從「音由心生」出發，區分聲、音、樂三個層次，認為音樂既反映政治，也能移風易俗；樂主和同，禮主分別，兩者相輔相成。後半有子夏、孔子、師乙論樂的三段對話，末段竹簡次序有錯亂。
  en: Eleven early essays are said to have been joined in this founding work of Chinese aesthetics. Music arises from the heart, reveals the state of a government and can change a people; it unites where ritual distinguishes. Three dialogues follow, on old and new music, the dance of King Wu and singing. The last survives with its slips disordered.
anthology: 魏文侯老實地問子夏：「我穿戴整齊去聽古樂，只怕自己睡著；聽鄭國、衛國的新曲，卻從不疲倦，這是為什麼？」子夏說，您問的是樂，愛的卻只是音。古樂進退整齊，聽完可以談修身治國；新曲只叫人沉溺。君子聽到鐘聲想起武將，聽到琴瑟想起守義的人。他聽的不只是聲響，而是聲音裡與自己心意相合的東西。
corrections:
  - {segment: 019-10a.25, old: 易, new: '', reason: Intrusion; absent from siku-liji.}
  - {segment: 019-15a.17, old: 氣, new: 器, reason: 'Received reading, as in siku-liji.'}
  - {segment: 019-26a.2, old: （󰋎）, new: '', reason: Editorial mark removed.}
  - {segment: 019-26a.154, old: 僈, new: 慢, reason: 'Received reading, as in siku-liji.'}
  - {segment: 019-26a.160, old: 「, new: 『, reason: Punctuation.}
  - {segment: 019-26a.163, old: 。, new: 。』, reason: Punctuation.}
  - {segment: 019-29a.30, old: 」, new: '', reason: Punctuation.}
  - {segment: 019-1a.210, old: 內天子，, new: 內，天子, reason: 天子 is the subject of 如此.}
  - {segment: 019-26a.79, old: 墓：, new: 墓，, reason: Parallel clauses.}
retained:
  - {segment: 019-1a.33, text: 感於物而后動, reason: 后 is a regular loan for 後 in this classic.}
  - {segment: 019-25a.79, text: 然後鍾, reason: 鍾 is an old spelling of 鐘; editions differ.}
  - {segment: 019-25a.85, text: 鍾聲鏗, reason: 鍾 is an old spelling of 鐘; editions differ.}
  - {segment: 019-25a.89, text: 君子聽鍾聲, reason: 鍾 is an old spelling of 鐘; editions differ.}
  - {segment: 019-26a.9, text: 病不得其眾也, reason: Edition difference; the text is complete as it stands.}
  - {segment: 019-29a.30, text: 肆直而慈愛, reason: 'Received order of the text, as in siku-liji; the lead follows a commentator’s rearrangement.'}
translationCorrections:
  - {line: 204, old: resembles the breaking), new: resembles (the breaking), reason: Transcription error.}
  - {line: 93, old: it do. not, new: it do not, reason: Transcription error.}
  - {line: 204, old: to give. place, new: to give place, reason: Transcription error.}
  - {line: 105, old: strong stein, new: strong stem, reason: Transcription error.}
  - {line: 22, old: In the lute's for, new: In the lutes for, reason: Transcription error.}
  - {line: 56, old: and-completeness, new: and completeness, reason: Transcription error.}
  - {line: 4, old: combination' of, new: combination of, reason: Transcription error.}
  - {line: 132, old: music of Kang and Wei, new: music of Zheng and Wei, reason: Transcription error.}
  - {line: 129, old: 'Guang Zhong, Da Lu', new: 'Huang Zhong, Da Lu', reason: Transcription error.}
  - {line: 195, old: the .myriad, new: the myriad, reason: Transcription error.}
  - {line: 198, old: re tiring, new: retiring, reason: Transcription error.}
  - {line: 171, old: Bin-mao Jia, new: Bin-mou Jia, reason: Transcription error.}
paragraphs:
  - first: 019-1a.3
    last: 019-1a.15
    opening: 凡音之起
    translation: '4'
    vernacular: 一切音的興起，都是從人心產生的。人心的活動，是外物使它這樣的。人心受外物的感觸而活動，所以表現為聲。不同的聲互相應和，就產生變化；變化形成一定的條理，叫做音；把音排比起來演奏，再配上拿著盾斧、羽毛、旄牛尾的舞蹈，就叫做樂。
    famousLines:
      - {lemma: 凡音之起由人心生也, english: All music arises from the human heart.}
  - first: 019-1a.16
    last: 019-1a.41
    opening: 樂者音之
    translation: '7'
    vernacular: 樂，是由音產生的，它的根源在於人心對外物的感受。所以心裡感到悲哀，發出的聲音就急促而低弱。心裡感到快樂，聲音就寬舒而和緩。心裡感到喜悅，聲音就昂揚而開朗。心裡感到憤怒，聲音就粗暴而嚴厲。心裡感到恭敬，聲音就正直而方正。心裡感到愛慕，聲音就和順而溫柔。這六種並不是人的本性，而是受到外物的感觸以後才發動的。因此先王對用來感動人心的事物十分慎重。所以用禮來引導人的志向，用樂來調和人的聲音，用政令來統一人的行為，用刑罰來防止人的奸邪。禮、樂、刑、政，最終的目的是一個，都是用來統一民心、實現太平的。
    readings:
      - {lemma: 噍, pinyin: jiāo}
      - {lemma: 殺, pinyin: shài}
      - {lemma: 樂, context: 樂心, pinyin: lè}
      - {lemma: 嘽, pinyin: chǎn}
      - {lemma: 道, context: 道其, pinyin: dǎo}
  - first: 019-1a.42
    last: 019-1a.54
    opening: 凡音者生
    translation: '10'
    vernacular: 一切音，都是從人心產生的。感情在心中激動，所以表現為聲。聲組成了文采，就叫做音。所以太平時代的音安詳而快樂，因為政治和諧。動亂時代的音怨恨而憤怒，因為政治乖戾。將亡之國的音悲哀而愁思，因為人民困苦。
    readings:
      - {lemma: 樂, pinyin: lè}
  - first: 019-1a.55
    last: 019-1a.78
    opening: 聲音之道
    translation: '13'
    vernacular: 聲音的道理，是同政治相通的。宮聲象徵君，商聲象徵臣，角聲象徵民，徵聲象徵事，羽聲象徵物。這五聲不亂，就不會有不和諧的音了。宮聲亂了，樂音就散漫，表明國君驕縱。商聲亂了，樂音就傾斜不正，表明官吏敗壞。角聲亂了，樂音就憂愁，表明人民怨恨。徵聲亂了，樂音就悲哀，表明勞役繁重。羽聲亂了，樂音就危急，表明財用匱乏。五聲都亂了，互相侵犯，叫做放肆。到了這個地步，國家滅亡的日子就不遠了。
    readings:
      - {lemma: 角, context: 角為, pinyin: jué}
      - {lemma: 徵, context: 徵為, pinyin: zhǐ}
      - {lemma: 陂, pinyin: bì}
      - {lemma: 角, context: 角亂, pinyin: jué}
      - {lemma: 徵, context: 徵亂, pinyin: zhǐ}
    variants:
      - lemma: 官
        kind: textual
        text: 臣
        witness: qijing-kaowen
        note:
          zh: 足利本作「其臣壞」，與上文「商為臣」直接相應。
          en: The Ashikaga copy has 臣, “ministers,” directly matching the statement that the note shang stands for them.
  - first: 019-1a.79
    last: 019-1a.86
    opening: 鄭衛之音
    translation: '16'
    vernacular: 鄭國、衛國的音樂，是亂世的音樂，已經接近放肆了。濮水邊桑間一帶的音樂，是亡國的音樂，那裡政事渙散，人民流離，臣下欺瞞君上，各謀私利，而無法制止。
  - first: 019-1a.87
    last: 019-1a.109
    opening: 凡音者生
    translation: '19'
    vernacular: 一切音，都是從人心產生的。樂，是同人倫事理相通的。所以只懂得聲而不懂得音的，是禽獸；懂得音而不懂得樂的，是一般民眾。只有君子才能懂得樂。因此，審察聲來了解音，審察音來了解樂，審察樂來了解政治，治國的道理就完備了。所以不懂得聲的人，不能同他談音；不懂得音的人，不能同他談樂。懂得了樂，就接近於懂得禮了。對禮和樂都有所得，叫做有德。德，就是有所得。
  - first: 019-1a.110
    last: 019-1a.126
    opening: 是故樂之
    translation: '22'
    vernacular: 所以最隆盛的樂，並不追求極動聽的聲音。合祭先王的大禮，並不追求極鮮美的滋味。演奏《清廟》的瑟，用朱紅的熟絲弦，底孔疏朗，一個人領唱，三個人應和，卻有不盡的餘音。大饗的禮，以清水為上，俎上放著生魚，肉汁不加調味，卻有不盡的餘味。所以先王制作禮樂，不是為了盡量滿足口腹耳目的慾望，而是要用來教導人民節制好惡，回到做人的正道上來。
    readings:
      - {lemma: 食, pinyin: sì}
      - {lemma: 越, pinyin: huó}
  - first: 019-1a.127
    last: 019-1a.136
    opening: 人生而靜
    translation: '25'
    vernacular: 人生下來是平靜的，這是天賦的本性；受到外物的感觸而活動，這是本性產生的慾望。外物到來，心智感知到它，然後喜好和厭惡就表現出來。好惡在內心沒有節制，心智又被外物引誘，不能反省自己，天理就滅絕了。
    readings:
      - {lemma: 知, context: 至知, pinyin: zhì}
      - {lemma: 知, context: 知誘, pinyin: zhì}
  - first: 019-1a.137
    last: 019-1a.151
    opening: 夫物之感
    translation: '28'
    vernacular: 外物對人的感動沒有窮盡，如果人的好惡又沒有節制，那麼外物一來，人就被外物同化了。人被外物同化，就是滅絕天理而放縱人慾。於是有了叛逆欺詐的心思，有了放蕩作亂的事情。因此強的脅迫弱的，人多的欺凌人少的，聰明的欺騙愚笨的，勇猛的折磨膽小的，有病的得不到照顧，老人、幼兒、孤兒和無子的人得不到安置，這是導致大亂的道路。
    readings:
      - {lemma: 夫, pinyin: fú}
      - {lemma: 知, pinyin: zhì}
  - first: 019-1a.152
    last: 019-1a.168
    opening: 是故先王
    translation: '31'
    vernacular: 所以先王制作禮樂，為人們定出節度：喪服和哭泣的規定，是用來節制喪事的；鐘鼓和盾斧的樂舞，是用來調和安樂的；婚姻和加冠加笄的禮，是用來區別男女的；射禮、鄉飲酒禮和宴饗，是用來端正交往的。禮節制民心，樂調和民聲，用政令來推行，用刑罰來防範。禮、樂、刑、政，四方面都通行而不相違背，王道就完備了。
    readings:
      - {lemma: 冠, pinyin: guàn}
      - {lemma: 食, pinyin: sì}
  - first: 019-1a.169
    last: 019-1a.189
    opening: 樂者為同
    translation: '34'
    vernacular: 樂是為了和同，禮是為了區別。和同就互相親近，區別就互相尊敬。樂過了頭就會流於放縱，禮過了頭就會彼此疏離。融合感情，修飾儀容，是禮樂的功用。禮義確立了，貴賤就有等級；樂章協調了，上下就能和睦；好惡分明了，賢與不賢就區別開來。用刑罰禁止暴虐，用爵位舉用賢能，政治就公平了。用仁來愛護人民，用義來匡正人民，這樣，治理人民的事就能辦好了。
  - first: 019-1a.190
    last: 019-2a.1
    opening: 樂由中出
    translation: '37'
    vernacular: 樂是從內心發出的，禮是在外表表現的。樂從內心發出，所以平靜；禮在外表表現，所以有文采。最好的樂一定平易，最大的禮一定簡約。樂通行了就沒有怨恨，禮通行了就沒有爭鬥。靠作揖謙讓就能治理天下，說的就是禮樂。暴民不作亂，諸侯都歸順，兵器不動用，五刑不施行，百姓沒有憂患，天子不必發怒，這樣，樂就通達了。使父子的親情融洽，長幼的次序分明，使四海之內都互相敬重，天子做到這樣，禮就通行了。
  - first: 019-2a.2
    last: 019-3a.1
    opening: 大樂與天
    translation: '40'
    vernacular: 偉大的樂同天地一樣和諧，偉大的禮同天地一樣有節度。和諧，所以萬物不失本性；有節度，所以按時祭天祭地。人間有禮樂，幽冥中有鬼神。這樣，四海之內就都互相尊敬、互相親愛了。禮，是用不同的儀節使人同歸於敬；樂，是用不同的曲調使人同歸於愛。禮樂的精神是相同的，所以英明的君王代代沿襲。因此所定的禮儀同時代相應，所起的樂名同功業相稱。
    famousLines:
      - {lemma: 大樂與天地同和大禮與天地同節, english: Great music shares the harmony of Heaven and Earth; great ritual shares their measure.}
  - first: 019-3a.2
    last: 019-4a.1
    opening: 故鐘鼓管
    translation: '44'
    vernacular: 所以鐘、鼓、管、磬，羽毛、籥、盾、斧，是樂的器具。屈伸俯仰的姿態，舞隊的位置和範圍，節奏的舒緩和急速，是樂的表現形式。簠、簋、俎、豆，各種規格和紋飾，是禮的器具。升階降階，上堂下堂，周旋轉身，敞衣掩衣，是禮的表現形式。所以懂得禮樂精神的人能夠創作，認識禮樂形式的人能夠傳述。能創作的叫做聖，能傳述的叫做明；所謂明和聖，說的就是傳述和創作。
    readings:
      - {lemma: 還, pinyin: xuán}
  - first: 019-4a.2
    last: 019-4a.13
    opening: 樂者天地
    translation: '47'
    vernacular: 樂，體現天地的和諧；禮，體現天地的秩序。和諧，所以萬物都能化育；有秩序，所以萬物都有區別。樂是依照天而創作的，禮是依照地而制定的。禮制定得有差失就會混亂，樂創作得有差失就會暴戾。明白了天地的道理，然後才能興起禮樂。
    famousLines:
      - {lemma: 樂者天地之和也禮者天地之序也, english: Music is the harmony of Heaven and Earth; ritual is their order.}
  - first: 019-4a.14
    last: 019-5a.1
    opening: 論倫無患
    translation: '50'
    vernacular: 合乎倫理而沒有妨害，是樂的精神；使人欣喜歡愛，是樂的功用。中正而沒有偏邪，是禮的本質；莊重恭順，是禮的法度。至於把禮樂施用在鐘磬上，傳揚在聲音中，用於宗廟社稷，用來侍奉山川鬼神，這些就是君王和人民所共同的了。
  - first: 019-5a.2
    last: 019-6a.1
    opening: 王者功成
    translation: '53'
    vernacular: 君王功業告成才創作樂，政治安定才制定禮。功業大的，他的樂就完備；治理周遍的，他的禮就齊全。只有拿盾斧的武舞，不算完備的樂；只用煮熟的食物來祭，不算通達的禮。五帝時代不同，不沿用前代的樂；三王世代不同，不因襲前代的禮。樂走到極端就會生出憂患，禮粗疏就會有偏失。至於樂隆盛而沒有憂患，禮完備而沒有偏失，大概只有大聖人才能做到吧？
    readings:
      - {lemma: 亨, pinyin: pēng}
      - {lemma: 夫, pinyin: fú}
  - first: 019-6a.2
    last: 019-6a.21
    opening: 天高地下
    translation: '56'
    vernacular: 天在上，地在下，萬物散布而各不相同，禮的制度就依此施行。天地之氣流動不息，會合交融而化生萬物，樂就依此興起。春天萌生，夏天成長，是仁；秋天收斂，冬天貯藏，是義。仁接近於樂，義接近於禮。樂注重和諧，遵循神而順從天；禮辨別各自所宜，依循鬼而順從地。所以聖人創作樂來順應天，制定禮來配合地。禮樂顯明而完備，天地就各盡其職了。
  - first: 019-6a.22
    last: 019-6a.34
    opening: 天尊地卑
    translation: '59'
    vernacular: 天尊貴，地卑下，君臣的名分就確定了。高的低的已經陳列，貴賤就各有位置了。動和靜有一定的常規，小和大就區別開了。同類的聚在一起，萬物按群體區分，它們的本性和稟賦就各不相同。在天上成為日月星辰的象，在地上成為山川草木的形。這樣看來，禮就是天地間的區別。
  - first: 019-6a.35
    last: 019-6a.45
    opening: 地氣上齊
    translation: '62'
    vernacular: 地氣上升，天氣下降，陰陽互相摩擦，天地互相激盪，用雷霆來鼓動，用風雨來振奮，用四季來推動，用日月來溫暖，萬物的化育就興起了。這樣看來，樂就是天地間的和諧。
    readings:
      - {lemma: 齊, pinyin: jī, reason: {zh: 通「躋」, en: 'For 躋: to ascend'}}
      - {lemma: 煖, pinyin: xuān, reason: {zh: 通「暄」, en: 'For 暄: to warm'}}
    variants:
      - lemma: 齊
        kind: textual
        text: 隮
        witness: jingdian-shiwen
        note:
          zh: 別本作「隮」，是上升的意思，可見「上齊」不是與天齊平。
          en: Another copy has 隮, “to rise,” showing that 齊 does not mean “level with.”
      - lemma: 奮
        kind: textual
        text: 潤
        witness: jingdian-shiwen
        note:
          zh: 《釋文》指出《周易·繫辭》此句作「潤之」，說風雨滋潤萬物，這裡則說風雨振奮萬物。
          en: 'The Shiwen notes that the parallel in the Zhouyi has 潤: there wind and rain moisten things, while here they rouse them.'
  - first: 019-6a.46
    last: 019-7a.1
    opening: 化不時則
    translation: '65'
    vernacular: 化育不合時節，萬物就不能生長；男女沒有分別，禍亂就會發生，這是天地的實情。至於禮樂，上達於天，下布於地，運行於陰陽之中，同鬼神相通，窮盡最高最遠之處，探入最深最厚之處。樂寄託在創始萬物的天，禮處在成就萬物的地。顯示著運行不息的是天，顯示著靜止不動的是地。一動一靜的，是天地之間的萬物。所以聖人總是說「禮樂」。
    readings:
      - {lemma: 夫, pinyin: fú}
      - {lemma: 著, context: 著大, pinyin: zhuó}
      - {lemma: 大, pinyin: tài}
  - first: 019-7a.2
    last: 019-8a.1
    opening: 昔者舜作
    translation: '68'
    vernacular: 從前，舜製作五弦琴，用來伴唱《南風》；夔開始制作樂，用來賞賜諸侯。
  - first: 019-8a.2
    last: 019-9a.1
    opening: 故天子之
    translation: '71'
    vernacular: 所以天子制作樂，是用來賞賜有德的諸侯的。德行盛大，教化尊崇，五穀按時成熟，然後才把樂賞給他。因此治理人民而使人民勞苦的，他的舞隊人少，間隔就遠；治理人民而使人民安逸的，他的舞隊人多，間隔就近。所以看他的舞隊，就知道他的德行，如同聽到他的謚號，就知道他的為人。
    readings:
      - {lemma: 行, context: 行綴遠, pinyin: háng}
      - {lemma: 行, context: 行綴短, pinyin: háng}
  - first: 019-9a.2
    last: 019-9a.11
    opening: 大章章之
    translation: '74'
    vernacular: 堯的《大章》，是彰明德行的意思。黃帝的《咸池》，是德澤周備的意思。舜的《韶》，是繼承的意思。禹的《夏》，是光大的意思。殷周兩代的樂，則把人事表現得很充分了。
  - first: 019-9a.12
    last: 019-10a.1
    opening: 天地之道
    translation: '77'
    vernacular: 天地的規律是：寒暑不按時到來就會有疾病，風雨沒有節制就會有饑荒。教化，好比人民的寒暑；教化不及時就會傷害世道。政事，好比人民的風雨；政事沒有節制就不會有功效。那麼先王制作樂，就是效法天地來治理，做得好，人民的行為就會合乎君王的德行了。
  - first: 019-10a.2
    last: 019-10a.13
    opening: 夫豢豕為
    translation: '80'
    vernacular: 養豬釀酒，並不是為了製造禍患，可是訴訟卻越來越多，那是飲酒無度生出了禍患。所以先王因此制定了飲酒的禮，只獻一次酒，賓主就要行許多次拜禮，整天飲酒也不會醉；這是先王用來防備酒禍的辦法。所以酒食是用來共同歡樂的，樂是用來表現德行的，禮是用來制止放縱的。
    readings:
      - {lemma: 夫, pinyin: fú}
      - {lemma: 綴, pinyin: chuò, reason: {zh: 通「輟」, en: 'For 輟: to stop'}}
  - first: 019-10a.14
    last: 019-11a.1
    opening: 是故先王
    translation: '83'
    vernacular: 所以先王遇到死喪的大事，一定有相應的禮來表示悲哀；遇到大的喜慶，一定有相應的禮來表示歡樂。悲哀和歡樂的分寸，都以合禮為歸宿。樂，是聖人所喜愛的，它可以使民心向善，它感人很深，能夠移風易俗，所以先王特別注重樂的教化。
    readings:
      - {lemma: 樂, context: 以樂, pinyin: lè}
      - {lemma: 分, pinyin: fèn}
      - {lemma: 樂, context: 所樂, pinyin: lè}
  - first: 019-11a.2
    last: 019-12a.1
    opening: 夫民有血
    translation: '87'
    vernacular: 人都有血氣和心智的本性，哀樂喜怒卻沒有常態，感應外物而活動，然後內心的情狀才表現出來。所以細微而急促低弱的音樂興起，人民就憂思。寬和平易、文采豐富而節奏簡明的音樂興起，人民就安樂。粗獷激烈、開頭威猛、結尾振奮、宏大激憤的音樂興起，人民就剛毅。方正率直、剛勁端正、莊重真誠的音樂興起，人民就肅敬。寬舒圓潤、流暢和順的音樂興起，人民就慈愛。流蕩邪僻、散亂急促、放濫無節的音樂興起，人民就淫亂。
    readings:
      - {lemma: 夫, pinyin: fú}
      - {lemma: 知, pinyin: zhì}
      - {lemma: 噍, pinyin: jiāo}
      - {lemma: 殺, pinyin: shài}
      - {lemma: 嘽, pinyin: chǎn}
      - {lemma: 賁, pinyin: fèn, reason: {zh: 通「憤」, en: 'For 憤: impassioned'}}
      - {lemma: 勁, pinyin: jìng}
      - {lemma: 辟, pinyin: pì}
      - {lemma: 狄, pinyin: tì}
  - first: 019-12a.2
    last: 019-12a.25
    opening: 是故先王
    translation: '90'
    vernacular: 所以先王作樂，以人的性情為根本，考核音律的度數，用禮義加以節制。融合化生萬物的和氣，遵循五常的德行，使它屬陽而不流散，屬陰而不閉塞，剛氣不至於暴怒，柔氣不至於畏縮，四者通暢地交融在內，而表現在外，都各安其位，互不侵奪。然後訂立學習的等級，擴展它的節奏，審察它的文采，用來衡量德行的深厚。使音律的高低相稱，排比樂章的先後次序，用來象徵人事。使親疏、貴賤、長幼、男女的道理，都在樂中表現出來。所以說：「從樂裡可以看到很深的東西。」
    readings:
      - {lemma: 稽, pinyin: jī}
      - {lemma: 道, pinyin: dǎo}
      - {lemma: 稱, pinyin: chèn}
      - {lemma: 見, pinyin: xiàn}
  - first: 019-12a.26
    last: 019-13a.1
    opening: 土敝則草
    translation: '93'
    vernacular: 土地貧瘠，草木就不生長；水常被攪動，魚鱉就長不大；元氣衰竭，生物就不能長成；世道混亂，禮就邪惡，樂就放蕩。所以這種聲音悲哀而不莊重，快樂而不安詳；輕慢隨便而違反節度，沉迷放縱而忘記根本。聲調寬緩的包藏著奸邪，聲調急促的挑動著慾望；它激起放蕩的氣，而消滅平和的德。因此君子鄙視它。
    readings:
      - {lemma: 衰, pinyin: shuāi}
      - {lemma: 樂, context: 樂而, pinyin: lè}
  - first: 019-13a.2
    last: 019-13a.25
    opening: 凡姦聲感
    translation: '96'
    vernacular: 凡是奸邪的聲音感動人，逆亂的氣就來應和；逆亂的氣表現出來，放蕩的音樂就興起了。純正的聲音感動人，和順的氣就來應和；和順的氣表現出來，和諧的音樂就興起了。一唱一和，互相呼應，邪和正、曲和直，各自歸到本類；萬物的道理，都是同類互相感動的。所以君子回復本來的性情來調和心志，比照好的榜樣來成就德行。奸邪的聲音、迷亂的顏色，不留在耳目；放蕩的音樂、邪惡的禮儀，不接觸內心。怠惰輕慢、邪僻的習氣不沾染身體，使耳、目、鼻、口、心智和全身，都循著和順正直的方向，去做應當做的事。
    readings:
      - {lemma: 樂, context: 和樂, pinyin: yuè}
      - {lemma: 和, context: 和有, pinyin: hè}
      - {lemma: 分, pinyin: fèn}
      - {lemma: 辟, pinyin: pì}
      - {lemma: 知, pinyin: zhì}
  - first: 019-13a.26
    last: 019-14a.1
    opening: 然後發以
    translation: '99'
    vernacular: 然後用聲音來抒發，用琴瑟來文飾，用盾斧來舞動，用羽毛和旄牛尾來裝飾，用簫管來伴隨。發揚最高德行的光輝，引動四時的和氣，來顯示萬物的道理。所以樂聲清明像天，鐘鼓宏大像地，樂章終而復始像四季，舞姿迴旋像風雨。五聲像五色一樣組成文采而不雜亂，八音像八風一樣合乎音律而不相犯，各種節度都合乎定數而有常規。高音低音相輔相成，終了和開始相承相生。唱的與和的，清音與濁音，輪流作為主導。所以樂通行了，人倫就清明，人們耳聰目明，血氣平和，風俗隨之改變，天下都得到安寧。
    readings:
      - {lemma: 還, pinyin: xuán}
      - {lemma: 和, context: 和清, pinyin: hè}
  - first: 019-14a.2
    last: 019-15a.1
    opening: 故曰樂者
    translation: '102'
    vernacular: 所以說：「樂，就是快樂。」君子因為得到道而快樂，小人因為滿足了慾望而快樂。用道來節制慾望，就快樂而不迷亂；為了慾望而忘記道，就迷惑而不快樂。
    readings:
      - {lemma: 樂, context: 樂也, pinyin: lè}
      - {lemma: 樂, context: 子樂, pinyin: lè}
      - {lemma: 樂, context: 人樂, pinyin: lè}
      - {lemma: 樂, context: 樂而, pinyin: lè}
      - {lemma: 樂, context: 不樂, pinyin: lè}
  - first: 019-15a.2
    last: 019-16a.1
    opening: 是故君子
    translation: '105'
    vernacular: 所以君子回復本來的性情來調和心志，推廣樂來完成教化。樂通行了，人民歸向正道，就可以由此看到君子的德行了。德，是本性的發端。樂，是德開出的花朵。金、石、絲、竹，是樂的器具。詩表達人的心志，歌詠唱人的聲音，舞展現人的姿容。這三樣都發自內心，然後樂器才隨著配合。所以感情深厚，文采就鮮明；氣勢充沛，感化就神妙。和順積聚在心中，光彩就顯露在外面，只有樂是不可以作假的。
    readings:
      - {lemma: 鄉, pinyin: xiàng}
    variants:
      - lemma: 詩言其
        kind: textual
        text: 詩其
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記一本沒有「言」字，句子便成了「詩就是人的志」。
          en: The Shiwen records a copy without 言, so that poetry is the intent, rather than speaks it.
  - first: 019-16a.2
    last: 019-17a.3
    opening: 樂者心之
    translation: '108'
    vernacular: 樂，是內心的活動；聲音，是樂的表象。文采和節奏，是聲音的裝飾。君子先使內心這個根本有所感動，再把它表現為樂聲，然後才講究那些裝飾。
  - first: 019-17a.4
    last: 019-18a.1
    opening: 是故先鼓
    translation: '111'
    vernacular: 所以《武》舞先擊鼓來警戒眾人，先走三步來表示將要起舞的方向；第二段開始，表明武王再次出征；到尾聲，表示整隊凱旋。舞蹈迅疾而不紊亂，歌聲極其幽深而不隱晦。它表現武王獨自為實現志向而快樂，又不厭棄仁義之道；充分地稱揚這個道，而不放縱個人的慾望。因此感情表現出來，道義也隨之確立；樂舞結束，德行更受尊崇。君子由此更加好善，小人由此察知自己的過錯。所以說：「養育人民的辦法，樂是最重大的。」
    readings:
      - {lemma: 見, context: 見方, pinyin: xiàn}
      - {lemma: 樂, context: 獨樂, pinyin: lè}
      - {lemma: 見, context: 見而, pinyin: xiàn}
      - {lemma: 好, pinyin: hào}
  - first: 019-18a.2
    last: 019-19a.1
    opening: 樂也者施
    translation: '114'
    vernacular: 樂，是施與；禮，是報答。樂，是歡慶自己所由產生的功業；禮，是追念自己所由開始的根源。樂彰明德行，禮報答恩情，追念起始。
    readings:
      - {lemma: 樂, context: 樂其, pinyin: lè}
  - first: 019-19a.2
    last: 019-20a.1
    opening: 所謂大輅
    translation: '117'
    vernacular: 所謂大輅，是天子的車。有九條飄帶的龍旗，是天子的旌旗。甲邊青黑的龜，是天子的寶龜。再加上成群的牛羊，這些都是天子用來贈送諸侯的。
    readings:
      - {lemma: 緣, pinyin: yuàn}
  - first: 019-20a.2
    last: 019-21a.1
    opening: 樂也者情
    translation: '120'
    vernacular: 樂，表達的是不可改變的感情。禮，體現的是不可更易的道理。樂統合相同的，禮辨別不同的，禮樂的學說，貫通了全部人情。
    readings:
      - {lemma: 說, pinyin: shuō}
  - first: 019-21a.2
    last: 019-22a.1
    opening: 窮本知變
    translation: '123'
    vernacular: 探究人心的本源，了解它的變化，是樂的實質；彰顯真誠，去除虛偽，是禮的常道。禮樂依循天地的實情，通達神明的德性，使天神下降、地神上升，凝成萬物精細和粗大的形體，統理父子君臣的節度。
  - first: 019-22a.2
    last: 019-23a.1
    opening: 是故大人
    translation: '126'
    vernacular: 所以聖人推行禮樂，天地都將因此而光明。天地之氣欣然交合，陰陽互相協調，溫暖覆育著萬物。於是草木茂盛，彎的直的嫩芽都破土而出，飛鳥振起翅膀，走獸長出犄角，蟄伏的蟲甦醒過來，鳥類孵卵，獸類懷胎生育，胎生的不會流產，卵生的不會破殼夭折。這些都要歸功於樂的道理。
    readings:
      - {lemma: 訢, pinyin: xī, reason: {zh: 通「熹」, en: 'For 熹: to steam'}}
      - {lemma: 區, pinyin: gōu, reason: {zh: 通「句」, en: 'For 句: curled sprout'}}
      - {lemma: 伏, pinyin: fù}
      - {lemma: 鬻, pinyin: yù, reason: {zh: 通「育」, en: 'For 育: to bear young'}}
  - first: 019-23a.2
    last: 019-24a.1
    opening: 樂者非謂
    translation: '129'
    vernacular: 樂，並不是指黃鐘大呂、彈琴唱歌、揮盾舉斧，這些是樂的細枝末節，所以由兒童來表演。鋪設筵席，陳列酒樽和俎，擺放籩豆，把登階下階當作禮，這些是禮的細枝末節，所以由執事的人來掌管。樂師只懂得聲律和詩句，所以面朝北彈琴；宗人和祝只懂得宗廟的儀節，所以站在尸的後面；熟習商禮的祝只懂得喪禮的儀節，所以站在喪主的後面。因此，德行有成就的居上，技藝有成就的居下；品行有成就的在前，事務有成就的在後。所以先王分出上下先後，然後才可以為天下制禮作樂。
  - first: 019-24a.2
    last: 019-24a.9
    opening: 魏文侯問
    translation: '132'
    vernacular: 魏文侯問子夏說：「我穿著禮服、戴著禮冠聽古樂，就只怕睡著了；聽鄭國、衛國的音樂，卻不知道疲倦。請問古樂使我那樣，是為什麼？新樂使我這樣，又是為什麼？」
  - first: 019-24a.10
    last: 019-25a.1
    opening: 子夏對曰
    translation: '135'
    vernacular: 子夏回答說：「那古樂，舞蹈的人一齊前進，一齊後退，樂聲和平純正而寬廣。琴瑟笙簧各種樂器，都等著拊和鼓的指揮；開始時擊鼓，結束時敲鐃；用『相』來整理尾聲，用『雅』來節制急促的舞步。君子在這時發表議論，在這時稱道古事，由修養自身推及治家，以至使天下太平。這就是古樂所引發的。」
    readings:
      - {lemma: 相, pinyin: xiàng}
  - first: 019-25a.2
    last: 019-25a.15
    opening: 今夫新樂
    translation: '138'
    vernacular: 「那新樂，舞蹈的人進也彎著身子，退也彎著身子，聲音奸邪而放蕩，使人沉溺而不能自止；還有俳優、侏儒，像獼猴一樣，男女混雜，不知道父子尊卑。樂曲終了，沒有什麼可以議論，也不能藉以稱道古事。這就是新樂所引發的。如今您問的是樂，所喜好的卻是音！樂和音，是相近而不相同的。」
    readings:
      - {lemma: 夫, context: 夫樂, pinyin: fú}
    variants:
      - lemma: 獶
        kind: textual
        text: 猱
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記此字也作「猱」，即獼猴，是說舞者像猴群一樣男女混雜。
          en: 'The Shiwen gives 猱, “macaque,” as another form: the dancers mix men and women like a troop of monkeys.'
  - first: 019-25a.16
    last: 019-25a.47
    opening: 文侯曰敢
    translation: '141'
    vernacular: 文侯說：「請問這是怎麼說？」子夏回答說：「古時候，天地和順，四季得當，人民有德，五穀豐盛，疾病不發生，也沒有怪異的徵兆，這叫做一切得當。然後聖人制定父子君臣的名分，作為綱紀。綱紀端正了，天下就十分安定。天下安定了，然後校正六律，調和五聲，用琴瑟伴奏，歌唱《詩》和《頌》，這叫做德音；德音才叫做樂。《詩》說：『他的德音淡泊清靜，他的德行能普照四方。能普照四方，能施惠於人，能做師長，能做君主，統治這個大國；能順應民心，能擇善而從，傳到文王，德行沒有可悔恨的地方。既已承受上帝的福佑，又延續到子子孫孫。』說的就是這個。如今您所喜好的，大概是使人沉溺的音吧？」
    readings:
      - {lemma: 夫, pinyin: fú}
      - {lemma: 當, context: 當民, pinyin: dàng}
      - {lemma: 當, context: 當然, pinyin: dàng}
      - {lemma: 王, context: 王此, pinyin: wàng}
      - {lemma: 施, pinyin: yì}
    variants:
      - lemma: 俾
        context: 克俾
        kind: textual
        text: 比
        witness: shijing-241
        note:
          zh: 今本《詩經·皇矣》作「克比」，鄭玄也說「俾」當作「比」，是擇善而從的意思。
          en: The received Song “Huang Yi” has 比, which Zheng Xuan also reads here, explaining it as choosing and following the good.
  - first: 019-25a.48
    last: 019-25a.66
    opening: 文侯曰敢
    translation: '144'
    vernacular: 文侯說：「請問使人沉溺的音是從哪裡來的？」子夏回答說：「鄭國的音輕佻放蕩，使人心志淫邪；宋國的音安逸柔媚，使人心志沉迷；衛國的音急促多變，使人心志煩亂；齊國的音傲慢邪僻，使人心志驕縱。這四種都過分沉湎於色而有害於德，所以祭祀不用它們。《詩》說：『肅穆雍和地齊鳴，先祖才來聆聽。』肅肅，是恭敬；雍雍，是和諧。既恭敬又和諧，什麼事辦不成呢？」
    readings:
      - {lemma: 好, pinyin: hào}
      - {lemma: 趨, pinyin: cù, reason: {zh: 通「促」, en: 'For 促: hurried'}}
      - {lemma: 數, pinyin: sù, reason: {zh: 通「速」, en: 'For 速: quick'}}
      - {lemma: 敖, pinyin: ào, reason: {zh: 通「傲」, en: 'For 傲: arrogant'}}
      - {lemma: 辟, pinyin: pì}
      - {lemma: 喬, pinyin: jiāo, reason: {zh: 通「驕」, en: 'For 驕: proud'}}
      - {lemma: 夫, context: 夫肅, pinyin: fú}
      - {lemma: 夫, context: 夫敬, pinyin: fú}
    variants:
      - lemma: 喬
        kind: textual
        text: 驕
        witness: jingdian-shiwen
        note:
          zh: 別本作「驕」，可見「喬志」是使心志驕縱。
          en: Another copy has 驕, confirming that the music of Qi makes the mind arrogant.
      - lemma: 雍
        context: 肅雍
        kind: textual
        text: 雝
        witness: shijing-280
        note:
          zh: 《周頌·有瞽》作「肅雝」；子夏下文把兩字拆開，分別解作敬與和。
          en: The hymn itself has 雝. Zixia goes on to separate the two words and explain them as reverence and harmony.
  - first: 019-25a.67
    last: 019-25a.84
    opening: 為人君者
    translation: '147'
    vernacular: 「做國君的，只要謹慎對待自己的好惡就是了。國君喜好什麼，臣子就做什麼。在上的怎樣做，人民就跟著怎樣做。《詩》說：『誘導人民是很容易的。』說的就是這個。然後聖人製作搖鼓、大鼓、柷、敔、壎、篪，這六種是發出德音的樂器。再用鐘、磬、竽、瑟來應和，拿著盾、斧、旄牛尾、野雞羽來舞蹈。這是用來在先王的廟裡祭祀的，是用來配合獻酒、勸酒、漱口、回敬的禮節的，是用來排列官位貴賤、使各得其宜的，是用來向後世顯示尊卑長幼的次序的。」
    readings:
      - {lemma: 惡, pinyin: wù}
      - {lemma: 楬, pinyin: qià}
      - {lemma: 和, pinyin: hè}
  - first: 019-25a.85
    last: 019-26a.1
    opening: 鍾聲鏗鏗
    translation: '150'
    vernacular: 「鐘聲鏗鏘，鏗鏘就可以發出號令，號令使人氣勢充沛，氣勢充沛就能成就武功。君子聽到鐘聲，就想起武臣。磬聲堅定清脆，堅定清脆就使人明辨是非，明辨是非就能捨身赴死。君子聽到磬聲，就想起為守衛疆土而死的臣子。弦聲哀怨，哀怨使人廉正，廉正就能樹立志向。君子聽到琴瑟的聲音，就想起有志守義的臣子。竹管的聲音寬廣，寬廣就能會合，會合就能聚集民眾。君子聽到竽、笙、簫、管的聲音，就想起善於安撫聚集人民的臣子。大鼓小鼓的聲音喧騰，喧騰使人振奮，振奮就能率眾前進。君子聽到大鼓小鼓的聲音，就想起統兵的將帥。君子聽音樂，並不只是聽那鏗鏘的聲響，那聲音裡也有同他的心意相契合的地方。」
    readings:
      - {lemma: 橫, context: 立橫, pinyin: guàng}
      - {lemma: 橫, context: 橫以, pinyin: guàng}
      - {lemma: 濫, context: 聲濫, pinyin: lǎn, reason: {zh: 通「攬」, en: 'For 攬: to gather'}}
      - {lemma: 濫, context: 濫以, pinyin: lǎn, reason: {zh: 通「攬」, en: 'For 攬: to gather'}}
  - first: 019-26a.2
    last: 019-26a.9
    opening: 賓牟賈侍
    translation: '153'
    vernacular: 賓牟賈陪孔子坐著，孔子同他談話，談到了樂，問道：「那《武》舞開始以前，擊鼓警戒了很久，是為什麼？」他回答說：「是表現武王擔心得不到眾人的擁護。」
    readings:
      - {lemma: 夫, pinyin: fú}
  - first: 019-26a.10
    last: 019-26a.14
    opening: 詠歎之淫
    translation: '156'
    vernacular: 孔子問：「歌聲長長地詠歎，連綿不斷，是為什麼？」他回答說：「是表現武王怕諸侯趕不上參加戰事。」
  - first: 019-26a.15
    last: 019-26a.18
    opening: 發揚蹈厲
    translation: '159'
    vernacular: 孔子問：「很早就舉手頓足，威武猛厲，是為什麼？」他回答說：「是表現要抓住時機進行戰事。」
    readings:
      - {lemma: 蚤, pinyin: zǎo, reason: {zh: 通「早」, en: 'For 早: early'}}
  - first: 019-26a.19
    last: 019-26a.22
    opening: 武坐致右
    translation: '162'
    vernacular: 孔子問：「《武》舞的跪法，右膝著地，左膝抬起，是為什麼？」他回答說：「那不是《武》舞的跪法。」
    readings:
      - {lemma: 憲, pinyin: xuān, reason: {zh: 通「軒」, en: 'For 軒: raised'}}
  - first: 019-26a.23
    last: 019-26a.26
    opening: 聲淫及商
    translation: '165'
    vernacular: 孔子問：「歌聲中流露出貪圖商朝天下的意味，是為什麼？」他回答說：「那不是《武》樂的聲音。」
  - first: 019-26a.27
    last: 019-26a.37
    opening: 子曰若非
    translation: '168'
    vernacular: 孔子說：「如果不是《武》樂的聲音，那是什麼聲音呢？」他回答說：「是樂官傳授錯了。如果不是樂官傳授錯了，那就是武王的心志迷亂了。」孔子說：「是的！我從萇弘那裡聽到的，也同您說的一樣。」
    readings:
      - {lemma: 唯, pinyin: wěi}
  - first: 019-26a.38
    last: 019-26a.44
    opening: 賓牟賈起
    translation: '171'
    vernacular: 賓牟賈站起來，離開坐席請教說：「《武》舞開始以前警戒很久的道理，已經領教了。請問舞者在位置上久久地站著，等了又等，是為什麼？」
    readings:
      - {lemma: 夫, pinyin: fú}
  - first: 019-26a.45
    last: 019-26a.69
    opening: 子曰居吾
    translation: '174'
    vernacular: 孔子說：「坐下！我告訴你。樂，是象徵已經完成的功業的。拿著盾牌像山一樣屹立，象徵武王等待諸侯的事；舉手頓足，威武猛厲，象徵太公的意志。《武》舞到尾聲全都跪下，象徵周公、召公的文治。再說那《武》舞，第一段向北行進，第二段象徵滅商，第三段轉向南方，第四段象徵南方各國歸入疆域，第五段分成兩列，象徵周公治理東方，召公治理西方，第六段回到原位，表示尊崇天子。兩人在隊伍兩旁搖鈴，舞者向四方擊刺，是向中原顯示強大的威力。分成兩隊夾著前進，表示戰事早早成功。久久地站在位置上，是表示等待諸侯到來。」
    readings:
      - {lemma: 夫, context: 夫樂, pinyin: fú}
      - {lemma: 大, pinyin: tài}
      - {lemma: 召, context: 召之, pinyin: shào}
      - {lemma: 蚤, pinyin: zǎo, reason: {zh: 通「早」, en: 'For 早: early'}}
  - first: 019-26a.70
    last: 019-26a.113
    opening: 且女獨未
    translation: '177'
    vernacular: 「況且你難道沒有聽說過牧野之戰的傳說嗎？武王戰勝殷紂，來到商都。還沒有下車，就把黃帝的後代封在薊，把帝堯的後代封在祝，把帝舜的後代封在陳。下車以後，把夏后氏的後代封在杞，把殷的後代遷到宋。給王子比干的墓培土，把箕子從囚禁中釋放出來，讓他去探望商容，恢復商容的官位。對平民廢除苛政，給眾士加倍的俸祿。然後渡過黃河西歸，把馬放到華山的南面，不再用來駕車；把牛放到桃林的原野，不再役使。兵車鎧甲塗上牲血，收藏在府庫裡，不再使用。把盾和戈倒著放，用虎皮包起來；把領兵的將帥封為諸侯；這叫做『鎖起兵甲』。從此天下都知道武王不再用兵了。解散軍隊，在郊外的學宮習射，東學射箭時奏《貍首》，西學射箭時奏《騶虞》，那種以射穿鎧甲為能的射法就停止了。人們穿上禮服，戴上禮冠，插著笏，勇士們就解下了佩劍。在明堂祭祀，人民就懂得了孝。舉行朝覲，諸侯就懂得怎樣做臣子；天子親耕藉田，諸侯就懂得怎樣敬奉神明。這五件事，是對天下的重大教化。」
    readings:
      - {lemma: 女, pinyin: rǔ}
      - {lemma: 反, pinyin: jí, reason: {zh: 通「及」, en: 'For 及: to reach'}}
      - {lemma: 倒, pinyin: dào}
      - {lemma: 說, pinyin: tuō}
      - {lemma: 藉, pinyin: jí}
  - first: 019-26a.114
    last: 019-26a.124
    opening: 食三老五
    translation: '180'
    vernacular: 「在大學裡宴請三老、五更，天子袒露手臂親自割牲，捧著醬請他們吃，端著酒請他們漱口，還戴著冕、拿著盾為他們起舞，這是用來教導諸侯敬重長者的。像這樣，周朝的教化通達四方，禮樂互相貫通。那麼《武》舞等待得那樣久，不也是應該的嗎？」
    readings:
      - {lemma: 食, pinyin: sì}
      - {lemma: 大, pinyin: tài}
      - {lemma: 弟, pinyin: tì}
      - {lemma: 夫, pinyin: fú}
  - first: 019-26a.125
    last: 019-26a.143
    opening: 君子曰禮
    translation: '183'
    vernacular: 君子說：「禮樂片刻也不可以離開身心。深研樂來調養內心，平易、正直、慈愛、誠信的心就自然而然地產生了。平易、正直、慈愛、誠信的心產生了，就會快樂；快樂就能安定，安定就能持久，持久就能像天一樣自然，像天一樣就能如神一般。像天一樣，不說話也使人信服；如神一般，不發怒也有威嚴。這就是深研樂來調養內心的結果。深研禮來修治自身，就會莊重恭敬，莊重恭敬就有威嚴。心中只要有片刻不平和、不快樂，卑鄙欺詐的念頭就會進來。外貌只要有片刻不莊重、不恭敬，輕忽怠慢的念頭就會進來。」
    readings:
      - {lemma: 樂, context: 則樂, pinyin: lè}
      - {lemma: 樂, context: 樂則, pinyin: lè}
      - {lemma: 樂, context: 樂而, pinyin: lè}
  - first: 019-26a.144
    last: 019-26a.163
    opening: 故樂也者
    translation: '186'
    vernacular: 「所以樂，是在內心起作用的；禮，是在外表起作用的。樂的極致是平和，禮的極致是恭順。內心平和而外表恭順，人民看到他的臉色，就不會同他相爭；望見他的容貌，就不會產生輕忽怠慢的念頭。所以德性的光輝在內心發動，人民沒有不聽從的；合理的舉止表現在外面，人民沒有不順服的。所以說：『深研禮樂的道理，把它施行於天下，就沒有難事了。』」
    readings:
      - {lemma: 錯, pinyin: cù}
  - first: 019-26a.164
    last: 019-26a.181
    opening: 樂也者動
    translation: '189'
    vernacular: 樂，是在內心起作用的；禮，是在外表起作用的。所以禮以謙抑為主，樂以充盈為主。禮雖謙抑卻要勉力去做，以勉力為美；樂雖充盈卻要自我收斂，以收斂為美。禮只謙抑而不勉力，就會消沉；樂只充盈而不收斂，就會放縱。所以禮要有勉勵，樂要有收斂。禮得到勉勵就使人快樂，樂得到收斂就使人安寧。禮的勉勵，樂的收斂，道理是一樣的。
    readings:
      - {lemma: 報, context: 報而, pinyin: bāo, reason: {zh: 通「褒」, en: 'For 褒: to urge on'}}
      - {lemma: 報, context: 報則, pinyin: bāo, reason: {zh: 通「褒」, en: 'For 褒: to urge on'}}
      - {lemma: 樂, context: 則樂, pinyin: lè}
      - {lemma: 報, context: 報樂, pinyin: bāo, reason: {zh: 通「褒」, en: 'For 褒: to urge on'}}
  - first: 019-26a.182
    last: 019-28a.1
    opening: 夫樂者樂
    translation: '192'
    vernacular: 樂就是快樂，是人情所不能免的。快樂一定要發為聲音，表現為動作，這是人之常理。聲音和動作，把人性情的變化都表現盡了。所以人不能沒有快樂，快樂不能沒有表現，表現出來而不加引導，就不能不亂。先王以這種混亂為恥，所以制定《雅》《頌》的樂聲來引導它，使樂聲足以令人快樂而不放蕩，使歌辭足以耐人談論而不窮竭，使曲調的曲折與平直、繁複與簡淡、剛勁與圓潤以及節奏，足以感動人的善心就是了。不讓放縱的念頭和邪惡的習氣接觸到人，這是先王作樂的原則。
    readings:
      - {lemma: 夫, pinyin: fú}
      - {lemma: 樂, context: 樂也, pinyin: lè}
      - {lemma: 樂, context: 樂必, pinyin: lè}
      - {lemma: 耐, context: 耐無樂, pinyin: néng, reason: {zh: 通「能」, en: 'For 能: able'}}
      - {lemma: 樂, context: 無樂, pinyin: lè}
      - {lemma: 樂, context: 樂不, pinyin: lè}
      - {lemma: 耐, context: 耐無形, pinyin: néng, reason: {zh: 通「能」, en: 'For 能: able'}}
      - {lemma: 道, context: 道不, pinyin: dǎo}
      - {lemma: 耐, context: 耐無亂, pinyin: néng, reason: {zh: 通「能」, en: 'For 能: able'}}
      - {lemma: 道, context: 道之, pinyin: dǎo}
      - {lemma: 樂, context: 樂而, pinyin: lè}
  - first: 019-28a.2
    last: 019-28a.17
    opening: 是故樂在
    translation: '195'
    vernacular: 所以樂在宗廟裡演奏，君臣上下一同來聽，就沒有不和諧恭敬的；在宗族鄉里中演奏，長幼一同來聽，就沒有不和諧順從的；在家門之內演奏，父子兄弟一同來聽，就沒有不和睦親愛的。所以樂，是審定一個基準的音來確定和聲，配合各種樂器來修飾節拍，節奏合起來組成樂章。它是用來使父子君臣和合，使萬民親附的，這是先王作樂的原則。
  - first: 019-28a.18
    last: 019-29a.1
    opening: 故聽其雅
    translation: '198'
    vernacular: 所以聽《雅》《頌》的樂聲，心胸就變得寬廣；拿著盾斧，練習俯仰屈伸的姿態，容貌就變得莊重；在舞位上行進，配合著節奏，行列就能端正，進退就能整齊。所以樂，是天地的教令，是中正和諧的綱紀，是人情所不能免的。樂，是先王用來表達喜悅的；軍隊和斧鉞，是先王用來表達憤怒的。所以先王的喜和怒都有相應的表達。他喜悅，天下人就應和他；他憤怒，暴亂的人就畏懼他。在先王治國的辦法中，禮樂可以說是最盛大的了。
    readings:
      - {lemma: 要, pinyin: yāo}
      - {lemma: 夫, pinyin: fú}
      - {lemma: 和, context: 下和, pinyin: hè}
  - first: 019-29a.2
    last: 019-29a.30
    opening: 子贛見師
    translation: '201'
    vernacular: 子貢去見樂師乙，問他說：「我聽說唱歌各有適合自己性情的，像我這樣的人，適合唱什麼歌呢？」師乙說：「我是個卑賤的樂工，哪裡值得您來問適合唱什麼？請讓我說說我所聽到的，由您自己選擇。慈愛的人適合唱《商》；溫和善良而能決斷的人適合唱《齊》。唱歌，是直率地表白自己，陳述自己的德性。自己的真情一動，天地就來應和，四時就調和，星辰就有序，萬物就得到養育。《商》，是五帝遺留下來的歌。寬厚而沉靜、溫柔而正直的人適合唱《頌》。胸懷廣大而沉靜、開朗通達而誠信的人適合唱《大雅》。恭敬節儉而好禮的人適合唱《小雅》，正直而沉靜、廉潔而謙遜的人適合唱《風》。還有坦率而慈愛的人，這半句本應接在『適合唱《商》』的前面。」
    readings:
      - {lemma: 夫, pinyin: fú}
  - first: 019-29a.31
    last: 019-29a.67
    opening: 商之遺聲
    translation: '204'
    vernacular: 「《商》這種遺留下來的歌，是商人記下來的，所以叫做《商》。《齊》，是三代遺留下來的歌，是齊人記下來的，所以叫做《齊》。通曉《商》的人，遇事總能決斷；通曉《齊》的人，見到利益能夠謙讓。遇事總能決斷，是勇；見到利益能夠謙讓，是義。有勇有義，不靠歌聲，誰能保持得住？所以唱歌，高昂時像往上舉，低沉時像往下墜，轉折時像折斷，休止時像枯木，小的轉折合乎曲尺，大的迴旋合乎彎鉤，連綿不斷，真像一串珠子。所以歌這種語言，是拉長了聲音的語言。心裡喜悅，所以要說出來；說出來還不夠，所以拉長了聲音說；拉長了聲音還不夠，所以詠歎起來；詠歎還不夠，所以不知不覺就手舞足蹈了。」以上是子貢問樂。
    readings:
      - {lemma: 識, context: 商人識, pinyin: zhì}
      - {lemma: 識, context: 齊人識, pinyin: zhì}
      - {lemma: 中, context: 中矩, pinyin: zhòng}
      - {lemma: 中, context: 中鉤, pinyin: zhòng}
      - {lemma: 長, context: 也長, pinyin: cháng}
      - {lemma: 長, context: 故長, pinyin: cháng}
      - {lemma: 長, context: 之長, pinyin: cháng}
