name: {zh: 周易, en: Zhouyi}
source: zhouyi.xml
sections:
- {id: zhouyi-shang-jing, name: {zh: 上經, en: Upper Canon}}
- {id: zhouyi-yi-zhuan, name: {zh: 易傳, en: The Wings}}
