# Occasions and the passages that suit them, the most fitting first.
# A season starts on its date and lasts until the next one.
- id: start-of-spring
  kind: solarTerm
  name: { zh: 立春, en: Start of Spring }
  date: { solarTerm: 立春 }
  passages: [liji-006, zhouyi-011, shijing-276, shijing-277, shijing-154]
- id: rain-water
  kind: solarTerm
  name: { zh: 雨水, en: Rain Water }
  date: { solarTerm: 雨水 }
  passages: [shijing-210, shijing-212, zhouyi-005, liji-006]
- id: awakening-of-insects
  kind: solarTerm
  name: { zh: 驚蟄, en: Awakening of Insects }
  date: { solarTerm: 惊蛰 }
  passages: [zhouyi-051, shijing-019, zhouyi-040, zhouyi-016, liji-006]
- id: spring-equinox
  kind: solarTerm
  name: { zh: 春分, en: Spring Equinox }
  date: { solarTerm: 春分 }
  passages: [shijing-028, shijing-303, shujing-001, zhouyi-034, shijing-006]
- id: pure-brightness
  kind: solarTerm
  name: { zh: 清明, en: Pure Brightness }
  date: { solarTerm: 清明 }
  passages: [shijing-095, liji-025, shijing-202, shijing-006]
- id: grain-rain
  kind: solarTerm
  name: { zh: 穀雨, en: Grain Rain }
  date: { solarTerm: 谷雨 }
  passages: [shijing-227, shijing-015, shijing-290, zhouyi-043]
- id: start-of-summer
  kind: solarTerm
  name: { zh: 立夏, en: Start of Summer }
  date: { solarTerm: 立夏 }
  passages: [liji-006, zhouyi-001, shijing-002, shijing-204]
- id: grain-buds
  kind: solarTerm
  name: { zh: 小滿, en: Grain Buds }
  date: { solarTerm: 小满 }
  passages: [shijing-125, zhouyi-015, shijing-074, shijing-013, shujing-003]
- id: grain-in-ear
  kind: solarTerm
  name: { zh: 芒種, en: Grain in Ear }
  date: { solarTerm: 芒种 }
  passages: [shijing-275, shijing-245, shijing-211, shijing-291, shujing-043]
- id: summer-solstice
  kind: solarTerm
  name: { zh: 夏至, en: Summer Solstice }
  date: { solarTerm: 夏至 }
  passages: [zhouyi-044, shujing-001, shijing-154, liji-006, zhouyi-055]
- id: minor-heat
  kind: solarTerm
  name: { zh: 小暑, en: Minor Heat }
  date: { solarTerm: 小暑 }
  passages: [shijing-145, shijing-084, shijing-032, zhouyi-033]
- id: major-heat
  kind: solarTerm
  name: { zh: 大暑, en: Major Heat }
  date: { solarTerm: 大暑 }
  passages: [shijing-258, shijing-204, zuo-091, zhouyi-030]
- id: start-of-autumn
  kind: solarTerm
  name: { zh: 立秋, en: Start of Autumn }
  date: { solarTerm: 立秋 }
  passages: [liji-006, shijing-154, zhouyi-012, shijing-085]
- id: end-of-heat
  kind: solarTerm
  name: { zh: 處暑, en: End of Heat }
  date: { solarTerm: 处暑 }
  passages: [shijing-212, shijing-156, zhouyi-058, liji-006]
- id: white-dew
  kind: solarTerm
  name: { zh: 白露, en: White Dew }
  date: { solarTerm: 白露 }
  passages: [shijing-129, shijing-094, shijing-174, liji-006]
- id: autumn-equinox
  kind: solarTerm
  name: { zh: 秋分, en: Autumn Equinox }
  date: { solarTerm: 秋分 }
  passages: [shujing-001, shijing-279, zhouyi-020, shijing-291]
