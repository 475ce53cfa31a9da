name: {zh: 詩經, en: Book of Songs}
source: shijing.xml
sections:
- {id: shijing-zhou-nan, name: {zh: 周南, en: Zhou and South}}
