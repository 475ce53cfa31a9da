name: {zh: 春秋左傳, en: Zuo Tradition}
source: zuo.xml
sections:
- {id: zuo-yin, name: {zh: 隱公, en: Duke Yin}}
- {id: zuo-zhuang, name: {zh: 莊公, en: Duke Zhuang}}
- {id: zuo-xi, name: {zh: 僖公, en: Duke Xi}}
