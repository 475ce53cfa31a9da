section: zhouyi-xia-jing
title: {zh: 咸, en: 'Xian: Mutual Feeling'}
aliases: [咸卦, 以虛受人, 憧憧往來, Xian]
hexagram: '001110'
translationSource: corpus/yijing/yijing031.txt
introduction:
  zh: 上經從天地講起，下經從男女講起。「咸」就是感：代表少男的艮在下，代表少女的兌在上，有謙下求婚之象。爻辭借人的身體作比，感應從腳趾、小腿一路升到口舌；《彖傳》則由夫婦推廣到天地化生、聖人感動人心。
  en: The Lower Canon opens with man and woman, as the Upper did with heaven and earth. A young man places himself below a young woman, and each moves the other. Feeling climbs through the lines from toe to tongue, and the commentary extends it to nature and government.
anthology: 山頂有一片湖，山肯凹下去，才盛得住水；人肯虛心，才容得下別人。一個少年放下身段去迎娶少女，兩人的心就相通了。感動起初很輕，像腳趾微微一動，後來小腿、大腿都坐不住了。心思若來來去去不安定，應和的只有幾個朋友；等到只剩嘴上的動聽話，感情也就淺了。
corrections:
  - {segment: 031-2a.2, old: 咸亨。, new: 咸：亨，, reason: Conventional punctuation.}
  - {segment: 031-2a.3, old: 利貞。, new: 利貞，, reason: Conventional punctuation.}
  - {segment: 031-3a.14, old: 所感而天, new: 所感，而天, reason: Conventional punctuation.}
  - {segment: 031-8a.4, old: 凶。居吉。, new: 凶，居吉。, reason: Conventional punctuation.}
  - {segment: 031-11a.4, old: 亦不處也，, new: 亦不處也。, reason: Conventional punctuation.}
  - {segment: 031-12a.3, old: 貞吉。, new: 貞吉，, reason: Conventional punctuation.}
  - {segment: 031-13a.4, old: 未感害也，, new: 未感害也。, reason: Conventional punctuation.}
translationCorrections:
  - {line: 7, old: of Kan, new: of Gan, reason: Pinyin of 感.}
  - {line: 13, old: first six, new: first SIX, reason: Small capitals lost in transcription.}
  - {line: 31, old: whi.ch, new: which, reason: Transcription error.}
  - {line: 34, old: 'movements:''(', new: 'movements:'' - (', reason: Missing dash.}
  - {line: 43, old: sixth six, new: sixth SIX, reason: Small capitals lost in transcription.}
paragraphs:
  - first: 031-2a.2
    last: 031-2a.4
    opening: 咸亨利貞取女
    translation: '4'
    vernacular: 咸卦：亨通，利於守正，娶妻吉祥。
    variants:
      - lemma: 取
        kind: textual
        text: 娶
        witness: jingdian-shiwen
        note:
          zh: 別本作「娶」，「取女」就是娶妻，「娶」是後起的專用字。
          en: Another copy has 娶, the later specialized character for taking a wife.
  - first: 031-3a.2
    last: 031-3a.14
    opening: 彖曰咸感也柔
    kind: commentary
    translation: '7'
    vernacular: 《彖傳》說：咸，是感應的意思。陰柔在上而陽剛在下，陰陽二氣相互感應而親近，穩重而又喜悅，男子謙居女子之下，所以「亨通，利於守正，娶妻吉祥」。天地交感，萬物就化育生長；聖人感化人心，天下就和平。觀察它們怎樣相感，天地萬物的實情就可以看出來了。
    famousLines:
      - {lemma: 聖人感人心而天下和平, english: 'The sage moves people’s hearts, and the world is at peace.'}
  - first: 031-4a.2
    last: 031-5a.2
    opening: 象曰山上有澤
    kind: commentary
    translation: '10'
    vernacular: 《象傳》說：山上有澤，這就是咸卦。君子因此以虛心接納別人。
  - first: 031-6a.2
    last: 031-6a.3
    opening: 初六咸其拇
    translation: '13'
    vernacular: 初六：感應在大腳趾上。
  - first: 031-7a.2
    last: 031-7a.4
    opening: 象曰咸其拇志
    kind: commentary
    translation: '16'
    vernacular: 《象傳》說：「感應在大腳趾上」，是說心志已經向外。
  - first: 031-8a.2
    last: 031-8a.4
    opening: 六二咸其腓凶
    translation: '19'
    vernacular: 六二：感應在小腿肚上，躁動就凶險，安居就吉祥。
    variants:
      - lemma: 腓
        kind: textual
        text: 肥
        witness: jingdian-shiwen
        note:
          zh: 《釋文》記荀爽本作「肥」，說是指尊盛的第五爻；鄭玄解「腓」為小腿肚。
          en: The Shiwen reports Xun Shuang’s 肥, “ample,” applied to the exalted fifth line; Zheng Xuan explains 腓 as the calf.
  - first: 031-9a.2
    last: 031-9a.5
    opening: 象曰雖凶居吉
    kind: commentary
    translation: '22'
    vernacular: 《象傳》說：雖有凶險而安居就吉祥，是說順從正理便不會受害。
  - first: 031-10a.2
    last: 031-10a.5
    opening: 九三咸其股執
    translation: '25'
    vernacular: 九三：感應在大腿上，執意跟隨別人，前往會有憾惜。
  - first: 031-11a.2
    last: 031-11a.9
    opening: 象曰咸其股亦
    kind: commentary
    translation: '28'
    vernacular: 《象傳》說：「感應在大腿上」，也是不能安靜自處。心志只在跟隨別人，所抱持的就太卑下了。
  - first: 031-12a.2
    last: 031-12a.6
    opening: 九四貞吉悔亡
    translation: '31'
    vernacular: 九四：守正吉祥，悔恨消失。若心神不定地來來往往，就只有朋友順從你的心思。
  - first: 031-13a.2
    last: 031-13a.6
    opening: 象曰貞吉悔亡
    kind: commentary
    translation: '34'
    vernacular: 《象傳》說：「守正吉祥，悔恨消失」，是還沒有因感應而受害。「心神不定地來來往往」，是感應還不夠光明廣大。
  - first: 031-14a.2
    last: 031-14a.4
    opening: 九五咸其脢无
    translation: '37'
    vernacular: 九五：感應在背脊的肉上，沒有悔恨。
  - first: 031-15a.2
    last: 031-15a.4
    opening: 象曰咸其脢志
    kind: commentary
    translation: '40'
    vernacular: 《象傳》說：「感應在背脊的肉上」，是說志向淺小。
  - first: 031-16a.2
    last: 031-16a.3
    opening: 上六咸其輔頰
    translation: '43'
    vernacular: 上六：感應在牙床、面頰和舌頭上。
  - first: 031-17a.2
    last: 031-17a.4
    opening: 象曰咸其輔頰
    kind: commentary
    translation: '46'
    vernacular: 《象傳》說：「感應在牙床、面頰和舌頭上」，不過是滔滔不絕地說空話。
    readings:
      - {lemma: 說, pinyin: shuō}
    variants:
      - lemma: 滕
        kind: textual
        text: 媵
        witness: jingdian-shiwen
        note:
          zh: 虞翻本作「媵」，鄭玄解作送，指用口舌傳送言語。
          en: 'Yu Fan has 媵, which Zheng Xuan explains as “send”: the mouth merely passes words along.'
