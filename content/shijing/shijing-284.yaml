section: shijing-zhou-song
title: {zh: 有客, en: The Guest}
aliases: [有客有客, 亦白其馬, You Ke]
translationSource: corpus/shijing/shijing289.txt
introduction:
  zh: 歡迎、挽留又送別一位駕白馬的貴客。《毛詩序》的傳統說法認為是殷的後裔微子來朝見周的祖廟。殷人崇尚白色，他仍用白馬，可見周人容許他保留舊俗。住了一夜又一夜，還要絆住他的馬，情意與《白駒》相似。
  en: A guest with white horses is welcomed, detained and seen off. The Mao preface traditionally identifies him as Weizi, heir of the Shang, whose color was white. The hosts call for ropes to hobble his horses, then follow him down the road.
anthology: 客人來了，駕車的還是他們殷人喜愛的白馬，隨從也個個像琢磨過的玉。他住了一夜，又住一夜；主人說再住兩夜吧，還叫人拿繩子來，把他的馬腳絆住。到底還是留不住，車一出門，主人又追上去餞行，左右的人都來安慰。這樣有德的人，上天定會降給他大福。
corrections:
  - {segment: 027-35a.2, old: 客。, new: 客，, reason: Verse punctuation.}
  - {segment: 027-35a.4, old: 且。, new: 且，, reason: Verse punctuation.}
paragraphs:
  - first: 027-35a.2
    last: 027-36a.1
    opening: 有客有客
    lines:
      - {last: 027-35a.3, translation: 9-10}
      - {last: 027-35a.5, translation: 11-12}
      - {last: 027-35a.7, translation: 13-14}
      - {last: 027-35a.9, translation: 15-16}
      - {last: 027-35a.11, translation: 17-18}
      - {last: 027-36a.1, translation: 19-20}
    vernacular: 有客人啊有客人，他的馬也是白色的。隨從又多又恭謹，個個像經過雕琢一樣。客人住了一夜又一夜，客人住了兩夜又兩夜。給他一根絆馬索，來絆住他的馬。他走了又追上去送他，左右的人都來安撫他。他既有這樣大的威德，上天降給他的福也很大。
    readings:
      - {lemma: 且, pinyin: jū, reason: {zh: 聯綿詞或疊字, en: Part of a two-syllable descriptive word}}
      - {lemma: 敦, pinyin: duī, reason: {zh: 通「雕」, en: 'For 雕: to carve'}}
    variants:
      - lemma: 敦
        kind: loan
        text: 雕
        note:
          zh: 「敦琢」即「雕琢」，「敦」與《棫樸》「追琢」的「追」是同一個詞，比喻隨從都經過精選。
          en: 敦 means “to carve,” like 追 in Song 238. The retinue is as choice as worked jade.
