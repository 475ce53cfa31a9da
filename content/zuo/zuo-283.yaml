section: zuo-zhao
title: {zh: 晉鑄刑鼎, en: Jin Casts a Penal Cauldron}
subtitle: {zh: 昭公二十九年, en: 'Duke Zhao, year 29 (513 BCE)'}
aliases: [鑄刑鼎, 民在鼎矣, Jin Zhu Xing Ding]
author: {zh: 左丘明, en: Zuo Qiuming}
introduction:
  zh: 鄭國鑄刑書二十三年後，晉國也把范宣子的刑法鑄在鐵鼎上。孔子的反對與當年叔向如出一轍：百姓只看鼎上的條文，貴賤的秩序就無從維持。文中徵收「一鼓鐵」的記載，常被引作中國早期冶鐵的證據。
  en: 'Twenty-three years after Zheng, Jin too publishes its penal law on a cauldron. Confucius objects much as Shuxiang did: once people look to the text, they will no longer look up to their betters. The levy of iron for the casting is often cited as early evidence of Chinese ironworking.'
anthology: 晉國的趙鞅、荀寅在汝水邊築城，順便向百姓徵收了一批鐵，鑄成一口大鼎，上面鑄著范宣子制定的刑法。孔子聽說後說：晉國恐怕要亡了。它本該守著祖先傳下的法度，使貴賤各安其位；如今百姓只要看鼎就行了，還憑什麼尊敬貴人？貴賤沒有次序，又拿什麼治國？何況那部刑法本來就是亂世的產物。
paragraphs:
  - first: 010-694a.2
    last: 010-695a.25
    opening: 冬晉趙鞅
    vernacular: 冬季，晉國的趙鞅、荀寅率軍在汝水邊築城，於是向晉國百姓徵收了一鼓鐵，用來鑄造刑鼎，把范宣子所制定的刑法鑄在上面。孔子說：「晉國恐怕要滅亡了吧！它失去自己的法度了。晉國應當遵守唐叔所接受的法度，用來治理百姓，卿大夫按照位次來維護它，百姓因此能尊敬貴人，貴人因此能守住家業。貴賤的等級沒有差錯，這就是所謂法度。文公因此設立掌管官爵位次的官，在被廬制定法令，從而成為盟主。如今拋棄這個法度，鑄造刑鼎，百姓的心思都在鼎上了，還憑什麼尊敬貴人？貴人還有什麼家業可守？貴賤沒有次序，拿什麼治理國家？況且范宣子的刑法，是在夷地閱兵時制定的，是晉國的亂法，怎麼能拿它作為法律？」
    english: In winter Zhao Yang and Xun Yin of Jin led an army to build a wall on the bank of the Ru River. They then levied one gu of iron from Jin to cast a penal cauldron, and inscribed on it the penal code made by Fan Xuanzi. Confucius said, “Jin will surely perish! It has lost its standards. Jin should keep the laws and standards that Tangshu received, as the warp and weft of its people, with ministers and grandees upholding them in their order. Thus the people can honor the noble, and the noble can keep their inheritance. That noble and base are not confused is what is meant by standards. For this Duke Wen created the office that keeps the ranks and made the laws of Beilu, and so became leader of the covenant. Now they abandon these standards and make a penal cauldron. The people’s minds will be on the cauldron. Why should they honor the noble? What inheritance will the noble have to keep? With no order of noble and base, how can there be a state? Besides, Xuanzi’s code comes from the muster at Yi. It is a system from a time of disorder in Jin. How can it be made law?”
    readings:
      - {lemma: 夫, context: 夫晉, pinyin: fú}
      - {lemma: 被, pinyin: pī, reason: {zh: 地名, en: A place name}}
    variants:
      - lemma: 著
        kind: graphic
        text: 箸
        note:
          zh: 「著」古書又寫作「箸」，這裡指把文字鑄在器物上。
          en: 著 is also written 箸 in old books; here it means to inscribe on a vessel.
  - first: 010-695a.26
    last: 010-696a.1
    opening: 蔡史墨曰
    vernacular: 蔡史墨說：「范氏、中行氏恐怕要滅亡了吧！中行寅是下卿，卻違犯上面的命令，擅自鑄造刑鼎，作為國家的法律，這是法令的罪人。又加上范氏，改變了原有的法度，就要滅亡。恐怕還會牽連趙氏，因為趙孟參與了。不過他是不得已，如果能修德，可以免禍。」
    english: The scribe Cai Mo said, “The Fans and Zhonghangs will surely perish! Zhonghang Yin is a junior minister, yet he has infringed on the authority of those above and presumed to make a penal vessel as the law of the state. He is a criminal against the law. He has brought in the Fans as well, and by this change they will perish. It will reach the Zhaos, since Zhao Meng took part. But he had no choice, and if he is virtuous he may escape.”
    readings:
      - {lemma: 與, pinyin: yù}
