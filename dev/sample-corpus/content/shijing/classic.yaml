name: {zh: 詩經, en: Book of Songs}
source: shijing.xml
sections:
- {id: shijing-zhou-nan, name: {zh: 周南, en: Zhou and South}}
- {id: shijing-wey-feng, name: {zh: 衛風, en: Airs of Wey}}
- {id: shijing-wang-feng, name: {zh: 王風, en: Airs of the Royal Domain}}
- {id: shijing-zheng-feng, name: {zh: 鄭風, en: Airs of Zheng}}
- {id: shijing-qin-feng, name: {zh: 秦風, en: Airs of Qin}}
- {id: shijing-da-ya-wen-wang, name: {zh: 大雅·文王之什, en: 'Greater Odes: King Wen'}}
