<body>
  <div>
    <head>堯典</head>
    <seg xml:id="shujing_tls_001-1">曰若稽古帝堯，曰放勳。欽明文思安安，允恭克讓，光被四表，格于上下。</seg>
    <seg xml:id="shujing_tls_001-2">克明俊德，以親九族。九族既睦，平章百姓。百姓昭明，協和萬邦。黎民於變時雍。</seg>
  </div>
</body>