- id: cold-dew
  kind: solarTerm
  name: { zh: 寒露, en: Cold Dew }
  date: { solarTerm: 寒露 }
  passages: [shijing-114, shijing-017, shijing-173, shijing-014, shijing-181, liji-006]
- id: frosts-descent
  kind: solarTerm
  name: { zh: 霜降, en: Frost’s Descent }
  date: { solarTerm: 霜降 }
  passages: [shijing-129, zhouyi-002, shijing-107, zhouyi-023, liji-025]
- id: start-of-winter
  kind: solarTerm
  name: { zh: 立冬, en: Start of Winter }
  date: { solarTerm: 立冬 }
  passages: [liji-006, shijing-050, shijing-154, zhouyi-002]
- id: minor-snow
  kind: solarTerm
  name: { zh: 小雪, en: Minor Snow }
  date: { solarTerm: 小雪 }
  passages: [shijing-217, shijing-041, shijing-223, liji-006]
- id: major-snow
  kind: solarTerm
  name: { zh: 大雪, en: Major Snow }
  date: { solarTerm: 大雪 }
  passages: [shijing-167, shijing-168, shijing-041, shijing-210]
- id: winter-solstice
  kind: solarTerm
  name: { zh: 冬至, en: Winter Solstice }
  date: { solarTerm: 冬至 }
  passages: [zhouyi-024, shujing-001, liji-012, zuo-073]
- id: minor-cold
  kind: solarTerm
  name: { zh: 小寒, en: Minor Cold }
  date: { solarTerm: 小寒 }
  passages: [zhouyi-019, shijing-034, shijing-281, shijing-207]
- id: major-cold
  kind: solarTerm
  name: { zh: 大寒, en: Major Cold }
  date: { solarTerm: 大寒 }
  passages: [shijing-154, zuo-241, shijing-195, liji-006]
- id: spring-festival
  kind: festival
  name: { zh: 春節, en: Spring Festival }
  date: { lunarMonth: 1, lunarDay: 1 }
  passages: [shijing-166, zhouyi-011, shujing-002, shijing-154, shijing-172]
- id: lantern-festival
  kind: festival
  name: { zh: 元宵節, en: Lantern Festival }
  date: { lunarMonth: 1, lunarDay: 15 }
  passages: [shijing-182, shijing-143, shijing-137, zhouyi-030]
- id: dragon-head
  kind: festival
  name: { zh: 龍抬頭, en: Dragon Head Festival }
  date: { lunarMonth: 2, lunarDay: 2 }
  passages: [zhouyi-001, zuo-282, shijing-277]
- id: shangsi
  kind: festival
  name: { zh: 上巳節, en: Shangsi Festival }
  date: { lunarMonth: 3, lunarDay: 3 }
  passages: [shijing-095, shijing-093, shijing-009]
- id: cold-food
  kind: festival
  name: { zh: 寒食節, en: Cold Food Festival }
  date: { solarTerm: 清明, dayOffset: -1 }
  passages: [zuo-095, zuo-094]
- id: dragon-boat
  kind: festival
  name: { zh: 端午節, en: Dragon Boat Festival }
  date: { lunarMonth: 5, lunarDay: 5 }
  passages: [shijing-072, zuo-316, zuo-132, shijing-026]
- id: qixi
  kind: festival
  name: { zh: 七夕, en: Qixi Festival }
  date: { lunarMonth: 7, lunarDay: 7 }
  passages: [shijing-203, shijing-118, shijing-009, shijing-082, zhouyi-031]
- id: zhongyuan
  kind: festival
  name: { zh: 中元節, en: Zhongyuan Festival }
  date: { lunarMonth: 7, lunarDay: 15 }
  passages: [liji-025, shijing-202, shijing-209, shijing-124]
- id: mid-autumn
  kind: festival
  name: { zh: 中秋節, en: Mid-Autumn Festival }
  date: { lunarMonth: 8, lunarDay: 15 }
  passages: [shijing-143, shijing-164, shijing-161, zhouyi-037, shijing-156]
