為 wèi: {zh: 替、給；因為, en: For; because of}
與 yù: {zh: 參與, en: To take part}
與 yú: {zh: 同「歟」，語氣詞, en: 'For 歟: question particle'}
夫 fú: {zh: 發語詞、語氣詞或指示詞, en: Particle or demonstrative}
將 jiàng: {zh: 率領；將帥, en: To command; a commander}
將 qiāng: {zh: 請、願；將將，象聲, en: 'Please; doubled, a ringing sound'}
樂 yuè: {zh: 音樂；又為姓氏, en: Music; also a surname}
樂 lè: {zh: 快樂, en: Joy; to delight in}
樂 yào: {zh: 喜好, en: To be fond of}
知 zhì: {zh: 同「智」, en: 'For 智: wise'}
見 xiàn: {zh: 顯現；引見、謁見, en: To appear; to present or be presented}
食 sì: {zh: 給人吃；飯食, en: To feed; cooked grain}
王 wàng: {zh: 稱王、統治天下, en: To rule as king}
好 hào: {zh: 喜愛；友好, en: To love; friendship}
惡 wù: {zh: 憎惡, en: To hate}
惡 wū: {zh: 何、怎麼, en: How; where}
行 háng: {zh: 行列；道路, en: A row or rank; a road}
乘 shèng: {zh: 車輛；四馬一車；四個一組, en: A chariot and team; a set of four}
辟 pì: {zh: 開闢；邪僻；通「譬」, en: 'To open; depraved; for 譬: to compare'}
度 duó: {zh: 揣度、謀劃, en: To estimate; to plan}
難 nàn: {zh: 禍難；責難, en: Calamity; to challenge}
難 nuó: {zh: 通「儺」，驅疫；盛貌, en: 'For 儺: exorcism; luxuriant'}
相 xiàng: {zh: 輔助；贊禮者；察看, en: To assist; an assistant; to inspect}
弟 tì: {zh: 同「悌」，敬順兄長, en: 'For 悌: respectful to elders'}
女 rǔ: {zh: 同「汝」，你, en: 'For 汝: you'}
女 nǜ: {zh: 把女兒嫁給人, en: To give a daughter in marriage}
共 gōng: {zh: 通「恭」或「供」；又為專名, en: 'For 恭, reverent, or 供, to supply; also a name'}
共 gòng: {zh: 共同, en: Together; to share}
共 gǒng: {zh: 通「拱」, en: 'For 拱: to clasp the hands; to hold'}
遺 wèi: {zh: 贈送, en: To give}
中 zhòng: {zh: 射中；符合, en: To hit; to accord with}
大 tài: {zh: 同「太」, en: 'For 太: grand, supreme'}
父 fǔ: {zh: 男子的美稱，用於名字, en: Honorific in a man’s name}
舍 shě: {zh: 同「捨」，放棄, en: 'For 捨: to give up'}
舍 shì: {zh: 通「釋」, en: 'For 釋: to set out; to release'}
稱 chèn: {zh: 相稱, en: To match}
采 cài: {zh: 采邑, en: An estate}
期 jī: {zh: 一周年、一整月, en: A full year or month}
稽 qǐ: {zh: 叩頭至地, en: To bow the head to the ground}
稽 jī: {zh: 考察；停留, en: To examine; to delay}
乾 gān: {zh: 乾燥, en: Dry}
亨 xiǎng: {zh: 通「享」，獻祭, en: 'For 享: to offer'}
亨 pēng: {zh: 同「烹」, en: 'For 烹: to cook'}
語 yù: {zh: 告訴, en: To tell}
強 qiǎng: {zh: 勉強、勉力, en: To force; to strive}
參 cēn: {zh: 參差，長短不齊, en: 'In cenci: uneven'}
差 cī: {zh: 參差；等次, en: Uneven; graded}
參 shēn: {zh: 星名；人名, en: The stars of Orion; a name}
參 sān: {zh: 同「三」, en: 'For 三: three'}
闕 què: {zh: 門闕, en: A gate tower}
闕 jué: {zh: 通「掘」, en: 'For 掘: to dig'}
亟 qì: {zh: 屢次, en: Repeatedly}
被 pī: {zh: 同「披」, en: 'For 披: to drape or let hang'}
施 yì: {zh: 蔓延、延及, en: To spread; to reach to}
和 hè: {zh: 應和；調和, en: To sing in answer; to blend}
正 zhēng: {zh: 正月；箭靶中心；通「征」, en: The first month; a target’s center; for 征}
於 wū: {zh: 嘆詞, en: An exclamation}
道 dǎo: {zh: 同「導」, en: 'For 導: to lead'}
伯 bà: {zh: 通「霸」, en: 'For 霸: overlord'}
不 pī: {zh: 通「丕」，大, en: 'For 丕: great'}
不 fǒu: {zh: 同「否」, en: 'For 否: or not'}
有 yòu: {zh: 通「又」, en: 'For 又: and, in addition'}
卒 cù: {zh: 同「猝」, en: 'For 猝: sudden'}
祭 zhài: {zh: 國名、姓氏, en: The domain and house of Zhai}
且 jū: {zh: 語助詞；又用於人名, en: A particle; also in names}
純 zhǔn: {zh: 鑲邊, en: A border or trim}
厭 yā: {zh: 通「壓」, en: 'For 壓: to press down'}
從 zòng: {zh: 同「縱」，放縱, en: 'For 縱: to let loose'}
行 xìng: {zh: 名詞，品行（舊讀）, en: 'conduct, as a noun (traditional reading)'}
唯 wěi: {zh: 恭敬的應答聲, en: 'a prompt, respectful “yes”'}
錫 cì: {zh: 通「賜」，賜予。, en: 'Stands for 賜, “to bestow.”'}
居 jī: {zh: 句末語氣詞，表示疑問。, en: A sentence-final particle marking a question.}
