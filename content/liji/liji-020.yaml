section: liji-learning-and-music
title: {zh: 樂記}
translationSource: corpus/liji/liji019.txt
corrections:
  - {segment: 019-10a.25, old: 易, new: '', reason: Intrusion; absent from siku-liji.}
  - {segment: 019-15a.17, old: 氣, new: 器, reason: 'Received reading, as in siku-liji.'}
  - {segment: 019-26a.2, old: （󰋎）, new: '', reason: Editorial mark removed.}
  - {segment: 019-26a.154, old: 僈, new: 慢, reason: 'Received reading, as in siku-liji.'}
  - {segment: 019-26a.160, old: 「, new: 『, reason: Punctuation.}
  - {segment: 019-26a.163, old: 。, new: 。』, reason: Punctuation.}
  - {segment: 019-29a.30, old: 」, new: '', reason: Punctuation.}
  - {segment: 019-1a.210, old: 內天子，, new: 內，天子, reason: 天子 is the subject of 如此.}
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
      - {lemma: 行, pinyin: xìng}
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
      - {lemma: 行, context: 行也, pinyin: xìng}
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
    readings:
      - {lemma: 行, pinyin: xìng}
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
      - {lemma: 行, context: 之行, pinyin: xìng}
      - {lemma: 稱, pinyin: chèn}
      - {lemma: 行, context: 事行, pinyin: xìng}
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
      - {lemma: 行, context: 行姦, pinyin: xìng}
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
      - {lemma: 華, context: 華也, pinyin: huā}
      - {lemma: 華, context: 華發, pinyin: huā}
  - first: 019-16a.2
    last: 019-17a.1
    opening: 樂者心之
    translation: '108'
    vernacular: 樂，是內心的活動；聲音，是樂的表象。文采和節奏，是聲音的裝飾。君子先使內心這個根本有所感動。
  - first: 019-17a.2
    last: 019-18a.1
    opening: 樂其象然
    translation: '111'
  - first: 019-18a.2
    last: 019-19a.1
    opening: 樂也者施
    translation: '114'
  - first: 019-19a.2
    last: 019-20a.1
    opening: 所謂大輅
    translation: '117'
  - first: 019-20a.2
    last: 019-21a.1
    opening: 樂也者情
    translation: '120'
  - first: 019-21a.2
    last: 019-22a.1
    opening: 窮本知變
    translation: '123'
  - first: 019-22a.2
    last: 019-23a.1
    opening: 是故大人
    translation: '126'
  - first: 019-23a.2
    last: 019-24a.1
    opening: 樂者非謂
    translation: '129'
  - first: 019-24a.2
    last: 019-24a.9
    opening: 魏文侯問
    translation: '132'
  - first: 019-24a.10
    last: 019-25a.1
    opening: 子夏對曰
    translation: '135'
  - first: 019-25a.2
    last: 019-25a.15
    opening: 今夫新樂
    translation: '138'
  - first: 019-25a.16
    last: 019-25a.47
    opening: 文侯曰敢
    translation: '141'
  - first: 019-25a.48
    last: 019-25a.66
    opening: 文侯曰敢
    translation: '144'
  - first: 019-25a.67
    last: 019-25a.84
    opening: 為人君者
    translation: '147'
  - first: 019-25a.85
    last: 019-26a.1
    opening: 鍾聲鏗鏗
    translation: '150'
  - first: 019-26a.2
    last: 019-26a.9
    opening: 賓牟賈侍
    translation: '153'
  - first: 019-26a.10
    last: 019-26a.14
    opening: 詠歎之淫
    translation: '156'
  - first: 019-26a.15
    last: 019-26a.18
    opening: 發揚蹈厲
    translation: '159'
  - first: 019-26a.19
    last: 019-26a.22
    opening: 武坐致右
    translation: '162'
  - first: 019-26a.23
    last: 019-26a.26
    opening: 聲淫及商
    translation: '165'
  - first: 019-26a.27
    last: 019-26a.37
    opening: 子曰若非
    translation: '168'
  - first: 019-26a.38
    last: 019-26a.44
    opening: 賓牟賈起
    translation: '171'
  - first: 019-26a.45
    last: 019-26a.69
    opening: 子曰居吾
    translation: '174'
  - first: 019-26a.70
    last: 019-26a.113
    opening: 且女獨未
    translation: '177'
  - first: 019-26a.114
    last: 019-26a.124
    opening: 食三老五
    translation: '180'
  - first: 019-26a.125
    last: 019-26a.143
    opening: 君子曰禮
    translation: '183'
  - first: 019-26a.144
    last: 019-26a.163
    opening: 故樂也者
    translation: '186'
  - first: 019-26a.164
    last: 019-26a.181
    opening: 樂也者動
    translation: '189'
  - first: 019-26a.182
    last: 019-28a.1
    opening: 夫樂者樂
    translation: '192'
  - first: 019-28a.2
    last: 019-28a.17
    opening: 是故樂在
    translation: '195'
  - first: 019-28a.18
    last: 019-29a.1
    opening: 故聽其雅
    translation: '198'
  - first: 019-29a.2
    last: 019-29a.30
    opening: 子贛見師
    translation: '201'
  - first: 019-29a.31
    last: 019-29a.67
    opening: 商之遺聲
    translation: '204'
