our-lady-after-christmas:
  feminine: true
  pieces:
    introit: introit-vultum-tuum-deprecabuntur
    collect: deus-qui-salutis
    epistle: tit-3-4-7
    gradual: gradual-speciosus-forma-prae
    alleluia: alleluia-post-partum-virgo
    tract: tract-gaude-maria-virgo
    gospel: luc-2-15-20
    offertory: offertory-felix-namque-es-sacra
    secret: tua-domine-propitiatione
    communion: communion-beata-viscera-mariae
    postcommunion: haec-nos-communio-genetrice

our-lady-after-candlemas:
  feminine: true
  pieces:
    introit: introit-salve-sancta-parens
    collect: concede-nos-famulos
    epistle: eccli-24-14-16
    gradual: gradual-benedicta-et-venerabilis
    alleluia: alleluia-virga-iesse-floruit
    tract: tract-gaude-maria-virgo
    gospel: luc-11-27-28
    offertory: offertory-felix-namque-es-sacra
    secret: tua-domine-propitiatione
    communion: communion-beata-viscera-mariae
    postcommunion: sumptis-domine-salutis

our-lady-in-paschaltide:
  feminine: true
  pieces:
    introit: introit-salve-sancta-parens
    collect: concede-nos-famulos
    epistle: eccli-24-14-16
    gradual: gradual-benedicta-et-venerabilis
    alleluia: alleluia-post-partum-virgo
    paschal-alleluia: alleluia-virga-iesse-floruit-ave-maria
    gospel: ioann-19-25-27
    offertory: offertory-beata-es-virgo
    secret: tua-domine-propitiatione
    communion: communion-beata-viscera-mariae
    postcommunion: sumptis-domine-salutis

our-lady-after-trinity:
  feminine: true
  pieces:
    introit: introit-salve-sancta-parens
    collect: concede-nos-famulos
    epistle: eccli-24-14-16
    gradual: gradual-benedicta-et-venerabilis
    alleluia: alleluia-post-partum-virgo
    gospel: luc-11-27-28
    offertory: offertory-ave-maria-gratia
    secret: tua-domine-propitiatione
    communion: communion-beata-viscera-mariae
    postcommunion: sumptis-domine-salutis
