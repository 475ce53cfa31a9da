# The reason shown for a character with a special reading, unless its rule has its own.
為 wèi: { zh: 替、給；因為, en: For; because of }
與 yù: { zh: 參與, en: To take part }
與 yú: { zh: 同「歟」，語氣詞, en: "For 歟: question particle" }
夫 fú: { zh: 發語詞、語氣詞或指示詞, en: Particle or demonstrative }
將 jiàng: { zh: 率領；將帥, en: To command; a commander }
將 qiāng: { zh: 請、願；將將，象聲, en: "Please; doubled, a ringing sound" }
樂 yuè: { zh: 音樂；又為姓氏, en: Music; also a surname }
樂 lè: { zh: 快樂, en: Joy; to delight in }
樂 yào: { zh: 喜好, en: To be fond of }
長 cháng: { zh: 長久；與短相對, en: Long; lasting }
少 shǎo: { zh: 數量小；稍微, en: Few; a little }
知 zhì: { zh: 同「智」, en: "For 智: wise" }
說 yuè: { zh: 同「悅」；又為人名, en: "For 悅: pleased; also a name" }
說 shuō: { zh: 言說、解說, en: To speak; an explanation }
說 shuì: { zh: 止息；勸說, en: To halt and rest; to persuade }
說 tuō: { zh: 通「脫」, en: "For 脫: to take off, come loose" }
見 xiàn: { zh: 顯現；引見、謁見, en: To appear; to present or be presented }
食 sì: { zh: 給人吃；飯食, en: To feed; cooked grain }
衣 yì: { zh: 穿；給人穿, en: To wear; to clothe }
王 wàng: { zh: 稱王、統治天下, en: To rule as king }
好 hào: { zh: 喜愛；友好, en: To love; friendship }
惡 wù: { zh: 憎惡, en: To hate }
惡 wū: { zh: 何、怎麼, en: How; where }
朝 zhāo: { zh: 早晨, en: Morning }
行 háng: { zh: 行列；道路, en: A row or rank; a road }
乘 shèng: { zh: 車輛；四馬一車；四個一組, en: A chariot and team; a set of four }
喪 sàng: { zh: 喪失、滅亡, en: To lose; to perish }
齊 zhāi: { zh: 同「齋」，齋戒、莊敬, en: "For 齋: to fast; reverent" }
齊 zī: { zh: 衣的下襬；通「粢」, en: "A hem; for 粢: offering grain" }
齊 jì: { zh: 同「劑」，調和；酒的等第, en: "For 劑: to blend; a grade of wine" }
齊 jī: { zh: 通「躋」，升；通「齏」, en: "For 躋: to rise; for 齏: a relish" }
辟 pì: { zh: 開闢；邪僻；通「譬」, en: "To open; depraved; for 譬: to compare" }
傳 zhuàn: { zh: 傳記；驛車, en: A record; a relay carriage }
數 shǔ: { zh: 計算；列舉罪狀, en: To count; to list faults }
數 shuò: { zh: 屢次, en: Repeatedly }
度 duó: { zh: 揣度、謀劃, en: To estimate; to plan }
難 nàn: { zh: 禍難；責難, en: Calamity; to challenge }
難 nuó: { zh: 通「儺」，驅疫；盛貌, en: "For 儺: exorcism; luxuriant" }
間 jiàn: { zh: 間隔；離間；乘隙, en: A gap; to come between }
閒 jiàn: { zh: 同「間」，間隔、離間, en: "For 間: a gap; to come between" }
閒 jiān: { zh: 同「間」，中間, en: "For 間: between" }
相 xiàng: { zh: 輔助；贊禮者；察看, en: To assist; an assistant; to inspect }
弟 tì: { zh: 同「悌」，敬順兄長, en: "For 悌: respectful to elders" }
女 rǔ: { zh: 同「汝」，你, en: "For 汝: you" }
女 nǜ: { zh: 把女兒嫁給人, en: To give a daughter in marriage }
共 gōng: { zh: 通「恭」或「供」；又為專名, en: "For 恭, reverent, or 供, to supply; also a name" }
共 gòng: { zh: 共同, en: Together; to share }
共 gǒng: { zh: 通「拱」, en: "For 拱: to clasp the hands; to hold" }
鄉 xiàng: { zh: 同「向」，面向；先前, en: "For 向: to face; formerly" }
遺 wèi: { zh: 贈送, en: To give }
降 xiáng: { zh: 降服；心情平靜, en: To surrender; to be calmed }
重 chóng: { zh: 重疊、再次, en: Double; again }
中 zhòng: { zh: 射中；符合, en: To hit; to accord with }
大 tài: { zh: 同「太」, en: "For 太: grand, supreme" }
父 fǔ: { zh: 男子的美稱，用於名字, en: Honorific in a man’s name }
孫 xùn: { zh: 通「遜」，謙遜；出奔, en: "For 遜: to yield; to go into exile" }
亡 wú: { zh: 通「無」, en: "For 無: to have none" }
莫 mù: { zh: 同「暮」, en: "For 暮: evening, late" }
內 nà: { zh: 同「納」, en: "For 納: to bring in" }
還 xuán: { zh: 通「旋」，旋轉；迅速, en: "For 旋: to turn; quickly" }
飲 yìn: { zh: 給人或牲畜喝, en: To give drink to }
載 zǎi: { zh: 年；記載, en: A year; to record }
召 shào: { zh: 地名、姓氏, en: The domain and house of Shao }
風 fěng: { zh: 通「諷」, en: "For 諷: to admonish; to recite" }
華 huà: { zh: 姓氏；山名, en: A surname; Mount Hua }
華 huā: { zh: 同「花」, en: "For 花: flower" }
觀 guàn: { zh: 宮門外的高臺；臺觀, en: A gate tower; a mound for display }
射 yì: { zh: 厭倦；用於律名無射, en: To weary of; in the pitch name Wuyi }
適 dí: { zh: 同「嫡」；主, en: "For 嫡: principal wife or heir; chief" }
適 zhé: { zh: 通「謫」，責備, en: "For 謫: to blame" }
濟 jǐ: { zh: 水名；濟濟，眾多莊敬貌, en: "The Ji River; doubled, stately in numbers" }
舍 shě: { zh: 同「捨」，放棄, en: "For 捨: to give up" }
舍 shì: { zh: 通「釋」, en: "For 釋: to set out; to release" }
當 dàng: { zh: 恰當；當作, en: Fitting; to count as }
稱 chèn: { zh: 相稱, en: To match }
妻 qì: { zh: 以女嫁人, en: To give as wife }
寧 nìng: { zh: 寧可；難道, en: Rather; how could }
衰 cuī: { zh: 同「縗」，喪服；等差；又為人名, en: "For 縗: mourning sackcloth; a gradation; also a name" }
衰 shuāi: { zh: 衰微, en: To decline }
豈 kǎi: { zh: 同「愷」，和樂, en: "For 愷: happy and at ease" }
處 chù: { zh: 處所, en: A place }
冠 guàn: { zh: 戴冠；行冠禮, en: To cap; the capping ceremony }
雨 yù: { zh: 降下雨雪, en: "To fall, of rain or snow" }
采 cài: { zh: 采邑, en: An estate }
曾 céng: { zh: 曾經, en: Once }
燕 yān: { zh: 國名, en: The state of Yan }
期 jī: { zh: 一周年、一整月, en: A full year or month }
稽 qǐ: { zh: 叩頭至地, en: To bow the head to the ground }
稽 jī: { zh: 考察；停留, en: To examine; to delay }
率 lǜ: { zh: 標準、比率, en: A standard; a rate }
乾 gān: { zh: 乾燥, en: Dry }
屬 zhǔ: { zh: 連接；囑託；聚集, en: To join; to entrust; to gather }
分 fèn: { zh: 名分、本分, en: One’s allotted part }
亨 xiǎng: { zh: 通「享」，獻祭, en: "For 享: to offer" }
亨 pēng: { zh: 同「烹」, en: "For 烹: to cook" }
否 pǐ: { zh: 閉塞；不善, en: Blocked; bad }
語 yù: { zh: 告訴, en: To tell }
假 gé: { zh: 通「格」，至, en: "For 格: to arrive, reach" }
幾 jǐ: { zh: 多少, en: How many }
縣 xuán: { zh: 同「懸」, en: "For 懸: to hang" }
鮮 xiān: { zh: 新鮮；鮮明, en: Fresh; bright }
盛 chéng: { zh: 裝入器中；器中的祭穀, en: To fill a vessel; grain in a vessel }
任 rén: { zh: 姓氏、國名, en: A surname and state }
湯 shāng: { zh: 湯湯，水大流急貌, en: "Doubled: in full flood" }
藏 zàng: { zh: 府庫、所藏之物, en: A storehouse; stores }
強 qiǎng: { zh: 勉強、勉力, en: To force; to strive }
徵 zhǐ: { zh: 五音之一, en: One of the five notes }
賈 gǔ: { zh: 商人；買賣, en: A merchant; to trade }
賈 jià: { zh: 同「價」, en: "For 價: price" }
應 yīng: { zh: 應當；國名, en: Ought; the state of Ying }
單 shàn: { zh: 姓氏、地名, en: A surname and place name }
單 dān: { zh: 單一；通「殫」，盡, en: "Single; for 殫: to exhaust" }
暴 pù: { zh: 同「曝」，曝露, en: "For 曝: to expose" }
畜 chù: { zh: 牲畜, en: Livestock }
宿 xiù: { zh: 星宿, en: A lunar lodge }
著 zhuó: { zh: 附著；穿戴, en: To attach; to wear }
要 yāo: { zh: 約結；攔截；同「腰」, en: "To bind or intercept; for 腰: waist" }
葉 shè: { zh: 楚邑名, en: "She, a city of Chu" }
解 xiè: { zh: 通「懈」；卦名、姓氏, en: "For 懈: slack; a hexagram and surname" }
監 jiàn: { zh: 同「鑑」，借鑑, en: "For 鑑: to take as a mirror" }
賁 bì: { zh: 文飾；卦名, en: Adornment; the hexagram Bi }
賁 bēn: { zh: 通「奔」，虎賁指勇士, en: "For 奔, as in the Tiger Guards" }
參 cēn: { zh: 參差，長短不齊, en: "In cenci: uneven" }
差 cī: { zh: 參差；等次, en: Uneven; graded }
參 shēn: { zh: 星名；人名, en: The stars of Orion; a name }
參 sān: { zh: 同「三」, en: "For 三: three" }
省 shěng: { zh: 減省, en: To reduce }
闕 què: { zh: 門闕, en: A gate tower }
闕 jué: { zh: 通「掘」, en: "For 掘: to dig" }
識 zhì: { zh: 記住；標記, en: To remember; a mark }
馮 píng: { zh: 同「憑」；徒步涉水, en: "For 憑: to rely on; to wade" }
號 háo: { zh: 呼號、哭號, en: To cry out }
罷 pí: { zh: 通「疲」, en: "For 疲: weary" }
邪 yé: { zh: 同「耶」，語氣詞, en: "For 耶: question particle" }
塞 sài: { zh: 邊塞, en: A frontier pass }
屏 bǐng: { zh: 摒除、退避, en: To remove; to withdraw }
敦 duì: { zh: 盛黍稷的器皿, en: A grain vessel }
矜 guān: { zh: 通「鰥」, en: "For 鰥: a widower" }
粥 yù: { zh: 同「鬻」，賣；養育, en: "For 鬻: to sell; to rear" }
耆 shì: { zh: 通「嗜」, en: "For 嗜: to crave" }
艾 yì: { zh: 通「刈」或「乂」, en: "For 刈, to reap, or 乂, to govern" }
亟 qì: { zh: 屢次, en: Repeatedly }
被 pī: { zh: 同「披」, en: "For 披: to drape or let hang" }
卷 quán: { zh: 彎曲, en: Curved }
隊 zhuì: { zh: 同「墜」, en: "For 墜: to fall" }
隊 duì: { zh: 隊伍, en: A column of troops }
種 zhòng: { zh: 種植, en: To plant }
施 yì: { zh: 蔓延、延及, en: To spread; to reach to }
和 hè: { zh: 應和；調和, en: To sing in answer; to blend }
正 zhēng: { zh: 正月；箭靶中心；通「征」, en: The first month; a target’s center; for 征 }
於 wū: { zh: 嘆詞, en: An exclamation }
道 dǎo: { zh: 同「導」, en: "For 導: to lead" }
伯 bà: { zh: 通「霸」, en: "For 霸: overlord" }
不 pī: { zh: 通「丕」，大, en: "For 丕: great" }
不 fǒu: { zh: 同「否」, en: "For 否: or not" }
有 yòu: { zh: 通「又」, en: "For 又: and, in addition" }
予 yǔ: { zh: 給予, en: To give }
信 shēn: { zh: 通「伸」, en: "For 伸: to stretch" }
卒 cù: { zh: 同「猝」, en: "For 猝: sudden" }
祭 zhài: { zh: 國名、姓氏, en: The domain and house of Zhai }
且 jū: { zh: 語助詞；又用於人名, en: A particle; also in names }
會 kuài: { zh: 總計；縫合處；又用於地名, en: To total; a seam; also in place names }
蓋 hé: { zh: 通「盍」, en: "For 盍: why not" }
純 zhǔn: { zh: 鑲邊, en: A border or trim }
景 yǐng: { zh: 同「影」, en: "For 影: shadow" }
錯 cù: { zh: 通「措」, en: "For 措: to place" }
陶 yáo: { zh: 用於人名皋陶；陶陶，和樂貌, en: "In the name Gao Yao; doubled, joyful" }
屯 zhūn: { zh: 艱難；卦名, en: Difficulty; the hexagram Zhun }
屯 tún: { zh: 聚集、駐守, en: To gather; to garrison }
墮 huī: { zh: 通「隳」，毀壞, en: "For 隳: to demolish" }
墮 duò: { zh: 落下；通「惰」, en: "To fall; for 惰: idle" }
帑 nú: { zh: 通「孥」，妻子兒女, en: "For 孥: wife and children" }
繆 mù: { zh: 通「穆」, en: "For 穆, a posthumous name" }
繆 móu: { zh: 綢繆，纏繞, en: "In choumou: to bind round" }
費 bì: { zh: 魯邑名, en: "Bi, a city of Lu" }
員 yún: { zh: 通「云」；又為人名, en: For 云; also a name }
蛇 yí: { zh: 委蛇，從容自得貌, en: "In weiyi: at ease" }
委 wēi: { zh: 委蛇，從容自得貌, en: "In weiyi: at ease" }
般 pán: { zh: 通「盤」，盤桓、遊樂, en: "For 盤: to linger; to enjoy" }
更 gèng: { zh: 更加、再, en: Further; again }
沈 chén: { zh: 同「沉」, en: "For 沉: to sink" }
台 yí: { zh: 我, en: "I, me" }
台 tái: { zh: 用於地名、人名；通「鮐」, en: "In names; for 鮐, as a sign of old age" }
繇 zhòu: { zh: 占卜的文辭, en: An oracle’s text }
繇 yóu: { zh: 通「由」, en: "For 由: from" }
契 qì: { zh: 契約；刻, en: A tally; to notch }
革 jí: { zh: 通「亟」，危急, en: "For 亟: critical" }
趨 cù: { zh: 通「促」, en: "For 促: to urge; quick" }
洗 xiǎn: { zh: 用於律名姑洗, en: In the pitch name Guxian }
仇 qiú: { zh: 指配偶、夥伴或對手，同「逑」。, en: 'A mate, companion or match, like 逑.' }
跛 bì: { zh: 單腳偏倚而立, en: to stand leaning on one foot }
副 pì: { zh: 剖開, en: to split open }
綏 ruí: { zh: 通「緌」，下垂的旒或纓飾, en: 'a loan for 緌, a hanging streamer or tassel' }
勦 chāo: { zh: 襲取別人的言論, en: to appropriate another’s words }
頃 qīng: { zh: 同「傾」，傾斜。, en: 'The same as 傾, “tilted.”' }
奉 pěng: { zh: 同「捧」，雙手托著, en: 'the same as 捧, to hold in both hands' }
唯 wěi: { zh: 恭敬的應答聲, en: 'a prompt, respectful “yes”' }
間 xián: { zh: 同「閒」，空閒, en: 'the same as 閒, leisure' }
量 liàng: { zh: 名詞，量器或容量, en: 'a measure or capacity, as a noun' }
創 chuāng: { zh: 瘡，傷口, en: a sore or wound }
勝 shēng: { zh: 能承受，禁得起（舊讀）, en: to be able to bear (traditional reading) }
騎 jì: { zh: 名詞，騎兵、坐騎（舊讀）, en: a horseman or mount (traditional reading) }
奇 jī: { zh: 單數；不正, en: odd in number; irregular }
錫 cì: { zh: 通「賜」，賜予。, en: 'Stands for 賜, “to bestow.”' }
居 jī: { zh: 句末語氣詞，表示疑問。, en: A sentence-final particle marking a question. }
緣 yuàn: { zh: 衣服的鑲邊（舊讀）, en: the border of a garment (traditional reading) }
廣 guàng: { zh: 讀去聲，指兵車的編隊，也指東西的寬度。, en: 'Read guàng for a chariot unit, or for breadth from east to west.' }
勞 lào: { zh: 慰勞（舊讀）, en: to thank someone for their toil (traditional reading) }
守 shòu: { zh: 通「狩」，指天子巡行；也指所守的職位或土地。, en: 'Read as 狩, a royal tour; also the post or land in one’s charge.' }
北 bèi: { zh: 通「背」，分離、相背。, en: 'A loan for 背, “to separate, turn away.”' }
敖 ào: { zh: 通「傲」，傲慢。, en: 'A loan for 傲, “arrogant.”' }
殷 yǐn: { zh: 形容雷聲震動。, en: Describes the rumble of thunder. }
塈 xì: { zh: 義為取，或為休息。, en: Means “to gather up” or “to rest.” }
過 guō: { zh: 舊讀平聲，義為經過、探訪。, en: 'The old level-tone reading, “to pass by” or “call on.”' }
純 tún: { zh: 義為包裹、捆束。, en: Means “to wrap” or “bundle.” }
免 wèn: { zh: 喪禮中去冠，以麻布束髮, en: a mourning headband worn in place of the cap }
厭 yā: { zh: 通「壓」，壓住、壓伏, en: 'a loan for 壓, to crush or press flat' }
稅 tuì: { zh: 過了喪期才聞喪而追補服喪, en: 'to wear mourning belatedly, on late news of a death' }
披 bì: { zh: 繫在柩車兩旁以防傾側的長帶, en: a side rope that steadies the coffin }
褚 zhǔ: { zh: 覆蓋棺柩的布罩, en: a pall over the coffin }
彈 tán: { zh: 動詞，彈奏, en: to pluck an instrument }
放 fǎng: { zh: 通「仿」，效法、依照, en: 'a loan for 仿, to imitate or follow' }
陂 bì: { zh: 傾斜，不平。, en: 'Means “to slope, to be uneven.”' }
彭 bāng: { zh: 盛多、壯盛的樣子。, en: Describes abundance or imposing strength. }
枕 zhèn: { zh: 作動詞，把頭擱在某物上。, en: 'As a verb: to rest the head on something.' }
褎 yòu: { zh: 形容服飾華美或禾苗漸長。, en: Describes splendid dress or growing grain. }
沽 gǔ: { zh: 粗略, en: 'rough, careless' }
菆 cuán: { zh: 把木料叢聚在棺的四周, en: to stack timber around a coffin }
木 shù: { zh: 人名用字, en: in a personal name }
遠 yuàn: { zh: 動詞，疏遠、避開（舊讀）, en: to keep at a distance (traditional reading) }
越 huó: { zh: 指蒲草，「越席」是蒲草編的席。, en: 'Rush, in the name of a plaited mat.' }
鑿 zuò: { zh: 指舂過的精米。, en: Polished grain. }
幅 bī: { zh: 指綁腿布。, en: Leg wrappings. }
祗 qí: { zh: 依韓康伯注解作「大」，讀同「祁」。, en: 'Read like 祁, “great,” following Han Kangbo.' }
何 hè: { zh: 同「荷」，肩負、承受。, en: 'The same word as 荷, “to carry, to bear.”' }
訾 cī: { zh: 通「疵」，毛病, en: 'a loan for 疵, a fault' }
漸 jiān: { zh: 浸漬，流入。, en: 'To soak, or flow into.' }
比 bì: { zh: 舊讀去聲，親近、結黨或並列。, en: 'Traditional reading for “to be close to, side with, stand together.”' }
袢 fán: { zh: 指夏天貼身穿的白色內衣。, en: A plain summer undergarment. }
較 jué: { zh: 指車廂兩旁供扶靠的橫木。, en: The side rail of a chariot box. }
咥 xì: { zh: 形容大笑的樣子。, en: Describes loud laughter. }
切 qiē: { zh: 義為切割、加工。, en: Means “to cut.” }
蛾 é: { zh: 指蠶蛾，不通「蟻」。, en: 'The moth, not a loan for 蟻, “ant.”' }
檜 guì: { zh: 樹名，即圓柏。, en: The juniper tree. }
陳 zhèn: { zh: 同「陣」，軍陣或列陣。, en: 'The same as 陣: a battle line, or to form one.' }
殺 shài: { zh: 減省、遞減。, en: To reduce or diminish by degrees. }
蓼 lù: { zh: 形容植物長得高大。, en: Describes a plant growing tall. }
隱 yìn: { zh: 倚靠，用手按著, en: to lean on }
學 xiào: { zh: 通「斆」，教, en: 'a loan for 斆, to teach' }
其 jì: { zh: 語助詞，用在「彼其之子」等語中。, en: 'A particle, as in the phrase 彼其之子.' }
夭 ǎo: { zh: 初生未長成的禽獸草木, en: a young creature not yet grown }
沮 jù: { zh: 低濕的地帶, en: 'low, marshy ground' }
張 zhàng: { zh: 指驕傲自大。, en: Swollen with conceit. }
論 lún: { zh: 通「倫」，條理, en: 'a loan for 倫, principle or order' }
紟 jìn: { zh: 入殮用的單被, en: a single sheet used in shrouding }
襢 tǎn: { zh: 同「袒」，脫衣露體。, en: 'The same as 袒, “to bare the body.”' }
荷 hé: { zh: 指荷花。, en: The lotus. }
弔 dì: { zh: 至，達到；也指善。, en: To arrive at; also “good.” }
賁 fén: { zh: 大，宏大。, en: 'Great, grand.' }
瞑 miàn: { zh: 「瞑眩」指服藥後頭暈目眩。, en: 'In 瞑眩, the dizziness caused by strong medicine.' }
其 jī: { zh: 句末語氣詞，表示疑問。, en: A sentence-final particle marking a question. }
臭 chòu: { zh: 腐臭，發出惡臭。, en: To rot or stink. }
厭 yān: { zh: 滿足、安然。, en: To be satisfied or at ease. }
角 jué: { zh: 五音之一；又指較量、校驗, en: the third note of the scale; also to compare or test }
離 lì: { zh: 通「麗」「儷」，附著、並列, en: 'a loan for 麗 or 儷, to attach or be paired' }
累 léi: { zh: 用繩拴繫；累牛指公牛, en: tethered; of a breeding bull }
螣 tè: { zh: 吃禾葉的害蟲, en: an insect that eats the leaves of crops }
彊 qiǎng: { zh: 土質堅硬；勉強, en: 'hard, of soil; to force' }
亢 gāng: { zh: 星宿名，從《釋文》音剛, en: 'the constellation Gang, following the Shiwen' }
趣 cù: { zh: 通「促」，催促, en: 'a loan for 促, to urge' }
湛 jiān: { zh: 浸漬, en: to soak }
爵 què: { zh: 通「雀」, en: 'a loan for 雀, a sparrow' }
燎 liào: { zh: 祭祀或照明所燒的柴火（舊讀）, en: a ritual fire or torch (traditional reading) }
斁 dù: { zh: 敗壞。, en: To be ruined. }
累 lèi: { zh: 牽累，損害。, en: To burden or impair. }
除 zhù: { zh: 舊讀去聲，義為過去、更替或給予。, en: 'An old falling-tone reading: “to pass away,” or “to bestow.”' }
殽 yáo: { zh: 同「肴」，指菜餚。, en: 'The same as 肴, a dish of food.' }
貆 huán: { zh: 獸名，指幼貉，一說豬獾。, en: 'A young raccoon dog, or a badger.' }
稅 tuō: { zh: 通「脫」，解開、脫下。, en: 'A loan for 脫, “to loosen or take off.”' }
歸 kuì: { zh: 通「饋」，贈送, en: 'a loan for 饋, to present as a gift' }
靡 mí: { zh: 分散，引申為共享。, en: 'Means “to divide,” and so “to share.”' }
繻 rú: { zh: 通「濡」，沾濕、滲漏。, en: 'Stands for 濡, “to get wet, to leak.”' }
錞 duì: { zh: 矛戟柄末端的金屬套。, en: The metal cap on the butt of a spear. }
含 hàn: { zh: 放在死者口中的珠玉（舊讀）, en: jade placed in the mouth of the dead (traditional reading) }
汙 wā: { zh: 在地上挖坑, en: to hollow out the ground }
醍 tǐ: { zh: 淺紅色的酒, en: a pale red ale }
繆 miù: { zh: 通「謬」，錯亂, en: 'a loan for 謬, error or confusion' }
差 chāi: { zh: 義為選擇。, en: Means “to choose.” }
燎 liǎo: { zh: 義為焚燒，也形容明亮。, en: 'Means “to burn,” or describes brightness.' }
奸 gān: { zh: 通「干」，侵犯、違犯。, en: 'A loan for 干, “to violate or encroach on.”' }
繁 pán: { zh: 通「鞶」，馬的腹帶, en: 'a loan for 鞶, a horse’s girth' }
散 sǎn: { zh: 容五升的酒器；閒散，不自檢束, en: a large ale cup; loose or idle }
校 xiào: { zh: 學校，古代地方上講學、聚會的場所。, en: 'A school: a local place of instruction and assembly.' }
膏 gào: { zh: 作動詞，義為滋潤。, en: 'As a verb, “to moisten, enrich.”' }
貉 hé: { zh: 獸名，形似狐。, en: The raccoon dog. }
莎 shā: { zh: 用於蟲名「莎雞」。, en: 'Used in the insect name 莎雞, the katydid.' }
場 cháng: { zh: 指打穀、曬糧的平地。, en: A threshing floor or level plot. }
湛 dān: { zh: 同「耽」，義為歡樂盡興或沉迷。, en: 'The same as 耽: deep or excessive enjoyment.' }
幾 qí: { zh: 器物上凸起的紋線, en: a raised line of ornament }
衿 jìn: { zh: 繫結, en: to tie on }
噦 yuě: { zh: 打呃, en: to hiccup }
噫 ài: { zh: 打飽嗝, en: to belch }
咳 ké: { zh: 咳嗽, en: to cough }
軒 xiàn: { zh: 切成大片的肉, en: meat cut in broad slices }
胖 pàn: { zh: 牲體脅側的薄肉；半邊牲體, en: the thin flank meat; half a carcass }
奧 yù: { zh: 鳥的脾胃；又通「燠」，暖, en: 'a bird’s gizzard; also a loan for 燠, warm' }
襡 dú: { zh: 收進套子, en: to put in a cover }
燂 xún: { zh: 燒熱, en: to heat water }
蔡 sà: { zh: 放逐。, en: To banish. }
饎 chì: { zh: 指酒食。, en: Food and drink for an offering. }
恆 gèng: { zh: 指月到上弦，或通「亙」，義為遍。, en: 'The waxing half moon; also a loan for 亙, “all over.”' }
淳 zhūn: { zh: 澆沃, en: to pour over }
鹽 yàn: { zh: 動詞，用鹽醃, en: to cure with salt }
勺 zhuó: { zh: 樂舞名，即《酌》, en: the dance Zhuo }
娩 wǎn: { zh: 容貌柔順, en: gentle in manner }
溲 sǒu: { zh: 用水調和, en: to mix with water }
皽 zhǎn: { zh: 皮肉上的薄膜, en: the thin membrane on skin or meat }
徼 jiǎo: { zh: 通「僥」，僥倖求取。, en: 'Stands for 僥, “to count on luck.”' }
趣 cǒu: { zh: 「趣馬」是掌管養馬的官。, en: 'In 趣馬, the title of the officer in charge of horses.' }
瞿 qú: { zh: 戟一類的兵器。, en: A weapon of the halberd kind. }
犆 zhí: { zh: 鑲邊, en: an edging }
連 liàn: { zh: 沖洗, en: to rinse }
洒 xiǎn: { zh: 肅敬的樣子, en: grave and respectful }
織 zhì: { zh: 先染絲再織成的衣料, en: cloth woven from dyed silk }
褶 dié: { zh: 有裡無絮的夾衣, en: 'a lined, unpadded garment' }
褎 xiù: { zh: 同「袖」, en: 'the same as 袖, a sleeve' }
縕 wēn: { zh: 赤黃色, en: reddish yellow }
圈 juǎn: { zh: 轉動，腳不離地而行, en: to turn the feet without lifting them }
愓 shāng: { zh: 走路挺直而快的樣子, en: walking upright and briskly }
詻 è: { zh: 言辭嚴厲的樣子, en: stern in speech }
賓 bìn: { zh: 通「儐」「擯」，接引賓客的人, en: 'a loan for 儐, an usher' }
絞 xiáo: { zh: 入殮時束屍的布帶；又指蒼黃色, en: the bands of a shroud; also a greenish yellow }
墳 fèn: { zh: 指土地隆起，也指隆起的肥土。, en: 'To swell up, of soil; rich, swelling earth.' }
區 ōu: { zh: 古代齊國的量器名，四豆為一區。, en: 'An ancient measure of Qi, equal to four dou.' }
裼 tì: { zh: 指包裹嬰兒的衣被。, en: Swaddling clothes. }
空 kòng: { zh: 作動詞，義為使窮困、缺乏。, en: 'As a verb, “to leave destitute.”' }
殷 yān: { zh: 暗紅色。, en: Means “dark red.” }
楯 dùn: { zh: 同「盾」，盾牌。, en: 'The same word as 盾, “shield.”' }
楬 qià: { zh: 不加裝飾的木器；又指止樂的敔, en: plain wood; also the instrument that ends a piece }
紕 pī: { zh: 錯亂, en: in disorder }
削 xiào: { zh: 削竹木的小刀, en: a small paring knife }
僎 zūn: { zh: 來觀禮並輔助主人的鄉大夫, en: a local dignitary who assists the host }
膴 hū: { zh: 祭祀用的大塊魚肉, en: a large slice used as an offering }
提 dǐ: { zh: 割斷, en: to sever }
燋 zhuó: { zh: 還沒點燃的火把, en: an unlit torch }
杝 chǐ: { zh: 順著木紋劈開。, en: To split wood along the grain. }
佗 tuò: { zh: 義為加給。, en: Means “to lay upon.” }
餤 tán: { zh: 義為進食，引申為加劇。, en: '“To feed on,” hence to increase.' }
靦 tiǎn: { zh: 形容面目儼然可見。, en: Describes a face plainly to be seen. }
哆 chǐ: { zh: 形容張口的樣子。, en: Describes a gaping mouth. }
捄 qiú: { zh: 形容長而彎曲。, en: Describes something long and curved. }
來 lài: { zh: 義為慰勞。, en: 'Means “to reward, encourage.”' }
鶉 tuán: { zh: 指鵰，不是鵪鶉。, en: 'An eagle, not the quail.' }
妯 chōu: { zh: 義為心中激動、悲悼。, en: 'Means “agitated, grieving.”' }
熯 rǎn: { zh: 義為恭敬。, en: Means “reverent.” }
揭 jiē: { zh: 義為高舉、翹起。, en: 'Means “to raise, lift up.”' }
聞 wèn: { zh: 名詞，聲譽（舊讀）, en: reputation (traditional reading) }
依 yǐ: { zh: 譬喻, en: a figure of speech }
興 xìng: { zh: 喜好；又指起興的手法, en: to delight in; also an evocative image }
噍 jiāo: { zh: 聲音急促, en: 'tense and hurried, of sound' }
嘽 chǎn: { zh: 寬舒和緩, en: relaxed and unhurried }
狄 tì: { zh: 往來疾速的樣子, en: darting to and fro }
勁 jìng: { zh: 強勁有力, en: 'strong, firm' }
頒 fén: { zh: 形容頭大。, en: Describes a large head. }
愒 qì: { zh: 同「憩」，休息。, en: 'The same as 憩, “to rest.”' }
伏 fù: { zh: 鳥孵卵, en: to brood eggs }
橫 guàng: { zh: 氣勢充滿, en: full of vigor }
倒 dào: { zh: 顛倒, en: upside down }
妃 pèi: { zh: 通「配」，配偶、匹配。, en: 'Stands for 配, “mate, match.”' }
覺 jiào: { zh: 睡醒。, en: Means “to wake from sleep.” }
菑 zāi: { zh: 通「災」，災害。, en: 'Stands for 災, “disaster.”' }
捄 jū: { zh: 把土裝進筐裡。, en: To scoop earth into a basket. }
揄 yáo: { zh: 通「鷂」，指畫在衣物上的雉鳥。, en: 'Stands for 鷂, the pheasant painted on robes and hangings.' }
迎 yìng: { zh: 「親迎」指新郎親往迎娶，舊讀去聲。, en: Traditionally read yìng when a groom goes in person to fetch his bride. }
拾 jié: { zh: 輪流、交替。, en: Means “by turns.” }
汙 yū: { zh: 通「紆」，曲折、歪曲。, en: 'Stands for 紆, “bent, distorted.”' }
嶷 nì: { zh: 形容幼小而聰慧。, en: Describes a precocious child. }
亹 mén: { zh: 指兩山夾水如門的地方。, en: A gorge where hills flank the water like a gate. }
泄 yì: { zh: 舊讀，義為消散，疊用時形容舒緩或多言。, en: 'An old reading: “to disperse”; doubled, “leisurely” or “garrulous.”' }
捲 juǎn: { zh: 把東西捲起來。, en: Means “to roll up.” }
鬲 lì: { zh: 三足中空的炊器。, en: A cooking pot with three hollow legs. }
藉 jí: { zh: 通「籍」，指天子、諸侯親耕的藉田。, en: 'Stands for 籍, the field that a ruler plowed in person to grow grain for sacrifice.' }
闞 hǎn: { zh: 形容老虎怒吼。, en: Describes a tiger’s roar. }
苴 chá: { zh: 指枯草或水中的浮草。, en: Withered or floating weeds. }
祝 zhòu: { zh: 通「咒」，詛咒、祝禱。, en: 'Stands for 咒, “to curse, to pronounce a spell.”' }
棺 guàn: { zh: 動詞，裝殮入棺。, en: 'As a verb, to lay in a coffin.' }
純 zī: { zh: 通「緇」，指黑色的絲織祭服。, en: 'Stands for 緇, the dark silk of ceremonial dress.' }
錢 jiǎn: { zh: 古代的農具，類似鐵鏟。, en: An ancient farm tool like a spade. }
耆 zhǐ: { zh: 義為致使、達成。, en: Means “to bring about.” }
扃 jiǒng: { zh: 「扃扃」通「炯炯」，明察的樣子。, en: 'In 扃扃, the same as 炯炯, “clear-sighted.”' }
慊 qiǎn: { zh: 怨恨、不滿足。, en: Means “resentful” or “dissatisfied.” }
儳 chàn: { zh: 輕浮隨便、不莊重。, en: Means “careless” or “undignified.” }
挑 tiǎo: { zh: 挑動、挑戰。, en: To provoke or challenge. }
芐 xià: { zh: 蒲草的一種，可以編席。, en: A kind of rush used for mats. }
蹢 zhí: { zh: 「蹢躅」同「躑躅」，徘徊不前。, en: 'In 蹢躅, the same as 躑躅, “to pace back and forth.”' }
噍 jiū: { zh: 「啁噍」是鳥叫的聲音。, en: 'In 啁噍, the twittering of birds.' }
縫 fèng: { zh: 作名詞，指縫合的地方。, en: 'As a noun, a seam.' }
絜 xié: { zh: 用繩子量物體的周長，引申為衡量。, en: 'To measure around with a cord, and so to gauge.' }
委 wèi: { zh: 「委積」指儲積的糧食財物，舊讀去聲。, en: 'Traditionally read wèi in 委積, stores of grain and goods.' }
期 qí: { zh: 指百歲，即「期頤」；《釋文》音「其」。, en: 'A hundred years of age, as in 期頤; the Shiwen reads it like 其.' }
訾 zǐ: { zh: 詆毀、非議。, en: Means “to disparage.” }
蹶 jué: { zh: 表示顛仆、拔倒時讀 jué。, en: 'Read jué in the senses “fall” and “topple, uproot.”' }
麗 lí: { zh: 通「罹」，落入、遭遇，如《魚麗》。, en: 'Read lí in the sense “be caught in,” as in the Song title 魚麗.' }
祇 zhǐ: { zh: 作副詞，意為只、恰恰，不是地神的「祇」。, en: 'As an adverb meaning “only,” it is read zhǐ, unlike qí, “earth spirit.”' }
車 jū: { zh: 舊讀，用於人名和古代的車乘。, en: 'The traditional reading, kept in names and for ancient chariots.' }
衵 nì: { zh: 貼身的內衣；《釋文》女乙反。, en: An undergarment; the reading follows the Shiwen’s first spelling. }
臨 lìn: { zh: 眾人哭弔或哭告；《釋文》力鴆反。, en: 'To wail together, as in mourning; the Shiwen marks the departing tone.' }
蹊 xī: { zh: 小路，也指踩踏出小路；《釋文》音兮。, en: 'A footpath, or to tread one across a field; the reading follows the Shiwen.' }
揣 chuǎi: { zh: 表示估量、測度時讀 chuǎi。, en: 'Read chuǎi in the sense “estimate, measure.”' }
釐 lí: { zh: 治理、整理。, en: Means “to put in order.” }
兩 liàng: { zh: 通「輛」，計算車的單位。, en: 'Stands for 輛, the measure word for chariots.' }
便 pián: { zh: 指口才巧捷、善於逢迎，如「便辟」「便佞」。, en: 'Read pián when it means glib or ingratiating, as in 便辟 and 便佞.' }
摽 biāo: { zh: 表示擊打時讀 biāo。, en: Read biāo in the sense “strike.” }
坻 zhǐ: { zh: 止伏, en: To stop and lie hidden }
樸 pú: { zh: 叢生的樹木, en: Trees growing in a thicket }
縕 yūn: { zh: 「絪縕」，二氣交融, en: 'In 絪縕: the mingling of the two forces' }
鍼 qián: { zh: 人名、地名, en: A personal or place name }
犧 suō: { zh: 「犧尊」，有雕飾的酒器, en: 'In 犧尊: an ornamented wine vessel' }
棲 xī: { zh: 棲棲，忙碌不安的樣子, en: 'In xixi: busy and restless' }
蔟 cù: { zh: 太蔟，十二律之一, en: 'In Taicu, one of the twelve pitches' }
鵠 hú: { zh: 天鵝, en: a swan }
從 zòng: { zh: 跟隨、隨從（舊讀）；堂房親屬；又同「縱」，放縱, en: 'To attend or follow (traditional reading); collateral kin; also for 縱, to let loose' }
夢 méng: { zh: 「夢夢」，昏亂不明, en: 夢夢 means dim and confused }
