jingdian-shiwen: {zh: 陸德明《經典釋文》, en: 'Lu Deming, Jingdian shiwen'}
gongyang: {zh: 《春秋公羊傳》, en: Gongyang Tradition}
