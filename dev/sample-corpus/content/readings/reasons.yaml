為 wèi: {zh: 替、給；因為, en: For; because of}
與 yù: {zh: 參與, en: To take part}
與 yú: {zh: 同「歟」，語氣詞, en: 'For 歟: question particle'}
夫 fú: {zh: 發語詞、語氣詞或指示詞, en: Particle or demonstrative}
將 jiàng: {zh: 率領；將帥, en: To command; a commander}
將 qiāng: {zh: 請、願；將將，象聲, en: 'Please; doubled, a ringing sound'}
樂 yuè: {zh: 音樂；又為姓氏, en: Music; also a surname}
樂 lè: {zh: 快樂, en: Joy; to delight in}
樂 yào: {zh: 喜好, en: To be fond of}
長 cháng: {zh: 長久；與短相對, en: Long; lasting}
知 zhì: {zh: 同「智」, en: 'For 智: wise'}
說 yuè: {zh: 同「悅」；又為人名, en: 'For 悅: pleased; also a name'}
說 shuō: {zh: 言說、解說, en: To speak; an explanation}
說 shuì: {zh: 止息；勸說, en: To halt and rest; to persuade}
說 tuō: {zh: 通「脫」, en: 'For 脫: to take off, come loose'}
見 xiàn: {zh: 顯現；引見、謁見, en: To appear; to present or be presented}
食 sì: {zh: 給人吃；飯食, en: To feed; cooked grain}
王 wàng: {zh: 稱王、統治天下, en: To rule as king}
好 hào: {zh: 喜愛；友好, en: To love; friendship}
惡 wù: {zh: 憎惡, en: To hate}
惡 wū: {zh: 何、怎麼, en: How; where}
朝 zhāo: {zh: 早晨, en: Morning}
行 háng: {zh: 行列；道路, en: A row or rank; a road}
乘 shèng: {zh: 車輛；四馬一車；四個一組, en: A chariot and team; a set of four}
齊 zhāi: {zh: 同「齋」，齋戒、莊敬, en: 'For 齋: to fast; reverent'}
齊 zī: {zh: 衣的下襬；通「粢」, en: 'A hem; for 粢: offering grain'}
齊 jì: {zh: 同「劑」，調和；酒的等第, en: 'For 劑: to blend; a grade of wine'}
齊 jī: {zh: 通「躋」，升；通「齏」, en: 'For 躋: to rise; for 齏: a relish'}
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
降 xiáng: {zh: 降服；心情平靜, en: To surrender; to be calmed}
中 zhòng: {zh: 射中；符合, en: To hit; to accord with}
大 tài: {zh: 同「太」, en: 'For 太: grand, supreme'}
父 fǔ: {zh: 男子的美稱，用於名字, en: Honorific in a man’s name}
還 xuán: {zh: 通「旋」，旋轉；迅速, en: 'For 旋: to turn; quickly'}
載 zǎi: {zh: 年；記載, en: A year; to record}
風 fěng: {zh: 通「諷」, en: 'For 諷: to admonish; to recite'}
華 huà: {zh: 姓氏；山名, en: A surname; Mount Hua}
華 huā: {zh: 同「花」, en: 'For 花: flower'}
舍 shě: {zh: 同「捨」，放棄, en: 'For 捨: to give up'}
舍 shì: {zh: 通「釋」, en: 'For 釋: to set out; to release'}
稱 chèn: {zh: 相稱, en: To match}
寧 nìng: {zh: 寧可；難道, en: Rather; how could}
衰 cuī: {zh: 同「縗」，喪服；等差；又為人名, en: 'For 縗: mourning sackcloth; a gradation; also a name'}
衰 shuāi: {zh: 衰微, en: To decline}
豈 kǎi: {zh: 同「愷」，和樂, en: 'For 愷: happy and at ease'}
雨 yù: {zh: 降下雨雪, en: 'To fall, of rain or snow'}
采 cài: {zh: 采邑, en: An estate}
期 jī: {zh: 一周年、一整月, en: A full year or month}
稽 qǐ: {zh: 叩頭至地, en: To bow the head to the ground}
稽 jī: {zh: 考察；停留, en: To examine; to delay}
乾 gān: {zh: 乾燥, en: Dry}
亨 xiǎng: {zh: 通「享」，獻祭, en: 'For 享: to offer'}
亨 pēng: {zh: 同「烹」, en: 'For 烹: to cook'}
語 yù: {zh: 告訴, en: To tell}
鮮 xiān: {zh: 新鮮；鮮明, en: Fresh; bright}
湯 shāng: {zh: 湯湯，水大流急貌, en: 'Doubled: in full flood'}
強 qiǎng: {zh: 勉強、勉力, en: To force; to strive}
徵 zhǐ: {zh: 五音之一, en: One of the five notes}
解 xiè: {zh: 通「懈」；卦名、姓氏, en: 'For 懈: slack; a hexagram and surname'}
參 cēn: {zh: 參差，長短不齊, en: 'In cenci: uneven'}
差 cī: {zh: 參差；等次, en: Uneven; graded}
參 shēn: {zh: 星名；人名, en: The stars of Orion; a name}
參 sān: {zh: 同「三」, en: 'For 三: three'}
闕 què: {zh: 門闕, en: A gate tower}
闕 jué: {zh: 通「掘」, en: 'For 掘: to dig'}
矜 guān: {zh: 通「鰥」, en: 'For 鰥: a widower'}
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
予 yǔ: {zh: 給予, en: To give}
信 shēn: {zh: 通「伸」, en: 'For 伸: to stretch'}
卒 cù: {zh: 同「猝」, en: 'For 猝: sudden'}
祭 zhài: {zh: 國名、姓氏, en: The domain and house of Zhai}
且 jū: {zh: 語助詞；又用於人名, en: A particle; also in names}
會 kuài: {zh: 總計；縫合處；又用於地名, en: To total; a seam; also in place names}
純 zhǔn: {zh: 鑲邊, en: A border or trim}
陶 yáo: {zh: 用於人名皋陶；陶陶，和樂貌, en: 'In the name Gao Yao; doubled, joyful'}
從 zòng: {zh: 同「縱」，放縱, en: 'For 縱: to let loose'}
行 xìng: {zh: 名詞，品行（舊讀）, en: 'conduct, as a noun (traditional reading)'}
唯 wěi: {zh: 恭敬的應答聲, en: 'a prompt, respectful “yes”'}
錫 cì: {zh: 通「賜」，賜予。, en: 'Stands for 賜, “to bestow.”'}
居 jī: {zh: 句末語氣詞，表示疑問。, en: A sentence-final particle marking a question.}
廣 guàng: {zh: 讀去聲，指兵車的編隊，也指東西的寬度。, en: 'Read guàng for a chariot unit, or for breadth from east to west.'}
北 bèi: {zh: 通「背」，分離、相背。, en: 'A loan for 背, “to separate, turn away.”'}
敖 ào: {zh: 通「傲」，傲慢。, en: 'A loan for 傲, “arrogant.”'}
過 guō: {zh: 舊讀平聲，義為經過、探訪。, en: 'The old level-tone reading, “to pass by” or “call on.”'}
純 tún: {zh: 義為包裹、捆束。, en: Means “to wrap” or “bundle.”}
厭 yā: {zh: 通「壓」，壓住、壓伏, en: 'a loan for 壓, to crush or press flat'}
放 fǎng: {zh: 通「仿」，效法、依照, en: 'a loan for 仿, to imitate or follow'}
彭 bāng: {zh: 盛多、壯盛的樣子。, en: Describes abundance or imposing strength.}
木 shù: {zh: 人名用字, en: in a personal name}
遠 yuàn: {zh: 動詞，疏遠、避開（舊讀）, en: to keep at a distance (traditional reading)}
何 hè: {zh: 同「荷」，肩負、承受。, en: 'The same word as 荷, “to carry, to bear.”'}
漸 jiān: {zh: 浸漬，流入。, en: 'To soak, or flow into.'}
切 qiē: {zh: 義為切割、加工。, en: Means “to cut.”}
學 xiào: {zh: 通「斆」，教, en: 'a loan for 斆, to teach'}
其 jì: {zh: 語助詞，用在「彼其之子」等語中。, en: 'A particle, as in the phrase 彼其之子.'}
夭 ǎo: {zh: 初生未長成的禽獸草木, en: a young creature not yet grown}
論 lún: {zh: 通「倫」，條理, en: 'a loan for 倫, principle or order'}