- id: double-ninth
  kind: festival
  name: { zh: 重陽節, en: Double Ninth Festival }
  date: { lunarMonth: 9, lunarDay: 9 }
  passages: [shijing-110, shijing-172, shijing-246, liji-046, zuo-226]
- id: laba
  kind: festival
  name: { zh: 臘八節, en: Laba Festival }
  date: { lunarMonth: 12, lunarDay: 8 }
  passages: [liji-012, liji-009, zuo-074, shijing-279]
- id: new-years-eve
  kind: festival
  name: { zh: 除夕, en: New Year’s Eve }
  date: { lunarMonth: 1, lunarDay: 1, dayOffset: -1 }
  passages: [shijing-114, shijing-154, zhouyi-063, zhouyi-064, zhouyi-037]
- id: spring
  kind: season
  name: { zh: 春季, en: Spring }
  date: { solarTerm: 立春 }
  passages: [shijing-001, shijing-002, shijing-006, shijing-008, shijing-012, shijing-013, shijing-015, shijing-023, shijing-024, shijing-025, shijing-028, shijing-048, shijing-094, shijing-095, shijing-154, shijing-164, shijing-165, shijing-168, shijing-176, shijing-214, shijing-276, shijing-277, shijing-290, shijing-303, shujing-001, shujing-002, liji-006, liji-019, liji-044, liji-045, zhouyi-003, zhouyi-004, zhouyi-011, zhouyi-016, zhouyi-034, zhouyi-040, zhouyi-042, zhouyi-046, zhouyi-051, zuo-006, zuo-042]
- id: summer
  kind: season
  name: { zh: 夏季, en: Summer }
  date: { solarTerm: 立夏 }
  passages: [shijing-005, shijing-016, shijing-019, shijing-020, shijing-032, shijing-051, shijing-055, shijing-065, shijing-072, shijing-084, shijing-090, shijing-111, shijing-139, shijing-145, shijing-148, shijing-150, shijing-154, shijing-177, shijing-197, shijing-204, shijing-211, shijing-227, shijing-228, shijing-258, shijing-291, shujing-001, shujing-006, shujing-053, liji-006, liji-020, zhouyi-001, zhouyi-014, zhouyi-030, zhouyi-033, zhouyi-044, zhouyi-055, zuo-003, zuo-091, zuo-143, zuo-225]
- id: autumn
  kind: season
  name: { zh: 秋季, en: Autumn }
  date: { solarTerm: 立秋 }
  passages: [shijing-014, shijing-017, shijing-058, shijing-064, shijing-066, shijing-085, shijing-107, shijing-109, shijing-113, shijing-114, shijing-117, shijing-121, shijing-129, shijing-132, shijing-140, shijing-143, shijing-154, shijing-156, shijing-161, shijing-173, shijing-174, shijing-181, shijing-209, shijing-212, shijing-245, shijing-279, shujing-001, shujing-034, liji-006, liji-025, liji-046, zhouyi-012, zhouyi-020, zhouyi-023, zhouyi-053, zhouyi-058, zuo-084, zuo-104, zuo-316]
- id: winter
  kind: season
  name: { zh: 冬季, en: Winter }
  date: { solarTerm: 立冬 }
  passages: [shijing-018, shijing-034, shijing-035, shijing-041, shijing-050, shijing-080, shijing-112, shijing-114, shijing-120, shijing-122, shijing-124, shijing-130, shijing-133, shijing-154, shijing-167, shijing-168, shijing-182, shijing-189, shijing-193, shijing-195, shijing-207, shijing-210, shijing-217, shijing-223, shijing-281, shujing-001, liji-006, liji-009, liji-012, zhouyi-002, zhouyi-019, zhouyi-024, zhouyi-029, zhouyi-052, zhouyi-064, zuo-082, zuo-092, zuo-241, zuo-255]
