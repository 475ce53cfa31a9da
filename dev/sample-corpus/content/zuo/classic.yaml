name: {zh: 春秋左傳, en: Zuo Tradition}
source: zuo.xml
sections:
- {id: zuo-yin, name: {zh: 隱公, en: Duke Yin}}
