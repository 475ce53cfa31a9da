# The editions and collations that a textual variant may name, as transcribed by the Kanseki Repository.
jingdian-shiwen: { zh: 陸德明《經典釋文》, en: "Lu Deming, Jingdian shiwen" }
qijing-kaowen: { zh: 山井鼎《七經孟子考文補遺》, en: "Yamanoi Kanae, Qijing Mengzi kaowen buyi" }
shi-kao: { zh: 王應麟《詩攷》, en: "Wang Yinglin, Shi kao" }
gongyang: { zh: 《春秋公羊傳》, en: Gongyang Tradition }
guliang: { zh: 《春秋穀梁傳》, en: Guliang Tradition }
sbck-shijing: { zh: 四部叢刊本《毛詩》, en: "Mao Songs, Sibu congkan edition" }
sbck-shujing: { zh: 四部叢刊本《尚書》, en: "Documents, Sibu congkan edition" }
sbck-zhouyi: { zh: 四部叢刊本《周易》, en: "Zhouyi, Sibu congkan edition" }
sbck-zuo: { zh: 四部叢刊本《春秋經傳集解》, en: "Zuo Tradition, Sibu congkan edition" }
siku-shijing: { zh: 四庫全書本《毛詩注疏》, en: "Mao Songs with commentaries, Siku quanshu edition" }
siku-shujing: { zh: 四庫全書本《尚書注疏》, en: "Documents with commentaries, Siku quanshu edition" }
siku-liji: { zh: 四庫全書本《禮記注疏》, en: "Rites with commentaries, Siku quanshu edition" }
siku-zhouyi: { zh: 四庫全書本《周易注疏》, en: "Zhouyi with commentaries, Siku quanshu edition" }
siku-zuo: { zh: 四庫全書本《春秋左傳注疏》, en: "Zuo Tradition with commentaries, Siku quanshu edition" }
