- id: start-of-spring
  kind: solarTerm
  name: { zh: 立春, en: Start of Spring }
  date: { solarTerm: 立春 }
  passages: [liji-006]
- id: spring-equinox
  kind: solarTerm
  name: { zh: 春分, en: Spring Equinox }
  date: { solarTerm: 春分 }
  passages: [shujing-001, shijing-006]
- id: white-dew
  kind: solarTerm
  name: { zh: 白露, en: White Dew }
  date: { solarTerm: 白露 }
  passages: [shijing-129]
- id: frosts-descent
  kind: solarTerm
  name: { zh: 霜降, en: Frost’s Descent }
  date: { solarTerm: 霜降 }
  passages: [shijing-129, zhouyi-002]
- id: winter-solstice
  kind: solarTerm
  name: { zh: 冬至, en: Winter Solstice }
  date: { solarTerm: 冬至 }
  passages: [shujing-001]
- id: spring-festival
  kind: festival
  name: { zh: 春節, en: Spring Festival }
  date: { lunarMonth: 1, lunarDay: 1 }
  passages: [shijing-006, liji-006]
- id: dragon-head
  kind: festival
  name: { zh: 龍抬頭, en: Dragon Head Festival }
  date: { lunarMonth: 2, lunarDay: 2 }
  passages: [zhouyi-001]
- id: mid-autumn
  kind: festival
  name: { zh: 中秋節, en: Mid-Autumn Festival }
  date: { lunarMonth: 8, lunarDay: 15 }
  passages: [shijing-129, shijing-091]
- id: spring
  kind: season
  name: { zh: 春季, en: Spring }
  date: { solarTerm: 立春 }
  passages: [shijing-001, shijing-006, shujing-001, liji-006, liji-019, zuo-042]
- id: summer
  kind: season
  name: { zh: 夏季, en: Summer }
  date: { solarTerm: 立夏 }
  passages: [shijing-055, shijing-090, shujing-001, shujing-006, liji-006, liji-020, zhouyi-001]
- id: autumn
  kind: season
  name: { zh: 秋季, en: Autumn }
  date: { solarTerm: 立秋 }
  passages: [shijing-129, shijing-058, liji-006, zuo-104, shujing-001]
- id: winter
  kind: season
  name: { zh: 冬季, en: Winter }
  date: { solarTerm: 立冬 }
  passages: [shujing-001, liji-006, liji-009, zhouyi-002]
